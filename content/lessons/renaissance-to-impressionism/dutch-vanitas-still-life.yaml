takeaway: A Dutch vanitas displays life's pleasures beside signs of passing time, inviting you both to enjoy them and to remember that they end.
keywords: [vanitas, still life, skull, Dutch Golden Age, flowers, tulip, symbols, memento mori]
steps:
  new-buyers:
    title: Who buys a picture of a lemon?
    icon: lemon
    text: In the Dutch Republic of the 1600s, Protestant churches wanted no altarpieces. So painters sold to merchants and shopkeepers, who wanted small pictures for their homes. Many specialised in **still life**, showing goods from a trading empire built partly on conquest and slavery.
  table:
    text: Some of these pictures have a sting. Among the treasures sits a skull. Such a work is a **vanitas**, from the Bible's "vanity of vanities, all is vanity", where the word means emptiness. The other objects carry the same message more quietly. Let time run.
    figure:
      alt: A table holds a tulip, a skull on a book, coins, an hourglass and a candle, with a bubble above. With the slider, the bubble bursts, the sand runs out, the candle burns down and the tulip drops its petals.
      caption: An invented vanitas.
      drawing:
        height: 200
        sliders:
          time: { label: Time passed, stages: [None, A minute, An hour, A night, A fortnight], value: 0 }
        let: { candleHeights: [62, 62, 52, 8, 8] }
        svg: |
          <rect x=0 y=0 w=320 h=200 fill=#26211a/><rect x=0 y=164 w=320 h=36 fill=#5d4730/><path d="M0 182H320" stroke=#3d2e1e/>
          <rect x=86 y=148 w=104 h=20 rx=3 fill=#7a3424/><rect x=90 y=153 w=100 h=10 fill=#dccba0/>
          <path d="M106 112C100 66 172 66 168 112Q168 128 156 132L154 148H120L118 132Q106 128 106 112Z" fill=#dfcfa6/><path d="M150 81Q172 92 168 114Q168 128 156 132L154 148H148Q164 110 150 81Z" fill=black opacity=0.2/><g fill=#2c2216><ellipse cx=123 cy=114 rx=9 ry=8/><ellipse cx=150 cy=114 rx=9 ry=8/><path d="M137 121l5 12h-10Z"/></g><path d="M126 140v8M133 140v8M140 140v8M147 140v8" stroke=#6b5a38 sw=1/>
          <repeat n=3><ellipse cx={186+i*13} cy={175-(i%2)*3} rx=8 ry=3 fill=#e0b844/></repeat>
          <path d="M212 108H244Q244 126 230 136Q244 146 244 164H212Q212 146 226 136Q212 126 212 108Z" fill=#4a4a44/><path d="M208 106h40M208 166h40M209 106v60M247 106v60" stroke=#a87c44 sw=3/>
          <path d="M270 168h36l-14 -8v-12h-8v12Z" fill=#b9953f/><path d="M40 122h12v14Q68 146 58 168H34Q24 146 40 136Z" fill=#5d7a78/>
          <path d="{time < 2 ? 'M215 117H241Q238 128 228 135Q218 128 215 117Z' : 'M213 164Q228 138 243 164Z'}" fill=#dcb874/>
          <rect x=283 y={148-candleHeights[time]} w=10 h={candleHeights[time]} fill=#f0e6c8/><path if="time < 3" transform="translate(288 {146-candleHeights[time]})" d="M0 0Q-8 -8 0 -20Q8 -8 0 0Z" fill=#ffd35a/><path if="time == 3" d="M288 138q-8 -14 0 -26t0 -26" fill=none stroke=#8a857c sw=1.2/>
          <g if="time < 4"><path d="M46 124Q42 96 46 72" fill=none stroke=#5f8a48 sw=3/><path d="M46 76Q24 70 30 38L40 48L46 34L53 48L62 38Q68 70 46 76Z" fill=#f0e2cc/><path d="M46 74V42M40 70Q32 60 33 46M52 70Q60 60 59 46" fill=none stroke=#bb2c34 sw=3/></g>
          <g if="time == 4"><path d="M46 124Q44 76 22 104" fill=none stroke=#77703c sw=3/><path d="M8 174q10 -10 22 0ZM58 178q10 -10 22 0Z" fill=#9c5648/></g>
          <g if="time == 0"><circle cx=190 cy=44 r=19 fill=#9cc4d0 fill-opacity=0.15 stroke=#b9d4dc sw=1/><path d="M178 38q3 -7 10 -8" fill=none stroke=white/></g>
  clocks:
    sort: Let time run, and order these objects by how long they last.
    figure: { from: table, alt: "A still life with a tulip, a candle, a bubble and an hourglass, and a slider for time. The candle is a stub after a night, the bubble has gone after a minute, the tulip is bare after a fortnight and the sand has run out after an hour." }
    answer: [The bubble, The sand in the glass, The candle, The tulip]
    ends: [Briefest, Longest]
    hint: Move one step at a time, and see what has changed.
    why: Each is a clock running at its own speed. The skull adds one more to the series, the length of a human life.
  meanings:
    match: In a vanitas, other objects stand for things that people chase. Match each to its pursuit.
    answer:
      Coins and pearls: Wealth
      Books and a globe: Knowledge
      A crown and a sword: Power
      A lute and a wine glass: Pleasure
    hint: Ask what kind of person would own each.
    why: Set beside the skull, each becomes something that you cannot take with you. Music was a favourite example, since it dies as it is played.
  bouquet:
    text: Dutch flower pieces look like exact records, down to the caterpillars and browning leaves. Rachel Ruysch's sold for more than Rembrandt usually got. But check a typical bouquet against the calendar. Painters worked from studies of single flowers, collected over the year.
    figure:
      alt: Snowdrops flower from February to March, tulips from April to May, roses from June to July and sunflowers from August to September.
      caption: Rough flowering seasons in a Dutch garden of the time.
      drawing:
        height: 150
        let: { flowers: [Snowdrop, Tulip, Rose, Sunflower], hues: [teal, red, pink, yellow], months: [Feb, Apr, Jun, Aug, Oct] }
        svg: |
          <repeat n=5><path d="M{86+i*53} 8V124" color=line sw=1/><text x={86+i*53} y=138 color=muted size=12>{months[i]}</text></repeat>
          <repeat n=4><text x=78 y={23+i*29} anchor=end>{flowers[i]}</text><rect x={86+i*53} y={13+i*29} w=53 h=20 rx=10 fill={hues[i]}-mid/></repeat>
  impossible:
    tap: A lifelike Dutch painting shows snowdrops, tulips and sunflowers in one vase. What can you conclude?
    figure: bouquet
    answer: That bouquet never existed
    wrong:
      It was painted from life in June: By June the snowdrops are long gone, and the sunflowers are not yet out.
      The painter had never seen real flowers: Each bloom is accurate. It is the combination that is impossible.
    hint: Look for a month in which all three are open.
    why: A realistic surface does not guarantee a real scene. The picture offers what no garden could, every season at once and for good.
  irony:
    text: There is a puzzle here. A vanitas warns against costly, beautiful things, and is itself a costly, beautiful thing. Historians disagree about how solemnly buyers took the sermon. A skull makes the message certain, but a peeled lemon may be there mainly to show off the painter's skill.
  modern-vanitas:
    gap: You are photographing a modern vanitas. To do the job of the guttering candle, the best object is a ___.
    answer: phone on 1% battery
    wrong: [gold credit card, university diploma, pair of headphones]
    hint: You need something that is visibly running out.
    why: The others stand for wealth, knowledge and pleasure. A vanitas needs both the things that we want and a sign that time is short.
