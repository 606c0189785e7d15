takeaway: Elements in one column of the periodic table share an outer electron count, so they behave alike and change steadily down the column.
keywords: [periodic table, Mendeleev, group, period, alkali metals, halogens, trend, elements, reactivity]
steps:
  prediction:
    title: An element nobody had seen
    icon: crystal-ball
    text: In 1871, Dmitri Mendeleev described an undiscovered element. It would be grey, he said, and 5.5 times as dense as water. Germanium turned up in 1886, grey and 5.3 times as dense. How did he know?
    reveal: He had arranged the elements so that similar ones fell together, and the pattern had **a hole**. He read the answer from its neighbours.
  table:
    text: We now know why it works. Go along in order of protons, and start a new row, or **period**, with each new shell. Every column, or **group**, then collects atoms with the same number of outer electrons.
    figure:
      alt: The main groups of periods 2 to 4. Period 2 is Li, Be, B, C, N, O, F, Ne. Period 3 is Na, Mg, Al, Si, P, S, Cl, Ar. Period 4 is K, Ca, Ga, Ge, As, Se, Br, Kr. The columns have 1 to 8 outer electrons.
      caption: Part of the table. Ten metals between Ca and Ga are left out.
      drawing:
        height: 168
        let:
          letters: [Li, Be, B, C, N, O, F, Ne, Na, Mg, Al, Si, P, S, Cl, Ar, K, Ca, Ga, Ge, As, Se, Br, Kr]
          hues: [orange, grey, grey, grey, grey, grey, teal, purple]
        svg: |
          <text x=178 y=10 color=muted>Outer electrons</text><text x=10 y=102 rotate=-90 color=muted>Shells</text>
          <repeat n=8><text x="{54 + i*34 + (i > 1 ? 8 : 0)}" y=30 bold>{i + 1}</text></repeat>
          <repeat n=3><text x=28 y={62 + i*40} bold>{i + 2}</text></repeat>
          <repeat n=24><g transform="translate({54 + i%8*34 + (i%8 > 1 ? 8 : 0)} {62 + floor(i/8)*40})"><rect x=-16 y=-18 w=32 h=37 rx=5 fill={hues[i%8]}-soft/><text x=0 y=0 size=15 bold>{letters[i]}</text></g></repeat>
  addresses:
    match: An electron arrangement is an address in the periodic table. Match each one to its element.
    figure: table
    answer:
      2, 4: C
      2, 8, 2: Mg
      2, 8, 4: Si
      2, 8, 8, 2: Ca
    hint: The count of numbers gives the row, and the last number gives the column.
    why: Carbon and silicon share the column with four outer electrons. Magnesium and calcium share the column with two.
  be-mendeleev:
    estimate: Chlorine, bromine and iodine stand one below another in a group. A chlorine atom weighs 35.5 units and an iodine atom 127. Predict the mass of a bromine atom.
    answer: 80
    unit: units
    tolerance: 0.06
    hint: The middle element should lie about midway.
    why: Halfway is about 81, and the measured value is 80. Bromine is in between in other ways too. Chlorine is a gas, bromine a liquid and iodine a solid.
  down-the-group:
    text: The first column holds the **alkali metals**, which react by losing their single outer electron. Each step down adds a shell. The outer electron is farther out, inner electrons screen it from the extra protons, and it comes off more easily.
    figure:
      alt: Lithium, sodium and potassium atoms have two, three and four shells, with one outer electron ever farther out. In water, lithium fizzes, sodium melts and darts about, and potassium catches fire.
      drawing:
        height: 188
        let: { centres: [46, 140, 254], names: [Lithium, Sodium, Potassium], notes: [fizzes in water, melts and darts about, bursts into flame] }
        svg: |
          <repeat n=3 as=atom>
            <circle cx={centres[atom]} cy=66 r={14*(atom + 1)} fill=blue-soft/>
            <repeat n={atom + 2}><circle cx={centres[atom]} cy=66 r={14*(i + 1)} fill=none stroke=blue-mid sw=1.3/></repeat>
            <circle cx={centres[atom]} cy=66 r=6 fill=red-mid/><circle cx={centres[atom]} cy={38 - 14*atom} r=5.5 fill=orange-mid/>
            <text x={centres[atom]} y=138 bold>{names[atom]}</text><text x={centres[atom]} y=165 w=76 color=muted>{notes[atom]}</text>
          </repeat>
  second-group:
    sort: The metals of the second column react by losing their two outer electrons. Order them by how vigorously they react with water.
    answer: ["Beryllium, 4 protons", "Magnesium, 12 protons", "Calcium, 20 protons", "Barium, 56 protons"]
    ends: [Gentlest, Most vigorous]
    hint: Which atom holds its outer electrons farthest from the nucleus?
    why: More protons in the same column means more shells and looser outer electrons. Beryllium ignores water, magnesium barely reacts, calcium bubbles and barium fizzes hard.
  halogens:
    tap: The halogens react by gaining an electron. From the top of their column they run fluorine, chlorine, bromine, iodine. Which should be the most reactive?
    answer: Fluorine, whose empty space is nearest the nucleus
    wrong:
      Iodine, because reactivity always rises down a column: That holds for atoms that lose electrons. A distant shell is worse at capturing one.
      All equally, since each has seven outer electrons: That makes their reactions alike in kind, but not in vigour.
    hint: Is an incoming electron pulled harder into a near shell or a far one?
    why: A weak pull on the outer shell helps an atom to lose electrons and hinders it from gaining them. The same cause gives opposite trends on the two sides of the table.
  impostor:
    icon: bone
    text: Family likeness can fool the body. Strontium lies directly below calcium, so growing bones and teeth absorb it as though it were calcium. That is why radioactive strontium from bomb tests in the 1950s turned up in children's milk teeth.
  caesium:
    gap: Caesium has one outer electron. After a nuclear accident, plants absorb it in place of the nutrient ___.
    figure: table
    answer: potassium (K)
    wrong: [nitrogen (N), phosphorus (P), magnesium (Mg)]
    hint: Find the column that caesium would belong to.
    why: Both are alkali metals. Farmers on contaminated land spread extra potassium fertiliser, so that roots take up less caesium.
