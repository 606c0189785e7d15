takeaway: Gothic builders used pointed arches, ribs and flying buttresses to lead a vault's forces through a stone skeleton, which freed the walls to be glass.
keywords: [Gothic, cathedral, flying buttress, pointed arch, rib vault, stained glass, Notre-Dame, Chartres, medieval]
steps:
  glass:
    title: Stone resting on glass?
    icon: sparkles
    text: In Chartres Cathedral, begun in 1194, a stone ceiling hangs about 37 m above you, over walls that seem to be mostly coloured glass. The style, later named **Gothic**, had appeared near Paris around 1140. It needed no new material, only three ideas working together.
  pointed:
    text: The first is the **pointed arch**, long used in Islamic buildings. A round arch is always half as high as it is wide. A pointed one can be any height, and the steeper it is, the less it pushes sideways.
    figure:
      alt: An arch 8 m wide. At a rise of 4 m it is a semicircle. As the rise grows it becomes pointed, and the arrows for its outward push shrink.
      caption: A rough model, with the same load at every height.
      drawing:
        height: 196
        sliders:
          rise: { label: Rise, min: 4, max: 9, step: 0.5, value: 7, unit: m }
        let: { radius: 15*(rise^2 + 16)/8 }
        readouts: { Sideways push: '{round(400/rise)}% of a round arch' }
        svg: |
          <path d="M90 152h20v40H90ZM210 152h20v40h-20Z" fill=#BDAA85/><path d="M100 152A60 60 0 0 1 220 152" color=muted dashed sw=1.2/><text x=160 y=176>8 m wide</text>
          <path d="M100 152A{radius} {radius} 0 0 1 160 {152-15*rise}A{radius} {radius} 0 0 1 220 152" fill=none stroke=#CDBB98 sw=12 stroke-linejoin=miter stroke-linecap=butt/>
          <arrow from=90,152 to={90-300/rise},152 color=red sw=4/><arrow from=230,152 to={230+300/rise},152 color=red sw=4/>
  halve:
    estimate: How high must this 8 m arch rise to push sideways half as hard as a round one?
    figure: pointed
    answer: 8
    unit: m
    tolerance: 0.04
    hint: Start from the semicircle and raise the point.
    why: Doubling the rise from 4 m to 8 m halves the push. The urge to build tall and the need to stand up pointed the same way.
  mismatch:
    gap: A ceiling is framed by round arches, 12 m wide in one direction and 6 m in the other. They start from the same level, so their tops differ by ___ m.
    answer: 3
    accept: [three]
    hint: How high is a semicircle, compared with its width?
    why: They rise 6 m and 3 m, an awkward misfit. With pointed arches, both can reach the same height, which leaves room for a tall window under the narrow one.
  skeleton:
    text: Next, **ribs** frame a thin vault whose load gathers at a few points. Then, at just those points, a **flying buttress** leans in from outside. It carries the push over the low side aisle to a massive pier, which stands edge-on so that it blocks little light.
    figure:
      alt: A slice through a Gothic cathedral. The push of a tall pointed vault passes along sloping flying buttresses, over low aisles, into thick outer piers topped with pinnacles.
      drawing:
        height: 250
        svg: |
          <rect x=4 y=236 w=312 h=10 fill=brown-soft/><path d="M122 52L160 6L198 52Z" fill=#6F9C8E/>
          <path d="M144 170V104Q144 84 160 74Q176 84 176 104V170Z" fill=#3558B8/><path d="M160 76V170M144 110H176M144 130H176M144 150H176" fill=none stroke=#CDBB98 sw=1.5/><repeat n=6><circle cx={152+16*(i%2)} cy={120+20*floor(i/2)} r=4 fill=#E04848/></repeat>
          <repeat n=2><g transform="translate(160 0) scale({1-2*i} 1)" fill=#BDAA85>
            <path d="M-0.3 52H39V236H31V104Q31 72 -0.3 57Z"/><path d="M39 80L86 112V140Q76 102 39 100Z"/><path d="M39 152L86 170V196Q80 180 62 174Q44 180 39 196Z"/><path d="M85 236V98L93 66L101 98V140L107 150V186L113 196V236Z"/>
          </g></repeat>
          <arrow d="M168 57Q188 68 198 88L244 114Q256 140 262 230" color=#D62F2F sw=2.5/>
          <label x=42 y=40 to=67,88>Pinnacle</label><label x=262 y=26 to=216,94>Flying buttress</label><label x=22 y=150 to=60,172>Pier</label><text x=98 y=216 size=12>Aisle</text>
  path:
    sort: Follow the sideways push of a Gothic ceiling to the ground.
    answer: [The thin vault, The point where the ribs gather, The flying buttress, The outer pier, The foundations]
    ends: [First, Last]
    hint: The force travels outwards as well as down.
    why: The wall between the gathering points is not on this path at all. It has only to keep out the weather, which glass can do.
  pinnacle:
    tap: An outer pier is pushed sideways near its top. Masons add a heavy stone pinnacle above that point. What does its weight do?
    answer: It steers the force more steeply down
    wrong:
      It makes the pier easier to tip over: Weight bearing straight down on a pier resists tipping and sliding.
      It pulls the vault upwards: Stonework cannot pull. It only presses.
      It removes the vault's sideways push: The push is as large as ever, but it is now combined with more weight.
    hint: Add a downward arrow to a sloping one.
    why: The extra weight clamps the top stones so that they cannot be shoved off. Even the ornament is working.
  dating:
    text: Masons learnt by daring, and windows grew with each generation, until the vault at Beauvais, 48 m high, partly fell in 1284. Great churches took so long to build that you can often watch the style change as you walk along one.
  phases:
    timeline: One church was built in three campaigns. Order its parts by age.
    answer:
      Round arches and slit windows in a thick wall: about 1080
      Pointed arches, with narrow windows set in plain wall: about 1190
      Glass from pier to pier, divided by thin stone bars: about 1280
    hint: Over time, there is less and less wall.
    why: Romanesque mass gave way to early Gothic, and then to a cage of stone. The share of glass is a rough clock.
