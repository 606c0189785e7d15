takeaway: Parts in series carry one current and share the voltage, while parts in parallel each get the full voltage and their currents add.
keywords: [series, parallel, circuit, bulbs, fairy lights, fuse, overload, total resistance]
steps:
  two-ways:
    title: One out, all out?
    text: When one bulb fails in an old string of fairy lights, the whole string goes dark. When one fails in your kitchen, the fridge keeps running. The first is wired in **series**, on a single path. The second is wired in **parallel**, with a branch for each. Break a bulb and compare.
    figure:
      alt: Two circuits, each with a battery and two bulbs. In series both glow dimly, and both go out when one breaks. In parallel both glow brightly, and one stays just as bright when the other breaks.
      drawing:
        height: 200
        sliders:
          broken: { label: Bulbs, stages: [Both working, One broken] }
        let: { bulbX: [54, 110, 240, 240], bulbY: [54, 54, 54, 114] }
        svg: |
          <text x=82 y=12 bold>Series</text><text x=240 y=12 bold>Parallel</text>
          <path d="M76 172H16V54H148V172H88M234 172H178V54H302V172H246M178 114H302"/>
          <repeat n=2><path d="M{76+158*i} 155v34" sw=2.5/><path d="M{88+158*i} 163v18" sw=5/><circle cx={178+124*i} cy=114 r=3.5 fill=ink/></repeat>
          <repeat n=4>
            <g transform="translate({bulbX[i]} {bulbY[i]})">
              <circle cx=0 cy=0 r=26 fill=yellow-mid opacity=0.35 if="i == 3 or (i == 2 and broken == 0)"/>
              <circle cx=0 cy=0 r=15 fill=card/><circle cx=0 cy=0 r=15 fill=yellow-mid opacity="{broken == 1 and i < 3 ? 0 : i < 2 ? 0.4 : 1}"/><circle cx=0 cy=0 r=15/>
              <path d="M-10 -10L10 10M10 -10L-10 10" if="broken == 0 or i%2 == 1"/><path d="M3 -12L-4 -2L4 2L-3 12" color=red sw=2.5 if="broken == 1 and i%2 == 0"/>
            </g>
          </repeat>
  series:
    text: In series, the same current has to pass through every part, so the resistances add. The supply's voltage is shared out, and by V = I × R the bigger resistance takes the bigger share.
    formula: R_{\text{series}} = R_1 + R_2
    spoken: the resistance in series is R one plus R two
  divider:
    estimate: A 2 Ω resistor and a 4 Ω resistor are in series with a 12 V battery. What is the voltage across the 4 Ω resistor?
    answer: 8
    unit: V
    tolerance: 0.03
    hint: Find the current from the total resistance first.
    why: The total is 6 Ω, so the current is 2 A. Then 2 A × 4 Ω = 8 V, leaving 4 V for the other resistor.
  parallel:
    text: In parallel, each branch gets the full voltage and draws its own current, as though the others were not there. So adding a resistor *lowers* the total resistance, just as opening another checkout speeds up a shop, however slow its cashier is.
    formula: \frac{1}{R_{\text{parallel}}} = \frac{1}{R_1} + \frac{1}{R_2}
    spoken: one over the resistance in parallel equals one over R one plus one over R two
  networks:
    sort: You have a box of 6 Ω resistors. Order these arrangements by the current that they draw from the same battery.
    answer: [Three in series, Two in series, One alone, Two in parallel, Three in parallel]
    ends: [Least current, Most current]
    hint: Does each extra resistor lengthen the only path, or open a new one?
    why: Their total resistances are 18, 12, 6, 3 and 2 Ω. The lower the resistance, the more current flows.
  breaker:
    gap: A kitchen circuit cuts out above 16 A. A 9 A kettle and a 1 A fridge are running on it, in parallel. The biggest extra load that it can take is the ___.
    answer: 5 A microwave
    wrong: [2 A blender, 8 A iron, 13 A heater]
    hint: The supply wire carries the sum of all the branch currents.
    why: 9 + 1 + 5 = 15 A, just within the limit. The iron would make it 18 A. No one appliance is at fault in an overload.
  mixed:
    tap: These three bulbs are identical. Which is true of their brightness?
    figure:
      alt: A battery is connected to bulb A. After A, the wire splits into two branches, one through bulb B and one through bulb C, which rejoin and return to the battery.
      drawing:
        height: 160
        let: { bulbX: [106, 186, 266], bulbY: [40, 94, 94] }
        svg: |
          <path d="M36 86V40H266V146H36V99M186 40V146"/><path d="M18 86h36" sw=2.5/><path d="M26 99h20" sw=5/>
          <circle cx=186 cy=40 r=3.5 fill=ink/><circle cx=186 cy=146 r=3.5 fill=ink/>
          <repeat n=3><circle cx={bulbX[i]} cy={bulbY[i]} r=15 fill=card stroke=ink/><path d="M{bulbX[i]-10} {bulbY[i]-10}l20 20m0 -20l-20 20"/></repeat>
          <g bold size=15 color=blue><text x=106 y=13>A</text><text x=214 y=94>B</text><text x=294 y=94>C</text></g>
    answer: A is brightest, and B and C are equal
    wrong:
      All three are equally bright: They would need equal currents, but the current divides after A.
      A is brightest, then B, then C: B and C have the same voltage across them. Being farther along good wire costs nothing.
      B and C are brighter than A: Each of them gets only part of the current that passes through A.
    hint: Trace how much of the battery's current goes through each.
    why: The whole current passes through A, and then splits equally between B and C.
  faults:
    match: The three bulbs are identical. Match each fault to its effect.
    figure: mixed
    answer:
      A breaks: All three go dark
      C breaks: A dims and B brightens
      A plain wire is joined across C: Only A stays lit
      A plain wire is joined across A: B and C both brighten
    hint: A break removes a path. A plain wire leaves no voltage across whatever it bypasses.
    why: Losing C raises the total resistance, so A dims, but B now gets all of that current instead of half. A wire across C bypasses B too, since they share the same two junctions.
  fuse:
    text: A house uses both kinds of wiring. Appliances go in parallel, so that each works alone. A switch or fuse goes in series with whatever it controls, because there "one out, all out" is exactly what you want.
    icon: electric-plug
