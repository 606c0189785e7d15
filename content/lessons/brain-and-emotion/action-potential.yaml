takeaway: Past a threshold, a neuron fires a full-sized spike that renews itself along the axon, so strength is signalled by how often it fires.
keywords: [neuron, action potential, nerve impulse, spike, threshold, sodium, axon, myelin, brain cell]
steps:
  neuron:
    title: A tap and a shove
    text: A nerve cell, or **neuron**, sends pulses of voltage down a long fibre, its **axon**. In the 1920s Edgar Adrian recorded them while hanging weights from a frog's muscle. What did a heavier weight do to the size of each pulse?
    reveal: "**Nothing.** Every pulse was the same size."
    figure:
      alt: A neuron has branching dendrites around a cell body, a long axon wrapped in segments of myelin, and branching terminals.
      drawing:
        height: 160
        svg: |
          <repeat n=5><g transform="translate(62 78) rotate({76+i*52})" fill=none stroke=purple-mid><path d="M10 0H32" sw=7/><path d="M32 0L46 -11L55 -10M32 0L47 9L52 17M46 -11L49 -20M47 9L56 6" sw=2.5/></g></repeat>
          <path d="M70 78H272" stroke=purple-mid sw=5/><path d="M272 78Q286 76 300 54M272 78H306M272 78Q286 80 300 102" fill=none stroke=purple-mid sw=3/>
          <g fill=purple-mid><circle cx=301 cy=53 r=5/><circle cx=307 cy=78 r=5/><circle cx=301 cy=103 r=5/><circle cx=62 cy=78 r=21/><path d="M74 62Q84 76 100 76V80Q84 80 74 94Z"/></g><circle cx=60 cy=78 r=8 fill=black opacity=0.3/>
          <repeat n=4><rect x={106+i*41} y=69 w=35 h=18 rx=8 fill=yellow-mid/></repeat>
          <arrow from=150,52 to=250,52 color=blue>pulses</arrow>
          <label x=132 y=14 to=80,34>Inputs</label><label x=130 y=134 to=144,79>Axon</label><label x=204 y=134 to=204,84>Myelin</label><label x=282 y=134 to=300,105>Outputs</label>
  threshold:
    text: At rest, the inside of a neuron is about 70 millivolts more negative than the outside. Inputs nudge this voltage upwards. Small nudges fade away, but one that reaches the **threshold** sets off an **action potential**, or spike. Find the threshold, then push well past it.
    figure:
      alt: Voltage over time. A nudge of under 15 millivolts fades back to minus 70. Any nudge that reaches minus 55 triggers the same spike to about plus 30, followed by a brief dip.
      caption: A sketch with typical values.
      plot:
        sliders:
          nudge: { label: Nudge, min: 3, max: 30, step: 3, value: 9, unit: mV }
        x: [0, 6, Time (ms)]
        y: { min: -90, max: 40, title: Voltage (mV), ticks: [-70, -55, 0, 30] }
        series:
          - { y: "x < 1 ? -70 : x < 1.6 ? -70 + min(nudge, 15)*(x - 1)/0.6 : nudge < 15 ? -70 + nudge*exp(1.6 - x) : x < 2.1 ? -55 + 85*sin((x - 1.6)*pi)^2 : x < 3 ? -80 + 110*cos((x - 2.1)*pi/1.8)^2 : -70 - 10*exp(-((x - 3)^2))", color: purple }
        guides: [{ y: -55, label: Threshold }]
  double-nudge:
    gap: A nudge of 15 mV makes this neuron spike to +30 mV. A nudge of 30 mV makes it spike to ___ mV.
    figure: { from: threshold, alt: A neuron's voltage over time after a nudge of adjustable size. }
    answer: "+30"
    wrong: ["+45", "+60", "+130"]
    hint: Try both settings and compare the peaks.
    why: A spike is all or nothing. The input only sets it off, as a finger topples a domino, and the energy comes from the cell.
  channels:
    text: The cell stores that energy by pumping sodium ions out and potassium ions in. Both are positive. At threshold, voltage-sensitive **sodium channels** open. Sodium rushes in, raising the voltage and opening still more. Within a millisecond they lock shut, and slower **potassium channels** let positive charge flow out.
  phases:
    timeline: Order the events of one action potential.
    answer: { Inputs lift the voltage to threshold: 0 ms, Sodium entry snowballs: 0.2 ms, "Sodium channels lock, and the voltage peaks": 0.5 ms, Escaping potassium pulls the voltage below rest: 1.5 ms }
    hint: Positive charge coming in raises the voltage, and going out lowers it.
    why: The rise is positive feedback, which is why it always runs to completion. Potassium channels are slow to close as well as to open, so the fall overshoots. The times are rough.
  pufferfish:
    match: Match each chemical's action to its effect on a neuron.
    answer:
      Plugs the sodium channels: No spike can start
      Plugs the potassium channels: Each spike lasts longer
      Stops the pump: Spikes go on, then slowly fade
    hint: One part drives the rise, one the fall, and one recharges the battery.
    why: Pufferfish poison and a dentist's anaesthetic both block sodium channels. Without potassium leaving, the fall is delayed. Each spike uses few ions, so a cell can fire many times without its pump.
  rate:
    text: If all spikes are alike, how does a shove differ from a tap? Adrian found that heavier weights gave **more spikes per second**. There is a ceiling, because sodium channels need a moment to unlock. That pause is the **refractory period**. Researchers often listen to spikes as clicks.
    audio:
      - { label: Light touch, alt: Four identical clicks a second, notes: "(x:1/4)*8", instrument: click, tempo: 60 }
      - { label: Firm press, alt: Sixteen of the same clicks a second, notes: "(x:1/16)*32", instrument: click, tempo: 60 }
  ceiling:
    estimate: A neuron's spike lasts 1 ms, and it then needs a further 3 ms before it can fire again. What is its highest firing rate?
    answer: 250
    unit: spikes per second
    tolerance: 0.02
    hint: How many complete cycles fit into 1,000 ms?
    why: Each cycle takes 4 ms, and 1,000 ÷ 4 = 250. Beyond that, a stronger stimulus can be signalled only by recruiting more neurons.
  travel:
    text: Sodium entering one patch of axon lifts the next patch to threshold, so the spike is remade at every point and arrives at full size. In axons insulated with fatty **myelin**, it leaps between the gaps at up to 120 m/s. Thin, bare axons manage about 1 m/s.
  one-way:
    tap: Charge entering an axon spreads both ways. Why does a travelling spike not also set off a new one backwards?
    answer: The sodium channels behind it are still locked
    wrong:
      The axon behind it has used up all of its ions: One spike moves only a tiny fraction of the ions.
      Myelin conducts in one direction only: Myelin is just insulation. Spikes keep their direction in bare axons too.
    hint: What state is a patch in just after it has fired?
    why: The patch behind is refractory, like the burnt part of a fuse. By the time it recovers, the spike is too far away to restart it.
