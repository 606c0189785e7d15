takeaway: The chance of at least one success is 1 minus the chance of none, and with many opportunities even a rare coincidence becomes likely.
keywords: [birthday problem, birthday paradox, coincidence, complement, at least one, pairs, probability]
steps:
  pitch:
    title: Twenty-two players and a referee
    icon: birthday-cake
    text: There are 23 people on a football pitch and 365 days in a year. What is the chance that some two of them share a birthday?
    reveal: Just over **50%**. If your guess was far lower, you were probably thinking of matches with one particular person.
  pairs:
    text: You have only 22 others to match, shown in orange. But a shared birthday could link **any pair**. Each of 23 people has 22 partners, and halving removes the double counting. That makes 253 opportunities.
    figure:
      alt: People stand in a ring with a line joining every pair. One person's lines are orange, and they are a small part of the whole web.
      drawing:
        height: 226
        sliders:
          n: { label: People, min: 3, max: 23, step: 2, value: 23 }
        readouts: { Pairs with you: '{n-1}', All pairs: '{n*(n-1)/2}' }
        svg: |
          <g transform="translate(160 113)">
            <g stroke=blue-mid sw=0.6><repeat n={n-2}><repeat n={i+1} as=j><line x1={104*sind(360*(i+2)/n)} y1={104*cosd(360*(i+2)/n)} x2={104*sind(360*(j+1)/n)} y2={104*cosd(360*(j+1)/n)}/></repeat></repeat></g>
            <repeat n={n-1}>
              <line x1=0 y1=104 x2={104*sind(360*(i+1)/n)} y2={104*cosd(360*(i+1)/n)} color=orange sw=1.3/>
              <circle cx={104*sind(360*(i+1)/n)} cy={104*cosd(360*(i+1)/n)} r=5 fill=blue/>
            </repeat>
            <circle cy=104 r=7 fill=orange/>
          </g>
  bus:
    gap: On a bus with 40 people, ___ different pairs could share a birthday.
    answer: 780
    wrong: [20, 39, '1,560']
    hint: Count each person's partners, and remember that a pair has two ends.
    why: 40 × 39 ÷ 2 = 780. With that many opportunities, a shared birthday turns up about nine times in ten.
  complement:
    text: We cannot just add the pairs' chances, because several matches can happen at once. So find the chance of the opposite, **no match at all**, and subtract it from 1. Try it with two dice. Each misses a six 5 times in 6, so both miss 25 times in 36.
    formula:
      - P(\text{at least one}) = 1 - P(\text{none})
      - P(\text{a six}) = 1 - \tfrac{5}{6} \times \tfrac{5}{6} = \tfrac{11}{36}
    spoken: the chance of at least one is one minus the chance of none. For a six with two dice, that is 11 in 36
  whales:
    estimate: A boat trip has a 40% chance of finding whales. You take three trips, with independent results. What is your chance of seeing whales at least once?
    answer: 78.4
    unit: '%'
    tolerance: 0.02
    hint: First find the chance of three disappointments in a row.
    why: All three trips fail with a chance of 0.6 × 0.6 × 0.6 = 0.216. That leaves 78.4%. Adding the chances would have given an impossible 120%.
  calendar:
    text: For no shared birthday, the second person must avoid one date, the third two dates, and so on. Each fraction is close to 1, but 22 of them multiply to 0.493. So a match has a chance of **50.7%**. (We assume 365 equally likely dates, and no twins.)
    formula: \frac{364}{365} \times \frac{363}{365} \times \dots \times \frac{343}{365} \approx 0.493
    spoken: 364 over 365 times 363 over 365, and so on down to 343 over 365, is about 0.493
  near-certain:
    tap: Roughly how many people does it take for a 99% chance that two share a birthday?
    figure:
      alt: The chance of a shared birthday rises in an S-shaped curve as the group grows. It is 51% with 23 people, 89% with 40 and over 99.9% with 75.
      plot:
        sliders:
          n: { label: People, min: 3, max: 78, step: 5, value: 23 }
        let: { chance: 100*(1 - exp(-n - (365.5 - n)*ln(1 - n/365))) }
        readouts: { Chance of a match: "{chance > 99.9 ? 'over 99.9' : fixed(chance, 1)}%" }
        x: { min: 0, max: 80, step: 20, title: People }
        y: { min: 0, max: 100, step: 25, unit: '%' }
        series: [{ y: 100*(1 - exp(-x - (365.5 - x)*ln(1 - x/365))), from: 1, color: blue }]
        points: [{ x: n, y: chance, color: orange, guides: true }]
    answer: About 60
    wrong:
      About 45: Doubling the group does not double the chance. With 45 people it is about 94%.
      About 180: The chance passes 99% long before half the calendar is used.
      About 360: Complete certainty needs 366, but near certainty comes far sooner.
    hint: Move the slider until the read-out first passes the target.
    why: The chance passes 99% at 57 people, who form 1,596 pairs. It is very hard for every one of those pairs to miss.
  coincidences:
    sort: Mei is one of 30 strangers in a room. Order these events by probability.
    answer: [Mei was born on 1 March, Someone else there shares her birthday, Some two people there share a birthday, Some two people there share a birth month]
    ends: [Least likely, Most likely]
    hint: Count the opportunities that each event has to happen.
    why: The first has one opportunity (0.3%), the second 29 (about 8%) and the third 435 (about 71%). The last is certain, because 30 people cannot fit into 12 months without sharing.
  someone:
    icon: four-leaf-clover
    text: This is why astonishing coincidences keep making the news. A one-in-a-million event would be amazing if it happened to you today. Give eight billion people that same daily chance, and it happens about **8,000 times a day**.
