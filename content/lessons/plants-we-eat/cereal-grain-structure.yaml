takeaway: Milling strips the bran and germ from a grain, which makes it keep longer but removes most of its fibre, oil and vitamins.
keywords: [rice, brown rice, wheat, wholemeal, flour, bran, germ, endosperm, beriberi, cereal]
steps:
  sick-hens:
    title: The hens that ate too well
    icon: chicken
    text: In Java in the 1890s, the doctor Christiaan Eijkman noticed that his hens staggered and collapsed when fed leftover white rice from a hospital kitchen. On cheap, unpolished rice they recovered. Yet white and brown rice come from the very same plant.
  inside-grain:
    text: A **cereal** is a grass grown for its grains. Inside the inedible husk, a grain has three parts. The **germ** is the baby plant, the **endosperm** is its starchy food, and the **bran** wraps both. Send one grain through the mill.
    figure:
      alt: A rice grain cut lengthwise. Removing the husk gives brown rice, with bran, germ and endosperm. Polishing removes the bran and germ and leaves only white endosperm, with a notch at one end.
      drawing:
        height: 190
        sliders:
          stage: { label: Milling, stages: [From the field, Brown rice, White rice], value: 0 }
        svg: |
          <path if="stage == 0" d="M14 98Q40 30 160 34Q270 34 308 90Q274 154 160 154Q44 156 14 98Z" fill=#dcb548/>
          <ellipse if="stage < 2" cx=160 cy=94 rx=122 ry=50 fill=#9c6a3c/>
          <path d="M48 88C60 38 270 36 274 94C272 138 150 144 92 128Q98 92 48 88Z" fill=#f6f1e2 stroke=#b9ad8f sw=1.2/>
          <path if="stage < 2" d="M47 93Q90 96 87 125Q52 116 47 93Z" fill=#a9c24a/>
          <text x=170 y=92 color=black bold>Endosperm</text>
          <label if="stage == 0" x=270 y=16 to=250,51>Husk</label>
          <g if="stage < 2"><label x=224 y=174 to=200,138>Bran</label><label x=50 y=174 to=70,109>Germ</label></g>
  will-it-sprout:
    tap: You keep fresh brown rice and white rice on damp paper for a week. Which can sprout?
    answer: Only the brown rice
    wrong:
      Only the white rice: White rice has plenty of food, but no baby plant left to use it.
      Both kinds of rice: Polishing knocks off the germ. You can see the notch where it was.
      Neither kind of rice: Taking off the husk leaves the living germ in place.
    hint: Which part of a grain grows into the plant?
    why: Brown rice still has its germ. White rice is a packed lunch with nobody left to eat it.
  what-is-lost:
    text: The endosperm is mostly starch, with some protein. Most of the fibre, oil and vitamins sit in the thin bran and the tiny germ. The hens lacked **vitamin B₁**. People who live on little but white rice get the same disease, **beriberi**.
    figure:
      alt: Weight for weight, white rice has about all of the energy of brown rice, 90% of its protein, 35% of its fibre, 25% of its oil and 20% of its vitamin B1.
      caption: Rough values for equal weights, with no vitamins added.
      bar:
        title: White rice compared with brown
        unit: '%'
        horizontal: true
        bars: [[Energy, 100], [Protein, 90], [Fibre, 35], [Oil, 25], [Vitamin B₁, 20]]
        highlight: Vitamin B₁
  enough-vitamin:
    estimate: About 300 g of dry brown rice holds a day's vitamin B₁. White rice has a fifth as much per gram. How much dry white rice holds the same amount?
    answer: 1500
    unit: g
    tolerance: 0.05
    hint: If each gram gives less, you need more grams in the same proportion.
    why: 5 × 300 = 1,500 g, which cooks up to over 4 kg. A person could feel full every day and still fall short. With a varied diet, beans, meat or vegetables close the gap.
  why-polish:
    title: So why polish it?
    text: White rice cooks faster, and many people prefer it. Above all, it keeps. Once the husk is off, air slowly turns the oil in the bran and germ rancid. Brown rice goes stale in months, while white rice lasts for years.
  shelf-life:
    sort: Wheat grains are built like rice grains. Order these by how long they keep in a warm cupboard.
    answer: [Pure wheat germ, "Wholemeal flour, from the entire grain", "White flour, from the endosperm"]
    ends: [Spoils first, Keeps longest]
    hint: Which has the largest share of the oily parts?
    why: The germ is the oiliest part and spoils in weeks. Wholemeal contains a little of it, and white flour almost none.
  parboiling:
    icon: cooked-rice
    text: South Asian cooks long ago found a middle way. They soak and steam the rice in its husk, dry it, and only then mill it. Vitamin B₁ dissolves in water, which carries some of it from the bran into the endosperm. Eaters of this **parboiled** rice rarely got beriberi.
  wrong-order:
    gap: A factory polishes its rice first and then soaks and steams it. Compared with properly parboiled rice, its product has ___ vitamin B₁.
    answer: much less
    wrong: [much more, about as much]
    hint: Where is the vitamin at the moment when the water arrives?
    why: Soaking can only move the vitamin inwards while the bran is still there. Polish first, and there is almost nothing left to move.
