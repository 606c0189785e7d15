takeaway: Putting a chord's third or fifth in the bass inverts it without changing its root, and lets the bass line move by step.
keywords: [inversion, slash chord, bass line, root position, first inversion, voicing, piano chords, C/E]
steps:
  two-basses:
    title: Same chords, smoother ride
    text: Both clips play the chords C, G, Am, C, F. In one the lowest line jumps about, and in the other it walks down a scale. How can that be, if the chords are the same?
    audio:
      - { label: Jumping bass, alt: "The bass goes C, G, A, C, F.", tempo: 76, notes: [{ notes: E4+G4+C5 D4+G4+D5 E4+A4+C5 E4+G4+C5 F4+A4+C5, volume: 0.6 }, f C4 G3 A3 C4 F3] }
      - { label: Walking bass, alt: "The bass goes C, B, A, G, F.", tempo: 76, notes: [{ notes: E4+G4+C5 D4+G4+D5 E4+A4+C5 E4+G4+C5 F4+A4+C5, volume: 0.6 }, f C4 B3 A3 G3 F3] }
    reveal: The lowest note, the **bass**, need not be the root. Any note of the chord can go there.
  flip:
    text: Take C, E, G in **root position**, and move the bottom note up an octave. With the third in the bass, the chord is in **first inversion**. Do it again, leaving the fifth in the bass, for **second inversion**. It is C major throughout. Watch where the root goes.
    figure:
      alt: A keyboard shows C, E, G, then E, G, C, then G, C, E. The root C is marked at the bottom, then the top, then the middle.
      drawing:
        height: 156
        sliders:
          inversion: { label: Position, stages: [Root position, First inversion, Second inversion], value: 1 }
        let:
          keys: [0, 2, 4, 7, 9]
          names: [C, E, G, C, E]
        svg: |
          <repeat n=10><rect x={10+i*30} y=26 w=30 h=104 rx=3 fill=white stroke=black sw=1/></repeat>
          <repeat n=9><rect if="i != 2 and i != 6" x={31+i*30} y=26 w=18 h=60 fill=black/></repeat>
          <repeat n=3><circle cx={25+30*keys[i+inversion]} cy=110 r=12 fill="{(i+inversion)%3 == 0 ? 'orange-mid' : 'blue-mid'}"/><text x={25+30*keys[i+inversion]} y=110 color=black bold>{names[i+inversion]}</text></repeat>
          <text x={25+30*keys[inversion]} y=144 bold>bass</text><text x="{inversion == 0 ? 25 : 235}" y=13 bold color=orange>root</text>
  wide-gap:
    tap: With its notes packed close, an inverted triad has one gap that is wider than a third. Where is the root?
    figure: flip
    answer: Just above that gap
    wrong:
      Just below that gap: That note is the fifth of the chord.
      Always at the top: That holds in first inversion only.
      Always in the middle: That holds in second inversion only.
    hint: Try both inversions, and look for a rule that covers the two.
    why: The wide gap is a fourth, from the chord's fifth up to its root. Its upper note names the chord.
  find-root:
    gap: From the bottom up, a pianist plays A, D, F. The root of this triad is ___.
    answer: D
    wrong: [A, F, C]
    hint: Reorder the notes until they are alternate letters.
    why: The notes stack in thirds as D, F, A. It is D minor in second inversion, with its fifth in the bass.
  slash:
    text: Song sheets show an inversion with a slash. **G/B**, said "G over B", is a G chord with B in the bass. Only the lowest note decides the inversion. The others may be spread out or doubled in any order. Here is the walking bass from the start.
    figure:
      alt: A bass line steps down C, B, A, G, F under the chord symbols C, G over B, A minor, C over G and F.
      staff:
        clef: bass
        unit: 1/2
        notes: '"C"C "G/B"B, | "Am"A, "C/G"G, | "F"F,2 |]'
        labels: root third @blue root fifth @purple root
  read-slashes:
    match: Each chord is listed from the bottom up. Match it to its symbol.
    answer:
      A, F, C: F/A
      C, A, F: F/C
      C, A, E: Am/C
      A, E, C: Am
    hint: Name the triad from all three letters, then look at the first one.
    why: F, A and C make F major, while A, C and E make A minor. A slash is needed only when the bass is not the root.
  lazy-hands:
    title: The lazy hand
    text: Rearranging notes also saves travel. To get from C to F, a beginner lifts the whole hand from C–E–G to F–A–C. An experienced player keeps the C where it is and nudges the other two fingers up, to C–F–A. It is easier, and it sounds more like three singers.
    audio:
      - { label: "Leaping, then nudging", alt: "C, F, C in jumping blocks, then the same chords barely moving.", tempo: 100, notes: C4+E4+G4 F4+A4+C5 C4+E4+G4 r C4+E4+G4 C4+F4+A4 C4+E4+G4 }
  total-travel:
    estimate: Jumping from C–E–G up to F–A–C moves three fingers by 15 semitones in total. What is the total from C–E–G to the nearby C–F–A?
    answer: 3
    unit: semitones
    tolerance: 0
    hint: Measure each finger's move separately.
    why: C stays, E to F is one semitone and G to A is two. The same chord change takes a fifth of the movement.
  rising-bass:
    sort: Start on C, and arrange these chords so that the bass climbs the scale one step at a time.
    answer: [C, G/D, C/E, Dm/F, G]
    ends: [First, Last]
    hint: The bass is the letter after the slash, or the root if there is no slash.
    why: The bass runs C, D, E, F, G. Inversions turn the bottom line into a melody of its own.
