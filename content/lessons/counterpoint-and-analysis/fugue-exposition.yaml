takeaway: In a fugue's exposition the voices enter in turn with one theme, alternating tonic and dominant, and the answer is sometimes adjusted to stay in the key.
keywords: [fugue, Bach, subject, answer, countersubject, exposition, tonal answer, imitation, invertible counterpoint]
steps:
  three-entries:
    title: More than a round
    text: One voice starts alone, and two more join with the same theme, the **subject**. In a round, everyone would start on the same note. Listen to the second entry of this miniature **fugue**. What is different?
    audio:
      - label: A miniature exposition
        alt: A theme starts on C. A higher voice takes it up from G, and then a bass from low C, while the others weave on.
        tempo: 132
        instrument: organ
        notes:
          - C4 D4:0.5 E4:0.5 F4 E4 A4 G4:0.5 F4:0.5 E4 D4 | mp E4 D4 E4:0.5 F#4:0.5 G4:2 F#4 G4 F4 | G4 F4 | E4 G4 A4 G4 F4 G4:2 F4 E4:2
          - r:8 G4 A4:0.5 B4:0.5 C5 B4 E5 D5:0.5 C5:0.5 B4 A4 | mp B4:2 | C5:2 D5 E5 C5 B4 C5 B4 C5:2
          - r:18 f C3 D3:0.5 E3:0.5 F3 E3 A3 G3:0.5 F3:0.5 E3 D3 C3:2
    reveal: It is a **fifth higher**, in the dominant key. This version is called the **answer**.
  plan:
    text: Entries normally alternate between subject and answer, until every voice is in. That completes the **exposition**. A voice that has finished the theme carries on against the newcomer. If it uses the same accompanying line each time, that line is a **countersubject**.
    figure:
      alt: A plan of three voices. The alto has the subject in the tonic, then the soprano the answer in the dominant, then the bass the subject. Each continues with the countersubject.
      caption: A typical plan. A short link often leads back to the tonic before the third entry.
      drawing:
        height: 168
        sliders:
          entries: { label: Entries so far, min: 1, max: 3, step: 1, value: 3 }
        svg: |
          <g anchor=start bold size=12><text x=3 y=26>Soprano</text><text x=3 y=72>Alto</text><text x=3 y=118>Bass</text></g>
          <repeat n=3><path d="M58 {26+i*46}H316" color=line/></repeat>
          <g size=12><box x=100 y=72 w=82 h=40 color=blue>Subject</box><text x=100 y=156 color=muted>tonic</text>
          <g if="entries > 1"><box x=186 y=26 w=82 h=40 color=orange>Answer</box><box x=186 y=72 w=82 h=40 color=green>Counter-<br/>subject</box><text x=186 y=156 color=muted>dominant</text></g>
          <g if="entries > 2"><box x=272 y=118 w=82 h=40 color=blue>Subject</box><box x=272 y=26 w=82 h=40 color=green>Counter-<br/>subject</box><box x=272 y=72 w=82 h=40 color=grey>Free</box><text x=272 y=156 color=muted>tonic</text></g></g>
  fourth-voice:
    tap: Suppose this fugue had a fourth voice, a tenor. What would normally happen next?
    figure: plan
    answer: The tenor has the answer, and the bass the countersubject
    wrong:
      The tenor has the subject, and the bass the countersubject: That would put two tonic entries in a row.
      The tenor has the answer, and the alto the countersubject: The countersubject goes to the voice that has just finished the theme.
      The tenor has the countersubject, and the bass the answer: Every voice makes its entrance with the theme.
    hint: Continue both patterns, the alternating keys and what each voice does second.
    why: Each voice follows the same script, one entry behind the last, and the keys go tonic, dominant, tonic, dominant.
  exposition-length:
    estimate: A four-voice fugue has a subject three bars long. The entries follow each other directly, except for a two-bar link before the third. How many bars does the exposition last?
    answer: 14
    unit: bars
    tolerance: 0
    hint: It ends when the last voice has finished the theme.
    why: Four entries of three bars, plus the link, make 14.
  tonal-answer:
    title: Bending the answer
    text: An exact transposition is a **real** answer. But a subject in D minor that opens D–A would give A–E, lurching out of the key at once. So a prominent early dominant note is answered by the **tonic** instead. This makes a **tonal** answer, as in Bach's *The Art of Fugue*.
    figure:
      alt: Bach's subject begins D, A, F, D, C sharp. His answer begins A, D, C, A, G sharp. The second note of each is highlighted.
      caption: Only the orange note is answered a fourth higher. The rest go up a fifth.
      staff:
        key: Dm
        unit: 1/2
        notes: '"Subject"D A F D ^C || "Answer"A d c A ^G |]'
        labels: D A @orange F D C♯ A D @orange C A G♯
    audio:
      - { label: "Subject, then answer", alt: "A solemn theme opens with a fifth. Its higher echo opens with a fourth.", tempo: 120, instrument: organ, notes: D4 A4 F4 D4 C#4 r A4 D5 C5 A4 G#4 }
  write-answer:
    gap: A subject in C major begins C, G, A. Its tonal answer begins G, ___, E.
    answer: C
    wrong: [D, B, F]
    hint: The subject's second note is the dominant of the key.
    why: Tonic and dominant swap places, so C–G is answered by G–C. D would be the real answer.
  invertible:
    text: A countersubject appears sometimes below the theme and sometimes above it, so the pair must work either way up. This is **invertible counterpoint**. Moving the lower note up an octave changes each interval according to a simple rule.
    formula: n \;\longrightarrow\; 9 - n
    symbols: { n: the interval's number }
    spoken: An interval of n becomes an interval of nine minus n
  risky-interval:
    tap: In two-part writing, a fourth is a dissonance. Which consonance needs special care if the two voices will later swap places at the octave?
    answer: The fifth
    wrong:
      The third: It becomes a sixth, which is still consonant.
      The sixth: It becomes a third, which is still consonant.
      The octave: It becomes a unison, which is still consonant.
    hint: Subtract each number from nine.
    why: Swapping turns an interval of n into one of 9 − n, so a stable fifth becomes a dissonant fourth. That is why countersubjects run mostly in thirds and sixths.
  afterwards:
    text: After the exposition there is no fixed form. **Episodes**, which play with fragments of the theme, travel to new keys, where the whole subject reappears. Near the end the tonic returns, and the entries may pile in before one another have finished, in a **stretto**.
  whole-fugue:
    timeline: Order these moments from a typical three-voice fugue in G minor.
    answer:
      One voice alone in G minor: Bar 1
      The answer, in two-voice texture: Bar 3
      The last voice makes its first entry: Bar 6
      After an episode, the subject in B♭ major: Bar 12
      Overlapping entries, back in G minor: Bar 28
    hint: The texture fills up before the music leaves home.
    why: The exposition adds one voice at a time. The middle visits related keys, and the stretto crowns the return. The bar numbers are examples.
