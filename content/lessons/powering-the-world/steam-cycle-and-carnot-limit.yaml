takeaway: A heat engine must dump some heat into something cold, and the two temperatures alone set the largest share that can become work.
keywords: [power station, steam, turbine, cooling tower, Carnot, efficiency, waste heat, condenser, kelvin]
steps:
  towers:
    title: The biggest part throws heat away
    text: Coal and nuclear stations are giant kettles. Steam at high pressure blows through a turbine, which turns a generator. Then the steam is cooled back into water and pumped round again. That cooling discards more energy than the station sells.
    figure:
      alt: A loop. A boiler sends steam to a turbine that turns a generator. Spent steam drops into a condenser, cooled by water from a cooling tower, and a pump returns the water to the boiler.
      drawing:
        height: 230
        svg: |
          <path d="M42 74V48H104" fill=none stroke=red-mid sw=8/><path d="M150 78V132" fill=none stroke=purple-mid sw=14/><path d="M130 168H84V140H60" fill=none stroke=blue-mid sw=6/>
          <rect x=16 y=72 w=52 h=84 rx=14 fill=red-soft stroke=grey-mid sw=4/><path d="M18 116H66V142q0 12 -12 12H30q-12 0 -12 -12Z" fill=blue-mid/><icon name=fire x=42 y=176 size=36/>
          <path d="M100 38L164 20V80L100 60Z" fill=grey-mid/><repeat n=5><path d="M{110+i*11} {40-i*3.2}V{58+i*3.6}" fill=none stroke=black opacity=0.4 sw=3/></repeat>
          <path d="M100 49H190" color=muted sw=4/><rect x=184 y=30 w=44 h=38 rx=6 fill=teal-mid/><icon name=high-voltage x=206 y=49 size=28/>
          <rect x=120 y=128 w=66 h=50 rx=8 fill=purple-soft stroke=grey-mid sw=4/><rect x=122 y=163 w=62 h=13 rx=4 fill=blue-mid/>
          <path d="M254 140H140q-8 6 0 13H250" color=teal sw=3/>
          <circle cx=96 cy=168 r=10 fill=grey-mid/><path d="M100 162V174L90 168Z" fill=black opacity=0.6/>
          <icon name=cloud x=280 y=66 size=52/><path d="M236 178Q260 130 254 88H298Q292 130 316 178Z" fill=grey-mid/><path d="M296 178Q282 130 286 88H298Q292 130 316 178Z" fill=black opacity=0.15/>
          <g size=12><text x=42 y=206>Boiler</text><text x=94 y=192>Pump</text><text x=156 y=194>Condenser</text><text x=276 y=200>Cooling<br/>tower</text><text x=118 y=14>Turbine</text><text x=208 y=16>Generator</text></g>
  why-cool:
    tap: Why not skip the cooling, and push the spent steam straight back into the high-pressure boiler?
    answer: Squeezing it back would use up the turbine's work
    wrong:
      Steam is used up in passing through a turbine: Every kilogram comes out again. It has only expanded and cooled.
      Steam cannot be heated a second time: It can, and many stations do reheat it between turbines.
    hint: The turbine got its work by letting that steam expand.
    why: Recompressing the steam just runs the turbine backwards, for no gain. Cooled to water, it shrinks thousands of times, and a small pump can return it for a few per cent of the output.
  limit:
    text: In 1824 Sadi Carnot saw that no design escapes this. Like a waterwheel, a heat engine gets work only from a **fall**, from hot to cold. The best possible efficiency depends on those two temperatures alone, measured in kelvin. Add 273 to convert from °C.
    formula: \text{best efficiency} = 1 - \frac{T_{\text{cold}}}{T_{\text{hot}}}
    spoken: the best efficiency is one minus T cold over T hot
  geothermal:
    estimate: A geothermal station in Kenya's Rift Valley takes steam at 177 °C and cools it at 27 °C. What is the best efficiency that it could have?
    formula: limit
    answer: 33
    unit: "%"
    tolerance: 0.05
    hint: Convert both temperatures to kelvin first.
    why: 1 − 300 ÷ 450 = 33%. Working in Celsius would give a wildly hopeful 85%.
  split:
    text: Here is a perfect engine, with no friction and no leaks, cooled at 27 °C. Even it must pass some heat to the cold side. Real coal and nuclear stations fall well short of it, and reach about 33 to 45%.
    figure:
      alt: A band of 100 units of heat flows from a hot source and splits into work and waste heat. The hotter the source, the wider the band of work.
      drawing:
        height: 206
        sliders:
          hot: { label: Hot side, min: 77, max: 1427, step: 50, value: 577, unit: °C }
        let: { work: 100*(1 - 300/(hot + 273)) }
        svg: |
          <box x=100 y=186 w=150 h=30 color=blue bold>Cold, 300 K</box>
          <box x=100 y=20 w=150 h=30 color=red bold>Hot, {hot + 273} K</box>
          <rect x=50 y=36 w={100-work} h=134 fill=orange-mid/>
          <path d="M{150-work} 36V52A{work+10} {work+10} 0 0 0 160 {62+work}H216L238 {62+work/2}L216 62H160A10 10 0 0 1 150 52V36Z" fill=teal-mid/>
          <text x=274 y={62+work/2} bold color=teal>Work<br/>{round(work)}%</text><text x=25 y=130 bold color=orange size=12>Waste<br/>{round(100-work)}%</text>
  three-quarters:
    gap: Cooled at 27 °C, a perfect engine needs a hot side of ___ °C to turn three quarters of its heat into work.
    figure: split
    answer: 927
    wrong: [108, 627, 1200]
    hint: Only a quarter is wasted when the cold side has a quarter of the hot side's kelvin temperature.
    why: To waste only a quarter, the hot side needs four times the cold side's 300 K. That is 1,200 K, or 927 °C. Boiler steel weakens above about 600 °C, so it is metal that holds steam stations back.
  sources:
    sort: Order these heat engines by their best possible efficiency.
    answer: ["Tropical sea, from 27 °C to 5 °C", "Furnace gas, from 727 °C to 527 °C", "Hot spring, from 127 °C to 7 °C", "Reactor steam, from 287 °C to 27 °C"]
    ends: [Lowest, Highest]
    hint: Divide each temperature drop by the hot side's temperature in kelvin.
    why: The limits are 22 ÷ 300 = 7%, 200 ÷ 1,000 = 20%, 120 ÷ 400 = 30% and 260 ÷ 560 = 46%. Being hot is of little use without somewhere cold.
  combined:
    text: One way to widen the fall is to use two engines in a row. A gas turbine takes flame at about 1,500 °C, and its exhaust is still hot enough to boil water for a steam turbine. This is a **combined cycle**.
    icon: factory
  two-engines:
    estimate: A gas turbine turns 40% of its fuel's energy into electricity. A steam turbine then converts a third of what is left. What is the overall efficiency?
    answer: 60
    unit: "%"
    tolerance: 0.02
    hint: Follow 100 units of fuel energy through both engines.
    why: The first takes 40 units and leaves 60, and the second takes 20 of those. The best gas stations really do reach about this figure.
