takeaway: A reaction speeds up when its particles collide more often, or when more of their collisions are hard enough to break bonds.
keywords: [rate of reaction, collision theory, surface area, concentration, temperature, dust explosion, flour, speed]
steps:
  mill:
    title: The mill that blew up
    icon: collision
    text: Hold a match to a heap of flour and it merely scorches. Yet in 1878, flour dust destroyed the largest mill in Minneapolis in seconds. What does a cloud have that a heap lacks?
    reveal: "**Oxygen touching every grain.** Particles can react only where they collide, and in a heap nearly all the flour is buried."
  cutting:
    text: A solid is attacked only at its surface. Cut a 1 cm cube into smaller ones, and every cut exposes faces that were hidden inside. The amount of fuel stays the same.
    figure:
      alt: A cube is divided into 1, 8, 27 or 64 smaller cubes, and its total surface grows from 6 to 12, 18 and 24 square centimetres.
      drawing:
        height: 200
        sliders:
          parts: { label: Pieces per edge, min: 1, max: 4, step: 1, value: 2 }
        let: { edge: 96/parts, pitch: edge*1.4, span: pitch*(parts - 1) + edge }
        readouts: { Cubes: '{parts^3}', Surface: '{6*parts} cm²' }
        svg: |
          <defs><g id=cube><path d="M0 0V-10L4 -13H14V-3L10 0Z" fill=yellow-mid stroke=black sw=0.12/><path d="M0 -10L4 -13H14L10 -10Z" fill=white opacity=0.5/><path d="M10 0V-10L14 -13V-3Z" fill=black opacity=0.25/></g></defs>
          <repeat n=64><use if="i < parts^3" href=#cube transform="translate({160 - span*0.7 + pitch*(i%parts + 0.4*(parts - 1 - floor(i/parts^2)))} {100 + span*0.65 - pitch*(floor(i/parts)%parts + 0.3*(parts - 1 - floor(i/parts^2)))}) scale({edge/10})"/></repeat>
  dust:
    estimate: A 1 cm cube is ground into dust, with 200 tiny cubes along each original edge. What is their total surface area?
    figure: cutting
    answer: 1200
    unit: cm²
    tolerance: 0.03
    hint: Use the slider to see how surface depends on the pieces per edge.
    why: The surface grows in proportion, so it is 6 × 200 = 1,200 cm². A lump the size of a die now has the area of two sheets of A4.
  curve:
    text: To measure a **rate**, follow a product over time. Here, marble chips fizz in acid until the acid is gone. The steeper the curve, the faster the reaction. It starts fastest, when acid particles are most crowded and strike the marble most often.
    figure:
      alt: Gas collected rises steeply at first, passes 30 mL at 20 seconds and 45 mL at 40 seconds, and levels off at 60 mL.
      caption: Example data.
      plot:
        x: { min: 0, max: 120, step: 20, title: Time (s) }
        y: { min: 0, max: 75, step: 15, title: Gas collected (mL) }
        series: [{ y: 60*(1 - 0.5^(x/20)), color: blue }]
        points: [{ x: 20, y: 30, guides: true }, { x: 40, y: 45, guides: true }]
  read-rate:
    estimate: Marble in acid has given 30 mL of gas after 20 s, and 45 mL after 40 s. What was the average rate between those two readings?
    figure: curve
    answer: 0.75
    unit: mL/s
    tolerance: 0.04
    hint: Divide the extra gas by the extra time.
    why: 15 mL in 20 s is 0.75 mL/s, half the rate of the first 20 s. With less acid left, there are fewer collisions.
  powder:
    tap: Plenty of marble chips in a little acid give 60 mL of gas. You repeat this with the same acid, but grind the marble to powder. What happens?
    answer: The same 60 mL arrives sooner
    wrong:
      More gas arrives, and sooner: The acid still limits the total. Grinding adds no atoms.
      More gas arrives at the same pace: It is the pace that grinding changes, not the amount.
    hint: Ask separately what sets the speed and what sets the total.
    why: More surface means more collisions each second, so the curve is steeper. It levels off at the same height.
  hard-hits:
    icon: thermometer
    text: A molecule in air collides billions of times a second, so why is anything slow?
    reveal: Most collisions are **too gentle** to break a bond. Warming by 10 °C makes molecules only about 2% faster, but it can double the small share of really hard hits. Many everyday reactions roughly double in rate.
  milk:
    gap: Suppose that milk spoils twice as fast for every 10 °C of warming. If it lasts 8 days at 4 °C, it lasts ___ days at 24 °C.
    answer: 2
    accept: [two]
    hint: Count the ten-degree steps. A doubled rate halves the time.
    why: Two doublings make it four times as fast, so 8 days shrink to 2.
  causes:
    match: Match each observation to the main reason for it.
    answer:
      Shavings burn faster than a log: More of the solid is exposed
      An ember flares in pure oxygen: Reacting particles are more crowded
      A glow stick brightens in hot water: More collisions are hard enough
    icons: [wood, fire, sparkles]
    hint: Which changes the surface, which the concentration and which the temperature?
    why: Surface and concentration change how often particles meet. Temperature mainly changes how many of those meetings succeed.
