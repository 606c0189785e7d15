takeaway: A world's surface gravity is proportional to its mass and to one over its radius squared, so size matters as much as mass.
keywords: [gravity, weight, Newton, inverse square, mass, Moon, Mars, surface gravity, other planets]
steps:
  moon-weight:
    title: Too heavy on the Moon
    icon: full-moon
    text: The Moon has 1/81 of the Earth's mass. You might expect to weigh 1/81 as much there, and to jump over houses. In fact you weigh a sixth as much. Where does the extra pull come from?
    reveal: The Moon is small, so you stand much **closer to its centre**.
  law:
    text: Newton found that every mass attracts every other. The force grows with each mass, and falls with the **square** of the distance between them. A round world pulls as though all of its mass were at its centre, so that is where you measure from.
    formula: F = \frac{G\,M\,m}{r^2}
    symbols: { G: 6.67 × 10⁻¹¹ N m²/kg², M: mass of the world, m: your mass, r: distance between centres }
    spoken: F equals G times big M times small m, over r squared
    figure:
      alt: The Earth's pull on a person is 720 newtons at the surface, 180 at two Earth radii from the centre and 80 at three.
      drawing:
        height: 170
        svg: |
          <icon name=globe-showing-europe-africa x=76 y=76 size=160/>
          <path d="M76 150H286" color=muted sw=1/><repeat n=4><path d="M{76+i*70} 146v8" color=muted sw=1/><text x={76+i*70} y=162 size=12 color=muted>{i == 0 ? 'Centre' : i == 1 ? '1 radius' : i}</text></repeat>
          <repeat n=3><circle cx={149+i*70} cy=76 r=5 fill=orange-mid/><arrow from={149+i*70},76 to={144+i*70-63/(i+1)^2},76 color="{i == 0 ? 'black' : 'ink'}" sw={3-i*0.8}/><text x={170+i*55} y=56 bold>{720/(i+1)^2} N</text></repeat>
  high-up:
    estimate: Earth pulls on a probe with 3,200 N on the launch pad. What is the pull when the probe is three Earth radii above the ground?
    answer: 200
    unit: N
    tolerance: 0.03
    hint: How far is it then from the centre?
    why: It is four radii from the centre, so the pull is 3,200 ÷ 4² = 200 N. Gravity fades with distance, but never reaches zero.
  build:
    text: The pull on each kilogram at the surface is called g. On Earth it is 9.8 N/kg. For any other world, multiply by its mass and divide by its radius squared, both measured in Earths. Build a planet and see what bathroom scales would say.
    figure:
      alt: A 60 kilogram person stands on a planet. Sliders set the planet's mass and radius, and read-outs give the surface gravity and the reading of scales made for Earth.
      drawing:
        height: 230
        sliders:
          mass: { label: Mass in Earths, min: 1, max: 16, step: 1, value: 1 }
          radius: { label: Radius in Earths, min: 1, max: 3, step: 0.5, value: 2 }
        let: { gravity: mass/radius^2, top: 132 - 31*radius }
        readouts: { g: '{fixed(9.8*gravity, 1)} N/kg', Scales read: '{round(60*gravity)} kg' }
        svg: |
          <circle cx=160 cy=132 r={31*radius} fill=teal-mid/><circle cx=160 cy=132 r={31*radius} fill=black opacity={0.6*(mass/radius^3/16)^0.4}/>
          <circle cx=160 cy={top-27} r=4.5 fill=orange/><path d="M155 {top}l5 -11l5 11m-5 -11v-10m-7 8l7 -8l7 8" color=orange sw=3/><text x=196 y={top-18} color=orange>60 kg</text>
  same-weight:
    gap: You would have your usual weight on a planet three times as wide as Earth if it had ___ times Earth's mass.
    figure: build
    answer: 9
    accept: [nine]
    hint: Set the radius, then add mass until g is 9.8.
    why: Tripling the radius divides the pull by 9, so the mass must make that up. Uranus has 14.5 Earth masses but four times the radius, and pulls slightly less than Earth.
  worlds:
    sort: Masses and radii are given in Earths. Order these worlds by surface gravity.
    answer: ["Moon: mass 0.012, radius 0.27", "Mars: mass 0.11, radius 0.53", "Neptune: mass 17, radius 3.9", "A rocky exoplanet: mass 5, radius 1.5"]
    ends: [Weakest, Strongest]
    hint: Divide each mass by the radius, twice.
    why: The results are about 0.16, 0.39, 1.1 and 2.2 times Earth's gravity. The most massive world does not come top.
  kick:
    tap: An astronaut on the Moon gives a loose 60 kg crate a sharp sideways kick. How does it feel, compared with the same kick on Earth?
    answer: Just as painful
    wrong:
      A sixth as painful: The crate is easier to lift, but no easier to set moving.
      Like kicking a balloon: It still contains 60 kg of matter.
    hint: Which has changed, the Moon's pull on the crate or the amount of crate?
    why: Weight is a force, and depends on where you are. Mass measures resistance to a change in motion, and is the same everywhere.
  universal:
    text: Newton's boldest step was to apply one law to an apple and to the Moon. At 60 Earth radii, the Moon should fall 3,600 times more gently than the apple. He worked out how fast its path curves, and found that it does.
