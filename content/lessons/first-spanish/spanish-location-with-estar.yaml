takeaway: Spanish uses estar to say where someone or something is, so you ask the way with ¿Dónde está…? and listen for left, right and straight on.
keywords: [Spanish, directions, where is, dónde está, estar, left, right, station, ser or estar, lost]
steps:
  two-verbs:
    title: Two ways to say "I am"
    icon: round-pushpin
    text: A traveller tells you, "**Soy** de México, pero **estoy** en Madrid." Both bold words mean "I am". Why might she need two?
    reveal: "*Soy* says who she is, a person from Mexico. *Estoy* says **where** she is. Spanish has a separate verb for that, **estar**."
    audio:
      - { label: The traveller, alt: "soy deh MEH-hee-ko, PEH-ro es-TOY en mah-DREED", say: "Soy de México, pero estoy en Madrid.", language: es-MX }
  cat:
    text: Its forms are **estoy** (I am), **estás** (you are) and **está** (he, she or it is). To find anything, ask **¿Dónde está…?** So, *¿dónde está el gato?* Move the cat to see the answers.
    audio:
      - { label: "¿Dónde está?", alt: DON-deh es-TAH el GAH-to, say: "¿Dónde está el gato?", language: es-MX }
      - { label: a la izquierda, alt: ah lah ees-KYER-dah, say: a la izquierda, language: es-MX }
      - { label: a la derecha, alt: ah lah deh-REH-chah, say: a la derecha, language: es-MX }
    figure:
      alt: A cat and a box. To the left of it, the cat está a la izquierda. Inside, it está en la caja. To the right, it está a la derecha. Far away, it está lejos.
      drawing:
        height: 164
        sliders:
          s: { label: The cat, stages: [On the left, In the box, On the right, Far away], value: 0 }
        let: { xs: [62, 160, 256, 288], ys: [84, 52, 84, 30], sizes: [64, 64, 64, 20], phrases: [a la izquierda, en la caja, a la derecha, lejos] }
        svg: |
          <path d="M4 60Q120 50 200 46T316 40V112q0 10 -10 10H14q-10 0 -10 -10Z" fill=green-soft/>
          <path d="M122 66l10 -12h56l10 12Z" fill=#7A5230/>
          <icon name=cat x={xs[s]} y={ys[s]} size={sizes[s]}/>
          <path d="M122 66h76v48h-76Z" fill=#C99A5B/><path d="M122 66l-14 14l-5 -8l19 -10ZM198 66l14 14l5 -8l-19 -10Z" fill=#B0803F/><path d="M160 66v16" color=#E8D2A2 sw=8 stroke-linecap=butt/>
          <text x=160 y=144 size=20 bold>Está <tspan color=blue>{phrases[s]}</tspan>.</text>
  toilet:
    tap: In a restaurant, you ask for the toilet. The waiter says, "Está a la derecha." Where do you look?
    answer: To the right
    wrong:
      To the left: That would be *a la izquierda*.
      Far down the street: That would be *lejos*.
    hint: Picture the cat beside its box. Which side went with which word?
    why: "*Derecha* is the right. The other side, *izquierda*, looks so different because it probably comes from Basque or a related language, not from Latin."
  ser-or-estar:
    match: Choose the right form of "to be" for each Spanish sentence.
    answer: { I am at the hotel: estoy, I am Carmen: soy, Lima is in Peru: está, Lima is a city: es }
    hint: Does the sentence say where, or does it say who or what?
    why: Location takes *estar*, even for a city that never moves. Saying who or what something is takes *ser*.
  street:
    text: Stop a passer-by with **perdón**. You need not catch every word of the reply. Listen for left, right and **todo recto**, which means "straight on". **En la plaza** tells you that the turn comes at the square.
    icon: compass
    audio:
      - { label: Asking, alt: "per-DON, DON-deh es-TAH lah es-tah-SYON", say: "Perdón, ¿dónde está la estación?", language: es-MX }
      - { label: todo recto, alt: TO-do RREK-to, say: todo recto, language: es-MX }
  find-the-station:
    gap: You ask for the station, and hear "Todo recto y, en la plaza, a la izquierda." The station is building ___.
    audio:
      - { label: The directions, alt: "TO-do RREK-to ee, en lah PLAH-sah, ah lah ees-KYER-dah", say: "Todo recto y, en la plaza, a la izquierda.", language: es-MX }
    figure:
      alt: You face up a street. At the first crossroads, C is to the left and D to the right. Further on is a square with a fountain, with A to the left and B to the right.
      drawing:
        height: 210
        let: { names: [A, B, C, D] }
        svg: |
          <rect x=4 y=4 w=312 h=202 rx=12 fill=green-soft/>
          <path d="M160 194V50M64 50H256M64 132H256" color=grey-mid sw=22/><circle cx=160 cy=50 r=36 fill=grey-mid/><icon name=fountain x=160 y=48 size=38/>
          <path d="M160 160V92M76 132H244M76 50h44M200 50h44" color=white dashed sw=1.2/>
          <repeat n=4><g transform="translate({40+i%2*240} {50+floor(i/2)*82})"><rect x=-22 y=-14 w=44 h=36 fill=#F6E7C8/><path d="M-27 -14L0 -32L27 -14Z" fill=red-mid/><text x=0 y=4 size=18 bold color=black>{names[i]}</text></g></repeat>
          <icon name=deciduous-tree x=104 y=92 size=30/><icon name=deciduous-tree x=222 y=92 size=30/>
          <path d="M160 168l11 26l-11 -6l-11 6Z" fill=#1F5FCC stroke=white sw=1.5/><text x=194 y=184 bold color=blue>You</text>
    answer: A
    wrong: [B, C, D]
    hint: First find where to turn, and then which way.
    why: You go straight on past the crossroads, as far as the square, and turn left there.
  ask-for-museum:
    sort: Build the question "Excuse me, where is the museum?", keeping the English order.
    answer: ["Perdón,", "¿dónde", "está", "el", "museo?"]
    ends: [First word, Last word]
    hint: The upside-down mark opens the question itself.
    why: "*Perdón, ¿dónde está el museo?* Swap the last two words for *el hotel* or *la playa* (the beach), and you can ask for anywhere."
  phone-call:
    tap: Your friend is late, so you phone to ask where she is. What do you say?
    answer: ¿Dónde estás?
    wrong:
      ¿De dónde eres?: That asks where she comes from.
      ¿Dónde eres?: A person's whereabouts need the other verb for "to be".
      ¿Dónde estoy?: That asks "Where am I?"
    hint: You need the verb for location, in its form for "you".
    why: "*Estás* has the same *-as* ending as *hablas*. She might answer *Estoy en el autobús*."
