# Positions are kilometres below a continent. Pressure and gravity follow the Preliminary Reference Earth Model.
axis:
  name: Depth
  label: "{x < 5 ? x * 1000 : x} {x < 5 ? 'm' : 'km'} down"
  profiles:
    celsius: { 0: 15, 0.02: 15, 4: 66, 12.262: 180, 35: 500, 150: 1250, 410: 1550, 660: 1680, 2700: 2400, 2890: 3700, 5150: 5150, 6371: 5400 }
    gigapascals: { 0: 0.000101325, 35: 1, 220: 7.1, 410: 13.7, 660: 23.4, 1000: 38.6, 2000: 87, 2890: 136, 4000: 247, 5150: 329, 5800: 356, 6371: 364 }
    gravity: { 0: 9.81, 660: 10.01, 1500: 9.93, 2300: 10.13, 2890: 10.68, 4000: 7.9, 5150: 4.4, 6371: 0 }
  readOuts:
    Pressure: "{gigapascals * (gigapascals < 10 ? 9869.23 : 0.00986923)}{gigapascals < 10 ? '' : 'M'} atm"
    Temperature: '{celsius < 500 ? round(celsius) : 10 * round(celsius / 10)} °C'
    Gravity: '{fixed(gravity, 1)} m/s²'
vehicle: |
  <path d="M-24 14H24L0 58Z" fill=#F1F5F9:#94A3B8/><path d="M-18 24l38-4M-12 36l26-5M-6 46l14-4" stroke=#475569 sw=2.5/><path d="M-29-36V4M29-36V4" stroke=#1F2937 sw=11/>
  <rect x=-26 y=-52 w=52 h=68 rx=16 fill=#FDE047:#F59E0B/><circle cy=-20 r=14 fill=#BAE6FD:#0284C7 stroke=#FFF sw=4/>
