takeaway: Polynesians settled the Pacific on purpose, steering by stars and swells and using birds and clouds to turn tiny islands into wide targets.
keywords: [Polynesia, Pacific, navigation, wayfinding, canoe, Māori, Hawaii, Easter Island, stars, voyaging]
steps:
  triangle:
    title: Specks in the ocean
    text: When Europeans explored the Pacific, they found people on most of its habitable specks. From Hawaii to New Zealand, 7,000 km apart, they spoke closely related languages. Setting out from around Samoa, their ancestors had found the remoter islands between about 1000 and 1300 CE, without compass, chart or metal.
    figure:
      alt: Routes lead east from Samoa to Tahiti, then fan out north to Hawaii, east to Rapa Nui and south-west to New Zealand.
      map:
        region: 48S 160E to 28N 98W
        places: |
          Samoa: 13.8S 172W
          Tahiti: 17.6S 149.5W
          Hawaii: 19.7N 155.5W
          Rapa Nui: 27.1S 109.4W
          New Zealand: 38S 177E
        routes: |
          Samoa -> Tahiti: About 1000 CE @purple
          Tahiti -> 9S 140W -> Hawaii: By about 1300 @orange
          Tahiti -> 23S 135W -> Rapa Nui @orange
          Tahiti -> 24S 163W -> New Zealand @orange
  canoe:
    text: They sailed double canoes up to about 20 m long, lashed together with coconut fibre. On new islands, the earliest settlements already have taro and other crops, along with dogs, pigs or chickens. None of these can cross an ocean alone.
    figure:
      alt: A voyaging canoe with two hulls joined by a deck, a small shelter, two claw-shaped sails and a long steering paddle.
      drawing:
        height: 186
        svg: |
          <rect x=4 y=140 w=312 h=42 rx=8 fill=blue-soft/>
          <path d="M58 108Q68 132 96 132H256Q280 130 294 116Q286 148 250 148H98Q62 146 58 108Z" fill=brown-mid/><path d="M58 108Q68 132 96 132H256Q280 130 294 116Q286 148 250 148H98Q62 146 58 108Z" fill=black opacity=0.25/>
          <path d="M78 150L100 128H246L224 150Z" fill=#cfa670/>
          <repeat n=2><g transform="translate({132+i*84} 136)"><path d="M0 -10V-122Q-22 -88 -56 -112Q-58 -44 0 -10Z" fill=orange-mid/><path d="M0 2V-126M0 -10Q-58 -44 -56 -116" fill=none stroke=brown-mid sw=3/></g></repeat>
          <path d="M150 140Q152 116 170 116Q190 116 192 140Z" fill=yellow-mid/><path d="M162 140q8 -22 16 0Z" fill=black opacity=0.4/>
          <path d="M34 122Q44 148 74 148H236Q262 146 276 132Q268 166 230 166H76Q38 164 34 122Z" fill=brown-mid/>
          <circle cx=94 cy=114 r=4 fill=muted/><path d="M94 121v19" color=muted sw=5/><path d="M100 122L30 170" color=brown sw=2.5/><path d="M34 167L20 177" color=brown sw=7/>
  accident:
    tap: It was once argued that remote Polynesian islands were settled by fishermen blown off course. Which evidence counts most against that?
    answer: The first arrivals had crops and breeding animals
    wrong:
      The first arrivals ate a great deal of fish: Castaway fishermen would do that too.
      The islands are often struck by violent storms: That would make accidents more likely.
      The islanders all spoke closely related languages: That shows a common origin, whether they came by plan or by chance.
    hint: What would you have aboard on an ordinary fishing trip?
    why: Nobody goes fishing with seedlings and a pair of pigs. Computer models of winds and currents agree that drifting would almost never reach Hawaii or New Zealand.
  stars:
    text: A navigator carried the course in memory. Seen from one latitude, each star always rises at the same point on the horizon. He steered towards one until it climbed too high, then switched to the next to rise there. Under cloud, he held a steady angle to the ocean swell.
  birds:
    text: No course is perfect, and a low island is visible from only about 15 km. But terns and noddies fish up to roughly 40 km out and fly straight home at dusk. Clouds pile up over land too. Widen the range at which these four islands can be detected.
    figure:
      alt: A canoe approaches a row of four tiny islands, 80 km apart. Each is ringed by the zone in which it can be detected. As the zones widen, the gaps between them close.
      drawing:
        height: 190
        sliders:
          detectionRange: { label: Detected from, min: 15, max: 50, step: 5, value: 15, unit: km }
        readouts: { Gap to slip through: '{max(0, 80-2*detectionRange)} km' }
        svg: |
          <rect x=0 y=4 w=320 h=182 rx=10 fill=blue-soft/>
          <icon name=sailboat x=160 y=164 size=32/><arrow from=160,144 to=160,26 dashed color=muted sw=1.5/>
          <arrow from=55,122 to=125,122 both sw=1.2/><text x=90 y=137>80 km</text>
          <repeat n=4><circle cx={55+i*70} cy=66 r={detectionRange*0.875} fill=teal-mid opacity=0.45/><circle cx={55+i*70} cy=66 r=3.5 fill=ink/></repeat>
  close-gaps:
    gap: Tiny islands lie in a row, 80 km apart. A canoe cannot pass between two of them unawares if each can be detected from at least ___ km.
    figure: birds
    answer: 40
    hint: The worst case is a canoe exactly halfway between two islands.
    why: Two zones of 40 km meet in the middle. That is about the range of homing birds, so a row of specks becomes an unbroken screen.
  screen-width:
    estimate: Four tiny islands lie in a row, each 80 km from the next. Birds reveal each one from 40 km away in any direction. How wide is the whole target?
    answer: 320
    unit: km
    tolerance: 0.05
    hint: Count the spaces between the islands, then add the zone beyond each end.
    why: 3 × 80 + 40 + 40 = 320 km. A navigator aimed for the middle of the screen, found any island, and corrected from there.
  signs:
    match: Match each sign to what it tells a Polynesian navigator.
    answer:
      Terns fly past eastwards at dusk: Land lies to the east
      Terns fly past eastwards at dawn: Land lies to the west
      A steady swell starts to hit a different side of the hull: The canoe has turned
      The guiding star has climbed high: It is time to pick a new star
    hint: These birds sleep ashore and feed at sea.
    why: Birds head out in the morning and home in the evening. Swells keep their direction for days, and a star marks a direction well only while it is low.
  test:
    text: In 1976 a replica canoe, *Hōkūle‘a*, put the methods to the test. Its navigator was Mau Piailug from Micronesia, where the craft had survived. With no instruments, he guided it some 4,000 km from Hawaii to Tahiti. Terns signalled the first land.
    icon: bird
