takeaway: Putting a statue's weight on one leg tilts its hips and shoulders in opposite directions, which makes it look alive.
keywords: [Greek sculpture, contrapposto, statue, kouros, pose, Polykleitos, marble, classical]
steps:
  bus-stop:
    title: Wait for a bus
    icon: person-standing
    text: Stand to attention, with your hands on your hips. Now relax, as if the bus were late, and let your right leg take your weight. What do your hands do?
    reveal: The right one **rises** and the left one drops. Around 480 BCE, Greek sculptors began to carve that small shift.
  shift:
    text: Earlier Greek statues of young men, called **kouroi**, probably borrowed their pose from Egypt. One foot is forward, but both legs are locked and the hips are level. Shift this figure's weight, and watch the change travel up the body. The result is called **contrapposto**, Italian for "set against".
    figure:
      alt: A standing figure with lines through its hips and shoulders. A slider moves its weight onto the leg on our left, and the two level lines tilt in opposite directions, drawing closer together on that side.
      drawing:
        height: 270
        sliders:
          weight: { label: Weight on one leg, min: 50, max: 90, step: 5, value: 50, unit: '%' }
        let: { shift: (weight-50)/40, hipX: 150-9*shift }
        svg: |
          <rect x=50 y=0 w=200 h=270 rx=8 fill=#38424f/><rect x=100 y=254 w=104 h=12 fill=#9c9a94/>
          <text x=286 y=58 color=orange bold size=12>Shoulders</text><text x=280 y=134 color=teal bold size=12>Hips</text>
          <g fill=none stroke=#d5cdbd><path d="M{hipX+12} {134+4*shift}L{162-2*shift} {190+5*shift}" sw=21/><path d="M{162-2*shift} {190+5*shift}L{161+19*shift} {245-6*shift}l{5} {4+6*shift}" sw=13/></g>
          <g fill=none stroke=#ece5d6><path d="M{hipX-12} {134-4*shift}L{138+2*shift} 189" sw=21/><path d="M{138+2*shift} 189L{139+8*shift} 245l-6 4" sw=13/>
            <path d="M122 {62+5*shift}L{114-3*shift} {104+5*shift}L{116-8*shift} {144+5*shift}M178 {62-5*shift}L{186+2*shift} {104-5*shift}L{184+14*shift} {144-14*shift}" sw=12/><path d="M150 56L{150-2*shift} 36" sw=13/></g>
          <path d="M121 {57+5*shift}L150 50L179 {57-5*shift}Q{174} 84 {168-3*shift} 104L{hipX+23} {134+6*shift}L{hipX} 148L{hipX-23} {134-6*shift}L{132-2*shift} 102Q126 86 121 {57+5*shift}Z" fill=#ece5d6/>
          <g transform="translate({150-3*shift} 27) rotate({-10*shift})"><ellipse cx=0 cy=0 rx=13 ry=17 fill=#ece5d6/><path d="M-14 0Q-16 -20 0 -19Q16 -20 14 0Q8 -12 0 -10Q-8 -12 -14 0Z" fill=#b9af9b/><path d="M-7 -2h4M3 -2h4M0 -1v6M-3 9h6" stroke=#9a907c sw=1.2/></g>
          <path d="M150 60Q{150+5*shift} 94 {hipX} 132M131 {80+3*shift}Q142 {86+2*shift} 151 80Q160 {86-2*shift} 170 {80-3*shift}" fill=none stroke=#b9af9b sw=1.5/>
          <path d="M88 {58+10*shift}L212 {58-10*shift}" stroke=#ffa24a sw=2.5/><path d="M{hipX-62} {128-13*shift}L{hipX+62} {128+13*shift}" stroke=#3fd0c0 sw=2.5/>
  tilts:
    tap: Move the weight onto one leg. On the side of that straight, working leg, what happens?
    figure: shift
    answer: The hip rises and the shoulder drops
    wrong:
      The hip and shoulder both rise: Then the whole body would lean over like a falling post.
      The hip drops and shoulder rises: The straight leg props its hip up. It is the relaxed side that sags.
    hint: Watch where the two coloured lines come closer together.
    why: That side of the body is squeezed and the other is stretched. The opposite tilts keep the head balanced over the standing foot.
  spear-bearer:
    text: Around 440 BCE, Polykleitos made the pose into a system. His *Spear Bearer* balances work and rest crosswise. The right leg is tense and the right arm hangs loose. The left leg is loose, and the left arm bends to hold the spear. He seems both still and about to move.
  broken-torso:
    gap: A marble torso has lost its head, arms and legs. Its left hip is higher than its right. The statue stood on ___.
    answer: its left leg
    wrong: [its right leg, both legs equally]
    hint: Which hip gets propped up?
    why: The standing leg pushes its hip up. Because every part responds to every other, restorers can read a whole pose from a fragment.
  bronze:
    text: Freer poses suited **bronze**, which is strong and cast hollow. Most Greek bronzes were later melted down, and we know them through Roman copies in marble. Stone is heavy and snaps at thin points such as ankles, so copyists added props. Greek and Roman marbles were usually painted, too.
  detective:
    match: Match each clue on a statue to what it suggests.
    answer:
      Level hips and two locked knees: An early design
      One bent knee and a curving spine: A design from after about 480 BCE
      A marble tree stump against one leg: Stone that needed extra support
      Specks of red in the hair: It was not always white
    hint: Two clues concern the pose, one the material and one the surface.
    why: Pose helps to date a design. Props and traces of paint tell you about the particular object in front of you.
  loosening:
    timeline: Greek sculptors moved step by step away from the rigid block. Order these statues.
    answer:
      A youth with level hips and clenched fists: about 590 BCE
      A boy with one hip just beginning to dip: about 480 BCE
      An athlete in full, balanced contrapposto: about 440 BCE
      A god swaying so far that he leans on a tree: about 350 BCE
    hint: Follow the growing curve of the body.
    why: These are the New York Kouros, the Kritios Boy, the Spear Bearer and an Apollo attributed to Praxiteles. Michelangelo's David uses the same idea 2,000 years on, and so do fashion models.
