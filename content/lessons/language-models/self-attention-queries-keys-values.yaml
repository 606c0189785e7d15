takeaway: In attention, each token compares its query with other tokens' keys, and takes in a blend of their values weighted by how well they match.
keywords: [attention, self-attention, query, key, value, transformer, context, pronoun, causal mask]
steps:
  it:
    title: A word with nothing in it
    icon: owl
    text: '"The owl left the branch because it…" To continue, you need to know what "it" stands for. But that token''s embedding is the same in every sentence ever written. It must somehow **fetch** information from the words around it. The mechanism for this is **attention**.'
  three-vectors:
    text: Learnt weights turn each token's vector into three others. Its **query** says what it is looking for. Its **key** advertises what it has. Its **value** is what it hands over. The query's dot product with each key gives a score, and softmax turns the scores into shares. Turn the query.
    figure:
      alt: The keys for owl and branch are at right angles. A slider turns the query of the word it from one towards the other, and bands of matching width carry information from each word to it.
      caption: A toy example with two keys.
      drawing:
        height: 180
        sliders:
          angle: { label: Direction of the query, min: 0, max: 90, step: 5, value: 25, unit: ° }
        let: { owlShare: 1/(1 + exp(3*sind(angle) - 3*cosd(angle))) }
        svg: |
          <rect x=2 y=2 w=150 h=176 rx=10 fill=surface/><arrow from=22,146 to=136,146 color=orange sw=2.5/><arrow from=22,146 to=22,32 color=green sw=2.5/><text x=106 y=164 color=orange bold>owl key</text><text x=10 y=18 anchor=start color=green bold>branch key</text>
          <icon name=owl x=194 y=22 size=34/><icon name=wood x=284 y=22 size=34/>
          <arrow from=22,146 to={22+86*cosd(angle)},{146-86*sind(angle)} color=purple sw=4/><text x={46+80*cosd(angle)} y={132-80*sind(angle)} color=purple bold>query</text>
          <path d="M194 76Q194 112 234 150" fill=none stroke=orange-mid sw={22*owlShare}/><path d="M284 76Q284 112 244 150" fill=none stroke=green-mid sw={22*(1-owlShare)}/><text x=194 y=52 bold>{round(100*owlShare)}%</text><text x=284 y=52 bold>{100-round(100*owlShare)}%</text><box x=239 y=156 w=56 h=34 color=purple size=17 bold>it</box>
  torn:
    gap: Two keys of equal length point at 0° and 90°. A query between them attends to both equally when it points at ___°.
    figure: three-vectors
    answer: 45
    hint: Equal shares need equal dot products.
    why: Halfway round, it lines up equally with each. Attention need not commit to one word, and can carry both possibilities forward.
  blend:
    text: The result is a **weighted average of the values**, which is added to the token's own vector. Keys decide who is heard, and values decide what is said. Dividing the scores by √d stops them from growing too extreme when the vectors have many entries.
    formula:
      - a_j = \operatorname{softmax}_j\!\left(\frac{q \cdot k_j}{\sqrt{d}}\right)
      - \text{output} = a_1 v_1 + a_2 v_2 + \dots
    symbols: { "q, k, v": "query, key and value", a: share of attention, d: entries in each key }
    spoken: each share is the softmax of q dot k over root d, and the output is the sum of the shares times the values
  average:
    estimate: A token gives 70%, 20% and 10% of its attention to three others. The first entries of their values are 10, −5 and 20. What is the first entry of the output?
    answer: 8
    unit: units
    tolerance: 0.02
    hint: Scale each value by its share.
    why: 7 − 1 + 2 = 8. The output lies near the favoured token's value, and the largest value gets only a tenth of the weight.
  edits:
    match: In one attention calculation, a single vector belonging to "owl" is altered. Match each alteration to its effect.
    answer:
      Its query changes: '"Owl" shares out its own attention differently'
      Its key changes: Other tokens give "owl" a different share
      Its value changes: All shares stay, but the message differs
    hint: Two of the vectors set the scores. One is used by the seeker and one by the sought.
    why: A query shapes what a token gathers, and a key shapes who finds it. Values play no part until the shares are fixed.
  mask:
    text: A model that predicts the next token must not peek at it. So each position may attend only to **itself and earlier** positions, a rule called the **causal mask**. Many attention **heads** run side by side, each with its own queries, keys and values, and so can track different relations.
    figure:
      alt: A five by five grid for the words The owl left the branch. Each word's row is filled only as far as its own column, making a triangle of 15 cells.
      caption: Each row shows where that word may look.
      drawing:
        height: 180
        let: { words: [The, owl, left, the, branch] }
        svg: |
          <repeat n=5><text x={92+i*46} y=12 size=12 color=muted>{words[i]}</text><text x=62 y={40+i*30} anchor=end bold>{words[i]}</text></repeat>
          <repeat n=25><rect x={70+(i%5)*46} y={26+floor(i/5)*30} w=43 h=27 rx=5 fill="{i%5 <= floor(i/5) ? 'purple-mid' : 'surface'}"/></repeat>
  later-clue:
    tap: A model with a causal mask reads "The owl left the branch because it snapped", and then the same sentence ending in "panicked". How do its two vectors for "it" compare?
    answer: They are identical
    wrong:
      The first leans towards the branch: The clue comes after "it", and so is hidden from that position.
      They differ, but only in the deepest layers: The mask applies in every layer, so nothing ever flows backwards.
    hint: Which tokens can that position see in each sentence?
    why: Everything up to "it" is the same. The ambiguity has to be settled at later positions, which can look back at the whole sentence.
