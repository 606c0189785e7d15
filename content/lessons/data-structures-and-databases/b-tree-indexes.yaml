takeaway: A database index packs hundreds of sorted keys into each page, making a tree so shallow that a few page reads find one row in a billion.
keywords: [B-tree, index, database, slow query, page, fan-out, composite index, lookup, disk]
steps:
  pages:
    title: Thirty steps is too many
    text: A binary tree finds one key in a billion in 30 steps. But storage is read in **pages** of several kilobytes, and fetching one costs far more than searching it. So a **B-tree** fills each page with keys. They divide the range below into many parts, like the letters on encyclopaedia spines.
    figure:
      alt: A root page holds 30 and 60. It points to three linked leaf pages, holding 5, 12, 21, then 30, 44, 52, then 60, 75, 91. A search for 44 follows the middle pointer.
      caption: In this common form, every key is in a leaf and points to its row.
      drawing:
        height: 168
        let: { keys: [5, 12, 21, 30, 44, 52, 60, 75, 91] }
        svg: |
          <rect x=112 y=8 w=96 h=34 rx=6 color=purple/><path d="M124 8v34M154 8v34M166 8v34M196 8v34" color=purple sw=1/><g bold><text x=139 y=25>30</text><text x=181 y=25>60</text></g>
          <arrow from=118,42 to=52,96 color=muted/><arrow from=202,42 to=268,96 color=muted/><arrow from=160,42 to=160,96 color=orange sw=3/>
          <text x=50 y=58 color=muted>under 30</text><text x=276 y=58 color=muted>60 and up</text>
          <repeat n=3><rect x={4+i*112} y=98 w=88 h=34 rx=6 color=teal/></repeat>
          <circle cx=160 cy=115 r=13 fill=orange-mid/>
          <repeat n=9><text x={20+floor(i/3)*112+(i%3)*28} y=115 bold color="{i == 4 ? 'black' : 'ink'}">{keys[i]}</text></repeat>
          <arrow from=93,115 to=115,115 color=teal/><arrow from=205,115 to=227,115 color=teal/>
          <text x=160 y=152 color=teal>Leaves are linked in sorted order</text>
  fan-out:
    text: The number of branches per page is the **fan-out**. Each level multiplies the reach by that number, so the height is a logarithm to that base. Raise the fan-out, and watch a tree of a billion keys flatten. Real indexes often have a fan-out of several hundred.
    formula: h = \lceil \log_f n \rceil
    symbols: { h: "levels, rounded up", f: fan-out, n: keys }
    spoken: h equals log base f of n, rounded up
    figure:
      alt: One page is drawn for each level that a search of a billion keys must read. A slider doubles the fan-out from 2, which needs 30 pages, up to 1,024.
      drawing:
        height: 160
        sliders:
          doublingCount: { label: Doublings of the fan-out, min: 0, max: 9, step: 1, value: 0 }
        let: { pageCount: ceil(29.9/(doublingCount+1)) }
        readouts: { Pages read: '{pageCount}' }
        svg: |
          <text x=160 y=14 size=15 bold>Fan-out {2^(doublingCount+1)}</text>
          <repeat n=30><g transform="translate({9+(i%10)*31} {34+floor(i/10)*42})"><path d="M0 0h16l8 8v26h-24Z" fill="{i < pageCount ? 'orange-mid' : 'surface'}"/><path d="M5 14h14M5 20h14M5 26h14" stroke=black opacity=0.35 sw=1.5 if="i < pageCount"/></g></repeat>
  five-reads:
    gap: Among powers of two, the smallest fan-out that finds one of a billion keys in five page reads is ___.
    figure: fan-out
    answer: 64
    hint: A billion is just under 2³⁰. Share those 30 halvings among five pages.
    why: A billion keys take 30 halvings, so each of the five pages must do the work of six, and 2⁶ = 64. With a fan-out of about 1,000, three pages are enough.
  reach:
    estimate: Each page of an index holds 200 entries. About how many million keys can four full levels reach?
    answer: 1600
    unit: million keys
    hint: Each level multiplies the count by the same factor.
    why: 200⁴ = 1,600,000,000. The top two levels are only 201 pages, which can stay in memory.
  splits:
    text: When a page overflows, it **splits** into two half-full pages and adds a dividing key to its parent. The parent may overflow in turn. If the root splits, a new root appears above it. The tree grows only at the top, so all its leaves stay at the same depth.
  split-order:
    timeline: A B-tree has a full root directly above its full leaves. Order what happens when one more key is inserted.
    answer:
      The search reaches a leaf: Step 1
      That leaf splits in two: Step 2
      A dividing key overfills the root: Step 3
      The root splits in two: Step 4
      A new root makes three levels: Step 5
    hint: The search goes down, and the trouble travels up.
    why: Each split pushes one key upwards. The new root lengthens every path by one at once, so no rebalancing is needed.
  sorted-by-what:
    text: An index helps when the wanted rows lie **together** in its order. One on surname and then first name works like a phone book. It is excellent for "Okafor", and little use for everyone called Ada. Indexes also cost something, as every new row must be added to each of them.
    icon: open-book
  phone-book:
    tap: An index sorts flights by airport, and within each airport by date. Which search gains least from it?
    answer: All flights on 3 May
    wrong:
      All flights from Lagos: These form one unbroken run of the index.
      Flights from Lagos on 3 May: It can go straight to Lagos, and then to that date.
      Flights from Lagos during May: It finds 1 May within Lagos, and walks along the leaves.
    hint: Imagine the sorted list. Whose results are scattered through it?
    why: That date appears separately under every airport. The order of an index's columns should follow the questions that you ask most.
