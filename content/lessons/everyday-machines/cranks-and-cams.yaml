takeaway: A crank turns spinning into smooth back-and-forth motion, while a cam's shape can set any pattern of rises, pauses and drops.
keywords: [crank, cam, piston, connecting rod, sewing machine, engine, stroke, camshaft, mechanism]
steps:
  needle:
    title: Round and round, up and down
    text: A sewing machine's needle goes up and down a dozen times a second. Does its motor keep stopping and reversing?
    reveal: "**No. It spins steadily one way.** A pin set off-centre on a wheel does the rest."
    icon: sewing-needle
  crank:
    text: An off-centre pin is a **crank**. A rod joins it to a slider that can move only in a straight line. As the pin circles, it pushes the slider away and then draws it back. The distance from one end of that trip to the other is the **stroke**.
    figure:
      alt: A pin on a turning wheel is joined by a rod to a slider in a straight guide. The slider is farthest out when the pin is on the near side of the wheel, and farthest in half a turn later.
      drawing:
        height: 150
        sliders:
          a: { label: Turn, min: 0, max: 360, step: 15, value: 60, unit: ° }
          offset: { label: Pin to centre, min: 1, max: 5, step: 1, value: 4, unit: cm }
        let: { r: offset*9, pinX: 66 + r*cosd(a), pinY: 66 - r*sind(a), slideX: pinX + sqrt(170^2 - (r*sind(a))^2) }
        svg: |
          <circle cx=66 cy=66 r=56 fill=orange-mid/><circle cx=66 cy=66 r=5 fill=black/>
          <path d="M168 44H306M168 88H306" color=grey-mid sw=5/>
          <circle cx=66 cy=66 r={r} fill=none stroke=black opacity=0.35 dashed sw=1/>
          <rect x={slideX-20} y=48 w=40 h=36 rx=4 fill=blue-mid/>
          <path d="M{pinX} {pinY}L{slideX} 66" color=grey sw=7/><circle cx={pinX} cy={pinY} r=5 fill=white stroke=black sw=1/><circle cx={slideX} cy=66 r=5 fill=white stroke=black sw=1/>
          <path d="M{236-r} 100v10m0 -5h{2*r}m0 -5v10" color=blue/><text x=236 y=126 bold color=blue>Stroke {offset*2} cm</text>
  saw:
    tap: A machine saw needs a stroke of 6 cm. How far from the centre should its crank pin be?
    figure: crank
    answer: 3 cm
    wrong:
      6 cm: The pin goes that far to each side of the centre, which would make 12 cm.
      12 cm: The stroke is larger than the pin's distance, not smaller.
      1 cm: The stroke follows the width of the pin's circle, not the distance round it.
    hint: Compare the pin's two extreme positions.
    why: The pin swings from 3 cm on one side to 3 cm on the other, so the stroke is always twice its distance from the centre.
  needle-travel:
    estimate: A sewing machine's crank pin is 1.5 cm from the centre, and it turns 10 times a second. How far does the needle travel in one second, counting both down and up?
    answer: 60
    unit: cm
    tolerance: 0.05
    hint: Find the stroke, then count the strokes in one turn.
    why: The stroke is 3 cm. Each turn makes one stroke down and one up, or 6 cm, and ten turns make 60 cm.
  both-ways:
    text: A crank works in reverse too. In a car engine, burning fuel shoves a piston, and the rod turns the shaft. But twice in each turn, the rod lines up with the centre and pushes straight at it. A heavy **flywheel** keeps things spinning past these dead spots.
    icon: locomotive
  pedal:
    sort: A bicycle pedal is a crank, and your foot presses straight down. Order these pedal positions, given as on a clock face, by how well they get you moving.
    answer: [12 o'clock, 1 o'clock, 2 o'clock, 3 o'clock]
    ends: [No turning at all, Most turning]
    hint: How far to the side of the centre does your push pass?
    why: At the top you push straight at the centre, which is a dead spot. The farther forward the pedal, the longer your lever, so cyclists set off with it well forward.
  cam:
    title: A wheel with a plan
    text: A crank always gives the same smooth swing. For any other rhythm, use a **cam**, a wheel that is deliberately not round. A rod resting on its edge rises wherever the edge is farther from the centre. Take this one through a full turn.
    figure:
      alt: A snail-shaped cam turns under a rod. The rod climbs steadily for a whole turn and then drops off the step. A graph of its height has the shape of a saw tooth.
      drawing:
        height: 204
        sliders:
          a: { label: Turn, min: 15, max: 705, step: 30, value: 195, unit: ° }
        let: { lift: (a%360)/12 }
        svg: |
          <path d="M160 60V126H308" color=muted sw=1/><path d="M160 120L230 90V120L300 90V120" color=blue/>
          <text x=234 y=60 color=blue bold>Height of the rod</text><text x=230 y=140 size=12 color=muted>1 turn</text><text x=294 y=140 size=12 color=muted>2 turns</text>
          <path d="M64 56v22M88 56v22" color=grey-mid sw=10/>
          <curve x="76 - (24 + 30*t)*sind(360*t - a)" y="144 - (24 + 30*t)*cosd(360*t - a)" fill=orange-mid stroke=orange-mid sw=1/>
          <circle cx=76 cy=144 r=5 fill=black/>
          <path d="M76 {120-lift}l-5 -14v-62h-12v-10h34v10h-12v62Z" fill=blue-mid/>
          <circle cx={160+a*70/360} cy={120-lift} r=5 fill=orange/>
  shapes:
    match: Each cam turns about its black dot. Match it to the motion of a rod resting on top.
    figure:
      alt: Cam A is a circle turning about its centre. B is a circle turning about an off-centre point. C is round except for one bump. D is a rounded square turning about its centre.
      drawing:
        height: 112
        svg: |
          <g fill=orange-mid><circle cx=42 cy=50 r=29/><circle cx=120 cy=50 r=29/><path d="M178 56a22 22 0 0 0 44 0C222 42 210 12 200 12S178 42 178 56Z"/><rect x=252 y=24 w=52 h=52 rx=9/></g>
          <g fill=black><circle cx=42 cy=50 r=4/><circle cx=120 cy=65 r=4/><circle cx=200 cy=56 r=4/><circle cx=278 cy=50 r=4/></g>
          <g bold size=15><text x=42 y=98>A</text><text x=120 y=98>B</text><text x=200 y=98>C</text><text x=278 y=98>D</text></g>
    answer:
      Cam A: Never moves
      Cam B: One smooth rise and fall, with no rest
      Cam C: A long rest, then one quick lift
      Cam D: Four small lifts in each turn
    hint: Run round each edge, watching its distance from the dot.
    why: A's edge is always equally far from the dot, and so is half of C's. B's distance changes all the time. Each corner of D sticks out farther than its sides.
  valve:
    gap: An engine cam's edge is 18 mm from its centre at the lowest point, and 27 mm at the tip of its bump. The rod that it pushes moves ___ mm.
    answer: 9
    accept: [nine]
    hint: The rod is already resting on the cam at the lowest point.
    why: Only the difference counts, and 27 − 18 = 9 mm. A row of such cams on one shaft opens each of an engine's valves at just the right moment.
