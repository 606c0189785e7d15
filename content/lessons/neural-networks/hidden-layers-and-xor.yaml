takeaway: One neuron can draw only one straight boundary, but a hidden layer can combine several, solving problems that no single line can.
keywords: [XOR, hidden layer, multilayer network, exclusive or, linearly separable, deep learning, stair light]
steps:
  stair-light:
    title: The light on the stairs
    text: A stair light has two switches, and is on when **exactly one** of them is up. This rule is called exclusive or, or **XOR**. It has only four cases. A neuron divides its inputs with a straight line, so try to get both lit bulbs, and nothing else, into the shaded half.
    figure:
      alt: Four cases form a square, with lit bulbs at two opposite corners and the word off at the other two. Sliders turn and shift a dividing line, and a read-out counts the cases that are right.
      drawing:
        height: 210
        sliders:
          angle: { label: Turn, min: 0, max: 345, step: 15, value: 15, unit: ° }
          offset: { label: Shift, min: -3, max: 3, step: 2, value: 1 }
        let:
          limit: offset*0.26
          rightCount: '(cosd(angle)-sind(angle) > limit ? 1 : 0) + (sind(angle)-cosd(angle) > limit ? 1 : 0) + (cosd(angle)+sind(angle) > limit ? 0 : 1) + (-cosd(angle)-sind(angle) > limit ? 0 : 1)'
        readouts: { Cases right: '{rightCount} of 4' }
        svg: |
          <defs><clipPath id=frame><rect x=70 y=2 w=200 h=184 rx=10/></clipPath></defs><rect x=70 y=2 w=200 h=184 rx=10 fill=surface/>
          <text x=120 y=199>A = 0</text><text x=220 y=199>A = 1</text><text x=42 y=144>B = 0</text><text x=42 y=44>B = 1</text>
          <g clip-path="url(#frame)"><g transform="translate(170 94) rotate({-angle})"><rect x={limit*50} y=-150 w=200 h=300 fill=blue-soft/><path d="M{limit*50} -150V150" color=blue sw=2.5/></g></g>
          <icon name=light-bulb x=120 y=44 size=32/><icon name=light-bulb x=220 y=144 size=32/><repeat n=2><circle cx={120+i*100} cy={144-i*100} r=15 color=grey/><text x={120+i*100} y={144-i*100} size=12>off</text></repeat>
  best-possible:
    estimate: What is the best accuracy that one straight line can reach on the four cases of XOR?
    figure: stair-light
    answer: 75
    unit: "%"
    tolerance: 0.01
    hint: Try cutting off a single corner.
    why: Three of four is the limit. A half that holds both bulbs also holds the centre of the square. So does a half that holds both dark cases, and the centre cannot be on both sides.
  two-questions:
    text: So ask two easier questions first. "Is at least one up?" and "Are both up?" each need only one line. A third neuron then fires for "the first but not the second". The middle neurons form a **hidden layer**, so called because they are neither inputs nor output.
    figure:
      alt: Inputs A and B feed two hidden neurons with weights of 1. The neuron "either" has bias minus 0.5 and "both" has bias minus 1.5. They feed the output with weights 1 and minus 2, and its bias is minus 0.5.
      caption: Biases are in the circles, and grey weights are 1. A neuron outputs 1 if its total is above zero, and otherwise 0.
      drawing:
        height: 184
        svg: |
          <path d="M30 48H146L30 136H146Z" stroke=grey-mid sw=3 fill=none/><path d="M146 48L252 92" stroke=teal-mid sw=3/><path d="M146 136L252 92" stroke=red-mid sw=6/>
          <g color=blue><circle cx=30 cy=48 r=19/><circle cx=30 cy=136 r=19/></g><g color=purple><circle cx=146 cy=48 r=24/><circle cx=146 cy=136 r=24/></g><circle cx=252 cy=92 r=24 color=orange/>
          <g bold><text x=30 y=48>A</text><text x=30 y=136>B</text><text x=146 y=48>−0.5</text><text x=146 y=136>−1.5</text><text x=252 y=92>−0.5</text><text x=146 y=12 color=purple>either</text><text x=146 y=173 color=purple>both</text><text x=206 y=56 color=teal>× 1</text><text x=210 y=132 color=red>× −2</text></g><icon name=light-bulb x=298 y=92 size=34/>
  trace:
    sort: Order these cases by the output neuron's total, including its bias.
    figure: two-questions
    answer: [One switch up, Neither switch up, Both switches up]
    ends: [Highest, Lowest]
    hint: Work out what each hidden neuron says, and then feed those answers forward.
    why: The totals are 1 − 0.5 = 0.5, then −0.5, then 1 − 2 − 0.5 = −1.5. Only the first lights the bulb.
  broken:
    tap: In this XOR network, the hidden neuron "both" breaks, and always outputs 0. When is the light on now?
    figure: two-questions
    answer: Whenever at least one switch is up
    wrong:
      Never: The other hidden neuron can still push the total to 0.5.
      Always: With both switches down, the total is still −0.5.
      Only when both switches are up: One switch is enough to make "either" fire.
    hint: Remove the red connection, and see what is left.
    why: The output just copies "either". The broken neuron's only job was to veto the one case that a single line gets wrong.
  shapes:
    text: The idea goes much further. Each hidden neuron draws one line, like a length of fence. An output neuron that demands **all** of them fires only inside the enclosure. With more neurons you can fence off rounder shapes, and with another layer, several separate fields.
    figure:
      alt: Three straight lines cross to enclose a triangle. Dots lie inside it and squares lie outside.
      drawing:
        height: 160
        let: { insideXs: [160, 138, 184, 160], insideYs: [66, 104, 106, 92], outsideXs: [90, 226, 50, 268, 156, 110], outsideYs: [70, 58, 100, 96, 142, 24] }
        svg: |
          <path d="M160 26L92 128H228Z" fill=teal-soft/><path d="M174 5L74 155M146 5L246 155M30 128H290" color=purple sw=2.5/>
          <repeat n=4><circle cx={insideXs[i]} cy={insideYs[i]} r=7 fill=teal-mid/></repeat><repeat n=6><rect x={outsideXs[i]-6} y={outsideYs[i]-4} w=12 h=12 fill=red-mid/></repeat>
  pentagon:
    gap: Five hidden neurons each output 1 on the inner side of one edge of a pentagon. With weights of 1, an output neuron fires only inside it if its bias is ___.
    answer: "−4.5"
    wrong: ["−0.5", "−2.5", "−5.5"]
    hint: What do the hidden outputs add up to inside? And just across one edge?
    why: Inside they add to 5, and just outside to 4. The bias must leave the first above zero and the second below.
  learnt:
    text: We chose these hidden questions ourselves. In a trained network nobody does. The data supplies only inputs and final answers, and the network has to invent whatever in-between questions make the last step easy.
    icon: light-bulb
