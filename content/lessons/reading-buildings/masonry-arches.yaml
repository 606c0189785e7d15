takeaway: An arch turns weight into a squeeze between its stones, but it pushes outwards at its feet, and the flatter it is the harder it pushes.
keywords: [arch, keystone, thrust, bridge, aqueduct, Roman, abutment, stone, voussoir]
steps:
  no-glue:
    title: No mortar at all
    icon: rock
    text: Most of the Roman aqueduct at Segovia in Spain has stood for some 1,900 years with nothing between its granite blocks. What stops the stones over each opening from dropping out?
    reveal: Each is a **wedge**, too wide at the top to slip between its neighbours. Trying to fall only jams it tighter.
  build-it:
    text: Every stone in an arch is squeezed, and squeezing is what stone does best. So small blocks can cross a gap that would snap one long lintel. The catch is that half an arch cannot stand. Step through the building of one.
    figure:
      alt: Two piers are built, then a curved timber frame between them. Wedges are laid up both sides, a keystone closes the top, and the frame is removed. Forces then run round the ring into the piers.
      drawing:
        height: 196
        sliders:
          stage: { label: Stage, stages: [Piers, Timber frame, Wedges, Keystone, Frame removed], value: 2 }
        svg: |
          <rect y=186 w=320 h=8 fill=grey-mid/>
          <repeat n=6><rect x={i < 3 ? 30 : 240} y={126 + (i%3)*20} w=50 h=20 fill=#C9A468 stroke=#7F6537 sw=1/></repeat>
          <g transform="translate(160 126)">
            <path if="stage > 0 and stage < 4" d="M-76 0 A76 76 0 0 1 76 0 H-76 M0 0 V-76 M0 0 L-54 -54 M0 0 L54 -54 M-66 0 V58 M66 0 V58" color=brown sw=6/>
            <repeat n=9><path if="stage > 2 or (stage == 2 and i != 4)" transform="rotate({i*20 - 80})" d="M-13.9 -78.8 L-19.4 -110.3 A112 112 0 0 1 19.4 -110.3 L13.9 -78.8 A80 80 0 0 0 -13.9 -78.8Z" fill="{i == 4 ? '#F0A04B' : '#E0BF85'}" stroke=#7F6537 sw=1/></repeat>
            <g if="stage == 4" color=#B3261E sw=3><arrow d="M-6 -104 Q-70 -96 -114 40"/><arrow d="M6 -104 Q70 -96 114 40"/></g>
          </g>
  bridge-diary:
    timeline: Masons are building a stone bridge over one summer. Put their diary in order.
    answer:
      Build a solid support on each bank: April
      Set a curved timber frame between the supports: May
      Lay wedges up both sides at once: June
      Fit the keystone: July
      Lower the frame: August
    hint: The stones need something to lie on until the ring is complete.
    why: The keystone is special only because it comes last. Once the ring is closed, every wedge is equally necessary.
  thrust:
    title: An arch never stops pushing
    text: Stand on ice with your legs wide apart, and your feet slide outwards. An arch's feet try to do the same. That sideways push is **thrust**, and heavy supports called **abutments** must resist it. Flatten this bridge and watch the thrust.
    figure:
      alt: A 40-tonne bridge spans 8 metres. Each foot always presses down with 20 tonnes. The outward push is 10 tonnes when the arch rises 4 metres, and 20 tonnes when it rises 2 metres.
      caption: A 40-tonne bridge with its weight spread evenly over an 8 m span.
      drawing:
        height: 196
        sliders:
          rise: { label: Height of arch, min: 1, max: 4, step: 0.5, value: 4, unit: m }
        let: { thrust: 40/rise }
        readouts: { Down at each foot: 20 tonnes, Outwards: '{round(thrust)} tonnes' }
        svg: |
          <rect x=80 y=150 w=160 h=42 fill=blue-soft/><path d="M0 100 H80 L92 118 V192 H0Z M320 100 H240 L228 118 V192 H320Z" fill=grey-soft/>
          <text x=42 y=180>Abutment</text><text x=278 y=180>Abutment</text>
          <path d="M80 112 Q160 {112 - rise*40} 240 112" fill=none stroke=#7F6537 sw=22 stroke-linecap=butt/>
          <path d="M80 112 Q160 {112 - rise*40} 240 112" fill=none stroke=#E0BF85 sw=20 stroke-linecap=butt stroke-dasharray="16 1.5"/>
          <g color=blue sw=3.5><arrow from=78,120 to=78,156/><arrow from=242,120 to=242,156/></g>
          <g color=red sw=3.5><arrow from=78,120 to={78 - thrust*1.8},120/><arrow from=242,120 to={242 + thrust*1.8},120/></g>
  flatten-it:
    gap: Lower this arch from 4 m high to 1 m. Its outward thrust becomes ___ times as great.
    figure: thrust
    answer: 4
    accept: [four]
    hint: Compare the outward push at the two ends of the slider.
    why: The thrust grows from 10 to 40 tonnes, although the bridge weighs the same. Halving the height doubles the push.
  low-bridge:
    estimate: A bridge arch 6 m high pushes outwards with 90 tonnes. It is redesigned to be 2 m high, with the same span and weight. What is the new thrust?
    answer: 270
    unit: tonnes
    tolerance: 0.05
    hint: Thrust grows by the same factor as the height shrinks.
    why: A third of the height means three times the thrust, or 270 tonnes. A low arch gives an easier road, as on China's 1,400-year-old Anji Bridge, but needs unyielding banks.
  in-a-row:
    text: Then how can an aqueduct stand on such slim piers? Each pier is pushed from the left by one arch and from the right by the next. The two thrusts **cancel**, leaving only weight.
    figure:
      alt: A row of four arches on slim piers, between two hillsides. At each inner pier, two equal arrows push towards each other.
      drawing:
        height: 146
        svg: |
          <rect x=4 y=14 w=312 h=122 fill=#E0BF85/><rect x=4 y=8 w=312 h=12 fill=#C9A468/>
          <repeat n=4><path d="M{33 + i*68} 137 V72 a25 25 0 0 1 50 0 V137Z" fill=card/><path d="M{29 + i*68} 72 a29 29 0 0 1 58 0" fill=none stroke=#B8965E sw=8 stroke-linecap=butt stroke-dasharray="9 1.2"/></repeat>
          <path d="M0 40 Q24 70 32 136 H288 Q296 70 320 40 V144 H0Z" fill=green-mid/>
          <repeat n=3><g color=#B3261E sw=3><arrow from={68 + i*68},34 to={90 + i*68},62/><arrow from={116 + i*68},34 to={94 + i*68},62/></g><arrow from={92 + i*68},76 to={92 + i*68},122 color=#1D4FB8 sw=3/></repeat>
  lose-an-arch:
    tap: A flood destroys one arch in the middle of a long bridge with slim piers. What are the piers on each side of the gap likely to do?
    answer: Topple in towards the gap
    wrong:
      Topple away from the gap: The arch that pushed them that way is the one that has gone.
      Stand more firmly: They carry less weight, but the thrusts on them no longer balance.
      Sink straight down: Their load has fallen. The new problem is sideways.
    hint: Each of those piers still has one arch pushing on it. Which way?
    why: The surviving arches shove the piers into the empty space. Then those arches fall too, and the collapse can run along the whole bridge.
  rank-abutments:
    sort: These arches have the same span and carry the same weight. Order them by how strong their abutments must be.
    answer: [A tall pointed arch, A half circle, A shallow curve, An almost flat arch]
    ends: [Least thrust, Most thrust]
    hint: Compare how high each rises above its feet.
    why: The taller the arch, the more steeply its push heads for the ground. Pointed arches let medieval builders use thinner supports.
