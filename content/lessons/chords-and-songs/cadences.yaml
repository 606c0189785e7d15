takeaway: The last two chords of a phrase form a cadence, which can close it, leave it open or dodge the ending that you expected.
keywords: [cadence, ending, perfect cadence, imperfect, plagal, interrupted, deceptive, amen, phrase]
steps:
  unfinished:
    title: When would you clap?
    text: These two phrases use only chords from C major. One of them is over. The other leaves you waiting. Which is which?
    audio:
      - { label: Phrase 1, alt: Four chords stop in mid-air., tempo: 104, notes: C3+G3+C4+E4 A2+A3+C4+E4 F3+A3+C4+F4 G3+B3+D4:2 }
      - { label: Phrase 2, alt: Four chords come firmly to rest., tempo: 104, notes: C3+G3+C4+E4 F3+A3+C4+F4 G3+B3+D4 C3+E3+G3+C4:2 }
    reveal: Phrase 2 is finished, because it lands on chord I. Phrase 1 stops on V. A phrase's closing chords are its **cadence**.
  perfect:
    text: V followed by I is the **perfect cadence**, music's full stop. Chord V holds the scale's seventh note, the **leading note**, which rises a semitone to the tonic while the bass drops home. A phrase that stops on V has an **imperfect cadence**, more like a comma.
    figure:
      alt: Two cadences in C major. G followed by C is labelled V, I. C followed by G is labelled I, V.
      caption: Americans call these the authentic cadence and the half cadence.
      staff:
        unit: 1/2
        notes: '"Perfect"[G,DGB] [CEGc] || "Imperfect"[CEGc] [G,DGB] |]'
        labels: V @orange I @green I @green V @orange
  in-f:
    tap: A song is in F major (F, G, A, B♭, C, D, E). Which pair of chords gives it a perfect cadence?
    answer: C then F
    wrong:
      F then C: That is I to V, which leaves the phrase open.
      G then C: That is a perfect cadence in C major, a different key.
      B♭ then F: That reaches home, but from chord IV.
    hint: Count up to the fifth note of this scale.
    why: C is chord V in F major. It contains E, the leading note, which rises to F.
  two-more:
    text: You can also come home from IV, which has no leading note. This gentler **plagal cadence** is the "A-men" after a hymn. Or you can play V, promising home, and then land on vi. That is the **interrupted cadence**. Compare the four routes.
    figure:
      alt: Four chords, with I drawn as a house. An arrow shows each cadence. Perfect is V to I, imperfect ends on V, plagal is IV to I and interrupted is V to vi.
      drawing:
        height: 176
        sliders:
          kind: { label: Cadence, stages: [Perfect, Imperfect, Plagal, Interrupted], value: 3 }
        let: { effects: [a full stop, a comma, a soft close, a surprise] }
        readouts: { Feels like: '{effects[kind]}' }
        svg: |
          <icon name=house x=112 y=126 size=52/><text x=112 y=165 bold size=16 color=green>I</text>
          <g size=18 bold><circle cx=42 cy=42 r=26 color=blue/><text x=42 y=42>IV</text><circle cx=176 cy=42 r=26 color=orange/><text x=176 y=42>V</text><circle cx=278 cy=122 r=26 color=purple/><text x=278 y=122>vi</text></g>
          <arrow if="kind == 0" from=160,68 to=132,104 sw=3.5/>
          <g if="kind == 1"><arrow from=74,42 to=144,42 sw=3.5/><arrow from=132,104 to=159,69 sw=3.5/></g>
          <arrow if="kind == 2" from=60,67 to=90,104 sw=3.5/>
          <g if="kind == 3"><path d="M158 72L132 104" color=muted dashed/><arrow d="M163 70Q150 120 246 122" sw=3.5/></g>
    audio:
      - { label: Plagal, alt: A gentle Amen., instrument: organ, notes: F3+C4+A4+C5:1.5 C3+E4+G4+C5:2 }
      - { label: Interrupted, alt: The expected ending turns dark., instrument: organ, notes: C3+E4+G4+C5 G3+D4+G4+B4 A3+C4+E4+C5:2 }
  name-in-g:
    match: In G major, I is G, IV is C, V is D and vi is Em. Name each phrase ending.
    figure: two-more
    answer: { D then G: Perfect, C then D: Imperfect, C then G: Plagal, D then Em: Interrupted }
    hint: Look at the final chord first, and then at the one before.
    why: Two of them end on I, arriving from V or from IV. One stops on V itself, and one swerves from V to the minor chord vi.
  shared-notes:
    gap: In C major, chord I is C, E, G. Chord vi is the triad on A. They have ___ notes in common.
    answer: 2
    accept: [two]
    hint: Spell the second chord by taking alternate letters.
    why: A, C, E shares C and E with the tonic chord. So in an interrupted cadence, the melody can land on its home note while the harmony changes underneath.
  question-answer:
    title: Question and answer
    text: Cadences give a tune its grammar. A classic plan has two phrases that begin alike. The first ends on V and sounds like a question. The second ends V–I and answers it. "Oh! Susanna" and the "Ode to Joy" both open in this way.
  hear-cadence:
    tap: This phrase starts on its tonic chord. Which cadence ends it?
    audio:
      - { label: The phrase, alt: "The chords D, G, A and B minor.", tempo: 90, notes: D3+F#4+A4+D5 G3+G4+B4+D5 A3+E4+A4+C#5 B3+D4+F#4+D5:2 }
    answer: Interrupted
    wrong:
      Perfect: The top note gets home, but the last chord is darker than the first.
      Imperfect: That would stop on a bright, expectant major chord.
      Plagal: That would finish on the same chord as the phrase began with.
    hint: Compare the colour of the last chord with the first.
    why: The chords are I, IV, V, vi. The bass steps up where you expected it to drop home.
  stretch-the-ending:
    timeline: A composer's tune pauses on a question, then seems about to finish but swerves, then really finishes, and then adds an "Amen". Order its cadences.
    answer: { I then V: Bar 4, V then vi: Bar 8, V then I: Bar 10, IV then I: Bar 12 }
    hint: Turn each part of the story into the name of a cadence.
    why: They are imperfect, interrupted, perfect and plagal. Dodging the ending once makes it more satisfying when it comes. The bar numbers are examples.
