takeaway: In ubuntu ethics, you become a full person through generous relationships, so your own good cannot be separated from other people's.
keywords: [ubuntu, African philosophy, community, personhood, Desmond Tutu, relationships, restorative justice, South Africa, belonging]
steps:
  not-a-person:
    title: '"He is not a person"'
    icon: bust-in-silhouette
    text: In Zulu or Xhosa, you can say of a rich, clever and selfish man that he is not a person. Of a generous neighbour you can say that she truly is one. Nobody doubts that both are human. So what is being measured?
    reveal: Their **ubuntu**, or humanness. It is something that you can have more or less of.
  through:
    text: A southern African proverb says *umuntu ngumuntu ngabantu*, "a person is a person through other people". We often imagine a finished self who then chooses some relationships. Test that picture. Take away what Thandi has through others, and look for the self that is left.
    figure:
      alt: A figure made of five coloured bands is linked to five people, who give her language, stories, skills, humour and someone to care for. As each link is removed, a band disappears, leaving an outline.
      drawing:
        height: 214
        sliders:
          removed: { label: Ties removed, min: 0, max: 5, step: 1, value: 0 }
        let: { hues: [orange, purple, teal, pink, blue], gifts: [Language, Stories, Skills, Humour, Tenderness], givers: [from mother, from grandfather, from a teacher, from friends, from her child] }
        svg: |
          <defs><clipPath id=body><path d="M160 10 a24 24 0 0 1 10 46 q26 4 28 28 l6 54 h-14 l6 66 h-72 l6 -66 h-14 l6 -54 q2 -24 28 -28 a24 24 0 0 1 10 -46Z"/></clipPath></defs><repeat n=5><g if="i < 5 - removed"><path d="M160 {30 + i*39} H{i % 2 == 0 ? 100 : 214}" color={hues[i]}/><rect x=110 y={10 + i*39} w=100 h=39 fill={hues[i]}-mid clip-path="url(#body)"/><text x="{i % 2 == 0 ? 52 : 266}" y={24 + i*39} bold color={hues[i]}>{gifts[i]}</text><text x="{i % 2 == 0 ? 52 : 266}" y={41 + i*39} size=12>{givers[i]}</text></g></repeat><path d="M160 10 a24 24 0 0 1 10 46 q26 4 28 28 l6 54 h-14 l6 66 h-72 l6 -66 h-14 l6 -54 q2 -24 28 -28 a24 24 0 0 1 10 -46Z" fill=none stroke=muted sw=1.5/>
  left-over:
    tap: Remove all of Thandi's ties. What would an ubuntu thinker say remains?
    figure: through
    answer: A human being with the capacity to become someone
    wrong:
      Her true self, free at last from influence: With no language, skills or loves, there is little to call a self.
      Nothing that deserves any care: A newborn starts just there, and is owed a great deal of care.
    hint: The colours go, but the outline stays.
    why: On this view relationships are what a self is built from. We are born human, and become persons with other people's help.
  two-parts:
    text: The proverb is also advice. Become more of a person, by relating well. The philosopher Thaddeus Metz finds two strands in this. One is **sharing a life**, thinking of yourselves as "we". The other is **caring** for each other's good. Ubuntu needs both, twisted together.
    figure:
      alt: Two strands, sharing a life and caring, twist into one rope labelled ubuntu.
      drawing:
        height: 124
        svg: |
          <path d="M10 34 H70 Q104 34 120 50" stroke=teal-mid sw=11 fill=none/><path d="M10 90 H70 Q104 90 120 74" stroke=orange-mid sw=11 fill=none/><repeat n=6><path d="M{120 + i*31} 74 c14 0 17 -24 31 -24" stroke="{i % 2 == 0 ? 'orange-mid' : 'teal-mid'}" sw=11 fill=none/><path d="M{120 + i*31} 50 c14 0 17 24 31 24" stroke="{i % 2 == 0 ? 'teal-mid' : 'orange-mid'}" sw=11 fill=none/></repeat><text x=8 y=14 anchor=start bold color=teal>Sharing a life</text><text x=8 y=111 anchor=start bold color=orange>Caring</text><text x=216 y=24 bold size=15>Ubuntu</text>
  strands:
    match: Match each person to the strands that they show.
    answer:
      Sends money to a village, but will not meet anyone: Caring, without sharing a life
      Loves being in the choir, but never helps a member: Sharing a life, without caring
      Eats with the neighbours, and sits up when one is ill: Both
    hint: Look separately for belonging and for help.
    why: Help from a distance can be cold, and belonging can be selfish. Together they make something close to friendship.
  harm:
    icon: handshake
    text: If that is what a person is, then whoever degrades you damages himself too. Desmond Tutu argued this about apartheid. He chaired South Africa's Truth and Reconciliation Commission, which offered amnesty for political crimes in return for the full truth. Whether it gave victims enough is still disputed.
  repair:
    sort: A youth has stolen a neighbour's goat. Order the steps of a hearing that aims to mend the relationship.
    answer: [Everyone gathers to hear what the loss has meant, 'Having listened, he admits it and apologises', He works off the debt as agreed, The two households share a meal to close the matter]
    hint: The harm must be understood before it can be owned, and made good before it is over.
    why: This is restorative justice. It makes real demands on the offender, but it ends with him back inside the community.
  success:
    gap: Sipho grows rich by cutting off everyone who helped him. In terms of ubuntu, he now has more but has become ___.
    answer: less of a person
    wrong: [more fully himself, no longer human, self-made]
    hint: What did he have to destroy, and what was it part of?
    why: He thinks that he has traded others' good for his own. Ubuntu denies that these are two separate things.
  dissent:
    icon: megaphone
    text: The obvious worry is conformity. If the community makes me, may I ever defy it? The Ghanaian philosopher Kwame Gyekye argued that we are only partly made by it, and keep our own judgement and rights. Real harmony, defenders add, is not the same as everyone keeping quiet.
  speak-up:
    tap: A village shuns a blameless widow. One woman objects. Which defence of her protest draws on ubuntu itself?
    answer: '"Shutting her out diminishes us all."'
    wrong:
      '"What I think is nobody''s business but mine."': That appeals to independence, not to relationship.
      '"Whatever most of us want must be right."': That is conformity, and it would support the shunning.
    hint: Which one criticises the group in the name of community?
    why: The standard is good relationships, not majority opinion. A lone objector can have more ubuntu than the crowd.
