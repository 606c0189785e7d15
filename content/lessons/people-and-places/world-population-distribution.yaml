takeaway: People crowd onto a small share of the land, mostly where warmth, water and flat ground have long made farming productive, so national averages hide how they really live.
keywords: [population, density, crowded, where people live, Asia, Egypt, Nile, rice, empty, distribution]
steps:
  circle:
    title: One circle
    text: Draw a circle on the globe that takes in India, China and South-East Asia. Much of it is sea, and it includes the Himalayas and the Gobi Desert. What share of humanity lives inside?
    reveal: "**About half**, on under a tenth of the Earth's surface."
    figure:
      alt: A globe with a circle of about 3,700 km radius that covers South, East and South-East Asia.
      map:
        projection: globe
        center: 22N 95E
        seaAreas: |
          57N 103E; 50.5N 128.4E; 36.1N 138.7E; 20N 138.4E; 5.3N 131.3E; 5.1S 118.9E; 9S 103E; 5.1S 87.1E; 5.3N 74.7E; 20N 67.6E; 36.1N 67.3E; 50.5N 77.6E @orange
  farming:
    text: Until recently nearly everyone farmed, so people multiplied where land fed the most mouths. That takes **warmth, water and flat, fertile ground**, all at once. Asia's river plains have all three, and can grow two or three crops of rice a year. Most land is too dry, cold or steep.
  empty:
    match: Match each thinly settled region to what chiefly limits farming there.
    answer:
      Central Australia: Too little rain
      Northern Siberia: Too short a summer
      The gorges of the Himalayas: Too little level ground
      The Amazon, away from its rivers: Soil washed poor by heavy rain
    hint: One missing ingredient is enough.
    why: The Amazon is the surprise. Its nutrients are held in the living forest, and cleared ground is often exhausted in a few years.
  fed:
    gap: Suppose that a hectare of wheat feeds 3 people from one harvest a year. Rice feeds twice as many per harvest, and is harvested twice. A hectare of rice feeds ___ people.
    answer: 12
    accept: [twelve]
    hint: There are two doublings.
    why: 3 × 2 × 2 = 12. Rice also needs many hands. China and India have held roughly a third to a half of humanity for two thousand years.
  density:
    text: "**Population density** is people divided by area. But it describes land, not lives. This country has 100 people and 100 square kilometres, so its density is 1 whatever they do. Gather them along the river."
    figure:
      alt: A hundred dots spread over a square country. As the settled share shrinks, the same dots pack into a narrow strip beside a river.
      drawing:
        height: 190
        sliders:
          settledShare: { label: Land lived on, min: 5, max: 100, step: 5, value: 100, unit: "%" }
        readouts: { National average: 1 per km², Where people live: '{fixed(100/settledShare, 1)} per km²' }
        svg: |
          <rect x=68 y=3 w=184 h=184 rx=6 fill=brown-soft/>
          <rect x={160-0.92*settledShare} y=3 w={1.84*settledShare} h=184 rx=4 fill=green-soft/><path d="M160 4q5 22 0 45t0 46t0 45t0 46" fill=none stroke=blue-mid sw=3/>
          <repeat n=100><circle cx={160+1.74*settledShare*(noise(i)-0.5)} cy={8+i*1.75} r=2.5 fill=orange/></repeat>
  squeeze:
    tap: Australia has about 3 people per square kilometre. What does that figure alone tell you about how Australians live?
    answer: Very little
    wrong:
      Most live far from any neighbour: That would follow only if they were spread evenly.
      Most live on farms: The same average fits scattered farms or one huge city.
      Their cities must be small: Sydney and Melbourne each hold about five million people.
    hint: Would the figure change if they all moved to one place?
    why: Density divides by the whole area, empty or not. In fact most Australians live in a few big coastal cities.
  egypt:
    estimate: Egypt has about 110 million people and 1 million km² of land. Nearly all live on the 4% that the Nile waters. What is the density there?
    figure:
      alt: Egypt, with settled land confined to a thin strip along the Nile and its triangular delta.
      map:
        region: 21.5N 22E to 32.5N 39E
        borders: true
        areas: |
          31.7N 29.7E; 31.7N 32.4E; 30.4N 31.9E; 29.9N 31.25E; 30.5N 30.4E: Nile valley and delta @green
        routes: |
          24.1N 32.9E -- 25.7N 32.6E -- 26.15N 32.6E -- 26.4N 31.8E -- 27.7N 30.8E -- 29N 31.1E -- 30N 31.25E @green
        places: |
          Cairo: 30.05N 31.25E
        labels: |
          Desert: 26N 27.8E
    answer: 2750
    unit: per km²
    hint: Find the area that is lived on first.
    why: 110 million ÷ 40,000 km² = 2,750. That is about twice the density of Bangladesh, in a country whose average is close to France's.
  inertia:
    text: Today food can be shipped anywhere, so the old limits have loosened. Oil money and desalinated water support millions in Dubai. Yet the map changes slowly, because jobs, roads and relatives are already where the farms once were. People attract people.
    icon: cityscape
  predict:
    sort: Order these regions by the population density that you would expect.
    answer: [A frozen plateau with no growing season, Dry grassland fit only for grazing, Rainy hills with one grain harvest a year, A tropical delta with three rice harvests]
    ends: [Emptiest, Most crowded]
    hint: How many people could a square kilometre of each have fed?
    why: The range is enormous. Mongolia's grasslands support about 2 people per square kilometre, and the Ganges delta over 1,000.
