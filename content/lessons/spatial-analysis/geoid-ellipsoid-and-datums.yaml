takeaway: Satellites measure height above a smooth ellipsoid, but water obeys the lumpy geoid, so a coordinate means nothing until its datum is stated.
keywords: [geoid, ellipsoid, datum, GPS, altitude, sea level, WGS 84, height, coordinates, elevation]
steps:
  underwater:
    title: A ship below the sea
    icon: passenger-ship
    text: On a calm day south of Sri Lanka, a survey-grade satellite receiver on a ship's deck reports a height of about −100 m. It is working perfectly. What is it 100 m below?
    reveal: An **ellipsoid**, a smooth mathematical stand-in for the Earth. The real sea does not follow it.
  ellipsoid:
    text: Spin makes the Earth bulge, so its simplest good model is an ellipse rotated about its short axis. GPS uses one called WGS 84. Latitude, longitude and **ellipsoidal height** are pure geometry on this surface, and know nothing about which way water runs.
    formula: f = \frac{a-b}{a} \approx \frac{1}{298.26}
    symbols: { f: flattening, a: "equatorial radius, 6,378.1 km", b: polar radius }
    spoken: The flattening is the difference a minus b, all over a, which is about one over 298.26
  bulge:
    estimate: Earth's equatorial radius is 6,378 km and its flattening is 1/298. How much farther from the centre is sea level at the equator than at a pole?
    answer: 21.4
    unit: km
    tolerance: 0.04
    hint: Rearrange the definition to give a − b.
    why: a − b = af = 21.4 km, more than twice the height of Everest. That is why the summit farthest from Earth's centre is Chimborazo, in Ecuador.
  geoid:
    text: Mass inside the Earth is uneven, so a resting ocean would settle into gentle hills and hollows, from 106 m below the ellipsoid to 85 m above. This surface of equal gravitational potential, continued under the land, is the **geoid**. Height above sea level means height above it.
    formula: H = h - N
    symbols: { H: height above the geoid, h: height above the ellipsoid, N: height of the geoid above the ellipsoid }
    spoken: Capital H equals h minus N
    figure:
      alt: A slice with a flat ellipsoid and a geoid that rises to the right. A still lake lies parallel to the geoid. From 40 km to 100 km along, h on the lake rises from 70 to 76 m while N rises from 30 to 36 m.
      caption: An example, with heights hugely exaggerated.
      drawing:
        height: 190
        sliders:
          position: { label: Position on the lake, min: 40, max: 100, step: 10, value: 40, unit: km }
        let: { undulation: 26+position/10, markerX: 6+2.2*position, geoidY: 166-0.6*position }
        readouts: { h: '{undulation+40} m', N: '{undulation} m' }
        svg: |
          <path d="M84 75L238 33V104H84Z" fill=blue-mid/><path d="M4 90Q40 40 76 66Q130 116 200 76L246 22Q280 14 316 50V186H4Z" fill=brown-soft stroke=brown sw=1.2/>
          <path d="M4 172H316" color=ink dashed sw=1.5/><text x=310 y=162 anchor=end>Ellipsoid</text>
          <path d="M4 152Q50 154 94 142L226 106Q270 94 316 100" color=teal sw=2.5/><text x=310 y=113 anchor=end bold color=teal>Geoid</text>
          <icon name=sailboat x={markerX} y={geoidY-82} size=26/>
          <arrow from={markerX},{geoidY} to={markerX},{geoidY-68} color=purple/><text x={markerX+11} y={geoidY-22} bold color=purple>H</text>
          <arrow from={markerX},172 to={markerX},{geoidY+1} color=teal/><text x={markerX+11} y={(geoidY+172)/2} bold color=teal>N</text>
  lake:
    gap: Satellite heights h differ from one end of this still lake to the other. Its height above sea level, H, is ___ m at both.
    figure: geoid
    answer: 40
    hint: Subtract one read-out from the other, at any position.
    why: 70 − 30 and 76 − 36 both give 40 m. A level surface follows the geoid, so to the ellipsoid a still lake appears to slope.
  canal:
    tap: A canal will join P, where h = 52 m and N = 20 m, to Q, where h = 50 m and N = 15 m. Here h is ellipsoidal height and N is geoid height. Which way will water flow?
    answer: From Q to P, falling 3 m
    wrong:
      From P to Q, falling 2 m: That compares ellipsoidal heights, which ignore gravity.
      From P to Q, falling 7 m: That adds N. It must be subtracted.
      From Q to P, falling 5 m: That is only the difference in the geoid.
    hint: Convert both to heights above sea level.
    why: H is 32 m at P and 35 m at Q. The water runs towards the point that the raw satellite reading calls higher.
  datums:
    text: A **datum** fixes such a surface to the Earth. Countries once chose their own, taking zero height from one tide gauge and fitting an ellipsoid to their own territory. The same latitude and longitude can lie hundreds of metres apart in two datums. And since plates move, a precise coordinate also needs a date.
    figure:
      alt: A lumpy Earth with two ellipses. A global one shares its centre and fits fairly well everywhere. A local one is off-centre and fits closely along just one stretch.
      caption: Lumps and offsets are hugely exaggerated.
      drawing:
        height: 186
        svg: |
          <curve x="110+(84+5*sin(3*t)+4*cos(5*t))*cos(t)" y="96+(70+5*sin(3*t)+4*cos(5*t))*sin(t)" to=6.2832 fill=green-soft stroke=teal/>
          <ellipse cx=110 cy=96 rx=84 ry=70 fill=none stroke=ink dashed sw=1.5/><circle cx=110 cy=96 r=3 fill=ink/>
          <ellipse cx=120 cy=79 rx=66 ry=60 fill=none stroke=orange sw=2/><circle cx=120 cy=79 r=3 fill=orange/><icon name=round-pushpin x=122 y=11 size=20/>
          <text x=216 y=50 anchor=start bold color=orange>Local datum</text><text x=216 y=92 anchor=start bold>Global datum</text><text x=216 y=134 anchor=start bold color=teal>Geoid</text>
  australia:
    estimate: Australia moves north-east by 7 cm a year. Its old datum froze coordinates at their 1994 values. How far from satellite positions were they by 2020?
    answer: 1.8
    unit: m
    tolerance: 0.06
    hint: Multiply the speed by the years elapsed.
    why: 26 × 0.07 ≈ 1.8 m, half the width of a traffic lane. The country adopted a new datum for 2020.
  errors:
    match: Match each symptom in a mapping project to its likely cause.
    answer:
      Every road is 120 m west of the aerial photograph: Mixed horizontal datums
      A drone on the beach logs an altitude of 48 m: The geoid was not subtracted
      Two countries' halves of a bridge differ by 27 cm: Different reference tide gauges
      A whole region's markers creep 5 cm each year: Plate motion
    hint: Note whether the error is sideways or vertical, and whether it grows.
    why: Datum errors are systematic, so averaging never removes them. German and Swiss zero heights really do differ by about 27 cm.
