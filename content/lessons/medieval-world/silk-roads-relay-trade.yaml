takeaway: Goods crossed Asia by passing from one trader to the next, so only light and precious things, and ideas, went the whole way.
keywords: [Silk Road, trade, caravan, camel, China, Samarkand, Sogdians, merchants, Buddhism, oasis]
steps:
  whole-way:
    title: The road that almost nobody travelled
    text: Around 700 CE, Chinese silk could be bought in Constantinople, some 7,000 km from where it was woven. Picture the merchant who carried it all that way. How long did his journey take?
    reveal: There was almost certainly **no such merchant**. Most traders shuttled between a few towns that they knew. The silk changed hands again and again.
    figure:
      alt: Routes run from Chang'an in China through Dunhuang, split around the Taklamakan Desert, and continue through Samarkand and Iran to Constantinople. A branch goes south to India.
      map:
        region: 20N 24E to 50N 114E
        places: |
          Chang'an: 34.3N 108.9E
          Dunhuang: 40.1N 94.7E
          Samarkand: 39.65N 67E
          Constantinople: 41N 29E
        routes: |
          Chang'an -- 38N 102E -- Dunhuang -- 42.9N 89E -- 41.7N 83E -- 39.5N 76E -- Samarkand -- 37.6N 62E -- 35.6N 51.4E -- 39.5N 40E -- Constantinople @orange
          Dunhuang -- 38N 85.5E -- 37.1N 80E -- 39.5N 76E @orange
          Samarkand -- 34.5N 70E -- 27.5N 77.7E @orange
        labels: |
          India: 24N 79E
  markups:
    text: Each trader had camels to feed, tolls to pay and bandits to fear, and so sold for more than he had paid. The next trader's profit was added to that higher price. See what five such sales do to a roll of silk bought for 16 coins.
    figure:
      alt: Six towns in a row, with a bar for the price in each. It starts at 16 and is multiplied at every stage, so the bars grow faster and faster.
      caption: Invented prices.
      drawing:
        height: 210
        sliders:
          markup: { label: Added at each sale, min: 0, max: 100, step: 10, value: 70, unit: "%" }
        svg: |
          <rect x=4 y=170 w=312 h=36 rx=8 fill=brown-soft/>
          <repeat n=6><path d="M{20+i*52} 198v-14h3a7 8 0 0 1 14 0h3v14Z" fill=brown-mid/></repeat>
          <repeat n=5><icon name=two-hump-camel x={56+i*52} y=187 size=26 flip/></repeat>
          <repeat n=6><rect x={17+i*52} y={166-4.4*(1+markup/100)^i} w=26 h={4.4*(1+markup/100)^i} rx=2 fill=orange-mid/><text x={30+i*52} y={155-4.4*(1+markup/100)^i} bold>{round(16*(1+markup/100)^i)}</text></repeat>
  doubling:
    estimate: Silk bought for 16 coins is resold five times, and each seller doubles the price. How many times its first price does the last buyer pay?
    figure: markups
    answer: 32
    unit: times
    tolerance: 0.05
    hint: Doubling means adding 100%. Compare the last bar with the first.
    why: The price runs 32, 64, 128, 256, 512, and 512 ÷ 16 = 32. Mark-ups multiply, which is how cloth used as everyday money in China became a luxury in the west.
  camel-load:
    text: A camel carries roughly 200 kg, and eats the same whether that load is treasure or turnips. So the cost of a journey depends on **weight**, while the reward depends on **value**. Surviving records suggest that most caravan trade was fairly local.
  how-far:
    sort: Order these goods by how far it would pay to carry them by camel.
    answer: [Mud bricks, Wheat, Iron tools, Musk perfume]
    ends: [Shortest way, Longest way]
    hint: Imagine what one kilogram of each would sell for.
    why: Bricks are not worth carrying beyond the town. Grain may reach the next oasis and tools the next region. A pouch of musk could pay for crossing a continent.
  sogdians:
    text: The great middlemen were the **Sogdians**, from around Samarkand. They settled relatives in towns all the way into China and kept in touch by post. One of their mailbags, lost near Dunhuang in about 313 CE, was found in 1907. It holds business news, and a furious letter from an abandoned wife.
  cousin:
    tap: A Samarkand merchant sends goods to be sold in a Chinese town that he will never visit. No court covers both places. Why does he choose a cousin as his agent?
    answer: Cheating would cost the cousin his family's trust
    wrong:
      Relatives were let off the tolls at every border: Officials charged by the load, whoever owned it.
      A cousin would know the town better than its natives: A native would know it better. The trouble is making a stranger pay up.
      The emperor would arrest a relative who kept the money: No ruler would chase a debt across Asia. That was the whole difficulty.
    hint: Without judges, what makes someone keep a promise?
    why: A stranger could take the goods and vanish. A relative who cheated would lose his name, his credit and his welcome in every Sogdian settlement.
  weightless:
    text: The best travellers of all weighed nothing. A seller no longer has his silk, but a teacher still has his idea. Buddhism spread from India through the oases to China. Papermaking went the other way, from China to Samarkand, on to Baghdad and at last to Europe.
    icon: scroll
  paper:
    timeline: Papermaking passed westwards from neighbour to neighbour. Order the places by when they began to make it.
    answer: { China: about 100 BCE, Central Asia: about 700 CE, Iraq: about 795 CE, Spain: about 1050, England: about 1490 }
    hint: Start where it was invented, and move along the map.
    why: Each region learnt from the one before, and the relay took some 1,600 years. Nobody had to travel the whole way for the idea to arrive.
