takeaway: Two rivals competing only on position are both drawn to the middle customer, even though spreading out would serve people better.
keywords: [Hotelling, location, ice cream sellers, median voter, competition, shops cluster, centre ground, differentiation]
steps:
  beach:
    title: Two carts on a beach
    text: Sunbathers are spread evenly along a kilometre of sand. You and a rival sell the same ice cream at the same fixed price, and everyone walks to the nearer cart. You begin a quarter of the way from each end. Can you do better?
    figure:
      alt: Two ice-cream carts stand on a beach. A bar shows each one's customers, divided at the midpoint between the carts.
      drawing:
        height: 166
        sliders:
          yours: { label: Your cart, min: 50, max: 950, step: 50, value: 250, unit: m }
          rivals: { label: Rival's cart, min: 50, max: 950, step: 50, value: 750, unit: m }
        let: { midpoint: (yours + rivals)/2 }
        readouts: { Your share: '{yours == rivals ? 50 : yours < rivals ? midpoint/10 : 100 - midpoint/10}%' }
        svg: |
          <rect x=0 y=0 w=320 h=122 fill=#F2DDA8/><path d="M0 0H320V18q-20 10 -40 0t-40 0t-40 0t-40 0t-40 0t-40 0t-40 0t-40 0Z" fill=#5DB3E0/>
          <g size=12 color=muted><text x=10 y=156 anchor=start>0</text><text x=160 y=156>500 m</text><text x=310 y=156 anchor=end>1,000</text></g>
          <rect x=10 y=128 w=300 h=16 fill="{yours <= rivals ? 'orange-mid' : 'blue-mid'}"/><rect x=10 y=128 w="{yours == rivals ? 150 : midpoint*0.3}" h=16 fill="{yours <= rivals ? 'blue-mid' : 'orange-mid'}"/>
          <repeat n=20><g transform="translate({17.5+i*15} {32+(i%2)*7})" fill="{abs(25+i*50-yours) + (i%2-0.5) < abs(25+i*50-rivals) ? '#2F74E0' : '#E8690C'}"><circle r=3.5/><path d="M-5 14a5 9 0 0 1 10 0Z"/></g></repeat>
          <repeat n=2><g transform="translate({10+0.3*(i == 0 ? rivals : yours)} {62+i*8})"><path d="M0 4V26" stroke=black sw=1.5/><path d="M-17 12Q0 -10 17 12ZM-13 25H13V41H-13Z" fill="{i == 0 ? '#E8690C' : '#2F74E0'}"/><path d="M-3 32H3L0 39Z" fill=white/><circle cy=30 r=3 fill=white/><circle cx=-8 cy=44 r=4 fill=black/><circle cx=8 cy=44 r=4 fill=black/></g></repeat>
  edge-in:
    estimate: Your rival stays at 750 m on this 1,000 m beach, and you move your blue cart to 650 m. What share of the customers do you get?
    figure: beach
    answer: 70
    unit: '%'
    tolerance: 0.01
    hint: Find the sunbather who is equally far from both carts.
    why: The dividing point is at 700 m. Everyone behind you stays yours, so moving towards your rival wins customers and loses none.
  centre:
    text: Your rival can do the same, by hopping to your busier side. The leapfrogging ends only when there is no busier side, with **both carts in the middle**. Harold Hotelling described this pull in 1929. It is one reason why rival shops cluster and rival products look alike.
  walking:
    gap: With carts at 250 m and 750 m on a 1,000 m beach, the average customer walks 125 m. With both at 500 m, the average walk is ___ m.
    answer: 250
    accept: []
    hint: Walks now range evenly from nothing up to the distance from one end.
    why: The walk doubles, while each seller still has half of the market. This equilibrium harms customers and helps nobody.
  voters:
    text: Now let the beach be a range of political opinion, and the carts two parties. When people are not evenly spread, the unbeatable position is the **median**, with half of the voters on each side. It is neither the average nor the middle of the scale.
    figure:
      alt: Nine voters stand on a scale of preferred tax rates, at 10, 10, 15, 20, 20, 30, 45, 60 and 60 per cent.
      drawing:
        height: 120
        let: { rates: [10, 10, 15, 20, 20, 30, 45, 60, 60], levels: [0, 1, 0, 0, 1, 0, 0, 0, 1] }
        svg: |
          <path d="M10 76H310" color=muted/><repeat n=6><path d="M{30+i*52} 76v5" color=muted/><text x={30+i*52} y=91 size=12>{10+i*10}%</text></repeat><text x=160 y=110 color=muted>Preferred tax rate</text>
          <repeat n=9><g transform="translate({rates[i]*5.2-22} {49-levels[i]*34})" fill=purple-mid><circle r=6.5/><path d="M-10 24a10 16 0 0 1 20 0Z"/></g></repeat>
  platform:
    tap: These nine voters each back whichever of two parties is nearer to their own preference. Which tax rate can no other proposal beat?
    figure: voters
    answer: 20%
    wrong:
      30%: That is the average. A rival at 20% would take the five voters on the left.
      35%: That is the middle of the scale, but six of the nine lie below it.
      10%: A rival at 15% would win by seven votes to two.
    hint: Count in from either end to the fifth voter.
    why: A rival on either side of the median wins at most four votes. If the two keenest voters moved to 90%, nothing would change.
  three:
    text: The result is fragile. It needs exactly two rivals, fixed prices, and customers who will walk any distance. Put a third cart in the middle, and each has a third of the trade. Any of them could then take nearly half by stepping slightly aside.
  squeezed:
    sort: Three carts stand at 400 m, 500 m and 700 m on an evenly filled 1,000 m beach. Order them by market share.
    answer: [The cart at 500 m, The cart at 700 m, The cart at 400 m]
    ends: [Smallest, Largest]
    hint: Mark the midpoints between neighbours.
    why: The boundaries are at 450 m and 600 m, giving shares of 45%, 15% and 40%. With a rival close on each side, the centre is the worst place to be.
  apart:
    match: Each change gives two rivals a reason to move apart. Match it to the reason.
    answer:
      Sellers may cut their prices: Being alike invites a price war
      People will walk only 250 m: The middle cannot reach the ends
      Party members choose the candidate: A different median must be won first
    hint: Each breaks one assumption of the basic model.
    why: Real firms and parties feel both the pull to the centre and these pushes away from it. The model tells you what to look for when they do not converge.
