takeaway: A computer can label something new by finding the most similar stored examples and letting them vote.
keywords: [nearest neighbour, similar, distance, vote, classify, penguin, k-nearest neighbours, lookalike]
steps:
  mystery-penguin:
    title: Which penguin is this?
    text: In Antarctica you measure a penguin's bill and flipper. You know nothing about penguins, but you have a chart of birds that experts have named. What is your best guess?
    reveal: "**Gentoo**, like the closest bird on the chart. You have just used the **nearest neighbour** method."
    figure:
      alt: Adélie penguins have short bills and short flippers, chinstraps long bills and fairly short flippers, and gentoos long bills and long flippers. The mystery bird is beside the gentoos.
      caption: Example birds of typical sizes.
      scatter:
        x: [34, 54, Bill (mm)]
        y: [180, 230, Flipper (mm)]
        series:
          - { label: Adélie, color: blue, points: [[36, 187], [38, 193], [39, 184], [41, 191]] }
          - { label: Chinstrap, color: green, points: [[47, 191], [49, 198], [51, 193], [52, 200]] }
          - { label: Gentoo, color: orange, points: [[45.5, 213], [47, 219], [49, 215], [50, 224]] }
          - { label: Mystery bird, color: purple, points: [[44, 216, '?']] }
  measure-closeness:
    icon: straight-ruler
    text: A computer cannot glance at a chart, so it calculates a **distance**. One simple way is to add up the differences. If two birds' bills differ by 2 mm and their flippers by 3 mm, they are 5 apart. The smaller the total, the more alike they are.
  rank-neighbours:
    sort: A new penguin has a 45 mm bill and a 200 mm flipper. Add up the two differences for each known bird, and order them by distance.
    answer: ["Bill 47, flipper 198", "Bill 40, flipper 197", "Bill 45, flipper 212", "Bill 37, flipper 188"]
    ends: [Nearest, Farthest]
    hint: Count every difference as positive, whether the known bird is bigger or smaller.
    why: The distances are 2 + 2 = 4, 5 + 3 = 8, 0 + 12 = 12 and 8 + 12 = 20. A perfect match on one feature is not enough.
  take-a-vote:
    title: What if the neighbour is odd?
    text: Here the closest bird is an unusually small gentoo, or perhaps a slip in someone's notebook. Copy it and you copy the oddity. It is safer to ask **several** neighbours and take a vote. Widen the circle.
    figure:
      alt: A mystery bird among known ones. From nearest to farthest, its neighbours are gentoo, Adélie, Adélie, Adélie, Adélie, gentoo, Adélie, and then eight more gentoos.
      caption: Example data, with distance measured in a straight line.
      drawing:
        height: 236
        sliders:
          voterCount: { label: Neighbours asked, min: 1, max: 15, step: 2, value: 1 }
        let:
          distances: [22, 33, 41, 51, 59, 70, 79, 92, 102, 114, 124, 138, 148, 162, 174]
          angles: [20, 150, 265, 205, 115, 42, 228, 20, 55, 35, 12, 48, 27, 40, 20]
          isGentoo: [1, 0, 0, 0, 0, 1, 0, 1, 1, 1, 1, 1, 1, 1, 1]
          adelieVotes: min(voterCount - 1, 5)
        readouts: { Adélie: '{adelieVotes}', Gentoo: '{voterCount - adelieVotes}' }
        svg: |
          <rect w=320 h=236 fill=surface/>
          <circle cx=110 cy=146 r={distances[voterCount - 1] + 5} color=purple sw=1.5/>
          <repeat n=15>
            <path if="i < voterCount" d="M110 146 l{distances[i]*cosd(angles[i])} {-distances[i]*sind(angles[i])}" color=purple sw=1/>
            <g transform="translate({110 + distances[i]*cosd(angles[i])} {146 - distances[i]*sind(angles[i])})"><rect if="isGentoo[i] == 1" x=-5.5 y=-5.5 w=11 h=11 fill=orange/><circle if="isGentoo[i] == 0" r=6 fill=blue/></g>
          </repeat>
          <circle cx=110 cy=146 r=10 fill=card stroke=ink/><text x=110 y=146 bold>?</text>
          <text x=34 y=222 bold color=blue>Adélie</text><text x=282 y=20 bold color=orange>Gentoo</text>
  too-many-voters:
    gap: With 3 neighbours, Adélie wins this vote. Keep widening the circle, and gentoo takes the lead again at ___ neighbours.
    figure: take-a-vote
    answer: 11
    accept: [eleven]
    hint: Watch the two counts. One of them stops growing.
    why: There are only five Adélies, so at 11 voters they lose 6 to 5. Too few voters lets one oddity decide. Too many lets distant birds outvote the similar ones.
  ask-everyone:
    tap: A collection holds 70 cat photos and 30 dog photos. Each new photo is labelled by a vote of its 100 nearest neighbours. What happens?
    answer: Everything is a cat
    wrong:
      About 30% are called dogs: The majority wins each vote outright, and it is the same majority every time.
      The labels are as accurate as can be: More voters help only while they resemble the new photo.
      Only very clear dogs are called dogs: However clear the dog, all 70 cats still get a vote.
    hint: Which photos take part in each vote?
    why: All 100 photos vote every time, so the result is always 70 to 30. The new photo no longer makes any difference.
  stray-duck:
    title: Now measure a duck
    icon: duck
    text: You type a duck's bill and wing into the penguin program. What does it say?
    reveal: It names **a penguin**. Some example is always nearest, however far away. Unless its makers add a check for "nothing is close", a model picks from the labels that it knows.
  mushroom-app:
    tap: A nearest neighbour app stores only European mushrooms. In Australia it labels one "edible". What have you really learnt?
    answer: Its closest European lookalike is edible
    wrong:
      This mushroom is safe to eat: It may be a species that the app has never stored, and deadly ones can resemble edible ones.
      This species also grows in Europe: The app returns a nearest match even when there is no true match.
      Someone has tested this species: Only the stored examples were ever labelled by a person.
    hint: Describe what the app does, step by step.
    why: The app reports resemblance to its own examples and nothing more. Never eat a wild mushroom on an app's word.
  cost-of-asking:
    estimate: A song finder compares your clip with each of 60 million stored songs, at 2 million comparisons a second. How long does one search take?
    answer: 30
    unit: s
    tolerance: 0.05
    hint: It cannot be sure which is nearest until it has tried them all.
    why: 60 ÷ 2 = 30 seconds. This method learns instantly, just by storing examples, and pays when asked. Real systems file similar examples together so that they can skip most of them.
