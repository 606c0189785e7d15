takeaway: A cylinder holds its base area times its height, and a cone with the same base and height holds exactly a third of that.
keywords: [volume, cylinder, cone, litres, capacity, tank, glass half full, pyramid]
steps:
  paper:
    title: One sheet, two tubes
    icon: popcorn
    text: Roll a sheet of A4 paper into a tall, thin tube. Roll another the other way, into a short, wide one. Stand both on a table and fill them with popcorn. Do they hold the same?
    reveal: The **short** one holds about 40% more. Width matters more than height.
  layers:
    text: Volume counts the centimetre cubes that would fill something. A tube like this is a **cylinder**. Its base covers about 50 cm², so a layer 1 cm deep holds 50 cm³, which is 50 millilitres. Every layer is the same, so multiply **base area by height**.
    formula: V = \pi r^2 \times h
    symbols: { V: volume, r: radius of the base, h: height }
    spoken: V equals pi r squared times h
    figure:
      alt: A cylinder of radius 4 centimetres fills with equal round layers, each 1 centimetre deep and holding about 50 cubic centimetres.
      drawing:
        height: 196
        sliders:
          depth: { label: Height, min: 1, max: 8, step: 1, value: 4, unit: cm }
        readouts: { Volume: 'about 50 × {depth} = {50*depth} cm³' }
        svg: |
          <path d="M96 30V166M224 30V166" color=muted sw=1.5/>
          <repeat n={depth}>
            <path d="M96 {150-16*i}v16a64 18 0 0 0 128 0v-16Z" fill=blue-mid stroke=white sw=1/>
          </repeat>
          <ellipse cx=160 cy={166-16*depth} rx=64 ry=18 fill=blue-mid/>
          <ellipse cx=160 cy={166-16*depth} rx=64 ry=18 fill=white opacity=0.45/>
          <path d="M160 {166-16*depth}h64" color=black sw=1.5/><circle cx=160 cy={166-16*depth} r=2.5 fill=black/>
          <text x=232 y={166-16*depth} anchor=start bold>r = 4 cm</text>
          <ellipse cx=160 cy=30 rx=64 ry=18 fill=none stroke=muted sw=1.5/>
  tank:
    estimate: A cylindrical rainwater tank has a radius of 1 m and is 2 m tall. One cubic metre is 1,000 litres. How much does the tank hold?
    answer: 6280
    unit: litres
    tolerance: 0.03
    hint: Find the area of its floor, multiply by the height, then convert.
    why: The floor is 3.14 × 1 × 1 = 3.14 m². Times 2 m, that makes 6.28 m³, or 6,280 litres.
  tins:
    tap: One tin is twice as wide as another, but only half as tall. How much does the wide tin hold?
    answer: Twice as much
    wrong:
      The same amount: The changes do not cancel. Doubling the width makes the base four times as big.
      Four times as much: The base is four times as big, but there are only half as many layers.
      Half as much: That counts the lost height and ignores the bigger base.
    hint: In the formula, the radius is squared and the height is not.
    why: Four times the base area with half the height gives 4 × ½ = 2 times the volume.
  third:
    text: A **cone** narrows to a point. Fill one and pour it into a cylinder with the same base and height. It takes exactly **three** cones to reach the top. A pyramid likewise holds a third of the box around it.
    formula: V = \tfrac{1}{3}\, \pi r^2 \times h
    spoken: V equals one third of pi r squared times h
    figure:
      alt: Three equal cones beside one cylinder of the same width and height. Each cone's contents fill a third of the cylinder.
      drawing:
        height: 130
        let: { hues: [blue, teal, purple] }
        svg: |
          <repeat n=3>
            <path d="M{8+68*i} 22l30 87l30 -87Z" fill={hues[i]}-mid/>
            <path d="M{54+68*i} 22l-16 87l30 -87Z" fill=black opacity=0.12/>
            <ellipse cx={38+68*i} cy=22 rx=30 ry=9 fill={hues[i]}-mid/><ellipse cx={38+68*i} cy=22 rx=30 ry=9 fill=white opacity=0.45/>
            <path d="M250 {80-29*i}v29a30 9 0 0 0 60 0v-29Z" fill={hues[i]}-mid/>
          </repeat>
          <path d="M296 22V116.500Q310 114 310 109V22Z" fill=black opacity=0.12/>
          <ellipse cx=280 cy=22 rx=30 ry=9 fill=purple-mid/><ellipse cx=280 cy=22 rx=30 ry=9 fill=white opacity=0.45/>
          <text x=223 y=64 size=24 bold>=</text>
  salt:
    estimate: On a Bolivian salt flat, salt is heaped into a cone with a radius of 1 m and a height of 0.6 m. What is its volume?
    answer: 0.63
    unit: m³
    tolerance: 0.05
    hint: Work out the cylinder that would just cover the heap, then take the cone's share.
    why: A cylinder of the same radius and height would hold 3.14 × 1² × 0.6 ≈ 1.88 m³. A third of that is about 0.63 m³.
  glass:
    gap: Pour with the slider. This cone-shaped glass holds about half its full volume when the drink reaches ___ of the way up.
    figure:
      alt: A cone-shaped glass that holds 200 millilitres. A slider sets the depth of the drink, which forms a smaller cone, and a read-out gives its volume.
      drawing:
        height: 200
        sliders:
          depth: { label: Depth, min: 10, max: 100, step: 5, value: 100, unit: '%' }
        readouts: { Drink: '{fixed(200*(depth/100)^3, 1)} ml' }
        svg: |
          <ellipse cx=160 cy=186 rx=42 ry=7 fill=grey-mid/><rect x=157 y=132 w=6 h=54 fill=grey-mid/>
          <path d="M160 134l{-0.85*depth} {-1.1*depth}h{1.7*depth}Z" fill=orange-mid/>
          <ellipse cx=160 cy={134-1.1*depth} rx={0.85*depth} ry={0.13*depth} fill=orange-mid/>
          <ellipse cx=160 cy={134-1.1*depth} rx={0.85*depth} ry={0.13*depth} fill=white opacity=0.4/>
          <path d="M74 25L160 135L246 25" color=grey/><ellipse cx=160 cy=24 rx=86 ry=13 fill=none stroke=grey sw=2/>
    answer: 80%
    wrong: [35%, 50%, 65%]
    hint: A full glass is 200 ml. Lower the level until about half of that is left.
    why: At 80% of the depth the drink is 0.8 times as tall, as wide and as broad. That leaves 0.8 × 0.8 × 0.8 ≈ 0.51 of the volume.
  cube-law:
    text: The drink is a small copy of the whole cone, shrunk in **three** directions at once. At half the depth it is also half as wide and half as broad. So a cone that looks half full holds only an eighth.
    formula: \tfrac{1}{2} \times \tfrac{1}{2} \times \tfrac{1}{2} = \tfrac{1}{8}
    spoken: a half times a half times a half equals one eighth
  containers:
    match: A cylindrical mug holds 300 ml. Match each new container to what it holds.
    answer:
      A cone as wide and as tall as the mug: 100 ml
      A mug twice as tall: 600 ml
      A mug twice as wide: 1,200 ml
      A mug twice as wide and twice as tall: 2,400 ml
    hint: Height counts once, width counts twice, and a point costs two thirds.
    why: The cone holds a third. Doubling the height doubles the volume, doubling the width multiplies it by 4, and doing both multiplies it by 8.
