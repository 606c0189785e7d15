takeaway: Power is how many joules are transferred each second, so the energy that something uses is its power multiplied by the time it runs.
keywords: [power, watt, kilowatt-hour, kettle, bicycle, electricity bill, energy, appliances]
steps:
  pedal:
    title: Pedal for your tea
    text: Connect an exercise bike to a generator and pedal hard enough to work up a sweat. How many people like you would it take to run one electric kettle?
    reveal: "**About twenty.** You deliver some 100 joules each second. A kettle takes 2,000."
    icon: teapot
  watts:
    text: The rate at which energy is transferred is **power**. One joule each second is one **watt** (W), and 1,000 W is a kilowatt (kW). Walking upstairs and running upstairs store the same energy. Running takes more power.
    formula: P = \frac{E}{t}
    symbols: { P: power in watts, E: energy in joules, t: time in seconds }
    spoken: power equals energy divided by time
  stairs:
    estimate: A 50 kg girl runs up a staircase 4 m high in 5 s. Each kilogram raised by a metre takes 10 J. What power goes into her climb?
    answer: 400
    unit: W
    tolerance: 0.03
    hint: Find the energy for the whole climb, then share it among the seconds.
    why: 50 × 10 × 4 = 2,000 J, and 2,000 J ÷ 5 s = 400 W. Most people can manage that only in a short burst.
  riders:
    text: Here is a home, measured in cyclists of 100 W each. Step through the appliances and look for what the hungry ones have in common.
    figure:
      alt: An LED bulb needs a tenth of a cyclist, a laptop half of one and a large television one. A toaster needs 9, a hairdryer 15 and a kettle 20.
      caption: Typical values.
      drawing:
        height: 220
        sliders:
          device: { label: Appliance, stages: [LED bulb, Laptop, Large television, Toaster, Hairdryer, Kettle] }
        let: { powers: [10, 50, 100, 900, 1500, 2000] }
        readouts: { Cyclists needed: '{powers[device]/100}' }
        svg: |
          <text x=160 y=16 size=17 bold color=orange>{powers[device]} W</text>
          <repeat n=20><icon name=person-biking x={48+56*(i%5)} y={56+46*floor(i/5)} size=40 opacity="{i < powers[device]/100 ? 1 : 0.13}"/></repeat>
  one-mug:
    estimate: Bringing a mug of water to the boil takes about 84,000 J. You pedal a generator at a steady 100 W, and none is wasted. How many minutes does it take?
    answer: 14
    unit: min
    tolerance: 0.05
    hint: Find the number of seconds first.
    why: 84,000 J ÷ 100 W = 840 s, or 14 minutes. A 2,000 W kettle does it in 42 seconds. Heating things takes a lot of energy, which is why the most powerful appliances are heaters.
  area:
    text: A bill charges for energy, which is power × time. On this chart that is an **area**, so a low, long block can match a tall, thin one. Bills use the **kilowatt-hour** (kWh), the energy of 1 kW running for an hour. Each block here is 0.5 kWh.
    figure:
      alt: A chart of power against time. A kettle's block is 2 kilowatts tall and a quarter of an hour wide. A television's block is 0.1 kilowatts tall and 5 hours wide. Their areas are equal.
      plot:
        x: { min: 0, max: 7, step: 1, title: Time (hours) }
        y: { min: 0, max: 2.2, step: 0.5, title: Power (kW) }
        series:
          - { points: [[0.5, 0], [0.5, 2], [0.75, 2], [0.75, 0]], color: orange, fill: true }
          - { points: [[1.5, 0], [1.5, 0.1], [6.5, 0.1], [6.5, 0]], color: blue, fill: true }
        points:
          - { x: 2.6, y: 1.75, label: 'Kettle, 2 kW × ¼ h', color: orange, dot: false }
          - { x: 4, y: 0.3, label: 'TV, 0.1 kW × 5 h', color: blue, dot: false }
  daily-use:
    sort: Order these by the energy that they use.
    answer: [A 10 W bulb for 5 hours, "A 1,000 W toaster for 6 minutes", A 10 W router for 24 hours, A 50 W fan for 8 hours]
    ends: [Least, Most]
    hint: Multiply watts by hours. Six minutes is a tenth of an hour.
    why: The bulb uses 50 watt-hours, the toaster 100, the router 240 and the fan 400. A small device that never rests can beat a powerful one that runs briefly.
  advert:
    tap: A shop advertises a home battery that "stores 5 kilowatts". What is wrong with that claim?
    answer: Kilowatts measure a rate, not an amount
    wrong:
      Kilowatts apply only to things that heat: Any transfer of energy has a power, whether it heats, lifts or lights.
      The same figure should be given in watts: 5,000 W says the same thing, and is still joules each second.
      No battery could ever store as much as that: The trouble is the unit. It does not say how much is stored at all.
    hint: Could you tell from the claim how long the battery would last?
    why: It is like saying that a tank holds five litres a minute. Stored energy is given in joules or kilowatt-hours.
  battery:
    gap: A clinic in rural Kenya has a battery holding 2 kWh. It can run a 100 W vaccine fridge for ___ hours.
    answer: 20
    accept: [twenty]
    hint: Write the fridge's power in kilowatts first.
    why: 100 W is 0.1 kW, and 2 kWh ÷ 0.1 kW = 20 hours. A 2 kW kettle would empty the same battery in one.
