title: From a hand to quarks
order: 10
kind: expedition
group: Expeditions
blurb: Shrink through 17 powers of ten
about: >-
  Shrink from the size of your hand to the smallest things ever probed. Scroll down, and tap
  whatever you meet. Each thing appears when you reach its size. From millimetres on, each unit
  (µm, nm, pm, fm, am) is a thousandth of the one before. Things smaller than a wave of light have
  no colour or sharp edge, so those pictures are models. The scale stretches where discoveries
  crowd together.
lessons: [cell-organelles, dna-base-pairing-and-replication, nuclear-model-of-the-atom]
cover:
  background: ['#1A0F48', '#8A2F6A']
  svg: |
    <g fill="none"><stars x="160" y="120" r="200" count="90" color="#F0ABFC"/>
    <icon name="raised-hand-medium" x="104" y="136" r="62"/><path d="M108 152L172 56 212 166Z" fill="#FFFFFF33"/>
    <circle cx="206" cy="106" r="60" fill="#140B33" stroke="#E0E7FF" stroke-width="4"/>
    <g transform="translate(206 106) scale(1)">
    <circle r="50" fill="#FB718533" stroke="#FDA4AF" stroke-width="1.5"/>
    <path d="M0-26L23 14H-23Z" stroke="#FDE68A" stroke-width="4" stroke-dasharray="1 6"/>
    <glow x="0" y="-26" r="28" color="#f53d3d"/><sphere x="0" y="-26" r="12" color="#f65a5a"/>
    <glow x="22.52" y="13" r="28" color="#3df53d"/><sphere x="22.52" y="13" r="12" color="#5af65a"/>
    <glow x="-22.52" y="13" r="28" color="#3d3df5"/><sphere x="-22.52" y="13" r="12" color="#5a5af6"/></g></g>
