alt: The Earth under parallel sunbeams, with one upright stick at Syene, another further north, and a close-up of its shadow. Drag to adjust, and tap to run.
prediction:
  prompt: Egypt, about 240 BCE. At midsummer noon in Syene, an upright stick casts no shadow. What do sticks further north show at that moment?
  answer: Longer shadows the further you go
  wrong:
    No shadows either: That would hold on a flat Earth under a distant Sun. On a globe the sticks tilt away.
    Shadows that are all the same length: Each step north tilts the stick a little more, so the shadow keeps growing.
method: Carry a one-metre stick to three different distances north of Syene. Alexandria is at about 800 km.
action: Measure
sliders:
  baseline: { label: Distance north, min: 400, max: 4000, step: 50, value: 2400, unit: km }
readouts:
  Distance: '{baseline} km'
  Shadow: '{shadowMm} mm'
  Angle: '{fixed(angle, 1)}°'
  Each 1°: '{fixed(baseline / angle, 0)} km'
conclusion:
  prompt: A full circle is 360°. Using your last column, how far is it round the Earth?
  answer: About 40,000 km
  wrong:
    About 20,000 km: That is 180 degrees' worth, only from pole to pole.
    About 10,000 km: That is 90 degrees' worth, a quarter of the way.
explanation: >-
  Sunbeams arrive almost parallel, so the shadow's angle equals the angle between the two sticks at the
  Earth's centre. Eratosthenes found a fiftieth of a circle between Syene and Alexandria, and multiplied
  their distance by 50 to get 250,000 stadia. Nobody is sure how long his stadion was, but his method
  was sound.
overlay: |
  <rect x="254" y="16" width="104" height="106" rx="12" fill="none" stroke="#808CAD"/>
  <path d="M30 30v44m-4-6 4 6 4-6M66 30v30m-4-6 4 6 4-6M102 30v22m-4-6 4 6 4-6" fill="none" stroke="#FFCC47" stroke-width="1.5" opacity=".8"/>
  <g font-family="Inter_600SemiBold" fill="#C3CAE0"><text x="24" y="20" fill="#FFDD8A">Sunlight</text><text x="142" y="84" text-anchor="end" fill="#fff">Syene</text><text x="306" y="114" text-anchor="middle">Close-up</text></g>
