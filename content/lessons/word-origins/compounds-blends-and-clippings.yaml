takeaway: Most new words are made from old ones, by joining them whole, blending their pieces or cutting them short.
keywords: [new words, compound, blend, portmanteau, clipping, acronym, brunch, coin a word]
steps:
  houseboat:
    title: Which one floats?
    text: A *houseboat* and a *boathouse* are made of the same two words. Yet you know at once which is which. What rule are you following?
    figure:
      alt: A boat with a cabin floats on the water. Beside it, a shed on the bank shelters a small boat.
      drawing:
        height: 140
        svg: |
          <rect x=4 y=92 w=312 h=20 rx=6 fill=blue-mid/>
          <rect x=40 y=46 w=76 h=34 fill=yellow-mid/><path d="M32 48L78 26L124 48Z" fill=red-mid/><rect x=50 y=55 w=15 h=14 fill=white/><rect x=90 y=55 w=15 h=14 fill=white/><path d="M14 78H146L130 102H26Z" fill=brown-mid/>
          <path d="M176 112L186 92H316V112Z" fill=green-mid/><rect x=200 y=44 w=96 h=50 fill=brown-mid/><path d="M190 46L248 12L306 46Z" fill=red-mid/><path d="M214 94V68Q248 42 282 68V94Z" fill=black opacity=0.6/><path d="M220 80H276L268 93H228Z" fill=white/>
          <g size=16><text x=80 y=127>house<b>boat</b></text><text x=248 y=127>boat<b>house</b></text></g>
    reveal: The **last** part says what the thing is. The first part only says what kind.
  heads:
    text: Two whole words joined together make a **compound**, and the part that names the thing is its **head**. It makes no difference whether English writes a space, as in *bus stop*. German leaves the spaces out, which is why its words can look so alarming.
    audio:
      - { label: "Handschuh, a “hand shoe”", alt: "HANT-shoo, the German for glove", say: Handschuh, language: de-DE }
  chinese:
    match: Mandarin Chinese also puts the head last. Match each compound, translated part by part, to its meaning.
    answer: { electric brain: computer, fire vehicle: train, fire mountain: volcano, electric speech: telephone, ice box: fridge }
    hint: The second word tells you roughly what sort of thing it is.
    why: They are *diànnǎo*, *huǒchē*, *huǒshān*, *diànhuà* and *bīngxiāng*. Compounding names a new thing without borrowing a foreign word.
  long-compound:
    tap: You have never met the phrase *garden snail poison bottle*. What is it?
    answer: A container
    wrong:
      An animal: The snail only tells you what kind of poison.
      A chemical: The poison only tells you what kind of bottle.
      A plot of land: The garden only tells you what kind of snail.
    hint: Find the head.
    why: However long an English compound grows, its last word normally says what it is.
  blends:
    title: Two words in one suitcase
    text: A **blend** splices the start of one word to the end of another, as *smoke* and *fog* gave *smog*. Lewis Carroll called such words portmanteaus, after a suitcase with two halves. The neatest cut is often just before a vowel. Try other places.
    figure:
      alt: The letters of breakfast and lunch on tiles. Sliders choose how many to keep from the start of one and the end of the other.
      drawing:
        height: 142
        sliders:
          front: { label: Letters from breakfast, min: 1, max: 6, step: 1, value: 5 }
          back: { label: Letters from lunch, min: 1, max: 5, step: 1, value: 4 }
        let:
          first: [b, r, e, a, k, f, a, s, t]
          second: [l, u, n, c, h]
          fronts: [b, br, bre, brea, break, breakf]
          backs: [h, ch, nch, unch, lunch]
        svg: |
          <repeat n=9><rect x={17+i*32} y=8 w=30 h=34 rx=6 fill="{i < front ? 'orange-mid' : 'surface'}"/><text x={32+i*32} y=25 size=18 bold color="{i < front ? 'black' : 'muted'}">{first[i]}</text></repeat>
          <repeat n=5><rect x={145+i*32} y=50 w=30 h=34 rx=6 fill="{i > 4-back ? 'teal-mid' : 'surface'}"/><text x={160+i*32} y=67 size=18 bold color="{i > 4-back ? 'black' : 'muted'}">{second[i]}</text></repeat>
          <text x=160 y=115 size=28 bold><tspan color=orange>{fronts[front-1]}</tspan><tspan color=teal>{backs[back-1]}</tspan></text>
  saving:
    estimate: What percentage of the letters in *breakfast* and *lunch* survive in *brunch*?
    figure: blends
    answer: 43
    unit: '%'
    tolerance: 0.06
    hint: Count the tiles that you keep, and all of the tiles.
    why: Six of the fourteen letters survive, about 43%. That is enough for a listener to recognise both parents.
  tigon:
    gap: The cub of a male lion and a female tiger is a *liger*, with the father first. The cub of a male tiger and a female lion is a ___.
    answer: tigon
    wrong: [lioger, gerli, ontig]
    hint: Take the start of the father and the end of the mother.
    why: It is *tig* from *tiger* plus *on* from *lion*. Blends nearly always keep a beginning and an ending.
  clipping:
    text: A word that is used a lot gets cut short. That is **clipping**. *Examination* lost its end, *omnibus* its beginning and *influenza* both. Shorter still is an **acronym**, made of initials, such as *scuba* for "self-contained underwater breathing apparatus".
  methods:
    match: How was each of these words made?
    answer: { earthquake: Compound, motel: Blend, gym: Clipping, NATO: Acronym }
    hint: Work out the full words behind each, and see how much of them is left.
    why: "*Earth* and *quake* are whole. *Motel* splices *motor* and *hotel*, *gym* is the front of *gymnasium*, and NATO is four initials."
  vlog:
    timeline: Each of these words was made from the one before. Put them in order.
    answer: { World Wide Web: 1990 CE, weblog: 1997 CE, blog: 1999 CE, vlog: about 2002 CE }
    hint: A word must exist before it can be cut or spliced.
    why: "*Web* and *log* made a compound, which was clipped, and then blended with *video*. All three methods were used within a few years."
