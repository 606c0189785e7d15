title: Deep sea
order: 5
kind: expedition
group: Expeditions
blurb: Dive 11 km into the dark
about: >-
  Scroll down from the waves to the deepest point of the ocean, and tap whatever you meet. Each
  creature appears at a depth where it lives or has been recorded, though they come from different
  seas and are not drawn to scale. The read-outs are for clear tropical water. The scale stretches
  where discoveries crowd together.
lessons: [continents-and-oceans, thermohaline-circulation, food-chains-and-energy-pyramids]
cover:
  background: ['#0B5FA0', '#060B2A']
  svg: |
    <g fill="none"><linearGradient id="fill-1" x2="0" y2="1"><stop offset="0" stop-color="#FFFFFF22"/>
    <stop offset="1" stop-color="#FFFFFF00"/></linearGradient>
    <path d="M40 0h40L20 200H-40ZM150 0h30l-30 200H90Z" fill="url(#fill-1)"/>
    <stars x="160" y="140" r="200" count="160" color="#A5F3FC"/>
    <path d="M0 120l24 30-6 30 34 30 20 30H0ZM320 150l-26 24-4 30-40 36h70Z" fill="#060B26"/>
    <glow x="206" y="66" r="90" color="#5EEAD4" opacity=".6"/><g transform="translate(148 114) scale(1.45)">
    <glow x="38" y="-34" r="24" color="#5EEAD4"/>
    <path d="M-34 10l-22-16q6 18 0 34ZM-26-12l-6-14 12 6 2-12 10 10Z" fill="#5B4B9A"/>
    <circle cx="4" cy="14" r="28" fill="#2A0A24"/><linearGradient id="fill-2" x2="0" y2="1">
    <stop offset="0" stop-color="#7C6BC4"/><stop offset="1" stop-color="#352A6B"/></linearGradient>
    <path d="M34-4Q10-36-22-16-52 10-22 38 20 58 42 22 14 32 2 12Z" fill="url(#fill-2)"/>
    <path d="M10 8l5 10 2-13 6 11 2-15 6 11 2-16ZM12 23l5-8 2 11 6-11 2 11 7-13 1 12 6-14 1 12-14 4Z" fill="#FFF"/>
    <path d="M4-22Q12-58 38-36" stroke="#A99BE8" stroke-width="2.4"/>
    <circle cx="38" cy="-34" r="5.5" fill="#F0FDFA"/><circle cx="6" cy="-7" r="5" fill="#CFFAFE"/>
    <circle cx="7" cy="-7" r="2.4" fill="#111"/><path d="M-14 16l-14-6v16Z" fill="#9C8CE0"/></g>
    <g transform="translate(256 132) scale(-.42 .42)">
    <path d="M-50-14v28M-50 0h14M0-30v-14h12" stroke="#FDE68A" stroke-width="6"/>
    <rect x="-16" y="-36" width="30" height="20" rx="7" fill="#F59E0B"/><linearGradient id="fill-3" x2="0" y2="1">
    <stop offset="0" stop-color="#FDE047"/><stop offset="1" stop-color="#F59E0B"/></linearGradient>
    <ellipse cx="4" rx="46" ry="27" fill="url(#fill-3)"/><linearGradient id="fill-4" x2="0" y2="1">
    <stop offset="0" stop-color="#BAE6FD"/><stop offset="1" stop-color="#0284C7"/></linearGradient>
    <circle cx="22" r="15" fill="url(#fill-4)" stroke="#FFF" stroke-width="4"/>
    <circle cx="-14" r="7" fill="#075985"/><path d="M-22 36h52" stroke="#B45309" stroke-width="5"/></g></g>
