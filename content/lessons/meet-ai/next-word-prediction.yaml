takeaway: A chatbot writes by giving every possible next word a chance, picking one, adding it to the text and repeating.
keywords: [chatbot, language model, next word, prediction, autocomplete, ChatGPT, probability, LLM, generate text]
steps:
  finish-it:
    title: Once upon a…
    icon: speech-balloon
    text: You could not help thinking of the next word. Now try "For breakfast I had…". What is different?
    reveal: Several words fit. "Toast" is likely, "soup" is possible and "gravel" is not. A **language model** is a program that puts a number on each of those chances.
  count-pairs:
    text: The simplest language model just counts. In this tiny training text, "the" appears six times. Three of those times the next word is "cat". So after "the", the model gives "cat" a chance of 3 in 6, or 50%.
    figure:
      alt: The text reads "the cat sat on the mat, the cat ate the fish, the dog sat on the cat". After "the" come cat three times, and mat, fish and dog once each.
      drawing:
        height: 220
        let: { words: [cat, mat, fish, dog], counts: [3, 1, 1, 1] }
        svg: |
          <rect x=40 y=4 w=240 h=76 rx=8 fill=surface/>
          <g size=15><text x=160 y=21>the <tspan color=blue><b>cat</b></tspan> sat on the <tspan color=blue><b>mat</b></tspan></text><text x=160 y=42>the <tspan color=blue><b>cat</b></tspan> ate the <tspan color=blue><b>fish</b></tspan></text><text x=160 y=63>the <tspan color=blue><b>dog</b></tspan> sat on the <tspan color=blue><b>cat</b></tspan></text></g>
          <repeat n=4><path d="M76 152 C124 152 124 {104 + i*32} 172 {104 + i*32}" color=blue-mid sw={counts[i]*4}/><box x=196 y={104 + i*32} w=54 h=27 color=blue>{words[i]}</box><text x=234 y={104 + i*32} anchor=start>{counts[i]} in 6</text></repeat>
          <box x=56 y=152 w=52 h=34 color=grey bold>the</box>
  your-own-count:
    estimate: A model counts word pairs in "we like tea, we like rice, we grow rice, we like music". What chance does it give "like" after "we"?
    answer: 75
    unit: '%'
    tolerance: 0.02
    hint: Find every "we", and see what follows each.
    why: The word "we" appears four times, and "like" follows three of them. That is 3 in 4, or 75%.
  word-by-word:
    title: From guessing to writing
    text: To write, the model holds a lottery in which likelier words have more tickets. It adds the winner to the text, then **predicts again** from the longer text. Step through one sentence.
    figure:
      alt: After "The owl", flew (45%) is picked over sat (30%). Next, over (40%) is picked over away (35%). Then the (80%) is picked over a (12%). Then moonlit (10%) is picked over forest (50%). Last, lake (45%) is picked over field (30%).
      caption: Example chances for the top three words.
      drawing:
        height: 180
        sliders:
          turn: { label: Turn, min: 1, max: 5, step: 1, value: 1 }
        let:
          prefixes: [The owl, The owl flew, The owl flew over, The owl flew over the, The owl flew over the moonlit]
          words: [flew, sat, hooted, over, away, into, the, a, my, forest, barn, moonlit, lake, field, hills]
          chances: [45, 30, 15, 40, 35, 15, 80, 12, 4, 50, 25, 10, 45, 30, 15]
          pickedIndexes: [0, 0, 0, 2, 0]
        svg: |
          <rect x=4 y=4 w=312 h=42 rx=12 fill=surface/>
          <text x=16 y=25 anchor=start size=16 bold>{prefixes[turn - 1]} …</text>
          <repeat n=3>
            <text x=72 y={76 + i*38} anchor=end size=15>{words[turn*3 - 3 + i]}</text>
            <rect x=82 y={63 + i*38} w={chances[turn*3 - 3 + i]*1.8} h=26 rx=4 fill="{i == pickedIndexes[turn - 1] ? 'orange-mid' : 'blue-mid'}"/>
            <text x={89 + chances[turn*3 - 3 + i]*1.8} y={76 + i*38} anchor=start>{chances[turn*3 - 3 + i]}%{i == pickedIndexes[turn - 1] ? ', picked' : ''}</text>
          </repeat>
  outsider-wins:
    gap: Step through all five turns. The one word that won without being the favourite is "___".
    figure: word-by-word
    answer: moonlit
    wrong: [flew, over, forest, lake]
    hint: Look for the turn where the picked bar is not the longest.
    why: It had only a 10% chance, but such words do win one time in ten. Everything afterwards builds on that pick, which is why the same question can get different answers.
  one-turn:
    sort: A chatbot has written half a sentence. Order what it does to produce one more word.
    answer:
      - Take in the text so far
      - Give every possible word a chance
      - Draw one word by lottery
      - Add that word to the end
    hint: The chances depend on the text, and the draw depends on the chances.
    why: That loop runs for every word of every reply. The model's own output becomes part of its next input.
  beyond-counting:
    text: Counting pairs soon produces nonsense, because it looks back only one word. A chatbot weighs thousands of earlier words, using billions of dials tuned by guessing the next word in real text. To guess well, it must pick up grammar, facts and patterns of reasoning. Further training teaches it to answer helpfully.
    icon: books
  needs-long-memory:
    tap: Which blank would defeat a model that sees only the one word before it?
    answer: I grew up in Brazil, so I speak …
    wrong:
      They flew from Lima to Buenos …: The last word alone makes "Aires" almost certain.
      She helps him, and vice …: The last word alone makes "versa" a good bet.
      The ferry finally docked in Hong …: The last word alone points to "Kong".
    hint: Cover everything except the final word of each.
    why: After "speak" could come any language. The clue to "Portuguese" lies several words back, and using it takes a fact about the world.
  growing-context:
    timeline: Text prediction has grown with computing power. Put these in order.
    answer:
      Letter pairs in a Russian verse novel are counted by hand: 1913
      Computers count three-word runs to help recognise speech: 1980s
      Chatbots that weigh pages of text reach the public: 2022
    hint: The further back a model looks, the more computing it needs.
    why: Andrey Markov tallied vowels and consonants in 20,000 letters of Pushkin. The question has stayed the same since then, while the amount of text weighed has soared.
  tokens:
    title: One small correction
    text: Real chatbots work in **tokens**, which are common words or pieces of rarer ones. Why might that make it awkward to count the letters in "strawberry"?
    reveal: The model receives a few chunks, such as "straw" and "berry", each as a code number. It never directly sees the letters.
