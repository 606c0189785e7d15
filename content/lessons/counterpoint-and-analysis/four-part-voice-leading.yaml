takeaway: To connect chords in four voices, keep common notes, move the rest as little as possible, and go against the bass when it moves by step.
keywords: [voice leading, four-part harmony, SATB, chorale, choir, doubling, parallel octaves, leading note, Bach]
steps:
  four-people:
    title: A chord is four people
    text: To a guitarist, F to G is one shape moved up two frets. To a choir, it is four singers who each need a note to go to. Which of these sounds like a hymn?
    audio:
      - { label: Version 1, alt: Four chords move as solid blocks., tempo: 76, instrument: organ, notes: C3+C4+E4+G4 F3+F4+A4+C5 G3+G4+B4+D5 C3+C4+E4+G4:2 }
      - { label: Version 2, alt: "The same chords, with the upper voices barely moving.", tempo: 76, instrument: organ, notes: C3+E4+G4+C5 F3+F4+A4+C5 G3+D4+G4+B4 C3+E4+G4+C5:2 }
    reveal: The second. The chords are identical, and only the **voice leading** differs.
  strands:
    text: Soprano, alto, tenor and bass share three notes, so one is **doubled**, usually the root. The bass leaps from root to root. Above it, keep any note that two chords share in the same voice, and move the other voices to the nearest available notes.
    figure:
      alt: Four voices over I, IV, V, I. The soprano sings C C B C, the alto G A G G, the tenor E F D E and the bass C F G C.
      drawing:
        height: 232
        let:
          pitches: [14, 14, 13, 14, 11, 12, 11, 11, 9, 10, 8, 9, 0, 3, 4, 0]
          letters: [C, D, E, F, G, A, B]
          voices: [Soprano, Alto, Tenor, Bass]
          hues: [pink, purple, blue, teal]
          chords: [I, IV, V, I]
        svg: |
          <repeat n=4 as=v>
            <text x=4 y={190-12.5*pitches[v*4]} anchor=start bold color={hues[v]}>{voices[v]}</text><text x={84+v*70} y=220 bold size=15>{chords[v]}</text>
            <path d="M84 {190-12.5*pitches[v*4]}L154 {190-12.5*pitches[v*4+1]}L224 {190-12.5*pitches[v*4+2]}L294 {190-12.5*pitches[v*4+3]}" color={hues[v]}-mid sw=3/>
            <repeat n=4><circle cx={84+i*70} cy={190-12.5*pitches[v*4+i]} r=11 fill={hues[v]}-mid/><text x={84+i*70} y={190-12.5*pitches[v*4+i]} color=black bold>{letters[pitches[v*4+i]%7]}</text></repeat>
          </repeat>
  to-a-minor:
    match: A choir holds C major, with bass C, tenor G, alto E and soprano C. Match each voice to its smoothest move into a root-position A minor chord.
    answer:
      Bass: Falls a third to A
      Tenor: Rises a step to A
      Alto: Stays on E
      Soprano: Stays on C
    hint: Give the bass the root, then see which notes the two chords share.
    why: C and E belong to both chords, so they stay. Only one upper voice moves, and the new root ends up doubled.
  pairs:
    estimate: Parallel fifths and octaves are forbidden between any two voices. With four voices there are 6 pairs to check. How many pairs are there in a five-voice motet?
    answer: 10
    unit: pairs
    tolerance: 0
    hint: The new voice pairs up with each of the old ones.
    why: The fifth voice pairs with each of the other four, making 6 + 4 = 10, or 5 × 4 ÷ 2. The checking grows much faster than the choir.
  danger:
    title: The dangerous step
    text: IV and V share no notes, so everyone must move. If all four step up, the fifth and octave inside the first chord reappear between the same singers in the second. The cure is to send the upper voices **against** the bass.
    figure:
      alt: From F, F, A, C, the bass rises to G. If all rise, the others reach G, B and D. If they go against the bass, they fall to D, G and B.
      drawing:
        height: 210
        sliders:
          contrary: { label: Upper voices, stages: [Rise with the bass, Fall against it], value: 0 }
        let:
          starts: [11, 9, 7, 0]
          ends: [12, 10, 8, 1, 10, 8, 5, 1]
          letters: [F, G, A, B, C, D, E]
          hues: [pink, purple, blue, teal]
          before: [5th, 3rd, octave, bass]
          after: [5th, 3rd, octave, bass, 3rd, octave, 5th, bass]
        svg: |
          <repeat n=4>
            <path d="M90 {190-14*starts[i]}L230 {190-14*ends[contrary*4+i]}" color="{contrary == 0 and i != 1 ? 'red' : 'muted'}" sw=3/>
            <circle cx=90 cy={190-14*starts[i]} r=12 fill={hues[i]}-mid/><text x=90 y={190-14*starts[i]} color=black bold>{letters[starts[i]%7]}</text><text x=70 y={190-14*starts[i]} anchor=end>{before[i]}</text>
            <circle cx=230 cy={190-14*ends[contrary*4+i]} r=12 fill={hues[i]}-mid/><text x=230 y={190-14*ends[contrary*4+i]} color=black bold>{letters[ends[contrary*4+i]%7]}</text><text x=250 y={190-14*ends[contrary*4+i]} anchor=start>{after[contrary*4+i]}</text>
          </repeat>
      caption: Intervals are counted from the bass, ignoring extra octaves.
  biggest-move:
    gap: When the upper voices fall against the bass from IV to V, the only one that moves by more than a step is the one that began on the chord's ___.
    figure: danger
    answer: root
    wrong: [third, fifth]
    hint: Find the steepest line, and see which note of F, A, C it starts from.
    why: The voice that doubled the bass F falls a third to D. Its nearest note, G, would have made parallel octaves.
  spot-parallels:
    tap: From bass to soprano, one chord is G, D, G, B and the next is A, E, E, C. The bass and tenor each rise a step. What is the fault?
    answer: Parallel fifths in the bass and tenor
    wrong:
      Parallel octaves in the bass and alto: They start an octave apart, but G–G becomes A–E.
      Parallel thirds in the bass and soprano: Those occur, but they are perfectly acceptable.
      A leading note that fails to rise: The soprano's B does go up to C.
    hint: Find each perfect interval in the first chord, and follow the same two voices.
    why: G–D moves to A–E. The tenor should fall to C, which is why V to vi normally ends with a doubled third.
  tendency:
    text: Some notes come with obligations. The **leading note** rises to the tonic, above all in an outer voice. A chord's **seventh** falls by step. Never double such a note, since two singers who obeyed it together would be moving in parallel octaves.
  no-doubling:
    gap: In A major, you are voicing chord V, which is E, G♯, B. The note that you must not double is ___.
    answer: G♯
    wrong: [E, B]
    hint: Which one has only one place to go?
    why: G♯ is the leading note of A. Two voices on it would both rise to A, making parallel octaves.
