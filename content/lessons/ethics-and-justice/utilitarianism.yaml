takeaway: Utilitarianism says to do whatever produces the most well-being in total, which counts everyone equally but can sacrifice one person for the sum.
keywords: [utilitarianism, greatest happiness, Bentham, Mill, consequences, greater good, ethics, well-being, ends and means]
steps:
  medicine:
    title: Five doses, six patients
    icon: pill
    text: You have five doses of a drug. One patient needs all five to survive. Five others need one each. Nearly everyone would treat the five. What principle are you using?
    reveal: Perhaps this one. **Do the most good, counting everyone equally.** Jeremy Bentham proposed in 1789 that it is the whole of morality.
  three-parts:
    text: His theory, **utilitarianism**, has three parts. Only consequences matter. The consequence that matters is well-being, which for Bentham meant pleasure minus pain. And you add it up over everyone affected, with no extra weight for kings or for yourself. It led him to attack cruel punishments and laws against homosexuality.
    figure:
      alt: Three friends' enjoyment of three outings. For the beach, Ali has 9, Bo 1 and Cy 2. For the cinema, they have 5, 6 and 4. For a hike, they have 2, 3 and 8.
      caption: Example scores.
      bar:
        title: Well-being from each outing
        series: [Ali, Bo, Cy]
        bars: [[Beach, 9, 1, 2], [Cinema, 5, 6, 4], [Hike, 2, 3, 8]]
  outings:
    sort: Ali is a utilitarian, and it is his turn to choose the outing. How must he rank the options?
    figure: three-parts
    answer: [Beach, Hike, Cinema]
    ends: [Worst, Best]
    hint: His own column counts no more than the others.
    why: The totals are 12, 13 and 15. His favourite comes last. The theory is about happiness, but it is far from selfish.
  risk:
    text: We rarely know just what will happen. So utilitarians weigh each possible result by its chance, and choose the act with the highest **expected** value. A one-in-ten chance of saving 50 lives counts as 5 lives.
    formula: E = p_1 v_1 + p_2 v_2 + \dots
    symbols: { E: expected value, p: the chance of a result, v: how good that result is }
    spoken: Expected value is the sum of each result's probability times its value
  rescue:
    estimate: A lifeboat can go north and certainly save 12 people. Or it can go south, with a 40% chance of saving 45 and otherwise nobody. What is the expected number saved by going south?
    answer: 18
    unit: people
    tolerance: 0
    hint: Multiply the prize by its probability.
    why: 0.4 × 45 = 18, which beats 12. The theory says to go south, even though the boat will probably come back empty.
  arena:
    text: Now test the theory on a hard case. A prisoner is thrown to the lions to entertain a crowd. His agony is enormous, and each spectator's pleasure is small. But there is only one of him. Fill the seats.
    figure:
      alt: An arena fills with spectators. A red bar for the prisoner's suffering stays at 10,000 units. A teal bar for the crowd's pleasure grows by 2 units for each spectator.
      caption: Invented units. Assume that there are no other effects.
      drawing:
        height: 226
        sliders:
          crowd: { label: Spectators, min: 1000, max: 9000, step: 1000, value: 2000 }
        readouts: { Total well-being: '{2*crowd - 10000}' }
        svg: |
          <ellipse cx=160 cy=80 rx=152 ry=76 fill=#B9A88A/><ellipse cx=160 cy=82 rx=88 ry=36 fill=#F0DCA8 stroke=#7A6A50 sw=3/><icon name=lion x=192 y=82 size=36/><circle cx=126 cy=68 r=5 fill=#B5271D/><path d="M126 74 v14 l-6 12 m6 -12 l6 12 M117 78 h18" stroke=#B5271D sw=3.5 fill=none/><text x=8 y=180 anchor=start>His pain</text><rect x=104 y=171 w=115 h=18 rx=4 fill=red-mid/><text x=8 y=208 anchor=start>Their pleasure</text><rect x=104 y=199 w={crowd*0.023} h=18 rx=4 fill=teal-mid/><repeat n=90><circle if="i < crowd/100" cx={160 + (104 + floor(i/30)*18)*cosd(i*12)} cy={81 + (46 + floor(i/30)*11)*sind(i*12)} r=4 fill=#16706A/></repeat>
  break-even:
    estimate: A prisoner's suffering counts for 10,000 units, and each spectator gains 2. Above what size of crowd does simple utilitarianism prefer the show to no show?
    figure: arena
    answer: 5000
    unit: spectators
    tolerance: 0.02
    hint: Find where the two bars are equal.
    why: 10,000 ÷ 2 = 5,000. Rate his pain a thousand times higher, and a big enough audience would still outweigh it.
  diagnosis:
    tap: Suppose you think that killing a prisoner for fun is wrong however many enjoy it. Which utilitarian idea are you rejecting?
    answer: Enough small gains can outweigh any one person's loss
    wrong:
      Suffering is bad, whoever feels it: Your objection depends on taking his suffering seriously.
      A prisoner counts as much as a spectator: He was counted equally. He was simply outnumbered.
    hint: Which step let the crowd win?
    why: Adding treats society like one big person, whose pain here is repaid by pleasure there. But the prisoner is repaid nothing.
  replies:
    icon: balance-scale
    text: Utilitarians have replies. A real crowd could enjoy a chariot race instead, and cruel shows breed fear and more cruelty. **Rule utilitarians** go further. Follow the rules whose general acceptance does most good, such as firm rights, and do not calculate act by act. Critics say that this gets the right answer for the wrong reason.
  surgeon:
    match: A surgeon could secretly kill one visitor and use the organs to save five. Match each verdict to its source.
    answer:
      If nobody will ever know, do it: Utilitarianism, act by act
      No, since such a policy would wreck trust in doctors: Rule utilitarianism
      No, since his body is not ours to use: A view based on rights
    hint: Ask whether the reason is about this result, about a practice or about the man.
    why: The last two agree on what to do, but disagree about why. Only the third says that the visitor himself would be wronged.
