takeaway: Pendentives are curved triangles that gather a round dome's weight onto four corner piers, leaving the sides of the room open.
keywords: [Hagia Sophia, dome, pendentive, Istanbul, Byzantine, Constantinople, mosque, church, half-dome]
steps:
  misfit:
    title: A round lid on a square box
    text: A dome sits happily on a round wall, but round rooms are hard to join to anything. In 532 the emperor Justinian wanted a dome 31 m wide over an open, square space in Constantinople, now Istanbul. Seen from above, the difficulty is plain.
    figure:
      alt: From above, a circle fits inside a square and touches it at only four points. The four corners are left as gaps.
      drawing:
        height: 176
        svg: |
          <rect x=24 y=12 w=152 h=152 fill=orange-soft stroke=grey-mid sw=7/><circle cx=100 cy=88 r=74 fill=blue-soft stroke=blue sw=3/>
          <repeat n=4><circle cx={100+75*cosd(90*i)} cy={88+75*sind(90*i)} r=6 fill=ink/></repeat><text x=100 y=88 bold color=blue>Dome</text>
          <label x=254 y=32 to=153,35 w=110>Nothing under the rim here</label><label x=254 y=110 to=178,90 w=110>Only four points of contact</label>
  overhang:
    estimate: A square room is 31 m wide and 44 m from corner to corner. A dome 31 m across is centred over it. How far is each corner from the dome's rim?
    answer: 6.5
    unit: m
    tolerance: 0.05
    hint: Along the diagonal there is a gap, then the dome, then another gap.
    why: (44 − 31) ÷ 2 = 6.5 m. The masonry must somehow reach that far inwards from each corner, over empty air.
  build:
    text: His designers, Anthemius and Isidore, joined four piers with four great arches. They filled each gap between the arches with a curved triangle, a **pendentive**, which starts as a point and spreads as it leans inwards. The four tops meet in a perfect circle.
    figure:
      alt: Seen from one corner, four piers gain four arches. Curved triangles then fill the spaces between the arches and form a ring, on which a dome with a band of windows sits.
      drawing:
        height: 236
        sliders:
          stage: { label: Stage, stages: [Piers, Arches, Pendentives, Dome], value: 2 }
        svg: |
          <g transform="translate(160 140)">
            <path d="M0 14L130 54L0 94L-130 54Z" fill=surface/>
            <g fill=grey-mid><rect x=-7 y=-32 w=14 h=54/><rect x=-107 y=-2 w=16 h=58/><rect x=91 y=-2 w=16 h=58/></g>
            <path if="stage > 1" d="M0 -30C0 -66 22 -89 49.5 -81A70 21 0 0 0 -49.5 -81C-22 -89 0 -66 0 -30Z" fill=#B85A1C/>
            <repeat n=2><g transform="scale({1-2*i} 1)">
              <path if="stage > 0" d="M99 0C99 -36 77 -73 49.5 -81C22 -89 0 -66 0 -30" fill=none stroke=grey-mid sw=5/>
              <path if="stage > 1" d="M99 0C99 -36 77 -59 49.5 -51A70 21 0 0 0 49.5 -81C77 -73 99 -36 99 0Z" fill=orange-mid/>
            </g></repeat>
            <path if="stage > 1" d="M0 30C0 -6 22 -43 49.5 -51A70 21 0 0 1 -49.5 -51C-22 -43 0 -6 0 30Z" fill=orange-mid/>
            <path if="stage > 0" d="M-99 0C-99 -36 -77 -59 -49.5 -51C-22 -43 0 -6 0 30C0 -6 22 -43 49.5 -51C77 -59 99 -36 99 0" color=muted sw=5/><rect x=-9 y=28 w=18 h=58 fill=muted/>
            <ellipse if="stage > 1" cx=0 cy=-66 rx=70 ry=21 fill=none stroke=blue sw=3/>
            <g if="stage > 2"><path d="M-70 -66A70 62 0 0 1 70 -66A70 21 0 0 1 -70 -66Z" fill=blue-mid/><repeat n=13><path d="M{68*cosd(18+i*12)} {-72+21*sind(18+i*12)}v-6" fill=none stroke=white sw=4/></repeat></g>
          </g>
  load:
    sort: Follow the weight of a brick at the top of the dome, down by way of a corner.
    figure: build
    answer: [The dome's rim, The wide top of a pendentive, The narrow tip of a pendentive, A pier, The foundations]
    ends: [First, Last]
    hint: The load starts spread around a circle and ends at four spots.
    why: Each pendentive works like a funnel, collecting weight from a quarter of the rim and, with the arches, delivering it to one pier.
  walls:
    tap: A dome rests on pendentives, arches and four well-braced piers. What can be done with the walls beneath the arches?
    answer: They can be filled with windows or left out
    wrong:
      They must be thickened to carry the dome: The arches and pendentives have already taken the weight to the corners.
      They must be curved to match the dome: The change from circle to square happens above them.
    hint: Does the dome's weight pass through those walls?
    why: The walls carry little but themselves. At Hagia Sophia two are screens of windows and columns, and the other two are missing altogether.
  half-domes:
    text: A dome also pushes outwards. To east and west, **half-domes** lean against the great arches and pass that push down, doubling the length of the room as they do. Forty windows ring the dome's base. Procopius, who saw it new, wrote that it seemed to hang from heaven.
    figure:
      alt: A lengthwise slice through Hagia Sophia. The main dome sits above a great arch filled with windows, between two pendentives. A lower half-dome leans against it on each side.
      drawing:
        height: 212
        svg: |
          <path d="M18 186V140Q24 124 56 122A56 54 0 0 1 108 68A54 54 0 0 1 212 68A56 54 0 0 1 264 122Q296 124 302 140V186Z" fill=#C98A6B/>
          <path d="M26 186V146Q32 130 64 130V122A48 48 0 0 1 112 74A49 49 0 0 1 208 74A48 48 0 0 1 256 122V130Q288 130 294 146V186Z" fill=#F1DFAE/>
          <path d="M112 122V74H208V122A48 48 0 0 0 112 122Z" fill=orange-mid/><path d="M112 122V186M208 122V186" fill=none stroke=#C98A6B sw=9/>
          <g fill=none stroke=#6E6250><repeat n=11><path d="M{120+i*8} 69v-5" sw=3.5/></repeat><repeat n=5><path d="M{138+i*11} 99v-8" sw=5/></repeat><repeat n=7><path d="M{127+i*11} 118v-7M{127+i*11} 146v-13" sw=6/></repeat><repeat n=5><path d="M{130+i*15} 182v-21" sw=10/></repeat></g>
          <rect x=4 y=186 w=312 h=6 fill=grey-mid/><arrow d="M100 58Q56 68 44 112" color=red sw=2.5/><arrow d="M220 58Q264 68 276 112" color=red sw=2.5/>
          <text x=160 y=14 bold>About 55 m high</text><text x=44 y=52>Half-dome</text><text x=276 y=52>Half-dome</text><text x=28 y=203 size=12>West</text><text x=294 y=203 size=12>East</text>
  length:
    gap: A dome is 31 m across. A half-dome of the same diameter opens from each end. Together they roof a space ___ m long with no columns.
    answer: 62
    hint: How far does half a circle stick out?
    why: Each half-dome adds 15.5 m, making 62 m in all. A thousand years later, the Ottoman architect Sinan used the same scheme for the Süleymaniye Mosque nearby.
  collapse:
    tap: Hagia Sophia's first dome was very shallow. It pushed its supports apart, and fell in 558 after earthquakes. How was its replacement made safer?
    answer: It was built taller
    wrong:
      It was built even flatter: A flatter dome, like a flatter arch, pushes outwards harder.
      It was made twice as heavy: More weight means more outward push on the same piers.
    hint: Think of standing with your feet wide apart on ice, and then closer together.
    why: The new dome rose about 6 m higher, so its weight bears more steeply down and less outwards. Repaired twice after partial falls, it is still there.
