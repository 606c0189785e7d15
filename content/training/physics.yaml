templates:
  distance-covered:
    lesson: speed-and-distance
    values:
      mover | base: [An ostrich runs | 12, A dolphin swims | 3, A cyclist rides | 6, A pigeon flies | 15, A tram rolls | 8]
      extra: 0 to 4
      v: base + extra
      t: 4 to 20 by 2
    estimate: '{mover} at a steady {v} m/s for {t} seconds. What distance is that?'
    answer: v * t
    unit: m
    hint: Every second adds the same stretch of distance.
    why: Distance is speed × time, so {v} m/s × {t} s = {answer} m.
  rank-average-speeds:
    lesson: speed-and-distance
    values: { a: 2 to 12, b: 2 to 12, c: 2 to 12, d: 2 to 12, s: [4, 5], t: [10, 20], u: [30, 50], w: [2, 3] }
    sort: Order these four by average speed, slowest first.
    items:
      A dog, {a * s} m in {s} s: a
      A horse, {b * t} m in {t} s: b
      A skater, {c * u} m in {u} s: c
      A hare, {d * w} m in {w} s: d
    separation: 1
    ends: [Slowest, Fastest]
    hint: Work out how many metres each covers in a single second.
    why: Distance ÷ time gives {a} m/s for the dog, {b} m/s for the horse, {c} m/s for the skater and {d} m/s for the hare.
  speeding-up:
    lesson: acceleration
    values: { vehicle: [car, motorbike, speedboat], u: 2 to 10, a: 1.5 to 3 by 0.5, t: [2, 4, 6] }
    estimate: A {vehicle} speeds up steadily from {u} m/s to {u + a * t} m/s in {t} seconds. What is its acceleration?
    answer: a
    unit: m/s²
    hint: Find the speed gained, then share it among the seconds.
    why: It gains {a * t} m/s in {t} s, and {a * t} ÷ {t} = {answer} m/s².
  off-the-edge:
    lesson: projectile-range
    values: { thing: [marble, tennis ball, toy car], v: 2 to 8, t: 0.3 to 0.8 by 0.1 }
    estimate: A {thing} rolls off a level ledge at {v} m/s and falls for {t} s. Ignoring air, how far out does it land?
    answer: v * t
    unit: m
    hint: Falling does not change the sideways speed.
    why: It keeps moving sideways at {v} m/s for the whole fall, and {v} × {t} = {answer} m.
  force-pairs:
    lesson: newtons-third-law
    values: { m: 25 to 45 by 5, k: [2, 3], f: 30 to 120 by 6 }
    require: m * k <= 105
    tap: On ice, a child of {m} kg pushes an adult of {m * k} kg with a force of {f} N. What force does the adult exert on the child?
    answer: '{f} N'
    options:
      '{f} N': The two forces of a pair are equal.
      '{f * k} N': More mass changes how fast you speed up, not the force between you.
      '{f / k} N': The adult speeds up less, but the force is not smaller.
      0 N: The push back happens even if the adult does nothing.
    hint: Ask whether the masses matter for the forces in a pair.
    why: Forces come in equal and opposite pairs, so the child feels {f} N too. Being lighter, the child slides away faster.
  net-force:
    lesson: newtons-second-law
    values: { load: [trolley, sledge, crate], m: 10 to 50 by 10, a: 0.5 to 3 by 0.5, drag: 10 to 60 by 10 }
    estimate: You push a {load} of {m} kg with {m * a + drag} N while friction pulls back with {drag} N. What is its acceleration?
    answer: a
    unit: m/s²
    hint: Only the force left over after friction speeds the mass up.
    why: The net force is {m * a + drag} − {drag} = {m * a} N. Dividing by {m} kg gives {answer} m/s².
  lifting-energy:
    lesson: work-and-gravitational-energy
    values: { load: [bucket, suitcase, sack of rice], m: 4 to 24 by 2, h: 2 to 15 }
    estimate: A {load} of {m} kg is hoisted {h} m. Taking g as 10 N/kg, how much gravitational energy does it gain?
    answer: m * 10 * h
    unit: J
    hint: Find the weight first. Work is force multiplied by distance.
    why: It weighs {m * 10} N, and {m * 10} N × {h} m = {answer} J.
  wavelength:
    lesson: wavelength-frequency-and-speed
    values: { medium | v: [air | 340, seawater | 1500, a steel rail | 5000], f: [20, 50, 100, 200, 250, 500, 1000, 2000] }
    estimate: Sound travels through {medium} at about {v} m/s. What is the wavelength of a tone of {f} Hz there?
    answer: v / f
    unit: m
    hint: All the waves made in a second fit into the distance covered in that second.
    why: Wavelength is speed ÷ frequency, so {v} ÷ {f} = {answer} m.
  charge-flow:
    lesson: electric-current
    values: { device: [lamp, fan, phone charger], i: 0.5 to 3 by 0.5, t: 1 to 10 }
    estimate: A current of {i} A flows through a {device} for {t} [minute/minutes]. How much charge passes?
    answer: i * t * 60
    unit: C
    hint: An ampere is a coulomb every second, so convert the time first.
    why: Charge is current × time, so {i} A × {t * 60} s = {answer} C.
  moving-clock:
    lesson: time-dilation-and-lorentz-factor
    values: { v | root: [0.6 | 0.8, 0.8 | 0.6, 0.96 | 0.28], t: 5 to 50 by 5 }
    estimate: A ship cruises at {v}c for {t} years of Earth’s time. With γ = 1/√(1 − v²/c²), how much time passes on board?
    answer: t * root
    unit: years
    hint: The travelling clock records less time, by the Lorentz factor.
    why: √(1 − {v}²) = {root}, which is 1/γ. The ship’s clock shows {t} × {root} = {answer} years.
  photoelectron-energy:
    lesson: photoelectric-effect
    values: { wavelength: [124, 155, 200, 248, 310, 400], work: 2.1 to 4.7 by 0.2, photon: 1240 / wavelength }
    require: photon - work >= 0.5
    estimate: Light of wavelength {wavelength} nm strikes a metal whose work function is {work} eV. With hc = 1240 eV nm, what is the greatest kinetic energy of an ejected electron?
    answer: photon - work
    unit: eV
    hint: Find the energy of a photon, then pay the cost of escaping.
    why: Each photon carries 1240 ÷ {wavelength} = {photon} eV. Escaping takes {work} eV, leaving {answer} eV.
