takeaway: A flower's shape, colour and scent suit whatever carries its pollen, so you can often tell the carrier by looking.
keywords: [pollination, pollen, bee, wind, nectar, hay fever, hummingbird, moth, grass, orchid]
steps:
  hay-fever:
    title: Who is making you sneeze?
    text: You have hay fever, and you are standing between a bed of roses in full bloom and a patch of dull, uncut grass. Which is more likely to blame?
    reveal: "**The grass.** It is in flower too, and it throws its pollen to the wind. Roses keep theirs for insects."
    icon: sneezing-face
  two-designs:
    text: Getting pollen from a stamen to a stigma is **pollination**. To reach another plant, it needs a carrier. Animals must be attracted, and are usually paid with sugary **nectar**. The wind is free and has no eyes, so a wind flower simply hangs its working parts outside.
    figure:
      alt: An insect flower has large bright petals, with its stamens and nectar inside. A grass flower has small green scales, dangling stamens that shed dust, and two feathery stigmas.
      caption: The grass flower is greatly enlarged.
      drawing:
        height: 216
        svg: |
          <text x=76 y=12 bold>By insect</text><text x=236 y=12 bold>By wind</text><path d="M154 6V210" color=line sw=1/>
          <path d="M72 120V170" color=green-mid sw=4/>
          <repeat n=5><g transform="translate(72 94) rotate({i*72})"><path d="M0 0C-34 -26 -20 -56 0 -48C20 -56 34 -26 0 0Z" fill=purple-mid/><path d="M0 -14V-34M-4 -14l-5 -15M4 -14l5 -15" color=white opacity=0.6 sw=1.2/></g></repeat>
          <circle cx=72 cy=94 r=7 fill=green-mid/><repeat n=10><circle cx={72+12*cosd(i*36)} cy={94+12*sind(i*36)} r=2.8 fill=yellow-mid/></repeat>
          <icon name=honeybee x=126 y=48 size=34/>
          <text x=76 y=192 size=12>Bright petals, nectar<br/>and sticky pollen</text>
          <path d="M214 118V170" color=green-mid sw=3/>
          <repeat n=2 as=j><g transform="translate(214 98) rotate({j*44-22})"><path d="M0 0V-62" color=pink sw=1.5/><repeat n=8><path d="M-7 {-30-i*5}l7 6l7 -6" color=pink sw=1/></repeat></g></repeat>
          <path d="M214 122Q184 104 184 66Q208 84 214 122Q220 84 244 66Q244 104 214 122Z" fill=green-mid stroke=green sw=1/>
          <path d="M214 104Q250 76 256 120M214 104Q236 92 238 132M214 104Q178 80 176 122" color=muted sw=1/>
          <g fill=yellow-mid stroke=#8A6D1B sw=0.8><rect x=252 y=118 w=8 h=24 rx=4/><rect x=234 y=130 w=8 h=24 rx=4/><rect x=172 y=120 w=8 h=24 rx=4/></g>
          <repeat n=26><circle cx={262+i*2} cy={138+(noise(i)-0.5)*(10+i*1.6)} r=1.2 fill=orange-mid/></repeat>
          <label x=286 y=62 to=236,52 w=60 size=12>Feathery stigma</label>
          <text x=238 y=192 size=12>Dangling stamens<br/>and dusty pollen</text>
  feathers:
    tap: Why are the stigmas of a grass shaped like feathers?
    answer: To sieve more pollen from the air
    wrong:
      To give insects a place to land: Grass offers no nectar and has no need of visitors.
      To help the seeds fly away later on: Stigmas wither once their job is done. They are not parachutes.
    hint: What is a stigma's job, and how does its delivery arrive?
    why: The wind cannot aim. A wide, fine net has a far better chance of catching a passing grain than a small knob has.
  waste:
    estimate: Maize is pollinated by wind. Suppose that each plant in a field sheds 5 million pollen grains and ripens 500 seeds. How many grains are shed for each seed?
    answer: 10000
    unit: grains
    tolerance: 0.05
    hint: Share the grains out equally among the seeds.
    why: 5,000,000 ÷ 500 = 10,000. What a wind flower saves on petals and nectar, it spends on pollen that misses.
  orchid:
    title: A flower for one customer
    text: An orchid in Madagascar keeps its nectar at the bottom of a tube about 30 cm deep. In 1862, Charles Darwin predicted a moth with a tongue to match, and one was described in 1903. Why so deep? The pollen is at the entrance. Try different tubes.
    figure:
      alt: A moth with a 24 cm tongue drinks from a flower's tube. The pollen is at the entrance. The deeper the tube, the closer the moth has to come.
      caption: A simplified sketch. The real tube hangs down.
      drawing:
        height: 150
        sliders:
          depth: { label: Tube depth, min: 8, max: 28, step: 2, value: 12, unit: cm }
        let: { head: "164 + max(0, 24 - depth)*5.2" }
        readouts: { Pollen: "{depth < 24 ? 'left behind' : 'sticks to the moth'}" }
        svg: |
          <rect x=2 y=2 w=316 h=146 rx=10 fill=#232A45/>
          <path d="M150 84Q136 120 140 147" color=green-mid sw=4/>
          <path d="M154 76H{160-depth*5.2}" color=#BFE0A0 sw=11/><path d="M{160-depth*5.2} 76h26" color=#F2A33C sw=7/>
          <repeat n=4><path d="M0 0Q-11 -26 0 -58Q11 -26 0 0" transform="translate(152 76) rotate({i < 2 ? -14+i*36 : 86+i*36})" fill=#FAF8EC stroke=#B9C4A8 sw=1/></repeat>
          <g transform="translate({head} 76)">
            <path d="M0 0H-126" color=#8B4A2B sw=1.8/>
            <path d="M20 -2Q26 -44 62 -56Q58 -22 34 0Z" fill=#A88462/><path d="M6 0Q26 -14 62 8Q26 18 6 0Z" fill=#C9A57E/><path d="M20 0Q44 -30 68 -30Q56 -4 32 4Z" fill=#86644A/>
            <circle cx=7 cy=0 r=7 fill=#C9A57E/><circle cx=6 cy=-1 r=2.2 fill=black/><path d="M7 -6Q4 -18 8 -26" color=#C9A57E sw=1.2/>
          </g>
          <circle cx=162 cy=70 r=4 fill=yellow-mid/>
          <text x=104 y=24 color=white>Pollen</text><path d="M122 34L159 66" color=white sw=0.8/>
          <text x={min(104, 172-depth*5.2)} y=98 color=#F2A33C>Nectar</text>
  deep-enough:
    gap: A moth comes no closer to a flower than it must. If its tongue is 24 cm long, it will carry off pollen from a tube ___ cm deep.
    figure: orchid
    answer: 26
    wrong: [8, 14, 20]
    hint: Watch the gap between the moth's head and the pollen.
    why: From a tube shorter than its tongue, the moth drinks without touching the pollen. A slightly deeper tube makes it push its face right in.
  customers:
    text: Other flowers suit other customers. Bees see blue and yellow well, and like somewhere to land. Birds notice red, but pay little attention to scent. Moths fly at night, when only pale things show and smell matters most. Many flies are looking for dead animals to lay their eggs on.
    icon: honeybee
  guess-the-visitor:
    match: Match each flower to its likeliest pollen carrier.
    answer:
      A scarlet tube with no scent: Hummingbird
      White, and fragrant after dusk: Moth
      Brown, and stinking of bad meat: Fly
      Blue, with a broad lower lip: Bee
      Tiny and green, on loose tassels: Wind
    hint: Ask who would notice each advertisement, and who needs none.
    why: Each flower spends only on signals that its carrier responds to. These are good clues rather than strict rules, since many flowers have several kinds of visitor.
  no-bees:
    tap: One spring, a valley has almost no insects. Which harvest will suffer least?
    answer: Maize, with dusty tassels and no petals
    wrong:
      Almonds, with pale pink blossom: Showy petals are there to attract insects, and almonds rely heavily on bees.
      Melons, with nectar and sticky pollen: Sticky pollen does not blow about. It waits for an insect.
    hint: Look for the flower that is not advertising.
    why: Maize uses the wind. Wheat and rice need no insects either, since they mostly pollinate themselves. Many fruits, and nuts such as almonds, would become scarce.
