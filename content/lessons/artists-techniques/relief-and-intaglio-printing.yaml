takeaway: A relief print takes ink from the surface that was left standing, and an intaglio print takes it from the grooves that were cut.
keywords: [printmaking, woodcut, etching, engraving, linocut, relief, intaglio, printing press, woodblock]
steps:
  same-cut:
    title: One cut, two opposite pictures
    text: Cut a design into a flat plate. Roll ink across the top, and the cuts stay clean. That is **relief** printing, as in a woodcut. Or rub ink into the cuts, wipe the top and squeeze damp paper into the grooves. That is **intaglio**, as in an engraving.
    figure:
      alt: Two identical grooved plates. In relief, ink lies on the top and prints a white fish on black. In intaglio, ink lies in the grooves and prints a black fish on white. The fish faces left on each plate and right on each print.
      drawing:
        height: 196
        sliders:
          stage: { label: Step, stages: [Cut, Ink, Print], value: 0 }
        svg: |
          <text x=82 y=12 bold>Relief</text><text x=238 y=12 bold>Intaglio</text>
          <repeat n=2 as=method><g transform="translate({14+method*156} 28)">
            <rect x=0 y=0 w=136 h=100 rx=3 stroke=grey sw=1 fill="{method == 0 ? (stage == 0 ? '#c79a62' : '#1d1d24') : (stage == 2 ? '#f6f0e0' : '#cf8a5c')}"/>
            <path transform="translate(68 50) scale({stage == 2 ? -1 : 1} 1)" d="M-52 0Q-14 -44 30 -4L52 -20L46 0L52 20L30 4Q-14 44 -52 0ZM-26 -16q9 16 0 32M-10 -12q7 12 0 24M4 -9q6 9 0 18M-38 -3h1" fill=none sw=3 stroke="{method == 0 ? (stage == 2 ? '#f6f0e0' : '#ecd2a6') : (stage == 0 ? '#f5cba8' : '#1d1d24')}"/>
            <path d="M0 126H22l8 16l8 -16H60l8 16l8 -16H98l8 16l8 -16H136V156H0Z" fill="{method == 0 ? '#c79a62' : '#cf8a5c'}"/>
            <path if="stage == 1 and method == 0" d="M1 124H21M39 124H59M77 124H97M115 124H135" sw=4/>
            <path if="stage == 1 and method == 1" d="M22 126l8 16l8 -16ZM60 126l8 16l8 -16ZM98 126l8 16l8 -16Z" fill=ink/>
          </g></repeat>
  scratch:
    tap: An engraver's tool slips and scratches her copper plate in an empty patch of sky. What shows on the print?
    answer: A thin dark line
    wrong:
      A thin white line: That is what a slip does to the inked surface of a woodcut.
      Nothing at all: Even a faint scratch holds some ink when the plate is wiped.
    hint: Where does ink stay on an intaglio plate?
    why: Any groove traps ink. That sensitivity lets intaglio print lines finer than a hair, which is why banknotes use it.
  mirror:
    gap: Step from the plate to the print, and watch the fish. If you cut a letter b into a block, it prints as ___.
    figure: same-cut
    answer: d
    wrong: [b, p, q]
    hint: Left and right change places, but top and bottom stay put.
    why: The paper meets the block face to face, so every print is a mirror image. Printmakers have to cut their lettering backwards.
  etching:
    text: Pushing a tool through copper takes years to master. **Etching** lets acid do the cutting. You coat the plate with wax and draw through it with a needle, as freely as with a pen. Acid bites only the exposed metal, and the longer it bites, the darker the line. Rembrandt loved it.
  etch-order:
    sort: Order the steps in making an etching.
    answer: [Cover the plate with wax, Draw with a needle, Bathe the plate in acid, "Strip the wax, then ink and wipe", Roll through the press with paper]
    hint: The acid needs a pattern to follow, and the ink needs grooves.
    why: The wax is only a mask. Once the acid has cut the lines, it has done its job.
  colour:
    icon: water-wave
    text: Woodblock printing began in China well over a thousand years ago. Japanese workshops later perfected it in colour, carving a separate block for each ink. Two notches on every block held the paper in exactly the same place. The prints were cheap enough for ordinary townspeople.
  pressings:
    estimate: A Japanese print uses one block for outlines and seven for colours. How many times must paper be laid on a block to make 200 copies?
    answer: 1600
    unit: times
    tolerance: 0.02
    hint: Every sheet visits every block.
    why: 8 × 200 = 1,600, all rubbed by hand. Each sheet is an original print, which is why many museums own Hokusai's Great Wave.
  magnifier:
    match: You examine some prints with a magnifying glass. Match each clue to its cause.
    answer:
      A rectangular dent frames the picture: A metal plate under heavy pressure
      Wood grain shows in a flat area of colour: Ink taken from the surface of a plank
      The red sits 2 mm outside its outline: Paper misplaced on one block
      Everyone in a battle is left-handed: A drawing cut without being reversed
    hint: Picture the moment when paper met block or plate.
    why: A print is a trace of physical contact, so it carries evidence of the thing that made it.
