takeaway: Yearly heating is a building's heat loss per degree times its degree-days, and cutting the loss shrinks both, because free heat then covers more of the year.
keywords: [degree-days, heating bill, passive house, Passivhaus, heat loss, balance point, insulation, heat recovery, energy use]
steps:
  hair-dryer:
    title: Heated by a hair dryer
    text: A terrace built in Darmstadt, Germany, in 1991 needs about 10 W of heating per square metre on the coldest days. A hair dryer could warm a whole home. To see how, sum up a house in one number, **H**, the watts that it loses for each kelvin of temperature difference.
    formula: H = \sum U A + 0.33\, n V
    symbols: { UA: loss through each surface, n: air changes an hour, V: volume in m³, "0.33": Wh to warm 1 m³ of air by 1 K }
    spoken: H equals the sum of U A plus nought point three three n V
    figure:
      alt: A house wrapped in thick insulation. Sunshine, people and appliances put heat in, while heat leaves through the surfaces and with the air.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=164 w=312 h=12 fill=green-soft/><path d="M96 160V74L160 24L224 74V160Z" fill=orange-soft stroke=teal-mid sw=14/><path d="M96 92V136" fill=none stroke=blue-soft sw=15 stroke-linecap=butt/><path d="M91 92V136M96 92V136M101 92V136" color=blue sw=1.2/>
          <icon name=sun x=28 y=62 size=40/><arrow from=48,80 to=122,122 color=orange sw=3/><icon name=person-standing x=150 y=128 size=48/><icon name=laptop x=190 y=138 size=28/><text x=160 y=84 bold>Free heat</text>
          <arrow from=190,58 to=226,24 color=blue/><text x=262 y=20 color=blue bold>Surfaces</text><arrow from=208,108 to=262,108 color=blue dashed/><text x=282 y=108 color=blue bold>Air</text>
  coefficient:
    estimate: A house loses 150 W/K through its surfaces. It holds 300 m³ of air, half of which is replaced each hour. What is its H?
    formula: hair-dryer
    answer: 200
    unit: W/K
    tolerance: 0.03
    hint: Add the cost of warming the incoming air.
    why: 150 + 0.33 × 0.5 × 300 is about 200 W/K. On a freezing day, holding 20 °C takes 4 kW.
  balance:
    text: People, appliances and sunshine supply free gains, G. They lift the house G/H above the outdoors, so heating starts only below a **balance temperature**. Add up each day's shortfall below it, and you have the year's **degree-days**, D, the shaded area here.
    formula:
      - T_b = T_{\text{in}} - G/H
      - E = 0.024\, H D \ \ \text{kWh}
    spoken: the balance temperature is the indoor temperature minus the ratio of G to H, and the yearly energy is nought point nought two four H D kilowatt-hours
    figure:
      alt: Outdoor temperature dips from 19 degrees in July to 1 in January. The area between it and the balance temperature is shaded. Lowering H lowers that line and shrinks the area.
      caption: An idealised cool climate, with 20 °C indoors and 600 W of gains.
      plot:
        sliders:
          loss: { label: H, min: 40, max: 300, step: 10, value: 200, unit: W/K }
        let:
          base: 20 - 600/loss
          angle: acos((10 - base)/9)
          degreeDays: 365/pi*((base - 10)*angle + 9*sin(angle))
        readouts: { Degree-days: '{round(degreeDays)}', Heating: '{10*round(0.0024*loss*degreeDays)} kWh a year' }
        x: { min: 0, max: 12, ticks: [[0, Jul], [3, Oct], [6, Jan], [9, Apr], [12, Jul]] }
        y: { min: 0, max: 22, step: 5, title: Outdoors (°C) }
        series:
          - { y: 10 + 9*cos(pi*x/6), color: blue }
          - { y: base, from: 6 - 6*angle/pi, to: 6 + 6*angle/pi, color: orange, fill: 10 + 9*cos(pi*x/6) }
  halve:
    tap: This house's H is halved, from 200 to 100 W/K. What happens to its yearly heating?
    figure: balance
    answer: It falls by about two thirds
    wrong:
      It falls by exactly half: That would be so with no free gains. The heating season gets shorter too.
      It falls by about a third: The degree-days alone fall nearly that much, and each now costs half as much.
      It falls to nothing: The gains now give 6 K of lift, but January needs 19.
    hint: Watch both read-outs.
    why: It drops from about 12,800 to 4,500 kWh. The losses halve while the gains stay, so the gap between them shrinks faster.
  base:
    gap: A very well insulated house has H = 50 W/K and 600 W of free gains. It stays at 20 °C unheated until it is colder than ___ °C outside.
    answer: 8
    accept: [eight]
    hint: How many degrees of difference can the gains sustain?
    why: 600 ÷ 50 = 12 K of free lift. In a leaky house with H = 300, the same gains give only 2 K.
  recovery:
    text: Insulation alone cannot get H that low, because fresh air by itself costs about 50 W/K. So a **passive house** is sealed, and ventilated through a heat exchanger, where outgoing air warms incoming air without mixing. The standard allows 15 kWh of heating per square metre a year.
  exchanger:
    estimate: A heat exchanger recovers 85% of the temperature difference. Stale air leaves the rooms at 20 °C, and it is −10 °C outside. How warm is the fresh air that it delivers?
    answer: 15.5
    unit: °C
    tolerance: 0.03
    hint: Start from the outdoor temperature, and close that share of the gap.
    why: −10 + 0.85 × 30 = 15.5 °C. The ventilation loss falls from 50 W/K to 7.5, with just as much fresh air.
  homes:
    sort: Order these homes by their yearly heating energy.
    answer: ["H = 50 W/K, with 3,000 degree-days", "H = 400 W/K, with 600 degree-days", "H = 100 W/K, with 4,000 degree-days", "H = 300 W/K, with 2,000 degree-days"]
    ends: [Least, Most]
    hint: Climate and construction count equally.
    why: They need 3,600, 5,760, 9,600 and 14,400 kWh. A draughty house in a mild climate can burn more than a superb one in a harsh climate.
