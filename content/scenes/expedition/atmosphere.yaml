# Positions are kilometres above sea level. The profiles follow the US Standard Atmosphere of 1976.
axis:
  name: Altitude
  label: "{x < 10 ? fixed(x * 1000, 0) : x} {x < 10 ? 'm' : 'km'} up"
  profiles:
    celsius: { 0: 15, 11: -56.5, 20: -56.5, 32: -44.5, 47: -2.5, 51: -2.5, 71: -56.5, 86: -86, 91: -86, 100: -78, 110: -33, 120: 87, 150: 361, 200: 581, 300: 703, 500: 726, 700: 727 }
    logPascals: { 0: 5.0057, 2: 4.9004, 5: 4.7328, 8: 4.5521, 11: 4.356, 20: 3.7427, 30: 3.0781, 40: 2.4581, 50: 1.9019, 60: 1.3416, 70: 0.7177, 80: 0.0222, 90: -0.736, 100: -1.495, 120: -2.595, 150: -3.343, 200: -4.072, 300: -5.057, 400: -5.838, 500: -6.52, 600: -7.086, 700: -7.496 }
  readOuts:
    Pressure: "{10 ^ (logPascals + (x < 45 ? -2 : x < 100 ? 0 : 6))} {x < 45 ? 'hPa' : x < 100 ? 'Pa' : 'µPa'}"
    Temperature: '{fixed(celsius, 0)} °C'
    O₂ per breath: "{x < 48 ? fixed(10 ^ logPascals / 1013.25, x < 20 ? 0 : 1) : 'Under 0.1'}%"
