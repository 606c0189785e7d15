takeaway: Ships that could both cross oceans and float in shallow rivers carried Scandinavians from North America to the Caspian, as raiders, traders and settlers.
keywords: [Vikings, Norse, longship, Scandinavia, Greenland, Vinland, Newfoundland, raid, silver, Rus]
steps:
  hoards:
    title: Odd money
    icon: coin
    text: Swedish farmers keep ploughing up silver that was buried in the Viking Age, from about 800 to 1050. Some 80,000 of the coins carry writing in the same foreign language. Which?
    reveal: "**Arabic.** Many were minted in Samarkand and Tashkent, nearly 4,000 km away."
  ship:
    text: The explanation is a ship. Its thin, overlapping planks made it light and springy. A keel and a square sail took it across open sea, and oars moved it when the wind failed. Yet even loaded, it reached only about a metre below the surface. Lower the water and compare it with a deep cargo ship.
    figure:
      alt: A longship needing 1 metre of water floats beside a deep cargo ship needing 2.5 metres. As the water gets shallower, the cargo ship runs aground first.
      caption: Typical depths. The hulls are shortened to fit.
      drawing:
        height: 214
        sliders:
          depth: { label: Water depth, min: 0.4, max: 3.2, step: 0.4, value: 3.2, unit: m }
        let: { surfaceY: 184-18*depth }
        readouts: { Longship: "{depth > 1 ? 'afloat' : 'aground'}", Deep ship: "{depth > 2.5 ? 'afloat' : 'aground'}" }
        svg: |
          <rect x=4 y=184 w=312 h=26 fill=brown-soft/><text x=94 y=197 bold>Longship</text><text x=252 y=197 bold>Deep ship</text>
          <g transform="translate(94 {min(surfaceY, 166)})">
            <path d="M0 0V-98" stroke=brown-mid sw=3/>
            <repeat n=7><path d="M{-42+i*12} -90h12q7 30 0 60h-12q7 -30 0 -60Z" fill="{i%2 == 0 ? '#d9534a' : '#efe3c8'}"/></repeat>
            <path d="M-78 -36Q-76 -8 -48 -8H48Q74 -8 74 -42L86 -40L80 -34Q86 18 46 18H-46Q-86 18 -78 -36Z" fill=brown-mid/>
            <path d="M-74 -6Q-60 4 -44 3H44Q62 4 76 -8M-64 9H64" fill=none stroke=black sw=1 opacity=0.3/>
            <repeat n=9><circle cx={-44+i*11} cy=-7 r=5 fill="{i%2 == 0 ? 'yellow-mid' : 'grey-mid'}"/></repeat>
          </g>
          <g transform="translate(252 {min(surfaceY, 139)})">
            <path d="M0 0V-112" stroke=brown-mid sw=3/><path d="M-30 -102h60q8 30 0 58h-60q8 -28 0 -58Z" fill=#d8c9a5/>
            <path d="M-56 -38H-28V-22H44L58 -30L36 45H-42L-52 -22H-56Z" fill=brown-mid/><path d="M-49 -6H51M-46 11H46M-44 28H41" fill=none stroke=black sw=1 opacity=0.3/>
          </g>
          <rect x=4 y={surfaceY} w=312 h={18*depth} fill=blue-mid opacity=0.4/>
  safe-town:
    tap: A rich monastery lies far inland, on a river that is 1.6 m deep. Which of these ships can reach it from the sea?
    figure: ship
    answer: Only the longship
    wrong:
      Only the deep ship: A deep hull carries more, but it touches the bottom first.
      Both of them: The deep ship is aground in anything under 2.5 m.
      Neither of them: A longship needs only about 1 m of water, so it has depth to spare.
    hint: Set the depth, and see which hull is clear of the bed.
    why: A longship needed no harbour and could follow rivers deep into a kingdom. In 845 a fleet rowed up the Seine and plundered Paris.
  reach:
    text: Eastwards, Scandinavians took smaller boats down the rivers, dragging them overland from one to the next. They sold furs, and people whom they had enslaved, for silver. Westwards, families in broader ships carried their cattle from island to island. Each settlement became the base for the next crossing.
    figure:
      alt: Routes from Scandinavia run west by the Faroes, Iceland and Greenland to Newfoundland, south to Paris, and east along rivers to Constantinople and the Caspian Sea.
      map:
        region: 36N 58W to 70N 50E
        places: |
          Iceland: 64.1N 21.9W
          Greenland: 61.1N 45.5W
          Newfoundland: 51.6N 55.5W
          Paris: 48.85N 2.35E
          Constantinople: 41N 29E
        routes: |
          60.4N 5E -> 62N 7W -> Iceland -> 59.5N 41W -> Greenland -> 58N 58W -> Newfoundland: Settling @teal
          56N 8E -> 52N 2.5E -> 49.8N 0E -> Paris: Raiding @red
          59.3N 18E -> 60N 31E -> 50.5N 30.5E -> 46.5N 32E -> Constantinople: Trading @purple
          60N 31E -> 57N 42E -> 54.5N 48.5E -> 46N 48E @purple
  hops:
    timeline: Norse sailors crossed the Atlantic from Norway in stages. Order these landfalls.
    answer: { "The Faroes, north of Scotland": about 800, Iceland: about 870, Greenland: about 985, Newfoundland: about 1000 }
    hint: Each voyage set out from the last place settled.
    why: No single crossing was much over a week or two in good weather, but the whole chain took two centuries to build.
  crossing:
    estimate: With a fair wind a Norse ship averages 8 km/h, day and night. About how many days does it take over the 960 km from Norway to eastern Iceland?
    answer: 5
    unit: days
    hint: Find how far it sails in 24 hours.
    why: 8 × 24 = 192 km a day, and 960 ÷ 192 = 5. An army on foot managed about 25 km a day, which is why raiders were usually gone before help arrived.
  proof:
    text: For centuries, the voyage to America was only a story in Icelandic sagas. Then in the 1960s Norse turf halls and iron boat rivets were excavated at L'Anse aux Meadows, Newfoundland. Tree rings show that wood was cut there with metal blades in **1021**. The camp was soon abandoned.
  traces:
    match: The same people could be raiders, traders or settlers. Match each find to the activity that it suggests.
    answer:
      Folding scales and cut-up coins: Trading
      A jewelled clasp torn from an Irish holy book: Raiding
      A cowshed, a loom and children's toys: Settling
      Broken rivets and wood chips on a far shore: Repairing a ship
    hint: Ask what someone was doing when the object was used.
    why: Silver was weighed out in deals, while a torn fitting suggests force. Cattle and children mean a home. The monks who wrote the chronicles met mostly the raiders, so digging gives a fuller picture.
