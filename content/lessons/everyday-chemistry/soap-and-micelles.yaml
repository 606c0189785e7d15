takeaway: A soap molecule has one end that clings to water and one that mixes with grease, so it wraps grease into droplets that rinse away.
keywords: [soap, grease, oil and water, washing up, detergent, micelle, emulsion, mayonnaise, handwashing]
steps:
  greasy-plate:
    title: Why water gives up
    text: A running tap clears sugar off a plate in seconds, yet it slides straight over a smear of oil. Shake oil and water together and they soon part again. Are they pushing each other away?
    reveal: Not really. Water particles **cling to each other** so strongly that they squeeze the oil out from between them.
    icon: fork-and-knife-with-plate
  two-ends:
    text: Soap gets round this by being two things at once. Each molecule has a **head** with an electric charge, which water clings to. It also has a long **tail**, built just like oil, which water squeezes out.
    figure:
      alt: A soap molecule with a round head surrounded by water particles, and a long zigzag tail lying in oil.
      drawing:
        height: 140
        svg: |
          <rect x=4 y=4 w=108 h=96 rx=8 fill=blue-soft/><rect x=112 y=4 w=204 h=96 rx=8 fill=#FBE08A/>
          <path d="M104 52 l12 -8 l12 16 l12 -16 l12 16 l12 -16 l12 16 l12 -16 l12 16 l12 -16 l12 16 l12 -16 l12 16 l12 -16 l12 16 l12 -16" color=#8A4B14 sw=5/>
          <circle cx=88 cy=52 r=22 fill=teal-mid stroke=teal/>
          <repeat n=6><circle cx={88 + 31*cosd(90 + i*36)} cy={52 + 31*sind(90 + i*36)} r=6 fill=blue-mid/></repeat>
          <text x=30 y=16 color=blue>Water</text><text x=296 y=16 color=black>Oil</text>
          <text x=62 y=121><b>Head</b><br/>at home in water</text><text x=214 y=121><b>Tail</b><br/>at home in oil</text>
  which-way-round:
    tap: Soap molecules have water-loving heads and oily tails. How will they settle round a drop of oil in water?
    figure:
      alt: Three oil drops in water. In A the heads are in the oil and the tails in the water. In B the tails are in the oil and the heads in the water. In C whole molecules lie inside the oil.
      drawing:
        height: 128
        let: { letters: [A, B, C] }
        svg: |
          <defs><g id=soap><path d="M0 0 l-5 2 l-4 -4 l-4 4 l-4 -4 l-3 2" color=#B0641E sw=1.6/><circle cx=0 cy=0 r=4.2 fill=teal-mid stroke=black sw=0.5/></g></defs>
          <repeat n=3><rect x={3 + i*106} y=2 w=102 h=102 rx=10 fill=blue-soft/><circle cx={54 + i*106} cy=53 r=29 fill=#FBE08A/><text x={54 + i*106} y=117 bold size=15>{letters[i]}</text></repeat>
          <repeat n=10><use href=#soap transform="translate(54 53) rotate({i*36}) translate(-25 0)"/><use href=#soap transform="translate(160 53) rotate({i*36}) translate(33 0)"/></repeat>
          <repeat n=4><use href=#soap transform="translate(266 53) rotate({i*90 + 20}) translate(12 15)"/></repeat>
    answer: As in B
    wrong:
      As in A: That puts both ends in the wrong place. Water would squeeze those tails out.
      As in C: The tails are content there, but the heads have been cut off from the water.
    hint: Find the arrangement that suits both ends at once.
    why: With tails in the oil and heads in the water, each end is where it belongs. From outside, the drop now looks like something water can cling to.
  lift-off:
    text: On a plate, the tails burrow into the grease. Rubbing breaks it loose, and soap coats each piece. The charged heads **repel** those on other droplets, so the grease cannot join up again. The tiniest of these soap-wrapped balls are called **micelles**.
    figure:
      alt: Grease on a plate is studded with soap molecules, rolls up into a ball, and ends as three separate coated droplets in the water.
      drawing:
        height: 180
        sliders:
          s: { label: Washing, stages: [Water only, Add soap, Rub, Rinse], value: 1 }
        svg: |
          <defs><g id=soap><path d="M0 0 l-5 2 l-4 -4 l-4 4 l-4 -3" color=#8A4B14 sw=1.5/><circle cx=0 cy=0 r=4.2 fill=teal-mid stroke=black sw=0.5/></g></defs>
          <rect x=4 y=4 w=312 h=166 rx=10 fill=blue-soft/>
          <path d="M8 144 Q24 158 50 158 H270 Q296 158 312 144 Q304 174 270 174 H50 Q16 174 8 144Z" fill=grey-mid/>
          <path if="s < 2" d="M80 158 A100 100 0 0 1 240 158Z" fill=#FBE08A/><text if="s < 2" x=160 y=146 color=black>Grease</text>
          <g if="s == 1"><repeat n=13><use href=#soap transform="translate(160 218) rotate({-135 + i*7.5}) translate(104 0)"/></repeat></g>
          <g if="s == 2"><circle cx=160 cy=116 r=38 fill=#FBE08A/><path d="M146 150 h28 l5 8 h-38Z" fill=#FBE08A/><repeat n=17><use href=#soap transform="translate(160 116) rotate({126 + i*18}) translate(42 0)"/></repeat></g>
          <g if="s == 3"><repeat n=3 as=j><g transform="translate({70 + j*88} {88 - j%2*42})"><circle cx=0 cy=0 r=22 fill=#FBE08A/><repeat n=13><use href=#soap transform="rotate({i*360/13}) translate(26 0)"/></repeat></g></repeat><arrow from=120,134 to=204,134 color=blue sw=3/></g>
  washing-faults:
    match: Match each washing-up mistake to its result.
    figure: lift-off
    answer:
      Rubbing and rinsing, but no soap: Bare grease smears and joins up again
      Soap and rinsing, but no rubbing: A thick layer is coated only on top
      Soap and rubbing, but no rinsing: Wrapped droplets dry back on the plate
    hint: Step through the stages, and imagine skipping each one.
    why: Soap wraps the grease, rubbing breaks it up so that all of it can be wrapped, and rinsing carries it off.
  running-out:
    title: Soap gets used up
    text: Every droplet needs its own coat, and a molecule that is coating one droplet cannot coat another. Foam is made by **spare** soap. So when the bubbles in the sink collapse, most of the soap is already busy.
    icon: bubbles
  tenth-pan:
    tap: After nine oily pans, the foam has gone and the tenth pan stays greasy. What has happened to the soap?
    answer: It is all wrapped round earlier grease
    wrong:
      It has been destroyed by the grease: Soap does not react with grease. Its molecules are whole, but occupied.
      It has escaped into the air as the bubbles burst: A burst bubble drops its soap straight back into the sink.
    hint: Think about where the oil from the first nine pans is now.
    why: The water is full of coated droplets, and no free molecules are left for new grease. You need more soap.
  mayonnaise:
    icon: egg
    text: Cooks use the same trick. Egg yolk contains two-ended molecules of its own. Whisk oil into vinegar with a yolk, and the droplets are coated before they can rejoin. The result is mayonnaise. Such a blend of two unwilling liquids is an **emulsion**.
  dressings:
    sort: Three jars hold oil and vinegar. Order them by how long they stay mixed.
    answer: [Swirled once, Whisked hard, Whisked hard with egg yolk]
    ends: [Separates first, Lasts longest]
    hint: Small droplets take longer to find each other. What could stop them from joining at all?
    why: Big blobs rejoin in seconds, and fine droplets in minutes. Coated droplets can stay apart for weeks.
  needs-soap:
    gap: Plain water will rinse salt, honey and syrup off your hands, but you need soap for ___.
    answer: butter
    wrong: [sugar, lemon juice, vinegar]
    hint: Which one would refuse to mix into a glass of water?
    why: Water carries off anything that it can cling to. Butter is mostly fat, so it needs a two-ended molecule as a go-between.
