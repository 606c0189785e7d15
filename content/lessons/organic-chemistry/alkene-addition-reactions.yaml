takeaway: A carbon double bond can open to take one new atom on each carbon, and adding hydrogen this way straightens oily chains into solid fat.
keywords: [alkene, addition reaction, double bond, hydrogenation, margarine, unsaturated, trans fat, bromine test, oil]
steps:
  oil-and-fat:
    title: Two hydrogens from solid
    text: The main fatty acid of olive oil melts at 13 °C. One from cocoa butter melts at 69 °C. Both have 18 carbons, but the first has a **double bond**, which cannot rotate. It locks a kink into the chain, and kinked chains stack badly.
    figure:
      alt: Four straight zigzag chains lie snugly together. Beside them, chains with a bend at a double bond leave wide gaps.
      caption: Sketch, with the chains shortened.
      drawing:
        height: 190
        svg: |
          <defs><g id=kinked><path d="M0 -7L-12 -14V-28L-24 -35V-49L-36 -56M0 7L-12 14V28L-24 35V49L-36 56" sw=2.5/><path d="M0 -7V7M5 -7V7" color=orange sw=2.5/></g></defs>
          <repeat n=4><path d="M{42 + i*17} 14l7 12l-7 12l7 12l-7 12l7 12l-7 12l7 12l-7 12l7 12l-7 12" sw=2.5/></repeat>
          <use href=#kinked transform="translate(196 74) rotate(-6)"/><use href=#kinked transform="translate(222 74) rotate(184)"/><use href=#kinked transform="translate(268 78) rotate(170)"/>
          <text x=72 y=164><b>Saturated</b><br/>packs into a solid</text><text x=232 y=164><b>Unsaturated</b><br/>stays liquid</text>
  addition:
    text: A molecule with C=C is an **alkene**. The second bond is weaker than the first, and its electrons lie exposed above and below. It readily opens, and each carbon takes one new atom. This is **addition**. With hydrogen and a nickel catalyst, it hardened oil for early margarine.
    figure:
      alt: Ethene, with an electron cloud above and below its carbons, meets a hydrogen molecule. The second bond and the H–H bond open, and each carbon gains a hydrogen to give ethane.
      caption: A sketch of which bonds change. On the nickel, H₂ splits first and its atoms add one at a time.
      drawing:
        height: 178
        sliders:
          stage: { label: Stage, stages: [Ethene and H₂, Bonds swap, Ethane], value: 0 }
        let: { spread: [16, 26, 32], lift: [16, 44, 64], upper: [55, 30, 0], lower: [55, 72, 90] }
        svg: |
          <g transform="translate(160 108)">
            <g opacity={0.5 - stage*0.25} fill=orange-mid><ellipse cy=-22 rx=32 ry=10/><ellipse cy=22 rx=32 ry=10/></g>
            <path d="M-20 {stage == 2 ? 0 : 3}h40" sw=2.5/><path if="stage == 0" d="M-20 -3h40" color=orange sw=2.5/><path if="stage == 0" d="M-6 -92h12" color=blue sw=2.5/>
            <path if="stage == 1" d="M-20 -3h40M-15 -64h30M-27 -52L-31 -13M27 -52L31 -13" color=orange dashed/><path if="stage == 2" d="M-32 -32V-12M32 -32V-12" color=blue sw=2.5/>
            <repeat n=2><g size=17 bold><text x={(2*i - 1)*32} y=0>C</text><text x={(2*i - 1)*spread[stage]} y={lift[stage] - 108} color=blue>H</text>
              <g transform="scale({2*i - 1} 1) translate(32 0)"><path d="M12 0H32" sw=2.5 transform="rotate({-upper[stage]})"/><path d="M12 0H32" sw=2.5 transform="rotate({lower[stage]})"/></g>
              <text x="{(2*i - 1)*(32 + 44*cosd(upper[stage]))}" y={-44*sind(upper[stage])}>H</text><text x="{(2*i - 1)*(32 + 44*cosd(lower[stage]))}" y={44*sind(lower[stage])}>H</text></g></repeat>
          </g>
  products:
    match: Other small molecules add to ethene, CH₂=CH₂, as hydrogen does. Match each to its product.
    figure: addition
    answer:
      Cl–Cl: CH₂Cl–CH₂Cl
      H–Cl: CH₃–CH₂Cl
      H–OH: CH₃–CH₂OH
      Cl–OH: CH₂Cl–CH₂OH
    hint: Split the small molecule at its dash, and give one piece to each carbon.
    why: Two molecules become one, with nothing left over. Adding steam in this way is one industrial route to ethanol.
  propene:
    tap: Bromine, Br₂, adds to propene, CH₃–CH=CH₂. What forms?
    answer: CH₃–CHBr–CH₂Br
    wrong:
      CH₂Br–CH₂–CH₂Br: The CH₃ carbon was not in the double bond, so it does not change.
      CH₃–CH₂–CHBr₂: Each carbon of the double bond takes one atom.
      CH₃–CBr=CHBr: This replaces hydrogens. Addition keeps them and uses up the double bond.
    hint: Only the two carbons of the double bond gain anything.
    why: The double bond becomes single, and its two carbons take one bromine each.
  counting:
    icon: test-tube
    text: Bromine is orange, and its addition products are colourless. Drip it into an oil, and the colour keeps vanishing until every double bond is used. One Br₂, like one H₂, is consumed **for each C=C**, so food chemists can count double bonds without seeing them.
  sunflower:
    gap: In a test, 0.05 mol of a fatty acid from linseed oil decolourises 0.15 mol of Br₂. Each molecule has ___ carbon–carbon double bonds.
    answer: 3
    accept: [three]
    hint: How many moles of bromine react with each mole of the acid?
    why: 0.15 ÷ 0.05 = 3. A chain with more than one double bond is what food labels call polyunsaturated.
  trans:
    text: Natural kinks are mostly **cis**, with the chain leaving both carbons on the same side. If hydrogenation is stopped part-way, some bonds open on the catalyst, twist and close again as **trans**, which is nearly straight. Trans fats raise the risk of heart disease, and many countries now restrict them.
    figure:
      alt: A cis double bond bends its chain back on itself. A trans double bond continues the zigzag.
      molecule: |
        Cis: CCC/C=C\CCC
        Trans: CCC/C=C/CCC
  melting:
    sort: These fatty acids all have 18 carbons. Order them by melting point.
    answer: [Two cis double bonds, One cis double bond, One trans double bond, No double bond]
    ends: [Lowest, Highest]
    hint: The closer to a perfect zigzag, the better the chains stack.
    why: They melt at about −5, 13, 44 and 69 °C. A trans bond disturbs the stack only slightly, while each cis bond adds a real bend.
