takeaway: A collapsing core spins faster as the square of its shrinkage, making a neutron star whose sweeping beams we detect as pulses.
keywords: [pulsar, neutron star, spin, angular momentum, lighthouse, Jocelyn Bell, Crab, radio pulses]
steps:
  ticking:
    title: Something ticking in the sky
    text: In 1967 Jocelyn Bell, a research student, found a radio source that pulsed every 1.337 seconds, as steadily as a fine clock. Faster ones soon turned up. What natural object could keep such a beat?
    reveal: A spinning one. But any ordinary star turning that fast would **fly apart**.
    audio:
      - { label: The first pulsar's beat, alt: "Slow, even clicks, 1.3 seconds apart", notes: (x)*4, instrument: click, tempo: 45 }
      - { label: The Vela pulsar's beat, alt: A rattle of eleven clicks a second, notes: (x:1/4)*28, instrument: click, tempo: 168 }
  lighthouse:
    text: It is a **neutron star**, the collapsed core left by a supernova. It holds more than the Sun's mass in a ball about 24 km wide. Radio beams stream from its magnetic poles, which are tilted from its axis. If a beam sweeps over us, we call it a **pulsar**.
    figure:
      alt: A neutron star spins about a vertical axis, with two opposite, tilted beams. A slider turns it. A graph shows one spike of signal each turn, when the upper beam points at Earth.
      drawing:
        height: 240
        sliders:
          turn: { label: Rotation, min: 0, max: 720, step: 20, value: 180, unit: ° }
        let: { beamX: -72*cosd(turn), tilt: 'deg(atan2(beamX, 60))', reach: 'hypot(beamX, 60)' }
        svg: |
          <rect width=320 height=240 rx=12 fill="#101833"/><path d="M140 22V178" stroke="#56618A" dashed sw=1.5/><ellipse cx=140 cy=40 rx=72 ry=5 fill=none stroke="#56618A" sw=1/><circle cx=238 cy=18 r=6 fill="#6CB4FF"/><text x=268 y=18 color="#6CB4FF">Earth</text>
          <curve x="16 + t*0.4" y="228 - 36*exp(-(((t % 360) - 180)/14)^2)" to=720 color=white sw=1.5/>
          <path d="M0 0L-13 {-reach}H13L-13 {reach}H13Z" transform="translate(140 100) rotate({tilt})" fill="#7FE3FF" opacity=0.7/><circle cx=140 cy=100 r=15 fill="#E8F0FF"/>
          <circle cx={16+turn*0.4} cy={228-36*exp(-(((turn%360)-180)/14)^2)} r=5 fill="#FF9F5A"/>
  silent:
    tap: A supernova remnant holds a young, spinning neutron star, visible in X-rays. We receive no radio pulses from it. What is a likely reason?
    figure: lighthouse
    answer: Its beams never point in our direction
    wrong:
      Radio waves cannot cross empty space: Radio is a form of light, and needs no medium.
      We keep looking in between the flashes: It turns in under a second, so any observation spans many turns.
    hint: Which observers does the cone of the beam pass over?
    why: A pulsar shines all the time, but only over a band of sky. For each one that we detect, several others miss us.
  skater:
    text: Why so fast? Like a skater pulling in her arms, a shrinking core keeps its **angular momentum**, which is proportional to its radius squared times its rate of spin. Halve the radius, and it turns four times as often.
    formula: \frac{P_\text{after}}{P_\text{before}} = \left(\frac{R_\text{after}}{R_\text{before}}\right)^2
    symbols: { P: time for one turn, R: radius }
    spoken: the ratio of the periods equals the square of the ratio of the radii
  spin-up:
    estimate: A stellar core 2,400 km in radius turns once in 1,000 s. It collapses to a radius of 12 km. How many times a second does it now turn?
    answer: 40
    unit: turns
    tolerance: 0.04
    hint: Square the factor by which it shrinks.
    why: It is 200 times smaller, so it spins 40,000 times faster. The Crab pulsar, born in 1054, still turns 30 times a second.
  density:
    text: The spin also proves how dense these stars are. A ball held together by gravity cannot turn faster than a satellite could skim its surface. That shortest period depends only on density. For Earth it is 84 minutes, and for a white dwarf a few seconds.
    formula: P_{\min} = \sqrt{\frac{3\pi}{G\rho}}
    symbols: { ρ: average density }
    spoken: the shortest period is the square root of three pi over G rho
  denser:
    gap: To spin 1,000 times faster than a white dwarf's limit, a star must be at least ___ times as dense.
    formula: density
    answer: a million
    wrong: [thirty, a thousand, a billion]
    hint: The density is under a square root.
    why: The density must rise by 1,000². Some pulsars turn over 700 times a second, which needs matter about as dense as an atomic nucleus.
  life:
    timeline: A pulsar's radiation is paid for by its spin, while gas spiralling onto it adds spin. Order the life of one that has a companion star.
    answer:
      Newly collapsed, it turns 50 times a second: 0 years
      It has slowed to one turn a second: 5 million years
      Its companion swells, and starts to spill gas: 1000 million years
      It turns 300 times a second: 1500 million years
    hint: Alone, it can only lose speed.
    why: The times are examples. The fastest pulsars are old ones that have been spun up again, and most are found with a companion.
