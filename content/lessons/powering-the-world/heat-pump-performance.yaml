takeaway: A heat pump moves heat from outdoors instead of making it, delivering several units for each unit of electricity, and more when the temperature gap is small.
keywords: [heat pump, fridge, heating, air conditioner, COP, refrigerant, compressor, radiator, efficiency]
steps:
  three-for-one:
    title: Three for the price of one
    icon: house
    text: An electric heater turns 1 kWh of electricity into 1 kWh of heat. A heat pump takes the same 1 kWh and puts 3 kWh of heat into the house. Where do the other two come from?
    reveal: From the **cold air outside**. Even at 0 °C, air is 273 degrees above absolute zero and has plenty of heat to give.
  loop:
    text: By itself, heat flows only from warmer to colder. So the pump makes a fluid **colder than the outdoors**, and heat flows in and boils it. Squeezing the vapour makes it **hotter than the house**, and heat flows out as it condenses. A narrow valve then drops its pressure, chilling it again.
    figure:
      alt: A loop of pipe passes through a wall. Outdoors at 0 degrees, a coil at minus 10 takes in 2 kilowatts. A compressor adds 1 kilowatt. Indoors at 20 degrees, a coil at 45 gives out 3 kilowatts. The fluid returns through a valve.
      drawing:
        height: 230
        svg: |
          <rect x=4 y=40 w=152 h=166 rx=8 fill=blue-soft/><rect x=164 y=40 w=152 h=166 rx=8 fill=orange-soft/>
          <path d="M160 184H84a9 9 0 0 1 0 -18h24a9 9 0 0 0 0 -18h-24a9 9 0 0 1 0 -18h24a9 9 0 0 0 0 -18h-24a14 14 0 0 1 0 -28H160" fill=none stroke=blue-mid sw=6/>
          <path d="M160 184H236a9 9 0 0 0 0 -18h-24a9 9 0 0 1 0 -18h24a9 9 0 0 0 0 -18h-24a9 9 0 0 1 0 -18h24a14 14 0 0 0 0 -28H160" fill=none stroke=red-mid sw=6/>
          <circle cx=160 cy=84 r=19 fill=grey-mid/><path d="M152 73L173 84L152 95Z" fill=black opacity=0.6/><path d="M148 174L172 194V174L148 194Z" fill=muted/>
          <arrow from=160,26 to=160,62 color=purple sw=2.5/><text x=160 y=14 bold color=purple>Compressor uses 1 kW</text>
          <arrow from=14,140 to=66,140 color=orange sw=5/><text x=38 y=118 bold>2 kW</text><arrow from=254,140 to=310,140 color=orange sw=7/><text x=280 y=114 bold>3 kW</text>
          <text x=66 y=56 size=12>Outdoors 0 °C</text><text x=254 y=56 size=12>Indoors 20 °C</text>
          <text x=42 y=184 bold color=blue>−10 °C</text><text x=278 y=184 bold color=red>45 °C</text><text x=160 y=218>Valve</text>
  lap:
    sort: The fluid in a heat pump has just come through the valve, icy cold. Order what happens to it next.
    answer: [It soaks up heat from the winter air, It is squeezed and gets hot, It gives heat to the house, Its pressure drops and it chills]
    ends: [First, Last]
    hint: It can gain heat only while it is colder than its surroundings.
    why: At both coils, heat simply flows from warm to cold. The compressor and the valve shift the fluid's temperature in between, so that the net effect is heat moving uphill.
  fridge:
    tap: A fridge is a heat pump with its cold coil inside and its warm coil on the back. You leave its door open all day in a sealed kitchen. What happens to the room?
    answer: It gets warmer
    wrong:
      It gets cooler: The heat taken in at the front comes straight out at the back, in the same room.
      It stays the same: The moved heat does cancel out, but the electricity has to end up somewhere too.
    hint: Count the energy that crosses the kitchen's walls.
    why: The warm coil gives out all the heat collected plus the compressor's work. To cool a room, that coil must be outdoors, and then you have an air conditioner.
  cop:
    text: Heat delivered divided by electricity used is the **coefficient of performance**, or COP. As with pumping water, a bigger lift takes more work. Here the lift is the gap between the outdoor air and the water sent to the radiators.
    figure:
      alt: COP against outdoor temperature. It falls as the weather gets colder, and the whole curve drops when the heating water is made hotter.
      caption: A model of a typical machine.
      plot:
        sliders:
          water: { label: Heating water, min: 30, max: 70, step: 5, value: 60, unit: °C }
        let: { freezing: 0.5*(water + 273)/(water + 8) }
        readouts: { COP at 0 °C outside: '{fixed(freezing, 1)}' }
        x: { min: -20, max: 10, step: 10, title: Outdoor air (°C) }
        y: { min: 0, max: 6, step: 1, title: COP }
        series: [{ y: 0.5*(water + 273)/(water + 8 - x), color: teal }]
        guides: [{ y: 1, label: Electric heater }]
        points: [{ x: 0, y: freezing, color: teal }]
  radiators:
    gap: With 0 °C outside, this pump keeps a COP of at least 3 only if the heating water is no hotter than ___ °C.
    figure: cop
    answer: 45
    hint: Turn the water down until the point reaches the line for 3.
    why: At 45 °C the COP is 3.0. Cooler water needs more surface to warm a room, which is why heat pumps go well with large radiators or heated floors.
  bill:
    estimate: A house needs 12,000 kWh of heat in a year. Its heat pump has an average COP of 4. How much of that heat comes from the outdoor air?
    answer: 9000
    unit: kWh
    tolerance: 0.03
    hint: Find the electricity first. The outdoors supplies the rest.
    why: The pump uses 12,000 ÷ 4 = 3,000 kWh of electricity, which ends up as heat too. The other 9,000 kWh is carried in from outside.
  gas:
    text: A power station gets work from heat falling to a lower temperature. A heat pump spends work to lift heat. Since a flame's fall is huge and a home's lift is small, chaining the two can beat burning the fuel at home.
    icon: fire
  routes:
    match: You start with 100 kWh of gas. A power station is 50% efficient. Match each route to the heat that reaches the home.
    answer:
      Power station, then electric heater: 50 kWh
      A 90% efficient boiler at home: 90 kWh
      Power station, then heat pump with COP 3: 150 kWh
      Power station, then heat pump with COP 4: 200 kWh
    hint: Multiply along each chain.
    why: The station makes 50 kWh of electricity. A heater passes that on, and a heat pump multiplies it, giving more heat than the gas ever held.
