- id: how-to-listen
  title: How to listen
  level: 1
  icon: headphone
  goal: Pick out the beat, tune, mood and shape of any song.
  lessons:
    pulse-and-tempo: Find the beat
    duple-and-triple-metre: March or waltz?
    rhythm-versus-beat: Long, short, short
    pitch-high-and-low: Higher or lower?
    octaves-and-keyboard-note-names: The same note, only higher
    melodic-contour-steps-and-leaps: The shape of a tune
    dynamics-and-articulation: Loud, soft, smooth, spiky
    hearing-major-and-minor: Bright or dark?
    texture-melody-and-accompaniment: Layers of sound
    verse-chorus-form: Here comes the chorus

- id: reading-music
  title: Reading music
  level: 2
  icon: musical-score
  goal: Read a simple melody from the page and hear it in your head.
  lessons:
    treble-clef-notes: Five lines, four spaces
    bass-clef-and-grand-staff: Below middle C
    note-values-and-rests: How long is a note?
    time-signatures: What fits in a bar?
    dotted-notes-and-ties: Dots and ties
    semitones-and-accidentals: Sharps and flats
    major-scale-pattern: The recipe for a scale
    key-signatures: Which key are we in?
    reading-intervals: From one note to the next
    sight-reading-a-melody: Name that tune from the page

- id: music-around-the-world
  title: Music around the world
  level: 2
  icon: long-drum
  goal: Recognise the scales and rhythms behind ten musical traditions.
  lessons:
    chinese-pentatonic-scale: Five notes from China
    andean-siku-hocket: One tune, two sets of pipes
    didgeridoo-rhythmic-drone: One note that never stops
    gamelan-colotomic-cycles: The gongs of Java
    hindustani-raga: What makes a raga?
    arabic-maqam-and-ajnas: Inside an Arabic maqam
    balkan-additive-metre: Dancing in seven
    west-african-cross-rhythm: Three against two
    cuban-clave-and-syncopation: The five strokes behind salsa
    blue-notes-and-swing: What makes the blues blue?

- id: chords-and-songs
  title: Chords and songs
  level: 3
  icon: guitar
  goal: Build chords, follow progressions and harmonise a tune of your own.
  lessons:
    triad-qualities: Three notes make a chord
    diatonic-chords-and-roman-numerals: Seven chords in every key
    cadences: Musical full stops
    four-chord-pop-progressions: Why so many hits sound alike
    chord-inversions: A new note in the bass
    dominant-seventh-resolution: The chord that pulls you home
    twelve-bar-blues: Twelve bars, three chords
    harmonic-minor-and-minor-key-chords: Harmony in a minor key
    circle-of-fifths: Round the circle of fifths
    harmonising-a-melody: Put chords under a tune

- id: science-of-music
  title: The science of music
  level: 4
  icon: level-slider
  goal: Explain why instruments sound as they do and why no tuning is perfect.
  lessons:
    vibrating-strings-mersennes-laws: Longer, tighter, thicker
    harmonic-series: The notes inside a note
    open-and-closed-pipes: Flute against clarinet
    timbre-and-additive-synthesis: Build a sound from sine waves
    amplitude-envelopes: Plucked, bowed or struck?
    decibels-and-loudness: Are two violins twice as loud?
    acoustic-beats-and-roughness: Tuning by the wobble
    just-intonation-ratios: Harmony in whole numbers
    pythagorean-comma: The circle that will not close
    equal-temperament-and-cents: Every piano is out of tune

- id: counterpoint-and-analysis
  title: The composer’s craft
  level: 5
  icon: musical-keyboard
  goal: Analyse counterpoint, chromatic harmony and form from Bach to jazz.
  lessons:
    first-species-counterpoint: Note against note
    suspensions-fourth-species: A clash worth waiting for
    four-part-voice-leading: Writing for four voices
    fugue-exposition: How a fugue begins
    secondary-dominants: The dominant of the dominant
    pivot-chord-modulation: Slipping into a new key
    sonata-form-tonal-plan: A drama in two keys
    augmented-sixth-chords: Italian, French and German
    tritone-substitution: The jazz player’s swap
    twelve-tone-row-operations: Music without a home key
