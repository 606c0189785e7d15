takeaway: A surface darkens as it turns from the light, so an ordered pattern of light and dark makes a flat shape look solid.
keywords: [shading, value, tone, light and shadow, highlight, cast shadow, sphere, 3D drawing, form]
steps:
  circle-to-ball:
    title: Four moves to make a ball
    text: How light or dark a patch is, whatever its colour, is called its **value**. Here is a circle with just one value. Add the others step by step. The outline stays exactly the same.
    figure:
      alt: A flat grey circle gains a dark side, then a smooth blend from light to dark, then a shadow on the table beneath it, and last a small bright spot.
      drawing:
        height: 200
        sliders:
          stage: { label: Add, stages: [One value, A dark side, Blending, A shadow on the table, A highlight] }
        svg: |
          <defs><radialGradient id=ball cx=0.32 cy=0.28 r=0.8><stop offset=0 stop-color=#E6E2DA/><stop offset=0.4 stop-color=#B3AEA5/><stop offset=0.78 stop-color=#45423E/><stop offset=1 stop-color=#7A766F/></radialGradient></defs>
          <rect w=320 h=200 fill=#D8D1C2/>
          <ellipse if="stage > 2" cx=190 cy=160 rx=84 ry=17 fill=#57524A/><ellipse if="stage > 2" cx=160 cy=162 rx=34 ry=7 fill=#24221F/>
          <circle cx=148 cy=98 r=66 fill=#A8A39A/>
          <path if="stage == 1" transform="translate(148 98) rotate(48)" d="M0 -66 A66 66 0 0 1 0 66 A26 66 0 0 0 0 -66Z" fill=#55514C/>
          <circle if="stage > 1" cx=148 cy=98 r=66 fill=url(#ball)/>
          <ellipse if="stage > 3" transform="translate(125 70) rotate(-40)" rx=10 ry=7 fill=white/>
  stops-floating:
    gap: Build up this ball step by step. It stops floating in mid-air when you add ___.
    figure: circle-to-ball
    answer: a shadow on the table
    wrong: [a dark side, smooth blending, a small bright highlight]
    hint: Which step tells you about something other than the ball itself?
    why: Shading gives the ball its roundness, but only a shadow that touches it says where the ground is. Leave a gap between them and the ball takes off.
  why-it-works:
    icon: light-bulb
    text: A surface is brightest where it faces the light, and dims as it turns away. Just past the point that the light cannot reach lies a dark band, the **core shadow**. Beyond that comes a surprise. The far edge brightens a little, because light bounces back off the table.
  rank-the-patches:
    sort: A lamp shines on an egg on a white cloth. Order these parts of the shell by value.
    answer:
      - The part that faces the lamp squarely
      - A part that the lamp strikes at a slant
      - The shaded underside, close to the bright cloth
      - The band that neither lamp nor cloth lights well
    ends: [Lightest, Darkest]
    hint: Direct light is stronger than bounced light, and bounced light is better than none.
    why: Artists call these the light, the halftone, the reflected light and the core shadow. Beginners often make the edge darkest, which flattens the form.
  read-the-solid:
    match: These three shapes have the same outline. Match each to the form that its values describe.
    figure:
      alt: Three upright rectangles. A is one even grey. B fades smoothly from light to dark across its width. C is light on the left and jumps to dark along one sharp line.
      drawing:
        height: 146
        svg: |
          <linearGradient id=column><stop offset=0 stop-color=#C4BFB6/><stop offset=0.25 stop-color=#F4F1EA/><stop offset=0.82 stop-color=#45423E/><stop offset=1 stop-color=#6E6A64/></linearGradient>
          <rect w=320 h=122 rx=6 fill=#8FA9B8/>
          <rect x=22 y=14 w=68 h=94 fill=#D0CBC2/><rect x=126 y=14 w=68 h=94 fill=url(#column)/><rect x=230 y=14 w=68 h=94 fill=#EAE6DE/><rect x=268 y=14 w=30 h=94 fill=#55514C/>
          <g bold size=15><text x=56 y=135>A</text><text x=160 y=135>B</text><text x=264 y=135>C</text></g>
    answer: { Shape A: A flat card, Shape B: A round column, Shape C: The corner of a box }
    hint: Value changes whenever a surface changes direction.
    why: No change means no turn. A gradual change means a curve, and a sudden one means an edge.
  bumps:
    title: Bumps or dents?
    text: Most people see five bumps and two dents here. Turn the picture upside down. Nothing is redrawn, yet they swap. Your brain assumes that light comes **from above**, so a bright top must bulge out and a dark top must be a hollow.
    figure:
      alt: Seven shaded discs on a round grey plate. At the start, five are light on top and dark below, and two are dark on top and light below. The slider rotates the plate.
      drawing:
        height: 204
        sliders:
          turn: { label: Turn, max: 180, step: 15, value: 0, unit: ° }
        svg: |
          <defs><linearGradient id=bump x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#F4F4F4/><stop offset=1 stop-color=#303030/></linearGradient></defs>
          <circle cx=160 cy=102 r=100 fill=#929292/>
          <g transform="translate(160 102) rotate({turn})">
            <circle r=23 fill=url(#bump)/><path d="M-6 -86 l6 -10 l6 10Z" fill=#C8452F/>
            <repeat n=6><circle transform="translate({62*cosd(i*60)} {62*sind(i*60)}) rotate({i == 1 or i == 3 ? 180 : 0})" r=23 fill=url(#bump)/></repeat>
          </g>
  draw-a-crater:
    tap: You are drawing a bowl-shaped crater on the Moon, with the sun low on the left. Where does the shadow inside it go?
    answer: On the left wall, nearest the sun
    wrong:
      On the right wall, farthest from the sun: That would draw a hill. A hollow's far wall faces the light.
      In an even ring round the rim: Light from one side cannot shade all sides alike.
    hint: Which inner wall is turned towards the light?
    why: The near wall slopes away from the sun, and the far wall faces it. A hollow is shaded the opposite way round from a bump.
  count-bumps:
    gap: Turn this plate through 180°. With light assumed to come from above, ___ of the discs now look like bumps.
    figure: bumps
    answer: 2
    accept: [two]
    hint: Count the discs that end up with a bright top.
    why: The two dents now have their light edges uppermost. Because value is read so automatically, a painter must keep the light's direction the same across a picture.
