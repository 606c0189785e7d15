yap-stone-money:
  date: 2026-11-09
  series: What counts as money?
  title: A fortune that never has to move
  text: On the Pacific island of Yap, great payments were made in limestone discs, some weighing tonnes. A stone usually stayed where it stood, and everyone simply agreed that it had a new owner. Your bank balance works the same way. Money is a shared record of who has what.
  scene: coast game:stone-wheel palm-tree
  lesson: functions-of-money
prison-camp-cigarette-prices:
  date: 2026-11-10
  series: What counts as money?
  title: The currency that went up in smoke
  text: In Second World War prison camps, even non-smokers priced everything in cigarettes, which were uniform, portable and always wanted by someone. When Red Cross parcels arrived, prices leapt. As the men smoked their money supply, prices sank again. One prisoner, R. A. Radford, wrote it up afterwards.
  scene: chart package chart-increasing
  lesson: inflation-and-purchasing-power
somali-shilling-outlives-bank:
  date: 2026-11-11
  series: What counts as money?
  title: The banknotes that outlived their government
  text: Somalia's state and central bank collapsed in 1991, yet its shillings went on buying food for decades. Each person took them because the next person would. Forgers printed more, until a note was worth little above its printing cost. At that point, making extra ones barely paid.
  scene: desert game:banknote camel
  lesson: money-printing-and-hyperinflation
pay-rise-into-higher-band:
  date: 2026-11-13
  quiz: Income tax is 20% up to £50,000 and 40% above. Your pay goes from £50,000 to £51,000. You are…
  answer: £600 better off
  wrong: [£800 better off, £400 better off, "£9,400 worse off"]
  why: The higher rate applies only to the slice above the line, so the extra £1,000 loses £400 and the rest is taxed as before. Bands like these cannot make a rise leave you poorer, although losing a means-tested benefit sometimes can.
  scene: chart pound-banknote receipt
  lesson: marginal-tax-bands
hanoi-rat-tails:
  date: 2026-11-15
  title: Hanoi paid for dead rats and got tailless live ones
  text: In 1902 the French authorities offered a bounty for each rat tail. Soon officials saw rats running about without tails, released to breed, and found people farming more. A reward buys more of the thing that is counted, which may differ from the thing that you wanted.
  scene: paper rat coin
  lesson: supply-curve
diamonds-dearer-than-water:
  date: 2026-11-18
  title: Why useless diamonds cost more than vital water
  text: You never choose between all water and all diamonds, only between one more of each. Your first litre keeps you alive, but where water is plentiful the last one rinses the car. Price follows the value of that last unit. In a desert, the ranking can flip.
  scene: desert gem-stone droplet
  lesson: diminishing-marginal-benefit
ice-cream-sellers-meet-in-middle:
  date: 2026-11-21
  quiz: Bathers spread along a beach buy from the nearer of two carts. Where do the rival carts end up?
  answer: Side by side in the middle
  wrong: [One at each end, A quarter of the way in, Side by side at one end]
  why: Each seller can edge towards the other, keeping every customer behind and stealing some in between. The creeping stops only when they meet. It is one reason that rival shops cluster and rival products look so alike.
  scene: coast soft-ice-cream umbrella-on-ground
  lesson: hotelling-location-game
bumper-harvest-poorer-farmers:
  date: 2026-11-24
  title: A superb harvest can leave farmers poorer
  text: People eat hardly any more rice when it gets cheaper. So selling a crop that is 10% bigger may take a price cut of 20% or more, and total income falls. The best year for a farmer is one in which only everyone else's crop fails.
  scene: meadow sheaf-of-rice farmer
  lesson: price-elasticity-of-demand
used-car-lemons:
  date: 2026-11-27
  title: Bad used cars can drive good ones off the market
  text: Buyers who cannot tell them apart offer an average price. Owners of the best cars refuse it, so the average worsens and offers fall again. George Akerlof showed that the spiral can destroy a market. Warranties and inspections exist to let honest sellers prove what they know.
  scene: city automobile lemon
  lesson: adverse-selection
inflation-falls-prices-rise:
  date: 2026-11-30
  quiz: Inflation falls from 10% to 2%. What is happening to prices?
  answer: They are still rising
  wrong: [They are falling by 8%, They are back to normal, They are holding steady]
  why: Inflation is the speed at which prices climb. A basket that went from £100 to £110 now goes on to about £112. That is why officials can announce good news while shoppers see nothing getting cheaper.
  scene: paper shopping-cart label
  lesson: inflation-and-purchasing-power
