takeaway: A chain of reasons must stop, circle or go on for ever, and each theory of justification tries to make one of those acceptable.
keywords: [regress, justification, Agrippa's trilemma, foundationalism, coherentism, reasons, basic beliefs, how do you know, epistemology]
steps:
  child:
    title: The child who keeps asking
    icon: red-question-mark
    text: The train leaves at nine. How do you know? The timetable says so. How do you know that it is right? It always has been. How do you know that? I remember. How do you know that your memory works?
    reveal: Each reason is another belief, which seems to need **a reason of its own**.
  trilemma:
    text: The ancient sceptic Agrippa is credited with seeing that such a chain can take only three shapes. It goes on for ever, or stops at something unsupported, or comes round in a circle. None looks able to justify anything. Indian logicians debated the same regress.
    figure:
      alt: Three arrangements of blocks. A tower fades downwards without end. A tower rests on a block that floats in the air. A ring of blocks supports itself.
      drawing:
        height: 182
        svg: |
          <repeat n=7><rect x=30 y={8 + i*21} w=44 h=18 rx=3 fill=blue-mid opacity={1 - i*0.14}/></repeat><repeat n=3><rect x=126 y={8 + i*21} w=44 h=18 rx=3 fill=orange-mid/></repeat><rect x=114 y=71 w=68 h=24 rx=3 fill=brown-mid/><text x=148 y=120 size=22 bold color=muted>?</text><repeat n=9><path d="M-16 -52 h32 l-8 22 h-16Z" fill=teal-mid transform="translate(256 76) rotate({i*40})"/></repeat><g bold><text x=52 y=168>Endless</text><text x=148 y=168>Stops</text><text x=256 y=168>Circles</text></g>
  shapes:
    match: Match each defence to the shape of its reasons.
    answer:
      The guide is honest, for she told me so herself: A circle
      It just is so, and that is that: A bare stop
      Each ruler was checked against an earlier one, without end: An infinite chain
    hint: Follow the support, and see where you end up.
    why: In each case you feel that no real support has arrived. The sceptic says that all our reasoning is like one of these, only longer.
  growth:
    estimate: Suppose that every belief needs two new beliefs to support it. You start with one and go ten levels down. How many beliefs are needed on that tenth level alone?
    answer: 1024
    unit: beliefs
    tolerance: 0.03
    hint: The first level has two, and each level doubles.
    why: 2¹⁰ = 1,024, and you are no nearer the end. A few philosophers accept infinite chains, but most think that a finite mind cannot rest on one.
  foundations:
    icon: brick
    text: "**Foundationalists** say that the chain stops, but not arbitrarily. Some beliefs are **basic**, justified directly by experience and not by other beliefs. You need no argument that your head aches. The difficulty is that the safest basic beliefs concern only how things seem, which is a narrow base for all of science."
  downwards:
    sort: Order these as a foundationalist would, so that each belief rests on the one before.
    answer: [I seem to see something white, There is snow on the road, The bus will be late, I shall miss the meeting]
    ends: [Basic, Most derived]
    hint: Which could you not sensibly be asked to give evidence for?
    why: Support flows one way, and each step adds some risk of error.
  crossword:
    text: "**Coherentists** deny that support is a one-way chain. Beliefs hold each other up, like the planks of a raft. Susan Haack combines both views in the image of a crossword. Each entry has its own clue, which is like experience, and also its crossings, which are like other beliefs."
    figure:
      alt: A three-letter entry has the clue "A pet", which fits cat, dog or rat. A crossing entry, toe, removes dog. A second, cow, leaves only cat.
      drawing:
        height: 160
        sliders:
          crossings: { label: Crossing entries, min: 0, max: 2, step: 1, value: 0 }
        let: { candidates: ['CAT, DOG, RAT', 'CAT, RAT', CAT], left: [C, O, W], right: [T, O, E] }
        readouts: { Pets that fit: '{candidates[crossings]}' }
        svg: |
          <repeat n=9><rect x={10 + (i % 3)*46} y={10 + floor(i/3)*46} w=46 h=46 fill="{i < 3 ? '#FCE9B0' : i % 3 == 1 ? '#2B2B30' : '#FFFFFF'}" stroke=#6B7280/></repeat><repeat n=3><text if="crossings > 0" x=125 y={33 + i*46} size=24 bold color=black>{right[i]}</text><text if="crossings > 1" x=33 y={33 + i*46} size=24 bold color=black>{left[i]}</text></repeat><g anchor=start><text x=166 y=33><b>Across</b><br/>A pet</text><text if="crossings > 0" x=166 y=79><b>Down, right</b><br/>Part of the body</text><text if="crossings > 1" x=166 y=125><b>Down, left</b><br/>A farm animal</text></g>
  mutual:
    tap: Add both crossings. COW supports CAT, and CAT supports COW over HEN. Why is this not a worthless circle?
    figure: crossword
    answer: Each also has some support from its own clue
    wrong:
      One of the entries was certain from the start: Every clue here has several answers.
      Any set of words that interlock must be the right one: You could fill the grid with interlocking words that ignore the clues.
    hint: What would be left if you deleted the clues?
    why: Fitting together multiplies the credit that the entries bring with them. Three shaky guesses can make one firm solution.
  novel:
    gap: A fantasy novel can be perfectly consistent and richly interconnected. This suggests that coherence alone gives no assurance of ___.
    answer: contact with reality
    wrong: [freedom from contradiction, mutual support]
    hint: What does the novel lack, despite all that it has?
    why: This is the isolation objection. A web of beliefs needs some input that is not just another belief.
  externalism:
    icon: thermometer
    text: "**Reliabilists** question the child's game itself. A belief is justified, they say, if it comes from a process that usually yields truth, whether or not you can show that it does. A toddler knows her mother's face, and can give no reasons at all."
  hunch:
    tap: A man has hunches about distant events. They are always right, but he has never checked one and has no reason to trust them. If he seems unjustified in believing them, which view is in trouble?
    answer: A reliable source is enough
    wrong:
      Beliefs must fit with your other beliefs: His hunches have no such support, so that view agrees with you.
      Every belief needs a further reason: He has no reason, so that view agrees with you too.
    hint: Which view would have to approve of him?
    why: Laurence BonJour used such a case to argue that being right is not the same as being reasonable. The demand for reasons is hard to give up entirely.
