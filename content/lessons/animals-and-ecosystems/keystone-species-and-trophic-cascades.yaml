takeaway: A predator can protect plants by holding down the animals that eat them, so losing one species can transform a whole habitat.
keywords: [sea otter, kelp forest, sea urchin, keystone species, trophic cascade, food web, starfish, predators]
steps:
  islands:
    title: Two islands, two sea floors
    icon: otter
    text: Dive off one Alaskan island and you swim through a forest of kelp, a giant seaweed, full of fish. Off another, in the same cold water, the rock is almost bare. Fur hunters once removed a single species there. Which?
    reveal: The **sea otter**, which does not eat kelp at all.
  forest:
    text: Otters eat sea urchins, and urchins gnaw through the stalks of kelp. An otter needs about a quarter of its weight in food each day, so a few otters remove a great many urchins. Take the otters away and watch the sea floor.
    figure:
      alt: An underwater scene. With many otters there are few urchins, tall kelp and fish. As the otters decrease, urchins spread and the kelp and fish disappear.
      caption: A simplified model.
      drawing:
        height: 220
        sliders:
          otters: { label: Otters, min: 0, max: 4, step: 1, value: 4 }
        svg: |
          <rect x=4 y=30 w=312 h=186 rx=10 fill="#9AD3E3"/><path d="M4 196Q80 186 160 194T316 192V216H4Z" fill="#9A9488"/>
          <repeat n=8>
            <g if="i < 2*otters" transform="translate({26+((i*3)%8)*38} 196) scale(1 {0.85+0.2*noise(i)})">
              <path d="M0 0Q-7 -40 0 -75T0 -146" fill=none stroke="#5E6B1E" sw=2.5/>
              <repeat n=5 as=j><path d="M-1 {-24-j*26}q16 -2 20 -22q-17 4 -20 22m0 8q-15 -4 -17 -22q15 5 17 22" fill="#7C8F2A"/></repeat>
            </g>
          </repeat>
          <repeat n=14><icon if="i < 14 - 3*otters" name=game:sea-urchin color="#5B2A86" x={22+((i*5)%14)*21} y={192+10*noise(i)} size=23/></repeat>
          <repeat n=4><g if="i < otters"><icon name=fish x={50+i*74} y={90+60*noise(i+3)} size=26/><icon name=otter x={48+i*74} y=26 size=44/></g></repeat>
  fish:
    tap: Young rockfish shelter in kelp. Otters eat urchins, and urchins eat kelp. What happens to the rockfish when the otters vanish?
    figure: { from: forest, alt: "An underwater scene with otters, urchins, kelp and fish. A slider sets the number of otters." }
    answer: They decline, because their shelter gets eaten
    wrong:
      They increase, because a hunter has gone: That hunter was mainly eating urchins, which now destroy the kelp.
      They are unaffected, because urchins do not eat fish: A species can harm another without eating it, by removing its home.
    hint: Follow the effect one link at a time.
    why: Fewer otters mean more urchins, which mean less kelp. Everything that lives in the kelp loses its habitat.
  cascade:
    text: An effect that tumbles down a food chain is a **trophic cascade**. It flips at every link. In the 1990s, otters in western Alaska crashed again. The leading explanation, still debated, is that orcas had begun to eat them. One extra level at the top reverses everything below.
    figure:
      alt: Two food chains. With three levels, there are many otters, few urchins and much kelp. With orcas added, there are few otters, many urchins and little kelp.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=4 w=312 h=92 rx=10 fill=surface/><rect x=4 y=104 w=312 h=92 rx=10 fill=blue-soft/>
          <text x=42 y=44 color=muted>No orcas</text>
          <icon name=otter x=124 y=40 size=52/><icon name=game:sea-urchin color=purple x=202 y=42 size=20/><icon name=game:algae color=green x=278 y=40 size=54/>
          <path d="M76 146Q70 132 48 132L40 114L36 134Q24 138 18 144L8 136L11 147L8 156L19 150Q50 166 76 146Z" fill=black stroke=grey-mid sw=0.8/><path d="M75 147Q58 160 38 156Q56 148 75 147Z" fill=white/><ellipse cx=60 cy=140 rx=5 ry=2.4 fill=white/>
          <icon name=otter x=124 y=142 size=22/><icon name=game:sea-urchin color=purple x=202 y=140 size=50/><icon name=game:algae color=green x=278 y=142 size=20/>
          <g size=12><text x=120 y=82>Many otters</text><text x=202 y=82>Few urchins</text><text x=278 y=82>Much kelp</text><text x=42 y=182>Orcas</text><text x=120 y=182>Few otters</text><text x=200 y=182>Many urchins</text><text x=279 y=182>Little kelp</text></g>
  green-lake:
    gap: In a lake, pike eat minnows, minnows eat water fleas, and water fleas eat algae. To clear the water of algae, you should add more ___.
    answer: pike
    wrong: [minnows, fertiliser, anglers who catch pike]
    hint: Work upwards from the algae, flipping between fewer and more.
    why: More pike leave fewer minnows, so more water fleas survive to graze the algae. Managers have cleared some lakes in just this way.
  return:
    timeline: Otters return to a bay where urchins have stripped the rock bare. Order the stages of recovery.
    answer: { Otters settle in the bay: Year 0, Large urchins become scarce: Year 2, Young kelp survives and grows tall: Year 3, Fish that live in kelp become common: Year 6 }
    hint: What must happen before each change is possible?
    why: Kelp cannot regrow until grazing eases, and the fish need the kelp. The order is reliable, though the pace differs from bay to bay.
  keystone:
    text: A species whose effect is far greater than its numbers suggest is a **keystone species**, after the stone that holds up an arch. Robert Paine coined the term after clearing the starfish from a stretch of shore. Mussels, no longer eaten, crowded their neighbours out, and 15 species fell to 8.
  find-keystone:
    tap: Ecologists remove one species at a time from plots that hold 20 species. Which result marks a keystone species?
    figure:
      alt: Species A is 50 per cent of the living weight, and 14 species remain without it. B is 1 per cent, and 7 remain. C is 1 per cent, and 19 remain.
      caption: Example results.
      table: |
        Removed | Share of living weight | Species left
        A | 50% | 14
        B | 1% | 7
        C | 1% | 19
    answer: Species B
    wrong:
      Species A: It matters, but that is no surprise for something that makes up half of the habitat.
      Species C: It is rare, but nothing else disappears with it.
    hint: Compare the size of each effect with how much was taken away.
    why: B is only 1% of the living weight, yet 12 other species vanish with it. A keystone has an effect out of all proportion to its abundance.
