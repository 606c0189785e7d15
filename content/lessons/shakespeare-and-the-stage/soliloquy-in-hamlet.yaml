takeaway: A soliloquy shows a mind in motion, and an actor plays it by finding the points at which one thought overturns another.
keywords: [soliloquy, Hamlet, Shakespeare, to be or not to be, monologue, aside, acting, beats, thinking aloud]
steps:
  two-hamlets:
    title: When the room empties
    icon: skull
    text: Hamlet's father is dead, and his mother has married his uncle Claudius. Before the court he tells her, "I shall in all my best obey you, madam." Then everyone leaves, and he pours out thirty lines of disgust. Why only now?
    reveal: 'He tells us. "But break, my heart, for **I must hold my tongue**."'
  kinds:
    text: A speech made by a character who is alone, or believes so, is a **soliloquy**. With nobody on stage to deceive, it is taken as sincere. An **aside** is a quick remark that the others present do not hear. A **public speech** is meant for them, and may be all lies.
    figure:
      alt: Three small stages. In a public speech the words go to other characters. In an aside they go to the audience while others stand by. In a soliloquy the speaker is alone with the audience.
      drawing:
        height: 150
        let: { names: [Public speech, Aside, Soliloquy] }
        svg: |
          <repeat n=3 as=j><g transform="translate({4 + j*106} 0)"><text x=50 y=12 bold>{names[j]}</text><path d="M8 68 H92 L100 94 H0Z" fill=brown-mid/><circle cx="{j == 2 ? 50 : 20}" cy=44 r=7 fill=blue-mid/><path d="M{j == 2 ? 40 : 10} 82 q0 -30 10 -30 t10 30Z" fill=blue-mid/><g if="j < 2"><repeat n=2><circle cx={68 + i*18} cy=42 r=6 fill=grey-mid/><path d="M{60 + i*18} 76 q0 -27 8 -27 t8 27Z" fill=grey-mid/></repeat></g><repeat n=6><circle cx={10 + i*16} cy=128 r=5 fill=muted/><path d="M{3 + i*16} 144 q7 -18 14 0Z" fill=muted/></repeat></g></repeat><g color=orange sw=3><arrow from=36,46 to=62,46/><arrow from=130,86 to=130,118/><arrow from=266,86 to=266,118/></g>
  believe:
    tap: In a new play, a duchess speaks of her brother three times. Which remark should the audience take as her real feeling?
    answer: '"I fear him", said on an empty stage'
    wrong:
      '"I love him", sworn before the whole court': An oath in public is aimed at those who hear it.
      '"I pity him", whispered to his wife': A whisper still has a listener whom she may want to steer.
    hint: When does she have nothing to gain?
    why: By convention, a character alone does not lie to us. She may still be mistaken, even about herself.
  beats:
    text: A soliloquy is not a report of a finished thought. A ghost has told Hamlet that Claudius murdered his father, and he has done nothing. Then he sees an actor weep over a mere story. Follow his mind. Actors call each new movement a **beat**.
    figure:
      alt: A curve of agitation passes five beats. It rises from "O, what a rogue and peasant slave am I!" through "Am I a coward?" to "Bloody, bawdy villain!", plunges at "Why, what an ass am I!" and lifts at "The play's the thing".
      caption: One way to play the speech that ends Act 2.
      drawing:
        height: 206
        sliders:
          beat: { label: Beat, min: 1, max: 5, step: 1, value: 1 }
        let:
          heights: [96, 72, 24, 126, 80]
          lines: ['O, what a rogue and peasant slave am I!', 'Am I a coward?', 'Bloody, bawdy villain!', 'Why, what an ass am I!', 'The play’s the thing / Wherein I’ll catch the conscience of the king.']
        svg: |
          <arrow from=26,142 to=26,8 color=muted sw=1.5/><text x=12 y=76 rotate=-90 size=12 color=muted>Agitation</text><path d="M26 142 H310" color=muted sw=1.5/><path d="M56 96 Q90 92 114 72 T172 24 C200 24 196 126 230 126 Q256 126 288 80" color=purple sw=3/><repeat n=5><circle cx={56 + i*58} cy={heights[i]} r=12 color="{i == beat - 1 ? 'orange' : 'grey'}"/><text x={56 + i*58} y={heights[i]} bold>{i+1}</text></repeat><box x=160 y=178 w=308 h=46 color=orange>{lines[beat-1]}</box>
  notes:
    sort: Step through Hamlet's five beats. Put these director's notes in the same order.
    figure: beats
    answer: [Turn on yourself in shame, Ask a real question about your courage, Hurl abuse at your absent uncle, Hear how silly the shouting sounds, Seize on a plan]
    hint: Find the note that fits each quoted line.
    why: He ends somewhere that he could not have predicted at the start. He will stage the murder as a play and watch the king's face. Thinking has moved the plot.
  rub:
    icon: sleeping-face
    text: |-
      In "To be, or not to be", the turn comes from a single word. Hamlet is soothing himself with the idea that death is only sleep:

      *To die, to sleep;*
      *To sleep, perchance to dream. Ay, there's the rub*

      A rub is an obstacle in the game of bowls. His own comparison has tripped him up.
  trigger:
    gap: 'In this new soliloquy, the word that trips the speaker into a second thought is "___".'
    text: '"I''ll sell the house. It''s only bricks, a roof, a door, a nursery. The nursery. No. Not yet."'
    answer: nursery
    wrong: [sell, bricks, roof]
    hint: Where does she stop and listen to herself?
    why: Like Hamlet with "sleep", she repeats the word, and it brings along something that she had been keeping out. The actor must seem to discover it on the spot.
  prayer:
    icon: dagger
    text: Later Hamlet finds Claudius kneeling, and draws his sword. In soliloquy he decides to wait, since a man killed at prayer would go to heaven. He leaves. Then Claudius rises and speaks alone.
    reveal: '"My words fly up, my thoughts remain below." **He has not managed to pray at all.**'
  sincere-wrong:
    tap: Hamlet privately reasons that Claudius is safe in prayer. Claudius privately admits that he cannot pray. What does the pair of speeches show about soliloquies?
    answer: They tell us what a character believes, which may be false
    wrong:
      They are sometimes used to lie to the audience: Neither man is lying. Hamlet has judged by appearances.
      They can be heard by anyone who is on stage: If either had heard the other, the scene would end very differently.
    hint: Is being honest the same as being right?
    why: Each mind is open to us and shut to the other. Only the audience sees the whole scene.
