takeaway: A fraction's bottom number sets the size of the pieces and its top counts them, so compare fractions by making one of those match.
keywords: [fractions, compare, bigger, numerator, denominator, equivalent fractions, common denominator, pizza, half]
steps:
  third-or-quarter:
    title: A third, or a quarter?
    text: Two stalls sell the same pizza at the same price a slice. One gives you 1/3 of it, and the other 1/4. Four is more than three, so is the second the better deal?
    reveal: No. The 4 says how many ways the pizza is **shared**. More sharers means smaller slices.
    icon: pizza
  slices:
    text: The two numbers in a fraction do different jobs. The bottom one, the **denominator**, sets how many equal slices the whole is cut into. The top one, the **numerator**, counts how many you get. Change one at a time.
    figure:
      alt: A pizza is cut into a chosen number of equal slices, and a chosen number of them are shown on the plate beside the fraction.
      drawing:
        height: 180
        sliders:
          taken: { label: Slices you get, min: 1, max: 3, step: 1, value: 1 }
          parts: { label: Slices in the whole, min: 4, max: 12, step: 1, value: 4 }
        svg: |
          <circle cx=110 cy=90 r=86 fill=surface stroke=line/><circle cx=110 cy=90 r=76 fill=none stroke=muted dashed sw=1/>
          <path d="M236 90 h48" sw=3/>
          <sector x=110 y=90 r=76 from={90 - taken*360/parts} to=90 fill=#D9923F stroke=none/>
          <sector x=110 y=90 r=67 from={90 - taken*360/parts} to=90 fill=#FFD56B stroke=none/>
          <repeat n=12>
            <path if="i < parts" d="M110 90 l{76*sind(i*360/parts)} {-76*cosd(i*360/parts)}" color=muted sw=1.2/>
            <circle if="i < taken" cx={110 + 48*sind((i + 0.5)*360/parts)} cy={90 - 48*cosd((i + 0.5)*360/parts)} r=8 fill=#D6452F/>
          </repeat>
          <text x=260 y=66 size=32 bold color=orange>{taken}</text><text x=260 y=116 size=32 bold>{parts}</text>
  same-amount:
    gap: Two slices of a pizza cut into 6 are exactly as much as three slices of one cut into ___.
    figure: slices
    answer: 9
    accept: [nine]
    hint: Make the first portion and remember its shape. Then take three slices and change the cutting.
    why: Both portions are a third of the pizza. In each, the whole has three times as many slices as you get.
  same-top:
    sort: Order these shares of the same cake.
    answer: [2/11, 3/11, 3/8, 3/5, 4/5]
    ends: [Least cake, Most cake]
    hint: Look for pairs with the same top or the same bottom.
    why: With equal slices, more of them wins. With an equal count, bigger slices win, and fifths are bigger than eighths or elevenths.
  recut:
    title: When nothing matches
    text: Which is more, 2/3 or 3/5? One has bigger pieces and the other has more. So cut again until the pieces match. Split each third into five and each fifth into three. Cutting changes no amounts, and now you can just count **fifteenths**.
    formula: \frac{2}{3} = \frac{10}{15} \qquad \frac{3}{5} = \frac{9}{15}
    spoken: Two thirds equals ten fifteenths, and three fifths equals nine fifteenths
    figure:
      alt: Two equal bars, one shaded two thirds and the other three fifths. Finer cuts divide both into fifteenths, with ten shaded in the first and nine in the second.
      drawing:
        height: 130
        svg: |
          <rect x=10 y=26 w=300 h=36 fill=surface/><rect x=10 y=68 w=300 h=36 fill=surface/>
          <rect x=10 y=26 w=200 h=36 fill=blue-mid/><rect x=10 y=68 w=180 h=36 fill=orange-mid/>
          <repeat n=14><path d="M{30 + i*20} 26 v36 m0 6 v36" sw=0.8 stroke-dasharray="2 3"/></repeat>
          <repeat n=3><rect x={10 + i*100} y=26 w=100 h=36/></repeat><repeat n=5><rect x={10 + i*60} y=68 w=60 h=36/></repeat>
          <text x=10 y=13 anchor=start bold color=blue>2 thirds = 10 small pieces</text><text x=10 y=118 anchor=start bold color=orange>3 fifths = 9 small pieces</text>
  penalties:
    tap: Amara scores 3 of her 4 penalties. Bea scores 5 of her 7. Who scores the larger share?
    answer: Amara
    wrong:
      Bea: She scores more goals, but from more tries. Imagine that both took 28.
      They are level: It is close, but recutting both into 28ths shows a gap of one.
    hint: Find a number of tries that both 4 and 7 divide into.
    why: Multiply top and bottom by the same number. 3/4 becomes 21/28, and 5/7 becomes 20/28.
  landmarks:
    text: Often you can skip the arithmetic by using **landmarks**. 3/8 is under a half, because half of 8 is 4. And 5/9 is over, because half of 9 is 4½. So 5/9 wins, with no recutting.
    figure:
      alt: A number line from 0 to 1. Three eighths lies just left of one half, and five ninths just right of it.
      numberline:
        min: 0
        max: 1
        ticks: [[0, "0"], [0.5, "1/2"], [1, "1"]]
        points: [[3/8, "3/8", blue], [5/9, "5/9", orange]]
  near-what:
    match: Match each fraction to where it lies.
    answer:
      2/45: Close to nothing
      19/40: Just under a half
      8/15: Just over a half
      29/31: Just under a whole
      13/12: Just over a whole
    hint: Compare each top with its bottom, and with half of its bottom.
    why: Half of 40 is 20 and half of 15 is 7½, which places 19/40 and 8/15. A top larger than its bottom means more than one whole.
  one-missing:
    title: Look at what is gone
    text: Near a whole, the gap is easier to judge than the fraction. 3/4 and 7/8 are each one slice short. Which is more?
    reveal: "**7/8.** Its missing slice is only an eighth, so more of the pizza is left."
  downloads:
    tap: Two equal files are downloading. One is 9/10 done and the other is 19/20 done. Which is nearer the end?
    answer: The one at 19/20
    wrong:
      The one at 9/10: Tenths are bigger pieces, so its one missing piece is the bigger gap.
      Neither, as both lack one part: They each lack one part, but the parts are different sizes.
    hint: Compare the pieces that are still missing.
    why: One has 1/10 to go and the other only 1/20, which is half as much.
