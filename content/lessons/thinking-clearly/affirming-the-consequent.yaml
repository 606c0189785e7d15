takeaway: '"If A, then B" lets you reason from A to B and from not-B to not-A, but never from B back to A.'
keywords: [if then, fallacy, affirming the consequent, conditional, jumping to conclusions, four cards, Wason, logic]
steps:
  wet-street:
    title: A look out of the window
    icon: cloud-with-rain
    text: If it has rained, the street is wet. You open the curtains, and the street is wet. So it has rained. Is that watertight?
    reveal: "**No.** A cleaning lorry or a burst pipe would wet it too. The rule never said that *only* rain does."
  mornings:
    text: Here are four possible mornings. All of them obey the rule "if rain, then wet". Learning a fact rules some of them out. You can be certain of a conclusion only when it holds in **every morning that is left**.
    figure:
      alt: Four streets. The first is wet from rain. The second is wet from cleaning and the third from a burst pipe, both without rain. The fourth is dry, with no rain.
      drawing:
        height: 216
        sliders:
          s: { label: You learn that, stages: [(nothing yet), it rained, the street is wet, it did not rain, the street is dry], value: 0 }
        let:
          names: [Rain, Cleaning, Burst pipe, Dry day]
          left: [1, 1, 1, 1, 1, 0, 0, 0, 1, 1, 1, 0, 0, 1, 1, 1, 0, 0, 0, 1]
        svg: |
          <repeat n=4><g transform="translate({6+i%2*158} {4+floor(i/2)*106})" opacity="{left[s*4+i] == 1 ? 1 : 0.15}">
            <rect w=150 h=82 rx=8 fill="{i == 0 ? '#7F8FA6' : '#CDE8FA'}"/><path d="M0 58H150V74q0 8 -8 8H8q-8 0 -8 -8Z" fill=#8A8580/>
            <icon name=house x=28 y=39 size=42/><icon name="{i == 0 ? 'cloud-with-rain' : 'sun'}" x="{i == 0 ? 96 : 132}" y="{i == 0 ? 28 : 16}" size="{i == 0 ? 48 : 22}"/>
            <g if="i < 3" fill=#58B0F5><ellipse cx=98 cy=71 rx=40 ry=7/><ellipse cx=32 cy=72 rx=18 ry=4/></g>
            <g if="i == 1"><icon name=delivery-truck x=80 y=48 size=40/><path d="M100 54q14 0 18 14M100 50q24 0 28 18" color=#1F78D1 dashed sw=1.5/></g>
            <path if="i == 2" d="M94 70Q92 10 72 52M94 70Q98 6 116 54M94 70V24" color=#1F78D1 sw=2.5/>
            <text x=75 y=93 bold>{names[i]}</text>
          </g></repeat>
  four-moves:
    match: If it has rained, the street is wet. Match each thing that you might learn to what you can conclude.
    figure: mornings
    answer:
      It rained: The street must be wet
      The street is wet: It may or may not have rained
      It did not rain: The street may or may not be wet
      The street is dry: It cannot have rained
    hint: Slide to each fact, and see whether the remaining mornings agree.
    why: Rain leaves just one morning, and so does a dry street. The other two facts each leave three mornings, which disagree.
  names:
    text: The "then" part of a rule is called its **consequent**. Seeing that it is true, and concluding that the "if" part must be, is **affirming the consequent**. The wet street is a clue, and rain may be the best guess. The mistake is to treat the clue as proof.
    icon: magnifying-glass-tilted-left
  detective:
    tap: '"If Lena is the thief, she has a key. And she does have a key! So she is the thief." Which fact best exposes the flaw?'
    answer: Twelve other people have keys
    wrong:
      The thief certainly used a key: That supports the rule, which was never the problem.
      Lena says that she is not the thief: That disputes the conclusion, but does not show why the reasoning fails.
    hint: Look for another way for the "then" part to be true.
    why: Innocent people have keys too, just as streets get wet without rain. Had Lena had no key, the rule would have cleared her. Having one cannot convict her.
  battery:
    gap: If the battery is flat, the torch will not light. The torch lights. So the battery ___.
    answer: is not flat
    wrong: [is flat, may or may not be flat]
    hint: Suppose that it were flat. What would you be seeing?
    why: A flat battery would mean no light, and there is light. When the "then" part is false, the "if" part must be false too.
  cards:
    title: A famous trap
    text: Each card has a letter on one side and a number on the other. Someone claims, "If a card has a vowel, its number is even." Which two cards must you turn over to check?
    reveal: "**E and 7.** Many people pick the 4, but any letter may lie behind it. A vowel behind the 7 would break the rule."
    figure:
      alt: Four cards show E, K, 4 and 7.
      caption: A puzzle devised by the psychologist Peter Wason.
      drawing:
        height: 108
        let: { faces: [E, K, 4, 7] }
        svg: |
          <repeat n=4><rect x={13+i*77} y=11 w=66 h=90 rx=8 fill=black opacity=0.15/><rect x={10+i*77} y=8 w=66 h=90 rx=8 fill=white stroke=grey-mid sw=1.2/><text x={43+i*77} y=53 size=36 bold color="{i < 2 ? '#1F5FCC' : '#C2410C'}">{faces[i]}</text></repeat>
  inspector:
    tap: The rule is "If a parcel holds glass, it has a red label." You know only that one parcel holds glass, a second holds books, a third has a red label and a fourth has a blue one. Which two must you inspect further?
    answer: The one with glass, and the one with a blue label
    wrong:
      The one with glass, and the one with a red label: The rule does not reserve red labels for glass. That parcel is fine whatever it holds.
      The one with books, and the one with a red label: Neither could break the rule, which says nothing about books.
    hint: Describe a parcel that breaks the rule. Which ones might turn out like that?
    why: Only glass without a red label breaks the rule. So check the label on the glass, and the contents under the blue label.
  alibi:
    timeline: A mechanic reasons correctly from "If the battery is dead, the lights will not work." Put her morning in order.
    answer:
      The car will not start: 0 min
      She guesses that the battery is dead: 1 min
      To test the guess, she tries the lights: 2 min
      Seeing them shine, she drops the guess: 3 min
    hint: A guess needs something to explain, and a test needs a guess.
    why: A failed prediction rules a guess out. Dark lights would only have supported it, since a blown fuse could darken them too. Scientists test ideas in much the same way.
