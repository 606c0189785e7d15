takeaway: Romanesque churches are massive and dim because their round stone vaults push outwards, and only heavy walls or piers could turn that push down to the ground.
keywords: [Romanesque, Norman, barrel vault, groin vault, round arch, church, thick walls, medieval, thrust]
steps:
  fortress:
    title: Why is it so dark in here?
    text: Round arches, huge walls and small windows mark a European church of about 1000 to 1150. The style is called **Romanesque**, after the Roman arches that it revived. Its builders liked daylight as much as anyone. But wooden ceilings kept burning, and they wanted ceilings of stone.
    figure:
      alt: A heavy stone church front with two square towers, a deep round-arched doorway and a few small round-headed windows in large areas of plain wall.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=186 w=312 h=10 rx=4 fill=green-soft/><path d="M122 188V92L160 68L198 92V188Z" fill=#CDBB98/>
          <repeat n=2 as=side><g transform="translate({100+side*120} 0)"><rect x=-24 y=40 w=48 h=148 fill=#BDAA85/><path d="M-27 41L0 8L27 41Z" fill=#A5573B/><path d="M-24 80H24M-24 124H24" fill=none stroke=#8C7C5E sw=2.5/><path d="M-13 72V56a5 5 0 0 1 10 0V72ZM3 72V56a5 5 0 0 1 10 0V72ZM-3 112V98a3 3 0 0 1 6 0V112ZM-2 160V146a2 2 0 0 1 4 0V160Z" fill=#3A3025/></g></repeat>
          <repeat n=3><path d="M{133+i*5} 188V158a{27-i*5} {27-i*5} 0 0 1 {54-i*10} 0V188Z" fill=black opacity=0.14/></repeat><path d="M148 188V158a12 12 0 0 1 24 0V188ZM155 118V102a5 5 0 0 1 10 0V118Z" fill=#3A3025/>
  barrel:
    text: The simplest stone ceiling is a **barrel vault**, an arch stretched into a tunnel. It pushes outwards along its whole length. The wall's own weight bends that push downwards, along the red line. If the line leaves the stone before it reaches the ground, the wall tips over.
    figure:
      alt: A slice through a round vault on two walls. A line of thrust runs from the vault down and outwards through each wall. A slider thickens the walls until the line stays inside them.
      caption: An example vault, 8 m wide.
      drawing:
        height: 214
        sliders:
          thickness: { label: Wall, min: 0.5, max: 3, step: 0.25, value: 0.75, unit: m }
        readouts: { The wall: "{(34 + 11.5*thickness^2)/(10 + 23*thickness) < thickness ? 'stands' : 'tips over'}" }
        svg: |
          <rect x=4 y=200 w=312 h=10 fill=brown-soft/><path d="M95 88A65 65 0 0 1 225 88H216A56 56 0 0 0 104 88Z" fill=#BDAA85/>
          <circle cx=160 cy=179 r=3 fill=muted/><path d="M160 184V192L157 199M160 192L163 199" color=muted sw=3.5/>
          <repeat n=2><g transform="translate(160 88) scale({1-2*i} 1)">
            <rect x=56 y=-28 w={14*thickness} h=140 fill=#BDAA85/>
            <path d="M0 -62Q44 -60 {56+14*(2+2.3*thickness^2)/(10+4.6*thickness)} 0" fill=none stroke=#D62F2F/>
            <curve x="56+14*(4*t+2+1.15*thickness^2*(2+t))/(10+2.3*thickness*(2+t))" y="14*t" to=8 fill=none stroke=#D62F2F/>
          </g></repeat>
  thinnest:
    gap: Of these walls, the thinnest that can carry this vault is ___ m thick.
    figure: barrel
    answer: 1.5
    wrong: [0.5, 1, 2.5]
    hint: Watch where the red line meets the ground.
    why: At 1.5 m the line just stays inside, and a careful mason would add more. A wall a third as thick could bear the weight, so the rest is there for the sideways push.
  windows:
    tap: An abbot wants a row of big windows cut in the walls beneath his barrel vault. Why does the mason refuse?
    answer: Every metre of the wall is resisting the vault
    wrong:
      A round arch cannot span a big window: Round arches can span far more. The vault itself is one.
      Sunlight would weaken the mortar: Light does the stonework no harm. Removing stone does.
      The glass would be too heavy for the wall: Glass weighs far less than the stone that it replaces, and here weight helps.
    hint: Where along a tunnel does the roof push?
    why: A barrel vault leans on the whole length of the wall, so there is no idle stretch to cut away.
  groin:
    text: The Romans had known a way round this. Let two tunnels cross at right angles, and you get a **groin vault**, named after the X of creases where they meet. The creases gather the weight and the push to the four corners, and leave the sides free.
    figure:
      alt: Two plans. A barrel vault pushes outwards all along two thick walls. A groin vault, marked by an X, pushes diagonally at four corner piers only.
      drawing:
        height: 170
        svg: |
          <rect x=46 y=26 w=68 h=100 fill=blue-soft/><path d="M32 26h16v100H32ZM112 26h16v100h-16Z" fill=#BDAA85/><repeat n=5><path d="M50 {40+i*20}q30 -16 60 0" color=blue sw=1/><arrow from=40,{36+i*20} to=14,{36+i*20} color=red/><arrow from=120,{36+i*20} to=146,{36+i*20} color=red/></repeat>
          <rect x=200 y=36 w=80 h=80 fill=blue-soft/><path d="M200 36L280 116M280 36L200 116" color=blue/>
          <repeat n=4><g transform="translate(240 76) rotate({90*i})"><rect x=28 y=28 w=24 h=24 fill=#BDAA85/><arrow from=38,38 to=64,64 color=red sw=4/></g></repeat>
          <text x=80 y=156 bold>Barrel, from above</text><text x=240 y=156 bold>Groin, from above</text>
  corner:
    estimate: An aisle is roofed by a long row of groin vaults, each weighing 60 tonnes and resting on four corners. Neighbouring vaults share their piers. What does one pier midway along the row carry?
    answer: 30
    unit: tonnes
    tolerance: 0.03
    hint: How many vault corners land on that pier?
    why: Each corner takes 15 tonnes, and two meet on the pier. The load has been concentrated, so the pier must be massive while the wall between can open.
  light:
    sort: Three stone-roofed halls are the same size. Order them by how much of their side walls could safely be window.
    answer: [A heavy barrel vault, A barrel vault of much lighter stone, Groin vaults on strong piers]
    ends: [Least window, Most window]
    hint: Consider both the size of the push and where it lands.
    why: A lighter barrel pushes less, but still everywhere. Groin vaults leave whole stretches of wall with little to do, the idea that Gothic builders would take to its limit.
  spot:
    text: Monks and pilgrims carried the style from Spain to Norway. In England it spread with the conquerors of 1066, and is called Norman. To spot it, look at a doorway. The wall is so thick that the round arch steps inwards in ring after ring.
    icon: church
