takeaway: Young children often judge an amount by one striking dimension, and learn gradually that rearranging something does not change how much there is.
keywords: [Piaget, conservation, child development, stages, glass of water, centration, logic, children's thinking]
steps:
  pour:
    title: More juice from nowhere
    text: A five-year-old agrees that two glasses hold the same amount. While she watches, you pour one into a narrower glass. Now, she says, that one has more. Change the width of the glass and see what she sees.
    figure:
      alt: Two glasses each hold 200 millilitres of juice. As the right-hand glass narrows, its level rises. Halving its width makes the juice four times as deep.
      drawing:
        height: 206
        sliders:
          glassWidth: { label: Glass width, min: 4, max: 12, step: 1, value: 5, unit: cm }
        let: { depth: 256/glassWidth^2, left: 226 - glassWidth*5, rim: 176 - depth*10 }
        readouts: { Depth: '{fixed(depth, 1)} cm', Amount: 200 mL }
        svg: |
          <rect x=8 y=192 w=304 h=8 rx=3 fill=brown-mid/>
          <rect x=44 y=149 w=80 h=40 fill=orange-mid/><rect x=49 y=153 w=5 h=32 rx=2 fill=white opacity=0.4/><path d="M43 136V190H125V136" fill=none stroke=muted sw=3/>
          <text x=84 y=108 color=muted>8 cm wide<br/>4 cm deep</text>
          <rect x={left} y={189-depth*10} w={glassWidth*10} h={depth*10} fill=orange-mid/><rect x={left+5} y={193-depth*10} w=5 h={depth*10-8} rx=2 fill=white opacity=0.4/>
          <path d="M{left-1} {rim}V190h{glassWidth*10+2}V{rim}" fill=none stroke=muted sw=3/>
  centration:
    text: Jean Piaget found this error again and again in children under about seven. Knowing that an amount survives a change of shape is **conservation**. He thought that young children fail because they fix on one dimension, here the height, and overlook the other.
  childs-ranking:
    sort: The same juice is poured into each of these. Order them by how much a child who attends only to height will think they hold.
    figure: pour
    answer: [A dish 12 cm wide, A mug 8 cm wide, A tumbler 6 cm wide, A vase 4 cm wide]
    ends: [Seems least, Seems most]
    hint: Try each width and watch the level.
    why: The depths are about 2, 4, 7 and 16 cm. Her rule is not silly, because in glasses of one size the higher level really is more.
  three-reasons:
    text: By about seven, children find the question laughably easy, and they can say why. Nothing was added or removed, which is **identity**. You could pour it back, which is **reversibility**. It is taller but also thinner, which is **compensation**.
  clay:
    match: A ball of clay is rolled into a snake. Three children explain why it is still the same amount. Match each to the argument used.
    answer:
      You didn't pinch any off: Identity
      I can squash it into a ball again: Reversibility
      It's longer, but it's skinnier: Compensation
    hint: One child undoes the change, one weighs two dimensions and one tracks the stuff itself.
    why: None of them needs to measure. Each has a reason why the amount must be the same, and trusts it over appearances.
  teddy:
    text: Piaget saw this as a new stage of logic. But think how the test feels. An adult asks whether two rows are equal, carefully spreads one out, and asks *again*. Surely the answer is meant to change? In 1974, researchers had a "naughty teddy" spread the row as if by accident.
    figure:
      alt: Two rows of five counters. A teddy bear has spread the lower row so that it is much longer than the upper one.
      drawing:
        height: 124
        svg: |
          <rect x=4 y=4 w=312 h=116 rx=10 fill=surface/>
          <repeat n=5><circle cx={76+i*28} cy=38 r=11 fill=blue-mid/><circle cx={76+i*28} cy=38 r=7 fill=none stroke=white opacity=0.5/><circle cx={28+i*52} cy=86 r=11 fill=red-mid/><circle cx={28+i*52} cy=86 r=7 fill=none stroke=white opacity=0.5/></repeat>
          <icon name=teddy-bear x=280 y=70 size=62 rotate=-14/>
  teddy-result:
    estimate: Of 80 children aged four to six, 13 said that the number was unchanged when an adult spread a row of counters. When a teddy did it by accident, 50 did. By how many percentage points did success rise?
    answer: 46
    unit: points
    tolerance: 0.04
    hint: Find the number of extra successes, as a share of all the children.
    why: 37 more out of 80 is 46 points, from 16% to about 62%. Some "failures" seem to be children trying to work out what the adult wants.
  sceptic:
    tap: When a teddy spreads out a row of counters by accident, many children say that the number is the same. A critic suggests that they are distracted, and answer without looking. Which test would check this?
    answer: Have the teddy really add a counter
    wrong:
      Repeat the study with many more children: More children would measure the effect better, without showing its cause.
      Use a funnier teddy that is even naughtier: More "same" answers would fit both explanations.
    hint: You need a trial that catches out a child who is not looking.
    why: A child who is reasoning will now say "more", and a distracted one will still say "the same". Some children do fail this check, so the teddy may flatter them.
  gradual:
    text: Piaget's observations replicate well, but few researchers now believe in one sudden stage. Children conserve number at about six, weight at about nine, and the volume of water that an object displaces at about eleven. Experience matters too. In Mexico, potters' children understood amounts of clay early.
  against-stages:
    gap: If one general stage of logic arrived all at once, we should **not** find a child who ___.
    answer: conserves number but not weight
    wrong: [fails every conservation task, passes every conservation task, passes earlier than her brother]
    hint: The same three arguments apply to every kind of quantity.
    why: A single new logic should unlock all the tasks together. Yet such children are the norm for several years, which suggests that the idea is learnt piece by piece.
