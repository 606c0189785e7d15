takeaway: Only about a tenth of the energy at one link of a food chain reaches the next, so top predators are always scarce.
keywords: [food chain, energy pyramid, lion, predator, producer, consumer, trophic level, ten per cent, savanna]
steps:
  safari:
    title: So much food, so few lions
    icon: lion
    text: East Africa's Serengeti holds over a million grazing animals, and only about 3,000 lions. Nothing hunts a lion for food. Why are there not far more of them?
    reveal: Most of the energy in the grass is **used up** before it can reach a lion.
  chain:
    text: Plants capture sunlight and store its energy as food, so they are called **producers**. Animals are **consumers**, which take that energy second-hand or third-hand. A **food chain** traces its path, from grass to zebra to lion.
  ocean-chain:
    sort: Order these Antarctic living things along the path that energy takes.
    answer: [Floating algae, Shrimp-like krill, Penguin, Leopard seal]
    ends: [First, Last]
    hint: Start with whatever can use sunlight.
    why: Algae are the producers. Krill graze on them, penguins eat krill, and leopard seals hunt penguins.
  budget:
    text: Follow 100 units of energy into a zebra. Much is never digested. Most of the rest is burnt to walk, breathe and keep warm, and escapes as heat. Only the sliver that becomes **new zebra** is there for a lion to eat.
    figure:
      alt: A wide band of 100 units of grass enters a zebra. It splits into 48 units of heat, 50 units of dung and a thin line of 2 units of growth.
      caption: Rough figures for a large grazing mammal.
      drawing:
        height: 200
        svg: |
          <rect x=8 y=72 w=124 h=56 fill=green-mid/><text x=46 y=100 color=black bold>Grass<br/>100</text>
          <path d="M130 85Q190 85 196 40" fill=none stroke=orange-mid sw=27 stroke-linecap=butt/><path d="M174 40L200 16L218 45Z" fill=orange-mid/>
          <path d="M130 114Q190 114 196 160" fill=none stroke=brown-mid sw=28 stroke-linecap=butt/><path d="M174 160L200 185L218 155Z" fill=brown-mid/>
          <arrow from=130,100 to=262,100 color=blue/>
          <circle cx=118 cy=100 r=34 fill=card/><icon name=zebra x=118 y=100 size=54/><icon name=lion x=288 y=100 size=46/>
          <text x=226 y=26 anchor=start color=orange bold>Heat 48</text><text x=226 y=174 anchor=start color=brown bold>Dung 50</text><text x=230 y=86 color=blue bold>Growth 2</text>
  missing-energy:
    tap: A grown antelope eats a tonne of grass in a year and ends up no heavier. Where has the energy from the grass that it digested gone?
    answer: Into its surroundings, as heat
    wrong:
      It was destroyed by the muscles: Energy is never destroyed. Working muscles turn it into heat.
      It is stored in the antelope's flesh: A store of energy would show up as extra weight.
      Into the soil, for the grass to use again: Minerals are recycled through the soil, but grass gets its energy only from sunlight.
    hint: Think of what your own body gives off when you run.
    why: Living burns fuel, and the energy ends up as heat that no plant or animal can eat. A food chain needs a fresh supply of sunlight all the time.
  pyramid:
    text: Add the food that never gets eaten, and on average only **about a tenth** of the energy at one level reaches the next. Warm-blooded animals pass on less than that, and many cold-blooded ones more. Stacked up, the levels form an **energy pyramid**, here drawn to scale.
    figure:
      alt: Bars to scale show 10,000 kJ in grass, 1,000 in grasshoppers, 100 in lizards and 10 in a hawk. The top bar is a hairline.
      drawing:
        height: 196
        svg: |
          <rect x=10 y=150 w=300 h=38 fill=green-mid/><rect x=145 y=106 w=30 h=42 fill=yellow-mid/><rect x=158.5 y=62 w=3 h=42 fill=orange/><rect x=159.7 y=18 w=0.6 h=42 fill=red/>
          <text x=160 y=169 color=black bold>Grass 10,000 kJ</text>
          <icon name=cricket x=116 y=128 size=36/><icon name=lizard x=116 y=83 size=36/><icon name=eagle x=116 y=38 size=36/>
          <g anchor=start><text x=186 y=127>Grasshoppers<br/><b>1,000 kJ</b></text><text x=186 y=83>Lizards<br/><b>100 kJ</b></text><text x=186 y=38>Hawk<br/><b>10 kJ</b></text></g>
  lake:
    estimate: Algae in a lake store 500,000 kJ. Water fleas eat the algae, minnows eat the fleas, and pike eat the minnows. If a tenth passes along each link, how much ends up in pike?
    answer: 500
    unit: kJ
    tolerance: 0.02
    hint: Count the links, not the species.
    why: There are three links. The fleas get 50,000 kJ, the minnows 5,000 kJ and the pike 500 kJ, a thousandth of the start.
  short-chains:
    text: This is one reason why food chains rarely have more than four or five levels. An animal that lived on lions would have to patrol a vast area to find enough of them. The largest animal of all, the blue whale, feeds near the bottom of its chain, on krill.
  territory:
    gap: A pride of lions lives off the grazers on 100 km². If a tenth of the energy passes along each link, an equally hungry pack that ate only lions would need ___ km².
    answer: "1,000"
    wrong: ["10", "200", "10,000"]
    hint: How much food does each square kilometre offer one level higher?
    why: Each square kilometre yields a tenth as much lion as grazer, so the pack needs ten times the land.
