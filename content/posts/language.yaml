letter-a-is-an-ox:
  date: 2026-11-15
  series: Secret lives of letters
  title: Turn a capital A upside down and meet an ox
  text: Nearly 4,000 years ago, Semitic speakers in Egypt drew an ox's head for the first sound of their word for ox, alp. A house, bayt, gave the next letter. The Greeks borrowed the signs and their names, so the word alphabet comes from “ox, house”.
  scene: desert ox house
  lesson: greek-latin-and-cyrillic-alphabets
ye-olde-is-the:
  date: 2026-11-16
  series: Secret lives of letters
  title: The ye in “Ye Olde Shoppe” was always just “the”
  text: English once had a letter called thorn, þ, for the sound th. In handwriting it grew to look like y, and printers with imported type used a y in its place. Readers still said “the”. Only after thorn was forgotten did anyone pronounce it as it looked.
  scene: paper game:tavern-sign black-nib
  lesson: english-orthographic-depth
spanish-tilde-is-an-n:
  date: 2026-11-17
  series: Secret lives of letters
  title: The squiggle on ñ is a second, tiny n
  text: Parchment was costly, so medieval scribes wrote a double n as one letter with a small stroke above. Latin annus became Spanish año. Meanwhile the long nn had shifted to a ny sound, and the abbreviation ended up as a letter of its own.
  scene: library scroll feather
  lesson: spanish-consonant-sounds
apron-lost-its-n:
  date: 2026-11-02
  quiz: Which of these words used to begin with an n?
  answer: Apron
  wrong: [Apple, Elbow, Anchor]
  why: Said aloud, “a napron” sounds just like “an apron”, and speakers cut it in the wrong place. Its relative napkin kept the n. Adder and umpire lost theirs in the same way, while “an ewt” gained one and became a newt.
  scene: paper scissors input-latin-lowercase
  lesson: rebracketing-and-back-formation
nicaragua-children-make-language:
  date: 2026-11-05
  title: Schoolchildren invented a language in the 1980s
  text: When Nicaragua first brought hundreds of deaf children together, lessons were in lip-read Spanish. In the playground they pooled their home gestures. Younger arrivals, learning that mixture early, made it faster and more regular. Linguists were able to watch a complete new language acquire its grammar.
  scene: meadow open-hands school
  lesson: pidgins-and-creoles
mama-around-the-world:
  date: 2026-11-08
  title: Why unrelated languages all seem to say mama
  text: Swahili, Mandarin and Quechua did not inherit it from one ancestor. Opening and closing the lips while making a noise is simply among the first things that a baby can do, and hopeful parents claim the result as a name. In Georgian, mama means father.
  scene: studio baby speech-balloon
  lesson: cognates-and-sound-correspondences
ant-on-your-north-leg:
  date: 2026-11-11
  title: A language in which you have a north foot
  text: Traditional speakers of Guugu Yimithirr, in Queensland, locate things by compass direction instead of left and right, even on a table. To speak at all, they must always know which way they face. Retelling an event years later, they gesture in the directions in which it really happened.
  scene: coast compass foot
  lesson: spanish-location-with-estar
puff-in-pin-not-spin:
  date: 2026-11-20
  quiz: Hold a hand close to your lips. Which word gives the strongest puff of air in most English accents?
  answer: Pin
  wrong: [Spin, Bins, Wing]
  why: English has a breathy p at the start of a word and a plain one after s. Speakers rarely notice, because the difference never changes a meaning. In Hindi and Thai it does, and the two sounds have separate letters.
  scene: ripples mouth raised-hand
  lesson: phonemes-and-minimal-pairs
goed-is-progress:
  date: 2026-11-23
  title: A child who says “goed” has just got cleverer
  text: Toddlers often say “went” correctly at first, having memorised it. Later they sometimes produce “goed”, which no adult taught them. They have discovered the rule for making a past tense, and are applying it more consistently than English does.
  scene: studio child light-bulb
  lesson: child-overregularisation
nice-meant-foolish:
  date: 2026-11-26
  title: Nice used to be an insult
  text: It comes from the Latin for ignorant, and in 1300 it meant foolish. It drifted through fussy, then delicate and precise, and reached pleasant in the 1700s. Each step was small enough to pass unnoticed. Silly travelled the other way, having started out as blessed.
  scene: paper slightly-smiling-face zany-face
  lesson: semantic-change
