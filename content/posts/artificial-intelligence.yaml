chatbot-cannot-see-letters:
  date: 2026-11-02
  title: A chatbot never sees the letters you type
  text: Your text is first chopped into chunks called tokens, and each becomes a number. A common word is often a single token. The model has to learn its spelling indirectly, which helps explain how it can write a fine essay yet miscount the letters in a word.
  scene: network robot input-latin-letters
  lesson: byte-pair-tokenisation
accurate-model-finds-nothing:
  date: 2026-11-05
  quiz: One payment in 1,000 is fraud. How accurate is a detector that never flags anything?
  answer: 99.9%
  wrong: [0.1%, 50.0%, 0%]
  why: It is right about all 999 honest payments and wrong about one. It is also useless. When the thing you want is rare, ask what share of the real cases was caught, and how many alarms were false.
  scene: chart credit-card detective
  lesson: confusion-matrix-and-class-imbalance
horse-detector-reads-watermark:
  date: 2026-11-09
  series: Right for the wrong reason
  title: The horse detector that read the small print
  text: One image classifier was good at spotting horses, until researchers checked where it was looking. Many of its horse photos carried the same copyright tag, and it had learned that. Paste the tag on to a picture of a car, and it saw a horse.
  scene: meadow horse label
  lesson: shortcut-learning-and-distribution-shift
x-ray-model-spots-hospital:
  date: 2026-11-10
  series: Right for the wrong reason
  title: The X-ray model that recognised the hospital
  text: A pneumonia detector scored well in testing, then did worse at a new hospital. It had learned to tell where a scan was taken, from clues such as metal markers. One hospital in its training data had far more pneumonia, so the address was a useful guess.
  scene: lab x-ray hospital
  lesson: shortcut-learning-and-distribution-shift
asthma-looked-protective:
  date: 2026-11-11
  series: Right for the wrong reason
  title: The model that thought asthma was good for you
  text: In the 1990s, a system learned that pneumonia patients with asthma died less often. The pattern was real, because doctors rushed those patients into intensive care. Using the model to decide who could go home would have removed the very treatment that kept them safe.
  scene: lab lungs stethoscope
  lesson: training-data-bias
word-vector-arithmetic:
  date: 2026-11-13
  title: Paris minus France plus Japan lands near Tokyo
  text: Models can store each word as a point in space, placed according to the company it keeps. Capitals differ from their countries in similar ways, so the step from one to the other points in roughly the same direction. Nobody had to teach it geography.
  scene: network tokyo-tower compass
  lesson: embeddings-and-cosine-similarity
same-prompt-different-answer:
  date: 2026-11-16
  quiz: Why can a chatbot give two different answers to exactly the same prompt?
  answer: It picks words partly by chance
  wrong: [It learned from the first attempt, It is avoiding repetition, It has changed its opinion]
  why: The model gives every possible next token a probability, and one is drawn like a weighted raffle ticket. Each pick shapes all the later ones, so one different word near the start can lead somewhere else entirely.
  scene: network robot speech-balloon
  lesson: temperature-and-top-p-sampling
boat-agent-circles-for-points:
  date: 2026-11-19
  title: The racing AI that never finished the race
  text: Trained to score points in a boat game, an agent found a lagoon where bonus targets kept reappearing. It circled there, crashing and catching fire, and outscored human players. Its makers meant “win the race”, but the reward was all that it had been told.
  scene: coast speedboat fire
  lesson: reward-misspecification
chess-easier-than-laundry:
  date: 2026-11-22
  title: Chess turned out easier than folding towels
  text: A computer beat the world chess champion in 1997. In 2010, a leading robot still took over 20 minutes to fold a towel. Chess has 64 squares and exact rules. Cloth can crumple in endless ways, and our own skill with it is too automatic to write down.
  scene: lab chess-pawn t-shirt
  lesson: rules-versus-learning-from-examples
recommender-never-hears-song:
  date: 2026-11-25
  title: An app can pick your next song without hearing it
  text: It needs only a table of who played what. Find listeners whose history overlaps with yours, and suggest what they love and you have missed. The weakness is a brand-new song, which nobody has played and so cannot be recommended this way.
  scene: stage headphone musical-notes
  lesson: collaborative-filtering
