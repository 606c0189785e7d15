takeaway: When your attention is busy you can look straight at something unexpected and not see it, especially if it is unlike what you are looking for.
keywords: [invisible gorilla, attention, inattentional blindness, noticing, driving, cyclist, magic tricks, distraction]
steps:
  gorilla:
    title: Count the passes
    text: In a 1999 study, people watched a film of two basketball teams, one in white and one in black, and counted one team's passes. Midway, someone in a gorilla suit walked right through the game. How many viewers failed to see it?
    reveal: "**About half.** Missing something in plain view because your attention is elsewhere is **inattentional blindness**."
    icon: gorilla
  filter:
    text: Attention works like a filter. To follow one team, your brain boosts everything of that colour and turns down the rest. Choose a team to follow, and watch what happens to the intruder in the middle.
    figure:
      alt: Three players in white and three in black surround a black gorilla. Following the white team fades the black players and the gorilla. Following the black team leaves the gorilla clear.
      caption: Fading stands for getting less attention.
      drawing:
        height: 180
        sliders:
          team: { label: Follow, stages: [Nobody, White team, Black team], value: 0 }
        let: { playerX: [36, 112, 246, 74, 208, 286], playerY: [34, 92, 84, 66, 24, 44] }
        svg: |
          <rect x=0 y=0 w=320 h=180 rx=10 fill=#C8965A/>
          <ellipse cx=160 cy=122 rx=64 ry=26 fill=none stroke=#A87438 sw=3/>
          <repeat n=6><g transform="translate({playerX[i]} {playerY[i]})" opacity="{(team == 1 and i > 2) or (team == 2 and i < 3) ? 0.12 : 1}">
            <circle r=8 fill="{i < 3 ? 'white' : 'black'}"/>
            <path d="M0 17V38" stroke="{i < 3 ? 'white' : 'black'}" sw=14/>
            <path d="M-3 40L-9 68M3 40L9 68M-6 16L-17 32M6 16L17 28" stroke="{i < 3 ? 'white' : 'black'}" sw=6/>
          </g></repeat>
          <circle cx=60 cy=56 r=7 fill=#E8590C/>
          <g opacity="{team == 1 ? 0.12 : 1}">
            <path d="M144 72Q126 90 132 118M176 72Q194 90 188 118M151 104L148 128M169 104L172 128" fill=none stroke=black sw=13/>
            <ellipse cx=160 cy=87 rx=21 ry=25 fill=black/><ellipse cx=160 cy=55 rx=13 ry=16 fill=black/>
            <path d="M152 51h16v7q4 9 -8 9t-8 -9Z" fill=#777777/><path d="M155 55h1M164 55h1M157 63h6" stroke=black sw=2/>
            <path d="M149 79h10v10h-10ZM161 79h10v10h-10Z" fill=#555555/>
          </g>
  intruders:
    sort: On a screen of moving shapes, you track the white ones and ignore the black ones. An unexpected cross drifts through. Order the crosses by your chance of noticing them.
    answer: [A black cross, A dark grey cross, A light grey cross, A white cross]
    ends: [Least noticed, Most noticed]
    hint: Which crosses get through a filter set for your targets?
    why: The more an intruder resembles the targets, the more attention it gets. When this experiment was run, nearly everyone saw the white cross and almost nobody saw the black one.
  radiologists:
    text: Experts are not immune. In a 2013 study, 24 radiologists searched lung scans for small, pale lumps. A dark gorilla the size of a matchbox had been pasted into the last scan, and 20 of them missed it. An eye tracker showed where they had looked.
    figure:
      alt: Of 24 radiologists, 4 saw the gorilla, 12 looked straight at it and missed it, and 8 missed it without looking at it.
      drawing:
        height: 150
        let: { counts: [4, 12, 8], hues: [teal-mid, orange-mid, grey-mid], names: [Saw it, Looked right at it and missed it, Never looked at it] }
        svg: |
          <repeat n=3 as=row>
            <text x=10 y={12+row*48} anchor=start bold>{names[row]}</text>
            <repeat n={counts[row]}><circle cx={20+i*25} cy={28+row*48} r=5 fill={hues[row]}/><path d="M{11+i*25} {45+row*48}a9 10 0 0 1 18 0Z" fill={hues[row]}/></repeat>
          </repeat>
  looked-at-it:
    estimate: In a study, 20 radiologists missed a gorilla pasted into a scan. Eye tracking showed that 12 of them had looked directly at it. What percentage of the misses can be blamed on not looking there?
    answer: 40
    unit: '%'
    tolerance: 0.03
    hint: First count those whose eyes never landed on it.
    why: Only 8 of the 20, or 40%, never looked there. The rest had the gorilla in the centre of their vision. Pointing your eyes at something is not enough to see it.
  junction:
    text: Crash investigators have a phrase for this, "looked but failed to see". A driver checks a junction for cars, finds none, and pulls out in front of a motorbike. Being small is part of the rider's problem. Being unexpected is another, and a busy mind has less attention to spare.
    icon: motorcycle
  hands-free:
    tap: A driver says that hands-free calls cannot make him miss anything, because his eyes never leave the road. What is wrong with this?
    answer: The call takes attention, and seeing needs it
    wrong:
      Nothing, so long as both his hands stay on the wheel: His hands are not what notices a child stepping out.
      Talking blurs the image inside his eyes: The image is as sharp as ever. The loss happens in the brain.
    hint: Is pointing your eyes at something enough to notice it?
    why: In driving simulators, people on hands-free calls react later and remember fewer of the things that their eyes landed on.
  overconfidence:
    text: Most people are sure that they would spot the gorilla. That is natural. You remember every surprising thing that you have noticed, and have no record at all of those that you missed.
  use-the-filter:
    match: Each person is working with the limits of attention. Match the action to how it works.
    answer:
      A magician asks you to count the cards: Uses up spare attention
      A road sign warns drivers to look for bikes: Changes what is expected
      A second doctor rereads the whole scan: Catches what one search missed
    hint: One wants you to miss something, one prevents a miss, and one assumes that misses happen.
    why: A demanding task hides the magician's move. A warning adds bikes to the driver's filter. A second reader helps because nobody can feel their own misses.
