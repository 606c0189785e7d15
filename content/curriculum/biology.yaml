- id: human-body
  title: How your body works
  level: 1
  icon: anatomical-heart
  goal: Follow food, air and blood through your body and see how it defends itself.
  lessons:
    cells-tissues-and-organs: From one cell to you
    digestion-and-absorption: The journey of a sandwich
    lungs-and-gas-exchange: What happens in a breath?
    heart-and-double-circulation: Two pumps in one heart
    blood-components: Inside a drop of blood
    kidney-filtration: How kidneys clean your blood
    antagonistic-muscles: Muscles can only pull
    reflex-arc: Faster than “ouch”
    insulin-and-blood-glucose: After a slice of cake
    immune-memory-and-vaccines: How a vaccine trains you

- id: animals-and-ecosystems
  title: Life in the wild
  level: 2
  icon: paw-prints
  goal: Explain how animals survive and how one species affects all the others.
  lessons:
    surface-area-to-volume-in-animals: Why elephants have big ears
    camouflage-and-mimicry: Hide, warn or bluff
    animal-migration-trade-offs: Why fly from pole to pole?
    food-chains-and-energy-pyramids: Why lions are rare
    carrying-capacity: Australia’s rabbit boom
    predator-prey-cycles: The lynx and the hare
    niche-partitioning: Five birds, one tree
    symbiosis-and-coral-bleaching: The partnership behind a reef
    keystone-species-and-trophic-cascades: How otters guard a forest
    habitat-fragmentation-and-extinction: When a habitat shrinks

- id: evolution
  title: The story of life
  level: 2
  icon: sauropod
  goal: Explain how evolution works and read the evidence for it.
  lessons:
    history-of-life-in-deep-time: All of life in a single day
    natural-selection: The moths that turned dark
    antibiotic-resistance: How superbugs arise
    sexual-selection: The peacock’s costly tail
    allopatric-speciation: One finch becomes many
    homology-versus-convergence: A hand, a wing, a flipper
    reading-phylogenetic-trees: Is a chicken a dinosaur?
    transitional-fossils-of-whales: When whales walked
    mass-extinction-and-radiation: After the asteroid
    hominin-evolution: Our branch of the family

- id: cells-and-genes
  title: Cells and genes
  level: 3
  icon: microbe
  goal: Trace a trait from DNA to protein and predict how it is inherited.
  lessons:
    cell-organelles: A tour of the cell
    membrane-diffusion-and-active-transport: What gets into a cell?
    enzyme-active-sites: The right shape for the job
    dna-base-pairing-and-replication: How DNA is copied
    genetic-code-and-translation: From gene to protein
    point-and-frameshift-mutations: One letter out of place
    mitosis-and-cell-cycle: One cell becomes two
    meiosis-and-recombination: Why siblings differ
    mendelian-inheritance: Traits that skip a generation
    x-linked-inheritance: Why more men are colour-blind

- id: health-and-disease
  title: Germs, cancer and cures
  level: 4
  icon: stethoscope
  goal: Explain how diseases start and spread, and judge whether a treatment works.
  lessons:
    viral-replication-cycle: How a virus hijacks a cell
    antibiotic-selective-toxicity: Why penicillin spares you
    malaria-life-cycle: A parasite with two homes
    clonal-selection-of-antibodies: One antibody in a billion
    antigenic-drift-and-shift: Why flu keeps coming back
    reproduction-number-and-herd-immunity: When an outbreak fizzles out
    immune-tolerance-and-autoimmunity: When the body attacks itself
    oncogenes-and-tumour-suppressors: How a cell turns cancerous
    drug-dosing-and-therapeutic-window: Why every eight hours?
    clinical-trials-absolute-and-relative-risk: How well does the drug work?

- id: molecular-biology
  title: The molecules of life
  level: 5
  icon: microscope
  goal: Model the molecular machines of a cell and the tools that read and edit DNA.
  lessons:
    protein-folding-and-hydrophobic-effect: How a protein finds its shape
    michaelis-menten-kinetics: An enzyme’s top speed
    competitive-and-noncompetitive-inhibition: Two ways to slow an enzyme
    haemoglobin-cooperativity: Four sites that work together
    chemiosmosis-and-atp-synthase: The turbines in your cells
    lac-operon-regulation: A switch made of genes
    rna-splicing-and-isoforms: One gene, many proteins
    polymerase-chain-reaction: A billion copies by lunchtime
    sanger-sequencing: Reading DNA letter by letter
    crispr-cas9-and-dna-repair: How to edit a gene
