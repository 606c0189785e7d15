tables:
  substances:
    columns: name | kind
    rows: |
      pure gold | An element
      helium (He) | An element
      oxygen gas (O₂) | An element
      pure copper | An element
      sulfur (S₈) | An element
      mercury (Hg) | An element
      nitrogen gas (N₂) | An element
      pure water | A compound
      carbon dioxide | A compound
      sodium chloride (NaCl) | A compound
      methane (CH₄) | A compound
      ammonia (NH₃) | A compound
      glucose (C₆H₁₂O₆) | A compound
      calcium carbonate (CaCO₃) | A compound
      air | A mixture
      seawater | A mixture
      milk | A mixture
      garden soil | A mixture
      black coffee | A mixture
      granite | A mixture
    notes:
      An element: An element holds only one kind of atom.
      A compound: A compound has different kinds of atom bonded in a fixed ratio.
      A mixture: A mixture holds several substances, in amounts that can vary.
  molecules:
    columns: molecule | atoms | parts
    rows: |
      Oxygen, O₂ | 2 atoms | both of oxygen
      Carbon monoxide, CO | 2 atoms | 1 of carbon and 1 of oxygen
      Water, H₂O | 3 atoms | 2 of hydrogen and 1 of oxygen
      Carbon dioxide, CO₂ | 3 atoms | 1 of carbon and 2 of oxygen
      Laughing gas, N₂O | 3 atoms | 2 of nitrogen and 1 of oxygen
      Ammonia, NH₃ | 4 atoms | 1 of nitrogen and 3 of hydrogen
      Hydrogen peroxide, H₂O₂ | 4 atoms | 2 of hydrogen and 2 of oxygen
      Methane, CH₄ | 5 atoms | 1 of carbon and 4 of hydrogen
      Nitric acid, HNO₃ | 5 atoms | 1 of hydrogen, 1 of nitrogen and 3 of oxygen
      Ethene, C₂H₄ | 6 atoms | 2 of carbon and 4 of hydrogen
      Carbonic acid, H₂CO₃ | 6 atoms | 2 of hydrogen, 1 of carbon and 3 of oxygen
      Vinegar’s acid, C₂H₄O₂ | 8 atoms | 2 of carbon, 4 of hydrogen and 2 of oxygen
      Urea, CH₄N₂O | 8 atoms | 1 of carbon, 4 of hydrogen, 2 of nitrogen and 1 of oxygen
      Ethanol, C₂H₆O | 9 atoms | 2 of carbon, 6 of hydrogen and 1 of oxygen
      Acetone, C₃H₆O | 10 atoms | 3 of carbon, 6 of hydrogen and 1 of oxygen
      Propane, C₃H₈ | 11 atoms | 3 of carbon and 8 of hydrogen
      Benzene, C₆H₆ | 12 atoms | 6 of carbon and 6 of hydrogen
      Butane, C₄H₁₀ | 14 atoms | 4 of carbon and 10 of hydrogen
      Vitamin C, C₆H₈O₆ | 20 atoms | 6 of carbon, 8 of hydrogen and 6 of oxygen
      Glucose, C₆H₁₂O₆ | 24 atoms | 6 of carbon, 12 of hydrogen and 6 of oxygen
  decays:
    columns: sample | halvings | date
    rows: |
      Half-life 1 day, down to 1/4 | two halvings | 2 days
      Half-life 3 days, down to 1/2 | one halving | 3 days
      Half-life 1 day, down to 1/16 | four halvings | 4 days
      Half-life 5 days, down to 1/2 | one halving | 5 days
      Half-life 2 days, down to 1/8 | three halvings | 6 days
      Half-life 7 days, down to 1/2 | one halving | 7 days
      Half-life 4 days, down to 1/4 | two halvings | 8 days
      Half-life 3 days, down to 1/8 | three halvings | 9 days
      Half-life 2 days, down to 1/32 | five halvings | 10 days
      Half-life 3 days, down to 1/16 | four halvings | 12 days
      Half-life 13 days, down to 1/2 | one halving | 13 days
      Half-life 7 days, down to 1/4 | two halvings | 14 days
      Half-life 5 days, down to 1/8 | three halvings | 15 days
      Half-life 4 days, down to 1/16 | four halvings | 16 days
      Half-life 9 days, down to 1/4 | two halvings | 18 days
      Half-life 20 days, down to 1/2 | one halving | 20 days
      Half-life 8 days, down to 1/8 | three halvings | 24 days
      Half-life 5 days, down to 1/32 | five halvings | 25 days
      Half-life 14 days, down to 1/4 | two halvings | 28 days
      Half-life 8 days, down to 1/16 | four halvings | 32 days
