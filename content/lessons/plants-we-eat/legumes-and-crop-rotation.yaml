takeaway: Bacteria in the roots of beans and clover turn nitrogen from the air into fertiliser, and what the plants leave behind feeds the next crop.
keywords: [beans, legume, clover, nitrogen fixation, root nodules, crop rotation, bacteria, soil, green manure]
steps:
  starving-in-plenty:
    title: Starving in a sea of it
    icon: beans
    text: Air is 78% nitrogen, yet crops often run short of nitrogen. The gas comes as pairs of atoms, bound so tightly that no plant can split them. So how do beans thrive in soil where wheat turns yellow?
    reveal: They keep **bacteria** that can. Turning the gas into a usable form is called **fixing** nitrogen.
  nodules:
    text: Beans, peas, lentils, peanuts and clover are **legumes**. Pull one up and you find lumps on its roots, each housing millions of bacteria that it feeds with sugar. A working **nodule** is pink inside. The pigment, a relative of your blood's haemoglobin, manages the bacteria's oxygen.
    figure:
      alt: A bean plant with small lumps on its roots. One is enlarged and cut open to show a pink interior with bacteria. Sugar and nitrogen gas go in, and usable nitrogen comes out.
      drawing:
        height: 220
        svg: |
          <rect x=4 y=84 w=128 h=130 rx=8 fill=brown-soft/>
          <path d="M66 86V30" stroke=green-mid sw=4/><repeat n=3><path d="M0 0Q-18 -16 0 -36Q18 -16 0 0Z" transform="translate(66 42) rotate({i*75-75})" fill=green-mid/></repeat><path d="M67 58Q88 58 92 80" fill=none stroke=green-mid sw=6/>
          <path d="M66 86V204M66 104Q36 112 20 146M66 116Q98 122 114 156M66 150Q44 162 36 194M66 162Q86 172 94 200" fill=none stroke=brown-mid sw=3/>
          <g fill=pink-mid><circle cx=42 cy=116 r=5/><circle cx=27 cy=138 r=5/><circle cx=71 cy=138 r=5/><circle cx=101 cy=134 r=6/><circle cx=46 cy=170 r=5/><circle cx=87 cy=180 r=4/></g>
          <path d="M104 128L204 74M104 140L212 154" color=muted dashed sw=1/>
          <circle cx=224 cy=112 r=41 fill=pink-mid stroke=brown-mid sw=7/>
          <repeat n=18><path d="M-3 0H3" transform="translate({224+7.2*sqrt(i+0.5)*cosd(i*137.5)} {112+7.2*sqrt(i+0.5)*sind(i*137.5)}) rotate({i*50})" stroke=white sw=3/></repeat>
          <arrow from=184,36 to=202,68 color=orange/><text x=176 y=24 color=orange bold>Sugar</text>
          <arrow from=264,36 to=246,68 color=blue/><text x=266 y=24 color=blue bold>Nitrogen gas</text>
          <arrow from=224,160 to=224,188 color=green/><text x=224 y=202 color=green bold>Usable nitrogen</text>
  new-field:
    tap: Soya is sown in a poor field where it has never grown. The plants are pale, and their roots have no nodules. What is the best lasting remedy?
    answer: Coat the next seeds with soya's partner bacteria
    wrong:
      Loosen the soil to let more nitrogen gas in: There is gas enough. Nothing in these roots can fix it.
      Water the field with sugar to feed the roots: Sugar cannot feed partners that are not there.
    hint: The plant is only half of the partnership.
    why: Each legume needs the right kind of bacteria. Brazilian farmers coat their soya seed this way and use almost no nitrogen fertiliser on it.
  leftovers:
    text: A legume fixes nitrogen for itself, and packs much of it into its seeds as protein. That is why lentils and tofu are so nourishing. The soil gains mainly from what is **left behind** to rot, such as roots, nodules and leaves.
  balance-sheet:
    estimate: A bean crop fixes 120 kg of nitrogen from the air and takes another 40 kg from the soil. The harvest carries away 100 kg, and the rest is dug in. How much has the soil gained overall?
    answer: 20
    unit: kg
    tolerance: 0.05
    hint: Count only what enters the field from outside and what leaves it.
    why: 120 kg came in and 100 kg went out, a gain of 20 kg. The 40 kg was borrowed from the soil, so it adds nothing.
  best-for-soil:
    sort: Order these unfertilised crops by how much nitrogen is left in the field afterwards.
    answer: ["Wheat, with grain and straw removed", "Wheat, with the straw dug in", "Beans, picked, with the rest dug in", "Clover, all dug in"]
    ends: [Least, Most]
    hint: Ask whether any is fixed, and then how much is carried away.
    why: Wheat only removes nitrogen, though its straw returns a little. Beans add some. Clover dug in whole, a green manure, gives the soil all that it fixed.
  rotation:
    text: Hence **crop rotation**, in which crops take turns on each field. This four-year plan spread through England in the 1700s. Rotation has a second benefit. A pest that lives on one crop wakes the next spring to find its food gone.
    figure:
      alt: Four fields, A to D. In year 1 they hold wheat, turnips, barley and clover. Each field then moves one step along that same sequence every year.
      drawing:
        height: 196
        sliders:
          year: { label: Year, min: 1, max: 5, step: 1, value: 1 }
        let: { crops: [Wheat, Turnips, Barley, Clover], fills: ['#e3b93f', '#c9a2d6', '#e6d9a0', '#79c272'] }
        svg: |
          <repeat n=4 as=field><g transform="translate({8+(field%2)*154} {6+floor(field/2)*94})">
            <rect x=0 y=0 w=150 h=90 rx=8 fill={fills[(field+year-1)%4]}/>
            <repeat n=5><g transform="translate({23+i*26} 58)">
              <path if="(field+year-1)%2 == 0" d="M0 22V-18M0 -10l-5 -7M0 -10l5 -7M0 -3l-5 -7M0 -3l5 -7M0 4l-5 -7M0 4l5 -7" fill=none stroke=#85621a/>
              <g if="(field+year-1)%4 == 1"><path d="M0 0l-6 -16M0 0l6 -16" stroke=#2c7030 sw=4/><path d="M0 22Q-18 2 0 -2Q18 2 0 22Z" fill=white/></g>
              <g if="(field+year-1)%4 == 3" fill=#24682c><path d="M0 0V20" stroke=#24682c/><circle cx=0 cy=-8 r=5/><circle cx=-6 cy=1 r=5/><circle cx=6 cy=1 r=5/></g>
            </g></repeat>
            <text x=75 y=18 color=black bold>{field == 0 ? 'A' : field == 1 ? 'B' : field == 2 ? 'C' : 'D'}: {crops[(field+year-1)%4]}</text>
          </g></repeat>
  who-benefits:
    gap: Follow any one field through the years. The crop placed to gain most from freshly fixed nitrogen is ___.
    figure: rotation
    answer: wheat
    wrong: [turnips, barley, clover]
    hint: Find the legume, then move on one year.
    why: Wheat, the most valuable crop, always follows clover. West African farmers pair millet with cowpeas, and American farmers alternate maize with soya, for the same reason.
