takeaway: Earthquake waves reveal that beneath a thin crust the Earth has a solid rocky mantle and an iron core whose outer part is liquid.
keywords: [Earth, core, mantle, crust, inside, layers, seismic waves, iron, dig, centre]
steps:
  deepest-hole:
    title: The deepest hole
    icon: pick
    text: The centre of the Earth is 6,371 km beneath you. Soviet scientists spent nearly twenty years drilling towards it, and made the deepest hole on the planet. How far did they get?
    reveal: "**12 km.** If the Earth were an apple, they would not have broken the skin."
  layers:
    text: Yet we know what lies below. The **crust** is a skin of rock, about 35 km thick under land. The **mantle** is hot, heavier rock. The **core** is mostly iron, liquid outside and solid in the middle, where it is about as hot as the Sun's surface. Travel down.
    figure:
      alt: The Earth cut open. The mantle reaches down to 2,900 km, the liquid outer core to 5,150 km and the solid inner core to the centre at 6,371 km. The crust is a thin line.
      drawing:
        height: 216
        sliders:
          depth: { label: Depth, min: 0, max: 6300, step: 100, value: 1000, unit: km }
        readouts: { Around you: "{depth < 35 ? 'cool rock' : depth < 2900 ? 'hot, solid rock' : depth < 5150 ? 'liquid iron' : 'solid iron'}" }
        svg: |
          <circle cx=108 cy=108 r=100 fill=#c8552f stroke=#5e9c5a sw=2/><circle cx=108 cy=108 r=54.5 fill=#f59e2c/><circle cx=108 cy=108 r=19 fill=#ffe98a/>
          <path d="M108 8V108" stroke=black sw=1 dashed opacity=0.5/>
          <label x=266 y=34 to=178,37>Crust</label><label x=266 y=78 to=182,80>Mantle</label><label x=266 y=122 to=148,116>Outer core</label><label x=266 y=170 to=114,116>Inner core</label>
          <circle cx=108 cy={8+depth/63.71} r=6 fill=white stroke=black sw=2/>
  lift:
    estimate: An imaginary lift goes straight down at 100 km/h. After how many hours does it reach liquid iron?
    figure: layers
    answer: 29
    unit: hours
    tolerance: 0.06
    hint: Slide down until the rock ends, and note the depth.
    why: The core begins 2,900 km down, so it takes 29 hours. The lift would be through the crust in the first twenty minutes or so.
  two-waves:
    text: The evidence comes from earthquakes, which send two kinds of wave through the planet. **P waves** push and pull, and pass through solids and liquids. **S waves** shake sideways. They need a material that springs back when it is bent, so they cannot cross a liquid.
    figure:
      alt: Two strips of rock. In the P wave, upright lines bunch together and spread apart. In the S wave, evenly spaced lines are shifted up and down.
      drawing:
        height: 168
        svg: |
          <text x=12 y=12 anchor=start bold color=blue>P wave squeezes</text><text x=12 y=88 anchor=start bold color=purple>S wave bends</text>
          <repeat n=42><path d="M{16+i*7+8*sin(i*0.52)} 26v40" color=blue/><path d="M{16+i*7} {114+12*sin(i*0.52)}v34" color=purple/></repeat>
          <arrow from=240,12 to=304,12 color=muted sw=1.5/><arrow from=240,88 to=304,88 color=muted sw=1.5/>
  shadow:
    text: After a big earthquake, instruments over much of the globe pick up both kinds. But across a huge area on the far side, no direct S waves arrive. Something in the middle is casting a **shadow**, and the size of the shadow gives its width.
    figure:
      alt: S waves curve through the mantle from an earthquake at the top of the globe. Those that meet the core stop, leaving the far side without them.
      drawing:
        height: 236
        svg: |
          <circle cx=160 cy=118 r=94 color=brown/><circle cx=160 cy=118 r=51 fill=orange-mid/>
          <arc x=160 y=118 r=94 from=194 to=346 color=grey sw=8/>
          <repeat n=2><g transform="translate(160 0) scale({2*i-1} 1)"><arrow d="M0 24Q24 52 60 46" color=purple sw=1.5/><arrow d="M0 24Q28 78 86 80" color=purple sw=1.5/><arrow d="M0 24Q44 92 91 138" color=purple sw=1.5/><path d="M0 24L14 68" color=purple sw=1.5/></g></repeat>
          <icon name=collision x=160 y=22 size=28/><text x=160 y=120 fill=black bold>Core</text><text x=160 y=227 bold>No direct S waves</text>
  mantle-state:
    tap: Sideways-shaking S waves cannot cross liquids. They travel through the whole depth of the mantle. What does that tell you?
    answer: The mantle is solid
    wrong:
      The mantle is a sea of lava: A common belief, but a molten mantle would stop these waves. Lava comes from small melted patches near the top.
      The mantle is hollow: Earthquake waves cannot cross empty space.
      The mantle is cold: It is well over 1,000 °C. Enormous pressure keeps it from melting.
    hint: What must a material be, if these waves get through?
    why: The mantle is solid rock. It is so hot that it creeps a few centimetres a year, rather as glacier ice flows without melting.
  other-planets:
    match: You record quakes on three planets of the same size. Match each result to what is inside.
    answer:
      S waves arrive everywhere: Solid all the way through
      S waves miss a small patch opposite the quake: A small liquid core
      S waves miss over half of the surface: A large liquid core
    hint: Think of the shadows cast by balls of different sizes.
    why: A bigger liquid core blocks more paths. Quake waves recorded by a lander have been used to measure the core of Mars.
  heavy:
    text: Why iron? The strength of gravity shows that the Earth is twice as dense as its surface rock, so something heavy lies within. Many meteorites, left over from the building of planets, are iron. When the young Earth was molten, its materials sorted themselves by density.
  settle:
    sort: A young planet is molten throughout. Order its materials by where they settle. The figures are masses for one litre.
    answer: ["Granite, 2.7 kg", "Basalt, 3.0 kg", "Peridotite, 3.3 kg", "Iron, 7.9 kg"]
    ends: [Highest, Deepest]
    hint: Think of oil and water in a jar.
    why: The densest material sinks furthest. On Earth, granite forms the high continents, basalt the low sea floor, peridotite the mantle and iron the core. The iron sank at the start, while today's crust formed later, from light melts that rose.
