takeaway: Speed at new problems peaks early while knowledge grows into the sixties, so there is no single age at which the mind is best.
keywords: [ageing, fluid intelligence, crystallised intelligence, getting older, vocabulary, memory, peak age, cohort effect]
steps:
  two-puzzles:
    title: Two kinds of question
    text: First, what belongs in the empty square? Second, what does "laconic" mean? A typical 22-year-old beats a typical 65-year-old at one of these kinds of question, and loses at the other.
    reveal: Three circles, and "using few words". The young are quicker at **patterns**. The old know more **words**.
    figure:
      alt: A three by three grid. The first row has one circle, two squares and three triangles. The second has one triangle, two circles and three squares. The third has one square, two triangles and an empty cell.
      drawing:
        height: 168
        let: { shapes: [0, 1, 2, 2, 0, 1, 1, 2] }
        svg: |
          <repeat n=9><rect x={22+(i%3)*94} y={4+floor(i/3)*54} w=88 h=49 rx=7 fill=surface/></repeat>
          <repeat n=8 as=cell><repeat n={cell%3+1}><g transform="translate({66+(cell%3)*94+(i-(cell%3)/2)*25} {29+floor(cell/3)*54})" fill=blue-mid><circle r=10 if="shapes[cell] == 0"/><rect x=-9 y=-9 w=18 h=18 if="shapes[cell] == 1"/><path d="M0 -10L11 9H-11Z" if="shapes[cell] == 2"/></g></repeat></repeat>
          <text x=254 y=137 size=22 bold color=orange>?</text>
  curves:
    text: Working out something new is **fluid** ability. Drawing on what you have learnt is **crystallised** ability. They follow different paths through life, and raw mental speed peaks earliest of all. These are averages, and people of any one age vary widely.
    figure:
      alt: Mental speed peaks at about 20 and falls steadily. Fluid reasoning peaks at around 30 and falls more slowly. Knowledge keeps rising until about 65.
      caption: A sketch, with each ability shown against its own peak.
      plot:
        sliders:
          age: { label: Age, min: 15, max: 85, step: 5, value: 25 }
        x: [15, 85, Age]
        y: { min: 0, max: 11, title: Performance, ticks: none }
        series:
          - { points: [[15, 9.2], [20, 10], [35, 8.3], [50, 6.2], [65, 4], [85, 1.2]], smooth: true, label: Speed, color: pink }
          - { points: [[15, 7.8], [28, 10], [45, 8.9], [65, 6.4], [85, 3.2]], smooth: true, label: Fluid, color: blue }
          - { points: [[15, 2.5], [30, 6.5], [45, 8.8], [65, 10], [85, 8.4]], smooth: true, label: Crystallised, color: green }
        guides: [{ x: age }]
  directions:
    match: Move the marker along the curves. Match each age to what is happening then.
    figure: curves
    answer:
      Age 15: All three are rising
      Age 45: Only knowledge is rising
      Age 80: All three are falling
    hint: Look at the slope of each curve, and ignore its height.
    why: For most of adult life you are getting better at some things and worse at others. There is no age at which everything peaks.
  personal-bests:
    timeline: One person keeps up three pastimes all her life. Order them by when she is likely to be at her best.
    answer: { Slapping matching cards at speed: About 20, Cracking unfamiliar logic puzzles: About 30, Answering general-knowledge questions: About 60 }
    hint: Decide whether each relies on speed, on fresh reasoning or on a store of facts.
    why: Speed peaks first and fluid reasoning soon after. A store of knowledge goes on growing for decades.
  typists:
    text: Real work uses both, and one can cover for the other. In a 1984 study, older typists had slower reactions than young ones, yet typed just as fast. They were reading further ahead in the text, and so starting each movement sooner.
    icon: keyboard
  preview:
    tap: Older typists seem to make up for slower reactions by reading further ahead. Which change should hurt them more than young typists?
    answer: Showing only two letters at a time
    wrong:
      Showing the whole page in advance: That allows all the looking ahead that they want.
      Using a text full of familiar words: Familiar material lets experience help more.
    hint: Take away the thing that they rely on.
    why: With no preview, typing becomes a bare reaction test. When this was tried, the older typists did fall behind.
  cohorts:
    text: Measuring ageing is tricky. Compare today's 25-year-olds with today's 75-year-olds, and you also compare generations with different schooling. Retest the same people for decades, and they gain from practice while the least healthy drop out. The first method tends to exaggerate decline, and the second to hide it.
  real-decline:
    estimate: In an imaginary town, 25-year-olds average 110 on a reasoning test and 75-year-olds 85. Records show that the older group averaged 100 when they were 25. What percentage of today's gap is due to ageing?
    answer: 60
    unit: '%'
    tolerance: 0.03
    hint: Compare the older people with their own younger selves.
    why: They have lost 15 points, out of a gap of 25. The other 10 points are a difference between generations that was there all along.
  dropouts:
    gap: A study retests volunteers every ten years. Those whose memory is failing are the likeliest to stop coming. The results will make decline look ___ than it really is.
    answer: gentler
    wrong: [steeper, earlier]
    hint: Who is left in the sample at 85?
    why: The average at each age comes from those who have aged best, so the worst declines never reach the data.
