takeaway: Switching a supply fully on and off very quickly gives any average you like, set by the share of time spent on, with almost no waste.
keywords: [PWM, dimmer, duty cycle, flicker, brightness, motor speed, pulse, LED, switching]
steps:
  dashes:
    title: The light that is never dim
    icon: light-bulb
    text: Wave a dimmed LED bicycle lamp quickly in the dark. Often it leaves a row of bright dashes instead of a faint streak. What is the lamp really doing?
    reveal: Flashing at **full brightness**, hundreds of times a second. Held still, the flashes land on one spot of your retina, which averages them.
  duty:
    text: The rhythm stays fixed, and only the width of each pulse changes, so this is **pulse-width modulation**, or PWM. The share of each period spent on is the **duty cycle**. A pin that knows only on and off can now produce any average in between.
    formula: V_{\text{average}} = V_{\text{supply}} \times \frac{t_{\text{on}}}{t_{\text{on}} + t_{\text{off}}}
    spoken: the average voltage equals the supply times the on time over the whole period
    figure:
      alt: A train of 12 volt pulses, one every 2 milliseconds, with a dashed line at their average. Widening the pulses raises the average and brightens a lamp.
      drawing:
        height: 160
        sliders:
          width: { label: Time on, min: 0.1, max: 1.9, step: 0.1, value: 0.5, unit: ms }
        readouts: { Duty cycle: '{round(width*50)}%', Average: '{fixed(width*6, 1)} V' }
        svg: |
          <path d="M40 120H244" color=muted sw=1.2/><g size=12 color=muted><text x=20 y=24>12 V</text><text x=22 y=120>0 V</text><text x=65 y=148>2 ms</text></g><arrow from=40,133 to=90,133 both color=muted sw=1.2/>
          <rect x=252 y=24 w=64 h=96 rx=10 fill=black/><path d="M279 84V112M289 84V106" fill=none stroke=grey-mid/>
          <circle cx=284 cy=64 r=28 fill=yellow-mid opacity={width*0.2}/><path d="M270 84V79H273V58a11 11 0 0 1 22 0V79H298V84Z" fill=yellow-mid opacity={0.2+width*0.42}/>
          <repeat n=4><rect x={40+i*50} y=24 w={width*25} h=96 fill=blue-soft/><path d="M{40+i*50} 120V24h{width*25}V120H{90+i*50}" color=blue/></repeat>
          <path d="M40 {120-width*48}H244" color=orange dashed sw=2.5/>
  fan:
    estimate: A fan needs an average of 9 V from 12 V pulses that repeat every 2 ms. How long is each gap between pulses?
    figure: duty
    answer: 0.5
    unit: ms
    tolerance: 0.04
    hint: Find the time on first.
    why: 9 ÷ 12 is a duty cycle of 75%, so it is on for 1.5 ms and off for 0.5 ms.
  lamps:
    sort: Four identical LEDs flash too fast to see. Order them by how bright they look.
    answer: ["On 1 ms, off 4 ms", "On 2 ms, off 3 ms", "On 0.1 ms, off 0.1 ms", "On 0.3 ms, off 0.1 ms"]
    ends: [Dimmest, Brightest]
    hint: The length of a pulse matters only as a share of its period.
    why: The duty cycles are 20%, 40%, 50% and 75%.
  why-bother:
    text: Why not just add a resistor? Because a resistor lowers the current by turning part of the power into heat. A transistor that is only ever fully on or fully off wastes almost nothing. Old trams started through banks of hot resistors, while modern ones chop.
    icon: tram
  heater:
    tap: A heated seat gives 40 W on a steady 12 V. What does it give on 12 V pulses with a duty cycle of 50%?
    answer: 20 W
    wrong:
      10 W: That is what a steady 6 V would give. But the heater never sees 6 V, only 12 V or nothing.
      40 W: It gives that during each pulse, but nothing in the gaps.
      28 W: There is no square root to take. Just average the power over time.
    hint: What is the power while it is on, and while it is off?
    why: Full power for half the time averages 20 W. Power goes with voltage squared, so you must average the power itself, rather than square the average voltage.
  smoothing:
    text: PWM needs something slow to do the averaging, whether an eye, a warm seat or a motor's coil. The pulses must come much faster than that thing can respond. Here the duty cycle stays at 50%, and only the frequency changes.
    figure:
      alt: The current in a motor coil under pulses at 50% duty. At 100 hertz it swings almost from 0 to 2 amps. At 1,600 hertz it stays close to 1 amp.
      caption: This coil has a time constant of 1 ms.
      plot:
        height: 180
        sliders:
          octave: { label: Frequency, stages: [100 Hz, 200 Hz, 400 Hz, 800 Hz, "1,600 Hz"], value: 1 }
        let: { half: 5/2^octave, peak: 2/(1 + exp(-half)) }
        readouts: { Swing: '{fixed(2*peak - 2, 2)} A' }
        x: { min: 0, max: 10, step: 2, title: Time (ms) }
        y: { min: 0, max: 2, step: 1, title: Current (A) }
        series: [{ y: 'x % (2*half) < half ? 2 - peak*exp(-(x % half)) : peak*exp(-(x % half))', color: teal, fill: true }]
  faster:
    gap: Raising the frequency of these pulses, at the same duty cycle, makes the average current ___.
    figure: smoothing
    answer: stay the same
    wrong: [rise, fall]
    hint: Look at the level about which the current swings.
    why: The average is 1 A at every frequency, and only the swing shrinks. Many motor drives switch at 20 kHz or more, so that the leftover vibration is too high to hear.
  rates:
    match: Match each job to the slowest switching that would do it well.
    answer:
      A heavy iron hotplate: Once every 10 seconds
      A lamp with no visible flicker: 500 times a second
      A motor with no audible whine: "25,000 times a second"
    hint: What has to be outrun in each case, and how quick is it?
    why: Iron takes minutes to cool, eyes blur anything much above 100 Hz, and ears follow up to 20,000 Hz. Each switching wastes a little energy, so there is no prize for going faster than needed.
