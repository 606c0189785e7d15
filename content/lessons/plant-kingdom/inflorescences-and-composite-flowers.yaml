takeaway: A daisy is a head of many tiny flowers, one of several kinds of cluster that differ only in which stalks are long and which are short.
keywords: [daisy, sunflower, dandelion, floret, inflorescence, flower head, umbel, spike, petals]
steps:
  loves-me:
    title: Loves me, loves me not
    icon: blossom
    text: One flower has one set of stamens and usually makes one fruit. Yet a sunflower makes a thousand separate striped fruits. And when you pull a white "petal" off a daisy, a tiny forked stigma comes with it. What have you pulled off?
    reveal: A **whole flower**. A daisy is a bouquet of a hundred or more.
  head:
    text: Cut the head in half. The middle is packed with tubular **disc florets**, each with five fused petals, stamens and its own ovary. Round the edge stand **ray florets**, whose fused petals form one long strap. The rays advertise for everyone, and in a sunflower they are sterile.
    figure:
      alt: A daisy-like head cut in half. Small tubular florets, each on its own ovary, stand side by side on a shared base. The floret at each edge has one long strap.
      drawing:
        height: 186
        svg: |
          <path d="M82 104Q160 86 238 104Q220 134 168 140V182H152V140Q100 134 82 104Z" fill=green-mid/>
          <repeat n=9><g transform="translate({104+i*14} {96+(i-4)^2*0.3}) rotate({(i-4)*4})"><path d="M-3 -14V-30L-7 -42L-3 -39L0 -44L3 -39L7 -42L3 -30V-14Z" fill=orange-mid/><path d="M0 -42v-8l-3 -4m3 4l3 -4" color=brown sw=1/><ellipse cx=0 cy=-7 rx=5 ry=8 fill=brown-mid/></g></repeat>
          <repeat n=2><g transform="translate({232-i*144} 102) scale({1-2*i} 1)"><path d="M2 -12Q16 -56 82 -56Q62 -24 6 -10Z" fill=yellow-mid/><ellipse cx=1 cy=-6 rx=5 ry=7 fill=brown-mid/></g></repeat>
          <label x=160 y=16 to=160,62>Disc floret</label><label x=270 y=16 to=274,60>Ray floret</label><label x=50 y=148 to=118,92>Ovary</label><label x=262 y=156 to=196,120>Shared base</label>
  sunflower:
    estimate: A sunflower head has 34 sterile ray florets and 1,200 disc florets. Each disc floret has one ovule, and 85% are fertilised. How many seeds form?
    answer: 1020
    unit: seeds
    tolerance: 0.02
    hint: Decide which florets can make a seed at all.
    why: 0.85 × 1,200 = 1,020. One bee walking across the head can pollinate dozens of flowers without taking off.
  clusters:
    text: Any cluster of flowers is an **inflorescence**. Start with a **raceme**, stalked flowers along a stem, as in a foxglove. Remove the little stalks and you have a **spike**. Keep them but shrink the stem, and you have an umbrella-like **umbel**. Try both sliders.
    figure:
      alt: Nine flowers on a stem. One slider sets the length of the main stem between them, and another sets the length of each flower's own stalk.
      drawing:
        height: 214
        sliders:
          stemLength: { label: Main stem, min: 0, max: 10, step: 1, value: 10 }
          stalkLength: { label: Flower stalks, min: 0, max: 10, step: 1, value: 6 }
        let: { baseY: 112 + stemLength*7, reach: 14 + stalkLength*(6 - stemLength*0.3) }
        svg: |
          <path d="M160 210V{baseY-stemLength*11.6}" stroke=green-mid sw=4/>
          <repeat n=9><g transform="translate(160 {baseY-i*stemLength*1.45}) rotate({(i%2 == 0 ? 1 : -1)*(i == 8 ? 0 : lerp(76-floor(i/2)*19,62,stemLength/10))})"><path d="M0 0V{-reach}" stroke=green-mid/><g transform="translate(0 {-reach}) scale({1-i*0.04})"><repeat n=5 as=petal><circle cx={6*cosd(petal*72)} cy={6*sind(petal*72)} r=4.6 fill=pink-mid/></repeat><circle cx=0 cy=0 r=3 fill=yellow-mid/></g></g></repeat>
  build-daisy:
    tap: Which settings turn this cluster into a head like a daisy's?
    figure: clusters
    answer: Short stem and short stalks
    wrong:
      Long stem and short stalks: That makes a spike, with flowers strung along the stem.
      Short stem and long stalks: That makes an umbel, with flowers held out on spokes.
      Long stem and long stalks: That is the raceme that you began with.
    hint: A daisy's florets all sit side by side in one place.
    why: With neither kind of stalk lengthening, all the flowers crowd onto one base. Very different displays come from small changes in growth.
  classify:
    match: Match each plant to its inflorescence.
    answer:
      "Onion: equal stalks bursting from one point": Umbel
      "Lupin: stalked flowers up a tall stem": Raceme
      "Gladiolus: stalkless flowers up a tall stem": Spike
      "Thistle: stalkless flowers on one base": Head
    hint: Ask whether the main stem is stretched out, and whether each flower has a stalk.
    why: A long main stem makes a raceme if the flowers have stalks, and a spike if they do not. A short one makes an umbel with stalks, and a head without.
  opening-order:
    text: A head keeps a trace of the stem that it came from. In a raceme, the lowest flowers are the oldest and open first, while the tip is still making buds. Squash that stem flat, and its base becomes the rim and its tip the centre.
  rings:
    sort: A sunflower is halfway through flowering. Order what you find as you move across its disc.
    answer: [Withered florets on swelling fruits, Open florets offering pollen, Buds about to open, The smallest green buds]
    ends: [Rim, Centre]
    hint: Which part of the disc matches the bottom of a raceme?
    why: A ring of opening florets moves inwards over a week or so. The head goes on attracting bees far longer than any one floret lasts.
  dandelion:
    gap: You count 180 parachutes on a dandelion clock, each with one tiny fruit. The yellow head that made them had at least ___ flowers.
    answer: 180
    wrong: [1, 5, 36]
    hint: How many ovaries does one floret have?
    why: Each parachute comes from a separate floret. In a dandelion all of them are strap-shaped and able to set seed.
