takeaway: The real cost of a choice is the best thing that you give up for it, whether or not any money changes hands.
keywords: [opportunity cost, choice, trade-off, free, time, hidden cost, decision, wages]
steps:
  free-ice-cream:
    title: Free ice cream!
    icon: soft-ice-cream
    text: A shop is giving away £3 ice creams, and the queue takes an hour. Leila, a bicycle courier, could earn £12 in that hour. What would her ice cream cost?
    reveal: "**£12.** No money leaves her pocket, but she ends the day £12 poorer than she could have been."
  saturday:
    text: Time and money can each be used only once. The **opportunity cost** of a choice is the **best** of the things that you could have done instead. Here are Sam's options for one afternoon, with stars for how much he would enjoy each. Choose for him.
    figure:
      alt: Sam gives the beach five stars, football four, a film three and tidying one. One is marked as chosen, and the highest rated of the rest as given up.
      drawing:
        height: 196
        sliders:
          s: { label: Sam chooses, stages: [Beach, Football, Film, Tidying], value: 0 }
        let: { icons: [beach-with-umbrella, soccer-ball, popcorn, broom], stars: [5, 4, 3, 1], forgone: "s == 0 ? 1 : 0" }
        svg: |
          <rect x=6 y={4+s*48} w=308 h=44 rx=10 color=teal/><text x=300 y={26+s*48} anchor=end bold color=teal>Chosen</text>
          <rect x=6 y={4+forgone*48} w=308 h=44 rx=10 color=purple dashed/><text x=300 y={26+forgone*48} anchor=end bold color=purple>The cost</text>
          <repeat n=4><icon name={icons[i]} x=34 y={26+i*48} size=34/><repeat n=5 as=j><icon if="j < stars[i]" name=star x={80+j*26} y={26+i*48} size=22/></repeat></repeat>
  cancelled:
    tap: Sam is going to the beach. Which piece of news would lower the opportunity cost of his trip?
    figure: saturday
    answer: The football is cancelled
    wrong:
      The film has sold out: He would not have picked the film anyway, so he was never giving it up.
      Someone else has done the tidying: That was his last choice. Only his best alternative counts.
    hint: What would he really have done if he had not gone?
    why: He could have done only one other thing, and it would have been football. With that gone, the beach costs him just a three-star film.
  who-queues:
    sort: A queue for a free concert ticket takes three hours of the working day. Order these people by how much income the ticket costs them.
    answer: [A retired teacher with a free day, A waiter who misses work at £11 an hour, A plumber who turns down one £90 job, A dentist who loses £80 an hour]
    ends: [Least, Most]
    hint: Work out what each would otherwise have earned in the three hours.
    why: They give up nothing, £33, £90 and £240. One ticket has a different cost for each person, which explains who you see in long queues.
  college:
    title: The part with no receipt
    text: Big decisions often have a cost that appears on no bill. A year at college means paying fees, and also **not earning** a year's wages. It may well be worth it, but the honest comparison includes both. Food does not count, since you would eat either way.
    figure:
      alt: An iceberg. The small tip above the water is 4,000 dollars of fees. The large part below is 18,000 dollars of wages not earned.
      caption: Example figures.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=10 fill=#CDE8FA/><path d="M4 68H316V176q0 10 -10 10H14q-10 0 -10 -10Z" fill=#1F5F9E/>
          <path d="M58 68L76 38L88 42L104 14L126 44L136 42L150 68Z" fill=white/><path d="M104 14L126 44L136 42L150 68H108Z" fill=#DCEAF5/>
          <path d="M58 68L26 94L34 134L66 154L96 180L138 162L172 122L176 88L150 68Z" fill=#9CCBEE/><path d="M108 68L122 120L96 180L138 162L172 122L176 88L150 68Z" fill=#76B2E0/>
          <text x=244 y=36 color=black>Fees<br/><b>$4,000</b></text><text x=246 y=124 color=white>Wages not earned<br/><b>$18,000</b></text>
  course:
    estimate: Thandi earns 9,000 rand a month. She takes four months of unpaid leave for a course whose fee is 14,000 rand. Her rent is 3,000 a month either way. What does the course really cost her?
    answer: 50000
    unit: rand
    tolerance: 0.02
    hint: Count only what differs between taking the course and not taking it.
    why: She gives up 36,000 in pay and 14,000 in fees, making 50,000. The rent is the same whichever she chooses, so it is no part of the cost.
  gift:
    text: The same goes for things that you already own. Using something means not selling it or renting it out. What you once paid for it makes no difference to that.
    icon: wrapped-gift
  cup-final:
    gap: You won a cup final ticket in a €2 raffle. Its printed price is €60, and the club's resale site would pay you €200 for it. By going, you give up ___.
    answer: €200
    wrong: [nothing, €2, €60]
    hint: What would you have if you stayed at home?
    why: You can have the match or the €200, but not both. Going makes sense if you would rather have the match.
  shop:
    tap: Mario's café clears €30,000 a year, with no wage for him and no rent, since he owns the building. He could earn €25,000 elsewhere and let the building for €12,000. In money, how is he doing?
    answer: €7,000 worse than he could be
    wrong:
      €5,000 better than he could be: That counts his time but forgets the rent that the building could bring.
      €30,000 better than he could be: That treats his time and his building as if they had no other use.
    hint: Add up everything that he would receive if he closed.
    why: Closing would bring him €37,000. He may love the café enough to carry on, but now he knows the price of that pleasure.
