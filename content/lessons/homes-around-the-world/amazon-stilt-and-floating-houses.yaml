takeaway: Where a river rises every year, people either build above its highest level or build on a raft, and each choice carries a different risk.
keywords: [Amazon, stilt house, floating house, flood, river, Brazil, raft, rainforest, high water]
steps:
  pulse:
    title: The river climbs three storeys
    text: Near Manaus, in Brazil, the water rises and falls by about 10 m every year. Riverside families stay, because the flood brings fish and fresh soil, and the river is their road. No wall could hold it back, so their houses either **stand above it** or **ride on it**.
    figure:
      alt: A sloping riverbank with a stilt house at the top and a raft house on the water. As the river rises from 0 to 12 m, the raft rises with it. The stilt house's floor is at 11 m.
      drawing:
        height: 226
        sliders:
          level: { label: River above its low mark, min: 0, max: 12, step: 0.5, value: 4, unit: m }
        let: { surface: 204 - 12*level }
        svg: |
          <defs><g id=cabin><rect x=-32 y=-30 w=64 h=30/><path d="M-42 -28L0 -48L42 -28Z" fill=grey-mid/><path d="M-20 0V-22H-8V0ZM6 -22H22V-10H6Z" fill=black opacity=0.55/><rect x=-40 y=-1 w=80 h=4 fill=brown-mid/></g></defs>
          <path d="M232 72V122M260 72V114M288 72V112M232 80L260 104L288 80" fill=none stroke=brown-mid sw=4/><use href="#cabin" transform="translate(260 72)" fill=teal-mid/>
          <g transform="translate(58 {surface-7})"><use href="#cabin" fill=orange-mid/><repeat n=5><circle cx={-32+i*16} cy=10 r=8 fill=brown-mid/></repeat></g>
          <rect x=4 y={surface} w=312 h={222-surface} fill=blue-mid opacity=0.55/>
          <path d="M96 222Q150 200 180 150T240 110L316 108V222Z" fill=brown-soft/><path d="M98 {surface-6}Q150 {max(surface,120)+4} 214 112" color=muted sw=1.2/>
  record:
    tap: In a normal year this river rises 10 m. What happens in a record flood of 12 m?
    figure: pulse
    answer: Only the stilt house is flooded
    wrong:
      Only the raft house is flooded: A raft sits just as high in deep water as in shallow.
      Both houses are flooded: One of them has no fixed height to be exceeded.
      Both houses stay dry: The stilts were cut for the floods that people remembered, and this one is higher.
    hint: Raise the river all the way.
    why: Stilts are a bet on the highest flood. When they lose it, families lay a temporary floor of planks indoors, called a maromba, and live stooped under the roof.
  posts:
    gap: A plot lies 8 m above low water. The worst known flood reached 11.5 m, and you want the floor 0.5 m above that. The stilts must stand ___ m tall.
    answer: 4
    accept: [four]
    hint: Find the height of the floor, then see how much of it the bank supplies.
    why: The floor must be at 12 m, and the ground gives 8. Builders read past floods from the stains on tree trunks.
  through:
    text: Why stilts, and not a solid base? Thin posts let the current slip between them, while a wall would take its full push. In the dry months the space becomes a shady workshop, and the gap helps keep damp and snakes out of the house.
    icon: canoe
  raft:
    text: A floating house has a different limit, which is **weight**. It traditionally rests on giant logs of assacu, a very light wood. Fully under water, each cubic metre of log can support 1,000 kg. It weighs about 400 kg itself, which leaves 600 kg for the house.
    figure:
      alt: A bar for one cubic metre of log shows 1,000 kg of support, split into 400 kg for the log itself and 600 kg to spare.
      drawing:
        height: 140
        svg: |
          <rect x=4 y=44 w=312 h=36 rx=4 fill=blue-soft/><path d="M80 14H236a14 26 0 0 1 0 52H80Z" fill=brown-mid/><ellipse cx=80 cy=40 rx=14 ry=26 fill=#E2C08D/><ellipse cx=80 cy=40 rx=7 ry=14 fill=none stroke=brown-mid sw=1.2/><path d="M110 26H200M130 38H232" fill=none stroke=black opacity=0.2/><rect x=4 y=44 w=312 h=36 rx=4 fill=blue-mid opacity=0.35/>
          <rect x=20 y=94 w=111 h=38 fill=brown-mid/><rect x=133 y=94 w=167 h=38 fill=teal-mid/><text x=75 y=113 color=black><b>400 kg</b><br/>the log itself</text><text x=216 y=113 color=black><b>600 kg</b><br/>to spare</text>
  logs:
    estimate: A house, with its family and belongings, weighs 9,000 kg. Each cubic metre of log can carry 600 kg. What is the least volume of logs that keeps it afloat?
    answer: 15
    unit: m³
    tolerance: 0.03
    hint: Share the load among cubic metres.
    why: 9,000 ÷ 600 = 15 m³, with the logs just awash. A real builder uses a good deal more, since wood slowly soaks up water.
  floats:
    sort: Each of these has a volume of 1 m³. Order them by the load that they could carry as floats.
    answer: [A hardwood log of 950 kg, An old soaked log of 700 kg, A fresh light log of 400 kg, Sealed plastic drums of 50 kg]
    ends: [Least, Most]
    hint: The water's support is the same for each, and the float must carry itself first.
    why: They have 50, 300, 600 and 950 kg to spare. The dense hardwood that makes the best stilts makes the worst raft.
  elsewhere:
    match: Match each site to the house that suits it.
    answer:
      A fast stream that rises 1 m at most: On short stilts
      A deep, calm lake that is never dry: Always afloat
      Dry land with rare floods of unknown height: On the ground, but able to float
    hint: Stilts need a known limit, and rafts need calm water.
    why: The third kind is called amphibious. Some in the Netherlands rest on hollow concrete bases, and slide up guide posts when the river comes.
