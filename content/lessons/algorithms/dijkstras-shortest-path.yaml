takeaway: Dijkstra's algorithm repeatedly settles the nearest unsettled place, whose time cannot be beaten because every other route has already taken at least as long.
keywords: [Dijkstra, shortest path, route planner, satnav, map directions, weighted graph, fastest route]
steps:
  weights:
    title: Fewest roads is not fastest
    icon: world-map
    text: One jammed road can take longer than three clear ones. So a route planner gives each edge a **weight**, such as its time in minutes. In 1956 Edsger Dijkstra found a way to get the smallest total without listing every route.
  settle:
    text: Label each place with the best time known so far, starting with 0 at S. Then repeat two moves. **Settle** the unsettled place with the smallest label. **Update** its neighbours, wherever going through it is quicker. Watch B's label fall from 7 to 5.
    figure:
      alt: Roads take S to A 2, S to B 7, A to B 3, A to C 8, B to C 2, B to T 7 and C to T 3 minutes. Places settle in the order S at 0, A at 2, B at 5, C at 7 and T at 10.
      caption: Green is settled. ∞ means that no route is known yet.
      drawing:
        height: 196
        sliders:
          stage: { label: Settle, stages: [S, A, B, C, T], value: 0 }
        let:
          names: [S, A, B, C, T]
          xs: [28, 90, 156, 228, 292]
          ys: [150, 40, 150, 40, 150]
          starts: [0, 0, 1, 1, 2, 2, 3]
          ends: [1, 2, 2, 3, 3, 4, 4]
          weights: [2, 7, 3, 8, 2, 7, 3]
          replacedAt: [9, 1, 9, 2, 9, 3, 9]
          labels: [0,2,7,∞,∞, 0,2,5,10,∞, 0,2,5,7,12, 0,2,5,7,10, 0,2,5,7,10]
        svg: |
          <repeat n=7>
            <path d="M{xs[starts[i]]} {ys[starts[i]]}L{xs[ends[i]]} {ys[ends[i]]}" stroke="{stage >= starts[i] and stage < replacedAt[i] ? (stage >= ends[i] ? 'green-mid' : 'orange-mid') : 'line'}" sw=6/>
            <circle cx={(xs[starts[i]]+xs[ends[i]])/2} cy={(ys[starts[i]]+ys[ends[i]])/2} r=10 fill=card/><text x={(xs[starts[i]]+xs[ends[i]])/2} y={(ys[starts[i]]+ys[ends[i]])/2}>{weights[i]}</text>
          </repeat>
          <repeat n=5><circle cx={xs[i]} cy={ys[i]} r=18 color="{i <= stage ? 'green' : i <= stage+2 ? 'orange' : 'grey'}"/><text x={xs[i]} y={ys[i]} size=15 bold>{labels[stage*5+i]}</text><text x={xs[i]} y="{i%2 == 0 ? 181 : 11}" bold>{names[i]}</text></repeat>
  update:
    gap: Dijkstra's algorithm settles the market at 9 minutes. A 4-minute road leads from there to the harbour, whose label is 12. The harbour's label is now ___.
    answer: 12
    wrong: [4, 13, 16]
    hint: Compare the route through the market with the best one known already.
    why: Going through the market takes 9 + 4 = 13 minutes, which is no improvement. Labels only ever go down.
  why-safe:
    text: Why is the smallest label final? Any rival route must leave the settled region through some other labelled place. But just reaching that place takes **at least as long**, and the rest of the trip can only add time. So no later discovery can beat it.
  settle-order:
    timeline: Dijkstra's algorithm starts from Home on this map, with times in minutes. Order the places as they are settled.
    figure:
      alt: Roads take Home to Park 1, Home to Mill 6, Park to Zoo 8, Park to Bank 2, Bank to Mill 2 and Mill to Zoo 3 minutes.
      drawing:
        height: 176
        let: { names: [Home, Park, Bank, Mill, Zoo], xs: [36, 160, 160, 160, 284], ys: [88, 18, 88, 158, 88], labelXs: [94, 94, 226, 226, 174, 174], labelYs: [40, 136, 40, 136, 53, 123], weights: [1, 6, 8, 3, 2, 2] }
        svg: |
          <path d="M36 88L160 18L284 88L160 158ZM160 18V158" fill=none stroke=grey-mid sw=5/>
          <repeat n=6><text x={labelXs[i]} y={labelYs[i]} bold>{weights[i]}</text></repeat>
          <repeat n=5><box x={xs[i]} y={ys[i]} w=60 h=28 color="{i == 0 ? 'green' : 'blue'}">{names[i]}</box></repeat>
    answer: { Park: 1 min, Bank: 3 min, Mill: 5 min, Zoo: 8 min }
    hint: Always take the smallest total from Home, and update its neighbours before choosing again.
    why: The Mill is next door to Home, but its label of 6 loses to the Bank's 3. Places are settled in order of travel time, however many roads that takes.
  closed-road:
    estimate: The road between B and C is closed. How long is the quickest trip from S to T now?
    figure: settle
    answer: 12
    unit: min
    tolerance: 0
    hint: Run the algorithm again. Which update no longer happens when B is settled?
    why: B still settles at 5 and offers T a time of 12. C stays at 10, and its offer of 13 is worse. The route is S, A, B, T.
  negative:
    tap: For an electric car, weights measure energy, and a downhill road that recharges the battery has a negative weight. Why might Dijkstra's algorithm now go wrong?
    answer: A costlier start could become cheaper later
    wrong:
      Negative numbers cannot be put in order: They can. Finding the smallest label still works.
      It works only when the weights are times: Distances or prices work just as well, if none is negative.
      It would always pick the route with fewest roads: It never counts roads. It adds their weights.
    hint: What did we assume about the rest of a trip when we called a label final?
    why: The proof needs extra roads never to reduce the total. A route costing 5 and then −4 beats one costing 2, but the 2 would already be settled.
  real-maps:
    text: On a real map the settled region swells in every direction, even away from your goal. Route planners therefore add refinements. One, called A-star, adds to each label an optimistic estimate of the time still to go, which draws the search towards the destination.
    icon: compass
