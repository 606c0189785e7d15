takeaway: An outbreak shrinks once each case causes fewer than one more, which happens when the immune share exceeds 1 − 1/R₀.
keywords: [R number, R0, herd immunity, epidemic, outbreak, vaccination, measles, threshold, contagious]
steps:
  newborn:
    title: Protected without a vaccine
    icon: baby
    text: A six-month-old is usually too young for the measles vaccine. In a well-vaccinated town she is unlikely to catch it anyway, even if a traveller brings the virus in. What protects her?
    reveal: Other people's immunity. The chain of infection usually **dies out** before it gets to her.
  chain:
    text: The **basic reproduction number**, R₀, is how many people one case infects, on average, when nobody is immune. Here it is 3. Now make some of each person's contacts immune. Every blocked infection also removes all those that would have followed it.
    figure:
      alt: One case leads to 3, then 9, then 27. With one contact in three immune, it leads to 2, 4 and 8. With two in three immune, each generation has just one case.
      caption: Red is infected, and a teal ring is immune. Grey is never reached.
      drawing:
        height: 190
        sliders:
          immune: { label: Immune contacts, stages: [None, 1 in 3, 2 in 3], value: 0 }
        let: { spread: 3 - immune }
        readouts: { Cases: '1, {spread}, {spread^2}, {spread^3}' }
        svg: |
          <g color=line sw=1.2><repeat n=3><path d="M160 18L{56.5+i*103.5} 66"/></repeat><repeat n=9><path d="M{56.5+floor(i/3)*103.5} 66L{22+i*34.5} 120m-11.5 52l11.5 -52v52m0 -52l11.5 52"/></repeat></g>
          <circle cx=160 cy=18 r=12 fill=red-mid/>
          <repeat n=3>
            <circle cx={56.5+i*103.5} cy=66 r=10 fill="{i < spread ? 'red-mid' : 'card'}" stroke="{i < spread ? 'red-mid' : 'teal'}" sw=3/>
            <repeat n=3 as=j>
              <circle cx={22+(i*3+j)*34.5} cy=120 r=7 fill="{i >= spread ? 'line' : j < spread ? 'red-mid' : 'card'}" stroke="{i >= spread ? 'line' : j < spread ? 'red-mid' : 'teal'}" sw=2.5/>
              <repeat n=3 as=k><circle cx={10.5+(i*9+j*3+k)*11.5} cy=172 r=3.8 fill="{max(i, j) >= spread ? 'line' : k < spread ? 'red-mid' : 'card'}" stroke="{max(i, j) >= spread ? 'line' : k < spread ? 'red-mid' : 'teal'}" sw=1.6/></repeat>
            </repeat>
          </repeat>
  effective:
    estimate: A disease has R₀ = 6. In one town, 75% of people are fully immune and everyone mixes evenly. How many people does one case infect there, on average?
    answer: 1.5
    unit: people
    tolerance: 0.02
    hint: Of the six who would have caught it, what share still can?
    why: Only a quarter are susceptible, and 6 × 0.25 = 1.5. That is still above 1, so the outbreak grows.
  threshold:
    text: The actual number, R, is R₀ times the share who are still susceptible. Cases dwindle when R is below 1. Setting R = 1 and solving gives the **herd immunity threshold**. It assumes even mixing, so an unvaccinated neighbourhood can have an outbreak even when the national figure looks safe.
    formula:
      - R &= R_0\,(1 - p)
      - H &= 1 - \frac{1}{R_0}
    symbols: { p: share who are immune, H: threshold share }
    spoken: R equals R nought times the difference one minus p, so the threshold is one minus the reciprocal of R nought
  measles:
    gap: Measles in a crowded city might have R₀ = 20. To stop it from spreading, more than ___% of people must be immune.
    answer: 95
    hint: At most one of the twenty contacts can be left susceptible.
    why: 1 − 1/20 = 0.95. Measles is so contagious that it is usually the first disease to return when vaccination slips.
  wave:
    text: Without a vaccine, an epidemic builds immunity by infecting people. Cases peak as the threshold is crossed. But at that moment the most people are infectious, and they go on infecting others as the wave subsides. The epidemic **overshoots**.
    figure:
      alt: The share of people infectious, plotted against the share ever infected. The curve rises, peaks at the herd immunity threshold and returns to zero well beyond it, before everyone has been infected. A slider sets R nought.
      caption: The standard simple model, with no change in behaviour.
      plot:
        sliders:
          r: { label: R₀, min: 1.5, max: 4, step: 0.5, value: 3 }
        x: { min: 0, max: 100, step: 20, unit: '%', title: Infected so far }
        y: { min: 0, max: 50, step: 10, unit: '%', title: Infectious now }
        series:
          - { y: 'max(0, x + 100*ln(1 - x/100)/r)', to: 99.5, color: red, fill: true }
        guides: [{ x: 100 - 100/r, label: Threshold }]
  final-size:
    tap: An unchecked epidemic has R₀ = 2, so its herd immunity threshold is 50%. About what share of people have been infected when it ends?
    figure: wave
    answer: 80%
    wrong:
      50%: That is when cases peak. Many more are infected on the way down.
      100%: The chains die out while some people are still untouched.
      15%: That is the share who are infectious at once, at the peak.
    hint: Set the slider, and see where the curve comes back to zero.
    why: The wave ends at about 80%. Vaccinating just over half of the people beforehand would have prevented it altogether.
  outbreaks:
    sort: Order these situations by the number of people that each case infects.
    answer: ["R₀ = 15, with 96% immune", "R₀ = 4, with 75% immune", "R₀ = 1.5, with nobody immune", "R₀ = 5, with 50% immune"]
    ends: [Fewest, Most]
    hint: Multiply R₀ by the share who can still catch it.
    why: R is 0.6, 1, 1.5 and 2.5. The most contagious disease here is the only one in retreat.
