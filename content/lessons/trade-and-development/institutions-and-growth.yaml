takeaway: People invest when they expect to keep the rewards, so rules that restrain the powerful can matter more for growth than natural riches do.
keywords: [institutions, Botswana, diamonds, property rights, corruption, rule of law, why nations are poor, growth, Seretse Khama]
steps:
  two-countries:
    title: Two countries with diamonds
    text: At independence in 1966, Botswana was landlocked, mostly desert and among the world's poorest countries, with about 12 km of paved road. Sierra Leone had rain, a fine harbour and a university. Both proved to have diamonds. Over the next thirty years, Botswana's economy was about the fastest growing on Earth.
    figure:
      alt: Sierra Leone lies on the coast of West Africa. Botswana lies inland in southern Africa.
      map:
        region: africa
        highlight: |
          Botswana @teal
          Sierra Leone @orange
        places: |
          Sierra Leone: 8.5N 11.8W @orange
          Botswana: 22.3S 24.7E @teal
  comparison:
    tap: Botswana and Sierra Leone both had rich diamond fields. One prospered, while the other grew poorer and fell into civil war. What can this comparison show by itself?
    answer: Diamonds alone do not decide a country's fortunes
    wrong:
      Diamonds played no part in Botswana's growth: They paid for much of it. They were just not sufficient.
      Being landlocked helps a country to grow: Two cases differ in many ways, and cannot single out one cause.
    hint: Something shared cannot be the whole reason for a difference.
    why: The same resource funded schools in one country and armed gangs in the other. Something else determined how it was used.
  orchard:
    text: Many economists point to **institutions**, the rules that people can actually rely on. Suppose that planting an orchard costs 60 and yields 100. Whether anyone plants depends on how much will be taken, by thieves, officials or a neighbour with better connections.
    figure:
      alt: Ten fruit trees each yield 10. As more of the harvest is taken, the farmer's share shrinks. Once it would no longer exceed the cost of 60, the field is left bare.
      drawing:
        height: 150
        sliders:
          takenShare: { label: Share taken, min: 0, max: 80, step: 10, value: 10, unit: '%' }
        readouts: { Farmer's profit: '{max(0, 40 - takenShare)}', Takers get: "{takenShare < 40 ? takenShare : 0}" }
        svg: |
          <rect x=4 y=4 w=312 h=142 rx=10 fill=#D9BE8C/>
          <repeat n=10><g transform="translate({40+(i%5)*60} {32+floor(i/5)*68})"><ellipse cy=35 rx=14 ry=4 fill=black opacity=0.15/><g if="takenShare < 40"><rect x=-3 y=12 w=6 h=23 fill=#6B4423/><circle r=21 fill="{i < 10 - takenShare/10 ? '#3E9B4F' : '#77736E'}"/><repeat n=5 as=fruit><circle cx={12*cosd(fruit*72)} cy={12*sind(fruit*72)} r=3.6 fill=#FF9F1C if="i < 10 - takenShare/10"/></repeat></g></g></repeat>
          <text x=160 y=38 bold color=black size=15 if="takenShare >= 40">Nobody plants</text>
  greedy:
    gap: An orchard costs 60 to plant and yields 100. A ruler who is known to take 70% of every harvest will collect ___.
    figure: orchard
    answer: nothing
    wrong: ["70", "40", "30"]
    hint: Look at it as the farmer would, before planting.
    why: She would keep 30 after spending 60, so she does not plant. The greatest cost of theft is all that never gets built.
  promise:
    text: The ruler would do better by promising to take only a little. But once the trees are grown, he gains by breaking the promise, and the farmer knows it. Only real limits on his power, such as courts, assemblies and elections, make the promise believable.
  horizon:
    sort: A government may seize businesses at any time. Order these investments by how strongly that risk discourages them.
    answer: [A basket of fruit to sell today, A crop harvested in six months, A factory that pays off over 20 years]
    ends: [Least discouraged, Most discouraged]
    hint: How long is the money exposed?
    why: Insecure countries can have bustling street trade and few factories. It is the slow, immovable investments that raise productivity most.
  botswana:
    text: Tswana chiefs had long answered to public assemblies. The first president, Seretse Khama, transferred mineral rights from the tribes to the nation, although the first diamonds lay in his own people's land. Contracts were honoured, elections were held, and the income went through published budgets into roads, clinics and schools.
  safeguards:
    match: Match each institution to the danger that it mainly guards against.
    answer:
      Minerals belong to the whole nation: Regions fighting over mines
      Judges cannot be sacked by ministers: The state breaking contracts
      Public accounts are audited: Officials pocketing revenue
      Elections can remove a government: Rulers ignoring most citizens
    hint: Ask whose temptation each rule removes.
    why: None of these relies on leaders being saints. Each makes it harder, or less rewarding, to grab.
  caution:
    text: Causes are hard to prove, since wealth also improves institutions. Botswana had luck too. Its diamonds come from a few big mines that are easy to guard, while Sierra Leone's can be dug from riverbeds. And Botswana still has high inequality and unemployment, and depends heavily on one export.
  compounding:
    estimate: Income that grows at 7% a year doubles about every ten years. Two countries start level. One grows at that rate for 30 years, while the other stands still. How many times richer is the first?
    answer: 8
    unit: times
    hint: Count the doublings.
    why: Three doublings make about 8. That is roughly the pace that Botswana kept up. Whatever sustains investment year after year ends up outweighing any single windfall.
