takeaway: Twelve pure fifths overshoot seven octaves by about a quarter of a semitone, so every twelve-note tuning must put that error somewhere.
keywords: [Pythagorean comma, wolf fifth, tuning, circle of fifths, temperament, Pythagoras, harpsichord, pure fifth]
steps:
  perfect-job:
    title: Twelve perfect steps to a wrong note
    text: You tune a harpsichord by pure fifths, C to G, G to D and onwards, dropping octaves as needed. Each is flawless. The twelfth should bring you back to C. Here is your first C, the last, and both together. What went wrong?
    audio:
      - { label: Two Cs, alt: "A note, a slightly higher one, then the two throbbing together.", tempo: 60, instrument: organ, notes: 261.63Hz:1 265.2Hz:1 261.63Hz+265.2Hz:2 }
    reveal: Nothing. The fault lies in arithmetic itself.
  spiral:
    text: Each fifth multiplies the frequency by 3/2. On this dial, a full turn is seven octaves, and the spokes divide it into twelve equal parts. Add pure fifths one at a time. Each lands a little further past its spoke, and the circle becomes a spiral.
    figure:
      alt: A path of fifths spirals round a twelve-spoke dial starting from C. After twelve fifths it has gone slightly past its starting spoke, and is 1.36% too high.
      caption: The overshoot is drawn 12 times too large.
      drawing:
        height: 240
        sliders:
          fifths: { label: Pure fifths, min: 1, max: 12, step: 1, value: 12 }
        let: { names: [C, G, D, A, E, B, F♯, C♯, G♯, D♯, A♯, F] }
        readouts: { Too high by: '{fixed(100*(1.5^fifths/2^(7*fifths/12)-1), 2)}%' }
        svg: |
          <repeat n=12><path d="M160 120l{96*sind(30*i)} {-96*cosd(30*i)}" color=grey-mid sw=1/><text x={160+109*sind(30*i)} y={120-109*cosd(30*i)} bold>{names[i]}</text></repeat>
          <sector x=160 y=120 r=96 from={90-31*fifths} to={90-30*fifths} fill=red-mid opacity=0.6/>
          <curve to={fifths} x="160+(56+t*2.7)*sind(31*t)" y="120-(56+t*2.7)*cosd(31*t)" color=blue sw=2.5/>
          <repeat n={fifths+1}><circle cx={160+(56+i*2.7)*sind(31*i)} cy={120-(56+i*2.7)*cosd(31*i)} r=4.5 fill=blue/></repeat>
  one-per-cent:
    gap: Going round by pure fifths, the overshoot first exceeds 1% after ___ fifths.
    figure: spiral
    answer: 9
    accept: [nine]
    hint: Each fifth adds about the same amount. Watch the read-out.
    why: Eight fifths are 0.91% too high and nine are 1.02%. An error too small to notice in one step builds up steadily.
  numbers:
    text: Twelve fifths multiply a frequency by about 129.75. Seven octaves multiply it by 128. The ratio between them is the **Pythagorean comma**, about a quarter of a semitone. It was known in both ancient Greece and ancient China.
    formula: \frac{(3/2)^{12}}{2^7} = \frac{3^{12}}{2^{19}} \approx 1.0136
    spoken: Three halves to the twelfth, over two to the seventh, is three to the twelfth over two to the nineteenth, about 1.0136
  beat-rate:
    estimate: You start from A at 440 Hz and tune twelve pure fifths, returning to the same octave 1.0136 times too high. How many beats a second do the two As make?
    answer: 6
    unit: beats a second
    tolerance: 0.05
    hint: The beat rate is the difference between the frequencies.
    why: 440 × 1.0136 is about 446 Hz, which is 6 Hz above the start.
  never:
    tap: Could some larger number of pure fifths land exactly on an octave of the starting note? That would need a power of 3 to equal a power of 2.
    answer: No, since one is odd and the other even
    wrong:
      Yes, after 24 fifths, when the errors cancel: Both laps overshoot in the same direction, so the error doubles.
      Yes, after exactly 53 fifths: That comes very close, as Jing Fang found in Han China, but it still misses.
      No, since real strings can never be tuned accurately: The gap is there even with perfect strings.
    hint: Write out the first few powers of each, and look at their last digits.
    why: 3, 9, 27… are all odd, while 2, 4, 8… are all even. The spiral never closes.
  wolf:
    title: Hide it, or share it
    text: Octaves are kept pure, so the fifths must lose one comma between them. Medieval tuners kept eleven pure, and left the whole error in one rarely used fifth. Such an interval howls, and is called a **wolf**. Later **temperaments** shaved a little from several fifths instead.
    figure:
      alt: Three ways to place the comma among twelve fifths. All of it goes in one, a quarter goes in each of four, or a twelfth goes in every one.
      caption: Red shows how much each of the twelve fifths is narrowed.
      drawing:
        height: 172
        let: { names: [One wolf, Four share, All share] }
        svg: |
          <repeat n=3 as=row><text x=4 y={30+row*56} anchor=start bold>{names[row]}</text><repeat n=12><rect x={86+i*19} y={6+row*56} w=16 h=48 rx=2 fill=surface/></repeat></repeat>
          <rect x=238 y=6 w=16 h=48 fill=red-mid/>
          <repeat n=6><rect if="i < 3 or i == 5" x={86+i*19} y=98 w=16 h=12 fill=red-mid/></repeat>
          <repeat n=12><rect x={86+i*19} y=162 w=16 h=4 fill=red-mid/></repeat>
    audio:
      - { label: "A pure fifth, then the wolf", alt: "A still interval, then a sour, fluttering one.", tempo: 60, instrument: organ, notes: 220Hz+330Hz:1.7 r:0.3 220Hz+325.56Hz:2 }
  by-ear:
    sort: One of these fifths is pure, one is narrowed by a quarter of a comma and one by a whole comma. Order them by their error.
    audio:
      - { label: Fifth 1, alt: It flutters about eight times a second., tempo: 60, instrument: organ, notes: 200Hz+295.96Hz:2 }
      - { label: Fifth 2, alt: It is perfectly still., tempo: 60, instrument: organ, notes: 200Hz+300Hz:2 }
      - { label: Fifth 3, alt: It sways about twice a second., tempo: 60, instrument: organ, notes: 200Hz+298.99Hz:2 }
    answer: [Fifth 2, Fifth 3, Fifth 1]
    ends: [Purest, Most narrowed]
    hint: Listen to the speed of the beating.
    why: A quarter of the error gives a quarter of the beat rate, turning a howl into a gentle sway. That is why sharing works.
  trade-offs:
    match: Match each way of placing the comma to its musical result.
    answer:
      All in one fifth: Most fifths are pure, but one is unusable
      Shared among a few fifths: Every key works, each with its own colour
      Shared equally by all twelve: All keys sound alike, and no fifth is pure
    hint: Ask how different the best and worst fifths are.
    why: The total error is fixed. A tuner can only trade purity in some keys for freedom to use the others.
