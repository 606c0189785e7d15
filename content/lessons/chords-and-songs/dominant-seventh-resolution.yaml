takeaway: A dominant seventh chord contains a tritone whose two notes each move by a semitone into the major tonic chord, so it points to one key.
keywords: [dominant seventh, V7, G7, tritone, resolution, tension, leading note, seventh chord]
steps:
  left-hanging:
    title: Please finish that
    text: Take chord V in C major, which is G, B, D, and stack one more third on top. The new note, F, is a seventh above the root. Listen, and hum whatever you feel must come next.
    audio:
      - { label: G7, alt: A chord builds up and hangs unresolved., tempo: 130, notes: G3 B3 D4 F4 G3+B3+D4+F4:3 }
    reveal: You probably hummed C or E, notes of the tonic chord. This is the **dominant seventh**, written G7 or V7.
  tritone:
    text: Much of the tension lies between B and F. They are three whole tones apart, a restless interval called the **tritone**. Each is just a semitone from a note of the C chord. Slide them home. The leading note **rises**, and the chord's seventh **falls**.
    figure:
      alt: On a row of keys, markers on B and on the F above it slide inwards to C and E.
      drawing:
        height: 148
        sliders:
          release: { label: Resolve, min: 0, max: 1, step: 0.1, value: 0 }
        let:
          dark: [0, 1, 0, 0, 1, 0, 1, 0, 0, 1, 0]
          names: [A, x, B, C, x, D, x, E, F, x, G]
        readouts: { Interval: "{release == 0 ? 'tritone' : release == 1 ? 'major third' : 'closing'}" }
        svg: |
          <repeat n=11><rect x={6+i*28} y=56 w=28 h=86 fill="{dark[i] == 1 ? 'black' : 'white'}" stroke=grey sw=1/><text if="dark[i] == 0" x={20+i*28} y=127 bold color=black>{names[i]}</text></repeat>
          <curve x="76+28*release+t*(168-56*release)" y="28+14*(1-release)*sin(t*16*pi)" color="{release == 1 ? 'green' : 'orange'}" sw=2.5/>
          <repeat n=2><path d="M{160+(2*i-1)*(84-28*release)} 28V90" color="{release == 1 ? 'green-mid' : 'orange-mid'}" sw=3/><circle cx={160+(2*i-1)*(84-28*release)} cy=94 r=11 fill="{release == 1 ? 'green-mid' : 'orange-mid'}"/></repeat>
    audio:
      - { label: The tritone closes, alt: Two clashing notes slide inwards and sweeten., instrument: organ, notes: B4+F5:2 C5+E5:2 }
      - { label: G7 to C, alt: The full chord resolves., notes: G3+D4+B4+F5:2 C3+C4+C5+E5:2 }
  half-octave:
    estimate: An octave is 12 semitones. What percentage of an octave is the tritone from B up to F?
    figure: tritone
    answer: 50
    unit: '%'
    tolerance: 0.02
    hint: Count the moves from key to key between the two markers.
    why: It spans six semitones, exactly half an octave. So F up to B is a tritone too, and resolves outwards to E and C.
  resolve-d7:
    tap: D7 is D, F♯, A, C. It resolves to a G major chord, G, B, D. How do the two notes of its tritone move?
    answer: F♯ up to G, and C down to B
    wrong:
      F♯ up to G, and C up to D: The chord's seventh falls. B is only a semitone away.
      F♯ down to D, and C down to B: The leading note has a much nearer target just above it.
      D up to G, and A up to B: D and A make a stable perfect fifth. They are not the tritone.
    hint: Find the third and the seventh of the chord, and move each by a semitone.
    why: F♯ is the leading note of G, so it rises. C is the chord's seventh, so it falls.
  signpost:
    title: A signpost to one key
    text: A plain G chord could be I, IV or V, depending on the key. But add a diatonic seventh to each major chord of a key, and only V gets a tritone. On I and IV the seventh is a semitone higher, making a dreamy **major seventh** chord.
    figure:
      alt: Three seventh chords in C major. C major seventh and F major seventh stack 4, 3 and 4 semitones. G seventh stacks 4, 3 and 3.
      caption: The numbers give each third in semitones.
      staff: { unit: 1/1, notes: '"Cmaj7"[CEGB] | "Fmaj7"[FAce] | "G7"[GBdf]', labels: [4 + 3 + 4, 4 + 3 + 4, 4 + 3 + 3 @orange] }
    audio:
      - { label: "Cmaj7, then C7", alt: "A soft, settled chord, then one that wants to move.", notes: C4+E4+G4+B4:2 C4+E4+G4+Bb4:2 }
  spell-a7:
    gap: A dominant seventh stacks 4, 3 and 3 semitones. So A7 is A, C♯, E and ___.
    answer: G
    wrong: [G♯, F♯, B]
    hint: Go up a minor third from E.
    why: E to F, F♯ and G is three semitones. A quick check is that this seventh always lies a whole tone below the root's octave.
  targets:
    match: A dominant seventh is chord V of its key. Match each to the tonic chord that it points to.
    answer: { C7: F, E7: A, A7: D, B7: E }
    hint: Call the root note 5, and count down to note 1.
    why: Each resolves to the chord a fifth below. One chord is enough to announce a key, which makes it a good introduction for singers.
  birthday:
    text: Try it the next time a cake comes in. Play or sing a single dominant seventh, and the room can start "Happy Birthday" on its root, all in the same key. The tonic chord arrives on "birth".
