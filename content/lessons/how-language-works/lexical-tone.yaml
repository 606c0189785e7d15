takeaway: In a tone language, the pitch pattern of a syllable is part of the word, and it is judged relative to the speaker's own range.
keywords: [tone, tonal language, Mandarin, Chinese tones, Yoruba, pitch, intonation, talking drum]
steps:
  four-mas:
    title: Mum, hemp, horse, scold
    text: These are four different words in Mandarin. Each has the same consonant and the same vowel. What tells them apart?
    audio:
      - { label: "mā, mum", alt: High and level., say: 妈, language: zh-CN }
      - { label: "má, hemp", alt: Rising., say: 麻, language: zh-CN }
      - { label: "mǎ, horse", alt: Low and dipping., say: 马, language: zh-CN }
      - { label: "mà, scold", alt: Falling sharply., say: 骂, language: zh-CN }
    reveal: The pitch of the voice, or **tone**. Around half of the world's languages use it to distinguish words.
  contours:
    text: Linguists draw a tone on a scale from 1, the bottom of a speaker's range, to 5, the top. The accent marks are little pictures of these shapes. Change the speaker, and every frequency changes, but the word does not.
    figure:
      alt: Mandarin's four tones within a speaker's range. They are high level, rising from the middle, dipping low and falling from the top. The range is 100 to 180 hertz for a deep voice and 200 to 360 for a high one.
      caption: Two example voices.
      drawing:
        height: 206
        sliders:
          voice: { label: Speaker, stages: [Deep voice, High voice], value: 1 }
        let: { names: [mā, má, mǎ, mà] }
        svg: |
          <g size=12 anchor=end color=muted><text x=48 y=170>100 Hz</text><text x=48 y=90>200 Hz</text><text x=48 y=10>400 Hz</text></g><path d="M54 10H312M54 90H312M54 170H312" color=line sw=1/>
          <repeat n=4><text x={88+i*60} y=192 size=17 bold>{names[i]}</text></repeat>
          <g transform="translate(0 {102-voice*80})"><rect x=54 y=-5 w=258 h=78 rx=6 fill=blue-soft/><text x=303 y=4 size=12>5</text><text x=303 y=64 size=12>1</text>
          <path d="M66 1H110M126 34Q154 34 170 1M186 51Q210 94 230 20M246 1Q266 4 288 68" color=blue sw=4.5/></g>
  same-hertz:
    tap: You hear a level syllable at about 190 Hz. What do you most need to know to decide whether its tone is high or low?
    figure: contours
    answer: The speaker's pitch range
    wrong:
      How loudly it was said: A high tone can be murmured, and a low one shouted.
      Its exact musical note: Tones are not fixed notes. Each voice has its own.
      Which consonant it starts with: The same consonant can begin a syllable of any tone.
    hint: Find that frequency for each of the two voices.
    why: It is around the top of the deep voice, and the bottom of the high one. Listeners adjust to a new speaker within a few words.
  hum:
    match: Each clip hums the pitch of one Mandarin word. Match it to the word, using the shape of the accent mark.
    audio:
      - { label: Hum 1, alt: It falls., tempo: 100, instrument: flute, notes: 360Hz>200Hz:0.8 }
      - { label: Hum 2, alt: It stays high., tempo: 100, instrument: flute, notes: 355Hz }
      - { label: Hum 3, alt: It dips and then rises., tempo: 100, instrument: flute, notes: 235Hz>200Hz:0.6 200Hz>300Hz:0.6 }
      - { label: Hum 4, alt: It rises., tempo: 100, instrument: flute, notes: 265Hz>360Hz }
    answer: { Hum 1: "tàng, scalding", Hum 2: "tāng, soup", Hum 3: "tǎng, to lie down", Hum 4: "táng, sugar" }
    hint: Read each mark from left to right, like a graph.
    why: Ask for soup with a rising voice, and you may be handed the sugar. The tone is as much a part of the word as its vowel.
  intonation:
    text: English uses the same shapes. "Tea?" rises, and "Tea!" falls. But both still refer to tea. Pitch that shows a speaker's attitude or purpose across a phrase is **intonation**. Tone languages have that too, laid over the tones like a swell beneath ripples.
  is-it-tone:
    tap: You are studying an unfamiliar language. Which finding would show that it has tones?
    answer: High *ba* means "goat", and low *ba* means "river"
    wrong:
      Speakers' voices rise at the end of a question: That is intonation, and leaves the words the same.
      Children say *ba* higher than adults do: That is just their smaller vocal folds.
      Angry speakers use a wider range: That shows feeling, as it does in English.
    hint: Does the pitch change which entry you would look up in a dictionary?
    why: Two unrelated meanings, separated only by pitch, form a minimal pair for tone.
  yoruba:
    title: Why a drum can talk
    text: Most languages of sub-Saharan Africa are tonal. Yoruba, in Nigeria, has three level tones, high (á), mid (a) and low (à). A drummer squeezes the cords of an hourglass drum to copy a phrase's tones and rhythm, and listeners recognise well-known names and proverbs.
    figure:
      alt: An hourglass drum with cords, beside three Yoruba words. Igbá, calabash, goes mid then high. Igba, two hundred, stays mid. Ìgbà, time, stays low.
      drawing:
        height: 160
        let: { words: [igbá, igba, ìgbà], senses: [calabash, "200", time], firsts: [60, 60, 96], seconds: [24, 60, 96] }
        svg: |
          <path d="M14 24Q56 80 14 136H82Q40 80 82 24Z" fill=brown-mid/><ellipse cx=48 cy=136 rx=34 ry=8 fill=brown-mid/><repeat n=7><path d="M{15+i*11} 26Q{24+i*8} 80 {15+i*11} 138" color=orange sw=1.3/></repeat><ellipse cx=48 cy=24 rx=34 ry=9 fill=#EBD7A8 stroke=brown-mid/>
          <path d="M102 24H314M102 60H314M102 96H314" color=line sw=1/>
          <repeat n=3><path d="M{114+i*72} {firsts[i]}h14M{144+i*72} {seconds[i]}h14" color=purple sw=9/><text x={136+i*72} y=122 size=16 bold>{words[i]}</text><text x={136+i*72} y=143>{senses[i]}</text></repeat>
  melodies:
    estimate: A language has three level tones, and any of them can go on any syllable. How many different tone melodies can a phrase of four syllables have?
    answer: 81
    unit: melodies
    tolerance: 0
    hint: A word of two syllables has nine.
    why: 3 × 3 × 3 × 3 = 81. Many short words share a melody, so drummers use long, set phrases that are easier to recognise.
  sandhi:
    gap: When two dipping tones meet in Mandarin, the first becomes a rising tone, so *nǐ hǎo* is said *ní hǎo*. Likewise *mǎi mǎ*, "buy a horse", is said ___.
    answer: rising, then dipping
    wrong: ["dipping, then rising", "rising, then rising", "falling, then dipping"]
    hint: Only the earlier of the two syllables changes.
    why: It comes out as *mái mǎ*, which also means "bury a horse". Tones adjust to their neighbours, just as consonants do.
