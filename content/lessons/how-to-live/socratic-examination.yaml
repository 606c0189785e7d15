takeaway: Socrates tested a belief by drawing out the believer's other beliefs until they clashed, and thought that a good life needs such checking.
keywords: [Socrates, Socratic method, examined life, questions, Plato, contradiction, wisdom, Athens, beliefs]
steps:
  wisest:
    title: The wisest man in Athens
    icon: owl
    text: An oracle declared that nobody was wiser than Socrates. Puzzled, he went round Athens, some 2,400 years ago, questioning experts to find someone who was. In Plato's account, he ended up agreeing. What did he have that they lacked?
    reveal: They thought that they knew how to live, and did not. **He at least did not think that he knew.**
  knife:
    text: He seldom lectured. He asked what you believed, then got your agreement to a few easy things. Here he talks with a rich old man, who thinks that doing right is simply telling the truth and returning what you have borrowed.
    figure:
      alt: Three beliefs are added as gears. Returning what you borrowed is always right. A friend who lent you a weapon has lost his mind and wants it back. Arming him would be wrong. Two gears turn together, but all three jam.
      caption: From Plato's Republic, in paraphrase.
      drawing:
        height: 244
        sliders:
          beliefCount: { label: Beliefs agreed, min: 1, max: 3, step: 1, value: 1 }
        let: { xs: [124, 196, 160], ys: [48, 48, 110], hues: [blue, teal, orange], claims: [Returning a loan is always right., A raving friend wants his weapon back., Handing it over would be wrong.] }
        readouts: { The gears: "{beliefCount < 3 ? 'turn freely' : 'jam'}" }
        svg: |
          <repeat n=3 as=j><g if="j < beliefCount"><g transform="translate({xs[j]} {ys[j]})"><repeat n=10><rect x=-5 y=-41 w=10 h=14 rx=2 fill={hues[j]}-mid transform="rotate({i*36 + j*18})"/></repeat><circle r=31 fill={hues[j]}-mid/><circle r=14 fill=card/><text x=0 y=0 bold>{j+1}</text></g><text x=14 y={176 + j*26} anchor=start bold color={hues[j]}>{j+1}. {claims[j]}</text></g></repeat><arrow if="beliefCount < 3" d="M74 68 Q64 40 82 16" color=muted/><arrow if="beliefCount == 2" d="M246 68 Q256 40 238 16" color=muted/><icon if="beliefCount == 3" name=collision x=160 y=68 size=30/>
  what-shown:
    tap: Add the beliefs one by one. What has Socrates proved once all three are in place?
    figure: knife
    answer: They cannot all three be true
    wrong:
      All three of them are false: Take any one gear away, and the others turn.
      Returning a loan is never right: One awkward case defeats "always", but does not establish "never".
    hint: How many gears must go before the rest can move?
    why: The jam shows that something must give, but not what. Here the general rule is the least certain, so that is the one to repair.
  why-questions:
    icon: speech-balloon
    text: Notice that Socrates brought no opinion of his own. If he had said "You are wrong", the old man could have shrugged. But every piece came from the old man himself, and it is hard to walk away from an argument in which both sides are you.
  your-turn:
    sort: Put this conversation in the order that Socrates would use.
    answer: ['"What makes someone a good friend?"', '"A good friend always does what you ask."', '"Would one hand you the car keys when you were drunk?"', '"No. So that cannot be quite right."']
    hint: Get a claim on the table before you test it.
    why: A question, a confident answer, a case that the speaker already has a view on, and the discovery of a clash.
  testing-questions:
    match: Match each belief to the question that would test it.
    answer:
      Courage is never running away: What about a retreat that wins the battle?
      Success is being rich: What about a miser who is miserable and alone?
      Fairness is giving everyone the same: Should a baby and a builder get equal meals?
      Freedom is doing whatever you feel like: Is a gambler who cannot stop free?
    hint: Find a case that fits the words, or breaks them, but feels the opposite way.
    why: None of the questions tells you what to think. Each reminds you of something that you think already.
  progress:
    text: Many of these talks end with no answer, in a puzzlement that the Greeks called **aporia**. Socrates counted that as progress. Someone who is sure of the wrong road keeps walking. Someone who knows that they are lost starts looking.
    figure:
      alt: As questioning goes on, confidence starts high and falls sharply, while understanding rises slowly. They meet at a point marked aporia, then rise together.
      caption: A sketch of what Socrates hoped for.
      plot:
        height: 180
        x: { min: 0, max: 10, title: Questions asked, ticks: none }
        y: { min: 0, max: 10, ticks: none }
        series:
          - { points: [[0, 9], [2.5, 7.5], [5.5, 3.3], [10, 5]], smooth: true, label: Confidence, color: orange }
          - { y: 1 + 0.4*x, label: Understanding, color: blue }
        points: [[5.5, 3.25, Aporia, purple]]
  ladder:
    sort: By Socrates' standard, order these three people from least wise to most.
    answer: [Has it wrong and feels certain, Has no answer and realises it, Has an answer that survives every question]
    ends: [Least wise, Most wise]
    hint: Who has one problem, and who has two?
    why: The first lacks the answer and also any reason to seek it. Socrates placed himself on the middle rung.
  life:
    icon: classical-building
    text: Why bother? Because you act on your ideas of success, love and courage every day, and most were picked up without inspection. On trial for impiety and corrupting the young, Socrates refused to give up questioning, saying that the unexamined life is not worth living. He was put to death.
  examine:
    gap: Dev believes that his children matter most, and that people give their time to what matters most. He freely spends every evening at work. Examining himself, he must change a belief or change ___.
    answer: how he lives
    wrong: [the subject, who is asking, nothing at all]
    hint: There are three things in the jam, and only two of them are beliefs.
    why: His own conduct is one of the gears. This is how a few questions can alter a life, and why people found Socrates so annoying.
