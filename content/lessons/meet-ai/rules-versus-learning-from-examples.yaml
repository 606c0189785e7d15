takeaway: In ordinary software a person writes the rule, while in machine learning the computer adjusts a rule until it fits examples with known answers.
keywords: [AI, artificial intelligence, machine learning, rules, examples, training, model, spam filter, handwriting]
steps:
  describe-a-seven:
    title: What makes a 7 a 7?
    text: You read these at a glance. Now try telling a computer how. Would "a flat bar, then one straight, slanting stroke" do?
    reveal: It fits **only the first**. Loosen it to let the others in, and some 1s and 2s slip in too. You know more than you can put into rules.
    figure:
      alt: Eight handwritten sevens. One is neat, and the others are crossed, hooked, curved, wavy, upright or broken.
      drawing:
        height: 172
        let:
          strokes:
            - 'M18 18 H52 L30 62'
            - 'M16 20 L52 16 L32 64 M26 42 L54 39'
            - 'M17 31 L19 17 L52 18 Q36 40 35 63'
            - 'M16 26 Q38 8 49 19 Q54 30 34 63'
            - 'M14 22 Q22 12 32 20 Q42 26 55 15 Q36 40 27 62'
            - 'M18 22 L49 18 L47 63'
            - 'M14 17 L40 21 M53 17 L29 62'
            - 'M20 16 Q34 24 54 20 Q30 44 24 58 Q24 65 33 60 M24 38 L50 44'
        svg: |
          <repeat n=8>
            <g transform="translate({8 + (i%4)*78} {4 + floor(i/4)*86})">
              <rect w=70 h=78 rx=8 fill=surface/>
              <path d="{strokes[i]}" fill=none stroke=blue sw=4/>
            </g>
          </repeat>
  show-instead:
    text: So engineers stop describing and start **showing**. They collect thousands of digits, each with its right answer, and let the computer search for a rule that fits. That is **machine learning**, the method behind most of what we now call artificial intelligence, or AI.
    figure:
      alt: In ordinary programming a person writes a rule. In machine learning, examples with answers go to a computer, which finds a rule.
      drawing:
        height: 190
        svg: |
          <rect x=2 y=2 w=316 h=88 rx=10 fill=surface/>
          <text x=14 y=18 anchor=start bold>Ordinary programming</text>
          <icon name=woman-technologist x=66 y=57 size=46/>
          <arrow from=122,62 to=226,62>person writes</arrow>
          <box x=272 y=58 w=64 h=36 color=orange bold>Rule</box>
          <rect x=2 y=98 w=316 h=90 rx=10 fill=surface/>
          <text x=14 y=114 anchor=start bold>Machine learning</text>
          <repeat n=3><rect x={18 + i*33} y=128 w=29 h=34 rx=4 fill=yellow-soft stroke=yellow sw=1/></repeat>
          <path d="M25 135 H40 L31 156 M61 140 L67 134 V156 M91 139 Q99 130 104 138 Q104 146 91 155 H106" color=blue sw=2.5/>
          <g bold color=green><text x=32 y=174>7</text><text x=65 y=174>1</text><text x=98 y=174>2</text></g>
          <arrow from=122,156 to=226,156>computer finds</arrow>
          <box x=272 y=152 w=64 h=36 color=green bold>Rule</box>
  job-for-examples:
    tap: Which job is better learnt from examples than written out as exact rules?
    answer: Naming a bird from its song
    wrong:
      Adding 15% tax to a bill: One line of arithmetic gets this right every time.
      Putting names in alphabetical order: The rule is short and exact, so examples would add nothing.
      Checking that a chess move is legal: Playing well is hard, but the legal moves fit on a page.
    hint: For which one would you struggle to write complete instructions?
    why: No two recordings of a bird are alike, and even experts cannot spell out all that they listen for. When a short, exact rule does exist, writing it is cheaper and more reliable.
  spam-dial:
    title: Be the machine
    text: How can a computer "find" a rule? Here are twelve emails that people have already sorted. The rule has one dial. **Above this share of CAPITAL LETTERS, call it spam.** Turn the dial and watch the mistakes.
    figure:
      alt: Six real emails have 3, 7, 12, 18, 23 and 42 per cent capitals. Six spam emails have 28, 33, 37, 48, 53 and 58 per cent. A movable line blocks everything to its right, and mistakes are ringed.
      caption: Example emails. Red rings mark mistakes.
      drawing:
        height: 190
        sliders:
          cutoff: { label: Dial, min: 0, max: 60, step: 5, value: 10, unit: '%' }
        let:
          real: [3, 7, 12, 18, 23, 42]
          spam: [28, 33, 37, 48, 53, 58]
          errorCounts: [6, 5, 4, 3, 2, 1, 2, 3, 4, 3, 4, 5, 6]
        readouts: { Mistakes: '{errorCounts[cutoff/5]} of 12' }
        svg: |
          <text x=4 y=58 anchor=start bold color=blue>Real</text>
          <text x=4 y=116 anchor=start bold color=orange>Spam</text>
          <repeat n=7><text x={50 + i*42} y=160 size=12 color=muted>{i*10}%</text></repeat>
          <text x=176 y=180 size=12 color=muted>Share of letters that are capitals</text>
          <rect x={50 + cutoff*4.2} y=26 w={266 - cutoff*4.2} h=122 fill=orange-soft/>
          <path d="M50 148 H316" color=muted sw=1.5/>
          <text x=316 y=14 anchor=end color=orange>Shaded side is blocked</text>
          <path d="M{50 + cutoff*4.2} 26 V148" sw=2.5/>
          <repeat n=6>
            <circle cx={50 + real[i]*4.2} cy={47 + (i%2)*22} r=6.5 fill=blue-mid/>
            <circle if="real[i] > cutoff" cx={50 + real[i]*4.2} cy={47 + (i%2)*22} r=11 fill=none stroke=red/>
            <rect x={44 + spam[i]*4.2} y={99 + (i%2)*22} w=12 h=12 rx=2 fill=orange-mid/>
            <circle if="spam[i] < cutoff" cx={50 + spam[i]*4.2} cy={105 + (i%2)*22} r=12 fill=none stroke=red/>
          </repeat>
  best-setting:
    gap: This spam rule makes the fewest mistakes when its dial is set to ___%.
    figure: spam-dial
    answer: 25
    accept: [23, 24, 26, 27]
    hint: Keep moving in the direction that lowers the count, and check the rest of the range too.
    why: At 25% all six spam emails are blocked and only one real email is lost. No setting is perfect, because one real sender likes to SHOUT.
  training:
    icon: control-knobs
    text: You tried a setting, counted the mistakes and moved towards fewer. That loop is **training**, and the tuned rule is a **model**. Nothing in it needed to know what an email is. A digit reader has thousands of dials and a chatbot has billions, all tuned to make fewer mistakes.
  training-order:
    sort: A farmer in Kenya wants an app that spots diseased cassava leaves. Put the work in order.
    answer:
      - Photograph many leaves
      - Have an expert mark each photo sick or healthy
      - Compare the model's guesses with the expert's marks
      - Adjust the dials to reduce the mistakes found
      - Use the finished model in the field
    hint: Each step needs something that the one before it produced.
    why: A mistake can be counted only when the right answer is known, and the dials can be improved only when mistakes have been counted.
  swapped-answers:
    tap: As a prank, someone marks every cat photo "dog" and every dog photo "cat". A model is trained on them. What will it do with a new cat photo?
    answer: Confidently call it a dog
    wrong:
      Call it a cat anyway: It has no other source of knowledge about cats. The marked answers are all it sees.
      Warn that the answers were swapped: The swapped answers are perfectly consistent, so nothing looks amiss.
      Guess at random: There is still a clear pattern to learn. Only the names have changed.
    hint: During training, what counts as a mistake?
    why: Training rewards agreement with the answers supplied, whether or not they are true. A model is only as good as its examples.
  spammers-adapt:
    title: When the world changes
    text: Spammers notice your filter and stop using capitals. Does the model notice too?
    reveal: "**No.** Its dials stay where training left them. It needs fresh examples, better clues and another round of training, which is why real spam filters are retrained again and again."
