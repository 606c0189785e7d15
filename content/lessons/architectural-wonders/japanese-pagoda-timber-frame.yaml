takeaway: A Japanese pagoda survives earthquakes by moving, with loosely stacked storeys whose wooden joints rub the energy away.
keywords: [pagoda, Japan, earthquake, timber, Horyu-ji, wood joints, central pillar, sway, temple]
steps:
  survivor:
    title: Thirteen centuries of earthquakes
    text: The pagoda at Hōryū-ji, near Nara, is a wooden tower 32 m high, built around 700 CE. Japan's pagodas have often burnt down, but hardly any are known to have been shaken down. You might expect them to be very stiff. Shake this one and see.
    figure:
      alt: A cutaway five-storey pagoda with wide roofs and a central pillar. When the ground moves, neighbouring storeys shift and tilt in opposite directions around the pillar.
      caption: A sketch of one way that it can sway, much exaggerated.
      drawing:
        height: 270
        sliders:
          shake: { label: Ground movement, min: -5, max: 5, step: 1, value: 0 }
        let: { shifts: [0.9, -1, 1, -1, 0.6] }
        svg: |
          <rect x=4 y=254 w=312 h=12 rx=4 fill=green-soft/><rect x={100+shake*2} y=244 w=120 h=12 fill=grey-mid/>
          <repeat n=5><g transform="translate({160+shake*1.7*shifts[i]} {245-i*36}) rotate({shake*0.6*shifts[i]}) scale({1-i*0.085} 1)">
            <rect x=-38 y=-30 w=76 h=30 fill=#F1E6CF/><path d="M-38 0V-28M38 0V-28M-16 0V-28M16 0V-28M-46 -20H46M-38 -2H38" fill=none stroke=#B5482F sw=3.5/>
            <path d="M-88 -29Q-56 -27 -32 -39H32Q56 -27 88 -29Q78 -21 50 -22H-50Q-78 -21 -88 -29Z" fill=grey-mid/>
          </g></repeat>
          <path d="M{160+shake*2} 244L160 62" fill=none stroke=brown-mid sw=7/><path d="M160 62V8" fill=none stroke=yellow-mid sw=3/><repeat n=9><path d="M{153+i*0.3} {56-i*4.2}h{14-i*0.6}" fill=none stroke=yellow-mid/></repeat>
          <label x=256 y=36 to=161,72>Central pillar</label>
  balance:
    tap: In this sway, neighbouring storeys move in opposite directions. Why is that safer than all of them leaning the same way?
    figure: survivor
    answer: The weight as a whole stays over the base
    wrong:
      The ground shakes less beneath it: The ground moves just the same, whatever stands on it.
      The tower becomes lighter as it moves: Its weight does not change, only where that weight sits.
    hint: Add up the shifts to the left and to the right.
    why: The shifts largely cancel, so the tower is never far off balance. Japanese engineers call this the snake dance.
  joints:
    text: No corner post runs from bottom to top. Each storey just sits on the one below, like stacked bowls. Its wide roof rests on **brackets**, made of blocks and arms slotted together without glue. In a quake, thousands of wooden faces rub, and their friction turns the motion into heat.
    figure:
      alt: A bracket pulled apart. A post carries a notched block, which cradles a curved arm. Three small blocks on the arm carry a roof beam.
      drawing:
        height: 190
        svg: |
          <g fill=brown-mid><rect x=96 y=152 w=36 h=34/><rect x=109 y=143 w=10 h=10/><rect x=14 y=8 w=200 h=16/><path d="M34 72H194V80Q188 94 166 94H62Q40 94 34 80Z"/><repeat n=3><rect x={47+i*64} y=65 w=6 h=8/></repeat></g>
          <g fill=orange-mid><path d="M86 104h14v9h28v-9h14v18q-2 10 -10 14H96q-8 -4 -10 -14Z"/><repeat n=3><path d="M{34+i*64} 36h32v11q-2 7 -7 10h-18q-5 -3 -7 -10Z"/></repeat></g>
          <path d="M24 14H120M90 19H204M50 80H150M106 160V184M122 158V180" fill=none stroke=black opacity=0.2 sw=1/>
          <label x=270 y=16 to=208,16>Roof beam</label><label x=270 y=48 to=188,45>Small block</label><label x=270 y=82 to=184,80>Arm</label><label x=230 y=120 to=136,120>Main block</label><label x=220 y=168 to=128,168>Post</label>
  rubbing:
    estimate: A tower's top sways 40 cm. Friction in its joints halves the sway every 5 seconds. How big is the sway 15 seconds later?
    answer: 5
    unit: cm
    tolerance: 0.05
    hint: Count the halvings.
    why: It goes from 40 to 20, 10 and 5 cm. Losing energy quickly stops one jolt from building on the last.
  pillar:
    text: Up the middle runs a great cypress pillar, the *shinbashira*. It marks the sacred relics beneath, and looks as if it must hold everything up. How much of the five roofs' weight does it carry?
    reveal: "**None.** It bears only the spire. Many engineers think that it stops any one storey sliding too far, though its role is still debated."
  roles:
    match: Match each part of a pagoda to the everyday thing that works most like it.
    answer:
      Joints that rub: A bicycle's brake pads
      Separate storeys that can shift: The bones of a spine
      A pillar standing loose inside the storeys: The peg of a ring-stacking toy
    hint: One wastes motion, one allows it, and one limits it.
    why: Brakes turn movement into heat. A spine bends because it is many stiff pieces. The peg carries no rings, but keeps any of them from sliding off.
  restorer:
    gap: A restorer glues every joint of a pagoda solid. In the next earthquake, its timbers will be ___.
    answer: more likely to snap
    wrong: [less likely to snap, exactly as safe]
    hint: Where did the quake's energy go before?
    why: With nothing able to slip, the quake's energy goes into bending the wood. Tokyo Skytree, 634 m tall, borrows the old idea, with a central column that moves separately from its frame.
  eaves:
    text: Great earthquakes are rare, but rain comes every week. Those enormous eaves throw it well clear of the walls and the foot of the tower, so the timber stays dry. Tree rings show that the central pillar at Hōryū-ji was felled in about 594, and it is still standing.
    icon: umbrella-with-rain-drops
