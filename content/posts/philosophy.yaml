theseus-second-ship:
  date: 2026-11-03
  series: What makes you you?
  title: One ship, repaired until there are two
  text: Replace a ship's planks one by one and it seems to stay the same ship. Thomas Hobbes added a twist. Someone saves the old planks and reassembles them. One vessel has the unbroken history and the other has the wood. Our two everyday tests of sameness have come apart.
  scene: coast sailboat wood
  lesson: ship-of-theseus
reid-brave-officer:
  date: 2026-11-04
  series: What makes you you?
  title: The general who is and is not the boy
  text: John Locke said that memory makes you the same person. Thomas Reid imagined a boy flogged for robbing an orchard, an officer who remembers the flogging, and an old general who remembers only being the officer. Memory makes the general the officer, and the officer the boy, yet denies that the general is the boy.
  scene: meadow military-medal red-apple
  lesson: memory-theory-of-personal-identity
teleporter-leaves-original:
  date: 2026-11-05
  series: What makes you you?
  title: The teleporter is fine until it forgets to destroy you
  text: A machine scans you, vaporises you and builds an exact copy on Mars. It feels like travel. Now suppose that the original steps out unharmed. The Martian plainly is not you, yet nothing about the Martian has changed. Derek Parfit concluded that identity is not what matters in survival.
  scene: ripples busts-in-silhouette sparkles
  lesson: teleporter-and-fission
valid-argument-false-conclusion:
  date: 2026-11-08
  quiz: “All fish can fly. A camel is a fish. So a camel can fly.” What would a logician call this?
  answer: Valid
  wrong: [Invalid, Sound, Circular]
  why: Valid means only that the conclusion would have to be true if the premises were. The reasoning here is flawless and the starting points are rubbish. An argument that is valid and also has true premises earns the higher title of sound.
  scene: sky camel fish
  lesson: validity-and-soundness
epicurus-pot-of-cheese:
  date: 2026-11-11
  title: The philosopher of pleasure lived on bread and water
  text: Epicurus gave his name to fine dining, yet he told a friend that a small pot of cheese would be a feast. He defined pleasure as freedom from pain and worry. Expensive tastes make that harder to reach, because each one is something more to fear losing.
  scene: ruins cheese-wedge bread
  lesson: epicurean-classes-of-desire
green-apple-confirms-ravens:
  date: 2026-11-14
  title: A green apple is evidence that ravens are black
  text: “All ravens are black” says exactly the same as “Whatever is not black is not a raven”. A green apple fits the second sentence, so it should support the first. Many philosophers accept this. The support is merely tiny, because non-black things so vastly outnumber ravens.
  scene: meadow blackbird green-apple
  lesson: raven-paradox-of-confirmation
zhuangzi-useless-tree:
  date: 2026-11-17
  title: The tree that survived by being useless
  text: In the Zhuangzi, a carpenter sneers at a giant oak, whose wood would make boats sink and coffins rot. The tree answers him in a dream. Useful trees get stripped and felled, so how else could it have grown so great? “Useful” always hides a question. Useful to whom?
  scene: forest deciduous-tree axe
  lesson: daoist-wu-wei
wason-four-cards:
  date: 2026-11-20
  quiz: Cards pair a letter with a number. You see A, K, 4, 7. Which two test “vowels have even backs”?
  answer: A and 7
  wrong: [A and 4, K and 4, K and 7]
  why: Only a vowel paired with an odd number can break the rule. That could be hiding behind the A or the 7. The popular 4 is harmless whatever is on its back.
  scene: chalkboard flower-playing-cards thinking-face
  lesson: affirming-the-consequent
ibn-sina-floating-man:
  date: 2026-11-23
  title: Imagine being created in mid-air, with no senses
  text: You cannot see, and your limbs are spread so that they touch nothing. Would you know that you exist? A thousand years ago, Ibn Sina answered yes, although you would have no idea that you had a body. He concluded that the self is something other than the body.
  scene: sky person-in-suit-levitating thought-balloon
  lesson: dualism-and-interaction-problem
