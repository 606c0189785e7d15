takeaway: A twelve-tone row orders all twelve pitch classes, and transposing, inverting and reversing it gives up to 48 forms with related interval patterns.
keywords: [twelve-tone, serialism, Schoenberg, tone row, atonal, inversion, retrograde, pitch class, modular arithmetic]
steps:
  no-home:
    title: A tune with no favourite note
    text: A key makes some notes matter more than others. In the early 1920s, Arnold Schoenberg worked out a way to organise music without one. Listen to this line, made up by his method. Which note comes most often?
    audio:
      - { label: A row, alt: Twelve different notes in an angular line., tempo: 170, notes: C4 Eb4 D4 G4 Ab4 E4 B4 C#4 Bb4 F#4 F4 A4:2 }
    reveal: None. All twelve appear exactly once. Such an ordering is a **row**, and a whole piece can be drawn from one.
  numbers:
    text: Ignore octave and spelling, and twelve **pitch classes** remain. Number them from C = 0 to B = 11. They wrap round like the hours on a clock, so arithmetic is modulo 12. To **transpose** a row, add a constant. To **invert** it, subtract each number from a constant.
    formula:
      - T_n(x) &= x + n \pmod{12}
      - I_n(x) &= n - x \pmod{12}
    symbols: { x: a pitch class, n: a constant from 0 to 11 }
    spoken: T n of x is x plus n, and I n of x is n minus x, both modulo twelve
  transpose:
    gap: A row begins 0, 3, 2, 7, 8. Transposed up 7 semitones, modulo 12, it begins 7, 10, 9, 2, ___.
    answer: 3
    accept: [three]
    hint: Add, and take away twelve if you pass eleven.
    why: 8 + 7 = 15, which is 3 modulo 12. In letters, A♭ goes up a fifth to E♭.
  mirrors:
    text: The original is the **prime**. Its **inversion** turns each rise into an equal fall. The **retrograde** runs backwards, and the **retrograde inversion** is the inversion run backwards. They are one shape, seen in two mirrors.
    figure:
      alt: The row 0, 3, 2, 7, 8, 4, 11, 1, 10, 6, 5, 9 as a zigzag. A slider flips it upside down, left to right, or both.
      drawing:
        height: 232
        sliders:
          form: { label: Form, stages: [Prime, Inversion, Retrograde, Retrograde inversion], value: 1 }
        let:
          row: [0, 3, 2, 7, 8, 4, 11, 1, 10, 6, 5, 9]
          up: 1-2*(form%2)
          across: 1-2*floor(form/2)
        svg: |
          <path d="M6 116H314" color=muted dashed sw=1/>
          <repeat n=11><path d="M{17+i*26} {116-9*row[i]}L{43+i*26} {116-9*row[i+1]}" color=grey-mid sw=1.5/></repeat>
          <repeat n=11><path d="M{160+across*(i*26-143)} {116-9*up*row[i]}L{160+across*(i*26-117)} {116-9*up*row[i+1]}" color=purple sw=2.5/></repeat>
          <repeat n=12><circle cx={160+across*(i*26-143)} cy={116-9*up*row[i]} r=11 fill=purple-mid/><text x={160+across*(i*26-143)} y={116-9*up*row[i]} size=12 bold color=black>{(12+up*row[i])%12}</text></repeat>
    audio:
      - { label: Inversion, alt: The line with every leap turned upside down., tempo: 170, notes: C5 A4 Bb4 F4 E4 Ab4 C#4 B4 D4 F#4 G4 Eb4:2 }
      - { label: Retrograde, alt: The line played backwards., tempo: 170, notes: A4 F4 F#4 Bb4 C#4 B4 E4 Ab4 G4 D4 Eb4 C4:2 }
  identify:
    match: A short series runs 0, 1, 4, 6. Match each version to the operation that made it, modulo 12.
    answer:
      5, 6, 9, 11: Transposition
      0, 11, 8, 6: Inversion
      6, 4, 1, 0: Retrograde
      6, 8, 11, 0: Retrograde inversion
    hint: The original's steps are +1, +3, +2. Work out the steps of each version.
    why: Transposition keeps the original's steps of +1, +3, +2, and inversion makes them −1, −3, −2. The other two are the original and the inversion read from the end.
  last-step:
    tap: This row's prime form begins by rising 3 semitones. What must its retrograde inversion do?
    figure: mirrors
    answer: End by rising 3
    wrong:
      End by falling 3: That is the plain retrograde. Inverting flips the direction again.
      Begin by falling 3: That is the plain inversion.
      Begin by rising 3: Reversal moves the first interval to the far end.
    hint: Each of the two mirrors reverses a step's direction.
    why: Two flips cancel. The retrograde inversion has the prime's own rises and falls, in the opposite order.
  using-it:
    title: A row is not a tune
    text: The row fixes only the order of pitch classes. The composer still chooses the rhythm, octave and instrument, and may stack neighbouring notes into chords. Listeners rarely follow the row itself. What they can hear is its stock of intervals, which gives the piece a consistent flavour.
    figure:
      alt: The same row as four three-note chords, holding notes 1 to 3, 4 to 6, 7 to 9 and 10 to 12.
      staff: { unit: 1/1, notes: "[C_Ed] | [G,_Ae] | [B,^c_b] | [^FA=f] |]", labels: ["0, 3, 2", "7, 8, 4", "11, 1, 10", "6, 5, 9"] }
    audio:
      - { label: The row as chords, alt: "Four spare, glittering chords.", tempo: 80, notes: C4+Eb4+D5:1.5 G3+Ab4+E5:0.5 p B3+C#5+Bb5:1.5 F#4+A4+F5:2 }
  count-forms:
    estimate: A row has four basic forms, and each can start on any pitch class. But suppose one row's retrograde is just a transposition of its prime. How many distinct forms does that row have?
    answer: 24
    unit: forms
    tolerance: 0
    hint: Count the forms of an ordinary row, then allow for the duplicates.
    why: An ordinary row has 4 × 12 = 48. Here every backward form duplicates a forward one, leaving half. Anton Webern used such a row in his Symphony.
  fixed-notes:
    gap: The inversion that turns x into −x, modulo 12, leaves pitch class 0 unchanged. The only other one that it leaves unchanged is ___.
    answer: 6
    accept: [six]
    hint: Which note is equally far from C, going up or going down?
    why: −6 and 6 are the same modulo 12. The mirror's axis passes through C and F♯, on opposite sides of the clock.
