takeaway: A seed is a tiny living plant, packed with a store of food and wrapped in a protective coat.
keywords: [seed, bean, embryo, seed coat, cotyledon, endosperm, peanut, rice, grain]
steps:
  peanut:
    title: The nub in a peanut
    text: Split a peanut into its two halves. At one end sits a little nub, with a tip like a tiny feather. What is it?
    reveal: "**The root and shoot of a baby plant.** The feather is its first leaves, formed before the seed ever left its parent."
    icon: peanuts
  open-bean:
    text: A soaked bean shows the same plan, larger. Under the tough **seed coat** lies the young plant, or **embryo**. It has a root, a shoot and two hugely swollen **seed leaves**. These are the halves of the bean, and they are packed with food.
    figure:
      alt: A bean opened into two halves. A thin coat surrounds two fat seed leaves. A tiny root and a shoot with folded leaves lie at the edge of one half.
      drawing:
        height: 220
        svg: |
          <g fill=#F6E7BE stroke=#A5432F sw=5>
            <path d="M118 30 C146 30 160 52 157 78 C155 96 147 102 148 116 C149 130 158 140 154 160 C150 182 132 190 116 188 C84 184 70 148 70 110 C70 68 86 30 118 30Z"/>
            <path d="M202 30 C174 30 160 52 163 78 C165 96 173 102 172 116 C171 130 162 140 166 160 C170 182 188 190 204 188 C236 184 250 148 250 110 C250 68 234 30 202 30Z"/>
          </g>
          <g stroke=#4B7A2A sw=1.2>
            <path d="M192 54 Q212 44 226 66 Q204 72 192 54Z M191 56 Q212 64 210 88 Q190 80 191 56Z" fill=#A9D66B/>
            <path d="M194 55 L218 63 M193 59 L206 80" fill=none/>
            <path d="M195 51 C176 44 164 68 177 103 C182 84 178 62 193 60Z" fill=#E1EFB4/>
          </g>
          <label x=284 y=44 to=220,62>Shoot</label>
          <label x=284 y=108 to=178,90>Root</label>
          <label x=36 y=30 to=84,54 w=68>Seed coat</label>
          <path d="M140 198 L118 150 M180 198 L204 150" color=muted sw=1/>
          <text x=160 y=208>Two seed leaves, full of food</text>
  damaged-seeds:
    match: A beetle nibbles a different part of each of four beans. Match the damage to its likely result.
    answer:
      A hole in the coat: Mould gets in more easily
      Half of one seed leaf eaten: A complete but smaller seedling
      The root tip eaten: Trouble taking hold and finding water
      The shoot tip eaten: Trouble making the first true leaves
    hint: Ask what each part would have done for the young plant.
    why: The coat protects and the seed leaves feed. The root and shoot tips are where new growth starts, so a small bite there matters most.
  packed-lunch:
    title: Why so much food?
    text: A plant needs light to make food, and underground there is none. Until its leaves open, a seedling lives entirely on what its parent packed. Watch the seed leaves as this bean grows.
    figure:
      alt: A bean seedling grows a root, then lifts its seed leaves above the soil. As the stem lengthens and green leaves spread, the seed leaves shrivel.
      caption: Typical timing in warm soil.
      drawing:
        height: 230
        sliders:
          s: { label: Age, stages: [Day 0, Day 3, Day 6, Day 9, Day 14], value: 2 }
        let:
          rootLengths: [0, 26, 44, 54, 62]
          seedX: [146, 146, 138, 144, 151]
          seedY: [160, 160, 124, 88, 84]
        svg: |
          <rect x=4 y=132 w=312 h=94 rx=8 fill=brown-soft/>
          <repeat n=40><circle cx={12 + noise(i)*296} cy={140 + noise(i + 50)*80} r=1.4 fill=brown-mid/></repeat>
          <path if="s > 0" d="M157 156 Q162 158 160 168 q-3 {rootLengths[s]/2 - 6} 1 {rootLengths[s] - 8}" color=brown sw=3.5/>
          <repeat n=6><path if="s > 1 and i < s*2 - 2" d="M160 {174 + i*6} q{(i%2*2 - 1)*s*5} 0 {(i%2*2 - 1)*(s*10 - i*2)} {s*4}" color=brown sw=1.5/></repeat>
          <path if="s == 2" d="M160 162 C160 140 166 108 152 106 Q142 105 140 116" color=green-mid sw=5/>
          <path if="s > 2" d="M160 162 Q163 120 160 {s == 3 ? 66 : 44}" color=green-mid sw=5/>
          <g if="s > 2" transform="translate(160 {s == 3 ? 66 : 44}) scale({s == 3 ? 0.5 : 1})">
            <path d="M0 0 L12 -6 C8 -36 48 -38 76 -18 C56 8 22 18 12 -6 M0 0 L-12 -6 C-8 -36 -48 -38 -76 -18 C-56 8 -22 18 -12 -6" fill=green-mid stroke=green sw=1.5/>
            <path d="M12 -6 Q40 -18 68 -18 M-12 -6 Q-40 -18 -68 -18" color=green sw=1/>
          </g>
          <path if="s < 2" d="M128 160 C128 148 138 148 145 151 C152 147 163 148 163 160 C162 174 129 174 128 160Z" fill=#A5432F/>
          <g fill=#CADB7E stroke=#6B8A2E sw=1.2>
            <g if="s == 2"><ellipse cx=135 cy=127 rx=8 ry=16/><ellipse cx=141 cy=128 rx=8 ry=16/></g>
            <g if="s == 3"><ellipse cx=146 cy=88 rx=13 ry=7/><ellipse cx=176 cy=88 rx=13 ry=7/></g>
          </g>
          <path if="s == 4" d="M158 82 l-6 -2 l-3 3 l-4 1 l1 6 l5 -2 l4 0Z M164 82 l6 -2 l3 3 l4 1 l-1 6 l-5 -2 l-4 0Z" fill=yellow-mid stroke=brown sw=1.2/>
          <label x=56 y=104 to={seedX[s] - 6},{seedY[s]}>{s < 2 ? 'Seed' : 'Seed leaves'}</label>
  snip:
    tap: A slug eats both seed leaves of a bean seedling and nothing else. On which day would that set the plant back most?
    figure: packed-lunch
    answer: Day 6
    wrong:
      Day 9: By then much of the food has been used, and green leaves are starting to take over.
      Day 14: By then the seed leaves are empty and about to drop off anyway.
    hint: Look for the time when the store is fullest and the plant has no other source of food.
    why: On day 6 the seed leaves still hold much of the food, and no true leaf has opened to replace them.
  sowing-depth:
    sort: A buried seedling must reach the light before its food runs out. Order these seeds by how deep they can be sown.
    answer: ["Poppy, like a speck of dust", "Radish, like a large pinhead", "Pea, like a small bead", "Broad bean, like a thumbnail"]
    ends: [Shallowest, Deepest]
    hint: Most of a seed is its food store.
    why: A bigger store pays for a longer climb in the dark. Poppies are scattered on the surface, while broad beans come up easily from 5 cm or more.
  rice-grain:
    title: Another way to pack
    text: Grasses such as rice, wheat and maize keep the food **beside** the embryo, in a starchy store called the **endosperm**. Millers call the embryo the germ, and the coats the bran. To make white rice, they rub off both.
    figure:
      alt: A grain of brown rice cut lengthwise has thin bran, a large white endosperm and a small embryo at one end. White rice is the endosperm alone, with a notch where the embryo was.
      drawing:
        height: 196
        svg: |
          <path d="M66 12 C96 22 102 60 102 90 C102 130 92 160 68 166 C40 160 30 128 30 90 C30 56 38 22 66 12Z" fill=#FBF6E8 stroke=#A9773F sw=5/>
          <path d="M96 122 C78 122 66 142 69 162 C84 157 92 142 96 122Z" fill=#D6E28A stroke=#6B8A2E sw=1.2/>
          <path d="M88 131 Q80 140 76 153" color=#4B7A2A sw=3/>
          <path d="M256 16 C283 25 289 60 289 90 Q289 108 285 122 C268 122 256 142 258 162 C232 156 223 126 223 90 C223 58 230 25 256 16Z" fill=#FBF6E8 stroke=grey-mid sw=1.5/>
          <label x=160 y=34 to=94,42>Bran</label>
          <label x=162 y=84 to=76,84>Endosperm</label><path d="M200 84 H246" color=muted sw=1/>
          <label x=160 y=140 to=87,140>Embryo</label>
          <text x=66 y=184 bold>Brown rice</text><text x=256 y=184 bold>White rice</text>
  plant-white-rice:
    tap: You sow uncooked white rice in warm, damp soil. Why does nothing come up?
    answer: The part that grows has been rubbed off
    wrong:
      Its food store has been milled away: The food store is the one part left. It is what you eat.
      Dried seeds are always dead: Most seeds dry out naturally, and can stay alive like that for years.
    hint: Compare what a whole seed contains with what is left after milling.
    why: White rice is endosperm alone. With no embryo, there is a packed lunch but no plant to eat it.
  date-palm:
    icon: palm-tree
    text: A dry embryo is alive, but it does almost nothing, so it can wait a very long time. In 2005, a date seed dug up at Masada, by the Dead Sea, was planted. It was about **2,000 years old**, and it grew into a palm.
  coconut:
    gap: A coconut's embryo is a small peg, buried in thick white flesh that is no part of it. That flesh is the ___.
    answer: endosperm
    wrong: [seed coat, first root, first shoot]
    hint: Is a coconut packed like a bean, or like a grain of rice?
    why: The flesh is food stored beside the embryo, as in rice. It feeds the young palm for months.
