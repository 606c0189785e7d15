tables:
  signposts:
    columns: first | second | link
    rows: |
      The shop shuts at five | we had better hurry | so
      The ice is thin | we should stay off it | so
      All whales are mammals | this whale is a mammal | so
      You promised to come | you ought to come | so
      Lying destroys trust | you should tell her the truth | so
      The bridge is closed | we had better take the ferry | so
      The number ends in zero | it must be even | so
      Everyone helped to cook | everyone deserves a share | so
      Ana is older than Ben, who is older than Chi | Ana is older than Chi | so
      He was abroad that night | he cannot be the burglar | so
      We should leave now | the last bus goes in five minutes | because
      It is wrong to tease the cat | it can feel fear | because
      You ought to apologise | you broke her cup | because
      This cannot be an insect | it has eight legs | because
      You should pack a torch | the path is unlit | because
      The town should plant trees | its streets have no shade | because
      She deserves the prize | her essay was the best | because
      We should not eat these berries | we cannot identify them | because
      The library ought to stay open | many people rely on it | because
      Nine cannot be prime | it is three times three | because
    notes:
      so: The first claim is the reason for believing the second, and “so” introduces a conclusion.
      because: The second claim is the reason for believing the first, and “because” introduces a premise.
  conditions:
    columns: first | second | relation
    rows: |
      having four sides | being a square | Necessary only
      being an animal | being a horse | Necessary only
      being even | being a multiple of four | Necessary only
      being in Africa | being in Kenya | Necessary only
      being a parent | being a grandmother | Necessary only
      entering a race | winning it | Necessary only
      being over ten years old | being over twenty | Necessary only
      being a parrot | being a bird | Sufficient only
      being in Lima, Peru | being in South America | Sufficient only
      being a multiple of ten | being a multiple of five | Sufficient only
      being a violin | being a musical instrument | Sufficient only
      being born in May | being born in a month of 31 days | Sufficient only
      owning three bicycles | owning a bicycle | Sufficient only
      being a three-sided polygon | being a triangle | Both
      being a multiple of two | being even | Both
      lasting sixty minutes | lasting an hour | Both
      being tall | being kind | Neither
      owning a piano | playing the piano well | Neither
      being red | being an apple | Neither
      being odd | being a multiple of three | Neither
    notes:
      Necessary only: is needed but is not enough
      Sufficient only: is enough but is not needed
      Both: is needed and is also enough
      Neither: is not needed and is not enough
  fallacies:
    columns: remark | fault
    rows: |
      Either you love this film or you know nothing about cinema. | False dilemma
      We must build the motorway or watch the town die. | False dilemma
      You can study law or be poor for life. | False dilemma
      Anyone who is not my friend is my enemy. | False dilemma
      Either we ban phones or nobody learns anything. | False dilemma
      This book is reliable, because it says so on page one. | Circular reasoning
      She is honest. She told me so, and an honest person would not lie. | Circular reasoning
      It is the best café, because no other café is as good. | Circular reasoning
      The rule is fair, because it is not unfair. | Circular reasoning
      My horoscope is accurate. Today’s horoscope confirms that. | Circular reasoning
      You want less homework? So children should never learn anything! | Straw man
      She asks for a cycle lane. Apparently all cars must be crushed. | Straw man
      He suggests less sugar. Why does he want to ban birthdays? | Straw man
      You doubt one study? So you think that all science is a hoax. | Straw man
      They want a later start. They think that we should sleep all day. | Straw man
      If it rained, the street is wet. It is wet, so it rained. | Affirming the consequent
      If he is a spy, he travels a lot. He travels a lot, so he is a spy. | Affirming the consequent
      If it is gold, it shines. It shines, so it is gold. | Affirming the consequent
      If she has flu, she is tired. She is tired, so she has flu. | Affirming the consequent
      If the fuse blew, the lamp is off. It is off, so the fuse blew. | Affirming the consequent
    notes:
      False dilemma: A false dilemma offers two choices when there are more.
      Circular reasoning: Circular reasoning relies on the very claim that it is meant to prove.
      Straw man: A straw man swaps someone’s view for a sillier one.
      Affirming the consequent: Affirming the consequent runs an “if” backwards, ignoring other causes.
  control:
    columns: thing | side
    rows: |
      whether you decide to practise today | Up to you
      how you judge an insult | Up to you
      whether you choose to tell the truth | Up to you
      what you aim for in an interview | Up to you
      whether you try to be fair | Up to you
      what you make of a delay | Up to you
      whether you agree with a rumour | Up to you
      which things you treat as important | Up to you
      whether you resolve to forgive | Up to you
      whether you intend to keep a promise | Up to you
      whether you win the match | Not up to you
      your reputation | Not up to you
      whether you get the job | Not up to you
      whether you stay healthy | Not up to you
      whether your apology is accepted | Not up to you
      whether your savings keep their value | Not up to you
      whether your train is on time | Not up to you
      whether your arrow hits the target | Not up to you
      whether your guests enjoy the meal | Not up to you
      how long you live | Not up to you
    notes:
      Up to you: For Stoics, your own judgements, aims and choices are fully yours.
      Not up to you: For Stoics, anything that luck or other people can block is not yours, even if you can influence it.
  verdicts:
    columns: claim | status
    rows: |
      All swans are white. | Falsifiable
      This comet will return next March. | Falsifiable
      Copper always expands when heated. | Falsifiable
      Heavy stones fall twice as fast as light ones. | Falsifiable
      No mammal lays eggs. | Falsifiable
      The Moon is made of cheese. | Falsifiable
      This pill ends every fever within an hour. | Falsifiable
      Starlight bends as it passes the Sun. | Falsifiable
      No fish lives below 5000 metres. | Falsifiable
      It rains in Quito every Tuesday. | Falsifiable
      Tomorrow it will either rain or not rain. | Unfalsifiable
      An undetectable spirit lives in this well. | Unfalsifiable
      Whatever happens was fated to happen. | Unfalsifiable
      The charm works, except when hidden forces block it. | Unfalsifiable
      You may or may not meet a stranger soon. | Unfalsifiable
      The world began last week, complete with perfect signs of age. | Unfalsifiable
      There is a plot, and any evidence against it was planted. | Unfalsifiable
      Toys come alive only when nothing could record it. | Unfalsifiable
      Everything happens for a reason that we can never know. | Unfalsifiable
      You secretly agree, and denying it only proves that. | Unfalsifiable
    notes:
      Falsifiable: A falsifiable claim rules out something that we could observe. It may be true or false.
      Unfalsifiable: An unfalsifiable claim fits every possible observation, so no test could count against it.
  life-ideas:
    columns: term | meaning
    rows: |
      Aporia | Being stuck once your beliefs clash
      The mean | Neither too much nor too little
      Practical wisdom | A trained eye for what a case needs
      Rashness | Too little fear
      Cowardice | Too much fear
      Empty desire | A want with no natural limit
      Necessary desire | A want for food or shelter
      Up to us | Our own judgements and choices
      Not up to us | Outcomes and reputation
      Craving | Demanding that a feeling stay or go
      Mindfulness | Noticing a feeling without obeying it
      Ren | Confucian care for other people
      Ritual | Set forms that express and train care
      Wu wei | Acting without forcing
      Dao | The way that things naturally go
      Ubuntu | Being a person through other people
      Neltiliztli | Being rooted on slippery ground
      Facticity | The given facts of your life
      Bad faith | Pretending that you have no choice
      Socratic examination | Testing a belief with questions
    similar:
      - Empty desire | Craving
      - Ren | Ubuntu | Ritual
      - Facticity | Not up to us
      - Wu wei | Dao
  teachers:
    columns: event | date | setting
    rows: |
      Confucius explains how to be a good son | c. 500 BCE | China, about a century before Socrates
      Confucius teaches that ritual trains care | c. 500 BCE | China, about a century before Socrates
      Socrates questions the experts of Athens | c. 420 BCE | Greece, two generations before Aristotle
      Socrates defends the examined life at his trial | 399 BCE | Greece, two generations before Aristotle
      The Buddha traces suffering to craving | 5th century BCE | ancient northern India
      The Buddha teaches the four noble truths | 5th century BCE | ancient northern India
      Aristotle places courage between two faults | c. 330 BCE | Athens, after Socrates
      Aristotle argues that virtue grows by habit | c. 330 BCE | Athens, after Socrates
      Epicurus gathers friends in his garden | c. 300 BCE | Athens, after Aristotle
      Epicurus sorts desires into three kinds | c. 300 BCE | Athens, after Aristotle
      The Zhuangzi praises action without force | c. 300 BCE | China, two centuries after Confucius
      Seneca, a Stoic, advises a Roman emperor | c. 55 CE | the Roman Empire, which inherited Greek ideas
      Epictetus, once enslaved in imperial Rome, teaches Stoicism | c. 100 CE | the Roman Empire, which inherited Greek ideas
      A Roman emperor keeps a Stoic notebook | c. 175 CE | the reign of Marcus Aurelius
      Aztec elders warn that the earth is slippery | c. 1500 CE | Mexico, shortly before the Spanish conquest
      Spanish friars record Nahua sayings | c. 1550 CE | Mexico, shortly after the conquest
      Sartre describes a Paris waiter’s bad faith | 1943 CE | France, during the Second World War
      Sartre lectures in Paris on existentialism | 1945 CE | France, just after the Second World War
      Beauvoir publishes an existentialist ethics | 1947 CE | France, just after the Second World War
      Desmond Tutu appeals to ubuntu after apartheid | c. 1996 CE | newly democratic South Africa
