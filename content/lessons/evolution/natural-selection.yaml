takeaway: When inherited differences affect who survives and breeds, a population changes over generations even though no individual does.
keywords: [natural selection, peppered moth, Darwin, evolution, adaptation, variation, survival of the fittest, soot]
steps:
  manchester:
    title: Fifty years in Manchester
    icon: factory
    text: The peppered moth is pale and speckled. In 1848 a black one was recorded in Manchester, as a rarity. By 1895, with the city's trees coated in soot, about 98% were black. Had the soot stained them?
    reveal: No. A moth's colour is **inherited**, and fixed for life. Not one moth changed.
  bark:
    text: By day these moths rest on trees, where birds hunt by sight. Here are three of each kind. Add soot to the bark, and notice which ones catch your eye first.
    figure:
      alt: Three pale moths and three dark moths rest on speckled bark. A slider darkens the bark with soot.
      drawing:
        height: 190
        sliders:
          soot: { label: Soot, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=12 fill="{rgb(218 - 1.7*soot, 216 - 1.7*soot, 204 - 1.6*soot)}"/>
          <repeat n=70><path d="M{12+296*noise(i)} {10+160*noise(i+90)}v{2+8*noise(i+7)}" stroke=black sw=2 opacity=0.45/></repeat>
          <repeat n=6>
            <g transform="translate({60+(i%3)*100} {52+floor(i/3)*84}) rotate({50*noise(i+2) - 25})">
              <path d="M0 -14Q22 -14 38 8Q30 18 16 14Q10 22 3 16L0 22L-3 16Q-10 22 -16 14Q-30 18 -38 8Q-22 -14 0 -14ZM-4 -13a4 5 0 1 1 8 0Z" fill="{i%2 == 0 ? '#DEDCD1' : '#2C2A29'}"/>
              <path d="M-26 6v3M-17 -4v4M-11 7v4M-4 -6v3M6 3v5M13 -5v3M20 6v3M28 3v3M-2 -18l-7 -7M2 -18l7 -7" stroke=black sw=1.6 opacity=0.5/>
            </g>
          </repeat>
  survivors:
    estimate: A sooty wood holds 80 pale moths and 20 dark ones. Birds eat 56 of the pale moths and 4 of the dark. What share of the survivors is dark?
    answer: 40
    unit: '%'
    tolerance: 0.03
    hint: Count the survivors of each kind, then add them up.
    why: There are 24 pale and 16 dark survivors, and 16 out of 40 is 40%. The dark share has doubled, and these are the parents of next year's moths.
  generations:
    text: Repeat that every year and a rarity takes over. This is **natural selection**. It needs just three things. Individuals **vary**, the differences are **inherited**, and some kinds **leave more young**. See how long the takeover needs with a smaller advantage.
    figure:
      alt: The share of dark moths starts at 1 per cent and is followed for 100 generations. A slider sets how many more young the dark moths leave. With 10 per cent more, their share is 6 per cent after 20 generations, 31 after 40 and 75 after 60.
      caption: A simple model in which young match their parents.
      plot:
        sliders:
          advantage: { label: Extra young for dark moths, min: 0, max: 50, step: 5, value: 30, unit: '%' }
        x: [0, 100, Generations]
        y: { min: 0, max: 100, title: Dark moths, unit: '%', step: 25 }
        series:
          - { y: 100/(1 + 99/(1 + advantage/100)^x), color: purple, fill: true }
  small-edge:
    gap: Dark moths start at 1% and leave 10% more young than pale ones. They make up half of the population after about ___ generations.
    figure: generations
    answer: 50
    wrong: [5, 20, 95]
    hint: Set the slider, and find where the curve is halfway up.
    why: The curve crosses the middle at generation 48. An advantage too slight to notice in one summer transforms the moths within a human lifetime.
  missing-piece:
    match: None of these populations can evolve a new colour by natural selection. Match each to what it lacks.
    answer:
      Every beetle is exactly the same green: Variation
      Flamingos differ in pinkness only through diet: Inheritance
      Brown and yellow snails leave equally many young: A difference in success
    hint: Check each case against the three requirements.
    why: With identical beetles there is nothing to select. A colour that comes only from food is not passed on. Colours that do equally well give selection no direction.
  no-plan:
    text: Nothing in this process looks ahead. The dark form began as a **mutation**, a chance change in one moth's DNA. Such changes happen whether or not they are useful. In a clean wood, the same mutation just makes a moth easier to eat.
  clean-air:
    tap: From 1956, clean-air laws let England's sooty trees turn pale again. Most city moths were dark, and a few were pale. What happened next?
    answer: Pale moths left more young, and became common again
    wrong:
      Dark moths gradually faded to match the cleaner bark: An individual's colour is fixed. Only the mixture in the population changes.
      Dark moths stayed common, being the more advanced form: No form is better in itself. It depends on the surroundings.
      Dark moths chose to have pale young: Parents cannot pick what they pass on.
    hint: Which kind do the birds now notice?
    why: Selection ran in reverse. By the early 2000s, dark moths had fallen from over 90% to a few per cent in places where they once ruled.
