takeaway: By repeating one kind of scene three times with differences, Beowulf shows a whole life passing from easy strength to death.
keywords: [Beowulf, Grendel, dragon, monster, Old English, rule of three, structure, repetition, hero, Wiglaf]
steps:
  fifty-years:
    title: A life with the middle left out
    icon: dragon
    text: "*Beowulf* is an Old English poem of 3,182 lines, surviving in one manuscript from about 1000 CE. Its hero fights two monsters when young, rules for fifty years and then fights a dragon. How long does the poem take to get him through those fifty years?"
    reveal: "**About ten lines.** That sets the fights side by side."
  three-fights:
    text: Grendel raids a Danish king's hall. Grendel's mother comes to avenge her son. Long afterwards a dragon, robbed of one cup, burns Beowulf's own land. Compare the three fights, and watch what he carries.
    figure:
      alt: In a hall, Beowulf faces Grendel with bare hands and wins. Under a lake he has mail and a sword and barely survives. At the dragon's mound, white-haired, he adds an iron shield and needs a helper, and both he and the dragon die.
      drawing:
        height: 208
        sliders:
          fight: { label: Fight, stages: [Grendel, His mother, The dragon] }
        let:
          skies: ['#C99A5B', '#5B9DB8', '#B9B4C4']
          results: ['In the hall, bare-handed. He tears off its arm.', 'Under a lake, with mail and sword. He barely survives.', 'With an iron shield too, and a helper. He kills it and dies.']
        svg: |
          <rect w=320 h=152 fill={skies[fight]}/><rect y=136 w=320 h=16 fill=black opacity=0.35/>
          <path if="fight == 0" d="M14 136 V44 L160 4 L306 44 V136 M14 44 H306" stroke=#6B4423 sw=7 fill=none/>
          <g if="fight == 1"><repeat n=12><circle cx={16 + noise(i)*290} cy={8 + noise(i+20)*50} r={2 + noise(i+5)*3} fill=white opacity=0.4/></repeat><path d="M20 136 q10 -20 0 -36 t4 -30 M298 136 q-10 -20 0 -36" stroke=#2E6B55 sw=4 fill=none/></g>
          <g if="fight < 2"><path d="M222 100 L208 133 M240 100 L252 133 M214 62 L186 84 L160 76" stroke=#26332B sw=12 fill=none/><ellipse cx=230 cy=78 rx=27 ry=36 fill=#26332B/><circle cx=206 cy=44 r=16 fill=#26332B/><path d="M160 76 l-11 -8 m11 8 l-13 0 m13 0 l-10 8" stroke=#26332B sw=3/><circle cx=199 cy=42 r=3 fill=#FFD24A/><path if="fight == 1" d="M208 30 q24 -16 48 0 M214 36 q26 -10 52 10 M218 42 q28 -2 50 22" stroke=#26332B sw=4 fill=none/></g>
          <g if="fight == 2"><path d="M196 136 Q270 10 350 136Z" fill=#5E6B4E/><icon name=dragon x=240 y=84 size=104/><path d="M198 56 Q160 50 136 78 l16 -2 l-14 20 l20 -8 l-4 14 Q176 72 198 62Z" fill=#F2762E/><circle cx=42 cy=80 r=8 fill=#E5B48F/><path d="M42 94 V112" stroke=#3F5F45 sw=14/><path d="M39 114 L32 134 M45 114 L52 134" stroke=#3A3340 sw=6/><path d="M50 98 L72 84" stroke=white sw=3/></g>
          <path d="M96 110 L84 133 M104 110 L116 133" stroke=#3A3340 sw=7/><path d="M100 86 V106" stroke="{fight == 0 ? '#9B2F2A' : '#59616E'}" sw=19/><circle cx=99 cy=63 r=11 fill="{fight == 2 ? '#FFFFFF' : '#7A4A1E'}"/><circle cx=102 cy=67 r=9 fill=#E5B48F/><path d="M105 86 L126 82" stroke=#E5B48F sw=6/>
          <path if="fight > 0" d="M126 84 L136 38 M120 73 L136 76" stroke=white sw=3.5/><ellipse if="fight == 2" cx=124 cy=96 rx=9 ry=23 fill=#3C424C stroke=white sw=1.5/>
          <box x=160 y=182 w=312 h=44 color=grey>{results[fight]}</box>
  pattern:
    sort: Step through Beowulf's three fights. Order his equipment by how well the fight turns out for him.
    figure: { from: three-fights, alt: Bare-handed he tears off an arm. With mail and sword he barely survives. With a shield and helper too he dies. }
    answer: ['Mail, sword and iron shield', Mail and sword, Bare hands]
    ends: [Worst result, Best result]
    hint: Go by what happens, not by what you would expect of good equipment.
    why: The more he brings, the worse he fares. The poet hardly needs to say that strength runs out. Keeping the kind of scene the same makes the difference visible.
  why-three:
    text: One fight is an event. A second makes you compare, and sets a direction. The third can then complete the pattern or break it. Three is the smallest number that can do this, which may be why tales everywhere have three wishes, three brothers and three tries.
    figure:
      alt: Two sets of three columns. In the first, each is taller than the last. In the second, two are equal and the third is unexpectedly different.
      drawing:
        height: 160
        svg: |
          <repeat n=3><rect x={22 + i*40} y={80 - i*34} w=32 h={32 + i*34} rx=4 fill="{i == 2 ? 'orange-mid' : 'blue-mid'}"/><text x={38 + i*40} y=97 color=black bold>{i+1}</text><rect x={186 + i*40} y="{i == 2 ? 12 : 80}" w=32 h="{i == 2 ? 100 : 32}" rx=4 fill="{i == 2 ? 'orange-mid' : 'blue-mid'}"/><text x={202 + i*40} y=97 color=black bold>{i+1}</text></repeat>
          <text x=78 y=128 bold>Build</text><text x=78 y=146 size=12 color=muted>hard, harder, hardest</text><text x=242 y=128 bold>Break</text><text x=242 y=146 size=12 color=muted>same, same, different</text>
  pigs:
    gap: A wolf blows down one house, and then another. At the third he huffs and puffs and nothing happens. This third scene ___ the pattern.
    answer: breaks
    wrong: [starts, merely repeats]
    hint: What did the first two scenes teach you to expect?
    why: Two successes set up an expectation, so the failure stands out and makes you ask what was different. It was the bricks.
  build-your-own:
    sort: You are telling a pearl diver's life in three dives, on the plan of Beowulf. Put the dives in order.
    answer: [She dives with nothing and surfaces laughing, She takes a rope and surfaces gasping, She takes rope and partner and never surfaces]
    ends: [First, Last]
    hint: Let both the help and the cost grow.
    why: Three dives can stand for sixty years. The reader fills in the ageing from what changes between them.
  wiglaf:
    icon: shield
    text: There is a second echo. In the first fight, young Beowulf comes to help Hrothgar, an old king who cannot protect his people. In the last, Beowulf's men flee, and only young Wiglaf stays. The poem ends at Beowulf's funeral, with his people dreading invasion.
  echoes:
    match: Match each part of the poem's opening to the part of its ending that plays the same role.
    answer:
      Hrothgar, the aged king: Old Beowulf
      Young Beowulf, the helper: Wiglaf
      Grendel, the night raider: The dragon
    hint: Go by the job that each does in the scene, not by the name.
    why: The roles stay while the people move through them. The rescuer has become the old king who needs rescuing.
  cut-the-dragon:
    tap: A film of Beowulf keeps the two fights of his youth and cuts the fatal fight of his old age. Which idea does it lose?
    answer: Even the greatest strength fails in the end
    wrong:
      One killing leads to another in revenge: Grendel's mother still comes to avenge her son.
      A brave young stranger can win lasting fame: That is just what the first two fights show.
    hint: What can be seen only by comparing youth with age?
    why: Without the third fight it is a success story. With it, the early victories already look like something that cannot last.
