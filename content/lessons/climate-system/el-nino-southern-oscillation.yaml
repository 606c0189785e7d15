takeaway: In El Niño, weaker trade winds and a warmer eastern Pacific reinforce each other, moving the tropical rains and changing weather around the world.
keywords: [El Niño, La Niña, ENSO, Pacific, trade winds, drought, Peru, upwelling, thermocline, floods]
steps:
  coincidence:
    title: One bad year
    icon: fish
    text: In 1997 and 1998, Indonesia's rainforests dried out and burnt. At the same time, 17,000 km away, a lake appeared in Peru's desert and the fishing fleet came home empty. What connects them?
    reveal: The Pacific's warmest water had **slid east**, taking the rain with it.
  basin:
    text: Normally the trade winds push sun-warmed water west and pile it up near Indonesia, where it feeds huge rain clouds. Off Peru the warm layer is so thin that cold water wells up from below. The boundary between warm and cold is the **thermocline**. Change the wind.
    figure:
      alt: A slice along the equatorial Pacific. With normal winds the warm layer is 160 m deep in the west and 40 m in the east. Each 25% drop in wind deepens the eastern end by 15 m and moves the rain east.
      caption: A simple model. Upwelling draws water from about 60 m down.
      drawing:
        height: 210
        sliders:
          wind: { label: Trade winds, min: 0, max: 125, step: 25, value: 100, unit: "% of normal" }
        let: { eastDepth: 100-0.6*wind, westDepth: 100+0.6*wind }
        readouts: { Warm layer off Peru: '{eastDepth} m' }
        svg: |
          <rect x=20 y=86 w=280 h=104 fill=#2b5c9a/><text x=236 y=174 fill=white bold>Cold</text>
          <text x=4 y=201 anchor=start bold>Indonesia</text><text x=316 y=201 anchor=end bold>Peru</text>
          <path d="M20 86H300V{86+eastDepth/2}L20 {86+westDepth/2}Z" fill=#f2955a/><text x=80 y=108 fill=black bold>Warm</text>
          <path d="M0 78L12 70L24 86V190H0ZM296 86L310 56L320 68V190H296Z" fill=brown-mid/>
          <arrow from=282,118 to=282,90 stroke=white sw=2.5/>
          <icon name=cloud-with-rain x={236-1.6*wind} y=30 size=56/><arrow from={164+0.6*wind},72 to={156-0.6*wind},72 color=teal sw={1+wind/35} if="wind > 0"/>
  threshold:
    gap: Upwelling off Peru draws water from 60 m down. As this model's wind falls in steps of 25%, upwelling first brings up warm water at ___% of normal.
    figure: basin
    answer: 50
    hint: Find the first setting at which the warm layer reaches below the intake.
    why: At half strength the warm layer is 70 m thick. Water still wells up, but now it comes from above the thermocline.
  anchovies:
    tap: Deep, cold water is rich in nutrients, while warm surface water has been stripped of them. Why does Peru's anchovy catch collapse when the warm layer thickens?
    answer: The plankton that the fish eat lose their fertiliser
    wrong:
      Heavy rain makes the whole sea too fresh for them: Rain barely changes the saltiness of the open ocean.
      The trade winds blow the shoals across to Asia: The winds are weaker than usual at such times.
      Warm water lets in too little sunlight: There is plenty of light. Something else that plants need is missing.
    hint: Start at the bottom of the food chain.
    why: Without nutrients the plankton fail, and fish, seabirds and sea lions starve or leave. Fishermen named the warm water El Niño, the Christ child, because it came around Christmas.
  chicken-egg:
    text: Why would the winds weaken? They blow from the cool east, where pressure is high, to the warm west, where it is low. So the winds create the temperature contrast, and the contrast drives the winds. Jacob Bjerknes saw in the 1960s that a nudge to either would grow.
  runaway:
    sort: A burst of westerly wind briefly weakens the Pacific trades. Order what follows.
    answer: [Warm water spreads east, The east–west temperature contrast shrinks, The pressure difference shrinks, The trades weaken further]
    hint: Go from ocean to air and back to the wind.
    why: This loop builds an El Niño over several months. It ends because the event drains heat from the equatorial ocean, often overshooting into the opposite state, La Niña.
  reach:
    text: El Niño returns irregularly, every two to seven years. Moving the planet's largest cluster of thunderstorms shifts winds far away, tilting the odds of flood and drought. It also releases ocean heat, lifting global temperature by 0.1 to 0.2 °C for a year. Buoys detect the moving warm water months ahead.
    figure:
      alt: During El Niño, Indonesia, eastern Australia, India, southern Africa and northern Brazil tend to be drier. Coastal Peru, the southern United States and East Africa tend to be wetter.
      caption: Typical effects. No two events are alike.
      map:
        region: world
        areas: |
          12N 98E; 14N 126E; 8S 152E; 36S 152E; 30S 136E; 9S 105E: Often drier @orange
          28N 71E; 25N 86E; 12N 80E; 14N 72E @orange
          14S 18E; 14S 38E; 31S 32E; 29S 19E @orange
          9N 72W; 4N 48W; 9S 35W; 7S 62W @orange
          3N 82W; 1N 76W; 12S 74W; 10S 82W: Often wetter @blue
          36N 121W; 34N 78W; 26N 80W; 27N 112W @blue
          8N 36E; 8N 50E; 7S 41E; 5S 32E @blue
  la-nina:
    match: In La Niña the trade winds are stronger than normal. The map shows the effects of El Niño. Match each thing to what you would expect in La Niña.
    figure: reach
    answer:
      Eastern Australia: More floods
      Peru's fishing grounds: Rich catches
      The southern United States: A dry winter
      The global average temperature: A temporary dip
    hint: Reverse the effects of El Niño.
    why: Stronger winds push the rain further west and bring more cold water to the surface. The cycle moves heat around, making wiggles on the long-term warming trend without causing it.
