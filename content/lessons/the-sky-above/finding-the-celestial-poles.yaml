takeaway: The sky turns round two fixed points above Earth's poles, and finding one gives you both your direction and your latitude.
keywords: [North Star, Polaris, Southern Cross, navigation, Plough, Big Dipper, latitude, celestial pole, find north]
steps:
  spinning-room:
    title: The spot that stays still
    text: Stand under a ceiling lamp, look up and turn slowly on the spot. The whole room wheels round you. What does the lamp do?
    reveal: It **stays put**, because it is on the line that you spin around. The sky has two such spots, one above each of Earth's poles. They are the **celestial poles**.
    icon: light-bulb
  polaris:
    text: By luck, a fairly bright star sits almost on the northern spot. This is **Polaris**, and facing it means facing north. To find it, look for the seven stars of the Plough, or Big Dipper. The two at the end of its bowl point the way.
    figure:
      alt: The Plough and Cassiopeia lie on opposite sides of Polaris and turn anticlockwise round it by 15 degrees an hour. The Plough's two pointer stars always aim at Polaris.
      drawing:
        height: 240
        sliders:
          hour: { label: Hours of watching, min: 0, max: 12, step: 1, value: 0 }
        let:
          angles: [165.5, 165.9, 183.9, 178.5, 193.5, 201, 206.9, 2.3, 10.1, 14.2, 21.5, 28.6]
          distances: [33.6, 28.3, 33, 36.3, 34, 35.1, 40.7, 30.9, 33.5, 29.3, 29.8, 26.3]
          links: [1, 2, 3, 0, 2, 4, 5, 8, 9, 10, 11, 10]
          turn: 75.7 + hour*15
        svg: |
          <rect x=0 y=0 w=320 h=240 rx=12 fill=#111A33/>
          <path d="M0 220 Q60 206 120 220 T320 216 V228 q0 12 -12 12 H12 q-12 0 -12 -12Z" fill=#24402F/><text x=160 y=231 color=white bold>North</text>
          <text x={160 + 100*sind(140 - turn)} y={120 - 100*cosd(140 - turn)} color=#8CC8FA bold>Plough</text><text x={160 + 84*sind(-30 - turn)} y={120 - 84*cosd(-30 - turn)} color=#C9A7F5>Cassiopeia</text>
          <g transform="translate(160 120) rotate({-turn})">
            <repeat n=12><path d="M{2.7*distances[i]*sind(angles[i])} {-2.7*distances[i]*cosd(angles[i])} L{2.7*distances[links[i]]*sind(angles[links[i]])} {-2.7*distances[links[i]]*cosd(angles[links[i]])}" color="{i < 7 ? '#8CC8FA' : '#C9A7F5'}" sw=1.2/></repeat>
            <repeat n=12><circle cx={2.7*distances[i]*sind(angles[i])} cy={-2.7*distances[i]*cosd(angles[i])} r=2.6 fill=white/></repeat>
            <arrow from=17.5,69 to=2.5,10 color=#FFD45E dashed sw=1.2/>
          </g>
          <circle cx=160 cy=120 r=3.6 fill=#FFD45E/><text x=160 y=138 color=#FFD45E bold>Polaris</text>
  star-clock:
    gap: The Plough's two pointer stars start level with Polaris, on its right. They stand directly above it ___ hours later.
    figure: polaris
    answer: 6
    accept: [six]
    hint: Turn the sky until the dashed arrow points straight down.
    why: A quarter turn takes a quarter of a day. The sky works as a clock, and the pointers aim at Polaris at every hour.
  desert-walk:
    match: You are walking in the Sahara at night. Match where you see Polaris to the way that you are heading.
    answer: { Straight ahead: North, Behind you: South, On your left: East, On your right: West }
    hint: Face Polaris first, with east on your right hand. Then turn.
    why: Polaris stays in the north all night. Turn right from facing it and you head east, with the star at your left shoulder.
  latitude:
    title: It also says where you are
    text: At the North Pole, Polaris is overhead, 90° up. Travel south and it sinks, reaching the horizon at the equator. Its height equals your **latitude**, the number of degrees that you are from the equator. Each degree is about 111 km.
    formula: \text{height of the pole} = \text{your latitude}
    spoken: The height of the celestial pole equals your latitude
  sailing-south:
    estimate: Off Portugal, a sailor measures Polaris at 38° high. After sailing due south, she finds it at 28°. Each degree is 111 km. How far has she sailed?
    answer: 1110
    unit: km
    tolerance: 0.1
    hint: The star has dropped by as many degrees as her latitude has.
    why: She has moved 10° round the curve of Earth, and 10 × 111 = 1,110 km.
  southern-cross:
    text: South of the equator, Polaris is hidden, and no bright star marks the southern spot. Use the **Southern Cross** instead. Follow its long arm past the foot, for four and a half times its length. Then drop straight down to the horizon. That is south.
    figure:
      alt: The long arm of the Southern Cross is extended four and a half lengths to an empty point in the sky. A line drops from there to south on the horizon.
      drawing:
        height: 226
        svg: |
          <rect x=0 y=0 w=320 h=226 rx=12 fill=#111A33/>
          <repeat n=30><circle cx={8 + noise(i)*304} cy={8 + noise(i + 50)*180} r=0.8 fill=#7F90B8/></repeat>
          <path d="M0 202 H320 V214 q0 12 -12 12 H12 q-12 0 -12 -12Z" fill=#1B3F63/>
          <g transform="translate(110 146) rotate(48)">
            <path d="M0 -180 V-147 M-14 -166 L10 -171" color=#8CC8FA sw=1.2/>
            <g fill=white><circle cx=0 cy=-180 r=3.2/><circle cx=0 cy=-147 r=4/><circle cx=-14 cy=-166 r=3.5/><circle cx=10 cy=-171 r=2.4/></g>
            <path d="M0 -140 V-8" color=#FFD45E dashed sw=1.2/><repeat n=4><path d="M-4 {-114.3 + i*32.7} h8" color=#FFD45E/></repeat>
          </g>
          <circle cx=110 cy=146 r=6 fill=none stroke=#FFD45E/><arrow from=110,154 to=110,200 color=white/>
          <text x=264 y=80 color=#8CC8FA bold>Southern<br/>Cross</text><text x=58 y=140 color=#FFD45E>Celestial<br/>pole</text><text x=110 y=214 color=white bold>South</text>
  pole-heights:
    sort: Order these places by how high their celestial pole stands above the horizon.
    answer: ["Singapore, 1° north", "Lima, 12° south", "Cairo, 30° north", "Wellington, 41° south", "Oslo, 60° north"]
    ends: [Lowest, Highest]
    hint: The same rule works in both halves of the world.
    why: The farther you are from the equator, in either direction, the higher your own pole stands.
  bright-star:
    tap: A lost hiker in Morocco picks the brightest star in the sky and walks towards it all night. What happens to his path?
    answer: It curves as the star moves
    wrong:
      It runs due north: Polaris is not the brightest star. Dozens outshine it.
      It runs straight, in an unknown direction: Only a star at the celestial pole holds its direction all night.
    hint: What makes Polaris useful, its brightness or its position?
    why: Every other bright star wheels across the sky, and would lead him round in an arc.
