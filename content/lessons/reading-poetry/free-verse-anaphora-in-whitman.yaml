takeaway: Free verse gives up fixed metre and rhyme but builds its own patterns, such as repeated openings and lines that swell or shrink with the meaning.
keywords: [free verse, anaphora, Walt Whitman, Leaves of Grass, repetition, no rhyme, line length, astronomer, list poem]
steps:
  cradle:
    title: What holds it together?
    icon: water-wave
    text: |-
      *Out of the cradle endlessly rocking,*
      *Out of the mocking-bird's throat, the musical shuttle,*
      *Out of the Ninth-month midnight,*

      These lines by Walt Whitman do not rhyme, and no two are the same length. Why do they still sound like a poem?
    reveal: The echo has moved to **the front of the line**.
  anaphora:
    text: Poetry with no fixed metre or rhyme is **free verse**. Whitman's *Leaves of Grass*, first printed in 1855, did much to launch it. His favourite binding is **anaphora**, starting several lines with the same words. Once the start is fixed, the rest can run as far as it likes.
    figure:
      alt: In rhymed verse, four equal lines have matching ends. With anaphora, four unequal lines have matching beginnings.
      drawing:
        height: 130
        let: { lengths: [58, 112, 40, 88] }
        svg: |
          <text x=70 y=14 bold>Rhyme</text><text x=236 y=14 bold>Anaphora</text><repeat n=4><rect x=8 y={36 + i*23} w=92 h=12 rx=6 fill=line/><rect x=103 y={36 + i*23} w=30 h=12 rx=6 fill=blue-mid/><rect x=166 y={36 + i*23} w=30 h=12 rx=6 fill=orange-mid/><rect x=199 y={36 + i*23} w={lengths[i]} h=12 rx=6 fill=line/></repeat>
  which-echo:
    match: A slash marks a line break. Match each pair of lines to what binds it.
    answer:
      Because it rained, / Because you asked me to: Anaphora
      We lost our way / At close of day: Rhyme
      Salt on the sill, / Seven sad sails: Alliteration
    hint: Is it whole words that return, or only sounds? And where?
    why: Anaphora repeats whole words at the start. It is also common in prayers and speeches, where listeners have no page to look at.
  lecture:
    text: |-
      *When I heard the learn'd astronomer,*
      *When the proofs, the figures, were ranged in columns before me,*
      *When I was shown the charts and diagrams, to add, divide, and measure them,*
      *When I sitting heard the astronomer where he lectured with much applause in the lecture-room,*

      Try saying each of these lines by Whitman in one breath.
  why-longer:
    tap: Whitman describes a lecture in four lines that all start with "When", each longer than the last. What does that make a reader feel?
    answer: That it is dragging on and on
    wrong:
      That it is brisk and well organised: Lines that leave you short of breath feel anything but brisk.
      That four separate lectures are being compared: It is one lecture, piling up. The sentence has not even reached its main verb.
    hint: After each "When", you are still waiting to hear what happened.
    why: You sit through the lines as he sat through the talk. A fixed metre would not have let them swell like this.
  escape:
    text: |-
      He feels sick, and slips outside. The "When" stops, and the poem ends:

      *In the mystical moist night-air, and from time to time,*
      *Look'd up in perfect silence at the stars.*

      Slide through all eight lines to see the shape.
    figure:
      alt: Bars show the syllables in eight lines. Indoors they grow through 9, 14, 18 and 23. Then they fall back through 13, 14 and 13 to 10, as stars come out.
      caption: Syllables in each line, counting "tired" as one.
      drawing:
        height: 208
        sliders:
          lineCount: { label: Line, min: 1, max: 8, step: 1, value: 4 }
        let: { counts: [9, 14, 18, 23, 13, 14, 13, 10], openings: [When I …, When the proofs …, When I was shown …, When I sitting heard …, How soon …, Till rising …, In the mystical …, Look’d up …] }
        svg: |
          <rect w=320 h=208 rx=10 fill=#1F2740/><g if="lineCount > 5"><repeat n=18><circle if="i < (lineCount - 5)*6" cx={212 + noise(i)*98} cy={112 + noise(i+30)*88} r={1 + noise(i+7)*1.4} fill=white/></repeat></g>
          <repeat n=8><g if="i < lineCount"><rect x=10 y={9 + i*24} w={counts[i]*11.5} h=20 rx=5 fill="{i < 4 ? '#F2B367' : '#9CC7F2'}"/><text x=16 y={19 + i*24} anchor=start size=12 color=black>{openings[i]}</text><text x={24 + counts[i]*11.5} y={19 + i*24} bold color=white>{counts[i]}</text></g></repeat>
  ratio:
    estimate: Slide to the end of Whitman's poem. Its longest line is how many times the length of its last?
    figure: escape
    answer: 2.3
    unit: times
    tolerance: 0.05
    hint: Divide one syllable count by the other.
    why: 23 ÷ 10 = 2.3. The stars get less than half as many syllables as the applause, and the drop feels like quiet.
  hidden-metre:
    gap: Say Whitman's last line aloud, "Look'd up in perfect silence at the stars". After seven irregular lines, it falls into five regular ___.
    answer: iambs (da-DUM)
    wrong: [trochees (DUM-da), rhymes]
    hint: Start from how you say "perfect" and "silence", and work outwards.
    why: Look'd UP in PER-fect SI-lence AT the STARS. Just as he finds calm, the poem finds the most familiar metre in English. Free verse is free to use that too.
  own-rule:
    icon: sparkles
    text: So free verse still has form. Each poem sets up its own rule, and teaches it to you by repetition. Then it can do what Blake did with metre and Lazarus with rhyme. It can change the pattern at the moment that matters.
  build:
    sort: Arrange this new poem on Whitman's plan. Let the repeated lines swell, and then break the pattern.
    answer: ['After the bus,', 'After the queue and the forms,', 'After the long corridor and the nurse who could not say,', Your face.]
    ends: [First line, Last line]
    hint: Make the reader wait longer each time before the release.
    why: Three growing lines make you live through the waiting. The short one, with no "After", is the arrival.
