takeaway: A plant grown from a piece of another is its clone, which preserves a good variety exactly but gives every copy the same weaknesses.
keywords: [banana, seedless, clone, cutting, sucker, runner, Cavendish, Panama disease, propagation]
steps:
  specks:
    title: Where are the seeds?
    text: A wild banana from Southeast Asia is packed with seeds as hard as peppercorns. In a shop banana, only dark specks remain, and they will never grow. That makes for pleasant eating and raises a puzzle. How do you plant a fruit that has no seeds?
    figure:
      alt: A slice of wild banana crowded with large black seeds, beside a slice of shop banana with a few tiny specks.
      drawing:
        height: 160
        svg: |
          <circle cx=84 cy=68 r=56 fill=#f6ecc6 stroke=#8fae3c sw=7/><circle cx=236 cy=68 r=56 fill=#f6ecc6 stroke=#ecc632 sw=7/>
          <repeat n=11><circle cx={84+35*cosd(i*32.7)} cy={68+35*sind(i*32.7)} r=8 fill=#33261c/></repeat><repeat n=5><circle cx={84+15*cosd(i*72)} cy={68+15*sind(i*72)} r=7.5 fill=#33261c/></repeat>
          <repeat n=3><g transform="translate(236 68) rotate({i*120})"><path d="M0 0V-30" stroke=#e2d09a sw=3/><circle cx=-5 cy=-12 r=1.5 fill=#33261c/><circle cx=5 cy=-12 r=1.5 fill=#33261c/></g></repeat>
          <text x=84 y=146 bold>Wild</text><text x=236 y=146 bold>From a shop</text>
  suckers:
    text: You plant a piece of the parent. A banana's underground stem sends up side shoots, called **suckers**, which can be cut off and moved. No pollen and no second parent are involved, so the new plant has the same genes as the old one. It is a **clone**.
    figure:
      alt: A banana plant with a swollen underground stem. A small sucker grows from its side, and another has been cut off and replanted nearby.
      drawing:
        height: 206
        let: { positions: [84, 138, 262], scales: [1, 0.42, 0.5] }
        svg: |
          <rect x=4 y=156 w=312 h=46 rx=6 fill=brown-soft/><path d="M90 172Q124 182 138 164" fill=none stroke=brown-mid sw=9/>
          <repeat n=3 as=plant><g transform="translate({positions[plant]} 158) scale({scales[plant]})">
            <ellipse cx=0 cy=10 rx=21 ry=16 fill=brown-mid/><path d="M-12 22l-12 12M0 24v14M12 22l10 14" stroke=brown-mid/><path d="M-11 0L-5 -96H5L11 0Z" fill=#9cc47a/>
            <repeat n=4><g transform="translate(0 -94) scale({i%2 == 0 ? 1 : -1} 1) rotate({-floor(i/2)*42})"><path d="M0 0Q36 -38 76 2Q40 4 0 0Z" fill=green-mid/><path d="M0 0Q38 -18 74 1" fill=none stroke=black opacity=0.2 sw=1.2/></g></repeat>
          </g></repeat>
          <arrow from=172,140 to=234,140 color=blue>replant</arrow><label x=190 y=188 to=140,164>Sucker</label>
  multiply:
    estimate: Each year, every banana clump on a farm gives 3 suckers to plant out, and lives on itself. Starting with one clump, how many are there after 4 years?
    answer: 256
    unit: clumps
    tolerance: 0.05
    hint: After one year there are four, and every one of them does the same again.
    why: The count goes 4, 16, 64, 256. Laboratories go faster still, growing thousands of plants from one shoot tip in jars.
  other-clones:
    icon: strawberry
    text: Plants can do this because many of their cells stay able to build any organ. A cassava stick pushed into the soil grows roots. A strawberry sends out runners with plantlets on the end. A **seed** is normally different. It mixes genes from pollen and egg, so each seedling is new.
  identical:
    tap: One strawberry plant in a mixed bed has wonderful fruit. How can you be sure of more plants just like it?
    answer: Pot up the plantlets on its runners
    wrong:
      Sow seeds from its best berry: Each seed has a fresh mixture of genes, however good the berry around it was.
      Put its pollen on other plants: The seedlings would get only half of their genes from it.
    hint: Which method involves no mixing of genes?
    why: A runner is part of the parent's own body, so its plantlets are clones. Most named strawberry varieties began as one lucky seedling.
  panama:
    text: Sameness has a dark side. Until the 1950s, the banana trade rested on one clone, **Gros Michel**. A soil fungus that could kill one plant could kill them all, and the plantations collapsed. Growers switched to a resistant clone, **Cavendish**. Now another strain of the fungus is killing that.
  risk:
    sort: A new disease reaches four farms. Order them by the chance that every single plant is vulnerable.
    answer: [A thousand varied seedlings, Twenty unrelated clones, Three unrelated clones, One clone]
    ends: [Least likely, Most likely]
    hint: Each different set of genes is one more chance of resistance.
    why: A million copies of one plant hold just one ticket in the lottery. The more kinds there are, the likelier it is that some resist.
  banana-story:
    timeline: Put the story of the export banana in order.
    answer:
      Farmers in New Guinea are growing bananas: about 7,000 years ago
      Steamships carry Gros Michel by the million: "1900"
      Ruined plantations are replanted with Cavendish: 1960s
      A strain that kills Cavendish is confirmed in Colombia: "2019"
    hint: Each clone had to be widespread before its disease mattered.
    why: Replacing one clone with another solved the first outbreak but kept the underlying weakness.
  hard-to-fix:
    gap: Some wild bananas resist a deadly soil fungus. It is very hard to breed their resistance into the shop variety, Cavendish, because Cavendish makes almost no ___.
    answer: seeds
    wrong: [suckers, flowers, roots]
    hint: Where do the genes of two parents come together?
    why: Crossing needs seeds. The very feature that makes the fruit good to eat shuts off the usual way of improving it.
