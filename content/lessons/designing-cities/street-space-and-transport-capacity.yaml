takeaway: A lane moves several times more people by bus, by bicycle or on foot than by car, so a street's capacity depends on how its width is shared.
keywords: [traffic, bus lane, cycle lane, congestion, road capacity, induced demand, cars, street space, transport]
steps:
  empty-lane:
    title: The bus lane looks empty
    text: You sit in a queue of cars, beside a lane that carries just one bus a minute. It seems a scandalous waste of road. But your eye is counting vehicles, and a street's job is to move **people**. Each of these groups is 60 travellers.
    figure:
      alt: Sixty people fill 48 cars, or 60 bicycles in a small patch, or a single bus, all drawn to the same scale.
      drawing:
        height: 200
        svg: |
          <rect x=6 y=6 w=140 h=168 rx=4 fill=surface/><rect x=160 y=6 w=74 h=168 rx=4 fill=surface/><rect x=248 y=6 w=66 h=168 rx=4 fill=surface/>
          <repeat n=48><g transform="translate({13+16.8*(i%8)} {11+27*floor(i/8)})"><rect x=0 y=0 w=9 h=22 rx=3 fill=red-mid/><path d="M1.5 7h6m-6 10h6" fill=none stroke=black opacity=0.45 sw=3 stroke-linecap=butt/></g></repeat>
          <repeat n=60><ellipse cx={174+5*(i%10)} cy={111+11*floor(i/10)} rx=1.5 ry=4.4 fill=teal-mid/></repeat><rect x=275 y=110 w=12.5 h=60 rx=3 fill=blue-mid/><path d="M276 114h10.5M278 134h6.5M278 152h6.5" fill=none stroke=black opacity=0.4 sw=4 stroke-linecap=butt/>
          <text x=76 y=188 bold>48 cars</text><text x=197 y=188 bold>60 bicycles</text><text x=281 y=188 bold>1 bus</text>
  headway:
    text: Drivers leave about two seconds between cars, at almost any speed. So a lane passes at most some 1,800 cars an hour, and traffic lights that are green half the time cut that to 900. A higher speed limit hardly helps, because the gaps stretch to match.
    formula: \text{flow} = \text{vehicles} \times \text{people in each}
    spoken: the flow of people equals the number of vehicles times the people in each
  compare:
    estimate: A full car lane passes 900 cars an hour, averaging 1.25 people each. Beside it, one bus a minute carries 60 people. How many times as many people use the bus lane?
    answer: 3.2
    unit: times
    tolerance: 0.07
    hint: Work out people per hour for each lane.
    why: The cars carry 1,125 people an hour and the buses 3,600. The lane looks empty because it is working well.
  share:
    text: A city street cannot be widened without demolishing its buildings. Otherwise it can only be shared out differently. This one has four lanes. Convert them in pairs, and see what happens to the total.
    figure:
      alt: A slice across a four-lane street. In pairs, its lanes can carry cars at 1,100 people an hour each, buses at 4,000 or bicycles at 3,500.
      caption: Rough capacities in people an hour. Actual use depends on demand.
      drawing:
        height: 140
        sliders:
          layout: { label: Layout, stages: [All cars, Cars and cycles, Cars and buses, Buses and cycles], value: 0 }
        let:
          outer: [0, 1, 2, 1]
          inner: [0, 0, 0, 2]
          icons: [oncoming-automobile, bicycle, oncoming-bus]
          capacities: [1100, 3500, 4000]
          hues: [grey, teal, blue]
        readouts: { Total: '{2*capacities[outer[layout]] + 2*capacities[inner[layout]]} people an hour' }
        svg: |
          <path d="M4 6H22V102H4ZM316 6H298V102H316Z" fill=orange-mid/><path d="M4 100H44V112H4ZM316 100H276V112H316Z" fill=brown-mid/>
          <repeat n=2>
            <rect x={46+i*172} y=104 w=56 h=8 fill={hues[outer[layout]]}-mid/><icon name={icons[outer[layout]]} x={74+i*172} y=80 size=48/><text x={74+i*172} y=126 bold>{capacities[outer[layout]]}</text>
            <rect x={103.5+i*57} y=104 w=56 h=8 fill={hues[inner[layout]]}-mid/><icon name={icons[inner[layout]]} x={131.5+i*57} y=80 size=48/><text x={131.5+i*57} y=126 bold>{capacities[inner[layout]]}</text>
          </repeat>
  brief:
    tap: This street must carry 10,000 people an hour, and still let cars through. Which layout can do it?
    figure: share
    answer: Cars and buses
    wrong:
      All cars: Four car lanes carry only 4,400 people an hour.
      Cars and cycles: That comes close, at 9,200.
      Buses and cycles: That carries the most, but leaves no lane for cars.
    hint: There are two conditions to meet.
    why: Two bus lanes and two car lanes carry 10,200 people an hour. Taking half of the road from cars has more than doubled what it can carry.
  lanes:
    gap: A metro line brings 33,000 people an hour into a city. At 1,100 people per lane, replacing it would take ___ lanes of cars.
    answer: 30
    accept: [thirty]
    hint: Divide the crowd among the lanes.
    why: It takes 30 lanes in that direction alone, before anyone has parked. A centre built for that much driving would have little room left for anything worth driving to.
  induced:
    text: Why not add lanes where there is room? In a busy city, delay is what holds traffic back. Remove it, and people drive more often and further. A well-known study of American cities found that driving rose almost in proportion to new motorway space. This is **induced demand**.
    icon: motorway
  widening:
    timeline: A congested motorway in a growing city is widened. Order what typically follows.
    answer:
      Journeys become quicker: Day 1
      People switch from trains and from quieter hours: Day 100
      Families move to homes further out: Day 1000
      Queues are as slow as before, with more cars in them: Day 3000
    hint: Habits change faster than addresses.
    why: The times are an example. Each response uses up some of the time saved. More trips are made, which has some value, but the jam returns.
