takeaway: A bank creates new money whenever it makes a loan, and that money disappears again when the loan is repaid.
keywords: [money creation, banks, loans, deposits, balance sheet, money supply, reserves, where money comes from]
steps:
  whose:
    title: Whose money did you borrow?
    text: A bank lends you 5,000, and the number appears in your account. Which of its savers now has 5,000 less?
    reveal: "**None of them.** Every saver can spend as much as before, and now you can spend too. There is more money in the world."
    icon: bank
  balance-sheet:
    text: Most money is not cash. It is **deposits**, a bank's promises to pay, which people accept as payment. To make a loan, the bank writes two entries. Your promise to repay is its **asset**, and your new deposit is its **liability**. Step through a loan of 40.
    figure:
      alt: A bank has reserves of 20 and loans of 80, against deposits of 90 and capital of 10. A new loan adds 40 to both loans and deposits. Repayment shrinks both again.
      caption: Interest is left out.
      drawing:
        height: 240
        sliders:
          stage: { label: Stage, stages: [Before, Loan made, Half repaid, All repaid], value: 0 }
        let: { outstanding: [0, 40, 20, 0], loan: 'outstanding[stage]' }
        readouts: { Money in accounts: '{90 + loan}' }
        svg: |
          <rect x=22 y=184 w=134 h=30 fill=yellow-mid/><rect x=22 y=64 w=134 h=119 fill=blue-mid/><rect x=164 y=199 w=134 h=15 fill=purple-mid/><rect x=164 y=64 w=134 h=134 fill=teal-mid/>
          <g color=black bold><text x=89 y=199>Reserves 20</text><text x=89 y=124>Loans 80</text><text x=231 y=131>Deposits 90</text><text x=231 y=206.5 size=12>Capital 10</text></g>
          <text x=89 y=228>What it owns</text><text x=231 y=228>How it is funded</text>
          <g if="loan > 0"><rect x=22 y={63-loan*1.5} w=134 h={loan*1.5-1} color=blue/><rect x=164 y={63-loan*1.5} w=134 h={loan*1.5-1} color=teal/><text x=89 y={63-loan*0.75} bold>New loan {loan}</text><text x=231 y={63-loan*0.75} bold>New deposit {loan}</text></g>
  richer:
    tap: At the moment when this bank creates a deposit of 40 by lending, who has become 40 richer?
    figure: balance-sheet
    answer: Nobody
    wrong:
      The bank: It is owed 40 more, but it also owes 40 more.
      The borrower: She has 40 more to spend, and a debt of 40.
      The savers: Their deposits have not changed.
    hint: For each party, subtract the new debt from the new asset.
    why: Banks create money, which is different from creating wealth. The bank's reward comes later, as interest.
  net-change:
    estimate: In one month, a country's banks make new loans of 70 billion, and customers repay 85 billion of old ones. Deposits began at 1,000 billion, and nothing else changes. What are they now?
    answer: 985
    unit: billion
    tolerance: 0
    hint: Repaying cancels a deposit along with the debt.
    why: 1,000 + 70 − 85 = 985. When everyone pays down debt at once, the amount of money shrinks.
  paying:
    text: When you spend some of the loan, that deposit moves to the seller's bank. Your bank must settle up using **reserves**, the money that banks keep at the central bank. It cannot create those itself. A bank that lends much faster than its rivals will see its reserves drain away.
    figure:
      alt: When you pay a seller 10, your bank loses a deposit and reserves of 10, and the seller's bank gains both.
      drawing:
        height: 140
        let: { names: [Your bank, Seller’s bank], changes: [Deposits −10, Deposits +10], hues: [blue-mid, teal-mid] }
        svg: |
          <repeat n=2 as=bank><g transform="translate({58+bank*204} 8)"><g fill={hues[bank]}><path d="M-46 28L0 2L46 28Z"/><repeat n=4><rect x={-37+i*21} y=32 w=11 h=42/></repeat><rect x=-46 y=77 w=92 h=9/></g><text x=0 y=102 bold>{names[bank]}</text><text x=0 y=120>{changes[bank]}</text></g></repeat>
          <icon name=coin x=160 y=36 size=28/><arrow from=112,60 to=208,60 color=orange sw=3/><text x=160 y=78 bold color=orange>Reserves 10</text>
  effects:
    match: Match each event to its effect on the public's money, counting both deposits and cash.
    answer:
      A family takes out a bank mortgage: Creates money
      A firm pays off its bank loan: Destroys money
      You pay a friend at another bank: Moves money between people
      You take notes from a cash machine: Changes the form of your money
    hint: Look for a change in the total owed to banks.
    why: Payments and withdrawals only shuffle what exists. Of these four, just lending and repaying change the total.
  limits:
    text: So why not lend without limit? A bank needs borrowers who will repay, at interest rates that the central bank steers. And bad loans are paid for out of its **capital**, the owners' stake. Regulators insist that capital be at least a set share of lending.
  capital-rule:
    gap: A rule says that a bank's capital must be at least 8% of its loans. With capital of 20 million, it can have at most ___ million of loans.
    answer: 250
    accept: []
    hint: Find the sum of which the capital is 8%.
    why: 20 ÷ 0.08 = 250. It works in reverse too, since each million of capital lost lowers the limit by 12.5 million.
  crunch:
    timeline: Order the stages of a credit crunch.
    answer: { Many borrowers fail to repay: January, Banks find their capital too low: March, New lending falls below repayments: June, The amount of money has shrunk: December }
    hint: Follow a loss through the balance sheet.
    why: The months are an example. Losses eat capital, so banks cut lending, while old loans go on being repaid. Money contracts just when the economy most needs spending.
