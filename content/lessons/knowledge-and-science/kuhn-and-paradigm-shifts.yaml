takeaway: Kuhn argued that science alternates between puzzle-solving within a paradigm and revolutions that change the standards and concepts themselves.
keywords: [Thomas Kuhn, paradigm shift, scientific revolution, normal science, anomaly, incommensurability, Copernicus, epicycles]
steps:
  aristotle:
    title: How could a genius be so wrong?
    icon: books
    text: In 1947 a young physicist, Thomas Kuhn, read Aristotle on motion and found it absurd. Then he realised that Aristotle's "motion" meant change of every kind, including an acorn's growth. Suddenly the book made sense.
    reveal: It was not bad Newtonian physics. It was **a different framework**, with its own questions.
  normal:
    text: Kuhn called such a framework, with its model solutions, a **paradigm**. Most research is **normal science**, which solves puzzles inside one and does not test it. For Earth-centred astronomers, one puzzle was that Mars sometimes moves backwards. They solved it with a circle riding on a circle. Compare the rival picture.
    figure:
      alt: With the Earth fixed, Mars traces a looping path. With the Sun fixed, both planets move in plain circles, and the Earth overtakes Mars. The direction from Earth to Mars is the same in both.
      caption: Orbits simplified to circles.
      drawing:
        height: 250
        sliders:
          centre: { label: Hold still, stages: [The Earth, The Sun] }
          month: { label: Month, min: 0, max: 16, step: 1, value: 12 }
        let:
          earthX: 52*cosd(90 + (month - 8)*30)
          earthY: -52*sind(90 + (month - 8)*30)
          marsX: 79*cosd(90 + (month - 8)*15.95)
          marsY: -79*sind(90 + (month - 8)*15.95)
          originX: 160 - (1 - centre)*earthX
          originY: 130 - (1 - centre)*earthY
        svg: |
          <rect w=320 h=250 rx=10 fill=#1B2240/><curve if="centre == 0" x="160 + 79*cosd(90 + t*15.95) - 52*cosd(90 + t*30)" y="130 - 79*sind(90 + t*15.95) + 52*sind(90 + t*30)" from=-8 to=8 stroke=#F08A6A sw=1.5/><g if="centre == 1" fill=none sw=1.5><circle cx=160 cy=130 r=52 stroke=#5BA7E8/><circle cx=160 cy=130 r=79 stroke=#F08A6A/></g><path d="M{originX + earthX} {originY + earthY} L{originX + marsX} {originY + marsY}" stroke=white dashed sw=1.2/><circle cx={originX} cy={originY} r=10 fill=#F2C14E/><circle cx={originX + earthX} cy={originY + earthY} r=6 fill=#5BA7E8/><circle cx={originX + marsX} cy={originY + marsY} r=5 fill=#F08A6A/><g size=12 bold><text x=36 y=234 color=#F2C14E>Sun</text><text x=84 y=234 color=#5BA7E8>Earth</text><text x=134 y=234 color=#F08A6A>Mars</text><text x=246 y=234 color=white>- - line of sight</text></g>
  same-sky:
    tap: Pick any month and switch between the two pictures. What happens to the direction in which we see Mars?
    figure: { from: normal, alt: "The Earth, the Sun and Mars, with either the Earth or the Sun held still. A dashed line joins the Earth to Mars. Switching shifts all three bodies across the picture by the same amount, without turning it." }
    answer: It stays the same
    wrong:
      It is reversed: Compare the slope of the dashed line, and which end Mars is on.
      It differs only during the loop: Try month 8. The line matches there too.
    hint: Watch only the dashed line.
    why: Looking at Mars could not settle the matter, and Copernicus's tables were about as accurate as the old ones. Yet in one picture the loop is real, and in the other an illusion.
  crisis:
    text: A puzzle that resists solution is an **anomaly**. Every paradigm has some, and they are usually shelved. But when important ones pile up and the patches multiply, a **crisis** begins. Even then, Kuhn observed, scientists abandon a paradigm only when there is another to move to. That is a **revolution**.
  physics:
    timeline: Put these episodes in the order of Kuhn's cycle.
    answer:
      Physicists confidently work out the light-bearing ether: 1870s
      A careful experiment fails to detect motion through it: '1887'
      Patches are added to explain the failure: 1890s
      Relativity does away with the need for it: '1905'
      Students solve relativity exercises from textbooks: 1950s
    hint: Normal science, anomaly, strain, revolution and normal science again.
    why: The revolution ends as a new routine. Textbooks then retell the past as a straight road to the present.
  meanings:
    text: Rival paradigms are **incommensurable**, Kuhn said in 1962. They lack a common measure, partly because their words divide the world differently. Before Copernicus, a "planet" was a light that wanders among the stars. So "the Earth is a planet" sounded less like a bold claim than like a misuse of language.
    figure:
      alt: The Sun and Moon were planets only in the old scheme. The Earth is one only in the new. Mercury, Venus, Mars, Jupiter and Saturn are in both.
      venn:
        sets: [Old “planets” @orange, New “planets” @blue]
        a: [Sun, Moon]
        ab: [Mercury, Venus, Mars, Jupiter, Saturn]
        b: [Earth]
  label-it:
    match: Match each scene to Kuhn's term for it.
    answer:
      A chemist measures a constant to one more decimal: Normal science
      One result will not fit, and is set aside: Anomaly
      Leaders of the field start arguing about its basics: Crisis
      Two camps use "mass" differently, and talk past each other: Incommensurability
    hint: Ask how much is being taken for granted in each.
    why: Kuhn thought the narrowness of normal science a strength. Only people who know exactly what to expect can notice that something is wrong.
  blame:
    gap: A student's measurement seems to violate the conservation of energy. In a period of normal science, the failure will be blamed on ___.
    answer: the student
    wrong: [the law, the paradigm]
    hint: When you cannot finish a jigsaw, what do you doubt first?
    why: In normal science it is the researcher who is on trial. Popper found that attitude dangerous, and Kuhn found it essential.
  values:
    icon: balance-scale
    text: Critics accused him of reducing science to mob psychology. Kuhn denied it. Scientists share values, such as accuracy, consistency, scope, simplicity and fruitfulness. But these can conflict, and no formula weighs them, so reasonable people may disagree for a time.
  weigh:
    match: It is 1560. Match each astronomer's remark to the value behind it.
    answer:
      A moving Earth contradicts all our physics: Consistency
      One idea explains every planet's backward loop: Simplicity
      I will use whichever tables miss by less: Accuracy
      The new scheme may lead to discoveries: Fruitfulness
    hint: Is the concern fit with other theories, economy, fit with data or promise?
    why: All four are good scientific reasons, and in 1560 they pointed in different directions.
  against:
    tap: Which fact tells most against a strong claim that successive paradigms cannot be compared?
    answer: Relativity shows why Newton's laws work at low speeds
    wrong:
      Some older physicists never accepted relativity: That is just what Kuhn would expect.
      Newton and Einstein meant different things by "mass": That is Kuhn's own example in favour of the claim.
    hint: Look for something that is carried across the revolution.
    why: The new theory explains both the old one's success and its limits. That looks like progress, though Kuhn doubted that it is progress towards a final truth.
