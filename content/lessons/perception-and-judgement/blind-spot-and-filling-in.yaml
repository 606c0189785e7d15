takeaway: Each eye has a patch that receives no picture, and you never notice because your brain fills it with whatever surrounds it.
keywords: [blind spot, eye, retina, optic nerve, filling in, vision, disappearing dot, Mariotte]
steps:
  vanishing-dot:
    title: Make the dot vanish
    text: Close your left eye. Stare at the cross with your right, and slowly bring the screen towards your face. Keep staring at the cross. Somewhere around 15 cm away, the dot disappears. Come closer still and it returns.
    figure:
      alt: A cross on the left and a dark dot on the right, on a plain yellow background.
      drawing:
        height: 100
        svg: |
          <rect x=0 y=0 w=320 h=100 rx=10 fill=#F7D64A/>
          <path d="M30 50h20M40 40v20" stroke=black sw=3/>
          <circle cx=275 cy=50 r=11 fill=black/>
  exit:
    text: The back of your eye is lined with light-sensing cells, in a layer called the **retina**. About a million nerve fibres carry their signals to the brain, and all leave through one exit. The exit has no sensors. Light that lands there is lost. This is your **blind spot**.
    figure:
      alt: A right eye seen from above. Light from the cross lands at the centre of the retina. As the screen comes closer, light from the dot slides along the retina, and at 15 cm it lands on the nerve's exit.
      caption: The right eye from above. Angles are exaggerated.
      drawing:
        height: 210
        sliders:
          distance: { label: Screen distance, min: 10, max: 24, step: 1, value: 22, unit: cm }
        let: { screenX: 196 - 7.5*distance, rayAngle: atan(50/(7.5*distance)), rayLength: 30*cos(rayAngle) + sqrt(48^2 - (30*sin(rayAngle))^2) }
        readouts: { The dot is: "{distance >= 14 and distance <= 17 ? 'invisible' : 'visible'}" }
        svg: |
          <path d="M264 130L312 170" stroke=yellow-mid sw=12/>
          <ellipse cx=182 cy=100 rx=18 ry=27 fill=blue-mid opacity=0.5/>
          <circle cx=226 cy=100 r=53 fill=#F4EFEA stroke=grey-mid sw=2/>
          <path d="M210 54.7A48 48 0 1 1 210 145.3" fill=none stroke=pink-mid sw=7/>
          <path d="M260.3 127.5L272 137" stroke=yellow-mid sw=8 stroke-linecap=butt/>
          <ellipse cx=194 cy=100 rx=8 ry=18 fill=blue-mid/>
          <path d="M183 72v16M183 112v16" stroke=brown-mid sw=4/>
          <label x=272 y=22 to=252,60>Retina</label>
          <label x=206 y=184 to=261,134>Blind spot</label>
          <text x=292 y=194 size=12 color=muted>To brain</text>
          <rect x={screenX-9} y=34 w=18 h=82 rx=4 fill=yellow-mid/>
          <line x1={screenX} y1=100 x2=274 y2=100 stroke=teal-mid sw=2/>
          <line x1={screenX} y1=50 x2={196+rayLength*cos(rayAngle)} y2={100+rayLength*sin(rayAngle)} stroke=purple-mid sw=2/>
          <path d="M{screenX-5} 100h10M{screenX} 95v10" stroke=black sw=2.5/>
          <circle cx={screenX} cy=50 r=5 fill=black/>
  poster:
    estimate: A dot 4 cm to the side of a cross falls in your blind spot when you stare at the cross from 15 cm. On a poster the two are 40 cm apart. How far away should you stand?
    answer: 150
    unit: cm
    hint: The blind spot lies at a fixed angle, so the whole triangle must keep its shape.
    why: Ten times the gap needs ten times the distance, so 10 × 15 = 150 cm. Either way the dot is about 15° from where you are looking.
  two-eyes:
    text: Why have you never noticed? One reason is that you have two eyes. The right eye's blind spot lies to the right of where you look, and the left eye's lies to the left. Each eye sees what the other misses.
  left-eye:
    tap: A card has a cross on the left and a dot on the right. The dot vanishes when your right eye alone stares at the cross. How can you find your left eye's blind spot?
    answer: Close the right eye and stare at the dot
    wrong:
      Close the right eye and stare at the cross: That puts the dot to the right of your gaze. The left eye's gap is on the left.
      Open both eyes and stare at the dot: The right eye would supply whatever the left one missed.
    hint: The two eyes are mirror images of each other.
    why: The left eye is blind to a patch left of its gaze. Stare at the dot, and the cross falls into that patch.
  filling-in:
    text: Yet even with one eye you see no hole. Close your left eye, stare at the cross and try these. For most people the broken bar becomes whole and the stripes run straight on. The brain continues whatever surrounds the gap. This is **filling in**.
    figure:
      alt: A cross on the left. On the right is a bar with a break in it, a field of stripes with a round hole, or a ring with an empty centre.
      drawing:
        height: 170
        sliders:
          pattern: { label: Pattern, stages: [Broken bar, Stripes, Ring], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=170 rx=10 fill=#F4F4F4/>
          <path d="M14 85h20M24 75v20" stroke=black sw=3/>
          <path d="M250 10V73M250 97V160" stroke=#1F5FBF sw=9 if="pattern == 0"/>
          <g if="pattern == 1"><repeat n=11><rect x={187+i*12} y=10 w=6 h=150 fill=#178060/></repeat><circle cx=250 cy=85 r=14 fill=#F4F4F4/></g>
          <g if="pattern == 2"><circle cx=250 cy=85 r=64 fill=#D9382E/><circle cx=250 cy=85 r=15 fill=#F4F4F4/></g>
  predict-filling:
    match: In each scene a fly lands exactly in your blind spot while your other eye is shut. What do you see in the fly's place?
    answer:
      The fly is on a lemon: Plain yellow
      The fly is on a washing line: An unbroken cord
      The fly is on a barcode: Stripes
      The fly is on a blackboard: Plain black
    hint: The brain has only the edges of the gap to go on.
    why: The gap takes on its surroundings. It looks black only on the blackboard, because having no signal is different from receiving a signal that says "dark".
  size:
    text: The gap is not small. It is about a tenth as wide as it is far away, so at arm's length it can swallow a plum. The French scientist Edme Mariotte reported it in the 1660s. Until then, as far as we know, nobody had noticed.
  across-the-street:
    gap: Your blind spot hides a patch about a tenth as wide as its distance from you. It could just hide a car 4 m long from ___ m away.
    answer: 40
    accept: [forty]
    hint: The car's length must be a tenth of the distance.
    why: A tenth of 40 m is 4 m. A fixed angle covers more and more of the world the farther out you go.
  what-it-shows:
    tap: A line with a break in it looks complete when the break falls in your blind spot. What does that show about seeing?
    answer: Part of what you see is the brain's best guess
    wrong:
      A little light is still sensed in the blind spot: If it were, you would see the break that is really there.
      The eye sends the brain an exact copy of the scene: An exact copy would include the break.
    hint: Compare what is on the page with what you experience.
    why: You see a piece of line that is neither on the page nor reported by the eye. The brain supplied it, and the guess feels just like seeing.
  from-light-to-sight:
    timeline: A broken bar flashes up with its break in your blind spot. Order what happens next.
    answer: { Light from the two halves lands on the retina: At once, Signals leave along the nerve: After about 0.03 s, The brain receives two lined-up ends: After about 0.06 s, You see one whole bar: After about 0.2 s }
    hint: Follow the signal inwards. Nothing can be filled in until its surroundings are known.
    why: The eye reports only the two halves. The missing piece is added afterwards in the brain, before you are aware of any of it. The times are rough.
