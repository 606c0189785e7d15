takeaway: The Qin dynasty lasted only fifteen years, but its shared script, coins, measures and appointed officials made China something that could be governed as one.
keywords: [Qin, China, First Emperor, Shi Huangdi, terracotta army, standardisation, coins, Han, Warring States]
steps:
  money:
    title: Paying with a knife
    text: For over two centuries, seven kingdoms fought over China. Each had its own measures, its own way of writing many words, and its own money. In 221 BCE the king of **Qin** (say "chin") defeated the last of his rivals and named himself First Emperor. Soon only one bronze coin was legal.
    figure:
      alt: Bronze money shaped like a knife, a spade and a cowrie shell is replaced by one round coin with a square hole.
      caption: Not to scale. The round design lasted into the 1900s.
      drawing:
        height: 176
        svg: |
          <g fill=teal-mid><path d="M30 116L31 76L24 74Q22 40 34 22L48 10Q40 50 41 76L39 116Z"/>
          <path d="M84 44H106L104 64H116L113 84L119 132H101V110H89V132H71L77 84L74 64H86Z"/><path d="M153 92Q168 108 165 122Q153 140 141 122Q138 108 153 92Z"/></g>
          <circle cx=34 cy=124 r=8 fill=none stroke=teal-mid sw=5/>
          <path d="M95 48V106M83 80v16M107 80v16M35 80v32M30 48h7M30 56h7M33 42v22M147 120l4 -3M159 120l-4 -3M149 108h8" fill=none stroke=black sw=1.3 opacity=0.4/>
          <arrow from=176,88 to=210,88 color=muted/>
          <path d="M218 88a44 44 0 1 0 88 0a44 44 0 1 0 -88 0ZM250 76h24v24h-24Z" fill=orange-mid fill-rule=evenodd/>
          <path d="M290 72v32M282 86h16M281 94h18M283 74l3 6M297 74l-3 6M225 74h18M226 103V81h16v22M234 74v28M228 96l3 -8M240 96l-3 -8" fill=none stroke=black sw=1.6 opacity=0.45/>
          <text x=34 y=156>Knife</text><text x=95 y=156>Spade</text><text x=153 y=156>Shell</text><text x=262 y=156 bold>Qin coin</text>
  ruts:
    text: He even fixed the width of carts. That sounds fussy, but a likely reason lay in the roads. Wheels wore deep ruts into the soft earth of northern China, and the ruts then guided later carts like rails. Try a cart from another kingdom on this road.
    figure:
      alt: A cart seen from behind on a road with two ruts 140 cm apart. Unless its wheels are the same distance apart, one rides up on the bank and the cart tilts.
      caption: A sketch with example widths.
      drawing:
        height: 190
        sliders:
          gauge: { label: Wheel spacing, min: 100, max: 180, step: 20, value: 100, unit: cm }
        let: { tilt: "gauge == 140 ? 0 : -deg(asin(22/gauge))" }
        readouts: { Cart: "{gauge == 140 ? 'runs level' : 'tilts and drags'}" }
        svg: |
          <path d="M4 146H76L81 168H99L104 146H216L221 168H239L244 146H316V186H4Z" fill=brown-soft stroke=brown sw=1.5/>
          <g transform="translate(90 167) rotate({tilt})">
            <rect x=-10 y=-47 w={gauge+20} h=6 rx=3 fill=grey-mid/>
            <ellipse cx={gauge/2-17} cy=-92 rx=19 ry=16 fill=yellow-mid/><ellipse cx={gauge/2+17} cy=-92 rx=19 ry=16 fill=yellow-mid/>
            <rect x=12 y=-88 w={gauge-24} h=41 rx=3 fill=orange-mid/><path d="M12 -74h{gauge-24}M12 -61h{gauge-24}" fill=none stroke=black sw=1 opacity=0.3/>
            <rect x=-5 y=-88 w=10 h=88 rx=4 fill=brown-mid/><rect x={gauge-5} y=-88 w=10 h=88 rx=4 fill=brown-mid/>
          </g>
  qin-foot:
    estimate: The Qin standard for a cart was six chi, or Chinese feet. Find the wheel spacing that fits these ruts. About how long was one chi?
    figure: ruts
    answer: 23
    unit: cm
    tolerance: 0.06
    hint: Slide until the cart is level, then share that width among the six.
    why: 140 ÷ 6 is about 23 cm. A rule about carts works only if a chi is the same everywhere, so official measures were sent across the empire too.
  script:
    text: People in different regions could barely understand each other's speech. But a Chinese character stands for a word, however you pronounce it, much as 5 is read "five" in London and "cinq" in Paris. The Qin made every clerk write each character in the same way.
  two-clerks:
    tap: After the Qin fixed one form for each written character, two clerks from opposite ends of China meet. What has changed for them?
    answer: They can read each other's reports, even if talking is hard
    wrong:
      They now pronounce all their words in the same way: The reform fixed shapes. Spoken Chinese still varies enormously.
      They can spell out each other's accents letter by letter: Characters are not an alphabet. Each one stands for a word or part of one.
      They can chat easily, though their letters need translating: It is the other way round, because only writing was standardised.
    hint: Think of two people with no common language looking at the same sum.
    why: One written order could now be understood in every office of the empire, without anyone changing how they spoke.
  officials:
    text: Earlier kings had given provinces to relatives, whose descendants turned into rival kings. The First Emperor refused. He cut China into 36 districts, run by salaried **officials** whom he could move or dismiss, and whose sons inherited nothing.
  breakaway:
    sort: Order these provincial rulers by how easily each could break away from an emperor.
    answer: [A salaried outsider who is moved every few years, A governor appointed for life, A lord whose family has owned the land and its army for generations]
    ends: [Hardest, Easiest]
    hint: Who has had time to make local people loyal to himself?
    why: Independence grows from local roots. An official who depends on the capital for his pay and his next post has almost none.
  collapse:
    text: The same machinery drafted hundreds of thousands to build walls, roads and a tomb guarded by terracotta soldiers. Revolt broke out a year after the emperor died in 210 BCE. The **Han** dynasty that followed condemned Qin cruelty, kept most of the Qin system, and ruled for four centuries.
    figure:
      alt: The Warring States last from 475 to 221 BCE, the Qin only from 221 to 206 BCE, and the Han from 202 BCE to 220 CE.
      timeline:
        spans: |
          475 to 221 BCE: Warring States @grey
          221 to 206 BCE: Qin @orange
          202 BCE to 220 CE: Han @teal
  complaints:
    match: Match each complaint from the Warring States to the Qin reform that would end it.
    answer:
      My money is refused across the river: One coinage
      A sack of tax grain is bigger here than there: One set of measures
      I must reload my goods at every border: One cart width
      I cannot make out this order from the capital: One script
    hint: Find what differs from place to place in each complaint.
    why: Every standard removed a barrier between the old kingdoms. They were so useful to any ruler that the Qin's enemies kept them.
