takeaway: Near infrared passes through most paint, reflects from a white ground and is absorbed by carbon, so it can reveal a drawing beneath a picture.
keywords: [infrared, reflectography, underdrawing, hidden sketch, carbon black, original or copy, wavelength, imaging]
steps:
  look-through:
    title: Paint is only opaque to us
    text: Just beyond red, many pigments stop absorbing, and their grains scatter less as the wavelength grows. Infrared can then reach the white ground and come back, except where it meets carbon, which absorbs it. A camera records the **underdrawing**. This is reflected radiation, not a heat image.
    figure:
      alt: A painted jug with a red upper half and a blue lower half. As the wavelength rises, the picture turns grey and drawn lines appear, first under the red and later under the blue. They include a second handle that was never painted.
      caption: A simulation with a red lake and azurite.
      drawing:
        height: 200
        sliders:
          wavelength: { label: Wavelength, min: 600, max: 1700, step: 100, value: 600, unit: nm }
        let: { redCover: "clamp((900-wavelength)/300,0,1)", blueCover: "clamp((1400-wavelength)/400,0,1)" }
        svg: |
          <rect x=30 y=0 w=260 h=200 fill=#dedede/>
          <g fill=none stroke=#262626 sw=1.5><path d="M134 22H186Q172 56 196 78Q236 130 186 180H134Q84 130 124 78Q148 56 134 22ZM182 42Q240 36 208 100M138 42Q80 36 112 100M136 50Q94 46 114 92"/><repeat n=4><path d="M{166+i*4} {62+i*9}l12 -7"/></repeat><repeat n=7><path d="M{184-i*i*0.5} {120+i*9}l22 -12"/></repeat></g>
          <path d="M30 0H290V200H30ZM134 22Q148 56 124 78Q84 130 134 180H186Q236 130 196 78Q172 56 186 22Z" fill-rule=evenodd fill="{wavelength < 750 ? '#d9c08a' : '#cfcfcf'}" opacity={redCover}/>
          <g opacity={redCover}><path d="M182 42Q240 36 208 100" fill=none stroke="{wavelength < 750 ? '#b02c3c' : '#b4b4b4'}" sw=7/><path d="M133 21H187Q173 56 197 78Q206 90 211 104H109Q114 90 123 78Q147 56 133 21Z" fill="{wavelength < 750 ? '#b02c3c' : '#b4b4b4'}"/></g>
          <path d="M109 104H211Q225 142 187 181H133Q95 142 109 104Z" fill="{wavelength < 750 ? '#2c5ca8' : '#3c3c3c'}" opacity={0.12+0.88*blueCover}/>
  choose-camera:
    tap: A silicon camera sees up to about 1,000 nm, and an InGaAs camera up to 1,700 nm. Use the slider. What does the silicon camera miss?
    figure: { from: look-through, alt: "A red and blue jug at an adjustable wavelength. The red and the background clear by 900 nm, showing drawn shading and a second handle. The blue clears between 1,100 and 1,400 nm, showing more shading." }
    answer: The shading beneath the blue
    wrong:
      The shading beneath the red: The red is already transparent by 900 nm.
      The abandoned second handle: It lies under the background, which clears early.
    hint: Compare the image at each camera's limit.
    why: Copper pigments such as azurite go on absorbing past 1,000 nm. Seeing through them is why museums moved to longer wavelengths.
  two-passes:
    text: The radiation crosses the paint twice, going in and coming out. In the simplest model, each crossing weakens the useful signal exponentially.
    formula: S = S_0\,e^{-2\mu d}
    symbols: { S: difference between bare ground and a drawn line, μ: attenuation by absorption and scattering, d: thickness of the paint }
    spoken: S equals S nought times e to the minus two mu d
  signal:
    estimate: A paint layer is 40 µm thick, with μ = 0.0125 per µm. What percentage of the signal survives the trip in and out?
    formula: two-passes
    answer: 37
    unit: '%'
    tolerance: 0.06
    hint: Work out the exponent first, including the factor of two.
    why: 2 × 0.0125 × 40 = 1, and 1/e is 37%. If μ were ten times larger, as it might be in visible light, only 0.005% would survive.
  conditions:
    text: So three things must hold. The paint must transmit, the ground must reflect and the drawing must absorb. Charcoal and soot-based inks show well. Red chalk and iron-gall ink fade from view at these wavelengths, just like the paint.
  blank-result:
    match: Each of these pictures has an underdrawing that infrared fails to show. Match it to the reason.
    answer:
      Red chalk on white, under thin pink: The lines do not absorb
      Charcoal on a black ground, under thin pink: Nothing bright lies around the lines
      Charcoal on white, under a soot-black robe: The radiation never reaches the lines
    hint: Check the paint, the ground and the drawing in turn.
    why: Any one failure gives a blank. Finding no underdrawing never proves that there is none.
  habits:
    text: An underdrawing shows how a design arrived. Searching, corrected lines suggest invention on the spot. Rows of dots mean **pouncing**, in which charcoal dust was rubbed through a pricked pattern. In the Arnolfini Portrait, infrared shows that Van Eyck moved the man's feet and turned his raised hand.
    figure:
      alt: Three underdrawings of a pear. One has several loose overlapping outlines, one has a single even line and one is made of dots.
      drawing:
        height: 136
        svg: |
          <rect x=0 y=0 w=320 h=136 rx=8 fill=#dedede/>
          <g fill=none stroke=#262626><repeat n=3><path transform="translate({54+i*3} {100-i}) rotate({i*8-8}) scale({1.4+i*0.06})" d="M4 1C-30 0 -26 -24 -14 -34C-8 -42 -10 -54 0 -54S8 -42 14 -34C26 -24 30 -4 8 -1" sw=0.6/></repeat><repeat n=4><path d="M{64+i*3} {92-i*7}l12 -9" sw=0.8/></repeat>
          <path transform="translate(160 100) scale(1.5)" d="M0 0C-30 0 -26 -24 -14 -34C-8 -42 -10 -54 0 -54S8 -42 14 -34C26 -24 30 0 0 0Z" sw=1/><path transform="translate(262 100) scale(1.5)" d="M0 0C-30 0 -26 -24 -14 -34C-8 -42 -10 -54 0 -54S8 -42 14 -34C26 -24 30 0 0 0Z" sw=2 stroke-dasharray="0.01 5"/></g>
          <g color=black><text x=58 y=120>Freehand</text><text x=160 y=120>Traced</text><text x=262 y=120>Pounced</text></g>
  which-first:
    gap: Two panels look identical. Under A, a hand was sketched open, then painted closed. Under B, a single even line shows it closed. The evidence suggests that ___.
    answer: B follows A
    wrong: ["A follows B", "they are unrelated", "both are freehand"]
    hint: Where was the decision about the hand made?
    why: B's drawing starts from the solution that A reached only while being painted. A copyist sees the surface, and knows nothing of the struggle beneath it.
