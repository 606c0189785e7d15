takeaway: A polished speck of paint shows its layers in order, and dirt, varnish or cracks between them reveal where time passed.
keywords: [cross-section, paint layers, overpaint, varnish, ultraviolet, microscope, restoration, stratigraphy]
steps:
  speck:
    title: Smaller than a full stop
    icon: microscope
    text: A saint wears a brown cloak, but blue glints at the edge of a crack. Did the artist change the colour, or did someone else? A conservator lifts a speck from beside the damage, sets it in resin and polishes it edge-on. This is a **cross-section**.
  section:
    text: Layers are read from the bottom, like rock strata. First comes the **ground**, which prepares the surface, then paint, then varnish. Under ultraviolet light, aged natural varnish **fluoresces** a milky blue-green, so films that were nearly invisible stand out. Switch the lamp.
    figure:
      alt: From the bottom, a white ground, blue paint, a thin clear film topped by dark specks, brown paint and another clear film. Brown runs down a crack in the blue. Under ultraviolet, both clear films glow. The blue is four fifths as thick as a 50 µm scale bar is long.
      caption: An invented sample.
      drawing:
        height: 210
        sliders:
          lamp: { label: Lamp, stages: [Visible, Ultraviolet], value: 0 }
        let: { varnishes: ['#3a3020', '#b4ecdc'], browns: ['#8a5630', '#2c2226'], blues: ['#8fb0dc', '#4a5490'], grounds: ['#eee6d2', '#8c8cac'] }
        svg: |
          <rect x=0 y=0 w=256 h=210 rx=6 fill=#121216/>
          <rect x=12 y=126 w=232 h=50 fill={grounds[lamp]}/><rect x=12 y=78 w=232 h=48 fill={blues[lamp]}/>
          <repeat n=44><path transform="translate({20+i*5} {87+noise(i)*30}) rotate({i*50}) scale({0.5+noise(i+50)*0.7})" d="M-6 -3L1 -7L7 -1L3 6L-5 5Z" fill=#1f44a4/></repeat>
          <rect x=12 y=68 w=232 h=10 fill={varnishes[lamp]}/><path d="M12 26Q80 18 140 26T244 22V40H12Z" fill={varnishes[lamp]}/><path d="M12 36Q80 28 140 36T244 32V68H176L170 104L166 150L160 102L154 68H12Z" fill={browns[lamp]}/>
          <repeat n=38><circle if="i < 23 or i > 27" cx={15+i*6.1} cy=67 r={1+noise(i)} fill=#050505/></repeat>
          <path d="M20 194H80" stroke=white sw=3/><text x=110 y=194 color=white>50 µm</text>
          <g anchor=start size=12><text x=262 y=50>Brown</text><text x=262 y=102>Blue</text><text x=262 y=150>Ground</text></g>
  thickness:
    estimate: Use the scale bar. About how thick is the blue layer?
    figure: section
    answer: 40
    unit: µm
    tolerance: 0.22
    hint: Imagine the bar turned upright beside the layer.
    why: It is about four fifths of the bar, or 40 µm. The entire history of this spot fits in the thickness of a sheet of paper.
  who-painted:
    tap: Examine this sample under ultraviolet. When was the brown added?
    figure: section
    answer: Long after the picture was finished
    wrong:
      While the blue was still wet: Wet layers swirl together. These have another film between them.
      A few days later, as the artist's own correction: Varnish, grime and a deep crack do not appear in days.
    hint: Look at what lies between the two colours, and inside the crack.
    why: The blue was varnished, grew dirty and cracked before the brown arrived and flowed into the crack. That usually takes decades.
  sequence:
    timeline: In a sample, brown paint lies on dirty varnish and fills a crack in the blue beneath. A clean varnish covers it all. Order the events.
    answer:
      Blue is painted on the ground: "1500"
      The first varnish is applied: "1501"
      Grime settles and a crack opens: "1700"
      Brown is brushed on: "1820"
      The clean varnish is applied: "1950"
    hint: A crack is younger than what it cuts, and older than what fills it.
    why: The dates are only examples. A section gives a sure order, but you need other evidence to attach years to it.
  boundaries:
    text: The boundaries often say more than the layers. Evidence of this kind showed that much of the Van Eycks' Ghent Altarpiece had been overpainted in the 1500s. Old varnish lay between the two, which let conservators lift the later paint safely in the 2010s.
  read-boundary:
    match: Match each boundary between two paint layers to the time that probably separates them.
    answer:
      The colours swirl into each other: Minutes or hours
      A clean, sharp line with nothing in it: Days to months
      Two varnishes, each with its own dirt: Generations
    hint: Think how long oil takes to dry, and how often pictures are revarnished.
    why: Only wet paint mixes. A clean line means that it had dried but stayed in the studio, and dirt means that it had hung on a wall.
  sampling:
    text: A section has one great weakness. It is destructive, so few are taken, and each describes a single point. Samples come from the edges of old damage, which are just the places most likely to have been repaired.
  one-point:
    gap: One sample, from a damaged spot on a painted cloak, shows later overpaint. Before stripping it from the whole cloak, you most need to know ___.
    answer: what survives beneath
    wrong: [the ground's exact thickness, the resin's brand, the frame's age]
    hint: Why might someone have covered it in the first place?
    why: The overpaint may hide a ruin. Imaging of the whole picture has to show how far the finding at one point extends.
