takeaway: A recommender finds people whose past choices match yours and offers what they liked, without needing to understand any of it.
keywords: [recommendation, feed, algorithm, collaborative filtering, streaming, likes, social media, for you, feedback loop]
steps:
  uncanny:
    title: How did it know?
    icon: headphone
    text: An app plays you a singer from Mali whom you have never heard of, and you love her. Did it need to understand music?
    reveal: Not at all. It needed only to find **strangers who like what you like**, and see what else they play.
  taste-grid:
    text: Each row is a person and each column a film. You have rated five films and have two still to see. Compare yourself with each viewer in turn, counting where you **agree**. A shared dislike counts too.
    figure:
      alt: Ratings of five films. You say yes, no, yes, yes, no. Ana says yes, yes, yes, no, no. Ben says no, yes, no, no, yes. Chen says yes, no, yes, yes, no. Dara says yes, yes, no, yes, yes. Only Chen likes the trumpet film, and only Chen dislikes the shark film.
      caption: Example ratings.
      drawing:
        height: 224
        sliders:
          viewer: { label: Compare with, stages: [Ana, Ben, Chen, Dara] }
        let:
          films: [rocket, ghost, rose, dragon, soccer-ball, shark, trumpet]
          names: [You, Ana, Ben, Chen, Dara]
          ratings: [1,0,1,1,0,2,2, 1,1,1,0,0,1,0, 0,1,0,0,1,1,0, 1,0,1,1,0,0,1, 1,1,0,1,1,1,0]
          agreementCounts: [3, 0, 5, 2]
        readouts: { You agree on: '{agreementCounts[viewer]} of 5' }
        svg: |
          <rect x=2 y=42 w=316 h=34 rx=8 fill=blue-soft/>
          <repeat n=7><icon name={films[i]} x={72 + i*37} y=20 size=28/></repeat>
          <rect x=2 y={78 + viewer*36} w=316 h=34 rx=8 fill=blue-soft/>
          <repeat n=5><text x=9 y={59 + i*36} anchor=start bold>{names[i]}</text><circle if="ratings[i] == ratings[7*viewer + 7 + i]" cx={72 + i*37} cy={95 + viewer*36} r=14 fill=card stroke=blue/></repeat>
          <repeat n=35>
            <g transform="translate({72 + (i%7)*37} {59 + floor(i/7)*36})"><path if="ratings[i] == 1" d="M-7 1 l5 5 l9 -12" color=green sw=3/><path if="ratings[i] == 0" d="M-5 -5 l10 10 m0 -10 l-10 10" color=red sw=3/><text if="ratings[i] == 2" x=0 y=0 bold size=17>?</text></g>
          </repeat>
  rank-viewers:
    sort: Order these four viewers by how closely their taste matches yours.
    figure: taste-grid
    answer: [Ben, Dara, Ana, Chen]
    ends: [Least like you, Most like you]
    hint: Use only the five films that you have rated.
    why: Ben agrees with you on none, Dara on two, Ana on three and Chen on all five. Chen is your nearest neighbour in taste.
  fill-the-blank:
    tap: Going by these ratings, which film should the app offer you next?
    figure: taste-grid
    answer: The trumpet film, since Chen liked it
    wrong:
      The shark film, since most people liked it: Its fans often disagree with you, and your closest match disliked it.
      The shark film, since Ben liked it: Ben has disagreed with you every time, so his praise is a warning.
      Neither, since it knows nothing about the plots: The pattern of ratings is enough to make a prediction.
    hint: Whose past opinions would have been the best guide to yours?
    why: Chen has matched you five times out of five. Even Ben helps, since he dislikes the trumpet film and is reliably your opposite.
  silent-ratings:
    icon: eyes
    text: Filling in your blanks from other people's rows is **collaborative filtering**. Real feeds combine it with other clues, across millions of rows. They seldom need you to rate anything. Watching to the end, replaying and sharing all count as ticks, and swiping away counts as a cross.
  predict-stars:
    estimate: An app predicts your rating by averaging those of your four closest matches. They gave a Korean drama 5, 4, 5 and 2 stars. What does it predict?
    answer: 4
    unit: stars
    tolerance: 0.02
    hint: Add the ratings and share the total equally.
    why: (5 + 4 + 5 + 2) ÷ 4 = 4 stars. The app makes such a prediction for many titles, and puts the highest at the top of your screen.
  narrowing:
    text: There is a catch. You can watch only what you are shown, and you are shown more of what you watch. Linger on one cat and this **feedback loop** can fill your feed with cats. To counter it, many apps slip in a few wild cards.
    figure:
      alt: Three phone screens. The first shows six different topics, including one cat. The second has three cats and the third has five.
      caption: A sketch of a feed with no wild cards.
      drawing:
        height: 180
        let:
          topics: [soccer-ball, cat-face, guitar, volcano, pizza, rocket, cat-face, guitar, pizza, cat-face, cat-face, rocket, cat-face, cat-face, cat-face, pizza, cat-face, cat-face]
        svg: |
          <repeat n=3 as=j>
            <rect x={6 + j*112} y=4 w=84 h=148 rx=13 fill=surface stroke=ink sw=2.5/><path d="M{38 + j*112} 13 h20" sw=3/>
            <repeat n=6><icon name={topics[j*6 + i]} x={30 + j*112 + (i%2)*36} y={42 + floor(i/2)*41} size=29/></repeat>
            <text x={48 + j*112} y=168>Week {j + 1}</text>
          </repeat>
          <arrow from=95,78 to=113,78 color=muted/><arrow from=207,78 to=225,78 color=muted/>
  diagnose-the-feed:
    match: A music app keeps a grid of ratings, with a row for each account and a column for each song. Match each problem to its likeliest cause.
    answer:
      Your feed suddenly fills with nursery rhymes: Two people share one row of the grid
      A song uploaded a minute ago reaches nobody: Its column of ratings is empty
      A new member sees only the biggest hits: Their row of ratings is empty
    hint: Ask whose past choices are missing or mixed up in each case.
    why: The method runs on past choices. A new song or a new member has none, and a borrowed account mixes in somebody else's.
  angry-watching:
    gap: Ravi hates prank videos, but watches each one to the end, fuming. A feed that learns from watching time will show him ___.
    answer: more of them
    wrong: [fewer of them, none of them, calming videos]
    hint: What can the app measure, and what can it not?
    why: The app records that he stayed, and cannot see why. It learns what holds your attention, which is not always what you enjoy.
