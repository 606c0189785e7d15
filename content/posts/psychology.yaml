blind-spot-thumb:
  date: 2026-11-06
  series: Your brain edits the view
  title: There is a hole in your vision, and you can find it
  text: Close your left eye, hold both thumbs up at arm's length and stare at the left one. Slide the right thumb slowly outwards. About a hand's length away, its tip vanishes. Its image has landed where the optic nerve leaves the eye, and your brain fills the gap with background.
  scene: ripples eye thumbs-up
  lesson: blind-spot-and-filling-in
mirror-eyes-never-move:
  date: 2026-11-07
  series: Your brain edits the view
  title: You cannot catch your own eyes darting in a mirror
  text: Look from one eye to the other. A friend sees them jump, but you see nothing move. Your eyes make about three such jumps a second, and each would smear the picture. The brain discards the blur and joins the still moments so neatly that you never notice a cut.
  scene: ripples mirror eyes
  lesson: inattentional-blindness
grey-strawberries-look-red:
  date: 2026-11-08
  series: Your brain edits the view
  title: Strawberries can look red with no red pixels
  text: Tint a photograph blue-green until the berries are actually grey, and they still look red. Your brain assumes that the lighting is blue-green and subtracts it. The same correction keeps a white page looking white under a yellow lamp, at noon and at dusk.
  scene: studio game:strawberry eye
  lesson: lightness-and-colour-constancy
testing-beats-rereading:
  date: 2026-11-10
  quiz: You have read a chapter once, and the exam is in a week. What is the best use of ten more minutes?
  answer: Recalling it with the book shut
  wrong: [Reading it again, Highlighting the key lines, Copying out the summary]
  why: Rereading feels better, because familiar words glide by and the ease passes for knowledge. But pulling something out of memory is what strengthens the route back to it. In experiments, rereaders are more confident, and self-testers remember more a week later.
  scene: library books stopwatch
  lesson: retrieval-practice
cannot-tickle-yourself:
  date: 2026-11-13
  title: Why you cannot tickle yourself
  text: Whenever your brain orders a movement, it predicts how that will feel and turns the sensation down, saving attention for surprises. Researchers let people stroke their own palms through a robot arm. When the robot added a delay of a fifth of a second, the tickle came back.
  scene: lab feather mechanical-arm
  lesson: cortical-maps-and-plasticity
word-list-false-memory:
  date: 2026-11-16
  title: A false memory takes about a minute to make
  text: Read a friend these words. Bed, rest, tired, dream, blanket, doze, snore, nap, yawn. Later, many people clearly remember hearing “sleep”. Memory keeps the gist and rebuilds the details, and a rebuilt detail can feel just as vivid as a real one.
  scene: ripples bed thought-balloon
  lesson: reconstructive-and-false-memory
two-four-six-rule:
  date: 2026-11-19
  quiz: 2, 4, 6 fits my secret rule. You guess “add two each time”. Which test could show it is too narrow?
  answer: 1, 2, 3
  wrong: ["8, 10, 12", "1, 3, 5", "100, 102, 104"]
  why: The other three all add two, so a yes would only flatter your guess. In Peter Wason's experiment the rule was simply any rising numbers. Most people first announced a wrong rule, having tried only cases that they expected to fit.
  scene: chalkboard thinking-face magnifying-glass-tilted-left
  lesson: confirmation-bias
bronze-happier-than-silver:
  date: 2026-11-22
  title: Bronze medallists look happier than silver ones
  text: Viewers rating athletes' faces at the 1992 Olympics found more joy in third place than in second. We judge an outcome against the one that nearly happened. For silver, that is gold. For bronze, it is going home with nothing.
  scene: stage 3rd-place-medal 2nd-place-medal
  lesson: cognitive-appraisal-and-cbt
caffeine-hides-sleep-debt:
  date: 2026-11-25
  title: Coffee gives you no energy. It hides the bill
  text: While you are awake, a chemical called adenosine builds up in the brain and makes you sleepy. Caffeine has a similar shape, and sits in its receptors without switching them on. The need for sleep keeps growing meanwhile, and is waiting when the caffeine wears off.
  scene: night hot-beverage zzz
  lesson: two-process-model-of-sleep
