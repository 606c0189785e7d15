takeaway: Doubling a sound's intensity adds only 3 decibels, and it takes about ten times the intensity to sound twice as loud.
keywords: [decibel, loudness, volume, dB, intensity, logarithm, hearing damage, orchestra]
steps:
  two-violins:
    title: How many violins?
    text: One violinist plays a note. A second joins in, just as strongly, so twice the sound energy reaches you. It seems only a little louder. About how many would it take to sound **twice** as loud as one?
    audio:
      - { label: "Intensity × 1, × 2, × 10", alt: "A note, the same slightly louder, then clearly much louder.", instrument: strings, notes: [{ notes: A4:1.5, volume: 0.32 }, { notes: r:2 A4:1.5, volume: 0.45 }, { notes: r:4 A4:1.5, volume: 1 }] }
    reveal: About **ten**. That is one reason why an orchestra has so many.
  scale:
    text: From the faintest audible sound to a painful one, intensity grows about a million million times. The **decibel** scale tames that range by counting factors of ten. Multiplying the intensity by 10 **adds** 10 dB. Multiplying it by 2 adds about 3 dB.
    formula: L = 10 \log_{10}\frac{I}{I_0}
    symbols: { L: level in decibels, I: intensity in W/m², I₀: "10⁻¹² W/m², near the limit of hearing" }
    spoken: L is ten times the logarithm to base ten of I over I nought
  concert:
    estimate: A conversation measures 60 dB and a rock concert 100 dB. How many times more intense is the concert?
    answer: 10000
    unit: times
    tolerance: 0.05
    hint: Every 10 dB is another factor of ten.
    why: The 40 dB difference is four factors of ten, or 10,000 times the intensity.
  section:
    text: Separate players are never exactly in step, so their intensities simply add. Their decibels do not. Build up this violin section, and see how little each newcomer contributes.
    figure:
      alt: One to sixteen violins above a level meter. One violin gives 70 decibels, and the meter rises ever more slowly as more are added.
      drawing:
        height: 160
        sliders:
          players: { label: Violins, min: 1, max: 16, step: 1, value: 2 }
        readouts: { Level: '{fixed(70+10*log10(players), 1)} dB' }
        svg: |
          <rect x=20 y=104 w=280 h=20 rx=6 fill=line/>
          <repeat n=5><path d="M{20+i*70} 126v6" color=muted sw=1/><text x={20+i*70} y=144 size=12>{65+i*5}</text></repeat>
          <repeat n=16><icon name=violin x={30+(i%8)*37} y={26+floor(i/8)*44} size=36 opacity="{i < players ? 1 : 0.12}"/></repeat>
          <rect x=20 y=104 w={70+140*log10(players)} h=20 rx=6 fill=teal-mid/>
  gains:
    sort: Order these changes to a violin section by the number of decibels that they add.
    figure: section
    answer: [From 12 players to 16, From 4 players to 6, From 1 player to 2, From 2 players to 8]
    ends: [Fewest dB, Most dB]
    hint: Only the ratio of the two numbers matters.
    why: The ratios are 1.33, 1.5, 2 and 4, which add about 1.2, 1.8, 3 and 6 dB.
  two-trumpets:
    tap: Each of two trumpets gives 85 dB at your seat. What is the level when both play?
    answer: About 88 dB
    wrong:
      About 170 dB: Intensities add, but decibels are logarithms and do not.
      About 95 dB: That would take ten trumpets.
      Still 85 dB: Twice the energy arrives, so the level must rise a little.
    hint: What does doubling the intensity add?
    why: 10 × log₁₀ 2 is about 3, whatever the starting level.
  perceived:
    title: What the ear makes of it
    text: Intensity is physical, while **loudness** is a sensation. In listening tests, a rise of about 10 dB is typically judged twice as loud, for mid-range sounds at moderate levels. So the energy has to race ahead for the loudness to creep up.
    figure:
      alt: Perceived loudness against intensity. The curve flattens, reaching twice the loudness at ten times the intensity and four times at a hundred.
      plot:
        height: 180
        x: [0, 105, Intensity (times the original)]
        y: [0, 5, Loudness (times)]
        series: [{ y: x^0.301, from: 1, to: 105 }]
        points: [[10, 2, +10 dB, orange], [100, 4, +20 dB, orange]]
  amplifier:
    gap: A guitarist wants to sound twice as loud as her 15 W amplifier allows, through equally efficient speakers. She needs about ___ W.
    answer: 150
    wrong: [30, 60, 1500]
    hint: How many decibels does she need, and what does that do to the power?
    why: Twice the loudness takes about 10 dB, which is ten times the power. A 30 W amplifier would add only 3 dB.
  ears:
    text: Damage to hearing follows the energy, not the sensation. A common workplace limit is 85 dB for eight hours. Every extra 3 dB doubles the rate at which energy arrives, and so halves the time allowed, although it sounds only slightly louder.
  safe-time:
    estimate: A guideline allows 85 dB for 8 hours, and halves the time for each extra 3 dB. How many minutes does it allow in a club at 100 dB?
    answer: 15
    unit: min
    tolerance: 0.07
    hint: Count the 3 dB steps, and start from 480 minutes.
    why: Five halvings take 480 minutes to 240, 120, 60, 30 and 15. This is why many musicians wear earplugs.
