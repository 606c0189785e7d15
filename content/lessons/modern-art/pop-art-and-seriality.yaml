takeaway: Pop artists borrowed the images and methods of mass production, and used repetition to change how an image feels.
keywords: [Pop art, Andy Warhol, soup cans, Lichtenstein, screen print, repetition, advertising, comics]
steps:
  thirty-two:
    title: Why thirty-two?
    icon: canned-food
    text: In 1962 Andy Warhol showed 32 paintings of Campbell's soup tins, lined up on a narrow shelf in a Los Angeles gallery. They were almost identical except for the name of the flavour. How did he decide on the number?
    reveal: He didn't. The company sold **32 varieties**. Even that choice was handed over to the supermarket.
  repeat:
    text: The reigning style, Abstract Expressionism, prized the unique, heartfelt gesture. **Pop art**, which arose in Britain and America, answered with things that everyone had already seen. One of its main tools was **seriality**, repeating a unit with no climax. Watch what happens to this face.
    figure:
      alt: One brightly coloured face with a tear. A slider multiplies it into a grid of up to 36, with the patches of colour slightly misplaced in each.
      caption: An original image.
      drawing:
        height: 240
        sliders:
          rowCount: { label: Rows, min: 1, max: 6, step: 1, value: 1 }
        let: { grounds: ['#22b4b8', '#f47c28', '#e84c94', '#7c64c8', '#58b848'] }
        svg: |
          <repeat n=36><g if="i < rowCount^2" transform="translate({40+(i%rowCount)*240/rowCount} {floor(i/rowCount)*240/rowCount}) scale({2.4/rowCount})">
            <rect x=0 y=0 w=100 h=100 fill={grounds[(i+floor(i/5))%5]}/>
            <g transform="translate({noise(i)*6-3} {noise(i+40)*4-2})"><path d="M16 84Q6 10 50 8T84 84Z" fill=#f8dc30/><ellipse cx=50 cy=56 rx=24 ry=31 fill=#f8b8b0/><ellipse cx=50 cy=73 rx=10 ry=5 fill=#d81c30/><path d="M63 54q-6 11 0 12q6 -1 0 -12Z" fill=#2c84e0/></g>
            <path d="M26 46Q44 40 54 24Q62 40 74 46M34 51q6 4 12 0M55 51q6 4 12 0M47 63h6M41 74q9 -4 18 0M30 72Q50 100 70 72" fill=none stroke=#17151a sw=2.2/>
          </g></repeat>
  numb:
    tap: Slide from one weeping face to thirty-six. What does the repetition tend to do?
    figure: repeat
    answer: It turns a person into a pattern
    wrong:
      It tells a story in many scenes: Nothing develops from one frame to the next.
      It singles out one face as the original: The grid gives every copy the same rank.
    hint: At which setting do you wonder why she is crying?
    why: Many viewers find that feeling drains away as the image multiplies. Warhol repeated Marilyn Monroe just after her death, and car crashes too, much as the news does.
  screen:
    text: The soup tins were mostly hand-painted, but Warhol soon took up **screen printing**, a commercial method in which ink is pushed through a stencil on fine mesh. Assistants did much of the work, in a studio called the Factory. He kept the slips, so no two copies are quite alike.
  slips:
    match: Match each flaw in a screen-printed face to its cause.
    answer:
      The lipstick sits beside the lips: Two layers were not lined up
      The face is faint and patchy: The mesh was short of ink
      The eyes are lost in a black blot: Too much ink was forced through
    hint: Think about position, too little and too much.
    why: The flaws remind you that you are looking at a reproduction. The subject is less the star than her publicity photograph.
  dots:
    text: Roy Lichtenstein enlarged panels from comics, along with the dots that cheap printing used for pale tints. At their intended size the dots vanish into pink. At his, they become the subject. The comic artists whose drawings he adapted went uncredited, which is still resented.
    figure:
      alt: A small comic-book eye on pink skin, beside an enlargement in which the pink is seen to be red dots on white.
      drawing:
        height: 150
        svg: |
          <rect x=20 y=56 w=48 h=36 fill=#f4b4b0/><rect x=120 y=3 w=192 h=144 fill=#fdf8ee/><repeat n=12 as=row><path d="M{126+(row%2)*6} {9+row*12}H309" stroke=#e0343c sw=6.5 stroke-dasharray="0.01 12"/></repeat>
          <repeat n=2><g transform="translate({44+i*172} 78) scale({0.25+i*0.75})"><path d="M-62 6Q0 -46 62 6Q0 42 -62 6Z" fill=white stroke=#17151a sw=5/><circle cx=0 cy=1 r=21 fill=#2c6cd0 stroke=#17151a sw=4/><circle cx=0 cy=1 r=9 fill=#17151a/><path d="M-70 -30Q-10 -76 72 -34Q-10 -58 -70 -30Z" fill=#17151a/></g></repeat><arrow from=76,74 to=112,74 color=muted/>
  enlarge:
    estimate: A comic panel 8 cm wide has dots 0.4 mm apart. It is enlarged faithfully to a canvas 2 m wide. How far apart are the dots now?
    answer: 10
    unit: mm
    tolerance: 0.05
    hint: Find the scale factor from the two widths.
    why: The canvas is 25 times as wide as the panel, and 25 × 0.4 = 10 mm. A device meant to go unnoticed is now the first thing that you see.
  for-or-against:
    text: Is Pop mocking consumer culture, or enjoying it? Warhol refused to say, and critics still divide. Elsewhere the same tools were openly political. Under Brazil's dictatorship, Cildo Meireles printed protest messages on returnable Coca-Cola bottles and put them back into circulation.
  evidence:
    gap: To argue that Warhol saw a dark side to mass media, your best evidence would be his repeated ___.
    answer: car crashes
    wrong: [flowers, cow wallpaper, society portraits]
    hint: Which subject ought to shock, and stops doing so?
    why: Treating a death just like a soup tin suggests that the media do the same. An opponent would point to his flattering portraits of anyone who paid.
