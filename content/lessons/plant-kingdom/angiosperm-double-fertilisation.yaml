takeaway: In a flowering plant one sperm makes the embryo and a second makes its food, the endosperm, so food is stored only in fertilised seeds.
keywords: [double fertilisation, angiosperm, flowering plant, endosperm, pollen tube, triploid, coconut, sweetcorn]
steps:
  popcorn-father:
    title: Popcorn has a father
    icon: popcorn
    text: The embryo in a seed comes from an egg and a sperm. But where does the food around it come from, the part that we know as popcorn, white flour or coconut flesh?
    reveal: From a **second sperm**. Flowering plants, the **angiosperms**, fertilise each ovule twice.
  two-sperm:
    text: The ovule is sealed inside an ovary, so pollen lands outside and grows a tube to it. The tube carries two genetically identical sperm. One fuses with the **egg**. The other fuses with the large **central cell**, which has two nuclei, each with one set of the mother's chromosomes.
    figure:
      alt: An ovule with an egg and a central cell that has two nuclei. A pollen tube brings two sperm. One joins the egg and the other joins the central cell. They grow into an embryo and the endosperm around it.
      caption: Each dot is one set of chromosomes. Other cells are left out.
      drawing:
        height: 214
        sliders:
          stage: { label: Stage, stages: [Tube arrives, Two fusions, Seed], value: 0 }
        svg: |
          <ellipse cx=116 cy=92 rx=68 ry=84 fill="{stage == 2 ? 'brown-mid' : 'green-mid'}"/><ellipse cx=116 cy=92 rx=54 ry=70 fill=#f7efd2/>
          <g if="stage < 2">
            <path d="M12 200H90Q116 200 116 164" fill=none stroke=yellow-mid sw=16/>
            <circle cx=116 cy=138 r=20 fill=#cfe6b8 stroke=#4a9a48/>
            <g fill=pink-mid><circle cx=109 cy=138 r=6/><circle cx=109 cy=72 r=6/><circle cx=123 cy=72 r=6/></g>
            <g fill=blue-mid><circle cx="{stage == 0 ? 84 : 123}" cy="{stage == 0 ? 200 : 138}" r=6/><circle cx="{stage == 0 ? 66 : 116}" cy="{stage == 0 ? 200 : 84}" r=6/></g>
            <label x=246 y=196 to=110,188 w=130>{stage == 0 ? 'Tube with two sperm' : 'Empty tube'}</label>
          </g>
          <path if="stage == 2" d="M116 158Q104 140 108 124Q88 108 96 92Q112 96 116 116Q120 96 136 92Q144 108 124 124Q128 140 116 158Z" fill=green-mid/>
          <label x=254 y=60 to=146,64>{stage == 2 ? 'Endosperm' : 'Central cell'}</label>
          <label x=254 y=138 to="{stage == 2 ? 120 : 135},138">{stage == 2 ? 'Embryo' : stage == 1 ? 'Zygote' : 'Egg'}</label>
  count-sets:
    gap: Step to the two fusions and count. Each cell of the endosperm will have ___ sets of chromosomes.
    figure: two-sperm
    answer: 3
    accept: [three]
    hint: Count the dots in the central cell once the sperm has arrived.
    why: Two sets come from the mother and one from the father. This triploid tissue, the endosperm, feeds the embryo and never becomes a plant.
  rice-count:
    estimate: A cell in a rice leaf has 24 chromosomes, in two sets. How many are in a newly formed cell of rice endosperm?
    answer: 36
    unit: chromosomes
    tolerance: 0
    hint: Find the size of one set first.
    why: One set is 12. The central cell brings 24 and the sperm 12, making 36.
  pay-on-delivery:
    text: A gymnosperm builds its seed's food tissue before fertilisation, and wastes it if the egg then fails. An angiosperm's store normally does not start growing until sperm arrive. Its ovules are tiny and cheap, and it pays only for those that hold an embryo.
  silks:
    text: You can see this on a cob of maize. Each silk is the pollen-catching thread of one ovary with one ovule. A tube must grow down its whole length, as much as 30 cm, for that kernel to fill.
    figure:
      alt: A maize cob with a separate silk running from each kernel. Silks that have caught pollen lead to plump kernels. Two with no pollen lead to tiny empty ones.
      drawing:
        height: 160
        svg: |
          <rect x=10 y=110 w=214 h=22 rx=10 fill=brown-soft/>
          <repeat n=8><path d="M{28+i*25} 106Q{40+i*25} {22+i*8} 270 {16+i*11}" fill=none stroke=brown-mid sw=1.5/>
            <g if="i != 2 and i != 5"><rect x={17+i*25} y=88 w=23 h=26 rx=8 fill=yellow-mid/><circle cx=272 cy={16+i*11} r=4 fill=blue-mid/></g>
            <circle if="i == 2 or i == 5" cx={28+i*25} cy=108 r=4 fill=grey-mid/></repeat>
          <text x=276 y=114 color=blue bold>Pollen</text><label x=100 y=148 to=78,112 w=120>Never filled</label>
  purple-kernel:
    tap: White sweetcorn grows beside a field of yellow maize. That same summer, some kernels on the white cobs have yellow endosperm. Why?
    answer: Their endosperm carries a gene from the neighbour's pollen
    wrong:
      The neighbour's pollen changed the genes of the whole mother plant: Then every kernel would match. Only those fathered by that pollen change.
      Yellow pollen dust stained them: The colour runs right through the kernel, which was wrapped in husks.
    hint: Is the food store the mother's tissue alone?
    why: Endosperm has a father, so his genes can show in it straight away. Each kernel is fertilised separately, and one cob can have many fathers.
  becomes:
    match: Match each part of a maize or tomato flower to what it becomes.
    answer:
      Egg plus one sperm: The next plant
      Central cell plus one sperm: The food store
      Outer layers of the ovule: The seed coat
      Wall of the ovary: The fruit wall
    hint: Work outwards from the middle, layer by layer.
    why: Only the two fertilised cells carry the father's genes. The coat and the fruit are the mother's own tissue, so a cherry's flesh has the same genes whichever tree pollinated it.
  success:
    icon: coconut
    text: About nine in ten living plant species are angiosperms. In some, such as beans, the embryo absorbs the endosperm before the seed is ripe. In cereals it remains, and the endosperm of rice, wheat and maize supplies roughly two fifths of all the food energy that people eat.
