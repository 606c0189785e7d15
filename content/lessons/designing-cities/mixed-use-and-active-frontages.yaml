takeaway: A street stays lively when different uses bring people at different hours, and when many doors and windows open onto it.
keywords: [mixed use, Jane Jacobs, eyes on the street, shopfront, active frontage, zoning, safety, street life, high street]
steps:
  jacobs:
    title: Who keeps a street safe?
    icon: eyes
    text: Planners of the 1950s sorted cities into separate zones for living, working and shopping. In 1961 the writer Jane Jacobs objected. Her jumbled New York street felt safe, she argued, because someone was always about, or glancing out of a window. She called this having eyes on the street.
  hours:
    text: Each use has its own timetable. Offices fill a pavement at nine, one and five, and then abandon it. Homes supply people early and late, and restaurants and theatres later still. Here a district of fixed size swaps some of its offices for homes and evening venues.
    figure:
      alt: People passing per minute from 7 in the morning to 11 at night. With only offices there are three sharp peaks and an empty evening. As other uses are mixed in, the peaks fall and the troughs fill. Each 10% adds 2 people a minute at 21:00.
      caption: An invented district.
      plot:
        sliders:
          mix: { label: Homes and venues, min: 0, max: 100, step: 10, value: 0, unit: "%" }
        let: { share: mix/100 }
        readouts: { "Passing at 21:00": '{round(20*share)} a minute' }
        x: { min: 7, max: 23, ticks: [[9, "09:00"], [13, "13:00"], [17, "17:00"], [21, "21:00"]] }
        y: { min: 0, max: 45, step: 10, title: People a minute }
        series:
          - { y: (1 - share)*(36*exp(-((x-8.8)/0.8)^2) + 26*exp(-((x-13)/0.9)^2) + 36*exp(-((x-17.2)/0.8)^2) + 6*exp(-((x-13)/4)^2)) + share*(4 + 12*exp(-((x-7.6)/0.9)^2) + 6*exp(-((x-15.5)/1.2)^2) + 16*exp(-((x-21)/2.8)^2)), color: purple, fill: true }
  cafe:
    gap: A café here can stay open at 21:00 only if at least 8 people a minute pass. Homes and venues must make up at least ___% of the district.
    figure: hours
    answer: 40
    accept: [forty]
    hint: Raise the mix and watch the evening.
    why: At 40% the evening trade appears. The café's lit window then makes the street more inviting, which brings out more people still.
  parking:
    estimate: An office needs 300 parking spaces by day and 30 in the evening. A cinema needs 50 by day and 250 in the evening. How many spaces are saved by sharing one car park?
    answer: 200
    unit: spaces
    tolerance: 0.02
    hint: Apart, each must provide for its own peak. Together, find the busiest time.
    why: Separately they need 550, and together only 350. Uses that peak at different hours share pavements, buses and pipes in the same way.
  edges:
    text: People are of little help if the buildings turn their backs. An **active frontage** has narrow units, clear glass and many doors. The Danish architect Jan Gehl found that walkers slow down and stop far more often along such edges. His top grade has 15 to 20 doors per 100 m.
    figure:
      alt: Two street fronts of equal length. One has six narrow shops with awnings, doors and people. The other is a blank wall with vents, one garage door and one walker.
      drawing:
        height: 200
        let: { hues: [red, teal, yellow, blue, pink, green] }
        svg: |
          <repeat n=6><g transform="translate({10+i*50} 0)"><rect x=0 y=8 w=49 h=80 fill="{i%2 == 0 ? '#DCCDAE' : '#C9977B'}"/><path d="M8 16h12v18H8ZM29 16h12v18H29ZM4 56h25v22H4ZM33 56h12v32H33Z" fill=#41576B/><path d="M3 44H46L49 55H0Z" fill={hues[i]}-mid/></g></repeat><path d="M6 90H314M6 192H314" color=muted sw=3/>
          <repeat n=7><g transform="translate({18+i*42+18*noise(i)} 0)"><circle cx=0 cy=69 r=3.2 fill=white/><path d="M0 75V82L-2 89M0 82L2 89" fill=none stroke=white sw=3.5/></g></repeat>
          <rect x=10 y=110 w=300 h=80 fill=#A9A9A4/><rect x=232 y=150 w=54 h=40 fill=#6B7078/><repeat n=4><path d="M40 {130+i*4}h34m60 0h34M232 {157+i*8}h54" fill=none stroke=black opacity=0.35 sw=1.5/></repeat><circle cx=110 cy=171 r=3.2 fill=white/><path d="M110 177V184L106 191M110 184L114 191" fill=none stroke=white sw=3.5/>
  rhythm:
    sort: You walk at a steady pace past four frontages. Order them by how often you pass a door.
    answer: [2 doors in 200 m, 12 doors in 300 m, 5 doors in 50 m, 16 doors in 80 m]
    ends: [Least often, Most often]
    hint: Convert each to doors per 100 m.
    why: They have 1, 4, 10 and 20 per 100 m. At the best rate, something new arrives about every four seconds. At the worst, you wait over a minute.
  supermarket:
    tap: A new supermarket needs 80 m of windowless wall for its shelves, along a high street. Which design does most for the street?
    answer: Line that wall with small, shallow shops
    wrong:
      Cover that wall with a bright mural: It is nicer to look at, but nobody comes out of it or looks out from it.
      Set that wall back behind dense shrubs: That adds hiding places and still no doors.
      Face that wall with mirrored glass: It looks like windows, but has nobody behind it.
    hint: Which option adds people who can see the pavement?
    why: A thin wrapping of shops gives doors and eyes, and the big box works just as well behind them.
  evidence:
    text: That mixed streets are busier is well established. Whether they have less crime is disputed, since crowds also bring pickpockets, and bars bring fights. Jacobs's own claim was narrower than it is often made to sound. She stressed shopkeepers and neighbours, who know a street and care about it.
