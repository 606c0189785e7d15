takeaway: A hotter surface glows most strongly at a shorter wavelength, so a star's colour is a thermometer that works at any distance.
keywords: [star colour, temperature, Wien's law, blue stars, red stars, wavelength, blackbody, infrared, kelvin]
steps:
  taps:
    title: The taps are wrong
    icon: fire
    text: On a tap, red means hot and blue means cold. In Orion, Betelgeuse shines orange-red and Rigel blue-white. Which is hotter? Think of iron heating in a forge.
    reveal: "**Rigel.** Iron glows red first, then orange, then yellow-white. If it could be heated much further, it would turn bluish."
  glow:
    text: A hot, opaque object gives off a broad spread of wavelengths, with a shape set by its temperature. Astronomers use kelvins (K), which are degrees Celsius plus 273. Heat this star, and watch the peak slide through the visible colours.
    figure:
      alt: A curve of brightness against wavelength, with the visible band from 400 to 700 nanometres marked. A slider raises the temperature, the peak moves to shorter wavelengths, and a star changes from orange to white to blue. The peak is at 970 nm for 3,000 K, 720 nm for 4,000 K and 580 nm for 5,000 K.
      caption: Each curve is scaled to the same height.
      drawing:
        height: 210
        sliders:
          temperature: { label: Temperature, min: 3000, max: 12000, step: 500, value: 3500, unit: K }
        let: { peak: 2898000/temperature, warm: 'clamp((temperature - 3000)/3200, 0, 1)', hot: 'clamp((temperature - 6200)/5800, 0, 1)' }
        readouts: { Peak: '{round(peak/10)*10} nm' }
        svg: |
          <defs><linearGradient id=rainbow><stop offset=0 stop-color="#7A4BE0"/><stop offset=0.25 stop-color="#38A8F0"/><stop offset=0.45 stop-color="#52D060"/><stop offset=0.62 stop-color="#FFD83D"/><stop offset=0.85 stop-color="#F0402F"/></linearGradient></defs>
          <rect width=320 height=210 rx=12 fill="#101833"/><rect x=96 y=30 w=60 h=136 fill="url(#rainbow)" opacity=0.7/><path d="M16 166H306" stroke=white sw=1/>
          <g color="#C5CDE8" size=12><repeat n=4><text x={36+i*60} y=178>{100+i*300}</text></repeat><text x=276 y=178>1300</text><text x=160 y=197>Wavelength in nanometres (nm)</text><text x=52 y=18>Ultraviolet</text><text x=194 y=18>Infrared</text></g>
          <curve x="16 + t/5" y="166 - 112*142.3*(peak/t)^5/(exp(4.965*peak/t) - 1)" from=60 to=1450 color=white sw=2.5/>
          <circle cx=286 cy=32 r=20 fill="{rgb(255 - 85*hot, 165 + 85*warm - 50*hot, 90 + 160*warm + 5*hot)}"/>
  read-peak:
    estimate: A star's light peaks at about 640 nm. How hot is its surface?
    figure: glow
    answer: 4500
    unit: K
    tolerance: 0.05
    hint: Adjust the temperature until the read-out matches.
    why: The peak is at 640 nm for about 4,500 K. That is an orange star, a little hotter than Arcturus.
  wien:
    text: The pattern is **Wien's law**. Double the temperature, and the peak wavelength halves. The Sun peaks near 500 nm, so its surface is at about 5,800 K. Distance dims every colour equally, so it does not affect the reading.
    formula: \lambda_\text{peak} = \frac{2{,}900{,}000\ \text{nm K}}{T}
    symbols: { λ: wavelength of the peak, T: surface temperature }
    spoken: the peak wavelength equals two point nine million nanometre kelvins divided by T
  detectors:
    match: Match each object to the wavelength at which it glows most strongly.
    formula: wien
    answer:
      Your skin, at 305 K: 9,500 nm
      A red dwarf, at 2,900 K: 1,000 nm
      A blue giant, at 29,000 K: 100 nm
      A young neutron star, at a million K: 3 nm
    hint: The hotter the object, the shorter the wavelength.
    why: You and the red dwarf peak in the infrared, the blue giant in the ultraviolet and the neutron star in X-rays. Each needs a different kind of camera.
  green:
    tap: Some stars peak in the green, yet no star looks green. Why not?
    figure: { from: glow, values: { temperature: 5500 } }
    answer: They give off plenty of red and blue as well
    wrong:
      Our air absorbs all of the green: Green light gets through well, or leaves would not look green.
      Our eyes are poor at seeing green: The eye is at its most sensitive there.
    hint: Look at how high the curve is across the whole visible band.
    why: The curve is so broad that a peak in the middle means a nearly even mixture, which we see as white.
  fourth-power:
    text: Hotter surfaces are also far brighter, at every wavelength. The power from each square metre grows as the **fourth power** of temperature. Double the temperature and you get 16 times as much. Multiply by the star's area for its luminosity.
    formula: L = R^2\, T^4
    symbols: { L: luminosity, R: radius, T: "surface temperature, all relative to the Sun's" }
    spoken: L equals R squared times T to the fourth
  three-times:
    gap: A star is the same size as the Sun but three times as hot. It gives out ___ times as much power.
    answer: 81
    hint: Multiply the factor by itself, as many times as the law says.
    why: 3⁴ = 81. Most of that comes out as ultraviolet, since the peak moves to about 170 nm.
