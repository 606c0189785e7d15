title: The goldsmith's crown
order: 8
lesson: buoyancy-and-displacement
brief: Ancient Syracuse. The king gave a goldsmith a bar of pure gold and got back a crown. Was he cheated? You may not scratch it.
alt: A Greek hall with a balance, a crown on a cushion, and two jars of water, one beside a gold bar.
picture:
  background: ['#2C7FC2', '#BFE6F5']
  svg: |
    <path d="M0 150h360v70H0z" fill="#1B6AA5"/><icon name="sailboat" x="184" y="142" r="15"/><icon name="cloud" x="110" y="64" r="24"/><path d="M0 0h360v30H0z" fill="#EFE2C6"/><path d="M0 16h360" stroke="#B5532F" stroke-width="9" stroke-dasharray="12 7" stroke-linecap="butt"/>
    <g id="column"><path d="M10 30h48v10h-7v170H17V40h-7z" fill="#F8EFD9"/><path d="M26 44v160M34 44v160M42 44v160" stroke="#D6C39B" stroke-width="2"/></g><use href="#column" x="292"/>
    <path d="M0 200h360v160H0z" fill="#D9B98A"/><path d="M0 240h360M0 296h360M110 200 60 360M250 200l50 160" stroke="#B8935F" stroke-width="2"/>
    <path d="M72 190h68v44H72zM216 196h68v38h-68z" fill="#F8EFD9"/><icon name="balance-scale" x="106" y="150" r="43"/><rect x="214" y="184" width="72" height="16" rx="8" fill="#8E2450"/><glow x="250" y="166" r="50" color="#FFF0A8"/><icon name="crown" x="250" y="164" r="28"/>
    <g id="jar"><ellipse cx="92" cy="338" rx="54" ry="8" fill="#7A5A30" opacity=".4"/><path d="M54 270h60q12 40-8 66H62q-20-26-8-66z" fill="#B5532F"/><path d="M52 298h64" stroke="#2B140F" stroke-width="8" stroke-linecap="butt"/><ellipse cx="84" cy="270" rx="30" ry="7" fill="#7FD4FF" stroke="#7E3519" stroke-width="3"/><path d="M124 302v34h20v-34" fill="#fff" fill-opacity=".4" stroke="#fff" stroke-width="2"/></g><use href="#jar" x="170"/>
    <path d="M125 316h18v19h-18zM295 310h18v25h-18z" fill="#2F9BE0"/><path d="M18 340l5-14h26l5 14z" fill="#FFC933" stroke="#C9901A"/><icon name="crown" x="254" y="318" r="10"/>
clues:
  - { name: Balance, x: 106, y: 150, text: 'The crown exactly balances a twin of the original bar. In modern units, each has a mass of 965 g.' }
  - { name: Crown, x: 250, y: 166, text: 'It gleams like pure gold. It was hammered from solid metal, with no hollows and no real gems.' }
  - { name: Left jar, x: 90, y: 304, text: 'Lowered into this brim-full jar, the twin gold bar pushed out 50 mL of water.' }
  - { name: Right jar, x: 264, y: 304, text: 'Lowered into this brim-full jar, the crown pushed out 65 mL, which is 15 mL more than the bar.' }
verdict:
  prompt: What is the crown made of?
  answer: Gold mixed with a less dense metal
  wrong:
    Gold mixed with a much denser metal: Then the same mass would take up less room, not more.
    Pure gold, since the masses match: Equal masses of pure gold have equal volumes, whatever their shape.
proof:
  prompt: The goldsmith says that he changed only the gold's shape. Which clue shows that something else about the crown changed?
  clue: Right jar
  hint: Reshaping a solid changes neither its mass nor the room that it takes up.
explanation: >-
  A sunken object pushes aside its own volume of water. The bar's density is 965 ÷ 50, or 19.3 g per mL,
  as gold's should be. The crown's is only 14.8, which fits about one third silver by mass. A story like
  this is told of Archimedes, though it was written down two centuries after him.
