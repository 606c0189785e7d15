takeaway: A poem is divided into lines and also into sentences, and a poet creates suspense and emphasis by letting the two fall out of step.
keywords: [enjambment, caesura, line break, end-stopped, John Keats, pause, run-on line, To Autumn, reading aloud]
steps:
  never:
    title: Never what?
    text: |-
      *A thing of beauty is a joy for ever:*
      *Its loveliness increases; it will never*

      So begins John Keats's *Endymion*, of 1818. You could stop happily after the first line. Try stopping after the second.
    reveal: You cannot. The line is over but the sentence is not, and it tips you into the next, "**Pass into nothingness**".
  two-rulers:
    text: A line that ends with a pause is **end-stopped**. When the sense runs over the edge, that is **enjambment**, from the French for striding over. A strong pause inside a line is a **caesura** (siz-YOO-ra). Slide to light up one unit of sense at a time.
    figure:
      alt: Four lines of Endymion. The first unit fills line 1. The second is "Its loveliness increases". The third, "it will never pass into nothingness", runs from line 2 into line 3. The fourth, "but still will keep a bower quiet for us", runs from line 3 into line 4.
      drawing:
        height: 148
        sliders:
          unit: { label: Unit of sense, min: 1, max: 4, step: 1, value: 1 }
        let:
          parts: ['A thing of beauty is a joy for ever:', 'Its loveliness increases;', it will never, 'Pass into nothingness;', but still will keep, 'A bower quiet for us,', and a sleep …]
          units: [1, 2, 3, 3, 4, 4, 5]
          lefts: [8, 8, 182, 8, 172, 8, 160]
          widths: [236, 170, 88, 160, 122, 148, 104]
        svg: |
          <repeat n=7><rect x={lefts[i]} y={6 + ceil(i/2)*35} w={widths[i]} h=29 rx=7 fill="{units[i] == unit ? 'orange-soft' : 'surface'}" stroke="{units[i] == unit ? 'orange' : 'surface'}"/><text x={lefts[i] + widths[i]/2} y={20 + ceil(i/2)*35} size=14>{parts[i]}</text></repeat>
  count-strides:
    estimate: Slide through the four units of sense. How many of them stride over a line break?
    figure: { from: two-rulers, alt: 'The lines read: A thing of beauty is a joy for ever: / Its loveliness increases; it will never / Pass into nothingness; but still will keep / A bower quiet for us, and a sleep.' }
    answer: 2
    unit: units
    tolerance: 0
    hint: Look for a highlight that lies on more than one line.
    why: The third and fourth both run over. Keats says that beauty never ends in lines that refuse to end either.
  name-them:
    match: A slash marks a line break. Match each new example to what it does.
    answer:
      The lamps are lit. / The day is done.: End-stopped lines only
      I opened up the door and saw / the sea.: Enjambment only
      She knocked. Nobody came.: Caesura only
      He stopped. The ice began / to crack.: Caesura and enjambment
    hint: Compare where the full stops fall with where the slashes fall.
    why: A stop at a slash is an end-stop. A slash without a stop is enjambment, and a stop in mid-line is a caesura.
  gleaner:
    text: |-
      In "To Autumn", Keats pictures the season as a worker carrying gathered grain over a stream:

      *And sometimes like a gleaner thou dost keep*
      *Steady thy laden head across a brook;*
    figure:
      alt: A woman with a sheaf on her head is in mid-stride over a brook. One bank is marked "keep" and the other "Steady".
      drawing:
        height: 186
        svg: |
          <rect w=320 h=186 fill=#F6E2B3/><rect y=152 w=320 h=34 fill=#5B9DB8/><path d="M0 136 H130 Q140 160 128 186 H0Z M320 136 H190 Q180 160 192 186 H320Z" fill=#5E7038/><path d="M146 166 q7 -5 14 0 t14 0" stroke=white fill=none opacity=0.7/>
          <path d="M148 112 L126 133 M170 110 L186 118 L194 133" stroke=#B9805A sw=6 fill=none/><path d="M153 62 h15 l2 22 l12 28 q-22 10 -44 2 l13 -30Z" fill=#A9472F/><path d="M154 66 L138 54 L144 34 M167 67 L200 76" stroke=#B9805A sw=5 fill=none/><circle cx=161 cy=49 r=10 fill=#B9805A/>
          <repeat n=7><path d="M122 {17 + i*3.5} Q160 {31 + i} 198 {12 + i*5}" stroke=#C8922A sw=2.5 fill=none/><ellipse cx=202 cy={11 + i*5} rx=7 ry=2.5 fill=#A8741A/></repeat><path d="M160 23 v15" stroke=#6B4423 sw=4/>
          <g size=16 bold color=white><text x=66 y=161>… dost keep</text><text x=254 y=161>Steady thy …</text></g>
  why-there:
    tap: Keats describes someone crossing a brook with a load, and breaks the line between "keep" and "Steady". What does that do?
    answer: It leaves you off balance for a moment, like her
    wrong:
      It marks the point at which the thought is complete: '"Thou dost keep" is not complete. You need the next word.'
      It shows that she has dropped the load: She stays steady. Only the reader wobbles.
    hint: What is your eye doing between the two words?
    why: You hang in the air at the end of one line and land on a firm stress in the next. Many readers feel her step in that crossing.
  forlorn:
    icon: bell
    text: |-
      A caesura is the brake. In "Ode to a Nightingale", Keats has drifted far into a daydream when one word stops him dead. Then an enjambment swings him home.

      *Forlorn! the very word is like a bell*
      *To toll me back from thee to my sole self!*
  brakes:
    sort: These lines all have ten syllables. Order them by how often a caesura puts on the brake.
    answer: [The river ran in silence to the sea, The river ran. We followed it all day, 'It slowed. It stopped. We waited, cold and lost']
    ends: [Most flowing, Most halting]
    hint: Count the pauses inside each line.
    why: They have no pause, one and three. The metre is the same, yet the last line takes far longer to say.
  double-take:
    text: |-
      A break can even make a sentence say two things. For an instant you believe the line as it stands, and then the next one corrects you:

      *I have forgotten you*
      *are never coming home.*
  make-a-break:
    gap: To make "At last I have nothing to fear" sound like ruin before it turns into relief, break the line after "___".
    answer: nothing
    wrong: [last, I, to]
    hint: Find a first line that seems complete and means something bleak.
    why: '"At last I have nothing" reads as a whole, sad sentence. Then "to fear" overturns it, and the reader has felt both.'
