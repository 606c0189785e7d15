takeaway: Plotting luminosity against temperature sorts stars into a main sequence, giants and white dwarfs, and shows each star's size.
keywords: [Hertzsprung-Russell diagram, HR diagram, main sequence, red giant, white dwarf, supergiant, star sizes, luminosity]
steps:
  two-reds:
    title: Two red stars
    icon: red-circle
    text: Proxima Centauri and Betelgeuse are both red, so each square metre of them shines about equally. Yet Betelgeuse gives out tens of millions of times as much power. How can that be?
    reveal: It has **far more square metres**. In the Sun's place, Betelgeuse would swallow the orbit of Mars.
  chart:
    text: Around 1912, Ejnar Hertzsprung and Henry Russell plotted stars by luminosity and temperature. The stars did not scatter at random. About nine in ten lie along one band, the **main sequence**. Note the old custom of putting the hot stars on the **left**.
    figure:
      alt: Luminosity against temperature. The main sequence runs from hot and bright at the upper left to cool and dim at the lower right, with the Sun partway. Giants and supergiants lie at the upper right, and white dwarfs at the lower left.
      caption: A sketch.
      drawing:
        height: 260
        let: { levels: [1/10000, 1/100, '1', '100', '10,000'], tints: ['#FF9A5C', '#FFC98A', '#FFF6E0', '#CFDDFF', '#9DB8FF'] }
        svg: |
          <rect width=320 height=260 rx=12 fill="#101833"/><path d="M64 24V222H310" fill=none stroke="#56618A" sw=1/>
          <g color="#C5CDE8" size=12><repeat n=5><text x=59 y={212-i*38} anchor=end>{levels[i]}</text></repeat><text x=8 y=13 anchor=start>Luminosity (Suns)</text><text x=84 y=233>30,000</text><text x=184 y=233>10,000</text><text x=294 y=233>3,000</text><text x=186 y=250>Surface temperature (K)</text></g>
          <repeat n=90><circle cx={296-i*2.4} cy={136-106*(i/87.5-0.29)+22*exp(-i/6)+12*(noise(i)-0.5)} r={1.4+i/70} fill="{tints[min(4, floor(i/11))]}"/></repeat>
          <repeat n=14><circle cx={250+34*noise(i+3)} cy={108-14*noise(i+3)-14*noise(i+40)} r=3.4 fill="#FFB070"/><circle cx={104+i*7} cy={164+i*3+8*noise(i)} r=1.2 fill=white/></repeat><repeat n=4><circle cx={216+i*22} cy={38+10*noise(i)} r=5.5 fill={tints[2-min(i,2)]}/></repeat>
          <circle cx=234 cy=136 r=6 fill=none stroke="#FFE27A"/><text x=218 y=150 color="#FFE27A" bold>Sun</text>
          <g color=white><text x=250 y=22>Supergiants</text><text x=270 y=72>Giants</text><text x=124 y=204>White dwarfs</text><text x=136 y=108 rotate=27>Main sequence</text></g>
  place-them:
    match: Match each star to its group.
    figure: chart
    answer:
      25,000 K and 1/40 of the Sun's luminosity: White dwarf
      4,000 K and 200 Suns: Giant
      10,000 K and 30 Suns: Main sequence
      3,500 K and 80,000 Suns: Supergiant
    hint: Find the temperature along the bottom, and go up to the luminosity.
    why: These are close to the values for Sirius B, Arcturus, Sirius A and Antares.
  sizes:
    text: A star's position also gives its **size**. To be cool yet luminous, it must be huge. To be hot yet dim, it must be tiny. Set a temperature and a luminosity, and compare the result with the Sun.
    formula: R = \frac{\sqrt{L}}{T^2}
    symbols: { R: radius, L: luminosity, T: "temperature, all relative to the Sun's" }
    spoken: R equals the square root of L, with that root then divided by T squared
    figure:
      alt: A star is drawn to scale beside the Sun. Sliders set its temperature and luminosity, and a read-out gives its radius.
      drawing:
        height: 150
        sliders:
          heat: { label: Temperature ÷ Sun's, min: 0.5, max: 4, step: 0.5, value: 1 }
          power: { label: Luminosity in Suns, stages: [1/100, '1', '100', '10,000'], value: 2 }
        let: { radius: 10^(power - 1)/heat^2 }
        readouts: { Radius: '{radius} × Sun' }
        svg: |
          <rect width=320 height=150 fill="#101833"/><circle cx=34 cy=75 r=6 fill="#FFF0B8"/><text x=34 y=96 color=white>Sun</text>
          <circle cx={84+min(6*radius, 900)} cy=75 r="{clamp(6*radius, 0.6, 900)}" fill="{heat < 1 ? '#FF9A5C' : heat < 1.5 ? '#FFF0B8' : '#B5CAFF'}"/>
  cool-giant:
    estimate: A star has half the Sun's temperature and 100 times its luminosity. How many times the Sun's radius is it?
    figure: sizes
    answer: 40
    unit: times
    tolerance: 0.03
    hint: Set both sliders, or ask how much area it needs when each square metre gives 1/16 as much.
    why: At half the temperature, each square metre gives 1/16 as much light. The star needs 100 × 16 = 1,600 times the area, and so 40 times the radius.
  by-size:
    sort: Each star's temperature and luminosity are given. Order the stars by radius.
    answer: ["20,000 K, 1/100 of the Sun's luminosity", "3,000 K, 1/100 of the Sun's luminosity", "20,000 K, 1,000 Suns", "3,000 K, 1,000 Suns"]
    ends: [Smallest, Largest]
    hint: At equal luminosity, the cooler star must be the bigger. Compare each with the Sun, at 5,800 K.
    why: Their radii are about 0.01, 0.4, 3 and 120 times the Sun's. Size grows from the lower left of the chart to the upper right.
  snapshot:
    tap: Stars move between regions of the Hertzsprung–Russell diagram as they age. In a survey, about 90% are on the main sequence and under 1% are giants. Which of these helps to explain that?
    answer: The giant stage is brief
    wrong:
      Giants are too faint to find easily: They are among the easiest stars to see.
      Only the heaviest stars become giants: Ordinary stars such as the Sun do become giants.
    hint: Why does a photograph of a crowd show more adults than newborn babies?
    why: A snapshot catches most stars in their longest stage. The main sequence is where they spend most of their lives, and the many light stars have not yet had time to leave it.
  not-a-track:
    text: The main sequence is not a path that stars slide along. A star settles at one spot on it, set by its **mass**, and stays near there until its fuel runs low. Heavy stars sit at the hot, bright end, and light ones at the cool, dim end.
