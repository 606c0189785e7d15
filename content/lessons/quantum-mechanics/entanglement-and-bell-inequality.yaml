takeaway: Entangled particles are more strongly correlated than any answers agreed in advance could make them, yet the correlation cannot be used to send a message.
keywords: [entanglement, Bell inequality, hidden variables, EPR, singlet, spooky action, locality, faster than light]
steps:
  singlet:
    title: Just a pair of gloves?
    text: Two spins in this **entangled** state fly apart, to Alice and Bob. Each result is random, but along any shared axis they are always opposite. Einstein argued that such answers must be fixed in advance, like gloves posted in separate boxes. In 1964 John Bell found a way to check.
    formula: \ket{\psi} = \tfrac{1}{\sqrt{2}}\left(\ket{\uparrow\downarrow} - \ket{\downarrow\uparrow}\right)
    spoken: psi equals up down minus down up, over root two
  prediction:
    text: His idea was to use *different* axes. If Alice gets up, Bob's spin is down along her axis. With his magnet tilted by θ from hers, he then sometimes gets up as well. Call it a **match** when their two results are the same.
    formula: P_{\text{match}} = \sin^2(\theta/2)
    spoken: the probability of a match is sine squared of half theta
  rates:
    match: Two entangled spins give matching results with probability sin²(θ/2). Pair each angle between the magnets with its rate.
    answer: { 0°: Never, 60°: One time in four, 90°: Half the time, 120°: Three times in four }
    hint: Halve the angle before you take the sine.
    why: The sines of 0°, 30°, 45° and 60° square to 0, ¼, ½ and ¾.
  lists:
    text: Suppose that each pair carries fixed answers for three axes, A, B and C, with Bob's opposite to Alice's. A match then means that Alice's list *changes* between the two axes used. But any list that changes from A to C must change from A to B, or from B to C.
    formula: P_{AC} \le P_{AB} + P_{BC}
    spoken: the match rate for A and C is at most the rate for A and B plus the rate for B and C
    figure:
      alt: Eight example lists of up and down answers for axes A, B and C. Two lists change between A and B, and two others between B and C. Just those four differ between A and C.
      caption: Alice's lists for eight imagined pairs. Orange marks a change.
      drawing:
        height: 160
        let:
          answers: [1, 0, 0, 1, 1, 0, 1, 0, 1, 1, 0, 1, 0, 0, 1, 0, 1, 1, 1, 1, 0, 0, 0, 0]
          names: [A, B, C]
        svg: |
          <repeat n=8><rect x={44+34*i} y=8 w=28 h=144 rx=7 fill=surface stroke=line sw=1/></repeat>
          <repeat n=16><rect if="answers[i] != answers[i+8]" x={44+34*(i%8)} y={12+46*floor(i/8)} w=28 h=90 rx=7 color=orange/></repeat>
          <repeat n=3><text x=20 y={34+46*i} bold size=15>{names[i]}</text></repeat>
          <repeat n=24><arrow from={58+34*(i%8)},{22+46*floor(i/8)+24*answers[i]} to={58+34*(i%8)},{46+46*floor(i/8)-24*answers[i]} color="{answers[i] == 1 ? 'blue' : 'purple'}" sw=2.5/></repeat>
  bound:
    gap: Suppose that each particle carries a fixed list of answers, up or down, for three axes. Of these lists, 7% change between axes A and B, and 7% change between B and C. At most ___% can differ between A and C.
    answer: 14
    accept: [fourteen]
    hint: The most comes when no list changes twice.
    why: 7% + 7% = 14%. Yet with the axes at 0°, 30° and 60°, quantum mechanics predicts about 7%, 7% and 25%. No set of lists can do that.
  violation:
    estimate: Axes A, B and C are equally spaced. At what spacing does the quantum match rate for A and C exceed the limit for fixed lists by the most?
    figure:
      alt: Match rate for A and C against the spacing θ. The quantum curve is sine squared of θ, and the limit for lists is twice the sine squared of half θ. They meet at 0 and 90 degrees, with the quantum curve higher between.
      plot:
        sliders:
          spacing: { label: Spacing, min: 0, max: 90, step: 5, value: 25, unit: ° }
        let: { quantum: 100*sind(spacing)^2, limit: 200*sind(spacing/2)^2 }
        readouts: { Excess: '{fixed(abs(quantum-limit), 1)} points' }
        x: { min: 0, max: 90, step: 15, unit: °, title: Spacing of the axes }
        y: { min: 0, max: 100, step: 25, unit: '%', title: Match rate for A and C }
        series:
          - { y: 200*sind(x/2)^2, color: grey, fill: true, label: Fixed lists }
          - { y: 100*sind(x)^2, color: purple, label: Quantum }
          - { points: [[spacing, limit], [spacing, quantum]], color: orange, dots: true }
    answer: 60
    unit: °
    tolerance: 0.09
    hint: Find where the orange line is longest.
    why: The excess is cos θ − cos²θ, which peaks when cos θ = ½. At 0° and 90° there is no conflict, so testing only the obvious angles would reveal nothing.
  verdict:
    text: Experiments break such **Bell inequalities**, just as quantum mechanics predicts. They do so even when the axes are chosen too late for light to carry the choice across. Given freely chosen settings, no theory of purely local, prearranged answers survives. What that means is still debated, but the results are not.
    icon: test-tube
  history:
    timeline: Each of these steps answered the one before. Put them in order.
    answer:
      Einstein and colleagues argue that the answers exist beforehand: '1935'
      Prearranged answers are shown to obey an inequality: '1964'
      A test with fixed settings breaks the inequality: '1972'
      Settings are switched in flight, to exclude signals: '1982'
    hint: A claim comes before its test, and a loophole is closed after it.
    why: Bell turned the 1935 argument into a measurement. John Clauser and Alain Aspect, who led these two tests using polarised photons, shared the 2022 Nobel Prize with Anton Zeilinger.
  telegraph:
    tap: Alice tries to signal with entangled spins. She sets her magnet at 0° for "yes" or 90° for "no". Bob keeps his at 0°. What does he see in his own results?
    answer: Half up and half down, whichever she chooses
    wrong:
      All down for "yes", and a mixture for "no": Alice cannot choose her results. Hers are random, so his opposite ones are too.
      Her message, after a delay for light: Nothing ever shows up in his results alone, however long he waits.
    hint: Average over Alice's two equally likely outcomes.
    why: His chance of up is ½ sin²(θ/2) + ½ cos²(θ/2) = ½, at every angle. The correlation appears only when they compare records by ordinary means, so relativity's speed limit is safe.
