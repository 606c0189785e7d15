takeaway: To separate a mixture, use a difference between its parts, such as size for filtering or boiling point for distilling.
keywords: [filter, distillation, seawater, drinking water, desalination, evaporation, separate mixtures, solar still]
steps:
  castaway:
    title: A bucket of sandy seawater
    text: You are stranded on a beach with a pot, a fire and some coffee filters. You pour murky seawater through a filter, and it comes out perfectly clear. Can you drink it?
    reveal: No. It is **exactly as salty** as before. Clear does not mean pure.
    icon: desert-island
  filter:
    text: Filter paper is a tangle of fibres with tiny gaps. A grain of sand is a boulder beside those gaps, so it is caught. But dissolved salt has broken into particles about as small as water's own. **Wherever water fits through the paper, salt fits too.**
    figure:
      alt: A funnel with filter paper drips into a beaker. A close-up shows big sand grains stopped by the fibres, while tiny water and salt particles pass through the gaps.
      caption: The particles are really far smaller.
      drawing:
        height: 190
        svg: |
          <path d="M20 34 H104 L62 88Z" fill=blue-soft/><path d="M46 68 H78 L62 88Z" fill=brown-mid/>
          <path d="M8 20 L58 88 V116 M116 20 L66 88 V110" color=muted sw=2.5/><path d="M14 22 L62 87 L110 22" color=yellow sw=1.5 dashed/>
          <rect x=28 y=152 w=68 h=30 rx=4 fill=blue-soft/><path d="M27 108 V177 q0 6 6 6 H91 q6 0 6 -6 V108" color=muted sw=2.5/><path d="M62 124 q-8 14 0 15 q8 -1 0 -15Z" fill=blue-mid/>
          <circle cx=73 cy=73 r=9 sw=1.5/><path d="M80 67 L136 20 M80 79 L136 170" color=muted dashed sw=1/>
          <rect x=136 y=16 w=126 h=158 rx=8 fill=surface stroke=muted sw=1/>
          <repeat n=70><circle cx={142 + i%7*17.5 + noise(i)*9} cy={22 + floor(i/7)*15.4 + noise(i + 80)*8} r=2.4 fill="{i%4 == 2 ? 'purple' : 'blue-mid'}"/></repeat>
          <repeat n=4><rect x={138 + i*33} y=92 w=23 h=14 rx=7 fill=yellow-mid/></repeat>
          <path d="M150 84 L143 62 L158 44 L182 48 L190 72 L174 92 H158Z M212 88 L202 66 L216 46 L244 50 L253 74 L240 92Z" fill=brown-mid stroke=brown/>
          <g anchor=start><text x=268 y=66 color=brown bold>Sand</text><text x=268 y=99 color=yellow bold>Paper</text><text x=268 y=136 color=purple bold>Salt</text><text x=268 y=156 color=blue bold>Water</text></g>
  what-filters:
    tap: Which of these could a paper filter do?
    answer: Take tea leaves out of tea
    wrong:
      Take sugar out of tea: Dissolved sugar slips through with the water.
      Turn brown tea back into plain water: The colour is dissolved. Filter coffee comes out brown for the same reason.
    hint: Which one is still in solid pieces?
    why: A filter sorts by size. It stops solid bits and lets anything dissolved go through.
  still:
    title: Find another difference
    text: Water boils at 100 °C, while salt needs over 1,400 °C. So boil the seawater, and only water leaves as a gas. Lead that gas somewhere cold and it turns back into liquid. This is **distillation**.
    figure:
      alt: A flask of seawater over a flame sends steam down a cooled tube into a cup. As the cup fills, the level in the flask falls and its salt particles crowd together.
      drawing:
        height: 206
        sliders:
          collected: { label: Water boiled off, min: 0, max: 750, step: 50, value: 200, unit: g }
        let: { depth: 62*(1000 - collected)/1000 }
        readouts: { Left in the flask: '{1000 - collected} g', Its salt content: '{fixed(3500/(1000 - collected), 1)}%' }
        svg: |
          <path d="M52 44 V62 Q20 66 20 88 V150 q0 8 8 8 H100 q8 0 8 -8 V88 Q108 66 76 62 V44Z" fill=surface stroke=muted/>
          <path d="M128 38 L226 80" color=teal-mid sw=24/>
          <path d="M64 46 V28 Q64 12 82 18 L254 92 Q266 97 266 112" color=muted sw=10/><path d="M64 50 V28 Q64 12 82 18 L254 92 Q266 97 266 114" color=surface sw=6/>
          <path d="M50 38 h9 v12 h-7Z M78 38 h-9 v12 h7Z" fill=brown-mid/>
          <repeat n=4><circle cx={184 + i*20} cy={62 + i*8.6} r=2.2 fill=blue/></repeat>
          <icon name=fire x=64 y=180 size=38/>
          <text x=226 y=34 bold color=teal>Cold jacket</text><text x=116 y=142 anchor=start>Seawater</text><text x=266 y=196>Fresh water</text>
          <rect x=222 y={184 - collected*0.062} w=88 h={collected*0.062} fill=blue-soft/><path d="M222 122 V180 q0 4 4 4 H306 q4 0 4 -4 V122" color=muted/>
          <rect x=21 y={157 - depth} w=86 h={depth} rx=5 fill=blue-soft/>
          <repeat n=18><circle cx={27 + i*4.3} cy={154 - noise(i + 3)*(depth - 6)} r=2.2 fill=purple/></repeat>
  twice-as-salty:
    estimate: A flask holds 1,000 g of seawater that is 3.5% salt. How much water must boil off to leave it 7% salt?
    figure: still
    answer: 500
    unit: g
    tolerance: 0.05
    hint: None of the salt leaves. Watch what happens to its share.
    why: All 35 g of salt stays behind. Once it is spread through only half as much liquid, that liquid is twice as salty.
  sun-still:
    sort: A bowl of seawater sits in the sun under sagging plastic film, with an empty cup in its middle. Order the journey of the water.
    answer: [It is warmed in the bowl, It rises as an invisible gas, It forms drops on the cooler film, It runs to the lowest point of the film, It drips into the cup]
    ends: [First, Last]
    hint: The sun plays the part of the flame, and the film is the cold tube.
    why: Warm water turns to gas even without boiling. The same thing happens over every ocean, which is why rain is fresh.
  any-difference:
    icon: magnet
    text: Every separation works this way. Find **one thing that the parts do differently**, and use it. Boiling takes a lot of energy, so most modern plants that make fresh water from the sea use another difference. They force it against a special plastic that lets water through far more easily than salt.
  pick-the-tool:
    match: Match each job to the difference that you would use.
    answer:
      Steel cans from aluminium cans: Only one sticks to a magnet
      Pasta from its water: Only one gets through a kitchen sieve
      Pure water from ink: Only one boils away easily
      Fine sawdust from fine sand: Only one floats
    hint: For each pair, rule out the ways in which both parts behave alike.
    why: Steel is magnetic, pasta is large, water boils long before dye does, and wood floats. Sawdust and sand would both pass a sieve.
  salt-and-sand:
    gap: Dry salt has spilled into sand. To get clean, dry salt back, add water and stir, then ___.
    answer: filter it and boil the liquid
    wrong: [boil it dry and then sieve it, filter it and dry the solid]
    hint: After stirring, where is the salt, and where is the sand?
    why: The salt dissolves and passes through the filter, leaving the sand behind. Boiling then removes the water.
