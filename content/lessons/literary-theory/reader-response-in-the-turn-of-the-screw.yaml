takeaway: Reader-response theory treats meaning as something that readers complete, by filling a text's gaps with assumptions that they seldom notice.
keywords: [reader response, Turn of the Screw, Henry James, ghosts, ambiguity, Wolfgang Iser, Stanley Fish, gaps, interpretation]
steps:
  two-books:
    title: The book that changed without changing
    icon: ghost
    text: In Henry James's *The Turn of the Screw*, of 1898, a governess fights two ghosts for the souls of two children. So most early readers thought. In 1934 Edmund Wilson argued that she is hallucinating, and herself frightens a child to death. Had a new manuscript turned up?
    reveal: No. What had arrived was **readers who knew Freud**.
  stars:
    text: Wolfgang Iser compared a text to the night sky. The stars are fixed, but the lines between them are the reader's. Every narrative leaves **gaps**, and we fill them so as to build a consistent whole. Join the same six facts in two ways.
    figure:
      alt: Six stars stand for facts. A ghost reading joins that she describes a dead man whom she never met, the children act secretively, she sees figures and the boy dies. A delusion reading joins the last two with her sleeplessness and the housekeeper's seeing nothing. Each leaves two stars out.
      drawing:
        height: 240
        sliders:
          reading: { label: Reading, stages: [The facts, Ghosts, Delusion] }
        let:
          xs: [72, 246, 96, 226, 72, 246]
          ys: [54, 54, 120, 120, 186, 186]
          labelXs: [80, 244, 46, 274, 76, 242]
          labelYs: [25, 25, 120, 120, 215, 215]
          facts: [She describes a dead man she never met, The children act secretively, She sees figures, The boy dies, She is isolated and sleepless, The housekeeper sees nothing]
        svg: |
          <rect w=320 h=240 rx=10 fill=#1B2240/><path if="reading == 1" d="M72 54 H246 L226 120 H96Z" stroke=#7EE0C3 fill=#7EE0C3 fill-opacity=0.15/><path if="reading == 2" d="M72 186 H246 L226 120 H96Z" stroke=#F7A8C4 fill=#F7A8C4 fill-opacity=0.15/><icon if="reading == 1" name=ghost x=160 y=87/><icon if="reading == 2" name=brain x=160 y=153/><repeat n=6><path d="M{xs[i]} {ys[i] - 10} l3 7 l7 3 l-7 3 l-3 7 l-3 -7 l-7 -3 l7 -3Z" fill=#FFE6A8/><text x={labelXs[i]} y={labelYs[i]} w="{i == 2 or i == 3 ? 62 : 134}" size=12 color=white>{facts[i]}</text></repeat>
  awkward-star:
    tap: Switch to the delusion reading. Which fact does it have most trouble explaining?
    figure: stars
    answer: She describes a dead man she never met
    wrong:
      The housekeeper sees nothing: That is its best evidence, and the ghost reading's problem.
      She is isolated and sleepless: That supplies a cause for hallucinations.
    hint: Look among the stars that it leaves unjoined.
    why: The housekeeper recognises the dead valet Peter Quint from her description. Sceptics may suppose that she picked up village gossip, in a scene that James never wrote.
  absorb:
    text: Once a pattern has formed, it feeds on whatever comes next. The housekeeper, told to look straight at a ghost, asks, "Where on earth do you see anything?" For one reader that settles it. Another agrees with the governess that the woman's eyes are "hopelessly sealed", and finds the scene more terrifying still.
  same-fact:
    match: In The Turn of the Screw, a girl denies seeing the ghost that her governess sees, and begs to be taken away. Match each reader to what they make of it.
    answer:
      One who believes in the ghosts: She has been corrupted, and is lying
      One who thinks the governess deluded: She is truthful, and afraid of a disturbed adult
      One who studies reader response: The scene confirms whichever view you bring
    hint: Let each keep their theory.
    why: The first two interpret the story. The third interprets their disagreement, and asks what in the text makes it possible.
  your-gap:
    gap: '"The baby cried. The woman picked it up." Most readers assume that ___, though the text leaves it open.'
    answer: she is its mother
    wrong: [the baby made a noise, the baby was lifted]
    hint: Which of these could be false while both sentences stayed true?
    why: You probably supplied a relationship, and a motive too, without feeling that you had added anything. James makes this normal process visible by jamming it.
  in-time:
    text: Reading also happens in time. You form an expectation, have it broken and revise what came before. For Stanley Fish, in his early work, the mistakes along the way are part of the meaning. The question is not what a sentence says, but what it **does** to someone moving through it.
  experience:
    sort: '"She kissed her husband goodnight, / as she did every evening, / and put the photograph back." Order a first reader''s experience.'
    answer: [Pictures a living man, Settles into a cosy routine, Stumbles on an object that does not fit, Reinterprets the kiss as longing]
    hint: Take it one phrase at a time, without looking ahead.
    why: A summary would say that she kisses a photograph. It would miss that you had the husband and then lost him, a little as she did.
  communities:
    text: Does anything go, then? Iser says no, because the text's fixed points limit us. Fish later replied that even the stars are not given. What you count as a fact or a gap depends on your **interpretive community**, the people from whom you learned to read. They supply the limits.
    figure:
      alt: A scale from text to readers. New Critics place meaning in the text, Iser in the meeting of the two and the later Fish in communities of readers.
      drawing:
        height: 124
        svg: |
          <text x=160 y=12 color=muted>What settles the meaning?</text><path d="M50 80 H270" color=line sw=6/><icon name=open-book x=50 y=48/><icon name=open-book x=144 y=50 size=28/><icon name=eyes x=176 y=50 size=28/><repeat n=3><icon name=eyes x={248 + i*22} y={54 - (i % 2)*16} size=22/><circle cx={50 + i*110} cy=80 r=8 fill=purple-mid/></repeat><g bold><text x=50 y=106>New Critics</text><text x=160 y=106>Iser</text><text x=270 y=106>Later Fish</text></g>
  blackboard:
    tap: Fish left a list of linguists' names on a blackboard and told his next class that it was a religious poem. They found rich symbolism, and largely agreed. Which claim does that best support?
    answer: Shared training shapes what readers find
    wrong:
      Every reader makes a purely private meaning: The students converged, so their readings were not private.
      Meaning is whatever the writer intended: The writer intended a homework list.
    hint: You have to explain both the invention and the agreement.
    why: They had learned the same methods, and the methods produced the poem. A critic may reply that they were simply misled, and that some texts resist far more than others.
