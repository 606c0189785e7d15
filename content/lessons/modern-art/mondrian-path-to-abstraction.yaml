takeaway: Mondrian reached abstraction by stripping away particulars until only the relations between lines and colours were left to balance.
keywords: [Mondrian, abstract art, grid, De Stijl, primary colours, tree, abstraction, balance]
steps:
  landscape-painter:
    title: He could draw perfectly well
    icon: deciduous-tree
    text: Piet Mondrian is known for black grids with blocks of red, yellow and blue. But he was nearly fifty when he arrived at them. For twenty years he had painted Dutch rivers, windmills and, again and again, trees.
  tree:
    text: After meeting Cubism in 1911, he grew less interested in any one tree than in its rhythm of rising and spreading. Branches became arcs, and arcs became short uprights and horizontals. The gaps came to matter as much as the wood.
    figure:
      alt: A spreading tree in four stages. Its branches become separate arcs, then a cloud of short vertical and horizontal marks, and finally a grid with blocks of red, blue and yellow.
      caption: Original sketches of his stages, not one real series.
      drawing:
        height: 200
        sliders:
          stage: { label: Around, stages: ['1909', '1912', '1915', '1921'], value: 0 }
        let: { grounds: ['#7f9cc4', '#b9bcb4', '#e9e4d6', '#f4f1e8'] }
        svg: |
          <rect x=20 y=0 w=280 h=200 fill={grounds[stage]}/>
          <g if="stage == 0"><rect x=20 y=178 w=280 h=22 fill=#4f5c80/><path d="M144 184Q156 150 150 116H170Q166 150 178 184Z" fill=#5a2a26/><repeat n=9><g transform="translate(160 126) scale(1.2 1) rotate({i*22-88}) scale({i < 4 ? -1 : 1} 1)" fill=none stroke=#5a2a26><path d="M0 0Q-12 -34 0 -62" sw=5/><path d="M0 -62Q10 -80 6 -104M-4 -48Q-18 -66 -14 -92M0 -62Q16 -68 22 -88" sw=2/></g></repeat></g>
          <g if="stage == 1" fill=none stroke=#33353a><path d="M158 190Q168 120 158 40" sw=4/><repeat n=22><path transform="translate(160 {160-floor(i/2)*12}) scale({i%2 == 0 ? 1 : -1} 1) translate({noise(i)*56} 0) rotate({-floor(i/2)*3})" d="M0 0Q34 {i%3 == 0 ? 22 : -26} 70 0" sw=2.2/></repeat></g>
          <g if="stage == 2" stroke=#26262a sw=2><repeat n=70><g transform="translate({160+14.6*sqrt(i)*cosd(i*137.5)} {100+10.2*sqrt(i)*sind(i*137.5)})"><path if="i%4 != 0" d="M-9 0h{12+noise(i)*12}"/><path if="i%3 != 1" d="M0 -7v{10+noise(i+5)*10}"/></g></repeat></g>
          <g if="stage == 3"><rect x=64 y=0 w=112 h=92 fill=#d32f24/><rect x=254 y=148 w=46 h=52 fill=#20449c/><rect x=20 y=148 w=44 h=52 fill=#f4ce24/><path d="M64 0V200M176 0V200M254 92V200M22 92H298M22 148H298" stroke=#17171a sw=5/></g>
  what-goes:
    sort: Step through the stages. Order these features by how long they survive.
    figure: { from: tree, alt: "Four pictures, showing a tree on the ground, a web of arcs, a cloud of small crosses and a grid." }
    answer: [A ground for things to stand on, Curved lines, A cluster that fades towards the corners, Uprights crossing horizontals]
    ends: [Goes first, Remains]
    hint: For each feature, find the last stage that has it.
    why: The setting goes, then the curves, then the last trace of an object against a background. What remains fills the whole surface.
  two-senses:
    text: The middle pictures are **abstracted** from something seen. The last is **non-representational**, a picture of nothing. Mondrian, a follower of the spiritual movement Theosophy, believed that balanced opposites could show a harmony beneath appearances. Hilma af Klint and Kandinsky had reached abstraction earlier, with related beliefs.
  kinds:
    match: Match each work to its kind.
    answer:
      A bull, with every hair and shadow: Naturalistic
      A bull reduced to eight lines: Abstracted
      A black square that began as a black square: Non-representational
    hint: Ask whether there was a subject, and how much of it is left.
    why: It makes sense to hunt for the subject in an abstracted work. In a non-representational one, you will only miss what is there.
  balance:
    text: His rules allowed only right angles, three primary colours, black, white and grey. He also avoided symmetry, so balance had to be found between unequal things. Move the crossing, and feel how a small patch can answer a large one, or fail to.
    figure:
      alt: Two black lines cross on a square. The upper right area is red and the lower left blue. A slider moves the crossing along the diagonal.
      drawing:
        height: 200
        sliders:
          position: { label: Crossing, min: 10, max: 50, step: 5, value: 50, unit: '%' }
        readouts: { Red area: '{fixed(((100-position)/position)^2,1)} times the blue' }
        svg: |
          <rect x=60 y=0 w=200 h=200 fill=#f0ede2/><rect x={60+position*2} y=0 w={200-position*2} h={200-position*2} fill=#d32f24/><rect x=60 y={200-position*2} w={position*2} h={position*2} fill=#20449c/>
          <rect x={57+position*2} y=0 w=6 h=200 fill=#17171a/><rect x=60 y={197-position*2} w=200 h=6 fill=#17171a/>
  sensitive:
    estimate: Start with equal red and blue, and move the crossing to a quarter of the way across. How many times larger than the blue is the red now?
    figure: balance
    answer: 9
    unit: times
    tolerance: 0.05
    hint: One square grows in both directions while the other shrinks.
    why: The sides are 3 to 1, so the areas are 9 to 1. With so few elements, moving one line changes every relation in the picture.
  formula-or-eye:
    tap: Some claim that Mondrian calculated his grids from a formula. Which finding counts most against that?
    answer: His lines were scraped off and shifted many times
    wrong:
      His lines are extremely straight: A ruler helps with either method.
      He used the same colours for twenty years: That is a rule about ingredients, and says nothing about where the lines go.
    hint: What would someone with a formula never need to do?
    why: Technical studies show repeated small adjustments. He worked by trial and judgement, and later used movable strips of tape.
  diagonal:
    gap: Mondrian's colleague Theo van Doesburg wanted more movement in his grids. He broke their shared rules by introducing ___.
    answer: diagonals
    wrong: [right angles, primary colours, asymmetry]
    hint: Three of these were already in use.
    why: A slanting line suggests action instead of rest. Mondrian would turn a canvas on its corner, but kept the lines on it upright and level.
