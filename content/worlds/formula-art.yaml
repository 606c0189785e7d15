title: Formula art
order: 20
kind: formula-art
group: Patterns
blurb: Turn equations into pictures
about: >-
  Every picture here is drawn from the formula beneath it, and nothing else. Drag across the picture or
  move the sliders to change its numbers. A tiny change can give a completely different shape. The
  colours follow the order in which the points are drawn. When you find one that you like, share it as
  an image with its formula.
lessons: [trigonometric-ratios, pi-and-circumference, leaf-shape-and-arrangement, islamic-geometric-patterns]
cover:
  background: ['#0E0A2B', '#3D1257']
  svg: |
    <glow x="160" y="112" r="150" color="#D946EF" opacity=".5"/>
    <radialGradient id="ink" gradientUnits="userSpaceOnUse" cx="160" cy="112" r="90"><stop stop-color="#FFF0A8"/><stop offset=".55" stop-color="#FF7AB8"/><stop offset="1" stop-color="#7CC8FF"/></radialGradient>
    <g id="three"><ellipse id="loop" cx="160" cy="112" rx="90" ry="25" fill="url(#ink)" opacity=".26"/><use href="#loop" transform="rotate(60 160 112)"/><use href="#loop" transform="rotate(120 160 112)"/></g>
    <use href="#three" transform="rotate(20 160 112)"/><use href="#three" transform="rotate(40 160 112)"/>
