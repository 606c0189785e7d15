takeaway: Turning a big wheel fixed to a small axle multiplies force, and driving the axle instead multiplies speed.
keywords: [wheel and axle, handle, winch, well, screwdriver, doorknob, steering wheel, torque, radius]
steps:
  doorknob:
    title: When the knob falls off
    text: A doorknob comes off in your hand, leaving a thin metal rod. You grip the rod firmly, but can hardly turn it. The latch is no stiffer than before. What did the knob add?
    reveal: "**Width.** It let your fingers push several times farther from the centre."
    icon: door
  windlass:
    text: Here is the winch over a well, seen from its end. The rope hangs 10 cm from the centre, on the **axle**. Your hand moves round a larger circle, the **wheel**. It is a lever, with the centre as its pivot, but one that can keep going round.
    figure:
      alt: A 120 newton bucket hangs from an axle of radius 10 cm. A handle 20 cm from the centre needs a push of 60 newtons. A longer handle needs less, and sweeps a bigger circle.
      drawing:
        height: 240
        sliders:
          arm: { label: Handle radius, min: 10, max: 50, step: 5, value: 20, unit: cm }
        let: { r: arm*1.7 }
        readouts: { Your push: '{round(1200/arm)} N', Hand travels: '{fixed(arm/10, 1)} × as far as the bucket' }
        svg: |
          <path d="M160 92L92 236M160 92L228 236" color=brown-soft sw=10/>
          <circle cx=160 cy=92 r=17 fill=brown-mid stroke=blue sw=2.5/><path d="M143 92V186" color=blue sw=2.5/>
          <path d="M122 204Q143 170 164 204" color=grey sw=1.5/><path d="M119 202h48l-5 34h-38Z" fill=blue-mid/><text x=143 y=219 size=12 bold color=black>120 N</text>
          <label x=42 y=26 to=150,86 w=80>Axle radius<br/>10 cm</label>
          <circle cx=160 cy=92 r={r} fill=none stroke=orange dashed sw=1.5/>
          <path d="M160 92h{r}" color=grey sw=6/><circle cx=160 cy=92 r=3 fill=black/>
          <arrow from={160+r},92 to={160+r},{108+600/arm} color=orange sw=4/><circle cx={160+r} cy=92 r=7 fill=orange-mid/>
          <text x={173+r} y=92 anchor=start bold color=orange>{arm} cm</text>
  child-at-well:
    gap: A child can push with 30 N. To raise this 120 N bucket, she needs a handle at least ___ cm from the centre.
    figure: windlass
    answer: 40
    hint: How many times must her force be multiplied?
    why: She needs four times her force, so the handle must be four times as far out as the rope. Her hand then travels 4 m for each metre that the bucket rises.
  torque:
    text: Force times its distance from the centre is the turning effect, or **torque**. When things turn steadily, the torque that you give the wheel equals the torque at the axle. So the force grows by as many times as the wheel is wider.
    formula:
      - \text{effort} \times \text{wheel radius}
      - = \text{load} \times \text{axle radius}
    spoken: Effort times wheel radius equals load times axle radius
  capstan:
    estimate: Four sailors walk round a ship's capstan, each pushing with 200 N on a bar 2 m from the centre. The anchor rope winds on at 0.25 m from the centre. Ignoring friction, how hard is it pulled?
    answer: 6400
    unit: N
    tolerance: 0.05
    hint: Add up the pushes, then compare the two distances.
    why: Together they push with 800 N, eight times as far out as the rope. Ignoring friction, the pull is 8 × 800 = 6,400 N.
  screwdrivers:
    tap: A screw is stuck fast. All three screwdrivers fit it, and you twist each handle with the same force. Which gives the most torque?
    figure:
      alt: Screwdriver A is very long with a thin handle. B is of medium length with a medium handle. C is short with a very wide handle.
      drawing:
        height: 160
        let: { widths: [16, 28, 48], tips: [308, 236, 176], rows: [20, 64, 126] }
        svg: |
          <repeat n=3><g transform="translate(0 {rows[i]})">
            <text x=16 y=0 bold size=16>{i == 0 ? 'A' : i == 1 ? 'B' : 'C'}</text>
            <path d="M110 -3H{tips[i]-18}l6 -3l12 2v8l-12 2l-6 -3H110Z" fill=grey-mid/>
            <rect x=36 y={-widths[i]/2} w=84 h={widths[i]} rx={widths[i]/3} fill=teal-mid/><path d="M48 {-widths[i]/4}h60M48 0h60M48 {widths[i]/4}h60" color=black opacity=0.22 sw=2/>
          </g></repeat>
    answer: C, with the widest handle
    wrong:
      A, with the longest shaft: Length along the screw's own line does not move your fingers any farther from that line.
      B, with a bit of length and width: Length adds nothing here, so there is no compromise to make.
    hint: Look at each one end-on, from behind the handle.
    why: The handle is the wheel, and only its radius counts. A long shaft helps you to reach things, not to twist them.
  backwards:
    title: Run it backwards
    text: Drive the **axle** instead, and the bargain flips. The rim pushes weakly but travels far and fast. A fan's motor turns a thin shaft, and a small movement there becomes a great sweep at the tips of the blades.
    figure:
      alt: A three-bladed fan. In the same part of a turn, a point near the centre moves along a short arc and a blade tip moves along a long one.
      drawing:
        height: 190
        svg: |
          <circle cx=120 cy=100 r=84 fill=surface/>
          <repeat n=3><path d="M10 -5Q50 -24 78 -14Q88 0 78 14Q50 20 10 5Z" transform="translate(120 100) rotate({i*120-90})" fill=teal-mid/></repeat>
          <circle cx=120 cy=100 r=14 fill=grey-mid/>
          <arrow d="M126 79A22 22 0 0 1 142 102" color=orange sw=3/><arrow d="M143 15A88 88 0 0 1 208 106" color=blue sw=3/>
          <label x=266 y=146 to=141,93 w=96>Near the axle, strong and slow</label><text x=262 y=50 color=blue bold w=100>At the tip, weak and fast</text>
  force-or-speed:
    match: In each machine, compare where the effort goes in with where it comes out. Match it to what it gains.
    answer:
      A 6 cm tap handle turns a 1 cm rod: 6 times the force
      A 2 cm shaft spins a 12 cm saw blade: 6 times the speed
      A 40 cm steering wheel turns a 4 cm column: 10 times the force
      A 5 cm axle drives a 50 cm tyre: 10 times the speed
    hint: Find the ratio of the sizes, then ask which part is being driven.
    why: Going from wide to narrow gains force. Going from narrow to wide gains speed at the rim. The ratio of the widths says how much.
  full-drum:
    tap: As you wind in a long rope, it piles up in layers on the winch's axle. The load is unchanged. How does the handle feel?
    answer: Harder to turn
    wrong:
      Easier to turn: A wider wheel would help you, but it is the axle that is getting wider.
      Exactly the same: The load is the same, but it now hangs farther from the centre.
    hint: What happens to the load's distance from the centre?
    why: The layers fatten the axle, which lengthens the load's arm. Each turn brings in more rope, and you pay for that in force.
