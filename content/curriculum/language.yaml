- id: first-spanish
  title: First steps in Spanish
  level: 1
  icon: waving-hand
  goal: Pronounce Spanish, introduce yourself, order a snack and find your way.
  lessons:
    spanish-vowels-and-greetings: Five vowels and ¡hola!
    spanish-consonant-sounds: Jalapeño, llama, perro
    spanish-word-stress-and-accents: Papa or papá?
    spanish-introductions-with-ser: Say who you are
    spanish-gender-and-articles: El or la?
    spanish-numbers-and-prices: How much is it?
    spanish-polite-requests: Order at the café
    spanish-present-tense-ar-verbs: I speak, you speak
    spanish-location-with-estar: Where is the station?
    spanish-likes-with-gustar: Say what you like

- id: word-origins
  title: Where words come from
  level: 2
  icon: deciduous-tree
  goal: Take a word apart and trace the journey that gave it its meaning.
  lessons:
    roots-prefixes-and-suffixes: Take a word apart
    greek-and-latin-combining-forms: The wing in helicopter
    germanic-and-norman-vocabulary: Cow in the field, beef to eat
    loanword-routes: Tea or chai?
    etymological-doublets: One word, borrowed twice
    semantic-change: When nice meant foolish
    eponyms-and-toponyms: Sandwiches and denim
    compounds-blends-and-clippings: How to coin a word
    rebracketing-and-back-formation: How a napron lost its n
    testing-false-etymologies: Too good a story to be true

- id: writing-systems
  title: How the world writes
  level: 2
  icon: writing-hand
  goal: Work out how a script records speech, and sound out words in several.
  lessons:
    cuneiform-and-rebus-principle: When pictures became sounds
    deciphering-egyptian-hieroglyphs: Crack a royal name
    chinese-phono-semantic-characters: Inside a Chinese character
    japanese-kana-syllabary: One sign for each beat
    maya-glyph-blocks: Two ways to write jaguar
    arabic-and-hebrew-abjads: Reading without vowels
    greek-latin-and-cyrillic-alphabets: From an ox to the letter A
    devanagari-and-ethiopic-abugidas: Letters with a built-in vowel
    korean-hangul-featural-design: Korea’s designed alphabet
    english-orthographic-depth: Why is English spelt like that?

- id: how-language-works
  title: How language works
  level: 3
  icon: speaking-head
  goal: Compare how languages build sounds, words, sentences and meaning.
  lessons:
    consonant-place-manner-and-voicing: A map of your mouth
    vowel-height-and-backness: Where vowels live
    phonemes-and-minimal-pairs: Why you have an accent
    lexical-tone: One syllable, four meanings
    sign-language-parameters: Words made with hands
    isolating-and-agglutinating-morphology: A sentence in a single word
    basic-word-order-typology: Where does the verb go?
    grammatical-case: Who did what to whom?
    child-overregularisation: Why children say “goed”
    conversational-implicature: Saying it without saying it

- id: language-change
  title: How languages change
  level: 4
  icon: globe-with-meridians
  goal: Rebuild lost words and explain how languages split, mix, fade and revive.
  lessons:
    cognates-and-sound-correspondences: Cousins or lookalikes?
    grimms-law: From pater to father
    comparative-reconstruction-polynesian: Rebuild a lost word
    language-subgrouping-by-innovation: Draw the family tree
    great-vowel-shift: When bite sounded like beet
    grammaticalisation: How “going to” became “gonna”
    dialect-continua-and-isoglosses: Language or dialect?
    sociolinguistic-variation: Catch a change as it happens
    pidgins-and-creoles: A new language is born
    language-shift-and-revitalisation: Bringing a language back

- id: linguistic-analysis
  title: Think like a linguist
  level: 5
  icon: memo
  goal: Analyse unfamiliar language data with the tools of modern linguistics.
  lessons:
    formants-and-source-filter-model: See a vowel
    distinctive-features-and-natural-classes: Sounds that act together
    phonological-rule-ordering: Cats, dogs and horses
    sonority-and-syllable-structure: Why “blick” but not “lbick”?
    optimality-theory-tableaux: The least bad pronunciation
    constituency-tests-and-syntax-trees: Who has the telescope?
    wh-movement-and-islands: Questions you cannot ask
    c-command-and-binding: Her or herself?
    ergative-alignment: Another way to be a subject
    compositional-semantics-with-lambdas: Calculate a meaning
