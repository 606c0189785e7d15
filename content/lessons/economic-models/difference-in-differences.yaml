takeaway: Subtracting a comparison group's change from the treated group's change estimates a policy's effect, provided that the two would otherwise have moved in parallel.
keywords: [difference in differences, minimum wage, Card and Krueger, natural experiment, parallel trends, counterfactual, policy evaluation, causal inference]
steps:
  new-jersey:
    title: Compared with what?
    text: In April 1992, New Jersey raised its minimum wage from $4.25 to $5.05. Staffing at its fast-food restaurants went from 20.4 to 21.0 full-time equivalents each. Does that show that the law did no harm?
    reveal: Not yet. Without the law, staffing might have risen far more. You need the **counterfactual**, which is never observed.
  neighbour:
    text: David Card and Alan Krueger also surveyed restaurants in neighbouring Pennsylvania, where the minimum did not change. Assume that New Jersey would otherwise have followed the same *trend*, from its own starting level. The gap from that dashed line is the **difference in differences**, here about +2.7.
    formula: (21.0 - 20.4) - (21.2 - 23.3) = 2.7
    spoken: New Jersey's change of 0.6 minus Pennsylvania's change of minus 2.1 is 2.7
    figure:
      alt: Staff per restaurant fell from 23.3 to 21.2 in Pennsylvania, and rose from 20.4 to 21.0 in New Jersey. A dashed line parallel to Pennsylvania's takes New Jersey to 18.3.
      plot:
        x: { min: 0, max: 4, ticks: [[0.6, February], [3.2, November]] }
        y: [17, 25, Staff per restaurant]
        series:
          - { points: [[0.6, 23.3], [3.2, 21.2]], dots: true, label: Pennsylvania, color: blue }
          - { points: [[0.6, 20.4], [3.2, 21.0]], dots: true, label: New Jersey, color: orange }
          - { points: [[0.6, 20.4], [3.2, 18.3]], dashed: true, color: orange }
  school-meals:
    estimate: One province introduces free school meals, and attendance rises from 70% to 82%. In a similar province without them, it rises from 78% to 83%. What is the difference-in-differences estimate?
    answer: 7
    unit: percentage points
    tolerance: 0
    hint: Find each province's change first.
    why: 12 − 5 = 7. Comparing before with after would give 12, and comparing the provinces afterwards would give −1.
  regression:
    text: The same estimate comes from a regression with two indicators and their product. β absorbs every fixed difference between the groups. γ absorbs every shock that they share. What remains, τ, is whatever happened to the treated group alone, after the policy.
    formula: y = \alpha + \beta\,T + \gamma\,P + \tau\,(T \times P) + \varepsilon
    symbols: { T: 1 for the treated group, P: 1 after the policy }
    spoken: y equals alpha plus beta T plus gamma P plus tau times T times P, plus an error
  coefficients:
    match: A control group goes from 10 to 14, and a treated group from 16 to 23. Match each coefficient to its value.
    formula: regression
    answer: { α: "10", β: "6", γ: "4", τ: "3" }
    hint: Write out the equation for each of the four cells, starting with both indicators at zero.
    why: The baseline is 10, the initial gap 6 and the shared trend 4. Those predict 20 for the treated group afterwards, which leaves 3.
  pre-trends:
    text: Everything rests on **parallel trends**. That cannot be proved, but earlier years can cast doubt on it. In this invented case the policy's true effect is always 3. Give the treated group a trend of its own, and watch the estimate from year −1 to year 1.
    figure:
      alt: Two groups are followed from four years before a policy to two years after. With an extra trend, the treated group's line is already diverging before the policy.
      plot:
        sliders:
          drift: { label: Extra trend per year, min: -2, max: 2, step: 0.5, value: 0 }
        readouts: { Estimate: '{3 + 2*drift}', True effect: '3' }
        x: { min: -4, max: 2, title: Years from the policy, step: 1 }
        y: [0, 30, Outcome]
        series:
          - { y: 7 + x, label: Control, color: blue }
          - { points: [[-4, 14 - 4*drift], [0, 18], [0, 21], [2, 23 + 2*drift]], label: Treated, color: orange }
        guides: [{ x: 0 }]
  masked:
    gap: A policy's true effect is +3, and outcomes are compared across two years. The estimate comes out as zero if the treated group has an extra trend of ___ a year.
    figure: pre-trends
    answer: "−1.5"
    wrong: ["+1.5", "−3", "−0.5"]
    hint: The bias is the extra trend times the length of the window.
    why: Two years at −1.5 cancel the effect. Policies are often sent to places that are already declining, so this danger is real.
  threat:
    tap: Which of these would bias a difference-in-differences study of one state's minimum wage?
    answer: A tourist boom in that state alone, in the same year
    wrong:
      A national recession that hits both states equally: Shared shocks cancel when you subtract one change from the other.
      Restaurants there always having been larger: Fixed gaps cancel when you take each state's change.
    hint: Which one survives both subtractions?
    why: The method cannot separate the policy from anything else that struck the same group at the same time.
  debate:
    text: Critics challenged the New Jersey survey, and a reanalysis with official records found an effect close to zero. Many later studies find that moderate rises cost few jobs, perhaps because employers have some power to set wages. Others find losses, and large rises remain contested.
