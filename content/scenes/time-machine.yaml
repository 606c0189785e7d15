eras:
  - { year: 3000 BCE, color: '#5A2340', pointsPerYear: 1.5, yearsPerTick: 100 }
  - { year: 2000 BCE, color: '#7A2E22', pointsPerYear: 1.2, yearsPerTick: 100 }
  - { year: 500 BCE, color: '#14527A', pointsPerYear: 1.3, yearsPerTick: 100 }
  - { year: 1000, color: '#14524E', pointsPerYear: 2.5, yearsPerTick: 50 }
  - { year: 1400, color: '#4A2670', pointsPerYear: 4.5, yearsPerTick: 20 }
  - { year: 1780, color: '#5E3038', pointsPerYear: 8, yearsPerTick: 10 }
  - { year: 1870, color: '#27386E', pointsPerYear: 11, yearsPerTick: 10 }
  - { year: 2000, color: '#1E1660', pointsPerYear: 11, yearsPerTick: 10 }
layers:
  - speed: 0.06
    svg: |
      <scatter n=90 y=-400 h=290><circle r=0.9 fill=#FFFFFFAA/></scatter>
      <scatter n=6 y=-190 h=70><path d="M-50 0a14 14 0 0 1 18-16 24 24 0 0 1 46-4 18 18 0 0 1 28 20Z" fill=#FFE4D022/></scatter>
  - speed: 0.2
    svg: <ridge n=14 y=-44 h=84 fill=#3B2A6B77:#3B2A6B00/>
  - speed: 0.5
    svg: |
      <ridge n=6 y=-16 h=44 smooth fill=#3A2C58/>
      <scatter n=22 y=-22 h=14><path d="M-8 0L0-34 8 0Z" fill=#2A2044/></scatter>
      <ridge n=8 y=-6 h=18 smooth fill=#2A2044/>
