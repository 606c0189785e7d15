takeaway: Japanese kana give one sign to each beat of speech, which works because the language has so few possible beats.
keywords: [Japanese, hiragana, katakana, kana, syllabary, mora, haiku, read Japanese]
steps:
  sushi:
    title: Five letters, two signs
    text: In Japanese, *sushi* can be written すし. The word *shika*, "deer", is しか. Which sign do they share, and what sound must it stand for?
    audio:
      - { label: すし, alt: sushi, say: すし, language: ja-JP }
      - { label: しか, alt: shika, say: しか, language: ja-JP }
    reveal: し is **shi**, a consonant and a vowel together. A script that works in such chunks is a **syllabary**.
  grid:
    text: These signs are **hiragana**, one of Japan's two sets of **kana**. There are 46 basic ones. Look along the k row. The signs have no shared part that means "k", so each must be learnt whole. Slide to pick out some words.
    figure:
      alt: "A hiragana chart with columns a, i, u, e, o. Plain vowels: あいうえお. K row: かきくけこ. S row: さしすせそ. N row: なにぬねの."
      caption: The s sign in the i column is pronounced shi.
      drawing:
        height: 204
        sliders:
          word: { label: Word, stages: [sushi, "inu, dog", "kao, face"], value: 0 }
        let:
          signs: [あ, い, う, え, お, か, き, く, け, こ, さ, し, す, せ, そ, な, に, ぬ, ね, の]
          vowels: [a, i, u, e, o]
          rows: [–, k, s, n]
          firsts: [12, 1, 5]
          seconds: [11, 17, 4]
        readouts: { Written: '{signs[firsts[word]]}{signs[seconds[word]]}' }
        svg: |
          <repeat n=5><text x={68+i*53} y=13 size=16 bold color=blue>{vowels[i]}</text></repeat><repeat n=4><text x=22 y={47+i*44} size=16 bold color=blue>{rows[i]}</text></repeat>
          <repeat n=20><rect x={43+(i%5)*53} y={26+floor(i/5)*44} w=50 h=41 rx=7 fill="{i == firsts[word] or i == seconds[word] ? 'orange-soft' : 'surface'}" stroke="{i == firsts[word] or i == seconds[word] ? 'orange' : 'surface'}"/><text x={68+(i%5)*53} y={47+floor(i/5)*44} size=26>{signs[i]}</text></repeat>
  read-words:
    match: Use the chart to read these Japanese words.
    figure: grid
    answer: { ねこ: "neko, cat", かさ: "kasa, umbrella", あき: "aki, autumn", さかな: "sakana, fish", いけ: "ike, pond" }
    hint: The row gives the consonant, and the column gives the vowel.
    why: Each sign is read the same way wherever it appears in these words. You can sound out a word without knowing what it means.
  beats:
    title: Counting in beats
    text: Strictly, each full-sized kana is one **beat**, or *mora*. A final *n*, ん, gets a beat to itself, and a long vowel gets two. So the city that English calls "Osaka", in three syllables, has four even beats in Japanese. A haiku's 5, 7, 5 counts these beats.
    figure:
      alt: Ōsaka is four equal boxes, o, o, sa, ka. Nihon, Japan, is three, ni, ho, n.
      drawing:
        height: 150
        let: { signs: [お, お, さ, か, に, ほ, ん], sounds: [o, o, sa, ka, ni, ho, n] }
        svg: |
          <text x=10 y=38 anchor=start bold>Ōsaka</text><text x=10 y=110 anchor=start bold>Nihon<br/>(Japan)</text>
          <repeat n=7><g transform="translate({104+(i%4)*59} {6+floor(i/4)*72})"><rect x=-27 y=0 w=54 h=66 rx=8 fill=blue-soft/><text x=0 y=24 size=26>{signs[i]}</text><text x=0 y=54>{sounds[i]}</text></g></repeat>
    audio:
      - { label: おおさか, alt: o-o-sa-ka, say: おおさか, language: ja-JP }
  train:
    gap: In Japanese, an *n* that closes a syllable takes a beat of its own. So *shinkansen*, the bullet train, is written with ___ kana.
    answer: 6
    accept: [six]
    hint: Clap it out, starting with *shi*.
    why: It is shi-n-ka-n-se-n, しんかんせん. An English speaker hears only three syllables.
  marks:
    text: Two small ticks stretch the set further, by switching on the buzz of the voice. They turn か *ka* into が *ga*, and さ *sa* into ざ *za*. In everyday writing, kana spell endings and small words, alongside Chinese characters for most of the main words.
  key:
    tap: か is *ka*, き is *ki* and が is *ga*. How do you read かぎ, "key"?
    answer: kagi
    wrong:
      kaki: That ignores the two ticks, and means a persimmon.
      gaki: The ticks are on the second sign.
      kazi: The ticks turn *s* into *z*, but this sign starts from *k*.
    hint: See which sign carries the ticks, and what they did to *ka*.
    why: The ticks change *k* to *g* in any column of the chart.
  english-kana:
    estimate: Japanese has only about a hundred different beats. Imagine a language whose syllables combine any of 40 beginnings, 15 vowels and 20 endings. How many signs would its syllabary need?
    answer: 12000
    unit: signs
    tolerance: 0.02
    hint: Each combination needs a sign of its own.
    why: 40 × 15 × 20 = 12,000. English, with syllables like *strengths*, really does use thousands, so a syllabary would suit it badly.
  cherokee:
    text: Syllables are easier to notice than single consonants, and people who invent a script afresh often choose them. Sequoyah, who could read no language, completed a syllabary of about 85 signs for Cherokee in 1821. Within a few years, thousands of Cherokee people were reading it.
