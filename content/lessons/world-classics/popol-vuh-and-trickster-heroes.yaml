takeaway: A trickster hero beats stronger enemies by knowing more than they do and turning their own rules and wishes against them.
keywords: [Popol Vuh, Maya, Hero Twins, trickster, Xibalba, underworld, Guatemala, myth, cunning]
steps:
  summons:
    title: An impossible order
    icon: skull
    text: The lords of Xibalba, the Maya underworld, hand each guest a burning torch and a lit cigar. Keep them alight all night, they say, and return them unused in the morning. Two brothers try, fail and are killed. Years later, the twin sons of one of them get the same order.
  dark-house:
    text: The twins are Hunahpu and Xbalanque, heroes of the *Popol Vuh*, which K'iche' Maya authors wrote down in Guatemala, probably in the 1550s. All night the guards see a red flame and two glowing tips. Bring up the daylight.
    figure:
      alt: In darkness a flame and two sparks glow. In daylight they turn out to be red macaw feathers on an unlit torch and fireflies on two unlit cigars.
      drawing:
        height: 190
        sliders:
          light: { label: Daylight, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <rect w=320 h=190 fill=#DCCBA6/><path d="M0 0 H120 V12 H84 V26 H48 V42 H16 V190 H0Z M320 0 H200 V12 H236 V26 H272 V42 H304 V190 H320Z" fill=#A8946C/><rect y=168 w=320 h=22 fill=#8C7853/>
          <path d="M96 166 V106" stroke=#6B4423 sw=11/><repeat n=3><g transform="translate(96 108) rotate({-20 + i*20})"><path d="M0 0 Q-13 -32 0 -60 Q13 -32 0 0Z" fill=#DD3327/><path d="M0 0 V-52" stroke=#FFD9C9 sw=1/></g></repeat><path d="M89 110 h14 M89 115 h14" stroke=#E7B84B/>
          <repeat n=2><g transform="translate({200 + i*50} 124)"><path d="M-12 40 L0 8" stroke=#7A5230 sw=9/><ellipse cx=-7 cy=-7 rx=7 ry=3.5 fill=white/><ellipse cx=7 cy=-7 rx=7 ry=3.5 fill=white/><ellipse cy=-7 rx=3.5 ry=8 fill=#2B211A/><circle r=4 fill=#E6D335/></g></repeat>
          <text x=96 y=179 bold color=white>Macaw feathers</text><text x=224 y=179 bold color=white>Fireflies</text>
          <g opacity={1 - light/100}><rect w=320 h=190 fill=#14111C/><circle cx=96 cy=80 r=46 fill=#F2542E opacity=0.2/><path d="M96 108 Q64 90 76 54 L87 70 L96 46 L105 70 L116 54 Q128 90 96 108Z" fill=#F2542E/><repeat n=2><circle cx={200 + i*50} cy=124 r=12 fill=#FFD24A opacity=0.25/><circle cx={200 + i*50} cy=124 r=4 fill=#FFD24A/></repeat></g>
  weak-point:
    tap: The twins must keep a torch and cigars alight all night, yet return them whole. Bring up the daylight. What weakness in the test did they find?
    figure: dark-house
    answer: The guards can check only how things look
    wrong:
      The guards fall asleep before the morning: The guards watch all night, and are satisfied with what they see.
      A torch can burn without being used up: It cannot, which is why their father failed.
    hint: Was anything really burning?
    why: The test cannot be passed honestly, so they pass it in appearance. A hero who wins by wit and deception is a trickster.
  mosquito:
    text: The lords have another trap. They seat wooden dummies among themselves and roar when a visitor greets one. The twins send a mosquito ahead to bite each figure in turn. Whenever one yelps, his neighbour asks what is wrong, calling him by name.
    figure:
      alt: Four seated figures in headdresses look alike. When bitten, A and B are silent. C cries out, and D asks "What is it, One Death?"
      drawing:
        height: 186
        let: { letters: [A, B, C, D] }
        svg: |
          <rect x=8 y=146 w=304 h=16 rx=3 fill=grey-mid/>
          <repeat n=4><g transform="translate({46 + i*76} 0)"><path d="M0 88 q-16 -8 -18 -24 M0 88 V60 M0 88 q16 -8 18 -24" stroke=green-mid sw=6 fill=none/><path d="M-12 112 h24 l5 26 h-34Z" fill=brown-mid/><path d="M-20 141 H20" stroke=brown-mid sw=10/><circle cy=99 r=12 fill=brown-mid/><rect x=-13 y=85 w=26 h=7 rx=2 fill=red-mid/><path d="M-10 114 q10 12 20 0" stroke=teal-mid sw=4 fill=none/><circle cx=-4 cy=99 r=1.6 fill=black/><circle cx=4 cy=99 r=1.6 fill=black/><text y=175 x=0 bold>{letters[i]}</text></g></repeat>
          <text x=46 y=36 size=18 color=muted>…</text><text x=122 y=36 size=18 color=muted>…</text><box x=190 y=34 color=red>Ow!</box><box x=270 y=30 w=94 color=purple size=12>What is it, One Death?</box><icon name=mosquito x=228 y=104 size=26/>
  what-bite-shows:
    match: A mosquito bites a row of seated figures, some of them lords and some dummies. Match each observation to what it tells the twins.
    answer:
      A bitten figure stays silent: That one is made of wood
      A bitten figure yelps: That one is alive
      A neighbour asks what is wrong: What that lord is called
    hint: Treat each bite as a small experiment.
    why: The twins walk in, ignore the dummies and greet every lord by name. The lords have given away their own secrets.
  last-trick:
    icon: fire
    text: At last the twins let themselves be killed, revive and return disguised as ragged performers. In their best act, one cuts the other apart and brings him back to life. The two chief lords are thrilled. What do they demand?
    reveal: '"Do it to us!" The twins oblige, and **leave out the second half**.'
  own-weapon:
    gap: The lords of death beg to be cut up in a magic act, and are not revived. The twins have beaten them by using the lords' own ___.
    answer: eagerness
    wrong: [weapons, guards, fear]
    hint: Did anybody have to force them?
    why: The twins could never overpower Xibalba. They arrange things so that their enemies ask for their own defeat.
  why-cheer:
    icon: ear-of-corn
    text: Why cheer for cheats? The twins are the weaker side, the game was rigged first, and we have seen honest players die. The failed first visit also teaches you each trap, so you can enjoy seeing it sprung. Afterwards the twins rise into the sky as the Sun and Moon.
  new-trickster:
    tap: A fox has caught a rabbit, and wants to do the cruellest thing possible. Which escape is a trickster's?
    answer: She begs not to be thrown into the thicket where she lives
    wrong:
      She kicks him hard on the nose and outruns him to her burrow: That is strength and speed, with no deception.
      She slips away when a hunter happens to pass: That is luck. A trickster makes her own.
    hint: Which one makes the fox do the work?
    why: She knows what he wants and offers it in a shape that frees her. African American storytellers told this of Brer Rabbit and the briar patch.
  sympathy:
    sort: Audiences forgive a trick more readily when it is aimed upwards, and at someone who has done wrong. Order these by that rule.
    answer: [A servant fools a master who stole her wages, A merchant fools an equal who once fooled him, A king fools an honest beggar out of a coin]
    ends: [Hero, Villain]
    hint: Compare the power on each side, and who started it.
    why: The act is the same each time. Cunning looks heroic when it is the only weapon that the wronged side has.
