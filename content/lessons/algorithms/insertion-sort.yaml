takeaway: Insertion sort slides each item left into an already sorted section, making one swap for every pair that began in the wrong order.
keywords: [insertion sort, sorting, playing cards, swap, inversion, best case, worst case, nearly sorted]
steps:
  hand:
    title: An algorithm you already know
    text: Many people sort playing cards like this. Keep the cards on the left in order. Take the next one, and swap it leftwards past every bigger card. The sorted section grows by one each turn. This is **insertion sort**.
    figure:
      alt: The cards 7, 3, 8, 2, 5 are sorted in turns. The 3 moves one place left, the 8 stays, the 2 moves three places and the 5 moves two.
      drawing:
        height: 150
        sliders:
          turn: { label: Turn, stages: [Start, Insert 3, Insert 8, Insert 2, Insert 5], value: 0 }
        let:
          cards: [7,3,8,2,5, 3,7,8,2,5, 3,7,8,2,5, 2,3,7,8,5, 2,3,5,7,8]
          targets: [0, 0, 2, 0, 2]
          swapCounts: [0, 1, 1, 4, 6]
        readouts: { Swaps so far: '{swapCounts[turn]}' }
        svg: |
          <rect x=8 y=42 w={(turn+1)*61} h=104 rx=10 fill=green-soft/><text x={8+(turn+1)*30.5} y=134 color=green bold>sorted</text>
          <repeat n=5>
            <rect x={14+i*61} y=48 w=49 h=72 rx=6 fill=white stroke="{turn > 0 and i == targets[turn] ? 'orange-mid' : 'grey-mid'}" sw="{turn > 0 and i == targets[turn] ? 4 : 1}"/>
            <text x={38.5+i*61} y=70 size=22 bold color=black>{cards[turn*5+i]}</text>
            <path d="M{38.5+i*61} 88l9 12l-9 12l-9 -12Z" fill=red-mid/>
          </repeat>
          <arrow d="M{38+turn*61} 40Q{38+(turn+targets[turn])*30.5} -8 {38+targets[turn]*61} 40" color=orange if="turn != targets[turn]"/>
  halfway:
    tap: Insertion sort begins on 6, 4, 9, 5, 1. What is the order just after the 5 has been inserted?
    answer: 4, 5, 6, 9, 1
    wrong:
      1, 4, 5, 6, 9: The 1 has not been looked at yet.
      4, 6, 5, 9, 1: The 5 keeps moving while the card on its left is bigger.
      1, 4, 5, 9, 6: Insertion sort does not hunt for the smallest card. It takes them as they come.
    hint: Only the first four cards have been touched.
    why: After each turn, the cards handled so far are in order among themselves. That fact holds throughout, so at the end it holds for the whole hand.
  crossings:
    text: You can predict the work without sorting. Join each card to its final position. Two lines cross exactly when a bigger card starts ahead of a smaller one, a pair called an **inversion**. Each swap of neighbours removes one crossing. Six crossings, six swaps.
    figure:
      alt: Lines join the row 7, 3, 8, 2, 5 to the sorted row 2, 3, 5, 7, 8. They cross at six points.
      drawing:
        height: 190
        let: { cards: [7, 3, 8, 2, 5], targets: [3, 1, 4, 0, 2], hues: [blue, teal, purple, orange, pink] }
        svg: |
          <repeat n=5>
            <path d="M{40+i*60} 35L{40+targets[i]*60} 155" color={hues[i]} sw=2.5/>
            <box x={40+i*60} y=20 w=34 h=30 color={hues[i]} bold>{cards[i]}</box><box x={40+targets[i]*60} y=170 w=34 h=30 color={hues[i]} bold>{cards[i]}</box>
          </repeat>
          <g fill=ink><circle cx=100 cy=75 r=4.5/><circle cx=130 cy=95 r=4.5/><circle cx=100 cy=115 r=4.5/><circle cx=184 cy=59 r=4.5/><circle cx=220 cy=95 r=4.5/><circle cx=184 cy=131 r=4.5/></g>
  rank-hands:
    sort: Order these hands by how many swaps insertion sort needs to put the smallest card first and the largest last.
    answer: ["1, 2, 4, 3", "2, 1, 4, 3", "2, 3, 4, 1", "3, 4, 1, 2"]
    ends: [Fewest, Most]
    hint: For each card, count the bigger cards to its left.
    why: They have 1, 2, 3 and 4 inversions. The hand 2, 3, 4, 1 looks almost done, but its 1 must pass three cards.
  worst-case:
    text: The **worst case** is a hand in reverse order, where every pair is an inversion. The second card passes one, the third passes two, and so on. In a shuffled hand, each pair has an even chance of being wrong, so expect half as many.
    formula: 1 + 2 + \dots + (n-1) = \frac{n(n-1)}{2}
    symbols: { n: number of cards }
    spoken: one plus two and so on up to n minus one equals n times n minus one, over two
  reversed-suit:
    gap: A suit of 13 cards is in exactly the reverse order. Insertion sort will make ___ swaps.
    answer: 78
    hint: Count all the pairs of cards.
    why: 13 × 12 ÷ 2 = 78. With 26 cards it would be 325, about four times the work for twice the cards.
  shuffled-thousand:
    estimate: About how many swaps does insertion sort make on 1,000 different numbers in random order?
    answer: 250000
    unit: swaps
    hint: How many pairs are there, and what share of them start the wrong way round?
    why: There are 1,000 × 999 ÷ 2 pairs, about half a million. Roughly half of them are inversions.
  nearly-sorted:
    title: Where it shines
    icon: books
    text: Now take 1,000 library books, with just five pairs of neighbours switched. Insertion sort glances at each book once and makes five swaps. It is hard to beat on short or nearly sorted lists, and many built-in sorting routines use it for exactly those.
