takeaway: A heap keeps only enough order to put the smallest item on top, so both adding an item and removing the smallest take logarithmic time.
keywords: [heap, priority queue, binary heap, sift up, sift down, heapsort, scheduling, most urgent]
steps:
  triage:
    title: Who is next?
    text: An emergency department needs its most urgent patient, but has no use for knowing who is 37th. Full sorting is wasted effort. A **min-heap** keeps one weaker rule, that **no child is smaller than its parent**. Its levels fill from left to right, so it packs into an array without pointers.
    figure:
      alt: A heap with root 20, children 50 and 30, and bottom row 70, 60, 40, 80. The same values lie below in an array, level by level, at indexes 0 to 6.
      drawing:
        height: 204
        let: { keys: [20, 50, 30, 70, 60, 40, 80], xs: [160, 90, 230, 55, 125, 195, 265], ys: [20, 62, 62, 106, 106, 106, 106], hues: [orange, purple, purple, teal, teal, teal, teal] }
        svg: |
          <path d="M55 106L90 62L125 106M195 106L230 62L265 106M90 62L160 20L230 62" color=muted fill=none/>
          <repeat n=7><circle cx={xs[i]} cy={ys[i]} r=17 color={hues[i]}/><text x={xs[i]} y={ys[i]} bold>{keys[i]}</text><box x={34+i*42} y=162 w=40 h=32 rx=4 color={hues[i]} bold>{keys[i]}</box><text x={34+i*42} y=192 color=muted>{i}</text></repeat>
    formula: \text{children of } i:\quad 2i+1,\;\; 2i+2
    spoken: the children of index i are at two i plus one and two i plus two
  valid-heap:
    tap: The children of index i are at 2i + 1 and 2i + 2. Which array is a min-heap?
    answer: "[1, 6, 2, 8, 7, 3]"
    wrong:
      "[1, 2, 6, 7, 8, 3]": The 3 at index 5 is a child of the 6 at index 2.
      "[1, 7, 2, 8, 6, 3]": The 6 at index 4 is a child of the 7 at index 1.
      "[2, 1, 3, 6, 7, 8]": It is nearly sorted, but the root is larger than one of its children.
    hint: Draw each as a tree, and compare only parents with their own children.
    why: 1 is above 6 and 2, 6 is above 8 and 7, and 2 is above 3. Siblings and cousins may be in any order.
  sift-up:
    text: To add an item, put it in the next free position, which keeps the shape. Then **sift up**, swapping it with its parent for as long as it is the smaller. Only one path to the root is disturbed. Try different new keys, and see how far each climbs.
    figure:
      alt: A new key enters the heap below 70, whose ancestors are 50 and the root 20. A slider sets the key, and the figure shows where it comes to rest, with the keys that it passed moved down.
      drawing:
        height: 178
        sliders:
          newKey: { label: New key, min: 5, max: 95, step: 10, value: 85 }
        let:
          pathKeys: [20, 50, 70]
          pathXs: [168, 98, 63, 28]
          depth: 'newKey < 20 ? 0 : newKey < 50 ? 1 : newKey < 70 ? 2 : 3'
          otherKeys: [30, 60, 40, 80]
          otherXs: [238, 133, 203, 273]
          otherYs: [66, 112, 112, 112]
        readouts: { Swaps: '{3 - depth}' }
        svg: |
          <path d="M98 66L133 112M203 112L238 66L273 112M168 20L238 66" color=muted fill=none/><path d="M168 20L98 66L28 158" stroke=orange-mid sw=5 fill=none/>
          <repeat n=4><circle cx={otherXs[i]} cy={otherYs[i]} r=17 color=grey/><text x={otherXs[i]} y={otherYs[i]}>{otherKeys[i]}</text></repeat>
          <repeat n=3><g transform="translate({pathXs[i < depth ? i : i+1]} {20+46*(i < depth ? i : i+1)})"><circle r=17 color=blue/><text x=0 y=0 bold>{pathKeys[i]}</text></g></repeat>
          <circle cx={pathXs[depth]} cy={20+46*depth} r=18 fill=orange-mid/><text x={pathXs[depth]} y={20+46*depth} color=black bold>{newKey}</text>
  swap-counts:
    match: Each key is added on its own to this heap, entering below the 70. Match it to the number of swaps that it makes.
    figure: sift-up
    answer:
      Key 12: Three
      Key 28: Two
      Key 58: One
      Key 71: None
    hint: It meets only its ancestors. Ignore the other branches.
    why: The key is compared with 70, then 50, then 20. So 28 stops just under the root, without ever being compared with the 30 beside it.
  sift-down:
    text: The smallest item is always the root. To remove it, fill the hole with the **last** item in the array. That one is probably too big, so **sift down**. Swap it with its **smaller** child until neither child is smaller. Promoting the larger child would put it above its smaller sibling.
  after-removal:
    sort: Remove the smallest item from the min-heap [2, 5, 3, 8, 9], and repair it by sifting down. Order the array that results.
    answer: ["3", "5", "9", "8"]
    ends: [Index 0, Index 3]
    hint: Move the last item to the root, then compare its two children.
    why: The 9 moves to the root, giving [9, 5, 3, 8]. It swaps with its smaller child, 3, and has no children there. The array is a heap, though it is not sorted.
  compromise:
    text: An unsorted list adds in O(1) but takes O(n) to remove its minimum. A sorted array has the opposite problem. A heap does both in **O(log n)**, since it can never become lopsided. That makes it the usual **priority queue**, choosing the next timer to fire or the next place in Dijkstra's algorithm.
  million-heap:
    estimate: A binary heap holds a million tasks. At most, about how many swaps does adding one more take?
    answer: 19
    unit: swaps
    tolerance: 0.06
    hint: Each swap roughly halves the item's index.
    why: Twenty levels hold up to 1,048,575 items, so the climb from bottom to top is 19 swaps. A sorted array might shift all million.
