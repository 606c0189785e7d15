takeaway: An electron's spin measured along any axis is either up or down, with probabilities set by the angle, and each measurement replaces the previous state.
keywords: [spin, Stern-Gerlach, measurement, qubit, superposition, collapse, magnet, incompatible observables]
steps:
  beam:
    title: Two spots
    text: In 1922 Otto Stern and Walther Gerlach sent silver atoms through an uneven magnetic field. Each atom is a tiny magnet, deflected according to its tilt. Classically, random tilts would make one continuous smear. The beam split cleanly **in two**.
    figure:
      alt: Silver atoms from an oven pass between two magnet poles and split into an upper and a lower beam, making two spots. Beside them is the continuous smear that classical physics expected.
      drawing:
        height: 180
        svg: |
          <rect x=8 y=74 w=40 h=40 rx=6 fill=orange-mid/><text x=28 y=128>Oven</text>
          <path d="M80 28H160V58L120 82L80 58Z" fill=blue-mid/><path d="M80 108H100V120H140V108H160V158H80Z" fill=red-mid/>
          <g color=black bold size=16><text x=120 y=50>S</text><text x=120 y=140>N</text></g>
          <rect x=206 y=38 w=36 h=112 rx=4 fill=surface stroke=grey sw=1.5/><rect x=268 y=38 w=36 h=112 rx=4 fill=none stroke=grey sw=1.5 dashed/>
          <path d="M48 94H110Q150 94 224 64M110 94Q150 94 224 124" color=purple sw=2.5/>
          <circle cx=224 cy=64 r=7 fill=purple/><circle cx=224 cy=124 r=7 fill=purple/><rect x=279 y=57 w=14 h=74 rx=7 fill=grey-mid/>
          <text x=222 y=166 bold color=purple>Seen</text><text x=285 y=166 color=muted>Expected</text>
  state:
    text: The magnetism comes from the **spin** of one electron. Along any axis that you choose, it measures +ħ/2 or −ħ/2, "up" or "down". Keep only the up beam, and send it into a second magnet tilted by θ. Its state is a superposition of that magnet's two outcomes.
    formula: \ket{\uparrow} = \cos\tfrac{\theta}{2}\,\ket{\uparrow_\theta} + \sin\tfrac{\theta}{2}\,\ket{\downarrow_\theta}
    spoken: the up state equals cos of half theta times up along theta, plus sine of half theta times down along theta
    figure:
      alt: An upward spin and a tilted measuring axis, with bars for the two outcomes. The chance of up falls from 100 per cent at no tilt, through 75 at 60 degrees, 50 at 90 and 7 at 150, to zero at 180.
      caption: Each probability is the square of its amplitude.
      drawing:
        height: 190
        sliders:
          tilt: { label: Tilt of the second magnet, min: 0, max: 180, step: 15, value: 45, unit: ° }
        let: { chance: cosd(tilt/2)^2 }
        svg: |
          <circle cx=88 cy=98 r=72 fill=surface/><text x=88 y=12 color=purple bold>Prepared</text>
          <path d="M190 160H310" color=muted sw=1.2/><text x=220 y=175 bold>Up</text><text x=280 y=175 bold>Down</text>
          <angle if="tilt > 0" x=88 y=98 r=28 from={90-tilt} to=90/>
          <arrow from={88-72*sind(tilt)},{98+72*cosd(tilt)} to={88+72*sind(tilt)},{98-72*cosd(tilt)} color=teal sw=2.5/><arrow from=88,98 to=88,28 color=purple sw=4.5/>
          <rect x=200 y={160-126*chance} w=40 h={126*chance} fill=teal-mid/><rect x=260 y={34+126*chance} w=40 h={126-126*chance} fill=grey-mid/>
          <text x=220 y={148-126*chance} bold>{round(100*chance)}%</text><text x=280 y={22+126*chance} bold>{100-round(100*chance)}%</text>
  quarter:
    gap: Atoms are prepared with spin up. A second magnet finds only a quarter of them up along its own axis. It is tilted by ___°.
    figure: state
    answer: 120
    hint: A probability of a quarter needs an amplitude of a half.
    why: A probability of ¼ needs an amplitude of cos(θ/2) = ½, which gives θ = 120°. Every atom is still deflected by the full amount, one way or the other. Only the proportions change.
  complex:
    estimate: A spin is in this state. What is the probability of measuring it as down?
    formula: \ket{\psi} = \tfrac{3}{5}\ket{\uparrow} + \tfrac{4i}{5}\ket{\downarrow}
    spoken: psi equals three fifths up, plus four i over five down
    answer: 64
    unit: '%'
    tolerance: 0.02
    hint: Take the squared modulus of the amplitude. The modulus of i is one.
    why: "|4i/5|² = 16/25, or 64%. The factor i makes no difference here, but it would affect a measurement along a sideways axis."
  chain:
    text: A measurement leaves the spin in the state that it reported, so repeating it gives the same answer. Now chain three magnets, each passing only its up beam. The first is vertical, the second sideways and the third upside down. With the middle one removed, nothing gets through.
    figure:
      alt: A beam passes through three filters in a row, whose arrows point up, sideways and down. Each filter discards one of its two output beams. 800 atoms leave the first filter.
      drawing:
        height: 140
        svg: |
          <arrow from=4,56 to=314,56 color=purple sw=3/>
          <repeat n=3>
            <g transform="translate({50+100*i} 56)">
              <path d="M24 6L44 32" color=muted/><path d="M37 38l14 -11" color=red sw=4/>
              <rect x=-26 y=-28 w=52 h=56 rx=8 color=teal/><g transform="rotate({90*i})"><arrow from=0,18 to=0,-19 color=teal sw=4/></g>
              <text x=0 y=46 bold>{90*i}°</text>
            </g>
          </repeat>
          <g color=purple bold><text x=100 y=40>800</text><text x=298 y=36>?</text></g><text x=160 y=128 color=muted>Red bars block the other beam</text>
  three-filters:
    tap: 800 atoms leave a spin filter set at 0°. They meet a filter at 90°, and then one at 180°. About how many come out?
    figure: chain
    answer: About 200
    wrong:
      None at all: That assumes that the atoms remember being up. The middle filter leaves them in a new state.
      About 400: That many pass the middle filter, but the last one is at 90° to their new state.
      Nearly all 800: Each filter at right angles to the last one blocks half.
    hint: At each stage, only the angle from the previous filter matters.
    why: Half pass the second filter, and half of those pass the third. Adding an obstacle lets more through, because measuring sideways spin erases the vertical value.
  sequences:
    sort: Atoms start with spin up at 0°. Order these chains of filters by the fraction that gets through.
    figure: state
    answer: [180° alone, "90°, then 180°", "60°, then 120°, then 180°", "90°, then 90° again"]
    ends: [Fewest, Most]
    hint: Multiply the probabilities for each change of angle.
    why: They pass 0, 25%, 42% and 50%. Three steps of 60° give 0.75³, and repeating the same filter costs nothing.
  qubit:
    text: No state has a definite spin along two perpendicular axes, just as none has both a definite position and a definite momentum. A two-outcome system like this is a **qubit**. Quantum cryptography relies on its fragility, since an eavesdropper who measures along the wrong axis leaves errors behind.
    icon: locked-with-key
