takeaway: Beyond the frost line, ice added to the solid building material, so planets there grew big enough to capture gas before it was gone.
keywords: [planet formation, frost line, snow line, rocky planets, gas giants, solar nebula, disc, ice, how planets form]
steps:
  two-kinds:
    title: Sorted by size
    icon: ringed-planet
    text: The four planets nearest the Sun are small balls of rock and metal. The next four are giants. It looks as though something sorted them. Did the heavy rock sink towards the Sun?
    reveal: No. In the standard account, the ingredients were much the same everywhere. What differed was the **temperature**.
  disc:
    text: The planets grew in a disc of gas and dust around the young Sun. They started as grains sticking together, and only **solids** can do that. Close in, just rock and metal stayed solid. Move outwards, past the **frost line**, where water froze.
    figure:
      alt: A disc stretches away from the young Sun, with a frost line near 3 AU. A magnified sample shows a few rock grains inside the line, and the same grains with many ice grains beyond it.
      caption: A simple model. In space, water freezes out near −110 °C.
      drawing:
        height: 216
        sliders:
          distance: { label: Distance, min: 0.5, max: 6, step: 0.5, value: 1, unit: AU }
        readouts: { Temperature: '{round(280/sqrt(distance) - 273)} °C' }
        svg: |
          <rect width=320 height=216 rx=12 fill="#101833"/><path d="M30 52L146 40V68L30 56Z" fill="#C9793C"/><path d="M146 40L308 26V82L146 68Z" fill="#6FA8CF"/><circle cx=24 cy=54 r=14 fill="#FFC53D"/>
          <path d="M146 26V82" stroke=white dashed sw=1.5/><text x=146 y=15 color=white>Frost line</text>
          <circle cx=160 cy=154 r=54 fill="#222D52" stroke=white sw=1.5/>
          <circle cx=238 cy=144 r=4 fill="#C99A6B"/><circle cx=238 cy=168 r=5 fill="#DDF3FF"/><g color=white anchor=start><text x=250 y=144>Rock</text><text x=250 y=168>Ice</text></g>
          <path d="M{24+distance*44} 60L160 100" stroke=white sw=1/><circle cx={24+distance*44} cy=54 r=6 fill=none stroke=white/>
          <repeat n=30><circle if="i%5 < 2 or distance > 2.8" cx={160+8.4*sqrt(i+0.5)*cos(i*2.4)} cy={154+8.4*sqrt(i+0.5)*sin(i*2.4)} r="{i%5 < 2 ? 3.5 : 5}" fill="{i%5 < 2 ? '#C99A6B' : '#DDF3FF'}"/></repeat>
  at-five:
    tap: What solid grains could a planet growing 5 AU from the young Sun collect?
    figure: { from: disc, alt: "A disc around the young Sun, with a frost line near 3 AU. A slider picks a distance and shows a sample of the grains there." }
    answer: Both rock and ice
    wrong:
      Only ice: Rock is solid in the cold too. The ice comes on top of it.
      Only rock: This far out, it is cold enough for water to freeze.
      Mainly frozen hydrogen: Hydrogen stayed a gas throughout the disc.
    hint: Move the sample there. Does anything disappear on the way?
    why: Crossing the frost line adds ice without removing rock. That at least doubles the solid material, so planets can grow larger.
  race:
    text: About 98% of the disc was hydrogen and helium gas. In the leading theory, a core of roughly **ten Earth masses** has enough gravity to start gulping it. But there was a deadline. Within a few million years, the gas had drained away or been driven off.
  outcomes:
    match: Match each growing planet to what it becomes.
    answer:
      Has only rock to collect, and stays small: A world like Mars
      Builds a big icy core while gas is plentiful: A gas giant like Jupiter
      Builds a big icy core as the gas runs out: An ice giant like Neptune
    hint: To get a thick coat of gas, a planet must be both big and early.
    why: Jupiter won the race, and is mostly hydrogen and helium. Neptune probably grew too slowly to capture much. Mars never came close.
  jupiter-share:
    estimate: Jupiter has about 320 times the Earth's mass. Suppose that 32 Earth masses of it came from rock and ice. What share arrived as gas?
    answer: 90
    unit: '%'
    tolerance: 0.02
    hint: Find the solid share first.
    why: The solids are a tenth, so nine tenths is gas. A modest head start in solids unlocked a far greater supply.
  growth:
    text: The rocky planets finished slowly. Dust had gathered into pebbles, then into bodies many kilometres wide, then into dozens of small worlds. Those went on colliding for tens of millions of years. Telescopes now show discs around other young stars, with gaps where new planets may be growing.
    figure:
      alt: A glowing, tilted disc around a young star, divided into rings by dark gaps.
      caption: An illustration of a disc as radio telescopes see it.
      drawing:
        height: 160
        svg: |
          <rect width=320 height=160 rx=12 fill="#101833"/>
          <g transform="translate(160 80) rotate(-12) scale(1 0.48)"><circle r=118 fill=none stroke="#8A3F22" sw=22/><circle r=86 fill=none stroke="#C8662B" sw=24/><circle r=52 fill=none stroke="#F09A3C" sw=22/><circle r=30 fill="#FFD277"/></g><circle cx=160 cy=80 r=6 fill=white/><circle cx=227 cy=66 r=2.5 fill=white/>
  sequence:
    timeline: Order these events, counting from the birth of the Sun's disc.
    answer: { Dust sticks into pebbles: 0.1 million years, Jupiter's core begins to gulp gas: 2 million years, The last of the gas disappears: 5 million years, Earth has its last giant collision: 70 million years }
    hint: One kind of planet had to beat the deadline, and the other did not.
    why: The times are rough. Jupiter had to form while there was gas, so the largest planet was finished long before the Earth.
  hotter-star:
    gap: Around a young star that is much brighter than the Sun, the frost line lies ___.
    answer: farther out
    wrong: [closer in, at the same distance]
    hint: The line marks a temperature.
    why: A brighter star warms its disc to a greater distance, so you must go farther before water can freeze.
