takeaway: A tokeniser builds its vocabulary by repeatedly merging the commonest neighbouring pair, so familiar text becomes a few large pieces and rare text many small ones.
keywords: [token, tokeniser, byte-pair encoding, BPE, vocabulary, chatbot, subword, counting letters]
steps:
  units:
    title: Letters or words?
    icon: scissors
    text: A language model reads a sequence of **tokens**, each drawn from a fixed list. Make the tokens whole words, and it is stumped by every new name or typo. Make them letters, and every text becomes very long. What lies in between?
    reveal: Let the **data** choose the pieces.
  merges:
    text: "**Byte-pair encoding** starts with single symbols. It counts every neighbouring pair in its training text, and glues the commonest into one new token. Then it counts again. Real tokenisers repeat this tens of thousands of times. Nobody told this one that \"ing\" is a suffix."
    figure:
      alt: The words singing, sings, sink and king begin as 20 letter tiles. Merging i and n leaves 15 tokens, merging in and g leaves 11, and merging s and ing leaves 9.
      drawing:
        height: 172
        sliders:
          mergeCount: { label: Merges, stages: [None, i + n, in + g, s + ing], value: 1 }
        let:
          letters: [s,i,n,g,i,n,g, s,i,n,g,s, s,i,n,k, k,i,n,g]
          cells: [0,1,2,3,4,5,6, 7,8,9,10,11, 14,15,16,17, 21,22,23,24]
          joinedAt: [3,1,2,9,1,2,9, 3,1,2,9,9, 9,1,9,9, 9,1,2,9]
          mergedAt: [3,1,1,2,1,1,2, 3,1,1,2,9, 9,1,1,9, 9,1,1,2]
          tokenCounts: [20, 15, 11, 9]
        readouts: { Tokens: '{tokenCounts[mergeCount]}' }
        svg: |
          <repeat n=20><g transform="translate({23+(cells[i]%7)*40} {6+floor(cells[i]/7)*42})"><rect w="{joinedAt[i] <= mergeCount ? 56 : 34}" h=34 rx=7 fill="{mergedAt[i] <= mergeCount ? 'teal-mid' : 'yellow-mid'}"/><text x=17 y=16 size=18 bold color=black>{letters[i]}</text></g></repeat>
  new-words:
    sort: A tokeniser has learnt just three merges, i + n, then in + g, then s + ing. Order these words by their number of tokens.
    figure: merges
    answer: [sing, using, pink, sign]
    ends: [Fewest, Most]
    hint: Split each word into letters, and apply the merges in order.
    why: They become sing, then u·sing, then p·in·k, then s·i·g·n. The longest word is not the costliest, and "sign" gets no help at all.
  learn-merges:
    timeline: Byte-pair encoding is trained on the words "other other mother her he". Order its first merges.
    answer: { h + e: "Merge 1, seen 5 times", he + r: "Merge 2, seen 4 times", A merge involving t: "Merge 3, seen 3 times" }
    hint: Count each pair across all five words. A merged piece must exist before it can be extended.
    why: Every word contains "he", and four continue with r. Three contain t. The most frequent fragments always earn their tokens first.
  bytes:
    text: The starting symbols are usually the 256 possible **bytes**, so any text in any script can be encoded. But merges go to whatever was common in training. A sentence in Amharic or Burmese can take several times as many tokens as its English translation, and so costs more to process.
    icon: globe-showing-asia-australia
  vocabulary:
    gap: A tokeniser starts with 256 byte tokens and learns 50,000 merges. With no special tokens, its vocabulary has ___ entries.
    answer: "50,256"
    wrong: ["49,744", "50,000", "100,256"]
    hint: Does making a new token remove the pieces that it was made from?
    why: Each merge adds one token and removes none. The single bytes stay, ready for text that no merge fits.
  numbers-only:
    text: The model receives only each token's **number** in the list. It is never shown the letters inside, and has to pick up spellings indirectly. That is one reason why a model that writes fine essays may miscount the letters in a word.
    figure:
      alt: The word strawberry is split into str, aw and berry, and the model receives three numbers.
      caption: An example split, with invented numbers.
      drawing:
        height: 124
        let: { pieces: [str, aw, berry], xs: [124, 184, 258], widths: [58, 54, 86], ids: [812, 377, 9046], hues: [blue, orange, purple] }
        svg: |
          <text x=6 y=26 anchor=start color=muted>You see</text><text x=6 y=100 anchor=start color=muted>It gets</text>
          <repeat n=3><box x={xs[i]} y=26 w={widths[i]} h=38 color={hues[i]} size=18 bold>{pieces[i]}</box><arrow from={xs[i]},50 to={xs[i]},84 color={hues[i]}/><text x={xs[i]} y=100 mono size=17 color={hues[i]}>{ids[i]}</text></repeat>
  context:
    estimate: A model can read 12,000 tokens at once. A report takes 1.25 tokens a word in one language, and just fits. How many words would fit in a language that takes 5 tokens a word?
    answer: 2400
    unit: words
    tolerance: 0.03
    hint: The limit is counted in tokens.
    why: 12,000 ÷ 5 = 2,400, against 9,600 in the first language. The choice of training text for the tokeniser has quartered the space.
