takeaway: A bearing gives a direction as an angle clockwise from north, so it means the same thing whichever way you are facing.
keywords: [compass, bearing, direction, north, degrees, navigation, runway, back bearing, hiking]
steps:
  fog:
    title: '"The rocks are on the left!"'
    icon: fog
    text: A coastguard radios this warning to every boat in a foggy bay. Why is it useless?
    reveal: Left depends on which way you face. **North, east, south and west** are the same for everybody, and a compass finds them even in fog.
  dial:
    text: Four directions are too few to steer by. So navigators split the circle into 360 degrees, counted **clockwise from north**. That angle is a **bearing**. East is 090°, south is 180° and west is 270°. Steer this boat round the dial.
    figure:
      alt: A boat at the centre of a compass dial with north at the top. A lighthouse lies a third of the way round from east to south, and an island a third of the way from west to north.
      drawing:
        height: 232
        sliders:
          b: { label: Bearing, min: 0, max: 350, step: 10, value: 50, unit: ° }
        let: { points: [N, E, S, W] }
        svg: |
          <rect x=4 y=4 w=312 h=224 rx=14 fill=blue-soft/><circle cx=160 cy=116 r=88 fill=none stroke=muted sw=1.2/>
          <repeat n=36><path d="M0 -88v{i%9 == 0 ? 13 : i%3 == 0 ? 9 : 4}" transform="translate(160 116) rotate({i*10})" color=muted sw=1.2/></repeat>
          <repeat n=4><text x={160+100*sind(i*90)} y={116-100*cosd(i*90)} bold size=15>{points[i]}</text></repeat>
          <ellipse cx=276 cy=198 rx=22 ry=7 fill=grey-mid/><path d="M267 198l4 -32h10l4 32Z" fill=white/><path d="M268 190l1 -8h14l1 8ZM269 160l7 -7l7 7Z" fill=red-mid/><rect x=271 y=160 w=10 h=7 fill=yellow-mid/>
          <path d="M18 52q4 -20 28 -20q26 4 24 20q-8 16 -30 14q-20 0 -22 -14Z" fill=#E8CFA0/><ellipse cx=44 cy=49 rx=17 ry=10 fill=green-mid/>
          <path d="M160 116V42" color=muted dashed sw=1.2/>
          <curve if="b > 0" x="160 + 40*sind(b*t)" y="116 - 40*cosd(b*t)" color=orange sw=3/>
          <g transform="translate(160 116) rotate({b})"><arrow from=0,-22 to=0,-84 color=orange sw=2.5/><path d="M0 -24Q16 -4 9 20H-9Q-16 -4 0 -24Z" fill=brown-mid/><rect x=-5 y=-3 w=10 h=15 rx=2 fill=white/></g>
  lighthouse:
    gap: To head straight for the lighthouse, this boat must steer a bearing of ___°.
    figure: dial
    answer: 120
    wrong: [30, 240, 300]
    hint: Start from north, and turn clockwise until the arrow points at it.
    why: It lies 30° past east, and 90 + 30 = 120. Turning anticlockwise would give 240, which as a bearing means somewhere quite different.
  in-between:
    match: North-east lies halfway between north and east, and the others are named likewise. Match each direction to its bearing.
    answer: { North-east: 045°, South-east: 135°, South-west: 225°, North-west: 315° }
    hint: Go clockwise from north, a quarter of a turn for every 90 degrees.
    why: Each is 45° past one of the four main points. Bearings are given with three digits, so that a listener can tell if one has been lost.
  going-back:
    title: The way home
    text: To retrace your steps, turn through half a circle. Add 180°, or take 180° away if the total would pass 360°. Airport runways show this. The number painted on each end is its compass bearing, in tens of degrees.
    figure:
      alt: One runway seen from above. The western end is marked 09, for planes heading east on 090 degrees. The eastern end is marked 27, for planes heading west on 270 degrees.
      drawing:
        height: 136
        svg: |
          <rect x=4 y=4 w=312 h=128 rx=12 fill=green-soft/><rect x=16 y=46 w=288 h=44 fill=#4A5160/>
          <repeat n=5><path d="M21 {54+i*7}h16M283 {54+i*7}h16" color=white sw=2.5/></repeat><repeat n=6><path d="M{84+i*27} 68h16" color=white/></repeat>
          <text x=58 y=68 rotate=90 size=22 bold color=white>09</text><text x=262 y=68 rotate=-90 size=22 bold color=white>27</text>
          <arrow from=20,26 to=96,26 color=blue sw=3/><text x=104 y=26 anchor=start bold color=blue>Heading 090°</text>
          <arrow from=300,110 to=224,110 color=purple sw=3/><text x=216 y=110 anchor=end bold color=purple>Heading 270°</text>
  back-to-camp:
    estimate: You walk out from camp across the Namib Desert on a bearing of 250°. What bearing takes you straight back?
    answer: 70
    unit: degrees
    tolerance: 0
    hint: Turn half a circle, and keep the result below 360.
    why: 250 − 180 = 70, written 070°. You went out a little south of west, so you return a little north of east.
  three-legs:
    tap: You walk 2 km on a bearing of 000°, then 3 km on 090°, then 2 km on 180°. Which bearing leads back to your start?
    answer: 270°
    wrong:
      000°: That would only undo the last leg.
      090°: That is the direction from the start to you. You need the reverse.
      225°: That would suit the end of the second leg, roughly. The third has brought you back south.
    hint: Sketch the walk, with north at the top.
    why: The legs north and south cancel out, leaving you 3 km due east of the start. So you head west.
  two-norths:
    text: One caution is needed. A compass follows Earth's magnetism, which does not point exactly at the North Pole. In New Zealand the needle is off by more than 20° in many places. Good walking maps print the local correction in the margin.
    icon: compass
