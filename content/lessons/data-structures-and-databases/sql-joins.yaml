takeaway: A join returns one row for every pair of rows that satisfies its condition, so a row can appear many times or vanish altogether.
keywords: [SQL, join, inner join, left join, combine tables, foreign key, duplicate rows, database]
steps:
  whose-pet:
    title: Whose pet is that?
    text: A vet stores owners in one table and pets in another. Each pet holds only its owner's id. A reminder letter needs both names together, so the tables must be **joined**. The condition after `ON` says which rows belong with which.
    figure:
      alt: The query SELECT owners.name, pets.name FROM owners JOIN pets ON pets.owner_id = owners.id.
      code:
        language: sql
        source: |
          SELECT owners.name, pets.name
          FROM owners
          JOIN pets ON pets.owner_id = owners.id;
  pairs:
    text: Picture every owner paired with every pet. That whole grid is a **cross join**. An ordinary **inner join** keeps the pairs whose ids agree, each as one row. Ada appears twice, and Chen not at all. A **left join** rescues unmatched rows of the first table, filling the gaps with `NULL`.
    figure:
      alt: A grid of owners Ada 1, Ben 2 and Chen 3 against a dog with owner 1, a cat with owner 2, a rabbit with owner 1 and a stray parrot with no owner. A slider picks a kind of join, and dots mark the rows of its result.
      caption: Each dot is one row of the result. A full join keeps unmatched rows from both sides.
      drawing:
        height: 216
        sliders:
          joinIndex: { label: Join, stages: [Cross, Inner, Left, Full], value: 1 }
        let: { owners: [Ada 1, Ben 2, Chen 3], pets: [dog-face, cat-face, rabbit-face, parrot], ownerIds: [1, 2, 1, 0], idLabels: [1, 2, 1, 'NULL'] }
        svg: |
          <text x=6 y=52 anchor=start size=12 color=muted>owner_id</text>
          <repeat n=4><icon name={pets[i]} x={98+i*48} y=22 size=34/><text x={98+i*48} y=52 bold>{idLabels[i]}</text></repeat>
          <repeat n=3><text x=66 y={83+i*37} anchor=end bold>{owners[i]}</text></repeat>
          <repeat n=12><rect x={75+(i%4)*48} y={66+floor(i/4)*37} w=46 h=35 rx=5 fill=grey-soft/></repeat>
          <text x=293 y=52 size=12 color=muted>no pet</text><text x=66 y=196 anchor=end size=12 color=muted>no owner</text>
          <repeat n=12><circle cx={98+(i%4)*48} cy={83+floor(i/4)*37} r=11 fill=teal-mid if="joinIndex == 0 or ownerIds[i%4] == floor(i/4)+1"/></repeat>
          <circle cx=293 cy=157 r=11 fill=orange-mid if="joinIndex > 1"/><circle cx=242 cy=196 r=11 fill=orange-mid if="joinIndex > 2"/>
  new-owner:
    match: A fourth owner, Dee, registers with no pets. Match each join of owners to pets with the number of rows that it now returns.
    figure: pairs
    answer:
      Cross join: 16 rows
      Inner join: 3 rows
      Left join: 5 rows
      Full join: 6 rows
    hint: Add a row to the grid. Which joins put dots in it?
    why: The grid grows to 4 × 4, but there are still three matches. The left join adds Chen and Dee, and the full join adds the parrot too.
  no-orders:
    tap: A shop wants the customers who have never ordered. Which approach finds them?
    answer: Left join customers to orders, keeping rows whose order id is NULL
    wrong:
      Inner join customers to orders, keeping rows whose order id is NULL: An inner join has already dropped every customer who has no order.
      Join the tables where the customer ids differ: That pairs each customer with everybody else's orders.
    hint: Which kind of join lets a row with no partner survive?
    why: The left join keeps every customer, and pads those without orders with NULL. That padding marks exactly the people wanted.
  fan-out:
    title: The total that grew
    icon: receipt
    text: Joins **repeat** rows, and that can spoil a sum. Suppose Ada's row says that she owes $30. Joined to her two pets, her debt appears twice, and adding up the column counts $60. There is no error message. After any join, ask what one row now stands for.
  delivery:
    estimate: Three orders have delivery fees of $5, $4 and $6, and contain 3, 1 and 2 items. An analyst joins orders to their items and sums the fee column. What total appears?
    answer: 31
    unit: dollars
    tolerance: 0
    hint: Each fee is copied onto every row that its order matches.
    why: 3 × 5 + 1 × 4 + 2 × 6 = 31, although the shop charged only $15. A row of the result stands for an item, and no longer for an order.
  speed:
    text: The grid defines the answer, but a database seldom builds it. Two tables of a million rows would make a trillion pairs. A **hash join** puts one table in a hash table, then looks up each row of the other. That is about two million steps.
  same-city:
    gap: A guide lists 3 hotels and 4 cafés in Hanoi, 2 hotels and 5 cafés in Quito, and 6 hotels but no cafés in Perth. An inner join on city returns ___ rows.
    answer: 22
    hint: Within one city, every hotel pairs with every café.
    why: 3 × 4 + 2 × 5 + 6 × 0 = 22. When the joining column repeats on both sides, the matches multiply.
