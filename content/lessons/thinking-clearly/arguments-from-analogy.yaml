takeaway: An analogy is only as strong as the likenesses that bear on its conclusion, and one relevant difference can sink it.
keywords: [analogy, comparison, similar, relevant, false analogy, like cases, Mozi, fairness, reasoning]
steps:
  two-cars:
    title: Just like mine
    icon: automobile
    text: Two friends predict that your car will be reliable. One says, "Mine is, and it has the same colour, seat covers, radio and air freshener." The other says, "Mine is, and it has the same engine." Who has the better argument?
    reveal: "**The second**, with one likeness against four. Engines have something to do with breaking down."
  relevance:
    text: An **argument from analogy** says that two things are alike in some ways, so they are probably alike in another. What counts is whether the likenesses are **relevant**, and that depends on the conclusion. Change the question, and watch different features start to matter.
    figure:
      alt: Two cars have the same engine and are both yellow, but one is short and the other is very long.
      drawing:
        height: 200
        sliders:
          s: { label: Will both be, stages: ["reliable?", "easy to see?", "easy to park?"], value: 0 }
        let: { features: [Same engine, Same colour, Different lengths] }
        svg: |
          <repeat n=2 as=j><g transform="translate(26 {14+j*82})">
            <path d="M0 44V30q0 -7 10 -8L38 19L54 0H{96+j*144}l18 20q10 1 10 10V44Z" fill=yellow-mid stroke="{s == 1 ? 'purple' : 'yellow-mid'}" sw=3/>
            <path d="M45 20L57 5H{93+j*144}l13 15Z" fill=#BFE3F7/><repeat n={1+j*4}><path d="M{76+i*36} 3V22" color=yellow-mid sw=4/></repeat>
            <repeat n=2><circle cx={26+i*(74+j*144)} cy=45 r=11 fill=#4A5160/><circle cx={26+i*(74+j*144)} cy=45 r=4.5 fill=#C9CFD9/></repeat>
            <g if="s == 0"><circle cx=18 cy=20 r=17 color=purple/><icon name=gear x=18 y=20 size=24/></g>
            <arrow if="s == 2" from=0,66 to={124+j*144},66 both color=purple/>
          </g></repeat>
          <text x=160 y=184 bold color=purple>{features[s]}</text>
  parking:
    tap: The short car is reliable, easy to see and easy to park. Which conclusion about the long car gets the least support from the comparison?
    figure: relevance
    answer: It is easy to park
    wrong:
      It is easy to see at dusk: Colour bears on that, and they share it.
      It starts on cold mornings: The engine bears on that, and they share it.
    hint: For each conclusion, find the feature that it depends on.
    why: Parking depends on length, the one way in which they differ. The same comparison can be strong for one conclusion and useless for another.
  drug-trial:
    sort: A new medicine is safe for each of these. Order them by how strongly that suggests that it is safe for your heart.
    answer: [A shop dummy of your exact shape, A fruit fly, A pig, Your identical twin]
    ends: [Weakest, Strongest]
    hint: Looks do not matter here. What does?
    why: What matters is having a heart and a body chemistry like yours. The dummy looks far more like you than a fly does, and tells you nothing at all.
  mozi:
    title: Treat like cases alike
    text: Analogies also test our morals. In China, about 2,400 years ago, Mozi's school argued like this. Everyone condemns stealing a neighbour's peaches. Taking his oxen is worse, and killing him is worse still. So how can invading a neighbouring state be called glorious?
    figure:
      alt: Four rising steps of harm. Taking peaches is called wrong, taking oxen worse and killing a man worse still. The tallest step, invading a state, is called glorious, with a question mark.
      drawing:
        height: 204
        let: { icons: [peach, ox, dagger, castle], acts: [Take peaches, Take oxen, Kill a man, Invade a state], verdicts: [Wrong, Worse, Worse still, "Glorious?"] }
        svg: |
          <repeat n=4><rect x={7+i*77} y={134-i*29} w=75 h={30+i*29} rx=4 fill="{i < 3 ? 'blue-soft' : 'orange-soft'}"/><icon name={icons[i]} x={44+i*77} y={114-i*29} size=36/><text x={44+i*77} y={149-i*29} bold size=12>{verdicts[i]}</text><text x={44+i*77} y=184 w=54 size=12>{acts[i]}</text></repeat>
          <arrow from=20,72 to=140,26 color=muted/><text x=52 y=30 color=muted>More harm</text>
  shared-feature:
    gap: Mozi compares invading a state to stealing peaches. The likeness that his argument rests on is that both ___.
    answer: harm others for gain
    wrong: [are done in secret, are against the law, take place outdoors]
    hint: Which feature is the reason why the theft is wrong, and is present in the invasion too?
    why: Invasions are public, and the ruler who orders one makes the law. What carries over is the very thing that makes theft wrong, on a far larger scale.
  replying:
    text: To resist an analogy, "But those are different!" is not enough. Any two things differ somehow. You have to name a difference, and show that it **bears on the conclusion**. If you cannot, you may have to change your mind about one of the cases.
    icon: balance-scale
  open-book:
    tap: '"Doctors may look things up while they work. So students should be allowed to look things up in a spelling test." Which reply is strongest?'
    answer: The test exists to find what you know unaided
    wrong:
      Doctors are a good deal older than most students: True, but age has no clear link to whether looking up is acceptable.
      A hospital is not the same as a school: That says that they differ, without saying how it matters.
    hint: What is each activity for?
    why: Looking things up serves the doctor's purpose, which is curing you. It defeats the purpose of the test. That difference goes straight to the conclusion.
  weak-spots:
    match: Match each analogy to the difference that undermines it.
    answer:
      Machines need no holidays, so staff need none: Only one of them gets tired
      A full jug holds no more, so stop studying: Only one of them has a small, fixed capacity
      You may sell your bike, so you may sell your vote: Only one of them is a share of power over others
    hint: Ask why the claim is true of the first thing, and whether that reason carries over.
    why: In each case, the reason behind the first claim is missing from the second. Finding that reason is the whole skill.
