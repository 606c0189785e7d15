takeaway: A converter rounds a voltage to one of a fixed set of levels, and each extra bit doubles the levels and halves the rounding error.
keywords: [ADC, analogue, digital, bits, quantisation, resolution, 16-bit, converter, rounding, sensor]
steps:
  staircase:
    title: A smooth world in whole numbers
    text: A microphone's voltage can take any value, but a computer holds only whole numbers. An **analogue-to-digital converter** splits its range into equal bands and reports which one the voltage is in. That rounding is **quantisation**. With N bits, it can name 2ᴺ bands.
    figure:
      alt: A smooth wave between 0 and 4 volts and its stepped copy. With more bits, the steps get finer until the two look the same.
      plot:
        sliders:
          bits: { label: Bits, min: 1, max: 8, step: 1, value: 3 }
        let: { stepSize: 4/2^bits }
        readouts: { Levels: '{2^bits}', Step: '{fixed(1000*stepSize, 1)} mV' }
        x: { min: 0, max: 1, ticks: none, title: Time }
        y: { min: 0, max: 4, step: 1, unit: V }
        series:
          - { y: 2 + 1.9*sin(2*pi*x), color: grey, dashed: true }
          - { y: (floor((2 + 1.9*sin(2*pi*x))/stepSize) + 0.5)*stepSize, color: blue }
  enough-bits:
    gap: This converter covers 0 to 4 V. For steps smaller than 50 mV, it needs at least ___ bits.
    figure: staircase
    answer: 7
    accept: [seven]
    hint: How many such steps fit into the range? Find the next power of two.
    why: It needs more than 80 levels. Six bits give 64, and seven give 128, with steps of about 31 mV.
  code:
    text: The number that comes out, the **code**, counts how many whole steps fit below the input. It runs from 0 to 2ᴺ − 1. Every voltage within one band gives the same code, and no later calculation can tell them apart.
    formula:
      - \text{step} &= \frac{V_{\text{range}}}{2^N}
      - \text{code} &= \left\lfloor \frac{V_{\text{in}}}{\text{step}} \right\rfloor
    spoken: the step is the range over two to the N, and the code is the input over the step, rounded down
  read-back:
    estimate: A 10-bit converter covers 0 to 5 V and reports the code 768. About what voltage is at its input?
    answer: 3.75
    unit: V
    tolerance: 0.02
    hint: What fraction of all the levels is that?
    why: Ten bits give 1,024 levels, and 768 is three quarters of them. The input is between 3.750 and 3.755 V.
  search:
    text: How does it find the code? Many converters play higher or lower. They make a trial voltage at half the range and ask whether the input is above it. Yes is a 1 and no is a 0. Then they halve the remaining range, gaining **one bit per question**.
    figure:
      alt: An input of 11.3 volts in a range of 16. It is above 8, below 12, above 10 and above 11, which gives the bits 1, 0, 1, 1. The band of possible values halves each time.
      drawing:
        height: 216
        let: { lows: [0, 8, 8, 10], highs: [16, 16, 12, 12], digits: [1, 0, 1, 1] }
        svg: |
          <g size=12 color=muted><text x=20 y=12>16 V</text><text x=22 y=84>8 V</text><text x=22 y=156>0 V</text></g>
          <repeat n=4>
            <rect x={46+i*58} y={156-9*highs[i]} w=46 h={9*(highs[i]-lows[i])} fill=blue-soft/><path d="M{46+i*58} {156-4.5*(highs[i]+lows[i])}h46" color=blue sw=2.5/>
            <text x={69+i*58} y=172 size=12>&gt; {(highs[i]+lows[i])/2} V?</text><box x={69+i*58} y=198 w=32 h=28 color=blue bold>{digits[i]}</box>
          </repeat>
          <path d="M42 53.5H270" color=orange dashed/><text x=295 y=54 color=orange bold size=12>Input<br/>11.3 V</text>
  convert:
    match: A 3-bit converter covers 0 to 8 V, and tries 4 V first. Match each input to its bits.
    answer:
      1.5 V: "001"
      3.9 V: "011"
      4.1 V: "100"
      6.2 V: "110"
    hint: The three bits are worth 4 V, 2 V and 1 V.
    why: The codes are 1, 3, 4 and 6. The input 3.9 V fails the first test at 4 V, then passes at 2 V and at 3 V.
  noise:
    text: In a recording, the rounding errors are heard as a faint hiss. Each extra bit halves them, which lowers the hiss by 6 decibels. A CD's 16 bits give 65,536 levels, and put it about 96 dB below the loudest sound. But that assumes that the signal fills the range.
    icon: optical-disk
  scale:
    tap: A kitchen scale's sensor gives 0 to 20 mV. Its converter covers 0 to 5 V in 5 mV steps, so the weight jumps in huge lumps. What is the best cure?
    answer: Amplify by 250 before converting
    wrong:
      Multiply the code by 250 afterwards: The numbers get bigger, but there are still only four or five different ones.
      Add one more bit to the converter: That gives eight steps instead of four, which is still useless.
      Show more decimal places: The display cannot recover what the rounding threw away.
    hint: How many of the converter's steps does the signal cross?
    why: The raw signal spans just 4 steps. Stretched to fill 5 V, it spans 1,000. That is why an amplifier nearly always stands between a sensor and its converter.
  trials:
    timeline: A converter covers 0 to 16 V and finds its input by halving the range. The input is 5.4 V. Order its trial voltages.
    answer:
      8 V: Trial 1
      4 V: Trial 2
      6 V: Trial 3
      5 V: Trial 4
    hint: Each trial is the middle of the range that is still possible.
    why: The input is below 8, above 4, below 6 and above 5, giving the bits 0101. Twenty such questions would pick one level out of a million.
