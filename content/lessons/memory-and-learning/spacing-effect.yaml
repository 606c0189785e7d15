takeaway: The same amount of practice lasts much longer when it is spread over days than when it is packed into one sitting.
keywords: [spacing effect, cramming, spaced repetition, revision timetable, flashcards, practice, Leitner, exam]
steps:
  postal-workers:
    title: One hour a day, or four?
    icon: keyboard
    text: In the 1970s, British postal workers had to learn to type. Some trained for one hour a day, and others for four. The four-hour group needed about 50 hours to learn the keyboard. How many did the one-hour group need?
    reveal: "**About 35.** They took more days, but each hour taught them more."
  gaps:
    text: This is the **spacing effect**, one of the most reliable findings in psychology. Here are three study sessions. Each restores the memory, but a session that comes after some forgetting also makes it fade more slowly. Spread them out.
    figure:
      alt: Recall is restored at each of three sessions and then fades. Twenty days after the last session it is 33% with no gaps, 51% with one-day gaps, 59% with two, 63% with three and 68% with five.
      caption: A sketch of the pattern, not measured data.
      plot:
        sliders:
          g: { label: Days between sessions, min: 0, max: 5, step: 1, value: 0 }
        let: { boost: 1 + 2.4*g/(g + 2.5), first: 2.5, second: 2.5*boost, third: 2.5*boost^2, final: 100/sqrt(1 + 20/third) }
        readouts: { 20 days after the last: '{round(final)}%' }
        x: { min: 0, max: 32, title: Days, ticks: [0, 10, 20, 30] }
        y: { min: 0, max: 108, title: Recall, unit: "%", ticks: [0, 50, 100] }
        series:
          - { y: "100/sqrt(1 + (x < g ? x/first : x < 2*g ? (x - g)/second : (x - 2*g)/third))", to: 2*g + 20, fill: true }
        points: [[0, 100], [g, 100], [2*g, 100], [2*g + 20, final, Test, orange]]
  reach-sixty:
    gap: In this sketch, the shortest gap that keeps recall above 60% at the test is ___ days.
    figure: gaps
    answer: 3
    accept: [three]
    hint: Widen the gap one day at a time, and watch the read-out.
    why: Three-day gaps nearly double the result of cramming. There are still only three sessions, and the test is still 20 days after the last.
  why:
    text: Why would forgetting help? Researchers still debate it. One likely reason is that an immediate repeat is too easy. The answer is still in your working memory, so you never practise finding it. After a gap, you have to retrieve it for real.
    icon: hourglass-not-done
  plans:
    sort: Each plan gives four hours to the same vocabulary. Order them by how much you would expect to remember two months later.
    answer: [Four hours in one evening, Two hours on each of two days running, One hour a week for four weeks]
    ends: [Least, Most]
    hint: Count the times that you must bring the words back after a real gap.
    why: The total is the same. The weekly plan makes you recover the words three times, the two-day plan once, and the single evening never.
  cramming-works:
    tap: Priya crams all evening, and passes a test the next morning. She concludes that spacing is a myth. What has she overlooked?
    answer: How much she will know next month
    wrong:
      That cramming cannot get anyone through a test: It often can, which is why it stays popular.
      That spacing takes more hours in total: Spacing uses the same hours, or fewer. It only needs an earlier start.
    hint: When do the two methods come apart?
    why: Cramming can work well for a few hours. Its cost appears later, when next term's work depends on what has faded.
  boxes:
    title: Let boxes keep the timetable
    text: Keep flashcards in three boxes, each reviewed less often than the last. Get a card right, and it moves up one box. Get it wrong, and it goes back to the first. Hard cards come round often, while easy ones earn ever longer gaps.
    figure:
      alt: Three boxes of cards are reviewed daily, weekly and monthly. A right answer moves a card on by one box. A wrong answer sends it back to the daily box.
      drawing:
        height: 170
        let: { names: [Daily, Weekly, Monthly] }
        svg: |
          <repeat n=3><g transform="translate({14+i*104} 0)"><repeat n=3 as=j><rect x={16-j*4} y={46+j*7} w=60 h=40 rx=3 fill=white stroke=grey-mid sw=1.2/></repeat><rect y=74 w=84 h=44 rx=4 fill=brown-mid/><rect x=10 y=85 w=64 h=22 rx=3 fill=white/><text x=42 y=96 bold color=black>{names[i]}</text></g></repeat>
          <repeat n=2><arrow d="M{68+i*104} 40q40 -28 80 0" color=teal sw=2.5/><text x={108+i*104} y=13 bold color=teal>Right</text></repeat>
          <arrow d="M156 122Q116 146 72 123" color=red sw=2/><arrow d="M264 122Q150 174 44 124" color=red sw=2/><text x=160 y=160 bold color=red>Wrong</text>
  card-histories:
    match: Three new cards start in the daily box. Match each run of answers to the box where the card ends up.
    figure: boxes
    answer:
      Right, right, wrong: Daily
      Right, wrong, right: Weekly
      Wrong, right, right: Monthly
    hint: Move each card one answer at a time.
    why: All three were right twice, but a miss sends a card back to the start. Only an unbroken run earns a long gap.
  workload:
    estimate: You have 10 flashcards in a daily box, 70 in a weekly box and 300 in a box reviewed every 30 days. On average, how many cards do you see a day?
    answer: 30
    unit: cards
    tolerance: 0.04
    hint: Spread each box evenly over its own gap.
    why: Each box supplies 10 a day. So 30 cards a day keep 380 facts alive, and most of your effort goes to the ones that you know least well.
