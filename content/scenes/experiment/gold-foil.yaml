alt: A beam of alpha particles hits gold foil inside a ring-shaped screen. A close-up shows paths bending near the centre of one atom. Drag to adjust, and tap to run.
prediction:
  prompt: Manchester, 1909. Atoms are thought to be soft balls of spread-out charge. You fire fast, heavy alpha particles at very thin gold foil. What happens?
  answer: Nearly all pass, but a few bounce back
  wrong:
    Every one passes almost straight through: The physicists of the day expected that too. The rare rebounds astonished them.
    Most bounce back off the solid gold: Gold feels solid, but almost all of each atom is open to an alpha particle.
method: Fire a million particles, and count those that reach the orange part of the screen. Try three different angles.
action: Fire
sliders:
  threshold: { label: Count turns of more than, min: 30, max: 150, step: 10, value: 40, unit: ° }
  energy: { label: Particle energy, min: 4, max: 8, step: 0.5, value: 5, unit: MeV }
readouts:
  Turned over: '{threshold}°'
  Energy: '{energy} MeV'
  Per million: '{count}'
conclusion:
  prompt: What must be inside a gold atom?
  answer: A tiny, heavy, charged centre
  wrong:
    Charge spread evenly throughout: Spread-out charge pushes far too gently to turn any particle round.
    A hard ball that fills the atom: Then most would rebound, not a tiny fraction.
explanation: >-
  Only a strong push from something heavy can turn an alpha particle round, and it happens so rarely
  that the target must be tiny. Hans Geiger and Ernest Marsden counted the flashes by eye. In 1911
  Ernest Rutherford explained them with the nucleus, which is over 10,000 times narrower than its atom.
overlay: |
  <rect x="4" y="124" width="36" height="28" rx="5" fill="#59648A"/><circle cx="22" cy="138" r="10" fill="#FFCC47"/><path d="M22 138h-8l4-7zM22 138h8l-4-7zM22 138l4 7h-8z" fill="#10131F"/>
  <path d="M157 112l6-5v57l-6 5z" fill="#FFD666" stroke="#FFF0BF"/>
  <circle cx="286" cy="288" r="65" fill="#66C2FF" fill-opacity=".05" stroke="#808CAD" stroke-width="1.5"/>
  <g font-family="Inter_600SemiBold" fill="#C3CAE0"><text x="148" y="190" text-anchor="end">Gold foil</text><text x="268" y="40">Screen</text><text x="218" y="326" text-anchor="end">Centre of one atom</text></g>
