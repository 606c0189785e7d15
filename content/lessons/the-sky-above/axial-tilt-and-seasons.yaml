takeaway: Earth's tilted axis gives each half of the planet a turn at high Sun and long days, and that makes the seasons.
keywords: [seasons, summer, winter, tilt, axis, solstice, equinox, day length, hemisphere]
steps:
  january:
    title: Is summer when we are closer?
    text: It sounds reasonable. But in January, people skate in Beijing while others sunbathe in Chile. Can distance from the Sun explain both?
    reveal: No, because they share one planet. Earth's path is nearly a circle, and we are actually slightly **closest in early January**.
    icon: snowman
  tilted-orbit:
    text: Earth spins round a line called its **axis**, which is tilted by about 23°. The axis keeps pointing the **same way** all year as we circle the Sun. So the northern half leans towards the Sun in June, and away from it in December.
    figure:
      alt: Earth on opposite sides of its orbit, with its axis leaning to the right both times. In June the north leans towards the Sun, and in December the south does.
      caption: The round orbit is seen from the side. Not to scale.
      drawing:
        height: 160
        svg: |
          <rect x=0 y=0 w=320 h=160 rx=12 fill=#111A33/>
          <ellipse cx=160 cy=78 rx=114 ry=32 fill=none stroke=#5F77A8 dashed sw=1.2/><arrow d="M140 109.5 Q160 111 184 109.3" color=#9FB4DE/>
          <circle cx=160 cy=78 r=23 fill=#FFD45E/>
          <repeat n=2><g transform="translate({46 + i*228} 78)">
            <circle cx=0 cy=0 r=28 fill=#4BA3EE/><path d="M0 -28 A28 28 0 0 {i} 0 28Z" fill=#1D3A60/>
            <g transform="rotate(23.4)" color=white><path d="M0 -42 V42"/><path d="M-28 0 H28" sw=1/></g><text x=21 y=-50 color=white bold>N</text>
          </g></repeat>
          <text x=46 y=140 color=white bold>June</text><text x=272 y=140 color=white bold>December</text>
  long-days:
    tap: The Sun shines from the left, and each city rides along its line as Earth turns. When are the days equally long in Beijing and in Valdivia, Chile?
    figure:
      alt: Earth lit from the left, with the daily paths of Beijing in the north and Valdivia in the south. Beijing gets 15 hours of light in June and 9 in December. Valdivia gets the reverse.
      caption: Around the 21st of each month. Your view follows Earth round the Sun.
      drawing:
        height: 200
        sliders:
          month: { label: Month, stages: [January, February, March, April, May, June, July, August, September, October, November, December], value: 5 }
        let: { lean: 23.4*sind((month - 2)*30), hours: 24/pi*acos(-tand(40)*tand(lean)) }
        readouts: { Daylight in Beijing: '{round(hours)} hours', Daylight in Valdivia: '{24 - round(hours)} hours' }
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=12 fill=#111A33/>
          <repeat n=5><arrow from=12,{40 + i*30} to=62,{40 + i*30} color=#FFD45E/></repeat>
          <circle cx=160 cy=100 r=76 fill=#8CC8FA/><path d="M160 24 A76 76 0 0 1 160 176Z" fill=#1D3A60/>
          <text x=276 y=54 color=#FF8A65 bold>Beijing</text><text x=276 y=146 color=#D98CFF bold>Valdivia</text>
          <g transform="translate(160 100) rotate({-lean})"><path d="M0 -92 V-76 M0 76 V92" color=white sw=3/><path d="M-76 0 H76" color=white sw=1 dashed/><path d="M-57 -49 H57" color=#F0592B sw=4/><path d="M-57 49 H57" color=#AE4BE6 sw=4/></g>
    answer: March and September
    wrong:
      June and December: Those are the solstices, when the lean matters most and the two cities differ most.
      January and July: One half of Earth is still leaning well towards the Sun then.
      In every month of the year: Compare how much of each line is lit in June.
    hint: Move through the months until the edge of night cuts both lines in half.
    why: At these two equinoxes, neither half of Earth leans towards the Sun, and day and night are about equal. In other months, the half that leans sunwards has longer days.
  slanting-light:
    title: Longer days, stronger light
    text: Leaning towards the Sun gives you more hours of heating. It also lifts the Sun **higher** in your sky. Lower the Sun here, and watch the same beam smear across more ground, leaving less warmth for each patch.
    figure:
      alt: A beam of sunlight one metre wide strikes the ground. It covers 1 metre from overhead, 1.4 metres from a height of 45 degrees and 2 metres from 30 degrees.
      drawing:
        height: 180
        sliders:
          a: { label: Height of the Sun, min: 15, max: 90, step: 5, value: 75, unit: ° }
        let: { half: 20/sind(a), sunX: 190 - 126*cosd(a), sunY: 154 - 126*sind(a) }
        readouts: { A 1 m beam covers: '{fixed(1/sind(a), 1)} m' }
        svg: |
          <rect x=0 y=0 w=320 h=180 rx=12 fill=blue-soft/><path d="M0 154 H320 V168 q0 12 -12 12 H12 q-12 0 -12 -12Z" fill=green-mid/><icon name=deciduous-tree x=294 y=134 size=42/>
          <path d="M{190 - half} 154 H{190 + half} L{sunX + 20*sind(a)} {sunY - 20*cosd(a)} L{sunX - 20*sind(a)} {sunY + 20*cosd(a)}Z" fill=#FFD45E opacity=0.55/>
          <circle cx={sunX} cy={sunY} r=21 fill=#FFC933/>
          <rect x={190 - half} y=153 w={2*half} h=8 fill="{hsl(60 - 48*sind(a), 95, 58)}"/>
  half-strength:
    gap: Sunlight is spread twice as thinly as it is from overhead when the Sun is ___° above the horizon.
    figure: { from: slanting-light, alt: "A beam of sunlight one metre wide strikes the ground. It covers 1 metre from overhead, 1.7 metres from 35 degrees and 2.4 metres from 25 degrees. The Sun moves in steps of 5 degrees." }
    answer: 30
    accept: [thirty]
    hint: Lower the Sun until the beam covers double its own width.
    why: At 30°, a one-metre beam is shared over two metres of ground. Beijing's December Sun does not climb even that high.
  june-trips:
    match: It is late June. Match each place to its daylight.
    answer:
      Svalbard, near the North Pole: The Sun never sets
      Paris, in the north: About 16 hours
      Kampala, on the equator: About 12 hours
      Hobart, in the south: About 9 hours
      The South Pole: The Sun never rises
    hint: Which end of Earth leans towards the Sun in June?
    why: In June, days get longer the farther north you go. The tilt keeps the far north lit through a whole turn, and the far south dark.
  lag:
    icon: thermometer
    text: The longest day is rarely the hottest. Land and sea take weeks to warm up, like a pan on a stove. In most places with four seasons, the hottest and coldest weather comes **a month or so after** the longest and shortest days.
  southern-year:
    timeline: Starting from 1 April, order these moments of the year in Christchurch, New Zealand, far south of the equator.
    answer:
      The shortest day: Late June
      The coldest weeks: July
      Day and night are equal: Late September
      The longest day: Late December
      The warmest weeks: January and February
    hint: The south leans away from the Sun when the north leans towards it. Temperature follows a little behind.
    why: Southern seasons run six months apart from northern ones, and the coldest and warmest weeks trail the shortest and longest days.
  no-tilt:
    tap: Suppose that Earth's axis stood upright, with no tilt. What would a year in Canada be like?
    answer: Much the same in every month
    wrong:
      As hot as the equator all year: The Sun would still be low in Canada's sky, so its light would still be spread thinly.
      Hotter in summer and colder in winter: That is what more tilt would do.
    hint: Would the length of the day or the height of the noon Sun ever change?
    why: Every day would be like an equinox. There would still be warm and cold places, but hardly any warm and cold seasons.
