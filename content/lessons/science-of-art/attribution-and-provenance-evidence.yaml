takeaway: Attribution weighs materials, documents and style together, and a clue counts only as far as it is likelier for the master than for the alternatives.
keywords: [attribution, provenance, forgery, fake, authentication, connoisseurship, workshop, Bayes]
steps:
  passes-everything:
    title: It passed every test
    icon: framed-picture
    text: The oak was felled in the 1630s. The pigments are right, and the ground matches Rembrandt's own. Has the laboratory shown that Rembrandt painted it?
    reveal: No. His **pupils** used the same wood and paint, in the same room, and were trained to work like him.
  three-legs:
    text: So attribution stands on three legs. Materials test the time and place. **Provenance** is the documented chain of owners. **Connoisseurship** compares the handling with secure works. Giovanni Morelli urged looking at minor details, such as ears, which a painter draws by habit and an imitator neglects.
    figure:
      alt: Three ears from secure works are all long, with a hanging lobe and a forked inner ridge. The ear from a disputed work is round, with no lobe and a single curve inside.
      caption: An invented comparison.
      drawing:
        height: 140
        svg: |
          <rect x=0 y=0 w=320 h=140 rx=8 fill=#efe6d2/><path d="M222 12V128" stroke=#a89c80 dashed sw=1/>
          <repeat n=3><g transform="translate({42+i*66} 58) rotate({i*7-7}) scale({1-(i%2)*0.08})" stroke=#6b4423 sw=1.6><path d="M-16 -20C-12 -50 28 -44 22 -8Q20 10 8 22Q6 42 -8 40Q-18 36 -14 18Z" fill=#e2b890/><path d="M-10 -20C-6 -40 20 -36 16 -10M-2 -24L8 -12L10 -26M8 -12Q10 10 -4 14Q-12 10 -8 2L-14 -4" fill=none/></g></repeat>
          <g transform="translate(268 60)" stroke=#6b4423 sw=1.6><path d="M-18 -18C-10 -44 32 -34 28 -2Q24 24 -18 30Z" fill=#e2b890/><path d="M-8 -14C4 -30 28 -10 -6 14" fill=none/></g>
          <g color=black><text x=110 y=122>Secure works</text><text x=270 y=122>Disputed</text></g>
  right-tool:
    match: Match each doubt about a painting to the evidence best able to settle it.
    answer:
      Is it a modern fake?: Analysis of pigments and binder
      Is it by the master or his pupil?: Close comparison of brushwork
      Was it looted in the 1940s?: Sale records and inventories
    hint: Choose the evidence on which the two possibilities would differ.
    why: A test is useful only if the rival stories predict different results.
  bayes:
    text: Bayes' rule makes that exact. Each finding multiplies the odds by a **likelihood ratio**, which says how much more often you would see it if the attribution were true than if it were false. The numbers are rough judgements, but the logic shows how much the starting point matters.
    formula: \text{new odds} = \text{old odds}\times\frac{P(E\mid H)}{P(E\mid \text{not } H)}
    spoken: The new odds equal the old odds times the probability of the evidence if the hypothesis is true, over its probability if it is false
    figure:
      alt: The probability that a picture is by the master, plotted against the likelihood ratio of the evidence. Sliders set the starting probability and the ratio.
      plot:
        sliders:
          prior: { label: Starting probability, min: 1, max: 50, step: 1, value: 20, unit: '%' }
          ratio: { label: Likelihood ratio, min: 5, max: 100, step: 5, value: 10 }
        let: { posterior: 100*prior*ratio/(prior*ratio+100-prior) }
        readouts: { By the master: '{round(posterior)}%' }
        height: 180
        x: { min: 0, max: 100, title: Likelihood ratio }
        y: { min: 0, max: 100, step: 25, unit: '%' }
        series: [{ y: 100*prior*x/(prior*x+100-prior), color: blue }]
        points: [{ x: ratio, y: posterior, color: orange, guides: true }]
  attic:
    estimate: Suppose that 2% of hopeful attic finds are by the master. What likelihood ratio is needed just to reach an even chance?
    figure: bayes
    answer: 49
    unit: times
    tolerance: 0.12
    hint: Set the starting probability, then raise the ratio until the read-out is halfway.
    why: Odds of 1 to 49 need a factor of 49. A surprising claim requires evidence that imitations almost never show.
  strength:
    sort: Each pair gives how often a finding occurs in genuine works and in imitations. Order the findings by how strongly they favour the master.
    answer: ["Bold signature, 40% and 80%", "Period pigments, 100% and 80%", "Major changes of design, 60% and 10%", "Listed in his own records, 30% and 1%"]
    ends: [Counts against, Strongest support]
    hint: Divide the first figure by the second.
    why: With these example figures, the ratios are 0.5, 1.25, 6 and 30. A signature can even count against a picture, if imitators are keener on signing than the master was.
  paper-trail:
    text: Ratios may be multiplied only if the clues are independent. Documents can be forged as well. In the 1980s and 1990s, John Drewe planted false records in London archives to support fakes made with household paint. Experts who trusted those records then saw quality in the pictures.
  echo:
    tap: Three experts endorse a painting. Each relied mainly on the same old sale label. How much evidence do you have?
    answer: About as much as the label alone
    wrong:
      Three times as much as one opinion: If the label is false, all three are wrong together.
      None, since experts can be fooled: The label is still evidence. It just must not be counted three times.
    hint: How many separate things would a forger have had to fake?
    why: Agreement adds weight only when it comes by different routes. That is why wood, paint, documents and style are best examined separately.
  labels:
    text: Catalogues grade their doubt. A plain name means that the work is judged to be by the artist. *Attributed to* means probably. *Workshop of* means made in the studio, and *after* means a copy of any date. None of these is a **forgery**, which requires an intent to deceive.
  write-label:
    gap: A panel comes from the same tree as a master's documented work and uses his studio's patterns, but the handling is clearly another person's. The best label is ___ the master.
    answer: workshop of
    wrong: [attributed to, a forgery of, painted by]
    hint: The materials fix the place, and the brushwork speaks to the hand.
    why: All the evidence fits an assistant working in the studio. A good label claims as much as the evidence supports, and no more.
