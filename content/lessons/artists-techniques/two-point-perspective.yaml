takeaway: Each set of parallel edges has its own vanishing point, so a box seen corner-on needs two, both on the horizon.
keywords: [two-point perspective, draw a building, box, street corner, vanishing points, diagonals, sketching, architecture]
steps:
  corner:
    title: Stand at a corner
    icon: office-building
    text: Look at the corner of a building. One wall runs away to the left and the other to the right. Which way do you aim the roof lines?
    reveal: Both ways. Every **direction** has its own vanishing point, so two walls need two points.
  turn-box:
    text: The level edges of each wall meet on the horizon, at the spot that you would see by looking parallel to that wall. Upright edges stay upright. Turn the building, and watch both vanishing points slide.
    figure:
      alt: A building seen corner-on, with guide lines from its left wall to an orange point on the horizon and from its right wall to a blue point. A slider turns it. The more squarely a wall faces you, the more nearly parallel its guide lines become.
      drawing:
        height: 200
        sliders:
          turn: { label: Turn, min: 5, max: 85, step: 5, value: 45, unit: ° }
        let:
          leftPoint: 160-130*tand(turn)
          rightPoint: 160+130/tand(turn)
          across: "sind(turn)"
          along: "cosd(turn)"
        svg: |
          <rect x=0 y=0 w=320 h=130 fill=#dcebf4/><rect x=0 y=130 w=320 h=70 fill=#d9d2c4/>
          <repeat n=2 as=wall><g transform="translate(160 130) scale({wall == 0 ? -1 : 1} 1)">
            <path d="M0 -110L{117*sind(turn+wall*(90-2*turn))/(1+0.9*cosd(turn+wall*(90-2*turn)))} {-110/(1+0.9*cosd(turn+wall*(90-2*turn)))}v{160/(1+0.9*cosd(turn+wall*(90-2*turn)))}L0 50Z" fill="{wall == 0 ? '#e3ad78' : '#a9744c'}"/>
            <repeat n=3 as=storey><repeat n=3><curve x="130*t*(wall == 0 ? across : along)/(1+t*(wall == 0 ? along : across))" y="(storey*46-92)/(1+t*(wall == 0 ? along : across))" y2="(storey*46-66)/(1+t*(wall == 0 ? along : across))" from={0.1+i*0.27} to={0.26+i*0.27} fill=#3b4a5e/></repeat></repeat>
          </g></repeat>
          <path d="M160 20L{leftPoint} 130L160 180" fill=none stroke=#d9631a sw=1.4/><path d="M160 20L{rightPoint} 130L160 180" fill=none stroke=#1f5fd0 sw=1.4/>
          <circle cx={leftPoint} cy=130 r=5 fill=#d9631a/><circle cx={rightPoint} cy=130 r=5 fill=#1f5fd0/>
  face-on:
    tap: Turn the building until its right wall almost faces you. What happens to that wall's blue vanishing point?
    figure: turn-box
    answer: It runs far off the page
    wrong:
      It moves to the centre: That is the orange point, for the wall that now runs straight away from you.
      It rises above the horizon: The edges are still level, so their point stays on the horizon.
    hint: Watch whether the two blue lines converge more or less.
    why: The wall's edges become almost parallel, and meet very far away. One-point perspective is just this special case.
  recipe:
    sort: Order the steps for drawing a box in two-point perspective.
    answer: [Draw the horizon, Mark two points on it, Join a near upright edge to both points, End each wall with another upright]
    hint: Each step needs something from the one before.
    why: The guide lines fix the heights of the far corners for you. Windows and doors follow lines to the same two points.
  diagonals:
    text: Where does a central door go? The far half of a wall looks smaller than the near half, so a ruler will mislead you. But the **diagonals** of a rectangle always cross at its centre, and straight lines stay straight in perspective. So draw an X.
    figure:
      alt: A wall recedes to the right. Its diagonals cross beyond the halfway mark of a ruler. A door and the peak of the roof line up with the crossing.
      drawing:
        height: 210
        svg: |
          <path d="M50 40L190 14L260 80V150L50 180Z" color=brown/><path d="M50 40L260 80" color=brown sw=1/>
          <path d="M176 162V126L202 125V158Z" fill=brown-mid/><path d="M50 40L260 150M50 180L260 80" color=blue sw=1.4/><path d="M190 14V160" color=blue dashed sw=1.2/><circle cx=190 cy=113.3 r=4 fill=blue/>
          <arrow from=155,188 to=155,168 color=muted/><text x=132 y=198 color=muted>Ruler's middle</text><label x=262 y=186 to=190,160>True middle</label>
  measure-centre:
    gap: A receding wall is 12 cm wide on your paper. Its true centre could be ___ cm from its near edge.
    answer: 7
    wrong: [3, 5, 6]
    hint: Which half of the wall takes up more room on the page?
    why: The near half looks larger, so the centre lies beyond the 6 cm mark. The more sharply the wall recedes, the farther it shifts.
  eye-level:
    text: The horizon also decides which faces you see, because it is your eye level. A box wholly below it shows you its top. And if you tip your head back to look up a tower, even the uprights run away from you, towards a third vanishing point in the sky.
  boxes:
    match: Match each box, seen corner-on, to what your drawing shows.
    answer:
      A parcel on the floor: Two sides and the top
      A lantern hanging overhead: Two sides and the underside
      A wardrobe taller than you: Two sides only
    hint: Is it below, above or across your eye level?
    why: You see a level surface from above only if it is lower than your eyes. The wardrobe's top is too high to see, and its base is on the floor.
  count-points:
    estimate: Three books lie flat on a table, each turned to a different angle, with no edges parallel to another's or square to you. How many vanishing points do their level edges need?
    answer: 6
    unit: points
    tolerance: 0
    hint: Count directions, not objects.
    why: Each book has two directions of its own, making six points. All of them lie on the same horizon.
