takeaway: Spanish has five short, steady vowel sounds, one for each vowel letter, so you can pronounce a greeting from its spelling.
keywords: [Spanish, vowels, pronunciation, hola, hello, greetings, buenos días, good morning, adiós]
steps:
  banana:
    title: One word, two languages
    text: Listen to *banana* in English and then in Spanish. How many different sounds does the letter **a** make in each?
    reveal: English has two, as in "buh-NAH-nuh". Spanish has **one**, three times over. Each Spanish vowel keeps its sound, even in the weak parts of a word.
    audio:
      - { label: English, alt: buh-NAH-nuh, say: banana, language: en-GB }
      - { label: Spanish, alt: bah-NAH-nah, say: banana, language: es-ES }
  five-vowels:
    text: British English has about twenty vowel sounds. Spanish has **five**. Play them, then slide through the mouth shapes and copy each aloud. Keep the sound short and your mouth still. The English words are only a near match.
    audio:
      - { label: "a, e, i, o, u", alt: "ah, eh, ee, o, oo", say: "a, e, i, o, u", language: es-ES }
    figure:
      alt: Lips seen from the front. They are wide open for a as in father, half open and spread for e as in pet, nearly closed and spread for i as in see, rounded for o as in more, and tightly rounded for u as in food.
      drawing:
        height: 200
        sliders:
          vowel: { label: Vowel, stages: [a, e, i, o, u], value: 0 }
        let:
          letters: ['a', 'e', 'i', 'o', 'u']
          examples: [father, pet, see, more, food]
          halfWidths: [42, 50, 56, 25, 13]
          halfHeights: [32, 18, 8, 23, 11]
          rx: halfWidths[vowel]
          ry: halfHeights[vowel]
        svg: |
          <path d="M12 0 H208 V70 Q206 150 150 186 Q110 206 70 186 Q14 150 12 70Z" fill=#D9A074/>
          <path d="M92 8 Q78 32 96 34 Q110 44 124 34 Q142 32 128 8" fill=none stroke=#A66C44 sw=2.5/>
          <g transform="translate(110 108)">
            <path d="M{-rx - 11} 0 Q{-rx - 4} {-ry - 10} -10 {-ry - 13} L0 {-ry - 9} L10 {-ry - 13} Q{rx + 4} {-ry - 10} {rx + 11} 0 C{rx + 4} {ry*1.33 + 19} {-rx - 4} {ry*1.33 + 19} {-rx - 11} 0Z" fill=#B9504F/>
            <ellipse rx={rx} ry={ry} fill=#3D1418/>
            <ellipse cy={ry*0.66} rx={rx*0.58} ry={ry*0.32} fill=#E2808A/>
            <path if="vowel < 3" d="M{-rx*0.8} {-ry*0.6} A{rx} {ry} 0 0 1 {rx*0.8} {-ry*0.6} v3 H{-rx*0.8}Z" fill=white/>
          </g>
          <text x=264 y=72 size=56 bold color=blue>{letters[vowel]}</text>
          <text x=264 y=128 color=muted>as in</text><text x=264 y=148 size=17 bold>{examples[vowel]}</text>
  rounded-lips:
    tap: Use the mouth shapes to lip-read. Which Spanish word keeps the lips rounded for both of its vowels?
    figure: five-vowels
    answer: uno (one)
    wrong:
      casa (house): Both vowels are a, with the mouth wide open.
      cine (cinema): The lips are spread for both i and e.
      uva (grape): It starts rounded, but opens wide for the a.
    hint: Find the two shapes that look most like a circle.
    why: Only o and u round the lips, and *uno* has one of each. It sounds like "OO-no", never "YOO-no".
  hear-the-vowels:
    match: Listen to the four words. Match each clip to its spelling.
    audio:
      - { label: Clip 1, alt: MEE-sah, say: misa, language: es-ES }
      - { label: Clip 2, alt: MAH-sah, say: masa, language: es-ES }
      - { label: Clip 3, alt: MOO-sah, say: musa, language: es-ES }
      - { label: Clip 4, alt: MEH-sah, say: mesa, language: es-ES }
    answer: { Clip 1: misa, Clip 2: masa, Clip 3: musa, Clip 4: mesa }
    hint: Only the first vowel differs. Remember that the "ee" sound is not written with an e.
    why: One vowel changes the whole meaning. *Misa* is a church mass, *masa* is dough, *musa* is a muse and *mesa* is a table.
  hola:
    icon: waving-hand
    text: Now you can say hello. In **¡Hola!** the h is silent, which leaves two clean vowels around an l. The upside-down mark warns a reader that an exclamation is starting. To leave, say **¡Adiós!**, running the i quickly into the o.
    audio:
      - { label: ¡Hola!, alt: O-lah, say: ¡Hola!, language: es-ES }
      - { label: ¡Adiós!, alt: ah-DYOSS, say: ¡Adiós!, language: es-ES }
  spell-the-moon:
    gap: Listen to the Spanish word for "moon", and spell it the Spanish way. It is ___.
    audio:
      - { label: The word, alt: LOO-nah, say: luna, language: es-ES }
    answer: luna
    wrong: [loona, lona, lune]
    hint: Each vowel sound is written with a single letter, always the same one.
    why: The "oo" sound is written u, and "ah" is written a. You have just spelt a word from its sound alone.
  round-the-clock:
    text: Three more greetings follow the sun. **Buenos días** lasts until about lunch, **buenas tardes** until dark, and **buenas noches** serves at night for both arriving and leaving. Say u and e quickly together and you get the "weh" in *buenos*.
    audio:
      - { label: Buenos días, alt: BWEH-noss DEE-ahss, say: Buenos días, language: es-ES }
      - { label: Buenas tardes, alt: BWEH-nahss TAR-dess, say: Buenas tardes, language: es-ES }
      - { label: Buenas noches, alt: BWEH-nahss NO-chess, say: Buenas noches, language: es-ES }
    figure:
      alt: The sun climbs during buenos días, sinks after lunch during buenas tardes, and gives way to the moon for buenas noches.
      drawing:
        height: 172
        svg: |
          <rect x=4 y=4 w=104 h=120 fill=#CDE9FB/><rect x=108 y=4 w=104 h=120 fill=#FFD9A0/><rect x=212 y=4 w=104 h=120 fill=#232C54/>
          <path d="M10 118 Q108 -66 208 118" fill=none stroke=#B97A1C dashed sw=1.5/>
          <icon name=sun x=50 y=58 size=38/><icon name=sun x=172 y=64 size=38/><icon name=crescent-moon x=264 y=52 size=36/>
          <repeat n=9><circle cx={220 + i*11} cy={12 + noise(i)*84} r=1.2 fill=white/></repeat>
          <path d="M4 124 V112 Q60 98 108 112 T212 110 T316 108 V124Z" fill=#4E8B5A/>
          <icon name=fork-and-knife-with-plate x=108 y=104 size=34/>
          <g bold size=15><text x=56 y=148>Buenos<br/>días</text><text x=160 y=148>Buenas<br/>tardes</text><text x=264 y=148>Buenas<br/>noches</text></g>
  day-in-bogota:
    sort: You overhear these three greetings during one day in Bogotá. Put the clips in order.
    audio:
      - { label: Clip A, alt: BWEH-nahss NO-chess, say: Buenas noches, language: es-MX }
      - { label: Clip B, alt: BWEH-noss DEE-ahss, say: Buenos días, language: es-MX }
      - { label: Clip C, alt: BWEH-nahss TAR-dess, say: Buenas tardes, language: es-MX }
    answer: [Clip B, Clip C, Clip A]
    ends: [Morning, Night]
    hint: Listen to the vowels of the second word.
    why: "*Días* belongs to the morning, *tardes* to the afternoon and *noches* to the hours of darkness."
  late-arrival:
    tap: You walk into a hotel in Madrid at 11 pm. How do you greet the receptionist?
    answer: Buenas noches
    wrong:
      Buenas tardes: That one runs from lunch until about nightfall.
      Hola, buenos días: "*Hola* is fine at any hour, but *buenos días* belongs to the morning."
      Adiós: That would suggest that you are leaving.
    hint: Go by the sky outside, whether you are coming or going.
    why: English "good night" is only a farewell, but *buenas noches* also means "good evening".
