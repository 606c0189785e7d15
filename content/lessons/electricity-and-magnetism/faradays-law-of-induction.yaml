takeaway: A changing magnetic flux through a coil induces a voltage in proportion to how fast it changes, and the resulting current opposes the change.
keywords: [induction, Faraday's law, Lenz's law, generator, dynamo, flux, transformer, wireless charging]
steps:
  still:
    title: Can a magnet make a current?
    text: A current makes magnetism, so for years people tried the reverse. They set strong magnets beside coils of wire, and their meters showed nothing. In 1831 Michael Faraday found what was missing. What was it?
    reveal: "**Change.** The needle kicks while the magnet is moving in or out. Hold it still, and the current stops."
    icon: magnet
  flux:
    text: The amount of field passing through a loop is its **magnetic flux**. Move this magnet through the coil at a steady speed. The voltage follows the *slope* of the flux curve. It is positive while the flux grows, and negative while it shrinks.
    figure:
      alt: A magnet passes through a coil. Below, the flux rises to a peak when the magnet is centred and falls again. The voltage curve has a positive hump while the flux rises and a negative one while it falls.
      caption: A sketch.
      drawing:
        height: 250
        sliders:
          position: { label: Magnet's position, min: -10, max: 10, step: 1, value: -6, unit: cm }
        let: { magnetX: 170+10*position }
        svg: |
          <path d="M66 146H276M66 202H276" color=line sw=1.5/>
          <text x=8 y=128 anchor=start color=purple bold>Flux</text><text x=8 y=202 anchor=start color=teal bold>Voltage</text>
          <curve x="170+10*t" y="146-54*exp(-(t^2)/18)" from=-10 to=10 color=purple sw=2.5/>
          <curve x="170+10*t" y="202+20*t*exp(-(t^2)/18)" from=-10 to=10 color=teal sw=2.5/>
          <repeat n=4><path d="M{158+8*i} 10a9 30 0 0 1 0 60" color=brown sw=3/></repeat>
          <path d="M{magnetX} 54V242" color=muted dashed sw=1/>
          <rect x={magnetX-38} y=28 w=38 h=24 fill=blue-mid/><rect x={magnetX} y=28 w=38 h=24 fill=red-mid/>
          <g color=black bold><text x={magnetX-29} y=40>S</text><text x={magnetX+29} y=40>N</text></g><arrow from={magnetX-64},40 to={magnetX-42},40/>
          <repeat n=4><path d="M{158+8*i} 10a9 30 0 0 0 0 60" fill=none stroke=orange-mid sw=3.5/></repeat>
          <circle cx={magnetX} cy={146-54*exp(-(position^2)/18)} r=5 fill=purple/><circle cx={magnetX} cy={202+20*position*exp(-(position^2)/18)} r=5 fill=teal/>
  dropped:
    timeline: A magnet is dropped through a coil, speeding up as it falls. Put the meter's readings in order.
    answer: { Almost nothing as the magnet is released: Far above, A pulse of +2 V: Entering, Zero for an instant at the greatest flux: Centred, A briefer pulse of −3 V: Leaving }
    hint: The same change of flux gives a bigger voltage when it happens faster.
    why: At the centre the flux is at its peak, so for a moment it is not changing. The magnet leaves faster than it entered, so the reversed pulse is larger and briefer.
  law:
    text: This is **Faraday's law**. Each turn of the coil gains a voltage equal to the rate of change of the flux, and the turns add up like cells in series. Flux is field × area facing it, measured in webers (Wb).
    formula: V = N\, \frac{\Delta \Phi}{\Delta t}
    symbols: { V: size of the induced voltage, N: number of turns, ΔΦ: change of flux in webers, Δt: time taken in seconds }
    spoken: the voltage equals the number of turns times the change in flux, over the time taken
  dynamo:
    estimate: In a bicycle dynamo, the flux through a 200-turn coil changes by 0.0003 Wb in 0.01 s. What average voltage is induced?
    answer: 6
    unit: V
    tolerance: 0.04
    hint: Find the voltage for one turn first.
    why: Each turn gains 0.0003 ÷ 0.01 = 0.03 V, and 200 turns give 6 V. Stop the wheel and the flux stops changing, so the lamp goes out.
  charger:
    gap: A wireless charger has one coil, and the phone lying still on it has another. To keep inducing a voltage in the phone, the charger's current must be ___.
    answer: alternating
    wrong: [large and steady, small and steady]
    hint: Nothing is moving, so what else could keep the flux changing?
    why: A current that keeps reversing makes a flux that keeps changing. Transformers work in the same way, which is a main reason why mains electricity alternates.
  lenz:
    text: The induced current turns the coil into an electromagnet, and it always **opposes the change** that caused it. Push a north pole in, and the coil pushes back with a north pole of its own. This is **Lenz's law**. The work that you do against that push becomes the electrical energy.
    figure:
      alt: A magnet's north pole is pushed towards a coil that lights a bulb. The near end of the coil becomes a north pole and pushes back on the magnet.
      drawing:
        height: 170
        svg: |
          <rect x=20 y=48 w=50 h=30 fill=blue-mid/><rect x=70 y=48 w=50 h=30 fill=red-mid/>
          <g color=black bold size=16><text x=38 y=63>S</text><text x=102 y=63>N</text></g>
          <arrow from=36,34 to=106,34 sw=3/><text x=70 y=16 bold>You push</text>
          <arrow from=106,94 to=50,94 color=green sw=3/><text x=76 y=122 color=green bold>The coil<br/>pushes back</text>
          <repeat n=6><path d="M{192+14*i} 94Q{210+14*i} 64 {206+14*i} 32" color=brown sw=3/></repeat>
          <repeat n=7><path d="M{192+14*i} 32a10 31 0 0 0 0 62" fill=none stroke=orange-mid sw=4/></repeat>
          <path d="M192 32Q196 40 196 60V152H276V94" fill=none stroke=orange-mid sw=3/>
          <icon name=light-bulb x=236 y=136 size=40/>
          <g bold size=16><text x=164 y=63 color=red>N</text><text x=298 y=63 color=blue>S</text></g>
  crank:
    tap: You are turning a hand-cranked generator at a steady speed, with nothing connected. A friend connects a powerful lamp. What do you feel?
    answer: The handle becomes much harder to turn
    wrong:
      The handle starts to spin more freely: Then the lamp's energy would come from nowhere.
      No change in the handle at all: Before, there was a voltage but no current. Now a current flows, and the field pushes on it.
    hint: Where must the lamp's energy come from?
    why: Current now flows in the coil and opposes the turning. Every kettle that is switched on makes the generators in a power station slightly harder to turn.
  changes:
    match: A generator gives a peak of 10 V, alternating 50 times a second. Match each change to its new output.
    answer:
      Twice as many turns: 20 V at 50 Hz
      Spun twice as fast: 20 V at 100 Hz
      A magnet half as strong: 5 V at 50 Hz
      Twice the turns at half the speed: 10 V at 25 Hz
    hint: Turns, flux and speed all affect the voltage. Only one of them affects the frequency.
    why: The voltage follows turns × flux × speed, while the frequency follows the speed alone. Wind, water, coal and nuclear stations all make their electricity by spinning magnets inside coils.