surgeon-who-types-fastest:
  date: 2026-12-02
  title: Even if you are best at everything, you should trade
  text: A surgeon may type twice as fast as her secretary. But each hour at the keyboard costs her an hour of operating, and costs him far less. What matters is what each gives up. By the same logic, even the least productive country has something worth exporting.
  scene: lab health-worker keyboard
  lesson: comparative-advantage
free-ticket-is-not-free:
  date: 2026-12-05
  quiz: You win a concert ticket that you could easily resell for £200. What does using it cost you?
  answer: £200
  wrong: [Nothing, £100, £400]
  why: Go, and you end up £200 poorer than if you had stayed at home, exactly like someone who paid. The true cost of anything is the best alternative that you give up. If you would never buy at that price, think about selling.
  scene: stage admission-tickets guitar
  lesson: opportunity-cost
sound-bank-can-fail:
  date: 2026-12-08
  title: A false rumour can break a healthy bank
  text: Deposits can be withdrawn today, but the bank's loans come back over years. If you expect others to rush for the cash, rushing is sensible even when you know that the rumour is wrong. Deposit insurance removes the reason to run, so it works best by never being used.
  scene: city bank person-running
  lesson: bank-runs-and-deposit-insurance
norway-keeps-oil-money-abroad:
  date: 2026-12-11
  title: Norway's oil fund may not invest in Norway
  text: Pouring oil earnings into a small economy drives up its currency and wages, until other exporters cannot compete. The ailment is called Dutch disease, after a gas boom in the Netherlands. So Norway invests the money abroad, and aims to spend only about 3% of the fund a year.
  scene: coast oil-drum money-bag
  lesson: dutch-disease
second-price-honest-bid:
  date: 2026-12-14
  quiz: The top sealed bid wins but pays the second-highest. The vase is worth £80 to you. What do you bid?
  answer: Exactly £80
  wrong: [A little under £80, Well over £80, About half of £80]
  why: Your bid decides whether you win, but never what you pay. Bidding less can only lose you a bargain, and bidding more can only win you a bad deal. The rule makes honesty the best strategy, whatever anyone else does.
  scene: chart amphora envelope
  lesson: second-price-auctions
printer-slowed-on-purpose:
  date: 2026-12-18
  series: Why that price?
  title: The printer with extra parts to make it worse
  text: In 1990 IBM sold a budget laser printer that was its dearer model plus chips that halved the speed. One low price would have given a discount to firms willing to pay more. A deliberately worse version lets customers sort themselves. Cramped airline seats do a similar job.
  scene: chart printer snail
  lesson: monopoly-pricing
haircuts-cheap-phones-not:
  date: 2026-12-19
  series: Why that price?
  title: Haircuts are cheap in Hanoi, but phones are not
  text: If a phone cost far less in one country, traders would ship it until the gap closed. Nobody can ship a haircut, so its price follows local wages. That is why exchange rates make people in poorer countries look even poorer than they are.
  scene: city barber-pole mobile-phone
  lesson: purchasing-power-parity
string-quartet-cost-disease:
  date: 2026-12-20
  series: Why that price?
  title: Concerts get dearer because factories get better
  text: A Beethoven quartet still takes four players as long as it did in 1826, while a factory worker's output has multiplied many times. Musicians' pay must roughly keep up, or they would change jobs. So anything made mostly of human time, including teaching and nursing, grows relatively more expensive.
  scene: stage violin factory
  lesson: structural-transformation
