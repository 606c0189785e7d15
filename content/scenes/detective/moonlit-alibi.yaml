title: The moonlit alibi
order: 9
lesson: moon-phases
brief: A gallery in San Diego was robbed at midnight. The suspect offers this photograph. He says he took it at that very hour, on a beach two hours' drive away.
alt: A photograph of a beach under stars, with a thin crescent Moon low over the sea, a signpost, a campfire and a clock on a hut.
picture:
  background: ['#080D33', '#45408C']
  svg: |
    <stars x="180" y="70" r="230" count="170" seed="5"/><glow x="230" y="216" r="170" color="#C9709A" flatten=".35" opacity=".6"/>
    <glow x="216" y="136" r="50" color="#FFF3CF" opacity=".4"/><circle cx="216" cy="136" r="19" fill="#34366E"/><path d="M233 127a19 19 0 0 1-29 24 26 26 0 0 0 29-24" fill="#FFF6D9"/>
    <path d="M0 212h360v70H0z" fill="#141C4D"/><path d="M206 220h22m-28 10h34m-26 11h20m-30 11h40" stroke="#FFF0C4" stroke-width="2" opacity=".5"/><path d="M0 258q120 26 360 8v94H0z" fill="#55466B"/><path d="M0 258q120 26 360 8" fill="none" stroke="#C9D4FF" stroke-width="3" opacity=".6"/>
    <path d="M36 240v56m52-56v56" stroke="#1F1833" stroke-width="6"/><path d="M28 178h68v66H28z" fill="#2F6F8A"/><path d="M18 180 62 148l44 32z" fill="#1F1833"/><circle cx="62" cy="208" r="17" fill="#E9E4D4"/><path d="M62 208v-13m0 13v-9" stroke="#222" stroke-width="2.5"/><path d="M52 198l8 12-4 10" fill="none" stroke="#777" stroke-width=".7"/>
    <glow x="168" y="312" r="70" color="#FF8A2A"/><icon name="wood" x="168" y="326" r="17"/><icon name="fire" x="168" y="304" r="20"/>
    <path d="M302 270v62" stroke="#2B1A14" stroke-width="6"/><rect x="272" y="256" width="60" height="32" rx="4" fill="#B98A55"/><text x="302" y="270" font-size="9" fill="#2B1A14" font-family="Inter_600SemiBold" text-anchor="middle">PACIFIC</text><text x="302" y="282" font-size="9" fill="#2B1A14" font-family="Inter_600SemiBold" text-anchor="middle">LOOKOUT</text><path d="M0 0h360v360H0z" fill="none" stroke="#F6F1E4" stroke-width="16"/>
clues:
  - { name: Moon, x: 216, y: 138, text: 'A very thin crescent, low over the water. Its lit edge faces down, towards a Sun not far below the horizon.' }
  - { name: Clock, x: 62, y: 206, text: 'The hands point to twelve. The glass is cracked, and a cobweb joins the hands to the rim.' }
  - { name: Signpost, x: 302, y: 274, text: The small print says that this lookout faces due west across the ocean. }
  - { name: Campfire, x: 168, y: 310, text: 'The logs are barely charred, so the fire was lit only minutes earlier. That could be at any hour.' }
verdict:
  prompt: When was the photograph taken?
  answer: Soon after sunset
  wrong:
    At about midnight: A thin crescent stays close to the Sun in the sky, so here it is below the horizon at midnight.
    Just before sunrise: Before sunrise a thin crescent is in the east. Which way is the camera facing?
proof:
  prompt: A thin crescent can be seen at dusk or at dawn. Which clue tells you that this was dusk?
  clue: Signpost
  hint: The Sun sets on one side of the sky and rises on the other.
explanation: >-
  The Moon looks thin when it lies in nearly the same direction as the Sun. A young crescent therefore
  follows the Sun down in the west and sets within a couple of hours. The clock had stopped long ago.
  The photograph does not prove him guilty, but it is no alibi.
