takeaway: The Inca ran an empire without money by taxing people in work, storing what they produced along the roads and counting it all on knotted cords.
keywords: [Inca, Andes, Peru, Cusco, khipu, quipu, mit'a, roads, knots, tax]
steps:
  no-money:
    title: A tax bill with no money
    text: By 1500 the Inca ruled perhaps ten million people, along 4,000 km of the Andes. They had built some 40,000 km of roads. Yet they used no coins, and had few markets. What did people pay their taxes in?
    reveal: "**Time.** Each household took turns working for the state. The duty was called *mit'a*, meaning a turn."
    figure:
      alt: The Inca empire runs down western South America from Quito to central Chile. One main road follows the mountains through Cusco and another follows the coast.
      map:
        region: 37S 95W to 4N 48W
        areas: |
          1.5N 80W; 1N 76.8W; 7S 76.5W; 12.5S 71W; 17.5S 64.5W; 26S 65W; 34.5S 69W; 35S 73W; 20S 72W; 14S 78W; 5S 82.5W: Inca empire @yellow
        places: |
          Quito: 0.2S 78.5W
          Cusco: 13.5S 72W @crown
        routes: |
          Quito -- 3S 79W -- 7.2S 78.3W -- 11.8S 75.4W -- Cusco -- 18S 67W -- 25S 66.2W -- 32.6S 69.3W: Main roads @red
          3.7S 80.3W -- 7S 79.6W -- 12.2S 76.8W -- 15.5S 74.3W -- 18.5S 70W -- 24S 69.3W -- 33.4S 70.7W @red
  turns:
    text: Andean neighbours had long worked each other's fields, with the host providing food and maize beer. The Inca made this compulsory, with the emperor as host. Households were counted in tens, hundreds and thousands, so that any task could be shared out evenly. Those left at home farmed for the absent.
  share:
    estimate: An Inca governor needs 600 road builders from a province of 10,000 households. If the burden is shared evenly, how many come from a valley of 500 households?
    answer: 30
    unit: workers
    tolerance: 0.03
    hint: What fraction of the province lives in that valley?
    why: The valley has a twentieth of the households, so it sends 600 ÷ 20 = 30. Fair shares need an accurate census, and so some way of recording numbers.
  khipu:
    text: The records were made of string. On a **khipu**, each hanging cord holds a number. Knots near the top count hundreds, those in the middle tens, and the turns of a knot near the bottom ones. A bare stretch means zero.
    figure:
      alt: Three knotted cords hang from a main cord. The first has 2, 3 and 4 knots from top to bottom, for 234. The second has none, 5 and 2, for 52. The third has 1, none and 3, for 103.
      drawing:
        height: 226
        let: { values: [234, 52, 103], positions: [Hundreds, Tens, Ones], hues: [orange, teal, purple] }
        svg: |
          <repeat n=3><rect x=4 y={28+i*56} w=312 h=52 rx=8 fill=surface/><text x=14 y={54+i*56} anchor=start color=muted>{positions[i]}</text></repeat>
          <path d="M84 14H308" stroke=brown-mid sw=7/>
          <repeat n=3 as=cord><g transform="translate({126+cord*72} 0)" fill={hues[cord]}-mid>
            <rect x=-1.5 y=10 w=3 h=190/><rect x=-4 y=8 w=8 h=13 rx=3/>
            <repeat n={floor(values[cord]/100)}><ellipse cx=0 cy={48+i*10} rx=6 ry=4.2/></repeat>
            <repeat n={floor(values[cord]/10)%10}><ellipse cx=0 cy={91+i*9.5} rx=6 ry=4/></repeat>
            <repeat n={values[cord]%10}><ellipse cx=0 cy={156+i*6} rx=6.5 ry=3/></repeat>
          </g><text x={126+cord*72} y=213 bold size=15>{values[cord]}</text></repeat>
  read-cord:
    gap: This Inca cord counts the llamas in a state herd. It records ___ animals.
    figure:
      alt: A cord with three knots in the hundreds position, a bare stretch in the tens position and a knot of five turns in the ones position.
      drawing:
        height: 190
        let: { positions: [Hundreds, Tens, Ones] }
        svg: |
          <repeat n=3><rect x=44 y={26+i*52} w=232 h=48 rx=8 fill=surface/><text x=54 y={50+i*52} anchor=start color=muted>{positions[i]}</text></repeat>
          <path d="M130 12H260" stroke=brown-mid sw=7/>
          <g fill=red-mid><rect x=193.5 y=8 w=3 h=178/><rect x=191 y=6 w=8 h=13 rx=3/><repeat n=3><ellipse cx=195 cy={38+i*12} rx=7 ry=4.5/></repeat><repeat n=5><ellipse cx=195 cy={139+i*7.5} rx=8 ry=3.3/></repeat></g>
    answer: 305
    hint: Count the knots at each level, and do not skip the bare one.
    why: Three hundreds, no tens and five ones make 305. Scholars can read such numbers. Whether some khipus also hold words is an open question.
  stores:
    text: Work became goods. Taxpayers farmed state fields, wove cloth and freeze-dried potatoes in the mountain frost. It all went into rows of storehouses, over 2,000 at one site. Lodgings with supplies stood about a day's walk apart along the roads.
  army:
    tap: The Inca had no carts or horses, and a llama carries only about 30 kg. How could their armies march 2,000 km without starving?
    answer: They ate from roadside stores filled before they set out
    wrong:
      They bought food with their pay: There were no coins, and few markets to spend them in.
      Each man carried his food for the whole journey: A hundred days of food would weigh about as much as he did.
      They hunted along the way: High mountains hold far too little game for thousands of men.
    hint: Food does not have to travel with the army.
    why: Local labour stocked each stop, so soldiers walked from one meal to the next. Storehouses let the state save up work and spend it later, as other states did with money.
  equivalents:
    match: Match each part of the Inca system to the thing that does its job in a modern state.
    answer:
      A turn of labour: Income tax
      A knotted cord: A spreadsheet
      A hillside of storehouses: The treasury's savings
      A chain of relay runners: The postal service
    hint: Think of collecting, recording, keeping and sending.
    why: Every large state must do these four things. The Inca show that coins, paper and wheels are only one way of doing them.
  bridge:
    text: One such duty has outlived the empire by five centuries. Every June, four communities in Peru meet at the Apurímac gorge. Each household brings cord twisted from grass, and in three days they rebuild an Inca suspension bridge. Then they feast.
    figure:
      alt: A bridge of grass ropes, about 30 metres long, sags between stone platforms on the two sides of a river gorge.
      drawing:
        height: 160
        svg: |
          <rect x=80 y=140 w=160 h=18 fill=blue-mid/>
          <path d="M0 52H48L58 88L76 108L94 158H0ZM320 52H272L264 84L244 114L228 158H320Z" fill=brown-mid/>
          <path d="M18 26H48V54H18ZM272 26H302V54H272Z" fill=grey-mid/>
          <repeat n=29><path d="M{48+i*8} {60-30*((i-14)/14)^2}v22" color=yellow sw=1/></repeat>
          <path d="M48 30Q160 90 272 30" fill=none stroke=yellow-mid sw=4/><path d="M48 52Q160 112 272 52" fill=none stroke=yellow-mid sw=7/>
          <icon name=person-walking x=160 y=60 size=38/>
