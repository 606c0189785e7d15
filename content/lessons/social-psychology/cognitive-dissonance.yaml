takeaway: When an action clashes with a belief and we have no good excuse, we often ease the discomfort by changing the belief.
keywords: [cognitive dissonance, Festinger, rationalising, excuses, self-justification, attitude change, effort, sour grapes]
steps:
  pegs:
    title: The dullest hour
    text: In a 1959 experiment, students spent an hour on tasks such as giving 48 pegs a quarter turn, over and over. They were then paid $1 or $20 to tell the next person that it was fun. Which group later said, in private, that they had enjoyed it more?
    reveal: Those paid **$1**.
    figure:
      alt: A wooden board holds 48 square pegs. An arrow shows one being given a quarter turn.
      drawing:
        height: 140
        svg: |
          <rect x=8 y=14 w=304 h=122 rx=8 fill=brown-mid/><rect x=8 y=126 w=304 h=10 rx=5 fill=black opacity=0.2/>
          <repeat n=48><g transform="translate({28+(i%12)*24} {33+floor(i/12)*25}) rotate({i == 17 ? 40 : 0})"><rect x=-6 y=-5 w=15 h=15 rx=2 fill=black opacity=0.25/><rect x=-7.5 y=-7.5 w=15 h=15 rx=2 fill="{i == 17 ? '#FFD21F' : '#F2DFC0'}"/><path d="{i < 17 ? 'M0 0h5' : 'M0 0v-5'}" stroke=black sw=1.5/></g></repeat>
          <arrow d="M134 47A18 18 0 0 1 165 65" color=black sw=2.5/>
  result:
    text: Leon Festinger had predicted this. "It was dull" and "I said that it was fun" clash, and the clash is uncomfortable. He called it **cognitive dissonance**. Twenty dollars, a large sum then, explains the lie. One dollar does not. The words cannot be unsaid, so, he argued, the opinion moves.
    figure:
      alt: On a scale from minus 5 to plus 5, enjoyment averaged minus 0.45 with no lie, minus 0.05 after lying for 20 dollars, and plus 1.35 after lying for 1 dollar.
      caption: Festinger and Carlsmith, with 20 students in each group.
      bar:
        title: Enjoyment, from −5 to +5
        bars: [[Told no lie, -0.45], [Lied for $20, -0.05], [Lied for $1, 1.35]]
        highlight: Lied for $1
  shift:
    estimate: Students who told no lie show how enjoyable a dull task really seemed. By how many points did lying about it for $1 shift opinion?
    figure: result
    answer: 1.8
    unit: points
    tolerance: 0.04
    hint: Measure from the comparison group's bar, and not from zero.
    why: From −0.45 to +1.35 is 1.8 points. Twenty times the money shifted opinion by only 0.4.
  uniform:
    sort: Three pupils who dislike school uniform each give a speech in its favour. According to dissonance theory, order them by how far their real opinion will move.
    answer: [Paid a month's pocket money, Paid with a cinema ticket, Did it as a small favour]
    ends: [Moves least, Moves most]
    hint: Who has the best answer to "Why did I say that?"
    why: A large reward explains the speech completely. The thinner the outside reason, the more a pupil needs an inside one, such as "perhaps uniform isn't so bad".
  ways-out:
    text: Changing a belief is only one way out. You can also change the behaviour, add a thought that excuses it, or decide that the matter is unimportant. People usually take whichever route is easiest, and the behaviour is often the hardest thing to move.
  smoker:
    match: A smoker knows that smoking kills. Match each response to the way in which it reduces the clash.
    answer:
      I threw away my last packet: Changes the behaviour
      Those studies are exaggerated: Changes the belief
      I make up for it by jogging: Adds an excusing thought
      Who cares about a long life?: Shrinks the importance
    hint: There are two clashing thoughts, "I smoke" and "it kills". See which, if either, is altered.
    why: All four bring relief, which is why the feeling of having settled a question is no sign of having settled it well. Only the first removes the risk.
  effort:
    text: Effort needs justifying too. In another 1959 study, people who went through an embarrassing test to join a discussion group rated its deliberately dreary talk more highly than those let in easily. "I suffered for nothing" is hard to accept. "It was worth it" is easy.
  rowing-club:
    timeline: Put this recruit's story in the order that dissonance theory predicts.
    answer: { Endures gruelling trials to join a club: Week 1, Finds its first meeting rather dull: Week 2, Feels foolish for having tried so hard: Week 3, Insists that the club is special: Week 4 }
    hint: A clash needs two things in place before it can be felt, and relief comes last.
    why: Effort and disappointment together produce the discomfort. The effort cannot be undone, so the opinion of the club rises to match it. The weeks are illustrative.
  disputed:
    text: The mechanism is still debated. Daryl Bem argued that no discomfort is needed, because we simply infer our attitudes from our acts. And in a large 2024 replication, writing an essay against their own view did shift people's opinions, but feeling free to refuse made no difference.
  replication:
    tap: A large study found that arguing against your own view shifted opinion equally whether you were instructed to or invited to. Why is that awkward for dissonance theory?
    answer: Being instructed is an excuse, so it should shrink the shift
    wrong:
      The theory says that what you do never alters what you think: It says the opposite. That part of the result fits.
      Being instructed is more pressure, so it should enlarge the shift: That is the common-sense view that the theory set out to overturn.
    hint: Which plays the part of the $20, the instruction or the invitation?
    why: An instruction, like a big payment, should explain the act and leave little to resolve. Either the theory needs repair, or the two groups did not feel different enough.
