takeaway: The Sun fuses hydrogen into helium, turning 0.7% of the mass into energy at a slow, self-regulating rate.
keywords: [Sun, fusion, proton-proton chain, hydrogen, helium, neutrino, why the Sun shines, core, energy]
steps:
  coal:
    title: Not on fire
    icon: sun
    text: A Sun made of burning coal would last a few thousand years. Slow shrinking under gravity could power it for some tens of millions. But fossils show that it has warmed the Earth for billions. What fuel could last so long?
    reveal: The nuclei of **hydrogen** atoms. Joining them releases millions of times more energy per kilogram than any flame.
  chain:
    text: A hydrogen nucleus is a single proton. Protons repel each other, but in the Sun's core, at 15 million K, a few get close enough to stick. They build helium in three steps, called the **proton–proton chain**. In the first, one proton has to turn into a neutron.
    figure:
      alt: Step 1 joins two protons into deuterium, releasing a positron and a neutrino. Step 2 adds a proton to make helium-3 and a gamma ray. Step 3 joins two helium-3 nuclei into helium-4, and frees two protons.
      caption: Protons are red with a plus sign, and neutrons are grey.
      drawing:
        height: 180
        sliders:
          s: { label: Step, stages: [First, Second, Third], value: 0 }
        let: { products: [Deuterium, Helium-3, Helium-4], inputs: [Proton, Deuterium, Helium-3] }
        svg: |
          <defs><g id=proton><circle r=11 fill=red-mid/><path d="M-5 0H5M0 -5V5" stroke=black/></g></defs>
          <arrow from=90,56 to=148,82 color=muted/><arrow from=90,124 to=148,98 color=muted/>
          <use href="#proton" x=46 y=42/><use href="#proton" x=46 y=124/><use href="#proton" x=178 y=82/><circle cx=198 cy=82 r=11 fill=grey-mid/>
          <g if="s > 0"><circle cx=66 cy=42 r=11 fill=grey-mid/><use href="#proton" x="{s == 1 ? 188 : 198}" y=101/></g>
          <g if="s == 2"><use href="#proton" x=56 y=60/><circle cx=66 cy=124 r=11 fill=grey-mid/><use href="#proton" x=56 y=142/><circle cx=178 cy=101 r=11 fill=grey-mid/><use href="#proton" x=280 y=46/><use href="#proton" x=280 y=134/></g>
          <g if="s != 1"><arrow from=218,76 to=260,56 color=muted/><arrow from=218,104 to=260,124 color=muted/></g>
          <g if="s == 0"><circle cx=274 cy=50 r=5 fill=pink-mid/><circle cx=274 cy=130 r=3 fill=green-mid/><text x=278 y=30>Positron</text><text x=278 y=148>Neutrino</text></g>
          <g if="s == 1"><path d="M220 88q6 -12 12 0t12 0t12 0t12 0t12 0" color=purple/><text x=262 y=66>Gamma ray</text></g>
          <text x=52 y=16>{inputs[s]}</text><text x=52 y=168>{s == 2 ? 'Helium-3' : 'Proton'}</text><text x=186 y=130 bold>{products[s]}</text>
  neutrino-count:
    gap: Making one helium-4 nucleus from protons by this chain releases ___ neutrinos.
    figure: chain
    answer: 2
    accept: [two]
    hint: How many times must the first step happen to supply the third?
    why: The last step needs two helium-3 nuclei, so the first step runs twice. Overall, four protons become one helium nucleus.
  missing-mass:
    text: A helium atom has **0.7% less mass** than the four hydrogen atoms that made it. The difference is released as energy. Because the speed of light is so large, one kilogram of lost mass gives 9 × 10¹⁶ joules.
    formula: E = m c^2
    symbols: { m: mass lost, c: "speed of light, 3 × 10⁸ m/s" }
    spoken: E equals m c squared
  mass-loss:
    estimate: The Sun fuses about 600 million tonnes of hydrogen each second, and 0.7% of that mass becomes energy. How much mass does it lose in this way each second?
    answer: 4.2
    unit: million tonnes
    tolerance: 0.05
    hint: Find 1% first.
    why: 600 × 0.007 = 4.2 million tonnes. The Sun is so massive that in its whole life so far, this comes to about 0.03%.
  thermostat:
    text: Why does it not explode like a bomb? The first step is so unlikely that a typical proton waits billions of years. And the core is a gas held in by gravity. If it overheats, it expands, and expanding cools it. Fusion is very sensitive to temperature, so this works as a **thermostat**.
  too-cool:
    sort: Fusion in the Sun's core briefly falls a little too low. Order what follows.
    answer: [Pressure no longer quite balances gravity, The core shrinks, The squeezed gas gets hotter, Fusion speeds up again]
    hint: Run the thermostat in the opposite direction.
    why: Gravity corrects a shortfall, just as expansion corrects an excess. The Sun makes exactly as much energy as it loses.
  proof:
    text: Light takes tens of thousands of years or more to stagger out of the core, being absorbed and re-emitted all the way. Neutrinos pass through almost anything, and leave in two seconds. About 60 billion cross your thumbnail each second, and underground detectors catch a few.
    figure:
      alt: The Sun cut open. Energy carried by light zigzags from the core to the surface, while a neutrino leaves in a straight line.
      drawing:
        height: 190
        svg: |
          <circle cx=140 cy=95 r=88 fill="#F9A23B"/><circle cx=140 cy=95 r=62 fill="#FFC94D"/><circle cx=140 cy=95 r=22 fill="#FFF6D0"/>
          <path d="M140 95l-9 -8l13 -5l-16 -9l-7 12l-5 -20l17 -6l-4 -12l16 9l9 14l7 -20l-13 -9l21 -6l5 16l12 -11l-6 -12l16 0" fill=none stroke="#8A2D0E" sw=1.6/><arrow from=196,27 to=224,14 color=orange/><text x=250 y=14 color=orange bold>Light</text>
          <arrow from=142,98 to=300,128 color=green-mid sw=3/><text x=272 y=144 color=green bold>Neutrino</text>
  switched-off:
    tap: Imagine that fusion in the Sun stopped right now. What would we notice within the day?
    answer: The stream of neutrinos would stop
    wrong:
      The sky would go dark: The Sun's stored heat would keep it shining for millions of years.
      Earth would drift out of its orbit: The Sun's mass would still be there.
    hint: Which messenger comes straight from the core?
    why: Neutrinos would bring the news in about eight minutes. Detecting them is our direct evidence that fusion is going on today.
