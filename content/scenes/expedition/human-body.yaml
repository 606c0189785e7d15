# Positions are centimetres from the lips, along the gut of a typical adult. Real lengths and times vary widely.
axis:
  name: Distance
  label: "{x < 100 ? round(x) : fixed(x / 100, 2)} {x < 100 ? 'cm' : 'm'} from the lips"
  profiles:
    seconds: { 0: 0, 10: 20, 40: 28, 65: 10800, 665: 27000, 815: 130000 }
    ph: { 0: 6.8, 39: 6.8, 44: 2, 64: 2, 74: 6, 300: 6.8, 660: 7.5, 670: 5.8, 815: 6.8 }
    logMicrobes: { 0: 8, 15: 8, 44: 3, 90: 3, 300: 5, 660: 8, 680: 11, 815: 11 }
  readOuts:
    Time taken: "{round(seconds / (seconds < 120 ? 1 : seconds < 7200 ? 60 : 3600))} {seconds < 120 ? 'seconds' : seconds < 7200 ? 'min' : 'hours'}"
    Acidity: 'pH {fixed(ph, 1)}'
    Microbes/ml: "{10 ^ (round(logMicrobes) - (logMicrobes < 5.5 ? 0 : logMicrobes < 8.5 ? 6 : 9))}{logMicrobes < 5.5 ? '' : logMicrobes < 8.5 ? ' million' : ' billion'}"
isFloating: true
vehicle: |
  <glow y=30 r=30 color=#FEF9C3/><rect x=-24 y=-48 w=48 h=92 rx=24 fill=#E0F2FE/><path d="M-24 10v-34a24 24 0 0 1 48 0v34Z" fill=#FDE047:#F59E0B/><sphere y=24 r=11 color=#0369A1/>
