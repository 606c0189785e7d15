# Positions are sizes in metres.
axis:
  name: Size
  isLogarithmic: true
  label: "{x / (x >= 0.01 ? 0.01 : x >= 1e-3 ? 1e-3 : x >= 1e-6 ? 1e-6 : x >= 1e-9 ? 1e-9 : x >= 1e-12 ? 1e-12 : x >= 1e-15 ? 1e-15 : 1e-18)} {x >= 0.01 ? 'cm' : x >= 1e-3 ? 'mm' : x >= 1e-6 ? 'µm' : x >= 1e-9 ? 'nm' : x >= 1e-12 ? 'pm' : x >= 1e-15 ? 'fm' : 'am'}"
  readOuts:
    In metres: '{x}'
    Magnified: "{x > 1e-6 ? 0.18 / x : sci(0.18 / x)}{x > 1e-6 ? '×' : ''}"
    Seen with: "{x >= 5e-5 ? 'Your eyes' : x >= 2e-7 ? 'Microscope' : x >= 5e-11 ? 'Electrons' : 'Accelerator'}"
isFloating: true
vehicle: <icon name=magnifying-glass-tilted-right r=46/>
zones:
  - name: In your hand
    from: 0.18
    color: '#A8623E'
    panorama: |
      <rect y=-400 w=800 h=800 fill=#1E1B4B:#4C2A6B:#A8623E/>
      <glow x=400 y=-20 r=300 color=#FDBA74 opacity=.6/>
      <path d="M350 50L288-6M362 0L340-92M394-10L390-116M426-6L440-104M452 14L484-62" stroke=#E0A070 sw=32/>
      <path d="M342-10H466Q478 70 450 110L470 400H330L356 110Q330 70 342-10" fill=#E0A070:#C98456:#A8623E/>
      <path d="M362 30q40 10 40 66M372 22q44 16 80 4" stroke=#A8623E88 sw=3/>
    backdrop: |
      <repeat n=20><path d="M0 {i*40}q200-70 400 0t400 0" stroke=#FED7AA1C sw=18/></repeat>
    discoveries:
      - name: Your hand
        at: 0.18
        fact: It has 27 bones, but the fingers themselves hold no muscles to bend them. Tendons pull them from the palm and forearm.
        lessonId: antagonistic-muscles
        svg: |
          <circle r=52 fill=#1E3A8A:#0F172A stroke=#BAE6FD sw=2/>
          <path d="M-8 30L-36 2M-5 26L-18-36M0 26V-42M5 26L16-37M9 28L32-22" stroke=#E0F2FE sw=5 stroke-dasharray="16 7 9 7 6 7"/>
          <repeat n=8><circle cx={i%4*7-10} cy={34+floor(i/4)*7} r=3 fill=#E0F2FE/></repeat>
      - name: Fingerprint
        at: 0.015
        fact: Its ridges form before birth and last for life. Even identical twins have different prints.
        svg: |
          <ellipse rx=42 ry=53 fill=#FBD0A8:#E0A070/><repeat n=7>
          <ellipse rx={3+i*5.5} ry={6+i*6.8} stroke=#8A4A28 sw=2.2 stroke-dasharray="{30+i*9} 5"/></repeat>
      - name: Ant
        at: 0.004
        fact: Small animals are strong for their weight. Halve an animal's length and it keeps a quarter of its strength, but only an eighth of its mass.
        lessonId: surface-area-to-volume-in-animals
        svg: |
          <glow r=58 color=#FFEDD5/><icon name=ant/>
      - name: Grain of salt
        at: 0.0004
        fact: It is a cube because its sodium and chloride ions stack in a cubic grid, over a million of them along each edge.
        lessonId: ionic-bonding
        svg: |
          <path d="M0-46L42-24V26L0 48-42 26V-24Z" fill=#E2E8F0/><path d="M0-46L42-24 0-2-42-24Z" fill=#FFF/>
          <path d="M0-2L42-24V26L0 48Z" fill=#B4C2D6/>
      - name: Dust mite
        at: 0.0003
        fact: This eyeless relative of spiders lives in bedding and eats flakes of shed skin. It absorbs its water from the air.
        svg: |
          <g id=l><repeat n=4>
          <path d="M16 {i*12-20}l20 {i*8-16} 12 {i*9-12}" stroke=#F5DDB8 sw=4.5/></repeat></g>
          <use href=#l transform=scale(-1,1)/><path d="M-9-28L0-48 9-28Z" fill=#E9B872/>
          <ellipse cy=4 rx=27 ry=36 fill=#FFF7E6:#E3C08E/>
          <path d="M-20-10q20 8 40 0M-22 6q22 8 44 0M-18 22q18 8 36 0" stroke=#B98A5877 sw=1.5/>
  - name: Cells
    from: 0.0001
    color: '#9D2F62'
    backdrop: |
      <scatter n=36 spin=180><ellipse rx=58 ry=46 fill=#FBCFE812 stroke=#FBCFE82A sw=3/>
      <circle cx=8 r=13 fill=#F0ABFC28/></scatter>
    wall: |
      <repeat n=10><rect x={i*80+1} y={-50-noise(i)*30} w=78 h=110 rx=28 fill=#F9A8D4:#BE4B86/>
      <circle cx={i*80+40} cy={-18-noise(i)*22} r=12 fill=#7E22CE/></repeat>
    discoveries:
      - name: Width of a hair
        at: 0.00007
        fact: A hair is about the thinnest thing that you can see unaided. Its surface is tiled with dead, overlapping cells.
        svg: |
          <g transform=rotate(30)><rect x=-20 y=-48 w=40 h=96 rx=6 fill=#C98F52:#6B4226/><repeat n=8>
          <path d="M-19 {i*11-38}l10 {noise(i)*5} 12-5 16 3" stroke=#FDE7B8 sw=1.3/></repeat>
          <ellipse cy=-46 rx=20 ry=7 fill=#F3CD8E/></g>
      - name: Skin cell
        at: 0.00003
        fact: Born at the base of the skin's outer layer, it is pushed upwards, flattens, dies and flakes off, all in a month or two.
        lessonId: cells-tissues-and-organs
        svg: |
          <path d="M-50-8L-26-42 22-44 50-10 36 36-20 44Z" fill=#FFE4D0:#F5A98A stroke=#FFF1E6 sw=3/>
          <sphere r=14 color=#8B5CF6/><repeat n=9>
          <path transform=rotate({i*40}) d="M{24+noise(i)*8} 0l3 4" stroke=#EA580C sw=4/></repeat>
      - name: Red blood cell
        at: 0.000008
        fact: It has no nucleus, which leaves room for about 270 million molecules of haemoglobin. You make over two million of these cells a second.
        lessonId: blood-components
        svg: |
          <ellipse rx=50 ry=42 fill=#FB7185:#DC2626/><ellipse rx=27 ry=20 fill=#991B1B:#F87171/>
      - name: Cell nucleus
        at: 0.000006
        fact: About two metres of DNA are packed in here. Thousands of pores control what goes in and out.
        lessonId: cell-organelles
        svg: |
          <sphere r=48 color=#A78BFA><repeat n=30>
          <circle transform=rotate({i*137.5}) cx={sqrt(i)*8.4} r=2.4 stroke=#EDE9FE sw=1.4/></repeat></sphere>
          <path d="M0 0V-48A48 48 0 0 1 48 0Z" fill=#3B1A78/>
          <path d="M6-8q4-34 12-24t-2 16 16-10 4 20" stroke=#F9A8D4 sw=2/>
      - name: Chromosome
        at: 0.000004
        fact: DNA only coils into this X when a cell is about to divide. The two halves are identical copies, ready to be pulled apart.
        lessonId: mitosis-and-cell-cycle
        svg: |
          <path id=c d="M-24-42Q-18-16-4-6-20 14-24 42" stroke=#7DD3FC sw=19/>
          <use href=#c transform=scale(-1,1)/>
          <path d="M-29-30l15-5M29-30l-15-5M-28 24l16 4M28 24l-16 4M-23 12l14 6M23 12l-14 6" stroke=#1D4ED8 sw=4/>
          <circle cy=-6 r=6 fill=#FDE047/>
      - name: Bacterium
        at: 0.000002
        fact: E. coli swims by spinning corkscrew tails with rotary motors. Well fed, it can divide every 20 minutes.
        lessonId: antibiotic-resistance
        svg: |
          <g transform=rotate(-30)><repeat n=3>
          <path d="M-18 {i*6-6}q-10 {i*8-14} -20 {i*4-4}t-20 {i*6-6}" stroke=#D9F99D sw=2/></repeat>
          <rect x=-22 y=-17 w=74 h=34 rx=17 fill=#BEF264:#16A34A/>
          <path d="M-6 0q8-14 14 0t14 0 12 2-20 4-20-6" stroke=#14532D sw=1.8/></g>
      - name: Mitochondrion
        at: 0.000001
        fact: Its folded inner membrane makes ATP, the cell's fuel. It has its own DNA, which you inherited from your mother.
        lessonId: chemiosmosis-and-atp-synthase
        svg: |
          <g transform=rotate(-25)><rect x=-54 y=-27 w=108 h=54 rx=27 fill=#FB923C:#C2410C/>
          <rect x=-48 y=-21 w=96 h=42 rx=21 fill=#FFEDD5/><repeat n=7>
          <path d="M{i*12-36} {i%2 ? 21 : -19}V{i%2 ? -6 : 6}" stroke=#F97316 sw=6/></repeat></g>
  - name: Molecules
    from: 0.0000006
    color: '#3F2A9A'
    backdrop: |
      <scatter n=22 spin=180>
      <path d="M0-26L22-13V13L0 26-22 13V-13ZM22 13l22 13M0-26v-24" stroke=#C4B5FD30 sw=4/>
      <circle cx=44 cy=26 r=8 fill=#67E8F938/><circle cy=-50 r=8 fill=#F9A8D438/></scatter>
    wall: |
      <repeat n=50><g transform=translate({i*16},{10*sind(i*14.4)-36})>
      <path d="M-3-20v17M3-20v17M-3 20V3M3 20V3" stroke=#FDE68A sw=2/>
      <circle cy=-24 r=8 fill=#67E8F9:#0E7490/><circle cy=24 r=8 fill=#67E8F9:#0E7490/></g></repeat>
    discoveries:
      - name: A wave of green light
        at: 5.3e-7
        fact: Ordinary microscopes cannot separate details smaller than about half a wavelength. From here down, every colour you see is invented.
        lessonId: electromagnetic-spectrum
        svg: |
          <glow r=58 color=#22C55E/><path d="M-52 0Q-26-70 0 0T52 0" stroke=#BBF7D0 sw=6/>
      - name: Flu virus
        at: 1e-7
        fact: Eight strands of RNA sit in a spiky coat. The spikes keep mutating, which is why the vaccine is updated every year.
        lessonId: antigenic-drift-and-shift
        svg: |
          <repeat n=18><g transform=rotate({i*20})><path d="M34 0H48" stroke=#FDE68A sw=3/>
          <circle cx=49 r=4 fill="{i%3 ? '#FDE047' : '#FB7185'}"/></g></repeat><sphere r=37 color=#2DD4BF/>
          <repeat n=8>
          <path d="M{i*6.4-22} {abs(i-3.5)*3-22}q4 8 0 {22-abs(i-3.5)*3}t0 {22-abs(i-3.5)*3}" stroke=#F0FDFA sw=2/></repeat>
      - name: Ribosome
        at: 2.5e-8
        fact: This machine reads RNA three letters at a time, and adds one amino acid to a growing protein for each triplet.
        lessonId: genetic-code-and-translation
        svg: |
          <ellipse cy=30 rx=34 ry=17 fill=#FDE68A:#F59E0B/>
          <path d="M-40 12Q-44-32 0-30T40 12Z" fill=#93C5FD:#2563EB/>
          <path d="M-56 20Q0 8 56 20" stroke=#FB7185 sw=4/><repeat n=6>
          <sphere x={i*8} y={-32-i*3-4*sin(i*1.5)} r=5 color={hsl(i*60,85,68)}/></repeat>
      - name: Antibody
        at: 1.2e-8
        fact: The two tips of this Y-shaped protein grip one particular target. Your body can make billions of different versions.
        lessonId: clonal-selection-of-antibodies
        svg: |
          <path d="M-6 48V2L-34-34M6 48V2L34-34" stroke=#F9A8D4 sw=12/>
          <path d="M-24 2L-46-26M24 2L46-26" stroke=#FDE68A sw=10/>
      - name: Haemoglobin
        at: 6e-9
        fact: Each of its four chains cradles one iron atom, which can hold one molecule of oxygen.
        lessonId: haemoglobin-cooperativity
        svg: |
          <repeat n=4><g transform="rotate({i*90}) translate(20,20)"><repeat n=9 as=j>
          <circle cx={15*cosd(j*40)} cy={15*sind(j*40)} r=10 fill="{i%2 ? '#FDA4AF:#E11D48' : '#BAE6FD:#3B82F6'}"/></repeat>
          <sphere r=8 color=#FDE047/></g></repeat>
      - name: Width of DNA
        at: 2e-9
        fact: The double helix makes one turn about every ten rungs. One set of your chromosomes has three billion of those rungs.
        lessonId: dna-base-pairing-and-replication
        svg: |
          <g transform=rotate(25)><repeat n=17>
          <path d="M{24*sin(i*0.42)} {i*6-48}H{-24*sin(i*0.42)}" stroke={hsl(i*90,80,76)} sw=2.6/>
          <sphere x={24*sin(i*0.42)} y={i*6-48} r=5 color=#38BDF8/>
          <sphere x={-24*sin(i*0.42)} y={i*6-48} r=5 color=#F472B6/></repeat></g>
      - name: Water molecule
        at: 2.8e-10
        fact: About 99 in every 100 molecules in your body are water. Its bent shape gives it a positive and a negative side, so it clings to its neighbours.
        lessonId: hydrogen-bonding-in-water
        svg: |
          <sphere x=-30 y=20 r=20 color=#FFFFFF/><sphere y=-6 r=33 color=#F87171/>
          <sphere x=30 y=20 r=20 color=#FFFFFF/>
  - name: Inside the atom
    from: 2e-10
    color: '#0E3A6B'
    backdrop: |
      <scatter n=9><glow r=130 color=#38BDF8 opacity=.3/></scatter><scatter n=320>
      <circle r=1.1 fill=#7DD3FC66/></scatter>
    discoveries:
      - name: Carbon atom
        at: 1.5e-10
        fact: Its six electrons are spread out in clouds, not circling like planets. Four of them form the bonds that hold life's molecules together.
        lessonId: electron-shells
        svg: |
          <repeat n=4>
          <glow x={26*cosd(i*90+45)} y={26*sind(i*90+45)} r=38 color="{i%2 ? '#F472B6' : '#22D3EE'}"/></repeat>
          <stars r=50 count=260/><glow r=18/>
      - name: Hydrogen atom
        at: 1.06e-10
        fact: One proton and one electron make the simplest atom. Most of your atoms are hydrogen, with nuclei as old as the universe.
        lessonId: big-bang-nucleosynthesis
        svg: |
          <glow r=58 color=#38BDF8/><glow r=44 color=#BAE6FD/><stars r=44 count=200/>
          <circle r=2.5 fill=#EF4444/>
      - name: An X-ray wave
        at: 2e-11
        fact: The X-rays used in hospitals have waves smaller than an atom. Calcium absorbs them better than flesh does, so bones cast shadows.
        lessonId: electromagnetic-spectrum
        svg: |
          <glow r=56 color=#A78BFA/>
          <path d="M-54 0q4.5-20 9 0t9 0q4.5-60 9 0t9 0q4.5-90 9 0t9 0q4.5-90 9 0t9 0q4.5-60 9 0t9 0q4.5-20 9 0t9 0" stroke=#EDE9FE sw=2.6/>
      - name: The long gap
        at: 5e-13
        fact: There is only a thin haze of electron cloud here. If the atom were a stadium, its nucleus would be a pea at the centre.
        lessonId: nuclear-model-of-the-atom
        svg: |
          <repeat n=4>
          <circle r={14+i*13} stroke=#BAE6FD sw=1.5 stroke-dasharray="1 6" opacity={1-i*0.2}/></repeat>
          <glow r=12 color=#FDE047/><circle r=1.6 fill=#FFF/>
  - name: The nucleus
    from: 3e-14
    color: '#1A0F38'
    backdrop: |
      <scatter n=26><glow r=44 color="{i%2 ? '#F43F5E' : '#3B82F6'}" opacity=.35/></scatter>
    wall: |
      <scatter n=50 y=-34 h=44><sphere r=24 color="{i%2 ? '#C2304E' : '#3560B8'}"/></scatter>
    discoveries:
      - name: Iron nucleus
        at: 9e-15
        fact: With 26 protons and 30 neutrons, it is one of the most tightly bound nuclei. The iron in your blood was made in exploding stars.
        lessonId: core-collapse-supernovae
        svg: |
          <glow r=60 color=#FB923C/><repeat n=34>
          <sphere x={sqrt(33-i)*6.4*cosd(i*137.5)} y={sqrt(33-i)*6.4*sind(i*137.5)} r=11 color="{i%2 ? '#FB7185' : '#93C5FD'}"/></repeat>
      - name: Carbon nucleus
        at: 5.5e-15
        fact: Six protons and six neutrons hold over 99.9% of the atom's mass. The strong force binds them, although the protons repel each other.
        lessonId: atomic-number-and-isotopes
        svg: |
          <repeat n=12>
          <sphere x={sqrt(11-i)*9*cosd(i*137.5)} y={sqrt(11-i)*9*sind(i*137.5)} r=16 color="{i%2 ? '#FB7185' : '#93C5FD'}"/></repeat>
      - name: Proton
        at: 1.7e-15
        fact: Its two up quarks and one down quark supply only about 1% of its mass. The rest comes from the energy of the quarks and gluons inside.
        lessonId: mass-energy-equivalence
        svg: |
          <circle r=50 fill=#FB718533 stroke=#FDA4AF sw=1.5/>
          <path d="M0-26L23 14H-23Z" stroke=#FDE68A sw=4 stroke-dasharray="1 6"/><repeat n=3>
          <glow x={26*sind(i*120)} y={-26*cosd(i*120)} r=28 color={hsl(i*120,90,60)}/>
          <sphere x={26*sind(i*120)} y={-26*cosd(i*120)} r=12 color={hsl(i*120,90,66)}/></repeat>
  - name: Quarks
    from: 8e-16
    color: '#2E0A36'
    backdrop: |
      <scatter n=34 spin=180><path d="M-24 0q4-12 8 0t8 0 8 0 8 0 8 0 8 0" stroke=#FDE68A44 sw=2/>
      <glow x=-26 r=16 color={hsl(i*120,90,60)}/><glow x=26 r=16 color={hsl(i*120+180,90,60)}/></scatter>
    discoveries:
      - name: Gluon field
        at: 4e-16
        fact: Gluons bind quarks with a pull that does not fade with distance. Stretch the bond far enough and its energy turns into new quarks.
        svg: |
          <glow r=54 color=#F59E0B/><repeat n=7>
          <ellipse cx={i*11-33} rx=8 ry=16 stroke=#FEF08A sw=2.6/></repeat><sphere x=-46 r=11 color=#F87171/>
          <sphere x=46 r=11 color=#22D3EE/>
      - name: Reach of the weak force
        at: 2.5e-18
        fact: The force that turns one kind of quark into another acts only over this tiny range. Without it, the Sun could not shine.
        lessonId: proton-proton-fusion
        svg: |
          <glow r=54 color=#8B5CF6/><path d="M-48-40L-24 0-48 40M48-40L24 0 48 40" stroke=#E0E7FF sw=3.5/>
          <path d="M-24 0q4-18 8 0t8 0 8 0 8 0 8 0 8 0" stroke=#FDE047 sw=3.5/>
      - name: Quark
        at: 1e-18
        fact: No experiment has found any size or any parts in a quark. If it has a size at all, it is smaller than this.
        svg: |
          <glow r=60 color=#F43F5E/><repeat n=12>
          <path transform=rotate({i*30}) d="M0-1.5L{30+i%2*22} 0 0 1.5Z" fill=#FFE4E6CC/></repeat><glow r=24/>
          <circle r=4 fill=#FFF/>
