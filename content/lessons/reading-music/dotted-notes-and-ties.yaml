takeaway: A tie joins two notes into one longer sound, and a dot adds half of a note's own length.
keywords: [dotted note, tie, slur, dotted crotchet, rhythm, note length, bar line, hold]
steps:
  three-beats:
    title: The missing note
    text: Halving gives notes of four beats, two beats, one beat and half a beat. But this waltz phrase ends on a note that lasts **three**. How could you write it with the shapes that you have?
    audio:
      - { label: A waltz phrase, alt: "Three one-beat notes, then one held for three clicks.", tempo: 120, notes: [{ notes: E5 D5 B4 C5:3, instrument: flute }, { notes: (x)*6, instrument: click, volume: 0.4 }] }
    reveal: Glue a two-beat note to a one-beat note. The glue is a curved line called a **tie**.
  ties:
    text: A tie joins two notes **of the same pitch**. Play the first, and hold it through the second. It can even carry a sound across a bar line. A similar curve between different pitches is a **slur**, which only tells you to play them smoothly.
    figure:
      alt: In three-four, a crotchet C at the end of one bar is tied to a minim C in the next, making three beats. Later a slur joins a minim A to a crotchet F.
      staff:
        time: 3/4
        notes: G2 c- | c2 B | (A2 F) |]
        labels: _ 1 @orange +2 @orange _ slur @blue _ @blue
  count-strikes:
    gap: To play these two bars, a pianist presses a key ___ times.
    figure:
      alt: Seven notes, E, F, G, A, A, G, G. One curve joins E to F, and another joins the two As across the bar line.
      staff: { time: 4/4, notes: "(E F) G A- | A G G2 |]" }
    answer: 6
    accept: [six]
    hint: For each curve, check whether its two ends are at the same pitch.
    why: There are seven note heads, but the tied As are one sound. The slurred E and F are both played, and so are the last two Gs, which have no tie.
  dot:
    title: Half as long again
    text: One tie is so common that it has a shorthand. A **dot** just after a note ties on an extra **half of that note's length**. So a dot has no fixed size. Change the note and watch what its dot is worth.
    figure:
      alt: A dotted note above a ruler of beats. The dot adds half a beat to a crotchet, one beat to a minim and two beats to a semibreve.
      drawing:
        height: 152
        sliders:
          kind: { label: Note, stages: [Crotchet, Minim, Semibreve], value: 1 }
        let: { beats: 2^kind }
        readouts: { Beats: '{beats} + {beats/2} = {beats*1.5}' }
        svg: |
          <path d="M16 118H304" color=muted sw=1.2/>
          <repeat n=7><path d="M{16+i*48} 72V124" color=line sw=1.2/><text x={16+i*48} y=137 color=muted>{i}</text></repeat>
          <rect x=16 y=78 w={beats*48-1} h=30 rx=5 fill=blue-mid/>
          <rect x={17+beats*48} y=78 w={beats*24-1} h=30 rx=5 fill=orange-mid/>
          <ellipse cx=36 cy=54 rx=10 ry=7 fill="{kind == 0 ? 'blue' : 'none'}" stroke=blue sw=3/>
          <path if="kind < 2" d="M46 53V10" color=blue sw=2.4/>
          <circle cx=60 cy=54 r=4 fill=orange/>
          <text x={16+beats*24} y=93 color=black bold>note</text>
          <text x={16.5+beats*60} y=93 color=black size=12>dot</text>
  dotted-quaver:
    estimate: A quaver lasts half a beat. How many beats does a dotted quaver last? Give a decimal.
    figure: dot
    answer: 0.75
    unit: beats
    tolerance: 0.02
    hint: The dot is worth half of the note in front of it.
    why: Half of 0.5 is 0.25, so the total is 0.75. One semiquaver will complete the beat.
  long-short:
    text: A dotted crotchet lasts a beat and a half, so it spills into the next beat. A quaver usually fills what is left. The result is a proud long–short stride. "Auld Lang Syne" would plod without it.
    audio:
      - { label: Without dots, alt: Every note of the tune is equally long., tempo: 120, notes: C4 | F4 F4 F4 A4 | G4 F4 G4 }
      - { label: With dots, alt: "The first note of each bar is stretched, and the second is clipped.", tempo: 120, notes: C4 | F4:1.5 F4:0.5 F4 A4 | G4:1.5 F4:0.5 G4 }
  when-quaver:
    tap: A bar of 4/4 starts with a dotted crotchet and then a quaver. You count "1, 2, 3, 4". When does the quaver begin?
    answer: Halfway between 2 and 3
    wrong:
      Halfway between 1 and 2: The count of 1 is the very start. A beat and a half must pass after it.
      Exactly on the count of 2: That is where an undotted crotchet would end.
      Exactly on the count of 3: That treats the dot as a whole beat. Here it is worth half of one.
    hint: The first note starts as you say "one". Follow it for its full length.
    why: The crotchet takes you to the count of 2, and the dot for another half beat. The quaver slips in just before 3.
  order-lengths:
    sort: Order these sounds by length.
    answer: [Two tied quavers, A dotted crotchet, A minim, A minim tied to a quaver, A dotted minim]
    ends: [Shortest, Longest]
    hint: Call a crotchet one beat. Add for a tie, and add half again for a dot.
    why: They last 1, 1½, 2, 2½ and 3 beats. No single dotted note lasts 2½ beats, so that length needs a tie.
