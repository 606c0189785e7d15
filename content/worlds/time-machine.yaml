title: Time machine
order: 3
kind: time-machine
group: Expeditions
blurb: Five thousand years at a swipe
about: >-
  Drag the landscape, tap a landmark or type a year to see what happened. There is no year 0, so 1
  BCE is followed by 1 CE. “About” marks an estimate, which for the oldest events can be out by a
  century or more. “By tradition” marks a date that was handed down but cannot be confirmed. Recent
  centuries are stretched to fit more in, and the events end in 2024.
lessons: [bce-ce-and-centuries, radiocarbon-calibration, oral-tradition-as-evidence]
cover:
  background: ['#2A1458', '#C2603A']
  svg: |
    <g fill="none"><stars x="160" y="60" r="190" count="120"/><glow x="160" y="150" r="170" color="#FDBA74"/>
    <circle cx="160" cy="120" r="84" stroke="#FDE68A88" stroke-width="2"/>
    <circle cx="160" cy="120" r="76.4" stroke="#FDE68A" stroke-width="9" stroke-dasharray="2 38" stroke-linecap="butt"/>
    <g transform="translate(92 136) scale(0.9)"><linearGradient id="fill-1" x2="0" y2="1">
    <stop offset="0" stop-color="#FFF1C9"/><stop offset="1" stop-color="#E9B872"/></linearGradient>
    <path d="M-60 60L0-22 60 60Z" fill="url(#fill-1)"/><path d="M0-22L60 60H18Z" fill="#B9803F"/>
    <path d="M0-22l7 10H-7Z" fill="#FDE047"/></g><g transform="translate(230 148) scale(0.7)">
    <path d="M-20 30L-42 58h-7 14M20 30L42 58h-7 14M0 36v22" stroke="#FDE68A" stroke-width="3"/>
    <linearGradient id="fill-2" x2="0" y2="1"><stop offset="0" stop-color="#F8FAFC"/>
    <stop offset="1" stop-color="#94A3B8"/></linearGradient>
    <path d="M-22 14l-4-18 14-16h24L26-4l-4 18Z" fill="url(#fill-2)"/><linearGradient id="fill-3" x2="0" y2="1">
    <stop offset="0" stop-color="#FDE047"/><stop offset="1" stop-color="#B45309"/></linearGradient>
    <rect x="-28" y="14" width="56" height="26" rx="3" fill="url(#fill-3)"/>
    <path d="M-16-8h10L-8 2ZM16-8H6L8 2Z" fill="#111827"/></g><g transform="translate(160 118) scale(1.2)">
    <linearGradient id="fill-4" x2="0" y2="1"><stop offset="0" stop-color="#5B2A3A"/>
    <stop offset="1" stop-color="#2A1430"/></linearGradient>
    <path d="M-34 60Q-6 10-2-50L0-60 2-50Q6 10 34 60H20Q0 28-20 60ZM-8 26H8L0-2Z" fill="url(#fill-4)" fill-rule="evenodd"/>
    <path d="M-21 32h42M-12 6h24M-4-46h8" stroke="#FDE7B8" stroke-width="3.5"/></g>
    <linearGradient id="fill-5" x2="0" y2="1"><stop offset="0" stop-color="#2A2044"/>
    <stop offset="1" stop-color="#191428"/></linearGradient><path d="M0 190H320V240H0Z" fill="url(#fill-5)"/>
    <path d="M0 210H320" stroke="#FDBA74" stroke-width="10" stroke-dasharray="2 14" stroke-linecap="butt"/></g>
