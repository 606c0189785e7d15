takeaway: A reactor runs steadily when each fission causes exactly one more, and a small share of late neutrons makes that balance slow enough to control.
keywords: [nuclear, reactor, fission, chain reaction, control rods, uranium, neutron, moderator, critical]
steps:
  chain:
    title: The reactor has gone critical
    text: In a film, that is the cue to run. In a control room, it means that all is steady. A neutron splits a uranium-235 nucleus, releasing heat and two or three new neutrons. The reactor is **critical** when, on average, exactly one of them splits another nucleus.
    figure:
      alt: A neutron splits a uranium nucleus into two pieces and three neutrons. One escapes, one is absorbed by a control rod, and one goes on to the next uranium nucleus.
      drawing:
        height: 180
        svg: |
          <defs><g id=nucleus><repeat n=22><circle cx={3.7*sqrt(22-i)*cosd(i*137.5)} cy={3.7*sqrt(22-i)*sind(i*137.5)} r=5 fill="{i%5 < 2 ? 'red' : 'blue'}-mid"/></repeat></g></defs>
          <use href="#nucleus" transform="translate(62 90)"/><use href="#nucleus" transform="translate(284 90)"/>
          <icon name=collision x=134 y=90 size=40/>
          <use href="#nucleus" transform="translate(132 52) scale(0.74)"/><use href="#nucleus" transform="translate(132 130) scale(0.84)"/>
          <g color=muted sw=1.5><arrow from=17,90 to=37,90/><arrow from=88,90 to=110,90/><arrow from=156,80 to=204,38/><arrow from=158,90 to=238,90/><arrow from=156,100 to=204,136/></g>
          <rect x=216 y=120 w=14 h=54 rx=4 fill=grey-mid/>
          <g fill=blue-mid><circle cx=9 cy=90 r=5/><circle cx=211 cy=32 r=5/><circle cx=247 cy=90 r=5/><circle cx=212 cy=141 r=5/></g>
          <text x=54 y=128 size=12>Uranium-235</text><text x=254 y=22>Escapes</text><text x=272 y=156>Absorbed</text><text x=268 y=56 bold>Splits another</text>
  spare:
    gap: In one generation, 1,000 fissions release 2,400 neutrons. To hold the power steady, ___ of them must escape or be absorbed without causing fission.
    answer: 1400
    accept: ["1,400"]
    hint: How many fissions should the next generation have?
    why: Exactly 1,000 must go on to split nuclei, which leaves 1,400 to be got rid of.
  rods:
    text: The number of new fissions per fission is called **k**. Above 1 the power grows with every generation, and below 1 it dies away. Operators trim k with **control rods**, which contain boron or another element that soaks up neutrons.
    figure:
      alt: Control rods slide down between fuel rods in water. A graph shows power over the next minute, rising when the rods are less than half in, level at half, and falling when they are further in.
      caption: A sketch, ignoring changes of temperature.
      drawing:
        height: 206
        sliders:
          depth: { label: Rods in, min: 20, max: 80, step: 5, value: 30, unit: "%" }
        readouts: { k: '{fixed(1 + (50 - depth)*0.00002, 4)}' }
        svg: |
          <rect x=10 y=74 w=130 h=110 rx=22 fill=blue-soft stroke=grey-mid sw=5/>
          <repeat n=4><rect x={28+i*27} y=92 w=13 h=78 rx=4 fill=orange-mid/></repeat>
          <text x=75 y=197 size=12>Fuel in water</text>
          <path d="M172 40V170H312" color=muted sw=1.5/><path d="M172 120H308" color=line dashed sw=1.2/>
          <text x=184 y=26 size=12 color=muted>Power</text><text x=244 y=184 size=12 color=muted>The next minute</text>
          <path d="M48 {92+depth*0.78}v-84h54v84M75 {92+depth*0.78}v-100" color=muted sw=7/>
          <curve x="172+136*t" y="170-50*exp((50-depth)*0.022*t)" color=orange sw=3/>
  new-level:
    tap: This reactor is steady at low power, with its rods 50% in. How do you make it steady at double the power?
    figure: rods
    answer: Pull the rods out a little, wait, then return to 50%
    wrong:
      Pull the rods out to 25% and leave them there for good: That keeps k above 1, so the power would double and then double again.
      Push the rods in a little, wait, then return to 50%: It would end up steady, but at a lower power.
    hint: Does the position of the rods set the power, or how fast the power changes?
    why: Steady power at any level needs k = 1. The rods work like a bath tap rather than a dimmer. You open it until the level is right, then close it again.
  delay:
    text: A neutron finds its nucleus in under a thousandth of a second, so even k = 1.001 ought to run away in moments. What saves us is that about 0.65% of the neutrons emerge **seconds late**, from the fragments. While k is below 1.0065, the chain cannot grow without waiting for them.
    icon: hourglass-not-done
  states:
    match: In a reactor, each fission causes k more on average, and 0.65% of neutrons arrive late. Match each value of k to what the power does.
    answer:
      "0.990": Dies away
      "1.000": Holds steady
      "1.001": Rises over a minute or so
      "1.010": Leaps in a fraction of a second
    hint: Subtract the late share. Could the prompt neutrons keep the chain growing alone?
    why: At 1.001 the prompt neutrons give only 0.9945, so growth waits for the late ones. At 1.010 they give over 1 by themselves, and power outruns any rod.
  moderator:
    text: Newborn neutrons move too fast to split uranium-235 easily. In most reactors, collisions with the cooling water slow them down, so the water is also the **moderator**. Without it, the fuel in these reactors cannot keep a chain going at all.
  overheats:
    tap: In a reactor moderated by water, the core overheats and the water expands and thins. If nobody acts, what does the chain reaction do?
    answer: It slows down
    wrong:
      It speeds up, as the neutrons stay faster: Faster neutrons are worse at splitting uranium-235, not better.
      It carries on unchanged: Fewer water molecules means fewer slowed neutrons, and that changes k.
    hint: What job does the water do for the neutrons?
    why: Less water means fewer slow neutrons, so k drops. The Chernobyl reactor was moderated by graphite, and losing water raised its k instead.
  decay:
    estimate: Rods stop fission in seconds, but the radioactive fragments keep making heat. An hour later this is about 1.5% of full power. How much is that for a core that made 3,000 MW of heat?
    answer: 45
    unit: MW
    tolerance: 0.04
    hint: Find one per cent first.
    why: 0.015 × 3,000 = 45 MW, as much as 20,000 kettles. The reactors at Fukushima shut down correctly in 2011, and melted because the tsunami knocked out the cooling for this leftover heat.
