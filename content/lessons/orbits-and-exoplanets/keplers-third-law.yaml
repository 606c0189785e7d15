takeaway: The square of an orbit's period is proportional to the cube of its size, and the constant reveals the mass being orbited.
keywords: [Kepler's third law, orbital period, year, semi-major axis, planets, weighing a star, geostationary]
steps:
  neptune:
    title: A long wait for a birthday
    icon: birthday-cake
    text: Neptune is 30 times as far from the Sun as we are, so its track is 30 times as long. Yet it takes 165 years to go round, not 30. Why?
    reveal: It also **moves more slowly**, by a factor of √30, or about 5.5. And 30 × 5.5 = 165.
  law:
    text: Kepler published the pattern in 1619. Measure the period in years and the orbit's size in astronomical units (AU), with Earth's as 1. Then the period squared equals the size cubed. For an ellipse, the size is half of the long axis.
    formula: T^2 = a^3
    symbols: { T: period in years, a: size of the orbit in AU }
    spoken: T squared equals a cubed
    figure:
      alt: Earth and a second planet start side by side. A slider sets the second planet's distance, and an arc shows how far round it gets in one Earth year.
      caption: The arc is one Earth year of travel.
      drawing:
        height: 230
        sliders:
          a: { label: Distance, min: 1, max: 5, step: 0.5, value: 1.5, unit: AU }
        let: { turn: 360/a^1.5 }
        readouts: { Angle covered: '{round(turn)}°' }
        svg: |
          <rect width=320 height=230 rx=12 fill="#101833"/><circle cx=160 cy=115 r=6 fill="#FFC53D"/><path d="M168 115H276" stroke="#56618A" dashed sw=1/><circle cx=160 cy=115 r=21 fill=none stroke="#6CB4FF"/><circle cx=181 cy=115 r=4 fill="#6CB4FF"/>
          <circle cx=160 cy=115 r={21*a} fill=none stroke="#56618A" sw=1/><curve x="160 + 21*a*cosd(t)" y="115 - 21*a*sind(t)" to={turn} color="#FF9F5A" sw=3/><circle cx={160+21*a*cosd(turn)} cy={115-21*a*sind(turn)} r=5.5 fill="#FF9F5A"/>
  asteroid:
    gap: An asteroid circles the Sun at 4 AU. One orbit takes it ___ years.
    figure: law
    answer: 8
    accept: [eight]
    hint: See what fraction of a circle it covers in one year, or cube the distance and take the square root.
    why: 4³ = 64, and √64 = 8. It has four times as far to go, at half the speed.
  comet:
    estimate: A comet returns every 27 years, and almost grazes the Sun. About how far out does the other end of its orbit reach?
    formula: law
    answer: 18
    unit: AU
    tolerance: 0.04
    hint: Find a, which is half of the long axis.
    why: 27² = 729 = 9³, so a = 9 AU. The long axis is 18 AU, and the Sun is almost at one end of it.
  weighing:
    text: Newton showed why the law holds, and added the missing ingredient. A heavier star pulls harder, so its planets must move faster. Time an orbit and measure its size, and you have **weighed** whatever is at the centre.
    formula: M = \frac{a^3}{T^2}
    symbols: { M: central mass in Suns, a: size in AU, T: period in years }
    spoken: M equals a cubed over T squared
    figure:
      alt: On logarithmic axes, the periods and distances of the eight planets lie on one straight line.
      caption: One line fits all eight, because they orbit the same mass.
      scatter:
        x: { title: Distance (AU), log: true }
        y: { title: Period (years), log: true }
        trend: true
        points: [[0.39, 0.24, Mercury], [0.72, 0.62], [1, 1, Earth], [1.52, 1.88], [5.2, 11.9, Jupiter], [9.5, 29.5], [19.2, 84], [30, 165, Neptune]]
  three-stars:
    match: Match each planet's orbit to the mass of its star.
    formula: weighing
    answer:
      1 AU in 2 years: A quarter of a Sun
      2 AU in 2 years: Two Suns
      3 AU in 3 years: Three Suns
      25 AU in 125 years: One Sun
    hint: Cube the first number, and divide by the square of the second.
    why: The masses are 1/4, 8/4, 27/9 and 15,625/15,625. Most masses in astronomy are found from orbits in this way.
  heavier-earth:
    tap: Suppose that Earth had twice its mass, in the same orbit. How long would a year be?
    answer: Almost exactly the same
    wrong:
      About half as long: The Sun would pull twice as hard, but on twice as much mass.
      About twice as long: A heavier planet is harder to turn, but it is also pulled harder.
    hint: Whose mass appears in the law?
    why: The Sun is 333,000 times as massive as Earth, so the planet's own mass barely counts. A pebble at 1 AU also takes a year.
  geostationary:
    text: The law works around the Earth too. The Moon takes 27 days. An orbit a ninth as large takes 1/27 as long, which is one day. A satellite there, above the equator, keeps pace with the turning ground. That is why a television dish never has to move.