sweet-tube-of-pencils:
  date: 2026-11-28
  quiz: A three-year-old finds pencils in a sweet tube. What will she say that a friend expects inside?
  answer: Pencils
  wrong: [Some sweets, Nothing at all, A mixture]
  why: Most three-year-olds answer with what they now know, and many insist that they expected pencils themselves. By four or five, children can usually explain that a mind may hold a picture of the world that is wrong.
  scene: studio child wrapped-gift
  lesson: theory-of-mind-false-belief
photo-looks-wrong-to-you:
  date: 2026-12-01
  title: Why your photo looks wrong only to you
  text: Faces are slightly lopsided, and you know yours mainly from mirrors. Shown a true portrait and a flipped one, people tend to prefer the flipped version of themselves, while their friends pick the true one. Simply seeing something often makes us like it more.
  scene: studio selfie mirror
  lesson: proximity-and-mere-exposure
bystanders-usually-help:
  date: 2026-12-03
  quiz: Researchers studied CCTV of 219 public fights and quarrels. How often did a bystander step in?
  answer: About 9 times in 10
  wrong: [About 1 time in 10, About 3 times in 10, About half of the time]
  why: The rate was similar in Amsterdam, Cape Town and Lancaster. Each individual may be less likely to act in a crowd, which is the famous bystander effect. But a crowd also holds more people who might, and a victim needs only one.
  scene: city video-camera busts-in-silhouette
  lesson: bystander-effect
rigged-wheel-anchors:
  date: 2026-12-06
  title: A number that you know is random can still sway you
  text: People watched a wheel of fortune stop at 10 or 65, then estimated the percentage of UN members that were African. Typical answers were 25 and 45. One explanation is that we start from the number at hand and adjust too little. Anchors that seem relevant, such as crossed-out prices, work more reliably.
  scene: chart anchor label
  lesson: anchoring-effect
amnesia-mirror-drawing:
  date: 2026-12-09
  title: He got better at a task that he had never seen
  text: Or so it seemed to Henry Molaison, who could form almost no new memories of events after brain surgery in 1953. Over three days he practised tracing a star seen in a mirror, and steadily improved. Skills, it turned out, are stored by different brain systems from experiences.
  scene: lab star brain
  lesson: habit-cues-and-repetition
unpredictable-rewards-persist:
  date: 2026-12-12
  quiz: A pigeon's food dispenser is switched off. Which past training keeps it pecking the longest?
  answer: Food after a random number of pecks
  wrong: [Food after every peck, Extra food after every peck, Food after every second peck]
  why: A bird that was always paid notices at once that something has changed. For a bird paid unpredictably, a long dry run is normal, and the next peck might be the one. Slot machines pay on the same kind of schedule.
  scene: blueprint dove bowl-with-spoon
  lesson: operant-reinforcement
marshmallow-and-trust:
  date: 2026-12-15
  series: Famous studies, second look
  title: The marshmallow test also measures trust
  text: Waiting for a second sweet looks like pure willpower. But in one small study, an adult first promised children better crayons, and either delivered or did not. Those who had been let down waited about three minutes, and the others about twelve. Eating at once is sensible when promises get broken.
  scene: lab candy hourglass-not-done
  lesson: delay-of-gratification-revisited
asch-most-answers-right:
  date: 2026-12-16
  series: Famous studies, second look
  title: In the great conformity study, most answers were defiant
  text: Solomon Asch had actors agree on the wrong length of a line. Volunteers went along about a third of the time, so two answers in three resisted. Adding one truthful ally cut the errors by roughly three-quarters. What is hard is being the only one.
  scene: lab straight-ruler person-raising-hand
  lesson: asch-conformity
milgram-many-versions:
  date: 2026-12-17
  series: Famous studies, second look
  title: Milgram's 65% was one result among many
  text: That many volunteers gave what they were told was the maximum shock, in his best-known set-up. But he ran about twenty versions. With orders given by telephone, roughly 20% went all the way. When two colleagues refused first, 10% did. Obedience depended heavily on the situation.
  scene: lab high-voltage lab-coat
  lesson: milgram-obedience-and-critiques
sunk-cost-two-trips:
  date: 2026-12-21
  quiz: Two prepaid trips clash. One cost £100, the other £50 and will be more fun. Which wastes more money?
  answer: Neither choice does
  wrong: [Taking the £50 trip, Taking the £100 trip]
  why: With no refunds, you have spent £150 whichever you take, so only the fun is left to decide. Yet in a classic study with ski trips, about half chose the dearer, worse holiday. Abandoning a big payment feels like losing it again.
  scene: mountains skis admission-tickets
  lesson: sunk-cost-fallacy
  also: [economics]
