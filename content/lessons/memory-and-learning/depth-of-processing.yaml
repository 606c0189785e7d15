takeaway: You remember what you think about, so working with a thing's meaning beats merely seeing or repeating it.
keywords: [meaning, depth of processing, remember, study tips, elaboration, highlighting, rote learning, understanding]
steps:
  coin:
    title: Seen a thousand times
    icon: coin
    text: Picture a coin that you have often used. Which way does its picture face, and where is the date? In a 1979 study, Americans were shown 15 drawings of their one-cent coin, and asked to find the correct one.
    reveal: "**Fewer than half could.** Seeing something again and again is not enough to store it."
  three-questions:
    text: So what is enough? Try this. Go through these six cards, answering each question with a quick yes or no. Do not try to learn anything.
    figure:
      alt: Six cards. Is KETTLE in capitals? Would a camel fit in your kitchen? Does spoon rhyme with moon? Is ribbon in capitals? Would a ladder help in a flood? Does brick rhyme with cloud?
      drawing:
        height: 130
        sliders:
          k: { label: Card, min: 1, max: 6, step: 1, value: 1 }
        let:
          words: [KETTLE, camel, spoon, ribbon, ladder, brick]
          questions: ["Is it in capitals?", "Would it fit in your kitchen?", "Does it rhyme with moon?", "Is it in capitals?", "Would it help in a flood?", "Does it rhyme with cloud?"]
        svg: |
          <rect x=64 y=12 w=200 h=76 rx=10 fill=grey-mid/><rect x=58 y=6 w=200 h=76 rx=10 fill=white stroke=grey-mid/>
          <text x=158 y=44 size=26 bold color=black>{words[k-1]}</text><text x=160 y=112 size=15 bold color=blue>{questions[k-1]}</text>
  by-depth:
    sort: Some questions about a word need only a glance at it, some need its sound, and some need its meaning. Order these questions about "tiger".
    answer: ["Is it printed in red?", "Does it have two syllables?", "Would it make a good pet?"]
    ends: [Only its look, Its meaning]
    hint: Which could you answer in a script that you cannot read? Which in a language that you cannot understand?
    why: The colour needs no reading at all. Syllables need the sound. Only the pet question makes you think of an actual tiger.
  results:
    text: Which of the six words can you still recall? In 1975, Fergus Craik and Endel Tulving sprang a surprise test like that. Words judged for their **meaning** were recognised far more often. They called this **deep processing**. Telling people in advance about the test left the pattern much the same.
    figure:
      alt: About 15% of words judged for their look were recognised, about 45% of those judged for their sound, and about 80% of those judged for their meaning.
      caption: Rounded results from one experiment, for questions answered "yes".
      bar:
        title: Words recognised later
        unit: "%"
        bars: [[Look, 15], [Sound, 45], [Meaning, 80]]
        highlight: Meaning
  trying-hard:
    tap: Two people go through the same word list. Ana knows that a test is coming, and counts each word's letters. Bo expects no test, and rates how pleasant each thing is. Who probably recalls more?
    answer: Bo
    wrong:
      Ana: Wanting to remember helps only if it changes what you do with the words.
      They tie: They saw the same words, but thought about very different things.
    hint: Set aside their intentions. What did each one think about?
    why: To rate pleasantness, Bo had to consider each meaning. Memory follows the thinking that you do, more than the wish to remember.
  hooks:
    title: Why meaning helps
    text: One leading explanation is that meaning ties a new fact to things that you already know. Each tie is another route by which you can find it later. Asking "Why?" and "What is this like?" makes such ties on purpose.
    figure:
      alt: The new fact that a desert fox has huge ears stands alone when it is merely repeated. When thought about, it is tied to hot deserts, elephants' ears, cooling soup and hearing prey.
      caption: Two ways to learn that desert foxes have huge ears.
      drawing:
        height: 186
        let: { icons: [desert, elephant, steaming-bowl, beetle], names: [Hot home, Elephants too, Wide cools fast, Hears prey] }
        svg: |
          <repeat n=4><path d="M208 96L{150+i%2*116} {52+floor(i/2)*76}" color=teal sw=2.5/><circle cx={150+i%2*116} cy={52+floor(i/2)*76} r=19 fill=teal-soft/><icon name={icons[i]} x={150+i%2*116} y={52+floor(i/2)*76} size=26/><text x={146+i%2*128} y={23+floor(i/2)*133} size=12>{names[i]}</text></repeat>
          <repeat n=2><g transform="translate({48+i*160} 100)"><path d="M-3 -8Q-10 -30 -24 -32Q-26 -10 -13 0L0 15L13 0Q26 -10 24 -32Q10 -30 3 -8Z" fill=#E3B877 stroke=#96703A sw=1/><path d="M-9 -8L-20 -26L-15 -6ZM9 -8L20 -26L15 -6Z" fill=#F6D9CC/><g fill=black><circle cx=-5 cy=1 r=1.6/><circle cx=5 cy=1 r=1.6/><circle cy=12 r=2/></g></g></repeat>
          <text x=48 y=176 bold color=muted>Repeated</text><text x=208 y=176 bold color=teal>Thought about</text>
  what-sticks:
    match: Three students spend ten minutes on the same page about volcanoes. Match what each does to what each is likeliest to remember.
    answer:
      Copies it out in beautiful lettering: How the headings looked
      Chants its key terms to a beat: How the words sounded
      Works out how it resembles a shaken fizzy drink: Why eruptions happen
    hint: What was each student's mind really busy with?
    why: Each keeps a trace of what they attended to. Neat notes and chants have their uses, but they can be made without a thought for the meaning.
  foreign-word:
    gap: To remember that the Spanish *ventana* means "window", your best move is to ___.
    answer: link it to "ventilate"
    wrong: [underline it twice, count its vowels, write it in capitals]
    hint: Which one ties it to something that you already understand?
    why: A window ventilates a room, and both words come from the Latin for wind. That link gives you a way back to the word. The others touch only its surface.
