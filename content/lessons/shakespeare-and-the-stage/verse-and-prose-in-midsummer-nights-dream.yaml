takeaway: Shakespeare gives different groups different rhythms of speech, so a clash or switch between verse and prose tells you that something is happening.
keywords: [Shakespeare, blank verse, prose, iambic pentameter, Midsummer Night's Dream, Bottom, Puck, Titania, rhythm]
steps:
  squint:
    title: Read it from across the room
    text: Here are two speeches from *A Midsummer Night's Dream*, too far off to read. One belongs to a duke and one to a weaver. Can you tell which?
    reveal: The duke's is **A**. Its lines stop short and each takes a capital, because it is **verse**. The weaver's **prose** runs to the margin.
    figure:
      alt: Two sketched pages. On page A every line starts with a capital and ends short of the margin. On page B the lines fill the whole width.
      drawing:
        height: 164
        let: { lengths: [82, 92, 76, 88, 96, 80, 86] }
        svg: |
          <rect x=10 y=6 w=300 h=136 rx=6 fill=#7C2A26/><rect x=16 y=10 w=143 h=126 fill=#F7EFDC/><rect x=161 y=10 w=143 h=126 fill=#F7EFDC/><repeat n=7><rect x=28 y={23 + i*15} w=6 h=9 fill=#33261C/><rect x=36 y={27 + i*15} w={lengths[i]} h=5 fill=#9A8F7C/><rect x=173 y={27 + i*15} w="{i == 6 ? 50 : 119}" h=5 fill=#9A8F7C/></repeat><rect x=173 y=23 w=6 h=9 fill=#33261C/><text x=88 y=154 bold>A</text><text x=232 y=154 bold>B</text>
  three-worlds:
    text: An audience hears the difference. Courtiers mostly speak lines of five rising beats, called **blank verse** when unrhymed. So do the fairy king and queen, but spells use four falling beats, with rhyme. The workmen use prose, which has no regular beat.
    figure:
      alt: Tall and short columns mark stresses. The courtier's "The course of true love never did run smooth" alternates light and strong five times. Puck's "Through the forest have I gone" has four beats and starts strong. The workman's "Let me play the lion too. I will roar" is uneven.
      caption: The underlying beat. Actors vary it.
      drawing:
        height: 160
        sliders:
          speaker: { label: Speaker, stages: [A courtier, Puck, A workman] }
        let:
          stresses: [1, 2, 1, 2, 1, 2, 1, 2, 1, 2, 2, 1, 2, 1, 2, 1, 2, 0, 0, 0, 1, 2, 1, 1, 2, 1, 2, 1, 1, 2]
          lines: [The course of true love never did run smooth, Through the forest have I gone, 'Let me play the lion too. I will roar …']
          names: [Five rising beats, Four falling beats, No set pattern]
          hues: [blue, purple, brown]
          icons: [crown, sparkles, hammer]
        svg: |
          <icon name={icons[speaker]} x=68 y=22 size=30/><text x=92 y=22 anchor=start bold size=15 color={hues[speaker]}>{names[speaker]}</text><repeat n=10><rect if="stresses[speaker*10+i] > 0" x={(speaker == 1 ? 63 : 20) + i*29} y="{stresses[speaker*10+i] == 2 ? 56 : 98}" w=20 h="{stresses[speaker*10+i] == 2 ? 60 : 18}" rx=5 fill={hues[speaker]}-mid/></repeat><text x=160 y=138>{lines[speaker]}</text>
  cast-lines:
    match: Compare the three rhythms, then say these invented lines aloud. Whose rhythm does each have?
    figure: three-worlds
    answer:
      I fear the night will end before we meet: A courtier's
      Night is ending, we must meet: Puck's
      We had better meet before it gets light, I reckon: A workman's
    hint: Count the syllables, and check whether strong and light take turns.
    why: The first has ten syllables, rising. The second has seven, falling. The third just talks. They say much the same thing, yet come from three worlds.
  titania:
    icon: donkey
    text: |-
      Now the worlds collide. Bewitched, Queen Titania adores Bottom the weaver, who has a donkey's head:

      *I pray thee, gentle mortal, sing again:*
      *Mine ear is much enamour'd of thy note*

      She swears that she loves him. He replies, "Methinks, mistress, you should have little reason for that."
  no-switch:
    tap: Titania woos Bottom in flowing verse, and he keeps answering in everyday prose. What does that tell his actor?
    answer: Stay just as you are, whatever happens
    wrong:
      You have been swept away by passion: Then you would expect him to catch her rhythm.
      You have turned into a lord of the fairies: His head has changed, but his speech still belongs to the workshop.
    hint: What would it mean if he began to speak as she does?
    why: Magic has changed her heart, but only his head. Her verse soars and his prose plods, and the gap is the joke.
  bad-verse:
    text: |-
      Bottom does speak verse when he acts a tragic lover for the duke's wedding:

      *O night, which ever art when day is not!*
      *O night, O night! Alack, alack, alack*

      The beat is perfect. Meanwhile the courtiers, off duty, heckle in prose.
  padding:
    estimate: 'Bottom''s line needs ten syllables: "O night, O night! Alack, alack, alack". If you keep just one "O night" and one "alack", what percentage of the syllables turns out to be padding?'
    answer: 60
    unit: '%'
    tolerance: 0
    hint: Count what is left, and take it from ten.
    why: Four syllables say it all, so six in ten are filler. Shakespeare is showing off how badly he can write, with a poet who is ruled by the metre.
  switches:
    icon: shuffle-tracks-button
    text: So rank is only the starting point. Across Shakespeare's plays, verse tends to go with ceremony and strong feeling. Prose tends to go with joking, business and minds coming apart. The useful question is why this person has switched at this moment.
  why-switch:
    match: Match each switch to its likeliest meaning.
    answer:
      A prince drops into prose in a tavern: He is relaxing among friends
      A joker rises into verse, alone with a love letter: The feeling has become serious
      A stately queen mutters broken prose in her sleep: Self-control has collapsed
      A spirit slips into short rhyming lines: A spell is being cast
    hint: Consider both the direction of the switch and the situation.
    why: Prince Hal, Lady Macbeth and Puck make three of these switches. The audience feels the change of gear even without naming it.
  mend-the-line:
    gap: 'Promote this remark to a regular line of five rising beats. "The moon is up, and we must ___."'
    answer: leave the wood
    wrong: [go, hurry, leave the wood at once]
    hint: The given words have seven syllables. How many more are needed?
    why: The MOON is UP, and WE must LEAVE the WOOD. Ten syllables, and fit for a duke.
