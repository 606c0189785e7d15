takeaway: An augmented sixth chord approaches the dominant by a semitone from both sides, and its three types differ only in one inner note.
keywords: [augmented sixth, Italian sixth, French sixth, German sixth, chromatic harmony, enharmonic, dominant, voice leading]
steps:
  pincer:
    title: A pincer movement
    text: Both phrases are in C minor, and stop on the dominant, G. In each, the bass falls a semitone from A♭. The second arrival is far more dramatic. What does the top voice do?
    audio:
      - { label: Plain, alt: The top voice steps from F to G., tempo: 84, instrument: strings, notes: C4+G4+Eb5 Ab3+C5+F5:1.5 G3+B4+G5:2 }
      - { label: Intensified, alt: The top voice strains from F sharp to G., tempo: 84, instrument: strings, notes: C4+G4+Eb5 Ab3+C5+F#5:1.5 G3+B4+G5:2 }
    reveal: It uses **F♯**. Now G is approached by a semitone from above and below at once.
  wedge:
    text: A♭ up to F is a major sixth. Stretch it to F♯, and it becomes an **augmented sixth**, which resolves **outwards** to an octave. In any key, the bass is the note a semitone above the dominant, ♭6, and the upper note is a semitone below it, ♯4.
    figure:
      alt: A flat falls to G while F sharp rises to the G an octave higher. Between them is C alone in the Italian chord, C and D in the French, and C and E flat in the German.
      drawing:
        height: 210
        sliders:
          kind: { label: Type, stages: [Italian, French, German], value: 0 }
        svg: |
          <arrow from=122,42 to=216,24 color=orange sw=3/><arrow from=122,170 to=216,188 color=orange sw=3/>
          <path d="M240 44V168" color=muted dashed sw=1.2/><text x=272 y=106 color=muted>octave</text>
          <circle cx=100 cy=42 r=17 fill=orange-mid/><circle cx=100 cy=170 r=17 fill=orange-mid/><circle cx=100 cy=126 r=17 fill=blue-mid/><circle cx=240 cy=22 r=17 fill=green-mid/><circle cx=240 cy=190 r=17 fill=green-mid/>
          <g color=black bold><text x=100 y=42>F♯</text><text x=100 y=170>A♭</text><text x=100 y=126>C</text><text x=240 y=22>G</text><text x=240 y=190>G</text></g>
          <g anchor=end bold><text x=72 y=42>♯4</text><text x=72 y=126>1</text><text x=72 y=170>♭6</text><text x=72 y=12 color=muted>degree</text></g>
          <g if="kind > 0"><circle cx=100 cy={98-kind*9} r=17 fill=purple-mid/><text x=100 y={98-kind*9} color=black bold>{kind == 1 ? 'D' : 'E♭'}</text><text x=72 y={98-kind*9} anchor=end bold>{kind == 1 ? '2' : '♭3'}</text></g>
  in-a-minor:
    gap: In A minor, the dominant is E. An augmented sixth chord has F in the bass and ___ as its upper tendency note.
    answer: D♯
    wrong: [E♭, D, G♯]
    hint: It must rise by a semitone to the dominant, from the letter below.
    why: F to D♯ opens out to an octave on E. E♭ is the same piano key, but that spelling implies a note that falls.
  nations:
    text: All three types add the tonic. With nothing more, the chord is **Italian**. Add degree 2 as well, and it is **French**. Add ♭3 instead, and it is **German**. The names are old labels, and say nothing reliable about who used them.
    audio:
      - { label: Italian, alt: A lean chord opens to the dominant., tempo: 84, notes: Ab3+C4+C5+F#5:1.5 G3+D4+B4+G5:1.5 }
      - { label: French, alt: A more pungent chord opens to the dominant., tempo: 84, notes: Ab3+D4+C5+F#5:1.5 G3+D4+B4+G5:1.5 }
      - { label: German, alt: A rich chord reaches the dominant through one extra chord., tempo: 84, notes: Ab3+Eb4+C5+F#5:1.5 G3+Eb4+C5+G5 G3+D4+B4+G5:1.5 }
  in-d-minor:
    match: These chords are in D minor, listed from the bass up. Name each one.
    figure: wedge
    answer:
      B♭, D, G♯: Italian sixth
      B♭, D, E, G♯: French sixth
      B♭, D, F, G♯: German sixth
      B♭, D, G: Plain iv, inverted
    hint: Convert the notes to scale degrees, with D as 1.
    why: B♭ and G♯ frame the dominant, A. E is degree 2 and F is the minor third. Without the sharp, there is no augmented sixth at all.
  german-problem:
    tap: A German sixth, A♭, C, E♭, F♯, usually passes through another chord before reaching G, B, D. What goes wrong if each voice moves straight to the nearest note?
    answer: A♭–E♭ to G–D makes parallel fifths
    wrong:
      A♭–F♯ to G–G makes parallel octaves: Only the second interval is an octave, and the voices move in opposite directions.
      C to B leaves the chord without a leading note: B is the leading note.
    hint: Look for a perfect interval above the bass in both chords.
    why: Both notes of the fifth slide down a semitone. Holding C and E♭ over the bass G for a moment, as a cadential six-four, staggers the moves.
  size:
    estimate: A major sixth spans 9 semitones, and a minor seventh 10. How many does an augmented sixth span?
    answer: 10
    unit: semitones
    tolerance: 0
    hint: It opens into an octave when each of its notes moves out by one.
    why: Moving each of its notes out by a semitone gives an octave, so it spans 12 − 2 = 10 semitones. On a piano, an augmented sixth and a minor seventh are the same pair of keys.
  pun:
    title: A harmonic pun
    text: Respell the German sixth's F♯ as G♭, and it becomes A♭7, the dominant seventh of D♭ major. The ear cannot tell which it is until it resolves. A composer can enter by one meaning and leave by the other, reaching a remote key in a single move.
    figure:
      alt: A flat, C, E flat, F sharp moves to a C minor chord over G. The same sound, spelt with G flat, moves to D flat major.
      staff:
        unit: 1/1
        notes: '[_Ac_e^f] | [Gc_eg] || [_Ac_e_g] | [_A_df] |]'
        labels: [German @orange, Cm/G, A♭7 @purple, D♭]
      caption: As F♯ the top note rises. As G♭ it falls.
    audio:
      - { label: The other way out, alt: The same tense chord melts into a distant major key., tempo: 84, notes: C4+G4+C5+Eb5 Ab3+Eb4+C5+F#5:1.5 Db3+Db4+Db5+F5:2 }
  escape:
    gap: In C major, you play G7, which is G, B, D, F. Respell F as E♯, and treat the chord as a German sixth. You are now heading for the key of ___.
    answer: B minor
    wrong: [F♯ minor, C minor, D minor]
    hint: The bass falls a semitone to the new dominant. Whose dominant is that?
    why: G and E♯ open out to F♯, which is the dominant of B. The pun takes you to a key one semitone lower.
