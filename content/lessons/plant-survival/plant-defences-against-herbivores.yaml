takeaway: Defences cost a plant growth, so it puts them where attack is likely and often switches them on only when bitten.
keywords: [thorns, nettle, sting, poison, defence, herbivore, caterpillar, mustard, caffeine, holly]
steps:
  holly:
    title: Look up a holly tree
    text: The low leaves of a wild holly are fiercely prickly. Higher up, on the same tree, many are smooth. Hollies that are browsed by deer or goats grow more prickly leaves, just where the mouths can reach.
    figure:
      alt: A deer beside a holly tree. A leaf from above its reach has a smooth edge, and one from below has sharp prickles.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=186 w=312 h=10 rx=5 fill=green-soft/><rect x=126 y=160 w=12 h=28 fill=brown-mid/>
          <path d="M132 8Q170 30 180 96Q200 170 132 170Q64 170 84 96Q94 30 132 8Z" fill=green-mid/>
          <repeat n=12><circle cx={104+noise(i)*56} cy={50+i*9} r=2.5 fill=red-mid/></repeat>
          <icon name=deer x=44 y=152 size=72 flip/>
          <path d="M8 104H312" color=muted dashed sw=1/><text x=36 y=92 color=muted>Reach</text>
          <path d="M216 52Q254 10 304 52Q254 92 216 52Z" fill=green-mid stroke=green/>
          <path d="M216 146Q228 140 226 122Q242 134 254 116Q264 134 282 122Q284 140 306 146Q284 152 282 170Q264 158 254 176Q242 158 226 170Q228 152 216 146Z" fill=green-mid stroke=green/>
          <path d="M206 52H296M206 146H296" color=green sw=1.2/>
  cost:
    text: Why not arm every leaf? Because material spent on a defence cannot be spent on growth or seeds. That goes for chemical weapons too. Caffeine, nicotine and the mouth-drying tannin in tea all deter plant-eaters, and all have to be paid for.
  island:
    tap: A spiny shrub spreads to an island with no large plant-eaters. What is likely after thousands of generations?
    answer: Fewer spines
    wrong:
      Longer spines: Nothing on the island rewards spines, and they still cost material.
      No change at all: Spines are not free. Plants that make fewer have more to spend on seeds.
    hint: Which plants there have the most left over for seeds?
    why: Less spiny plants leave more offspring. Few native Hawaiian plants have spines, and many suffered badly when people brought goats and pigs.
  mustard-bomb:
    text: A poison can harm its maker, so mustard, radish and wasabi store theirs as two harmless parts in separate cells. One is a raw ingredient. The other is an **enzyme**, a protein that speeds up a chemical change. Take a bite.
    figure:
      alt: Leaf cells hold either a raw ingredient or an enzyme. A bite breaks the cells on the right, their contents mix, and burning mustard oil forms there.
      drawing:
        height: 176
        sliders:
          stage: { label: Leaf, stages: [Whole, Bitten, Seconds later], value: 0 }
        svg: |
          <circle cx=18 cy=158 r=5 fill=blue-mid/><text x=28 y=158 anchor=start>Ingredient</text>
          <rect x=114 y=153 w=10 h=10 fill=yellow-mid/><text x=129 y=158 anchor=start>Enzyme</text>
          <path d="M210 151l7 13h-14Z" fill=red-mid/><text x=222 y=158 anchor=start>Mustard oil</text>
          <repeat n=2 as=row><repeat n=4 as=column><g transform="translate({10+column*62} {12+row*62})">
            <rect if="stage == 0 or column < 2" x=0 y=0 w=59 h=59 rx=12 color=green/>
            <path if="stage > 0 and column > 1" d="M2 {row*59}h14m12 0h10m12 0h6" color=green/>
            <repeat n=4><g transform="translate({stage > 0 and column > 1 ? 14+i*26+row*10-(column-2)*52 : 19+(i%2)*21} {stage > 0 and column > 1 ? 14+((i+column)%2)*28 : 19+floor(i/2)*21})">
              <circle if="(row+column)%2 == 0 and (stage < 2 or column < 2)" cx=0 cy=0 r=5 fill=blue-mid/>
              <path if="(row+column)%2 == 0 and stage == 2 and column > 1" d="M0 -9l9 16h-18Z" fill=red-mid/>
              <rect if="(row+column)%2 == 1" x=-5 y=-5 w=10 h=10 fill=yellow-mid/>
            </g></repeat>
          </g></repeat></repeat>
          <icon name=bug x=288 y=74 size=50/>
  kitchen-test:
    sort: A radish turns hot when broken cells let an enzyme reach its raw ingredient. Boiling destroys the enzyme. Order these by how much mustard oil they hold.
    answer: ["Boiled whole, then grated", "Raw, cut in half", "Raw, thinly sliced", "Raw, finely grated"]
    ends: [Least, Most]
    hint: You need both a working enzyme and broken cells.
    why: With the enzyme destroyed, almost no oil forms. Otherwise, the more cells you break, the more you get. That is why wasabi is grated just before it is eaten.
  call-for-help:
    icon: ear-of-corn
    text: Some plants hire guards. When caterpillars chew maize, chemicals in their spit make the leaves release a scent. It attracts tiny wasps, which lay their eggs in the caterpillars. In East Africa, whistling thorn acacias house and feed ants that swarm over any browsing animal.
  scissors:
    gap: Maize leaves cut with clean scissors attract few wasps. To show that the plant recognises its attacker, you should dab other cuts with ___ and compare.
    answer: caterpillar spit
    wrong: [sugar water, wasp venom, maize pollen]
    hint: What does a real bite leave that a blade does not?
    why: Both sets of leaves have the same wound, so any difference comes from the spit. In this experiment the treated leaves release much more scent and draw more wasps.
  break-even:
    estimate: An unarmed plant makes 200 seeds if nothing eats it. A poisonous one makes 150 and is never eaten. What share of its seeds must the unarmed plant lose before poison starts to pay?
    answer: 25
    unit: '%'
    tolerance: 0.05
    hint: How many seeds must it lose to fall level with its rival?
    why: It must lose 50 of 200, which is 25%. Where attacks are lighter than that, the unarmed plant wins. Switching defences on only when bitten gets some of the best of both.
  arms-race:
    icon: butterfly
    text: No defence stops everyone. Cabbage white caterpillars can disarm the mustard trap, and their mothers use its chemicals to recognise where to lay. Monarch caterpillars go further. They store milkweed's poison in their own bodies, and birds that eat them are sick.
