takeaway: A symbol is a real thing in a story that also carries a larger meaning, which it earns by recurring and changing alongside the characters.
keywords: [symbol, symbolism, The Secret Garden, Burnett, hidden meaning, Mary Lennox, interpretation, evidence]
steps:
  nobody-wants-it:
    title: What is she really describing?
    icon: old-key
    text: Mary Lennox is a sour, unloved orphan in Frances Hodgson Burnett's *The Secret Garden* (1911). She finds a garden that has been locked for ten years, about as long as she has been alive. "Nobody wants it, nobody cares for it," she says.
    reveal: The garden, certainly. But every word is also true of **Mary**.
  two-growths:
    text: A **symbol** is something real in a story that also stands for something larger. You can dig in this garden and get muddy. Yet watch what happens to the girl as she tends it.
    figure:
      alt: In winter the walled garden is grey and Mary is friendless. In early spring shoots appear and she finds an appetite and a friend. In late spring leaves open and she helps her cousin Colin. In summer roses bloom and she is laughing and strong.
      drawing:
        height: 236
        sliders:
          season: { label: Season, stages: [Winter, Early spring, Late spring, Summer] }
        let:
          skies: ['#C9CED6', '#CFDDE6', '#C4E4F5', '#A9DCF8']
          lawns: ['#9A9884', '#93A377', '#7DB262', '#5FA84E']
          notes: ['Mary is thin, cross and friendless', She finds an appetite and a first friend, She coaxes her sickly cousin outdoors, 'She is strong, laughing and loved']
        svg: |
          <rect w=320 h=190 fill={skies[season]}/><rect y=52 w=320 h=90 fill=#A8705A/>
          <repeat n=7><path d="M0 {58 + i*12} H320" stroke=#C79B86 sw=1/></repeat><rect y=48 w=320 h=6 fill=#8A8478/>
          <rect y=140 w=320 h=50 fill={lawns[season]}/><path d="M140 140 V96 a20 20 0 0 1 40 0 V140Z" fill=#3F5A48/><circle cx=173 cy=116 r=2.5 fill=#E0B341/><path d="M140 140 h40 l22 50 h-84Z" fill=#CDBFA3/>
          <path d="M54 156 V84 L28 46 M54 96 L84 48 M54 84 L56 30 M40 64 L18 66 M72 68 L96 72" fill=none stroke=#5A4A40 sw=5/>
          <path d="M262 146 Q240 100 270 60 M262 146 Q296 110 292 66 M258 120 Q222 104 220 66" fill=none stroke=#5A4A40 sw=2.5/>
          <repeat n=40><circle if="season > 0" cx={(i%2 == 0 ? 14 : 214) + noise(i)*86} cy={(i%2 == 0 ? 24 : 56) + noise(i + 60)*60} r={season*season*1.2 + 1.5} fill="{i%3 == 0 ? '#6DB356' : '#3F8A47'}"/></repeat>
          <repeat n=20><circle if="season == 3" cx={(i%2 == 0 ? 14 : 214) + noise(i)*86} cy={(i%2 == 0 ? 24 : 56) + noise(i + 60)*60} r=4.5 fill=#F27BA0 stroke=#FFD3E0 sw=1.5/></repeat>
          <repeat n=12><g if="season > 0" transform="translate({12 + i*18 + (i > 5 ? 98 : 0)} {172 + (i%2)*11})"><path d="M-4 {-season*3} L0 0 V{-season*6} M0 0 L4 {-season*3}" fill=none stroke=#246B32/><circle if="season > 1" cy={-season*6} r={season + 1} fill="{i%2 == 0 ? '#FFD84A' : '#A985F0'}"/></g></repeat>
          <box x=160 y=214 w=312 h=34 color=green>{notes[season]}</box>
  read-the-garden:
    tap: Move through the seasons, comparing the garden with Mary. Which meaning does the pattern best support?
    figure: two-growths
    answer: A neglected person can revive with care
    wrong:
      Nature is dangerous and is best kept locked away: Everything that happens in the garden does her good.
      Beauty always fades in the end: Flowers mean that in some stories, but this one runs from bare to blooming.
      Owning land brings happiness: Mary never owns the garden. She only looks after it.
    hint: What do the two have in common at the start, and at the end?
    why: Both begin shut away and unwanted, and both come alive with attention. A reading is convincing when it fits the whole pattern.
  wick:
    text: Mary fears that the grey roses are dead. Her friend Dickon cuts into a lifeless-looking branch and shows her the green inside. It is "wick", he says, using the Yorkshire word for alive. Once you have the link, even gardening advice says two things at once.
    figure:
      alt: A grey, thorny rose branch. Where a sliver of bark has been cut away, the wood inside is bright green.
      drawing:
        height: 140
        svg: |
          <g transform="rotate(-10 160 72)">
            <repeat n=5><path d="M{26 + i*60} {i%2 == 0 ? 60 : 84} q10 {i%2 == 0 ? -6 : 6} 6 {i%2 == 0 ? -18 : 18} q12 {i%2 == 0 ? 8 : -8} 14 {i%2 == 0 ? 18 : -18}Z" fill=#7D756E/></repeat>
            <rect x=8 y=58 w=304 h=28 rx=8 fill=#968E86/><path d="M22 68 h50 M50 78 h70 M100 66 h44 M262 76 h38" stroke=#6F6862 sw=1.5/>
            <path d="M166 70 Q206 48 252 70 Q206 94 166 70Z" fill=#4FA83D/><path d="M180 70 Q208 58 238 70 Q208 83 180 70Z" fill=#CDEBA0/>
          </g>
          <label x=68 y=20 to=84,82 bold>Looks dead</label><label x=236 y=122 to=210,64 bold color=green>Alive inside</label>
  double-meanings:
    match: In *The Secret Garden*, the garden can be read as standing for its people. Match each detail to its human meaning.
    answer:
      Green wood under grey bark: Warmth hidden in a sour child
      A widower locks the garden door and buries the key: Grief that is shut away
      Weeds are cleared from crowded shoots: A child is given room to grow
    hint: Describe each detail without using any gardening words.
    why: Mary's uncle locked the garden when his wife died, and closed himself off too. A rich symbol can hold several related meanings at once.
  three-signs:
    title: Is everything a symbol?
    icon: womans-hat
    text: Mary also wears a hat. Must that mean something too?
    reveal: No. Look for three signs. The thing **keeps returning**, characters **care about it** more than its use explains, and it **changes when they do**. The more signs you find, the stronger your case.
  strength-of-case:
    sort: Order these bicycles by how strong a case you could make that each is a symbol.
    answer:
      - One is mentioned once, parked in a street
      - One is polished daily by a man whose son has left
      - One is polished for years, then given away as he forgives his son
    ends: [Just a bicycle, Surely a symbol]
    hint: Count the signs, which are return, unusual care and change.
    why: The first is scenery. The second returns and is cared for. The third also changes at the very moment that its owner does.
  no-dictionary:
    gap: In a story set in Australia, two farming brothers stop speaking during a long drought. On the night they make peace, it pours. Here rain suggests ___.
    answer: healing
    wrong: [sorrow, danger, boredom]
    hint: Ask what rain means to these people, at this moment.
    why: Rain at a funeral might suggest grief, but here it ends two droughts at once. Symbols have no fixed dictionary, and each story teaches you its own.
