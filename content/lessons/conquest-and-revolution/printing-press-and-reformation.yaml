takeaway: Luther succeeded where earlier critics had failed partly because independent printers, in a land of many rulers, multiplied his words faster than anyone could suppress them.
keywords: [printing press, Gutenberg, Luther, Reformation, Protestant, Catholic, pamphlet, indulgences, censorship]
steps:
  two-critics:
    title: Two critics, a century apart
    icon: church
    text: Jan Hus attacked the Church's sale of **indulgences**, which promised less punishment after death. He was burnt in 1415, and his movement stayed largely within Bohemia. Martin Luther attacked indulgences in 1517 and split western Christianity. What had appeared in between?
    reveal: Printing shops, in over **200 European towns**.
  type:
    text: East Asia had printed for centuries. Around 1450, Johannes Gutenberg devised a system suited to an alphabet, with reusable metal letters cast in a mould, oily ink and a screw press. Setting a page was slower than writing it out. But once it was set, each further copy took seconds.
    figure:
      alt: A wooden press. A bar turns a screw, which pushes a flat plate down onto paper lying on inked metal type.
      drawing:
        height: 206
        svg: |
          <g fill=brown-mid><rect x=40 y=8 w=18 h=188/><rect x=152 y=8 w=18 h=188/><rect x=32 y=20 w=146 h=24/><rect x=20 y=146 w=170 h=14/><rect x=26 y=192 w=46 h=9/><rect x=138 y=192 w=46 h=9/></g>
          <path d="M40 44h18v5h-18ZM152 44h18v5h-18ZM40 160h18v5h-18ZM152 160h18v5h-18Z" fill=black opacity=0.25/>
          <rect x=96 y=44 w=18 h=58 fill=grey-mid/><repeat n=5><path d="M94 {53+i*6}l22 -5" stroke=black opacity=0.4/></repeat>
          <rect x=91 y=80 w=28 h=12 rx=2 fill=grey-mid/><path d="M114 86L196 74" stroke=orange-mid sw=6/>
          <rect x=66 y=102 w=78 h=11 fill=orange-mid/>
          <path d="M64 123H146" stroke=ink sw=2.5/>
          <repeat n=10><rect x={68+i*7.5} y=134 w=6.3 h=12 fill=grey-mid/><rect x={69.5+i*7.5} y=131 w=3.3 h=3 fill=blue/></repeat>
          <label x=262 y=66 to=196,74>Bar turns the screw</label><label x=262 y=114 to=144,123>Paper</label><label x=262 y=152 to=142,140>Inked metal type</label>
  unit-cost:
    estimate: Setting the type for a pamphlet costs 200 pennies. Each copy then costs 1 penny in paper and work. What is the full cost per copy in a run of 1,000?
    answer: 1.2
    unit: pennies
    tolerance: 0.04
    hint: Share the one-off cost among all the copies.
    why: 200 ÷ 1,000 + 1 = 1.2 pennies, against 201 for a single copy. Printing paid only in quantity, so printers hunted for anything that thousands would buy.
  reprints:
    text: Luther was a printer's dream. He wrote short, sharp pamphlets in German, which could be read aloud to the many who could not read. No general copyright existed, so any printer who got a copy could make a thousand more. Suppose that each edition inspires two new ones a fortnight later.
    figure:
      alt: A branching tree of editions. One leads to two more after two weeks, those to four more after four weeks, and so on.
      caption: A simple model. Each sheet is an edition of 1,000 copies.
      drawing:
        height: 190
        sliders:
          week: { label: Week, min: 0, max: 8, step: 2, value: 4 }
        readouts: { New editions: '{2^(week/2)}' }
        svg: |
          <repeat n=5 as=level><g opacity="{level <= week/2 ? 1 : 0.12}"><repeat n={2^level}>
            <path d="M{8+304*(i+0.5)/2^level} {8+level*39}L{8+608*(floor(i/2)+0.5)/2^level} {level*39-13}" color=muted sw=1.2 if="level > 0"/>
            <g transform="translate({8+304*(i+0.5)/2^level} {8+level*39})"><rect x=-7 y=0 w=14 h=18 rx=2 fill=orange-mid/><path d="M-4 5h8M-4 9h8M-4 13h5" stroke=black sw=1 opacity=0.5/></g>
          </repeat></g></repeat>
  ban-too-late:
    gap: A pamphlet starts as one edition of 1,000 copies, and every fortnight each new edition inspires two more. When a ban arrives just after week 8, ___ thousand copies exist in all.
    figure: reprints
    answer: 31
    hint: Add up every row, since the earlier copies are still around.
    why: 1 + 2 + 4 + 8 + 16 = 31. The model is not far-fetched. Luther's German sermon on indulgences went through over twenty editions in three years.
  many-rulers:
    text: In 1521 Emperor Charles V outlawed Luther and banned his books. But Germany was a patchwork of some 300 princes, bishops and free cities, and each chose whether to obey. Luther's own prince hid him in a castle, where he translated the New Testament. Other rulers saw a chance to take over Church lands.
  censor:
    sort: Order these situations by how easily a ruler could suppress a book.
    answer: [Ten handwritten copies exist in one town, Printers are all licensed and work in his capital, Printers work in fifty cities under different rulers]
    ends: [Easiest, Hardest]
    hint: Count the doors that he must knock on, and ask whether he is allowed to.
    why: Manuscripts can be burnt faster than they are copied. Presses in one city can be watched, as London's were. A ban in a divided land just hands the business to the next town.
  not-enough:
    tap: Venice was one of Europe's greatest printing centres, yet it stayed Catholic. What does that show about print and the Reformation?
    answer: Print was not enough by itself
    wrong:
      Print played no part in the Reformation: One exception does not cancel its effect in Germany. A cause can need partners.
      Print could spread only Protestant ideas: Presses printed for whoever paid. Indulgences were among Gutenberg's first jobs.
      Print mattered only where nobody could read: Pamphlets did best in towns, where readers were commonest.
    hint: What else did Luther have on his side?
    why: Presses made ideas hard to stop, but reform took hold where there were also grievances and rulers willing to protect it. The split brought over a century of religious wars.
  sequence:
    timeline: Order these steps towards a divided Church.
    answer:
      Hus is burnt, in an age of handwritten books: 1415
      Gutenberg prints a Latin Bible: about 1455
      Luther's protest is reprinted from town to town: 1517
      The emperor bans Luther's books: 1521
      Luther's New Testament, made in hiding, goes on sale: 1522
    hint: The tool comes before its use, and the ban before the need to hide.
    why: By the time that the ban came, hundreds of thousands of copies were in circulation. The translation that followed needed a second edition within three months.
