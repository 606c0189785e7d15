takeaway: An element has one kind of atom, a compound joins different atoms into a new substance, and a mixture only mingles substances.
keywords: [atom, element, compound, mixture, molecule, chemical formula, salt, air, H2O]
steps:
  dangerous-pair:
    title: Would you eat this?
    text: Take sodium, a metal that can burst into flame in water. Add chlorine, a choking green gas. Together they blaze, and leave white crystals behind. What have you made?
    reveal: "**Table salt.** When substances truly join, the result can be nothing like either of them."
    icon: collision
  three-jars:
    text: Everything around you is built from about ninety kinds of **atom**. A substance with just one kind is an **element**. Join different kinds in a fixed pattern and you have a **compound**. Let substances mingle without joining, and you have a **mixture**.
    figure:
      alt: Three samples. Oxygen has pairs of red atoms. Water has particles of one red atom joined to two white ones. A mixture has red pairs and white pairs that are not joined to each other.
      drawing:
        height: 186
        svg: |
          <defs>
            <g id=oxygen><circle cx=-6 cy=0 r=8 fill=red-mid stroke=black sw=0.8/><circle cx=6 cy=0 r=8 fill=red-mid stroke=black sw=0.8/></g>
            <g id=hydrogen><circle cx=-4 cy=0 r=5 fill=white stroke=black sw=0.8/><circle cx=4 cy=0 r=5 fill=white stroke=black sw=0.8/></g>
            <g id=water><circle cx=-8 cy=6 r=5 fill=white stroke=black sw=0.8/><circle cx=8 cy=6 r=5 fill=white stroke=black sw=0.8/><circle cx=0 cy=0 r=8 fill=red-mid stroke=black sw=0.8/></g>
          </defs>
          <circle cx=44 cy=13 r=8 fill=red-mid stroke=black sw=0.8/><text x=57 y=13 anchor=start>Oxygen atom</text><circle cx=176 cy=13 r=5 fill=white stroke=black sw=0.8/><text x=187 y=13 anchor=start>Hydrogen atom</text>
          <repeat n=3><circle cx={54 + i*106} cy=86 r=50 fill=blue-soft/></repeat>
          <repeat n=4><use href=#oxygen transform="translate({54 + 27*cosd(i*90 + 20)} {86 + 27*sind(i*90 + 20)}) rotate({i*50})"/></repeat>
          <repeat n=5><use href=#water transform="translate({160 + 29*cosd(i*72)} {86 + 29*sind(i*72)}) rotate({i*100})"/></repeat>
          <repeat n=3><use href=#oxygen transform="translate({266 + 29*cosd(i*120)} {86 + 29*sind(i*120)}) rotate({i*70 + 20})"/><use href=#hydrogen transform="translate({266 + 29*cosd(i*120 + 60)} {86 + 29*sind(i*120 + 60)}) rotate({i*50})"/></repeat>
          <text x=54 y=160><b>Element</b><br/>oxygen</text><text x=160 y=160><b>Compound</b><br/>water</text><text x=266 y=160><b>Mixture</b><br/>two gases</text>
  name-the-sample:
    match: Each colour and size is a different kind of atom. Match each sample to its description.
    figure:
      alt: In A, every particle is one large atom joined to one small atom. In B, large pairs float among small pairs. In C, there are only large pairs. In D, large-and-small particles float among small pairs.
      drawing:
        height: 112
        let:
          firstIsLarge: [1, 1, 1, 1, 1, 0, 0, 1, 1, 1, 1, 1, 0, 1, 1, 0]
          secondIsLarge: [0, 0, 0, 0, 1, 0, 0, 1, 1, 1, 1, 1, 0, 0, 0, 0]
          letters: [A, B, C, D]
        svg: |
          <repeat n=4><rect x={3 + i*80} y=4 w=74 h=82 rx=10 fill=surface/><text x={40 + i*80} y=100 bold size=15>{letters[i]}</text></repeat>
          <repeat n=16><g stroke=black sw=0.8 transform="translate({23 + floor(i/4)*80 + i%2*34} {26 + floor(i/2)%2*38}) rotate({noise(i)*360})"><circle cx=-5.5 cy=0 r={5.5 + firstIsLarge[i]*3} fill="{firstIsLarge[i] == 1 ? 'blue-mid' : 'yellow-mid'}"/><circle cx=4.5 cy=0 r={5.5 + secondIsLarge[i]*3} fill="{secondIsLarge[i] == 1 ? 'blue-mid' : 'yellow-mid'}"/></g></repeat>
    answer: { A: One compound, B: Two elements mixed, C: One element, D: A compound mixed with an element }
    hint: First count the kinds of particle. Then count the kinds of atom inside each particle.
    why: More than one kind of particle makes a mixture. More than one kind of atom within a particle makes a compound. Identical atoms in pairs are still an element.
  formulas:
    text: A little group of joined atoms is a **molecule**, and its formula is a parts list. C stands for carbon, H for hydrogen and O for oxygen. A small number counts the atom just before it. No number means one.
    formula: \ce{H2O} = \text{2 hydrogen} + \text{1 oxygen}
    spoken: H two O is two hydrogen atoms and one oxygen atom
  sugar-atoms:
    gap: Table sugar is C₁₂H₂₂O₁₁. One molecule of it holds ___ atoms in all.
    answer: 45
    hint: Each small number counts one kind of atom.
    why: 12 carbon, 22 hydrogen and 11 oxygen atoms make 45. Black carbon and two invisible gases supply all the atoms in a sweet white crystal.
  fixed-recipe:
    title: No such thing as strong water
    text: Tea can be weak or strong, because a mixture takes any proportions. A compound cannot. Give each water molecule one extra oxygen atom, making H₂O₂. Is it still water?
    reveal: No. It is **hydrogen peroxide**, which bleaches hair. A new recipe is a new substance.
  brass:
    tap: One brass trumpet is 70% copper and 30% zinc. Another is 85% copper and 15% zinc, and looks slightly redder. What is brass?
    answer: A mixture, since its recipe can vary
    wrong:
      A compound, since it has two elements: Two elements can also be mingled. A compound would always have the same proportions.
      An element, since it is a metal: Many metals are elements, but this one holds two kinds of atom.
    hint: Could you make a version with 72% copper?
    why: Brass can be blended in many proportions, and its colour shifts gradually as you do. That is how mixtures behave.
  air:
    text: In a mixture, each ingredient keeps its own character. Air is a mixture, so its oxygen is free to feed a flame or fill your lungs. Water is nearly nine tenths oxygen by weight, but those atoms are **locked to hydrogen**, and it puts fires out.
    icon: wind-face
  fish:
    tap: Fish suffocate in water that has been boiled and then cooled in a sealed jar. Which oxygen do they normally breathe?
    answer: Oxygen gas mixed in among the water molecules
    wrong:
      The oxygen atom in each water molecule: Boiled water is still H₂O, so that oxygen is all still there. Gills cannot unlock it.
      None, as they breathe hydrogen: Fish need oxygen just as you do, and water's hydrogen is locked up too.
    hint: Boiling can separate a mixture, but it does not break water molecules.
    why: A little air is normally mixed into water, and boiling drives it out. The oxygen built into H₂O is of no use to gills.
  count-elements:
    sort: Order these by how many different elements they contain.
    text: N stands for nitrogen.
    answer: ["Ozone, O₃", "Lighter fuel, C₄H₁₀", "Alcohol, C₂H₆O", "Urea fertiliser, CH₄N₂O"]
    ends: [Fewest, Most]
    hint: Count kinds of atom, and ignore how many there are of each.
    why: They contain one, two, three and four elements. Ozone has three atoms, but all of them are oxygen.
