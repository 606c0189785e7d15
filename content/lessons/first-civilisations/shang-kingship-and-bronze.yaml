takeaway: Shang kings drew their power from their ancestors, questioning them with cracked bones and feeding them from bronze vessels that few others could afford.
keywords: [Shang, China, bronze, oracle bones, ancestors, Anyang, Fu Hao, dynasty, fortune telling]
steps:
  toothache:
    title: The king has toothache
    text: Around 1200 BCE, King Wu Ding of the Shang ruled part of northern China. When his tooth ached, he wanted to know who was causing it. Whom did he suspect?
    reveal: His **dead relatives**. Royal ancestors were thought to sway sickness, harvests and wars, and the king was the man who could reach them.
    icon: tooth
  oracle-bone:
    text: He put his questions to a turtle's shell or an ox's shoulder blade, now called an **oracle bone**. Over 100,000 pieces have been dug up at his capital, near Anyang. They carry China's oldest known writing. Slide through one consultation.
    figure:
      alt: The flat belly shell of a turtle in four stages. Hollows are cut in its back, a hot stick is pressed into one, cracks appear on the front, and writing is carved beside them.
      caption: A sketch. The Chinese character for divining still has the shape of the crack.
      drawing:
        height: 226
        sliders:
          stage: { label: Stage, stages: [Hollow, Heat, Read, Record], value: 0 }
        let:
          notes:
            - Hollows are cut, so that the shell is thin enough to crack.
            - The question is spoken, and a glowing stick is pressed in.
            - The shell cracks. The king reads the shape as good or bad.
            - A scribe carves the question, and sometimes how things turned out.
        svg: |
          <path d="M92 8C70 8 48 22 42 52Q40 68 28 70L12 68Q18 104 12 142L28 140Q42 144 42 162C44 190 58 208 72 218L92 204L112 218C126 208 140 190 142 162Q142 144 156 140L172 142Q166 104 172 68L156 70Q144 68 142 52C136 22 114 8 92 8Z" fill=#EBD9B4 stroke=brown/>
          <path d="M92 8V204M64 17L92 40L120 17M42 56Q68 66 92 60Q116 66 142 56M16 98Q56 90 92 100Q128 90 168 98M36 144Q66 134 92 138Q118 134 148 144M50 188Q74 172 92 172Q110 172 134 188" fill=none stroke=black sw=1 opacity=0.25/>
          <text x=250 y=40 bold size=15>{stage > 1 ? 'Front' : 'Back'} of the shell</text>
          <text x=250 y=90 w=124>{notes[stage]}</text>
          <repeat n=6>
            <g transform="translate({i%2 == 0 ? 66 : 118} {78+floor(i/2)*39}) scale({i%2 == 0 ? 1 : -1} 1)">
              <g if="stage < 2"><ellipse rx=5 ry=12 fill=brown-mid/><circle cx=7 r=6 fill=brown-mid/><path d="M0 -9V9" fill=none stroke=black sw=1 opacity=0.4/></g>
              <path if="stage > 1" d="M0 -13l1 8l-1 7l1 11M0.5 -1l7 -1l9 -4" fill=none stroke=black sw=1.8/>
            </g>
          </repeat>
          <g if="stage == 1">
            <circle cx=112 cy=156 r=13 fill=orange-mid opacity=0.5/>
            <line x1=114 y1=157 x2=216 y2=200 color=brown sw=6/>
            <line x1=112 y1=156 x2=126 y2=162 stroke=red-mid sw=6/>
            <path d="M110 144q-7 -8 0 -15t-2 -15" fill=none stroke=grey-mid/>
          </g>
          <g if="stage == 3" fill=none stroke=#B3261E sw=1.5>
            <path d="M136 78h12v10h-12ZM139 83h6M135 98h14M137 98v5M142 98v5M147 98v5M137 107v3M142 107v3M147 107v3M136 118h12M142 118v6l-6 9h12l-6 -9"/>
            <path d="M42 76q10 7 0 15q4 -7 0 -15M35 99h14v11h-14ZM40 99v4M44 99v4M40 110v-3M44 110v-3M44 117l-6 9M43 119q4 7 1 15"/>
          </g>
  consultation:
    sort: A Shang king wants to ask his ancestors about the harvest, using a turtle shell. Order the steps.
    answer:
      - Thin the shell with hollows
      - Press in a glowing stick
      - Read the shape of the crack
      - Carve whether the forecast came true
    ends: [First, Last]
    hint: Each step needs something that the one before produces.
    why: Hollows let the heat crack the shell, and the crack is the answer. The outcome can be added only afterwards. Unsurprisingly, the outcomes that were carved nearly always prove the king right.
  cauldron:
    title: Dinner for the dead
    text: Ancestors had to be fed as well as asked. Their meat and drink were served in **bronze**, copper melted with tin to make a harder, golden metal. This cauldron was cast for one dead queen. It weighs about 830 kg, as much as a dozen adults.
    figure:
      alt: A rectangular bronze cauldron on four legs, with two upright handles and staring animal masks on its sides. At 1.33 m tall it reaches the chest of an adult.
      caption: The Houmuwu cauldron. Age has turned it green.
      drawing:
        height: 232
        svg: |
          <defs>
            <g id=half-mask fill=none stroke=black sw=1.3>
              <path d="M0 -8V8M0 8q6 0 6 -4M5 -6q6 -5 13 -2q2 4 -3 4M20 2h14q6 0 6 -5q-1 -4 -6 -2M20 7h24M24 -3v-4h5"/>
              <circle cx=12 cy=2 r=2.6 fill=black/>
            </g>
          </defs>
          <g fill=teal-mid stroke=teal sw=1.5>
            <path d="M96 156h16l-1 54h-14ZM194 150h16l-1 60h-14Z"/>
            <path d="M72 162h20l-2 56h-16ZM170 162h20l-2 56h-16Z"/>
            <path d="M196 84L218 72L214 152L192 166Z"/>
            <path d="M66 84H196L192 166H70Z"/>
            <path d="M62 78L86 66H222V73L199 86H62Z"/>
          </g>
          <path d="M199 86L218 75L214 152L192 166L196 86ZM96 167h16l-1 43h-14ZM194 166L210 156l-1 54h-14Z" fill=black opacity=0.25/>
          <path d="M76 76L90 69H210L196 76Z" fill=black opacity=0.6/>
          <path d="M62 78.5H199L222 66" fill=none stroke=teal sw=1/>
          <path d="M66 77V52L86 43V68L80 71V54L73 57V77ZM199 77V52L219 43V68L213 71V54L206 57V74Z" fill=teal-mid stroke=teal sw=1.5/>
          <g opacity=0.55>
            <rect x=88 y=112 w=86 h=28 fill=none stroke=black sw=1.3/>
            <repeat n=4><use href=#half-mask transform="translate(131 {i > 1 ? 153 : 99}) scale({i%2 == 0 ? 1 : -1} 1)"/></repeat>
            <repeat n=8><path d="M{i%2 == 0 ? 74 : 179} {104+floor(i/2)*17}v-10h9v8h-5v-4" fill=none stroke=black sw=1.1/></repeat>
            <path d="M74 180h16M74 185h16M172 180h16M172 185h16" fill=none stroke=black sw=1.1/>
          </g>
          <arrow from=50,44 to=50,217 both color=muted sw=1.2/>
          <text x=24 y=130 size=12 color=muted>1.33 m</text>
          <label x=131 y=22 to=131,88>Animal mask</label>
          <g opacity=0.55>
            <circle cx=274 cy=16 r=13 fill=grey-mid/>
            <path d="M258 36h32l-2 82h-28Z" fill=grey-mid/>
            <path d="M267 114L265 211M281 114L283 211" fill=none stroke=grey-mid sw=14/>
            <path d="M258 41L249 114M290 41L299 114" fill=none stroke=grey-mid sw=10/>
          </g>
          <line x1=8 y1=219 x2=312 y2=219 color=muted sw=1.5/>
  loads-of-ore:
    estimate: One Shang cauldron contains about 700 kg of copper. Suppose that each kilogram came from 20 kg of rock, and that a miner's basket held 25 kg. How many baskets of rock were dug for it?
    answer: 560
    unit: baskets
    hint: Find the total mass of rock, then share it among the baskets.
    why: 700 × 20 = 14,000 kg of rock, or 560 baskets. Add tin miners, charcoal burners, porters and casters, and one vessel announced that its owner could command a crowd.
  circle-of-power:
    text: Belief and bronze propped each other up. The metal went into vessels and weapons for the king and his nobles, while farmers went on digging with wood, bone and stone. The offerings had a terrible side, too. Thousands of war captives were killed as gifts to the ancestors.
    figure:
      alt: A loop. The king commands workers, who make bronze, which is used in offerings to the ancestors, whose apparent favour makes people obey the king.
      caption: A king who seemed to have the ancestors on his side was a king to obey.
      cycle: |
        King @crown @yellow: commands
        Workers @pick @brown: cast
        Bronze @game:cauldron @teal: honours
        Ancestors @sparkles @purple: favour
  what-bronze-was-for:
    tap: A dig at a Shang town finds bronze wine cups and axes in three large tombs. Two hundred small graves hold clay pots and stone sickles. What was bronze mainly doing there?
    answer: Setting a few families above the rest
    wrong:
      Helping farmers to gather bigger harvests: The sickles are stone. The new metal had hardly touched farm work.
      Replacing clay in everyday cooking: Two hundred graves still have clay pots, and only three have bronze.
      Serving as money in the market: Money passes through many hands. This bronze stayed with very few.
    hint: Look at who had it, and what they made from it.
    why: Cups for offerings and axes for war were the tools of ruling. For most people, the Bronze Age was still an age of stone and clay.
  lady-hao:
    title: Can the bones be trusted?
    text: Scholars first recognised the writing on oracle bones in 1899. In time they read of **Fu Hao**, a wife of Wu Ding who led armies. Then, in 1976, archaeologists at Anyang opened an unrobbed tomb. It held 1.6 tonnes of bronze, including battle axes cast with her name.
    icon: axe
  two-witnesses:
    match: Historians trust a claim more when objects back up texts. Match each thing that China's oracle bones suggest about Lady Fu Hao to the find in her tomb that supports it best.
    answer:
      A woman of this name existed: The same name cast into bronzes
      She led troops: Battle axes and dozens of blades
      She made offerings to ancestors: Sets of ritual cauldrons and wine cups
      She was among the richest at court: Hundreds of jade ornaments
    hint: Ask what each object was used for, or what it spells out.
    why: The name ties the tomb to the texts. Weapons fit a commander, ritual vessels a maker of offerings, and jade great wealth. Two separate kinds of evidence tell one story.
