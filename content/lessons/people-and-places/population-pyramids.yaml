takeaway: A population pyramid records past births, and because everyone ages one year each year, it also shows much of a country's future.
keywords: [population pyramid, ageing, age structure, Niger, Japan, birth rate, dependency ratio, pension, baby boom]
steps:
  shapes:
    title: Fifteen and forty-nine
    text: Half the people of Niger are under about 15. Half the people of Japan are over 49. A **population pyramid** shows why. It stacks age groups with the youngest at the bottom, males on the left and females on the right. The wider a bar, the larger that group's share.
    figure:
      alt: Niger's pyramid is a wide-based triangle, with 35% under ten. Japan's is narrow at the base, with 7% under ten, and widest at ages 40 to 59.
      caption: Approximate shares in the early 2020s.
      drawing:
        height: 196
        let:
          nigerShares: [35, 25, 16, 10, 6, 4, 2.6, 1.1, 0.3]
          japanShares: [7.3, 8.7, 10, 11, 14, 14, 12, 13, 10]
        svg: |
          <text x=112 y=186 bold>Niger</text><text x=268 y=186 bold>Japan</text>
          <repeat n=9><g transform="translate(0 {156-i*18})">
            <rect x={112-nigerShares[i]*2.2} y=0 w={nigerShares[i]*2.2} h=16 fill=teal-mid/><rect x=112 y=0 w={nigerShares[i]*2.2} h=16 fill=purple-mid/>
            <rect x={268-japanShares[i]*(i == 8 ? 1.6 : 2.2)} y=0 w={japanShares[i]*2.2} h=16 fill=teal-mid/><rect x=268 y=0 w={japanShares[i]*(i == 8 ? 2.8 : 2.2)} h=16 fill=purple-mid/>
            <text x=213 y=8 size=12 color=muted>{i*10}{i == 8 ? '+' : '–'}{i == 8 ? '' : i*10+9}</text>
          </g></repeat>
  wide-base:
    tap: Niger has over twice as many children under ten as people in their twenties. Nearly nine in ten of its babies survive childhood. What is the main reason for the difference?
    answer: Far more babies are born now than twenty years ago
    wrong:
      Most children die before they are twenty: Child deaths are tragically common, but nowhere near half.
      Most young adults have gone to live in other countries: Only a small share emigrate.
      People there do not live to an old age: That would shorten the top of the pyramid, not the bars for young adults.
    hint: Each bar began as one decade's births.
    why: Women in Niger have about six children each, so every generation is much larger than the last. A triangle is the shape of rapid growth.
  marks:
    text: A pyramid keeps scars. Each bar was filled by births and can only climb, so a baby boom stays visible as a bulge for eighty years. Wars and migration change particular ages, and often one sex more than the other.
  diagnose:
    match: Match each oddity in a population pyramid to its likely cause.
    answer:
      A huge bulge of men aged 25 to 45: Migrant building workers
      A bulge of both sexes aged 18 to 22: A university town
      Far more women than men over 85: Women live longer
      A notch in both sexes at exactly age 60: Few births in one past year
    hint: Note the age, and whether both sides are affected.
    why: Qatar has the first. Japan has a notch for 1966, when many couples avoided having a baby in a year thought unlucky.
  ageing:
    text: So a pyramid is also a forecast. Here is a young country where families suddenly become small, and each decade's births are 10% fewer than the last. Follow the largest generation, in orange, as it grows up.
    figure:
      alt: A triangular pyramid changes over 80 years. The widest bar climbs from the bottom to the top. The share of people aged 20 to 69 rises from 46% to 65% after 40 to 50 years, and then falls.
      caption: A model in which everyone lives to 90.
      drawing:
        height: 176
        sliders:
          decade: { label: Decades from now, min: 0, max: 8, step: 1, value: 0 }
        let:
          cohorts: [43, 48, 53, 59, 66, 73, 81, 90, 100, 75, 56, 42, 32, 24, 18, 13, 10]
          first: 8-decade
          workerCount: cohorts[first+2]+cohorts[first+3]+cohorts[first+4]+cohorts[first+5]+cohorts[first+6]
          dependantCount: cohorts[first]+cohorts[first+1]+cohorts[first+7]+cohorts[first+8]
        readouts: { Aged 20 to 69: '{round(100*workerCount/(workerCount+dependantCount))}%' }
        svg: |
          <rect x=4 y=41 w=312 h=90 rx=6 fill=surface/><text x=10 y=24 anchor=start size=12>70+</text><text x=10 y=86 anchor=start size=12>20–69</text><text x=10 y=150 anchor=start size=12>0–19</text>
          <repeat n=9><rect x={180-cohorts[first+i]*1.2} y={150-i*18} w={cohorts[first+i]*2.4} h=16 fill="{i == decade ? 'orange-mid' : 'teal-mid'}"/></repeat><path d="M180 4V168" stroke=card sw=1.5/>
  needs:
    timeline: A country's largest generation has just been born. Order the things that its government will struggle to provide.
    figure: ageing
    answer: { Primary schools: 5 years on, First jobs: 20 years on, Family homes: 30 years on, Pensions and nursing care: 70 years on }
    hint: Follow the orange bar through a life.
    why: The bulge arrives at each stage on schedule. Few things about the next fifty years can be predicted so well.
  dependency:
    text: While the bulge is of working age, there are unusually few children and old people to support. This **demographic dividend** helped East Asia's boom, but it is temporary. Planners track it with the **dependency ratio**, which by convention counts ages 15 to 64 as workers.
    formula: \text{ratio} = \frac{\text{young} + \text{old}}{\text{working age}} \times 100
    spoken: The dependency ratio is the young plus the old, divided by those of working age, times one hundred
  japan-ratio:
    estimate: In Japan, about 12% of people are under 15 and 29% are 65 or over. How many dependants are there for every 100 people of working age?
    answer: 69
    unit: dependants
    tolerance: 0.05
    hint: Everyone not in those two groups is of working age.
    why: 41 ÷ 59 × 100 is about 69. Niger's figure is around 100, but its dependants are nearly all children, who will soon be workers.
  momentum:
    gap: If Niger's families dropped to two children tomorrow, its population over the next forty years would ___.
    answer: keep growing
    wrong: [stay level, shrink slowly, roughly halve]
    hint: Compare the number about to become parents with the number who are old.
    why: A huge generation of children has yet to have its own, while few people are old enough to die. This built-in growth is called population momentum.
