takeaway: A titration counts the moles in a sample by measuring how much of a known solution it takes to react with them all.
keywords: [titration, concentration, molarity, burette, indicator, end point, vinegar, neutralisation, acid]
steps:
  watered-down:
    title: Has it been watered down?
    icon: test-tube
    text: A food inspector has two bottles of clear vinegar, and suspects that one has been diluted. She cannot see the acid or weigh it alone. But she can destroy it, one molecule at a time, with an alkali, and keep count of the alkali.
  concentration:
    text: "**Concentration** is the number of moles in each litre of solution. If you know it, measuring a volume is a way of counting. For example, 20 mL of a 0.5 mol/L solution holds 0.5 × 0.020 = 0.010 mol."
    formula: n = c\,V
    symbols: { n: amount in mol, c: concentration in mol/L, V: volume in litres }
    spoken: n equals c times V
  amounts:
    sort: Order these samples by the moles of acid that they contain.
    answer: [10 mL at 2 mol/L, 500 mL at 0.1 mol/L, 100 mL at 1 mol/L, 400 mL at 0.5 mol/L]
    ends: [Least, Most]
    hint: Multiply each concentration by its volume in litres.
    why: They hold 0.02, 0.05, 0.1 and 0.2 mol. The most concentrated sample has the least acid, because it is so small.
  titration:
    text: In a **titration**, alkali drips into the sample from a graduated tube, a burette. Each unit of sodium hydroxide removes one acid molecule. A dye in the flask stays colourless while any acid remains, and turns pink with the first spare drop of alkali. That is the **end point**.
    formula:
      - \ce{CH3COOH + NaOH}
      - \ce{-> CH3COONa + H2O}
    spoken: Ethanoic acid plus sodium hydroxide gives sodium ethanoate plus water
  end-point:
    estimate: Run alkali into this vinegar. What volume is just enough to use up all the acid?
    figure:
      alt: A burette drains into a conical flask. The liquid is colourless at first, then pale pink, then deep pink as more alkali is added.
      drawing:
        height: 250
        sliders:
          added: { label: Alkali added, min: 0, max: 25, step: 1, value: 3, unit: mL }
        let: { level: 224 - added*0.8, half: 11 + (level - 184)*0.6 }
        readouts: { Flask: "{added < 16 ? 'colourless' : added == 16 ? 'pale pink' : 'deep pink'}" }
        svg: |
          <rect x=74 y=241 w=150 h=7 rx=3 fill=grey-mid/><rect x=88 y=16 w=6 h=226 fill=grey-mid/><rect x=84 y=58 w=68 h=6 rx=2 fill=grey-mid/>
          <label x=252 y=60 to=170,60>Alkali of known concentration</label><label x=266 y=200 to=202,228 w=80>Vinegar and dye</label>
          <rect x=153 y={14 + added*4.4} w=14 h={120 - added*4.4} fill=blue-mid opacity=0.6/>
          <path d="M153 6V134L158 142L160 166L162 142L167 134V6" color=muted/><rect x=148 y=139 w=28 h=5 rx=2 fill=blue/><rect x=173 y=133 w=5 h=17 rx=2 fill=blue/>
          <repeat n=11><path d="M153 {14 + i*11}h{i%2 == 0 ? 9 : 5}" sw=1/></repeat>
          <path d="M{160 - half} {level}H{160 + half}L203 239H117Z" fill="{added < 16 ? 'blue-mid' : 'pink-mid'}" opacity="{added < 16 ? 0.2 : added == 16 ? 0.4 : 1}"/>
          <path d="M149 162V184L118 234Q115 240 122 240H198Q205 240 202 234L171 184V162" color=muted/>
    answer: 16
    unit: mL
    tolerance: 0.04
    hint: Stop at the very first lasting colour.
    why: At 16 mL the last acid is gone and the dye turns pale pink. Deep pink means that you have gone past.
  worked:
    text: Suppose that the alkali was 0.50 mol/L and the vinegar sample 10 mL. The moles of alkali equal the moles of acid, and dividing by the sample's volume gives its concentration. About 0.8 mol/L is normal for table vinegar, so this bottle passes.
    formula:
      - n &= 0.50 \times 0.016 = \pu{0.008 mol}
      - c &= 0.008 \div 0.010 = \pu{0.8 mol/L}
    spoken: n is 0.5 times 0.016, or 0.008 moles. c is 0.008 divided by 0.010, or 0.8 moles per litre
  second-bottle:
    estimate: A 20 mL sample of suspect vinegar needs 18 mL of 0.50 mol/L alkali. They react one to one. What is the acid's concentration?
    answer: 0.45
    unit: mol/L
    tolerance: 0.04
    hint: Find the moles of alkali, then share them over the sample's volume.
    why: 0.50 × 0.018 = 0.009 mol, and 0.009 ÷ 0.020 = 0.45 mol/L. That is little more than half the usual strength.
  wet-flask:
    tap: You measure out exactly 10 mL of vinegar, then splash some pure water into its flask. How much alkali does the titration now need?
    answer: The same as without the water
    wrong:
      Less, as the acid is more dilute: It is more spread out, but every acid molecule is still in the flask.
      More, as there is more liquid: The extra liquid holds nothing for the alkali to react with.
    hint: What is the alkali actually counting?
    why: A titration counts moles. Water added after the sample has been measured changes its concentration, but not its moles.
  battery-acid:
    gap: Sulfuric acid reacts by H₂SO₄ + 2NaOH → Na₂SO₄ + 2H₂O. So 10 mL of 1 mol/L acid needs ___ mL of 0.5 mol/L NaOH.
    answer: 40
    hint: Allow both for the equation's ratio and for the difference in concentration.
    why: 0.010 mol of acid needs 0.020 mol of alkali. At 0.5 mol/L, that takes 0.040 L.
