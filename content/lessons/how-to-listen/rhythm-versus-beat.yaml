takeaway: The beat stays even, while the rhythm is the pattern of long notes, short notes and silences laid over it.
keywords: [rhythm, beat, note length, rest, pattern, clapping, drumming, konnakol]
steps:
  name-the-claps:
    title: A song with no tune
    text: This famous winter song has lost its words, its instruments and all its ups and downs. Only the timing is left. Can you still name it?
    audio:
      - label: Just the claps
        alt: Da-da-daa, da-da-daa, da-da-daa-di-daaaa.
        tempo: 104
        instrument: clap
        notes: (x:0.5 x:0.5 x)*2 | x:0.5 x:0.5 x:0.75 x:0.25 x:2
    reveal: It is "Jingle Bells". A pattern of longs and shorts is a **rhythm**, and it can give a song away all by itself.
  rhythm-over-beat:
    text: The beat is what your foot taps, and the rhythm is what the words do. Think of the beat as a ruler for measuring notes. "Jin-gle" squeezes two notes into one beat, "bells" fills a beat, and "way" stretches over two.
    figure:
      alt: The eleven syllables of "Jingle bells, jingle bells, jingle all the way" as blocks of different lengths over eight evenly spaced beats.
      caption: The longer the block, the longer the note. Orange dots are beats.
      drawing:
        height: 190
        let:
          starts: [0, 0.5, 1, 2, 2.5, 3, 4, 4.5, 5, 5.75, 6]
          lengths: [0.5, 0.5, 1, 0.5, 0.5, 1, 0.5, 0.5, 0.75, 0.25, 2]
          syllables: [Jin, gle, bells, jin, gle, bells, jin, gle, all, the, way]
        svg: |
          <repeat n=8>
            <g transform="translate({20+(i%4)*72} {floor(i/4)*96})">
              <line x1=0 y1=24 x2=0 y2=64 stroke=grey-mid sw=1 dashed/>
              <circle cx=0 cy=72 r=10 fill=orange-mid/>
              <text x=0 y=72 color=black bold>{i%4+1}</text>
            </g>
          </repeat>
          <repeat n=11>
            <g transform="translate({20+(starts[i]%4)*72} {floor(starts[i]/4)*96})">
              <rect x=1.5 y=26 w={lengths[i]*72-3} h=22 rx=6 fill=blue-mid/>
              <text x={lengths[i]*36} y=14>{syllables[i]}</text>
            </g>
          </repeat>
    audio:
      - { label: The beat, alt: Eight even drum strokes., tempo: 104, instrument: drum, notes: (G3)*8 }
      - label: The tune over the beat
        alt: The eleven notes of the line run over the same eight even strokes.
        tempo: 104
        notes:
          - { notes: (E5:0.5 E5:0.5 E5)*2 | E5:0.5 G5:0.5 C5:0.75 D5:0.25 E5:2, volume: 0.7 }
          - { notes: (G3)*8, instrument: drum }
  fill-the-bar:
    gap: A bar lasts four beats. A singer holds one note for two beats, then fills the remainder with half-beat notes. In all, she sings ___ notes.
    answer: 5
    accept: [five]
    hint: Work out how many beats are left, and how many halves fit into them. Remember the long note.
    why: The two beats that remain hold four half-beat notes. With the long note, that makes five notes in four beats.
  beethoven:
    title: One note is enough
    text: In the second movement of his Seventh Symphony, Beethoven begins a theme by playing the same note twelve times. The rhythm carries it, like a slow procession. **Long, short, short, long, long.** At the first performance, in 1813, the audience demanded the movement again.
    figure:
      alt: Five notes over four beats. A long note fills the first beat, two short notes share the second, and long notes fill the third and fourth.
      drawing:
        height: 88
        let: { starts: [0, 1, 1.5, 2, 3], lengths: [1, 0.5, 0.5, 1, 1] }
        svg: |
          <repeat n=4>
            <line x1={20+i*72} y1=24 x2={20+i*72} y2=64 stroke=grey-mid sw=1 dashed/>
            <circle cx={20+i*72} cy=72 r=8 fill=orange-mid/>
          </repeat>
          <repeat n=5>
            <rect x={21.5+starts[i]*72} y=26 w={lengths[i]*72-3} h=22 rx=6 fill=blue-mid/>
            <text x={20+(starts[i]+lengths[i]/2)*72} y=14 size=12>{lengths[i] == 1 ? 'long' : 'short'}</text>
          </repeat>
    audio:
      - label: Beethoven's theme, simplified
        alt: Long, short, short, long, long, again and again. The top note hardly moves while the chords shift beneath it.
        tempo: 72
        notes:
          - E4 E4:0.5 E4:0.5 | E4 E4 | E4 E4:0.5 E4:0.5 | E4 E4 | E4 E4:0.5 F#4:0.5 | G4 G4 | G4 G4:0.5 G4:0.5 | G4:2
          - { notes: A3+C4:2 | G#3+B3:2 | E3+B3:2 | A3+C4:2 | A3+C4:2 | G3+C4:2 | G3+B3:2 | C3+C4:2, instrument: strings, volume: 0.3 }
  match-the-patterns:
    match: Each clip plays one rhythm twice, over a ticking beat. Match it to its picture.
    figure:
      alt: Three rhythms of four beats each. Top, one long note then four short. Middle, four short then one long. Bottom, two short, one long and two short.
      drawing:
        height: 156
        let:
          rows: [Top, Middle, Bottom]
          starts: [0, 2, 2.5, 3, 3.5, 0, 0.5, 1, 1.5, 2, 0, 0.5, 1, 3, 3.5]
          lengths: [2, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 2, 0.5, 0.5, 2, 0.5, 0.5]
        svg: |
          <repeat n=3>
            <rect x=4 y={4+i*42} w=312 h=36 rx=8 fill=surface/>
            <text x=12 y={22+i*42} anchor=start bold>{rows[i]}</text>
          </repeat>
          <repeat n=4>
            <line x1={70+i*60} y1=4 x2={70+i*60} y2=136 stroke=grey-mid sw=1 dashed/>
            <circle cx={70+i*60} cy=143 r=8 fill=orange-mid/>
          </repeat>
          <text x=12 y=143 anchor=start color=orange bold>Beat</text>
          <repeat n=15><rect x={71.5+starts[i]*60} y={12+floor(i/5)*42} w={lengths[i]*60-3} h=20 rx=6 fill=blue-mid/></repeat>
    audio:
      - label: Clip 1
        alt: Da-da daaaa da-da.
        notes:
          - { notes: (A4:0.5 A4:0.5 A4:2 A4:0.5 A4:0.5 r:2)*2, instrument: flute, volume: 0.7 }
          - { notes: (x x x x r:2)*2, instrument: click }
      - label: Clip 2
        alt: Daaaa da-da-da-da.
        notes:
          - { notes: (A4:2 A4:0.5 A4:0.5 A4:0.5 A4:0.5 r:2)*2, instrument: flute, volume: 0.7 }
          - { notes: (x x x x r:2)*2, instrument: click }
      - label: Clip 3
        alt: Da-da-da-da daaaa.
        notes:
          - { notes: (A4:0.5 A4:0.5 A4:0.5 A4:0.5 A4:2 r:2)*2, instrument: flute, volume: 0.7 }
          - { notes: (x x x x r:2)*2, instrument: click }
    answer: { Clip 1: Bottom row, Clip 2: Top row, Clip 3: Middle row }
    hint: Listen for the one held note. Does it come first, last or in between?
    why: All three use one long note and four short ones. Clip 2 starts with the long note, clip 3 ends with it, and clip 1 has it in between. A new order makes a new rhythm.
  split-the-beat:
    title: Say it like a drummer
    text: In South India, musicians learn rhythms by speaking them, an art called *konnakol*. Each way of splitting a beat has its own syllables. Tap slowly and evenly, and fit one whole word into every tap.
    figure:
      alt: Two beats, each split into one to four equal notes. The syllables are ta for one, ta-ka for two, ta-ki-ta for three and ta-ka-di-mi for four. The beats never move.
      drawing:
        height: 112
        sliders:
          noteCount: { label: Notes in each beat, min: 1, max: 4, step: 1, value: 2 }
        let:
          syllables: [ta, ta, ka, ta, ki, ta, ta, ka, di, mi]
          firstIndex: noteCount * (noteCount - 1) / 2
          noteWidth: 144 / noteCount
        svg: |
          <repeat n=3>
            <line x1={16+i*144} y1=8 x2={16+i*144} y2=80 stroke=grey-mid sw=1 dashed/>
            <circle cx={16+i*144} cy=82 r=9 fill=orange-mid/>
          </repeat>
          <repeat n=2>
            <arrow from={31+i*144},82 to={145+i*144},82 both color=orange sw=1.5/>
            <text x={88+i*144} y=98 color=orange bold>one beat</text>
          </repeat>
          <repeat n=8>
            <g if="i < 2*noteCount">
              <rect x={17.5+i*noteWidth} y=16 w={noteWidth-3} h=38 rx=8 fill="{i % noteCount == 0 ? 'blue-mid' : 'blue-soft'}"/>
              <text x={16+(i+0.5)*noteWidth} y=35 size=15 bold color="{i % noteCount == 0 ? 'black' : 'ink'}">{syllables[firstIndex + i % noteCount]}</text>
            </g>
          </repeat>
    audio:
      - label: One, two, three, then four
        alt: A drum keeps one speed. Over it, the notes go from one in each beat to two, three and four, with four beats of each.
        tempo: 72
        notes:
          - { notes: (D5)*4 (D5:1/2 A4:1/2)*4 (D5:1/3 A4:1/3 A4:1/3)*4 (D5:1/4 A4:1/4 A4:1/4 A4:1/4)*4 D5, instrument: pluck, volume: 0.7 }
          - { notes: (A3)*17, instrument: drum }
  speak-the-rhythm:
    tap: A drum marks the beat in this clip. Which South Indian drum word fits the notes inside each beat?
    figure: split-the-beat
    audio:
      - label: A rolling tune
        alt: Eighteen equal notes roll across six drum beats, before one last note.
        tempo: 72
        notes:
          - { notes: (G4:1/3 B4:1/3 D5:1/3)*2 (G4:1/3 C5:1/3 E5:1/3)*2 (A4:1/3 C5:1/3 F#5:1/3)*2 G5, volume: 0.7 }
          - { notes: (G3)*7, instrument: drum }
    answer: ta-ki-ta
    wrong:
      ta: That fits the drum. The tune moves more quickly.
      ta-ka: Say it with the clip, and one note in each beat is left without a syllable.
      ta-ka-di-mi: The next drum stroke arrives before you reach "mi".
    hint: Say each word along with the clip, starting on a drum stroke, with one syllable to a note.
    why: The tune climbs through three equal notes on every beat, so it needs the word with three syllables.
  rests:
    title: Silence counts
    text: A rhythm can have holes in it. A measured silence is a **rest**, and players count it as carefully as a note. Here are eight equal claps, then the same bar with three of them swapped for rests. Taking sounds away turns a rattle into a pattern.
    figure:
      alt: Two rows of eight half-beat slots. In the first, all are filled. In the second, the fourth, sixth and eighth are empty rests. The four beats below are unchanged.
      drawing:
        height: 160
        let: { sounded: [1, 1, 1, 0, 1, 0, 1, 0] }
        svg: |
          <text x=20 y=12 anchor=start bold>Every slot filled</text>
          <text x=20 y=74 anchor=start bold>With rests</text>
          <repeat n=4>
            <line x1={20+i*72} y1=116 x2={20+i*72} y2=136 stroke=grey-mid sw=1 dashed/>
            <circle cx={20+i*72} cy=142 r=10 fill=orange-mid/>
            <text x={20+i*72} y=142 color=black bold>{i+1}</text>
          </repeat>
          <repeat n=8>
            <rect x={21.5+i*36} y=26 w=33 h=26 rx=6 fill=blue-mid/>
            <rect if="sounded[i] == 1" x={21.5+i*36} y=88 w=33 h=26 rx=6 fill=blue-mid/>
            <g if="sounded[i] == 0">
              <rect x={22+i*36} y=88.5 w=32 h=25 rx=6 fill=none stroke=muted sw=1 dashed/>
              <text x={38+i*36} y=101 color=muted size=12>rest</text>
            </g>
          </repeat>
    audio:
      - label: Every slot filled
        alt: An unbroken run of equal claps, two to each drum beat.
        tempo: 112
        notes:
          - { notes: (x:0.5)*24, instrument: clap }
          - { notes: (G3)*12, instrument: drum, volume: 0.5 }
      - label: With rests
        alt: Clap-clap-clap, rest, clap, rest, clap, rest, three times over the same drum beat.
        tempo: 112
        notes:
          - { notes: (x:0.5 x:0.5 x:0.5 r:0.5 x:0.5 r:0.5 x:0.5 r:0.5)*3, instrument: clap }
          - { notes: (G3)*12, instrument: drum, volume: 0.5 }
  count-the-rest:
    estimate: A cymbal player has to rest for 10 bars before her big crash. Each bar has four beats, at 120 beats per minute. How long does she wait?
    answer: 20
    unit: s
    tolerance: 0.05
    hint: Count the silent beats first. Then work out how long one beat lasts.
    why: Ten bars hold 40 beats, and each lasts half a second, so she waits 20 s. The beat keeps running while she is silent.
  what-changed:
    tap: A band plays a phrase in rehearsal, then changes it for the concert. The drum marks the beat. What is different?
    audio:
      - label: Rehearsal
        alt: Notes of 1, ½, ½, 1 and 1 beats, played twice. The drum strokes are 0.75 seconds apart.
        tempo: 80
        notes:
          - { notes: (D5 B4:0.5 C5:0.5 D5 G4)*2, volume: 0.7 }
          - { notes: (G3)*8, instrument: drum }
      - label: Concert
        alt: Notes of 1, ½, ½, 1 and 1 beats, played twice. The drum strokes are 0.5 seconds apart.
        tempo: 120
        notes:
          - { notes: (D5 B4:0.5 C5:0.5 D5 G4)*2, volume: 0.7 }
          - { notes: (G3)*8, instrument: drum }
    answer: Only the tempo
    wrong:
      Only the rhythm: Say "long, short, short, long, long" with each clip. It fits both, but the drum has sped up.
      Tempo and rhythm: Every note is quicker, but each still takes the same share of a beat.
    hint: Compare the drums first. Then say "long" and "short" along with each clip.
    why: Rhythm is measured in beats. When the beat speeds up, all the notes shrink together and the pattern survives, like a photograph printed smaller.
