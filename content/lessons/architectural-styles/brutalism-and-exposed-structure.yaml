takeaway: Brutalist buildings leave their concrete raw and their structure and workings on show, so you can read how they were made and how they are used.
keywords: [Brutalism, concrete, béton brut, tower block, Trellick Tower, Lina Bo Bardi, formwork, post-war, ugly buildings]
steps:
  grain:
    title: Stone with a wood grain
    text: Look closely at London's National Theatre, and you will find knots and grain in its concrete. The wet mix was poured into moulds of sawn planks, called **formwork**, and kept their print. The French for this is *béton brut*, raw concrete, which helped give **Brutalism** its name.
    figure:
      alt: Wooden planks on the left, and on the right a grey concrete wall with the same joints, grain and knots in mirror image.
      drawing:
        height: 160
        svg: |
          <repeat n=2 as=side><g transform="translate(160 0) scale({2*side-1} 1)">
            <rect x=8 y=8 w=142 h=120 fill="{side == 0 ? '#C9975B' : '#A9A9A4'}"/>
            <repeat n=5><g transform="translate(8 {8+i*24})" fill=none stroke=black opacity=0.3 sw=1><rect x=0 y=0 w=142 h=24/><path d="M0 7Q{20+100*noise(i)} -1 142 8M0 17Q{20+100*noise(i)} 25 142 16"/><ellipse cx={20+100*noise(i)} cy=12 rx=11 ry=4/><ellipse cx={20+100*noise(i)} cy=12 rx=4 ry=1.5/></g></repeat>
          </g></repeat>
          <text x=80 y=146 bold>The mould</text><text x=240 y=146 bold>The wall</text>
  negative:
    gap: Two planks in a concrete mould have a narrow gap between them. On the finished wall, this leaves a ___.
    answer: raised ridge
    wrong: [sunken groove, smooth patch]
    hint: Where does the wet concrete go?
    why: Wet concrete squeezes into the gap and sets there. A cast is the reverse of its mould, so good raw concrete takes very careful carpentry.
  honest:
    text: From the 1950s to the 1970s, governments were building homes, universities and whole capitals, and concrete was cheap. Architects made a principle of it, which was to **hide nothing**. At Lina Bo Bardi's art museum in São Paulo, you can see from the street what holds the galleries up.
    figure:
      alt: A long glass box is held above an open square by a huge red frame, with a leg at each end and nothing in between. Tiny people stand beneath it.
      caption: Opened in 1968. The bare frames were painted red later.
      drawing:
        height: 150
        svg: |
          <rect x=4 y=118 w=312 h=8 fill=grey-mid/><rect x=34 y=34 w=252 h=48 fill=#41576B/><repeat n=31><path d="M{40+i*8} 34v48" fill=none stroke=white opacity=0.35 sw=0.8/></repeat><rect x=34 y=80 w=252 h=6 fill=#A9A9A4/>
          <path d="M18 118V20H302V118H287V34H33V118Z" fill=#D8342C/><repeat n=14><path d="M{50+220*noise(i)} 117v-4m0 -3v-0.1" sw=2.4/></repeat>
          <arrow from=122,138 to=34,138 sw=1.2/><arrow from=198,138 to=286,138 sw=1.2/><text x=160 y=138 size=12>about 70 m</text>
  square:
    estimate: Lifting a museum leaves a covered square about 70 m by 30 m, with no columns. At two people per square metre, how large a crowd fits beneath?
    answer: 4200
    unit: people
    tolerance: 0.05
    hint: Start with the area.
    why: 2,100 m² holds about 4,200 people. The giant frame has a public purpose, and the space is used for markets, concerts and protests.
  trellick:
    text: Uses are put on show too, with each given its own shape. At Ernő Goldfinger's Trellick Tower in London, the noisy lifts and rubbish chutes stand in a separate shaft. Bridges cross to a corridor on every third floor, and flats have their own stairs up or down from it.
    figure:
      alt: A wide concrete block, A, has rows of balconies. A thin tower, B, has only slit windows. Short bridges, C, join the two at every third floor.
      caption: Simplified, with fewer floors.
      drawing:
        height: 226
        svg: |
          <rect x=4 y=212 w=312 h=10 rx=4 fill=green-soft/><g fill=#A9A9A4><rect x=126 y=32 w=126 h=181/><rect x=72 y=8 w=26 h=205/><rect x=64 y=18 w=38 h=14/><repeat n=5><rect x=98 y={46+i*36} w=28 h=9/></repeat></g>
          <repeat n=15><path d="M131 {39+i*12}H248" fill=none stroke=#3B4149 sw="{i%3 == 1 ? 3 : 7}" stroke-dasharray="{i%3 == 1 ? '4 2' : '16 4'}" stroke-linecap=butt/><path d="M85 {37+i*12}v5" fill=none stroke=#3B4149/></repeat><path d="M67 24H99" fill=none stroke=#3B4149 sw=4/>
          <label x=286 y=90 to=240,99 bold>A</label><label x=36 y=90 to=78,99 bold>B</label><label x=114 y=16 to=112,50 bold>C</label>
  read:
    match: Read this block of flats from the outside. Match each part to what happens there.
    figure: trellick
    answer:
      Part A: Living and sleeping
      Part B: Travelling up and down
      Part C: Walking from lift to corridor
    hint: Which activities need daylight, and which need height?
    why: Balconies mean homes, and a tall shaft with slits means lifts and stairs. A Renaissance architect would have hidden them all behind one even front.
  spot:
    tap: Which of these buildings is closest to the Brutalist idea?
    answer: A school with bare brick, steel and pipes
    wrong:
      A concrete bank faced with thin marble: It is made of concrete, but pretends not to be.
      A concrete villa plastered smooth and white: That is earlier modernism, which hid its materials under a perfect skin.
      A grim stone prison with mock battlements: The name is about rawness, not cruelty, and mock battlements are a costume.
    hint: The principle matters more than the material.
    why: Showing things as they are is the point. One of the first buildings called Brutalist was just such a school, at Hunstanton in England.
  reputation:
    text: Raw concrete streaks in wet climates, and many estates were badly maintained. By the 1980s the style was widely hated, and much has been demolished. Other examples are now protected and sought after. Victorian buildings went through the same fall and rise.
    icon: building-construction
