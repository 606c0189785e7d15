takeaway: The Taj Mahal gets its calm from two simple rules, dividing a square garden into four and mirroring everything across one line.
keywords: [Taj Mahal, India, Mughal, garden, charbagh, symmetry, Agra, dome, minaret, tomb]
steps:
  mirror:
    title: You need only draw half
    text: The Mughal emperor Shah Jahan began the Taj Mahal at Agra in 1632, as a tomb for his wife Mumtaz Mahal. Every dome, arch and minaret on the left has its twin on the right. One pointed arch, repeated large and small, makes almost the whole front.
    figure:
      alt: The white Taj Mahal on its platform. An onion dome rises over a tall central arch, flanked by two storeys of small arches, two small domes and two minarets, all mirrored about a dashed centre line.
      drawing:
        height: 206
        svg: |
          <rect x=4 y=4 w=312 h=198 rx=8 fill=#8DB9DD/><rect x=4 y=186 w=312 h=16 fill=#6FA565/>
          <repeat n=2 as=side><g transform="translate(160 0) scale({1-2*side} 1)">
            <g fill=#FAF6EC><path d="M-0.5 28C8 42 36 46 35 72Q34 84 28 90V106H-0.5Z"/><path d="M-0.5 100H27V114H68V174H-0.5Z"/><rect x=-0.5 y=173 w=134 h=13/><path d="M32 101C28 90 40 88 44 82C48 88 60 90 56 101H59V103H55V114H33V103H29Z"/><path d="M118 174L121 88H119Q119 80 124.5 76Q130 80 130 88H128L131 174Z"/></g>
            <path d="M117 146H132M118 118H131M118 94H131M27 174V94M52 174V114M68 174V106M0 174H133M0 90H28" fill=none stroke=#BDB5A2 sw=1.5/>
            <g fill=#8B8FA0><path d="M-0.3 112Q18 122 18 136V173H-0.3Z"/><repeat n=2><path d="M32 {142+i*29}v-13q0 -6 7.5 -10q7.5 4 7.5 10v13ZM56 {142+i*29}v-13q0 -6 4 -10q4 4 4 10v13Z"/></repeat><path d="M37 113v-8h5v8ZM46 113v-8h5v8Z"/></g>
          </g></repeat>
          <path d="M160 29V14" fill=none stroke=#C9971C sw=2.5/><path d="M160 6V200" fill=none stroke=#7A3FD0 dashed sw=1/>
  twin:
    tap: West of the Taj Mahal stands a mosque, with its prayer wall on the side towards Mecca. To the east stands its mirror image. Why is that one not a mosque too?
    answer: Its back wall faces away from Mecca
    wrong:
      It is too small to hold worshippers: A mirror image is exactly the same size.
      It is further away from the tomb: Mirrored buildings are equally far from the centre line.
    hint: What does a mirror do to east and west?
    why: Mirroring reverses its direction. It is called the jawab, the answer, and it probably served as a guest hall while keeping the picture balanced.
  garden:
    text: In front lies a **charbagh**, Persian for four gardens. Two water channels cut a square into quarters, and paths quarter each of those again. The pattern probably began as a way to water dry land, and is often linked with the four rivers of paradise.
    figure:
      alt: A plan with the river at the top. The tomb stands on a terrace between two matching buildings, at the end of a square garden. A slider divides the garden into four, then divides each part again.
      caption: The real garden stops at two divisions.
      drawing:
        height: 262
        sliders:
          level: { label: Divisions, min: 0, max: 3, step: 1, value: 2 }
        let: { count: 2^level }
        readouts: { Beds along one side: '{count}' }
        svg: |
          <rect x=4 y=4 w=312 h=22 rx=6 fill=blue-soft/><text x=160 y=15 size=12 color=blue>River Yamuna</text>
          <rect x=72 y=26 w=176 h=228 fill=#C9785B/><rect x=134 y=29 w=52 h=52 fill=#FAF6EC/><path d="M150 39H170L176 45V65L170 71H150L144 65V45Z" fill=#D9D2C0/><circle cx=160 cy=55 r=9 fill=white/><repeat n=4><circle cx={137+46*(i%2)} cy={32+46*floor(i/2)} r=3 fill=#8B8FA0/></repeat>
          <path d="M76 38h16v34h-16ZM228 38h16v34h-16ZM146 250h28v10h-28Z" fill=#83402B/><rect x=77 y=84 w=166 h=166 fill=#6FA565/>
          <text x=38 y=55 size=12>Mosque</text><text x=280 y=55 size=12>Its twin</text><arrow from=260,84 to=260,250 both sw=1.2/><text x=290 y=167 size=12>300 m</text>
          <repeat n=7><path if="i+1 < count" d="M{77+166*(i+1)/count} 84v166M77 {84+166*(i+1)/count}h166" fill=none stroke=#E9E0CE sw=2.5 stroke-linecap=butt/></repeat>
          <g if="level > 0"><path d="M160 84v166M77 167h166" fill=none stroke=#E9E0CE sw=11 stroke-linecap=butt/><path d="M160 84v166M77 167h166" fill=none stroke=blue-mid sw=5 stroke-linecap=butt/><rect x=151 y=158 w=18 h=18 fill=blue-mid stroke=white sw=3/></g>
  beds:
    gap: A square garden is quartered, each part is quartered, and each of those is quartered once more. It now has ___ beds.
    figure: garden
    answer: 64
    hint: Every division multiplies the number of beds by the same amount.
    why: 4 × 4 × 4 = 64, or eight along each side. One rule, repeated, makes every part a small copy of the whole.
  bed-size:
    estimate: The Taj's garden is about 300 m square and has 16 equal square beds. Ignoring the paths, how wide is each?
    answer: 75
    unit: m
    tolerance: 0.03
    hint: How many beds lie along one side?
    why: Sixteen beds make four rows of four, and 300 ÷ 4 = 75 m. A surveyor can set this out just by folding a cord in half twice.
  end:
    text: Earlier Mughal tombs, such as Humayun's in Delhi, stand at the centre of their gardens. The Taj stands at the **far end**, on a high terrace above the river, as the pavilions of Agra's riverside gardens did. A raised pool takes the centre instead.
  effects:
    match: Match each design decision to what a visitor at the gate sees.
    answer:
      A terrace with a river behind it: Only sky as a background
      Still water along the centre line: A second tomb, upside down
      Minarets at the platform's corners: A frame on either side
      Red sandstone for the other buildings: The white tomb stands out
    hint: Picture the view with each one taken away.
    why: Nothing can be built close behind the tomb, the water doubles it, the minarets mark out its space, and the darker neighbours step back.
  exception:
    tap: Inside the Taj Mahal, Mumtaz's memorial lies exactly on the centre line. Shah Jahan's larger one, added after his death in 1666, is beside it. What does that do to the plan?
    answer: It breaks the mirror symmetry
    wrong:
      It completes the mirror symmetry: A balanced pair would lie on either side of the line, but hers is on it.
      It moves the centre line sideways: The line is fixed by the garden, the gate and the dome.
    hint: Reflect the room across the centre line. Does his memorial have a twin?
    why: Shah Jahan's memorial has no partner on the other side of the line. The most visible exception to the rule is the man who ordered it.
