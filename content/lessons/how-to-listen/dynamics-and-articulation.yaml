takeaway: The same notes change character with their dynamics, which is how loud they are, and their articulation, which is how joined or separate they are.
keywords: [dynamics, articulation, loud, quiet, volume, forte, crescendo, legato, staccato]
steps:
  haydn:
    title: A quiet little tune
    text: London, 1792. Joseph Haydn's new symphony reaches its slow movement, and the tune is as simple as a nursery rhyme. Keep your volume moderate, and listen to the very end.
    audio:
      - label: Haydn's tune, shortened
        alt: A very quiet tune tiptoes along. Just as it seems to have finished, a huge chord crashes in.
        tempo: 132
        notes:
          - p C5. C5. E5. E5. | G5. G5. E5:2 | F5. F5. D5. D5. | B4. B4. G4:2 | pp C5. C5. E5. E5. | G5. G5. E5:2 | C6. C6. F#5. F#5. | G5 r ff G3+D4+B4+G5:2
          - { notes: p C4 r:3 | C4 r:3 | G3 r:3 | G3 r:3 | pp C4 r:3 | C4 r:3 | A3 r D4 r | G3 r:3, instrument: pluck, volume: 0.6 }
          - { notes: r:30 ff G3, instrument: drum, volume: 0.6 }
    reveal: It has been called the **Surprise Symphony** ever since. The chord itself is ordinary. The whole joke is in the loudness.
  dynamics:
    text: Haydn draws you in with quiet, so that the bang seems enormous. Levels of loudness are **dynamics**, marked with Italian initials. **p** is *piano*, soft, and **f** is *forte*, loud. Each repeated letter goes further. An **m**, for *mezzo* or "half", pulls back towards the middle.
    figure:
      alt: A sound trace of small notes marked p, then smaller notes marked pp, then one huge burst marked ff.
      caption: A sketch of the clip. Taller means louder.
      drawing:
        height: 168
        let: { starts: [0, 1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13, 14, 16, 17, 18, 19, 20, 21, 22, 24, 25, 26, 27, 28] }
        svg: |
          <line x1=8 y1=62 x2=312 y2=62 stroke=line sw=1/>
          <repeat n=26 as=note>
            <g transform="translate({10+starts[note]*8.4} 62) scale(1 {note < 14 ? 1 : 0.5})">
              <path d="M0 0 L1 -12 Q3 -2 8 0 Q3 2 1 12Z" fill=blue-mid/>
            </g>
          </repeat>
          <path d="M262 62 L265 6 Q274 56 312 62 Q274 68 265 118Z" fill=red-mid/>
          <text x=72 y=132 color=blue bold size=18>p</text>
          <text x=72 y=154 color=muted>soft</text>
          <text x=196 y=132 color=blue bold size=18>pp</text>
          <text x=196 y=154 color=muted>very soft</text>
          <text x=280 y=132 color=red bold size=18>ff</text>
          <text x=280 y=154 color=muted>very loud</text>
  order-the-marks:
    sort: A trumpeter finds these five dynamic marks in her music. Order them by loudness.
    answer: [ppp, p, mp, mf, f]
    ends: [Softest, Loudest]
    hint: Start with piano and forte. An extra letter pushes outwards, and mezzo pulls inwards.
    why: Three p's are far softer than one. Mezzo-piano is only half soft, so it is louder than p. Mezzo-forte is only half loud, so it is softer than f.
  hairpins:
    text: Loudness can also change gradually. Growing louder is a **crescendo** (kreh-SHEN-doh), and fading is a **diminuendo**. Their signs are little pictures of the sound, opening and closing. Listen for how the drum seems to come towards you and then go away.
    figure:
      alt: A row of drum strokes grows taller and then shrinks. Below it, a pair of lines opens out for the crescendo, and another pair closes for the diminuendo.
      drawing:
        height: 168
        svg: |
          <line x1=8 y1=54 x2=312 y2=54 stroke=line sw=1/>
          <repeat n=21>
            <path d="M0 0 L2 -48 Q5 -8 14 0 Q5 8 2 48Z" transform="translate({16+i*14} 54) scale(1 {1-abs(i-10)*0.09})" fill=blue-mid/>
          </repeat>
          <path d="M150 114 L16 126 L150 138" fill=none stroke=ink/>
          <path d="M170 114 L304 126 L170 138" fill=none stroke=ink/>
          <text x=83 y=154 bold>crescendo</text>
          <text x=237 y=154 bold>diminuendo</text>
    audio:
      - label: A parade goes by
        alt: Even drum strokes swell from very soft to very loud and fade again, without changing speed.
        tempo: 300
        instrument: drum
        notes: pp (C4)*3 p (C4)*3 mp (C4)*3 mf (C4)*3 f (C4)*3 ff (C4)*3 f (C4)*3 mf (C4)*3 mp (C4)*3 p (C4)*3 pp (C4)*3
  falling-and-growing:
    tap: Listen to this run of notes. What happens to its dynamics and its pitch?
    audio:
      - { label: A run of notes, alt: "The notes begin faint and high, and end strong and deep.", tempo: 168, notes: pp G5 F5 p E5 D5 mp C5 B4 mf A4 G4 f F4 E4 ff D4 C4:2 }
    answer: A crescendo as it falls
    wrong:
      A crescendo as it climbs: The sound does grow, but hum along and your voice goes down.
      A diminuendo as it falls: The notes go down, but a diminuendo is about loudness, and these get stronger.
      A diminuendo as it climbs: That would be this run played backwards.
    hint: Listen twice, once for strong or faint and once for high or low.
    why: The notes get louder, which makes it a crescendo, and they also get lower. Dynamics and pitch can move in opposite directions.
  articulation:
    title: Smooth or spiky?
    text: A player also chooses how to join the notes, which is **articulation**. In **legato**, each note lasts until the next begins. In **staccato**, each is cut short. Shorten these notes, and watch what happens to their starting points.
    figure:
      alt: Seven notes rise and fall over seven beats. A slider shortens them from touching blocks to small separate ones.
      drawing:
        height: 146
        sliders:
          heldPercent: { label: Share of each beat held, min: 20, max: 100, step: 10, value: 100, unit: '%' }
        let: { levels: [0, 1, 2, 3, 2, 1, 0] }
        readouts: { Sounds: "{heldPercent == 100 ? 'legato' : heldPercent > 50 ? 'slightly detached' : 'staccato'}" }
        svg: |
          <repeat n=7>
            <line x1={16+i*42} y1=8 x2={16+i*42} y2=120 stroke=grey-mid sw=1 dashed/>
            <circle cx={16+i*42} cy=128 r=8 fill=orange-mid/>
          </repeat>
          <repeat n=7><rect x={16+i*42} y={78-levels[i]*20} w={42*heldPercent/100} h=24 rx=4 fill=blue-mid/></repeat>
    audio:
      - { label: Legato, alt: Seven notes flow into one another like a sung line., tempo: 120, instrument: strings, notes: G4 A4 B4 C5 B4 A4 G4 }
      - { label: Staccato, alt: "The same seven notes, each a short dab of sound.", tempo: 120, instrument: strings, notes: G4. A4. B4. C5. B4. A4. G4. }
  staccato-duration:
    tap: A melody takes 20 seconds when played legato. It is played again at the same tempo, staccato, with every note half as long. About how long does it take?
    figure: articulation
    answer: 20 seconds
    wrong:
      10 seconds: The notes are shorter, but each still waits for its own beat.
      30 seconds: The silences are not added on. They are cut out of the notes.
      40 seconds: That would need half the tempo, and the beat has not changed.
    hint: Set the slider to 50% and see where the last note begins.
    why: Staccato changes when notes stop, and leaves alone when they start. Silence fills the other half of each note's time, so the melody sounds livelier without being any faster.
  read-the-traces:
    match: A recording app draws louder sound taller. Match each trace to the way that it was played.
    figure:
      alt: Trace 1 is separate bursts that shrink. Trace 2 is an unbroken band that widens. Trace 3 is an unbroken band that narrows. Trace 4 is separate bursts that grow.
      caption: Time runs from left to right.
      drawing:
        height: 196
        svg: |
          <repeat n=4>
            <rect x={4+(i%2)*159} y={4+floor(i/2)*97} w=153 h=91 rx=8 fill=surface/>
            <text x={80+(i%2)*159} y={17+floor(i/2)*97} bold>Trace {i+1}</text>
          </repeat>
          <repeat n=6>
            <ellipse cx={22+i*23} cy=58 rx=4.5 ry={29-i*4.6} fill=blue-mid/>
            <ellipse cx={181+i*23} cy=155 rx=4.5 ry={6+i*4.6} fill=blue-mid/>
          </repeat>
          <curve x="173 + 134*t" y="58 - (5+25*t)*(0.8+0.2*abs(sin(6*pi*t)))" y2="58 + (5+25*t)*(0.8+0.2*abs(sin(6*pi*t)))" fill=blue-mid/>
          <curve x="14 + 134*t" y="155 - (30-25*t)*(0.8+0.2*abs(sin(6*pi*t)))" y2="155 + (30-25*t)*(0.8+0.2*abs(sin(6*pi*t)))" fill=blue-mid/>
    answer:
      Trace 1: Staccato, diminuendo
      Trace 2: Legato, crescendo
      Trace 3: Legato, diminuendo
      Trace 4: Staccato, crescendo
    hint: Gaps tell you the articulation. Changing height tells you the dynamics.
    why: Traces 1 and 4 have silence between the notes, so they are staccato. Traces 2 and 4 grow taller, so they are crescendos.
  mountain-king:
    title: Acting with sound
    text: Dynamics and articulation are a musician's tone of voice. Here is the opening of Grieg's "In the Hall of the Mountain King" twice, with the same notes and tempo. Who do you picture each time?
    audio:
      - label: Soft and staccato
        alt: A creeping tune in tiny, quiet dabs.
        tempo: 224
        instrument: organ
        notes: p B3. C#4. D4. E4. F#4. D4. F#4. r | F4. C#4. F4. r E4. C4. E4. r | B3. C#4. D4. E4. F#4. D4. F#4. B4. | A4. F#4. D4. F#4. A4.
      - label: Loud and legato
        alt: The same tune in one heavy, unbroken stream.
        tempo: 224
        instrument: organ
        notes: ff B3 C#4 D4 E4 F#4 D4 F#4:2 | F4 C#4 F4:2 E4 C4 E4:2 | B3 C#4 D4 E4 F#4 D4 F#4 B4 | A4 F#4 D4 F#4 A4:4
    reveal: Perhaps someone on tiptoe, and then the troll who has spotted them. Grieg begins on tiptoe.
  follow-a-performance:
    timeline: This short piece is played in four ways, one after another. Put them in the order that you hear.
    audio:
      - label: The performance
        alt: Strong, clipped notes give way to a faint, flowing line. Then clipped notes grow from faint to strong, and the piece ends with a strong, flowing line.
        tempo: 120
        instrument: organ
        notes: f C5. G4. E4. G4. C5. G4. C5. r | p A4 B4 C5 A4 G4 F4 E4:2 | pp D4. E4. p F4. G4. mp A4. mf B4. f C5. D5. | E5 D5 C5 B4 C5:4
    answer:
      Forte and staccato: 0 s
      Piano and legato: 4 s
      A staccato crescendo: 8 s
      Forte and legato: 12 s
    hint: Each part lasts four seconds. Ask whether it is joined or separate, and then whether it is loud, soft or changing.
    why: It opens loud and spiky, turns soft and smooth, creeps back up in separate notes, and ends loud and smooth.
