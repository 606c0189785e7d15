takeaway: A fly-by only turns a spacecraft as seen from the planet, but because the planet is moving, that turn changes its speed around the Sun.
keywords: [gravity assist, slingshot, fly-by, Voyager, Jupiter, spacecraft, frame of reference, momentum]
steps:
  voyager:
    title: Something for nothing?
    icon: satellite
    text: Voyager 2 flew past Jupiter in 1979 and came away about 10 km/s faster, without using its engine to do so. But whatever speed you gain falling towards a planet, you lose climbing away. So how can that work?
    reveal: It leaves at the same speed **relative to Jupiter**. And Jupiter is moving.
  train:
    text: Throw a ball at 10 m/s towards a train approaching at 20. The driver sees it arrive at 30 and, if it bounces perfectly, leave at 30. But that is 30 relative to a moving train. From the platform, the ball now travels at 50.
    figure:
      alt: Before the bounce, a ball moves right at 10 metres per second towards a train moving left at 20. Afterwards, the ball moves left at 50.
      drawing:
        height: 170
        svg: |
          <repeat n=2><path d="M8 {76+i*84}H312" color=line sw=3/><icon name=locomotive x=276 y={48+i*84} size=60/><arrow from=242,{58+i*84} to=194,{58+i*84} color=blue sw=3/><text x=220 y={42+i*84} color=blue bold>20</text></repeat>
          <text x=10 y=14 anchor=start color=muted>Before</text><text x=10 y=98 anchor=start color=muted>After</text>
          <circle cx=90 cy=50 r=8 fill=orange-mid/><arrow from=100,50 to=124,50 color=orange sw=3/><text x=112 y=32 color=orange bold>10</text>
          <circle cx=160 cy=134 r=8 fill=orange-mid/><arrow from=150,134 to=30,134 color=orange sw=3/><text x=94 y=118 color=orange bold>50</text>
  u-turn:
    estimate: A probe moving at 8 km/s meets a planet coming the other way at 13 km/s. Suppose that gravity swings it through a full U-turn. How fast does it leave, relative to the Sun?
    answer: 34
    unit: km/s
    tolerance: 0.02
    hint: Find its speed as seen from the planet, then add the planet's motion back.
    why: The planet sees it arrive and leave at 21 km/s. Adding the planet's 13 gives 34. The gain is twice the planet's speed, the most that is possible.
  vectors:
    text: A real fly-by bends the path by less. The probe's velocity around the Sun is the planet's velocity plus its own velocity relative to the planet. Gravity **turns** that second arrow without changing its length. Swing it, and watch the total.
    figure:
      alt: The planet's velocity of 13 kilometres per second is joined to the probe's relative velocity of 10. A slider turns the second arrow, which changes the length of their sum.
      caption: The dashed arrow is the probe's approach, seen from the planet.
      drawing:
        height: 180
        sliders:
          turn: { label: Turn towards the planet's motion, min: -75, max: 75, step: 15, value: 45, unit: ° }
        let: { tipX: 176 + 120*sind(turn), tipY: 144 - 120*cosd(turn) }
        readouts: { Speed before: 16.4 km/s, Speed after: '{fixed(hypot(tipX - 20, tipY - 144)/12, 1)} km/s' }
        svg: |
          <arc x=176 y=144 r=120 from=10 to=170 color=line sw=1/><arrow from=176,144 to=176,24 color=muted dashed sw=1.5/><arrow from=20,144 to=176,144 color=blue sw=3/>
          <text x=84 y=164 color=blue bold>Planet, 13</text><text x=232 y=164 color=teal bold>Relative to it, 10</text><text x=8 y=16 anchor=start color=orange bold>Around the Sun</text>
          <arrow from=176,144 to={tipX},{tipY} color=teal sw=3/><arrow from=20,144 to={tipX},{tipY} color=orange sw=3.5/>
  exits:
    sort: A probe leaves a planet at 10 km/s, as seen from the planet. Order these exit directions by its speed around the Sun.
    figure: vectors
    answer: [Opposite to the planet's motion, At right angles to the planet's motion, 45° from the planet's motion, Along the planet's motion]
    ends: [Slowest, Fastest]
    hint: When do two arrows add up to the most?
    why: With the planet moving at 13 km/s, the results are 3, 16, 21 and 23 km/s. A fly-by can brake as well as boost.
  which-side:
    tap: Gravity always pulls a probe towards the planet. A probe bound for Mercury needs Venus's gravity to slow it down. Where should it pass?
    answer: Just ahead of Venus in its orbit
    wrong:
      Just behind Venus in its orbit: Venus would then tow it forwards, and speed it up.
      Through Venus's thick air: A gravity assist needs no friction.
    hint: From which side does the pull point against the direction of travel?
    why: With Venus behind it, the probe is tugged backwards. The MESSENGER probe used six fly-bys to slow down enough to orbit Mercury.
  who-pays:
    text: The energy is not free. The probe pulls on the planet just as hard as the planet pulls on it, so the planet loses exactly the momentum that the probe gains. Jupiter is about 10²⁴ times as massive as Voyager, and its loss of speed was that many times smaller.
  sun-assist:
    gap: A comet swings close around the Sun and coasts back out to where it began. Its speed relative to the Sun is then ___ before.
    answer: the same as
    wrong: [higher than, lower than]
    hint: Picture a ball bouncing off a train that is standing still.
    why: An assist borrows from the motion of the body that you pass. Relative to itself, the Sun has none to lend.
  grand-tour:
    text: Voyager 2 used Jupiter to reach Saturn, Saturn to reach Uranus, and Uranus to reach Neptune. It arrived in 12 years. The cheapest direct route would have taken about 30.
