takeaway: Nobody can say when one unstable nucleus will decay, but in each half-life a large sample loses half of those that remain.
keywords: [radioactivity, half-life, decay, carbon dating, radiation, carbon-14, isotope, age]
steps:
  coins:
    title: A clock made of chance
    icon: coin
    text: Toss 1,000 coins and remove the heads. Toss the rest and remove the heads again. A friend walks in and finds about 125 coins left. Can she tell how many rounds you have played?
    reveal: "**Three**, since 1,000 halves to about 500, 250 and 125. No single coin is predictable, but the crowd is."
  sample:
    text: Some nuclei are unstable, or **radioactive**. Sooner or later each one throws out a particle, and usually becomes another element. It **decays**. The time in which any one of them has an even chance of decaying is the **half-life**, like one toss of the coins.
    figure:
      alt: A grid of 200 nuclei changes from orange to grey at random as time passes. About half the orange ones change in each half-life.
      drawing:
        height: 184
        sliders:
          elapsed: { label: Half-lives, min: 0, max: 5, step: 0.5, value: 1 }
        readouts: { Expected to remain: '{100*0.5^elapsed}%' }
        svg: |
          <circle cx=70 cy=171 r=6 fill=orange-mid/><text x=82 y=171 anchor=start>Unstable</text><circle cx=180 cy=171 r=6 fill=line/><text x=192 y=171 anchor=start>Decayed</text>
          <repeat n=200><circle cx={17 + i%20*15} cy={12 + floor(i/20)*15} r=6 fill="{noise(i) < 0.5^elapsed ? 'orange-mid' : 'line'}"/></repeat>
  two-half-lives:
    tap: Iodine-131 has a half-life of 8 days. How much of a hospital's supply is still iodine-131 after 16 days?
    figure: sample
    answer: A quarter
    wrong:
      None of it: The second half-life takes half of what is left, not the other half of the original.
      A sixteenth: It halves once every 8 days, so only twice in this time.
      Half: That was the amount after the first 8 days.
    hint: Count the half-lives, and set the slider to match.
    why: Sixteen days is two half-lives. Half of a half remains.
  scan:
    estimate: A patient is given a tracer whose half-life is 6 hours. What percentage of its nuclei have not yet decayed 24 hours later?
    answer: 6.25
    unit: "%"
    tolerance: 0.06
    hint: Start from 100 and halve once for each half-life.
    why: Four half-lives take 100% to 50, 25, 12.5 and 6.25%. A short half-life allows a scan without leaving the patient radioactive for long.
  carbon-clock:
    text: Cosmic rays keep making a trace of radioactive carbon-14 in the air. Plants take it in and animals eat it, so living things stay topped up. At death the supply stops, and the carbon-14 fades with a half-life of about 5,700 years.
    figure:
      alt: Carbon-14 falls along a curve from 100% at death to 50% after 5,700 years and 25% after 11,400 years.
      plot:
        x: { min: 0, max: 15, step: 5, title: Thousands of years since death }
        y: { min: 0, max: 100, step: 25, title: Carbon-14 left, unit: "%" }
        series: [{ y: 100*0.5^(x/5.7), color: orange, fill: true }]
        points:
          - { x: 5.7, y: 50, label: One half-life, guides: true }
          - { x: 11.4, y: 25, label: Two, guides: true }
  finds:
    timeline: Four finds are compared with living things for carbon-14. Put the deaths in order, earliest first.
    answer:
      A shell that has lost 90%: about 19,000 years ago
      A bone with a quarter left: about 11,400 years ago
      A seed that has lost 40%: about 4,200 years ago
      A cloth with 90% left: about 870 years ago
    icons: [spiral-shell, bone, chestnut, scarf]
    hint: Turn every figure into the share that is left.
    why: They keep 10%, 25%, 60% and 90%. The less that remains, the longer the clock has been running.
  charcoal:
    estimate: Charcoal from an Australian rock shelter has one eighth of the carbon-14 of living wood. The half-life is 5,700 years. Roughly how old is it?
    answer: 17100
    unit: years
    hint: How many halvings turn a whole into an eighth?
    why: A half, a quarter, an eighth makes three half-lives, and 3 × 5,700 = 17,100 years. Laboratories then correct for past changes in the air's carbon-14.
  overdue:
    tap: One carbon-14 nucleus formed yesterday. Another has survived for 20,000 years. Which is likelier to decay this year?
    answer: Their chances are equal
    wrong:
      The old one, as it is overdue: A run of tails does not make heads likelier. Nuclei do not wear out.
      The new one, as it is untested: The survivor was lucky, not tough. The two nuclei are identical.
    hint: Does a coin remember its earlier tosses?
    why: A nucleus has no memory and no age. That is why the same fraction of a sample goes in every half-life.
  dinosaur:
    icon: sauropod
    text: Could carbon-14 date a dinosaur bone?
    reveal: No. After ten half-lives only a thousandth is left, and a dinosaur bone is over ten thousand half-lives old. Geologists date nearby volcanic rock with a **slower clock**. A useful half-life is not too far from the time being measured.
  choose-clock:
    match: Match each job to the isotope whose half-life suits it.
    answer:
      Did this well water fall as rain 30 years ago?: Hydrogen-3, 12 years
      When was this pharaoh's boat built?: Carbon-14, 5,700 years
      When did this meteorite form?: Uranium-238, 4.5 billion years
    hint: Enough must have decayed to notice, and enough must be left to measure.
    why: Decades, millennia and billions of years each need a clock that runs down on about that scale.
