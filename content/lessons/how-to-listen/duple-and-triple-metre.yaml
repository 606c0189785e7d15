takeaway: Beats fall into repeating groups called bars, and counting from one strong beat to the next tells you whether the music is in two, three or four.
keywords: [metre, bar, march, waltz, downbeat, counting, dance, conductor, pickup]
steps:
  twelve-strokes:
    title: Same speed, different dance
    text: Each clip has twelve strokes on one drum, at one tempo. Yet the first strides along and the second sways. What has changed?
    audio:
      - { label: Striding, alt: "DUM da DUM da DUM da DUM da DUM da DUM da.", tempo: 138, instrument: drum, notes: (ff A3 mp A3)*6 }
      - { label: Swaying, alt: "DUM da da DUM da da DUM da da DUM da da.", tempo: 138, instrument: drum, notes: (ff A3 mp A3 A3)*4 }
    reveal: Only which strokes are **stronger**. Stress every second beat and it feels like a march. Stress every third and it feels like a waltz.
  bars:
    text: Each strong beat starts a new group, called a **bar**. The way that the beats are grouped is the music's **metre**. To find it, say "one" on a strong beat and count on until the next arrives. Regroup these twelve beats and count them aloud.
    figure:
      alt: Twelve evenly spaced beats, boxed into bars of two, three or four. The first beat of each bar is tall and is counted as one.
      drawing:
        height: 150
        sliders:
          beatCount: { label: Beats in a bar, min: 2, max: 4, step: 1, value: 2 }
        let:
          counts: [ONE two, ONE two three, ONE two three four]
          styles: [Marches and polkas, Waltzes and minuets, Most pop and rock]
        readouts: { Heard in: '{styles[beatCount-2]}' }
        svg: |
          <repeat n=6>
            <g if="i < 12/beatCount">
              <rect x={5.5+i*26*beatCount} y=28 w={26*beatCount-3} h=86 rx=7 fill=surface stroke=grey-mid sw=1/>
              <text x={4+(i+0.5)*26*beatCount} y=15 color=muted size=12>Bar {i+1}</text>
            </g>
          </repeat>
          <repeat n=12>
            <g if="i % beatCount == 0">
              <rect x={10+i*26} y=38 w=14 h=48 rx=7 fill=orange-mid/>
              <text x={17+i*26} y=100 color=orange bold size=15>1</text>
            </g>
            <g if="i % beatCount > 0">
              <rect x={12+i*26} y=68 w=10 h=18 rx=5 fill=grey-mid/>
              <text x={17+i*26} y=100 color=muted>{i % beatCount + 1}</text>
            </g>
          </repeat>
          <text x=160 y=135 bold size=15>{counts[beatCount-2]}</text>
  count-three-bands:
    match: In each band, a deep note marks the strong beat. Match the band to its metre.
    audio:
      - label: Band 1
        alt: OOM pah pah OOM pah pah OOM pah pah OOM pah pah.
        tempo: 132
        notes:
          - (f C3+C4 mp E4+G4+C5. E4+G4+C5. f G2+G3 mp F4+G4+B4. F4+G4+B4.)*2 f C3+C4
          - { notes: (G3:3)*4 G3, instrument: drum }
      - label: Band 2
        alt: OOM pah pah pah OOM pah pah pah OOM pah pah pah OOM pah pah pah.
        tempo: 132
        notes:
          - (f C3+C4 mp E4+G4+C5. E4+G4+C5. E4+G4+C5. f G2+G3 mp F4+G4+B4. F4+G4+B4. F4+G4+B4.)*2 f C3+C4
          - { notes: (G3:4)*4 G3, instrument: drum }
      - label: Band 3
        alt: OOM pah OOM pah OOM pah OOM pah OOM pah OOM pah.
        tempo: 132
        notes:
          - (f C3+C4 mp E4+G4+C5. f G2+G3 mp F4+G4+B4.)*3 f C3+C4
          - { notes: (G3:2)*6 G3, instrument: drum }
    answer: { Band 1: Three beats to a bar, Band 2: Four beats to a bar, Band 3: Two beats to a bar }
    hint: Say "one" on each deep note, and keep counting through the light chords.
    why: The deep note is a beat too. Oom-pah makes two, oom-pah-pah makes three, and oom-pah-pah-pah makes four. In real songs, two and four can be hard to tell apart, but three feels quite different.
  footprints:
    title: Ask your feet
    text: Take one step on every beat. In two, the strong beat falls on the same foot every time, which keeps a parade in step. Three is an odd number, so the strong beat swaps feet with each bar. That is the sway that you feel in a waltz.
    figure:
      alt: Two trails of six footprints. In the march, every strong beat is on the left foot. In the waltz, the first strong beat is on the left foot and the second is on the right.
      drawing:
        height: 226
        let: { titles: [March, Waltz] }
        svg: |
          <repeat n=2 as=row>
            <g transform="translate(0 {row*114})">
              <text x=8 y=12 anchor=start bold size=15>{titles[row]}</text>
              <rect x=4 y=26 w=312 h=80 rx=10 fill=surface/>
              <text x=12 y=49 anchor=start color=muted size=12>Left</text>
              <text x=12 y=84 anchor=start color=muted size=12>Right</text>
              <repeat n=6>
                <g transform="translate({72+i*42} {i%2 == 0 ? 49 : 84}) scale(1.3 {i%2 == 0 ? 1.5 : -1.5})">
                  <path d="M-5 -5 C3 -9 18 -8 20 0 C20 7 7 8 1 5 Q-2 4 -5 4Z M-8 -5 H-14 C-21 -5 -21 4.5 -14 4.5 H-8Z" fill="{i % (row+2) == 0 ? 'orange-mid' : 'grey-mid'}"/>
                </g>
                <text x={83+i*42} y="{i%2 == 0 ? 49 : 84}" color=black bold>{i % (row+2) + 1}</text>
              </repeat>
            </g>
          </repeat>
  which-foot:
    tap: A waltzer takes one step on each beat, and starts bar 1 on her right foot. Which feet start bars 2, 3 and 4?
    answer: Left, right, left
    wrong:
      Right, right, right: That needs an even number of steps in each bar, as in a march.
      Left, left, right: The feet swap at every new bar, because every bar has the same odd number of steps.
      Right, left, right: Bar 1 goes right, left, right. She cannot use the right foot again straight away.
    hint: Walk it with two fingers, counting three steps to a bar.
    why: A bar of three ends on the foot that began it, so the next bar has to start on the other one.
  conductor:
    text: A conductor draws the metre in the air. The shapes differ, but the hand always drops on "one", which is why the strong beat is called the **downbeat**. Conduct this tune with each shape. Only one brings your hand down on every deep note.
    figure:
      alt: Three conducting patterns. In two, the hand goes down and up. In three, it goes down, right and up. In four, it goes down, left, right and up.
      caption: The path of your own right hand.
      drawing:
        height: 156
        let:
          beatX: [32, 58, 122, 174, 148, 256, 214, 300, 282]
          beatY: [136, 44, 136, 120, 44, 136, 102, 102, 44]
          counts: [1, 2, 1, 2, 3, 1, 2, 3, 4]
        svg: |
          <text x=46 y=13 bold>In two</text>
          <text x=144 y=13 bold>In three</text>
          <text x=258 y=13 bold>In four</text>
          <g color=blue>
            <arrow d="M44 129 Q70 110 61 59"/>
            <arrow d="M135 139 Q150 140 162 130"/>
            <arrow d="M173 106 Q169 78 156 57"/>
            <arrow d="M243 136 Q226 133 219 116"/>
            <arrow d="M227 98 Q256 88 286 98"/>
            <arrow d="M301 89 Q299 70 290 57"/>
          </g>
          <g color=orange sw=3.5>
            <arrow from=32,36 to=32,121/>
            <arrow from=122,36 to=122,121/>
            <arrow from=256,36 to=256,121/>
          </g>
          <repeat n=9>
            <circle cx={beatX[i]} cy={beatY[i]} r=11 fill="{counts[i] == 1 ? 'orange-mid' : 'blue-mid'}"/>
            <text x={beatX[i]} y={beatY[i]} color=black bold>{counts[i]}</text>
          </repeat>
    audio:
      - label: Conduct this
        alt: A gliding tune. Under it, each deep note is followed by two light chords.
        tempo: 132
        notes:
          - { notes: E5:2 G5 | C6:2 G5 | F5:2 E5 | D5:3 | D5:2 F5 | B5:2 A5 | G5 F5 D5 | C5:3, instrument: flute, volume: 0.6 }
          - C3+C4 r:2 | C3+C4 r:2 | (G2+G3 r:2)*5 | C3+C4:3
          - { notes: (r E4+G4. E4+G4.)*2 (r F4+B4. F4+B4.)*5 E4+G4:3, volume: 0.55 }
    reveal: "The triangle: down, out, up. It is in **three**."
  waltzing-matilda:
    gap: Australia's "Waltzing Matilda" is played here with a drum on every downbeat and a tick on the remaining beats. Each bar has ___ beats.
    audio:
      - label: Waltzing Matilda
        alt: Under the chorus runs BOOM tick tick tick BOOM tick tick tick, and so on.
        tempo: 112
        notes:
          - { notes: G4 G4:0.75 G4:0.25 G4 E4 | C5 C5:0.75 C5:0.25 B4 A4 | G4 G4:0.75 G4:0.25 A4 G4:0.75 G4:0.25 | G4 F4:0.75 E4:0.25 D4:2, volume: 0.7 }
          - { notes: C3+G3:4 | F3+C4:4 | C3+G3:4 | G3+B3:4, instrument: pluck, volume: 0.6 }
          - { notes: (G3:4)*4, instrument: drum }
          - { notes: (r x x x)*4, instrument: click }
    answer: 4
    accept: [four]
    hint: Trust your counting, whatever the title says. The drum is "one".
    why: One drum stroke and three ticks make four, so it is no waltz. In the song, "waltzing" is old slang for travelling on foot.
  pickup:
    title: Where is "one"?
    text: A tune need not start on its downbeat. Sing "Happy Birthday" and feel where your voice leans. "Happy" is only a run-up, called a **pickup**, and the weight lands on "birth". So wait for a strong beat before you start counting.
    figure:
      alt: The first line of Happy Birthday over its beats. Hap-py comes on beat three, before the bar line. Birth is on beat one, day on two and to on three. You starts the next bar.
      drawing:
        height: 134
        let: { counts: [3, 1, 2, 3, 1, 2] }
        svg: |
          <text x=34 y=14 color=purple bold>Pickup</text>
          <text x=141 y=14 color=muted>Bar 1</text>
          <text x=266 y=14 color=muted>Bar 2</text>
          <path d="M65 8 V104 M215 8 V104" color=muted sw=1.5/>
          <rect x=15 y=54 w=35 h=20 rx=5 fill=purple-mid/>
          <rect x=52 y=54 w=10 h=20 rx=4 fill=purple-mid/>
          <repeat n=3><rect x={67+i*50} y=54 w=46 h=20 rx=5 fill=blue-mid/></repeat>
          <rect x=217 y=54 w=96 h=20 rx=5 fill=blue-mid/>
          <text x=37 y=41>Hap-py</text>
          <text x=91 y=41 bold>BIRTH</text>
          <text x=140 y=41>day</text>
          <text x=190 y=41>to</text>
          <text x=238 y=41 bold>YOU</text>
          <repeat n=6>
            <line if="counts[i] > 1" x1={15+i*50} y1=78 x2={15+i*50} y2=100 stroke=grey-mid sw=1 dashed/>
            <circle cx={15+i*50} cy=110 r="{counts[i] == 1 ? 15 : 10}" fill="{counts[i] == 1 ? 'orange-mid' : 'grey-mid'}"/>
            <text x={15+i*50} y=110 color=black bold>{counts[i]}</text>
          </repeat>
    audio:
      - label: Happy Birthday
        alt: Two lines of the song. A drum and a chord land on "birth" and on "you".
        tempo: 108
        notes:
          - G4:0.75 G4:0.25 | A4 G4 C5 | B4:2 G4:0.75 G4:0.25 | A4 G4 D5 | C5:2
          - { notes: r | C3+E4:3 | G3+D4:3 | G3+B3:3 | C3+E4:2, volume: 0.7 }
          - { notes: r (G3:3)*3 G3, instrument: drum }
  amazing-grace:
    tap: This is the opening of "Amazing Grace". On which syllable does the first downbeat fall?
    text: "*A-ma-zing grace, how sweet the sound*"
    audio:
      - label: Amazing Grace
        alt: The first note sounds alone. A deep chord arrives with the second note, and another comes every three beats after it.
        tempo: 92
        notes:
          - { notes: G4 | C5:2 E5:0.5 C5:0.5 | E5:2 D5 | C5:2 A4 | G4:2, instrument: flute, volume: 0.6 }
          - r | C3+G3+E4:3 | C3+G3+E4:3 | F3+A3+F4:3 | C3+G3+E4:2
    answer: '"ma"'
    wrong:
      '"A"': It comes first, but it is light and has no chord under it. It is a pickup.
      '"zing"': That is the last beat of the bar, leading on to the next strong one.
      '"grace"': That is a downbeat, but it is the second one.
    hint: Sing the words with the tune, and notice where the first deep chord arrives.
    why: The line goes a-MA-zing GRACE, how SWEET the SOUND. Songwriters usually put the stressed syllables of speech on the downbeats.
