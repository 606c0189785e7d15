takeaway: Light takes time to travel, so you see each thing in the sky as it was when its light set out.
keywords: [light-year, speed of light, stars, distance, looking back in time, Andromeda, starlight, dead stars]
steps:
  sun-switch:
    title: If the Sun went dark
    text: Suppose that the Sun stopped shining at this very moment. When would you notice?
    reveal: Not for **over eight minutes**. Light is the fastest thing there is, but it still has to make the trip. You always see the Sun as it was.
    icon: sun
  to-the-moon:
    text: Light covers **300,000 km every second**, enough to go seven times round Earth. Across a room the delay is nothing, but space is roomy. Radio travels at the same speed, so replies from astronauts on the Moon came after an awkward pause.
    figure:
      alt: Earth and the Moon drawn to scale, thirty Earth widths apart. Light covers a little over three quarters of the gap in one second.
      caption: Sizes and distance to the same scale.
      drawing:
        height: 104
        svg: |
          <rect x=0 y=0 w=320 h=104 rx=12 fill=#111A33/>
          <circle cx=26 cy=52 r=4.5 fill=#4BA3EE/><circle cx=296 cy=52 r=1.3 fill=#F4F0DC/>
          <arrow from=33,52 to=237,52 color=#FFD45E/><text x=140 y=36 color=#FFD45E bold>Light, after one second</text>
          <text x=26 y=32 color=#8CC8FA>Earth</text><text x=294 y=32 color=white>Moon</text>
          <path d="M26 66 v6 H296 v-6" color=#9FB4DE sw=1/><text x=160 y=87 color=white>384,000 km</text>
  mars-rover:
    estimate: Mars is 180 million km away, and radio covers 18 million km a minute. A rover sends a warning, and you reply at once. How long does it wait for your answer?
    answer: 20
    unit: minutes
    tolerance: 0.05
    hint: The signals must make the trip in both directions.
    why: Each leg takes 10 minutes. Nobody can steer with that delay, so rovers must avoid hazards by themselves.
  light-year:
    text: For stars, kilometres are hopeless, so we use the **light-year**. It is a distance, the 9.5 million million km that light covers in a year. It doubles as a date stamp. Light from a star 25 light-years away is 25 years old when it reaches you.
    icon: straight-ruler
  old-light:
    timeline: Light from all of these reaches you tonight. Order it by when it set out, earliest first.
    answer:
      Andromeda, a galaxy far beyond our own: 2.5 million years ago
      The Orion Nebula, far beyond the nearest stars: about 1,300 years ago
      Sirius, one of the nearest stars: about 9 years ago
      Saturn, a planet of our Sun: About 80 minutes earlier
      The Moon: Just over a second earlier
    hint: The longer the journey, the earlier it had to start.
    why: The sky is a patchwork of different moments. Andromeda's light, which you can see with bare eyes, left before our species existed.
  two-flares:
    title: News travels at light speed
    text: Here are two imaginary stars. The far one, 10 light-years away, flares in year 0. The near one, 4 light-years away, flares in year 3. Move time on, and follow each flash on its way to Earth.
    figure:
      alt: A flash leaves a star 10 light-years away in year 0, and another leaves a star 4 light-years away in year 3. Each moves one light-year towards Earth every year.
      drawing:
        height: 176
        sliders:
          year: { label: Year, min: 0, max: 11, step: 1, value: 1 }
        readouts: { Earth sees: "{year == 7 ? 'the near star flare' : year == 10 ? 'the far star flare' : 'nothing unusual'}" }
        svg: |
          <rect x=0 y=0 w=320 h=176 rx=12 fill=#111A33/>
          <repeat n=11><path d="M{30 + i*25} 34 V128" color=#2A385E sw=1/><text x={30 + i*25} y=140 color=#C9D6F2 size=12>{10 - i}</text></repeat>
          <text x=155 y=162 color=#C9D6F2>Light-years from Earth</text>
          <icon name=globe-showing-asia-australia x=296 y=80 size=38/>
          <circle cx=30 cy=66 r="{year == 0 ? 13 : 7}" fill=#BFDDFF/><text x=36 y=20 color=#BFDDFF bold>Far star</text>
          <circle cx=180 cy=96 r="{year == 3 ? 13 : 7}" fill=#FFA463/><text x=134 y=112 color=#FFA463 bold>Near star</text>
          <g if="year > 0 and year < 11" color=#BFDDFF><path d="M40 66 H{28 + year*25}" dashed sw=1/><path d="M{25 + year*25} 54 q10 12 0 24" sw=4/></g>
          <g if="year > 3 and year < 8" color=#FFA463><path d="M190 96 H{103 + year*25}" dashed sw=1/><path d="M{100 + year*25} 84 q10 12 0 24" sw=4/></g>
  which-first:
    tap: A star 10 light-years away flares in year 0. One 4 light-years away flares in year 3. What do we see?
    figure: two-flares
    answer: The near flare, three years before the far one
    wrong:
      The far flare, three years before the near one: That is the order in which they happened. Now add each journey time.
      The near flare, six years before the far one: Its trip is six years shorter, but it set out three years later.
    hint: Find the year in which each flash arrives.
    why: The near flash arrives in year 3 + 4 = 7, and the far one in year 10. We see the two events in the wrong order.
  dead-stars:
    title: Are the stars already dead?
    text: People often say that the stars you see at night burned out long ago. Is that likely?
    reveal: "**No.** Most stars visible to the eye are within a thousand light-years or so, and stars shine for millions or billions of years. The delay is a blink in their lives."
  looking-at-us:
    gap: An astronomer 4,500 light-years away points an impossibly good telescope at Earth today. She could watch ___.
    answer: Egypt's pyramids being built
    wrong: [you reading this, dinosaurs roaming, cities of our future]
    hint: The delay works in both directions. When did the light now reaching her leave Earth?
    why: She receives light that left around 2500 BCE. To see dinosaurs, she would have to be at least 66 million light-years away.
  young-galaxies:
    tap: Astronomers want to see what galaxies were like when the universe was young. Where should they look?
    answer: At the farthest galaxies
    wrong:
      At the very nearest galaxies: Their light is the freshest, so it shows them almost as they are now.
      Nowhere, since that light has all gone: From far enough away, it is only just arriving.
    hint: Which light has been travelling the longest?
    why: Looking farther out means looking further back. Large telescopes catch light that set out more than 13 billion years ago.
