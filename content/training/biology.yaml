tables:
  body-levels:
    columns: example | level
    rows: |
      a single neuron | Cell
      one sperm | Cell
      a human egg | Cell
      one white blob in the blood that swallows germs | Cell
      one red disc that carries oxygen in the blood | Cell
      a sheet of similar muscle cells | Tissue
      the layer of fat under the skin | Tissue
      the cartilage that coats a joint | Tissue
      the thin lining of the cheek | Tissue
      the heart | Organ
      the stomach | Organ
      a kidney | Organ
      the brain | Organ
      the liver | Organ
      an eye | Organ
      mouth, stomach and intestines together | Organ system
      brain, spinal cord and nerves together | Organ system
      heart and blood vessels together | Organ system
      nose, windpipe and lungs together | Organ system
      kidneys, bladder and their tubes together | Organ system
    notes:
      Cell: A cell is the smallest living unit
      Tissue: A tissue is a team of similar cells
      Organ: An organ is several tissues built into one working part
      Organ system: An organ system is several organs that share one big job
  body-parts:
    columns: part | job
    rows: |
      Stomach | Churns food with acid
      Small intestine | Absorbs most nutrients
      Large intestine | Takes water from undigested food
      Teeth | Grind food into small pieces
      Air sacs | Pass oxygen from air to blood
      Diaphragm | Flattens to draw in a breath
      Windpipe | Leads air towards the lungs
      Right side of the heart | Pumps blood to the lungs
      Left side of the heart | Pumps blood round the body
      Heart valves | Stop blood flowing backwards
      Arteries | Carry blood away from the heart
      Veins | Carry blood back to the heart
      Red blood cells | Hold oxygen on haemoglobin
      White blood cells | Attack germs
      Platelets | Start a clot at a wound
      Plasma | Carries dissolved sugar and salts
      Kidneys | Filter blood to make urine
      Bladder | Stores urine
      Biceps | Bends the elbow
      Triceps | Straightens the elbow
    similar:
      - Small intestine | Large intestine
  life-history:
    columns: event | date | context
    rows: |
      The Earth forms | 4500 million years ago | Everything else had to wait for a planet.
      Microbes leave their first good fossils | 3500 million years ago | Life began early and stayed tiny.
      Oxygen first builds up in the air | 2400 million years ago | Bacteria gave it off as waste.
      Complex cells appear | 1800 million years ago | They came after oxygen and long before animals.
      Animals become common in the seas | 540 million years ago | Active bodies needed plenty of oxygen.
      Plants spread onto land | 470 million years ago | They made food and shelter for later animals.
      The first four-legged animals appear | 370 million years ago | Our limbs still follow their plan.
      The first dinosaurs appear | 230 million years ago | About 95% of Earth’s history had already passed.
      An asteroid ends the age of dinosaurs | 66 million years ago | Mammals then branched out.
      The earliest whales still walk on land | 50 million years ago | They were among the mammals that followed the dinosaurs.
      Sea-going whales still have tiny hind legs | 38 million years ago | Their hips no longer bore weight.
      Our line parts from the chimpanzees’ | 7 million years ago | Both descend from an African ape.
      Lucy walks upright in Ethiopia | 3.2 million years ago | Walking came before large brains.
      Toolmakers with mid-sized brains spread into Asia | 1.8 million years ago | Brains were still growing.
      Our species arises in Africa | 300,000 years ago | It shared the planet with other humans.
      People leaving Africa meet Neanderthals | 50,000 years ago | They had children together.
      The last Neanderthals die out | 40,000 years ago | Some of their DNA lives on in us.
      The first farmers sow wheat | 10,000 years ago | Farming is far younger than our species.
      Black moths take over in sooty Manchester | 1895 | Factory smoke had darkened the trees.
      Germs that resist penicillin spread in hospitals | 1940s | The new drug selected for them.
