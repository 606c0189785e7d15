takeaway: Mars seems to go backwards among the stars whenever Earth, on a faster inner orbit, overtakes it.
keywords: [Mars, retrograde, planets, backwards, orbit, opposition, Copernicus, wandering stars]
steps:
  wanderers:
    title: Five lights that wander
    text: The stars keep their patterns for a lifetime. But five bright dots creep among them from week to week. The Greeks called them wanderers, or **planets**. Mars usually creeps east. Then, about every two years, it stops, backs up, and sets off again. What could make a planet reverse?
    icon: ringed-planet
  overtaking:
    text: Think of overtaking a lorry on a motorway, with mountains far beyond it. As you pass, which way does the lorry seem to move against the mountains?
    reveal: "**Backwards**, although it never slows down. Earth has the inside lane round the Sun, and moves faster than Mars."
    icon: articulated-lorry
  watch-it-reverse:
    estimate: Move both planets on, and watch where Mars appears among the stars. For about how many weeks does it drift backwards, to the west?
    figure:
      alt: Earth overtakes Mars, drawing level in week 16. A strip of sky shows Mars drifting east until week 11, west until week 21, and then east again.
      drawing:
        height: 270
        sliders:
          week: { label: Week, min: 1, max: 32, step: 1, value: 4 }
        let:
          earthAngle: (week - 16)*6.9
          marsAngle: (week - 16)*3.668
          bearing: deg(atan2(1.524*sind(marsAngle) - sind(earthAngle), 1.524*cosd(marsAngle) - cosd(earthAngle)))
          earthX: 160 - 76*sind(earthAngle)
          earthY: 228 - 76*cosd(earthAngle)
        readouts: { Mars seems to move: "{abs(week - 16) < 5 ? 'west' : abs(week - 16) == 5 ? 'hardly at all' : 'east'}" }
        svg: |
          <rect x=0 y=0 w=320 h=84 rx=12 fill=#111A33/><rect x=0 y=90 w=320 h=180 rx=12 fill=#111A33/>
          <repeat n=30><circle cx={8 + noise(i)*304} cy={26 + noise(i + 40)*52} r={0.7 + noise(i + 5)} fill=#C9D6F2/></repeat>
          <g color=white><text x=26 y=13>East</text><text x=160 y=13 bold>Seen from Earth</text><text x=292 y=13>West</text><text x=10 y=104 anchor=start bold>From above</text></g>
          <arc x=160 y=228 r=76 from=-28 to=208 color=#5F77A8 sw=1/><arc x=160 y=228 r=115.8 from=-18 to=198 color=#5F77A8 sw=1/>
          <circle cx=160 cy=228 r=13 fill=#FFD45E/><text x=310 y=104 anchor=end color=#FF8A65 bold>Mars</text><text x=310 y=122 anchor=end color=#8CC8FA bold>Earth</text>
          <curve x="160 - 7.5*deg(atan2(1.524*sind(t*3.668) - sind(t*6.9), 1.524*cosd(t*3.668) - cosd(t*6.9)))" y="51 + t*1.4" from=-16 to={week - 16} color=#FF8A65 sw=1.5/>
          <circle cx={160 - 7.5*bearing} cy={51 + (week - 16)*1.4} r=5 fill=#FF7043/>
          <arrow from={earthX},{earthY} to={earthX - (earthY - 96)*tand(bearing)*0.86},{96 + (earthY - 96)*0.14 - 6} color=white dashed sw=1/>
          <circle cx={earthX} cy={earthY} r=7 fill=#4BA3EE/><circle cx={160 - 115.8*sind(marsAngle)} cy={228 - 115.8*cosd(marsAngle)} r=5.5 fill=#FF7043/>
    answer: 10
    unit: weeks
    tolerance: 0.2
    hint: Note the week when it first stops, and the week when it stops again.
    why: From about week 11 to week 21, Earth is sweeping past and our line of sight swings backwards. Mars itself moves steadily forwards throughout.
  opposition:
    text: This backward drift is called **retrograde motion**. At its midpoint, Earth passes between the Sun and Mars. Mars is then several times closer to us than when it is across the far side of the Sun.
    figure:
      alt: Earth and Mars on the same side of the Sun are about 80 million kilometres apart. With Mars on the far side, they are about 380 million kilometres apart.
      caption: Typical distances.
      drawing:
        height: 140
        svg: |
          <rect x=0 y=0 w=320 h=140 rx=12 fill=#111A33/>
          <g color=#5F77A8 sw=1><arc x=160 y=68 r=86 from=-16 to=16/><arc x=160 y=68 r=131 from=-11 to=11/><arc x=160 y=68 r=131 from=169 to=191/></g>
          <circle cx=160 cy=68 r=16 fill=#FFD45E/><circle cx=246 cy=68 r=8 fill=#4BA3EE/><circle cx=291 cy=68 r=6 fill=#FF7043/><circle cx=29 cy=68 r=6 fill=#FF7043/>
          <text x=215 y=68 color=#8CC8FA>Earth</text><text x=58 y=68 color=#FF8A65>Mars</text>
          <g color=white sw=1.5><arrow from=246,36 to=291,36 both/><text x=262 y=18>80 million km</text><arrow from=29,104 to=246,104 both/><text x=138 y=122>380 million km</text></g>
  how-it-looks:
    tap: Mars is in the middle of its backward drift, with Earth passing between it and the Sun. How does it look?
    answer: Bright, and up all night
    wrong:
      Faint, because it is moving away: It only seems to retreat. Overtaking is when we come closest.
      Hidden in the glare of the Sun: With Earth in the middle, Mars and the Sun are in opposite directions.
    hint: Think about its distance, and which side of Earth faces it.
    why: Mars is at its nearest and faces our night side. Like a full Moon, it rises at sunset and sets at dawn.
  copernicus:
    icon: scroll
    text: Astronomers who kept Earth still had to give each planet an extra circle to make it loop. In 1543, Nicolaus Copernicus showed that **one moving Earth** explains all five planets' loops. It also explains why Mars, Jupiter and Saturn reverse only when they are opposite the Sun.
  lapping:
    timeline: Earth overtakes Mars, Jupiter and Neptune in the same week. They circle the Sun in about 2, 12 and 165 years. Order what happens next.
    answer:
      Earth completes one orbit: After 365 days
      Earth overtakes Neptune again: After 367 days
      Earth overtakes Jupiter again: After 399 days
      Earth overtakes Mars again: After 780 days
    hint: By the time that Earth is back where it began, how far has each planet moved on?
    why: Slow Neptune has barely moved, so we catch it almost at once. Mars is half a lap ahead by then, and takes over another year to catch.
  from-mars:
    gap: While Earth overtakes Mars, an astronaut on Mars tracks Earth against the stars. She finds that Earth is ___.
    answer: also drifting backwards
    wrong: [racing forwards, standing still throughout]
    hint: She looks along the same line as you do, from the other end.
    why: One line joins the two planets. When it swings backwards for us, it does for her too. We see Venus and Mercury reverse in this way as they overtake us.
  mercury-retrograde:
    tap: A friend says that Mercury is retrograde this week. What is Mercury itself doing?
    answer: Circling the Sun in its usual direction
    wrong:
      Circling the Sun the other way: No planet ever turns round. Only our line of sight does.
      Slowing to a stop in its orbit: A planet that stopped would fall into the Sun.
    hint: Does a lorry change anything when you draw level with it?
    why: Retrograde motion is an effect of our moving viewpoint. Quick Mercury passes us about three times a year, and carries on as normal.
