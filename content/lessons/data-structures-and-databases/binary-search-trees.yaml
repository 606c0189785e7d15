takeaway: A binary search tree keeps smaller keys to the left and larger ones to the right, so its speed depends on its height, which rotations can keep small.
keywords: [binary search tree, BST, balanced tree, rotation, sorted data, height, in-order traversal, range query]
steps:
  both:
    title: The next train after 14:07
    text: A hash table cannot answer that, because it scatters its keys. A sorted array can, but inserting is slow. A **binary search tree** manages both. At every node, **all** keys in the left subtree are smaller and all in the right are larger. To insert, search until you fall off, and attach there.
    figure:
      alt: A tree with root 50. Its left child 30 has children 20 and 40. Its right child 70 has children 60 and 80. A slider sets a new key, and its path to an empty position lights up.
      drawing:
        height: 186
        sliders:
          newKey: { label: New key, min: 15, max: 85, step: 10, value: 35 }
        let: { keys: [50, 30, 70, 20, 40, 60, 80], xs: [160, 84, 236, 46, 122, 198, 274], ys: [20, 66, 66, 112, 112, 112, 112], slot: (newKey-15)/10 }
        svg: |
          <path d="M46 112L84 66L122 112M198 112L236 66L274 112M84 66L160 20L236 66" color=muted fill=none/>
          <path d="M160 20L{xs[1+floor(slot/4)]} 66L{xs[3+floor(slot/2)]} 112L{27+slot*38} 164" stroke=orange-mid sw=5 fill=none/>
          <repeat n=7><circle cx={xs[i]} cy={ys[i]} r=17 color=blue/><text x={xs[i]} y={ys[i]} bold>{keys[i]}</text></repeat>
          <circle cx={27+slot*38} cy=164 r=17 fill=orange-mid/><text x={27+slot*38} y=164 color=black bold>{newKey}</text>
  insert-53:
    gap: The key 53 is inserted into this tree of seven blue nodes. It becomes a child of ___.
    figure: both
    answer: 60
    hint: Start at the root. Go left if the new key is smaller, and right if it is larger.
    why: It goes right at 50, left at 70 and left at 60, where there is an empty position. No existing node has to move.
  hidden-fault:
    tap: A tree has root 10, with left child 5 and right child 15. The 5 has a right child, 12. Is it a valid binary search tree?
    answer: No, a search for 12 would miss it
    wrong:
      Yes, each child is on the correct side of its parent: The rule covers whole subtrees. Everything to the left of 10 must be below 10.
      No, 12 should be the left child of 5: Then it would break the rule at 5 as well as at 10.
      No, every node needs two children: A node may have none, one or two.
    hint: Start at the root and look for each key in turn.
    why: A search for 12 turns right at 10 and never visits the left side. Each key must respect every ancestor, and not just its parent.
  shape:
    text: A search makes one comparison per level, so the **height** is the cost. A bushy tree of a million keys has about 20 levels. But the shape depends on the order of arrival. What happens if the keys come already sorted?
    reveal: Each goes to the right of the last, making a chain **a million levels** deep.
  heights:
    sort: The keys 1 to 7 are inserted into an empty search tree, with no rebalancing. Order these arrival sequences by the height of the tree.
    answer: ["4, 2, 6, 1, 3, 5, 7", "4, 3, 2, 1, 5, 6, 7", "2, 1, 3, 4, 5, 6, 7", "1, 7, 2, 6, 3, 5, 4"]
    ends: [Shortest, Tallest]
    hint: The first key is the root. Sketch where each later one falls.
    why: They have 3, 4, 6 and 7 levels. The last looks well mixed, but each key lands below the previous one in a single zigzag.
  rotation:
    text: The cure is a **rotation**, which changes three pointers. The child rises, the parent sinks, and the middle subtree B changes sides. Read from left to right, both trees say A, x, B, y, C, so the order survives. But the tall subtree C is now one level higher.
    figure:
      alt: Before, x is the root with subtree A on its left and y on its right, and y has subtrees B and a tall C. After a left rotation, y is the root, with x on its left holding A and B, and C on its right.
      drawing:
        height: 176
        svg: |
          <path d="M24 62L56 20L94 62L68 102M94 62L120 102M190 102L214 62L252 20L290 62M214 62L240 102" color=muted fill=none/>
          <path d="M24 62l-19 38h38ZM190 102l-19 38h38Z" fill=blue-mid/><path d="M68 102l-19 38h38ZM240 102l-19 38h38Z" fill=orange-mid/><path d="M120 102l-24 70h48ZM290 62l-24 70h48Z" fill=teal-mid/>
          <g color=purple><circle cx=56 cy=20 r=15/><circle cx=94 cy=62 r=15/><circle cx=252 cy=20 r=15/><circle cx=214 cy=62 r=15/></g>
          <g bold size=15><text x=56 y=19>x</text><text x=94 y=60>y</text><text x=252 y=18>y</text><text x=214 y=61>x</text></g>
          <g bold color=black><text x=24 y=88>A</text><text x=68 y=128>B</text><text x=120 y=154>C</text><text x=190 y=128>A</text><text x=240 y=128>B</text><text x=290 y=114>C</text></g>
          <arrow from=126,38 to=184,38 bold>rotate</arrow>
  after-rotation:
    match: Root 20 has children 10 and 40, and 40 has children 30 and 50. A rotation lifts 40 to the root. Match each key to its new position.
    figure: rotation
    answer:
      Key 10: Left child of 20
      Key 20: Left child of 40
      Key 30: Right child of 20
      Key 50: Right child of 40
    hint: One key lies between the old root and the new one. It must stay between them.
    why: 30 plays the part of subtree B. It gives up its position to 20, and takes the one that 40 has left empty.
  balanced:
    text: Self-balancing trees, such as AVL and red-black trees, rotate whenever one side grows too tall. Searching, inserting and deleting then all take O(log n), in any order of arrival. And visiting left subtree, node, right subtree lists every key in sorted order.
    icon: deciduous-tree
  capacity:
    estimate: What is the largest number of keys that a binary search tree with 12 levels can hold?
    answer: 4095
    unit: keys
    tolerance: 0.03
    hint: The top level holds one key, and each level can hold twice as many as the one above.
    why: 1 + 2 + 4 + … + 2,048 = 2¹² − 1 = 4,095. A chain of the same height holds just 12.
