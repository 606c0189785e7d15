takeaway: Bonds vibrate at frequencies set by their stiffness and their atoms' masses, so the infrared that a molecule absorbs shows which bonds it has.
keywords: [infrared, IR spectrum, vibration, wavenumber, functional group, carbonyl, breathalyser, greenhouse gas]
steps:
  piano:
    title: Sing into a piano
    icon: musical-keyboard
    text: Hold down a piano's sustain pedal and sing a note. Strings tuned to that note soak up the sound and hum back. Chemical bonds do the same with **infrared light**. Each absorbs at its own natural frequency, tens of trillions of vibrations a second.
  spring:
    text: A bond behaves like a spring between two masses. Chemists give its frequency as a **wavenumber**, the number of light waves in a centimetre. A higher wavenumber means a faster vibration. Change carbon's partner and the bond, and see what speeds it up.
    figure:
      alt: A carbon atom is joined by one to three springs to a second atom. A wave below shows the vibration, which is faster for a lighter partner or more springs.
      caption: A simple spring model. Not every combination exists.
      drawing:
        height: 156
        sliders:
          mass: { label: Partner's mass, min: 1, max: 35, step: 1, value: 16 }
          order: { label: Bond, stages: [Single, Double, Triple], value: 0 }
        let: { waves: 130.3*sqrt(500*(order + 1)^1.22*(12 + mass)/(12*mass)) }
        readouts: { Wavenumber: 'about {round(waves/50)*50} cm⁻¹' }
        svg: |
          <repeat n=3><path if="i <= order" d="M96 {44 + i*14 - order*7}h24l4 -5l8 10l8 -10l8 10l8 -10l8 10l8 -10l8 10l8 -10l8 10l4 -5L226 44" color=muted/></repeat>
          <circle cx=90 cy=44 r=25 fill=grey-mid/><text x=90 y=44 color=black bold>C 12</text><circle cx=228 cy=44 r={7 + 8*cbrt(mass)} fill=orange-mid/><text x=228 y=44 color=black bold>{mass}</text>
          <curve x="20 + 280*t" y="120 - 20*sin(t*waves/80)" color=blue/>
  rank:
    sort: Order these bonds by how fast they vibrate.
    text: H has mass 1, O 16 and Cl 35.
    figure: spring
    answer: [C–Cl, C–O, C=O, C–H]
    ends: [Slowest, Fastest]
    hint: Set up each bond with the sliders.
    why: A heavier atom slows a vibration and a stiffer bond quickens it. Hydrogen is so light that the single bond C–H beats even the double bond C=O.
  spectra:
    text: A spectrum dips wherever light is absorbed. Three dips do most of the work. O–H makes a **broad** one near 3,300 cm⁻¹, C–H one near 2,950, and C=O a **deep, sharp** one near 1,700. The tangle below 1,500 is a fingerprint, best matched against a library.
    figure:
      alt: Ethanol has a broad O–H dip near 3,300 and a C–H dip. Acetone has a small C–H dip and a deep, sharp C=O dip near 1,700. Both have many dips below 1,500.
      caption: Sketched spectra. Wavenumbers fall from left to right.
      drawing:
        height: 230
        svg: |
          <rect x=224 y=4 w=86 h=194 rx=4 fill=surface/><text x=267 y=13 size=12 color=muted>Fingerprint</text>
          <text x=14 y=12 anchor=start bold color=blue>Ethanol</text><path d="M14 26H38C52 26 54 78 69 78S84 36 93 36L100 76L103 56L106 66L113 28L220 27L229 50L233 42L236 50L246 32L255 32L258 66L260 50L262 82L268 30L273 30L276 56L280 30Q294 50 308 34" color=blue sw=1.8/>
          <text x=66 y=90 bold>O–H</text><text x=108 y=90 bold>C–H</text>
          <text x=14 y=114 anchor=start bold color=purple>Acetone</text><path d="M14 128H93L98 146L101 138L104 142L109 128H198C204 128 204 190 206 190S208 130 214 130H225L230 152L232 144L235 176L240 132L244 132L247 174L252 130L258 140L262 129L274 135L280 129H301L305 154L308 130" color=purple sw=1.8/><text x=182 y=180 bold>C=O</text>
          <path d="M14 202H308" color=muted sw=1.3/><repeat n=3><path d="M{98 + i*84} 202v5" color=muted sw=1/><text x={98 + i*84} y=218 size=12 color=muted>{3000 - i*1000}</text></repeat><text x=28 y=218 size=12 color=muted>cm⁻¹</text>
  identify:
    match: Match each infrared result to a molecule.
    figure: spectra
    answer:
      Broad dip at 3,300, none at 1,700: CH₃CH₂CH₂OH
      Sharp dip at 1,700, none at 3,300: CH₃CH₂CH=O
      Both dips: HOCH₂CH₂CH=O
      Neither dip: CH₃CH₂OCH₃
    hint: Look in each formula for O–H and for C=O.
    why: Infrared detects bonds rather than atoms. CH₃CH₂OCH₃ contains oxygen, but in neither of those bonds.
  monitor:
    tap: You are oxidising an alcohol to a ketone, and take spectra of dried samples as you go. What shows that the reaction has finished?
    answer: The O–H dip has gone
    wrong:
      A C=O dip has appeared: That shows only that it has started.
      The C–H dip has gone: The ketone still has C–H bonds.
    hint: Finished means that no starting material is left.
    why: Only the alcohol has an O–H bond. While its broad dip lingers, some alcohol remains.
  greenhouse:
    icon: globe-showing-asia-australia
    text: Light pushes on electric charge, so it can drive only a vibration that **shifts charge** from side to side. In N₂, both atoms are alike and stretching shifts nothing. In CO₂, bending swings slightly negative oxygens against a slightly positive carbon. That is why this trace gas traps Earth's heat.
  invisible:
    gap: An infrared breath analyser needs a vibration that shifts charge. It is blind to the ___ in your breath.
    answer: oxygen, O₂
    wrong: ["water, H₂O", "ethanol, C₂H₅OH", "carbon monoxide, CO"]
    hint: Which molecule has no positive or negative end, however far it stretches?
    why: Two identical atoms share their electrons evenly. The others all have bonds between unlike atoms, and absorb infrared.
