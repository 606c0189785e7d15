takeaway: By alternating filters with steps that shrink the picture, a network builds small features into large ones while caring less about their exact positions.
keywords: [pooling, max pooling, feature hierarchy, receptive field, face recognition, layers, deep network, CNN]
steps:
  keyhole:
    title: A face through a keyhole
    text: A filter sees three pixels across, but a face spans hundreds. Instead of enlarging the filter, a network **shrinks the map**. In **max pooling**, each 2 × 2 block is replaced by its largest value. That keeps "the feature is around here", and drops exactly where.
    figure:
      alt: A four by four map has four blocks. Read row by row, they hold 1, 8, 0, 2, then 0, 1, 3, 0, then 0, 0, 1, 0, then 2, 4, 1, 6. Pooling gives a two by two map of 8, 3, 1 and 6.
      drawing:
        height: 156
        let: { values: [1,8,0,2, 0,1,3,0, 0,0,1,0, 2,4,1,6], maxima: [8, 3, 1, 6], hues: [orange, teal, blue, purple] }
        svg: |
          <repeat n=4 as=block>
            <repeat n=4><g transform="translate({26+(block%2)*74+(i%2)*35} {23+floor(block/2)*74+floor(i/2)*35})"><rect x=-17 y=-17 w=34 h=34 rx=4 fill="{hues[block]}-{values[block*4+i] == maxima[block] ? 'mid' : 'soft'}"/><text x=0 y=0 bold color="{values[block*4+i] == maxima[block] ? 'black' : 'ink'}">{values[block*4+i]}</text></g></repeat>
            <rect x={236+(block%2)*37} y={42+floor(block/2)*37} w=34 h=34 rx=4 fill={hues[block]}-mid/><text x={253+(block%2)*37} y={59+floor(block/2)*37} bold color=black>{maxima[block]}</text>
          </repeat><arrow from=164,78 to=226,78 bold>max</arrow>
  unchanged:
    tap: Which change to this 4 × 4 map would leave its max-pooled version exactly the same?
    figure: keyhole
    answer: Swapping the 8 with the number on its left
    wrong:
      Swapping the 8 with the number on its right: That carries it into the next block, so two outputs change.
      Lowering the 8 to 7: It would still win its block, and the output would become 7.
      Adding 1 to every number: Every maximum would rise by 1.
    hint: Pooling notices the largest value in a block, but not its position there.
    why: The 8 stays within its block. Pooling gives some tolerance of small shifts, so an eye need not be on precisely the expected pixel.
  shrink:
    estimate: A feature map is 224 values wide. How wide is it after five rounds of 2 × 2 pooling?
    answer: 7
    unit: values
    tolerance: 0
    hint: Each round halves the width.
    why: It goes 112, 56, 28, 14, 7. A 3 × 3 filter now spans nearly half the picture's width.
  widening:
    text: After each pooling, one cell stands for twice as wide a piece of the original. So the same small filter takes in more and more of the scene. The region that can affect a neuron is its **receptive field**. Watch a scrap of edge grow into an eye, and then a face.
    figure:
      alt: An owl's face, 48 pixels wide, with a three by three window over the edge of one eye. A slider adds rounds of pooling, and each doubles the window's width.
      caption: This counts only the pooling. Earlier filters widen the field further.
      drawing:
        height: 204
        sliders:
          poolCount: { label: Rounds of pooling, min: 0, max: 4, step: 1, value: 1 }
        let: { side: 12*2^poolCount, centreXs: [108, 112, 126, 136, 160], centreYs: [92, 92, 92, 100, 102] }
        readouts: { The filter spans: '{3*2^poolCount} pixels' }
        svg: |
          <rect x=64 y=6 w=192 h=192 fill=#CFE6F2/><path d="M84 20L120 42Q160 30 200 42L236 20Q246 80 240 124Q232 188 160 188Q88 188 80 124Q74 80 84 20Z" fill=#9A6A3E/>
          <repeat n=2><circle cx={126+i*68} cy=96 r=37 fill=#EBD5B0/></repeat><repeat n=2><circle cx={126+i*68} cy=92 r=19 fill=#F0A020/><circle cx={126+i*68} cy=92 r=11 fill=black/><circle cx={130+i*68} cy=88 r=3 fill=white/></repeat><path d="M150 112h20l-10 28Z" fill=#4A3626/><path d="M128 156l8 8l8 -8M152 164l8 8l8 -8M176 156l8 8l8 -8" fill=none stroke=#EBD5B0/>
          <g transform="translate({centreXs[poolCount]-side/2} {centreYs[poolCount]-side/2})" fill=none stroke=#1546C8><rect w={side} h={side} sw=3/><path d="M{side/3} 0v{side}M{side*2/3} 0v{side}M0 {side/3}h{side}M0 {side*2/3}h{side}" sw=1/></g>
  whole-face:
    gap: A 3 × 3 filter first spans a face 48 pixels wide after ___ rounds of 2 × 2 pooling, counting only the pooling.
    figure: widening
    answer: 4
    accept: [four]
    hint: Keep doubling the filter's span.
    why: The span grows from 3 to 6, 12, 24 and 48 pixels, while the filter stays three cells wide.
  hierarchy:
    text: Later filters read **feature maps** instead of pixels, so they find patterns of patterns. Edges in a ring make an eye. Two eyes above a beak make an owl. Trained networks do show roughly this progression, although many of their neurons have no tidy meaning.
    icon: owl
  bicycle:
    sort: Order these detectors by where you would expect them in a network that recognises vehicles.
    answer: [A slanting edge, An arc made of several edges, A wheel, A bicycle]
    ends: [First layer, Last layer]
    hint: Each can be built only from things that have already been found.
    why: Each is an arrangement of the one before, and needs a wider view. The same wheel detector can also serve for prams and buses.
  what-and-where:
    text: Going deeper trades **where** for **what**. The first layer has a few kinds of feature, each located to the pixel. The last has hundreds of kinds, with only a rough idea of position. That suits naming a picture, but outlining an object needs the early detail as well.
