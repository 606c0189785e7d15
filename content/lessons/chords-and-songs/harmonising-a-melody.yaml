takeaway: To harmonise a tune, find the notes that carry each bar, list the chords that contain them, and choose a path that ends in a cadence.
keywords: [harmonise, put chords to a melody, accompaniment, songwriting, play by ear, passing note, chord tone, reharmonise]
steps:
  one-note:
    title: One note, three lights
    text: A flute holds the note E while the piano plays three different chords. None of them clashes. What do they have in common?
    audio:
      - { label: E over three chords, alt: "One held note seems bright, then wistful, then plain and dark.", notes: [{ notes: E5:6, instrument: flute }, C4+E4+G4:2 A3+C4+E4:2 E3+G3+B3:2] }
    reveal: They all **contain** E. It is the third of C, the fifth of Am and the root of Em.
  candidates:
    text: Every note of a scale belongs to exactly three of the key's triads, as root, third or fifth. So harmonising is a matter of choosing from a shortlist. Two melody notes in the same bar shorten the list further. Try some pairs.
    figure:
      alt: The seven triads of C major, each a stack of three letters. Those that contain both chosen melody notes light up.
      drawing:
        height: 150
        sliders:
          first: { label: One melody note, stages: [C, D, E, F, G, A, B], value: 2 }
          second: { label: Another, stages: [C, D, E, F, G, A, B], value: 2 }
        let:
          notes: [C, D, E, F, G, A, B]
          chords: [C, Dm, Em, F, G, Am, B°]
          members: [1, 0, 1, 0, 1, 0, 0]
        svg: |
          <repeat n=7 as=root>
            <rect x={7+root*44} y=6 w=41 h=138 rx=10 fill="{members[(first-root+7)%7]*members[(second-root+7)%7] == 1 ? 'green-soft' : 'surface'}"/>
            <text x={27.5+root*44} y=127 bold>{chords[root]}</text>
            <repeat n=3><circle cx={27.5+root*44} cy={94-i*33} r=14 fill="{(root+2*i)%7 == first or (root+2*i)%7 == second ? 'green-mid' : 'grey-mid'}"/><text x={27.5+root*44} y={94-i*33} color=black>{notes[(root+2*i)%7]}</text></repeat>
          </repeat>
  pairs:
    match: Each bar of a tune in C major has two long notes. Match it to the one triad that holds both.
    figure: candidates
    answer: { A and D: D minor, C and F: F major, D and G: G major, E and A: A minor }
    hint: Set the sliders to the two notes and see what is left.
    why: Two notes a fourth or fifth apart can only be the root and fifth of a triad, so they settle the choice.
  passing:
    text: You do not need a chord for every note. One or two a bar is usual. Fit the notes that are **long or on strong beats**. A weak note that steps between two chord notes is a **passing note**, and its brief clash goes by unnoticed.
    figure:
      alt: Three bars. Over a C chord, the tune goes C, D, E, F, G, and D and F are passing notes. Over a G chord it goes B, A, G, and A is a passing note.
      staff:
        time: 4/4
        notes: '"C"C3/2 D/2 E3/2 F/2 | G4 | "G"B3/2 A/2 G2 |]'
        labels: C @green pass E @green pass G @green B @green pass G @green
  choose:
    tap: In one bar, a tune plays a long F, a quick G, and then a long A. Which chord fits best?
    answer: D minor
    wrong:
      G major: It fits only the quick passing note, and clashes with both long ones.
      C major: It contains G, but neither of the notes that matter.
      A minor: It holds the A, but its E rubs against the long F.
    hint: Leave out the note that merely connects the other two.
    why: D, F, A contains both long notes, and G passes between them. F major would work as well, with a brighter colour.
  backwards:
    title: Start from the end
    text: When several chords fit, let the cadence decide. Fix the last two chords first, usually V then I, and start on I to establish the key. Try I, IV and V for the rest, then swap in minor chords to taste. Here is one tune done both ways.
    audio:
      - { label: "C, F, G, C", alt: The tune sounds plain and cheerful., tempo: 120, notes: [{ notes: E5 C5 F5 A5 G5 D5 C5:2, instrument: flute }, C4+E4+G4:2 F3+C4+A4:2 G3+D4+B4:2 C4+E4+G4:2] }
      - { label: "Am, Dm, G, C", alt: The same tune starts in shadow and ends in light., tempo: 120, notes: [{ notes: E5 C5 F5 A5 G5 D5 C5:2, instrument: flute }, A3+C4+E4:2 D3+F4+A4:2 G3+D4+B4:2 C4+E4+G4:2] }
  last-but-one:
    gap: A tune in G major ends with a long A and then a long G. For the firmest ending, the chord under the A should be ___.
    answer: D major
    wrong: [A minor, C major, E minor]
    hint: Which chord comes before the tonic in a perfect cadence?
    why: D, F♯, A is chord V in G, and contains the melody note. A minor contains it too, but would not make a perfect cadence.
  your-turn:
    sort: Put these four chords under the four bars of this tune, using each once.
    figure:
      alt: Four bars in three-four. Bar 1 is E, A, high C. Bar 2 is a long A and then F. Bar 3 is G, A, B. Bar 4 is a long high C.
      staff:
        time: 3/4
        notes: E A c | A2 F | G A B | c3 |]
        labels: E A C A F G A B C
    audio:
      - { label: The tune alone, alt: A short waltz melody., tempo: 144, instrument: flute, notes: E4 A4 C5 A4:2 F4 G4 A4 B4 C5:3 }
    answer: [Am, F, G, C]
    ends: [Bar 1, Bar 4]
    hint: Settle the cadence first. One bar contains a passing note.
    why: Bar 1 spells A minor, and bar 2 has two notes of F. In bar 3, A passes between G and B, and that V chord leads home to C.
  how-many-ways:
    estimate: A phrase has four long notes, and each fits three triads of the key. You fix the last chord as the tonic. How many ways are left to harmonise the phrase?
    answer: 27
    unit: ways
    tolerance: 0
    hint: The remaining choices are independent, so they multiply.
    why: 3 × 3 × 3 = 27, before any inversions or sevenths. The method gives you candidates, and your ear picks among them.
