tables:
  vowels:
    columns: word | meaning | sounds
    rows: |
      casa | house | ah, ah
      mesa | table | eh, ah
      luna | moon | oo, ah
      vino | wine | ee, o
      sopa | soup | o, ah
      gato | cat | ah, o
      nube | cloud | oo, eh
      pelo | hair | eh, o
      cine | cinema | ee, eh
      vida | life | ee, ah
      lobo | wolf | o, o
      leche | milk | eh, eh
      noche | night | o, eh
      mundo | world | oo, o
      madre | mother | ah, eh
      taxi | taxi | ah, ee
      azul | blue | ah, oo
      feliz | happy | eh, ee
      menú | menu | eh, oo
      isla | island | ee, ah
  stress:
    columns: word | syllable | rule
    rows: |
      ven-ta-na | Second to last | vowel
      a-mi-go | Second to last | vowel
      to-ma-te | Second to last | vowel
      cho-co-la-te | Second to last | vowel
      ma-ri-po-sa | Second to last | vowel
      za-pa-tos | Second to last | vowel
      e-xa-men | Second to last | vowel
      a-ni-mal | Last | consonant
      hos-pi-tal | Last | consonant
      pro-fe-sor | Last | consonant
      li-ber-tad | Last | consonant
      ca-mi-nar | Last | consonant
      es-pa-ñol | Last | consonant
      ca-pi-tal | Last | consonant
      mú-si-ca | Third to last | accent
      te-lé-fo-no | Third to last | accent
      sá-ba-do | Third to last | accent
      pá-ja-ro | Third to last | accent
      mé-di-co | Third to last | accent
      plá-ta-no | Third to last | accent
    notes:
      vowel: With no written accent, a word ending in a vowel, n or s stresses the second to last syllable.
      consonant: With no written accent, a word ending in a consonant other than n or s stresses the last syllable.
      accent: Stress on the third to last syllable is always shown by a written accent.
  nouns:
    columns: noun | meaning | article
    rows: |
      libro | book | el
      perro | dog | el
      queso | cheese | el
      mercado | market | el
      vaso | glass | el
      casa | house | la
      silla | chair | la
      manzana | apple | la
      playa | beach | la
      puerta | door | la
      gatos | cats | los
      zapatos | shoes | los
      huevos | eggs | los
      platos | plates | los
      barcos | boats | los
      mesas | tables | las
      ventanas | windows | las
      naranjas | oranges | las
      camisas | shirts | las
      estrellas | stars | las
    notes:
      el: masculine and singular, like most nouns ending in -o
      la: feminine and singular, like most nouns ending in -a
      los: masculine and plural, like most nouns ending in -os
      las: feminine and plural, like most nouns ending in -as
  roots:
    columns: root | examples | meaning
    rows: |
      bio | bio, in *biology* and *biography* | life
      geo | geo, in *geography* and *geology* | earth
      chrono | chrono, in *chronology* and *chronometer* | time
      tele | tele, in *telescope* and *television* | far
      micro | micro, in *microscope* and *microchip* | small
      photo | photo, in *photograph* and *photosynthesis* | light
      phon | phon, in *telephone* and *phonics* | sound
      graph | graph, in *autograph* and *calligraphy* | writing
      hydro | hydro, in *hydroelectric* and *hydrofoil* | water
      therm | therm, in *thermometer* and *thermal* | heat
      astro | astro, in *astronomy* and *astrology* | star
      poly | poly, in *polygon* and *polyglot* | many
      auto | auto, in *autobiography* and *automatic* | self
      morph | morph, in *metamorphosis* and *amorphous* | shape
      phobia | phobia, in *claustrophobia* and *arachnophobia* | fear
      cardio | cardio, in *cardiology* and *cardiogram* | heart
      biblio | biblio, in *bibliography* and *bibliophile* | book
      lith | lith, in *monolith* and *Neolithic* | stone
      port | port, in *portable* and *transport* | carry
      manu | manu, in *manual* and *manuscript* | hand
  sound-pairs:
    columns: pair | feature
    rows: |
      *pat* and *bat* | Voicing
      *ten* and *den* | Voicing
      *coat* and *goat* | Voicing
      *fan* and *van* | Voicing
      *sip* and *zip* | Voicing
      *chin* and *gin* | Voicing
      *thigh* and *thy* | Voicing
      *pin* and *tin* | Place
      *tap* and *cap* | Place
      *bun* and *gun* | Place
      *map* and *nap* | Place
      *fin* and *thin* | Place
      *sip* and *ship* | Place
      *date* and *gate* | Place
      *tea* and *sea* | Manner
      *bat* and *mat* | Manner
      *dip* and *zip* | Manner
      *dine* and *nine* | Manner
      *chip* and *ship* | Manner
      *nap* and *zap* | Manner
    notes:
      Voicing: only in whether the vocal folds vibrate
      Place: in where the mouth narrows or closes
      Manner: in how the air gets out
  cognates:
    columns: latin | english | shift
    rows: |
      pater | father | p became f
      piscis | fish | p became f
      pes | foot | p became f
      plenus | full | p became f
      pauci | few | p became f
      tres | three | t became th
      tu | thou | t became th
      tenuis | thin | t became th
      tonare | thunder | t became th
      cornu | horn | k became h
      centum | hundred | k became h
      cor | heart | k became h
      caput | head | k became h
      decem | ten | d became t
      duo | two | d became t
      dens | tooth | d became t
      domare | tame | d became t
      genu | knee | g became k
      granum | corn | g became k
      genus | kin | g became k
    similar: [p became f, t became th, k became h, d became t, g became k]
  numbers:
    columns: word | number | caption | age
    rows: |
      dos | 2 | A los dos años | Age 2
      cuatro | 4 | A los cuatro años | Age 4
      cinco | 5 | A los cinco años | Age 5
      siete | 7 | A los siete años | Age 7
      nueve | 9 | A los nueve años | Age 9
      diez | 10 | A los diez años | Age 10
      doce | 12 | A los doce años | Age 12
      trece | 13 | A los trece años | Age 13
      quince | 15 | A los quince años | Age 15
      dieciséis | 16 | A los dieciséis años | Age 16
      veinte | 20 | A los veinte años | Age 20
      veinticinco | 25 | A los veinticinco años | Age 25
      treinta | 30 | A los treinta años | Age 30
      treinta y ocho | 38 | A los treinta y ocho años | Age 38
      cuarenta y dos | 42 | A los cuarenta y dos años | Age 42
      cincuenta | 50 | A los cincuenta años | Age 50
      sesenta y siete | 67 | A los sesenta y siete años | Age 67
      setenta y seis | 76 | A los setenta y seis años | Age 76
      ochenta y tres | 83 | A los ochenta y tres años | Age 83
      noventa | 90 | A los noventa años | Age 90
