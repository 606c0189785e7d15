takeaway: Water molecules have charged ends that attract, and in ice these hydrogen bonds hold them in an open pattern that is less dense than the liquid.
keywords: [ice, float, water, hydrogen bond, polar molecule, density, snowflake, frozen pipes, boiling point]
steps:
  odd-solid:
    title: The solid that floats
    icon: ice
    text: Solid wax sinks in melted wax, and frozen olive oil sinks in the liquid. Nearly everything packs tighter as it freezes. Water swells instead, with enough force to burst a pipe. The reason starts inside a single molecule.
  polar:
    text: Oxygen pulls shared electrons harder than hydrogen does. That leaves it slightly negative (δ−), and each hydrogen slightly positive (δ+). A hydrogen of one molecule then attracts the oxygen of the next. This **hydrogen bond** has about a twentieth of a covalent bond's strength.
    figure:
      alt: Two bent water molecules. A dashed hydrogen bond runs from a slightly positive hydrogen of one to the slightly negative oxygen of the other.
      drawing:
        height: 170
        svg: |
          <defs><g id=water><path d="M50 0H0L-12.5 -48" color=grey-mid sw=7/><g stroke=black sw=0.8><circle r=21 fill=red-mid/><circle cx=50 r=13 fill=white/><circle cx=-12.5 cy=-48 r=13 fill=white/></g></g></defs>
          <path d="M138 86H204" color=blue dashed sw=3/>
          <use href=#water transform="translate(72 86)"/><use href=#water transform="translate(228 86) rotate(52)"/>
          <g color=black bold><text x=72 y=86>O</text><text x=228 y=86>O</text><text x=122 y=86>H</text><text x=59.5 y=38>H</text><text x=258.5 y=46.5>H</text><text x=259 y=125>H</text></g>
          <g bold><text x=36 y=94 color=red>δ−</text><text x=208 y=56 color=red>δ−</text><text x=124 y=60>δ+</text><text x=32 y=32>δ+</text><text x=286 y=42>δ+</text><text x=286 y=130>δ+</text></g>
          <label x=68 y=150 to=101,88>Covalent bond</label><label x=182 y=150 to=172,90 color=blue w=110>Hydrogen bond</label>
  round-ion:
    tap: In water, the oxygen is slightly negative and the hydrogens slightly positive. How do water molecules gather round a dissolved Na⁺ ion?
    answer: Oxygen ends inwards
    wrong:
      Hydrogen ends inwards: Like charges repel. That is how they gather round a negative ion, such as Cl⁻.
      Any way round: The molecule is neutral overall, but its ends are not, so it turns.
    hint: Opposite charges attract.
    why: The negative ends turn towards the positive ion. Clusters like this are how water coaxes ions out of a salt crystal.
  freeze:
    text: In liquid water, hydrogen bonds keep breaking and re-forming, and molecules jostle into the gaps. In ice, each is held at arm's length by four neighbours, in six-sided rings with **empty middles**. The same molecules take up about 9% more room.
    figure:
      alt: Water molecules lie in open hexagonal rings in ice. On melting, the rings collapse and the same molecules crowd into a smaller space.
      caption: A flat sketch, with the change in size exaggerated.
      drawing:
        height: 210
        sliders:
          melted: { label: State, stages: [Ice, Liquid], value: 0 }
        let:
          iceX: [0, 0, -38, -76, -76, -38, 38, 76, 76, 38, -38, 0, 38]
          iceY: [0, -44, -66, -44, 0, 22, -66, -44, 0, 22, 66, 88, 66]
          turns: [90, 150, 210, 150, 150, 150, 210, 270, 330, 30, 90, 90, 90]
          liquidX: [2, -4, -38, -68, -62, -31, 31, 64, 69, 36, -36, 3, 42]
          liquidY: [4, -32, -38, -17, 20, -2, -36, -22, 16, -1, 44, 41, 39]
        svg: |
          <defs><g id=water stroke=black sw=0.7><circle cx=8 cy=-11 r=5.5 fill=white/><circle cx=8 cy=11 r=5.5 fill=white/><circle r=10 fill=red-mid/></g></defs>
          <rect x=40 y=2 w=240 h=206 rx=16 fill=blue-soft/>
          <g transform="translate(160 92)">
            <path if="melted == 0" d="M0 0V-44L-38 -66L-76 -44V0L-38 22L0 0L38 22L76 0V-44L38 -66L0 -44M-38 22V66L0 88L38 66V22" color=blue dashed/>
            <repeat n=13><use href=#water transform="translate({lerp(iceX[i], liquidX[i], melted)} {lerp(iceY[i], liquidY[i] + 12, melted)}) rotate({turns[i] + melted*noise(i)*360})"/></repeat>
          </g>
  bottle:
    estimate: Water grows by 9% in volume as it freezes. How much extra room does 600 mL of water need in the freezer?
    answer: 54
    unit: mL
    hint: Find the growth of each 100 mL first.
    why: 9% of 600 mL is 54 mL. The mass is unchanged, so each millilitre of ice is lighter than one of water, and ice floats.
  in-the-gaps:
    tap: Ice takes up more room than the water that made it. What fills the middle of each ring of molecules?
    figure: { from: freeze, alt: Water molecules form hexagonal rings in ice and crowd together in the liquid. }
    answer: Nothing at all
    wrong:
      Trapped air: Bubbles are vastly bigger than these gaps. Ice made with no air in it still floats.
      Liquid water: The liquid is just these same molecules, and each is now fixed in a ring.
      Swollen molecules: A water molecule is the same size in ice as in the liquid.
    hint: Switch between the states. Is anything added?
    why: The gaps are empty space, propped open because hydrogen bonds hold best in particular directions. The six-sided pattern shows in every snowflake.
  boiling:
    text: Hydrogen bonds also make molecules hard to part. Strong ones need a hydrogen joined directly to **oxygen, nitrogen or fluorine**. Methane, CH₄, weighs about the same as water but has none. It boils at −162 °C. Without hydrogen bonds, water too would be a gas at room temperature.
    icon: water-wave
  boil-order:
    sort: These molecules have nearly equal masses. Order them by boiling point.
    answer: ["Butane, CH₃CH₂CH₂CH₃", "Propanol, CH₃CH₂CH₂OH", "Antifreeze, HOCH₂CH₂OH"]
    ends: [Lowest, Highest]
    hint: Count the hydrogens that are joined to oxygen.
    why: With none, one and two O–H groups, they boil at about −1, 97 and 197 °C.
  what-breaks:
    match: Match each event to the kind of bond that must give way.
    answer:
      A puddle dries up: Hydrogen bonds
      A salt crystal is crushed: Ionic bonds
      A diamond is cut: Covalent bonds
      A copper wire is snipped: Metallic bonds
    hint: Is the substance made of small molecules, ions, a network or a sea of electrons?
    why: Water molecules leave a puddle whole, so only the links between them break. The other three are giant structures, each held together by its own kind of bond.
