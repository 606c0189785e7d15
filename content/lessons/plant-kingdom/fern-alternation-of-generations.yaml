takeaway: A fern alternates between a large diploid plant that makes spores by meiosis and a tiny haploid plant that makes eggs and sperm.
keywords: [fern, spores, frond, life cycle, gametophyte, sporophyte, haploid, diploid, meiosis]
steps:
  sow-spores:
    title: Sow a fern, get something else
    text: The brown spots beneath a fern frond release spores. Sow them on damp soil, and what comes up is a flat green heart, smaller than a fingernail. It is not a baby fern and will never grow into one. It is a separate, adult plant.
    figure:
      alt: The underside of a fern frond with rows of brown spots, beside an enlarged heart-shaped plant with egg chambers near its notch and sperm chambers near its point.
      drawing:
        height: 210
        svg: |
          <path d="M70 178V12" color=green sw=2.5/>
          <repeat n=18 as=leaflet><g transform="translate(70 {160-floor(leaflet/2)*17}) scale({(leaflet%2 == 0 ? 1 : -1)*(1-floor(leaflet/2)^1.6*0.028)} {1-floor(leaflet/2)*0.04}) rotate(-12)"><path d="M0 0Q6 -14 62 0Q6 14 0 0Z" fill=green-mid/><repeat n=4><circle cx={12+i*9} cy=0 r=2.3 fill=#7a4a22/></repeat></g></repeat>
          <path d="M212 66C190 22 146 52 162 98Q176 134 212 142Q248 134 262 98C278 52 234 22 212 66Z" fill=green-mid/>
          <repeat n=5><path d="M{202+i*5} 134l{i*4-8} 30" color=brown sw=1/><circle cx={192+i*10} cy={118+(i%2)*8} r=3 fill=blue-mid stroke=white sw=1/></repeat>
          <repeat n=3><circle cx={203+i*9} cy={80+(i%2)*7} r=3.5 fill=pink-mid stroke=white sw=1/></repeat>
          <label x=282 y=26 to=224,78>Eggs</label><label x=286 y=146 to=235,120>Sperm</label>
          <text x=70 y=196 color=muted>50 cm long</text><text x=212 y=196 color=muted>5 mm wide</text>
  two-bodies:
    text: The leafy fern is the **sporophyte**. Its cells are **diploid**, with two sets of chromosomes (2n). It makes spores by **meiosis**, the division that halves the number. So the heart, the **gametophyte**, is **haploid** (n). Its sperm swim to eggs, and fertilisation restores two sets.
    figure:
      alt: A cycle. The diploid fern makes haploid spores by meiosis. A spore grows into a haploid heart, which makes eggs and sperm. These fuse into a diploid zygote, which grows into a fern.
      cycle: |
        Fern | 2n @blue: meiosis
        Spore | n @orange: grows
        Heart | n @orange: mitosis
        Egg, sperm | n @orange: fuse
        Zygote | 2n @blue: grows
  count-egg:
    estimate: A cell in a bracken frond has 104 chromosomes. How many are in a bracken egg?
    answer: 52
    unit: chromosomes
    tolerance: 0
    hint: How many halving divisions lie between frond and egg?
    why: Meiosis halves the number once, when spores are made. The gametophyte then makes eggs by ordinary division, mitosis, which keeps it at 52.
  spore-or-gamete:
    tap: A fern spore and a fern sperm are both single haploid cells. What can only the spore do?
    answer: Grow into a plant by itself
    wrong:
      Carry one set of chromosomes: Both do. That is what haploid means.
      Feed the embryo packed inside it: A spore is one cell. It is seeds that contain embryos.
      Fuse with an egg to make a zygote: That is the sperm's job. A spore fuses with nothing.
    hint: What is the next step in the cycle for each?
    why: A gamete must fuse or die, while a spore just starts dividing. Animals have nothing like it. It is as if your sperm or eggs were made by a separate little creature.
  pot-diary:
    timeline: You scatter fern spores on a damp pot. Order what happens.
    answer:
      Single cells divide into green threads: Week 2
      Flat hearts make eggs and sperm: Week 10
      A tiny frond rises from under a heart: Week 18
      Brown spots appear beneath large fronds: Years later
    hint: A frond is diploid, so what must happen before one appears?
    why: The young sporophyte grows from a fertilised egg and is fed by the heart at first. Once it has a root, the heart withers. The times are only an example.
  weak-link:
    text: All land plants have this **alternation of generations**, but the balance differs. In a moss, the green plant is the gametophyte, and the sporophyte is just its stalk and capsule. In a seed plant, the sporophyte is the whole visible plant, and a male gametophyte is just a pollen grain.
  which-generation:
    match: Match each thing to its place in a life cycle.
    answer:
      A cushion of moss: Gametophyte that feeds itself
      A moss capsule on its stalk: Sporophyte fed by its mother
      A tree fern in New Zealand: Sporophyte that feeds itself
      A grain of pine pollen: Gametophyte of only a few cells
    hint: Ask whether it makes spores or gametes, and then how it lives.
    why: From mosses through ferns to seed plants, the sporophyte grows more dominant and the gametophyte shrinks.
  dry-garden:
    gap: A fern planted in a dry garden lives for years on deep moisture and sheds millions of spores, but no young appear. The stage that fails is the ___.
    answer: gametophyte
    wrong: [adult sporophyte, seed, flower]
    hint: Which stage has no roots and needs a wet surface?
    why: The thin, rootless heart dries out, and its sperm need a film of water. A fern can spread by spores only where its frailer half can live.
