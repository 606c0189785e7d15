takeaway: Immune cells that recognise your own body are removed or restrained, and autoimmune disease follows when some escape those checks.
keywords: [autoimmune, tolerance, T cell, thymus, type 1 diabetes, multiple sclerosis, rheumatic fever, self, immune system]
steps:
  twins:
    title: How does it know what is you?
    icon: cow
    text: Immune receptors are made at random, so many must fit your own body. Why do they do no harm? Non-identical twin calves often share blood in the womb. As adults, they usually accept skin grafts from each other, but reject anyone else's.
    reveal: "\"Self\" is **learnt**. The immune system comes to tolerate whatever it meets while its cells are developing."
  thymus:
    text: T cells inspect protein fragments that other cells hold out on display molecules. In the **thymus**, each young T cell is tested against your own fragments. One that cannot grip the display at all is useless, and dies. One that grips too hard is dangerous, and is destroyed.
    figure:
      alt: Three T cells meet a thymus cell that displays fragments of self. The one that does not bind dies, the one that binds weakly is released, and the one that binds tightly is destroyed.
      drawing:
        height: 200
        let: { tips: ['M-14 36h28', 'M-17 46L-10 32H10L17 46', 'M-11 46v-3a11 11 0 0 1 22 0v3'], lifts: [62, 76, 78], grips: [No grip, Weak grip, Tight grip], fates: [Dies, Released, Destroyed], hues: [grey, teal, red] }
        svg: |
          <rect x=4 y=150 w=312 h=46 rx=18 color=purple/><text x=160 y=174>Thymus cell, showing pieces of you</text>
          <repeat n=3><g transform="translate({58+i*102} 0)">
            <path d="M0 150V134M-13 126q0 8 13 8t13 -8" color=purple sw=4/><circle cy=122 r=8 fill=yellow-mid/>
            <g transform="translate(0 {lifts[i]})"><path d="M0 20V33{tips[i]}" color={hues[i]} sw=3.5/><circle r=21 fill={hues[i]}-mid/><circle r=11 fill=black opacity=0.18/></g>
            <text x=0 y=12>{grips[i]}</text><text x=0 y=28 bold color={hues[i]}>{fates[i]}</text>
          </g></repeat>
  missing-sample:
    tap: Thymus cells make small samples of proteins from distant organs, such as insulin. A child is born unable to make these samples. What would you predict?
    answer: T cells attack several of those organs
    wrong:
      No T cells can be made at all: T cells still develop. They are just tested against fewer proteins.
      The child's T cells ignore all bacteria and viruses: Receptors that fit germs arise at random, and need no samples.
    hint: Which cells would now pass a test that they should have failed?
    why: A T cell can be removed only for reacting to something that it is shown. People who lack the gene responsible, AIRE, suffer attacks on several glands.
  strictness:
    text: Why not destroy every cell with the slightest interest in you? Because germs are made of similar stuff, and each receptor fits many fragments. A stricter test leaves gaps in your defences. Move the cut-off and watch both costs.
    figure:
      alt: Two overlapping humps show harmless and dangerous T cells by how hard they grip in the thymus. Cells to the right of a movable cut-off are destroyed.
      caption: An illustrative model.
      plot:
        height: 180
        sliders:
          cutoff: { label: Destroy above, min: 2, max: 8, step: 1, value: 6 }
        readouts: { Harmless cells lost: '{round(100/(1 + exp(1.5*(cutoff - 4))))}%', Dangerous cells freed: '{round(100/(1 + exp(1.5*(7 - cutoff))))}%' }
        x: [0, 10, Grip in the thymus]
        y: { min: 0, max: 1.3, ticks: none }
        series:
          - { y: 1/cosh(0.75*(x - 4))^2, color: teal, fill: true, label: Harmless }
          - { y: 0.6/cosh(0.75*(x - 7))^2, color: red, fill: true }
        points: [{ x: 7.6, y: 0.62, label: Dangerous, color: red, dot: false }]
        guides: [{ x: cutoff }]
  price:
    estimate: In this model, set the cut-off so that just 1% of the dangerous T cells get out. What share of the harmless ones is lost?
    figure: strictness
    answer: 50
    unit: '%'
    tolerance: 0.05
    hint: Lower the cut-off step by step, watching both read-outs.
    why: Half of the useful cells are sacrificed, and still a few dangerous ones escape. Every healthy person carries some self-reactive T cells.
  second-check:
    text: So there are further checks. **Regulatory T cells** damp down responses. And a T cell that meets its target with no sign of infection or damage is switched off. When the checks fail, the result is **autoimmune disease**, and the symptoms depend on which molecule is the target.
  targets:
    match: Match each target of an autoimmune attack to its result.
    answer:
      Cells that make insulin: Blood sugar soars
      Insulation around nerve fibres in the brain: Signals slow, and vision or balance falters
      The lining of the joints: Fingers swell and stiffen
      Pigment cells in the skin: White patches spread
    hint: Think about what each target normally does.
    why: These are type 1 diabetes, multiple sclerosis, rheumatoid arthritis and vitiligo. They look unrelated, but share one kind of cause.
  mimicry:
    text: Genes and chance both play a part, and the trigger is usually unknown. One known trigger is **molecular mimicry**. A protein on the bacteria that cause strep throat resembles proteins in the heart. The infection supplies the danger signal that self-reactive cells had been lacking.
  rheumatic-fever:
    timeline: Order the steps from an untreated strep throat to rheumatic heart disease.
    answer: { Bacteria multiply in the throat: Day 1, Clones that fit a bacterial protein expand: Day 7, "With the throat healed, the heart becomes inflamed": Day 21, Scarred valves stiffen and leak: Years later }
    hint: The damage is done by the response, which takes time to build.
    why: The bacteria never need to reach the heart. Treating the sore throat promptly with penicillin prevents most cases. The times are only an example.
  brakes-off:
    gap: Some cancer drugs work by releasing the brakes on T cells throughout the body. A predictable side effect is ___.
    answer: inflamed healthy organs
    wrong: [a loss of all immune memory, easier acceptance of grafts]
    hint: What were those brakes holding back, besides attacks on the tumour?
    why: The same brakes restrain self-reactive cells. Patients on these drugs can develop autoimmune attacks on the thyroid, gut or skin.
