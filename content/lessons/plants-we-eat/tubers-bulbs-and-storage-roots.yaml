takeaway: Plants store food in roots, stems or leaves, and buds and layers tell you which one you are eating.
keywords: [potato, onion, carrot, tuber, bulb, root vegetable, ginger, starch, sprouting]
steps:
  three-vegetables:
    title: How many roots?
    icon: potato
    text: A potato, an onion and a carrot all come out of the ground covered in soil. How many of the three are roots?
    reveal: Only the **carrot**. A potato is a swollen stem, and an onion is mostly leaves.
  eyes:
    text: The mark of a stem is a regular pattern of **buds**, each just above a leaf or a leaf scar. Fatten this stem and shrink its leaves, and you have a **tuber**. Every eye of a potato is a cluster of buds, and its eyebrow is the leaf scar.
    figure:
      alt: A thin stem with five leaves, each with a bud at its base. As the stem swells into a potato, the leaves shrink to curved scars and the buds become its eyes.
      drawing:
        height: 180
        sliders:
          starch: { label: Starch stored, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        let: { swell: starch/100, sides: [-1, 1, -1, 1, -0.6] }
        svg: |
          <path d="M10 84H280" stroke={rgb(110+90*swell,170-10*swell,80+25*swell)} sw=9/>
          <ellipse cx=172 cy=84 rx=112 ry={5+58*swell} fill={rgb(110+90*swell,170-10*swell,80+25*swell)}/>
          <repeat n=5><g transform="translate({100+i*36} {84+sides[i]*(7+24*swell)}) scale(1 {-sign(sides[i])})">
            <path d="M-3 0Q-26 -26 -6 -52Q14 -26 -3 0Z" transform="scale({1.01-swell})" fill=green-mid/>
            <path d="M-2 -8Q-10 0 -2 8" fill=none stroke=#6b4423 opacity={swell}/><ellipse cx=5 cy=-1 rx=4.5 ry=3.5 fill=#8a4a6a/>
          </g></repeat>
          <label x=262 y=166 to=214,{92+24*swell}>{swell > 0.5 ? 'Eye' : 'Bud'}</label>
  ginger:
    tap: A piece of ginger grows sideways underground. It has papery rings at regular intervals, with knobbly buds beside them. What is it?
    answer: A stem
    wrong:
      A root: Shops call it root ginger, but roots do not carry leaf scars and buds in a regular pattern.
      A fruit: A fruit forms from a flower and holds seeds.
      A seed: A seed holds one embryo, with no row of buds along its outside.
    hint: What could the papery rings be the remains of?
    why: The rings are scale leaves, each with a bud. An underground stem that creeps sideways like this is called a rhizome.
  slice-them:
    text: Slice an onion from top to bottom. Its stem is the little hard disc at the base, and each juicy layer is the swollen bottom of a leaf. That is a **bulb**. A carrot has no layers and no eyes, only fine side roots. Its buds are all on top.
    figure:
      alt: A halved onion shows nested leaf bases on a small flat stem, with roots below. A carrot is one swollen root with thin side roots and shoots only at its top.
      drawing:
        height: 216
        svg: |
          <path d="M70 60L58 10M72 60V6M74 60L88 12" stroke=green-mid sw=5/>
          <repeat n=5><path d="M72 46C{72-4} {80} {10+i*12} {76+i*3} {12+i*12} 124Q{14+i*12} 164 72 166Q{130-i*12} 164 {132-i*12} 124C{134-i*12} {76+i*3} 76 80 72 46Z" fill=#f3e3ee stroke=#96407a sw=2/></repeat>
          <repeat n=7><path d="M{57+i*5} 168q{i*2-6} 14 {i*6-18} 28" fill=none stroke=brown-mid sw=1.5/></repeat>
          <path d="M50 166Q72 144 94 166Q72 174 50 166Z" fill=yellow-mid/>
          <path d="M270 54L250 12M272 54V6M274 54L296 14" stroke=green-mid sw=4/>
          <path d="M248 66Q248 50 272 50Q296 50 296 66Q290 150 272 204Q254 150 248 66Z" fill=orange-mid/>
          <path d="M251 92l-14 6M291 112l15 7M258 146l-14 8M282 166l13 8" stroke=orange-mid sw=1.2/><path d="M252 92h16M290 112h-16M259 146h12" stroke=black opacity=0.2 sw=1.2/>
          <label x=164 y=64 to=112,106>Leaf bases</label><label x=150 y=186 to=80,163>Stem</label><label x=196 y=132 to=268,126>Root</label>
  what-part:
    match: Match each unfamiliar vegetable to the part that holds its store.
    answer:
      "Oca from the Andes: smooth, with a spiral of eyes": Stem
      "Daikon from Japan: tapering, with fine side threads": Root
      "Florence fennel: peels apart in overlapping layers": Leaf bases
    hint: Use the clues in the structure, and ignore where it grows.
    why: Regular buds mark a stem, nested layers are leaves, and a taper with side roots and no eyes is a root.
  seed-potatoes:
    estimate: A farmer cuts up 30 potatoes, each with 8 eyes, so that every piece has 2 eyes. Each piece grows into a plant bearing 10 potatoes. How many does she harvest?
    answer: 1200
    unit: potatoes
    tolerance: 0.05
    hint: Find the number of pieces first.
    why: Each potato gives 4 pieces, so there are 120 plants and 1,200 potatoes. It works because each piece has buds and a supply of food. A piece with no eye simply rots.
  whose-food:
    icon: carrot
    text: None of this food was meant for us. A carrot spends its first summer filling its root, then rests through the winter. In its second summer it spends the whole store on a tall stalk of flowers and seeds, and dies. Farmers rob the store when it is full.
  carrot-life:
    timeline: A carrot is left in the ground in a British garden. Order the events.
    answer:
      New leaves send sugar down: First June
      The root is at its plumpest: First October
      The root sends sugar up: Second April
      Seeds ripen above a woody root: Second August
    hint: The store must be filled before it can be spent.
    why: Food flows down in the first year and up in the second. By the time a carrot has flowered, there is little left worth eating.
  soft-onion:
    gap: An onion sprouts a long shoot in a dark cupboard, and its layers go limp. The material for the shoot came from ___.
    answer: its swollen leaves
    wrong: [photosynthesis, its dry roots, the air]
    hint: There is no light and no soil in the cupboard.
    why: The bulb is doing its job. It moves stored food and water from the old leaf bases into the new shoot, so the layers empty.
