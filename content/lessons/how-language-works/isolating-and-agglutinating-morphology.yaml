takeaway: Languages package the same pieces of meaning differently, as separate words, as chains of clear-cut affixes or as fused endings.
keywords: [morpheme, Turkish, Swahili, long words, agglutinating, isolating, suffix, grammar, Vietnamese]
steps:
  one-word:
    title: Three words or one?
    text: English needs three words to say "in my houses". Turkish needs only *evlerimde*. Does a Turkish child have to memorise thousands of such words for every noun?
    audio:
      - { label: evlerimde, alt: ev-leh-rim-DEH, say: evlerimde, language: tr-TR }
    reveal: No. It is four small pieces, *ev-ler-im-de*. The smallest pieces that carry meaning are called **morphemes**.
  train:
    text: Turkish couples its morphemes like railway carriages. Each has one job and a fixed place in the line, and any but the first can be left out. A language that works like this is **agglutinating**, from the Latin for "gluing". Build some words.
    figure:
      alt: A locomotive labelled ev, house, pulls up to three carriages. First comes ler, plural. Next is im, my, or in, your. Last is de, in, or den, from.
      drawing:
        height: 112
        sliders:
          plural: { label: Number, stages: [One, Several], value: 1 }
          owner: { label: Owner, stages: [None, My, Your], value: 1 }
          relation: { label: Place, stages: [None, In, From], value: 1 }
        let:
          pieces: [x, im, in, x, de, den]
          senses: [x, my, your, x, in, from]
        svg: |
          <defs><g id=wheels><path d="M-46 60H0" color=muted sw=3/><circle cx=-18 cy=72 r=8 fill=muted/><circle cx=18 cy=72 r=8 fill=muted/></g></defs>
          <path d="M4 81H316" color=muted/><circle cx=26 cy=72 r=8 fill=muted/><circle cx=62 cy=72 r=8 fill=muted/><path d="M8 68V36H16V18H28V36H52V14H80V68Z" fill=red-mid/><text x=44 y=52 size=19 bold color=black>ev</text><text x=44 y=98>house</text>
          <g if="plural == 1" transform="translate(124 0)"><use href=#wheels/><rect x=-34 y=32 w=68 h=36 rx=5 fill=blue-mid/><text x=0 y=50 size=19 bold color=black>ler</text><text x=0 y=98>plural</text></g>
          <g if="owner > 0" transform="translate({124+78*plural} 0)"><use href=#wheels/><rect x=-34 y=32 w=68 h=36 rx=5 fill=green-mid/><text x=0 y=50 size=19 bold color=black>{pieces[owner]}</text><text x=0 y=98>{senses[owner]}</text></g>
          <g if="relation > 0" transform="translate({124+78*(plural+min(owner,1))} 0)"><use href=#wheels/><rect x=-34 y=32 w=68 h=36 rx=5 fill=yellow-mid/><text x=0 y=50 size=19 bold color=black>{pieces[3+relation]}</text><text x=0 y=98>{senses[3+relation]}</text></g>
  hands:
    sort: The Turkish for "hand" is *el*. Arrange these pieces to say "from your hands".
    figure: train
    answer: [el, ler, in, den]
    ends: [Start of the word, End of the word]
    hint: Build "from your houses", and swap the engine.
    why: "*Ellerinden* is hand, plural, your, from. The order is almost the mirror image of the English."
  swahili:
    text: You can find the joins in any language by comparing words that differ in just one way. In Swahili, *ninasoma* is "I am reading", *nilisoma* is "I read" in the past, and *tunasoma* is "we are reading". Look for what changes, and what stays.
    audio:
      - { label: The three words, alt: "nee-nah-SO-mah, nee-lee-SO-mah, too-nah-SO-mah", say: "ninasoma, nilisoma, tunasoma", language: sw-KE }
  cut-swahili:
    match: In Swahili, *ninasoma* is "I am reading", *nilisoma* "I did read" and *tunasoma* "we are reading". Match each piece to its meaning.
    answer: { ni-: I, tu-: we, na-: present, li-: past, soma: read }
    hint: Compare the first word with each of the others.
    why: Changing the tense swaps only the second piece, and changing the person swaps only the first. Swahili couples these carriages in front of the verb.
  build-swahili:
    gap: In Swahili, *nilipika* is "I cooked", *tulipika* is "we cooked" and *nitacheza* is "I will play". So "we will cook" is ___.
    answer: tutapika
    accept: [tu-ta-pika, tu ta pika]
    hint: You need a person, a tense and a verb, in that order.
    why: It is *tu* (we), *ta* (future) and *pika* (cook). You have just produced a correct word that you had never seen.
  other-ways:
    title: Loose, glued or melted
    text: An **isolating** language, such as Vietnamese, gives nearly every morpheme a word of its own. A **fusional** one melts several meanings into one ending. In Spanish *compré*, the single sound *é* says both "I" and "past". Most languages mix these methods.
    figure:
      alt: I bought, three ways. Vietnamese has three separate words, tôi đã mua. Swahili has three joined pieces, ni-li-nunua. Spanish has compr plus one ending é, for both I and past.
      drawing:
        height: 182
        svg: |
          <g anchor=start bold><text x=4 y=28>Vietnamese</text><text x=4 y=76>Swahili</text><text x=4 y=124>Spanish</text></g>
          <g fill=green-mid><rect x=100 y=10 w=54 h=36 rx=8/><rect x=100 y=58 w=54 h=36/><path d="M190 106h56l-56 36Z"/><circle cx=106 cy=166 r=7/></g>
          <g fill=yellow-mid><rect x=170 y=10 w=54 h=36 rx=8/><rect x=154 y=58 w=54 h=36/><path d="M246 106v36h-56Z"/><circle cx=160 cy=166 r=7/></g>
          <g fill=blue-mid><rect x=240 y=10 w=70 h=36 rx=8/><rect x=208 y=58 w=84 h=36/><rect x=100 y=106 w=90 h=36/><circle cx=234 cy=166 r=7/></g>
          <g size=17 bold color=black><text x=127 y=28>tôi</text><text x=197 y=28>đã</text><text x=275 y=28>mua</text><text x=127 y=76>ni</text><text x=181 y=76>li</text><text x=250 y=76>nunua</text><text x=145 y=124>compr</text><text x=218 y=124>é</text></g>
          <g anchor=start><text x=118 y=166>“I”</text><text x=172 y=166>past</text><text x=246 y=166>buy</text></g>
  english-ratio:
    estimate: One measure of a language is its average number of morphemes in a word. What is that average for the sentence "The farmers painted gates"?
    answer: 2
    unit: morphemes a word
    tolerance: 0.03
    hint: Count endings such as -er, -s and -ed as separate pieces.
    why: The, farm-er-s, paint-ed and gate-s make 8 morphemes in 4 words. Vietnamese text scores close to 1, and Inuit languages well over 3.
  latin:
    tap: The Latin for "of the friend" is *amic-i*, "to the friend" is *amic-o* and "of the friends" is *amic-orum*. What type of word-building is this?
    answer: Fusional
    wrong:
      Agglutinating: Then the piece for "of" would reappear in the plural, beside a separate plural piece.
      Isolating: Then "of" and "to" would be words by themselves.
    hint: Try to find a part of *-orum* that means only "plural".
    why: One indivisible ending expresses both "of" and "plural". Such endings are compact, but each must be learnt separately.
