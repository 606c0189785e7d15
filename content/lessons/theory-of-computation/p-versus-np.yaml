takeaway: P holds the problems that can be solved in polynomial time and NP those whose yes answers can be checked in polynomial time, and nobody knows whether they differ.
keywords: [P versus NP, complexity, polynomial time, certificate, verifier, subset sum, hard problems, exponential]
steps:
  weights:
    title: Can it be balanced?
    text: Is there a selection of these six weights that totals exactly 100? This is **subset sum**. Try it for a moment before you look.
    reveal: Yes, **12 + 19 + 27 + 42**. Checking that took you seconds. Finding it probably took much longer.
    figure:
      alt: Six metal weights of growing size, marked 12, 19, 27, 34, 42 and 51.
      drawing:
        height: 96
        let: { masses: [12, 19, 27, 34, 42, 51], xs: [24, 66, 113, 165, 222, 284] }
        svg: |
          <rect x=2 y=84 w=316 h=6 rx=3 fill=brown-mid/>
          <repeat n=6><g transform="translate({xs[i]} 84) scale({cbrt(masses[i]/12)})"><circle cy=-34 r=6 fill=none stroke=grey-mid sw=3/><path d="M-18 0l5 -29h26l5 29Z" fill=yellow-mid/><path d="M12 0l-3 -29h4l5 29Z" fill=black opacity=0.18/></g><text x={xs[i]-1} y={84-14*cbrt(masses[i]/12)} color=black size=15 bold>{masses[i]}</text></repeat>
  sixty:
    estimate: A machine tests a billion selections a second, so it gets through all the subsets of 30 weights in about a second. Roughly how many years would 60 weights take?
    answer: 35
    unit: years
    tolerance: 0.2
    hint: Each extra weight doubles the count. A year is about 32 million seconds.
    why: Thirty more doublings multiply the time by about a billion, giving some 35 years. Checking one proposed selection still takes at most 59 additions.
  polynomial:
    text: The class **P** holds the yes-or-no problems solvable in time bounded by a **polynomial** in the input's length, such as n² or n⁵. The line is drawn there because an exponential eventually overtakes every polynomial. Raise the power, and the crossing only moves further out.
    figure:
      alt: On a logarithmic scale, 2 to the n is a straight rising line. A polynomial, whose power is set by a slider, bends over and is overtaken.
      plot:
        sliders:
          power: { label: Power k, min: 2, max: 10, step: 1, value: 8 }
        x: { min: 0, max: 64, step: 8, title: Input length n }
        y: { min: 0, max: 20, title: Steps, ticks: [[0, '1'], [6, 10⁶], [12, 10¹²], [18, 10¹⁸]] }
        series:
          - { y: x*log10(2), label: 2ⁿ, color: red }
          - { y: power*log10(x), from: 1, label: nᵏ, color: teal }
  overtake:
    gap: The step count 2ⁿ draws level with n⁴ for the last time at n = ___, and is larger ever after.
    figure: polynomial
    answer: 16
    hint: Set the power to 4, or try powers of two for n.
    why: 16⁴ = (2⁴)⁴ = 2¹⁶. By n = 64 the exponential is about a trillion times larger.
  verifier:
    text: A problem is in **NP** if every yes answer has a short **certificate**, such as the winning selection, that can be checked in polynomial time. No certificate may pass when the answer is no. The letters mean "nondeterministic polynomial", since a lucky machine could guess the certificate.
    formula: x \in L \iff \exists c \colon V(x, c) = 1
    symbols: { L: inputs whose answer is yes, c: a certificate of polynomial length, V: a polynomial-time verifier }
    spoken: x is in L if and only if there exists a c such that V of x and c equals one
  certificates:
    match: Match each claim about a network to a certificate that would prove it.
    answer:
      Some round trip visits every node once: An ordering of all the nodes
      Three colours can keep all neighbours different: A division of the nodes into three groups
      Some ten nodes are all linked to each other: A list of ten nodes
      The network is not connected: Two groups with no link between them
    hint: What would you hand a sceptic, so that they need not search?
    why: Each certificate is checked by looking at the links. The last problem is also easy to solve outright, which does not stop it from being in NP.
  open:
    text: P lies inside NP, because a verifier can ignore the certificate and solve an easy problem itself. Is anything in NP **outside** P? Most researchers think so, but there is no proof. It would have to rule out every possible algorithm, including those that nobody has imagined.
    formula: \mathrm{P} \subseteq \mathrm{NP} \qquad \mathrm{P} \overset{?}{=} \mathrm{NP}
    spoken: P is a subset of NP. Whether P equals NP is open
  settle-it:
    tap: Which result would prove that P differs from NP?
    answer: Some problem in NP has no polynomial algorithm
    wrong:
      Trying every subset always takes exponential time: That condemns one method. Trying every order is a terrible way to sort, yet sorting is easy.
      Some problem has no algorithm at all: The halting problem is like that, but it is not in NP.
      Some problem in NP has a polynomial algorithm: Every problem in P is an example already.
    hint: To separate two sets, what kind of member must you exhibit?
    why: One problem inside NP and outside P is enough. Apparent hardness can mislead, as a deterministic polynomial test for primes was found only in 2002.
  eventually:
    sort: Order these running times by their size once n is large enough.
    answer: ["1,000,000 n²", n¹⁰⁰, 1.01ⁿ, 2ⁿ]
    ends: [Smallest, Largest]
    hint: Separate the polynomials from the exponentials before comparing within each kind.
    why: Even 1.01ⁿ overtakes n¹⁰⁰, though not until n is over 100,000. So "polynomial" is a clean mathematical stand-in for "practical", and not quite the same thing.
