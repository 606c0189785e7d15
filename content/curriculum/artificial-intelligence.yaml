- id: meet-ai
  title: What AI really does
  level: 1
  icon: robot
  goal: Explain how everyday AI works and judge when to trust it.
  lessons:
    rules-versus-learning-from-examples: Rules or examples?
    features-and-labels: A mango as two numbers
    nearest-neighbour-classification: Ask the nearest example
    training-and-test-sets: No peeking at the exam
    collaborative-filtering: How your feed knows you
    next-word-prediction: How a chatbot writes
    prompts-and-context: Ask a better question
    language-model-hallucination: Fluent, sure and wrong
    training-data-bias: Who is missing from the data?
    deepfakes-and-provenance: Is that video real?

- id: learning-from-data
  title: How machines learn
  level: 2
  icon: bar-chart
  goal: Fit simple models to data and measure whether they really work.
  lessons:
    linear-regression-line-fitting: Draw a line, make a forecast
    squared-error-loss: A score for being wrong
    gradient-descent-and-learning-rate: Downhill in the fog
    overfitting-and-underfitting: Learning it too well
    decision-tree-splits: A tree of questions
    random-forest-voting: A forest takes a vote
    k-means-clustering: Groups nobody labelled
    confusion-matrix-and-class-imbalance: 99% right and useless
    precision-recall-threshold: False alarm or missed case?
    shortcut-learning-and-distribution-shift: Right for the wrong reason

- id: game-playing-agents
  title: Machines that play
  level: 3
  icon: chess-pawn
  goal: Trace how a machine plans ahead and learns to win from rewards.
  lessons:
    game-trees-and-branching-factor: Every possible move
    minimax-search: Expect the best reply
    heuristic-evaluation-functions: Who is winning?
    alpha-beta-pruning: Moves not worth a look
    monte-carlo-rollouts: Play it out at random
    exploration-versus-exploitation: Old favourite or new café?
    rewards-and-discounted-return: A prize ten moves away
    q-learning-in-a-gridworld: Learning by trial and error
    self-play-training: Its own best opponent
    reward-misspecification: Top score, wrong game

- id: neural-networks
  title: Neural networks
  level: 3
  icon: spider-web
  goal: Build up from one artificial neuron to a network that recognises pictures.
  lessons:
    artificial-neuron-weights-and-bias: One tiny decision
    perceptron-learning-rule: Nudge the line
    hidden-layers-and-xor: When one line is not enough
    relu-and-function-approximation: Any curve from little bends
    softmax-class-probabilities: Cat, dog or owl?
    backpropagation-credit-assignment: Passing the blame backwards
    convolution-filters: A filter that finds edges
    pooling-and-feature-hierarchies: From edges to faces
    transfer-learning: Old network, new job
    adversarial-examples: Fooled by a few pixels

- id: language-models
  title: Inside a language model
  level: 4
  icon: speech-balloon
  goal: Follow a prompt through a transformer and explain how the model was trained.
  lessons:
    byte-pair-tokenisation: Chopping text into tokens
    embeddings-and-cosine-similarity: Meaning as a direction
    self-attention-queries-keys-values: What does “it” refer to?
    positional-encoding: Dog bites man, man bites dog
    transformer-blocks-and-residual-stream: Up through the layers
    temperature-and-top-p-sampling: Why the answer changes
    pretraining-loss-and-perplexity: Measuring surprise
    neural-scaling-laws: Is bigger always better?
    preference-tuning-and-reward-models: From predictor to assistant
    retrieval-augmented-generation: An open-book answer

- id: mathematics-of-learning
  title: The maths behind AI
  level: 5
  icon: crystal-ball
  goal: Derive the objectives behind classifiers and image generators.
  lessons:
    maximum-likelihood-estimation: The likeliest explanation
    logistic-regression-gradient: Learning the odds
    bias-variance-decomposition: Two ways to be wrong
    ridge-and-lasso-regularisation: A tax on large weights
    support-vector-margins: The widest street
    kernel-trick: Lift it to split it
    principal-component-analysis: The directions that matter
    kullback-leibler-divergence: The cost of a wrong model
    variational-autoencoders: A smooth map of pictures
    denoising-diffusion-models: A picture out of noise
