takeaway: The beat is the steady pulse that you tap along to, and the tempo is how many beats pass in a minute, however many notes there are.
keywords: [beat, pulse, tempo, bpm, metronome, speed, clapping, keeping time]
steps:
  tap-through-the-silence:
    title: Keep tapping
    text: Play this and tap a finger along with it. Near the end the band will fall silent. Carry on tapping. Can you land on the moment when it comes back?
    audio:
      - label: Tap along
        alt: A tune runs over sixteen even drum strokes, stops for the length of four, and returns exactly when the next one is due.
        tempo: 108
        notes:
          - G4 C5:0.5 D5:0.5 E5 C5 | A4 C5:0.5 D5:0.5 C5:2 | G4 C5:0.5 D5:0.5 E5 G5 | F5 E5:0.5 D5:0.5 D5 G4 | r:4 | E5 D5:0.5 C5:0.5 D5 B4 | C5:2
          - { notes: C3 G3 C3 G3 | F3 A3 F3 A3 | C3 G3 C3 G3 | G3 B3 G3 B3 | r:4 | C3 G3 G3 G3 | C3:2, instrument: pluck, volume: 0.6 }
          - { notes: (G3)*16 r:4 (G3)*5, instrument: drum }
    reveal: You probably came very close. With nothing to hear, **you** were keeping the time.
  the-beat:
    text: Your brain noticed that the sounds came at even gaps, and began to predict the next one. That steady pulse is the **beat**. Because it is a prediction, it carries on through a silence, and a whole crowd can clap at the same instant.
    figure:
      alt: A sound trace has four bursts, a silence and four more bursts. Below it, twelve evenly spaced taps run straight through the silence.
      caption: A sketch of the moments around the silence.
      drawing:
        height: 172
        svg: |
          <rect x=110 y=28 w=92 h=76 rx=8 fill=surface/>
          <text x=62 y=14 color=blue bold>Music</text>
          <text x=156 y=14 color=muted bold>Silence</text>
          <text x=256 y=14 color=blue bold>Music</text>
          <repeat n=12 as=beat>
            <line x1={20+beat*24} y1=66 x2={20+beat*24} y2=120 stroke=grey-mid sw=1 dashed/>
            <g if="beat < 4 or beat > 7">
              <repeat n=5><rect x={18.6+beat*24+i*4} y={66-34*exp(-i/2.2)} w=2.8 h={68*exp(-i/2.2)} rx=1.4 fill=blue-mid/></repeat>
              <circle cx={20+beat*24} cy=128 r=8 fill=orange-mid/>
            </g>
            <circle if="beat >= 4 and beat <= 7" cx={20+beat*24} cy=128 r=7 color=orange/>
          </repeat>
          <text x=156 y=156 color=orange bold>Your taps keep the same spacing</text>
  three-clappers:
    tap: Three friends clap along to the same tune. Who is clapping the beat?
    audio:
      - label: Amara
        alt: Each note of the tune gets one clap, so the claps bunch up and spread out.
        notes:
          - C5 E5:0.5 F5:0.5 G5:2 | A5:0.5 G5:0.5 F5:0.5 E5:0.5 D5:2 | C5:2
          - { notes: C4 G3 C4 G3 | F3 A3 G3 B3 | C4:2, instrument: pluck, volume: 0.7 }
          - { notes: x x:0.5 x:0.5 x:2 | (x:0.5)*4 x:2 | x, instrument: clap }
      - label: Kenji
        alt: The claps come 0.6 seconds apart, and so do the low notes under the tune.
        notes:
          - C5 E5:0.5 F5:0.5 G5:2 | A5:0.5 G5:0.5 F5:0.5 E5:0.5 D5:2 | C5:2
          - { notes: C4 G3 C4 G3 | F3 A3 G3 B3 | C4:2, instrument: pluck, volume: 0.7 }
          - { notes: (x)*9, instrument: clap }
      - label: Lucía
        alt: The claps come 0.7 seconds apart. The low notes under the tune come 0.6 seconds apart.
        notes:
          - C5 E5:0.5 F5:0.5 G5:2 | A5:0.5 G5:0.5 F5:0.5 E5:0.5 D5:2 | C5:2
          - { notes: C4 G3 C4 G3 | F3 A3 G3 B3 | C4:2, instrument: pluck, volume: 0.7 }
          - { notes: (x:7/6)*9, instrument: clap }
    answer: Kenji
    wrong:
      Amara: She claps every note of the tune, so her gaps keep changing. A beat stays even.
      Lucía: Her claps are even, but a little too slow, so they slide away from the music.
    hint: Nod along with the low notes, and notice whose claps land on your nods.
    why: A beat has to be even and has to fit the music. Kenji's claps do both, carrying on through the long notes and ignoring the quick ones.
  metronome:
    title: How fast?
    text: The speed of the beat is the **tempo**, counted in beats per minute, or **bpm**. Musicians set it with a metronome, whose arm ticks as it swings. Try 60, then 120, and watch the gap between the beats.
    figure:
      alt: A wooden metronome above a six-second strip of beats. As the tempo rises, the weight slides down the arm and the beats crowd closer. At 60 bpm they are one second apart.
      drawing:
        height: 250
        sliders:
          tempo: { label: Tempo, min: 40, max: 200, step: 10, value: 60, unit: bpm }
        let: { weightDistance: 106 - (tempo - 40) * 0.42 }
        readouts: { Beats in 6 s: '{tempo/10}', Gap between beats: '{fixed(60/tempo, 2)} s' }
        svg: |
          <path d="M143 16 L160 6 L177 16 L210 160 H110Z" fill=brown-mid stroke=brown/>
          <path d="M149 24 H171 L192 122 H128Z" fill=brown-soft/>
          <repeat n=9><line x1=154 y1={34+i*10} x2=166 y2={34+i*10} color=brown sw=1/></repeat>
          <rect x=104 y=158 w=112 h=9 rx=3 fill=brown/>
          <line x1=160 y1=134 x2=108 y2=22 color=muted sw=1.5 dashed/>
          <line x1=160 y1=134 x2=212 y2=22 sw=3/>
          <circle cx=160 cy=134 r=5 fill=ink/>
          <text x=54 y=76 w=92 color=muted>One tick for each swing</text>
          <text x=266 y=88 w=92 color=muted>Slide the weight down to speed up</text>
          <line x1=16 y1=216 x2=304 y2=216 color=muted sw=1.5/>
          <repeat n=7>
            <line x1={16+i*48} y1=211 x2={16+i*48} y2=221 color=muted sw=1.5/>
            <text x={16+i*48} y=235 color=muted size=12>{i} s</text>
          </repeat>
          <path d="M-11 -9 H11 L7 9 H-7Z" transform="translate(160 134) rotate(25) translate(0 {-weightDistance})" fill=yellow-mid stroke=yellow sw=1.5/>
          <repeat n=20><circle if="i < tempo/10" cx={16+i*48*60/tempo} cy=197 r=6 fill=orange-mid/></repeat>
    audio:
      - { label: 60 bpm, alt: "One tick a second, like a clock.", tempo: 60, instrument: click, notes: (x)*6 }
      - { label: 120 bpm, alt: "Two ticks a second, like a brisk walk.", tempo: 120, instrument: click, notes: (x)*12 }
  set-the-metronome:
    gap: A samba band in Rio wants its beats 0.4 seconds apart. It should set the metronome to ___ bpm.
    figure: metronome
    answer: 150
    hint: Move the slider and watch the gap, or work out how many such gaps fill a minute.
    why: A minute holds 60 ÷ 0.4 = 150 beats. The shorter the gap between beats, the higher the tempo.
  six-second-count:
    text: You can measure a song as a nurse takes a pulse, without waiting a whole minute. Six seconds is a tenth of a minute, so count the beats for that long and multiply by ten. Thirteen beats means about 130 bpm.
    formula: \text{tempo} \approx 10 \times (\text{beats in 6 s})
    spoken: The tempo is roughly ten times the number of beats in six seconds
  measure-a-tune:
    estimate: This clip lasts six seconds, and a drum marks every beat. What is its tempo?
    audio:
      - label: Count the drum
        alt: In six seconds a flute plays thirteen notes and the drum sounds nine times.
        tempo: 90
        notes:
          - { notes: D5 F5:0.5 G5:0.5 A5 G5:0.5 F5:0.5 | G5 F5:0.5 D5:0.5 C5:0.5 D5:0.5 F5 | D5, instrument: flute, volume: 0.35 }
          - { notes: (D4)*9, instrument: drum }
    answer: 90
    unit: bpm
    tolerance: 0.12
    hint: Ignore the flute. How many clips of this length would fill a minute?
    why: The drum sounds 9 times in a tenth of a minute, and 9 × 10 = 90 bpm.
  busy-or-fast:
    title: A trap for the ear
    text: Tap along with the drum in each clip. Which has the faster tempo?
    audio:
      - label: Calm
        alt: Long notes, each lasting two drum strokes. The strokes are 0.75 seconds apart.
        tempo: 80
        notes:
          - { notes: C5:2 E5:2 | D5:2 G5:2 | C5, volume: 0.7 }
          - { notes: (G3)*9, instrument: drum }
      - label: Busy
        alt: Rippling notes, four to each drum stroke. The strokes are 0.75 seconds apart.
        tempo: 80
        notes:
          - { notes: (C5:1/4 E5:1/4 G5:1/4 E5:1/4)*4 | (B4:1/4 D5:1/4 G5:1/4 D5:1/4)*4 | C5, volume: 0.55 }
          - { notes: (G3)*9, instrument: drum }
    reveal: Neither. Your finger moved at **80 bpm** both times.
  notes-per-beat:
    text: Here are the first four beats of each. The busy tune packs in eight times as many notes, but the beats underneath have not moved. To judge a tempo, follow what your foot wants to do, however fast the player's fingers fly.
    figure:
      alt: Over the same four evenly spaced beats, the calm tune has two long notes and the busy tune has sixteen short ones.
      caption: Each blue block is one note. Time runs from left to right.
      drawing:
        height: 166
        let: { ripple: [0, 1, 2, 1] }
        svg: |
          <rect x=4 y=6 w=312 h=48 rx=8 fill=surface/>
          <rect x=4 y=62 w=312 h=58 rx=8 fill=surface/>
          <text x=12 y=30 anchor=start color=blue bold>Calm</text>
          <text x=12 y=91 anchor=start color=blue bold>Busy</text>
          <text x=12 y=144 anchor=start color=orange bold>Beat</text>
          <repeat n=4>
            <line x1={68+i*60} y1=6 x2={68+i*60} y2=138 stroke=grey-mid sw=1 dashed/>
            <circle cx={68+i*60} cy=144 r=8 fill=orange-mid/>
          </repeat>
          <repeat n=2><rect x={68+i*120} y={31-i*13} w=118 h=11 rx=4 fill=blue-mid/></repeat>
          <repeat n=16><rect x={68+i*15} y={99-ripple[i%4]*13} w=14 h=11 rx=4 fill=blue-mid/></repeat>
  order-by-tempo:
    sort: A drum marks the beat under each of these tunes. Order them by tempo.
    audio:
      - label: Tune 1
        alt: One long note to every two drum strokes. The strokes are 0.4 seconds apart.
        tempo: 150
        notes:
          - { notes: G4:2 B4:2 | D5:2 E5:2 | D5:2 A4:2 | G4:2, instrument: pluck, volume: 0.6 }
          - { notes: (G3)*13, instrument: drum }
      - label: Tune 2
        alt: Four quick notes to every drum stroke. The strokes are one second apart.
        tempo: 60
        notes:
          - { notes: (G4:1/4 B4:1/4 D5:1/4 B4:1/4)*2 (G4:1/4 C5:1/4 E5:1/4 C5:1/4)*2 (F#4:1/4 A4:1/4 D5:1/4 A4:1/4)*2 G4, instrument: pluck, volume: 0.5 }
          - { notes: (G3)*7, instrument: drum }
      - label: Tune 3
        alt: One note to every drum stroke. The strokes are 0.6 seconds apart.
        tempo: 100
        notes:
          - { notes: D5 B4 C5 A4 | B4 G4 A4 F#4 | G4, instrument: pluck, volume: 0.6 }
          - { notes: (G3)*9, instrument: drum }
    answer: [Tune 2, Tune 3, Tune 1]
    ends: [Slowest beat, Fastest beat]
    hint: Tap with the drum, and let the other notes go by.
    why: Tune 2 has the most notes but the slowest beat, 60 bpm. Tune 3 walks at 100. Tune 1 floats its long notes over a beat that races at 150.
