- id: memory-and-learning
  title: How you learn
  level: 1
  icon: brain
  goal: Use what is known about memory and habit to learn more and forget less.
  lessons:
    attention-and-task-switching: Can you really multitask?
    working-memory-and-chunking: How much can you hold?
    depth-of-processing: Meaning makes it stick
    method-of-loci: Build a memory palace
    forgetting-curve: How fast you forget
    retrieval-practice: Close the book and try
    spacing-effect: Why cramming fades
    sleep-and-memory-consolidation: What sleep does for memory
    reconstructive-and-false-memory: Remembering what never was
    habit-cues-and-repetition: How a habit forms

- id: perception-and-judgement
  title: Tricks of the mind
  level: 2
  icon: eye
  goal: Catch the short cuts that fool your eyes and your judgement.
  lessons:
    blind-spot-and-filling-in: The hole in your vision
    gestalt-grouping: Why dots become shapes
    size-constancy-illusions: Which line is longer?
    lightness-and-colour-constancy: What colour is that dress?
    inattentional-blindness: Looking without seeing
    anchoring-effect: The first number sticks
    availability-heuristic: Why sharks seem so deadly
    confirmation-bias: Looking for a yes
    framing-effect: 90% lean or 10% fat?
    sunk-cost-fallacy: Why you finish a bad film

- id: social-psychology
  title: You and other people
  level: 3
  icon: busts-in-silhouette
  goal: Predict how others sway us, and know what the famous studies really showed.
  lessons:
    attribution-person-versus-situation: Rude, or having a bad day?
    halo-effect: The glow of a first impression
    cognitive-dissonance: Talking yourself into it
    asch-conformity: When everyone else is wrong
    milgram-obedience-and-critiques: Would you obey?
    bystander-effect: Who stops to help?
    group-polarisation: Why groups go to extremes
    minimal-groups-and-social-identity: Us and them
    intergroup-contact: Can meeting reduce prejudice?
    proximity-and-mere-exposure: How strangers become friends

- id: development-and-personality
  title: Becoming who you are
  level: 3
  icon: teddy-bear
  goal: Trace how minds grow from infancy to old age, and why people differ.
  lessons:
    infant-habituation-studies: What do babies know?
    attachment-and-strange-situation: A safe base to explore from
    theory-of-mind-false-belief: Where will Sally look?
    piagetian-conservation-tasks: The taller glass has more
    operant-reinforcement: What rewards really teach
    delay-of-gratification-revisited: The marshmallow, revisited
    adolescent-risk-and-peers: Why teenagers take risks
    big-five-personality-traits: Traits, not types
    twin-studies-and-heritability: What twins can tell us
    fluid-and-crystallised-ability: What improves with age?

- id: brain-and-emotion
  title: Brain and emotion
  level: 4
  icon: face-in-clouds
  goal: Link nerve cells to reward, stress and fear, and see how therapy helps.
  lessons:
    action-potential: How a neuron fires
    synaptic-transmission: Across the tiny gap
    cortical-maps-and-plasticity: The body map in your brain
    split-brain-lateralisation: One head, two halves
    dopamine-reward-prediction-error: What dopamine really signals
    two-process-model-of-sleep: Why jet lag hits so hard
    hpa-axis-stress-response: Your body under stress
    fear-conditioning: How a fear is learnt
    avoidance-extinction-and-exposure: How a fear fades
    cognitive-appraisal-and-cbt: Same event, different feeling

- id: measuring-the-mind
  title: Measuring the mind
  level: 5
  icon: straight-ruler
  goal: Model behaviour with numbers and judge whether a finding will replicate.
  lessons:
    webers-law-and-psychometric-functions: The smallest change you notice
    signal-detection-theory: Did your phone just buzz?
    drift-diffusion-model: Fast or accurate?
    prospect-theory-value-function: The curve of gains and losses
    test-reliability-and-attenuation: How much of a score is noise?
    factor-analysis-and-general-intelligence: What does IQ measure?
    confounding-and-random-assignment: Cause or coincidence?
    factorial-designs-and-interactions: When the answer is “it depends”
    effect-size-and-statistical-power: How many people do you need?
    p-hacking-and-replication: Why famous findings vanish
