takeaway: The Great Pyramid came from about a century of trial and error, in which builders learnt to use firm ground, level courses and a safe slope.
keywords: [pyramid, Egypt, Giza, pharaoh, Bent Pyramid, step pyramid, Sneferu, slope, tomb]
steps:
  bent:
    title: The pyramid with a kink
    text: At Dahshur in Egypt stands a pyramid that sets off steeply and then, nearly halfway up, changes its mind. Inside are cracks that its own builders plastered over 4,600 years ago. What do most Egyptologists think happened?
    reveal: It began to **shift and crack** on its soft ground, so they finished it lower and lighter.
    figure:
      alt: The Bent Pyramid rises at 54 degrees and then at 43 degrees. A dashed outline shows the taller pyramid that the first slope would have made.
      drawing:
        height: 184
        svg: |
          <rect x=4 y=164 w=312 h=16 rx=5 fill=brown-soft/><path d="M88 108L160 8L232 108" color=muted dashed sw=1.5/>
          <path d="M47 164L88 108L160 39L232 108L273 164Z" fill=#DDB777/><path d="M160 39L232 108L273 164H208L191 108Z" fill=black opacity=0.18/>
          <path d="M58 150H262M68 136H252M78 122H242M88 108H232M103 94H217M118 80H202M132 66H188" fill=none stroke=black opacity=0.15 sw=1/>
          <text x=42 y=132 bold>54°</text><text x=142 y=95 bold color=black>43°</text><label x=256 y=26 to=184,41 color=muted>First slope, continued</label>
  steps:
    text: Smooth pyramids were a new idea. Early kings lay under flat-topped tombs called mastabas. Around 2650 BCE, King Djoser's builders stacked six shrinking layers in stone. About fifty years later King Sneferu wanted smooth sides. After the Bent Pyramid, he tried again with the cautious Red Pyramid.
    figure:
      alt: Four pyramids to one scale. Djoser's stepped one is 62 m high, the Bent and Red Pyramids are each 105 m, and the Great Pyramid is 147 m.
      drawing:
        height: 222
        svg: |
          <g fill=#DDB777><repeat n=6><path d="M{48+i*4.8} {72-i*5.7}l1.5 -6h{61-i*9.6}l1.5 6Z"/></repeat><path d="M184 72L203 46L236 14L269 46L288 72Z"/><path d="M173 190L236 109L299 190Z"/></g><path d="M20 190L80 132L140 190Z" fill=#D29468/>
          <path d="M236 14L269 46L288 72H258L250 46ZM80 132L140 190H106ZM236 109L299 190H262Z" fill=black opacity=0.18/>
          <path d="M10 72H310M10 190H310" color=brown/><text x=80 y=88>1. Djoser, 62 m</text><text x=236 y=88>2. Bent, 105 m</text><text x=80 y=206>3. Red, 105 m</text><text x=236 y=206>4. Great, 147 m</text>
  sequence:
    timeline: Each of these Egyptian tombs learnt from the one before. Put them in order.
    answer:
      A single flat-topped block: about 3000 BCE
      Six such blocks in a stack: about 2650 BCE
      Smooth sides, flattened partway after cracking: about 2600 BCE
      Smooth sides at the safer slope from the start: about 2580 BCE
    hint: Look for what each design borrows or corrects.
    why: The mastaba was stacked, the stack was smoothed, and the failure was corrected. The Red Pyramid's slope is the same 43° that had rescued the top of the Bent one.
  slope:
    estimate: A pyramid has a base 200 m wide. How much stone is saved by building it at 43° instead of 54°?
    figure:
      alt: A pyramid on a fixed base of 200 m. A slider changes its slope, and read-outs give its height and its mass of stone.
      drawing:
        height: 196
        sliders:
          slope: { label: Slope, min: 35, max: 60, step: 1, value: 54, unit: ° }
        let: { rise: 100*tand(slope) }
        readouts: { Height: '{round(rise)} m', Stone: '{fixed(rise*0.032, 1)} million t' }
        svg: |
          <rect x=4 y=178 w=312 h=16 rx=5 fill=brown-soft/><icon name=palm-tree x=290 y=168 size=22/>
          <path d="M60 178L160 {178-rise}L260 178Z" fill=#DDB777/><path d="M202 178L160 {178-rise}L260 178Z" fill=black opacity=0.18/><angle x=60 y=178 to={slope}/>
    answer: 1.4
    unit: million tonnes
    tolerance: 0.08
    hint: Read the mass at each slope.
    why: It drops from 4.4 to 3.0 million tonnes. Eleven degrees removes a third of the hauling, and a third of the load on the ground.
  courses:
    text: The builders changed the inside too. Early pyramids were made of layers leaning inwards. From the top of the Bent Pyramid onwards, large blocks were laid in **level courses**, which pass weight straight down. Sneferu's son Khufu chose solid bedrock, at Giza, and could risk 52° for the Great Pyramid.
    icon: brick
  why-stands:
    tap: The Bent Pyramid cracked at 54°, on clay, with tilted courses. The far heavier Great Pyramid stands at 52°, on rock, with level courses. What does that suggest?
    answer: Steepness alone was not the trouble
    wrong:
      Any slope over 50° must fail: The Great Pyramid is over 50°, and has stood for 4,500 years.
      Heavier pyramids are safer: Extra weight only adds to the load. Something else let Giza carry it.
      The ground makes no difference: The ground is one of the two things that clearly changed.
    hint: Which features are nearly the same, and which are different?
    why: The slopes are almost equal, so the better ground and masonry are the likely reasons for success.
  half:
    text: A pyramid is also the easiest way to build high, because it needs so little stone near the top. Slice it at half its height, and the upper piece is a small copy, half as tall, half as wide and half as deep.
  top-half:
    gap: A pyramid needs 800,000 equal blocks. When it reaches half its final height, ___ blocks are still to be laid.
    answer: "100,000"
    wrong: ["200,000", "400,000", "50,000"]
    hint: The missing piece is halved in all three directions.
    why: The missing top is half as long, wide and tall as the whole, and ½ × ½ × ½ is an eighth. Seven eighths of the stone lies in the lower half, so few blocks had to be lifted far.
