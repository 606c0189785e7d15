takeaway: The brain maps the body in proportion to sensitivity, and the borders on that map can shift with use.
keywords: [homunculus, cortex, touch, brain map, neuroplasticity, Penfield, two-point test, phantom limb]
steps:
  two-points:
    title: One point or two?
    text: Bend a paper clip so that its tips are 1 cm apart. Touch them gently to a fingertip and you feel two points. Now try your forearm, with your eyes shut.
    reveal: It feels like **one**. The tips must be about 4 cm apart on the forearm, but only 2 or 3 mm on a finger.
    icon: paperclip
  strip:
    text: Touch signals end in a strip of the brain's outer layer, the **cortex**. From the 1930s, Wilder Penfield stimulated this strip in awake patients during surgery. Each spot produced tingling in one place on the opposite side of the body. The strip is a map, with wildly distorted proportions.
    figure:
      alt: A side view of the brain shows the touch strip running down from the crown. Unrolled from top to bottom, it serves the leg, trunk, arm, hand, face, lips and tongue. The hand and lips take far more room than the trunk.
      caption: Proportions are approximate.
      drawing:
        height: 226
        let: { parts: [Leg, Trunk, Arm, Hand, Face, Lips, Tongue], edges: [6, 34, 51, 73, 133, 159, 196, 220] }
        svg: |
          <g transform="translate(-6 38)">
            <path d="M118 108L132 146H146L142 108Z" fill=#C98F98/><ellipse cx=160 cy=108 rx=28 ry=17 fill=#C98F98/><path d="M140 110q22 4 44 -4M144 118q18 2 36 -4" fill=none stroke=black opacity=0.2 sw=1.2/>
            <path d="M20 78C8 50 36 16 84 10C130 2 184 22 196 66C202 88 190 100 168 100C150 102 130 112 100 116C78 120 62 112 62 98C44 100 26 94 20 78Z" fill=#EDB7BE/>
            <path d="M62 98C70 80 100 76 136 66M30 62q14 -16 28 -8t22 -8M46 34q16 4 30 -8M36 82q14 -10 28 -8M94 14q-10 24 -4 36t-10 26M82 102q24 -14 44 -12t28 -14M140 26q4 18 22 20M150 60q20 -4 30 14" fill=none stroke=black opacity=0.22/>
            <path d="M112 9C104 30 108 46 94 77L112 72C124 46 120 30 129 11Z" fill=blue-mid/>
          </g>
          <text x=30 y=152 color=muted size=12>Front</text>
          <path d="M122 48L222 7M106 111L222 219" color=blue dashed sw=1/>
          <repeat n=7><rect x=222 y={edges[i]} w=92 h={edges[i+1]-edges[i]-1} rx=3 fill="{i == 3 or i == 5 ? 'orange-soft' : 'blue-soft'}"/><text x=268 y={(edges[i]+edges[i+1])/2} size=12 bold>{parts[i]}</text></repeat>
  stroke:
    tap: A small stroke damages the lower end of the touch strip in the left half of the brain. Where is feeling lost?
    figure: strip
    answer: The right side of the mouth
    wrong:
      The left side of the mouth: Each half of the brain maps the opposite side of the body.
      The right foot: The map is upside down, with the leg at the top.
      The whole of the right side, slightly: Each spot serves one region, so the loss is local.
    hint: Read the map, and remember which side it serves.
    why: The lips and tongue lie at the bottom of the strip, and the pathways cross. Doctors reason backwards like this to locate damage.
  fields:
    text: Each touch neuron responds to one patch of skin, its **receptive field**. Two points feel separate when they excite different fields with a quieter one between. Small fields give fine detail, but it takes many to cover the skin, and each needs its share of cortex.
    figure:
      alt: Two points press on skin with small receptive fields, and on skin with large ones. With small fields, a short gap leaves a quiet field between the points. With large fields, both fall in the same one.
      caption: A simplified model.
      drawing:
        height: 190
        sliders:
          gap: { label: Gap, min: 2, max: 50, step: 2, value: 10, unit: mm }
        readouts: { Fingers: "{gap > 3 ? 'two points' : 'one point'}", Forearm: "{gap > 36 ? 'two points' : 'one point'}" }
        svg: |
          <text x=8 y=80 anchor=start bold>Fingers</text><text x=8 y=176 anchor=start bold>Forearm</text>
          <repeat n=21><rect x={3+i*15} y=42 w=14 h=24 rx=6 fill="{abs(i-10) == round(gap/6) ? 'orange-mid' : 'blue-soft'}"/></repeat>
          <repeat n=3><rect x={-116+i*185} y=138 w=182 h=24 rx=10 fill="{(gap > 36 ? i != 1 : i == 1) ? 'orange-mid' : 'blue-soft'}"/></repeat>
          <repeat n=2><path d="M{160-gap*2.5} {41+i*96}v-18Q160 {-4+i*96} {160+gap*2.5} {23+i*96}v18" color=muted sw=3/></repeat>
  density:
    estimate: Treat receptive fields as squares that tile the skin, 3 mm wide on a finger and 36 mm wide on a forearm. How many finger fields fit into one forearm field?
    figure: fields
    answer: 144
    unit: fields
    tolerance: 0.03
    hint: Skin is a surface, so count along both directions.
    why: Twelve fit along each side, and 12 × 12 = 144. That is why a small hand can claim more cortex than a whole trunk.
  animals:
    match: Cortex goes to whatever an animal explores with. Match each animal to the part that dominates its touch map.
    answer:
      A rat, feeling its way along dark walls: Whiskers
      A raccoon, groping for food in streams: Forepaws
      A pig, rooting in the soil: Snout
      A platypus, sweeping a river bed: Bill
    hint: Ask which part needs the finest detail.
    why: Each species has its own distortion. The map reflects how much information a part supplies, whatever its size.
  plasticity:
    text: The map can change, a property called **plasticity**. In the 1980s, Michael Merzenich's team found that when a monkey lost a finger, that finger's patch of cortex began answering to its neighbours. Fingertips trained on a delicate task gained territory. Inputs seem to compete, and those that fire together become linked.
  joined-fingers:
    gap: Two of a monkey's fingers are joined for months, so that they are always touched at the same moment. The border between their patches of cortex will ___.
    answer: blur
    wrong: [sharpen, stay as it was, go silent]
    hint: The brain can tell two inputs apart only if they sometimes fire apart.
    why: In this experiment, many neurons came to respond to both fingers. The border had been maintained by the timing of everyday touches.
  violinist:
    tap: Violinists have an enlarged brain response to touch on the left fingers, which press the strings. Which further finding best suggests that practice caused it?
    answer: The map of the other hand, which holds the bow, is ordinary
    wrong:
      Their parents are often musical too: That would fit an inherited difference just as well.
      The most successful players have the largest maps: People born with large maps might be the ones who succeed.
    hint: An inborn gift for touch should show up on both sides.
    why: The change is specific to the fingers that do the fine work. In one small study, it was also larger in those who had started young.
  limits:
    text: Plasticity has limits, and popular accounts overstate it. Most people who lose a hand go on feeling a **phantom** one. Scans can find its finger-by-finger map still in place decades later. Experience seems to adjust the adult map far more than it redraws it.
