takeaway: Big O describes how work grows with the size of the input, which for large inputs matters more than the speed of the computer.
keywords: [big O, complexity, growth rate, efficiency, slow code, quadratic, linear, exponential, scaling]
steps:
  launch:
    title: It was fine in testing
    icon: hourglass-not-done
    text: An app looks for duplicate accounts by comparing every user with every other. With 1,000 test users it takes one second. How long will it take with a million?
    reveal: Over **eleven days**. There are 1,000 times as many users, and each is compared with 1,000 times as many others.
  square:
    text: Visiting each of n items once makes a **row** of work. Visiting every item for every item fills a **square**. Double n, and the row doubles while the square quadruples. We write these growth rates as **O(n)** and **O(n²)**, read as "order n" and "order n squared".
    figure:
      alt: For n equal to 4, a row has 4 cells and a square has 16. For n equal to 8, the row has 8 cells and the square has 64, made of four copies of the smaller square.
      drawing:
        height: 200
        svg: |
          <text x=104 y=12 bold>n = 4</text><text x=240 y=12 bold>n = 8</text>
          <text x=8 y=37 anchor=start color=teal bold>O(n)</text><text x=8 y=96 anchor=start color=purple bold>O(n²)</text>
          <repeat n=4><rect x={72+i*16} y=30 w=14 h=14 rx=3 fill=teal-mid/></repeat>
          <repeat n=8><rect x={176+i*16+floor(i/4)*3} y=30 w=14 h=14 rx=3 fill=teal-mid/></repeat>
          <repeat n=16><rect x={72+(i%4)*16} y={64+floor(i/4)*16} w=14 h=14 rx=3 fill=purple-mid/></repeat>
          <repeat n=64><rect x={176+(i%8)*16+floor((i%8)/4)*3} y={64+floor(i/8)*16+floor(i/32)*3} w=14 h=14 rx=3 fill=purple-mid/></repeat>
  triple:
    estimate: A program whose time grows as n² handles 2,000 photos in 5 s. About how long will it need for 6,000?
    answer: 45
    unit: s
    hint: By what factor has n grown, and what does that do to its square?
    why: Three times the input means 3² = 9 times the work, and 9 × 5 s = 45 s.
  race:
    text: Can a better computer rescue a worse algorithm? Give the n² method a faster machine, and race it against a method that takes 10n steps on the old one. More speed moves the crossing point, but there **always is one**. That is why big O ignores constant factors.
    figure:
      alt: A straight line shows the time for 10n steps. A parabola shows n squared steps on a faster machine. A slider sets the speed-up, and the point where they cross moves right.
      plot:
        sliders:
          speedUp: { label: Speed-up, min: 1, max: 9, step: 1, value: 2, unit: × }
        x: { min: 0, max: 100, step: 20, title: Input size n }
        y: { min: 0, max: 1100, title: Time, ticks: none }
        series:
          - { y: 10*x, label: '10n, old machine', color: teal }
          - { y: x^2/speedUp, to: 'min(100, sqrt(1100*speedUp))', label: 'n², fast machine', color: purple }
        points: [{ x: 10*speedUp, y: 100*speedUp, color: orange, guides: true }]
  crossing:
    gap: One method takes 10n steps. Another takes n² steps, on a machine 6 times as fast. They finish together when n is ___.
    figure: race
    answer: 60
    hint: Set the speed-up, and read off where the curves meet.
    why: n² ÷ 6 = 10n when n = 60. Beyond that the slow machine wins, and by n = 6,000 it is 100 times quicker.
  biggest-term:
    text: Smaller terms are dropped too. In n² + 100n, at n = 1,000,000, the second term adds just 0.01%. Only the fastest-growing part counts. Two other common rates are **O(log n)**, as in binary search, and **O(2ⁿ)**, which comes from trying every possible selection of n items.
  simplify:
    tap: An algorithm takes 500n + 3n² + 9,000 steps. Which best describes its growth?
    answer: O(n²)
    wrong:
      O(n): The 500 looks large, but 3n² overtakes 500n once n passes 166.
      O(n³): The terms are added, so their powers do not combine.
      O(2ⁿ): That would need n in the exponent. Here the exponent is fixed.
    hint: Try n equal to a million in each term.
    why: At a million, the squared term is three trillion and the rest about half a billion. The factor 3 does not change the shape.
  timings:
    match: Four programs were timed with n = 10, 20 and 40. Match each set of times to its growth rate.
    answer:
      3, 4, 5 ms: O(log n)
      3, 6, 12 ms: O(n)
      3, 12, 48 ms: O(n²)
      3 ms, 3 s, 37 days: O(2ⁿ)
    hint: The input doubles each time. What happens to the time?
    why: Doubling n adds a fixed amount to a logarithm, doubles a linear time and quadruples a quadratic one. With 2ⁿ, every ten extra items multiply the time by about 1,000.
  at-scale:
    sort: Order these step counts for an input of n = 1,000,000.
    answer: ["1,000 log₂ n", 50n, n² ÷ 100, "2ⁿ ÷ 1,000,000"]
    ends: [Fewest, Most]
    hint: The base-2 logarithm of a million is about 20.
    why: They come to about 20,000, then 50 million, then 10 billion, and then a number with some 300,000 digits. The constants point the opposite way and make no difference.
