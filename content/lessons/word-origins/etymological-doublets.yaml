takeaway: When one word enters a language twice, by different routes or at different times, the two copies survive as doublets with different jobs.
keywords: [doublet, word twins, etymology, chief and chef, hotel and hospital, borrowed twice, Norman French, Norse]
steps:
  chef:
    title: The chief in the kitchen
    icon: cook
    text: A *chief* heads a tribe or a company, and a *chef* heads a kitchen. Both are the same French word, meaning "head". Why does one start with the sound of *chip*, and the other with the sound of *ship*?
    reveal: English borrowed it **twice**, about 500 years apart. In between, French pronunciation changed.
  snapshots:
    text: Two words in one language that come from the same source are **doublets**. Each is a snapshot of the lender at one moment. The Latin *hospitale*, a guest house, wore down in French to *hostel*, and later lost its *s*. English has kept all three stages.
    figure:
      alt: A word changes from Latin hospitale to Old French hostel to modern French hôtel. English takes a copy of each, giving hospital, hostel and hotel.
      caption: Hospital came through French too, as a scholars' copy of the Latin.
      drawing:
        height: 184
        sliders:
          era: { label: Stage, stages: [Latin, Old French, Modern French], value: 2 }
        let:
          sources: [hospitale, hostel, hôtel]
          eras: [Latin, Old French, Modern French]
          copies: [hospital, hostel, hotel]
          icons: [hospital, bed, bellhop-bell]
        svg: |
          <path d="M6 24H298L316 44L298 64H6Z" fill=blue-soft/>
          <repeat n={era+1}><g transform="translate({56+i*102} 0)"><text x=0 y=12 size=12 color=muted>{eras[i]}</text><text x=0 y=44 size=16 bold>{sources[i]}</text><arrow from=0,68 to=0,98 color=orange/><icon name={icons[i]} x=0 y=128 size=48/><text x=0 y=168 size=16 bold color=orange>{copies[i]}</text></g></repeat>
  lost-s:
    gap: A French circumflex, as in *hôtel*, often marks a lost *s*. English borrowed *fête* in the 1700s. It had already borrowed the same word in the Middle Ages, as ___.
    figure: snapshots
    answer: feast
    wrong: [fate, feat, fetch]
    hint: Put the missing letter back, and keep the meaning.
    why: Old French *feste* gave *feast*. In the same way, English *forest* and *beast* keep the sound that *forêt* and *bête* have lost.
  date-by-sound:
    tap: Medieval French said *ch* as in "chip", and modern French says it as in "ship". Which of these did English borrow most recently?
    answer: chandelier
    wrong:
      chamber: It starts like "chip", so it was borrowed before the French sound changed.
      chapel: Its hard start marks it as a medieval loan.
      chastisement: Its first sound is the medieval one.
    hint: Say each word aloud.
    why: Its soft *sh* dates it after the change. It arrived in the 1700s, long after its doublet *chandler*, a candle seller.
  dialects:
    title: Two kinds of French
    text: Doublets can also come from two dialects. The Normans said *w* where Parisians said *gu*, and a hard *c* where Parisians said *ch*. English listened to both. That is why a kettle can come with a *warranty* and a *guarantee*.
    figure:
      alt: Normandy sends warranty across the Channel to London. Paris sends guarantee.
      map:
        region: 47.6N 5W to 52.4N 6E
        places: |
          London: 51.5N 0.1W
          Normandy (warranty): 49.1N 0.4W @orange
          Paris (guarantee): 48.86N 2.35E @blue
        routes: |
          Normandy (warranty) -> London @orange
          Paris (guarantee) -> London @blue
  twins:
    match: Norman *w* matches Parisian *g* or *gu*, and Norman *c* matches Parisian *ch*. Pair each word with its doublet.
    answer: { warden: guardian, catch: chase, reward: regard }
    hint: Swap the consonant, and listen for a similar word.
    why: Their meanings have drifted apart, but still touch. You chase something in order to catch it, and a warden guards.
  jobs:
    text: Languages seldom keep two words for exactly the same job. If both twins survive, they divide the work. Old English and the Vikings' Norse shared a word for a tunic. The English said it with *sh*, and the Vikings with *sk*. Today *shirt* covers the top half, and *skirt* the bottom.
  viking:
    tap: Where Old English had *sh*, Norse had *sk*. Which set of everyday words did English most likely get from the Vikings?
    answer: sky, skin, skill
    wrong:
      ship, shoe, shield: The Vikings had all three things, but these words have the English sound.
      fish, dish, wash: These end in the English *sh*. The Norse for fish was *fiskr*.
      chair, chain, change: That first sound points to medieval French.
    hint: Go by the sound, rather than the subject.
    why: A native word would have turned that cluster into *sh*. One pair of doublets gives you a test for many other words.
  wear:
    match: A word copied from Latin books stays fresh, while its twin wears down in spoken French. Match each bookish word to its worn doublet.
    answer: { fragile: frail, secure: sure, compute: count, pauper: poor }
    hint: Drop a consonant from the middle, and keep the meaning.
    why: Centuries of French speech wore away consonants in the middle of words. English took the worn form first, and later went back for the original.
