takeaway: A tragic plot strikes hardest when an action backfires and, in the same scene, makes a character see a truth that was there all along.
keywords: [Oedipus, Sophocles, Greek tragedy, Aristotle, reversal, recognition, peripeteia, anagnorisis, plot twist]
steps:
  cold-case:
    title: A king opens a cold case
    icon: magnifying-glass-tilted-left
    text: Plague grips Thebes, and will not lift until the killer of the old king, Laius, is found. The new king, Oedipus, curses the culprit and starts questioning witnesses. Sophocles' play, probably from the 420s BCE, is little more than those interviews. Who did it?
    reveal: "**Oedipus.** And he has no idea."
  two-files:
    text: Oedipus fled Corinth because an oracle said that he would kill his father and marry his mother. Laius, warned that his son would kill him, had the baby left to die. So there are two life stories, and each witness pushes them closer together.
    figure:
      alt: Two figures, Oedipus and the son fated to kill Laius, move together as evidence arrives. Queen Jocasta mentions a crossroads, a messenger says that Oedipus was a foundling, and a shepherd says whose baby he was. Then the figures coincide.
      drawing:
        height: 216
        sliders:
          witness: { label: Witness, stages: [None yet, Queen Jocasta, The messenger, The shepherd] }
        let:
          offset: 90 - witness*30
          notes: ['A prince of Corinth, and a baby who died long ago.', 'Laius died where three roads meet. Oedipus once killed a stranger there.', 'Oedipus was adopted. He was handed over on a mountain, his ankles pinned.', 'The baby handed over on that mountain was the son of Laius.']
        svg: |
          <text x=70 y=14 bold color=blue>Oedipus</text><text x=250 y=14 bold color=red>Laius’s son</text><rect x=20 y=152 w=280 h=5 rx=2 fill=line/>
          <g transform="translate({160 - offset} 0)"><circle cy=58 r=14 fill=blue-mid/><path d="M-14 76 h28 l12 40 h-8 l4 36 h-44 l4 -36 h-8Z" fill=blue-mid/><path d="M-12 47 l-2 -16 l8 7 l6 -10 l6 10 l8 -7 l-2 16Z" fill=yellow-mid/><path d="M12 78 Q4 106 -16 118" stroke=white opacity=0.5 fill=none/></g>
          <g transform="translate({160 + offset} 0)" fill=none stroke=red dashed sw=2.5><circle cy=58 r=14/><path d="M-14 76 h28 l12 40 h-8 l4 36 h-44 l4 -36 h-8Z"/></g><box x=160 y=189 w=312 h=46 color=grey>{notes[witness]}</box>
  each-witness:
    match: Step through the witnesses. What does each add to Oedipus's picture of himself?
    figure: two-files
    answer:
      Jocasta: I may be the killer
      The messenger: My parents are not who I thought
      The shepherd: The man I killed was my father
    hint: Use only what is known at that stage.
    why: Each holds one piece, and it is Oedipus who insists on fitting them together. His skill as a detective is what destroys him.
  backstory:
    timeline: Sophocles' Oedipus uncovers his past out of order. Put these events in the order in which they really happened.
    answer:
      A shepherd spares a baby: Oedipus's infancy
      A youth runs from Corinth to escape a prophecy: On growing up
      The runaway kills a stranger on the road: Soon afterwards
      He marries the stranger's widow: On reaching Thebes
    hint: Each event puts him in position for the next.
    why: The widow, Jocasta, is his mother. All this is over before the play begins, so the only thing left to happen is that he finds out.
  two-terms:
    text: Aristotle used this play to illustrate two ideas. **Recognition** is a change from ignorance to knowledge. **Reversal** is an action swinging round to its opposite. The messenger mentions the adoption in order to free Oedipus from his fear of the prophecy, and so helps to prove it true.
    figure:
      alt: Through the play, Oedipus's knowledge rises and his fortune falls. The two curves cross steeply near the end.
      caption: A sketch. Aristotle thought it best when the two come together.
      plot:
        height: 180
        x: { min: 0, max: 10, ticks: [[1, Curse], [4.5, Jocasta], [8, Shepherd]] }
        y: { min: 0, max: 11, ticks: none }
        series:
          - { y: 9.8 - 0.2*x - 7/(1 + exp(22 - 3*x)), label: Fortune, color: blue }
          - { y: 0.6 + 0.2*x + 7/(1 + exp(22 - 3*x)), label: Knowledge, color: red }
  classify:
    match: Match each new scene to what it contains.
    answer:
      A spy sees that her contact is her lost brother: Recognition only
      A wall built to stop a flood traps the water in: Reversal only
      A test meant to prove him heir tells him he is not: Both at once
      A falling tile kills the hero: Neither
    hint: Ask two questions. Does someone learn a truth? Does an action defeat its own purpose?
    why: Bad luck alone is no reversal. The test does both jobs in one stroke, like the messenger's news.
  who-first:
    tap: Jocasta knows that her baby's ankles were pinned. She listens silently to the messenger, then begs Oedipus to stop asking questions. What should a director tell her actor?
    answer: You have understood, one scene before he does
    wrong:
      You are ashamed that he may be of humble birth: That is what Oedipus assumes, and he is wrong again.
      You think that the messenger is lying: Then she would welcome another witness.
    hint: What can she add to the messenger's story that Oedipus cannot?
    why: She holds the missing piece, so her recognition happens without a word. The audience watches her face while he talks on.
  inevitable:
    icon: performing-arts
    text: Athenians knew the legend before they sat down, so the ending was no secret. For Aristotle, the power came from events that happen **against expectation, yet because of one another**. We pity a man who meant well, and fear how little anyone knows about their own life.
  best-ending:
    tap: A judge is hunting whoever caused a fatal fire. Which ending has the shape that Aristotle admired?
    answer: Her own inquiry traces it to a lamp that she left lit
    wrong:
      A stranger walks in during the last scene and confesses to it: It is unexpected, but nothing earlier causes it.
      The obvious suspect turns out to be guilty: It follows from the evidence, but overturns nothing.
    hint: You need both surprise and a chain of causes.
    why: Her search for someone to condemn condemns her, and she learns it at the moment that it ruins her.
