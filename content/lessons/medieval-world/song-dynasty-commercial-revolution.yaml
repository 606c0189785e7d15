takeaway: In Song China, bigger rice harvests fed towns and trade on such a scale that merchants outgrew metal coins and invented paper money.
keywords: [Song dynasty, China, paper money, banknote, rice, invention, compass, printing, gunpowder, inflation]
steps:
  shopping:
    title: Heavy shopping
    text: Around 1000 CE, the Chinese province of Sichuan used coins of iron, threaded on strings. They were worth so little that a kilogram of salt cost more than a kilogram of money. And people had more to buy than ever before.
    figure:
      alt: A balance. A small sack of salt on one side is outweighed by the strings of iron coins that pay for it.
      drawing:
        height: 186
        svg: |
          <path d="M156 32H164V164H186V174H134V164H156Z" fill=brown-mid/>
          <path d="M66 20L254 48" stroke=brown-mid sw=6/><circle cx=160 cy=34 r=6 fill=yellow-mid/>
          <path d="M66 20L26 112M66 20L106 112M254 48L210 140M254 48L298 140" color=muted sw=1.2/>
          <path d="M58 68H74L71 76Q90 92 84 112H48Q42 92 61 76Z" fill=#d8c9a5/>
          <repeat n=3 as=row><path d="M{219+row*7} {133-row*14}h{70-row*14}" stroke=red-mid sw=2/><repeat n={13-row*3}><ellipse cx={226+row*7+i*4.7} cy={133-row*14} rx=2.6 ry=7 fill=grey-mid stroke=black sw=0.6/></repeat></repeat>
          <path d="M22 112H110Q66 134 22 112ZM206 140H302Q254 162 206 140Z" fill=orange-mid/>
          <text x=66 y=140 bold>The salt</text><text x=254 y=168 bold>Its price</text>
  rice:
    text: The boom of the **Song dynasty** (960 to 1279) owed much to the paddy fields. Farmers moved south, drained marshes and took up a rice from Champa, in today's Vietnam. It resisted drought and ripened in roughly 100 days instead of 150 or more.
    figure:
      alt: A warm season of 240 days. A bar shows how many whole rice crops fit in it. One crop fits when ripening takes 150 days.
      caption: A simplified season, with no time allowed for replanting.
      drawing:
        height: 136
        sliders:
          ripeningDays: { label: Days to ripen, min: 90, max: 180, step: 10, value: 150 }
        let: { cropCount: floor(240/ripeningDays) }
        readouts: { Harvests a year: '{cropCount}' }
        svg: |
          <rect x=16 y=74 w=288 h=24 rx=5 fill=blue-soft/>
          <arrow from=16,108 to=304,108 both color=muted sw=1.2/><text x=160 y=124>Warm season, 240 days</text>
          <repeat n={cropCount} as=crop>
            <rect x={17+crop*ripeningDays*1.2} y=74 w={ripeningDays*1.2-2} h=24 rx=5 fill=green-mid/><text x={16+(crop+0.5)*ripeningDays*1.2} y=86 fill=black bold>Crop {crop+1}</text>
            <repeat n=3><icon name="{i == 2 ? 'sheaf-of-rice' : 'seedling'}" x={16+(crop+0.14+i*0.32)*ripeningDays*1.2} y={63-i*7} size={18+i*14}/></repeat>
          </repeat>
  two-crops:
    gap: A southern Chinese valley is warm enough for rice on 240 days a year. To give two harvests, a variety must ripen in at most ___ days.
    figure: rice
    answer: 120
    hint: Shorten the ripening time until a second crop just fits.
    why: Two crops of 120 days fill the season. A modest gain in speed can give a whole extra harvest, of rice or of another crop.
  markets:
    text: China's population roughly doubled, passing 100 million. With rice for sale along the rivers and canals, a family could grow nothing but tea, or make nothing but pots, and buy its food. The capital, Kaifeng, held about a million people when London had under 20,000.
  chain:
    sort: Put Song China's chain of cause and effect in order.
    answer: [Fields yield more rice, Fewer families need to grow their own food, Specialists buy and sell over long distances, Merchants struggle to carry enough coins]
    ends: [Cause, Final effect]
    hint: Nobody can leave farming until someone else has food to spare.
    why: Spare food allows specialists, specialists must trade, and trade needs money. The mints made billions of coins a year and still could not keep up.
  receipts:
    text: Sichuan's merchants began leaving their iron with a trusted shop, in return for a receipt. Soon they simply paid each other with the receipts. When some shops failed to pay out, the government took over. In 1024 it issued the world's first state **paper money**, printed in several colours to foil forgers.
  why-accept:
    tap: A tea seller in Song China hands over a whole crop for a printed slip of paper. What makes that sensible?
    answer: She trusts that other people will accept it from her
    wrong:
      Paper was as rare as silver: Paper was cheap in China, and used even for wrapping.
      The fine printing was worth as much as the tea: The design only made forgery hard.
      Paper lasts longer than iron does: Notes wore out so fast that they were replaced every few years.
    hint: What does she plan to do with it?
    why: A note is a promise. It works as long as people believe that it can be swapped for coins or goods, or used to pay tax.
  overprint:
    estimate: To pay for war, later Song rulers printed far more notes. Suppose that the money in use triples while the goods stay the same. Roughly what will a 20-note sack of rice come to cost?
    answer: 60
    unit: notes
    hint: More notes are chasing each sack.
    why: With three times the money for the same goods, prices tend to triple, giving 60 notes. The inventors of paper money also discovered paper inflation.
  inventions:
    text: Big markets rewarded other inventions too. Printers sold cheap books to the crowds studying for government examinations. Ironworks burnt coal as the forests ran short. Sea captains began steering by a magnetic needle, and armies facing northern horsemen packed gunpowder into bombs.
  needs:
    match: Match each Song Chinese problem to the technology that met it.
    answer:
      Clouds hide the stars on a voyage: A magnetic needle
      Thousands of students need the same text: Carved printing blocks
      The hills have been stripped of trees: Coal-fired furnaces
      A payment weighs more than a cart can carry: Banknotes
    hint: Ask what is in short supply each time.
    why: Several of these ideas were older than the Song. They spread when a large, busy economy gave many people a reason to pay for them.
