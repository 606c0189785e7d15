tables:
  uses-of-money:
    columns: scene | job
    rows: |
      Amara hands over coins for a mango. | Medium of exchange
      A passenger taps a card to ride the tram. | Medium of exchange
      A farmer pays a mechanic in cash instead of eggs. | Medium of exchange
      Kenji sends money by phone for a second-hand bicycle. | Medium of exchange
      A café pays its cook in pesos rather than meals. | Medium of exchange
      A trader gives cowrie shells for a roll of cloth. | Medium of exchange
      A barber buys bread from a baker who needs no haircut. | Medium of exchange
      A menu lists every dish in rupees. | Unit of account
      Leila compares two price tags and buys nothing. | Unit of account
      A firm adds up its vans, desks and stock as one figure in euros. | Unit of account
      An expert values a painting that is not for sale. | Unit of account
      Two friends check shop prices to see whether their swap is fair. | Unit of account
      A report gives a storm’s damage as one sum in dollars. | Unit of account
      Tomás works out from the prices that one coat equals five shirts. | Unit of account
      A child keeps birthday money in a jar until next year. | Store of value
      A fisher sets cash aside for her old age. | Store of value
      A family keeps some notes in a drawer for emergencies. | Store of value
      A grower’s peaches would rot, but his earnings keep all winter. | Store of value
      A merchant buries silver coins to dig up after a war. | Store of value
      Noor leaves her summer wages untouched until term starts. | Store of value
    notes:
      Medium of exchange: As a medium of exchange, money changes hands so that nobody has to barter.
      Unit of account: As a unit of account, money measures worth without changing hands.
      Store of value: As a store of value, money carries buying power into the future.
  money-words:
    columns: term | meaning
    rows: |
      Barter | Swapping goods without money
      Medium of exchange | Money’s job when you pay
      Unit of account | Money’s job when you compare prices
      Store of value | Money’s job when you save
      Opportunity cost | The best thing that you give up
      Budget line | The edge of what you can afford
      Marginal benefit | The gain from one more unit
      Compound interest | Earnings on earlier earnings
      Rule of 72 | A shortcut to the doubling time
      Inflation | A general rise in prices
      Purchasing power | How much a sum of money buys
      Real pay | Wages adjusted for rising prices
      Debt | Money that is still owed
      Tax band | A slice of income with its own rate
      Marginal tax rate | The share taken from extra income
      Average tax rate | The share taken from all your income
      Premium | The price of insurance
      Risk pooling | Many people covering the losses of a few
      Diversification | Spreading money over unlike investments
      Fund | A ready-made basket of investments
    similar:
      - Diversification | Fund | Risk pooling
      - Budget line | Purchasing power | Real pay
  savings:
    columns: goal | date | working
    rows: |
      $100 to $200 at 12% | about 6 years | one doubling of 72 ÷ 12 = 6
      $500 to $1,000 at 9% | about 8 years | one doubling of 72 ÷ 9 = 8
      $300 to $600 at 8% | about 9 years | one doubling of 72 ÷ 8 = 9
      $50 to $100 at 6% | about 12 years | one doubling of 72 ÷ 6 = 12
      $200 to $800 at 12% | about 12 years | two doublings of 72 ÷ 12 = 6
      $100 to $400 at 9% | about 16 years | two doublings of 72 ÷ 9 = 8
      $400 to $800 at 4% | about 18 years | one doubling of 72 ÷ 4 = 18
      $50 to $200 at 8% | about 18 years | two doublings of 72 ÷ 8 = 9
      $100 to $800 at 12% | about 18 years | three doublings of 72 ÷ 12 = 6
      $200 to $400 at 3% | about 24 years | one doubling of 72 ÷ 3 = 24
      $250 to $1,000 at 6% | about 24 years | two doublings of 72 ÷ 6 = 12
      $50 to $400 at 9% | about 24 years | three doublings of 72 ÷ 9 = 8
      $100 to $800 at 8% | about 27 years | three doublings of 72 ÷ 8 = 9
      $100 to $1,600 at 9% | about 32 years | four doublings of 72 ÷ 9 = 8
      $20 to $40 at 2% | about 36 years | one doubling of 72 ÷ 2 = 36
      $100 to $400 at 4% | about 36 years | two doublings of 72 ÷ 4 = 18
      $10 to $80 at 6% | about 36 years | three doublings of 72 ÷ 6 = 12
      $150 to $600 at 3% | about 48 years | two doublings of 72 ÷ 3 = 24
      $25 to $200 at 4% | about 54 years | three doublings of 72 ÷ 4 = 18
      $10 to $40 at 2% | about 72 years | two doublings of 72 ÷ 2 = 36
