takeaway: Cold, salty water sinks near Greenland and Antarctica and fills the deep ocean, driving a slow overturning that carries heat and that fresh water can weaken.
keywords: [ocean currents, conveyor belt, thermohaline, AMOC, Gulf Stream, salinity, deep sea, density, Atlantic]
steps:
  bucket:
    title: Chilled wine in the tropics
    icon: bucket
    text: In 1751 a ship's captain off West Africa lowered a special bucket over a kilometre down. The water came up so cold that he used it to cool his wine. The sea there has been warmed by the Sun for millions of years. Why are its depths cold?
    reveal: That water sank **near a pole**.
  density:
    text: Seawater gets denser as it gets colder or saltier, hence the word **thermohaline**, from heat and salt. The differences are tiny, but they decide what floats on what. Try to make this patch of surface water sink into a deep layer at 3 °C with 34.9 g of salt per kilogram.
    figure:
      alt: A patch of surface water floats or sinks. With 35 g of salt per kilogram it sinks at 3 °C or below. With 34 g or less it floats even at −1 °C.
      caption: Densities are approximate.
      drawing:
        height: 160
        sliders:
          temperature: { label: Temperature, min: -1, max: 19, step: 2, value: 15, unit: °C }
          salinity: { label: Salt, min: 33, max: 36, step: 0.5, value: 35, unit: g/kg }
        let: { density: 1028.11+0.8*(salinity-35)-0.055*temperature-0.0058*temperature^2 }
        readouts: { Patch: '{fixed(density, 1)} kg/m³', Deep water: 1027.8 kg/m³ }
        svg: |
          <rect x=4 y=16 w=312 h=50 fill=#8cc6ec/><rect x=4 y=66 w=312 h=90 fill=#1c3f6e/><text x=14 y=40 anchor=start fill=black>Surface</text><text x=14 y=112 anchor=start fill=white>Deep water</text>
          <g transform="translate(190 {density > 1027.81 ? 128 : 40})"><ellipse cx=0 cy=0 rx=52 ry=19 fill={rgb(170+4*temperature, 225-3*temperature, 245-8*temperature)} stroke=white/><text x=0 y=0 fill=black bold>{density > 1027.81 ? 'Sinks' : 'Floats'}</text></g>
  fresh-cap:
    tap: Surface water in the far North Pacific has about 33 g of salt per kilogram. In the far North Atlantic it has about 35. What happens when winter chills both to near freezing?
    figure: { from: density, alt: A patch of surface water above a deep layer. Sliders set its temperature and salt. }
    answer: Only the Atlantic water sinks deep
    wrong:
      Only the Pacific water sinks deep: Less salt makes water lighter.
      Both sink, since both are equally cold: Try it. At 33 g, no amount of cooling is enough.
      Neither sinks, since water is densest at 4 °C: That is true of fresh water. Seawater gets denser right down to its freezing point.
    hint: Set the lowest temperature, then change the salt.
    why: Near freezing, cooling has little further effect and salt decides. Deep water forms in the North Atlantic and around Antarctica, but not in the North Pacific.
  loop:
    text: In the Atlantic, warm water flows north, made salty by evaporation in the subtropics. Near Greenland it gives its heat to the air, sinks, and creeps south. Winds and tidal mixing slowly lift it again, mostly in the Southern Ocean. The Gulf Stream is largely wind-driven, but carries this flow as well.
    figure:
      alt: A slice along the Atlantic from Antarctica to Greenland. Warm water flows north at the surface, loses heat, sinks and returns south at depth, rising again near Antarctica.
      drawing:
        height: 190
        svg: |
          <defs><linearGradient id=sea x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#9fd2f0 /><stop offset=1 stop-color=#1c3f6e /></linearGradient></defs>
          <rect x=14 y=52 w=292 h=124 fill=url(#sea)/><path d="M0 42H18L36 168Q100 156 160 168T282 162L302 42H320V186H0Z" fill=grey-mid/>
          <arrow d="M70 66H250" stroke=#c8380f sw=5/><arrow d="M260 68Q280 72 274 108Q268 136 230 136H110" stroke=white sw=5/><arrow d="M100 136Q52 130 54 76" stroke=white sw=2.5 dashed/>
          <text x=160 y=86 fill=black bold>Warm and salty</text><text x=170 y=120 fill=white bold>Cold and dense</text>
          <repeat n=3><arrow from={226+i*16},48 to={226+i*16},26 color=orange sw=1.5/></repeat><text x=200 y=36 color=orange>Heat</text>
          <text x=4 y=12 anchor=start bold>Antarctica</text><text x=316 y=12 anchor=end bold>Greenland</text>
  transit:
    estimate: Deep water creeps along at an average of about 1 mm per second. How long does it take to travel 30,000 km to the North Pacific? A year is about 32 million seconds.
    answer: 940
    unit: years
    hint: First find how many kilometres it covers in a year.
    why: It covers about 32 km a year, so the trip takes nearly 1,000 years. Radiocarbon confirms that deep Pacific water last met the air a millennium or more ago.
  processes:
    match: Match each process to its effect on the surface water.
    answer:
      Sea ice forms and leaves its salt behind: Saltier, so denser
      An ice sheet melts into the sea: Fresher, so lighter
      A bitter gale blows off the land: Colder, so denser
      The summer Sun beats down: Warmer, so lighter
    hint: Decide whether each chiefly changes heat or salt.
    why: Freezing around Antarctica makes the densest water in the open ocean, which slides beneath everything else.
  weakening:
    text: Warming and meltwater both make the northern surface lighter. And the flow supplies its own salt, so a slowdown can feed itself. Sea-bed sediments suggest that this happened several times as the last ice age ended, cooling Europe sharply. Models agree that the circulation will weaken this century. The risk of collapse is disputed.
  salt-loop:
    sort: Meltwater freshens the sea near Greenland. Order the steps by which the effect feeds itself.
    answer: [Surface water becomes lighter, Less of it sinks, Less salt is carried north from the subtropics, The northern sea becomes fresher still]
    hint: Sinking water has to be replaced from somewhere.
    why: The last step repeats the first. A loop like this can give a system two stable states, so that it does not simply recover when the push stops.
  power:
    gap: The Atlantic carries about 1,200 terawatts of heat northwards. Humanity uses energy at about 20 terawatts. The ocean's flow is ___ times as large.
    answer: 60
    hint: Divide one rate by the other.
    why: 1,200 ÷ 20 = 60. Together with westerly winds off the ocean, it keeps Norway's ports free of ice well inside the Arctic Circle.
