takeaway: Artists steer your eye to a focal point by making it differ from its surroundings, giving it space and aiming lines at it.
keywords: [focal point, leading lines, emphasis, contrast, composition, Last Supper, Leonardo, attention, photography]
steps:
  three-pulls:
    title: Where did your eye land?
    text: In each panel, one spot caught you before you had decided to look. Such a spot is a **focal point**. Three things create one here. It **contrasts** with its neighbours, it stands **apart**, or lines **lead** to it.
    figure:
      alt: Three panels of dots. In the first, one dot in a grid is red. In the second, one dot is far from a cluster. In the third, lines converge on one dot.
      drawing:
        height: 130
        svg: |
          <repeat n=3><rect x={4 + i*106} y=4 w=100 h=100 rx=4 fill=#F3EBDA/></repeat>
          <repeat n=16><circle cx={21 + (i%4)*22} cy={21 + floor(i/4)*22} r=7 fill="{i == 6 ? '#D8321F' : '#8F9AA3'}"/></repeat>
          <repeat n=9><circle cx={123 + (i%3)*14 + (floor(i/3)%2)*6} cy={66 + floor(i/3)*13} r=6 fill=#55616B/></repeat><circle cx=190 cy=26 r=6 fill=#55616B/>
          <path d="M222 98 L278 48 M254 98 L283 51 M290 98 L288 52 M222 60 L276 43 M222 22 L276 37" stroke=#8F9AA3 sw=2.5/><circle cx=288 cy=40 r=6 fill=#55616B/>
          <g bold><text x=54 y=118>Contrast</text><text x=160 y=118>Isolation</text><text x=266 y=118>Leading lines</text></g>
  not-always-red:
    tap: A painting shows forty dancers in scarlet, and among them one in plain grey. Who becomes the focal point?
    answer: The one in grey
    wrong:
      The one in the brightest scarlet: Red stands out only when its surroundings are not red.
      Whoever is nearest the top left: Reading habits are weak compared with a strong contrast.
      Nobody in particular: A single exception in a crowd is very hard to ignore.
    hint: Look for what breaks the pattern.
    why: No colour is eye-catching in itself. The eye goes to difference, so the dullest dress can be the loudest thing in the picture.
  steer-the-road:
    text: Attention tends to follow a line, much as feet follow a path. Roads, fences, shadows and pointing arms can all be **leading lines**. These three trees are identical. Swing the rows of the field and see which one becomes the subject.
    figure:
      alt: Three identical trees stand on the horizon, at positions 2, 5 and 8. Rows of lavender converge on whichever position the slider selects.
      drawing:
        height: 196
        sliders:
          target: { label: Aim the rows, min: 1, max: 9, step: 0.5, value: 2 }
        svg: |
          <rect w=320 h=76 fill=#FBE9C8/><rect y=76 w=320 h=120 fill=#D9C79A/>
          <repeat n=3><g transform="translate({55 + i*105} 76)"><path d="M0 0 V-20" stroke=#54381F sw=4/><circle cx=-9 cy=-24 r=11 fill=#3E7048/><circle cx=9 cy=-24 r=11 fill=#3E7048/><circle cy=-35 r=12 fill=#3E7048/></g></repeat>
          <repeat n=15><path d="M{target*35 - 15 + (i - 7)*1.5} 77 L{-280 + i*60} 196 h40Z" fill=#7B5BB5/></repeat>
  aim-at-nothing:
    tap: Aim the rows at 6.5, between two of the trees. Why does the picture now feel unfinished?
    figure: steer-the-road
    answer: The lines lead to a place where nothing is waiting
    wrong:
      The trees are no longer the same size: They have not changed at all.
      The rows have stopped meeting: They still converge as strongly as before.
      The field has lost its contrast: Its colours are the same at every setting.
    hint: Follow the rows, and see what you arrive at.
    why: Leading lines make a promise. Put even a tiny figure at that empty spot and it would take over the whole picture.
  last-supper:
    title: One man among thirteen
    text: In Leonardo's *Last Supper*, painted in the 1490s, Jesus has no halo. Why do you find him at once?
    reveal: All three pulls agree. His head is dark against the **brightest window**. The others lean away, leaving him **alone**. And the ceiling and wall hangings **point** at his head.
    figure:
      alt: Thirteen people sit at a long table. The central figure sits apart, framed by a bright window. Twelve others cluster in threes. The lines of the ceiling and side walls converge on his head.
      caption: A simplified sketch of the composition.
      drawing:
        height: 186
        let:
          xs: [26, 43, 59, 88, 102, 117, 202, 215, 230, 260, 277, 294]
          ys: [93, 95, 96, 104, 96, 98, 93, 100, 88, 94, 95, 97]
          robes: ['#6C8496', '#B98168', '#B89A55', '#5E7A72', '#71869E', '#B8867C', '#7D8571', '#9AA060', '#BC7A5C', '#6F8CAB', '#B8914F', '#C2B39E']
        svg: |
          <rect w=320 h=186 fill=#8F8068/><path d="M40 0 H280 L212 51 H108Z" fill=#5E5343/><rect x=108 y=51 w=104 h=80 fill=#6F624F/>
          <repeat n=7><path d="M{40 + i*40} 0 L{108 + i*17.33} 51" stroke=#A8987A sw=1.2/></repeat><path d="M64 18 H256 M83 32 H237 M97 43 H223" stroke=#A8987A sw=1/>
          <repeat n=2><path transform="translate({i*320} 0) scale({1 - 2*i} 1)" d="M4 12 L32 26 V124 H4Z M42 31 L62 41 V124 H42Z M70 45 L85 52.5 V124 H70Z M92 56 L103 61.5 V124 H92Z" fill=#4A3C30/></repeat>
          <path d="M144 70 h32 v44 h-32Z M118 76 h14 v32 h-14Z M188 76 h14 v32 h-14Z" fill=#E4F0F2/>
          <repeat n=12><path d="M{xs[i] - 13} 130 Q{xs[i] - 13} {ys[i] + 5} {xs[i]} {ys[i] + 5} Q{xs[i] + 13} {ys[i] + 5} {xs[i] + 13} 130Z" fill={robes[i]}/><circle cx={xs[i]} cy={ys[i]} r=5.5 fill=#C9A27C/></repeat>
          <path d="M134 130 L153 98 H167 L186 130Z" fill=#C4452F/><path d="M167 98 L186 130 H154Z" fill=#2F62A8/><ellipse cx=160 cy=91 rx=7.5 ry=9 fill=#5A3820/><ellipse cx=160 cy=92 rx=4.5 ry=6 fill=#C9A27C/>
          <rect y=150 w=320 h=36 fill=#54473A/><path d="M18 128 H302 L310 136 V160 H10 V136Z" fill=#DDD5C2/><repeat n=11><ellipse cx={35 + i*25} cy=133 rx=6 ry=2 fill=#A39A88/></repeat><path d="M40 162 v16 M120 162 v16 M200 162 v16 M280 162 v16" stroke=#33291F sw=5/>
  name-the-device:
    match: Match each picture to the way that it creates a focal point.
    answer:
      One candlelit face in a packed, dark room: Contrast
      One sheep, far from an identical flock: Isolation
      A station at the end of long railway tracks: Leading lines
    hint: Is the subject different, apart or pointed at?
    why: The face differs in value, the sheep differs only in position, and the station is where the lines meet.
  gazes:
    icon: eyes
    text: Faces are magnets too, and they come with invisible arrows. When someone in a picture **looks** at something, you look as well. Painters use this to pass your eye from one place to the next, so that a still image unfolds in order.
  follow-the-looks:
    sort: In a dim painting, a brightly lit girl stares at an old man. He points at a dog, which is sniffing a letter. Order the stops that the painter has planned for your eye.
    answer: [The face in the light, The person being stared at, The animal, The paper]
    ends: [First, Last]
    hint: Begin with the strongest contrast, then follow each invisible arrow.
    why: Contrast gets you in, and then a gaze, a finger and a nose hand you along. The key to the story can be the last thing that you find.
  rescue-the-photo:
    gap: Your friend, in a black coat, gets lost in a photo of a dark, crowded street. She would stand out best ___.
    answer: alone against a pale wall
    wrong: [in the middle of the crowd, alone in a dark doorway, near a bright neon sign]
    hint: Try to use two of the three pulls at once.
    why: The wall gives both contrast and isolation. A neon sign would become a rival focal point.
