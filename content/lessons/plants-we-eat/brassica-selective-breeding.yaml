takeaway: Kale, cabbage, sprouts, kohlrabi, broccoli and cauliflower are one species, each bred by saving seed from plants with one part enlarged.
keywords: [cabbage, broccoli, kale, cauliflower, Brussels sprouts, selective breeding, artificial selection, Brassica]
steps:
  one-species:
    title: Count the species
    icon: broccoli
    text: Your basket holds kale, cabbage, Brussels sprouts, kohlrabi, broccoli and cauliflower. How many species of plant have you bought?
    reveal: "**One**, *Brassica oleracea*. Let them bloom and they all make much the same four-petalled flowers, and can pollinate each other."
  exaggerate:
    text: Wild cabbage is a straggly plant of European sea cliffs. It has leaves, a stem, a bud at the tip, side buds and flower buds. Each vegetable is that same body with one part exaggerated. Cauliflower, like broccoli, is a mass of flower shoots, halted at an earlier stage.
    figure:
      alt: One plant in five forms. Kale has enlarged leaves, cabbage a huge tip bud, sprouts large side buds, kohlrabi a swollen stem and broccoli a mass of flower buds.
      drawing:
        height: 214
        sliders:
          crop: { label: Vegetable, stages: [Kale, Cabbage, Sprouts, Kohlrabi, Broccoli], value: 0 }
        let:
          parts: [Leaves, The bud at the tip, Side buds, The stem, Flower buds]
          tops: [70, 150, 40, 130, 84]
          topY: tops[crop]
        svg: |
          <rect x=4 y=198 w=312 h=12 rx=6 fill=brown-soft/>
          <text x=264 y=24 color=muted>Enlarged part</text><text x=264 y=52 w=96 bold>{parts[crop]}</text>
          <path d="M112 196V{topY}" stroke=#9cc47a sw=10/>
          <repeat n=6><g transform="translate(112 {crop == 2 ? 56-floor(i/2)*6 : 176-floor(i/2)*(170-topY)/2}) scale({i%2 == 0 ? 1 : -1} 1) rotate({-12-floor(i/2)*(crop == 3 ? 28 : 12)}) scale({crop == 0 ? 1.35 : crop == 2 ? 0.75 : crop == 4 ? 0.85 : 1.2})">
            <curve x="46+(25+(crop == 0 ? 2.5 : 0.6)*sin(15*t))*cos(t)" y="(13+(crop == 0 ? 2.5 : 0.6)*sin(15*t))*sin(t)" to={2*pi} fill=#3f9160/><path d="M0 0H62" stroke=#9cc47a sw=2.2/>
          </g></repeat>
          <g if="crop == 1"><circle cx=112 cy=132 r=52 fill=#a9d486 stroke=#3f9160/><path d="M70 102Q126 108 132 180M156 106Q128 112 116 132M92 84Q124 88 134 114" fill=none stroke=#3f9160/></g>
          <g if="crop == 2"><repeat n=12><circle cx={100+(i%2)*24} cy={74+i*10} r=10 fill=#7dbb5c stroke=#2f7448 sw=1.2/></repeat></g>
          <g if="crop == 3"><ellipse cx=112 cy=158 rx=36 ry=32 fill=#b9dc94 stroke=#3f9160/><path d="M90 164l-5 -9M102 148l-3 -10M106 178l-1 -10M122 156l2 -10M134 170l4 -9" fill=none stroke=#3f9160/></g>
          <g if="crop == 4"><path d="M112 104L84 62M112 104L140 62M112 100V54" stroke=#9cc47a sw=10/><repeat n=9><circle cx={112+44*cosd(i*22.5)} cy={60-26*sind(i*22.5)} r=17 fill=#2f7d4c/></repeat><repeat n=50><circle cx={112+(34+20*noise(i))*cosd(i*3.7)} cy={62-(18+20*noise(i))*sind(i*3.7)} r=1.5 fill=#9cc47a/></repeat></g>
  neglect:
    tap: A gardener leaves a head of broccoli uncut for three more weeks. What does it become?
    answer: A spray of yellow flowers
    wrong:
      A white cauliflower: They are separate varieties. One does not ripen into the other.
      A tight ball of pale green leaves: That is a cabbage, which is a leaf bud. Broccoli's little beads are another kind of bud.
    hint: What is each tiny green bead on the head?
    why: Each bead is an unopened flower. Broccoli that yellows in the fridge is a bunch of ageing flower buds.
  recipe:
    text: Nobody needed to know about genes. Plants in a field **vary**, and offspring tend to **resemble** their parents. So let only the best few set seed, and repeat. This is **selective breeding**. Each round shifts the average, until ordinary plants exceed the best that you began with.
    figure:
      alt: A hump-shaped curve shows the spread of stem widths in a field. It starts centred on 20 mm and moves 2 mm to the right with each round of selection.
      caption: An invented example. The dashed curve is the first field.
      plot:
        sliders:
          roundCount: { label: Rounds of choosing, min: 0, max: 15, step: 1, value: 2 }
        readouts: { Average stem: '{20+2*roundCount} mm' }
        height: 180
        x: { min: 5, max: 65, title: Stem width (mm) }
        y: { min: 0, max: 1.15, title: Number of plants, ticks: none }
        series:
          - { y: exp(-((x-20)^2)/32), color: grey, dashed: true }
          - { y: exp(-((x-20-2*roundCount)^2)/32), color: green, fill: true }
  how-long:
    estimate: In this example, one round of choosing takes two years, because cabbages flower in their second summer. How long does it take to raise the average stem from 20 mm to 44 mm?
    figure: recipe
    answer: 24
    unit: years
    tolerance: 0.05
    hint: Use the slider to count rounds, then turn rounds into time.
    why: It takes 12 rounds, or 24 years. Real progress slows as the variation gets used up, and then waits for new inherited changes to appear.
  choose-parents:
    match: Beet has been bred in several directions too. Match the plants that growers kept for seed to the crop that resulted.
    answer:
      Those with the broadest leaf stalks: Chard, a leafy vegetable
      Those with the sweetest juice: The beet sent to sugar factories
      Those with the roundest, reddest roots: Beetroot for the table
      Those with the bulkiest roots, however coarse: Mangels for feeding cattle
    hint: You get more of whatever you choose.
    why: All four come from wild sea beet. One ancestor gives many crops when different people keep choosing different things.
  inherited-only:
    text: There is a catch. Only differences that are inherited can build up. A plant that is large because it happened to grow beside the manure heap has nothing special to pass on. Breeders therefore compare plants in the same conditions, and keep their chosen parents away from other pollen.
  fair-choice:
    gap: Kohlrabi averages 600 g in a rich bed and 200 g in a poor one. The most promising parent for bigger kohlrabi weighs ___.
    answer: 400 g in the poor bed
    wrong: [600 g in the rich bed, 500 g in the rich bed, 200 g in the poor bed]
    hint: Compare each plant with the neighbours that shared its soil.
    why: It is twice the size of plants with the same soil, so its advantage may be inherited. The heavier plants are only average, or worse, for their bed.
  bees:
    tap: A gardener lets her cabbages and kale flower side by side, and sows seed from the cabbages. What comes up?
    answer: Many loose, leafy plants between the two types
    wrong:
      Only true cabbages, like the seed's mother: Bees bring pollen from the kale, and a seed inherits from both parents.
      Nothing, as the two crops cannot cross: They are one species and cross freely.
    hint: Where might the bees have been just before?
    why: Centuries of selection can be blurred in one summer. That is why seed growers keep these varieties far apart.
