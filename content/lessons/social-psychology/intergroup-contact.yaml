takeaway: Working with members of another group as equals tends to reduce prejudice, but the effect is modest and does not always spread beyond the people met.
keywords: [contact hypothesis, prejudice, Allport, integration, racism, cooperation, mixed teams, tolerance]
steps:
  survey:
    title: Which way does it run?
    text: Across more than 500 studies, people who have more contact with another group tend to be less prejudiced against it. It is tempting to conclude that meeting cures prejudice. What else could produce exactly the same pattern?
    reveal: "**Prejudiced people avoid contact.** The attitude could be causing the meetings."
    icon: handshake
  best-evidence:
    tap: Which finding would best show that contact itself changes attitudes?
    answer: Students given a room-mate of another race by lottery grow less biased
    wrong:
      Students who choose a room-mate of another race are less biased than others: They may have chosen that way because they were less biased already.
      People in mixed districts report warmer feelings than people elsewhere: People who dislike mixing can move away.
    hint: Look for the case in which attitude cannot have decided who met whom.
    why: A lottery makes the groups alike at the start. At the University of Cape Town, white students randomly given a Black room-mate did come to hold weaker negative stereotypes.
  conditions:
    text: Mere closeness cannot be enough, since masters and servants have always met daily. In 1954 Gordon Allport proposed that contact works best with **equal status**, a **common goal**, **cooperation** and the **support of authority**. Later research suggests that these help, though they are not all essential.
  missing-condition:
    match: Each scheme mixes two communities. Match it to the condition that it most clearly lacks.
    answer:
      One group manages and the other cleans: Equal status
      Pupils share a hall but work alone: Cooperation
      The head teacher mocks the joint project: Support of authority
    hint: Ask who ranks higher, who needs whom, and who approves.
    why: Unequal roles can confirm a stereotype. Sitting side by side gives no reason to know each other. A scornful leader signals that the old rules still apply.
  cricket:
    text: A cricket league in northern India put this to the test. Young men of different castes were assigned to teams, and to opponents, at random. Having other castes as **team-mates** led to more friendships across caste. Meeting them as **opponents** did not, and on some measures did harm.
    figure:
      alt: On one cricket field, each team mixes two groups, and cross-group friendship rises. On another, each team is drawn from one group, and it does not.
      caption: After a study by Matt Lowe, 2021. Colours stand for castes.
      drawing:
        height: 226
        let: { captions: ["On the same side: more friendships", "On opposite sides: no gain"] }
        svg: |
          <repeat n=2 as=field><g transform="translate(0 {field*114})">
            <ellipse cx=160 cy=48 rx=156 ry=42 fill=green-soft/>
            <rect x=130 y=52 w=60 h=14 rx=2 fill=brown-mid opacity=0.6/><path d="M154 58V34M160 58V34M166 58V34M153 32h14" stroke=brown sw=2/><circle cx=180 cy=58 r=3.5 fill=red-mid/>
            <repeat n=8><g transform="translate({38+i*24+(i > 3 ? 76 : 0)} 28)" fill="{(field == 0 ? i%2 == 0 : i < 4) ? 'purple-mid' : 'orange-mid'}"><circle r=6/><path d="M-8 26V14a8 7 0 0 1 16 0V26H5V42H1V28H-1V42H-5V26Z"/></g></repeat>
            <text x=160 y=101 bold>{captions[field]}</text>
          </g></repeat>
  schools:
    sort: Two schools from rival communities plan a joint day. Order the plans by how much they are likely to improve attitudes.
    answer: [One school plays the other for a trophy, Both chat over a shared lunch, Mixed crews must build and sail a raft]
    ends: [Least, Most]
    hint: In which plan is the other group an obstacle, and in which is it needed?
    why: A match sharpens the line between the schools. Lunch is friendly but asks nothing. On the raft, each child's success depends on children from the other side.
  iraq:
    text: How far does the change spread? In northern Iraq, Salma Mousa randomly added Muslim players to some Christian football teams. Their Christian team-mates became more willing to train with Muslims and to vote them a prize. But their behaviour towards Muslim strangers barely changed.
    figure:
      alt: Three nested circles. Change was clear towards team-mates, smaller towards other players in the league, and slight towards strangers.
      drawing:
        height: 180
        svg: |
          <circle cx=92 cy=90 r=84 fill=teal-mid opacity=0.14/><circle cx=92 cy=90 r=56 fill=teal-mid opacity=0.45/><circle cx=92 cy=90 r=29 fill=teal-mid/>
          <icon name=soccer-ball x=92 y=90 size=28/>
          <label x=252 y=32 to=110,76 w=120><b>Team-mates</b><br/>clear change</label>
          <label x=252 y=90 to=136,92 w=120><b>League players</b><br/>some change</label>
          <label x=252 y=148 to=152,128 w=120><b>Strangers</b><br/>little change</label>
  true-effect:
    estimate: In an imaginary trial, willingness to work with the other group rises from 40% to 62% among players on mixed teams. On unmixed teams it rises from 40% to 49%. How much of the rise is due to mixing?
    answer: 13
    unit: percentage points
    tolerance: 0
    hint: The unmixed teams show what would have happened anyway.
    why: Mixed teams gained 22 points, but 9 would have come without mixing, perhaps from calmer times. That leaves 13.
  exception:
    text: One obstacle is that a liked individual can be filed as an exception, which leaves the stereotype untouched. Warmth spreads further when the person is seen as a fairly typical member of the group. Overall, the most rigorous trials find real but modest effects.
  will-it-spread:
    gap: Ivo has grown fond of a colleague from a group that he distrusted. His view of the whole group is most likely to change if he thinks, "She is ___".
    answer: like many of them
    wrong: [not like the others, really one of us, one in a million]
    hint: Which thought lets her count as evidence about other people?
    why: The other three are compliments that cut her off from her group. Only a typical member can change what he expects of the rest.