zones:
  - name: Soil
    from: 0
    color: '#7A4B2A'
    panorama: |
      <rect y=-400 w=800 h=400 fill=#38A8F0:#BFE9FF:#FFF1D0/><glow x=300 y=-120 r=140 color=#FFF3B0/>
      <clipPath id=above><rect y=-400 w=800 h=404/></clipPath>
      <g clip-path=url(#above)><ridge n=10 y=-30 h=120 fill=#D5E4F7:#6F97CF:#6F97CF/>
      <ridge n=6 y=-8 h=56 smooth fill=#86D07A:#1F7A4D/></g>
      <icon name=deciduous-tree x=520 y=-50 r=54/><icon name=house x=340 y=-34 r=32/>
      <icon name=evergreen-tree x=140 y=-42 r=44/><icon name=evergreen-tree x=700 y=-36 r=38/>
      <repeat n=41><circle cx={i*20} cy=2 r={11+noise(i)*4} fill=#4C9F45/></repeat>
      <path d="M520 12q-4 30-30 50M520 12q8 40 0 76M520 12q20 20 44 30M523 50l20 22" stroke=#C99A6B sw=4/>
    backdrop: |
      <scatter n=70 spin=90><ellipse rx=9 ry=6 fill=#3B241844/></scatter><scatter n=160>
      <circle r=1.6 fill=#E7C59A44/></scatter>
    wall: |
      <ridge n=14 y=-16 h=40 smooth fill=#4E2E1A/><scatter n=26 y=-34 h=32 spin=90>
      <ellipse rx=12 ry=8 fill=#A98467:#6B4A35/></scatter>
    discoveries:
      - name: Earthworm
        at: 0.001
        fact: Some earthworms dig shafts more than a metre deep. Their tunnels let air and rain reach the roots of plants.
        lessonId: roots-and-root-hairs
        svg: |
          <icon name=worm/>
      - name: Terracotta Army
        at: 0.005
        fact: About 8,000 clay soldiers stood buried near Xi'an for over 2,000 years, until farmers digging a well found them in 1974.
        lessonId: qin-unification-of-china
        svg: |
          <g id=s><path d="M-7 34v18M7 34v18M-17-16l-3 28M17-16l3 28" stroke=#C98F62 sw=9/>
          <path d="M-15-22h30l4 58h-38Z" fill=#E3B088:#B4754A/><circle cy=-33 r=11 fill=#E8BC96/>
          <circle cx=4 cy=-47 r=5 fill=#8A5A3A/><repeat n=5>
          <path d="M-12 {i*7-12}h24" stroke=#8A5A3A sw=4 stroke-dasharray="1 5"/></repeat>
          <path d="M-6-35h3M3-35h3M-4-28h8" stroke=#6B4226 sw=1.4/></g>
          <use href=#s transform="translate(-39,8) scale(.7)"/>
          <use href=#s transform="translate(39,8) scale(.7)"/>
      - name: Deepest roots
        at: 0.068
        fact: Well-drillers in the Kalahari met the roots of a shepherd's tree at this depth, reaching for groundwater.
        lessonId: roots-and-root-hairs
        svg: |
          <ellipse cy=48 rx=44 ry=8 fill=#7DD3FC:#0284C7/><path d="M0-54Q-8-20 2 6T0 46" stroke=#F0D2A8 sw=6/>
          <repeat n=8>
          <path transform=scale({i%2*2-1},1) d="M0 {i*9-44}q20 4 {38-i*2} 26m-14-15 1 16" stroke=#E7C59A sw=2.2/></repeat>
      - name: Underground city
        at: 0.085
        fact: Derinkuyu in Türkiye was carved from soft volcanic rock. Thousands of people could hide there, behind rolling stone doors.
        svg: |
          <rect x=-52 y=-48 w=104 h=98 rx=20 fill=#E9C99B:#B98A58/>
          <path d="M-30-20H30L-30 8H30L-30 38H30" stroke=#6B4226 sw=4/><repeat n=9>
          <path d="M{i%3*32-43} {floor(i/3)*29-18}v-10a11 11 0 0 1 22 0v10Z" fill=#3B2010:#F59E0B/></repeat>
  - name: Crust
    from: 0.1
    color: '#54434A'
    backdrop: |
      <repeat n=8>
      <path d="M0 {i*100}q200 {noise(i)*90-45} 400 0t400 0" stroke={hsl(15+noise(i)*30,35,25+noise(i+2)*35)} sw={24+noise(i)*40} opacity=.3/></repeat>
      <scatter n=9 spin=180><icon name=game:ammonite r=16 color=#FDE68A opacity=.16/></scatter>
    wall: |
      <scatter n=10 y=-34 h=8 spin=35><path d="M-7 0v-34l7-12 7 12V0Z" fill=#E9D5FF:#7C3AED/></scatter>
      <ridge n=20 y=-18 h=44 fill=#372B36/><ridge n=14 h=30 fill=#261D28/>
    discoveries:
      - name: Seikan rail tunnel
        at: 0.1
        fact: Trains between two of Japan's main islands run 100 m beneath the sea bed. The tunnel is almost 54 km long.
        svg: |
          <path d="M-48 46V0a48 48 0 0 1 96 0v46Z" fill=#111827 stroke=#A8A29E sw=7/>
          <path d="M-26 34Q-30-28 0-28T26 34Z" fill=#34D399:#F8FAFC/>
          <path d="M-16-4q16-24 32 0-16 8-32 0" fill=#0F172A/><glow x=-14 y=20 r=14 color=#FDE047/>
          <glow x=14 y=20 r=14 color=#FDE047/><path d="M-14 36l-6 8M14 36l6 8" stroke=#CBD5E1 sw=3/>
      - name: Cave of Crystals
        at: 0.3
        fact: At Naica in Mexico, gypsum crystals up to 11 m long grew in hot, mineral-rich water over hundreds of thousands of years.
        lessonId: dissolving-and-saturation
        svg: |
          <glow r=58 color=#BAE6FD/><repeat n=5>
          <g transform="translate({i*8-16},48) rotate({(i*2%5)*19-38}) scale({0.75+noise(i)*0.25})">
          <path d="M-9 0v-84l9-14 9 14V0Z" fill=#FFFFFF:#8CC8EE/>
          <path d="M0 0v-98l9 14V0Z" fill=#3B82F644/></g></repeat>
      - name: Coal seam
        at: 1
        fact: Coal is the pressed remains of swamp plants, many over 300 million years old. Burning it frees carbon that they took from the air.
        lessonId: carbon-cycle-and-keeling-curve
        svg: |
          <path d="M-52 14l14-38 34-16 40 12 16 40-22 28h-58Z" fill=#4B5563:#0B0F19/>
          <icon name=game:fern r=30 color=#CBD5E1/>
      - name: Devil worm
        at: 1.3
        fact: This roundworm, half a millimetre long, was found in water-filled cracks in a South African mine. It grazes on bacteria.
        svg: |
          <circle r=48 fill=#164E63:#082F49 stroke=#CBD5E1 sw=4/>
          <path d="M-32 16C-20-40-4 40 10-4S34-14 30-22" stroke=#FDE7C8 sw=7/>
          <scatter n=12 x=-30 y=-32 w=60 h=66 spin=90><path d="M-2 0h4" stroke=#86EFAC sw=2.5/></scatter>
      - name: Neutrino laboratory
        at: 2.07
        fact: At SNOLAB in Canada, two kilometres of rock block cosmic rays, so detectors can pick out faint flashes made by neutrinos from the Sun.
        lessonId: proton-proton-fusion
        svg: |
          <path d="M-24-56v22M24-56v22" stroke=#CBD5E1 sw=2/><sphere r=46 color=#1D4ED8><repeat n=90>
          <circle transform=rotate({i*137.5}) cx={46*sin(sqrt(i/90)*1.45)} r={3.4-i/60} fill=#FDE68A/></repeat></sphere>
      - name: Deepest caves
        at: 2.2
        fact: The deepest known caves, in the Caucasus, were dissolved out of limestone by slightly acidic rain. Reaching the bottom takes days.
        svg: |
          <path d="M-14-52H12l6 22 24 10 10 34-6 34h-92l-6-40 14-26 20-12Z" fill=#0B1220:#155E75 stroke=#B99B7A sw=7/>
          <path d="M-38-20l4 22 5-26 4 14 4-18ZM22-28l5 26 5-22ZM-42 46l6-28 7 28ZM28 46l6-18 5 18Z" fill=#B99B7A/>
          <ellipse cy=42 rx=24 ry=4 fill=#67E8F9/><path d="M0-50V34" stroke=#FFF/>
          <path d="M-2-8L44 4 36 26Z" fill=#FEF08A55/>
          <path d="M-5 0v12l10 2 2 10M-5 1l6-3" stroke=#F97316 sw=6/><circle cx=-5 cy=-8 r=5 fill=#FDE047/>
      - name: Deepest mine
        at: 4
        fact: In South Africa's Mponeng gold mine the rock is over 60 °C. Ice slurry is pumped down so that people can work.
        svg: |
          <repeat n=8><sphere x={i%4*19-28} y={-20+floor(i/4)*10-noise(i)*10} r=13 color=#FACC15/></repeat>
          <path d="M-48-10h96L38 32h-76Z" fill=#A8B4C4:#475569/>
          <path d="M-54 48H54M-48-10h96" stroke=#CBD5E1 sw=5/><sphere x=-22 y=35 r=11 color=#334155/>
          <sphere x=22 y=35 r=11 color=#334155/>
      - name: Kola borehole
        at: 12.262
        fact: The deepest hole ever drilled is just 23 cm wide. Work stopped when the rock reached 180 °C, only 0.2% of the way to the centre.
        lessonId: earth-internal-layers
        svg: |
          <path d="M-46 0h92v40q-46 26-92 0Z" fill=#A98467:#B4471B/>
          <path d="M-18 0L-4-54h8L18 0M-14-14h28L-9-32H9L-5-48M-18 0l32-14" stroke=#FDE047 sw=3/>
          <path d="M0 0v44" stroke=#F8FAFC sw=3/><glow y=44 r=14 color=#FDE047/>
      - name: Earthquake focus
        at: 15
        fact: Most continental earthquakes start above this depth, where rock is cool enough to snap. Deeper down, it slowly flows instead.
        lessonId: earthquakes-and-elastic-rebound
        svg: |
          <repeat n=3>
          <path d="M-52 {i*20-36}h{60-i*8}l-8 20H-52ZM52 {i*20-22}H{8-i*8}l-8 20H52Z" fill={hsl(36-i*10,55,68-i*13)}/></repeat>
          <repeat n=3><circle cx=-4 cy=4 r={8+i*13} stroke=#FEF08A sw=3 opacity={1-i*0.3}/></repeat>
      - name: Garnet
        at: 28
        fact: Heat and pressure rebuild mudstone into glittering schist without melting it. Red garnets grow inside as the atoms rearrange.
        lessonId: rock-cycle
        svg: |
          <path d="M-22-42h44L48 0 22 42h-44L-48 0Z" fill=#F43F5E:#7F1030/>
          <path d="M0-26L26 0 0 26-26 0Z" fill=#FDA4AF:#E11D48/>
          <path d="M-22-42L0-26l22-16M48 0H26M-48 0h22M-22 42L0 26l22 16" stroke=#FECDD3 sw=1.4/>
  - name: Upper mantle
    from: 35
    color: '#46521F'
    backdrop: |
      <scatter n=60 spin=180>
      <path d="M-20-10L0-22 22-8 18 16-8 22Z" fill={hsl(60+noise(i)*40,60,45)} opacity=.2/></scatter>
    wall: |
      <ridge n=16 y=-14 h=36 fill=#2B3012/><scatter n=34 y=-48 h=46 spin=180>
      <path d="M-14-8L0-18 16-6 13 12-6 16Z" fill=#BEDB55:#4D6B14/></scatter>
    discoveries:
      - name: The Moho
        at: 35
        fact: Earthquake waves suddenly speed up here, where crust gives way to denser mantle. Andrija Mohorovičić noticed it in 1909.
        lessonId: earth-internal-layers
        svg: |
          <path d="M-50 0a50 50 0 0 1 100 0Z" fill=#D6B48C:#8A6A55/>
          <path d="M-50 0a50 50 0 0 0 100 0Z" fill=#A3C93A:#3F6212/>
          <path d="M-30-34L-12 0 36 20l-8-11m8 11-14 2" stroke=#FFF sw=4/>
      - name: Olivine
        at: 60
        fact: The upper mantle is not a sea of lava. It is solid rock, made mostly of this green mineral, which jewellers call peridot.
        lessonId: rock-cycle
        svg: |
          <path d="M0-52L34-26V26L0 52-34 26V-26Z" fill=#D9F99D:#4D7C0F/>
          <path d="M0-30L18-16V16L0 30-18 16V-16Z" fill=#ECFCCB:#84CC16/>
          <path d="M0-52v22M34-26L18-16M34 26L18 16M0 52V30M-34 26l16-10M-34-26l16 10" stroke=#F7FEE7 sw=1.3/>
      - name: Birth of magma
        at: 105
        fact: Water squeezed from a sinking plate lowers the melting point of the rock above it. The melt rises to feed chains of volcanoes.
        lessonId: shield-and-composite-volcanoes
        svg: |
          <icon name=volcano y=-22 r=34/><glow y=34 r=26 color=#FDE047/>
          <path d="M-3 6Q0 22-20 28-36 46 0 48 36 46 20 28 0 22 3 6Z" fill=#EF4444:#FDE047/>
      - name: Diamonds
        at: 170
        fact: Under old continents, pressure packs carbon into diamond. Rare, violent eruptions carry it up too fast for it to turn into graphite.
        lessonId: carbon-allotropes
        svg: |
          <glow r=58 color=#BAE6FD/><icon name=gem-stone r=44/>
      - name: Ringwoodite
        at: 560
        fact: This blue, high-pressure form of olivine locks the ingredients of water in its crystals. Its layer might hold as much as the oceans do.
        svg: |
          <glow r=58 color=#60A5FA/><path d="M0-50L44 0 0 50-44 0Z" fill=#93C5FD:#1D4ED8/>
          <path d="M0-50L10 10-44 0Z" fill=#DBEAFE99/><path d="M0 50L10 10 44 0Z" fill=#1E1B4B77/>
  - name: Lower mantle
    from: 660
    color: '#7F2318'
    backdrop: |
      <scatter n=7><glow r=170 color=#F97316 opacity=.4/><repeat n=3 as=j>
      <ellipse rx={30+j*22} ry={50+j*30} stroke=#FDBA7420 sw=6/></repeat></scatter>
    wall: |
      <ridge n=12 y=-24 h=48 smooth fill=#F97316/><ridge n=12 y=-19 h=48 smooth fill=#4A1210/>
      <scatter n=16 y=-24 h=20 spin=90><path d="M-16 0l10-5 8 7 14-5" stroke=#FB923C sw=2/></scatter>
    discoveries:
      - name: Bridgmanite
        at: 800
        fact: Earth's most abundant mineral makes up over a third of the planet. It was only named in 2014, from grains inside a meteorite.
        lessonId: ionic-bonding
        svg: |
          <repeat n=4><g transform=translate({i%2*50-25},{floor(i/2)*50-25})>
          <path d="M0-25L25 0 0 25-25 0Z" fill=#FDE68A:#D97706/>
          <path d="M0-25L5 5-25 0M0 25L5 5 25 0" stroke=#FFFBEB sw=1.3/></g></repeat>
          <sphere r=12 color=#5EEAD4/>
      - name: Sunken sea floor
        at: 1400
        fact: Earthquake waves reveal old ocean plates sinking through the mantle, at a centimetre or two a year.
        lessonId: plate-boundaries-and-mountains
        svg: |
          <path d="M-48-38Q0-44 6-6T40 40" stroke=#1E3A8A sw=24/>
          <path d="M-48-44Q4-50 12-8T44 34" stroke=#7DD3FC sw=9/>
          <path d="M-30-4Q-18 10-14 36l-11-9m11 9 7-13" stroke=#FFF sw=4/>
      - name: Mantle plume
        at: 2100
        fact: Columns of extra-hot solid rock are thought to creep up from near the core. One probably feeds the volcanoes of Hawaii.
        lessonId: conduction-and-convection
        svg: |
          <rect x=-50 y=-26 w=100 h=78 rx=10 fill=#3B0D0C/>
          <path d="M-46 50Q-14 44-8 24T-4-8Q-8-16-30-22H32Q8-14 8-4T2 26Q4 46 46 50Z" fill=#F97316:#FEF08A/>
          <rect x=-50 y=-38 w=100 h=12 fill=#38BDF8/>
          <path d="M-50-22v-6h6l6-8 6 8 12-16 10 14L3-52 22-28H50v6Z" fill=#65A30D/>
          <path d="M3-22v-28" stroke=#F97316 sw=3/>
      - name: The two blobs
        at: 2700
        fact: Two continent-sized masses, under Africa and the Pacific, slow down earthquake waves. What they are made of is still debated.
        svg: |
          <circle r=50 fill=#3B0D0C stroke=#7DD3FC sw=3/>
          <path id=b d="M14-18Q34-34 36-14 48 0 36 10 34 32 14 18Z" fill=#F472B6:#DB2777/>
          <use href=#b transform=rotate(170)/><sphere r=24 color=#FDE047/>
  - name: Outer core
    from: 2890
    color: '#D9500B'
    panorama: |
      <ridge n=12 y=10 h=34 smooth fill=#FDE047CC:#F9731600/>
      <ridge n=8 y=50 h=34 smooth fill=#FB923CAA:#F9731600/>
    backdrop: |
      <scatter n=16 spin=180>
      <path d="M0 0a12 12 0 0 1 24 0 26 26 0 0 1-52 0 42 42 0 0 1 84 0" stroke=#FDE04738 sw=9/></scatter>
      <scatter n=40><glow r=12 color=#FEF08A/></scatter>
    wall: |
      <ridge n=10 y=-20 h=60 smooth fill=#FDBA2D/><ridge n=12 y=-6 h=40 smooth fill=#F97316/>
      <ridge n=8 h=20 smooth fill=#C2410C/>
    discoveries:
      - name: Ocean of iron
        at: 3000
        fact: The outer core is molten iron and nickel, about as runny as water. We know it is liquid because shear waves cannot cross it.
        lessonId: earth-internal-layers
        svg: |
          <path d="M0-52Q38-4 38 16a38 36 0 0 1-76 0Q-38-4 0-52" fill=#FFFFFF:#FDE047:#F59E0B stroke=#9A3412 sw=2/>
          <path d="M-24 14q0 18 16 22" stroke=#FFF sw=5/>
      - name: Earth's dynamo
        at: 3800
        fact: Swirling liquid metal carries electric currents, which generate the magnetic field that turns every compass.
        lessonId: faradays-law-of-induction
        svg: |
          <repeat n=3><ellipse cx={16+i*6} rx={16+i*6} ry={18+i*12} stroke=#FFF sw=2/>
          <ellipse cx={-16-i*6} rx={16+i*6} ry={18+i*12} stroke=#FFF sw=2/></repeat>
          <icon name=globe-showing-europe-africa r=24/>
      - name: Flipping poles
        at: 4600
        fact: Now and then the flow changes and magnetic north and south swap. The last lasting reversal was about 780,000 years ago.
        lessonId: continental-drift-evidence
        svg: |
          <icon name=compass rotate=180 r=46/>
  - name: Inner core
    from: 5150
    color: '#F0A020'
    panorama: |
      <ridge n=46 y=20 h=44 fill=#FFF7CCDD:#FDE04700/>
    backdrop: |
      <repeat n=10><repeat n=10 as=j>
      <path transform=translate({j*92-i%2*46},{i*80}) d="M0-48L42-24V24L0 48-42 24V-24Z" fill=#FFFBEB opacity={0.05+noise(i*10+j)*0.22}/></repeat></repeat>
    discoveries:
      - name: Freezing iron
        at: 5200
        fact: Though about as hot as the Sun's surface, iron is squeezed solid here. The inner core grows by roughly a millimetre a year.
        lessonId: latent-heat
        svg: |
          <repeat n=6><sphere x={32*cosd(i*60)} y={32*sind(i*60)} r=16 color=#E2632B/></repeat>
          <sphere r=16 color=#FFF1C0/>
      - name: Lehmann's discovery
        at: 5700
        fact: In 1936 Inge Lehmann noticed earthquake waves arriving where none should. She deduced that they had bounced off a core within the core.
        lessonId: refraction
        svg: |
          <circle r=50 fill=#9A3412/><circle r=29 fill=#F97316/><circle r=11 fill=#FEF9C3/>
          <path d="M0-50L11-2 42 27M0-50L-11-2-42 27" stroke=#FFF sw=2.5/><icon name=collision y=-47 r=11/>
      - name: Weightless
        at: 6371
        fact: At the centre, the planet pulls on you equally in every direction. You would weigh nothing, under 3.6 million atmospheres of pressure.
        lessonId: universal-gravitation
        svg: |
          <circle r=32 fill=#7C2D12/><repeat n=8>
          <path transform=rotate({i*45}) d="M0-38v-16l-6 6m6-6 6 6" stroke=#7C2D12 sw=3.5/></repeat>
          <icon name=feather r=22/>
  - name: The centre
    from: 6371
    color: '#FBC94A'
    panorama: |
      <repeat n=6><circle cx=400 r={290-i*48} fill={hsl(44+i*2,100,70+i*5.6)}/></repeat>
    backdrop: |
      <scatter n=40><glow r=26/></scatter>
