takeaway: When two users read the same value and then both write, one update can be lost, so a database must make each read and write behave as a single step.
keywords: [transaction, lost update, race condition, lock, deadlock, rollback, double booking, ACID, concurrency]
steps:
  sold-twice:
    title: Correct code, two tickets
    icon: admission-tickets
    text: A booking program reads the number of seats left. If there is one, it takes payment and writes back one fewer. It passes every test. Then one night it sells the last seat twice. How?
    reveal: Two buyers both **read** "1 left" before either had **written** "0".
  race:
    text: Here each booking writes 40 ms after it reads. If Ben reads inside Ana's gap, he acts on a number that is about to be false, and his write overwrites hers. Two sales lower the count by one. This is a **lost update**, and it depends entirely on timing.
    figure:
      alt: Ana reads 1 seat at time 0 and writes 0 at 40 milliseconds. A slider sets when Ben reads, and shows what he sees and whether he buys.
      drawing:
        height: 170
        sliders:
          delay: { label: Ben starts after, min: 5, max: 75, step: 10, value: 15, unit: ms }
        let: { benX: 70 + delay*2.7 }
        readouts: { Tickets sold: '{delay < 40 ? 2 : 1}' }
        svg: |
          <g anchor=start bold><text x=4 y=36 color=blue>Ana</text><text x=4 y=85>Seats</text><text x=4 y=134 color=purple>Ben</text></g>
          <rect x=50 y=72 w=128 h=26 fill=green-soft/><rect x=178 y=72 w=138 h=26 fill=grey-soft/><text x=124 y=85 bold>1</text><text x=246 y=85 bold>0</text>
          <rect x=66 y=30 w=116 h=12 rx=6 fill=blue-mid/><arrow from=70,72 to=70,44 color=blue/><arrow from=178,44 to=178,71 color=blue/><text x=72 y=16 color=blue>reads 1</text><text x=178 y=16 color=blue>writes 0</text>
          <rect x={benX-4} y=128 w="{delay < 40 ? 116 : 12}" h=12 rx=6 fill=purple-mid/><arrow from={benX},98 to={benX},126 color=purple/><text x={benX} y=155 color=purple>reads {delay < 40 ? 1 : 0}</text>
          <g if="delay < 40"><arrow from={benX+108},126 to={benX+108},99 color=red/><text x={benX+108} y=155 color=red bold>writes 0</text></g>
  safe-delay:
    gap: Ana reads the last seat at 0 ms and writes at 40 ms. With no protection, the seat is sold only once if Ben reads at ___ ms.
    figure: race
    answer: 45
    wrong: [5, 25, 35]
    hint: What must already have happened when Ben looks?
    why: Only a read after Ana's write sees the truth. Tests that run one booking at a time never open this gap, so the bug waits for a busy night.
  two-deposits:
    estimate: An account holds $100. Two programs both read that balance. One adds $50 and writes its result. Then the other, which is adding $20, writes its own. What is the balance?
    answer: 120
    unit: dollars
    tolerance: 0
    hint: Which starting figure does the second program use?
    why: The second program writes 100 + 20 over the 150. The $50 deposit has vanished, though both programs reported success.
  transaction:
    text: A **transaction** groups steps. Either it **commits** and they all count, or it **rolls back** and none do. At many databases' default settings, that alone will not stop this race. One cure is to **lock** the row as you read it, with `SELECT … FOR UPDATE`. Others wanting that lock wait until you finish.
  locked-order:
    timeline: One seat is left. Ana and Ben each lock the seat count as they read it. Ben arrives while Ana is paying. Order the events.
    answer:
      Ana locks the row and reads 1: 0 ms
      Ben asks for the lock and waits: 15 ms
      Ana writes 0 and commits: 40 ms
      Ben gets the lock and reads 0: 41 ms
      Ben is told that the show is sold out: 42 ms
    hint: A lock is released only when its transaction ends.
    why: The lock pushes Ben's read past Ana's write. The outcome is as if the two had run one after the other. The times are illustrative.
  deadlock:
    text: Locks bring a new hazard. One transfer locks account A and wants B, while another locks B and wants A. Each would wait for ever. The database detects this **deadlock** and rolls one of them back, to be tried again.
    figure:
      alt: A circle of waiting. Transfer 1 waits for account B, which is held by transfer 2, which waits for account A, which is held by transfer 1.
      cycle: |
        Transfer 1 @blue: waits for
        Account B @locked @purple: held by
        Transfer 2 @purple: waits for
        Account A @locked @blue: held by
  lock-order:
    tap: Every transfer must lock two bank accounts. Which rule makes deadlock between transfers impossible?
    answer: Lock the lower-numbered account first
    wrong:
      Lock the paying account first: Two people paying each other would then take their locks in opposite orders.
      Pause between the two locks: That gives another transfer more time to seize the second account.
      Choose the order at random: Two transfers would still sometimes choose opposite orders.
    hint: A deadlock needs a circle. What would stop one from closing?
    why: Everyone then waits only for a higher number than they hold. A chain of ever higher numbers cannot loop back to its start.
  power-cut:
    estimate: Lena has $200. One transaction takes $30 from her and commits. A second takes $80, but the power fails before it credits the payee or commits. What is her balance after the restart?
    answer: 170
    unit: dollars
    tolerance: 0
    hint: Each transaction counts completely or not at all.
    why: The committed payment survives and the unfinished one is rolled back. The database keeps a log of changes on disk so that it can tell which is which.
