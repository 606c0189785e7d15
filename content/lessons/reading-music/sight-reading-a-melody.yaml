takeaway: To hear a tune from the page, check the key and time, tap the rhythm alone, and then follow the steps and leaps from the first note.
keywords: [sight-reading, sight-singing, read a tune, melody, sheet music, upbeat, inner hearing, name that tune]
steps:
  mystery:
    title: You know this tune
    text: Its composer was almost completely deaf when it was first performed. He could hear it from the page, and in a few steps so will you. Before you look at a single note, what do the signs on the left tell you?
    figure:
      alt: Four bars with one sharp, in four-four. The notes are B B C D, D C B A, G G A B, all crotchets, then a dotted crotchet B, a quaver A and a minim A.
      staff:
        key: G
        time: 4/4
        notes: B B c d | d c B A | G G A B | B3/2 A/2 A2 |]
    reveal: Treble clef. One sharp, so home is probably **G**. Four crotchet beats in each bar.
  rhythm-first:
    text: Next, ignore the pitches and **tap the rhythm**. Count a slow, steady four. Most of this tune simply walks, one note to each beat, so look ahead for the place where it does something else. That is where readers stumble.
  last-bar:
    tap: Which clip claps the rhythm of this tune's last bar?
    figure: mystery
    audio:
      - { label: Clip 1, alt: "Claps on 1, just before 3, and on 3.", notes: [{ notes: x:1.5 x:0.5 x:2, instrument: clap }, { notes: (G3)*4, instrument: drum, volume: 0.5 }] }
      - { label: Clip 2, alt: "Claps on 1, just after 1, and on 3.", notes: [{ notes: x:0.5 x:1.5 x:2, instrument: clap }, { notes: (G3)*4, instrument: drum, volume: 0.5 }] }
      - { label: Clip 3, alt: "Claps on 1, 2 and 3.", notes: [{ notes: x x x:2, instrument: clap }, { notes: (G3)*4, instrument: drum, volume: 0.5 }] }
    answer: Clip 1
    wrong:
      Clip 2: That puts the short note first. The dot is on the first note.
      Clip 3: That is two plain crotchets and a minim.
    hint: Work out the length of each of the three notes against the drum.
    why: The dotted crotchet holds past beat 2, the quaver slips in late, and the minim lands on beat 3.
  follow-the-shape:
    text: Now add pitch. Call the home note 1 and number the scale upwards. The tune starts on B, which is 3 in G major. Hum "1, 2, 3" to find it, then follow the path. Every move is a step or a repeat. What is it?
    figure:
      alt: The tune as a path on five scale degrees, 3 3 4 5, 5 4 3 2, 1 1 2 3, 3 2 2. A slider moves along it.
      drawing:
        height: 144
        sliders:
          current: { label: Note, min: 1, max: 15, step: 1, value: 1 }
        let:
          degrees: [3, 3, 4, 5, 5, 4, 3, 2, 1, 1, 2, 3, 3, 2, 2]
          starts: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13.5, 14, 16]
          names: [G, A, B, C, D]
          syllables: [do, re, mi, fa, sol]
        readouts: { Sing: '{degrees[current-1]}, or {syllables[degrees[current-1]-1]}' }
        svg: |
          <repeat n=5><rect x=40 y={112-i*26} w=272 h=24 fill=surface/><text x=20 y={124-i*26} bold>{i+1} {names[i]}</text></repeat>
          <repeat n=3><path d="M{108+i*68} 8V136" color=muted sw=1/></repeat>
          <repeat n=15><rect x={41+starts[i]*17} y={141-degrees[i]*26} w={(starts[i+1]-starts[i])*17-2} h=18 rx=4 fill="{i == current-1 ? 'orange-mid' : 'blue-mid'}"/></repeat>
    audio:
      - { label: Check your humming, alt: A broad hymn-like tune that moves by step., tempo: 144, notes: B4 B4 C5 D5 D5 C5 B4 A4 G4 G4 A4 B4 B4:1.5 A4:0.5 A4:2 }
    reveal: Beethoven's **"Ode to Joy"**.
  transpose:
    gap: This tune is shown in G major, with its scale numbers. To play it in D major (D, E, F♯, G, A…), you would start on ___.
    figure: follow-the-shape
    answer: F♯
    wrong: [D, B, A]
    hint: Keep the numbers, and give number 1 to the new home note.
    why: The tune starts on note 3 in any key, and the third note of D major is F♯. Reading by number lets you sing at whatever pitch suits you.
  upbeat:
    text: One last thing can trip you up. Many tunes begin just **before** a strong beat, as the word "a-MA-zing" does. Those lead-in notes are an **upbeat**, and they sit in a short bar of their own. The first stress comes after the first bar line.
  name-that-tune:
    tap: Tap the rhythm, then follow the shape. Which tune is this?
    figure:
      alt: In three-four, an upbeat of two quick Gs leads to crotchets A, G and high C, then a minim B. Two quick Gs lead to A, G and high D, then a minim C.
      staff: { time: 3/4, unit: 1/8, notes: "G3/2G/2 | A2 G2 c2 | B4 G3/2G/2 | A2 G2 d2 | c4 |]" }
    answer: Happy Birthday
    wrong:
      Twinkle, Twinkle: That leaps a 5th after its first two notes, and moves in even pairs.
      Frère Jacques: That starts on a strong beat and climbs by two steps.
      Jingle Bells: Its chorus begins with seven notes on one pitch.
    hint: Two quick notes, a step up, a step back, then a leap. The second phrase leaps further.
    why: The two quick notes are "Hap-py", an upbeat. The stress falls on "birth", and the leap comes on "to".
  spot-the-slip:
    gap: The player makes one mistake in this tune. The wrong note is in bar ___.
    figure:
      alt: Three bars in three-four. Bar 1 is C, D, E. Bar 2 is G, G, E. Bar 3 is a crotchet D and a minim C.
      staff: { time: 3/4, notes: "C D E | G G E | D C2 |]" }
    audio:
      - { label: The performance, alt: "C, D, E, then G, high C, E, then D and a long C.", tempo: 104, notes: C4! D4 E4 G4! C5 E4 D4! C4:2 }
    answer: 2
    wrong: [1, 3]
    hint: Point at each note as it sounds. Expect a step, a leap or a repeat before you hear it.
    why: The page shows G twice at the start of the middle bar, but the player leaps up instead of repeating it.
  one-breath:
    estimate: You plan to sing four full bars of 4/4 in one breath. The tempo is 96 crotchets a minute. How many seconds must the breath last?
    answer: 10
    unit: s
    tolerance: 0.05
    hint: Count the beats, and find what fraction of a minute they take.
    why: Sixteen beats at 96 a minute take a sixth of a minute, or 10 s. The page tells you that before you sing a note.
