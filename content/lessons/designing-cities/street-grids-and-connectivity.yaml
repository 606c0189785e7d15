takeaway: How far you must walk depends on how often streets connect, and a few short links can shrink a neighbourhood without moving a building.
keywords: [street grid, cul-de-sac, walkability, connectivity, detour, suburb, shortcut, blocks, filtered permeability]
steps:
  fence:
    title: The school is just over the fence
    text: A child can see the school from her bedroom, 200 m away. But her street is a dead end, on a branch of a branch, like a twig on a tree. In a tree there is exactly **one route** between any two points. Try adding footpaths.
    figure:
      alt: A plan of branching dead-end streets. The walk from home to a school 200 m away is 1,000 m by road. One footpath lower down cuts it to 400 m, and a second, direct path cuts it to 200 m.
      drawing:
        height: 240
        sliders:
          paths: { label: Footpaths added, min: 0, max: 2, step: 1, value: 0 }
        let:
          routes: ['M112 32V224H208V32', 'M112 32V80H208V32', 'M112 32H208']
          lengths: [1000, 400, 200]
        readouts: { Walk: '{lengths[paths]} m' }
        svg: |
          <rect x=4 y=4 w=312 h=232 rx=8 fill=green-soft/><path d="M10 224H310" fill=none stroke=grey-mid sw=14/><path d="M160 8V214" color=brown dashed sw=1.5/>
          <repeat n=2 as=side><g transform="translate(160 0) scale({1-2*side} 1)"><path d="M48 32V224" fill=none stroke=grey-mid sw=9/><repeat n=3 as=row><path d="M18 {80+row*48}H132" fill=none stroke=grey-mid sw=7/><circle cx=132 cy={80+row*48} r=7 fill=grey-mid/><circle cx=18 cy={80+row*48} r=7 fill=grey-mid/><repeat n=8><rect x={60+17*(i%4)} y={63+row*48+25*floor(i/4)} w=10 h=9 fill=orange-mid/></repeat></repeat></g></repeat>
          <icon name=house x=92 y=26 size=30/><icon name=school x=232 y=26 size=34/>
          <path if="paths > 0" d="M146 80H174" fill=none stroke=teal-mid sw=7/><path if="paths > 1" d="M116 32H204" fill=none stroke=teal-mid sw=7/><path d="{routes[paths]}" color=purple sw=3/>
  ratio:
    estimate: A route's detour ratio is its length divided by the straight-line distance. What is it for this walk to school, before any footpath is added?
    figure: fence
    answer: 5
    unit: times
    tolerance: 0.03
    hint: The direct path shows the straight-line distance.
    why: 1,000 ÷ 200 = 5. Planners like to see about 1.5 or less. Just one short link between two dead ends brings this walk down to 2.
  grid:
    text: A **grid** is full of loops, so there is always a fairly direct way. Walk along a street and the ratio is 1. The worst direction is the diagonal, where it is √2, about 1.41. So the places within a given walk form a diamond inside the crow's circle.
    figure:
      alt: On a square street grid, a circle marks everywhere within 400 m in a straight line. A diamond inside it, touching it at four points, marks everywhere within a 400 m walk.
      drawing:
        height: 210
        svg: |
          <circle cx=110 cy=105 r=88 fill=surface stroke=muted dashed/><path d="M110 17L198 105L110 193L22 105Z" color=teal/>
          <repeat n=9><path d="M{22+i*22} 8V202M13 {17+i*22}H207" fill=none stroke=grey-mid sw=1.2/></repeat><path d="M110 105H132V83H154V61" color=purple sw=3.5/><circle cx=110 cy=105 r=5 fill=purple/>
          <label x=266 y=40 to=172,43>400 m as the crow flies</label><label x=266 y=160 to=158,140 color=teal bold>400 m on foot</label>
  diamond:
    gap: On a fine grid, a 400 m walk reaches a diamond that is 800 m from tip to tip. Its area is ___ hectares.
    text: A hectare is 10,000 m².
    figure: grid
    answer: 32
    hint: A diamond fills half of the square drawn around it.
    why: The diamond fills half of the square around it, and 800 × 800 ÷ 2 = 320,000 m². That is 64% of the circle's 50 hectares. Among dead ends, a bus stop may reach only half as much.
  barriers:
    sort: Your friend lives directly across a railway, 100 m away, midway between two crossings. Order these cases by the length of your trip.
    answer: [Crossings every 100 m, Crossings every 300 m, "Crossings every 1,000 m, plus a footbridge 200 m from you", Crossings every 600 m]
    ends: [Shortest, Longest]
    hint: You walk to the nearest crossing, over it, and all the way back.
    why: The trips are 200, 400, 500 and 700 m. Big blocks act just like the railway, so even a perfect grid is poor for walking if its blocks are huge.
  quiet:
    text: Dead ends are popular for a good reason. With no through traffic, they are quiet enough to play in. The cost falls elsewhere, since most trips are longer and all of them pour onto the same main road. But people on foot and in cars need not have the same network.
    icon: automobile
  filter:
    tap: Drivers use a residential grid as a short cut. Which change stops them, while keeping walks short?
    answer: Bollards across a few streets
    wrong:
      Solid walls across a few streets: That stops the cars, but sends walkers on the same detours.
      Widening the busiest streets: That makes the short cut more attractive.
      Merging the blocks into bigger ones: Fewer streets means longer routes for everyone.
    hint: Look for something that is a dead end for only one kind of traveller.
    why: Cars get a tree, while walkers and cyclists keep the grid. This is called filtered permeability, and the Dutch town of Houten was planned around it.
  chance:
    text: Short routes do not force anyone to walk, and people who like walking may choose such districts in the first place. Still, across many studies, the number of junctions per square kilometre is among the features of a place most consistently linked with walking.
