takeaway: Equal temperament makes every semitone the twelfth root of two, giving nearly pure fifths and noticeably wide major thirds in every key.
keywords: [equal temperament, cents, piano tuning, semitone, twelfth root of two, tuner, frets, out of tune]
steps:
  on-purpose:
    title: Out of tune on purpose
    text: One of these C major chords is tuned in pure ratios. The other is tuned like nearly every modern piano. Which is the piano's?
    audio:
      - { label: Chord 1, alt: A chord with a restless shimmer., tempo: 60, instrument: organ, notes: C4+E4+G4:2.5 }
      - { label: Chord 2, alt: A perfectly still chord., tempo: 60, instrument: organ, notes: 261.6Hz+327Hz+392.4Hz:2.5 }
    reveal: The shimmering one, chord 1. Apart from its octaves, a piano has no pure intervals. In return, it is equally good in every key.
  root:
    text: In **equal temperament**, all twelve semitones have the same ratio, r. Twelve of them must multiply to an octave, so r is the twelfth root of two. Each semitone adds about 6%, like compound interest. The Chinese prince Zhu Zaiyu published an accurate calculation in 1584.
    formula:
      - r = 2^{1/12} \approx 1.0595
      - f = f_0 \times 2^{n/12}
    symbols: { f₀: starting frequency, n: semitones above it }
    spoken: r is two to the power one twelfth, about 1.0595, and f is f nought times two to the power n over twelve
  tritone:
    estimate: A is 440 Hz, and the next A is 880 Hz. In equal temperament, what is the frequency of the note halfway between them, six semitones up?
    answer: 622
    unit: Hz
    tolerance: 0.015
    hint: You need a ratio that gives 2 when it is applied twice.
    why: Two equal steps must double the frequency, so each multiplies it by √2, and 440 × √2 ≈ 622 Hz. The ordinary average, 660 Hz, would be a fifth.
  cents:
    text: To measure small errors, each equal semitone is divided into 100 **cents**, making 1,200 to the octave. Cents are a logarithm, so they add where ratios multiply. A pure fifth, 3/2, comes to 702 cents. The piano's seven semitones give 700, a lucky near miss.
    formula: c = 1200 \log_2 \frac{f_2}{f_1}
    spoken: The size in cents is 1200 times the logarithm to base two of the frequency ratio
  third-error:
    gap: A pure major third, 5/4, measures 386 cents. The piano's major third of four semitones is ___ cents wider.
    answer: 14
    accept: [fourteen]
    hint: Each equal semitone is a hundred cents.
    why: 400 − 386 = 14 cents, seven times the error of the fifth. The third causes most of the shimmer in a piano chord.
  why-twelve:
    title: Why twelve?
    text: You could cut the octave into any number of equal steps. The coloured lines mark a pure major third and a pure fifth. Try other numbers, and see how close the nearest step comes to each.
    figure:
      alt: An octave is drawn as a strip of 5 to 20 equal steps. Fixed lines mark the pure major third at 386 cents and the pure fifth at 702.
      drawing:
        height: 116
        sliders:
          parts: { label: Steps in an octave, min: 5, max: 20, step: 1, value: 8 }
        let: { size: 1200/parts }
        readouts:
          Third misses by: '{round(abs(round(386.31/size)*size-386.31))} cents'
          Fifth misses by: '{round(abs(round(701.96/size)*size-701.96))} cents'
        svg: |
          <text x=16 y=102 size=12>0</text><text x=312 y=102 size=12 anchor=end>1,200 cents</text>
          <text x=108.7 y=14 bold color=orange>5/4</text><text x=184.5 y=14 bold color=teal>3/2</text>
          <repeat n={parts}><rect x={16+i*288/parts} y=44 w={288/parts} h=40 fill=surface stroke=ink sw=1.2/></repeat>
          <path d="M108.7 26V64" color=orange sw=2.5/><path d="M184.5 26V64" color=teal sw=2.5/>
  best-fifth:
    sort: Order these equal divisions of the octave by how closely they match a pure fifth.
    figure: why-twelve
    answer: [12 steps, 19 steps, 7 steps, 11 steps]
    ends: [Closest, Furthest]
    hint: More steps do not always help. Try each one.
    why: They miss by about 2, 7, 16 and 47 cents. No division beats twelve for fifths until 29, although 19 has better thirds.
  violinist:
    tap: A violinist holds the major third of a chord, and adjusts it until the beats vanish. Her tuner app is set to equal temperament. What does it show?
    text: The chord's root is exactly in tune with the app.
    answer: That she is flat
    wrong:
      That she is sharp: The pure third is narrower than the equal one.
      That she is exactly in tune: The app expects 400 cents, and at that size the third beats.
    hint: Compare 386 cents with what the app expects.
    why: She is about 14 cents below the app's note, and perfectly in tune with the chord. "In tune" depends on what you measure against.
  history:
    timeline: European keyboard tuning changed as composers asked for more. Order these systems, from serving the plainest harmony to allowing the freest changes of key.
    answer:
      Pythagorean, for music built on bare fifths: 13th century
      Meantone, with sweet thirds in a few keys: 16th century
      Well temperament, with all keys usable but unequal: 18th century
      Equal temperament, with all keys identical: 20th century
    hint: Triads came before the wish to play them in every key.
    why: The dates show when each was typical, and they overlapped widely. Each change gave up some purity to gain something that the music needed.
  first-fret:
    estimate: A guitar string is 650 mm long. The first fret must raise its frequency by a factor of 1.0595. How far is that fret from the top end of the string?
    answer: 36.5
    unit: mm
    tolerance: 0.04
    hint: Find the length that is left vibrating, and subtract.
    why: 650 ÷ 1.0595 = 613.5 mm, leaving 36.5 mm. Each fret takes the same fraction of what remains, so the frets crowd together up the neck.
