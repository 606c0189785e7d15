takeaway: A note's shape gives its length, each shape lasting half as long as the one before, and every note has a rest of the same length.
keywords: [note length, rhythm, semibreve, minim, crotchet, quaver, quarter note, rest, silence]
steps:
  same-line:
    title: Less ink, longer note
    text: Height on the staff is taken up with showing pitch, so length needs another code. In this clip, every group of notes fills the same four clicks. What happens to the number of notes each time?
    audio:
      - label: Four groups
        alt: Over steady clicks come one long note, then two, four and eight shorter ones.
        tempo: 132
        notes:
          - { notes: G4:4 | G4:2 G4:2 | (G4)*4 | (G4:0.5)*8, instrument: flute }
          - { notes: (x)*16, instrument: click, volume: 0.4 }
    reveal: It **doubles**, so each note lasts half as long. Written rhythm is built on halving.
  halving:
    text: Start with a hollow oval, the **semibreve**. Add a stem for a **minim**. Fill it in for a **crotchet**, usually one beat. Add a tail, or a beam joining neighbours, for a **quaver**. Each addition halves the length. Americans simply say whole, half, quarter and eighth note.
    figure:
      alt: One semibreve of four beats equals two minims of two beats, four crotchets of one beat or eight quavers of half a beat.
      drawing:
        height: 212
        let:
          names: [Semibreve, Minim, Crotchet, Quaver]
          lengths: [4 beats, 2 beats, 1 beat, ½ beat]
          hues: [purple, blue, teal, orange]
        svg: |
          <repeat n=4 as=row>
            <text x=4 y={20+row*52} anchor=start bold>{names[row]}</text>
            <text x=4 y={37+row*52} anchor=start size=12 color=muted>{lengths[row]}</text>
            <repeat n={2^row}>
              <g transform="translate({84+i*232/2^row} {5+row*52})">
                <rect x=0 y=0 w={232/2^row-3} h=46 rx=6 fill={hues[row]}-soft/>
                <ellipse cx=12 cy=35 rx=6 ry=4.3 fill="{row < 2 ? 'none' : 'ink'}" stroke=ink sw=2/>
                <path if="row > 0" d="M18 34V7" sw=1.6/>
              </g>
            </repeat>
          </repeat>
          <repeat n=4><rect x={101.2+i*58} y=166 w=30.6 h=4.5 fill=ink/></repeat>
  add-up:
    gap: A crotchet lasts one beat. Altogether these notes last ___ beats.
    figure:
      alt: A hollow note with a stem, two filled notes joined by a beam, a filled note with a stem, and another hollow note with a stem.
      staff: { clef: rhythm, notes: B2 B/2B/2 B B2 }
    answer: 6
    accept: [six]
    hint: Hollow with a stem is double a crotchet. Each beamed note is half of one.
    why: Minim 2, quavers ½ + ½, crotchet 1 and minim 2 add up to 6 beats.
  not-seconds:
    text: The halving can go on. A second tail or beam makes a **semiquaver**, half of a quaver. But no shape is a fixed number of seconds. The shapes give proportions, and a tempo mark supplies the clock. At 120 crotchets a minute, each crotchet takes half a second.
  hold-it:
    estimate: A slow song moves at 80 crotchets a minute. For how many seconds does the singer hold a semibreve?
    answer: 3
    unit: s
    tolerance: 0.05
    hint: Find the length of one crotchet, then remember how many fit in a semibreve.
    why: A crotchet lasts 60 ÷ 80 = 0.75 s, and a semibreve is four crotchets, or 3 s.
  rests:
    title: Silence is counted too
    text: Every note has a silent twin called a **rest**. The semibreve rest hangs below a line, and the minim rest sits on one like a hat. The crotchet rest is a zigzag, and the quaver rest resembles a 7. The beat carries on through them all.
    figure:
      alt: Four rests. A block hanging from a line lasts 4 beats, a block sitting on a line 2, a zigzag 1 and a small hooked stroke half a beat.
      staff:
        notes: z4 | z2 z z/2
        labels: [4 beats, 2 beats, 1 beat, ½]
  hear-the-rest:
    tap: "Which clip plays this rhythm: crotchet, crotchet rest, two quavers, crotchet?"
    text: Each click is one crotchet beat.
    audio:
      - { label: Clip 1, alt: "Ta, ti-ti, silence, ta.", notes: [G4 G4:0.5 G4:0.5 r G4, { notes: (x)*4, instrument: click, volume: 0.4 }] }
      - { label: Clip 2, alt: "Ta, ta, ti-ti, ta.", notes: [G4 G4 G4:0.5 G4:0.5 G4, { notes: (x)*4, instrument: click, volume: 0.4 }] }
      - { label: Clip 3, alt: "Ta, silence, ti-ti, ta.", notes: [G4 r G4:0.5 G4:0.5 G4, { notes: (x)*4, instrument: click, volume: 0.4 }] }
    answer: Clip 3
    wrong:
      Clip 1: Its quick pair comes on beat 2, where the silence should be.
      Clip 2: It plays on every beat. A rest leaves one click bare.
    hint: Work out which click should have no note on it.
    why: Beat 1 has one note, beat 2 is silent, beat 3 splits in two, and beat 4 has one note.
  shortest-first:
    sort: At one tempo, order these by the time that they take.
    answer: [Four semiquavers, Three quavers, One minim rest, Three crotchets, One semibreve]
    ends: [Shortest, Longest]
    hint: Turn each into crotchet beats. Silence takes time too.
    why: They last 1, 1½, 2, 3 and 4 beats. The group with the most notes is over first.
  entries:
    timeline: Four players start counting together, but each part opens with rests. In what order do they come in?
    answer:
      Flute, after a quaver rest: After ½ beat
      Drum, after a crotchet rest and a quaver rest: After 1½ beats
      Violin, after a minim rest: After 2 beats
      Trumpet, after a semibreve rest: After 4 beats
    hint: A rest lasts exactly as long as the note of the same name.
    why: The flute waits half a beat, the drum 1 + ½, the violin two beats and the trumpet four. Rests are how players who are silent keep their place.
