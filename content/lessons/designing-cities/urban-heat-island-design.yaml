takeaway: Cities run hot because dark, dry, heavy surfaces store sunshine, so they are cooled by reflecting it, shading it or spending it on evaporation.
keywords: [heat island, heatwave, city heat, cool roof, albedo, street trees, shade, asphalt, evaporation]
steps:
  night:
    title: The city that cannot cool down
    text: Cycle out of a large city on a still, clear night, and the air may drop by 5 °C or more. This is the **urban heat island**. Engines and air conditioners add to it, but in most cities the main cause is what the surfaces do with sunshine.
    figure:
      alt: A temperature curve over a skyline. It is 21 degrees over fields, climbs to 27 over the towers of the centre and dips over a park.
      caption: An example summer night.
      drawing:
        height: 180
        let: { heights: [28, 44, 66, 54, 72, 40] }
        svg: |
          <rect x=4 y=156 w=312 h=6 fill=green-mid/><rect x=66 y=156 w=144 h=6 fill=grey-mid/>
          <repeat n=6><rect x={102+i*18} y={156-heights[i]} w=15 h={heights[i]} fill=grey-mid/><path d="M{109.5+i*18} 152V{159-heights[i]}" fill=none stroke=yellow-mid sw=8 stroke-dasharray="2 5" stroke-linecap=butt/></repeat><repeat n=2><path d="M{66+i*17} 156v-10l7 -6l7 6v10ZM{256+i*17} 156v-10l7 -6l7 6v10Z" fill=orange-mid/><icon name=deciduous-tree x={222+i*20} y=145 size=24/></repeat><icon name=deciduous-tree x=30 y=145 size=24/>
          <path d="M8 82C60 82 60 60 90 54S130 26 160 26S206 62 230 62Q246 62 262 56Q286 58 312 80" color=red sw=3/><text x=28 y=68 bold>21 °C</text><text x=160 y=13 bold>27 °C</text><g size=12><text x=30 y=172>Fields</text><text x=154 y=172>Centre</text><text x=232 y=172>Park</text></g>
  budget:
    text: Sunlight has three places to go. Some is reflected, a share called the **albedo**. Some evaporates water, which warms nothing. All the rest becomes heat. Dry masonry stores much of that until night, when tall buildings block the open sky to which it could radiate.
    figure:
      alt: Of 800 watts of sunlight on a square metre, asphalt reflects 80 and turns 720 to heat. A white roof reflects 600, leaving 200. Dry grass reflects 200 and evaporates 40, leaving 560. Watered grass reflects 180 and evaporates 380, leaving 240.
      caption: Example values at midday, in watts per square metre.
      drawing:
        height: 190
        sliders:
          cover: { label: Surface, stages: [Asphalt, White roof, Dry grass, Watered grass], value: 0 }
        let:
          reflected: [80, 600, 200, 180]
          evaporated: [0, 0, 40, 380]
          colours: ['#3D4046', '#F4F2EC', '#CDB76B', '#5FA653']
          heat: 800 - reflected[cover] - evaporated[cover]
        svg: |
          <path d="M22 44H62V126H72L42 152L12 126H22Z" fill=yellow-mid/><text x=42 y=22>Sunlight<br/><b>800</b></text>
          <rect x=4 y=156 w=312 h=28 rx=5 fill={colours[cover]} stroke=grey-mid sw=1/>
          <path d="M{120-reflected[cover]/40} 152V68h-8L120 44L{128+reflected[cover]/40} 68h-8V152Z" fill=yellow-mid/><text x=120 y=22>Reflected<br/><b>{reflected[cover]}</b></text>
          <path if="evaporated[cover] > 0" d="M{202-evaporated[cover]/40} 152V68h-8L202 44L{210+evaporated[cover]/40} 68h-8V152Z" fill=blue-mid/><text x=202 y=22>Evaporation<br/><b>{evaporated[cover]}</b></text>
          <path d="M{280-heat/40} 152V68h-8L280 44L{288+heat/40} 68h-8V152Z" fill=red-mid/><text x=280 y=22>Heat<br/><b>{heat}</b></text>
  drought:
    tap: In a drought, a park's grass turns from green to pale straw. What happens to the heat that it gives off at midday?
    figure: budget
    answer: It more than doubles
    wrong:
      It falls, as straw is paler: It does reflect slightly more, but it loses something much larger.
      It stays about the same: Compare what happens to evaporation.
    hint: Compare the two kinds of grass.
    why: It rises from 240 to 560 W/m². Plants cool by evaporating water, so a park without water is little better than a pavement.
  roof:
    estimate: In Ahmedabad, a 40 m² roof is painted white, raising its albedo from 0.2 to 0.7. In sunshine of 900 W/m², how much less power does it absorb?
    answer: 18
    unit: kW
    tolerance: 0.03
    hint: Find the extra share that is now reflected.
    why: 0.5 × 900 × 40 = 18,000 W. A few tins of paint remove as much heat from the roof as nine electric fires would give.
  people:
    text: A person in the street feels more than the air. Sunlight and the glow of hot surfaces strike the body directly. A tree may lower the air temperature by only a degree or so, yet its shade can make you feel around ten degrees cooler.
    icon: deciduous-tree
  paving:
    tap: White roofs work well. Why might white paving in a shadeless square make people feel hotter at noon?
    answer: It bounces sunlight onto their bodies
    wrong:
      It gets hotter than dark paving: It absorbs less, so the surface itself is cooler.
      It stores more heat for the night: Less absorbed means less stored.
    hint: Where does the reflected light go from a roof, and where from a pavement?
    why: A roof sends the light back to the sky, but a pavement sends some of it into you. Cooling a surface and cooling a person are different goals.
  tree:
    gap: A large tree evaporates 150 litres in 10 hours. Evaporating one litre takes about 2/3 kWh. Its average cooling power is ___ kW.
    answer: 10
    accept: [ten]
    hint: Find the total energy, then divide by the time.
    why: 150 litres take 100 kWh, spread over 10 hours. An air conditioner only moves heat into the street, but a tree carries it away in vapour.
  remedies:
    match: Match each problem to the most direct remedy.
    answer:
      Top-floor flats bake under black felt: A reflective coating
      A bus queue stands in full sun, with no water to spare: A fabric canopy
      A rainy city is paved from wall to wall: Planting and open soil
      A wall of towers blocks the sea breeze: Gaps lined up with the wind
    hint: Choose among reflecting, shading, evaporating and ventilating.
    why: Each works on a different part of the heat budget. The right mix depends on the climate, and above all on whether there is water.
