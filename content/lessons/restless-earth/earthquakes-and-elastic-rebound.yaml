takeaway: A stuck fault lets the rock around it bend for centuries, and an earthquake is that rock springing back in seconds.
keywords: [earthquake, fault, San Andreas, elastic rebound, magnitude, Richter, shaking, tremor, buildings]
steps:
  finger-snap:
    title: Slow cause, sudden effect
    icon: hand-with-index-finger-and-thumb-crossed
    text: Plates move about as fast as fingernails grow. Yet in the San Francisco earthquake of 1906, the ground jumped by up to 6 m in seconds. Snap your fingers, slowly. Where does the speed come from?
    reveal: Friction holds your finger while the push **builds up**. Then it slips all at once.
  fence:
    text: A **fault** is a crack where two masses of rock meet. Friction locks it, but the plates on either side keep moving, so the rock bends like a spring. When the fault gives way, the rock snaps straight. This is **elastic rebound**. Watch a fence built across a fault.
    figure:
      alt: Seen from above, a straight fence crosses a fault. Its far ends move in opposite directions while its middle stays joined, bending it into an S. In year 150 the fault slips, leaving two straight pieces with a gap.
      caption: An example, with the bending greatly exaggerated.
      drawing:
        height: 190
        sliders:
          year: { label: Years since it was built, min: 0, max: 150, step: 10, value: 60 }
        readouts: { Far ends have shifted: '{fixed(0.04*year, 1)} m', Fault: "{year < 150 ? 'locked' : 'slips'}" }
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=10 fill=green-soft/><path d="M160 4V186" color=red dashed/><text x=182 y=16 color=red bold>Fault</text>
          <arrow from=30,172 to=30,132 sw=3/><arrow from=290,18 to=290,58 sw=3/>
          <repeat n=2 as=side>
            <curve x="160+(2*side-1)*144*t" y="95+(2*side-1)*0.3*year*(year < 150 ? tanh(3*t) : 1)" color=brown sw=2.5/>
            <repeat n=9><circle cx={160+(2*side-1)*18*i} cy="{95+(2*side-1)*0.3*year*(year < 150 ? tanh(3*i/8) : 1)}" r=4 fill=brown/></repeat>
          </repeat>
  who-jumps:
    tap: A fence crosses a locked fault. When the fault finally slips, which posts jump furthest?
    figure: fence
    answer: Those beside the fault
    wrong:
      Those at the two far ends: They have been moving steadily all along, and have nothing to catch up.
      All of them equally: Compare years 140 and 150. The outer posts barely move.
      Those on one side only: Both sides were bent, so both spring back.
    hint: Flick between the last two positions of the slider.
    why: The ground at the fault had been held back for 150 years. In the earthquake it catches up with the rest of its plate.
  stored:
    estimate: The plates on either side of a fault move past each other at 3 cm a year. The fault has been locked for 300 years. How much slip is waiting to happen?
    answer: 9
    unit: m
    tolerance: 0.05
    hint: Multiply, then turn centimetres into metres.
    why: 3 cm × 300 = 900 cm, or 9 m. Sums like this show where large earthquakes are likely. Nobody can predict the day.
  danger:
    sort: Three stretches of a fault lie between the same two moving plates. Order them by how much bending they have stored.
    answer: [One that slides smoothly all the time, One locked since an earthquake 40 years ago, One locked and silent for 250 years]
    ends: [Least, Most]
    hint: The spring is wound only while the fault is stuck.
    why: A creeping fault releases movement as it comes. On an active fault, a long silence is a warning.
  magnitude:
    text: The longer the break and the bigger the slip, the more energy is released. **Magnitude** measures this on a steep scale. Each step up, say from 5 to 6, means about 32 times as much energy.
    figure:
      alt: One tiny square stands for the energy of a magnitude 5 earthquake, a block of 32 for magnitude 6 and a block of 32 by 32 for magnitude 7.
      drawing:
        height: 196
        svg: |
          <rect x=30 y=161 w=5 h=5 fill=red-mid/><rect x=72 y=146 w=40 h=20 fill=red-mid/><rect x=148 y=6 w=160 h=160 fill=red-mid/>
          <g stroke=card sw=0.7><repeat n=31><path d="M{153+i*5} 6v160M148 {11+i*5}h160"/></repeat><repeat n=7><path d="M{77+i*5} 146v20M72 {151+(i%3)*5}h40"/></repeat></g>
          <text x=32 y=182 bold>5</text><text x=92 y=182 bold>6</text><text x=228 y=182 bold>Magnitude 7</text>
  small-ones:
    gap: Each step in magnitude means about 32 times the energy. To release the energy of one magnitude 8 earthquake would take about ___ of magnitude 5.
    answer: "32,000"
    wrong: ["3", "96", "1,000"]
    hint: Count the steps, and multiply once for each.
    why: 32 × 32 × 32 is over 32,000. That is why small tremors do almost nothing to let off the strain.
  buildings:
    text: Shaking itself hurts few people. Falling buildings do. Heavy walls of plain brick crack when pushed sideways, while frames of timber, steel or well-reinforced concrete can sway and stay up. Since we know where faults are storing strain, we know where to build that way.
    icon: building-construction
