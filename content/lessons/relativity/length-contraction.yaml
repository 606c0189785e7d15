takeaway: A moving object is shorter along its direction of motion by the Lorentz factor, so what one frame explains by slow clocks, another explains by short distances.
keywords: [length contraction, muon, cosmic rays, proper length, Lorentz, ladder paradox, shrinking, atmosphere]
steps:
  muons:
    title: Particles that should not get here
    text: Cosmic rays make particles called **muons** about 15 km up. A muon lasts 2.2 µs on average, in which even light covers only 660 m. Yet about one passes through your hand every second. In our frame the explanation is time dilation, since a fast muon's internal clock runs slow.
    icon: milky-way
  range:
    estimate: Without time dilation, an average muon near the speed of light would cover 0.66 km. How far does one with γ = 20 travel in the Earth's frame?
    answer: 13.2
    unit: km
    tolerance: 0.04
    hint: It moves at the same speed, but for longer.
    why: It lasts 20 times as long, and 20 × 0.66 = 13.2 km. A good share of such muons survive the whole 15 km.
  two-views:
    text: Now ride with the muon. Your clock is normal, and you have only microseconds. Yet every frame must agree on whether you hit the ground. If the time is not longer, the distance must be **shorter**. The atmosphere rushing past you is only 750 m thick.
    figure:
      alt: In the Earth's frame, a muon descends through 15 kilometres of air towards a mountain. In the muon's frame, the air and mountain rush upwards, squashed to 750 metres deep but just as wide.
      caption: For γ = 20. The real squashing is greater than shown.
      drawing:
        height: 220
        svg: |
          <text x=80 y=12 bold>Earth’s frame</text><text x=240 y=12 bold>Muon’s frame</text>
          <repeat n=2>
            <g transform="translate({6+160*i} 184) scale(1 {i == 0 ? 1 : 0.17})">
              <rect x=0 y=-146 w=148 h=146 fill=blue-soft/><path d="M4 0L40 -60L54 -38L64 -48L92 0Z" fill=grey-mid/><path d="M40 -60L50 -44L41 -48L31 -45Z" fill=white/>
            </g>
            <rect x={6+160*i} y=184 w=148 h=32 fill=green-mid/>
          </repeat>
          <circle cx=64 cy=38 r=7 fill=purple/><arrow from=64,48 to=64,96 color=purple sw=3/><text x=34 y=56 color=purple bold>Muon</text>
          <arrow from=144,39 to=144,183 both sw=1.5/><text x=118 y=110 bold>15 km</text>
          <circle cx=224 cy=157 r=7 fill=purple/><text x=224 y=136 color=purple bold>Muon at rest</text>
          <path d="M302 160h8m-4 0v23m-4 0h8" sw=1.5/><text x=280 y=171 bold>750 m</text>
          <repeat n=3><arrow from={200+40*i},212 to={200+40*i},189 color=black sw=2.5/></repeat>
  ship:
    text: This is **length contraction**. An object is longest in its own frame. In any other, it is shorter by γ along the direction of motion, and unchanged across it. Nothing is being crushed, and the crew measure their ship just as they always did.
    formula: L = \frac{L_0}{\gamma}
    symbols: { L: length measured as it passes, L₀: length in its own frame, γ: Lorentz factor }
    spoken: L equals L nought over gamma
    figure:
      alt: A ship that is 100 metres long at rest flies above a ruler. At 0.6c it measures 80 metres and at 0.95c about 31 metres. Its height never changes.
      drawing:
        height: 150
        sliders:
          speed: { label: Speed, min: 0, max: 0.95, step: 0.05, value: 0.3, unit: c }
        let: { shrink: sqrt(1-speed^2) }
        readouts: { Lorentz factor: '{fixed(1/shrink, 2)}', Length: '{round(100*shrink)} m' }
        svg: |
          <path d="M30 116H290" color=muted/><repeat n=11><path d="M{30+26*i} 116v{i%5 == 0 ? 10 : 5}" color=muted sw=1.5/></repeat>
          <repeat n=3><text x={30+130*i} y=138 color=muted>{50*i} m</text></repeat>
          <g transform="translate(30 58) scale({shrink} 1)">
            <path d="M0 -46L72 -22V22L0 46L18 0Z" fill=red-mid/><path d="M14 -22Q160 -40 214 -18V18Q160 40 14 22Z" fill=grey-mid/><path d="M214 -18Q244 -10 260 0Q244 10 214 18Z" fill=red-mid/>
            <repeat n=3><circle cx={86+44*i} cy=0 r=13 fill=blue-mid stroke=white sw=3/></repeat>
          </g>
  shapes:
    match: Each panel flies past you from left to right, with γ = 2. Match its shape at rest to the shape that you measure.
    answer:
      A square: A rectangle twice as tall as wide
      A rectangle twice as wide as tall: A perfect square
      A circle: An upright oval
      An oval twice as wide as tall: A perfect circle
    hint: Change only the dimension that lies along the motion.
    why: Every width is halved, and every height stays the same.
  hangar:
    gap: A ship is 100 m long at rest. To fit for an instant inside an open-ended hangar 60 m long, it must fly through at ___ or more.
    figure: ship
    answer: 0.8c
    wrong: [0.4c, 0.6c, 0.95c]
    hint: Slide until the ship first matches the hangar.
    why: It needs γ = 100 ÷ 60 = 1.67, which it reaches at 0.8c.
  doors:
    text: While the ship is inside, both hangar doors blink shut together, then reopen. But in the pilot's frame, it is the hangar that contracts, to 36 m. How can her 100 m ship escape being hit?
    reveal: For her, the doors **do not shut together**. Measuring a length means locating both ends at once, and frames disagree about "at once".
  pilot:
    timeline: In a pilot's frame, a 36 m hangar sweeps over her 100 m ship. Each door blinks shut once, without touching it. Put the events in her order.
    answer: { The entrance passes the ship's nose: First, The exit blinks shut just ahead of the nose: Second, The ship sticks out of both ends: Third, The entrance blinks shut just behind the tail: Last }
    hint: A door can be shut only when no part of the ship is in its doorway.
    why: The exit shuts and reopens before the nose arrives, and the entrance only after the tail is through. The two frames tell different stories, but agree that nothing is hit.
  star:
    tap: A star is 40 light years from Earth. You fly there at nearly c, with γ = 10, and age only about 4 years. How do you explain that in your own frame?
    answer: The star was about 4 light years away
    wrong:
      The star approached at ten times c: Nothing passes you faster than light, in any frame.
      Your own clock was running ten times slow: That is Earth's explanation. In your frame, your clock is at rest.
    hint: You are in the same position as the muon.
    why: The gap between Earth and the star is moving past you, so it contracts to 40 ÷ 10 = 4 light years. At nearly c, that takes about 4 years.
