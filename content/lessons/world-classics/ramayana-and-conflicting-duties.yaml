takeaway: The Ramayana grips by setting one real duty against another, so that even a good choice wrongs someone.
keywords: [Ramayana, Rama, Sita, Valmiki, dharma, duty, dilemma, India, Sanskrit epic, Bharata]
steps:
  two-wishes:
    title: The night before the coronation
    icon: crown
    text: King Dasharatha once promised his wife Kaikeyi two wishes. Now she names them. Crown her son Bharata, and banish the rightful heir, Rama, for fourteen years. The heartbroken king even begs Rama to overthrow him. What does Rama do?
    reveal: "**He leaves for the forest**, so that his father's word will not be broken."
  dharma:
    text: The *Ramayana*, a Sanskrit epic over 2,000 years old, turns on **dharma**, the right conduct for your role. The trouble is that everyone has several roles. Slide through three characters and see what pulls at each.
    figure:
      alt: A prince is pulled by two ropes. Rama chooses his father's word over the people's wish. Bharata chooses his brother's right over his mother's plan. Vibhishana, whose elder brother Ravana abducts Rama's wife Sita, chooses justice over family.
      drawing:
        height: 216
        sliders:
          person: { label: Character, stages: [Rama, Bharata, Vibhishana] }
        let:
          situations: [Ordered into exile, Handed his brother’s throne, His elder brother abducts Rama’s wife]
          lefts: [Keep my father’s word, Obey my mother, Stand by my brother]
          rights: [Serve the people who want me, Respect my brother’s right, Oppose a crime]
          choices: [He goes to the forest, He refuses the crown, He joins Rama’s side]
          robes: [orange-mid, green-mid, purple-mid]
          lean: "person == 0 ? -12 : 12"
        svg: |
          <text x=160 y=14 bold>{situations[person]}</text><rect x=96 y=164 w=128 h=6 rx=3 fill=line/>
          <path d="M154 126 L144 161 M166 126 L176 161 M{124 + lean} 84 L{160 + lean*0.7} 86 L{196 + lean} 84" stroke=#B97A50 sw=8 fill=none/><path d="M{148 + lean*0.7} 79 h24 L181 146 H165 L160 126 L155 146 H139Z" fill={robes[person]}/><path d="M{150 + lean*0.7} 81 L175 116" stroke=yellow-mid sw=5/>
          <circle cx={160 + lean} cy=43 r=7 fill=#4A3B30/><circle cx={160 + lean} cy=59 r=14 fill=#4A3B30/><circle cx={160 + lean} cy=64 r=12 fill=#B97A50/>
          <arrow from={120 + lean},84 to=30,84 color=teal sw=4/><arrow from={200 + lean},84 to=290,84 color=pink sw=4/>
          <text x=62 y=120 w=110 color=teal bold>{lefts[person]}</text><text x=256 y=120 w=116 color=pink bold>{rights[person]}</text><box x=160 y=196 w=240 color=grey>{choices[person]}</box>
  simple-rule:
    tap: A reader says that the epic's rule is simply "always obey your elders". Try the three characters. Whose choices count against that?
    figure: dharma
    answer: Bharata's and Vibhishana's
    wrong:
      Rama's and Bharata's: Rama upholds his father's word, which fits the rule.
      Rama's and Vibhishana's: Vibhishana does defy an elder, but Rama's choice fits the rule.
      Nobody's, since all three obey: One refuses his mother, and another deserts his elder brother.
    hint: For each one, check whether an older relative gets their way.
    why: Bharata defies his mother and Vibhishana his elder brother, and the poem honours both. No single rule settles every case, which is why the choices are worth a story.
  sandals:
    text: Bharata follows Rama into the forest and begs him to return. Rama will not. So Bharata carries home his brother's sandals, sets them on the throne and governs for fourteen years as their servant.
    figure:
      alt: A pair of wooden sandals rests on the cushion of a golden throne under a royal parasol. Bharata sits on the floor beside it.
      drawing:
        height: 196
        svg: |
          <rect w=320 h=196 rx=10 fill=#5A2337/><rect y=172 w=320 h=24 fill=#3D1826/><path d="M130 30 V70" stroke=#E7B84B sw=3/><path d="M78 38 Q130 -8 182 38Z" fill=#FFF4DC/><repeat n=9><circle cx={82 + i*12} cy=42 r=3 fill=#E7B84B/></repeat>
          <path d="M86 134 V84 Q86 66 108 66 Q130 46 152 66 Q174 66 174 84 V134Z" fill=#E7B84B/><path d="M96 130 V88 Q130 58 164 88 V130Z" fill=#FFF4DC/><rect x=74 y=124 w=112 h=14 rx=7 fill=#C8423B/><path d="M70 138 H190 V150 H182 L186 172 H172 L168 150 H92 L88 172 H74 L78 150 H70Z" fill=#E7B84B/>
          <repeat n=2><path d="M{117 + i*26} 88 q12 0 10 14 q-5 10 -2 17 q0 8 -8 8 t-8 -8 q3 -7 -2 -17 q-2 -14 10 -14Z" fill=#8A5A2B/><circle cx={119 + i*22} cy=96 r=3 fill=#E7B84B/></repeat>
          <path d="M224 166 H264" stroke=#D98A3D sw=13/><path d="M256 160 L251 132" stroke=#D98A3D sw=20/><path d="M248 132 L234 144 L224 128" stroke=#B97A50 sw=6 fill=none/><circle cx=252 cy=96 r=6 fill=#1E1512/><circle cx=246 cy=110 r=11 fill=#B97A50/><text x=252 y=74 color=white bold>Bharata</text>
  what-sandals-do:
    match: Bharata's solution meets three duties at once. Match each part of it to the duty that it meets.
    answer:
      Rama stays in the forest: A father's promise is kept
      Rama's sandals take the throne: The eldest son's right is honoured
      Bharata does the daily work: The people are not left ungoverned
    hint: Imagine leaving out each part. Who would be wronged?
    why: Sometimes imagination finds a way between clashing duties. It still has a price, since both brothers give up fourteen years.
  dilemma:
    icon: balance-scale
    text: A pull between duty and desire is a **temptation**. You know what is right, and wonder whether the hero will do it. A pull between two duties is a **dilemma**. Now you are unsure yourself, and the story has drawn you into its argument.
  find-dilemma:
    tap: Which of these characters faces a clash of duties?
    answer: A nurse needed on the ward and by her sick father
    wrong:
      A clerk who could take money without being caught: That is duty against desire, a temptation.
      A sailor who must get his passengers through a storm: That is hard, but he has no doubt about what he should do.
      A student offered two equally good holidays: Neither choice would let anyone down.
    hint: Look for someone who will fail another person whichever way they go.
    why: Her patients and her father both have a real claim on her. Being a good person does not get her out of it.
  sita:
    icon: fire
    text: Rama rescues his wife Sita and becomes king. But in the last book, which many scholars think was added later, his subjects gossip about her captivity. He knows that she is blameless, yet banishes her to keep their trust. Poets and audiences have argued over that choice ever since.
  which-role:
    gap: When Rama sends the blameless Sita away to keep his subjects' trust, the duty that he sacrifices is that of a ___.
    answer: husband
    wrong: [king, son, brother]
    hint: Who pays for the decision?
    why: He puts the throne's reputation first, and Sita bears the cost. Some retellings drop the episode, and others retell the whole epic from her side.
