# Positions are metres below the surface of a clear tropical ocean.
axis:
  name: Depth
  label: '{fixed(x, 0)} m deep'
  profiles:
    celsius: { 0: 28, 60: 27, 200: 20, 400: 10, 600: 6.5, 1000: 4.4, 2000: 2.2, 4000: 1.5, 6000: 1.6, 10935: 2.5 }
  readOuts:
    Pressure: '{1 + (1025 + 0.0024 * x) * 9.8 * x / 101325} atm'
    Temperature: '{fixed(celsius, 1)} °C'
    Sunlight: "{x < 200 ? 100 * exp(-0.035 * x) : x < 1000 ? 'A glimmer' : 'None'}{x < 200 ? '%' : ''}"
isFloating: true
vehicle: |
  <path d="M-50-14v28M-50 0h14M0-30v-14h12" stroke=#FDE68A sw=6/><rect x=-16 y=-36 w=30 h=20 rx=7 fill=#F59E0B/>
  <ellipse cx=4 rx=46 ry=27 fill=#FDE047:#F59E0B/><circle cx=22 r=15 fill=#BAE6FD:#0284C7 stroke=#FFF sw=4/><circle cx=-14 r=7 fill=#075985/><path d="M-22 36h52" stroke=#B45309 sw=5/>
