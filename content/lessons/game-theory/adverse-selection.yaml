takeaway: When only one side knows the quality, an average price drives out the best, which lowers the average and can unravel the whole market.
keywords: [adverse selection, lemons, used cars, Akerlof, asymmetric information, insurance, death spiral, hidden quality]
steps:
  why-selling:
    title: Why is she selling?
    text: Five used cars look identical. Their owners know that they are worth 1,000, 2,000, 3,000, 4,000 and 5,000. Each is worth 400 more than that to a buyer, so all five ought to sell. Is 3,400, the average value to you, a safe offer?
    reveal: No. The two best owners **refuse**, so you are not buying an average car.
  lot:
    text: An owner sells only if your offer covers what the car is worth to her. Your offer therefore decides which cars you might get. George Akerlof described this in 1970, using the American slang for a bad car, a **lemon**.
    figure:
      alt: Five cars are worth 1,000 to 5,000 to their owners. Those worth more than the offer leave the market.
      caption: Values to the owners, which you cannot see. Add 400 for the value to you.
      drawing:
        height: 196
        sliders:
          offer: { label: Your offer, min: 1000, max: 5000, step: 100, value: 5000 }
        let: { carCount: floor(offer/1000) }
        readouts: { Cars for sale: '{carCount}', Average value to you: '{900 + 500*carCount}' }
        svg: |
          <repeat n=5><rect x={10+i*61} y={122-i*28} w=56 h={28+i*28} rx=3 fill="{i < carCount ? 'yellow-mid' : 'grey-mid'}"/><text x={38+i*61} y=138 bold color=black>{i+1},000</text><icon name=automobile x={38+i*61} y=168 size=48 opacity="{i < carCount ? 1 : 0.15}"/></repeat>
          <path d="M4 {150-offer*0.028}H316" color=blue sw=2.5/>
  expected-loss:
    estimate: You offer 3,400, and get a random car from those whose owners accept. Each is worth 400 more to you than to its owner. How much do you lose on average?
    figure: lot
    answer: 1000
    unit: coins
    tolerance: 0.02
    hint: Average only the cars that are still for sale.
    why: The three that remain are worth 1,400, 2,400 and 3,400 to you, which averages 2,400.
  unravel:
    timeline: Buyers keep revising their offer to match the average value of the cars still for sale. Order the events.
    figure: lot
    answer: { "At 3,400, the two best cars leave": Week 1, "Buyers cut their offer to 2,400": Week 2, The middle car leaves: Week 3, "Buyers cut their offer to 1,900": Week 4, Only the worst car is left: Week 5 }
    hint: Departures and price cuts take turns.
    why: Each cut drives out the best remaining car. Four sales that would have benefited both sides never happen, although nobody has told a lie.
  name:
    text: This is **adverse selection**. The people keenest to accept your terms are those that you least want. Real used-car markets do not vanish, because people sell for many reasons and quality can partly be checked. But good sellers still pay for the suspicion.
  both-ignorant:
    tap: Suppose that owners knew no more about their cars than buyers do, and that each side valued a car at its average. Owners would want 3,000, and buyers would pay 3,400. What would happen?
    answer: Good and bad cars would all sell
    wrong:
      Only the worst car would sell: The good cars' owners do not know that they are good, so they have no reason to withdraw.
      No cars at all would sell: There is a range of prices that suits both sides.
    hint: Does being willing to sell now reveal anything?
    why: Less information gives a better market. What does the damage is one side knowing more than the other.
  insurance:
    text: In insurance it is often the *buyer* who knows more. A premium based on the average customer looks dear to the healthy and cheap to the sick. As the healthy leave, the premium has to rise.
    figure:
      alt: Three equal groups have expected yearly medical costs of 100, 400 and 1,000.
      caption: An example with three groups of equal size.
      bar:
        title: Expected cost per person
        horizontal: true
        bars: [[Low risk, 100], [Medium risk, 400], [High risk, 1000]]
  spiral:
    gap: Each person knows her own risk, and will pay up to one and a half times her expected cost. The insurer keeps resetting one premium to its customers' average cost. The premium ends at ___.
    figure: insurance
    answer: 1,000
    wrong: ["500", "700", "1,500"]
    hint: Start with everyone insured, see who leaves, and repeat.
    why: At 500 the low risks leave. The average becomes 700, above the 600 that medium risks will pay. Only the high risks remain.
  remedies:
    match: A market can unravel when one side knows more than the other. Match each remedy to the way in which it stops that.
    answer:
      An independent mechanic's report: Gives both sides the same facts
      Compulsory health insurance: Stops the good risks from leaving
      A cheap policy that covers only large bills: Gets customers to sort themselves
    hint: You can remove the secret, remove the choice, or let the choice reveal the secret.
    why: Inspection removes the gap in knowledge. Compulsion keeps the pool average. A thin, cheap policy appeals mainly to people who expect few claims.
