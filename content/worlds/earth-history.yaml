title: Earth’s history
order: 7
kind: expedition
group: Expeditions
blurb: From molten rock to you
about: >-
  Climb through 4.54 billion years, with the oldest at the bottom as in layers of rock. Scroll
  upwards, and tap whatever you meet. Dates are rounded and change as new fossils are found. Oxygen
  and day length are estimates, and are very uncertain before the first animals. The Sun's power is
  relative to today's. The scale stretches where discoveries crowd together. In truth, nearly nine
  tenths of the story passed before the first trilobite.
credit: Silhouettes from game-icons.net (CC BY 3.0).
lessons: [history-of-life-in-deep-time, mass-extinction-and-radiation, hominin-evolution]
cover:
  background: ['#3A1430', '#D9772E']
  svg: |
    <g fill="none"><glow x="170" y="150" r="170" color="#FDE68A"/>
    <path d="M170 200l70-84h20l70 84ZM-20 200l60-60 70 60Z" fill="#5A2A35"/>
    <glow x="250" y="114" r="34" color="#FDE047"/><g transform="translate(240 58) scale(0.5)">
    <linearGradient id="fill-1" x2="0" y2="1"><stop offset="0" stop-color="#EF444400"/>
    <stop offset="1" stop-color="#FB923C"/></linearGradient><path d="M56-56L-2 42-42 2Z" fill="url(#fill-1)"/>
    <glow x="-20" y="20" r="40" color="#FDE047"/><sphere x="-20" y="20" r="24" color="#8A6A55">
    <noise r="26" count="6" color="#3B2418"/></sphere></g><linearGradient id="fill-2" x2="0" y2="1">
    <stop offset="0" stop-color="#2F4A1E"/><stop offset="1" stop-color="#14200E"/></linearGradient>
    <path d="M0 192Q160 166 320 196V240H0Z" fill="url(#fill-2)"/><icon name="sauropod" x="146" y="116" r="74"/>
    <icon name="palm-tree" x="44" y="160" r="36"/></g>
