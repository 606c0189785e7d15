takeaway: An array finds any position by arithmetic but must shift items to insert one, while a linked list inserts by changing pointers but must walk to find a position.
keywords: [array, linked list, pointer, memory, data structure, insertion, random access, dynamic array]
steps:
  address:
    title: The millionth item, instantly
    text: Reading item 1,000,000 of an **array** takes no more steps than reading item 3. Memory is one long row of numbered bytes, and an array's items sit side by side, all the same size. So the computer never searches for a position. It **calculates** the address, in constant time, O(1).
    formula: \text{address} = b + i \times s
    symbols: { b: address of the first item, i: "index, from 0", s: bytes per item }
    spoken: the address equals b plus i times s
  find-address:
    gap: An array starts at address 2000, and each item takes 8 bytes. The item at index 25 starts at address ___.
    answer: 2200
    hint: The index is the number of whole items that come before it.
    why: Twenty-five items occupy 200 bytes, so the next begins at 2000 + 200. Counting from zero is what keeps the formula so simple.
  shifting:
    text: The formula works only if there are no gaps. To insert an item, everything from that index onwards must move along by one, starting from the far end. That is O(n) work. Slide the insertion point, and count the moves.
    figure:
      alt: An array holds the letters A to H. A new item is inserted at an index set by a slider, and arrows show each later letter moving one cell to the right.
      drawing:
        height: 108
        sliders:
          insertIndex: { label: Insert at index, min: 0, max: 8, step: 1, value: 5 }
        let: { letters: [A, B, C, D, E, F, G, H] }
        readouts: { Items moved: '{8 - insertIndex}' }
        svg: |
          <rect x=4 y=34 w=312 h=46 rx=6 fill=surface/><repeat n=9><text x={24+i*34} y=94 color=muted>{i}</text></repeat>
          <repeat n=8>
            <box x="{24+(i < insertIndex ? i : i+1)*34}" y=57 w=32 h=38 rx=4 color="{i < insertIndex ? 'blue' : 'orange'}" bold>{letters[i]}</box>
            <arrow d="M{28+i*34} 32q13 -30 27 0" color=orange sw=1.5 if="i >= insertIndex"/>
          </repeat>
          <icon name=star x={24+insertIndex*34} y=57 size=28/>
  front-loading:
    estimate: An array holds 8 items and has spare room. You insert three more, one at a time, each at index 0. How many moves of existing items does that take?
    figure: shifting
    answer: 27
    unit: moves
    tolerance: 0
    hint: The array is longer each time.
    why: 8 + 9 + 10 = 27. Building a whole array from the front takes O(n²) moves, while adding at the end shifts nothing.
  chain:
    text: A **linked list** lets its items lie anywhere. Each **node** holds a value and a **pointer**, the address of the next node. To insert X after B, point X at C and then point B at X. Nothing moves. But there is no address formula, so reaching index i means following i pointers.
    figure:
      alt: Nodes A, B, C and D are scattered and joined by arrows. The old arrow from B to C is dashed. New arrows run from B to X and from X to C.
      drawing:
        height: 160
        let: { names: [A, B, C, D, X], xs: [8, 84, 196, 262, 140], ys: [60, 16, 16, 84, 112] }
        svg: |
          <repeat n=5><rect x={xs[i]} y={ys[i]} w=50 h=32 rx=6 fill="{i == 4 ? 'green-mid' : 'blue-mid'}"/><rect x={xs[i]+32} y={ys[i]} w=18 h=32 rx=6 fill=white opacity=0.45/><text x={xs[i]+16} y={ys[i]+16} color=black bold size=15>{names[i]}</text><circle cx={xs[i]+41} cy={ys[i]+16} r=3 fill=black if="i != 3"/></repeat>
          <arrow from=49,76 to=88,50/><arrow from=237,32 to=274,82/><arrow from=136,28 to=194,28 dashed color=muted sw=1.5/>
          <arrow from=125,32 to=152,110 color=green sw=2.5/><arrow from=181,128 to=210,50 color=green sw=2.5/>
          <text x=110 y=92 color=green bold>second</text><text x=217 y=96 color=green bold>first</text><text x=32 y=106 color=muted>head</text><text x=287 y=130 color=muted>end</text>
  wrong-order:
    tap: A list runs A, B, C, D. To insert X after B, a programmer writes `B.next = X` and then `X.next = B.next`. What is the result?
    answer: X points to itself, and C and D are cut off
    wrong:
      The list runs A, B, X, C, D, as intended: By the second line, `B.next` no longer holds C's address.
      X replaces C, giving A, B, X, D: Nothing ever stores D's address in X.
    hint: What does B's pointer hold at the moment when it is copied?
    why: The first line overwrites the only pointer to C. The second then copies X's own address into X. Save the old link before replacing it.
  costs:
    sort: Each structure holds a million items, and the array has spare room. Order these jobs by the number of items touched.
    answer: ["Read index 900,000 of an array", Read index 500 of a linked list, "Insert at index 900,000 of an array", "Insert at index 900,000 of a linked list, from its head"]
    ends: [Fewest, Most]
    hint: Count the walk to the position as well as the change itself.
    why: They touch about 1, 500, 100,000 and 900,000 items. A linked list's insertion is cheap only if you already hold a pointer to the spot.
  in-practice:
    text: Arrays have a further advantage. Processors fetch neighbouring bytes together, so scanning an array is usually much faster than chasing pointers. And a full array can move into a block twice the size, which happens so rarely that appending stays O(1) on average. Python's "list" is really a growing array.
  doubling-copies:
    gap: An array starts with room for 1 item. When an append finds it full, its items are copied into one twice as big. Appending 16 items causes ___ item copies in all.
    answer: 15
    hint: List the sizes at which it overflows.
    why: It copies 1, 2, 4 and 8 items. Such a sum is always less than twice the number of appends, however far the array grows.
