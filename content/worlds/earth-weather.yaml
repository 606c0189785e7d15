title: Live Earth weather
order: 11
kind: weather
group: Expeditions
blurb: Spin the globe and see today's skies
about: >-
  Drag to spin the globe and tap a spot to read its weather. The line between day and night is where it
  lies right now. The readings come from a forecast model, sampled every 5° of latitude and longitude,
  so they show large weather systems and miss local showers. The fine texture of the clouds is
  decoration.
credit: Earth by day and by night from NASA's Blue Marble and Black Marble.
needsNetwork: true
lessons: [hadley-cells-and-climate-belts, coriolis-effect-and-trade-winds, cloud-formation-and-types, earth-rotation-day-and-night]
cover:
  background: ['#050B1E', '#0C3358']
  svg: |
    <stars x="160" y="120" r="200" count="260" opacity=".8"/><glow x="160" y="120" r="190" color="#38BDF8"/>
    <g transform="translate(160 120) scale(1.75)">
    <circle r="50.6" fill="none" stroke="#60A5FA" stroke-width="1.6" opacity=".45"/><sphere><earth/>
    <circle r="50" fill="#2B7BEA" opacity=".16"/>
    <noise r="110" count="9" seed="8" flatten=".5" rotate="-15" opacity=".5"/></sphere></g>
    <path d="M52 150Q110 186 190 160M70 172Q120 196 170 184M150 66Q220 52 268 92M190 82Q232 80 256 106" fill="none" stroke="#BAE6FD" stroke-width="2" stroke-dasharray="46 7 9 7" opacity=".85"/>
