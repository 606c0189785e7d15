title: The scorched table
order: 1
lesson: converging-lenses
brief: Lisbon, a cloudless afternoon. Inês comes home to a locked flat and a smell of smoke. Something has burnt her table. What was it?
alt: A sunny room. A table under the window holds a candle, a glass ball and a dark mark. A lamp stands beside it.
picture:
  background: ['#2F6F7A', '#1B4450']
  svg: |
    <path d="M0 296h360v64H0z" fill="#5A3524"/><path d="M0 296h360" stroke="#E9DCC3" stroke-width="7"/><ellipse cx="160" cy="336" rx="140" ry="17" fill="#A8402F"/>
    <path d="M80 160V76a62 56 0 0 1 124 0v84z" fill="#9ADCFF"/><glow x="116" y="64" r="60" color="#FFF6C9"/><circle cx="116" cy="64" r="14" fill="#FFFBE6"/>
    <path d="M80 160v-26l18-12 18 12v8h16v-18l20-12 20 12v14l16-8 16 8v22z" fill="#E58B5A"/><path d="M80 160V76a62 56 0 0 1 124 0v84zM142 20v140M80 96h124" fill="none" stroke="#F6EEDC" stroke-width="6"/>
    <path d="M52 14h30q4 90-12 164H46zM232 14h-30q-4 90 12 164h24z" fill="#E9B44C"/>
    <path d="M40 262v72M270 262v72" stroke="#6B3D22" stroke-width="13"/><path d="M44 204h222l26 52H18z" fill="#D49A5E"/><path d="M18 256h274v11H18z" fill="#8F5630"/>
    <path d="M84 162h118l60 88H126z" fill="#FFF3B8" opacity=".25"/><ellipse cx="58" cy="224" rx="17" ry="5" fill="#B8862B"/><rect x="51" y="180" width="14" height="44" rx="3" fill="#D9483B"/><path d="M58 180v-8" stroke="#fff" stroke-width="2"/>
    <path d="M134 220l7-16h22l7 16z" fill="#6B3D22"/><circle cx="152" cy="184" r="24" fill="#DDF4FF" fill-opacity=".6" stroke="#fff" stroke-width="1.5"/><path d="M137 180a16 16 0 0 1 12-12" fill="none" stroke="#fff" stroke-width="4"/>
    <glow x="212" y="238" r="34" color="#3B1708" flatten=".45"/><path d="M188 241q26 4 46-10" fill="none" stroke="#241008" stroke-width="4"/><path d="M234 224q-8-12 0-20t0-20" fill="none" stroke="#fff" stroke-width="3" opacity=".4"/>
    <path d="M320 130v186m-16 0h32" stroke="#22262E" stroke-width="5"/><path d="M302 84h36l14 48h-64z" fill="#F3D9B1"/><path d="M320 316q30 18-4 22" fill="none" stroke="#15171C" stroke-width="2.5"/><path d="M304 334h-9m9 8h-9" stroke="#D5DAE3" stroke-width="2.5"/><path d="M303 330h6a8 8 0 0 1 0 16h-6z" fill="#F6EEDC"/><icon name="potted-plant" x="22" y="312" r="28"/>
clues:
  - { name: Window, x: 122, y: 70, text: The window faces south. Inês opened the curtains this morning for the first time in weeks. }
  - { name: Candle, x: 58, y: 194, text: The wick is still white and the wax is smooth. }
  - { name: Glass ball, x: 152, y: 184, text: 'A solid ball of clear glass, a present from last week. It feels barely warm.' }
  - { name: Burn mark, x: 214, y: 236, text: 'A thin, smooth arc, as if drawn with a hot pen. One end is cold and the other is still smoking.' }
  - { name: Lamp plug, x: 310, y: 330, text: The lamp is unplugged and its cable is undamaged. }
verdict:
  prompt: What burnt the table?
  answer: Sunlight focused by the glass ball
  wrong:
    A spark from the candle on the table: A wick that has ever been lit is black.
    An electrical fault in the lamp: No current flows in a lamp that is unplugged.
proof:
  prompt: Which clue shows that the heat crept slowly across the table?
  clue: Burn mark
  hint: Look for something that records where the heat was earlier and where it is now.
explanation: >-
  A glass ball is a strong converging lens. It gathers the sunlight falling on its whole width into one
  small spot, while staying cool itself. As the Sun crossed the sky, that spot crept over the wood and
  drew an arc. Keep glass ornaments and magnifying mirrors out of direct sunlight.
