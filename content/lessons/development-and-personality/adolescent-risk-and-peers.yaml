takeaway: Teenagers understand risks about as well as adults, but rewards pull harder on them, above all when friends are watching.
keywords: [teenagers, adolescence, risk taking, peer pressure, teenage brain, driving, sensation seeking, self-control]
steps:
  invincible:
    title: Do they think they're invincible?
    text: Reckless driving, fights and dangerous stunts all peak in the late teens and early twenties. The usual explanation is that young people do not understand the danger. What happens when researchers ask them to estimate it?
    reveal: By 16 they judge risks **about as well as adults**. They often overestimate them.
    icon: skateboard
  driving-game:
    text: So look at the situation. In a 2005 study, people played a driving game, gaining points by driving on after a light turned amber and risking a crash. Some played alone, and others with two people of their own age looking on. Compare the two.
    figure:
      alt: Alone, teenagers, young adults and adults take similar risks. With friends present, teenagers take about twice as many, young adults about half as many again, and adults about the same.
      caption: The approximate pattern in Gardner and Steinberg's study. Playing alone counts as 1. Later studies often find a smaller effect.
      drawing:
        height: 196
        sliders:
          audience: { label: Playing, stages: [Alone, With friends], value: 0 }
        let: { groups: [Ages 13 to 16, Ages 18 to 22, Ages 24 and over], extraRisk: [1, 0.5, 0] }
        svg: |
          <repeat n=3><text x=8 y={13+i*64} anchor=start bold>{groups[i]}</text><rect x=6 y={24+i*64} w=272 h=36 rx=4 fill=#4A5058/></repeat>
          <rect x=298 y=110 w=4 h=78 fill=grey-mid/><rect x=286 y=46 w=28 h=70 rx=7 fill=#33373C stroke=grey-mid sw=1/><circle cx=300 cy=60 r=8 fill=#5A3030/><circle cx=300 cy=81 r=8 fill=#FFB020/><circle cx=300 cy=102 r=8 fill=#2F4F3A/>
          <repeat n=3><rect x=10 y={33+i*64} w={108*(1+audience*extraRisk[i])} h=18 rx=3 fill=yellow-mid/><text x=16 y={42+i*64} anchor=start color=black bold size=12>Risk × {1+audience*extraRisk[i]}</text><icon name=automobile flip x={32+108*(1+audience*extraRisk[i])} y={36+i*64} size=40/></repeat>
  lab-alone:
    tap: A researcher tests teenagers and adults on this driving game, but only ever one at a time. What would she wrongly conclude?
    figure: { from: driving-game, alt: "Risk taken by three age groups. Alone, all score 1. With friends they score 2, 1.5 and 1, from youngest to oldest." }
    answer: Age has little to do with risk taking
    wrong:
      Teenagers always take twice the risk: That gap appears only with an audience, which she never provides.
      Friends make everybody reckless: She has no data on friends at all.
    hint: Set the slider to her condition.
    why: In this game, the age difference lies mostly in the response to company. A quiet room removes the very thing that brings it out.
  two-systems:
    text: A study of over 5,000 people in eleven countries, including Kenya, China and Colombia, found two different timetables. The appetite for thrills climbs from puberty and peaks at about 19. Self-control grows slowly into the mid-twenties. One influential, though simplified, theory blames the gap between them.
    figure:
      alt: Thrill seeking rises to a peak at about 19 and then declines. Self-control rises steadily and levels off at about 25.
      caption: A sketch. The two curves have no common unit.
      plot:
        x: [10, 30, Age]
        y: { min: 0, max: 10, title: Strength, ticks: none }
        series:
          - { points: [[10, 2.6], [13, 5], [16, 7.4], [19, 8.3], [23, 7.2], [27, 5.4], [30, 4.4]], smooth: true, label: Thrill seeking, color: orange }
          - { points: [[10, 2], [14, 3.2], [18, 5.4], [22, 7.4], [25, 8.2], [30, 8.4]], smooth: true, label: Self-control, color: blue }
  life-course:
    timeline: Put these descriptions of a typical person in age order.
    answer: { "Weak self-control, but little taste for thrills": Age 10, "Strong taste for thrills, self-control still growing": Age 17, "Full self-control, taste for thrills fading": Age 28 }
    hint: One tendency rises early and falls again. The other rises slowly and stays.
    why: Immature self-control cannot be the whole story, or ten-year-olds would be the wildest of all. On one influential theory, risk peaks when strong pull meets unfinished control.
  passengers:
    text: Friends need not egg anyone on. In one small brain-scan study, just knowing that friends were watching raised activity in teenagers' reward circuits. Road statistics fit. In American data on drivers aged 16 and 17, the risk of dying per kilometre climbs with each young passenger.
    figure:
      alt: Compared with driving alone, the risk is about 0.4 times with an adult over 35, 1.4 times with one young passenger, 2 times with two and 4 times with three or more.
      bar:
        title: Driver's risk of death (alone = 1)
        horizontal: true
        bars: [[Adult over 35, 0.4], [Alone, 1], [1 friend, 1.4], [2 friends, 2], [3 or more, 4]]
  swap-passengers:
    estimate: How many times higher is a teenage driver's risk of death with three friends aboard than with an adult over 35?
    figure: passengers
    answer: 10
    unit: times
    tolerance: 0.05
    hint: Divide one bar by the other.
    why: 4 ÷ 0.4 = 10. The journeys differ too, since trips with friends are more often at night, which is why the controlled game is useful evidence.
  policy:
    gap: Teenage drivers already know the dangers, but take more risks in company. The measure aimed most directly at that is a ___ for new drivers.
    answer: limit on young passengers
    wrong: [leaflet of crash statistics, harder written test, film about injuries]
    hint: Three of these supply knowledge. Is knowledge what is missing?
    why: Changing the situation works where information does little. Licences that restrict passengers and night driving at first, as in New Zealand, have reduced crashes.
  upside:
    text: The same appetite has a use. Leaving home, auditioning and speaking to someone new are all risks, and adolescence is when they must be taken. Sensitivity to friends also cuts both ways. Teenagers can become more generous or more careful when that is what their friends admire.
  hot-and-cold:
    sort: Order these decisions by how much a typical 17-year-old's choice is likely to differ from an adult's.
    answer: [Weighing up a medical form calmly at home, Deciding alone whether to dive off a high rock, Deciding whether to dive with friends filming]
    ends: [Most like an adult, Least like an adult]
    hint: Add up the thrill and the audience.
    why: Calm reasoning is already mature. An immediate thrill opens a gap, and an audience of friends widens it.
