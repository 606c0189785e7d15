takeaway: Each element absorbs its own set of wavelengths, so the dark lines in a star's spectrum reveal what the star is made of.
keywords: [spectrum, absorption lines, spectroscopy, hydrogen, helium, what stars are made of, Cecilia Payne, energy levels]
steps:
  never:
    title: Something we can never know
    icon: rainbow
    text: In 1835 the philosopher Auguste Comte declared that we would never learn the chemistry of the stars. Nobody could fetch a sample. Within 25 years he had been proved wrong. What had he overlooked?
    reveal: The light **is** a sample. Spread sunlight into a fine enough rainbow, and it is crossed by thousands of dark lines.
  rungs:
    text: An electron in an atom can have only certain energies, like rungs on a ladder. It absorbs light only when the light's energy exactly fits a gap. Shorter wavelengths carry more energy. So gas in a star's cooler outer layers removes a few precise colours from the glow below.
    figure:
      alt: Energy levels of hydrogen. A slider chooses a jump from rung 2 to rung 3, 4, 5 or 6, and the matching dark line is marked in a spectrum at 656, 486, 434 or 410 nanometres.
      caption: Hydrogen. Rung 1 lies far below.
      drawing:
        height: 220
        sliders:
          n: { label: Jump from rung 2 to, min: 3, max: 6, step: 1, value: 3 }
        let: { wavelength: 364.6*n^2/(n^2 - 4) }
        readouts: { Absorbs: '{round(wavelength)} nm' }
        svg: |
          <defs><linearGradient id=rainbow><stop offset=0 stop-color="#8A5BF0"/><stop offset=0.25 stop-color="#38A8F0"/><stop offset=0.45 stop-color="#52D060"/><stop offset=0.62 stop-color="#FFD83D"/><stop offset=0.85 stop-color="#F0402F"/></linearGradient></defs>
          <repeat n=5><path d="M90 {560/(i+2)^2}H230" color=muted sw=1.5/><text x="{i%2 == 0 ? 78 : 242}" y={560/(i+2)^2} size=12>{i+2}</text></repeat><circle cx=160 cy=140 r=6 fill=blue-mid/><arrow from=40,140 to=40,20 color=muted sw=1.5/><text x=24 y=80 rotate=-90 color=muted>Energy</text>
          <rect x=10 y=164 w=300 h=36 fill="url(#rainbow)"/><repeat n=4><rect x={364.6*(i+3)^2/((i+3)^2-4)-391.5} y=164 w=3 h=36 fill=black/></repeat>
          <arrow from=160,132 to=160,{560/n^2} color=orange sw=3/><path d="M{wavelength-390} 203l-7 12h14Z" fill=orange/>
  bigger-jump:
    sort: Order these jumps in hydrogen by the wavelength of the light that they absorb.
    figure: { from: rungs, alt: "A ladder of hydrogen's energy levels, whose rungs crowd closer together towards the top, above a spectrum." }
    answer: [Rung 2 to rung 6, Rung 2 to rung 4, Rung 2 to rung 3, Rung 3 to rung 4]
    ends: [Shortest, Longest]
    hint: Compare the heights of the jumps.
    why: The biggest jump needs the most energetic light, at 410 nm. The small step from 3 to 4 absorbs infrared, at 1,875 nm.
  barcodes:
    text: Every element has a different ladder, and so a different pattern of lines. The pattern is the same in a laboratory flame as in the farthest star. To show that an element is present, you look for **all** of its strong lines.
  identify:
    tap: Which elements show up in this star's spectrum?
    figure:
      alt: The star has lines at 410, 434, 486, 589 and 656 nanometres. Hydrogen has lines at 410, 434, 486 and 656. Helium has lines at 447, 502, 588 and 668. Sodium has a line at 589.
      caption: Simplified to the strongest lines.
      drawing:
        height: 170
        let:
          names: [Star, Hydrogen, Helium, Sodium]
          lines: [410, 434, 486, 589, 656, 410, 434, 486, 656, 447, 502, 588, 668, 589]
          rows: [0, 0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 2, 2, 3]
        svg: |
          <defs><linearGradient id=rainbow><stop offset=0 stop-color="#8A5BF0"/><stop offset=0.25 stop-color="#38A8F0"/><stop offset=0.45 stop-color="#52D060"/><stop offset=0.62 stop-color="#FFD83D"/><stop offset=0.85 stop-color="#F0402F"/></linearGradient></defs>
          <repeat n=4><rect x=76 y={8+i*41} w=240 h=30 fill="url(#rainbow)"/><text x=70 y={23+i*41} anchor=end bold>{names[i]}</text></repeat>
          <repeat n=14><rect x={75+(lines[i]-400)*0.8} y={8+rows[i]*41} w=2.5 h=30 fill=black/></repeat>
    answer: Hydrogen and sodium
    wrong:
      Hydrogen and helium: One helium line nearly matches, but its other three are missing.
      Hydrogen only: That leaves the line in the yellow unexplained.
      All three: Helium would add lines that this spectrum does not have.
    hint: Check that every line of a candidate appears in the star.
    why: Hydrogen accounts for four lines and sodium for the fifth. A single near match is not enough to identify helium.
  helium:
    timeline: Helium was found in the Sun before it was isolated on Earth. Order the steps that made this possible.
    answer:
      Dark lines in sunlight are mapped, unexplained: 1814
      Lines are matched to elements heated in flames: 1859
      A solar line is found that fits no known element: 1868
      Gas from a mineral shows that same mystery line: 1895
    hint: You cannot notice a stranger until you can recognise the locals.
    why: The unknown element was named after the Greek word for the Sun, helios. It took 27 more years to collect some in a laboratory.
  payne:
    text: The Sun's strongest lines come from calcium, so astronomers assumed that it was made of much the same stuff as Earth. In 1925 Cecilia Payne showed that line strength depends hugely on **temperature**, which decides how many atoms are on the right rung. Allowing for that, stars are overwhelmingly hydrogen and helium.
  hot-star:
    gap: In the hottest stars, nearly every hydrogen atom has lost its only electron. Their hydrogen lines are therefore ___.
    answer: weak
    wrong: [very strong, shifted to the red]
    hint: Which part of the atom does the absorbing?
    why: With no electron there is no jump to make. These stars are mostly hydrogen, like the Sun, but they barely show it.
  recipe:
    text: By mass, the Sun's outer layers are about 74% hydrogen and 25% helium. Everything else, including all that a rocky planet is made of, comes to little more than 1%.
