takeaway: A nearby star seems to shift as Earth orbits the Sun, and one divided by that angle in arcseconds is its distance in parsecs.
keywords: [parallax, distance to stars, parsec, arcsecond, light-year, Gaia, triangulation, how far]
steps:
  thumb:
    title: Measure with a wink
    icon: thumbs-up
    text: Hold up a thumb and look at it with one eye, then the other. It jumps against the background. Bring it closer and it jumps farther. To do the same with a star, you need eyes much farther apart. Where could you put them?
    reveal: On **opposite sides of Earth's orbit**. Take one picture, and wait six months for the other.
  baseline:
    text: A nearby star shifts against the far more distant ones behind it. Half of the full shift is its **parallax**. The angles are so small that they are measured in **arcseconds** (″), with 3,600 to a degree. Move the star away.
    figure:
      alt: Sight lines from Earth in January and July cross at a nearby star and point to different background stars. A slider moves the star away, and a read-out gives its parallax.
      caption: The angles are hugely exaggerated.
      drawing:
        height: 200
        sliders:
          distance: { label: Distance, min: 2, max: 5, step: 0.5, value: 2, unit: parsecs }
        let: { starX: 46 + 44*distance, spread: 34*(296 - starX)/(starX - 46) }
        readouts: { Parallax: '{fixed(1/distance, 2)}″' }
        svg: |
          <rect width=320 height=200 rx=12 fill="#101833"/><repeat n=22><circle cx={284+28*noise(i)} cy={10+i*8.5} r=1.2 fill=white/></repeat>
          <circle cx=46 cy=100 r=34 fill=none stroke="#56618A" sw=1/><circle cx=46 cy=100 r=8 fill="#FFC53D"/><g fill="#6CB4FF"><circle cx=46 cy=66 r=5/><circle cx=46 cy=134 r=5/></g><text x=46 y=50 color="#FF9F5A">January</text><text x=46 y=151 color="#5FE0C8">July</text>
          <arrow from=52,68 to=296,{100+spread} color="#FF9F5A" sw=1.5/><arrow from=52,132 to=296,{100-spread} color="#5FE0C8" sw=1.5/><circle cx={starX} cy=100 r=6 fill=white/>
  twice-as-far:
    tap: Star B is twice as far away as star A. How does its parallax compare?
    figure: baseline
    answer: It is half as large
    wrong:
      It is twice as large: Farther things shift less, as your thumb does at arm's length.
      It is a quarter as large: Brightness falls with distance squared, but this angle does not.
    hint: Compare the read-out at 2 and at 4.
    why: The base of the triangle is fixed, so doubling its length halves the angle at its tip.
  parsec:
    text: That simple rule defines a unit. A star with a parallax of one arcsecond would be one **parsec** away, which is 3.26 light-years. No star in the night sky is that close. The nearest has a parallax of 0.77″, about the width of a coin seen from 6 km.
    formula: d = \frac{1}{p}
    symbols: { d: distance in parsecs, p: parallax in arcseconds }
    spoken: d equals one over p
  altair:
    estimate: The star Altair has a parallax of about 0.2″. A parsec is 3.26 light-years. How far away is Altair?
    answer: 16.3
    unit: light-years
    tolerance: 0.05
    hint: Find the distance in parsecs first.
    why: 1 ÷ 0.2 = 5 parsecs, or about 16 light-years.
  photographs:
    sort: These pictures of one patch of sky were taken six months apart. Order the lettered stars by distance.
    figure:
      alt: Two star fields, one above the other. Between them, star A moves one grid square, star B moves half a square and star C moves two squares.
      caption: Example pictures.
      drawing:
        height: 190
        let: { names: [A, B, C], starts: [64, 144, 192], shifts: [32, 16, 64], sizes: [4, 6.5, 2.5], months: [March, September] }
        svg: |
          <repeat n=2 as=j><g transform="translate(0 {j*98})">
            <rect width=320 height=92 rx=10 fill="#101833"/><repeat n=9><path d="M{32+i*32} 0v92" stroke="#2C3862" sw=1/><circle cx={18+i*35} cy={28+58*noise(i)} r=1 fill=white/></repeat><text x=10 y=13 anchor=start color="#AAB4D8" size=12>{months[j]}</text>
            <repeat n=3><circle cx={starts[i]+j*shifts[i]} cy={62-i*6} r={sizes[i]} fill=white/><text x={starts[i]+j*shifts[i]} y={44-i*6} color="#FFC53D" bold>{names[i]}</text></repeat>
          </g></repeat>
    answer: [Star C, Star A, Star B]
    ends: [Nearest, Farthest]
    hint: Ignore the brightness, and count grid squares.
    why: C shifts most, so it is nearest, although it is the faintest. B is four times as far away.
  hidden:
    text: Tycho Brahe looked for parallax in the 1500s, found none, and took it as evidence that the Earth stands still. His logic was sound, but the stars were farther away than he could believe. The shift was first measured convincingly in 1838. The Gaia spacecraft has since measured over a billion stars.
  from-jupiter:
    gap: A star's parallax is 0.04″ from Earth. From a telescope in an orbit five times as wide, it would be ___″.
    answer: 0.2
    hint: What does moving your eyes farther apart do to the jump?
    why: Five times the baseline gives five times the angle. With equally sharp instruments, such a telescope could measure stars five times as far away.