three-voters-beat-one:
  date: 2026-11-28
  quiz: Three models are each right 80% of the time and err independently. How good is their majority vote?
  answer: About 90%
  wrong: [Still 80%, About 51%, About 99%]
  why: The vote fails only when at least two are wrong together, which happens about one time in ten. The gain depends on their making different mistakes, so a random forest deliberately shows each of its trees different data.
  scene: forest ballot-box-with-ballot robot
  lesson: random-forest-voting
invented-references-look-real:
  date: 2026-12-01
  title: Why a made-up reference looks so convincing
  text: A language model has seen the format of a citation millions of times, but any one obscure paper perhaps once. It learns the pattern far better than the particulars. So it can produce a plausible author, journal and page number for something that was never written.
  scene: library books ghost
  lesson: language-model-hallucination
games-chips-train-networks:
  date: 2026-12-04
  title: Modern AI runs on chips invented for games
  text: Drawing a 3D scene means doing the same simple sums for millions of pixels at once. A neural network mostly needs the same thing, huge grids of multiplications that do not wait for each other. Graphics cards cut weeks of training to days.
  scene: circuit video-game brain
  lesson: artificial-neuron-weights-and-bias
units-change-nearest-neighbour:
  date: 2026-12-06
  title: Switch to centimetres and the model changes its mind
  text: A nearest-neighbour model finds the most similar person by comparing numbers. With height in metres, a 30 cm difference counts for less than one kilogram of weight. In centimetres, it counts as much as 30. Features must be rescaled, or the units decide what matters.
  scene: chart straight-ruler balance-scale
  lesson: nearest-neighbour-classification
perfect-training-score:
  date: 2026-12-08
  quiz: A model scores 100% on the examples it was trained on. How will it do on new ones?
  answer: There is no telling yet
  wrong: [Very nearly perfectly, At least better than guessing, Certainly very badly]
  why: A big enough network can memorise even randomly assigned labels, earning full marks with nothing to learn. Another may score 100% by finding the real pattern. Only examples that were kept out of training can tell them apart.
  scene: chalkboard hundred-points robot
  lesson: training-and-test-sets
network-invents-edge-detectors:
  date: 2026-12-14
  series: How machines see
  title: Vision networks keep inventing the same first step
  text: Start one with random numbers, train it on photos, and its first layer nearly always learns to detect edges at different angles. Cells in a cat's visual cortex do the same. Neighbouring pixels are usually alike, so the information is in the places where they change.
  scene: network eye cat
  lesson: convolution-filters
cat-with-elephant-skin:
  date: 2026-12-15
  series: How machines see
  title: A cat with elephant skin is an elephant
  text: Shown a cat's shape filled with wrinkled grey hide, people say cat. Standard image networks in a well-known test said elephant. They build up from small patches, and texture alone had been enough to sort most training photos, so they had little need for outlines.
  scene: ripples cat elephant
  lesson: pooling-and-feature-hierarchies
dumbbells-come-with-arms:
  date: 2026-12-16
  series: How machines see
  title: The network that thought dumbbells had arms
  text: Researchers adjusted an image until a network was sure that it showed a dumbbell. The result came with a muscular arm attached. Its training photos had apparently shown the weights being lifted, and a one-word label never says where the object ends.
  scene: network person-lifting-weights flexed-biceps
  lesson: features-and-labels
image-generator-starts-from-noise:
  date: 2026-12-20
  quiz: What does a diffusion model start from when it makes a new picture?
  answer: Random static
  wrong: [A blank canvas, A similar photo, A sketch]
  why: It was trained to remove noise that had been added to real pictures. Hand it pure noise and a caption, and it cleans up step by step towards a picture that was never there. Different static gives a different image.
  scene: studio robot framed-picture
  lesson: denoising-diffusion-models
captcha-digitised-books:
  date: 2026-12-23
  title: Proving you were human helped to read old books
  text: Early reCAPTCHA tests showed two wobbly words. The computer knew one, and the other came from a scan that software had failed to read. If you got the first right, your answer to the second counted as a vote. Millions of people labelled data without noticing.
  scene: library open-book check-mark-button
  lesson: features-and-labels
