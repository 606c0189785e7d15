takeaway: A rocket's speed grows only with the logarithm of its mass ratio, so reaching orbit means being nearly all propellant and dropping empty tanks on the way.
keywords: [rocket, stages, orbit, delta-v, Tsiolkovsky, fuel, propellant, mass ratio, space launch]
steps:
  mostly-fuel:
    title: A flying fuel tank
    icon: rocket
    text: A car's fuel is about 4% of its mass, and a long-haul airliner's about 40%. On the launch pad, how much of a rocket is propellant, its fuel and oxygen?
    reveal: About **90%**. The satellite that all this is for makes up only 2 to 4%.
  halving:
    text: A rocket speeds up by throwing mass backwards. But early propellant must also push all the propellant that is still waiting. So each **halving** of the rocket's mass adds the same speed, whether it is from 800 tonnes to 400 or from 100 to 50.
    figure:
      alt: A rocket's mass halves from 800 tonnes to 400, 200, 100 and 50. Its speed rises in equal steps, from 0 to 2.1, 4.2, 6.2 and 8.3 kilometres per second.
      caption: Exhaust speed 3 km/s, with no gravity or air.
      plot:
        x: { min: 0, max: 850, step: 200, title: Mass remaining (tonnes) }
        y: { min: 0, max: 10, step: 2, title: Speed gained (km/s) }
        series: [{ y: 3*ln(800/x), from: 40, to: 800, color: blue }]
        points:
          - { x: 800, y: 0, label: Start, color: orange }
          - { x: 400, y: 2.08, guides: true, color: orange }
          - { x: 200, y: 4.16, guides: true, color: orange }
          - { x: 100, y: 6.24, guides: true, color: orange }
          - { x: 50, y: 8.32, guides: true, color: orange }
  triple:
    gap: A probe has a mass of 1 tonne when empty. With 1 tonne of propellant it can gain 2 km/s. To gain 6 km/s it needs ___ tonnes of propellant.
    answer: 7
    wrong: [3, 6, 8]
    hint: Each halving of the total mass gives the same gain. Work backwards from the empty probe.
    why: Three halvings are needed, from 8 tonnes to 4, 2 and 1. Of the starting 8 tonnes, 7 are propellant.
  equation:
    text: Equal steps for equal ratios is what a logarithm does. Konstantin Tsiolkovsky, a Russian schoolteacher, published this **rocket equation** in 1903. Low orbit takes a gain of just over 9 km/s, counting losses to gravity and air. A kerosene engine's exhaust leaves at only about 3 km/s.
    formula: \Delta v = v_e \ln\frac{m_0}{m_1}
    symbols: { Δv: speed gained, vₑ: exhaust speed, m₀: mass before the burn, m₁: mass after it }
    spoken: delta v equals exhaust speed times the natural log of starting mass over final mass
  single:
    estimate: A 100-tonne rocket is 90 tonnes of propellant, 8 of tanks and engines, and 2 of satellite. Its exhaust speed is 3 km/s. How much speed can it gain?
    text: ln 2 = 0.69, ln 10 = 2.30 and ln 50 = 3.91.
    formula: equation
    answer: 6.9
    unit: km/s
    tolerance: 0.03
    hint: What is still there when the propellant has gone?
    why: The mass falls from 100 to 10 tonnes, so it gains 3 × ln 10 = 6.9 km/s. That is well short of orbit.
  bigger:
    tap: A rocket falls short of orbit. Its makers double everything, including propellant, tanks, engines and payload. How much speed can it gain now?
    answer: Exactly as much as before
    wrong:
      Twice as much as before: Twice the propellant has twice the mass to push.
      One halving's worth more: That would need twice the starting mass with the same final mass.
    hint: What happens to the ratio of full mass to empty mass?
    why: The mass ratio has not changed, so neither has the speed. A bigger rocket carries more, but it goes no faster.
  staging:
    text: Near the end of a burn, the engine is mostly pushing empty tank. So drop it. Split the same 100 tonnes into two **stages**, and the upper one starts afresh with a mass ratio of its own. The two gains add.
    figure:
      alt: A two-stage rocket of 100 tonnes with a 2-tonne satellite. A slider shares the mass between the stages, and a bar adds up their speed gains beside a line for orbit at 9.2 kilometres per second.
      caption: Still 90 t of propellant, 8 t of structure and a 2 t satellite.
      drawing:
        height: 190
        sliders:
          upper: { label: Upper stage, min: 2, max: 72, step: 2, value: 50, unit: t }
        let:
          firstGain: 3*ln(100/(100 - (98 - upper)*90/98))
          secondGain: 3*ln((upper + 2)/(upper*8/98 + 2))
          split: 262 - 2.2*upper
        readouts: { First: '{fixed(firstGain, 1)} km/s', Second: '{fixed(secondGain, 1)} km/s', Total: '{fixed(firstGain + secondGain, 1)} km/s' }
        svg: |
          <path d="M30 28Q14 28 2 38Q14 48 30 48Z" fill=yellow-mid/><path d="M40 32L28 26V50L40 44ZM40 22L34 8H46L62 22ZM40 54L34 68H46L62 54ZM262 22H278Q302 24 314 38Q302 52 278 54H262Z" fill=grey-mid/>
          <icon name=satellite x=282 y=38 size=22/>
          <rect x=20 y=150 w=186 h=24 fill=grey-mid/><text x=113 y=162 color=black>One stage: 6.9 km/s</text>
          <text x=268 y=92 bold>Orbit</text>
          <rect x=40 y=22 w={split-46} h=32 fill=blue-mid/><path d="M{split} 34l-6 -4v16l6 -4Z" fill=grey-mid/><rect x={split} y=22 w={2.2*upper} h=32 fill=orange-mid/>
          <rect x=20 y=114 w={27*firstGain} h=24 fill=blue-mid/><rect x={20+27*firstGain} y=114 w={27*secondGain} h=24 fill=orange-mid/>
          <path d="M268 102V182" dashed sw=1.5/>
  split:
    tap: Which upper stage lets this 100-tonne rocket gain the 9.2 km/s that its orbit needs?
    figure: staging
    answer: 12 tonnes
    wrong:
      2 tonnes: It is no heavier than its satellite, so it adds less than 2 km/s.
      50 tonnes: Equal masses give very unequal gains. The first stage does not even halve the rocket's mass.
      70 tonnes: That is nearly the one-stage rocket again.
    hint: Look for the split at which the two stages add about the same speed.
    why: With a 12-tonne upper stage, the stages add 4.7 and 4.6 km/s, for 9.3 in all. Real rockets have this shape, with a huge first stage under a small second one.
  launch:
    timeline: Order the moments of a typical two-stage launch.
    answer:
      Heavy with propellant, it barely accelerates: 5 s
      Nearly empty, the first stage accelerates hard: 140 s
      The first stage falls away: 155 s
      The full upper stage starts gently: 165 s
      The satellite reaches orbital speed: 520 s
    hint: A steady thrust gives more acceleration as the mass falls.
    why: Each stage starts sluggish and ends lively, as its tanks drain. The times are examples, but a climb to low orbit typically takes about ten minutes.
