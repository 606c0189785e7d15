takeaway: Stars orbiting an unseen point at our galaxy's centre show that it holds four million solar masses in a space small enough to require a black hole.
keywords: [Sagittarius A*, Milky Way, galactic centre, supermassive black hole, S2, Kepler's law, orbit, weighing]
steps:
  patience:
    title: Stars that orbit nothing
    icon: milky-way
    text: From the 1990s, teams led by Reinhard Genzel in Chile and Andrea Ghez in Hawaii photographed the centre of our galaxy, 27,000 light-years away. They used infrared light to see through the dust. Year by year, the stars there traced out orbits around a spot that was almost dark.
  orbit:
    text: The spot is called **Sagittarius A-star**. One star, S2, has now been followed for more than a whole lap. Run through the years, and note when it whips through its closest point.
    figure:
      alt: The star S2 follows a long, thin ellipse 2,000 AU from end to end, with a cross near one end. A slider sets the year, and a read-out gives the star's distance from the cross.
      caption: The orbit as seen face-on, with rounded values.
      drawing:
        height: 200
        sliders:
          year: { label: Year, min: 1996, max: 2024, step: 1, value: 1998 }
        let:
          mean: 2*pi*((year - 1986) % 16)/16
          first: mean + 0.88*sin(mean)/sqrt(1.7744 - 1.76*cos(mean))
          second: first - (first - 0.88*sin(first) - mean)/(1 - 0.88*cos(first))
          phase: second - (second - 0.88*sin(second) - mean)/(1 - 0.88*cos(second))
        readouts: { Distance: '{round(100*(1 - 0.88*cos(phase)))*10} AU' }
        svg: |
          <rect width=320 height=200 rx=12 fill="#101833"/><repeat n=16><circle cx={10+300*noise(i)} cy={8+150*noise(i+30)} r=1.3 fill="#FFC9A0" opacity=0.6/></repeat>
          <ellipse cx=160 cy=84 rx=136 ry=64.6 fill=none stroke="#7C89BD" sw=1.2/><path d="M35 84h10m-5 -5v10" stroke="#FF9F5A"/><arrow from=24,168 to=296,168 both color=white sw=1/><text x=160 y=184 color=white>2,000 AU</text>
          <circle cx={160-136*cos(phase)} cy={84+64.6*sin(phase)} r=6 fill="#B5D4FF"/>
  period:
    gap: The star S2 takes ___ years to complete one orbit.
    figure: orbit
    answer: 16
    accept: [sixteen]
    hint: Find two years in which it is closest to the cross.
    why: It passed closest in 2002 and again in 2018. Around the Sun, an orbit of this size would take over 30,000 years.
  kepler:
    text: To be hurried round so large an orbit so quickly, S2 must be pulled by an enormous mass. Kepler's third law says how much. The mass of the star itself does not matter.
    formula: M = \frac{a^3}{T^2}
    symbols: { M: central mass in Suns, a: "half of the long axis, in AU", T: period in years }
    spoken: M equals a cubed over T squared
  mass:
    estimate: A star's orbit is 2,000 AU from end to end, and takes 16 years. What mass is it orbiting?
    formula: kepler
    answer: 3.9
    unit: million Suns
    hint: Halve the length before you cube it.
    why: Half of the orbit's length is 1,000 AU, and 1,000³ ÷ 16² is about 3.9 million. Careful measurements give a little over 4 million.
  compact:
    text: A large mass is not yet a black hole. But S2 comes within 120 AU of the centre, four times Neptune's distance from the Sun, and still moves as if pulled by a single point. Four million dead stars packed in there would soon collide or scatter.
  inside:
    tap: Suppose that much of the mass at the galaxy's centre were spread over 10,000 AU. What would stars on different orbits show?
    answer: Wider orbits would give larger masses
    wrong:
      Wider orbits would give smaller masses: A wider orbit encloses everything that a narrower one does, and more.
      Every orbit would give the same mass: That is the mark of a mass that lies inside all of them.
    hint: An orbit responds to the mass that lies within it.
    why: Dozens of stars have been tracked, and all give the same mass. So practically all of it lies inside the tightest orbit.
  ring:
    text: Four million Suns predict a horizon with a radius of 12 million km. Bent light should make a dark patch, ringed by glowing gas, about five of those radii across. In 2022, radio dishes linked across the Earth revealed a ring of just that size.
    figure:
      alt: A blurred orange ring with a dark centre. It fits inside a dashed circle the size of Mercury's orbit.
      caption: An illustration.
      drawing:
        height: 210
        svg: |
          <defs><radialGradient id=glow><stop offset=0.18 stop-color="#140804"/><stop offset=0.42 stop-color="#D9601A"/><stop offset=0.55 stop-color="#FFC66B"/><stop offset=0.7 stop-color="#A8400F"/><stop offset=1 stop-color="#07070C"/></radialGradient></defs>
          <rect width=320 height=210 rx=12 fill="#07070C"/><circle cx=124 cy=105 r=90 fill="url(#glow)"/><circle cx=124 cy=105 r=94 fill=none stroke=white dashed sw=1/><text x=268 y=105 color=white>Size of<br/>Mercury’s<br/>orbit</text>
  apparent-size:
    sort: A horizon's width is proportional to its mass. Order these black holes by how large they look from Earth.
    answer: ["20 Suns, at 7,000 light-years", "4 million Suns, at 2.5 million light-years", "6 billion Suns, at 55 million light-years", "4 million Suns, at 27,000 light-years"]
    ends: [Smallest, Largest]
    hint: Divide each mass by its distance.
    why: The ratios are about 0.003, 1.6, 110 and 150. The last two, in the galaxy M87 and our own, were the first black holes to be imaged.
