takeaway: Six of benzene's electrons are spread round the whole ring, which makes its bonds equal and the ring unusually hard to disrupt.
keywords: [benzene, delocalisation, aromatic, Kekulé, resonance, ring, hexagon, substitution]
steps:
  kekule:
    title: The double bonds that are not there
    text: In the 1860s, August Kekulé drew benzene, C₆H₆, as a ring with three double bonds. Every carbon gets its four bonds. But cyclohexene, with just one double bond, strips the colour from bromine in seconds. Benzene can sit with bromine in the dark for days.
    figure:
      alt: Cyclohexene is a hexagon with one double bond. Kekulé's benzene is a hexagon with three, alternating with single bonds.
      molecule: |
        Cyclohexene: C1=CCCCC1
        Kekulé's benzene: C1=CC=CC=C1
  predict:
    tap: A C–C single bond is about 154 pm long, and a double bond 134 pm. If benzene really had three of each, alternating, what would X-rays show?
    answer: A hexagon with long and short sides in turn
    wrong:
      A regular hexagon with sides of 154 pm: That would be six single bonds.
      A regular hexagon with sides of 134 pm: That would be six double bonds, which is more than the carbons can make.
    hint: Walk round the ring, giving each bond its own length.
    why: The model predicts a lopsided ring. In 1929, Kathleen Lonsdale's X-ray work on a benzene compound showed a flat, regular one. Benzene's sides are all 139 pm.
  ring:
    text: Each carbon uses three electrons for single bonds. Its fourth occupies a **p orbital**, a region with one lobe above the ring and one below. It overlaps both neighbours equally, so it has no reason to pair with just one. All six electrons spread round the ring. They are **delocalised**.
    figure:
      alt: A flat hexagon seen at a slant, with a two-lobed orbital on each carbon. As they overlap, they merge into one ring of electrons above the hexagon and another below.
      drawing:
        height: 190
        sliders:
          overlap: { label: Overlap, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <g transform="translate(160 95)">
            <ellipse cy=40 rx=92 ry=27 fill=none stroke=purple-mid sw=24 opacity={overlap*0.055}/>
            <repeat n=6><path d="M0 0C-40 62 40 62 0 0Z" fill=purple-mid opacity={0.65 - overlap*0.055} transform="translate({96*cosd(i*60 + 14)} {30*sind(i*60 + 14)})"/></repeat>
            <repeat n=6><line x1={96*cosd(i*60 + 14)} y1={30*sind(i*60 + 14)} x2={96*cosd(i*60 + 74)} y2={30*sind(i*60 + 74)} sw=3/></repeat>
            <repeat n=6><g transform="translate({96*cosd(i*60 + 14)} {30*sind(i*60 + 14)})"><path d="M0 0C-40 -62 40 -62 0 0Z" fill=blue-mid opacity={0.75 - overlap*0.065}/><circle r=6 fill=ink/></g></repeat>
            <ellipse cy=-40 rx=92 ry=27 fill=none stroke=blue-mid sw=24 opacity={overlap*0.065}/>
          </g>
  share:
    gap: Each of benzene's six sides has a single bond of two electrons. Six more electrons are shared evenly round the ring. In all, that is ___ electrons per side.
    figure: ring
    answer: 3
    accept: [three]
    hint: Divide the shared electrons among the sides, then add the single bond.
    why: Three electrons are one and a half pairs. Each side is neither single nor double, and its length lies in between.
  expected-heat:
    estimate: Adding hydrogen to the one double bond of cyclohexene releases 120 kJ/mol. How much should a ring with three ordinary double bonds release?
    answer: 360
    unit: kJ/mol
    tolerance: 0.03
    hint: Treat each double bond as independent of the others.
    why: Three separate double bonds would give 3 × 120 = 360 kJ/mol. This is a prediction that can be tested.
  missing-heat:
    text: Real benzene releases only 208 kJ/mol. Both routes end at the same molecule, so benzene must **start lower**, by about 150 kJ/mol. That is the reward for delocalisation. Rings that enjoy it are called **aromatic**, and they turn up in aspirin, vanilla and DNA.
    figure:
      alt: An imaginary ring with three double bonds would fall 360 kJ/mol to cyclohexane. Real benzene starts 152 lower and falls only 208.
      drawing:
        height: 228
        svg: |
          <defs><path id=hexagon d="M0 -20L17.3 -10V10L0 20L-17.3 10V-10Z"/></defs>
          <path d="M14 52H106M200 113H306M14 196H306" sw=3/><path d="M106 52H176M144 113H200" color=muted dashed sw=1/>
          <g transform="translate(60 26)"><use href=#hexagon /><repeat n=3><path d="M12.5 -7V7" transform="rotate({i*120})"/></repeat></g><text x=88 y=26 anchor=start color=muted>If the bonds were separate</text>
          <g transform="translate(226 87)"><use href=#hexagon /><circle r=11 fill=none stroke=blue sw=2/></g><text x=280 y=87>Real<br/>benzene</text>
          <arrow from=36,56 to=36,192 color=muted/><text x=44 y=154 anchor=start>360 kJ/mol</text><arrow from=226,117 to=226,192 color=blue/><text x=234 y=154 anchor=start color=blue bold>208 kJ/mol</text>
          <arrow from=160,54 to=160,111 both color=orange/><text x=138 y=82 color=orange bold>152</text><text x=160 y=213>Cyclohexane, C₆H₁₂</text>
  forced:
    tap: With an iron catalyst, benzene (C₆H₆) does react with Br₂, by the route that keeps its delocalised ring. What forms?
    answer: C₆H₅Br and HBr
    wrong:
      C₆H₆Br₂ only: Adding both bromines takes two carbons out of the shared ring, and loses its stability.
      Two molecules of C₃H₃Br: That would cut the ring in half.
    hint: Each carbon must end up with three neighbours, as it began.
    why: A bromine replaces a hydrogen, and the six shared electrons survive. Alkenes add, but aromatic rings usually substitute.
  lengths:
    sort: More shared electrons pull two carbon atoms closer. Order these carbon–carbon bonds by length.
    answer: ["Ethyne, HC≡CH", "Ethene, H₂C=CH₂", "Benzene, C₆H₆", "Ethane, H₃C–CH₃"]
    ends: [Shortest, Longest]
    hint: Count the electrons in each link.
    why: Six, four, three and two electrons give 120, 134, 139 and 154 pm.
