takeaway: A medieval serf's harvest had to cover seed, Church and lord before the family ate, so a modest fall in yield meant hunger.
keywords: [peasant, serf, manor, feudalism, medieval village, three-field system, harvest, tithe, famine, Middle Ages]
steps:
  one-seed:
    title: Sow one, reap how many?
    icon: sheaf-of-rice
    text: A wheat farmer in Britain today harvests about forty sacks for each sack sown. In 1300, when most Europeans worked the land, what did an English farmer get?
    reveal: About **four**. And one of the four had to be kept for sowing next year.
  fields:
    text: With little manure, soil soon tired. So many villages in northern Europe farmed three huge fields in rotation. One grew wheat, sown in autumn. One grew barley, oats or beans, sown in spring. One lay **fallow**, resting while animals grazed and dunged it. Each family's strips were scattered across all three.
    figure:
      alt: Three fields of long strips surround a village. Each year wheat is followed by spring crops, spring crops by fallow and fallow by wheat. One family holds two strips in every field.
      caption: One family's strips are outlined.
      drawing:
        height: 214
        sliders:
          year: { label: Year, min: 1, max: 6, step: 1, value: 1 }
        let:
          crops: [Wheat, Spring crops, Fallow]
          fills: [yellow-mid, green-mid, brown-mid]
          fieldNames: [West field, North field, East field]
        svg: |
          <path d="M4 198Q160 182 316 198" fill=none stroke=brown-soft sw=12/>
          <icon name=church x=160 y=172 size=38/><icon name=hut x=126 y=192 size=26/><icon name=hut x=194 y=192 size=26/>
          <repeat n=3 as=field><g transform="translate({8+field*104} {field == 1 ? 22 : 46})">
            <text x=48 y=-11 color=muted>{fieldNames[field]}</text>
            <repeat n=8><rect x={i*12} y=0 w=11 h=104 rx=3 fill={fills[(field+year-1)%3]}/><rect x={i*12+1} y=1 w=9 h=102 rx=3 fill=none stroke=ink if="i%4 == field"/></repeat>
            <icon name=ewe x=48 y=54 size=34 if="(field+year-1)%3 == 2"/>
            <text x=48 y=117 bold>{crops[(field+year-1)%3]}</text>
          </g></repeat>
  one-block:
    tap: A village rotates three fields through wheat, spring crops and fallow. To save walking, one family swaps all its strips into a single field. What goes wrong?
    figure: fields
    answer: One year in three, it has no crop
    wrong:
      It can never grow any wheat again: Wheat comes round to each field in turn.
      Its soil never gets a chance to rest: The whole field rests together, including this family's part.
      It must plough three times as much land: It has the same number of strips as before.
    hint: Follow one field through several years.
    why: Everyone had to follow the same rotation, because the village flock grazed the whole fallow field. Strips in all three fields meant food every year.
  serfs:
    text: The land belonged to a lord, whose estate was called a **manor**. Many tenants were **serfs**. They kept their own homes and crops, but could not leave without permission. They owed rent, fees for using the lord's mill, and often two or three days' work a week on his land. The Church took a tenth of the harvest.
  farm-year:
    sort: Order the jobs that turn a fallow field into bread.
    answer: [Plough in the sheep's dung, Sow wheat in autumn, Reap in late summer, Thresh the grain from the stalks, Pay to grind it at the lord's mill]
    hint: Follow one grain from bare soil to flour.
    why: The cycle took well over a year. The lord demanded extra days at reaping time, just when a family's own crop was ripe.
  sacks:
    text: Here is one family's year. They sow 10 sacks and reap 40. The Church's tenth, the **tithe**, shrinks in a bad year. The seed and the lord's dues do not. The family needs 16 sacks to eat.
    figure:
      alt: Of 40 sacks harvested, 10 are kept for seed, 8 go to the lord, 4 go to the Church and 18 are left to eat.
      caption: An example budget.
      drawing:
        height: 156
        svg: |
          <repeat n=40><path transform="translate({28+(i%10)*29.5} {20+floor(i/10)*29})" d="M-5 -12H5L3 -7Q12 0 10 10Q0 14 -10 10Q-12 0 -3 -7Z" fill="{i < 10 ? 'green-mid' : i < 18 ? 'red-mid' : i < 22 ? 'purple-mid' : 'yellow-mid'}"/></repeat>
          <text x=40 y=140 bold color=green>Seed 10</text><text x=112 y=140 bold color=red>Lord 8</text><text x=188 y=140 bold color=purple>Church 4</text><text x=272 y=140 bold color=yellow>To eat 18</text>
  wet-year:
    gap: Rain cuts a serf's harvest from 40 sacks to 30. The Church takes a tenth, the lord takes 8 sacks, and 10 are kept for seed. That leaves ___ sacks to eat.
    answer: 9
    accept: [nine]
    hint: Work out the tithe on the smaller harvest, then take away all three claims.
    why: 30 − 3 − 8 − 10 = 9, down from 18. The harvest fell by a quarter, but the family's food fell by half.
  eat-seed:
    estimate: A hungry family eats 4 of its 10 sacks of seed. Next year the weather is normal, and each sack sown yields four. How big is the harvest?
    answer: 24
    unit: sacks
    tolerance: 0.03
    hint: Only what is left can be sown.
    why: 6 × 4 = 24 sacks, instead of 40. One bad year could cause a worse one, even after the rain had stopped.
  famine:
    text: This happened across northern Europe from 1315, when rain ruined harvests in successive years. Perhaps one person in ten died. Peasants are sometimes called slow to try new methods. With so thin a margin, one failed experiment could be a family's last.
    icon: cloud-with-rain
