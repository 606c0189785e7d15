title: Up through the air
order: 9
kind: expedition
group: Expeditions
blurb: From sea level into space
about: >-
  Rise from the beach to the edge of the air. Scroll upwards, and tap whatever you meet. The
  read-outs follow the US Standard Atmosphere, an average for middle latitudes, and oxygen is
  compared with a breath at sea level. High up, the gas is very hot but far too thin to warm you.
  The scale stretches where discoveries crowd together.
lessons: [altitude-pressure-and-temperature, cloud-formation-and-types, rayleigh-scattering]
cover:
  background: ['#0A0C30', '#3AA0EE']
  svg: |
    <g fill="none"><stars x="160" y="0" r="180" count="160"/>
    <glow x="200" y="50" r="170" flatten=".2" rotate="-10" color="#34D399"/>
    <icon name="satellite" x="246" y="62" r="22"/><icon name="airplane" x="74" y="136" r="22"/>
    <linearGradient id="fill-1" x2="0" y2="1"><stop offset="0" stop-color="#FFFFFF"/>
    <stop offset="1" stop-color="#BFDFFA"/></linearGradient><circle cx="0" cy="236" r="38" fill="url(#fill-1)"/>
    <circle cx="46" cy="227" r="38" fill="url(#fill-1)"/><circle cx="92" cy="218" r="38" fill="url(#fill-1)"/>
    <circle cx="138" cy="236" r="38" fill="url(#fill-1)"/><circle cx="184" cy="227" r="38" fill="url(#fill-1)"/>
    <circle cx="230" cy="218" r="38" fill="url(#fill-1)"/><circle cx="276" cy="236" r="38" fill="url(#fill-1)"/>
    <circle cx="322" cy="227" r="38" fill="url(#fill-1)"/><g transform="translate(160 114) scale(1.3)">
    <path d="M-10 30l3 14M10 30L7 44" stroke="#78350F" stroke-width="1.5"/>
    <path transform="scale(1,1)" d="M-10 30C-64-14-38-54 0-54S64-14 10 30Z" fill="#EF4444"/>
    <path transform="scale(0.64,1)" d="M-10 30C-64-14-38-54 0-54S64-14 10 30Z" fill="#FDE047"/>
    <path transform="scale(0.28,1)" d="M-10 30C-64-14-38-54 0-54S64-14 10 30Z" fill="#EF4444"/>
    <rect x="-9" y="42" width="18" height="13" rx="3" fill="#92400E"/></g></g>
