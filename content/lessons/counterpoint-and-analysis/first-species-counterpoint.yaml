takeaway: First-species counterpoint keeps two lines consonant yet independent, chiefly by never moving them in the same direction into a perfect fifth or octave.
keywords: [counterpoint, first species, Fux, cantus firmus, parallel fifths, contrary motion, consonance, two voices]
steps:
  one-or-two:
    title: When two voices become one
    text: Both clips have two voices, and every interval in them is consonant. In which can you more easily follow two separate melodies?
    audio:
      - { label: Duet 1, alt: Two voices move in lockstep a fifth apart., tempo: 110, instrument: organ, notes: D4+A4 F4+C5 E4+B4 D4+A4 G4+D5 F4+C5:2 }
      - { label: Duet 2, alt: "The upper voice holds, dips and rises in its own way.", tempo: 110, instrument: organ, notes: D4+A4 F4+A4 E4+G4 D4+A4 G4+B4 F4+C5:2 }
    reveal: Probably the second. In the first, parallel fifths fuse into one thick line. **Counterpoint** is the craft of making lines agree without merging.
  consonances:
    text: Johann Joseph Fux's textbook of 1725 starts with **first species**, one new note against each note of a given tune, the **cantus firmus**. Only consonances are allowed. Unisons, perfect fifths and octaves are **perfect**, while thirds and sixths are **imperfect**. Seconds, sevenths, tritones and even fourths count as dissonant.
    figure:
      alt: Fux's cantus firmus D F E D G F A G F E D, with a counterpoint above it. The intervals are 5, 3, 3, 5, 3, 5, 3, 3, 6, 6, 8.
      caption: Fux's first example. Perfect consonances are orange.
      staff:
        unit: 1/1
        notes: "[DA] [FA] [EG] [DA] [GB] [Fc] [Ac] [GB] [Fd] [E^c] [Dd] |]"
        labels: 5 @orange 3 3 5 @orange 3 5 @orange 3 3 6 6 8 @orange
    audio:
      - { label: The whole exercise, alt: Two calm lines open out to a final octave., tempo: 110, instrument: organ, notes: D4+A4 F4+A4 E4+G4 D4+A4 G4+B4 F4+C5 A4+C5 G4+B4 F4+D5 E4+C#5 D4+D5:2 }
  above-b:
    gap: The lower voice has B. Of the seven white notes above it, up to and including the octave, ___ are consonant with it in two-part counterpoint.
    answer: 3
    accept: [three]
    hint: Test the third, fifth, sixth and octave, and measure that fifth carefully.
    why: D, G and B are consonant. B to F looks like a fifth, but it spans only six semitones, a tritone.
  motion:
    text: Two voices can move in four ways. Perfect consonances blend so well that arriving at one together threatens the voices' independence. So Fux's central rule is to approach a fifth or octave only by **contrary** or **oblique** motion. Thirds and sixths may be approached in any way.
    figure:
      alt: Two lines move between two pairs of notes. They go opposite ways, or one holds, or both rise by different amounts, or both rise equally.
      drawing:
        height: 180
        sliders:
          upper: { label: Upper voice (steps), min: -2, max: 2, step: 1, value: 1 }
          lower: { label: Lower voice (steps), min: -2, max: 2, step: 1, value: -1 }
        let: { names: [C, D, E, F, G, A, B, C, D, E] }
        readouts:
          Motion: "{upper == 0 and lower == 0 ? 'none' : upper*lower < 0 ? 'contrary' : upper*lower == 0 ? 'oblique' : upper == lower ? 'parallel' : 'similar'}"
        svg: |
          <repeat n=10><path d="M40 {162-i*16}H280" color=line sw=1/></repeat>
          <text x=24 y=106 size=18 bold>6</text><text x=298 y={90-8*(upper+lower)} size=18 bold>{6+upper-lower}</text>
          <path d="M80 50L240 {50-16*upper}" color=purple-mid sw=4/><path d="M80 130L240 {130-16*lower}" color=teal-mid sw=4/>
          <g color=black bold><rect x=66 y=42 w=28 h=16 rx=8 fill=purple-mid stroke=none/><text x=80 y=50>C</text><rect x=66 y=122 w=28 h=16 rx=8 fill=teal-mid stroke=none/><text x=80 y=130>E</text>
          <rect x=226 y={42-16*upper} w=28 h=16 rx=8 fill=purple-mid stroke=none/><text x=240 y={50-16*upper}>{names[7+upper]}</text><rect x=226 y={122-16*lower} w=28 h=16 rx=8 fill=teal-mid stroke=none/><text x=240 y={130-16*lower}>{names[2+lower]}</text></g>
  from-a-sixth:
    match: Two voices start on E and the C above it. Match each next pair, lower note first, to Fux's verdict.
    figure: motion
    answer:
      D and high D: Allowed, by contrary motion
      F and the same C: Allowed, by oblique motion
      D and A: Forbidden, as similar motion to a fifth
      D and the same C: Forbidden, as a dissonance
    hint: Name the new interval first. If it is perfect, check the directions.
    why: They make an octave, a fifth, a fifth and a seventh. The two fifths differ only in their approach. Both voices falling into one is called a direct, or hidden, fifth.
  find-fault:
    tap: Where does this exercise break the rules of first species?
    figure:
      alt: Six numbered pairs, lower note first. They are C and G, E and C, F and C, E and B, D and B, C and high C.
      staff: { unit: 1/1, notes: '"1"[CG] | "2"[Ec] | "3"[Fc] | "4"[EB] | "5"[DB] | "6"[Cc] |]' }
    answer: From bar 3 to bar 4
    wrong:
      From bar 1 to bar 2: Both voices rise, but a sixth may be approached in any way.
      From bar 4 to bar 5: One voice holds while the other moves to a sixth, which is allowed.
      From bar 5 to bar 6: That reaches the octave by contrary motion.
    hint: Write the interval under each bar.
    why: F–C to E–B is a pair of parallel perfect fifths, the most serious form of same-direction motion into a perfect consonance.
  cadence:
    title: The way out
    text: The rules almost dictate the ending. The cantus steps down to its final note, so the upper voice steps **up** to the octave. It should do so by a semitone, from a major sixth. Where the mode lacks that note, it is sharpened, as Fux's C♯ was.
  close-on-g:
    gap: A cantus firmus ends A, G. The upper voice will finish on the G an octave higher. Its last note but one should be ___.
    answer: F♯
    wrong: [F, A, D]
    hint: Approach the octave in contrary motion, by the smallest step.
    why: A to F♯ is a major sixth, which opens out to the octave. Using A would give parallel octaves, and D is a dissonant fourth.
  independence:
    sort: Order these passages by how independent their two voices sound.
    answer: [Parallel octaves throughout, Parallel sixths throughout, "Mixed intervals, mostly in contrary motion"]
    ends: [Most fused, Most independent]
    hint: Consider both the shape of the lines and how completely the interval blends.
    why: Octaves sound like one doubled line. Sixths keep two colours but only one shape, which is why teachers limit them to about three in a row.
  style:
    text: These rules describe an idealised sixteenth-century choir, and are not laws of nature. Rock guitarists play parallel fifths constantly, for the very reason that counterpoint avoids them. They want several strings to fuse into one big voice.
