takeaway: Palladio designed houses from symmetry, simple number ratios and Roman temple fronts, and his printed rules carried the look around the world.
keywords: [Palladio, Renaissance, villa, proportion, symmetry, Villa Rotonda, portico, ratio, Italy]
steps:
  rotonda:
    title: A house dressed as a temple
    text: In Italy from about 1420, architects turned from Gothic to measuring Roman ruins. This **Renaissance**, or rebirth, prized calm, level lines and pure shapes. Andrea Palladio, a former stonemason, began the Villa Rotonda near Vicenza in the 1560s. He gave a private house a dome and a temple's porch.
    figure:
      alt: A symmetrical cream villa with a low central dome. Wide steps lead to a porch of six columns and a pediment, and matching porches project on both sides.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=4 w=312 h=172 rx=8 fill=#A9CFE8/><rect x=4 y=160 w=312 h=16 fill=#7DB26F/>
          <rect x=130 y=40 w=60 h=16 fill=#EBDDBE/><path d="M128 41Q160 8 192 41ZM84 72L128 52H192L236 72ZM52 94L88 86V94ZM268 94L232 86V94Z" fill=#B5603F/><rect x=156 y=17 w=8 h=9 fill=#EBDDBE/>
          <path d="M88 72H232V94H266V138L300 160H20L54 138V94H88Z" fill=#EBDDBE/><path d="M62 138V114a9 9 0 0 1 18 0V138ZM240 138V114a9 9 0 0 1 18 0V138ZM98 112h11v20H98ZM211 112h11v20h-11ZM99 78h9v8h-9ZM212 78h9v8h-9ZM122 100h76v38h-76Z" fill=#6E6250/>
          <path d="M116 100V94L160 74L204 94V100ZM116 94H204" fill=#FBF5E6 stroke=#A8987A sw=1/><repeat n=6><rect x={119+i*15.2} y=100 w=6 h=38 fill=#FBF5E6/><rect x=118 y={138+i*3.7} w=84 h=3.7 fill=#FBF5E6 stroke=#A8987A sw=0.7/></repeat>
  plan:
    tap: A guest dozes off in the round hall of the Villa Rotonda. On waking, why is it hard to tell which way she came in?
    figure:
      alt: The plan is a square with a circle at its centre. Four passages lead from the circle to four porches with steps. Each corner holds a large room and a small one.
      drawing:
        height: 220
        svg: |
          <g transform="translate(160 110)">
            <repeat n=4 as=side><g transform="rotate({90*side})"><rect x=-30 y=-104 w=60 h=48 fill=surface/><repeat n=6><circle cx={-27+i*10.8} cy=-80 r=2.5 fill=ink/><path d="M-30 {-86-i*3.6}h60" color=muted sw=0.8/></repeat></g></repeat>
            <rect x=-58 y=-58 w=116 h=116 fill=orange-soft/><circle cx=0 cy=0 r=26 fill=blue-soft/>
            <repeat n=4><path transform="scale({1-2*(i%2)} {1-2*floor(i/2)})" d="M7 25A26 26 0 0 0 25 7H58V58H7ZM7 30H58M32 7V30" sw=3/></repeat>
          </g>
    answer: All four ways out look alike
    wrong:
      The passages wind like a maze: Each runs dead straight from the hall to the open air.
      The only door is hidden from view: There are four doors, and all are in plain view.
    hint: Give the plan a quarter turn in your mind.
    why: The plan is a circle in a square, with the same porch on every side. Palladio explained that the hilltop had fine views in all directions.
  ratios:
    text: Strings whose lengths are in simple ratios sound well together. Renaissance writers argued that the same numbers must please the eye. Palladio recommended rooms of 1:1, 3:4, 2:3, 3:5 and 1:2, among others, though historians disagree about how much he had music in mind.
    audio:
      - { label: "2:3", alt: Two notes a fifth apart blend smoothly, notes: "C4 G4 C4+G4:2", instrument: pluck }
      - { label: "1:2", alt: Two notes an octave apart sound almost as one, notes: "C4 C5 C4+C5:2", instrument: pluck }
    figure:
      alt: The plan of a room 6 m wide, whose length changes with the chosen ratio. A grid shows the equal squares from which it is made.
      drawing:
        height: 156
        sliders:
          shape: { label: Width to length, stages: ["1:1", "3:4", "2:3", "3:5", "1:2"], value: 1 }
        let:
          rows: [1, 3, 2, 3, 1]
          columns: [1, 4, 3, 5, 2]
          cell: 114/rows[shape]
          length: cell*columns[shape]
        svg: |
          <text x=32 y=69 bold>6 m</text><rect x=60 y=12 w={length} h=114 fill=orange-soft/>
          <repeat n=4><path if="i+1 < columns[shape]" d="M{60+cell*(i+1)} 12v114" color=orange dashed sw=1/><path if="i+1 < rows[shape]" d="M60 {12+cell*(i+1)}h{length}" color=orange dashed sw=1/></repeat>
          <rect x=60 y=12 w={length} h=114 sw=4/><text x={60+length/2} y=143 bold>{length/19} m</text>
  rooms:
    match: Match each room to its proportion.
    figure: ratios
    answer:
      4 m by 6 m: "2:3"
      4.5 m by 6 m: "3:4"
      4.5 m by 9 m: "1:2"
      9 m by 15 m: "3:5"
    hint: Find the largest square that fits a whole number of times both ways.
    why: The squares are 2, 1.5, 4.5 and 3 m wide. A proportion is a shape, so a closet and a hall can share one.
  ceiling:
    estimate: One of Palladio's rules puts a vaulted ceiling's height halfway between the room's width and its length. A 2:3 room is 6 m wide. How high is its vault?
    answer: 7.5
    unit: m
    tolerance: 0.02
    hint: Find the length first.
    why: The room is 9 m long, and halfway between 6 and 9 is 7.5. Choose one measurement, and the rules supply the others.
  farms:
    text: Most of his villas were working farms, built cheaply in brick and coated to look like stone. Barns became a pair of matching wings, and the grain went in the attic. The dignity came from arrangement rather than from costly carving, and that made it easy to copy.
  book:
    text: In 1570 Palladio published *The Four Books of Architecture*, with plans and measurements that anyone could follow. A Gothic mason's knowledge had travelled mostly with the mason. Now a landowner in England, Russia or Virginia could build a Palladian house without ever seeing Italy.
    icon: open-book
  chain:
    timeline: Order these links in the history of one porch.
    answer:
      Romans put a columned porch on the domed Pantheon: about 125 CE
      Palladio surveys Rome's ruins: 1540s
      His own villas appear in print: 1570
      Thomas Jefferson's copy of the book shapes a house in Virginia: 1770s
    hint: Each depends on someone having seen the one before.
    why: A temple front passed from ruin to notebook to printed page, and then across an ocean. The White House belongs to the same family.
