takeaway: A ger is a kit of light sticks and felt, held up by a rope belt that stops the roof spreading its folding wall.
keywords: [ger, yurt, Mongolia, nomad, tent, felt, lattice, portable home, tension band]
steps:
  moving:
    title: Moving house four times a year
    text: Mongolian herders follow the grass, across a steppe with few trees and winters of −30 °C. Their home, the **ger** or yurt, travels on a few camels or one small lorry, and goes up in an hour or two. Under its coat of wool felt is a frame of sticks.
    figure:
      alt: A round ger with half of its white felt removed. A criss-cross lattice forms the wall, and straight poles slope up from it to a ring at the top. A rope runs around the wall.
      drawing:
        height: 200
        svg: |
          <defs><clipPath id=wall><rect x=160 y=104 w=124 h=60/></clipPath></defs>
          <rect x=4 y=160 w=312 h=14 rx=5 fill=green-soft/>
          <g clip-path="url(#wall)"><repeat n=11><path d="M{110+i*17} 164l48 -60M{110+i*17} 104l48 60" fill=none stroke=brown-mid sw=2.2/></repeat></g>
          <repeat n=8><path d="M{162+i*3} 54L{160+124*sind(8+i*11.5)} 104" fill=none stroke=orange-mid sw=2.5/></repeat>
          <path d="M36 164V104L136 54H160V164Z" fill=#EFE9DC stroke=#B9B09C sw=1/><path d="M36 104H160M36 142H160" fill=none stroke=#B9B09C sw=1.5/>
          <path d="M136 53Q160 32 184 53ZM160 43V53" fill=none stroke=orange-mid sw=4/><path d="M36 113H284" color=blue sw=3.5/>
          <rect x=100 y=108 w=38 h=56 fill=orange-mid/><path d="M106 114h26v44h-26ZM119 124l8 12l-8 12l-8 -12Z" fill=none stroke=white sw=1.5/>
          <label x=112 y=18 to=152,46>Crown ring</label><label x=262 y=44 to=232,80>Roof poles</label><label x=40 y=58 to=84,92>Felt</label><label x=230 y=187 to=226,146>Lattice wall</label><label x=60 y=187 to=62,113 color=blue>Rope belt</label>
  lattice:
    text: The wall's laths are pinned with knots of rawhide wherever they cross. A builder usually wants triangles, because they cannot change shape. Here there are **only diamonds**, on purpose, so that each section opens and shuts like a pair of scissors.
    figure:
      alt: A section of lattice. As it is pulled open it grows much wider and somewhat lower.
      caption: The laths are 2 m long.
      drawing:
        height: 170
        sliders:
          angle: { label: Lean of the laths, min: 5, max: 55, step: 5, value: 15, unit: ° }
        let: { cellWidth: 36*sind(angle), cellHeight: 36*cosd(angle) }
        readouts: { Width: '{fixed(5*sind(angle), 1)} m', Height: '{fixed(2*cosd(angle), 2)} m' }
        svg: |
          <rect x=4 y=156 w=312 h=10 rx=4 fill=green-soft/>
          <repeat n=10><path d="M{160+(i-5+i%2)*cellWidth} 155l{(1-2*(i%2))*cellWidth} {-cellHeight}l{(2*(i%2)-1)*cellWidth} {-cellHeight}l{(1-2*(i%2))*cellWidth} {-cellHeight}l{(2*(i%2)-1)*cellWidth} {-cellHeight}" fill=none stroke=brown-mid sw=3.5/></repeat>
          <repeat n=10><circle cx={160+(2*(i%5)-4)*cellWidth} cy={155-cellHeight*(1+2*floor(i/5))} r=2 fill=ink/></repeat>
  open:
    estimate: You pull this wall section open until it is about 1.5 m high. How wide is it then?
    figure: lattice
    answer: 3.2
    unit: m
    tolerance: 0.08
    hint: Watch the height as you lean the laths.
    why: At 40° it is 1.53 m high and 3.2 m wide. Folded, the same piece is a bundle under half a metre across.
  sections:
    gap: A circle is a little over three times as far round as across. With wall sections 3.2 m wide, a ger 6 m across needs ___ sections.
    answer: 6
    wrong: [2, 4, 9]
    hint: Find the distance round first, ignoring the door.
    why: It is nearly 19 m round, which takes six sections. Mongolians describe a ger's size by its number of walls.
  snow:
    tap: Snow presses a ger's roof down, so its sloping poles tend to flatten. What do their lower ends do to the wall?
    figure: moving
    answer: Push it outwards
    wrong:
      Pull it inwards: As a pole flattens, its foot moves away from the centre, like a slipping ladder.
      Lift it up: The snow's weight can only press the wall down and sideways.
      Press it straight down only: A sloping pole pushes along its length, so part of the push is sideways.
    hint: Think of a ladder on a slippery floor.
    why: The poles push out all round, against a wall that is designed to stretch. Something has to stop it.
  belt:
    text: What stops the spreading is a **rope belt** around the top of the wall. The harder the roof pushes, the tighter the belt pulls. The forces balance within the frame, so a ger needs no foundations or pegs. It leaves only a circle of flattened grass.
    icon: knot
  parts:
    match: Match each part of a ger to what it does.
    answer:
      Crown ring: Is squeezed from all sides
      Rope belt: Is stretched all the way round
      Lattice: Carries weight down to the ground
      Felt: Holds a layer of still air
    hint: Each roof pole pushes on whatever is at its two ends.
    why: The poles press in on the crown and out against the belt, while the lattice holds them up, usually helped by two posts under the crown. The felt carries nothing, so layers can be added in winter and rolled up in summer.
  pitch:
    timeline: Order the steps in putting up a ger.
    answer:
      Open the lattice into a circle: 0 min
      Tie the rope belt: 15 min
      Fit the poles between wall and crown: 25 min
      Spread the heavy felt on the roof: 45 min
    hint: What must be in place before anything pushes on the wall?
    why: The belt goes on before the roof, or the poles would simply spread the wall and fall in. The felt needs the finished frame to lie on. The times are examples.
