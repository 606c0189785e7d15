takeaway: Curitiba put its tallest buildings along its bus corridors, because many people near a stop make frequent service possible, and frequent service attracts more people.
keywords: [Curitiba, bus rapid transit, BRT, public transport, transit-oriented development, Brazil, frequency, density, bus stop]
steps:
  skyline:
    title: You can see the bus map from the air
    text: In Curitiba, in southern Brazil, towers run out from the centre in five long ridges. From the 1970s, under the architect and mayor Jaime Lerner, the city gave buses their own lanes along these lines. It also allowed tall buildings **beside those lanes**, stepping down to houses further off.
    figure:
      alt: A slice across a Curitiba corridor. A red bus runs in the middle, between the tallest towers. Buildings get lower on both sides, down to houses a few minutes' walk away.
      drawing:
        height: 190
        let: { heights: [126, 96, 56, 32] }
        svg: |
          <rect x=4 y=146 w=312 h=8 fill=grey-mid/>
          <repeat n=2 as=side><g transform="translate(160 146) scale({1-2*side} 1)"><repeat n=4><rect x={24+i*25} y={-heights[i]} w=20 h={heights[i]} fill=blue-mid/><path d="M{34+i*25} -4V{3-heights[i]}" fill=none stroke=white opacity=0.6 sw=13 stroke-dasharray="3 4" stroke-linecap=butt/></repeat><repeat n=2><path d="M{124+i*17} 0v-9l7 -6l7 6v9Z" fill=orange-mid/></repeat></g></repeat>
          <rect x=150 y=121 w=20 h=22 rx=4 fill=red-mid/><rect x=153 y=125 w=14 h=8 fill=white/><path d="M154 143v2M166 143v2" sw=3/>
          <arrow from=164,164 to=310,164 sw=1.2/><text x=240 y=179 size=12>A few minutes' walk</text><text x=130 y=168 bold color=red>Busway</text>
  catchment:
    estimate: Most people will walk about 400 m to a bus, which takes in roughly 50 hectares. How many more people live in reach of a stop at 200 per hectare than at 30?
    answer: 8500
    unit: people
    tolerance: 0.03
    hint: Work out both populations.
    why: The stop serves 10,000 people instead of 1,500. The land near a stop is limited, so what is built on it decides how many can ride.
  frequency:
    text: More riders can fill more buses, and that transforms the service for each of them. Turn up at random, and you wait half the gap between buses on average. Once they come every ten minutes or so, nobody needs a timetable.
    figure:
      alt: The gap between buses falls steeply as density rises, from 60 minutes at 10 people per hectare to 30 at 20 and 12 at 50. A slider moves a point along the curve.
      caption: An example line that runs only as many buses as it can fill.
      plot:
        sliders:
          density: { label: People per hectare, min: 10, max: 200, step: 10, value: 20 }
        readouts: { A bus every: '{fixed(600/density, 1)} min' }
        x: { min: 0, max: 200, step: 50, title: People per hectare }
        y: { min: 0, max: 60, step: 15, title: Minutes between buses }
        series: [{ y: 600/x, from: 10, color: red }]
        points: [{ x: density, y: 600/density, color: blue, guides: true }]
  wait:
    gap: For the average wait on this line to be 3 minutes, the corridor needs ___ people per hectare.
    figure: frequency
    answer: 100
    hint: The average wait is half of the gap between buses.
    why: A 3-minute wait means a bus every 6 minutes. Your neighbours, just by existing, have shortened your journey.
  tubes:
    text: Curitiba made its buses behave like a metro, at a small fraction of the cost. From 1991, passengers paid on entering raised glass tubes, then stepped straight aboard through several wide doors. This package, **bus rapid transit**, has since spread to Bogotá, Guangzhou, Dar es Salaam and many other cities.
    icon: bus
  delays:
    match: Match each cause of a slow bus to its cure.
    answer:
      Sitting in traffic: A lane of its own
      A queue to pay the driver: Turnstiles at the stop
      Heaving prams up steps: A platform at floor height
      Waiting at junctions: Lights that detect the bus
    hint: Each cure removes one reason for standing still.
    why: None of these needs rails or a faster engine. A city bus gains most by spending less time stopped.
  fleet:
    estimate: A route has 12 buses, and a round trip takes 120 minutes. Bus lanes and quicker boarding cut that to 72 minutes. How long is the gap between buses now?
    answer: 6
    unit: minutes
    tolerance: 0.03
    hint: The buses are spread evenly around the trip.
    why: The gap falls from 10 minutes to 72 ÷ 12 = 6. Speed buys frequency too, with the same buses and drivers.
  price:
    text: Success has a catch. Flats along Curitiba's corridors became expensive, and many poorer families, who need buses most, ended up on the city's far edges. Planning homes and transport together is called **transit-oriented development**, and who gets those homes is part of the design.
  site:
    tap: A city owns two hectares beside a new inner-city station. Which use is likely to put the most riders on its trains?
    answer: 500 affordable flats above shops
    wrong:
      A landscaped car park with 400 spaces: Each space yields about one commuter a day, and the site is dead in between.
      40 large houses with gardens: That is only about 120 people, most with cars.
    hint: Count the people, and think about trips outside the rush hour.
    why: The flats house well over a thousand people, who travel at all hours, and the shops draw riders from other stops.
