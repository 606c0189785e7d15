takeaway: Haemoglobin's four sites switch affinity together, giving an S-shaped curve that loads oxygen fully in the lungs and releases it steeply in working tissue.
keywords: [haemoglobin, cooperativity, oxygen, Hill equation, Bohr effect, myoglobin, allostery, blood, dissociation curve]
steps:
  dilemma:
    title: A carrier's dilemma
    icon: drop-of-blood
    text: An oxygen carrier that grips tightly fills up in the lungs, but will not let go in the muscles. One that grips weakly lets go, but never fills. How can one protein do both jobs well?
    reveal: By **changing its grip**. The more oxygen haemoglobin holds, the more tightly it binds the rest.
  two-states:
    text: Haemoglobin has four subunits, each with an iron-bearing haem. The whole assembly flips between a **tense** state, T, with low affinity and a **relaxed** state, R, with high affinity. Each bound oxygen tips the balance towards R, and so helps the empty sites. This is **cooperativity**.
    figure:
      alt: Haemoglobin is drawn in a square tense form and a rounded relaxed form. As a slider adds oxygen molecules, the share in the relaxed form rises from almost none to almost all.
      caption: A two-state model with illustrative constants.
      drawing:
        height: 180
        sliders:
          bound: { label: Oxygens bound, min: 0, max: 4, step: 1, value: 2 }
        let: { relaxed: 1/(1 + 30000/100^bound) }
        svg: |
          <arrow from=142,62 to=178,62 both color=muted/>
          <repeat n=4>
            <rect x={28+(i%2)*48} y={15+floor(i/2)*48} w=46 h=46 rx=7 fill=purple-mid/><circle cx={221+(i%2)*48} cy={38+floor(i/2)*48} r=25 fill=red-mid/>
            <repeat n=2 as=j><circle cx={51+(i%2)*48+j*170} cy={38+floor(i/2)*48} r=13 fill="{i < bound ? 'white' : 'black'}" opacity="{i < bound ? 1 : 0.25}"/><text if="i < bound" x={51+(i%2)*48+j*170} y={38+floor(i/2)*48} color=black size=12 bold>O₂</text></repeat>
          </repeat>
          <rect x=20 y=146 w=280 h=20 fill=purple-mid/><rect x={300-280*relaxed} y=146 w={280*relaxed} h=20 fill=red-mid/>
          <text x=75 y=130 bold>Tense {round(100 - 100*relaxed)}%</text><text x=245 y=130 bold>Relaxed {round(100*relaxed)}%</text>
  half-full:
    tap: Binding to haemoglobin's four sites is strongly cooperative. In a sample that is 50% saturated, how is the oxygen spread?
    answer: Most molecules are nearly empty or nearly full
    wrong:
      Nearly every molecule holds exactly two: A half-filled molecule tends either to gain more or to lose what it has.
      As four independent coin tosses would give: That would be true only if the sites ignored each other.
    hint: Which molecule is likeliest to win the next oxygen?
    why: Molecules that have oxygen gain more, and those losing it lose the rest. Half-filled ones are scarce.
  hill:
    text: The **Hill equation** describes the result. Independent sites give n = 1, and four perfectly coupled sites would give 4. Haemoglobin manages about 2.8. Raise n and watch the delivery, which is the drop in saturation from lungs to working muscle.
    formula: Y = \frac{p^{\,n}}{P_{50}^{\,n} + p^{\,n}}
    symbols: { Y: saturation, p: oxygen pressure, P₅₀: "pressure at half saturation, 3.5 kPa", n: Hill coefficient }
    spoken: Y equals p to the n, over the sum of P fifty to the n and p to the n
    figure:
      alt: Saturation against oxygen pressure, with points at 2.5 kilopascals for muscle and 13 for the lungs. Sliders set the Hill coefficient and the half-saturation pressure.
      plot:
        sliders:
          n: { label: n, min: 1, max: 4, step: 0.2, value: 1 }
          half: { label: P₅₀, min: 1.5, max: 7.5, step: 0.5, value: 3.5, unit: kPa }
        let: { lungs: 100/(1 + (half/13)^n), muscle: 100/(1 + (half/2.5)^n) }
        readouts: { Delivered: '{round(lungs - muscle)}% of capacity' }
        x: [0, 15, Oxygen pressure (kPa)]
        y: { min: 0, max: 100, step: 25, unit: '%', title: Saturation }
        series: [{ y: 100*x^n/(half^n + x^n), color: red }]
        points: [{ x: 2.5, y: muscle, label: Muscle, guides: true }, { x: 13, y: lungs, label: Lungs, guides: true }]
  best-without:
    gap: Haemoglobin delivers about 70% of its capacity here. With n = 1, the best that any choice of P₅₀ can deliver is about ___.
    figure: hill
    answer: 40%
    wrong: [20%, 55%, 70%]
    hint: Leave the first slider alone and sweep the second.
    why: Delivery peaks at 39%. Changing the affinity only trades loading against unloading. It takes a steeper curve to improve both.
  saturation:
    estimate: A carrier has a Hill coefficient of 3. How saturated is it at twice its P₅₀?
    answer: 88.9
    unit: '%'
    tolerance: 0.02
    hint: The ratio of full to empty sites is (p/P₅₀)ⁿ.
    why: 2³ = 8 sites are full for each empty one, so Y = 8/9. With n = 1 it would be only 2/3.
  bohr:
    text: Anything that binds the T state better pushes oxygen off and raises P₅₀. Protons and carbon dioxide do so, which is the **Bohr effect**. Hard-working tissue makes both, and so draws extra oxygen. Red cells also contain a small molecule, **BPG**, that wedges into T and holds it.
  affinity:
    sort: Acid and BPG both stabilise haemoglobin's low-affinity state. Order these samples by P₅₀.
    answer: ["Adult, pH 7.4, with BPG removed", "Fetal, pH 7.4, which binds its BPG weakly", "Adult, pH 7.4, with normal BPG", "Adult, pH 7.2, with normal BPG"]
    ends: [Lowest P₅₀, Highest P₅₀]
    hint: The more that T is favoured, the more oxygen pressure it takes to half fill the sites.
    why: The values are roughly 1.5, 2.5, 3.5 and 4.4 kPa. By responding less to BPG, fetal haemoglobin can take oxygen from the mother's blood.
  carbon-monoxide:
    text: Cooperativity has a dark side. Carbon monoxide binds the same sites, and holds the molecule in R. The remaining sites then cling to their oxygen. So blood with half of its sites poisoned delivers far less than blood with half as much haemoglobin.
