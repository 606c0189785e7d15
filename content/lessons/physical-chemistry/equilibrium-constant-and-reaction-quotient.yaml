takeaway: A reaction runs whichever way brings its quotient Q towards the constant K, which marks the minimum of Gibbs energy.
keywords: [equilibrium constant, reaction quotient, Le Chatelier, reversible reaction, Gibbs energy, dynamic equilibrium, yield]
steps:
  stops-short:
    title: Why stop halfway down?
    icon: balance-scale
    text: Suppose that pure product B has a lower Gibbs energy than pure reactant A. You might expect every molecule to convert. Yet the reaction settles with some A left, however long you wait. Why?
    reveal: A **mixture** has extra entropy. So B with some A left in it has a lower Gibbs energy than pure B.
  valley:
    text: Mixing makes the line from A to B sag into a valley. A mixture on either side slides to the bottom, which is **equilibrium**. Molecules still convert there, but equally fast in both directions. The gap between the pure ends, ΔG°, sets where the bottom lies.
    figure:
      alt: Gibbs energy against the percentage of B forms a valley below the straight line from pure A to pure B. Lowering the B end moves the bottom of the valley towards B.
      caption: An ideal mixture, A ⇌ B, at 298 K.
      plot:
        sliders:
          gap: { label: ΔG°, min: -6, max: 6, step: 0.5, value: -2, unit: kJ/mol }
        let: { ratio: exp(-gap/2.478), share: ratio/(1 + ratio) }
        readouts: { B at equilibrium: '{round(100*share)}%', B ÷ A: '{ratio}' }
        x: { min: 0, max: 100, step: 25, title: Share of B (%) }
        y: { min: -7, max: 7, ticks: [-6, -3, 0, 3, 6], title: G (kJ/mol) }
        series:
          - { y: gap*x/100, color: grey, dashed: true }
          - { y: gap*x/100 + 2.478*(x/100*ln(x/100) + (1 - x/100)*ln(1 - x/100)), from: 0.05, to: 99.95, color: blue }
        points: [{ x: 100*share, y: -2.478*ln(1 + ratio), color: orange }]
  uphill:
    estimate: For A ⇌ B at 298 K, ΔG° is +3.5 kJ/mol, so pure B lies uphill. Starting from pure A, what percentage converts?
    figure: valley
    answer: 20
    unit: "%"
    tolerance: 0.1
    hint: Set the gap, and find the lowest point.
    why: About a fifth converts. The curve always dips at first, so a positive ΔG° means less product rather than none.
  quotient:
    text: The **reaction quotient** Q says where a mixture is now. It is products over reactants, each raised to its coefficient, in bar or mol/L. The valley's slope is ΔG. At the bottom the slope is zero, and Q has the value K, the **equilibrium constant**.
    formula:
      - \Delta G &= \Delta G^\circ + RT \ln Q
      - \Delta G^\circ &= -RT \ln K
      - \Delta G &= RT \ln (Q/K)
    spoken: Delta G is standard delta G plus R T log Q. Standard delta G is minus R T log K. So delta G is R T log of Q over K
  directions:
    match: For this reaction, K is about 50 at 720 K. Each flask holds H₂ and I₂ at 1 bar each, plus some HI. Match it to what happens.
    formula:
      - \ce{H2 + I2 <=> 2HI}
      - Q = p_{\ce{HI}}^2 \,/\, (p_{\ce{H2}}\, p_{\ce{I2}})
    spoken: H 2 plus I 2 gives two H I. Q is the pressure of H I squared, over the pressures of H 2 and I 2
    answer:
      2 bar of HI: More HI forms
      7.1 bar of HI: Almost nothing changes
      10 bar of HI: Some HI breaks up
    hint: Work out each quotient, remembering the square.
    why: Q is 4, 50 and 100. Below K, ΔG is negative and the reaction runs forwards. Above K, it runs backwards.
  steep:
    text: Because of the logarithm, K is very sensitive to energy. At 298 K, each **5.7 kJ/mol** off ΔG° multiplies K by ten. That is less than a typical hydrogen bond, so a small change to a drug can make it grip its target far more tightly.
    icon: pill
  powers:
    gap: At 298 K, RT ln 10 is 5.7 kJ/mol. A reaction with ΔG° = −17.1 kJ/mol has an equilibrium constant of about ___.
    answer: 1000
    wrong: [3, 30, 0.001]
    hint: A gap of zero gives K = 1. Count the tenfold steps from there.
    why: Three steps downhill give K = 10³. At −100 kJ/mol, K exceeds 10¹⁷, and the reaction looks complete.
  squeeze:
    tap: The gases N₂O₄ ⇌ 2NO₂ are at equilibrium in a syringe. You halve the volume at constant temperature, doubling both pressures. What happens next?
    answer: Q is now 2K, so some NO₂ pairs up
    wrong:
      Q still equals K, so nothing reacts: The pressure of NO₂ is squared, so the doublings do not cancel.
      K doubles, so more NO₂ forms: K depends only on the temperature.
    hint: Write Q, and double every pressure in it.
    why: The top of Q grows fourfold and the bottom twofold. The mixture runs backwards, to the side with fewer molecules. This is the arithmetic behind Le Chatelier's principle.
  cells:
    text: Your cells run several reactions whose ΔG° is positive. The next enzyme in line snatches the product away, which keeps **Q below K** and ΔG negative. A living cell holds itself away from equilibrium in just this way.
    icon: microbe
