tables:
  predictions:
    columns: features | label
    rows: |
      Beak depth and flipper length | Penguin species
      Floor area and neighbourhood | Monthly rent
      Sender and number of links | Spam or not
      Air pressure and cloud cover | Rain tomorrow
      Peel colour and softness | Ripeness of a mango
      Tempo and instruments | Style of music
      Route length and traffic | Arrival time of a bus
      Income and existing debts | Loan repaid or not
      Petal length and width | Kind of iris
      Pixels of a pen stroke | Digit that was written
      Fever and coughing | Flu or not
      Mileage and engine size | Price of a used car
      Goals scored in recent games | Winner of a match
      Counts of letters and accents | Language of a text
      Trunk width and height | Age of a tree
      Fertiliser used and field size | Tonnes of rice harvested
      Tremors and gas at a crater | Eruption or not
      Charge left and screen brightness | Hours until a phone dies
      Size and place of a purchase | Stolen card or not
      Homework marks and attendance | Exam grade
  growth-lines:
    columns: line | date | working
    rows: |
      3 × day + 24 | Day 2 | 6 ÷ 3 = 2
      4 × day + 18 | Day 3 | 12 ÷ 4 = 3
      2 × day + 22 | Day 4 | 8 ÷ 2 = 4
      5 × day + 5 | Day 5 | 25 ÷ 5 = 5
      3 × day + 12 | Day 6 | 18 ÷ 3 = 6
      4 × day + 2 | Day 7 | 28 ÷ 4 = 7
      2 × day + 14 | Day 8 | 16 ÷ 2 = 8
      3 × day + 3 | Day 9 | 27 ÷ 3 = 9
      2 × day + 10 | Day 10 | 20 ÷ 2 = 10
      1 × day + 19 | Day 11 | 11 ÷ 1 = 11
      2 × day + 6 | Day 12 | 24 ÷ 2 = 12
      2 × day + 4 | Day 13 | 26 ÷ 2 = 13
      0.5 × day + 23 | Day 14 | 7 ÷ 0.5 = 14
      1 × day + 15 | Day 15 | 15 ÷ 1 = 15
      1.5 × day + 6 | Day 16 | 24 ÷ 1.5 = 16
      1 × day + 12 | Day 18 | 18 ÷ 1 = 18
      0.5 × day + 20 | Day 20 | 10 ÷ 0.5 = 20
      1 × day + 8 | Day 22 | 22 ÷ 1 = 22
      1 × day + 5 | Day 25 | 25 ÷ 1 = 25
      0.5 × day + 15 | Day 30 | 15 ÷ 0.5 = 30
