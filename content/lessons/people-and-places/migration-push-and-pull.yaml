takeaway: People move when the gain outweighs the cost and they can afford the journey, so most go short distances and follow people they know.
keywords: [migration, immigration, refugees, push and pull, moving abroad, remittances, emigrate, diaspora]
steps:
  how-many:
    title: A world on the move?
    icon: luggage
    text: The same job can pay ten times as much in one country as in another. Out of every 100 people on Earth, how many live outside the country of their birth?
    reveal: Fewer than **four**. A theory of migration has to explain why most people stay.
  push-pull:
    text: Geographers list **pushes** from home, such as war or failed harvests, and **pulls** elsewhere, such as jobs or safety. But between the two lie **obstacles**, including fares, visas and a new language. And there are ties that hold people, such as family and land.
  factors:
    match: A nurse in Manila is thinking of moving to Toronto. Match each fact to its role.
    answer:
      Her hospital has cut her pay: A push
      Canada is short of nurses: A pull
      She must pass a costly licensing exam: An obstacle
      Her elderly father lives next door: A tie to home
    hint: Is it at the start, at the end or on the way, and does it urge her to go or stay?
    why: Two people facing the same pay gap can choose differently, because their obstacles and ties differ.
  hump:
    text: To migrate you must both **want** to and **be able** to. As a very poor country gets richer, fewer of its people wish to leave, but more can afford to. The number who go depends on both.
    figure:
      alt: A square stands for all young adults. A band of those who want to leave narrows as income rises, while a crossing band of those who can afford to widens. Their overlap first grows and then shrinks.
      caption: An invented model of a pattern seen across countries.
      drawing:
        height: 190
        sliders:
          income: { label: Income level, min: 1, max: 9, step: 1, value: 2 }
        let: { willingShare: 0.06*(10-income), ableShare: income/10 }
        readouts: { Leave: '{fixed(100*willingShare*ableShare, 1)}%' }
        svg: |
          <rect x=12 y=10 w=170 h=170 fill=surface stroke=line/>
          <circle cx=202 cy=62 r=7 fill=orange-mid/><text x=214 y=62 anchor=start>Want to go</text><circle cx=202 cy=92 r=7 fill=blue-mid/><text x=214 y=92 anchor=start>Can afford to</text><circle cx=202 cy=122 r=7 fill=ink/><text x=214 y=122 anchor=start bold>Both</text>
          <rect x=12 y={180-170*willingShare} w=170 h={170*willingShare} fill=orange-mid/><rect x=12 y=10 w={170*ableShare} h=170 fill=blue-mid/><rect x=12 y={180-170*willingShare} w={170*ableShare} h={170*willingShare} fill=ink/>
  richer:
    tap: In this model, which kind of country sends the largest share of its people abroad?
    figure: { from: hump, alt: "At income levels 1, 5 and 9, the shares wanting to leave are 54%, 30% and 6%, and the shares able to are 10%, 50% and 90%." }
    answer: One with a middling income
    wrong:
      One of the very poorest: Many there would like to go, but few can pay for it.
      One of the very richest: Nearly all could go, but few want to.
      All send about the same share: Move the slider and watch the overlap change.
    hint: Look for the largest overlap.
    why: Emigration has been far higher from Mexico and Morocco than from Niger or Chad. Whether growth itself raises a given country's emigration is still debated.
  distance:
    text: Cost also explains **distance**. Most moves are within one country. People fleeing war have no time to save and hope to return, so they mostly stop at the first safe place. Those who cross a border are **refugees**, and about two-thirds of them live in a neighbouring country.
    figure:
      alt: Around 2020, 6.7 million Syrians were displaced within Syria, 5.5 million were in nearby countries and about 1 million were in Europe.
      caption: Rounded United Nations figures for about 2020.
      bar:
        title: Syrians driven from home (millions)
        horizontal: true
        bars: [[Elsewhere in Syria, 6.7], [Nearby countries, 5.5], [Europe, 1]]
  flood:
    sort: Fighting drives a million people from a poor farming region. Order the destinations by how many you would expect to reach each.
    answer: [A rich country overseas, The country next door, Safer parts of their own country]
    ends: [Fewest, Most]
    hint: Each border and each kilometre filters people out.
    why: Numbers fall with distance and cost. As a result, most of the world's refugees are hosted by countries that are not rich.
  chains:
    text: The first migrant from a village pays the full price. The next has a sofa to sleep on, a job tip and a loan for the fare. So flows reinforce themselves, in **chain migration**. Most British Bangladeshis trace their roots to one region, Sylhet, whose men once worked on British ships.
  two-villages:
    gap: Two villages are equally poor, but only one sends many workers to Madrid. The likeliest difference is that its people already have ___ there.
    answer: relatives
    wrong: [farmland, an embassy, tourists]
    hint: What lowers the cost and risk of arriving?
    why: Equal pushes and pulls can give very unequal flows. A chance pioneer decades ago may decide where a whole village's young people go.
  sending-home:
    estimate: A migrant earns 1,500 a month and sends a fifth of it home, where he used to earn 200. By what percentage does that exceed his whole former wage?
    answer: 50
    unit: "%"
    tolerance: 0.04
    hint: Work out the amount sent, and compare it with the old wage.
    why: He sends 300, half as much again as 200. Worldwide, such remittances to poorer countries are about three times all foreign aid. Migration is often a whole family's investment.
