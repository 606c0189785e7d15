takeaway: Searle argued that following rules for symbols is not enough for understanding, while his critics say that he looks for it in the wrong place.
keywords: [Chinese room, John Searle, artificial intelligence, understanding, Turing test, syntax, semantics, can machines think, chatbot]
steps:
  job:
    title: Your new job
    text: You sit in a closed room. Cards with marks on them come through a slot. You look up each card in a rule book, copy out the marks that it lists and post them back. Here is a page.
    figure:
      alt: A rule book. Circle then triangle gets square. Triangle then circle gets two circles. Square then triangle gets triangle then square.
      drawing:
        height: 170
        svg: |
          <rect x=20 y=4 w=280 h=162 rx=6 fill=#7C2A26/><rect x=26 y=9 w=133 h=150 fill=#F7EFDC/><rect x=161 y=9 w=133 h=150 fill=#F7EFDC/><text x=92 y=26 bold color=black>If you get</text><text x=228 y=26 bold color=black>Send back</text><g fill=#22305C><circle cx=74 cy=58 r=12/><path d="M96 70 h26 l-13 -24Z M61 108 h26 l-13 -24Z M96 146 h26 l-13 -24Z M198 146 h26 l-13 -24Z M216 46 h24 v24 h-24Z M62 122 h24 v24 h-24Z M234 122 h24 v24 h-24Z"/><circle cx=109 cy=96 r=12/><circle cx=211 cy=96 r=12/><circle cx=246 cy=96 r=12/></g><repeat n=3><arrow from=138,{58 + i*38} to=184,{58 + i*38} color=black sw=1.5/></repeat>
  follow:
    gap: A card arrives showing a triangle and then a circle. You send back ___.
    figure: job
    answer: two circles
    wrong: [one square, a triangle and a square]
    hint: The order of the marks matters.
    why: Suppose that the card meant "Do you like tea?" and your reply meant "Very much". You have just answered perfectly, with no idea that tea was involved.
  room:
    text: In 1980 John Searle imagined doing this with Chinese, which he could not read. The book is so good that people outside take him for a native speaker. The room passes the **Turing test**, conversing as well as a person. Look through the wall.
    figure:
      alt: From outside, a room is asked in Chinese "Do you understand Chinese?" and answers "Of course". As the wall fades, a puzzled man with shelves of rule books appears, and the translations vanish.
      drawing:
        height: 190
        sliders:
          view: { label: See inside, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <rect x=76 y=62 w=168 h=122 fill=#EBDDC3/><repeat n=16><rect x={88 + (i % 8)*8} y={76 + floor(i/8)*30} w=7 h=24 fill={hsl(i*47, 35, 42)}/></repeat><path d="M86 102 h68 M86 132 h68 M150 154 h80 M158 154 V182 M222 154 V182" stroke=#6B4423 sw=4/><circle cx=192 cy=106 r=12 fill=#E5B48F/><path d="M172 152 q0 -32 20 -32 t20 32Z" fill=#35618F/><icon name=open-book x=190 y=143 size=30/><text x=216 y=86 bold size=18 color=black>?</text><box x=72 y=20 color=blue size=15>你懂中文吗？</box><box x=262 y=20 color=green size=15>当然懂。</box><arrow d="M36 60 V124 H72" color=blue/><arrow d="M248 124 H284 V60" color=green/><g opacity={1 - view/10}><text x=88 y=49 size=12>Do you understand Chinese?</text><text x=262 y=49 size=12>Of course.</text><rect x=76 y=62 w=168 h=122 fill=#B5694A/><repeat n=7><path d="M76 {77 + i*15} h168" stroke=white opacity=0.3 sw=1/></repeat><path d="M80 124 h18 M222 124 h18" stroke=black sw=5/></g>
  parts:
    match: Look inside the room. It is meant to be a computer. Match the parts.
    figure: room
    answer:
      The rule book: The program
      The man: The processor
      Cards coming in: The input
      Cards going out: The output
    hint: Which holds the instructions, and which carries them out?
    why: The man has everything that a computer running the program has. If that does not give him understanding, Searle says, it cannot give the computer any.
  argument:
    text: |-
      **Syntax** is the shape and order of symbols. **Semantics** is what they mean. Searle argues:

      1. Programs are purely syntactic.
      2. Minds have semantics.
      3. Syntax alone is not enough for semantics.

      So running a program is not enough for having a mind.
  scope:
    tap: Suppose that the Chinese room argument succeeds. What has it shown?
    answer: Nothing understands just by running a program
    wrong:
      No machine of any kind could ever understand: Searle held that the brain is a machine, which understands because of its biology.
      No computer will ever converse convincingly: He grants that the room converses perfectly.
    hint: The conclusion is about what is enough.
    why: It sets no limit on what computers can do. So better chatbots do not by themselves refute it.
  systems:
    text: Many philosophers think that it fails. The **systems reply** says that the man is only a part, as a neuron is, and that the whole room understands. The **robot reply** says that symbols get meaning from contact with the world, so the room needs cameras and hands. The **brain simulator reply** would have the program copy a Chinese speaker's neurons.
  rejoinders:
    match: Searle answers each reply by changing the story. Match them.
    answer:
      The whole system understands: Let me memorise the book and work outdoors
      Add cameras and motors: Their signals are just more marks to me
      Simulate every neuron: Let me work water valves in that pattern
    hint: Each time, he takes the new ingredient and handles it blindly.
    why: He insists that he would still understand nothing. Critics answer that a second mind might then be running on him, without his knowing what it knows.
  scale:
    estimate: Suppose that one reply takes a million million steps, and the man does one a second without rest. A year has about 32 million seconds. How long does the reply take?
    answer: 31250
    unit: years
    tolerance: 0.1
    hint: Divide 1,000,000 million by 32 million.
    why: About 31,000 years. Daniel Dennett argued that the story misleads by making us picture something small and simple. A brain slowed that much would not seem to understand either.
  proves-too-much:
    tap: A critic says, "No neuron in your head understands English. Each just reacts to signals." What is her point?
    answer: A whole can have what its parts lack
    wrong:
      People do not really understand anything either: She takes it for granted that you do.
      Neurons must each understand a tiny bit: She has just denied that they understand at all.
    hint: Try running Searle's reasoning on a brain.
    why: Touring a brain, you would see no understanding there either. Searle replies that brains have the right causal powers. Which powers those are is still the open question.
