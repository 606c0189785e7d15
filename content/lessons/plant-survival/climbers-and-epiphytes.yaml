takeaway: Climbers and epiphytes reach the light on another plant's trunk, saving the cost of wood but facing new problems with water.
keywords: [climber, vine, liana, epiphyte, orchid, bromeliad, strangler fig, rainforest, air plant]
steps:
  dark-floor:
    title: Forty metres to the light
    text: Only about 2% of daylight reaches a rainforest floor. A tree gets to the rest by spending decades on tonnes of wood. Two kinds of plant skip the bill. A **climber** roots in the soil and leans on the tree. An **epiphyte** sprouts on a branch and lives there.
    figure:
      alt: A tall tree. A thin climber winds from the soil up its trunk to the crown. An epiphyte sits on a high branch with its short roots dangling in the air.
      drawing:
        height: 230
        svg: |
          <rect x=4 y=206 w=312 h=20 rx=6 fill=brown-soft/>
          <path d="M128 208Q146 190 146 150V50H166V150Q166 190 186 208Z" fill=brown-mid/><path d="M160 112Q230 108 262 52M152 84L100 48" fill=none stroke=brown-mid sw=8/>
          <g fill=green-mid><ellipse cx=90 cy=38 rx=54 ry=22/><ellipse cx=166 cy=30 rx=60 ry=26/><ellipse cx=254 cy=36 rx=50 ry=20/></g>
          <path d="M100 218Q100 190 140 180Q186 166 156 150Q124 136 156 122Q184 108 154 94Q128 80 150 56" fill=none stroke=purple-mid sw=3.5/>
          <repeat n=5><ellipse cx={124+i*13} cy={56-8*sin(i*0.8)} rx=9 ry=6 fill=purple-mid/></repeat>
          <repeat n=5><path d="M0 0Q-5 -16 0 -30Q5 -16 0 0Z" transform="translate(208 98) rotate({i*28-66})" fill=pink-mid/></repeat>
          <path d="M206 100q-4 14 0 26M211 100q6 12 3 22" color=pink sw=1.5/>
          <label x=56 y=140 to=138,136>Climber</label><label x=264 y=144 to=216,110>Epiphyte</label>
  leaf-budget:
    estimate: Suppose a sapling and a climber each add 500 g of growth. The sapling puts 80% into support and the climber 40%, with the rest going into leaves. How many times as much leaf does the climber make?
    answer: 3
    unit: times
    tolerance: 0.05
    hint: Find what each has left after paying for support.
    why: The sapling has 100 g for leaves and the climber 300 g. More leaves then earn more sugar, which is how a vine can smother a tree.
  finding-support:
    text: A climber has to find its ladder. A bean's tip sweeps in circles until it meets a pole, then winds around it. A pea puts out thread-like **tendrils** that curl when touched. Ivy glues itself on with tiny roots. Asian rattan palms snag their neighbours with hooks.
  choose-support:
    match: Match each climber to the support that suits its method best.
    answer:
      Bean, whose whole stem winds: An upright pole
      Pea, with short curling threads: A net of fine string
      Ivy, with sticky rootlets: A flat brick wall
    hint: What can each one get around, or get a grip on?
    why: A winding stem needs something to circle, and a small tendril needs something thinner still. Only glue works on a flat surface.
  no-soil:
    icon: droplet
    text: An epiphyte takes nothing from inside its tree, so between showers it lives in a small desert. Many orchids have spongy roots that soak up rain in seconds and then dry in the air. Many bromeliads collect a private pond in a cup of leaves.
  potted-orchid:
    tap: A moth orchid grows wild on branches in Southeast Asia. What will suit its roots on a windowsill?
    answer: Loose bark, soaked and then drained
    wrong:
      Rich garden soil, always kept wet: Its roots are built for open air between showers. In wet soil they suffocate and rot.
      A living branch to draw sap from: An epiphyte only perches. It would be just as happy on a dead branch.
    hint: Copy the conditions on a branch during and after rain.
    why: Chunks of bark give the roots something to grip, a quick drink and plenty of air, just as a branch does.
  strangler:
    text: A **strangler fig** uses both ways of life in turn. It begins where a bird or bat drops its seed, high up in the light, and only later gets its roots into the soil. Follow it through a century or so.
    figure:
      alt: A fig sprouts in a tree's fork, sends roots to the ground, wraps the trunk in a lattice and shades the crown. The host dies and leaves the lattice standing hollow.
      caption: The fig has grey roots and a green crown. Its host's crown is teal.
      drawing:
        height: 220
        sliders:
          stage: { label: Stage, stages: [Perched, Rooted, Wrapped, Alone], value: 0 }
        let:
          notes: [Lives on rain and grows slowly, Taps the soil and speeds up, Shades and squeezes its host, The host has rotted away]
        svg: |
          <rect x=4 y=200 w=312 h=16 rx=6 fill=brown-soft/>
          <g if="stage < 3"><path d="M84 202L90 84L60 46H76L104 76L130 46H146L118 84L124 202Z" fill=brown-mid/><ellipse cx=104 cy=36 rx=72 ry=22 fill=teal-mid/></g>
          <g fill=none stroke=grey-mid sw={2+stage*1.8}>
            <path d="M104 82V{66-stage*6}M104 80Q92 88 94 100M104 80Q116 90 114 98"/>
            <path if="stage > 0" d="M94 98Q80 140 88 170L74 206M114 96Q128 140 120 170L136 206"/>
            <path if="stage > 1" d="M94 98L121 126L87 152L122 178L92 206M114 98L87 126L122 152L85 178L116 206"/>
          </g>
          <ellipse cx=104 cy={64-stage*9} rx={12+stage*28} ry={7+stage*8} fill=green-mid stroke=green sw=1/>
          <text x=236 y=130 w=130 bold>{notes[stage]}</text>
  fig-history:
    timeline: You find a fig tree whose trunk is a hollow lattice. Reconstruct its history.
    answer:
      A bird wipes a seed onto a high branch: The start
      A thin root touches the soil: Some years on
      Thickening roots fuse around a trunk: Decades on
      Fungi eat away the dead wood inside: About a century on
    hint: The hollow is a mould of something that used to be there.
    why: The fig grew from the top down. Soil water let its roots thicken into a cage, which could stand alone by the time its host died.
  cut-test:
    gap: A forester cuts every stem and root that runs between a tree's crown and the ground, except the trunk. A month later, the ___ in the crown have withered.
    answer: climbers
    wrong: [orchids, bromeliads, tree's own leaves]
    hint: Who was getting water through the parts that were cut?
    why: Climbers depend on their own thin stems for soil water. The epiphytes live on rain, and the tree still has its trunk.
