takeaway: Satire distorts something familiar until you laugh at it as a stranger would, and then lets you recognise it as your own.
keywords: [satire, Jonathan Swift, Gulliver's Travels, Lilliput, giants, irony, politics, naive narrator, mockery]
steps:
  eggs:
    title: A cause to die for
    icon: egg
    text: In Lilliput, Gulliver is told, "eleven thousand persons have at several times suffered death, rather than submit to break their eggs at the smaller end". What absurd people. But what would Jonathan Swift's readers have thought of next, in 1726?
    reveal: "**Themselves.** Catholics and Protestants had been killing each other for two centuries, partly over bread and wine."
  transfer:
    text: "**Satire** attacks a real folly by making it ridiculous. Swift keeps the structure of a quarrel, with its edicts, martyrs and exiles, and swaps its content for something about which you have no loyalties. You give your verdict first and discover the defendant afterwards."
  targets:
    match: Match each custom in Gulliver's Travels to the real habit that it attacks.
    answer:
      Ministers are chosen for rope-dancing: Promotion for skills irrelevant to the job
      Two parties differ in the height of their heels: Bitter rivalry over tiny differences
      Courtiers creep under a stick for coloured threads: Grovelling for honours
      A scholar extracts sunbeams from cucumbers: Research cut off from common sense
    hint: Strip away the odd details and describe what is left.
    why: Each turns a figure of speech or a hidden truth into a literal spectacle. Politics really is a balancing act in Lilliput.
  scale:
    text: His main tool is scale. Lilliputians are a twelfth of Gulliver's height, and the people of Brobdingnag about twelve times it. Lilliput's emperor is taller than his courtiers "by almost the breadth of my nail", which is "enough to strike an awe into the beholders". Resize a monarch.
    figure:
      alt: Gulliver stands beside a king. In Lilliput the king reaches just above his ankle. At home they are equal. In Brobdingnag Gulliver reaches just above the king's ankle.
      drawing:
        height: 214
        sliders:
          land: { label: Country, stages: [Lilliput, England, Brobdingnag] }
        let: { notes: [We laugh at their pride., We notice nothing., They laugh at ours.] }
        svg: |
          <rect x=10 y=184 w=300 h=5 rx=2 fill=line/>
          <g transform="translate(110 184) scale({land == 2 ? 1/12 : 1})"><path d="M-9 -64 V-6 M9 -64 V-6" stroke=grey-mid sw=12/><path d="M-18 -4 h10 M8 -4 h12" stroke=brown-mid sw=8/><path d="M-19 -134 h38 l9 78 h-56Z" fill=blue-mid/><path d="M-19 -128 L-32 -84 M19 -128 L32 -84" stroke=blue-mid sw=11/><path d="M-5 -134 h10 l-5 24Z" fill=white/><circle cy=-149 r=14 fill=#E5B48F/><path d="M-25 -166 Q0 -182 25 -166 L14 -155 H-14Z" fill=brown-mid/></g>
          <g transform="translate(210 184) scale({land == 0 ? 1/12 : 1})"><path d="M-20 -134 h40 l22 134 h-84Z" fill=red-mid/><path d="M0 -130 V-4 M-20 -130 H20" stroke=#F4ECDD sw=9/><circle cy=-149 r=14 fill=#E5B48F/><path d="M-13 -157 l-3 -18 l10 8 l6 -10 l6 10 l10 -8 l-3 18Z" fill=yellow-mid/><path d="M26 -80 L44 -134" stroke=yellow-mid sw=5/></g>
          <label if="land == 0" x=226 y=124 to=212,164 w=150>“delight and terror of the universe”</label><label if="land == 2" x=84 y=134 to=108,164>Gulliver</label><text x=160 y=203 bold>{notes[land]}</text>
  rations:
    estimate: Swift keeps a straight face by doing the sums. Gulliver is 12 times as tall, as wide and as thick as a Lilliputian. Going by volume, how many of their dinners does he need?
    answer: 1728
    unit: dinners
    tolerance: 0.03
    hint: Multiply the three dimensions together.
    why: 12 × 12 × 12 = 1,728, and the emperor's mathematicians reason in just this way. Sober figures make the book sound like a real traveller's report.
  why-both:
    tap: Visit all three countries. Why does Swift send us to the tiny people first and to the giants second?
    figure: scale
    answer: We accept a way of judging, and then it is turned on us
    wrong:
      The second voyage restores our pride after the first: It is the first that flatters us. The second makes us the tiny ones.
      Bigger creatures are always wiser: The giants have their own greed and cruelty. Size is a lens, not a virtue.
    hint: Who is in the Lilliputians' position in the last picture?
    why: Having agreed that pomp is silly in someone 15 cm tall, we have no defence when a giant finds it silly in us.
  naive:
    text: Gulliver proudly offers the giant king the secret of gunpowder, describing how it tears bodies apart. The king says that he would rather lose half his kingdom than know it. "A strange effect of narrow principles and views!" sighs Gulliver. He is a **naive narrator**, and Swift signals over his head.
    figure:
      alt: Gulliver tells the reader that the king is a fool. An arc from Swift passes over Gulliver's head, telling the reader that the king is right.
      drawing:
        height: 156
        svg: |
          <icon name=fountain-pen x=34 y=106/><text x=34 y=142 bold>Swift</text><icon name=man-light x=126 y=106 size=44/><text x=126 y=142 bold>Gulliver</text><icon name=open-book x=286 y=106/><text x=286 y=142 bold>You</text><arrow d="M40 80 Q160 -10 280 80" color=purple dashed sw=2.5/><text x=160 y=18 bold color=purple>The king is right.</text><arrow from=156,112 to=258,112 color=orange/><text x=206 y=96 size=12 bold color=orange>The king is a fool.</text>
  whose-side:
    gap: Gulliver pities a king for refusing gunpowder. The real target of the passage is ___.
    answer: Europe's ease with slaughter
    wrong: [the king's ignorance, the giants' poor chemistry, the dangers of sea travel]
    hint: Whose attitude are you meant to find shocking?
    why: Gulliver is an ordinary, decent man who sees nothing wrong, and that is the horror. You have to supply the outrage that he lacks.
  write-satire:
    tap: Which sentence attacks long working hours by Swift's method?
    answer: These wise people prize most the one who sees his children least.
    wrong:
      It is a disgrace that parents hardly see their children.: That is a direct complaint. The reader has nothing to work out.
      These odd people have three ears and sleep standing up.: This is strange, but it points at nothing real.
    hint: Look for a real fault, reported with innocent admiration.
    why: The speaker approves, the fact is appalling, and the reader closes the gap. Satire needs both a distortion and a target.
