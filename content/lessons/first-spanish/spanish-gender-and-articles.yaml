takeaway: Every Spanish noun is masculine or feminine, its ending usually shows which, and the words for "the" and "a" change to match.
keywords: [Spanish, gender, el, la, masculine, feminine, articles, the, plural, nouns]
steps:
  two-shelves:
    title: Two words for "the"
    text: Everything on the top shelf takes **el**, and everything on the bottom one takes **la**. What decides it?
    reveal: Nothing about the objects. Look at the **last letter** of each word. Nouns ending in -o usually take *el*, and those ending in -a usually take *la*.
    audio:
      - { label: Top shelf, alt: "el LEE-bro, el ves-TEE-do, el KEH-so", say: "el libro, el vestido, el queso", language: es-ES }
      - { label: Bottom shelf, alt: "lah PLAN-tah, lah kor-BAH-tah, lah PEH-rah", say: "la planta, la corbata, la pera", language: es-ES }
    figure:
      alt: On the top shelf are el libro, a book, el vestido, a dress, and el queso, cheese. Below are la planta, a plant, la corbata, a tie, and la pera, a pear.
      drawing:
        height: 180
        let: { icons: [green-book, dress, cheese-wedge, potted-plant, necktie, pear], words: [el libro, el vestido, el queso, la planta, la corbata, la pera] }
        svg: |
          <repeat n=2><rect x=8 y={54+i*90} w=304 h=7 rx=3 fill=brown-mid/></repeat>
          <repeat n=6><icon name={icons[i]} x={58+i%3*102} y={32+floor(i/3)*90} size=46/><text x={58+i%3*102} y={75+floor(i/3)*90} size=16 bold color="{i < 3 ? 'teal' : 'purple'}">{words[i]}</text></repeat>
  beard:
    tap: The Spanish for "beard" is *barba*. How do you say "the beard"?
    answer: la barba
    wrong:
      el barba: Beards mostly grow on men, but it is the word that counts, not its owner.
      Either, depending on who wears it: The noun keeps its own article, whoever it belongs to.
    hint: Ignore the meaning, and look at the spelling.
    why: It ends in -a, and takes *la*. The two groups are called **masculine** and **feminine**, but for things these are only labels for kinds of word.
  matching:
    text: A noun's group is its **gender**, and the words around it change to match. These include the words for "a", **un** and **una**, and many describing words, such as *blanco* (white). For a plural, they all end in -s. With people and pets, the gender usually follows their sex.
    audio:
      - { label: "un gato, una gata", alt: "oon GAH-to, OO-nah GAH-tah", say: "un gato, una gata", language: es-ES }
      - { label: las gatas blancas, alt: lahss GAH-tahss BLAN-kahss, say: las gatas blancas, language: es-ES }
    figure:
      alt: One white male cat is el gato blanco, and several are los gatos blancos. One white female cat is la gata blanca, and several are las gatas blancas.
      drawing:
        height: 166
        sliders:
          g: { label: Gender, stages: [Masculine, Feminine], value: 0 }
          n: { label: Cats, min: 1, max: 3, step: 1, value: 1 }
        let: { k: "g*2 + (n > 1 ? 1 : 0)", articles: [el, los, la, las], endings: [o, os, a, as], hues: [teal, purple] }
        svg: |
          <rect x=4 y=4 w=312 h=96 rx=12 fill="{g == 0 ? 'teal-soft' : 'purple-soft'}"/>
          <repeat n={n}><g transform="translate({156+(i-(n-1)/2)*84} 0)"><path d="M14 88q22 0 17 -24" color=grey-mid sw=8/><path d="M14 88q22 0 17 -24" color=white sw=6/><g fill=white stroke=grey-mid sw=1><path d="M-10 48Q-26 74 -18 92H18Q26 74 10 48Z"/><path d="M-17 32L-16 12L-6 22H6L16 12L17 32C22 58 -22 58 -17 32Z"/></g><path d="M0 74V92M-10 44h-14M10 44h14" color=grey-mid sw=1/><circle cx=-7 cy=35 r=2 fill=black/><circle cx=7 cy=35 r=2 fill=black/><path d="M-3 41h6l-3 4Z" fill=pink-mid/></g></repeat>
          <g size=24 bold><text x=58 y=124 color={hues[g]}>{articles[k]}</text><text x=138 y=124>gat<tspan color={hues[g]}>{endings[k]}</tspan></text><text x=242 y=124>blanc<tspan color={hues[g]}>{endings[k]}</tspan></text></g>
          <g color=muted><text x=58 y=152>the</text><text x=138 y=152>{n > 1 ? 'cats' : 'cat'}</text><text x=242 y=152>white</text></g>
  white-houses:
    gap: A house is *una casa*. Following the cats' pattern, "the white houses" is ___.
    figure: matching
    answer: las casas blancas
    wrong: [la casas blanca, los casas blancos, las casas blanca]
    hint: Set the sliders to the same gender and number.
    why: All three words must be feminine and plural, which gives Spanish its rhyming sound. The colour comes after the noun.
  four-articles:
    match: Give each Spanish noun its word for "the".
    answer: { sombrero (hat): el, guitarra (guitar): la, zapatos (shoes): los, naranjas (oranges): las }
    hint: The last vowel shows the gender, and a final s shows a plural.
    why: Nouns in -o take *el*, or *los* in the plural. Nouns in -a take *la* or *las*.
  exceptions:
    title: Trust the article
    text: A few common words break the pattern, such as *la mano* (hand) and *el mapa* (map). Others give no clue, such as *la leche* (milk) and *el café*. So learn each noun together with its article. When in doubt, see what its neighbours are doing.
    icon: world-map
    audio:
      - { label: "la mano, el mapa", alt: "lah MAH-no, el MAH-pah", say: "la mano, el mapa", language: es-ES }
  detective:
    tap: Spanish speakers say *buenos días* but *buenas noches*. What does that tell you about the words for "day" and "night"?
    answer: They are el día and la noche
    wrong:
      They are la día and la noche: "*Día* ends in -a, but if it were feminine the greeting would begin with *buenas*."
      They are la día and el noche: That reverses the clues. The ending -os is masculine, and -as is feminine.
    hint: The word for "good" has changed to match each noun.
    why: "*Buenos* gives away that *día* is masculine despite its -a, and *buenas* that *noche* is feminine."
  sentence:
    sort: Build the Spanish for "Luna is a black cat", starting with her name.
    answer: ["Luna", "es", "una", "gata", "negra"]
    ends: [First word, Last word]
    hint: In Spanish you say what a thing is before you give its colour.
    why: "*Luna es una gata negra.* A male cat would change three words, to *un gato negro*."
