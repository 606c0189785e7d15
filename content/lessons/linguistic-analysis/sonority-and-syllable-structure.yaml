takeaway: A syllable tends to rise in sonority to its vowel and fall afterwards, which predicts most of the consonant clusters that languages allow.
keywords: [syllable, sonority, consonant cluster, onset, coda, phonotactics, possible words, rhyme]
steps:
  blick:
    title: Two words that do not exist
    text: Neither *blick* nor *lbick* is an English word. Yet one could be a new brand of soap, and the other could not. It cannot be that *l* never comes before *b*, since it does in *bulb*. What is the difference?
    audio:
      - { label: "Blick, bulb", alt: In both words the l is next to the vowel., say: "blick, bulb", language: en-GB }
    reveal: In *blick* and *bulb*, the *l* is **nearer the vowel**. Syllables are built outwards, like mirror images.
  hill:
    text: Sounds can be ranked by **sonority**, roughly how open and resonant they are. The **sonority sequencing principle** says that a syllable rises through its opening consonants, the **onset**, to a peak, the **nucleus**. It then falls through the closing ones, the **coda**. Build some onsets.
    figure:
      alt: A sonority scale runs from stops at 1, through fricatives, nasals, liquids and glides, to vowels at 6. Two chosen consonants followed by i and k are plotted on it.
      drawing:
        height: 200
        sliders:
          first: { label: First sound, stages: [p, f, n, l, w], value: 0 }
          second: { label: Second sound, stages: [p, f, n, l, w], value: 3 }
        let: { names: [stops, fricatives, nasals, liquids, glides, vowels], sounds: [p, f, n, l, w] }
        svg: |
          <repeat n=6><path d="M96 {176-i*31}H314" color=line sw=1/><text x=4 y={176-i*31} anchor=start>{i+1} {names[i]}</text></repeat>
          <path d="M118 196V{176-first*31}L176 {176-second*31}L234 21L292 176V196Z" fill="{first < second ? 'green-soft' : 'red-soft'}"/><path d="M118 {176-first*31}L176 {176-second*31}L234 21L292 176"/>
          <g size=17 bold color=blue><box x=118 y={176-first*31} w=30 h=30>{sounds[first]}</box><box x=176 y={176-second*31} w=30 h=30>{sounds[second]}</box><box x=234 y=21 w=30 h=30>i</box><box x=292 y=176 w=30 h=30>k</box></g>
  one-peak:
    tap: Which of these invented words has only one sonority peak? Both *l* and *r* are liquids.
    figure: hill
    answer: framp
    wrong:
      rfamp: Sonority falls from *r* to *f* before the vowel, so the *r* is a second peak.
      frapm: Sonority rises again from *p* to *m* after the vowel.
      mpafr: Both the *m* and the *r* stand above their neighbours.
    hint: Give each sound its number, and look for any dip.
    why: Its sonority runs 2, 4, 6, 3, 1, which is a single hill.
  second-peak:
    text: A second peak tends to be heard as a second syllable. *Apt* and *help* fall, or stay level, after the vowel, and have one syllable each. But in *apple* and *prism*, sonority climbs again at the end, and the *l* or *m* becomes a nucleus in its own right.
  czech:
    gap: The Czech for "ice cream" is *zmrzlina*. Rank *z* as 2, *m* and *n* as 3, *r* and *l* as 4, and vowels as 6. Its peaks predict ___ syllables.
    answer: 3
    accept: [three]
    hint: Write out the numbers, and mark each one that is higher than its neighbours.
    why: The profile is 2, 3, 4, 2, 4, 6, 3, 6. It peaks on *r*, *i* and *a*, and Czechs do say *zmr-zli-na*.
  distance:
    title: How steep a climb?
    text: Rising is not always enough. English allows *pl*, but not *pn* or *ps*, which is why it drops the *p* of *pneumatic* and *psychology*. Greek pronounces both. Languages set different minimum rises, and one that accepts a poor onset generally accepts the better ones too.
  onsets:
    sort: Order these onsets by their change in sonority.
    figure: hill
    answer: [tw, pl, kn, pt, lb]
    ends: [Steepest rise, Steepest fall]
    hint: Subtract the first sound's rank from the second's.
    why: The changes are +4, +3, +2, 0 and −3. Among these five, English draws its line after the second, German after the third, and Russian allows even the last.
  dividing:
    text: Between two vowels, consonants join the **following** syllable, as far as they make a legal onset. So *April* divides as *A.pril*, but *Alfred* as *Al.fred*. This is the **maximal onset principle**.
  divide:
    tap: By the maximal onset principle, where would an English speaker divide the invented word *pomprel*?
    answer: pom.prel
    wrong:
      po.mprel: The onset *mpr* would fall before it rises.
      pomp.rel: Both parts are legal, but the second onset could be larger.
      pompr.el: That leaves the second syllable with no onset, and the first with a rising coda.
    hint: What is the longest piece of the cluster that could begin an English word?
    why: "*Pr* is a legal onset and *mpr* is not, so only the *m* stays behind."
  count-onsets:
    estimate: A language has 6 stops (rank 1), 3 fricatives (rank 2), 2 nasals (rank 3) and 2 liquids (rank 4). Its two-consonant onsets must rise by at least 2. How many are possible?
    answer: 30
    unit: onsets
    tolerance: 0
    hint: Three pairings of classes qualify.
    why: Stop and nasal gives 12, stop and liquid 12, and fricative and liquid 6. That is 30 of the 169 conceivable pairs.
  s:
    text: One famous exception remains. In *spin*, *stop* and *sky*, sonority falls before it rises. Many linguists treat this *s* as an appendix, outside the syllable proper. Spanish forbids it, and adds a vowel, so that the *s* becomes a coda, as in *es.cue.la*, "school".
