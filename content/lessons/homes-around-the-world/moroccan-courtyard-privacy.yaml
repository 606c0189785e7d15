takeaway: A Moroccan courtyard house takes its light and air from the middle, so it can show the street a blank wall and hide family life behind a bent entrance.
keywords: [riad, courtyard, Morocco, Fez, medina, privacy, entrance, patio, Marrakesh]
steps:
  blank:
    title: Which door is the palace?
    text: In the old city of Fez, lanes run between high, almost windowless walls. A merchant's mansion and a cobbler's home can look alike from outside. These houses face **inwards**. Every main room opens onto a private courtyard, and the tiles, carving and fountain are all kept for that side.
    figure:
      alt: A slice through a two-storey house. A narrow lane runs beside a blank wall. Rooms on both sides open onto a central court with arches, a fountain and a tree, open to the sky.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=164 w=312 h=8 fill=brown-mid/><rect x=4 y=44 w=16 h=120 fill=#C99A72/><rect x=48 y=36 w=268 h=128 fill=#C99A72/>
          <path d="M56 50H124V98H56ZM56 106H124V164H56ZM240 50H308V98H240ZM240 106H308V164H240Z" fill=#7D5B40/><rect x=124 y=36 w=116 h=128 fill=#F6EEDD/><rect x=124 y=146 w=116 h=18 fill=#3C9C93/>
          <repeat n=3><path transform="translate({146+i*36} 0)" d="M-9 164V132A12 13 0 0 1 0 111A12 13 0 0 1 9 132V164ZM-7 92V72A9 10 0 0 1 0 56A9 10 0 0 1 7 72V92Z" fill=#35577D/></repeat>
          <path d="M168 152H196Q192 160 185 160V164H179V160Q172 160 168 152Z" fill=white/><path d="M182 152q0 -18 -9 -4M182 152q0 -18 9 -4" fill=none stroke=#9BD4F5 sw=1.5/><icon name=potted-plant x=228 y=149 size=30/>
          <arrow from=182,6 to=182,32 color=orange sw=3/><text x=234 y=18 color=orange bold>Light and air</text><text x=34 y=181 size=12>Lane</text><text x=182 y=181 size=12>Courtyard</text><text x=90 y=134 color=white>Room</text><text x=274 y=134 color=white>Room</text>
  neighbours:
    tap: Neighbours build right up against three sides of a house, to the same height. Which kind of house loses the least daylight?
    answer: One built around its own courtyard
    wrong:
      One with windows on all four sides: Three quarters of its windows would now face a wall.
      Both kinds lose the same: Ask where each gets its light. Only one depends on its edges.
    hint: Which source of light can a neighbour not block?
    why: The courtyard's piece of sky belongs to the house. Such homes can pack together like cells in a honeycomb, shading each other's walls.
  share:
    estimate: A plot is 15 m square. Rooms 4 m deep run along all four edges. What is the area of the courtyard left in the middle?
    answer: 49
    unit: m²
    tolerance: 0.03
    hint: Rooms take a strip from both ends of each direction.
    why: The court is 15 − 8 = 7 m each way, or 49 m². The same open area, spread round the outside of the plot, would be a useless strip under 1 m wide.
  door:
    text: One weak point remains. Family privacy is deeply valued here, and the street door has to open many times a day. What can a passer-by see? Slide the inner doorway along, and watch the view from the lane.
    figure:
      alt: A plan of a street door, an entrance passage and an inner doorway to the courtyard. A wedge shows a passer-by's view. It enters the court when the doors line up, and narrows to nothing as the inner one is moved 1.5 m aside.
      drawing:
        height: 226
        sliders:
          offset: { label: Inner doorway moved by, min: 0, max: 4, step: 0.5, value: 0, unit: m }
        let: { left: 85 + 30*offset, nearSlope: (left - 100)/76, farSlope: 'min(15/40, (left - 70)/76)' }
        readouts: { Courtyard: "{nearSlope < farSlope ? 'on view' : 'hidden'}" }
        svg: |
          <rect x=40 y=8 w=240 h=124 fill=teal-soft/><rect x=40 y=132 w=240 h=36 fill=surface/><circle cx=170 cy=62 r=15 fill=blue-mid stroke=white sw=3/><icon name=deciduous-tree x=246 y=40 size=38/>
          <text x=232 y=104>Courtyard</text><text x=232 y=200 color=muted>Lane</text><path d="M100 208L71.5 132H128.5Z" fill=orange-mid opacity=0.6/><icon name=eye x=100 y=211 size=24/>
          <path if="nearSlope < farSlope" d="M{left} 132L{100+200*nearSlope} 8H{100+200*farSlope}L{100+76*farSlope} 132Z" fill=orange-mid opacity=0.6/>
          <path d="M85 168H40V8H280V168H115M40 132H{left}M{left+30} 132H280" fill=none stroke=brown-mid sw=6 stroke-linecap=butt/>
  hide:
    gap: To hide the courtyard completely from this passer-by, the inner doorway must move at least ___ m.
    figure: { from: door, alt: "A plan of two doorways, each 1 m wide. At the inner wall, a passer-by's view reaches almost 1 m to each side of the street door's centre line." }
    answer: 1.5
    wrong: [0.5, 1, 3]
    hint: Move it until the wedge of view lands only on wall.
    why: At 1.5 m, all that shows is a blank wall. Real entrances go further, with one or two right-angled bends, so the door can stand open for air.
  layers:
    text: Privacy comes in **layers**, and they begin long before the door. Busy market streets branch into quiet lanes, and those into dead ends shared by a few households, where a stranger is noticed at once. A guest room near the entrance lets visitors be welcomed without meeting the whole family.
    icon: door
  journey:
    sort: Order these places in Fez by how close to a family you must be to go there.
    answer: [The market street, A dead-end lane, The bent entrance passage, The courtyard, An upstairs bedroom]
    ends: [Most public, Most private]
    hint: Each place is reached only through the one before.
    why: Anyone may use the market, neighbours the lane, and a delivery boy the passage. The court is for family and friends. No signs are needed, since the plan tells you where to stop.
  flat:
    match: You are improving the privacy of a modern flat. Match each problem to an idea borrowed from Fez.
    answer:
      Couriers can see the sofa from the door: Add a screen to walk around
      The only window faces a neighbour's: Bring in light from above
      Guests pass the bedrooms to reach the lounge: Put the public room first
    hint: One is about a line of sight, one about light, and one about order.
    why: Bending the view, taking light from the sky and arranging rooms from public to private work in any home.
