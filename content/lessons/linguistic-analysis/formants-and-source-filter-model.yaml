takeaway: The vocal folds set a vowel's pitch, while the resonances of the vocal tract, called formants, set which vowel it is.
keywords: [formant, source-filter, spectrogram, acoustic phonetics, vowel, vocal tract, resonance, helium voice]
steps:
  whisper:
    title: A vowel with no pitch
    text: You can sing "ee" and "ah" on the same note, or sing "ah" on many notes. You can even whisper both vowels, with no note at all. So what in the sound makes a vowel the one that it is?
    audio:
      - { label: "Two crude vowels on one note", alt: "Two buzzes at 125 hertz, the first like ee and the second like ah.", tempo: 60, instrument: sine, notes: [125Hz+250Hz+375Hz:1 r:0.3 625Hz+750Hz+1000Hz+1125Hz:1, { notes: 2250Hz+2375Hz+3000Hz:1 r:0.3 125Hz+250Hz+875Hz+2500Hz:1, volume: 0.3 }] }
    reveal: The **bands of frequency** in which its energy is concentrated. These peaks are called **formants**.
  model:
    text: In the **source–filter model**, the vocal folds supply a buzz, with harmonics at multiples of the pitch, f₀. The throat and mouth act as a filter, boosting whatever lies near their resonances, F1, F2 and so on. Change the pitch, then the vowel, and see which part moves.
    figure:
      alt: Evenly spaced harmonics under a curve with two peaks. Pitch changes the spacing of the harmonics. The vowel moves the peaks, to 270 and 2,290 hertz for heed, 660 and 1,720 for had, and 300 and 870 for who'd.
      caption: A sketch of the first two formants.
      drawing:
        height: 176
        sliders:
          pitch: { label: Pitch, min: 100, max: 600, step: 25, value: 125, unit: Hz }
          vowel: { label: Vowel, stages: [heed, had, who’d], value: 1 }
        let: { firsts: [270, 660, 300], seconds: [2290, 1720, 870], f1: "firsts[vowel]", f2: "seconds[vowel]" }
        svg: |
          <path d="M14 148H308" color=muted/><repeat n=3><text x={16+i*100} y=163 size=12>{i*1000}{i > 0 ? ' Hz' : ''}</text></repeat>
          <repeat n={floor(2900/pitch)}><path d="M{16+(i+1)*pitch/10} 147v{-6-104/(1+(((i+1)*pitch-f1)/130)^2)-74/(1+(((i+1)*pitch-f2)/150)^2)}" color=blue sw=3/></repeat>
          <curve to=2900 x="16+t/10" y="141-104/(1+((t-f1)/130)^2)-74/(1+((t-f2)/150)^2)" color=orange/>
          <g bold color=orange><text x={16+f1/10} y=18>F1</text><text x={16+f2/10} y=48>F2</text></g>
  soprano:
    tap: Why is it hard to tell which vowel a soprano is singing on a very high note?
    figure: model
    answer: Her harmonics are too far apart to outline the peaks
    wrong:
      Her formants rise in proportion to her pitch, until they are inaudible: Formants depend on the tract's shape. The curve does not follow the pitch.
      Her vocal tract stops resonating: The filter is still there, but little sound falls on its peaks.
      High notes have no harmonics: They do, at widely spaced multiples of the pitch.
    hint: Raise the pitch, and imagine that the orange curve is invisible.
    why: A listener hears the filter only where the source has energy. At 600 Hz, there is no harmonic anywhere near an F1 of 270 Hz.
  tube:
    text: For the neutral vowel schwa, the tract is roughly a uniform tube, closed at the vocal folds and open at the lips. It resonates when an odd number of quarter-wavelengths fit. A 17.5 cm tract therefore has formants near 500, 1,500 and 2,500 Hz.
    formula: F_n = \frac{(2n-1)\,c}{4L}
    symbols: { n: formant number, c: "speed of sound in warm air, about 350 m/s", L: length of the vocal tract }
    spoken: Formant n is the difference two n minus one, times c, over four L
  child:
    estimate: A child's vocal tract is 12.5 cm long. Treating it as a tube closed at one end, with sound travelling at 350 m/s, where is the second formant of her schwa?
    answer: 2100
    unit: Hz
    tolerance: 0.03
    hint: The second resonance fits three quarter-wavelengths.
    why: The second formant fits three quarter-wavelengths into the tube, so it is 3 × 350 ÷ (4 × 0.125) = 2,100 Hz. Listeners must rescale their expectations for each size of speaker.
  vowel-space:
    title: The vowel chart, rediscovered
    text: Moving the tongue pushes the formants away from their neutral values. **F1 rises as the tongue lowers. F2 rises as it moves forwards.** Plot measured vowels with both axes reversed, and out comes the chart that phoneticians had drawn by feel.
    figure:
      alt: F1 increases downwards and F2 leftwards. Heed is at 270 and 2,290 hertz, head at 530 and 1,840, had at 660 and 1,720, hod at 730 and 1,090, hawed at 570 and 840, and who'd at 300 and 870.
      caption: Averages for American men, from Peterson and Barney, 1952.
      drawing:
        height: 214
        let: { firsts: [270, 530, 660, 730, 570, 300], seconds: [2290, 1840, 1720, 1090, 840, 870], words: [heed, head, had, hod, hawed, who’d] }
        svg: |
          <repeat n=4><path d="M{24+i*65} 40V206" color=line sw=1/><text x={24+i*65} y=30 size=12 color=muted>{2500-i*500}</text></repeat><text x=140 y=11 bold>← F2 (Hz)</text>
          <repeat n=3><path d="M14 {72+i*56}H272" color=line sw=1/><text x=292 y={72+i*56} size=12 color=muted>{300+i*200}</text></repeat><text x=294 y=48 bold>F1 ↓</text>
          <repeat n=6><circle cx={349-seconds[i]*0.13} cy={firsts[i]*0.28-12} r=6 fill=blue/><text x={349-seconds[i]*0.13} y={firsts[i]*0.28-27} bold halo>{words[i]}</text></repeat>
  spanish:
    match: Match each measurement from a Spanish speaker to the vowel that he was saying.
    figure: vowel-space
    answer:
      F1 290 Hz, F2 2,200 Hz: High front i
      F1 700 Hz, F2 1,350 Hz: Low central a
      F1 320 Hz, F2 750 Hz: High back u
      F1 460 Hz, F2 1,900 Hz: Mid front e
    hint: Read the height from the first number, and the backness from the second.
    why: The two low values of F1 are high vowels, which F2 separates into front and back. The highest F1 belongs to the most open vowel.
  helium:
    gap: Sound travels faster in a deep-sea diver's helium mixture, while her vocal folds vibrate at about their usual rate. Her voice sounds squeaky because of higher ___.
    answer: formants
    wrong: [pitch, loudness, harmonic spacing]
    hint: Does the speed of sound belong to the source or to the filter?
    why: A larger c raises the resonances, as though she had a tiny vocal tract. The fundamental frequency hardly changes.
  glide:
    timeline: A man says "why", gliding from a high back position, through a low central one, towards a high front one. Order these example measurements.
    answer:
      F1 320 Hz, F2 700 Hz: 20 ms
      F1 720 Hz, F2 1,250 Hz: 150 ms
      F1 560 Hz, F2 1,700 Hz: 270 ms
      F1 380 Hz, F2 2,050 Hz: 360 ms
    hint: The tongue moves steadily forwards. Which formant follows that?
    why: F2 climbs throughout the word. F1 instead rises and then falls, as the mouth opens and closes.
