takeaway: Attention by itself ignores word order, so transformers add position, often by rotating queries and keys so that their match depends on the distance between tokens.
keywords: [positional encoding, word order, rotary, RoPE, transformer, position, context length, clock hands]
steps:
  news:
    title: Which one is news?
    icon: newspaper
    text: Compare "dog bites man today" with "man bites dog today". In one round of attention, "today" scores the other words and averages their values. Can it tell the two sentences apart?
    reveal: "**No.** It gets the same keys and values, and a sum does not care about order. Position has to be put in."
  bag:
    tap: A model averages its word embeddings, with no information about position. Which pair of phrases must it treat as identical?
    answer: '"Lima to Quito" and "Quito to Lima"'
    wrong:
      '"Very good" and "very very good"': The second has a larger share of "very", so the average moves.
      '"A big house" and "a large house"': The embeddings would be close, but they are different vectors.
      '"The train is late" and "the train is not late"': The extra word changes the average.
    hint: Tip each phrase's words into a bag, and compare the bags.
    why: The same three vectors have the same average in any order, so the direction of the journey is lost.
  clocks:
    text: A clock shows how to encode a count with numbers that never grow large. Use several hands turning at **different speeds**. The fast hand separates neighbours, but soon repeats. The slow hand barely moves, but tells distant positions apart. Each hand is just two numbers, a sine and a cosine.
    figure:
      alt: Three dials turn 90, 30 and 5 degrees for each token. A slider sets the position.
      drawing:
        height: 132
        sliders:
          position: { label: Position, min: 0, max: 24, step: 1, value: 5 }
        let: { speeds: [90, 30, 5], hues: [orange, purple, teal] }
        svg: |
          <repeat n=3 as=dial><g transform="translate({54+dial*106} 54)"><circle r=47 color={hues[dial]}/><repeat n=12><path d="M0 -46v6" transform="rotate({i*30})" color={hues[dial]} sw=1.5/></repeat><text x=0 y=66>{speeds[dial]}° a token</text></g></repeat>
          <repeat n=3><arrow from={54+i*106},54 to={54+i*106+37*sind(position*speeds[i])},{54-37*cosd(position*speeds[i])} sw=3/><circle cx={54+i*106} cy=54 r=4 fill=ink/></repeat>
  repeat:
    gap: One hand turns 90° for each token and another 30°. Using only these two, position 1 first looks the same as position ___.
    figure: clocks
    answer: 13
    hint: How many tokens does each hand need for a full turn?
    why: They repeat every 4 and every 12 tokens, so both are back after 12. Only a slower hand can break the tie.
  rotary:
    text: The first transformers added such readings to the embeddings. Many newer ones use **rotary** encoding. They treat pairs of entries in each query and key as hands, and turn them according to position. A dot product depends on the angle *between* two vectors, so position affects it only through the **distance** between the tokens.
    formula: \text{extra angle} = (m - n)\,\theta
    symbols: { "m, n": positions of the query and key, θ: turn per token }
    spoken: the extra angle equals theta times the difference m minus n
    figure:
      alt: On a dial turning 30 degrees a token, positions 1 and 3 are 60 degrees apart. Positions 6 and 8 point elsewhere but are also 60 degrees apart.
      drawing:
        height: 158
        svg: |
          <repeat n=2><g transform="translate({82+i*156} 68)"><circle r=62 fill=surface/><sector x=0 y=0 r=34 from={-i*150} to={60-i*150} fill=purple-mid opacity=0.5/><arrow from=0,0 to={58*sind(30+i*150)},{-58*cosd(30+i*150)} color=teal sw=3/><arrow from=0,0 to={58*sind(90+i*150)},{-58*cosd(90+i*150)} color=orange sw=3/><text x={41-i*63} y={-22+i*63} color=purple bold>60°</text><text x=0 y=78>Positions {1+i*5} and {3+i*5}</text></g></repeat>
  similarity:
    sort: A query and a key start out identical, and each is turned 10° per position. Order these pairs of positions by their dot product.
    answer: [500 and 501, 2 and 6, 40 and 49, 1 and 19]
    ends: [Largest, Smallest]
    hint: Work out the angle between the two hands in each pair.
    why: The angles are 10°, 40°, 90° and 180°. Being 500 tokens into the text makes no difference, so a pattern learnt in one place works in another.
  longer:
    text: A model trained on 4,000 tokens has never seen its slowest hands more than a certain angle apart. Give it a far longer text, and it meets unfamiliar angles and often falls apart. One remedy is to **slow the hands**, squeezing the longer text into the familiar range, and then train briefly.
    icon: scroll
  slow-down:
    estimate: A model marks position with a turning clock hand. It turned 0.04° per token during training on 4,000 tokens. How far should it turn per token to cover the same total angle over 16,000?
    answer: 0.01
    unit: degrees
    tolerance: 0.02
    hint: Find the total angle first, or compare the two lengths.
    why: The same 160° must last four times as long. The price is that neighbouring positions become harder to tell apart.
