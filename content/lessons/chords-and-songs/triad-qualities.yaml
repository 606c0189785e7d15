takeaway: A triad is two thirds stacked on a root, and the four ways of choosing major or minor thirds give its four qualities.
keywords: [chord, triad, major, minor, diminished, augmented, root, third, fifth]
steps:
  four-colours:
    title: Why exactly four?
    text: A **triad** takes a note, the **root**, and stacks two thirds on it, as in C, E, G. Each third can be major, four semitones, or minor, three. How many kinds of triad does that allow?
    audio:
      - { label: Every kind on C, alt: "A bright chord, a dark one, a pinched one and a floating one.", tempo: 96, notes: C4+E4+G4:2 C4+Eb4+G4:2 C4+Eb4+Gb4:2 C4+E4+G#4:2 }
    reveal: Two choices, made twice, give **four**. You just heard major, minor, diminished and augmented.
  builder:
    text: The three notes are called the root, the **third** and the **fifth**, counting letters up from the root. Build all four triads. Notice that major and minor use the same two pieces in a different order, so their outer notes are the same.
    figure:
      alt: A triad on C, built from two adjustable thirds. Four plus three semitones is major, three plus four minor, three plus three diminished and four plus four augmented.
      drawing:
        height: 150
        sliders:
          lower: { label: Lower third, stages: [Minor, Major], value: 1 }
          upper: { label: Upper third, stages: [Minor, Major], value: 0 }
        let:
          dark: [0, 1, 0, 1, 0, 0, 1, 0, 1, 0]
          names: [C, x, x, E♭, E, x, G♭, G, G♯]
          qualities: [diminished, minor, major, augmented]
          third: 3+lower
          fifth: 6+lower+upper
        readouts: { Triad: 'C {qualities[2*lower+upper]}' }
        svg: |
          <repeat n=10><rect x={10+i*30} y=48 w=30 h=94 rx=2 fill="{dark[i] == 1 ? 'black' : 'white'}" stroke=grey sw=1/></repeat>
          <rect x=25 y=12 w={third*30-1} h=26 rx=6 fill="{lower == 1 ? 'orange-mid' : 'purple-mid'}"/><text x={25+third*15} y=25 bold color=black>{third}</text>
          <rect x={26+third*30} y=12 w={(3+upper)*30-1} h=26 rx=6 fill="{upper == 1 ? 'orange-mid' : 'purple-mid'}"/><text x={25+(third+fifth)*15} y=25 bold color=black>{3+upper}</text>
          <repeat n=9><g if="i == 0 or i == third or i == fifth"><circle cx={25+i*30} cy=112 r=13 fill=blue-mid/><text x={25+i*30} y=112 bold color=black>{names[i]}</text></g></repeat>
  widths:
    sort: Order these triads by the distance from root to fifth.
    figure: { from: builder, alt: "A triad on C, built from two adjustable thirds of three or four semitones. A read-out names its quality." }
    answer: [Diminished, Minor, Augmented]
    ends: [Narrowest, Widest]
    hint: Add the two thirds together for each.
    why: They span 6, 7 and 8 semitones. The names say what has happened to the fifth, which is shrunk in one and stretched in the other.
  stable:
    text: Seven semitones make a **perfect fifth**, a very stable sound. Major and minor triads both have one, so a song can rest on them. The other two usually pass quickly. On a song sheet, the four are written C, Cm, C° and C+.
  on-a:
    match: Match each triad on A to its quality.
    text: A to C is three semitones, and C to E is four.
    answer:
      A, C, E: Minor
      A, C♯, E: Major
      A, C, E♭: Diminished
      A, C♯, E♯: Augmented
    hint: A sharp on the middle note widens the lower third and narrows the upper one.
    why: In semitones the stacks are 3 + 4, 4 + 3, 3 + 3 and 4 + 4.
  snowmen:
    title: Letters first, then signs
    text: To spell any triad, take every second letter from the root. On the staff that makes a snowman, all lines or all spaces. Then count semitones and adjust. D, F, A comes out as 3 + 4, which is minor. For D major, raise the middle note.
    figure:
      alt: Two stacked chords, D, F, A and then D, F sharp, A.
      staff: { notes: '"Dm"[DFA]4 | "D"[D^FA]4', labels: ["D F A @purple", "D F♯ A @orange"] }
  b-major:
    tap: Which is the correct spelling of a B major triad?
    text: B to D is three semitones, and so is D to F.
    answer: B, D♯, F♯
    wrong:
      B, D♯, F: The lower third is right, but the fifth is only six semitones above B.
      B, E♭, F♯: Those are the right keys, but a third above B must be some kind of D.
      B, D, F♯: That is 3 + 4 semitones, which makes B minor.
    hint: Keep alternate letters, and aim for four and seven semitones above the root.
    why: The plain letters B, D, F make a diminished triad. Both upper notes must rise to give 4 + 3.
  even-split:
    gap: Start on C and keep climbing by major thirds of four semitones. You land on a C again after ___ of them.
    answer: 3
    accept: [three]
    hint: An octave has twelve semitones.
    why: C, E and G♯ cut the octave into equal parts. No note of an augmented triad stands out as its root, which helps to explain its floating sound.
  mend-by-ear:
    tap: You hear a major triad, and then the same chord with one note moved by a semitone. What moved?
    audio:
      - { label: Two chords, alt: "G, B, D becomes G, B flat, D.", notes: G4+B4+D5:2 G4+Bb4+D5:2 }
    answer: The third fell
    wrong:
      The fifth rose: That would lift the top note and leave a restless augmented chord.
      The root rose: That would lift the bottom note and leave a pinched diminished chord.
    hint: Does the second chord still sound stable enough to end on?
    why: The outer notes keep their perfect fifth while the colour darkens. Only the middle note separates major from minor.
