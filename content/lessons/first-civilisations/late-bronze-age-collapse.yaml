takeaway: Trade made the Bronze Age palaces rich but dependent on one another, which may explain why several troubles together brought so many down.
keywords: [Bronze Age collapse, Sea Peoples, Hittites, Mycenae, Ugarit, shipwreck, tin, trade, drought]
steps:
  shipwreck:
    title: A whole world in one ship
    text: Around 1300 BCE, this ship sank off Uluburun, in today's Türkiye. Divers found goods from three continents in it. The kings of Egypt, Greece and the Middle East were trading on a grand scale. Within 150 years, many of their palaces were ruins. What went wrong?
    figure:
      alt: A cutaway of a wooden sailing ship. Its hold has ten tonnes of copper slabs from Cyprus, one tonne of tin from distant mines, jars of resin for incense and ebony logs from Africa.
      caption: A sketch. The ship was about 15 m long.
      drawing:
        height: 262
        svg: |
          <path d="M0 160q10 -5 20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0V202H0Z" fill=blue-soft/>
          <path d="M160 8L20 108M160 8L300 108" color=muted sw=1/>
          <line x1=160 y1=6 x2=160 y2=130 color=brown sw=4/>
          <path d="M92 24Q160 16 228 24Q240 60 228 96Q160 104 92 96Q104 60 92 24Z" fill=white stroke=brown sw=1.2/>
          <repeat n=4><path d="M{119+i*27} 22q12 38 0 77" fill=none stroke=brown-mid sw=0.8/></repeat>
          <path d="M84 25Q160 15 236 25M84 95Q160 105 236 95" color=brown sw=3/>
          <path d="M14 96h9L26 118Q160 130 294 118L297 96h9Q310 186 240 190H80Q10 186 14 96Z" fill=brown-mid stroke=brown sw=1.5/>
          <path d="M34 128Q160 138 286 128Q280 178 238 181H82Q40 178 34 128Z" fill=brown-soft/>
          <repeat n=10><path d="M{68+i%5*16} {138+floor(i/5)*21}q7 4 14 0q-4 9.5 0 19q-7 -4 -14 0q4 -9.5 0 -19Z" fill=orange-mid stroke=orange sw=1/></repeat>
          <path d="M156 159q7 4 14 0q-4 9.5 0 19q-7 -4 -14 0q4 -9.5 0 -19Z" fill=grey-mid stroke=grey sw=1/>
          <repeat n=3><path d="M{187+i*18} 144h6v5q6 1 5 7q-2 14 -8 23q-6 -9 -8 -23q-1 -6 5 -7Z" fill=yellow-mid stroke=yellow sw=1/></repeat>
          <repeat n=3><rect x={238} y={144+i*8} w={36-i*5} h=7 rx=3.5 fill=#26201C stroke=brown sw=1/></repeat>
          <label x=52 y=230 to=75,173 w=96><b>Copper</b><br/>10 tonnes,<br/>from Cyprus</label>
          <label x=138 y=230 to=162,174 w=70><b>Tin</b><br/>1 tonne, from afar</label>
          <label x=212 y=230 to=208,166 w=64><b>Resin</b><br/>for incense</label>
          <label x=282 y=230 to=254,163 w=56><b>Ebony</b><br/>from Africa</label>
  ten-to-one:
    text: "The cargo is a recipe: ten parts of copper to one of tin make bronze, the metal of weapons and tools. Copper was close at hand. Tin is rare, and some came from thousands of kilometres away. Cut the tin supply and see what that small ingredient controls."
    figure:
      alt: A workshop has 100 kg of copper and up to 10 kg of tin. Each kilogram of tin turns 10 kg of copper into 11 kg of bronze. Copper without tin is left unused.
      drawing:
        height: 204
        sliders:
          tin: { label: Tin delivered, max: 10, step: 1, value: 10, unit: kg }
        readouts:
          Bronze made: "{11*tin} kg"
          Copper left idle: "{100 - 10*tin} kg"
        svg: |
          <g anchor=start>
            <text x=10 y=12><b>Copper</b>, 10 kg each</text>
            <text x=10 y=74><b>Tin</b>, 1 kg each</text>
            <text x=10 y=120><b>Bronze</b> for the army</text>
          </g>
          <repeat n=10>
            <path d="M{13+i*30} 25q12 7 24 0q-6 16 0 32q-12 -7 -24 0q6 -16 0 -32Z" fill=orange-mid stroke=orange sw=1/>
            <path d="M{17+i*30} 99a8 10 0 0 1 16 0Z" fill=none stroke=line sw=1.5/>
            <path d="M{25+i*30} 133q6 14 3 44h5v4h-6v12h3v4h-10v-4h3v-12h-6v-4h5q-3 -30 3 -44Z" fill=none stroke=line sw=1.5/>
          </repeat>
          <repeat n=10>
            <g if="i < tin">
              <path d="M{17+i*30} 99a8 10 0 0 1 16 0Z" fill=grey-mid stroke=grey sw=1/>
              <path d="M{25+i*30} 133q6 14 3 44h5v4h-6v12h3v4h-10v-4h3v-12h-6v-4h5q-3 -30 3 -44Z" fill=yellow-mid stroke=yellow sw=1/>
            </g>
          </repeat>
  short-of-tin:
    estimate: Bronze takes ten parts of copper to one of tin. A palace workshop has 100 kg of copper and expects 10 kg of tin, but pirates seize 7 kg of it. How much less bronze can it make?
    figure: ten-to-one
    answer: 77
    unit: kg
    tolerance: 0.03
    hint: Compare the bronze from the full delivery with the bronze from what is left.
    why: The full 10 kg of tin would make 110 kg of bronze. The remaining 3 kg makes only 33 kg. Losing one small bag of tin costs 77 kg of weapons and tools.
  fires:
    text: Between about 1200 and 1150 BCE, the palaces of Greece burned, the Hittite empire in today’s Türkiye broke up, and the rich port of Ugarit was destroyed for good. Egypt fought off raiders, now called the **Sea Peoples**, but came out weaker.
    figure:
      alt: A map of the eastern Mediterranean. Fires mark Pylos and Mycenae in Greece, Troy and the Hittite capital Hattusa in Türkiye, and Ugarit on the Syrian coast. Egypt lies to the south.
      caption: Five of the centres that burned.
      map:
        region: 28.5N 17E to 42.5N 40E
        places: |
          Pylos: 37.03N 21.7E @fire
          Mycenae: 37.73N 22.76E @fire
          Troy: 39.96N 26.24E @fire
          Hattusa: 40.02N 34.62E @fire
          Ugarit: 35.6N 35.78E @fire
        labels: |
          Egypt: 29.7N 29.5E
          Mediterranean Sea: 33.6N 27E @blue
  suspects:
    match: Historians suspect several causes for the fall of the palaces around 1200 BCE. Match each clue to the cause that it suggests.
    answer:
      Very thin growth rings in trees, three years running: Drought
      A letter reporting seven enemy ships: Raiders
      Walls toppled across a region, with no weapons about: Earthquake
      A palace burnt while the homes around it are spared: Revolt
    hint: Picture the traces that each kind of disaster would leave.
    why: Trees grow little in dry years, and raiders came by sea. Shaking needs no weapons, while angry subjects would pick their target. Each clue fits some places, and none fits them all.
  together:
    title: Why was this time different?
    text: These kingdoms had survived droughts and raids before. The cause is still debated, but many historians think that several blows came at once, and that the links spread the damage. A palace ran on a loop, and a break anywhere weakened all the rest.
    figure:
      alt: A loop. Grain feeds craft workers, whose goods are traded for metal, which arms soldiers, who guard the fields and collect the grain.
      caption: A much simplified picture of how a palace worked.
      cycle: |
        Grain @sheaf-of-rice @yellow: feeds weavers
        Cloth @thread @blue: buys
        Metal @sailboat @orange: arms
        Soldiers @crossed-swords @red: collect
  chain-reaction:
    sort: A palace's bronze-armed soldiers collect grain, which feeds the weavers whose cloth pays for tin. Then pirates close the tin route. Order the chain of effects.
    answer:
      - Smiths run out of bronze
      - Soldiers go short of weapons
      - Villages dare to keep their grain
      - Unfed weavers leave their looms
    ends: [First effect, Last effect]
    hint: Start with whoever needs the tin directly.
    why: No tin means no bronze, a weak army, empty storehouses and no cloth. Now the palace could not buy tin even if the pirates left, and its trading partners have lost a customer too.
  who-survives:
    tap: A Bronze Age palace burns, and overseas trade stops. Whose skill is most likely to be passed on to their grandchildren?
    answer: A herder who keeps goats in the hills
    wrong:
      A scribe who lists the palace's stores: With no palace, nobody needs the lists. In Greece, writing itself was forgotten for about 400 years.
      A carver who works in imported ivory: The carver has lost both the material and the customers.
      A builder who makes the king's chariots: Only a palace could pay for fleets of chariots.
    hint: Count what each person needs from other people in order to keep working.
    why: The herder needs neither rations nor imports. A collapse ended palaces and the specialists whom they fed, while village life went on. In time, new cities grew from it.
  whole-story:
    timeline: Order these turning points of the ancient world.
    answer:
      Foragers spread out from Africa: about 60,000 years ago
      Villagers begin to sow wheat: about 9500 BCE
      Spare grain feeds the first cities: about 3500 BCE
      Hammurabi has his laws carved in stone: about 1750 BCE
      The trading palaces of the Bronze Age fall: about 1200 BCE
    icons: [footprints, seedling, brick, balance-scale, fire]
    hint: Ask what had to exist already for each one to happen, and which one closed an age.
    why: Farming made a surplus, the surplus fed cities, and some cities went on to writing and written law. Each step let people do more together, and left them more dependent on one another.
