takeaway: Your brain groups marks that are close, alike, enclosed or smoothly aligned, because such marks usually belong to one object.
keywords: [Gestalt, grouping, proximity, similarity, closure, Kanizsa triangle, camouflage, patterns, design]
steps:
  dots:
    title: Rows or columns?
    text: Here are 25 identical dots, with no lines between them. Change the sideways gap, and columns turn into rows. You do not decide to see this. The dots reach your awareness already grouped, each with its nearest neighbours.
    figure:
      alt: A five by five grid of dots. With small sideways gaps they form rows, and with large sideways gaps they form columns.
      drawing:
        height: 180
        sliders:
          gap: { label: Sideways gap, min: 18, max: 66, step: 3, value: 63 }
        readouts: { Up-and-down gap: '36' }
        svg: |
          <repeat n=25><circle cx={160+(i%5-2)*gap} cy={18+floor(i/5)*36} r=7.5 fill=blue-mid/></repeat>
  orchard:
    gap: Seen from a plane, identical trees stand 3 m apart from north to south and 8 m apart from east to west. They seem to form lines running ___.
    answer: north to south
    wrong: [east to west, diagonally]
    hint: Pick one tree and find its nearest neighbours.
    why: Each tree groups with those 3 m away. The east–west neighbours are 8 m off, and the diagonal ones are farther still.
  rules:
    text: A century ago, German psychologists collected rules like this. They called the whole that you see a **Gestalt**, meaning a form. Marks group when they are close, when they are alike, when they follow a smooth path, and when they nearly close into a shape.
    figure:
      alt: Four panels. Proximity shows two clusters of dots. Similarity shows an even grid with rows in two colours. Continuity shows two dotted curves crossing. Closure shows a circle with gaps in its outline.
      drawing:
        height: 224
        svg: |
          <repeat n=4><rect x={4+(i%2)*160} y={4+floor(i/2)*110} w=152 h=104 rx=10 fill=surface/></repeat>
          <repeat n=18><circle cx={30+(i%6)*14+(i%6>2?30:0)} cy={30+floor(i/6)*14} r=5 fill=blue-mid/></repeat>
          <repeat n=24><circle cx={198+(i%6)*17} cy={20+floor(i/6)*17} r=5 fill="{floor(i/6)%2 == 0 ? 'blue-mid' : 'orange-mid'}"/></repeat>
          <repeat n=15><circle cx={17+i*9} cy={156+28*sind((i-7)*13)} r=3.2 fill=blue-mid/><circle cx={17+i*9} cy={156-28*sind((i-7)*13)} r=3.2 fill=blue-mid/></repeat>
          <circle cx=240 cy=156 r=30 fill=none stroke=blue-mid sw=4 stroke-dasharray="22 15.7"/>
          <g bold><text x=80 y=94>Proximity</text><text x=240 y=94>Similarity</text><text x=80 y=204>Continuity</text><text x=240 y=204>Closure</text></g>
  everyday-rules:
    match: Match each sight to the grouping rule at work.
    answer:
      Scattered players in red look like one team: Similarity
      Spaces split a row of letters into words: Proximity
      You follow one cable through a tangle: Continuity
      A square with chipped corners is still a square: Closure
    hint: Ask what the grouped parts have in common that the other parts lack.
    why: The shirts are alike, the letters of a word are close, a cable bends smoothly where it crosses others, and you complete the square's outline across its gaps.
  triangle:
    text: Grouping can even create things. You probably see a white triangle, with faint edges running across the blank space. Now turn the discs. The triangle was never drawn. Three notches lining up by luck is unlikely, so the brain bets that something is lying on top.
    figure:
      alt: Three black discs each have a wedge cut out. When the wedges face inwards a white triangle seems to cover them. When the discs turn, it disappears.
      caption: After Gaetano Kanizsa, 1955.
      drawing:
        height: 200
        sliders:
          turn: { label: Turn the discs, min: 0, max: 90, step: 5, value: 0, unit: ° }
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=10 fill=white/>
          <repeat n=3><path d="M0 0L16 27.7A32 32 0 1 0 -16 27.7Z" fill=black transform="translate({160+72*sind(i*120)} {118-72*cosd(i*120)}) rotate({i*120+turn})"/></repeat>
  light-meter:
    tap: Many people see a triangle here that is whiter than its background. A light meter is moved across one side of it, halfway between two discs. What does it record?
    figure: { from: triangle, alt: "Three black discs on white, each with a wedge cut out that faces the centre." }
    answer: No change at all
    wrong:
      A small step up in light: The extra whiteness is added by your brain. Cover the discs and it goes.
      A thin, faint dark line: No outline is drawn. You infer one from the notches.
    hint: Turn the discs and ask whether the space between them was repainted.
    why: The screen is the same white inside and outside. The edge belongs to your brain's explanation of the notches.
  common-fate:
    text: The rules work because the parts of a real object do tend to be close, alike and smoothly joined. Camouflage defeats them with blotches that group with the background. But one more rule is hard to cheat. Marks that **move together** are seen as one thing.
    icon: leopard
  moths:
    sort: A bird scans blotchy grey bark. Order these moths by how easily each stands out as one object.
    answer: [Blotchy grey and still, Plain grey and still, Plain white and still, Plain white and crawling]
    ends: [Best hidden, Most obvious]
    hint: Count the cues that tie the moth's parts to each other and not to the bark.
    why: The blotchy moth groups with the bark. A plain one differs in pattern, a white one in colour as well, and a crawling one adds shared movement.
  menu:
    tap: Diners keep misreading this menu, pairing a dish with the wrong price. Which change would help most?
    figure:
      alt: A menu with four dishes listed tightly down the far left and four prices down the far right.
      drawing:
        height: 110
        let: { dishes: [Soup, Rice, Fish, Salad], prices: [4, 6, 9, 5] }
        svg: |
          <rect x=4 y=4 w=312 h=102 rx=6 fill=#FBF3E2 stroke=brown-mid/>
          <text x=160 y=20 bold color=black>MENU</text>
          <repeat n=4><text x=16 y={42+i*16} anchor=start color=black>{dishes[i]}</text><text x=304 y={42+i*16} anchor=end color=black>{prices[i]}</text></repeat>
    answer: Put each price right beside its dish
    wrong:
      Print all the prices in red: That makes the prices more like each other, so the column holds together even more.
      Squeeze the lines closer together still: Each price would be nearer to the other prices, and no nearer to its dish.
    hint: What is each price's nearest neighbour at the moment?
    why: The layout makes two columns, but the reader needs four rows. Closing the gap lets proximity bind each dish to its own price.
