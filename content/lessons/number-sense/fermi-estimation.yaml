takeaway: To estimate something huge, break it into small things that you can guess, round them and multiply.
keywords: [estimate, Fermi problem, guess, rough calculation, order of magnitude, sweets in a jar, rounding, back of an envelope]
steps:
  sweet-jar:
    title: Win the jar
    text: How many sweets are in this jar? Staring at the whole heap gets you nowhere. Is there something smaller that you could count?
    reveal: It is about 8 wide, so perhaps 50 in a round layer, and 10 layers high. That makes **about 500**.
    figure:
      alt: A round glass jar of sweets, about eight sweets wide and ten sweets high.
      drawing:
        height: 200
        let: { hues: [red-mid, yellow-mid, green-mid, blue-mid, pink-mid, orange-mid] }
        svg: |
          <path d="M116 18 V26 Q93 28 93 48 V182 Q93 194 106 194 H214 Q227 194 227 182 V48 Q227 28 204 26 V18Z" fill=surface stroke=muted/>
          <rect x=110 y=6 w=100 h=14 rx=4 fill=red-mid/>
          <repeat n=80><circle cx={103 + i%8*15.2 + floor(i/8)%2*5 + noise(i)*2.5} cy={184 - floor(i/8)*14.4 - noise(i + 90)*3} r=7.2 fill={hues[floor(noise(i + 200)*5.99)]}/></repeat>
  break-it-down:
    text: The physicist Enrico Fermi was famous for this. Turn one impossible question into a **chain of easy ones**, and round without shame. How many times does a heart beat in a lifetime? Nobody can guess that, but you can guess every link.
    figure:
      alt: Seventy beats a minute becomes about 4,000 an hour, 100,000 a day, 40 million a year and 3 billion in a lifetime.
      flow:
        direction: down
        edges: |
          70 a minute @red-heart @red -> About 4,000 an hour: × 60
          About 4,000 an hour -> About 100,000 a day: × 24
          About 100,000 a day -> About 40 million a year: × 365
          About 40 million a year -> About 3 billion in a life @orange: × 75
  novel:
    estimate: A novel has 310 pages. You count 29 lines on one page and 11 words on one line. Roughly how many words are in the book?
    answer: 99000
    unit: words
    tolerance: 0.2
    hint: Round each number to a single digit followed by zeros.
    why: 300 × 30 × 10 = 90,000. The unrounded product is about 99,000, but lines vary so much that its extra digits mean little.
  useful-links:
    match: Match each big question to the small fact that would help most.
    answer:
      People in a packed square: How many fit on a doormat
      Cars in a 5 km traffic jam: The length of a parking space
      Height of a tower block: The height of your ceiling
      Barbers in a city: How long a haircut takes
    hint: Look for one small unit that repeats to fill the big thing.
    why: Each fact gives you one unit of area, length, height or work. Then you only need to guess how many units there are.
  errors:
    title: But every guess is wrong
    text: True, but usually some are too high and others too low, and those errors **partly cancel**. Suppose that a hall really has 20 rows of 30 seats. Guess too many rows and too few seats, and compare your rectangle with the real one.
    figure:
      alt: A block of 20 rows of 30 seats, overlaid by a rectangle whose height and width are the guessed rows and seats.
      drawing:
        height: 196
        sliders:
          rows: { label: Guessed rows, min: 10, max: 30, step: 5, value: 25 }
          seats: { label: Guessed seats in a row, min: 15, max: 45, step: 5, value: 25 }
        readouts: { Your estimate: '{rows*seats}', Real number: '600' }
        svg: |
          <repeat n=20><path d="M24 {29 + i*5.5} h179" color=blue-mid sw=4 stroke-dasharray="4.5 1.5" stroke-linecap=butt/></repeat>
          <text x=24 y=12 anchor=start bold color=blue>Real seats</text><text x=296 y=12 anchor=end bold color=orange>Your guess</text>
          <rect x=23 y=26 w={seats*6} h={rows*5.5} fill=orange-mid fill-opacity=0.22 stroke=orange sw=2.5/>
  cancel-exactly:
    gap: A hall has 20 rows of 30 seats. You guess only 15 rows. Your total is still exactly right if you guess ___ seats a row.
    figure: errors
    answer: 40
    accept: [forty]
    hint: Set the rows, then widen your rectangle until it gains as much as it lost.
    why: 15 × 40 = 600. You will rarely be that lucky, but errors in opposite directions always work against each other.
  playing-safe:
    tap: To be safe, a planner doubles each of her three best guesses before multiplying them. How does her result compare with her best estimate?
    answer: It is 8 times as big
    wrong:
      It is twice as big: That would follow from doubling just one of the three.
      It is 6 times as big: The doublings multiply together. They do not add.
    hint: Apply the doublings one after another.
    why: 2 × 2 × 2 = 8. Errors that all lean the same way pile up, so make each guess an honest one.
  good-enough:
    icon: bullseye
    text: The aim is to get the **number of zeros** right. An answer that is out by two or three times still tells you whether to bring a bag or a lorry. It also tells you when someone else's number cannot be true.
  coffee-claim:
    tap: A post says that a city of 2 million people throws away 5 billion paper cups a day. What should you make of it?
    answer: It is far too high to be true
    wrong:
      It seems about right: Big numbers all sound plausible. Work out what it means for one person.
      It is probably too low: Even ten cups each would come to only 20 million.
    hint: Share the cups out among the people.
    why: 5,000 million ÷ 2 million is 2,500 cups a person every day. Somebody may have confused billions with millions.
  lifetime-counts:
    sort: Estimate each of these for a life of 80 years, and put them in order.
    answer: [Full moons, Weekends, Meals, Hours asleep, Breaths]
    ends: [Fewest, Most]
    hint: You only need to compare how many there are in one month.
    why: Roughly, there are 1,000 full moons, 4,000 weekends, 90,000 meals, 230,000 hours of sleep and 600 million breaths.
  cairo-bread:
    estimate: Greater Cairo has about 20 million people. Suppose that each eats 3 flatbreads a day, and that one bakery makes 6,000 a day. How many bakeries does it need?
    answer: 10000
    unit: bakeries
    tolerance: 0.25
    hint: Find the total eaten in a day, then see how many bakeries' worth that is.
    why: The city eats 60 million a day, and 60,000,000 ÷ 6,000 = 10,000. Three guesses have sized up a whole industry.
