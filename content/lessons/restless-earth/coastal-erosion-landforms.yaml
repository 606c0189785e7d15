takeaway: Waves attack a coast's weakest rock first, carving bays and then turning cracks in the headlands into caves, arches and stacks.
keywords: [coast, cliff, erosion, waves, cave, arch, stack, headland, bay, beach]
steps:
  london-bridge:
    title: London Bridge falls down
    icon: helicopter
    text: In January 1990, two visitors strolled across a natural rock bridge on Australia's south coast, known as London Bridge. Minutes later it crashed into the sea behind them, and they had to be rescued by helicopter. They had seen one step in a sequence that rocky coasts repeat all over the world.
  bays:
    text: Storm waves hurl pebbles at a cliff and ram air into its cracks. Weak rock such as clay gives way quickly and becomes a **bay**. Strong rock is left sticking out as a **headland**. Start with a straight coast and let the sea work.
    figure:
      alt: A coast seen from above, with alternating bands of limestone and clay. In 1,000 years the clay retreats 200 m and the limestone 20 m, making bays between headlands.
      caption: Example rates. Real bays slow down as they become sheltered.
      drawing:
        height: 190
        sliders:
          years: { label: Years, min: 0, max: 2000, step: 100, value: 300 }
        readouts: { Clay lost: '{0.2*years} m', Limestone lost: '{0.02*years} m' }
        svg: |
          <rect x=5 y=4 w=310 h=182 fill=blue-soft/><repeat n=7><path d="M{18+i*43} 18q6 -7 12 0t12 0" color=blue sw=1.5/></repeat>
          <repeat n=2><g transform="translate({67+i*124} 0)"><path d="M0 {40+years*0.02}C6 {40+years*0.047} 56 {40+years*0.047} 62 {40+years*0.02}V186H0Z" fill=brown-mid/><path d="M0 {40+years*0.02}C6 {40+years*0.047} 56 {40+years*0.047} 62 {40+years*0.02}" fill=none stroke=yellow-mid sw={0.1+years/300}/><text x=31 y=164 fill=black>Clay</text></g></repeat>
          <repeat n=3><rect x={5+i*124} y={40+years*0.004} w=62 h=100 rx={years/80} fill=grey-mid/><rect x={5+i*124} y=110 w=62 h=76 fill=grey-mid/><text x={36+i*124} y=164 fill=black>Lime-<br/>stone</text></repeat>
  headland-length:
    estimate: This coast began as a straight line. After 1,500 years, how far do the headlands stick out beyond the backs of the bays?
    figure: bays
    answer: 270
    unit: m
    tolerance: 0.05
    hint: Both rocks have retreated. You need the difference.
    why: The clay has lost 300 m and the limestone 30 m, leaving 270 m. A headland never grew outwards. It is just losing more slowly.
  sequence:
    text: Sticking out has a price. Waves bend towards a headland and strike it from both sides. They can reach only its foot, so they tunnel in wherever there is a crack. Rain and gravity deal with the rock left above.
    figure:
      alt: A headland from the side. A crack at its foot widens into a cave, which breaks through as an arch. The roof falls to leave a pillar, the stack, which is worn down to a stump.
      drawing:
        height: 170
        sliders:
          stage: { label: Stage, stages: [Crack, Cave, Arch, Stack, Stump], value: 2 }
        svg: |
          <rect x=0 y=0 w=320 h=170 fill=#dceefa/><rect x=0 y=104 w=320 h=66 fill=#4a93cf/>
          <g fill=#d2b183>
            <path d="M0 30L150 36L244 44L254 80L250 116L258 140H0Z" if="stage < 2"/>
            <path d="M0 30L150 36L244 44L254 80L250 116L258 140H208Q210 68 176 66Q142 68 140 140H0Z" if="stage == 2"/>
            <path d="M0 30L138 36L146 74L136 116L140 140H0ZM158 140l8 -12l12 4l4 8ZM184 140l6 -8l10 8Z" if="stage > 2"/>
            <path d="M212 42L242 44L252 80L244 120L252 140H210L216 120L206 80Z" if="stage == 3"/><path d="M210 140L216 122L240 119L250 140Z" if="stage == 4"/>
          </g>
          <path d="M0 60L128 64M0 86L124 89M0 112L122 114" stroke=black sw=1 opacity=0.15/>
          <path d="M0 30L138 36" stroke=#5c9c4a sw=6/><path d="M138 36L242 44" stroke=#5c9c4a sw=6 if="stage < 3"/><path d="M214 42L240 44" stroke=#5c9c4a sw=6 if="stage == 3"/>
          <path d="M176 140l-4 -22l6 -16l-5 -20l3 -14" fill=none stroke=#4a3826 sw=2.5 if="stage < 2"/><path d="M154 140Q156 98 176 94Q196 98 198 140Z" fill=#4a3826 if="stage == 1"/>
          <repeat n=10><path d="M{i*28} 141q7 -6 14 0t14 0" fill=none stroke=white sw=3/></repeat>
  postcards:
    timeline: You find four undated pictures of the tip of one headland. Put them in order.
    answer:
      A dark hollow at the foot of the cliff: "1790"
      A boat sailing through a hole in the cliff: "1870"
      Birds nesting on a lone pillar: "1950"
      A low rock that vanishes at high tide: "2020"
    hint: The sea only ever takes rock away.
    why: The cave became an arch, the arch a stack and the stack a stump. The dates are an example. Hard rock can take thousands of years.
  grass:
    tap: A pillar of rock stands 100 m offshore. Its layers, and its flat top, line up exactly with those of the cliff. What does that show?
    answer: The land once reached at least that far
    wrong:
      The pillar was pushed up from the sea bed: Its layers would be most unlikely to stop level with the cliff's.
      Waves piled it up out of sand and pebbles: Waves build low, loose beaches, not towers of solid rock.
      It broke off the cliff and drifted out to sea: It is still rooted in the rock beneath. What lay between has gone.
    hint: Imagine continuing each layer across the gap.
    why: A stack is a leftover. It marks where the coast used to be, and shows how much has been removed.
  sand-supply:
    text: The lost rock is not wasted. It is ground into sand and pebbles, which waves carry along the shore to build beaches. A wide beach soaks up the force of storms and protects the land behind it. So one place's crumbling cliff is another place's defence.
    icon: beach-with-umbrella
  sea-wall:
    sort: A town builds a wall to protect its crumbling cliff. Order the effects.
    answer: [The town's cliff stops collapsing, Less sand drifts along the shore, The next village's beach grows thin, The next village's cliff erodes faster]
    ends: [First, Last]
    hint: Follow the sand.
    why: Stopping erosion in one place can starve the coast further along. Planners now sometimes choose to let a stretch of cliff retreat.
  setback:
    gap: The clay cliffs of Holderness in England retreat by about 2 m a year. A house meant to last 75 years should stand at least ___ m from the edge.
    answer: 150
    hint: Work out where the edge will be by then.
    why: 2 × 75 = 150 m, with no margin for bad luck. About thirty villages on that coast have been lost since Roman times.
