takeaway: A consonant can be described by where the airflow is obstructed, how it is obstructed, and whether the vocal folds buzz.
keywords: [consonant, phonetics, pronunciation, mouth, tongue, voicing, fricative, nasal, speech sounds]
steps:
  buzz:
    title: Try this on your own throat
    text: Rest your fingers on the front of your neck. Say a long "sssss", and slide into "zzzzz" without stopping. Your tongue and lips do not move. What changes?
    audio:
      - { label: "Sip, zip", alt: A hiss starts the first word and a buzz the second., say: "sip, zip", language: en-GB }
    reveal: Your throat starts to buzz. The **vocal folds** are vibrating, so *z* is **voiced** and *s* is **voiceless**.
  partners:
    match: Keep your mouth in the same position, and switch on your voice. What does each word become?
    answer: { fan: van, pan: ban, tan: Dan, chin: gin }
    hint: Whisper each pair. Partners are hard to tell apart.
    why: Many English consonants come in pairs that share a mouth position. Whispering turns off the buzz, so each pair almost merges.
  place:
    text: A consonant also obstructs the air somewhere, and that is its **place**. Say "p, f, th, t, k", and feel the obstruction travel backwards through your mouth. Then check against the picture.
    figure:
      alt: A cutaway head. For p the lips meet. For f the lower lip meets the upper teeth. For th the tongue tip is at the teeth, for t on the ridge behind them, and for k the tongue's back meets the soft palate.
      drawing:
        height: 220
        sliders:
          sound: { label: Sound, stages: [p, f, th, t, k], value: 3 }
        let:
          tongues: ['M112 152Q104 132 124 126Q170 108 200 130Q218 150 214 186Q150 184 112 152Z', 'M116 154Q118 134 92 128Q86 122 96 121Q170 108 200 130Q218 150 214 186Q150 184 116 154Z', 'M118 156Q126 132 110 106Q112 96 122 102Q140 122 172 120Q220 126 214 186Q150 184 118 156Z', 'M112 152Q106 136 128 130Q156 120 176 92Q192 72 208 96Q220 130 214 186Q150 184 112 152Z']
          xs: [83, 94, 97, 114, 196]
          ys: [121, 121, 122, 101, 86]
          names: [both lips, lip and teeth, teeth, gum ridge, soft palate]
        readouts: { Place: '{names[sound]}' }
        svg: |
          <g fill=brown-mid><path d="M100 4Q96 26 86 40L58 76Q58 84 80 86L74 106Q74 114 88 113Q94 112 95 102H106Q114 100 120 92Q150 70 190 82Q212 90 218 112Q226 112 224 96L236 92V220H290Q286 170 304 120Q318 60 296 4Z"/><path d="M88 128Q72 128 76 140Q86 150 82 164Q78 190 110 190L160 192Q178 196 180 220H214V180L110 148L97 146Q96 130 88 128Z"/></g>
          <path d="M72 80Q110 36 170 44Q226 52 234 88L222 90Q204 66 160 64Q110 66 82 84Z" fill=black opacity=0.2/><text x=160 y=54 size=12 color=black>nose cavity</text>
          <path d="M214 200l9 5l-9 5M236 200l-9 5l9 5" fill=pink-mid/><text x=174 y=208 anchor=end size=12>vocal folds →</text>
          <ellipse if="sound == 0" cx=83 cy=121 rx=10 ry=13 fill=brown-mid/><ellipse if="sound == 1" cx=90 cy=130 rx=10 ry=12 fill=brown-mid/>
          <path d="M95 101L96 119L105 102ZM98 147L100 130L108 149Z" fill=white stroke=grey sw=1/>
          <path d={tongues[max(0,sound-1)]} fill=pink-mid/><circle cx={xs[sound]} cy={ys[sound]} r=17 fill=none stroke=blue sw=3/>
  front-to-back:
    sort: Order these words by the place of their first consonant.
    figure: place
    answer: [bee, van, this, zoo, go]
    ends: [Front of the mouth, Back of the mouth]
    hint: Start each word, freeze, and feel what is touching.
    why: They use both lips, then lip and teeth, tongue and teeth, the gum ridge and the soft palate. All five are voiced.
  manner:
    text: The third setting is **manner**. Block the air completely and release it, and you make a **stop**, like *d*. Leave a narrow gap that hisses, and you make a **fricative**, like *z*. Block the mouth but let the air out through your nose, and you make a **nasal**, like *n*.
    figure:
      alt: A chart of manner against place. Stops are p b, t d and k g. Fricatives are f v and s z, with the soft-palate cell empty. Nasals are m, n and ng.
      caption: In each pair, the second sound is voiced.
      table: |
        _ | Lips | Gum ridge | Soft palate
        Stop | p, b | t, d | k, g
        Fricative | f, v | s, z | ? @orange
        Nasal | m | n | ng
  cold:
    gap: A heavy cold blocks your nose, so each nasal turns into the voiced stop at the same place. The word *moon* then sounds like ___.
    figure: manner
    answer: bood
    wrong: [doob, poot, vooz]
    hint: Stay in the same column, and keep the voice on.
    why: With no way out through the nose, *m* becomes *b* and *n* becomes *d*.
  empty-cell:
    tap: Put your tongue where it goes for *k*, but leave a narrow gap and blow, with no voice. Which sound do you make?
    answer: The end of Scottish *loch*
    wrong:
      The end of *sing*: That has the right place, but it is a voiced nasal.
      The start of *ship*: That is a voiceless fricative, but much further forward.
      The start of *goat*: That has the right place, but it is a voiced stop.
    hint: You want a hiss at the soft palate.
    why: This fricative is missing from most English, but common in Spanish, Arabic and Russian. Three settings let you build a sound that you have never been taught.
  lip-reading:
    tap: A lip-reader can see the front of the mouth, but not the vocal folds or the passage to the nose. Which words look most alike?
    answer: pat, bat, mat
    wrong:
      pat, fat, cat: These have three different places, two of them easy to see.
      mat, that, gnat: Closed lips and a tongue between the teeth look very different.
      bat, vat, sat: Both lips, lip on teeth and parted lips can all be told apart.
    hint: Find the set that shares a place.
    why: All three close both lips. They differ only in voicing and in the nose, both of which are hidden.