templates:
  level-of-organisation:
    lesson: cells-tissues-and-organs
    table: body-levels
    tap: Think of {example}. Which level of the body is that?
    answer: level
    hint: Is it a single living unit, a team of similar units, a whole working part or a team of parts?
    why: '{note}, such as {example}.'
  dividing-cells:
    lesson: cells-tissues-and-organs
    values: { start: 3 to 12, rounds: 2 to 5 }
    gap: A dish holds {start} skin cells. Every cell divides once a day. After {rounds} days there are ___ cells.
    answer: '{start * 2 ^ rounds}'
    hint: The new cells divide as well, so go day by day.
    why: The count doubles {rounds} times, which multiplies it by {2 ^ rounds}. {start} × {2 ^ rounds} = {answer}.
  air-per-minute:
    lesson: lungs-and-gas-exchange
    values: { breaths: 10 to 20 by 2, volume: 400 to 700 by 50 }
    estimate: You take {breaths} breaths a minute, each of {volume} mL. The air is 21% oxygen going in and 16% coming out. How much oxygen do you absorb each minute?
    answer: breaths * volume * 0.05
    unit: mL
    hint: Find the air moved in a minute, then the share of it that stays behind.
    why: You move {breaths} × {volume} = {breaths * volume} mL of air and keep 5% of that, about {answer} mL.
  heart-output:
    lesson: heart-and-double-circulation
    values: { rate: 60 to 150 by 10, stroke: 60 to 100 by 10 }
    estimate: A heart beats {rate} times a minute, and each beat sends {stroke} mL of blood round the body. How many litres does it send to the lungs each minute?
    answer: rate * stroke / 1000
    unit: L
    hint: Both pumps are in the same loop, so neither can outpace the other.
    why: Both sides pump the same amount. {rate} × {stroke} mL = {rate * stroke} mL, or {answer} L.
  kidney-reabsorption:
    lesson: kidney-filtration
    values: { rate: 100 to 130 by 5, hours: 2 to 6 }
    estimate: A pair of kidneys filters {rate} mL of fluid a minute and returns 99% of it to the blood. How much urine forms in {hours} hours?
    answer: rate * 60 * hours / 100
    unit: mL
    hint: Find the total filtered. Only the part that is not returned becomes urine.
    why: They filter {rate} × {60 * hours} = {rate * 60 * hours} mL. One hundredth of that is {answer} mL.
  parts-and-jobs:
    lesson: antagonistic-muscles
    table: body-parts
    match: Match each part of the body to its job.
    item: part
    answer: job
    hint: Decide first which system each belongs to.
    why: '**{part}**: {job}.'
  cube-animal:
    lesson: surface-area-to-volume-in-animals
    values: { side: 2 to 9, k: 2 to 10 }
    gap: Picture two animals as cubes with sides of {side} cm and {side * k} cm. For each cm³ of body, the small one has ___ times as much skin.
    answer: '{k}'
    hint: Skin grows with the square of the length, and bulk with its cube.
    why: The large cube has {k ^ 2} times the skin but {k ^ 3} times the volume, and {k ^ 3} ÷ {k ^ 2} = {k}.
  resistant-share:
    lesson: antibiotic-resistance
    values: { resistant: [10, 20, 30, 40, 60, 90], survivors: [10, 20, 40, 60, 80] }
    estimate: An infection has {survivors * 100} ordinary bacteria and {resistant} resistant ones. An antibiotic kills 99% of the ordinary ones and no others. What percentage of the survivors is resistant?
    answer: 100 * resistant / (resistant + survivors)
    unit: '%'
    hint: Count who is left of each kind before you compare.
    why: '{survivors} ordinary bacteria survive, so {resistant} of {resistant + survivors} are resistant. That is about {answer}%.'
  base-pairing:
    lesson: dna-base-pairing-and-replication
    values:
      given | partner | asked: [adenine | thymine | guanine, thymine | adenine | cytosine, guanine | cytosine | adenine, cytosine | guanine | thymine]
      p: 16 to 34
    require: p != 25
    gap: In some double-stranded DNA, {p}% of the bases are {given}. So ___% are {asked}.
    answer: '{50 - p}'
    hint: Each base is exactly as common as its partner.
    why: Paired with {partner}, {given} accounts for {2 * p}%. The other two bases share {100 - 2 * p}% equally.
  herd-immunity:
    lesson: reproduction-number-and-herd-immunity
    values: { r: 2 to 15, immune: 20 to 90 by 10 }
    estimate: A disease has R₀ = {r}. In a well-mixed town, {immune}% of people are fully immune. How many new cases do 100 cases cause on average?
    answer: r * (100 - immune)
    unit: cases
    hint: Only contacts who are not immune can catch it.
    why: Without immunity there would be {100 * r} new cases. Only {100 - immune}% of those people can catch it, which gives {answer}.
  enzyme-rate:
    lesson: michaelis-menten-kinetics
    values: { top: 60 to 300 by 60, km: 2 to 10 by 2, k: [0.5, 1, 2, 3, 4, 9] }
    estimate: An enzyme follows Michaelis–Menten kinetics with a maximum rate of {top} µmol/min and a Kₘ of {km} mM. What is its rate at {km * k} mM of substrate?
    answer: top * k / (1 + k)
    unit: µmol/min
    hint: The share of enzyme that is busy is S ÷ (Kₘ + S).
    why: v = {top} × {km * k} ÷ ({km} + {km * k}) = {answer} µmol/min.
  rank-heart-outputs:
    lesson: heart-and-double-circulation
    values: { a: 70 to 110 by 10, b: 50 to 100 by 10, c: 50 to 100 by 10, d: 40 to 100 by 10 }
    sort: Order these hearts by the blood that they send round the body in a minute, least first.
    items:
      50 beats a minute, {a} mL each: 50 * a
      70 beats a minute, {b} mL each: 70 * b
      80 beats a minute, {c} mL each: 80 * c
      100 beats a minute, {d} mL each: 100 * d
    separation: 300
    ends: [Least, Most]
    hint: A slow heart can keep up if each beat moves more blood.
    why: Multiply the beats by the volume. 50 × {a} = {50 * a} mL, 70 × {b} = {70 * b} mL, 80 × {c} = {80 * c} mL and 100 × {d} = {100 * d} mL.
  life-in-order:
    lesson: hominin-evolution
    table: life-history
    timeline: Put these moments in the story of life in order.
    item: event
    answer: date
    separation: 30%
    hint: Ask what had to exist already for each to happen.
    why: '**{event}.** {context}'
