takeaway: A heavier star has more fuel but burns it so much faster that it dies far sooner.
keywords: [star lifetime, stellar mass, main sequence, red dwarf, blue star, star cluster, age of stars, how long stars live]
steps:
  tank:
    title: Ten times the fuel
    icon: fuel-pump
    text: The Sun has enough usable hydrogen to shine for about 10 billion years. Another star is born with ten times as much. How long does it last?
    reveal: About **30 million years**, a three-hundredth as long. It uses its fuel some 3,000 times as fast.
  steep:
    text: A heavier star must be hotter inside to hold up its own weight, and heat floods out of it far faster. Fusion speeds up to keep pace. For stars not too unlike the Sun, doubling the mass multiplies the luminosity by about eleven.
    formula: L \approx M^{3.5}
    symbols: { L: luminosity in Suns, M: mass in Suns }
    spoken: L is about M to the power three point five
    figure:
      alt: From one to four solar masses, the fuel rises in a gentle straight line to 4, while the rate of burning curves up to 128.
      plot:
        height: 190
        x: { min: 0, max: 4, step: 1, title: Mass (Suns) }
        y: [0, 130, Compared with the Sun]
        series: [{ y: x^3.5, label: Rate of burning, color: orange }, { y: x, label: Fuel, color: blue }]
  sirius:
    estimate: Sirius has twice the Sun's fuel, and uses it 25 times as fast. The Sun's supply lasts 10 billion years. How long does that of Sirius last?
    answer: 0.8
    unit: billion years
    tolerance: 0.05
    hint: A lifetime is the fuel divided by the rate of use.
    why: 10 × 2 ÷ 25 = 0.8 billion years. Sirius was born long after the Sun, and will die long before it. The rule linking mass to luminosity is only rough, and Sirius is about twice as luminous as it predicts.
  lifetime:
    text: Divide the fuel by the rate of burning, and you have a rough rule for any star. It runs the other way too. The smallest red dwarfs should last for trillions of years. The universe is 13.8 billion years old, so not one has yet died of old age.
    formula: t \approx \frac{10\ \text{billion years}}{M^{2.5}}
    spoken: the lifetime is about ten billion years divided by M to the power two point five
  lifespans:
    match: Match each star to its approximate lifetime.
    answer:
      Half the Sun's mass: 60 billion years
      1.5 Suns: 3.5 billion years
      4 Suns: 300 million years
      16 Suns: 10 million years
    hint: The heavier the star, the shorter its life.
    why: Each fourfold step in mass cuts the lifetime by 4 × 4 × 2 = 32.
  cluster:
    text: This gives astronomers a clock. The stars of a **cluster** are born together, with all sorts of masses. They then die in order, heaviest first, like a candle burning down. The heaviest star still on the main sequence tells you the cluster's age.
    figure:
      alt: A row of stars from 16 solar masses, large and blue, down to half a solar mass, small and orange. A slider advances the cluster's age, and the heavier stars disappear first. Those of 16 Suns have gone by 30 million years, and each further step of the slider halves the greatest mass that is left.
      drawing:
        height: 170
        sliders:
          s: { label: Age in years, stages: [1 million, 30 million, 100 million, 1 billion, 5 billion], value: 0 }
        let: { tints: ['#8FAEFF', '#A9C1FF', '#CFDDFF', '#F4F6FF', '#FFF0B8', '#FFAE70'] }
        svg: |
          <rect width=320 height=170 rx=12 fill="#101833"/><text x=12 y=154 anchor=start color="#C5CDE8">Mass in Suns</text>
          <repeat n=6><g transform="translate({42+i*62-i*i*2.6} {44+i*17})"><text x=0 y={28*0.68^i+14} color=white>{16/2^i}</text><circle if="i >= s" r={28*0.68^i} fill={tints[i]}/><circle if="i < s" r={28*0.68^i} fill=none stroke="#56618A" dashed sw=1/></g></repeat>
  date-cluster:
    gap: A cluster still has main-sequence stars of 4 solar masses, but none of 8. It is roughly ___ years old.
    figure: cluster
    answer: 100 million
    wrong: [1 million, 1 billion, 5 billion]
    hint: Advance the age until the picture matches.
    why: It is older than the lifetime of the heavier stars, and younger than that of the lighter ones. The Pleiades are about this age.
  blue-arms:
    tap: One galaxy is dotted with brilliant blue stars. Another has only yellow and red ones. What can you conclude about the first?
    answer: It has made new stars recently
    wrong:
      All of its stars are young: Old, faint stars may be there too, outshone by the blue ones.
      Its stars have heated up with age: Ordinary stars do not age into brilliant blue ones. Those are born massive.
    hint: How long can a brilliant blue star have existed?
    why: Massive blue stars last only millions of years, so they mark places where stars are still being born. A galaxy that stops making stars soon turns yellow-red.
