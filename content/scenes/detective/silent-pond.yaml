title: The silent pond
order: 7
lesson: photosynthesis-inputs-and-outputs
brief: Near Kisumu in Kenya, Achieng finds her fish dead at dawn after a warm, still night. The village blames the new factory.
alt: A stream runs from a maize field through a green pond and on to a factory. A frog sits on the bank near a meter.
picture:
  background: ['#6B5CA8', '#FFD39B']
  svg: |
    <glow x="200" y="104" r="130" color="#FFE2A0"/><circle cx="200" cy="104" r="20" fill="#FFF3CF"/><path d="M0 76q110 0 200 44t160 20v220H0z" fill="#6FA044"/><path d="M0 180q160-40 360 30v150H0z" fill="#4C8438"/><icon name="deciduous-tree" x="300" y="112" r="30"/>
    <g id="crop"><icon name="ear-of-corn" x="20" y="84" r="14" rotate="-40"/><icon name="ear-of-corn" x="26" y="114" r="16" rotate="-40"/></g><use href="#crop" x="28" y="2"/><use href="#crop" x="84" y="10"/><path d="M62 134l3-38h28l3 38z" fill="#F6EEDC"/><icon name="seedling" x="79" y="116" r="10"/>
    <path d="M70 146q-10 30 50 56M210 256q40 60 150 84" fill="none" stroke="#6EC1E4" stroke-width="17"/><path d="M76 164l12 8-14 2M252 296l8 13-14-3" fill="none" stroke="#fff" stroke-width="2"/>
    <ellipse cx="150" cy="230" rx="108" ry="50" fill="#6B4A2B"/><ellipse cx="150" cy="228" rx="102" ry="45" fill="#2E9E6B"/><noise x="150" y="228" r="100" flatten=".43" color="#A5E34D" count="9"/><icon name="fish" x="130" y="222" r="15" rotate="180"/><icon name="fish" x="176" y="240" r="13" rotate="170"/><icon name="fish" x="196" y="212" r="11" rotate="190"/>
    <icon name="factory" x="316" y="270" r="38"/><path d="M306 304v18" stroke="#59648A" stroke-width="8"/><icon name="game:frog" x="42" y="282" r="20" color="#C6F26B"/>
    <path d="M140 306q-14-20 0-42" fill="none" stroke="#1C2030" stroke-width="2"/><rect x="126" y="302" width="32" height="44" rx="6" fill="#F6C945"/><path d="M131 309h22v15h-22z" fill="#1C2030"/><path d="M134 313h6l4 8h6" fill="none" stroke="#FF7A6B" stroke-width="1.5"/><icon name="sheaf-of-rice" x="252" y="196" r="20"/>
clues:
  - { name: Field, x: 76, y: 114, text: 'Fertiliser was spread here three weeks ago, just before heavy rain. The field drains into the pond.' }
  - { name: Pond, x: 156, y: 226, text: 'The water has turned as green as pea soup. Before sunrise, the last fish were gulping at the surface.' }
  - { name: Frog, x: 42, y: 282, text: 'The frogs, which can breathe air, are as lively as ever. No dead fish has a wound or a spot.' }
  - { name: Oxygen meter, x: 142, y: 322, text: 'Its log shows plenty of oxygen at sunset, and almost none by five in the morning.' }
  - { name: Factory pipe, x: 310, y: 296, text: 'The pipe empties into the stream well below the pond, beyond a small waterfall.' }
verdict:
  prompt: What killed the fish?
  answer: An algal bloom used up the oxygen
  wrong:
    The factory's waste poisoned them: Think about which way the stream flows.
    A disease swept through the pond: The fish are unmarked, and disease would not explain the meter's log.
proof:
  prompt: Which clue shows that the factory's waste could not even have reached the fish?
  clue: Factory pipe
  hint: Water carries things in one direction only.
explanation: >-
  Rain washed fertiliser into the pond and the algae multiplied. By day they make oxygen. At night
  photosynthesis stops, while the algae and the bacteria that rot them go on respiring. Warm water holds
  little oxygen to begin with, so it ran out just before dawn.
