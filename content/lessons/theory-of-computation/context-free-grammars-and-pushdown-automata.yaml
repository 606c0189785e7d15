takeaway: Recursive grammar rules generate nested structure, and a nondeterministic finite automaton with one stack recognises exactly the languages that they generate.
keywords: [context-free grammar, pushdown automaton, parse tree, stack, nested brackets, ambiguity, syntax, compiler]
steps:
  inside-out:
    title: Grow it from the middle
    text: No finite automaton recognises aⁿbⁿ, yet two rewriting rules generate it. Start with S. Replace it by aSb as often as you like, and finally by nothing. The counts match because the letters are **born in pairs**. Rules that replace one variable, whatever surrounds it, form a **context-free grammar**.
    formula:
      - S \to aSb \mid \varepsilon
      - S \Rightarrow aSb \Rightarrow aaSbb \Rightarrow aabb
    symbols: { S: a variable, ε: the empty string, "|": or }
    spoken: S rewrites to a S b or to the empty string. So S gives a S b, then a a S b b, then a a b b
  grammars:
    match: Match each grammar to the only one of these strings that it generates. The symbol ε is the empty string.
    answer:
      S → aSa | bSb | ε: abbbba
      S → aSbb | ε: aabbbb
      S → abS | ε: ababab
      S → aaSb | ε: aaaabb
    hint: Apply each rule two or three times, and see what grows on each side of S.
    why: The first builds palindromes from the outside in. The second and fourth keep a two-to-one ratio. The third only adds at one end, so its language is regular.
  trees:
    text: A derivation can be drawn as a **parse tree**, which tells a compiler what belongs with what. The grammar E → E − E | number gives 8 − 3 − 2 two trees, with different values. It is **ambiguous**. Writing E → E − number | number instead allows only the first.
    figure:
      alt: Two trees for 8 minus 3 minus 2. One groups 8 minus 3 first and has value 3. The other groups 3 minus 2 first and has value 7.
      caption: Simplified trees, with each operator at its branch point.
      drawing:
        height: 160
        let: { xs: [22, 82, 128, 192, 238, 298], ys: [108, 108, 64, 64, 108, 108], numbers: [8, 3, 2, 8, 3, 2], operatorXs: [90, 230, 52, 268] }
        svg: |
          <path d="M22 108L52 64L82 108M52 64L90 20L128 64M192 64L230 20L268 64L238 108M268 64L298 108" color=muted fill=none/>
          <repeat n=6><box x={xs[i]} y={ys[i]} w=28 h=28 color=blue bold>{numbers[i]}</box></repeat>
          <repeat n=4><circle cx={operatorXs[i]} cy={20+floor(i/2)*44} r=14 color=orange/><text x={operatorXs[i]} y={20+floor(i/2)*44} size=17 bold>−</text></repeat>
          <text x=76 y=146 bold>(8 − 3) − 2 = 3</text><text x=244 y=146 bold>8 − (3 − 2) = 7</text>
  tree-count:
    gap: Under the grammar E → E − E | number, the string 9 − 4 − 2 − 1 has ___ parse trees.
    answer: 5
    accept: [five]
    hint: Any minus sign can be the root. Count the trees for what lies on each side of it.
    why: With the first or last sign as root, the remaining three numbers have 2 trees. With the middle sign there is 1. The total is 2 + 1 + 2.
  stack:
    text: To recognise nesting, give a finite automaton one unbounded **stack**, making a **pushdown automaton**. For brackets, it pushes at each opener and pops at each closer. It accepts if every pop succeeds and the stack ends empty. Nondeterministic pushdown automata recognise exactly the context-free languages.
    figure:
      alt: The string open, open, close, open, open, close, close, close, open, close is read from the left. A slider reveals the height of the stack after each symbol.
      drawing:
        height: 150
        sliders:
          readCount: { label: Symbols read, min: 0, max: 10, step: 1, value: 3 }
        let: { symbols: ['(', '(', ')', '(', '(', ')', ')', ')', '(', ')'], depths: [1, 2, 1, 2, 3, 2, 1, 0, 1, 0], hues: [blue, teal, purple] }
        svg: |
          <text x=10 y=12 anchor=start color=muted>Stack after each symbol</text><path d="M8 110H312" color=muted/>
          <repeat n=10>
            <box x={25+i*30} y=131 w=27 h=28 rx=4 color="{i < readCount ? 'orange' : 'grey'}" bold>{symbols[i]}</box>
            <repeat n=3 as=level><rect x={13+i*30} y={83-level*26} w=24 h=24 rx=5 fill={hues[level]}-mid opacity="{i == readCount-1 ? 1 : 0.45}" if="i < readCount and level < depths[i]"/></repeat>
          </repeat>
  deepest:
    estimate: A pushdown automaton pushes one token at each opening bracket of this string, and pops one at each closing bracket. What is the most that its stack holds?
    figure: stack
    answer: 3
    unit: tokens
    tolerance: 0
    hint: Track the number of brackets that are open at once.
    why: There are five openers, but never more than three are unmatched. The stack's height is the depth of nesting, which other strings can make as large as they like.
  limits:
    text: A stack is memory that is **destroyed by reading**. Popping the a's to check the b's leaves nothing with which to check a third count, and indeed aⁿbⁿcⁿ can be proved not to be context-free. A stack also returns things in reverse, so its pairings may nest but cannot cross.
  crossing:
    tap: With m and n unbounded, which language is beyond any pushdown automaton?
    answer: aⁿbᵐcⁿdᵐ
    wrong:
      aⁿbᵐcᵐdⁿ: The pairs nest. The c's pop the b's, uncovering the a's in time for the d's.
      aⁿbⁿcᵐdᵐ: The stack empties after the b's and can be used again.
      aⁿbᵐcⁿ: The b's can be read without touching the stack.
    hint: Draw arcs between the blocks that must match.
    why: When the c's arrive, the a's are buried under b's that are still needed for the d's. The two pairings cross.
