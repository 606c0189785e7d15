takeaway: In excess light a leaf opens a route that turns excitation into heat, and because this competes with fluorescence, it can be measured from the leaf's glow.
keywords: [non-photochemical quenching, NPQ, fluorescence, too much sun, photoprotection, zeaxanthin, photoinhibition, leaf scorch]
steps:
  surplus:
    title: It cannot stop absorbing
    icon: sun
    text: At noon a leaf may absorb several times more light than it can use. An excited chlorophyll with nowhere to send its energy can pass it to O₂, making **singlet oxygen**, which wrecks proteins and membranes. The longer an excitation lingers, the greater the risk.
  race:
    text: An excitation's possible fates compete, like drains in one tank. Each takes a share in proportion to its rate constant. When reaction centres are busy, the leaf opens an extra drain to heat, called **non-photochemical quenching** (NPQ).
    formula: \tau = \frac{1}{k_0 + q\,k_P + k_N}
    symbols: { τ: lifetime of an excitation, k₀: fluorescence and other fixed losses, q kP: "photochemistry, with a share q of centres open", kN: regulated heat loss }
    spoken: Tau equals one over the sum of k nought, q k P and k N
    figure:
      alt: A tank filled by light has three drains, for photochemistry, fixed losses and regulated heat. Its level, the lifetime of an excitation, rises as centres close and falls as NPQ increases.
      caption: A model with kP = 5k₀, in which NPQ is kN/k₀.
      drawing:
        height: 206
        sliders:
          openShare: { label: Centres open, min: 0, max: 100, step: 10, value: 100, unit: '%' }
          quenching: { label: NPQ, min: 0, max: 4, step: 0.5, value: 0 }
        let: { total: 1 + openShare/20 + quenching }
        readouts: { Lifetime: '{fixed(2/total,2)} ns' }
        svg: |
          <icon name=sun x=20 y=20 size=30/><arrow d="M38 14Q74 4 80 34" color=orange sw=3/>
          <g size=12><text x=72 y=194>Photochemistry</text><text x=166 y=194>Fixed losses</text><text x=252 y=194>Heat (NPQ)</text></g>
          <rect x=44 y={124-92/total} w=236 h={92/total} fill=yellow-mid/><path d="M44 30V124H280V30" sw=3/>
          <rect x={72-openShare*0.2} y=122 w={openShare*0.4+0.1} h=42 fill=green-mid/><rect x=162 y=122 w=8 h=42 fill=red-mid/><rect x={252-quenching*4} y=122 w={quenching*8+0.1} h=42 fill=purple-mid/>
          <g bold><text x=72 y=176>{round(5*openShare/total)}%</text><text x=166 y=176>{round(100/total)}%</text><text x=252 y=176>{round(100*quenching/total)}%</text></g>
  restore:
    estimate: Note the lifetime with all centres open and no NPQ. Now leave only 40% open. What NPQ brings the lifetime back to that safe value?
    figure: race
    answer: 3
    unit: × k₀
    tolerance: 0.1
    hint: The new drain must replace the capacity that was lost.
    why: Photochemistry fell from 5k₀ to 2k₀, so heat loss must supply 3k₀. Half of the absorbed energy is then thrown away on purpose.
  trigger:
    text: The trigger is acid. When the Calvin cycle cannot use ATP fast enough, protons back up inside the thylakoid. Within seconds they activate a sensor protein, PsbS. Over minutes they also switch on an enzyme that makes the carotenoid **zeaxanthin**, which deepens and prolongs the quenching.
  sunburst:
    timeline: The sun comes out over a shaded leaf. Order its responses.
    answer:
      Most reaction centres become busy: Within a second
      Acid activates PsbS: Within tens of seconds
      Zeaxanthin reaches a high level: After about ten minutes
      The leaf has built more Calvin cycle enzymes: After days
    hint: Filling a queue is quicker than converting a pigment, which is quicker than making proteins.
    why: Fast, cheap defences cover the gap until slower ones can raise the leaf's capacity to use the light.
  fluorescence:
    text: About 1% of absorbed light returns as red **fluorescence**, in proportion to the lifetime. A blinding flash closes every centre, setting q to zero. The peak glow is then proportional to 1/k₀ in a dark-rested leaf, and to 1/(k₀ + kN) in a sunlit one. Their ratio isolates the heat drain.
    formula: \mathrm{NPQ} = \frac{k_N}{k_0} = \frac{F_m}{F_m'} - 1
    symbols: { Fm: peak after resting in the dark, Fm′: peak in the light }
    spoken: NPQ equals k N over k nought, which equals F m over F m prime, minus one
    figure:
      alt: Fluorescence peaks from repeated flashes. The first, in the dark, is tall. They shrink quickly in bright light, and recover only slowly afterwards.
      caption: A sketch. Each spike is one flash.
      drawing:
        height: 160
        let: { peaks: [110, 66, 46, 38, 36, 54, 68, 78, 86, 91] }
        svg: |
          <rect x=12 y=134 w=296 h=20 fill=#39457a/><rect x=54 y=134 w=112 h=20 fill=#f5d45a/>
          <g size=12><text x=33 y=144 color=white>Dark</text><text x=110 y=144 color=black>Bright light</text><text x=236 y=144 color=white>Dark again</text></g>
          <repeat n=10><path d="M{35+i*28} 132l4 {-peaks[i]}l4 {peaks[i]}Z" fill=red-mid/></repeat>
          <text x=39 y=12 bold>Fm</text><text x=151 y=82 bold>Fm′</text>
  measure:
    gap: A flash gives a fluorescence peak of 1,500 from a dark-rested leaf, and 500 from the same leaf at noon. Its NPQ, Fm/Fm′ − 1, is ___.
    answer: 2
    accept: [two, "2.0"]
    hint: Divide the two peaks before subtracting.
    why: 1,500 ÷ 500 − 1 = 2. The regulated heat drain is twice as fast as all the fixed losses together, and the leaf was not even touched.
  cloud:
    tap: Non-photochemical quenching (NPQ) takes many minutes to switch off. What does that mean for a crop leaf just after a cloud covers the sun?
    answer: It wastes light that it could now use
    wrong:
      It is at greater risk of damage: With less light and the heat drain open, it is very safe.
      It fixes carbon using stored heat: Heat cannot be turned back into excitation.
    hint: In shade, photons are what limits photosynthesis.
    why: The open drain now competes with photochemistry for scarce photons. Tobacco engineered to relax faster grew about 15% more in one field trial, though results in other species have been mixed.
  cold-sun:
    sort: Order these leaves of one plant by the non-photochemical quenching that they need.
    answer: ["Dim light, 25 °C", "Full sun, 25 °C, extra CO₂", "Full sun, 25 °C, normal air", "Full sun, 2 °C, normal air"]
    ends: [Least, Most]
    hint: Compare light absorbed with what the Calvin cycle can spend. Cold slows enzymes but not absorption.
    why: Excess is relative to demand. Bright, freezing days are the worst, and northern conifers keep their quenching locked on all winter.
