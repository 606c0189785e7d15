takeaway: In the first minutes, about one neutron survived for every seven protons, and locking them into helium made a quarter of ordinary matter.
keywords: [Big Bang nucleosynthesis, helium, deuterium, neutron, first three minutes, freeze-out, early universe, elements]
steps:
  floor:
    title: Too much helium
    icon: balloon
    text: Stars make both helium and oxygen. So gas with almost no oxygen, hardly touched by stars, ought to have almost no helium. Instead, even the most pristine gas is nearly 25% helium by mass. What made it?
    reveal: The **whole universe**, which for a few minutes was hot enough for fusion.
  freeze-out:
    text: In the first second, collisions with neutrinos and electrons kept turning protons into neutrons and back. The neutron is heavier by 1.29 MeV, so it grew rarer as things cooled. At kT ≈ 0.8 MeV, the reactions became slower than the expansion, and the ratio **froze out**.
    formula: \frac{n}{p} = e^{-1.29\ \text{MeV}/kT}
    symbols: { n/p: neutrons for each proton, kT: typical thermal energy }
    spoken: n over p equals e to the minus one point two nine M e V over k T
  frozen-ratio:
    estimate: The neutron-to-proton ratio freezes when kT = 0.8 MeV. How many protons are there then for each neutron?
    formula: freeze-out
    answer: 5
    unit: protons
    tolerance: 0.06
    hint: Evaluate the exponential, and turn the ratio upside down.
    why: 1.29 ÷ 0.8 = 1.61, and e to that power is 5.0.
  bottleneck:
    text: Fusion must begin with deuterium, a proton bound to a neutron. But photons outnumbered nucleons by over a billion to one, and the most energetic kept smashing it for about four minutes. Meanwhile free neutrons were decaying, with a half-life of ten minutes. The ratio slipped to **1 to 7**.
  count:
    text: Once deuterium could survive, nearly every neutron ended up in helium-4, which has two of each particle. Take two neutrons and their share of protons, and count the mass. Then try universes with other ratios.
    figure:
      alt: Two neutrons and two protons form one helium nucleus, and the remaining protons stay as hydrogen. A slider sets the number of protons for each neutron.
      caption: Protons are red with a plus sign, and neutrons are grey.
      drawing:
        height: 160
        sliders:
          ratio: { label: Protons per neutron, min: 1, max: 10, step: 1, value: 7 }
        readouts: { Mass in helium: '4 of {2*ratio + 2}' }
        svg: |
          <defs><g id=proton><circle r=13 fill=red-mid/><path d="M-5 0H5M0 -5V5" stroke=black/></g></defs>
          <text x=56 y=14 bold>Helium</text><text x=214 y=14 bold>Hydrogen</text><rect x=8 y=28 w=96 h=124 rx=12 fill=surface/><rect x=112 y=28 w=204 h=124 rx=12 fill=surface/>
          <circle cx=68 cy=78 r=13 fill=grey-mid/><circle cx=44 cy=102 r=13 fill=grey-mid/><use href="#proton" x=44 y=78/><use href="#proton" x=68 y=102/>
          <repeat n=18><use if="i < 2*ratio - 2" href="#proton" x={134+(i%6)*32} y={54+floor(i/6)*36}/></repeat>
  other-universe:
    gap: If there had been 3 protons for each neutron when fusion began, helium would make up ___% of the mass.
    figure: count
    answer: 50
    hint: Two neutrons come with six protons. How many of those particles go into helium?
    why: Four of the eight particles are in helium. With our ratio of 7 it is four of sixteen, the 25% that is observed.
  faster:
    tap: Suppose that extra kinds of neutrino had made the early universe expand faster. How would the helium share differ?
    answer: Higher, since more neutrons would be left
    wrong:
      Lower, since there would be less time for fusion: Fusion is quick enough to capture nearly every neutron anyway. Their supply is the limit.
      The same, since nuclear masses are fixed: The result comes from a race between reactions and expansion.
    hint: Consider both the temperature of freeze-out and the time available for decay.
    why: Freeze-out would come earlier and hotter, and fewer neutrons would decay. Helium limited the number of neutrino types before accelerators counted three.
  deuterium:
    text: Fusion stalled there, because no stable nucleus has 5 or 8 particles. A trace of deuterium was left unburnt, and the denser the ordinary matter, the less survived. The measured trace shows that ordinary matter is only **5%** of the critical density. So most matter must be something else.
    figure:
      alt: Predicted deuterium falls as the density of ordinary matter rises. The measured 25 atoms per million meets the curve at just under 5 per cent of the critical density.
      caption: An approximate prediction.
      plot:
        height: 190
        x: { min: 0, max: 15, step: 5, unit: '%', title: Ordinary matter ÷ critical density }
        y: [0, 100, Deuterium per million H]
        series: [{ y: 25*(4.7/x)^1.6, from: 2, color: blue }]
        guides: [{ y: 25, label: Measured, color: orange }]
        points: [{ x: 4.7, y: 25, color: orange }]
  minutes:
    timeline: Order these events in the young universe.
    answer:
      Neutrons and protons are almost equally common: 0.01 s
      Their interconversion falls behind the expansion: 1 s
      Deuterium starts to survive: 4 min
      The gas is too cool and thin for fusion: 20 min
    hint: The temperature falls throughout.
    why: Fusion had a window, after the photons grew too weak to break deuterium and before nuclei grew too slow to touch. Carbon and the rest had to wait for stars.
