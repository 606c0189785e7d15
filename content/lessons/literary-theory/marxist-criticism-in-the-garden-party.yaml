takeaway: Marxist criticism asks whose labour supports the world of a text, and how its language makes that arrangement seem natural or lets it show.
keywords: [Marxist criticism, class, ideology, Katherine Mansfield, The Garden Party, labour, rich and poor, Althusser, New Zealand]
steps:
  roses:
    title: Who grew the roses?
    icon: rose
    text: Katherine Mansfield's "The Garden Party", of 1922, draws on her New Zealand childhood. On the morning of the Sheridans' party, hundreds of roses have come out overnight, as though the bushes "had been visited by archangels". Who else has visited the garden?
    reveal: "**The gardener**, who has been up since dawn. He is never named."
  hill:
    text: A **Marxist** critic starts from the material question of who works and who lives on that work. Marx called these economic relations society's **base**. On it rises a **superstructure** of law, manners and art. Widen the frame around the party.
    figure:
      alt: At first only a white house and a marquee on a sunny hill are visible. Widening the view shows the cook, gardener and workmen, and then, below a broad road, the dark cottages where working people live.
      drawing:
        height: 250
        sliders:
          frame: { label: Frame, stages: [The party, The work, The lane] }
        let: { workers: [woman-cook-light, man-farmer-light, man-construction-worker-light], names: [cook, gardener, workmen] }
        svg: |
          <rect w=320 h=250 fill=#CFE5F3/><path d="M0 84 Q160 48 320 84 V170 H0Z" fill=#8DB56A/><rect x=66 y=30 w=84 h=46 fill=white/><path d="M58 32 L80 12 H136 L158 32Z" fill=#A9573C/><repeat n=4><rect x={74 + i*19} y=42 w=11 h=20 fill=#7FA7C4/></repeat><path d="M184 78 V54 L220 32 L256 54 V78Z" fill=#FFF4DC/><path d="M210 78 L220 54 L230 78Z" fill=#C9A468/><repeat n=12><circle cx={18 + i*26} cy={86 + (i % 2)*3} r=4 fill=#E8607F/></repeat>
          <repeat n=3><icon name={workers[i]} x={70 + i*90} y=122 size=36/><text x={70 + i*90} y=151 color=black>{names[i]}</text></repeat><rect y=164 w=320 h=20 fill=#D9CDB4/><text if="frame == 2" x=160 y=174 size=12 color=black>a broad road</text><rect y=184 w=320 h=66 fill=#6E6A62/><repeat n=6><path d="M{12 + i*51} 242 v-26 l20 -16 l20 16 v26Z" fill=#4A3022/><rect x={27 + i*51} y=222 w=10 h=10 fill=#E7B84B/></repeat><rect if="frame < 2" y={98 + frame*66} w=320 h=160 fill=#2B2B30/><text if="frame < 2" x=160 y={174 + frame*33} color=white>out of the picture</text>
  framing:
    gap: Widen the frame fully, then narrow it again. In the narrowest view, the beauty of the party appears to be ___.
    figure: hill
    answer: effortless
    wrong: [expensive, hard-won, shared by all]
    hint: What has been cropped away?
    why: Crop out the labour, and its products look like gifts of nature, or of archangels. Marx said something similar of goods in a market.
  ideology:
    text: News comes that a carter from the lane has been killed, leaving a wife and five children. Young Laura wants to cancel the party. "People like that don't expect sacrifices from us," says her mother. This is **ideology**, the set of assumptions that makes an arrangement serving one class feel like plain common sense.
  spot-ideology:
    tap: Which sentence from an imagined novel is doing ideological work, in the Marxist sense?
    answer: The maids were never happier than when busy.
    wrong:
      The maids rose at five and earned ten shillings a week.: This exposes the terms of the arrangement without excusing them.
      I underpay the maids because I can.: This is brutal, but it disguises nothing.
    hint: Which one turns an economic relation into a fact of someone's nature?
    why: If they work because they love it, nobody is being used. Ideology is most effective when the speaker sincerely believes it.
  hat:
    text: Mrs Sheridan wins by other means than argument. She pops a new hat on Laura's head. Laura catches sight of a charming girl in the mirror, and the dead man's family goes blurry. Louis Althusser would call this **interpellation**. Ideology offers you an image, and you answer, "Yes, that is me."
    figure:
      alt: An oval mirror shows a girl in a wide black hat with gold daisies. Outside the mirror, a mother and five children have faded almost to nothing.
      drawing:
        height: 176
        svg: |
          <ellipse cx=96 cy=88 rx=66 ry=80 fill=#DCEAF0 stroke=#C99A2B sw=6/><path d="M60 150 Q64 116 96 116 T132 150 Q96 180 60 150Z" fill=white/><circle cx=96 cy=90 r=25 fill=#7A4A1E/><circle cx=96 cy=94 r=20 fill=#F0CDAE/><path d="M89 103 q7 6 14 0" stroke=#B5271D fill=none/><circle cx=88 cy=92 r=2 fill=black/><circle cx=104 cy=92 r=2 fill=black/><g transform="rotate(-8 96 72)"><ellipse cx=96 cy=74 rx=50 ry=11 fill=#1E1B22/><path d="M70 72 q0 -32 26 -32 t26 32Z" fill=#1E1B22/><path d="M132 78 q8 26 -2 52" stroke=#1E1B22 sw=5 fill=none/><repeat n=4><circle cx={77 + i*13} cy=64 r=5 fill=#F2C14E/></repeat></g>
          <g fill=muted opacity=0.3><circle cx=204 cy=78 r=10/><path d="M190 146 q0 -56 14 -56 t14 56Z"/><repeat n=5><circle cx={230 + i*19} cy={100 + i*5} r=7/><path d="M{222 + i*19} 146 q0 {-38 + i*5} 8 {-38 + i*5} t8 {38 - i*5}Z"/></repeat></g>
  concepts:
    match: Match each detail of a new story, set in a hotel, to the concept that it illustrates.
    answer:
      The owner lives on what the cleaners' work brings in: Economic base
      Everyone agrees that some are just born to serve: Ideology
      Called "one of the family", a porter glows and stays late: Interpellation
    hint: One is a relation, one a general belief and one a moment of accepting an identity.
    why: The relation between owner and cleaners produces the profit, the shared belief excuses it, and the flattering name recruits a person to live it willingly.
  distance:
    timeline: In "The Garden Party", a workman dies and Laura's protest is gradually absorbed. Put the stages in order.
    answer:
      She demands that the party be stopped: Morning
      Seeing herself in the hat, she puts the matter off: Minutes later
      She is admired as a hostess: Afternoon
      She carries the leftovers to the widow: Dusk
    hint: A demand for sacrifice dwindles into a gift that costs nothing.
    why: Charity lets the family feel kind with the arrangement intact. The poor receive exactly what the rich could not eat.
  silence:
    text: Beside the body, Laura sobs, "Forgive my hat." Yet she also finds the dead man beautiful and content. Afterwards she can only stammer, "Isn't life", and never finishes. Critics such as Pierre Macherey attend to these **silences**, where a work runs up against what its ideology cannot say.
  read-ending:
    tap: Laura sees a dead workman as a peaceful, beautiful sleeper. Which comment on that is distinctively Marxist?
    answer: Even his death becomes an experience for her to consume
    wrong:
      The image of sleep unifies the story's opposites: That is a New Critic's interest in form.
      She learns the timeless truth that death levels us all: A Marxist would distrust this. His widow still has five children to feed.
    hint: Which reading keeps the difference of class in view?
    why: Her epiphany does nothing for the family's lost wage. Whether Mansfield shares that evasion or exposes it is disputed, and opponents say that such readings reduce grief to economics.
