takeaway: The Solar System is almost entirely empty, with four planets huddled near the Sun and four spread out to thirty times Earth's distance.
keywords: [Solar System, scale model, astronomical unit, AU, planets, distance, Sun, light-minutes, how big is space]
steps:
  football:
    title: Shrink the Sun
    text: Make the Sun a football, 22 cm across, and put it on the goal line. On that scale Jupiter is a grape, and the Earth is a mustard seed, 2 mm wide. How far away does the seed belong?
    reveal: About **24 metres**, well outside the penalty area. Between them are just two more specks, Mercury and Venus.
    figure:
      alt: The Sun, Jupiter and Earth at their true relative sizes. Jupiter is a tenth as wide as the Sun, and Earth is a dot.
      caption: Sizes are to scale, but distances are not. Earth is the dot inside the ring.
      drawing:
        height: 210
        svg: |
          <rect width=320 height=210 rx=12 fill="#101833"/><circle cx=108 cy=105 r=98 fill="#FFC53D"/><text x=108 y=105 color=black bold size=16>Sun</text>
          <circle cx=262 cy=62 r=10 fill="#E2BE94"/><path d="M253 58.5h18M253 65h18" stroke="#A9714B" sw=2/><circle cx=262 cy=140 r=0.9 fill=white/><circle cx=262 cy=140 r=9 fill=none stroke="#6CB4FF" sw=1/>
          <text x=262 y=86 color=white>Jupiter</text><text x=262 y=162 color=white>Earth</text>
  au:
    text: The real distance is 150 million km. Astronomers call it one **astronomical unit**, or **AU**, and use it as their ruler. Zoom out, and watch what becomes of the four rocky planets by the time that Neptune is in view.
    figure:
      alt: The planets' orbits to scale, with a zoom slider. Mercury, Venus, Earth and Mars lie within 1.5 AU. Jupiter is at 5.2 AU, Saturn at 9.5, Uranus at 19 and Neptune at 30.
      caption: Orbits are to scale. The dots are far too big.
      drawing:
        height: 250
        sliders:
          s: { label: Zoom out to, stages: [Mars, Jupiter, Saturn, Uranus, Neptune], value: 0 }
        let:
          radii: [0.39, 0.72, 1, 1.5, 5.2, 9.5, 19, 30]
          names: [Mercury, Venus, Earth, Mars, Jupiter, Saturn, Uranus, Neptune]
          angles: [250, 100, 20, 150, 320, 210, 60, 340]
          zoom: 112/radii[s+3]
        readouts: { Outermost orbit: '{radii[s+3]} AU' }
        svg: |
          <rect width=320 height=250 rx=12 fill="#101833"/>
          <repeat n=8><g if="i < s + 4">
            <circle cx=160 cy=125 r={radii[i]*zoom} fill=none stroke="{i == 2 ? '#6CB4FF' : '#56618A'}" sw=1/>
            <g if="radii[i]*zoom > 28" transform="translate({160+radii[i]*zoom*cosd(angles[i])} {125-radii[i]*zoom*sind(angles[i])})"><circle r=3.5 fill=white/><text x=0 y=14 size=12 color=white>{names[i]}</text></g>
          </g></repeat>
          <circle cx=160 cy=125 r="{s == 0 ? 4 : 1.5}" fill="#FFC53D"/>
  model-neptune:
    estimate: In a model where the Sun is a football, Earth is 24 m away. Neptune is 30 times as far from the Sun as Earth is. How far away is the model Neptune?
    answer: 720
    unit: m
    tolerance: 0.04
    hint: Each astronomical unit becomes the same distance in the model.
    why: 30 × 24 m = 720 m. Neptune is a pea, about seven football pitches from the ball.
  halfway:
    tap: You fly from the Sun straight out to Neptune's orbit. Where are you at the halfway point?
    figure: au
    answer: Between Saturn and Uranus
    wrong:
      Between Mars and Jupiter: That is halfway down the list of planets, but only about a tenth of the distance.
      Between Jupiter and Saturn: Even Saturn is less than a third of the way.
    hint: Halve Neptune's distance, and compare it with the other orbits.
    why: Halfway is 15 AU. You have already passed six of the eight planets, because the gaps widen as you go out.
  light-time:
    text: Even light takes a while to cross such gaps. It covers one AU in about **8 minutes**. Radio signals travel at the same speed, so nobody can steer a distant spacecraft with a joystick. By the time that you saw a problem, it would be long over.
  call-saturn:
    gap: Radio takes about 8 minutes to cross 1 AU. You send a question to a probe near Saturn, 10 AU away. The earliest reply arrives after about ___ minutes.
    answer: 160
    wrong: [18, 80, 800]
    hint: The signal has two journeys to make.
    why: The question takes 80 minutes to get there, and the answer takes 80 more to come back.
  moving-targets:
    sort: Venus, Earth and Mars orbit at 0.7, 1 and 1.5 AU. Order these positions by their distance from Earth.
    answer: [Venus on our side of the Sun, Mars on our side of the Sun, Venus on the far side of the Sun, Mars on the far side of the Sun]
    ends: [Nearest, Farthest]
    hint: Imagine them in a straight line with the Sun. Subtract for the same side, and add for opposite sides.
    why: The distances are 0.3, 0.5, 1.7 and 2.5 AU. Planets do not sit in a row, and Mars can be five times as far away at one time as at another.
  next-star:
    text: Books squash the planets together because a true picture would be a blank page. And the emptiness beyond is greater still. If the football Sun were in London, the next nearest star would be a small ball in Delhi, over 6,000 km away.
