takeaway: Life began early in Earth's history but stayed microscopic for most of it, and animals, dinosaurs and people are all latecomers.
keywords: [deep time, history of life, age of the Earth, fossils, microbes, dinosaurs, rock layers, billion years]
steps:
  one-day:
    title: When do the dinosaurs arrive?
    icon: sauropod
    text: The Earth is about 4,500 million years old. Squeeze that into one day, with the planet forming at midnight and the present at the next midnight. At what time do the dinosaurs turn up?
    reveal: At about **a quarter to eleven at night**.
  clock:
    text: Move through the day. There are good fossils of microbes by dawn. Then, for hour after hour, almost everything alive is too small to see. Nearly every creature that you could name appears after nine in the evening.
    figure:
      alt: A 24-hour dial. Microbes appear by 05:20, oxygen builds up at 11:12, complex cells appear at 14:24, animals become common at 21:07 and dinosaurs appear at 22:46.
      caption: Dates are approximate.
      drawing:
        height: 236
        sliders:
          s: { label: Event, stages: [Fossil microbes, Oxygen in the air, Complex cells, Seas full of animals, First dinosaurs], value: 0 }
        let:
          ages: [3500, 2400, 1800, 540, 230]
          times: ['05:20', '11:12', '14:24', '21:07', '22:46']
          pictures: [petri-dish, bubbles, microbe, shrimp, sauropod]
          turn: 360*(1 - ages[s]/4500)
        readouts: { Real date: '{ages[s]} million years ago' }
        svg: |
          <circle cx=160 cy=118 r=84 fill=none stroke=line sw=18/>
          <g color=muted><text x=160 y=12>Midnight</text><text x=280 y=118>06:00</text><text x=160 y=224>Noon</text><text x=40 y=118>18:00</text></g>
          <curve x="160 + 84*sind(t)" y="118 - 84*cosd(t)" to={turn} color=teal-mid sw=18 stroke-linecap=butt/>
          <repeat n=24><path d="M160 47v5" transform="rotate({i*15} 160 118)" color=muted sw=1/></repeat>
          <circle cx={160 + 84*sind(turn)} cy={118 - 84*cosd(turn)} r=11 fill=orange-mid stroke=card/>
          <repeat n=5><icon if="i == s" name={pictures[i]} x=160 y=102 size=52/></repeat>
          <text x=160 y=148 size=20 bold>{times[s]}</text>
  one-hour:
    estimate: Earth's 4,500 million years are squeezed into 24 hours. How much real time passes in one hour of that day?
    answer: 187.5
    unit: million years
    tolerance: 0.08
    hint: Share the whole span equally among the hours.
    why: 4,500 ÷ 24 is nearly 190 million years. One second is about 52,000 years, so our species, at 300,000 years old, arrives six seconds before midnight.
  layers:
    text: How can anyone know? Mud and sand settle in layers, the newest on top, and bury the dead as they go. That gives the **order**. Layers of volcanic ash give the **dates**, because they hold radioactive atoms that decay at a steady, known rate.
    figure:
      alt: A cliff. From the top down it holds a spiral ammonite, ash 250 million years old, a fish, ash 400 million years old, and a trilobite.
      caption: An example cliff.
      drawing:
        height: 196
        svg: |
          <path d="M8 14H176L184 70L196 130L204 190H8Z" fill="#E2C792"/><path d="M8 72H184L196 130H8Z" fill="#D9A07A"/><path d="M8 130H196L204 190H8Z" fill="#A9B2B8"/>
          <path d="M8 68H184v8H8ZM8 126H195l1 8H8Z" fill="#55504E"/><rect x=6 y=8 w=172 h=8 rx=4 fill=green-mid/>
          <icon name=game:ammonite-fossil color=black x=70 y=42 size=38/><icon name=game:fishbone color=black x=116 y=101 size=42/><icon name=game:trilobite color=black x=76 y=162 size=42/>
          <label x=262 y=72 to=180,72>Ash, 250 million years</label><label x=262 y=130 to=190,130>Ash, 400 million years</label>
  date-the-fish:
    gap: The fish in this undisturbed cliff could be ___ million years old.
    figure: layers
    answer: 360
    wrong: [180, 450, 650]
    hint: It was buried after one ash fall and before the other.
    why: The fish lies above ash that is 400 million years old and below ash that is 250 million years old. Its age must fall between the two.
  groundwork:
    text: The long microbial hours were not empty. Some bacteria began to live on sunlight, giving off oxygen as waste. Only long after it built up in the air could large, active animals exist. Later, plants spread over the bare land, and made food and shelter for the animals that followed.
  order:
    timeline: Put these turning points in the story of life in order.
    answer:
      Bacteria's oxygen builds up in the air: 2400 million years ago
      Active animals fill the seas: 540 million years ago
      Plants spread onto land: 470 million years ago
      Four-legged animals start to eat leaves: 300 million years ago
    hint: Ask what each newcomer needed to breathe or to eat, and whether life began in water or on land.
    why: Animals need oxygen, and they flourished in the sea first. Leaf-eaters could make a living only once the land was green.
  closer:
    tap: Stegosaurus lived 150 million years ago, and Tyrannosaurus 67 million years ago. Which was Tyrannosaurus closer to in time?
    answer: To you
    wrong:
      To Stegosaurus: They share a toy box, but 83 million years lie between them.
      Equally close to both: The two gaps differ by 16 million years.
    hint: Work out both gaps.
    why: The gap to you is 67 million years, and the gap to Stegosaurus is 150 − 67 = 83 million. Spans like these give small changes time to add up to enormous ones.
