takeaway: In situational irony an action brings about the opposite of what it was meant to, and a good twist uses that reversal to reveal something true.
keywords: [irony, situational irony, twist ending, The Gift of the Magi, O. Henry, surprise, coincidence, plot twist]
steps:
  one-eighty-seven:
    title: One dollar and eighty-seven cents
    icon: wrapped-gift
    text: That is all Della has for her husband's Christmas present, in O. Henry's "The Gift of the Magi" (1905). The couple own just two treasures, her knee-length hair and Jim's gold watch. She sells her hair and buys him a watch chain. Can you guess what Jim has been doing?
    reveal: Selling his watch, to buy combs for her hair.
  crossed-gifts:
    text: Either plan would have worked perfectly alone. Try each alone and then both together, and watch each sacrifice land on the other person's present.
    figure:
      alt: Della trades her hair for a chain, which needs Jim's watch. Jim trades his watch for combs, which need Della's hair. Once both have traded, both links are broken.
      drawing:
        height: 222
        sliders:
          stage: { label: Who has shopped, stages: [Neither, Only Della, Only Jim, Both] }
        let: { isHairSold: stage == 1 or stage == 3, isWatchSold: stage > 1 }
        svg: |
          <text x=56 y=10 bold>Della’s hair</text><text x=264 y=10 bold>Jim’s watch</text>
          <repeat n=2><circle cx={56 + i*208} cy=56 r=34 fill=#F3EBDA/></repeat>
          <path d="M40 44 a16 16 0 0 1 32 0 {isHairSold ? 'v6 h-32' : 'q-2 14 5 34 q-21 12 -42 0 q7 -20 5 -34'}Z" fill=#7A3B1C/><path d="M41 82 Q42 60 56 60 Q70 60 71 82 Q56 90 41 82Z" fill=#5D86B8/><ellipse cx=56 cy=49 rx=10 ry=12 fill=#F6C9A3/><circle cx=52 cy=48 r=1.2 fill=black/><circle cx=60 cy=48 r=1.2 fill=black/><path d="M53 54 q3 3 6 0" fill=none stroke=#9A3B32 sw=1.2/>
          <g opacity="{isWatchSold ? 0.18 : 1}"><circle cx=264 cy=33 r=5 fill=none stroke=#C8900F/><circle cx=264 cy=60 r=20 fill=white stroke=#C8900F sw=5/><path d="M264 47 V60 l9 5" color=black/></g>
          <g if="isHairSold">
            <arrow from=56,94 to=56,130/><text x=28 y=110>sold</text><circle cx=56 cy=166 r=32 fill=#F3EBDA/><text x=56 y=211 bold>Chain</text>
            <repeat n=7><circle cx={35 + i*7} cy={175 - (i - 3)^2*1.9} r=4.5 fill=none stroke=#6F7785/></repeat>
            <arrow from=92,150 to=228,74 color="{stage == 3 ? 'red' : 'green'}" sw=3/><text x=124 y=166 bold color="{stage == 3 ? 'red' : 'green'}">{stage == 3 ? 'useless' : 'perfect'}</text>
          </g>
          <g if="isWatchSold">
            <arrow from=264,94 to=264,130/><text x=292 y=110>sold</text><circle cx=264 cy=166 r=32 fill=#F3EBDA/><text x=264 y=211 bold>Combs</text>
            <path d="M243 164 Q264 134 285 164Z" fill=#94501E/><repeat n=7><path d="M{246 + i*6} 163 v19" stroke=#94501E sw=3/></repeat><repeat n=3><circle cx={255 + i*9} cy=158 r=2.3 fill=#8FE3E0/></repeat>
            <arrow from=228,150 to=92,74 color="{stage == 3 ? 'red' : 'green'}" sw=3/><text x=196 y=166 bold color="{stage == 3 ? 'red' : 'green'}">{stage == 3 ? 'useless' : 'perfect'}</text>
          </g>
  what-spoils-it:
    tap: Compare all four versions of Della and Jim's Christmas. What makes the presents useless?
    figure: crossed-gifts
    answer: Both are equally generous
    wrong:
      Della chooses the wrong gift: When only Della shops, her chain is perfect.
      Neither knows what the other loves: Each knows exactly, which is why the gifts collide.
      An accident spoils their plans: Nothing comes from outside. Their own choices do it all.
    hint: Find the versions in which a present works, and see what is different.
    why: Had either loved a little less, one present would have been a triumph. The very thing meant to make the gifts wonderful is what ruins them.
  boomerang:
    text: This is **situational irony**, an outcome that reverses what was intended or expected. It is sharpest when the effort itself causes the reversal. Bad luck knocks your arrow aside. Irony is a boomerang, brought back by your own throw.
    figure:
      alt: Under "Bad luck", a throw towards a target is knocked down by lightning. Under "Irony", the throw curves round short of the target and returns to hit the thrower.
      drawing:
        height: 196
        svg: |
          <repeat n=2><rect x=2 y={2 + i*98} w=316 h=92 rx=10 fill=surface/><icon name=person-playing-handball x=36 y={60 + i*98} size=46/><icon name=bullseye x=286 y={52 + i*98} size=42/></repeat>
          <text x=12 y=17 anchor=start bold>Bad luck</text><text x=12 y=115 anchor=start bold>Irony</text>
          <arrow d="M68 54 H170 L200 86" color=blue sw=3/><icon name=cloud-with-lightning x=170 y=30 size=42/>
          <arrow d="M68 140 C280 96 280 200 68 170" color=orange sw=3/><icon name=boomerang x=226 y=150 size=32/>
  find-the-irony:
    tap: Which of these is ironic, and not just unlucky or odd?
    answer: A new fire alarm overheats and burns the house down
    wrong:
      Lightning strikes an old house and burns it to the ground: This is misfortune from outside. No purpose is turned against itself.
      Two neighbours buy the same alarm on one day: That is a coincidence, with nothing reversed.
      A man plays with matches and starts a fire: That is just what you would expect.
    hint: Look for something that produces what it was meant to prevent.
    why: The alarm was bought to prevent a fire, and without it there would have been none.
  write-the-twist:
    match: Give each plan its ironic ending.
    answer:
      A mayor bans a book to silence it: Everyone now wants to read it
      An author adds pages to make it clearer: Nobody can follow it any more
      A collector hides a book to keep it safe: It rots in the hiding place
    hint: Name each aim, then find its exact opposite.
    why: Silence becomes fame, clarity becomes confusion and safety becomes ruin. In each case the plan itself does the damage.
  hidden-half:
    title: Why don't readers see it coming?
    icon: see-no-evil-monkey
    text: O. Henry plays fair. He shows us both treasures near the start, side by side. So how does he hide the twist?
    reveal: We spend the whole day with **Della**, worrying whether Jim will still find her pretty. Busy with that question, we forget that Jim has a day of his own.
  order-the-telling:
    sort: You are retelling "The Gift of the Magi" from Della's side. Order the facts so that the full irony lands last.
    answer:
      - The couple treasure her hair and his watch
      - Della sells her hair to buy a chain
      - Jim comes home and stares strangely at her
      - She unwraps the combs and understands his stare
      - He admits how he paid for them
    hint: Plant first, then puzzle the reader, then explain.
    why: Jim sold the watch before he came home, but we learn it last. A twist depends on the order of telling as much as on the events.
  what-it-reveals:
    icon: sparkling-heart
    text: A cheap twist only startles. A good one changes the meaning of what came before. The narrator calls the pair "two foolish children", then turns round and says that "of all who give gifts these two were the wisest".
  second-reversal:
    gap: Della and Jim each give up a treasure for a present that cannot be used. They are "wisest" because each ends up holding ___.
    answer: proof of the other's love
    wrong: [something valuable to resell, a lesson in planning ahead, a reason to spend less]
    hint: What does each useless object tell the person who receives it?
    why: Here is a second irony. By failing as objects, the presents succeed completely as gifts, since each shows what the giver was willing to lose.
