takeaway: A document is no older than the latest thing that it knows about and no younger than its earliest witness, and even a forgery is good evidence for the time that made it.
keywords: [forgery, source criticism, Donation of Constantine, Lorenzo Valla, anachronism, terminus post quem, fake, argument from silence]
steps:
  gift:
    title: The greatest gift ever made
    text: For centuries, popes could cite a decree of about 315 in which the Emperor Constantine handed them the western Roman empire. In 1440 **Lorenzo Valla** took it apart. He had no original to test, and no laboratory. He asked only whether its words could have been written when they claimed.
    figure:
      alt: A sketch of a charter with three phrases marked. Satraps were not Roman officials. Constantinople was not founded until the 320s. No writer of the time mentions the gift of the western provinces.
      caption: Three phrases from the Donation, in translation.
      drawing:
        height: 222
        svg: |
          <path d="M10 8H168Q164 110 168 214H10Q14 110 10 8Z" fill=#ecdcb4/>
          <repeat n=13><path d="M24 {24+i*14.5}H154" stroke=#8a7248 sw=2 stroke-dasharray="{9+i%4*3} 5 16 5 7 5" opacity=0.6/></repeat>
          <g fill=#f7c65a><rect x=22 y=42 w=134 h=22 rx=3/><rect x=22 y=100 w=134 h=22 rx=3/><rect x=22 y=158 w=134 h=22 rx=3/></g>
          <g fill=black bold><text x=89 y=53>all our satraps</text><text x=89 y=111>Constantinople</text><text x=89 y=169>the western regions</text></g>
          <label x=250 y=53 to=158,53 w=120>Not a title of Roman officials</label><label x=250 y=111 to=158,111 w=120>Not founded until the 320s</label><label x=250 y=169 to=158,169 w=120>A gift that nobody at the time noticed</label>
  asymmetry:
    tap: A diary dated 1850 gets two hundred period details right, and once mentions a telephone call. The entry is in the same hand and ink as the rest. What follows?
    answer: It was written after 1876
    wrong:
      It is very probably genuine, by 200 to 1: The details do not vote. A later writer can know old things, but an earlier one cannot know new things.
      It dates from about halfway between the two: An anachronism sets a limit. It cannot be averaged away.
      Nothing, until the paper is dated: Forgers use old paper. Its age could not rescue the text.
    hint: Which details could a later writer produce, and which could an earlier one?
    why: Accurate details fit both a genuine diary and a careful fake, so they prove little. Knowledge of an invention of 1876 fits only one. The shared hand and ink rule out a later insertion.
  bracket:
    text: The same logic dates a text. The latest thing that it knows of gives a **terminus post quem**, a limit after which it was written. The earliest copy or quotation gives a **terminus ante quem**. Add the clues about this undated charter.
    figure:
      alt: A window of possible dates between 700 and 1100. A king crowned in 768, a copy made in 1020, an abbey founded in 851 and a quotation in 910 narrow it step by step.
      caption: An invented case.
      drawing:
        height: 140
        sliders:
          clueCount: { label: Clues used, min: 1, max: 4, step: 1, value: 1 }
        let:
          earliestYears: [768, 768, 851, 851]
          latestYears: [1100, 1020, 1020, 910]
          clues: [It names a king crowned in 768, A copy was made in 1020, It names an abbey founded in 851, A letter of 910 quotes it]
        svg: |
          <rect x=24 y=64 w=272 h=34 rx=4 fill=surface/>
          <repeat n=5><path d="M{24+i*68} 98v8" color=muted sw=1.2/><text x={24+i*68} y=120>{700+i*100}</text></repeat>
          <box x=160 y=26 w=270 color=blue>{clues[clueCount-1]}</box>
          <rect x={24+(earliestYears[clueCount-1]-700)*0.68} y=64 w={(latestYears[clueCount-1]-earliestYears[clueCount-1])*0.68} h=34 rx=4 fill=teal-mid/>
  window:
    gap: All four clues about this charter are accepted. A scholar then finds that it also names a bishop appointed in 880, and is cited in a will of 950. Its window is now ___ years wide.
    figure: bracket
    answer: 30
    hint: A new clue matters only if it is tighter than the existing limit.
    why: The bishop moves the early limit from 851 to 880. The will adds nothing, because the letter already proves that the charter existed by 910.
  silence:
    text: Valla also argued from silence. No coin, inscription or historian of the period records the gift. Such an argument is strong only if the sources were likely to mention the thing, and enough independent ones survive. A simple model makes that explicit.
    formula: P(\text{silence} \mid \text{it happened}) = (1-p)^n
    symbols: { p: chance that one source would mention it, n: number of independent surviving sources }
    spoken: The probability of silence, given that it happened, is one minus p, all to the power n
  silent-chronicles:
    estimate: A village fire had a 5% chance of being noted by any one chronicler. Six independent chronicles survive. If the fire happened, what is the chance that all six are silent?
    answer: 73.5
    unit: "%"
    tolerance: 0.04
    hint: Multiply together the six chances of not mentioning it.
    why: 0.95⁶ ≈ 0.74, so this silence means almost nothing. For the gift of half an empire, with p = 0.9, the same six silences would have a chance of one in a million.
  motive:
    text: Valla was hardly neutral. His employer, the king of Aragon, was fighting the pope for Naples. That is a reason to check his argument, and it survives checking. Most scholars now date the Donation to the later 700s, when the popes were building a state in Italy and seeking Frankish support.
  uses:
    match: Every source is reliable for some question. Match each to the thing that it is best evidence for.
    answer:
      A forged land grant: What its maker wanted to claim
      A king's victory inscription: How a ruler wished to be seen
      A merchant's private ledger: What goods actually cost
      A sermon against new fashions: What worried the clergy
    hint: Ask what each author could not help revealing, or had no reason to distort.
    why: The Donation tells us nothing about Constantine and much about papal ambitions four centuries later. Criticism does not so much discard a source as find the question that it can answer.
  life:
    timeline: Order the stages in the life of the Donation of Constantine.
    answer:
      The date that the document claims: about 315
      The dedication of a city that it names: 330
      Its probable composition: about 770
      A pope quotes it in a dispute: 1054
      Valla exposes it: 1440
    hint: The true date lies between the last thing that it knows and the first person to use it.
    why: The claimed date falls before something that the text mentions, which is impossible. That single inversion is enough to condemn it as it stands.
