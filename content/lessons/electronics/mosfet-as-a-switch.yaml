takeaway: A voltage on a MOSFET's insulated gate opens a channel for a large current, and the device stays cool only when it is fully on or fully off.
keywords: [transistor, MOSFET, switch, gate, silicon, motor driver, threshold, on-resistance, chip]
steps:
  channel:
    title: A feeble pin and a hungry motor
    text: A chip's pin can supply about 0.02 A, and a drill's motor needs 20 A. Between them sits a **MOSFET**. Its gate is a plate on a thin layer of glass. Make the gate positive enough, and it attracts electrons to the silicon beneath, forming a bridge from source to drain.
    figure:
      alt: A slice through a MOSFET. Source and drain are separate islands in silicon, with an insulated gate above the gap. Above 2 volts on the gate, a channel of electrons joins them, and it thickens as the voltage rises. Its resistance is 0.4 ohms at 2.5 volts, 0.1 at 4, 0.05 at 6 and 0.025 at 10.
      caption: An example device. The gate voltage is measured from the source.
      drawing:
        height: 176
        sliders:
          gate: { label: Gate, min: 0, max: 10, step: 0.5, value: 3, unit: V }
        readouts: { Channel: "{gate > 2 ? fixed(0.2/max(gate - 2, 0.5), 3) : 'millions of'} Ω" }
        svg: |
          <rect x=14 y=84 w=292 h=86 rx=6 fill=grey-soft/><text x=160 y=154 color=muted>Silicon</text>
          <path d="M30 84H104V106q0 16 -16 16H46q-16 0 -16 -16ZM216 84H290V106q0 16 -16 16H232q-16 0 -16 -16Z" fill=blue-mid/>
          <path d="M60 76V28M260 76V28M160 54V28"/><g fill=grey-mid><rect x=42 y=74 w=36 h=10/><rect x=242 y=74 w=36 h=10/><rect x=100 y=52 w=120 h=22/></g><rect x=98 y=74 w=124 h=10 fill=yellow-mid/>
          <g bold><text x=60 y=15>Source</text><text x=160 y=15>Gate</text><text x=260 y=15>Drain</text></g><label x=228 y=38 to=219,79 size=12>Glass</label>
          <repeat n=10><path if="i < floor(gate)" d="M{156+11*(i-(floor(gate)-1)/2)} 63h8m-4 -4v8" fill=none stroke=black sw=1.5/></repeat>
          <rect if="gate > 2" x=102 y=84 w=116 h={1+(gate-2)*2.4} fill=blue-mid/>
  gate-current:
    tap: A chip holds a MOSFET's gate at a steady 5 V, while 10 A flows through the channel. Roughly what current does the chip supply?
    answer: Almost none
    wrong:
      The whole 10 A: That comes from the motor's battery, and passes only between drain and source.
      About a tenth, 1 A: Some transistors do need a steady control current, but this gate is insulated.
    hint: What lies between the gate and the silicon?
    why: The gate is one plate of a tiny capacitor. It takes a brief gulp of charge to switch, then holds the channel open by its electric field alone.
  circuit:
    text: In use, the MOSFET goes between the load and 0 V. Below its **threshold** voltage it is switched off. Well above, it is a small resistance that wastes a power of I²R. The diode gives the motor's current somewhere to go at switch-off, which prevents a voltage spike.
    figure:
      alt: A motor, with a diode across it, joins 12 volts to a MOSFET's drain. The source goes to zero volts. A chip drives the gate, and a resistor joins the gate to zero volts.
      drawing:
        height: 212
        svg: |
          <path d="M160 14H270M200 14V122H180M180 150H200V198M50 198H270M50 170V198M84 150H170V122M200 32H250V96H200M124 150V198M200 136V150"/>
          <path d="M179 116v11m0 4v10m0 4v11" color=teal sw=3.5/><arrow from=200,136 to=182,136 sw=1.5/><circle cx=187 cy=136 r=28 fill=none stroke=teal sw=1.5/>
          <circle cx=200 cy=64 r=19 color=orange/><text x=200 y=64 bold>M</text><text x=152 y=64 color=orange>Motor</text>
          <path d="M240 73H260L250 55Z" fill=card stroke=ink sw=2/><path d="M240 55H260"/><rect x=117 y=161 w=14 h=27 color=purple/>
          <box x=50 y=150 w=68 h=42 color=blue bold>Chip</box>
          <g fill=ink><circle cx=200 cy=32 r=3/><circle cx=200 cy=96 r=3/><circle cx=124 cy=150 r=3/></g>
          <text x=294 y=14 bold>12 V</text><text x=292 y=198 bold>0 V</text><text x=252 y=136 color=teal bold>MOSFET</text>
  heat:
    estimate: A fully-on MOSFET has a resistance of 0.02 Ω and carries 5 A to a motor. How much heat does it make?
    answer: 0.5
    unit: W
    tolerance: 0.04
    hint: Use the current and the MOSFET's own resistance.
    why: 5² × 0.02 = 0.5 W. On a 12 V supply it controls 60 W while wasting under 1%.
  drive:
    gap: This MOSFET must carry 10 A while making no more than 5 W of heat. Its gate needs at least ___ V.
    figure: channel
    answer: 6
    wrong: [2.5, 4, 10]
    hint: Work out the largest resistance allowed, then find it with the slider.
    why: R must be at most 5 ÷ 10² = 0.05 Ω, which takes 6 V. The threshold on a data sheet is where conduction barely begins, a trap for many beginners.
  halfway:
    text: A part's heating power is the voltage across it times the current through it. Off, the MOSFET has the voltage but no current. On, it has the current but almost no voltage. The danger lies in between, where it has plenty of both.
    icon: fire
  states:
    sort: A MOSFET controls a 2 Ω heater on 12 V. Order its states by the heat made in the MOSFET itself.
    answer: ["12 V across it, 0 A", "0.1 V across it, 5.95 A", "11 V across it, 0.5 A", "6 V across it, 3 A"]
    ends: [Coolest, Hottest]
    hint: Multiply each voltage by its current.
    why: They make 0, 0.6, 5.5 and 18 W. Half on is thirty times hotter than fully on, so designers rush through that region in well under a microsecond.
  floating:
    tap: A MOSFET is on, driving a motor. The only wire to its gate falls off, and no resistor joins the gate to 0 V. What does the motor do?
    answer: It keeps running, then drifts unpredictably
    wrong:
      It stops at once and stays safely off: Disconnected is not the same as 0 V. Nothing has removed the gate's charge.
      It starts to run backwards: The battery still drives current the same way through the motor.
    hint: Where can the charge on an insulated plate go?
    why: The stranded charge holds the channel open until it leaks away. A resistor from gate to 0 V prevents this. Flash memory uses the effect on purpose, storing bits as charge trapped by an insulator.
