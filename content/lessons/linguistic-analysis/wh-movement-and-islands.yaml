takeaway: A question word is linked to a gap that can be any distance away, but not inside certain structures, known as islands.
keywords: [wh-movement, island, question, gap, syntax, relative clause, Ross, grammaticality]
steps:
  unaskable:
    title: A question that you cannot ask
    text: From "Sam ate rice with beans", you can ask "What did Sam eat rice with?" Now start from "Sam ate rice and beans", and ask about the beans in the same way. What happens?
    reveal: "\"What did Sam eat rice and?\" The meaning is perfectly sensible, yet English speakers reject it, without ever having been taught to."
  gap-link:
    text: An English question word stands at the front, but is understood in the place where its answer would go. Linguists say that it has **moved**, leaving a **gap**. Add clauses, and see how far the link will stretch. Mere distance does not break it.
    figure:
      alt: An arrow links a gap after the verb to the word what at the start. The question grows from What did Sam eat, to What did Jo think that Ben said that Sam ate.
      drawing:
        height: 176
        sliders:
          depth: { label: Extra clauses, min: 0, max: 2, step: 1, value: 1 }
        let: { lines: [did Sam eat, x, x, did Ben say, that Sam ate, x, did Jo think, that Ben said, that Sam ate] }
        svg: |
          <box x=36 y=30 w=60 h=32 size=16 bold color=orange>What</box>
          <repeat n={depth+1}><rect x={76+i*18} y={10+i*38} w={238-i*24} h={42+(depth-i)*44} rx=10 color=blue sw=1/><text x={86+i*18} y={30+i*38} anchor=start size=16>{lines[depth*3+i]}</text></repeat>
          <rect x={196+depth*18} y={18+depth*38} w=40 h=24 rx=6 color=orange dashed/><text x={248+depth*18} y={30+depth*38} size=16>?</text>
          <arrow d="M{216+depth*18} {43+depth*38}V{72+depth*44}H36V50" color=orange sw=2.5/>
  find-gap:
    gap: In "Which book did Jo persuade Ben to tell Sam to return to the library?", the gap comes straight after the word ___.
    figure: gap-link
    answer: return
    wrong: [persuade, tell, library]
    hint: Answer the question in a full sentence, and see where the book goes.
    why: That verb needs an object and has none beside it. The gap really is occupied, since adding another object there ruins the question.
  listening:
    timeline: Listeners guess at a gap as early as they can. Order what happens as someone hears "Who did Jo bring us home to?"
    answer:
      She starts waiting for a gap: Word 1
      She guesses that the question is about the person brought: Word 4
      She finds that position filled, and drops her guess: Word 5
      She finds a preposition with no object, and completes the link: Word 7
    hint: Read the question one word at a time, as if each might be the last.
    why: The question could have ended at *bring*. Readers measurably slow down at a word like *us*, which shows that they were expecting a gap there.
  islands:
    title: Islands
    text: In 1967, John Ross catalogued structures from which a question word cannot escape, and called them **islands**. One half of an *and* phrase is one. Others recognised today include relative clauses, clauses that act as subjects, and adjunct clauses, which begin with words like *because* or *after*.
    figure:
      alt: In the failed question What did Ben meet a chef who cooks, the words who cooks and the gap stand on an island. The path from the gap back to What is blocked.
      drawing:
        height: 150
        svg: |
          <rect x=4 y=48 w=312 h=98 rx=12 fill=blue-soft/><ellipse cx=220 cy=108 rx=88 ry=28 fill=yellow-mid/><icon name=palm-tree x=284 y=74 size=46/>
          <box x=36 y=24 w=60 h=32 size=16 bold color=orange>What</box><text x=76 y=24 anchor=start size=16>did Ben meet a chef …</text>
          <text x=190 y=106 size=16 color=black>who cooks</text><rect x=238 y=96 w=34 h=22 rx=6 fill=none stroke=black dashed/>
          <arrow d="M254 120Q250 140 150 138Q36 136 36 44" color=red dashed/><path d="M92 119l20 20m0 -20l-20 20" color=red sw=4/>
  name-island:
    match: Each question fails. Match it to the island that contains its gap.
    answer:
      Who did you invite Ana and?: An “and” phrase
      What did Jo cry because Ben broke?: An adjunct clause
      What do you know the woman who wrote?: A relative clause
      Who did that Sam kissed surprise you?: A clause used as subject
    hint: Turn each back into a statement, and find the unit around the missing phrase.
    why: Turned back into statements, they are all fine, as in "Jo cried because Ben broke the vase". Only the link across the boundary fails.
  predict:
    tap: In which statement could *the key* be replaced by a fronted *what* to make a good question?
    answer: Jo believes that Ben said that Sam lost the key
    wrong:
      Jo left after Sam lost the key: The phrase is inside an adjunct clause.
      Jo thanked the boy who found the key: The phrase is inside a relative clause.
      Jo lost the map and the key: The phrase is one half of an *and* phrase.
    hint: Ignore the length, and look at the kinds of boundary.
    why: "\"What does Jo believe that Ben said that Sam lost?\" has the longest link, but crosses only the objects of verbs of thinking and saying."
  experiment:
    text: Could islands just be long and complicated? Experiments test this by having people rate four kinds of question. They measure the cost of a long link, and the cost of merely containing an island structure. If combining them costs more than the sum, something extra is going on.
  superadditive:
    estimate: In an imaginary study, a short, simple question is rated 6.5. A long link alone lowers that to 5.5, and an island structure alone to 6.0. A long link into the island gets 2.0. How far below the additive prediction is that?
    answer: 3
    unit: points
    tolerance: 0.02
    hint: Subtract both separate costs from the baseline first.
    why: The costs are 1.0 and 0.5, which predict 5.0. The remaining 3 points are the island effect.
  escape:
    tap: A surprised listener can say "Sam ate rice and WHAT?", although "What did Sam eat rice and?" fails. What does that contrast suggest?
    answer: The trouble lies in the link to a gap
    wrong:
      Half of a pair cannot be asked about: The first version asks about exactly that.
      The word *what* can never follow *and*: It does so in the acceptable version.
      The question has no sensible answer: “Beans” answers it perfectly.
    hint: Both ask for the same information. What differs?
    why: Leave the question word in place, and the problem goes away. The restriction is on the form of the sentence, and not on the thought.
  debate:
    text: Why islands exist is disputed. Some linguists see an inborn limit on grammar, since children seem to get so little evidence about them. Others point to memory load, or to the oddness of questioning background information. Languages also vary, and Swedish allows some escapes from relative clauses.
