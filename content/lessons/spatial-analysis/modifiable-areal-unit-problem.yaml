takeaway: Statistics for areas depend on the size and shape of the zones as well as on the people in them, so they cannot simply be read as facts about individuals.
keywords: [MAUP, gerrymandering, ecological fallacy, boundaries, aggregation, districts, correlation, census, scale]
steps:
  districts:
    title: Nobody changes their vote
    text: A town has 10 orange voters and 15 blue ones, and elects five councillors from five equal districts. Redraw the districts. Because zones are arbitrary and results depend on them, geographers speak of the **modifiable areal unit problem**. Done on purpose, it is gerrymandering.
    figure:
      alt: A five by five grid with two orange columns and three blue. Districts in rows each hold 2 orange voters. Districts in columns hold 5, 5, 0, 0 and 0. Irregular districts hold 3, 3, 4, 0 and 0.
      drawing:
        height: 200
        sliders:
          plan: { label: Districts, stages: [Rows, Columns, Irregular], value: 0 }
        svg: |
          <repeat n=25><circle cx={88+(i%5)*36} cy={28+floor(i/5)*36} r=11 fill=orange-mid if="i%5 < 2"/><rect x={78+(i%5)*36} y={18+floor(i/5)*36} w=20 h=20 rx=3 fill=blue-mid if="i%5 > 1"/></repeat>
          <g transform="translate(70 10)" fill=none stroke=ink sw=2.5>
            <path d="M0 0H180V180H0Z"/><path d="M0 36H180M0 72H180M0 108H180M0 144H180" if="plan == 0"/><path d="M36 0V180M72 0V180M108 0V180M144 0V180" if="plan == 1"/>
            <path d="M0 72H36V36H144V0M0 108H36V144H144V180M72 36V72H108V108H72V144M108 72H144V108H180" if="plan == 2"/>
          </g>
  seats:
    match: Each district goes to its majority. Match each plan to the result for orange, the circles.
    figure: districts
    answer: { Rows: No seats, Columns: Two seats, Irregular: Three seats }
    hint: Count the districts with at least three orange voters.
    why: The same 40% of votes gives 0%, 40% or 60% of the seats. This is the zoning effect. Notice that the neat-looking rows are no fairer than the irregular plan.
  minimum:
    gap: A city has nine districts of nine voters each. If it can draw the boundaries freely, a party can win most of the districts with as few as ___ of the 81 votes.
    answer: 25
    hint: It needs a bare majority in a bare majority of districts.
    why: Five votes in each of five districts is 25, or 31%. With many large districts, the minimum approaches a quarter.
  scale:
    text: The **size** of zones matters too. Suppose that income and health share a neighbourhood component, and each also has independent personal noise. Averaging m neighbours leaves the shared part intact and divides the noise variance by m. The correlation climbs, although nobody has changed.
    formula: r_m = \frac{\sigma_s^2}{\sigma_s^2 + \sigma_e^2/m}
    symbols: { σₛ²: shared variance, σₑ²: personal variance, m: people per zone }
    spoken: r m equals the shared variance over the sum of two terms, which are the shared variance, and the personal variance divided by m
    figure:
      alt: A shapeless cloud of points for individuals tightens towards a rising line as each point becomes the average of more people.
      caption: Simulated, with personal variance nine times the shared variance.
      drawing:
        height: 200
        sliders:
          zoneSize: { label: People per zone, min: 1, max: 101, step: 5, value: 1 }
        let: { noiseScale: 3/sqrt(zoneSize), spread: 1+noiseScale }
        readouts: { Correlation: '{fixed(1/(1+9/zoneSize), 2)}' }
        svg: |
          <arrow from=50,178 to=290,178 color=muted sw=1.2/><arrow from=50,178 to=50,6 color=muted sw=1.2/><text x=170 y=191 color=muted>Income</text><text x=34 y=92 rotate=-90 color=muted>Health</text>
          <repeat n=70><circle cx={168+220*(i/69-0.5+noiseScale*(noise(i+100)-0.5))/spread} cy={92-160*(i/69-0.5+noiseScale*(noise(i+300)-0.5))/spread} r=3 fill=purple opacity=0.8/></repeat>
  inflate:
    estimate: Among individuals the correlation is 0.1, because personal variance is nine times the shared variance. How many people per zone raise it to 0.9?
    figure: scale
    answer: 81
    unit: people
    hint: The noise must shrink to a ninth of the shared variance.
    why: 1 ÷ (1 + 9/81) = 0.9. Census zones hold hundreds or thousands of people, so impressive correlations between areas can reflect feeble ones between persons.
  robinson:
    text: Even the sign can flip. In 1950 William Robinson examined the 1930 United States census. States with more immigrants had clearly **higher** literacy, with a correlation of about 0.5. Were immigrants more literate than the native-born?
    reveal: They were **less** so. They had settled in the states where the native-born were best schooled. Inferring individuals from areas is the **ecological fallacy**.
  inference:
    tap: Districts with more elderly residents have more bicycle thefts per head. Which conclusion is safe?
    answer: The two tend to be high in the same districts
    wrong:
      Elderly people are more likely to have a bicycle stolen: The victims could all be their younger neighbours.
      The pattern will also hold from one street to the next: A different scale can give a different result.
      Any other set of districts would show the same link: Rezoning at the same scale can weaken or reverse it.
    hint: What are the units that were actually measured?
    why: The finding is a fact about these districts. Anything about people, or about other zones, needs further data or assumptions.
  bounds:
    estimate: In one district, 80% of voters are renters and 70% of voters chose the Green party. What is the smallest possible share of renters who voted Green?
    answer: 62.5
    unit: "%"
    tolerance: 0.03
    hint: Suppose that every owner voted Green, and see how many Green votes are left.
    why: Owners can supply at most 20 of the 70 points, leaving 50 among 80 renters. The upper limit is 70/80, or 87.5%. Totals give bounds on individuals, not values.
  practice:
    text: There is no neutral set of zones waiting to be found. Use individual data where you can. Otherwise choose zones that match the process, such as river basins for floods or commuting areas for jobs. Then repeat the analysis with other zonings, and report what survives.
    icon: world-map
