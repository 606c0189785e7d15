title: Space journey
order: 1
kind: journey
group: Space
blurb: From one metre to everything
about: >-
  Slide, drag or pinch to zoom through 27 powers of ten. The objects are illustrations at their true
  relative sizes, set side by side so that you can compare them. The sizes of nebulae and galaxies are
  rough, as they have no sharp edge. The black hole close-up is computed: each pixel follows a ray of
  light around a non-spinning black hole. That is why you see the far side of the disc bent over the
  top, and why the side rushing towards you is brighter.
lessons: [solar-system-scale-and-au, light-years-and-lookback-time, schwarzschild-radius, gravitational-lensing]
cover:
  background: ['#070A1C', '#2B1245']
  svg: |
    <stars x="160" y="120" r="200" count="260" opacity=".8"/>
    <glow x="160" y="112" r="160" color="#EA580C" opacity=".7"/><radialGradient id="lensed">
    <stop offset=".56" stop-color="#000"/><stop offset=".575" stop-color="#FFF7E0"/>
    <stop offset=".6" stop-color="#5A1A05"/><stop offset=".65" stop-color="#FFF1CF"/>
    <stop offset=".78" stop-color="#FB923C" stop-opacity=".9"/>
    <stop offset="1" stop-color="#C2410C" stop-opacity="0"/></radialGradient>
    <radialGradient id="disc" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="145">
    <stop offset=".3" stop-color="#FFF7E0" stop-opacity="0"/><stop offset=".36" stop-color="#FFF7E0"/>
    <stop offset=".6" stop-color="#FDA94F"/><stop offset="1" stop-color="#C2410C" stop-opacity="0"/>
    </radialGradient><g transform="translate(160 112) rotate(-12)">
    <circle r="145" fill="url(#disc)" transform="scale(1 .15)"/><circle r="72" fill="url(#lensed)"/>
    <path d="M-145-2A145 145 0 0 0 145-2Z" fill="url(#disc)" transform="scale(1 .15)"/>
    <glow x="-58" r="46" color="#FFF7E0"/></g>
