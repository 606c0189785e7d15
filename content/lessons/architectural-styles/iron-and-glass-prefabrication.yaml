takeaway: The Crystal Palace went up in months because it repeated a few factory-made parts on one grid, which turned building into assembly.
keywords: [Crystal Palace, iron, glass, prefabrication, Paxton, Great Exhibition, Victorian, modular, Industrial Revolution]
steps:
  deadline:
    title: The world's largest building, by next May
    text: In mid-1850, London had under a year to house the Great Exhibition. The official design needed some 15 million bricks, and could not be ready. Joseph Paxton, a head gardener, offered a giant greenhouse instead. Nicknamed the **Crystal Palace**, it opened on time.
    figure:
      alt: A long, stepped building of three tiers, made of many identical glazed bays, with a semicircular glass vault in the middle that encloses a tree.
      drawing:
        height: 150
        svg: |
          <rect x=4 y=132 w=312 h=14 rx=4 fill=green-soft/><path d="M10 132V108H46V84H82V60H124a36 36 0 0 1 72 0H238V84H274V108H310V132Z" fill=blue-soft/><icon name=deciduous-tree x=160 y=96 size=74/>
          <repeat n=3 as=tier><repeat n={25-tier*6}><path d="M{10+tier*36+i*12} {132-tier*24}v-24h12v24m0 -13a6 6 0 0 0 -12 0" color=blue sw=0.9/></repeat></repeat>
          <path d="M124 60a36 36 0 0 1 72 0M146 60a14 14 0 0 1 28 0" color=blue sw=1.5/><repeat n=9><path d="M160 60l{36*cosd(18+i*18)} {-36*sind(18+i*18)}" color=blue sw=0.9/></repeat><path d="M160 24V8" sw=1/><path d="M160 8l14 4l-14 4Z" fill=red-mid/>
  kit:
    text: Paxton really designed one **bay**, 7.3 m wide, and repeated it. Its size suited the longest sheets of glass that could be made cheaply. Factories near Birmingham cast thousands of matching columns and girders, and sent them by rail. Making parts in advance, elsewhere, is **prefabrication**.
    figure:
      alt: A row of identical iron bays, each with a latticed girder and a zigzag glass roof. A slider adds more bays without adding new kinds of part.
      drawing:
        height: 120
        sliders:
          bays: { label: Bays, min: 1, max: 6, step: 1, value: 2 }
        readouts: { Columns: '{bays + 1}', Girders: '{bays}', Length: '{fixed(7.3*bays, 1)} m' }
        svg: |
          <rect x=4 y=100 w=312 h=12 rx=4 fill=green-soft/><path d="M16 30V100" color=blue sw=4/>
          <repeat n=6><g if="i < bays" transform="translate({16+i*48} 0)"><path d="M0 30l8 -10l8 10l8 -10l8 10l8 -10l8 10Z" color=teal sw=1/><path d="M0 32H48M0 44H48M0 32l16 12l16 -12l16 12M0 44l16 -12l16 12l16 -12" color=orange sw=1.5/><path d="M48 30V100" color=blue sw=4/></g></repeat>
  row:
    gap: The Crystal Palace was about 562 m long, in bays of 7.3 m. One row along its whole length needed ___ columns.
    figure: kit
    answer: 78
    hint: Find the number of bays, then see from the figure how columns compare with bays.
    why: 562 ÷ 7.3 gives 77 bays, and a row has one more column than bays. Making it longer needed no new drawings, only a bigger order.
  glaziers:
    estimate: The building needed about 300,000 panes. Suppose that 80 glaziers each fit 50 a day. How many working days does the job take?
    answer: 75
    unit: days
    tolerance: 0.04
    hint: Find the whole team's daily total.
    why: They fit 4,000 a day, so it takes 75 days. The real glaziers rode along the gutters on trolleys, and hardly a pane needed measuring or trimming.
  why-fast:
    tap: Which fact does most to explain why a kit of identical parts is so quick to build?
    answer: Many parts can be made at once, and any one fits
    wrong:
      Iron is a much lighter material than brick or stone: Iron is about four times as dense as brick. The frame is light because so little is needed.
      Each part is trimmed on site to suit its neighbour: That is the slow, traditional way, which a kit avoids.
    hint: In a brick wall, what must each course wait for?
    why: Foundries, glassworks and sawmills all worked while the ground was being prepared. On site, nobody had to hunt for a particular piece or wait for mortar to set.
  thin:
    text: Cast iron bears many times the stress that brickwork can, so a column 20 cm wide could replace a massive pier. Visitors found a building with almost no walls or shadows. Some critics refused to call it architecture, but stations, markets and arcades soon copied it.
    icon: station
  needs:
    match: Match each development of the Industrial Revolution to what it gave the Crystal Palace.
    answer:
      Cheap cast iron: Slender supports
      Large sheets of glass: Daylight everywhere
      Railways: Parts from distant factories
      Reusable casting patterns: Pieces that match exactly
    hint: Ask what would have been impossible without each.
    why: None of these was available on such a scale a century earlier. A new style often waits for a new supply chain.
  afterwards:
    tap: After the exhibition, the park had to be cleared. What could be done with this building that a brick hall would not have allowed?
    answer: Unbolt it and put it up elsewhere
    wrong:
      Leave it, as iron and glass need no care: Iron rusts and glazing leaks, so both need constant upkeep.
      Keep it on as a fireproof warehouse: Iron does not burn, but it weakens in a fire, and the floors were wooden.
    hint: How were the pieces joined?
    why: It was rebuilt in south London, in a different shape, and stood until a fire in 1936. Other iron kits were shipped as far as Australia and the Amazon.
