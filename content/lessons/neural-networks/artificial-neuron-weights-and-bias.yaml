takeaway: An artificial neuron multiplies each input by a weight, adds a bias and fires if the total is positive, so its whole rule lives in a few numbers.
keywords: [neuron, neural network, weights, bias, weighted sum, threshold, artificial brain, decision]
steps:
  sprinkler:
    title: Water the garden?
    text: Dry soil is a good reason to water. A hot day is a weaker one. Forecast rain is a strong reason not to. An **artificial neuron** weighs up evidence in just this way. Each input here is 1 for yes or 0 for no, and each has a **weight**.
    figure:
      alt: Three inputs feed a neuron. Dry soil has weight 3, a hot day 2 and a rain forecast minus 4. The neuron has a bias of minus 2 and controls the watering.
      drawing:
        height: 186
        let: { icons: [cactus, sun, cloud-with-rain], names: [Dry soil, Hot day, Rain due] }
        svg: |
          <repeat n=3><icon name={icons[i]} x=36 y={22+i*62} size=34/><text x=36 y={50+i*62} size=12>{names[i]}</text></repeat>
          <path d="M68 26L196 90" stroke=teal-mid sw=6/><path d="M68 90H196" stroke=teal-mid sw=4/><path d="M68 150L196 90" stroke=red-mid sw=8/>
          <g bold size=15><text x=126 y=36 color=teal>× 3</text><text x=104 y=76 color=teal>× 2</text><text x=132 y=144 color=red>× −4</text></g>
          <circle cx=196 cy=90 r=32 color=purple/><text x=196 y=90 bold>bias<br/>−2</text><arrow from=230,90 to=270,90 sw=3/><icon name=droplet x=292 y=86 size=34/><text x=290 y=116 size=12>Water</text>
  sum:
    text: The neuron multiplies each input by its weight and adds the results. Then it adds its **bias**, which sets how much persuading it needs. If the total is **above zero**, it fires. On a dry, hot day with no rain due, the total is 3 + 2 + 0 − 2 = 3.
    formula: z = w_1 x_1 + w_2 x_2 + w_3 x_3 + b
    symbols: { z: the total, x: an input, w: its weight, b: the bias }
    spoken: z equals w one x one plus w two x two plus w three x three plus b
  four-days:
    sort: Order these days by this neuron's total. Each input that is mentioned is 1, and the others are 0.
    figure: sprinkler
    answer: [Dry soil only, Hot day only, "Dry soil, hot day and rain due", Dry soil and rain due]
    ends: [Highest, Lowest]
    hint: Add the weights of the active inputs, and then the bias.
    why: The totals are 1, 0, −1 and −3. Only the first is above zero, so it is the only day on which the neuron waters.
  partial:
    estimate: Inputs can be fractions. With dry soil and a hot day both at 1, what value of the rain input brings this neuron's total down to exactly zero?
    figure: sprinkler
    answer: 0.75
    unit: out of 1
    tolerance: 0.02
    hint: Find the total without any rain. How much of the rain's weight would cancel it?
    why: The total is 3 − 4 × rain, which is zero at 0.75. So the neuron waters unless rain is at least 75% likely.
  bias:
    text: Changing one number changes the rule. This neuron has two inputs, each with a weight of 1. The bars show its total in all four cases. The bias lifts or lowers every bar together, and so decides how many of them get above zero.
    figure:
      alt: Four bars show a neuron's total when neither input, only A, only B or both are on. A slider sets the bias, and a bulb marks each case in which the neuron fires.
      drawing:
        height: 204
        sliders:
          bias: { label: Bias, min: -2.5, max: 0.5, step: 0.25, value: -0.75 }
        let: { names: [Neither, Only A, Only B, Both], sums: [0, 1, 1, 2] }
        svg: |
          <repeat n=4><text x={66+i*70} y=192>{names[i]}</text></repeat><text x=14 y=108 bold>0</text>
          <repeat n=4><rect x={44+i*70} y="{108-28*max(0, sums[i]+bias)}" w=44 h={28*abs(sums[i]+bias)} fill="{sums[i]+bias > 0 ? 'teal-mid' : 'grey-mid'}"/><icon name=light-bulb x={66+i*70} y=18 size=28 if="sums[i]+bias > 0"/></repeat>
          <path d="M26 108H312"/>
  rules:
    match: A neuron has two on-or-off inputs, each with weight 1. Match each bias to when it fires.
    figure: bias
    answer:
      Bias 0.5: Always
      Bias −0.5: When at least one input is on
      Bias −1.5: Only when both are on
      Bias −2.5: Never
    hint: Before the bias is added, the total is 0, 1 or 2.
    why: The same wiring acts as OR or as AND. A rule that is held in numbers can be adjusted gradually, and that makes learning possible.
  veto:
    tap: A door neuron has a weight of 5 for "badge shown" and a bias of −2. You add an input for "lockdown", which must keep it shut even with a badge. Which weight works?
    answer: "−4"
    wrong:
      "0": A weight of zero makes the neuron ignore the lockdown.
      "−2": The total would be 5 − 2 − 2 = 1, so the door would still open.
      "6": A positive weight would open the door in a lockdown, with no badge needed.
    hint: Find the total with a badge alone. The new input has to wipe that out.
    why: With both inputs on, the total is 5 − 4 − 2 = −1. A large enough negative weight acts as a veto.
  not-a-brain:
    text: The name comes from a loose likeness to nerve cells, which are far more complicated. This unit only multiplies, adds and compares. What makes it interesting is that one neuron's output can be another's input, and that the weights can be learnt.
    icon: brain
