takeaway: A suspension is a consonant note held while the other voice moves, so that it clashes on the strong beat and then resolves down by step.
keywords: [suspension, fourth species, dissonance, resolution, sus4, 7-6, 4-3, tied note, counterpoint]
steps:
  late:
    title: The beauty of being late
    text: Two voices walk down in sweet, rather dull sixths. In the second clip they sing the same pitches, but the music aches. What has changed?
    audio:
      - { label: Together, alt: Plain sixths descend to an octave., tempo: 112, instrument: organ, notes: [E5:2 D5:2 C5:2 B4:2 C5:2, G4:2 F4:2 E4:2 D4:2 C4:2] }
      - { label: Altered, alt: "Each bar starts with a clash, which then melts.", tempo: 112, instrument: organ, notes: [r E5:2 D5:2 C5:2 B4 C5:2, G4:2 F4:2 E4:2 D4:2 C4:2] }
    reveal: The upper voice is **half a bar late**. Each of its notes hangs over into the next bar, as a **suspension**.
  drag:
    text: Delay the upper voice yourself. This is Fux's **fourth species**. Each note is **prepared** as a consonance on the weak beat. It is **suspended** as the bass moves, and becomes a dissonance on the strong beat. Then it **resolves**, down by one step.
    figure:
      alt: An upper line E, D, C, B runs over a bass G, F, E, D. When the upper line is delayed, each bar opens with a seventh before returning to a sixth.
      drawing:
        height: 188
        sliders:
          delay: { label: Delay, min: 0, max: 0.5, step: 0.1, value: 0, unit: bar }
        let: { tops: [E, D, C, B], bottoms: [G, F, E, D] }
        svg: |
          <repeat n=3><rect if="delay > 0" x={86+i*74} y=6 w={74*delay} h=176 fill=red-soft/><text if="delay > 0.15" x={86+i*74+37*delay} y=170 bold size=16 color=red>7</text></repeat>
          <repeat n=5><path d="M{12+i*74} 6V182" color=muted sw=1/></repeat>
          <repeat n=4>
            <rect x={13+i*74} y={88+i*15} w=72 h=20 rx=6 fill=teal-mid/><text x={49+i*74} y={98+i*15} color=black bold>{bottoms[i]}</text>
            <rect x={13+(i+delay)*74} y={12+i*15} w="{i == 3 ? 72-74*delay : 72}" h=20 rx=6 fill=purple-mid/><text x={28+(i+delay)*74} y={22+i*15} color=black bold>{tops[i]}</text>
            <text x={49+i*74+37*delay} y=170 bold size=16>6</text>
          </repeat>
  who-moves:
    tap: In a chain of suspensions in the upper voice, what creates each clash?
    figure: drag
    answer: The lower voice moves under a held note
    wrong:
      The upper voice strikes a new note: Its new notes are all consonant. They end the clashes.
      Both voices move at once: With the delay, they never move at the same time.
    hint: Add some delay, and look at what happens on a bar line.
    why: The dissonant note is already sounding, and the harmony shifts beneath it. That gentle entry is why strict style allows this clash on a strong beat.
  one-suspension:
    timeline: Order the events of one suspension.
    answer:
      The soprano sings C, a sixth above the bass E: First bar, weak beat
      The bass steps to D under the held C: Next bar, strong beat
      The soprano falls to B: Next bar, weak beat
      Both move outwards to an octave on C: Last bar
    hint: Prepare, suspend, resolve, and then finish.
    why: The intervals run 6, 7, 6, 8. This is the standard cadence of Renaissance music.
  types:
    text: A suspension is named by its two intervals. In the upper voice, the usual ones are **7–6**, **4–3** and **9–8**. When the lower voice is the late one, it still resolves downwards, so the interval grows, giving **2–3**.
    figure:
      alt: Four clashes and their resolutions. Over D, C falls to B. Over G, C falls to B. Over C, high D falls to C. Under D, a lower C falls to B.
      staff:
        unit: 1/2
        notes: "[Dc] [DB] | [Gc] [GB] | [Cd] [Cc] | [cd] [Bd] |]"
        labels: 7 @red 6 4 @red 3 9 @red 8 2 @red 3
  name-them:
    match: Match each suspension to its name.
    answer:
      Over A, the upper voice falls from D to C♯: 4–3
      Over F, the upper voice falls from E to D: 7–6
      Over G, the upper voice falls from high A to G: 9–8
      Under G, the lower voice falls from F to E: 2–3
    hint: Count letters from the lower note, before and after the move.
    why: A–D is a fourth, F–E a seventh and G to the high A a ninth. F–G is a second, which widens as the bass falls.
  bad-chain:
    tap: Composers write long chains of 7–6 suspensions. Why does strict style avoid a chain of 9–8s in two voices?
    answer: Without the delay, they would simply be a row of parallel octaves
    wrong:
      A ninth is too harsh to be prepared: A single 9–8 is prepared like any other, and is common.
      A ninth has to resolve upwards, which breaks the chain: It falls by step to the octave.
      An octave is too dissonant to prepare the next note: The octave is a perfect consonance.
    hint: Line the voices up again, and see what is left.
    why: A suspension decorates an underlying progression. Chained 7–6s reduce to sixths, but chained 9–8s reduce to 8, 8, 8.
  sus:
    title: From motets to guitars
    text: The 4–3 over the dominant became a favourite way to delay a cadence. Pop musicians froze the clash into a chord of its own, the **sus4**, in which the fourth replaces the third. They often skip the preparation, and sometimes the resolution too.
    audio:
      - { label: A 4–3 cadence, alt: "One note is held over a chord change, falls late, and rises home.", tempo: 80, instrument: organ, notes: [C5:2 B4 C5:2, F3+D4+A4 G3+D4+G4:2 C3+E4+G4:2] }
  prepare-it:
    gap: You want a 4–3 suspension over a D major chord. To prepare it, the chord before could be ___.
    answer: E minor
    wrong: [B minor, A minor, F major]
    hint: Find the note a fourth above D. The earlier chord must already contain it.
    why: The suspended note is G, which falls to F♯. Of these chords, only E, G, B holds it as a consonance.
