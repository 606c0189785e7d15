frankenstein-and-the-volcano:
  date: 2026-11-01
  series: Where monsters come from
  title: Frankenstein owes its life to a volcano
  text: Tambora erupted in Indonesia in 1815, and its haze helped to ruin Europe's next summer. Kept indoors by rain beside Lake Geneva, Byron challenged his friends to write ghost stories. The famous poets soon gave up. Eighteen-year-old Mary Godwin, later Mary Shelley, kept going.
  scene: night game:frankenstein-creature volcano
  lesson: nested-narrators-in-frankenstein
dracula-built-in-a-library:
  date: 2026-11-02
  series: Where monsters come from
  title: Dracula's author never saw Transylvania
  text: Bram Stoker managed a London theatre and assembled his Carpathians from other people's travel books, right down to the paprika chicken. His notes first call the villain Count Wampyr. He switched after reading, on holiday in Whitby, that Dracula meant devil in Wallachia.
  scene: night castle bat
  lesson: setting-and-mood-in-dracula
hyde-has-no-face:
  date: 2026-11-03
  series: Where monsters come from
  title: Nobody can say what is wrong with Mr Hyde
  text: Films often make him a hulking beast. In Stevenson's book he is smaller and younger than Jekyll, and witness after witness feels sure that he is deformed but cannot say how. The gap does the frightening, because each reader fills it with a private horror.
  scene: lab top-hat test-tube
  lesson: deconstruction-in-jekyll-and-hyde
cinderella-in-tang-china:
  date: 2026-11-06
  title: Cinderella was losing her shoe in ninth-century China
  text: About 800 years before Perrault's glass slipper, a Tang dynasty writer recorded the tale of Ye Xian. She has a cruel stepmother, slips off to a festival and drops a golden shoe that reaches a king. Retellers keep a plot and swap its details. Her fairy godmother is a heap of fish bones.
  scene: paper flat-shoe fish
  lesson: plot-arc-in-cinderella
wherefore-means-why:
  date: 2026-11-09
  quiz: Juliet sighs, “Wherefore art thou Romeo?” What is she asking?
  answer: Why are you Romeo?
  wrong: ["Where are you, Romeo?", Are you really Romeo?, "Who is Romeo?"]
  why: Wherefore means why, just as therefore means for that reason. She is not looking for him, and has no idea that he is listening. She is asking why the boy she loves has to belong to her family's enemies.
  scene: stage rose crescent-moon
  lesson: dramatic-irony-in-romeo-and-juliet
homer-ready-made-phrases:
  date: 2026-11-12
  title: Achilles is swift-footed even when sitting down
  text: Homer's epics grew out of songs composed live, in a strict metre, with no time to hunt for words. So singers kept ready-made phrases of different lengths for each hero. Which one turns up often depends on how much of the line is left to fill.
  scene: ruins game:wingfoot game:lyre
  lesson: odyssey-and-in-medias-res
anansi-crosses-atlantic:
  date: 2026-11-15
  title: A spider crossed the Atlantic in people's memories
  text: Enslaved Akan people could carry no belongings from what is now Ghana, but they carried Anansi. He became Anancy in Jamaica and Aunt Nancy in South Carolina. Tales in which a small creature outwits the powerful had every reason to be retold on a plantation.
  scene: coast spider spider-web
  lesson: goal-and-conflict-in-anansi-tales
holmes-never-said-it:
  date: 2026-11-18
  quiz: Which of these does Sherlock Holmes never say in Conan Doyle's stories?
  answer: Elementary, my dear Watson
  wrong: [The game is afoot, "You see, but you do not observe", A three pipe problem]
  why: Holmes says “Elementary” and often says “my dear Watson”, but never joins them in any of the 60 stories. Parodies and films welded the two together, because four words summed up the whole relationship between the genius and his narrator.
  scene: library detective
  lesson: point-of-view-in-sherlock-holmes
dickinson-fits-amazing-grace:
  date: 2026-11-21
  title: You can sing Emily Dickinson to Amazing Grace
  text: Try it with “Because I could not stop for Death, He kindly stopped for me”. She grew up with hymns and borrowed their commonest pattern, lines of eight and six syllables in turn. The comforting rhythm makes her unsettling thoughts land all the harder.
  scene: paper fountain-pen musical-notes
  lesson: metaphor-in-dickinson
  also: [music]
