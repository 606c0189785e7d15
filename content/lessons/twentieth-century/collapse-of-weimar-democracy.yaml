takeaway: The Depression made the Nazis Germany's largest party, but Hitler took office through a deal with conservatives and then used emergency powers to destroy democracy.
keywords: [Hitler, Nazi, Weimar Republic, Germany, Great Depression, "1933", Reichstag, Enabling Act, dictatorship, election]
steps:
  fringe:
    title: From 2.6%
    text: Germany's **Weimar Republic** was born in defeat in 1918. It endured the hated Treaty of Versailles, attempted coups and, in 1923, inflation that made money worthless. Yet in 1928 Hitler's Nazi party, with its violent nationalism and antisemitism, won just 2.6% of the vote. Then the world economy crashed.
    figure:
      alt: The Nazi vote is 3% in December 1924 and 2.6% in 1928, then 18.3% in 1930, 37.3% in July 1932 and 33.1% in November 1932. Unemployment rises alongside it from about 7% to 30%.
      caption: Unemployment rates are approximate.
      plot:
        x: { min: 1924, max: 1933.5, ticks: [1924, 1926, 1928, 1930, 1932] }
        y: { min: 0, max: 40, unit: "%" }
        series:
          - { label: Nazi vote, color: brown, dots: true, points: [[1924.35, 6.5], [1924.93, 3], [1928.4, 2.6], [1930.7, 18.3], [1932.58, 37.3], [1932.85, 33.1]] }
          - { label: Unemployed, color: blue, dashed: true, points: [[1928.5, 7], [1929.5, 9], [1930.5, 15], [1931.5, 23], [1932.5, 30]] }
  timing:
    tap: Versailles was signed in 1919, hyperinflation peaked in 1923 and the Depression began in 1929. The Nazis won 2.6% in 1928 and 37% in 1932. What does the timing suggest?
    answer: Older grievances were not enough until the slump came
    wrong:
      Hyperinflation swept the Nazis straight into power: Five years after it they were a fringe party.
      Versailles made a Nazi victory unavoidable: The treaty was just as much in force in 1928.
      Germans had stopped resenting Versailles by 1928: Nearly all parties opposed it. Resenting it did not mean voting Nazi.
    hint: Which cause changed between the two elections?
    why: The slump discredited the governing parties. Many unemployed workers turned Communist, while farmers and middle-class voters who feared both ruin and communism turned Nazi.
  deadlock:
    text: A government needed a majority in parliament, the **Reichstag**. Nazis and Communists fought each other in the streets, but both wanted the republic gone, and both would vote against any democratic coalition. Watch the space between them.
    figure:
      alt: A half-circle of seats. Communists and Nazis hold 54 and 12 of 491 in 1928, 77 and 107 of 577 in 1930, 89 and 230 of 608 in July 1932, and 100 and 196 of 584 in November 1932.
      drawing:
        height: 190
        sliders:
          election: { label: Election, stages: ["1928", "1930", July 1932, November 1932], value: 0 }
        let:
          communistSeats: [54, 77, 89, 100]
          naziSeats: [12, 107, 230, 196]
          totalSeats: [491, 577, 608, 584]
        svg: |
          <sector x=160 y=156 r=130 from=0 to=180 fill=teal-mid/>
          <text x=160 y=12 bold color=teal>All other parties</text>
          <sector x=160 y=156 r=130 from=0 to={180*naziSeats[election]/totalSeats[election]} fill=brown-mid/>
          <sector x=160 y=156 r=130 from={180-180*communistSeats[election]/totalSeats[election]} to=180 fill=red-mid/>
          <circle cx=160 cy=156 r=56 fill=card/><text x=160 y=138 bold>{totalSeats[election]} seats</text>
          <text x=14 y=174 anchor=start bold color=red>Communists {communistSeats[election]}</text><text x=290 y=174 anchor=end bold color=brown>Nazis {naziSeats[election]}</text>
  short:
    gap: After the election of July 1932, a majority needed 305 seats. All the parties other than the Nazis and Communists, added together, were ___ seats short.
    figure: deadlock
    answer: 16
    hint: Move to that election, and take both extremes away from the total.
    why: 608 − 230 − 89 = 289, which is 16 short. No democratic majority was possible, even in theory.
  deal:
    text: Since 1930, chancellors had governed through emergency decrees signed by President Hindenburg. Power lay with his conservative circle, who wanted an authoritarian state but lacked voters. In November 1932 the Nazis lost two million votes. Judging Hitler now tameable, they made him chancellor on 30 January 1933, with only two other Nazis in the cabinet.
  dismantling:
    text: One of those two controlled Prussia's police. When the Reichstag building was set on fire, a decree suspended civil liberties, and thousands of opponents were arrested. Even so, the Nazis won only 44% in March. Hitler then demanded an **Enabling Act**, letting him make laws without parliament. It needed two-thirds of the votes.
  enabling:
    estimate: With the Communists jailed or in hiding, the Enabling Act passed by 444 votes to 94. What percentage would it have won if about 90 deputies of the Catholic parties had voted no instead of yes?
    answer: 65.8
    unit: "%"
    tolerance: 0.015
    hint: The total voting stays the same. Move those votes across.
    why: 354 ÷ 538 = 65.8%, just under two-thirds. Swayed by threats and promises, they voted yes. Only the Social Democrats voted no.
  six-months:
    timeline: Order these steps on Hitler's way to dictatorship.
    answer:
      The Nazi vote falls: 6 November 1932
      Hindenburg appoints Hitler: 30 January 1933
      A decree allows arrest without charge: 28 February 1933
      A purged parliament gives up its power: 23 March 1933
      All other parties are banned: 14 July 1933
    hint: He needed office to get the decree, and the decree to control the vote.
    why: From office to one-party rule took under six months. Each step had a legal form, backed by violence, which made it easier for officials and judges to go along.
  questions:
    match: Match each factor to what it explains about Hitler's rise.
    answer:
      The Depression: Why he gained a mass following
      A deadlocked Reichstag: Why the president's circle could choose
      The conservatives' miscalculation: Why he got office without a majority
      Police powers and terror: Why he could not be removed
    hint: Separate winning votes, getting office and keeping it.
    why: Every link mattered. The Nazis never won a majority in a free election, and the United States came through a slump as deep with its democracy intact.
