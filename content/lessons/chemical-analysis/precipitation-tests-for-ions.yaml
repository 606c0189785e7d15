takeaway: To detect a dissolved ion, add a partner with which it forms an insoluble solid, after ruling out anything else that would do the same.
keywords: [precipitate, ion test, silver nitrate, chloride, sulfate, solubility, water testing, qualitative analysis]
steps:
  two-glasses:
    title: Which glass came from the tap?
    icon: potable-water
    text: One glass holds distilled water and the other tap water. They look identical. A chemist adds a drop of clear silver nitrate solution to each, and one turns cloudy. The drop has found something that was there all along, too finely scattered to see.
  partners:
    text: Dissolved ions wander independently. But silver and chloride ions hold each other too tightly for water to part them, so they clump into a solid, a **precipitate**. The sodium and nitrate ions stay dissolved, as spectators. Add the drops and watch.
    figure:
      alt: A beaker holds four sodium and four chloride ions. Each drop adds a silver ion and a nitrate ion. Silver and chloride settle in pairs on the bottom while any chloride remains.
      drawing:
        height: 200
        sliders:
          drops: { label: Drops added, min: 0, max: 6, step: 1, value: 1 }
        let: { names: [Na⁺, Cl⁻, Ag⁺, NO₃⁻], hues: [purple, green, grey, orange] }
        svg: |
          <rect x=20 y=28 w=200 h=164 rx=10 fill=blue-soft/><path d="M12 8l8 8V182q0 10 10 10H210q10 0 10 -10V8" color=muted/>
          <repeat n=4><circle cx=250 cy={58 + i*32} r=10 fill={hues[i]}-mid/><text x=268 y={58 + i*32} anchor=start>{names[i]}</text><circle cx={42 + i*48} cy={76 + i%2*34} r=8 fill=purple-mid/></repeat>
          <repeat n=6>
            <circle if="i < drops" cx={40 + i*32} cy={44 + noise(i)*12} r=10 fill=orange-mid/>
            <circle if="i < 4" cx="{i < drops ? 88 + i*21 : 52 + i*48}" cy="{i < drops ? 179 - i%2*21 : 116 - i%2*34}" r=11 fill=green-mid/>
            <circle if="i < drops" cx="{i < 4 ? 88 + i*21 : 44 + (i - 4)*150}" cy="{i < 4 ? 159 + i%2*21 : 143}" r=10 fill=grey-mid/>
          </repeat>
  plateau:
    tap: You keep adding silver nitrate to a sample of salty water. Eventually no more solid forms. What does the final mass of solid measure?
    figure: partners
    answer: The chloride in the sample
    wrong:
      The silver nitrate that you added: Extra silver stays dissolved once it has no partner.
      Every kind of ion in the sample: Sodium ions never join the solid.
    hint: Slide to the end, and see what has run out.
    why: With silver in excess, practically every chloride ion ends up in the solid. Drying and weighing it turns a test into a measurement.
  weigh:
    estimate: With excess silver nitrate, 100 mL of water from a coastal well gives 0.287 g of AgCl (143.5 g/mol). What is the chloride concentration?
    answer: 0.02
    unit: mol/L
    tolerance: 0.04
    hint: Each mole of solid holds one mole of chloride. Scale up to a litre.
    why: 0.287 ÷ 143.5 = 0.002 mol in 0.1 L. That is enough to taste, and suggests that seawater is seeping in.
  rack:
    text: Each ion has its own telltale. Silver gives white with chloride and yellow with iodide. Barium gives white with sulfate. Hydroxide finds metal ions, giving blue with copper and rust-brown with Fe³⁺. Sodium, potassium and nitrate ions stay dissolved in all these tests.
    figure:
      alt: Five test tubes. Silver makes a white solid with chloride and a pale yellow one with iodide. Barium makes white with sulfate. Hydroxide makes blue with copper and brown with iron three plus.
      drawing:
        height: 186
        let: { added: [Ag⁺, Ag⁺, Ba²⁺, OH⁻, OH⁻], found: [Cl⁻, I⁻, SO₄²⁻, Cu²⁺, Fe³⁺], shades: ['#FFFFFF', '#F3E57A', '#FFFFFF', '#4FA8F0', '#C4652A'] }
        svg: |
          <rect x=52 y=26 w=264 h=132 rx=10 fill=#2B3242 /><text x=4 y=12 anchor=start color=muted>Add</text><text x=4 y=172 anchor=start color=muted>Finds</text>
          <repeat n=5><g transform="translate({82 + i*51} 0)"><text x=0 y=12 bold>{added[i]}</text><text x=0 y=172 bold>{found[i]}</text>
            <path d="M-13 66V136a13 13 0 0 0 26 0V66Z" fill=white opacity=0.14/><path d="M-13 122V136a13 13 0 0 0 26 0V122q-7 -5 -13 -1t-13 1Z" fill={shades[i]}/>
            <repeat n=12 as=j><circle cx={noise(j + i*12)*18 - 9} cy={78 + j*3.5} r={1.2 + j*0.12} fill={shades[i]}/></repeat><path d="M-16 36l3 3V136a13 13 0 0 0 26 0V39l3 -3" fill=none stroke=#B7C0D0 sw=1.5/></g></repeat>
  bottles:
    match: Four bottles have lost their labels. Match each pair of results to the dissolved salt.
    figure: rack
    answer:
      Blue with hydroxide, white with barium: Copper sulfate
      Blue with hydroxide, nothing with barium: Copper chloride
      Nothing with hydroxide, white with barium: Sodium sulfate
      Nothing with hydroxide, yellow with silver: Potassium iodide
    hint: One test names the positive ion, and the other the negative ion.
    why: Blue means copper, and barium's white solid means sulfate. A test that shows nothing is evidence too, since it rules an ion out.
  false-alarm:
    icon: warning
    text: A careful detective worries about false alarms. Carbonate ions, common in water, also give pale solids with silver and barium. So you add **acid first**, which destroys carbonate by turning it into carbon dioxide and water.
  which-acid:
    gap: Before testing a sample for chloride with silver ions, you should remove its carbonate with ___.
    answer: nitric acid, HNO₃
    wrong: ["hydrochloric acid, HCl", "sodium hydroxide, NaOH"]
    hint: It must be an acid, and must not plant the evidence.
    why: Nitrate stays dissolved with silver. Hydrochloric acid is full of chloride, so even distilled water would test positive.
  procedure:
    timeline: Put these steps for measuring the sulfate in river water in order.
    answer:
      Add acid to remove carbonate: Step 1
      Add barium ions until no more solid forms: Step 2
      Filter off the solid and rinse it: Step 3
      Dry it in an oven: Step 4
      Weigh it: Step 5
    hint: Only barium sulfate, and all of it, should reach the balance.
    why: Acid prevents a second solid, and excess barium catches all the sulfate. Rinsing and drying remove salts and water that would add to the mass.
