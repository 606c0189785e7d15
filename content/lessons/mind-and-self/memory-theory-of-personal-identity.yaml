takeaway: Locke tied personal identity to memory, and the puzzle of forgetting led his followers to replace single memories with overlapping chains.
keywords: [personal identity, memory, John Locke, self, body swap, amnesia, Thomas Reid, psychological continuity, who am I]
steps:
  cobbler:
    title: Who wakes up in the workshop?
    text: One morning a cobbler's body wakes with all the memories of a prince, and none of its own. It demands to be taken to the palace. John Locke posed the case in 1694. Is this the cobbler with strange ideas, or the prince with new hands?
    reveal: Locke says **the prince**, and many readers agree.
    figure:
      alt: A thought bubble holding a castle has moved from a robed prince to an aproned cobbler beside a boot.
      drawing:
        height: 170
        svg: |
          <ellipse cx=70 cy=28 rx=34 ry=24 fill=none stroke=muted dashed sw=1.5/><ellipse cx=240 cy=28 rx=34 ry=24 color=purple/><icon name=castle x=240 y=27 size=32/><arrow from=112,28 to=198,28 color=purple>memories</arrow><circle cx=240 cy=59 r=3 color=purple/><path d="M56 100 h28 l16 64 h-60Z" fill=purple-mid/><path d="M70 102 V162" stroke=white sw=5/><circle cx=70 cy=85 r=14 fill=#E5B48F/><path d="M57 77 l-2 -18 l9 8 l6 -10 l6 10 l9 -8 l-2 18Z" fill=yellow-mid/><path d="M232 146 V162 M248 146 V162" stroke=grey-mid sw=9/><rect x=218 y=100 w=44 h=44 rx=12 fill=teal-mid/><path d="M230 106 h20 v14 h7 v30 h-34 v-30 h7Z" fill=brown-mid/><circle cx=240 cy=85 r=14 fill=#B97A50/><path d="M280 136 h14 v16 l16 6 v7 h-30Z" fill=brown-mid/>
  theory:
    text: So a **person**, Locke concluded, is not the same thing as a body. Nor would a soul settle it, since a soul that remembered nothing of your life would be as good as a stranger. You are the same person as someone in the past just if you can **remember their experiences** as your own.
  operation:
    tap: Tomorrow your memories will be moved into Kim's body, and hers into yours. One of the two will then be given a fortune. If you are selfish and believe Locke, who should get it?
    answer: The one with Kim's body
    wrong:
      The one with your present body: That person will remember Kim's life, and so will be Kim.
      It makes no difference, as you will be gone: On Locke's view you survive wherever your memories do.
    hint: Who will remember making this choice?
    why: That person will wake, recall choosing, and be pleased or sorry. For Locke, that is all that being you amounts to.
  officer:
    text: Thomas Reid found a flaw. A boy is flogged for robbing an orchard. As a young officer, capturing a flag, he remembers the flogging. As an old general, he remembers the flag, but has completely forgotten the orchard. Move through his life.
    figure:
      alt: A boy, an officer and a general stand along a line of age. A band of memory stretches back 40 years. At 30 it covers the boy. At 65 it covers the officer but not the boy.
      caption: A simple model, in which memory reaches back 40 years.
      drawing:
        height: 156
        sliders:
          age: { label: Age now, min: 30, max: 65, step: 5, value: 30 }
        readouts: { Remembers the orchard: "{age <= 50 ? 'yes' : 'no'}" }
        svg: |
          <rect x={14 + max(0, age - 40)*4.2} y=26 w={min(age, 40)*4.2} h=90 rx=6 color=purple/><text x={14 + (max(0, age - 40) + age)*2.1} y=14 bold color=purple>memory</text><path d="M14 116 H310" color=muted/><circle cx=56 cy=78 r=7 fill=#E5B48F/><path d="M47 114 q0 -28 9 -28 t9 28Z" fill=green-mid/><icon name=red-apple x=74 y=98 size=16/><repeat n=2><circle cx={140 + i*147} cy=58 r=9 fill=#E5B48F/><path d="M{127 + i*147} 114 q0 -46 13 -46 t13 46Z" fill="{i == 0 ? 'red-mid' : 'blue-mid'}"/></repeat><path d="M118 112 V38" stroke=brown-mid sw=2.5/><path d="M118 38 h-24 l6 8 l-6 8 h24Z" fill=yellow-mid/><path d="M270 54 q17 -24 34 0Z" fill=grey-mid/><circle cx=291 cy=84 r=4 fill=yellow-mid/><text x=56 y=136><b>Boy</b><br/>10</text><text x=140 y=136><b>Officer</b><br/>30</text><text x=287 y=136><b>General</b><br/>65</text>
  contradiction:
    gap: Try ages 30 and 65. By Locke's test, the officer is the boy and the general is the officer. But the same test says that the general ___.
    figure: officer
    answer: is not the boy
    wrong: [is also the boy, is not the officer]
    hint: Does the band reach the orchard at 65?
    why: If A is B and B is C, then A is C. So the theory makes the general both the same person as the boy and a different one.
  rope:
    text: The usual repair is to require only an **overlapping chain**. No fibre runs the whole length of a rope, yet it is one rope. Add intentions, beliefs and character to the memories, and you have **psychological continuity**, a leading theory today.
    figure:
      alt: Many short coloured fibres overlap to form one long rope from childhood to old age.
      drawing:
        height: 96
        let: { hues: [purple, teal, orange, blue, pink] }
        svg: |
          <repeat n=16><curve x="10 + i*14.5 + 82*t" y="40 + 17*sin((i*14.5 + 82*t)/16 + i*1.26)" stroke={hues[i % 5]}-mid sw=5/></repeat><text x=10 y=82 anchor=start>Childhood</text><text x=310 y=82 anchor=end>Old age</text>
  links:
    estimate: Suppose that a woman's memories never reach back more than 15 years. What is the smallest number of memory links that can chain her at 80 to herself at 5?
    answer: 5
    unit: links
    tolerance: 0
    hint: Step backwards as far as each link allows.
    why: The chain runs 80, 65, 50, 35, 20, 5. She recalls nothing of the child, and is still continuous with her.
  circle:
    icon: counterclockwise-arrows-button
    text: Another problem goes back to Joseph Butler. A deluded man "remembers" commanding at Waterloo, but he is not Napoleon. We want to say that only real memories count. But what makes a memory real? If the answer is "it happened to the same person", then the theory has assumed what it set out to explain.
  repair:
    tap: Which account of a genuine memory avoids assuming personal identity?
    answer: It was caused by the experience, through a stored trace
    wrong:
      It is of something that you yourself really did: '"You yourself" is the very idea that we are trying to define.'
      It feels completely vivid and certain: That avoids the circle, but lets the deluded man be Napoleon.
    hint: You need to exclude delusions without using "same person".
    why: The deluded man's images come from books, not from the battle. A causal link can be described without saying whose it is.
  rival:
    text: Not everyone is convinced. **Animalists** say that you are simply a human animal. You were once a foetus with no memories, and you could outlive your mind. When a family keeps visiting a grandmother who has lost her past, they do not think that they are visiting someone else.
  cases:
    match: Match each case to the theories on which the original person survives it.
    answer:
      The body lives on, with its mind wiped for good: Animalism only
      The mind is moved intact into a robot: Psychological continuity only
      An ordinary night's sleep: Both
      Only a detailed diary is left: Neither
    hint: Check once for a living organism, and once for a continuing mind.
    why: In ordinary life the two theories agree. That is why it takes such strange cases to discover which one you believe.
