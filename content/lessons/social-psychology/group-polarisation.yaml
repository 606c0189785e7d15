takeaway: Discussion among like-minded people tends to push them further the way they already leaned, because they pool one-sided arguments and compete to fit in.
keywords: [group polarisation, echo chamber, extremes, discussion, risky shift, committee, jury, social media]
steps:
  colorado:
    title: Does talking moderate us?
    text: In 2005, small groups in left-leaning Boulder and right-leaning Colorado Springs discussed three political issues with their neighbours, for about 15 minutes each. Their private views were recorded before and after. Did they mellow?
    reveal: Boulder moved **further left**, and Colorado Springs **further right**. Within each group, views became more alike.
    icon: speaking-head
  drift:
    text: You might expect a group to settle at its members' average. Instead the average itself tends to move, further in the direction in which it already leaned. This is **group polarisation**. The word does not mean that the group splits. Try different starting points.
    figure:
      alt: Five opinions on a scale from against to for, before and after discussion. Afterwards they are closer together and further from neutral on whichever side their average began.
      caption: A sketch of the typical pattern.
      drawing:
        height: 170
        sliders:
          lean: { label: Starting average, min: -2, max: 2, step: 0.5, value: 1.5 }
        svg: |
          <path d="M20 44H300M20 124H300" color=muted sw=1.5/><path d="M160 26V140" color=muted dashed sw=1/>
          <text x=8 y=18 anchor=start bold>Before</text><text x=8 y=102 anchor=start bold>After</text>
          <g color=muted size=12><text x=42 y=154>−5 Against</text><text x=160 y=154>Neutral</text><text x=288 y=154>+5 For</text></g>
          <repeat n=5><arrow from={160+28*(lean+(i-2)*1.1)},54 to={160+28*(1.8*lean+(i-2)*0.5)},114 color=grey sw=1.2/><circle cx={160+28*(lean+(i-2)*1.1)} cy=44 r=7 fill=blue-mid/><circle cx={160+28*(1.8*lean+(i-2)*0.5)} cy=124 r=6.5 fill=orange-mid/></repeat>
  cautious-board:
    gap: On a scale from −5 (very cautious) to +5 (very daring), four trustees stand at −3, −2, −2 and −1. After they discuss an investment, their average is most likely to be near ___.
    figure: { from: drift, alt: Five opinions on a scale before and after a discussion. }
    answer: "−3"
    wrong: ["−2", "0", "+2"]
    hint: Find the starting average, and see which side of neutral it lies on.
    why: They start at −2 and move outwards. Groups are not always more daring than their members. A cautious group becomes more cautious.
  arguments:
    text: One cause is the pooling of arguments. Three friends each favour moving to the city, by two reasons to one. They share the same obvious worry, but each has thought of different attractions. After talking, everybody has six reasons for and still only one against.
    figure:
      alt: Three friends each hold two different reasons for moving and the same reason against, rent. Pooled, there are six reasons for and one against.
      drawing:
        height: 210
        let: { reasons: [Jobs, Music, Food, Trains, Friends, Study] }
        svg: |
          <repeat n=3>
            <circle cx={56+i*104} cy=14 r=9 fill=blue-mid/><path d="M{40+i*104} 42a16 17 0 0 1 32 0Z" fill=blue-mid/>
            <box x={56+i*104} y=58 w=76 h=24 color=teal size=12>{reasons[2*i]}</box><box x={56+i*104} y=85 w=76 h=24 color=teal size=12>{reasons[2*i+1]}</box><box x={56+i*104} y=112 w=76 h=24 color=red size=12>Rent</box>
          </repeat>
          <path d="M160 182l-12 24h24Z" fill=grey-mid/>
          <g transform="rotate(-7 160 182)"><rect x=50 y=177 w=220 h=5 rx=2 fill=brown-mid/><repeat n=6><rect x={54+(i%3)*22} y={161-floor(i/3)*16} w=20 h=14 rx=3 fill=teal-mid/></repeat><rect x=244 y=161 w=20 h=14 rx=3 fill=red-mid/></g>
          <text x=26 y=170 bold color=teal>For</text><text x=280 y=190 bold color=red>Against</text>
  pooled:
    estimate: Four jurors each see three reasons to convict that nobody else has noticed. All four know the same three reasons to acquit, and no others. Once they have shared everything, what percentage of the known reasons favour conviction?
    answer: 80
    unit: '%'
    tolerance: 0.02
    hint: A reason that everyone already knew counts only once.
    why: There are 4 × 3 = 12 reasons to convict and 3 to acquit, so 12 of 15. It is the arguments that are new to people that move them.
  comparison:
    text: A second cause is **social comparison**. People like to be a good example of what their group values. You thought that you were keen on recycling, until you met the club and found yourself merely average. So you edge further out, and so does everyone else.
  numbers-only:
    tap: In an experiment, people see only one another's ratings on an issue, with no reasons and no discussion. Their views still become somewhat more extreme. What does that show?
    answer: Comparison alone can cause a shift
    wrong:
      Arguments play no part in real groups: It shows that a shift can happen without them. Hearing arguments usually adds more.
      New arguments must have persuaded them: Nobody gave any. Only positions were shared.
    hint: Which of the two causes was removed, and which was left?
    why: Knowing where others stand is enough to move people a little. Experiments that share arguments while hiding positions also find a shift, so both causes count.
  forum:
    timeline: An online forum starts out mildly in favour of a diet. Order the stages by which it could become extreme.
    answer: { Curious people join and swap success stories: Month 1, The average member grows more convinced: Month 3, Moderates now feel out of step and leave: Month 6, "With no doubters left, wild claims go unchallenged": Month 12 }
    hint: Each stage creates the conditions for the next.
    why: One-sided stories shift the average. That makes moderates uncomfortable, and their leaving shifts it again. Nobody had to start out extreme. The months are illustrative.
  remedies:
    text: Moving outwards is not always an error, since the group may be right. The warning sign is confidence that grew without anyone hearing the other side's best case. Good procedures make sure that it is heard.
  match-remedy:
    match: Match each committee rule to the problem that it tackles.
    answer:
      Someone must research the opposing case: A one-sided pool of arguments
      Final votes are secret: Competing to look committed
      Members are drawn by lot: Everyone leaning one way at the start
    hint: One rule changes who is there, one what is said and one what is seen.
    why: Polarisation needs an initial lean, and grows through lopsided arguments and comparison. Each rule removes one ingredient.
