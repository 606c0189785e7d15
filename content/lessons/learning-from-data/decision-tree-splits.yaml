takeaway: A decision tree learns by choosing the question that best separates its examples, and then doing the same again within each group.
keywords: [decision tree, split, threshold, flowchart, classification, twenty questions, leaf, yes or no]
steps:
  one-question:
    title: Lemon or orange?
    text: A packing machine cannot see colour, but it can weigh. It may ask one question, "Is this lighter than so many grams?", and then guess the commoner fruit on each side. Nobody tells it where to cut. It tries **every gap** between its examples and counts the mistakes.
    figure:
      alt: Ten fruits lie in order of mass. Lemons weigh 90, 100, 120, 130 and 140 grams. Oranges weigh 110, 150, 160, 170 and 180 grams. A slider moves a dividing line.
      caption: Example data.
      drawing:
        height: 116
        sliders:
          threshold: { label: Cut at, min: 95, max: 175, step: 10, value: 115, unit: g }
        let: { fruits: [lemon, lemon, tangerine, lemon, lemon, lemon, tangerine, tangerine, tangerine, tangerine], mistakeCounts: [4, 3, 4, 3, 2, 1, 2, 3, 4], cutX: 5 + (threshold-85)*3.1 }
        readouts: { Mistakes: '{mistakeCounts[(threshold-95)/10]}' }
        svg: |
          <text x=6 y=12 anchor=start color=teal bold>Guess lemon</text><text x=314 y=12 anchor=end color=purple bold>Guess orange</text>
          <rect x=4 y=26 w=312 h=66 rx=8 fill=purple-soft/><rect x=4 y=26 w={cutX-4} h=66 rx=8 fill=teal-soft/>
          <repeat n=10><icon name={fruits[i]} x={20.5+i*31} y=50 size=27/><text x={20.5+i*31} y=105 size=12 color=muted>{90+i*10}</text><path d="M{15+i*31} 72l11 11m0 -11l-11 11" color=red sw=2.5 if="(90+i*10 < threshold) == (i == 2 or i > 5)"/></repeat>
          <path d="M{cutX} 24V94" sw=3/>
  best-cut:
    estimate: At what mass should the machine cut, to make the fewest mistakes on these ten fruits?
    figure: one-question
    answer: 145
    unit: g
    tolerance: 0.035
    hint: No cut is perfect. Find the one that leaves a single fruit on the wrong side.
    why: Between 140 g and 150 g, the heavy side holds only oranges. The light side holds all five lemons and one small orange.
  second-question:
    text: The heavy group is now **pure**, with only one kind in it. The light group is still mixed, so the machine repeats the search on those six alone, trying every measurement that it has. Shape separates them. The result is a **decision tree**, and its end points are **leaves**.
    figure:
      alt: The tree first asks whether the mass is under 145 grams. If not, it says orange. If so, it asks whether length is over 1.2 times width. Yes means lemon and no means orange.
      drawing:
        height: 206
        svg: |
          <path d="M190 36L116 84M190 36L272 84M116 116L60 158M116 116L172 158" color=muted/>
          <box x=190 y=21 w=130 h=32 color=blue bold>Under 145 g?</box><box x=116 y=100 w=200 h=32 color=blue bold>Length over 1.2 × width?</box>
          <g color=muted><text x=130 y=55>yes</text><text x=252 y=55>no</text><text x=66 y=134>yes</text><text x=164 y=134>no</text></g>
          <icon name=tangerine x=276 y=104/><icon name=lemon x=56 y=180/><icon name=tangerine x=176 y=180 size=34/>
  giant-lemon:
    tap: A giant lemon weighs 190 g and is 1.5 times as long as it is wide. What does this tree say?
    figure: second-question
    answer: Orange, after one question
    wrong:
      Lemon, after two questions: The shape question is asked only of light fruit.
      Orange, after two questions: The "no" branch leads straight to a leaf.
      It refuses to answer: Every fruit ends at some leaf, however unusual it is.
    hint: Begin at the top, and follow only the branch that applies.
    why: The tree never met a heavy lemon, so it has no question to catch one. At least you can read exactly why it went wrong.
  useful-questions:
    sort: An inbox has 10 junk emails and 10 real ones. Order these questions by how well one split separates them.
    answer: [Mentions a prize? Yes for 9 junk and 1 real, From a contact? Yes for 0 junk and 6 real, Has a link? Yes for 10 junk and 7 real, Sent by day? Yes for 5 junk and 5 real]
    ends: [Fewest mistakes, Most mistakes]
    hint: Work out the "no" group too. In each group, the minority are mistakes.
    why: They make 2, 4, 7 and 10 mistakes. The last splits the inbox neatly in half, yet leaves both halves as mixed as before.
  depth:
    text: Real programs use a finer score of how mixed each group is, but the search is the same. Left alone, a tree keeps splitting until every odd example has a leaf to itself. That is overfitting, so we usually limit its **depth**, the number of questions in a row.
    icon: deciduous-tree
  leaves:
    gap: A decision tree may ask up to five yes-or-no questions in a row. It can have at most ___ leaves.
    answer: 32
    hint: Each round of questions can split every group in two.
    why: 2 × 2 × 2 × 2 × 2 = 32. At a depth of 20 it could have a million leaves, enough to memorise a million examples.
  lonely-leaf:
    tap: Two leaves of a tree both say "lemon". One holds 200 training fruits, of which 190 are lemons. The other holds a single lemon. Which deserves more trust?
    answer: The large leaf, as its rule has held many times
    wrong:
      The small leaf, as it is 100% pure: A leaf with one example is always pure, even if that fruit was a freak.
      Both equally, as they agree: They cover different fruits, and rest on very different amounts of evidence.
    hint: Which could have come out that way by accident?
    why: One odd or mislabelled fruit is enough to create the small leaf. Many programs therefore refuse any split that leaves too few examples on one side.
