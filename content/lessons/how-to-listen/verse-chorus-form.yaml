takeaway: Many songs alternate verses, whose words change, with a chorus that returns the same, and you can hear the chorus coming as the music builds.
keywords: [verse, chorus, bridge, song structure, form, pop song, lyrics, pre-chorus, songwriting]
steps:
  a-tiny-song:
    title: A song in sixteen seconds
    text: You can hear a song for the first time and be singing along before it ends. This miniature shows why. It has four sections of equal length. How many of them are new?
    audio:
      - label: The miniature song
        alt: A low, quiet passage leads to a high, loud one with drums. The quiet passage returns, and then the loud one.
        tempo: 120
        notes:
          - (mp E4:0.5 E4:0.5 E4:0.5 G4:0.5 A4 E4 | D4:0.5 D4:0.5 D4:0.5 E4:0.5 G4:2 | f E5:1.5 D5:0.5 E5 G5 | F5 D5 C5:2)*2
          - { notes: (mp A3:4 | G3:4 | mf C3 C3 C3 C3 | G3 G3 C3:2)*2, instrument: pluck, volume: 0.8 }
          - { notes: (r:8 | E4+G4+C5:4 | D4+G4+B4:2 E4+G4+C5:2)*2, instrument: strings, volume: 0.45 }
          - { notes: (r:8 | G3 r G3 r | G3 r G3 r)*2, instrument: drum }
          - { notes: (r:8 | r x r x | r x r:2)*2, instrument: clap }
    reveal: Only **two**, and then both come back. Give each new section a letter, and the song's plan, or **form**, is A B A B.
  verse-and-chorus:
    text: A is the **verse**. It tells the story, with the same tune but new words each time. B is the **chorus**, which brings back both its tune and its words, so you learn it fast. A chorus usually stands out by being higher, louder and thicker in texture.
    figure:
      alt: The notes of the miniature song. The verse has a low melody over a bass. In the chorus the melody is much higher, and chords and drums join the bass.
      drawing:
        height: 232
        let:
          starts: [0, 0.5, 1, 1.5, 2, 3, 4, 4.5, 5, 5.5, 6, 8, 9.5, 10, 11, 12, 13, 14, 16]
          levels: [1, 1, 1, 3, 4, 1, 0, 0, 0, 1, 3, 8, 7, 8, 10, 9, 7, 6]
          bassStarts: [0, 4, 8, 9, 10, 11, 12, 13, 14, 16]
          bassLevels: [5, 4, 0, 0, 0, 0, 4, 4, 0]
        svg: |
          <rect x=60 y=26 w=126 h=202 rx=8 fill=surface/>
          <rect x=190 y=26 w=126 h=202 rx=8 fill=pink-soft/>
          <text x=123 y=13 bold>A: verse</text>
          <text x=253 y=13 color=pink bold>B: chorus</text>
          <g anchor=start bold>
            <text x=4 y=76 color=blue>Melody</text>
            <text x=4 y=142 color=green>Chords</text>
            <text x=4 y=178 color=purple>Bass</text>
            <text x=4 y=210 color=orange>Drums</text>
          </g>
          <repeat n=18><rect x={66+starts[i]*14.4+floor(starts[i]/8)*15} y={108-levels[i]*7.2} w={(starts[i+1]-starts[i])*14.4-1} h=8 rx=3 fill=blue-mid/></repeat>
          <repeat n=3>
            <rect x=196 y={129+i*9} w=56 h=6 rx=3 fill=green-mid/>
            <rect x=254 y={132+i*9} w=27 h=6 rx=3 fill=green-mid/>
            <rect x=283 y={129+i*9} w=27 h=6 rx=3 fill=green-mid/>
          </repeat>
          <repeat n=9><rect x={66+bassStarts[i]*14.4+floor(bassStarts[i]/8)*15} y={182-bassLevels[i]*3} w={(bassStarts[i+1]-bassStarts[i])*14.4-1} h=8 rx=3 fill=purple-mid/></repeat>
          <repeat n=4><circle cx={201+i*28.8} cy=215 r=5 fill=orange-mid/></repeat>
          <repeat n=3><path d="M{212+i*28.8} 201 l7 7 m0 -7 l-7 7" fill=none stroke=orange-mid sw=2.5/></repeat>
  read-the-lyrics:
    tap: These are the words of a verse–chorus song. Which section is most likely sung to the same tune as section 1?
    figure:
      alt: "Four sections. 1: I left the coast on Monday, with sand still in my shoes. 2: Carry me home, night train! 3: I reached the hills by Friday, with nothing left to lose. 4: Carry me home, night train!"
      drawing:
        height: 216
        let: { sectionY: [28, 82, 120, 174] }
        svg: |
          <path d="M30 4 H290 V192 L270 212 H30Z" fill=yellow-soft stroke=yellow sw=1/>
          <path d="M290 192 H270 V212Z" fill=yellow-mid/>
          <line x1=66 y1=4 x2=66 y2=212 stroke=red-mid sw=1/>
          <repeat n=4><text x=48 y={sectionY[i]} bold size=15>{i+1}</text></repeat>
          <g anchor=start size=14>
            <text x=76 y=28>I left the coast on Monday</text>
            <text x=76 y=46>with sand still in my shoes</text>
            <text x=76 y=82>Carry me home, night train!</text>
            <text x=76 y=120>I reached the hills by Friday</text>
            <text x=76 y=138>with nothing left to lose</text>
            <text x=76 y=174>Carry me home, night train!</text>
          </g>
    answer: Section 3, whose words move the story on
    wrong:
      Section 2, which follows straight on: Its words return unchanged later, which marks it as the chorus, with a tune of its own.
      Section 4, which rounds off the song: That repeats section 2 word for word, so it shares that section's tune.
      None, as no other has the same words: Verses change their words and keep their tune.
    hint: Read the sections aloud, and compare their rhythms.
    why: Sections 1 and 3 are verses. Both have a line of seven syllables and a line of six, so one tune fits both. Sections 2 and 4 are the chorus.
  spell-the-form:
    gap: This tune has four short sections, with a breath after each. Giving each new section a new letter, its form is ___.
    audio:
      - label: Four sections
        alt: A skipping phrase that falls. The skipping phrase. A high phrase of long notes. The skipping phrase.
        tempo: 132
        notes:
          - (D5:0.75 B4:0.25 D5:0.75 B4:0.25 A4:0.5 B4:0.5 A4 G4:2 r:2)*2 | E5:2 G5:2 F#5:2 r:2 | D5:0.75 B4:0.25 D5:0.75 B4:0.25 A4:0.5 B4:0.5 A4 G4:2
          - { notes: (G3+D4:2 F#3+D4:2 G3+B3:2 r:2)*2 | C4+G4:2 C4+E4:2 D4+A4:2 r:2 | G3+D4:2 F#3+D4:2 G3+B3:2, instrument: pluck, volume: 0.5 }
    answer: A A B A
    wrong: [A B A B, A B B A, A A B C]
    hint: After each breath, ask whether you have heard this section before.
    why: The opening comes twice, something different follows, and the opening returns. "Over the Rainbow" and many jazz standards follow this plan.
  song-map:
    title: A map of three minutes
    text: A full song often adds more parts. An **intro** sets the beat going. A **pre-chorus** builds from verse to chorus. And just when you know the pattern, a **bridge** breaks it with new music, so that the last chorus sounds fresh. Slide through this song.
    figure:
      alt: A sound trace of a song. After an 8-second intro come two 56-second rounds of quiet verse, swelling pre-chorus and loud chorus. A quiet bridge, a long last chorus and a fade follow.
      caption: An invented but typical pop song. Taller means louder.
      drawing:
        height: 196
        sliders:
          time: { label: Time, min: 0, max: 176, step: 4, value: 16, unit: s }
        let:
          blockSections: [0, 1, 1, 1, 1, 2, 3, 3, 1, 1, 1, 1, 2, 3, 3, 4, 4, 3, 3, 3, 3, 5, 5]
          startLevels: [8, 15, 15, 15, 15, 17, 40, 40, 19, 19, 19, 19, 21, 42, 42, 11, 11, 48, 48, 48, 48, 30, 15]
          endLevels: [10, 15, 15, 15, 15, 36, 40, 40, 19, 19, 19, 19, 38, 42, 42, 11, 26, 48, 48, 48, 48, 15, 2]
          names: [Intro, Verse, Pre-chorus, Chorus, Bridge, Ending]
          roles: [Sets the beat and the mood, Tells the story in new words, Climbs and swells, Brings back the part that you know, Goes somewhere new, Fades away]
          fills: [grey-mid, blue-mid, yellow-mid, pink-mid, teal-mid, grey-mid]
          hues: [grey, blue, yellow, pink, teal, grey]
          section: blockSections[floor(time/8)]
        svg: |
          <repeat n=23 as=block>
            <repeat n=3>
              <g transform="translate({12+block*13+i*13/3} 66)">
                <line x1=0 x2=0 y1="{-lerp(startLevels[block], endLevels[block], i/3) * (0.9+0.1*sin(block*7+i*2))}" y2="{lerp(startLevels[block], endLevels[block], i/3) * (0.9+0.1*sin(block*7+i*2))}" stroke={fills[blockSections[block]]} sw=3/>
              </g>
            </repeat>
          </repeat>
          <line x1=11 y1=124 x2=309 y2=124 color=muted sw=1/>
          <repeat n=4>
            <line x1={11+i*97.5} y1=121 x2={11+i*97.5} y2=127 color=muted sw=1/>
            <text x="{clamp(11+i*97.5, 14, 300)}" y=138 color=muted size=12>{i*60} s</text>
          </repeat>
          <line x1={12+time*13/8} y1=10 x2={12+time*13/8} y2=124/>
          <path d="M{6+time*13/8} 3 h12 l-6 9Z" fill=ink/>
          <text x=160 y=163 color={hues[section]} bold size=16>{names[section]}</text>
          <text x=160 y=184>{roles[section]}</text>
  find-the-bridge:
    estimate: About how many seconds into this song does the bridge begin?
    figure: song-map
    answer: 120
    unit: s
    tolerance: 0.05
    hint: Look for a sudden dip in a colour that appears only once, and slide to its start.
    why: The bridge begins at 120 s, after the second chorus and about two-thirds of the way through. Its drop in loudness makes the final chorus seem even bigger.
  hear-it-coming:
    tap: Each clip stops just before a new section. After which one is a big chorus most likely to arrive?
    audio:
      - label: Clip 1
        alt: The melody climbs and grows louder while the drum strokes come closer and closer together.
        tempo: 120
        notes:
          - mp F4 F4 G4 A4 | mf A4 B4 f C5 D5
          - { notes: mp F3+C4:4 | mf G3+D4:4, instrument: strings, volume: 0.5 }
          - { notes: mp (C4)*4 mf (C4:0.5)*4 f (C4:0.25)*8, instrument: drum, volume: 0.7 }
      - label: Clip 2
        alt: The melody sinks and fades to a long note, and the drum drops out.
        tempo: 120
        notes:
          - G4 F4 mp E4 D4 | p C4:4
          - { notes: mp G3+B3:4 | p C3+G3:4, instrument: strings, volume: 0.5 }
          - { notes: mp C4 C4 p C4 pp C4, instrument: drum, volume: 0.7 }
      - label: Clip 3
        alt: There is no melody yet. One quiet chord and a steady drum repeat without changing.
        tempo: 120
        notes:
          - mp (A3+C4+E4:2)*4
          - { notes: mp (C4)*8, instrument: drum, volume: 0.7 }
    answer: Clip 1
    wrong:
      Clip 2: A falling, fading tune that loses its drums is winding down. It sounds like an ending.
      Clip 3: A steady pattern with no melody is marking time. It sounds like an intro, waiting for a verse.
    hint: Which one leaves you feeling that it cannot possibly stop there?
    why: Clip 1 is a pre-chorus. Its contour rises, its dynamics grow and its drum splits the beat ever more finely, all pointing at the next downbeat.
  four-questions:
    title: Four questions for any music
    text: "You now have a way into anything that you hear. **Beat**: how fast is it, and in groups of how many? **Tune**: what shape does it draw? **Mood**: is it major or minor, loud or soft, smooth or spiky? **Plan**: which layers are playing, and what comes back? Ask one question each time you listen."
    icon: headphone
  describe-a-piece:
    tap: Here is a piece that you have never heard. Which description fits it?
    audio:
      - label: A new piece
        alt: Each deep note is followed by two light chords. The main chord is A, C and E, with gaps of three and then four semitones. Each note of the tune lasts until the next begins.
        tempo: 138
        notes:
          - { notes: E5:2 A5 | C6:2 B5 | A5:2 F5 | D5:3 | E5:2 C5 | B4 C5 D5 | C5:2 B4 | A4:3, instrument: flute, volume: 0.6 }
          - (A2+A3 r:2)*2 (D3+D4 r:2)*2 A2+A3 r:2 E3 r:2 E3 r:2 A2+A3:3
          - { notes: (r C4+E4+A4 C4+E4+A4)*2 (r D4+F4+A4 D4+F4+A4)*2 r C4+E4+A4 C4+E4+A4 r D4+E4+G#4 D4+E4+G#4 r C4+E4+A4 D4+E4+G#4 C4+E4:3, volume: 0.5 }
    answer: In three, minor, with a smooth tune
    wrong:
      In four, minor, with a smooth tune: "Count from one deep note to the next: oom-pah-pah."
      In three, major, with a spiky tune: The chords have the darker colour, and the tune leaves no gaps between its notes.
      In four, major, with a spiky tune: Try swaying to it, and then listen for silences in the tune. There are none.
    hint: Play it three times. Count the beats, then judge the colour of the chords, then follow the top line.
    why: A deep note and two chords make three beats to a bar. The chords are mostly minor, and the melody is legato. You have just described a minor-key waltz by ear.
