takeaway: Mars once had rivers and lakes, but the small planet lost most of the air that kept its water liquid.
keywords: [Mars, water, atmosphere, rivers, solar wind, ice, air pressure, Jezero crater, red planet]
steps:
  delta:
    title: A river mouth with no river
    text: Mars is a frozen desert. Yet a winding valley cuts through the rim of its Jezero crater, and ends in a fan of layered mud. On Earth such a fan, a **delta**, forms where a river slows as it enters standing water. About 3.7 billion years ago, this was a lake.
    figure:
      alt: A crater seen from above. A dry channel enters from the left and ends in a fan-shaped delta. A second channel leaves through the rim on the right.
      caption: A sketch. The crater is about 45 km wide.
      drawing:
        height: 200
        svg: |
          <rect width=320 height=200 rx=12 fill="#D49A6A"/><circle cx=176 cy=100 r=84 fill="#B9774B" stroke="#EBC39A" sw=9/>
          <path d="M2 52Q24 36 36 62T68 76T102 86M254 80Q276 66 286 86T318 92" fill=none stroke="#7F4A2C" sw=7/>
          <path d="M100 86L140 62Q154 70 150 82Q160 94 148 104Q148 120 132 122Z" fill="#EED2A6"/><path d="M100 86L142 72M112 87L148 92M104 88L134 114M124 89L142 104" stroke="#7F4A2C" sw=1.5/>
          <g color=black bold><text x=40 y=96>Inlet</text><text x=178 y=104>Delta</text><text x=292 y=114>Outlet</text></g>
  clues:
    match: Match each find on Mars to what it shows.
    answer:
      Smooth, rounded pebbles: A current rolled them a long way
      A channel leading out over a crater's rim: A lake filled until it overflowed
      Thick beds of salt: Water dried up here
    hint: Think where you would find each one on Earth.
    why: Streams wear stones smooth, a full lake spills at its lowest edge, and evaporation leaves salt behind. All three have been found on Mars.
  pressure:
    text: No such lake could last there now. Liquid water needs air pressing on it. The thinner the air, the lower the boiling point, while the freezing point hardly moves. Pump the air away, and watch the range in which water can be liquid.
    figure:
      alt: A temperature bar is divided into ice, liquid and vapour. A slider lowers the air pressure, and the liquid range shrinks from 100 degrees wide to nothing.
      drawing:
        height: 120
        sliders:
          s: { label: Share of Earth's air pressure, stages: [100%, 33%, 10%, 2%, 0.6%], value: 0 }
        let: { boiling: [100, 72, 46, 18, 0] }
        readouts: { Water boils at: '{boiling[s]} °C' }
        svg: |
          <rect x=8 y=36 w=304 h=44 rx=6 fill=orange-soft/><rect x=8 y=36 w=62 h=44 rx=6 fill=teal-soft/><text x=38 y=58>Ice</text><text x=282 y=58>Vapour</text>
          <repeat n=3><path d="M{70+i*90} 82v6" color=muted sw=1/><text x={70+i*90} y=100 color=muted>{i*50} °C</text></repeat>
          <rect x=70 y=36 w={boiling[s]*1.8} h=44 fill=blue-mid/><text x={70+boiling[s]*0.9} y=22 color=blue bold>{s < 4 ? 'Liquid' : 'No liquid'}</text>
  warm-afternoon:
    tap: Air pressure on Mars is about 0.6% of Earth's. A lander digs up some pure ice, and sunshine warms it. What happens?
    figure: { from: pressure, alt: "A temperature bar shows the forms of water, with a slider for the air pressure." }
    answer: It turns straight into vapour
    wrong:
      It melts into a lasting puddle: At this pressure, water boils at about the temperature at which it melts.
      It stays as it is, however warm it gets: Warm ice always loses molecules, even when it cannot melt.
    hint: Set the pressure, and see what lies next to ice on the bar.
    why: There is almost no liquid range left. In 2008 the Phoenix lander uncovered crumbs of ice, and they vanished within four days.
  losing-air:
    text: So early Mars must have had thicker air, which also kept it warmer. But Mars has only a tenth of Earth's mass, and holds gas weakly. Ultraviolet light and the **solar wind**, a stream of particles from the Sun, knock atoms off the top. Spacecraft have measured them leaving.
  leak:
    estimate: Suppose that Mars loses 2 kg of gas every second. A year has about 30 million seconds. How many tonnes does it lose in a year?
    answer: 60000
    unit: tonnes
    tolerance: 0.06
    hint: A tonne is 1,000 kg.
    why: That is 60 million kg, or 60,000 tonnes. The leak has run for billions of years, and was much faster when the Sun was young and stormy.
  keep-air:
    sort: Three planets begin with the same air. Order them by how long they are likely to keep it.
    answer: [Small and close to a stormy star, Small and far from a calm star, Massive and far from a calm star]
    ends: [Shortest, Longest]
    hint: One thing strips gas away, and another holds on to it.
    why: Strong gravity and gentle surroundings both help. Mars also lost its magnetic field early, but how much that mattered is debated.
  where-now:
    text: Not all of the water left. Much soaked into minerals, and much is frozen at the poles and under the dust. Melt the known ice and it would cover the whole planet more than 20 m deep. The old lake beds are now among the best places to look for traces of life.
