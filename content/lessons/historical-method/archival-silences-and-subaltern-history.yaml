takeaway: Archives over-represent the powerful because records are filtered at every stage, so historians estimate that bias and read official sources for what they reveal unintentionally.
keywords: [archive, silence, bias, subaltern, Trouillot, history from below, reading against the grain, missing voices, selection bias]
steps:
  inventory:
    title: One line in a ledger
    icon: ledger
    text: A Caribbean planter might leave thirty volumes of diaries. A woman who worked his fields for thirty years might leave one line in his accounts, giving a name that he chose, a guessed age and a price. When were her own words likeliest to be written down?
    reveal: Probably if she was **put on trial**.
  filters:
    text: The Haitian scholar Michel-Rolph Trouillot argued that silences enter history at four moments. They enter when sources are made, when archives are assembled, when narratives are written, and when a society decides what was significant. Power works at each, and the losses multiply.
    figure:
      alt: Two streams pass through four gates labelled recorded, kept, narrated and recalled. A thin stream of elite lives narrows little. A broad stream of other lives narrows to a thread.
      caption: A sketch of the idea.
      drawing:
        height: 190
        let: { gates: [Recorded, Kept, Narrated, Recalled] }
        svg: |
          <path d="M6 30H62L82 32H128L148 34H194L214 35H260L280 36H314V50H280L260 51H214L194 52H148L128 54H82L62 56H6Z" fill=purple-mid/>
          <path d="M6 68H62L82 102H128L148 116H194L214 122H260L280 124.5H314V127.5H280L260 130H214L194 136H148L128 150H82L62 184H6Z" fill=teal-mid/>
          <repeat n=4><path d="M{72+i*66} 24V186" color=muted dashed sw=1.2/><text x={72+i*66} y=12 size=12>{gates[i]}</text></repeat>
          <text x=34 y=43 fill=black bold>Elite</text><text x=35 y=126 fill=black bold>Others</text>
  moments:
    match: Match each case to the moment at which the silence enters.
    answer:
      A census taker lists only heads of household: Making sources
      Departing colonial officials burn selected files: Making archives
      An author reads the rebels' letters but omits them: Making narratives
      A well-studied revolt gets no memorial or school lesson: Assigning significance
    hint: Was it never written, not kept, not used or not valued?
    why: The remedy differs. Later silences can be undone by returning to the files. What was never recorded can only be approached indirectly.
  model:
    text: This is selection bias, and it can be modelled. Suppose that 10% of a town's households are rich, and 60% of those leave an inventory of their goods. The picture in the archive then depends on how often the other 90% leave one.
    formula: s = \frac{p\,r_1}{p\,r_1 + (1-p)\,r_2}
    symbols: { s: share of the files that are about the rich, p: their true share, "r₁, r₂": recording rates of the rich and the rest }
    spoken: s equals p r one over the sum of two terms, which are p r one, and r two times the difference one minus p
    figure:
      alt: Two bars. In the town, the rich are a tenth. In the archive, their share grows as the recording rate of other households falls.
      drawing:
        height: 134
        sliders:
          recordingRate: { label: Other households recorded, min: 2, max: 60, step: 2, value: 20, unit: "%" }
        let: { richShare: 6/(6+0.9*recordingRate) }
        readouts: { Files about the rich: '{round(100*richShare)}%' }
        svg: |
          <text x=10 y=12 anchor=start bold>The town</text><rect x=10 y=24 w=300 h=30 fill=teal-mid/><rect x=10 y=24 w=30 h=30 fill=purple-mid/><text x=310 y=12 anchor=end><tspan color=purple>Rich</tspan> and <tspan color=teal>others</tspan></text>
          <text x=10 y=80 anchor=start bold>The archive</text><rect x=10 y=92 w=300 h=30 fill=teal-mid/><rect x=10 y=92 w={300*richShare} h=30 fill=purple-mid/>
  apparent:
    estimate: The rich are 10% of households, and 60% of them leave an inventory. Only 4% of the rest do. What share of the inventories describe rich households?
    figure: model
    answer: 62.5
    unit: "%"
    tolerance: 0.04
    hint: Take 1,000 households and count the files from each group.
    why: There are 60 files from the rich and 36 from the rest, so 60 ÷ 96 = 62.5%. Reading every file would not help, because a larger sample has the same bias.
  reweight:
    gap: An archive has inventories for 30 labourers. Comparison with burial lists shows that only 2% of labourers left one. These files stand for about ___ labourers.
    answer: 1500
    accept: ["1,500"]
    hint: How many people does each surviving file represent?
    why: Each stands for 1 ÷ 0.02 = 50 people. Reweighting corrects the count, but the recorded few were probably better off than the rest, and no weight can restore a group recorded at 0%.
  grain:
    text: Ranajit Guha, founder of **Subaltern Studies**, faced this with Indian peasant revolts, known almost wholly from their suppressors' reports. He read them **against the grain**. Officials called risings spontaneous, like wildfire. Yet the same reports mention, in passing, weeks of village meetings and messengers carrying signals.
  unwitting:
    tap: A magistrate reports that "a blind, frenzied mob burnt the moneylenders' account books, leaving the neighbouring shops untouched". Reading this invented report against the grain, what can you infer?
    answer: The crowd chose its target
    wrong:
      The crowd was blind with rage: That is his interpretation, and his own detail contradicts it.
      The riot never took place: Bias in a witness is not a reason to reverse everything that he says.
      The crowd wanted national independence: Nothing here shows that. It would replace his story with ours.
    hint: Separate what he saw from what he called it.
    why: Destroying debt records and sparing the rest shows purpose and discipline. The detail is credible because it does not serve the writer's argument.
  limits:
    text: There are limits. Gayatri Spivak warned that historians who claim to recover lost voices may be supplying their own. Even courtroom words were prompted by an interrogator, spoken in fear and translated by a clerk. Sometimes the honest result is to show exactly where the silence lies, and who made it.
  mediation:
    sort: Order these sources by how many other people stand between us and a peasant's own words.
    answer: [A letter in her own hand, A petition that she dictated to a scribe, A clerk's record of an interpreter's version of her testimony, A governor's summary of that court record]
    ends: [Fewest, Most]
    hint: Count everyone who chose or changed the wording.
    why: Each intermediary selects and rephrases. The most filtered kind of source is usually the most plentiful, and the easiest to find in a catalogue.
