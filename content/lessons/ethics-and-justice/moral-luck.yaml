takeaway: We believe that people should be judged only for what they control, yet our actual blame depends heavily on luck.
keywords: [moral luck, blame, responsibility, accident, control, Thomas Nagel, Bernard Williams, guilt, fairness]
steps:
  drivers:
    title: The same two seconds
    text: Ann and Bea drive down the same street at the same speed. Each looks at her phone for two seconds. Ann gets home and forgets about it. In front of Bea, a child steps out and is killed. Change the moment at which he steps out.
    figure:
      alt: Two cars each pass through a shaded stretch in which the driver is not looking. On Bea's road a child steps out. If he does so during her glance she hits him, and if earlier or later she does not.
      drawing:
        height: 176
        sliders:
          moment: { label: Child steps out, stages: [Earlier, During her glance, Later], value: 1 }
        readouts: { We call Ann: careless, We call Bea: "{moment == 1 ? 'a killer' : 'careless'}" }
        let: { names: [Ann, Bea], childYs: [90, 128, 160] }
        svg: |
          <repeat n=2><g transform="translate(0 {24 + i*82})"><rect w=320 h=42 fill=#5B606B/><rect x=120 w=120 h=42 fill=#F2C14E opacity=0.45/><path d="M0 36 H320" stroke=white dashed sw=1/><text x=24 y=18 bold color=white>{names[i]}</text><icon name=automobile x=156 y=14 size=48 flip/></g></repeat><text x=180 y=11 size=12 color=muted>eyes on the phone</text><icon name=person-walking-medium x=216 y={childYs[moment]} size=30/><icon if="moment == 1" name=warning x=262 y=126 size=26/>
  what-moved:
    tap: Move the slider until our verdict on Bea changes. What has changed in Bea's own choices?
    figure: drivers
    answer: Nothing at all
    wrong:
      She has taken a bigger risk: The speed and the glance are the same at every setting.
      She has cared less about others: Her state of mind is exactly the same as Ann's.
    hint: Whose behaviour does the slider control?
    why: You changed what she is blamed for by moving somebody else. Bernard Williams and Thomas Nagel called this moral luck.
  clash:
    text: |-
      It is a puzzle because each of these seems true, and they cannot all be:

      1. You deserve blame only for what you control.
      2. Ann and Bea differ only in what they did not control.
      3. Bea deserves more blame than Ann.
  lottery:
    estimate: Suppose that a country's drivers glance at their phones 6 million times a year, and that one glance in 200,000 kills someone. How many deaths should we expect?
    answer: 30
    unit: deaths
    tolerance: 0
    hint: Divide the glances by the number that it takes for one death.
    why: 6,000,000 ÷ 200,000 = 30. In this invented example, millions buy the same ticket and thirty are handed all the guilt.
  kinds:
    text: Could we judge just the choice, and ignore **results**? Nagel argues that luck goes deeper. There is luck in your **circumstances**, the tests that you happen to face. There is luck in your **constitution**, the temperament that birth and upbringing gave you. Peel them all off, and what is left to judge?
    figure:
      alt: Nested circles. The outer layer is results, then circumstances, then constitution. At the centre is a tiny dot marked "purely you?".
      drawing:
        height: 190
        svg: |
          <circle cx=112 cy=95 r=90 color=orange/><circle cx=112 cy=112 r=70 color=teal/><circle cx=112 cy=130 r=50 color=purple/><text x=112 y=25 bold color=orange>Results</text><text x=112 y=68 bold color=teal size=12>Circumstances</text><text x=112 y=114 bold color=purple size=12>Constitution</text><circle cx=112 cy=148 r=5 fill=ink/><label x=264 y=148 to=112,148 bold>Purely you?</label>
  which-luck:
    match: Match each pair to the kind of luck that separates them.
    answer:
      Two assassins fire, and a bird blocks one bullet: Luck in results
      Two clerks would take a bribe, and one is offered it: Luck in circumstances
      One child is born placid, and another quick-tempered: Luck in constitution
    hint: Does chance enter after the choice, just before it or long before?
    why: The second clerk retires with a spotless record, and may sincerely despise the first.
  depth:
    sort: Order these judges by how much luck they refuse to count.
    answer: [Blames you for the harm that you caused, 'Blames you for what you tried, whatever came of it', Blames you for what you would have tried if tempted]
    ends: [Removes none, Removes most]
    hint: Peel off one layer at a time.
    why: Each step seems fairer than the last. Yet the third judge condemns people for things that they never did.
  regret:
    text: Williams points to something else. A lorry driver, through no fault at all, runs over a child. We rightly tell him that he is not to blame. But we would be chilled if he agreed too quickly. He should feel **agent-regret**, the special pain of "it was I who did it".
  agent-regret:
    tap: A loose tile makes you trip and smash a friend's heirloom. Nobody could have noticed the tile. Which response shows agent-regret without accepting blame?
    answer: '"I am so sorry that I broke it. Can I help to mend it?"'
    wrong:
      '"What a pity that it got broken."': Any bystander could say that.
      '"I was careless, and I deserve your anger."': That is guilt, and it claims a fault that was not there.
    hint: You need to own the act without inventing a mistake.
    why: What you have caused is part of your life, even when it is not your fault. Blame and ownership can come apart.
  way-out:
    gap: Someone says, "Two equally careless drivers are equally bad. The one who kills merely has more to put right." This lets luck affect what we owe, but not ___.
    answer: the blame that we deserve
    wrong: [the harm that we cause, the regret that we feel]
    hint: What is said to be the same for both?
    why: This keeps the principle of control. Its price is that you must judge the unlucky driver more gently, or your own near misses far more harshly.
