takeaway: When money covers only half a house, building the difficult half on well-placed land lets families safely add the rest themselves.
keywords: [social housing, half a house, Chile, Elemental, Aravena, incremental, self-build, affordable, Quinta Monroy]
steps:
  budget:
    title: Not enough money
    icon: house
    text: In the early 2000s, nearly a hundred families lived in shacks in central Iquique, in Chile. The state offered US$7,500 each, to cover land, drains and a house. That would buy a tiny home where they were, or a larger one far out in the desert.
  commute:
    estimate: Suppose that moving to cheap land adds 45 minutes to each journey to or from work. Over 240 working days, how much time does one worker lose?
    answer: 360
    unit: hours
    tolerance: 0.04
    hint: There are two journeys a day.
    why: 1.5 hours × 240 = 360 hours, or nine working weeks a year, plus the fares. A house can be enlarged later, but it can never be moved closer to town.
  half:
    text: The families wanted to stay. Alejandro Aravena's firm, Elemental, proposed treating the money as enough for **half of a good house**. At Quinta Monroy they built homes of about 36 m², each with an empty slot beside it. The owners could fill their slots whenever they had saved enough.
    figure:
      alt: A row of three narrow concrete houses that each have a gap beside them. Over time the gaps fill with rooms of different colours.
      caption: A sketch of the idea.
      drawing:
        height: 170
        sliders:
          stage: { label: Time, stages: [Handed over, A little later, Later still, Filled in], value: 0 }
        let: { hues: [orange, teal, yellow, pink, blue, green], starts: [1, 2, 1, 3, 3, 2] }
        svg: |
          <rect x=4 y=152 w=312 h=12 rx=4 fill=brown-soft/><rect x=10 y=108 w=300 h=44 fill=grey-mid/><rect x=304 y=20 w=6 h=90 fill=grey-mid/>
          <repeat n=3><g transform="translate({10+i*98} 0)"><rect x=0 y=20 w=49 h=90 fill=grey-mid/><path d="M14 32h20v20H14ZM8 76h14v32H8ZM28 76h14v18H28ZM66 120h15v32H66Z" fill=black opacity=0.55/><path d="M14 108L50 152M22 108L58 152" fill=none stroke=brown-mid sw=3/></g></repeat>
          <repeat n=6><g transform="translate({59+(i%3)*98} {64-44*floor(i/3)})"><rect if="stage < starts[i]" x=3 y=3 w=43 h=39 fill=none stroke=muted dashed sw=1/><g if="stage >= starts[i]"><rect x=0 y=0 w=49 h=44 fill={hues[i]}-mid/><rect x={8+i*2} y=12 w={26-i*2} h={14+4*(i%2)} fill=black opacity=0.55 /></g></g></repeat>
  grown:
    gap: Each slot in this row has space for two added rooms of 18 m². When all are filled, the families will have built ___ m² themselves.
    figure: half
    answer: 108
    hint: Count the coloured rooms at the last stage.
    why: Three slots hold six rooms, and 6 × 18 = 108 m². Each of those homes doubles, with no more public money.
  which-half:
    text: Which half should the professionals build? The half that a family **cannot easily do well**. Chile has some of the world's strongest earthquakes, so that means a structure sized for the finished house. It also means the stairs, the plumbing and the fire walls between neighbours.
    figure:
      alt: A cutaway of one home. The built half has a concrete frame, a stair, pipes and a bathroom. The other half is an empty frame for two future rooms.
      drawing:
        height: 190
        svg: |
          <rect x=50 y=14 w=110 h=144 fill=blue-soft/><path d="M160 14H270M160 86H270" color=muted dashed/>
          <path d="M50 158V14H160V158M50 86H160M270 14V158M40 158H280" fill=none stroke=grey-mid sw=8/>
          <path d="M96 154v-11h10v-11h10v-11h10v-11h10v-11h10V90" color=brown sw=3/><path d="M62 156V40H74M62 128H74" color=blue sw=3/><icon name=bathtub x=104 y=62 size=42/><icon name=cooking x=80 y=112 size=24/>
          <g opacity=0.55><icon name=bed x=215 y=58 size=46/><icon name=couch-and-lamp x=215 y=130 size=46/></g><text x=105 y=177 bold>Built first</text><text x=215 y=177 bold color=muted>Added later</text>
  priority:
    sort: Order these jobs by how hard they would be for a family to do after moving in.
    answer: [Painting a wall, Putting up a timber partition, Laying a drain under the concrete floor, Replacing the foundations]
    ends: [Easiest, Hardest]
    hint: How much would have to be undone first, and what skill is needed?
    why: The deeper a part is buried, the harder it is to change. So the budget goes on foundations and drains, and the houses were handed over unpainted.
  slot:
    tap: Why leave a slot between two solid houses, rather than an open yard to build in?
    answer: The strong side walls already exist
    wrong:
      A slot lets a home grow without limit: It does the reverse. The slot fixes how far anyone can build.
      It makes all the additions look the same: They turn out very different. It is the frame around them that repeats.
    hint: What does a family still need to add in order to close a slot?
    why: A floor, a roof and two light walls complete the rooms. The slot is also meant to steer growth away from the neighbours' light and air.
  verdict:
    text: Most families did extend, and the idea spread. But later visitors found some additions flimsy, and others spilling into the shared courts. Critics add that it asks the poorest people to finish the state's job. Supporters reply that much of the world builds bit by bit anyway, with no safe frame.
  evidence:
    match: You are checking a half-house project ten years on. Match each finding to the hope that it tests.
    answer:
      Most adults still walk to work: Staying central matters
      No frame cracked in an earthquake: The hard half was built well
      A third of the slots are still empty: Families can afford to extend
      Extra rooms block the shared court: Growth will stay in the slots
    hint: A finding can test a hope by supporting it or by counting against it.
    why: In this imagined survey, the first two hopes hold and the others are in doubt. A home is best judged after years of being lived in.
