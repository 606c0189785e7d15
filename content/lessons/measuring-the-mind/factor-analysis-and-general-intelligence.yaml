takeaway: Scores on varied mental tests all correlate, and one factor called g summarises much of that pattern without revealing what causes it.
keywords: [IQ, intelligence, g factor, factor analysis, Spearman, loading, correlation, Flynn effect, latent variable]
steps:
  manifold:
    title: No trade-offs
    text: You might expect people who are good with words to be worse with shapes. In 1904 Charles Spearman found that children's marks in quite different subjects were all **positively** correlated. Almost every battery of mental tests since has shown the same. What could produce a table like this?
    figure:
      alt: Reasoning correlates 0.72 with vocabulary, 0.54 with memory and 0.45 with speed. Vocabulary correlates 0.48 with memory and 0.40 with speed. Memory and speed correlate 0.30.
      caption: Idealised correlations between four tests.
      table: |
        _ | Reasoning | Words | Memory
        Words | 0.72 | _ | _
        Memory | 0.54 | 0.48 | _
        Speed | 0.45 | 0.40 | 0.30
  model:
    text: Suppose that each standardised score is one shared factor, **g**, times a **loading**, plus a part unique to that test. The unique parts are unrelated, so two tests correlate only through g. Multiply the loadings along the path between them. Four numbers then reproduce all six correlations.
    formula: ['x_i = \lambda_i\,g + e_i', 'r_{ij} = \lambda_i\,\lambda_j']
    spoken: Score i is lambda i times g plus a unique part. The correlation of tests i and j is lambda i times lambda j
    figure:
      alt: A hidden factor g points to four tests, with loadings of 0.9 for reasoning, 0.8 for words, an adjustable value for memory and 0.5 for speed.
      drawing:
        height: 176
        sliders:
          loading: { label: Memory's loading, min: 0, max: 1, step: 0.1, value: 0.6 }
        let: { tests: [Reasoning, Words, Memory, Speed], loadings: [0.9, 0.8, 0, 0.5] }
        readouts: { Memory with reasoning: '{fixed(0.9*loading, 2)}', Memory with speed: '{fixed(0.5*loading, 2)}' }
        svg: |
          <repeat n=4><box x={42+i*79} y=152 w=76 h=34 color="{i == 2 ? 'orange' : 'blue'}" size=12>{tests[i]}</box><arrow from={142+i*12},52 to={42+i*79},131 color="{i == 2 ? 'orange' : 'blue'}" sw="{0.6+3.5*(i == 2 ? loading : loadings[i])}"/><text x={62+i*60+(i > 1 ? 18 : -4)} y=98 bold halo>{fixed(i == 2 ? loading : loadings[i], 1)}</text></repeat>
          <circle cx=160 cy=32 r=27 color=purple/><text x=160 y=30 size=22 bold color=purple>g</text>
  predict:
    gap: In a one-factor model, speed has a loading of 0.5. A new memory test correlates 0.35 with speed. Its loading must be ___.
    figure: model
    answer: "0.7"
    accept: ["0.70", ".7"]
    hint: The correlation is the product of two loadings.
    why: 0.35 ÷ 0.5 = 0.7. The model now predicts a correlation of 0.63 with reasoning, which the data could contradict.
  triad:
    text: Nobody observes g, so where do loadings come from? Take three tests. Multiply the two correlations that involve the first, and divide by the remaining one. The other loadings cancel. What is left, λ², is the share of that test's variance that the factor explains.
    formula: \frac{r_{12}\,r_{13}}{r_{23}} = \frac{\lambda_1\lambda_2\;\lambda_1\lambda_3}{\lambda_2\lambda_3} = \lambda_1^2
    spoken: r one two times r one three, over r two three, equals lambda one squared
  solve-loading:
    estimate: Arithmetic correlates 0.56 with mazes and 0.48 with spelling. Mazes and spelling correlate 0.42. In a one-factor model, what percentage of the variance in arithmetic does the factor explain?
    answer: 64
    unit: '%'
    tolerance: 0.03
    hint: Put the correlation that leaves out arithmetic underneath.
    why: 0.56 × 0.48 ÷ 0.42 = 0.64, so the loading is 0.8. The other 36% is specific skill and error.
  residual:
    tap: Two tests of mental rotation each load 0.6 on g, but they correlate 0.65 with each other. What does this suggest?
    answer: They share a second factor
    wrong:
      The one-factor model fits them well: It predicts only 0.6 × 0.6 = 0.36.
      Both tests are unreliable: Noise lowers correlations. This one is too high.
    hint: Compare the correlation with what g alone predicts.
    why: A leftover 0.29 needs another common cause. Real batteries show such group factors, including verbal and spatial ones, beneath a g that explains roughly 40 to 50% of the variance.
  iq:
    text: An **IQ** combines varied tests, so that their unique parts tend to cancel. It is scaled to a mean of 100 and a standard deviation of 15. It predicts school marks well, but is no fixed essence. Schooling raises it, and raw scores rose greatly in many countries last century.
  battery:
    sort: Each battery has equally long, equally reliable tests with equal g loadings. Order the batteries by how closely their total tracks g.
    answer: [One vocabulary test, Four vocabulary tests, Four tests of quite different kinds]
    ends: [Least closely, Most closely]
    hint: Averaging removes only what the tests do not share.
    why: Repeating one kind of test cancels random error, but keeps the skill specific to vocabulary. Variety cancels that as well.
  sampling:
    text: Does a factor have to be a thing? Godfrey Thomson showed in 1916 that it does not. Suppose that the mind has many independent skills, and each test draws on a large sample of them. Tests overlap, so they correlate, and factor analysis reports a g.
    figure:
      alt: Three tests each use 8 of 16 independent skills. Each pair of tests shares four skills, but no skill is used by all three.
      caption: Every pair correlates 0.5, yet no skill is common to all three.
      drawing:
        height: 134
        let: { tests: [A, B, C], hues: [blue-mid, orange-mid, teal-mid], skillGroups: [0, 1, 3, 2, 0, 2, 1, 3, 1, 0, 3, 2, 2, 0, 3, 1] }
        svg: |
          <text x=182 y=12 color=muted>Sixteen independent skills</text>
          <repeat n=3 as=row><text x=6 y={44+row*34} anchor=start bold>Test {tests[row]}</text><repeat n=16><rect x={54+i*16.3} y={30+row*34} w=13.5 h=28 rx=4 fill="{skillGroups[i] != 3 and skillGroups[i] != row ? hues[row] : 'surface'}"/></repeat></repeat>
  what-follows:
    tap: A single factor fits a large set of test scores very well. Which conclusion is justified?
    answer: One number summarises much of how these people differ
    wrong:
      One property of the brain drives every test: Many overlapping skills would give the same correlations.
      The differences between people are inborn: Correlations among tests say nothing about where differences come from.
    hint: Which claim would hold under both Spearman's model and Thomson's?
    why: Factor analysis compresses a pattern. Whether g reflects one cause, overlapping skills or abilities that boost each other in childhood is still debated.
