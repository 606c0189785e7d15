# Positions are millions of years ago. The profiles are rounded estimates, and very uncertain before 540.
axis:
  name: Time
  label: "{x == 0 ? 'Today' : x >= 1000 ? x / 1000 : x >= 1 ? x : round(x * 1000) * 1000}{x == 0 ? '' : x >= 1000 ? ' billion years ago' : x >= 1 ? ' million years ago' : ' years ago'}"
  profiles:
    oxygen: { 0: 21, 50: 22, 100: 25, 200: 17, 250: 19, 290: 30, 340: 23, 400: 17, 460: 12, 540: 8, 800: 2, 1800: 1, 2200: 2, 2450: 0, 4540: 0 }
    hours: { 0: 24, 70: 23.5, 380: 22, 620: 21.5, 1400: 18.7, 2460: 17, 3200: 13, 4400: 10, 4540: 6 }
  readOuts:
    Oxygen: 'About {round(oxygen)}%'
    Day length: '{fixed(hours, x < 600 ? 1 : 0)} hours'
    Sun’s power: '{fixed(100 / (1 + 0.4 * x / 4570), 0)}%'
direction: up
isFloating: true
vehicle: <icon name=hourglass-not-done r=46/>
zones:
  - name: Hadean
    from: 4540
    color: '#3A0F16'
    panorama: |
      <ridge n=14 y=10 h=110 fill=#5A1A1A:#1A0808/>
      <ridge n=10 y=50 h=20 smooth fill=#FDE047:#EA580C:#7F1D1D/>
      <scatter n=44 y=60 h=260>
      <path d="M-40 0l16-11 44-2 20 12-24 11h-38Z" fill=#4A1A16:#200A0A/></scatter>
    backdrop: |
      <scatter n=12><path d="M0 0L80-90 5 5Z" fill=#F9731600:#FDBA74AA/></scatter><scatter n=70>
      <glow r=6 color=#FB923C/></scatter>
    wall: |
      <ridge n=18 y=-14 h=44 fill=#F97316/><ridge n=18 y=-10 h=44 fill=#200A0A/>
    discoveries:
      - name: Earth forms
        at: 4540
        fact: Rock and metal circling the young Sun clump into a planet. Collisions melt it, and iron sinks to form the core.
        lessonId: planet-formation-and-frost-line
        svg: |
          <glow r=60 color=#F97316/><sphere r=42 color=#FDBA2D><noise r=44 count=7 color=#5A1410/></sphere>
      - name: Birth of the Moon
        at: 4500
        fact: In the leading theory, a Mars-sized world strikes Earth. The debris gathers into a Moon far closer than today's.
        lessonId: giant-impact-origin-of-the-moon
        svg: |
          <sphere x=-14 y=14 r=36 color=#EA580C><noise r=38 count=6 color=#5A1410/></sphere>
          <sphere x=28 y=-26 r=20 color=#CBB8A8/><glow x=13 y=-12 r=38 color=#FEF08A/>
          <scatter n=22 x=-24 y=-52 w=76 h=76><circle r=1.8 fill=#FDE68A/></scatter>
      - name: Oldest crystal
        at: 4400
        fact: A speck of zircon from Western Australia is the oldest known piece of Earth. Its chemistry hints that there was already liquid water.
        lessonId: radioactive-half-life
        svg: |
          <glow r=56 color=#60A5FA/><g transform=rotate(25)>
          <path d="M0-50L22-28V28L0 50-22 28V-28Z" fill=#BFDBFE:#2563EB/>
          <path d="M0-34L13-20V20L0 34-13 20V-20ZM0-16L5-10V10L0 16-5 10V-10Z" stroke=#EFF6FF sw=1.5/></g>
  - name: Archaean
    from: 4000
    color: '#A8552A'
    panorama: |
      <circle cx=520 cy=-70 r=34 fill=#FDE68A/><ridge n=12 y=14 h=70 fill=#5B3528:#5B352800:#5B352800/>
      <rect y=14 w=800 h=260 fill=#3E9B7A:#3E9B7A00/><scatter n=24 y=26 h=70>
      <path d="M-20 0a20 16 0 0 1 40 0q-20 7-40 0" fill=#B9A35A:#5B4A2A/></scatter>
    backdrop: |
      <scatter n=14><glow r=200 flatten=.14 color=#FED7AA opacity=.5/></scatter>
    wall: |
      <ridge n=16 y=-14 h=44 fill=#5B3528/><ridge n=12 h=28 fill=#3B2018/>
    discoveries:
      - name: Early life
        at: 3700
        fact: Carbon in rocks from Greenland may be a trace of early microbes. Nobody yet knows exactly when, where or how life began.
        lessonId: history-of-life-in-deep-time
        svg: |
          <repeat n=3><g transform="rotate({i*120}) translate(0,-26) rotate(20)">
          <rect x=-26 y=-13 w=52 h=26 rx=13 fill=#A7F3D0:#10B981 stroke=#ECFDF5 sw=2/>
          <path d="M-14 0q5-9 9 0t9 0 9 0" stroke=#065F46 sw=2/></g></repeat>
      - name: Stromatolites
        at: 3480
        fact: Mats of microbes trap sediment, layer upon layer, into stony mounds. Living ones still grow in Shark Bay, Australia.
        lessonId: history-of-life-in-deep-time
        svg: |
          <repeat n=7>
          <path transform="translate(0,44) scale({1-i*0.13})" d="M-28 0Q-24-24-42-44-46-84 0-84T42-44Q24-24 28 0Z" fill="{i == 0 ? '#65A30D' : hsl(36,48,48+i%2*24)}"/></repeat>
  - name: Proterozoic
    from: 2500
    color: '#1F7A85'
    panorama: |
      <ridge n=20 y=14 h=60 fill=#F0F9FF:#7DD3FC00:#7DD3FC00/>
      <ridge n=18 y=34 h=12 smooth fill=#38BDF8CC:#38BDF800:#38BDF800/>
    backdrop: |
      <scatter n=70><circle r=8 stroke=#CFFAFE44 sw=1.5 fill=#CFFAFE11/></scatter>
    wall: |
      <repeat n=5><ridge n=10 y={i*10-40} h=30 smooth fill="{i%2 ? '#3F3F4A' : '#9A3B2A'}"/></repeat>
    discoveries:
      - name: Oxygen arrives
        at: 2400
        fact: Oxygen, a waste product of cyanobacteria, starts to build up in the air. To much of the life of the time it is a poison.
        lessonId: photosynthesis-inputs-and-outputs
        svg: |
          <repeat n=8><sphere x={i*13-46} y={24+10*sin(i)} r=10 color=#34D399/></repeat><repeat n=6>
          <circle cx={i*15-38} cy={-8-noise(i)*36} r={5+noise(i+3)*5} fill=#E0F2FE44 stroke=#FFF sw=1.5/></repeat>
      - name: Complex cells
        at: 1800
        fact: A bacterium settles inside another cell, and its descendants become mitochondria. Every animal, plant and fungus comes from this partnership.
        lessonId: cell-organelles
        svg: |
          <path d="M-48 0Q-50-44 0-44 54-40 48 6 40 50-6 44-46 40-48 0" fill=#FBCFE8:#C084FC stroke=#FDF4FF sw=2.5/>
          <sphere x=-10 y=-8 r=17 color=#7C3AED/><rect x=6 y=14 w=32 h=16 rx=8 fill=#F97316/>
          <path d="M11 22l4-4 4 8 4-8 4 8 5-5" stroke=#FFEDD5 sw=1.6/>
      - name: Snowball Earth
        at: 700
        fact: Ice reflects sunlight, which makes more ice, until glaciers reach the tropics. Carbon dioxide from volcanoes finally thaws the planet.
        lessonId: climate-feedbacks-and-sensitivity
        svg: |
          <glow r=60 color=#E0F2FE/><sphere r=44 color=#FFFFFF><noise r=46 count=6 color=#7DD3FC/></sphere>
      - name: Dickinsonia
        at: 558
        fact: This flat, quilted creature lay on the sea floor and had no mouth. Traces of cholesterol in its fossils suggest that it was an early animal.
        svg: |
          <ellipse rx=52 ry=36 fill=#FDBA74:#D9663A/><repeat n=36>
          <path d="M{30*cosd(i*10)} 0L{51*cosd(i*10)} {35*sind(i*10)}" stroke=#9A3412 sw=1.2/></repeat>
          <path d="M-34 0h68" stroke=#FFEDD5 sw=3/>
  - name: Palaeozoic seas
    from: 539
    color: '#12689E'
    panorama: |
      <scatter n=26 y=30 h=14 spin=12>
      <path d="M0 0q-12-20 0-40t0-40" stroke={hsl(140+noise(i)*200,60,60)} sw=7/></scatter>
      <ridge n=8 y=44 h=30 smooth fill=#E7C98F:#E7C98F00:#E7C98F00/>
    backdrop: |
      <scatter n=14 spin=60><icon name=game:trilobite r=22 color=#BAE6FD opacity=.14/></scatter>
      <scatter n=60><circle r=3 stroke=#FFFFFF33/></scatter>
    wall: |
      <scatter n=14 y=-26 h=6 spin=25><path d="M-4 0l-8-44h24L4 0Z" fill=#FDA4AF:#9D4A7A/></scatter>
      <ridge n=14 y=-12 h=34 smooth fill=#0B4266/>
    discoveries:
      - name: Trilobite
        at: 520
        fact: Among the first animals with complex eyes, trilobites thrive for 270 million years. Over 20,000 species are known.
        svg: |
          <path d="M-6-42q-6-12-20-14M6-42q6-12 20-14" stroke=#FDE68A sw=1.6/><repeat n=9>
          <ellipse cy={44-i*7} rx={12+i*2.4} ry=6 fill=#E9B872:#8A5424/></repeat>
          <path d="M-38 14Q-44-44 0-44T38 14L30-16H-30Z" fill=#F3CD8E:#A8682E/>
          <path d="M-9-30q9-14 18 0L4 46h-8Z" fill=#FDE7B8AA/>
          <path d="M-19-28v4M19-28v4" stroke=#3B2010 sw=6/>
      - name: Anomalocaris
        at: 508
        fact: One of the first large predators swims with rippling flaps, and seizes soft prey with two spiny arms.
        svg: |
          <repeat n=8>
          <ellipse transform="translate({i*9-46},0) rotate(20)" rx=6 ry={12+i*2} fill=#FECACA:#F87171/></repeat>
          <ellipse cx=-6 rx=44 ry=10 fill=#F87171:#B91C1C/>
          <path d="M36-2Q60-2 52 22l-6-2M34 4Q48 10 38 28l-5-4" stroke=#FDBA74 sw=5/>
          <path d="M28-6l4-14" stroke=#F87171 sw=3/><sphere x=33 y=-22 r=6 color=#1F2937/>
      - name: Plants reach land
        at: 470
        fact: Fossil spores show that small, moss-like plants are spreading over damp ground. They have no true roots or leaves.
        lessonId: algae-to-land-plants
        svg: |
          <repeat n=7><path d="M{i*11-33} 34q-4-24 {i*2-6} -{36+noise(i)*30}" stroke=#86EFAC sw=3/>
          <circle cx={i*13-39} cy={-2-noise(i)*30} r=5 fill=#FBBF24/></repeat>
          <path d="M-54 44q8-22 54-20t54 20Z" fill=#4ADE80:#166534/>
      - name: Dunkleosteus
        at: 380
        fact: This armoured fish has no teeth. Its jaws end in blades of bone that sharpen each other as they close.
        svg: |
          <path d="M14-24Q-20-22-38-4l-18-20 6 26-4 18 16-12Q-10 28 18 24ZM-14-18l2-18 18 14ZM4 20l-14 18 26-14Z" fill=#7C9CB9:#3B5578/>
          <path d="M10-26Q48-28 54-2l-6 10-4-9-14 5 12 8 6-6 2 14Q30 32 10 24 2 0 10-26" fill=#E2D8C3:#8A7B66/>
          <circle cx=36 cy=-12 r=4.5 fill=#111 stroke=#FFF/><path d="M22-25l2 18-14 8" stroke=#5B4F3F sw=1.4/>
      - name: Tiktaalik
        at: 375
        fact: A fish with a neck, lungs and sturdy fins props itself up in the shallows. Bones in those fins correspond to your upper arm and forearm.
        lessonId: homology-versus-convergence
        svg: |
          <path d="M56-6Q40-20 20-14-20-14-57 14-20 12 18 10 42 6 56-6" fill=#A3B85A:#4D6B24/>
          <path d="M16 6l4 16 14 4M-22 10l-6 12" stroke=#7C9440 sw=8/><circle cx=36 cy=-15 r=4 fill=#FEF08A/>
          <circle cx=37 cy=-15 r=2 fill=#111/><path d="M54-5L30-2" stroke=#26330F sw=1.5/>
          <path d="M-54 30q9 6 18 0t18 0 18 0 18 0 18 0 18 0" stroke=#BAE6FD sw=2.5/>
  - name: Palaeozoic forests
    from: 359
    color: '#1F6B4A'
    panorama: |
      <scatter n=15 y=24 h=14><path d="M0 0V-110" stroke=#14452F sw=8/><repeat n=7 as=j>
      <path transform="translate(0,-108) rotate({j*36-108})" d="M0 0Q14-24 0-48-8-24 0 0" fill=#3FA66A/></repeat></scatter>
      <ridge n=10 y=34 h=26 smooth fill=#2F8A4F:#14452F00:#14452F00/>
    backdrop: |
      <scatter n=14 spin=50><icon name=game:fern r=54 color=#BBF7D0 opacity=.12/></scatter>
    wall: |
      <scatter n=8 y=-44 h=20 spin=60>
      <icon name=game:fern r=44 color={hsl(120+noise(i)*30,50,42)}/></scatter>
      <ridge n=12 y=-4 h=24 smooth fill=#0F3524/>
    discoveries:
      - name: Eggs on dry land
        at: 315
        fact: An egg with its own protective membranes frees the ancestors of reptiles, birds and mammals from breeding in water.
        svg: |
          <icon name=egg x=-22 y=10 r=32/><icon name=lizard x=22 r=34/>
      - name: Meganeura
        at: 300
        fact: This relative of dragonflies has wings 70 cm across. Oxygen-rich air may be what lets insects grow so large.
        lessonId: surface-area-to-volume-in-animals
        svg: |
          <g id=w>
          <path d="M0-18Q50-44 57-28 44-14 0-16M0-12Q50-14 52 2 30 8 0-10" fill=#CFFAFEAA stroke=#ECFEFF/></g>
          <use href=#w transform=scale(-1,1)/><path d="M0-10V52" stroke=#22D3EE sw=5/>
          <ellipse cy=-15 rx=6 ry=12 fill=#0891B2/><path d="M-4-30h.1M4-30h.1" stroke=#FDE047 sw=9/>
      - name: Dimetrodon
        at: 285
        fact: It looks like a dinosaur, but lives some 50 million years before them, and is more closely related to you.
        lessonId: reading-phylogenetic-trees
        svg: |
          <path d="M-30 14Q-28-44 0-44T26 12Z" fill=#FDBA74:#DC2626/><repeat n=7>
          <path d="M{i*6-20} 14L{i*7.4-23} {(i-3)^2*2.6-43}" stroke=#7C2D12 sw=1.2/></repeat>
          <path d="M-58 28Q-24 4 26 8 44-4 56 10v8L30 24Q0 34-28 26Z" fill=#C4B16A:#7A6A34/>
          <path d="M-18 26l-6 8 6 7M18 26l-4 8 8 7" stroke=#9A8848 sw=7/><circle cx=44 cy=8 r=2 fill=#111/>
          <path d="M55 15H42" stroke=#FFF sw=1.5/>
      - name: The Great Dying
        at: 252
        fact: Vast eruptions in Siberia heat the planet and starve the seas of oxygen. More than 80% of marine species vanish.
        lessonId: mass-extinction-and-radiation
        svg: |
          <glow r=58 color=#EF4444/><icon name=volcano r=46/>
  - name: Mesozoic
    from: 251.9
    color: '#6B7A2A'
    panorama: |
      <ridge n=10 y=10 h=100 fill=#4F6B3A:#4F6B3A00:#4F6B3A00/>
      <icon name=game:diplodocus x=530 y=-30 r=52 color=#26381C/><icon name=palm-tree x=130 y=-26/>
      <icon name=palm-tree x=690 y=-20 r=44/>
      <ridge n=8 y=36 h=26 smooth fill=#A3B84A:#4F6B3A00:#4F6B3A00/>
    backdrop: |
      <scatter n=9 spin=20><icon name=game:pterodactylus r=26 color=#FEF9C3 opacity=.18/></scatter>
      <scatter n=10><glow r=180 flatten=.14 color=#FEF9C3 opacity=.4/></scatter>
    wall: |
      <scatter n=12 y=-12 h=10><repeat n=7 as=j>
      <path transform=rotate({j*24-72}) d="M0 0Q16-40 0-80-12-40 0 0" fill=#84CC16:#1F4D1C/></repeat></scatter>
    discoveries:
      - name: First dinosaurs
        at: 231
        fact: Early dinosaurs, known from Argentina and Brazil, are mostly small, two-legged runners. All the continents are joined as Pangaea.
        svg: |
          <path d="M-2 8l8 16-8 18h9M-10 6l-8 18-12 12 6 4M18 0l10 8" stroke=#D97706 sw=4.5/>
          <path d="M-58-14Q-20-8 4-16 20-16 24-34 36-46 56-30L36-24Q32 10 0 14-24 10-58-14" fill=#FCD34D:#D97706/>
          <path d="M-18-10l2 8M-8-12l2 9M2-14l2 9" stroke=#92400E sw=3/><circle cx=38 cy=-34 r=2 fill=#111/>
      - name: Early mammals
        at: 205
        fact: Shrew-sized, furry relatives of mammals hunt insects, probably at night. Most of their descendants stay small while dinosaurs rule.
        svg: |
          <icon name=rat r=44/>
      - name: Giant sauropods
        at: 154
        fact: Air-filled bones keep their necks light. Their group includes the largest animals ever to walk on land.
        lessonId: surface-area-to-volume-in-animals
        svg: |
          <icon name=sauropod r=56/>
      - name: Archaeopteryx
        at: 150
        fact: It has a bird's feathered wings, with a dinosaur's teeth, claws and bony tail. Birds are living dinosaurs.
        lessonId: reading-phylogenetic-trees
        svg: |
          <g id=w><repeat n=7>
          <ellipse transform="translate(4,-12) rotate({i*13-34})" cx={28-i} rx={26-i*1.5} ry=5 fill={hsl(205+i*5,65,62-i*4)}/></repeat></g>
          <use href=#w transform=scale(-1,1)/><path d="M0 6Q18 44 0 57-18 44 0 6" fill=#60A5FA:#1E3A8A/>
          <ellipse cy=-6 rx=9 ry=21 fill=#FDBA74/><path d="M-6-24Q-8-46 6-42l16 6-16 5Z" fill=#FB923C/>
          <circle cx=3 cy=-37 r=1.7 fill=#111/>
      - name: Flowers
        at: 125
        fact: Flowering plants are spreading, with insects carrying their pollen. Today they make up about nine in ten land plant species.
        lessonId: wind-and-animal-pollination
        svg: |
          <icon name=lotus/>
      - name: Tyrannosaurus
        at: 67
        fact: Its bite can crush bone. It lives closer in time to you than to Stegosaurus.
        lessonId: history-of-life-in-deep-time
        svg: |
          <icon name=t-rex r=56/>
      - name: The asteroid
        at: 66
        fact: A rock about 10 km wide hits what is now Mexico. Three quarters of species die out, including every dinosaur except the birds.
        lessonId: mass-extinction-and-radiation
        svg: |
          <path d="M56-56L-2 42-42 2Z" fill=#EF444400:#FB923C/><glow x=-20 y=20 r=40 color=#FDE047/>
          <sphere x=-20 y=20 r=24 color=#8A6A55><noise r=26 count=6 color=#3B2418/></sphere>
  - name: Cenozoic
    from: 66
    color: '#B9772E'
    panorama: |
      <circle cx=500 cy=-56 r=52 fill=#FEF08A:#FDBA74/><scatter n=6 y=20 h=8>
      <path d="M0 0V-36l-18-18M0-32l20-22" stroke=#4A2A12 sw=5/>
      <path d="M-52-52q52-36 104 0Z" fill=#4D5B1C/></scatter>
      <ridge n=6 y=30 h=24 smooth fill=#EBC25A:#B9772E00:#B9772E00/>
    backdrop: |
      <scatter n=10>
      <path d="M-70 0a20 20 0 0 1 22-26 34 34 0 0 1 64-10 26 26 0 0 1 44 36Z" fill=#FFFFFF44:#FFFFFF08/></scatter>
    wall: |
      <scatter n=50 h=1 spin=25>
      <path d="M-4 0Q-4-40 8-64 2-30 4 0Z" fill={hsl(50+noise(i)*40,55,42)}/></scatter>
    discoveries:
      - name: Whales take to the sea
        at: 45
        fact: Four-legged, hoofed mammals become swimmers over some ten million years. The closest living relatives of whales are hippos.
        lessonId: transitional-fossils-of-whales
        svg: |
          <icon name=whale/>
      - name: Lucy
        at: 3.2
        fact: Her skeleton, found in Ethiopia, shows that our relatives walked upright long before they had large brains.
        lessonId: hominin-evolution
        svg: |
          <ellipse rx=52 ry=48 fill=#F0D9B0:#C9A06A/><icon name=footprints r=34/>
      - name: Homo sapiens
        at: 0.3
        fact: The oldest known fossils of our species come from Morocco. If Earth's history were one day, we would arrive six seconds before midnight.
        lessonId: human-migration-out-of-africa
        svg: |
          <path d="M-52-20l22-28 56 2 26 34-8 50-62 10-30-22Z" fill=#EBD3AE:#B98A58/>
          <glow r=48 color=#B91C1C/><glow r=44 color=#B91C1C/>
          <path d="M-10 6l-14-10M-7-2l-6-24M0-2v-28M6-2l7-24M10 4l12-18" stroke=#F5E3C4 sw=6.5/>
          <path d="M0 6v14" stroke=#F5E3C4 sw=24/>
      - name: Last ice age peak
        at: 0.021
        fact: Mammoths graze beside ice sheets kilometres thick. So much water is frozen that the sea is about 120 m lower than today.
        lessonId: milankovitch-cycles
        svg: |
          <icon name=mammoth r=54/>
  - name: Today
    from: 0
    color: '#3A9BE0'
    panorama: |
      <circle cx=500 cy=-140 r=34 fill=#FFF3B0/><repeat n=24>
      <rect x={i*34} y={-30-noise(i)*100} w=30 h={50+noise(i)*100} rx=3 fill=#EAF4FF:#7FA8D8/></repeat>
      <ridge n=6 y=24 h=26 smooth fill=#6CC070:#6CC07000:#6CC07000/><scatter n=12 y=-6 h=14>
      <icon name=deciduous-tree r=22/></scatter>