unpaid-care-not-in-gdp:
  date: 2026-12-23
  quiz: Which of these adds to this year's GDP?
  answer: Paying someone to mind your child
  wrong: [Minding your own child, Buying a friend's old bicycle, Giving your niece £50]
  why: GDP counts newly produced goods and services, mostly those that are paid for. The bicycle was counted when it was made, and a gift produces nothing. Unpaid care is left out, so the very same work appears or vanishes depending on who does it.
  scene: chart abacus coin
  lesson: gdp-and-value-added
trench-live-and-let-live:
  date: 2026-12-25
  title: Enemies in the trenches learned to miss
  text: On quiet parts of the Western Front, the same units faced each other for months. Shell their dinner and they would shell yours tomorrow, so both sides often fired at predictable times and places. Repetition made restraint pay. Commanders broke these truces by ordering raids, which could not be faked.
  scene: ice military-helmet dove
  lesson: repeated-games-and-cooperation
  also: [history]
newfoundland-cod-collapse:
  date: 2026-12-28
  title: Every boat acted sensibly, and the cod vanished
  text: Newfoundland's cod fed people for five centuries. But a fish left to breed was likely to end up in a rival's net, so no crew gained by holding back, and quotas were set too high. The fishery closed in 1992, and some 30,000 people lost their work.
  scene: sea fish game:fishing-net
  lesson: common-pool-resources
early-saver-wins:
  date: 2026-12-31
  title: Ten years of saving can beat the next thirty
  text: Suppose that savings grow by 7% a year. Put away £1,000 a year from 25 to 35, then stop, and at 65 you have about £105,000. Start at 35 and pay in for thirty years, and you have about £94,000. After the last payment, the early pot still doubles three times.
  scene: chart seedling money-bag
  lesson: compound-interest
hockey-helmet-vote:
  date: 2027-01-06
  title: Players who shunned helmets wanted them compulsory
  text: Thomas Schelling noticed this in ice hockey, and saw no contradiction. Going bareheaded gave a slight edge, so everyone did, and then nobody had an edge and all were less safe. A rule can give people what each wants and none can afford to choose alone.
  scene: ice ice-hockey rescue-workers-helmet
  lesson: prisoners-dilemma-and-dominance
jobless-rate-falls-no-jobs:
  date: 2027-01-16
  quiz: Thousands of jobless people give up looking for work. What happens to the unemployment rate?
  answer: It goes down
  wrong: [It goes up, It stays the same]
  why: To count as unemployed, you must be searching. Those who stop are classed as outside the labour force, so despair can improve the headline. Economists therefore also watch the share of all adults who have a job.
  scene: chart briefcase newspaper
  lesson: measuring-unemployment
vans-with-throwaway-seats:
  date: 2027-01-25
  title: Ford fitted seats in vans just to rip them out
  text: A 1960s quarrel over chicken left the United States with a 25% tariff on imported goods vans, against 2.5% on cars. For years Ford shipped vans from Turkey with rear seats, cleared customs, and removed them. Tariffs also cost the effort that goes into dodging them.
  scene: coast delivery-truck chicken
  lesson: tariff-winners-and-losers
zimbabwe-hundred-trillion:
  date: 2027-02-04
  title: In a hyperinflation, money becomes a hot potato
  text: Zimbabwe printed money to pay its bills, and by November 2008 prices were doubling about daily. People spent their wages within hours, which drove prices up even faster than the presses ran. A 100-trillion-dollar note followed. The spiral ended when the country switched to foreign currencies.
  scene: chart money-with-wings potato
  lesson: money-printing-and-hyperinflation
roses-dear-strawberries-cheap:
  date: 2027-02-13
  title: Roses peak in price, while strawberries hit bottom
  text: Both sell in record amounts in their big week, so why the difference? February's rose rush is a surge of buyers, which lifts price and sales together. Summer's strawberry glut is a surge of supply, which lifts sales by lowering price. Watch both numbers and you can tell which side moved.
  scene: meadow rose strawberry
  lesson: supply-and-demand-shifts
penalty-takers-mix-sides:
  date: 2027-02-23
  quiz: A footballer's penalties are better to the left. Keepers study her. Where should she aim?
  answer: Mostly left, at random
  wrong: [Always left, Always right, Each side in turn]
  why: Any pattern lets the keeper dive the correct way. She should mix unpredictably, in proportions that make both sides score equally often. Records of professional penalties show players coming remarkably close to that balance.
  scene: meadow soccer-ball goal-net
  lesson: mixed-strategies
window-tax-nine-windows:
  date: 2027-03-04
  title: Why so many English houses had exactly nine windows
  text: Windows could be counted from the street, so they made a handy stand-in for wealth. From 1747, a charge on every window began once a house had ten. Tax records show a spike at nine. Those bricked-up openings raised nothing for the state and left families in the dark, a pure loss.
  scene: city window brick
  lesson: consumer-and-producer-surplus
  also: [architecture]
samoa-switches-sides:
  date: 2027-03-14
  title: A whole country changed sides at six one morning
  text: Driving on the left is no better than on the right, but nobody can switch alone. In 2009 Samoa wanted cheap used cars from Japan and New Zealand, so it stopped the traffic and moved everyone left together. After that, the new habit enforced itself just as the old one had.
  scene: coast oncoming-automobile palm-tree
  lesson: nash-equilibrium-and-coordination
cheaper-rice-less-eaten:
  date: 2027-03-23
  title: When rice got cheaper, these families bought less
  text: Very poor households in Hunan, China, lived mainly on rice. When researchers subsidised it, the saving let them afford some meat, so they needed less rice to fill up. Economists had discussed such an upside-down good for a century before this experiment caught one.
  scene: meadow cooked-rice cut-of-meat
  lesson: income-and-substitution-effects
winners-curse-coin-jar:
  date: 2027-04-02
  quiz: A class bids for a jar of coins. The average guess at its value is right. How does the winner fare?
  answer: Usually loses money
  wrong: [Usually breaks even, Usually makes a profit]
  why: The jar goes to whoever overestimated it most. Oil engineers named this the winner's curse, after seeing poor returns on drilling rights won at auction. Before bidding, ask what it would mean if everyone else thought the prize was worth less.
  scene: chalkboard jar coin
  lesson: second-price-auctions
kenya-mobile-money-shares-risk:
  date: 2027-04-11
  title: Text messages became Kenya's insurance policy
  text: When illness or a failed crop strikes, families rely on distant relatives, whose luck is different. Sending cash once meant a bus journey. After M-Pesa let money travel by phone, a study found that shocks cut non-users' spending by about 7%, while users' held steady.
  scene: meadow mobile-phone umbrella
  lesson: insurance-and-risk-pooling
petrol-queue-is-a-price:
  date: 2027-04-21
  title: Hold a price down and people pay in hours
  text: In the 1970s the United States capped petrol prices during oil shortages. Drivers wanted more than there was, so queues grew until the wait put enough of them off. Money paid at least reaches a seller and encourages supply. An hour spent in a queue reaches nobody.
  scene: city fuel-pump hourglass-not-done
  lesson: price-ceilings
weak-currency-who-gains:
  date: 2027-04-30
  quiz: The yen falls sharply against other currencies. Who is most likely to be pleased?
  answer: A hotel owner in Kyoto
  wrong: [A Japanese student in London, An oil importer in Tokyo, A German rival of Toyota]
  why: The hotel's rooms just became cheaper for every foreign visitor, without its changing a price. Anyone who pays for foreign things with yen loses. “Strong” and “weak” sound like good and bad, but each move creates both winners and losers.
  scene: chart yen-banknote currency-exchange
  lesson: exchange-rates
acid-rain-permits:
  date: 2027-05-10
  title: Selling the right to pollute helped to cut acid rain
  text: In 1990 the United States capped power stations' sulphur dioxide and let them trade permits. Plants that could clean up cheaply did extra, and sold their spare permits to the rest. Every tonne now had a price, and the target was met at far below the forecast cost.
  scene: sky factory ticket
  lesson: externalities-and-pollution-taxes
babysitting-circle-recession:
  date: 2027-05-19
  title: A babysitting circle once had a recession
  text: Parents in 1970s Washington paid each other in coupons. When coupons ran short, couples stayed in to save them, so nobody else could earn any, and they stayed in too. Willing sitters sat idle because one person's spending is another's income. Issuing more coupons got everyone going out again.
  scene: night baby admission-tickets
  lesson: aggregate-demand-and-recessions
first-mortgage-payment:
  date: 2027-05-29
  quiz: You repay a 30-year loan at 6% in equal instalments. After 15 years, how much do you still owe?
  answer: About 70%
  wrong: [About 30%, About 50%, About 90%]
  why: Interest is charged on what you still owe, so at first it swallows more than four-fifths of each payment. The debt shrinks slowly, then faster and faster. You reach the halfway point only after about 21 years.
  scene: chart house spiral-calendar
  lesson: loan-repayment
andean-scattered-fields:
  date: 2027-06-07
  title: Why an Andean farmer keeps a dozen tiny fields
  text: Walking between scattered plots wastes time and lowers the average harvest. But frost, hail and pests strike patchily, and a family cannot live on an average if one year brings nothing. It is the same reasoning that leads an investor to hold many different shares.
  scene: mountains potato llama
  lesson: investment-diversification
britain-outgrew-its-debt:
  date: 2027-06-17
  title: Britain shrank its war debt while owing ever more
  text: After 1945 the government owed well over twice the nation's yearly output. Thirty years later it owed about half of a year's output, although the sum in pounds had risen. Growth and inflation had swollen the economy much faster than the debt. The burden is a fraction, and the bottom half counts.
  scene: chart pound-banknote balance-scale
  lesson: public-debt-dynamics
price-match-promise:
  date: 2027-06-26
  title: “We'll match any price” can keep prices high
  text: It sounds like fierce competition. But think ahead as the rival shop does. Cutting prices normally wins customers, and now it will win none, because the cut is matched automatically. So the rival may never bother, and the generous promise never has to be kept.
  scene: city label convenience-store
  lesson: backward-induction-and-credibility
bond-price-when-rates-rise:
  date: 2027-07-06
  quiz: You own a bond that pays £5 a year for ever. Interest rates double from 5% to 10%. Its price…
  answer: Falls by half
  wrong: [Roughly doubles, Falls by about 5%, Stays the same]
  why: A buyer used to need £100 to earn £5 a year. Now £50 will do it, so nobody will pay more for yours. This is how rising rates can inflict heavy losses on banks that hold perfectly safe government bonds.
  scene: paper scroll bank
  lesson: central-bank-interest-rates
banks-built-of-marble:
  date: 2027-07-15
  title: Why old banks look like temples
  text: Any swindler can say “trust me”. But only a bank that plans to stay for decades can earn back the cost of a marble hall. The extravagance is the message. A signal is believable when it would be too expensive for a faker to send.
  scene: city classical-building money-bag
  lesson: costly-signalling
tractors-emptied-the-farms:
  date: 2027-07-25
  title: Farming lost its workers by succeeding
  text: In 1900 about 40% of American workers farmed. Now under 2% do, and they grow far more. Machines and better seed multiplied each worker's harvest, but a family ten times richer does not eat ten dinners. The spare income and the spare hands both went elsewhere.
  scene: meadow tractor ear-of-corn
  lesson: structural-transformation
most-earn-below-average:
  date: 2027-08-03
  quiz: In a typical country, how many people have less than the mean income?
  answer: Well over half
  wrong: [Almost exactly half, Well under half, Hardly any]
  why: Incomes cannot go far below zero but can go enormously high, and a few huge ones drag the mean upwards. Roughly two people in three often fall beneath it. The median, the income of the person in the middle, says more about ordinary life.
  scene: chart purse busts-in-silhouette
  lesson: lorenz-curve-and-gini
mexico-pays-for-school:
  date: 2027-08-13
  title: A free school can still be too expensive
  text: A child in class is a child not earning, and the poorest families feel that loss most. From 1997 Mexico paid mothers a grant if their children attended, with more for older ones, who could earn more. Enrolment rose, and dozens of countries copied the idea.
  scene: meadow school coin
  lesson: human-capital-returns
minimum-wage-across-river:
  date: 2027-08-22
  title: A state border became an economics laboratory
  text: New Jersey raised its minimum wage in 1992 and neighbouring Pennsylvania did not. David Card and Alan Krueger surveyed about 400 fast-food restaurants before and after. With Pennsylvania as the baseline, they found no loss of jobs. The method became standard, although economists still dispute the effects of minimum wages.
  scene: chart hamburger french-fries
  lesson: difference-in-differences
lost-gloves-bargaining:
  date: 2027-09-01
  quiz: Ten people hold a left glove each, and nine a right. A pair sells for £10. What can a right fetch?
  answer: Nearly £10
  wrong: [Exactly £5, About £5.25, Almost nothing]
  why: One left-glove owner will end up with nothing, and would rather offer a better deal than be that person. Whoever is displaced then does the same. Bargaining power comes from your alternatives, so a tiny shortage can shift almost the whole gain.
  scene: ice gloves handshake
  lesson: bargaining-and-outside-options
growth-miracles-slow-down:
  date: 2027-09-10
  title: Why growth miracles always slow down
  text: A farm's first tractor transforms it, and the tenth adds little but still needs repairs. Countries short of machines can therefore grow astonishingly fast, as Japan did at about 10% a year in the 1960s. Once they have caught up, further growth has to come from new ideas.
  scene: chart bullet-train gear
  lesson: solow-steady-state
draft-lottery-as-experiment:
  date: 2027-09-20
  title: A lottery of birthdays revealed the cost of serving
  text: Comparing veterans' pay with other people's misleads, because different kinds of people enlist. But America's Vietnam draft drew birth dates at random. Using only that chance difference, Joshua Angrist found that service had cut white veterans' earnings by about 15% a decade later.
  scene: paper tear-off-calendar military-helmet
  lesson: instrumental-variables
oil-price-below-zero:
  date: 2027-09-29
  title: The day that oil cost less than nothing
  text: On 20 April 2020, a US oil contract closed at minus $37 a barrel. Travel had stopped, wells were costly to shut and the storage tanks were nearly all booked. Holders were about to receive oil with nowhere to put it, so they paid others to take it.
  scene: chart oil-drum chart-decreasing
  lesson: market-equilibrium
who-really-pays-tax:
  date: 2027-10-09
  quiz: A new tax is collected from the sellers of a product. Who ends up bearing most of it?
  answer: Whichever side can least walk away
  wrong: [Always the sellers, Always the buyers, Both sides in equal shares]
  why: Prices adjust, whatever the law says about who sends the money. Smokers find it hard to quit, so tobacco taxes mostly show up in the price. Where buyers can easily switch to something else, sellers have to swallow the tax.
  scene: chart receipt shopping-bags
  lesson: price-elasticity-of-demand
dutch-burned-nutmeg:
  date: 2027-10-18
  title: The company that burned its own spices
  text: Having seized the nutmeg islands by massacre, the Dutch East India Company destroyed surplus trees and stock. A seller with rivals would never do that. But a monopolist knows that selling one more sack lowers the price of all the others, so scarcity can be worth more than the goods.
  scene: coast fire sailboat
  lesson: monopoly-pricing
gone-with-the-wind-real-terms:
  date: 2027-10-28
  title: Box-office records break because money shrinks
  text: A cinema ticket in 1939 America cost about a quarter of a dollar. Convert every film's takings to the same year's prices, and Gone with the Wind, helped by re-releases, still tops the US list. Any “biggest ever” sum needs that adjustment before it means much.
  scene: stage clapper-board popcorn
  lesson: price-indices-and-real-gdp
insure-house-not-toaster:
  date: 2027-11-06
  quiz: Insurers charge more than they expect to pay out. Which loss is still most worth insuring against?
  answer: A rare and ruinous one
  wrong: [A small and frequent one, A small and rare one, A certain one]
  why: Money matters most when you have least, so it is worth losing a little on average to avoid being wiped out. Small losses can be absorbed more cheaply from savings. That argues for covering the house and skipping the warranty on the toaster.
  scene: sky umbrella-with-rain-drops purse
  lesson: expected-utility-and-risk-premium
efficient-engines-more-coal:
  date: 2027-11-16
  title: Thriftier engines made Britain burn more coal
  text: William Stanley Jevons pointed this out in 1865. Getting more work from each tonne made steam power cheaper, so it spread to mills, ships and railways that could never have afforded it before. Efficiency is a price cut, and total use depends on how eagerly buyers respond.
  scene: mountains locomotive rock
  lesson: demand-curve
electric-motors-slow-payoff:
  date: 2027-11-25
  title: Electricity took decades to speed up factories
  text: At first, owners just swapped the steam engine for one big motor, turning the same overhead shafts. The great gains came in the 1920s, when each machine had its own motor and the floor could be arranged in the order of the work. An invention pays once work is redesigned round it.
  scene: blueprint factory high-voltage
  lesson: division-of-labour-and-productivity
one-pound-spent-many-times:
  date: 2027-12-05
  quiz: A visitor spends £100 in a town. Everyone re-spends half of any new income there. Total new income?
  answer: £200
  wrong: [£100, £150, Unlimited]
  why: The first £100 becomes someone else's £50, then £25, and so on, adding up to £200. This is the multiplier. It works fully only where there are idle hands to do the extra work. Otherwise the spending mostly raises prices.
  scene: city pound-banknote convenience-store
  lesson: fiscal-multiplier
swiss-village-cow-rule:
  date: 2027-12-14
  title: One rule protected a shared meadow for 500 years
  text: Common land is supposed to end up overgrazed. But in 1517 the Swiss village of Törbel agreed that nobody could send up more cows than they could feed through the winter. Neighbours could easily check. Elinor Ostrom won a Nobel Prize for showing how often communities manage such feats.
  scene: mountains cow scroll
  lesson: common-pool-resources
deadweight-loss-of-presents:
  date: 2027-12-24
  title: An economist measured the waste in Christmas presents
  text: Joel Waldfogel asked students what their gifts had cost, and what they would have paid, sentiment aside. By his much-debated estimate, a tenth to a third of the value had vanished, since others know your tastes less well than you do. The relatives who guessed worst were also the likeliest to give cash.
  scene: night wrapped-gift socks
  lesson: constrained-utility-maximisation
