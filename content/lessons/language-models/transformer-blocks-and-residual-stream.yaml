takeaway: Each token carries a running vector up through the layers, to which attention adds information from other tokens and a small network adds what follows from it.
keywords: [transformer, layers, residual stream, MLP, feed-forward, architecture, parameters, how chatbots work]
steps:
  lanes:
    title: One lane for every token
    text: To continue "Peru's capital is", the last token must gather the topic and then recall a fact. A **transformer block** has a part suited to each job. **Attention** moves information between tokens. Then a small network, the **MLP**, works on each token separately. A large model stacks dozens of these blocks.
    figure:
      alt: Three vertical lanes rise from the tokens Peru's, capital and is. In each of two blocks, attention arrows cross from earlier lanes to later ones, and each lane then passes through an MLP. The last lane predicts Lima.
      drawing:
        height: 260
        let: { words: [Peru’s, capital, is] }
        svg: |
          <repeat n=2><rect x=4 y={42+i*90} w=312 h=84 rx=10 fill=surface/><text x=12 y={62+i*90} anchor=start color=teal bold>MLP</text><text x=12 y={104+i*90} anchor=start color=orange bold>Attention</text></repeat>
          <repeat n=3><path d="M{112+i*80} 228V36" stroke=blue-mid sw=6/><box x={112+i*80} y=242 w=70 h=28 color=blue>{words[i]}</box></repeat>
          <repeat n=2 as=block><repeat n=3><rect x={94+i*80} y={52+block*90} w=36 h=20 rx=6 fill=teal-mid/></repeat><g transform="translate(0 {block*90})" color=orange><arrow d="M115 112Q150 112 187 88"/><arrow d="M195 104Q230 104 267 84"/><arrow d="M115 118Q220 124 267 102"/></g></repeat>
          <box x=272 y=18 w=70 h=28 color=green bold>Lima</box>
  no-attention:
    tap: Every attention layer is removed from a transformer, leaving the MLPs. Which words of "Peru's capital is" can now affect its next prediction?
    answer: Only "is"
    wrong:
      All three, but in no order: No path would remain from one token's lane to another's.
      Only "Peru's": The prediction is read from the top of the last lane.
      None of them: Each token still travels up its own lane.
    hint: Which part carries information sideways?
    why: The model would give the same guess after every three-token phrase ending in "is". Attention is the only bridge between positions.
  residual:
    text: Neither part replaces a token's vector. Each reads it, computes an update and **adds** that on. The running total is the **residual stream**, a shared notebook that every layer can write in. Early information stays available, and gradients have a direct path back through the additions.
    formula:
      - x &\leftarrow x + \operatorname{Attention}(x)
      - x &\leftarrow x + \operatorname{MLP}(x)
    symbols: { x: "the stream, which each part reads through a rescaling step not shown here" }
    spoken: x becomes x plus attention of x, and then x becomes x plus MLP of x
    figure:
      alt: A stream runs straight from left to right. Two side branches leave it, pass through attention and an MLP, and rejoin at plus signs.
      drawing:
        height: 112
        let: { names: [Attention, MLP], hues: [orange, teal] }
        svg: |
          <arrow from=4,86 to=316,86 color=blue sw=5/>
          <repeat n=2><g transform="translate({i*140} 0)"><arrow d="M24 84V40q0 -14 14 -14H120q14 0 14 14V72" color={hues[i]}/><box x=79 y=26 w=82 h=32 color={hues[i]} bold>{names[i]}</box><circle cx=134 cy=86 r=12 color={hues[i]}/><text x=134 y=85 size=17 bold>+</text></g></repeat>
  add-up:
    gap: A token's vector is (4, 1). Attention outputs (0, 3), and then the MLP outputs (−1, 2). The vector leaving the block is ___.
    answer: (3, 6)
    wrong: ["(−1, 2)", "(−1, 5)", "(3, 3)"]
    hint: Nothing is overwritten.
    why: Both updates are added to the original. A block with nothing useful to say can output zeros, and the vector passes through unharmed.
  journey:
    timeline: Order the stages by which a transformer produces one new token.
    answer:
      Text is cut into tokens: Input
      Each token is swapped for its embedding: Bottom of the stack
      Tokens first exchange information: "Block 1, attention"
      An MLP first processes each vector: "Block 1, MLP"
      The last vector becomes scores for every possible token: Top of the stack
    hint: Within a block, gathering comes before processing.
    why: The chosen token then opens a new lane, and makes the same climb. Every token of a reply needs its own trip through all the blocks.
  counting:
    text: Where are the billions of parameters? If the stream has d entries, attention uses four d × d tables of weights, for queries, keys, values and output. A classic MLP widens to 4d and narrows again, using 8d². So about two-thirds of a block's weights are in its MLP.
    formula: N \approx 12\,d^2 L
    symbols: { N: "parameters, not counting embeddings", d: width of the stream, L: number of blocks }
    spoken: N is about twelve d squared L
  size:
    estimate: A transformer has 32 blocks and a stream of width 4,000. About how many billion parameters do its blocks hold?
    formula: counting
    answer: 6.1
    unit: billion
    hint: Square the width first.
    why: Each block has 12 × 16 million = 192 million weights, and 32 of them make 6.1 billion.
  changes:
    match: Match each change to its effect on the number of parameters in a transformer's blocks.
    formula: counting
    answer:
      Twice as many blocks: Doubles
      A stream twice as wide: Quadruples
      A prompt twice as long: Stays the same
    hint: Which of these appear in the formula, and to what power?
    why: Every lane uses the same weights. A longer prompt needs more calculation, but not a bigger model.
