takeaway: A windcatcher drives the breeze down one shaft and draws stale air up another, and in dry climates passing that air over water cools it further.
keywords: [windcatcher, wind tower, badgir, Iran, Yazd, natural cooling, evaporation, ventilation, desert]
steps:
  yazd:
    title: Chimneys with no fires
    text: The desert city of Yazd, in Iran, packs its houses along narrow, shady lanes, where hardly a breath of air moves. Above the roofs stand hundreds of slotted towers. Each is a *badgir*, or **windcatcher**, reaching up to where the breeze is faster and less dusty.
    figure:
      alt: Three tall brick towers with long vertical slots rise above flat and domed mud roofs. Wind arrows are long at the tower tops and short near the roofs.
      drawing:
        height: 160
        let: { lefts: [104, 190, 262], tops: [18, 52, 34] }
        svg: |
          <rect x=4 y=4 w=312 h=152 rx=8 fill=#A9CFE8/>
          <repeat n=3 as=tower><g transform="translate({lefts[tower]} {tops[tower]})"><rect x=0 y=0 w=42 h={130-tops[tower]} fill=#D5A873/><rect x=32 y=0 w=10 h={130-tops[tower]} fill=black opacity=0.15/><rect x=-2 y=-3 w=46 h=5 fill=#BE8C58/><repeat n=4><path d="M{5+i*7.5} 9v32" fill=none stroke=#47301C sw=4/></repeat><path d="M-6 18H48M-6 32H48" fill=none stroke=#8A6238 sw=1.2/></g></repeat>
          <path d="M4 156V128H40a20 18 0 0 1 40 0H96V118H150a18 18 0 0 1 36 0V126H240V116H316V156Z" fill=#C79760/>
          <g color=#1F5FA8 sw=2.5><arrow from=14,36 to=88,36/><arrow from=14,68 to=66,68/><arrow from=14,100 to=36,100/></g>
  shafts:
    text: Inside, walls divide the tower into separate shafts. Wind piles up against the side that faces it, and is **pushed down**. On the sheltered side the pressure drops, and air is **sucked up**. The room below becomes a bend in the path. Change the wind and see.
    figure:
      alt: A slice through a tower with a west and an east shaft, above a room with a pool. Air goes down the shaft that faces the wind, across the pool and up the other shaft. Each 1 m/s of wind brings in 12 m³ a minute.
      caption: An example tower. Negative speeds blow from the east.
      drawing:
        height: 236
        sliders:
          wind: { label: Wind from the west, min: -5, max: 5, step: 1, value: 3, unit: m/s }
        readouts: { Fresh air: '{12*abs(wind)} m³ a minute' }
        svg: |
          <rect x=4 y=216 w=312 h=16 fill=brown-soft/><path d="M58 216V146H128V18H192V146H262V216Z" fill=surface/>
          <path d="M58 216V146H128V66M262 216V146H192V66M122 18H198M160 18V150" fill=none stroke=#C79760 sw=9 stroke-linecap=butt/><rect x=112 y=212 w=96 h=12 rx=3 fill=blue-mid/>
          <text x=26 y=110 color=muted>West</text><text x=294 y=110 color=muted>East</text>
          <g if="wind != 0" transform="translate(160 0) scale({wind < 0 ? -1 : 1} 1)" sw={1.5+abs(wind)*0.6}>
            <arrow d="M{-56-abs(wind)*18} 42H-34Q-16 42 -16 64V146Q-16 164 -50 172Q-86 196 -6 202" color=blue/><arrow d="M8 202Q86 196 50 172Q16 164 16 146V64Q16 42 34 42H{56+abs(wind)*18}" color=orange/>
          </g>
  reverse:
    tap: The wind swings round from west to east. What must the family do to keep this tower working?
    figure: shafts
    answer: Nothing at all
    wrong:
      Turn its top to face east: It is solid brick, and already has an opening on that side.
      Block up the west shaft: That shaft is now the way out, and air cannot come in unless some leaves.
      Light a fire to pull air through: The wind still gives all the push that is needed.
    hint: Reverse the wind and follow the arrows.
    why: The shafts just swap jobs. Where the wind nearly always comes from one side, builders used a simpler tower with a single opening.
  flush:
    estimate: The room under this tower holds 120 m³ of air. In a 2 m/s breeze, how long does it take to bring in a roomful of fresh air?
    figure: shafts
    answer: 5
    unit: minutes
    tolerance: 0.05
    hint: Set the wind, then see how many times the flow fits into the room.
    why: The tower delivers 24 m³ a minute, and 120 ÷ 24 = 5. That is twelve changes of air an hour, with no moving parts.
  water:
    text: Moving air cools your skin, but it is still desert air. So it is often led over a pool, or through a damp cellar. **Evaporation** takes heat, as you notice on stepping out of the sea. The drier the air, the more water it can take up, and the more it cools.
    figure:
      alt: Air at 38 degrees can be cooled by evaporation to about 18 degrees if its humidity is 10%, to 26 at 40%, and only to 33 at 70%.
      caption: The best possible. A real pool achieves part of this.
      bar:
        title: Degrees of cooling for air at 38 °C
        xTitle: Humidity of the air
        height: 170
        bars: [["10%", 20], ["40%", 12], ["70%", 5]]
  places:
    sort: It is equally hot in three places. Order them by how much a pool under a windcatcher would cool the air.
    answer: [A steamy port where washing never dries, Farmland where washing dries in hours, A plateau where washing dries in minutes]
    ends: [Least cooling, Most cooling]
    hint: Cooling happens only as fast as water evaporates.
    why: Air that dries washing quickly is thirsty air. On the humid Gulf coast, wind towers are built wide to give as much breeze as possible, since water adds little.
  household:
    match: Match each part of a desert house to what it does to the air.
    answer:
      The opening that faces the wind: Pushes it in
      The opening on the sheltered side: Pulls it out
      The pool: Lowers its temperature
      A hatch in the shaft, shut in January: Stops it altogether
    hint: Think about pressure, evaporation and the seasons.
    why: A difference in pressure moves the air and evaporation cools it. Desert winters are cold, so then the tower is closed off.
  calm:
    text: Even a calm night is not wasted. The tower's bricks are still warm from the sun, so the air inside rises, as in a chimney, and draws cool night air in from the courtyard. Some modern schools and offices carry metal windcatchers that work on the same principles.
    icon: crescent-moon
