takeaway: Scientific words are assembled from Greek and Latin pieces, whose meanings you can deduce by comparing words that share them.
keywords: [Greek roots, Latin, combining form, helicopter, scientific names, medical words, dinosaur names, ology]
steps:
  split:
    title: Where does “helicopter” break?
    icon: helicopter
    text: We say *helipad* and *copter*, so the join seems obvious. But the Frenchman who coined the word in the 1860s made it from two Greek pieces. Where did he join them?
    reveal: It is **helico + pter**, "spiral wing". You know the first from *helix*, and the second from *pterodactyl*.
  chain:
    text: Pieces like these are **combining forms**. Most never stand alone in English, but they clip on to each other, often with an *o* between them. Once you know one, it becomes a key to the next word.
    figure:
      alt: A pterodactyl, whose wings are each held out by one enormously long finger. Ptero means wing and dactyl means finger.
      drawing:
        height: 184
        svg: |
          <repeat n=2><g transform="translate(160 0) scale({1-2*i} 1)">
            <path d="M6 66L34 72L62 48Q112 40 150 70Q84 72 12 116Z" fill=teal-mid/>
            <path d="M6 66L34 72L62 48M5 104L18 132" color=brown-mid sw=5/><path d="M62 48l-5 -10M62 48l1 -11M62 48l7 -9" color=brown-mid sw=2/>
            <path d="M62 48Q112 40 150 70" color=orange-mid sw=5/>
          </g></repeat>
          <ellipse cx=160 cy=86 rx=11 ry=28 fill=brown-mid/><path d="M160 64V34" color=brown-mid sw=8/><path d="M168 28Q166 18 152 21L112 30L154 36Q168 38 168 28Z" fill=brown-mid/><circle cx=157 cy=26 r=2 fill=black/>
          <label x=74 y=156 to=104,74 w=120><b>ptero</b><br/>wing</label><label x=262 y=156 to=276,52 w=100><b>dactyl</b><br/>finger</label>
  orders:
    match: In Greek, *di* is two, *lepido* is scale, *coleo* is sheath and *chiro* is hand. Match each scientific name to its animals.
    answer:
      Diptera: Flies, with a single pair of wings
      Lepidoptera: Moths, whose wings shed tiny flakes
      Coleoptera: Beetles, with hard wing cases
      Chiroptera: Bats, with skin between their fingers
    hint: Every name ends in "wings". Translate the front half.
    why: The names mean two-wings, scale-wings, sheath-wings and hand-wings. Each is a tiny description.
  compare:
    text: You can crack a piece without knowing any Greek. Line up words that share it, and ask what their meanings share. A *telephone*, a *telescope* and a *television* all work at a distance, so *tele* must be "far".
    audio:
      - { label: Telephone in modern Greek, alt: tee-LEH-fo-no, say: τηλέφωνο, language: el-GR }
      - { label: Helicopter in modern Greek, alt: eh-lee-KOP-teh-ro, say: ελικόπτερο, language: el-GR }
  rhino:
    tap: "*Rhinoplasty* reshapes a face, and a *rhinovirus* gives you a cold. A *triceratops* has three spikes on its head. What does *rhinoceros* literally mean?"
    answer: Nose horn
    wrong:
      Thick skin: That describes the animal, but has nothing to do with a cold.
      Three horns: “Three” is the *tri* in *triceratops*, which this word lacks.
      River horse: That is *hippopotamus*.
    hint: Find what the two medical words share, and then what the two animals share.
    why: The operation and the virus both concern the nose. The piece *cera* or *ceros* is the horn that both animals have.
  numbers:
    title: Counting in Greek
    text: Numbers are among the most useful pieces. The ending *-gon* means "corner", so the name of each of these shapes simply counts its corners. Watch what happens after ten.
    figure:
      alt: A shape with five to twelve corners. The names begin penta, hexa, hepta, octa, ennea, deca, hendeca and dodeca.
      caption: The enneagon is also called a nonagon, from Latin.
      drawing:
        height: 150
        sliders:
          corners: { label: Corners, min: 5, max: 12, step: 1, value: 5 }
        let: { names: [penta, hexa, hepta, octa, ennea, deca, hendeca, dodeca] }
        svg: |
          <repeat n={corners}><path d="M78 76L{78+62*sind(360*i/corners)} {76-62*cosd(360*i/corners)}L{78+62*sind(360*(i+1)/corners)} {76-62*cosd(360*(i+1)/corners)}Z" fill=blue-mid stroke=blue-mid sw=1/></repeat>
          <repeat n={corners}><circle cx={78+62*sind(360*i/corners)} cy={76-62*cosd(360*i/corners)} r=6 fill=orange-mid/></repeat>
          <text x=234 y=76 size=22 bold><tspan color=orange>{names[corners-5]}</tspan>gon</text>
  legs:
    estimate: The piece *pod* means "foot". A crab is a decapod, and an ant is a hexapod. How many legs do two crabs and an ant have between them, claws included?
    figure: numbers
    answer: 26
    unit: legs
    tolerance: 0
    hint: The same number pieces appear in the names of shapes.
    why: Each crab has ten and the ant has six, so 10 + 10 + 6 = 26.
  new-old-words:
    text: No ancient Greek ever said "dinosaur", or "terrible lizard". It was coined in Britain in the 1840s. Europe's scholars all knew some Greek and Latin, so these made a shared kit for naming new things. They even mixed the two. *Television* is half Greek and half Latin.
  coin-one:
    gap: "*Dermatitis* is inflamed skin, and *arthritis* an inflamed joint. *Neuralgia* is nerve pain. So a doctor's word for joint pain is ___."
    answer: arthralgia
    wrong: [neuritis, dermatalgia, arthroderm]
    hint: Work out which piece is the body part, and which is the complaint.
    why: "*Arthr* is joint and *algia* is pain. The first piece returns in *arthropod*, an animal with jointed feet."
