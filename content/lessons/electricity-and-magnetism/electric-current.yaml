takeaway: Current is the charge that passes a point each second, and it is never used up, so whatever flows into any point flows out again.
keywords: [current, ampere, amps, electrons, circuit, wire, battery, junction, drift]
steps:
  slow:
    title: From switch to bulb
    text: You switch on a car's headlamps and they light at once. About how long does an electron take to drift along the two metres of wire from the battery?
    reveal: "**Hours.** Electrons creep along at a fraction of a millimetre each second. The lamp does not wait for them."
    icon: light-bulb
  chain:
    text: A wire is already packed with free electrons, and so is the bulb. Closing the circuit sets them all moving almost together, like the links of a bicycle chain. The battery supplies the push. Follow the marked electron, and see how many enter and leave the bulb meanwhile.
    figure:
      alt: A loop of wire joins a battery and a lit bulb. Evenly spaced electrons fill the whole loop and all shift together, away from the negative terminal and round to the positive one.
      drawing:
        height: 206
        sliders:
          drift: { label: Let them drift, min: 0, max: 60, step: 3, value: 0 }
        svg: |
          <circle cx=160 cy=34 r=32 fill=yellow-mid opacity=0.25/><path d="M150 58C128 36 140 12 160 12S192 36 170 58Z" fill=yellow-mid/><path d="M155 58L151 34l5 4l4 -6l4 6l5 -4L165 58" color=black sw=1.2 opacity=0.6/>
          <path d="M40 74H280V174H40Z" fill=none stroke=orange-soft sw=16/>
          <repeat n=34><circle cx="{40+clamp((20*i+drift)%680, 0, 240)-clamp((20*i+drift)%680-340, 0, 240)}" cy="{74+clamp((20*i+drift)%680-240, 0, 100)-clamp((20*i+drift)%680-580, 0, 100)}" r="{i == 30 ? 6.5 : 4}" fill="{i == 30 ? 'pink' : 'blue'}"/></repeat>
          <rect x=147 y=58 w=26 h=26 rx=4 fill=grey-mid/><path d="M147 66h26M147 74h26" color=black opacity=0.3 sw=1.5/>
          <rect x=122 y=158 w=72 h=32 rx=5 fill=grey-mid/><rect x=168 y=158 w=26 h=32 rx=5 fill=orange-mid/><rect x=194 y=167 w=6 h=14 rx=2 fill=grey/>
          <g color=black bold size=17><text x=136 y=174>−</text><text x=181 y=174>+</text></g>
          <arrow from=62,146 to=62,102 color=blue/><arrow from=258,102 to=258,146 color=blue/><text x=160 y=124 color=blue bold>Electrons</text>
  after-bulb:
    tap: A bulb glows steadily in a simple loop. How does the flow of electrons leaving it compare with the flow going in?
    answer: It is precisely the same
    wrong:
      It is slightly smaller: Then electrons would pile up in the bulb, and their repulsion would stop the flow at once.
      It has dropped to nothing: Electrons do not turn into light. The return wire is needed to carry them on.
    hint: Does a bicycle's back wheel use up links of the chain?
    why: The bulb takes energy from the flow, but no charge. For every electron that goes in, one comes out.
  amperes:
    text: "**Current** is the charge passing a point each second. One **ampere** (A) is one coulomb a second, about six billion billion electrons. By a convention older than the discovery of the electron, current arrows point from + to − round the circuit, against the electrons' drift."
    formula: I = \frac{Q}{t}
    symbols: { I: current in amperes, Q: charge in coulombs, t: time in seconds }
    spoken: current equals charge divided by time
  lightning:
    estimate: A lightning stroke moves 3 C of charge in 0.0001 s. What is its average current?
    answer: 30000
    unit: A
    tolerance: 0.03
    hint: How much charge would pass if it kept this up for a whole second?
    why: 3 ÷ 0.0001 = 30,000 A. The charge is modest, but it is delivered in a very short time.
  most-charge:
    sort: Order these by the total charge that flows.
    answer: ["Lightning, 30,000 A for 0.0001 s", "A torch, 0.3 A for 1 minute", "A starter motor, 150 A for 2 s", "A phone charger, 2 A for 1 hour"]
    ends: [Least, Most]
    hint: Multiply each current by its time in seconds.
    why: They move 3 C, 18 C, 300 C and 7,200 C. A torch shifts more charge in a minute than this lightning stroke does.
  junction:
    text: Charge cannot vanish or pile up, so at a **junction** the currents flowing in add up to the currents flowing out. Here a motorbike's battery feeds two lamps. The current splits, and then every bit of it returns.
    figure:
      alt: A current of 5 amperes leaves a battery and splits into 4 amperes through a headlamp and 1 ampere through a tail lamp. The two rejoin, and 5 amperes return.
      drawing:
        height: 176
        svg: |
          <path d="M36 80V32H254V144H36V94M146 32V144"/>
          <path d="M18 80h36" sw=2.5/><path d="M26 93h20" sw=5/><text x=18 y=66 bold>+</text>
          <circle cx=146 cy=32 r=4 fill=ink/><circle cx=146 cy=144 r=4 fill=ink/>
          <repeat n=2><circle cx={146+108*i} cy=104 r=16 fill=yellow-mid stroke=ink/><path d="M{135+108*i} 93l22 22m0 -22l-22 22" color=black/></repeat>
          <g color=red bold>
            <arrow from=66,32 to=116,32 sw=5/><text x=90 y=13>5 A</text><arrow from=116,144 to=66,144 sw=5/><text x=94 y=164>5 A</text>
            <arrow from=146,44 to=146,80 sw=4/><text x=172 y=60>4 A</text><arrow from=254,44 to=254,80 sw=2/><text x=278 y=60>1 A</text>
          </g>
          <text x=168 y=104 anchor=start>Head</text><text x=276 y=104 anchor=start>Tail</text>
  solar:
    gap: A solar panel sends 8 A into a junction. From there 3 A goes to a fridge and 1.5 A to some lights. The only other wire carries ___ A to a battery.
    answer: '3.5'
    hint: What goes in must all come out.
    why: 8 − 3 − 1.5 = 3.5 A. If a cloud cut the panel's current below 4.5 A, the battery's current would reverse to make up the difference.
  flat:
    text: So a flat battery has not run out of electrons. It holds just as many as it did when new, since one came back for each that left. What it has spent is the chemical energy that pushed them round.
    icon: battery
