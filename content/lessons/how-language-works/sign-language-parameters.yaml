takeaway: Sign languages build their words from a small set of handshapes, locations, movements and orientations, with grammar carried partly by the face and space.
keywords: [sign language, ASL, BSL, Deaf, handshape, signing, minimal pair, gesture, facial expression]
steps:
  not-english:
    title: Divided by a common language
    text: A Deaf Londoner meets a Deaf New Yorker. Both read and write English. Can they follow each other's signing?
    reveal: Not easily. British and American Sign Language (ASL) are different languages. ASL is closer to French Sign Language, because a Deaf Frenchman helped to found a pioneering American school.
  parts:
    text: In 1960, William Stokoe showed that signs are built from reusable parts, as spoken words are built from sounds. Here an open hand taps the body with its thumb. Change only the **location**, and you get three different ASL words.
    figure:
      alt: A signer in profile holds up a spread hand. With the thumb at the forehead the sign is FATHER, at the chin MOTHER, and at the chest FINE.
      drawing:
        height: 226
        sliders:
          location: { label: Location, stages: [Forehead, Chin, Chest], value: 1 }
        let: { xs: [122, 122, 126], ys: [70, 128, 186], words: [FATHER, MOTHER, FINE] }
        svg: |
          <rect x=76 y=120 w=28 h=34 fill=brown-mid/><path d="M44 226V180Q46 146 88 146Q124 148 126 186V226Z" fill=teal-mid/><path d="M88 186L184 252" color=teal-mid sw=26/>
          <path d="M54 88Q54 50 90 50Q122 52 122 84L131 100L122 104Q124 134 106 135Q58 134 54 88Z" fill=brown-mid/><path d="M52 100Q42 44 92 44Q114 46 118 60Q84 60 76 88L66 108Z" fill=#4A3528/><circle cx=109 cy=85 r=3 fill=black/><path d="M110 115h11" color=black sw=1.5/>
          <path d="M{xs[location]+44} {ys[location]+18}L190 250" color=teal-mid sw=22/>
          <g transform="translate({xs[location]} {ys[location]})"><ellipse cx=40 cy=2 rx=17 ry=19 fill=brown-mid/><path d="M30 8L6 0M30 -8L20 -42M38 -10L38 -50M46 -8L55 -44M51 -2L68 -28" color=brown-mid sw=9/><circle cx=1 cy=0 r=9 fill=none stroke=orange sw=2.5/></g>
          <text x=260 y=100 size=20 bold>{words[location]}</text>
  analogy:
    tap: The ASL signs MOTHER and FATHER differ in exactly one building block. Which pair of spoken English words is related in the same way?
    figure: parts
    answer: cat and bat
    wrong:
      big and large: These share a meaning, but none of their sounds.
      see and sea: These do not differ at all when spoken.
      uncle and aunt: The meanings are parallel, but the forms differ in many ways.
    hint: Compare the forms, and ignore the meanings.
    why: Each is a minimal pair. Changing a single part gives a different word.
  five:
    text: Linguists now count five **parameters**. They are handshape, location, movement, the direction that the palm faces, and signals from the face and body. Each sign language uses its own limited set of handshapes, so people who learn a second one have an accent.
  which-parameter:
    match: A learner makes four slips. Match each to the parameter that was wrong.
    answer:
      She made a fist instead of pointing: Handshape
      She touched her cheek instead of her temple: Location
      She tapped twice instead of circling: Movement
      Her palm faced up instead of down: Orientation
    hint: Ask what the hand is like, where it is, what it does and which way it faces.
    why: Any one of these can turn a sign into a different word, or into nonsense, just as a wrong consonant can.
  capacity:
    estimate: Suppose that a sign language has 30 handshapes, 12 locations and 20 movements, which combine freely. How many signs could those three parameters distinguish?
    answer: 7200
    unit: signs
    tolerance: 0.02
    hint: A sign takes one from each list.
    why: 30 × 12 × 20 = 7,200, from only 62 parts. Unlike the sounds of a spoken word, the parts are produced at the same time.
  space:
    title: Grammar in the air
    text: A signer can assign each person in a story a spot in space. A verb such as GIVE then travels from the giver's spot to the receiver's. The face carries grammar too. In ASL, raised eyebrows mark a yes-or-no question, and lowered ones go with "who" or "where".
    figure:
      alt: A signer seen from above has placed Ana on her left and Ben on her right. An arrow from the signer to Ben's spot means I give to Ben.
      drawing:
        height: 170
        svg: |
          <path d="M24 140A136 130 0 0 1 296 140Z" fill=surface/><ellipse cx=160 cy=146 rx=50 ry=17 fill=teal-mid/><path d="M154 128l6 -10l6 10Z" fill=brown-mid/><circle cx=160 cy=143 r=19 fill=#4A3528/>
          <circle cx=84 cy=68 r=26 color=purple dashed/><text x=84 y=68 bold>Ana</text><circle cx=236 cy=68 r=26 color=blue dashed/><text x=236 y=68 bold>Ben</text>
          <arrow from=178,118 to=214,88 color=orange sw=3.5/><text x=248 y=116 color=orange bold>I give to Ben</text>
  read-space:
    gap: An ASL signer has placed Ana on her left and Ben on her right. With raised eyebrows, she moves GIVE from her right to her left. She means ___
    figure: space
    answer: Did Ben give it to Ana?
    wrong: ["Did Ana give it to Ben?", Ben gave it to Ana., "Who gave it to Ben?"]
    hint: The path gives the roles, and the face gives the type of sentence.
    why: The verb starts at the giver and ends at the receiver, while the eyebrows make it a yes-or-no question.
  natural:
    text: Some signs resemble what they mean, but non-signers can rarely guess them. Sign languages grow up naturally wherever Deaf people gather. Babies with signing parents babble with their hands, and pass the same milestones at about the same ages as babies who learn speech.
  milestones:
    timeline: A baby is learning sign language from her parents. Predict the order of these stages.
    answer:
      Rhythmic, meaningless repetitions of handshapes: 8 months
      Single signs, such as MILK: 12 months
      Pairs of signs, such as MORE MILK: 20 months
      Stories that keep track of several people in space: 6 years
    hint: Think of how a speaking child progresses.
    why: Babbling, single words, pairs and then full grammar come in the same order, whether language uses the mouth or the hands.
