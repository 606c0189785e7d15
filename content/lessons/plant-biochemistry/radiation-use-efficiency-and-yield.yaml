takeaway: Yield is sunlight multiplied by the shares intercepted, converted and harvested, and only conversion is still far below its ceiling in the best crops.
keywords: [crop yield, harvest, efficiency of photosynthesis, harvest index, radiation use efficiency, Green Revolution, biomass, sunlight]
steps:
  field-as-panel:
    title: A field as a solar panel
    icon: sheaf-of-rice
    text: A rooftop panel turns about 20% of sunlight into electricity. Over a growing season, how much of the sunlight on an excellent wheat field ends up in the grain?
    reveal: Only about **1%**, or less. This course has already met nearly every loss along the way.
  losses:
    text: Half of sunlight lies outside the usable band. Some is reflected, and blue photons are degraded to red. Making sugar from eight or more photons per carbon keeps a third of what remains. Photorespiration and respiration take their cuts. The ceiling is about 4.6% for C₃ plants and 6% for C₄.
    figure:
      alt: Of 100 units of sunlight, 49 are usable, 44 absorbed, 37 left as excitation, 12.6 as sugar, 6.5 after photorespiration and 4.6 after respiration.
      caption: A standard estimate for a C₃ crop at 30 °C.
      bar:
        title: Energy remaining
        unit: '%'
        horizontal: true
        bars: [[Sunlight, 100], [Usable band, 49], [Absorbed, 44], [As excitation, 37], [As sugar, 12.6], [After photorespiration, 6.5], [After respiration, 4.6]]
        highlight: After respiration
  biggest-cut:
    sort: Order these steps by the fraction of the energy reaching them that they lose.
    answer: [Absorption (49 to 44), Respiration (6.5 to 4.6), Selecting the usable band (100 to 49), Making sugar (37 to 12.6)]
    ends: [Smallest fraction, Largest fraction]
    hint: Divide each drop by its starting value.
    why: They lose 10%, 29%, 51% and 66%. Efficiencies multiply, so a small absolute loss late in the chain can matter more than a larger one early on.
  monteith:
    text: John Monteith showed that a healthy crop's growth is nearly proportional to the light that it intercepts. Yield is then a simple product. The last factor, the **harvest index**, is the share of the crop's mass that is grain.
    formula: Y = \frac{S\;\varepsilon_i\;\varepsilon_c\;H}{k}
    symbols: { S: sunlight over the season, εi: share intercepted, εc: share converted to biomass, H: harvest index, k: about 17.5 MJ per kg of dry matter }
    spoken: Yield equals S times epsilon i times epsilon c times H, over k
  rice-yield:
    estimate: A rice crop gets 2,000 MJ/m² in its season. It intercepts 70%, converts 2% of that, and has a harvest index of 0.5. At 17.5 MJ/kg, what is its dry yield? (1 kg/m² is 10 t/ha.)
    answer: 8
    unit: t/ha
    tolerance: 0.04
    hint: Find the energy in the grain, then turn it into mass.
    why: 2,000 × 0.7 × 0.02 × 0.5 = 14 MJ/m², or 0.8 kg/m². That is 8 t/ha, a very good harvest.
  levers:
    text: The Green Revolution barely touched leaf chemistry. Fertiliser made canopies close sooner, and dwarfing genes raised the harvest index of wheat and rice from about 0.3 to 0.5. Both now have little room left, since seedlings cannot cover the ground and grain needs a stalk. Each slider ends near its ceiling.
    figure:
      alt: A row of wheat plants and a bar for yield. Sliders for interception, conversion and harvest index change the leaves, stalks and ears, and the yield with them.
      caption: A season with 2,500 MJ/m² of sunlight.
      drawing:
        height: 180
        sliders:
          interception: { label: Intercepted, min: 0.5, max: 0.9, step: 0.05, value: 0.8 }
          conversion: { label: Converted, min: 1, max: 4.6, step: 0.2, value: 2, unit: '%' }
          harvestIndex: { label: Harvest index, min: 0.3, max: 0.6, step: 0.05, value: 0.5 }
        let: { grain: 2500*interception*conversion*harvestIndex/175, stalk: 130-harvestIndex*120 }
        svg: |
          <rect x=8 y=134 w=304 h=8 rx=4 fill=brown-soft/><rect x=12 y=152 w=214 h=20 rx=4 fill=grey-soft/>
          <repeat n=6 as=plant><g transform="translate({35+plant*50} 134)"><path d="M0 0V{-stalk}" stroke=green-mid sw=3/><path d="M0 -8q4 -26 {interception*30} -24M0 -22q-4 -26 {-interception*30} -24" fill=none stroke=green-mid sw={interception*6}/>
            <g transform="translate(0 {-stalk}) scale({sqrt(grain/12)})"><repeat n=8><ellipse cx={(i%2)*6-3} cy={-3-i*3.6} rx=3.4 ry=4.6 fill=yellow-mid stroke=#a37b1c sw=0.7/></repeat></g></g></repeat>
          <rect x=12 y=152 w={grain*6} h=20 rx=4 fill=yellow-mid/><text x=236 y=162 anchor=start bold>{fixed(grain,1)} t/ha</text>
  headroom:
    tap: This crop intercepts 0.8, converts 2% and has a harvest index of 0.5. Which one factor, raised to its ceiling, adds the most grain?
    figure: levers
    answer: Conversion
    wrong:
      Interception: Going from 0.8 to 0.9 adds only an eighth.
      Harvest index: Going from 0.5 to 0.6 adds a fifth.
    hint: Compare each ceiling with the present value as a ratio.
    why: Conversion could in theory rise 2.3 times. That is why researchers are working on rubisco, on faster recovery from quenching and on C₄ rice.
  which-factor:
    match: Match each misfortune to the factor in the yield equation that it mainly cuts.
    answer:
      A dull, cloudy summer: Sunlight
      Half of the seedlings fail to come up: Interception
      Dry air shuts the stomata of a full canopy: Conversion
      One frost sterilises the flowers: Harvest index
    hint: Follow the energy, and find the first point at which it goes astray.
    why: Splitting yield into factors turns a poor harvest into a diagnosis.
  bold-claim:
    gap: A firm promises 80 t/ha of dry wheat grain (17.5 MJ/kg) from a season with 2,500 MJ/m² of sun. The grain alone would hold ___ of the sunlight.
    text: 10 t/ha is 1 kg/m².
    answer: 5.6%
    wrong: [0.56%, 2.8%, 56%]
    hint: Turn the yield into megajoules per square metre.
    why: 8 kg × 17.5 = 140 MJ, which is 5.6% of 2,500. That exceeds the C₃ ceiling for the entire plant, so you can reject the claim without seeing the field.
