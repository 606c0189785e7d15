takeaway: Music is built from layers that you can follow one at a time, and the way that they combine is its texture.
keywords: [texture, layers, melody, accompaniment, bass, chords, drums, band, drone, round]
steps:
  how-many-players:
    title: How many players?
    text: Your speaker makes just one stream of vibrations, yet your brain can pull it apart. Play this twice. How many different things are going on at once?
    audio:
      - label: The whole band
        alt: A high tune floats over held chords, a low plucked line and a pattern of thumps and claps.
        tempo: 112
        notes:
          - { notes: E5 G5 G5:1.5 E5:0.5 | C5 E5 E5:2 | F5 A5 G5 F5 | D5:2 G5:2 | E5:2, instrument: flute, volume: 0.7 }
          - { notes: E4+G4+C5:4 | E4+A4+C5:4 | F4+A4+C5:4 | D4+G4+B4:4 | E4+G4+C5:2, instrument: strings, volume: 0.4 }
          - { notes: C3:1.5 C3:0.5 G3:2 | A3:1.5 A3:0.5 E3:2 | F3:1.5 F3:0.5 C3:2 | G3:1.5 G3:0.5 D3:2 | C3:2, instrument: pluck }
          - { notes: (G3 r)*9, instrument: drum }
          - { notes: (r x)*8, instrument: clap }
    reveal: "**Four**: a tune, some held chords, a low line and the drums. If you mostly noticed the tune, there are three more to discover."
  four-layers:
    text: The **melody** is the part that you would sing. The others are its **accompaniment**. Chords colour it, the low **bass** holds it up, and drums drive it along. Hear each layer alone, then hunt for it in the whole band.
    figure:
      alt: Four bars of music as four layers. The melody moves about at the top, chords are long stacks of three notes, the bass is a low single line, and the drums are a row of strokes. A slider picks out each layer.
      drawing:
        height: 236
        sliders:
          layer: { label: Focus on, stages: [Whole band, Melody, Chords, Bass, Drums], value: 0 }
        let:
          melodyStarts: [0, 1, 2, 3.5, 4, 5, 6, 8, 9, 10, 11, 12, 14, 16]
          melodyLevels: [2, 4, 4, 2, 0, 2, 2, 3, 5, 4, 3, 1, 4]
          chordLevels: [1, 3, 6, 1, 4, 6, 2, 4, 6, 0, 3, 5]
          bassStarts: [0, 1.5, 2, 4, 5.5, 6, 8, 9.5, 10, 12, 13.5, 14, 16]
          bassLevels: [0, 0, 4, 5, 5, 2, 3, 3, 0, 4, 4, 1]
          tips: [Four layers sound at once, Hum along with the top line, Listen behind the tune for held notes, Follow the lowest sound that you can hum, Listen for sounds that you cannot hum]
        svg: |
          <rect x=4 y=4 w=312 h=56 rx=8 fill=surface/>
          <rect x=4 y=64 w=312 h=52 rx=8 fill=surface/>
          <rect x=4 y=120 w=312 h=48 rx=8 fill=surface/>
          <rect x=4 y=172 w=312 h=36 rx=8 fill=surface/>
          <g anchor=start bold>
            <text x=12 y=32 color=blue>Melody</text>
            <text x=12 y=90 color=green>Chords</text>
            <text x=12 y=144 color=purple>Bass</text>
            <text x=12 y=190 color=orange>Drums</text>
          </g>
          <g opacity="{layer == 0 or layer == 1 ? 1 : 0.2}">
            <repeat n=13><rect x={70+melodyStarts[i]*15} y={46-melodyLevels[i]*7} w={(melodyStarts[i+1]-melodyStarts[i])*15-1.5} h=8 rx=3 fill=blue-mid/></repeat>
          </g>
          <g opacity="{layer == 0 or layer == 2 ? 1 : 0.2}">
            <repeat n=12><rect x={70+floor(i/3)*60} y={103-chordLevels[i]*5.3} w=58 h=7 rx=3 fill=green-mid/></repeat>
          </g>
          <g opacity="{layer == 0 or layer == 3 ? 1 : 0.2}">
            <repeat n=12><rect x={70+bassStarts[i]*15} y={153-bassLevels[i]*5.3} w={(bassStarts[i+1]-bassStarts[i])*15-1.5} h=8 rx=3 fill=purple-mid/></repeat>
          </g>
          <g opacity="{layer == 0 or layer == 4 ? 1 : 0.2}">
            <repeat n=8>
              <circle cx={75+i*30} cy=196 r=5.5 fill=orange-mid/>
              <path d="M{86+i*30} 179 l8 8 m0 -8 l-8 8" fill=none stroke=orange-mid sw=2.5/>
            </repeat>
          </g>
          <text x=160 y=224>{tips[layer]}</text>
    audio:
      - { label: Melody, alt: "A high, singable line.", tempo: 112, instrument: flute, notes: E5 G5 G5:1.5 E5:0.5 | C5 E5 E5:2 | F5 A5 G5 F5 | D5:2 G5:2 | E5:2 }
      - { label: Chords, alt: A soft wash of notes that changes once a bar., tempo: 112, instrument: strings, notes: mp E4+G4+C5:4 | E4+A4+C5:4 | F4+A4+C5:4 | D4+G4+B4:4 | E4+G4+C5:2 }
      - { label: Bass, alt: "Low plucked notes: dum, da-dum.", tempo: 112, instrument: pluck, notes: C3:1.5 C3:0.5 G3:2 | A3:1.5 A3:0.5 E3:2 | F3:1.5 F3:0.5 C3:2 | G3:1.5 G3:0.5 D3:2 | C3:2 }
      - label: Drums
        alt: Thump, clap, thump, clap.
        tempo: 112
        notes:
          - { notes: (G3 r)*4, instrument: drum }
          - { notes: (r x)*4, instrument: clap }
      - label: The whole band
        alt: All four layers together.
        tempo: 112
        notes:
          - { notes: E5 G5 G5:1.5 E5:0.5 | C5 E5 E5:2 | F5 A5 G5 F5 | D5:2 G5:2 | E5:2, instrument: flute, volume: 0.7 }
          - { notes: E4+G4+C5:4 | E4+A4+C5:4 | F4+A4+C5:4 | D4+G4+B4:4 | E4+G4+C5:2, instrument: strings, volume: 0.4 }
          - { notes: C3:1.5 C3:0.5 G3:2 | A3:1.5 A3:0.5 E3:2 | F3:1.5 F3:0.5 C3:2 | G3:1.5 G3:0.5 D3:2 | C3:2, instrument: pluck }
          - { notes: (G3 r)*9, instrument: drum }
          - { notes: (r x)*8, instrument: clap }
  who-is-missing:
    tap: One member of this four-piece band misses Tuesday's rehearsal. Which layer has gone?
    audio:
      - label: Monday
        alt: A high tune, a wash of held notes, low plucks, and thumps with claps.
        tempo: 104
        notes:
          - { notes: A5 F5 D5:2 | F5 G5:0.5 F5:0.5 D5:2 | E5 G5 E5 C5 | D5:2, instrument: flute, volume: 0.55 }
          - { notes: D4+F4+A4:4 | D4+F4+Bb4:4 | E4+G4+C5:4 | D4+F4+A4:2, instrument: strings, volume: 0.55 }
          - { notes: D3 D3 A3 D3 | Bb3 Bb3 F3 Bb3 | C3 C3 G3 C3 | D3:2, instrument: pluck }
          - { notes: (A3 r)*7, instrument: drum }
          - { notes: (r x)*6, instrument: clap }
      - label: Tuesday
        alt: Low plucks, thumps with claps, and a high tune.
        tempo: 104
        notes:
          - { notes: A5 F5 D5:2 | F5 G5:0.5 F5:0.5 D5:2 | E5 G5 E5 C5 | D5:2, instrument: flute, volume: 0.55 }
          - { notes: D3 D3 A3 D3 | Bb3 Bb3 F3 Bb3 | C3 C3 G3 C3 | D3:2, instrument: pluck }
          - { notes: (A3 r)*7, instrument: drum }
          - { notes: (r x)*6, instrument: clap }
    answer: The held chords
    wrong:
      The melody: The high tune is still there, and stands out more than before.
      The bass line: The sound is thinner, but the low plucked notes carry on.
      The drums: The thumps and claps still mark every beat.
    hint: Search Tuesday's clip for one layer at a time. Check the top, the bottom, the beat and then the middle.
    why: The top and the bottom are intact, with a hollow between them. Chords are easy to overlook until they stop.
  order-of-entry:
    timeline: Many songs bring in their layers one at a time. In what order do these four arrive?
    audio:
      - label: The band builds up
        alt: Low plucked notes start alone. Thumps and claps join them, then a high singable line, and at last a wash of held notes.
        tempo: 120
        notes:
          - { notes: (A3:1.5 A3:0.5 E3 A3 | G3:1.5 G3:0.5 D3 G3)*4 A3:2, instrument: pluck }
          - { notes: r:8 (A3 r)*13, instrument: drum }
          - { notes: r:8 (r x)*12, instrument: clap }
          - { notes: r:16 (E5 A5:0.5 G5:0.5 E5 C5 | D5 G5:0.5 E5:0.5 D5 B4)*2 A4:2, instrument: flute, volume: 0.55 }
          - { notes: r:24 E4+A4+C5:4 | D4+G4+B4:4 | E4+A4+C5:2, instrument: strings, volume: 0.6 }
    answer: { Bass: 0 s, Drums: 4 s, Melody: 8 s, Chords: 12 s }
    hint: Something new enters every eight beats. Is it low, high, held or hit?
    why: The bass starts alone and the drums lock on to it. The melody arrives on top, and the chords fill the middle last.
  four-textures:
    title: Other ways to weave
    text: The way that layers combine is the **texture**, and a tune over chords is only one kind. A Japanese bamboo flute often plays a single line. Indian classical melodies unfold over a **drone**, which never changes pitch. Aka singers in Central Africa weave several melodies at once.
    figure:
      alt: Four sketches of texture. One wavy line alone. A wavy line over one straight line. A wavy line over changing stacks of notes. Three wavy lines that cross one another.
      drawing:
        height: 212
        let:
          titles: [Single line, Tune over a drone, Tune over chords, Woven melodies]
          chordOffsets: [0, -5, 2]
        svg: |
          <repeat n=4>
            <rect x={4+(i%2)*159} y={4+floor(i/2)*105} w=153 h=99 rx=8 fill=surface/>
            <text x={80+(i%2)*159} y={19+floor(i/2)*105} bold>{titles[i]}</text>
          </repeat>
          <g sw=4>
            <curve x="18 + 125*t" y="64 - 11*sin(3*pi*t) - 5*sin(7*pi*t)" color=blue/>
            <curve x="177 + 125*t" y="54 - 11*sin(3*pi*t) - 5*sin(7*pi*t)" color=blue/>
            <curve x="18 + 125*t" y="149 - 8*sin(3*pi*t) - 4*sin(7*pi*t)" color=blue/>
            <curve x="177 + 125*t" y="155 - 14*sin(3*pi*t)" color=blue/>
            <curve x="177 + 125*t" y="166 + 15*sin(4*pi*t + 0.5)" color=pink/>
            <curve x="177 + 125*t" y="182 + 12*cos(2.5*pi*t)" color=teal/>
          </g>
          <rect x=175 y=83 w=129 h=7 rx=3.5 fill=purple-mid/>
          <repeat n=9><rect x={17+floor(i/3)*43} y={174+(i%3)*8+chordOffsets[floor(i/3)]} w=40 h=5.5 rx=2.5 fill=green-mid/></repeat>
  name-the-texture:
    match: The same tune appears in all four clips. Match each to its texture.
    audio:
      - label: Clip 1
        alt: Beneath the tune, one low note is held from start to finish.
        notes:
          - { notes: D5 F5 E5:2 | G5 F5:0.5 E5:0.5 A5:2 | G5 E5 D5:2, instrument: flute, volume: 0.7 }
          - { notes: D4:12, instrument: organ, volume: 0.45 }
      - label: Clip 2
        alt: A second singable line hurries on whenever the tune pauses, often heading the opposite way.
        notes:
          - { notes: D5 F5 E5:2 | G5 F5:0.5 E5:0.5 A5:2 | G5 E5 D5:2, instrument: flute, volume: 0.7 }
          - { notes: r D4:0.5 F4:0.5 A4:0.5 G4:0.5 A4:0.5 C5:0.5 | Bb4:2 A4:0.5 G4:0.5 F4:0.5 D4:0.5 | E4:0.5 G4:0.5 A4:0.5 G4:0.5 F4:2, instrument: organ, volume: 0.6 }
      - label: Clip 3
        alt: Only one note sounds at any moment.
        notes:
          - { notes: D5 F5 E5:2 | G5 F5:0.5 E5:0.5 A5:2 | G5 E5 D5:2, instrument: flute, volume: 0.7 }
      - label: Clip 4
        alt: Beneath the tune, blocks of three notes are struck together, changing every two beats.
        notes:
          - { notes: D5 F5 E5:2 | G5 F5:0.5 E5:0.5 A5:2 | G5 E5 D5:2, instrument: flute, volume: 0.7 }
          - D4+F4+A4:2 C4+E4+G4:2 | D4+G4+Bb4:2 C4+F4+A4:2 | C#4+E4+A4:2 D4+F4+A4:2
    answer: { Clip 1: Tune over a drone, Clip 2: Woven melodies, Clip 3: Single line, Clip 4: Tune over chords }
    hint: Listen underneath the tune. Is anything there? Does it move? Could you sing it?
    why: Clip 3 has nothing underneath, and clip 1 has a note that never moves. Clip 4 moves in blocks, while the lower part of clip 2 is a tune in its own right.
  round:
    title: One tune, three layers
    text: Texture counts different parts, however many people perform them. Three groups who sing "Frère Jacques" together make one line. But if they start eight beats apart, they are always at different places in the tune, and it accompanies itself. That is a **round**.
    figure:
      alt: Three rows show the same melody. The second starts eight beats after the first and the third eight beats later again, so three different parts of the tune end up stacked together.
      caption: Each row is one group, over the first 24 beats.
      drawing:
        height: 196
        let:
          starts: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 13, 14, 16, 16.5, 17, 17.5, 18, 19, 20, 20.5, 21, 21.5, 22, 23, 24]
          levels: [0, 1, 2, 0, 0, 1, 2, 0, 2, 3, 4, 2, 3, 4, 4, 5, 4, 3, 2, 0, 4, 5, 4, 3, 2, 0]
          noteFills: [blue-mid, pink-mid, teal-mid]
          panelFills: [blue-soft, pink-soft, teal-soft]
          words: [Frère Jacques, Dormez-vous, Sonnez les…]
        svg: |
          <repeat n=3 as=group>
            <text x=12 y={34+group*64} bold>{group+1}</text>
            <g transform="translate({26+group*96} {4+group*64})">
              <repeat n=3>
                <g if="i + group < 3">
                  <rect x={i*96} y=0 w=94 h=60 rx=6 fill={panelFills[i]}/>
                  <text x={47+i*96} y=49 size=12>{words[i]}</text>
                </g>
              </repeat>
              <repeat n=26>
                <rect if="starts[i] + group*8 < 24" x={3+starts[i]*11+floor(starts[i]/8)*8} y={31-levels[i]*5} w={(starts[i+1]-starts[i])*11-0.5} h=6 rx=2 fill={noteFills[floor(starts[i]/8)]}/>
              </repeat>
            </g>
          </repeat>
    audio:
      - label: Frère Jacques as a round
        alt: One voice starts the tune. A second and a third begin it in turn, and the three lines fit together.
        tempo: 126
        notes:
          - { notes: (C5 D5 E5 C5)*2 (E5 F5 G5:2)*2 (G5:0.5 A5:0.5 G5:0.5 F5:0.5 E5 C5)*2 (C5 G4 C5:2)*2, instrument: flute, volume: 0.6 }
          - r:8 (C4 D4 E4 C4)*2 (E4 F4 G4:2)*2 (G4:0.5 A4:0.5 G4:0.5 F4:0.5 E4 C4)*2
          - { notes: r:16 (C4 D4 E4 C4)*2 (E4 F4 G4:2)*2, instrument: strings, volume: 0.55 }
  count-the-layers:
    sort: Order these performances by how many different layers they have.
    answer:
      - A stadium of 50,000 fans singing one tune together
      - One bagpiper playing a tune over a drone
      - A choir of 60 in the middle of a three-part round
      - A singer with a guitarist, a bassist and a drummer
    ends: [Fewest layers, Most layers]
    hint: Count the different things being played or sung, and ignore the size of the crowd.
    why: The fans make one very loud line. The piper makes two layers single-handed, the round has three, and the band has four.
  length-of-a-round:
    gap: Four groups sing a round once through. The tune lasts 32 beats, and each group starts 8 beats after the one before. The performance lasts ___ beats.
    answer: 56
    hint: Work out how long the last group waits. It then sings the whole tune.
    why: The fourth group waits 3 × 8 = 24 beats and then sings for 32, making 56. The texture thickens from one layer to four, and thins back to one.
