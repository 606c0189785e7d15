takeaway: Maya scribes packed word signs and syllable signs into square blocks, and could write the same word with either or with both.
keywords: [Maya, Mayan glyphs, hieroglyphs, jaguar, Mexico, syllables, logogram, Knorozov, cacao]
steps:
  two-jaguars:
    title: Spot the second jaguar
    text: The Maya of Mexico and Central America wrote in rounded squares called **glyph blocks**. Both of these say *balam*, "jaguar". One is easy to guess. How does the other work?
    figure:
      alt: One block is a spotted jaguar's head. The other is packed with three abstract signs, labelled ba, la and ma.
      caption: Simplified sketches.
      drawing:
        height: 158
        svg: |
          <g fill=#E8B95A stroke=#3B2A14 sw=2.5><path d="M104 40Q104 14 124 20Q138 28 126 52Z"/><path d="M30 60Q34 30 74 30Q130 28 132 80Q134 132 84 132H44Q28 128 34 114L66 106L24 98Q10 84 18 70Z"/></g>
          <path d="M34 100l6 13l6 -11Z" fill=white stroke=#3B2A14 sw=1.5/><ellipse cx=60 cy=64 rx=12 ry=8 fill=white stroke=#3B2A14/>
          <g fill=#3B2A14><circle cx=57 cy=64 r=4.5/><circle cx=22 cy=74 r=6/><circle cx=92 cy=52 r=5/><circle cx=112 cy=70 r=6/><circle cx=88 cy=84 r=6/><circle cx=112 cy=98 r=5/><circle cx=90 cy=114 r=6/><circle cx=64 cy=88 r=3/></g>
          <g fill=#EBD7A8 stroke=#3B2A14 sw=2.2><rect x=180 y=30 w=76 h=72 rx=20/><circle cx=218 cy=49 r=12/><rect x=259 y=30 w=40 h=35 rx=15/><rect x=259 y=67 w=40 h=35 rx=15/><rect x=180 y=105 w=44 h=27 rx=13/><rect x=255 y=105 w=44 h=27 rx=13/><circle cx=239.5 cy=118 r=13/></g>
          <path d="M200 86v15M212 84v17M224 84v17M236 86v15M192 118h20M267 118h20" color=#3B2A14/>
          <g fill=#3B2A14><repeat n=5><circle cx={218+22*cosd(20+35*i)} cy={49+22*sind(20+35*i)} r=2/></repeat><repeat n=2><circle cx=272 cy={55+i*37} r=3/><circle cx=286 cy={55+i*37} r=3/><circle cx=279 cy={40+i*37} r=4/></repeat></g>
          <g bold size=15><text x=218 y=16>ba</text><text x=279 y=16>la</text><text x=240 y=146>ma</text><text x=78 y=146>BALAM</text></g>
    reveal: It spells the word in **syllables**, ba-la-ma. The head is a **logogram**, one sign for the whole word.
  silent-vowel:
    text: Every Maya syllable sign ends in a vowel, but most Maya words end in a consonant. So the scribe wrote one syllable more, and the reader **dropped its vowel**. Often that silent vowel simply echoes the one before it, as in ba-la-m(a).
  spell-turkey:
    tap: Using an echoing silent vowel, how would a Maya scribe spell *kutz*, "turkey"?
    answer: ku-tzu
    wrong:
      ku-tz: There was no sign for a consonant by itself.
      ku-tza: The last vowel is silent, but it should echo the first.
      ka-u-tza: One sign already covers both the *k* and the *u*.
    hint: Each sign is a consonant and a vowel, and *tz* counts as one consonant.
    why: This very spelling appears beside pictures of turkeys in a Maya book. It was one of the first to be read.
  cross-check:
    title: From turkey to dog
    text: For decades, leading scholars doubted that the glyphs spelt sounds. In the 1950s, Yuri Knorozov argued that they did, using Mayan languages that millions still speak. If the second sign in "turkey" was *tzu*, it should also **begin** *tzul*, "dog". Beside pictures of dogs, it did.
  read-them:
    match: Drop the silent vowel, and match each Maya spelling to its word.
    answer:
      ka-ka-wa: The bean that chocolate is made from
      pa-ka-la: Pakal, a king of Palenque
      tzu-lu: Tzul, a dog
      la-ka-ma: Lakam, a banner
    hint: Say the syllables aloud, stopping short at the end.
    why: The first is *kakaw*, the same word as our *cacao*. It is painted on drinking pots in which chemists have found traces of chocolate.
  both:
    text: Scribes prized variety, and also mixed the two methods. They might draw the jaguar's head and tuck *ma* underneath. That extra sign adds no new sound. It is a reminder of how the word ends, which helps if the picture could be read in more than one way.
  english-complement:
    gap: A Maya scribe could add a sound sign to a word sign, to show how the word ends. English does the same when it writes ___.
    answer: 2nd
    wrong: [£5, "50%", Dr]
    hint: Look for a symbol followed by letters that help you to say it.
    why: The digit alone would be read "two". The letters tell you to choose the word that ends in *-nd*.
  order:
    text: On a monument, the blocks form a grid, but you read neither whole rows nor single columns. Follow the path. It takes the columns **two at a time**, zigzagging to the bottom before it starts on the next pair.
    figure:
      alt: A stone with four columns, A to D, and three rows. The reading path goes A1, B1, A2, B2, A3, B3 and then C1.
      drawing:
        height: 196
        sliders:
          count: { label: Blocks read, min: 1, max: 7, step: 1, value: 4 }
        let: { columns: [A, B, C, D], xs: [82, 138, 82, 138, 82, 138, 194], ys: [54, 54, 106, 106, 158, 158, 54] }
        svg: |
          <rect x=48 y=22 w=236 h=168 rx=14 fill=#A79A80/>
          <repeat n=4><text x={82+i*56} y=11 bold>{columns[i]}</text></repeat><repeat n=3><text x=32 y={54+i*52} bold>{i+1}</text></repeat>
          <repeat n=12><g transform="translate({82+(i%4)*56} {54+floor(i/4)*52}) rotate({90*floor(noise(i)*4)})" fill=#E4D9BE><rect x=-23 y=-23 w=13 h=46 rx=6/><rect x=-8 y=-23 w=31 h=32 rx=10/><rect x=-8 y=11 w=31 h=12 rx=6/></g></repeat>
          <repeat n={count}><path if="i > 0" d="M{xs[max(i-1,0)]} {ys[max(i-1,0)]}L{xs[i]} {ys[i]}" color=#B3261E sw=3/></repeat>
          <repeat n={count}><circle cx={xs[i]} cy={ys[i]} r=11 fill=#B3261E/><text x={xs[i]} y={ys[i]} color=white bold>{i+1}</text></repeat>
  reading-order:
    sort: Put these blocks of a Maya inscription in reading order.
    figure: order
    answer: [B1, A3, D1, C2, D3]
    ends: [First, Last]
    hint: Finish the first pair of columns, then repeat the zigzag in the second pair.
    why: They are blocks 2, 5, 8, 9 and 12. D1 is on the top row, but has to wait until columns A and B are finished.
  signs-needed:
    estimate: Classic Maya had about 20 consonants and 5 vowels. Roughly how many signs would cover every syllable of one consonant and one vowel?
    answer: 100
    unit: signs
    hint: Picture a chart with a row for each consonant.
    why: About 100 would do, yet scribes used several hundred signs. The rest were logograms and alternative designs, kept for tradition and beauty.
