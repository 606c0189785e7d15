takeaway: Before trusting a shaded map, check whether it shows totals or rates, where its colours change, and how many people live in each area.
keywords: [choropleth, shaded map, misleading, per person, rate, legend, election map, data, statistics]
steps:
  danger:
    title: Where not to park
    text: A map that shades each region by a number is called a **choropleth**. This one counts the bicycles stolen on an imaginary island, and makes Port look the riskiest place. But Port also has most of the bicycles. Switch the map to thefts for every 1,000 bicycles.
    figure:
      alt: An island with four regions. Port has 600 thefts among 100,000 bicycles, a rate of 6 in 1,000. Vale has 200 among 20,000, a rate of 10. Cape has 120 among 4,000, a rate of 30. Moor has 40 among 5,000, a rate of 8.
      caption: Invented data. Darker means higher.
      drawing:
        height: 196
        sliders:
          s: { label: Shade by, stages: [Thefts, Bicycles, "Thefts per 1,000"], value: 0 }
        let:
          shapes: ['M20 70Q24 26 76 20Q120 4 168 16L156 70L170 112L120 140L96 178Q40 176 34 132Q8 108 20 70Z', 'M168 16Q206 18 226 40L236 96L216 124L170 112L156 70Z', 'M226 40Q262 40 300 18Q318 60 288 90Q262 106 236 96Z', 'M170 112L216 124Q226 160 190 176Q140 194 96 178L120 140Z']
          names: [Moor, Vale, Cape, Port]
          xs: [88, 196, 268, 168]
          ys: [88, 70, 66, 150]
          values: [40, 200, 120, 600, 5000, 20000, 4000, 100000, 8, 10, 30, 6]
          highest: [600, 100000, 30]
        svg: |
          <repeat n=4><path d={shapes[i]} fill="{hsl(265, 55, 94 - 60*values[s*4+i]/highest[s])}" stroke=grey-mid sw=1.5/></repeat>
          <repeat n=4><text x={xs[i]} y={ys[i]} color="{values[s*4+i] == highest[s] ? 'white' : 'black'}">{names[i]}<br/><b>{values[s*4+i]}</b></text></repeat>
  safest:
    sort: Order this island's regions by the chance that any one bicycle gets stolen.
    figure: { from: danger, alt: "An island with four regions. Port has 600 thefts among 100,000 bicycles, Vale 200 among 20,000, Cape 120 among 4,000 and Moor 40 among 5,000." }
    answer: [Port, Moor, Vale, Cape]
    ends: [Safest, Riskiest]
    hint: Choose the view that allows for how many bicycles there are.
    why: The rates are 6, 8, 10 and 30 in every 1,000. The region with the most thefts is the safest place to park.
  people-maps:
    text: Where there are more people, there is more of nearly everything, from crimes to birthday cakes. So a map of **totals** is often just a map of population. To compare places fairly, divide by the number of people to get a **rate**.
    formula: \text{rate per 1,000} = \frac{\text{cases}}{\text{people}} \times 1{,}000
    spoken: The rate per thousand is cases divided by people, times one thousand
  flu:
    estimate: A city of 2,000,000 people has 8,000 cases of flu, which is 4 per 1,000. A district of 30,000 has 450 cases. What is the district's rate?
    answer: 15
    unit: per 1,000
    tolerance: 0.02
    hint: How many thousands of people share those cases?
    why: 450 ÷ 30 = 15 per 1,000, nearly four times the city's rate. On a map of totals, the district would barely show.
  breaks:
    title: Same numbers, two headlines
    text: The map-maker also chooses where one colour ends and the next begins. Both of these maps show the same unemployment rates, and both are accurate. One suggests a local problem, and the other a national crisis. Always read the **key**.
    figure:
      alt: Two maps of regions with unemployment of 6, 7, 11 and 4 per cent. When dark means over 10%, one small region is dark. When dark means over 5%, nearly the whole island is.
      caption: Invented data.
      drawing:
        height: 136
        let:
          shapes: ['M20 70Q24 26 76 20Q120 4 168 16L156 70L170 112L120 140L96 178Q40 176 34 132Q8 108 20 70Z', 'M168 16Q206 18 226 40L236 96L216 124L170 112L156 70Z', 'M226 40Q262 40 300 18Q318 60 288 90Q262 106 236 96Z', 'M170 112L216 124Q226 160 190 176Q140 194 96 178L120 140Z']
          xs: [44, 98, 134, 84]
          ys: [48, 39, 37, 79]
          rates: [6, 7, 11, 4]
        svg: |
          <repeat n=2 as=j>
            <repeat n=4><path d={shapes[i]} transform="translate({j*160} 4) scale(0.5)" fill="{rates[i] > 10-j*5 ? '#B3361F' : '#FBE6D8'}" stroke=grey-mid sw=3/><text x={xs[i]+j*160} y={ys[i]} size=12 bold color="{rates[i] > 10-j*5 ? 'white' : 'black'}">{rates[i]}%</text></repeat>
            <rect x={36+j*160} y=111 w=14 h=14 rx=2 fill=#B3361F/><text x={57+j*160} y=118 anchor=start>Over {10-j*5}%</text>
          </repeat>
  same-colour:
    tap: A map has one shade for 0 to 9.9%, and a darker one for 10 to 19.9%. Your region is pale, and its neighbour is dark. What do you know about the gap between them?
    answer: It could be tiny, or nearly 20 points
    wrong:
      It is about 10 points: That is the width of each band. The regions could be anywhere within them.
      It must be a large one: Rates of 9.9% and 10% would get different shades.
    hint: Try the closest values that the key allows, and then the farthest.
    why: A sharp change of colour may hide almost no difference, while regions of one colour may differ a lot.
  land:
    text: There is one more trap. Your eye adds up **area**, and large regions are often the emptiest. Australia's Northern Territory is about six times the size of the state of Victoria, but Victoria has over 25 times as many people. On a shaded map, the empty one shouts louder.
    icon: desert
  election:
    gap: Green wins three huge regions, each by 6,000 votes to 4,000. Purple wins one tiny city, by 50,000 to 30,000. The map is nearly all green. Overall, Purple ___.
    answer: wins by 14,000 votes
    wrong: ["loses by 6,000 votes", "wins by 20,000 votes", "loses by 14,000 votes"]
    hint: Add up each side's votes, and ignore the land.
    why: Purple has 62,000 votes, and Green 48,000. The map shows who won each region, but not how many people voted there.
