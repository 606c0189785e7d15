takeaway: A thick mud wall soaks up the day's heat and releases it hours later, holding a room near the average of day and night.
keywords: [mud brick, adobe, thermal mass, Mali, Djenné, desert, cool house, thick walls, Sahel]
steps:
  djenne:
    title: A city made of its riverbank
    text: In Djenné, in Mali, a February afternoon can reach 35 °C and the night fall to 17 °C. The houses are built of sun-dried mud bricks, with walls about half a metre thick and very small windows. Step inside at three o'clock and it feels as if someone has left a cooler running.
    figure:
      alt: A two-storey mud house with rounded edges, tapering buttresses, pointed pinnacles, projecting wooden sticks and tiny windows.
      drawing:
        height: 186
        svg: |
          <rect x=4 y=4 w=312 h=178 rx=8 fill=#A9CFE8/><rect x=4 y=164 w=312 h=18 fill=#DDBF8E/><icon name=sun x=34 y=32 size=40/>
          <g fill=#BE8C58><path d="M50 166L56 66Q56 60 62 60H258Q264 60 264 66L270 166Z"/><rect x=122 y=44 w=76 h=20/><repeat n=5><path d="M{128+i*13} 46q6 -30 12 0Z"/></repeat><path d="M55 68q7 -40 16 0ZM249 68q9 -40 16 0Z"/></g>
          <repeat n=2><path transform="translate({116+i*88} 0)" d="M-3 166L0 44H9L15 166Z" fill=black opacity=0.18/><path transform="translate({116+i*88} 0)" d="M-10 166L-7 40Q0 6 7 40L10 166Z" fill=#D0A06A/></repeat>
          <path d="M147 166V122H173V166ZM153 96V82q7 -9 14 0V96ZM80 84h10v14H80ZM232 84h10v14h-10ZM80 126h8v10h-8ZM234 126h8v10h-8Z" fill=#47301C/>
          <repeat n=5><path d="M{135+i*12} 58l4 7" fill=none stroke=#47301C sw=3.5/></repeat><path d="M128 112H194" fill=none stroke=black opacity=0.18 sw=5/>
  delay:
    text: It takes a lot of heat to warm tonnes of earth. Each layer of the wall must warm up before it passes heat to the next, so the afternoon's heat travels inwards as a slow, fading wave. This is **thermal mass**. Thicken the wall and watch the inner face.
    figure:
      alt: Over two days, a wall's outer face swings between 14 and 38 degrees, peaking at 2 in the afternoon. The inner face swings less and peaks 3 hours later for each 10 cm of wall.
      caption: A simple model of a mud wall.
      plot:
        sliders:
          thickness: { label: Wall, min: 5, max: 50, step: 5, value: 15, unit: cm }
        let: { lag: 0.3*thickness, swing: 12*exp(-thickness/16) }
        readouts: { Inner face warmest at: "{floor(14 + lag) % 24}:{thickness % 10 == 0 ? '00' : '30'}" }
        x: { min: 0, max: 48, ticks: [[12, Noon], [24, Midnight], [36, Noon]] }
        y: { min: 10, max: 40, step: 10, title: Temperature (°C) }
        series:
          - { y: 26 + 12*cos(pi*(x - 14)/12), color: orange, label: Outer face }
          - { y: 26 + swing*cos(pi*(x - 14 - lag)/12), color: blue, label: Inner face }
  night-heater:
    gap: The outside of this wall is hottest at 14:00. For its warmth to arrive indoors at 02:00, in the chill of night, it should be ___ cm thick.
    figure: delay
    answer: 40
    accept: [forty]
    hint: You need a delay of half a day.
    why: The wave takes about 3 hours for each 10 cm, so 40 cm gives 12 hours. By then very little of the swing is left.
  average:
    text: Notice what the wall does not do. It never removes heat, and only shares it out between day and night. A very heavy building settles near the **average** of the two, as a cave does.
  predict:
    estimate: In a desert town, days reach 38 °C and nights fall to 12 °C. Roughly what temperature does a shaded room with very thick earth walls keep?
    answer: 25
    unit: °C
    tolerance: 0.08
    hint: Find the point halfway between the extremes.
    why: (38 + 12) ÷ 2 = 25 °C. Two uncomfortable temperatures have been blended into a pleasant one.
  climates:
    match: The same thick mud house is built in three climates. Match each to how it feels inside.
    answer:
      Days 34 °C, nights 12 °C: Comfortable all the time
      Days 35 °C, nights 29 °C: Too warm even at night
      Days 10 °C, nights 0 °C: Chilly even at midday
    hint: Work out each average.
    why: The averages are 23, 32 and 5 °C. Mass helps only where the average is comfortable and the swing is the problem.
  shutters:
    tap: You live in a heavy house, with scorching days and cool nights. When should you open the shutters to keep it coolest?
    answer: From late evening until early morning
    wrong:
      Through the hottest hours of the afternoon: That lets hot air bypass the walls and warm them from inside.
      All day and all night: The room would then simply follow the outdoor air.
      Never: The walls would lose their best chance to get rid of stored heat.
    hint: When is the outdoor air cooler than the walls?
    why: Night air draws heat out of the walls, ready for the next day. Shutting up by day then holds the room below the outdoor average.
  plaster:
    text: Mud's enemy is rain. Each wet season washes some away, so walls need fresh plaster regularly, and smoothing it on by hand gives them their soft edges. Once a year, the whole town turns out to replaster Djenné's Great Mosque, climbing on the palm sticks that bristle from its walls.
    icon: palm-tree
