takeaway: A machine that may guess recognises nothing that a deterministic one cannot, because you can track the set of states that it might be in.
keywords: [NFA, nondeterminism, subset construction, powerset, finite automaton, guessing, state explosion]
steps:
  guess:
    title: A machine that guesses
    icon: crystal-ball
    text: Is a string's second-last bit a 1? Reading from the left, you cannot know which bit is second-last. A **nondeterministic** automaton, or NFA, may guess. A state can have several arrows for one symbol, or none. The string is accepted if **at least one** path reads all of it and ends in an accepting state.
  tokens:
    text: On any 1, this machine may stay at p, or bet that the end is near and move to q. A path with no arrow to follow just dies. To run it without luck, light **every** state that it could be in.
    figure:
      alt: Start state p loops on 0 or 1, and also goes to q on 1. State q goes to accepting state r on 0 or 1. State r has no arrows out. A slider feeds in 10110 and lights the possible states.
      drawing:
        height: 156
        sliders:
          readCount: { label: Bits read, min: 0, max: 5, step: 1, value: 1 }
        let: { bits: [0, 0, 1, 0, 1, 1, 0], names: [p, q, r] }
        svg: |
          <arrow from=8,78 to=38,78/><arrow d="M52 57c-20 -42 40 -42 20 0"/><text x=62 y=14 bold>0, 1</text><arrow from=86,78 to=142,78 bold>1</arrow><arrow from=190,78 to=246,78 bold>0, 1</arrow>
          <repeat n=3><circle cx={62+i*104} cy=78 r=22 color="{i == 0 or bits[readCount+2-max(i, 1)] == 1 ? 'orange' : 'grey'}"/><text x={62+i*104} y=77 size=15 bold>{names[i]}</text></repeat><circle cx=270 cy=78 r=17 sw=1.3/>
          <repeat n=5><box x={92+i*36} y=134 w=32 h=32 rx=4 color="{i < readCount ? 'blue' : 'grey'}" bold>{bits[i+2]}</box></repeat>
  active-sets:
    match: Match each input to the set of states in which this NFA could finish.
    figure: tokens
    answer:
      Input 100: "{p}"
      Input 001: "{p, q}"
      Input 010: "{p, r}"
      Input 011: "{p, q, r}"
    hint: After each bit, follow every available arrow from every lit state.
    why: State p is always lit. State q is lit when the last bit was 1, and r when the bit before it was 1.
  one-path:
    tap: On some input, an NFA has five paths. Two die early, two end in non-accepting states and one ends in an accepting state. What is the verdict?
    answer: Accepted
    wrong:
      Rejected by four to one: The paths do not vote. A single success is enough.
      Accepted one time in five: Nondeterminism is not chance. The definition asks only whether such a path exists.
      Undefined, as paths died: A dead path is simply a guess that failed.
    hint: Does the definition say "every path", "most paths" or "some path"?
    why: One path suffices to accept, while rejecting requires all of them to fail. The two verdicts are not mirror images.
  subsets:
    text: Lighting states involved no guessing, since each lit set determines the next. So treat each **set** as a single state of a new machine, accepting if it contains an accepting state. This **subset construction** turns any NFA into a DFA.
    formula: \delta'(S, a) = \bigcup_{s \in S} \delta(s, a)
    symbols: { S: a set of NFA states, a: the next symbol, δ′: the DFA's transition function }
    spoken: delta prime of S and a is the union, over states s in S, of delta of s and a
    figure:
      alt: A DFA whose states are the sets p, pq, pr and pqr. On 1, p and pr go to pq, while pq and pqr go to pqr. On 0, p and pr go to p, while pq and pqr go to pr. The sets containing r accept.
      drawing:
        height: 196
        let: { names: [p, 'p,q', 'p,r', 'p,q,r'] }
        svg: |
          <repeat n=4><circle cx={90+(i%2)*140} cy={44+floor(i/2)*116} r=27 color="{i > 1 ? 'green' : 'blue'}"/><circle cx={90+(i%2)*140} cy=160 r=22 sw=1.3 if="i > 1"/><text x={90+(i%2)*140} y={43+floor(i/2)*116} bold>{names[i]}</text></repeat>
          <arrow from=126,4 to=109,23/><arrow d="M65 56c-48 18 -48 -42 0 -24"/><text x=18 y=44 bold>0</text><arrow d="M255 148c48 -18 48 42 0 24"/><text x=302 y=160 bold>1</text>
          <g bold><arrow from=119,44 to=201,44>1</arrow><arrow from=230,73 to=230,131>1</arrow><arrow from=201,160 to=119,160>0</arrow><arrow from=90,131 to=90,73>0</arrow></g>
          <arrow from=106,137 to=204,55/><text x=146 y=85 bold>1</text><arrow from=214,67 to=116,149/><text x=174 y=119 bold>0</text>
  accepting-subsets:
    gap: An NFA has 5 states, exactly one of them accepting. If the subset construction builds every subset, ___ of the DFA's states are accepting.
    answer: 16
    hint: One state must be in the set. Each of the others may be in or out.
    why: There are 2⁵ = 32 subsets, and half contain the accepting state. In practice you build only those that can be reached from the start.
  blow-up:
    text: The explosion can be unavoidable. "The kth bit from the end is 1" needs only k + 1 NFA states. But take two different k-bit strings, and append 0s until a position where they differ is kth from the end. One must be accepted and the other rejected. So a DFA must keep all such strings in **different states**.
  tenth-last:
    estimate: An 11-state NFA tests whether the tenth bit from the end is 1. How many states has the smallest equivalent DFA?
    answer: 1024
    unit: states
    tolerance: 0.03
    hint: How many different recent histories must it tell apart?
    why: It must remember the last ten bits exactly, and that is also enough, giving 2¹⁰ states. Guessing adds no new languages, but it can make a description exponentially shorter.