direction: up
isFloating: true
vehicle: <icon name=rocket rotate=-45 r=44/>
zones:
  - name: Sea level
    from: 0
    color: '#1580BE'
    panorama: |
      <rect y=-400 w=800 h=420 fill=#3AA5F000:#6CC0F8:#FFF0D0/><glow x=520 y=-70 r=170 color=#FFF3B0/>
      <ridge n=12 y=-14 h=110 fill=#C9DDF5:#5F8CC8:#5F8CC8/>
      <ridge n=8 y=6 h=46 smooth fill=#6CC070:#1F7A4D/>
      <scatter n=16 y=-16 h=14><icon name=evergreen-tree r=16/></scatter>
      <icon name=house x=500 y=-8 r=18/><rect y=18 w=800 h=10 fill=#FDE68A/>
      <rect y=26 w=800 h=380 fill=#4CC9E8:#1580BE/><scatter n=50 y=40 h=260>
      <path d="M-14 0q7 5 14 0 7 5 14 0" stroke=#FFFFFF66 sw=2/></scatter>
      <icon name=sailboat x=470 y=100 r=42/><icon name=spouting-whale x=300 y=170 r=30/>
  - name: Troposphere
    from: 0
    color: '#3AA0EE'
    backdrop: |
      <scatter n=11>
      <path d="M-70 0a20 20 0 0 1 22-26 34 34 0 0 1 64-10 26 26 0 0 1 44 36Z" fill=#FFFFFF70:#FFFFFF18/></scatter>
    wall: |
      <repeat n=2><repeat n=7 as=j>
      <ellipse cx={i*400+90+noise(j)*44} cy={-j*13} rx={46-j*4} ry={34-j*2} fill=#F4FAFF/></repeat></repeat>
    discoveries:
      - name: Tallest tree
        at: 0.116
        fact: A coast redwood in California stands about 116 m tall. Evaporation from its leaves pulls water all the way up from the roots.
        lessonId: cohesion-tension-theory
        svg: |
          <path d="M-6 56L-2-30h4L6 56Z" fill=#9A4A24/><repeat n=7>
          <path d="M0 {2-i*10}l{26-i*2.8} 26h{i*5.6-52}Z" fill=#4ADE80:#166534/></repeat>
      - name: Burj Khalifa
        at: 0.828
        fact: Dubai's tower is so tall that the Sun sets a few minutes later at the top than at the foot.
        lessonId: earth-rotation-day-and-night
        svg: |
          <path d="M-22 56V34h5V12h6v-24h5v-22h4L0-58l2 24h3v14h5V2h6v24h6v30Z" fill=#F8FAFC:#64748B/>
          <path d="M0-34V56M-9-4V56M9 8V56" stroke=#33415566/>
      - name: Cumulus cloud
        at: 1.5
        fact: Its flat base marks the height at which rising air has cooled enough to condense. A modest one holds hundreds of tonnes of droplets.
        lessonId: cloud-formation-and-types
        svg: |
          <path d="M-40 26a17 17 0 0 1-2-34 19 19 0 0 1 20-14 24 24 0 0 1 46 2 16 16 0 0 1 18 14 16 16 0 0 1-2 32Z" fill=#FFFFFF:#DCEBFA/>
      - name: Hot-air balloon
        at: 2.2
        fact: Heated air expands, so the balloon holds less of it and floats. The pilot steers only by finding a height where the wind blows the right way.
        lessonId: ideal-gas-law
        svg: |
          <path d="M-10 30l3 14M10 30L7 44" stroke=#78350F sw=1.5/><repeat n=3>
          <path transform=scale({1-i*0.36},1) d="M-10 30C-64-14-38-54 0-54S64-14 10 30Z" fill="{i == 1 ? '#FDE047' : '#EF4444'}"/></repeat>
          <rect x=-9 y=42 w=18 h=13 rx=3 fill=#92400E/>
      - name: Skydiver
        at: 4
        fact: A typical jump starts here. After about 12 seconds, drag nearly balances weight and the fall steadies at around 200 km/h.
        lessonId: drag-and-terminal-velocity
        svg: |
          <icon name=parachute/>
      - name: Bar-headed goose
        at: 7.2
        fact: Tracked to this height while crossing the Himalayas, it has large lungs and haemoglobin that grips oxygen unusually tightly.
        lessonId: haemoglobin-cooperativity
        svg: |
          <path d="M4 0Q18-26 6-46-8-30-12 0Z" fill=#64748B/>
          <path d="M-48 10Q-10-10 18 2L40-8l4 8-22 14Q-6 30-48 10" fill=#F1F5F9:#A8B4C4/>
          <path d="M10 6Q0-34-42-42-30-10-14 10Z" fill=#475569:#E2E8F0/><circle cx=42 cy=-5 r=7 fill=#FFF/>
          <path d="M48-8l10 4-10 3Z" fill=#F59E0B/><path d="M42-11v5M37-9l1 5" stroke=#111 sw=2/>
      - name: Summit of Everest
        at: 8.849
        fact: The air is still 21% oxygen, but at a third of the pressure each breath holds a third as much. Water boils at about 71 °C.
        lessonId: altitude-pressure-and-temperature
        svg: |
          <path d="M-56 42L-26-8l10 8L6-46 30-4l6-4 20 50Z" fill=#7C8DB5:#3B4A78/>
          <path d="M6-46L24-14l-10-4-6 10-8-10-10 6ZM-26-8l8 7-8 6-8 1Z" fill=#FFF/>
          <path d="M6-46L30-4l6-4 20 50H14L4 6l6-22Z" fill=#1E1B4B44/><repeat n=6>
          <circle cx={i*18-45} cy={42-noise(i)*5} r=13 fill=#F4FAFF/></repeat>
      - name: Cirrus ice
        at: 9.8
        fact: The highest everyday clouds are made of ice crystals. Their wisps are trails of falling ice, drawn out by the wind.
        lessonId: cloud-formation-and-types
        svg: |
          <repeat n=7>
          <path d="M-54 {20+i*4}Q{i*4} {24+i*2} {14+i*6} {i*7-34}" stroke=#FFFFFFAA sw={1+noise(i)*3}/></repeat>
          <icon name=snowflake x=-20 y=-18 r=24/>
      - name: Airliner
        at: 10.7
        fact: Jets cruise here because thin air means less drag. The cabin is pumped up to the pressure found on a mountain about 2,000 m high.
        lessonId: drag-and-terminal-velocity
        svg: |
          <icon name=airplane rotate=30/>
  - name: Stratosphere
    from: 11
    color: '#2463D0'
    panorama: |
      <scatter n=46 y=30 h=70><ellipse rx=64 ry=22 fill=#FFFFFFAA:#FFFFFF00/></scatter>
    backdrop: |
      <scatter n=14><glow r=190 flatten=.08 color=#C4B5FD opacity=.6/></scatter>
    discoveries:
      - name: Thundercloud top
        at: 14
        fact: A storm's rising air stalls at the stable stratosphere and spreads into an anvil. In the tropics that ceiling is 16 km or more high.
        lessonId: thunderstorm-life-cycle
        svg: |
          <path d="M2 26l-10 16h8l-4 16 18-22H6l6-10Z" fill=#FDE047/>
          <path d="M-54-38Q0-52 56-40 18-28 18-14q14 2 12 16 18 4 12 26H-38q-10-22 10-28-2-14 12-16-4-14-38-22" fill=#FFFFFF:#5B6785/>
      - name: Concorde
        at: 18
        fact: It cruised at twice the speed of sound. Air heated its skin so much that the aircraft grew by around 20 cm in flight.
        lessonId: speed-of-sound-and-echoes
        svg: |
          <g transform=rotate(-16)><path d="M-34-2l-14-22h8l22 22Z" fill=#EF4444/>
          <path d="M-54 0L30-5Q46-4 59 4L-40 6Z" fill=#FFF/>
          <path d="M24 3Q-8 10-26 30h-12l6-27Z" fill=#F1F5F9:#A8B4C4/>
          <path d="M-16 0L30-1" stroke=#1E3A8A sw=1.5 stroke-dasharray="1 3"/></g>
      - name: Armstrong limit
        at: 19
        fact: Above here, the pressure is so low that water boils at body temperature. Nobody survives without a pressure suit or a sealed cabin.
        lessonId: particle-model-of-states
        svg: |
          <icon name=astronaut/>
      - name: Nacreous clouds
        at: 22
        fact: In the polar winter, tiny ice crystals of equal size split the twilight into mother-of-pearl colours.
        lessonId: wave-interference
        svg: |
          <repeat n=7>
          <ellipse cx={sin(i)*10} cy={i*7-21} rx={46-abs(i-3)*7} ry=9 fill={hsl(170+i*42,95,82)} opacity=.8/></repeat>
      - name: Ozone layer
        at: 25
        fact: Molecules of three oxygen atoms absorb most of the Sun's ultraviolet. Brought down to sea level, the whole layer would be 3 mm thick.
        lessonId: electromagnetic-spectrum
        svg: |
          <glow r=58 color=#A78BFA/><path d="M-30 18L0-10 30 18" stroke=#E0E7FF sw=7/>
          <sphere x=-30 y=18 r=18 color=#7DD3FC/><sphere x=30 y=18 r=18 color=#7DD3FC/>
          <sphere y=-10 r=20 color=#7DD3FC/>
          <path d="M-46-52l10 4-2 8 10 3-2 8M40-54l-8 6 3 8-9 4 2 8" stroke=#F0ABFC sw=3/>
      - name: Weather balloon
        at: 33
        fact: Hundreds are released twice a day. Each swells as the pressure drops, until it is as wide as a house and bursts.
        lessonId: ideal-gas-law
        svg: |
          <path d="M0 14V46" stroke=#FFF/><circle cy=-20 r=35 fill=#FFFFFF:#CBD5E1/>
          <path d="M-7 34L0 22l7 12Z" fill=#F97316/><rect x=-6 y=44 w=12 h=11 rx=2 fill=#FFF/>
      - name: Pinatubo's plume
        at: 35
        fact: In 1991 this Philippine volcano threw ash and gas this high. The haze cooled the whole planet by about 0.5 °C for a year or more.
        lessonId: shield-and-composite-volcanoes
        svg: |
          <repeat n=26>
          <circle cx={(noise(i)-0.5)*i*i*0.13} cy={30-i*2.6} r={6+i*0.35} fill={hsl(25,12,48+noise(i+2)*30)}/></repeat>
          <path d="M-38 56L-9 28H9L38 56Z" fill=#7C4A35:#3B2A35/><glow y=28 r=16 color=#FB923C/>
      - name: Highest skydive
        at: 41.4
        fact: In 2014 Alan Eustace rose here beneath a balloon and let go. In the thin air he fell faster than sound.
        lessonId: free-fall
        svg: |
          <g transform=rotate(140)>
          <path d="M-10-14l-20-4-6-16M10-14l20-4 6-16M-6 14l-12 16 2 16M6 14l12 16-2 16" stroke=#E2E8F0 sw=11/>
          <rect x=-14 y=-22 w=28 h=42 rx=10 fill=#FFF/><circle cy=-32 r=13 fill=#FFF/>
          <sphere y=-33 r=9 color=#F59E0B/><rect x=-8 y=-10 w=16 h=14 rx=3 fill=#64748B/></g>
  - name: Mesosphere
    from: 50
    color: '#1E2275'
    backdrop: |
      <scatter n=90><circle r=1 fill=#FFFFFF88/></scatter><scatter n=8>
      <path d="M0 0L70-60 3 3Z" fill=#FDE68A00:#FDE68AAA/></scatter>
    discoveries:
      - name: Record balloon
        at: 53.7
        fact: An uncrewed Japanese balloon set a height record here in 2013. Its plastic skin was far thinner than kitchen film.
        svg: |
          <repeat n=4>
          <path transform=scale({1-i*0.27},1) d="M0 40C-70-10-44-50 0-50S70-10 0 40" fill=#E0E7FF44 stroke=#E0E7FF/></repeat>
          <path d="M0 40v10" stroke=#FFF/><rect x=-4 y=48 w=8 h=7 fill=#F97316/>
      - name: Red sprite
        at: 68
        fact: These huge, faint flashes appear for a few thousandths of a second above strong lightning. The red is glowing nitrogen.
        lessonId: thunderstorm-life-cycle
        svg: |
          <glow y=-12 r=48 color=#F43F5E/><repeat n=9>
          <path d="M{i*9-36} {-36+noise(i)*14}L{i*7-28} 0" stroke=#FDA4AF sw={2+noise(i)*3}/>
          <path d="M{i*7-28} 0l{noise(i)*8-4} 18 {4-i} {14+noise(i+1)*22}" stroke=#C084FC sw=1.3/></repeat>
      - name: Night-shining clouds
        at: 83
        fact: The highest clouds of all are ice that forms on meteor dust. They stay sunlit long after dusk has fallen on the ground.
        svg: |
          <glow r=58 flatten=.6 color=#38BDF8/><repeat n=7>
          <path d="M{noise(i)*16-54} {i*7-20}q12-9 23-2t23-2 23-2 23-2" stroke=#BAE6FDBB sw={1+noise(i)*2.5}/></repeat>
      - name: Shooting star
        at: 84.5
        fact: Most meteors are specks no bigger than a grain of rice. They hit the air at tens of kilometres a second and vaporise.
        lessonId: meteor-showers
        svg: |
          <path d="M54-54L-16 38-38 16Z" fill=#F9731600:#FDBA74/>
          <path d="M30-30L-20 33-33 20Z" fill=#FFFFFF00:#FFFBEB/><glow x=-26 y=26 r=33 color=#FDE047/>
          <sphere x=-26 y=26 r=12 color=#FB923C/>
  - name: Thermosphere
    from: 86
    color: '#0D1038'
    panorama: |
      <repeat n=3>
      <ellipse cy={1540+i*14} cx=400 rx=1500 ry=1500 stroke={hsl(150+i*35,90,62)} sw={6+i*10} opacity=.16/></repeat>
    backdrop: |
      <scatter n=170><circle r=1.1 fill=#FFFFFFBB/></scatter><filter id=soft>
      <feGaussianBlur stdDeviation=3/></filter>
      <g filter=url(#soft)><repeat n=100>
      <rect x={i*8} y={200+70*sin(i/9)-noise(i)*50} w=8 h={190+noise(i)*50} fill=#C026D300:#A855F722:#34D39966/></repeat></g>
    discoveries:
      - name: Kármán line
        at: 100
        fact: Space begins here by convention, though the air has no sharp edge. More than 99.999% of the atmosphere is below you.
        lessonId: escape-velocity
        svg: |
          <path d="M-56 22Q0 4 56 22" stroke=#7DD3FC sw=3 stroke-dasharray="6 7"/>
          <icon name=chequered-flag x=16 y=-20 r=34/>
      - name: Aurora
        at: 130
        fact: Electrons guided by Earth's magnetic field strike the thin air. Oxygen glows green at this height, and red above about 200 km.
        lessonId: flame-tests-and-atomic-emission
        svg: |
          <repeat n=36>
          <rect x={i*3-54} y={12*sin(i/4)-40-noise(i)*6} w=3.2 h=76 fill=#E879F900:#A855F777:#6EE7B7CC/></repeat>
      - name: Sputnik 1
        at: 215
        fact: The first satellite dipped this low on every orbit. Faint air drag brought it down after three months.
        lessonId: elliptical-orbits-and-equal-areas
        svg: |
          <path d="M8-30L-54 6M10-14L-48 38M22-4L-22 54M34-4L6 54" stroke=#E2E8F0 sw=1.8/>
          <sphere x=24 y=-22 r=24 color=#E2E8F0/>
      - name: Vostok 1
        at: 327
        fact: This was the highest point of Yuri Gagarin's single orbit in 1961. The first human spaceflight lasted under two hours.
        lessonId: circular-orbits-and-weightlessness
        svg: |
          <g transform=rotate(40)><path d="M-16 4l-8 18 14 24h20l14-24-8-18Z" fill=#94A3B8:#475569/>
          <path d="M-10-40l-8-16M10-40l8-16" stroke=#FFF sw=1.5/><sphere y=-20 r=25 color=#E2E8F0/>
          <circle cy=-20 r=8 fill=#0369A1 stroke=#FFF sw=2/><repeat n=5>
          <sphere x={i*10-20} y=7 r=5.5 color=#4ADE80/></repeat></g>
      - name: Space Station
        at: 415
        fact: Gravity here is still nearly 90% as strong as on the ground. The crew float because they are falling around Earth, once every 93 minutes.
        lessonId: circular-orbits-and-weightlessness
        svg: |
          <g transform=rotate(-14)><path d="M-52 0H52" stroke=#CBD5E1 sw=4/><repeat n=4><repeat n=2 as=j>
          <rect x={i*14-52+floor(i/2)*50} y={j*40-36} w=11 h=32 fill=#FBBF24:#B45309/></repeat></repeat>
          <path d="M0-22V28M-12 16H12M-8-12H8" stroke=#F8FAFC sw=8/></g>
      - name: Hubble telescope
        at: 530
        fact: Above the shimmering air, stars do not twinkle. That is why Hubble's modest 2.4 m mirror takes such sharp pictures.
        lessonId: light-years-and-lookback-time
        svg: |
          <g transform=rotate(-30)><path d="M-6-36V36" stroke=#CBD5E1 sw=2/>
          <rect x=-30 y=-44 w=48 h=16 fill=#60A5FA:#1D4ED8/><rect x=-30 y=28 w=48 h=16 fill=#60A5FA:#1D4ED8/>
          <path d="M-44-17h32v4h52v26h-52v4h-32Z" fill=#FFFFFF:#7C8AA0/>
          <ellipse cx=40 rx=5 ry=13 fill=#111827/><path d="M40-13l14-12" stroke=#E2E8F0 sw=4/></g>
  - name: Exosphere
    from: 600
    color: '#04050F'
    backdrop: |
      <scatter n=260><circle r=1.1 fill=#FFFFFFCC/></scatter><scatter n=4>
      <glow r=220 color=#6D28D9 opacity=.25/></scatter>
    discoveries:
      - name: Landsat
        at: 700
        fact: These satellites have photographed Earth's land since 1972. Up here, an atom can travel hundreds of kilometres without hitting another.
        lessonId: remote-sensing-and-ndvi
        svg: |
          <icon name=satellite/>