zones:
  - name: Sunlight zone
    from: 0
    color: '#12A5CE'
    panorama: |
      <repeat n=9><path d="M{i*90} 0h{20+noise(i)*40}l-50 390h-90Z" fill=#FFFFFF38:#FFFFFF00/></repeat>
      <rect y=-400 w=800 h=400 fill=#38A8F0:#BFE9FF:#FFF1D0/><glow x=505 y=-105 r=150 color=#FFF3B0/>
      <circle cx=505 cy=-105 r=28 fill=#FFFBE0/>
      <scatter n=7 y=-250 h=150>
      <path d="M-50 0a16 16 0 0 1 18-20 26 26 0 0 1 48-6 20 20 0 0 1 30 26Z" fill=#FFFFFFD0/></scatter>
      <icon name=palm-tree x=690 y=-84/><ellipse cx=700 rx=130 ry=42 fill=#FDE68A:#E0A85A/>
      <icon name=sailboat x=345 y=-40 r=46/>
      <clipPath id=waves><rect y=-40 w=800 h=110/></clipPath><g clip-path=url(#waves)>
      <ridge n=22 y=-10 h=14 smooth fill=#5FD8F0:#5FD8F000:#5FD8F000:#5FD8F000:#5FD8F000:#5FD8F000/>
      <ridge n=16 h=14 smooth fill=#D8FAFF:#22BDE000:#22BDE000:#22BDE000:#22BDE000:#22BDE000:#22BDE000/></g>
    backdrop: |
      <scatter n=7><scatter n=16 x=-60 w=130 h=70 seed={i} as=j>
      <path d="M8 0Q0-6-7 0l-5-4v8l5-4Q0 6 8 0" fill=#07598555/></scatter></scatter>
      <scatter n=50><circle r=4 stroke=#FFFFFF44/></scatter>
    wall: |
      <scatter n=13 y=-34 h=8 spin=25>
      <path d="M0 0V-22M0-14Q-18-18-18-42M0-20Q16-24 18-46M0-22l-3-30M-14-26l-14-6M14-30l14-4" stroke={hsl(330+noise(i)*70,90,68)} sw=7/></scatter>
      <ridge n=14 y=-14 h=44 smooth fill=#0B5F80/><scatter n=26 y=-32 h=30>
      <circle r=11 fill={hsl(160+noise(i)*190,60,56)}/><circle r=5 stroke=#FFFFFF66 sw=2/></scatter>
    discoveries:
      - name: Clownfish
        at: 5
        fact: A coat of mucus lets it shelter among an anemone's stinging tentacles. If the group's female dies, the largest male becomes female.
        lessonId: symbiosis-and-coral-bleaching
        svg: |
          <repeat n=11>
          <path d="M{i*4-20} 50Q{i*8-40} 40 {i*9-45} {14+noise(i)*16}" stroke={hsl(310+i*3,85,76)} sw=7/></repeat>
          <path d="M-24-14l-20-14q-8 14 0 28ZM-14-28q14-22 30-4Z" fill=#EA580C/>
          <ellipse id=b cx=4 cy=-14 rx=35 ry=21 fill=#FB923C:#EA580C/><clipPath id=c><use href=#b/></clipPath>
          <g clip-path=url(#c)>
          <path id=s d="M20-38q-8 24 0 48M-2-38q6 24-2 48M-24-38v48" stroke=#1F2937 sw=10/>
          <path d="M20-38q-8 24 0 48M-2-38q6 24-2 48M-24-38v48" stroke=#FFF sw=7/></g>
          <circle cx=29 cy=-18 r=3 fill=#111/>
      - name: Coral reef
        at: 15
        fact: Corals are animals with algae living in their cells. Reefs cover under 1% of the sea floor, yet shelter about a quarter of marine species.
        lessonId: symbiosis-and-coral-bleaching
        svg: |
          <icon name=coral/>
      - name: Green turtle
        at: 30
        fact: Adults graze on seagrass and algae. Females can swim over 2,000 km to nest on the coast where they hatched.
        lessonId: animal-migration-trade-offs
        svg: |
          <path d="M-30 8l-22 14q14 4 30-8ZM14-14q0-22-20-30 4 18 2 30Z" fill=#65A30D/>
          <ellipse cx=40 cy=-8 rx=16 ry=11 fill=#A3D65C/><ellipse cx=-4 cy=4 rx=36 ry=13 fill=#FEF3C7/>
          <path d="M-42 6Q-14-46 32-4Q0 12-42 6" fill=#B7792F:#6B4A1E/>
          <path d="M-28-10l10 7 18-3 8-12M-18-3l-2 9M0-6l10 7M-10-20l-8 17" stroke=#FDE68A sw=1.6/>
          <path d="M24 4Q22 34-12 44 6 26 8 8Z" fill=#A3D65C:#4D7C0F/><circle cx=45 cy=-11 r=2.2 fill=#111/>
      - name: Scuba limit
        at: 40
        fact: Recreational divers stop here. At five times the surface pressure, each breath drains five times as much air from the tank.
        lessonId: ideal-gas-law
        svg: |
          <path d="M-6 4l-20-8-16 4M-6 6l-18 12-16-2M22 6l8 16 16 2" stroke=#1E293B sw=9/>
          <path d="M-4 5L22 2" stroke=#334155 sw=18/><path d="M-4-11L20-14" stroke=#FACC15 sw=12/>
          <path d="M-40 0l-16-12-2 16ZM-38 16l-18-6 2 16Z" fill=#F97316/>
          <circle cx=39 cy=-4 r=11 fill=#1E293B/><rect x=39 y=-10 w=13 h=9 rx=4 fill=#BAE6FD/><repeat n=4>
          <circle cx={44-noise(i)*12} cy={-22-i*9} r={2+i} stroke=#E0F2FE sw=1.4/></repeat>
      - name: Manta ray
        at: 80
        fact: Up to 7 m from tip to tip, it lives on some of the ocean's smallest animals, sieving plankton as it swims.
        lessonId: food-chains-and-energy-pyramids
        svg: |
          <path d="M0 20Q2 44-12 56" stroke=#1E293B sw=2.5/>
          <path d="M-12-38q-4 10-2 16Q-38-20-57 6-24-2-8 26H8Q24-2 57 6 38-20 14-22q2-6-2-16l-5 11H-7Z" fill=#475C85:#1A2340/>
          <path d="M-6-16l-22 4 18 12ZM6-16l22 4-18 12Z" fill=#E2E8F0/>
      - name: Blue whale
        at: 150
        fact: The largest living animal reaches 30 m. It lunges into swarms of krill and can take in its own weight of water in one gulp.
        lessonId: surface-area-to-volume-in-animals
        svg: |
          <path d="M57 0Q52-20 10-17-24-14-42-6l-14-14 3 18-5 14 17-10Q-10 24 24 20 50 16 57 0" fill=#9CC4E8:#3E6EA5/>
          <path d="M57 1Q34 8 6 8-4 16 4 19 48 24 57 1" fill=#E0EEF9/>
          <path d="M48 9Q28 15 10 12M40 14Q26 18 12 16" stroke=#8FB0D0/>
          <path d="M14 8Q6 28-10 32-4 18 2 8ZM-22-12l-8-7-2 10Z" fill=#4A7BB0/>
          <circle cx=27 cy=1 r=1.8 fill=#111/>
  - name: Twilight zone
    from: 200
    color: '#0B4A94'
    backdrop: |
      <scatter n=12 spin=20><path d="M-14 0a14 14 0 0 1 28 0Z" fill=#93C5FD28/>
      <path d="M-8 0q-5 14 0 30M0 0q5 18 0 38M8 0q-4 14 2 28" stroke=#93C5FD28 sw=2/></scatter>
      <scatter n=130><circle r=1.4 fill=#DBEAFE66/></scatter>
    wall: |
      <scatter n=9 y=-30 h=6 spin=25><repeat n=7 as=j>
      <path d="M0 0Q{j*4-12} -24 {j*9-27} {abs(j-3)*4-52}" stroke=#8B7CF6 sw=2/></repeat></scatter>
      <ridge n=18 y=-16 h=44 fill=#0A2C5C/><ridge n=12 h=26 fill=#071F45/>
    discoveries:
      - name: Oarfish
        at: 250
        fact: The longest bony fish, reliably measured at 8 m, often hangs upright in the water. Stranded ones may have inspired tales of sea serpents.
        svg: |
          <path d="M18-32C-40-20 40 18-30 48" stroke=#EF4444 sw=10/>
          <path d="M24-29C-32-16 46 20-28 51" stroke=#DCE6F2 sw=10/>
          <path d="M22-34q-4-16-22-18M24-34q2-16-10-22M26-34q8-12 4-22" stroke=#F87171 sw=2/>
          <ellipse cx=27 cy=-29 rx=10 ry=8 fill=#F1F5F9/><circle cx=30 cy=-31 r=2.4 fill=#111/>
      - name: Japanese spider crab
        at: 300
        fact: Its claws can span 3.7 m, the widest reach of any living arthropod. Its body is only about 40 cm across.
        svg: |
          <g id=h><repeat n=4>
          <path d="M8 {i*3}L{40-i*6} {i*9-20}L{56-i*10} {22+i*8}" stroke=#FB923C sw=3.4/></repeat>
          <path d="M8-6L36-34 16-48l-8 1m8-1-5-6" stroke=#FDBA74 sw=4/></g>
          <use href=#h transform=scale(-1,1)/><ellipse rx=16 ry=18 fill=#FB923C:#C2410C/>
          <path d="M-5-15v-4M5-15v-4" stroke=#111 sw=4/>
      - name: Nautilus
        at: 400
        fact: It adjusts its buoyancy with the gas and liquid in its shell's chambers. Below about 800 m, the pressure would crush the shell.
        svg: |
          <repeat n=7><path d="M18 16Q38 {8+i*4} {54-i} {4+i*6}" stroke=#FBCFB0 sw=2.6/></repeat>
          <circle cx=-10 r=40 fill=#FFF7ED:#F5D5B0/><g transform=translate(-10,0)><repeat n=9>
          <path transform=rotate({i*24-130}) d="M0-10Q8-24-3-40h9Q12-22 0-10" fill=#B4471B/></repeat>
          <circle r=7 fill=#5B2A12/></g><path d="M2 0Q24-22 42 4L22 14Z" fill=#9A4A24/>
          <circle cx=20 cy=14 r=7 fill=#FFEDD5/><circle cx=21 cy=14 r=2.4 fill=#111/>
      - name: Lanternfish
        at: 480
        fact: Lights on its belly match the glow from above and hide its outline. Each night vast numbers swim up to feed, and sink again at dawn.
        lessonId: camouflage-and-mimicry
        svg: |
          <path d="M-34 0l-20-16 6 16-6 16ZM-6-14l6-14 14 14Z" fill=#7C9CC9/>
          <path d="M50 0Q36-30-38-3v6Q36 30 50 0" fill=#334E7D:#B8CCE8/><circle cx=35 cy=-3 r=7 fill=#E0F2FE/>
          <circle cx=36 cy=-3 r=4.5 fill=#111/><repeat n=8><glow x={i*8-28} y={4+i} r=9 color=#5EEAD4/>
          <circle cx={i*8-28} cy={4+i} r=1.7 fill=#ECFEFF/></repeat>
      - name: Emperor penguin
        at: 560
        fact: The deepest-diving bird has been tracked to about this depth. It saves oxygen by slowing its heart, and can stay down for over 20 minutes.
        svg: |
          <g transform=rotate(38)><path d="M-42 0l-14-5v10ZM44-3l16 4-16 3Z" fill=#F59E0B/>
          <ellipse cx=-4 rx=42 ry=18 fill=#46556E/><circle cx=36 r=11 fill=#27303F/>
          <path d="M-42 4Q0-6 30 6 0 32-42 4" fill=#FFF/><ellipse cx=28 cy=4 rx=7 ry=5 fill=#FBBF24/>
          <path d="M16-4Q2-30-20-34-6-18 0-2Z" fill=#64748B/></g>
      - name: Barreleye
        at: 650
        fact: Its green, tube-shaped eyes look up through a transparent head. The two dark spots above its mouth are organs of smell.
        svg: |
          <path d="M-34 6l-20-14v30ZM-6 18l-14 20 28-16Z" fill=#94A3B8/>
          <path d="M52 12Q30 36-38 10V2Q-10-16 12-16L16 6Z" fill=#7A6F78:#3F3A4A/>
          <path d="M22 4V-8M34 6V-6" stroke=#14532D sw=10/><glow x=28 y=-10 r=26 color=#4ADE80/>
          <circle cx=22 cy=-9 r=6 fill=#86EFAC/><circle cx=34 cy=-7 r=6 fill=#86EFAC/>
          <path d="M6-16Q46-38 52 12L12 8Z" fill=#BAE6FD44 stroke=#E0F2FE sw=1.2/>
          <path d="M46 9h.1M41 10h.1" stroke=#111 sw=3/>
      - name: Vampire squid
        at: 780
        fact: Despite its name, it gathers drifting scraps with two sticky threads. Its slow metabolism lets it live where oxygen is too scarce for most predators.
        svg: |
          <ellipse cy=-34 rx=34 ry=7 fill=#F87171/>
          <path d="M0-50Q24-46 20-4 40 10 48 38 32 26 24 46 12 30 0 50-12 30-24 46-32 26-48 38-40 10-20-4-24-46 0-50" fill=#DC2626:#6B1020/>
          <path d="M-10 6l-14 38M0 8v40M10 6l14 38" stroke=#FCA5A555 sw=2/>
          <sphere x=-12 y=-8 r=7 color=#7DD3FC/><sphere x=12 y=-8 r=7 color=#7DD3FC/>
      - name: Giant squid
        at: 900
        fact: Its eyes, up to 27 cm across, gather the faintest light. It was not filmed in its deep home until 2012.
        svg: |
          <g transform=rotate(35)><repeat n=6>
          <path d="M{i*3-8} 6Q{i*9-24} 24 {i*6-15} 32T{i*9-22} 48" stroke=#F9897A sw=3/></repeat>
          <path d="M-4 8Q-40 30-24 58M4 8Q34 36 20 62" stroke=#FECACA sw=2/>
          <path d="M0-64l18 20-8 5Q16-16 11 8H-11Q-16-16-10-39l-8-5Z" fill=#F87171:#C2303A/>
          <circle cy=-1 r=7 fill=#FFF/><circle cy=-1 r=4 fill=#111/></g>
  - name: Midnight zone
    from: 1000
    color: '#081A45'
    backdrop: |
      <scatter n=34><glow r=14 color={hsl(170+noise(i)*70,95,62)}/><circle r=1.2 fill=#CFFAFE/></scatter>
      <scatter n=150><circle r=1.1 fill=#DBEAFE44/></scatter>
    wall: |
      <ridge n=20 y=-12 h=52 fill=#122452/><ridge n=14 h=30 fill=#0A1536/><scatter n=16 y=-40 h=34>
      <glow r=12 color=#22D3EE/><circle r=1.5 fill=#CFFAFE/></scatter>
    discoveries:
      - name: Blobfish
        at: 1100
        fact: Down here it looks like an ordinary fish. Its jelly-like flesh only slumps into the famous blob when it is hauled to the surface.
        svg: |
          <path d="M-36 2l-18-14q-6 14 0 28Z" fill=#B99AA8/>
          <path d="M50 6Q48-34 6-26-20-20-40 0-10 32 24 28 48 26 50 6" fill=#EBCBD3:#A47F93/>
          <path d="M28 16q12-8 21-2" stroke=#6B4558 sw=3/><circle cx=32 cy=-6 r=3.4 fill=#111/>
          <path d="M10 8Q-14 8-10 30 6 26 10 8" fill=#F5DDE3/>
      - name: Anglerfish
        at: 1500
        fact: The female's lure glows with living bacteria. In some species the tiny male bites on, fuses with her and shares her blood for life.
        lessonId: sexual-selection
        svg: |
          <glow x=38 y=-34 r=24 color=#5EEAD4/>
          <path d="M-34 10l-22-16q6 18 0 34ZM-26-12l-6-14 12 6 2-12 10 10Z" fill=#5B4B9A/>
          <circle cx=4 cy=14 r=28 fill=#2A0A24/>
          <path d="M34-4Q10-36-22-16-52 10-22 38 20 58 42 22 14 32 2 12Z" fill=#7C6BC4:#352A6B/>
          <path d="M10 8l5 10 2-13 6 11 2-15 6 11 2-16ZM12 23l5-8 2 11 6-11 2 11 7-13 1 12 6-14 1 12-14 4Z" fill=#FFF/>
          <path d="M4-22Q12-58 38-36" stroke=#A99BE8 sw=2.4/><circle cx=38 cy=-34 r=5.5 fill=#F0FDFA/>
          <circle cx=6 cy=-7 r=5 fill=#CFFAFE/><circle cx=7 cy=-7 r=2.4 fill=#111/>
          <path d="M-14 16l-14-6v16Z" fill=#9C8CE0/>
      - name: Gulper eel
        at: 1800
        fact: Its loosely hinged mouth balloons open like a pelican's pouch. The tip of its whip-like tail glows pink.
        svg: |
          <path d="M4-6C-50-20-6 40-44 38" stroke=#5B5A94 sw=7/>
          <path d="M0-12Q26-34 54-28L14-6 54 10Q26 46 0 0Z" fill=#7776B8:#34335E/>
          <path d="M54-28L14-6 54 10Q44-8 54-28" fill=#4A1230/><circle cx=46 cy=-27 r=1.6 fill=#FFF/>
          <glow x=-44 y=38 r=15 color=#F472B6/><circle cx=-44 cy=38 r=3.5 fill=#FBCFE8/>
      - name: Sperm whale
        at: 2000
        fact: It can hold its breath for over an hour, and finds squid in total darkness by the echoes of its own clicks.
        lessonId: speed-of-sound-and-echoes
        svg: |
          <path d="M54-18Q58 4 50 8H20l26 8Q-10 30-40 2l-16 10 4-16-4-16 16 14Q-10-26 44-24q9 0 10 6" fill=#94A3B8:#475569/>
          <path d="M24 9l20 6" stroke=#FFF sw=2 stroke-dasharray="1 3"/><circle cx=16 cy=1 r=2 fill=#111/>
          <path d="M6 12l-14 16-2-14Z" fill=#334155/>
          <path d="M-8-12l-14 4M-4-4l-18 3" stroke=#33415577 sw=1.5/>
      - name: Atolla jellyfish
        at: 2400
        fact: Attacked, it flashes rings of blue light, which may summon something big enough to eat its attacker. Its red body looks black down here.
        svg: |
          <glow r=58 color=#2563EB/><repeat n=11>
          <path d="M{i*7-35} 0q{i*3-15} 20 {i*2-10+noise(i)*8} {30+noise(i)*18}" stroke=#FB7185 sw=1.6/></repeat>
          <ellipse cy=-4 rx=42 ry=13 fill=#E11D48:#881337/>
          <path d="M-25-8a25 24 0 0 1 50 0q-25 10-50 0" fill=#FB7185:#BE123C/><repeat n=9>
          <circle cx={38*cosd(i*22.5)} cy={10*sind(i*22.5)-4} r=2.4 fill=#7DD3FC/></repeat>
      - name: Cuvier's beaked whale
        at: 2992
        fact: One tagged whale reached this depth, a record for a mammal. Its lungs collapse on the way down, so it relies on oxygen stored in blood and muscle.
        lessonId: lungs-and-gas-exchange
        svg: |
          <g transform=rotate(32)>
          <path d="M60 4L46-4Q36-20-14-14l-12-8v11L-44-3l-14-12 3 15-3 14L-44 4Q10 28 46 9Z" fill=#C7AE96:#76604F/>
          <path d="M60 4L46-4Q42-10 32-12 26 2 34 13L46 9Z" fill=#F1E7DA/><circle cx=38 cy=1 r=1.8 fill=#111/>
          <path d="M-8-6l18 4M0 6l14-12M-22 0l10 3" stroke=#F1E7DA99/>
          <path d="M22 12l-14 14V14Z" fill=#76604F/></g>
      - name: Black smoker
        at: 3600
        fact: Water at 350 °C gushes from the rock, kept liquid by the pressure. Microbes live on its chemicals and feed whole colonies of animals.
        lessonId: plate-boundaries-and-mountains
        svg: |
          <glow y=-4 r=52 color=#F97316/><repeat n=14>
          <circle cx={noise(i)*i*3-i} cy={-10-i*2.7} r={4+i*0.6} fill={hsl(240,10,22+noise(i+3)*18)}/></repeat>
          <path d="M-40 54l18-14 4-26h8l2 12 2-34H7l6 40 8-12 6 2 2 20 14 12Z" fill=#B4693A:#46364A/>
          <path d="M-4-8h9" stroke=#FDE68A sw=3/><scatter n=14 x=-22 y=30 w=46 h=20 spin=90>
          <path d="M-2 0h4" stroke=#FFE4E6 sw=2/></scatter>
      - name: Wreck of the Titanic
        at: 3800
        fact: The liner sank in the North Atlantic in 1912 and was found in 1985. Microbes are slowly turning its steel into icicles of rust.
        lessonId: rusting-conditions
        svg: |
          <g transform=rotate(5)><path d="M-44-4v-16h46v16M-34-20v-8h26v8" fill=#A98467/>
          <path d="M26-6L20-42M6-12l48-6" stroke=#C99A6B sw=2/>
          <path d="M-52-4L56-12Q46 10 44 34H-48l6-12-10-8 6-8Z" fill=#B4572A:#3B3548/><repeat n=10>
          <circle cx={i*9-38} cy={5-i*0.6} r=1.8 fill=#0B1230/>
          <path d="M{i*9-34} {-4-i*0.7}v{5+noise(i)*16}" stroke=#F59E5B sw=1.4/></repeat></g>
          <ellipse cy=38 rx=58 ry=8 fill=#3A4468/>
  - name: Abyss
    from: 4000
    color: '#0A0F2E'
    backdrop: |
      <scatter n=240><circle r=1.3 fill=#C7D2FE55/></scatter><scatter n=5>
      <glow r=170 color=#4338CA opacity=.22/></scatter>
    wall: |
      <ridge n=10 y=-14 h=50 smooth fill=#1E2248/><ridge n=14 h=30 smooth fill=#14173A/>
      <scatter n=40 y=-26 h=26><circle r=4 fill=#343A6B/></scatter>
    discoveries:
      - name: Sea pig
        at: 4300
        fact: This sea cucumber walks over the mud on water-filled legs, eating the scraps that have sunk from far above.
        svg: |
          <repeat n=5><path d="M{i*14-28} 12l-4 20" stroke=#F9A8D4 sw=8/></repeat>
          <path d="M16-14Q14-34 0-44M26-12Q30-30 20-44" stroke=#FBCFE8 sw=4/>
          <ellipse rx=44 ry=22 fill=#FCE7F3:#F08DBB/><repeat n=5>
          <path d="M40 8l{12*cosd(i*25-20)} {12*sind(i*25-20)}" stroke=#F472B6 sw=3.5/></repeat>
      - name: Tripod fish
        at: 4700
        fact: It stands on three long fin rays and faces the current, waiting for food to drift into reach.
        svg: |
          <path d="M18-14L34 50M14-14L4 48M-38-18L-48 50M24-24Q20-46 40-54M20-24Q8-44 22-56" stroke=#E0E7FF sw=1.6/>
          <path d="M48-20Q20-34-34-22l-14-10 8 16Q20-4 48-20M-4-26l2-14 12 13" fill=#C7D2FE:#6B78B8/>
          <circle cx=38 cy=-21 r=1.5 fill=#111/><ellipse cy=52 rx=56 ry=5 fill=#343A6B/>
      - name: Metal nodules
        at: 5200
        fact: These potato-sized lumps of manganese, iron, nickel and cobalt grow by just a few millimetres in a million years.
        svg: |
          <ellipse cy=22 rx=57 ry=26 fill=#8A7B6A:#3E3A4A/><repeat n=9>
          <sphere x={(i%3)*30-36+noise(i)*14} y={floor(i/3)*14+2} r={10+noise(i+4)*5} color=#57505E>
          <noise r=16 count=9 color=#A8A0B0/></sphere></repeat>
  - name: Trenches
    from: 6000
    color: '#0D0822'
    backdrop: |
      <scatter n=120><circle r=1.2 fill=#DDD6FE44/></scatter>
    wall: |
      <ridge n=22 y=-56 h=60 fill=#2A1F4D/><ridge n=18 y=-28 h=46 fill=#1D153A/>
      <ridge n=14 h=36 fill=#120C28/>
    discoveries:
      - name: Dumbo octopus
        at: 6957
        fact: It swims by flapping two ear-like fins. One filmed at this depth in the Java Trench is the deepest octopus on record.
        svg: |
          <path d="M-20-22Q-52-48-50-20-40-8-22-10M20-22Q52-48 50-20 40-8 22-10" fill=#FDBA9A/>
          <path d="M0-40Q32-38 30 4 34 20 46 30 32 42 24 32 12 48 0 36-12 48-24 32-32 42-46 30-34 20-30 4-32-38 0-40" fill=#FED7AA:#F4846B/>
          <path d="M-14 0v3M14 0v3" stroke=#2A1230 sw=8/><path d="M-15-1h.1M13-1h.1" stroke=#FFF sw=2.5/>
      - name: Snailfish
        at: 8336
        fact: The deepest fish ever filmed was a snailfish off Japan in 2022. Much deeper, fish probably cannot keep their proteins working under the pressure.
        lessonId: protein-folding-and-hydrophobic-effect
        svg: |
          <path d="M10-18Q-30-22-57 12-20 6 10 18Z" fill=#FBCFE866/>
          <path d="M52 0Q46-26 14-17-20-8-54 10-10 2 16 16 48 22 52 0" fill=#FFF1F5:#E9A8C4/>
          <ellipse cx=16 cy=4 rx=10 ry=7 fill=#FB923C88/>
          <path d="M26 8Q20 40-6 32 8 22 12 8Z" fill=#FCE7F3BB/><circle cx=40 cy=-5 r=2.2 fill=#111/>
      - name: Everest would fit
        at: 8849
        fact: You are now as far below the waves as the summit of Everest is above them, and there are still two kilometres to go.
        lessonId: plate-boundaries-and-mountains
        svg: |
          <path d="M-56 42L-26-8l10 8L6-46 30-4l6-4 20 50Z" fill=#8190C0:#2E2A5C/>
          <path d="M6-46L24-14l-10-4-6 10-8-10-10 6Z" fill=#FFF/>
          <path d="M6-46L30-4l6-4 20 50H14L4 6l6-22Z" fill=#1E1B4B55/>
      - name: Giant single cell
        at: 10600
        fact: A xenophyophore is one cell that can grow 10 cm wide. It glues sediment into a frilly case around itself.
        lessonId: cell-organelles
        svg: |
          <circle r=38 fill=#9A8158:#54432E/><repeat n=30>
          <path transform="rotate({i*137.5}) translate({sqrt(i)*7},0)" d="M-3-9q9 2 4 9t3 9" stroke={hsl(42,55,66+noise(i)*18)} sw=4/></repeat>
      - name: Amphipod
        at: 10900
        fact: These shrimp-like scavengers swarm on the deepest floor. One species has enzymes that can digest sunken wood.
        lessonId: enzyme-active-sites
        svg: |
          <repeat n=9><g transform="translate(0,16) rotate({i*21-108})">
          <path d="M0-24l3 10-4 8" stroke=#FED7AA sw=2/>
          <ellipse cy=-34 rx=10 ry={8+i*0.8} fill=#FFEDD5:#F0A070/></g></repeat>
          <path d="M36-2Q56-2 56 24M36 2Q48 10 42 30" stroke=#FED7AA sw=1.6/>
          <circle cx=34 cy=-4 r=2 fill=#7C2D12/>
      - name: Bathyscaphe Trieste
        at: 10916
        fact: In 1960 Jacques Piccard and Don Walsh came down in a steel ball slung under a float full of petrol. They stayed for 20 minutes.
        svg: |
          <glow x=6 y=30 r=30 color=#FDE68A/>
          <path d="M-10-20v-16H8v16M-36-24h72" stroke=#CBD5E1 sw=2 fill=#CBD5E1/>
          <rect x=-54 y=-20 w=108 h=36 rx=18 fill=#F8FAFC:#94A3B8/><repeat n=6>
          <path d="M{i*14-35} -19v34" stroke=#EA580C sw=3/></repeat><sphere y=27 r=14 color=#94A3B8/>
          <circle cx=6 cy=29 r=3.5 fill=#FEF08A/>
  - name: Challenger Deep
    from: 10935
    color: '#151024'
    panorama: |
      <ridge n=8 y=40 h=50 smooth fill=#4A3F5E:#151024/>
      <ridge n=6 y=80 h=40 smooth fill=#7A6A6A:#151024/><scatter n=46 y=84 h=150>
      <ellipse rx=9 ry=4 fill=#2E2540/></scatter>