templates:
  say-the-vowels:
    lesson: spanish-vowels-and-greetings
    table: vowels
    tap: Roughly how do the vowels sound in the Spanish word *{word}* ({meaning})?
    answer: sounds
    hint: Each Spanish vowel letter keeps the same short sound in every word.
    why: You hear “{sounds}” in *{word}*.
  pick-a-greeting:
    lesson: spanish-vowels-and-greetings
    values:
      place: [a hotel in Lima, a café in Madrid, a shop in Bogotá, a station in Mexico City]
      time | greeting: [at eight in the morning | Buenos días, just after breakfast | Buenos días, at four in the afternoon | Buenas tardes, an hour after lunch | Buenas tardes, at eleven at night | Buenas noches, long after dark | Buenas noches]
    tap: You walk into {place} {time}. What do you say?
    answer: '{greeting}'
    options:
      Buenos días: That lasts only until about lunch.
      Buenas tardes: That runs from lunch until dark.
      Buenas noches: That is for after dark.
      Adiós: That is for leaving.
    hint: The greeting follows the sun, and changes at lunch and at nightfall.
    why: '*{greeting}* is the greeting to use {time}.'
  find-the-stress:
    lesson: spanish-word-stress-and-accents
    table: stress
    tap: Which syllable is stressed in *{word}*?
    answer: syllable
    hint: Look for a written accent. Without it, the word’s ending decides.
    why: '{note}'
  choose-the-article:
    lesson: spanish-gender-and-articles
    table: nouns
    gap: In Spanish, “the {meaning}” is ___ {noun}.
    answer: article
    hint: The noun’s ending shows both its gender and its number.
    why: The word *{noun}* is {note}.
  add-the-prices:
    lesson: spanish-numbers-and-prices
    values:
      first | a: [dos | 2, tres | 3, cuatro | 4, cinco | 5]
      second | b: [seis | 6, siete | 7, ocho | 8, nueve | 9, diez | 10]
      drink: [juice, coffee]
    gap: The {drink} costs *{first} euros* and the salad costs *{second} euros*. In digits, you pay ___ euros.
    answer: '{a + b}'
    hint: Count up in Spanish until you reach each price.
    why: Since *{first}* is {a} and *{second}* is {b}, you pay {answer} euros.
  conjugate-ar-verbs:
    lesson: spanish-present-tense-ar-verbs
    values:
      stem | meaning: [habl | speak, cant | sing, bail | dance, trabaj | work, cocin | cook, compr | buy, nad | swim]
      person | ending: [yo | o, tú | as, ella | a, él | a, nosotros | amos]
    tap: The verb *{stem}ar* means “to {meaning}”. Which form goes with *{person}*?
    answer: '{stem}{ending}'
    options:
      '{stem}o': The ending -o goes with *yo*.
      '{stem}as': The ending -as goes with *tú*.
      '{stem}a': The ending -a goes with *él* or *ella*.
      '{stem}amos': The ending -amos goes with *nosotros*.
    hint: The ending tells you who is doing it.
    why: Drop -ar and add -{ending} to get *{person} {answer}*.
  classical-roots:
    lesson: greek-and-latin-combining-forms
    table: roots
    match: Match each Greek or Latin word part to its meaning.
    item: examples
    answer: meaning
    hint: Ask what the meanings of each pair of English words share.
    why: '**{root}** means “{meaning}”.'
  syllabary-size:
    lesson: japanese-kana-syllabary
    values: { consonants: 8 to 16, vowels: 3 to 6 }
    gap: A language has {consonants} consonants and {vowels} vowels. A syllable is a vowel alone, or any consonant followed by a vowel. A full syllabary needs ___ signs.
    answer: '{(consonants + 1) * vowels}'
    hint: Picture a grid with a column for each vowel.
    why: There are {consonants} × {vowels} = {consonants * vowels} pairs and {vowels} lone vowels. An alphabet would need only {consonants + vowels} letters.
  consonant-contrast:
    lesson: consonant-place-manner-and-voicing
    table: sound-pairs
    tap: Say {pair}. What separates their first sounds?
    answer: feature
    hint: Touch your throat, and notice what your tongue and lips do.
    why: The first sounds of {pair} differ {note}.
  latin-cousins:
    lesson: grimms-law
    table: cognates
    match: Use Grimm’s law to match each Latin word to its English relative. Latin c sounds like k.
    item: latin
    answer: english
    hint: Look at the opening consonant. Latin mostly kept the older sound.
    why: '*{latin}* and *{english}*: {shift} in Germanic.'
  tube-resonance:
    lesson: formants-and-source-filter-model
    values: { cm: [10, 12.5, 14, 16, 17.5], c: [340, 350], which | k: [first | 1, second | 3, third | 5] }
    estimate: Treat a vocal tract as a uniform tube {cm} cm long, closed at one end. It resonates at odd multiples of c ÷ 4L. With c = {c} m/s, what is its {which} formant?
    answer: k * c * 25 / cm
    unit: Hz
    hint: Put the length in metres, and skip the even multiples.
    why: The {which} formant is {k} × {c} ÷ {4 * cm / 100}, or about {answer} Hz.
  pair-the-articles:
    lesson: spanish-gender-and-articles
    table: nouns
    match: Match each Spanish noun to its word for “the”.
    item: noun
    answer: article
    hint: The ending shows both the gender and whether there is more than one.
    why: '*{article} {noun}*, “the {meaning}”, is {note}.'
  rank-the-prices:
    lesson: spanish-numbers-and-prices
    table: numbers
    sort: Four stallholders in Oaxaca call out prices in pesos. Order them, cheapest first.
    item: word
    answer: number
    separation: 1
    ends: [Cheapest, Dearest]
    hint: The ending -enta marks a multiple of ten, and -ce marks eleven to fifteen.
    why: '*{word}* is {number}.'
  photo-album:
    lesson: spanish-numbers-and-prices
    table: numbers
    timeline: Rosa labels her photos *a los … años*, meaning “at the age of …”. Put them in the order in which they were taken.
    item: caption
    answer: age
    separation: 1
    hint: Find the number in the middle of each label, and read its tens before its units.
    why: '*{word}* is {number}.'
