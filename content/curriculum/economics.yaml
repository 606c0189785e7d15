- id: everyday-money
  title: Money and you
  level: 1
  icon: money-bag
  goal: Reason clearly about spending, saving, borrowing and risk.
  lessons:
    functions-of-money: Why is money worth anything?
    opportunity-cost: The cost of what you give up
    budget-constraint: What can you afford?
    diminishing-marginal-benefit: Is one more worth it?
    compound-interest: Interest on your interest
    inflation-and-purchasing-power: The shrinking banknote
    loan-repayment: What a loan really costs
    marginal-tax-bands: Will tax eat your pay rise?
    insurance-and-risk-pooling: Sharing bad luck
    investment-diversification: Eggs in many baskets

- id: markets-and-prices
  title: Where prices come from
  level: 2
  icon: shopping-cart
  goal: Use supply and demand to predict prices and spot when markets fail.
  lessons:
    demand-curve: Who buys at this price?
    supply-curve: Who sells at this price?
    market-equilibrium: Where buyers meet sellers
    supply-and-demand-shifts: Frost in Brazil, dearer coffee
    price-elasticity-of-demand: Raise the price, earn less?
    consumer-and-producer-surplus: Why both sides say thank you
    price-ceilings: What a rent cap does
    monopoly-pricing: The only seller in town
    externalities-and-pollution-taxes: Who pays for the smoke?
    common-pool-resources: Too many boats, too few fish

- id: the-whole-economy
  title: Booms, busts and banks
  level: 3
  icon: bank
  goal: Make sense of the news on growth, jobs, interest rates and debt.
  lessons:
    gdp-and-value-added: What GDP counts
    price-indices-and-real-gdp: Richer, or just dearer?
    measuring-unemployment: Who counts as unemployed?
    bank-money-creation: How banks create money
    bank-runs-and-deposit-insurance: A run on the bank
    aggregate-demand-and-recessions: How a recession spreads
    fiscal-multiplier: Spent once, earned again
    central-bank-interest-rates: Why interest rates go up
    money-printing-and-hyperinflation: Why not just print more?
    public-debt-dynamics: Can a country owe too much?

- id: trade-and-development
  title: Rich world, poor world
  level: 3
  icon: ship
  goal: Explain why countries trade and why some grow richer than others.
  lessons:
    division-of-labour-and-productivity: The lesson of the pin factory
    comparative-advantage: Worse at both, still trading
    tariff-winners-and-losers: Who pays a tariff?
    exchange-rates: When a currency falls
    purchasing-power-parity: What a dollar buys in Delhi
    lorenz-curve-and-gini: Inequality in one curve
    structural-transformation: South Korea leaves the farm
    human-capital-returns: What is a school year worth?
    dutch-disease: When striking oil hurts
    institutions-and-growth: What Botswana got right

- id: game-theory
  title: Games and strategy
  level: 4
  icon: handshake
  goal: Find the best move when the outcome depends on what others do.
  lessons:
    prisoners-dilemma-and-dominance: The prisoner’s dilemma
    nash-equilibrium-and-coordination: Drive on the left or right?
    mixed-strategies: Where to aim a penalty
    hotelling-location-game: Why rivals open next door
    backward-induction-and-credibility: Is that threat believable?
    repeated-games-and-cooperation: When you will meet again
    bargaining-and-outside-options: The power to walk away
    second-price-auctions: An auction that rewards honesty
    adverse-selection: The trouble with used cars
    costly-signalling: Proof that is hard to fake

- id: economic-models
  title: The economist’s toolkit
  level: 5
  icon: toolbox
  goal: Solve the core models of choice and growth, and test a policy against data.
  lessons:
    constrained-utility-maximisation: The best basket you can buy
    income-and-substitution-effects: One price rise, two effects
    intertemporal-choice-euler-equation: Spend now or later?
    expected-utility-and-risk-premium: The price of a sure thing
    edgeworth-box-and-pareto-efficiency: An economy in a box
    cobb-douglas-production: Workers, machines and output
    solow-steady-state: Why saving is not enough
    expectations-augmented-phillips-curve: Jobs against inflation?
    difference-in-differences: Did the minimum wage cost jobs?
    instrumental-variables: An experiment by accident
