tables:
  task-pairs:
    columns: pair | result
    rows: |
      write an email while following a podcast | They clash
      read a textbook while chatting by text | They clash
      count coins while someone tells you a phone number | They clash
      follow a lecture while reading the news | They clash
      add up a bill while giving directions | They clash
      proofread a letter while talking on the phone | They clash
      learn a new dance step while doing mental arithmetic | They clash
      play speed chess while answering quiz questions | They clash
      read subtitles while writing a shopping list | They clash
      fill in a tax form while helping with homework | They clash
      stroll down an empty path while chatting | They mix fairly well
      fold towels while following a podcast | They mix fairly well
      chew gum while reading | They mix fairly well
      stir soup while listening to the news | They mix fairly well
      brush your teeth while planning your day | They mix fairly well
      pedal an exercise bike gently while watching a film | They mix fairly well
      rock a pram while talking on the phone | They mix fairly well
      sweep the floor while humming a familiar tune | They mix fairly well
      stroke a cat while following a lecture | They mix fairly well
      rinse plates while telling a story | They mix fairly well
    notes:
      They clash: When both tasks need decisions, you take turns between them and pay for every switch.
      They mix fairly well: When one task is nearly automatic, it leaves most of your attention for the other.
  study-questions:
    columns: question | level
    rows: |
      Is TIGER written in capitals? | Its look
      Is “harbour” printed in blue? | Its look
      How many tall letters does “kettle” have? | Its look
      Is “meadow” underlined? | Its look
      Does “violin” have any dotted letters? | Its look
      Is “candle” in bold type? | Its look
      Does “train” rhyme with “lane”? | Its sound
      How many syllables does “banana” have? | Its sound
      Which part of “guitar” is stressed? | Its sound
      Does “phone” begin like “fish” when spoken? | Its sound
      Does “whale” rhyme with “wheel”? | Its sound
      Is “knight” said just like “night”? | Its sound
      Would a ladder be useful on a desert island? | Its meaning
      Is a mango a kind of fruit? | Its meaning
      Does “patient” describe you? | Its meaning
      What is the opposite of “generous”? | Its meaning
      Would a camel fit in your kitchen? | Its meaning
      When did you last need an umbrella? | Its meaning
      Is a thunderstorm pleasant? | Its meaning
      How is a river like a road? | Its meaning
    notes:
      Its look: Judging how a word looks is shallow work, and usually leaves the weakest memory.
      Its sound: Judging how a word sounds usually leaves a middling memory.
      Its meaning: Thinking about meaning links a word to what you know, and usually leaves the strongest memory.
  groupings:
    columns: scene | principle
    rows: |
      Six identical dots look like three pairs because of their spacing. | proximity
      Strangers standing close together look like one party. | proximity
      A caption seems to belong to the nearest photograph. | proximity
      Small gaps split a row of letters into words. | proximity
      Stars that lie near each other look like a cluster. | proximity
      Players scattered over a pitch form teams by shirt colour. | similarity
      In an even grid, the squares stand apart from the circles. | similarity
      All the blue words on a page seem to be one set. | similarity
      The poppies dotted across a field are seen together. | similarity
      Bold entries throughout a list seem to belong together. | similarity
      A ring with gaps in it is still seen as a circle. | closure
      A few black patches are seen as a whole panda. | closure
      Four separate corners are seen as a square. | closure
      A stencilled letter looks whole despite its breaks. | closure
      An unfinished outline is seen as a complete face. | closure
      Birds turning at the same instant look like one flock. | shared movement
      Random dots form a shape as soon as some drift together. | shared movement
      A hidden lizard appears when all its spots move at once. | shared movement
      Dancers far apart seem linked when they glide the same way. | shared movement
      Distant lights that travel together are seen as one aircraft. | shared movement
    notes:
      proximity: By proximity, things that are near each other are grouped.
      similarity: By similarity, things that look alike are grouped.
      closure: By closure, the mind fills gaps to complete a shape.
      shared movement: Things that move together are grouped, a rule also called common fate.
  explanations:
    columns: remark | cause
    rows: |
      He is late because he is disorganised. | The person
      She won because she is gifted. | The person
      That driver cut in because he is selfish. | The person
      She gave money because she is kind. | The person
      He tripped because he is clumsy. | The person
      She said nothing because she is shy. | The person
      I passed because I am clever. | The person
      The waiter snapped because he is rude. | The person
      He kept going because he never gives up on anything. | The person
      She checked twice because she is a worrier. | The person
      He is late because the trains were cancelled. | The situation
      She won because her opponent withdrew. | The situation
      That driver cut in because his lane was closing. | The situation
      She gave money because everyone was watching. | The situation
      He tripped because the stairs were unlit. | The situation
      She said nothing because the music was too loud. | The situation
      I failed because the exam was unfair. | The situation
      The waiter snapped because he was covering twenty tables. | The situation
      He kept going because there was nowhere to stop. | The situation
      She checked twice because the rules require it. | The situation
    notes:
      The person: A personal attribution points to a trait that someone would carry into other settings.
      The situation: A situational attribution points to circumstances that would affect almost anyone.
  flashcards:
    columns: card | date | move
    rows: |
      Day 1, box 2, wrong | Day 2 | back to box 1, so 1 + 1 = 2
      Day 2, box 3, wrong | Day 3 | back to box 1, so 2 + 1 = 3
      Day 1, box 1, right | Day 4 | up to box 2, so 1 + 3 = 4
      Day 2, box 1, right | Day 5 | up to box 2, so 2 + 3 = 5
      Day 5, box 3, wrong | Day 6 | back to box 1, so 5 + 1 = 6
      Day 4, box 1, right | Day 7 | up to box 2, so 4 + 3 = 7
      Day 1, box 2, right | Day 8 | up to box 3, so 1 + 7 = 8
      Day 7, box 2, wrong | Day 8 | back to box 1, so 7 + 1 = 8
      Day 2, box 2, right | Day 9 | up to box 3, so 2 + 7 = 9
      Day 6, box 1, right | Day 9 | up to box 2, so 6 + 3 = 9
      Day 9, box 3, wrong | Day 10 | back to box 1, so 9 + 1 = 10
      Day 4, box 2, right | Day 11 | up to box 3, so 4 + 7 = 11
      Day 8, box 1, right | Day 11 | up to box 2, so 8 + 3 = 11
      Day 11, box 2, wrong | Day 12 | back to box 1, so 11 + 1 = 12
      Day 6, box 2, right | Day 13 | up to box 3, so 6 + 7 = 13
      Day 11, box 1, right | Day 14 | up to box 2, so 11 + 3 = 14
      Day 8, box 2, right | Day 15 | up to box 3, so 8 + 7 = 15
      Day 15, box 3, wrong | Day 16 | back to box 1, so 15 + 1 = 16
      Day 10, box 2, right | Day 17 | up to box 3, so 10 + 7 = 17
      Day 15, box 1, right | Day 18 | up to box 2, so 15 + 3 = 18
  misjudgements:
    columns: scene | bias
    rows: |
      A high opening price lifts Ama’s offer | Anchoring
      A random number sways Li’s guess | Anchoring
      Omar’s estimate hugs the first one he heard | Anchoring
      A suggested sum pulls Eva’s donation up | Anchoring
      A shark film makes Tane think attacks common | Availability
      One vivid crash makes Ines overrate the risk | Availability
      Winners on the news make jackpots seem likely | Availability
      Ravi reads only reviews that agree with him | Confirmation bias
      Mei runs only tests that her idea will pass | Confirmation bias
      A detective seeks only clues that fit his hunch | Confirmation bias
      “90% lean” outsells “10% fat” | Framing
      “95% survive” calms more than “5% die” | Framing
      “Half full” pleases more than “half empty” | Framing
      Kofi endures a dull film because he paid | Sunk cost
      Past spending keeps a doomed dam going | Sunk cost
      Ana wears painful shoes because they cost so much | Sunk cost
      Yuki queues on so as not to waste her wait | Sunk cost
      Counting passes, Sam misses a clown | Inattentional blindness
      Watching for cars, Zara fails to see a cyclist | Inattentional blindness
      Hunting for a seat, Luis misses a waving friend | Inattentional blindness
    notes:
      Anchoring: In anchoring, the first number that you meet pulls your own figure towards it.
      Availability: With availability, whatever comes easily to mind seems common.
      Confirmation bias: Confirmation bias is looking only for evidence that fits your idea.
      Framing: In framing, the same facts feel different when worded as a gain or a loss.
      Sunk cost: A sunk cost is gone whatever you do next, yet it keeps people going.
      Inattentional blindness: In inattentional blindness, busy attention misses something in plain view.
