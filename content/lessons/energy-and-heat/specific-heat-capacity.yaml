takeaway: Each material needs its own amount of energy to warm a kilogram by one degree, and water needs so much that it warms and cools slowly.
keywords: [specific heat capacity, beach, sand, sea, water, climate, hot-water bottle, warming]
steps:
  beach:
    title: One sun, two temperatures
    text: At noon on Copacabana beach, the sand scorches your feet while the sea makes you gasp. Both have had the same sunshine all morning. Come back late at night, and which feels warmer?
    reveal: Often **the sea**. The sand has swung from hot to cool, while the water has hardly changed.
    icon: beach-with-umbrella
  heaters:
    text: Partly, the sea spreads the sunshine through a greater depth. But make the contest fair, with one kilogram of each, and the sand still races ahead. Give both the same energy and compare.
    figure:
      alt: A kilogram of sand and a kilogram of water stand on identical heaters, starting at 20 degrees. After 40 kilojoules each, the sand is at 70 degrees and the water at about 30.
      drawing:
        height: 210
        sliders:
          energy: { label: Energy given to each, min: 0, max: 40, step: 2, value: 16, unit: kJ }
        let: { capacities: [0.8, 4.2] }
        svg: |
          <rect x=36 y=122 w=88 h=42 rx=4 fill=yellow-mid/>
          <repeat n=30><circle cx={41+78*noise(i)} cy={126+34*noise(i+50)} r=1 fill=black opacity=0.3/></repeat>
          <rect x=196 y=98 w=88 h=66 rx=4 fill=blue-mid/>
          <repeat n=2>
            <path d="M{31+160*i} 82l4 4V160q0 5 5 5h80q5 0 5 -5V86l4 -4" color=grey/>
            <rect x={26+160*i} y=170 w=108 h=14 rx=4 fill=grey-mid/><rect x={38+160*i} y=166 w=84 h=5 fill=red-mid/>
            <rect x={60+160*i} y=12 w=12 h=134 rx=6 fill=card stroke=grey sw=1.5/><circle cx={66+160*i} cy=146 r=9 fill=red/>
          </repeat>
          <text x=80 y=198 bold>1 kg of sand</text><text x=240 y=198 bold>1 kg of water</text>
          <repeat n=2>
            <rect x={63+160*i} y={110-1.3*(20+energy/capacities[i])} w=6 h={32+1.3*(20+energy/capacities[i])} fill=red/>
            <text x={80+160*i} y=40 anchor=start bold size=15 color=red>{round((20+energy/capacities[i]))} °C</text>
          </repeat>
  ratio:
    estimate: Equal masses of sand and water start at 20 °C and get the same energy. How many times bigger is the sand's rise in temperature?
    figure: heaters
    answer: 5.2
    unit: times
    tolerance: 0.15
    hint: Slide to the end, and subtract the starting temperature from each reading.
    why: With 40 kJ, the sand rises by 50 degrees and the water by just under 10. Water soaks up about five times as much energy for each degree.
  capacity:
    text: The energy that warms one kilogram by one degree is a material's **specific heat capacity**. For water it is 4,200 J, for cooking oil about 2,000 J, for sand about 800 J and for iron 450 J. More kilograms or more degrees cost more in proportion.
    formula: E = m \times c \times \Delta T
    symbols: { E: energy in joules, m: mass in kilograms, c: specific heat capacity, ΔT: change in temperature }
    spoken: energy equals mass times specific heat capacity times the change in temperature
  soup-pot:
    estimate: Water needs 4.2 kJ for each kilogram and each degree. How much energy heats 2 kg of it from 20 °C to 70 °C?
    answer: 420
    unit: kJ
    tolerance: 0.03
    hint: Use the rise in temperature, not the final reading.
    why: 2 × 4.2 × 50 = 420 kJ. The same energy would lift a one-tonne car 42 m into the air.
  bed-warmer:
    tap: You can take one of these to warm your bed. Each has a mass of 1 kg and starts at 60 °C. Which gives out the most energy as it cools?
    text: Specific heat capacities, in J per kg per °C, are 450 for iron, 800 for sand and 4,200 for water.
    answer: A bottle of water
    wrong:
      A block of iron: Iron gives up its energy quickly, but it has little to give.
      A bag of sand: Sand is easy to heat because it takes in little, so it returns little.
      All give the same: They share a temperature, but each degree stands for a different amount of energy.
    hint: Cooling gives back exactly what warming took in.
    why: For each degree that it cools, water releases 4,200 J, over nine times as much as iron. What is hard to heat is also slow to run out.
  warm-up:
    sort: Each of these is given 10 kJ. Order them by how much their temperature rises.
    text: Specific heat capacities, in J per kg per °C, are 450 for iron, 800 for sand, 2,000 for oil and 4,200 for water.
    answer: [10 kg of sand, 1 kg of water, 1 kg of oil, 2 kg of iron]
    ends: [Smallest rise, Largest rise]
    hint: Mass × capacity is the price of one degree. The higher the price, the fewer degrees you get.
    why: One degree costs 8,000 J for the sand, 4,200 J for the water, 2,000 J for the oil and 900 J for the iron. Enough sand can outdo a little water.
  two-cities:
    text: An ocean is a hot-water bottle for a whole coast. It soaks up energy all summer and releases it all winter. Valentia, on Ireland's Atlantic shore, is as far north as Irkutsk, deep inside Siberia. The Sun climbs equally high over both.
    figure:
      alt: Average temperature through the year. Valentia stays between about 7 and 15 degrees. Irkutsk swings from about minus 18 in January to 19 in July.
      caption: Approximate monthly averages.
      plot:
        x: { min: 1, max: 12, ticks: [[1, Jan], [4, Apr], [7, Jul], [10, Oct]] }
        y: { min: -20, max: 25, step: 10, title: Temperature (°C) }
        series:
          - { label: Valentia, color: blue, smooth: true, points: [[1, 7], [2, 7], [3, 8], [4, 9.5], [5, 11.5], [6, 14], [7, 15], [8, 15], [9, 14], [10, 12], [11, 9], [12, 8]] }
          - { label: Irkutsk, color: orange, smooth: true, points: [[1, -18], [2, -14], [3, -6], [4, 3], [5, 10], [6, 16], [7, 19], [8, 16], [9, 9], [10, 2], [11, -8], [12, -15]] }
  frost:
    gap: On a clear autumn night in Canada, the orchard most likely to escape frost is the one beside a ___.
    answer: deep lake
    wrong: [sandy plain, shallow pond, gravel pit]
    hint: Which neighbour can give out the most energy while hardly cooling?
    why: A deep lake has a huge mass and a high specific heat capacity, so it warms the air all night. This is one reason why most of Canada's peaches and grapes grow beside large lakes.
