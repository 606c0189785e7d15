takeaway: Splitting work into specialised tasks raises output per worker enormously, but it pays only when the market is large enough.
keywords: [division of labour, Adam Smith, pin factory, productivity, specialisation, economies of scale, assembly line, market size]
steps:
  pins:
    title: Ten men and a lot of pins
    text: In 1776 Adam Smith described a workshop where ten men shared out the steps of making a pin. One drew the wire, another straightened it, a third cut it. An untrained man working alone, he reckoned, could not make twenty a day. How many did the ten make together?
    reveal: About **48,000**.
    figure:
      alt: Five stages of a pin are a coil of wire, a straight wire, a cut length, a pointed length and a finished pin with a head.
      drawing:
        height: 130
        let: { stages: [Draw, Straighten, Cut, Point, Head] }
        svg: |
          <repeat n=5><rect x={3+i*64} y=4 w=58 h=100 rx=8 fill=surface/><text x={32+i*64} y=118 size=12>{stages[i]}</text></repeat>
          <g fill=none stroke=#C9962E sw=3><repeat n=4><ellipse cx={26+i*4} cy=50 rx=14 ry=24 sw=2/></repeat><path d="M38 74Q52 80 46 96" sw=2/><path d="M96 10V98M160 10V18M160 28V80M160 90V98"/></g>
          <path d="M148 23h24M148 85h24" color=muted dashed sw=1/>
          <path d="M222 28h4V66L224 84L222 66ZM286 28h4V66L288 84L286 66Z" fill=#C9962E/><circle cx=288 cy=27 r=6 fill=#C9962E/><circle cx=286 cy=25 r=2 fill=white opacity=0.6/>
  gain:
    estimate: Working alone, a pin maker produces at most 20 pins a day. Ten specialists together make 48,000. At least how many times higher is output per worker?
    answer: 240
    unit: times
    tolerance: 0.02
    hint: Share the total among the ten first.
    why: Each accounts for 4,800 pins, and 4,800 ÷ 20 = 240. Output per worker, or per hour, is called productivity. Differences in it explain most of the gap between rich and poor countries.
  reasons:
    text: Nobody was working 240 times harder. Smith gave three reasons why **division of labour** works. Repeating one task builds skill. No time is lost in moving between tasks. And a single simple action is much easier to hand to a machine.
  dumplings:
    match: A dumpling shop splits up its work. Match each result to the reason for it.
    answer:
      The folder's fingers grow twice as quick: Practice
      Nobody washes up between dough and till: Less switching
      A press now stamps out the wrappers: Machinery
    hint: Ask whether the worker, the schedule or the tool has changed.
    why: The three gains multiply together, which is how modest changes can add up to a very large one.
  market:
    text: But what would a village do with 48,000 pins a day? Suppose that a workshop costs 120 coins a day to run, plus 1 for each box of pins. A lone smith has no such overhead, and makes a box for 5. The cheaper method depends on sales.
    figure:
      alt: The smith's cost stays at 5 a box. The workshop's cost starts far higher and falls towards 1 as daily sales grow.
      plot:
        sliders:
          boxCount: { label: Boxes sold a day, min: 10, max: 120, step: 5, value: 15 }
        readouts: { Workshop's cost per box: '{fixed(1 + 120/boxCount, 1)}' }
        x: [0, 120, Boxes sold a day]
        y: [0, 14, Cost per box]
        series:
          - { y: 5, label: Lone smith, color: grey }
          - { y: 1 + 120/x, from: 9, label: Workshop, color: blue }
        points: [{ x: boxCount, y: 1 + 120/boxCount, color: orange }]
  break-even:
    gap: A workshop costs 120 a day plus 1 a box, and a smith costs 5 a box. Their costs are equal at sales of ___ boxes a day.
    figure: market
    answer: 30
    accept: [thirty]
    hint: How many savings of 4 does it take to cover the overhead?
    why: 120 ÷ 4 = 30. Below that, the slow old method is the sensible one. Specialisation is limited by the size of the market.
  specialists:
    sort: Order these workers by the size of the population needed to keep them busy.
    answer: [A nurse who treats everything, A dentist, A heart surgeon, A heart surgeon for newborn babies]
    ends: [A village, Millions of people]
    hint: How often does one family need each?
    why: The narrower the task, the more customers it takes to fill a working day. That is why cities have trades that villages lack.
  new-road:
    timeline: A road reaches an isolated town of weavers. Order what follows.
    answer: { Carrying cloth to the city becomes cheap: Year 0, Orders grow far beyond local needs: Year 1, "It now pays to have full-time spinners, dyers and weavers": Year 3, Output per worker is much higher: Year 6 }
    hint: The market has to widen before dividing the work is worthwhile.
    why: Transport enlarges the market, and the market allows specialisation. Smith noticed that industry tended to arise first along coasts and rivers.
  cost:
    text: There are costs. Smith himself feared that a life of one repeated motion would dull the mind. And specialists depend on strangers, so a single broken link can halt factories on the other side of the world.
