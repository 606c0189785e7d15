tables:
  journeys:
    columns: journey | date | working
    rows: |
      Cheetah, 100 m at 25 m/s | 4 s | 100 ÷ 25
      Hen, 15 m at 3 m/s | 5 s | 15 ÷ 3
      Ostrich, 90 m at 15 m/s | 6 s | 90 ÷ 15
      Penguin, 14 m at 2 m/s | 7 s | 14 ÷ 2
      Train, 400 m at 50 m/s | 8 s | 400 ÷ 50
      Kangaroo, 90 m at 10 m/s | 9 s | 90 ÷ 10
      Llama, 60 m at 6 m/s | 10 s | 60 ÷ 6
      Pigeon, 240 m at 20 m/s | 12 s | 240 ÷ 20
      Canoe, 30 m at 2 m/s | 15 s | 30 ÷ 2
      Rickshaw, 80 m at 5 m/s | 16 s | 80 ÷ 5
      Bison, 180 m at 10 m/s | 18 s | 180 ÷ 10
      Airliner, 5,000 m at 250 m/s | 20 s | 5,000 ÷ 250
      Runner, 100 m at 4 m/s | 25 s | 100 ÷ 4
      Horse, 360 m at 12 m/s | 30 s | 360 ÷ 12
      Swimmer, 35 m at 1 m/s | 35 s | 35 ÷ 1
      Tram, 320 m at 8 m/s | 40 s | 320 ÷ 8
      Camel, 90 m at 2 m/s | 45 s | 90 ÷ 2
      Cyclist, 300 m at 6 m/s | 50 s | 300 ÷ 6
      Ferry, 420 m at 7 m/s | 60 s | 420 ÷ 7
      Tortoise, 8 m at 0.1 m/s | 80 s | 8 ÷ 0.1
  wave-effects:
    columns: observation | effect
    rows: |
      A cliff returns your shout | Reflection
      A still lake shows the mountains | Reflection
      A bat hears its own click return | Reflection
      A periscope sees over a wall | Reflection
      A straw looks bent in water | Refraction
      A pool looks shallower than it is | Refraction
      A lens gathers sunlight to a spot | Refraction
      A fish seen from the bank is not where it seems | Refraction
      A siren drops in pitch as it passes | Doppler effect
      An approaching horn sounds higher | Doppler effect
      A departing whistle sounds lower | Doppler effect
      Headphones cancel a hum with sound | Interference
      Two crests meet and make a taller one | Interference
      Two speakers leave a quiet spot | Interference
      The midday sky is blue | Scattering
      The setting Sun looks red | Scattering
      Clear air gives far hills a blue tint | Scattering
      A prism fans white light into colours | Dispersion
      A rainbow’s red lies outside its violet | Dispersion
      A diamond flashes separate colours | Dispersion
    notes:
      Reflection: Waves bounce back from a surface.
      Refraction: Light bends where its speed changes.
      Doppler effect: A moving source crowds its waves in front and spreads them behind.
      Interference: Overlapping waves add up or cancel.
      Scattering: Air throws blue light sideways far more than red.
      Dispersion: Each colour bends by a slightly different amount.
    similar:
      - Refraction | Dispersion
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
  order-of-arrival:
    lesson: speed-and-distance
    table: journeys
    timeline: These four set off together at steady speeds. In what order do they finish their journeys?
    item: journey
    answer: date
    separation: 10%
    hint: Ask how many seconds of travel fit into each distance.
    why: '**{journey}**: {working} = {date}.'
  falling-speed:
    lesson: free-fall
    values: { mass: [2, 3, 5, 8], u: 5 to 20 by 5, t: 1 to 4 }
    gap: A rock of {mass} kg is falling freely from a high cliff at {u} m/s. Ignore air, and take its acceleration as 10 m/s². After {t} [second/seconds] more, it falls at ___ m/s.
    answer: '{u + 10 * t}'
    hint: Everything in free fall gains the same speed each second, whatever it weighs.
    why: It gains 10 m/s each second, so {u} + 10 × {t} = {u + 10 * t} m/s. Its mass makes no difference.
  braking-farther:
    lesson: stopping-distance
    values: { vehicle: [car, van, bus], v | d: [20 | 2, 20 | 3, 25 | 4, 30 | 5, 30 | 6, 35 | 7, 35 | 8], k: [2, 3] }
    gap: Once its brakes bite, a {vehicle} needs {d} m to stop from {v} km/h. From {v * k} km/h on the same road, it needs ___ m.
    answer: '{d * k * k}'
    hint: A faster vehicle brakes for longer, and also covers more ground in each of those seconds.
    why: It brakes for {k} times as long at {k} times the average speed, so {d} × {k} × {k} = {d * k * k} m.
  name-the-wave-effect:
    lesson: rayleigh-scattering
    table: wave-effects
    match: Match each observation to the behaviour of waves that explains it.
    item: observation
    answer: effect
    hint: Follow the wave from its source, and ask what it meets on the way to you.
    why: '**{effect}.** {note}'
