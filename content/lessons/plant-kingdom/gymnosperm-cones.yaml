takeaway: Conifers send pollen through the air to ovules lying bare on cone scales, so they can make seeds without any water for sperm to swim in.
keywords: [pine cone, conifer, gymnosperm, pollen, ovule, seed, pine nut, ginkgo, cycad]
steps:
  yellow-dust:
    title: Yellow puddles
    icon: evergreen-tree
    text: In spring, puddles near a pine wood are rimmed with yellow **pollen**. It is the invention that freed plants from wet ground. A fern's sperm must swim to an egg. A pine packs its whole sperm-making generation, just a few cells, into a tough grain and posts it by air.
  two-cones:
    text: Pollen comes from small, soft male cones. The familiar woody cone is female. Each of its scales carries two **ovules**, which become winged seeds after fertilisation. They lie on the scale's surface, sealed in no ovary. Hence **gymnosperm**, from the Greek for naked seed.
    figure:
      alt: A cluster of small yellow pollen cones, a woody seed cone, and one of its scales with two winged seeds lying on it.
      drawing:
        height: 184
        svg: |
          <path d="M48 140V50" stroke=brown-mid sw=4/><repeat n=7><path d="M48 54l{i*8-24} -36" color=green sw=1.5/></repeat>
          <repeat n=8><ellipse cx=13 cy=0 rx=12 ry=6 transform="translate(48 {122-floor(i/2)*16}) rotate({i%2 == 0 ? -30 : -150})" fill=yellow-mid stroke=brown sw=0.8/></repeat>
          <repeat n=7 as=row><repeat n=4><path d="M-11 4Q-12 -12 0 -15Q12 -12 11 4L0 10Z" transform="translate({150+(i-1.5)*(5+14*sind(row*21))} {36+row*16})" fill=brown-mid stroke=#5d3d20 sw=1.2/></repeat></repeat>
          <path d="M262 140Q226 80 230 44Q262 18 294 44Q298 80 262 140Z" fill=brown-mid/>
          <path d="M258 112Q238 80 242 54Q260 48 260 70ZM266 112Q286 80 282 54Q264 48 264 70Z" fill=#f0dfbd/><ellipse cx=255 cy=108 rx=5 ry=8 fill=#4a2f18/><ellipse cx=269 cy=108 rx=5 ry=8 fill=#4a2f18/>
          <arrow from=196,88 to=226,88 color=muted/>
          <text x=48 y=160>Pollen cones</text><text x=150 y=160>Seed cone</text><text x=262 y=164>One scale,<br/>two seeds</text>
  seed-count:
    estimate: A pine cone has 90 scales. A third of them, at the base and tip, are sterile. On the rest, three quarters of the ovules become seeds. How many seeds does it hold?
    answer: 90
    unit: seeds
    tolerance: 0.03
    hint: Remember how many ovules lie on one fertile scale.
    why: Sixty fertile scales carry 120 ovules, and three quarters of 120 is 90.
  slow-courtship:
    text: Pines do not hurry. A pea-sized female cone parts its scales, and each ovule catches pollen in a sticky drop. The scales close. Over the next year, the grain grows a tube a few millimetres to the egg and delivers its sperm. Only then does an embryo begin.
  pine-calendar:
    timeline: Order the making of a pine seed.
    answer:
      A drop draws pollen into the ovule: First spring
      A half-grown pollen tube lies dormant: First winter
      Sperm and egg fuse: Second summer
      A finished embryo waits in a winged seed: Second autumn
    hint: Pollination is the arrival of pollen, and is not the same event as fertilisation.
    why: More than a year separates pollination from fertilisation, so one branch can carry cones of several ages.
  weather-cone:
    text: A ripe cone is dead wood, yet it moves. Each scale has two layers. The outer one lengthens when damp and shrinks when dry, while the inner one hardly changes. The mismatch bends the scale.
    figure:
      alt: A pine cone cut lengthwise, with a slider for the humidity of the air. Its scales swing in or out, covering or exposing the seeds.
      drawing:
        height: 200
        sliders:
          humidity: { label: Humidity, min: 20, max: 100, step: 10, value: 100, unit: '%' }
        svg: |
          <path d="M160 194V56" stroke=#7b5230 sw=9/>
          <repeat n=14><g transform="translate(160 {64+floor(i/2)*18}) scale({i%2 == 0 ? 1 : -1} 1) rotate({8+floor(i/2)*5+(100-humidity)*(0.35+floor(i/2)*0.06)}) scale({0.8+floor(i/2)*0.05})">
            <path d="M0 0Q16 -26 6 -58L-3 -60L-5 -50Q4 -26 -3 -4Z" fill=brown-mid stroke=#5d3d20 sw=1/><ellipse cx=-3 cy=-20 rx=2.6 ry=5 fill=yellow-mid/>
          </g></repeat>
  release-day:
    tap: Try the slider. In what weather does a pine let its winged seeds go, and what does it gain?
    figure: weather-cone
    answer: Dry weather, when they glide farthest
    wrong:
      Wet weather, when they can sprout at once: Damp closes the cone. Rain would beat the seeds down beneath their parent.
      Any weather, as ripe cones stay open: The scales go on opening and closing for years, even after the cone falls.
    hint: Find the setting at which the seeds are exposed.
    why: Dry air shrinks the outer layer and bends the scales outwards. The cone picks good flying weather without a single living cell.
  relatives:
    text: There are only about a thousand gymnosperm species, but they include the tallest trees and the vast forests of Siberia and Canada. Not all look like pines. Cycads resemble palms, the ginkgo has fan-shaped leaves, and larches go bare in winter. What unites them is the exposed ovule.
  yew:
    gap: A yew's ovule sits open to the air and catches pollen directly. Later a juicy red cup grows up around the seed. The yew is a ___.
    answer: gymnosperm
    wrong: [flowering plant, fern, bryophyte]
    hint: Judge by the ovule at the time of pollination.
    why: Pollen lands on the ovule itself, so there is no ovary. The red cup attracts birds as a berry would, but it is not a true fruit.
