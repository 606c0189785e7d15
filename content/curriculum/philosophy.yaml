- id: thinking-clearly
  title: Thinking clearly
  level: 1
  icon: light-bulb
  goal: Take an argument apart, find its weak point and answer it fairly.
  lessons:
    premises-and-conclusions: What is the argument?
    hidden-premises: The part left unsaid
    validity-and-soundness: Good logic, false ending
    definitions-and-counterexamples: Is a hot dog a sandwich?
    necessary-and-sufficient-conditions: Needed, or enough?
    affirming-the-consequent: Wet streets, so it rained?
    arguments-from-analogy: Is it really like that?
    false-dilemmas: Only two choices?
    circular-reasoning: Going round in circles
    straw-man-and-principle-of-charity: Be fair to the other side

- id: how-to-live
  title: How should I live?
  level: 2
  icon: compass
  goal: Try ten answers from around the world to the question of a good life.
  lessons:
    socratic-examination: Socrates has a question
    aristotles-doctrine-of-the-mean: Between coward and daredevil
    epicurean-classes-of-desire: How much is enough?
    stoic-dichotomy-of-control: What is up to you?
    buddhist-craving-and-suffering: Why wanting hurts
    confucian-roles-and-ritual: Confucius on good manners
    daoist-wu-wei: The art of not forcing
    ubuntu-and-relational-personhood: A person through other people
    nahua-rooted-life: Aztec advice for slippery ground
    existentialist-freedom-and-bad-faith: No script, no excuses

- id: ethics-and-justice
  title: Right, wrong and fair
  level: 3
  icon: balance-scale
  goal: Test the main theories of morality and justice against hard cases.
  lessons:
    utilitarianism: The greatest happiness
    kants-universal-law-test: What if everyone did it?
    trolley-problem-and-double-effect: The lever and the footbridge
    moral-luck: Two drivers, one accident
    duties-to-distant-strangers: Does distance matter?
    moral-status-of-animals: Who counts?
    moral-relativism: Is right just local custom?
    hobbesian-social-contract: Why obey the law?
    mills-harm-principle: Where your freedom ends
    rawls-veil-of-ignorance: Design a society blindfolded

- id: mind-and-self
  title: Mind, self and freedom
  level: 3
  icon: thought-balloon
  goal: Use thought experiments to probe what you are and whether you are free.
  lessons:
    ship-of-theseus: Is it still the same ship?
    memory-theory-of-personal-identity: Are you your memories?
    teleporter-and-fission: Would you step in?
    dualism-and-interaction-problem: A princess questions Descartes
    functionalism-and-multiple-realisability: Could an alien feel pain?
    chinese-room-argument: Rules without understanding?
    knowledge-argument-and-qualia: Mary sees red
    problem-of-other-minds: Is anyone else in there?
    determinism-and-consequence-argument: Could you have done otherwise?
    compatibilism-and-frankfurt-cases: Free without a choice

- id: knowledge-and-science
  title: What can we know?
  level: 4
  icon: butterfly
  goal: Weigh the strongest doubts about knowledge and science, and the best replies.
  lessons:
    dream-argument-and-scepticism: Are you dreaming now?
    regress-of-justification: Why? And why that?
    gettier-cases: Right, but only by luck
    nyaya-and-knowledge-by-testimony: Taking someone’s word
    humes-problem-of-induction: Will the Sun rise tomorrow?
    raven-paradox-of-confirmation: Black ravens, green apples
    popper-and-falsifiability: What would prove you wrong?
    duhem-quine-underdetermination: Which belief takes the blame?
    kuhn-and-paradigm-shifts: When science changes its mind
    scientific-realism-debate: Are electrons real?

- id: logic-and-paradox
  title: Logic and paradox
  level: 5
  icon: knot
  goal: Use formal logic to test arguments and find what drives a paradox.
  lessons:
    truth-tables-and-material-conditional: The strangeness of “if”
    natural-deduction-and-reductio: Assume the opposite
    semantic-tableaux: Grow a counterexample
    quantifier-scope: Everybody loves somebody
    russells-theory-of-descriptions: The bald king of France
    kripke-semantics-for-modal-logic: A map of possible worlds
    sorites-and-supervaluation: When is a heap a heap?
    russells-paradox: The set that cannot exist
    liar-paradox-and-tarski-hierarchy: This title is false
    godels-first-incompleteness-theorem: True but unprovable