templates:
  state-at-a-temperature:
    lesson: particle-model-of-states
    values:
      name | melts | boils: [Ethanol | -114 | 78, Mercury | -39 | 357, Bromine | -7 | 59, Sulfur | 115 | 445, Ammonia | -78 | -33, Acetone | -95 | 56]
      t: -180 to 520 by 10
      state: "t < melts ? 'Solid' : t < boils ? 'Liquid' : 'Gas'"
      reason: "t < melts ? 'below the melting point, so the particles only shake on the spot' : t < boils ? 'between the two points, so the particles touch but slide past each other' : 'above the boiling point, so the particles fly free'"
    require: abs(t - melts) > 3 and abs(t - boils) > 3 and t > melts - 90 and t < boils + 90
    tap: '{name} melts at {melts} °C and boils at {boils} °C. What state is it in at {t} °C?'
    answer: '{state}'
    options:
      Solid: It is solid only below {melts} °C.
      Liquid: It is liquid only from {melts} °C to {boils} °C.
      Gas: It is a gas only above {boils} °C.
    hint: Sketch a thermometer and mark all the temperatures on it.
    why: '{t} °C is {reason}.'
  order-of-boiling:
    lesson: particle-model-of-states
    values:
      a | p: [Nitrogen | -196, Oxygen | -183, Hydrogen | -253, Neon | -246]
      b | q: [Methane | -162, Propane | -42, Chlorine | -34, Xenon | -108]
      c | r: [Water | 100, Ethanol | 78, Acetone | 56]
      d | s: [Helium | -269, Ethane | -89, Bromine | 59, Mercury | 357]
    sort: Each substance is shown with its boiling point. Order them by how hard their particles cling, weakest first.
    items:
      '{a}, {p} °C': p
      '{b}, {q} °C': q
      '{c}, {r} °C': r
      '{d}, {s} °C': s
    separation: 20
    ends: [Weakest, Strongest]
    hint: Particles that barely cling can break free even in extreme cold.
    why: The harder particles cling, the more heat it takes to free them. Here the weakest break free at {min(p, q, r, s)} °C, and the strongest hold on until {max(p, q, r, s)} °C.
  kind-of-substance:
    lesson: elements-compounds-and-mixtures
    table: substances
    tap: What kind of substance is {name}?
    answer: kind
    hint: Ask how many kinds of atom it has, and whether its recipe can vary.
    why: '{note} One example is {name}.'
  undissolved-salt:
    lesson: dissolving-and-saturation
    values: { water: 50 to 400 by 50, added: 30 to 200 by 10, limit: 0.36 * water }
    require: added > limit + 4 and added < 2 * limit
    gap: At room temperature, 100 g of water dissolves at most 36 g of salt. Stir {added} g of salt into {water} g of water, and ___ g stays on the bottom.
    answer: '{added - limit}'
    hint: Scale the limit to this much water, then see what does not fit.
    why: This water holds {water / 100} × 36 = {limit} g. The other {added} − {limit} = {answer} g cannot dissolve.
  escaped-gas:
    lesson: conservation-of-mass
    values: { vinegar: 300 to 500 by 10, gas: 3 to 9, soda: 2 * gas + 1 }
    gap: You tip {soda} g of baking soda into {vinegar} g of vinegar in an open jug. After the fizzing, the contents weigh {vinegar + soda - gas} g, so ___ g of gas escaped.
    answer: '{gas}'
    hint: No atoms vanish. Compare the total before with the total after.
    why: There was {vinegar} + {soda} = {vinegar + soda} g at the start. The missing {gas} g left as carbon dioxide.
  compare-acidity:
    lesson: acids-alkalis-and-ph-scale
    values:
      stronger | low: [Battery acid | 1, Stomach acid | 2, Lemon juice | 2, Vinegar | 3, Grapefruit juice | 3, Tomato juice | 4]
      weaker | high: [orange juice | 4, black coffee | 5, urine | 6, pure water | 7, seawater | 8]
      steps: high - low
    require: steps >= 1 and steps <= 5
    estimate: '{stronger} has a pH of about {low}, and {weaker} about {high}. How many times as crowded are the acid particles in the first?'
    answer: 10 ^ steps
    unit: times
    hint: Count the steps between them. Every step multiplies by the same amount.
    why: They are {steps} [step/steps] apart, and each step down multiplies the crowding by ten. That makes {answer} times.
  count-neutrons:
    lesson: atomic-number-and-isotopes
    values:
      element | z | lightest: [carbon | 6 | 12, oxygen | 8 | 16, neon | 10 | 20, magnesium | 12 | 24, silicon | 14 | 28, sulfur | 16 | 32, potassium | 19 | 39, iron | 26 | 56, lead | 82 | 206]
      extra: 0 to 2
      mass: lightest + extra
    gap: The atomic number of {element} is {z}. A nucleus of {element}-{mass} holds ___ neutrons.
    answer: '{mass - z}'
    hint: The number in an isotope’s name counts every particle in its nucleus.
    why: Of the {mass} particles, {z} are protons. The other {answer} are neutrons.
  count-moles:
    lesson: moles-and-molar-mass
    values:
      formula | molar: [H₂O | 18, CO₂ | 44, CH₄ | 16, C₂H₆ | 30, CH₃OH | 32, C₆H₁₂O₆ | 180]
      n: [0.25, 0.5, 1.5, 2, 2.5, 3, 4, 5]
    estimate: How many moles are in {n * molar} g of {formula}? Take the atomic masses as H = 1, C = 12 and O = 16.
    answer: n
    unit: mol
    hint: Add up the atomic masses in the formula to get the molar mass.
    why: The molar mass of {formula} is {molar} g/mol, and {n * molar} ÷ {molar} = {answer} mol.
  hidden-hydrogens:
    lesson: skeletal-formulae
    values: { n: 5 to 12, shape | rings: [an open chain | 0, a single ring | 1], doubles: 1 to 2 }
    gap: A hydrocarbon’s skeletal formula shows {shape} of {n} carbon atoms, with {doubles} [double bond/double bonds] and otherwise single bonds. It has ___ hydrogen atoms.
    answer: '{2 * n + 2 - 2 * rings - 2 * doubles}'
    hint: Sketch it, then give each carbon enough hydrogens to complete its bonds.
    why: The carbons make {n} × 4 = {4 * n} bond ends. The {n - 1 + rings + doubles} lines of the drawing use two each, which leaves {answer} for hydrogen.
  retention-factor:
    lesson: chromatography-and-retention-factor
    values: { front: [4, 5, 6, 8, 10, 12], rf: 0.15 to 0.9 by 0.05 }
    estimate: A dye has a retention factor of {rf}. The solvent front has moved {front} cm from the baseline. How far has the dye moved?
    answer: rf * front
    unit: cm
    hint: The retention factor compares the spot’s distance with the solvent’s.
    why: The dye covers {rf} of the solvent’s distance, and {rf} × {front} = {answer} cm.
  gibbs-crossover:
    lesson: gibbs-free-energy
    values: { s: [50, 100, 120, 150, 200, 250], t: 300 to 1200 by 100 }
    estimate: A reaction has ΔH = +{s * t / 1000} kJ/mol and ΔS = +{s} J/(mol K), both taken as constant. Above what temperature is ΔG negative?
    answer: t
    unit: K
    hint: Set ΔH − TΔS to nothing, and put both terms in joules.
    why: ΔG changes sign at T = ΔH ÷ ΔS = {s * t} ÷ {s} = {answer} K.
  count-the-atoms:
    lesson: elements-compounds-and-mixtures
    table: molecules
    match: Match each formula to the number of atoms in one molecule.
    item: molecule
    answer: atoms
    hint: A small number counts the letter just before it, and a letter with no number counts once.
    why: '**{molecule}.** {atoms}: {parts}.'
  samples-fade:
    lesson: radioactive-half-life
    table: decays
    timeline: Four radioactive samples are made together. In what order do they fall to the shares given?
    item: sample
    answer: date
    separation: 5%
    hint: Count the halvings needed to reach each share.
    why: '**{sample}**: {halvings}, so {date}.'