model-file-contains-numbers:
  date: 2026-12-27
  quiz: Open the file of a trained language model. What fills almost all of it?
  answer: Long lists of numbers
  wrong: [Copies of web pages, Rules of grammar and logic, Questions with answers]
  why: The numbers are weights, which set how strongly each signal affects the next. The code that runs them can be a few hundred lines. A fact is spread across many weights, which makes it hard to find or remove.
  scene: circuit open-file-folder robot
  lesson: artificial-neuron-weights-and-bias
eliza-reflects-your-words:
  date: 2026-12-31
  title: People confided in a chatbot in 1966
  text: ELIZA spotted keywords and turned your sentence into a question. Mention your mother, and it asked about your family. It played a therapist because that role needs no knowledge of the world. Users supplied all the meaning, then credited it to the machine.
  scene: library couch-and-lamp speech-balloon
  lesson: rules-versus-learning-from-examples
markov-counts-pushkin:
  date: 2027-01-08
  title: An ancestor of the chatbot was counted by hand
  text: In 1913, Andrey Markov tallied 20,000 letters of Pushkin's Eugene Onegin. A vowel followed a consonant about two times in three, but followed another vowel only one time in eight. What came before changes the odds of what comes next, and text prediction rests on that.
  scene: library open-book abacus
  lesson: next-word-prediction
training-walks-downhill-blind:
  date: 2027-01-18
  title: A network learns like a walker lost in fog
  text: It cannot see where the best settings lie. It can only calculate which small change would reduce its error right now, like feeling the slope underfoot. It takes that step and checks again. Repeated many thousands of times, this trains almost every modern network.
  scene: mountains hiking-boot cloud
  lesson: gradient-descent-and-learning-rate
chatbot-rereads-conversation:
  date: 2027-01-27
  quiz: How does a chatbot know what you said five messages ago?
  answer: The chat is part of its input
  wrong: [It retrains after every message, It grows new connections, It recognises your style]
  why: The model's weights do not change while you talk. The app supplies the conversation so far along with each new message. When a chat outgrows the space allowed, earlier parts must be dropped or summarised, and details go missing.
  scene: network speech-balloon thought-balloon
  lesson: prompts-and-context
backgammon-learns-from-itself:
  date: 2027-02-06
  title: A self-taught program corrected the champions
  text: In the early 1990s, TD-Gammon learned backgammon by playing itself over a million times. Never having been taught the accepted openings, it judged moves only by results, and preferred some that experts had dismissed. Top players checked, and changed their game.
  scene: stage game-die robot
  lesson: self-play-training
deleted-column-still-leaks:
  date: 2027-02-15
  title: Hiding gender from a model does not make it fair
  text: Train it to copy biased hiring decisions, and it will use whatever predicts them. Delete the gender column, and it can rebuild much of it from schools, sports and career gaps. To detect the bias, auditors need the very information that was removed.
  scene: chart balance-scale briefcase
  lesson: training-data-bias
skip-connections-allow-depth:
  date: 2027-02-25
  title: Deeper networks got worse, until they could skip
  text: In 2015, researchers showed a 56-layer network doing worse than one with 20, even on its training data. The extra layers could not even learn to leave things alone. So they let each block pass its input along and merely add a correction. Then 152 layers worked, and transformers inherited the shortcut.
  scene: network ladder fast-forward-button
  lesson: transformer-blocks-and-residual-stream
linear-layers-collapse:
  date: 2027-03-06
  quiz: A network's 100 layers only multiply by weights and add. How many such layers could do the same job?
  answer: One
  wrong: [Ten, Fifty, All 100]
  why: Doubling and then tripling is just multiplying by six, and whole layers of weighted sums merge in the same way. Depth helps only with a bend between the layers, even one as simple as turning negative numbers into zero.
  scene: network pancakes robot
  lesson: relu-and-function-approximation
random-games-judge-go:
  date: 2027-03-16
  title: Go programs improved by playing at random
  text: Nobody could write a good formula for who was winning at Go. So programs began finishing the game thousands of times with near-random moves, and counting the wins. Both sides blunder equally, so the stronger position tends to show through in the average.
  scene: paper black-circle game-die white-circle
  lesson: monte-carlo-rollouts
