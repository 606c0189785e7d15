takeaway: Leaves absorb red light but pass on far-red, and phytochrome reads that ratio, so a plant can detect rivals before they shade it.
keywords: [phytochrome, far-red, shade avoidance, leggy seedlings, red light, crowding, germination, neighbours]
steps:
  leggy:
    title: Racing before the shade falls
    text: Crowded seedlings grow tall and thin, even while every leaf is still in full sun. They are reacting to a colour. Leaves absorb **red** light, near 660 nm, but reflect and transmit **far-red**, near 730 nm, which we barely see. Light that has met a leaf is stamped by it.
    figure:
      alt: Red and far-red light strike a tall plant's leaf. The red stops there. Far-red passes through and also bounces sideways to a seedling nearby.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=176 w=312 h=10 rx=5 fill=brown-soft/><icon name=sun x=100 y=20 size=34/>
          <path d="M36 176V110Q36 92 60 90" fill=none stroke=green-mid sw=6/><path d="M52 90Q110 56 176 96Q110 118 52 90Z" fill=green-mid/>
          <arrow from=88,40 to=88,84 color=red sw=3/><text x=62 y=54 color=red bold>Red</text>
          <g color=purple sw=3><path d="M114 40V80"/><arrow from=114,106 to=114,162/><arrow from=114,80 to=252,122/></g><text x=150 y=54 color=purple bold>Far-red</text>
          <path d="M264 176V86" stroke=green-mid sw=4/><path d="M264 88Q240 90 234 70Q258 66 264 88Q270 66 294 70Q288 90 264 88Z" fill=green-mid/>
  switch:
    text: The sensor is **phytochrome**, a pigment with two forms. Red light flips the inactive form, Pr, into the active form, Pfr. Far-red flips it back. Pfr means "open sky". It holds back stem growth, and tells many small seeds to germinate.
    formula: \mathrm{P_r} \underset{\text{far-red}}{\overset{\text{red}}{\rightleftharpoons}} \mathrm{P_{fr}}
    spoken: Red light turns P r into P f r, and far-red light turns it back
  flashes:
    tap: Damp lettuce seeds that need Pfr get four quick flashes, in the order red, far-red, red, far-red. Then they are left in the dark. How many germinate?
    answer: Very few of them
    wrong:
      About half of them: The flashes are not averaged. Each one resets the switch.
      Nearly all of them: The Pfr made by each red flash was flipped back before it could act.
    hint: Track the form of the pigment after each flash.
    why: Only the last flash counts, and it leaves Pr. One more red flash and nearly all sprout. This result, published in 1952, pointed to a single reversible pigment.
  ratio:
    text: In daylight both conversions run constantly, so the share of Pfr settles at a level set by the **ratio** of red to far-red, whatever the brightness. Open daylight is about 1.2, and deep leaf shade about 0.1. As Pfr falls, stems lengthen, leaves tilt up and branching stops.
    figure:
      alt: A seedling beside a bar for the share of phytochrome in its active form. As the ratio of red to far-red falls, the bar shrinks and the plant grows tall and thin with raised leaves. The share is 60% at a ratio of 1.2, 44% at 0.5, 34% at 0.3 and 16% at 0.1.
      caption: Approximate values. The light for photosynthesis stays the same.
      drawing:
        height: 206
        sliders:
          ratio: { label: Red to far-red, min: 0.1, max: 1.2, step: 0.1, value: 1.2 }
        let: { active: 80*ratio/(ratio+0.4), stem: 50+(60-active)*2.2 }
        svg: |
          <rect x=20 y=190 w=180 h=10 rx=5 fill=brown-soft/><rect x=244 y=30 w=34 h=150 rx=4 fill=grey-soft/><text x=261 y=194 bold>Pfr</text>
          <rect x=244 y={180-active*1.5} w=34 h={active*1.5} rx=4 fill=teal-mid/><text x=261 y=16 bold>{round(active)}%</text>
          <path d="M110 190V{190-stem}" stroke=green-mid sw={2+active/12}/>
          <repeat n=6><path d="M0 0H10Q30 -18 56 0Q30 18 10 0" transform="translate(110 {190-stem*(floor(i/2)+1)/3}) scale({i%2 == 0 ? 1 : -1} 1) rotate({active-62-floor(i/2)*5}) scale({0.55+active/130-floor(i/2)*0.1})" fill=green-mid stroke=green sw=1.2/></repeat>
  crop-light:
    estimate: Daylight has 120 units of red and 100 of far-red. A crop lets through 10% of the red and 30% of the far-red. Use the slider to find the share of Pfr in a weed beneath it.
    figure: ratio
    answer: 40
    unit: '%'
    tolerance: 0.06
    hint: Work out what is left of each colour, then divide.
    why: 12 ÷ 30 gives a ratio of 0.4, and so about 40% Pfr, down from 60% in the open. The weed starts to stretch.
  which-shade:
    sort: Order these seedlings by the share of their phytochrome that is Pfr.
    answer: [Under a dense forest canopy, Under one thin layer of leaves, "In the sun, beside a leafy hedge", Alone under a colourless grey net]
    ends: [Least Pfr, Most Pfr]
    hint: Ignore brightness. Ask how much of the light has met a leaf.
    why: A grey net dims both colours equally, so the ratio stays that of open sky. A hedge adds reflected far-red, and overhead leaves remove the red as well.
  farming:
    icon: ear-of-corn
    text: This **shade avoidance** helps one plant to beat its neighbours. In a field it helps nobody. Every plant spends more on stem, none gains light, and the crop topples more easily. Modern maize yields more than older kinds largely because it stays productive when crowded.
  greenhouse:
    gap: A grower wants short, bushy pot plants on a crowded bench. The best roof film is one that filters out ___ light.
    answer: far-red
    wrong: [red, blue, half of all]
    hint: Which change pushes the pigment towards its active form?
    why: Removing far-red raises the ratio and the share of Pfr. The plants behave as if they had no neighbours, and lose little of the light that they use for photosynthesis.
