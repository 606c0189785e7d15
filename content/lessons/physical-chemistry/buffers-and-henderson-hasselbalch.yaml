takeaway: A buffer's pH is set by the ratio of a weak acid's two forms, so large stocks of both absorb acid or alkali with little change.
keywords: [buffer, pH, pKa, Henderson-Hasselbalch, blood, bicarbonate, weak acid, conjugate base, breathing]
steps:
  sprint:
    title: The acid that disappears
    icon: drop-of-blood
    text: Add a thousandth of a mole of strong acid to a litre of pure water, and the pH plunges from 7 to 3. Add it to a litre of blood, and the pH moves by less than 0.1. Something has caught nearly every hydrogen ion.
  derive:
    text: A **buffer** holds a weak acid, HA, and its base, A⁻. Added H⁺ turns A⁻ into HA, and added alkali does the reverse. Take logarithms of the acid's equilibrium constant, writing p for −log₁₀. The **Henderson–Hasselbalch equation** shows that the pH follows only their ratio.
    formula:
      - K_a &= \frac{[\ce{H+}][\ce{A-}]}{[\ce{HA}]}
      - \mathrm{pH} &= \mathrm{p}K_a + \log_{10}\frac{[\ce{A-}]}{[\ce{HA}]}
    spoken: K a is H plus times A minus over H A. So p H is p K a plus the log of A minus over H A
  ratios:
    sort: These buffers use the same weak acid. Order them by pH.
    answer: ["0.1 mol A⁻, 1 mol HA", "2 mol A⁻, 4 mol HA", "0.5 mol A⁻, 0.5 mol HA", "0.2 mol A⁻, 0.02 mol HA"]
    ends: [Lowest pH, Highest pH]
    hint: Divide base by acid, and ignore the totals.
    why: The ratios are 0.1, 0.5, 1 and 10. The pH runs from one unit below the pKa to one unit above.
  add-acid:
    estimate: A buffer holds 0.10 mol each of HA and A⁻, with pKa = 4.76. You add 0.05 mol of strong acid. What is the new pH?
    text: log₁₀ 2 = 0.30 and log₁₀ 3 = 0.48.
    answer: 4.28
    unit: pH units
    tolerance: 0.015
    hint: The added acid uses up one form and makes the other.
    why: A⁻ falls to 0.05 and HA rises to 0.15, so pH = 4.76 − 0.48 = 4.28. A litre of plain water would have dropped to 1.3.
  capacity:
    text: The ratio sets the pH, but the **amounts** set how long it holds. The curve is flattest where both forms are equally plentiful, at pH = pKa. When either runs out, the protection ends abruptly.
    figure:
      alt: The pH of a buffer falls gently from 4.76 as acid is added, then plunges once the acid added equals the stock of base. A slider sets the stock.
      plot:
        sliders:
          stock: { label: Stock of each form, min: 20, max: 100, step: 10, value: 40, unit: mmol/L }
        x: { min: 0, max: 120, step: 20, title: Strong acid added (mmol/L) }
        y: { min: 0, max: 6, step: 1, title: pH }
        series:
          - { y: "3 - log10((sqrt((stock - x + 0.0174)^2 + 0.0696*(stock + x)) - (stock - x + 0.0174))/2)", color: purple }
  dilute:
    tap: You dilute a buffer with water, from 80 to 40 mmol/L of each form. What changes?
    figure: capacity
    answer: The pH barely moves, but a litre absorbs half as much acid
    wrong:
      The pH rises by 0.3, as the acid is half as concentrated: Its base is halved too, so the ratio is unchanged.
      Nothing, since only the ratio ever matters: The ratio fixes the starting pH, but watch where the cliff is.
    hint: Compare both the start of the curve and the position of its drop.
    why: Both curves start at 4.76. The weaker buffer runs out of A⁻ after half as much acid.
  blood:
    text: Blood's main pair is bicarbonate and dissolved CO₂, at about 24 and 1.2 mmol/L. That gives pH 7.4, far from the pKa of 6.1. Why does it still work so well?
    formula: \mathrm{pH} = 6.1 + \log_{10}\frac{[\ce{HCO3-}]}{[\ce{CO2}]}
    spoken: p H equals 6.1 plus the log of bicarbonate over carbon dioxide
    reveal: The system is **open**. Added acid turns bicarbonate into CO₂, and your lungs blow the extra away.
  panic:
    gap: Blood is at pH 7.4, set by the ratio of bicarbonate to CO₂. If rapid breathing halved the CO₂ with bicarbonate unchanged, the pH would be ___.
    answer: 7.7
    wrong: [7.1, 8.4, 3.7]
    hint: What happens to the ratio, and what is the logarithm of that factor?
    why: The ratio doubles, which adds log 2 = 0.3. Such a rise is why hyperventilating makes fingers tingle.
