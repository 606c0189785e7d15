title: The stubborn potatoes
order: 4
lesson: altitude-pressure-and-temperature
brief: A camp high in the Bolivian Andes. Mateo has boiled the potatoes for 20 minutes, as he does at home by the sea. They are still hard. Why?
alt: A mountain camp with a pot boiling on a stove, a thermometer, a sack of potatoes and a barometer on a post.
picture:
  background: ['#1F5FB0', '#CFE8FA']
  svg: |
    <glow x="300" y="40" r="110" color="#FFF6D6"/><path d="M-20 210 80 60l60 80 56-104 90 130 40-50 60 94z" fill="#6B7FA8"/><path d="M80 60 52 102l22-8 12 16 10-18 16 10zM196 36l-30 56 22-12 12 20 12-22 22 14z" fill="#fff"/>
    <path d="M0 204q100-30 200-8t160-6v170H0z" fill="#B99558"/><path d="M0 280q160-36 360 0v80H0z" fill="#96733F"/><path d="M14 216 48 160h40l30 56z" fill="#E8632B"/><path d="M14 216 48 160l30 56z" fill="#FFA34D"/><path d="M36 216l12-38 11 38z" fill="#5A2410"/><icon name="llama" x="236" y="186" r="20"/>
    <path d="M312 150v130" stroke="#5A3524" stroke-width="8"/><circle cx="312" cy="160" r="24" fill="#FFF8E6" stroke="#C9973F" stroke-width="5"/><path d="M312 160l-14-8" stroke="#C22" stroke-width="2.5"/><text x="312" y="175" font-size="8" fill="#333" font-family="Inter_600SemiBold" text-anchor="middle">58 kPa</text>
    <ellipse cx="170" cy="318" rx="48" ry="8" fill="#4A3418" opacity=".5"/><rect x="148" y="292" width="44" height="26" rx="8" fill="#C2412D"/><glow x="170" y="284" r="34" color="#4DB8FF"/><path d="M156 290l4-12 5 12 5-14 5 14 5-12 4 12z" fill="#D6F1FF"/>
    <path d="M132 230h76v38q0 10-10 10h-56q-10 0-10-10z" fill="#4B5468"/><ellipse cx="170" cy="230" rx="38" ry="9" fill="#BFE9FF" stroke="#D5DAE3" stroke-width="3"/><path d="M150 228h.1m16-4h.1m10 7h.1m14-5h.1" stroke="#fff" stroke-width="9"/><path d="M150 210q-8-12 0-22t0-22M190 210q-8-12 0-22t0-22" fill="none" stroke="#fff" stroke-width="5" opacity=".6"/>
    <icon name="rock" x="268" y="322" r="30"/><icon name="thermometer" x="266" y="298" r="20" rotate="30"/><path d="M24 338q-8-44 12-58h44q20 14 12 58z" fill="#E0C48F"/><icon name="potato" x="48" y="280" r="15"/><icon name="potato" x="70" y="278" r="15" rotate="70"/><icon name="potato" x="100" y="334" r="13"/>
clues:
  - { name: Pot, x: 170, y: 240, text: The water has been at a rolling boil the whole time. Turning the flame up only makes more steam. }
  - { name: Thermometer, x: 266, y: 302, text: 'In the pot it read 85 °C. Under his tongue it reads 37 °C, so it works.' }
  - { name: Barometer, x: 312, y: 160, text: It shows 58 kPa. At Mateo's home it shows about 101 kPa. }
  - { name: Sack, x: 58, y: 300, text: Potatoes from this same sack cooked perfectly at the coast last week. }
verdict:
  prompt: Why are the potatoes still hard?
  answer: Water boils cooler in thin air
  wrong:
    The stove is too weak up here: It keeps the water boiling hard, which is all that any stove can do.
    They are a tougher kind of potato: The same sack cooked well a week ago.
proof:
  prompt: Mateo wants a bigger flame. Which clue shows that the water is already as hot as it can get?
  clue: Pot
  hint: Where does the extra heat go when he turns the stove up?
explanation: >-
  Water boils when its vapour can push back the air. At about 4,500 metres the air presses far less, so
  that happens near 85 °C. Extra heat then makes steam, not hotter water, and food cooks slowly. Mateo
  needs more time or a pressure cooker.
