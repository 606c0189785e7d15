takeaway: The Black Death travelled along trade routes, fastest by sea, and by killing up to half of Europe's people it made the survivors' labour more valuable.
keywords: [Black Death, plague, pandemic, rats, fleas, quarantine, "1348", wages, medieval, disease]
steps:
  ships:
    title: The ships at Messina
    text: In October 1347, ships from the Black Sea docked in Sicily with dying crews. Within six years, between a third and a half of Europe's people were dead, and Egypt and Syria suffered as badly. The dates of arrival are a clue to how it moved.
    figure:
      alt: Plague reached Caffa in Crimea in 1346, Messina, Marseille and Alexandria in 1347, England in 1348, Bergen in 1349 and Moscow in 1353, travelling clockwise round Europe.
      caption: The routes are simplified.
      map:
        region: 29N 11W to 63N 43E
        places: |
          Caffa 1346: 45N 35.4E
          Messina 1347: 38.2N 15.55E
          Alexandria 1347: 31.2N 29.9E
          Marseille 1347: 43.3N 5.4E
          England 1348: 50.6N 2.45W
          Bergen 1349: 60.4N 5.3E
          Moscow 1353: 55.75N 37.6E
        routes: |
          Caffa 1346 -> 41N 29E -> 36N 23E -> Messina 1347 -> 40.5N 11E -> Marseille 1347 -> 45N 1W -> 48.5N 5.5W -> England 1348 -> 53N 3E -> Bergen 1349 @red
          53N 3E -> 55N 15E -> 58.3N 28E -> Moscow 1353 @red
          38.5N 25.5E -> Alexandria 1347 @red
  moscow:
    tap: Plague left Crimea in 1346. It reached England, 2,700 km away, in 1348, but Moscow, only 1,200 km away, in 1353. What best explains this?
    answer: It followed busy trade routes
    wrong:
      It drifted on the wind as bad air: Many believed so, but wind would not carry it from port to port round a continent.
      It could not survive in cold countries: It struck Norway in 1349, and Moscow terribly in the end.
      It spread evenly outwards like a ripple: Then the nearer city would have been hit first.
    hint: Which journeys did people and cargo make most often?
    why: For a disease, what counts is traffic. Ships linked Crimea to Italy and western ports to England, while plague seems to have reached Moscow the long way, through the Baltic.
  germ:
    text: DNA from victims' teeth has identified the killer as the bacterium *Yersinia pestis*. It lives in wild rodents in Central Asia, and fleas carry it to rats and people. A grain ship made an ideal home for rats. How much it also spread by human fleas, lice and coughs is still debated.
    icon: rat
  arrival:
    sort: Plague breaks out in a great Mediterranean port. Order these places by when it will probably arrive.
    answer: ["A port 400 km away, with ships calling daily", A market town three days up the road from that second port, A mountain hamlet that visits that market twice a year]
    ends: [First, Last]
    hint: Trace the chain of contacts, and ignore straight-line distance.
    why: Plague leapt between ports in days or weeks, then crept inland at a few kilometres a day. Remote places were reached last, and a few were missed.
  quarantine:
    text: Nobody knew of germs, but officials could see that plague came with travellers. When it returned, the port of Dubrovnik ruled in 1377 that arrivals from infected places must wait outside for a month. Other ports made it forty days, in Italian *quaranta*. Hence our word **quarantine**.
  village:
    text: Plague killed people and left the fields untouched. Here a lord has twelve farms to let, and sixteen families want one. They must accept his terms. Now let the plague come.
    figure:
      alt: Twelve farms, each with a family, and four more families waiting without land. As families die, the queue vanishes and then farms stand empty.
      caption: An example village.
      drawing:
        height: 176
        sliders:
          lostCount: { label: Families lost, min: 0, max: 8, step: 1, value: 0 }
        let: { familyCount: 16-lostCount }
        readouts: { Without land: '{max(0, familyCount-12)}', Empty farms: '{max(0, 12-familyCount)}' }
        svg: |
          <text x=112 y=12 bold>The lord's farms</text><text x=274 y=12 bold>Waiting</text>
          <repeat n=12><rect x={8+(i%4)*53} y={26+floor(i/4)*49} w=49 h=45 rx=6 fill="{i < familyCount ? 'green-mid' : 'brown-soft'}"/><icon name=farmer x={32+(i%4)*53} y={49+floor(i/4)*49} size=32 if="i < familyCount"/></repeat>
          <repeat n=4><icon name=farmer x=274 y={44+i*36} size=32 if="i < familyCount-12"/></repeat>
  empty-farms:
    gap: A manor has 12 farms and 16 families who each want one. Plague kills half of the families. The lord now has ___ farms with no tenant.
    figure: village
    answer: 4
    accept: [four]
    hint: Count the survivors, and give each a farm.
    why: Eight families remain for twelve farms. Before, peasants competed for land. Now lords compete for peasants, and a family can ask for lower rent or walk away.
  wages:
    text: England's rulers passed laws to freeze wages, and resentment fed a great revolt in 1381. It was crushed, but the shortage of workers went on, because plague kept returning. By 1450 a labourer's daily wage bought about twice as much as before, and English serfdom was withering away.
    figure:
      alt: England's population falls from 4.8 million in 1348 to 2.6 million in 1351, sinks to 1.9 million by 1450 and is only about 2.4 million in 1522.
      caption: Historians' estimates.
      plot:
        height: 170
        x: { min: 1280, max: 1530, ticks: [1300, 1400, 1500] }
        y: [0, 6, People in England (millions)]
        series:
          - { points: [[1290, 4.75], [1315, 4.7], [1325, 4.1], [1348, 4.8], [1351, 2.6], [1377, 2.5], [1400, 2.1], [1450, 1.9], [1522, 2.35]], fill: true }
  aftermath:
    timeline: Order these events in the story of the plague and England's workers.
    answer:
      Infected ships reach Sicily: 1347
      Plague lands in an English port: 1348
      Parliament tries to hold wages down: 1351
      Angry peasants march on London: 1381
      Serfdom has almost vanished from England: about 1500
    hint: A shortage comes before the law against its effects, and a law before the anger at it.
    why: Laws could slow the rise in wages but could not create workers. The outcome was not automatic, though. In eastern Europe, lords later tightened serfdom.
