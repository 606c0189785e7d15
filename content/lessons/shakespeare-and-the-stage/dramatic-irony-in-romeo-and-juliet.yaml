takeaway: Dramatic irony lets the audience know what a character does not, so that innocent words and actions take on a second meaning.
keywords: [dramatic irony, Romeo and Juliet, Shakespeare, suspense, spoiler, tomb, potion, audience, tragedy]
steps:
  spoiler:
    title: Spoiled in line six
    icon: broken-heart
    text: '"A pair of star-cross''d lovers take their life." *Romeo and Juliet* gives away its ending before either of them has appeared. What could be worth more to a playwright than surprise?'
    reveal: "**Knowing, and being unable to help.** A surprise lasts seconds. Dread can last two hours."
  who-knows:
    text: To escape a second marriage, Juliet takes a potion that makes her seem dead. Friar Laurence writes to tell the banished Romeo, but the letter never arrives. When the audience knows something that a character does not, that is **dramatic irony**.
    figure:
      alt: A pool of light holds Juliet, the Friar and the audience, who know that she is alive. Romeo, her parents and the Nurse stand outside it in the dark.
      drawing:
        height: 176
        let: { names: [Juliet, Friar, You, Romeo, Parents, Nurse], xs: [42, 88, 134, 192, 242, 292] }
        svg: |
          <rect w=320 h=176 rx=10 fill=#1F2740/><path d="M62 0 H114 L168 156 Q88 186 8 156Z" fill=#F9E7B0/><text x=88 y=58 bold color=black>“She is<br/>asleep”</text><text x=242 y=58 bold color=white>“She is<br/>dead”</text>
          <repeat n=6><circle cx={xs[i]} cy=100 r=9 fill="{i < 3 ? '#8A3B32' : '#8D9AC0'}"/><path d="M{xs[i] - 13} 138 q0 -27 13 -27 t13 27Z" fill="{i < 3 ? '#8A3B32' : '#8D9AC0'}"/><text x={xs[i]} y=151 size=12 color="{i < 3 ? 'black' : 'white'}">{names[i]}</text></repeat>
  spot-it:
    tap: Which of these scenes has dramatic irony?
    answer: A man praises his loyal partner, whom we saw rob him
    wrong:
      A man opens a box, and we are as shocked as he is: We learn it together, so that is surprise.
      A detective smiles, and will not yet tell us what she has found: She knows more than we do, so that is mystery.
    hint: In which one are you ahead of the character?
    why: His words mean one thing to him and another to us. The gap in knowledge has to run in the audience's favour.
  tomb:
    text: |-
      In the tomb, holding poison, Romeo gazes at her. An ensign is a flag:

      *beauty's ensign yet*
      *Is crimson in thy lips and in thy cheeks,*
      *And death's pale flag is not advanced there.*
    figure:
      alt: Juliet lies on a stone tomb with colour in her cheeks. Romeo kneels beside her and lifts a small bottle.
      drawing:
        height: 156
        svg: |
          <rect w=320 h=156 rx=10 fill=#252336/><repeat n=3><path d="M{22 + i*96} 140 V56 Q{22 + i*96} 22 {64 + i*96} 10 Q{106 + i*96} 22 {106 + i*96} 56 V140Z" fill=#34324A/></repeat><rect x=118 y=102 w=168 h=40 fill=#77758A/><rect x=110 y=94 w=184 h=10 fill=#A09EB0/>
          <path d="M146 94 V80 Q166 70 190 79 Q240 74 280 86 V94Z" fill=#F7F1E6/><path d="M126 74 q-14 10 -10 36 l12 -16Z" fill=#6B3A22/><circle cx=132 cy=83 r=12 fill=#6B3A22/><circle cx=136 cy=80 r=10 fill=#EBC3A2/><circle cx=138 cy=79 r=3.5 fill=#E8707A/><circle cx=142 cy=72 r=2 fill=#C9202F/><path d="M156 86 L178 86 L186 76" stroke=#EBC3A2 sw=4 fill=none/>
          <path d="M68 114 L70 138 H46 M72 114 L92 118 V138" stroke=#8D9AC0 sw=8 fill=none/><path d="M76 82 L70 110" stroke=#3F6FB5 sw=19/><circle cx=80 cy=58 r=11 fill=#6B3A22/><circle cx=83 cy=61 r=9 fill=#E0AF88/><path d="M80 84 L98 86 L106 68" stroke=#3F6FB5 sw=6 fill=none/><path d="M105 50 h4 v6 q7 10 -2 11 q-9 -1 -2 -11Z" fill=#7ED67A/>
  two-meanings:
    match: Match each remark to what the audience knows as it is spoken.
    answer:
      Romeo says that her lips are still red: The potion is wearing off
      Romeo, in exile, expects joyful news: Word of her funeral is on its way
      Her father cheerfully sends the Nurse to wake her: She has already drunk the potion
    hint: Find the hidden fact that makes each remark painful.
    why: In the tomb, Romeo notices the very evidence that would save him, and takes it for a figure of speech.
  near-miss:
    tap: Move the moment when Juliet wakes. Which timing would most make an audience think "if only"?
    figure:
      alt: A line of time marks the moment when Romeo drinks. A slider moves Juliet's waking from before that moment to an hour after it.
      caption: An experiment. The play gives no exact minutes.
      drawing:
        height: 140
        sliders:
          minutes: { label: She wakes at, min: -25, max: 65, step: 10, value: 65, unit: min }
        let: { wakeX: 116 + minutes*2.4 }
        readouts: { Result: "{minutes < 0 ? 'Both live' : 'Too late'}", Margin: '{abs(minutes)} min' }
        svg: |
          <rect x=10 y=66 w=106 h=12 fill=teal-mid/><rect x=116 y=66 w=194 h=12 fill=grey-mid/><path d="M116 60 V92" color=red sw=3/><icon name=skull x=116 y=106 size=24/><text x=116 y=129 bold color=red>Romeo drinks</text><arrow from={wakeX},30 to={wakeX},62 color=purple sw=3/><text x={wakeX} y=16 bold color=purple>Juliet wakes</text>
    answer: 5 minutes after he drinks
    wrong:
      65 minutes after he drinks: The result is as bad, but no small change would have prevented it.
      5 minutes before he drinks: Then both live, and the feeling is relief.
    hint: When is a happy ending lost, yet easiest to imagine?
    why: A near miss hurts most, since one more speech would have saved him. Shakespeare makes sure that we notice. Juliet kisses him and says, "Thy lips are warm."
  setting-up:
    icon: envelope
    text: Dramatic irony has to be built in order. First show the audience the fact. Then show why a character cannot know it. Only then let that character act. Shakespeare even spends a short scene on the friar who was shut in by a plague scare and could not deliver the letter.
  build:
    sort: Order these moments of a new scene so that the audience squirms for as long as possible.
    answer: ['Alone, a boy hides his pet frog in the teapot', He is sent out before he can tell anyone, 'With him gone, his aunt says that she hopes for a lively tea', She lifts the lid]
    hint: The innocent remark works only once we know, and nobody on stage does.
    why: Fact, ignorance, innocent remark, discovery. The machinery of the tomb scene also drives farce, with only the stakes changed.
  cut-the-scene:
    gap: A director cuts every mention of the potion, so that the audience also believes Juliet dead. When she wakes, long dread has been exchanged for a moment of ___.
    answer: surprise
    wrong: [dramatic irony, foreshadowing]
    hint: Is the audience still ahead of Romeo?
    why: We would gasp once. But his speech about her red lips would have passed as mere praise, with nobody longing to shout a warning.
