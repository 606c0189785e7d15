takeaway: To find a probability, list outcomes that are equally likely and count the share of them that give what you want.
keywords: [probability, dice, sample space, odds, seven, outcomes, board games, chance]
steps:
  pick-a-total:
    title: Pick a total
    icon: game-die
    text: Two dice can total anything from 2 to 12. That is eleven possibilities. If you had to bet on one, would it matter which you chose?
    reveal: Very much. A total of 7 turns up **six times as often** as a total of 12.
  grid:
    text: The dice know nothing about totals. Each just shows one of six faces, making 6 × 6 = 36 equally likely pairs. This full list is the **sample space**. Equal totals lie along diagonals, and 7 has the longest. Whatever the first die shows, the second can still make 7.
    formula: P = \frac{\text{outcomes that count}}{\text{all equally likely outcomes}}
    spoken: probability is the outcomes that count, divided by all equally likely outcomes
    figure:
      alt: A six by six grid shows the total for every roll of a blue die and a red die. A slider highlights the cells with a chosen total.
      drawing:
        height: 236
        sliders:
          total: { label: Total, min: 2, max: 12, step: 1, value: 7 }
        svg: |
          <repeat n=2 as=k><repeat n=6>
            <g transform="translate({k == 0 ? 96+33*i : 60} {k == 0 ? 17 : 52+33*i})">
              <rect x=-13 y=-13 w=26 h=26 rx=5 fill="{k == 0 ? 'blue-mid' : 'red-mid'}"/>
              <g fill=white>
                <circle if="i%2 == 0" r=2.5/>
                <g if="i > 0"><circle cx=-6.5 cy=6.5 r=2.5/><circle cx=6.5 cy=-6.5 r=2.5/></g>
                <g if="i > 2"><circle cx=6.5 cy=6.5 r=2.5/><circle cx=-6.5 cy=-6.5 r=2.5/></g>
                <g if="i == 5"><circle cx=6.5 r=2.5/><circle cx=-6.5 r=2.5/></g>
              </g>
            </g>
          </repeat></repeat>
          <repeat n=6><repeat n=6 as=j>
            <rect x={81+33*i} y={37+33*j} w=30 h=30 rx=4 fill="{i+j+2 == total ? 'yellow-mid' : 'surface'}"/>
            <text x={96+33*i} y={52+33*j} color="{i+j+2 == total ? 'black' : 'ink'}">{i+j+2}</text>
          </repeat></repeat>
  eleven:
    tap: With two fair dice, a total of 11 needs a five and a six. A total of 12 needs two sixes. How do their chances compare?
    answer: 11 is twice as likely as 12
    wrong:
      They are equally likely: Either die could show the five. That makes two outcomes, against one for a double six.
      12 is twice as likely: Having two sixes does not give two ways. Both dice must land on one particular face.
    hint: Imagine painting the dice different colours, and list the rolls.
    why: Five then six and six then five are separate outcomes, so 11 has a chance of 2/36 and 12 has 1/36. Identical-looking dice behave just as coloured ones do.
  events:
    sort: You roll two fair dice. Order these events by probability.
    figure: grid
    answer: [A total of 4, A total of 8, Both dice the same, A total of 9 or more]
    ends: [Least likely, Most likely]
    hint: Count the cells that belong to each event.
    why: Out of 36 cells they cover 3, 5, 6 and 10. For 9 or more, add the diagonals for 9, 10, 11 and 12, which have 4 + 3 + 2 + 1 cells.
  coins:
    text: With three things happening, a grid runs out of directions, so draw a **tree**. Each toss of a coin splits every branch in two. Three tosses give 2 × 2 × 2 = 8 equally likely routes.
    figure:
      alt: A tree for three coin tosses ends in eight outcomes, HHH, HHT, HTH, HTT, THH, THT, TTH and TTT.
      drawing:
        height: 180
        let: { routes: [HHH, HHT, HTH, HTT, THH, THT, TTH, TTT] }
        svg: |
          <repeat n=3 as=k><repeat n={2^(k+1)}><line x1={4+312*(floor(i/2)+0.5)/2^k} y1={8+44*k} x2={4+156*(i+0.5)/2^k} y2={52+44*k} color=muted sw=1.5/></repeat></repeat>
          <circle cx=160 cy=8 r=4 fill=muted/>
          <repeat n=3 as=k><repeat n={2^(k+1)}>
            <circle cx={4+156*(i+0.5)/2^k} cy={52+44*k} r=13 fill="{i%2 == 0 ? 'yellow-mid' : 'teal-mid'}"/>
            <text x={4+156*(i+0.5)/2^k} y={52+44*k} color=black bold>{i%2 == 0 ? 'H' : 'T'}</text>
          </repeat></repeat>
          <repeat n=8><text x={23.5+39*i} y=167 size=12>{routes[i]}</text></repeat>
  odd-one-out:
    estimate: Three friends each toss a fair coin, and the odd one out pays for lunch. If all three coins match, they must toss again. What is the chance that the first round settles it?
    answer: 75
    unit: '%'
    tolerance: 0.01
    hint: List the equally likely results of three tosses, and cross out those that all match.
    why: Only HHH and TTT fail. The other 6 of the 8 outcomes have an odd one out, which is 75%.
  galileo:
    text: Around 1620, Galileo tackled a gamblers' puzzle. With three dice, 9 and 10 can each be made from six sets of numbers. So why did players favour 10?
    reveal: The sets are **not equally likely**. A set such as 1, 3, 6 can fall in six orders, but 3, 3, 3 in only one.
  three-dice:
    gap: Three dice total 9 with the sets 1+2+6, 1+3+5, 2+3+4, 1+4+4, 2+2+5 and 3+3+3. Counting every order, ___ of the 216 possible rolls total 9.
    answer: 25
    wrong: [6, 18, 31, 36]
    hint: Three different numbers have six orders. With a pair, ask which die shows the other number.
    why: Three sets have six orders, two have three, and the triple has one, making 18 + 6 + 1 = 25. A total of 10 has 27, so the gamblers were right.
