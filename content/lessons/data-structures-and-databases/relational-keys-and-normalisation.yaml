takeaway: Put each fact in a table whose key is exactly what the fact depends on, and link tables by keys, so that no copies can disagree.
keywords: [normalisation, primary key, foreign key, database design, duplicate data, relational, functional dependency, spreadsheet]
steps:
  two-cities:
    title: Where does Mina live?
    text: A shop keeps everything in one table. Mina moves house, and a clerk corrects one of her orders. Now the table gives two answers. The clerk is hardly to blame. The design stores one fact **three times**, and copies can drift apart.
    figure:
      alt: A table of orders. Order 1, Mina, Accra, lamp. Order 2, Joel, Lima, rug. Order 3, Mina, Kumasi, desk. Order 4, Mina, Accra, vase.
      table: |
        order | customer | home_city | item
        1 | Mina | Accra @red | Lamp
        2 | Joel | Lima | Rug
        3 | Mina | Kumasi @teal | Desk
        4 | Mina | Accra @red | Vase
  deletion:
    tap: This table is the shop's only record. Order 2 is cancelled and its row is deleted. What else is lost?
    figure: two-cities
    answer: The fact that Joel lives in Lima
    wrong:
      Nothing but the order: Look for any other row that mentions that customer.
      The numbers of the later orders: Orders 3 and 4 keep their numbers. A gap is harmless.
      The record of Mina's move: Her rows are untouched.
    hint: Which details appear in that row and nowhere else?
    why: A fact about a customer was stored only as part of an order. For the same reason, the shop cannot record a customer who has yet to buy anything.
  split:
    text: So give customers their own table. Each row has a **primary key**, a value that identifies it uniquely. Names make poor keys, as they repeat and change. An order then holds just that number, as a **foreign key**. Mina's move is now one edit. This splitting is **normalisation**.
    figure:
      alt: Four orders hold customer ids 7, 8, 7 and 7. Arrows lead to a customers table with one row for 7, Mina, Kumasi and one for 8, Joel, Lima.
      drawing:
        height: 168
        let: { customerIds: [7, 8, 7, 7], tips: [68, 128, 76, 84] }
        svg: |
          <text x=62 y=12 bold>orders</text><text x=248 y=12 bold>customers</text>
          <rect x=4 y=24 w=118 h=140 rx=8 fill=surface/><rect x=178 y=24 w=138 h=140 rx=8 fill=surface/>
          <g size=12 color=muted><text x=20 y=38>id</text><text x=78 y=38>customer_id</text><text x=196 y=38>id</text><text x=233 y=38>name</text><text x=285 y=38>city</text></g>
          <repeat n=4><text x=20 y={64+i*28}>{i+1}</text><circle cx=92 cy={64+i*28} r=11 fill="{i == 1 ? 'orange-mid' : 'teal-mid'}"/><text x=92 y={64+i*28} color=black bold>{customerIds[i]}</text><arrow from=106,{64+i*28} to=182,{tips[i]} color="{i == 1 ? 'orange' : 'teal'}" sw=1.5/></repeat>
          <circle cx=196 cy=74 r=11 fill=teal-mid/><circle cx=196 cy=130 r=11 fill=orange-mid/><g color=black bold><text x=196 y=74>7</text><text x=196 y=130>8</text></g>
          <text x=233 y=74>Mina</text><text x=285 y=74>Kumasi</text><text x=233 y=130>Joel</text><text x=285 y=130>Lima</text>
  enforced:
    text: The database can **enforce** both kinds of key. It refuses a second row with the same primary key. It also refuses, by default, any change that would leave a foreign key pointing at nothing.
  refusals:
    match: The keys of these tables are enforced. Match each attempted change to its result.
    figure: split
    answer:
      Add customer 8, Sara, Oslo: Refused, as the key is taken
      Add customer 9, Mina, Kumasi: Accepted
      Add order 5 for customer 6: Refused, as no such row exists
      Delete customer 7: Refused, as other rows refer to it
    hint: Check that ids stay unique and that every arrow still has a target.
    why: Two customers may share a name and a city, but never an id. The other two changes would each leave an order with no customer.
  depends:
    text: To decide where a column belongs, ask what it **depends on**. A key can span several columns. In a table of enrolments, neither the student nor the course is unique, but the pair is. Only facts that need the **whole** pair belong there.
    icon: school
  place-columns:
    match: A college has three tables. Match each fact to the key of the table in which it belongs.
    answer:
      Date of birth: student_id
      Course title: course_id
      Final grade: student_id and course_id together
    hint: What is the least that you must be told to look the fact up?
    why: A grade makes sense only for one student on one course. A title stored beside it would be repeated for every student enrolled.
  copies-saved:
    estimate: A clinic's single table has 12,000 appointments for 800 patients, with the patient's phone number on every row. How many stored phone numbers does normalising remove?
    answer: 11200
    unit: copies
    tolerance: 0.02
    hint: How many must be kept?
    why: One per patient remains, so 12,000 − 800 = 11,200 go. The space matters less than the 11,200 chances of disagreement.
  price-paid:
    gap: A shop's prices change, but old receipts must not. So the price actually paid belongs in the table of ___.
    answer: ordered items
    wrong: [products, customers, suppliers]
    hint: Does knowing the product alone tell you this value?
    why: Today's price and the price paid last March are different facts, even when they happen to be equal. Normalisation removes only copies of the same fact.
