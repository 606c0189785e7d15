tables:
  markings:
    columns: term | meaning
    rows: |
      Piano | Soft
      Mezzo-piano | Moderately soft
      Mezzo-forte | Moderately loud
      Forte | Loud
      ppp | Extremely soft
      pp | Very soft
      p | Soft
      mp | Moderately soft
      mf | Moderately loud
      f | Loud
      ff | Very loud
      fff | Extremely loud
      Crescendo | Getting louder
      The short form “cresc.” | Getting louder
      Two lines that open out | Getting louder
      Diminuendo | Getting softer
      The short form “dim.” | Getting softer
      Two lines that close to a point | Getting softer
      Legato | Smoothly joined
      Staccato | Short and detached
  triads:
    columns: spelling | quality
    rows: |
      C, E and G | Major
      F, A and C | Major
      G, B and D | Major
      D, F♯ and A | Major
      A, C♯ and E | Major
      E, G♯ and B | Major
      B♭, D and F | Major
      A, C and E | Minor
      D, F and A | Minor
      E, G and B | Minor
      C, E♭ and G | Minor
      G, B♭ and D | Minor
      B, D and F♯ | Minor
      B, D and F | Diminished
      D, F and A♭ | Diminished
      E, G and B♭ | Diminished
      F♯, A and C | Diminished
      C, E and G♯ | Augmented
      F, A and C♯ | Augmented
      G, B and D♯ | Augmented
    notes:
      Major: A major triad stacks four semitones, then three.
      Minor: A minor triad stacks three semitones, then four.
      Diminished: A diminished triad stacks three semitones twice.
      Augmented: An augmented triad stacks four semitones twice.
  entries:
    columns: rests | date | working
    rows: |
      Flute: a quaver rest | 0.5 s | half a beat
      Oboe: a crotchet rest | 1 s | one beat
      Sitar: two quaver rests | 1 s | ½ + ½ = 1 beat
      Kora: a crotchet rest and a quaver rest | 1.5 s | 1 + ½ = 1½ beats
      Harp: three quaver rests | 1.5 s | 3 × ½ = 1½ beats
      Violin: a minim rest | 2 s | two beats
      Oud: two crotchet rests | 2 s | 1 + 1 = 2 beats
      Cello: a minim rest and a quaver rest | 2.5 s | 2 + ½ = 2½ beats
      Koto: a minim rest and a crotchet rest | 3 s | 2 + 1 = 3 beats
      Banjo: three crotchet rests | 3 s | 3 × 1 = 3 beats
      Trumpet: a semibreve rest | 4 s | four beats
      Marimba: two minim rests | 4 s | 2 + 2 = 4 beats
      Panpipes: a semibreve rest and a quaver rest | 4.5 s | 4 + ½ = 4½ beats
      Guitar: a semibreve rest and a crotchet rest | 5 s | 4 + 1 = 5 beats
      Horn: a semibreve rest and a minim rest | 6 s | 4 + 2 = 6 beats
      Erhu: three minim rests | 6 s | 3 × 2 = 6 beats
      Tuba: two semibreve rests | 8 s | 4 + 4 = 8 beats
      Steelpan: two semibreve rests and a crotchet rest | 9 s | 4 + 4 + 1 = 9 beats
      Piano: two semibreve rests and a minim rest | 10 s | 4 + 4 + 2 = 10 beats
      Gong: three semibreve rests | 12 s | 3 × 4 = 12 beats
