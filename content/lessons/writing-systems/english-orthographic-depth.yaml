takeaway: English spelling records a word's history and family as well as its sound, which makes it slower to learn than spellings that follow sound closely.
keywords: [English spelling, silent letters, knight, phonics, orthography, learning to read, ough, spelling reform]
steps:
  knight:
    title: Six letters, three sounds
    text: Half the letters in *knight* seem to do nothing. Listen to its German cousin, *Knecht*, a servant. What does that suggest about the English word?
    audio:
      - { label: English, alt: nite, say: knight, language: en-GB }
      - { label: German, alt: "k-nekht, with every consonant sounded", say: Knecht, language: de-DE }
    reveal: It was once said as it is spelt. In 1400, you would have heard the *k*, and a hiss for the *gh*.
  frozen:
    text: Printing reached England in 1476, and over the next two centuries printers settled on fixed spellings, largely the old familiar ones. Speech went on changing. Move through time, and watch the sounds fall away beneath letters that stay still.
    figure:
      alt: The letters k, n, i, gh, t are linked to sounds. In 1400 all five are sounded. By 1600 the gh is silent and the vowel has changed. By 1750 the k is silent too.
      drawing:
        height: 140
        sliders:
          era: { label: About, stages: ["1400", "1600", "1750"], value: 0 }
        let:
          letters: [k, n, i, gh, t]
          sounds: [k, n, ih, kh, t, k, n, uh-ee, x, t, x, n, eye, x, t]
        svg: |
          <text x=6 y=30 anchor=start size=12 color=muted>Spelt</text><text x=6 y=108 anchor=start size=12 color=muted>Said</text>
          <repeat n=5><rect x={48+i*54} y=8 w=48 h=44 rx=5 fill=grey-mid/><text x={72+i*54} y=30 size=22 bold color=black>{letters[i]}</text></repeat>
          <repeat n=5><g if="sounds[era*5+i] != 'x'"><path d="M{72+i*54} 54V84" color=blue/><circle cx={72+i*54} cy=108 r=24 color=blue/><text x={72+i*54} y=108 bold>{sounds[era*5+i]}</text></g></repeat>
  fossil:
    tap: Old spellings often preserve old sounds. Which pair, identical in speech today, would have begun differently in 1400?
    figure: frozen
    answer: knot and not
    wrong:
      sun and son: These begin with the same letter, and always began with the same sound.
      cent and sent: This *c* came from French with the sound of *s* already.
      flour and flower: These were one word, and were given two spellings later.
    hint: Look for a letter that has fallen silent.
    why: The *k* was sounded in *knot*, *knee* and *know*. When it was dropped, it went from all such words together.
  meddling:
    text: There are other layers too. Borrowed words tend to keep their home spellings, so *ch* has a different sound in words from Greek and from modern French. And scholars added letters to show off Latin roots. *Dette* became *debt*, after *debitum*, with a *b* that was never spoken.
  causes:
    match: Match each odd spelling to its most likely cause.
    answer:
      The g in gnaw, from Old English gnagan: A sound that was lost
      The b in doubt, once spelt doute: A letter added to look Latin
      The zz in pizza: Another language's spelling rules
    hint: Was the letter there from the start, and in which language?
    why: The *g* was once spoken. The *b* was copied from Latin *dubitare*. In Italian, *zz* regularly spells the sound *ts*.
  depth:
    title: Shallow and deep
    text: A spelling system in which letters map neatly on to sounds is called **shallow**. Finnish and Spanish are shallow, while English is **deep**. A study published in 2003 tested children across Europe on familiar words, after about a year at school.
    figure:
      alt: Children read about 98% of words correctly in Finnish, 95% in Spanish, 79% in French, 71% in Danish and 34% in English.
      caption: From Seymour, Aro and Erskine. The English readers, in Scotland, were also the youngest.
      bar:
        title: Words read correctly
        unit: '%'
        bars: [[Finnish, 98], [Spanish, 95], [French, 79], [Danish, 71], [English, 34]]
        highlight: English
  ough:
    gap: Say *though*, *through*, *rough*, *dough*, *cough* and *tough*. In these six words, *ough* has ___ different pronunciations.
    answer: 4
    accept: [four]
    hint: Group the words that rhyme.
    why: "*Though* rhymes with *dough*, and *rough* with *tough*. *Through* and *cough* each stand alone. A beginner has to learn such words one by one."
  predictability:
    sort: Order these English spellings by how many different sounds they have in the examples.
    answer: ["sh in ship, wish, fashion", "th in thin, this, bath", "ch in chip, chef, chorus"]
    ends: [Fewest, Most]
    hint: Say each set aloud, with a finger on your throat.
    why: The first has one sound. The second has two, with and without a buzz. The third has three, from English, French and Greek habits.
  families:
    text: Depth has a real benefit. It keeps related words looking related, even when they sound different. The silent *g* of *sign* wakes up in *signal*. The past ending *-ed* keeps one spelling, although it sounds different in *jumped*, *played* and *wanted*.
  reform:
    tap: A reformer respells every word exactly as she says it. What would be lost if *muscle* became *mussul*?
    answer: Its visible link with *muscular*
    wrong:
      A guide to how the word is spoken: That is the very thing that the reform improves.
      One of the sounds in the word: The *c* is silent here, so speech would not change.
      Its difference in sound from *mussel*: The two already sound the same.
    hint: Is there a related word in which the silent letter is heard?
    why: Spelling by sound helps beginners, but hides word families. It also forces a choice of whose accent to spell.
