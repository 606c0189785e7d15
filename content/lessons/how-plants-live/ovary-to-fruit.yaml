takeaway: To a botanist, a fruit is the ripened ovary of a flower, and its seeds are the ovules that were inside.
keywords: [fruit, vegetable, tomato, ovary, seeds, pod, strawberry, ripening, cucumber]
steps:
  court:
    title: The tomato goes to court
    text: In 1893, the United States taxed imported vegetables but not fruit. Some tomato importers wanted their money back, and the case reached the Supreme Court. What did the judges decide?
    reveal: "**Vegetable**, because people eat it with dinner and not as dessert. But they agreed that, to a botanist, it is a fruit."
    icon: tomato
  swelling:
    text: A botanist asks where a thing came from, not how it tastes. After pollination, a flower's ovules become seeds, and the ovary around them swells. That ripened ovary is a **fruit**. Follow this tomato flower, cut down the middle.
    figure:
      alt: A hanging tomato flower loses its yellow petals. The small green ovary swells and turns red, with the ovules inside becoming seeds. The green sepals stay at the top.
      drawing:
        height: 190
        sliders:
          s: { label: Stage, stages: [In flower, Petals wither, Swelling, Full size, Ripe], value: 0 }
        let: { radii: [14, 20, 38, 64, 66], skins: ['#A9D66B', '#A9D66B', '#93C95B', '#B5CF62', '#E5482F'], r: "radii[s]" }
        svg: |
          <path d="M160 42V26Q160 10 130 6" color=green-mid sw=6/>
          <g if="s < 2" transform="translate(160 46) scale({s == 0 ? 1 : 0.6} 1)" fill="{s == 0 ? 'yellow-mid' : 'brown-mid'}"><path d="M-6 0Q-56 6 -78 56Q-30 46 -6 0M6 0Q56 6 78 56Q30 46 6 0M-14 6Q-24 50 -3 84H3Q24 50 14 6Z"/></g>
          <path if="s < 2" d="M160 60V136" color=#6B9A3A sw=2.5/>
          <g transform="translate(160 {42+r}) scale({r/60})">
            <path d="M0 -57C40 -70 68 -36 68 0C68 38 36 60 0 60C-36 60 -68 38 -68 0C-68 -36 -40 -70 0 -57Z" fill={skins[s]}/>
            <path d="M12 -36C60 -50 68 40 12 42Q26 0 12 -36M-12 -36C-60 -50 -68 40 -12 42Q-26 0 -12 -36" fill=black opacity=0.22/>
            <repeat n=10><ellipse cx={(i%2*2-1)*(27+11*sin(floor(i/2)*0.785))} cy={-25+floor(i/2)*13} rx=5.5 ry=3.8 fill=#FBF0C0/></repeat>
          </g>
          <path d="M160 36Q134 32 116 48Q140 48 160 44Q180 48 204 48Q186 32 160 36Z" fill=green-mid stroke=green sw=1/>
          <label x=270 y=22 to=192,42>Sepals</label>
          <label x=40 y=140 to={160-r*0.98},{42+r*1.2}>{s < 2 ? 'Ovary' : 'Fruit'}</label>
          <label x=282 y=140 to={160+r*0.62},{42+r*1.2}>{s < 2 ? 'Ovules' : 'Seeds'}</label>
  leftovers:
    match: A pea pod grows from a flower, just as a tomato does. Match each part of the pod to what it used to be.
    answer:
      The long green case: The ovary
      The peas: The ovules
      The leafy collar by the stalk: The sepals
      The wisp at the far tip: The stalk of the stigma
    hint: Picture the pod shrunk down and set back in the middle of its flower.
    why: A pod is an ovary that has grown long, with a row of ovules inside. The sepals remain at one end and a trace of the pistil's tip at the other. So a pod is a fruit.
  the-test:
    title: A test for the kitchen
    text: Cut it open. If there are **seeds inside**, it grew from a flower, and it is a fruit. Roots, stems and leaves never hold seeds, however sweet they are. "Vegetable" is a cook's word, which can cover any of these parts.
    icon: kitchen-knife
  odd-one-out:
    tap: Which of these is a fruit to a botanist?
    answer: A chilli
    wrong:
      A sweet potato: It is sweet, but it is a swollen root, with no seeds in it.
      A stick of rhubarb: It goes in puddings, but it is the stalk of a leaf.
      An onion: Its layers are the swollen bases of leaves.
    hint: Imagine slicing each one open.
    why: A chilli is a hollow ovary full of seeds, with the sepals still on top. Cucumbers, pumpkins, okra and aubergines pass the same test.
  mango-season:
    timeline: A plant makes its fruit tempting only when the seeds are ready to leave. Put a mango's season in order.
    answer:
      Insects visit the flowers: Day 1
      The petals drop: Day 7
      A hard, sour, green fruit swells: Day 50
      The flesh turns soft and sweet: Day 110
    hint: Petals are needed until the pollen has arrived. What would happen to a half-grown seed in a tasty fruit?
    why: Pollination sets the ovary growing, and the petals are then useless. The fruit stays sour and hidden among the leaves until its seed is finished. The days are approximate.
  frost:
    estimate: A cherry tree has 8,000 flowers, each with one ovary. Frost kills three-quarters of them. Of the rest, 30% are pollinated and ripen. How many cherries are there?
    answer: 600
    unit: cherries
    tolerance: 0.05
    hint: One flower can give only one cherry. Count the survivors first.
    why: 2,000 flowers survive, and 30% of 2,000 is 600. Every fruit was once a flower, which is why one cold night in spring can ruin a summer's harvest.
  strawberry:
    title: Seeds on the outside?
    text: A strawberry seems to break the rule. But its flower has a couple of hundred separate ovaries, dotted over a small dome at the tip of the stalk. It is the **dome** that swells and turns red. Each ovary just dries into a speck with one seed inside.
    figure:
      alt: A strawberry flower has many tiny ovaries on a central dome. In the ripe strawberry the dome has become the red flesh, and the ovaries are the specks on its surface.
      drawing:
        height: 184
        svg: |
          <repeat n=5><path d="M0 0L-9 -30L0 -50L9 -30Z" transform="translate(64 84) rotate({i*72+36})" fill=green-mid/></repeat>
          <repeat n=5><circle cx={64+31*sind(i*72)} cy={84-31*cosd(i*72)} r=19 fill=white stroke=grey-mid sw=1/></repeat>
          <circle cx=64 cy=84 r=18 fill=#DCE27A/><repeat n=30><circle cx={64+cos(i*2.4)*sqrt(i)*2.9} cy={84+sin(i*2.4)*sqrt(i)*2.9} r=1.4 fill=#7A7A1E/></repeat>
          <arrow from=126,84 to=180,84 color=muted/>
          <path d="M250 38C290 24 310 54 302 86C294 120 268 152 250 152C232 152 206 120 198 86C190 54 210 24 250 38Z" fill=#E23B3B/>
          <repeat n=6 as=j><repeat n=6><ellipse if="i < 6-max(0, j-1)-(j == 0 ? 1 : 0)" cx="{250+(i-(5-max(0, j-1)-(j == 0 ? 1 : 0))/2)*17}" cy={56+j*16} rx=2 ry=3.2 fill=#F7E27A/></repeat></repeat>
          <path d="M250 30L216 24L228 36L208 46L238 42L250 52L262 42L292 46L272 36L284 24Z" fill=green-mid/><path d="M250 34Q248 18 256 10" color=green-mid sw=4/>
          <label x=76 y=166 to=68,94 w=140>Ovaries on a dome</label><label x=244 y=172 to=250,144 w=140>The dome, swollen</label>
  true-fruits:
    gap: If a fruit is a ripened ovary, then the true fruits of a strawberry are its ___.
    answer: gritty specks
    wrong: [red flesh and juice, green leafy points, white inner fibres]
    hint: Follow the ovaries, not the sweetness.
    why: Each speck is a complete, dry, one-seeded fruit. The part that you enjoy is the swollen tip of the flower's stalk.
  bananas:
    text: And a seedless banana? It still grows from an ovary, so it is still a fruit. Growers have picked out plants whose ovaries swell without pollination. The dark dots down the middle are ovules that never became seeds.
    icon: banana
