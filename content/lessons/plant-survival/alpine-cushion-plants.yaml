takeaway: Mountain plants stay low and tightly packed, so that they live in still, sun-warmed air instead of the cold wind above.
keywords: [alpine, cushion plant, Andes, yareta, mountain, cold, wind, tree line, microclimate]
steps:
  green-boulder:
    title: A boulder that grows
    text: At 4,500 m in the Andes lie bright green lumps, firm enough to sit on. Each is one plant, a **yareta**, related to the carrot. Thousands of tiny shoots end at almost the same level, forming a **cushion**. Why grow like that?
    figure:
      alt: A slice through a cushion plant. Branches fan out from one deep root and end in a tight skin of small green rosettes. Dead leaves fill the inside, and the wind passes over the top.
      drawing:
        height: 214
        svg: |
          <rect x=4 y=146 w=312 h=64 rx=6 fill=grey-soft/>
          <path d="M54 146A106 84 0 0 1 266 146Z" fill=brown-soft/>
          <repeat n=13><path d="M160 146Q{160+60*cosd(6+i*14)} {146-28*sind(6+i*14)} {160+102*cosd(6+i*14)} {146-80*sind(6+i*14)}" fill=none stroke=brown-mid sw=2/></repeat>
          <repeat n=31><circle cx={160+106*cosd(3+i*5.8)} cy={145-83*sind(3+i*5.8)} r=6.5 fill=green-mid stroke=green sw=1/></repeat>
          <path d="M153 144Q158 180 157 208Q166 178 167 144Z" fill=brown-mid/>
          <arrow d="M8 106C60 96 74 42 160 42S260 92 310 100" color=blue/>
          <text x=160 y=24 color=blue bold>Cold wind</text>
          <label x=66 y=182 to=108,128 w=104>Dead leaves hold moisture</label>
          <label x=252 y=182 to=264,136 w=100>Living shoots</label>
  still-layer:
    text: Sunlight warms leaves, and wind carries that warmth away. But the ground drags on the wind, so the lowest few centimetres are almost calm. Raise this plant and watch its leaves cool towards the temperature of the air.
    figure:
      alt: Wind arrows lengthen with height above the ground. As a plant grows from 5 to 100 cm, its sunlit leaves cool from 20 to 7 degrees, in air at 5 degrees.
      caption: Example values for a sunny day with the air at 5 °C.
      drawing:
        height: 200
        sliders:
          plantHeight: { label: Plant height, min: 5, max: 100, step: 5, value: 5, unit: cm }
        let: { leafTemperature: 5 + 225/(plantHeight+10), topY: 176 - 1.45*plantHeight }
        readouts: { Leaf temperature: '{round(leafTemperature)} °C' }
        svg: |
          <icon name=sun x=290 y=26 size=38/>
          <repeat n=6><arrow from=12,{168-i*27} to={30+52*ln(1+i)},{168-i*27} color=blue/></repeat>
          <text x=34 y=14 color=blue bold>Wind</text>
          <path d="M190 180V{topY}" stroke=brown-mid sw=4/>
          <repeat n=7><ellipse cx=13 cy=0 rx=13 ry=5 transform="translate(190 {topY+4}) rotate({-i*30})" fill=green-mid stroke=green sw=1/></repeat>
          <rect x=4 y=180 w=312 h=14 rx=6 fill=grey-soft/>
          <text x=244 y={topY-4} bold color=orange>{round(leafTemperature)} °C</text>
  height-limit:
    estimate: Suppose this mountain plant grows well only with its leaves at 10 °C or more. Use the slider to find roughly the tallest it should be.
    figure: still-layer
    answer: 35
    unit: cm
    tolerance: 0.2
    hint: Raise the plant until the reading is about to drop below the limit.
    why: At about 35 cm the leaves are down to 10 °C. Near the ground they reach 20 °C, so a cushion can enjoy a mild afternoon while a walker beside it shivers.
  stray-shoot:
    tap: One shoot of a cushion plant grows 10 cm above the rest. On a sunny, windy day, how does it compare with its neighbours?
    answer: It is colder and dries out faster
    wrong:
      It is warmer, being nearer the Sun: Ten centimetres makes no difference to the sunlight, but a large one to the wind.
      It is the same, as they share a root: A shoot's temperature is set by the sun and air around it.
    hint: What has the shoot lost by leaving the crowd?
    why: The wind strips away both heat and moisture. Shoots that stick out tend to suffer, while those in the smooth dome shelter each other.
  tree-line:
    icon: snow-capped-mountain
    text: A tree cannot use this trick. Its crown stands in the wind, at about air temperature, and air cools by roughly 0.6 °C for every 100 m that you climb. Around the world, trees give out where the growing season averages about 6 °C. That is the **tree line**.
  find-tree-line:
    estimate: A village at 3,000 m has a growing season averaging 12 °C. The air cools 0.6 °C per 100 m, and trees need 6 °C. How high is the tree line?
    answer: 4000
    unit: m
    tolerance: 0.03
    hint: How many steps of 0.6 °C fit into the degrees that can be spared?
    why: Six degrees is ten steps of 100 m, so trees stop near 4,000 m. Low plants, in their own warm layer, carry on for hundreds of metres more.
  up-the-mountain:
    sort: You climb from a valley to a windy summit. In what order does each kind of plant give out?
    answer: [Trees 25 m tall, Trees 4 m tall, Knee-high shrubs, Cushions 3 cm tall]
    ends: [Gives out first, Reaches highest]
    hint: Which keeps most of itself in the calm air near the ground?
    why: The colder the air, the more a plant depends on the thin warm layer at ground level. So vegetation gets shorter as you climb.
  night-coats:
    text: On mountains near the equator, frost can come on any night but lasts only until morning. There, insulation is enough. The frailejones of Colombia and the giant groundsels of Kenya stand taller than a person, wearing their dead leaves as a thick coat around the trunk.
  strip-the-coat:
    gap: Someone strips the dead leaves from a giant groundsel's trunk on Mount Kenya. After a clear night it wilts in the morning sun, because the water in its trunk has ___.
    answer: frozen
    wrong: [boiled away, drained into the soil, turned salty]
    hint: What does a coat guard against at night?
    why: Without insulation, the trunk's water turns to ice. At sunrise the leaves begin losing water, and none can flow up to replace it.
