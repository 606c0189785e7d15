takeaway: Nearly all of an atom's mass sits in a tiny positive nucleus, and its light, negative electrons take up the rest of the room.
keywords: [atom, nucleus, electron, proton, neutron, Rutherford, gold foil, empty space]
steps:
  haystack:
    title: What is in the haystack?
    icon: sheaf-of-rice
    text: You may not touch the haystack, but you may fire pellets at it. Thousands fly straight through. Then one bounces right back at you. What have you learnt?
    reveal: Something inside is **heavy**, or the pellet would not rebound. It is also **small**, or you would hit it often. This is how the inside of the atom was found.
  foil:
    text: In 1909, Hans Geiger and Ernest Marsden fired fast, positively charged specks, called alpha particles, at thin metal. Atoms were thought to be soft balls of positive charge dotted with light, negative **electrons**. Nothing like that could turn an alpha particle round. Yet one in many thousands came back.
    figure:
      alt: A beam from a source hits a gold foil inside a ring-shaped screen. Nearly all the particles go straight on, a few are bent and one returns towards the source.
      drawing:
        height: 190
        svg: |
          <arc x=172 y=92 r=78 from=-165 to=165 color=teal sw=5/>
          <rect x=14 y=74 w=44 h=36 rx=5 fill=grey-mid/><rect x=36 y=88 w=22 h=8 fill=black opacity=0.5/>
          <line x1=44 y1=92 x2=170 y2=92 color=red sw=5/>
          <arrow from=172,92 to=244,92 color=red sw=4.5/>
          <g color=red sw=1.3><arrow from=172,92 to=240,68/><arrow from=172,92 to=236,126/><arrow from=170,92 to=114,50/></g>
          <path d="M165 62l14 -8v68l-14 8Z" fill=yellow-mid stroke=black sw=0.6/>
          <text x=36 y=124>Source</text><text x=172 y=144 bold>Gold foil</text>
          <text x=286 y=92 w=60>Nearly all go through</text>
          <text x=62 y=30 w=84>A very few come back</text>
          <text x=252 y=170 color=teal>Screen</text>
  aim:
    tap: Like charges repel. Slide the aim of a positive alpha particle past a small, heavy, positive lump. Which shots come back?
    figure:
      alt: The curved path of an alpha particle near a positive lump. A slider sets how far off centre it is aimed, and a read-out gives the angle through which it turns.
      drawing:
        height: 190
        sliders:
          offset: { label: Aim off centre, min: 2, max: 100, step: 7, value: 58 }
        let: { focus: "hypot(9, offset)" }
        readouts: { Turned through: '{round(2*deg(atan(9/offset)))}°' }
        svg: |
          <path d="M6 150H314" color=line dashed sw=1/>
          <circle cx=180 cy=150 r=30 fill=red-soft/><circle cx=180 cy=150 r=9 fill=red-mid/><text x=180 y=150 color=black bold>+</text>
          <curve x="171 + (offset^2*sinh(t) - 81*cosh(t))/focus" y="150 - offset - 9*offset*exp(t)/focus" from="-ln(300/focus)" to="ln(240/focus)" color=blue sw=2.5/>
          <circle cx="{171 + (offset^2*sinh(ln(240/focus)) - 81*cosh(ln(240/focus)))/focus}" cy="{150 - offset - 2160*offset/focus^2}" r=6 fill=blue-mid/>
    answer: Only the nearly head-on ones
    wrong:
      Only those that pass far to one side: The push fades with distance, so these are barely bent.
      About half of them, whatever the aim: The angle is not a matter of luck. The same aim always gives the same path.
    hint: Look for a turn of more than 90°.
    why: The repulsion is fierce only very close to the lump. Rebounds were rare, so the lump must be an extremely small target.
  nucleus:
    text: Ernest Rutherford worked this out in 1911. The lump is the **nucleus**. We now know that it holds positive **protons** and uncharged **neutrons**, each about 1,800 times as heavy as an electron. One electron cancels the charge of one proton, so a neutral atom has equal numbers.
    figure:
      alt: A helium atom has a nucleus of two protons and two neutrons, inside a hazy cloud made by two electrons.
      caption: Helium. To scale, the nucleus would be too small to see.
      drawing:
        height: 176
        svg: |
          <repeat n=6><circle cx=104 cy=88 r={82 - i*10} fill=blue-mid opacity=0.1/></repeat>
          <g stroke=black sw=0.6><circle cx=111 cy=81 r=9 fill=grey-mid/><circle cx=97 cy=95 r=9 fill=grey-mid/><circle cx=97 cy=81 r=9 fill=red-mid/><circle cx=111 cy=95 r=9 fill=red-mid/></g>
          <circle cx=140 cy=40 r=4 fill=blue/><circle cx=60 cy=126 r=4 fill=blue/>
          <label x=256 y=30 to=146,39 color=blue>Electron, −1</label>
          <label x=256 y=80 to=118,81>Neutron, 0</label>
          <label x=256 y=130 to=117,98 color=red>Proton, +1</label>
  stadium:
    estimate: A gold atom is about 20,000 times as wide as its nucleus. If the nucleus were a marble 1 cm across, how wide would the atom be?
    answer: 200
    unit: m
    hint: Scale up in centimetres, then convert. A metre is 100 cm.
    why: 20,000 cm is 200 m, the size of a stadium. The marble on the centre spot would hold more than 99.9% of the mass.
  count-electrons:
    gap: The nucleus of a neutral aluminium atom holds 27 particles, of which 14 are neutrons. The atom has ___ electrons.
    answer: 13
    hint: Only the charged particles in the nucleus need cancelling.
    why: 27 − 14 leaves 13 protons, and it takes 13 electrons to cancel their charge.
  solid-table:
    text: If atoms are so nearly empty, why does your hand not sink through a table?
    reveal: The room around each nucleus is occupied by electrons, and the electron clouds of two atoms **strongly resist being squashed together**. That resistance is what you feel as solid.
  evidence:
    match: Alpha particles are fired at gold foil. Match each observation to what it shows.
    answer:
      Almost all pass straight through: The nucleus is a tiny target
      A direct hit sends one backwards: The nucleus outweighs an alpha particle
      The foil has no overall charge: Electrons balance the nucleus
    hint: Which observation is about size, which about mass and which about charge?
    why: Rare hits mean a small target. A moving object rebounds only from something heavier. Positive nuclei in a neutral foil need an equal negative charge around them.
  discoveries:
    timeline: Each of these steps depended on the one before. Put them in order.
    answer:
      Electrons are discovered: 1897
      Atoms are pictured as soft balls dotted with electrons: 1904
      Alpha particles unexpectedly bounce back: 1909
      A tiny nucleus is proposed to explain rebounds: 1911
    hint: A result can only surprise you once you have a model.
    why: The electron needed a home, so J. J. Thomson built a model round it. The rebounds contradicted that model, and Rutherford replaced it.
