takeaway: A ship sinks until it has pushed aside its own weight of water, so its hull's volume, rather than its material, decides whether it floats.
keywords: [float, sink, ship, buoyancy, upthrust, Archimedes, displacement, draught, Plimsoll line]
steps:
  bolt:
    title: The bolt and the ship
    icon: ship
    text: A steel bolt slips off the deck and goes straight to the seabed. The ship is made of 40,000 tonnes of the same steel, and stays up. The water cannot know what either is made of. All that it touches is the outside.
  pressure:
    text: Water presses harder the deeper you go, so it pushes up on a hull's bottom. How hard? Imagine refilling the hole that the ship makes with water. The same pressures would hold that water exactly still. So the **upthrust** equals the weight of the water pushed aside, or **displaced**.
    formula: F = \rho\, V g
    symbols: { F: upthrust, ρ: density of the water, V: volume under water, g: 9.8 N/kg }
    spoken: upthrust equals rho times V times g
    figure:
      alt: A hull and a hull-shaped patch of water receive identical pressure arrows from the water around them, small near the surface and larger underneath.
      drawing:
        height: 176
        svg: |
          <rect x=4 y=64 w=312 h=108 rx=6 fill=blue-soft/>
          <rect x=56 y=20 w=26 h=20 fill=orange-mid/><rect x=84 y=20 w=26 h=20 fill=teal-mid/>
          <path d="M42 40H124V106q0 12 -12 12H54q-12 0 -12 -12Z" fill=red-mid/><rect x=42 y=40 w=82 h=24 fill=grey-mid/>
          <path d="M196 64H278V106q0 12 -12 12H208q-12 0 -12 -12Z" fill=blue-mid/>
          <repeat n=2 as=side><g transform="translate({side*154} 0)" color=blue>
            <repeat n=4><arrow from={56+i*18},150 to={56+i*18},121/></repeat>
            <arrow from=28,82 to=40,82/><arrow from=18,102 to=40,102/><arrow from=138,82 to=126,82/><arrow from=148,102 to=126,102/>
          </g></repeat>
          <text x=237 y=40 bold>Displaced<br/>water</text><text x=160 y=162 bold>Same push, so same weight</text>
  ferry:
    estimate: A loaded ferry has a mass of 8,200 tonnes. Each cubic metre of seawater has a mass of 1.025 tonnes. What volume of its hull is under water?
    answer: 8000
    unit: m³
    tolerance: 0.015
    hint: A floating ship displaces its own mass of water.
    why: 8,200 ÷ 1.025 = 8,000 m³. The same mass as a solid lump of steel would displace only about 1,000 m³, far too little to float.
  barge:
    text: Add cargo, and a hull settles until it displaces enough extra water. The depth of its bottom is its **draught**. This river barge is a box 25 m long and 8 m wide, so each metre of draught displaces 200 m³, which is 200 tonnes of fresh water.
    figure:
      alt: The end view of a barge 3 m deep that weighs 100 tonnes empty. As sand is added, it sits lower, by 1 m for every 200 tonnes.
      drawing:
        height: 196
        sliders:
          cargo: { label: Cargo, min: 0, max: 480, step: 20, value: 160, unit: t }
        let: { draught: (100 + cargo)/200, bottom: 100 + 26*draught }
        readouts: { Draught: '{fixed(draught, 1)} m', Water displaced: '{100 + cargo} t' }
        svg: |
          <rect x=4 y=100 w=312 h=92 rx=6 fill=blue-soft/><path d="M4 100H316" color=blue/>
          <g transform="translate(0 {bottom})">
            <rect x=56 y=-78 w=208 h=78 rx=4 fill=red-mid/><rect x=63 y=-78 w=194 h=71 fill=surface/>
            <path if="cargo > 0" d="M63 -7v{-cargo/13}Q120 {-7-cargo/9} 160 {-7-cargo/6.5}Q200 {-7-cargo/9} 257 {-7-cargo/13}V-7Z" fill=yellow-mid/>
            <repeat n=4><path d="M266 {-26*i}h7" sw=1.5/><text x=292 y={-26*i} size=12 halo>{i} m</text></repeat>
          </g>
  safe-load:
    gap: This barge's sides are 3 m high. To keep waves out, 0.6 m must stay above the water. It can take ___ tonnes of cargo.
    figure: barge
    answer: 380
    hint: Work out the greatest draught allowed. The empty barge already weighs 100 tonnes.
    why: A draught of 2.4 m displaces 480 tonnes, and 100 of those hold up the barge itself. The dry height, called freeboard, is its reserve of upthrust.
  river:
    tap: A ship sails from the salty Atlantic into the fresh, less dense water of the Amazon. What changes?
    answer: It sits lower, with the same upthrust
    wrong:
      It sits lower, with less upthrust: It is still floating, so the upthrust must still equal its weight.
      It sits higher, with the same upthrust: Each cubic metre of fresh water weighs less, so the ship must displace more of them.
      Nothing, as its weight is the same: The weight to be matched is the same, but it takes a larger volume of fresh water.
    hint: What must the upthrust on any floating ship equal?
    why: The upthrust always matches the ship's weight. Fresh water is about 2.5% less dense, so about 2.5% more of the hull goes under. Load lines painted on ships have separate marks for fresh and salt water.
  fraction:
    text: A floating object's mass equals the mass of water that it displaces. So the share of its volume under water is its **average density**, air spaces included, divided by the water's. A holed ship sinks because water replaces the air and drives that average up.
    formula: \frac{V_{\text{under}}}{V_{\text{total}}} = \frac{\rho_{\text{object}}}{\rho_{\text{water}}}
    spoken: the fraction of the volume under water equals the object's density over the water's density
  floaters:
    sort: Order these floating objects by the share of their volume that is under water.
    answer: ["Steel buoy, 400 kg and 2 m³", "Pine log, 250 kg and 0.5 m³", "Concrete hull, 70 t and 100 m³", "Ice block, 92 kg and 0.1 m³"]
    ends: [Rides highest, Rides lowest]
    hint: Divide each mass by its volume. A tonne is 1,000 kg.
    why: Their average densities are 200, 500, 700 and 920 kg/m³. In fresh water they are 20%, 50%, 70% and 92% under, so the concrete hull rides higher than ice.
  aqueduct:
    tap: A 30-tonne boat drifts slowly along a canal onto a bridge that carries the canal over a valley. How much does the load on the bridge rise?
    answer: Not at all
    wrong:
      By 30 tonnes: The boat does not add to the water on the bridge. It takes the place of some of it.
      By 15 tonnes: The water does not absorb a share. Think about how much water the boat has pushed off the bridge.
    hint: The canal's level stays the same. What used to be where the hull is now?
    why: The boat displaces 30 tonnes of water, which moves off along the canal. The bridge feels only the depth of water above it, and that has not changed.
