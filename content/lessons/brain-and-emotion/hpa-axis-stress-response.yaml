takeaway: Stress triggers fast adrenaline and slower cortisol, which frees energy and then switches off its own supply through negative feedback.
keywords: [stress, cortisol, adrenaline, fight or flight, HPA axis, hormones, negative feedback, chronic stress]
steps:
  interview:
    title: Stress to order
    text: To stress someone in a laboratory, ask for a five-minute speech to a stony-faced panel, followed by mental arithmetic aloud. Nobody is in danger, yet the body prepares as if to run for its life. It does so in two waves.
    figure:
      alt: During a ten-minute ordeal, adrenaline rises at once and falls soon afterwards. Cortisol rises slowly, peaks after the ordeal has ended and takes over an hour to subside.
      caption: A sketch, with each hormone shown against its own peak.
      plot:
        x: [0, 80, Minutes from the start]
        y: { min: 0, max: 12, title: Level in blood, ticks: none }
        series:
          - { points: [[0, 1], [2, 9], [9, 10], [14, 3.5], [22, 1.3], [80, 1]], smooth: true, label: Adrenaline, color: orange }
          - { points: [[0, 1], [5, 1.6], [14, 7], [24, 10], [45, 5.5], [80, 1.8]], smooth: true, label: Cortisol, color: blue }
        guides: [{ x: 10, label: Ordeal ends }]
  sample-time:
    tap: A student measures cortisol two minutes into a stressful speech, finds little change, and concludes that the speaker is calm. What went wrong?
    figure: interview
    answer: She sampled too early
    wrong:
      She sampled after the peak had passed: The peak is still some 20 minutes away.
      Only physical danger raises cortisol: Being judged by others is one of the most reliable triggers.
    hint: Find two minutes on the cortisol curve.
    why: Cortisol has barely begun to rise. The speaker's pulse, driven by nerves and adrenaline, would have told a different story.
  axis:
    text: Adrenaline is quick because nerves run straight to the adrenal glands. Cortisol comes by relay. The brain's **hypothalamus** sends the hormone CRH to the **pituitary**, which sends ACTH through the blood to the **adrenals**. This is the **HPA axis**. Cortisol then inhibits the first two stages, which is **negative feedback**.
    figure:
      alt: The hypothalamus in the brain signals to the pituitary just below it. ACTH travels down to the adrenal gland on top of a kidney. Cortisol travels back up and inhibits both.
      drawing:
        height: 256
        svg: |
          <g transform="translate(92 0) scale(0.7)"><path d="M118 108L132 146H146L142 108Z" fill=#C98F98/><ellipse cx=160 cy=108 rx=28 ry=17 fill=#C98F98/><path d="M20 78C8 50 36 16 84 10C130 2 184 22 196 66C202 88 190 100 168 100C150 102 130 112 100 112C78 112 70 104 62 98C44 100 26 94 20 78Z" fill=#EDB7BE/><path d="M60 68Q100 36 146 68M34 56q14 -20 34 -18M88 24q20 10 40 0M150 36q20 10 26 34" fill=none stroke=black opacity=0.2 sw=3/></g>
          <path d="M156 66L152 92" stroke=purple-mid sw=3/><circle cx=156 cy=64 r=8 fill=purple-mid/><ellipse cx=151 cy=97 rx=9 ry=7 fill=teal-mid/>
          <path d="M156 198C130 192 122 246 150 250C166 252 168 238 160 230Q156 224 162 218C170 210 166 200 156 198Z" fill=#A8483F/><path d="M134 206Q140 184 152 180Q164 186 168 204Q152 194 134 206Z" fill=yellow-mid/>
          <label x=52 y=54 to=149,64 w=104><b>Hypothalamus</b><br/>makes CRH</label><label x=52 y=106 to=143,98><b>Pituitary</b></label><label x=52 y=190 to=142,194><b>Adrenal gland</b></label><text x=96 y=234 color=muted size=12>Kidney</text>
          <arrow from=151,108 to=151,176 color=teal sw=3/><text x=124 y=144 bold color=teal>ACTH</text>
          <path d="M172 194H240Q256 194 256 178V80Q256 64 240 64H170M256 130Q256 114 236 114H186L167 102M170 57V71M171 96L163 108" color=blue sw=2.5/>
          <text x=216 y=208 bold color=blue>Cortisol</text><text x=288 y=100 color=blue size=12>inhibits</text>
  near-miss:
    timeline: A lorry just misses a cyclist. Order what happens in her body.
    answer: { Nerves set her heart pounding: 1 second, ACTH is rising in her blood: 3 minutes, Cortisol reaches its peak: 25 minutes, Feedback has restored normal levels: 90 minutes }
    hint: Nerves beat hormones, and each hormone must wait for the one before.
    why: The emergency is over long before cortisol peaks. Its role is to keep fuel available and to manage the aftermath. The times are rough.
  diagnose:
    match: ACTH from the pituitary drives the adrenals to make cortisol, and cortisol inhibits ACTH. Match each blood result to the fault.
    answer:
      High ACTH, high cortisol: Overactive pituitary
      Low ACTH, high cortisol: Overactive adrenal
      High ACTH, low cortisol: Failing adrenals
      Low ACTH, low cortisol: Failing pituitary
    hint: Ask which gland is responding sensibly to the other, and blame the one that is not.
    why: A healthy pituitary goes quiet when cortisol is high and shouts when it is low. If ACTH has moved the same way as cortisol, the trouble lies above the adrenals.
  steroids:
    gap: Steroid tablets imitate cortisol, including its feedback on the brain. After months on a high dose, a patient's own output of cortisol will be ___.
    answer: very low
    wrong: [very high, unchanged]
    hint: What does the pituitary do when it detects plenty?
    why: The axis shuts down and the idle adrenals shrink. That is why doctors reduce long courses of steroids gradually.
  trade-off:
    text: Cortisol is no poison. It rises every morning, and you would die without it. Under stress it raises blood sugar and postpones long-term projects such as growth, repair and parts of immunity. That is a good bargain for an hour. Over months, stress is linked to slower healing and heart disease.
  clearing:
    estimate: After a scare, your cortisol is 240 units above normal and extra release has stopped. Suppose that the excess halves every 60 minutes. How long until it is 30 units above normal?
    answer: 180
    unit: minutes
    tolerance: 0.03
    hint: Count the halvings.
    why: 240 falls to 120, 60 and then 30, which is three halvings. If each new worry arrives sooner than that, the level never gets back to normal.
  triggers:
    text: Not every difficulty sets off the axis. A review of about 200 laboratory studies found the largest and longest cortisol responses when two things came together. People could be **judged by others**, and they had **no control** over how well things went.
  rank-tasks:
    sort: Order these tasks by the cortisol response that you would expect.
    answer: ["Solvable puzzles, done in private", "Solvable puzzles, before a panel", "Impossible puzzles, before a panel"]
    ends: [Smallest, Largest]
    hint: Count the ingredients present in each.
    why: Effort alone does little. An audience adds the threat of judgement, and rigged puzzles remove control as well.
