takeaway: Joining machines multiplies their force gains, but friction turns some work into heat at each stage, so less always comes out than goes in.
keywords: [efficiency, friction, compound machine, heat, work, winch, oil, perpetual motion, energy loss]
steps:
  crane:
    title: Three machines in a row
    text: An old dockside crane let one worker lift a tonne. Its handle turns a small gear. That drives a big gear on the rope's drum, and the rope runs round a moving pulley. Each stage multiplies the force that the one before has already multiplied.
    figure:
      alt: A crane's handle is 4 times the radius of its drum, its gears have a ratio of 5, and its load hangs from 2 strands.
      drawing:
        height: 212
        svg: |
          <rect x=4 y=184 w=200 h=8 rx=3 fill=grey-soft/>
          <path d="M150 184L262 22M262 22h24M80 184L118 128L150 184M64 128L80 184" color=brown-mid sw=8/>
          <g transform="translate(118 128)" fill=teal-mid><circle r=42/><repeat n=40><rect x=40 y=-1.8 w=7.5 h=3.6 transform="rotate({i*9+4.5})"/></repeat></g>
          <g transform="translate(64 128)" fill=orange-mid><circle r=7/><repeat n=8><rect x=5 y=-1.6 w=6.5 h=3.2 transform="rotate({i*45})"/></repeat></g>
          <path d="M64 128L30 94" color=orange sw=4/><circle cx=30 cy=94 r=6 fill=orange-mid/>
          <g fill=grey-mid><circle cx=118 cy=128 r=12/><circle cx=250 cy=28 r=11/><circle cx=273 cy=104 r=11/></g>
          <path d="M110 119L243 19A11.5 11.5 0 0 1 261.5 28V104a11.5 11.5 0 0 0 23 0V24" color=blue/>
          <path d="M273 104V132" color=grey sw=3/><rect x=249 y=130 w=48 h=40 rx=2 fill=brown-mid/><path d="M253 134h40v32h-40Zl40 32" fill=none stroke=black opacity=0.3 sw=1.5/>
          <text x=40 y=62 bold color=orange>Handle<br/>× 4</text><text x=112 y=56 bold color=teal>Gears<br/>× 5</text><text x=273 y=192 bold color=blue>Pulley<br/>× 2</text>
  total-gain:
    tap: A crane's handle multiplies force by 4, its gears by 5 and its pulley by 2. With no friction, what can a push of 250 N lift?
    figure: crane
    answer: 10,000 N
    wrong:
      2,750 N: That adds the three gains. Each stage multiplies what it is given.
      1,250 N: That counts only the strongest stage. All three help.
    hint: Follow the force through one stage at a time.
    why: 250 N becomes 1,000, then 5,000, then 10,000 N, about the weight of a tonne. Your hand travels 40 m for each metre of lift.
  missing-work:
    title: The real crane falls short
    text: Build it, and you might lift only 7,000 N. Your hand still pushes just as hard and goes just as far. So you put in 10,000 joules of work for each metre of lift, and get 7,000 out. Where is the rest?
    reveal: "**Feel the axles.** They are warm. Wherever parts rub, friction turns work into heat."
    icon: thermometer
  efficiency:
    estimate: A machine's efficiency is the share of the work put in that comes out usefully. You pull 10 m of rope with 200 N, and an 800 N load rises 2 m. What is this hoist's efficiency?
    formula: \text{work} = \text{force} \times \text{distance}
    spoken: Work equals force times distance
    answer: 80
    unit: "%"
    tolerance: 0.03
    hint: Find the work at your end, and the work at the load's end.
    why: You put in 200 × 10 = 2,000 J, and the load gains 800 × 2 = 1,600 J. That is 80%. The other 400 J warms the pulleys and the rope.
  leaks:
    text: Losses multiply, just as gains do. Each stage passes on a share of what **reaches it**, so a chain of fairly good stages can make a poor machine. Follow 100 joules through this one.
    figure:
      alt: A band of work starts at 100 joules and narrows at each stage as heat branches off. At 90% a stage, 90 joules are left after one stage and 81 after two.
      drawing:
        height: 176
        sliders:
          n: { label: Stages, min: 1, max: 6, step: 1, value: 2 }
          share: { label: Each passes on, min: 50, max: 100, step: 5, value: 90, unit: '%' }
        let: { k: share/100, pitch: 222/n }
        readouts: { Useful work: '{round(100*k^n)} J', Heat: '{100 - round(100*k^n)} J' }
        svg: |
          <text x=10 y=14 anchor=start bold color=blue>100 J in</text><text x=160 y=164 bold color=orange>Lost as heat</text>
          <rect x=10 y=30 w=41 h=80 fill=blue-mid/>
          <repeat n={n}>
            <path if="k < 1" d="M{50+i*pitch} {30+40*(k^i+k^(i+1))}q22 0 22 26V148" fill=none stroke=orange-mid sw={80*(k^i-k^(i+1))} stroke-linecap=butt/>
            <rect x={50+i*pitch} y=30 w={pitch+0.5} h={80*k^(i+1)} fill=blue-mid/><path d="M{50+i*pitch} 26v{8+80*k^i}" color=ink sw=2/>
          </repeat>
          <path d="M272 24L302 {30+40*k^n}L272 {36+80*k^n}Z" fill=blue-mid/><text x=310 y=14 anchor=end bold color=blue>{round(100*k^n)} J out</text>
  half-gone:
    gap: If every stage passes on 80% of the work that reaches it, more than half of the work is first lost after ___ stages.
    figure: leaks
    answer: 4
    accept: [four]
    hint: Set the share, then add stages one at a time.
    why: 100 J becomes 80, 64, 51 and then 41. Each stage takes a fifth of a smaller amount, so three stages lose 49 J rather than 60.
  drives:
    sort: Order these machines by their overall efficiency.
    answer: [A 30% screw after a 100% lever, Two stages of 70%, One stage of 60%, Three stages of 95%]
    ends: [Most wasteful, Least wasteful]
    hint: Send 100 J through each, stage by stage.
    why: From 100 J put in, they deliver 30, 49, 60 and about 86 J. No machine is better than its worst stage.
  oiling:
    timeline: A cart's wheel is left without grease on a long journey. Put the results in order.
    answer:
      The last grease is squeezed out: 0 min
      Bare metal starts to scrape: 1 min
      The axle grows too hot to touch: 20 min
      The swollen axle jams in the wheel: 40 min
    hint: Follow the lost work. Metal expands as it warms.
    why: Without grease there is more friction, so more work turns to heat. The heat builds until the metal swells and seizes. The times are only an example.
  never-more:
    text: Oil and ball bearings cut the loss. A clean bicycle chain can pass on over 95% of your work. But no arrangement of levers, wheels or weights has ever passed 100%. Machines only reshape work, trading distance for force or force for distance. They cannot make any.
    icon: bicycle
  inventors:
    match: Four inventors each push with 100 N for 10 m. Match what each machine lifts to your verdict.
    answer:
      900 N by 1 m: Believable, and very good
      3,000 N by 0.1 m: Strong, but wasteful
      500 N by 2 m: Possible only with no friction
      50 N by 30 m: Impossible
    hint: Compare the work out with the 1,000 J put in.
    why: Each inventor puts in 1,000 J, and the outputs are 900, 300, 1,000 and 1,500 J. A huge force is no miracle, but more work out than in would be.
