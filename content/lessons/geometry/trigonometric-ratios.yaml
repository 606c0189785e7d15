takeaway: One angle fixes the shape of a right-angled triangle, and its sine, cosine and tangent turn one known side into the others.
keywords: [trigonometry, sine, cosine, tangent, SOHCAHTOA, angle of elevation, height, slope, surveying]
steps:
  everest:
    title: Measured from afar
    icon: snow-capped-mountain
    text: The height of Everest was announced in 1856, nearly a century before anyone is known to have reached the top. The surveyors stood over 170 km away, yet came within about 10 m of today's figure. What did they measure?
    reveal: Distances on the plain, and **angles** up to the summit.
  tangent:
    text: Right-angled triangles with the same slope are all similar. Change the distance here, and height ÷ distance stays put. Only the angle can change it. That ratio is the angle's **tangent**, or tan. Calculators know it for every angle.
    figure:
      alt: A right-angled triangle with sliders for its angle and base. At 35 degrees the height is 0.70 times the base, whatever the size.
      drawing:
        height: 220
        sliders:
          a: { label: Angle, min: 10, max: 50, step: 5, value: 35, unit: ° }
          d: { label: Distance, min: 50, max: 100, step: 10, value: 100, unit: m }
        let: { right: 70 + 1.55*d, rise: 1.55*d*tand(a) }
        readouts: { Height ÷ distance: 'tan {a}° = {fixed(tand(a), 2)}' }
        svg: |
          <polygon points="70,194 {right},194 {right},{194-rise}" fill=surface stroke=muted sw=1.5/>
          <angle x=70 y=194 r=34 to={a}/>
          <path d="M70 194H{right}" color=teal sw=4/><path d="M{right} 194v{-rise}" color=purple sw=4/>
          <text x=50 y=188 color=orange bold>{a}°</text>
          <text x={(70+right)/2} y=209 color=teal bold>{d} m</text>
          <text x={right+9} y={192-rise/2} anchor=start color=purple bold>{fixed(d*tand(a), 1)} m</text>
  waterfall:
    estimate: You stand 200 m from the foot of a sheer waterfall, with your eyes level with its base. The top is 31° above the horizontal, and tan 31° ≈ 0.60. How high is the waterfall?
    answer: 120
    unit: m
    tolerance: 0.03
    hint: The tangent tells you the height gained for each metre of distance.
    why: Your sight line climbs 0.60 m for every metre along the ground, and 200 × 0.60 = 120 m.
  double-angle:
    tap: From the same distance, the top of one tower is 25° above the horizontal and the top of another is 50°. How tall is the second, compared with the first?
    figure: tangent
    answer: More than twice as tall
    wrong:
      Exactly twice as tall: Height is not proportional to angle. Compare the two tangents.
      Less than twice as tall: Each extra degree adds more height than the one before, not less.
    hint: Keep the distance fixed and read the height at each angle.
    why: tan 25° ≈ 0.47 and tan 50° ≈ 1.19, about two and a half times as much. As a sight line nears the vertical, the tangent grows without limit.
  three-ratios:
    text: Sometimes the side you know is the sloping one, such as a ramp or a rope. Two more ratios cover that, the **sine** and the **cosine**. Name the sides as seen from your angle, θ (theta). The opposite side faces it, and the adjacent side lies beside it.
    formula:
      - \sin\theta &= \text{opposite} \div \text{hypotenuse}
      - \cos\theta &= \text{adjacent} \div \text{hypotenuse}
      - \tan\theta &= \text{opposite} \div \text{adjacent}
    spoken: sine is opposite over hypotenuse, cosine is adjacent over hypotenuse, and tangent is opposite over adjacent
    figure:
      alt: A cable car climbs a straight cable at angle theta. The cable is the hypotenuse, the level distance is the adjacent side and the height gained is the opposite side.
      drawing:
        height: 180
        svg: |
          <path d="M70 152L150 122L190 84L244 22L280 64L316 96V152Z" fill=grey-soft/>
          <angle x=20 y=152 r=40 to=30/>
          <path d="M20 152H244" color=teal sw=3/><path d="M244 152V22" color=purple sw=3/><path d="M20 152L244 22" color=blue sw=3/>
          <path d="M232 152v-12h12" sw=1.2/>
          <path d="M170 65v12"/><rect x=156 y=76 w=28 h=22 rx=5 fill=red-mid/><path d="M160 80h9v8h-9ZM171 80h9v8h-9Z" fill=white/>
          <g bold><text x=72 y=139 color=orange>θ</text><text x=140 y=167 color=teal>adjacent</text><text x=281 y=108 color=purple>opposite</text><text x=116 y=80 rotate=-30 color=blue>hypotenuse</text></g>
  choose-ratio:
    match: In each case you know the angle with the level ground. Match the problem to the ratio that solves it in one step.
    answer:
      Length of a kite's string, to find its height: Sine
      Length of a ladder, to find how far out it stands: Cosine
      Length of a shadow, to find a pole's height: Tangent
    hint: Sketch each triangle, and name the side you have and the side you want.
    why: String and height are hypotenuse and opposite. Ladder and ground are hypotenuse and adjacent. Shadow and pole are adjacent and opposite.
  cable:
    gap: A straight cable 1,400 m long climbs at 30°. Given sin 30° = 0.5, cos 30° ≈ 0.87 and tan 30° ≈ 0.58, it lifts its passengers by ___ m.
    answer: 700
    hint: You know the hypotenuse, and you want the side facing the angle.
    why: Opposite and hypotenuse call for the sine. Each metre of cable gains 0.5 m of height, so 1,400 × 0.5 = 700 m.
  tables:
    icon: scroll
    text: These ratios were once worked out by hand, mostly for astronomy. Greek astronomers listed chords, the straight lines across arcs of a circle. Indian astronomers halved the chord, which gave the sine. Scholars in Baghdad built on the Indian work, and added tables of shadow lengths, our tangents.
  history:
    timeline: Put these steps in the story of trigonometric tables in order.
    answer:
      Ptolemy lists the chords of a circle: about 150 CE
      Aryabhata lists half-chords, or sines: 499 CE
      Baghdad astronomers add tangent tables: 9th century
      Surveyors use printed tables on Everest: 1850s
    hint: Something has to exist before it can be halved or added to.
    why: Chords came first, then half-chords, then further ratios. By the 1850s, tables let Radhanath Sikdar and his colleagues turn angles into the height of Everest.
