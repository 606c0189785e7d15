takeaway: Lines that run straight away from you meet at one point at your eye level, and things shrink in proportion to their distance.
keywords: [perspective, vanishing point, horizon, eye level, draw a road, depth, 3D drawing, Brunelleschi]
steps:
  window:
    title: Trace the view on a window
    text: Shut one eye, keep still and trace a street onto the glass. You have made a drawing in **perspective**. Light travels straight from each thing to your eye, so a tree twice as far away crosses the glass at half the size. Artists in Florence worked out the rules in the early 1400s.
    figure:
      alt: Sight lines run from an eye through a pane to two equal trees, one twice as far away. The far tree's image on the pane is half as tall.
      drawing:
        height: 156
        svg: |
          <rect x=4 y=124 w=312 h=8 rx=4 fill=green-soft/><path d="M84 20V124" stroke=blue-mid sw=3/>
          <repeat n=2><g transform="translate({152+i*136} 124)"><path d="M0 0V-24" stroke=brown-mid sw=6/><path d="M0 -108L22 -20H-22Z" fill="{i == 0 ? 'orange-mid' : 'teal-mid'}"/></g></repeat>
          <path d="M152 16L16 84L152 124" color=orange sw=1/><path d="M288 16L16 84L288 124" color=teal sw=1/>
          <path d="M82 50V104" color=orange sw=4/><path d="M87 67V94" color=teal sw=4/><icon name=eye x=16 y=84 size=24/>
          <text x=84 y=144>Glass</text><text x=152 y=144>Near</text><text x=272 y=144>Twice as far</text>
  lamp-posts:
    estimate: A lamp post 10 m away is 12 cm tall in your drawing. How tall should you draw an identical one 40 m away?
    answer: 3
    unit: cm
    tolerance: 0.05
    hint: How many times farther away is it?
    why: Four times the distance gives a quarter of the height. Posts at 10, 20, 30 and 40 m measure 12, 6, 4 and 3 cm, so the shrinking slows down.
  vanishing:
    text: The width of a road shrinks in the same way, until its edges meet at a **vanishing point**. Every line parallel to them aims there too. On level ground that point lies on the **horizon**, which is always at the height of your own eyes. Crouch, and then climb a ladder.
    figure:
      alt: A straight road with lamp posts and three people of 1.75 m at different distances. A slider changes the viewer's eye height, and with it where the horizon crosses the people.
      drawing:
        height: 220
        sliders:
          eyeHeight: { label: Your eye height, min: 0.4, max: 3, step: 0.2, value: 2.6, unit: m }
        let: { scales: [12, 22, 40], offsets: [-0.9, 1.2, -1.3], coats: ['#7a4aa0', '#2c7fb0', '#c9502e'] }
        svg: |
          <rect x=0 y=0 w=320 h=96 fill=#cfe4f2/><rect x=0 y=96 w=320 h=124 fill=#b4cc94/><path d="M0 96H320" stroke=#1f5fd0 sw=1.2/><text x=32 y=86 color=black>Horizon</text>
          <path d="M160 96L{160-2.2*400} {96+eyeHeight*400}H{160+2.2*400}Z" fill=#d9d2c4/>
          <repeat n=6><path transform="translate(160 96) scale({44/(1+i)})" d="M2.8 {eyeHeight}v-2.5h-0.35" fill=none stroke=#40464e sw=0.08/></repeat>
          <repeat n=3><g transform="translate({160+offsets[i]*scales[i]} {96+eyeHeight*scales[i]}) scale({scales[i]/40})"><path d="M-4 -30V-2M4 -30V-2" stroke=#30343c sw=6/><path d="M0 -50V-34" stroke={coats[i]} sw=15/><path d="M-9 -52l-3 22M9 -52l3 22" stroke={coats[i]} sw=4/><circle cx=0 cy=-64 r=6 fill=#8a5636/></g></repeat>
          <circle cx=160 cy=96 r=3 fill=#1f5fd0/>
  heads-in-line:
    estimate: These three people are equally tall. At what height are your eyes when the horizon passes through all three heads?
    figure: vanishing
    answer: 1.6
    unit: m
    tolerance: 0.1
    hint: Slide until the heads sit on the blue line.
    why: At 1.6 m your eyes are level with theirs. To draw a crowd seen by someone standing, hang all the heads on the horizon and let the feet fall where they may.
  where-painter:
    tap: In a painting of a level square, the horizon passes through every adult's knees. Where was the painter's eye?
    answer: Close to the ground
    wrong:
      At an upstairs window: Then the horizon would be above everyone's heads.
      At normal standing height: Then it would pass through their heads.
    hint: The horizon cuts everything at one real height.
    why: The eye was at knee height. A low viewpoint makes people tower against the sky, a favourite way of making them look heroic.
  one-point:
    text: Face a wall squarely, and you need only one vanishing point. Upright edges stay upright, and edges that run across your view stay level. Only edges that run away from you slope. In Leonardo's *Last Supper*, those of the ceiling and walls all aim at the head of Jesus.
  corridor:
    match: You look straight down a corridor. Match each edge to how you draw it.
    answer:
      The side of a door frame: Vertical
      The top of the far wall: Horizontal
      The join of floor and side wall: Rising as it recedes
      The join of ceiling and side wall: Falling as it recedes
    hint: Lines that run away from you head for your eye level.
    why: Whatever is below your eyes climbs towards the vanishing point, and whatever is above them descends to it.
  tiles:
    gap: In a perspective drawing of a floor of equal tiles, the lines between the rows get ___ as they near the horizon.
    answer: closer together
    wrong: [farther apart, more tilted, more curved]
    hint: What does distance do to every length?
    why: Each row is farther off and seen at a shallower angle. Space them evenly and the floor seems to rear up like a wall.
