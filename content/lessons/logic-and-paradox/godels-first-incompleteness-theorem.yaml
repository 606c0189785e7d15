takeaway: Any consistent, mechanically checkable theory that includes basic arithmetic can express a sentence about its own proofs that is true but that it cannot prove.
keywords: [Gödel, incompleteness theorem, unprovable, Gödel numbering, consistency, formal system, self-reference, limits of mathematics, axioms]
steps:
  swap:
    title: Change one word
    icon: infinity
    text: '"This sentence is not true" is a paradox. Now take some system of axioms that proves only truths, and consider "This sentence is not provable in the system". Is that a paradox too?'
    reveal: No. Proving it would be proving a falsehood. So it is unprovable, and therefore **true**.
  numbering:
    text: In 1931 Kurt Gödel built such a sentence out of pure arithmetic. First he turned formulas into numbers. Give each symbol a code, and use the codes as exponents of successive primes. Since a number factorises in only one way, the formula can always be recovered. Build a string of three symbols.
    figure:
      alt: Three symbol tiles stand over the primes 2, 3 and 5. Each symbol's code becomes its prime's exponent. The codes are 1 for zero, 2 for the equals sign, 3 for S and 4 for plus.
      caption: A toy code. S means “the number after”.
      drawing:
        height: 156
        sliders:
          first: { label: First code, min: 1, max: 4, step: 1, value: 1 }
          second: { label: Second code, min: 1, max: 4, step: 1, value: 2 }
          third: { label: Third code, min: 1, max: 4, step: 1, value: 1 }
        let: { symbols: ['0', '=', S, '+'], primes: [2, 3, 5] }
        readouts: { Gödel number: '{2^first * 3^second * 5^third}' }
        svg: |
          <text x=115 y=128 size=20>×</text><text x=205 y=128 size=20>×</text><repeat n=3><rect x={42 + i*90} y=8 w=56 h=56 rx=10 color=purple/><text x={70 + i*90} y=36 size=28 bold>{symbols[(i == 0 ? first : i == 1 ? second : third) - 1]}</text><arrow from={76 + i*90},68 to={84 + i*90},98 color=purple/><text x={64 + i*90} y=128 size=28>{primes[i]}</text><text x={84 + i*90} y=112 size=17 bold color=purple>{i == 0 ? first : i == 1 ? second : third}</text></repeat>
  decode:
    gap: In this code, the number 1,080 stands for the string ___.
    figure: numbering
    answer: S S 0
    wrong: [0 + 0, S 0 S, 0 = 0]
    hint: Count how many times 2, 3 and 5 each divide it.
    why: 1,080 = 2³ × 3³ × 5¹, so the codes are 3, 3 and 1. A whole proof can be packed into one number in the same way.
  mirror:
    match: Symbols' codes are the exponents of 2, 3, 5, 7 and so on, with 1 for "0", 2 for "=" and 3 for "S". Match each fact about a string to a fact about its number.
    answer:
      It begins with 0: It is divisible by 2 but not 4
      It begins with S: It is divisible by 8 but not 16
      Its second symbol is =: It is divisible by 9 but not 27
      It has at least four symbols: It is divisible by 7
    hint: The position picks the prime, and the symbol picks the power.
    why: Claims about formulas have become claims about numbers. So a theory of numbers can, in code, discuss its own sentences.
  fixed-point:
    text: Checking a proof is mechanical, so "x codes a proof of the formula coded by y" is also an arithmetical relation. Gödel then used a diagonal trick, feeding a formula its own code number, to get a sentence G. The theory itself proves this equivalence.
    formula: G \;\leftrightarrow\; \neg\, \exists x\; \mathrm{Proof}(x, \ulcorner G \urcorner)
    symbols: { ⌜G⌝: the code number of G }
    spoken: G holds if and only if there is no x that codes a proof of G
  argument:
    sort: G is equivalent to "No number codes a proof of G". Order the argument that a consistent theory cannot prove it.
    answer: [Suppose that the theory proves G, That proof has a code number, 'Checking that number, the theory proves that G has a proof', 'That amounts to proving ¬G, as well as G', So the theory is inconsistent]
    hint: Turn the supposed proof into a fact of arithmetic.
    why: So if the theory is consistent, no number codes a proof of G. That is exactly what G says, so G is true.
  theorem:
    text: Here is the theorem, as sharpened by Barkley Rosser. Suppose that a theory is **consistent**, has axioms that a **computer could list**, and includes **basic arithmetic**, with addition and multiplication. Then it is **incomplete**. Some sentence can be neither proved nor refuted in it.
    figure:
      alt: Sentences are divided into true and false. The provable ones fill only part of the true side, and the refutable ones part of the false side. G is true but outside the provable, and not G is false but outside the refutable.
      caption: For a theory whose axioms are true.
      drawing:
        height: 164
        svg: |
          <rect x=4 y=4 w=154 h=156 rx=12 fill=teal-soft/><rect x=162 y=4 w=154 h=156 rx=12 fill=red-soft/><text x=40 y=22 bold color=teal>True</text><text x=280 y=22 bold color=red>False</text><ellipse cx=70 cy=106 rx=56 ry=42 fill=teal-mid/><ellipse cx=250 cy=106 rx=56 ry=42 fill=red-mid/><text x=70 y=106 bold color=black>Provable</text><text x=250 y=106 bold color=black>Refutable</text><circle cx=128 cy=54 r=5 fill=ink/><circle cx=192 cy=54 r=5 fill=ink/><text x=128 y=34 bold size=16>G</text><text x=192 y=34 bold size=16>¬G</text>
  escapes:
    match: Each of these theories settles every sentence of its language. Match it to the condition of Gödel's theorem that it fails.
    answer:
      Arithmetic with the extra axiom 0 = 1: Consistency
      Every truth of arithmetic taken as an axiom: Axioms that a computer can list
      The theory of whole numbers with addition only: Enough arithmetic
    hint: One proves too much, one cannot be written down and one says too little.
    why: All three conditions are needed. You can have completeness, but only by giving up one of them.
  patch:
    tap: You add the unprovable sentence G to your true theory of arithmetic as a new axiom. What happens?
    answer: A new gap appears
    wrong:
      The new theory is complete: It still meets all three conditions, so the theorem applies again.
      The new theory is inconsistent, since G says that it has no proof: G speaks only of proofs in the old theory, and remains true.
    hint: Does the enlarged theory still meet the conditions?
    why: It proves G in one line. But it has a new proof relation, and so a new Gödel sentence. No listable set of true patches ever finishes the job.
  limits:
    icon: brain
    text: The theorem is often stretched. It does not say that some truth is beyond every theory, or that mathematics is unreliable. Nor does it plainly show that minds outdo machines. We see that G is true only **if** the theory is consistent, and standard theories can prove that conditional too.
  order:
    gap: '"For every such theory there is a truth that it cannot prove. So there is a truth that no such theory can prove." This inference ___.'
    answer: swaps two quantifiers
    wrong: [is simply valid, cancels a double negation]
    hint: May the missing truth differ from theory to theory?
    why: It slides from ∀∃ to ∃∀. Any one arithmetical truth is provable in some sound theory. What cannot exist is a single such theory that proves them all.
