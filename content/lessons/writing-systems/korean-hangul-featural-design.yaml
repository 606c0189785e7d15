takeaway: Hangul's consonant letters sketch the mouth that makes them, related sounds get related shapes, and the letters stack into syllable blocks.
keywords: [Korean, Hangul, King Sejong, alphabet, read Korean, syllable block, featural, Korea]
steps:
  king:
    title: An alphabet with a manual
    text: Koreans once wrote with Chinese characters, which took years to learn. In 1446, King Sejong published a new script, **Hangul**, with a book explaining its design. Say "nnn" and feel your tongue. Why might he have drawn that sound as ㄴ?
    reveal: It is a side view of your **tongue**, with its tip bent up behind your teeth.
  mouth:
    text: The basic consonants are diagrams of the speech organs, for a speaker facing left. For *n*, the front of the tongue rises. For *g*, the back humps up to block the throat. The letter for *m* is the outline of the mouth, seen from the front.
    figure:
      alt: A cutaway head faces left. The letter ㄴ lies along a tongue with its tip raised, ㄱ along a tongue with its back raised, and ㅁ sits at the closed lips.
      drawing:
        height: 220
        sliders:
          sound: { label: Sound, stages: [n, g, m], value: 0 }
        let:
          tongues: ['M118 156Q126 132 110 106Q112 96 122 102Q140 122 172 120Q220 126 214 186Q150 184 118 156Z', 'M112 152Q106 136 128 130Q156 120 176 94Q192 76 206 96Q220 130 214 186Q150 184 112 152Z', 'M112 152Q104 132 124 126Q170 108 200 130Q218 150 214 186Q150 184 112 152Z']
          letters: ['M124 104V146H190', 'M140 104H202V166', 'M22 102H60V140H22Z']
        svg: |
          <g fill=brown-mid><path d="M100 4Q96 26 86 40L58 76Q58 84 80 86L74 106Q74 114 88 113Q94 112 95 102H106Q114 100 120 92Q150 70 190 82Q212 90 218 112Q226 112 224 96L236 92V220H290Q286 170 304 120Q318 60 296 4Z"/><path d="M88 128Q72 128 76 140Q86 150 82 164Q78 190 110 190L160 192Q178 196 180 220H214V180L110 148L97 146Q96 130 88 128Z"/></g>
          <path d="M95 101L96 119L105 102ZM98 147L100 130L108 149Z" fill=white stroke=grey sw=1/>
          <ellipse if="sound == 2" cx=83 cy=121 rx=10 ry=13 fill=brown-mid/>
          <path d={tongues[sound]} fill=pink-mid/><path d={letters[sound]} fill=none stroke=white sw=11/><path d={letters[sound]} fill=none stroke=black sw=6/>
  feel-it:
    tap: Say "k", and notice which part of your mouth closes. Which letter should the Hangul for *k* be based on?
    figure: mouth
    answer: ㄱ, the letter for g
    wrong:
      ㄴ, the letter for n: The tip of your tongue stays down for *k*.
      ㅁ, the letter for m: Your lips stay open for *k*.
    hint: Find the picture that matches what your tongue does.
    why: Both sounds are made with the back of the tongue. The letter for *k* is ㅋ, the same shape with one more stroke.
  strokes:
    text: Sounds made in the same place share a shape, and extra strokes mark a stronger sound. So ㄴ *n* grows into ㄷ *d*, and then into ㅌ *t*, with its puff of air. Nothing about the Latin letters N, D and T shows that they are related.
  blocks:
    match: Without being taught these Hangul letters, match each to the place where its sound is made.
    text: ㅁ is made with the lips, ㄴ with the tongue tip and ㄱ with the back of the tongue.
    answer: { ㅂ: The lips, ㄸ: The tongue tip, ㄲ: The back of the tongue }
    hint: Look for a basic shape hiding inside each one.
    why: The first is the mouth square with its sides extended, *b*. The others are doubled forms of *d* and *g*, for tense versions of those sounds.
  stacking:
    title: Letters in boxes
    text: Vowels are long lines, some with a tick. Letters are packed into one **block** for each syllable. An upright vowel stands to the right of its consonant, and a flat one lies beneath it. A closing consonant goes at the bottom. Build a few.
    figure:
      alt: The consonants ㄱ g, ㄴ n and ㅁ m combine with the vowels ㅏ a, ㅣ i and ㅜ u into square blocks, with an optional ㄴ underneath.
      drawing:
        height: 128
        sliders:
          first: { label: Consonant, stages: [g, n, m], value: 2 }
          vowel: { label: Vowel, stages: [a, i, u], value: 0 }
          last: { label: Ending, stages: [None, n], value: 0 }
        let:
          consonants: [ㄱ, ㄴ, ㅁ]
          vowels: [ㅏ, ㅣ, ㅜ]
          sounds: [g, n, m, a, i, u]
          syllables: [가, 간, 기, 긴, 구, 군, 나, 난, 니, 닌, 누, 눈, 마, 만, 미, 민, 무, 문]
        svg: |
          <rect x=210 y=6 w=98 h=92 rx=12 fill=surface/><arrow from=172,52 to=202,52 color=muted/>
          <text x=34 y=52 size=42 color=blue>{consonants[first]}</text><text x=34 y=112 size=16 bold color=blue>{sounds[first]}</text>
          <text x=86 y=52 size=42 color=orange>{vowels[vowel]}</text><text x=86 y=112 size=16 bold color=orange>{sounds[3+vowel]}</text>
          <g if="last == 1" color=green><text x=138 y=52 size=42>ㄴ</text><text x=138 y=112 size=16 bold>n</text></g>
          <text x=259 y=52 size=62>{syllables[first*6+vowel*2+last]}</text><text x=259 y=112 size=16 bold>{sounds[first]}{sounds[3+vowel]}{last == 1 ? 'n' : ''}</text>
  read-korean:
    match: Read these Korean words.
    figure: stacking
    answer: { 나무: "namu, tree", 문: "mun, door", 눈: "nun, snow", 가구: "gagu, furniture" }
    hint: Read each block from left to right, and from top to bottom.
    why: Each block is one syllable. They may look like Chinese characters, but they come apart into letters.
  count-letters:
    gap: The Korean word 김밥, *gimbap*, is a seaweed rice roll. Its two blocks contain ___ letters in all.
    audio:
      - { label: 김밥, alt: gim-bap, say: 김밥, language: ko-KR }
    answer: 6
    accept: [six]
    hint: Each block here has something at the top left, at the top right and underneath.
    why: The first block is ㄱ, ㅣ and ㅁ. The second is ㅂ, ㅏ and ㅂ.
  morning:
    text: The manual of 1446 boasts that a wise person can learn the letters before the morning is over, and a fool in ten days. Many scholars scorned them as vulgar, and Chinese stayed the official script until 1894. Today nearly all Korean is written in Hangul.
