takeaway: Starlight weakens with the square of distance, so a star's true power is proportional to its apparent brightness times its distance squared.
keywords: [luminosity, apparent brightness, inverse square law, Sirius, Rigel, bright stars, distance, magnitude]
steps:
  sirius:
    title: The brightest star?
    icon: glowing-star
    text: Sirius is the brightest star in the night sky. Rigel, nearby in Orion, looks about a quarter as bright. Which gives out more light?
    reveal: "**Rigel**, by thousands of times. It is a hundred times as far away."
  spreading:
    text: A star's total power is its **luminosity**. What reaches each square metre here is its **apparent brightness**. Light is not used up as it travels, but it spreads, both sideways and upwards. Follow one beam outwards.
    figure:
      alt: A beam from a star falls on a grid. A slider moves the grid away. At distance 2 the beam covers 4 squares, and at distance 3 it covers 9.
      drawing:
        height: 200
        sliders:
          d: { label: Distance, min: 1, max: 5, step: 1, value: 3 }
        readouts: { Squares lit: '{d^2}', Light on each: '{round(100/d^2)}%' }
        svg: |
          <rect width=320 height=200 rx=12 fill="#101833"/>
          <path d="M22 100l{36*d} {-18*d}M22 100l{36*d} {10*d}M22 100l{56*d} {-10*d}M22 100l{56*d} {18*d}" stroke="#8A8355" sw=1/><circle cx=22 cy=100 r=7 fill="#FFE27A"/>
          <repeat n=25><path if="i < d^2" d="M{22+36*d+20*(i%d)} {100-18*d+8*(i%d)+28*floor(i/d)}l20 8v28l-20 -8Z" fill="#FFE27A" fill-opacity={1/d^1.2} stroke="#C9C08A" sw=0.8/></repeat>
  four-percent:
    gap: A star's light drops to 4% of its former brightness when you move ___ times as far away.
    figure: spreading
    answer: 5
    accept: [five]
    hint: Over how many squares must the beam be shared?
    why: The beam then covers 5 × 5 = 25 squares, and each gets 4%.
  law:
    text: At distance d, the star's whole output is spread over a sphere of area 4πd². This is the **inverse-square law**. Brightness is easy to measure, so once parallax gives the distance, you know the star's true power.
    formula:
      - b &= \frac{L}{4\pi d^2}
      - L &= 4\pi d^2\, b
    symbols: { b: apparent brightness in W/m², L: luminosity in watts, d: distance in metres }
    spoken: b equals L over four pi d squared, so L equals four pi d squared times b
  solar-panels:
    estimate: Sunlight delivers 1,360 W/m² at Earth. How much reaches a spacecraft near Jupiter, five times as far from the Sun?
    answer: 54.4
    unit: W/m²
    tolerance: 0.05
    hint: Square the factor by which the distance has grown.
    why: 1,360 ÷ 25 is about 54 W/m². That is why the Juno probe was given three solar panels, each nearly 9 m long.
  true-power:
    sort: Brightness is in the same units for all four stars. Order them by luminosity.
    answer: [Brightness 50 at 2 parsecs, Brightness 5 at 10 parsecs, Brightness 100 at 3 parsecs, Brightness 1 at 100 parsecs]
    ends: [Least powerful, Most powerful]
    hint: Multiply each brightness by the distance squared.
    why: The products are 200, 500, 900 and 10,000. The star that looks faintest is by far the most powerful.
  misleading-sky:
    text: Do this for real stars, and the night sky turns out to be a biased sample. Nearly all of the stars that you can see outshine the Sun. Yet about three quarters of all stars are feeble red dwarfs, and not one of those is visible to an ordinary naked eye.
    figure:
      alt: Luminosity against distance for well-known stars. Proxima is 4 light-years away and has a six-hundredth of the Sun's power. Sirius is at 9 with 25 Suns, Arcturus at 37 with 170, and Rigel at 860 with about 100,000.
      caption: Approximate values. Proxima is too faint to see unaided.
      scatter:
        x: { title: Distance (light-years), log: true }
        y: { title: Luminosity (Suns), log: true }
        points: [[4.2, 0.0016, Proxima], [8.6, 25, Sirius], [37, 170, Arcturus], [860, 100000, Rigel]]
  comparisons:
    match: Star B is compared with star A. Match each description of B to how bright it looks.
    answer:
      The same luminosity, half as far: Four times as bright
      Nine times the luminosity, three times as far: Equally bright
      Twice the luminosity, twice as far: Half as bright
    hint: Divide the luminosity factor by the square of the distance factor.
    why: The results are 1 ÷ ¼, 9 ÷ 9 and 2 ÷ 4. Distance counts twice over, so doubling both makes a star look dimmer.
  dust:
    tap: An astronomer knows a star's luminosity, and uses its brightness to find its distance. Unknown to her, dust blocks three quarters of its light. How is her answer affected?
    answer: It is twice the true distance
    wrong:
      It is four times the true distance: The brightness is cut by four, and distance depends on the square root of that.
      It is half of the true distance: A dimmed star seems farther away, not nearer.
    hint: How much extra distance would cause the same dimming?
    why: A quarter of the light mimics twice the distance. Unnoticed dust badly distorted early maps of our galaxy.
