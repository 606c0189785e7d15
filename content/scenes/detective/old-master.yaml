title: The doubtful masterpiece
order: 12
lesson: xrf-pigment-identification
brief: An auction house in Amsterdam is about to sell a flower painting dated 1650. You have one evening in the laboratory. When was it really painted?
alt: A laboratory with a framed flower painting on an easel, a screen showing a spectrum, a microscope and a picture of tree rings.
picture:
  background: ['#1B2A44', '#101828']
  svg: |
    <glow x="120" y="120" r="190" color="#FFE2A8" opacity=".5"/><path d="M0 300h360v60H0z" fill="#0B101C"/><path d="M120 20 50 340M120 20l70 320M36 232h168" stroke="#A9693A" stroke-width="9"/>
    <path d="M44 48h152v174H44z" fill="#241A12" stroke="#D9A441" stroke-width="12"/><path d="M51 55h138v160H51z" fill="none" stroke="#7A5518" stroke-width="2"/><glow x="116" y="120" r="70" color="#8A6A30"/><icon name="herb" x="144" y="130" r="24"/><icon name="tulip" x="92" y="122" r="26" rotate="-24"/><icon name="rose" x="142" y="108" r="24" rotate="16"/><icon name="blossom" x="116" y="100" r="24"/><path d="M104 146h32q16 34-4 50h-24q-20-16-4-50z" fill="#EEF3FA"/><path d="M102 168q18 10 36 0" fill="none" stroke="#2F5FB0" stroke-width="5"/><text x="168" y="208" font-size="9" fill="#D9C39B" font-family="Inter_600SemiBold" text-anchor="middle">1650</text>
    <rect x="236" y="44" width="108" height="76" rx="6" fill="#06121F" stroke="#59648A" stroke-width="4"/><path d="M246 108h18l5-50 5 50h6l3-16 3 16h20l3-9 3 9h22" fill="none" stroke="#4DF0C0" stroke-width="2"/><text x="284" y="66" font-size="10" fill="#4DF0C0" font-family="Inter_600SemiBold" text-anchor="middle">Ti</text>
    <path d="M226 240h134M244 240v96M346 240v96" stroke="#C3CAE0" stroke-width="8"/><glow x="290" y="200" r="60" color="#7CC8FF" opacity=".6"/><icon name="microscope" x="286" y="200" r="37"/><icon name="test-tube" x="336" y="220" r="16"/>
    <g transform="rotate(-8 120 306)"><path d="M82 276h76v62H82z" fill="#F6EEDC"/><g fill="none" stroke="#8A5230" stroke-width="1.5"><circle cx="120" cy="307" r="25" fill="#E0B57A"/><circle cx="120" cy="307" r="19"/><circle cx="120" cy="307" r="16"/><circle cx="120" cy="307" r="9"/><circle cx="120" cy="307" r="4"/></g></g>
clues:
  - { name: Flowers, x: 114, y: 108, text: The style is perfect for the 1650s. No sale or inventory mentions the picture before 1952. }
  - { name: Date, x: 166, y: 202, text: 'The date is neatly painted. The fine cracks around it are filled with black ink, not dust.' }
  - { name: Tree rings, x: 120, y: 306, text: The rings in the oak panel show that its tree was felled in about 1635. }
  - { name: X-ray screen, x: 290, y: 82, text: 'The white of the vase is titanium white, a pigment first manufactured in the twentieth century.' }
  - { name: Microscope, x: 288, y: 200, text: 'Flakes from several places, seen edge on, all have the same white in the lowest layer, directly on the scraped wood.' }
verdict:
  prompt: What is this painting?
  answer: A modern picture on an old panel
  wrong:
    A picture of 1650, never altered: One of its pigments could not be bought for another 270 years or so.
    A picture of 1650, later retouched: A restorer adds paint on top. Where does the modern white lie?
proof:
  prompt: The seller says that a restorer added the modern white. Which clue rules that out?
  clue: Microscope
  hint: Paint goes on in order, so whatever lies underneath came first.
explanation: >-
  An object can be no older than the newest material that was built into it. Old wood proves only that
  the wood is old, and forgers buy old panels for that reason. With titanium white beneath everything
  else, the whole picture must date from the twentieth century or later.