kafka-banned-the-insect:
  date: 2026-11-24
  title: Kafka begged his publisher not to draw the insect
  text: The Metamorphosis never names Gregor's species. Its first sentence uses Ungeziefer, a vague German word for vermin, and any picture would have settled what the story leaves open. The publisher listened. The first cover shows a man clutching his face beside a half-open door.
  scene: paper door bed
  lesson: deadpan-fantastic-in-the-metamorphosis
haiku-counts-beats:
  date: 2026-11-27
  quiz: A Japanese haiku has 17 beats. How many does the name Tōkyō use up?
  answer: Four
  wrong: [Two, Three, Five]
  why: Japanese verse counts short, even units called morae, and a long vowel takes two. So Tōkyō is to-o-kyo-o. Seventeen English syllables hold far more than 17 morae, which is why many translators drop the 5-7-5 rule and write shorter.
  scene: mountains cherry-blossom tokyo-tower
  lesson: haiku-imagery-in-basho
gilgamesh-still-growing:
  date: 2026-11-30
  title: The Epic of Gilgamesh is still getting longer
  text: No complete copy survives. But scribes across the Middle East copied it onto clay for well over a thousand years, and each tablet broke in different places. Scholars overlap the pieces like a jigsaw, and newly identified fragments still supply lines unread since ancient times.
  scene: desert game:broken-tablet puzzle-piece
  lesson: gilgamesh-and-the-failed-quest
globe-night-made-of-words:
  date: 2026-12-04
  series: Backstage with Shakespeare
  title: Hamlet's midnight ghost walked in broad daylight
  text: The Globe was open to the sky, and plays began at about two in the afternoon. With no lights to dim, darkness had to be spoken. That is why the guards in the opening scene cannot recognise each other, and one remarks, “'Tis now struck twelve”.
  scene: stage ghost sun
  lesson: globe-staging-in-henry-v
actors-had-only-their-roll:
  date: 2026-12-05
  series: Backstage with Shakespeare
  title: Shakespeare's actors were never given the whole play
  text: Copying by hand was slow and paper was dear. Each actor got only his own speeches, with the last two or three words before each as a cue, pasted into a long roll. He had to listen hard. French actors used such rolls too, and gave us the word role.
  scene: stage scroll performing-arts
  lesson: soliloquy-in-hamlet
boy-plays-girl-plays-boy:
  date: 2026-12-06
  series: Backstage with Shakespeare
  title: A boy playing a girl playing a boy playing a girl
  text: English acting companies were all male, so apprentices played the heroines. Shakespeare turned the limit into a game. In As You Like It, a boy acted Rosalind, who disguises herself as the youth Ganymede, who then pretends to be Rosalind so that her admirer can practise wooing.
  scene: stage disguised-face nesting-dolls
  lesson: comic-disguise-in-twelfth-night
swift-coined-yahoo:
  date: 2026-12-10
  quiz: Which of these words was invented for Gulliver's Travels?
  answer: Yahoo
  wrong: [Robot, Utopia, Chortle]
  why: Swift's Yahoos are filthy, greedy brutes ruled by wise horses, and Gulliver slowly realises that they are humans. The insult stuck. Robot comes from Karel Čapek's play R.U.R., utopia from Thomas More and chortle from Lewis Carroll.
  scene: coast sailboat open-book
  lesson: satire-in-gullivers-travels
quixote-dodges-fake-sequel:
  date: 2026-12-13
  title: Don Quixote changes his route to spite a fake sequel
  text: In 1614, while Cervantes was still writing Part Two, a rival published his own. Cervantes put the fake into his story. His knight hears that the book has sent him to Zaragoza, and rides to Barcelona instead, purely to prove its author a liar.
  scene: meadow game:windmill horse
  lesson: don-quixote-and-parody
