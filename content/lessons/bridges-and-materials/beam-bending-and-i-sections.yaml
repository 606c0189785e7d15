takeaway: In a bent beam the top and bottom do nearly all the work, so a deep I shape gets far more stiffness from the same steel.
keywords: [beam, girder, I-beam, bending, flange, web, neutral axis, stiffness, ruler, sag]
steps:
  ruler:
    title: The same ruler, turned on edge
    icon: straight-ruler
    text: Hold a plastic ruler flat and you can bend it with one finger. Turn it on edge and try again. It is 30 mm wide and 2 mm thick. How many times stiffer has it become?
    reveal: About **225 times**, with no extra plastic at all. Where the material sits matters more than how much there is.
  layers:
    text: Load this beam and watch the upright lines. They crowd together along the top, which is squashed, and spread along the bottom, which is stretched. Halfway between lies a layer that keeps its length, the **neutral axis**. The further a layer is from it, the harder that layer works.
    figure:
      alt: A beam on two supports sags under a load. Lines ruled across it tilt, closing up along the red top edge and spreading along the blue bottom edge. A dashed middle line keeps its length.
      caption: The bend is exaggerated.
      drawing:
        height: 190
        sliders:
          load: { label: Load, min: 1, max: 10, step: 1, value: 8, unit: t }
        let:
          radius: 3200/load
          half: 128/radius
          centreY: 76 - radius*cos(half)
          footX: (radius+30)*sin(half*0.94)
          footY: centreY + (radius+30)*cos(half*0.94)
        svg: |
          <path d="M{160-footX} {footY}l-14 {150-footY}h28ZM{160+footX} {footY}l-14 {150-footY}h28Z" fill=grey-mid/>
          <repeat n=6><path d="M{160-(radius-25+i*10)*sin(half)} {centreY+(radius-25+i*10)*cos(half)}A{radius-25+i*10} {radius-25+i*10} 0 0 0 {160+(radius-25+i*10)*sin(half)} {centreY+(radius-25+i*10)*cos(half)}" fill=none stroke="{i < 3 ? 'red' : 'blue'}-mid" sw=10 stroke-linecap=butt opacity={0.1+abs(i-2.5)*0.036*load}/></repeat>
          <repeat n=11><path d="M{160+(radius-30)*sin(half*(i-5)/5)} {centreY+(radius-30)*cos(half*(i-5)/5)}L{160+(radius+30)*sin(half*(i-5)/5)} {centreY+(radius+30)*cos(half*(i-5)/5)}" sw=1.2/></repeat>
          <path d="M{160-radius*sin(half)} 76A{radius} {radius} 0 0 0 {160+radius*sin(half)} 76" dashed sw=1.5/>
          <arrow from=160,8 to=160,{centreY+radius-33} sw=4/>
          <text x=104 y=26 color=red bold>Squashed</text><text x=160 y=148 color=blue bold>Stretched</text>
          <path d="M98 174h30" dashed sw=1.5/><text x=136 y=174 anchor=start>Neutral axis</text>
  drill:
    tap: A plumber must pass a small pipe sideways through a floor beam, some way from its ends. Where does the hole weaken it least?
    answer: Halfway up
    wrong:
      Near the top: The top is squashed hardest, so the wood there is badly needed.
      Near the bottom: The bottom is stretched hardest, and a crack could start at the hole.
      Any height is equal: The layers do not share the work equally.
    hint: Which layer hardly changes length when the beam sags?
    why: Wood at the neutral axis is neither stretched nor squashed by bending. Building rules put holes on a joist's centre line for this reason.
  reshape:
    text: If the middle is idle, move that steel to where the work is. The result is an I. Its two **flanges** take the push and the pull, and a thin **web** holds them apart and stops them sliding past each other. Every shape here uses the same amount of steel.
    figure:
      alt: Four beams of equal cross-section. Compared with a square bar, a flat plank is a quarter as stiff, the plank on edge is 4 times as stiff, and an I shape is about 17 times as stiff.
      drawing:
        height: 200
        sliders:
          shape: { label: Shape, stages: [Flat plank, Square, On edge, I shape], value: 3 }
        let:
          widths: [120, 60, 30, 100]
          depths: [30, 60, 120, 180]
          webs: [120, 60, 30, 10]
          ratios: [0.25, 1, 4, 17]
          halfWidth: widths[shape]*0.4
          halfDepth: depths[shape]*0.4
          halfWeb: webs[shape]*0.4
        readouts: { Steel: '3,600 mm²', Stiffness: '× {ratios[shape]}' }
        svg: |
          <g transform="translate(130 120)">
            <path d="M{-halfWidth} {halfDepth}v-8l120 -42h{2*halfWidth}v8l-120 42Z" fill=teal-mid/>
            <path d="M{halfWidth} {halfDepth}v-8l120 -42v8Z" fill=black opacity=0.25/>
            <path d="M{-halfWeb} {halfDepth-8}V{8-halfDepth}H{halfWeb}l120 -42v{2*halfDepth-16}l-120 42Z" fill=teal-mid/>
            <path d="M{halfWeb} {8-halfDepth}l120 -42v{2*halfDepth-16}l-120 42Z" fill=black opacity=0.25/>
            <path d="M{-halfWidth} {8-halfDepth}v-8l120 -42h{2*halfWidth}v8l-120 42Z" fill=teal-mid/>
            <path d="M{halfWidth} {8-halfDepth}v-8l120 -42v8Z" fill=black opacity=0.25/>
            <path d="M{-halfWidth} {-halfDepth}H{halfWidth}v8H{halfWeb}V{halfDepth-8}H{halfWidth}v8H{-halfWidth}v-8H{-halfWeb}V{8-halfDepth}H{-halfWidth}Z" fill=white opacity=0.5/>
          </g>
          <path d="M66 {120-halfDepth}h8m-4 0V{120+halfDepth}m-4 0h8" sw=1.2/>
          <text x=34 y=120 size=12 bold>{depths[shape]} mm</text>
  sag:
    estimate: A square steel bar sags 34 mm under a load. The same steel is rolled into the I shape and given the same span and load. How far does it sag?
    figure:
      from: reshape
      alt: Four beam shapes of equal cross-section, with stiffnesses of 0.25 for a flat plank, 1 for a square, 4 for the plank on edge and 17 for an I.
      values: { shape: 1 }
    answer: 2
    unit: mm
    hint: Compare the two stiffnesses. A stiffer beam sags less in proportion.
    why: The I shape is about 17 times as stiff, so it sags 34 ÷ 17 = 2 mm, and it weighs exactly the same.
  cube-rule:
    text: For a plain rectangular beam, doubling the width doubles the stiffness. Doubling the **depth** wins three times over. There is twice the material, it is stretched twice as much by the same bend, and it acts with twice the leverage. That makes 2 × 2 × 2 = 8.
    formula: \text{stiffness} \propto \text{width} \times \text{depth}^3
    spoken: stiffness is proportional to width times depth cubed
  planks:
    sort: Four beams of the same wood cross the same gap. Order them by stiffness.
    answer: ["20 cm wide, 2 cm deep", "10 cm wide, 4 cm deep", "8 cm wide, 5 cm deep", "3 cm wide, 10 cm deep"]
    ends: [Floppiest, Stiffest]
    hint: Work out width × depth × depth × depth for each.
    why: Width × depth³ gives 160, 640, 1,000 and 3,000. The stiffest beam is also the one with the least wood.
  cardboard:
    match: A sheet of corrugated cardboard bridges two books and carries a mug. Match each layer to its job.
    answer:
      Flat top sheet: Resists squashing
      Wavy middle sheet: Keeps the other two apart
      Flat bottom sheet: Resists stretching
    hint: Think of it as a very wide girder.
    why: The flat sheets are flanges, and the wavy one is a web that is mostly air. Aircraft floors, skis and hollow doors use the same sandwich.
  triple-depth:
    gap: A bookshelf 1 cm thick sags badly. A solid shelf of the same wood, 3 cm thick, is ___ times as stiff.
    answer: 27
    hint: The thickness of a shelf is its depth as a beam.
    why: 3 × 3 × 3 = 27. Three loose 1 cm boards in a pile would be only three times as stiff, because they slide over each other and bend separately.
