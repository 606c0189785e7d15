takeaway: A floor plan is a building sliced a little over a metre above the floor and drawn to scale from directly above.
keywords: [floor plan, blueprint, house plan, scale, door symbol, window, room layout, flat, drawing]
steps:
  lift-the-lid:
    title: How do you see every room at once?
    text: From above, a house is all roof. So imagine sawing through it at chest height and lifting the top off. Now raise your viewpoint until you look straight down. What you see is a **floor plan**.
    figure:
      alt: A two-room house with its top sliced off. As the viewpoint rises, the sides of the walls vanish, leaving thick cut lines, thin blue windows and gaps for doors.
      drawing:
        height: 190
        sliders:
          view: { label: Viewpoint, min: 30, max: 90, step: 5, value: 35, unit: ° }
        let:
          xs: [0, 40, 90, 160, 200, 0, 130, 172, 130, 217, 0, 48, 70, 115]
          ys: [0, 0, 0, 0, 0, 7, 7, 22, 110, 7, 133, 133, 133, 133]
          widths: [40, 50, 70, 40, 24, 7, 5, 42, 5, 7, 22, 22, 45, 109]
          depths: [7, 7, 7, 7, 7, 126, 74, 56, 23, 126, 7, 7, 7, 7]
          heights: [40, 26, 40, 26, 40, 40, 40, 14, 40, 40, 40, 40, 26, 40]
          scaleY: sind(view)
          scaleZ: cosd(view)
          shear: 0.55*cosd(view)
        svg: |
          <g transform="translate(48 {95 + 16*scaleZ})">
            <path d="M{70*shear} {-70*scaleY} h224 l{-140*shear} {140*scaleY} h-224Z" fill=surface/>
            <repeat n=14>
              <g transform="translate({xs[i] + (70 - ys[i] - depths[i])*shear} {(ys[i] + depths[i] - 70)*scaleY})">
                <path d="M0 0 h{widths[i]} v{-heights[i]*scaleZ} H0Z" fill="{i == 7 ? 'teal' : '#DDB88C'}"/>
                <path d="M{widths[i]} 0 l{depths[i]*shear} {-depths[i]*scaleY} v{-heights[i]*scaleZ} l{-depths[i]*shear} {depths[i]*scaleY}Z" fill="{i == 7 ? 'teal' : 'brown-mid'}"/>
                <path d="M0 {-heights[i]*scaleZ} h{widths[i]} l{depths[i]*shear} {-depths[i]*scaleY} h{-widths[i]}Z" fill="{i == 7 ? 'teal-mid' : heights[i] == 40 ? 'ink' : 'blue-soft'}"/>
                <path if="i == 7" d="M{5 + 42*shear} {-14*scaleZ - 42*scaleY} h32 l{10*shear} {-10*scaleY} h-32Z" fill=white/>
                <path if="heights[i] == 26" d="M{3.5*shear} {-26*scaleZ - 3.5*scaleY} h{widths[i]} v{-14*scaleZ} h{-widths[i]}Z" fill=blue-soft stroke=blue sw=1.5/>
              </g>
            </repeat>
          </g>
  what-vanishes:
    tap: Raise the viewpoint to 90°, so that this house becomes a plan. What can you no longer tell?
    figure: lift-the-lid
    answer: How high the window sills are
    wrong:
      How thick the walls are: The cut tops of the walls show their thickness exactly.
      How wide the front doorway is: The gap in the wall keeps its true width.
      Which of the two rooms is larger: Floor sizes are easier than ever to compare from above.
    hint: Watch which direction shrinks to nothing as you rise.
    why: Looking straight down keeps every length and width true, but flattens all heights. A plan gives up one dimension to be exact about the other two.
  symbols:
    text: Whatever the saw cuts is drawn **heavy**. Things below the cut, such as furniture, get light lines. A window is a thin line of glass in the wall. A door is drawn open, with a quarter circle marking the floor that it sweeps.
    figure:
      alt: A plan of one room. Walls are thick and solid, a window is a set of thin lines, the door is a line with a quarter circle, and a table with four chairs is lightly drawn.
      drawing:
        height: 190
        svg: |
          <rect x=20 y=20 w=190 h=150 fill=surface/>
          <path d="M80 20 H20 V170 H40 M82 170 H210 V20 H160" sw=10 stroke-linecap=butt stroke-linejoin=miter/>
          <rect x=80 y=15.5 w=80 h=9 color=blue sw=1/><path d="M80 20 h80" color=blue sw=1.5/>
          <path d="M41 166 V124" color=orange sw=3/><path d="M41 124 A42 42 0 0 1 82 166" color=orange sw=1.2/>
          <g color=brown sw=1>
            <repeat n=4><rect x={120 + (i%2)*30} y={54 + floor(i/2)*50} w=20 h=18 rx=4/></repeat>
            <rect x=110 y=68 w=70 h=40 rx=3/>
          </g>
          <label x=268 y=36 to=152,23 color=blue bold>Window</label>
          <label x=268 y=74 to=176,82 color=brown bold>Table</label>
          <label x=268 y=112 to=214,112 bold>Cut wall</label>
          <label x=268 y=148 to=79,148 color=orange bold>Door swing</label>
  walk-through:
    sort: You come in at the front door of this flat and head for the bath. In what order do you enter the rooms?
    figure:
      alt: A flat of four rooms. The entrance leads into C, at the bottom left. Doors join C to A above it, A to D at the top right, and D to B below it. B holds a bath and shares a solid wall with C.
      drawing:
        height: 230
        svg: |
          <rect x=24 y=14 w=272 h=180 fill=surface/>
          <g stroke-linecap=butt stroke-linejoin=miter>
            <path d="M60 14 H24 V194 H56 M88 194 H296 V14 H262 M212 14 H130" sw=8/>
            <path d="M24 128 H112 M142 128 H186 M214 128 H296 M172 14 V40 M172 70 V194" sw=5/>
          </g>
          <g color=blue sw=1><rect x=60 y=10.5 w=70 h=7/><rect x=212 y=10.5 w=50 h=7/><path d="M60 14 h70 M212 14 h50"/></g>
          <path d="M57 191 V160 M141 126 V97 M174 41 H203 M187 130 V157" color=orange sw=2.5/>
          <path d="M57 160 A31 31 0 0 1 88 191 M141 97 A29 29 0 0 0 112 126 M203 41 A29 29 0 0 1 174 70 M187 157 A27 27 0 0 0 214 130" color=orange sw=1/>
          <g color=brown sw=1>
            <rect x=32 y=36 w=28 h=70 rx=4/><rect x=40 y=43 w=20 h=28 rx=2/><rect x=40 y=71 w=20 h=28 rx=2/><circle cx=82 cy=71 r=12/>
            <rect x=226 y=48 w=64 h=50 rx=2/><rect x=275 y=52 w=11 h=19 rx=3/><rect x=275 y=75 w=11 h=19 rx=3/><path d="M268 48 v50"/>
          </g>
          <g color=teal sw=1><rect x=263 y=133 w=27 h=55 rx=2/><rect x=267 y=137 w=19 h=47 rx=9/><circle cx=276.5 cy=176 r=1.5/><ellipse cx=236 cy=182 rx=10 ry=7/></g>
          <g bold size=17><text x=122 y=58>A</text><text x=236 y=153>B</text><text x=126 y=162>C</text><text x=200 y=100>D</text></g>
          <arrow from=72,226 to=72,200 color=green sw=3/><text x=84 y=216 anchor=start color=green bold>Front door</text>
    answer: [Room C, Room A, Room D, Room B]
    ends: [First, Last]
    hint: You can cross a heavy line only where there is a gap with a door swing.
    why: The bathroom is next to the hall, but a solid wall divides them. Every guest must cross the living room and then the bedroom. A plan exposes such a flaw before anything is built.
  scale:
    icon: straight-ruler
    text: A plan shrinks every length by the same amount, its **scale**. At 1:100, one centimetre on paper stands for 100 centimetres of building. At 1:50 it stands for 50, so the same room is drawn twice as long. With a ruler you can measure a house that does not exist yet.
  measure-a-room:
    estimate: On a 1:50 plan of a flat in Lima, a bedroom is 7 cm long. How long is the real room?
    answer: 3.5
    unit: m
    tolerance: 0.03
    hint: Multiply by the scale, then turn centimetres into metres.
    why: 7 × 50 = 350 cm, which is 3.5 m. A bed 2 m long would leave 1.5 m to spare.
  above-the-cut:
    title: What about things overhead?
    text: A skylight is in the half of the house that you lifted off. How could a plan show it?
    reveal: As a ghost, in **dashed lines**. High cupboards, beams and the edge of the roof are shown in the same way.
  read-the-marks:
    match: Match each numbered mark on this plan to what you would find there.
    figure:
      alt: A room plan. Mark 1 is a small solid square in the open floor, 2 is a dashed rectangle, 3 is a lightly outlined circle, and 4 is a set of thin lines within a wall.
      drawing:
        height: 170
        svg: |
          <rect x=30 y=12 w=250 h=146 fill=surface/>
          <path d="M280 50 V12 H30 V158 H50 M86 158 H280 V120" sw=9 stroke-linecap=butt stroke-linejoin=miter/>
          <rect x=276 y=50 w=8 h=70 fill=card stroke=ink sw=1/><path d="M280 50 v70 M51 154 V119 A35 35 0 0 1 86 154" sw=1/>
          <rect x=146 y=77 w=16 h=16 fill=ink/>
          <rect x=56 y=34 w=62 h=44 dashed sw=1.2/>
          <circle cx=216 cy=114 r=24 sw=1/>
          <g bold size=16 color=blue><text x=154 y=64>1</text><text x=87 y=56>2</text><text x=216 y=114>3</text><text x=299 y=85>4</text></g>
    answer: { Mark 1: A column, Mark 2: A skylight, Mark 3: A low table, Mark 4: A window }
    hint: For each object, ask whether a chest-high saw passes through it, over it or under it.
    why: The saw cuts the column, so it is solid like the walls. It passes over the table (light line), under the skylight (dashed) and through the thin glass of the window.
  fit-the-page:
    gap: A school hall is 24 m long. On a plan at 1:200 it measures ___ cm.
    answer: 12
    hint: Write the real length in centimetres, then shrink it.
    why: 24 m is 2,400 cm, and 2,400 ÷ 200 = 12 cm. The larger the second number of a scale, the more building fits on the page.
