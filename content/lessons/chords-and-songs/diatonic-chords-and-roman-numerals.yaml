takeaway: Every major key has major chords on notes 1, 4 and 5, minor chords on 2, 3 and 6 and a diminished chord on 7, and Roman numerals name them.
keywords: [chords in a key, Roman numerals, diatonic, tonic, dominant, transpose, chord progression, I IV V]
steps:
  one-shape:
    title: One hand shape
    text: Put three fingers on C, E and G. Lock your hand and slide it up the white keys, one at a time. The shape never changes. Will every chord be major?
    audio:
      - { label: Up the white keys, alt: "Seven chords climb: bright, dark, dark, bright, bright, dark, tense. Then the first returns.", tempo: 84, notes: C4+E4+G4 D4+F4+A4 E4+G4+B4 F4+A4+C5 G4+B4+D5 A4+C5+E5 B4+D5+F5 C5+E5+G5 }
    reveal: Only three are. The white keys are unevenly spaced, so the same shape catches thirds of different sizes.
  slide:
    text: Chords that use only the notes of a key are called **diatonic**. Here the C major scale is drawn to scale. Move the root, and watch where the two narrow steps, E–F and B–C, fall. A third that contains one of them is minor.
    figure:
      alt: The C major scale on a ruler of semitones. E to F and B to C are one semitone wide, and the other steps are two. Three alternate notes are joined by arches that show the size of each third.
      drawing:
        height: 106
        sliders:
          degree: { label: Root on note, min: 1, max: 7, step: 1, value: 1 }
        let:
          levels: [0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17]
          names: [C, D, E, F, G, A, B]
        svg: |
          <path d="M16 66H305" color=muted sw=1.2/><repeat n=18><path d="M{16+i*17} 62v8" color=muted sw=1/></repeat>
          <repeat n=11><circle cx={16+levels[i]*17} cy=66 r=5 fill=muted/><text x={16+levels[i]*17} y=90 bold>{names[i%7]}</text></repeat>
          <repeat n=2><g color="{levels[degree+1+2*i]-levels[degree-1+2*i] == 4 ? 'orange' : 'purple'}">
            <path d="M{16+17*levels[degree-1+2*i]} 58Q{16+8.5*(levels[degree-1+2*i]+levels[degree+1+2*i])} 6 {16+17*levels[degree+1+2*i]} 58" sw=3 fill=none/>
            <text x={16+8.5*(levels[degree-1+2*i]+levels[degree+1+2*i])} y=18 size=16 bold>{levels[degree+1+2*i]-levels[degree-1+2*i]}</text>
          </g></repeat>
          <repeat n=3><circle cx={16+17*levels[degree-1+2*i]} cy=66 r=8 fill=blue/></repeat>
  odd-one:
    gap: In a diminished triad, both thirds span three semitones. In a major scale it is found only on note number ___.
    figure: slide
    answer: 7
    accept: [seven]
    hint: Look for the one chord that spans both of the narrow steps.
    why: B, D, F contains B–C in its lower third and E–F in its upper one. Every other triad catches just one of those semitone steps.
  numerals:
    text: Every major scale has the same steps, so every major key has the same pattern of chords. Musicians number them with **Roman numerals**, in capitals for major and lower case for minor, with ° for diminished. Chord I is the **tonic**, IV the **subdominant** and V the **dominant**.
    figure:
      alt: The seven triads of C major are C, D minor, E minor, F, G, A minor and B diminished, numbered I, ii, iii, IV, V, vi and vii diminished.
      staff:
        unit: 1/1
        notes: '"C"[CEG] "Dm"[DFA] "Em"[EGB] "F"[FAc] "G"[GBd] "Am"[Ace] "B°"[Bdf]'
        labels: I @orange ii @purple iii @purple IV @orange V @orange vi @purple vii°
  in-g:
    match: The G major scale is G, A, B, C, D, E, F♯. Match each numeral to its chord.
    answer: { ii: Am, iii: Bm, IV: C, V: D, vi: Em }
    hint: The numeral counts up the scale to the root.
    why: Notes 2, 3 and 6 carry minor chords, and notes 4 and 5 major ones, exactly as they do in C.
  transposing:
    title: Too high for the singer?
    text: Numerals let you move a song to another key, or **transpose** it. Translate the chords into numbers, then read the numbers in the new scale. C, Am, Dm, G is I, vi, ii, V. In G major, that becomes G, Em, Am, D.
    audio:
      - { label: In C, alt: Four chords., tempo: 76, notes: C4+E4+G4+C5 A3+E4+A4+C5 D4+F4+A4+D5 G3+D4+G4+B4 }
      - { label: In G, alt: "The same journey, lower.", tempo: 76, notes: G3+B3+D4+G4 E3+B3+E4+G4 A3+C4+E4+A4 D3+A3+D4+F#4 }
  move-to-d:
    tap: A song in C major goes C, Em, F, G. What are its chords in D major?
    text: The D major scale is D, E, F♯, G, A, B, C♯.
    answer: D, F♯m, G, A
    wrong:
      D, Fm, G, A: The root of each chord must come from the new scale, which has no plain F.
      D, F♯, G, A: The roots are right, but chord iii is minor in every major key.
      D, Em, F♯m, G: That is I, ii, iii, IV. The original skips chord ii.
    hint: Number the original chords first.
    why: The song is I, iii, IV, V. Those numerals pick out notes 1, 3, 4 and 5 of the new scale, with the second chord minor.
  clue:
    text: The pattern also works backwards, for finding the key of a song. In the whole set, only one pair of major chords have roots that are next-door notes. They are **IV and V**.
  find-the-key:
    gap: A song stays in one major key and uses the chords E, F♯m, D and Bm. Its key is ___ major.
    answer: A
    wrong: [D, E, B]
    hint: Find two neighbouring major chords, and count down from them to note 1.
    why: D and E must be IV and V, so the tonic is A. Then Bm is ii and F♯m is vi. The tonic chord need not even appear.
