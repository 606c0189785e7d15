alt: A bronze ball on a wooden ramp, a water clock, and a graph of distance against time. Drag to adjust, and tap to run.
prediction:
  prompt: Padua, about 1604. A ball starts from rest at the top of a ramp. If you let it roll for twice as long, how far does it get?
  answer: Four times as far
  wrong:
    Twice as far: That would need a steady speed, but the ball keeps gaining speed.
    Three times as far: It covers three times as much in the second half alone, which makes four in all.
method: Keep one slope, and roll the ball for three different times. Try halving the time.
action: Release
sliders:
  time: { label: Rolling time, min: 0.4, max: 2, step: 0.2, value: 2, unit: s }
  slope: { label: Slope, min: 10, max: 30, step: 1, value: 25, unit: ° }
readouts:
  Time: '{fixed(time, 1)} s'
  Slope: '{slope}°'
  Distance: '{fixed(distance, 2)} m'
  ÷ time²: '{fixed(distance / time^2, 2)}'
conclusion:
  prompt: On one slope, which rule fits your measurements?
  answer: Distance grows with time squared
  wrong:
    Distance grows in step with time: Then the graph would be straight. Yours curves upwards.
    Distance doubles every second: Look at the last column. On one slope it never changes.
explanation: >-
  A fall is too quick to time with running water, so Galileo slowed it down on a ramp. The ball gains
  the same amount of speed every second. The gaps between its positions therefore grow as 1, 3, 5, 7,
  and add up to 1, 4, 9, 16. A steeper slope changes the numbers but not the rule.
overlay: |
  <path d="M28 14h48l-7 32H35z" fill="#B8733D"/><path d="M28 14h16l2 32H35z" fill="#D6955A"/>
  <ellipse cx="52" cy="14" rx="24" ry="4" fill="#66C2FF" stroke="#E8B27C" stroke-width="2"/><path d="M52 46v5" stroke="#E8B27C" stroke-width="5"/>
  <path d="M43 64v39a9 9 0 0 0 18 0V64" fill="#fff" fill-opacity=".08" stroke="#D5E6FF" stroke-width="1.5"/><path d="M56 75h5m-5 7h5m-5 7h5m-5 7h5" stroke="#D5E6FF"/>
  <path d="M205 24v116h138M270 140v4M335 140v4" fill="none" stroke="#808CAD"/>
  <g font-family="Inter_600SemiBold" fill="#C3CAE0"><text x="66" y="90">Water clock</text><text x="212" y="32">Distance</text><text x="343" y="160" text-anchor="end">Time</text></g>
