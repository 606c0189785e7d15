takeaway: After 1492, crops, animals and germs crossed between two long-separated worlds, devastating American peoples and helping populations elsewhere to grow.
keywords: [Columbian exchange, Columbus, potato, tomato, chilli, horse, smallpox, maize, "1492", food]
steps:
  menus:
    title: Impossible dinners
    icon: hot-pepper
    text: It is 1490. You order tomato sauce in Naples, a chilli curry in Delhi and potatoes in Dublin. Which arrives?
    reveal: "**None.** All three plants grew only in the Americas. And nobody there had ever seen wheat, a cow or a banana."
  two-worlds:
    text: Rising seas had separated the Americas from Asia over 10,000 years earlier, so each side domesticated different species. From 1492, ships joined them again. The historian Alfred Crosby named the result the **Columbian exchange**.
    figure:
      alt: Maize, potatoes, cassava and chillies cross the Atlantic eastwards. Wheat, sugar, horses and cattle cross westwards, as do smallpox and measles.
      map:
        region: 22S 105W to 56N 30E
        routes: |
          37N 76W -> 46N 42W -> 44N 6W: Maize, potato, cassava, chilli @green
          34N 10W -> 31N 45W -> 24N 76W: Wheat, sugar, horse, cattle @blue
          18N 19W -> 14N 42W -> 13N 66W: Smallpox, measles, malaria @red
  novel:
    tap: A novelist has written four scenes set in 1450. Which contains a mistake?
    answer: Hunters on the Great Plains chase bison on horseback
    wrong:
      An Andean family stores potatoes for the winter: Potatoes had been grown in the Andes for thousands of years.
      An Egyptian farmer cuts a field of sugar cane: Sugar is an Old World crop, and Egypt was a big producer.
      A noble in Mexico drinks chocolate spiced with chilli: Cacao and chilli are both American.
    hint: Check which side of the ocean each species was on.
    why: America's native horses had died out some 10,000 years before. The great riding cultures of the Plains arose after about 1700, with animals descended from Spanish herds.
  germs:
    text: The exchange of germs was very one-sided. Eurasia and Africa had many herd animals and densely linked cities, which bred and sustained infections. Many adults there had survived smallpox and measles as children. In the Americas nobody had, so everyone could fall ill at once.
    figure:
      alt: A village of forty people. The smaller the share who are already immune, the more fall ill together and the fewer are left to fetch food and water.
      caption: A simple model in which everyone who is not immune falls ill.
      drawing:
        height: 176
        sliders:
          immuneShare: { label: Already immune, min: 0, max: 90, step: 10, value: 80, unit: "%" }
        let: { wellCount: immuneShare*0.4 }
        readouts: { Ill together: '{40-wellCount}', Able to help: '{wellCount}' }
        svg: |
          <repeat n=40><g transform="translate({22+(i%10)*30.5} {24+floor(i/10)*42}) rotate({i < wellCount ? 0 : -90})" fill="{i < wellCount ? 'teal-mid' : 'red-mid'}"><circle cx=0 cy=-9 r=4.5/><path d="M-5 13L-5 -1Q0 -6 5 -1L5 13Z"/></g></repeat>
  carers:
    gap: In a village of 40 where 80% are immune, there are four healthy people for each patient. If only 20% are immune, there are ___ patients for each healthy person.
    figure: germs
    answer: 4
    accept: [four]
    hint: Set the slider, and divide one read-out by the other.
    why: 32 patients depend on 8 helpers. With none immune, nobody fetches water or brings in the harvest, so people die who would have recovered with care.
  collapse:
    text: Epidemic followed epidemic, while war, enslavement and the loss of land prevented recovery. Over about 150 years, many regions lost 80 to 90% of their people. The starting figure is uncertain, but it is often put at around 50 to 60 million for the two continents.
  repeated:
    estimate: Three epidemics strike a region in turn, with no recovery between them. Each kills half of the people then alive. What percentage of the original population is lost?
    answer: 87.5
    unit: "%"
    tolerance: 0.03
    hint: Track the survivors, and subtract at the end.
    why: Half of a half of a half is an eighth, so 87.5% are gone. Populations can rebound from one disaster. It was repeated blows under colonial rule that made the collapse so deep.
  calories:
    text: Eastwards, the exchange added people. American crops often thrived where the old staples did badly. Potatoes liked cool, wet ground and gave two or three times the food energy of grain. Cassava endured tropical drought. Maize and sweet potatoes grew on slopes that could not be flooded for rice.
  niches:
    match: Match each place to the newcomer that transformed it.
    answer:
      Cool, rainy Ireland: Potato
      Drought-prone tropical Africa: Cassava
      Hillsides above China's paddies: Maize
      The grasslands of Argentina: Cattle
    hint: Fit each species to the conditions that it likes.
    why: A new species mattered most where it filled a gap. Relying on one had its dangers. When blight reached Ireland's potatoes in 1845, about a million people died in the famine that followed.
  potato-chain:
    sort: Put this chain from an Andean field to an Irish neighbourhood of New York in order.
    answer: [Spanish ships carry potatoes to Europe, Tiny Irish plots can feed whole families, Millions come to depend on one crop, Its failure drives a million people overseas]
    ends: [First cause, Last effect]
    hint: A crop must succeed before its loss can matter so much.
    why: Ireland's population rose from about 3 million in 1750 to over 8 million in 1841. The exchange that fed them later brought the blight across the Atlantic too.
