takeaway: A trait that shortens life can still spread if it wins enough extra matings, because evolution counts offspring.
keywords: [sexual selection, peacock, tail, mate choice, antlers, courtship, widowbird, display, Darwin]
steps:
  train:
    title: A ridiculous thing to carry
    icon: peacock
    text: A peacock grows a train longer than his body, drags it through forests with leopards in them, then sheds it and grows another. The brown peahen manages perfectly well without. Why has selection not removed it?
    reveal: Surviving is only half of the job. A male who lives long but **never mates** passes on nothing.
  widowbirds:
    text: Do females really care? In Kenya, Malte Andersson caught male widowbirds, which have tails half a metre long. He cut some tails short and glued the pieces onto others. Then he counted the new nests that females built in each male's territory.
    figure:
      alt: Three black birds. Males with shortened tails gained about half a nest each, those with normal tails a little more, and those with lengthened tails nearly two.
      caption: Approximate results, published in 1982.
      drawing:
        height: 196
        let: { tails: [22, 76, 114], nests: [0.5, 0.7, 1.9], names: [Shortened, Normal, Lengthened] }
        svg: |
          <rect x=4 y=4 w=186 h=188 rx=12 fill="#EFE3B8"/><text x=254 y=14 color=muted size=12>New nests per male</text>
          <repeat n=3>
            <g transform="translate(44 {46+i*58})">
              <path d="M-30 -5L-22 -9Q-16 -18 -7 -9Q10 -10 20 -1Q{20+tails[i]/2} -6 {20+tails[i]} 8Q{20+tails[i]/2} 10 18 6Q-12 20 -22 -2Z" fill=black/><path d="M-7 -4q8 -3 12 3q-7 4 -12 -3Z" fill="#F0562B"/><circle cx=-17 cy=-8 r=1.3 fill=white/>
              <text x=136 y=-20 anchor=end color=black bold>{names[i]}</text>
            </g>
            <rect x=200 y={32+i*58} w={nests[i]*44} h=26 rx=4 fill=orange-mid/><text x={206+nests[i]*44} y={45+i*58} anchor=start>{nests[i]}</text>
          </repeat>
  glue-control:
    tap: In a test of whether female birds prefer long tails, some males had their tails cut and glued straight back at the same length. Why?
    answer: To see whether cutting and glue alone affect the females
    wrong:
      To make those males more attractive than the rest: Their tails were no longer than before.
      To let those males pass longer tails to their sons: Nothing done to a feather is inherited.
    hint: The altered males differed from untouched ones in more than length.
    why: These males went through the handling without the change in length. They gained no boost like that of the lengthened males, so length itself was what mattered.
  trade-off:
    text: Selection through winning mates is **sexual selection**. It can pull against survival. In this model a longer tail attracts more mates, but makes a male less likely to live until the breeding season. What counts is the two multiplied together.
    figure:
      alt: A bird whose tail length is set by a slider. At 10 cm, two bars show 90 per cent survival and one mate. Each extra 10 cm costs 10 points of survival and adds one mate. A third bar shows their product, the average number of broods.
      caption: Example numbers.
      drawing:
        height: 190
        sliders:
          tail: { label: Tail, min: 10, max: 90, step: 10, value: 20, unit: cm }
        let: { survival: 100 - tail, mates: tail/10, broods: survival*mates/100 }
        svg: |
          <rect x=4 y=4 w=312 h=72 rx=12 fill="#EFE3B8"/>
          <g anchor=end><text x=112 y=100>Survival</text><text x=112 y=132>Mates if alive</text><text x=112 y=164 bold>Average broods</text></g>
          <g transform="translate(62 38) scale(1.4)"><path d="M-30 -5L-22 -9Q-16 -18 -7 -9Q10 -10 20 -1Q{20+tail*0.8} -6 {20+tail*1.6} 8Q{20+tail*0.8} 10 18 6Q-12 20 -22 -2Z" fill=black/><path d="M-7 -4q8 -3 12 3q-7 4 -12 -3Z" fill="#F0562B"/><circle cx=-17 cy=-8 r=1.3 fill=white/></g>
          <rect x=120 y=89 w={survival*1.6} h=22 rx=4 fill=teal-mid/><text x={126+survival*1.6} y=100 anchor=start>{survival}%</text>
          <rect x=120 y=121 w={mates*16} h=22 rx=4 fill=pink-mid/><text x={126+mates*16} y=132 anchor=start>{mates}</text>
          <rect x=120 y=153 w={broods*58} h=22 rx=4 fill=orange-mid/><text x={126+broods*58} y=164 anchor=start bold>{broods}</text>
  best-tail:
    estimate: Tail length is inherited in this model bird. Near what length will tails settle after many generations?
    figure: trade-off
    answer: 50
    unit: cm
    tolerance: 0.1
    hint: Look for the males who leave the most young, not those who live longest.
    why: At 50 cm, half of the males survive and each wins 5 mates, for 2.5 broods on average. Males with 10 cm tails are far safer, but average only 0.9.
  four-frogs:
    sort: Loud calls attract female frogs, and also frog-eating bats. Order these kinds of male by their average number of matings.
    answer: ["Silent: 90% survive, 0 mates each", "Deafening: 10% survive, 8 mates each", "Soft: 80% survive, 2 mates each", "Loud: 50% survive, 4 mates each"]
    ends: [Fewest, Most]
    hint: Multiply the chance of surviving by the mates that a survivor gets.
    why: The averages are 0, 0.8, 1.6 and 2. The best survivor does worst, and the most attractive does little better.
  who-chooses:
    text: Why is it usually males that show off, or fight with antlers and tusks? The sex that puts more into each brood, with eggs or care, cannot breed again quickly. It gains by being **choosy**. The other sex gains from every extra mate, and so **competes**.
  phalarope:
    gap: In wading birds called phalaropes, the male alone sits on the eggs and raises the chicks. You would expect brighter feathers and more fighting in ___.
    answer: the females
    wrong: [the males, neither sex]
    hint: Which parent is free to go looking for another mate?
    why: Males that are free to nest are in short supply, so females compete for them. Female phalaropes are indeed larger and more colourful.
  causes:
    match: Match each trait to the advantage that most likely shaped it.
    answer:
      A male stag beetle's wrestling jaws: Beating rivals
      A male bird of paradise's dance: Being chosen
      A nesting duck's mottled brown feathers: Staying alive
    hint: Who is each trait aimed at?
    why: Weapons are aimed at other males, and displays at females. Camouflage is aimed at predators, and is ordinary selection for survival.
