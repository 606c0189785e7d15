takeaway: Orbiting black holes radiate ripples in space and spiral together, making a rising chirp whose pitch reveals their mass.
keywords: [gravitational waves, LIGO, chirp, black hole merger, ripples in space, inspiral, strain, collision]
steps:
  tremor:
    title: A fifth of a second
    icon: water-wave
    text: On 14 September 2015, two instruments 3,000 km apart trembled in the same way, seven milliseconds apart. For a moment, the source had given out more power than all the visible stars in the universe. Yet no light was confirmed. What was it?
    reveal: Two **black holes** had merged, over a billion years ago, and shaken space itself.
  ring:
    text: Masses whirling round each other send out **gravitational waves** at the speed of light. A wave coming out of the screen stretches space one way while squeezing it the other, then swaps. The LIGO detectors use lasers to compare two arms at right angles.
    figure:
      alt: A ring of free particles, with two detector arms at right angles. As a slider advances the wave, the ring becomes wide, round, tall and round again.
      caption: Enormously exaggerated.
      drawing:
        height: 210
        sliders:
          phase: { label: Wave, min: 0, max: 360, step: 15, value: 90, unit: ° }
        let: { across: 76*(1 + 0.22*sind(phase)), upright: 76*(1 - 0.22*sind(phase)) }
        svg: |
          <circle cx=160 cy=105 r=76 fill=none stroke=line dashed/>
          <path d="M160 105h{across}" color=red sw=3/><path d="M160 105v{-upright}" color=teal sw=3/><rect x=154 y=99 w=12 h=12 fill=grey-mid/>
          <repeat n=16><circle cx={160+across*cos(i*pi/8)} cy={105+upright*sin(i*pi/8)} r=6 fill=purple-mid/></repeat>
  tiny:
    gap: A wave changes lengths by one part in 10²¹. A proton is about 2 × 10⁻¹⁵ m wide. A detector arm 4 km long changes by about ___ of a proton's width.
    answer: 1/500
    wrong: [1/2, "1/500,000"]
    hint: Multiply the arm's length in metres by the fraction.
    why: 4,000 m × 10⁻²¹ = 4 × 10⁻¹⁸ m. The change is a fraction of the length, which is why the arms are so long.
  chirp:
    text: The waves carry energy away, so the pair sinks closer. Closer bodies orbit faster and radiate more strongly, so they sink faster still. The signal climbs in pitch and strength, in a **chirp**, then dies away as the merged hole settles.
    figure:
      alt: A wave grows faster and taller up to the moment of merger, then quickly dies away. A slider sets the total mass, which stretches the wave in time.
      caption: A simplified waveform.
      plot:
        height: 180
        sliders:
          mass: { label: Total mass in Suns, min: 40, max: 160, step: 20, value: 60 }
        let: { unit: mass/10 }
        readouts: { Pitch at merger: 'about {round(9600/mass)} Hz' }
        x: { min: -120, max: 40, step: 40, title: Milliseconds from merger }
        y: { min: -1.2, max: 1.2, title: Stretch, ticks: none }
        series:
          - { y: (1 - x/unit)^(-0.4)*cos(9.65*((1 - x/unit)^0.625 - 1)), to: 0, color: blue }
          - { y: exp(-1.4*x/unit)*cos(8*x/unit), from: 0, color: orange }
    audio:
      - { label: A heavier pair, alt: "A short, low whoop, slowed and raised in pitch", notes: 200Hz>250Hz:0.5 250Hz>420Hz:0.15, instrument: sine, tempo: 60 }
      - { label: A lighter pair, alt: A long glide that ends much higher, notes: 200Hz>260Hz:2 260Hz>420Hz:0.8 420Hz>1300Hz:0.25, instrument: sine, tempo: 60 }
  weigh:
    estimate: Two black holes with a total of 60 solar masses merge at a pitch of about 160 Hz. Another pair merges at 80 Hz. What is its total mass?
    figure: chirp
    answer: 120
    unit: Suns
    tolerance: 0.05
    hint: Change the mass until the pitch has halved.
    why: Twice the mass means horizons twice as wide. They meet on a lap that is twice as long, at the same speed, so the pitch halves.
  sequence:
    timeline: Order these moments from the merger of two black holes.
    answer: { Weak waves at 35 Hz: 0 s, Stronger waves at 70 Hz: 0.15 s, The horizons join: 0.18 s, One hole rings and falls quiet: 0.2 s }
    hint: The orbit only ever shrinks.
    why: The pair may have circled for billions of years. Only the last few laps are fast and strong enough to detect. The times are rough.
  missing-mass:
    tap: In the first merger detected, black holes of about 36 and 29 solar masses formed one of about 62. Where did the rest go?
    answer: It left as the energy of the waves
    wrong:
      It was flung out as fragments of black hole: Nothing can break off from inside a horizon.
      It is hidden behind the new horizon: Whatever is inside still counts towards the hole's mass.
    hint: Mass and energy are interchangeable.
    why: About three Suns' worth of mass was radiated in a fraction of a second. The Sun will convert less than a thousandth of its mass in its whole life.
  clues:
    match: Match each feature of a gravitational-wave signal to what it chiefly reveals.
    answer:
      The pitch, and how quickly it rises: The masses
      The strength, for a given pair: The distance
      The delays between detectors: The direction
    hint: Think of how you judge the size, range and bearing of a barking dog.
    why: The chirp's shape gives the masses, and so the true strength. Comparing that with the strength received gives the distance.
  neutron-stars:
    text: In 2017 came a chirp that lasted over a minute, from two neutron stars. Gamma rays arrived 1.7 seconds after it ended, having travelled for 130 million years. So the speeds of gravity and light match to within a few parts in 10¹⁵.
