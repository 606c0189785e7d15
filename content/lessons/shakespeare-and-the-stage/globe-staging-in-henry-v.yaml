takeaway: On a bare daylit stage surrounded by spectators, Shakespeare's words did the work of scenery, lighting and crowds.
keywords: [Globe theatre, Shakespeare, Henry V, wooden O, stage, groundlings, chorus, Agincourt, Elizabethan]
steps:
  apology:
    title: A war play that starts with an apology
    icon: crossed-swords
    text: |-
      *Can this cockpit hold*
      *The vasty fields of France? Or may we cram*
      *Within this wooden O the very casques*
      *That did affright the air at Agincourt?*

      Casques are helmets. In 1599 Shakespeare had two armies to show, and perhaps sixteen actors. What was the "wooden O"?
    reveal: "**The theatre itself**, either the new Globe or the older Curtain."
  playhouse:
    text: The Globe was a ring of galleries around an open yard, holding up to about 3,000 people. Plays ran in the afternoon, by daylight, with fine costumes but hardly any scenery. For a penny you could stand with your chin almost on the stage.
    figure:
      alt: Inside the Globe, three tiers of galleries curve round an open yard. A platform juts out under a roof on two pillars. Behind it are two doors and a balcony, and it has a trapdoor.
      caption: A reconstruction. The details are uncertain.
      drawing:
        height: 236
        svg: |
          <rect w=320 h=236 fill=#CFE5F3/><path d="M0 30 Q160 84 320 30 V236 H0Z" fill=#EADFC6/><path d="M0 26 Q160 80 320 26" stroke=#B3914F sw=16 fill=none/><repeat n=3><path d="M0 {62 + i*46} Q160 {100 + i*24} 320 {62 + i*46}" stroke=#4A3526 sw=22 fill=none/></repeat><repeat n=4><path d="M{10 + i*22} {38 + i*6} V190 M{310 - i*22} {38 + i*6} V190" stroke=#8A6238 sw=3/></repeat><path d="M0 186 Q160 150 320 186 V236 H0Z" fill=#B9A98A/>
          <rect x=98 y=72 w=124 h=92 fill=#A9573C/><rect x=128 y=92 w=64 h=24 fill=#33261C/><path d="M128 107 h64 M128 116 h64" stroke=#E7B84B/><repeat n=9><path d="M{128 + i*8} 107 v9" stroke=#E7B84B sw=1.5/></repeat><path d="M116 164 v-26 a9 9 0 0 1 18 0 v26Z M186 164 v-26 a9 9 0 0 1 18 0 v26Z" fill=#33261C/>
          <path d="M98 164 H222 L254 196 H66Z" fill=#D6AE72/><rect x=66 y=196 w=188 h=14 fill=#6B4423/><path d="M148 177 h24 l3 10 h-30Z" fill=#6B4423/><path d="M100 80 V182 M220 80 V182" stroke=#7C2A26 sw=7/><path d="M84 72 L160 30 L236 72Z" fill=#8F7238/><rect x=86 y=71 w=148 h=10 fill=#2C3F7A/>
          <repeat n=26><circle cx={8 + i*12.2} cy={214 + noise(i)*6} r=4.5 fill=#6A4A36/><rect x={2 + i*12.2} y={219 + noise(i)*6} w=12 h=20 rx=5 fill={hsl(noise(i+3)*360, 25, 38)}/></repeat>
          <g size=12 bold color=black><text x=160 y=14>Open sky</text><text x=160 y=126 color=white>Balcony</text><text x=196 y=186>Trap</text></g>
  use-the-stage:
    match: You have no scenery. Match each thing in a script to the part of the playhouse that could play it.
    figure: playhouse
    answer:
      The top of a besieged town's wall: The balcony
      The town gates: A door at the back
      A grave: The trap
      A battlefield: The open platform
    hint: Think about height, and about what opens.
    why: The same few features become whatever the actors say that they are. With nothing to shift, one scene could start as the last walked off.
  deal:
    icon: horse
    text: |-
      The apology is really a deal. The speaker, called the Chorus, asks you to supply what is missing:

      *Piece out our imperfections with your thoughts;*
      *Into a thousand parts divide one man*

      And then:

      *Think, when we talk of horses, that you see them*
      *Printing their proud hoofs i' the receiving earth*
  army:
    estimate: The Chorus says, "Into a thousand parts divide one man". The play puts the French army at "three score thousand", and a score is twenty. Even at that rate, how many actors would it take?
    answer: 60
    unit: actors
    tolerance: 0
    hint: Find the size of the army, then let each actor stand for a thousand.
    why: 60,000 ÷ 1,000 = 60, still far more than the whole company. So Shakespeare shows only the edges of Agincourt, and leaves the battle to noises off and reports.
  make-night:
    tap: It is a sunny afternoon at the Globe, and the next scene is the army's camp at night. What will make it dark for the audience?
    answer: Actors peer about and ask who is there
    wrong:
      The stage lamps are slowly turned down: The stage was lit by the sky, which nobody could dim.
      A front curtain closes while a night scene is set up: There was no front curtain, and spectators stood on three sides.
    hint: What does the company actually control?
    why: If two people in plain sight cannot recognise each other, it must be night. Henry walks among his soldiers unrecognised in just this way.
  thrust:
    text: Seen from above, the stage thrusts into the middle of the crowd. Everyone shares the same light, so the actor sees their faces. Walk King Henry forward as he rallies his troops.
    figure:
      alt: A plan of the round theatre. At the back of the stage the king has the crowd in front of him. At the front edge he is at the centre of the ring, with spectators all around.
      caption: A simplified plan.
      drawing:
        height: 240
        sliders:
          distance: { label: Steps forward, min: 0, max: 10, step: 1, value: 0 }
        let: { kingY: 58 + distance*6 }
        svg: |
          <circle cx=160 cy=120 r=116 color=brown/><circle cx=160 cy=120 r=84 fill=card stroke=brown/>
          <repeat n=3 as=j><repeat n=28><circle cx={160 + (92 + j*8)*cosd(-52 + i*10.5)} cy={120 + (92 + j*8)*sind(-52 + i*10.5)} r=2.4 fill=blue/></repeat></repeat><repeat n=70><circle cx={160 + 9.3*sqrt(i+1)*cosd(i*137.5)} cy={120 + 9.3*sqrt(i+1)*sind(i*137.5)} r=2.6 fill=blue/></repeat>
          <rect x=110 y=22 w=100 h=30 fill=brown-mid/><text x=160 y=36 size=12 color=black>Backstage</text><rect x=110 y=50 w=100 h=74 fill=yellow-mid/><circle cx=160 cy={kingY} r=7 fill=red-mid stroke=black/><text x=187 y={min(kingY + 2, 113)} size=12 bold color=black>King</text>
  cast-the-crowd:
    gap: Walk the king to the front edge, where he cries "Once more unto the breach, dear friends". Spoken outwards from there, the line casts the audience as ___.
    figure: thrust
    answer: his army
    wrong: [the French defenders, unseen eavesdroppers]
    hint: Who surrounds him now, and what does he call them?
    why: He stands at the centre of the O with thousands of people round him, many on their feet. The crowd that the company could not hire has paid to come in.
  read-for-clues:
    icon: scroll
    text: This is why Shakespeare's people describe so much. When one says "this is the forest of Arden", or that the morning is walking over the dew of a hill, the line is the set and the lighting. Read the speeches as a director would, for instructions.
  hidden-directions:
    match: Each of these lines by Shakespeare does a technician's job. Which?
    answer:
      How sweet the moonlight sleeps upon this bank!: Lighting
      This castle hath a pleasant seat: Scenery
      Blow, winds, and crack your cheeks!: Weather effects
    hint: What would a film crew have to supply if the line were cut?
    why: They come from The Merchant of Venice, Macbeth and King Lear. Each could be spoken on the same bare boards in the same daylight.
