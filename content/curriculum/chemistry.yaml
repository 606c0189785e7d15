- id: everyday-chemistry
  title: Everyday chemistry
  level: 1
  icon: bubbles
  goal: Use particles to explain what melts, dissolves, burns and fizzes at home.
  lessons:
    particle-model-of-states: Ice, water, steam
    elements-compounds-and-mixtures: What is stuff made of?
    dissolving-and-saturation: Where does the sugar go?
    filtration-and-distillation: Make seawater drinkable
    chemical-versus-physical-change: You cannot unbake a cake
    combustion-and-fire-triangle: What a flame needs
    conservation-of-mass: Where does a candle go?
    rusting-conditions: Why bikes rust
    acids-alkalis-and-ph-scale: Lemon meets baking soda
    soap-and-micelles: How soap lifts grease

- id: atoms-and-bonds
  title: Atoms and bonds
  level: 2
  icon: gem-stone
  goal: Predict how a substance behaves from its atoms and the bonds between them.
  lessons:
    nuclear-model-of-the-atom: Inside an atom
    atomic-number-and-isotopes: What makes gold gold?
    radioactive-half-life: Atoms that fall apart
    electron-shells: Electrons in shells
    periodic-table-groups-and-trends: The table that predicts
    ionic-bonding: Why salt makes crystals
    covalent-bonding: Atoms that share
    carbon-allotropes: Diamond or pencil lead?
    metallic-bonding-and-alloys: Why metals bend
    hydrogen-bonding-in-water: Why ice floats

- id: chemical-reactions
  title: Reactions by the numbers
  level: 3
  icon: alembic
  goal: Calculate how much a reaction makes, and predict its heat and speed.
  lessons:
    balancing-chemical-equations: Every atom accounted for
    moles-and-molar-mass: Counting by weighing
    limiting-reactant: What runs out first?
    ideal-gas-law: Enough gas for an airbag
    concentration-and-titration: How strong is the vinegar?
    bond-energies-and-enthalpy: Where the heat comes from
    collision-theory-and-rates: Why flour can explode
    catalysts-and-activation-energy: An easier way over the hill
    redox-and-reactivity-series: The contest for electrons
    electrolysis: Splitting water

- id: organic-chemistry
  title: The chemistry of carbon
  level: 4
  icon: pill
  goal: Read a molecule’s structure and predict its shape, properties and reactions.
  lessons:
    skeletal-formulae: Reading the zigzags
    vsepr-molecular-shapes: Why methane is not flat
    alkanes-and-dispersion-forces: Gas, petrol, wax
    functional-groups-and-alcohol-oxidation: How wine turns to vinegar
    chirality-and-enantiomers: Mirror-image molecules
    alkene-addition-reactions: From oil to margarine
    benzene-delocalisation: The riddle of benzene
    nucleophilic-substitution-mechanism: Follow the curly arrows
    esterification: Make the smell of bananas
    addition-and-condensation-polymers: How plastics are made

- id: chemical-analysis
  title: The chemical detective
  level: 4
  icon: magnifying-glass-tilted-left
  goal: Identify an unknown substance from its colours, masses and spectra.
  lessons:
    flame-tests-and-atomic-emission: The colours of fireworks
    precipitation-tests-for-ions: What is in the water?
    chromatography-and-retention-factor: Whose pen wrote the note?
    beer-lambert-law: How dark is the dye?
    empirical-formula-by-combustion: Burn it to find its formula
    mass-spectrometry: Weighing a molecule
    infrared-spectroscopy: Every bond has its wobble
    nmr-chemical-shift-and-integration: Counting hydrogens by magnet
    nmr-spin-spin-splitting: Who lives next door?
    structure-from-combined-spectra: Name the mystery molecule

- id: physical-chemistry
  title: Why reactions happen
  level: 5
  icon: battery
  goal: Use thermodynamics and kinetics to predict how far and how fast a reaction goes.
  lessons:
    hess-law-and-formation-enthalpy: Any route, the same heat
    boltzmann-entropy-and-microstates: Counting the arrangements
    gibbs-free-energy: Will it go by itself?
    equilibrium-constant-and-reaction-quotient: Where a reaction settles
    van-t-hoff-equation-and-haber-process: Fertiliser from thin air
    buffers-and-henderson-hasselbalch: How blood holds its pH
    cell-potential-and-nernst-equation: Why a battery runs flat
    rate-laws-and-reaction-order: Find the law of the rate
    arrhenius-equation: What ten degrees can do
    rate-determining-step: The slowest step decides
