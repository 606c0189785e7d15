takeaway: A weighted overlay rules out impossible sites, puts the remaining criteria on one scale and adds them, and its answer is only as firm as the weights chosen.
keywords: [site selection, weighted overlay, suitability, GIS, map layers, multi-criteria, clinic, sensitivity analysis, decision]
steps:
  layers:
    title: Three maps, one clinic
    text: A district can afford one new clinic. It should be near many people, close to a road and safe from floods, and no site is best at everything. A geographic information system stacks the maps as aligned grids, so that each cell can be judged on all of them at once.
    figure:
      alt: Three grids are stacked, showing population, a road and a flood zone. A vertical line passes through the same cell in each.
      drawing:
        height: 200
        let: { names: [People, Road, Flood zone] }
        svg: |
          <repeat n=3 as=layer>
            <repeat n=25><path transform="translate({70+(i%5)*28-floor(i/5)*12} {12+layer*62+floor(i/5)*10})" d="M0 0h28l-12 10h-28Z" stroke=card sw=1 fill="{layer == 0 ? hsl(28, 90, 52+9*hypot(i%5-1, floor(i/5)-2)) : layer == 1 ? (i%5 == 3 ? '#5d6470' : '#d5d9df') : (i%5+floor(i/5) > 5 ? '#3f83c0' : '#cfe6d2')}"/></repeat>
            <text x=226 y={36+layer*62} anchor=start bold>{names[layer]}</text>
          </repeat>
          <path d="M110 37V161" color=ink dashed sw=1.5/><repeat n=3><circle cx=110 cy={37+i*62} r=3.5 fill=black/></repeat>
  rescale:
    text: People and kilometres cannot be added, so each **factor** is first rescaled from 0 for the worst value to 1 for the best. This also turns round any factor for which less is better.
    formula: s = \frac{x - x_{\text{worst}}}{x_{\text{best}} - x_{\text{worst}}}
    spoken: The score is the difference x minus worst, over the difference best minus worst
  road-score:
    gap: Candidate sites lie between 1 km (best) and 11 km (worst) from a road. On a linear scale from 0 to 1, a site 3 km away scores ___.
    answer: 0.8
    accept: [".8"]
    hint: How far has it come from the worst value towards the best?
    why: (3 − 11) ÷ (1 − 11) = 0.8. Forgetting to reverse the scale would give 0.2, and steer the clinic away from roads.
  combine:
    text: Factors are then averaged with weights that sum to 1, so a strength can make up for a weakness. Some things must never be traded, such as building in a floodway. These are **constraints**, scored 0 or 1, and they multiply the result.
    formula: S = \Bigl(\sum_k w_k s_k\Bigr) \prod_j c_j
    symbols: { S: suitability, w: weight, s: factor score, c: constraint }
    spoken: Suitability is the weighted sum of the factor scores, times the product of the constraints
  suitability:
    estimate: A permitted site scores 0.9 for population, 0.4 for road access and 0.5 for land cost. The weights are 0.5, 0.3 and 0.2. What is its suitability?
    answer: 0.67
    unit: out of 1
    tolerance: 0.02
    hint: Multiply each score by its own weight before adding.
    why: 0.45 + 0.12 + 0.10 = 0.67. Its many neighbours have made up for a poor road.
  lake:
    tap: An analyst includes "on dry land" as a factor with a weight of 0.2. The top-scoring cell is in a lake in the middle of the city. What is the right repair?
    answer: Make dry land a constraint that multiplies the score
    wrong:
      Raise the weight of dry land from 0.2 to 0.3: A wet cell could still win if its other scores were high enough.
      Use smaller cells for the whole analysis: The lake would simply contain more of them.
      Drop population from the list of factors: That throws away the clinic's purpose to hide a modelling error.
    hint: Should any amount of convenience make up for this?
    why: In a sum, the lake loses only 0.2 and can still score 0.8. Multiplying by zero removes it, whatever its other merits.
  sensitivity:
    text: The finished map looks objective, but its weights are judgements about what matters. So vary them and see whether the winner changes. Here four sites are scored on two factors, people served and road access. Each line shows one site's suitability as the weight shifts between them.
    figure:
      alt: With scores for people and road, site A has 0.9 and 0.3, B has 0.7 and 0.7, C has 0.2 and 0.9, and D has 0.55 and 0.5. Each is a straight line against the weight on people.
      plot:
        sliders:
          weight: { label: Weight on people, min: 0, max: 1, step: 0.05, value: 0.5 }
        readouts: { A: '{fixed(0.3+0.6*weight, 2)}', B: "0.70", C: '{fixed(0.9-0.7*weight, 2)}', D: '{fixed(0.5+0.05*weight, 2)}' }
        x: { min: 0, max: 1, step: 0.25, title: Weight on people served }
        y: { min: 0, max: 1, step: 0.25, title: Suitability }
        series:
          - { y: 0.3+0.6*x, label: A, color: orange }
          - { y: 0.7, label: B, color: blue }
          - { y: 0.9-0.7*x, label: C, color: teal }
          - { y: 0.5+0.05*x, label: D, color: grey }
        guides: [{ x: weight }]
  switch:
    estimate: Site A scores 0.9 for people and 0.3 for road access. Site B scores 0.7 on both. Above what percentage weight on people does A beat B?
    figure: sensitivity
    answer: 66.7
    unit: "%"
    tolerance: 0.06
    hint: Set 0.9w + 0.3(1 − w) equal to B's score.
    why: 0.3 + 0.6w = 0.7 gives w = 2/3. B wins all the way from about 29% to 67%, so a committee need not agree on exact weights to agree on B.
  verdicts:
    match: Match each site to the verdict of this sensitivity analysis.
    figure: sensitivity
    answer:
      Site A: Best if people served matter most
      Site B: Best over the middle range of weights
      Site C: Best if road access matters most
      Site D: Never best, whatever the weights
    hint: Follow the highest line from left to right.
    why: D is dominated, since B beats it on both factors. It can be dropped without any argument about values.
  fairness:
    text: One question remains outside the arithmetic, which is what counts as best. The site with the lowest **average** journey favours the crowded centre. The site with the shortest **worst** journey favours remote villages. An analyst can show the trade-off, but the people affected should choose.
    icon: balance-scale
  average-trip:
    sort: A town of 9,000 and a village of 1,000 lie 20 km apart. Order these clinic sites by the average journey per person.
    answer: [In the town, Halfway between them, In the village]
    ends: [Shortest, Longest]
    hint: Weight each distance by the share of people who travel it.
    why: The averages are 2, 10 and 18 km. Yet halfway is the fairest by the other test, since nobody then travels more than 10 km.
