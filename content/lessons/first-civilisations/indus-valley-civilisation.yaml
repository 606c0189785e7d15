takeaway: Shared drains, bricks and weights show that the Indus cities were highly organised, but nothing yet tells us who did the organising.
keywords: [Indus, Harappa, Mohenjo-daro, Pakistan, India, drains, bricks, seals, undeciphered script, evidence]
steps:
  bathroom:
    title: A bathroom, 4,500 years old
    text: Around 2500 BCE, while Egypt built pyramids for its kings, ordinary homes in Mohenjo-daro had bathrooms. The city stood by the Indus river, in today's Pakistan. Follow the water out of the house. A drain like this works only if the whole street agrees on its route and slope.
    figure:
      alt: A slice through a brick house and its street. Water from an indoor well is poured on a sloping bathing floor, runs out through the wall and falls into a covered drain. The house opposite uses the same drain.
      drawing:
        height: 226
        svg: |
          <rect x=4 y=140 w=312 h=82 fill=brown-soft/>
          <rect x=16 y=34 w=146 h=106 fill=surface/>
          <g fill=orange-mid>
            <rect x=8 y=18 w=12 h=122/><rect x=160 y=18 w=12 h=105/><rect x=300 y=18 w=16 h=105/>
            <path d="M20 128H84L172 134V146H20Z"/><rect x=300 y=134 w=16 h=12/>
            <rect x=28 y=108 w=40 h=114/>
            <path d="M214 146h44v42h-44Z"/>
          </g>
          <g stroke=black sw=0.8 opacity=0.3>
            <repeat n=14><path d="M8 {25+i*7}h12M160 {25+i*7}h12M300 {25+i*7}h16" fill=none/></repeat>
            <repeat n=16><path d="M28 {115+i*7}h40" fill=none/></repeat>
            <repeat n=5><path d="M214 {153+i*7}h44" fill=none/></repeat>
          </g>
          <rect x=4 y=28 w=174 h=7 fill=brown/>
          <rect x=37 y=108 w=22 h=114 fill=surface/>
          <rect x=37 y=192 w=22 h=30 fill=blue-mid/>
          <line x1=48 y1=35 x2=48 y2=158 color=brown sw=1.2/>
          <path d="M44 157h8l-1 3q6 4 3 10q-6 5 -12 0q-3 -6 3 -10Z" fill=brown-mid/>
          <circle cx=102 cy=62 r=7 fill=muted/>
          <path d="M102 76V98" color=muted sw=11/>
          <path d="M99 100L98 127M105 100L107 127M104 75L115 82L124 74M98 75L93 96" color=muted sw=4.5/>
          <path d="M-4 -10h8l-1 4q8 5 4 13q-7 6 -14 0q-4 -8 4 -13Z" transform="translate(126 68) rotate(105)" fill=brown-mid/>
          <path d="M137 72Q145 84 144 126" color=blue dashed/>
          <rect x=224 y=146 w=24 h=33 fill=surface/>
          <rect x=224 y=167 w=24 h=12 fill=blue-mid/>
          <path d="M122 128.5L172 132Q180 134 184 148L222 156Q230 158 231 168M314 131L300 132Q292 134 288 148L250 156Q242 158 241 168" fill=none stroke=blue-mid sw=4/>
          <rect x=212 y=138 w=48 h=8 rx=2 fill=grey-mid/>
          <text x=90 y=198 bold>Well</text>
          <label x=126 y=166 to=126,134>Sloping floor</label>
          <text x=236 y=30 color=muted>Street</text>
          <label x=236 y=92 to=236,140 w=90>Cover lifts for cleaning</label>
          <text x=236 y=204 bold>Shared drain</text>
  bricks:
    text: The agreement went far beyond one street. Harappa lies nearly 600 km from Mohenjo-daro, yet its bricks have the same shape. Large or small, a typical Indus brick is twice as wide as it is thick, and twice as long as it is wide. A shared rule like this is a **standard**.
    figure:
      alt: A brick marked off in equal cubes. It is one cube thick, two wide and four long, or 7 by 14 by 28 cm.
      caption: A common size for house bricks.
      drawing:
        height: 150
        svg: |
          <polygon points="62,66 114,22 274,22 274,62 222,106 62,106" fill=orange-mid/>
          <polygon points="62,66 222,66 274,22 114,22" fill=white opacity=0.35/>
          <polygon points="222,66 274,22 274,62 222,106" fill=black opacity=0.22/>
          <g fill=none stroke=black sw=1 opacity=0.4>
            <repeat n=3><path d="M{102+i*40} 106V66l52 -44"/></repeat>
            <path d="M88 44H248V84"/>
          </g>
          <arrow from=50,66 to=50,106 both sw=1.2/>
          <text x=24 y=86 bold>7 cm</text>
          <arrow from=62,119 to=222,119 both sw=1.2/>
          <text x=142 y=135 bold>28 cm</text>
          <arrow from=232,114 to=284,70 both sw=1.2/>
          <text x=286 y=104 bold>14 cm</text>
  broken-brick:
    estimate: Indus bricks came in different sizes but one shape. A house brick is 7 cm thick, 14 cm wide and 28 cm long. A city-wall brick, 10 cm thick, has lost one end. How long was it?
    answer: 40
    unit: cm
    tolerance: 0.03
    hint: How many times does the thickness of the house brick fit into its length?
    why: The length is four times the thickness, so 4 × 10 = 40 cm. Two widths make one length, which lets bricks laid along and across a wall lock together.
  weights:
    text: Merchants shared a standard too. They weighed goods against polished stone cubes, and in the common sizes each was double the one before. A cube from one Indus city closely matches its twin from another, so strangers could trust each other's scales.
    figure:
      alt: Four stone cubes of growing size weigh about 1.71, 3.43, 6.85 and 13.7 grams. Each is twice as heavy as the last, and the series continues.
      caption: Masses are rounded.
      drawing:
        height: 142
        let:
          lefts: [18, 80, 148, 226]
          masses: [1.71, 3.43, 6.85, 13.7]
        svg: |
          <rect x=8 y=82 w=304 h=6 rx=3 fill=line/>
          <repeat n=4>
            <g transform="translate({lefts[i]} 84) scale({cbrt(2^i)})">
              <path d="M0 0V-28L9 -36H37V-8L28 0Z" fill=grey-mid/>
              <path d="M0 -28L9 -36H37L28 -28Z" fill=white opacity=0.45/>
              <path d="M28 0V-28L37 -36V-8Z" fill=black opacity=0.22/>
              <path d="M0.5 -19q8 -4 14 -1t13.5 -1l8.5 -6M0.5 -10q8 -3 14 0t13.5 -2l8.5 -6" fill=none stroke=white sw=1.4 opacity=0.5/>
            </g>
            <text x={lefts[i]+16*cbrt(2^i)} y=102 bold>{masses[i]} g</text>
          </repeat>
          <arrow d="M40 114Q66 128 92 114" color=blue sw=1.5/>
          <arrow d="M108 114Q137 128 166 114" color=blue sw=1.5/>
          <arrow d="M182 114Q216 128 250 114" color=blue sw=1.5/>
          <g color=blue size=12 bold><text x=66 y=132>× 2</text><text x=137 y=132>× 2</text><text x=216 y=132>× 2</text></g>
  stranger-in-ur:
    gap: Indus weights went on doubling from 13.7 g. Mesopotamian weights were multiples of 8.3 g. Among four weights dug up in a Mesopotamian port, the one of ___ g points to trade with the Indus.
    figure:
      alt: Mohenjo-daro and Harappa lie in the Indus region. The Mesopotamian port of Ur is far to the west, at the head of the Persian Gulf.
      map:
        region: 19N 41E to 36N 80E
        places: |
          Ur: 30.96N 46.1E @purple
          Mohenjo-daro: 27.33N 68.14E @orange
          Harappa: 30.63N 72.86E @orange
        routes: |
          35.5N 74.5E -- 33.9N 72.2E -- 31.8N 71E -- 29N 70.5E -- 27.4N 68.2E -- 25.4N 68.3E -- 24N 67.5E @blue
        labels: |
          Mesopotamia: 34.3N 47E @purple
          Indus: 33.5N 68.8E @blue
    answer: 54.8
    wrong: [16.6, 24.9, 41.5]
    hint: List the next few weights in each system, and compare the lists with the finds.
    why: 13.7 doubles to 27.4 and then to 54.8. The others are 2, 3 and 5 times 8.3. Indus weights and beads really have turned up in Mesopotamia, over 2,000 km away.
  missing-kings:
    title: So who was in charge?
    text: In Egypt and Mesopotamia, kings are hard to miss. They left palaces, tombs full of gold and carvings of their victories. What has a century of digging found of Indus kings?
    reveal: "**Nothing certain.** No clear palace, no royal tomb, no victory monument. Councils, merchants, priests or modest kings are all possible."
    icon: crown
  seal:
    text: Their writing might tell us, but nobody can read it. It survives mostly on small stone **seals**, used to stamp clay tags on goods. A typical text is about five signs long, the language is unknown, and no copy with a translation has been found.
    figure:
      alt: A square stone seal about 3 cm wide. A row of five signs runs above a bull-like animal with one long horn, which faces a stand.
      caption: A sketch in the style of the commonest seals.
      drawing:
        height: 222
        svg: |
          <rect x=12 y=10 w=190 h=184 rx=10 fill=brown-mid/>
          <rect x=8 y=6 w=188 h=184 rx=10 color=brown/>
          <g fill=none stroke=brown sw=2.4>
            <path d="M62 20Q62 48 71 48Q80 48 80 20M62 23h-5M62 29h-5M80 23h5M80 29h5"/>
            <path d="M102 19Q90 32 108 49M102 19Q114 32 96 49M97 31l-6 5M107 31l6 5"/>
            <path d="M130 49V20M122 21v10h16v-10"/>
            <path d="M149 20v11M155 20v11"/>
            <ellipse cx=175 cy=34 rx=10 ry=15/><path d="M175 19v30M167 26l16 16M183 26l-16 16" sw=1.6/>
          </g>
          <path d="M55 77C56 58 42 52 34 28C48 48 64 54 62 78Z" fill=brown-mid stroke=brown sw=1.2/>
          <path d="M64 78L76 63L73 83Z" fill=brown-mid stroke=brown sw=1.2/>
          <path d="M96 136L100 158L98 177H107L108 157L110 136ZM142 132L149 156L144 177H153L159 155L158 132Z" fill=brown-mid stroke=brown sw=1.2/>
          <path d="M31 90L52 76Q64 72 73 82Q86 98 102 98Q130 103 156 98Q175 98 175 118Q174 136 171 143L176 156L173 177H163L166 158Q154 146 150 135Q124 143 94 139L90 158L90 177H80L82 157L79 136Q66 122 60 100Q48 102 35 100Q28 96 31 90Z" fill=brown-mid stroke=brown sw=1.5/>
          <path d="M172 105Q186 116 184 152" color=brown/>
          <ellipse cx=184 cy=158 rx=3 ry=8 fill=brown/>
          <circle cx=53 cy=85 r=2.4 fill=black opacity=0.7/>
          <path d="M62 99l11 -13M65 106l13 -15M68 113l15 -18M94 101Q84 120 96 131Q102 122 108 131Q118 118 110 102" fill=none stroke=black sw=1.2 opacity=0.45/>
          <path d="M38 177V128" color=brown sw=2.5/>
          <path d="M27 116h22v17h-22ZM24 144h28q-2 13 -14 13t-14 -13Z" fill=brown-mid stroke=brown sw=1.5/>
          <label x=264 y=34 to=188,34 w=96>A name?<br/>A title?<br/>A god?</label>
          <label x=264 y=118 to=166,118 w=96>A one-horned beast, perhaps a clan’s badge</label>
          <path d="M8 204v10M8 209H58M152 209H202M202 204v10" color=muted sw=1.2/>
          <text x=105 y=209 color=muted>about 3 cm</text>
  what-would-it-show:
    match: Imagine four new finds in an Indus city. Match each to the question that it would help most to answer.
    answer:
      One text in both Indus signs and a known script: What do the seals say?
      One grave far richer than all the others: Did anyone rule as a king?
      Jars made of Mesopotamian clay: Who were their trading partners?
      Arrowheads stuck in a burnt gate: Did they fight wars?
    hint: Ask what must have happened for each thing to end up there.
    why: A translation gives a way into a script. An outstanding grave marks an outstanding person, foreign clay has travelled, and a gate that was shot at and burnt was attacked.
  careful-claim:
    tap: Indus cities shared standard bricks and weights. No royal tomb or clear palace has been found, and their writing is unread. Which museum label claims no more than this evidence shows?
    answer: They followed common rules, but we do not know who set them
    wrong:
      They had no rulers, and treated everyone as an equal: Finding no kings does not prove that there were none. Rulers need not build grand tombs.
      One mighty emperor forced his rules on every city in the land: Standards can also spread by trade and agreement, and no trace of an emperor has been found.
      They were governed by a council of rich merchants: That is possible, but nothing found so far shows it.
    hint: Separate what was found from what might explain it.
    why: Matching bricks and weights are evidence of shared rules. Each story about who made the rules is still a guess, and a good historian says where the evidence stops.
