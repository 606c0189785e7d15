takeaway: Mill held that an adult may be coerced only to prevent harm to others, so for their own good you may warn and argue but not force.
keywords: [John Stuart Mill, harm principle, liberty, freedom, paternalism, offence, free speech, nanny state, On Liberty]
steps:
  bridge:
    title: May you grab him?
    text: A stranger is about to step onto a rotten bridge, and there is no time to shout. John Stuart Mill, the great defender of liberty, says that you may seize him. You explain the danger. He thanks you, and says that he will risk it. May you seize him again?
    reveal: "**No.** Now he knows, and the life is his."
    figure:
      alt: A walker stands at the edge of a gorge, before a sagging rope bridge with missing planks.
      drawing:
        height: 150
        svg: |
          <rect w=320 h=150 fill=#D5E8F3/><rect y=134 w=320 h=16 fill=#4F94C4/><path d="M0 72 H84 L74 104 L92 150 H0Z M320 72 H250 L260 110 L242 150 H320Z" fill=#8F7A5C/><path d="M0 72 H84 M250 72 H320" stroke=#6F9A55 sw=6/><path d="M82 72 V40 M252 72 V40" stroke=#5A3D28 sw=5/><path d="M82 44 Q166 84 252 44 M82 72 Q166 112 252 72" stroke=#7A5A36 sw=1.5 fill=none/><repeat n=11><path if="i != 5 and i != 6 and i != 8" d="M{91 + i*14.2} {72 + 80*((i+1)/12)*(1 - (i+1)/12)} h10" stroke=#5A3D28 sw=4/><path d="M{96 + i*14.2} {72 + 80*((i+1)/12)*(1 - (i+1)/12)} v-28" stroke=#7A5A36 sw=1/></repeat><path d="M168 94 l4 16" stroke=#5A3D28 sw=4/><icon name=man-walking-medium x=52 y=46 size=48 flip/>
  principle:
    text: '*On Liberty*, of 1859, allows just one purpose for using power over an adult against his will, "to prevent harm to others". Mill goes on, "His own good, either physical or moral, is not a sufficient warrant." This is the **harm principle**. Forcing people for their own good is **paternalism**.'
  which-law:
    tap: Which law about alcohol fits the harm principle most clearly?
    answer: No driving while drunk
    wrong:
      No drinking alone, as it damages your liver: That is for your own good, so it is paternalism.
      No drinking, as the majority finds it sinful: Disapproval is not harm.
    hint: Look for a victim who has not agreed to the risk.
    why: Mill counts a definite risk to others as well as actual injury. His own example is a soldier or policeman drunk on duty.
  ladder:
    text: You need not stand by in silence. You may warn, argue and plead, because those leave the decision where it was. Mill's reasons are that people usually know their own lives best, and that everyone learns from varied "experiments in living". He excludes children and people who are delirious.
  pressure:
    sort: Your adult friend wants to climb a dangerous mountain alone. Order your options by how much of the decision they take from her.
    answer: [Show her the accident figures, Make her wait a day before she may set off, Lock her in until the season ends]
    ends: [Least, Most]
    hint: After each, can she still go, and how easily?
    why: Mill welcomes the first and forbids the last. The middle one is disputed, and is best defended as a check that the choice is really hers.
  offence:
    text: Everything depends on what counts as harm. If being disgusted counted, anyone could veto your religion, clothes or dinner just by minding enough. So Mill requires damage to someone's important interests, such as safety or property. Mere **offence** at how you live is not enough.
  reasons:
    match: Four neighbours want your bonfire banned. Match each complaint to its kind.
    answer:
      The smoke sets off my asthma: Harm to others
      You might burn your own fingers: Paternalism
      I find bonfires vulgar: Offence
      Sparks could reach my thatch: Risk to others
    hint: Who is affected, how, and has it happened yet?
    why: Mill would listen to the asthma and the thatch. Even then, harm only opens the question, and a ban must still do more good than damage.
  corn:
    text: The same goes for speech. Mill defends the freedom to publish any opinion, since it may be true, and even a false one keeps the truth awake. His example is the claim that corn dealers starve the poor. Keep the words, and change the setting.
    figure:
      alt: The same sentence appears first in a newspaper far from a corn dealer's house, then at a calm meeting, and then before a mob with torches at his door.
      drawing:
        height: 180
        sliders:
          setting: { label: Setting, stages: [In a newspaper, At a calm debate, To a mob at his door] }
        readouts: { Time for a reply: "{setting == 0 ? 'days' : setting == 1 ? 'minutes' : 'none'}" }
        svg: |
          <rect x=4 y=164 w=312 h=8 rx=4 fill=line/><rect x=240 y=90 w=70 h=74 fill=orange-mid/><path d="M232 92 L275 56 L318 92Z" fill=brown-mid/><rect x=250 y=126 w=20 h=38 fill=black opacity=0.55/><rect x=282 y=106 w=18 h=20 fill=white/><box x=124 y=24 w=236 color=grey bold>Corn dealers starve the poor!</box><icon if="setting == 0" name=newspaper x=60 y=126 size=68/><g if="setting > 0"><repeat n=6><g transform="translate({(setting == 1 ? 22 : 104) + i*23} 122)"><circle r=7 fill="{setting == 1 ? 'blue-mid' : 'red-mid'}"/><path d="M-10 42 q0 -34 10 -34 t10 34Z" fill="{setting == 1 ? 'blue-mid' : 'red-mid'}"/><g if="setting == 2 and i % 2 == 1"><path d="M8 16 L13 -20" stroke=brown-mid sw=3/><icon name=fire x=14 y=-30 size=24/></g></g></repeat></g>
  why-mob:
    gap: Try all three settings. Mill would punish only the speech to the mob, because there the words are ___.
    figure: corn
    answer: about to cause violence
    wrong: [more clearly false, more insulting, heard by more people]
    hint: The sentence is identical. What is about to happen?
    why: A newspaper reaches more people and may sting just as much. But its readers have time to think, and the dealer has time to answer.
  seat-belts:
    icon: automobile
    text: Now a hard case. Seat-belt laws coerce adults mainly for their own good, cost almost nothing and have saved a great many lives. Some conclude that a little paternalism is right. Others try to find a harm to others, such as hospital bills and grieving families.
  stretch:
    tap: Someone defends a ban by saying, "If you hurt yourself, it costs taxpayers and saddens your family, so it harms others." What danger does that pose for Mill's principle?
    answer: Almost no choice would be left protected
    wrong:
      It would stop us from punishing theft: Widening harm allows more laws, not fewer.
      It would apply only to children: The argument is about adults, and applies to all of them.
    hint: Try the same reasoning on cake, rugby or moving abroad.
    why: Nearly everything that you do touches somebody. The principle protects liberty only if such indirect costs are mostly left out.
