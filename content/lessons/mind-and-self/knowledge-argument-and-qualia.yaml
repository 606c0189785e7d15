takeaway: If someone could know every physical fact about colour vision and still learn something by seeing red, the physical facts seem to leave something out.
keywords: [Mary's room, knowledge argument, qualia, consciousness, colour, Frank Jackson, physicalism, what it is like, experience]
steps:
  mary:
    title: The scientist who has never seen red
    text: Mary has lived all her life in black and white. From books and screens she has learned **every physical fact** about colour vision, down to the last wavelength and nerve cell. Frank Jackson imagined her in 1982. Open her door. Does she learn anything?
    figure:
      alt: Mary stands in a wholly grey room with books and a diagram of a wave. A door slides open on a bright red tomato in a green garden.
      drawing:
        height: 180
        sliders:
          opening: { label: Door, min: 0, max: 10, step: 1, value: 0 }
        readouts: { Physical facts known: all, Has seen red: "{opening > 2 ? 'yes' : 'no'}" }
        svg: |
          <rect w=320 h=180 fill=#C9C9C9/><rect y=156 w=320 h=24 fill=#7D7D7D/><rect x=14 y=20 w=92 h=58 fill=#2E2E2E/><curve x="22 + 76*t" y="42 + 11*sin(t*15)" stroke=white sw=1.5/><text x=60 y=67 size=12 color=white>700 nm</text><repeat n=9><rect x={16 + i*10} y={104 + (i % 3)*3} w=9 h={28 - (i % 3)*3} fill={hsl(0, 0, 20 + (i*23) % 50)}/></repeat><path d="M12 134 h98" stroke=#444444 sw=4/><circle cx=146 cy=68 r=15 fill=#333333/><circle cx=150 cy=72 r=12 fill=#A5A5A5/><path d="M142 146 V162 M154 146 V162" stroke=#333333 sw=6/><path d="M136 88 h24 l8 60 h-40Z" fill=white/><rect x=200 y=26 w=100 h=130 fill=#A9D8F5/><rect x=200 y=112 w=100 h=44 fill=#6FB04F/><ellipse cx=250 cy=106 rx=29 ry=25 fill=#E3261C/><path d="M250 84 l-14 -2 l10 -4 l4 -10 l4 10 l10 4Z" fill=#2F7A2A/><rect x={200 + opening*10} y=26 w={100 - opening*10} h=130 fill=#555555/><rect x=200 y=26 w=100 h=130 fill=none stroke=#2E2E2E sw=4/>
  surprise:
    tap: Open the door. Mary already knew all the physical facts. Which of these is the only candidate for being news to her?
    figure: mary
    answer: What red looks like
    wrong:
      Which wavelengths the tomato reflects: That is physics, and was in her books.
      Which of her brain cells would fire: That is physiology, so she knew it.
      That she would gasp: A gasp is a physical event, which she could have predicted.
    hint: Which could not be printed in black and white?
    why: The felt qualities of experience, such as the redness of red or the sting of pain, are called qualia.
  argument:
    text: |-
      **Physicalism** says that the physical facts are all the facts. Jackson's **knowledge argument** runs:

      1. Indoors, Mary knows all the physical facts.
      2. Outdoors, she learns a new fact.

      So some facts are not physical.
    figure:
      alt: A large grey region holds wavelengths, nerve signals and behaviour. A red dot for what red is like lies outside it.
      caption: The picture if the argument is sound.
      drawing:
        height: 160
        svg: |
          <rect x=4 y=4 w=312 h=152 rx=20 fill=none stroke=muted/><text x=266 y=24 bold>All facts</text><ellipse cx=112 cy=80 rx=98 ry=66 color=grey/><text x=112 y=42 bold>Physical facts</text><text x=112 y=90>wavelengths<br/>nerve signals<br/>behaviour</text><circle cx=262 cy=76 r=16 fill=#E3261C/><text x=262 y=116>what red<br/>is like</text>
  parallel:
    sort: Build a knowledge argument about a bat, whose sonar Thomas Nagel made famous. Start with the supposition.
    answer: [Suppose that we knew every physical fact about bats, We still would not know what sonar feels like to them, So that is not one of the physical facts, So physicalism leaves something out]
    hint: Each line should depend on those above it.
    why: The argument moves from a gap in knowledge to a gap in the world. Most replies attack that move.
  ability:
    icon: bicycle
    text: Physicalists can agree that Mary gains something, and deny that it is a fact. You can know all the physics of cycling and still fall off. On the **ability reply**, she gains only know-how. She can now imagine, remember and recognise red.
  know-how:
    gap: A wine chemist knows every fact about a grape, and then learns to pick it out by taste. The ability reply says that she has gained a new ___.
    answer: skill
    wrong: [physical fact, non-physical fact]
    hint: Compare knowing that with knowing how.
    why: If that is all, no fact was missing from her books. Opponents say that she can do the new thing only because she has found out how it tastes.
  old-fact:
    text: Another reply says that she meets an **old fact in a new way**. Someone can know that the evening star is a planet, and be surprised that the morning star is. Yet both are Venus. Likewise, "brain state R" and "that feeling!" might be two concepts of one physical thing.
    figure:
      alt: Evening star and morning star both point to one planet. In parallel, brain state R and "that feeling" both point to one brain.
      drawing:
        height: 150
        svg: |
          <circle cx=160 cy=36 r=22 fill=yellow-mid/><path d="M160 14 a22 22 0 0 1 0 44 a30 30 0 0 0 0 -44Z" fill=black opacity=0.2/><icon name=brain x=160 y=112 size=50/><box x=54 y=36 w=102 color=grey>Evening star</box><box x=266 y=36 w=102 color=orange>Morning star</box><box x=54 y=112 w=102 color=grey>Brain state R</box><box x=266 y=112 w=102 color=red>That feeling!</box><repeat n=2><arrow from=108,{36 + i*76} to=133,{36 + i*76}/><arrow from=212,{36 + i*76} to=187,{36 + i*76}/></repeat>
  two-names:
    tap: Which discovery best shows that you can learn something without there being any extra thing in the world?
    answer: Your quiet neighbour is your favourite masked singer
    wrong:
      Your quiet neighbour has a twin sister: That adds a person whom you did not know about.
      There is a cellar beneath your kitchen: That adds a room.
    hint: Look for two ideas that turn out to be of one thing.
    why: It is real news, yet the number of people goes down, if anything. The physicalist says that Mary's news is of this kind.
  responses:
    match: Match each description of Mary's first sight of red to its position.
    answer:
      She discovers a fact that physics omits: Dualism about qualia
      She learns to picture and spot a colour: The ability reply
      She gets a new concept of a known brain state: Old fact, new way
      She says, "Just as I expected": She gains nothing
    hint: Is the gain a fact, a skill, a way of thinking or nothing?
    why: Daniel Dennett defended the last. He thought that we simply fail to imagine knowing everything physical, and picture someone who merely knows a lot.
  afterwards:
    icon: tomato
    text: Jackson himself later changed sides. Mary's "Wow!" is a physical event, he reasoned, so whatever causes it should be physical too. Others still think that he was right the first time. Why brain activity feels like anything at all is now called the **hard problem** of consciousness.
