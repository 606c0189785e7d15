takeaway: The bass clef marks the F below middle C, and the bass and treble staves are two halves of one ladder that meet at middle C.
keywords: [bass clef, grand staff, piano music, left hand, middle C, low notes, F clef, cello]
steps:
  too-many-rungs:
    title: Running out of ladder
    text: A cello or a pianist's left hand often plays below middle C. Here are five everyday low notes on a treble staff. Those ledger lines are hard to count at speed. What would you do about it?
    figure:
      alt: Five notes descend from middle C far below a treble staff. The last needs four ledger lines.
      staff: C A, G, E, C,
    audio:
      - { label: Down an octave, alt: Five notes descend from middle C to a deep C., tempo: 120, instrument: strings, notes: C4 A3 G3 E3 C3:2 }
    reveal: Draw five more full-length lines down there. That second staff needs a landmark of its own, the **bass clef**.
  eleven-lines:
    text: Imagine one huge staff of eleven lines, with middle C on the central one. Pull it apart, and keep only a stub of that line. You now have the **grand staff** that pianists read. Notice that the alphabet runs straight through the gap.
    figure:
      alt: Eleven lines are lettered G, B, D, F, A, C, E, G, B, D, F from the bottom. A slider separates them into a bass staff and a treble staff, with middle C between.
      drawing:
        height: 240
        sliders:
          gap: { label: Pull apart, min: 0, max: 20, step: 2, value: 0 }
        let:
          upper: [F, D, B, G, E]
          lower: [A, F, D, B, G]
        svg: |
          <g transform="translate(0 {10-gap})">
            <repeat n=5><path d="M20 {34+i*16}H280" color="{i == 3 ? 'blue' : 'muted'}" sw=1.3/><text x=296 y={34+i*16} size=12 bold color=blue>{upper[i]}</text></repeat>
            <path d="M55 91C42 86 45 72 56 73C71 74 72 97 54 98C34 98 28 76 44 61C58 49 65 39 61 21C59 13 49 25 50 40L60 108C61 121 46 123 44 113" sw=3/><circle cx=47 cy=112 r=4.5 fill=ink/>
          </g>
          <g transform="translate(0 {140+gap})">
            <repeat n=5><path d="M20 {i*16}H280" color="{i == 1 ? 'purple' : 'muted'}" sw=1.3/><text x=296 y={i*16} size=12 bold color=purple>{lower[i]}</text></repeat>
            <path d="M35 16C33 -4 66 -6 65 19C64 36 48 48 33 55" sw=3.5/><circle cx=39 cy=16 r=5.5 fill=ink/><circle cx=74 cy=8 r=3 fill=ink/><circle cx=74 cy=24 r=3 fill=ink/>
          </g>
          <path d="M{20+gap*6} 124H{280-gap*5}" color=orange sw=1.5/>
          <ellipse cx=160 cy=124 rx=10 ry=7.5 fill=orange/>
          <text x=220 y=124 color=orange bold halo>middle C</text>
  hidden-between:
    gap: "The bass staff's top line is A, and the treble staff's bottom line is the next E up. The number of white-key notes between the two is ___."
    figure: eleven-lines
    answer: 3
    accept: [three]
    hint: Say the letters from A to E, and leave out both ends.
    why: They are B, middle C and D. The wide gap on the page is only there for easy reading, and hides no extra notes.
  f-clef:
    title: Two dots mark the spot
    text: The bass clef is a worn-down letter F. Its two dots sit either side of the fourth line up, which is the **F below middle C**. Count from that landmark, one letter for each line and each space, just as before.
    figure:
      alt: The bass staff's lines are G, B, D, F and A from the bottom, with F highlighted. Its spaces are A, C, E and G.
      staff:
        clef: bass
        unit: 1/1
        notes: G,, B,, D, F, A, | A,, C, E, G,
        labels: G B D F @orange A A @blue C @blue E @blue G @blue
    audio:
      - { label: "F, middle C and G", alt: "The two clef notes, equally far below and above middle C.", notes: F3 C4 G4:2 }
  bass-word:
    tap: Which word do these bass-clef notes spell?
    figure:
      alt: Three notes on a bass staff. Counting from the bottom, they are on line 2, in space 3 and on line 3.
      staff: { clef: bass, notes: "B,, E, D," }
    answer: BED
    wrong:
      BAD: A is in the bottom space or on the top line. The middle note is just below the F line.
      FED: F is the line between the two dots. The first note is two lines lower.
      BEG: G is in the top space. The last note is on the middle line.
    hint: The line between the dots is F. Count downwards from it.
    why: Going down from F, the space is E, the middle line is D, the next space is C and the second line is B.
  same-spot:
    text: A position means nothing until you have read the clef. The middle line is B in the treble, but D in the bass, nearly two octaves lower. One pitch can also have two addresses. Middle C hangs on a ledger line **below** the treble staff, or **above** the bass staff.
    audio:
      - { label: The two middle lines, alt: A fairly high B and then a much deeper D., notes: B4:1.5 D3:2 }
  low-to-high:
    sort: Put these places on the grand staff in order of pitch.
    answer: ["Bass staff, bottom line", "Bass staff, top line", Middle C, "Treble staff, bottom line", "Treble staff, middle line"]
    ends: [Lowest, Highest]
    hint: Picture the two staves pushed together into one ladder.
    why: The whole bass staff lies below middle C and the whole treble staff above it. Even the bass staff's top line is lower than the treble's bottom one.
  wrong-clef:
    tap: A beginner forgets that her part is in the bass clef. She reads the bottom line as E, as it would be in the treble. Which note is really written?
    text: In the bass clef, the fourth line up is F.
    answer: G
    wrong:
      C: That counts down one letter for each line, but the spaces have letters too.
      F: The clef names the fourth line, not the bottom one.
      A: That is the bottom space. Go one step further.
    hint: Moving down from one line to the next goes back two letters.
    why: The lines run down F, D, B, G. Any position in the bass clef is two letters later in the alphabet than the same position in the treble.
