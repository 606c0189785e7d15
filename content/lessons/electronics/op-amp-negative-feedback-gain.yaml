takeaway: With negative feedback, an op-amp moves its output until its two inputs match, so two resistors set the gain precisely.
keywords: [op-amp, amplifier, gain, negative feedback, microphone, clipping, distortion, volume, non-inverting]
steps:
  too-much:
    title: An amplifier too strong to use
    text: An **op-amp** multiplies the difference between its two inputs by about 100,000. That figure may be double in the next chip, and it drifts with temperature. A thousandth of a volt slams the output against its supply. Yet precise instruments are built from this wild part.
    formula: V_{\text{out}} = A\,(V_+ - V_-)
    symbols: { A: the huge raw gain }
    spoken: V out equals A times the difference between V plus and V minus
  feedback:
    text: The trick is to feed a fraction of the output back to the minus input. If the output is too low, minus is below plus, and the output is driven up. If too high, it is driven down. This **negative feedback** can rest only where the **two inputs almost match**.
    figure:
      alt: An op-amp has 0.1 volts at its plus input. Its 1 volt output feeds a divider of 9 kilohms above 1 kilohm, whose middle returns 0.1 volts to the minus input.
      drawing:
        height: 226
        svg: |
          <path d="M20 32H110M180 50H300M230 50V206M214 206H246M230 134H84V68H110"/><path d="M110 10V90L184 50Z" color=teal/>
          <text x=122 y=32 bold size=16>+</text><text x=122 y=67 bold size=16>−</text><circle cx=230 cy=50 r=3.5 fill=ink/><circle cx=230 cy=134 r=3.5 fill=ink/>
          <rect x=221 y=72 w=18 h=42 color=orange/><rect x=221 y=150 w=18 h=42 color=blue/>
          <text x=280 y=93 color=orange>R₁ = 9 kΩ</text><text x=280 y=171 color=blue>R₂ = 1 kΩ</text><text x=230 y=217 size=12>0 V</text>
          <text x=48 y=18 bold>0.1 V in</text><text x=272 y=36 bold>1 V out</text><arrow from=190,148 to=110,148 color=purple/><text x=144 y=166 color=purple bold>0.1 V fed back</text>
  reason:
    estimate: An op-amp's divider feeds a quarter of its output back to the minus input. The plus input is at 0.5 V. Where does the output settle?
    answer: 2
    unit: V
    tolerance: 0.02
    hint: What output would make the two inputs equal?
    why: A quarter of the output must equal 0.5 V, so the output is 2 V. The circuit undoes whatever its feedback path does.
  algebra:
    text: Call the fraction fed back β, so that V₋ is β times the output. Put that into the op-amp's rule and solve. When Aβ is huge, the 1 is negligible and **A cancels**. The unreliable number has dropped out, leaving only a ratio of resistors.
    formula:
      - \text{gain} &= \frac{A}{1 + A\beta}
      - '&\approx \frac{1}{\beta} = 1 + \frac{R_1}{R_2}'
    spoken: the gain is A over the sum of one and A beta, which is about one over beta, or one plus R one over R two
  design:
    gap: A microphone gives 20 mV, and you need 1 V. With R₂ = 1 kΩ in the feedback divider, R₁ must be ___ kΩ.
    formula: algebra
    answer: 49
    hint: Find the gain first, and remember that the divider's total includes both resistors.
    why: The gain must be 50, so the divider must return a fiftieth. That is 1 kΩ out of a total of 50 kΩ.
  ageing:
    tap: An amplifier feeds back a tenth of its output. On a hot day its op-amp's raw gain halves, from 100,000 to 50,000. What happens to the circuit's gain?
    formula: algebra
    answer: It goes from 9.999 to 9.998
    wrong:
      It goes from 10 to 5: The raw gain appears on both the top and the bottom of the fraction.
      It goes from 10 to 9.5: Put in the numbers. Aβ is still 5,000, which dwarfs the 1.
      It goes from 10 to 20: Feedback resists the change, but cannot push the gain above 1/β.
    hint: Work out the exact fraction for both values.
    why: 100,000 ÷ 10,001 and 50,000 ÷ 5,001 differ by a hundredth of a per cent. Harold Black devised this trade of gain for steadiness in 1927, for long telephone lines.
  clipping:
    text: Feedback cannot work miracles. The output's energy comes from the power supply, and it can never go beyond the supply's voltages. Ask for more and the peaks are sliced flat. This **clipping** ruins a recording, and is the sound of a rock guitar.
    audio:
      - { label: Clean, alt: A smooth pure tone, notes: "E4:2", instrument: sine }
      - { label: Clipped hard, alt: The same pitch with a harsh buzz, notes: "p E4:2", instrument: square }
    figure:
      alt: An input wave with peaks of 0.2 volts, and an output that grows with the gain until its peaks flatten at plus and minus 5 volts.
      caption: The input peaks at 0.2 V, and the supply is ±5 V.
      plot:
        sliders:
          gain: { label: Gain, min: 5, max: 80, step: 5, value: 50 }
        x: { min: 0, max: 2, ticks: none, title: Time }
        y: { min: -6, max: 6, ticks: [-5, 0, 5], unit: V }
        series:
          - { y: 0.2*sin(2*pi*x), color: grey }
          - { y: 'clamp(0.2*gain*sin(2*pi*x), -5, 5)', color: purple }
  headroom:
    gap: With 0.2 V peaks going in and a ±5 V supply, the largest gain that avoids clipping is ___.
    figure: clipping
    answer: 25
    hint: The output's peak may just touch the supply.
    why: 5 ÷ 0.2 = 25. Sound engineers set it well below that, leaving room for an unexpected shout.
  bench:
    match: An ideal op-amp on a ±5 V supply has 1 V at its plus input. Match each feedback arrangement to the output.
    text: R₁ joins the output to the minus input, and R₂ joins that input to 0 V.
    answer:
      Output wired straight to minus: 1 V
      Two equal resistors: 2 V
      R₁ three times R₂: 4 V
      R₁ nine times R₂: 5 V
    hint: Find the output that would balance the inputs, then check that it is possible.
    why: The gains are 1, 2, 4 and 10, but the last one clips. A gain of 1 is useful too, as it copies a delicate sensor's voltage without drawing current from it.
