takeaway: A succulent survives drought by holding a lot of water behind very little surface, and pays for it by growing slowly.
keywords: [cactus, succulent, desert, drought, saguaro, spines, surface area, water storage, convergent evolution]
steps:
  missing-leaves:
    title: Where are its leaves?
    icon: cactus
    text: A big oak can lose hundreds of litres of water through its leaves on one summer day. A saguaro cactus in Mexico can be as tall as a house and last a year without rain. What happened to its leaves?
    reveal: They became **spines**. The fat green stem has taken over the job of catching light.
  same-flesh:
    text: A plant stores water in its **volume** and loses it through its **surface**. Here is the same amount of flesh in two shapes. Count the squares on every side, including the hidden ones, and the flat slab has far more.
    figure:
      alt: Sixty-four small cubes make either a flat slab, 8 by 8 by 1, with 160 square centimetres of surface, or a block, 4 by 4 by 4, with 96.
      caption: Each is built from 64 cubes of 1 cm.
      drawing:
        height: 160
        svg: |
          <path d="M10 110V96L66 56H178V70L122 110Z" fill=green-mid/>
          <path d="M10 96L66 56H178L122 96Z" fill=white opacity=0.3/><path d="M122 96L178 56V70L122 110Z" fill=black opacity=0.2/>
          <path d="M214 110V54L242 34H298V90L270 110Z" fill=green-mid/>
          <path d="M214 54L242 34H298L270 54Z" fill=white opacity=0.3/><path d="M270 54L298 34V90L270 110Z" fill=black opacity=0.2/>
          <g fill=none stroke=black sw=0.8 opacity=0.35>
            <repeat n=9><path d="M{10+i*14} 110V96l56 -40M{10+i*7} {96-i*5}h112v14"/></repeat>
            <repeat n=5><path d="M{214+i*14} 110V54l28 -20M{214+i*7} {54-i*5}h56v56M214 {54+i*14}h56l28 -20"/></repeat>
          </g>
          <text x=84 y=136><b>160 cm²</b><br/>of surface</text><text x=250 y=136><b>96 cm²</b><br/>of surface</text>
  drying-order:
    sort: Four plants have the same kind of skin and each holds one litre of water. Order their shapes by how fast they dry out.
    answer: [Paper-thin sheets, Pads as thick as a finger, Three fat sausages, One round ball]
    ends: [Dries fastest, Dries slowest]
    hint: Imagine wrapping each one. Which needs the most paper?
    why: The more compact the shape, the less surface it has for the same volume. Nothing beats a ball, which is why many cacti of the driest places are nearly round.
  pleats:
    text: Plants with swollen water stores are called **succulents**. A saguaro's shallow roots spread wide to catch a brief storm, and its stem is pleated like an accordion. Fill the store, and watch it swell without tearing its waxy skin.
    figure:
      alt: A cactus beside a slice through its stem. As the water store fills, the deep pleats of the slice open out and the stem grows wider.
      drawing:
        height: 200
        sliders:
          water: { label: Water store, min: 30, max: 100, step: 5, value: 40, unit: '%' }
        let: { radius: 42 + 0.24*water, foldDepth: 19 - 0.13*water }
        svg: |
          <rect x=8 y=176 w=116 h=8 rx=4 fill=brown-soft/>
          <text x=220 y=188 color=muted>Slice through the stem</text>
          <path d="M64 118H44Q30 118 30 102V72M64 98H86Q100 98 100 82V52" fill=none stroke=green-mid sw={11+water*0.06}/>
          <path d="M{54-water*0.06} 177V36Q{54-water*0.06} 18 64 18Q{74+water*0.06} 18 {74+water*0.06} 36V177Z" fill=green-mid/>
          <path d="M64 22V176M58 30V176M70 30V176" fill=none stroke=black opacity=0.2 sw=1/>
          <curve x="220+(radius+foldDepth*cos(12*t)*0.7)*cos(t)" y="92+(radius+foldDepth*cos(12*t)*0.7)*sin(t)" to={2*pi} fill=green-mid stroke=green/>
          <circle cx=220 cy=92 r={radius-foldDepth*0.7-6} fill=blue-soft/>
          <repeat n=12><path d="M0 0l8 0M0 0l6 5M0 0l6 -5" transform="translate(220 92) rotate({i*30}) translate({radius+foldDepth*0.7} 0)" color=brown sw=1.2/></repeat>
          <text x=220 y=92 bold>Water</text>
  diagnose-pleats:
    tap: Two photographs show the same saguaro a month apart. In the second, the grooves between its ribs are much shallower. What probably happened?
    answer: A storm soaked the ground
    wrong:
      A heatwave dried the plant out: As the store empties, the ribs draw together and the grooves deepen.
      Blown sand wore the ribs down: The ribs are living tissue. They spread apart as the flesh beneath them swells.
    hint: What happens to the folds of an accordion as it fills with air?
    why: Water swelled the stem and pulled the pleats open. You can read a cactus's ribs like a fuel gauge.
  days-of-water:
    estimate: Suppose a barrel cactus holds 60 litres, can survive losing half of it, and loses 0.1 litre a day. How long can it wait for rain?
    answer: 300
    unit: days
    tolerance: 0.05
    hint: Find how many litres it can spare, then share them out by the day.
    why: It can spare 30 litres, and 30 ÷ 0.1 = 300 days. A leafy shrub losing 10 litres a day would spend the same store in three.
  the-price:
    text: There is a price. The surface that leaks water is also the surface that takes in light and carbon dioxide. With so little of it, a cactus makes sugar slowly. A wild saguaro may be only a few centimetres tall on its tenth birthday.
  wet-meadow:
    gap: Young cacti sown in a well-drained but rainy meadow soon disappear under the grass, because their small surface makes them ___.
    answer: grow too slowly
    wrong: [lose water too fast, catch too much light]
    hint: What does a plant gain through its surface?
    why: Where water is plentiful, saving it wins nothing. Thin leaves catch far more light for each gram of plant, so the grass shoots up and shades the cacti out.
  lookalikes:
    title: Invented twice
    icon: globe-showing-europe-africa
    text: Cacti come from the Americas. Yet African deserts have spiny, ribbed, leafless green columns too. Are they close relatives?
    reveal: No. They are **euphorbias**, relatives of the poinsettia. The same problem led two families to the same shape, which is called **convergent evolution**.
