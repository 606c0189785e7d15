takeaway: A screw is a ramp wrapped round a rod, and it turns a long, easy turning movement into a tiny, very strong push.
keywords: [screw, thread, bolt, nut, pitch, car jack, vice, clamp, friction, jar lid]
steps:
  paper:
    title: A ramp in disguise
    text: Cut a triangle of paper, colour its sloping edge, and roll it round a pencil. The edge becomes a spiral, just like the ridge on a screw, called its **thread**. A nut turning on a bolt is sliding up a very long, gentle ramp.
    figure:
      alt: A paper triangle with a coloured sloping edge is rolled onto a pencil. The edge winds round the pencil as an evenly spaced spiral.
      drawing:
        height: 186
        sliders:
          turns: { label: Turns wrapped, min: 0, max: 4, step: 1, value: 2 }
        svg: |
          <rect x=18 y=36 w=22 h=130 fill=yellow-mid/><path d="M18 36L29 6L40 36Z" fill=#E8CFA0/><path d="M25.5 16L29 6L32.5 16Z" fill=#444444/><rect x=18 y=166 w=22 h=15 rx=3 fill=pink-mid/>
          <path if="turns < 4" d="M40 {52+turns*26}V156H{40+(4-turns)*69}Z" fill=blue-soft/>
          <path if="turns < 4" d="M40 {52+turns*26}L{40+(4-turns)*69} 156" color=blue sw=3/>
          <path if="turns > 0" d="M18 65Q29 75 40 78V156H18Z" fill=blue-soft/>
          <repeat n=4><g if="i < turns"><path d="M40 {52+i*26}L18 {65+i*26}" color=blue sw=1 dashed/><path d="M18 {65+i*26}q11 10 22 13" color=blue sw=3/></g></repeat>
          <rect x=33 y=36 w=7 h=130 fill=black opacity=0.12/>
  pitch:
    text: The distance from one ridge to the next is the **pitch**. An ordinary screw has a single thread, so whatever its size, one full turn moves it along by one pitch.
    figure:
      alt: Two bolts of the same length. The coarse bolt has 8 widely spaced ridges and the fine bolt has 16 closely spaced ones. The pitch is marked between neighbouring ridges.
      drawing:
        height: 156
        svg: |
          <repeat n=2 as=j><g transform="translate(0 {56+j*68})">
            <rect x=40 y=-14 w=200 h=28 fill=grey-mid/>
            <repeat n={8+j*8}><g transform="translate({44+i*24/(j+1)} 0) scale({1/(j+1)} 1)"><path d="M-3 -13L5 {-22+j*3}L13 -13L25 13L17 {22-j*3}L9 13Z" fill=grey-mid/><path d="M5 {-22+j*3}L13 -13L25 13L17 {22-j*3}Z" fill=black opacity=0.3/><path d="M-3 -13L5 {-22+j*3}L17 {22-j*3}L9 13Z" fill=white opacity=0.3/></g></repeat>
            <rect x=14 y=-28 w=27 h=56 rx=4 fill=grey-mid/><path d="M14 -13h27M14 13h27M41 -14V14" color=black opacity=0.3 sw=1.2/>
            <text x=284 y=0 bold>{j == 0 ? 'Coarse' : 'Fine'}</text>
          </g></repeat>
          <path d="M121 30v-8h24v8" color=blue/><text x=133 y=11 color=blue bold>Pitch</text>
  count-turns:
    gap: A bolt has a pitch of 1.5 mm. To drive it 30 mm into a nut takes ___ full turns.
    answer: 20
    accept: [twenty]
    hint: How far does one turn take it?
    why: Each turn gains 1.5 mm, and 30 ÷ 1.5 = 20. A finer thread would need more turns, but each would be easier.
  jack:
    title: Lift a car with one hand
    text: In a screw jack, your hand sweeps a whole circle while the load rises by just one pitch. Travel a hundred times as far as the load, and your force is multiplied by a hundred. Change the thread and see.
    figure:
      alt: A screw jack lifts a 5,000 newton load. The hand moves 1,000 mm in each turn. With a pitch of 10 mm it must push with 50 newtons, and a finer pitch needs proportionally less.
      caption: Friction is ignored, and the thread is drawn enlarged.
      drawing:
        height: 196
        sliders:
          p: { label: Pitch, min: 2, max: 12, step: 1, value: 10, unit: mm }
        readouts: { Rise each turn: '{p} mm', Your push: '{5*p} N' }
        svg: |
          <defs><clipPath id=rod><rect x=148 y=80 w=24 h=56/></clipPath></defs>
          <ellipse cx=160 cy=72 rx=112 ry=20 fill=none stroke=orange dashed sw=1.5/>
          <rect x=106 y=6 w=108 h=38 rx=5 fill=blue-mid/><text x=160 y=25 bold color=black>5,000 N</text>
          <path d="M136 44h48l-12 14V136H148V58Z" fill=grey-mid/><rect x=143 y=62 w=34 h=19 rx=5 fill=grey-mid stroke=grey sw=1/>
          <path d="M128 72h15M177 72H270" color=grey sw=5/><path d="M252 72H278" color=orange-mid sw=10/>
          <path d="M140 134h40l10 44l22 8v6H108v-6l22 -8Z" fill=teal-mid/><path d="M168 134h12l10 44l22 8v6H176Z" fill=black opacity=0.18/>
          <text x=262 y=116 color=orange bold>1,000 mm<br/>each turn</text>
          <g clip-path="url(#rod)"><repeat n=22><path if="i*p*1.4 < 60" d="M146 {84+i*p*1.4}l28 {-p*0.7}" color=black opacity=0.5 sw=1.4/></repeat></g>
  which-jack:
    tap: You swap this jack's screw for one with half the pitch. What changes when you lift the load to the same height?
    figure: jack
    answer: Half the push, twice the turns
    wrong:
      Twice the push, half the turns: That is what a coarser thread does. Closer ridges make a gentler ramp.
      Half the push, the same turns: Each turn now lifts only half as far, so you need more of them.
    hint: Compare 10 mm with 5 mm, watching both read-outs.
    why: A finer thread is a longer, gentler ramp. The force halves and the distance doubles, so the work stays the same.
  vice:
    estimate: You push a vice's handle with 40 N. Your hand goes 600 mm round for each turn, and the pitch is 3 mm. With no friction, how hard would the jaws squeeze?
    answer: 8000
    unit: N
    tolerance: 0.05
    hint: Compare how far your hand moves with how far the jaw moves.
    why: Your hand moves 200 times as far as the jaw, so the force is 200 × 40 = 8,000 N. That is about the weight of a small car.
  friction:
    title: A useful flaw
    text: Real threads rub hard, and this **friction** often eats more than half of your effort. But it earns its keep. A box slides down a steep plank, yet stays put on a gentle one. An ordinary thread is such a gentle slope that the load cannot push it back round.
    icon: nut-and-bolt
  spinning-top:
    tap: You press straight down on four screws. Which is likeliest to spin and sink by itself?
    answer: 10 mm wide, with a pitch of 40 mm
    wrong:
      10 mm wide, with a pitch of 1 mm: That is a very gentle ramp, so friction holds it easily.
      40 mm wide, with a pitch of 4 mm: Both numbers are larger than on a fine bolt, but the slope is just as gentle.
      80 mm wide, with a pitch of 10 mm: Each turn is about 250 mm long, so a rise of 10 mm is still a gentle slope.
    hint: Unwrap one turn of each thread into a ramp. Which is steep?
    why: It drops 40 mm in only about 30 mm of travel round the rod, which is too steep for friction to hold. The plunger of a toy spinning top uses such a thread.
  clamps:
    sort: Four clamps are turned with the same push. Each is described by the hand's travel in one turn and its pitch. Ignoring friction, order them by their grip.
    answer: ["100 mm round, 2 mm pitch", "400 mm round, 4 mm pitch", "200 mm round, 1 mm pitch", "900 mm round, 3 mm pitch"]
    ends: [Weakest, Strongest]
    hint: Divide the hand's distance by the jaw's.
    why: The force is multiplied by 50, 100, 200 and 300. A longer handle and a finer thread both help.
