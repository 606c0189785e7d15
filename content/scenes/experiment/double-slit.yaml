alt: A light source below a barrier with two slits. Waves spread from both slits, and single photons build up stripes on a screen. Drag to adjust, and tap to run.
prediction:
  prompt: Light so dim that it travels one photon at a time shines on two narrow slits. Each photon leaves one dot on the screen. What do 2,000 dots form?
  answer: Many evenly spaced stripes
  wrong:
    Two stripes, one for each slit: Tiny bullets would do that. Light spreads from both slits and overlaps.
    One smooth, wide patch: One slit alone gives that. With two, some places get no light at all.
method: Keep one colour, and fire photons with three different gaps between the slits. Then try another colour.
action: Fire
sliders:
  gap: { label: Gap between the slits, min: 0.15, max: 0.4, step: 0.01, value: 0.2, unit: mm }
  wavelength: { label: Colour, min: 420, max: 680, step: 10, value: 490, unit: nm }
readouts:
  Gap: '{fixed(gap, 2)} mm'
  Colour: '{wavelength} nm'
  Spacing: '{fixed(spacing, 2)} mm'
conclusion:
  prompt: With one colour, what happens when you double the gap between the slits?
  answer: The stripe spacing halves
  wrong:
    The stripe spacing doubles: Compare your widest gap with your narrowest.
    The stripe spacing stays put: Compare two runs that used the same colour.
explanation: >-
  Each photon lands at one spot, but waves through both slits set the odds. Where crest meets crest,
  many arrive. Where crest meets trough, none do. The spacing is the wavelength times the screen
  distance, here one metre, divided by the gap. Thomas Young used stripes like these to argue for light
  waves in the early 1800s.
overlay: |
  <rect x="16" y="25" width="328" height="75" rx="5" fill="none" stroke="#808CAD" stroke-width="1.5"/>
  <rect x="167" y="334" width="26" height="22" rx="5" fill="#59648A"/><rect x="173" y="329" width="14" height="7" rx="2" fill="#DDE3F5"/>
  <g font-family="Inter_600SemiBold" fill="#C3CAE0"><text x="18" y="17">Screen</text><text x="18" y="313">Two slits</text><text x="203" y="350">Light source</text></g>
