takeaway: A submarine dives by taking in water until its weight matches its upthrust, inside a round hull that resists one more atmosphere for every 10 m.
keywords: [submarine, dive, ballast tank, pressure, depth, neutral buoyancy, hull, deep sea, crush]
steps:
  on-purpose:
    title: A ship that sinks on purpose
    text: A submarine's crew lives in a sealed steel tube, the **pressure hull**. Around it are **ballast tanks**, with holes in the bottom that are never closed. Trapped air keeps the sea out, as in an upturned glass. To dive, the crew opens vents at the top.
    figure:
      alt: A slice through a submarine. Surfaced, the tanks around the round pressure hull hold air. With the vents open, water floods in from below and it submerges. Compressed air then drives the water out again.
      drawing:
        height: 226
        sliders:
          stage: { label: Stage, stages: [Surfaced, Vents open, Submerged, Blowing tanks], value: 0 }
        let:
          centres: [88, 108, 158, 140]
          levels: [46, 0, -60, 6]
          notes: [Air holds the sea out, Air escapes and water enters, Tanks are full, Bottled air forces water out]
        svg: |
          <defs><clipPath id=tanks><ellipse cx=0 cy=0 rx=70 ry=52/></clipPath></defs>
          <rect x=4 y=62 w=312 h=160 rx=6 fill=blue-soft/>
          <g transform="translate(104 {centres[stage]})">
            <rect x=-11 y=-76 w=22 h=30 rx=7 fill=grey-mid/><path d="M-26 -64H26M0 -76V-85" fill=none stroke=grey-mid sw=3/>
            <ellipse cx=0 cy=0 rx=70 ry=52 fill=card/>
            <rect x=-72 y={levels[stage]} w=144 h=120 fill=blue-mid clip-path="url(#tanks)"/>
            <path d="M-16 50.6A70 52 0 1 1 16 50.6" fill=none stroke=grey-mid sw=3/>
            <circle cx=0 cy=-7 r=42 fill=surface stroke=grey-mid sw=7/><path d="M-36 12H36" color=muted/>
            <circle cx=0 cy=-24 r=5 fill=orange-mid/><path d="M0 -14V-3" fill=none stroke=orange-mid sw=9/><path d="M-3 -2V10M3 -2V10" fill=none stroke=orange-mid sw=4/>
            <g if="stage == 1"><arrow from=-48,-30 to=-48,-66/><arrow from=48,-30 to=48,-66/><arrow from=0,80 to=0,54 color=blue sw=3/></g>
            <arrow if="stage == 3" from=0,52 to=0,78 color=blue sw=3/>
          </g>
          <label x=250 y={centres[stage]+6} to=162,{centres[stage]-6} w=110 bold>{notes[stage]}</label>
  how-much:
    estimate: Fully under water, a submarine's outer shape displaces 3,000 m³ of seawater, at 1.025 tonnes per m³. With empty tanks its mass is 2,700 tonnes. How much water must it take in to hover?
    answer: 375
    unit: tonnes
    tolerance: 0.03
    hint: To hover, its total mass must equal the mass of water displaced.
    why: It displaces 3,000 × 1.025 = 3,075 tonnes, so it needs 375 tonnes more. This balance is called neutral buoyancy.
  pressure:
    text: The hard part is the squeeze. Each square metre of hull carries the weight of the column of water above it. Every 10 m adds about 100 kPa, one more atmosphere, which is like 10 tonnes on each square metre. Inside, the air stays at surface pressure.
    formula: p = \rho\, g\, h
    symbols: { p: pressure added by the water, ρ: "1,025 kg/m³", g: 9.8 N/kg, h: depth }
    spoken: p equals rho g h
  hatch:
    gap: Water pressure grows by 10 kN per m² for each metre of depth. At 300 m, a hatch of 0.5 m² is held shut by a force of ___ kN.
    answer: 1500
    accept: ["1,500"]
    hint: Find the pressure, then multiply by the area.
    why: 300 × 10 = 3,000 kN/m², and half a square metre takes 1,500 kN. That is the weight of about 150 tonnes.
  round:
    text: Flat walls must resist that pressure by bending, which they do badly. A circle turns it into an even squeeze around the ring, like an arch with no ends. So pressure hulls are cylinders, and the craft that reach the deepest trenches carry their crews in spheres.
    figure:
      alt: Equal pressure from all sides caves in the flat walls of a square hull, while a circular hull keeps its shape.
      drawing:
        height: 164
        svg: |
          <rect x=4 y=4 w=312 h=156 rx=6 fill=blue-soft/>
          <rect x=42 y=32 w=80 h=80 fill=none stroke=muted dashed sw=1/>
          <path d="M42 32Q82 58 122 32Q96 72 122 112Q82 86 42 112Q68 72 42 32Z" fill=card stroke=red-mid sw=5/>
          <circle cx=234 cy=72 r=38 fill=card stroke=teal-mid sw=5/>
          <repeat n=4><arrow from={82+58*cosd(90*i)},{72+58*sind(90*i)} to={82+33*cosd(90*i)},{72+33*sind(90*i)} color=blue/></repeat>
          <repeat n=8><arrow from={234+64*cosd(45*i)},{72+64*sind(45*i)} to={234+43*cosd(45*i)},{72+43*sind(45*i)} color=blue/></repeat>
          <text x=82 y=148 bold>Bends</text><text x=234 y=148 bold>Only squeezed</text>
  thin-tanks:
    tap: A submarine's pressure hull is thick, but its flooded ballast tanks have thin walls. Why are the tanks not crushed?
    answer: The water inside pushes back equally
    wrong:
      They are filled with high-pressure air: During a dive they are full of seawater.
      The sea presses only on the top and bottom: Water presses on every surface, from every direction.
      Thin steel is stronger than thick steel: Thin plate is far easier to crumple. These plates simply have little to resist.
    hint: The tanks are open to the sea at the bottom.
    why: Only a difference in pressure crushes things. The tanks have the sea on both sides of their walls, while the pressure hull has the sea outside and ordinary air inside.
  squeeze:
    title: Can it rest at one depth?
    text: Seawater hardly compresses, but a hollow hull does shrink a little under pressure. Suppose that a perfectly balanced submarine drifts a few metres down. What happens next?
    reveal: In uniform water, it **keeps sinking**. A smaller hull gets less upthrust, so it drops and shrinks further. Crews hold depth with fins and small pumps.
  events:
    match: A submarine is hovering in balance. Match each event to its immediate effect.
    answer:
      It drifts into fresher water: Less upthrust, so it sinks
      It drifts into saltier water: More upthrust, so it rises
      Water leaks into the pressure hull: More weight, so it sinks
      It pumps water out of an inner tank: Less weight, so it rises
    hint: Decide whether each changes what is aboard or the density of what is displaced.
    why: Upthrust depends on the hull's volume and the density of the sea. Weight depends on what is inside. Near a river mouth, a crew must adjust without anything aboard having changed.
  surfacing:
    timeline: Order the events of an emergency ascent from the deep.
    answer:
      Compressed air rushes into the tanks: 0 s
      Enough water is out for the boat to start rising: 5 s
      Halfway up, the air has swollen and pushed out more: 30 s
      The hull breaks the surface and upthrust drops: 50 s
    hint: Air expands as the pressure around it falls.
    why: Blowing the tanks makes the boat lighter. As it climbs, the air expands and empties them further. At the surface, part of the hull leaves the water until upthrust matches weight again. The times are examples.
