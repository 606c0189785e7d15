takeaway: Melting, wearing down and squeezing turn any kind of rock into another, and a rock's texture shows which happened to it last.
keywords: [rocks, rock cycle, igneous, sedimentary, metamorphic, granite, sandstone, marble, crystals, sand]
steps:
  sand:
    title: A grain's past lives
    icon: beach-with-umbrella
    text: Pick up a pinch of beach sand. Many of its glassy grains were once crystals in a mountain, and some have been part of several mountains and several beaches. The Earth gets almost no new material. It keeps reusing what it has.
  three-kinds:
    text: There are three ways to make a rock, and each leaves a texture. Melted rock cools into **igneous** rock, with interlocking crystals. Loose grains are buried and cemented into **sedimentary** rock. Rock that is heated and squeezed, without melting, regrows as **metamorphic** rock, often in bands.
    figure:
      alt: Three rocks under a lens. Granite has angular crystals that lock together. Sandstone has rounded grains in layers. Gneiss has wavy light and dark bands.
      drawing:
        height: 156
        let: { crystalColors: ["#e3a493", "#f1ece4", "#3d3a3a", "#b9b6b3", "#d98f7c"] }
        svg: |
          <defs><clipPath id=first><circle cx=54 cy=56 r=47/></clipPath><clipPath id=second><circle cx=160 cy=56 r=47/></clipPath><clipPath id=third><circle cx=266 cy=56 r=47/></clipPath></defs>
          <g clip-path=url(#first)><rect x=4 y=6 w=100 h=100 fill=#b9b6b3/><repeat n=49><rect x=-10 y=-8 w=21 h=16 transform="translate({10+(i%7)*15} {12+floor(i/7)*15}) rotate({180*noise(i)})" fill={crystalColors[floor(4.99*noise(i+60))]}/></repeat></g>
          <g clip-path=url(#second)><rect x=110 y=6 w=100 h=100 fill=#9c6b3c/><repeat n=90><circle cx={113+(i%10)*10+(floor(i/10)%2)*5} cy={13+floor(i/10)*10.6} r={4+1.2*noise(i)} fill="{floor(i/30) == 1 ? '#dba262' : '#efd3a0'}"/></repeat></g>
          <g clip-path=url(#third)><rect x=216 y=6 w=100 h=100 fill=#e8ddd5/><repeat n=8><path d="M214 {4+i*15}q18 -20 36 -2t34 0t36 -4" fill=none stroke=#45434a sw={3+5*noise(i)}/></repeat></g>
          <text x=54 y=130><b>Granite</b><br/>igneous</text><text x=160 y=130><b>Sandstone</b><br/>sedimentary</text><text x=266 y=130><b>Gneiss</b><br/>metamorphic</text>
  specimens:
    match: Match each specimen to the last thing that happened to it.
    answer:
      Rounded pebbles stuck together: Dropped by a river and cemented
      Glassy froth, full of bubble holes: Thrown molten from a volcano
      Crystals lined up in crumpled stripes: Squeezed deep under mountains
      A mass of broken seashells: Piled up on a sea bed
    hint: What could round a stone, blow a bubble or crumple a solid?
    why: Tumbling in water rounds pebbles, and bubbles form only in a liquid. Folding without breaking needs heat and great pressure.
  cooling:
    text: Texture can even tell you how long a rock took to form. Crystals grow as atoms drift through the melt and lock into place. Lava in the open air sets before they get far. Deep underground, wrapped in warm rock, the same melt may take many thousands of years.
    figure:
      alt: A magnified igneous rock. Cooled in minutes it is glass with no crystals. The longer the cooling, the larger the crystals.
      drawing:
        height: 150
        sliders:
          stage: { label: Time to cool, stages: [Minutes, Weeks, Centuries, "100,000 years"], value: 1 }
        let:
          spacings: [9, 9, 17, 38]
          crystalColors: ["#dfe3dc", "#39403b", "#7d8a7c", "#565b60"]
          descriptions: [none (glass), like dust, like sugar, like peas]
        readouts: { Crystals: '{descriptions[stage]}' }
        svg: |
          <defs><clipPath id=lens><circle cx=150 cy=72 r=58/></clipPath></defs>
          <path d="M196 112L232 140" stroke=brown-mid sw=11/><circle cx=150 cy=72 r=61 fill=#2b2e30 stroke=grey-mid sw=6/>
          <path d="M112 60Q120 34 146 30" fill=none stroke=white sw=4 opacity=0.5 if="stage == 0"/>
          <g clip-path=url(#lens) if="stage > 0"><repeat n=169><rect x=-0.65 y=-0.4 w=1.3 h=0.8 transform="translate({150+(i%13-6)*spacings[stage]} {72+(floor(i/13)-6)*spacings[stage]}) rotate({180*noise(i)}) scale({stage == 1 ? 3.5 : spacings[stage]})" fill={crystalColors[floor(3.99*noise(i+200))]} if="hypot(i%13-6, floor(i/13)-6)*spacings[stage] < 82"/></repeat></g>
  sheet:
    tap: Melted rock fills a wide crack in cold rock and hardens. Where will its crystals be largest?
    figure: cooling
    answer: In the middle of the crack
    wrong:
      Against the two cold walls: The walls chill the melt quickly, leaving tiny crystals or glass.
      The same size everywhere: The melt is the same, but its cooling time is not.
      Wherever it reaches the air: Melt in the open air sets too quickly for large crystals.
    hint: Which part stays hot for longest?
    why: The middle is insulated by the rest, so its crystals have the most time to grow. Coarse granite on a hilltop must therefore have cooled far underground.
  cycle:
    text: The three kinds feed each other in the **rock cycle**. Moving plates bury rock and lift it again, while rain and frost attack whatever is exposed. There is no fixed order. Any rock that reaches the surface is worn into grains, whichever kind it is.
    figure:
      alt: Magma cools into igneous rock, which wears into grains. Grains are cemented into sedimentary rock, which is squeezed into metamorphic rock, which can melt into magma.
      caption: The longest way round. There are many short cuts.
      cycle: |
        Magma @red: cools
        Igneous @pink: wears
        Grains @yellow: cement
        Sedimentary @brown: is squeezed
        Metamorphic @purple: melts
  statue:
    timeline: Marble is a metamorphic rock made from limestone. Order the stages in the life of an Italian statue.
    answer:
      Limy mud settles in a warm sea: 200 million years ago
      Burial cements it into limestone: 190 million years ago
      Colliding plates heat and squeeze it: 25 million years ago
      The rock above is worn away: 2 million years ago
      A block is quarried and carved: 500 years ago
    hint: It must go down to be changed, and come up to be found.
    why: This is the story of Carrara marble, used by Michelangelo. Heat regrew the dull limestone as sparkling crystals.
  fossil-hunt:
    gap: To find a dinosaur bone, you should search cliffs made of ___.
    answer: sandstone
    wrong: [granite, gneiss, marble]
    hint: Which way of making rock is gentle enough to leave a bone whole?
    why: Settling grains bury remains without destroying them. Melting erases fossils, and strong heating and squeezing nearly always do.
