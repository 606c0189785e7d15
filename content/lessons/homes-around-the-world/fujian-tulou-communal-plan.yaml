takeaway: A tulou wraps a whole clan in one defensible earth wall, and gives each family an equal vertical slice around a shared court.
keywords: [tulou, Fujian, China, Hakka, round house, clan, rammed earth, communal living, fortress]
steps:
  one-door:
    title: Hundreds of people, one front door
    text: In the hills of Fujian, in south-east China, bandits were a danger for centuries. Whole clans, many of them Hakka people, answered by living in a single building. A **tulou** has a wall of rammed earth up to 2 m thick, and almost no windows in its lower floors.
    figure:
      alt: A huge ring-shaped building with a dark tiled roof and an earth wall. It has one door and small windows only near the top. Wooden galleries line the inside.
      drawing:
        height: 200
        svg: |
          <ellipse cx=160 cy=152 rx=154 ry=44 fill=green-soft/><path d="M38 66V142A122 42 0 0 0 282 142V66Z" fill=#D0A46C/><path d="M246 90V172Q282 158 282 142V66Z" fill=black opacity=0.12/>
          <ellipse cx=160 cy=62 rx=136 ry=52 fill=#5C616B/><ellipse cx=160 cy=57 rx=112 ry=41 fill=none stroke=#868C97/><ellipse cx=160 cy=58 rx=90 ry=30 fill=#4A3020/>
          <path d="M78 68Q160 20 242 68M98 79Q160 46 222 79" fill=none stroke=#B07A45 sw=4/><repeat n=11><path d="M{160+84*cosd(30+i*12)} {58-28*sind(30+i*12)}v{52*sind(30+i*12)}" fill=none stroke=#B07A45 sw=1.5/></repeat>
          <repeat n=13><path d="M{160+119*cosd(18+i*12)} {82+42*sind(18+i*12)}v7m0 9v5" fill=none stroke=#3A2616 sw=5 stroke-linecap=butt/></repeat><path d="M151 184V168a9 9 0 0 1 18 0V184Z" fill=#3A2616 stroke=#EFE9DC sw=2/>
  shape:
    text: Some tulou are square, but the famous ones are round. Every metre of that wall had to be pounded by hand, and then guarded. Suppose that your clan can afford 200 m of it. What shape should you bend it into?
    figure:
      alt: A wall 200 m long forms a regular shape. As its sides increase from 3 to 24, it approaches a circle and the area inside grows from about 1,900 to about 3,200 square metres.
      drawing:
        height: 180
        sliders:
          sides: { label: Sides, min: 3, max: 24, step: 1, value: 4 }
        let: { radius: 215/(sides*sind(180/sides)) }
        readouts: { Wall: 200 m, Area inside: '{round(10000/(sides*tand(180/sides)))} m²' }
        svg: |
          <repeat n=24><g if="i < sides" transform="translate(160 92) rotate({360*i/sides})"><path d="M0 0L{-215/sides} {radius*cosd(180/sides)}h{430/sides}Z" fill=green-soft stroke=green-soft sw=1/><path d="M{-215/sides} {radius*cosd(180/sides)}h{430/sides}" fill=none stroke=brown-mid sw=7/></g></repeat>
  gain:
    estimate: With 200 m of wall, about how much more ground does a nearly round plan enclose than a square one?
    figure: shape
    answer: 670
    unit: m²
    tolerance: 0.08
    hint: Compare four sides with as many as you can get.
    why: The square holds 2,500 m² and a circle about 3,180, over a quarter more. A circle also has no dark corner rooms for anyone to be stuck with.
  slices:
    text: Inside, identical timber rooms line the wall, and open onto galleries around a court. The building is shared out like a cake, so that a family typically gets a **slice from ground to roof**. The centre belongs to everyone, and holds the well and often the hall of the ancestors.
    figure:
      alt: A slice across a tulou. Four storeys of rooms stand inside each thick outer wall, with kitchens at the bottom, grain stores above and two floors of bedrooms. A low hall stands in the central court.
      drawing:
        height: 180
        let: { uses: [Kitchen, Grain, Beds, Beds] }
        svg: |
          <rect x=4 y=162 w=312 h=12 fill=brown-soft/>
          <repeat n=2 as=side><g transform="translate(160 0) scale({1-2*side} 1)"><rect x=74 y=42 w=62 h=120 fill="{side == 1 ? 'teal-soft' : 'surface'}"/><path d="M134 162V42H142L150 162Z" fill=#D0A46C/><path d="M134 54h9M134 85h11" fill=none stroke=card sw=6 stroke-linecap=butt/><path d="M62 72H134M62 102H134M62 132H134M74 42V162M62 72V62M62 102V92M62 132V122" fill=none stroke=brown-mid sw=3/><path d="M52 44L104 16L156 44Z" fill=grey-mid/></g></repeat>
          <repeat n=4><text x=56 y={147-i*30} size=12>{uses[i]}</text></repeat>
          <rect x=138 y=138 w=44 h=24 fill=red-mid/><path d="M128 140L144 124H176L192 140Z" fill=grey-mid/><text x=160 y=102 size=12>Ancestors'<br/>hall</text>
  families:
    gap: A tulou has 4 storeys with 36 rooms on each. Every family takes two complete slices, from ground to roof. It houses ___ families.
    answer: 18
    accept: [eighteen]
    hint: How many slices are there around the ring?
    why: There are 36 slices, so 18 families get eight rooms each. The largest tulou have held about 600 people.
  fair:
    tap: Why is sharing a tulou by vertical slices fairer than giving each family part of one floor?
    answer: Everyone gets some of each kind of room
    wrong:
      Nobody has to climb stairs: Everyone has to, between kitchen and bed.
      Each family gets more rooms in total that way: The number of rooms is the same however they are dealt out.
    hint: How does a ground-floor room differ from a top-floor one?
    why: Low rooms are near the well but dark and damp. High ones are airy but a long climb. A slice gives each household the same mix.
  reasons:
    match: Match each part of a tulou to the best reason for its position.
    answer:
      Kitchens on the ground: Water is heavy to carry
      Grain just above the kitchens: Rising warmth keeps it dry
      Outside windows only high up: Attackers cannot reach them
      Ancestors' hall in the centre: Every room faces it
    hint: Think about buckets, smoke, ladders and what binds a clan.
    why: The plan answers practical needs and makes a statement too. The families are equal, and what they share is at the centre.
  today:
    text: Thousands of tulou survive, but many are now half empty. With the bandits gone, young people prefer private bathrooms and jobs in the city. A home is shaped by a way of life, and can outlast it.
    icon: cityscape
