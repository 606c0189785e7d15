takeaway: A Chinese handscroll is viewed a section at a time from right to left, so its landscape is a journey with a moving viewpoint.
keywords: [Chinese painting, handscroll, landscape, ink, scroll, mountains, mist, Song dynasty, seals]
steps:
  too-long:
    title: A painting with no wall
    icon: scroll
    text: In 1113, a Chinese painter of about eighteen, Wang Ximeng, finished a landscape half a metre high and nearly 12 m long. Where would you hang it?
    reveal: Nowhere. A **handscroll** lives in a box. You take it out with a friend, and unroll about a shoulder's width at a time.
  unroll:
    text: Your left hand unrolls what is coming while your right rolls up what is past. So you travel from right to left, the way that columns of Chinese writing ran. The painter controls what you meet next, much as a film director does. Take the journey.
    figure:
      alt: A window onto an ink landscape between two rollers. It begins with a traveller and pines by a bridge, passes a boat on empty water and tall peaks in mist, and ends at a hut followed by red seals.
      caption: An original sketch in the manner of a handscroll.
      drawing:
        height: 190
        sliders:
          progress: { label: Unrolled, min: 0, max: 100, step: 5, value: 0, unit: '%' }
        let: { pineX: [1080, 1050, 1020, 520, 300, 215, 190], pineScale: [1.3, 1, 0.7, 0.5, 0.5, 0.9, 0.7] }
        svg: |
          <defs><clipPath id=window><rect x=18 y=12 w=284 h=166/></clipPath><linearGradient id=mist x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#2f3634/><stop offset=1 stop-color=#2f3634 stop-opacity=0/></linearGradient></defs>
          <rect x=18 y=12 w=284 h=166 fill=#eadfc4/><rect x=4 y=6 w=16 h=178 rx=7 fill=#a8875a/><rect x=300 y=6 w=16 h=178 rx=7 fill=#a8875a/>
          <g clip-path="url(#window)"><g transform="translate({-810+progress*8.2} 0)">
            <path d="M820 110Q860 60 890 76Q920 40 960 72Q1000 56 1040 110ZM600 96Q640 72 670 84Q700 70 750 96ZM110 110Q160 60 200 80Q240 50 290 110Z" fill="url(#mist)" opacity=0.35/>
            <path d="M270 150L306 70Q320 44 334 72L350 96L372 30Q388 8 402 34L424 88Q440 40 458 60L486 104Q504 84 518 108L548 150Z" fill="url(#mist)"/>
            <path d="M386 26l-8 40l6 22M400 50l4 40M320 62l-6 34M450 62l2 34" fill=none stroke=#2f3634 sw=1.2/>
            <path d="M950 178L960 154Q1020 140 1120 146V178ZM840 178Q860 152 906 154L912 178ZM90 178Q120 148 230 150L330 156L350 178ZM480 178Q510 144 560 178Z" fill=#8f9180/>
            <path d="M902 154Q932 138 964 154M918 149v18M948 149v18" fill=none stroke=#2f3634 sw=2.5/>
            <repeat n=7><g transform="translate({pineX[i]} 158) scale({pineScale[i]})"><path d="M0 0Q6 -30 -4 -72" fill=none stroke=#2f3634 sw=3.5/><path d="M-24 -66q20 -18 40 0ZM-4 -48q18 -16 34 0ZM-28 -36q16 -15 32 0Z" fill=#3f4d44/></g></repeat>
            <circle cx=982 cy=132 r=3 fill=#2f3634/><path d="M982 134l-5 16h10Z" fill=#2f3634/><path d="M973 134v17" stroke=#2f3634 sw=1/>
            <path d="M660 138q24 12 48 0ZM682 138l4 -12l5 12Z" fill=#2f3634/><path d="M684 131l-30 -12v18M644 150h26M690 153h32" fill=none stroke=#2f3634 sw=0.8/>
            <path d="M126 134Q144 128 150 118Q156 128 174 134Z" fill=#2f3634/><path d="M135 134v22M165 134v20" stroke=#2f3634/>
            <repeat n=3><path d="M{30+(i%2)*24} {36+i*34}h18v18h-18Zm4 5h10m-5 0v9m-5 0h10" fill=none stroke=#c0392b sw=1.6/></repeat>
          </g></g>
  itinerary:
    sort: Unroll the scroll, and order what you meet.
    figure: { from: unroll, alt: "An ink landscape that slides between two rollers. From left to right it holds seals, a hut, peaks, a boat and a bridge." }
    answer: [A bridge, A fishing boat, The tallest peaks, A hut]
    ends: [First, Last]
    hint: A handscroll begins at its right-hand end.
    why: The painter gives you a way in, a quiet stretch, a climax and a rest. A scroll has pacing, like a piece of music.
  sections:
    estimate: You view a 12 m scroll 60 cm at a time, and linger for two minutes on each section. How long does the journey take?
    answer: 40
    unit: minutes
    tolerance: 0.05
    hint: Count the sections first.
    why: There are 20 sections, so 40 minutes. Laid out flat in a museum case, the scroll gives away all of its surprises at once.
  moving-eye:
    text: There is no single spot where the painter stood. You may look down on a roof, across a lake and up at a cliff within one section. Between them, the silk or paper is left bare. That emptiness reads as mist, water or sky, and hides the joins between viewpoints.
  blank-paper:
    match: In an ink landscape, the same bare paper can stand for different things. Match each setting to what it becomes.
    answer:
      Around a small boat: Water
      Between a peak and its foot: Mist
      Behind a line of geese: Sky
      On top of dark branches, under a grey wash: Snow
    hint: Let the nearest painted thing tell you.
    why: The painter supplies a cue, and your mind fills in the rest.
  seals:
    text: The aim was less to record a view than to convey the life of nature and the character of the painter. Owners joined the conversation. They stamped the scroll with red **seals**, and pasted on extra paper at the end for poems and comments. A famous scroll grew longer over the centuries.
  many-seals:
    tap: A Chinese landscape carries forty different red seals, some in the middle of its sky. What do they most likely show?
    answer: Many collectors have treasured it
    wrong:
      Forty painters worked on it: A painter adds a seal or two. The rest came later.
      Officials marked it as rejected: A seal was a mark of ownership and admiration.
    hint: Who handled the scroll after it was finished?
    why: The seals are a record of its admirers. Historians use them to trace a painting from hand to hand.
  newest-comment:
    gap: Owners added their comments one after another to the end of a Chinese handscroll. Spread out flat, it has the newest comment at the far ___.
    answer: left
    wrong: [right, top, bottom]
    hint: Recall the direction in which you travel through it.
    why: The scroll starts on the right, so it grows leftwards. After the landscape, you travel on through its history.
