takeaway: Loading sugar at a source draws in water and raises the pressure, which pushes phloem sap towards any sink where sugar is removed.
keywords: [phloem, sugar, sap, source and sink, pressure flow, aphid, translocation, sieve tube]
steps:
  aphid:
    title: The insect that need not suck
    icon: bug
    text: An aphid slides its needle-like mouthparts into a single phloem tube. Biologists snip the insect away and leave the needle in place. What happens at the cut end?
    reveal: Syrup **oozes out for hours**. Xylem sap is under tension, but phloem sap is under pressure, often 1 MPa or more.
  mechanism:
    text: A **source**, such as a sunlit leaf, loads sucrose into the phloem. Water follows from the xylem by osmosis, raising the pressure. A **sink**, such as a growing root, removes sucrose, and water leaves too. The whole solution flows from high pressure to low.
    figure:
      alt: A phloem tube links a leaf to a tuber, beside a xylem pipe. Sugar and water enter at the leaf, where pressure is 1.2 MPa. The slider sets how much sugar the tuber removes, and with it the pressure there and the speed of flow.
      caption: A simple model with example values.
      drawing:
        height: 226
        sliders:
          demand: { label: Unloading at the sink, min: 0, max: 100, step: 10, value: 70, unit: '%' }
        let: { sinkPressure: 1.2 - demand*0.008 }
        readouts: { Speed of sap: '{fixed(demand/100,1)} m per hour' }
        svg: |
          <rect x=24 y=26 w=34 h=194 rx=6 fill=blue-soft/><text x=41 y=13 bold>Xylem</text>
          <rect x=106 y=26 w=76 h=194 rx=6 color=orange/><text x=144 y=13 bold>Phloem</text>
          <path d="M106 88h76M106 156h76" color=orange dashed/>
          <path d="M232 62Q240 16 306 24Q296 78 232 62Z" fill=green-mid/><path d="M228 64L292 32" stroke=black opacity=0.25/><text x=268 y=84 bold>Source</text>
          <icon name=potato x=268 y=190 size=54/><text x=268 y=152 bold>Sink</text>
          <g if="demand > 0"><arrow from=228,56 to=186,56 color=orange>sugar</arrow><arrow from=186,196 to=232,196 color=orange>sugar</arrow>
          <arrow from=60,56 to=104,56 color=blue>water</arrow><arrow from=104,196 to=60,196 color=blue>water</arrow><arrow from=41,180 to=41,70 color=blue/>
          <arrow from=144,{114-demand*0.5} to=144,{130+demand*0.5} sw=4/></g>
          <text x=144 y=44 bold>1.20 MPa</text><text x=144 y=202 bold>{fixed(sinkPressure,2)} MPa</text>
  no-sink:
    tap: Slide the unloading to zero, while the leaf stays full of sugar. Why does the sap stop?
    figure: mechanism
    answer: Both ends are now at the same high pressure
    wrong:
      The tube has lost all of its pressure: Read the gauges. The pressure is as high as ever.
      The sap is no longer heavy enough to sink: Gravity is not the driver. Phloem carries sugar up to fruits and buds as well.
    hint: Compare the two readings.
    why: Flow needs a difference in pressure. A sink draws sap towards itself simply by using sugar, so supply follows demand with no central control.
  speed:
    estimate: A leaf is given traceable CO₂. Labelled sugar passes one detector on the stem at 10:00 and another, 30 cm lower, at 10:24. How fast is the sap moving?
    answer: 75
    unit: cm per hour
    tolerance: 0.05
    hint: Turn the minutes into a fraction of an hour.
    why: 30 cm in 0.4 hours is 75 cm per hour. Diffusion alone would take years to carry sugar that far, so the liquid itself must be flowing.
  roles:
    text: Source and sink are roles, not places. A young leaf imports sugar until it is roughly half grown, then begins to export. A storage organ is a sink while it fills and a source while it empties. Neighbouring tubes can therefore run in opposite directions.
  flows:
    match: Match each moment to the main direction of flow in the phloem.
    answer:
      A potato sprouting in spring: From an underground store to a shoot
      A potato plant in late summer: From leaves to an underground store
      A mango tree with a heavy crop: From leaves to fruit
      A vine unfolding a new shoot tip in midsummer: From old leaves to young leaves
    hint: Find what has spare sugar, and what is growing.
    why: In every case sap runs from where sugar is loaded to where it is used, whether that is up or down.
  ringing:
    icon: wood
    text: Phloem lies in the inner bark. In the 1600s, Marcello Malpighi cut rings of bark from trees. The leaves stayed fresh, since the xylem was untouched. But the bark swelled just above each cut, where food from the leaves was piling up.
  grapes:
    gap: A grower cuts a thin ring of bark from a vine, below both the leaves and the bunches. Until it heals, the grapes get ___.
    answer: more sugar
    wrong: [less sugar, no water, no minerals]
    hint: Which competing sink has been cut off?
    why: The roots can no longer draw on the leaves, so more is left for the fruit. Growers of table grapes use this to get bigger, sweeter berries.
