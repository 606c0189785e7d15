takeaway: A bicycle's gears set how far one turn of the pedals takes you, and the shorter that distance, the lighter the push.
keywords: [bicycle, bike gears, chain, sprocket, cog, pedals, hill, low gear, penny-farthing]
steps:
  penny-farthing:
    title: Why the giant wheel?
    text: Cyclists of the 1880s perched on a front wheel as tall as their chests, and often fell off head first. What was such a wheel for?
    reveal: "**Speed.** The pedals were fixed to the wheel, so one turn of the legs gave one turn of the wheel. To go farther, you needed a bigger one."
    figure:
      alt: A penny-farthing bicycle, with pedals on the hub of a huge front wheel and a tiny wheel behind.
      drawing:
        height: 180
        svg: |
          <rect x=40 y=172 w=240 h=5 rx=2 fill=grey-soft/>
          <repeat n=16><path d="M-68 0H68" transform="translate(186 102) rotate({i*11.25})" color=grey-mid sw=0.7/></repeat><repeat n=6><path d="M-20 0H20" transform="translate(88 150) rotate({i*30})" color=grey-mid sw=0.7/></repeat>
          <circle cx=186 cy=102 r=68 sw=4/><circle cx=88 cy=150 r=20 sw=4/>
          <path d="M186 102L183 14h14M183 26C124 24 102 76 88 150" color=teal-mid sw=5/><path d="M146 18q14 5 30 2l-4 6h-22Z" fill=brown-mid/>
          <path d="M176 88L196 116M170 88h12M190 116h12" color=orange sw=4/>
  chain:
    text: The chain brought riders down to earth. It links two toothed wheels, called **sprockets**, tooth for tooth. One turn of this front sprocket pulls 40 teeth's worth of chain. The fewer teeth on the rear one, the more times that spins the wheel.
    figure:
      alt: A bicycle with 40 teeth at the front and a wheel that rolls 2 metres a turn. With 20 teeth at the rear, one pedal turn gives two wheel turns and 4 metres.
      drawing:
        height: 228
        sliders:
          rear: { label: Rear teeth, min: 10, max: 40, step: 2, value: 20 }
        let: { r: rear*0.55 }
        readouts: { Wheel turns: '{fixed(40/rear, 1)}', Distance: '{fixed(80/rear, 1)} m' }
        svg: |
          <repeat n=2 as=j><repeat n=9><path d="M-54 0H54" transform="translate({68+j*184} 108) rotate({i*20})" color=line sw=1/></repeat><circle cx={68+j*184} cy=108 r=55 sw=4/></repeat>
          <path d="M68 108L124 36L148 120L228 46M124 36H225M68 108L148 120M220 20L252 108" color=teal-mid sw=5/>
          <path d="M124 36L119 18M220 20l-2 -8h-18" color=grey sw=4/><path d="M102 11q16 2 36 3l-2 5h-30Z" fill=brown-mid/>
          <circle cx=148 cy=120 r=22 fill=orange-mid/><text x=146 y=111 bold size=12 color=black>40</text><path d="M148 120L166 148m-8 0h16" color=grey sw=4/>
          <text x=160 y=180 size=12 color=muted>Distance for one turn of the pedals</text>
          <repeat n=5><path d="M{24+i*68} 201v5" color=muted sw=1/><text x={24+i*68} y=217 size=12 color=muted>{i*2} m</text></repeat><path d="M24 201H296" color=muted sw=1/>
          <circle cx=68 cy=108 r={r} fill=blue-mid/>
          <path d="M68 {108-r}L148 98a22 22 0 0 1 0 44q-3 0 -6 -1L{68-r*0.2} {108+r}A{r} {r} 0 0 1 68 {108-r}" color=ink sw=2.5 stroke-dasharray="2 3"/>
          <rect x=24 y=191 w={2720/rear} h=9 rx=3 fill=blue-mid/>
  five-metres:
    gap: With 40 teeth at the front, this bicycle goes 5 m for each turn of the pedals when the rear sprocket has ___ teeth.
    figure: chain
    answer: 16
    hint: The wheel rolls 2 m each time round. How many turns of it do you need?
    why: The wheel rolls 2 m each time round, so 5 m takes 2.5 turns, and 40 ÷ 16 = 2.5. A penny-farthing would need a wheel 1.6 m tall to match that.
  rule:
    text: Many bicycles let you change the front sprocket too. Only the ratio of the two matters. A **high gear** takes you a long way for each turn, and a **low gear** only a short way.
    formula: \text{wheel turns} = \frac{\text{front teeth}}{\text{rear teeth}}
    spoken: Wheel turns for each turn of the pedals equals front teeth divided by rear teeth
  rank-gears:
    sort: Order these bicycle gears by how far one turn of the pedals takes you.
    answer: ["24 front, 32 rear", "48 front, 32 rear", "24 front, 12 rear", "48 front, 12 rear"]
    ends: [Lowest gear, Highest gear]
    hint: Work out the wheel turns for each.
    why: The wheel turns 0.75, 1.5, 2 and 4 times. In the lowest gear it goes round more slowly than your feet do.
  hill:
    title: Why a low gear climbs
    text: The work of climbing a hill is fixed by your weight and its height. Gears decide only how many **helpings** that work comes in. A low gear cuts the same slope into more turns of the pedals, so each turn lifts you less, and needs a lighter push.
    figure:
      alt: The same hill twice. In high gear it is climbed in 3 tall steps, and in low gear in 9 short steps. Each step is one turn of the pedals.
      caption: Each step is one turn of the pedals.
      drawing:
        height: 150
        svg: |
          <repeat n=2 as=j><g transform="translate({10+j*160} 104)">
            <repeat n={3+j*6}><path d="M{i*138/(3+j*6)} {-i*90/(3+j*6)}v{-90/(3+j*6)}h{138/(3+j*6)}Z" fill=orange-soft stroke=orange sw=1.5/></repeat>
            <path d="M0 0L138 -90V0Z" fill=green-mid/>
          </g></repeat>
          <text x=80 y=128><b>High gear</b><br/>3 hard turns</text><text x=240 y=128><b>Low gear</b><br/>9 easy turns</text>
  struggling:
    tap: Halfway up a steep hill, you can barely push the pedals round. Which change will help?
    answer: A bigger sprocket at the rear
    wrong:
      A bigger sprocket at the front: That pulls more chain each turn, so you must climb farther with each push.
      A smaller sprocket at the rear: Smaller sounds easier, but it spins the wheel more times for each turn of your feet.
    hint: You want each turn of the pedals to cover less of the hill.
    why: More teeth at the rear mean fewer wheel turns for each pedal turn. You go more slowly, with less force on the pedals.
  lighter-push:
    estimate: On a climb, you press the pedals with 450 N, using a rear sprocket of 12 teeth. You change to one of 36 teeth. How hard must you press now?
    answer: 150
    unit: N
    tolerance: 0.05
    hint: What has happened to the distance covered in each turn?
    why: Three times the teeth gives a third of the distance for each turn, so you need a third of the force. 450 ÷ 3 = 150 N.
  history:
    timeline: Each of these designs fixed a drawback of the one before. Put them in order.
    answer:
      Two wheels, pushed along with the feet: 1817
      Pedals on an ordinary front wheel: 1860s
      Pedals on a huge front wheel: 1870s
      A chain to the rear wheel: 1885
      Racers shift the chain between sprockets: 1930s
    hint: Ask what problem each one solves, and which design had that problem.
    why: Pedals took the feet off the ground, and a huge wheel made them fast. The chain gave that speed safely, and a choice of sprockets suited both hills and flat roads.
