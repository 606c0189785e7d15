takeaway: A twelve-bar blues is three four-bar lines that begin on chords I, IV and V, each of which returns to I.
keywords: [twelve-bar blues, 12 bar, blues chords, jam, rock and roll, turnaround, I IV V, boogie]
steps:
  three-words:
    title: “Blues in C”
    text: Four musicians who have never met walk on to a stage. One says "Blues in C" and counts them in. They change chord together for ten minutes. How?
    audio:
      - { label: One quick chorus, alt: "A boogie pattern sits on C, moves up to F and back, then visits G and F before returning.", tempo: 208, notes: ["(C4 E4 G4 A4 Bb4 A4 G4 E4)*2 F4 A4 C5 D5 Eb5 D5 C5 A4 C4 E4 G4 A4 Bb4 A4 G4 E4 G4 B4 D5 B4 F4 A4 C5 A4 C4 E4 G4 A4 C5:3", { notes: (C3+E3+Bb3:4)*4 (F3+A3+Eb4:4)*2 (C3+E3+Bb3:4)*2 G3+B3+F4:4 F3+A3+Eb4:4 C3+E3+Bb3:7, instrument: organ, volume: 0.4 }] }
    reveal: They all know one plan, twelve bars long, which repeats for as long as they like.
  grid:
    text: The plan has three lines of four bars. The first stays on I. The second starts on IV, and comes home. The third starts on V, and steps down through IV to I. One trip through all twelve is a **chorus**.
    figure:
      alt: Twelve bars in three rows. The rows are I, I, I, I, then IV, IV, I, I, then V, IV, I, I. A slider names the chords in C, G or A.
      drawing:
        height: 176
        sliders:
          key: { label: Show as, stages: [Numerals, Key of C, Key of G, Key of A], value: 0 }
        let:
          plan: [0, 0, 0, 0, 1, 1, 0, 0, 2, 1, 0, 0]
          names: [I, IV, V, C7, F7, G7, G7, C7, D7, A7, D7, E7]
          hues: [green, blue, orange]
        svg: |
          <repeat n=12><g transform="translate({9+(i%4)*76} {6+floor(i/4)*56})">
            <rect x=0 y=0 w=72 h=52 rx=8 fill={hues[plan[i]]}-soft/><text x=6 y=11 anchor=start size=12 color=muted>{i+1}</text>
            <text x=40 y=31 size=19 bold color={hues[plan[i]]}>{names[key*3+plan[i]]}</text>
          </g></repeat>
  in-e:
    match: The band calls a blues in E, whose scale begins E, F♯, G♯, A, B. Match each bar to its chord.
    figure: grid
    answer: { Bar 6: A7, Bar 8: E7, Bar 9: B7 }
    hint: Read off each bar's numeral, then count up from E.
    why: Bar 6 is IV, bar 8 is I and bar 9 is V. Those are the chords on the fourth, first and fifth notes.
  all-sevenths:
    text: Did you notice the 7s? In a hymn, a dominant seventh is a tension to be resolved. In the blues, **all three** chords usually have that form, even the home chord. The seventh has become part of the colour, and a song can end on it.
  words:
    title: Say it, repeat it, answer it
    text: The words often follow the three lines. The singer makes a statement, repeats it over the new chord, then delivers a rhyming pay-off over V. Each takes only about two bars, which leaves two for an instrument to reply.
    figure:
      alt: Three lines of an invented blues. Each has words in its first half and a guitar reply in its second. The first two lines have the same words.
      drawing:
        height: 162
        let:
          lines: ["The last bus left me standing in the rain", "The last bus left me standing in the rain", "If I ever get home, I’ll take the train"]
          chords: [I, IV, V]
          hues: [green, blue, orange]
        svg: |
          <repeat n=3><text x=16 y={29+i*52} bold size=16 color={hues[i]}>{chords[i]}</text>
          <box x=110 y={29+i*52} w=156 h=46 size=12 color={hues[i]}>{lines[i]}</box>
          <rect x=193 y={6+i*52} w=121 h=46 rx=8 fill=surface/><icon name=guitar x=228 y={29+i*52} size=32/><text x=274 y={29+i*52} color=muted>reply</text></repeat>
  one-chorus:
    timeline: Put these moments from one chorus of a typical sung blues in order.
    answer:
      The opening words are first heard: Bar 1
      The guitar's first reply: Bar 3
      The first change of chord: Bar 5
      The rhyming pay-off begins: Bar 9
    hint: The whole first line, including its reply, stays on one chord.
    why: Voice and guitar share the first four bars on I. The repeat begins on IV in bar 5, and the pay-off on V in bar 9.
  solo-length:
    estimate: You are given two choruses of a twelve-bar blues for your solo. There are four beats in a bar and 120 beats a minute. How long do you play?
    answer: 48
    unit: s
    tolerance: 0.04
    hint: Work out the length of one bar first.
    why: A bar lasts 2 s, so a chorus takes 24 s and two take 48 s.
  variations:
    text: Players decorate the plan. A **quick change** visits IV in bar 2, to break up the long opening. A **turnaround** puts V in bar 12, so that the end of each chorus pulls into the start of the next.
  last-time:
    tap: A blues band has played V in bar 12 of every chorus. This time they stay on I there. What is the likeliest reason?
    answer: The song is ending
    wrong:
      They are building tension for the next chorus: Chord V is what builds that pull, and they have removed it.
      They are moving to a new key: Staying on the home chord confirms the old key.
      They are making a quick change: That happens in bar 2, and uses chord IV.
    hint: What job was the V doing?
    why: The turnaround exists to lead back to bar 1. With no chorus to follow, the band stays at home.
  lost:
    gap: You lose your place in a basic blues in G. Then you hear one bar of D7, followed by one of C7. The next bar is number ___.
    figure: grid
    answer: 11
    accept: [eleven]
    hint: Turn the two chords into numerals. That pair occurs in only one place.
    why: V followed by IV can only be bars 9 and 10. You can rejoin on G7.
