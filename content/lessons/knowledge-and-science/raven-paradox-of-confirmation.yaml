takeaway: Logic suggests that a green apple supports "all ravens are black", and probability explains why the support can be real yet far too small to notice.
keywords: [raven paradox, Hempel, confirmation, evidence, contrapositive, Bayesian, black ravens, green apple, likelihood]
steps:
  indoors:
    title: Birdwatching from the sofa
    icon: green-apple
    text: You want evidence that all ravens are black, but it is raining. So you look in the fruit bowl, find a green apple and note it down as support. Absurd? In the 1940s Carl Hempel showed that it follows from two principles that both seem obvious.
  principles:
    text: |-
      1. "All A are B" is supported by finding an A that is B.
      2. What supports a claim supports any logically equivalent claim.

      "All ravens are black" is equivalent to "All non-black things are non-ravens", since both say just that one box is empty. And the apple is a non-black non-raven.
    figure:
      alt: A grid of four boxes. Black ravens, black non-ravens such as a hat, and non-black non-ravens such as an apple are allowed. The box for non-black ravens must be empty.
      drawing:
        height: 190
        svg: |
          <text x=134 y=12 bold>Black</text><text x=256 y=12 bold>Not black</text><text x=36 y=64 bold>Raven</text><text x=36 y=146 bold>Not a<br/>raven</text><g fill=#D5E3EC><rect x=76 y=26 w=116 h=76 rx=10/><rect x=76 y=108 w=116 h=76 rx=10/><rect x=198 y=108 w=116 h=76 rx=10/></g><rect x=198 y=26 w=116 h=76 rx=10 color=red dashed/><text x=256 y=64 bold color=red>Must be empty</text><icon name=game:raven x=134 y=64 size=58 color=black/><path d="M118 124 h32 l-2 36 h-28Z" fill=black/><ellipse cx=134 cy=162 rx=27 ry=6 fill=black/><path d="M121 153 h26" stroke=#6B7280 sw=3/><icon name=green-apple x=256 y=146 size=46/>
  equivalent:
    tap: Which claim is logically equivalent to "All metals conduct"?
    answer: Whatever does not conduct is not a metal
    wrong:
      Whatever conducts is a metal: Salt water would refute this, and leave the original standing.
      Whatever is not a metal does not conduct at all: Graphite would refute this, and leave the original standing.
    hint: Equivalent claims are refuted by exactly the same things.
    why: Both are false just if there is a metal that does not conduct. So a rubber boot seems to be evidence about metals.
  risk:
    text: One way out asks what a check **risks**. An observation supports a claim in so far as it might have exposed a counterexample. Suppose that the rival view is that exactly one raven is white. You could hunt for it among the ravens, or among the non-black things. Enlarge the second haystack.
    figure:
      alt: A group of 10 ravens and a much larger group of non-black things. If there is one white raven, it is one of 10 in the first group and one of up to 400 in the second.
      caption: A toy world, as it would be if the rival were right.
      drawing:
        height: 190
        sliders:
          thingCount: { label: Non-black things, min: 10, max: 400, step: 10, value: 50 }
        readouts: { Check a raven: 1 in 10 finds it, Check a non-black thing: '1 in {thingCount} finds it' }
        svg: |
          <rect y=22 w=88 h=168 rx=10 fill=#9FB2C2/><rect x=96 y=22 w=224 h=168 rx=10 fill=#39414F/><text x=44 y=10 bold>Ravens</text><text x=208 y=10 bold>Non-black things</text><repeat n=10><path transform="translate({25 + (i % 2)*38} {44 + floor(i/2)*31})" d="M-16 8 L-4 -3 Q0 -12 7 -10 L16 -7 L9 -4 Q10 6 1 7 v5 h-2 v-5Z" fill="{i == 4 ? 'white' : 'black'}"/></repeat><repeat n=400><circle if="i < thingCount" cx={107 + (i % 25)*8.4} cy={33 + floor(i/25)*9.7} r="{i == 4 ? 4.4 : 3}" fill="{i == 4 ? 'white' : hsl((i*47) % 360, 55, 55)}"/></repeat>
  ratio:
    estimate: There are 10 ravens and 400 non-black things. If one raven is white, how many times likelier are you to find it by checking a random raven than a random non-black thing?
    figure: risk
    answer: 40
    unit: times
    tolerance: 0
    hint: Compare the two chances.
    why: 1/10 is 40 times 1/400. In the real world, non-black things outnumber ravens beyond counting, so the apple check risks almost nothing.
  bayes:
    text: Probability makes this exact. Evidence multiplies the odds on a hypothesis by how much better it predicted that evidence than its rival did. "All black" says that a check is certain to pass. "One white" gives it a chance of (N − 1)/N, where N is the size of the group sampled.
    formula: \frac{P(\text{pass} \mid \text{all black})}{P(\text{pass} \mid \text{one white})} = \frac{N}{N-1}
    spoken: The probability of a pass if all are black, divided by its probability if one is white, equals N over the difference N minus one
  boosts:
    sort: A passed check multiplies the odds by N/(N − 1). Order these results by their support for "all ravens are black".
    answer: [One of a million non-black things proves to be an apple, One of 100 ravens proves to be black, One of only 5 non-black things proves to be an apple]
    ends: [Weakest, Strongest]
    hint: Only the size of the group matters.
    why: The factors are 1.000001, about 1.01 and 1.25. In a world with few non-black things, checking those would be the smart method.
  dissolved:
    icon: magnifying-glass-tilted-left
    text: On this account the apple really does confirm the claim, by an amount so tiny that we mistake it for none. But **how you came by it** matters. You must pick something non-black and then discover that it is no raven. If you set out to pick an apple, nothing was at risk.
  procedure:
    match: You are testing "all ravens are black". Match each check to its value.
    answer:
      Pick a raven, and find that it is black: Useful support
      Pick any green thing, and find that it is an apple: Minute support
      Pick an apple, and find that it is green: No support
      Pick a white thing, and find that it is a raven: Refutation
    hint: Could the check have turned up a non-black raven, and how easily?
    why: The second and third end with the same apple in your hand. Evidence depends on the procedure, and not just on the object.
  bar:
    gap: A party has 200 guests drinking wine, and just 3 guests under eighteen. The quickest way to confirm that all the wine drinkers are adults is to check ___.
    answer: what the youngest three drink
    wrong: [each wine drinker's age, what the adults drink]
    hint: A counterexample would belong to two groups. Which is smaller?
    why: Three non-adults with non-wine settle it completely. Here the "green apple" method is plain common sense.