babies-vote-by-boredom:
  date: 2026-12-24
  title: Babies answer questions by getting bored
  text: Show a six-month-old pictures of eight dots until she looks away, then switch to sixteen. She stares again, so she must have noticed. Switch to twelve and she stays bored. By timing looks, researchers map what a mind can tell apart long before it can speak.
  scene: lab baby stopwatch
  lesson: infant-habituation-studies
chores-add-past-hundred:
  date: 2026-12-27
  title: Couples do more than 100% of the housework
  text: Ask partners separately for their share and the total usually overshoots. Vanity is only part of it, since people also overclaim for starting arguments. You were present every time that you took out the rubbish, so your own contributions are simply easier to recall.
  scene: city broom bar-chart
  lesson: availability-heuristic
habit-survives-missed-day:
  date: 2026-12-30
  title: Missing one day does not reset a habit
  text: In a London study, people repeated a new daily action until it felt automatic. The typical time was 66 days, with a huge range, and one skipped day made almost no difference. A habit is a link between a cue and an action, and each repetition adds to what is already there.
  scene: paper spiral-calendar running-shoe
  lesson: habit-cues-and-repetition
chess-masters-random-boards:
  date: 2027-01-05
  title: A chess master's memory fails on a scrambled board
  text: After five seconds with a position from a real game, a master can replace nearly every piece. Scatter the pieces at random and most of the advantage over a beginner disappears. Experts hold about as many chunks as anyone else, but each of theirs is a whole familiar pattern.
  scene: paper chess-pawn brain
  lesson: working-memory-and-chunking
dopamine-tracks-surprise:
  date: 2027-01-15
  quiz: A monkey learns that a light always means juice. When do its dopamine neurons now fire a burst?
  answer: When the light comes on
  wrong: [When the juice arrives, When the juice fails to arrive, Once it has swallowed]
  why: These cells signal that things are better than expected. At first the juice is the good news. After learning, the light is, and the juice adds nothing. If the juice then fails to come, their firing dips at just the moment it was due.
  scene: lab monkey brain
  lesson: dopamine-reward-prediction-error
coin-you-cannot-draw:
  date: 2027-01-24
  title: You probably cannot draw a coin from your own pocket
  text: Shown 15 versions of the US one-cent piece, fewer than half of the Americans in one study picked the real design. They had seen it thousands of times. Memory keeps what you have had to think about, and size and colour are enough for spending a coin.
  scene: paper coin pencil
  lesson: depth-of-processing
split-brain-shovel:
  date: 2027-02-03
  title: Half a brain will explain what the other half did
  text: A patient whose hemispheres had been surgically separated saw a chicken claw with his speaking side and snow with the other. His hands chose a chicken and a shovel. Why the shovel? To clean the chicken shed, he said at once. The talking brain supplies reasons even when it has none.
  scene: ice brain chicken
  lesson: split-brain-lateralisation
friends-by-front-door:
  date: 2027-02-12
  title: An architect may have chosen your friends
  text: In student housing at MIT, where flats were assigned as they fell vacant, 41% of next-door neighbours were named as close friends. At opposite ends of the same short corridor, 10% were. Friendship grows from repeated, unplanned meetings, and people living by the stairs had more friends upstairs.
  scene: city door handshake
  lesson: proximity-and-mere-exposure
weber-lifted-weights:
  date: 2027-02-22
  quiz: You can just tell 100 g from 105 g by lifting. What can you just tell from 1,000 g?
  answer: 1,050 g
  wrong: ["1,005 g", "1,010 g", "1,500 g"]
  why: Senses work in proportions, so you need about 5% more each time. This is Weber's law. It is why one candle transforms a dark room and adds nothing to a sunny one.
  scene: lab balance-scale palm-up-hand
  lesson: webers-law-and-psychometric-functions
quizmaster-seems-cleverer:
  date: 2027-03-03
  title: Whoever asks the questions looks cleverer
  text: Students were randomly made quizmaster or contestant, and quizmasters invented questions from their own pet topics. Everyone knew the arrangement. Still, observers and even contestants rated the quizmasters as more knowledgeable in general. We see the performance and forget the advantage that the role supplied.
  scene: stage microphone red-question-mark
  lesson: attribution-person-versus-situation
