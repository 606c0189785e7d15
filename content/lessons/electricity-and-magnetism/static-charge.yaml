takeaway: Rubbing moves electrons from one thing to another, and a charged object attracts a neutral one by shifting the charges inside it.
keywords: [static electricity, charge, electron, balloon, hair, shock, polarisation, attract, repel]
steps:
  rub:
    title: Nothing is created
    text: Everything holds positive protons and negative electrons, normally in equal numbers. Rub a balloon on wool and a few electrons change sides, because rubber grips them more tightly. The protons stay locked in their atoms. Both objects now have a **charge**, yet the total is still zero.
    figure:
      alt: A woollen jumper and a balloon each start with five positive and five negative charges. Each rub moves one negative charge from the jumper to the balloon.
      caption: Each symbol stands for billions of particles.
      drawing:
        height: 190
        sliders:
          rubs: { label: Rubs, min: 0, max: 4, step: 1, value: 2 }
        svg: |
          <path d="M62 20Q82 36 102 20L138 32L158 116L140 121L130 74V144H34V74L24 121L6 116L26 32Z" color=teal/>
          <path d="M34 134H130" color=teal sw=1.2/>
          <path d="M244 144C160 104 168 12 244 12S328 104 244 144l6 9h-12Z" color=orange/>
          <repeat n=10><g transform="translate({(i < 5 ? 46 : 208)+18*(i%5)} 58)"><circle cx=0 cy=0 r=7.5 fill=red-mid/><path d="M-4 0h8M0 -4v8" color=white/></g></repeat>
          <repeat n=10><g transform="translate({i < rubs ? 253-9*rubs+18*i : (i < 5 ? 46 : 208)+18*(i%5)} {i < rubs ? 100 : 79})"><circle cx=0 cy=0 r=7.5 fill=blue-mid/><path d="M-4 0h8" color=white/></g></repeat>
          <text x=82 y=174 bold>Charge {rubs > 0 ? '+' : ''}{rubs}</text><text x=244 y=174 bold>Charge {0-rubs}</text>
  comb:
    tap: A glass rod is rubbed with silk and becomes positively charged. What has happened?
    answer: Electrons have left the rod for the silk
    wrong:
      Protons have moved onto the glass rod: Protons are bound inside nuclei, and rubbing does not free them.
      Electrons have moved onto the glass rod: Extra electrons would make the rod negative.
      Friction has created new positive charge: Charge is only moved. The silk is now exactly as negative as the rod is positive.
    hint: Only one kind of particle is loose enough to change sides.
    why: Losing negative electrons leaves some of the rod's protons unbalanced. Positive means short of electrons.
  rule:
    text: "**Like charges repel, and opposite charges attract.** After you rub a balloon on your head, every hair is positive and strains away from its neighbours. But the balloon will also cling to a wall that has no charge at all. How?"
    reveal: A neutral wall is **full of charges**. They are balanced, but they can shift.
  wall:
    text: Bring the balloon closer. It nudges the electrons in each molecule of the wall slightly away, leaving the positive ends facing out. The wall is **polarised**. Electric forces weaken with distance, so the pull on the nearer positives beats the push on the farther negatives.
    figure:
      alt: A negative balloon approaches a wall. The wall's molecules stretch, with their positive ends towards the balloon and their negative ends away. The effect is greatest in the nearest molecules.
      drawing:
        height: 190
        sliders:
          gap: { label: Gap, min: 0, max: 10, step: 1, value: 2, unit: cm }
        svg: |
          <rect x=210 y=4 w=106 h=182 fill=grey-soft/><path d="M210 4V186" color=grey/>
          <g transform="translate({157-10*gap} 0)">
            <path d="M0 152C-74 116 -66 34 0 34S74 116 0 152l6 9h-12Z" color=orange/><path d="M0 161q-8 12 2 24" color=muted sw=1/>
            <repeat n=4><g transform="translate({i == 0 or i == 3 ? 26 : 37} {60+18*i})"><circle cx=0 cy=0 r=7.5 fill=blue-mid/><path d="M-4 0h8" color=white/></g></repeat>
          </g>
          <repeat n=10>
            <g transform="translate({239+50*(i%2)} {25+35*floor(i/2)})">
              <ellipse cx=0 cy=0 rx={12+12/(1+gap^2/25+0.7*(i%2))} ry=12 fill=card stroke=grey sw=1/>
              <g transform="translate({12/(1+gap^2/25+0.7*(i%2))} 0)"><circle cx=0 cy=0 r=8 fill=blue-mid/><path d="M-4 0h8" color=white/></g>
              <g transform="translate({-12/(1+gap^2/25+0.7*(i%2))} 0)"><circle cx=0 cy=0 r=6 fill=red-mid/><path d="M-3 0h6M0 -3v6" color=white sw=1.6/></g>
            </g>
          </repeat>
  positive-rod:
    gap: A negative comb picks up scraps of neutral paper. A positive glass rod held over the same scraps will ___ them.
    answer: attract
    wrong: [repel, have no effect on]
    hint: Which way do the paper's electrons shift this time, and which charge ends up nearer?
    why: The rod draws the paper's electrons towards it. Whatever the sign of the charged object, the opposite charge always ends up closer.
  mystery-balls:
    match: Three light balls hang on threads. You test each with a negative rod and a positive rod. Match each result to the ball's charge.
    answer:
      Flees the negative rod: Negative
      Flees the positive rod: Positive
      Swings towards both rods: Neutral
    hint: Two different things can cause attraction, but only one causes repulsion.
    why: Only a like charge is repelled, so repulsion is the sure test. A neutral ball is polarised and drawn in by either rod.
  conductors:
    text: Rubber is an **insulator**, so charge stays where it lands. In a **conductor**, such as metal or your body, charge moves freely and is shared at a touch. The shock from a door handle is the charge that you gathered from the carpet, leaving all at once.
    icon: high-voltage
  foil:
    timeline: A strongly negative metal dome is brought near a neutral foil ball on a thread. Put what follows in order.
    answer: { The ball's electrons shift to its far side: First, The ball swings towards the dome: Second, Electrons cross onto the ball: Third, The ball is pushed away: Last }
    hint: The ball stays neutral until the two meet.
    why: Polarisation causes the attraction. On touching, the ball takes a share of the dome's extra electrons, so both are negative and they spring apart.
