takeaway: A border's shape records how it was made, and even awkward ones tend to last because redrawing them creates new losers.
keywords: [border, boundary, enclave, exclave, Baarle, Lesotho, straight lines, country, frontier, partition]
steps:
  front-door:
    title: Which country is your kitchen in?
    icon: door
    text: In the town of Baarle, the border between Belgium and the Netherlands runs through shops and living rooms. There are 22 scraps of Belgium there, with seven scraps of the Netherlands inside them. Who would design that?
    reveal: Nobody. Two medieval lords divided up **fields**, and their property lines later became national ones.
  shapes:
    text: Borders are fossils of old decisions. Wiggly ones often follow a river, a ridge or ancient estates. Straight ones were usually drawn on a map, far away. Namibia's long finger exists because in 1890 Germany wanted its colony to touch the Zambezi river.
    figure:
      alt: Namibia has straight eastern borders, a wiggly southern one along the Orange river, and a thin strip reaching 450 km east to the Zambezi.
      map:
        region: 30S 8E to 15S 30E
        highlight: |
          Namibia @orange
        routes: |
          15.2S 22.95E -- 16.6S 23.6E -- 17.5S 24.3E -- 17.8S 25.26E -- 18S 26.8E -- 16.5S 28.7E @blue
        labels: |
          Namibia: 22S 17E
          Botswana: 22.5S 24.3E
          Zambezi: 15.9S 26E @blue
  origins:
    match: Match each border to the way that it was probably made.
    answer:
      Dead straight for 1,000 km: Diplomats picked a line of latitude
      Zigzagging from peak to peak: It follows the divide between rivers
      Looping across dry land beside a river: The channel has since moved
      A patchwork of tiny parcels: It keeps old property lines
    hint: Ask what else has that shape.
    why: Even natural borders are choices. A river looks like a dividing line on a map, but the people on its two banks are often one community.
  terms:
    text: Two words help with the oddities. An **enclave** is entirely surrounded by one other country. An **exclave** is a piece of a country cut off from the rest by foreign land. A place can be either, or both.
    figure:
      alt: A map of three large countries. P is a small independent state inside Greenia. Q is a piece of Purpland inside Greenia. R is a piece of Purpland lying between Greenia and Sandia.
      caption: Invented countries.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=4 w=312 h=172 fill=green-mid/><path d="M4 4H84L74 44L92 84L72 130L84 176H4Z" fill=purple-mid stroke=card/><path d="M316 4H240L252 50L234 100L250 140L240 176H316Z" fill=yellow-mid stroke=card/>
          <path d="M126 56l22 -8l16 16l-8 22l-26 2l-10 -16Z" fill=red-mid stroke=card/><path d="M130 122l26 -6l14 18l-12 22l-28 -4Z" fill=purple-mid stroke=card/><path d="M216 86l26 -8l22 16l-8 26l-34 2Z" fill=purple-mid stroke=card/>
          <g fill=black bold><text x=40 y=22>Purpland</text><text x=164 y=22>Greenia</text><text x=282 y=22>Sandia</text><text x=142 y=69>P</text><text x=148 y=137>Q</text><text x=239 y=101>R</text></g>
  classify:
    match: Match each place on this map to its description.
    figure: terms
    answer: { Place P: An enclave only, Place Q: Both enclave and exclave, Place R: An exclave only }
    hint: Count its neighbours, and ask whether it belongs to somewhere else.
    why: P is like Lesotho, a whole country inside South Africa. Q is like Belgium's scraps in Baarle. R is like Azerbaijan's Nakhchivan, which has several neighbours.
  crossings:
    gap: Until 2015, a field of India lay inside a piece of Bangladesh, inside a piece of India, inside Bangladesh. Walking from that field to India proper meant crossing at least ___ borders.
    answer: 4
    accept: [four]
    hint: Draw the rings, and do not forget the main border at the end.
    why: You pass into Bangladesh, India, Bangladesh and finally India. Some 50,000 people in 162 enclaves lived cut off from schools and police, until the two countries swapped them.
  redraw:
    text: Why not redraw borders so that each people has its own state? Because peoples rarely stop at a line. Here two language groups shade into each other. Try to place a border that leaves nobody on the wrong side.
    figure:
      alt: Ten columns of six villages. From west to east, the numbers of orange villages are 6, 6, 5, 4, 4, 2, 1, 2, 0 and 0, and the rest are blue. The west is to be the orange state.
      drawing:
        height: 180
        sliders:
          position: { label: Border after column, min: 1, max: 9, step: 1, value: 2 }
        let:
          orangeCounts: [6, 6, 5, 4, 4, 2, 1, 2, 0, 0]
          orangeTotals: [0, 6, 12, 17, 21, 25, 27, 28, 30, 30]
        readouts: { Blue in the west: '{6*position-orangeTotals[position]}', Orange in the east: '{30-orangeTotals[position]}' }
        svg: |
          <repeat n=10 as=column><repeat n=6><circle cx={25+column*30} cy={20+i*28} r=9 fill=orange-mid if="(i*5+column*2)%6 < orangeCounts[column]"/><rect x={17+column*30} y={12+i*28} w=16 h=16 rx=2 fill=blue-mid if="(i*5+column*2)%6 >= orangeCounts[column]"/></repeat></repeat>
          <path d="M{10+position*30} 4V176" color=ink sw=3 dashed/>
  best-line:
    estimate: With the best north–south border that you can find here, how many villages in all are left on the other group's side?
    figure: redraw
    answer: 10
    unit: villages
    tolerance: 0.05
    hint: Add the two read-outs, and look for the smallest total.
    why: After column 5, each side holds five of the other's villages. Every line creates new minorities, which is one reason why partitions have so often ended in flight and violence.
  keep:
    tap: In 1964 Africa's new states agreed to keep the colonial borders, although they thought them arbitrary. What was the main reason?
    answer: Reopening one border would invite claims on all the rest
    wrong:
      The borders matched the continent's language groups: They split well over a hundred peoples between countries.
      The borders followed rivers and could not be moved: Many are straight lines, and any border can be moved by agreement.
      Hardly anybody lived close to the borders: Many run through crowded farmland, and some between twin cities.
    hint: Is there a better line that everyone would accept?
    why: A known bad line can be safer than a contested better one. Wars over territory between African states have since been fairly rare, though civil wars have not.