postmen-learn-typing:
  date: 2027-03-13
  title: One hour a day beat four
  text: In the 1970s, British postal workers were taught to type on different timetables. Those training one hour daily learned the keyboard in about 35 hours. Those doing four needed about 50. Gaps, and the sleep in them, let learning settle. Yet the more efficient group liked its timetable least.
  scene: paper keyboard spiral-calendar
  lesson: spacing-effect
stranger-swapped-behind-door:
  date: 2027-03-22
  title: Half of them missed that the stranger had been swapped
  text: A researcher asked passers-by for directions. Two people carried a door between them, and behind it he changed places with a different man. About half carried on talking, unaware. We feel that we record a whole scene, but often store only a label, such as “lost student”.
  scene: city door world-map
  lesson: inattentional-blindness
survival-versus-mortality:
  date: 2027-04-01
  quiz: Doctors hear either “90% survive this operation” or “10% die”. Who recommends it more often?
  answer: Those told that 90% survive
  wrong: [Those told that 10% die, Both groups equally]
  why: The facts are identical, but one wording brings survivors to mind and the other brings deaths. In a classic 1982 study, doctors were swayed much as patients were. A good defence is to restate any statistic the other way round.
  scene: lab stethoscope clipboard
  lesson: framing-effect
avoidance-feeds-fear:
  date: 2027-04-10
  title: The relief of escaping is what keeps a fear alive
  text: Cross the road to avoid a dog and you feel better at once, which rewards the crossing. You also never find out that nothing would have happened. Exposure therapy breaks the loop in small, agreed steps, giving the brain the chance to collect evidence of safety.
  scene: city dog person-walking
  lesson: avoidance-extinction-and-exposure
two-pencils-feel-like-one:
  date: 2027-04-20
  title: On your back, two pencil points feel like one
  text: A fingertip can separate two points about three millimetres apart. Your back may need forty. Fingers are packed with touch receptors and get a far bigger share of the brain's body map, which is drawn in proportion to detail instead of size.
  scene: cells pencil index-pointing-up
  lesson: cortical-maps-and-plasticity
klee-kandinsky-groups:
  date: 2027-04-29
  title: It takes almost nothing to make an “us”
  text: Henri Tajfel told schoolboys that they preferred either Klee or Kandinsky, really at random. Sharing out points anonymously, they favoured their own group. They would even accept less for it in order to stay ahead of the other. Once a label is part of you, its rank feels like yours.
  scene: studio framed-picture busts-in-silhouette
  lesson: minimal-groups-and-social-identity
teen-drivers-with-friends:
  date: 2027-05-09
  quiz: In a driving game, when did teenagers take far more risks than adults?
  answer: When friends were watching
  wrong: [When they played alone, Every time they played]
  why: Alone, teenagers drove much like adults, and they understand the dangers about as well. With friends present, their risk-taking roughly doubled while adults' hardly changed. Company makes rewards loom larger at that age, so many places limit new drivers' passengers.
  scene: city automobile
  lesson: adolescent-risk-and-peers
moon-illusion-fingernail:
  date: 2027-05-18
  title: The huge rising Moon is made in your head
  text: Hold out your little finger and the nail covers the Moon just as easily on the horizon as overhead. Photographs agree. The brain never reports raw image size, but rescales things using their surroundings and apparent distance. Exactly which cues fool it here is still debated.
  scene: night full-moon index-pointing-up
  lesson: size-constancy-illusions
dead-salmon-brain-scan:
  date: 2027-05-28
  title: A brain scanner found activity in a dead salmon
  text: Researchers showed the fish photographs of people and analysed the scan. A few spots in its brain lit up. A scan tests thousands of tiny regions, so some pass by luck unless you correct for the number of tests. That was their point, and with the correction the activity vanished.
  scene: lab fish brain
  lesson: p-hacking-and-replication
memory-champions-use-routes:
  date: 2027-06-06
  title: Memory champions remember by going for a walk
  text: When ten top memorisers were tested, they had neither exceptional intelligence nor unusual brain structure. Nine were picturing items along a familiar route, and their navigation areas were busy. The trick turns a list, which we remember badly, into places and scenes, which we remember well.
  scene: meadow house-with-garden footprints
  lesson: method-of-loci
stronger-signal-more-spikes:
  date: 2027-06-16
  quiz: You press harder on your skin. How do the impulses in one touch nerve fibre change?
  answer: They come more often
  wrong: [They get bigger, They travel much faster, Each one lasts longer]
  why: A nerve impulse is all or nothing, rebuilt at full size at each point along the fibre. That stops it fading over a metre of nerve, but means that size cannot carry the message. Strength is coded in the rate of firing.
  scene: cells high-voltage backhand-index-pointing-down
  lesson: action-potential
  also: [biology]
