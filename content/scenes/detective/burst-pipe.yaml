title: The flooded cabin
order: 2
lesson: hydrogen-bonding-in-water
brief: Quebec, the first mild day of March. Luc opens his cabin after two months away and finds the floor under water. He suspects a vandal.
alt: A log cabin with a leaking pipe, a heater, a thermometer, a bolted door and a snowy view.
picture:
  background: ['#8A5632', '#4E2E1B']
  svg: |
    <path d="M0 30h360M0 66h360M0 102h360M0 138h360M0 174h360M0 210h360M0 246h360" stroke="#3B2112" stroke-width="4" opacity=".6"/><path d="M0 280h360v80H0z" fill="#35200F"/>
    <path d="M116 36h112v96H116z" fill="#BFE3FF"/><icon name="evergreen-tree" x="146" y="92" r="26"/><icon name="evergreen-tree" x="202" y="98" r="19"/><path d="M116 132v-18q56-12 112 2v16z" fill="#fff"/><path d="M116 36h112v96H116zM172 36v96" fill="none" stroke="#EAD7B7" stroke-width="6"/>
    <path d="M12 76h78v204H12z" fill="#9E3328" stroke="#2B160B" stroke-width="5"/><path d="M26 94h50v62H26zM26 204h50v60H26z" fill="#7E261E"/><icon name="locked" x="70" y="180" r="14"/>
    <rect x="277" y="40" width="26" height="70" rx="7" fill="#F6EEDC"/><path d="M290 50v46M295 56h4m-4 9h4m-4 9h4m-4 9h4" stroke="#98A1B3" stroke-width="2"/><path d="M290 78v18" stroke="#D9483B" stroke-width="3"/><circle cx="290" cy="98" r="5" fill="#D9483B"/><path d="M360 176H132v122" fill="none" stroke="#E08A4C" stroke-width="11"/><path d="M360 173H134" stroke="#FFD0A1" stroke-width="2"/><ellipse cx="204" cy="176" rx="20" ry="10" fill="#E08A4C"/><path d="M192 179q12-7 24 0-12 5-24 0" fill="#231208"/>
    <path d="M200 184q-14 40-16 110M205 184v116M210 184q14 40 18 108" fill="none" stroke="#9ADCFF" stroke-width="3" stroke-dasharray="10 7"/>
    <rect x="268" y="226" width="72" height="60" rx="7" fill="#D5DAE3"/><path d="M280 240v34m12-34v34m12-34v34" stroke="#7D8698" stroke-width="5"/><circle cx="325" cy="244" r="7" fill="#39404F"/>
    <path d="M0 310q60-22 170-20t190 10v60H0z" fill="#4AA8E0" opacity=".75"/><g fill="none" stroke="#D6F1FF" opacity=".7"><ellipse cx="205" cy="304" rx="34" ry="6"/><ellipse cx="205" cy="307" rx="60" ry="13"/></g><icon name="hiking-boot" x="84" y="322" r="20" rotate="-18"/>
clues:
  - { name: Door, x: 66, y: 180, text: 'The door and window were locked, and neither has a scratch.' }
  - { name: Thermometer, x: 290, y: 74, text: 'It reads 6 °C now. Its memory shows that the room fell to −19 °C in February.' }
  - { name: Split pipe, x: 204, y: 178, text: 'The copper is bright and thick. It has swollen like a balloon, and the edges of the split curl outwards.' }
  - { name: Heater, x: 304, y: 254, text: Luc switched the heater off to save money. He left the water supply on. }
  - { name: Water, x: 190, y: 316, text: 'The water is clean and only ankle deep, although the pipe is gushing. The leak began recently.' }
verdict:
  prompt: What broke the pipe?
  answer: Water froze inside it
  wrong:
    Someone hit it with a tool: 'There is no sign of a break-in, and a blow would leave a dent.'
    It slowly corroded through: Corroded metal is thin and discoloured. This is bright and thick.
proof:
  prompt: Luc says that a vandal might have had a key. Which clue shows that the force came from inside?
  clue: Split pipe
  hint: Metal bends in the direction in which it is pushed.
explanation: >-
  Water expands by about 9% when it freezes, because its molecules lock into an open lattice. Growing
  ice squeezed the water trapped in the pipe until the copper swelled and split. The ice then plugged
  the pipe, so the flood waited for the thaw.
