- id: how-computers-work
  title: How computers work
  level: 1
  icon: desktop-computer
  goal: See how on-off switches can hold words, pictures and programs.
  lessons:
    binary-numbers: Count with two digits
    bytes-and-file-sizes: How big is a gigabyte?
    character-encoding: Letters as numbers
    pixels-and-rgb: Zoom into a photo
    run-length-compression: How files shrink
    logic-gates: And, or, not
    binary-half-adder: Switches that add up
    fetch-decode-execute-cycle: What a processor does
    memory-versus-storage: Why unsaved work vanishes
    operating-system-time-slicing: Many apps, one processor

- id: programming-in-python
  title: First steps in Python
  level: 2
  icon: snake
  goal: Read, predict and fix short programs in Python.
  lessons:
    python-print-and-expressions: Your first line of code
    python-variables-and-assignment: Give a value a name
    python-strings-and-indexing: Working with words
    python-conditionals: If this, then that
    python-lists: Keep things in a list
    python-for-loops: Do it for each one
    python-while-loops: Knowing when to stop
    python-functions-and-return: Write it once, use it again
    python-dictionaries: Look it up by name
    python-tracing-and-debugging: Hunt down the bug

- id: internet-and-security
  title: The internet and its secrets
  level: 2
  icon: locked-with-key
  goal: Follow a message across the internet and see what keeps it private.
  lessons:
    packet-switching: A message in pieces
    ip-addresses-and-routing: How a packet finds you
    domain-name-system: From a name to a number
    tcp-acknowledgements: When a packet goes missing
    parity-and-check-digits: Spot the flipped bit
    http-request-and-response: What happens when you tap?
    symmetric-ciphers-and-key-space: Secret keys
    public-key-encryption: A lock anyone can close
    https-certificates-and-phishing: Is that really your bank?
    password-strength: What makes a password strong?

- id: algorithms
  title: Thinking in algorithms
  level: 3
  icon: puzzle-piece
  goal: Trace classic algorithms and tell a fast one from a slow one.
  lessons:
    binary-search: A million in twenty guesses
    insertion-sort: Sort a hand of cards
    big-o-growth-rates: Will it cope with more?
    recursion-and-base-cases: A function that calls itself
    merge-sort: Split, sort, merge
    breadth-first-search: Friends of friends
    depth-first-backtracking: Out of the maze
    dijkstras-shortest-path: How a map finds your route
    greedy-algorithms: When greed goes wrong
    dynamic-programming: Never solve it twice

- id: data-structures-and-databases
  title: Organising data
  level: 4
  icon: card-file-box
  goal: Choose the right data structure and ask a database precise questions.
  lessons:
    arrays-versus-linked-lists: Side by side or chained?
    stacks-and-queues: How undo works
    hash-tables-and-collisions: Find it in one step
    binary-search-trees: A tree that stays sorted
    binary-heaps: Most urgent first
    sql-select-and-where: Ask a table a question
    relational-keys-and-normalisation: Store each fact once
    sql-joins: Bring two tables together
    b-tree-indexes: One row in a billion
    transactions-and-lost-updates: Two buyers, one last seat

- id: theory-of-computation
  title: The limits of computing
  level: 5
  icon: infinity
  goal: Prove what machines can compute, and recognise the problems that resist them.
  lessons:
    deterministic-finite-automata: The simplest machine
    nondeterminism-and-subset-construction: Every path at once
    regular-expressions-and-kleenes-theorem: Patterns are machines
    pumping-lemma: What a pattern cannot count
    context-free-grammars-and-pushdown-automata: Brackets within brackets
    turing-machines: A tape and a table of rules
    countability-and-cantors-diagonal: More problems than programs
    halting-problem: Will it ever stop?
    p-versus-np: Easy to check, hard to find?
    reductions-and-np-completeness: Solve one, solve them all
