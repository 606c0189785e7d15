takeaway: Two dominant sevenths a tritone apart share their third and seventh, so either can replace the other and the bass can slide home by a semitone.
keywords: [tritone substitution, jazz harmony, ii V I, guide tones, reharmonisation, dominant seventh, chromatic bass, tritone sub]
steps:
  swap:
    title: The furthest chord fits best
    text: Here is the basic jazz cadence, Dm7, G7, Cmaj7. Then G7 is replaced by D♭7, from the opposite side of the circle of fifths. How many of the pianist's right-hand notes had to change?
    audio:
      - { label: With G7, alt: Three chords over a leaping bass., tempo: 96, notes: [F4+C5:2 F4+B4:2 E4+B4:3, f D3:2 G3:2 C3:3] }
      - { label: With D♭7, alt: Three chords over a bass that slides down., tempo: 96, notes: [F4+C5:2 F4+B4:2 E4+B4:3, f D3:2 Db3:2 C3:3] }
    reveal: None. Only the bass moved.
  guide-tones:
    text: A seventh chord's character lies in its third and seventh, the **guide tones**. In G7 they are B and F. In D♭7 they are F and C♭, which is the same key as B. The two chords contain the **same tritone**, with its notes' roles exchanged.
    figure:
      alt: Twelve notes round a clock face. A line through the centre joins a dominant seventh's third and seventh. Its root and the substitute's root also lie opposite each other.
      caption: Blue is the root, purple the substitute's root, and orange the shared tritone.
      drawing:
        height: 224
        sliders:
          root: { label: Root in semitones above C, min: 0, max: 11, step: 1, value: 7 }
        let: { names: [C, D♭, D, E♭, E, F, F♯, G, A♭, A, B♭, B] }
        readouts: { Chord: '{names[root]}7' }
        svg: |
          <circle cx=160 cy=112 r=92 fill=none stroke=line/>
          <g transform="rotate({30*root} 160 112)"><path d="M160 20L239.7 158L80.3 66Z" color=blue sw=1/><path d="M160 204L239.7 158L80.3 66Z" color=purple sw=1/><path d="M239.7 158L80.3 66" color=orange sw=4/></g>
          <repeat n=12><g transform="translate({160+92*sind(30*(root+i))} {112-92*cosd(30*(root+i))})"><circle cx=0 cy=0 r=16 fill="{i == 0 ? 'blue-mid' : i == 6 ? 'purple-mid' : i%6 == 4 ? 'orange-mid' : 'surface'}"/><text x=0 y=0 bold color="{i%6 == 0 or i%6 == 4 ? 'black' : 'ink'}">{names[(root+i)%12]}</text></g></repeat>
  partners:
    match: Match each dominant seventh to the one that shares its guide tones.
    figure: guide-tones
    answer: { D7: A♭7, A7: E♭7, E7: B♭7, F7: B7 }
    hint: Go six semitones from the root.
    why: A tritone is half an octave, so moving it by six semitones maps it on to itself. Hence the name **tritone substitution**.
  how-many:
    estimate: There are twelve dominant seventh chords in equal temperament. Ignoring octave and spelling, how many different tritones do they contain between them?
    answer: 6
    unit: tritones
    tolerance: 0
    hint: How many chords share each one?
    why: Each tritone is a diameter of the twelve-note circle, and serves two chords. So every dominant has exactly one substitute.
  slide:
    title: Fifths become semitones
    text: An ordinary dominant falls a fifth to its target. Its substitute sits **one semitone above** that target. Swap every second chord in a chain of fifths, and a zigzag bass line straightens into a chromatic slide.
    figure:
      alt: One bass line zigzags E, A, D, G, C. With substitutions it descends E, E flat, D, D flat, C.
      staff:
        clef: bass
        unit: 1/2
        notes: |
          E, A,, | D, G,, | C,2 |]
          E, _E, | D, _D, | C,2 |]
        labels: Em7 A7 @blue Dm7 G7 @blue C Em7 E♭7 @purple Dm7 D♭7 @purple C
    audio:
      - { label: The slide, alt: Five rich chords sink by semitones., tempo: 66, notes: [G4+B4+D5 G4+Bb4+Db5 F4+A4+C5 F4+Ab4+B4 E4+G4+B4:2, f E3 Eb3 D3 Db3 C3:2] }
  in-b-flat:
    gap: With a tritone substitution, the cadence Cm7, F7, B♭maj7 becomes Cm7, ___, B♭maj7.
    answer: B7
    wrong: [A7, E♭7, F♯7]
    hint: The bass should pass through the key between its first and last notes.
    why: B, strictly C♭, is a tritone from F and a semitone above B♭. Both chords contain the keys A and E♭.
  order-slide:
    sort: A pianist has applied tritone substitutions to Am7, D7, Gm7, C7, Fmaj7. Put her chords in order.
    answer: [Am7, A♭7, Gm7, G♭7, Fmaj7]
    ends: [First, Last]
    hint: Each substitute stands just above the chord that it leads to.
    why: A♭7 replaces D7 and G♭7 replaces C7, so the bass falls by semitones from A to F.
  melody:
    text: The swap is not free. The melody stays where it was, so each of its notes takes on a new relation to the bass. A plain note can turn spicy, and a spicy one plain. Players check the tune before they substitute.
  clash:
    tap: You replace G7 with D♭7, which is D♭, F, A♭, C♭. Which long melody note will now clash hardest with the bass?
    answer: D
    wrong:
      F: That is a shared guide tone, now the third of the chord.
      B: That is the other guide tone, now spelt C♭.
      A♭: That was a tense flat ninth over G, but it becomes the plain fifth.
    hint: Look for a note one semitone from the new root.
    why: D was the harmless fifth of G7. Over D♭, it becomes a biting minor ninth.
  old-friend:
    text: Classical musicians knew this sound already. Spell D♭7 as D♭, F, A♭, B, and its outer notes form an augmented sixth that opens out to C. The two traditions have different names for much the same semitone voice leading.
