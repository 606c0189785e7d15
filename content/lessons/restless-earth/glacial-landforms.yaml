takeaway: A glacier grinds its whole valley into a U shape and dumps rocks of every size together, leaving clues that last long after the ice has gone.
keywords: [glacier, ice age, valley, fjord, moraine, erratic, U-shaped, erosion, waterfall, ice]
steps:
  boulder:
    title: A rock in the wrong place
    icon: rock
    text: High on the limestone hills of western Switzerland sit granite boulders as big as houses. The nearest matching granite is in the Alps, about 100 km away across a wide valley. No river could lift them. What did?
    reveal: "**Ice**, around a kilometre thick. Such stray rocks, called erratics, helped to reveal the ice ages."
  conveyor:
    text: Where more snow falls than melts, it packs into ice and creeps downhill as a **glacier**. It works like a conveyor belt. Rocks that fall on it or freeze into its base are carried to the end, where the ice melts and drops them in a ridge, a **moraine**.
    figure:
      alt: A glacier in side view. Snow feeds its top, the ice flows downhill with rocks on and under it, and a heap of rubble lies at its melting end.
      drawing:
        height: 180
        svg: |
          <path d="M24 44Q130 52 210 98Q248 120 250 152L40 140Z" fill=#bfe3f5/>
          <path d="M4 14L26 42Q42 100 110 116T250 150H316V176H4Z" fill=grey-mid/>
          <path d="M246 151Q266 116 292 151Z" fill=brown-mid/><g fill=brown-mid><path d="M150 71l5 -10l12 3l2 14Z"/><repeat n=7><path d="M{92+i*21} {110+i*5.2}l3 -6l6 2l1 6Z"/></repeat></g>
          <arrow d="M62 72Q140 84 206 122" stroke=#1c5d8f sw=2.5/>
          <icon name=cloud-with-snow x=66 y=22 size=38/><label x=274 y=92 to=270,138>Moraine</label><text x=110 y=154 fill=black>Stones scratch the bed</text>
  ride:
    estimate: A boulder falls onto a glacier that moves 80 m a year. The glacier ends 12 km further down. How long is the boulder's ride?
    answer: 150
    unit: years
    tolerance: 0.05
    hint: Put both distances in metres.
    why: 12,000 ÷ 80 = 150 years. Ice is solid, so it carries a boulder as easily as a grain of sand.
  retreat:
    gap: A glacier's ice flows forwards by 80 m a year, while 110 m melts off its end each year. The end moves back up the valley by ___ m a year.
    answer: 30
    hint: Compare what arrives with what is lost.
    why: 110 − 80 = 30 m. A retreating glacier never flows backwards. It just melts faster than it is delivered.
  valley:
    text: A river touches only the bottom of its valley, and cuts a **V**. A glacier fills the valley and grinds the sides too, leaving a **U**. Thick ice digs deeper than thin ice, so keep an eye on the small side valley on the right.
    figure:
      alt: A V-shaped valley fills with ice. After melting it has a wide floor and steep walls, and a side valley ends high up on the right wall.
      drawing:
        height: 190
        sliders:
          stage: { label: Time, stages: [Before the ice, During, After], value: 0 }
        svg: |
          <path d="M230 96L254 20L282 44L316 14V96Z" fill=grey-mid opacity=0.4/>
          <g if="stage == 0"><path d="M4 40L36 20L146 142L230 92L316 62V186H4Z" fill=brown-mid/><path d="M36 20L146 142L230 92L316 62" fill=none stroke=green-mid sw=4/><path d="M316 58L230 88L148 136" fill=none stroke=blue-mid sw=3/><path d="M136 131h24l-14 12Z" fill=blue-mid/></g>
          <path d="M44 48Q146 34 240 50L316 42V100L230 170H60Z" fill=#bfe3f5 if="stage == 1"/>
          <path d="M4 40L36 20L58 50C62 140 76 164 146 164S224 150 230 94L316 80V186H4Z" fill=brown-mid if="stage > 0"/>
          <g if="stage == 1" fill=black><text x=144 y=100 bold>Thick ice</text><text x=274 y=68>Thin ice</text></g>
          <g if="stage == 2"><path d="M96 156Q146 168 200 156" fill=none stroke=green-mid sw=5/><path d="M316 78L230 91Q220 96 214 146" fill=none stroke=blue-mid sw=3/><icon name=house x=134 y=150 size=22/><icon name=evergreen-tree x=108 y=144 size=26/></g>
  waterfalls:
    tap: Valleys carved by ice, such as Yosemite in California, often have tall waterfalls pouring from their sides. Why?
    figure: valley
    answer: The main glacier dug deeper than the ones that joined it
    wrong:
      Earthquakes lifted up the side valleys afterwards: The side valleys stayed put. The main floor was lowered.
      The side streams cut down faster than the main river: Then they would join it at floor level, with no drop.
      The ice piled up rubble along the walls: The cliffs are solid rock, and a stream would soon cut through rubble.
    hint: Compare the thickness of the ice in the two valleys.
    why: The tops of the glaciers were level, but their bases were not. When they melted, the side valleys were left hanging.
  fjords:
    text: A river stops cutting when it reaches the sea. A thick glacier does not, and can gouge far below sea level. When it melts, the sea floods in to make a **fjord**. Norway's Sognefjord is 1,300 m deep. Chile, Canada and New Zealand have fjords too.
    icon: passenger-ship
  detective:
    match: The ice has gone. Match each clue to what it reveals about the glacier.
    answer:
      A curved ridge of rubble across the valley: Where it ended
      Parallel scratches on the bare floor: The line along which it slid
      Smooth walls below, jagged peaks above: How thick it was
      A boulder of a rare kind of rock: Which mountain it came from
    hint: Think which part of the glacier made each mark.
    why: With clues like these, geologists have mapped ice that covered Canada and northern Europe some 20,000 years ago.
