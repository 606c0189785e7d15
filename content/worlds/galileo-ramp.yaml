title: Galileo's ramp
order: 12
kind: experiment
group: Experiments
blurb: Slow down a fall and time it
about: >-
  Galileo timed a bronze ball in a wooden groove by weighing the water that ran from a vessel as it
  rolled. Make a prediction, then take your own measurements. Drag sideways to set the time and upwards
  to tilt the ramp, and tap to release the ball. The simulation rolls a solid ball without slipping or
  air resistance, on a steeper ramp than his.
lessons: [acceleration, free-fall, quadratic-graphs-and-vertex]
cover:
  background: ['#2A1740', '#B4532A']
  svg: |
    <glow x="230" y="120" r="170" color="#FFB85C" opacity=".7"/>
    <path d="M30 200V70a35 35 0 0 1 70 0v130m25 0V70a35 35 0 0 1 70 0v130m25 0V70a35 35 0 0 1 70 0v130" fill="#FFE2B8" opacity=".1"/>
    <path d="M0 200h320v40H0z" fill="#2B140F"/><path d="M20 82 310 200H20z" fill="#4A2416"/><path d="M60 100v100m70-72v72m70-42v42" stroke="#2B140F" stroke-width="8"/>
    <path d="M14 80 310 198" stroke="#E0A060" stroke-width="10"/>
    <sphere x="58" y="74" r="17" color="#FFCC47" opacity=".25"/><sphere x="88" y="86" r="17" color="#FFCC47" opacity=".4"/><sphere x="140" y="107" r="17" color="#FFCC47" opacity=".6"/>
    <glow x="216" y="137" r="50" color="#FFF0BF"/><sphere x="216" y="137" r="17" color="#FFCC47"/>
