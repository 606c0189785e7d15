takeaway: An interval is counted in letters, including both ends, so odd intervals join line to line or space to space and even ones join one of each.
keywords: [interval, third, fifth, octave, distance between notes, step, leap, major third, minor third]
steps:
  shapes:
    title: Good readers skip the spelling
    text: A fluent reader seldom names every note. She sees how far each lies from the last, a distance called an **interval**. "Twinkle, Twinkle" opens by leaping from C to G, four steps up. What do you suppose that interval is called?
    audio:
      - { label: C up to G, alt: The opening leap of Twinkle Twinkle., tempo: 120, notes: C4 C4 G4 G4 }
    reveal: A **fifth**. Musicians count the letters, including both ends, so C, D, E, F, G makes five.
  stretch:
    text: Stretch this interval and watch the upper note. For a 3rd, 5th or 7th, the two notes **match**, both on lines or both in spaces. For a 2nd, 4th, 6th or octave, one is on a line and the other is in a space.
    figure:
      alt: A note on the bottom line and a second note that can be raised. Dots count every line and space from one to the other.
      drawing:
        height: 128
        sliders:
          span: { label: Interval number, min: 2, max: 8, step: 1, value: 5 }
        readouts: { Shape: "{span % 2 == 1 ? 'line to line' : 'line to space'}" }
        svg: |
          <repeat n=5><path d="M14 {16+i*18}H306" color=muted sw=1.2/></repeat>
          <ellipse cx=48 cy=88 rx=12 ry=8.5 fill=blue/>
          <repeat n={span}><circle if="i > 0" cx={48+i*32} cy={88-i*9} r=3.5 fill=muted/><text x={48+i*32} y=113 bold color=muted>{i+1}</text></repeat>
          <ellipse cx={16+span*32} cy={97-span*9} rx=12 ry=8.5 fill="{span % 2 == 1 ? 'blue' : 'orange'}"/>
  at-a-glance:
    tap: One note is on the bottom line of a staff, and the next is on the fourth line up. What is the interval?
    figure: stretch
    answer: A 7th
    wrong:
      A 4th: That counts only the lines. The spaces between them are notes too.
      A 6th: There are six steps, but the count includes the starting note.
      An octave: An octave always joins a line to a space.
    hint: Line to line gives an odd number. Count up in twos, starting from one.
    why: The four lines are numbers 1, 3, 5 and 7. You need neither the clef nor the letters.
  name-four:
    match: Match each bar to the interval between its two notes.
    figure:
      alt: Four pairs of notes. Bar 1 goes from space 1 to space 2. Bar 2 goes from line 1 to space 4. Bar 3 goes from line 2 to space 3. Bar 4 goes from space 4 down to space 2.
      staff: '"1"F A | "2"E e | "3"G c | "4"e A |]'
    answer: { Bar 1: A 3rd, Bar 2: An octave, Bar 3: A 4th, Bar 4: A 5th }
    hint: First ask whether the two notes match, then judge the size.
    why: Bars 1 and 4 join two spaces, so they are odd, a 3rd and a 5th. Bars 2 and 3 join a line to a space, so they are even. Direction makes no difference.
  tunes-as-rulers:
    title: Borrow the sound from a song
    text: To hear an interval in your head, think of a tune that starts with it. "Frère Jacques" opens with a 2nd, "When the Saints" with a 3rd, and "Here Comes the Bride" with a 4th.
    audio:
      - { label: A 2nd, alt: Frère Jacques starts with one step up., tempo: 132, notes: C4 D4 E4 C4 }
      - { label: A 3rd, alt: When the Saints starts with a small skip., tempo: 170, notes: C4 E4 F4 G4:2 }
      - { label: A 4th, alt: Here Comes the Bride starts with a firm leap., tempo: 100, notes: C4 F4:0.75 F4:0.25 F4:1.5 }
  by-ear:
    sort: Each clip moves up from the same note. Order them by how far apart their two notes would be on the page.
    audio:
      - { label: Clip 1, alt: C up to G., tempo: 110, notes: C4 G4:1.5 }
      - { label: Clip 2, alt: C up to D., tempo: 110, notes: C4 D4:1.5 }
      - { label: Clip 3, alt: C up to the next C., tempo: 110, notes: C4 C5:1.5 }
      - { label: Clip 4, alt: C up to E., tempo: 110, notes: C4 E4:1.5 }
    answer: [Clip 2, Clip 4, Clip 1, Clip 3]
    ends: [Closest, Furthest]
    hint: Hum the first note, then climb the scale until you reach the second.
    why: Clip 2 is a 2nd, clip 4 a 3rd, clip 1 a 5th and clip 3 an octave.
  two-thirds:
    text: The number is only a rough size. C to E and D to F are both 3rds, and look alike on the staff. But the first spans four semitones, a **major 3rd**. The second crosses E–F, which has no black key, and spans three, a **minor 3rd**.
    figure:
      alt: On a keyboard, two black keys lie between C and E, but only one between D and F.
      piano:
        range: C4 to B5
        keys: |
          C4 @orange
          E4 @orange
          D5 @blue
          F5 @blue
    audio:
      - { label: "C–E, then D–F", alt: "A bright pair of notes, then a darker pair.", notes: C4+E4:2 D4+F4:2 }
  find-minor:
    tap: Which of these rising 3rds is minor, spanning only three semitones?
    answer: A to C
    wrong:
      F to A: F–G and G–A are both tones, making four semitones.
      G to B: G–A and A–B are both tones, so this one is major.
      D to F♯: The sharp widens D to F from three semitones to four.
    hint: Look for a pair that crosses a place with no black key.
    why: A to B is a tone and B to C a semitone, making three semitones in all.
  odd-sums:
    gap: A tune rises by a 3rd, and then by a 4th. From its first note to its last, the interval number is ___.
    answer: 6
    accept: [six, 6th, sixth]
    hint: Try it from C, and count the letters from start to finish.
    why: C rises to E and then to A, and C to A is a 6th. Adding 3 and 4 would count the middle note twice.