landmarks:
  - year: 2900 BCE
    name: Uruk
    svg: |
      <path d="M-58 60V40h12V24h92v16h12v20Z" fill=#E3B578:#A8703A/>
      <path d="M-26 24V-4h52v28Z" fill=#FFF7E6/><repeat n=6>
      <path d="M{i*8-20} 0v20" stroke=#D9C3A0 sw=2/></repeat>
      <path d="M-12 60L-5 24H5l7 36Z" fill=#F5DDB0/><icon name=palm-tree x=44 y=8 r=17/>
  - year: 2670 BCE
    name: Step pyramid
    svg: |
      <repeat n=6><path d="M{i*8-52} {60-i*12}l3-12H{49-i*8}l3 12Z" fill=#F3CD8E:#C98F52/></repeat>
  - year: 2560 BCE
    name: Great Pyramid
    svg: |
      <path d="M-60 60L0-22 60 60Z" fill=#FFF1C9:#E9B872/><path d="M0-22L60 60H18Z" fill=#B9803F/>
      <path d="M0-22l7 10H-7Z" fill=#FDE047/>
  - year: 2450 BCE
    name: Stonehenge
    svg: |
      <repeat n=3>
      <path transform="translate({i*40-40},60) scale({i == 1 ? 1.15 : 0.9})" d="M-16 0l1-42h-3v-11h36v11h-3L16 0H5L4-42H-4L-5 0Z" fill=#D6D9DE:#7C8594/></repeat>
  - year: 2100 BCE
    name: Ziggurat of Ur
    svg: |
      <repeat n=3><path d="M{i*16-58} {60-i*20}l5-20H{53-i*16}l5 20Z" fill=#E9A86A:#A8622E/></repeat>
      <rect x=-11 y=-15 w=22 h=15 fill=#3B82F6/>
      <path d="M-8 60L-4 0h8l4 60ZM-44 60L-6 30v6L-36 60ZM44 60L6 30v6L36 60Z" fill=#FDE7B8/>
  - year: 1900 BCE
    name: Knossos
    svg: |
      <rect x=-50 y=6 w=100 h=54 fill=#4A2A24/><repeat n=4>
      <path d="M{i*26-45} 12h12l-2 40h-8Z" fill=#DC2626/><path d="M{i*26-45} 12h12" stroke=#111 sw=5/>
      <path d="M{i*26-46} -16q7 14 14 0v12h-14Z" fill=#FDE7B8/></repeat>
      <path d="M-56-5H56V9H-56ZM-56 52H56v8H-56Z" fill=#F3D9A8/>
  - year: 1754 BCE
    name: Hammurabi's laws
    svg: |
      <path d="M-22 60L-18-22a18 20 0 0 1 36 0L22 60Z" fill=#64748B:#1E293B/><repeat n=9>
      <path d="M-13 {i*6+4}h27" stroke=#E2E8F0 sw=1.6 stroke-dasharray="{1+i%3} 3"/></repeat>
      <path d="M-7-6v-14M7-6v-10M-7-26h.1M7-22h.1" stroke=#CBD5E1 sw=6/>
  - year: 1500 BCE
    name: Pacific voyagers
    svg: |
      <path d="M-4 44L-26-34Q6-14 40-30Z" fill=#FDE7B8:#D9863A/>
      <path d="M-54 36Q0 54 54 36L40 54H-40Z" fill=#8A4A24/>
      <path d="M-56 57q7-6 14 0t14 0 14 0 14 0 14 0 14 0 14 0 14 0" stroke=#7DD3FC sw=5/>
  - year: 1200 BCE
    name: Olmec heads
    svg: |
      <rect x=-36 y=-24 w=72 h=86 rx=28 fill=#A8B0A8:#5B665F/>
      <path d="M-36 6H36M-35 6v30M35 6v30" stroke=#48524C sw=7/>
      <path d="M-22 19h12M10 19h12M-7 34H7M-12 46q12-7 24 0-12 7-24 0" stroke=#2F3833 sw=4/>
  - year: 1046 BCE
    name: Zhou bronzes
    svg: |
      <path d="M-26 30l-4 28M26 30l4 28M0 34v24M-32-6v-18h14v18M32-6v-18H18v18" stroke=#3F9C86 sw=7/>
      <path d="M-44-8h88Q46 42 0 42T-44-8" fill=#7DD3B8:#2A7565/><repeat n=5>
      <path d="M{i*15-36} 16V4h11v9h-6V9" stroke=#FDE68A sw=1.6/></repeat>
  - year: 776 BCE
    name: Olympia
    svg: |
      <icon name=amphora y=18 r=44/>
  - year: 575 BCE
    name: Ishtar Gate
    svg: |
      <path d="M-50 60V-22h8v6h7v-6h8v6h7V-6h40v-10h7v-6h8v6h7v-6h8V60H14V28a14 14 0 0 0-28 0v32Z" fill=#3B82F6:#1E3A8A/>
      <repeat n=8>
      <path transform=translate({i%2*68-34},{floor(i/2)*16-2}) d="M-6 6V1H5V6M5 1l2-4" stroke=#FDE047 sw=2.4/></repeat>
  - year: 432 BCE
    name: Parthenon
    svg: |
      <path d="M-56 8L0-14 56 8v8H-56ZM-58 60v-7H58v7Z" fill=#FFFBEB/>
      <path d="M-38 6L0-8 38 6Z" fill=#60A5FA/><repeat n=8>
      <rect x={i*13.7-52} y=16 w=8 h=37 fill=#E7D9BC:#FFFBEB/></repeat>
  - year: 214 BCE
    name: Qin's long wall
    svg: |
      <path d="M-60 60Q-20 4 10 26T60 60Z" fill=#4D8A55/>
      <path d="M-54 54Q-30 14-8 20T54 50" stroke=#E3C08E sw=13/>
      <path d="M-22 28V-10h6v5h6v-5h6v5h6v-5h6v38Z" fill=#F3D9A8:#B98A58/>
      <path d="M-7 8v8" stroke=#4A2A12 sw=7/>
  - year: 80
    name: Colosseum
    svg: |
      <path d="M-56 60V0Q-20-10 14-6l10 20 32 6v40Z" fill=#F8E3BC:#C9975A/><repeat n=3 as=j>
      <repeat n={j == 0 ? 5 : 8}>
      <path d="M{i*13.4-51} {j*19+18}v-9a4 4 0 0 1 8 0v9Z" fill=#6B3A1E/></repeat></repeat>
  - year: 200
    name: Teotihuacan
    svg: |
      <repeat n=4><path d="M{i*12-59} {60-i*14}l9-14H{50-i*12}l9 14Z" fill=#E8906A:#A8482E/></repeat>
      <path d="M-9 60L-5 4H5l4 56Z" fill=#FBD9B8/>
  - year: 350
    name: Aksum
    svg: |
      <repeat n=3><g transform="translate({i*34-34},60) scale({i == 1 ? 1 : 0.62})">
      <path d="M-11 0L-7-94a9 10 0 1 1 14 0L11 0Z" fill=#E2DED6:#8A857C/><repeat n=8 as=j>
      <path d="M-4 {-14-j*10}h2m4 0h2" stroke=#4A463F sw=3/></repeat></g></repeat>
  - year: 537
    name: Hagia Sophia
    svg: |
      <path d="M-28 8a28 24 0 0 1 56 0ZM-52 32a20 18 0 0 1 40 0ZM12 32a20 18 0 0 1 40 0Z" fill=#CBD5E1:#7C8AA0/>
      <path d="M-56 60V32h26V8h60v24h26v28Z" fill=#F5B08A:#C9704A/>
      <path d="M-17 52V36a17 17 0 0 1 34 0v16Z" fill=#7C3A24/>
      <path d="M-24 11h48" stroke=#FDE68A sw=3 stroke-dasharray="1 6"/>
  - year: 683
    name: Palenque
    svg: |
      <repeat n=6><rect x={i*6-54} y={51-i*9} w={108-i*12} h=9 fill=#EEE6D0:#A89E84/></repeat>
      <path d="M-20 6V-10l5-8h30l5 8V6ZM-8-18v-10H8v10Z" fill=#D9583A/>
      <path d="M-8 60V6H8v54Z" fill=#FFF7E6/><path d="M-11-4v7M0-4v7M11-4v7" stroke=#3B1A10 sw=4/>
  - year: 825
    name: Borobudur
    svg: |
      <repeat n=4><rect x={i*11-58} y={49-i*11} w={116-i*22} h=11 fill=#B8B4AA:#6B675F/>
      <repeat n={8-i*2} as=j>
      <path transform=translate({i*13-49+j*14+i},{49-i*11}) d="M-5 0q0-7 4-7l1-5 1 5q4 0 4 7Z" fill=#E2DED6/></repeat></repeat>
      <path d="M-13 16Q-13-2-3-2L0-20 3-2Q13-2 13 16Z" fill=#E2DED6/>
  - year: 1021
    name: Norse voyages
    svg: |
      <path d="M0 44V-30" stroke=#6B4226 sw=3/><repeat n=6>
      <path d="M{i*10-30} -22h10q6 26 0 52h-10q6-26 0-52" fill="{i%2 ? '#FFF7E6' : '#DC2626'}"/></repeat>
      <path d="M-54 14Q-50 42 0 40 46 42 46 10l12 2-5 6Q56 60 0 60T-54 14" fill=#A8682E:#5B3418/>
      <repeat n=6><circle cx={i*12-30} cy=45 r=5 fill=#FBBF24/></repeat>
  - year: 1088
    name: Su Song's clock
    svg: |
      <path d="M-28 60L-22-6h44l6 66Z" fill=#C2452A:#7C2418/>
      <path d="M-38-22Q-12-26 0-42 12-26 38-22l-8 6h-60Z" fill=#2F8A75/>
      <path d="M-20-16v10M20-16v10" stroke=#FDE68A sw=3/><circle cy=28 r=18 stroke=#FDE68A sw=3/>
      <repeat n=6>
      <path transform="translate(0,28) rotate({i*30})" d="M-21 0h42" stroke=#FDE68A sw=1.6/></repeat>
  - year: 1150
    name: Angkor Wat
    svg: |
      <repeat n=5>
      <path transform="translate({i*22-44},46) scale({1-abs(i-2)*0.2})" d="M-12 0V-34Q-12-56 0-76 12-56 12-34V0ZM-12-34h24M-10-46h20M-7-58h14" fill=#E3C79A:#9A7B52 stroke=#6B5234/></repeat>
      <rect x=-58 y=40 w=116 h=20 fill=#B8996A/>
      <path d="M-52 51H54" stroke=#4A3820 sw=9 stroke-dasharray="3 5" stroke-linecap=butt/>
  - year: 1220
    name: Chartres
    svg: |
      <path d="M-36 60V-6l12-48 12 48v10L0-8 12 4V-6l12-40 12 40v66Z" fill=#F1EADB:#A89E88/>
      <circle cy=20 r=10 fill=#6366F1 stroke=#FFF sw=2/>
      <path d="M-8 60V46q8-14 16 0v14ZM-27 24V6h6v18ZM21 24V6h6v18Z" fill=#3F3A5A/>
  - year: 1280
    name: Aotearoa
    svg: |
      <path d="M-10 44L-34-30Q-8-16 8-36ZM22 44L10-14Q28-6 44-22Z" fill=#FDE7B8:#C9702E/>
      <path d="M-58 22Q-46 46 0 44T58 30Q50 60 0 60T-58 22" fill=#B4371E:#5B1E12/>
  - year: 1350
    name: Great Zimbabwe
    svg: |
      <path d="M4 60L12-18h18l8 78Z" fill=#D9CDB8:#8A7F6A/>
      <path d="M-58 60V20Q-30 10-4 18V60ZM30 60V26l28-4v38Z" fill=#C4B8A0:#7A705C/>
      <path d="M-55 28l5-6 5 5 5-7 5 6 5-7 5 7 5-7 5 7 5-6" stroke=#4A4234 sw=1.8/><repeat n=4>
      <path d="M-56 {36+i*6}H-6M32 {36+i*6}H56" stroke=#5B5342 stroke-dasharray="6 2"/></repeat>
  - year: 1420
    name: Forbidden City
    svg: |
      <path d="M-44 50V6h88v44Z" fill=#C81E1E/>
      <path d="M-60 22Q-44 20-38 8h76q6 12 22 14l-6 6H-54ZM-52-2Q-34-6-26-22h52Q34-6 52-2l-6 6H-46Z" fill=#FDE047:#D97706/>
      <path d="M-58 60V50H58v10Z" fill=#F8FAFC/>
      <path d="M-34 40H38" stroke=#5B1010 sw=18 stroke-dasharray="8 7" stroke-linecap=butt/>
  - year: 1455
    name: Printing press
    svg: |
      <path d="M-30 58V-30M30 58V-30M-34-24h68M-42 36h84" stroke=#A8682E sw=10/>
      <path d="M0-24V10M0-4l24-6" stroke=#CBD5E1 sw=6/><rect x=-20 y=10 w=40 h=9 fill=#7C4A24/>
      <path d="M-22 24h40l8 8h-52Z" fill=#FFF/>
  - year: 1522
    name: Around the world
    svg: |
      <path d="M-24 36V-26M8 36V-46M36 36V-16" stroke=#6B4226 sw=2.5/>
      <path d="M-10-34h36q8 24 0 52h-36q8-26 0-52M-40-16h26q5 18 0 36h-26q6-18 0-36M30-10h18q6 14 0 28H30Z" fill=#FFFBEB:#E7D3B0/>
      <path d="M11-20V4M1-10h20" stroke=#DC2626 sw=4/>
      <path d="M-54 22h24v12h62l26-8Q44 60 24 60H-36Z" fill=#A8682E:#4A2A12/>
  - year: 1609
    name: The telescope
    svg: |
      <icon name=telescope y=16 r=46/>
  - year: 1653
    name: Taj Mahal
    svg: |
      <path d="M-52 58V0M52 58V0" stroke=#F8FAFC sw=6/>
      <path d="M-16 12C-36-14-6-22 0-36 6-22 36-14 16 12ZM-38 22a9 12 0 0 1 18 0ZM20 22a9 12 0 0 1 18 0ZM-40 60V22h22V12h36v10h22v38Z" fill=#FFFFFF:#E2D8E8/>
      <path d="M-9 58V34q9-16 18 0v24ZM-33 54V40q4-8 8 0v14ZM25 54V40q4-8 8 0v14Z" fill=#7C7098/>
  - year: 1687
    name: Newton's gravity
    svg: |
      <icon name=deciduous-tree y=10 r=54/><icon name=red-apple x=-14 y=-6 r=7/>
      <icon name=red-apple x=12 y=-16 r=7/><icon name=red-apple x=28 y=46 r=8/>
  - year: 1783
    name: First balloon flight
    svg: |
      <path d="M-12 34C-58-10-36-54 0-54S58-10 12 34Z" fill=#3B82F6:#1E3A8A/>
      <path d="M-36-20q12 14 24 0 12 14 24 0 12 14 24 0M-24 14h48" stroke=#FDE047 sw=3/>
      <icon name=sun y=-32 r=10/><rect x=-18 y=34 w=36 h=11 rx=3 fill=#DC2626/>
  - year: 1804
    name: Steam on rails
    svg: |
      <icon name=locomotive y=16 r=47/>
  - year: 1831
    name: The Great Wave
    svg: |
      <icon name=water-wave y=16 r=47/>
  - year: 1851
    name: Crystal Palace
    svg: |
      <path d="M-58 60V34h14V18h24a20 24 0 0 1 40 0h24v16h14v26Z" fill=#E0F2FE:#7DB8E0/><repeat n=11>
      <path d="M{i*8-40} 20V60" stroke=#FFF/></repeat>
      <path d="M-58 46H58M-44 34h88M0 18V-6M0 18L-14 2M0 18L14 2" stroke=#FFF sw=1.6/>
  - year: 1876
    name: The telephone
    svg: |
      <icon name=telephone y=22 r=42/>
  - year: 1889
    name: Eiffel Tower
    svg: |
      <path d="M-34 60Q-6 10-2-50L0-60 2-50Q6 10 34 60H20Q0 28-20 60ZM-8 26H8L0-2Z" fill=#E9A86A:#8A4A24 fill-rule=evenodd/>
      <path d="M-21 32h42M-12 6h24M-4-46h8" stroke=#FDE7B8 sw=3.5/>
  - year: 1903
    name: Powered flight
    svg: |
      <g transform=rotate(-8)><path d="M-56-10l10-8H56l-8 8ZM-56 18l10-8H56l-8 8Z" fill=#FFF7E6/>
      <repeat n=7><path d="M{i*16-48} -10v22" stroke=#C98F52 sw=1.8/></repeat>
      <path d="M-8 8H8" stroke=#1F2937 sw=6/><path d="M-14 18l-6 12h40l-6-12" stroke=#C98F52 sw=2/></g>
  - year: 1920
    name: Radio
    svg: |
      <icon name=radio y=20 r=44/>
  - year: 1937
    name: Golden Gate
    svg: |
      <path d="M-58 34Q-40 20-30-22 0 50 30-22 40 20 58 34" stroke=#FDBA9A sw=2/>
      <path d="M-30 60V-24M30 60V-24M-58 38H58" stroke=#EF4B2B sw=6/><repeat n=5>
      <path d="M{i*10-20} 36V{14-(i-2)^2*4}" stroke=#FDBA9A/></repeat>
  - year: 1953
    name: The double helix
    svg: |
      <icon name=dna y=12 r=46/>
  - year: 1969
    name: Moon landing
    svg: |
      <path d="M-20 30L-42 58h-7 14M20 30L42 58h-7 14M0 36v22" stroke=#FDE68A sw=3/>
      <path d="M-22 14l-4-18 14-16h24L26-4l-4 18Z" fill=#F8FAFC:#94A3B8/>
      <rect x=-28 y=14 w=56 h=26 rx=3 fill=#FDE047:#B45309/>
      <path d="M-16-8h10L-8 2ZM16-8H6L8 2Z" fill=#111827/>
  - year: 1981
    name: Space Shuttle
    svg: |
      <path d="M-8 40L0 60 8 40ZM-22 38l4 18 4-18ZM14 38l4 18 4-18Z" fill=#FEF08A:#F97316/>
      <path d="M0-42V26" stroke=#E2752B sw=22/><path d="M-18-28V36M18-28V36" stroke=#F1F5F9 sw=8/>
      <path d="M0-26Q8-18 8 6L28 34v5H-28v-5L-8 6Q-8-18 0-26" fill=#FFF stroke=#334155/>
      <path d="M-3-13h6" stroke=#111 sw=3/>
  - year: 1993
    name: The open Web
    svg: |
      <icon name=desktop-computer y=18 r=45/><icon name=globe-with-meridians y=8 r=18/>
  - year: 2007
    name: Smartphones
    svg: |
      <icon name=mobile-phone y=18 r=44/>
  - year: 2021
    name: Webb telescope
    svg: |
      <path d="M-58 42L0 28 58 42 0 58Z" fill=#F5D0FE:#8B7CC8/><repeat n=18>
      <path transform="translate(0,-8) rotate({i*60+(i > 11 ? 30 : 0)}) translate(0,{i < 6 ? 16 : i < 12 ? 32 : 27.7}) rotate({i > 11 ? 30 : 0})" d="M-8.6 0L-4.3-7.4H4.3L8.6 0 4.3 7.4H-4.3Z" fill=#FDE047:#F59E0B/></repeat>