longer-pain-preferred:
  date: 2027-06-25
  title: People chose more pain because it ended better
  text: Volunteers held a hand in painfully cold water for 60 seconds. Another time they endured the same, plus 30 seconds as it warmed by one degree. Asked which to repeat, most picked the longer trial. Memory weighs the worst moment and the ending, and largely ignores duration.
  scene: ice raised-hand ice
  lesson: reconstructive-and-false-memory
spread-out-buttons:
  date: 2027-07-05
  quiz: Two rows have five buttons each. You spread one row out. What does a typical four-year-old say?
  answer: The longer row has more
  wrong: [The shorter row has more, They are still the same]
  why: Young children fix on one striking feature, such as length. The questioning matters too, since an adult who changes something and asks again seems to want a new answer. In some studies, more get it right when a naughty teddy spreads the row by accident.
  scene: studio child game:shirt-button
  lesson: piagetian-conservation-tasks
like-minded-talk-extreme:
  date: 2027-07-14
  title: A group can end up more extreme than it began
  text: You might expect discussion to pull people towards their average. But when all lean the same way, each hears new arguments for that side and few against, and nobody wants to seem half-hearted. Mock juries and political groups alike come out further along than they went in.
  scene: network speech-balloon megaphone
  lesson: group-polarisation
forgotten-but-faster:
  date: 2027-07-24
  title: What you have forgotten is still saving you time
  text: In the 1880s Hermann Ebbinghaus reported memorising lists of nonsense syllables and waiting until he could no longer recite them. Even a month later, relearning took about a fifth less time. A memory too weak to recall is still there to build on, like that language from school.
  scene: chart chart-decreasing brain
  lesson: forgetting-curve
equal-schools-raise-heritability:
  date: 2027-08-02
  quiz: If every child had an identical upbringing, what would happen to the heritability of reading skill?
  answer: It would rise
  wrong: [It would fall by half, It would not change, It would be zero]
  why: Heritability is the share of the differences between people that goes with genetic differences. Remove the variety in environments, and genes account for more of what is left. So the figure describes a population, and sets no limit on what teaching can do.
  scene: library dna open-book
  lesson: twin-studies-and-heritability
phantom-phone-buzz:
  date: 2027-08-12
  title: Why your phone buzzes when it hasn't
  text: A faint vibration and a rustle of cloth feel much alike, so your brain has to set a threshold. Set it high and you miss calls. Set it low and you get phantoms. No setting removes both errors, and the more a message matters, the more false alarms are worth accepting.
  scene: ripples mobile-phone ghost
  lesson: signal-detection-theory
embarrassing-t-shirt:
  date: 2027-08-21
  title: Half as many people noticed as you think
  text: Students were sent into a room wearing an embarrassing T-shirt. They guessed that nearly half of those present would be able to say whose face was on it. Under a quarter could. We start from our own glaring awareness, and forget that everyone else is busy starring in their own day.
  scene: stage t-shirt flushed-face
  lesson: anchoring-effect
vocabulary-peaks-late:
  date: 2027-08-31
  quiz: Which of these abilities typically peaks latest in life?
  answer: Vocabulary
  wrong: [Reaction speed, Short-term memory, Face recall]
  why: Speed is at its best around 20 and short-term memory soon after, but vocabulary keeps growing into the sixties. One kind of ability depends on fast processing and the other on accumulated knowledge. There is no age at which you are best at everything.
  scene: chart older-person birthday-cake
  lesson: fluid-and-crystallised-ability
rubber-hand-becomes-yours:
  date: 2027-09-09
  title: A paintbrush can make a rubber hand feel like yours
  text: Hide one hand, put a fake in view and have someone stroke both in time. Within a minute or two, many people feel the touch in the rubber. The brain works out what belongs to the body from which signals coincide. Stroke out of step and the illusion fades.
  scene: lab raised-back-of-hand paintbrush
  lesson: cortical-maps-and-plasticity
cricket-across-castes:
  date: 2027-09-19
  title: Teammates lose prejudices that opponents keep
  text: An experiment in rural India assigned young men to cricket teams by lottery. Those who played alongside other castes made more friends across caste lines. Playing against them did not help, and by some measures did harm. Contact works best when people need each other for a shared goal.
  scene: meadow cricket-game handshake
  lesson: intergroup-contact
