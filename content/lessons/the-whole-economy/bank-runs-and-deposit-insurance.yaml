takeaway: Because banks fund slow loans with instant deposits, fear alone can topple a sound one, and a believable guarantee can remove the fear.
keywords: [bank run, deposit insurance, panic, liquidity, solvency, lender of last resort, Northern Rock, moral hazard, savings]
steps:
  queue:
    title: Should you join the queue?
    text: In 2007, savers queued down the street to empty their accounts at Britain's Northern Rock. Suppose that you see such a queue at your own bank. You know for certain that its loans are good and the rumour is false. Savings are not insured. Is your money safe?
    reveal: "**No.** The queue itself can break the bank."
  model:
    text: Ten savers deposit 100 each. The bank keeps 200 in cash and lends 800 for years. If it must raise more cash in a hurry, it can sell loans, but only at half their value. Let savers withdraw, and see what is left for those who wait.
    figure:
      alt: A bank holds two blocks of cash and eight of loans, each worth 100. The first two withdrawals use the cash. Every further one uses two blocks of loans.
      drawing:
        height: 196
        sliders:
          runnerCount: { label: Savers who run, min: 0, max: 8, step: 1, value: 1 }
        let: { usedBlocks: 'min(10, runnerCount + max(0, runnerCount - 2))' }
        readouts: { Left for each who waits: '{round(100*(10 - usedBlocks)/(10 - runnerCount))}' }
        svg: |
          <path d="M40 40L160 4L280 40Z" fill=grey-mid/><rect x=48 y=43 w=14 h=78 fill=grey-mid/><rect x=258 y=43 w=14 h=78 fill=grey-mid/><rect x=38 y=124 w=244 h=9 fill=grey-mid/>
          <repeat n=10><rect x={68+(i%5)*37} y={48+floor(i/5)*36} w=35 h=33 rx=4 fill="{i < usedBlocks ? 'surface' : i < 2 ? 'yellow-mid' : 'blue-mid'}"/><text x={85.5+(i%5)*37} y={64+floor(i/5)*36} size=12 color=black if="i >= usedBlocks">{i < 2 ? 'Cash' : 'Loan'}</text>
          <g transform="translate({20+i*27+(i < runnerCount ? 0 : 36)} 150)" fill="{i < runnerCount ? 'orange-mid' : 'teal-mid'}"><circle r=6/><path d="M-8 24V14a8 7 0 0 1 16 0V24H5V38H1V26H-1V38H-5V24Z"/></g></repeat>
  emptied:
    gap: This bank has 200 in cash, and 800 in loans that sell for half their value. It has nothing left once ___ savers have each withdrawn 100.
    figure: model
    answer: 6
    accept: [six]
    hint: How much cash can it raise in total?
    why: It can raise 200 + 400 = 600. The last four savers get nothing, although every loan would have been repaid in time.
  best-reply:
    tap: You expect four of the other nine savers to withdraw from this sound but uninsured bank. What is best for you?
    figure: model
    answer: Withdraw too, as fast as you can
    wrong:
      Wait, because the loans are good: Four withdrawals leave just 400 for six people.
      Wait, because most savers are staying: They will do the same sum, and they will not stay for long.
    hint: Compare 100 now with what is left for each who waits.
    why: Waiting gets you 67 at best. If people expect calm, calm is sensible, and if they expect a run, running is. Either belief makes itself true.
  two-troubles:
    text: Such a bank is **illiquid**, meaning short of cash today. That is different from being **insolvent**, with assets worth less than its debts even in time. A central bank can rescue an illiquid bank by lending against its good loans, as **lender of last resort**.
  triage:
    match: Each bank owes its savers 1,000, and must pay out 300 today. Match its assets to its condition.
    answer:
      Cash 400, loans worth 700: Healthy
      Cash 100, loans worth 1,000: Illiquid only
      Cash 400, loans worth 450: Insolvent only
      Cash 100, loans worth 600: Illiquid and insolvent
    hint: Compare cash with today's need, and total assets with total debts.
    why: A short-term loan cures the second bank. The third can pay today, but no loan can fill its hole of 150.
  insurance:
    text: Thousands of American banks failed in the early 1930s. Then the government introduced **deposit insurance**, promising to repay savers up to a limit. If you will be paid whatever others do, you have no reason to run. Against pure panic, a promise that is believed costs nothing to keep.
    figure:
      alt: About 1,350 American banks closed in 1930, 2,300 in 1931, 1,450 in 1932 and 4,000 in 1933. About 60 did in 1934.
      caption: Rounded. Insurance began in 1934, after the weakest banks had been shut.
      bar:
        title: US bank closures
        bars: [['1930', 1350], ['1931', 2300], ['1932', 1450], ['1933', 4000], ['1934', 60]]
  fragile:
    sort: Deposits are insured up to 100,000 per saver. Order these otherwise identical banks by their risk of a run.
    answer: ["Savers hold 20,000 each", "Savers hold 125,000 each", Savers hold 2 million each]
    ends: [Safest, Most at risk]
    hint: What share of each account is unprotected?
    why: The uninsured shares are 0%, 20% and 95%. Silicon Valley Bank resembled the last, and in 2023 its customers asked for $42 billion in one day.
  hazard:
    text: Insurance has a side effect. Protected savers stop caring what their bank does, and its owners can gamble, keeping the wins and passing on large losses. This is **moral hazard**, and it is one reason why insured banks are regulated.
  gamble:
    estimate: A bank's owners have put in 10 million and can lose no more than that. They consider a bet with equal chances of gaining or losing 50 million. What is their own average gain?
    answer: 20
    unit: million
    tolerance: 0
    hint: Work out what the owners themselves get in each outcome.
    why: Half of +50 and half of −10 makes +20, for a bet that is worth nothing overall. Making owners put in more capital weakens the temptation.
