takeaway: Any small molecule that can link at two places can build a polymer, and the kind of link decides how easily the chain comes apart.
keywords: [polymer, plastic, monomer, polythene, polyester, nylon, PET, recycling, addition, condensation]
steps:
  hands:
    title: From gas to shopping bag
    icon: shopping-bags
    text: The polythene of a bag is made from ethene gas, joined into chains thousands of atoms long. Think of people forming a line by holding hands. What must each molecule have?
    reveal: "**Two places to link.** With one, you get only pairs. A small molecule with two is a **monomer**, and the chain is a **polymer**."
  zip:
    text: A double bond supplies both links. A starter with an unpaired electron, a **radical**, bonds to one carbon of ethene. That leaves an unpaired electron on the other carbon, which attacks the next ethene. This is **addition polymerisation**. It can end when two radicals meet and pair up.
    figure:
      alt: A starter R and four ethene molecules in a row. One by one the double bonds open and link up, and a dot for the unpaired electron moves to the growing end.
      drawing:
        height: 118
        sliders:
          joined: { label: Monomers added, min: 0, max: 4, step: 1, value: 1 }
        svg: |
          <text x=12 y=58 size=15 bold color=purple>R</text>
          <repeat n=4><g transform="translate({62 + i*71} 58)">
            <rect x=-30 y=-46 w=60 h=92 rx=10 fill="{i < joined ? 'blue-soft' : 'surface'}"/>
            <repeat n=2 as=j><text x={32*j - 16} y=0 size=15 bold>C</text><text x={32*j - 16} y=-33>H</text><text x={32*j - 16} y=33>H</text><path d="M{32*j - 16} -10v-13M{32*j - 16} 10v13" sw=1.5/></repeat>
            <path if="i >= joined" d="M-7 -2.5h14M-7 2.5h14"/><g if="i < joined"><path d="M-7 0h14"/><path d="M{i == 0 ? -41 : -46} 0H-25" color=blue sw=3/></g>
          </g></repeat>
          <circle cx="{joined == 0 ? 24 : 19 + joined*71}" cy=58 r=4 fill=orange/>
  life-of-chain:
    timeline: Put the life of one polythene chain in order.
    answer:
      Heat splits a starter molecule into radicals: Step 1
      A radical opens the first double bond: Step 2
      The reactive end passes along thousands of new units: Step 3
      Two reactive ends meet and pair their electrons: Step 4
    hint: Follow the unpaired electron from its birth to its end.
    why: Each addition uses one radical and makes another, so a trace of starter links a great deal of ethene.
  chain-length:
    estimate: A polythene molecule has a molar mass of 140,000 g/mol. Ethene, C₂H₄, is 28 g/mol. How many carbon atoms does the molecule contain?
    answer: 10000
    unit: atoms
    tolerance: 0.03
    hint: Addition loses nothing. Count the monomers first.
    why: 140,000 ÷ 28 = 5,000 monomers, each with two carbons. Chains this long tangle and cling, which makes the plastic tough.
  monomers:
    match: Match each stretch of polymer to its monomer.
    answer:
      –CHCl–CH₂–CHCl–CH₂–: CH₂=CHCl
      –CH₂–CCl₂–CH₂–CCl₂–: CH₂=CCl₂
      –CH₂–CH(CH₃)–CH₂–CH(CH₃)–: CH₃CH=CH₂
      –CH₂–CH₂–CH₂–CH₂–: CH₂=CH₂
    hint: Cut out two neighbouring backbone carbons, and restore their double bond.
    why: Only the two double-bonded carbons enter the backbone. Everything else hangs off the side, like the chlorine of PVC.
  polyester:
    text: The other route uses a functional group at each end. A double acid and a double alcohol form ester after ester, losing water at every link. This **condensation polymerisation** makes the polyester of shirts and drinks bottles. Nylon and proteins are built in a similar way.
    figure:
      alt: Acid units and alcohol units alternate along a chain, joined by ester links. A water molecule has left from each link.
      drawing:
        height: 146
        svg: |
          <path d="M2 60H318" sw=2.5/>
          <repeat n=4><rect x={8 + i*90} y=46 w=34 h=28 rx="{i%2 == 0 ? 4 : 14}" fill="{i%2 == 0 ? 'orange-mid' : 'blue-mid'}"/></repeat>
          <repeat n=3><g transform="translate({70 + i*90} 60)"><circle cx=-12 r=8 fill=card/><circle cx=12 r=8 fill=card/><text x={i%2*24 - 12} y=0 size=15 bold color=orange>C</text><text x={12 - i%2*24} y=0 size=15 bold color=blue>O</text><path d="M{i%2*24 - 14} -10v-14m4 0v14" color=orange/><text x={i%2*24 - 12} y=-34 size=15 bold color=orange>O</text><arrow from=0,12 to=0,34 color=teal sw=1.5/><text x=0 y=45 color=teal>H₂O</text></g></repeat>
          <rect x=30 y=126 w=14 h=12 rx=2 fill=orange-mid/><text x=50 y=132 anchor=start>From the acid</text><circle cx=170 cy=132 r=7 fill=blue-mid/><text x=182 y=132 anchor=start>From the alcohol</text>
  stopper:
    tap: A batch of polyester is contaminated with ethanol, which has just one OH group. What happens to the chains?
    answer: They come out shorter
    wrong:
      They grow longer: There is more alcohol, but each ethanol can make only one link.
      They join into a rigid net: A net needs monomers with three or more linking groups.
      Nothing, as ethanol cannot react: It forms an ester like any other alcohol.
    hint: What can attach to a chain end after ethanol has joined it?
    why: Ethanol is a one-handed partner. It caps the end, so even a little of it gives short chains and a weak plastic.
  unzip:
    tap: Very hot water with a catalyst can turn a polyester bottle back into its monomers. Why does that fail with a polythene bag?
    answer: Its backbone has no link that water can attack
    wrong:
      Its double bonds are too strong to break: The double bonds were used up in making the chain.
      Its monomer is a gas and would escape: No monomer forms in the first place.
    hint: Which of the two was made by removing water?
    why: Ester links can be hydrolysed. Polythene is a giant alkane with no functional group, which is also why it lasts so long as litter.
