takeaway: To rebuild a lost word, line up its descendants and choose, for each sound, the ancestor from which all of them follow by natural, regular changes.
keywords: [reconstruction, comparative method, proto-language, Polynesian, Hawaiian, Māori, Samoan, Tongan, taboo]
steps:
  taboo:
    title: A language that nobody wrote down
    text: Some 2,000 years ago, the ancestors of the Polynesians spoke one language. Their descendants scattered across the Pacific. "Forbidden" is *tapu* in Tonga, Samoa and New Zealand, but *kapu* in Hawaii. Can we know which is older?
    figure:
      alt: Tonga and Samoa lie close together in the central Pacific. Hawaii is far to the north, and New Zealand, home of Māori, far to the south-west.
      map:
        region: pacific
        places: |
          Tongan: 21.2S 175.2W @blue
          Samoan: 13.8S 172W @blue
          Māori: 38.5S 176E @blue
          Hawaiian: 20.8N 156.5W @orange
    reveal: With good confidence. One change in Hawaii is simpler than the same change in three places. But a vote is only the start.
  line-up:
    text: The **comparative method** lines up cognates, sound by sound. Each column is a correspondence set, descended from one ancestral sound. Slide along the word for "person" or "man". The letter ŋ is the *ng* of *sing*.
    figure:
      alt: The word is taŋata in Tongan, Samoan and Māori, and kanaka in Hawaiian. A frame picks out one column of sounds at a time.
      drawing:
        height: 204
        sliders:
          column: { label: Sound, min: 1, max: 6, step: 1, value: 1 }
        let: { names: [Tongan, Samoan, Māori, Hawaiian], common: [t, a, ŋ, a, t, a], hawaiian: [k, a, n, a, k, a] }
        svg: |
          <rect x={64+column*36} y=4 w=32 h=194 rx=9 fill=blue-soft/><path d="M6 152H314" color=muted/><text x=6 y=177 anchor=start bold color=blue>Ancestor</text><text x=92 y=177 size=20 color=blue>*</text>
          <repeat n=4 as=row><text x=6 y={24+row*35} anchor=start bold>{names[row]}</text><repeat n=6><text x={116+i*36} y={24+row*35} size=20 color="{row == 3 and i%2 == 0 ? 'orange' : 'ink'}">{row == 3 ? hawaiian[i] : common[i]}</text></repeat></repeat>
          <repeat n={column}><text x={116+i*36} y=177 size=20 bold color=blue>{common[i]}</text></repeat>
      caption: An asterisk marks a form that is reconstructed, not recorded.
  cry:
    gap: The word for "to cry or sound" is *taŋi* in Tongan, Samoan and Māori. The Hawaiian cognate should be ___.
    figure: line-up
    answer: kani
    accept: []
    hint: Both of its consonants appear in the word for "person".
    why: Hawaiian turned *t* into *k* and *ŋ* into *n* throughout its vocabulary, and left the vowels alone.
  direction:
    text: Now a tie. Two languages have *k* in "fish", and two have a glottal stop, ʻ, the catch in "uh-oh". Here you ask which change is **natural**. Around the world, *k* often weakens to a glottal stop, while the reverse is very rare. So the ancestor had *k*.
    figure:
      alt: In Tongan, Samoan, Māori and Hawaiian, fish is ika, iʻa, ika, iʻa. Canoe is vaka, vaʻa, waka, waʻa. Forbidden is tapu, tapu, tapu, kapu.
      table: |
        _ | fish | canoe | forbidden
        Tongan | ika | vaka | tapu
        Samoan | iʻa @orange | vaʻa @orange | tapu
        Māori | ika | waka | tapu
        Hawaiian | iʻa @orange | waʻa @orange | kapu @orange
  louse:
    tap: The word for "louse" is *ʻutu* in Samoan and *ʻuku* in Hawaiian. What was it in their common ancestor?
    figure: direction
    answer: kutu
    wrong:
      kuku: A Hawaiian *k* that matches a Samoan *t* goes back to *t*.
      tuku: That puts the two ancestral consonants in the wrong places.
      tutu: An ancestral *t* would survive at the start of the Samoan word.
    hint: Find each pair of consonants in the table, and see what Tongan has there.
    why: The first consonant patterns like the one in "fish", and the second like the first of "forbidden". Tongan and Māori confirm it, since both say *kutu*.
  chronology:
    sort: Hawaiian changed *k* to ʻ, and *t* to *k*, yet kept the two sounds distinct. Order the stages of its word for "louse".
    answer: [kutu, ʻutu, ʻuku]
    ends: [Oldest, Newest]
    hint: If a new *k* had appeared too early, what would have happened to it?
    why: The old *k* had to go first. Otherwise both consonants would have become *k*, and then both would have become glottal stops.
  mergers:
    title: When the minority is right
    text: Two sounds can merge into one, but one sound does not split at random. Tongan has *h* in some words where the other three have nothing, as in *hala*, "path", against Samoan *ala*. If no rule predicts which words have it, the *h* must be old.
  outvoted:
    tap: Three sister languages say *pala* for both "leaf" and "stone". A fourth says *pala* for "leaf", but *bala* for "stone". What should you reconstruct?
    answer: Both p and b, merged in three of the languages
    wrong:
      Only p, since three languages outvote the fourth: Then two identical words would have had to change in different ways.
      Only b, which turned into p nearly everywhere: That cannot explain why the fourth language changed one word and not the other.
    hint: Could a regular change treat two identical words differently?
    why: A contrast that cannot be predicted has to be inherited. One language that keeps it outweighs any number that have lost it.
  inventory:
    estimate: Proto-Polynesian is reconstructed with 13 consonants. On the way to Hawaiian, two vanished completely, and three pairs each merged into a single sound. How many consonants were left?
    answer: 8
    unit: consonants
    tolerance: 0
    hint: Each merger reduces the total by one.
    why: 13 − 2 − 3 = 8. They are p, k, ʻ, h, m, n, l and w.
  check:
    text: Does the method work? Apply it to French, Spanish and Italian, and you get something close to the everyday Latin known from graffiti. But it misses whatever all the descendants lost, such as the sound *h*. A reconstruction is a well-tested hypothesis, not a recording.
