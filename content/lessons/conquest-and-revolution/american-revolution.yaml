takeaway: American colonists rebelled over who had the right to tax them, and each attempt by Britain to assert that right pushed more of them towards independence.
keywords: [American Revolution, Boston Tea Party, independence, "1776", taxation, representation, Washington, colonies, United States]
steps:
  cheap-tea:
    title: A protest against cheaper tea
    icon: teacup-without-handle
    text: In December 1773, colonists in Boston tipped 342 chests of tea into the harbour, enraged by Britain's new Tea Act. By how much had the Act raised the price?
    reveal: It had **lowered** it. But the cheap tea still carried a small tax, and buying it meant accepting Parliament's right to impose one.
  burden:
    text: By 1763 Britain had driven France from Canada, in a war that nearly doubled its national debt. From 1764 it asked its thirteen colonies to help pay for their defence. Seen from London, this was more than fair.
    figure:
      alt: In the 1760s a person in Britain paid about 26 shillings a year in tax, and one in Massachusetts about 1 shilling.
      caption: A commonly cited rough estimate for the 1760s.
      bar:
        title: Yearly tax per person (shillings)
        horizontal: true
        bars: [[Britain, 26], [Massachusetts, 1]]
  tea-bill:
    estimate: The tea duty was 3 pence on each pound (about 450 g). Suppose that a family uses 8 pounds of tea a year and earns 9,600 pence. What percentage of its income does the duty take?
    answer: 0.25
    unit: "%"
    hint: Find the yearly duty, then compare it with the income.
    why: 24 ÷ 9,600 = 0.25%. Nobody goes to war over such a sum, so the quarrel must have been about something else.
  consent:
    text: For generations, colonists had been taxed by assemblies that they elected. They elected nobody to Parliament. If it could take threepence without their consent, it could take anything. Parliament saw the same principle from the other side. In 1770 it scrapped several duties, keeping the one on tea purely to show that it could.
  offer:
    tap: American colonists objected to "taxation without representation". Which British offer would have met that objection?
    answer: Each colony's assembly will decide what it contributes
    wrong:
      The duty on tea will be cut from three pence to one: A smaller tax imposed by Parliament asserts the same right.
      Every penny raised will be spent within America: Much of it already was. The issue was who decided.
      Paper and glass will be taxed in place of tea: Parliament had tried those, and met the same boycotts.
    hint: Which offer changes who makes the decision?
    why: Only that offer restores consent. Britain did give up taxing the colonies for revenue in 1778, but by then they were fighting for independence.
  escalation:
    text: Almost nobody wanted independence in 1773. But each side's answer provoked a stronger one. Britain closed Boston's port and curbed self-government in Massachusetts, expecting the other colonies to take warning. They concluded that they would be next, and united.
    figure:
      alt: A staircase of alternating moves. Britain's Tea Act leads to tea being dumped, then Boston's port is closed, a congress meets, troops are sent to seize arms and militias fight.
      drawing:
        height: 226
        let: { moves: [Tea Act, Tea is dumped, Boston is punished, Colonies hold a congress, Troops go to seize arms, Militias fight back] }
        svg: |
          <text x=80 y=214 bold color=red>Britain</text><text x=240 y=214 bold color=blue>Colonists</text>
          <repeat n=6><box x={i%2 == 0 ? 70 : 250} y={178-i*30} w=124 h=42 color="{i%2 == 0 ? 'red' : 'blue'}">{moves[i]}</box></repeat>
          <repeat n=5><arrow from={i%2 == 0 ? 136 : 184},{172-i*30} to={i%2 == 0 ? 184 : 136},{154-i*30} color=muted sw={1.2+i*0.5}/></repeat>
  road:
    timeline: Order the steps by which a tax dispute became a new country.
    answer:
      Victory over France leaves Britain deep in debt: 1763
      Tea is thrown into Boston harbour: 1773
      Britain closes the port in punishment: 1774
      Fighting breaks out at Lexington: 1775
      Congress declares independence: 1776
    hint: The break came last, after the shooting had begun.
    why: The colonists fought for over a year before declaring independence. War changed their aim from recovering their rights as Britons to leaving altogether.
  war:
    text: Britain won many battles, but had to subdue a vast country across an ocean. George Washington had only to keep an army alive. After an American victory at Saratoga in 1777, France joined in to humble its old rival. In 1781 a French fleet cut off a British army at Yorktown.
    figure:
      alt: The east coast of North America. American and French troops march south from near New York to Yorktown, while a French fleet arrives there from the Caribbean.
      map:
        region: 32N 84W to 45N 65W
        places: |
          Boston: 42.36N 71.06W
          Saratoga: 43N 73.6W
          Yorktown: 37.24N 76.5W @red
        routes: |
          41.3N 74.1W -> 40N 75.4W -> 38.9N 77W -> Yorktown: American and French armies @blue
          32.5N 76W -> 35.3N 74.2W -> 37N 75.7W: French fleet @purple
  aims:
    match: Each group in the American war chose a side for its own reasons. Match the group to its aim.
    answer:
      The king of France: To weaken a rival empire
      Enslaved people who fled to the British: To gain personal freedom
      Native nations allied with Britain: To keep settlers off their land
      Members of colonial assemblies: To keep control of taxes
    hint: Ask what each stood to lose or win.
    why: Liberty meant different things to different people. The new republic declared all men equal while a fifth of its people were enslaved, and later campaigners held it to those words.
