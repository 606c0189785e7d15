takeaway: The same facts can lead to different choices when worded as gains or as losses, so restate a choice the other way before you decide.
keywords: [framing, wording, gain, loss, risk, advertising, labels, spin, decision]
steps:
  two-packs:
    title: Which would you cook?
    text: In one experiment, people rated minced beef described as 75% lean or as 25% fat. They expected the "lean" beef to be better and less greasy. It is the same meat. A change in judgement caused only by wording is a **framing effect**.
    figure:
      alt: Two identical trays of mince. One label says 75 per cent lean and the other says 25 per cent fat.
      drawing:
        height: 130
        let: { labels: [75% lean, 25% fat] }
        svg: |
          <repeat n=2 as=pack><g transform="translate({8+pack*158} 8)">
            <rect x=0 y=0 w=146 h=112 rx=14 fill=grey-mid/><rect x=8 y=8 w=130 h=96 rx=10 fill=#B8433F/>
            <repeat n=9><path d="M16 {17+i*10}q7 {i%2*10-5} 14 0t14 0t14 0t14 0t14 0t14 0t14 0t14 0" fill=none stroke="{i%4 == 1 ? '#F3CFC4' : '#DB6F68'}" sw=4/></repeat>
            <rect x=30 y=56 w=86 h=34 rx=5 fill=white/>
            <text x=73 y=73 color=black bold size=15>{labels[pack]}</text>
          </g></repeat>
  same-facts:
    match: Match each cheerful statement to the gloomy one that reports the same rate.
    answer:
      95% succeed: 1 in 20 fails
      80% succeed: 1 in 5 fails
      98% succeed: 1 in 50 fails
      75% succeed: 1 in 4 fails
    hint: Subtract from 100%, then see how many times the remainder fits into 100.
    why: The failure rates are 5%, 20%, 2% and 25%. Each pair holds one fact, but one wording makes you picture the successes and the other the failure.
  outbreak:
    text: Frames can reverse serious choices. A disease is expected to kill 600 people. Plan A has a certain result. Plan B is a gamble, with a one-in-three chance of going well. Choose a plan, then change the wording. The picture stays exactly the same.
    figure:
      alt: Each figure stands for 100 people. Under plan A, two of six live. Under plan B, all six live in one of three equally likely outcomes, and none in the other two. Only the captions change between saved and die.
      caption: Each figure is 100 people. Plan B's three rows are equally likely.
      drawing:
        height: 214
        sliders:
          frame: { label: Wording, stages: [Lives saved, Lives lost], value: 0 }
        let:
          survivors: [2, 6, 0, 0]
          rowY: [42, 118, 152, 186]
          captions: [200 are saved, All are saved, None is saved, None is saved, 400 die, Nobody dies, All 600 die, All 600 die]
        svg: |
          <rect x=4 y=4 w=312 h=66 rx=10 fill=surface/><rect x=4 y=78 w=312 h=132 rx=10 fill=surface/>
          <text x=14 y=19 anchor=start bold>Plan A: certain</text><text x=14 y=94 anchor=start bold>Plan B: a gamble</text>
          <repeat n=4 as=row><repeat n=6><g fill="{i < survivors[row] ? 'teal-mid' : 'grey-mid'}" opacity="{i < survivors[row] ? 1 : 0.45}"><circle cx={26+i*27} cy={rowY[row]-3} r=6/><path d="M{16+i*27} {rowY[row]+16}a10 12 0 0 1 20 0Z"/></g></repeat></repeat>
          <repeat n=4><text x=196 y={rowY[i]+5} anchor=start bold color="{frame == 0 ? 'teal' : 'red'}">{captions[frame*4+i]}</text></repeat>
  factory:
    gap: A factory's 900 jobs are all at risk. A manager who says "my plan saves 300 jobs" could just as truthfully say "my plan loses ___ jobs".
    answer: 600
    accept: [six hundred]
    hint: Every job is either kept or lost.
    why: 900 − 300 = 600. "Saves" compares the plan with losing everything, and "loses" compares it with today. The wording picks your point of comparison.
  reversal:
    text: Tversky and Kahneman gave each wording of the disease problem to a different group. The majority flipped. People tend to **hold on to a sure gain**, but **gamble to escape a sure loss**. Repeats in many countries find the same pattern, though usually a smaller one.
    figure:
      alt: With the saved wording, 72 per cent chose the certain plan and 28 per cent the gamble. With the die wording, 22 per cent chose the certain plan and 78 per cent the gamble.
      caption: Results published in 1981.
      bar:
        title: Share choosing each plan
        unit: '%'
        series: [Certain plan, Gamble]
        colors: [blue, orange]
        bars: [[“200 are saved”, 72, 28], [“400 die”, 22, 78]]
  game-show:
    tap: A game-show player is handed 50 coins. She can gamble them all, or settle and leave with 20. The host wants her to gamble. How should he describe settling?
    answer: “You lose 30”
    wrong:
      “You keep 20”: That makes settling a sure gain, which people like to hold on to.
      “You win 20”: A sure win is attractive, so she is more likely to settle.
      It makes no difference: The coins are the same, but choices do shift with the wording.
    hint: When are people most willing to take a risk?
    why: Measured from the 50 in her hand, settling is a certain loss, and the gamble offers a way to avoid it.
  flip-it:
    text: There is often no neutral wording, and training is no shield. Even doctors found an operation more attractive when given its survival rate than its death rate. What you can do is say it both ways. If your preference flips, the words were choosing for you.
  true-frame:
    tap: Shoppers prefer the first offer in each pair. Which preference is purely a framing effect?
    answer: 100 with 5 off for cash, over 95 with 5 extra for cards
    wrong:
      Yoghurt that is 95% fat-free, over one with 10% fat: These differ in fact. The first has 5% fat.
      A phone lasting 20 hours, over one lasting half a day: Half a day is 12 hours, so the first really is better.
    hint: Work out what you would actually get under each description.
    why: In both shops cash costs 95 and a card costs 100. Missing a discount just feels milder than paying a surcharge.
  see-through:
    sort: See through the wording. Order these train companies by how often they run on time.
    answer: [Proudly on time 3 days in 4, A splendid 85% on time, Sadly late 1 day in 10, Late a shocking 4% of the time]
    ends: [Least punctual, Most punctual]
    hint: Put all four into the same frame.
    why: They are on time 75%, 85%, 90% and 96% of the time. The two that sound worst are the best.