narrator-writes-from-grave:
  date: 2026-12-16
  quiz: The narrator of Brazil's classic novel Brás Cubas dedicates his memoirs to whom?
  answer: The first worm to gnaw his corpse
  wrong: [His first love, His unpaid tailor, The last reader to stay awake]
  why: Machado de Assis's narrator of 1881 takes up writing only after his death. With no reputation left to protect, he can cheerfully admit how vain and idle he was, and so exposes Rio's whole slave-owning elite.
  scene: library closed-book fountain-pen
  lesson: unreliable-narrator-in-dom-casmurro
carol-began-as-pamphlet:
  date: 2026-12-20
  title: A Christmas Carol was going to be a pamphlet
  text: In 1843 Dickens read an official report on child labour and planned an angry appeal to the public. Then he decided that a story would hit far harder, and wrote one in six weeks. The pamphlet survives inside it, as two starving children named Ignorance and Want.
  scene: night candle ghost
  lesson: character-arc-in-a-christmas-carol
ghazal-poet-signs-last-couplet:
  date: 2026-12-23
  title: Persian poets sign their poems from the inside
  text: A ghazal usually ends with the poet addressing himself by his pen name, to boast, tease or console. These poems travelled by being sung, with no title page, so the credit travelled with them. Hafez's pen name means someone who knows the Quran by heart.
  scene: paper rose black-nib
  lesson: ghazal-refrain-in-hafez-and-ghalib
iliad-last-scene:
  date: 2026-12-26
  quiz: How does Homer's Iliad end?
  answer: With Hector's funeral
  wrong: [With the wooden horse, With the death of Achilles, With Troy going up in flames]
  why: The poem covers only some weeks of a ten-year war, and Troy is still standing at the close. Its subject, announced in the very first word, is the rage of Achilles. Once he relents and returns his enemy's body, that story is over.
  scene: ruins amphora crossed-swords
  lesson: odyssey-and-in-medias-res
popol-vuh-three-drafts:
  date: 2026-12-29
  title: The Maya gods needed several drafts to make people
  text: In the Popol Vuh, a person of mud dissolves. People of wood have no understanding, and are attacked by their own dogs and cooking pots. Only maize dough works. For farmers who ate maize at every meal, that was close to a plain description of their flesh.
  scene: forest ear-of-corn game:mayan-pyramid
  lesson: popol-vuh-and-trickster-heroes
novel-without-letter-e:
  date: 2027-01-02
  title: A 300-page novel with no letter e
  text: Georges Perec's La Disparition does without the commonest letter in French. It looks like a stunt until you notice which words it forbids, such as père, mère and famille. Perec's father died in the war and his mother in the Holocaust. Many readers see the book as built round that absence.
  scene: library open-book magnifying-glass-tilted-left
  lesson: defamiliarisation-in-tolstoy
holmes-no-body-found:
  date: 2027-01-12
  title: Sherlock Holmes survived because Watson was not there
  text: Tired of his detective, Conan Doyle sent him over the Reichenbach Falls in 1893. But the narrator, Watson, arrives too late and only infers the death from footprints and a note. Ten years on, that left a loophole. Watson had simply misread the clues, as usual.
  scene: mountains detective footprints
  lesson: point-of-view-in-sherlock-holmes
frankenstein-creature-reads:
  date: 2027-01-21
  quiz: In Mary Shelley's novel, how does Frankenstein's creature communicate?
  answer: In long, eloquent speeches
  wrong: [In grunts and groans, In a few childlike words, In notes that he leaves behind]
  why: He learns language by eavesdropping on a family, then reads Paradise Lost, and narrates six chapters himself. Hearing his side is what makes readers wonder who the real monster is. The speechless brute came from stage and film versions.
  scene: night game:frankenstein-creature high-voltage
  lesson: nested-narrators-in-frankenstein
alice-parodies-outlived-targets:
  date: 2027-01-31
  title: Alice's nonsense poems were once obvious jokes
  text: Victorian children had to recite improving verses such as “How doth the little busy bee”. When Alice tries, out comes “How doth the little crocodile”, in praise of a lazy predator. A parody needs its target, and the targets have been forgotten. What was mockery now reads as pure nonsense.
  scene: meadow crocodile honeybee
  lesson: don-quixote-and-parody
