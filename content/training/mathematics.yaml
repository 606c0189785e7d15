tables:
  decimals:
    columns: fraction | decimal | working
    rows: |
      1/2 | 0.5 | 5 tenths
      1/4 | 0.25 | 25 hundredths
      3/4 | 0.75 | 75 hundredths
      1/5 | 0.2 | 2 tenths
      2/5 | 0.4 | 4 tenths
      3/5 | 0.6 | 6 tenths
      4/5 | 0.8 | 8 tenths
      1/8 | 0.125 | 125 thousandths
      3/8 | 0.375 | 375 thousandths
      5/8 | 0.625 | 625 thousandths
      7/8 | 0.875 | 875 thousandths
      3/10 | 0.3 | 3 tenths
      7/10 | 0.7 | 7 tenths
      1/20 | 0.05 | 5 hundredths
      3/20 | 0.15 | 15 hundredths
      9/20 | 0.45 | 45 hundredths
      1/25 | 0.04 | 4 hundredths
      1/50 | 0.02 | 2 hundredths
      5/4 | 1.25 | 125 hundredths
      3/2 | 1.5 | 15 tenths
  flashing-lights:
    columns: pair | date | primes
    rows: |
      Every 2 s and every 3 s | 6 s | 2 × 3
      Every 4 s and every 8 s | 8 s | 2 × 2 × 2
      Every 3 s and every 9 s | 9 s | 3 × 3
      Every 2 s and every 5 s | 10 s | 2 × 5
      Every 4 s and every 6 s | 12 s | 2 × 2 × 3
      Every 7 s and every 14 s | 14 s | 2 × 7
      Every 3 s and every 5 s | 15 s | 3 × 5
      Every 8 s and every 16 s | 16 s | 2 × 2 × 2 × 2
      Every 6 s and every 9 s | 18 s | 2 × 3 × 3
      Every 4 s and every 10 s | 20 s | 2 × 2 × 5
      Every 3 s and every 7 s | 21 s | 3 × 7
      Every 6 s and every 8 s | 24 s | 2 × 2 × 2 × 3
      Every 4 s and every 7 s | 28 s | 2 × 2 × 7
      Every 10 s and every 15 s | 30 s | 2 × 3 × 5
      Every 5 s and every 7 s | 35 s | 5 × 7
      Every 12 s and every 18 s | 36 s | 2 × 2 × 3 × 3
      Every 8 s and every 10 s | 40 s | 2 × 2 × 2 × 5
      Every 6 s and every 14 s | 42 s | 2 × 3 × 7
      Every 9 s and every 15 s | 45 s | 3 × 3 × 5
      Every 12 s and every 20 s | 60 s | 2 × 2 × 3 × 5
