takeaway: Most plants pay fungi in food for minerals gathered beyond the reach of their roots, and cut back the trade when it stops being worthwhile.
keywords: [mycorrhiza, fungus, mushroom, roots, phosphorus, symbiosis, soil, wood wide web]
steps:
  failed-pines:
    title: The missing ingredient
    icon: evergreen-tree
    text: When foresters first sowed pines in parts of Africa, Australia and the Caribbean, the seedlings turned yellow and stalled. A little soil from an established pine wood cured them. What was in it?
    reveal: A **fungus**. More than eight in ten plant species have fungi living on or in their roots. The partnership is a **mycorrhiza**.
  empty-zone:
    text: Plants need **phosphorus**, which clings to soil grains and barely moves. A root soon empties the millimetre or two around itself. Fungal threads are far thinner than roots and reach centimetres beyond that empty zone. Let them grow.
    figure:
      alt: A root surrounded by a zone with no phosphorus. Fungal threads grow out from it across the empty zone to specks of phosphorus in the soil beyond.
      caption: Not to scale.
      drawing:
        height: 206
        sliders:
          growth: { label: Growth of fungus, min: 0, max: 100, step: 10, value: 20, unit: '%' }
        let: { reach: 4 + growth*2.5 }
        svg: |
          <rect x=4 y=4 w=312 h=172 rx=8 fill=brown-soft/><path d="M96 4V176" color=muted dashed sw=1/>
          <path d="M22 4H52V130Q50 164 37 170Q24 164 22 130Z" fill=brown-mid/>
          <repeat n=9><path d="M52 {16+i*13}h18M22 {16+i*13}h-14" stroke=brown-mid sw=1.5/></repeat>
          <text x=52 y=192>Emptied zone</text><circle cx=160 cy=192 r=4 fill=purple-mid/><text x=170 y=192 anchor=start>Phosphorus</text>
          <repeat n=5><curve x="52+reach*t" y="26+i*29+9*sin(reach*t/22+i*2)+(i-1)*reach*t/50" color=teal sw=1.5/></repeat>
          <repeat n=44><circle cx={106+i*4.6} cy={14+noise(i)*152} r=3.5 fill=purple-mid opacity="{106+i*4.6 < 52+reach ? 0.2 : 1}"/></repeat>
          <repeat n=12><circle if="i*16+54 < reach" cx={32+(i%2)*10} cy={16+i*11} r=3.5 fill=purple-mid stroke=white sw=1/></repeat>
  thin-threads:
    estimate: A thread half as wide can be 4 times as long for the same material. A fungal thread is a tenth as wide as a very fine root. How much thread can be made from the material in 1 m of that root?
    answer: 100
    unit: m
    tolerance: 0.05
    hint: Thinning saves material in two directions at once, so multiply the factor by itself.
    why: A tenth of the width means a hundredth of the cross-section, so 100 m. For a plant, hiring threads is far cheaper than growing roots.
  trading-post:
    text: The fungus cannot photosynthesise, so it needs paying. In the commonest kind of partnership it grows a tiny branching tree inside a root cell, where goods are swapped. A plant may hand over a tenth or more of the food that it makes.
    figure:
      alt: A fungal thread enters a root cell and branches like a small tree. Phosphorus travels in along the thread, and sugars and fats travel out.
      drawing:
        height: 170
        svg: |
          <rect x=150 y=8 w=160 h=134 rx=20 color=green/>
          <path d="M8 76H196" color=teal sw=7/>
          <repeat n=5 as=branch><g transform="translate(194 76) rotate({branch*27-54})" color=teal><path d="M0 0H38" sw=3.5/><repeat n=3><path d="M0 0H20M20 0l11 -4M20 0l11 4" transform="translate(38 0) rotate({i*22-22})" sw=1.5/></repeat></g></repeat>
          <arrow from=24,56 to=134,56 color=purple/><text x=78 y=40 color=purple bold>Phosphorus</text>
          <arrow from=134,96 to=24,96 color=orange/><text x=78 y=114 color=orange bold>Sugars and fats</text>
          <text x=230 y=158 color=muted>One root cell</text>
  mesh-test:
    tap: A mesh divides a pot. Fungal threads can cross it but roots cannot. Traceable phosphorus is put on the far side. Which result shows that the fungus delivers it?
    answer: It reaches the leaves only in pots with the fungus
    wrong:
      It reaches the leaves equally in every pot: Then it must have got there without the fungus, perhaps by seeping across.
      It turns up inside the fungus but not the plant: That shows the fungus collecting it, but not handing it over.
    hint: Look for a difference in the plant that depends on the fungus being there.
    why: The roots cannot reach it, and the pots without fungus show that it does not seep across. Only the threads are left as the route.
  no-charity:
    icon: balance-scale
    text: Neither side is being kind. In some laboratory experiments, plants send more food to the fungi that deliver more phosphorus, and fungi send more phosphorus to the roots that pay better. When the soil is so rich that roots can manage alone, the plant lets fewer fungi in.
  predict-trade:
    match: Match each change to its most direct effect on the trade between a crop and its fungi.
    answer:
      Heavy phosphorus fertiliser: The plant has little need to buy
      Weeks of deep shade: The plant has little to pay with
      Deep ploughing: The delivery network is torn up
    hint: One change affects demand, one affects income and one affects transport.
    why: The trade needs a plant that lacks minerals, has sugar to spare and is joined to unbroken threads. Remove any of these and it shrinks.
  mushrooms:
    gap: Chanterelles are the fruiting bodies of a root fungus. Unlike button mushrooms, they cannot be farmed on trays of compost, because their food comes from ___.
    answer: living trees
    wrong: [sunlight, rotting straw, minerals in rock]
    hint: Who pays a mycorrhizal fungus?
    why: They depend on sugar sent down from a tree's leaves. Truffles do too, which is why a truffle farm is an orchard.
  wood-wide-web:
    title: A wood wide web?
    text: One fungus can join several plants, and traces of carbon do pass between them. You may have heard that old trees use such links to feed their young. The evidence for that in real forests is thin and disputed. The trade between plant and fungus is what is firmly established.
