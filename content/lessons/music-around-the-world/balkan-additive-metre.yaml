takeaway: Many Balkan dances add quick pulses into groups of two and three, giving a steady pattern of short and long beats.
keywords: [Balkan, Bulgaria, Greece, 7/8, odd time, folk dance, aksak, additive metre, rachenitsa]
steps:
  a-limp:
    title: A waltz with a long leg
    text: Try counting "one, two, three" with this drum. It is the rhythm of the *rachenitsa*, danced at weddings all over Bulgaria. What is odd about the third beat?
    audio:
      - { label: Rachenitsa rhythm, alt: "Short, short, long, four times over.", tempo: 380, instrument: drum, notes: (G3:2! D4:2 D4:3)*4 }
    reveal: It is **longer** than the others, by half as much again. Dancers feel it as quick, quick, slow.
  twos-and-threes:
    text: Underneath runs a stream of equal pulses, too fast to count comfortably. They are bundled in **twos** for a short beat and **threes** for a long one. Say "apple, apple, galloping" with even syllables, and you are in seven. A bar built like this has **additive metre**.
    figure:
      alt: Equal pulses are bundled under arches. Paidushko is 2 plus 3. Rachenitsa is 2, 2, 3. Kalamatianos is 3, 2, 2. Daichovo is 2, 2, 2, 3.
      drawing:
        height: 130
        sliders:
          dance: { label: Dance, stages: [Paidushko, Rachenitsa, Kalamatianos, Daichovo], value: 1 }
        let:
          beatCounts: [2, 3, 3, 4]
          longIndexes: [1, 2, 0, 3]
          long: longIndexes[dance]
          pulses: beatCounts[dance]*2+1
        readouts: { Pulses in a bar: '{pulses}' }
        svg: |
          <repeat n={beatCounts[dance]} as=beat>
            <g transform="translate({160-pulses*16.5+33*(2*beat+(beat > long ? 1 : 0))} 0)" color="{beat == long ? 'orange' : 'blue'}">
              <path d="{beat == long ? 'M3 66Q49 -30 96 66' : 'M3 66Q33 4 63 66'}" sw=3 fill=none/>
              <repeat n="{beat == long ? 3 : 2}"><circle cx={16.5+i*33} cy=80 r="{i == 0 ? 12 : 7}" fill="{beat == long ? 'orange-mid' : 'blue-mid'}"/></repeat>
              <text x="{beat == long ? 49 : 33}" y=112 bold>{beat == long ? 'gal-lop-ing' : 'ap-ple'}</text>
            </g>
          </repeat>
    audio:
      - { label: "Slowly, with the pulses", alt: "Seven even ticks a bar, with a drum on the first, third and fifth.", tempo: 250, notes: [{ notes: (G3:2! D4:2 D4:3)*2, instrument: drum }, { notes: (x)*14, instrument: click, volume: 0.4 }] }
  kopanitsa:
    gap: The Bulgarian kopanitsa goes quick, quick, slow, quick, quick. One bar of it has ___ pulses.
    figure: twos-and-threes
    answer: 11
    accept: [eleven]
    hint: Say it in apples and gallopings, and count the syllables.
    why: 2 + 2 + 3 + 2 + 2 = 11. Dancers need not count that high. They feel five beats, with a long one in the middle.
  order-matters:
    text: The total does not tell you the dance. The Greek *kalamatianos* is also in seven, but its long beat comes first. Such rhythms run through the Balkans and Turkey, and scholars call them *aksak*, from the Turkish for "limping". The long beat gives time for a bigger step or a lift.
  hear-it:
    tap: The deep drum starts each bar of this dance. Which grouping do you hear?
    audio:
      - { label: The dance, alt: "Slow, quick, quick, four times over.", tempo: 320, notes: [{ notes: (G3:3! D4:2 D4:2)*4, instrument: drum }, { notes: (D5:3 C5:2 B4:2 A4:3 B4:2 C5:2)*2, instrument: pluck }] }
    answer: 3 + 2 + 2
    wrong:
      2 + 2 + 3: That would put the long beat just before the deep drum. Here the deep drum has it.
      2 + 2 + 2: Those would be three equal beats, as in a waltz.
      2 + 3: That has only two beats in a bar.
    hint: Start on the deep drum, and try fitting the words "apple" and "galloping".
    why: It goes "galloping, apple, apple", the slow, quick, quick of the kalamatianos.
  chants:
    match: Say each chant with perfectly even syllables. Match it to its grouping.
    answer:
      Tiger, elephant: 2 + 3
      Elephant, tiger, tiger: 3 + 2 + 2
      Tiger, elephant, tiger: 2 + 3 + 2
      Elephant, tiger, elephant: 3 + 2 + 3
    hint: Each syllable is a pulse, and each word is a beat.
    why: A two-syllable word makes a short beat and a three-syllable word a long one. The skill is to avoid hurrying "elephant" into the time of "tiger".
  not-a-triplet:
    text: Newcomers tend to even things out. Some squeeze the three pulses into the time of two. Others add a little pause after them. Either way the limp vanishes. The rule is that the **pulses stay equal**, so the beats cannot be.
    figure:
      alt: Three bars. The true one has seven evenly spaced pulses. The rushed one crowds the last three into the time of two. The padded one adds an empty eighth pulse.
      drawing:
        height: 142
        let: { names: [In seven, Rushed, Padded], widths: [3, 2, 4] }
        svg: |
          <repeat n=3 as=row><g transform="translate(76 {8+row*44})">
            <text x=-8 y=18 anchor=end bold>{names[row]}</text>
            <rect x=0 y=0 w=57 h=36 rx=8 fill=blue-soft/><rect x=60 y=0 w=57 h=36 rx=8 fill=blue-soft/><rect x=120 y=0 w={widths[row]*30-3} h=36 rx=8 fill=orange-soft/>
            <repeat n=4><circle cx={13+i*30} cy=18 r=6 fill=blue/></repeat>
            <repeat n=3><circle cx="{row == 1 ? 130+i*19 : 133+i*30}" cy=18 r=6 fill=orange/></repeat>
          </g></repeat>
          <circle cx=299 cy=114 r=6 fill=none stroke=orange sw=1/>
  long-beat:
    estimate: In a rachenitsa (2 + 2 + 3), each short beat lasts 0.3 seconds. How long is a whole bar?
    answer: 1.05
    unit: s
    tolerance: 0.03
    hint: Find the length of a single pulse first.
    why: A pulse lasts 0.15 s, and seven make 1.05 s. Rushing the long beat would give 0.9 s, and padding it 1.2 s.
