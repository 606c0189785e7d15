takeaway: A tsunami is a very long wave made by shifting the whole depth of the sea, and it grows tall near land because shallow water slows and squeezes it.
keywords: [tsunami, tidal wave, earthquake, ocean, wave, warning, Indian Ocean, Japan, coast, flood]
steps:
  fishermen:
    title: The wave that nobody noticed
    icon: water-wave
    text: In 1896, Japanese fishermen sailed home after a calm night at sea. They found their villages destroyed by a wave as tall as a ten-storey building. How had it got past them?
    reveal: It went **under their boats**. In deep water a tsunami is usually less than a metre high, and takes many minutes to rise and fall.
  source:
    text: Wind only ruffles the surface. A **tsunami** starts when something shifts the sea from top to bottom. Usually a stuck plate edge springs upwards in a great earthquake, lifting an area of sea bed as large as a country. All the water above is lifted too, and then spreads out.
    figure:
      alt: An ocean plate dives beneath a continent. The continent's edge springs up, raising a broad hump of water that spreads both towards the land and out to sea.
      caption: Heights are exaggerated.
      drawing:
        height: 180
        svg: |
          <path d="M4 50H84C120 50 124 28 150 28S180 50 216 50H290V130H4Z" fill=blue-mid opacity=0.55/>
          <rect x=4 y=130 w=312 h=46 fill=orange-soft/><path d="M4 116H110L270 176H200L104 140H4Z" fill=grey-mid/>
          <path d="M110 114Q130 92 190 92L280 46L316 40V176H272Z" fill=brown-mid/><icon name=house x=298 y=32 size=24/>
          <icon name=collision x=176 y=138 size=28/><repeat n=3><arrow from={130+i*22},{94-i*3} to={130+i*22},56 sw=2/></repeat>
          <arrow from=112,24 to=62,32 color=blue/><arrow from=188,24 to=238,32 color=blue/><text x=52 y=128 fill=black size=12>Ocean plate</text>
  which-event:
    tap: Which of these events is most likely to start a tsunami?
    answer: A mountainside collapses into a deep bay
    wrong:
      A gale blows across the ocean for a week: Wind makes tall but short waves that stir only the top of the sea.
      A flat sea bed slides sideways in an earthquake: Sliding level ground lifts hardly any water.
      The Sun and Moon line up: That makes a large tide. Tsunamis have nothing to do with tides.
    hint: Which one suddenly shoves a great volume of water out of the way?
    why: Landslides and volcanic collapses displace water just as a rising sea bed does. One in Alaska in 1958 washed trees off a slope over 500 m up.
  shoaling:
    text: A tsunami's speed depends on one thing, the **depth** of the water. As it nears land, its front slows while its back is still racing in. The wave is squeezed shorter, and the water has nowhere to go but up.
    figure:
      alt: A wave crosses a rising sea bed. At 4,000 m deep it travels at 713 km/h and is 0.5 m high. At 1,000 m it does 356 km/h, at 250 m 178 km/h, and at 10 m 36 km/h, where it is 2.2 m high.
      caption: An example wave, not to scale. Bays can funnel it much higher.
      drawing:
        height: 170
        sliders:
          stage: { label: Depth, stages: ["4,000 m", "1,000 m", 250 m, 10 m], value: 0 }
        let:
          depths: [4000, 1000, 250, 10]
          centres: [70, 150, 206, 258]
          widths: [52, 32, 20, 11]
          waveHeight: 0.5*(4000/depths[stage])^0.25
        readouts: { Speed: '{round(3.6*sqrt(9.8*depths[stage]))} km/h', Height: '{fixed(waveHeight, 1)} m' }
        svg: |
          <curve x="4+282*t" y="66-22*waveHeight*exp(-(((4+282*t-centres[stage])/widths[stage])^2))" y2="160" fill=blue-mid/>
          <path d="M4 156H90Q124 150 150 120Q172 98 206 88Q236 78 258 73L284 64L316 58V166H4Z" fill=brown-mid/><icon name=palm-tree x=300 y=44 size=32/>
  quarter-depth:
    gap: When a tsunami moves into water a quarter as deep, its speed is divided by ___.
    figure: shoaling
    answer: 2
    accept: [two]
    hint: Compare the speeds at 4,000 m and 1,000 m, then check with 250 m.
    why: 713 falls to 356 and then to 178 km/h. Even in 10 m of water it does 36 km/h, faster than almost anyone can run.
  crossing:
    estimate: In 1960 an earthquake in Chile sent a tsunami 17,000 km across the Pacific at about 740 km/h. How long did it take to reach Japan?
    answer: 23
    unit: hours
    hint: Divide the distance by the speed.
    why: 17,000 ÷ 740 is about 23 hours. It still killed over 100 people there. Because ocean depths are known, arrival times can be calculated and warnings sent ahead.
  signs:
    text: Near the source there may be only minutes, so nature's warnings matter. If the ground shakes long or hard, or the sea suddenly drains away, go to high ground and **stay there**. A tsunami arrives as a series of floods, often 10 to 60 minutes apart. The first may not be the largest.
    icon: person-running
  indian-ocean:
    timeline: In 2004 a tsunami spread west from just off Sumatra. Order the coasts by when it arrived.
    figure:
      alt: The Indian Ocean. Sri Lanka is about 1,600 km west of the earthquake, the Maldives 2,500 km and Somalia 5,000 km. Sumatra is beside it.
      map:
        region: 10S 40E to 22N 106E
        places: |
          _: 3.3N 94.5E @collision
          Sumatra: 0.5N 101E
          Sri Lanka: 7.5N 81.5E
          Maldives: 3.2N 73.2E
          Somalia: 8N 49.8E
    answer: { Sumatra: 20 min, Sri Lanka: 2 hours, The Maldives: 3 hours, Somalia: 7 hours }
    hint: It crossed the deep ocean at a fairly steady speed.
    why: About 230,000 people died, tens of thousands of them on coasts that the wave took hours to reach. The Indian Ocean had no warning system then. It has one now.
