title: The sickness in the square
order: 11
lesson: nearest-neighbour-point-patterns
brief: An English city, 1854. Cholera has struck dozens of homes in a week. The council blames the foul air. Find the real source.
alt: A Victorian square with marked doors, a water pump, a rubbish heap, a brewery, and a distant house on a hill.
picture:
  background: ['#3D4466', '#D9B48F']
  svg: |
    <path d="M130 170Q260 40 360 96v150H130z" fill="#6B8A5E"/><icon name="house-with-garden" x="296" y="72" r="24"/><path d="M290 96q-66 30-84 146" fill="none" stroke="#D9C39B" stroke-width="5"/>
    <path d="M0 90h150v150H0z" fill="#8A4636"/><path d="M-6 92 14 60h120l22 32zM30 62V42h14v20m56 0V42h14v20" fill="#2E2A3A"/><path d="M16 122h124M16 162h124" stroke="#F6D58A" stroke-width="24" stroke-dasharray="18 16" stroke-linecap="butt"/><path d="M16 216h124" stroke="#2B1A14" stroke-width="46" stroke-dasharray="26 21" stroke-linecap="butt"/><path d="M23 204l12 14m0-14-12 14m47-14 12 14m0-14-12 14m47-14 12 14m0-14-12 14" stroke="#fff" stroke-width="2.5"/>
    <path d="M250 156h110v86H250zM336 156v-42h14v42" fill="#A9693A"/><path d="M242 158l58-30 66 30z" fill="#2E2A3A"/><path d="M284 242v-30a18 18 0 0 1 36 0v30z" fill="#3B1F10"/><icon name="beer-mug" x="302" y="174" r="13"/><icon name="game:barrel" x="266" y="228" r="15" color="#4A2812"/>
    <pattern id="cobbles" width="22" height="12" patternUnits="userSpaceOnUse"><rect x="1" y="1" width="20" height="10" rx="5" fill="#77758A"/></pattern><path d="M0 240h360v120H0z" fill="#5A586E"/><path d="M0 240h360v120H0z" fill="url(#cobbles)"/><glow x="176" y="280" r="110" color="#FFE2A8" opacity=".45"/>
    <path d="M176 316v-72" stroke="#1B3A34" stroke-width="18"/><path d="M176 262h-24v8M180 244q26-8 32 30M160 320h32" fill="none" stroke="#1B3A34" stroke-width="7"/><icon name="droplet" x="152" y="286" r="7"/><icon name="bucket" x="148" y="310" r="15"/>
    <path d="M262 344q14-50 44-46t46 46z" fill="#4A3A22"/><icon name="bone" x="300" y="322" r="10"/><icon name="rat" x="262" y="336" r="14"/><path d="M292 292q-8-10 0-18m18 16q-8-10 0-22m16 28q-6-10 2-18" fill="none" stroke="#B5D96A" stroke-width="3" opacity=".8"/>
clues:
  - { name: Marked doors, x: 76, y: 210, text: 'Chalk marks show the stricken homes. The nearer to the middle of the square, the more marks there are.' }
  - { name: Pump, x: 174, y: 276, text: Most families here draw their water from this shallow well. It looks clear. A cesspit lies a metre away. }
  - { name: Rubbish heap, x: 304, y: 318, text: 'The stench fills the whole square, including the brewery. It has been just as bad for years.' }
  - { name: Brewery, x: 300, y: 200, text: 'None of the workers is ill, though they mix with their neighbours daily. The brewery has its own deep well.' }
  - { name: Hill house, x: 296, y: 74, text: 'A widow here fell ill, though she never visits the square. She has its water delivered because she likes the taste.' }
verdict:
  prompt: How is the disease spreading?
  answer: In water from the pump
  wrong:
    In the stench from the heap: The brewery workers breathe that air all day and are well.
    On the breath of the sick: The brewery workers meet their neighbours daily, and the widow met none of them.
proof:
  prompt: Which clue shows that someone can fall ill without ever breathing the air of the square?
  clue: Hill house
  hint: Find the case in which the water travelled and the air did not.
explanation: >-
  Cholera bacteria spread in water fouled by sewage. The exceptions settle it: people with the air but
  not the water stayed well, and a woman with the water but not the air fell ill. This case follows John
  Snow's study of London's Broad Street pump in 1854.
