takeaway: K-means finds groups without labels by repeatedly giving each point to its nearest centre and moving each centre to the average of its points.
keywords: [k-means, clustering, unsupervised learning, groups, centre, similarity, customer segments]
steps:
  wells:
    title: Where should the wells go?
    icon: potable-water
    text: Six homes will share two wells. If you knew who used each well, you could put it in their midst. If you knew where the wells were, you could say who would use each. You know neither. How do you start?
    reveal: "**Guess** the positions. Then answer the two questions in turn, again and again."
  dance:
    text: First **assign** each home to its nearest centre. Then **move** each centre to the average position of its homes. That may change who is nearest, so repeat until nobody switches. This is **k-means**, where k is the number of centres. It finds groups, or **clusters**, that nobody labelled.
    figure:
      alt: Three homes lie on the left and three on the right. Two centres start on the left. After two rounds of assigning and moving, one centre sits in the middle of each group.
      drawing:
        height: 150
        sliders:
          stage: { label: Step, stages: [Guess, Assign, Move, Assign again, Move again], value: 1 }
        let:
          xs: [32, 64, 96, 224, 256, 288]
          ys: [120, 30, 90, 120, 30, 75]
          centreXs: [24,134, 24,134, 48,216, 48,216, 64,256]
          centreYs: [60,104, 60,104, 75,79, 75,79, 80,75]
          leftCount: 'stage < 3 ? 2 : 3'
          hues: [teal, orange]
        svg: |
          <rect x=2 y=2 w=316 h=146 rx=12 fill=surface/>
          <repeat n=6>
            <path d="M{xs[i]} {ys[i]}L{centreXs[stage*2+(i < leftCount ? 0 : 1)]} {centreYs[stage*2+(i < leftCount ? 0 : 1)]}" color="{hues[i < leftCount ? 0 : 1]}" sw=1.3 dashed if="stage > 0"/>
            <path d="M{xs[i]} {ys[i]-13}l14 12h-4v12h-7v-8h-6v8h-7v-12h-4Z" fill="{stage == 0 ? 'grey' : hues[i < leftCount ? 0 : 1]}-mid"/>
          </repeat>
          <repeat n=2><circle cx={centreXs[stage*2+i]} cy={centreYs[stage*2+i]} r=12 color={hues[i]} sw=3/><icon name=droplet x={centreXs[stage*2+i]} y={centreYs[stage*2+i]} size=15/></repeat>
  move-centre:
    estimate: Homes stand 1, 3, 8 and 16 km along a road. K-means starts with centres at 0 km and 4 km. Where is the second centre after one round of assigning and moving?
    answer: 9
    unit: km
    tolerance: 0
    hint: Decide which homes are nearer to it, and average only those.
    why: It is nearest for the homes at 3, 8 and 16, whose average is 27 ÷ 3 = 9. The other centre moves to the home at 1.
  full-run:
    timeline: K-means runs on the numbers 2, 4, 10 and 16, with centres starting at 1 and 5. Order the events.
    answer:
      The groups are 2 alone, and 4, 10, 16: Round 1, assign
      The centres move to 2 and 10: Round 1, move
      The number 4 switches group: Round 2, assign
      The centres move to 3 and 13: Round 2, move
      No number switches: Round 3, stop
    hint: Assigning and moving take turns.
    why: The larger numbers drag the second centre away from 4, which then finds the first centre closer. Once nothing switches, the averages cannot change either.
  choosing-k:
    text: You must choose k yourself. More centres can always bring the points closer, so the smallest distance is no guide. Look instead for an **elbow**. Up to there, each new centre finds a real group. After it, centres only chop up groups that were already tight.
    figure:
      alt: The spread within clusters is 100 for one centre, 68 for two, 40 for three, 14 for four, 12 for five, 10 for six and 9 for seven.
      caption: Example data.
      plot:
        height: 190
        x: { min: 0.5, max: 7.5, ticks: [1, 2, 3, 4, 5, 6, 7], title: Number of centres k }
        y: { min: 0, max: 110, step: 50, title: Spread within clusters }
        series: [{ points: [[1, 100], [2, 68], [3, 40], [4, 14], [5, 12], [6, 10], [7, 9]], dots: true, color: purple }]
  elbow:
    gap: This chart comes from clustering recordings of frog calls. It suggests that there are ___ distinct kinds of call.
    figure: choosing-k
    answer: 4
    accept: [four]
    hint: Find the last centre that brought a big improvement.
    why: The fourth centre cuts the spread from 40 to 14, and the fifth only to 12. Real charts often have a much less obvious bend.
  always-answers:
    tap: Customers' ages are spread perfectly evenly from 20 to 80. A shop runs k-means on them with k = 3. What does it get?
    answer: Three bands of about 20 years each
    wrong:
      A warning that there are no groups: The method has no such test. It always divides up the points.
      One large cluster and two empty ones: Centres placed among the data each keep the ages nearest to them.
      Three natural types of customer: The data has no gaps, so the borders are the method's own creation.
    hint: Does anything in the two steps check whether clumps exist?
    why: Ask for three clusters and you get three. That can be useful, as with clothing sizes, but it is no evidence that the groups were there beforehand.
  colours:
    title: Points need not be places
    icon: artist-palette
    text: A pixel is three numbers, for red, green and blue, so it is a point too. Run k-means on a photo's pixels with k = 16, and the centres form a 16-colour palette suited to that picture. Different starting guesses can end differently, so programs try several and keep the tightest result.
