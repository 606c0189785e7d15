takeaway: Your brain works out size from the image in your eye and the apparent distance, so a false sense of distance gives a false size.
keywords: [optical illusion, size constancy, Ponzo, perspective, distance, Ames room, Moon illusion, afterimage]
steps:
  two-bars:
    title: Which bar is longer?
    text: Two yellow bars lie across a railway track. To most people the upper one looks clearly longer. Decide for yourself, then fade the scenery away.
    figure:
      alt: Two equal yellow bars lie across a railway track that narrows to the horizon. The upper bar looks longer until the scenery fades.
      drawing:
        height: 220
        sliders:
          scenery: { label: Scenery, min: 0, max: 100, step: 10, value: 100, unit: '%' }
        svg: |
          <rect x=0 y=0 w=320 h=220 fill=#46505A/>
          <g opacity={scenery/100}>
            <rect x=0 y=0 w=320 h=30 fill=#A9D4F0/><rect x=0 y=30 w=320 h=190 fill=#5C8F4A/>
            <path d="M160 30L320 220H0Z" fill=#8A8580/>
            <repeat n=22><path d="M{160-128/(1+i*0.2)} {30+180/(1+i*0.2)}h{256/(1+i*0.2)}" stroke=#4E3626 sw={9/(1+i*0.2)^1.5}/></repeat>
            <path d="M160 30L44 220h10ZM160 30L276 220h-10Z" fill=#E3E6EA/>
          </g>
          <rect x=115 y=74 w=90 h=8 fill=#FFD21F/><rect x=115 y=184 w=90 h=8 fill=#FFD21F/>
  image-size:
    text: The bars are identical. To see why they fool you, start with the eye. The image of an object shrinks with distance, so twice as far means half as tall. A small, near tree and a large, far tree can make exactly the same image.
    figure:
      alt: A tree 3 metres tall at 10 metres and a tree 6 metres tall at 20 metres fit between the same two lines of sight.
      drawing:
        height: 170
        svg: |
          <path d="M36 130L276 26V130Z" fill=blue-soft/>
          <rect x=30 y=130 w=286 h=5 rx=2 fill=green-mid/>
          <repeat n=2><g transform="translate({156+i*120} 130) scale({i+1})"><rect x=-2 y=-12 w=4 h=12 fill=brown-mid/><path d="M0 -52L10 -35H6L14 -22H9L17 -9H-17L-9 -22H-14L-6 -35H-10Z" fill=green-mid/><path d="M0 -52L10 -35H6L14 -22H9L17 -9H0Z" fill=black opacity=0.15/></g></repeat>
          <line x1=36 y1=130 x2=276 y2=26 color=blue dashed sw=1.5/>
          <icon name=eye x=20 y=128 size=32/>
          <text x=142 y=62 bold>3 m</text><text x=276 y=13 bold>6 m</text>
          <text x=156 y=152 color=muted>10 m away</text><text x=276 y=152 color=muted>20 m away</text>
  walking-away:
    estimate: A friend 5 m away makes an image 6 mm tall at the back of your eye. She walks on until she is 15 m away. How tall is the image now?
    answer: 2
    unit: mm
    hint: How many times farther away is she?
    why: Three times the distance gives a third of the height, and 6 ÷ 3 = 2 mm. Yet you do not see her shrink to the size of a toddler.
  constancy:
    text: People do not seem to shrink as they leave, because your brain scales each image up by how far away it seems. This is **size constancy**. It is the usual explanation of the railway illusion. The bars make equal images, but the upper one seems farther off.
    formula: \text{seen size} \propto \text{image} \times \text{seen distance}
    symbols: { ∝: grows in step with }
    spoken: Seen size is proportional to image size times seen distance
  afterimage:
    sort: A camera flash leaves a spot of fixed size on your retina. The spot seems to lie on whatever you look at. Order these surfaces by how big it looks on them.
    answer: [Your palm close to your face, A book at arm's length, A door 2 m away, The far wall of a hall]
    ends: [Smallest spot, Largest spot]
    hint: The image cannot change. What about the distance that it is multiplied by?
    why: The same image at a greater apparent distance is seen as a bigger thing. The spot swells from a speck on your palm to a large blot on the far wall.
  ames-room:
    text: Hide a difference in distance and the error runs the other way. An **Ames room** has a slanting back wall, built to look square through a peephole. Someone in the far corner seems to be no farther away than someone in the near corner.
    figure:
      alt: A plan of an Ames room. The real back wall slants away to the left, but seems to run straight across. A person in the far left corner seems to stand much closer.
      caption: Seen from above.
      drawing:
        height: 200
        svg: |
          <path d="M40 16L220 96V176H100Z" color=purple/>
          <path d="M100 176V96H220" color=muted dashed sw=1.5/>
          <path d="M160 176L52 32M160 176L211 108" color=blue sw=1/>
          <circle cx=55 cy=36 r=8 fill=orange-mid/><circle cx=209 cy=110 r=8 fill=teal-mid/>
          <circle cx=111 cy=110 r=8 fill=none stroke=orange dashed/>
          <icon name=eye x=160 y=183 size=26/>
          <label x=150 y=22 to=63,35>Really here</label>
          <label x=38 y=140 to=103,113 w=60>Seems here</label>
          <label x=270 y=58 to=170,96 w=86>The wall as it seems</label>
  ames-twin:
    gap: Twins 180 cm tall stand in a trick room. One is twice as far from you as the other, but they seem equally far. If the near twin looks normal, the far twin looks about ___ cm tall.
    answer: 90
    accept: [ninety]
    hint: Work out the far twin's image. Does your brain see any reason to scale it up?
    why: Twice the distance halves the image. The brain does not know about the extra distance, so it makes no correction and sees half a person's height.
  moon:
    tap: The Moon looks larger near the horizon than high in the sky. The cause is still debated. Which test would show whether the change is in the image or in your mind?
    answer: Photograph both at the same zoom and measure them
    wrong:
      Ask a hundred people which one looks larger: They have brains like yours, so they would share any illusion.
      Stare at each and try hard to judge fairly: Effort does not switch off size scaling. The railway bars fool people who know the trick.
    hint: You need something that records an image without interpreting it.
    why: The two photographs show Moons of almost exactly the same width. The enlargement is added by your brain.
