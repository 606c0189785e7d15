takeaway: Regular expressions and finite automata describe exactly the same languages, because each can be translated piece by piece into the other.
keywords: [regular expression, regex, Kleene star, pattern matching, Thompson construction, state elimination, text search]
steps:
  three-operations:
    title: Every possible laugh
    icon: face-with-tears-of-joy
    text: The pattern `ha(ha)*` matches ha, haha, hahaha and infinitely many more. Such **regular expressions** need only three operations. `RS` means R followed by S. `R|S` means either. `R*` means zero or more copies of R. The star binds most tightly and the bar least.
  patterns:
    match: Match each expression to the only one of these strings that it matches in full.
    answer:
      "`ab*`": abbb
      "`(ab)*`": abab
      "`a*|b*`": bbbb
      "`(a|b)*a`": abba
    hint: Check how much of the pattern each star applies to.
    why: Without brackets, a star repeats one letter. `a*|b*` chooses a letter once and repeats it, while `(a|b)*` chooses afresh each time.
  build:
    text: Each operation has a matching piece of machinery. Suppose that R and S already have NFAs, with one entrance and one exit each. Wire them with **ε-arrows**, which may be followed without reading anything. A single letter needs just one arrow, so by induction every expression has an NFA.
    figure:
      alt: For RS, an epsilon arrow joins machine R to machine S. For R or S, epsilon arrows fork from a new entrance state to both, and rejoin at a new exit state. For R star, a new entrance state and a new exit state let R be skipped or repeated.
      caption: Every dashed arrow is an ε-arrow.
      drawing:
        height: 150
        sliders:
          kind: { label: Operation, stages: [RS, R|S, R*], value: 2 }
        let: { xs: [90, 230, 160, 160, 160, 160], ys: [75, 75, 36, 114, 75, 75], names: [R, S], hues: [blue, purple] }
        svg: |
          <repeat n=2><g if="kind < 2 or i == 0" transform="translate({xs[kind*2+i]} {ys[kind*2+i]})"><rect x=-52 y=-22 w=104 h=44 rx=22 color={hues[i]}/><circle cx=-32 r=10 fill=card stroke=ink/><circle cx=32 r=10 fill=card stroke=ink/><text x=0 y=0 size=17 bold>{names[i]}</text></g></repeat>
          <g if="kind == 0"><arrow from=12,75 to=47,75/><arrow from=133,75 to=187,75 dashed color=orange/><circle cx=262 cy=75 r=6 sw=1.3/></g>
          <g if="kind > 0"><arrow from=6,75 to=33,75/><circle cx=46 cy=75 r=12/><circle cx=278 cy=75 r=12/><circle cx=278 cy=75 r=8 sw=1.3/></g>
          <g if="kind == 1" color=orange dashed><arrow from=57,69 to=118,40/><arrow from=57,81 to=118,110/><arrow from=202,40 to=266,69/><arrow from=202,110 to=266,81/></g>
          <g if="kind == 2" color=orange><g dashed><arrow from=59,75 to=117,75/><arrow from=203,75 to=265,75/><arrow d="M192 64C192 18 128 18 128 64"/><arrow d="M54 85Q162 160 270 86"/></g><text x=160 y=16 bold>repeat</text><text x=160 y=137 bold>skip</text></g>
  state-count:
    estimate: Each letter's NFA has two states, and machines are combined as in this figure. How many states does the construction give `(a|b)*c`?
    figure: build
    answer: 10
    unit: states
    tolerance: 0
    hint: Look at each operation, and count the new circles outside the boxes.
    why: Three letters bring 6 states. The bar adds 2, the star adds 2, and joining adds none. The NFA grows only in proportion to the pattern.
  eliminate:
    text: Now go backwards. Let arrows carry whole expressions, and delete states one at a time. A path through a deleted state enters it, loops any number of times and leaves. Write that on a direct arrow. When only an entrance and an exit remain, their arrow describes the whole language.
    figure:
      alt: Before, an arrow A enters a middle state with a loop B, an arrow C leaves it, and an arrow D bypasses it. After, a single arrow is labelled A B star C or D.
      drawing:
        height: 196
        svg: |
          <g color=blue><circle cx=50 cy=72 r=16/><circle cx=270 cy=72 r=16/><circle cx=50 cy=172 r=16/><circle cx=270 cy=172 r=16/></g><circle cx=160 cy=72 r=16 color=red dashed/>
          <g mono size=16><arrow from=68,72 to=142,72>A</arrow><arrow from=178,72 to=252,72>C</arrow><text x=160 y=12>B</text><text x=160 y=124>D</text><arrow from=68,172 to=252,172 color=green>AB*C | D</arrow></g>
          <arrow d="M152 56c-20 -42 36 -42 16 0"/><arrow d="M64 82Q160 140 256 82"/>
  remove-state:
    tap: A machine goes from its start to a middle state on `x`. That state loops on `y` and also on `z`, and goes to the accepting state on `x`. Which expression is equivalent?
    answer: "`x(y|z)*x`"
    wrong:
      "`xy*z*x`": This forbids a y after a z, but the loops can be taken in any order.
      "`x(yz)*x`": This forces the two loops to alternate.
      "`x(y*|z*)x`": This allows only one of the loops in any string.
    hint: Merge the two loops into one arrow before removing the state.
    why: Each trip round the loop reads either letter, and any number of trips is allowed. So the choice goes inside the star.
  theorem:
    text: The two translations prove **Kleene's theorem**. Expressions and automata define the same languages, so facts about one transfer to the other. Expressions have no "not" operation, for instance, yet one for "everything else" must always exist. The "regexes" of programming languages often add backreferences, which go beyond this theorem.
  negate:
    sort: Order these steps to turn a regular expression into one that matches every other string.
    answer: [Wire up an NFA, Apply the subset construction, Swap accepting and non-accepting states, Eliminate states]
    ends: [First, Last]
    hint: Swapping verdicts works only when each string has exactly one path.
    why: An NFA may have both an accepting and a rejecting path for one string, so it must be made deterministic before the swap.
  count-strings:
    gap: The expression `(a|bb)*` matches exactly ___ strings of length 4.
    answer: 5
    accept: [five]
    hint: Build each from blocks of length one and length two.
    why: They are aaaa, aabb, abba, bbaa and bbbb. A string such as abab fails because its b's are not paired.