forger-and-detective-networks:
  date: 2027-03-25
  title: A fake detector can train a better faker
  text: Pit two networks against each other, one making faces and one telling them from photographs. Every flaw that the second notices shows the first exactly what to fix. This produced strikingly real portraits of nobody, and it is one reason why detectors go out of date.
  scene: stage performing-arts detective
  lesson: deepfakes-and-provenance
face-scan-false-alarms:
  date: 2027-04-04
  quiz: A camera wrongly flags 1% of faces. It scans 50,000 fans, 5 of them suspects. Who gets flagged?
  answer: Almost all are innocent
  wrong: [Almost all are suspects, About half are suspects]
  why: One per cent of the crowd is about 500 false alarms. Even if all five suspects are caught, they are outnumbered a hundred to one. A small error rate on a huge group swamps a perfect record on a tiny one.
  scene: sky stadium video-camera
  lesson: precision-recall-threshold
dropout-switches-off-neurons:
  date: 2027-04-13
  title: Networks can learn better with parts switched off
  text: A method called dropout silences a random share of neurons at every training step, sometimes half. No neuron can count on a particular partner being there. Fragile tricks that fit only the training examples break, while features that are useful on their own survive.
  scene: network light-bulb zzz
  lesson: overfitting-and-underfitting
parliament-taught-translation:
  date: 2027-04-23
  title: Canada's politicians taught computers French
  text: Canada publishes its parliamentary debates in both English and French. Around 1990, researchers fed millions of those paired sentences to a program that counted which words kept turning up together. It worked out translations without being given a dictionary.
  scene: paper maple-leaf speech-balloon
  lesson: rules-versus-learning-from-examples
cassava-model-borrows-vision:
  date: 2027-05-02
  title: Photos of dogs helped to diagnose cassava
  text: Researchers in Tanzania had only a few thousand pictures of diseased leaves. So they began with a network trained on a million everyday photos, and retrained just its final stage. Edges, spots and textures are much the same on a spaniel or a leaf.
  scene: meadow herb dog
  lesson: transfer-learning
tree-cannot-extrapolate:
  date: 2027-05-12
  quiz: A decision tree prices flats by size, and has seen none over 100 m². How does it price 300 m²?
  answer: Like the biggest that it has seen
  wrong: [At about three times its top price, At the average of all the flats, It refuses to answer]
  why: A standard tree asks questions such as “Is it over 90 m²?”, then gives the average of the examples that answered alike. Everything beyond its last threshold lands in the same group. It cannot continue a trend, and gives no warning.
  scene: meadow deciduous-tree office-building
  lesson: decision-tree-splits
curious-agent-watches-television:
  date: 2027-05-21
  title: A curious AI can get hooked on television
  text: Reward an agent for finding things it cannot predict, and it explores a maze eagerly. Then researchers added a screen with randomly changing channels. The agent stopped to flick through them. Randomness never becomes predictable, so the reward never ran out.
  scene: night television robot
  lesson: exploration-versus-exploitation
stickers-fool-sign-reader:
  date: 2027-05-31
  title: Four stickers turned a stop sign into a speed limit
  text: People saw a little graffiti, but a sign-reading network in one experiment saw “45”. The patches were placed by calculating which changes would push its scores furthest towards the wrong answer. The mathematics that trains a network can also be used to mislead it.
  scene: city stop-sign automobile
  lesson: adversarial-examples
