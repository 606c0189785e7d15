takeaway: Schooling is an investment that raises earnings by roughly a tenth for each year, provided that pupils can afford the wait and actually learn.
keywords: [education, human capital, returns to schooling, wages, is school worth it, Indonesia, skills, earnings]
steps:
  free-school:
    title: The price of a free school
    text: A 15-year-old can stay at school for another year, with no fees, or start work at 1,000 coins a year. What does staying cost her family?
    reveal: The **1,000** that she would have earned. Like buying a machine, it is a cost now for more output later. Economists call the skills gained **human capital**.
    icon: school
  payoff:
    text: Around the world, each extra year of school goes with earnings about 9% higher, on average. The red area is the pay that she gives up, and the green is the extra that she earns afterwards. Change the size of the reward.
    figure:
      alt: Leaving school at 15 pays 1,000 a year. Staying one more year loses the first 1,000 and then pays a little more every year until 55.
      caption: A simplified example.
      plot:
        sliders:
          premium: { label: Extra pay, min: 1, max: 20, step: 1, value: 10, unit: '%' }
        readouts: { Given up: '1000', Gained by 55: '{390*premium}' }
        x: [15, 55, Age]
        y: [0, 1300, Yearly pay]
        series:
          - { y: 1000, from: 15, to: 16, fill: true, color: red }
          - { y: 1000 + 10*premium, from: 16, to: 55, fill: 1000, color: green }
          - { y: 1000, color: grey, dashed: true }
  payback:
    estimate: A year at school costs a pupil 1,000 in lost pay. It then adds 8% to her yearly pay of 1,000. How many years of work does it take to earn back the cost?
    figure: payoff
    answer: 12.5
    unit: years
    tolerance: 0.05
    hint: Find the extra pay each year.
    why: 1,000 ÷ 80 = 12.5 years, with decades of gain after that. It is a good investment, but a slow one.
  moneylender:
    tap: A family knows that another school year returns about 10% a year. To manage without the child's wage, they would have to borrow at 40%. What would most help to keep her in school?
    answer: A cash grant while she attends
    wrong:
      A leaflet about the value of education: They know its value already. They cannot finance it.
      A promise of a prize when she turns 30: Their problem is getting through this year.
    hint: Compare the return with what the money costs them.
    why: For them, leaving is the rational choice. Mexico and Brazil pioneered payments to families whose children attend, and enrolment rose.
  doubt:
    text: Does school really cause the extra pay? Children who stay on may be abler or better connected anyway. Esther Duflo found a test in Indonesia, which built about 61,000 primary schools in the 1970s. Children young enough to attend could be compared with those who just missed out.
    figure:
      alt: When a new school opens, a child aged 4 can attend for all six years, a child aged 9 for some of them, and one aged 14 for none.
      drawing:
        height: 156
        let: { ages: [4, 9, 14], benefits: [Full, Partial, None], hues: [teal-mid, blue-mid, grey-mid] }
        svg: |
          <rect x=0 y=108 w=320 h=5 rx=2 fill=green-mid/><icon name=school x=54 y=66 size=92/><text x=54 y=126 bold>Opens 1974</text><text x=54 y=144 color=muted>Benefit</text>
          <repeat n=3><g transform="translate({150+i*66} 108) scale({1+i*0.4})" fill={hues[i]}><circle cy=-40 r=6.5/><path d="M-8 -14V-25a8 7 0 0 1 16 0V-14H5V0H1V-13H-1V0H-5V-14Z"/></g><text x={150+i*66} y=126 bold>Age {ages[i]}</text><text x={150+i*66} y=144 color=muted>{benefits[i]}</text></repeat>
  natural-experiment:
    gap: Suppose that new schools gave the children who were young enough 0.3 more years of education, on average, and later 2.4% higher wages. One full year of school then raises wages by about ___%.
    answer: 8
    accept: [eight]
    hint: Scale the wage gain up to a whole year.
    why: 2.4 ÷ 0.3 = 8. Birth year has nothing to do with talent, so this is evidence of cause. Duflo's own estimates were about 7 to 11%.
  learning:
    text: Years are not the same as learning. In some countries, most ten-year-olds cannot read a simple story, often because lessons race ahead of them. Trials in India and Kenya found that teaching children at their actual level helped, where simply supplying more textbooks did little for most.
  real-years:
    sort: Pupils in different systems learn different shares of what a good school teaches in a year. Order these pupils by how much they have learnt.
    answer: ["12 years, learning 40%", "6 years, learning 100%", "10 years, learning 70%"]
    ends: [Least, Most]
    hint: Convert each into years at a good school.
    why: They have 4.8, 6 and 7 effective years. The longest education delivered the least.
  explanations:
    match: Graduates earn more. Match each imaginary finding to the explanation that it supports.
    answer:
      Pay rises with skills learnt, even without a diploma: School makes people productive
      Pay jumps for a diploma, even with equal skills: School is a label for employers
      Identical twins earn alike, whatever their schooling: Graduates were different anyway
    hint: In each finding, see what is held equal.
    why: All three probably play some part. The difference matters, because only the first makes a whole country richer when everyone studies longer.
