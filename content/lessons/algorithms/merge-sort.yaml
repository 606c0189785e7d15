takeaway: Merge sort halves a list down to single items and merges the pieces back, doing about n comparisons on each of log n levels.
keywords: [merge sort, sorting, divide and conquer, merging, n log n, recursion, fast sorting]
steps:
  two-piles:
    title: Two sorted piles
    text: Two teachers each have a sorted pile of marks. To combine them, where can the smallest be? Only at the **front** of one pile or the other. Compare those two, take the smaller, and repeat. This is a **merge**, and every comparison puts one item in its final position.
    figure:
      alt: The sorted rows 2, 5, 6, 9 and 1, 3, 7, 8 are merged. At each step the smaller front item moves to the output row.
      drawing:
        height: 172
        sliders:
          takenCount: { label: Items taken, min: 0, max: 8, step: 1, value: 3 }
        let: { values: [2, 5, 6, 9, 1, 3, 7, 8], ranks: [1, 3, 4, 7, 0, 2, 5, 6], firstFronts: [0,0,1,1,2,3,3,3,4], secondFronts: [0,1,1,2,2,2,3,4,4] }
        svg: |
          <text x=10 y=26 anchor=start color=blue bold>First pile</text><text x=10 y=70 anchor=start color=orange bold>Second pile</text><text x=10 y=112 anchor=start bold>Merged</text>
          <repeat n=8><rect x={10+i*38} y=126 w=34 h=36 rx=6 fill=surface/></repeat>
          <repeat n=8><g transform="translate({ranks[i] < takenCount ? 27+ranks[i]*38 : 126+(i%4)*44} {ranks[i] < takenCount ? 144 : 26+floor(i/4)*44})"><rect x=-16 y=-16 w=32 h=32 rx=6 fill="{i < 4 ? 'blue-mid' : 'orange-mid'}"/><text x=0 y=0 color=black size=16 bold>{values[i]}</text></g></repeat>
          <rect x={106+firstFronts[takenCount]*44} y=6 w=40 h=40 rx=9 if="takenCount < 8"/><rect x={106+secondFronts[takenCount]*44} y=50 w=40 h=40 rx=9 if="takenCount < 7"/>
  comparisons:
    gap: You merge [1, 4] with [2, 6, 8, 9]. Once one list is empty, the rest of the other is simply copied. The merge takes ___ comparisons.
    answer: 3
    accept: [three]
    hint: Compare the two front items each time, and stop when a list runs out.
    why: Compare 1 with 2, then 4 with 2, then 4 with 6. The first list is now empty. A merge always needs fewer comparisons than there are items.
  levels:
    text: Where do two sorted halves come from? From merging sorted quarters, and so on down to single items, which are **already sorted**. That recursion is **merge sort**. Splitting compares nothing, so all the real work is in these merges.
    figure:
      alt: Eight bars of heights 6, 2, 9, 5, 8, 1, 3, 7 merge into four sorted pairs, then two sorted fours, then one sorted eight.
      drawing:
        height: 248
        let: { values: [6,2,9,5,8,1,3,7, 2,6,5,9,1,8,3,7, 2,5,6,9,1,3,7,8, 1,2,3,5,6,7,8,9], hues: [grey, purple, blue, teal] }
        svg: |
          <repeat n=4 as=level>
            <repeat n=8><rect x={8+(floor(i/2^level)+0.5)*38*2^level+(i%2^level-2^level/2)*20+1} y={44-values[level*8+i]*4+level*65} w=18 h={values[level*8+i]*4} rx=2 fill={hues[level]}-mid/></repeat>
            <repeat n={8/2^level}><path d="M{8+(i+0.5)*38*2^level-10*2^level-2} {46+level*65}h{20*2^level+4}" color=muted sw=1.5/>
            <arrow from={8+(i+0.5)*38*2^level},{50+level*65} to={8+(i+0.5)*38*2^level+(1-2*(i%2))*9*2^level},{68+level*65} color=muted sw=1.2 if="level < 3"/></repeat>
          </repeat>
  before-last:
    tap: Merge sort is sorting 8, 3, 5, 1, 7, 2, 6, 4. What are the two lists just before the final merge?
    answer: 1, 3, 5, 8 and 2, 4, 6, 7
    wrong:
      1, 2, 3, 4 and 5, 6, 7, 8: The list is split by position. No item changes halves until the last merge.
      3, 8, 1, 5 and 2, 7, 4, 6: That is one level too early, with only the pairs sorted.
      8, 3, 5, 1 and 7, 2, 6, 4: A merge works only if both of its inputs are sorted.
    hint: Cut the list in the middle, and sort each side separately.
    why: Each half keeps its own four items and puts them in order. The last merge then interleaves the two.
  cost:
    text: Every level handles all n items once, so it costs at most n comparisons. The pieces double in size at each level, so there are about log₂ n levels. Multiply the two. The bound holds however jumbled the list was.
    formula: \text{comparisons} \le n \log_2 n
    symbols: { n: number of items }
    spoken: the number of comparisons is at most n times log base two of n
  level-counts:
    match: Match each list size to the number of levels of merging that it needs.
    answer:
      16 items: 4 levels
      32 items: 5 levels
      256 items: 8 levels
      65,536 items: 16 levels
    hint: How many doublings take one item to the full size?
    why: The sizes are 2⁴, 2⁵, 2⁸ and 2¹⁶. Doubling a list adds one level, and even squaring its size only doubles the levels.
  million:
    estimate: A machine makes a million comparisons a second. Taking the cost as n log₂ n, about how long does merge sort need for a million items?
    answer: 20
    unit: s
    hint: A million is close to 1,024 × 1,024. How many halvings is that?
    why: About 20 levels at a million comparisons each take 20 s. Insertion sort would need about n² ÷ 4 comparisons on shuffled data, which is nearly three days.
  huge-files:
    title: Too big to fit
    icon: card-file-box
    text: A merge needs spare room for its output, but it only ever looks at the fronts of its piles. So it works on data far larger than a computer's memory. Databases sort one chunk at a time, save each to disk, and then merge the chunks.
