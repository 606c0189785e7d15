takeaway: A monsoon is a seasonal reversal of the wind, as summer heating draws the tropical rain belt over a continent and the heat released by its rain strengthens the inflow.
keywords: [monsoon, India, rainy season, Mumbai, wind reversal, latent heat, drought, wet season, Asia]
steps:
  mumbai:
    title: All or nothing
    text: Mumbai gets nearly four times as much rain as London. Yet for seven months it gets almost none, although a warm sea lies beside it all year. The word **monsoon** comes from the Arabic for season, and sailors used it for the wind.
    figure:
      alt: Mumbai's monthly rain is close to zero from November to May. It is about 500 mm in June, 800 in July, 550 in August, 330 in September and 80 in October. London gets about 50 mm every month.
      caption: Rounded averages.
      plot:
        height: 190
        x: { min: 1, max: 12, ticks: [[1, Jan], [4, Apr], [7, Jul], [10, Oct]] }
        y: { min: 0, max: 900, step: 300, title: Rain in a month (mm) }
        series:
          - { label: Mumbai, color: blue, fill: true, dots: true, points: [[1, 1], [2, 1], [3, 1], [4, 1], [5, 12], [6, 500], [7, 800], [8, 550], [9, 330], [10, 80], [11, 12], [12, 3]] }
          - { label: London, color: grey, dashed: true, y: 50 }
  share:
    estimate: From June to September, Mumbai gets about 500, 800, 550 and 330 mm of rain. Its yearly total is about 2,290 mm. What share falls in those four months?
    answer: 95
    unit: "%"
    tolerance: 0.03
    hint: Add the four, then divide by the total.
    why: 2,180 ÷ 2,290 = 95%. The city must store enough in those months to last for the other eight.
  summer:
    text: Land warms much faster than sea. By May, India is scorching, and low pressure forms over it. This draws the tropical rain belt far north of the equator. Southern trade winds cross the equator to feed it, turn right, and arrive from the south-west after thousands of kilometres over warm ocean.
    figure:
      alt: In summer, air crosses the equator near East Africa and curves north-east into India. In winter, it flows from the Asian interior south-west over the sea.
      map:
        region: 16S 36E to 36N 102E
        parallels: |
          Equator: 0
        routes: |
          13S 74E -> 7S 50E -> 4N 49E -> 13N 60E -> 18N 71E: Summer wind @blue
          3N 76E -> 9N 86E -> 21N 90E @blue
          27N 82E -> 17N 78E -> 5N 65E: Winter wind @orange
        labels: |
          Himalayas: 31N 83E
  winter:
    tap: In January, the Asian land mass is much colder than the Indian Ocean. What weather does that bring to most of India?
    answer: Dry wind from the north-east
    wrong:
      Wet wind from the south-west: That needs lower pressure over the land, and cold land has higher.
      Wet wind from the north-east: The direction is right, but this air has crossed no sea before reaching most of the country.
      Dry wind from the south-west: Air from that side has come over the ocean and would be moist.
    hint: Surface air leaves the colder region. What has it passed over?
    why: The circulation reverses. Only the south-east coast, around Chennai, gets its main rain from this wind, because there it has crossed the Bay of Bengal.
  feedback:
    text: A monsoon is more than a giant sea breeze. Once the rain starts it cools the land, yet the wind grows stronger. One reason is **latent heat**. Condensing vapour warms the air aloft, which rises faster and draws in more moist air. The Himalayas help, by shutting out dry air from the north.
    figure:
      alt: Moist air flows from the sea into a cloud in front of a mountain wall. As daily rain increases, the cloud grows, more heat is released and the inflow strengthens.
      drawing:
        height: 180
        sliders:
          rainRate: { label: Rain each day, min: 0, max: 16, step: 1, value: 4, unit: mm }
        readouts: { Heat released: '{round(rainRate*2500000/86400)} W/m²' }
        svg: |
          <rect x=4 y=156 w=110 h=20 fill=blue-mid/><path d="M100 176L112 154H236L266 70L280 88L294 62L316 84V176Z" fill=brown-mid/><text x=50 y=166 fill=black>Ocean</text><text x=176 y=166 fill=black>India</text>
          <path transform="translate(180 118) scale({0.6+rainRate/26} {0.3+rainRate/19})" d="M-38 0Q-50 -16 -34 -26Q-42 -44 -26 -54Q-26 -72 -54 -84Q0 -100 54 -84Q26 -72 26 -54Q42 -44 34 -26Q50 -16 38 0Z" fill=grey-mid/>
          <repeat n={rainRate}><path d="M{182+(i-rainRate/2)*5} 122v30" color=blue sw=1.2 dashed/></repeat>
          <arrow from=16,136 to=132,136 color=teal sw={1.5+rainRate/3}/><arrow from=180,114 to=180,{98-rainRate*4} color=red sw={1.5+rainRate/4}/>
  rival-sun:
    gap: Averaged over the globe, Earth absorbs 240 W/m² of sunlight. The heat released by monsoon rain first exceeds that at ___ mm of rain a day.
    text: Each millimetre a day releases about 29 W/m². Give a whole number.
    figure: feedback
    answer: 9
    accept: [nine]
    hint: Raise the rain until the read-out passes the sunlight figure.
    why: 9 mm a day gives 260 W/m², and Mumbai's July average is about three times that. That heat helps to keep the monsoon going once it has begun.
  advance:
    timeline: The summer rains advance from the south and from the Bay of Bengal towards the dry north-west. Order their usual arrival.
    answer:
      Kerala, at India's southern tip: about 1 June
      Mumbai, halfway up the west coast: about 11 June
      Delhi, far inland to the north: about 27 June
      The Thar Desert, on the Pakistan border: about 8 July
    hint: Follow the moist air inland.
    why: The rains withdraw in the opposite order. So the north-west has the shortest season, and in a weak year may get almost nothing.
  elsewhere:
    text: India's summer total rarely strays more than a fifth from its average. But about half of its farmland has no irrigation, so a shortfall of a tenth counts as a drought. West Africa, East Asia, Mexico and northern Australia have monsoons too. Together they water more than half of humanity.
    icon: sheaf-of-rice
  calendar:
    match: Match each plan to the right time and reason.
    answer:
      See the monsoon rains in Darwin, Australia: January, when the southern land is hot
      Sail with the wind from India to East Africa: January, when air flows out of Asia
      Sail with the wind from East Africa to India: August, when air flows into Asia
    hint: Surface air heads for whichever continent is having summer.
    why: For two thousand years, traders crossed the Indian Ocean on one monsoon and came back on the other. The months of waiting helped to create mixed port cultures such as the Swahili.
