takeaway: Each service needs a minimum number of customers within travelling range, which on an even plain produces many close villages and a few widely spaced cities.
keywords: [central place theory, Christaller, hexagon, towns, threshold, range, market area, hierarchy, shops, spacing]
steps:
  night-flight:
    title: Lights on a plain
    icon: night-with-stars
    text: Fly at night over the North China Plain or the American Midwest, and the lights below are oddly regular. Villages come every few kilometres, towns less often, and cities rarely. In 1933 Walter Christaller explained such spacing by asking what a shop needs in order to survive.
  threshold:
    text: Every service has a **threshold**, the fewest customers that will support it, and a **range**, the farthest that they will travel. It is viable only if the range encloses the threshold. Competitors then crowd in until each has barely enough. Push these sellers together until nobody is left unserved.
    figure:
      alt: Sellers on a triangular lattice each have a circle of 10 km range. Far apart, the circles leave gaps. At 20 km they touch, and at about 17 km the gaps close and the markets are hexagons.
      caption: Each circle has a range of 10 km. Customers use the nearest seller.
      drawing:
        height: 210
        sliders:
          spacing: { label: Distance between sellers, min: 15, max: 24, step: 1, value: 23, unit: km }
        let: { step: 3*spacing, corner: step/sqrt(3) }
        readouts: { Gaps between circles: "{spacing > 17.32 ? 'yes' : 'none'}" }
        svg: |
          <repeat n=7><g transform="translate({160+(i < 6 ? step*cosd(60*i) : 0)} {105+(i < 6 ? step*sind(60*i) : 0)})">
            <circle cx=0 cy=0 r=30 fill=teal-mid opacity=0.45/><circle cx=0 cy=0 r=3.5 fill=ink/>
            <path d="M0 {-corner}L{step/2} {-corner/2}V{corner/2}L0 {corner}L{-step/2} {corner/2}V{-corner/2}Z" fill=none stroke=ink sw=1.2 if="spacing < 18"/>
          </g></repeat>
  cover:
    estimate: Sellers stand on a triangular lattice, and customers will travel at most 10 km. What is the widest spacing that leaves nobody out of range?
    figure: { from: threshold, alt: Seven sellers on a triangular lattice with circles of 10 km range. A slider sets their spacing. }
    answer: 17.3
    unit: km
    tolerance: 0.04
    hint: The worst-placed customer is at the centre of a triangle of sellers.
    why: With a spacing of d, a customer at the centre of a triangle of sellers is d/√3 from each, so d = 10√3 = 17.3 km. Splitting the overlaps gives hexagons, the tiling that keeps average journeys shortest.
  spacing:
    text: A hexagon whose centre is a distance d from its neighbours has an area of (√3/2)d². Set the population inside it equal to the threshold, and the spacing of sellers follows.
    formula: \rho\,\frac{\sqrt3}{2}\,d^2 = N \quad\Rightarrow\quad d = \sqrt{\frac{2N}{\sqrt3\,\rho}}
    symbols: { ρ: people per km², N: threshold population, d: spacing in km }
    spoken: Rho times root three over two times d squared equals N, so d is the square root of two N over root three rho
  sparse:
    gap: Pharmacies are 8 km apart in a region with 90 people per km². With the same threshold and 10 people per km², they would be ___ km apart.
    answer: 24
    hint: Spacing goes as one over the square root of density.
    why: Each needs nine times the area, so three times the spacing. If that exceeds what people will travel, the service vanishes or goes on tour, as weekly markets and flying doctors do.
  hierarchy:
    text: Services with high thresholds gather in a few centres, which offer all the lesser ones too. In Christaller's market pattern, each village lies at a corner shared by three towns' hexagons. A town therefore serves its own village market plus a third of six others, making **three** in all.
    figure:
      alt: A honeycomb of large hexagons with a town at each centre and a village at every corner. Each village is shared among three towns.
      drawing:
        height: 216
        svg: |
          <repeat n=7 as=town><g transform="translate({116+(town < 6 ? 69.3*cosd(60*town) : 0)} {108+(town < 6 ? 69.3*sind(60*town) : 0)})">
            <path d="M0 -40L34.6 -20V20L0 40L-34.6 20V-20Z" fill="{town == 6 ? 'purple-soft' : 'none'}" stroke=purple sw=1.5/><circle cx=0 cy=0 r=8 fill=purple/>
            <repeat n=6><circle cx={40*sind(60*i)} cy={40*cosd(60*i)} r=4 fill=orange-mid/></repeat>
          </g></repeat>
          <circle cx=246 cy=92 r=8 fill=purple/><text x=260 y=92 anchor=start>Town</text><circle cx=246 cy=122 r=4 fill=orange-mid/><text x=260 y=122 anchor=start>Village</text>
  levels:
    estimate: Villages are 7 km apart, and each level of centre has three times the market area of the one below. How far apart are centres four levels above the villages?
    answer: 63
    unit: km
    tolerance: 0.05
    hint: Tripling an area multiplies lengths by √3.
    why: 7 × (√3)⁴ = 63 km. Christaller's ideal series ran 7, 12, 21, 36 and 62 km, and he argued that southern Germany roughly fitted it.
  services:
    sort: Order these services by how far apart you would expect to find them.
    answer: [A bakery, A secondary school, A general hospital, A heart transplant unit]
    ends: [Closest together, Farthest apart]
    hint: How many people does it take to keep each one busy?
    why: The rarer the need and the higher the fixed cost, the larger the threshold. A place with the last will almost always have the other three.
  cars:
    tap: Cars let a farming region's people travel much farther, and larger shops are cheaper. What happens to its hierarchy of centres?
    answer: The smallest centres lose their shops
    wrong:
      Every village gains more shops: Its customers can now drive past it to somewhere with more choice.
      New villages appear between the old ones: Longer ranges call for fewer centres.
      The largest centres lose the most trade: They gain, since more people can now reach them.
    hint: What had been keeping village customers loyal?
    why: Short range was the village shop's protection. Many prairie settlements, spaced for a horse and cart, withered in this way.
  assumptions:
    text: No real landscape is a honeycomb. The theory assumes a flat plain, evenly spread customers and towns that exist only to serve them. Its use is as a baseline, since each departure points to the assumption that failed. It has also been imposed by planners, and Christaller himself worked on Nazi plans for occupied Poland.
  departures:
    match: Match each real pattern to the assumption that it breaks.
    answer:
      Towns are strung along a railway: Travel is equally easy in all directions
      Five large towns crowd onto one coalfield: Towns exist only to serve the countryside
      Towns thin out towards a desert: Customers are evenly spread
      Shoppers pass a bakery to buy bread at a mall: People use the nearest seller
    hint: Ask what would have to be true for the pattern to disappear.
    why: The theory works best on farming plains, where its assumptions nearly hold, and worst where resources or routes dominate.
