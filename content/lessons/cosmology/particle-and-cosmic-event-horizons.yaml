takeaway: We can see matter that is now 46 billion light-years away, but accelerating expansion means a signal sent today can reach only about 17 billion.
keywords: [observable universe, particle horizon, event horizon, edge of the universe, faster than light, Hubble radius, far future]
steps:
  too-far:
    title: 46 into 13.8
    icon: milky-way
    text: The universe is 13.8 billion years old. Yet the most distant matter that we can see is about 46 billion light-years away. Did its light break the speed limit?
    reveal: No. Each stretch of the route has **expanded since the light crossed it**. When that light set out, its source was only about 42 million light-years from here.
  integral:
    text: In a short time dt, light covers c dt. By today, that piece has grown by 1/a. Adding all of the pieces since the hot Big Bang gives the **particle horizon**, the present radius of the observable universe.
    formula: d_p = \int_0^{t_0} \frac{c\,dt}{a(t)}
    symbols: { t₀: present age, a: "scale factor, 1 today" }
    spoken: the particle horizon is the integral of c d t over a, from zero to the present
  matter-only:
    gap: In a flat universe of matter alone, a is (t/t₀) to the power 2/3. Its particle horizon is ___ times ct₀.
    formula: integral
    answer: 3
    accept: [three]
    hint: Integrate x to the power −⅔ from 0 to 1.
    why: With x = t/t₀, the horizon is ct₀ times the integral of x to the power −⅔ from 0 to 1. The antiderivative is 3 times the cube root of x, which gives 3. Including dark energy raises the factor to about 3.3.
  future:
    text: Now integrate from today to the infinite future. If a grows exponentially, the pieces shrink so fast that the total is **finite**. This is the **cosmic event horizon**. A signal sent today will never reach any galaxy that is now beyond it.
    formula: d_e = \int_{t_0}^{\infty} \frac{c\,dt}{e^{H(t - t_0)}} = \frac{c}{H}
    spoken: for exponential expansion, the event horizon is c over H
  de-sitter:
    estimate: In the far future, H should settle near 58 km/s per Mpc. With c = 300,000 km/s and 1 Mpc = 3.26 million light-years, how far away will the event horizon be?
    formula: future
    answer: 16.9
    unit: billion light-years
    tolerance: 0.06
    hint: Find c/H in megaparsecs first.
    why: 300,000 ÷ 58 is about 5,200 Mpc, or 17 billion light-years. It is already close to that today.
  map:
    text: This map keeps every galaxy at its present distance. The region that we have **seen** grows, as older light arrives. The region that we can still **reach** shrinks, as galaxies are carried over the event horizon. Step through time.
    figure:
      alt: A map of galaxies with two circles around us. Today the seen region has a radius of 46 billion light-years, and the reachable one 17. As a slider advances time, the first grows and the second shrinks.
      caption: In today's billions of light-years, if dark energy is constant.
      drawing:
        height: 240
        sliders:
          s: { label: Age in billions of years, stages: ['1', '5', '13.8', '30', '60'], value: 2 }
        let: { seen: [19, 33, 46, 57, 62] }
        readouts: { Seen out to: '{seen[s]}', Reachable out to: '{63 - seen[s]}' }
        svg: |
          <rect width=320 height=240 rx=12 fill="#101833"/><repeat n=110><circle cx={6+308*((i*0.7549)%1)} cy={6+228*((i*0.5698)%1)} r=1.2 fill="#FFE9B8" opacity=0.6/></repeat>
          <text x=10 y=16 anchor=start color="#7FC8FF" bold>Seen</text><text x=310 y=16 anchor=end color="#FFB36B" bold>Reachable</text>
          <circle cx=160 cy=120 r={seen[s]*1.8} fill="#7FC8FF" fill-opacity=0.16 stroke="#7FC8FF"/><circle cx=160 cy=120 r={(63-seen[s])*1.8} fill="#FFB36B" fill-opacity=0.25 stroke="#FFB36B" dashed/><circle cx=160 cy=120 r=2 fill=white/>
  galaxies:
    match: Match each galaxy's present distance to our possible dealings with it.
    figure: map
    answer:
      10 billion light-years: Visible, and a message could reach it
      30 billion light-years: Visible, but for ever out of reach
      55 billion light-years: Not visible yet, but it will be
      80 billion light-years: Never visible
    hint: Compare each distance with both circles today, and with the outer one in the far future.
    why: Our view tends to a limit of 46 + 17 = 63 billion light-years. Only about 5% of the volume that we can see is still within reach.
  crossing:
    tap: A galaxy is carried over our cosmic event horizon. What do we see as we keep watching it?
    answer: It reddens, slows and fades
    wrong:
      It vanishes at that moment: The light that it sent earlier is still on its way, and keeps arriving.
      Its whole future, with a growing delay: Light sent after the crossing never arrives.
    hint: Light sent just before the crossing takes almost for ever to get here.
    why: A finite part of its history is stretched over our infinite future. Its redshift grows without limit, until it cannot be detected.
  last-view:
    text: If dark energy lasts, then in a few hundred billion years almost everything beyond our own merged group of galaxies will have faded from view. Astronomers then might see one island of stars in an empty sky. We live early enough to read the evidence of how it began.