templates:
  take-the-pulse:
    lesson: pulse-and-tempo
    values: { seconds: [6, 10, 15, 20], bpm: 60 to 180, beats: bpm * seconds / 60 }
    require: beats == round(beats)
    estimate: Tapping along to a song, you count {beats} beats in {seconds} seconds. What is its tempo?
    answer: bpm
    unit: bpm
    hint: How many such stretches fit into a minute?
    why: A minute is {60 / seconds} times as long, and {beats} × {60 / seconds} = {answer} bpm.
  rank-tempos:
    lesson: pulse-and-tempo
    values: { a: 6 to 18, b: 15 to 45 by 5, c: 30 to 90 by 10, d: 60 to 180 by 10 }
    sort: Order these tempos, slowest first.
    items:
      '{a} beats in 6 seconds': a * 10
      '{b} beats in 15 seconds': b * 4
      '{c} beats in 30 seconds': c * 2
      '{d} beats in a minute': d
    separation: 10
    ends: [Slowest, Fastest]
    hint: Scale every count up to the same length of time.
    why: From the shortest count to the longest, the tempos are {a * 10}, {b * 4}, {c * 2} and {d} bpm.
  length-of-a-dance:
    lesson: duple-and-triple-metre
    values: { piece | metre | beats: [march | duple | 2, waltz | triple | 3], bars: [8, 12, 16, 24, 32], bpm: [90, 120, 180] }
    require: (bars * beats * 60) % bpm == 0
    estimate: A {piece} in {metre} metre runs at {bpm} bpm. How long do {bars} bars of it last?
    answer: bars * beats * 60 / bpm
    unit: s
    hint: The metre tells you how many beats make a bar.
    why: '{bars} bars of {beats} make {bars * beats} beats. At {bpm} a minute, they take {answer} seconds.'
  octave-frequency:
    lesson: octaves-and-keyboard-note-names
    values: { low: 50 to 220 by 10, n: 1 to 3 }
    gap: A note vibrates {low} times a second. The note {n} [octave/octaves] higher vibrates ___ times a second.
    answer: '{low * 2 ^ n}'
    hint: Each octave multiplies the rate by the same amount.
    why: Each octave doubles the rate, so {low} × {2 ^ n} = {answer}.
  count-leaps:
    lesson: melodic-contour-steps-and-leaps
    values:
      keys: "['C', 'D', 'E', 'F', 'G', 'A', 'B']"
      a: 0 to 6
      b: 0 to 6
      c: 0 to 6
      d: 0 to 6
      first: "abs(a - b) > 1 ? 'leap' : 'step'"
      second: "abs(b - c) > 1 ? 'leap' : 'step'"
      third: "abs(c - d) > 1 ? 'leap' : 'step'"
      leaps: min(abs(a - b), 2) + min(abs(b - c), 2) + min(abs(c - d), 2) - 3
    require: a != b and b != c and c != d and max(abs(a - b), abs(b - c), abs(c - d)) < 5
    gap: A tune stays between one C and the B above it, and goes {keys[a]}, {keys[b]}, {keys[c]}, {keys[d]}. The number of leaps in it is ___.
    answer: '{leaps}'
    hint: A step goes to the neighbouring letter. Anything wider counts.
    why: '{keys[a]} to {keys[b]} is a {first}, {keys[b]} to {keys[c]} is a {second}, and {keys[c]} to {keys[d]} is a {third}.'
  markings:
    lesson: dynamics-and-articulation
    table: markings
    match: Match each marking to the way that you would play.
    item: term
    answer: meaning
    hint: Separate those about volume from those about how notes connect.
    why: '**{term}**: {meaning}.'
  treble-note:
    lesson: treble-clef-notes
    values:
      keys: "['E', 'F', 'G', 'A', 'B', 'C', 'D', 'E', 'F', 'G', 'A']"
      spots: "['bottom line', 'lowest space', 'second line up', 'second space up', 'middle line', 'third space up', 'fourth line up', 'top space', 'top line']"
      a: 0 to 8
      b: 0 to 8
    require: a != b
    tap: On a treble staff, a tune moves from the {spots[a]} to the {spots[b]}. Which notes are those?
    answer: '{keys[a]} then {keys[b]}'
    options:
      '{keys[a]} then {keys[b]}': The second line up is G.
      '{keys[a + 1]} then {keys[b + 1]}': Both are one letter too high. The second line up is G.
      '{keys[a + 2]} then {keys[b + 2]}': That is how a bass staff would read.
    hint: Start from the line that the clef curls round, and count lines and spaces.
    why: From the bottom, the lines are E, G, B, D and F, and the spaces are F, A, C and E.
  additive-bar:
    lesson: balkan-additive-metre
    values:
      pattern | pulses: [short–long | 5, short–short–long | 7, long–short–short | 7, short–short–short–long | 9, short–short–long–short–short | 11]
      bars: 2 to 8
    gap: In a Balkan dance, a short beat has two quick pulses and a long beat has three. So {bars} bars of {pattern} hold ___ pulses.
    answer: '{bars * pulses}'
    hint: Add up a single bar first.
    why: One bar adds up to {pulses} pulses, and {bars} × {pulses} = {answer}.
  triad-quality:
    lesson: triad-qualities
    table: triads
    tap: From the root upwards, a triad has the notes {spelling}. What is its quality?
    answer: quality
    hint: Count the semitones from each note to the next.
    why: '{note}'
  string-frequency:
    lesson: vibrating-strings-mersennes-laws
    values: { f: 60 to 240 by 12, part | top | bottom: [half | 1 | 2, two thirds | 2 | 3, three quarters | 3 | 4, four fifths | 4 | 5] }
    estimate: An open string sounds at {f} Hz. You press it so that only {part} of its length vibrates, at the same tension. What is the new frequency?
    answer: f * bottom / top
    unit: Hz
    tolerance: 0.02
    hint: Frequency is inversely proportional to the vibrating length.
    why: The length is multiplied by {top}/{bottom}, so the frequency is {f} × {bottom} ÷ {top} = {answer} Hz.
  consonant-or-not:
    lesson: first-species-counterpoint
    values:
      keys: "['C', 'D', 'E', 'F', 'G', 'A', 'B']"
      low: 0 to 5
      steps | interval | kind: [1 | second | A dissonance, 2 | third | An imperfect consonance, 3 | fourth | A dissonance, 4 | fifth | A perfect consonance, 5 | sixth | An imperfect consonance, 6 | seventh | A dissonance]
    tap: In two-part counterpoint, the lower voice sings {keys[low]} and the upper voice the nearest {keys[(low + steps) % 7]} above it. What kind of interval is that?
    answer: '{kind}'
    options:
      A perfect consonance: Those are unisons, perfect fifths and octaves.
      An imperfect consonance: Those are thirds and sixths.
      A dissonance: Those include seconds, sevenths and fourths above the lower voice.
    hint: Count the letter names from the lower note, including both ends.
    why: '{keys[low]} up to {keys[(low + steps) % 7]} is a {interval}. First species allows only thirds, sixths, perfect fifths, octaves and unisons.'
  players-come-in:
    lesson: note-values-and-rests
    table: entries
    timeline: Each player’s part begins with the rests given. A bar has four crotchet beats, each lasting a second. In what order do they come in?
    item: rests
    answer: date
    separation: 10%
    hint: Turn each silence into beats. Several short rests can be over before one long one.
    why: '{rests}, so **{working}**.'
