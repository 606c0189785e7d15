takeaway: The force between two charges falls with the square of their distance, and an electric field maps the force that each coulomb would feel at every point.
keywords: [Coulomb's law, electric field, inverse square, charge, force, coulomb, attraction, repulsion]
steps:
  apart:
    title: Pushing without touching
    text: Two charged spheres repel each other, even in a vacuum. In 1785 Charles-Augustin de Coulomb measured that push by how far it twisted a fine wire. Repeat his experiment. Read the force at 10 cm, then at 20 cm, then at 30 cm.
    figure:
      alt: Two positive spheres push apart with equal forces. The force is 0.9 newtons at 10 centimetres, 0.225 at 20 and 0.1 at 30.
      caption: Each sphere carries a millionth of a coulomb, the unit of charge.
      drawing:
        height: 130
        sliders:
          distance: { label: Distance, min: 10, max: 30, step: 1, value: 12, unit: cm }
        let: { force: 90/distance^2, half: 3.6*distance }
        readouts: { Force on each: '{fixed(force, 3)} N' }
        svg: |
          <rect x=10 y=92 w=300 h=7 rx=3 fill=grey-mid/>
          <repeat n=2>
            <g transform="translate({160+(2*i-1)*half} 40)">
              <rect x=-2.5 y=10 w=5 h=42 fill=brown-mid/><circle cx=0 cy=0 r=14 fill=red-mid/><path d="M-6 0h12M0 -6v12" color=white sw=2.5/>
              <arrow from={(2*i-1)*15},0 to={(2*i-1)*(15+112*force)},0 color=orange sw=3/>
            </g>
          </repeat>
          <text x=160 y=116 bold>{distance} cm</text><arrow from={166-half},80 to={154+half},80 both sw=1.2 color=muted/>
  five-times:
    gap: Two small charges repel with a force of 50 N. They are moved five times as far apart. The force is now ___ N.
    figure: apart
    answer: 2
    accept: [two]
    hint: See what doubling and tripling the distance divide the force by, and continue the pattern.
    why: Doubling divides the force by 4 and tripling by 9. Five times the distance divides it by 25, and 50 ÷ 25 = 2 N.
  law:
    text: That is an **inverse-square law**. The force is also proportional to each charge, measured in coulombs (C). The constant is enormous. Two charges of one coulomb, a metre apart, would push with the weight of nearly a million tonnes.
    formula: F = k\,\frac{q_1\, q_2}{r^2}
    symbols: { F: force on each charge, k: 9 × 10⁹ N m²/C², 'q₁, q₂': the two charges, r: distance between them }
    spoken: F equals k times q one times q two, over r squared
  changes:
    sort: Two charges repel. Order these changes by the force that results.
    answer: [Double the distance, Double one charge and the distance, Double both charges and the distance, Triple one charge, Halve the distance]
    ends: [Weakest, Strongest]
    hint: Multiply by each charge's factor, and divide by the distance's factor twice.
    why: The force is multiplied by ¼, ½, 1, 3 and 4.
  field:
    text: How does one charge know that the other is there? Each fills the space around it with an **electric field**. At every point, the field gives the force that a positive test charge would feel. Fields from several charges add like arrows. Change the right-hand charge and watch.
    figure:
      alt: Arrows show the field around a charge of plus 2 on the left and an adjustable charge on the right. They point away from positive charges and towards negative ones.
      caption: Fainter arrows mean a weaker field.
      drawing:
        height: 204
        sliders:
          charge: { label: Right-hand charge, min: -2, max: 2, step: 0.5, value: -2 }
        svg: |
          <repeat n=7 as=row><repeat n=11 as=col>
            <path if="not (row == 3 and (col == 2 or col == 8))" d="M-9 0H9M4 -4L9 0L4 4" color=purple sw=1.8
              opacity="{clamp(2.6*hypot(2*(col-2)/(hypot(col-2, row-3)^3+0.001) + charge*(col-8)/(hypot(col-8, row-3)^3+0.001), 2*(row-3)/(hypot(col-2, row-3)^3+0.001) + charge*(row-3)/(hypot(col-8, row-3)^3+0.001))^0.8, 0, 1)}"
              transform="translate({20+28*col} {18+28*row}) rotate({deg(atan2(2*(row-3)/(hypot(col-2, row-3)^3+0.001) + charge*(row-3)/(hypot(col-8, row-3)^3+0.001), 2*(col-2)/(hypot(col-2, row-3)^3+0.001) + charge*(col-8)/(hypot(col-8, row-3)^3+0.001)))})"/>
          </repeat></repeat>
          <circle cx=76 cy=102 r=17 fill=red-mid/><text x=76 y=102 color=black bold>+2</text>
          <circle cx=244 cy=102 r=17 fill="{charge > 0 ? 'red-mid' : charge < 0 ? 'blue-mid' : 'grey-mid'}"/><text x=244 y=102 color=black bold>{charge > 0 ? '+' : ''}{charge}</text>
  null-point:
    tap: The left-hand charge is +2. Which right-hand charge makes the field vanish exactly halfway between them?
    figure: field
    answer: A charge of +2
    wrong:
      A charge of −2: Then a test charge is pushed by one and pulled by the other, in the same direction.
      A charge of +1: The pushes oppose, but the left one is twice as strong.
      No charge at all: That leaves the field of the left-hand charge unopposed.
    hint: You need two arrows of the same length that point opposite ways.
    why: Equal positive charges push a test charge equally hard in opposite directions. Opposite charges add up to nothing, but between them their fields reinforce.
  strength:
    text: Field strength is force for each coulomb. Once you know it, you can forget the charges that made it. A positive charge is pushed along the field, and a negative charge is pushed the opposite way.
    formula: F = q\, E
    symbols: { F: force in newtons, q: charge in coulombs, E: field strength in N/C }
    spoken: force equals charge times field strength
  soot:
    estimate: A chimney filter pulls charged soot out of smoke with a field of 400,000 N/C. A speck carries 5 × 10⁻¹⁵ C. What force acts on it, in nanonewtons (10⁻⁹ N)?
    answer: 2
    unit: nN
    tolerance: 0.05
    hint: Write the field as 4 × 10⁵, and multiply by the charge.
    why: 5 × 10⁻¹⁵ × 4 × 10⁵ = 2 × 10⁻⁹ N. That is many times the weight of a fine speck, so it is swept sideways onto a collecting plate.
  gravity:
    text: Between a proton and an electron, the electric pull is about 10³⁹ times the gravitational one. Gravity gets to run the solar system only because positive and negative charges cancel so perfectly, while mass just keeps adding up.
    icon: ringed-planet
