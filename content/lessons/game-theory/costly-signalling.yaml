takeaway: A signal is believable when it is worth sending for those who have a quality and too costly for those who lack it.
keywords: [signalling, Spence, warranty, guarantee, degree, cheap talk, peacock, credibility, handicap]
steps:
  gazelle:
    title: Why jump when you should run?
    text: A gazelle that spots wild dogs often springs straight up on stiff legs, wasting time and energy. The dogs tend to chase those that do it least. The leading explanation is that the leap says "I am too fit to catch", in a way that a weak gazelle cannot copy.
    icon: deer
  warranty:
    text: Anyone can *say* that a car is good. Suppose that buyers pay 5,000 for a car with a warranty, and 3,000 for one without. Each month of warranty costs a good car's seller 50 in repairs, and a bad car's seller 250. Who finds it worth offering?
    figure:
      alt: The cost of a warranty rises steeply with its length for a bad car, and gently for a good one. A level line marks the extra 2,000 that buyers pay.
      plot:
        sliders:
          months: { label: Warranty, min: 2, max: 48, step: 2, value: 4, unit: months }
        readouts: { Gains by offering it: "{months < 8 ? 'both sellers' : months < 40 ? 'good seller only' : 'neither'}" }
        x: { min: 0, max: 48, title: Months of warranty, step: 8 }
        y: [0, 4000, Cost to the seller]
        series:
          - { y: 250*x, to: 16, label: Bad car, color: red }
          - { y: 50*x, label: Good car, color: teal }
        guides: [{ y: 2000, label: Extra price }, { x: months, color: purple }]
  lengths:
    match: A warranty adds 2,000 to a car's price. It costs 50 a month on a good car and 250 on a bad one. Match each length to the result.
    figure: warranty
    answer:
      6 months: Bad sellers copy it
      18 months: Only good sellers offer it
      48 months: Nobody offers it
    hint: Compare each seller's total cost with the extra price.
    why: Between 8 and 40 months, the warranty pays for a good car and not for a bad one. Buyers are then right to trust it.
  condition:
    text: An outcome in which the types act differently is a **separating equilibrium**. It needs the reward for being believed to lie between the two types' costs. Expense alone proves nothing. The signal has to be **dearer for the faker**.
    formula: c_{\text{genuine}} < \text{reward} < c_{\text{faker}}
    spoken: The cost to the genuine type is less than the reward, which is less than the cost to the faker
  builder:
    tap: Three builders each claim that they will finish on time. Which offer is the most convincing?
    answer: A refund for every day of delay
    wrong:
      A free gift when you sign: That costs a slow builder no more than a quick one.
      A solemn personal promise, given in writing: Without a penalty, it is as cheap for a slow builder as for a quick one.
    hint: Which would a slow builder hate to match?
    why: The refund costs a punctual builder nothing, and would ruin a slow one. The best signals are costly only if you are lying.
  degrees:
    text: In 1973 Michael Spence applied this to education. Imagine a course that teaches nothing useful, but is easier for able people. Employers could still be right to pay graduates more. How much of real education's reward is signalling, and how much is skill, remains disputed.
  years:
    estimate: A diploma adds 120 to lifetime pay. Each year of study costs an able student 20 in effort, and a weaker one 40. Beyond how many years does the diploma stop being worthwhile for the weaker student?
    answer: 3
    unit: years
    tolerance: 0
    hint: Find where the faker's cost equals the reward.
    why: 120 ÷ 40 = 3 years. The able student would study for up to 6, so any length in between separates them.
  easier:
    gap: A diploma is worth 120 and serves only as a signal. New study aids cut a weak student's cost from 40 a year to 24. To keep separating the types, courses must become ___.
    answer: longer
    wrong: [shorter, cheaper, easier]
    hint: Recalculate the length at which faking stops paying.
    why: The threshold rises from 3 years to 5. When a signal gets easier to fake, people must buy more of it to say the same thing.
  waste:
    text: Pure signalling can be sensible for each person and wasteful for society, since the effort only sorts people. And once some are signalling, staying silent sends a message too.
  silence:
    timeline: Restaurants may display their official hygiene grade, from A down to D. Diners assume that one showing nothing is about average for those showing nothing. Order what happens.
    answer: { Grade A kitchens put up their cards: Month 1, Grade B kitchens follow: Month 2, Even grade C kitchens display theirs: Month 3, An empty window means grade D: Month 4 }
    hint: At each stage, who is better than the rest of the silent group?
    why: The best of the silent always gain by speaking up. When proof is cheap and cannot be faked, even poor results end up being revealed.
