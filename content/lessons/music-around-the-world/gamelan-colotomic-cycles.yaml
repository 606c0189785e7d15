takeaway: In Javanese gamelan, gongs of different sizes mark nested divisions of a repeating cycle, and the greatest weight falls on its last beat.
keywords: [gamelan, Java, Indonesia, gong, cycle, colotomic, kenong, bronze, percussion]
steps:
  no-conductor:
    title: An orchestra with no baton
    text: A Javanese **gamelan** may have twenty players, most striking tuned bronze. They sit on the floor, often with no written music, repeating a melody while a drummer steers the speed. If your mind wandered, how would you find your place?
    figure:
      alt: A great bronze gong and a smaller kempul hang from a wooden frame. Beside them a tall kenong pot and a small kethuk pot rest on boxes. Each has a central knob.
      drawing:
        height: 178
        let: { centres: [62, 142], radii: [43, 25] }
        svg: |
          <path d="M10 148V16M178 148V16M5 18H183" color=red-mid sw=7/>
          <repeat n=2>
            <path d="M{centres[i]-14} {96-radii[i]}L{centres[i]} 20L{centres[i]+14} {96-radii[i]}" color=muted sw=1.5/>
            <circle cx={centres[i]} cy=90 r={radii[i]} fill=yellow-mid/><circle cx={centres[i]} cy=90 r={radii[i]*0.68} fill=black opacity=0.18/>
            <circle cx={centres[i]} cy=90 r={radii[i]*0.27} fill=yellow-mid/><circle cx={centres[i]-2} cy=88 r={radii[i]*0.11} fill=white opacity=0.6/>
          </repeat>
          <path d="M202 120L196 96Q200 86 218 82Q217 72 224 72T230 82Q248 86 252 96L246 120Z" fill=yellow-mid/><path d="M196 96H252L246 120H202Z" fill=black opacity=0.18/>
          <path d="M274 120L270 110Q274 105 286 104Q285 97 290 97T294 104Q306 105 310 110L306 120Z" fill=yellow-mid/><path d="M270 110H310L306 120H274Z" fill=black opacity=0.18/>
          <rect x=193 y=120 w=62 h=30 rx=3 fill=red-mid/><rect x=267 y=120 w=46 h=30 rx=3 fill=red-mid/>
          <g bold><text x=62 y=165>great gong</text><text x=142 y=165>kempul</text><text x=224 y=165>kenong</text><text x=290 y=165>kethuk</text></g>
    reveal: Listen to the **gongs**. Each sounds at fixed points, like the commas and full stop of a sentence.
  clock:
    text: Here is a short form, the 16-beat *lancaran*. The dry little kethuk fills the odd beats. The ringing kenong ends each quarter. The kempul falls midway between kenong strokes, skipping its first turn. The great gong sounds once. Marking time like this is called **colotomic** structure.
    figure:
      alt: A circle of 16 beats. Kethuk plays the odd beats, kenong 4, 8, 12 and 16, and kempul 6, 10 and 14. The great gong joins on 16. Beat 2 is empty.
      drawing:
        height: 224
        sliders:
          beat: { label: Beat, min: 1, max: 16, step: 1, value: 16 }
        readouts: { Sounding: "{beat == 16 ? 'gong and kenong' : beat % 4 == 0 ? 'kenong' : beat == 2 ? 'none' : beat % 2 == 0 ? 'kempul' : 'kethuk'}" }
        let:
          names: [gong, kenong, kempul, kethuk]
          hues: [orange, blue, green, grey]
        svg: |
          <circle cx=112 cy=118 r=88 fill=none stroke=line/>
          <circle cx=112 cy=30 r=22 fill=orange-mid/>
          <repeat n=16><g transform="translate({112+88*sind(22.5*(i+1))} {118-88*cosd(22.5*(i+1))})">
            <circle cx=0 cy=0 r="{i%2 == 0 ? 7 : i == 1 ? 2 : 14}" fill="{i%4 == 3 ? 'blue-mid' : i%2 == 1 and i > 1 ? 'green-mid' : 'grey-mid'}"/>
            <text if="i%2 == 1 and i > 1" x=0 y=0 color=black bold>{i+1}</text>
          </g></repeat>
          <repeat n=4><circle cx=240 cy={76+i*28} r=7 fill={hues[i]}-mid/><text x=254 y={76+i*28} anchor=start>{names[i]}</text></repeat>
          <circle cx=112 cy=118 r=5 fill=ink/><arrow from=112,118 to={112+62*sind(22.5*beat)},{118-62*cosd(22.5*beat)} sw=3/>
    audio:
      - label: One cycle, imitated
        alt: Dry taps alternate with ringing strokes, and a deep gong arrives at the very end.
        tempo: 150
        instrument: bell
        notes:
          - { notes: (x r)*8, instrument: click, volume: 0.35 }
          - r:3 (538Hz:4)*4
          - r:5 (234Hz:4)*3
          - r:15 ff 117Hz:5
  lost-player:
    gap: You are lost in a lancaran. The kempul has just sounded, for the second time since the great gong. The next kenong stroke will be beat ___.
    figure: clock
    answer: 12
    accept: [twelve]
    hint: Go clockwise from the top, remembering that the kempul misses one turn.
    why: The kempul sounds on 6 and 10, so the next kenong is on 12. One more group of four brings the gong.
  end-weighted:
    title: The weight comes last
    text: A European march counts **ONE** two three four. Javanese musicians feel one two three **FOUR**. The gong is an arrival, towards which the whole melody has been heading. The larger the stretch of music that a stroke closes, the more weight it carries.
  weight:
    sort: In a 16-beat gamelan cycle, a beat is weightier the larger the section that it completes. Order these beats.
    answer: [Beat 1, Beat 6, Beat 12, Beat 16]
    ends: [Lightest, Weightiest]
    hint: Does the beat finish a pair, a group of four, everything or nothing?
    why: Beat 1 completes nothing, beat 6 a pair, beat 12 a quarter and beat 16 the whole cycle. They belong to the kethuk, kempul, kenong and gong.
  longer-forms:
    text: Other forms stretch the same plan. A *ladrang* has 32 beats, still cut into four by the kenong. In the grandest court pieces, played slowly, several minutes pass between one great gong and the next.
  ladrang-wait:
    estimate: A ladrang has 32 beats and four evenly spaced kenong strokes. If a beat lasts 1.5 seconds, how long does the kenong player wait between strokes?
    answer: 12
    unit: s
    tolerance: 0.04
    hint: First find the number of beats in a quarter of the cycle.
    why: Each quarter has 8 beats, and 8 × 1.5 = 12 s. The gong player waits 48 s.
  final-note:
    tap: A gamelan has gone round its cycle many times, and the drummer signals the ending. Where would you expect the piece to stop?
    answer: On the last beat of a cycle
    wrong:
      On the first beat of a new cycle: That is a European habit. Here beat 1 is among the lightest.
      At the kenong halfway round: A kenong alone is a comma, so the sentence would be unfinished.
      Wherever the signal happens to fall: The signal only warns the players. They go on to the point of rest.
    hint: Which stroke works as the full stop?
    why: Everything leads to the great gong. At the very end, the players slow down and often hold back their last note until it has sounded.
