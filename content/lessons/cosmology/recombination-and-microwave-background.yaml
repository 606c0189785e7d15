takeaway: When the universe cooled to 3,000 K, atoms formed and light flew free, and we now receive that light stretched into microwaves.
keywords: [cosmic microwave background, CMB, recombination, oldest light, last scattering, afterglow, Big Bang, blackbody]
steps:
  hiss:
    title: A hiss that would not go away
    icon: satellite-antenna
    text: In 1964, Arno Penzias and Robert Wilson found a faint microwave noise in their antenna. It was the same in every direction, day and night, all year. They even cleaned out the pigeon droppings. What were they hearing?
    reveal: The glow of the hot early universe, the **cosmic microwave background**.
  fog:
    text: The young universe was a plasma, and its free electrons scattered light like fog. As it cooled, protons captured the electrons, in **recombination**. Neutral hydrogen is transparent. At an age of 380,000 years, most photons scattered for the last time. Cool the gas yourself.
    figure:
      alt: At high temperature a photon zigzags among free electrons and protons. As a slider lowers the temperature, they pair into atoms and the photon's path straightens.
      caption: The ionised share is an equilibrium estimate.
      drawing:
        height: 180
        sliders:
          temperature: { label: Temperature, min: 3000, max: 4600, step: 100, value: 4400, unit: K }
        let:
          saha: 1.95*10^23*temperature^(-1.5)*exp(-157800/temperature)
          free: (sqrt(saha^2 + 4*saha) - saha)/2
        readouts: { Electrons free: '{fixed(100*free, 1)}%' }
        svg: |
          <rect width=320 height=180 rx=12 fill="#101833"/><rect width=320 height=180 rx=12 fill="#E8772E" opacity={0.35*free}/>
          <repeat n=24><g transform="translate({24+(i%6)*50+14*noise(i)} {22+floor(i/6)*40+10*noise(i+30)})"><circle r=4 fill="#FF7A6B"/><circle if="(i*7)%24 + 0.5 > 24*free" r=9 fill=none stroke="#6CD4FF" sw=1.2/><circle if="(i*7)%24 + 0.5 <= 24*free" cx=20 cy=15 r=2.4 fill="#6CD4FF"/></g></repeat>
          <repeat n=12><path d="M{10+i*25+free*50*sin(i*2.1)*sin(i*pi/12)} {90+free*64*sin(i*i)}L{35+i*25+free*50*sin((i+1)*2.1)*sin((i+1)*pi/12)} {90+free*64*sin((i+1)^2)}" stroke="#FFE27A"/></repeat>
  half-neutral:
    estimate: At about what temperature had half of the early universe's electrons been captured?
    figure: fog
    answer: 3750
    unit: K
    tolerance: 0.04
    hint: Cool the gas until the read-out passes 50%.
    why: The halfway point is near 3,700 K. The fog lifted only at about 3,000 K, when few free electrons remained.
  late:
    tap: Ionising hydrogen takes 13.6 eV. The universe stayed ionised until its average photon had under 1 eV. Photons outnumbered protons by over a billion to one. Why the delay?
    answer: Rare, energetic photons still outnumbered the atoms
    wrong:
      Atoms saved up energy from many weak photons: An atom cannot absorb a photon that is too weak to lift it to a higher level.
      Starlight kept the gas ionised: The first stars were still a hundred million years away.
    hint: A thermal spectrum has a long tail.
    why: Even if only one photon in a billion is energetic enough, that is about one for every atom. The average had to fall far below the threshold.
  spectrum:
    text: Expansion stretches every wavelength equally, which turns a thermal spectrum into a colder thermal spectrum. In 1990 the COBE satellite found an almost perfect one, at 2.7 K. Starlight and dust cannot produce that shape. It needs a universe that was once opaque and evenly hot.
    formula: T = 2.725\ \text{K} \times (1 + z)
    spoken: the temperature at redshift z is two point seven two five kelvins times the sum of one and z
    figure:
      alt: The intensity of the background rises to a smooth peak at 160 gigahertz and then tails away.
      caption: The measurements fit this curve to within the width of the line.
      plot:
        height: 170
        x: [0, 600, Frequency (GHz)]
        y: { min: 0, max: 1.6, title: Intensity, ticks: none }
        series: [{ y: (x/56.8)^3/(exp(x/56.8) - 1), from: 1, color: orange, fill: true }]
  redshift:
    gap: The background light was released at about 3,000 K, and is now at 2.7 K. Since then, distances have grown about ___ times.
    answer: "1,100"
    wrong: ["6", "33", "380,000"]
    hint: Temperature is inversely proportional to the scale factor.
    why: 3,000 ÷ 2.7 is about 1,100. An orange glow with a peak near a micrometre now peaks near a millimetre.
  wall:
    text: The light was released **everywhere**. What arrives today is the part that began just far enough away, on a sphere around us called the **surface of last scattering**. Tomorrow we shall get light from slightly farther off. No telescope that uses light can see behind it.
  thermometers:
    match: Gas clouds act as thermometers for the background light around them, which is at 2.7 K today. Match each cloud to its expected reading.
    answer: { A cloud at z = 1: 5.4 K, A cloud at z = 2: 8.1 K, A cloud when a was 0.25: 10.8 K, A cloud when a reaches 2: 1.35 K }
    hint: Turn each description into a value of 1 + z, or 1/a.
    why: The factors are 2, 3, 4 and ½. Molecules in distant clouds really are warmed by the predicted amounts.
