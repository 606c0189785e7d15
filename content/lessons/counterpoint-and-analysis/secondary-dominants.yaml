takeaway: Any major or minor chord in a key can be preceded by its own dominant, whose chromatic note points to it without changing the key.
keywords: [secondary dominant, applied dominant, V of V, tonicisation, chromatic harmony, leading note, chord progression]
steps:
  wrong-note:
    title: A foreign note that helps
    text: Both phrases are firmly in C major. The second changes D minor to D7, bringing in an F♯ from outside the key. Why does it sound more purposeful, rather than wrong?
    audio:
      - { label: "C, Dm, G, C", alt: A mild progression., tempo: 84, notes: C3+E4+G4+C5 D3+F4+A4+D5 G3+G4+B4+D5 C3+E4+G4+C5:2 }
      - { label: "C, D7, G, C", alt: The second chord brightens and pushes into the third., tempo: 84, notes: C3+E4+G4+C5 D3+F#4+A4+C5 G3+D4+G4+B4 C3+E4+G4+C5:2 }
    reveal: D7 is the dominant **of G**. For a moment, G is treated as a tonic, with F♯ as its leading note.
  recipe:
    text: This is a **secondary dominant**, written V7/V and read "five-seven of five". Any major or minor chord can be the target. Go a perfect fifth above its root, and build a dominant seventh there, whatever accidentals that takes. Its third rises to the target's root, and its seventh falls.
    figure:
      alt: A dominant seventh beside its target in C major. A7 leads to D minor, B7 to E minor, C7 to F, D7 to G and E7 to A minor.
      caption: Orange notes are foreign to C major.
      drawing:
        height: 188
        sliders:
          target: { label: Target in C major, stages: [ii, iii, IV, V, vi], value: 3 }
        let:
          sevenths: [A, C♯, E, G, B, D♯, F♯, A, C, E, G, B♭, D, F♯, A, C, E, G♯, B, D]
          foreign: [0, 1, 0, 0, 0, 1, 1, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 1, 0, 0]
          letters: [D, E, F, G, A, B, C]
          names: [Dm, Em, F, G, Am]
        svg: |
          <arrow from=112,102 to=206,88 color=blue/><arrow from=112,26 to=206,48 color=blue/>
          <g anchor=end color=muted><text x=66 y=24>seventh</text><text x=66 y=102>third</text><text x=66 y=141>root</text></g>
          <g anchor=start color=muted><text x=254 y=88>root</text><text x=254 y=52>third</text></g>
          <repeat n=4><circle cx=90 cy={141-i*39} r=17 fill="{foreign[target*4+i] == 1 ? 'orange-mid' : 'blue-mid'}"/><text x=90 y={141-i*39} bold color=black>{sevenths[target*4+i]}</text></repeat>
          <repeat n=3><circle cx=230 cy={88-i*35} r=16 fill=blue-mid/><text x=230 y={88-i*35} bold color=black>{letters[(target+2*i)%7]}</text></repeat>
          <text x=90 y=175 bold size=16>{sevenths[target*4]}7</text><text x=230 y=175 bold size=16>{names[target]}</text>
  needs-seventh:
    tap: Most secondary dominants are recognisable even as plain triads. In a major key, which one needs its seventh before it has any foreign note?
    figure: recipe
    answer: V7/IV
    wrong:
      V7/ii: Its third is already chromatic, C♯ in C major.
      V7/V: Its third is the raised fourth degree of the scale.
      V7/vi: Its third is chromatic, and its seventh is in the key.
    hint: Look for a chord whose lower three notes are all in the key.
    why: The dominant of IV is the tonic triad itself. Only the added flat seventh tells the ear that it has taken on a new job.
  in-f:
    match: A piece is in F major (F, G, A, B♭, C, D, E). Match each chord to its function.
    answer: { G7: V7/V, D7: V7/ii, A7: V7/vi, F7: V7/IV }
    hint: Go down a fifth from each root, and number that note in the scale.
    why: They point to C, G minor, D minor and B♭, which are chords V, ii, vi and IV of F major.
  clues:
    title: Follow the accidental
    text: In a score, a raised note is usually a temporary leading note, so look a semitone above it for the target. Put those notes in the bass, and a plain rising scale becomes a chromatic ramp, with each new chord announced by its own dominant.
    figure:
      alt: A bass line rises C, C sharp, D, D sharp, E under the chords C, A7, D minor, B7 and E minor.
      staff:
        clef: bass
        unit: 1/2
        notes: '"C"C, "A7"^C, | "Dm"D, "B7"^D, | "Em"E,2 |]'
        labels: I V7/ii @orange ii V7/iii @orange iii
      caption: The inversions are left out of the labels.
    audio:
      - { label: The ramp, alt: The bass creeps upwards as tension and release alternate., tempo: 76, notes: [E4+G4+C5 E4+G4+A4 D4+F4+A4 F#4+A4+B4 E4+G4+B4:2, f C3 C#3 D3 D#3 E3:2] }
  read-accidental:
    gap: In a piece in G major, you meet a secondary dominant containing D♯ as its third. You expect the next chord to be ___.
    answer: E minor
    wrong: [D major, B minor, A minor]
    hint: Where does a leading note go?
    why: D♯ rises to E. The chord is B7, or V7/vi.
  no-target:
    tap: Textbooks list no secondary dominant for chord vii°. Why not?
    answer: A diminished triad cannot be the tonic of any key
    wrong:
      No note lies a perfect fifth above its root: In C major that note is F♯, and chromatic notes are allowed.
      Only major chords can be targets: The minor chords ii, iii and vi are all common targets.
      Its dominant would be the same as the ordinary V7: It would be F♯7 in C major, which is a different chord from G7.
    hint: What is the target pretending to be?
    why: The target has to pass, briefly, as a home chord. That takes a stable perfect fifth.
  chains:
    text: The effect is called **tonicisation**, and it is over too quickly to change the key. It can also be chained. Turn each target into a dominant seventh as it arrives, and it points on to the next, as in many ragtime and barbershop tunes.
    audio:
      - { label: "E7, A7, D7, G7, C", alt: Four tense chords topple into each other and land at home., tempo: 80, notes: E3+D4+G#4+B4 A3+C#4+G4+A4 D3+C4+F#4+A4 G3+B3+F4+G4 C3+C4+E4+G4:2 }
  chain-to-b-flat:
    sort: Arrange these chords so that each is the dominant of the next.
    answer: [D7, G7, C7, F7, B♭]
    ends: [First, Last]
    hint: The only chord without a seventh must be the goal. Work back from it.
    why: In B♭ major, these are V7/vi, V7/ii, V7/V, V7 and I. Each root falls by a fifth.
