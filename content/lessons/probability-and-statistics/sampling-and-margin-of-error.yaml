takeaway: A random sample of n people is usually within about 1/√n of the truth, however large the population, but no size can cure a biased sample.
keywords: [sampling, opinion poll, survey, margin of error, sample size, bias, random, election]
steps:
  soup:
    title: One spoonful
    icon: pot-of-food
    text: A cook tastes one spoonful to check a small pan of soup. Tomorrow she makes a hundred times as much. How much must she taste then?
    reveal: Still one spoonful, provided that the soup is **well stirred**. In a survey, choosing people at random does the stirring.
  many-polls:
    text: Suppose that exactly half of a country supports a plan. Each dot is a separate poll of people chosen at random. Luck pushes some polls high and others low. Ask more people in each, and the luck cancels more completely.
    figure:
      alt: Sixty example poll results scatter round the true value of 50%. With 100 people most lie between 40% and 60%, and larger samples cluster more tightly.
      caption: Example polls. In the long run, 95% land in the band.
      drawing:
        height: 186
        sliders:
          n: { label: People in each poll, min: 100, max: 2500, step: 100, value: 100 }
        let: { margin: 100/sqrt(n) }
        readouts: { Band: '± {fixed(margin, 1)} points' }
        svg: |
          <path d="M10 156H310" color=muted sw=1.5/>
          <repeat n=7><path d="M{25+45*i} 156v5" color=muted sw=1.5/><text x={25+45*i} y=173 size=12>{35+5*i}%</text></repeat>
          <text x=160 y=11 bold>Truth</text>
          <rect x={160-9*margin} y=22 w={18*margin} h=133 fill=teal-soft/>
          <path d="M160 22V156" dashed sw=1.2/>
          <repeat n=60><circle cx={160+4.5*margin*4.91*(((i+0.5)/60)^0.14-(1-(i+0.5)/60)^0.14)} cy={29+120*noise(i)} r=3 fill=purple/></repeat>
  halve:
    tap: A random poll of 400 people is usually within 5 points of the truth. How many people are needed to bring that down to 2.5 points?
    figure: many-polls
    answer: 1,600
    wrong:
      '800': Doubling the sample only narrows the band to about 3.5 points.
      '200': A smaller sample gives luck more room.
      2,500: That gives 2 points, which is more precision than was asked for.
    hint: Raise the sample size until the band is half as wide.
    why: Halving the error takes four times as many people. Precision gets expensive, which is why many polls stop at one or two thousand.
  margin:
    text: The band's reach is the **margin of error**. For shares near a half, this rule holds in about 19 polls out of 20. With 1,000 people it gives 0.03, or 3 percentage points. Notice what is missing. The population's size hardly matters, once it is much larger than the sample.
    formula: \text{margin} \approx \frac{1}{\sqrt{n}}
    symbols: { n: people in the random sample }
    spoken: the margin is about one over the square root of n
  big-survey:
    estimate: A survey asks 10,000 Brazilians, chosen at random, and finds them about evenly split. What is its margin of error?
    answer: 1
    unit: percentage points
    tolerance: 0.05
    hint: Divide by the square root of the sample size, then turn the fraction into a percentage.
    why: The square root of 10,000 is 100, so the margin is one hundredth, or 1 point.
  countries:
    sort: Each of these samples is truly random, and finds opinion about evenly split. Order them by margin of error.
    answer: ['4,000 people in India', '1,500 people in Fiji', '900 people in Nigeria', '300 people in Iceland']
    ends: [Smallest, Largest]
    hint: Does the size of the pot matter, or only the size of the spoon?
    why: The margins are about 1.6, 2.6, 3.3 and 5.8 points. All four populations dwarf their samples, so only the sample size counts.
  digest:
    text: All this assumes stirring. In 1936, an American magazine collected over two million postal ballots and predicted defeat for President Roosevelt. He won easily. Its lists favoured owners of cars and telephones, and his opponents were keener to reply. Such **bias** does not shrink as a sample grows.
    figure:
      alt: The Literary Digest poll gave Roosevelt about 43% of the two-party vote. He received about 62%.
      bar:
        title: Roosevelt's share of the two-party vote
        unit: '%'
        horizontal: true
        bars: [[Literary Digest poll, 43], [The election, 62]]
        highlight: The election
  diagnose:
    match: Each survey concludes that most of a city's adults want more cycle lanes. Match it to the fairest verdict.
    answer:
      80% of 50,000 visitors to a cycling website: A biased sample
      52% of 400 adults chosen at random: Too close to call
      56% of 2,500 adults chosen at random: Good evidence
    hint: Ask first how people were chosen, and then whether the margin reaches down to a half.
    why: Website visitors are unlike the city, however many reply. 52% ± 5 could easily be a minority. 56% ± 2 stays clear of a half.
