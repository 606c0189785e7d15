takeaway: A sharp raises a note by one semitone, a flat lowers it by one, and either sign lasts until the bar ends or a natural cancels it.
keywords: [sharp, flat, natural, accidental, black keys, semitone, half step, enharmonic]
steps:
  no-room:
    title: Twelve keys, seven letters
    text: The lines and spaces name only the white keys. Yet Beethoven's "Für Elise" opens by rocking between E and the black key just below it. Where can that note go on the page?
    audio:
      - { label: Für Elise, alt: "Two very close notes alternate, then the tune tumbles down.", tempo: 240, notes: E5 D#5 E5 D#5 E5 B4 D5 C5 A4:3 }
    reveal: It borrows the line of its neighbour D, with a sign meaning "one key higher". It is **D♯**, or D sharp.
  two-names:
    text: A **sharp**, ♯, moves a note up to the very next key, a distance of one **semitone**. A **flat**, ♭, moves it down one. A **natural**, ♮, is the plain white key. Try D♯ and then E♭. Two spellings can land on one key.
    figure:
      alt: A keyboard on which a letter and a sign choose a key. A sharp moves one key to the right and a flat one key to the left. No black key lies between B and C or between E and F.
      drawing:
        height: 156
        sliders:
          letter: { label: Letter, stages: [C, D, E, F, G, A, B], value: 1 }
          shift: { label: Sign, stages: [Flat, Natural, Sharp], value: 2 }
        let:
          names: [B, C, D, E, F, G, A, B, C]
          signs: [♭, ♮, ♯]
          semitones: [1, 3, 5, 6, 8, 10, 12]
          slots: [0, 1, 1.5, 2, 2.5, 3, 4, 4.5, 5, 5.5, 6, 6.5, 7, 8]
          slot: slots[semitones[letter]+shift-1]
        svg: |
          <repeat n=9><rect x={7+i*34} y=36 w=34 h=114 rx=3 fill=white stroke=black sw=1/><text x={24+i*34} y=138 color=black>{names[i]}</text></repeat>
          <repeat n=7><rect if="i != 0 and i != 3" x={30+i*34} y=36 w=22 h=64 rx=2 fill=black/></repeat>
          <circle cx={24+slot*34} cy="{slot % 1 == 0 ? 115 : 85}" r=9 fill=orange-mid/>
          <text x={24+slot*34} y=18 size=18 bold color=orange>{names[letter+1]}{signs[shift]}</text>
  same-key:
    match: Match each note to another name for the same piano key.
    figure: two-names
    answer: { F♯: G♭, A♯: B♭, E♯: F, C♭: B }
    hint: Move to the very next key, whatever its colour.
    why: A black key can be named from either side. Where two white keys touch, at E–F and B–C, a sharp or flat lands on a white key.
  lasts-a-bar:
    title: Good until the bar line
    text: Written into a tune, these signs are called **accidentals**. You say "F sharp", but the sign comes **before** the note, to warn you in time. It then applies to every later note on that line or space, until the bar ends or a natural cancels it.
    figure:
      alt: In the first bar a sharp stands before an F, and a later F without a sign is also sharp. In the second bar an unmarked F is plain F again.
      staff:
        time: 4/4
        notes: ^F G A F | G F E2 |]
        labels: F♯ @orange G A F♯ @orange G F @blue E
  count-sharps:
    gap: In these two bars, you play C♯ ___ times.
    figure:
      alt: Bar 1 has C, C with a sharp sign, D and C. Bar 2 has D, C and A. Every C is in the same space, and there are no other signs.
      staff: { time: 4/4, notes: "c ^c d c | d c A2 |]" }
    answer: 2
    accept: [two]
    hint: A sign works forwards only, and something switches it off.
    why: The first C comes before the sign. The second and third are sharp. The bar line then cancels the sharp, so the last C is natural.
  elise-on-paper:
    text: Two semitones make a **tone**. The staff hides the difference, since C to D and E to F both look like one step. On the keyboard, C to D has a black key in between and is a tone. E to F has none, and is only a semitone.
    audio:
      - { label: "A tone: C and D", alt: Two neighbouring notes rock gently., tempo: 160, notes: C4 D4 C4 D4:2 }
      - { label: "A semitone: E and F", alt: Two much closer notes creep back and forth., tempo: 160, notes: E4 F4 E4 F4:2 }
  why-natural:
    tap: Here is the start of "Für Elise". If the natural sign on the orange note were rubbed out, what would a pianist play there?
    figure:
      alt: After two opening notes, one bar holds E, D with a sharp, E, B, an orange D with a natural sign, and C.
      staff:
        time: 3/8
        unit: 1/16
        notes: e^d | e^deB=dc | A2 z4 |
        labels: _ _ _ _ _ _ ? @orange _ _ _
    answer: D♯
    wrong:
      D: An earlier sign on that line is still in force, because the bar has not ended.
      D♭: Nothing in the bar lowers that line.
      E: The note is on the D line, and one sharp raises it by only a semitone.
    hint: Look back along the same line, as far as the start of the bar.
    why: The sharp earlier in the bar would still apply. Beethoven needs the natural to get the white key back.
  rising:
    sort: These notes lie within one octave, starting from C. Put them in order of pitch.
    answer: [D♭, D, D♯, F♭, E♯]
    ends: [Lowest, Highest]
    hint: Find each on a keyboard. Remember that E and F have no black key between them.
    why: F♭ is the white key E, and E♯ is the white key F. So E♯ is higher than F♭, and these five notes rise by semitones.
