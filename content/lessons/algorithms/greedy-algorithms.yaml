takeaway: A greedy algorithm takes the best-looking step and never reconsiders, which is fast but gives the best result only for some problems and some rules.
keywords: [greedy algorithm, making change, coins, scheduling, counterexample, optimal, knapsack]
steps:
  change:
    title: Biggest coin first
    icon: coin
    text: To give 38 euro cents, you keep taking the biggest coin that fits, getting 20, 10, 5, 2 and 1. A rule that grabs the best-looking option and never looks back is **greedy**. Does this one use the fewest coins in every possible currency?
    reveal: No. It works for the euro because of the **particular values** of its coins.
  odd-coins:
    text: Imagine a country with coins worth 1, 3 and 4. To pay 6, greed takes the 4 and is left needing two 1s. Two 3s would have done it. A single **counterexample** like this is enough to show that an algorithm is not always right.
    figure:
      alt: Two rows of coins worth 1, 3 and 4 make the amount set by a slider. One row is the greedy choice, and the other uses the fewest coins.
      drawing:
        height: 128
        sliders:
          amount: { label: Amount, min: 1, max: 16, step: 1, value: 6 }
        let:
          fourCount: floor(amount/4)
          remainder: amount % 4
          greedyCount: 'fourCount + (remainder == 3 ? 1 : remainder)'
          saving: 'remainder == 2 and amount > 2 ? 1 : 0'
        svg: |
          <text x=8 y=34 anchor=start bold>Greedy</text><text x=8 y=96 anchor=start bold>Fewest</text><path d="M8 65H312" color=line sw=1/>
          <repeat n=2 as=row><repeat n=5><g if="i < greedyCount - row*saving" transform="translate({92+i*50} {34+row*62})">
            <g if="i < fourCount - row*saving"><circle r=23 fill=yellow-mid/><circle r=19 fill=none stroke=black opacity=0.25/><text x=0 y=0 color=black size=17 bold>4</text></g>
            <g if="i >= fourCount - row*saving and (remainder == 3 or row*saving == 1)"><circle r=20 fill=teal-mid/><circle r=16 fill=none stroke=black opacity=0.25/><text x=0 y=0 color=black size=16 bold>3</text></g>
            <g if="i >= fourCount and remainder != 3 and row*saving == 0"><circle r=15 fill=orange-mid/><circle r=12 fill=none stroke=black opacity=0.25/><text x=0 y=0 color=black bold>1</text></g>
          </g></repeat></repeat>
  next-failure:
    gap: With coins of 1, 3 and 4, taking the biggest coin first wastes a coin when paying 6. The next amount at which it does so is ___.
    figure: odd-coins
    answer: 10
    accept: [ten]
    hint: Greed suffers when it is left needing two of the smallest coin.
    why: Greed pays 4 + 4 + 1 + 1, where 4 + 3 + 3 would do. It is right for 7, 8 and 9, so a few successful tests prove little.
  suitcase:
    estimate: A bag holds 10 kg. You can pack a 6 kg drum worth $70, a 5 kg rug worth $50 and a 5 kg lamp worth $45. How much value is lost by taking the most valuable item first?
    answer: 25
    unit: dollars
    tolerance: 0
    hint: See what still fits after the greedy choice, then try leaving that item behind.
    why: The drum leaves 4 kg of useless space, for $70. The rug and lamp fill the bag for $95. Choosing by value per kilogram falls into the same trap.
  festival:
    title: When greed is right
    text: At a festival you want to see as many whole shows as possible. "Earliest start" picks the opera and loses the day. "Shortest first" picks the mime, which blocks both jazz and dance. The rule that works is to take whichever show **ends first**, among those that you can still attend.
    figure:
      alt: Opera runs from 12 to 20, Jazz 13 to 16, Mime 15 to 17, Dance 16 to 19, Film 18 to 23 and Drums 19 to 22.
      drawing:
        height: 204
        let: { names: [Opera, Jazz, Mime, Dance, Film, Drums], starts: [12, 13, 15, 16, 18, 19], ends: [20, 16, 17, 19, 23, 22] }
        svg: |
          <repeat n=12><path d="M{22+i*26} 4V180" color=line sw=1/><text x={22+i*26} y=193 size=12 color=muted if="i%2 == 0">{12+i}:00</text></repeat>
          <repeat n=6><rect x={22+(starts[i]-12)*26} y={8+i*28} w={(ends[i]-starts[i])*26} h=24 rx=6 fill="{i%2 == 1 ? 'green-mid' : 'grey-mid'}"/><text x={22+((starts[i]+ends[i])/2-12)*26} y={20+i*28} color=black bold>{names[i]}</text></repeat>
  bookings:
    tap: A hall has requests for 8:00–13:00, 9:00–11:00, 10:30–11:30, 11:00–14:00 and 14:00–16:00. Which should it accept first, to fit in the most bookings?
    answer: 9:00–11:00
    wrong:
      8:00–13:00: It starts first, but blocks three others and allows only two bookings.
      10:30–11:30: It is the shortest, but it straddles two requests that could both have been accepted.
    hint: Which choice leaves the most of the day free?
    why: It ends soonest, leaving room for 11:00–14:00 and 14:00–16:00. That makes three bookings.
  exchange:
    text: Here is why that rule never fails. Take any best possible schedule, and **swap** its first show for the one that ends earliest. The replacement ends no later, so it clashes with nothing, and the count is unchanged. The greedy choice has cost nothing. Repeat the argument for the rest of the day.
  evidence:
    match: Match each finding about a greedy rule to what it establishes.
    answer:
      It gave the best result on 1,000 test cases: It may or may not always be best
      Another method beat it on one case: It is not always best
      Its choices can be swapped into any best solution: It is always best
    hint: Which findings speak about every possible input?
    why: Tests cover only the cases tried. One counterexample settles the matter one way, and a general swapping argument settles it the other.
