takeaway: Most Spanish consonants sound roughly as in English, and the few that do not, such as j, ll, ñ and rr, follow steady rules.
keywords: [Spanish, consonants, pronunciation, rolled r, jalapeño, llama, perro, ñ, spelling]
steps:
  laughter:
    title: Jajaja
    text: You send a joke to a friend in Peru, and she writes back "jajaja". What is she saying?
    reveal: '**"Hahaha."** Spanish h is silent, so the breathy sound is written with a j.'
    audio:
      - { label: jajaja, alt: hah-hah-hah, say: "ja, ja, ja", language: es-MX }
  menu:
    text: You may know the surprising letters from menus already. **J** is a strong h. **Ñ** is like the "ny" in "canyon". For most speakers, **ll** is like the y in "yes". And **qu** is a plain k, with no w after it.
    audio:
      - { label: jalapeño, alt: hah-lah-PEH-nyo, say: jalapeño, language: es-MX }
      - { label: tortilla, alt: tor-TEE-yah, say: tortilla, language: es-MX }
      - { label: queso (cheese), alt: KEH-so, say: queso, language: es-MX }
    figure:
      alt: In jalapeño, j sounds like h and ñ like ny. In tortilla, ll sounds like y. In queso, qu sounds like k.
      drawing:
        height: 168
        svg: |
          <icon name=hot-pepper x=32 y=28 size=40/><icon name=flatbread x=32 y=84 size=40/><icon name=cheese-wedge x=32 y=140 size=40/>
          <g size=22 bold anchor=start><text x=66 y=28><tspan color=orange>j</tspan>alape<tspan color=teal>ñ</tspan>o</text><text x=66 y=84>torti<tspan color=purple>ll</tspan>a</text><text x=66 y=140><tspan color=blue>qu</tspan>eso</text></g>
          <g size=15 anchor=start><text x=188 y=30><tspan color=orange>h</tspan>ah-lah-PEH-<tspan color=teal>ny</tspan>o</text><text x=188 y=86>tor-TEE-<tspan color=purple>y</tspan>ah</text><text x=188 y=142><tspan color=blue>K</tspan>EH-so</text></g>
  four-clips:
    match: These Spanish words differ only in the middle. Match each clip to its spelling.
    audio:
      - { label: Clip 1, alt: KAH-nyah, say: caña, language: es-MX }
      - { label: Clip 2, alt: KAH-hah, say: caja, language: es-MX }
      - { label: Clip 3, alt: KAH-nah, say: cana, language: es-MX }
      - { label: Clip 4, alt: KAH-yah, say: calla, language: es-MX }
    answer: { Clip 1: caña, Clip 2: caja, Clip 3: cana, Clip 4: calla }
    hint: Listen for an h, a y, an n and an "ny".
    why: "*Caña* is a cane, *caja* a box, *cana* a grey hair and *calla* means \"hush\". The squiggle makes ñ a separate letter of the alphabet."
  tongue:
    text: For the Spanish **r**, flick your tongue once against the ridge behind your teeth, as Americans do in the middle of "butter". For **rr**, hold it there loosely and let your breath rattle it. An r that begins a word is rolled too. Compare where the tongue goes for each sound.
    audio:
      - { label: pero (but), alt: "PEH-ro, with one flick", say: pero, language: es-ES }
      - { label: perro (dog), alt: "PEH-rro, with a roll", say: perro, language: es-ES }
    figure:
      alt: A mouth seen from the side. For r the tongue's tip taps the ridge behind the teeth, and for rr it vibrates there. For ñ the middle of the tongue presses on the roof. For j the back rises close to the roof.
      drawing:
        height: 200
        sliders:
          s: { label: Sound, stages: [r, rr, ñ, j], value: 0 }
        let:
          tongues: ['M88 146Q104 126 86 96Q80 82 88 82Q98 86 110 100Q130 108 150 106Q176 112 172 176Q120 172 88 146Z', 'M88 146Q104 126 86 96Q80 82 88 82Q98 86 110 100Q130 108 150 106Q176 112 172 176Q120 172 88 146Z', 'M88 146Q70 128 76 116Q92 70 122 68Q176 80 172 176Q120 172 88 146Z', 'M88 146Q72 130 82 122Q118 110 140 84Q158 72 170 94Q180 120 172 176Q120 172 88 146Z']
          letters: [r, rr, ñ, j]
          notes: [One flick of the tip, The tip flutters, The middle presses up, Air scrapes over the back]
        svg: |
          <path d="M56 4Q40 34 20 54Q16 66 46 70L40 92Q42 100 56 103V113Q40 116 42 126L52 140Q40 178 74 182L130 186L134 196H220V4Z" fill=#D9A074/>
          <path d="M54 103L72 88Q84 84 92 77Q120 58 160 72Q196 84 196 120V196H172V176Q110 170 82 148L54 113Z" fill=#4A1C22/>
          <path d="M42 86Q34 102 58 103Q56 92 42 86M58 113Q34 114 44 130Q56 126 58 113" fill=#B9504F/>
          <path d="M64 84L76 86L66 106H62ZM66 114h4l10 22l-12 2Z" fill=white/>
          <path d={tongues[s]} fill=#E8808C/>
          <path if="s == 1" d="M78 92q-3 8 2 15M72 96q-2 7 2 13" color=white sw=1.5/>
          <path if="s == 3" d="M186 130Q186 76 152 75Q130 76 106 100" color=#9AD3FF dashed sw=2/>
          <text x=270 y=66 size=48 bold color=blue>{letters[s]}</text><text x=270 y=130 w=86>{notes[s]}</text>
  loch:
    tap: Say the c in "cook", and feel the back of your tongue rise. Which Spanish sound is made with that same part?
    figure: tongue
    answer: The j in ajo (garlic)
    wrong:
      The r in oro (gold): That is made at the very front, with the tip.
      The ñ in año (year): That uses the middle of the tongue, against the hard roof of the mouth.
    hint: Slide through the sounds, and see where each hump is.
    why: Start a k, but leave a small gap and breathe through it. In Spain the result is rough, as in Scottish "loch". In much of Latin America it is softer.
  cart:
    gap: "*Caro* means \"expensive\", and *carro* is a cart or a car. The word in this clip is ___."
    audio:
      - { label: The word, alt: "KAH-rro, with a roll", say: carro, language: es-ES }
    answer: carro
    wrong: [caro, callo]
    hint: Does the tongue strike once, several times, or not at all?
    why: The tongue strikes several times, so the word has rr. Rolling takes many learners weeks, and you will usually be understood in the meantime.
  soft-letters:
    title: Two letters that look ahead
    text: "**C** and **g** are normally hard, as in \"cat\" and \"go\". But before **e** or **i**, g sounds like the Spanish j, and c sounds like s. In most of Spain, that c is like the \"th\" in \"thin\" instead. **Z** always matches the soft c."
    audio:
      - { label: gato (cat), alt: GAH-to, say: gato, language: es-MX }
      - { label: gente (people), alt: HEN-teh, say: gente, language: es-MX }
      - { label: cine in Mexico, alt: SEE-neh, say: cine, language: es-MX }
      - { label: cine in Spain, alt: THEE-neh, say: cine, language: es-ES }
  giant:
    tap: How would a Spanish speaker say *gigante* (giant)?
    answer: hee-GAN-teh
    wrong:
      hee-HAN-teh: The second g comes before an a, so it stays hard.
      jy-GAN-teh: Spanish g never has the sound that begins the English "giant".
      ghee-GAN-teh: The first g comes before an i, which softens it.
    hint: Look at the vowel that follows each g.
    why: The first g is before i, so it sounds like a Spanish j. The second is before a, so it is hard.
  count-k:
    estimate: Read *cinco quesos pequeños* (five small cheeses) aloud. How many k sounds does it have?
    answer: 3
    unit: sounds
    tolerance: 0
    hint: Two different spellings can make that sound, and one c here does not.
    why: It sounds like "SEEN-ko KEH-soss peh-KEH-nyoss". Spanish needs qu for a k before e or i, because a c there would be soft.
