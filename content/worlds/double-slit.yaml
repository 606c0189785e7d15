title: The double slit
order: 15
kind: experiment
group: Experiments
blurb: Watch single photons make stripes
about: >-
  Light arrives in lumps but travels like a wave. Drag sideways to move the slits and upwards to change
  the colour, and tap to fire. Each dot is drawn at random with the odds that quantum physics gives, and
  the stripe spacing is measured from the dots themselves. The screen is 24 mm wide and one metre away.
  The waves are drawn much larger than life.
lessons: [wave-interference, double-slit-probability-amplitudes, de-broglie-wavelength]
cover:
  background: ['#04121F', '#0B4A5C']
  svg: |
    <radialGradient id="left" gradientUnits="userSpaceOnUse" cx="136" cy="176" r="11" spreadMethod="repeat"><stop stop-color="#4DF0E0" stop-opacity="0"/><stop offset=".5" stop-color="#4DF0E0" stop-opacity=".8"/><stop offset="1" stop-color="#4DF0E0" stop-opacity="0"/></radialGradient>
    <radialGradient id="right" gradientUnits="userSpaceOnUse" cx="184" cy="176" r="11" spreadMethod="repeat"><stop stop-color="#04122F"/><stop offset=".5" stop-color="#04122F" stop-opacity="0"/><stop offset="1" stop-color="#04122F"/></radialGradient>
    <radialGradient id="fade" cy=".9" r=".9"><stop offset=".3" stop-color="#04122F" stop-opacity="0"/><stop offset="1" stop-color="#04122F" stop-opacity=".85"/></radialGradient>
    <path d="M0 0h320v176H0z" fill="url(#left)"/><path d="M0 0h320v176H0z" fill="url(#right)"/><path d="M0 0h320v176H0z" fill="url(#fade)"/>
    <path d="M0 178h129m14 0h34m14 0h129" stroke="#C3CAE0" stroke-width="6"/><glow x="136" y="176" r="26" color="#D6FFFA"/><glow x="184" y="176" r="26" color="#D6FFFA"/><glow x="160" y="240" r="70" color="#4DF0E0"/>
