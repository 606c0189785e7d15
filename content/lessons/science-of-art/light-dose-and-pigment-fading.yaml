takeaway: Fading depends on the total dose of light, brightness multiplied by time, so museums ration a sensitive work's display like a budget.
keywords: [fading, light damage, lux hours, Van Gogh, red lake, dim galleries, ultraviolet, conservation]
steps:
  bedroom:
    title: The letter and the picture disagree
    text: In 1888 Van Gogh wrote that he had painted his bedroom's walls pale violet. Today they are blue. He had mixed blue with a **red lake**, a dye-based pigment whose molecules are broken by the light that they absorb. Traces of such lost colour often survive under the edge of a frame.
    figure:
      alt: A bedroom with violet walls and a yellow bed. As the light dose rises, the walls turn blue, except for a narrow border that the frame has covered.
      caption: A sketch with an example rate of fading. Mlx·h means million lux hours.
      drawing:
        height: 190
        sliders:
          dose: { label: Light dose, min: 0, max: 30, step: 1, value: 0, unit: Mlx·h }
        let: { redLeft: 0.5^(dose/6) }
        readouts: { Red lake left: '{round(100*redLeft)}%' }
        svg: |
          <rect x=20 y=0 w=280 h=190 fill=#ac90cc/><rect x=29 y=9 w=262 h=181 fill={rgb(140+32*redLeft,182-38*redLeft,220-16*redLeft)}/>
          <path d="M20 190V164L84 116H226L300 160V190Z" fill=#ac7860/><path d="M84 9V116M226 9V116" stroke=#5a64a0 sw=1/><rect x=128 y=20 w=44 h=54 fill=#cfdc84 stroke=#3c6444 sw=3/><path d="M150 20V74M128 40H172" stroke=#3c6444/><path d="M246 34l28 -10v30l-28 6Z" fill=#8fb0a0 stroke=#c8962c sw=3/>
          <g stroke=#8a5c1c sw=1.5><path d="M176 122V84Q200 72 224 84V122Z" fill=#e2ac3c/><path d="M176 104H224L270 126L196 160L176 128Z" fill=#efe6b4/><path d="M180 114H240L270 128L196 156Z" fill=#c0382c/><path d="M196 180V122Q236 108 274 122V180H266V168H204V180Z" fill=#e2ac3c/></g>
          <path d="M68 172V110L88 106V160M68 122L88 118M68 144L88 138L106 144L86 152ZM86 152V180M106 144V170" fill=none stroke=#e6bc48 sw=4/>
  half-dose:
    estimate: Use the slider. What dose destroys half of this red lake?
    figure: bedroom
    answer: 6
    unit: million lux hours
    tolerance: 0.1
    hint: Watch the read-out fall to 50%.
    why: Six million lux hours halve it, and six more halve what is left. The loss is fastest while the colour is fresh.
  reciprocity:
    text: Each absorbed photon has a tiny, fixed chance of destroying a molecule. So to a good approximation only the total matters, and not how quickly it arrives. This is **reciprocity**. There is no safe threshold, and resting in the dark repairs nothing.
    formula:
      - H &= E\,t
      - c &= c_0\,e^{-kH}
    symbols: { H: dose in lux hours, E: illuminance in lux, t: hours of exposure, c: dye remaining, k: its sensitivity }
    spoken: Dose H equals E times t, and c equals c nought times e to the minus k H
  doses:
    sort: Order these exposures to the same kind of light by the fading that they cause.
    answer: ["10,000 lux for 1 hour of filming", "200 lux for 100 hours", "50 lux for 1,000 hours", "10 lux for 8,000 hours"]
    ends: [Least, Most]
    hint: Multiply, and ignore how dramatic each sounds.
    why: The doses are 10,000, 20,000, 50,000 and 80,000 lux hours. A dim lamp that is never switched off does the most harm.
  budget:
    text: About 50 lux is the least at which most visitors see colour well, so beyond that a museum can save only time. The most sensitive dyes change noticeably after roughly 300,000 lux hours. Curators decide how many years one such step should take. That is why Japanese prints appear so briefly.
  ration:
    estimate: A print may receive 300,000 lux hours per century. It is shown at 50 lux for 60 hours a week. For how many weeks per decade can it be displayed?
    answer: 10
    unit: weeks
    tolerance: 0.05
    hint: Find one decade's allowance and one week's dose.
    why: A decade allows 30,000 lux hours, and a week uses 3,000. Every exhibition spends colour that belongs to future viewers too.
  pristine:
    tap: Two copies of a print use the same dye. One is pristine, and the other has lost 90% of it. If fading is exponential, which loses more dye in the same exhibition?
    answer: The pristine copy
    wrong:
      The already faded copy: It looks more fragile, but has few molecules left to lose.
      Both lose the same amount: They lose the same fraction, of very different amounts.
    hint: The rate of loss is proportional to what remains.
    why: The fresh copy loses ten times as much. The best-preserved objects need the strictest limits.
  spectrum:
    text: Lux measures light as the eye weights it, and so ignores ultraviolet, whose energetic photons do harm without helping anyone to see. Museums filter it out. But a dye has colour because it absorbs visible light, and for the most fugitive dyes that causes most of the fading.
  uv-glass:
    gap: A watercolour with a fugitive red hangs in a sunny room, behind glass that blocks all ultraviolet. The red will ___.
    answer: still fade
    wrong: [be fully protected, recover each night, grow stronger]
    hint: What does a red dye do with green light?
    why: The filter helps, but visible photons go on breaking molecules. Lost colour cannot be put back, so museums show the original look in digital reconstructions.