two-careless-drivers:
  date: 2026-11-26
  title: Two drivers do the same thing, and one is a killer
  text: Both glance at a phone for two seconds. A child runs out in front of only one. We blame that driver far more, yet we also believe that people answer only for what they control. The clash is called moral luck, and neither belief is easy to give up.
  scene: city automobile game-die
  lesson: moral-luck
socrates-wrote-no-books:
  date: 2026-11-29
  quiz: In Plato's Phaedrus, Socrates warns that an invention will ruin people's memories. Which?
  answer: Writing
  wrong: [Theatre, Money, The abacus]
  why: He says that readers will rely on outside marks and seem wise without being so. Worse, a text cannot answer questions, and only repeats itself. Socrates taught by conversation and left no books. We know his objection because Plato wrote it down.
  scene: ruins game:philosopher-bust brain
  lesson: socratic-examination
nahua-slippery-earth:
  date: 2026-12-02
  title: Aztec ethics assumed that you would slip
  text: A Nahua proverb calls the earth slippery and slick, and was said of good people who had fallen into trouble. Since nobody keeps their footing alone, the aim was to be rooted rather than perfect. Family, daily discipline and community were there to hold you up.
  scene: mountains game:tree-roots footprints
  lesson: nahua-rooted-life
liar-sentence-loop:
  date: 2026-12-10
  series: Logic bites its own tail
  title: Four words that can be neither true nor false
  text: “This sentence is false.” If it is true, it is false, and if it is false, it is true. Calling it neither only invites a tougher version, “This sentence is not true”. Alfred Tarski's cure was drastic. An exact language must not be allowed to describe its own truth.
  scene: chalkboard lying-face clockwise-vertical-arrows
  lesson: liar-paradox-and-tarski-hierarchy
russell-letter-to-frege:
  date: 2026-12-11
  series: Logic bites its own tail
  title: One short letter wrecked a life's work
  text: In 1902 Gottlob Frege was about to publish his second volume founding arithmetic on logic. Then Bertrand Russell asked about the set of all sets that do not contain themselves. If it contains itself, it doesn't, and if it doesn't, it does. Frege's rules allowed that set, so they were inconsistent.
  scene: library envelope collision
  lesson: russells-paradox
godel-unprovable-sentence:
  date: 2026-12-12
  series: Logic bites its own tail
  title: Gödel turned a paradox into a theorem
  text: Swap “false” for “unprovable”. In 1931 Kurt Gödel built a statement of arithmetic that says, in code, “This system cannot prove me”. A system that proved it would be proving a falsehood. So a trustworthy system cannot, which makes the statement true. Truth outruns proof.
  scene: chalkboard game:ouroboros input-numbers
  lesson: godels-first-incompleteness-theorem
  also: [mathematics]
