takeaway: Diamond and graphite are both pure carbon, and all their differences come from whether each atom bonds to four neighbours or three.
keywords: [diamond, graphite, graphene, pencil, carbon, allotrope, giant covalent, buckyball, hardness]
steps:
  burn-diamond:
    title: An expensive experiment
    icon: gem-stone
    text: In the 1790s, Smithson Tennant burned diamond and measured the gas. He got carbon dioxide, just as much as the same mass of charcoal gives. What does that say about diamond?
    reveal: It is **pure carbon**. So is graphite, the soft grey stuff in pencils. Different structures of one element are called **allotropes**.
  diamond:
    text: In diamond, each atom uses all four outer electrons to bond to four neighbours, which bond to four more. The framework runs in every direction, so the whole gem is in effect **one molecule**. To scratch it, you must break covalent bonds.
    figure:
      alt: A fragment of diamond. A central carbon atom is bonded to four others, one above and three below like a tripod. Each of those bonds to three more.
      drawing:
        height: 204
        let: { dx: [0, -49, 39, 10], dy: [-52, 13, 7, 32] }
        svg: |
          <g transform="translate(112 102)">
            <repeat n=4 as=j><repeat n=4><g if="i != j"><line x1={dx[j]} y1={dy[j]} x2={dx[j] - dx[i]} y2={dy[j] - dy[i]} color=grey-mid sw=3/><circle cx={dx[j] - dx[i]} cy={dy[j] - dy[i]} r=7 fill=grey-mid stroke=black sw=0.6/></g></repeat></repeat>
            <repeat n=4><line x1=0 y1=0 x2={dx[i]} y2={dy[i]} color=blue sw=4/><circle cx={dx[i]} cy={dy[i]} r=9 fill=blue-mid stroke=black sw=0.6/></repeat>
            <circle r=10 fill=orange-mid stroke=black sw=0.6/>
          </g>
          <text x=264 y=60 w=96>Every <tspan color=orange>atom</tspan> has <tspan color=blue>four neighbours</tspan></text>
  bond-count:
    estimate: Deep inside a diamond, every atom bonds to four neighbours, and every bond joins two atoms. How many bonds are there for each 500 atoms?
    answer: 1000
    unit: bonds
    tolerance: 0.02
    hint: If you count from every atom in turn, how often is each bond counted?
    why: 500 × 4 counts each bond from both ends, so halve it to get 1,000. A visible scratch has to break many trillions.
  graphite:
    text: In graphite, each atom bonds to only **three** neighbours, making flat sheets of hexagons. Its fourth electron is free to roam along the sheet. No covalent bonds join one sheet to the next. Give the stack a push.
    figure:
      alt: Three stacked sheets of carbon hexagons, with no bonds between them. A slider pushes the top of the stack sideways.
      drawing:
        height: 194
        sliders:
          push: { label: Push, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <defs><g id=sheet><repeat n=8 as=j><g transform="translate({j%4*38 + floor(j/4)*19} {floor(j/4)*18})"><path d="M0 -12L19 -6V6L0 12L-19 6V-6Z" fill=blue-soft stroke=blue sw=1.8/></g></repeat><repeat n=8 as=j><repeat n=6><circle cx={j%4*38 + floor(j/4)*19 + 22*sind(i*60)} cy={floor(j/4)*18 + 12*cosd(i*60)} r=3.4 fill=ink/></repeat></repeat></g></defs>
          <repeat n=3><use href=#sheet transform="translate({76 + (2 - i)*push*4} {24 + i*62})"/></repeat>
          <arrow from={8 + push*8},30 to={46 + push*8},30 color=orange sw=4/>
  pencil:
    tap: You drag graphite across paper and it leaves a grey line. What mostly gave way?
    figure: graphite
    answer: The weak attraction between sheets
    wrong:
      The covalent bonds within each hexagon: Those are even stronger than the bonds in diamond.
      The carbon atoms themselves: They are the very same atoms as in diamond, and rubbing cannot harm them.
    hint: Push the stack and see what stays intact.
    why: Whole flakes slide off like cards from a pack. The same slipperiness makes graphite a good lubricant for locks.
  current:
    tap: A thick pencil line can carry enough current to light an LED, but a pure diamond carries none. Why?
    answer: Diamond has every outer electron tied up in a bond
    wrong:
      Pencils contain the metal lead: Despite the name, pencil lead is graphite and clay.
      Graphite's atoms have more electrons: All carbon atoms have six. What differs is whether any can travel.
    hint: Carbon has four outer electrons. Count the neighbours in each structure.
    why: Graphite uses three electrons per atom for fixed bonds, and the fourth can flow along the sheet. Diamond uses all four.
  new-forms:
    icon: soccer-ball
    text: Carbon had more surprises. In 1985 chemists found separate molecules of 60 atoms, joined like the seams of a football. In 2004 physicists peeled graphite with sticky tape until a single sheet was left. This **graphene** is one atom thick, and far stronger than steel for its weight.
  jobs:
    match: Match each form of carbon to the job that its structure suits.
    answer:
      A rigid framework in three dimensions: The tip of a rock drill
      A stack of sheets that slide: A dry lubricant
      One sheet with roaming electrons: A see-through conductor
    hint: Ask whether the job needs hardness, slipperiness or extreme thinness.
    why: Diamond has no loose layers to slip. Graphite's layers glide. Graphene conducts, and is so thin that about 98% of light passes through.
  vaporise:
    gap: Parting separate molecules is easy, but breaking a covalent network is hard. So the form of carbon that turns to vapour at only about 600 °C is ___.
    answer: the C₆₀ football
    wrong: [diamond, graphite, a graphene sheet]
    hint: Which one can fly off in small pieces without any bond breaking?
    why: C₆₀ molecules leave whole. The other forms are giant networks, and must be heated beyond 3,000 °C before they vaporise quickly.
