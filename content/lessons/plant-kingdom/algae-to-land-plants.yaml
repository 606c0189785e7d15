takeaway: Land plants descend from freshwater algae, and their main groups are marked by four nested innovations, the cuticle, vascular tissue, seeds and flowers.
keywords: [algae, land plants, evolution, cuticle, vascular tissue, family tree, cladogram, plant groups]
steps:
  stranded:
    title: Lift it out of the pond
    icon: herb
    text: A green alga floats in all that it needs. Water holds it up, bathes every cell and carries its sperm. Lift it out, and it collapses and dries within hours. Yet every moss, fern and oak descends from freshwater algae that moved ashore about 470 million years ago.
  raincoat:
    text: The first need was a waterproof coat, the waxy **cuticle**. But wax that keeps water in also keeps carbon dioxide out, so adjustable pores, **stomata**, followed. Later came **vascular tissue**, pipes stiffened with lignin that both carry water and hold a stem up.
    figure:
      alt: An early land plant, a few centimetres of leafless forking stem with spore cases at the tips. A slice through the stem shows a waxy coat, a pore and a central strand of pipes.
      caption: A sketch of an early vascular plant, a few centimetres tall.
      drawing:
        height: 190
        svg: |
          <rect x=6 y=172 w=124 h=10 rx=5 fill=brown-soft/>
          <path d="M68 172V124Q46 106 42 82Q26 64 22 42M42 82Q54 60 54 34M68 124Q90 104 94 80Q82 60 84 38M94 80Q112 62 116 44" fill=none stroke=green-mid sw=5/>
          <g fill=orange-mid><ellipse cx=22 cy=38 rx=9 ry=6/><ellipse cx=54 cy=30 rx=9 ry=6/><ellipse cx=84 cy=34 rx=9 ry=6/><ellipse cx=116 cy=40 rx=9 ry=6/></g>
          <path d="M74 146L188 58M74 150L214 148" color=muted dashed sw=1/>
          <circle cx=222 cy=98 r=50 fill=green-soft/><arc x=222 y=98 r=51 from=-38 to=308 stroke=yellow-mid sw=5/>
          <circle cx=263 cy=128 r=5 fill=green-mid/><circle cx=252 cy=139 r=5 fill=green-mid/>
          <circle cx=222 cy=98 r=5 color=blue/><repeat n=6><circle cx={222+11*cosd(i*60)} cy={98+11*sind(i*60)} r=5 color=blue/></repeat>
          <label x=186 y=18 to=206,50>Cuticle</label><label x=278 y=22 to=228,89>Pipes</label><label x=282 y=172 to=259,135>Stoma</label>
  pondweed:
    tap: Some flowering plants have gone back to living entirely under water. What would you expect of their leaves?
    answer: A thin cuticle and few stomata
    wrong:
      A thick cuticle to keep the water out: They absorb dissolved carbon dioxide through the surface, and thick wax would block it.
      Extra stomata to catch more of the scarce gas: Stomata are openings to the air. A leaf with no waterproof coat has no need of them.
    hint: What problem did each feature solve on land?
    why: With no risk of drying out, the coat is only an obstacle, and without the coat the pores have no job.
  family-tree:
    text: Each innovation was inherited by the branches that split off after it, so the groups nest inside one another. Read the tree from the bottom. A group has every feature that you pass on the way up to it.
    figure:
      alt: A family tree. Green algae branch off first. Then the cuticle appears and mosses branch off, then pipes and ferns, then seeds and conifers, and last flowers on the branch to flowering plants.
      drawing:
        height: 232
        let: { groups: [Green algae, Mosses, Ferns, Conifers, Flowering plants], features: [Cuticle, Pipes, Seeds, Flowers] }
        svg: |
          <path d="M92 228V40Q92 18 114 18H168" fill=none stroke=brown-mid sw=4/>
          <repeat n=4><path d="M92 {222-i*45}q0 -20 22 -20H168" fill=none stroke=brown-mid sw=4/><rect x=81 y={180-i*45} w=22 h=7 rx=3 fill=blue-mid/><text x=74 y={183-i*45} anchor=end color=blue bold>{features[i]}</text></repeat>
          <repeat n=5><text x=206 y={202-i*45.8} anchor=start>{groups[i]}</text></repeat>
          <icon name=tulip x=186 y=18 size=28/><icon name=evergreen-tree x=186 y=65 size=28/><icon name=game:fern x=186 y=111 size=28 color=green/>
          <path d="M174 166q12 -18 24 0Z" fill=green-mid/><path d="M182 158v-10l3 -2M190 158v-9l3 -2" color=brown sw=1.5/>
          <path d="M178 214q-6 -8 0 -12t0 -12M186 214q-6 -8 0 -12t0 -12M194 214q-6 -8 0 -12t0 -12" color=green/>
  read-tree:
    gap: A fossil plant has seeds, but its stem is missing. From this tree, you can be most confident that it had ___.
    figure: family-tree
    answer: pipes
    wrong: [flowers, fruit, needles]
    hint: Which marks must you pass before you reach the one for seeds?
    why: Seeds arose within the vascular plants, so seed plants inherit pipes. Flowers came later, on only one branch.
  place-them:
    match: Match each specimen to its group.
    answer:
      No cuticle, and dries out at once in air: Green algae
      A thin cuticle, but no lignin pipes: Mosses
      Pipes, but never any seeds: Ferns
      Seeds, but never any flowers: Conifers
    hint: Find the last innovation that each one has.
    why: A group sits between the last feature that it has and the first that it lacks.
  first-fossils:
    timeline: Use the way in which the features nest to order their first clear fossils.
    answer:
      Drought-proof spores of small land plants: about 470 million years ago
      Stems with stiffened pipes: about 425 million years ago
      Seeds: about 365 million years ago
      Flowers: about 130 million years ago
    hint: A feature shared by more of the groups should be older.
    why: The rocks give the same order as the tree built from living plants and their DNA. Such independent agreement is strong evidence of common descent.
  not-a-ladder:
    text: The tree is not a ladder of progress. Today's mosses are not the ancestors of roses, and have been evolving for exactly as long. They make their living another way, and on bare rock or in Antarctica they do far better than flowering plants.
