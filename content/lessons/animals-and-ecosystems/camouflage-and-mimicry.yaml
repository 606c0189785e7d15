takeaway: An animal's colours work on a predator's eyes and memory, by hiding it, warning of a real defence or copying another animal's warning.
keywords: [camouflage, mimicry, warning colours, countershading, hoverfly, wasp, poison frog, disguise]
steps:
  pale-bellies:
    title: Why so many pale bellies?
    icon: shark
    text: Sharks, gazelles, mackerel and mice are all dark on top and pale underneath. If the aim is to hide, why not be the colour of the background all over?
    reveal: Because light comes from above. A body of one colour gets a bright back and a shadowed belly, and that shading gives away a solid shape.
  countershading:
    text: This fish starts with the same colour as the water, yet light and shadow make it plain to see. Darken its back and whiten its belly until the pigment cancels the lighting. The trick is called **countershading**.
    figure:
      alt: A fish lit from above. A slider darkens its back and lightens its belly. Near 60 per cent its shading cancels the light and it almost disappears.
      drawing:
        height: 170
        sliders:
          pigment: { label: Countershading, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <defs>
            <linearGradient id=lit x1=0 y1=0 x2=0 y2=1><stop offset=0.1 stop-color="#E6F6FF"/><stop offset=0.5 stop-color="#4A90B8"/><stop offset=0.9 stop-color="#0B2538"/></linearGradient>
            <linearGradient id=painted x1=0 y1=1 x2=0 y2=0><stop offset=0.1 stop-color="#E6F6FF"/><stop offset=0.5 stop-color="#4A90B8"/><stop offset=0.9 stop-color="#0B2538"/></linearGradient>
          </defs>
          <rect x=4 y=4 w=312 h=162 rx=12 fill="#4A90B8"/>
          <repeat n=4><arrow from={106+i*40},14 to={106+i*40},40 color=white/></repeat><text x=56 y=26 color=white bold>Sunlight</text>
          <path d="M40 102Q80 66 136 66L160 52L170 68Q210 74 246 96L282 68Q268 102 282 136L246 108Q200 138 136 138Q80 138 40 102Z" fill="url(#lit)" opacity={max(0.05, 1 - pigment/60)}/>
          <path d="M40 102Q80 66 136 66L160 52L170 68Q210 74 246 96L282 68Q268 102 282 136L246 108Q200 138 136 138Q80 138 40 102Z" fill="url(#painted)" opacity={max(0, pigment/60 - 1)}/>
          <circle cx=68 cy=97 r=3.5 fill=black opacity=0.7/>
  upside-down:
    tap: A catfish of the Congo river spends most of its life swimming upside down. Which colouring hides it best in daylight?
    answer: A dark belly and a paler back
    wrong:
      A dark back and a much paler belly: That suits a fish that swims upright. Here it would add to the lighting instead of cancelling it.
      The same mid-brown all over: Light from above would still make one side bright and the other shadowed.
    hint: Which side of this fish faces the light?
    why: Pigment has to be darkest where the light is strongest. The upside-down catfish really does have a belly darker than its back.
  warning:
    icon: frog
    text: The poison frogs of South America do the opposite of hiding. They sit in the open in brilliant red, blue or yellow. A bird that tries one gets a foul mouthful and remembers it. **Warning colours** work because a bold pattern is easy to learn.
  wasp-and-fly:
    text: Once predators have learnt a warning, a harmless animal can borrow it. A hoverfly has no sting, but wears a wasp's stripes. This bluff is **mimicry**. You can see through it, since a fly has only two wings, stubby antennae and huge eyes.
    figure:
      alt: Two black and yellow insects from above. The wasp has long antennae, four wings and a narrow waist. The hoverfly has large eyes, short antennae, two wings and a broad waist.
      drawing:
        height: 196
        svg: |
          <defs><clipPath id=wasp><path d="M82 92C110 100 102 138 82 156C62 138 54 100 82 92Z"/></clipPath><clipPath id=fly><ellipse cx=238 cy=114 rx=19 ry=34/></clipPath></defs>
          <rect x=4 y=4 w=312 h=164 rx=12 fill="#CFE6BF"/>
          <g fill="#F7C81E"><path d="M82 92C110 100 102 138 82 156C62 138 54 100 82 92Z"/><ellipse cx=238 cy=114 rx=19 ry=34/></g>
          <g clip-path="url(#wasp)"><repeat n=4><rect x=56 y={98+i*14} w=52 h=7 fill=black/></repeat></g>
          <g clip-path="url(#fly)"><repeat n=4><rect x=214 y={90+i*14} w=52 h=7 fill=black/></repeat></g>
          <repeat n=2>
            <g transform="translate(82 0) scale({1 - 2*i} 1)">
              <path d="M4 38L10 24Q20 12 32 16M8 58L24 48L28 38M10 70L30 92M8 80L28 108L32 126" fill=none stroke=black/>
              <path d="M10 64Q60 48 70 66Q54 80 10 68ZM10 72Q48 74 52 88Q34 94 10 74Z" fill=white opacity=0.85/>
            </g>
            <g transform="translate(238 0) scale({1 - 2*i} 1)">
              <path d="M2 32L5 25M8 58L24 50L28 40M10 70L28 92M8 80L27 106L30 120" fill=none stroke=black/>
              <path d="M10 62Q60 52 70 74Q50 88 10 72Z" fill=white opacity=0.85/><ellipse cx=8 cy=42 rx=9 ry=12 fill="#8A3B22"/>
            </g>
          </repeat>
          <g fill=black><ellipse cx=82 cy=44 rx=12 ry=9/><ellipse cx=82 cy=69 rx=13 ry=17/><rect x=80 y=84 w=4 h=10/><path d="M80 152h4l-2 12Z"/><ellipse cx=238 cy=70 rx=16 ry=18/></g>
          <text x=82 y=183 bold>Wasp, with a sting</text><text x=238 y=183 bold>Hoverfly, harmless</text>
  strategies:
    match: Match each animal to the message that its looks send a predator.
    answer:
      A flatfish speckled like sand: Nothing is here
      A skunk with bold white stripes: Keep off (and it is true)
      A harmless caterpillar with a snake's face: Keep off (but it is a bluff)
      A caterpillar like a bird dropping: You can see me, but I am not food
    hint: Ask whether the animal is meant to be noticed, and whether it has a real defence.
    why: The flatfish escapes notice. The skunk advertises a real spray. One caterpillar copies a dangerous animal, and the other copies something that no bird wants to eat.
  bad-meals:
    estimate: A meadow holds 30 stinging wasps and 120 harmless flies that look just like them. A young bird grabs one striped insect at random. What is its chance of picking a wasp?
    answer: 20
    unit: '%'
    tolerance: 0.03
    hint: Compare the wasps with all the striped insects together.
    why: There are 150 striped insects, and 30 ÷ 150 = 20%. Four times in five, the bird learns that stripes mean a good meal.
  rare-bluff:
    text: That is the weakness of a bluff. The stripes protect nobody unless predators keep having bad experiences with them. The commoner the mimics become, compared with the animal that they copy, the less the warning is believed. Even the wasps then get attacked more.
  safest-meadow:
    sort: Birds learn from the striped insects that they catch. Order these meadows by how well stripes protect a harmless wasp mimic.
    answer: [No wasps and 20 mimics, 50 wasps and 150 mimics, 30 wasps and 30 mimics, 45 wasps and 5 mimics]
    ends: [Least protected, Best protected]
    hint: Work out what share of the striped insects can really sting.
    why: The shares of wasps are 0%, 25%, 50% and 90%. The more often the warning proves true, the more firmly birds avoid it.
