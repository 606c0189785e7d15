takeaway: A driven structure is governed by stiffness below its natural frequency, by mass above it, and at resonance by damping alone.
keywords: [resonance, vibration, washing machine, natural frequency, isolation, shaking, amplitude, damping, frequency response]
steps:
  spin-cycle:
    title: Why does it calm down at full speed?
    text: A washing machine's tub hangs on springs, and a lump of wet towels tugs it once in every turn. As the spin builds, the tub thrashes. Then the drum goes five times faster, the tug grows 25 times stronger, and the thrashing dies away.
    figure:
      alt: Inside a washing machine, a round tub hangs from two springs and stands on two dampers. A lump of washing on one side of the drum pulls outwards.
      drawing:
        height: 200
        svg: |
          <rect x=80 y=8 w=160 h=184 rx=10 fill=surface stroke=grey-mid sw=4/><rect x=80 y=8 w=160 h=22 rx=8 fill=grey-mid/><circle cx=218 cy=19 r=6 fill=white/>
          <repeat n=2><g transform="translate(160 0) scale({1-2*i} 1)"><path d="M-62 32l10 1l-7 8l14 1l-7 8l14 1l-7 8l12 4" color=blue sw=2.5/><path d="M-30 146L-54 188" color=orange sw=3/><path d="M-41 165L-50 181" color=orange sw=10/></g></repeat>
          <circle cx=160 cy=106 r=52 fill=blue-soft stroke=grey-mid sw=7/><path d="M168 62Q196 66 205 98Q188 104 182 92Q164 86 168 62Z" fill=pink-mid/>
          <arrow from=188,82 to=228,52 color=red sw=3/><arrow d="M170 134A30 30 0 0 1 134 91" color=muted/>
          <label x=38 y=48 to=104,42>Spring</label><label x=38 y=170 to=113,174>Damper</label><text x=280 y=56 color=red bold>Rotating<br/>tug</text>
  magnification:
    text: Drive a mass, spring and damper with a sinusoidal force, and it settles into motion at the **driving** frequency. Substituting a sinusoid into its equation gives the amplitude X, compared with the stretch F/k that the same force would cause if steady.
    formula: \frac{X}{F/k} = \frac{1}{\sqrt{(1 - r^2)^2 + (2\zeta r)^2}}
    symbols: { r: driving frequency ÷ natural frequency, ζ: damping ratio }
    spoken: the magnification is one over the square root of one minus r squared, all squared, plus two zeta r, all squared
    figure:
      alt: Magnification against frequency ratio. It starts at 1, peaks near a ratio of 1 and falls towards zero. More damping lowers the peak.
      plot:
        sliders:
          ratio: { label: Frequency ratio r, min: 0, max: 3, step: 0.1, value: 0.5 }
          zeta: { label: Damping ratio ζ, min: 0.05, max: 0.5, step: 0.05, value: 0.1 }
        let: { gain: 1/sqrt((1 - ratio^2)^2 + (2*zeta*ratio)^2) }
        readouts: { Magnification: '{fixed(gain, 2)}', Motion lags force by: '{round(deg(atan2(2*zeta*ratio, 1 - ratio^2)))}°' }
        x: { min: 0, max: 3, step: 1, title: Frequency ratio r }
        y: { min: 0, max: 10.5, step: 2, title: Magnification }
        series: [{ y: 1/sqrt((1 - x^2)^2 + (2*zeta*x)^2), color: purple, fill: true }]
        points: [{ x: ratio, y: gain, color: orange }]
  where-damping:
    gap: Doubling the damping ratio from 0.1 to 0.2 halves the vibration only when the frequency ratio r is near ___.
    figure: magnification
    answer: "1"
    wrong: ["0.2", "2", "3"]
    hint: Where does the other term under the square root vanish?
    why: At r = 1 the magnification drops from 5 to 2.5. At 0.2 or 3, the same change makes a difference of about 1% or less.
  cancel:
    text: At **resonance**, the spring's force is exactly what the mass needs for its acceleration, so the two cancel. The drive is then in step with the velocity, and feeds in energy throughout each cycle. The motion grows until the damper removes as much, at a magnification of 1/(2ζ).
  footbridge:
    estimate: A steady 300 N bends a footbridge by 0.2 mm. Its damping ratio is 0.005. A walker applies a force of that amplitude at its natural frequency. What amplitude could build up?
    answer: 20
    unit: mm
    tolerance: 0.03
    hint: At resonance only the damping limits the motion.
    why: The magnification is 1 ÷ 0.01 = 100, giving 20 mm. Designers keep footbridges' frequencies away from the 2 Hz of footsteps, or add dampers.
  regimes:
    match: A force of fixed amplitude shakes a machine. Match each case to the most direct way of reducing the motion.
    answer:
      Driven far below its natural frequency: Add stiffness
      Driven through its natural frequency: Add damping
      Driven far above its natural frequency: Add mass
    hint: Compare the sizes of kX, cωX and mω²X as ω grows.
    why: At low frequency X ≈ F/k, at resonance X = F/(cω), and at high frequency X ≈ F/(mω²). Each regime has its own cure.
  isolate:
    text: Far above resonance, the force reverses before the mass has time to go anywhere, so the springs hardly flex and little force reaches the floor. The washing machine is mounted **softly on purpose**. It passes through resonance at low speed, and then spins in this quiet region.
    formula: \text{share passed on} \approx \frac{1}{|r^2 - 1|}
    symbols: { r: driving frequency ÷ natural frequency }
    spoken: with light damping, the share of force passed on is about one over the size of r squared minus one
  mounts:
    sort: A pump vibrates at 20 Hz. Order these lightly damped mountings, named by natural frequency, by the force that they pass to the floor.
    formula: isolate
    answer: [4 Hz, 10 Hz, 100 Hz, 22 Hz]
    ends: [Least force, Most force]
    hint: Find r for each, then use the formula.
    why: They pass on 4%, 33%, 104% and about 580%. A rubber pad that is slightly too stiff is far worse than bolting the pump straight down.
  run-up:
    timeline: A washer's tub has a natural frequency of 3 Hz. Its drum speeds up steadily to 20 turns a second. Order what the tub does.
    answer:
      Sways slightly, towards the heavy side: 3 s
      Thrashes, a quarter of a turn behind the heavy side: 9 s
      Hums, shifted slightly away from the heavy side: 60 s
    hint: The lag grows from nothing to half a cycle as r rises.
    why: The lag passes 90° at resonance and approaches 180° above it. At full speed the tub moves opposite to the lump, and the whole turns about its true centre of mass. The times are illustrative.