monkey-king-real-monk:
  date: 2027-02-09
  title: The Monkey King's timid master was a real daredevil
  text: The monk Xuanzang defied a travel ban, crossed deserts to India and returned in 645 with 657 Buddhist texts. Nine centuries of retelling handed the heroics to a magic monkey. In Journey to the West the monk weeps and falls off his horse, standing in for ordinary, frightened humanity.
  scene: desert monkey scroll
  lesson: journey-to-the-west-as-allegory
romeo-juliet-hidden-sonnet:
  date: 2027-02-19
  title: Romeo and Juliet's first words make a sonnet
  text: From “If I profane with my unworthiest hand”, their first conversation runs to exactly 14 rhymed lines before they kiss. He speaks four, she answers with four, and they share the rest. The audience hears that two strangers belong together, because they finish each other's poem.
  scene: stage two-hearts scroll
  lesson: sonnet-volta-in-the-new-colossus
dorothy-silver-shoes:
  date: 2027-02-28
  quiz: In the book The Wonderful Wizard of Oz, what colour are Dorothy's magic shoes?
  answer: Silver
  wrong: [Ruby, Emerald, Gold]
  why: L. Frank Baum gave her silver shoes in 1900. The 1939 film was shot in costly Technicolor, and its makers changed them to red, which blazed against the yellow brick road. An adaptation can overwrite a symbol in almost everyone's memory.
  scene: meadow tornado lion
  lesson: symbolism-in-the-secret-garden
brontes-prove-they-are-separate:
  date: 2027-03-10
  title: The Brontës had to prove that they were separate people
  text: Expecting prejudice against women, the sisters published as Currer, Ellis and Acton Bell. Then a publisher hinted that all three were the bestselling author of Jane Eyre. In 1848 Charlotte and Anne took the night train to London and presented themselves to Charlotte's astonished publisher.
  scene: library books locomotive
  lesson: feminist-criticism-in-the-yellow-wallpaper
witches-speak-backwards-beat:
  date: 2027-03-19
  title: Macbeth's witches speak with the beat reversed
  text: Shakespeare's nobles mostly talk in five rising beats, da-DUM da-DUM. The witches chant in four falling ones, as in “DOUble, DOUble TOIL and TROUble”. Before listeners have taken in a word, their ears have told them that these creatures belong to another world.
  scene: night game:cauldron frog
  lesson: iambs-and-trochees-in-blake
sunjata-no-correct-text:
  date: 2027-03-29
  title: Mali's great epic has no correct text
  text: The story of Sunjata, who founded an empire in the 1200s, is kept by hereditary performers called jeliw, or griots. They hold the main events steady and rebuild the rest each time, lingering over whichever heroes have descendants in the audience. Each printed version captures just one telling.
  scene: desert lion long-drum
  lesson: sunjata-and-exile-and-return
