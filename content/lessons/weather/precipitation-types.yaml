takeaway: Much rain starts as snow, and the layers of warm and cold air that it falls through decide whether it lands as snow, rain, ice pellets or freezing rain.
keywords: [rain, snow, sleet, freezing rain, hail, ice storm, precipitation, raindrop, winter]
steps:
  summer-snow:
    title: What rain used to be
    icon: cloud-with-rain
    text: A heavy shower soaks you on a warm July afternoon in Europe. What were those drops half an hour earlier?
    reveal: Very probably **ice**. A few kilometres up it is below freezing even in summer, and outside the tropics most rain begins there.
  sizes:
    text: Cloud droplets are far too small to fall. In a cold cloud, a few of them freeze, and the ice crystals grow quickly by taking vapour from the droplets around them. They clump into snowflakes heavy enough to drop. In warm tropical clouds, droplets can also grow just by colliding.
    figure:
      alt: A round raindrop 2 mm wide beside a cloud droplet 0.02 mm wide, which is a barely visible dot at the same scale.
      caption: To scale. Small raindrops are round, not tear-shaped.
      drawing:
        height: 170
        svg: |
          <circle cx=226 cy=85 r=78 fill=blue-mid/><path d="M170 66Q180 34 212 26" fill=none stroke=white sw=6 opacity=0.5/><text x=226 y=88 fill=black><b>Raindrop</b><br/>2 mm</text>
          <circle cx=70 cy=60 r=0.8 fill=ink/><arrow from=70,92 to=70,66 sw=1.2 color=muted/><text x=70 y=114><b>Cloud droplet</b><br/>0.02 mm</text>
  droplets:
    gap: A raindrop is 100 times as wide as a cloud droplet, and also 100 times as tall and as deep. It holds the water of about ___ droplets.
    answer: a million
    wrong: [a hundred, three hundred, ten thousand]
    hint: Think of filling a box with tiny cubes.
    why: 100 × 100 × 100 = 1,000,000. Gathering so many takes a deep cloud, which is why most clouds never rain.
  layers:
    text: What lands depends on the trip down. In winter, mild air sometimes slides over freezing air that is lying on the ground. A flake melts in the mild layer, then has to cross the cold one. Make the mild layer thicker, and see what reaches the street.
    figure:
      alt: Snow falls from a cloud. With no mild layer it lands as snow. With a thin mild layer it melts and refreezes as pellets. With a thick one it stays liquid through a shallow cold layer and freezes on the ground. If the mild air reaches the ground, it is rain.
      drawing:
        height: 220
        sliders:
          stage: { label: Mild layer, stages: [None, Thin, Thick, Down to the ground], value: 1 }
        let:
          mildDepths: [0, 40, 104, 128]
          results: [snow, ice pellets, freezing rain, rain]
        readouts: { Lands as: '{results[stage]}' }
        svg: |
          <rect x=4 y=4 w=312 h=198 fill=blue-soft/><rect x=4 y=202 w=312 h=14 fill=grey-mid/><text x=14 y=50 anchor=start color=blue bold>Below 0 °C</text>
          <rect x=4 y=74 w=312 h={mildDepths[stage]} fill=orange-soft/><text x=14 y=94 anchor=start color=orange bold if="stage > 0">Above 0 °C</text>
          <path transform="translate(176 42) scale(1.5 0.8)" d="M-38 0Q-48 -14 -30 -19Q-30 -36 -12 -32Q0 -52 16 -32Q34 -34 32 -18Q48 -14 38 0Z" fill=grey-mid/><icon name=house x=280 y=184 size=40/>
          <repeat n=6 as=row><repeat n=3><g transform="translate({146+i*30} {58+row*26.5})">
            <path d="M0 -7V7M-6 -3.5L6 3.5M-6 3.5L6 -3.5" color=ink sw=1.5 if="stage == 0 or row == 0"/>
            <circle cx=0 cy=0 r=4 fill=blue-mid if="row > 0 and (stage > 1 or (stage == 1 and row < 4))"/>
            <path d="M0 -5L5 0L0 5L-5 0Z" fill=white stroke=ink sw=1.2 if="stage == 1 and row > 3"/>
          </g></repeat></repeat>
          <rect x=100 y=199 w=150 h=6 rx=3 fill=teal-mid if="stage == 2"/>
  glaze:
    tap: It is −2 °C in your street, yet liquid rain is falling. What is the likeliest explanation?
    figure: { from: layers, alt: Snow falls from a cloud through layers of air. A slider changes the layers., values: { stage: 0 } }
    answer: There is warmer air somewhere overhead
    wrong:
      The air gets steadily colder all the way up: Then falling snow would have had no chance to melt.
      The freezing air is several kilometres deep: The drops would have time to freeze into pellets.
      The thermometer must be broken: Drops can stay liquid for a short fall through freezing air.
    hint: Find the setting at which drops reach frozen ground.
    why: This is freezing rain. It turns to clear ice on everything that it touches. In 1998 it brought down about a thousand pylons in Canada.
  sleet:
    text: Usually there is no such sandwich, and the air just gets warmer towards the ground. Flakes then take roughly 300 m to melt after passing the freezing level. Caught halfway, they are the slushy mix that Britons call **sleet**. Americans use that word for ice pellets.
  snow-line:
    estimate: The forecast puts the freezing level at 1,100 m. Snowflakes survive for about 300 m below that. Your village is at 350 m. How far must you climb to meet the first flakes?
    answer: 450
    unit: m
    tolerance: 0.05
    hint: Find the lowest height that the flakes reach.
    why: Flakes last down to 1,100 − 300 = 800 m, which is 450 m above you. The same cloud gives snow on the hill and rain in the valley.
  hail:
    text: "**Hail** is different, and is commonest in warm weather. Inside a thundercloud, air rushes upwards fast enough to hold a lump of ice aloft. Droplets freeze onto it, layer after layer, until it is too heavy. Then it falls too quickly to melt."
    icon: cloud-with-lightning-and-rain
  journeys:
    match: Match each thing that lands to its journey.
    answer:
      A feathery, six-armed crystal: Frozen all the way down
      A tiny, clear bead of ice: Melted, then refrozen in the air
      A glassy coat on a twig: Melted, then frozen on landing
      A ball of ice, layered like an onion: Held aloft in a storm
    hint: Once a flake has melted, its delicate shape is gone for good.
    why: Each is a report on air that you cannot see. A degree or two aloft changes the result, which makes snow hard to forecast.
