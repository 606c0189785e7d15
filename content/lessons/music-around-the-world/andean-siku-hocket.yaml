takeaway: An Andean siku divides its scale between two rows of pipes, so two players must interlock their notes to make one melody.
keywords: [Andes, panpipes, siku, zampoña, Peru, Bolivia, Aymara, hocket, interlocking]
steps:
  half-a-tune:
    title: A tune full of holes
    text: Around Lake Titicaca, in Peru and Bolivia, a skilled panpipe player might play you this. He has made no mistakes. Why the gaps?
    audio:
      - { label: One player, alt: Scattered notes with silences between them., tempo: 170, instrument: flute, notes: E4 G4 r B4 D5 r D5 B4 r G4 r E4:2 }
    reveal: His instrument has only **half of the scale**. A partner holds the other half.
  two-rows:
    text: The Aymara panpipe, the **siku**, comes in two rows. One is *ira*, the leader, and the other is *arka*, the follower. The scale zigzags between them, so that each row has every second note. Traditionally each row has its own player.
    figure:
      alt: Two rows of cane pipes, longest first. The seven arka pipes are D, F sharp, A, C, E, G, B. The six ira pipes fall between them in pitch, E, G, B, D, F sharp, A.
      caption: One common tuning. Villages have their own.
      drawing:
        height: 216
        let:
          arka: [D, F♯, A, C, E, G, B]
          arkaSteps: [0, 4, 7, 10, 14, 17, 21]
          ira: [E, G, B, D, F♯, A]
          iraSteps: [2, 5, 9, 12, 16, 19]
        svg: |
          <repeat n=7><g transform="translate({10+i*21} 34)">
            <rect x=0 y=0 w=20 h={172/2^(arkaSteps[i]/12)} rx=5 fill=yellow-mid/><rect x=14 y=0 w=6 h={170/2^(arkaSteps[i]/12)} rx=3 fill=black opacity=0.18/>
            <ellipse cx=10 cy=2 rx=8.5 ry=3.5 fill=black stroke=yellow-mid/><text x=10 y=-16 bold color=purple>{arka[i]}</text>
          </g></repeat>
          <repeat n=6><g transform="translate({186+i*21} 34)">
            <rect x=0 y=0 w=20 h={172/2^(iraSteps[i]/12)} rx=5 fill=yellow-mid/><rect x=14 y=0 w=6 h={170/2^(iraSteps[i]/12)} rx=3 fill=black opacity=0.18/>
            <ellipse cx=10 cy=2 rx=8.5 ry=3.5 fill=black stroke=yellow-mid/><text x=10 y=-16 bold color=teal>{ira[i]}</text>
          </g></repeat>
          <rect x=7 y=54 w=152 h=14 rx=3 fill=purple-mid/><rect x=183 y=54 w=131 h=14 rx=3 fill=teal-mid/>
          <text x=112 y=166 bold size=16 color=purple>arka</text><text x=280 y=166 bold size=16 color=teal>ira</text>
  climb:
    gap: A siku's scale alternates between the arka and ira rows. A pair play eight notes straight up the scale. The tune changes player ___ times.
    answer: 7
    accept: [seven]
    hint: Count the joins between the notes.
    why: Neighbouring notes are always on different rows, so every one of the seven joins is a handover.
  interlock:
    text: Sharing one melody note by note is called **hocket**. Each player thinks the whole tune, blows the notes that he has and lets them overlap slightly with his partner's. Slide the two parts of this made-up tune together.
    figure:
      alt: The ira's eight notes and the arka's four are drawn as blocks. As they slide together, the arka's notes fill the holes in the ira's part and make one arch.
      drawing:
        height: 200
        sliders:
          join: { label: Bring together, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        let:
          heights: [0, 2, 3, 4, 6, 7, 6, 4, 3, 2, -1, 0]
          rows: [0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 1, 0]
          apart: 48*(1-join/100)
        svg: |
          <repeat n=12><rect x={48+i*22} y=6 w=20 h=188 rx=4 fill=surface/></repeat>
          <text x=22 y={88-apart*0.8} bold color=teal>ira</text><text x=22 y={108+apart*0.8} bold color=purple>arka</text>
          <repeat n=12><rect x={48+i*22} y={120-heights[i]*9+(2*rows[i]-1)*apart} w=20 h=13 rx=4 fill="{rows[i] == 1 ? 'purple-mid' : 'teal-mid'}"/></repeat>
    audio:
      - { label: The partner, alt: Four lone notes., tempo: 170, instrument: flute, notes: r r A4 r r E5 r r A4 r D4 }
      - { label: Both players, alt: One unbroken tune rises and falls., tempo: 170, instrument: flute, notes: E4 G4 A4 B4 D5 E5 D5 B4 A4 G4 D4 E4:2 }
  share-of-rest:
    estimate: In this twelve-note panpipe tune, all the notes are equally long. For what percentage of the time is the ira player free to breathe?
    figure: interlock
    answer: 33
    unit: '%'
    tolerance: 0.05
    hint: One player rests exactly when the other plays.
    why: The arka has 4 of the 12 notes, a third of the time. Panpipes use a great deal of air, and sharing lets both players blow hard without breaking the tune.
  who-plays:
    match: Number a siku's scale upwards from 1. The arka has the odd notes and the ira the even ones. Match each phrase to how it is played.
    answer:
      Notes 2, 4, 6, 4: The ira plays it alone
      Notes 7, 5, 3, 5: The arka plays it alone
      Notes 3, 4, 5, 6: They swap on every note
      Notes 6, 4, 3, 1: They swap only once
    hint: Mark each number as odd or even.
    why: A step always crosses to the other row, while a skip over one note stays on the same row. The tune decides who plays when.
  community:
    text: At a festival, dozens of players circle with big drums, in pairs of several sizes. Halving a pipe's length raises it an octave, so the tune rings out at several heights at once. Many players see the pairing as a picture of village life, in which people depend on each other.
    audio:
      - { label: Three sizes and a drum, alt: The same tune in three octaves over a steady drum., tempo: 170, instrument: flute, notes: [E4 G4 A4 B4 D5 E5 D5 B4 A4 G4 D4 E4:2, E5 G5 A5 B5 D6 E6 D6 B5 A5 G5 D5 E5:2, E3 G3 A3 B3 D4 E4 D4 B3 A3 G3 D3 E3:2, { notes: (E3:2)*6, instrument: drum }] }
  big-pipe:
    estimate: A small siku pipe is 14 cm long. About how long is the pipe that plays the same note two octaves lower?
    answer: 56
    unit: cm
    tolerance: 0.06
    hint: Go down one octave at a time.
    why: Each octave down doubles the length, from 14 cm to 28 cm and then 56 cm.
  same-idea:
    tap: Which of these groups is using hocket, as siku players do?
    answer: Handbell ringers, each sounding only their own notes of a carol
    wrong:
      Children singing a round, each starting the same tune a bar later: Every child sings the whole melody, so it survives if one stops.
      A football crowd, all singing the same chant at the same time: Everyone has every note. Nothing is shared out.
      A singer and a guitarist, one with the tune and one with the chords: Those are two layers. The melody belongs to one person.
    hint: In which group would one absence leave holes in the melody?
    why: No ringer has the tune, which exists only when the parts interlock. Horn bands in Central Africa work in a similar way.