snow-white-own-mother:
  date: 2027-04-07
  quiz: In the Grimms' first edition of 1812, who tries to kill Snow White?
  answer: Her own mother
  wrong: [Her stepmother, Her elder sister, Her father's sister]
  why: The brothers began by collecting tales as scholars. As families bought the book for children, they revised it to suit, and by 1819 the jealous mother had become a stepmother. The villain's job in the plot stayed exactly the same.
  scene: forest red-apple mirror
  lesson: propps-functions-in-folktales
tolstoy-horse-narrator:
  date: 2027-04-17
  title: Tolstoy asked a horse to explain property
  text: In Kholstomer, an old horse puzzles over the word “my”. The man who calls him “my horse” neither feeds nor rides him. Humans, he decides, simply compete to say the word about as many things as possible. An outsider's view makes a habit visible again.
  scene: meadow horse thought-balloon
  lesson: defamiliarisation-in-tolstoy
small-words-betray-authors:
  date: 2027-04-26
  title: The word “upon” unmasked an author
  text: Alexander Hamilton and James Madison were both credited with the same 12 Federalist essays. In the 1960s two statisticians counted little words, which writers use without thinking. Hamilton wrote “upon” about three times in every thousand words, and Madison hardly ever. Dozens of such clues pointed to Madison.
  scene: paper magnifying-glass-tilted-right bar-chart
  lesson: stylometry-and-distant-reading
akhmatova-burned-each-poem:
  date: 2027-05-06
  title: The poem that was stored in friends
  text: Under Stalin, a manuscript could get its owner arrested. Anna Akhmatova would jot down lines of Requiem, about the Terror, while chatting loudly for any hidden listeners. A friend memorised them and the paper was burned in an ashtray. The poem lived that way for some twenty years.
  scene: night candle page-with-curl
  lesson: rhyme-schemes-in-christina-rossetti
odysseus-tells-own-monsters:
  date: 2027-05-15
  quiz: In the Odyssey, who narrates the adventures with the Cyclops and the Sirens?
  answer: Odysseus himself
  wrong: [The goddess Athena, A surviving shipmate, His son Telemachus]
  why: The poem opens near the end of his journey, and he recounts the famous monsters over dinner, to hosts whose help he needs. Every other witness from his crew is dead. Elsewhere he lies brilliantly, so readers have wondered about those tales since ancient times.
  scene: coast sailboat eye
  lesson: odyssey-and-in-medias-res
sonnet-changed-liberty:
  date: 2027-05-25
  title: Fourteen lines changed what a statue means
  text: France's Statue of Liberty celebrated republican freedom and had nothing to do with immigration. Emma Lazarus, who worked with refugees, wrote a sonnet in 1883 to raise money for its pedestal. She renamed the figure “Mother of Exiles”, and her reading gradually displaced the sculptor's.
  scene: coast statue-of-liberty passenger-ship
  lesson: sonnet-volta-in-the-new-colossus
shakuntala-several-languages:
  date: 2027-06-03
  title: The lovers in Shakuntala speak different languages
  text: In classical Indian drama, speech showed social position. Kings and sages use Sanskrit, while most women, children and servants use Prakrits, its more everyday relatives. So Kalidasa's king woos in one language and Shakuntala answers in another, and each understands the other perfectly.
  scene: forest ring deer
  lesson: rasa-in-kalidasas-shakuntala
kenning-bone-house:
  date: 2027-06-13
  quiz: What does the poet of Beowulf mean by a “bone-house”?
  answer: A body
  wrong: [A grave, A dragon's lair, A warship]
  why: It is a kenning, a two-word riddle used in place of a noun. The sea is likewise the whale-road. Old English lines were bound together by matching first sounds, so poets needed many names for each thing, starting with different letters.
  scene: library scroll crossed-swords
  lesson: beowulf-and-three-fight-structure
great-expectations-two-endings:
  date: 2027-06-22
  title: Great Expectations has two endings
  text: Dickens first had Pip meet Estella briefly in a London street, remarried and out of reach. A fellow novelist, Edward Bulwer-Lytton, read the proofs and urged him to think again. In the published version they leave a ruined garden hand in hand. Many editions now print both.
  scene: library open-book broken-heart
  lesson: bildungsroman-in-great-expectations
whitman-reviewed-himself:
  date: 2027-07-02
  title: Walt Whitman wrote his own rave reviews
  text: Leaves of Grass appeared in 1855 with no regular metre, hardly any rhyme and no author's name on its title page. Few people knew how to read such a thing, so Whitman told them, in three anonymous reviews. One begins, “An American bard at last!”
  scene: meadow newspaper herb
  lesson: free-verse-anaphora-in-whitman
ngugi-novel-on-toilet-paper:
  date: 2027-07-11
  title: A landmark novel was drafted on toilet paper
  text: Kenya's Ngũgĩ wa Thiong'o had attacked the powerful in English for years. When he co-wrote a play in Gikuyu, which farmers and workers could follow, he was jailed without trial. He took the point, and wrote Devil on the Cross in Gikuyu, on the paper in his cell.
  scene: library roll-of-paper pen
  lesson: postcolonial-criticism-in-the-tempest
victorian-three-volumes:
  date: 2027-07-21
  quiz: Why did so many Victorian novels come in three volumes?
  answer: It suited the lending libraries
  wrong: [Thicker books fell apart, Thick books were taxed, The law limited a book's length]
  why: New novels cost more than many workers earned in a week, so readers borrowed them from commercial libraries. A basic subscription allowed one volume at a time, which let one novel occupy three customers. Authors padded their plots to fit.
  scene: paper books top-hat
  lesson: multiplot-realism-in-middlemarch
dostoevsky-26-day-novel:
  date: 2027-07-30
  title: Dostoevsky wrote a novel in 26 days to save the rest
  text: Deep in debt, he had signed a terrible contract. Unless he delivered a novel by November 1866, a publisher could print his work for nine years without paying. With a month left, he hired a shorthand writer, Anna Snitkina, and dictated The Gambler. Then he married her.
  scene: library hourglass-not-done game-die
  lesson: polyphony-in-crime-and-punishment
ern-malley-hoax:
  date: 2027-08-09
  title: One of Australia's best-known poets never existed
  text: In 1943 two soldiers who disliked modernist verse stitched poems together from stray sources, including a report on mosquito control, and credited a dead mechanic, Ern Malley. An editor hailed a genius. The poems outlived the hoax, because readers keep finding meanings that their makers never intended.
  scene: paper dotted-line-face mosquito
  lesson: reader-response-in-the-turn-of-the-screw
ibsen-spoiled-own-ending:
  date: 2027-08-18
  title: Ibsen wrote an ending in which Nora stays
  text: A Doll's House closes with a wife walking out, and a leading German actress refused to play it. Ibsen had no copyright protection there, so anyone could rewrite him. He chose to do the damage himself, having Nora sink down at her children's door, and called it a barbaric outrage.
  scene: stage door house
  lesson: subtext-in-a-dolls-house
poe-considered-parrot:
  date: 2027-08-28
  quiz: By Poe's own account, which bird did he first consider for saying “Nevermore”?
  answer: A parrot
  wrong: [An owl, A nightingale, A vulture]
  why: Poe claimed that he chose the word first, for its long o and its r. He then needed a speaker that would repeat it without understanding. A parrot came to mind, but a raven could also talk and suited the gloom far better.
  scene: night feather candle
  lesson: alliteration-and-assonance-in-poe
sita-cites-other-ramayanas:
  date: 2027-09-06
  title: Sita wins an argument by citing other Ramayanas
  text: The epic has been retold hundreds of times, from India to Java. In one version, the Adhyatma Ramayana, Rama forbids Sita to share his exile. She retorts that she has heard many Ramayanas, and asks whether he knows any in which she stays behind. He gives in.
  scene: forest bow-and-arrow books
  lesson: ramayana-and-conflicting-duties
mrs-dalloway-clock-chapters:
  date: 2027-09-16
  title: Mrs Dalloway has clock chimes in place of chapters
  text: Virginia Woolf's novel drifts through many minds on one June day, so it needs crossing points. When Big Ben strikes, people all over Westminster hear it together, and the story can slip out of one head and into another. Her working title was The Hours.
  scene: city game:clock-tower bouquet
  lesson: stream-of-consciousness-in-mrs-dalloway
shakespeare-rhymes-worn-out:
  date: 2027-09-25
  quiz: Shakespeare's Sonnet 116 ends by pairing “proved” with “loved”. Why?
  answer: They rhymed in his day
  wrong: [He wanted a jarring finish, A printer swapped a word, Sonnets end unrhymed]
  why: Around 1600 the two words could share a vowel, and many poets paired them. Pronunciation moved on while the spelling stayed put. Rhymes that no longer work are among the best clues to how English used to sound.
  scene: paper black-nib love-letter
  lesson: rhyme-schemes-in-christina-rossetti
  also: [language]
hopscotch-two-orders:
  date: 2027-10-05
  title: The novel that you can never finish
  text: Julio Cortázar's Hopscotch offers two routes. Read straight to chapter 56 and stop, or start at 73 and jump about as directed. The Argentine author wanted readers to share the work of building a book. On the second route, the last two chapters send you to each other for ever.
  scene: library open-book infinity
  lesson: genettes-order-and-duration-in-wuthering-heights
greek-tragedy-three-actors:
  date: 2027-10-14
  title: Oedipus the King needs only three actors
  text: Besides the chorus, Athenian tragedians were allowed three speaking performers, who changed masks to cover every part. Sophocles shares eight roles among them. That is why four characters never talk together, and why someone often leaves just before a newcomer arrives. He has to go and become the newcomer.
  scene: ruins performing-arts classical-building
  lesson: reversal-and-recognition-in-oedipus
monkeys-paw-empty-road:
  date: 2027-10-24
  title: The Monkey's Paw never shows any magic
  text: A man wishes for £200 and receives it as compensation for his son's death. He wishes the son back, and something knocks. After the last wish, the door opens on an empty road. Every event could be chance. The early warnings are so well planted that readers supply the corpse themselves.
  scene: night door candle
  lesson: foreshadowing-in-the-monkeys-paw
lear-happy-ending:
  date: 2027-11-02
  quiz: For about 150 years, how did King Lear end on the English stage?
  answer: Lear lives and Cordelia is to marry
  wrong: [The Fool is crowned, It was all a dream, The wicked sisters win]
  why: Nahum Tate rewrote the play in 1681, for an age that wanted virtue rewarded. Even the critic Samuel Johnson found Cordelia's death almost too painful to reread. Shakespeare's own version, Fool and all, did not return until 1838.
  scene: stage crown cloud-with-lightning-and-rain
  lesson: reversal-and-recognition-in-oedipus
panchatantra-long-relay:
  date: 2027-11-12
  title: India's fables reached English through six languages
  text: The Panchatantra passed from Sanskrit into Persian, Arabic, Hebrew, Latin, Spanish and Italian before appearing in English in 1570. It travelled so well because it is a handbook of politics in disguise. Advice that might offend any king is safe when jackals give it to a lion.
  scene: forest lion fox
  lesson: theme-in-aesop-and-panchatantra
waste-land-notes-as-padding:
  date: 2027-11-21
  title: The Waste Land's famous notes were partly padding
  text: T. S. Eliot's poem of 1922 was too short to fill a book, so he expanded his notes to supply more pages. Students have chased their references ever since. He later regretted sending so many on a wild goose chase, but found that the notes could never be detached.
  scene: library bookmark-tabs goose
  lesson: new-critical-paradox-in-donne
mariner-author-never-sailed:
  date: 2027-12-01
  quiz: Where did Coleridge get the albatross for The Rime of the Ancient Mariner?
  answer: From a friend's reading
  wrong: [From his years in the navy, From a Greek myth, From a bird he once shot]
  why: Wordsworth had been reading a sea captain's memoir, in which an officer shoots an albatross near Cape Horn, and suggested it on a walk in 1797. Coleridge had never made a sea voyage. His ice and tropical calms came from books as well.
  scene: ice game:seagull sailboat
  lesson: ballad-stanza-in-the-ancient-mariner
sappho-saved-by-grammar:
  date: 2027-12-10
  title: Sappho survives in grammar books and rubbish heaps
  text: Her songs once filled about nine scrolls. But her island dialect grew unfamiliar, and scribes stopped copying them. What remains is mostly lines quoted by teachers to illustrate a word or a metre, and torn papyrus from the dry dumps of Egypt. Just one poem is certainly complete.
  scene: ruins game:lyre scroll
  lesson: enjambment-and-caesura-in-keats
jo-march-refuses-laurie:
  date: 2027-12-20
  title: Jo March turns Laurie down to defy the fans
  text: Little Women came out in two parts. After the first, in 1868, girls wrote to ask whom the sisters would marry, as if nothing else mattered. Louisa May Alcott wanted Jo to stay single. Pressed for a wedding, she mischievously supplied a shabby, middle-aged professor.
  scene: paper love-letter fountain-pen
  lesson: indirect-characterisation-in-little-women
aeneid-saved-from-fire:
  date: 2027-12-29
  title: You can still see the gaps in Rome's greatest poem
  text: Virgil died in 19 BCE before he had polished the Aeneid, and ancient biographers say that he asked for it to be burned. Augustus had it published instead, with nothing added. That is why more than 50 of its lines simply stop partway, still waiting for their endings.
  scene: ruins scroll game:laurel-crown
  lesson: odyssey-and-in-medias-res
