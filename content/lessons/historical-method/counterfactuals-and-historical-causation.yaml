takeaway: Every claim that something mattered implies a counterfactual, and a disciplined one changes little, allows for substitutes and measures the cause against the next best alternative.
keywords: [counterfactual, what if, causation, Fogel, railways, social saving, alternative history, contingency, cause and effect]
steps:
  indispensable:
    title: America without railways
    icon: locomotive
    text: Historians long called railways indispensable to American growth. In 1964 Robert Fogel pointed out that this is a claim about a world without them, and tried to calculate it. How much smaller did he find the economy of 1890 would have been?
    reveal: By **under 5%**, or a couple of years' growth.
  saving:
    text: Railways carried most of the freight, but without them it would not have stood still. It would have gone by river, canal and wagon. A thing's importance is its margin over the **next best alternative**. Fogel called this the social saving.
    formula: S = \frac{(c_a - c_r)\,Q}{Y}
    symbols: { cₐ: unit cost by the alternative, cᵣ: unit cost by rail, Q: freight actually carried, Y: national income }
    spoken: S equals the difference c a minus c r, times Q, divided by Y
  compute:
    estimate: A country's railways carry 50 billion tonne-km a year at 1 cent each. Boats and wagons would cost 1.8 cents. National income is 10 billion dollars. What is the social saving?
    answer: 4
    unit: "%"
    tolerance: 0.05
    hint: Only the extra cost counts. Convert cents to dollars.
    why: 0.008 × 50 billion = 400 million dollars, or 4% of income. Crediting railways with the whole value of the goods would assume that nothing else could have moved them.
  demand:
    text: The formula assumes that just as much would be shipped at the higher price. In fact people would drop their least valuable journeys. The true loss is the area beside the demand curve, so Fogel's rectangle is an **upper bound** on it. He chose that bias deliberately, since it worked against his own conclusion.
    figure:
      alt: A demand curve passes through the rail price of 1 and a quantity of 100. A dashed rectangle reaches up to the alternative price of 3. The more shippers respond to price, the smaller the part of it that is shaded as true loss.
      caption: An example in which the alternative costs three times as much.
      drawing:
        height: 200
        sliders:
          elasticity: { label: Response to price (elasticity), min: 0, max: 2, step: 0.25, value: 0.25 }
        let: { lossShare: "elasticity == 1 ? ln(3)/2 : (3^(1-elasticity)-1)/(2*(1-elasticity))" }
        readouts: { True loss: '{round(100*lossShare)}% of the rectangle' }
        svg: |
          <arrow from=70,172 to=308,172 color=muted sw=1.2/><arrow from=70,172 to=70,8 color=muted sw=1.2/><text x=190 y=188 color=muted>Freight carried</text>
          <text x=64 y=36 anchor=end>Other<br/>price</text><text x=64 y=126 anchor=end>Rail<br/>price</text>
          <repeat n=45><rect x=71 y={124-i*2} w={200*(1+(i+0.5)/22.5)^(-elasticity)} h=2.6 fill=teal-mid/></repeat>
          <path d="M70 36H271V126H70" fill=none stroke=ink dashed sw=1.5/>
          <curve x="71+200*t^(-elasticity)" y="171-45*t" from=0.93 to=3.4 color=blue sw=3/>
  bound:
    gap: In this example, the rectangle gives a social saving of 6% of income. If the elasticity of demand is 2, the true loss is about ___% of income.
    figure: demand
    answer: 2
    wrong: [3, 6, 12]
    hint: Read off the shaded share, and apply it.
    why: The shaded area is a third of the rectangle. Critics of Fogel argue that he missed gains of another kind, such as larger markets and faster innovation, which this diagram leaves out.
  countries:
    sort: Order these countries by the social saving that the same railway traffic would bring.
    answer: [A flat land laced with canals, A land with good rivers in one half, A mountainous land that relies on mules]
    ends: [Smallest, Largest]
    hint: The railway is the same. What differs is the world without it.
    why: Estimates for Mexico, with few navigable rivers, come to a quarter of national income or more. The same technology can be a minor cause in one place and a major one in another.
  rules:
    text: Most counterfactuals cannot be calculated, but they can be disciplined. Make a **minimal rewrite**, changing something that nearly went otherwise, ideally an option that people at the time considered. Use well-supported generalisations to trace the results. And stop early, because uncertainty compounds with each step.
  admissible:
    tap: Which counterfactual best meets the standard of a minimal rewrite?
    answer: Kennedy approves the air strike on Cuba that his advisers urged
    wrong:
      Napoleon has a squadron of bombers at the battle of Waterloo: That requires rewriting a century of technology, so it isolates nothing.
      The Aztecs cross the Atlantic and conquer Spain: Too much else would have to differ first, from ships to immunity.
      Rome never falls, and so its engineers reach the Moon by the year 1000: The change is vague, and the chain of consequences is far too long.
    hint: Look for a real fork, with evidence about both paths.
    why: The option was on the table, the plans survive, and we know what forces were in Cuba. The alternative can be argued from documents.
  backup:
    text: One trap remains. The simple test says that A caused B if, without A, there would have been no B. It fails when a backup was waiting. Had Darwin never published, Alfred Russel Wallace had the same theory ready. So distinguish what **produced** an outcome from what **made a difference** to it.
    figure:
      alt: Two landscapes. In a valley, balls released from different places all roll to the same point. On a ridge, a tiny nudge sends a ball to one of two distant ends.
      drawing:
        height: 170
        svg: |
          <path d="M6 40C44 40 46 112 80 112S116 40 154 40V126H6Z" fill=teal-mid/><path d="M166 112C204 112 206 48 240 48S276 112 314 112V126H166Z" fill=purple-mid/>
          <circle cx=34 cy=39 r=8 fill=orange-mid/><circle cx=126 cy=39 r=8 fill=orange-mid/><arrow d="M46 48Q60 72 72 96" sw=1.5/><arrow d="M114 48Q100 72 88 96" sw=1.5/>
          <circle cx=240 cy=39 r=8 fill=orange-mid/><arrow d="M226 38Q208 48 186 92" sw=1.5/><arrow d="M254 38Q272 48 294 92" sw=1.5/>
          <text x=80 y=148><b>Robust</b><br/>many paths, one end</text><text x=240 y=148><b>Contingent</b><br/>a nudge decides</text>
  implied:
    match: Match each causal claim to the counterfactual that it implies.
    answer:
      The murder only triggered the war: Otherwise, another crisis would have served
      The leader was indispensable: Otherwise, no such event at all
      The drought hastened the collapse: Otherwise, the same end but later
      The tariff deepened the slump: Otherwise, the same event but milder
    hint: A cause can affect whether, when, how much, or merely by which route.
    why: Historians who say that they avoid what-ifs use such verbs constantly. Spelling out the counterfactual turns a vague emphasis into a claim that evidence can test.
