takeaway: To count selections, multiply the choices at each pick, then divide by the number of orders in which the same selection could arrive.
keywords: [combinations, permutations, lottery, jackpot odds, factorial, counting, choose, handshakes]
steps:
  ticket:
    title: Six little numbers
    icon: ticket
    text: A lottery draws 6 balls from 49, and you need all six. If you buy one ticket every week, how long is the average wait for a jackpot?
    reveal: About **270,000 years**. There are nearly 14 million different tickets, and we can count them without listing any.
  scoops:
    text: Start smaller, with two different scoops from four flavours. There are 4 choices for the lower scoop and then 3 for the upper, making 4 × 3 = **12** cones. But if you only care which flavours you get, every pair appears twice. That leaves 12 ÷ 2 = **6** selections.
    figure:
      alt: Twelve two-scoop cones in six boxes. Each box holds the same two flavours in both orders.
      drawing:
        height: 196
        let:
          flavours: ['#F58BB0', '#8A5A3C', '#7CCB8E', '#FFC83D']
          firsts: [0, 0, 0, 1, 1, 2]
          seconds: [1, 2, 3, 2, 3, 3]
        svg: |
          <repeat n=6>
            <g transform="translate({8+104*(i%3)} {4+96*floor(i/3)})">
              <rect x=0 y=0 w=96 h=90 rx=10 fill=surface/>
              <repeat n=2 as=j><g transform="translate({28+40*j} 0)">
                <path d="M-12 48L0 84L12 48Z" fill=#D9A05B/><path d="M-9 57l14 10M9 57l-14 10" fill=none stroke=black opacity=0.2 sw=1/>
                <circle cy=41 r=13.5 fill="{flavours[j == 0 ? firsts[i] : seconds[i]]}"/>
                <circle cy=21 r=13 fill="{flavours[j == 0 ? seconds[i] : firsts[i]]}"/>
              </g></repeat>
            </g>
          </repeat>
  medals:
    estimate: Eight sprinters run in a final, with no ties. In how many different ways can gold, silver and bronze be awarded?
    answer: 336
    unit: ways
    tolerance: 0
    hint: Order matters here. How many runners are left for each medal in turn?
    why: Any of 8 can take gold, then any of 7 silver and any of 6 bronze. 8 × 7 × 6 = 336.
  orders:
    text: When order does not matter, ask how often each selection has been counted. Three balls can arrive in 3 × 2 × 1 = 6 orders, written **3!** and read "three factorial". All six count as one selection, or **combination**.
    figure:
      alt: The lottery balls 7, 19 and 42 arranged in all six possible orders.
      drawing:
        height: 124
        let:
          order: [0, 1, 2, 0, 2, 1, 1, 0, 2, 1, 2, 0, 2, 0, 1, 2, 1, 0]
          numbers: [7, 19, 42]
          hues: [red, blue, green]
        svg: |
          <repeat n=18>
            <g transform="translate({46+36*(i%3)+156*(floor(i/3)%2)} {22+40*floor(i/6)})">
              <circle r=17 fill={hues[order[i]]}-mid/><circle r=11 fill=white/><text x=0 y=0 color=black bold size=12>{numbers[order[i]]}</text>
            </g>
          </repeat>
  crew:
    tap: Three people are to be chosen from seven for a trip to Antarctica. All three have the same role. How many different crews are possible?
    answer: 35
    wrong:
      210: That is 7 × 6 × 5, which counts each crew once for every order of picking.
      70: Three people can be picked in six orders, not three.
      21: That is 7 × 3. The choices at each pick must be multiplied together.
    hint: Count the ordered picks, then remove the repeats.
    why: There are 7 × 6 × 5 = 210 ordered picks. Each crew appears 3! = 6 times among them, so there are 35 crews.
  lottery:
    text: Now the lottery. The balls can roll out in about ten billion ways, and each set of six accounts for 6! = 720 of them. The result is called "49 choose 6". Every ticket is one of these combinations, so 1, 2, 3, 4, 5, 6 is as likely as any other.
    formula:
      - \binom{49}{6} &= \frac{49 \cdot 48 \cdot 47 \cdot 46 \cdot 45 \cdot 44}{6 \cdot 5 \cdot 4 \cdot 3 \cdot 2 \cdot 1}
      - '&= 13{,}983{,}816'
    spoken: 49 choose 6 is the product of 49 down to 44, divided by six factorial, which is 13,983,816
  small-lotteries:
    sort: In these small lotteries you must match every number, in any order. Rank them by how hard they are to win.
    answer: [Choose 1 from 12, Choose 3 from 6, Choose 2 from 8, Choose 2 from 10]
    ends: [Easiest, Hardest]
    hint: Count the possible tickets in each.
    why: There are 12 tickets, then 6 × 5 × 4 ÷ 6 = 20, then 8 × 7 ÷ 2 = 28, and 10 × 9 ÷ 2 = 45.
  mirror:
    text: Would a lottery be even harder to win if you had to choose 43 of the 49 numbers, and match all 43?
    reveal: The odds would be **exactly the same**. Choosing 43 to keep is just choosing 6 to leave out.
  team:
    gap: A coach must pick 11 players from a squad of 13. Ignoring positions, there are ___ possible teams.
    answer: 78
    hint: It is quicker to choose who sits on the bench.
    why: Picking 11 to play is the same as picking 2 to leave out, and 13 × 12 ÷ 2 = 78.
