takeaway: Between about 1400 and 1700, English long vowels each moved up a step and the highest became diphthongs, while the spelling stayed put.
keywords: [Great Vowel Shift, Middle English, Chaucer, long vowels, chain shift, spelling, pronunciation, history of English]
steps:
  letter-names:
    title: The odd one out in Europe
    text: Listen to the names of the letters A, E and I in three languages. German and Italian agree, as does most of Europe. Six hundred years ago, English did too. What happened?
    audio:
      - { label: German, alt: "ah, eh, ee", say: "A, E, I", language: de-DE }
      - { label: Italian, alt: "ah, eh, ee", say: "A, E, I", language: it-IT }
      - { label: English, alt: "ay, ee, eye", say: "A, E, I", language: en-GB }
    reveal: All of English's **long** vowels moved. To Chaucer, *bite* sounded like our *beet*, and *name* began with "nah".
  chain:
    text: In the **Great Vowel Shift**, each long vowel came to be said with the tongue higher. The two that were already at the top broke into glides, or diphthongs. Linked moves like these, which keep most words distinct, are a **chain shift**. Follow each word through time.
    figure:
      alt: A vowel chart. In 1400, bite has ee, meet has ay, meat has eh, mate has ah, out has oo and boot has oh. By 1600 bite and out are glides, and the rest have risen. By 1750 meat has joined meet.
      caption: Simplified, with approximate dates. Higher on the chart means a higher tongue.
      drawing:
        height: 210
        sliders:
          year: { label: Year, min: 1400, max: 1750, step: 50, value: 1400 }
        let:
          early: clamp((year-1400)/200, 0, 1)
          late: clamp((year-1600)/150, 0, 1)
          sounds: [ee, ay, eh, ah]
        svg: |
          <path d="M34 8H286V202H94Z" fill=surface/>
          <repeat n=4><text x={16+i*16} y={30+i*50} color=muted bold>{sounds[i]}</text></repeat><text x=303 y=30 color=muted bold>oo</text><text x=303 y=80 color=muted bold>oh</text>
          <g color=grey-mid dashed sw=1.5><path d="M70 30L118 180M70 30L182 146M256 30V80M256 30L238 146"/></g><text x=212 y=178 color=muted>glides</text>
          <g bold><box x={70+70*early+42*late} y={30+72*early+44*late} w=48 h=26 color=orange>bite</box><box x={256-36*early+18*late} y={30+86*early+30*late} w=48 h=26 color=orange>out</box>
          <box x={86-16*early} y={80-50*early} w=52 h=26 color=blue>meet</box><box x={102-16*early+38*late} y={130-50*early-50*late} w=52 h=26 color=teal>meat</box><box x={118-16*(early+late)} y={180-50*(early+late)} w=52 h=26 color=purple>mate</box><box x=256 y={80-50*early} w=50 h=26 color=blue>boot</box></g>
  chaucer:
    match: Match each word to roughly the way that it sounded in 1400.
    figure: chain
    answer: { mice: With the vowel of modern “see”, mouse: With the vowel of modern “too”, moon: With the vowel of modern “go”, feet: With the vowel of modern “day” }
    hint: Find the word on the chart with the same modern vowel, and go back in time.
    why: They pattern with *bite*, *out*, *boot* and *meet*. The doubled letters in *moon* and *feet* once simply meant a long *o* and a long *e*.
  merger:
    tap: A chain shift mostly keeps words apart. Which pair did end up with the same vowel?
    figure: chain
    answer: see and sea
    wrong:
      bite and beet: The vowel of *bite* moved away as that of *beet* arrived.
      shout and shoot: The vowel of *shout* became a glide as that of *shoot* rose.
      mate and meet: Both rose, but they stayed at least a step apart.
    hint: Look for two words that finish at the same height.
    why: Words spelt *ea* rose twice, and caught up with those spelt *ee*. A few, such as *great* and *steak*, were left one step behind.
  short:
    title: The vowels that stayed at home
    text: Short vowels took no part in the shift. Before it began, a long vowel had often been shortened in a longer form of the same word. The pair then differed only in length. Afterwards they differed in quality too, which is why we say *wise* but *wisdom*.
  sheep:
    gap: A *shepherd* herds sheep, and a *gosling* is a young goose. In the same way, the short vowel of *vineyard* is a clue to the old sound of ___.
    answer: vine
    accept: []
    hint: Take away the second half of the compound.
    why: It once sounded like "veen". The long vowel shifted, while its shortened twin stayed close to where both began.
  police:
    tap: "*Nice* and *police* both came from French, where each had the vowel \"ee\". Why do they not rhyme?"
    answer: "*Police* got its present form after the shift was over"
    wrong:
      "*Nice* was borrowed after the shift was over": Then it would have kept the French vowel.
      The shift affected only words of one syllable: It also changed *advice*, *arrive* and *divine*.
      The shift skipped all words that came from French: It changed *nice*, *price* and *fine*, which are all French loans.
    hint: Which of them still has the French vowel?
    why: A sound change affects only the words that are in the language at the time. *Machine* and *routine* also have the later French vowel.
  time-word:
    timeline: Order these pronunciations of the word *time*.
    answer:
      TEE-muh: about 1300 CE
      Like modern “team”: about 1420 CE
      "“Tuh-eem”, run together": about 1600 CE
      Rhyming with modern “I'm”: about 1800 CE
    hint: The final vowel fell silent first. Then the glide grew steadily wider.
    why: The start of the vowel sank a little further over the generations. No one step was large enough to hinder understanding.
  unfinished:
    text: Nobody is sure why the shift began, or whether the top vowels moved first or were pushed. It did not run the same course everywhere. In Scots, a house is still a *hoose*, with very nearly the vowel that Chaucer used.