helicopter-splits-oddly:
  date: 2026-11-29
  quiz: Which two Greek parts make up the word helicopter?
  answer: Helico + pter
  wrong: [Heli + copter, Hel + icopter, Helicop + ter]
  why: It means spiral wing, with the helix of DNA and the pter of pterodactyl. English words cannot start with the sound pt, so speakers split it somewhere easier, and then built helipad and quadcopter from the wrong pieces.
  scene: sky helicopter
  lesson: greek-and-latin-combining-forms
father-pater-fish-piscis:
  date: 2026-12-03
  title: Where Latin has p, English has f
  text: Pater and father, piscis and fish, pes and foot. The languages share an ancestor, and over 2,000 years ago the Germanic branch shifted that sound in word after word. English later borrowed from Latin too, which is why your foot presses a pedal.
  scene: ruins fish footprints
  lesson: grimms-law
british-and-american-sign:
  date: 2026-12-06
  quiz: American Sign Language is most closely related to which of these?
  answer: French Sign Language
  wrong: [British Sign Language, Australia's Auslan, Spoken English]
  why: Sign languages have their own family trees, which follow the history of deaf schools. A deaf teacher from Paris, Laurent Clerc, co-founded America's first lasting one in 1817. British signers even spell with two hands where Americans use one.
  scene: studio love-you-gesture waving-hand
  lesson: sign-language-parameters
arabic-three-consonant-roots:
  date: 2026-12-09
  title: Arabic pours its words into three consonants
  text: K-t-b carries the idea of writing. Kitab is a book, katib a writer and maktab an office. The pattern round the consonants supplies the rest of the meaning, and works on other roots too. That predictability helps readers to manage with the short vowels left unwritten.
  scene: desert open-book writing-hand
  lesson: arabic-and-hebrew-abjads
big-red-ball-order:
  date: 2026-12-12
  series: Rules you never learned
  title: You would never say “a wooden old lovely box”
  text: English speakers put opinion first, then qualities such as size, age and colour, and material last. Few were ever taught this. The more a quality is a matter of plain fact, the closer it sits to the noun, and many unrelated languages show the same preference.
  scene: studio package label
  lesson: constituency-tests-and-syntax-trees
plural-s-three-sounds:
  date: 2026-12-13
  series: Rules you never learned
  title: You pronounce the plural in three different ways
  text: Cats ends in s, dogs in z and horses in iz. The ending copies whether your voice is buzzing on the previous sound, and adds a vowel to keep two hisses apart. Show young children a made-up creature called a wug, and most correctly call two of them “wugz”.
  scene: meadow cat dog horse
  lesson: phonological-rule-ordering
abso-blooming-lutely:
  date: 2026-12-14
  series: Rules you never learned
  title: Even abso-blooming-lutely obeys a rule
  text: Nobody says “ab-blooming-solutely” or “fantas-blooming-tic”. The interruption goes just before a stressed syllable, where it leaves the word's rhythm intact. No parent or teacher explains this, yet speakers agree about words that they have never heard split. Most of your grammar is knowledge of this kind.
  scene: chalkboard blossom speech-balloon
  lesson: sonority-and-syllable-structure
posh-not-an-acronym:
  date: 2026-12-18
  quiz: Which of these words really did begin as an acronym?
  answer: Laser
  wrong: [Posh, Golf, Tips]
  why: It stands for light amplification by stimulated emission of radiation. Making words from initials was very rare before the 20th century, so distrust any such tale about an older word. “Port out, starboard home” has no evidence behind it.
  scene: library input-latin-uppercase magnifying-glass-tilted-left
  lesson: testing-false-etymologies
mele-kalikimaka:
  date: 2026-12-24
  title: Why Merry Christmas becomes Mele Kalikimaka
  text: Hawaiian has only eight consonants, with no r or s, so the nearest stand-ins are l and k. It also never lets two consonants touch or a syllable end in one, so vowels are slipped in. Every language reshapes borrowed words to fit its own rules like this.
  scene: coast palm-tree christmas-tree
  lesson: optimality-theory-tableaux
goodbye-worn-down:
  date: 2026-12-31
  title: Goodbye is a whole sentence, worn smooth
  text: In the 1500s people said “God be with you”. Phrases that are used constantly get slurred, because listeners already know what is coming, and it shrank to “God b'wy”. Good day and good night then lent it their first word. Spanish adiós and French adieu began as blessings too.
  scene: night waving-hand sparkles
  lesson: compounds-blends-and-clippings
ketchup-from-hokkien:
  date: 2026-12-27
  quiz: What was ketchup when English traders first met the word in South-East Asia?
  answer: A fish sauce
  wrong: [A tomato relish, A mango pickle, A sweet rice wine]
  why: The name probably comes from Hokkien Chinese, by way of Malay. British cooks imitated the savoury brine with mushrooms and walnuts, and tomatoes arrived only in the 1800s. A borrowed word can outlast every one of its ingredients.
  scene: coast sailboat french-fries
  lesson: loanword-routes
faint-praise-reference:
  date: 2026-12-21
  title: How “he has neat handwriting” can wreck a career
  text: Put only that in a job reference, and every word is kind and true. But readers assume that you are being as helpful as you can, so they conclude that there was nothing better to say. The philosopher Paul Grice showed how much meaning travels in what we leave out.
  scene: paper writing-hand face-with-raised-eyebrow
  lesson: conversational-implicature
frequent-verbs-stay-irregular:
  date: 2027-01-10
  title: Only busy verbs can afford to be irregular
  text: The ten commonest English verbs, including be, have, go and say, are all irregular. Children hear them too often to get them wrong for long. Rarer ones get forgotten and rebuilt with -ed. The past of help was once holp, and the past of climb was clomb.
  scene: chart speech-balloon hourglass-not-done
  lesson: child-overregularisation
commonest-word-order:
  date: 2027-01-19
  quiz: Which word order do Japanese, Turkish, Hindi and Quechua all normally use?
  answer: Cats fish eat
  wrong: [Cats eat fish, Eat cats fish, Fish eat cats]
  why: Subject, object, verb is at least as common among the world's languages as the English order. Welsh and Māori put the verb first. Only a handful start with the object, since speakers nearly everywhere prefer to mention the doer early.
  scene: studio cat fish
  lesson: basic-word-order-typology
sumerian-arrow-means-life:
  date: 2027-01-29
  title: Writing took off with a pun
  text: You can draw barley or a sheep, but how do you draw life? In Sumerian, “life” and “arrow” both sounded like ti, so scribes drew an arrow. Once a picture could stand for a sound, anything that could be said could be written.
  scene: desert bow-and-arrow game:broken-tablet
  lesson: cuneiform-and-rebus-principle
horse-inside-mother:
  date: 2027-02-07
  title: Why the Chinese character for mum contains a horse
  text: It is no comment on mothers. One half means woman, and the other is the horse character, mǎ, there only to say that the word sounds like mā. Over 80% of characters pair a hint of meaning with a hint of sound. Very few are simply pictures.
  scene: paper horse woman
  lesson: chinese-phono-semantic-characters
maori-language-nests:
  date: 2027-02-17
  title: The revival of Māori skipped a generation
  text: By the late 1970s, most fluent speakers were ageing and few parents could pass the language on. So from 1982, communities put preschool children together with elders all day, in kōhanga reo, or language nests. Hawaiians and the Inari Sámi of Finland later copied the idea.
  scene: forest nest-with-eggs old-woman
  lesson: language-shift-and-revitalisation
shirt-and-skirt:
  date: 2027-02-26
  quiz: Which pair began as one and the same word?
  answer: Shirt and skirt
  wrong: [Male and female, Isle and island, Pen and pencil]
  why: Old English softened sk to sh, while Norse kept it. Viking settlers then brought their version to England, and the two divided the garment between them. The other pairs look related but come from entirely different roots.
  scene: library books link
  lesson: etymological-doublets
french-pas-means-step:
  date: 2027-03-08
  title: The French word for “not” used to mean “step”
  text: Medieval speakers strengthened ne with a small thing, saying that they would not walk a step or drink a drop. Pas, step, spread to every verb and lost its force. Today casual French drops the ne, leaving the former step to do all the denying.
  scene: paper footprints person-gesturing-no
  lesson: grammaticalisation
irish-has-no-yes:
  date: 2027-03-17
  title: Irish manages without words for yes and no
  text: You answer by echoing the verb. “Did you eat?” gets “Ate” or “Didn't eat”. Mandarin does much the same. When Ireland shifted to English, the habit came along, which is why a question there is so often answered with “I did” or “It is”.
  scene: meadow shamrock speech-balloon
  lesson: language-shift-and-revitalisation
knight-was-phonetic:
  date: 2027-03-27
  title: Every letter in “knight” once did a job
  text: Chaucer sounded the k, said the i as in “bit” and made the gh a hiss like the ch in German nicht. Printing then began to fix the spelling just as pronunciation was changing fast. English spelling is a fairly good record of speech in about 1400.
  scene: meadow game:mounted-knight scroll
  lesson: great-vowel-shift
blocked-nose-consonants:
  date: 2027-04-05
  quiz: With a completely blocked nose, what does “moon” come out most like?
  answer: Bood
  wrong: [Pook, Woon, Foos]
  why: M and b use the same closed lips, and n and d the same tongue position. The only difference is whether air escapes through the nose. Block that route and each nasal sound collapses into its partner.
  scene: night sneezing-face crescent-moon
  lesson: consonant-place-manner-and-voicing
coptic-unlocked-hieroglyphs:
  date: 2027-04-15
  title: The language of the pharaohs was hiding in church
  text: Royal names gave Champollion the sounds of some hieroglyphs, but sounds alone mean nothing. He had also studied Coptic, still used in Egyptian Christian worship and descended from ancient Egyptian. When he spelled out the signs, he found words that he already knew.
  scene: desert game:egyptian-bird old-key
  lesson: deciphering-egyptian-hieroglyphs
usted-your-grace:
  date: 2027-04-24
  title: Polite Spanish talks as though you were someone else
  text: Usted, the formal “you”, takes the same verb forms as he and she. It is a worn-down vuestra merced, “your grace”, so the grammar is addressing your grace instead of you. English does likewise in “Is Your Majesty ready?”
  scene: stage person-bowing crown
  lesson: spanish-polite-requests
fourth-floor-experiment:
  date: 2027-05-04
  title: A linguist kept asking the way to the fourth floor
  text: In 1962 William Labov asked staff in three New York stores for goods that he knew were there. The grander the store, the more often they sounded the r in “fourth floor”. All were shop assistants, so they seemed to be borrowing their accents from their customers.
  scene: city department-store ear
  lesson: sociolinguistic-variation
debt-silent-b:
  date: 2027-05-13
  quiz: Why is there a b in the word debt?
  answer: Scholars added it to look Latin
  wrong: [It used to be pronounced, A printer's slip caught on, It marks a short vowel]
  why: English borrowed the word from French as dette, with no b to say or write. Learned spellers later inserted one to display its descent from debitum. Doubt and receipt got their silent letters in the same way.
  scene: paper receipt honeybee
  lesson: english-orthographic-depth
turkish-one-word-sentence:
  date: 2027-05-23
  title: Turkish builds words like a train
  text: Ev is house, evler houses, evleriniz your houses and evlerinizden from your houses. Each ending does one job and they couple up in a fixed order. A speaker can produce a word that nobody has ever said and be understood as easily as you are with a new sentence.
  scene: meadow locomotive house
  lesson: isolating-and-agglutinating-morphology
whistled-spanish:
  date: 2027-06-01
  title: On one island, Spanish can be whistled
  text: La Gomera, in the Canaries, is cut by deep ravines. Its herders replace vowels with higher or lower whistles, copying a resonance that the mouth makes in speech, and consonants with swoops and breaks. The result carries for kilometres, and local schools now teach it.
  scene: mountains kissing-face goat
  lesson: formants-and-source-filter-model
tok-pisin-two-kinds-of-we:
  date: 2027-06-11
  title: Tok Pisin fixes a gap in English
  text: “We're invited” leaves you wondering whether you are included. Papua New Guinea's creole has yumi for a we that includes the listener, and mipela for one that does not. The pieces are English, from you, me and fellow, but the grammar comes from local Pacific languages.
  scene: coast people-hugging speech-balloon
  lesson: pidgins-and-creoles
pea-back-formation:
  date: 2027-06-20
  quiz: Which of these verbs was made by chopping the end off an older noun?
  answer: Burgle
  wrong: [Teach, Bake, Wander]
  why: Burglar is centuries older. It sounded like baker or teacher, so Victorians jokingly removed an ending that had never been added. The same process, called back-formation, made babysit from babysitter and a single pea from pease.
  scene: paper scissors open-book
  lesson: rebracketing-and-back-formation
hiragana-womens-hand:
  date: 2027-06-30
  title: Japan's curly script is Chinese written in a hurry
  text: Japanese was first spelled out with whole Chinese characters, used for their sounds. Brushed at speed, they melted into the simple loops of hiragana. Officials stuck to Chinese, so the script was called women's hand, and women used it to write the masterpieces of the age.
  scene: paper paintbrush cherry-blossom
  lesson: japanese-kana-syllabary
mbabaram-dog:
  date: 2027-07-09
  title: In one Australian language, the word for dog was dog
  text: Mbabaram did not borrow it. An older word, gudaga, wore down by regular sound changes until it happened to match English. With thousands of words and few sounds, such flukes are bound to occur. That is why linguists trust repeated patterns and never a single lookalike.
  scene: desert dog game-die
  lesson: cognates-and-sound-correspondences
quechua-how-do-you-know:
  date: 2027-07-19
  title: Quechua has endings that cite your sources
  text: Add -mi and you are vouching for something yourself. Add -si and you were told it, or -chá and you are guessing. English can add “apparently”, but in the Andes the distinction is routine grammar. About a quarter of the world's languages mark evidence in some such way.
  scene: mountains llama speech-balloon
  lesson: isolating-and-agglutinating-morphology
alligator-el-lagarto:
  date: 2027-07-28
  quiz: Algebra, alcohol and alcove all start alike. What did that “al” mean in Arabic?
  answer: The
  wrong: [Every, Great, From]
  why: Europeans heard the article and the noun as a single word and borrowed both together. So “the alcove” says “the” twice. English did it again with Spanish, turning el lagarto, the lizard, into alligator.
  scene: library alembic abacus
  lesson: loanword-routes
whisper-has-no-voice:
  date: 2027-08-07
  title: A vowel is the shape of an empty space
  text: Whisper “ee, ah, oo”. Your vocal folds are not vibrating, yet the vowels are perfectly clear. The tongue divides your mouth and throat into chambers, which boost certain frequencies in any sound passing through. Listeners identify a vowel mainly from the lowest two of those peaks.
  scene: ripples shushing-face ear
  lesson: formants-and-source-filter-model
caxton-eggs-or-eyren:
  date: 2027-08-16
  title: An Englishman asked for eggs and was taken for French
  text: The printer William Caxton told the story in 1490. A merchant wanted egges, a northern word from Norse, and a woman by the Thames knew only eyren. Caxton wondered which to print. Choices like his, multiplied by the press, slowly turned a patchwork of dialects into a standard.
  scene: meadow egg confused-face
  lesson: dialect-continua-and-isoglosses
gustar-subject:
  date: 2027-08-26
  quiz: In the Spanish “Me gustan los gatos” (I like cats), what is the subject of the verb?
  answer: The cats
  wrong: [The speaker, The listener, There is none]
  why: It is built like “Cats please me”, so the verb is plural to match them. English once worked in the same way. Shakespeare could still write “It likes me well”, meaning “I like it”.
  scene: chalkboard red-heart speech-balloon
  lesson: spanish-likes-with-gustar
vietnamese-tones-from-consonants:
  date: 2027-09-04
  title: Tones can be the ghosts of lost consonants
  text: Your pitch starts slightly lower after b than after p, without your meaning it to. If the two consonants later merge, that difference is all that keeps the words apart. Vietnamese once had no tones, and gained its six as sounds at the ends and starts of words faded or merged.
  scene: ripples ghost musical-notes
  lesson: lexical-tone
greeks-invent-vowels:
  date: 2027-09-14
  title: Our vowels are recycled throat sounds
  text: The Phoenicians wrote only consonants, including several made deep in the throat that Greek did not use. The Greeks took over the whole set and gave the spare letters to vowels. A once stood for the catch in the middle of “uh-oh”.
  scene: ruins recycling-symbol amphora
  lesson: greek-latin-and-cyrillic-alphabets
boycott-was-a-victim:
  date: 2027-09-23
  quiz: How did Charles Boycott get into the dictionary?
  answer: His neighbours shunned him
  wrong: [He led a strike, He refused to buy sugar, He blockaded a port]
  why: He was a land agent in Ireland who tried to evict tenants in 1880. Nobody would harvest his crops, serve him or deliver his post. The tactic had no handy name, so newspapers used his, and other languages soon borrowed it.
  scene: meadow top-hat open-book
  lesson: eponyms-and-toponyms
polynesian-lost-word-rebuilt:
  date: 2027-10-03
  title: Linguists can recover words that nobody wrote down
  text: A person is tangata in Māori and Tongan, and kanaka in Hawaiian. Forbidden is tapu and kapu. The same swaps recur in hundreds of words, so Hawaiian must have turned t into k. Undo each island's changes and you hear a language spoken over 2,000 years ago.
  scene: coast canoe desert-island
  lesson: comparative-reconstruction-polynesian
spanish-opening-question-mark:
  date: 2027-10-12
  title: Why Spanish warns you that a question is coming
  text: English usually signals a question at once, with “do you” or “is it”. In Spanish, a statement and a question can have identical words and differ only in melody. So in 1754 the Royal Academy recommended an opening ¿ to tell readers when to change their tune.
  scene: paper upside-down-face red-question-mark
  lesson: spanish-word-stress-and-accents
latin-dog-bites-man:
  date: 2027-10-22
  quiz: In Latin, “canis virum mordet” means “dog bites man”. What does “virum canis mordet” mean?
  answer: Dog bites man
  wrong: [Man bites dog, "Does dog bite man?", Nothing]
  why: The ending -um marks the man as the one bitten, wherever he stands. That frees word order for emphasis, and lets poets scatter words to fit a metre. English keeps a trace of the system in he and him.
  scene: ruins scroll bone
  lesson: grammatical-case
werewolf-fossil-word:
  date: 2027-10-31
  title: A dead word is preserved inside “werewolf”
  text: Wer was the Old English for a man. It died out on its own but survived in the compound, like an insect in amber. The cob in cobweb is an old word for spider, and the mare in nightmare was a spirit that sat on sleepers' chests.
  scene: night wolf full-moon
  lesson: compounds-blends-and-clippings
devanagari-ordered-by-mouth:
  date: 2027-11-10
  title: India's letters are arranged as a map of the mouth
  text: The order of ABC is an inherited accident. Devanagari's main consonants run ka, cha, ṭa, ta, pa, row by row, from the back of the mouth to the lips. Ancient scholars had analysed how each sound is made, so that sacred verses would be recited without change.
  scene: paper mouth om
  lesson: devanagari-and-ethiopic-abugidas
window-is-norse:
  date: 2027-11-19
  quiz: Which of these everyday words did English borrow from the Vikings?
  answer: Window
  wrong: [Door, Ceiling, Roof]
  why: It is the Old Norse vindauga, or wind-eye. Conquerors usually lend grand words, as the Normans did with court and parliament. Norse settlers farmed and married among the English, so they left homely ones such as sky, leg and husband.
  scene: coast game:drakkar speech-balloon
  lesson: germanic-and-norman-vocabulary
employee-escapee-ergative:
  date: 2027-11-29
  title: English has a scrap of Basque-style grammar
  text: An employee is someone whom you employ, but an escapee is someone who escapes. So -ee groups the object of one verb with the lone subject of another. Basque organises whole sentences like that, as do many Mayan and Australian languages. Linguists call the pattern ergative.
  scene: chalkboard office-worker person-running
  lesson: ergative-alignment
romani-words-map-journey:
  date: 2027-12-08
  title: The Roma's route to Europe is recorded in their words
  text: No chronicle follows the journey. But Romani's core vocabulary is Indian, with pani for water, as in Hindi. On top lie loans from Persian, then Armenian, then a thick layer of Greek. All its dialects share those layers, so the people scattered only after reaching the Byzantine world.
  scene: mountains world-map wheel
  lesson: language-subgrouping-by-innovation
old-man-the-boat:
  date: 2027-12-18
  quiz: “The old man the boats” is a complete, correct sentence. Which word is its verb?
  answer: Man
  wrong: [Old, Boats, The]
  why: It says that old people crew the boats. Your brain builds a sentence's structure as each word arrives, bets on the familiar “old man”, and is left with no verb. Such traps show that we never wait for the full stop before interpreting.
  scene: coast sailboat thinking-face
  lesson: constituency-tests-and-syntax-trees
eleven-one-left:
  date: 2027-12-27
  title: Eleven means “one left over”
  text: Count to ten on your fingers, and eleven is the old Germanic for one left, with twelve as two left. Centuries of use have hidden the parts. Spanish once and doce are just as worn down, from the Latin for one-ten and two-ten.
  scene: chalkboard open-hands index-pointing-up
  lesson: spanish-numbers-and-prices
