takeaway: Greek temples follow sets of rules called orders, which you can recognise from a column's top and proportions, and the Parthenon subtly bends those rules.
keywords: [Parthenon, Greek temple, columns, Doric, Ionic, Corinthian, Athens, capital, pediment, classical]
steps:
  kit:
    title: You have seen this front before
    text: Banks, museums and parliaments around the world borrow it. The Parthenon was finished in Athens in 432 BCE, to house a statue of the goddess Athena. Worshippers gathered outside, so the outside got the attention. Like nearly every Greek temple, it stacks the same few parts.
    figure:
      alt: The front of the Parthenon. Three steps carry eight fluted columns, each topped by a capital. Above are a plain beam, a frieze of grooved blocks and panels, and a low triangular pediment.
      drawing:
        height: 184
        svg: |
          <rect x=40 y=78 w=176 h=76 fill=#6E6250/>
          <g fill=#E6D9BC stroke=#8C7C5E sw=1>
            <path d="M14 54L128 24L242 54Z"/><path d="M38 51L128 30L218 51Z" fill=#BDAE8C/><rect x=19 y=57 w=218 h=11/><rect x=14 y=54 w=228 h=3/><rect x=19 y=68 w=218 h=10/>
            <repeat n=3><rect x={16-i*4} y={154+i*4} w={224+i*8} h=4/></repeat>
            <repeat n=8><path transform="translate({27+i*28.9} 0)" d="M-7 154L-5.2 85L-8 81V78H8V81L5.2 85L7 154ZM-2 86L-2.5 154M2 86L2.5 154M-8 81H8"/></repeat>
          </g>
          <repeat n=15><rect x={22+i*14.7} y=57.5 w=6 h=10 fill=#5B7FA6/></repeat>
          <label x=280 y=24 to=170,46>Pediment</label><label x=286 y=58 to=224,62>Frieze</label><label x=286 y=90 to=233,81>Capital</label><label x=286 y=124 to=231,124>Shaft</label>
  orders:
    text: The parts came in matching sets, called **orders**, and the capital gives each away. **Doric** is sturdy, with a plain cushion and no base. **Ionic** is slimmer, with a pair of scrolls. **Corinthian**, the latest and slimmest, wears a basket of leaves.
    figure:
      alt: Three capitals. Doric is a plain flared cushion under a slab. Ionic has two spiral scrolls. Corinthian is a tall bell wrapped in leaves. Their columns are about 5.5, 9 and 10 widths tall.
      drawing:
        height: 180
        svg: |
          <g fill=#E6D9BC stroke=#8C7C5E sw=1.3>
            <path d="M28 130L30 54H82L84 130Z"/><path d="M30 54Q14 42 14 34H98Q98 42 82 54Z"/><rect x=12 y=18 w=88 h=16/>
            <rect x=140 y=42 w=40 h=88/><rect x=126 y=18 w=68 h=6/><rect x=128 y=24 w=64 h=18/><circle cx=129 cy=40 r=16/><circle cx=191 cy=40 r=16/>
            <rect x=246 y=76 w=36 h=54/><path d="M246 76Q246 40 230 24H298Q282 40 282 76Z"/><path d="M226 17H302L298 24H230Z"/><circle cx=234 cy=31 r=6/><circle cx=294 cy=31 r=6/><circle cx=264 cy=23 r=4/>
            <repeat n=4><path transform="translate({252+i*8} 66) rotate({i*16-24})" d="M0 0Q-12 -22 0 -33Q12 -22 0 0V-26"/></repeat><repeat n=5><path transform="translate({248+i*8} 77) rotate({i*12-24})" d="M0 0Q-10 -15 0 -22Q10 -15 0 0V-16"/></repeat>
            <repeat n=5><path d="M{38+i*9} 60V130M{147+i*6.5} 58V130M{252+i*6} 81V130"/></repeat>
          </g>
          <repeat n=2><curve x="160+(2*i-1)*(31+15*(1-t)*sin(15*t))" y="40-15*(1-t)*cos(15*t)" fill=none stroke=#8C7C5E sw=1.4/></repeat>
          <text x=56 y=156><b>Doric</b><br/>5½ widths tall</text><text x=160 y=156><b>Ionic</b><br/>9 widths</text><text x=264 y=156><b>Corinthian</b><br/>10 widths</text>
  fragments:
    match: You are sorting broken marble at a dig. Match each piece to where it came from.
    answer:
      A spiral like a snail's shell: An Ionic column
      A curling, jagged leaf: A Corinthian column
      A fat shaft that stood straight on the floor: A Doric column
      A statue lying down to fit a sloping corner: A pediment
    hint: Think of each order's top and foot, and of the shape under the roof.
    why: Scrolls are Ionic and leaves Corinthian, while only Doric does without a base. A pediment's triangle made sculptors pose figures standing in the middle and reclining at the ends.
  rebuild:
    estimate: Only the stump of an Ionic column survives, 1.5 m wide. Ionic columns are about nine widths tall. How high did it stand?
    answer: 13.5
    unit: m
    tolerance: 0.05
    hint: The width is the unit for everything else.
    why: 1.5 × 9 = 13.5 m. Because every part keeps in proportion, archaeologists can sketch a lost temple from a few pieces.
  count:
    gap: The Parthenon's outer ring has 8 columns across each end and 17 along each side, counting the corners both times. That makes ___ columns.
    answer: 46
    hint: Add the four rows, then deal with the columns that belong to two of them.
    why: 8 + 8 + 17 + 17 = 50, less 4 corners counted twice. Many temples of the time follow the same recipe, with twice the front row plus one along the side.
  curves:
    text: Now the surprise. The Parthenon has hardly a straight line in it. Its floor rises about 6 cm in the middle of the front. Its columns lean inwards, and swell very slightly. Each block had to be cut for its own position. Exaggerate these **refinements** to see them.
    figure:
      alt: A row of eight columns looks straight at true scale. When exaggerated, the floor and the beam arch upwards and the columns lean towards the middle.
      drawing:
        height: 160
        sliders:
          factor: { label: Exaggerate by, min: 1, max: 31, step: 3, value: 22 }
        let: { hump: factor*0.55, lean: factor*0.6 }
        svg: |
          <g fill=#E6D9BC stroke=#8C7C5E sw=1>
            <repeat n=8><path transform="translate({34+i*36} {137-hump*(1-((i-3.5)/3.9)^2)}) skewX({(i-3.5)*factor*0.105})" d="M-9 2Q{-8-factor*0.16} -44 -6.5 -82L-10 -88V-93H10V-88L6.5 -82Q{8+factor*0.16} -44 9 2Z"/></repeat>
            <path d="M18 136Q160 {136-2*hump} 302 136V150H18Z"/><path d="M{20+lean} 46Q160 {46-2*hump} {300-lean} 46v-20Q160 {26-2*hump} {20+lean} 26Z"/>
          </g>
  hat:
    tap: You put a book 3 cm thick at one end of the Parthenon's front step, and lay your eye at floor level at the other end. What do you see?
    figure: curves
    answer: Only the floor
    wrong:
      The whole book: That would be so on a flat floor. This one rises about 6 cm between you and the book.
      The book, sunk in a dip: The floor curves up in the middle, not down.
    hint: Exaggerate the floor, and imagine a straight line from end to end.
    why: The hump hides the book. The Roman writer Vitruvius said that such curves stop a building seeming to sag. They also shed rain and look alive, and scholars still debate which aim came first.
  stumps:
    sort: Doric columns are about 5½ widths tall, Ionic 9 and Corinthian 10. Order these stumps by the height of the lost column.
    answer: ["Corinthian, 0.6 m wide", "Doric, 1.4 m wide", "Ionic, 1 m wide", "Doric, 1.9 m wide"]
    ends: [Shortest, Tallest]
    hint: A wider stump need not mean a taller column.
    why: They stood about 6, 7.7, 9 and 10.5 m high. The last matches the Parthenon's own columns.