templates:
  build-a-number:
    lesson: place-value-and-zero
    values:
      a: 1 to 9
      b: 1 to 9
      c: 2 to 9
      size: [10, 100]
      goods: [pencils, nails, buttons, beads]
    gap: A shop has {a} [crate/crates] of 1000 {goods}, {b} [bag/bags] of {size} and {c} loose {goods}. That makes ___ {goods}.
    answer: '{a * 1000 + b * size + c}'
    hint: Give each size of bundle its own column, and hold any empty column open.
    why: '{a * 1000} + {b * size} + {c} = {answer}. The zero keeps the other digits in their columns.'
  value-of-a-digit:
    lesson: place-value-and-zero
    values:
      a: 2 to 9
      b: 2 to 9
      c: 2 to 9
      d: 2 to 9
      column: 0 to 3
      digit: '[d, c, b, a][column]'
    require: a != b and a != c and a != d and b != c and b != d and c != d
    tap: What is the digit {digit} worth in {a}{b}{c}{d}?
    answer: '{digit * 10 ^ column}'
    options:
      '{digit}': That would put it in the column at the far right.
      '{digit * 10}': That would put it second from the right.
      '{digit * 100}': That would put it third from the right.
      '{digit * 1000}': That would put it fourth from the right.
    hint: Count the columns from the right-hand end.
    why: '{a}{b}{c}{d} means {a * 1000} + {b * 100} + {c * 10} + {d}.'
  across-zero:
    lesson: negative-numbers
    values:
      city: [Ulaanbaatar, Winnipeg, Harbin, Almaty]
      low: -19 to -2
      high: 2 to 9
    gap: In {city} it is {low} °C at dawn and {high} °C at noon. The temperature has risen by ___ degrees.
    answer: '{high - low}'
    hint: Climb to freezing point first, then carry on upwards.
    why: It takes {-low} degrees to reach 0 and {high} more after that. {-low} + {high} = {answer}.
  split-and-multiply:
    lesson: area-model-of-multiplication
    values: { tens: 20 to 90 by 10, ones: 2 to 9, n: 3 to 9 }
    gap: An orchard has {n} rows of {tens + ones} trees. That is ___ trees.
    answer: '{n * (tens + ones)}'
    hint: Cut the rectangle into a round part and a small leftover strip.
    why: '{n} × {tens} = {n * tens} and {n} × {ones} = {n * ones}. Together they make {answer}.'
  order-fractions:
    lesson: comparing-fractions
    values: { a: 1 to 2, b: [1, 3], c: [1, 3, 5, 7], d: [1, 5, 7, 11] }
    sort: Order these shares of the same pizza, smallest first.
    items:
      '{a}/3': a / 3
      '{b}/4': b / 4
      '{c}/8': c / 8
      '{d}/12': d / 12
    separation: 0.04
    ends: [Smallest, Largest]
    hint: Imagine cutting every pizza into 24 equal slices.
    why: Counted in twenty-fourths, {a}/3 is {a * 8}, {b}/4 is {b * 6}, {c}/8 is {c * 3} and {d}/12 is {d * 2}.
  down-then-up:
    lesson: percentage-change
    values:
      goods: [bicycle, guitar, sofa, camera]
      price: 200 to 900 by 100
      p: 10 to 50 by 10
      sale: price * (1 - p / 100)
      final: sale * (1 + p / 100)
    tap: A {goods} costs £{price}. Its price falls by {p}%, and the new price then rises by {p}%. What does it cost now?
    answer: £{final}
    options:
      £{final}: The rise is a share of the sale price.
      £{price}: The changes do not cancel, because the rise starts from a smaller price.
      £{sale}: That is the price before the rise.
      £{price * (1 + p / 100)}: That leaves out the fall.
    hint: Take each percentage of the price as it stands at that moment.
    why: The fall takes off £{price - sale}, leaving £{sale}. Then {p}% of £{sale} adds only £{final - sale}.
  third-angle:
    lesson: triangle-angle-sum
    values: { a: 20 to 110, b: 25 to 85 by 5 }
    require: a + b <= 160
    gap: A triangular sail has corners of {a}° and {b}°. Its third corner is ___°.
    answer: '{180 - a - b}'
    hint: Torn off and laid side by side, the corners form a straight line.
    why: The angles of a triangle add up to 180°, and 180 − {a} − {b} = {answer}.
  linear-equation:
    lesson: solving-linear-equations
    values: { x: 2 to 12, a: 4 to 9, c: 2 to 6, b: 2 to 20, d: (a - c) * x + b }
    require: a - c >= 2
    gap: If {a}x + {b} = {c}x + {d}, then x = ___.
    answer: '{x}'
    hint: Do the same to both sides until the x terms stand alone on the left.
    why: Take {c}x and {b} from both sides to leave {a - c}x = {d - b}. Dividing by {a - c} gives x = {x}.
  both-events:
    lesson: independent-events
    values: { p: 10 to 90 by 10, q: 20 to 80 by 10 }
    gap: One traffic light is green {p}% of the time, and the next, independently, {q}% of the time. The chance of finding both green is ___%.
    answer: '{p * q / 100}'
    hint: Of the trips that pass the first light, only a share also pass the next.
    why: Independent chances multiply. {p / 100} × {q / 100} = {p * q / 10000}, which is {answer}%.
  gradient-of-a-cubic:
    lesson: power-rule
    values: { a: 2 to 5, b: 2 to 9, x: 2 to 5 }
    gap: The gradient of y = {a}x³ + {b}x² at x = {x} is ___.
    answer: '{3 * a * x ^ 2 + 2 * b * x}'
    hint: Differentiate term by term, and only then substitute for x.
    why: The derivative is {3 * a}x² + {2 * b}x. At x = {x} that is {3 * a * x ^ 2} + {2 * b * x} = {answer}.
  dot-product:
    lesson: dot-product-and-projection
    values: { a: -6 to 6, b: 1 to 6, c: 1 to 6, d: 2 to 7, e: 1 to 6, f: 2 to 6 }
    gap: The dot product of ({a}, {b}, {c}) and ({d}, {-e}, {f}) is ___.
    answer: '{a * d - b * e + c * f}'
    hint: Multiply matching components and add the products, keeping their signs.
    why: The products of matching components give {a * d} − {b * e} + {c * f} = {answer}.
  lights-coincide:
    lesson: prime-factorisation
    table: flashing-lights
    timeline: Four pairs of harbour lights all flash at the same moment. In what order do the pairs next flash together?
    item: pair
    answer: date
    separation: 5%
    hint: For each pair, build the smallest number that contains both prime recipes.
    why: '**{pair}**: both first fit into {primes} = {date}.'
  fractions-and-decimals:
    lesson: fractions-as-decimals
    table: decimals
    match: Match each fraction to the decimal of the same size.
    item: fraction
    answer: decimal
    hint: Divide the top by the bottom, or scale the bottom to ten, a hundred or a thousand.
    why: '{fraction} is {working}, or {decimal}.'
  rice-for-a-city:
    lesson: fermi-estimation
    values: { people: 2 to 9, grams: [100, 200, 300, 400] }
    estimate: A city has {people} million people, and each eats about {grams} g of rice a day. A tonne is a million grams. Roughly how many tonnes does the city eat in a month?
    answer: people * grams * 30
    unit: tonnes
    tolerance: 0.2
    hint: Find the amount for a single day first. The millions cancel.
    why: A day takes {people} × {grams} = {people * grams} tonnes, so 30 days take about {answer} tonnes.
  round-the-edge:
    lesson: pi-and-circumference
    values: { place: [pond, courtyard, dance floor], width: 4 to 30 by 2 }
    estimate: A circular {place} is {width} m across. How far is it round the edge?
    answer: width * 3.14
    unit: m
    hint: Every circle has the same ratio of distance round to distance across.
    why: The distance round is π times the distance across, and 3.14 × {width} is about {answer} m.
