takeaway: The Nazca made giant drawings by moving dark stones off pale ground, and many are single paths that may have been meant for walking.
keywords: [Nazca lines, Peru, geoglyph, desert, hummingbird, giant drawings, land art]
steps:
  no-paint:
    title: Drawing by taking away
    text: In the desert of southern Peru are a hummingbird, a monkey and a spider as big as sports fields, among hundreds of straight lines. The Nazca people made these **geoglyphs**, or ground drawings, roughly 2,000 years ago. They simply moved the dark surface stones aside. With almost no rain, the marks stayed.
    figure:
      alt: A slice through the desert. Dark stones cover pale ground, except along a cleared strip, where they have been heaped at both edges. A person stands on the strip.
      drawing:
        height: 150
        svg: |
          <rect x=4 y=100 w=312 h=46 rx=6 fill=#e6d0a0/>
          <g fill=#8a5238 stroke=#5c3422 sw=0.8><repeat n=10><ellipse cx={12+i*11} cy={98-noise(i)*2} rx=6 ry=4/><ellipse cx={208+i*11} cy={98-noise(i+9)*2} rx=6 ry=4/></repeat><repeat n=2><g transform="translate({104+i*112} 90)"><ellipse cx=-6 cy=0 rx=6 ry=4/><ellipse cx=6 cy=0 rx=6 ry=4/><ellipse cx=0 cy=-6 rx=6 ry=4/></g></repeat></g>
          <circle cx=160 cy=18 r=8 fill=muted/><path d="M160 34V60" color=muted sw=14/><path d="M156 62L154 98M164 62L167 98M152 33L146 60M168 33L174 60" color=muted sw=5/>
          <label x=50 y=56 to=46,96>Dark stones</label><label x=262 y=50 to=218,84>Heaped edge</label><text x=160 y=124 color=black>Pale ground</text>
  labour:
    estimate: Suppose a figure's outline is 900 m long and 1 m wide, and one person clears 15 square metres a day. How long do ten people need?
    answer: 6
    unit: days
    tolerance: 0.05
    hint: Compare the whole area with what the team clears in a day.
    why: The team clears 150 of the 900 square metres daily. Modern volunteers have copied a giant figure in days, using just stakes and string.
  viewpoint:
    text: The hummingbird is over 90 m long. Yet from the ground nearby you would hardly know that it was a bird, because a flat shape seen at a low angle is squashed almost to a line. Lift yourself into the air.
    figure:
      alt: A pale outline of a hummingbird with a long beak and fingered wings on dark ground. At a low viewing angle it is flattened into streaks.
      caption: A simplified sketch.
      drawing:
        height: 200
        sliders:
          viewAngle: { label: Looking down at, min: 5, max: 90, step: 5, value: 5, unit: ° }
        readouts: { Wings appear: '{round(100*sind(viewAngle))}% of their true span' }
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=8 fill=#7d5540/>
          <repeat n=2><path transform="translate(0 100) scale(1 {(1-2*i)*sind(viewAngle)})" d="M14 -2H106Q110 -12 122 -10L134 -6H146V-84q4 -8 8 0V-34h5V-88q4 -8 8 0V-34h5V-78q4 -8 8 0V-30h5V-62q4 -8 8 0V-9H208l6 -16q5 -3 5 3l-2 13H232L274 -30q8 1 3 7L246 -9L294 -15q8 4 0 8L254 -3H304q5 0 5 3" fill=none stroke=#f0dcae sw=2.4/></repeat>
  half-span:
    gap: The wings of this ground drawing first appear half their true span when you look down at ___ degrees.
    figure: viewpoint
    answer: 30
    wrong: [10, 45, 60]
    hint: Watch the read-out as you rise.
    why: From 100 m away, that means being nearly 60 m up. Someone standing at that distance looks down at only about one degree.
  one-line:
    title: Then who was it for?
    text: Many of the animals are drawn with one unbroken line that never crosses itself, and has a way in and a way out. What else is laid out like that?
    reveal: A **path**. Many archaeologists think that people walked the figures in procession, perhaps in ceremonies asking for water. The figures may also have been meant for gods above.
  test-walking:
    tap: Which find would best support the idea that a ground drawing was regularly walked?
    answer: Soil packed hard along the line
    wrong:
      A clear view of it from an aeroplane: That tells us how we see it, and nothing about how it was used.
      The same animal painted on local pots: That points to who made it, but not to what they did there.
    hint: What would many feet leave behind?
    why: Trampling compacts the ground, and some Nazca lines do show it. A good explanation predicts traces that others do not.
  evidence:
    text: Nobody wrote down the reasons, so everything rests on such traces. Pots were smashed beside the lines, apparently as offerings. Wooden posts survive at the ends of some. And the same monkeys, whales and birds appear on pottery from Nazca graves.
  questions:
    match: Match each find in the desert to the question that it helps most to answer.
    answer:
      The same designs on Nazca pottery: Who made the figures?
      One line cutting through another: Which was made first?
      A stake hole at the centre of a curve: How were they laid out?
      Pots broken on purpose beside a line: Were ceremonies held here?
    hint: Ask what action left each trace.
    why: No single find explains the lines. Together they show local people using simple tools, over many generations.
