takeaway: A graft joins the growing layers of two plants, so that one supplies the roots and the other the fruit while each keeps its own genes.
keywords: [grafting, apple, fruit tree, rootstock, scion, cambium, orchard, pip, vine]
steps:
  pip:
    title: Plant a Granny Smith pip
    icon: green-apple
    text: You sow a pip from a Granny Smith apple and wait eight years. What fruit do you get?
    reveal: A brand-new apple, probably small and sour. Every true Granny Smith grows on wood descended from **one tree**, found near Sydney in the 1860s.
  two-parts:
    text: Apple twigs are hard to root, so growers give them ready-made roots. They cut a twig of the variety they want, the **scion**, and bind it to a young rooted stem, the **rootstock**. The wound heals and their pipes connect. This is a **graft**. Sap crosses the join, but each part keeps its own genes.
    figure:
      alt: A twig with a wedge-shaped end sits in a slit in a rooted stump. Years later it is an apple tree, with a bulge low on the trunk where the two parts meet.
      drawing:
        height: 210
        svg: |
          <rect x=4 y=170 w=312 h=36 rx=6 fill=brown-soft/>
          <path d="M36 174V112H39L46 140L53 112H56V174Z" fill=grey-mid/><path d="M46 172L24 196M46 172V200M46 172L68 196" stroke=grey-mid sw=4/>
          <path d="M39 108V40H53V108L46 136Z" fill=brown-mid/><path d="M53 64q10 -4 8 -14q-9 3 -8 14M39 90q-10 -4 -8 -14q9 3 8 14" fill=green-mid/>
          <label x=112 y=78 to=48,78>Scion</label><label x=120 y=152 to=50,152>Rootstock</label>
          <path d="M240 150V172" stroke=grey-mid sw=16/><path d="M240 172L200 196M240 172V200M240 172L282 196" stroke=grey-mid sw=6/>
          <path d="M240 146V84" stroke=brown-mid sw=14/><ellipse cx=240 cy=148 rx=11 ry=6 fill=brown-mid/>
          <g fill=green-mid><circle cx=208 cy=74 r=32/><circle cx=272 cy=74 r=32/><circle cx=240 cy=48 r=40/></g>
          <repeat n=5><icon name=red-apple x={200+i*20} y={78-(i%2)*36} size=20/></repeat>
  which-fruit:
    tap: A scion from a sweet red apple is grafted onto the rootstock of a sour yellow crab apple. What grows on the branches above the join?
    answer: Sweet red apples
    wrong:
      Sharp orange apples: A graft is not a cross. The two sets of genes do not blend.
      Sour yellow apples: The roots send up water and minerals, not the recipe for the fruit.
      Some of each kind: Every branch above the join grew from the scion's own cells.
    hint: Whose cells built those branches?
    why: Everything above the join is the scion. A shoot from below it would bear crab apples, which is why gardeners cut such shoots off.
  cambium:
    text: Wood cannot heal to wood. The join is made by the **cambium**, a thin layer of dividing cells just under the bark. The scion's cambium must lie against the rootstock's. Here you look down on a thin scion standing on a thick stump.
    figure:
      alt: The cut top of a stump has a green ring of cambium 18 mm from its centre. A scion, whose ring has a radius of 4 mm, can be slid from the centre to the edge.
      drawing:
        height: 196
        sliders:
          offset: { label: Distance from centre, min: 0, max: 20, step: 1, value: 0, unit: mm }
        svg: |
          <circle cx=160 cy=98 r=90 fill=#7b6552/><circle cx=160 cy=98 r=76 fill=#ead7ae stroke=#3aa655 sw=4/>
          <repeat n=4><circle cx=160 cy=98 r={14+i*15} fill=none stroke=#cdb584 sw=1/></repeat>
          <label x=36 y=20 to=104,47>Cambium</label><label x=30 y=172 to=96,152>Bark</label><text x=160 y=146 color=black>Wood</text>
          <circle cx={160+offset*4.22} cy=98 r=22 fill=#a5683a/><circle cx={160+offset*4.22} cy=98 r=17 fill=#f6ead0 stroke=#3aa655 sw=4/>
  place-scion:
    estimate: Slide the thin scion until its green cambium runs along the stump's, curve against curve. How far from the centre should it stand?
    figure: cambium
    answer: 14
    unit: mm
    tolerance: 0.12
    hint: Line up the outer edges of the green rings, and ignore the bark.
    why: At 14 mm the two layers run together. A scion set neatly in the middle touches only wood and dries out.
  why-rootstocks:
    text: The rootstock has its own talents. It sets how large the tree grows and which soil pests it can withstand. The partners must be fairly close relatives, though. Lemon takes on orange, and tomato on potato, but apple will not take on oak.
  vine-pest:
    gap: In the 1860s a root-feeding insect began destroying French vineyards. American vines resisted it but made unpopular wine. The cure was to grow ___.
    answer: French tops on American roots
    wrong: [American tops on French roots, French vines from seed, French cuttings in new fields]
    hint: Which part is attacked, and which part makes the grapes?
    why: The insect, phylloxera, meets resistant roots, while the grapes stay the same. Most of the world's wine grapes are still grown this way.
  orchard-orders:
    match: Match each grower's wish to the way of granting it.
    answer:
      The same apples, on a tree small enough for a pot: Use a weaker-growing rootstock
      A new variety, without digging up old trees: Cut back the branches and add new scions
      Lemons and oranges from one trunk: Put two different scions on one rootstock
      An apple that nobody has ever tasted: Sow pips
    hint: The roots control size, the top controls fruit, and only one method mixes genes.
    why: Grafting copies and combines varieties that already exist. To get a really new mixture of genes, you still need a seed.
