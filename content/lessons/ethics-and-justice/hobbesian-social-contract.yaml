takeaway: Hobbes argued that without a common power even peaceful people have reason to attack, so all gain by agreeing to an authority that enforces peace.
keywords: [Hobbes, social contract, state of nature, Leviathan, government, law, sovereign, anarchy, Locke, trust]
steps:
  locks:
    title: What your keys say
    icon: old-key
    text: Thomas Hobbes, writing in 1651 after years of civil war, said that life without government would be "solitary, poor, nasty, brutish, and short". To readers who thought that too harsh on human nature, he put a question. What do you do before you go to sleep?
    reveal: "**You lock your doors.** And that is with laws to protect you."
  spiral:
    text: His argument does not need most people to be wicked. In a **state of nature**, with no police or courts, goods are scarce and anyone can be killed in their sleep. You cannot be sure of your neighbour, so it is safer to strike first. And she knows that you are thinking so.
    figure:
      alt: A loop. I fear you, so I arm myself, so you fear me, so you arm yourself, so I fear you.
      cycle: |
        I fear you @blue
        I arm myself @dagger @blue
        You fear me @orange
        You arm yourself @axe @orange
  peaceful:
    tap: Two farmers with no law over them both want only to be left alone. Why might Hobbes still expect a fight?
    answer: Neither can be sure what the other wants
    wrong:
      Deep down, everyone enjoys violence: His argument works even if both hate it.
      One of them is bound to be far too strong to resist: He stresses that people are roughly equal. That is why each is a threat.
    hint: What does a defensive weapon look like from over the fence?
    why: Fear alone can start a war. A promise would not help, since whoever disarms first is at the other's mercy.
  sword:
    text: '"Covenants, without the sword, are but words." So let everyone agree to hand their force to one **sovereign**, a ruler or assembly that punishes attackers. This is the **social contract**. Suppose that farming in peace brings you 6 sacks of grain, and raiding a peaceful neighbour brings 10. Set the penalty.'
    figure:
      alt: A crowned giant with a sword rises over two rows of sacks. Farming yields six. Raiding yields ten, less those that the sovereign takes as a penalty.
      caption: Example numbers. The giant made of citizens is from Hobbes's title page.
      drawing:
        height: 204
        sliders:
          penalty: { label: Penalty, min: 0, max: 8, step: 1, value: 0, unit: sacks }
        readouts: { Better choice: "{penalty < 4 ? 'raid' : penalty == 4 ? 'a tie' : 'farm'}" }
        svg: |
          <g opacity={0.25 + min(penalty, 5)*0.15}><path d="M114 116 Q112 56 160 54 T206 116Z" fill=purple-mid/><path d="M126 74 L96 92 L76 72 M194 74 L222 100" stroke=purple-mid sw=16 fill=none/><path d="M74 70 V8 M62 58 H86" stroke=grey-mid sw=5/><circle cx=160 cy=40 r=15 fill=#E5B48F/><path d="M146 32 l-3 -20 l10 8 l7 -12 l7 12 l10 -8 l-3 20Z" fill=yellow-mid/><repeat n=18><circle cx={132 + (i % 6)*11} cy={70 + floor(i/6)*13} r=2.4 fill=white/><path d="M{132 + (i % 6)*11} {75 + floor(i/6)*13} v2" stroke=white sw=4/></repeat></g><path d="M0 124 Q80 96 160 110 T320 106 V128 H0Z" fill=green-mid/><text x=6 y=150 anchor=start bold>Farm</text><text x=6 y=186 anchor=start bold>Raid</text><repeat n=16><path transform="translate({62 + (i < 6 ? i : i - 6)*26} {i < 6 ? 150 : 186})" d="M-5 -13 h10 l-2 5 q10 6 7 20 h-20 q-3 -14 7 -20Z" fill="{i < 6 ? 'teal-mid' : 'orange-mid'}" opacity="{i >= 16 - penalty ? 0.15 : 1}"/></repeat>
  least-penalty:
    estimate: Farming brings 6 sacks and raiding 10. Raiders are always caught. What is the smallest whole penalty that makes farming strictly better?
    figure: sword
    answer: 5
    unit: sacks
    tolerance: 0
    hint: A tie is not enough.
    why: 10 − 5 = 5, which is less than 6. The real gain is that you know your neighbour faces the same sum, so you can both stop sleeping with an axe.
  weak-state:
    gap: Raiding gains you 4 extra sacks. A weak sovereign catches only one raider in five. On average, raiding pays until the penalty reaches ___ sacks.
    answer: 20
    accept: [twenty]
    hint: One punishment has to cancel the gains of how many raids?
    why: Five raids gain 20 sacks and bring one punishment. A law that is seldom enforced is close to mere words.
  why-obey:
    text: Here, then, is why you should obey. It is not that kings are chosen by God, but that you would agree to the deal yourself. Hobbes thought that the sovereign must be almost unlimited, since divided power leads back to war. Yet the duty lasts only while the sovereign can protect you.
  limits:
    tap: For Hobbes, you accept a sovereign in order to stay alive. Which order could you therefore never be bound to obey?
    answer: Do not resist your executioner
    wrong:
      Pay a tax that you think is unfair: If each obeyed only when he agreed, there would be no sovereign.
      Stop publishing your opinions: Hobbes allows censorship for the sake of peace.
    hint: When would obeying be as bad as anything in the state of nature?
    why: Nobody can be understood to give up the very thing that the deal was for. Even Hobbes keeps a right of self-defence.
  critics:
    icon: lion
    text: John Locke objected that absolute rule is like avoiding polecats and foxes by agreeing to be devoured by lions. He wanted limited government, which the people may remove. David Hume added that hardly anyone has really consented. For the poor, staying put is no more a choice than staying on a ship that you were carried aboard asleep.
  who-says:
    match: Match each modern remark to the thinker whom it echoes.
    answer:
      Even a harsh regime is better than civil war: Hobbes
      A government that tramples rights may be dismissed: Locke
      I never signed anything, and cannot afford to leave: Hume
    hint: One fears chaos, one fears rulers and one doubts the agreement.
    why: All three accept that government is useful. They differ over what it may do, and why we owe it anything.
  collapse:
    timeline: Order events in an imagined gold-rush camp as Hobbes would predict them.
    answer:
      Strangers arrive where there is no law: Week 1
      Fearing theft, they arm and strike first: Week 3
      Sick of fighting, they make a truce that nobody enforces: Week 8
      When that fails, they all agree to back a sheriff: Week 12
    hint: Each remedy is tried because the last situation was unbearable.
    why: Reason shows them the terms of peace quite early. What they lack is a way to make keeping those terms safe.