templates:
  find-the-conclusion:
    lesson: premises-and-conclusions
    values:
      rule | fact | claim:
        - ripe mangoes smell sweet | this mango has no smell | it is not ripe yet
        - the dog barks at strangers | it stayed silent | the visitor was no stranger
        - borrowed things should be returned | this ladder is borrowed | it should go back
        - the ferry never sails in fog | the harbour is foggy | there is no ferry today
        - only members have keys | Noor has a key | she is a member
        - tired drivers should rest | you are tired | you should pull over
        - spiders have eight legs | this creature has six | it is not a spider
      form: 0 to 2
      parts: "[['Since ', rule, ' and ', fact, ', ', claim], ['Surely ', claim, ', because ', rule, ' and ', fact], ['Well, ', fact, ', so ', claim, ', given that ', rule]][form]"
    tap: '“{parts[0]}{parts[1]}{parts[2]}{parts[3]}{parts[4]}{parts[5]}.” What is the conclusion?'
    answer: That {claim}
    options:
      That {claim}: The other claims support it.
      That {rule}: That is a general premise. Nothing here is offered in support of it.
      That {fact}: That is a piece of evidence, offered as a reason.
    hint: Position proves nothing. Ask which claim the others are there to support.
    why: You are asked to believe that {claim}. The other two claims are the reasons.
  choose-the-signpost:
    lesson: premises-and-conclusions
    table: signposts
    gap: '{first}, ___ {second}.'
    answer: link
    hint: Decide which claim is the evidence and which you are asked to believe.
    why: '{note}'
  supply-the-premise:
    lesson: hidden-premises
    values:
      name: [Amara, Kenji, Ines, Tariq]
      kind | quality: [sailor | brave, poet | poor, teacher | patient, farmer | practical, dancer | fit, judge | wise]
    tap: '“{name} is a {kind}, so {name} is {quality}.” Which unspoken premise would make the conclusion follow for certain?'
    answer: Every {kind} is {quality}
    options:
      Every {kind} is {quality}: That closes the gap.
      Some {kind}s are {quality}: '{name} might be one of the others.'
      Only {kind}s are {quality}: That still allows a {kind} who is not {quality}.
      Most {kind}s are {quality}: That makes it likely, but not certain.
    hint: Add each candidate, and see whether the conclusion could still be false.
    why: The argument needs every {kind} to be {quality}. Once that is said aloud, you can question it.
  valid-or-not:
    lesson: validity-and-soundness
    values:
      a | b | c: [poets | dreamers | sleepers, robots | dancers | acrobats, cats | pilots | heroes, bakers | singers | giants, owls | judges | readers]
      form: 0 to 3
      first: "['All', 'All', 'Some', 'Some'][form]"
      second: "['All', 'All', 'All', 'Some'][form]"
      subject: '[b, c, b, b][form]'
      predicate: '[c, b, c, c][form]'
      last: "['all', 'all', 'some', 'some'][form]"
      verdict: "['Yes', 'No', 'Yes', 'No'][form]"
      reason: "['The first group lies inside the second, and the second inside the third.', 'Two groups can lie inside a third without overlapping at all.', 'Whichever of the first group are in the second must be in the third too.', 'The two premises may be about quite different members of the middle group.'][form]"
    tap: '“{first} {a} are {b}. {second} {subject} are {predicate}. So {last} {a} are {c}.” Is this valid?'
    answer: '{verdict}'
    options:
      'Yes': These premises could be true while the conclusion is false.
      'No': Odd premises do not make an argument invalid. Only its form matters.
    hint: Draw the groups as circles, and try to make the conclusion fail.
    why: '{reason}'
  needed-or-enough:
    lesson: necessary-and-sufficient-conditions
    table: conditions
    tap: What kind of condition is **{first}** for **{second}**?
    answer: relation
    hint: Try to imagine each of them without the other.
    why: For {second}, {first} {note}.
  name-the-fault:
    lesson: straw-man-and-principle-of-charity
    table: fallacies
    tap: '“{remark}” What has gone wrong?'
    answer: fault
    hint: Lay out the premises, and ask what a fair opponent would object to.
    why: '{note}'
  stoic-sorting:
    lesson: stoic-dichotomy-of-control
    table: control
    tap: Think about **{thing}**. How would a Stoic class it?
    answer: side
    hint: Could bad luck or another person prevent it, however well you chose?
    why: '{note}'
  rank-by-happiness:
    lesson: utilitarianism
    values: { a: 2 to 9, b: 2 to 6, c: 3 to 9, loss: 10 to 40 by 10 }
    sort: Each plan changes people’s happiness by the points shown. Order the plans as a utilitarian would, worst first.
    items:
      10 people gain {a} each: 10 * a
      2 people gain {b * 10} each: 20 * b
      20 people gain {c} each, and one loses {loss}: 20 * c - loss
    separation: 10
    ends: [Worst, Best]
    hint: Only the total counts, however it is shared out.
    why: The totals are {10 * a} for the ten, {20 * b} for the two and {20 * c - loss} for the plan with a loser. Critics object that totals ignore fairness.
  planks-replaced:
    lesson: ship-of-theseus
    values: { rate: [4, 5, 10, 20], years: 5 to 20 }
    gap: Someone says that a ship stays the same only while at least half its planks are original. It has {2 * rate * years} planks, and {rate} old ones are replaced at each refit. On this view it becomes another ship at refit number ___.
    answer: '{years + 1}'
    hint: Find when exactly half is left. Is the rule broken yet?
    why: After {years} refits exactly half remains, so the next one crosses the line. Yet that refit is just like the others, which makes any such line look arbitrary.
  could-it-fail:
    lesson: popper-and-falsifiability
    table: verdicts
    tap: '“{claim}” How would Popper class this claim?'
    answer: status
    hint: Never mind whether it is true. Could any observation count against it?
    why: '{note}'
  count-true-rows:
    lesson: truth-tables-and-material-conditional
    values:
      left | p: [P ∧ Q | 1, P ∨ Q | 3, P → Q | 3, P ∧ ¬Q | 1, ¬P ∨ ¬Q | 3, ¬P ∧ ¬Q | 1]
      right: [R, ¬R]
      link | high | low: [∧ | 1 | 0, ∨ | 2 | 1, → | 1 | 2]
    gap: The formula ({left}) {link} {right} is true in ___ of the eight rows of its truth table.
    answer: '{p * high + (4 - p) * low}'
    hint: Settle the bracket first, then try each value of R.
    why: The bracket is true for {p} of the four pairs of P and Q. Each such pair gives {high} [true row/true rows], and each other pair gives {low}. That makes {answer}.
  ideas-to-live-by:
    lesson: existentialist-freedom-and-bad-faith
    table: life-ideas
    match: Match each idea about how to live to its meaning.
    item: term
    answer: meaning
    hint: Recall which tradition uses each term, and what problem it was facing.
    why: '**{term}.** {meaning}.'
  teachers-in-order:
    lesson: existentialist-freedom-and-bad-faith
    table: teachers
    timeline: Put these moments in the search for a good life in order. As a landmark, Rome’s first emperor took his title in 27 BCE.
    item: event
    answer: date
    separation: 190
    hint: Use the places and rulers as clues to the age in which each thinker lived.
    why: '**{event}**: {setting}.'
  expected-lives:
    lesson: utilitarianism
    values: { chance: 10 to 90 by 10, saved: 40 to 200 by 20, fallback: [10, 20] }
    estimate: A flood rescue will save {saved} people if it works, and only {fallback} if it fails. Its chance of working is {chance}%. For a utilitarian, what is its expected value in lives saved?
    answer: (chance * saved + (100 - chance) * fallback) / 100
    unit: lives
    hint: Weigh each possible result by its chance, then add.
    why: '{chance}% of {saved} is {chance * saved / 100}, and {100 - chance}% of {fallback} is {(100 - chance) * fallback / 100}. Together they make {answer}.'
