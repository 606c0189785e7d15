takeaway: Cities grow because being close to many people tends to make work more productive, and they deliver that benefit only if housing and transport keep up.
keywords: [city, megacity, urbanisation, slum, Lagos, Dhaka, Tokyo, commute, traffic, housing]
steps:
  growth:
    title: One lifetime
    text: In 1950 two urban areas, New York and Tokyo, had over ten million people. Now more than thirty such **megacities** do, mostly in Asia. The share of humanity living in towns and cities has gone from 30% to well over half. That rising share is **urbanisation**.
    figure:
      alt: From 1950 to 2020, New York grew from 12 to 19 million people. Dhaka grew from 0.3 to 21 million, and Lagos from 0.3 to 14 million.
      caption: United Nations estimates. Totals depend on where the edge is drawn.
      plot:
        x: { min: 1950, max: 2020, ticks: [1950, 1970, 1990, 2010] }
        y: [0, 25, People (millions)]
        series:
          - { label: New York, color: grey, points: [[1950, 12.3], [1970, 16.2], [1990, 16.1], [2000, 17.8], [2020, 18.8]] }
          - { label: Dhaka, color: orange, smooth: true, points: [[1950, 0.34], [1970, 1.4], [1990, 6.6], [2000, 10.3], [2010, 14.7], [2020, 21]] }
          - { label: Lagos, color: teal, smooth: true, points: [[1950, 0.33], [1970, 1.4], [1990, 4.8], [2000, 7.3], [2010, 10.4], [2020, 14.4]] }
  daily:
    estimate: A city of 20 million grows by 3.65% a year. With four people to a home, how many new homes does it need each day?
    answer: 500
    unit: homes
    tolerance: 0.05
    hint: Find the extra people in a year, and then in a day.
    why: 730,000 people a year is 2,000 a day, needing 500 homes. In many such cities, births add at least as many people as migration does.
  magnet:
    text: Why pay high rents to live in a crowd? Because closeness pays. Among millions of people, a specialist can find enough customers, and a firm can find exactly the right worker. Costly things such as ports are shared, and ideas leak from one workshop to the next. This is **agglomeration**.
  benefits:
    match: Match each story to the advantage of cities that it shows.
    answer:
      A violin repairer has work all year: Enough customers to specialise
      A laid-off welder is rehired within a week: Many employers in reach
      A tailor copies her neighbour's faster method: Ideas spread by contact
      One water main serves a thousand flats: Costs are shared
    hint: Ask why each would be harder in a village.
    why: Each advantage draws more people, which strengthens all four. That is why big cities tend to stay big.
  reach:
    text: What counts is how many jobs you can actually **reach**. Most people will travel for about half an hour each way, so the useful size of a city depends on speed. Here jobs are spread evenly, 2,000 to the square kilometre.
    figure:
      alt: A circle around a home shows the part of a city within half an hour. At 5 km/h it holds about 39,000 jobs, at 10 km/h 157,000 and at 20 km/h 628,000.
      drawing:
        height: 200
        sliders:
          speed: { label: Door-to-door speed, min: 5, max: 30, step: 5, value: 10, unit: km/h }
        readouts: { Jobs within 30 minutes: '{1000*round(2*pi*(speed/2)^2)}' }
        svg: |
          <repeat n=160><rect x={3+(i%16)*20} y={3+floor(i/16)*20} w=14 h=14 rx=2 fill=grey-mid opacity={0.2+0.3*noise(i)}/></repeat>
          <circle cx=160 cy=100 r={speed*3.2} fill=teal-mid fill-opacity=0.4 stroke=teal/><icon name=house x=160 y=100 size=20/>
  jam:
    gap: Traffic jams slow a city's journeys from 20 km/h to 10 km/h. A worker can now reach ___% of the jobs that she could before.
    figure: reach
    answer: 25
    hint: Compare the areas of the two circles.
    why: Half the radius is a quarter of the area. A gridlocked megacity has the costs of a huge city and the job market of a much smaller one.
  informal:
    text: Where legal housing lags, people build their own on land that nobody else wants, often without pipes or papers. About a billion live in such **informal settlements**. Conditions can be grim, yet many residents have chosen them over villages with fewer jobs, schools and clinics.
    icon: houses
  rehousing:
    tap: A city moves families from shacks near its centre to solid, free flats 35 km away. Within two years many have moved back. What is the likeliest reason?
    answer: They could no longer get to their work
    wrong:
      They disliked having taps and toilets: Residents campaign hard for these. They gave them up for something more urgent.
      They wanted to return to farming: They went back to the city centre.
      The flats cost more to rent than the shacks: The flats were free. It was the journey that cost too much.
    hint: What did the shack have that the flat lacks?
    why: Location was the shack's main value. Many cities now upgrade settlements where they stand, and Medellín in Colombia linked its hillside districts to the metro by cable car.
  spread:
    timeline: Half an hour's travel sets a city's size. Order these shapes of city as they appeared.
    answer:
      A tight cluster, 5 km across: about 1800
      A star, with arms along tram and railway lines: about 1900
      A wide sprawl, filling the gaps between the arms: about 1970
    hint: Think of feet, rails and cars.
    why: Walkers had to live close in. Rails were fast along a few lines only, and cars were fast in every direction, until the roads filled.
