takeaway: Entropy measures the logarithm of the number of microscopic arrangements, and isolated systems drift towards the states that have the most.
keywords: [entropy, Boltzmann, microstate, second law, probability, disorder, gas expansion, residual entropy]
steps:
  room:
    title: Why can you breathe?
    icon: wind-face
    text: No law of motion forbids all the air in your room from wandering into the far half. It would not even change the air's energy. Why does it never happen?
    reveal: There are **overwhelmingly more ways** to be spread out. Nothing needs to push the molecules apart.
  counting:
    text: Take ten molecules, each on the left or the right. A full list of who is where is a **microstate**, and all 1,024 lists are equally likely. What you can observe is only the total on each side. Some totals can be made in many more ways, W, than others.
    figure:
      alt: Ten molecules are divided between two halves of a box. Bars show the number of ways for 0 to 10 on the left, which are 1, 10, 45, 120, 210, 252, 210, 120, 45, 10 and 1.
      drawing:
        height: 222
        sliders:
          left: { label: On the left, min: 0, max: 10, step: 1, value: 9 }
        let: { ways: [1, 10, 45, 120, 210, 252, 210, 120, 45, 10, 1] }
        readouts: { Ways: '{ways[left]}' }
        svg: |
          <rect x=40 y=4 w=240 h=80 rx=10 fill=blue-soft/><path d="M160 4V84" color=muted dashed sw=1.2/>
          <repeat n=11><text x={30 + i*26} y=211 size=12 color=muted>{i}</text></repeat>
          <repeat n=10><circle cx="{(i < left ? 54 : 174) + (i*3%10)*10}" cy={18 + i*5.8} r=7 fill=blue-mid/></repeat>
          <repeat n=11><rect x={19 + i*26} y={198 - ways[i]*0.4} w=22 h={1.5 + ways[i]*0.4} rx=2 fill="{i == left ? 'orange-mid' : 'grey-mid'}"/></repeat>
  near-even:
    estimate: Ten molecules have 1,024 equally likely arrangements between two halves of a box. For what share of the time are four, five or six on the left?
    figure: counting
    answer: 66
    unit: "%"
    tolerance: 0.05
    hint: Add up the ways for those three totals.
    why: (210 + 252 + 210) ÷ 1,024 is 66%. With a mole of gas, the peak is so sharp that the halves typically differ by about a part in a trillion.
  boltzmann:
    text: Put two systems side by side and their counts multiply. Taking the logarithm gives a quantity that adds instead, the **entropy**. The second law says that the entropy of an isolated system does not fall. It moves towards states with more microstates.
    formula: S = k \ln W
    symbols: { k: 1.38 × 10⁻²³ J/K, W: number of microstates }
    spoken: S equals k log W
  expansion:
    text: Let a gas double its volume at a steady temperature. Each of its N molecules has twice as many places to be, so W is multiplied by 2 for every molecule. Since Nk = nR, one mole gains R ln 2, or 5.8 J/K. In general, use the ratio of the volumes.
    formula: \Delta S = k \ln\left[\left(\frac{V_2}{V_1}\right)^{N}\right] = nR \ln\frac{V_2}{V_1}
    spoken: Delta S equals k times the log of V 2 over V 1 to the power N, which is n R log V 2 over V 1
  eightfold:
    tap: Doubling the volume of a mole of ideal gas at constant temperature adds 5.8 J/K of entropy. What does an eightfold expansion add?
    answer: 17 J/K
    wrong:
      23 J/K: Eight is four times two, but it is only three doublings.
      46 J/K: Entropy follows the logarithm of the volume, not the volume.
      195 J/K: It is the factor in W that gets cubed. Its logarithm only triples.
    hint: How many doublings make eight?
    why: R ln 8 = 3R ln 2. Each doubling adds the same amount.
  energy-too:
    text: Microstates also count the ways of sharing out **energy**. A warmer sample has more energy to deal round, and a bigger molecule has more rotations and vibrations to hold it. Freedom to roam matters most of all, so a reaction that makes extra moles of **gas** nearly always gains entropy.
  reactions:
    sort: Order these changes by the entropy change of the chemicals.
    text: The labels (s), (l) and (g) mean solid, liquid and gas.
    answer: [2H₂(g) + O₂(g) → 2H₂O(l), 2NO₂(g) → N₂O₄(g), H₂O(s) → H₂O(l), CaCO₃(s) → CaO(s) + CO₂(g)]
    ends: [Most negative, Most positive]
    hint: Count the change in moles of gas.
    why: The gas count changes by −3, −1, 0 and +1. The entropy changes are about −327, −176, +22 and +160 J/K per mole of reaction.
  frozen-in:
    estimate: In a crystal of N–N–O near absolute zero, each molecule can point either of two ways at random. What entropy does one mole keep?
    text: R = 8.31 J/(mol K).
    answer: 5.76
    unit: J/K
    tolerance: 0.05
    hint: Write W for N independent two-way choices, and take its logarithm.
    why: W = 2ᴺ gives S = R ln 2 = 5.8 J/K. Heat measurements reveal about 5 J/K, so counting arrangements and measuring heat really do describe the same quantity.
