takeaway: An orbit is a fall that keeps missing the ground, and astronauts float because they and their spacecraft fall together.
keywords: [orbit, weightless, zero gravity, astronaut, space station, free fall, Newton's cannon, satellite, floating]
steps:
  tower:
    title: No gravity up there?
    icon: astronaut
    text: The International Space Station flies about 400 km up, and everything inside it floats. Suppose that you stood on a tower of the same height and watched it go by. How much would you weigh?
    reveal: About **89%** of your usual weight. There is plenty of gravity there. The astronauts have something that you lack, which is speed.
  cannon:
    text: Newton imagined a cannon on a mountain above the air. The faster the ball, the farther it goes before landing, and the more the ground curves away beneath it. At some speed, the ground drops away as fast as the ball falls.
    figure:
      alt: A cannonball is fired sideways from a mountain on top of the Earth. A slider sets its speed, and its path reaches farther and farther round the planet.
      caption: The mountain is greatly exaggerated.
      drawing:
        height: 230
        sliders:
          speed: { label: Speed, min: 2, max: 8.5, step: 0.5, value: 5, unit: km/s }
        let:
          k: (speed/7.9)^2
          end: 'k > 0.93 ? 2*pi : acos((1 - 88*k/75)/(1 - k))'
        readouts: { Ball: "{k > 0.93 ? 'never lands' : 'lands'}" }
        svg: |
          <rect width=320 height=230 rx=12 fill="#101833"/><path d="M148 30L160 14L172 30Z" fill="#C9A27A"/><icon name=globe-showing-asia-australia x=160 y=102 size=171/>
          <curve x="160 + 88*k/(1 - (1 - k)*cos(t))*sin(t)" y="102 - 88*k/(1 - (1 - k)*cos(t))*cos(t)" to={end} color="#FFC53D" sw=2.5/>
          <circle cx={160 + 88*k/(1 - (1 - k)*cos(end))*sin(end)} cy={102 - 88*k/(1 - (1 - k)*cos(end))*cos(end)} r=4.5 fill=white/>
  never-lands:
    gap: The slowest shot on this slider that never lands leaves the cannon at ___ km/s.
    figure: cannon
    answer: 8
    accept: [eight]
    hint: Raise the speed until the path closes.
    why: In one second a ball falls 5 m. In 8 km, the Earth's surface also curves down by 5 m. At that speed the ball falls for ever and gets no lower.
  together:
    text: That is an **orbit**. Gravity gives every object the same acceleration, so the station, the crew and their lunch all fall along the same path. You feel weight only when a floor pushes on you. A floor that is falling with you cannot push.
  where-floating:
    tap: In which of these would a released pen hover beside you?
    answer: A capsule coasting upwards above the air, engine off
    wrong:
      A rocket far from any planet, with its engine firing: The engine pushes you forwards, and the pen is left behind.
      A lift going down at a steady speed: The floor still holds you up, while the pen is free to speed up.
      A balloon resting 30 km up: The basket supports you, but nothing supports the pen.
    hint: Look for the case in which gravity is the only force on you.
    why: You and the pen are both in free fall, even on the way up. Floating depends on how you move, not on where you are.
  speed:
    text: Moving in a circle takes an inward force of mv²/r, and gravity supplies it. Set the two equal, and the satellite's own mass cancels. Each distance has just one circular speed, and **higher orbits are slower**.
    formula:
      - \frac{m v^2}{r} &= \frac{G M m}{r^2}
      - v &= \sqrt{\frac{GM}{r}}
    symbols: { M: mass of the planet, m: mass of the satellite, r: distance from the planet's centre }
    spoken: m v squared over r equals G M m over r squared, so v is the square root of G M over r
  navigation:
    estimate: The space station circles at 7.7 km/s. A navigation satellite circles four times as far from Earth's centre. How fast does it move?
    formula: speed
    answer: 3.85
    unit: km/s
    tolerance: 0.04
    hint: The distance is under a square root.
    why: Four times the radius gives half the speed, about 3.9 km/s. Weaker gravity can bend only a slower path into a circle.
  fleet:
    sort: These objects all circle the Earth. Order them by speed.
    answer: ["The Moon, 380,000 km up", "A 1 kg spanner, 36,000 km up", "A 400-tonne station, 400 km up", "A fleck of paint, 250 km up"]
    ends: [Slowest, Fastest]
    hint: One of the two facts about each object is irrelevant.
    why: Only the distance matters. The speeds are about 1, 3.1, 7.7 and 7.8 km/s.
  sideways:
    text: This is why a rocket tips over soon after launch. Space is only 100 km away, and getting up there is the easy part. Most of the fuel goes into moving sideways fast enough to miss the Earth.
