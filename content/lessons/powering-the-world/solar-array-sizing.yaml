takeaway: To size a solar array, divide the daily energy that you need by what one panel gives in the local hours of full sun, allowing for losses and the worst month.
keywords: [solar panels, photovoltaic, sunshine, kilowatt-hour, peak sun hours, off-grid, roof, winter, renewable]
steps:
  clinic:
    title: Power for a clinic
    text: A clinic in rural Zambia needs **6 kWh** a day for its vaccine fridge, lights and water pump. A kilowatt-hour is one kilowatt kept up for an hour. Strong sun brings about 1,000 W to each square metre, and a panel turns a fifth of that into electricity.
    figure:
      alt: Sunlight of 1,000 watts per square metre falls on a tilted panel of 2 square metres, which sends 400 watts to a small clinic.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=142 w=312 h=24 rx=6 fill=green-soft/><icon name=sun x=28 y=28 size=44/>
          <text x=102 y=18 bold color=orange>1,000 W/m²</text><repeat n=3><arrow from={38+i*14},{58-i*11} to={66+i*20},{92-i*17} color=orange/></repeat>
          <path d="M70 128V144M142 128V144M164 78V140" color=muted sw=3/>
          <g transform="translate(92 72) skewX(-30)"><rect x=0 y=0 w=88 h=56 fill=blue-mid stroke=grey-mid sw=3/><repeat n=5><path d="M{14.7*(i+1)} 0v56" fill=none stroke=white sw=1/></repeat><path d="M0 19h88M0 37h88" fill=none stroke=white sw=1/></g>
          <text x=106 y=154 size=12>2 m²</text><arrow from=176,112 to=226,112 color=teal sw=3 bold>400 W</arrow>
          <rect x=234 y=92 w=72 h=52 fill=grey-soft/><path d="M226 94L244 70H296L314 94Z" fill=brown-mid/><rect x=280 y=112 w=16 h=32 fill=teal-mid/><path d="M256 106v20M246 116h20" color=green sw=6 stroke-linecap=butt/>
  sun-hours:
    text: The label says 400 W, but the panel gives that only in full sun. So designers squash the whole day's light into a block of full strength with the same area. Its width is the number of **peak sun hours**. Twelve hours of daylight may amount to only five.
    figure:
      alt: Sunlight rises from 6 in the morning, peaks at noon and ends at 6 in the evening. A rectangle of equal area is 1,000 watts per square metre high. More cloud lowers the curve and narrows the rectangle.
      caption: An idealised day.
      plot:
        sliders:
          cloud: { label: Light lost to cloud, min: 0, max: 90, step: 5, value: 15, unit: "%" }
        let: { hours: 6*(1 - cloud/100) }
        readouts: { Peak sun hours: '{fixed(hours, 1)}' }
        x: { min: 5, max: 19, ticks: [[6, "06:00"], [12, Noon], [18, "18:00"]] }
        y: { min: 0, max: 1100, step: 250, title: Sunlight (W/m²) }
        series:
          - { y: (1000 - 10*cloud)*sin(pi*(x - 6)/12)^2, from: 6, to: 18, color: orange, fill: true }
          - { points: [[12 - hours/2, 0], [12 - hours/2, 1000], [12 + hours/2, 1000], [12 + hours/2, 0]], color: blue, dashed: true }
  cloudy:
    estimate: Set the cloud to take away half of the light. How much energy does one 400 W panel then make in the day?
    figure: sun-hours
    answer: 1.2
    unit: kWh
    tolerance: 0.04
    hint: Multiply the panel's power in kilowatts by the peak sun hours.
    why: The day is worth 3 peak sun hours, and 0.4 kW × 3 h = 1.2 kWh.
  losses:
    text: Dust, wiring, the battery and heat all take a cut. Panels work a little worse when hot. A fair rule is that **three quarters** of the ideal energy reaches the sockets.
    formula: E = N \times P \times h \times 0.75
    symbols: { E: useful energy a day, N: number of panels, P: power of one panel, h: peak sun hours }
    spoken: E equals N times P times h times nought point seven five
  count:
    gap: A clinic needs 6 kWh a day. With 5 peak sun hours, and three quarters of the energy reaching the sockets, it needs ___ panels of 400 W.
    answer: 4
    accept: [four]
    hint: Find the useful energy from one panel first.
    why: One panel gives 0.4 × 5 × 0.75 = 1.5 kWh a day, and 6 ÷ 1.5 = 4.
  seasons:
    text: Averages can mislead. Near the equator every month is much alike, but far from it December may bring a tenth of June's light. A battery can carry you through a night, but hardly through a winter. A system with no grid behind it must be sized for its **worst month**.
    figure:
      alt: Rough peak sun hours. Lusaka has 5.5 in March, 5 in June, 6.5 in September and 5.5 in December. Berlin has 2.5, 5.5, 3 and 0.5.
      caption: Rough values, on level ground.
      bar:
        title: Peak sun hours a day
        series: [Lusaka, Berlin]
        colors: [orange, blue]
        bars: [[Mar, 5.5, 2.5], [Jun, 5, 5.5], [Sep, 6.5, 3], [Dec, 5.5, 0.5]]
  berlin:
    tap: Four level panels just run a clinic in Lusaka through its dullest month. How many would the same clinic need in Berlin, with no grid?
    figure: seasons
    answer: About 40
    wrong:
      About 4: That works in June, but the fridge must run in December too.
      About 8: That matches the yearly average, and leaves the clinic dark for much of the winter.
      About 20: Compare the lowest bars again. The gap is wider than five times.
    hint: Compare the lowest bar for each city.
    why: Berlin's 0.5 hours is a tenth of Lusaka's 5, so it takes ten times the panels. Tilting them steeply towards the low winter sun would help a good deal.
  arrays:
    sort: Order these arrays by the energy that they make in a day.
    answer: ["20 panels of 400 W, 0.5 sun hours", "3 panels of 400 W, 6 sun hours", "12 panels of 250 W, 3 sun hours", "6 panels of 500 W, 4 sun hours"]
    ends: [Least, Most]
    hint: Multiply all three numbers.
    why: Before losses they give 4, 7.2, 9 and 12 kWh. Three panels in a desert beat twenty in a northern winter.