templates:
  tune-the-dial:
    lesson: rules-versus-learning-from-examples
    values: { a: 2 to 10 by 2, b: 16 to 30 by 2, gap: 6 to 16 by 2, c: b + gap, extra: 8 to 30 by 2, d: c + extra }
    tap: Two real emails have {a}% and {b}% capital letters. Two spam emails have {c}% and {d}%. A rule calls anything above its setting spam. Which setting makes no mistakes?
    answer: '{(b + c) / 2}%'
    options:
      '{(b + c) / 2}%': It separates the two groups.
      '{(a + b) / 2}%': That calls the real email with {b}% spam.
      '{(c + d) / 2}%': That lets the spam with {c}% through.
      '{d + 5}%': That lets both spam emails through.
    hint: Try each setting on all the examples and count its errors.
    why: Only a setting between {b}% and {c}% separates the groups. Training is this search for the fewest mistakes.
  count-mistakes:
    lesson: rules-versus-learning-from-examples
    values:
      a: 2 to 12 by 10
      b: 18 to 28 by 10
      c: 33 to 53 by 10
      x: 14 to 24 by 10
      y: 36 to 46 by 10
      z: 57 to 77 by 10
      dial: 10 to 60 by 10
      flagged: '(a > dial ? 1:0) + (b > dial ? 1:0) + (c > dial ? 1:0)'
      missed: '(x < dial ? 1:0) + (y < dial ? 1:0) + (z < dial ? 1:0)'
    gap: A model calls an email spam if over {dial}% of it is capitals. Three real emails have {a}%, {b}% and {c}%. Three spam emails have {x}%, {y}% and {z}%. The number of mistakes is ___.
    answer: '{flagged + missed}'
    hint: Look for real mail above the setting, then for spam below it.
    why: It wrongly blocks {flagged} [real email/real emails] and lets {missed} [spam email/spam emails] through.
  count-feature-values:
    lesson: features-and-labels
    values:
      things | columns | label | features:
        - mangoes | weight, softness and ripeness | ripeness | 2
        - flats | area, rent, floor and age | rent | 3
        - penguins | species, mass, beak length, beak depth and flipper length | species | 4
        - used cars | age, mileage, price and engine size | price | 3
      n: 20 to 90 by 10
    gap: A table gives the {columns} of {n} {things}. To predict {label}, a model can use ___ feature values in all.
    answer: '{n * features}'
    hint: The column that you want to predict is the label, so leave it out.
    why: With {label} as the label, {features} columns are features. {n} × {features} = {answer}.
  nearest-example:
    lesson: nearest-neighbour-classification
    values:
      a: 50 to 80 by 10
      b: 140 to 180 by 10
      c: 280 to 360 by 20
      x: 85 to 275 by 10
      best: min(abs(x - a), abs(x - b), abs(x - c))
      label: "best == abs(x - a) ? 'Plum' : best == abs(x - b) ? 'Apple' : 'Mango'"
    require: abs(2 * x - a - b) >= 10 and abs(2 * x - b - c) >= 10
    tap: A nearest-neighbour model knows a plum of {a} g, an apple of {b} g and a mango of {c} g. What does it call a fruit of {x} g?
    answer: '{label}'
    options:
      Plum: The plum is {abs(x - a)} g away, and another example is closer.
      Apple: The apple is {abs(x - b)} g away, and another example is closer.
      Mango: The mango is {abs(x - c)} g away, and another example is closer.
    hint: Find the difference in mass from each known example.
    why: The model copies the label of the closest example, which is only {best} g away.
  honest-score:
    lesson: training-and-test-sets
    values: { total: [100, 200, 500, 1000], test: total / 5, train: total - test, score: 55 to 85 by 5 }
    estimate: A model gets all {train} of its training photos right, and {test * score / 100} of the {test} photos that were held back. What accuracy should you expect on new photos?
    answer: score
    unit: '%'
    hint: Only examples that it never saw can tell you about new ones.
    why: The training score may be mere memory. The fair figure is {test * score / 100} ÷ {test} = {answer}%.
  next-word-chance:
    lesson: next-word-prediction
    values:
      start | x | y | z: [a cup of | tea | coffee | water, open the | door | window | box, once upon a | time | hill | star]
      total: [20, 50, 200]
      p: 40 to 70 by 10
      q: 10 to 20 by 10
    estimate: In some text, “{start}” is followed only by “{x}” {total * p / 100} times, “{y}” {total * q / 100} times and “{z}” {total * (100 - p - q) / 100} times. What chance does a counting model give to “{x}”?
    answer: p
    unit: '%'
    hint: Compare that word’s count with all the counts together.
    why: It came next in {total * p / 100} of {total} cases, which is {answer}%.
  line-prediction:
    lesson: linear-regression-line-fitting
    values: { slope: 3 to 8, base: 10 to 40 by 10, t: 15 to 32, miss: 2 to 14 }
    gap: A fitted line says that ice creams sold = {slope} × temperature + {base}. On a day of {t} °C, the stall sells {slope * t + base + miss}. The line is too low by ___.
    answer: '{miss}'
    hint: Work out the prediction, then compare it with what happened.
    why: The line predicts {slope} × {t} + {base} = {slope * t + base}, which is {miss} short.
  tree-size:
    lesson: game-trees-and-branching-factor
    values: { moves: 3 to 10, depth: 2 to 4 }
    gap: In a game with {moves} legal moves at every turn, there are ___ ways to play the next {depth} turns.
    answer: '{moves ^ depth}'
    hint: Every branch splits again at each turn.
    why: Each turn multiplies the count by {moves}. After {depth} turns that makes {answer}.
  weighted-sum:
    lesson: artificial-neuron-weights-and-bias
    values: { x: 1 to 6, y: 1 to 6, u: 2 to 5, v: 1 to 4, bias: 1 to 5 }
    gap: A neuron has inputs {x} and {y}, with weights {u} and {-v}, and a bias of {bias}. Before any activation, its total is ___.
    answer: '{x * u - y * v + bias}'
    hint: Multiply each input by its own weight, then add everything up.
    why: '{x} × {u} − {y} × {v} + {bias} = {answer}. The negative weight makes its input count against firing.'
  merge-tokens:
    lesson: byte-pair-tokenisation
    values: { total: 200 to 900 by 100, first: 20 to 45 by 5, second: 8 to 18 by 2 }
    gap: A text is {total} tokens long. A tokeniser merges `t` and `h` in {first} places, then `th` and `e` in {second} places. The text is now ___ tokens long.
    answer: '{total - first - second}'
    hint: Ask how much shorter the text gets each time a pair is joined.
    why: Each merge turns two tokens into one, so {total} − {first} − {second} = {answer}.
  likeliest-rate:
    lesson: maximum-likelihood-estimation
    values: { a: 2 to 19, total: [10, 20, 25, 50] }
    require: a < total - 1
    gap: The log-likelihood of some coin tosses is {a} ln p + {total - a} ln(1 − p). It is greatest when p, as a decimal, is ___.
    answer: '{a / total}'
    hint: Differentiate with respect to p and find where the slope vanishes.
    why: The slope vanishes where {a}/p = {total - a}/(1 − p). So p = {a}/{total} = {answer}, the observed share of heads.
  features-for-a-label:
    lesson: features-and-labels
    table: predictions
    match: Match each set of features to the label that it could help to predict.
    item: features
    answer: label
    hint: A useful measurement changes when the answer changes.
    why: '**{label}.** {features} would be the model’s clues.'
  rank-test-scores:
    lesson: training-and-test-sets
    values: { a: 5 to 9, b: 10 to 19, c: 13 to 24, d: 26 to 48 by 2 }
    sort: Four models label photos that were kept out of training. Order them by the share that they get right, lowest first.
    items:
      '{a} right out of 10': a * 10
      '{b} right out of 20': b * 5
      '{25 - c} wrong out of 25': c * 4
      '{50 - d} wrong out of 50': d * 2
    separation: 4
    ends: [Lowest, Highest]
    hint: Turn every result into correct answers per hundred.
    why: '{a} right out of 10 is {a * 10}%, and {b} of 20 is {b * 5}%. Taking away the wrong answers leaves {c} of 25, which is {c * 4}%, and {d} of 50, which is {d * 2}%.'
  predicted-days:
    lesson: linear-regression-line-fitting
    table: growth-lines
    timeline: Each fitted line predicts one plant’s height in centimetres. In what order should the plants reach 30 cm?
    item: line
    answer: date
    separation: 10%
    hint: Find how much each still has to grow, then divide by its daily growth.
    why: '**{line}** needs {working} days.'
  rank-by-loss:
    lesson: squared-error-loss
    values: { a: 2 to 6, b: 3 to 9, c: 2 to 8, d: 3 to 7 }
    sort: Four models each make two predictions. Order them by squared-error loss, lowest first.
    items:
      Misses by {a} both times: 2 * a * a
      Misses by 0 and {b}: b * b
      Misses by 1 and {c}: 1 + c * c
      Misses by 2 and {d}: 4 + d * d
    separation: 2
    ends: [Lowest loss, Highest loss]
    hint: Multiply each miss by itself before you add.
    why: The squares add up to {a}² + {a}² = {2 * a * a}, 0² + {b}² = {b * b}, 1² + {c}² = {1 + c * c} and 2² + {d}² = {4 + d * d}. Each loss is the average, half of its sum, so the order is the same.
