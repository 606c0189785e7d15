title: The missing melons
order: 5
lesson: wind-and-animal-pollination
brief: Near Agadir in Morocco, Salma's greenhouse was full of melons last year. This year there is not one. She blames the seed merchant.
alt: A greenhouse of flowering vines with mesh over its vent. Outside are a beehive, a bucket and one vine with melons.
picture:
  background: ['#59B4E8', '#FBE7BC']
  svg: |
    <glow x="40" y="30" r="110" color="#FFFBE0"/><path d="M0 190 70 140l60 30 90-50 140 64v60H0z" fill="#D19A78"/><path d="M0 214h360v146H0z" fill="#C9894B"/><path d="M0 300q180-24 360 6v54H0z" fill="#A96C38"/><icon name="palm-tree" x="326" y="160" r="40"/>
    <path d="M22 276V136L138 62l116 74v140z" fill="#DFF7EE" fill-opacity=".72"/><path d="M24 256h228v20H24z" fill="#5A3524"/>
    <g id="vine"><path d="M56 258q-12-30 2-52t-2-50" fill="none" stroke="#2F8A3C" stroke-width="4"/><icon name="herb" x="60" y="226" r="23"/><icon name="herb" x="54" y="184" r="21" rotate="-60"/><icon name="blossom" x="68" y="200" r="11"/><icon name="blossom" x="50" y="160" r="11"/></g><use href="#vine" x="54"/><use href="#vine" x="110"/><use href="#vine" x="164"/>
    <path d="M22 276V136L138 62l116 74v140M22 136h232M84 136v140M194 136v140" fill="none" stroke="#fff" stroke-width="4"/>
    <pattern id="mesh" width="4" height="4" patternUnits="userSpaceOnUse"><path d="M0 0h4v4H0z" fill="#55707A" stroke="#fff"/></pattern><path d="M114 92h48v34h-48z" fill="url(#mesh)" stroke="#fff" stroke-width="3"/><icon name="honeybee" x="180" y="76" r="11"/>
    <path d="M288 218h48v44h-48z" fill="#F6C945"/><path d="M284 216h56M288 234h48M304 254h16M294 264v8m36-8v8" stroke="#7A4526" stroke-width="5"/><icon name="honeybee" x="280" y="198" r="9"/><icon name="honeybee" x="258" y="296" r="8"/>
    <path d="M180 330q40-24 110-4" fill="none" stroke="#2F8A3C" stroke-width="4"/><icon name="herb" x="196" y="318" r="19"/><sphere x="232" y="326" r="17" color="#B5D96A"/><sphere x="270" y="332" r="14" color="#B5D96A"/><icon name="bucket" x="58" y="314" r="25"/>
clues:
  - { name: Vent, x: 138, y: 106, text: This spring Salma covered every opening with fine mesh to keep pests out. }
  - { name: Flowers, x: 130, y: 200, text: 'The vines are lush and covered in flowers. Each one opens, wilts and drops off. The pollen is heavy and sticky.' }
  - { name: Hive, x: 310, y: 236, text: The hive is thriving. Bees come and go all day. }
  - { name: Stray vine, x: 238, y: 324, text: A seed from this year's packet was dropped outside. Its vine carries two fine melons. }
  - { name: Bucket, x: 58, y: 314, text: 'Salma waters and feeds the vines exactly as she did last year, and the soil is moist.' }
verdict:
  prompt: Why is there no fruit?
  answer: Bees cannot reach the flowers
  wrong:
    The vines are short of water: Thirsty vines wilt. These are lush, in moist soil.
    The local bees have died out: The hive next door is as busy as ever.
proof:
  prompt: Which clue clears the seed merchant?
  clue: Stray vine
  hint: Look for a fair comparison, with the same seed in a different place.
explanation: >-
  A melon forms only after pollen reaches a flower's stigma, and sticky pollen needs an insect to carry
  it. The mesh shut out the bees along with the pests. The stray vine was an accidental control: the
  same seed, but with visitors. Salma can bring a hive inside or pollinate with a brush.
