takeaway: To keep a mixture the same, multiply every amount by the same number, because adding the same amount changes the ratio.
keywords: [ratio, proportion, recipe, scale up, mixing, unit price, best value, sharing]
steps:
  rice-pot:
    title: Unexpected guests
    text: Your rice recipe takes 2 cups of rice and 3 of water. More people turn up, so you add 4 cups of each, making 6 and 7. Will it cook the same?
    reveal: No, it will be **dry and hard**. You tripled the rice, so you needed triple the water, 9 cups.
    icon: cooked-rice
  batches:
    text: "The recipe does not mean one more cup of water than rice. It means 3 cups of water **for every** 2 of rice. That is a **ratio**, written 2 : 3 for rice to water. A bigger pot is just the same batch, repeated."
    figure:
      alt: Three identical batches, each with two cups of rice and three of water, make six cups of rice and nine of water.
      drawing:
        height: 170
        svg: |
          <repeat n=3 as=row>
            <rect x=6 y={4 + row*46} w=308 h=42 rx=8 fill=surface/><text x=42 y={25 + row*46} color=muted>Batch {row + 1}</text>
            <repeat n=5><g transform="translate({104 + i*40 + (i > 1 ? 18 : 0)} {15 + row*46})"><path if="i < 2" d="M-12 0 Q0 -11 12 0Z" fill=#F6E7BE stroke=brown sw=1/><path d="M12 4 q12 2 -1 13" color=muted/><path d="M-13 0 H13 L10 23 H-10Z" fill="{i < 2 ? '#F6E7BE' : 'blue-mid'}" stroke=muted sw=1.5/></g></repeat>
          </repeat>
          <text x=124 y=156 bold color=brown>6 of rice</text><text x=242 y=156 bold color=blue>9 of water</text>
  dressing:
    gap: A dressing takes 5 spoons of oil for every 2 of vinegar. With 8 spoons of vinegar, you need ___ of oil.
    answer: 20
    accept: [twenty]
    hint: How many batches does that much vinegar make?
    why: Eight spoons of vinegar is four batches, and four batches need 4 × 5 = 20 spoons of oil.
  paint:
    text: You can see a ratio. The left wall was painted with 1 tin of blue to 2 of yellow. Mix your own for the right wall. Try adding one tin of each, and then try doubling both.
    figure:
      alt: A wall painted with one tin of blue and two of yellow stands beside a wall painted with a chosen mixture. A greater share of blue gives a darker, bluer green.
      drawing:
        height: 166
        sliders:
          blueTins: { label: Blue tins, min: 1, max: 8, step: 1, value: 3 }
          yellowTins: { label: Yellow tins, min: 1, max: 8, step: 1, value: 2 }
        let: { share: blueTins/(blueTins + yellowTins) }
        readouts: { Your mix: "{2*blueTins == yellowTins ? 'a perfect match' : 2*blueTins > yellowTins ? 'too blue' : 'too yellow'}" }
        svg: |
          <text x=82 y=12 bold>Target</text><text x=238 y=12 bold>Your mix</text>
          <rect x=6 y=24 w=154 h=84 fill="{hsl(50 + 170/3, 60, 60 - 26/3)}"/>
          <rect x=64 y=118 w=15 h=18 rx=3 fill=blue-mid/><repeat n=2><rect x={64 + i*18} y=142 w=15 h=18 rx=3 fill=yellow-mid/></repeat>
          <rect x=160 y=24 w=154 h=84 fill="{hsl(50 + 170*share, 60, 60 - 26*share)}"/>
          <repeat n=8><rect if="i < blueTins" x={168 + i*18} y=118 w=15 h=18 rx=3 fill=blue-mid/><rect if="i < yellowTins" x={168 + i*18} y=142 w=15 h=18 rx=3 fill=yellow-mid/></repeat>
  bluest:
    sort: Order these paint mixtures by colour.
    figure: paint
    answer: ["2 blue, 8 yellow", "1 blue, 2 yellow", "5 blue, 6 yellow", "7 blue, 5 yellow", "2 blue, 1 yellow"]
    ends: [Yellowest, Bluest]
    hint: Mix each one, or work out how much yellow there is for each tin of blue.
    why: For each tin of blue there are 4, 2, 1.2, about 0.7 and 0.5 tins of yellow. The ratio sets the colour, whatever the size of the batch.
  find-one:
    title: When the numbers are awkward
    text: A soup for 4 needs 300 g of lentils, and you are feeding 7. Seven is no neat number of batches. So go **down to one** person first, then up to as many as you like.
    formula:
      - 300 \div 4 &= 75 \text{ g for one}
      - 75 \times 7 &= 525 \text{ g for seven}
    spoken: 300 divided by 4 is 75 grams for one, and 75 times 7 is 525 grams for seven
  outback-fuel:
    estimate: A van uses 24 litres of fuel in 300 km. How much will it need for 700 km across the Australian outback?
    answer: 56
    unit: litres
    tolerance: 0.05
    hint: Find the fuel for 100 km first.
    why: 24 ÷ 3 = 8 litres for each 100 km, and 7 × 8 = 56 litres.
  parts-and-whole:
    text: "A ratio compares one part with another part. A fraction compares a part with the **whole**. Mix syrup and water 1 : 4 and the glass holds five parts, so it is one **fifth** syrup."
    figure:
      alt: A glass divided into five equal layers, with one of syrup and four of water.
      drawing:
        height: 144
        svg: |
          <repeat n=5><rect x=124 y={16 + i*24} w=72 h=23 fill="{i == 4 ? 'red-mid' : 'blue-mid'}"/></repeat>
          <path d="M122 6 V132 q0 5 5 5 H193 q5 0 5 -5 V6" color=muted sw=3/>
          <path d="M114 16 h-6 V110 h6" color=blue sw=1.5/><text x=100 y=63 anchor=end color=blue bold>4 parts water</text>
          <path d="M114 113 h-6 V135 h6" color=red sw=1.5/><text x=100 y=124 anchor=end color=red bold>1 part syrup</text>
          <path d="M206 16 h6 V135 h-6" sw=1.5/><text x=220 y=76 anchor=start bold>5 parts in all</text>
  ratio-to-share:
    match: Match each ratio of juice to water with the share of the drink that is juice.
    answer: { "1 : 1": A half, "1 : 2": A third, "1 : 3": A quarter, "2 : 1": Two thirds }
    hint: Add the parts to find the whole.
    why: The drinks have 2, 3, 4 and 3 parts in all. Juice makes up one of those parts in the first three, and two in the last.
  fair-pay:
    tap: Kofi paints a fence for 3 hours and Lina for 5. They split 240 cedis in the ratio of their hours. What does Kofi get?
    answer: 90 cedis
    wrong:
      80 cedis: That is a third. Kofi worked three of eight hours, which is a little more.
      144 cedis: That is 3/5 of the money, but the 5 is Lina's part and not the whole.
      120 cedis: That is an even split, though Lina worked longer.
    hint: Find the total number of hours, then the pay for one.
    why: Eight hours earn 240, so each is worth 30. Kofi gets 3 × 30 = 90 and Lina gets 150.
