takeaway: Clocks run faster the higher they are in a gravitational field, and satellite navigation has to correct for both this and their speed.
keywords: [gravitational time dilation, GPS, satnav, atomic clock, redshift, satellite, altitude, general relativity]
steps:
  skytree:
    title: Time runs faster upstairs
    text: Physicists placed one extremely precise clock at the foot of the Tokyo Skytree and another 450 m up. Neither was moving relative to the other. In results published in 2020, the upper one gained about four nanoseconds a day. The equivalence principle explains why.
    icon: stopwatch
  rocket:
    text: Send light from the floor of an accelerating rocket to its ceiling. During the trip, lasting h/c, the ceiling gains a speed gh/c. It is receding, so it receives the waves at a lower frequency. The same must happen in a tower. No waves go missing, so the lower clock must really be **slower**.
    figure:
      alt: An accelerating rocket beside a tower on Earth. In both, a light wave climbs from a lower clock to an upper clock and arrives stretched. The upper clocks have advanced further.
      caption: The stretching is hugely exaggerated.
      drawing:
        height: 236
        svg: |
          <path d="M60 200Q58 220 76 234Q94 220 92 200Z" fill=orange-mid/><path d="M36 150L16 208L36 198ZM116 150L136 208L116 198ZM36 42Q50 12 76 2Q102 12 116 42Z" fill=red-mid/>
          <rect x=36 y=42 w=80 h=158 rx=4 fill=surface stroke=grey-mid sw=3/>
          <rect x=176 y=200 w=140 h=30 rx=6 fill=green-mid/>
          <path d="M270 200L281 66H289L300 200ZM283.5 56V8h3V56Z" fill=grey-mid/><path d="M271 54h28l-5 14h-18ZM272 100h26l-4 10h-18Z" fill=grey/>
          <text x=164 y=120 size=26 bold color=muted>=</text>
          <repeat n=2>
            <g transform="translate({76+160*i} 0)">
              <curve x="10*sin(2*pi*(7.5*t-3*t^2))" y="162-84*t" color=red/>
              <circle cx=0 cy=62 r=14 fill=card stroke=ink/><sector x=0 y=62 r=12 from=-60 to=90 fill=orange-mid/>
              <circle cx=0 cy=180 r=14 fill=card stroke=ink/><sector x=0 y=180 r=12 from=10 to=90 fill=orange-mid/>
            </g>
          </repeat>
  looking-up:
    tap: From the top of a tower, a clock on the ground is seen to run slow. How does the top clock look from the ground?
    answer: It runs fast
    wrong:
      It also runs slow: That holds for steady relative motion. Here both agree on who is higher, so the situation is not symmetric.
      It keeps pace: Light going down arrives at a higher frequency, and so do the clock's ticks.
    hint: In the rocket, is the floor accelerating towards or away from light that is coming down?
    why: The tower is equivalent to a rocket, whose floor accelerates into the descending light waves and meets them more often. Both observers agree that the lower clock is the slower one.
  formula:
    text: The Doppler shift is the speed gained divided by c, which gives the fraction by which the upper clock runs fast. Near the ground that is about one part in 10¹⁶ for each metre, or **9.4 nanoseconds a day for each kilometre**.
    formula: \frac{\Delta t}{t} = \frac{g\, h}{c^2}
    symbols: { Δt: time gained by the upper clock, t: time elapsed, g: gravity, h: difference in height }
    spoken: the fraction gained equals g h over c squared
  la-paz:
    estimate: A clock gains 9.4 ns a day for each kilometre of height. La Paz is 3.6 km above sea level. In a year, how many microseconds does a clock there gain over one at sea level? (1 µs is 1,000 ns.)
    answer: 12.4
    unit: µs
    tolerance: 0.06
    hint: Multiply by the height and by the number of days.
    why: 9.4 × 3.6 × 365 ≈ 12,400 ns. Over a lifetime, that adds up to about a thousandth of a second.
  orbits:
    text: A satellite's clock feels two effects. Height speeds it up, and orbital speed slows it down. Higher orbits are slower, so height wins in the end. GPS satellites, 20,200 km up, gain about 45 µs a day and lose 7, a net gain of **38 µs**.
    figure:
      alt: Daily gain of an orbiting clock against altitude. The height effect rises from zero and the speed effect is negative but shrinking. Their sum is minus 25 microseconds at 400 kilometres, zero near 3,200 and plus 38 at 20,000.
      plot:
        height: 230
        sliders:
          altitude: { label: Altitude, min: 400, max: 24400, step: 600, value: 20200, unit: km }
        let: { ratio: 6371/(6371+altitude) }
        readouts: { Net gain each day: '{fixed(60.1-90.2*ratio, 0)} µs' }
        x: { min: 0, max: 25, step: 5, title: Altitude (thousand km) }
        y: { min: -40, max: 60, step: 20, title: Gain each day (µs) }
        series:
          - { y: 60.1*x/(6.371+x), color: teal, dashed: true, label: Height }
          - { y: -30.1*6.371/(6.371+x), color: orange, dashed: true, label: Speed }
          - { y: 60.1-90.2*6.371/(6.371+x), color: purple, label: Net }
        points: [{ x: altitude/1000, y: 60.1-90.2*ratio, color: purple }]
  four-clocks:
    sort: Order these clocks by how fast they run.
    figure: orbits
    answer: ["On a space station, 400 km up", On a beach, On top of Aconcagua, "On a satellite, 10,000 km up"]
    ends: [Slowest, Fastest]
    hint: The beach is the zero line. A mountain has height but no orbital speed.
    why: In a low orbit, speed wins, and the station loses about 25 µs a day. The summit gains a few hundredths of a microsecond, and the high satellite gains about 25 µs.
  ranging:
    gap: A receiver finds its distance from a satellite by timing a signal that covers 300 m each microsecond. One day's uncorrected gain of 38 µs is worth about ___ of signal travel.
    answer: 11 km
    wrong: [8 m, 110 m, "1,100 km"]
    hint: Multiply the clock's error by the signal's speed.
    why: 38 × 300 m = 11,400 m, in a system that aims to measure distances to within a few metres.
  correction:
    text: So GPS clocks are built to tick slightly slow on the ground, by about 4.5 parts in ten billion. Once in orbit, they keep step with ours. The blue dot on your phone's map relies on both of Einstein's theories.
    icon: satellite
