takeaway: A slender strut bows sideways long before it is crushed, and halving its unsupported length makes it carry four times the load.
keywords: [buckling, column, strut, Euler, slender, bracing, tube, spaghetti, collapse]
steps:
  spaghetti:
    title: Strong one way, feeble the other
    icon: spaghetti
    text: A stick of dry spaghetti can hold up a bag of sugar hanging from it. Now stand it upright and press on its top. It gives way under less than the weight of an apple. Has the pasta been crushed?
    reveal: No. It has **bowed sideways**, and if you let go in time it straightens unharmed. This escape is called **buckling**.
  contest:
    text: No strut is perfectly straight. A pull tends to straighten any slight bow, but a push makes it worse, and the bigger bow gives the push more leverage. Below a certain load the strut's stiffness wins this contest. Above it, the bow runs away.
    figure:
      alt: A strut stands under a weight. Sliders set its length and the load. It stays straight under small loads and bows sideways above a limit, which is lower for longer struts.
      drawing:
        height: 226
        sliders:
          length: { label: Length, min: 1, max: 3, step: 0.5, value: 3, unit: m }
          load: { label: Load, min: 10, max: 400, step: 10, value: 60, unit: kg }
        let:
          limit: 360/length^2
          bow: "load >= limit ? length*min(22, 12 + (load - limit)/8) : 0"
          top: 206 - 54*length + bow/6
          blockHeight: 20 + load/20
        readouts: { Strut: "{bow > 0 ? 'buckles' : 'stays straight'}" }
        svg: |
          <rect x=70 y=208 w=180 h=12 rx=3 fill=grey-mid/>
          <path d="M62 206V44" color=muted sw=1.2/>
          <repeat n=3><path d="M57 {152-54*i}h10" color=muted sw=1.2/><text x=38 y={152-54*i} size=12 color=muted>{i+1} m</text></repeat>
          <path d="M160 206Q{160+bow} {(206+top)/2} 160 {top}" fill=none stroke="{bow > 0 ? 'red' : 'teal'}-mid" sw=6/>
          <path d="M124 {top}l8 {-blockHeight}h56l8 {blockHeight}Z" fill=grey-mid/>
          <text x=160 y={top-blockHeight/2} color=black bold>{load} kg</text>
  find-the-rule:
    tap: At 1 m long, this strut buckles under 360 kg. What load buckles it at 2 m long?
    figure: contest
    answer: 90 kg
    wrong:
      180 kg: Halving is the natural guess, but the strut has gone well before that. Try it.
      360 kg: Length makes no difference to a tie, but it matters a great deal to a strut.
      40 kg: That is enough at 3 m. The 2 m strut is still straight.
    hint: Set the length, then raise the load from the bottom until the strut bows.
    why: Twice the length carries only a quarter of the load. The longer strut is easier to bend, and the same curve carries its middle further out of line.
  euler:
    text: Leonhard Euler found this rule in 1744. It holds for slender struts, while a stubby one crushes first. Notice that the material's strength does not appear. Only its stiffness in bending counts, and that depends on the material's springiness and on the shape of the cross-section.
    formula: \text{buckling load} \propto \frac{\text{bending stiffness}}{\text{length}^2}
    spoken: buckling load is proportional to bending stiffness divided by length squared
  cane:
    estimate: A thin cane 150 cm long buckles under 20 N. You cut a piece 50 cm long from it. What push buckles the piece?
    answer: 180
    unit: N
    tolerance: 0.05
    hint: Find how many times shorter it is, then square that.
    why: It is a third as long, so it takes 3 × 3 = 9 times the push, and 9 × 20 = 180 N.
  braces:
    text: You need not cut a strut to shorten it. Just stop its middle moving sideways, and it has to bow as two short struts. The brace can be light, since holding a straight strut in line takes little force. Many of the thin bars in a pylon do this job.
    figure:
      alt: Three equal struts. Unbraced, one bows in a single curve. Held at the middle, the second bows in an S at four times the load. Held at two points, the third makes three small bows at nine times the load.
      drawing:
        height: 214
        let: { names: [No brace, One brace, Two braces] }
        svg: |
          <repeat n=3 as=strut>
            <rect x={12+strut*104} y=182 w=88 h=7 fill=grey-mid/><rect x={12+strut*104} y=52 w=8 h=132 fill=grey-mid/>
            <path d="M{64+strut*104} 52V182" color=line dashed sw=1.2/><path d="M{20+strut*104} 53h44" fill=none stroke=grey-mid sw=3/>
            <curve x="64+strut*104+(18-strut*5)*sin(pi*t*(strut+1))" y="52+130*t" color=red sw=4/>
            <repeat n=2><g if="i < strut"><path d="M{20+strut*104} {52+130*(i+1)/(strut+1)}h44" color=teal sw=3/><circle cx={64+strut*104} cy={52+130*(i+1)/(strut+1)} r=4.5 fill=teal/></g></repeat>
            <arrow from={64+strut*104},22 to={64+strut*104},48 sw={2+strut}/>
            <text x={64+strut*104} y=11 bold>Load × {(strut+1)^2}</text><text x={56+strut*104} y=202>{names[strut]}</text>
          </repeat>
  props:
    sort: These slender props are cut from the same steel tube. Order them by the load that they can carry.
    answer: ["5 m, unbraced", "8 m, braced at the middle", "3 m, unbraced", "6 m, braced every 2 m"]
    ends: [Weakest, Strongest]
    hint: Find the longest unsupported stretch in each.
    why: The unsupported lengths are 5, 4, 3 and 2 m. Total height does not matter so long as the braces hold firm in every direction.
  tubes:
    text: The other cure is shape. A strut bows in whichever direction is easiest, so it needs material far from its centre **in every direction**. That describes a tube. Scaffolding, bicycle frames, bamboo and your thigh bones all use it.
    icon: bone
  best-fix:
    tap: A slender, solid steel strut keeps buckling. Which change helps most without adding weight?
    text: Strong and weak steels are almost equally springy.
    answer: Reshape it into a wider, hollow tube
    wrong:
      Use a steel that is twice as strong: It bows before the steel is anywhere near its limit, so extra strength goes unused.
      Roll it into a wide, flat strip: It gets stiffer one way and floppier the other, and it will buckle the floppy way.
    hint: Buckling depends on bending stiffness in the weakest direction.
    why: A tube moves the same steel away from the centre on all sides. The limit comes when its wall is so thin that it crinkles, like an empty drinks can.
