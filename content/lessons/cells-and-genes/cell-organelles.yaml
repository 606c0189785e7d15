takeaway: A cell divides its work among organelles, so the ones that it has in abundance reveal what it does.
keywords: [cell, organelle, nucleus, mitochondria, ribosome, Golgi, endoplasmic reticulum, lysosome, bacteria]
steps:
  dangerous-product:
    title: A dangerous product
    icon: cut-of-meat
    text: Cells in your pancreas make enzymes that digest meat. The cells are themselves made of much the same stuff as meat. How do they handle such a product safely?
    reveal: They make the riskiest enzymes in an inactive form, and keep them **sealed inside membranes** from start to finish.
  tour:
    text: A cell's specialised parts are its **organelles**, and most are compartments wrapped in membrane. Follow one enzyme through them. The instructions leave the **nucleus**. Tiny **ribosomes** build the protein and thread it into the rough endoplasmic reticulum, or **rough ER**. The **Golgi** finishes it and packs it into bubbles called **vesicles**.
    figure:
      alt: An animal cell with a nucleus, folded rough ER dotted with ribosomes, a stack of Golgi sacs, vesicles, mitochondria and a lysosome. A slider highlights each stop on an enzyme's route.
      drawing:
        height: 240
        sliders:
          s: { label: Stop, stages: [Nucleus, Rough ER, Golgi, Vesicle], value: 0 }
        let: { stopX: [74, 136, 204, 274], jobs: [Holds the DNA, Receives and folds new protein, Finishes and sorts it, Carries it out of the cell] }
        readouts: { Job: '{jobs[s]}' }
        svg: |
          <path d="M14 120Q12 34 140 32Q304 28 304 120Q306 208 160 208Q16 210 14 120Z" color=pink sw=3/>
          <circle cx=74 cy=118 r=36 fill=purple-mid/><circle cx=80 cy=112 r=11 fill=black opacity=0.25/>
          <repeat n=3>
            <curve x="74 + (47+i*15)*cosd(t)" y="118 + (47+i*15)*sind(t)" from={-56+i*9} to={56-i*9} color=blue-mid sw=8/>
            <repeat n=9 as=j><circle cx={74+(52+i*15)*cosd((j-4)*(13-2*i))} cy={118+(52+i*15)*sind((j-4)*(13-2*i))} r=1.8 fill=ink/></repeat>
          </repeat>
          <repeat n=4><path d="M{198+i*10} {88+i*5}q{-20+i*3} {30-i*5} 0 {60-i*10}" fill=none stroke=green-mid sw=7/></repeat>
          <g fill=green-mid><circle cx=246 cy=108 r=6/><circle cx=268 cy=124 r=7/><circle cx=290 cy=112 r=7/></g><circle cx=172 cy=116 r=4.5 fill=blue-mid/>
          <repeat n=2><g transform="translate({170+i*8} {184-i*126}) rotate({-10+i*16})"><rect x=-26 y=-11 w=52 h=22 rx=11 fill=orange-mid/><path d="M-19 0l4 -6l6 12l6 -12l6 12l6 -12l6 12l4 -6" fill=none stroke=black opacity=0.4 sw=1.5/></g></repeat>
          <circle cx=246 cy=170 r=10 fill=red-mid/>
          <label x=40 y=16 to=64,100>Nucleus</label><label x=130 y=14 to=122,78>Rough ER</label><label x=228 y=14 to=207,96>Golgi</label><label x=290 y=32 to=288,110>Vesicle</label>
          <label x=44 y=226 to=106,159>Ribosome</label><label x=156 y=228 to=166,188>Mitochondrion</label><label x=274 y=222 to=248,172>Lysosome</label>
          <circle cx={stopX[s]} cy=118 r=30 fill=yellow-mid fill-opacity=0.25 stroke=ink dashed/>
  pulse-chase:
    timeline: Pancreas cells are given a brief dose of radioactive amino acids, which they build into enzymes for export. Where does the radioactivity gather, in order?
    answer: { Rough ER: 3 min, Golgi: 20 min, Vesicles near the cell's edge: 90 min, Outside the cell: 120 min }
    hint: A protein is built, finished, packed and shipped.
    why: George Palade's team traced the route in just this way in the 1960s. The times are approximate. The enzyme never passes through the nucleus, which only supplies the instructions.
  services:
    text: Two other organelles keep the work going. **Mitochondria** use oxygen to release energy from food, and store it in a molecule called **ATP** that powers the rest of the cell. **Lysosomes** are acid-filled bags that digest worn-out parts and anything that the cell swallows.
  specialists:
    match: Match each cell to the organelle that it has in unusual amounts.
    answer:
      A hummingbird's flight muscle cell: Mitochondria
      A white blood cell that swallows bacteria: Lysosomes
      A silkworm cell that exports silk protein: Rough ER
    hint: Decide whether each job is mainly building, digesting or using energy.
    why: Flight burns ATP at a great rate, swallowed bacteria must be broken down, and proteins for export are built on the rough ER.
  red-cell:
    tap: A human red blood cell throws out its nucleus and ribosomes as it matures. What can it no longer do?
    answer: Replace its damaged proteins
    wrong:
      Carry oxygen from lungs to muscles: The protein that carries oxygen was made beforehand, and still works.
      Keep its contents separate from the blood: That is the job of the outer membrane, which it keeps.
    hint: What do those two parts produce between them?
    why: With no instructions and no builders, it can make no new protein. It gains room for its cargo, but wears out in about four months.
  bacteria:
    text: Cells with a nucleus are **eukaryotic**, and make up animals, plants and fungi. A bacterium is **prokaryotic**. It has DNA and ribosomes, but no nucleus, ER or mitochondria. It is about as big as one mitochondrion, which is no accident. Mitochondria descend from bacteria that moved into another cell.
    figure:
      alt: A bacterium and a mitochondrion of similar size, about 2 micrometres long. Each contains a loop of DNA and small ribosomes.
      drawing:
        height: 160
        svg: |
          <path d="M36 66q-10 -16 -16 0t-14 -4" color=teal/><rect x=36 y=36 w=120 h=60 rx=30 color=teal sw=4/>
          <rect x=186 y=36 w=120 h=60 rx=30 color=orange/><path d="M214 42h6v20h7V42h48v18h7V43C308 50 306 88 278 90H268V72h-7V90H226V74h-7V90C186 90 184 44 214 42Z" fill=none stroke=orange sw=1.5/>
          <path d="M76 64q4 -16 18 -6t20 0q12 8 -2 14t-20 0t-16 -8Z" fill=none stroke=purple/><ellipse cx=246 cy=62 rx=9 ry=7 fill=none stroke=purple/>
          <repeat n=7><circle cx={56+i*13} cy={48+(i%2)*35} r=1.8 fill=ink/></repeat><repeat n=4><circle cx={206+i*28} cy={66+(i%2)*10} r=1.8 fill=ink/></repeat>
          <text x=96 y=18 bold>Bacterium</text><text x=246 y=18 bold>Mitochondrion</text>
          <arrow from=36,112 to=156,112 both color=muted sw=1.2/><text x=96 y=128 color=muted>2 µm</text><label x=246 y=134 to=246,69>Its own DNA</label>
  scale:
    estimate: A micrometre (µm) is a thousandth of a millimetre. In a picture magnified 2,000 times, a cell is 40 mm wide. How wide is the real cell?
    answer: 20
    unit: µm
    tolerance: 0.03
    hint: Undo the magnification, then change the unit.
    why: 40 mm ÷ 2,000 = 0.02 mm, or 20 µm. That is typical of an animal cell, and ten times the length of a common bacterium.
  identify:
    gap: A cell from a pond cannot be a bacterium if it contains ___.
    answer: a Golgi stack
    wrong: [DNA, ribosomes, proteins]
    hint: Three of these are found in every kind of cell.
    why: All cells need DNA, ribosomes and proteins. A Golgi stack belongs to the system of inner compartments that marks a eukaryote.
