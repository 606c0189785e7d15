takeaway: Bargainers divide only the gain over what each could get by walking away, so a better alternative or greater patience wins a better deal.
keywords: [bargaining, negotiation, outside option, salary, BATNA, Nash bargaining, ultimatum game, patience, walk away]
steps:
  duo:
    title: Is half fair?
    text: A singer and a guitarist can earn 100 by playing together. Alone, the singer could earn 50 and the guitarist 10. The guitarist proposes 50 each. Why might the singer object?
    reveal: She gets 50 **without him**. He would be taking the entire gain from working together.
    icon: microphone
  split:
    text: What you get with no deal is your **outside option**. Only the surplus above both outside options is really on the table. The **Nash bargaining solution** gives equally placed players their outside options plus half of that surplus each.
    formula: x_A = d_A + \tfrac12\,(V - d_A - d_B)
    symbols: { V: value of the deal, d: each player's outside option }
    spoken: A's share is A's outside option plus half of what remains of the value after subtracting both outside options
    figure:
      alt: A bar of 100 has the singer's outside option at one end and the guitarist's at the other. The surplus between them is cut in half.
      drawing:
        height: 134
        sliders:
          singerOption: { label: Singer alone, min: 0, max: 60, step: 10, value: 50 }
          guitaristOption: { label: Guitarist alone, min: 0, max: 40, step: 10, value: 10 }
        let: { singerShare: (100 + singerOption - guitaristOption)/2 }
        svg: |
          <icon name=microphone x=28 y=26 size=38/><icon name=guitar x=292 y=26 size=38/>
          <text x=160 y=120 color=muted>Faint parts are the shared surplus</text>
          <text x=54 y=26 anchor=start bold color=purple size=16>Gets {singerShare}</text><text x=266 y=26 anchor=end bold color=orange size=16>Gets {100-singerShare}</text>
          <rect x=10 y=58 w=300 h=40 fill=orange-soft/><rect x=10 y=58 w={3*singerShare} h=40 fill=purple-soft/><rect x=10 y=58 w={3*singerOption} h=40 fill=purple-mid/><rect x={310-3*guitaristOption} y=58 w={3*guitaristOption} h=40 fill=orange-mid/>
          <path d="M{10+3*singerShare} 50V106" sw=3/>
  new-offer:
    gap: A singer and a guitarist split equally the surplus from playing together. He finds solo work that raises his outside option from 10 to 30, but still plays with her. His pay rises by ___.
    figure: split
    answer: 10
    accept: [ten]
    hint: His fallback rises, but the surplus shrinks.
    why: He goes from 30 to 40. An offer that he never takes up earns him half of its extra value.
  salary:
    estimate: Your work is worth 90,000 a year to a firm, which has no other candidate. Your best other offer is 50,000. What salary splits the surplus equally?
    answer: 70000
    unit: coins
    tolerance: 0.01
    hint: Find the range of salaries that both would accept.
    why: Any salary from 50,000 to 90,000 beats no deal. The midpoint leaves each side 20,000 better off.
  patience:
    text: Time is another source of power. Suppose that you offer a split of a 100 g ice cream. If your friend refuses, some melts, and she makes one final offer that you can only take or leave. She could then claim nearly all that remains, so you must offer her that much now.
    figure:
      alt: A full ice cream stands beside a smaller, melted one. The less is left in the second round, the more the first proposer keeps.
      drawing:
        height: 186
        sliders:
          remaining: { label: Left after a refusal, min: 10, max: 90, step: 10, value: 60, unit: g }
        readouts: { You must offer: '{remaining} g' }
        svg: |
          <arrow from=136,80 to=184,80 color=muted>no</arrow>
          <text x=76 y=174 bold>Round one: 100 g</text><circle cx=76 cy=52 r=40 fill=pink-mid/><ellipse cx=62 cy=34 rx=10 ry=6 fill=white opacity=0.4/>
          <text x=244 y=174 bold>Round two: {remaining} g</text><ellipse cx=244 cy=156 rx={(100-remaining)*0.6} ry=5 fill=pink-mid/><circle cx=244 cy={80-28*sqrt(remaining/100)} r={4*sqrt(remaining)} fill=pink-mid/>
          <repeat n=2><path d="M{46+i*168} 80h60l-30 74Z" fill=#DDA85C/><path d="M{54+i*168} 98h44M{61+i*168} 116h30M{68+i*168} 82l4 56M{84+i*168} 82l-4 56" stroke=black opacity=0.2 sw=1.2/></repeat>
          <path d="M236 80v16M252 80v26" stroke=pink-mid sw=5/>
  three-rounds:
    tap: A prize is worth 90 in round one, 60 in round two and 30 in round three, then nothing. You propose in rounds one and three, and your rival in round two. Both are purely selfish. About how much can you keep in round one?
    answer: "60"
    wrong:
      "30": That assumes that she could keep all 60 in round two, but she would have to buy off your last move.
      "45": An even split ignores that you make two of the three offers.
      "90": She would refuse, since she can secure something in round two.
    hint: Start with what you could claim in the last round.
    why: You could take 30 at the end. So in round two she must give you 30, and keeps 30. So you offer her 30 at the start, and she accepts.
  landlords:
    sort: A tenant is negotiating rent with a landlord. Order the situations by how good a deal she can expect.
    answer: ["She must move today, and he has other applicants", Both have a few alternatives, "She can stay put, and his flat has long stood empty"]
    ends: [Worst deal, Best deal]
    hint: Who suffers more if they fail to agree?
    why: Neither person's eloquence has changed. Much of a negotiation is settled before it starts, by the alternatives on each side.
  fairness:
    text: People also care about fairness. Given one take-it-or-leave-it offer, many reject less than a fifth of the pot, although they then get nothing. Proposers commonly offer 40 to 50%. The norms vary, and among the Machiguenga of Peru low offers were both usual and accepted.
  outcomes:
    match: Two partners can earn 100 together. Match their outside options to the predicted result, counting gains over having no deal.
    answer:
      0 and 0: A deal, with each gaining 50
      40 and 40: A deal, with each gaining 10
      60 and 0: A deal, with each gaining 20
      70 and 50: No deal
    hint: Subtract both outside options from the total.
    why: The surpluses are 100, 20, 40 and −20. When there is no surplus, walking away is the right result.
