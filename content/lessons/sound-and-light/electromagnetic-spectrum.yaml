takeaway: Radio, microwaves, infrared, light, ultraviolet and X-rays are one kind of wave at different wavelengths, and the shortest come in the most energetic packets.
keywords: [electromagnetic spectrum, radio, microwave, infrared, ultraviolet, X-ray, Wi-Fi, sunburn, photon]
steps:
  herschel:
    title: Past the end of the rainbow
    text: In 1800, William Herschel spread sunlight with a prism and measured how much each colour warmed a thermometer. Then he moved the thermometer beyond the red end, where there was no light to see. What did it do?
    reveal: "**It still warmed up.** The spectrum goes on where our eyes give out. He had found infrared."
    icon: thermometer
  spectrum:
    text: Light is a ripple of electricity and magnetism, an **electromagnetic wave**, and such ripples can have any length. We give different ranges different names. Everything that you have ever seen came through the one thin, coloured slit on this scale.
    figure:
      alt: The spectrum from long waves to short. Radio waves can be as long as a car, microwaves a hand, infrared a cell, visible light a bacterium, ultraviolet a virus, X-rays an atom, and gamma rays far less than an atom.
      caption: Each tick is ten times shorter than the last. The wave is only a sketch.
      drawing:
        height: 200
        sliders:
          band: { label: Kind of wave, stages: [Radio, Microwave, Infrared, Visible, Ultraviolet, X-ray, Gamma ray] }
        let:
          positions: [41, 69, 150, 176, 190, 250, 290]
          lengths: [3 m, 12 cm, 0.01 mm, 500 nm, 100 nm, 0.1 nm, 0.001 nm]
          comparisons: [A small car, A hand, A cell, A small bacterium, A virus, An atom, Far less than an atom]
          icons: [automobile, raised-hand, microscope, petri-dish, microbe, atom-symbol, radioactive]
        svg: |
          <rect x=10 y=140 w=40 h=24 fill=brown-mid/><rect x=50 y=140 w=60 h=24 fill=orange-soft/><rect x=110 y=140 w=63 h=24 fill=red-soft/>
          <rect x=178 y=140 w=32 h=24 fill=purple-soft/><rect x=210 y=140 w=60 h=24 fill=blue-soft/><rect x=270 y=140 w=40 h=24 fill=grey-mid/>
          <rect x=173 y=136 w=1.8 h=32 fill=#FF3B30/><rect x=174.7 y=136 w=1.8 h=32 fill=#34C759/><rect x=176.4 y=136 w=1.8 h=32 fill=#4F5BFF/>
          <repeat n=16><path d="M{10+20*i} 165v5" color=muted sw=1/></repeat>
          <g color=muted><text x=50 y=184>1 m</text><text x=110 y=184>1 mm</text><text x=230 y=184>1 nm</text></g><text x=175 y=184 bold>Visible</text>
          <icon name={icons[band]} x=60 y=32 size=46/>
          <text x=98 y=22 anchor=start bold size=17>{lengths[band]}</text><text x=98 y=44 anchor=start color=muted>{comparisons[band]}</text>
          <curve x="10+300*t" y="86-14*sin(2*pi*t*1.5*1.55^band)" color=purple/>
          <arrow from={positions[band]},112 to={positions[band]},134 sw=3/>
  devices:
    sort: Order these by wavelength.
    figure: { from: spectrum, alt: "A scale of wavelengths. A slider picks a kind of wave, and shows its typical wavelength beside an object of about that size. Infrared is 0.01 mm, microwaves 12 cm, radio 3 m, visible light 500 nm and X-rays 0.1 nm." }
    answer: [A dentist's X-rays, A green traffic light, A remote control's infrared, Wi-Fi microwaves, An FM radio broadcast]
    ends: [Shortest, Longest]
    hint: Find each kind of wave with the slider.
    why: They run from less than the width of an atom to about 3 m. Infrared lies just on the long side of visible light, with microwaves and radio beyond it.
  chocolate:
    text: They all cross empty space at the same speed, and a kitchen can measure it. With its turntable removed, a microwave oven melts chocolate in spots, where waves bouncing between the walls reinforce each other. The spots are **half a wavelength** apart.
    figure:
      alt: A bar of chocolate with two melted patches 6 centimetres apart. Above it, a wave has a crest over one patch and a trough over the other.
      drawing:
        height: 196
        svg: |
          <curve x="30+260*t" y="38-24*cos(pi*(260*t-70)/120)" color=purple sw=2.5/>
          <curve x="30+260*t" y="38+24*cos(pi*(260*t-70)/120)" color=purple sw=1.2 dashed/>
          <rect x=28 y=76 w=264 h=76 rx=5 fill=#5B3520/>
          <repeat n=16><rect x={33+32.4*(i%8)} y={81+35*floor(i/8)} w=27 h=31 rx=3 fill=#7A4A2D/></repeat>
          <repeat n=2><g transform="translate({100+120*i} 114)"><path d="M-25 0q-2 -20 18 -22q22 -4 30 12q8 22 -12 30q-30 8 -36 -20Z" fill=#3B1F10/><path d="M-14 -6q4 -9 14 -9" color=white opacity=0.5/></g></repeat>
          <path d="M100 14V168M220 62V168" color=grey-mid dashed sw=1/>
          <arrow from=100,166 to=220,166 both sw=1.5/><text x=160 y=183 bold>6 cm</text>
  light-speed:
    estimate: An oven's microwaves vibrate 2,450 million times a second. Its hot spots, half a wavelength apart, are separated by 0.06 m. How fast do the waves travel, in millions of metres per second?
    answer: 294
    unit: million m/s
    tolerance: 0.05
    hint: Find the whole wavelength, then multiply by the frequency.
    why: 0.12 m × 2,450 million = 294 million m/s. That is within 2% of the speed of light, measured with a ruler and a snack.
  photons:
    text: These waves deliver their energy in tiny packets called **photons**. The shorter the wave, the bigger each packet. From ultraviolet onwards, a single photon can damage a molecule of DNA. Radio, microwave and infrared photons are far too weak for that, although enough of them will heat you.
    icon: sun
  sunburn:
    tap: An hour beside a hot stove leaves your skin unharmed. An hour on a cold, sunny ski slope burns it. What makes the difference?
    answer: Some of the Sun's photons are far more energetic
    wrong:
      The Sun's waves reach you at a much higher speed: All electromagnetic waves travel at the same speed.
      The Sun's waves are longer and so sink in deeper: The harmful ones are shorter than anything that the stove gives off.
      The Sun heats your skin to a higher temperature: Your skin can be cold while it burns. Sunburn is chemical damage.
    hint: Which part of the spectrum does each source give off?
    why: A stove sends out infrared, which only warms. Sunlight includes ultraviolet, whose photons damage molecules one at a time, however cold the day is.
  aerial:
    gap: A simple aerial works best at a quarter of the wavelength. Radio waves travel at 300 million m/s. For a station at 100 million Hz, the aerial should be ___ long.
    answer: 75 cm
    wrong: [3 m, 8 cm, 12 m]
    hint: Wavelength is speed divided by frequency.
    why: The wavelength is 300 ÷ 100 = 3 m, and a quarter of that is 75 cm. Phones use much higher frequencies, so their aerials fit inside the case.
  jobs:
    match: Each job needs a wave that behaves in a particular way. Match them up.
    answer:
      Find a lost walker by her body's warmth: Infrared
      Pass through flesh but not through bone: X-rays
      Kill germs with a lamp just beyond violet: Ultraviolet
      Carry music over hills on very long waves: Radio
    hint: Think about what gives off each wave, and what stops it.
    why: Warm bodies glow in infrared. Bone absorbs X-rays better than flesh does, ultraviolet wrecks a germ's DNA, and long radio waves spread round large obstacles.
