takeaway: The pH scale runs from acid to alkaline in tenfold steps, and an acid and an alkali cancel each other by reacting.
keywords: [acid, alkali, pH, neutralise, lemon, baking soda, vinegar, indicator, red cabbage, base]
steps:
  cabbage:
    title: A cabbage that changes colour
    text: Soak red cabbage in hot water and you get a purple juice. Squeeze in a lemon and it turns pink. Stir in baking soda and it froths, goes back to purple, and then turns blue. The juice is an **indicator**, and it is reporting on a contest.
    icon: lemon
  ph-scale:
    text: On one side are **acids**, which make foods sour. On the other are their opposites, **alkalis**, such as baking soda and soap. The score is called **pH**. Pure water is neutral, at 7. Lower is more acidic, and higher is more alkaline.
    figure:
      alt: A glass of cabbage juice over a pH scale. It is red with lemon juice at 2, pink with tomato at 4, purple with water at 7, blue with baking soda at 8, blue-green with soap at 10, green with ammonia cleaner at 11 and yellow with oven cleaner at 13.
      caption: Typical values. Never taste or mix cleaning products.
      drawing:
        height: 180
        sliders:
          ph: { label: pH, min: 1, max: 13, step: 1, value: 7 }
        let:
          shades: ['#D81E3F', '#E0294F', '#E23E7B', '#D44C9F', '#B04DB3', '#9049B8', '#7049BC', '#4361C9', '#2B86BE', '#1FA09A', '#2FA866', '#7DBB42', '#E0CF35']
          examples: [Stomach acid, Lemon juice, Vinegar, Tomato, Black coffee, Clean rain, Pure water, Baking soda, Borax, Bar soap, Ammonia cleaner, Limewater, Oven cleaner]
        svg: |
          <repeat n=13><rect x={4 + i*24} y=120 w=24 h=18 fill={shades[i]}/><text x={16 + i*24} y=149 size=12>{i + 1}</text></repeat>
          <g bold><text x=6 y=169 anchor=start>Acidic</text><text x=160 y=169>Neutral</text><text x=314 y=169 anchor=end>Alkaline</text></g>
          <path d="M53 30 H117 L111 96 H59Z" fill={shades[ph - 1]}/><path d="M50 8 L58 97 H112 L120 8" color=muted sw=2.5/><path d="M63 40 l4 46" color=white sw=3 opacity=0.4/>
          <text x=140 y=54 anchor=start bold size=16>{examples[ph - 1]}</text>
          <path d="M{ph*24 - 8} 118 l-7 -11 h14Z" fill=ink/>
  mystery-liquids:
    sort: Four unknown liquids turn red cabbage juice these colours. Order them by pH.
    figure: ph-scale
    answer: [Pink, Purple, Blue, Green]
    ends: [Most acidic, Most alkaline]
    hint: Find each colour on the scale.
    why: Pink is an acid near pH 3, and purple is about neutral. Blue is a mild alkali, and green a stronger one.
  tenfold:
    title: Small steps, big changes
    text: All acids release the same kind of tiny particle into water, a hydrogen atom with an electric charge. pH tells you how crowded these acid particles are. Each step **down** the scale means **ten times** as many.
    figure:
      alt: Three equal drops. At pH 5 there is one acid particle, at pH 4 there are ten, and at pH 3 a hundred.
      drawing:
        height: 146
        svg: |
          <repeat n=3><circle cx={54 + i*106} cy=54 r=49 fill=blue-soft/></repeat>
          <circle cx=58 cy=50 r=2.6 fill=red/>
          <repeat n=10><circle cx={160 + 13*sqrt(i + 0.5)*cosd(i*137.5)} cy={54 + 13*sqrt(i + 0.5)*sind(i*137.5)} r=2.6 fill=red/></repeat>
          <repeat n=100><circle cx={266 + 4.4*sqrt(i + 0.5)*cosd(i*137.5)} cy={54 + 4.4*sqrt(i + 0.5)*sind(i*137.5)} r=2.6 fill=red/></repeat>
          <text x=54 y=126><b>pH 5</b><br/>coffee</text><text x=160 y=126><b>pH 4</b><br/>tomato</text><text x=266 y=126><b>pH 3</b><br/>vinegar</text>
  lemon-and-coffee:
    tap: Lemon juice has a pH of 2 and coffee a pH of 5. How much more crowded are the acid particles in the lemon juice?
    answer: 1,000 times
    wrong:
      3 times: There are three steps, but each step multiplies by ten.
      30 times: The three tens multiply together. They do not add.
    hint: Go down the scale one step at a time.
    why: Three steps make 10 × 10 × 10. That is why a lemon makes you wince and coffee does not.
  dilute:
    estimate: A lab has 2 litres of hydrochloric acid at pH 2, and adding water simply spreads its acid particles out. To what volume must it be diluted to reach pH 4?
    answer: 200
    unit: litres
    hint: Each step up the scale needs the particles to be ten times less crowded.
    why: Two steps need 100 times the volume. Watering an acid down is a very slow way to get rid of it.
  neutralise:
    text: Water only spreads acid particles out. An alkali **reacts** with them and turns them into water, leaving a dissolved compound called a salt. This is **neutralisation**. Baking soda also releases carbon dioxide as it works, which is the froth that lifts a cake.
    formula: \text{acid} + \text{alkali} \to \text{a salt} + \text{water}
    spoken: Acid plus alkali gives a salt plus water
  fizz-stops:
    tap: You add baking soda to lemon juice, spoon by spoon. The first three spoons fizz, but the fourth does nothing. Why?
    answer: The acid has been used up
    wrong:
      The juice has become too acidic: Baking soda moves the pH up, away from acid.
      The fourth spoon was weaker: It is the same powder. What has changed is the liquid.
    hint: The fizz needs two ingredients, and you are topping up only one.
    why: Each spoonful neutralised some acid, until none was left to react. Another squeeze of lemon would start the fizz again.
  both-ends:
    icon: warning
    text: Alkaline does not mean gentle. Oven cleaner, near pH 13, burns skin as badly as a strong acid does. The mild part of the scale is the **middle**, so everyday remedies use a mild opposite to move towards it.
  heartburn:
    gap: Heartburn is stomach acid in the wrong place. A safe remedy that neutralises it might have a pH of ___.
    answer: "9"
    wrong: ["3", "7", "14"]
    hint: It must be on the opposite side of neutral, without being dangerous itself.
    why: A mild alkali reacts with the acid and does no harm. A neutral drink would only dilute it, and pH 14 would burn.
