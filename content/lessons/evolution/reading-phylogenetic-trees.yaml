takeaway: On an evolutionary tree, the closest relatives are those with the most recent common ancestor, and a group includes all of its descendants.
keywords: [family tree, phylogeny, cladogram, clade, birds, dinosaurs, chicken, crocodile, common ancestor]
steps:
  crocodile:
    title: A crocodile's closest cousin
    icon: crocodile
    text: Which is more closely related to a crocodile, a lizard or a chicken?
    reveal: The **chicken**. Bones and DNA agree. Being related is about shared ancestors, and looks can mislead.
  tree:
    text: An evolutionary tree shows who split from whom. Time runs from left to right, and each fork is a **common ancestor**. To compare two animals, trace back from both until the paths meet. The more recent that fork, the closer the relatives.
    figure:
      alt: A tree. The frog splits off first, then the mouse, then the lizard. The last fork divides the crocodile from the chicken. A slider swivels the branches without changing their connections.
      drawing:
        height: 220
        sliders:
          s: { label: Drawing, stages: [Original, One fork swivelled, Two forks swivelled], value: 0 }
        let:
          mouseY: 's == 2 ? 194 : 68'
          lizardY: 's == 2 ? 68 : 110'
          crocodileY: 'lizardY + (s == 0 ? 42 : 84)'
          chickenY: 'lizardY + (s == 0 ? 84 : 42)'
          lastFork: lizardY + 63
          thirdFork: lizardY + 31
          secondFork: (mouseY + thirdFork)/2
          firstFork: (26 + secondFork)/2
        svg: |
          <icon name=frog x=218 y=26 size=32/><text x=242 y=26 anchor=start>Frog</text>
          <path d="M6 {firstFork}H24M196 26H24V{secondFork}H64M196 {mouseY}H64V{thirdFork}H104M196 {lizardY}H104V{lastFork}H144M196 {crocodileY}H144V{chickenY}H196" color=muted sw=3/>
          <g fill=orange-mid><circle cx=24 cy={firstFork} r=6/><circle cx=64 cy={secondFork} r=6/><circle cx=104 cy={thirdFork} r=6/><circle cx=144 cy={lastFork} r=6/></g>
          <icon name=mouse x=218 y={mouseY} size=32/><icon name=lizard x=218 y={lizardY} size=32/><icon name=crocodile x=218 y={crocodileY} size=32/><icon name=rooster x=218 y={chickenY} size=32/>
          <g anchor=start><text x=242 y={mouseY}>Mouse</text><text x=242 y={lizardY}>Lizard</text><text x=242 y={crocodileY}>Crocodile</text><text x=242 y={chickenY}>Chicken</text></g>
  chicken-kin:
    sort: Use the tree to order these animals by how closely they are related to the chicken.
    figure: { from: tree, values: { s: 2 } }
    answer: [Frog, Mouse, Lizard, Crocodile]
    ends: [Most distant, Closest]
    hint: Walk back from the chicken, and note the order in which the others join.
    why: The crocodile joins at the first fork back, then the lizard, the mouse and the frog. Warm blood does not make mice and chickens close kin, since it evolved separately in each line.
  mobile:
    text: A tree is like a hanging mobile. Any fork can swivel without changing what it says, so being next-door in the list means nothing. Nor is any living animal the ancestor of another. All five have been evolving for exactly as long.
  frog-kin:
    tap: On this tree, is the frog more closely related to the mouse or to the chicken?
    figure: tree
    answer: Equally to both
    wrong:
      To the mouse: They are neighbours in one drawing, but a swivel moves the mouse far away.
      To the chicken, as both lay eggs: Egg-laying is an ancient trait that both have kept. It marks no special kinship.
    hint: Find the fork where the frog's path meets each of the others.
    why: Both paths meet the frog's at the same, oldest fork. In the same way, you are equally related to two cousins who are brother and sister.
  clade:
    text: Snip one branch, and everything that falls off is a **clade**, an ancestor with all of its descendants. Now add fossils to the tree. Velociraptor had feathers, hollow bones and a wishbone. No single snip removes all the dinosaurs and leaves the chicken behind. Birds **are** dinosaurs.
    figure:
      alt: A tree in which the crocodile splits off first. The dinosaur branch then gives Triceratops, Tyrannosaurus, and finally Velociraptor and the chicken.
      drawing:
        height: 222
        svg: |
          <rect x=46 y=48 w=270 h=170 rx=12 fill=green-soft/><text x=90 y=204 color=green bold>Dinosaurs</text>
          <path d="M4 62H18M168 24H18V100H60M168 70H60V142H96M168 112H96V175H132M168 154H132V196H168" color=muted sw=3/>
          <icon name=scissors x=34 y=100 size=24/>
          <icon name=crocodile x=190 y=24 size=32/><icon name=game:triceratops-head color=brown x=190 y=70 size=32/><icon name=t-rex x=190 y=112 size=34/><icon name=game:velociraptor color=orange x=190 y=154 size=34/><icon name=rooster x=190 y=196 size=32/>
          <g anchor=start><text x=214 y=24>Crocodile</text><text x=214 y=70>Triceratops</text><text x=214 y=112>Tyrannosaurus</text><text x=214 y=154>Velociraptor</text><text x=214 y=196 bold>Chicken</text></g>
  smallest-clade:
    gap: The smallest clade that holds both Tyrannosaurus and Velociraptor contains ___ of the five animals on this tree.
    figure: clade
    answer: 3
    accept: [three]
    hint: Find their common ancestor, and count everything that descends from it.
    why: Their common ancestor also gave rise to the chicken. So Tyrannosaurus is more closely related to a chicken than to Triceratops.
  inherit:
    text: Trees let you make predictions. A feature that arose once is handed down to the branches beyond that point. So if two animals inherited it from their common ancestor, the other members of that clade probably had it too, unless they lost it.
  predict:
    match: Suppose that each feature arose once and was never lost. Match the evidence to the smallest group that must have had it.
    figure: clade
    answer:
      Crocodiles and chickens lay eggs: All five animals
      Triceratops and chickens have open hip sockets: The four dinosaurs
      Tyrannosaurus and chickens have wishbones: Three of the dinosaurs
    hint: For each pair, go back to the fork that joins them.
    why: The deeper the fork that joins a pair, the more animals inherit the feature. That is why we are confident that Tyrannosaurus laid eggs.
