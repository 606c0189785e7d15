takeaway: A string vibrates in many patterns at once, at whole-number multiples of its lowest frequency, and the ear fuses them into one note.
keywords: [harmonics, overtones, harmonic series, fundamental, node, standing wave, bugle, missing fundamental]
steps:
  hidden-chord:
    title: A chord in disguise
    text: Here are six pure tones, at 200, 400, 600, 800, 1,000 and 1,200 Hz. First they come one at a time, and then all together. How many notes do you hear at the end?
    audio:
      - { label: "Apart, then together", alt: "Six rising pure tones, then a single reedy low note.", tempo: 150, instrument: sine, notes: 200Hz 400Hz 600Hz 800Hz 1000Hz 1200Hz r 200Hz+400Hz+600Hz+800Hz+1000Hz+1200Hz:4 }
    reveal: Most people hear **one**, at the pitch of the lowest. Nearly every sung, bowed or blown note is such a stack.
  modes:
    text: A string's ends cannot move, so it can only swing steadily in a whole number of loops. Two loops are each half as long, and vibrate twice as fast. These patterns are its **harmonics**, and the first is the **fundamental**. The still points are **nodes**. A pluck sets many going at once.
    figure:
      alt: A string fixed at both ends vibrates in one to six equal loops, with still points between them.
      drawing:
        height: 124
        sliders:
          harmonic: { label: Harmonic, min: 1, max: 6, step: 1, value: 2 }
        readouts: { Frequency: '{harmonic} × 110 = {harmonic*110} Hz' }
        svg: |
          <rect x=8 y=14 w=12 h=80 rx=3 fill=brown-mid/><rect x=300 y=14 w=12 h=80 rx=3 fill=brown-mid/>
          <path d="M90 10V100M113.3 10V100M160 10V100" color=muted dashed sw=1/><g size=15><text x=90 y=112>¼</text><text x=114 y=112>⅓</text><text x=160 y=112>½</text></g>
          <curve x="20+280*t" y="54+32*sin(harmonic*pi*t)" color=blue opacity=0.4/><curve x="20+280*t" y="54-32*sin(harmonic*pi*t)" color=blue sw=3/>
          <repeat n={harmonic+1}><circle cx={20+280*i/harmonic} cy=54 r=5 fill=orange/></repeat>
    formula: f_n = n\, f_1
    spoken: The frequency of harmonic n is n times the fundamental
  light-touch:
    tap: A guitarist lightly touches a ringing string one third of the way along. That silences every pattern that moves at that spot. Which harmonics survive?
    figure: modes
    answer: 3, 6, 9…
    wrong:
      1, 3, 5…: The fundamental moves everywhere except at the ends.
      2, 4, 6…: Those survive a touch at the midpoint.
      3, 4, 5, 6…: Harmonics 4 and 5 have nodes at quarters and fifths of the length.
    hint: Look for the patterns with a node under the finger.
    why: Only multiples of three are still at that point. They form a new series on three times the frequency, so the note jumps up with a bell-like ring.
  as-notes:
    text: Harmonics are evenly spaced in hertz, but the ear judges **ratios**. From 1 to 2 is an octave, from 2 to 3 a fifth, and from 3 to 4 a fourth. The steps keep shrinking. A bugle has no valves, and plays its calls on harmonics 2 to 6.
    figure:
      alt: Harmonics two to eight of a low C on a staff. They are C, G, C, E, G, a rather flat B flat, and C, each closer to the last.
      caption: The fundamental is the C an octave below. Harmonic 7 is flatter than written.
      staff: { unit: 1/1, notes: "C G c e g _b c'", labels: 2 3 4 @blue 5 @blue 6 @blue 7 8 }
  shrinking:
    sort: Order these pairs of frequencies by the size of the musical interval between them.
    answer: [800 and 900 Hz, 400 and 500 Hz, 600 and 900 Hz, 100 and 200 Hz]
    ends: [Smallest, Largest]
    hint: Divide, rather than subtract.
    why: The ratios are 1.125, 1.25, 1.5 and 2, which make a tone, a major third, a fifth and an octave.
  four-octaves:
    gap: The harmonic exactly four octaves above the fundamental is number ___.
    answer: 16
    accept: [sixteen]
    hint: Each octave doubles the frequency.
    why: The octaves fall at harmonics 2, 4, 8 and 16. Each new octave holds twice as many harmonics as the one below.
  missing:
    title: The note that is not there
    text: Remove the 200 Hz tone from the stack, and even the 400 Hz one. The sound gets thinner, but for most listeners the pitch stays put. What remains still repeats 200 times a second. This **missing fundamental** is how a tiny phone speaker conveys a bass line.
    audio:
      - { label: "Full, then without the lowest two", alt: "A reedy note, then a thinner one at the same pitch.", instrument: sine, notes: 200Hz+400Hz+600Hz+800Hz+1000Hz+1200Hz:2 r:0.5 600Hz+800Hz+1000Hz+1200Hz:2 }
  infer-pitch:
    estimate: A small speaker gives out tones at 450, 600 and 750 Hz together. What is the frequency of the pitch that most listeners hear?
    answer: 150
    unit: Hz
    tolerance: 0.02
    hint: Find the largest number of which all three are multiples.
    why: They are harmonics 3, 4 and 5 of 150 Hz, so their combined wave repeats 150 times a second.
