takeaway: Minor keys often raise their seventh note to make a leading note, which turns chord V major and gives the harmonic minor scale.
keywords: [minor key, harmonic minor, natural minor, melodic minor, leading note, minor chords, A minor, raised seventh]
steps:
  stray-sharp:
    title: The sharp that is not in the key
    text: A minor has no sharps in its key signature. Yet pieces in A minor are often peppered with G♯. These two endings differ only in that note. What does it add?
    audio:
      - { label: With G, alt: "A soft, old-sounding close.", tempo: 96, notes: A3+C4+E4+A4 D3+D4+F4+A4 E3+B3+E4+G4 A3+C4+E4+A4:2 }
      - { label: With G♯, alt: "A firm, dramatic close.", tempo: 96, notes: A3+C4+E4+A4 D3+D4+F4+A4 E3+B3+E4+G#4 A3+C4+E4+A4:2 }
    reveal: A stronger pull home. G is a whole tone below A, but G♯ is a true **leading note**, a semitone away.
  three-forms:
    text: The white keys from A to A form the **natural minor** scale. Raise its seventh note and you have the **harmonic minor**, so called because the change is made for the sake of the chords. Watch what that does to the steps on both sides.
    figure:
      alt: A staircase from A to A. In harmonic minor the G step is raised by a semitone. In melodic minor the F step is raised too.
      caption: Each faint line is one semitone.
      drawing:
        height: 196
        sliders:
          form: { label: Minor scale, stages: [Natural, Harmonic, Melodic], value: 0 }
        let:
          levels: [0, 2, 3, 5, 7, 8, 10, 12]
          names: [A, B, C, D, E, F, G, A]
        svg: |
          <repeat n=13><path d="M8 {164-i*13}H312" color=line sw=1/></repeat>
          <repeat n=8><rect x={12+i*37} y={164-levels[i]*13} w=35 h={26+levels[i]*13} rx=2 fill=purple-mid/></repeat>
          <repeat n={form}><rect x={234-i*37} y={151-levels[6-i]*13} w=35 h=13 rx=2 fill=orange-mid/></repeat>
          <repeat n=8><text x={30+i*37} y=178 bold color=black>{names[i]}{i < 7 and i > 6-form ? '♯' : ''}</text></repeat>
  big-step:
    estimate: How many semitones wide is the largest step in the harmonic minor scale?
    figure: three-forms
    answer: 3
    unit: semitones
    tolerance: 0
    hint: Look just below the note that was raised.
    why: Raising G stretches F–G from two semitones to three. This wide step, an augmented second, gives the scale its distinctive sound.
  smoothing:
    text: That stride can be awkward in a tune. So a melody climbing to the tonic often raises the sixth note as well, giving the **melodic minor**. Going down, it needs no leading note, and usually lowers both again.
  which-note:
    gap: D natural minor is D, E, F, G, A, B♭, C. To make D harmonic minor, you bring in the note ___.
    answer: C♯
    wrong: [F♯, G♯, B]
    hint: You need a note one semitone below the tonic.
    why: The seventh note is raised, so that it leads up to D. It is written as an accidental each time, and never joins the key signature.
  chords:
    text: The raised note is the middle of chord V, and turns it from minor to **major**. So the main chords of a minor key are usually i, iv and V. Chord VI is major too. Many folk and rock songs keep the natural seventh instead, for its softer pull.
    figure:
      alt: Four triads in A minor. They are A minor, D minor, E major with a G sharp, and F major.
      staff:
        unit: 1/1
        notes: '"Am"[A,CE] "Dm"[DFA] "E"[E^GB] "F"[FAc]'
        labels: i @purple iv @purple V @orange VI
  e-minor:
    match: E harmonic minor is E, F♯, G, A, B, C, D♯. Match each numeral to its notes.
    answer:
      i: E, G, B
      iv: A, C, E
      V: B, D♯, F♯
      VI: C, E, G
    hint: Count up to the root, then take alternate notes of the scale.
    why: Of these four, only the chord on B contains the raised seventh, D♯. That makes it B major.
  detective:
    tap: A piece has two sharps in its signature, so it is in D major or B minor. Which clue points to B minor?
    answer: A♯ keeps appearing as an accidental
    wrong:
      F♯ and C♯ turn up in nearly every bar: Those are in the signature, and belong to both keys.
      Its phrases end with A major, then D major: That is V to I in D major.
      The tempo marking is slow: Either key can be played at any speed.
    hint: Which extra note would the minor key need for its cadences?
    why: A♯ is the leading note of B. A recurring raised seventh is the quickest sign of a minor key on the page.
  andalusian:
    sort: A famous flamenco progression starts on Am, and its roots walk down the natural minor scale to the major chord V. Put it in order.
    answer: [Am, G, F, E]
    ends: [First, Last]
    hint: Run the musical alphabet backwards from the tonic.
    why: This is the Andalusian cadence. It uses both forms of the seventh note, plain G as the bass descends and G♯ inside the final E chord.
  hear-andalusian:
    text: So a minor key is best thought of as one scale with two adjustable notes, the sixth and the seventh. Here are both sevenths, a few seconds apart.
    audio:
      - { label: "Am, G, F, E", alt: Four strummed chords descend to a bright and tense one., tempo: 130, instrument: pluck, notes: (A3+E4+A4+C5)*2 (G3+D4+G4+B4)*2 (F3+C4+F4+A4)*2 E3+B3+E4+G#4:2 }
