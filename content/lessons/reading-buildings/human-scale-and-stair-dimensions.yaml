takeaway: Doors, rails and steps are sized for the human body, and a comfortable stair keeps two risers plus one tread close to a 63 cm pace.
keywords: [stairs, steps, riser, tread, human scale, door height, steep, staircase, ergonomics]
steps:
  which-is-bigger:
    title: Which building is bigger?
    text: The two outlines are identical. So why does one look like a hut and the other like a block of flats?
    reveal: You measured them with **your body**. A door is about 2 m tall and a storey about 3 m, almost anywhere. Parts sized for people give a building its **human scale**.
    figure:
      alt: Two squares of equal size. The first has one door two thirds of its height and one window. The second has a tiny door and seven rows of windows.
      drawing:
        height: 150
        svg: |
          <repeat n=2><rect x={20 + i*154} y=14 w=126 h=126 fill=#E3B778/><rect x={17 + i*154} y=10 w=132 h=5 fill=#A5522F/></repeat>
          <rect x=34 y=56 w=38 h=84 fill=#2F7469/><circle cx=65 cy=100 r=2.5 fill=#F5D77A/><rect x=90 y=56 w=42 h=44 fill=#35566F/><path d="M111 56 v44 M90 78 h42" stroke=#E3B778/>
          <repeat n=49><rect if="i != 45" x={179 + (i%7)*18} y={20 + floor(i/7)*18} w=8 h=8 fill=#35566F/></repeat><rect x=233 y=128 w=8 h=12 fill=#2F7469/>
          <path d="M6 141 H314" color=muted/>
  height-by-eye:
    estimate: A block of flats in São Paulo has 14 rows of windows, one for each storey. Roughly how tall is it?
    answer: 42
    unit: m
    tolerance: 0.2
    hint: A storey is a door, plus space above it, plus the thickness of a floor.
    why: At about 3 m a storey, 14 storeys make about 42 m. Counting rows of windows lets you size up almost any building from the street.
  body-sizes:
    sort: Each of these is fitted to a part of an adult's body. Order them by height above the floor.
    answer: [One stair step, A chair seat, A kitchen worktop, A door's spyhole, The top of a doorway]
    ends: [Lowest, Highest]
    hint: Imagine using each one, and notice which part of you it meets.
    why: They follow the lifted foot (about 17 cm), the knee (45 cm), the hip (90 cm), the eye (150 cm) and the head with room to spare (200 cm).
  pace-rule:
    text: A stair has to fit a **moving** body. In the 1670s François Blondel noted that your pace shortens as you climb. Each centimetre up costs about two forwards. His rule is still used, so a step 17 cm high should be 63 − 34 = 29 cm deep.
    formula: 2 \times \text{riser} + \text{tread} \approx 63 \text{ cm}
    symbols: { riser: height of one step, tread: depth of one step }
    spoken: Two times the riser plus the tread is about 63 centimetres
  garden-steps:
    gap: Garden steps have risers of only 12 cm. If two risers plus one tread should make 63 cm, each tread should be ___ cm deep.
    answer: 39
    hint: Double the riser, and see how much of the pace is left.
    why: 63 − 2 × 12 = 39 cm. Low steps need deep treads, or you find yourself taking fussy little strides.
  build-a-stair:
    title: The price of a gentle climb
    text: This stair must climb 2.8 m, and it always obeys the rule. More steps make each one lower and also deeper, so the stair swallows floor surprisingly fast. That is why a shallow staircase has long been a way to show off wealth.
    figure:
      alt: A stair climbing 280 centimetres. With 14 risers it needs 3.0 metres of floor, with 15 it needs 3.6, with 16 it needs 4.2, with 17 it needs 4.8 and with 20 nearly 6.7.
      drawing:
        height: 170
        sliders:
          riserCount: { label: Risers, min: 12, max: 20, step: 1, value: 13 }
        let: { riser: 280/riserCount, tread: 63 - 2*riser, run: (riserCount - 1)*tread }
        readouts: { Riser: '{fixed(riser, 1)} cm', Tread: '{fixed(tread, 1)} cm', Floor used: '{fixed(run/100, 1)} m' }
        svg: |
          <rect x=2 y=136 w=316 h=6 fill=grey-mid/>
          <circle cx=16 cy=74 r=6 fill=teal/><path d="M16 87 V105" color=teal sw=10/><path d="M14 106 L11 134 M18 106 L28 114 L28 127 M17 87 L26 102" color=teal sw=4.5/>
          <repeat n=19><rect if="i < riserCount - 1" x={32 + i*tread*0.4} y={136 - (i + 1)*riser*0.4} w={(run - i*tread)*0.4 + 1} h={riser*0.4 + 0.5} fill=brown-mid/></repeat>
          <rect x={32 + run*0.4} y=24 w={286 - run*0.4} h=112 fill=grey-soft/><rect x={32 + run*0.4} y=24 w={286 - run*0.4} h=7 fill=grey-mid/>
          <arrow from=32,156 to={32 + run*0.4},156 both color=orange/>
  least-floor:
    estimate: A client wants this stair's risers to be no higher than 18 cm. What is the least length of floor that it can use?
    figure: build-a-stair
    answer: 4.2
    unit: m
    tolerance: 0.04
    hint: Add risers until each is just low enough.
    why: Fifteen risers are 18.7 cm each, which is too high. Sixteen are 17.5 cm, with 15 treads of 28 cm between them, making 4.2 m.
  feet-learn:
    icon: footprints
    text: After two or three steps, your legs have learnt the rhythm and you stop looking down. Each foot then clears the edge by only a few centimetres. This is why building rules insist that all the steps in a flight match.
  trip-hazard:
    tap: Here are the risers of three short flights, in centimetres. On which are people most likely to catch a toe?
    answer: 16, 16, 16, 16, 19, 16
    wrong:
      19, 19, 19, 19, 19, 19: It is steeper, but every step is where your foot expects it.
      14, 14, 14, 14, 14, 14: Low and regular steps are easy to climb.
    hint: Which flight breaks a promise that its first steps made?
    why: A 19 cm riser is harmless among its equals. After four steps of 16 cm, it stands 3 cm higher than your foot has planned for.
