takeaway: We tend to befriend the people whose paths cross ours most often, partly because familiarity itself makes things more likeable.
keywords: [friendship, making friends, proximity, mere exposure, familiarity, neighbours, liking, Zajonc]
steps:
  flats:
    title: Friends by accident
    text: In the 1940s, student couples at an American university were given flats more or less at random. Researchers later asked whom they saw most socially. Neighbouring doors were only about 6 m apart, yet every extra door mattered.
    figure:
      alt: A row of five flats. From the end flat, 41 per cent of next-door neighbours were named as friends, 22 per cent of those two doors away, 16 per cent at three doors and 10 per cent at four.
      caption: Share of neighbours named as friends. Festinger, Schachter and Back, 1950.
      drawing:
        height: 190
        let: { shares: [41, 22, 16, 10] }
        svg: |
          <rect x=6 y=118 w=308 h=62 fill=#D9B48F/><rect x=2 y=110 w=316 h=9 rx=2 fill=brown-mid/><rect x=2 y=180 w=316 h=6 fill=grey-mid/>
          <repeat n=5><rect x={18+i*61} y=136 w=20 h=44 fill="{i == 0 ? 'orange-mid' : 'blue-mid'}"/><circle cx={34+i*61} cy=160 r=1.6 fill=black/><rect x={43+i*61} y=138 w=16 h=18 fill=#EAF4FB/><path d="M{51+i*61} 138v18M{43+i*61} 147h16" stroke=#8A6A4A sw=1/></repeat>
          <text x=34 y=96 bold color=orange>You</text>
          <repeat n=4><rect x={80+i*61} y={106-shares[i]*2} w=34 h={shares[i]*2} rx=3 fill=blue-mid/><text x={97+i*61} y={95-shares[i]*2} bold>{shares[i]}%</text></repeat>
  why-random:
    tap: In a housing study, next-door neighbours were four times as likely to be friends as people four doors apart. Why does it matter that residents had not chosen their flats?
    answer: Otherwise friends might have moved in side by side
    wrong:
      Otherwise the flats might have differed in size: That would not explain why neighbours were friends.
      It ensured that neighbours had the same interests: Chance does the opposite. Neighbours were no more alike than any other pair.
    hint: Could friendship cause closeness, as well as the reverse?
    why: With no choice of flat, the distance came first. It must have shaped the friendships.
  paths:
    text: Metres matter less than how often paths cross. Ground-floor residents who lived at the foot of a staircase had more friends upstairs than their neighbours did. The researchers called this **functional distance**.
  corridor:
    sort: Everyone on this corridor comes and goes by the lift. Order the rooms by how many neighbours pass their door.
    figure:
      alt: A dead-end corridor has a lift at its right end. From left to right the rooms are R, P, S and Q.
      drawing:
        height: 124
        let: { rooms: [R, P, S, Q] }
        svg: |
          <rect x=6 y=72 w=256 h=44 fill=surface stroke=muted/>
          <repeat n=4><rect x={6+i*64} y=8 w=64 h=64 color=blue/><rect x={12+i*64} y=14 w=16 h=30 rx=3 fill=blue-mid/><rect x={14+i*64} y=16 w=12 h=7 rx=2 fill=white/><path d="M{60+i*64} 72V52A20 20 0 0 0 {40+i*64} 72" fill=none stroke=blue sw=1.2/><text x={48+i*64} y=30 bold size=16>{rooms[i]}</text></repeat>
          <box x=288 y=94 w=50 h=44 color=orange bold>Lift</box>
    answer: [Room R, Room P, Room S, Room Q]
    ends: [Fewest, Most]
    hint: Trace each resident's walk to the lift.
    why: Nobody passes R, while all three neighbours pass Q. The noisiest room has the most chances to make friends.
  exposure:
    text: Crossing paths gives you chances to talk, but it also works without a word. Robert Zajonc showed people unfamiliar faces, symbols and nonsense words, some once and some up to 25 times. The more often they had seen one, the more they liked it. This is the **mere exposure effect**.
  mirror:
    gap: You are shown a true photograph of yourself and a mirror-reversed copy. So is your best friend. Mere exposure predicts that the reversed copy will be preferred by ___.
    answer: you only
    wrong: [your friend only, both of you, neither of you]
    hint: Which version of your face has each of you seen most?
    why: You know your face from mirrors, and your friend knows it the right way round. A 1977 study found this split, which may be one reason why people dislike their photographs.
  limits:
    text: The effect has limits. The first few meetings count most, and after very many, boredom can pull liking down again. It also works best on things that start out neutral. More of someone whom you already dislike can make matters worse.
    figure:
      alt: Liking rises steeply over the first exposures, levels off at about 20, and then slowly declines.
      caption: A sketch. Where the peak falls depends on the thing.
      plot:
        sliders:
          exposures: { label: Times heard, min: 0, max: 60, step: 5, value: 5 }
        x: [0, 60, Times a song is heard]
        y: { min: 0, max: 3, title: Liking, ticks: none }
        series:
          - { y: 0.5 + 1.6*ln(1 + x/3) - 0.065*x }
        points: [[exposures, 0.5 + 1.6*ln(1 + exposures/3) - 0.065*exposures, You, orange]]
  five-more:
    match: Three listeners each hear a song five more times. Use the curve to match each to the likely result.
    figure: limits
    answer:
      Has never heard it: Likes it much more
      Has heard it 20 times: Feels about the same
      Has heard it 50 times: Likes it a little less
    hint: Look at the slope just to the right of each listener.
    why: The same five plays land on the steep rise, the flat top and the slow decline. Familiarity helps most when there is least of it.
  new-city:
    tap: You have moved to a new city and have eight free evenings. Which plan gives proximity and familiarity the best chance to make you a friend?
    answer: The same small class eight times
    wrong:
      Eight different clubs, once each: You would meet more people, but be a stranger to all of them every time.
      Eight concerts in a huge arena: Thousands would be near you, but you would hardly see anyone twice.
    hint: Count repeated meetings with the same person.
    why: Friendship usually grows from many small encounters. Shared interests matter too, but you discover them only in people whom you keep meeting.
