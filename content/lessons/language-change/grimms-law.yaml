takeaway: Grimm's law shifted three whole series of consonants in the ancestor of English, and even its exceptions turned out to follow rules.
keywords: [Grimm's law, sound change, Germanic, Indo-European, Latin and English, father, Verner's law, cognates]
steps:
  father:
    title: Pater, piscis, pes
    text: The Latin for "father" is *pater*, for "fish" *piscis* and for "foot" *pes*. English did not borrow these words from Latin. Both languages inherited them from Proto-Indo-European, spoken perhaps 6,000 years ago. What happened on the English side?
    audio:
      - { label: "Italian keeps the p", alt: "padre, pesce, piede", say: "padre, pesce, piede", language: it-IT }
      - { label: German matches English, alt: "FAH-ter, fish, fooss", say: "Vater, Fisch, Fuß", language: de-DE }
    reveal: The sound *p* became *f*, in word after word. German, Dutch and Swedish share the change.
  shift:
    text: It was one part of a larger pattern, noticed by Rasmus Rask and set out by Jacob Grimm in 1822. Three sets of consonants each changed their manner, while keeping roughly their place in the mouth. Step through **Grimm's law**, and watch each set move into a vacant slot.
    figure:
      alt: Three rows of consonants each move one slot. First p, t, k become f, th, h. Then b, d, g become p, t, k. Then breathy bh, dh, gh become b, d, g.
      caption: The traditional account. The order of the steps is inferred.
      drawing:
        height: 200
        sliders:
          stage: { label: Steps completed, min: 0, max: 3, step: 1, value: 3 }
        let:
          sounds: [f, th, h, p, t, k, b, d, g, bh, dh, gh]
          kinds: [Fricatives, Voiceless stops, Voiced stops, Breathy stops]
          hues: [orange, teal, purple]
        svg: |
          <repeat n=4 as=row><rect x=4 y={4+row*51} w=312 h=38 rx=8 fill=surface/><text x=12 y={23+row*51} anchor=start>{kinds[row]}</text><repeat n=3><text if="row == stage" x={160+i*60} y={23+row*51} size=16 color=muted>{sounds[row*3+i]}</text></repeat></repeat>
          <repeat n=3 as=set><repeat n=3><g transform="translate({160+i*60} {23+51*(set+(stage > set ? 0 : 1))})"><arrow if="stage > set" from=0,35 to=0,18 color={hues[set]}/><circle cx=0 cy=0 r=16 fill={hues[set]}-mid/><text x=0 y=0 size=16 bold color=black>{sounds[3*(set+(stage > set ? 0 : 1))+i]}</text></g></repeat></repeat>
  find-cousins:
    match: Latin kept the old first consonants of these words, and spelt the sound *k* as *c*. Apply Grimm's law to find each word's English cognate.
    figure: shift
    answer: { tres: three, cornu: horn, genu: knee, duo: two, tenuis: thin }
    hint: Shift the first consonant, and go by the English spelling.
    why: The old *t* became *th*, *k* became *h*, *g* became *k* and *d* became *t*.
  order:
    tap: Suppose that *d* had become *t* first, and only afterwards every *t* had become *th*. What would have happened to the ancestors of *two* (with *d*) and *three* (with *t*)?
    answer: Both would now start with *th*
    wrong:
      Both would now start with *t*: The second change would leave no *t* untouched.
      They would have come out just as they did: The new *t* in "two" would be caught by the later change.
      They would have swapped their first sounds: Nothing here turns a *t* into a *d*.
    hint: Run both words through the first change, and then through the second.
    why: A sound change cannot see a word's history. Since the two sets stayed distinct, the old *t* must have moved away in time.
  dating:
    title: A law with a closing date
    text: The shift probably ran its course in the first millennium BCE, and then stopped. Words borrowed later were untouched. So English often has a root twice, shifted in an inherited word and unshifted in a loan, as in *foot* and *pedal*, or *tooth* and *dental*.
  heart:
    gap: English borrowed *cordial* from the Latin root *cord-*. Apply Grimm's law to its first and last consonants, and you find the inherited English word ___.
    figure: shift
    answer: heart
    accept: []
    hint: The vowel has changed too. A cordial greeting is a warm one.
    why: The *k* sound became *h*, and *d* became *t*. So *cordial* and *hearty* are the same root, arriving by two roads.
  exceptions:
    text: Some words seem to disobey. Latin *stare* matches English *stand*, and *spuere* matches *spew*, with no shift at all. Nineteenth-century linguists made a bold bet that sound laws have no random exceptions, so every leftover must follow a further rule.
  find-condition:
    tap: The old *t* shifted in *three*, *thin* and *brother*. It stayed in *star*, *stand* and *guest*. What blocked the change?
    answer: An *s* just before it
    wrong:
      Standing at the start of a word: It shifted there in *three* and *thin*.
      A vowel just after it: A vowel follows in both *thin* and *star*.
      Being in a very common word: "*Three* and *brother* are as common as any."
    hint: Look at its neighbours in the second list.
    why: After *s*, the stops *p*, *t* and *k* all stayed as they were. The exception is itself perfectly regular.
  verner:
    text: A harder puzzle remained. Old English had *brōþor*, with *th*, but *fæder*, with *d*, although both once had *t*. In the 1870s, Karl Verner saw why. Sanskrit preserves the ancient accent, in *BHRĀtar* but *piTAR*. The outcome depended on whether the syllable before was accented.
  p-history:
    timeline: Put these events in the history of *fish* in order.
    answer:
      An ancestor of both Latin and English has a word with p: about 4000 BCE
      Germanic speakers turn p into f: about 500 BCE
      Old English scribes write fisc: about 900 CE
      English coins pescatarian, and its p stays: 1990s
    hint: A word can escape a change only by arriving after it.
    why: The ancient dates are rough, but the order is certain. Sound laws let you date a loan by the changes that it missed.
