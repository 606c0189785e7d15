takeaway: Uniform expansion makes every galaxy recede from every other at a speed proportional to distance, with no centre.
keywords: [Hubble's law, Lemaître, expanding universe, Hubble constant, galaxies, age of the universe, Big Bang, recession]
steps:
  fleeing:
    title: Is it something about us?
    text: In the late 1920s, Georges Lemaître and Edwin Hubble each combined galaxies' distances with speeds measured by Vesto Slipher. In every direction, galaxies are receding, and twice as far means twice as fast. It looks as though we are at the centre of an explosion.
    formula: v = H_0\, d
    symbols: { d: "distance in megaparsecs (1 Mpc is 3.26 million light-years)", H₀: "the Hubble constant, about 70 km/s per Mpc" }
    spoken: v equals H nought times d
    figure:
      alt: Recession speed rises in a straight line with distance, reaching about 14,000 kilometres per second at 200 megaparsecs.
      caption: Example galaxies with the modern slope.
      scatter:
        height: 190
        x: [0, 200, Distance (Mpc)]
        y: Speed (km/s)
        trend: true
        points: [[17, 1100], [38, 3000], [55, 3600], [72, 5300], [100, 6900], [124, 8300], [150, 10900], [171, 11700], [195, 13800]]
  distance:
    estimate: A galaxy recedes at 21,000 km/s. With H₀ = 70 km/s per Mpc, how far away is it?
    answer: 300
    unit: Mpc
    tolerance: 0.03
    hint: Each megaparsec adds the same amount of speed.
    why: 21,000 ÷ 70 = 300 Mpc, or about a billion light-years.
  any-centre:
    text: Take a pattern of galaxies and enlarge all of it by 20%. The rings show where they were, and the dots where they are now. The two pictures are lined up on your home galaxy. Choose a different home.
    figure:
      alt: A field of galaxies before and after a uniform expansion, with a line for each one's movement. A slider chooses which galaxy is held fixed. Whichever is chosen, the lines point straight away from it, and are longer for more distant galaxies.
      drawing:
        height: 210
        sliders:
          s: { label: Home galaxy, stages: [A, B, C], value: 0 }
        let: { homes: [17, 8, 26], names: [A, B, C], homeX: '46 + (homes[s]%7)*38', homeY: '37 + floor(homes[s]/7)*34' }
        svg: |
          <rect width=320 height=210 fill="#101833"/>
          <repeat n=35><g transform="translate({46+(i%7)*38} {37+floor(i/7)*34})"><circle r=3 fill=none stroke="#7C89BD" sw=1/><path d="M0 0l{0.2*(46+(i%7)*38-homeX)} {0.2*(37+floor(i/7)*34-homeY)}" stroke="#FFB36B" sw=1.5/><circle cx={0.2*(46+(i%7)*38-homeX)} cy={0.2*(37+floor(i/7)*34-homeY)} r=3.2 fill="#FFE9B8"/></g></repeat>
          <circle cx={homeX} cy={homeY} r=11 fill="#6CB4FF"/><text x={homeX} y={homeY} color=black bold>{names[s]}</text>
  their-view:
    tap: Astronomers in a galaxy 100 Mpc from ours measure the motions of the galaxies around them. What do they find?
    figure: any-centre
    answer: The same law, centred on themselves
    wrong:
      Everything streaming away from the Milky Way alone: They see us recede like any other galaxy at that distance.
      Galaxies on our side approaching them: All separations grow, so no distant galaxy approaches.
    hint: Move the slider, and see where the lines radiate from.
    why: Speed proportional to distance is the one pattern that looks the same from everywhere. The expansion has no centre.
  scale:
    text: Write every distance as a fixed number χ times one growing **scale factor**, a(t). Differentiate, and the law drops out. H is the fractional rate of growth, about 7% per billion years now. It applies between unbound galaxies. Atoms, planets and galaxies themselves do not expand.
    formula:
      - d &= a(t)\,\chi
      - v &= \dot a\,\chi = \frac{\dot a}{a}\,d
      - H &\equiv \dot a / a
    spoken: d equals a times chi, so v equals a dot over a, times d, and H is defined as a dot over a
  peculiar:
    sort: Galaxies also have local motions, which add to the expansion of 70 km/s per Mpc. Order these by their total velocity away from us.
    answer: ["1 Mpc, drifting towards us at 180 km/s", "10 Mpc, drifting towards us at 400 km/s", "4 Mpc, drifting away at 200 km/s", "100 Mpc, drifting towards us at 500 km/s"]
    ends: [Approaching, Receding fastest]
    hint: Work out H₀d, then add or subtract the drift.
    why: The totals are −110, 300, 480 and 6,500 km/s. Nearby, local motion can win, as it does for Andromeda.
  rewind:
    text: Run the film backwards at constant speed. Each galaxy needs a time d/v to reach us, and that is 1/H₀ for **all** of them. Everything was together at one moment. For H₀ = 70, this **Hubble time** is 14 billion years, close to the true age.
  too-young:
    gap: A Hubble constant of 70 gives a Hubble time of 14 billion years. Hubble's own value was near 490, which gives ___ billion years.
    answer: 2
    accept: [two]
    hint: The time is inversely proportional to the constant.
    why: That soon proved to be less than the age of Earth's rocks. His distances were about seven times too small.
  tension:
    text: The exact value is still disputed. Distance ladders built on Cepheids give about 73, while a model fitted to the early universe predicts about 67. This course uses 70.
