takeaway: Blues musicians bend certain notes between the piano's pitches and split the beat unevenly, two things that written music only approximates.
keywords: [blues, blue note, swing, shuffle, bend, jazz, guitar, African American music]
steps:
  two-ways:
    title: The same lick, twice
    text: The blues took shape among African Americans in the southern United States around 1900, out of work songs, field hollers and spirituals. Here is one phrase played stiffly, then with a blues accent. Two things change. Can you name either?
    audio:
      - { label: Stiff, alt: "Even notes, each squarely in tune.", tempo: 96, instrument: pluck, notes: C4:0.5 C4:0.5 E4 G4:0.5 A4:0.5 E4 C4 }
      - { label: Bluesy, alt: "The notes lope, and two of them curl upwards.", tempo: 96, instrument: pluck, notes: C4:2/3 C4:1/3 Eb4>325Hz G4:2/3 A4:1/3 Eb4>325Hz C4 }
    reveal: Some notes **bend** in pitch, and the rhythm **swings**.
  blue-third:
    text: Over a major chord, a blues singer often starts the third note of the scale low and leans it upwards, without quite arriving. This **blue note** is a region more than a point. The seventh and fifth get similar treatment. A guitarist does it by pushing the string sideways, which tightens it.
    figure:
      alt: A finger pushes one guitar string across the neck. A gauge shows its pitch rising from E flat through a blue region towards E.
      drawing:
        height: 190
        sliders:
          bend: { label: Bend, min: 0, max: 1, step: 0.1, value: 0.5, unit: semitone }
        svg: |
          <rect x=0 y=10 w=320 h=100 fill=brown-mid/><rect x=0 y=10 w=320 h=100 fill=black opacity=0.35/>
          <repeat n=5><path d="M{30+i*74-i*i*2} 10V110" color=grey-mid sw=4/></repeat>
          <repeat n=6><path if="i != 3" d="M0 {18+i*17}H320" color=white opacity=0.6 sw={2.4-i*0.3}/></repeat>
          <rect x=70 y=142 w=180 h=16 rx=8 fill=blue-mid/><path d="M50 136v28M270 136v28"/>
          <text x=50 y=177 bold>E♭, minor</text><text x=270 y=177 bold>E, major</text><text x=160 y=177 bold color=blue>blue third</text>
          <path d="M0 69L158 {69-16*sqrt(bend)}L320 69" color=yellow-mid sw=2.5/>
          <ellipse cx=156 cy={72-16*sqrt(bend)} rx=10 ry=12 fill=orange-mid/>
          <path d="M{50+220*bend} 142l-8 -16h16Z" fill=orange/>
  piano-problem:
    tap: A pianist cannot bend a string. What is her best way to suggest a blue third in the key of C?
    figure: blue-third
    answer: Flick from E♭ on to E, almost together
    wrong:
      Press the E♭ key harder than usual: Force changes a piano's loudness, and hardly its pitch.
      Rock her finger on the E key after striking it: Once the hammer has struck, the key cannot tighten the string.
      Play E an octave lower: That is still a plain major third.
    hint: Which two keys lie on either side of the pitch that she wants?
    why: Crushing the two neighbours together hints at the slide between them. It is a trademark of blues piano.
  swing:
    title: Long, short, long, short
    text: Played **straight**, two notes share a beat equally. In **swing**, the first takes more and the second comes late. A blues shuffle gives the first about two thirds, though players vary it. Move the slider, and watch which notes stay still.
    figure:
      alt: Three beats, each split into two blocks. As the first block's share grows, the second starts later, while the start of every beat stays fixed.
      drawing:
        height: 106
        sliders:
          share: { label: First note's share, min: 50, max: 75, step: 1, value: 67, unit: '%' }
        readouts: { Long to short: '{fixed(share/(100-share), 1)} to 1' }
        svg: |
          <repeat n=4><path d="M{16+i*96} 12V78" color=muted sw=1.3/><text x={16+i*96} y=92 bold>{i+1}</text></repeat>
          <repeat n=3><rect x={18+i*96} y=26 w={share*0.96-3} h=38 rx=6 fill=blue-mid/><rect x={17+i*96+share*0.96} y=26 w={93-share*0.96} h=38 rx=6 fill=orange-mid/></repeat>
  late-note:
    estimate: A beat lasts 600 milliseconds. In a shuffle, the first of two notes takes two thirds of it. How much later does the second note start than it would if played straight?
    answer: 100
    unit: ms
    tolerance: 0.05
    hint: Find its starting time in each style, and compare.
    why: Straight, it starts at 300 ms. Swung, it starts at 400 ms. A tenth of a second is the whole difference in feel.
  by-ear:
    sort: Order these clips by how unevenly they split the beat.
    audio:
      - { label: Clip 1, alt: The first note of each pair is twice as long as the second., instrument: pluck, notes: (C4+G4:2/3 C4+G4:1/3 C4+A4:2/3 C4+A4:1/3)*2 }
      - { label: Clip 2, alt: The first note of each pair is four times as long as the second., instrument: pluck, notes: (C4+G4:0.8 C4+G4:0.2 C4+A4:0.8 C4+A4:0.2)*2 }
      - { label: Clip 3, alt: The notes of each pair are equal., instrument: pluck, notes: (C4+G4:0.5 C4+G4:0.5 C4+A4:0.5 C4+A4:0.5)*2 }
    answer: [Clip 3, Clip 1, Clip 2]
    ends: [Even, Most uneven]
    hint: Listen to how short the second note of each pair is.
    why: Clip 3 is straight, clip 1 rolls along in a shuffle, and clip 2 is so uneven that it jerks. All three have the same tempo.
  answer-back:
    text: A third habit is conversation. The singer delivers a line and leaves a gap, and the guitar answers, bending its notes like a voice. This **call and response**, with blue notes and swing, passed into jazz and electric rhythm and blues, and from there into rock and roll.
  name-the-device:
    match: Match each moment in a blues performance to the device that it shows.
    answer:
      A harmonica note sags, then curls up: Blue note
      The cymbal goes daa-di, daa-di: Swing
      The piano fills each pause in the singing: Call and response
    hint: Is it about pitch, timing or taking turns?
    why: A bent pitch is a blue note, an unevenly split beat is swing, and an instrument replying to the voice is call and response.
  lineage:
    timeline: Each of these styles grew partly from the one before. Put them in order.
    answer:
      Unaccompanied field hollers: 1850s
      Blues with acoustic guitar, on early records: 1920s
      Amplified rhythm and blues in the cities: 1940s
      Rock and roll on television: 1950s
    hint: Think about the equipment that each needs.
    why: The bends began in the voice. Guitars learnt to imitate them, amplifiers made them loud, and rock and roll took them round the world.
