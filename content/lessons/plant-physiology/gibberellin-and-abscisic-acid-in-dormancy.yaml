takeaway: A seed germinates when gibberellin outweighs abscisic acid, and cues such as a long, damp chill shift that balance.
keywords: [dormancy, germination, gibberellin, abscisic acid, seeds, cold stratification, malt, barley, amylase]
steps:
  autumn-pip:
    title: Perfect conditions, no response
    icon: red-apple
    text: A fresh apple pip, given water, air and warmth, usually does nothing. It is alive but **dormant**. What would happen to a pip that sprouted in a mild October?
    reveal: Winter would kill the seedling. Autumn and spring can feel identical, so the seed waits for evidence that **winter has been and gone**.
  balance:
    text: Two hormones pull in opposite directions. **Abscisic acid** (ABA), built up as the seed matures, says wait. **Gibberellin** (GA) says grow. Weeks of damp cold lead the seed to break down ABA and to make and heed more GA. What counts is the balance between them.
    figure:
      alt: A beam balance with ABA on the left and GA on the right. With more weeks of cold, the ABA weight shrinks, the GA weight grows and the beam tips over.
      caption: A sketch for one batch of seeds.
      drawing:
        height: 176
        sliders:
          weekCount: { label: Damp cold, min: 0, max: 14, step: 1, value: 2, unit: weeks }
        readouts: { Sprout when warmed: '{round(100/(1+exp((8-weekCount)*0.74)))}%' }
        svg: |
          <path d="M160 118L138 166H182Z" fill=grey-mid/><text x=40 y=166 color=muted>Wait</text><text x=280 y=166 color=muted>Grow</text>
          <g transform="translate(160 116) rotate({(weekCount-8)*1.7})">
            <rect x=-132 y=-4 w=264 h=8 rx=4 fill=brown-mid/>
            <circle cx=-92 cy={-4-(42-weekCount*1.6)} r={42-weekCount*1.6} fill=blue-mid/><text x=-92 y={-4-(42-weekCount*1.6)} color=black bold>ABA</text>
            <circle cx=92 cy={-4-(16.4+weekCount*1.6)} r={16.4+weekCount*1.6} fill=green-mid/><text x=92 y={-4-(16.4+weekCount*1.6)} color=black bold>GA</text>
          </g>
  nursery:
    estimate: A nursery has 500 of these seeds and needs 450 seedlings. For how long should it chill them?
    figure: balance
    answer: 11
    unit: weeks
    tolerance: 0.1
    hint: Turn the order into a percentage, then use the slider.
    why: It needs 90%, reached at about 11 weeks. Seeds differ in their thresholds, so in the wild one false spring cannot lure out the whole batch.
  mutants:
    match: Match each mutant seed to its behaviour.
    answer:
      Makes no ABA: Sprouts on the parent, unless given ABA
      Cannot sense ABA: Sprouts on the parent, even if given ABA
      Makes no GA: Stays asleep, unless given GA
      Cannot sense GA: Stays asleep, even if given GA
    hint: Supplying a hormone helps only if the seed can still detect it.
    why: Losing the brake causes early sprouting, and losing the accelerator prevents it. Seeds that make neither hormone do germinate, which suggests that a main job of GA is to overcome ABA.
  barley:
    text: In a barley grain you can follow GA's order being carried out. The embryo sends GA to the **aleurone**, a living layer around the dead, starchy endosperm. The aleurone switches on its genes for **amylase**, an enzyme that digests starch into sugar for the embryo.
    figure:
      alt: A barley grain. Gibberellin travels from the embryo to the aleurone layer, amylase passes from there into the starch, and sugar returns to the embryo.
      drawing:
        height: 180
        svg: |
          <path d="M14 92Q50 22 170 24Q276 28 308 92Q276 154 170 156Q50 158 14 92Z" fill=brown-mid/>
          <path d="M84 48Q126 32 170 34Q268 38 294 92Q268 144 170 146Q126 148 84 134Z" fill=#f7f0dc stroke=purple-mid sw=6/>
          <path d="M24 92Q44 56 86 44Q100 92 86 138Q44 128 24 92Z" fill=green-mid/>
          <g color=black><text x=60 y=92 bold size=12>Embryo</text>
          <arrow d="M96 78Q130 74 150 40"/><text x=116 y=58 bold>GA</text>
          <arrow from=184,40 to=196,88/><text x=226 y=68 bold>Amylase</text><text x=206 y=104>Starch</text>
          <arrow from=178,106 to=98,106/><text x=138 y=122 bold>Sugar</text></g>
          <label x=278 y=166 to=250,133>Aleurone</label>
  half-grains:
    tap: Barley grains are cut in two and laid on starch jelly. Which piece will digest the starch around it?
    answer: A half with no embryo, given GA
    wrong:
      A half with no embryo, given water: Its aleurone is alive, but nothing gives it the order.
      A boiled half, given GA: GA is only a signal. It takes living cells to make the enzyme.
      A half with no embryo, given ABA: ABA represses the amylase genes.
    hint: You need both the message and something able to act on it.
    why: Added GA stands in for the missing embryo. That shows that the embryo's contribution is the signal, and the enzyme comes from the aleurone.
  malting:
    timeline: Brewers make malt by letting barley produce enzymes, then stopping it before the seedling eats the store. Order the steps.
    answer:
      Dry grain is steeped in water: Day 0
      The embryo starts to release GA: Day 1
      Amylase has spread through the endosperm: Day 5
      Hot air halts the embryo: Day 6
    hint: Follow the signal from sender to product.
    why: Drying stops growth but spares much of the amylase. In the brewer's warm mash it turns the starch to sugar for the yeast. The days are approximate.
  too-little:
    icon: bread
    text: Farmers have long favoured seeds that sprout promptly, so many crops have little dormancy left. That can backfire. Rain just before harvest may start wheat germinating in the ear.
  sticky-bread:
    gap: Wheat that began sprouting in the ear makes sticky, collapsed bread, because its flour contains too much ___.
    answer: amylase
    wrong: [abscisic acid, starch, chlorophyll]
    hint: What does a waking grain release into its food store?
    why: The enzyme goes on digesting starch in the dough. Breeders now select for slightly stronger dormancy to protect the harvest.
