takeaway: The economical route between two orbits is half an ellipse that touches both, begun when the target will arrive at the far end with you.
keywords: [Hohmann transfer, Mars mission, launch window, transfer orbit, rocket burn, delta-v, journey to Mars]
steps:
  aim:
    title: Do not aim at Mars
    icon: rocket
    text: Mars sometimes comes within 60 million km of us. Yet India's Mars orbiter, like most others, travelled hundreds of millions of kilometres to get there. Why go the long way?
    reveal: A spacecraft starts with Earth's **30 km/s** around the Sun. Fighting that speed would cost a fortune in fuel, so it adds a little to it instead.
  burn:
    text: Fire the engine briefly in the direction that Earth is moving. You are now too fast for a circle, and coast outwards on an ellipse. A burn raises the **opposite side** of the orbit. The cheapest ellipse that does the job just touches the orbit of Mars.
    figure:
      alt: The orbits of Earth and Mars around the Sun. A slider adds speed at Earth, and the spacecraft's ellipse reaches farther out on the opposite side.
      caption: Orbits are treated as circles, with Mars at 1.52 AU.
      drawing:
        height: 220
        sliders:
          extra: { label: Extra speed, min: 0, max: 5, step: 0.5, value: 1, unit: km/s }
        let: { k: (1 + extra/29.8)^2, far: k/(2 - k) }
        readouts: { Farthest point: '{fixed(far, 2)} AU' }
        svg: |
          <rect width=320 height=220 rx=12 fill="#101833"/><circle cx=176 cy=110 r=7 fill="#FFC53D"/><circle cx=176 cy=110 r=64 fill=none stroke="#6CB4FF" sw=1.2/><circle cx=176 cy=110 r=97.5 fill=none stroke="#FF8A65" sw=1.2/><text x=210 y=110 color="#6CB4FF">Earth</text><text x=278 y=40 color="#FF8A65">Mars</text>
          <ellipse cx={176+32*(1-far)} cy=110 rx={32*(1+far)} ry={64*sqrt(far)} fill=none stroke=white dashed/><circle cx=240 cy=110 r=5 fill="#6CB4FF"/><arrow if="extra > 0" from=240,104 to=240,{92-extra*8} color="#FFC53D"/>
  just-enough:
    estimate: Once clear of Earth's gravity, how much faster than Earth must this craft move to just reach the orbit of Mars?
    figure: burn
    answer: 2.95
    unit: km/s
    tolerance: 0.08
    hint: Add speed until the dashed ellipse touches the outer circle.
    why: About 3 km/s is enough, a tenth of what Earth supplies for free. This half-ellipse is called a Hohmann transfer.
  arrival:
    tap: After climbing away from the Sun, a craft reaches Mars's orbit at 21.5 km/s. A circular orbit there takes 24.1 km/s. To stay at that distance from the Sun, what must it do?
    answer: Speed up again
    wrong:
      Brake, now that it has arrived: It is already too slow, and braking would drop it farther in.
      Nothing, and just keep coasting: It is still on its ellipse, and would fall back to Earth's orbit.
    hint: Compare the speed that it has with the speed that it needs.
    why: A second forward burn raises the near side of the ellipse and makes it a circle. Oddly, after speeding up twice, the craft is slower than when it began.
  window:
    text: The crossing takes about 259 days, and Mars must be there when you arrive. In that time it moves 136° round the Sun, while you move 180°. So you leave when Mars is **44° ahead**. That line-up, the **launch window**, comes once every 26 months.
    figure:
      alt: A slider runs through the 259 days of the flight. Mars starts 44 degrees ahead of Earth, and meets the spacecraft on the far side of the Sun. Earth overtakes them both.
      drawing:
        height: 220
        sliders:
          day: { label: Day, min: 0, max: 259, step: 7, value: 70 }
        let: { mean: pi*day/259, phase: mean + 0.208*sin(mean)/sqrt(1.043 - 0.416*cos(mean)) }
        svg: |
          <rect width=320 height=220 rx=12 fill="#101833"/><circle cx=160 cy=110 r=7 fill="#FFC53D"/><g fill=none stroke="#56618A" sw=1><circle cx=160 cy=110 r=64/><circle cx=160 cy=110 r=97.5/></g>
          <g anchor=start><text x=12 y=170 color="#FF8A65">Mars</text><text x=12 y=187 color=white>Craft</text><text x=12 y=204 color="#6CB4FF">Earth</text></g><path d="M224 110A80.75 79 0 0 0 62.5 110" fill=none stroke=white dashed sw=1.2/>
          <circle cx={160+64*cosd(day*0.986)} cy={110-64*sind(day*0.986)} r=6 fill="#6CB4FF"/><circle cx={160+97.5*cosd(44.3+day*0.524)} cy={110-97.5*sind(44.3+day*0.524)} r=6 fill="#FF8A65"/><circle cx={143.25+80.75*cos(phase)} cy={110-79*sin(phase)} r=3.5 fill=white/>
  jupiter-lead:
    gap: A transfer to Jupiter takes 2.7 years and carries you 180° round the Sun. Jupiter moves 30° a year. At launch, it should be ___° ahead of Earth.
    answer: 99
    hint: How far does Jupiter travel while you are on the way?
    why: Jupiter covers 2.7 × 30° = 81°, so it needs a head start of 180° − 81° = 99°.
  inwards:
    timeline: A Hohmann transfer also works inwards, with the burns reversed. Order a transfer from Earth's orbit to that of Venus.
    answer: { Brake to below Earth's speed: Day 0, Gain speed while falling sunwards: Day 70, Reach Venus's orbit moving too fast: Day 145, Brake to match Venus's speed: Day 146 }
    hint: Slowing down lowers the opposite side of an orbit.
    why: The first burn drops the far side of the orbit to Venus. The fall adds more speed than a circle there needs, so a second braking burn removes it.
  round-trip:
    text: Coming home needs its own window. A crew that flew to Mars this way would wait about 15 months for the planets to line up again. The round trip would last over two and a half years, with the main engines firing for only minutes.
