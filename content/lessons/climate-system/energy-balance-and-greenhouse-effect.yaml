takeaway: Earth must radiate as much energy as it absorbs, and because greenhouse gases make that radiation leave from high, cold air, the surface below stays about 33 °C warmer.
keywords: [greenhouse effect, energy balance, infrared, carbon dioxide, global warming, albedo, radiation, temperature, atmosphere]
steps:
  moon:
    title: Same Sun, different world
    icon: full-moon
    text: The Moon is as far from the Sun as we are, and being darker it absorbs more of the light. Yet on average its surface is far below freezing. Earth's averages about 15 °C. To see why, first work out what our temperature ought to be.
  budget:
    text: Earth intercepts sunlight as a disc but radiates as a sphere, with four times the area. After 30% is reflected, it absorbs about 240 watts per square metre. It loses energy only by glowing in **infrared**, and a warmer body glows more. The temperature settles where the two flows match.
    formula: \frac{S\,(1-a)}{4} = \sigma T^4
    symbols: { S: "sunlight, 1,361 W/m²", a: "albedo, the share reflected", σ: 5.67 × 10⁻⁸ W/m² per K⁴, T: temperature in kelvin }
    spoken: S times the difference one minus a, over four, equals sigma T to the fourth
  bare-earth:
    estimate: A planet absorbs 240 W/m² and radiates σT⁴, where σ = 5.67 × 10⁻⁸. At what temperature is it in balance?
    answer: 255
    unit: K
    tolerance: 0.03
    hint: Divide by σ, then take the square root twice.
    why: T⁴ = 4.23 × 10⁹, so T = 255 K, or −18 °C. That is 33 °C colder than Earth's real surface.
  height:
    text: The sum is right. From space, Earth does glow at −18 °C. But water vapour, carbon dioxide and clouds absorb infrared, so what escapes comes on average from about 5 km up. That is the level at −18 °C. Below it, air gets 6.5 °C warmer with each kilometre down.
    figure:
      alt: A graph of height against temperature. The level from which infrared escapes is always at −18 °C. A line slopes down from it by 6.5 °C for each kilometre, so a higher level gives a warmer ground.
      plot:
        sliders:
          escapeHeight: { label: Infrared escapes from, min: 0, max: 7, step: 0.5, value: 5, unit: km }
        let: { surfaceTemperature: -18+6.5*escapeHeight }
        readouts: { Surface: '{fixed(surfaceTemperature, 1)} °C' }
        x: { min: -40, max: 40, step: 20, unit: °C }
        y: { min: 0, max: 8, step: 2, title: Height (km) }
        series:
          - { x: surfaceTemperature-6.5*t, y: t, from: 0, to: 8, color: blue }
        guides: [{ x: -18, color: grey }]
        points: [[-18, escapeHeight, To space, purple], [surfaceTemperature, 0, Ground, orange]]
  higher:
    gap: Extra carbon dioxide makes the air more opaque, so that infrared escapes from 200 m higher up. Once balance returns, the surface is ___ °C warmer.
    figure: height
    answer: 1.3
    hint: The sloping line gains 6.5 °C for each kilometre.
    why: 0.2 × 6.5 = 1.3 °C. The new escape level must warm to −18 °C, and everything beneath it warms in step.
  adjustment:
    sort: Carbon dioxide is suddenly added to the air. Order what follows.
    answer: ["Infrared now escapes from higher, colder air", Less energy leaves than arrives, The surface and lower air warm up, Outgoing energy matches sunlight again]
    hint: Cold things glow less brightly.
    why: Warming is how the planet restores its balance. At the end it sends out the same 240 W/m² as before, from a warmer surface.
  gases:
    text: Nitrogen and oxygen, 99% of dry air, let infrared pass. To absorb it, a vibrating molecule must shift its electric charge to and fro, and two identical atoms cannot. Carbon dioxide and water can, by bending. So a trace gas can control the outflow, as a drop of ink darkens a glass of water.
    figure:
      alt: A nitrogen molecule of two equal atoms lets an infrared wave go by. A carbon dioxide molecule, bent by its vibration, absorbs one.
      drawing:
        height: 170
        svg: |
          <curve x="46+6*sin(t*31.4)" y="132-112*t" color=orange/><arrow from=46,22 to=46,8 color=orange/>
          <path d="M84 66h40" stroke=grey-mid sw=7/><circle cx=84 cy=66 r=16 fill=blue-mid/><circle cx=124 cy=66 r=16 fill=blue-mid/>
          <path d="M202 70L240 54L278 70" fill=none stroke=grey-mid sw=7/><circle cx=240 cy=54 r=15 fill=grey-mid/><circle cx=202 cy=70 r=16 fill=red-mid/><circle cx=278 cy=70 r=16 fill=red-mid/>
          <g fill=black bold><text x=84 y=66>N</text><text x=124 y=66>N</text><text x=240 y=54>C</text><text x=202 y=70>O</text><text x=278 y=70>O</text></g>
          <arrow from=240,34 to=240,10 both sw=1.5/><curve x="240+6*sin(t*12.56)" y="132-44*t" color=orange/><arrow from=240,89 to=240,75 color=orange/>
          <text x=84 y=154 bold>Passes through</text><text x=240 y=154 bold>Is absorbed</text>
  fingerprint:
    tap: Since the 1970s, the lower atmosphere has warmed while the upper stratosphere, 40 km up, has cooled. Why does this count against a brighter Sun as the cause?
    answer: More sunlight would warm both layers
    wrong:
      Sunlight does not pass through the stratosphere: Most of it passes through, while ozone there is warmed by absorbing ultraviolet.
      A brighter Sun would cool the lower atmosphere: More absorbed energy means a warmer surface.
      The Sun has no effect on Earth's temperature: It supplies virtually all the energy. The question is whether it has changed.
    hint: Would turning up the heating cool any room of a house?
    why: Extra carbon dioxide warms the air below while helping the thin air above to radiate heat away. This pattern was predicted in 1967, before it was observed.
  levers:
    match: A planet's temperature can change in only a few ways. Match each event to what it alters.
    answer:
      The Sun slowly brightens with age: The energy arriving
      A volcano spreads bright haze: The share reflected
      Methane leaks into the air: The height from which heat escapes
    hint: Follow the energy as it comes in, bounces off or leaks out.
    why: Venus shows how much the last can matter. Its bright clouds mean that it absorbs less sunlight than Earth, yet its thick carbon dioxide keeps the surface at about 465 °C.
