takeaway: Milgram's volunteers often obeyed harmful instructions, but the rate swung widely with the situation and the evidence does not show blind obedience.
keywords: [Milgram, obedience, authority, electric shock experiment, following orders, ethics, Yale, resistance]
steps:
  machine:
    title: Thirty switches
    text: Yale University, 1961. You have volunteered for a study of learning. Each time the man next door makes a mistake, you must shock him, one switch higher than before. At 300 volts he pounds on the wall. Soon he falls silent. The experimenter asks you to continue.
    figure:
      alt: A shock machine has 30 switches from 15 to 450 volts. All 40 volunteers pressed the switch for 300 volts, 35 went on to 315, 31 to 330, and 26 went all the way to 450.
      caption: Stanley Milgram's first published experiment.
      drawing:
        height: 196
        sliders:
          volts: { label: Shock, min: 15, max: 450, step: 15, value: 150, unit: V }
        let: { lateCounts: [40, 35, 31, 29, 28, 27, 26], obeyingCount: 'lateCounts[clamp((volts - 300)/15, 0, 6)]' }
        readouts: { Pressed this switch: '{obeyingCount} of 40' }
        svg: |
          <path d="M14 6H306L316 18H4Z" fill=#70777F/><rect x=4 y=18 w=312 h=88 rx=3 fill=#C9CDD2/>
          <g color=black size=12><text x=12 y=94 anchor=start>Slight</text><text x=116 y=94>Strong</text><text x=186 y=94>Intense</text><text x=254 y=94>Danger</text><text x=297 y=94 bold>XXX</text><text x=12 y=30 anchor=start bold>15 V</text><text x=308 y=30 anchor=end bold>450 V</text></g>
          <repeat n=30><circle cx={15+i*10} cy=46 r=3 fill="{(i+1)*15 == volts ? '#F02D1D' : '#7A4A46'}"/><circle cx={15+i*10} cy=68 r=3.5 fill=#70777F/><path d="M{15+i*10} 68v{(i+1)*15 <= volts ? 11 : -11}" stroke=black sw=3/></repeat>
          <repeat n=40><g fill="{i < obeyingCount ? 'orange-mid' : 'grey-mid'}" opacity="{i < obeyingCount ? 1 : 0.3}"><circle cx={17+(i%20)*15} cy={128+floor(i/20)*36} r=4.5/><path d="M{11+(i%20)*15} {150+floor(i/20)*36}v-10a6 6 0 0 1 12 0v10Z"/></g></repeat>
  to-the-end:
    estimate: Move the slider to the last switch. What percentage of Milgram's 40 volunteers pressed it?
    figure: machine
    answer: 65
    unit: '%'
    tolerance: 0.02
    hint: Read the count at 450 V and divide by the size of the group.
    why: 26 of 40 is 65%. Students who were asked to predict the result had expected about 1%.
  staged:
    text: The shocks were fake and the learner was an actor. The volunteers' distress was real. They sweated, trembled and protested, and most carried on. One likely reason is the small steps. If 285 volts was acceptable, why is 300 the place to stop? Stopping also condemns what you have already done.
  variations:
    text: That famous figure comes from just one of more than twenty versions. Milgram moved the learner closer, sent the experimenter away, and added other "teachers" who refused. Similar volunteers behaved utterly differently.
    figure:
      alt: Full obedience was 65 per cent with the learner next door, 40 with him in the same room, 30 when holding his hand down, about 23 with orders by telephone, and 10 when two peers refused.
      bar:
        title: Volunteers who went to 450 V
        unit: '%'
        horizontal: true
        bars: [[Learner next door, 65], [Learner in the room, 40], [Holding his hand down, 30], [Orders by phone, 23], [Two peers refuse, 10]]
  clerk:
    sort: A clerk is told to cancel a family's benefits unfairly. Going by the pattern in Milgram's variations, order these situations by how likely she is to comply.
    figure: variations
    answer: ["Boss present, two colleagues have refused", "Boss present, family in front of her", "Boss present, family just a name on a screen"]
    ends: [Least likely, Most likely]
    hint: Find the bar that each situation most resembles.
    why: A distant victim made obeying easiest, and a visible one made it harder. Seeing others refuse did the most, because it shows that refusal is possible.
  prods:
    text: Was it blind obedience? The experimenter had four prompts, from a polite request to a flat order saying that there was no choice. In a milder repeat published in 2009, everyone who heard the flat order refused. Some researchers conclude that people continued because they believed in helping science.
  last-prod:
    tap: In a repeat of Milgram's study, a flat order was always the fourth prompt, used only after a volunteer had objected to three others. Everyone who heard it refused. Why does that not prove that orders backfire?
    answer: Only the most defiant ever heard it
    wrong:
      The shocks were not real: What matters here is what volunteers believed, and that was the same for every prompt.
      The order was too politely worded: It was blunt. The difficulty lies in who received it.
    hint: Were the people given the fourth prompt typical of the whole group?
    why: People who have already objected three times might refuse whatever was said next. A fair test would vary the order of the prompts.
  archives:
    text: Milgram's archives raise more doubts. The experimenter sometimes pressed far beyond his script. Some volunteers suspected a trick, and one analysis found that those who believed in the shocks refused more often. Many went home without being told the full truth. No ethics committee would approve the study today.
  criticisms:
    match: Match each fact about Milgram's research to the question that it raises.
    answer:
      Some volunteers doubted the shocks: Did they think that they did harm?
      The experimenter improvised: Was everyone treated alike?
      Nearly all were American men: Does it hold for other people?
      Volunteers were deceived and distressed: Should it have been done?
    hint: One is about belief, one about procedure, one about the sample and one about ethics.
    why: These are separate criticisms with separate answers. Repeats in other countries also found high obedience, which eases the worry about the sample but leaves the others.
  free-choice:
    gap: In one version Milgram let volunteers pick any shock. Most stayed near the bottom, and only 1 in 40 used the maximum. This counts against the idea that his volunteers ___.
    answer: enjoyed causing pain
    wrong: [trusted the scientist, were led on by small steps, found refusing awkward]
    hint: Which explanation should still work when nobody is pushing?
    why: Cruel people would have used their freedom to give large shocks. The high voltages came from the situation, and vanished along with the instruction.
