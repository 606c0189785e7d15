takeaway: A long enough string forces a finite automaton round a loop, so any language that cannot survive repeating that loop is not regular.
keywords: [pumping lemma, non-regular language, pigeonhole principle, proof by contradiction, counting, regex limits, loop]
steps:
  equal-counts:
    title: As many b's as a's
    icon: balance-scale
    text: Consider ab, aabb, aaabbb and so on, the language aⁿbⁿ. A child could check it. Could some ingenious finite automaton, with a trillion states?
    reveal: No. And one short argument defeats **every** possible design, without examining any of them.
  pigeonhole:
    gap: A DFA has 6 states. Counting its start, it is certain to have visited some state twice once it has read ___ symbols.
    answer: 6
    wrong: [3, 4, 5]
    hint: It occupies one state before reading anything, and another after each symbol.
    why: Six symbols make seven visits, and seven visits cannot all go to different states. This is the pigeonhole principle.
  loop:
    text: A repeated state means a **loop**. Split an accepted string into x before the loop, y round it and z after it. On returning to that state, the machine has no record of how often it has been round. So it also accepts xz, xyyz, xyyyz and the rest.
    figure:
      alt: A path x leads from the start to a state, a loop y returns to the same state, and a path z continues to an accepting state.
      drawing:
        height: 148
        svg: |
          <arrow from=2,108 to=20,108/><circle cx=34 cy=108 r=13 color=grey/><circle cx=160 cy=108 r=15 color=orange/><circle cx=292 cy=108 r=15 color=green/><circle cx=292 cy=108 r=10 sw=1.3/>
          <arrow d="M48 108q22 -22 44 0t51 0" color=blue sw=3/><arrow d="M176 108q24 -22 48 0t51 0" color=teal sw=3/><arrow d="M149 96C80 4 240 4 171 96" color=orange sw=3/>
          <g bold size=17><text x=72 y=80 color=blue>x</text><text x=160 y=12 color=orange>y</text><text x=246 y=94 color=teal>z</text></g><text x=160 y=137 color=muted>visited twice</text>
  lemma:
    text: That is the **pumping lemma**. Every regular language L has a length p, such that each of its strings with at least p symbols splits as xyz with these properties. The loop is not empty, and it closes within the first p symbols.
    formula:
      - '|y| \ge 1, \qquad |xy| \le p'
      - xy^iz \in L \;\text{ for all } i \ge 0
    symbols: { p: "the pumping length, such as a DFA's number of states", i: trips round the loop }
    spoken: y has length at least one, x y has length at most p, and x, y to the i, z is in L for all i from zero
  lengths:
    estimate: A DFA accepts a string of 10 symbols, and its path includes a loop of 3. What is the first length above 20 at which pumping this loop gives an accepted string?
    answer: 22
    unit: symbols
    tolerance: 0
    hint: Each extra trip adds the same amount.
    why: The lengths are 7, 10, 13, 16, 19, 22 and so on. An infinite regular language always contains an evenly spaced family like this.
  pump:
    text: Suppose that aⁿbⁿ were regular, and take p a's followed by p b's. The loop lies within the first p symbols, so it holds **only a's**. Pumping it changes the number of a's and leaves the b's alone. The machine must accept an unbalanced string, which is a contradiction.
    figure:
      alt: Two rows of counters compare the a's and b's of a string with five of each. Two of the a's form the loop. A slider repeats the loop, and only the row of a's changes.
      caption: One possible split when p is 5. The loop is orange.
      drawing:
        height: 104
        sliders:
          tripCount: { label: Trips round the loop, min: 0, max: 4, step: 1, value: 1 }
        readouts: { In the language: "{tripCount == 1 ? 'yes' : 'no'}" }
        svg: |
          <repeat n=5><circle cx={20+i*28} cy=72 r=12.5 fill=teal-mid/><text x={20+i*28} y=72 color=black bold>b</text></repeat><path d="M146 8V96" color=muted dashed sw=1.5/>
          <repeat n=11><g if="i < 3+2*tripCount"><circle cx={20+i*28} cy=32 r=12.5 fill="{i < 2 ? 'blue-mid' : i < 2+2*tripCount ? 'orange-mid' : 'teal-mid'}"/><text x={20+i*28} y=31 color=black bold>a</text></g></repeat>
  pump-down:
    gap: A DFA accepts a⁵b⁵, going once round a loop that reads aa. It must therefore also accept ___.
    figure: pump
    answer: a³b⁵
    wrong: [a³b³, a⁶b⁵, a⁷b⁷]
    hint: The number of trips may be any whole number, including zero.
    why: Skipping the loop removes two a's and nothing else. Pumping down is as valid as pumping up.
  choose-well:
    text: Such a proof is a game. Your opponent names p. You choose a string. Your opponent splits it, and you choose how to pump. You must win against **every** legal split, so choose a string whose first p symbols leave no harmless loop.
  palindromes:
    tap: You want to prove that the palindromes over a and b are not regular. Which string wins against every split?
    answer: p a's, then b, then p a's
    wrong:
      2p a's: Any number of a's is still a palindrome, so pumping does no harm.
      p a's, then p b's: That is not a palindrome, so the lemma says nothing about it.
      The four-letter palindrome abba: The lemma covers only strings of at least p symbols, and p may be huge.
    hint: It must be in the language and be long, and extra symbols near its start must spoil it.
    why: The loop falls among the first a's, so pumping pushes the lone b off centre. A finite memory cannot match two unbounded counts.
  bracket-proof:
    timeline: Order the moves of a proof that balanced brackets are not a regular language.
    answer:
      Assume that there is a pumping length p: Move 1
      Choose p openers followed by p closers: Move 2
      Note that any legal loop holds only openers: Move 3
      Repeat that loop to get an unbalanced string: Move 4
      Reject the assumption: Move 5
    hint: Each choice may depend only on what is already fixed.
    why: The string depends on p, the split on the string and the pumping on the split. So no true regular expression can check nesting of unlimited depth.
