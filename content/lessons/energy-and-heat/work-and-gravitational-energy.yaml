takeaway: Lifting something costs its weight times the height in joules, and a ramp or pulley can shrink the force but never that cost.
keywords: [work, joule, potential energy, gravity, ramp, pulley, lifting, stairs, climbing]
steps:
  barrel:
    title: Something for nothing?
    text: You cannot lift a 60 kg barrel onto a lorry. Lay down a long plank, though, and you can roll it up with ease. The barrel ends up just as high. What did you pay for the easier push?
    reveal: "**Distance.** You pushed less hard, but you had to keep pushing for much farther."
    icon: delivery-truck
  ramp:
    text: The barrel weighs 600 newtons, and the platform is 1 m high. Change the length of the plank and multiply the push by the distance. The answer never moves.
    figure:
      alt: A barrel is rolled up a plank to a platform 1 metre high. A 2 metre plank needs a push of 300 newtons and a 5 metre plank needs 120 newtons. Push times distance is always 600.
      caption: Friction is ignored.
      drawing:
        height: 170
        sliders:
          length: { label: Plank length, min: 2, max: 5, step: 0.25, value: 3, unit: m }
        let: { slope: deg(asin(1/length)), foot: 256 - 50*sqrt(length^2 - 1), push: 600/length }
        readouts: { Push: '{round(push)} N', Push × distance: 600 J }
        svg: |
          <rect x=4 y=140 w=312 h=24 rx=6 fill=green-soft/>
          <rect x=256 y=90 w=60 h=50 fill=grey-mid/>
          <text x=288 y=116 color=black bold>1 m</text>
          <g transform="translate({foot} 140) rotate({-slope})">
            <rect x=0 y=-3 w={50*length} h=6 rx=2 fill=brown/>
            <circle cx={32*length} cy=-21 r=18 fill=brown-mid/>
            <g fill=none stroke=black opacity=0.35 sw=1.2><circle cx={32*length} cy=-21 r=15/><path d="M{32*length-5} -35v28M{32*length+5} -35v28"/></g>
            <arrow from={32*length-20-push/6},-21 to={32*length-20},-21 color=orange sw=4/>
          </g>
          <text x=150 y=24 color=orange bold size=15>{round(push)} N for {length} m</text>
  planks:
    match: A barrel weighing 1,200 N must go up onto a platform 1 m high. Match each plank to the push needed, with no friction.
    answer: { 2 m plank: 600 N, 3 m plank: 400 N, 4 m plank: 300 N, 8 m plank: 150 N }
    hint: Push × distance must come to the same as lifting it straight up.
    why: A straight lift is 1,200 × 1. Every plank gives the same product, from 600 × 2 to 150 × 8.
  work:
    text: Force times the distance moved along it is called **work**. It measures the **energy** that you hand over, in **joules** (J). One joule is one newton pushing for one metre, about what it takes to lift an apple from the floor to a table.
    formula: W = F \times d
    symbols: { W: work in joules, F: force in newtons, d: distance in metres }
    spoken: work equals force times distance
  well:
    estimate: A farmer hauls a bucket that weighs 120 N up a well 15 m deep. How much work does she do on the bucket?
    answer: 1800
    unit: J
    tolerance: 0.03
    hint: At a steady speed, her pull equals the bucket's weight all the way up.
    why: 120 N × 15 m = 1,800 J. That energy came from her food, and has been passed to the raised bucket.
  pulley:
    gap: A pulley system lets a mechanic raise an 800 N engine with a pull of only 200 N. With no friction, raising it 1 m means pulling in ___ m of rope.
    answer: 4
    accept: [four]
    hint: The work put into the rope must equal the work done on the engine.
    why: The engine needs 800 N × 1 m = 800 J. At 200 N, supplying 800 J takes 4 m of rope. A quarter of the force costs four times the distance.
  stored:
    text: The work of lifting is stored, and you get it back when the load comes down. It is called **gravitational potential energy**. On Earth each kilogram weighs about 10 N, so every kilogram raised by one metre stores about 10 J.
    formula: E = m \times g \times h
    symbols: { E: energy stored in joules, m: mass in kilograms, g: about 10 N for each kilogram, h: height gained in metres }
    spoken: energy equals mass times g times height
  two-paths:
    tap: Twins of equal mass climb the same hill. Asha takes the straight path. Bea takes the zigzag, which is about three times as long. Who gains more gravitational energy?
    figure:
      alt: A hill with two paths from the same starting point to the summit. Asha's goes straight up and Bea's zigzags across the slope.
      drawing:
        height: 190
        svg: |
          <path d="M4 176Q60 130 128 44Q160 10 192 44Q260 130 316 176Z" fill=green-soft/>
          <path d="M160 172L246 154L92 122L204 92L134 62L160 32" color=purple sw=3/>
          <path d="M160 172V32" color=orange sw=3/>
          <circle cx=160 cy=172 r=5 fill=ink/>
          <path d="M160 30V6" sw=2/><path d="M161 6l20 6l-20 7Z" fill=red-mid/>
          <label x=70 y=40 to=159,50 color=orange bold>Asha</label>
          <label x=276 y=84 to=205,92 color=purple bold>Bea</label>
    answer: They both gain the same amount
    wrong:
      Asha, as her path is steeper: Each of her steps gains more height, but she takes fewer of them.
      Bea, as her path is longer: Her extra distance is sideways, and moving sideways stores nothing.
    hint: Which quantities decide the energy stored by a climb?
    why: Only mass and height count, and those match. Mountain roads zigzag to spread the same energy over more distance, so that a smaller force will do.
  four-lifts:
    sort: Order these lifts by the energy that they store.
    answer: [A 5 kg cat onto a 2 m wall, A 100 kg piano up a 0.2 m step, A 1 kg drone to 50 m, A 30 kg child up 3 m of stairs]
    ends: [Least, Most]
    hint: Multiply each mass by its height.
    why: Mass × 10 × height gives 100 J for the cat, 200 J for the piano, 500 J for the drone and 900 J for the child. Neither the heaviest load nor the highest wins.
  water-battery:
    text: Whole countries store energy this way. When electricity is plentiful, pumps in South Africa's Drakensberg mountains push water more than 400 m uphill. When the evening's cookers come on, it runs back down through turbines. Each litre holds over 4,000 J.
    icon: mountain
