takeaway: A physical change leaves the same substance in a new form, while a chemical change regroups its atoms into new substances.
keywords: [chemical change, physical change, reaction, baking, cooking, melting, reversible, new substance]
steps:
  butter-and-batter:
    title: Two things in a hot oven
    text: Warm butter turns runny, and sets again in the fridge. Warm cake batter turns solid, and no fridge will ever make it runny. The same heat did both. What is different?
    reveal: The butter was **still butter** all along. The batter has become new substances.
    icon: shortcake
  two-changes:
    text: Zoom in on water to see the difference. Boiling pulls molecules away from each other, but each stays whole. That is a **physical change**. An electric current can break them apart, and the atoms find new partners. That is a **chemical change**, or **reaction**.
    figure:
      alt: Four water molecules are shown close together, then far apart, then regrouped into pairs of oxygen atoms and pairs of hydrogen atoms.
      drawing:
        height: 180
        sliders:
          s: { label: The water is, stages: [Liquid, Boiled, Split by electricity], value: 0 }
        let:
          xs: [128, 190, 130, 192, 52, 130, 200, 268]
          ys: [84, 82, 130, 130, 56, 128, 48, 116]
        readouts: { Substance: "{s < 2 ? 'water' : 'oxygen and hydrogen'}" }
        svg: |
          <rect x=4 y=4 w=312 h=172 rx=12 fill=blue-soft/>
          <repeat n=4>
            <g if="s < 2" transform="translate({xs[s*4 + i]} {ys[s*4 + i]})">
              <circle cx=-19 cy=14 r=10.5 fill=white stroke=black sw=1/><circle cx=19 cy=14 r=10.5 fill=white stroke=black sw=1/><circle cx=0 cy=0 r=16 fill=red-mid stroke=black sw=1/>
              <g color=black bold><text x=0 y=0>O</text><text x=-20 y=15 size=12>H</text><text x=20 y=15 size=12>H</text></g>
            </g>
            <g if="s == 2" transform="translate({186 + i%2*76 + floor(i/2)*12} {44 + floor(i/2)*70 + i%2*20})"><circle cx=-9.5 cy=0 r=10.5 fill=white stroke=black sw=1/><circle cx=9.5 cy=0 r=10.5 fill=white stroke=black sw=1/><g color=black bold size=12><text x=-10 y=0>H</text><text x=10 y=0>H</text></g></g>
            <g if="s == 2 and i < 2" transform="translate({60 + i*30} {54 + i*70})"><circle cx=-14 cy=0 r=16 fill=red-mid stroke=black sw=1/><circle cx=14 cy=0 r=16 fill=red-mid stroke=black sw=1/><g color=black bold><text x=-15 y=0>O</text><text x=14 y=0>O</text></g></g>
          </repeat>
  split-ten:
    gap: Split ten water molecules, and their atoms regroup into ten molecules of hydrogen and ___ of oxygen.
    figure: two-changes
    answer: 5
    accept: [five]
    hint: Count the oxygen atoms, then see how many go into each oxygen molecule.
    why: Ten water molecules hold ten oxygen atoms, which pair up into five molecules. The atoms are the old ones, and only their partners are new.
  clues:
    title: Reading the clues
    text: You cannot see atoms, so look for signs of a **new substance**. A cake shows several. But each is only a clue. Boiling water bubbles too, and that gas is still water.
    figure:
      alt: A slice through a loaf cake, with a new smell rising from it, a brown crust, holes left by a new gas, and a crumb that has set solid.
      drawing:
        height: 180
        svg: |
          <ellipse cx=160 cy=162 rx=86 ry=11 fill=grey-soft/>
          <path d="M110 158 L102 92 Q92 76 110 66 Q134 46 160 52 Q188 46 210 66 Q228 76 218 92 L210 158Z" fill=#F8DE94 stroke=#A65F25 sw=7/>
          <repeat n=30><ellipse cx={118 + i%6*15.4 + noise(i)*8} cy={72 + floor(i/6)*17 + noise(i + 40)*9} rx={1.8 + noise(i + 9)*2.8} ry={1.5 + noise(i + 70)*2} fill=#CFA04B/></repeat>
          <repeat n=3><path d="M{142 + i*18} 40 q-7 -8 0 -16 t0 -16" color=orange/></repeat>
          <label x=250 y=20 to=182,20>New smell</label><label x=44 y=54 to=102,72>New colour</label><label x=272 y=112 to=198,112 w=80>Holes from a new gas</label><label x=46 y=124 to=122,134 w=76>Egg has set solid</label>
  kitchen-reaction:
    tap: Which of these makes a new substance?
    answer: A cut apple turning brown
    wrong:
      A puddle drying in the sun: The water is now in the air, but it is still water.
      Pepper being ground up: The pieces are smaller, and every one is still pepper.
      Salt vanishing into soup: It still tastes of salt, and drying the soup would bring it back.
    hint: Look for something that was not there before in any form.
    why: Substances in the apple react with oxygen from the air and make a brown compound. No heat is needed.
  lookalikes:
    match: Appearances can mislead. Match each event to what is really going on.
    answer:
      A pan of water bubbles hard: Same substance, now a gas
      Vinegar fizzes on eggshell: A new substance, which is a gas
      Coffee turns milk brown: An old colour, spread around
      A toaster turns bread brown: A new substance, which is coloured
    hint: For each gas or colour, ask whether its molecules were there beforehand.
    why: Boiling and mixing only move molecules about. Vinegar and eggshell make carbon dioxide, and toasting makes brown compounds that bread did not contain.
  undo-test:
    title: Can you undo it?
    text: Reactions are often hard to reverse. So is smashing a plate. Does that make smashing a chemical change?
    reveal: No. Every fragment is the same stuff as the plate. The real test is always **whether the substance is new**.
  caramel:
    timeline: You heat sugary water in a pan and forget it. Order what happens, from gentle physical changes to drastic chemical ones.
    answer:
      The last grains dissolve: While warming
      Water boils off, leaving clear syrup: From just over 100 °C
      The syrup turns golden and smells of caramel: At about 170 °C
      A black, bitter crust forms: Above about 200 °C
    hint: Separating molecules takes less heat than breaking them.
    why: Dissolving and boiling leave the sugar molecules whole. Stronger heat breaks them and builds new, brown ones, until little but carbon is left.
  mystery-powder:
    tap: You heat a green powder. It gives off a gas and turns black. Once cool, it stays black and weighs less. What is the best conclusion?
    answer: It has broken down into new substances
    wrong:
      It has melted and then set again: Melting and setting would give back the same green solid, with the same weight.
      Its atoms have turned into other atoms: Reactions change how atoms are grouped. The atoms themselves stay as they were.
    hint: Count the clues, and note what cooling failed to do.
    why: A gas and a lasting new colour together point to a reaction. Some of the atoms left in the gas, and the rest formed the black solid.
