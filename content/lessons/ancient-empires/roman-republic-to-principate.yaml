takeaway: Rome's republic fell when armies grew more loyal to generals than to the state, and Augustus then ruled alone while keeping its offices in place.
keywords: [Rome, republic, Julius Caesar, Augustus, emperor, Senate, consul, Rubicon, civil war]
steps:
  never-again:
    title: No more kings
    icon: classical-building
    text: Romans were proud of having thrown out their kings, and for over four centuries they ran a **republic**. Later they were ruled by emperors. In which year was the republic abolished?
    reveal: "**It never was.** Consuls took office and the Senate met for centuries under the emperors. The power simply drained out of them."
  safeguards:
    text: The republic was built to stop any one man from rising too far. Two elected **consuls** led it, for one year only, and each could block the other. Ten **tribunes** could veto them both. Armies in the provinces were split among several governors, who were forbidden to lead them into Italy.
  purposes:
    match: Match each rule of the Roman republic to the danger that it guarded against.
    answer:
      There are always two consuls: One leader decides everything
      Office lasts for one year: A leader stays until he is unremovable
      No governor brings his army into Italy: Soldiers overawe the voters
    hint: One rule shares power, one limits its time and one limits its place.
    why: Each rule cut power into pieces. All of them, though, relied on soldiers refusing to follow a man who broke them.
  loop:
    text: Conquest strained the rules. Distant wars needed commands that lasted for years. Many soldiers were poor, and the state gave them no regular pension. Their best hope of a farm was a general powerful enough to force the Senate to grant one.
    figure:
      alt: A loop. A long command brings a general plunder, which buys his soldiers' loyalty, which gives him power in Rome, which wins him another long command.
      cycle: |
        Long command @crossed-swords @red
        Plunder to share @coin @yellow
        Loyal soldiers @shield @blue
        Power in Rome @classical-building @purple
  rubicon:
    tap: In 49 BCE the Senate ordered Julius Caesar to give up the army that he had led, and enriched, for nine years. He marched on Rome. Why did his men follow?
    answer: Their rewards depended on his staying powerful
    wrong:
      The law required them to obey him anywhere: His command ended at Italy's border, the river Rubicon. Crossing it was treason.
      They wanted Rome to have a king once more: The word king was still hated, even among Caesar's supporters.
      They were foreigners with no ties to Rome: His legions were recruited from Italy and the Roman province just north of it.
    hint: Who was going to provide for them in old age?
    why: If Caesar fell, so did their hopes of land and money. Years of shared danger had also bound them to him far more closely than to the Senate.
  two-methods:
    text: Caesar won, had himself made dictator for life, and was stabbed by senators within weeks. His heir won the next civil wars and was more careful. In 27 BCE he announced that he was handing the state back. A grateful Senate named him **Augustus**, and over the years voted him one power after another.
    figure:
      alt: A temple front labelled Republic stands on four columns, the armies, the veto, the money and religion. They pass one by one to Augustus while the building looks the same.
      drawing:
        height: 218
        sliders:
          stage: { label: Powers gathered, stages: [None, Most legions, Egypt's revenue, A tribune's veto, Chief priesthood], value: 1 }
        let: { powers: [Armies, Money, Veto, Religion] }
        svg: |
          <path d="M18 54L160 6L302 54V68H18Z" fill=grey-mid/><path d="M18 54H302" stroke=black opacity=0.25/>
          <text x=160 y=39 bold fill=black>REPUBLIC</text>
          <rect x=12 y=160 w=296 h=26 fill=grey-mid/>
          <repeat n=4><text x={55+i*70} y=173 fill=black bold>{powers[i]}</text></repeat>
          <circle cx=40 cy=204 r=6 fill=teal-mid/><text x=52 y=204 anchor=start>In many hands</text><circle cx=186 cy=204 r=6 fill=purple-mid/><text x=198 y=204 anchor=start>With Augustus</text>
          <repeat n=4><g transform="translate({55+i*70} 68)"><path d="M-19 0H19V7L12 11L14 84L19 86V92H-19V86L-14 84L-12 11L-19 7Z" fill="{i < stage ? 'purple-mid' : 'teal-mid'}"/><path d="M-7 14V82M0 14V82M7 14V82" fill=none stroke=black sw=1 opacity=0.25/></g></repeat>
  title:
    gap: Augustus wanted sole power without sharing Caesar's fate. The description that he preferred for himself was "___".
    answer: first citizen
    wrong: [king of Rome, dictator for life, master of all]
    hint: Which would let a proud senator pretend that nothing had changed?
    why: The Latin is *princeps*, so his system is called the principate. Each of his powers had a respectable precedent. Holding them all at once, for life, made him a monarch.
  pensions:
    text: He also broke the loop that had raised him. From 6 CE a state fund paid each retiring legionary a lump sum, and every soldier swore loyalty to the emperor. After decades of civil war, many Romans accepted the bargain. Augustus died in bed, aged 75.
  lump-sum:
    estimate: Under Augustus a legionary earned 225 silver coins a year and received 3,000 on retiring. How many years' pay would he risk by following a rebel general?
    answer: 13.3
    unit: years
    hint: See how many times the wage fits into the lump sum.
    why: 3,000 ÷ 225 is a little over 13. A soldier's future now depended on the government surviving, instead of on his general overturning it.
  steps-down:
    timeline: Order these steps from republic to empire.
    answer:
      Caesar is given a long command in Gaul: 58 BCE
      His army follows him into Italy: 49 BCE
      Senators kill the dictator: 44 BCE
      Augustus claims to hand back power: 27 BCE
      A state fund takes over soldiers' pensions: 6 CE
    hint: Loyalty had to be built before it was used, and the heir learnt from the murder.
    why: A long command made a private army, which made a dictator. Killing him left the cause untouched, and only Augustus dealt with that.