templates:
  switching-bill:
    lesson: attention-and-task-switching
    values: { work: [an essay, a report, your revision], messages: 6 to 30 by 3, cost: [10, 20, 30] }
    estimate: You break off from {work} for {messages} messages. Suppose that each switch, there or back, wastes {cost} seconds. How much time goes on switching alone?
    answer: messages * 2 * cost / 60
    unit: minutes
    hint: Every interruption makes you change task on the way out and on the way back.
    why: There are {2 * messages} switches of {cost} seconds each. That is {answer} [minute/minutes] spent on neither task.
  can-you-do-both:
    lesson: attention-and-task-switching
    table: task-pairs
    tap: You try to {pair}. How do the two tasks get on?
    answer: result
    hint: Ask whether practice has made either of them nearly automatic.
    why: '{note}'
  count-chunks:
    lesson: working-memory-and-chunking
    values:
      a: [USB, DNA, GPS]
      b | extra: [NASA | 1, FIFA | 1, NASAPDF | 2, FIFADVD | 2]
      c | more: [BBC | 1, VIP | 1, BBCUFO | 2, VIPSOS | 2]
    gap: To someone who knows the abbreviations in it, {a}{b}{c} is just ___ chunks.
    answer: '{1 + extra + more}'
    hint: Read from the left, and cut wherever a familiar group ends.
    why: It splits into {answer} familiar groups, starting with {a}. Working memory counts each group as one item.
  depth-of-a-question:
    lesson: depth-of-processing
    table: study-questions
    tap: '**{question}** Which side of the word does this question make you process?'
    answer: level
    hint: Could you answer without hearing the word, or without understanding it?
    why: '{note}'
  relearning-savings:
    lesson: forgetting-curve
    values: { first: [10, 20, 30, 40], saved: 20 to 70 by 10 }
    estimate: A list takes you {first} minutes to learn. Later, relearning it takes {first * (100 - saved) / 100} minutes. What share of the original time did your remaining memory save?
    answer: saved
    unit: '%'
    hint: Compare the minutes that you no longer needed with the first attempt.
    why: You saved {first * saved / 100} of {first} minutes, or {answer}%. Ebbinghaus measured forgetting in this way.
  expanding-gaps:
    lesson: spacing-effect
    values: { day: 1 to 9, gap: 1 to 3, month: [March, May, October] }
    gap: You learn some words on {day} {month} and review them {gap} [day/days] later. Each gap after that is double the one before. Your third review is on ___ {month}.
    answer: '{day + 7 * gap}'
    hint: Count each gap from the review before it, not from the start.
    why: The gaps are {gap}, {2 * gap} and {4 * gap} days, so you review on {day + gap}, {day + 3 * gap} and {answer} {month}.
  grouping-principle:
    lesson: gestalt-grouping
    table: groupings
    gap: '{scene} This is grouping by ___.'
    answer: principle
    hint: Ask what you would have to change to break the effect.
    why: '{note}'
  person-or-situation:
    lesson: attribution-person-versus-situation
    table: explanations
    tap: '“{remark}” Where does this explanation put the cause?'
    answer: cause
    hint: According to the speaker, would almost anyone have done the same there?
    why: '{note}'
  twin-estimate:
    lesson: twin-studies-and-heritability
    values: { fraternal: 0.25 to 0.5 by 0.05, gap: 0.1 to 0.35 by 0.05 }
    require: gap <= fraternal
    estimate: For some trait, identical twins correlate at {fraternal + gap} and fraternal twins at {fraternal}. Heritability is roughly twice the difference. What is it here, as a percentage?
    answer: 200 * gap
    unit: '%'
    hint: The difference reflects only half of the genetic effect.
    why: 2 × {gap} = {2 * gap}, or {answer}%. That describes variation in this population, not any one person.
  nerve-delay:
    lesson: action-potential
    values: { fibre | speed: [a bare pain fibre | 1, a thinly insulated fibre | 10, a thinly insulated fibre | 20, a well-insulated touch fibre | 50], cm: 20 to 120 by 20 }
    estimate: A spike travels along {fibre} at {speed} m/s. How long does it take to cover {cm} cm?
    answer: 10 * cm / speed
    unit: ms
    hint: Work in metres and seconds, then convert.
    why: '{cm / 100} m ÷ {speed} m/s = {cm / 100 / speed} s, which is {answer} ms.'
  noticeable-difference:
    lesson: webers-law-and-psychometric-functions
    values: { base: [100, 200], percent: 2 to 6, k: [3, 4, 5, 10] }
    estimate: Someone can just tell {base} g from {base * (1 + percent / 100)} g. By Weber’s law, how much must you add to {base * k} g for them to notice?
    answer: base * k * percent / 100
    unit: g
    hint: The smallest noticeable change is a fixed share of the starting amount.
    why: They notice a change of {percent}%, and {percent}% of {base * k} g is {answer} g.
  rank-what-survived:
    lesson: forgetting-curve
    values: { a: 2 to 9, b: 3 to 17, c: 6 to 27 by 3, d: 10 to 45 by 5 }
    sort: You learn four word lists and later relearn them. Order them by the share of time saved, which shows how much survived, least first.
    items:
      10 minutes at first, {a} to relearn: 100 - a * 10
      20 minutes at first, {b} to relearn: 100 - b * 5
      30 minutes at first, {c} to relearn: 100 - c / 3 * 10
      50 minutes at first, {d} to relearn: 100 - d * 2
    separation: 10
    ends: [Least survived, Most survived]
    hint: Compare the minutes saved with the minutes that the list first took.
    why: The savings are {10 - a} in 10 ({100 - a * 10}%), {20 - b} in 20 ({100 - b * 5}%), {30 - c} in 30 ({100 - c / 3 * 10}%) and {50 - d} in 50 ({100 - d * 2}%).
  cards-come-back:
    lesson: spacing-effect
    table: flashcards
    timeline: A right answer moves a flashcard up a box, and a wrong one sends it to the first. It then waits one day in box 1, three in box 2 or seven in box 3. These cards were tested on the days and from the boxes given. In what order do they return?
    item: card
    answer: date
    separation: 1%
    hint: Move each card to its new box before you add the wait.
    why: '**{card}**: {move}.'
  pair-the-biases:
    lesson: sunk-cost-fallacy
    table: misjudgements
    match: Match each slip to the habit of mind behind it.
    item: scene
    answer: bias
    hint: Ask what swayed each person, or what they failed to look at.
    why: '{note}'
  name-the-bias:
    lesson: sunk-cost-fallacy
    table: misjudgements
    tap: '{scene}. Which habit of mind is at work?'
    answer: bias
    hint: Ask what would have to change for the slip to disappear.
    why: '{note}'
