title: Newton's prism
order: 14
kind: experiment
group: Experiments
blurb: Take a sunbeam apart
about: >-
  Does a prism make colours, or only sort them? Isaac Newton settled it with a second prism. Drag
  sideways to move the slit and upwards to turn the prisms, and tap to open the slit. Every ray is
  traced with the law of refraction through dense flint glass. The second prism moves so that the light
  always meets it at the same angle as the first.
lessons: [dispersion-and-rainbows, refraction, electromagnetic-spectrum]
cover:
  background: ['#0B1026', '#33206B']
  svg: |
    <glow x="150" y="115" r="130" color="#7C8CF8" opacity=".6"/><filter id="soft"><feGaussianBlur stdDeviation="7"/></filter>
    <g id="fan"><path d="M172 104 330 108v18z" fill="#FF4D4D"/><path d="M172 104 330 125v18z" fill="#FF9F2E"/><path d="M172 104 330 142v18z" fill="#FFE94D"/><path d="M172 104 330 159v18z" fill="#4DE07A"/><path d="M172 104 330 176v18z" fill="#3DA5FF"/><path d="M172 104 330 193v18z" fill="#9A5CFF"/><path d="M-10 160 122 106" stroke="#fff" stroke-width="4"/></g>
    <use href="#fan" filter="url(#soft)"/><path d="M146 56 204 168 224 152 168 48z" fill="#9CC8FF" opacity=".2"/>
    <path d="M146 56 204 168H88z" fill="#BFE3FF" fill-opacity=".25" stroke="#E6F3FF" stroke-width="2"/><path d="M121 106 169 100l4 9z" fill="#fff" opacity=".8"/><glow x="121" y="106" r="22"/>
