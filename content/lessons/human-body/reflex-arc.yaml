takeaway: In a withdrawal reflex, the spinal cord turns a danger signal straight into movement before your brain has felt anything.
keywords: [reflex, nerves, spinal cord, pain, reaction time, knee jerk, neuron, nervous system]
steps:
  hot-pan:
    title: Which comes first?
    text: You touch a scorching pan. It hurts, and you snatch your hand away. At least, that is how you would tell the story. Is it the right order?
    reveal: No. Your hand is **already moving** before you feel the pain. The decision was not made in your brain.
    icon: cooking
  arc:
    text: Nerve cells carry messages as electrical pulses. A **sensory** nerve runs from your finger to the **spinal cord**, inside your backbone. There a short link passes the message straight to a **motor** nerve, which works a muscle. This short cut is a **reflex**. The brain just gets a copy.
    figure:
      alt: A signal runs from a finger over a flame along a sensory nerve to the spinal cord, and back along a motor nerve to the arm muscle. The hand lifts. A separate branch goes up to the brain.
      drawing:
        height: 226
        sliders:
          s: { label: Follow the signal, stages: [Skin, Sensory nerve, Spinal cord, Motor nerve, Muscle, Brain], value: 0 }
        let:
          handX: "s < 4 ? 268 : 246"
          handY: "s < 4 ? 160 : 92"
          xs: [272, 170, 62, 100, 140, 66]
          ys: [160, 162, 104, 98, 120, 30]
        svg: |
          <g fill=brown-soft><circle cx=68 cy=38 r=33/><rect x=50 y=60 w=32 h=30/><rect x=30 y=80 w=84 h=144 rx=28/></g>
          <icon name=brain x=68 y=30 size=44/><path d="M62 48 V210" color=purple-mid sw=8/>
          <icon name=fire x=280 y=198 size=44/>
          <path d="M96 106 L172 156 L{handX - 12} {handY + (s < 4 ? 0 : 10)}" color=brown-soft sw=34/><path d="M{handX - 12} {handY + (s < 4 ? 0 : 10)} l{s < 4 ? 34 : 26} {s < 4 ? 4 : -22}" color=brown-soft sw=15/>
          <ellipse cx=140 cy=122 rx="{s < 4 ? 28 : 22}" ry="{s < 4 ? 8 : 13}" fill=red-mid transform="rotate(33 140 122)"/>
          <path d="M{handX} {handY} L172 163 L94 114 H62" color=blue sw=3/><path d="M62 98 H100 L138 120" color=orange sw=3/><path d="M62 114 V98" color=ink sw=3/>
          <arrow from=74,90 to=74,56 color=muted dashed sw=1.5/>
          <label x=166 y=62 to=110,103 color=orange bold>Motor nerve</label><label x=186 y=196 to=160,156 color=blue bold>Sensory nerve</label><text x=70 y=176 anchor=start color=purple bold>Spinal<br/>cord</text>
          <text if="s == 5" x=136 y=22 bold size=16 color=red>Ouch!</text>
          <circle cx={xs[s]} cy={ys[s]} r=7 fill=yellow-mid stroke=black/>
  thorn:
    timeline: You tread on a thorn. Order what follows.
    answer:
      Sensors in the sole fire: At once
      The signal enters the spinal cord: After about 0.05 s
      Leg muscles start to pull: After about 0.1 s
      You say "ouch": After about half a second
    hint: The shortest route finishes first.
    why: The spinal cord sets the leg moving while the brain is still working out what happened. Speech comes long afterwards. The times are rough.
  speed:
    text: Nerves are far slower than wires. The quickest manage about 100 metres a second, and those for dull, aching pain only about 1. That is why a stubbed toe hurts **twice**, with a sharp jolt first and a throb that arrives later.
    figure:
      alt: Typical signal speeds in metres per second are 100 for muscle stretch, 50 for touch, 15 for sharp pain and 1 for dull pain.
      caption: Typical values.
      bar:
        title: Signal speed (metres a second)
        horizontal: true
        bars: [[Muscle stretch, 100], [Touch, 50], [Sharp pain, 15], [Dull pain, 1]]
  giraffe:
    estimate: A giraffe knocks its hoof, 5 m of nerve away from its brain. Suppose that touch travels at 50 m a second and ache at 1. How long after the touch does the ache arrive?
    answer: 4.9
    unit: seconds
    hint: Divide the distance by each speed, and compare.
    why: The touch takes 5 ÷ 50 = 0.1 seconds and the ache takes 5. That is 4.9 seconds later.
  why-skip-the-brain:
    icon: stopwatch
    text: Distance is only part of the delay. Every handover from one nerve cell to the next takes time, and a decision needs a great many. The knee jerk that a doctor tests has just **one** handover. It starts in a fraction of the time that a deliberate kick needs.
  quickest:
    sort: Order these responses by how soon they start.
    answer: [Your knee jerks when tapped, You press a button when any light shows, You press only if the light shows an even number]
    ends: [Soonest, Latest]
    hint: Ask how much deciding each one needs.
    why: The knee jerk never visits the brain. Reacting to a light does, and judging a number adds still more handovers.
  broken-links:
    match: Match each injury to what happens when the person's foot is pricked.
    answer:
      The leg's sensory nerve is cut: No feeling and no jerk
      The leg's motor nerve is cut: Feeling, but no jerk
      The spinal cord was once cut at chest level: A jerk, but no feeling
    hint: Trace the signal in, across and out, and its copy going up. Where does each stop?
    why: With no way in, nothing happens. With no way out, the brain still gets its copy. A cut higher up blocks the copy, but leaves the loop below it working.
  precious-dish:
    tap: You pick up a painfully hot dish, yet manage to hold on until you reach the table. What does that show?
    answer: Signals from the brain can damp a reflex down
    wrong:
      Reflexes start in the brain after all: The urge to let go came by itself. It was holding on that took your attention.
      The heat sensors had not fired: It hurt, so they were firing hard.
    hint: The spinal cord carries messages downwards as well as up.
    why: The brain is too slow to start the reflex, but when forewarned it can hold the spinal cord's link in check.
