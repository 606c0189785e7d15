takeaway: The groups of electrons round an atom, lone pairs included, spread as far apart as they can, and that sets the molecule's shape.
keywords: [VSEPR, molecular shape, tetrahedral, bond angle, lone pair, methane, bent, water molecule]
steps:
  balloons:
    title: Four balloons, one knot
    icon: balloon
    text: On paper, methane is a flat cross with 90° between its bonds. Tie four balloons tightly together at their necks, and press them into a cross on the table. What happens when you let go?
    reveal: One pops up on top of the other three. Given three dimensions, four crowded things can get **more than 90° apart**.
  spread:
    estimate: The electron pairs in methane's four bonds repel each other. Fold the lower bonds until the tighter of the two angles is as wide as possible. What is it then?
    figure:
      alt: A carbon atom with one upright bond and three legs that fold like an umbrella. Read-outs give the angle from the top bond to a leg, and the angle between two legs.
      drawing:
        height: 200
        sliders:
          fold: { label: Fold, min: 0, max: 10, step: 1, value: 0 }
        let: { tilt: 90 + fold*4.868 }
        readouts: { Top to leg: '{fixed(tilt, 1)}°', Leg to leg: '{fixed(2*deg(asin(sind(60)*sind(tilt))), 1)}°' }
        svg: |
          <g transform="translate(160 102)">
            <ellipse cy={-76*cosd(tilt)} rx={84*sind(tilt)} ry={30*sind(tilt)} fill=blue-soft/>
            <path d="M0 0V-78" color=grey-mid sw=7/><circle cy=-78 r=14 fill=white stroke=black sw=0.8/><text x=0 y=-78 color=black bold>H</text>
            <repeat n=3><line x1=0 y1=0 x2="{84*sind(tilt)*cosd(190 + i*120)}" y2="{30*sind(tilt)*sind(190 + i*120) - 76*cosd(tilt)}" color=grey-mid sw=7/><g transform="translate({84*sind(tilt)*cosd(190 + i*120)} {30*sind(tilt)*sind(190 + i*120) - 76*cosd(tilt)})"><circle r="{14 + 2*sind(190 + i*120)}" fill=white stroke=black sw=0.8/><text x=0 y=0 color=black bold>H</text></g></repeat>
            <circle r=19 fill=grey-mid stroke=black sw=0.8/><text x=0 y=0 color=black bold>C</text>
          </g>
    answer: 109.5
    unit: degrees
    tolerance: 0.015
    hint: One angle widens as the other narrows. Find where they meet.
    why: At 109.5° every pair of bonds is equally far apart. The hydrogens sit at the corners of a triangular pyramid, a tetrahedron.
  groups:
    text: This is **VSEPR**, short for valence shell electron pair repulsion. Count the groups of electrons round an atom, and spread them out. A double or triple bond points one way, so it is **one group**. Four groups make a tetrahedron, three a flat triangle and two a straight line.
    figure:
      alt: Carbon dioxide has two groups and is straight at 180 degrees. Methanal has three and is a flat triangle at about 120. Methane has four and is tetrahedral at 109.5.
      drawing:
        height: 152
        svg: |
          <path d="M20 55H88M20 61H88M157 60V22M163 60V22M131 79L160 60L189 79M266 22V58L234 72M298 66L266 58L276 86" color=grey-mid sw=3.5/>
          <g stroke=black sw=0.7>
            <g fill=red-mid><circle cx=19 cy=58 r=11/><circle cx=89 cy=58 r=11/><circle cx=160 cy=22 r=11/></g>
            <repeat n=3><circle cx={54 + i*106} cy=58 r=12 fill=grey-mid/></repeat>
            <g fill=white><circle cx=131 cy=79 r=8/><circle cx=189 cy=79 r=8/><circle cx=266 cy=22 r=8/><circle cx=234 cy=72 r=8/><circle cx=298 cy=66 r=7/><circle cx=276 cy=86 r=9/></g>
          </g>
          <text x=54 y=124><b>2 groups</b><br/>180°</text><text x=160 y=124><b>3 groups</b><br/>about 120°</text><text x=266 y=124><b>4 groups</b><br/>109.5°</text>
  carbons:
    match: Match each molecule to the shape round one of its carbon atoms.
    answer:
      H₃C–CH₃: Tetrahedron
      H₂C=CH₂: Flat triangle
      HC≡CH: Straight line
    hint: Count one carbon's neighbours, not its bonds.
    why: The carbons have four, three and two neighbours. Tetrahedral angles are why a chain of single bonds really is a zigzag.
  lone-pairs:
    text: CO₂ is straight, so why is H₂O bent? Oxygen has two **lone pairs**, which it does not share, and they need room too. That makes four groups. A lone pair spreads wider than a bond, and squeezes the bonds together by a couple of degrees.
    figure:
      alt: Ammonia has one lone pair above three bonds, forming a pyramid with angles of 107 degrees. Water has two lone pairs and two bonds at 104.5 degrees.
      drawing:
        height: 176
        svg: |
          <defs><g id=pair><path d="M0 0C-44 -70 44 -70 0 0Z" color=purple sw=1.2/><circle cx=-4 cy=-39 r=2.5 fill=purple/><circle cx=4 cy=-39 r=2.5 fill=purple/></g></defs>
          <use href=#pair transform="translate(84 66)"/><use href=#pair transform="translate(236 66) rotate(-42)"/><use href=#pair transform="translate(236 66) rotate(42)"/>
          <path d="M40 88L84 66L128 80M84 66L98 106M198 95L236 66L274 95" color=grey-mid sw=5/>
          <g stroke=black sw=0.7><circle cx=84 cy=66 r=16 fill=blue-mid/><circle cx=236 cy=66 r=16 fill=red-mid/><g fill=white><circle cx=40 cy=88 r=10/><circle cx=128 cy=80 r=9/><circle cx=98 cy=106 r=11/><circle cx=198 cy=95 r=10/><circle cx=274 cy=95 r=10/></g></g>
          <text x=84 y=146><b>Ammonia, NH₃</b><br/>pyramid, 107°</text><text x=236 y=146><b>Water, H₂O</b><br/>bent, 104.5°</text>
  angles:
    sort: Order these by the bond angle at the central atom.
    answer: ["NH₂⁻, two neighbours and two lone pairs", "NH₄⁺, four neighbours and no lone pair", "BF₃, three neighbours and no lone pair", "HCN, two neighbours and no lone pair"]
    ends: [Narrowest, Widest]
    hint: Total the groups first, and use lone pairs to break a tie.
    why: The first two both have four groups, but lone pairs squeeze one of them below 109.5°. Three groups give 120° and two give 180°.
  sulfur-dioxide:
    tap: In SO₂, the sulfur has two oxygen neighbours and one lone pair. What shape is the molecule?
    answer: Bent, at close to 120°
    wrong:
      Straight, just like CO₂: The formulas look alike, but the carbon in CO₂ has no lone pair.
      Bent, at close to 105°: That needs four groups, as in water. Here there are three.
    hint: The lone pair takes a position, though no atom marks it.
    why: Three groups point to the corners of a flat triangle. Only two of the corners hold atoms, which leaves a V of 119°.
  hydronium:
    gap: In acid, one of water's two lone pairs becomes a bond to an extra H⁺. The atoms of the resulting H₃O⁺ form a ___.
    answer: low pyramid
    wrong: [flat triangle, straight line, letter T]
    hint: How many bonds and lone pairs does the oxygen now have?
    why: Three bonds and one lone pair make four groups, just as in ammonia. The remaining lone pair keeps the hydrogens from lying flat.
