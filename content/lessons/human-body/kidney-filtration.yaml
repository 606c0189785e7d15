takeaway: Kidneys filter almost everything small out of your blood and then take back what you need, leaving the rest as urine.
keywords: [kidney, urine, filter, nephron, urea, dehydration, water balance, dialysis, bladder]
steps:
  tidy-a-drawer:
    title: A bathtub a day
    text: Your two kidneys strain about 180 litres of liquid out of your blood every day. You have only 5 litres of blood. Why are you not dry within the hour?
    reveal: They **take almost all of it back**. Kidneys clean the way you might tidy a drawer, by tipping everything out and returning what is worth keeping.
    figure:
      alt: Two bean-shaped kidneys are joined to a large artery and vein. A thin tube runs from each down to the bladder.
      drawing:
        height: 190
        svg: |
          <path d="M126 68 Q140 80 136 110 Q134 140 148 156 M194 64 Q180 80 184 110 Q186 140 172 156" color=yellow-mid sw=4/>
          <path d="M152 8 V116" color=blue-mid sw=11/><path d="M168 8 V116" color=red-mid sw=10/><path d="M120 50 H144 M168 46 H200" color=red-mid sw=6/><path d="M120 59 H152 L200 55" color=blue-mid sw=6/>
          <g fill=#A8453A><path d="M112 18 C132 18 134 38 124 46 Q119 56 125 66 C134 80 124 96 108 94 C78 88 80 22 112 18Z"/><path d="M208 14 C188 14 186 34 196 42 Q201 52 195 62 C186 76 196 92 212 90 C242 84 240 18 208 14Z"/></g>
          <path d="M104 30 Q92 44 94 64 M216 26 Q228 40 226 60" color=white sw=3 opacity=0.3/>
          <path d="M134 156 C134 138 186 138 186 156 Q184 174 165 179 V187 H155 V179 Q136 174 134 156Z" fill=yellow-mid stroke=orange sw=1.5/>
          <label x=40 y=70 to=100,70>Kidney</label><label x=260 y=122 to=185,122>Urine tube</label><label x=70 y=160 to=146,160>Bladder</label>
  nephron:
    text: Each kidney has about a million tiny sieves. Blood cells and big proteins cannot pass, but water, sugar, salts and a waste called **urea** pour through into a long tube. Along the tube, the useful things are **pulled back** into the blood.
    figure:
      alt: Blood passes a sieve at the top of a tube. Cells stay in the blood, while water, sugar and urea enter the tube. The sugar returns to the blood early on, then most of the water. Urea and a little water reach the end.
      caption: One sieve and its tube, straightened out.
      drawing:
        height: 200
        sliders:
          s: { label: Follow a sample, stages: [In the blood, Just filtered, Partway along, At the end], value: 0 }
        svg: |
          <path d="M16 48 H304" color=red-soft sw=48/>
          <path d="M66 72 V128 Q66 154 92 154 H312 V106 H128 V72Z" fill=surface/><path d="M66 72 V128 Q66 154 92 154 H312 M128 72 V106 H312" color=yellow-mid sw=3/>
          <path d="M68 73 H128" color=red sw=3 stroke-dasharray="3 6"/>
          <text x=8 y=12 anchor=start bold color=red>Blood</text><arrow from=52,12 to=84,12 color=red/><text x=36 y=88>Sieve</text><text x=312 y=167 anchor=end bold>To the bladder</text>
          <arrow from=170,104 to=170,76 color=green sw=3/><arrow from=214,104 to=214,76 color=blue sw=3/><arrow from=258,104 to=258,76 color=blue sw=3/>
          <circle cx=16 cy=189 r=8 fill=red-mid/><circle cx=88 cy=189 r=3.5 fill=blue-mid/><rect x=162 y=185 w=8 h=8 fill=green/><path d="M240 193 h10 l-5 -9Z" fill=brown/>
          <g anchor=start><text x=29 y=189>Cell</text><text x=97 y=189>Water</text><text x=176 y=189>Sugar</text><text x=255 y=189>Urea</text></g>
          <repeat n=2><circle cx={24 + s*76 + i*22} cy=35 r=8 fill=red-mid/></repeat>
          <repeat n=8><circle cx="{(s == 1 ? 76 : 12 + s*78) + i*7.5}" cy="{(s == 0 or (s == 2 and i < 5) or (s == 3 and i < 7) ? 49 : 116) + i%2*4}" r=3.5 fill=blue-mid/></repeat>
          <repeat n=3><rect x="{(s == 1 ? 80 : 10 + s*78) + i*20}" y="{s == 1 ? 128 : 60}" w=8 h=8 fill=green/><path d="M{(s == 1 ? 89 : 19 + s*78) + i*20} {s == 0 ? 68 : 145} h10 l-5 -9Z" fill=brown/></repeat>
  fates:
    match: Match each part of the blood to what a healthy kidney does with it.
    figure: { from: nephron, alt: "Blood passes a sieve at the top of a tube that leads to the bladder. A slider follows a sample of cells, water, sugar and urea through four stages." }
    answer:
      Red cells: Never filtered out
      Sugar: Filtered, then all taken back
      Water: Filtered, then nearly all taken back
      Urea: Filtered, and much of it left to go
    hint: Follow one kind of symbol through all four stages.
    why: The sieve sorts mainly by size, and the tube sorts by usefulness. This gets rid of small poisons that the body has never met before.
  one-percent:
    estimate: Kidneys filter 180 litres a day and normally take back 99%. If they took back only 95%, how much urine would you make in a day?
    answer: 9
    unit: litres
    hint: Work out what share would be left in the tube.
    why: 5% of 180 is 9 litres, five times the usual 1.8. A small change in what returns makes a huge change in what leaves.
  water-dial:
    title: A dial for water
    text: Your brain keeps tasting your blood. When it is getting too concentrated, the brain sends a chemical message telling the kidneys to take back **more water**. The same waste then leaves in less liquid, so your urine is darker.
    icon: potable-water
  urine-colour:
    sort: Order these days by how dark the same person's urine is likely to be.
    answer: ["Resting in the cool, drinking 3 litres", "Resting in the cool, drinking 1.5 litres", "Hiking in the heat, drinking 1.5 litres"]
    ends: [Palest, Darkest]
    hint: Compare the water coming in with the water lost as sweat.
    why: The less water there is to spare, the more the kidneys take back. The yellow waste is then less diluted.
  protein-test:
    tap: A urine test finds plenty of large blood proteins. Which part of the kidney is most likely damaged?
    answer: The sieves, which have become leaky
    wrong:
      The sieves, which have become blocked: A blocked sieve would let less through, not bigger things.
      The tubes, which save too much water: That would make urine darker, but could not put large proteins in it.
    hint: Where are large things normally stopped?
    why: Large proteins should stay in the blood. Finding them in urine means that the filter is letting big things through.
  dialysis:
    icon: hospital
    text: When kidneys fail, a **dialysis** machine can stand in. Blood flows along one side of a fine sieve, with a clean fluid on the other. Small molecules seep towards whichever side has fewer of them. But the machine has no tube for taking things back.
  design-the-fluid:
    gap: In dialysis, small molecules seep towards the side that has fewer. To clean blood without robbing it, the fluid should hold water with ___.
    answer: sugar and salts
    wrong: [nothing else, urea and salts, urea and sugar]
    hint: Anything missing from the fluid will drain out of the blood.
    why: With sugar and salts matched on both sides, the blood keeps them. The fluid has no urea, so urea seeps out.
