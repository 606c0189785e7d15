takeaway: Density is floor area divided by land area, so low buildings that cover much of a site can hold as much as a tower that covers little.
keywords: [density, floor area ratio, FAR, high-rise, mid-rise, zoning, homes per hectare, overcrowding, housing]
steps:
  paris:
    title: Where are the towers?
    icon: cityscape
    text: The city of Paris is mostly six or seven storeys high. New York is famous for skyscrapers. Which has more residents on each square kilometre?
    reveal: "**Paris**, with about 20,000. New York City as a whole has about 11,000, and even Manhattan has under 30,000."
  reshape:
    text: Height is what you notice, but what houses people is floor. Add up every storey and divide by the area of the site, and you have the **floor area ratio**, FAR. Each of these schemes puts 20,000 m² on one hectare, which is 10,000 m².
    formula: \text{FAR} = \text{coverage} \times \text{storeys}
    spoken: floor area ratio equals coverage times storeys
    figure:
      alt: The same square site holds, in turn, one tower of 20 storeys covering 10%, two slabs of 10 storeys covering 20%, or a ring of 4 storeys around a garden covering 50%.
      drawing:
        height: 200
        sliders:
          scheme: { label: Scheme, stages: [Tower, Slabs, Courtyard block], value: 0 }
        let:
          floors: [20, 10, 4]
          owners: [0, 1, 1, 2, 2, 2, 2]
          lefts: [34, 14, 72, 0, 0, 85.4, 0]
          fronts: [34, 14, 14, 85.4, 14.6, 14.6, 0]
          widths: [31.6, 14, 14, 100, 14.6, 14.6, 100]
          depths: [31.6, 71.4, 71.4, 14.6, 70.8, 70.8, 14.6]
          rise: 6*floors[scheme]
        readouts: { Storeys: '{floors[scheme]}', Coverage: '{200/floors[scheme]}%' }
        svg: |
          <path d="M18 190H218L302 120H102Z" fill=green-mid opacity=0.5/>
          <repeat n=7 as=block><g if="owners[block] == scheme" transform="translate({18+2*lefts[block]+0.84*fronts[block]} {190-0.7*fronts[block]})">
            <path d="M0 0V{-rise}l{0.84*depths[block]} {-0.7*depths[block]}h{2*widths[block]}v{rise}L{2*widths[block]} 0Z" fill=orange-mid/><path d="M0 {-rise}l{0.84*depths[block]} {-0.7*depths[block]}h{2*widths[block]}L{2*widths[block]} {-rise}Z" fill=white opacity=0.4/><path d="M{2*widths[block]} 0v{-rise}l{0.84*depths[block]} {-0.7*depths[block]}v{rise}Z" fill=black opacity=0.2/>
            <path d="M{widths[block]} -2V{-rise}" fill=none stroke=black opacity=0.35 sw={2*widths[block]-6} stroke-dasharray="2.5 3.5" stroke-linecap=butt/>
          </g></repeat>
  five:
    gap: To give the same floor area as these schemes, five-storey buildings must cover ___% of the site.
    figure: reshape
    answer: 40
    accept: [forty]
    hint: Multiply storeys by coverage for any of the schemes.
    why: All have an FAR of 2, and 2 ÷ 5 = 0.4. A density limit says how much may be built, and leaves the shape open.
  rank:
    sort: Order these districts by floor area ratio.
    answer: [2-storey villas covering 20%, 15-storey towers covering 8%, 3-storey terraces covering 55%, 6-storey blocks covering 60%]
    ends: [Least dense, Most dense]
    hint: Multiply, and ignore your impression of the skyline.
    why: Their FARs are 0.4, 1.2, 1.65 and 3.6. The modest terraces beat the towers.
  spacing:
    text: Why not pack the towers closer? Because windows need daylight. If each row must see the sky above the same angle, doubling its height doubles the gap to the next. Most of what you gain upwards, you lose sideways.
    figure:
      alt: Rows of three-storey buildings stand close together. Rows of nine-storey buildings stand three times as far apart, to keep the same angle of daylight.
      drawing:
        height: 170
        svg: |
          <repeat n=5><rect x={16+i*63} y=24 w=25 h=19 fill=orange-mid/><path if="i < 4" d="M{41+i*63} 24l38 19h-38Z" fill=grey-mid opacity=0.4/></repeat><path d="M8 44H312" color=muted/><text x=160 y=58 size=12>3 storeys, FAR 1.2</text>
          <repeat n=3><rect x={12+i*137} y=84 w=25 h=57 fill=orange-mid/><path if="i < 2" d="M{37+i*137} 84l112 57h-112Z" fill=grey-mid opacity=0.4/></repeat><path d="M8 142H312" color=muted/><text x=160 y=157 size=12>9 storeys, FAR 1.6</text>
  eighteen:
    estimate: Long rows of flats are 12 m deep and 18 storeys high. Daylight rules demand a gap of 6 m for each storey. What is the floor area ratio?
    answer: 1.8
    unit: m² per m² of land
    tolerance: 0.04
    hint: One row and one gap make up the repeating strip of land.
    why: One row and its gap take 12 + 108 = 120 m of land and carry 18 × 12 = 216 m of floor. Six times the height of a three-storey row gives only 50% more floor.
  crowding:
    text: Floor is not yet people. The same building might hold a few wealthy couples or many large families. **Density** is people per hectare of land, while **crowding** is people per room. It is crowding that is most clearly tied to poor health.
  which-crowded:
    tap: Two districts each house 400 people per hectare. One has an FAR of 2, and the other, all single-storey, has an FAR of 0.4. Which is more crowded?
    answer: The single-storey one
    wrong:
      The one with more storeys: More floor for the same people means more room for each.
      Neither, as their densities match: They share land equally, but not floor.
    hint: Find each district's floor area on one hectare, and share it out.
    why: The low district has 4,000 m² for 400 people, and the other has 20,000 m². Building more floor is how a city cures crowding.
