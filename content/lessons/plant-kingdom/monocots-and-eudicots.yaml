takeaway: Monocots usually have one seed leaf, parallel veins and flower parts in threes, so seeing one of these features lets you predict the others.
keywords: [monocot, dicot, eudicot, cotyledon, seed leaf, veins, grass, petals, identify]
steps:
  peanut:
    title: Why does a peanut split?
    icon: peanuts
    text: A peanut falls neatly into two halves. So does a pea or a lentil. A grain of maize or rice never does. What are the halves?
    reveal: Two **cotyledons**, the embryo's seed leaves. Maize has only one. That small difference marks a very old fork in the family tree.
  package:
    text: "**Monocots**, with one cotyledon, include grasses, palms, lilies and orchids. **Eudicots**, with two, include beans, roses, oaks and sunflowers. Each group inherited a whole package of features from its ancestor. Compare them part by part."
    figure:
      alt: A monocot has one seed leaf, parallel veins, flower parts in threes, scattered bundles in its stem and a tuft of roots. A eudicot has two seed leaves, netted veins, parts in fours or fives, a ring of bundles and a taproot.
      drawing:
        height: 196
        sliders:
          part: { label: Part, stages: [Seedling, Leaf, Flower, Stem, Root], value: 1 }
        let:
          monocotNotes: [One seed leaf, Parallel veins, Parts in threes, Scattered pipes, A tuft of roots]
          eudicotNotes: [Two seed leaves, A net of veins, Fours or fives, A ring of pipes, One main root]
        svg: |
          <text x=80 y=14 bold>Monocot</text><text x=240 y=14 bold>Eudicot</text><path d="M160 8V188" color=line sw=1/>
          <text x=80 y=180>{monocotNotes[part]}</text><text x=240 y=180>{eudicotNotes[part]}</text>
          <g if="part == 0"><path d="M77 152Q66 90 92 38Q92 100 83 152Z" fill=green-mid/><path d="M240 152V92" stroke=green-mid sw=5/><path d="M240 94Q204 100 192 68Q228 58 240 94Q252 58 288 68Q276 100 240 94Z" fill=green-mid/><path d="M44 154h72M204 154h72" stroke=brown-mid sw=5/></g>
          <g if="part == 1"><path d="M80 162Q32 100 80 30Q128 100 80 162ZM240 148C170 140 196 64 240 30C284 64 310 140 240 148Z" fill=green-mid/><g fill=none stroke=#1f6b36 sw=1.2><repeat n=5><path d="M80 162Q{48+i*16} 100 80 30"/></repeat><path d="M240 164V36"/><repeat n=8><path d="M0 0L36 -22M14 -9l1 -12M22 -13l12 3" transform="translate(240 {138-floor(i/2)*23}) scale({(i%2 == 0 ? 1 : -1)*(1.05-floor(i/2)^2*0.06)} 1)"/></repeat></g></g>
          <g if="part == 2"><repeat n=6><path d="M0 0Q-26 -30 0 -62Q26 -30 0 0Z" transform="translate(80 96) rotate({i*120+floor(i/3)*60})" fill="{i < 3 ? 'purple-mid' : 'pink-mid'}"/></repeat><repeat n=5><ellipse cx=0 cy=-33 rx=21 ry=26 transform="translate(240 98) rotate({i*72})" fill=pink-mid stroke=card sw=1/></repeat><circle cx=80 cy=96 r=8 fill=yellow-mid/><circle cx=240 cy=98 r=12 fill=yellow-mid/></g>
          <g if="part == 3"><circle cx=80 cy=96 r=58 color=green/><circle cx=240 cy=96 r=58 color=green/><repeat n=30><circle cx={80+9*sqrt(i+0.5)*cosd(i*137.5)} cy={96+9*sqrt(i+0.5)*sind(i*137.5)} r=4 fill=blue-mid/></repeat><repeat n=10><circle cx={240+39*cosd(i*36)} cy={96+39*sind(i*36)} r=7 fill=blue-mid/></repeat></g>
          <g if="part == 4"><path d="M80 32V52M240 32V52" stroke=green-mid sw=8/><repeat n=11><path d="M80 52Q{40+i*8} 70 {30+i*10} {156-abs(i-5)*8}" fill=none stroke=brown-mid/></repeat><path d="M233 52H247L240 164Z" fill=brown-mid/><repeat n=4><path d="M{204+i*6} {88+i*19}L240 {68+i*21}L{276-i*6} {88+i*19}" fill=none stroke=brown-mid/></repeat></g>
  predict-flower:
    gap: An unknown plant has strap-shaped leaves with parallel veins. When it flowers, the likeliest number of stamens is ___.
    answer: 6
    wrong: [4, 5, 10]
    hint: Decide on the group, then think of multiples.
    why: Parallel veins suggest a monocot, whose flower parts come in rings of three. Tulips, onions and rice all have six stamens.
  dye:
    tap: You stand an asparagus spear in blue dye, then slice it across. Blue dots are sprinkled all over the cut. What would its seed have held?
    answer: One cotyledon
    wrong:
      Two cotyledons: That goes with pipes arranged in a single ring.
      No cotyledon: Asparagus is a flowering plant, and its embryo has the usual parts.
    hint: The dye marks the bundles of pipes.
    why: Scattered bundles mark a monocot. You have predicted the inside of a seed from a slice of stem, which is what a natural classification is good for.
  weedkiller:
    text: The split runs deep enough to matter on a farm. Some weedkillers harm broad-leaved eudicots and spare grasses. And a grass keeps its growing points at ground level, pushing its leaves up from the base, so it shrugs off the mowing or grazing that beheads a bean.
  spray:
    match: A spray kills eudicots but spares grasses. Match each use to the result.
    answer:
      On poppies in a wheat field: Weed dies, crop lives
      On wild oats in a wheat field: Both live
      On poppies in a bean field: Both die
      On wild oats in a bean field: Weed lives, crop dies
    hint: A poppy has four petals and netted veins. Oats and wheat have long, narrow leaves.
    why: The spray cannot tell crop from weed. It is useful only when the crop is a grass and the weed is not.
  exceptions:
    text: Any one clue can mislead. Yams are monocots with netted veins. And a few lineages, such as water lilies and magnolias, branched off separately and belong to neither group, though they have two cotyledons. That is why botanists say *eudicots*, meaning true dicots. Always check several features.
    figure:
      alt: Eudicots make up about 75% of flowering plant species, monocots 22% and other lineages 3%.
      bar:
        title: Approximate share of flowering species
        unit: '%'
        horizontal: true
        bars: [[Eudicots, 75], [Monocots, 22], [Neither, 3]]
  weigh-clues:
    sort: Order these plants by how strongly the clues point to a monocot.
    answer: ["Five petals, netted veins, ring of pipes", "Four petals, parallel veins, ring of pipes", "Six petals, netted veins, scattered pipes", "Three petals, parallel veins, scattered pipes"]
    ends: [Weakest, Strongest]
    hint: Give one point for each monocot feature.
    why: They have 0, 1, 2 and 3 monocot features. The second could be ribwort plantain, a eudicot with misleading leaves, and the third a yam.
