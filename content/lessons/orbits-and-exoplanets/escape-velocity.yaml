takeaway: Because gravity weakens with distance, leaving a world for good takes a finite energy, and so a definite launch speed.
keywords: [escape velocity, escape speed, rocket, launch, gravity well, kinetic energy, leave Earth, asteroid]
steps:
  must-come-down:
    title: Must it come down?
    icon: rocket
    text: Earth's gravity reaches out for ever. However far a thrown stone gets, it is still being slowed. So is every stone bound to stop and fall back in the end?
    reveal: No. The pull weakens so quickly that it can take away only a **limited amount** of energy in all.
  throw:
    text: Think of the Earth as the bottom of a well, steep at first and flattening with distance. A launch gives each kilogram some kinetic energy, and the stone climbs until that is spent. Ignore the air, and raise the speed.
    figure:
      alt: The energy needed to reach each distance rises steeply and then flattens towards a limit of 63 megajoules per kilogram. A slider sets the launch speed, and a point marks where the stone turns back.
      plot:
        sliders:
          speed: { label: Launch speed, min: 5, max: 11, step: 0.5, value: 8, unit: km/s }
        let: { energy: speed^2/2, reach: 1/(1 - energy/62.6) }
        readouts: { Height reached: '{round((reach - 1)*6.37)*1000} km' }
        x: { min: 0, max: 32, title: Earth radii from the centre }
        y: { min: 0, max: 80, step: 20, title: Energy needed (MJ per kg) }
        series: [{ y: 62.6*(1 - 1/x), from: 1, color: blue, fill: true }]
        guides: [{ y: 62.6, label: Enough for any distance }]
        points: [{ x: reach, y: energy, color: orange }]
  last-step:
    tap: A stone launched at 10 km/s climbs about 25,000 km. About how high does it climb if launched 10% faster?
    figure: throw
    answer: Seven times as high
    wrong:
      A tenth higher: Height is not proportional to speed.
      About a fifth higher: That would hold if gravity stayed equally strong all the way up.
      It never comes back: It is very close, but still just below the top of the well.
    hint: Compare the read-out at the two speeds.
    why: At 11 km/s it reaches about 180,000 km. Near the rim the well is almost flat, so a little extra energy goes a very long way.
  formula:
    text: The whole depth of the well is GMm/R. Set the kinetic energy equal to that, and the stone's mass cancels. The result is the **escape velocity**, which is 11.2 km/s for Earth. It is always √2 times the speed of a circular orbit at the same distance.
    formula:
      - \tfrac{1}{2} m v^2 &= \frac{GMm}{R}
      - v &= \sqrt{\frac{2GM}{R}}
    symbols: { M: mass of the world, R: starting distance from its centre }
    spoken: half m v squared equals G M m over R, so v is the square root of two G M over R
  super-earth:
    estimate: Earth's escape velocity is 11.2 km/s. What is it for a planet with 8 times Earth's mass and twice its radius?
    formula: formula
    answer: 22.4
    unit: km/s
    tolerance: 0.03
    hint: Find how M ÷ R changes, then take the square root.
    why: M/R is 4 times as large, so the speed doubles. Each kilogram needs four times the energy.
  four-shots:
    match: Just above an airless moon, a circular orbit takes 2 km/s. Match each horizontal launch speed to its result.
    answer:
      1.5 km/s: Hits the ground
      2.0 km/s: Stays at the same height
      2.5 km/s: Swings far out and returns
      3.0 km/s: Never returns
    hint: Work out the escape velocity from the circular speed.
    why: Escape takes 2 × √2 = 2.83 km/s. Between the circular and escape speeds, the path is an ellipse.
  leftover:
    gap: A world's escape velocity is 4 km/s. A probe leaves it at 5 km/s and coasts. Very far away, it still moves at ___ km/s.
    answer: 3
    wrong: [0, 1, 4.5]
    hint: Gravity subtracts a fixed energy, and energy goes as speed squared.
    why: Energy goes as speed squared, so escaping leaves 5² − 4² = 9, and √9 = 3. Just 1 km/s extra at the start is worth 3 km/s at the end.
  small-worlds:
    text: Escape velocity applies to coasting. With endless fuel you could leave at walking pace, but rockets do best to burn quickly and then coast. Small worlds need no rocket at all. On Deimos, a moon of Mars, escape takes under 6 m/s. You could throw a ball off it.
    figure:
      alt: Escape velocities in kilometres per second are 2.4 for the Moon, 5 for Mars, 11.2 for Earth and 60 for Jupiter.
      bar:
        title: Escape velocity (km/s)
        bars: [[Moon, 2.4], [Mars, 5], [Earth, 11.2], [Jupiter, 60]]
        highlight: Earth