stoic-archer:
  date: 2026-12-14
  quiz: The Stoics compared life to archery. Which part did they think was fully up to you?
  answer: Trying to shoot well
  wrong: [Actually hitting the target, Winning the crowd's applause, Owning a well-made bow]
  why: Once the arrow leaves the string, a gust can take it. The Stoic archer prefers to hit, but counts success as having done everything possible to shoot straight. That keeps all of the effort and removes the fear.
  scene: ruins bow-and-arrow
  lesson: stoic-dichotomy-of-control
diogenes-plucked-chicken:
  date: 2026-12-18
  title: The definition that was refuted by a chicken
  text: Plato's school defined a human as a two-legged animal without feathers. According to an ancient story, Diogenes plucked a fowl and carried it into the lecture. A definition claims to cover every case and no others, so a single odd example sinks it. The school added “with broad nails”.
  scene: ruins rooster feather
  lesson: definitions-and-counterexamples
rawls-cut-the-cake:
  date: 2026-12-20
  title: Design a country before you know who you'll be
  text: A child cuts a cake evenly if she must take the last slice. John Rawls scaled the trick up. Choose society's rules without knowing your wealth, sex, race or talents, and self-interest has to consider everyone. He argued that you would make the worst position as good as possible.
  scene: paper shortcake balance-scale
  lesson: rawls-veil-of-ignorance
popper-best-forecast:
  date: 2026-12-22
  quiz: By Karl Popper's standard, which forecast is the most scientific?
  answer: It will rain here at noon tomorrow
  wrong: [It will either rain or not, It may rain soon, It will rain somewhere one day]
  why: It is the likeliest to be wrong, and that is its merit. A claim tells you something only by ruling things out. The other three are safe whatever happens, so no observation could count against them.
  scene: sky cloud-with-rain crystal-ball
  lesson: popper-and-falsifiability
ubuntu-person-by-degrees:
  date: 2026-12-25
  title: In ubuntu, you can become more of a person
  text: A Zulu proverb says that a person is a person through other people. Your language, skills and name all came from others, so personhood is something that you grow into by treating them well. Of someone cruel, people may say that he is not a person, without doubting his species.
  scene: meadow people-hugging
  lesson: ubuntu-and-relational-personhood
negation-of-everyone:
  date: 2026-12-28
  quiz: “Everyone passed the exam” turns out to be false. What must be true?
  answer: At least one person did not pass
  wrong: [Nobody passed, Most people did not pass, Some people passed and some did not]
  why: A claim about everyone is destroyed by a single exception, so its denial promises no more than that. Perhaps all of them failed, or perhaps only one did. Leaping from “not all” to “none” turns many a mild disagreement into a quarrel.
  scene: chalkboard memo graduation-cap
  lesson: quantifier-scope
russell-confident-chicken:
  date: 2026-12-31
  title: The chicken is most confident on its last morning
  text: Bertrand Russell described a bird that is fed every day, until the farmer wrings its neck. Why trust that the future will resemble the past? Because it always has? That answer uses the very rule in question. David Hume spotted the circle, and no escape is generally accepted.
  scene: meadow chicken sunrise
  lesson: humes-problem-of-induction
aristotle-act-first:
  date: 2027-01-04
  title: Aristotle says that the deed comes before the virtue
  text: We assume that brave acts flow from being brave. He reversed the order. People become builders by building and lyre players by playing, clumsily at first, and character is a skill of the same kind. You have acquired generosity when giving has stopped hurting and become a pleasure.
  scene: ruins game:lyre brick
  lesson: aristotles-doctrine-of-the-mean
heap-no-last-grain:
  date: 2027-01-14
  title: A proof that one grain of sand is a heap
  text: A million grains make a heap. Taking away one grain never turns a heap into a non-heap. Repeat 999,999 times. To escape, you must accept that one exact grain makes the difference, or rethink how logic handles vague words. “Tall”, “bald” and “rich” all have the same problem.
  scene: desert hourglass-not-done pinching-hand
  lesson: sorites-and-supervaluation
kant-lying-promise:
  date: 2027-01-23
  quiz: For Kant, what is wrong with borrowing money on a promise that you mean to break?
  answer: It could not work if everyone did it
  wrong: [It makes the lender unhappy, You will probably be found out, It is against the law]
  why: If everybody made false promises when it suited them, nobody would believe one and there would be no loan. The liar needs other people to keep a rule while exempting himself. Kant located the wrong in that exception, whatever the results.
  scene: paper handshake crossed-fingers
  lesson: kants-universal-law-test
nagasena-chariot:
  date: 2027-02-02
  title: A monk asked a king to point to his chariot
  text: Is it the axle? The wheels? Something apart from them? In an ancient Buddhist dialogue, King Milinda admits that “chariot” is only a handy name for parts working together. The monk Nagasena replies that his own name is the same, a label for body, feelings and thoughts with no owner underneath.
  scene: desert wheel crown
  lesson: buddhist-craving-and-suffering
confucius-stolen-sheep:
  date: 2027-02-11
  title: Should you report your father for stealing a sheep?
  text: A governor boasted of a man who had done so. Confucius replied that where he came from, upright fathers and sons cover for each other. He saw the family as the place where all goodness is first learned. Many legal systems still excuse close relatives from testifying.
  scene: meadow ewe balance-scale
  lesson: confucian-roles-and-ritual
mary-sees-red:
  date: 2027-02-21
  title: She knows everything about red, but has never seen it
  text: Frank Jackson imagined Mary, who learns every physical fact about colour inside a black-and-white room. Then she sees a ripe tomato. If she learns something new, the physical facts were not all the facts. The argument became famous, and Jackson later decided that it was wrong.
  scene: lab tomato eye
  lesson: knowledge-argument-and-qualia
footbridge-versus-switch:
  date: 2027-03-02
  title: Same five lives, same one death, opposite answers
  text: Most people would divert a runaway tram from five workers towards one. Far fewer would push a man off a bridge to stop it. One explanation is to ask what happens if he escapes. At the switch, you rejoice. On the bridge, your plan fails, because you were using him.
  scene: city tram-car railway-track
  lesson: trolley-problem-and-double-effect
all-my-unicorns:
  date: 2027-03-12
  quiz: You own no unicorns. In modern logic, what is “All my unicorns can sing”?
  answer: A true statement
  wrong: [A false statement, A paradox, A meaningless statement]
  why: To make it false, someone must produce a unicorn of yours that cannot sing, and there is none. Logicians call this vacuous truth. It is equally true that all your unicorns are tone-deaf.
  scene: stage unicorn microphone
  lesson: truth-tables-and-material-conditional
elisabeth-stumps-descartes:
  date: 2027-03-21
  title: A princess asked the question Descartes couldn't answer
  text: He taught that the mind takes up no space, and that bodies move by being pushed. In 1643 Elisabeth of Bohemia wrote to ask how something with no surface could push anything, even a finger. His replies did not satisfy her. It is still the standard objection to his view.
  scene: library princess envelope
  lesson: dualism-and-interaction-problem
singer-shallow-pond:
  date: 2027-03-31
  title: You would ruin your shoes to save a drowning child
  text: Nobody thinks that wet clothes excuse walking past. In 1972 Peter Singer asked why it should be different when the child is far away and the cost is a donation. The argument is hard to shake because it adds no new principle. It uses one that you already hold.
  scene: meadow mans-shoe ring-buoy
  lesson: duties-to-distant-strangers
bad-argument-true-conclusion:
  date: 2027-04-09
  quiz: You prove that your opponent's argument is a fallacy. What have you shown about its conclusion?
  answer: Nothing either way
  wrong: [It is certainly false, It can never be proved, Its opposite is more likely]
  why: “The Earth is round because oranges are” is a dreadful argument for a truth. Knocking down a reason removes one support and leaves the question open. Thinking otherwise is itself a mistake, sometimes called the fallacy fallacy.
  scene: stage speech-balloon magnifying-glass-tilted-left
  lesson: premises-and-conclusions
zhuangzi-happy-fish:
  date: 2027-04-19
  title: How do you know that the fish are happy?
  text: Zhuangzi admired some darting minnows enjoying themselves. His friend Huizi objected that he was not a fish, so he could not know. Zhuangzi answered that Huizi was not him, so how could he know what Zhuangzi knew? Doubt about other minds is hard to stop at the edge of your species.
  scene: sea fish thought-balloon
  lesson: problem-of-other-minds
searle-room-of-symbols:
  date: 2027-04-28
  title: Perfect Chinese from someone who knows none
  text: John Searle imagined himself in a room, using a vast rule book to answer notes in Chinese. Outsiders would think him fluent, though he understood nothing. So running a program, he argued, is not understanding. Critics reply that he is just one part, and no single neuron understands anything either.
  scene: library door closed-book
  lesson: chinese-room-argument
  also: [artificial-intelligence]
bentham-can-they-suffer:
  date: 2027-05-08
  quiz: In 1789, what did Jeremy Bentham say was the key moral question about animals?
  answer: Can they suffer?
  wrong: ["Can they reason?", "Can they talk?", "Do they have souls?"]
  why: He pointed out that a grown horse or dog is more rational than a month-old baby, yet nobody thinks that babies may be tormented. So intelligence cannot be what earns protection. This hugely influential argument appeared in a footnote.
  scene: meadow horse dog
  lesson: moral-status-of-animals
mill-unsafe-bridge:
  date: 2027-05-17
  title: When a champion of liberty would grab your arm
  text: John Stuart Mill held that nobody may be coerced for their own good. Yet he would seize a stranger about to step onto a rotten bridge. Freedom is doing what you want, and the stranger does not want to fall in. Once warned of a risk, though, an adult may take it.
  scene: mountains game:rope-bridge warning
  lesson: mills-harm-principle
neptune-and-vulcan:
  date: 2027-05-27
  title: The same excuse found one planet and invented another
  text: When Uranus strayed from Newton's predictions, Le Verrier blamed an unseen planet, and Neptune turned up. When Mercury strayed, he blamed another, Vulcan. This time Newton's theory was at fault. A failed prediction tells you that one of your assumptions is wrong, but never which.
  scene: space telescope ringed-planet
  lesson: duhem-quine-underdetermination
experience-machine:
  date: 2027-06-05
  title: Would you plug in to a perfect life?
  text: Robert Nozick's machine gives you any experiences that you like, for life, while you float in a tank believing them real. If feeling good were all that mattered, refusing would be foolish. Many people do refuse, which suggests that we want to do things and have friends, beyond seeming to.
  scene: circuit electric-plug smiling-face-with-hearts
  lesson: utilitarianism
boarding-ticket-necessary:
  date: 2027-06-15
  quiz: “You may board only if you have a ticket.” You have one. What follows logically?
  answer: You might still be refused
  wrong: [You must be allowed to board, You have to board, Nobody else may board]
  why: “Only if” names a necessary condition, one that you cannot do without. It never promised that a ticket is sufficient. You may also need a passport, or to turn up on time. Drop the word “only” and the logic runs the other way.
  scene: sky ticket airplane
  lesson: necessary-and-sufficient-conditions
nyaya-knowledge-from-hearsay:
  date: 2027-06-24
  title: Most of what you know is hearsay
  text: You did not check your date of birth, or that Antarctica exists. India's Nyaya philosophers faced this squarely, and ranked the word of a reliable speaker alongside perception as a source of knowledge. Eyes sometimes mislead too, after all, and we do not stop using them.
  scene: paper speaking-head ear
  lesson: nyaya-and-knowledge-by-testimony
locke-locked-room:
  date: 2027-07-04
  title: He stays by choice, and the door is locked
  text: John Locke imagined a man carried, asleep, into a room with a friend whom he longs to see. He wakes and gladly stays, never finding out that he cannot leave. His staying is voluntary although he has no alternative. Perhaps, then, responsibility could survive in a world where everything is determined.
  scene: library door locked
  lesson: compatibilism-and-frankfurt-cases
why-chain-three-endings:
  date: 2027-07-13
  title: A child who keeps asking why has found a real problem
  text: Each reason that you give needs a reason of its own. The chain can run on for ever, loop back on itself or stop at something unsupported. Ancient Greek sceptics noticed that there is no fourth option. Most theories of knowledge are attempts to live with one of the three.
  scene: paper child red-question-mark
  lesson: regress-of-justification
king-of-france-bald:
  date: 2027-07-23
  quiz: How did Bertrand Russell classify “The present King of France is bald”?
  answer: As false
  wrong: [As true, As meaningless, As neither true nor false]
  why: He unpacked it into three claims. France has a king, it has only one, and he is bald. The first is false, so the whole is false. That explains how a sentence can make perfect sense while being about nobody.
  scene: stage crown person-bald
  lesson: russells-theory-of-descriptions
hobbes-equality-is-danger:
  date: 2027-08-01
  title: Hobbes thought that we fight because we are equal
  text: Even the weakest person can kill the strongest, by stealth or with allies. Without a government, then, nobody is safe, and even peaceful people have a reason to strike first. His argument does not need most of us to be wicked, only to be unsure of one another.
  scene: night crossed-swords crown
  lesson: hobbesian-social-contract
darius-funeral-customs:
  date: 2027-08-11
  title: Two peoples, each appalled by the other's funerals
  text: Herodotus says that King Darius asked Greeks, who burned their dead, what price would make them eat the bodies. Then he asked the Callatiae, who ate theirs, about burning. Both were horrified. It looks like proof that morals differ, yet both groups were defending one value, respect for the dead.
  scene: ruins funeral-urn fire
  lesson: moral-relativism
galileo-tied-stones:
  date: 2027-08-20
  title: Galileo took on Aristotle without dropping anything
  text: Suppose that heavy things fall faster. Tie a small stone to a big one. The small one should hold it back, so the pair falls more slowly. But the pair is heavier, so it falls more quickly. An assumption that leads to both answers has to go.
  scene: sky rock knot
  lesson: natural-deduction-and-reductio
  also: [physics]
begging-the-question:
  date: 2027-08-30
  quiz: To a logician, what does an argument do when it “begs the question”?
  answer: It assumes what it should prove
  wrong: [It raises a further question, It dodges the issue, It appeals to pity]
  why: “This book never lies, because it says so on page one” would persuade only someone who already agreed. The odd name goes back to Greek debating, where a cheat asked his opponent to grant the very point in dispute.
  scene: chalkboard pleading-face red-question-mark
  lesson: circular-reasoning
sartre-choosing-adviser:
  date: 2027-09-08
  title: By choosing an adviser, you have chosen the advice
  text: In wartime France, a student asked Sartre whether to go and fight or stay with his mother. Sartre observed that he could have asked a priest who resisted or one who collaborated, knowing what each would say. Even handing over a decision is a decision.
  scene: city game:direction-signs thinking-face
  lesson: existentialist-freedom-and-bad-faith
sor-juana-kitchen:
  date: 2027-09-18
  title: Forbidden her books, she studied eggs
  text: When a superior barred Sor Juana, a nun in 17th-century Mexico, from reading, she sifted flour to trace a spinning top's path and compared how eggs behave in oil and syrup. Inquiry, she showed, cannot be confiscated. Had Aristotle cooked, she remarked, he would have written much more.
  scene: paper cooking books
  lesson: socratic-examination
purvapaksha-opponent-first:
  date: 2027-09-27
  title: Indian philosophers let the other side go first
  text: A classical Sanskrit treatise states the opposing view, the purvapaksha, before answering it. Beating a feeble version would impress nobody in public debate. The habit had a side effect. The books of India's ancient materialists are lost, and we know their arguments mainly from their enemies.
  scene: paper scroll speech-balloon
  lesson: straw-man-and-principle-of-charity
sun-was-a-planet:
  date: 2027-10-07
  quiz: Before Copernicus, which of these did European astronomers count as a planet?
  answer: The Sun
  wrong: [The Earth, The Pole Star, Halley's Comet]
  why: A planet was any light that wandered against the stars, so the Sun and Moon qualified and the Earth did not. Thomas Kuhn used this to show that a scientific revolution changes the meanings of words, leaving the two sides talking past each other.
  scene: night game:astrolabe scroll
  lesson: kuhn-and-paradigm-shifts
wiredu-cogito-in-akan:
  date: 2027-10-16
  title: “I think, therefore I am” stumbles in Akan
  text: The Ghanaian philosopher Kwasi Wiredu noted that in Akan, to exist is always to be somewhere. Translate Descartes and the listener asks, “You are where?” That is awkward for a mind supposedly outside space. Wiredu used translation as a test of whether a deep truth is only one language's habit.
  scene: paper thought-balloon round-pushpin
  lesson: dream-argument-and-scepticism
leibniz-walks-into-mill:
  date: 2027-10-26
  title: Walk inside a thinking machine and look for a thought
  text: In 1714 Leibniz imagined one enlarged to the size of a mill. Strolling through, you would see only parts pushing other parts, and nothing that explained a perception. Swap the cogs for neurons and the puzzle remains. A full account of the movements seems to leave out the feeling.
  scene: blueprint gear brain
  lesson: functionalism-and-multiple-realisability
married-looking-at-unmarried:
  date: 2027-11-04
  quiz: Married Ali looks at Bo. Bo looks at unmarried Cy. Is a married person looking at an unmarried one?
  answer: Certainly
  wrong: [Certainly not, Only if Bo is married, Unknowable]
  why: Try both cases. If Bo is married, Bo is looking at unmarried Cy. If Bo is not, married Ali is looking at Bo. You can know that something is true of somebody without knowing of whom.
  scene: chalkboard eyes ring
  lesson: semantic-tableaux
preface-paradox:
  date: 2027-11-14
  title: You are sure that something you believe is false
  text: A careful author believes each sentence in her book. In the preface she apologises for the errors that it surely contains. Those beliefs cannot all be true, yet each is reasonable, because a thousand small risks add up to one large one. Sensible modesty makes you inconsistent.
  scene: library open-book face-with-raised-eyebrow
  lesson: regress-of-justification
ether-right-for-wrong-reason:
  date: 2027-11-23
  title: A theory can predict wonders and describe a fiction
  text: Fresnel's theory of light implied a bright spot in the middle of a disc's shadow. It sounded absurd, and the spot was there. Yet the theory described ripples in an ether that does not exist. His equations survived, so some philosophers trust science's structure more than its pictures.
  scene: lab light-bulb black-circle
  lesson: scientific-realism-debate
hume-is-ought-gap:
  date: 2027-12-03
  quiz: “People have always eaten meat, so eating it is right.” Which unstated premise makes this valid?
  answer: Whatever has always been done is right
  wrong: [Meat is nutritious, Most people enjoy eating meat, Other animals eat meat too]
  why: The other options only add more facts. David Hume noticed that writers slide from what is to what ought to be without explaining the step. Some premise about value is needed, and once it is spoken aloud you can test it.
  scene: paper meat-on-bone puzzle-piece
  lesson: hidden-premises
ghazali-two-dates:
  date: 2027-12-12
  title: Could you starve between two identical dates?
  text: If every choice needs a reason, a hungry person facing two equally good fruits could take neither. Al-Ghazali, writing in Baghdad in the 1090s, thought that absurd. Of course you would pick one. So the will, he argued, is precisely the power to choose where reasons run out.
  scene: desert palm-tree balance-scale
  lesson: determinism-and-consequence-argument
han-fei-spear-and-shield:
  date: 2027-12-22
  title: The Chinese word for contradiction is “spear-shield”
  text: Han Fei told of a trader who boasted that nothing could pierce his shields, and that his spears could pierce anything. A bystander asked what would happen if one met the other. Either claim might be true alone, but never both. The word máodùn still carries the story.
  scene: paper shield game:spears
  lesson: natural-deduction-and-reductio
lucretius-mirror-of-time:
  date: 2027-12-31
  title: You have already not existed for billions of years
  text: Did it bother you? The Roman poet Lucretius called the time before birth a mirror of the time after death, and asked why we should dread one and shrug at the other. Critics look for a flaw in the likeness. Only death, they say, takes away a life that you could have had.
  scene: space mirror hourglass-done
  lesson: arguments-from-analogy
