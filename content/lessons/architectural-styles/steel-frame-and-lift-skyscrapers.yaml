takeaway: Skyscrapers needed two inventions, a safe lift to make high floors worth having and a metal frame to stop the walls swallowing the low ones.
keywords: [skyscraper, steel frame, lift, elevator, Chicago, curtain wall, Otis, tower, tall buildings]
steps:
  attic:
    title: When the top floor was cheapest
    icon: office-building
    text: Medieval masons could raise a spire well over 100 m. Yet until the 1870s, homes and offices nearly everywhere stopped at about six storeys, and the poorest tenants lived at the top. What set the limit?
    reveal: "**Legs.** Nobody would pay much to climb further."
  otis:
    text: Hoists existed, but a snapped rope meant death. In the 1850s Elisha Otis hung the platform from a stiff spring. The rope's pull keeps the spring bent, which holds two catches clear of toothed rails. He demonstrated it in New York by standing on board while the rope was cut.
    figure:
      alt: Two lift platforms between toothed rails. With a taut rope, a spring is bowed upwards and its ends are clear. With a cut rope, the spring is flat and its ends sit in the teeth.
      drawing:
        height: 170
        svg: |
          <repeat n=2 as=state><g transform="translate({82+state*156} 0)">
            <repeat n=2 as=side><g transform="scale({1-2*side} 1)"><rect x=58 y=8 w=7 h=132 fill=grey-mid/><repeat n=9><path d="M59 {14+i*14}h-10l10 13Z" fill=grey-mid/></repeat></g></repeat>
            <path d="M-36 58V126H36V58Z" fill=none stroke=brown-mid sw=5/><icon name=package x=0 y=106 size=38/>
          </g></repeat>
          <path d="M40 54Q82 18 122 54M183 54Q238 48 293 54" color=red sw=4/><path d="M82 6V36M238 50q-8 -8 2 -16M238 6V20" color=brown sw=3/><text x=82 y=156 bold>Rope pulling</text><text x=238 y=156 bold>Rope cut</text>
  fail-safe:
    tap: In Otis's lift, losing the rope's pull is itself what applies the brake. Which device follows the same principle?
    answer: Train brakes held off by air pressure
    wrong:
      A bicycle brake pulled on by a cable: If that cable snaps, you have no brake at all.
      An alarm button for passengers: That needs someone to notice and act in time.
      A second rope, twice as thick as the first: That makes failure rarer, but does nothing once it happens.
    hint: For each, imagine the working part breaking.
    why: If the air pipe bursts, the train stops. Such designs are called fail-safe. Once people trusted lifts, the quiet, bright top floors became the dearest.
  walls:
    text: The next limit was the wall. Each storey of brick must carry all those above, so a rule of thumb added about 10 cm of thickness for every floor. Chicago's Monadnock Building of 1891 has 16 storeys, and walls 1.8 m thick at the pavement.
    figure:
      alt: Slices through two towers 12 m wide. As storeys are added, the brick tower's walls thicken towards the base, while the steel frame stays slender.
      caption: Both are 12 m wide. Heights are squashed.
      drawing:
        height: 236
        sliders:
          storeys: { label: Storeys, min: 4, max: 40, step: 2, value: 16 }
        let: { thickness: 0.2 + 0.1*storeys, top: 208 - 5*storeys }
        readouts: { Brick wall at the base: '{fixed(thickness, 1)} m' }
        svg: |
          <rect x=4 y=208 w=312 h=6 fill=grey-mid/><text x=88 y=226 bold>Brick walls</text><text x=232 y=226 bold>Steel frame</text>
          <rect x=40 y={top} w=96 h={5*storeys} fill=surface/><rect x=184 y={top} w=96 h={5*storeys} fill=blue-soft/>
          <repeat n=40><path if="i < storeys" d="M40 {203-5*i}h96m48 0h96" color=muted sw=0.8/></repeat>
          <path d="M40 208V{top}h2.4L{40+8*thickness} 208ZM136 208V{top}h-2.4L{136-8*thickness} 208Z" fill=orange-mid/><path d="M185 208V{top}M216 208V{top}M248 208V{top}M279 208V{top}" color=blue sw=2.5/>
  half-gone:
    gap: In this brick tower, the two walls take up half of the ground floor's 12 m width at ___ storeys.
    figure: walls
    answer: 28
    hint: How thick is each wall by then?
    why: At 28 storeys each wall is 3 m thick. The best shop space in town would be a tunnel, with windows like burrows.
  frame:
    text: In the 1880s and 1890s, builders in Chicago and New York shifted the load to a **skeleton** of iron, then of newly cheap steel. Each floor's beams carry just that storey's strip of wall. The wall now hangs on the building, so it is called a **curtain wall**.
  photograph:
    tap: An old photograph shows a half-built tower. Floors 8 to 12 have their stone walls, but floors 3 to 7 have none yet. What does that prove?
    answer: A frame is carrying the walls
    wrong:
      The stone is unusually strong: No stone is strong enough to rest on five storeys of air.
      The lower walls have collapsed: If they had been bearing the load, everything above would have come down too.
    hint: What is the eighth floor's wall standing on?
    why: A load-bearing wall has to be built from the bottom up. A curtain wall can start anywhere, and can just as well be glass.
  shafts:
    text: Height then meets a third limit. More floors need more lifts, and every shaft cuts through all the floors beneath it. Very tall towers save space with express lifts to upper lobbies, where you change as you would between trains.
  core:
    estimate: A tower needs one lift for every 3 floors. Each takes 10 m² of the ground floor, which has 1,000 m². What share do the lifts take in a 90-storey tower?
    answer: 30
    unit: "%"
    tolerance: 0.03
    hint: Count the lifts first.
    why: Thirty lifts take 300 m². At some height a new floor costs more space than it adds, so money usually stops a tower before engineering does.
  towers:
    timeline: Order these office buildings by their likely date.
    answer:
      Five storeys of brick, with stairs only: about 1840
      Ten storeys of thick brick, with a lift: about 1880
      Thirty storeys of steel, dressed in stone: about 1910
      Forty storeys of steel, wrapped in glass: about 1960
    hint: Each removes one more limit or habit.
    why: First the lift arrived, and then the frame. For decades framed towers still wore masonry, until air conditioning and changing taste made all-glass walls common.
