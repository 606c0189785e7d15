name: SQL
description: Ask questions of a database of planets and moons.
icon: card-file-box
tint: blue
examples:
  - title: Hello
    source: |
      SELECT * FROM planets;
  - title: Moons to scale
    source: |
      SELECT
        moons.name AS moon,
        planets.name AS planet,
        ROUND(100.0 * moons.diameter
          / planets.diameter, 1) AS percent
      FROM moons
      JOIN planets ON planets.id = planet_id
      ORDER BY percent DESC;
  - title: Your own table
    source: |
      CREATE TABLE sightings (
        bird TEXT,
        seen INTEGER
      );
      INSERT INTO sightings VALUES
        ('Heron', 1),
        ('Swift', 14),
        ('Heron', 2);

      SELECT bird, SUM(seen) AS total
      FROM sightings
      GROUP BY bird;
lessons:
  sql-select:
    title: Choose your columns
    explanation: >
      A database keeps facts in **tables**, with one row for each thing and one column for each detail. `SELECT` names the columns you want, separated by commas, and `FROM` names the table. A star means every column.
    task: >
      Show only the `name` and `kind` of each planet.
    hint: >
      Swap the star for the two column names, in that order.
    starter: |
      SELECT *
      FROM planets;
    solution: |
      SELECT name, kind
      FROM planets;
    table:
      columns: [name, kind]
      rows: [[Mercury, rocky], [Venus, rocky], [Earth, rocky], [Mars, rocky], [Jupiter, gas], [Saturn, gas], [Uranus, ice], [Neptune, ice]]
  sql-where:
    title: Keep some rows
    explanation: >
      `WHERE` comes after the table and keeps only the rows that pass a test, such as `kind = 'ice'` or `diameter < 100`. Text goes in single quotes, and numbers don't.
    task: >
      Mercury's diameter is 4879 km. Show the names of the moons that are bigger.
    hint: >
      Add a test on the diameter column, before the semicolon.
    starter: |
      SELECT name
      FROM moons;
    solution: |
      SELECT name
      FROM moons
      WHERE diameter > 4879;
    table:
      columns: [name]
      rows: [[Ganymede], [Titan]]
  sql-order:
    title: The top three
    explanation: >
      Rows have no guaranteed order until you ask for one. `ORDER BY` sorts by a column, smallest first, and `DESC` after the column reverses that. `LIMIT 5` at the very end keeps only the first five rows.
    task: >
      Show the three largest planets, biggest first.
    hint: >
      Sort by size and not by name, turn the order round, and then cut the list short.
    starter: |
      SELECT name, diameter
      FROM planets
      ORDER BY name;
    solution: |
      SELECT name, diameter
      FROM planets
      ORDER BY diameter DESC
      LIMIT 3;
    table:
      columns: [name, diameter]
      rows: [[Jupiter, 142984], [Saturn, 120536], [Uranus, 51118]]
  sql-null:
    title: The missing value
    explanation: >
      `NULL` marks a value that is unknown or doesn't apply. Nothing equals an unknown, not even another unknown, so `= NULL` is never true. SQL has the special tests `IS NULL` and `IS NOT NULL` for this.
    task: >
      One moon has no year of discovery, but this query can't find it. Fix the test.
    hint: >
      The equals sign is the problem. Use a word in its place.
    starter: |
      SELECT name
      FROM moons
      WHERE discovered = NULL;
    solution: |
      SELECT name
      FROM moons
      WHERE discovered IS NULL;
    table:
      columns: [name]
      rows: [[Moon]]
  sql-aggregates:
    title: Many rows, one answer
    explanation: >
      Some functions boil a whole column down to one value: `MIN`, `MAX`, `SUM` and `AVG`, each with a column in brackets. `COUNT(*)` counts rows. They only see the rows that `WHERE` has kept.
    task: >
      For the moons discovered in 1610, show how many there are and then the largest diameter.
    hint: >
      Replace the two columns with two functions. The result is a single row.
    starter: |
      SELECT name, diameter
      FROM moons
      WHERE discovered = 1610;
    solution: |
      SELECT COUNT(*), MAX(diameter)
      FROM moons
      WHERE discovered = 1610;
    table:
      columns: [COUNT(*), MAX(diameter)]
      rows: [[4, 5268]]
  sql-group:
    title: Sort into piles
    explanation: >
      `GROUP BY` gathers rows that share a value, and functions such as `COUNT` then give one answer for each group. It goes after `FROM` and any `WHERE`, and before `ORDER BY`.
    task: >
      Count the planets of each kind, with the kinds in alphabetical order.
    hint: >
      Right now all eight planets form one pile. Which column should split them up?
    starter: |
      SELECT kind, COUNT(*)
      FROM planets
      ORDER BY kind;
    solution: |
      SELECT kind, COUNT(*)
      FROM planets
      GROUP BY kind
      ORDER BY kind;
    table:
      columns: [kind, COUNT(*)]
      rows: [[gas, 2], [ice, 2], [rocky, 4]]
  sql-join:
    title: Join two tables
    explanation: >
      A moon's `planet_id` holds the `id` of its planet. `JOIN` pairs the rows of two tables, and `ON` says which pairs belong together. Without `ON`, every moon is paired with every planet. Write `moons.name` when both tables have that column.
    task: >
      This query gives Mars all twelve moons. Add the missing condition.
    hint: >
      After the joined table, say which column of the moon must equal which column of the planet.
    starter: |
      SELECT moons.name
      FROM moons
      JOIN planets
      WHERE planets.name = 'Mars'
      ORDER BY moons.name;
    solution: |
      SELECT moons.name
      FROM moons
      JOIN planets
        ON moons.planet_id = planets.id
      WHERE planets.name = 'Mars'
      ORDER BY moons.name;
    table:
      columns: [name]
      rows: [[Deimos], [Phobos]]
  sql-subqueries:
    title: A query in a query
    explanation: >
      `id IN (1, 2)` tests whether a value is in a list, and `NOT IN` tests the opposite. The list can be another `SELECT` in brackets, called a **subquery**, which stays right when the data changes.
    task: >
      Find the planets that have no moons. Replace the guessed list with a subquery.
    hint: >
      Which column of the moons table lists the planets that do have one?
    starter: |
      SELECT name
      FROM planets
      WHERE id NOT IN (3, 4)
      ORDER BY id;
    solution: |
      SELECT name
      FROM planets
      WHERE id NOT IN (
        SELECT planet_id FROM moons
      )
      ORDER BY id;
    table:
      columns: [name]
      rows: [[Mercury], [Venus]]
  sql-insert:
    title: Add a row
    explanation: >
      `INSERT INTO pets VALUES ('Rex', 4);` adds a row, with one value for each column in the table's own order. A semicolon separates one statement from the next. Here, every run starts with a fresh copy of the database.
    task: >
      Add `Oberon`, a moon of planet 7. It is 1523 km across and was discovered in 1787.
    hint: >
      Run the query first to see the order of the four columns. Your statement goes above it.
    starter: |
      -- Add Oberon here

      SELECT * FROM moons
      WHERE planet_id = 7
      ORDER BY name;
    solution: |
      INSERT INTO moons
      VALUES ('Oberon', 7, 1523, 1787);

      SELECT * FROM moons
      WHERE planet_id = 7
      ORDER BY name;
    table:
      columns: [name, planet_id, diameter, discovered]
      rows: [[Oberon, 7, 1523, 1787], [Titania, 7, 1578, 1787]]
  sql-update:
    title: Change with care
    explanation: >
      `UPDATE` changes rows and `DELETE` removes them. Both act on **every** row unless a `WHERE` narrows them down, and neither asks whether you are sure. Forgetting the `WHERE` is one of the classic database accidents.
    task: >
      Only planets more than 40000 km across should become `giant`. Fix the update.
    hint: >
      The test belongs to the first statement, so it has to come before that statement's semicolon.
    starter: |
      UPDATE planets
      SET kind = 'giant';

      SELECT kind, COUNT(*)
      FROM planets
      GROUP BY kind
      ORDER BY kind;
    solution: |
      UPDATE planets
      SET kind = 'giant'
      WHERE diameter > 40000;

      SELECT kind, COUNT(*)
      FROM planets
      GROUP BY kind
      ORDER BY kind;
    table:
      columns: [kind, COUNT(*)]
      rows: [[giant, 4], [rocky, 4]]
