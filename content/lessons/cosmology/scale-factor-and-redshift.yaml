takeaway: Light is stretched by the same factor as the universe during its journey, so redshift tells you how much smaller distances were when it left.
keywords: [redshift, scale factor, expansion, wavelength, stretched light, time dilation, distant galaxies, infrared, Webb telescope]
steps:
  webb:
    title: Looking for ultraviolet in the infrared
    icon: telescope
    text: The first galaxies were full of hot stars that shone mostly in the ultraviolet. The James Webb telescope was built to find them, yet it cannot see ultraviolet at all. Why was that the right design?
    reveal: On the way here, their light has been **stretched** more than tenfold, along with the universe.
  stretch:
    text: Set the scale factor a to 1 today. Light crossing the universe passes one galaxy after another, each receding slightly from the last. The small Doppler shifts add up so that its wavelength grows **in proportion to a**. This wave left at 400 nm, when a was 0.25.
    figure:
      alt: A wave is drawn on a grid between two galaxies. As a slider increases the scale factor, the grid and the wave stretch together, and the wave turns from violet through red to invisible infrared.
      drawing:
        height: 140
        sliders:
          a: { label: Scale factor, min: 0.25, max: 1, step: 0.05, value: 0.4 }
        readouts: { Wavelength: '{round(1600*a)} nm', Band: "{a < 0.47 ? 'visible' : 'infrared'}" }
        svg: |
          <rect width=320 height=140 fill="#101833"/>
          <repeat n=21><path d="M{160+(i-10)*64*a} 0V140M0 {70+(i-10)*64*a}H320" stroke="#2C3862" sw=1/></repeat>
          <curve x="160 + 256*a*(t - 0.5)" y="70 - 24*sin(8*pi*t)" color="{hsl(clamp(270 - (a - 0.25)*1750, 0, 270), a < 0.47 ? 95 : 20, 68)}" sw=2.5/>
          <repeat n=2><ellipse cx={160+(2*i-1)*128*a} cy=70 rx=10 ry=5 fill="#FFE9B8"/></repeat>
  doubled:
    gap: Light leaves a galaxy at 400 nm when the scale factor is 0.25. It has stretched to 1,200 nm when the scale factor is ___.
    figure: stretch
    answer: 0.75
    hint: By what factor has the wavelength grown?
    why: The wavelength has tripled, so the scale factor has too. How quickly it grew along the way makes no difference.
  definition:
    text: The **redshift** z is the fractional increase in wavelength, read from the pattern of spectral lines. So 1 + z is the factor by which the universe has grown since the light set out. At z = 1, distances between galaxies were half of what they are now.
    formula: 1 + z = \frac{\lambda_\text{observed}}{\lambda_\text{emitted}} = \frac{1}{a}
    spoken: one plus z equals the observed wavelength over the emitted wavelength, which equals one over a
  lyman:
    estimate: Hydrogen's Lyman-alpha line is emitted at 122 nm. At what wavelength does it reach us from a galaxy at z = 9?
    answer: 1220
    unit: nm
    tolerance: 0.02
    hint: The stretch factor is not z itself.
    why: The wavelength is stretched by a factor of 1 + z = 10. Far ultraviolet arrives as infrared.
  slow-motion:
    text: The gap between wave crests is stretched, and so is the gap between **any** two signals. Distant events therefore appear in slow motion, by the same factor 1 + z. Supernovae of one standard type show exactly this.
    figure:
      alt: A nearby supernova peaks after about 18 days and fades. One at redshift 1 follows the same curve at half the pace.
      caption: Sketched, and scaled to the same peak.
      plot:
        height: 180
        x: [0, 120, Days on our clocks]
        y: { min: 0, max: 1.25, title: Brightness, ticks: none }
        series: [{ y: (x/18)^2*exp(2 - x/9), color: blue }, { y: (x/36)^2*exp(2 - x/18), color: red }]
        points: [[18, 1, Nearby, blue], [36, 1, z = 1, red]]
  tired-light:
    tap: An old rival idea held that the universe is static, and that light just loses energy as it travels. Which observation counts against it?
    answer: Distant supernovae take longer to rise and fade
    wrong:
      Distant galaxies look redder: Light that lost energy would look redder too.
      Redshift increases with distance: A longer trip would tire the light more, so both ideas predict that.
    hint: Find the effect that weakening each photon could not produce.
    why: In a static universe, two signals sent a day apart travel equal distances and arrive a day apart. Only a growing distance delays the second.
  snapshots:
    match: Matter is conserved as space expands in all three directions. Match each redshift to how dense matter was then, compared with now.
    answer: { z = 0.26: Twice as dense, z = 1: 8 times as dense, z = 2: 27 times as dense, z = 9: "1,000 times as dense" }
    hint: Find the factor for lengths, and then for volumes.
    why: Density goes as 1/a³, which is (1 + z)³. Cosmologists label the past by redshift because it is measured directly, whereas an age needs a model.
