takeaway: Test a story about a word against dated records, its earliest forms and its relatives, and be most careful when the story is neat.
keywords: [false etymology, word myths, posh, acronym, backronym, folk etymology, OK, evidence, fact-check]
steps:
  posh:
    title: Port out, starboard home
    text: Rich passengers sailing from Britain to India, the story goes, booked the shady side of the ship. Their tickets were stamped P.O.S.H., for "port out, starboard home". What would you want to see before believing it?
    figure:
      alt: An imaginary steamship ticket from London to Bombay, stamped P.O.S.H.
      caption: An imaginary ticket.
      drawing:
        height: 132
        svg: |
          <rect x=26 y=10 w=268 h=112 rx=8 fill=#F1E4C3/><path d="M112 12V120" color=black opacity=0.4 dashed sw=1/><icon name=passenger-ship x=69 y=64 size=62/>
          <text x=203 y=32 color=black bold>LONDON to BOMBAY</text>
          <g transform="rotate(-7 203 80)"><rect x=143 y=60 w=120 h=40 rx=5 fill=none stroke=#B3261E sw=3/><text x=203 y=80 size=22 bold color=#B3261E>P.O.S.H.</text></g>
    reveal: One such ticket. None has ever been found, and the tale appears only decades after the word. The real origin is uncertain.
  dates:
    text: Word historians collect dated examples. Their first test is simple, since a cause must come before its effect. Words made from initials, such as *radar*, were very rare before the twentieth century. So be suspicious of any acronym story about an old word.
    figure:
      alt: A time line from 1300 to 2000 shows the age of acronyms beginning around 1900. News is recorded by about 1400, golf in 1457, tip in the 1700s and laser in about 1960.
      drawing:
        height: 150
        sliders:
          word: { label: Word, stages: [news, golf, tip, laser], value: 1 }
        let:
          years: [1400, 1457, 1710, 1960]
          dates: [about 1400, "1457", 1700s, about 1960]
          claims: ["north, east, west, south", "gentlemen only, ladies forbidden", to insure promptness, light amplification by stimulated emission of radiation]
          spot: 24+(years[word]-1300)*0.375
        svg: |
          <rect x=249 y=96 w=54 h=22 fill=green-soft/><text x=314 y=86 anchor=end size=12 color=green>acronyms</text><path d="M20 118H304" color=muted/>
          <repeat n=4><path d="M{24+i*75} 118v6" color=muted sw=1/><text x={24+i*75} y=136 size=12>{1300+i*200}</text></repeat>
          <text x=160 y=24 w=290 bold>“{claims[word]}”?</text>
          <path d="M{spot} 107H302" color=orange sw=5/><circle cx={spot} cy=107 r=7 fill=orange/><text x={min(spot, 220)+18} y=66 color=orange bold>first seen {dates[word]}</text>
  survivor:
    tap: Each of these words is said to come from initials. Which claim passes the test of dates?
    figure: dates
    answer: laser
    wrong:
      news: It is centuries too old. It simply means "new things".
      golf: It is in a Scottish law of 1457, long before words were made like this.
      tip: It was slang for a small gift some two centuries before acronyms caught on.
    hint: See which word first appears in the shaded period.
    why: Only this word is young enough, and its inventors' own papers spell out the phrase. Phrases fitted to a word afterwards are called **backronyms**.
  golf-gap:
    estimate: "*Golf* is recorded in 1457. Suppose that the earliest trace of \"gentlemen only, ladies forbidden\" is from 1997. For how many years would the true origin have gone unmentioned?"
    answer: 540
    unit: years
    tolerance: 0.02
    hint: Find the gap between the two records.
    why: That is 540 years of silence. When an explanation turns up long after its word, it was probably invented to fit.
  relatives:
    title: Ask the relatives
    text: The second test is to look at early spellings and at other languages. One tale says that a king liked his beef so much that he knighted it "Sir Loin". But the word was first spelt *surloin*, and in French *sur* means "above". It is the cut above the loin.
  which-test:
    match: Match each story to the fact that sinks it.
    answer:
      Marmalade was named for a sick queen, “Marie malade”: Portuguese marmelada is quince paste
      A butterfly was first a “flutter-by”: Old English already had buterflēoge
      Cop stands for “constable on patrol”: An older verb meant “to catch”
    hint: Each fact offers an earlier form of one of the words.
    why: In each case, an older form explains the word with no need for the tale. *Marmalade* was in English before Mary, Queen of Scots was born.
  folk:
    text: Sometimes a wrong guess changes the word itself. English borrowed the French *crevice*, a small freshwater lobster. The ending meant nothing to English ears, and the animal lived in water, so it became *crayfish*. Reshaping a strange word into familiar parts is **folk etymology**.
  cockroach:
    gap: English speakers reshaped the Spanish *cucaracha* into two familiar animal names, a bird and a fish. The result was ___.
    audio:
      - { label: The Spanish word, alt: koo-kah-RAH-chah, say: cucaracha, language: es-ES }
    answer: cockroach
    accept: [a cockroach, cock roach]
    hint: It is an unwelcome insect.
    why: The insect has nothing to do with a cock or a roach. Those were simply the nearest English sounds.
  ok:
    text: An odd story can still be true. *OK* really does come from a joke spelling, "oll korrect". We know because the scholar Allen Walker Read found it in a Boston newspaper of 1839, explained on the spot, amid a craze for such comic initials.
  strength:
    sort: Someone claims that a word was coined in a certain factory in 1920. Order this evidence by its strength.
    answer:
      - An unsigned post online, with no source
      - A worker's memory, written down in 1970
      - A factory letter of 1920 that explains the new word
    ends: [Weakest, Strongest]
    hint: How close is each to the event, and can it be checked?
    why: A dated document from the time beats a memory fifty years old, and a named witness beats a rumour.
