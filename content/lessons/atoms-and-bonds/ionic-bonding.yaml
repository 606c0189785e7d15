takeaway: When a metal hands electrons to a non-metal, the charged ions stack into a lattice that is hard to melt and easy to split.
keywords: [ionic bond, ion, salt, crystal, lattice, sodium chloride, charge, brittle, formula]
steps:
  cubes:
    title: Who cut the cubes?
    icon: salt
    text: Let salty water dry on a dark plate and look closely. The grains are tiny cubes, with square corners that nobody cut. Their shape begins with one electron changing hands.
  transfer:
    text: Sodium passes its loose outer electron into the one space in chlorine's outer shell. Sodium now has one more proton than electrons, and chlorine one fewer. Charged atoms like these are **ions**, and the attraction between opposite ones is an **ionic bond**.
    figure:
      alt: Sodium's single outer electron moves to chlorine. The result is a smaller sodium ion with charge plus one and a chloride ion with charge minus one.
      drawing:
        height: 184
        sliders:
          moved: { label: Electron, stages: [Before, After], value: 0 }
        svg: |
          <repeat n=2 as=atom><g transform="translate({76 + atom*168} 68)">
            <g fill=none stroke=grey-mid sw=1.2><circle r=24/><circle r=41/></g>
            <circle r=15 fill=red-mid/><text x=0 y=0 size=12 bold color=black>+{11 + atom*6}</text>
            <repeat n=2><circle cx=0 cy={24 - i*48} r=4.5 fill=blue-mid/></repeat>
            <repeat n=8><circle cx={41*cosd(i*45)} cy={41*sind(i*45)} r=4.5 fill=blue-mid/></repeat>
          </g></repeat>
          <circle cx=244 cy=68 r=58 fill=none stroke=grey-mid sw=1.2/>
          <repeat n=7><circle cx={244 + 58*cosd(i*45 - 135)} cy={68 + 58*sind(i*45 - 135)} r=4.5 fill=blue-mid/></repeat>
          <g if="moved == 0"><circle cx=76 cy=68 r=58 fill=none stroke=grey-mid sw=1.2/><arrow from=144,68 to=180,68 color=orange/></g>
          <circle cx={134 + 52*moved} cy=68 r=6 fill=orange-mid/>
          <text x=76 y=148 bold>{moved == 1 ? 'Sodium ion, Na⁺' : 'Sodium atom'}</text><text x=244 y=148 bold>{moved == 1 ? 'Chloride ion, Cl⁻' : 'Chlorine atom'}</text>
          <text x=76 y=168 color=muted>{11 - moved} electrons</text><text x=244 y=168 color=muted>{17 + moved} electrons</text>
  charges:
    match: Metals lose their outer electrons, and non-metals fill their outer shell to eight. Match each atom to the charge of its ion.
    answer:
      Magnesium (2, 8, 2): 2+
      Aluminium (2, 8, 3): 3+
      Oxygen (2, 6): 2−
      Nitrogen (2, 5): 3−
    hint: Electrons are negative, so losing them leaves an atom positive.
    why: Magnesium loses two and aluminium three. Oxygen gains two and nitrogen three. All four end up arranged 2, 8.
  lattice:
    text: An ion attracts in every direction, so it does not stop at one partner. In salt, each gathers six opposite neighbours, and each of those does the same. The result is a **lattice**, a square-cornered stack that continues to the edge of the grain. Overall, its charges cancel.
    figure:
      alt: A cube of alternating small sodium ions and large chloride ions, three along each edge.
      drawing:
        height: 204
        svg: |
          <repeat n=3 as=layer><g transform="translate({72 - layer*22} {24 + layer*18})">
            <repeat n=3><path d="M0 {i*60}h120M{i*60} 0v120" color=grey-mid sw=1.3/></repeat>
            <repeat n=9><path if="layer < 2" d="M{i%3*60} {floor(i/3)*60}l-22 18" color=grey-mid sw=1.3/><circle cx={i%3*60} cy={floor(i/3)*60} r="{(i + layer)%2 == 0 ? 13 : 8}" fill="{(i + layer)%2 == 0 ? 'green-mid' : 'purple-mid'}" stroke=black sw=0.7/></repeat>
          </g></repeat>
          <circle cx=248 cy=82 r=8 fill=purple-mid/><text x=268 y=82 anchor=start bold>Na⁺</text><circle cx=248 cy=118 r=13 fill=green-mid/><text x=268 y=118 anchor=start bold>Cl⁻</text>
  ruby:
    gap: Ruby is a lattice of Al³⁺ and O²⁻ ions with no overall charge. For every 200 aluminium ions it holds ___ oxide ions.
    answer: 300
    hint: Total the positive charge, then see how many oxide ions cancel it.
    why: 200 × 3 = 600 positive charges need 300 ions of charge 2−. The formula Al₂O₃ states this ratio of 2 to 3.
  furnace:
    tap: Sodium fluoride (Na⁺, F⁻) melts at about 1,000 °C. Magnesium oxide (Mg²⁺, O²⁻) has the same lattice, with ions of similar size. At what temperature does it melt?
    answer: At about 2,800 °C
    wrong:
      At about 1,000 °C too: The pattern is the same, but doubled charges attract much more strongly.
      At about 400 °C: Each ion's nearest neighbours are opposite to it, so greater charge holds the lattice tighter.
    hint: Melting means shaking ions loose from their neighbours' pull.
    why: Doubling both charges makes the attraction about four times as strong. Magnesium oxide is so hard to melt that it lines steel furnaces.
  cleave:
    text: Strong does not mean tough. Push the top of a salt crystal along by just one ion, and see who ends up facing whom.
    figure:
      alt: Four rows of alternating positive and negative ions. When the top two rows shift by one ion, like charges face each other and the crystal splits.
      drawing:
        height: 168
        sliders:
          shift: { label: Push, min: 0, max: 1, step: 0.1, value: 0 }
        readouts: { The halves: "{shift < 0.5 ? 'attract' : shift > 0.5 ? 'repel and split' : 'lose their grip'}" }
        svg: |
          <repeat n=28><g transform="translate({66 + i%7*30 + (i < 14 ? 30*shift : 0)} {56 + floor(i/7)*30 - (i < 14 ? 64*max(0, shift - 0.5) : 0)})"><circle r="{i%2 == 0 ? 17 : 12}" fill="{i%2 == 0 ? 'green-mid' : 'purple-mid'}"/><text x=0 y=0 color=black bold size=15>{i%2 == 0 ? '−' : '+'}</text></g></repeat>
          <arrow from={8 + 30*shift},62 to={44 + 30*shift},62 sw=4 color=orange/>
  conducts:
    tap: An electric current needs charges that can travel. Which forms of salt, Na⁺Cl⁻, will conduct?
    answer: Molten or dissolved, but not solid
    wrong:
      All forms, since all contain ions: In the solid the ions are charged, but locked in position.
      None, since the charges cancel: They cancel overall, yet free positive and negative ions can still drift opposite ways.
      Only the solid crystal: An orderly lattice is exactly what keeps the ions from travelling.
    hint: In which forms can an ion leave its neighbours?
    why: Melting or dissolving breaks up the lattice and frees the ions. That is why seawater conducts well and dry salt does not.
