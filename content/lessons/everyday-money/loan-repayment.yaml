takeaway: Each loan payment covers the interest first and only the rest shrinks the debt, so small payments make a loan long and costly.
keywords: [loan, debt, credit card, interest, monthly payment, borrowing, mortgage, minimum payment, APR]
steps:
  still-owing:
    title: Where did the money go?
    icon: credit-card
    text: Joe owes £1,000 on a card that charges 2% a month. He faithfully pays £25 every month, and buys nothing more. After a year he has handed over £300. How much does he still owe?
    reveal: "**About £933.** Only £67 of his £300 went towards the debt."
  two-parts:
    text: Interest is rent on the money that you still owe, and it is paid **first**. In Joe's first month it is 2% of £1,000, or £20. Only what is left of his payment reduces the debt. See what happens if he pays twice as much.
    figure:
      alt: A payment of 25 pounds is five coins, of which four go on interest and one on the debt. A payment of 50 pounds is ten coins, of which four go on interest and six on the debt.
      caption: Each coin is £5.
      drawing:
        height: 124
        svg: |
          <rect x=48 y=4 w=108 h=116 rx=10 fill=orange-soft/><rect x=158 y=4 w=158 h=116 rx=10 fill=teal-soft/>
          <text x=102 y=20 bold color=orange>Interest</text><text x=237 y=20 bold color=teal>Off the debt</text>
          <repeat n=2 as=j><text x=24 y={56+j*40} bold size=15>£{25+j*25}</text><repeat n={5+j*5}><g transform="translate({64+i*25+(i > 3 ? 10 : 0)} {56+j*40})"><circle r=11.5 fill=yellow-mid stroke=#A87A10 sw=1/><text x=0 y=0 size=12 bold color=black>5</text></g></repeat></repeat>
  first-month:
    estimate: You owe $3,000 at 1% a month. At the end of the month you pay $100. How much do you owe now?
    answer: 2930
    unit: dollars
    tolerance: 0.002
    hint: Take the month's interest out of the payment first.
    why: The interest is $30, which leaves $70 to reduce the debt. Next month's interest will be slightly less, so slightly more will come off.
  payoff:
    text: As the debt shrinks, so does the interest, and more of each payment gets through. So a debt falls slowly at first and faster at the end. Try different payments on Joe's £1,000.
    figure:
      alt: A debt of 1,000 pounds at 2% a month falls to zero. Paying 25 a month takes 82 months, 40 takes 36, 50 takes 26, 55 takes 23 and 100 takes 12.
      plot:
        sliders:
          pay: { label: Monthly payment (£), min: 25, max: 100, step: 5, value: 25 }
        let: { months: -ln(1 - 20/pay)/ln(1.02) }
        readouts: { Paid off in: '{ceil(months)} months', Total interest: 'about £{round((pay*months - 1000)/10)*10}' }
        x: { min: 0, max: 84, title: Months, step: 12 }
        y: { min: 0, max: 1000, title: Still owed (£), step: 250 }
        series:
          - { y: "max(0, 1000*1.02^x - pay*(1.02^x - 1)/0.02)", to: months, fill: true, color: orange }
  two-years:
    gap: To clear this £1,000 debt within two years, the smallest payment on the slider that will do is £___ a month.
    figure: payoff
    answer: 55
    hint: Raise the payment until the debt ends by month 24.
    why: £55 clears it in 23 months, with about £260 of interest. At £25, the interest comes to more than the original debt.
  treadmill:
    match: You owe €2,000 at 2% a month. Match each monthly payment to what happens to the debt.
    answer:
      €30: It grows
      €40: It never changes
      €45: It takes over nine years to clear
      €400: It is gone in about six months
    hint: Work out one month's interest, and compare each payment with it.
    why: The interest starts at €40 a month. Pay exactly that, and you could pay for ever without owing a cent less.
  debt-free:
    timeline: Four friends each borrow £1,000 on the same day. In what order do they become free of debt?
    answer:
      Pays £100 a month, with no interest: Month 10
      Pays £100 a month, at 2% a month: Month 12
      Pays £50 a month, with no interest: Month 20
      Pays £50 a month, at 2% a month: Month 26
    hint: The interest is never more than £20 a month. How much of each payment gets through?
    why: Interest delays the fast payer by two months, and the slow payer by six. The longer you keep the money, the more rent you pay on it.
  compare:
    title: '"Only £19 a month!"'
    text: Sellers like to quote the monthly payment, because stretching a loan makes it look small. Multiply it by the number of payments, and compare that with the cash price. Borrowing can be well worth it, for a home or the tools of a trade, but you should know the fee.
    icon: label
  phone-deals:
    sort: Here are four ways to buy the same phone. Order them by the total that you pay.
    answer: [£500 today, £45 a month for 12 months, £26 a month for 24 months, £19 a month for 36 months]
    ends: [Least, Most]
    hint: Multiply each payment by the number of months.
    why: The totals are £500, £540, £624 and £684. Here, the smaller the payment, the dearer the phone.
  two-debts:
    tap: You owe $5,000 on a car at 6% a year, and $800 on a card at 30%. After the required payments, you have $100 spare. Where does it save the most interest?
    answer: On the card
    wrong:
      On the car, the bigger debt: The size of the debt does not change what $100 of it costs. There, it costs $6 a year.
      Half on each: That saves $18 a year, which is less than it could.
    hint: What does $100 of each debt cost you in a year?
    why: Each $100 on the card costs $30 a year, against $6 on the car. The highest rate is the most expensive money that you hold.
