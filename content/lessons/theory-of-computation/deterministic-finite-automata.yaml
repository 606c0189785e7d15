takeaway: A finite automaton remembers nothing but its current state, so each state must summarise everything about the input so far that could still matter.
keywords: [finite automaton, DFA, state machine, regular language, transition, accepting state, divisible by three]
steps:
  tiny-memory:
    title: A billion digits, two bits of memory
    text: A binary number streams past, most significant bit first. Can you tell whether it is a multiple of 3, without storing it? Appending a bit b turns a value v into 2v + b. So the new remainder depends only on the old remainder and that bit.
    formula: r \;\mapsto\; (2r + b) \bmod 3
    symbols: { r: remainder so far, b: the next bit }
    spoken: r goes to two r plus b, modulo three
  machine:
    text: Three remainders make three **states**, and the rule becomes arrows. This is a **deterministic finite automaton**, or DFA. It begins at the marked state and follows one arrow for each symbol. It **accepts** if it finishes in a double circle. Feed it 10010, which is 18.
    figure:
      alt: States r₀, r₁ and r₂. State r₀ is the start and accepts. On a 1, r₀ and r₁ lead to each other and r₂ stays. On a 0, r₁ and r₂ lead to each other and r₀ stays. A slider feeds in 10010.
      drawing:
        height: 176
        sliders:
          readCount: { label: Bits read, min: 0, max: 5, step: 1, value: 0 }
        let: { bits: [1, 0, 0, 1, 0], values: [0, 1, 2, 4, 9, 18] }
        readouts: { Value so far: '{values[readCount]}' }
        svg: |
          <arrow from=8,78 to=38,78/>
          <repeat n=2><arrow d="M{81+i*104} 65q33 -24 66 0"/><arrow d="M{147+i*104} 91q-33 24 -66 0"/><text x={114+i*104} y=42 bold>{1-i}</text><text x={114+i*104} y=114 bold>{1-i}</text><arrow d="M{52+i*208} 57c-20 -42 40 -42 20 0"/><text x={62+i*208} y=14 bold>{i}</text></repeat>
          <repeat n=3><circle cx={62+i*104} cy=78 r=22 color="{values[readCount] % 3 == i ? 'orange' : 'grey'}"/><text x={62+i*104} y=78 bold>r<sub>{i}</sub></text></repeat>
          <circle cx=62 cy=78 r=17 sw=1.3/>
          <repeat n=5><box x={92+i*36} y=154 w=32 h=32 rx=4 color="{i < readCount ? 'orange' : 'grey'}" bold>{bits[i]}</box></repeat>
  final-states:
    match: Match each input to the state in which this machine finishes.
    figure: machine
    answer:
      Input 1111: r₀
      Input 1101: r₁
      Input 1011: r₂
    hint: Begin at the left-hand state, and follow one arrow for each bit.
    why: The inputs are 15, 13 and 11, whose remainders are 0, 1 and 2. The machine gets there without ever knowing the numbers.
  definition:
    text: Formally, a DFA has five parts. "Deterministic" means that δ gives **exactly one** next state for every state and symbol. The set of strings that it accepts is its **language**, and any language accepted by some DFA is called **regular**.
    formula:
      - M = (Q, \Sigma, \delta, q_0, F)
      - \delta \colon Q \times \Sigma \to Q
    symbols: { Q: finite set of states, Σ: alphabet, δ: transition function, q₀: start state, F: accepting states }
    spoken: M is the tuple Q, sigma, delta, q nought, F, where delta maps a state and a symbol to a state
  complement:
    tap: You have a DFA for a language. How do you get one that accepts exactly the strings that it rejects?
    answer: Swap accepting and non-accepting states
    wrong:
      Reverse the direction of every arrow: That relates to reading strings backwards, and may not even give a DFA.
      Swap the labels 0 and 1: That accepts the same strings with their bits flipped.
      Start in another state: That changes the paths taken, with no promise of reversing every verdict.
    hint: Each string ends in exactly one state. What decides the verdict there?
    why: Every string follows the same path as before and gets the opposite answer. So the complement of a regular language is regular.
  product:
    text: To test two things at once, run two machines side by side. A state of the combined machine is a **pair** of states. Here one tracks whether the count of 0s is even or odd, and the other does so for 1s. Each symbol moves you along one axis.
    figure:
      alt: Four states in a square. Reading 0 moves between the columns even 0s and odd 0s. Reading 1 moves between the rows even 1s and odd 1s. The start state, even and even, accepts.
      drawing:
        height: 176
        svg: |
          <text x=130 y=12 color=blue bold>even 0s</text><text x=250 y=12 color=blue bold>odd 0s</text><text x=36 y=52 color=purple bold>even 1s</text><text x=36 y=146 color=purple bold>odd 1s</text>
          <repeat n=4><circle cx={130+(i%2)*120} cy={52+floor(i/2)*94} r=21 color=grey/></repeat><circle cx=130 cy=52 r=16 sw=1.3/><arrow from=80,52 to=107,52/>
          <repeat n=2><arrow from=154,{52+i*94} to=226,{52+i*94} both color=blue bold>0</arrow><arrow from={130+i*120},76 to={130+i*120},122 both color=purple bold>1</arrow></repeat>
  product-size:
    estimate: A 3-state DFA and a 5-state DFA, both reading 0s and 1s, are combined using every pair of states. How many entries has the new transition function?
    answer: 30
    unit: entries
    tolerance: 0
    hint: Count the pairs first. Each needs a move for every symbol.
    why: There are 3 × 5 = 15 states, each with 2 moves. The machine is bigger but still finite, so the intersection of regular languages is regular.
  design:
    gap: A DFA must accept the binary strings that contain 111 somewhere. The fewest states that it can have is ___.
    answer: 4
    accept: [four]
    hint: List the different degrees of progress that it must tell apart.
    why: The input may currently end in zero, one or two 1s, or the pattern may have been seen already. Each case needs a different number of further 1s, so no two can share a state.
  memory-needed:
    sort: Order these sets of binary strings by the size of their smallest DFA.
    answer: [Every string, Strings that end in 1, Strings with at least two 1s, Strings whose length is a multiple of five]
    ends: [Fewest states, Most states]
    hint: Halfway through a string, what is the least that you could note down?
    why: They need 1, 2, 3 and 5 states, to hold nothing, the last bit, a count capped at two, and a remainder. The largest language has the smallest machine.