coin-toss-loss-aversion:
  date: 2027-09-28
  quiz: Tails, you lose £100. Roughly what prize for heads do people typically demand before they will play?
  answer: £200
  wrong: [£50, £101, "£1,000"]
  why: Anything above £100 is profitable on average. But we feel outcomes as changes from where we stand, and a sizeable loss weighs about twice as much as an equal gain. People vary widely, and whether it holds for small stakes is disputed.
  scene: chart coin money-with-wings
  lesson: prospect-theory-value-function
point-light-walker:
  date: 2027-10-08
  title: A dozen moving dots are enough to make a person
  text: Gunnar Johansson fixed lights to an actor's joints and filmed him in the dark. A still frame looks like a random constellation. Set it moving and viewers see someone walking within a fraction of a second. The brain binds together points whose motions fit one body.
  scene: night person-walking sparkles
  lesson: gestalt-grouping
monkeys-choose-cloth-mother:
  date: 2027-10-17
  title: Baby monkeys chose comfort over milk
  text: Many psychologists once held that infants simply love whoever feeds them. In the 1950s Harry Harlow gave baby monkeys a wire “mother” with milk and a cloth one without. They clung to the cloth, and ran to it when frightened. His experiments, now widely considered cruel, showed that comfort is a need in itself.
  scene: lab monkey teddy-bear
  lesson: attachment-and-strange-situation
one-bad-meal-lasts:
  date: 2027-10-27
  quiz: A rat drinks sweet water amid flashes and clicks, and later feels sick. What does it learn to avoid?
  answer: The sweet taste
  wrong: [The flashing lights, The clicking sound, All three equally]
  why: Brains come prepared to link sickness with flavours, even hours apart, since that is how poison works. Give the rat a shock instead and it blames the lights and noise. It is why one bad night can put you off a food for years.
  scene: lab rat nauseated-face
  lesson: fear-conditioning
personality-types-are-slices:
  date: 2027-11-05
  title: Most people are neither introverts nor extraverts
  text: Scores on personality traits form one hump, like height, with the crowd in the middle. A test that sorts people into types cuts straight through that crowd. Two near-identical people get opposite labels, and a couple of changed answers can give you a new type next month.
  scene: chart bell busts-in-silhouette
  lesson: big-five-personality-traits
rats-replay-maze-asleep:
  date: 2027-11-15
  title: A sleeping rat runs the maze again
  text: As a rat explores, cells in its hippocampus fire one after another, each marking a place. During deep sleep the same sequence plays back, many times faster. Interrupt those replays and it learns the maze more slowly. Part of the day's practice happens at night.
  scene: night rat zzz
  lesson: sleep-and-memory-consolidation
thorndike-officer-ratings:
  date: 2027-11-24
  title: One good quality leaks into all the others
  text: In 1920 Edward Thorndike examined officers' ratings of their men. Physique, intelligence, leadership and character went together far too neatly to be true. Raters had formed one overall impression and read each score off it. That is why careful examiners mark scripts without names, one question at a time.
  scene: paper smiling-face-with-halo clipboard
  lesson: halo-effect
night-lights-and-myopia:
  date: 2027-12-04
  quiz: A study linked babies' night lights to later short sight. What did follow-up studies point to?
  answer: Short-sighted parents
  wrong: [Blue light from the bulbs, Broken sleep, Reading in bed]
  why: Short-sighted parents were more likely to leave a light on, and they also tend to have short-sighted children. The later studies found no effect of the lamp itself. When two things go together, look for a third that could produce both.
  scene: night baby light-bulb
  lesson: confounding-and-random-assignment
explain-a-zip:
  date: 2027-12-13
  title: You understand a zip until you have to explain it
  text: People rate their grasp of zips and flushing toilets highly. Asked to write out each step, they stall, and lower the rating. Being able to use and picture something feels just like knowing how it works. Trying to explain it is the quickest way to learn which you have.
  scene: blueprint game:zipper thinking-face
  lesson: retrieval-practice
thesis-takes-longer:
  date: 2027-12-23
  title: Even your worst-case estimate is optimistic
  text: Students predicted that their theses would take 34 days, or 49 if everything went wrong. The average was 55. A plan is a story of steps going right, and the delays are different each time. Asking how long similar jobs really took gives a better forecast.
  scene: library hourglass-not-done graduation-cap
  lesson: availability-heuristic
