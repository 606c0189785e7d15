takeaway: Paving sends more rain to the drains, and sends it sooner, so a sponge city cuts floods by soaking water up and holding it back.
keywords: [sponge city, flood, rain garden, runoff, drainage, storm, permeable paving, green roof, flash flood]
steps:
  same-rain:
    title: The same rain, a new flood
    text: A stream copes with storms for centuries. Then the fields upstream are built over, and it starts bursting its banks. Soil used to swallow most of the rain and release the rest slowly. Roofs and pipes deliver nearly all of it, **all at once**.
    figure:
      alt: Stream flow after a storm. With little paving it is a low, late hump. With more paving the peak grows taller and earlier, and passes a line for the channel's capacity of 10 cubic metres a second. The peak is 7.0 at 50% sealed, 8.9 at 60%, 11.3 at 70% and 14.5 at 80%.
      caption: An invented valley, with the same storm each time.
      plot:
        sliders:
          paved: { label: Land sealed, min: 0, max: 100, step: 10, value: 80, unit: "%" }
        let: { delay: 2.5 - 0.017*paved, peak: 22*(0.15 + 0.0075*paved)/delay }
        readouts: { Peak flow: '{fixed(peak, 1)} m³/s' }
        x: { min: 0, max: 6, step: 1, title: Hours after the storm begins }
        y: { min: 0, max: 26, step: 5, title: Flow (m³/s) }
        series: [{ y: peak*(x/delay)^3*exp(3 - 3*x/delay), color: blue, fill: true }]
        guides: [{ y: 10, label: Channel full, color: red }]
  limit:
    gap: In steps of 10%, the most of this valley that can be sealed without a flood is ___%.
    figure: same-rain
    answer: 60
    accept: [sixty]
    hint: Find the last setting whose peak stays under the line.
    why: At 60% the peak is 8.9 m³/s, and at 70% it is 11.3. The peak climbs faster than the paving, since more water is squeezed into less time.
  coefficient:
    text: The share of rain that runs off a surface is its **runoff coefficient**, C. It is about 0.9 for roofs and asphalt, 0.2 for lawns and 0.1 for woodland. A millimetre of rain on a square metre is exactly one litre, which keeps the sums simple.
    formula: \text{runoff} = C \times \text{rainfall} \times \text{area}
    spoken: runoff equals C times rainfall times area
  car-park:
    estimate: A storm drops 40 mm on a car park of 5,000 m², with a runoff coefficient of 0.9. How much water runs off?
    answer: 180
    unit: m³
    tolerance: 0.03
    hint: Put the rainfall in metres.
    why: 0.9 × 0.04 × 5,000 = 180 m³. As woodland, the same ground would have shed 20 m³.
  garden:
    text: Bigger pipes only pass the flood to the next town. China's **sponge city** programme, championed by the landscape architect Kongjian Yu, aims to keep most rain where it lands. The basic tool is the rain garden, a planted hollow that fills in minutes and drains over a day or so.
    figure:
      alt: A slice through a rain garden. Water runs off a road through a gap in the kerb, ponds among plants, and sinks through sandy soil and gravel. A raised overflow pipe takes any excess.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=76 w=312 h=120 fill=brown-soft/><path d="M92 76H240L224 140H108Z" fill=brown-mid/><path d="M108 140H224L218 164H114Z" fill=grey-mid/><repeat n=24><circle cx={118+96*noise(i)} cy={144+16*noise(i+30)} r=2 fill=white opacity=0.6/></repeat>
          <path d="M92 76H240Q226 102 200 102H132Q106 102 92 76Z" fill=blue-mid/><path d="M4 62L92 70V80H4ZM240 64H316V80H240Z" fill=grey-mid/>
          <repeat n=4><path d="M{126+i*20} 104q0 -34 -10 -50m10 50V46m0 58q0 -34 10 -48" fill=none stroke=green-mid sw=2.5/></repeat>
          <path d="M214 74V122H316" color=muted sw=6 stroke-linecap=butt/><arrow d="M24 54L84 60Q98 62 102 72" color=blue sw=3/><repeat n=3><arrow from={136+i*30},166 to={136+i*30},190 color=blue/></repeat>
          <text x=44 y=38>Road</text><label x=262 y=30 to=214,74>Overflow</label><label x=52 y=112 to=120,120>Sandy soil</label><label x=52 y=156 to=120,152>Gravel</label>
  size:
    estimate: A roof sheds 3 m³ in a storm. A rain garden can pond water 20 cm deep. What area must it have to hold it all?
    answer: 15
    unit: m²
    tolerance: 0.03
    hint: Volume is area times depth.
    why: 3 ÷ 0.2 = 15 m², about one parking space. A small share of the land, set a little lower than the rest, can look after the whole plot.
  storm:
    timeline: A storm is bigger than a rain garden was designed for. Order what happens.
    answer:
      The first runoff sinks into dry soil: 5 min
      A pond rises around the plants: 20 min
      Water spills into the overflow: 45 min
      The last of the pond soaks away: 20 hours
    hint: Each store has to fill before the next is used.
    why: The times are an example. Even when it overflows, the garden has removed some water and delayed the rest. It empties well before mosquitoes could breed.
  limits:
    text: A full sponge absorbs nothing more. In 2021 Zhengzhou received about 200 mm in one hour, far beyond what any garden could hold. So cities also plan where the excess will go. Bangkok has a park tilted towards a pond, and Rotterdam a sunken sports court that is meant to flood.
    icon: cloud-with-rain
  clay:
    tap: A town stands on clay that absorbs almost nothing. It builds a basin that catches a storm and lets all of it out through a narrow pipe. Does that help?
    answer: Yes, as the peak flow is lower
    wrong:
      No, as the same volume reaches the river: It does, but over many hours. A river floods when too much comes at once.
      Yes, as most of the water evaporates: Very little evaporates in a day. Nearly all goes down the pipe.
    hint: Is a channel's capacity a volume, or a volume per second?
    why: Spreading one hour's runoff over ten cuts its flow to about a tenth. Delay alone can prevent a flood.
