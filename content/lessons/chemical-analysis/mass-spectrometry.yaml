takeaway: A mass spectrometer sorts ions by mass, revealing the whole molecule, its fragments and even its isotopes.
keywords: [mass spectrometry, molecular ion, fragment, time of flight, isotope pattern, m/z, drug testing, weighing molecules]
steps:
  kick:
    title: Weigh it with a kick
    icon: bowling
    text: No laboratory balance can feel a single molecule. But give a football and a bowling ball the same kick, and you can tell which is which by the speed. Laboratories that test athletes for drugs weigh molecules in much this way.
  flight:
    text: In a vacuum, each molecule has an electron knocked off, making a positive ion. A voltage gives every ion the **same kinetic energy**, and they coast down a tube. Since that energy is ½mv², heavier ions travel more slowly. The arrival time reveals the mass.
    figure:
      alt: Ions of mass 25, 100 and 400 race along a tube. The lightest reaches the detector after 5 microseconds, the next after 10 and the heaviest after 20.
      drawing:
        height: 172
        sliders:
          clock: { label: Time, min: 0, max: 20, step: 1, value: 4, unit: µs }
        let: { masses: [25, 100, 400], hues: [teal, orange, purple] }
        svg: |
          <rect x=8 y=24 w=304 h=142 rx=16 fill=surface stroke=muted sw=2/><path d="M36 28V162" color=muted dashed/><rect x=284 y=32 w=12 h=126 rx=3 fill=grey-mid/><text x=36 y=11>Start</text><text x=284 y=11>Detector</text>
          <repeat n=3><path d="M36 {50 + i*43}h{238*min(1, clock/sqrt(masses[i]))}" color={hues[i]}-mid sw=3 opacity=0.5/><g transform="translate({36 + 238*min(1, clock/sqrt(masses[i]))} {50 + i*43})"><circle r={13 + i*3} fill={hues[i]}-mid/><text x=0 y=0 color=black bold>{masses[i]}</text></g></repeat>
  late-arrival:
    estimate: In this flight tube, another singly charged ion arrives after 15 µs. What is its mass?
    figure: flight
    answer: 225
    unit: mass units
    tolerance: 0.05
    hint: Note when each ion arrives. What happens to the mass when the time doubles?
    why: Mass goes as the square of the time. Taking 1.5 times as long as the ion of mass 100 means 2.25 times the mass.
  fragments:
    text: The knock is violent enough to break many of the molecules. The survivors give the heaviest main peak, the **molecular ion**. Lighter peaks are charged **fragments**, and the gaps show what fell off. A gap of 15 is CH₃, 17 is OH and 29 is often C₂H₅.
    figure:
      alt: The mass spectrum of acetone, CH₃COCH₃, has a molecular ion at 58, its tallest peak at 43 after losing CH₃, and a CH₃ peak at 15.
      caption: Acetone, main peaks only. The axis is mass divided by charge, m/z.
      drawing:
        height: 194
        svg: |
          <path d="M16 166H308" color=muted sw=1.3/><repeat n=7><path d="M{16 + i*44} 166v5" color=muted sw=1/><text x={16 + i*44} y=182 size=12 color=muted>{i*10}</text></repeat>
          <rect x=79 y=136 w=6 h=30 fill=blue-mid/><rect x=202 y=42 w=6 h=124 fill=blue-mid/><rect x=268 y=116 w=6 h=50 fill=orange-mid/>
          <text x=82 y=116>CH₃⁺<br/><b>15</b></text><text x=205 y=22>CH₃CO⁺<br/><b>43</b></text><text x=271 y=96 color=orange>CH₃COCH₃⁺<br/><b>58</b></text><arrow from=264,148 to=212,148 sw=1.5>−15</arrow>
  isomers:
    match: Each molecule tends to snap beside its C=O, which keeps the charge. Match it to the masses of such fragments.
    text: CH₃ weighs 15, CO 28, C₂H₅ 29 and C₃H₇ 43.
    answer:
      C₂H₅–CO–C₂H₅: 57 only
      CH₃–CO–C₃H₇: 43 and 71
      CH₃–CO–C₂H₅: 43 and 57
    hint: Cover one side group, and add up what remains. Then cover the other.
    why: CO with CH₃, C₂H₅ or C₃H₇ weighs 43, 57 or 71. Two of these molecules weigh 86, so only their fragments tell them apart.
  isotopes:
    text: Tables give chloromethane, CH₃Cl, a molar mass of 50.5. Its spectrum has nothing at 50.5. There is a peak at 50 and another, a third as tall, at 52. Why?
    reveal: The machine weighs **individual molecules**. Three quarters of them contain chlorine-35, and a quarter contain chlorine-37. Such twin peaks betray chlorine at a glance.
  bromine:
    tap: Bromine atoms are about half bromine-79 and half bromine-81. What peaks do whole Br₂ molecules give?
    answer: 158, 160 and 162, with the middle one tallest
    wrong:
      A single peak at the average of 160: Each molecule is weighed separately, so nothing is averaged.
      158 and 162 only, equally tall: An atom can also pair with the other isotope.
      158, 160 and 162, all equally tall: A mixed pair can be made in two ways.
    hint: It is like tossing two coins.
    why: Light-light, light-heavy, heavy-light and heavy-heavy are equally likely, which gives heights of 1, 2 and 1.
  journey:
    timeline: Put the journey of one molecule through a time-of-flight spectrometer in order.
    answer:
      It enters the vacuum as a neutral vapour: Step 1
      It loses an electron: Step 2
      A voltage speeds it up: Step 3
      It falls behind lighter ions: Step 4
      It makes a pulse of current at the detector: Step 5
    hint: A voltage can push only something that is charged.
    why: Charge is the handle for both the push and the detection. Neutral fragments never show up in a spectrum.