zones:
  - name: Mouth
    from: 0
    color: '#8A1F3D'
    panorama: |
      <path d="M0-400H800V60Q620 40 560-10 400-90 240-10 180 40 0 60Z" fill=#8A5636:#C98B62/>
      <path d="M340-190q-24 44 20 44 40 22 80 0 44 0 20-44" stroke=#7A4628 sw=7/>
      <repeat n=10>
      <rect x={202+i*40} y={(i-4.5)^2*2.6-66} w=37 h={58-abs(i-4.5)*4} rx=13 fill=#FFFFFF:#E5DED0/></repeat>
      <path d="M110 52Q250-110 360-112l40 14 40-14Q550-110 690 52 540-56 400-52 260-56 110 52" fill=#E8707E:#B83A55/>
    backdrop: |
      <scatter n=70><circle r=14 fill=#FB718522/></scatter>
    wall: |
      <repeat n=14><rect x={i*57.14+2} y=-66 w=52 h=60 rx=18 fill=#FFFFFF:#D9CFC0/></repeat>
      <ridge n=28 y=-22 h=12 smooth fill=#E8607A/>
    discoveries:
      - name: Enamel
        at: 2
        fact: The hardest material in your body is about 96% mineral. It has no living cells, so it cannot grow back once acid has worn it away.
        lessonId: acids-alkalis-and-ph-scale
        svg: |
          <icon name=tooth/>
      - name: Taste bud
        at: 5
        fact: Each bud is a cluster of 50 to 100 cells, replaced every couple of weeks. The tongue map is a myth, as every region with buds senses all tastes.
        svg: |
          <rect x=-48 y=-36 w=96 h=76 rx=20 fill=#FDA4AF:#E8607A/>
          <path d="M-8 34l-8 20M8 34l8 20M0 34v22M-4-36l-3-12M4-36l3-12" stroke=#FDE047 sw=2.5/><repeat n=4>
          <ellipse rx={30-i*8} ry=36 fill={hsl(280-i*8,80,86-i%2*16)}/></repeat><repeat n=5>
          <circle cx={i*11-22} cy={noise(i)*16-4} r=3 fill=#6B21A8/></repeat>
      - name: Saliva
        at: 7
        fact: You make about a litre a day. Its enzyme amylase cuts starch into sugar, which is why bread turns sweet if you keep chewing.
        lessonId: enzyme-active-sites
        svg: |
          <icon name=droplet r=44/><icon name=bubbles x=30 y=-26 r=22/>
  - name: Gullet
    from: 12
    color: '#6E1A3A'
    backdrop: |
      <repeat n=16><path d="M0 {i*50}q400 90 800 0" stroke=#FB71851C sw=22/></repeat>
    wall: |
      <ridge n=6 y=-34 h=80 smooth fill=#F08A9B/><ridge n=6 y=-22 h=76 smooth fill=#C93F5E/><repeat n=40>
      <path d="M{i*20} 0v-26" stroke=#8A1F3D sw=7/></repeat>
    discoveries:
      - name: Epiglottis
        at: 13
        fact: Each time you swallow, this flap of cartilage tips over the entrance to your windpipe, and your breathing pauses.
        lessonId: reflex-arc
        svg: |
          <rect x=-18 y=-8 w=36 h=62 rx=8 fill=#F9A8B8/><repeat n=5>
          <path d="M-17 {i*11+2}q17 6 34 0" stroke=#E0F2FE sw=5/></repeat>
          <ellipse cy=-8 rx=18 ry=7 fill=#4A0D24/>
          <path d="M-22-6Q-26-50 30-42 24-20-22-6" fill=#FECDD3:#FB7185/>
      - name: Peristalsis
        at: 20
        fact: A ring of muscle squeezes shut behind each mouthful and pushes it along. It works even if you are upside down.
        lessonId: digestion-and-absorption
        svg: |
          <path id=s d="M-16-50Q-2-30-8-20-46 10-16 38v14" stroke=#FDA4AF sw=11/>
          <use href=#s transform=scale(-1,1)/><sphere y=12 r=19 color=#FBBF24/>
          <path d="M-46-26h18l-6-6m6 6-6 6M46-26H28l6-6m-6 6 6 6" stroke=#FFF sw=3/>
      - name: Lungs, either side
        at: 26
        fact: The windpipe forks just in front of you. Its branches end in hundreds of millions of air sacs, where oxygen enters the blood.
        lessonId: lungs-and-gas-exchange
        svg: |
          <icon name=lungs/>
      - name: Heart, next door
        at: 33
        fact: It beats about 100,000 times a day, right against the gullet. Doctors lower ultrasound probes to this spot for a clear view of it.
        lessonId: heart-and-double-circulation
        svg: |
          <glow r=58 color=#FDA4AF/><icon name=anatomical-heart/>
      - name: Diaphragm
        at: 38
        fact: You pass through a gap in the dome of muscle that powers breathing. A sudden twitch of it is a hiccup.
        lessonId: lungs-and-gas-exchange
        svg: |
          <path d="M-54 36Q-50-30 0-22 50-30 54 36 0 2-54 36" fill=#FDA4AF:#E11D48/><repeat n=9>
          <path d="M{i*5-20} -14Q{i*10-40} -8 {i*11.5-46} {18+abs(i-4)*3}" stroke=#FFE4E688 sw=1.5/></repeat>
          <path d="M0-50v32M0 24v26" stroke=#FED7AA sw=12/>
  - name: Stomach
    from: 40
    color: '#9A3420'
    panorama: |
      <ridge n=14 y=50 h=22 smooth fill=#D9E84A99:#D9E84A00/><scatter n=36 y=50 h=200>
      <circle r=8 stroke=#F7FEC7AA sw=2/></scatter>
    backdrop: |
      <repeat n=10>
      <path d="M{i*84} 0q50 100 0 200t0 200 0 200 0 200" stroke=#FDBA741C sw=30 stroke-linecap=butt/></repeat>
      <scatter n=44><circle r=8 stroke=#ECFCCB55 sw=1.5/></scatter>
    wall: |
      <ridge n=24 y=-20 h=46 smooth fill=#FDE68A77/><ridge n=24 y=-10 h=46 smooth fill=#EE7A62/>
      <ridge n=24 h=30 smooth fill=#B83A35/>
    discoveries:
      - name: The stomach
        at: 44
        fact: Empty, it is about the size of your fist. Its folds flatten out to hold a litre or more, and three layers of muscle churn the meal.
        lessonId: digestion-and-absorption
        svg: |
          <path d="M-8-52q0 22 12 26M-22 22q-22-6-24 24" stroke=#FDA4AF sw=14/>
          <path d="M-2-30Q40-52 48-4 48 44 0 42-22 40-28 22-24 10-8 10 8 0-2-30" fill=#FECDD3:#F0627E/>
          <path d="M22-22Q36 10 6 26M34-14Q42 16 20 30M14-12Q18 10-4 20" stroke=#BE123C55 sw=2.5/>
      - name: Acid factory
        at: 49
        fact: Parietal cells pump out hydrochloric acid, which kills most microbes. A layer of mucus stops the stomach from digesting itself.
        lessonId: acids-alkalis-and-ph-scale
        svg: |
          <path d="M-14-24Q-54 20-38 42 0 58 38 42 54 20 14-24L6 8H-6Z" fill=#FBCFE8:#E879A9/>
          <sphere y=30 r=12 color=#7C3AED/><repeat n=7>
          <sphere x={(noise(i)-0.5)*i*9} y={-i*8} r=5 color=#D9F99D/></repeat>
      - name: Pepsin
        at: 54
        fact: This enzyme snips proteins into fragments. It is made in a harmless form, and only switches on when it meets acid.
        lessonId: enzyme-active-sites
        svg: |
          <path d="M-4 0L24-28A40 40 0 1 0 24 28Z" fill=#C4B5FD:#7C3AED/><repeat n=8>
          <sphere x={22+abs(i-3.5)*8} y={i*12-42} r=7 color={hsl(i*40,85,66)}/></repeat>
      - name: Helicobacter
        at: 60
        fact: This bacterium survives by neutralising the acid around it, and causes many ulcers. Barry Marshall drank a culture of it to show that it inflames the stomach.
        lessonId: antibiotic-selective-toxicity
        svg: |
          <repeat n=4><path d="M-22 12q-14 {i*10-16} -20 {i*8-4}t-14 {i*5}" stroke=#D9F99D sw=1.8/></repeat>
          <path d="M-18 10Q-12-16 6-6T40-24" stroke=#84CC16 sw=22/>
          <path d="M-18 4Q-12-20 6-11" stroke=#ECFCCB88 sw=4/>
      - name: Pylorus
        at: 64
        fact: This ring of muscle lets only a few millilitres through at a time. Most pieces must be ground below about 2 mm to pass.
        svg: |
          <path d="M-50-46Q-30-6-8 0-20 20-18 50H18Q20 20 8 0 30-6 50-46Z" fill=#FECDD3:#FB9AAB/>
          <rect x=-34 y=-12 w=30 h=24 rx=12 fill=#E11D48/><rect x=4 y=-12 w=30 h=24 rx=12 fill=#E11D48/>
          <repeat n=4><circle cx={i*16-24} cy={-34+i%2*8} r=7 fill=#D97706/>
          <circle cx={(i%2*2-1)*i*2} cy={i*13} r=2.5 fill=#D97706/></repeat>
  - name: Small intestine
    from: 65
    color: '#A83A55'
    backdrop: |
      <scatter n=70 spin=25><path d="M0 0v-44" stroke=#FECDD31E sw=22/></scatter><scatter n=44>
      <circle r=3 fill=#FDE68A99/></scatter>
    wall: |
      <repeat n=25><path d="M{i*32} 0q8-30 {noise(i)*14-7} -{56+noise(i)*40}" stroke=#F9A0AE sw=25/>
      <path d="M{i*32} 0q8-30 {noise(i)*14-7} -{54+noise(i)*40}" stroke=#DC2649 sw=3/></repeat>
      <rect y=-18 w=800 h=18 fill=#D9506E/>
    discoveries:
      - name: Liver and bile
        at: 73
        fact: Bile, made in the liver and stored in the green gall bladder, pours in here. Like soap, it breaks fat into tiny droplets.
        lessonId: soap-and-micelles
        svg: |
          <path d="M-14 12q-14 26 0 26T-2 12M0 12v40" fill=#4ADE80 stroke=#22C55E sw=4/>
          <path d="M-52 0Q-54-40-6-36L54-30Q48-2 12 8-20 14-44 32-54 24-52 0" fill=#C2553A:#6B1D14 stroke=#FDBA9A sw=1.5/>
          <path d="M10-34Q4-12 12 8" stroke=#FDBA9A sw=2/>
      - name: Pancreas
        at: 74
        fact: Its juice neutralises stomach acid and digests fat, protein and starch. It also releases insulin into the blood.
        lessonId: insulin-and-blood-glucose
        svg: |
          <repeat n=24>
          <circle cx={i*3.8-38} cy={6-i*0.9+(i%3-1)*(15-i*0.5)} r={14-i*0.28} fill=#FDE68A:#F0A83A/></repeat>
          <path d="M-50 18Q-10-2 46-13M-20 5l-6-12M0-2l6 9M14-6l-2-8" stroke=#FFFBEB sw=2.5/>
      - name: Villi
        at: 130
        fact: Millions of soft fingers, each up to a millimetre tall, line the wall. Each holds blood vessels that carry nutrients away.
        lessonId: surface-area-to-volume-in-animals
        svg: |
          <repeat n=3><g transform=translate({i*35-35},{abs(i-1)*12})>
          <path d="M-16 {48-abs(i-1)*12}V-34a16 16 0 0 1 32 0V{48-abs(i-1)*12}Z" fill=#FFE4E6:#FB9AAB/>
          <path d="M-7 34V-30q0-8 7-8" stroke=#DC2626 sw=3/><path d="M7 34V-30q0-8-7-8" stroke=#2563EB sw=3/>
          <path d="M0 34V-26" stroke=#FACC15 sw=3/></g></repeat>
      - name: Lining cell
        at: 190
        fact: Each cell wears a brush of microvilli and lasts only a few days. Together they give the gut a surface of about 30 square metres.
        lessonId: cells-tissues-and-organs
        svg: |
          <repeat n=8><path d="M{i*7-24.5} -26v-24" stroke=#FED7AA sw=4.5/></repeat>
          <rect x=-29 y=-30 w=58 h=82 rx=12 fill=#FFEDD5:#FDA47A/><sphere y=24 r=15 color=#8B5CF6/>
          <path d="M-16-10l8 6M10-14l6 10" stroke=#EA580C sw=6/>
      - name: Glucose
        at: 240
        fact: Starch has now been cut into single sugar rings. Proteins in the lining pull each one inside, along with sodium ions.
        lessonId: membrane-diffusion-and-active-transport
        svg: |
          <repeat n=6><path transform=rotate({i*60}) d="M26 0L13 22.5" stroke=#FFF sw=5/></repeat><repeat n=5>
          <path transform=rotate({i*60}) d="M26 0H46" stroke=#FFF sw=4/>
          <sphere x={46*cosd(i*60)} y={46*sind(i*60)} r=8 color="{i == 4 ? '#64748B' : '#F87171'}"/></repeat>
          <sphere x=-36 y=-46 r=8 color=#F87171/><repeat n=6>
          <sphere x={26*cosd(i*60)} y={26*sind(i*60)} r=10 color="{i == 5 ? '#F87171' : '#64748B'}"/></repeat>
      - name: Red blood cells
        at: 300
        fact: They squeeze in single file through capillaries just beneath the lining. This blood goes to the liver first, which sorts what you absorbed.
        lessonId: blood-components
        svg: |
          <glow r=58 color=#FFE4E6/><repeat n=3><g transform="rotate({i*120+10}) translate(0,-26)">
          <ellipse rx=26 ry=20 fill=#F87171:#DC2626/><ellipse rx=13 ry=9 fill=#991B1B:#EF4444/></g></repeat>
      - name: The gut's own nerves
        at: 400
        fact: Hundreds of millions of neurons are woven into the gut wall. They can coordinate its movements without orders from the brain.
        lessonId: reflex-arc
        svg: |
          <g transform=translate(-18,-18)><glow r=40 color=#FDE047/><repeat n=6>
          <path transform=rotate({i*50+100}) d="M0 0H24l10-8M24 0l10 8" stroke=#FDE68A sw=3/></repeat>
          <path d="M0 0L58 58l14 2M58 58l2 14" stroke=#FDE68A sw=3/>
          <path d="M18 18L54 54" stroke=#7DD3FC sw=9 stroke-dasharray="7 12"/><circle r=14 fill=#FCD34D/>
          <circle r=6 fill=#B45309/></g>
      - name: Immune sentries
        at: 540
        fact: Patches of immune tissue sample whatever passes. They must attack germs, yet leave food and helpful bacteria alone.
        lessonId: immune-memory-and-vaccines
        svg: |
          <repeat n=14>
          <circle cx={33*cosd(i*26)-6} cy={33*sind(i*26)} r={7+noise(i)*5} fill=#E0E7FF/></repeat>
          <circle cx=-6 r=35 fill=#FFFFFF:#C7D2FE/><path d="M-20-8Q-24 16 2 12" stroke=#8B5CF6 sw=17/>
          <path d="M40-26l10-12" stroke=#84CC16 sw=10/>
      - name: Vitamin B12
        at: 640
        fact: Only this last stretch absorbs it well. The vitamin has a cobalt atom at its heart, and only microbes can make it.
        svg: |
          <circle r=31 stroke=#FFE4E6 sw=3/><repeat n=4><g transform=rotate({i*90+45})>
          <path d="M0 0V-20" stroke=#FFF sw=2/>
          <path d="M0-20l14-11-5 -17h-18l-5 17Z" fill=#FDA4AF stroke=#FFF sw=3/>
          <circle cy=-20 r=5 fill=#60A5FA/></g></repeat><sphere r=12 color=#F0ABFC/>
  - name: Large intestine
    from: 665
    color: '#4E2456'
    backdrop: |
      <scatter n=120 spin=180>
      <path d="M-7 0H7" stroke={hsl(80+noise(i)*220,75,70)} sw=8 opacity=.25/></scatter>
    wall: |
      <repeat n=6><ellipse cx={i*133.33} rx=76 ry=66 fill=#D98AB0:#5B1F4F stroke=#A7F3D055 sw=9/></repeat>
      <scatter n=34 y=-92 h=26 spin=180>
      <path d="M-4 0H4" stroke={hsl(80+noise(i)*220,75,70)} sw=5/></scatter>
    discoveries:
      - name: Appendix
        at: 668
        fact: This finger-sized dead end is rich in immune tissue. It may be a refuge from which good bacteria restock the gut after illness.
        svg: |
          <path d="M2 16Q0 48 20 44T42 50" stroke=#FB7185 sw=9/><path d="M14-14H48" stroke=#FECDD3 sw=15/>
          <repeat n=3><ellipse cx=-10 cy={4-i*20} rx=32 ry=18 fill=#FBCFE8:#E879A9/></repeat>
      - name: Microbiome
        at: 690
        fact: Some 38 trillion bacteria live here, roughly one for each of your own cells. Together they weigh about 200 g.
        lessonId: niche-partitioning
        svg: |
          <repeat n=17>
          <path transform="rotate({i*137.5}) translate({sqrt(i)*11.5},0) rotate({i*50})" d="M{-(i%3)*3} 0H{i%3*3+0.1}" stroke={hsl(i*47,80,68)} sw=11/></repeat>
      - name: Fibre feast
        at: 720
        fact: You cannot digest fibre, but your bacteria can. They ferment it into fatty acids that feed the gut's lining, and into gas.
        svg: |
          <icon name=broccoli x=-8 y=6 r=44/><icon name=bubbles x=34 y=-32 r=20/>
      - name: Bacteriophage
        at: 750
        fact: Most viruses in your gut infect bacteria, not you. This kind lands on its host and injects its DNA through its tail.
        lessonId: viral-replication-cycle
        svg: |
          <path d="M0 28L-22 18-40 48M0 28L22 18 40 48M0 28l-12 4-6 22M0 28l12 4 6 22" stroke=#A5F3FC sw=3/>
          <path d="M0-10V28" stroke=#67E8F9 sw=9/>
          <path d="M0-56L22-43V-19L0-6-22-19V-43Z" fill=#A5F3FC:#0891B2/>
          <path d="M0-56L-12-26H12ZM-22-43l10 17L0-6l12-20 10-17" stroke=#ECFEFF sw=1.2/>
      - name: Water recovery
        at: 780
        fact: About 1.5 litres of fluid enter the colon each day. It takes back roughly nine tenths, by absorbing salt so that water follows.
        lessonId: membrane-diffusion-and-active-transport
        svg: |
          <icon name=sweat-droplets r=46/>
      - name: What is left
        at: 808
        fact: Faeces are about three quarters water, and much of the rest is bacteria. The brown comes from the remains of old red blood cells.
        svg: |
          <icon name=roll-of-paper r=44/>
  - name: Daylight
    from: 815
    color: '#7CC4F5'
    panorama: |
      <icon name=sun-behind-small-cloud x=400 y=110 r=64/>
    backdrop: |
      <scatter n=9><path d="M-70 0a20 20 0 0 1 22-26 34 34 0 0 1 64-10 26 26 0 0 1 44 36Z" fill=#FFFFFF70/></scatter>
