takeaway: Sonata form sets up a second key against the tonic, wanders, and then resolves the conflict by replaying the second key's music in the tonic.
keywords: [sonata form, exposition, development, recapitulation, symphony, Mozart, second subject, classical music, key]
steps:
  twice:
    title: The same tune, in another place
    text: Mozart's Piano Sonata in C, K. 545, presents this little theme early in its first movement. Near the end it comes back, changed in just one respect. Which?
    audio:
      - { label: Early on, alt: A light falling theme in G major., tempo: 112, notes: [D6:0.5 B5:0.5 G5:1.5 A5:0.25 B5:0.25 A5:0.5 G5:0.5 G5:0.75 F#5:0.25 F#5, p (B3:0.25 D4:0.25)*8 (C4:0.25 D4:0.25)*4] }
      - { label: Near the end, alt: The same theme in C major., tempo: 112, notes: [G5:0.5 E5:0.5 C5:1.5 D5:0.25 E5:0.25 D5:0.5 C5:0.5 C5:0.75 B4:0.25 B4, p (E4:0.25 G4:0.25)*8 (F4:0.25 G4:0.25)*4] }
    reveal: Its **key**. First it is in G, and later in C. That shift is the heart of **sonata form**.
  map:
    text: The **exposition** starts in the tonic, then a transition moves to a rival key for a second group of themes. The **development** breaks up the material and roams. The **recapitulation** replays the exposition, but now both groups are in the tonic. Follow the journey.
    figure:
      alt: Distance from the home key over time. The first group is at home, and the second on a higher plateau. The development is jagged and higher still. In the recapitulation both groups are at home.
      caption: A sketch of a major-key movement.
      drawing:
        height: 182
        sliders:
          stop: { label: Moment, min: 1, max: 8, step: 1, value: 1 }
        let:
          xs: [46, 76, 108, 160, 202, 232, 262, 294]
          ys: [146, 122, 98, 36, 98, 146, 146, 146]
          names: [first group, transition, second group, remote keys, waiting on chord V, first group, transition, second group]
        readouts: { Now: '{names[stop-1]}' }
        svg: |
          <rect x=26 y=22 w=104 h=154 rx=6 fill=surface/><rect x=214 y=22 w=102 h=154 rx=6 fill=surface/>
          <g size=12 bold><text x=74 y=11>Exposition</text><text x=170 y=11>Development</text><text x=268 y=11>Recapitulation</text></g>
          <path d="M26 146H316M26 98H316" color=muted dashed sw=1/><text x=12 y=146 bold>I</text><text x=12 y=98 bold>V</text>
          <path d="M64 146L88 98M128 98L140 56L150 72L160 36L172 66L180 48L192 98H212V146M250 146H274" color=muted sw=2.5/>
          <path d="M30 146H64M214 146H250" color=blue sw=7/><path d="M88 98H128M274 146H312" color=orange sw=7/>
          <g bold><text x=46 y=165 color=blue>1st</text><text x=232 y=165 color=blue>1st</text><text x=108 y=117 color=orange>2nd</text><text x=294 y=165 color=orange>2nd</text></g>
          <circle cx={xs[stop-1]} cy={ys[stop-1]} r=8 fill=card stroke=ink sw=3/>
  rewrite:
    tap: A composer builds a recapitulation by copying the exposition's first group and transposing its second. Which passage usually needs real recomposing?
    figure: map
    answer: The linking transition
    wrong:
      The opening theme: It was in the tonic before, and can return unchanged.
      The second theme: It only needs moving bodily into the tonic.
      The cadences at the close: They are transposed along with the rest of the second group.
    hint: Compare the shapes of the two outer panels. Where does a slope become flat?
    why: The first time, it led to a new key. Now it must seem to travel, and yet arrive where it began.
  in-d:
    timeline: Order these events in a textbook sonata-form movement in D major.
    answer:
      G♯s first appear, pulling away from D: Bar 16
      A lyrical theme in A major: Bar 28
      Fragments pass through B minor and F♯ minor: Bar 64
      The opening theme returns in D: Bar 90
      The lyrical theme in D major: Bar 118
    hint: Assign each to the exposition, the development or the recapitulation.
    why: G♯ is the leading note of A, so it marks the transition. The lyrical theme comes first in the dominant, and last in the tonic. The bar numbers are examples.
  minor:
    text: In a major-key movement, the rival key is nearly always the **dominant**. In a minor key, it is usually the **relative major**, three semitones up. So a theme first heard in a consoling major may come back in the tonic minor, as it does in Mozart's Symphony No. 40.
  rival-keys:
    match: Match each home key to the usual key of its exposition's second group.
    answer: { F major: C major, F minor: A♭ major, G major: D major, G minor: B♭ major }
    hint: Check the mode first, then go up either a fifth or a minor third.
    why: The major keys go to their dominants. The minor keys go to the major key with the same signature.
  transposition:
    gap: In a movement in E♭ major, the second theme first appears in B♭ major, starting on the note D. In a regular recapitulation it starts on ___.
    answer: G
    wrong: [D, A, E♭]
    hint: Which degree of its key does the theme start on?
    why: D is the third degree of B♭, and the third degree of E♭ is G. The whole theme moves down a fifth, or up a fourth.
  habits:
    title: Habits, not laws
    text: The textbook scheme was written down in the nineteenth century, after Mozart and Haydn were dead. They treated it as a set of expectations to play with. In K. 545 itself, the first theme returns in F major. The most dependable feature is that the second group comes home.
  why-f:
    tap: An exposition moves up a fifth, from C to G. What is the convenience of starting the recapitulation in F, as Schubert sometimes did?
    answer: The same rise of a fifth now carries the music back to the tonic
    wrong:
      The second group can then stay in the dominant key: That would leave the conflict of keys unresolved.
      F major has the same key signature as C major: F major has one flat.
      The movement can then end in F: It must still finish in its home key.
    hint: Apply the exposition's key change to the new starting point.
    why: F to C mirrors C to G, so the whole exposition could be transposed without rewriting its transition.
  proportion:
    estimate: A movement has a 60-bar exposition, a 30-bar development and a 60-bar recapitulation. The exposition is played twice. At 2 seconds a bar, how many minutes pass before the recapitulation begins?
    answer: 5
    unit: min
    tolerance: 0.04
    hint: Count every bar that is heard before the return.
    why: 60 + 60 + 30 = 150 bars, or 300 s. The customary repeat fixes the themes in your memory, so that you notice what changes.
