takeaway: Pictures became full writing when scribes began to use a sign for the sound of its word, whatever that sound meant.
keywords: [cuneiform, Sumerian, first writing, rebus, pictogram, clay tablet, Mesopotamia, invention of writing]
steps:
  puzzle:
    title: How do you draw an idea?
    text: It is easy to draw a sheep or a jar. But these two pictures spell an English word for something that nobody can see. Say them aloud.
    figure:
      alt: A bee, a plus sign and a leaf.
      drawing:
        height: 96
        svg: |
          <icon name=honeybee x=90 y=48 size=70/><text x=160 y=48 size=28 color=muted>+</text>
          <path d="M202 76Q194 20 266 14Q270 80 202 76Z" fill=green-mid/><path d="M192 86L252 28M216 63l-2 -20M216 63l22 2M232 47l-1 -15M232 47l17 1" color=black opacity=0.35/>
    reveal: "**Belief.** Using a picture for its sound, and ignoring its meaning, is the **rebus principle**."
  clay:
    text: Before 3000 BCE, accountants in Sumer, in today's Iraq, were drawing signs on clay. Dragging a point through clay is slow and messy, so they took to pressing with a cut reed. The wedge marks give **cuneiform** its name. Watch the star, the sign for "sky" or "god".
    figure:
      alt: A clay tablet. A star of four crossed lines becomes four crossed wedges, and at last just two horizontal wedges and one upright.
      drawing:
        height: 166
        sliders:
          era: { label: About, stages: [3000 BCE, 2400 BCE, 700 BCE], value: 0 }
        svg: |
          <defs><path id=wedge d="M-56 -12Q-46 -3 -34 -2.5L56 0L-34 2.5Q-46 3 -56 12Z" fill=#4A2F1A/></defs>
          <rect x=74 y=12 w=180 h=150 rx=26 fill=#A37A4C/><rect x=68 y=6 w=180 h=150 rx=26 fill=#D2AC7C/>
          <g transform="translate(158 81)">
            <repeat n=4><g transform="rotate({i*45-45})"><path if="era == 0" d="M-54 0H54" color=#4A2F1A sw=3/><use if="era == 1" href=#wedge/></g></repeat>
            <g if="era == 2"><use href=#wedge transform="translate(-10 0)"/><use href=#wedge transform="translate(16 0)"/><use href=#wedge transform="translate(22 4) rotate(90)"/></g>
          </g>
  lost-picture:
    tap: Compare the earliest and latest forms of this sign. What did the change mean for a new reader?
    figure: clay
    answer: Its meaning had to be taught
    wrong:
      It became easier to guess: The late form looks nothing like a star.
      It had more strokes to remember: The number of strokes fell from four to three.
      It could no longer stand for a god: A sign needs no likeness. It only needs readers who agree on it.
    hint: Show each form to a friend, and ask what it is.
    why: The sign became quick to make and impossible to guess. Scribes spent years at school learning hundreds like it.
  arrow:
    title: An arrow for life
    text: Pictures served for sheep and barley, but not for people's names or abstract words. So scribes used the rebus. The Sumerian for "arrow" was *ti*, and "life" sounded much the same. They drew an arrow to write "life", and then to write the syllable *ti* in any word.
  emoji:
    match: Read each pair of pictures for its sound in English. Match it to what it means.
    answer:
      A car and a pet: A floor covering
      A pie and a rat: A robber at sea
      A cat and a log: A list of goods for sale
      A sea and a sun: A quarter of the year
    hint: Say the two words quickly, and allow a rough match.
    why: They are *carpet*, *pirate*, *catalogue* and *season*. Ancient scribes also settled for near matches.
  which-language:
    tap: A French speaker calls a bee *abeille* and a leaf *feuille*, so for her they do not spell "belief". What can a rebus on an ancient tablet therefore reveal?
    audio:
      - { label: Bee and leaf in French, alt: "ah-BAY, FUH-y", say: "abeille, feuille", language: fr-FR }
    answer: Which language the scribe spoke
    wrong:
      How well the scribe could draw: A crude picture makes the same pun as a fine one.
      Which goods were in the storehouse: In a rebus, the pictured thing is not the subject at all.
      Exactly when the tablet was made: A pun can keep working for many centuries.
    hint: For whom does the pun work?
    why: A picture of a sheep works in any language, but arrow and life sound alike in Sumerian. With the rebus, writing starts to record speech.
  silent-clues:
    text: Now one sign might be a word or a sound, which was confusing. So scribes added silent clues, called **determinatives**. The star before a name warned "this is a god". The sign for wood went before wooden things. Egyptian and Chinese scribes hit on similar solutions.
  clue-sign:
    gap: In a picture script for English, you draw a pear to write the word *pair*. The most helpful silent clue to add is the sign for ___.
    answer: number
    wrong: [fruit, tree, food]
    hint: The clue should point to the meaning that you intend.
    why: The pear supplies the sound, and the clue supplies the topic. Any of the others would send the reader back to the fruit.
  stages:
    timeline: Put these uses of cuneiform in order. Each needs more signs for sounds than the last.
    answer:
      A receipt showing only numbers and goods: about 3200 BCE
      Sumerian poems, with some word endings spelt out: about 2500 BCE
      Letters in a different language, mostly in syllables: about 1900 BCE
    hint: Which could be done with pictures alone?
    why: Writing began as bookkeeping, and took centuries to capture sentences. Once signs had sounds, speakers of Akkadian and other languages could borrow them.
