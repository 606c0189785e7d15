takeaway: An SQL query describes the result that you want, with WHERE keeping the rows for which a condition is true and SELECT choosing the columns.
keywords: [SQL, database, query, SELECT, WHERE, "NULL", ORDER BY, filter, table]
steps:
  no-loop:
    title: A program with no loop
    text: To find tall mountains in Python, you would write a loop and say how to search. In **SQL**, the language of most databases, you say only **what** you want. The database chooses the method, and may choose differently when the table grows.
    figure:
      alt: The query SELECT name, height FROM peaks WHERE height is greater than 5000.
      code:
        language: sql
        source: |
          SELECT name, height
          FROM peaks
          WHERE height > 5000;
  two-cuts:
    text: A query cuts a table in two directions. `WHERE` tests each **row** separately, keeping those that pass. `SELECT` picks the **columns**. The result is a new table, made of the cells where the two overlap. The stored table is unchanged.
    figure:
      alt: A table of peaks. Fuji, Asia, 3776. Aconcagua, Americas, 6961. Kenya, Africa, 5199. Everest, Asia, 8849. Toubkal, Africa, 4167. Kilimanjaro, Africa, 5895. A slider sets a height, and the name and height of taller peaks are highlighted.
      caption: Heights in metres.
      drawing:
        height: 222
        sliders:
          threshold: { label: Height above, min: 3500, max: 9000, step: 500, value: 5000, unit: m }
        let:
          names: [Fuji, Aconcagua, Kenya, Everest, Toubkal, Kilimanjaro]
          regions: [Asia, Americas, Africa, Asia, Africa, Africa]
          heights: [3776, 6961, 5199, 8849, 4167, 5895]
        svg: |
          <rect x=10 y=28 w=104 h=190 rx=8 fill=blue-soft/><rect x=226 y=28 w=84 h=190 rx=8 fill=blue-soft/>
          <g bold><text x=62 y=43 color=blue>name</text><text x=170 y=43 color=muted>region</text><text x=268 y=43 color=blue>height</text></g>
          <text x=160 y=12 mono>WHERE height &gt; {threshold}</text>
          <repeat n=6>
            <g if="heights[i] > threshold"><rect x=4 y={58+i*26} w=312 h=23 rx=5 fill=green-soft/><path d="M10 {58+i*26}h104v23h-104ZM226 {58+i*26}h84v23h-84Z" fill=green-mid/></g>
            <g color="{heights[i] > threshold ? 'black' : 'muted'}"><text x=62 y={70+i*26}>{names[i]}</text><text x=268 y={70+i*26}>{heights[i]}</text></g><text x=170 y={70+i*26} color=muted>{regions[i]}</text>
          </repeat>
  row-counts:
    sort: Order these `WHERE` conditions by how many rows of the table they keep.
    figure: two-cuts
    answer: ["`height > 5500 AND region = 'Africa'`", "`region = 'Asia'`", "`height > 5500`", "`height > 5500 OR region = 'Africa'`"]
    ends: [Fewest, Most]
    hint: Set the slider to 5,500, then check each row's region.
    why: They keep 1, 2, 3 and 5 rows. Kilimanjaro passes both halves of the `OR`, but each row appears only once.
  and-trap:
    tap: Someone wants the peaks in Africa and Asia, and writes `WHERE region = 'Africa' AND region = 'Asia'`. What comes back?
    answer: No rows
    wrong:
      The peaks of both regions: That takes `OR`. The condition is tested on one row at a time.
      Only the African peaks: Those rows fail the second half of the test.
      An error message: The query is valid, although it is useless.
    hint: Try the whole condition on a single row.
    why: No row's region equals two different things. Everyday "and" often widens a request, but `AND` can only narrow it.
  ordering:
    text: Rows have **no guaranteed order** unless you ask for one. `ORDER BY height` sorts upwards, and adding `DESC` sorts downwards. `LIMIT 3` then keeps the first three. The result is always as if filtering came first, then sorting, then the limit.
  one-row:
    gap: On this table, `SELECT name FROM peaks WHERE height > 4000 ORDER BY height LIMIT 1` returns ___.
    figure: { from: two-cuts, values: { threshold: 4000 } }
    answer: Toubkal
    wrong: [Fuji, Everest, Aconcagua]
    hint: Filter, then sort upwards, then take the top row.
    why: The filter removes Fuji. Of the five that remain, the lowest sorts to the top, at 4,167 m.
  unknown:
    title: Neither true nor false
    icon: white-question-mark
    text: A missing value is stored as `NULL`. Is an unmeasured peak over 5,000 m? SQL's answer is **unknown**, and `WHERE` keeps only rows that are definitely true. Even `height = NULL` is unknown for every row. To find the gaps, write `height IS NULL`.
  missing-ages:
    estimate: A table has 200 members. `WHERE age >= 18` returns 140 rows, and `WHERE age IS NULL` returns 25. How many does `WHERE age < 18` return?
    answer: 35
    unit: rows
    tolerance: 0
    hint: The members fall into three groups.
    why: The 25 unknown ages pass neither comparison, leaving 200 − 140 − 25 = 35. A condition and its opposite need not cover the whole table.
