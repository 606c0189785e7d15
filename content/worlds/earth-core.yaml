title: Centre of the Earth
order: 8
kind: expedition
group: Expeditions
blurb: 6,371 km straight down
about: >-
  Drill from a garden to the middle of the planet. Scroll down, and tap whatever you meet. The
  places near the top come from all over the world. Nobody has drilled much below 12 km, so the
  rest is worked out from earthquake waves and experiments, and core temperatures may be out by
  hundreds of degrees. The pressure is that of the rock, and M means million. The scale stretches
  where discoveries crowd together.
credit: Silhouettes from game-icons.net (CC BY 3.0).
lessons: [earth-internal-layers, plate-boundaries-and-mountains, rock-cycle]
cover:
  background: ['#0B1026', '#4A1A2A']
  svg: |
    <g fill="none"><stars x="160" y="120" r="200" count="150"/>
    <glow x="160" y="116" r="150" color="#F97316" opacity=".7"/><sphere x="160" y="116" r="78">
    <earth r="78"/></sphere><g transform="translate(160 116) rotate(-20)">
    <path d="M0-76a76 76 0 0 1 0 152Z" fill="#6B7A2A"/><linearGradient id="fill-1" x2="0" y2="1">
    <stop offset="0" stop-color="#C2371E"/><stop offset="1" stop-color="#7F2318"/></linearGradient>
    <path d="M0-68a68 68 0 0 1 0 136Z" fill="url(#fill-1)"/><path d="M0-42a42 42 0 0 1 0 84Z" fill="#FB923C"/>
    <glow r="46" color="#FDE047"/><circle r="15" fill="#FFF7CC"/></g>
    <g transform="translate(222 62) scale(0.4) rotate(48)"><linearGradient id="fill-2" x2="0" y2="1">
    <stop offset="0" stop-color="#F1F5F9"/><stop offset="1" stop-color="#94A3B8"/></linearGradient>
    <path d="M-24 14H24L0 58Z" fill="url(#fill-2)"/>
    <path d="M-18 24l38-4M-12 36l26-5M-6 46l14-4" stroke="#475569" stroke-width="2.5"/>
    <path d="M-29-36V4M29-36V4" stroke="#1F2937" stroke-width="11"/><linearGradient id="fill-3" x2="0" y2="1">
    <stop offset="0" stop-color="#FDE047"/><stop offset="1" stop-color="#F59E0B"/></linearGradient>
    <rect x="-26" y="-52" width="52" height="68" rx="16" fill="url(#fill-3)"/>
    <linearGradient id="fill-4" x2="0" y2="1"><stop offset="0" stop-color="#BAE6FD"/>
    <stop offset="1" stop-color="#0284C7"/></linearGradient>
    <circle cy="-20" r="14" fill="url(#fill-4)" stroke="#FFF" stroke-width="4"/></g></g>
