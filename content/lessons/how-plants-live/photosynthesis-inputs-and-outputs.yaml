takeaway: Leaves use the energy of light to turn carbon dioxide and water into sugar, so most of a plant's dry mass comes from the air.
keywords: [photosynthesis, leaf, carbon dioxide, oxygen, sunlight, sugar, plant food, van Helmont, pondweed]
steps:
  willow:
    title: Where does a tree come from?
    text: In the 1600s, Jan Baptist van Helmont planted a willow shoot in a weighed tub of dried soil. For five years he gave it only water. Then he weighed both again. The tree had gained about 74 kg. The soil had lost under 60 **grams**.
    figure:
      alt: A willow of 2.3 kg in 90.7 kg of soil grows in five years to 76.7 kg, while the soil still weighs almost 90.7 kg.
      drawing:
        height: 214
        svg: |
          <path d="M66 150Q64 120 68 96" color=brown-mid sw=4/>
          <repeat n=7><path d="M0 0q10 -6 24 0q-14 6 -24 0" transform="translate(66 {132-i*6}) rotate({i%2 == 0 ? -35 : -145})" fill=green-mid/></repeat>
          <ellipse cx=232 cy=54 rx=66 ry=46 fill=green-mid opacity=0.45/>
          <path d="M232 150V84" color=brown-mid sw=13/><path d="M232 90L200 48M232 88V30M232 90L266 50" color=brown-mid sw=5/>
          <repeat n=70><path d="M0 0q8 -5 20 0q-12 5 -20 0" transform="translate({232+cos(i*2.4)*sqrt(i)*7.4} {48+sin(i*2.4)*sqrt(i)*4.8}) rotate({90-cos(i*2.4)*45})" fill=green-mid stroke=green sw=0.5/></repeat>
          <repeat n=2><path d="M{20+i*166} 148h92l-8 40h-76Z" fill=orange-mid/><rect x={17+i*166} y=144 w=98 h=7 rx=2 fill=brown-mid/></repeat>
          <text x=66 y=170 color=black size=12>Soil<br/>90.72 kg</text><text x=232 y=170 color=black size=12>Soil<br/>90.66 kg</text>
          <text x=66 y=66 bold color=green>2.3 kg</text><text x=278 y=126 bold color=green>76.7 kg</text>
          <arrow from=122,166 to=176,166 color=muted/>
          <text x=66 y=203 color=muted>At planting</text><text x=232 y=203 color=muted>Five years on</text>
  what-it-shows:
    tap: A potted willow gains 74 kg while its soil loses 60 g. It was given only water, and stood in the open. What does this prove?
    answer: Very little of the tree came from soil
    wrong:
      The whole tree was made out of water: Van Helmont thought so. But the tree was also touching the air, which he never weighed.
      The tree needed nothing from the soil: Plants do need minerals from it, though only in small amounts.
    hint: Which possible sources were weighed, and which were not?
    why: The weighing rules out soil as the main source. It cannot say whether the rest came from the water, the air or both.
  leaf:
    text: The missing ingredient is a gas. **Carbon dioxide** drifts into a leaf through tiny pores. Using the energy of light, the leaf combines it with water to make **sugar**, and lets oxygen go. This is **photosynthesis**. Wood is built from that sugar, and about nine-tenths of its dry mass arrived as carbon dioxide.
    figure:
      alt: Light falls on a leaf. Carbon dioxide enters from the air and water from the stalk. Oxygen leaves to the air and sugar leaves down the stalk.
      drawing:
        height: 200
        svg: |
          <icon name=sun x=36 y=32 size=48/>
          <arrow from=64,44 to=116,68 color=orange sw=3/><text x=104 y=34 color=orange bold>Light</text>
          <path d="M104 140C84 74 150 40 222 34C228 106 180 164 104 140Z" fill=green-mid stroke=green/>
          <path d="M80 166L104 140" color=green-mid sw=6/>
          <g color=black opacity=0.3 sw=1.4><path d="M104 140Q156 92 212 44"/><repeat n=4><path d="M{122+i*20} {124-i*18}q-4 -18 {i*2} {-40+i*7}M{122+i*20} {124-i*18}q20 6 {46-i*7} {4-i*2}"/></repeat></g>
          <arrow from=304,66 to=230,66 color=purple sw=3/><text x=272 y=38 color=purple bold>Carbon<br/>dioxide</text>
          <arrow from=208,120 to=300,120 color=teal sw=3/><text x=260 y=138 color=teal bold>Oxygen</text>
          <arrow from=58,164 to=88,132 color=blue sw=3/><text x=42 y=134 color=blue bold>Water</text>
          <arrow from=118,154 to=90,186 color=brown sw=3/><text x=138 y=178 color=brown bold>Sugar</text>
  bakery:
    match: Think of a leaf as a bakery. Match each thing to the part that it plays.
    answer:
      Carbon dioxide and water: The ingredients
      Sunlight: The power for the oven
      Sugar: The bread
      Oxygen: What goes up the chimney
    hint: Which things end up inside the product, and which only drive the work?
    why: Light supplies energy but no material, just as an oven adds nothing to the dough. Sugar is the product, and oxygen is left over.
  log:
    estimate: A fresh log weighs 40 kg, and half of that is water. Nine-tenths of the dry remainder came from carbon dioxide. How much of the log came out of the air as that gas?
    answer: 18
    unit: kg
    tolerance: 0.04
    hint: Dry the log first, then take the share.
    why: The dry wood weighs 20 kg, and nine-tenths of that is 18 kg. Burn the log and this returns to the air. The little heap of ash is roughly what came from the soil.
  pondweed:
    title: Watch it happen
    text: Under water, the spare oxygen shows up as bubbles. Counting them tells you how fast a sprig of pondweed is making sugar. Try changing the light, and the amount of carbon dioxide dissolved in the water.
    figure:
      alt: A lamp shines on pondweed in a beaker. More light gives more bubbles, up to a ceiling of 12 a minute with little carbon dioxide and 30 with plenty. With no light or no carbon dioxide there are none.
      caption: A simplified model with example numbers.
      drawing:
        height: 180
        sliders:
          light: { label: Lamp brightness, min: 0, max: 10, step: 1, value: 2 }
          gas: { label: Carbon dioxide, stages: [None, A little, Plenty], value: 1 }
        let: { limits: [0, 12, 30], rate: "min(light*3, limits[gas])" }
        readouts: { Bubbles: '{rate} a minute' }
        svg: |
          <path d="M172 30H288V164q0 8 -8 8H180q-8 0 -8 -8Z" fill=blue-soft/><path d="M166 12l6 6V164q0 8 8 8H280q8 0 8 -8V12" color=grey-mid sw=2.5/>
          <path d="M230 170V102" color=green sw=2.5/>
          <repeat n=14><path d="M0 0q12 -7 27 0q-14 6 -27 0" transform="translate(230 {166-floor(i/2)*9}) rotate({i%2 == 0 ? -25 : -155})" fill=green-mid stroke=green sw=0.6/></repeat>
          <path d="M20 171h48M44 170L22 122L50 90" color=grey-mid sw=6/>
          <path d="M84 68L172 30V160L84 112Z" fill=yellow-mid opacity={light*0.06}/>
          <circle cx=82 cy=90 r=11 fill="{light > 0 ? 'yellow-mid' : 'grey-soft'}"/><path d="M84 64Q46 68 46 90Q46 112 84 116Z" fill=teal-mid/>
          <repeat n=30><circle if="i < rate" cx={230+(noise(i)-0.5)*(10+(i*23)%62)} cy={98-(i*23)%62} r=2.8 fill=white stroke=blue-mid sw=1/></repeat>
  stuck-at-twelve:
    tap: With a little carbon dioxide and the lamp at 6, this pondweed gives 12 bubbles a minute. What will speed it up?
    figure: { from: pondweed, alt: "A lamp shines on pondweed in a beaker. Sliders set the lamp's brightness and the carbon dioxide, and a read-out counts the bubbles.", values: { light: 6, gas: 1 } }
    answer: Dissolving more carbon dioxide
    wrong:
      Turning the lamp up to 10: Try it. The plant already has more light than it can use.
      Pumping in more oxygen: Oxygen is what comes out. It is not an ingredient.
    hint: Move one slider at a time, and count the bubbles.
    why: A hotter oven is no help when the flour has run out. Photosynthesis goes only as fast as its scarcest supply allows.
  in-the-dark:
    gap: A bean sprouts in total darkness and grows a long, pale shoot. Dried and weighed, the whole seedling is ___ the dry seed was.
    answer: lighter than
    wrong: [heavier than, exactly as heavy as]
    hint: Can it add any material from the air? What has it been living on?
    why: Without light it can make no sugar, and it has been using up its food store to stay alive. Its extra size was all water.
  everyone:
    text: Every meal that you eat leads back to this. Rice, mangoes and the grass that fed a cow were all assembled from air and water. The bottles sold as "plant food" hold only minerals. A plant makes its real food itself.
    icon: mango
