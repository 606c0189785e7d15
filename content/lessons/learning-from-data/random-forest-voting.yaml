takeaway: Many imperfect trees can outvote each other's mistakes, provided that randomness makes them go wrong in different places.
keywords: [random forest, ensemble, voting, bagging, wisdom of crowds, decision trees, majority]
steps:
  outvoted:
    title: Three mediocre judges
    text: Each of these decision trees gets two of six cases wrong. Yet if you take a **majority vote** on each case, the result is perfect. Look down any column. Whenever one tree slips, the other two overrule it.
    figure:
      alt: Tree 1 is wrong on cases 1 and 4, tree 2 on cases 2 and 6, and tree 3 on cases 3 and 5. The vote is right on all six.
      caption: An ideal example.
      drawing:
        height: 190
        let: { results: [0,1,1,0,1,1, 1,0,1,1,1,0, 1,1,0,1,0,1, 1,1,1,1,1,1], trees: [deciduous-tree, evergreen-tree, palm-tree], ys: [42, 80, 118, 168] }
        svg: |
          <text x=32 y=12 color=muted>Case</text><repeat n=6><text x={84+i*41} y=12 color=muted>{i+1}</text></repeat><repeat n=3><icon name={trees[i]} x=32 y={ys[i]} size=32/></repeat><text x=32 y=168 bold>Vote</text><path d="M8 143H312" color=muted sw=1.5/>
          <repeat n=24><g transform="translate({84+(i%6)*41} {ys[floor(i/6)]})"><circle r=15 fill="{results[i] == 1 ? 'teal-soft' : 'red-soft'}"/><path d="{results[i] == 1 ? 'M-7 0l5 5l9 -10' : 'M-6 -6l12 12m0 -12l-12 12'}" fill=none stroke="{results[i] == 1 ? 'teal' : 'red'}" sw=2.5/></g></repeat>
  overlap:
    sort: In each team, three trees vote on six cases. Each pair of numbers gives the cases that one tree gets wrong. Order the teams by their voting score.
    answer: [1 and 2; 3 and 4; 5 and 6, 1 and 2; 1 and 3; 4 and 5, 1 and 2; 1 and 2; 1 and 2, 1 and 2; 2 and 3; 1 and 3]
    ends: [Best, Worst]
    hint: The vote fails on any case that at least two trees get wrong.
    why: The teams lose 0, 1, 2 and 3 cases. Every single tree is equally accurate, so all that differs is how their mistakes overlap.
  crowd:
    text: Suppose that each tree is right 70% of the time on a yes-or-no question, and that their mistakes are **independent**, like separate dice rolls. One tree is often unlucky. It is much rarer for most of a crowd to be unlucky at once.
    figure:
      alt: A slider adds trees to a forest, and a bar shows the accuracy of their vote rising from 70% towards 100%. It is 78.4% with 3 trees, 83.7% with 5, 87.4% with 7, 90.1% with 9 and 92.2% with 11.
      drawing:
        height: 176
        sliders:
          treeCount: { label: Trees, min: 1, max: 21, step: 2, value: 3 }
        let: { accuracies: [70, 78.4, 83.7, 87.4, 90.1, 92.2, 93.8, 95, 96, 96.7, 97.4], accuracy: 'accuracies[(treeCount-1)/2]' }
        svg: |
          <rect x=10 y=4 w=300 h=108 rx=12 fill=green-soft/><rect x=10 y=124 w=300 h=28 rx=6 fill=red-soft/><text x=220 y=167 size=12 color=muted>one tree</text>
          <repeat n=21><g transform="translate({32+(i%7)*41+(floor(i/7)%2)*12} {24+floor(i/7)*33})" if="i < treeCount"><rect x=-2 y=8 w=4 h=8 fill=brown-mid/><path d="M0 -16l9 13h-4l8 13h-26l8 -13h-4Z" fill=green-mid/></g></repeat>
          <rect x=10 y=124 w={accuracy*3} h=28 rx=6 fill=teal-mid/><text x=20 y=138 anchor=start color=black bold>Vote is right: {fixed(accuracy, 1)}%</text><path d="M220 120v37" dashed sw=1.5/>
  ninety:
    estimate: Independent trees are each right 70% of the time. What is the smallest odd number of them whose vote is right at least 90% of the time?
    figure: crowd
    answer: 9
    unit: trees
    tolerance: 0
    hint: Add trees until the bar passes the mark that you need.
    why: Seven reach 87.4% and nine reach 90.1%. Real trees share some blind spots, so real forests level off below 100%.
  randomness:
    text: Trees grown from the same data by the same method would be identical. So a **random forest** makes them differ on purpose. Each tree learns from its own random draw of the examples. And at each split, it may choose from only a random few of the features.
    icon: game-die
  clones:
    gap: A tree is right on 80% of cases. You make 101 exact copies, and let them vote. The vote is right on ___% of cases.
    answer: 80
    hint: When one copy is wrong, what do the others say?
    why: Every vote is unanimous, including the wrong ones. A crowd helps only when its members can disagree.
  handicap:
    tap: One feature predicts best, so every tree would like to split on it first. Why does a random forest sometimes hide it?
    answer: So that the trees make different mistakes
    wrong:
      So that each tree becomes more accurate: A tree usually gets a little worse when its best feature is hidden.
      Because the best feature is usually a fluke: It may be a perfectly good feature, and plenty of trees will still use it.
    hint: Think about the team instead of the individual.
    why: Trees forced to use other clues go wrong on other cases. Slightly weaker members can make a stronger vote.
  split-vote:
    text: The tally carries information too. If 98 trees in 100 say that a satellite picture shows a rice field, that is a firmer answer than 52 in 100, and close votes can be passed to a person. What you lose is readability. Anyone can follow one tree, but nobody can follow five hundred.
    icon: satellite
