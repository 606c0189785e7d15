takeaway: A muscle can pull but never push, so joints are worked by pairs of muscles on opposite sides.
keywords: [muscle, biceps, triceps, tendon, joint, contract, antagonistic pair, movement, bones]
steps:
  push-a-door:
    title: How do you push?
    text: A muscle has just one trick. It can tighten and get shorter, or **contract**. Like a rope, it cannot shove. So how do you push a door open?
    reveal: By **pulling on the back of your elbow**. The bone swings round the joint, and your arm straightens.
    icon: door
  arm:
    text: Tough cords called **tendons** tie muscles to bones. Your **biceps** pulls in front of the elbow and bends it. Your **triceps** pulls behind and straightens it. Neither can lengthen itself, so each has to be stretched again by its partner, or by gravity.
    figure:
      alt: An arm seen from the side. As the elbow bends, the biceps in front grows short and fat, and the triceps behind grows long and thin.
      drawing:
        height: 250
        sliders:
          bend: { label: Elbow bend, min: 30, max: 130, step: 10, value: 90, unit: ° }
        let:
          frontX: 130 + 30*sind(bend)
          frontY: 140 + 30*cosd(bend)
          length: hypot(frontX - 144, frontY - 24)
          tilt: deg(atan2(144 - frontX, frontY - 24))
          bulge: 17 + bend*0.17
          backBulge: 30 - bend*0.12
        svg: |
          <path d="M130 26 V140 l{96*sind(bend)} {96*cosd(bend)}" color=brown-soft sw=38/><rect x=92 y=6 w=84 h=140 rx=38 fill=brown-soft/>
          <g fill=#F3E9D2 stroke=#9C8A66 sw=1.2>
            <path d="M125 34 C110 14 146 4 142 26 L135 36 V128 C146 146 114 146 125 128Z"/>
            <g transform="translate(130 140) rotate({90 - bend})"><path d="M90 -14 Q104 -24 110 -15 Q122 -14 121 0 Q122 15 104 16 H90Z" fill=brown-mid stroke=none/><path d="M-16 -4 Q-18 10 -4 10 L92 8 V3 L8 3 Q-4 8 -9 -4Z"/><path d="M10 -6 L92 -7 V0 L10 0Z"/></g>
          </g>
          <path d="M118 28 L111 40 V118 Q108 134 {130 - 15*sind(bend)} {140 - 15*cosd(bend)}" color=grey-mid sw=4/>
          <path d="M113 34 Q{109 - backBulge} {66 + bend*0.1} 111 {104 + bend*0.18} Q{109 + backBulge} {66 + bend*0.1} 113 34Z" fill=purple-mid stroke=purple sw=1.2/>
          <g transform="translate(144 24) rotate({tilt})"><path d="M0 0 V{length - 3}" color=grey-mid sw=4/><path d="M0 14 Q{-bulge*0.8} {length/2} 0 {length - 22} Q{bulge*1.3} {length/2} 0 14Z" fill=red-mid stroke=red sw=1.2/></g>
          <label x=226 y=24 to=156,66 bold>Biceps</label><label x=42 y=72 to=108,76 bold>Triceps</label><label x=42 y=134 to=111,130>Tendon</label>
  straighten:
    tap: Straighten this arm. What is happening to the biceps?
    figure: arm
    answer: It is being stretched by the forearm
    wrong:
      It is pushing the forearm down: A muscle is soft. If it tried to push, it would simply buckle.
      It is contracting harder: Contracting makes it shorter and fatter, and that bends the elbow.
    hint: Watch its shape, and ask what could be causing the change.
    why: The triceps swings the forearm down, and the forearm stretches the relaxed biceps. Two muscles that undo each other are called an antagonistic pair.
  which-side:
    text: This lets you work out muscles that you have never heard of. A muscle lies along the side that it **shortens**. Your calf muscle pulls your heel up, which tips your toes down. Its partner runs down the front of your shin.
    figure:
      alt: A lower leg from the side. The calf muscle joins the heel by the Achilles tendon, behind the ankle. A thinner shin muscle joins the top of the foot, in front of the ankle.
      drawing:
        height: 210
        svg: |
          <path d="M118 4 C94 50 110 96 126 136 Q128 164 118 186 Q116 202 136 202 H240 Q250 192 232 186 Q186 170 176 146 Q184 70 182 4Z" fill=brown-soft/>
          <g fill=#F3E9D2 stroke=#9C8A66 sw=1.2><path d="M138 6 H168 Q158 30 158 60 V150 L162 166 H144 L148 150 V60 Q148 30 138 6Z"/><path d="M124 186 Q134 174 152 170 Q172 170 232 192 V197 Q176 184 158 188 Q128 204 124 186Z"/></g>
          <path d="M128 96 Q136 150 127 184 M169 100 Q164 156 190 178" color=grey-mid sw=4.5/>
          <path d="M134 8 C100 36 110 80 129 112 C146 80 148 40 134 8Z" fill=purple-mid stroke=purple sw=1.2/><path d="M168 20 Q154 64 168 116 Q186 64 168 20Z" fill=red-mid stroke=red sw=1.2/>
          <circle cx=153 cy=169 r=5 fill=teal/>
          <label x=48 y=50 to=122,56 bold>Calf muscle</label><label x=256 y=56 to=172,62 bold>Shin muscle</label><label x=56 y=146 to=131,150 w=64>Achilles tendon</label><label x=246 y=134 to=156,167>Ankle joint</label>
  name-the-puller:
    match: Match each movement to the muscle that pulls.
    answer:
      Straightening the knee to kick: Front of the thigh
      Bending the knee: Back of the thigh
      Pushing up from the floor with your arms: Back of the upper arm
      Lifting a cup to your lips: Front of the upper arm
    hint: Make each movement, and notice which side of the limb gets shorter.
    why: Knees fold backwards and elbows fold forwards. The muscle on the inside of the fold bends the joint, and the one on the outside straightens it.
  snapped-tendon:
    tap: A badminton player snaps her Achilles tendon. Which movement does she lose on that side?
    figure: which-side
    answer: Rising on tiptoe
    wrong:
      Lifting her toes off the ground: That is the shin muscle's job, and its tendon is whole.
      Straightening her knee: That is done from the thigh, well above the injury.
    hint: Find where the tendon is attached, and picture a pull there.
    why: Her calf can still contract, but it is no longer tied to the heel. The heel cannot be hauled up against her weight.
  puppet-strings:
    title: Worked by strings
    text: Hold your forearm just below the elbow, and wiggle that hand's fingers. What do you feel?
    reveal: Muscles rippling. Your fingers contain **no muscles that move them**. They are pulled by long tendons from the forearm and palm, which keeps them slim.
    icon: raised-hand
  chain-of-pull:
    sort: Order the events as you curl a finger.
    answer: [A nerve signal reaches the forearm, A muscle there shortens, A tendon slides through the wrist, The finger bones swing at their joints]
    ends: [Cause, Final effect]
    hint: Follow the pull from where it is ordered to where it is felt.
    why: Nerves give the order, muscle makes the force, and the tendon carries it to the bone.
  small-pull:
    estimate: Your biceps is attached 4 cm from the elbow, and your hand is 32 cm from it. If the biceps shortens by 2 cm, about how far does your hand move?
    answer: 16
    unit: cm
    hint: A point twice as far from the joint swings twice as far.
    why: The hand is eight times as far out, so it moves 8 × 2 = 16 cm. A short, strong pull becomes a big, quick movement.
  crocodile:
    gap: A crocodile's bite can crush bone, yet a few turns of tape hold its jaws shut. The muscles that open them must be ___.
    answer: a separate, weaker set
    wrong: [the biting muscles pushing, just as strong as the biters]
    hint: Can one muscle move a joint both ways?
    why: The huge biting muscles can only pull the jaws closed. Opening is left to their partners, which are much smaller.