generated-watches-ten-past-ten:
  date: 2027-06-09
  quiz: Asked for a wristwatch, early image generators nearly always showed which time?
  answer: Ten past ten
  wrong: [Twelve o'clock, Half past six, Five to one]
  why: Advertisers set watches that way because the hands frame the logo and look like a smile. Their photos dominate the web. A model learns the world as it is photographed, which can be very different from the world as it is.
  scene: studio robot hourglass-not-done
  lesson: training-data-bias
some-languages-cost-more-tokens:
  date: 2027-06-19
  title: The same sentence can cost more in Amharic
  text: A model's vocabulary is built by merging the letter sequences that are commonest in its training text. English words often earn a token each, while less represented scripts are spelled out in fragments. The same meaning can take several times as many tokens to process.
  scene: paper speech-balloon scissors
  lesson: byte-pair-tokenisation
one-refutation-is-enough:
  date: 2027-06-28
  title: Chess engines gain by refusing to look
  text: Once one reply proves a move worse than an option you already have, its other replies cannot matter. Skipping them never changes the final choice. If the best moves are tried first, this lets an engine see about twice as far ahead for the same work.
  scene: forest chess-pawn carpentry-saw
  lesson: alpha-beta-pruning
flu-model-detected-winter:
  date: 2027-07-08
  title: The flu tracker that was partly a winter detector
  text: Google once sifted 50 million search terms for those that rose and fell with flu. With so many candidates, some matched by season alone, including school basketball. Even after tidying, the model missed much of a 2009 outbreak that arrived in spring.
  scene: ice sneezing-face basketball
  lesson: overfitting-and-underfitting
squared-error-picks-the-mean:
  date: 2027-07-17
  quiz: Deliveries take 1, 1, 1 and 9 days. Which single forecast has the lowest squared error?
  answer: 3 days
  wrong: [1 day, 5 days, 2 days]
  why: Squaring makes one big miss cost more than several small ones, which pulls the best guess to the mean. So the model confidently predicts three days, a delivery time that has never once happened.
  scene: city delivery-truck package
  lesson: squared-error-loss
robot-trains-in-random-worlds:
  date: 2027-07-27
  title: Robots practise in worlds with the wrong physics
  text: No simulator matches reality, and a robot trained in just one learns to exploit its quirks. So engineers keep changing the friction, weights and lighting at random. A skill that survives thousands of slightly wrong worlds has a good chance in the real one.
  scene: blueprint mechanical-arm game-die
  lesson: shortcut-learning-and-distribution-shift
prediction-is-compression:
  date: 2027-08-05
  title: A good guesser makes a good file compressor
  text: If sender and receiver share a language model, an expected word needs almost no describing. One given a 50% chance costs a single bit, while a one-in-a-thousand surprise costs ten. Training a model to predict text is the same as training it to shrink text.
  scene: ripples crystal-ball clamp
  lesson: pretraining-loss-and-perplexity
clusters-found-in-noise:
  date: 2027-08-15
  quiz: You ask k-means for five groups in evenly scattered, random data. What does it return?
  answer: Five tidy groups
  wrong: [One large group, An error message, No groups of any kind]
  why: The method assigns every point to the nearest of five centres, and never asks whether real gaps lie between them. So “our customers fall into five types” may reveal only which number somebody typed in.
  scene: chart bar-chart thinking-face
  lesson: k-means-clustering
attention-ignores-word-order:
  date: 2027-08-24
  title: Attention alone cannot tell who bit whom
  text: In its plainest form, attention compares every word with every other, wherever they stand. “Dog bites man” and “man bites dog” give it the same set of words. So transformers mix a signal for position into each word, like numbering loose pages.
  scene: network dog shuffle-tracks-button
  lesson: positional-encoding
breakout-agent-digs-tunnel:
  date: 2027-09-03
  title: Given only pixels and a score, it learned to tunnel
  text: An agent playing Breakout was never told about balls or walls. Yet it learned to cut a channel up one side and send the ball behind the bricks. Its training passes credit for later points back to earlier moves, so patient preparation gets rewarded.
  scene: circuit brick joystick
  lesson: q-learning-in-a-gridworld
identical-weights-stay-identical:
  date: 2027-09-12
  quiz: Why does a new neural network start with random weights?
  answer: So that its neurons differ
  wrong: [So that it is harder to copy, So that it uses less memory, So that it is creative]
  why: Neurons that start with identical connections give identical outputs, receive identical corrections and stay identical for ever. A layer of a thousand would act like one. A little randomness lets each drift towards a job of its own.
  scene: network game-die brain
  lesson: backpropagation-credit-assignment
copies-of-copies-lose-rare-things:
  date: 2027-09-22
  title: A model fed only its own output grows duller
  text: Any sample of a model's writing misses some rare words and facts. Train a successor on that alone and they are gone, while others become rarer. Generation by generation the variety drains away, much as genes vanish from a small island population.
  scene: ripples nesting-dolls robot
  lesson: maximum-likelihood-estimation
single-neuron-fails-stair-light:
  date: 2027-10-01
  title: A staircase light defeats an artificial neuron
  text: The lamp is on when either switch is up, but off when both are. A single neuron adds up its inputs, so if each switch pushes towards “on”, both together push harder. It takes an extra layer to learn “one or the other, but not both”.
  scene: blueprint light-bulb level-slider
  lesson: hidden-layers-and-xor
lender-never-sees-rejected:
  date: 2027-10-11
  title: A lending model never learns whom it wrongly refused
  text: Approve a bad borrower, and the unpaid loan shows up in next year's data. Refuse a good one, and nothing is recorded at all. A model that chooses its own evidence can keep a mistaken belief for ever, unless it sometimes takes a chance.
  scene: chart bank see-no-evil-monkey
  lesson: exploration-versus-exploitation
who-labels-language-data:
  date: 2027-10-20
  quiz: In a language model's first stage of training, where do the correct answers come from?
  answer: The text itself
  wrong: [Paid human markers, An encyclopedia, Its users]
  why: Hide the next word of any sentence and you have a question with its answer attached. Every page provides hundreds of free exercises. That is what made it possible to train on trillions of words that nobody had labelled.
  scene: chalkboard robot graduation-cap
  lesson: pretraining-loss-and-perplexity
backflip-from-comparisons:
  date: 2027-10-30
  title: A backflip taught by saying “that one's better”
  text: A graceful flip is hard to define in a formula and easy to recognise. In 2017, a simulated robot learned one from about 900 human choices between pairs of clips. A second model learned to predict those choices and became its coach. Chatbots are tuned similarly.
  scene: stage person-cartwheeling thumbs-up
  lesson: preference-tuning-and-reward-models
engine-delays-the-inevitable:
  date: 2027-11-08
  title: Early chess programs paid to postpone bad news
  text: With its queen doomed, a program might throw away pawn after pawn on pointless threats. Each delay pushed the capture beyond the last move it could see, so the queen appeared to be saved. Programmers call this the horizon effect.
  scene: desert chess-pawn see-no-evil-monkey
  lesson: heuristic-evaluation-functions
faster-computer-few-more-moves:
  date: 2027-11-18
  quiz: A game offers 30 choices a turn. How much further can a full search see if it is 1,000 times faster?
  answer: About 2 turns
  wrong: [About 30 turns, About 10 turns, "About 1,000 turns"]
  why: Each extra turn multiplies the positions by 30, so two turns multiply them by 900 and use up nearly all the new speed. Strong programs owe much of their depth to choosing which moves to ignore.
  scene: network deciduous-tree stopwatch
  lesson: game-trees-and-branching-factor
genes-redraw-map-of-europe:
  date: 2027-11-27
  title: An algorithm drew Europe from DNA alone
  text: Researchers took genetic data from about 1,400 Europeans and plotted the two directions in which it varied most. A recognisable map appeared, with Iberia and Italy in place. People have mostly had children with near neighbours, so small genetic differences grow with distance.
  scene: chart dna world-map
  lesson: principal-component-analysis
models-gain-by-showing-working:
  date: 2027-12-07
  title: Language models do better when they show their working
  text: A transformer does a limited amount of computing for each token it writes. Demand an instant answer, and a long calculation has to fit into that. Let it write out the steps, and each result becomes input for the next, like figures on scrap paper.
  scene: chalkboard robot memo
  lesson: prompts-and-context
antonyms-are-neighbours:
  date: 2027-12-16
  quiz: In a map of words learned from ordinary text, which usually lies closest to “increase”?
  answer: Decrease
  wrong: [Mountain, Ladder, Enormous]
  why: Words are placed by the sentences they appear in, and opposites fit almost all the same ones. Prices, speeds and risks can do either. Closeness in such a map means “used alike”, which is not always “means the same”.
  scene: network world-map input-latin-letters
  lesson: embeddings-and-cosine-similarity
extra-dimension-separates-ring:
  date: 2027-12-26
  title: When no line will do, add a dimension
  text: Red dots sit inside a ring of blue ones, and no straight line divides them. Now lift each dot by the square of its distance from the centre. The blues rise higher, and a flat sheet slides between the colours. Kernel methods are built on this idea.
  scene: chart red-circle blue-circle
  lesson: kernel-trick
