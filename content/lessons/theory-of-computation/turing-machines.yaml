takeaway: A finite table of rules with an unlimited read-write tape can carry out any known algorithm, and one such machine can imitate all the others.
keywords: [Turing machine, Alan Turing, tape, Church-Turing thesis, universal machine, computability, Turing complete]
steps:
  clerk:
    title: A person with a pencil
    text: In 1936 a "computer" was a person. Alan Turing pared that job down to a finite set of states and an unlimited **tape**, viewed one square at a time. Each rule says what to write, which way to move and which state comes next. This table adds 1 to a binary number.
    figure:
      alt: In state seek, on 0 or 1, keep it and move right. On a blank, move left and enter carry. In state carry, on 1, write 0 and move left. On 0 or a blank, write 1 and halt.
      table: |
        State | Reads | Writes | Moves | Next
        seek @blue | 0 or 1 | same | → | seek
        seek @blue | blank | same | ← | carry
        carry @orange | 1 | 0 | ← | carry
        carry @orange | 0, blank | 1 | – | halt
  run:
    text: Run it on 1011, which is eleven. The head seeks the right-hand end, turns round, and carries until it finds room. The two freedoms that a finite automaton lacks are both here. It can **write**, and it can **go back** to read again.
    figure:
      alt: A tape holds 1011 with the head on the first digit. Over eight steps the head moves to the blank after the number, returns, and leaves 1100.
      drawing:
        height: 112
        sliders:
          stepCount: { label: Steps, min: 0, max: 8, step: 1, value: 0 }
        let: { positions: [0, 1, 2, 3, 4, 3, 2, 1, 1], digits: [1, 0, 1, 1], changedAt: [99, 8, 7, 6], headX: '94 + positions[stepCount]*44' }
        svg: |
          <rect x=-4 y=58 w=328 h=44 fill=surface stroke=muted sw=1.5/><repeat n=7><path d="M{28+i*44} 58v44" color=muted sw=1.5/></repeat>
          <repeat n=4><text x={94+i*44} y=80 size=20 bold color="{stepCount >= changedAt[i] ? 'orange' : 'ink'}">{stepCount >= changedAt[i] ? 1-digits[i] : digits[i]}</text></repeat>
          <g fill="{stepCount < 5 ? 'blue-mid' : stepCount < 8 ? 'orange-mid' : 'green-mid'}"><rect x={headX-32} y=8 w=64 h=32 rx=8/><path d="M{headX-12} 39h24l-12 17Z"/></g>
          <text x={headX} y=24 color=black bold>{stepCount < 5 ? 'seek' : stepCount < 8 ? 'carry' : 'halt'}</text>
  snapshots:
    timeline: This machine starts in state seek, on the first digit of 10011. Order the contents of its tape.
    figure: clerk
    answer: { Tape 10011: Step 0, Tape 10010: Step 7, Tape 10000: Step 8, Tape 10100: Step 9 }
    hint: Only one square changes in a step, and the carry works from the right.
    why: The two final 1s become 0s in turn, and then the next 0 becomes 1. Midway the tape holds a smaller number, because the pending carry is kept in the state.
  step-count:
    estimate: This machine starts in state seek, on the first digit of 11111. How many rules does it apply, including the one that halts it?
    figure: clerk
    answer: 12
    unit: steps
    tolerance: 0
    hint: Count the trip out, the turn, the trip back and the final write.
    why: Five moves right, one turn, five carries and one write make 12, leaving 100000. For n ones it takes 2n + 2 steps.
  thesis:
    text: Extra tapes, random-access memory and every programming language can all be simulated by this device. Each of those is a theorem. The **Church–Turing thesis** goes further, claiming that *anything* computable by a mechanical procedure is computable by a Turing machine. It is widely accepted, but concerns an informal idea, so it is not a theorem.
    formula: \delta \colon Q \times \Gamma \to Q \times \Gamma \times \{L, R\}
    symbols: { δ: the table of rules, Q: states, Γ: tape symbols, "L, R": left or right }
    spoken: delta maps a state and a tape symbol to a state, a symbol and a direction
  two-stacks:
    tap: Which addition gives a finite automaton the full power of a Turing machine?
    answer: Two unbounded stacks
    wrong:
      A single unbounded stack: That is a pushdown automaton, which cannot even check aⁿbⁿcⁿ.
      A terabyte of read-write memory: Any fixed memory just makes a larger finite set of states.
      The ability to guess a path: The subset construction removes guessing, so it adds no power.
    hint: Cut the tape at the head. How does each half behave?
    why: One stack holds the tape to the left of the head and the other holds the rest. Moving the head means popping from one and pushing onto the other.
  universal:
    text: A table of rules is finite, so it can itself be written on a tape. Turing built a **universal machine**, which reads any such description and does what that machine would do. One fixed device can then perform every computation, with programs supplied as **data**. Your phone applies the same idea.
    icon: mobile-phone
  trapped:
    gap: A Turing machine has 3 states and 2 tape symbols, and its head never leaves a stretch of 4 squares. It has at most ___ configurations of state, head position and tape.
    answer: 192
    hint: Multiply the possibilities for each of the three parts.
    why: 3 × 4 × 2⁴ = 192. If it runs for longer than that, it has repeated a configuration and will loop for ever. Only the unlimited tape lifts it above a finite automaton.