templates:
  job-of-money:
    lesson: functions-of-money
    table: uses-of-money
    tap: '{scene} Which job is money mainly doing?'
    answer: job
    hint: Is the money being handed over, used as a ruler or kept for later?
    why: '{note}'
  prices-as-a-ruler:
    lesson: functions-of-money
    values:
      dear | cheap: [goats | baskets, blankets | loaves, axes | candles, drums | melons]
      price: 2 to 8
      k: 3 to 9
      n: 2 to 5
    gap: At a market, {dear} cost {price * k} shells each and {cheap} cost {price}. Selling {n} {dear} pays for ___ {cheap}.
    answer: '{n * k}'
    hint: Turn the goods that you sell into shells first.
    why: The sale brings {n * price * k} shells, and {n * price * k} ÷ {price} = {answer}. Prices give the rate between any two goods.
  best-alternative:
    lesson: opportunity-cost
    values: { low: 20 to 45 by 5, extra: 5 to 30 by 5, high: low + extra }
    require: extra != low
    tap: This afternoon you could earn £{low} walking dogs or £{high} tutoring, but not both, and you like the jobs equally. You go to a free concert instead. What is its opportunity cost?
    answer: £{high}
    options:
      £{high}: That is the best alternative.
      £{low + high}: You could never have done both jobs.
      £{extra}: That is the gap between two jobs, and you gave up both.
      £0: The ticket is free, but your afternoon is not.
    hint: Ask what you would have done if the concert had been cancelled.
    why: Opportunity cost is the single best thing given up. Here that is £{high} from tutoring.
  spend-the-rest:
    lesson: budget-constraint
    values: { meal: 6 to 12, meals: 2 to 6, fare: 2 to 5, rides: 3 to 12 }
    gap: You have £{meal * meals + fare * rides} for lunches at £{meal} and bus rides at £{fare}. After {meals} lunches you can afford at most ___ rides.
    answer: '{rides}'
    hint: See what the lunches leave over.
    why: The lunches take £{meal * meals}, leaving £{fare * rides}. At £{fare} a ride, that is {rides} rides.
  two-years-of-interest:
    lesson: compound-interest
    values: { sum: 400 to 4000 by 400, rate: [5, 10, 20], first: sum * rate / 100, second: first * (1 + rate / 100) }
    estimate: You save £{sum} at {rate}% a year, compounded yearly. How much interest have you earned after two years?
    answer: first + second
    unit: £
    tolerance: 0.01
    hint: In the second year, the first year’s interest earns interest too.
    why: Year one adds £{first}. Year two adds {rate}% of £{sum + first}, which is £{second}. Together that is £{answer}.
  rank-real-wages:
    lesson: inflation-and-purchasing-power
    values: { a: 1 to 12, b: 1 to 12, c: 1 to 12, p: 1 to 3, q: 4 to 7, r: 8 to 12 }
    sort: Three workers live in different countries. Order them by the change in what their pay buys, worst first.
    items:
      Pay up {a}%, prices up {p}%: a - p
      Pay up {b}%, prices up {q}%: b - q
      Pay up {c + 4}%, prices up {r}%: c + 4 - r
    separation: 2
    ends: [Worst, Best]
    hint: A rise helps only as far as it outruns inflation.
    why: The real change is roughly the pay rise minus inflation. That gives {a} − {p} = {a - p}%, {b} − {q} = {b - q}% and {c + 4} − {r} = {c + 4 - r}%.
  tax-bands:
    lesson: marginal-tax-bands
    values: { income: 32000 to 60000 by 1000, high: [30, 40] }
    estimate: A country taxes nothing on the first £10,000 of income, 20% on the next £20,000 and {high}% on the rest. How much tax is due on £{income}?
    answer: 4000 + (income - 30000) * high / 100
    unit: £
    tolerance: 0.02
    hint: Each rate applies only to the slice of income inside its band.
    why: The middle band costs £4000. The top £{income - 30000} costs £{(income - 30000) * high / 100}. The total is £{answer}.
  clearing-price:
    lesson: market-equilibrium
    values: { price: 2 to 9, down: 10 to 40 by 10, up: 10 to 50 by 10, goods: [melons, bunches of flowers, jars of honey] }
    gap: At a price of P coins, buyers want {(up + down) * price} − {down}P {goods} and sellers offer {up}P. The market clears at ___ coins.
    answer: '{price}'
    hint: Find the price at which both quantities are equal.
    why: Setting them equal gives {(up + down) * price} = {up + down}P, so P = {price}. Both sides then trade {up * price}.
  value-added:
    lesson: gdp-and-value-added
    values: { wheat: 20 to 60 by 10, mill: 10 to 50 by 10, bake: 30 to 120 by 10 }
    gap: A farmer grows wheat and sells it for {wheat} coins. The miller sells the flour for {wheat + mill}, and the baker sells the bread to families for {wheat + mill + bake}. GDP rises by ___ coins.
    answer: '{wheat + mill + bake}'
    hint: Take care not to count the same wheat again at each stage.
    why: The value added is {wheat} + {mill} + {bake} = {answer}, the same as the price of the final good.
  cost-in-cloth:
    lesson: comparative-advantage
    values: { a: 2 to 6, b: 2 to 6, x: 2 to 5, y: 2 to 5, result: "x < y ? 'Asha' : x > y ? 'Bruno' : 'Neither'" }
    require: a != b
    tap: In a day, Asha can make {a} rugs or {a * x} pots. Bruno can make {b} rugs or {b * y} pots. Who has the comparative advantage in rugs?
    answer: '{result}'
    options:
      Asha: She would have to give up fewer pots for each rug than Bruno does.
      Bruno: He would have to give up fewer pots for each rug than Asha does.
      Neither: That holds only when a rug costs both the same number of pots.
    hint: Work out how many pots each gives up for a rug.
    why: A rug costs Asha {x} pots and Bruno {y} pots. Only a lower cost gives a comparative advantage.
  mixed-strategy:
    lesson: mixed-strategies
    values: { fare: 2 to 8, k: [4, 5, 10, 20, 25] }
    estimate: A ticket costs £{fare}. A rider caught without one pays £{fare * k} in all. What chance of inspection makes a risk-neutral rider indifferent about buying one?
    answer: 100 / k
    unit: '%'
    hint: Make the expected cost of dodging equal to the fare.
    why: Indifference needs p × {fare * k} = {fare}, so p = {1 / k}, or {answer}%.
  best-bundle:
    lesson: constrained-utility-maximisation
    values: { utility | a | b: [xy | 1 | 1, x²y | 2 | 1, xy² | 1 | 2, x³y | 3 | 1, xy³ | 1 | 3], income: 120 to 600 by 120, px: [2, 5, 10], py: [3, 4, 6] }
    gap: A consumer with utility U = {utility} has an income of {income}. Good x costs {px} and good y costs {py}. The best bundle has x = ___.
    answer: '{income * a / (a + b) / px}'
    hint: Set the marginal rate of substitution equal to the price ratio, then use the budget.
    why: Spending splits in the ratio of the exponents, so x gets {a}/{a + b} of the income. That is {income * a / (a + b)}, which buys {answer} units.
  goals-reached:
    lesson: compound-interest
    table: savings
    timeline: Four savers start today and leave their yearly interest to compound. In what order do they reach their goals?
    item: goal
    answer: date
    separation: 20%
    hint: Count the doublings, and divide 72 by the rate to time each one.
    why: '**{goal}** takes {date}: {working} years.'
  money-pages:
    lesson: investment-diversification
    table: money-words
    match: These terms turn up in a guide to money. Match each to its meaning.
    item: term
    answer: meaning
    hint: Think of a moment when you would use each, such as shopping, saving or being paid.
    why: '**{term}.** {meaning}.'
  name-the-idea:
    lesson: investment-diversification
    table: money-words
    gap: 'Give the economist’s term. {meaning}: ___.'
    answer: term
    hint: Put each choice into everyday words, and compare.
    why: '**{term}.** {meaning}.'
