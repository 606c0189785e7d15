takeaway: A cell's voltage is its reaction's Gibbs energy per unit of charge, so it sinks as products build up and is zero at equilibrium.
keywords: [Nernst equation, cell potential, battery, voltage, electrode potential, Daniell cell, flat battery, electrochemistry]
steps:
  full-and-flat:
    title: What does a battery run out of?
    icon: battery
    text: A flat battery holds just as many electrons as a new one. Every electron that left one end came back in at the other. So what has been used up?
    reveal: Its **distance from equilibrium**. A voltmeter measures how far a reaction still is from settling.
  daniell:
    text: Zinc gives electrons to copper ions. Keep the two apart, and the electrons must travel by wire. Each half has a standard potential, E°, which measures its pull on electrons against a hydrogen electrode. The cell's voltage is the **difference**, 0.34 − (−0.76) = 1.10 V.
    figure:
      alt: A zinc plate in zinc ions and a copper plate in blue copper ions are linked by a salt bridge. Electrons flow from zinc to copper through a meter reading 1.10 volts.
      drawing:
        height: 226
        svg: |
          <rect x=20 y=106 w=116 h=72 fill=grey-soft/><rect x=184 y=106 w=116 h=72 fill=blue-mid opacity=0.5/><path d="M20 86V178H136V86M184 86V178H300V86" color=muted/>
          <path d="M116 140V86q0 -12 12 -12h64q12 0 12 12V140" fill=none stroke=yellow-mid sw=13/><text x=160 y=56 size=12>Salt bridge for ions</text>
          <path d="M48 70V22H272V70"/><rect x=38 y=66 w=20 h=98 rx=2 fill=grey-mid/><rect x=262 y=66 w=20 h=98 rx=2 fill=orange-mid/><box x=160 y=22 color=green bold>1.10 V</box>
          <arrow from=66,34 to=108,34 color=blue/><text x=86 y=11 color=blue>e⁻</text><text x=86 y=150 bold>Zn²⁺</text><text x=234 y=150 bold>Cu²⁺</text>
          <text x=78 y=203>Zn → Zn²⁺ + 2e⁻<br/><b>Zn²⁺/Zn: −0.76 V</b></text><text x=242 y=203>Cu²⁺ + 2e⁻ → Cu<br/><b>Cu²⁺/Cu: +0.34 V</b></text>
  pairs:
    sort: Standard potentials are Mg −2.37 V, Zn −0.76 V, Fe −0.44 V, Cu +0.34 V and Ag +0.80 V. Order these cells by voltage.
    answer: [Zinc and iron, Copper and silver, Iron and copper, Magnesium and iron]
    ends: [Lowest, Highest]
    hint: Only the gap between the two potentials counts.
    why: The gaps between the two potentials are 0.32, 0.46, 0.78 and 1.93 V. Two negative potentials can still make a strong cell.
  nernst:
    text: A volt is a joule per coulomb. A mole of reaction moves charge nF, so ΔG = −nFE. Put that into ΔG = ΔG° + RT ln Q, and you have the **Nernst equation**. At 25 °C, each tenfold rise in Q costs 59/n millivolts.
    formula:
      - E &= E^\circ - \frac{RT}{nF}\ln Q
      - '&= E^\circ - \frac{\pu{0.059 V}}{n}\log_{10} Q'
    symbols: { n: electrons per reaction, F: "96,500 C/mol", Q: "here [Zn²⁺] ÷ [Cu²⁺], as solids count as 1" }
    spoken: E equals standard E minus R T over n F times log Q, or minus 0.059 volts over n times log to base ten of Q
  tired:
    estimate: In a zinc–copper cell (n = 2) at 25 °C, Zn²⁺ has become 10,000 times as concentrated as Cu²⁺. How far below its standard value is the voltage?
    answer: 118
    unit: mV
    tolerance: 0.05
    hint: Each power of ten in Q costs 59/n millivolts.
    why: Four powers of ten cost 4 × 59 ÷ 2 = 118 mV. With almost all its copper ions gone, the cell still reads 0.98 V.
  discharge:
    text: The logarithm keeps the voltage nearly level for most of the cell's life. Only as the last reactant vanishes does Q shoot up towards K, about 10³⁷ here, and the voltage collapse to zero. Real batteries sag sooner under load, because their internal resistance grows too.
    figure:
      alt: The voltage of an ideal zinc–copper cell stays close to 1.1 volts as its copper ions are used, then drops vertically at the very end. A slider moves a point along the curve.
      caption: An ideal cell, starting with both ions at 1 mol/L.
      plot:
        sliders:
          used: { label: Cu²⁺ used, min: 0, max: 99, step: 3, value: 30, unit: "%" }
        let: { quotient: (100 + used)/(100 - used), volts: 1.1 - 0.0296*log10(quotient) }
        readouts: { Q: '{quotient}', Voltage: '{fixed(volts, 3)} V' }
        x: { min: 0, max: 104, ticks: [0, 25, 50, 75, 100], title: Copper ions used (%) }
        y: { min: 0, max: 1.2, step: 0.4, title: Voltage (V) }
        series:
          - { y: 1.1 - 0.0296*log10((100 + x)/(100 - x)), to: 99.9, color: blue }
          - { points: [[99.9, 1.002], [100, 0]], color: blue }
        points: [{ x: used, y: volts, color: orange }]
  gauge:
    tap: An ideal zinc–copper cell read 1.100 V when new, and now reads 1.062 V. Roughly how much of its charge is left?
    figure: discharge
    answer: A tenth
    wrong:
      Almost all: The voltage is 97% of what it was, but voltage is not proportional to what remains.
      About half: At half, Q is only 3 and the cell reads 1.086 V.
    hint: Slide until the voltage matches.
    why: Q has reached 19, so 90% is gone. Flat curves like this are one reason why battery gauges count coulombs as well as reading volts.
  changes:
    match: A cell runs on Zn + Cu²⁺ → Zn²⁺ + Cu. Match each change to its effect on the voltage.
    answer:
      Dilute the Zn²⁺ tenfold: Up by 30 mV
      Dilute the Cu²⁺ tenfold: Down by 30 mV
      Use a zinc plate ten times as big: No change
    hint: Ask what each does to Q.
    why: Less product lowers Q, and less reactant raises it. A solid does not appear in Q, which is why large and small batteries of one kind have the same voltage.
