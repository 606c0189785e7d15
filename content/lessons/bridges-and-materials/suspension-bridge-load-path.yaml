takeaway: A suspension bridge hands its load from deck to hangers to main cables, which press down on the towers and pull on the anchorages, harder the flatter they hang.
keywords: [suspension bridge, cable, tower, anchorage, hanger, sag, Golden Gate, load path, washing line]
steps:
  tall-towers:
    title: Why such tall towers?
    text: Turkey's Çanakkale Bridge leaps just over 2 km between towers. Its road is about 70 m above the sea, yet the towers rise more than 300 m. To see why, first meet the parts. The deck hangs from hangers, and those hang from two main cables.
    figure:
      alt: A suspension bridge. Upright hangers join the deck to a main cable, which passes over two towers and ends in a heavy anchorage on each shore.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=134 w=312 h=22 fill=blue-soft/>
          <path d="M4 116H30L52 156H4ZM316 116H290L268 156H316Z" fill=green-mid/>
          <repeat n=13><path d="M{88+i*12} {100-58*((i-6)/7)^2}V110" color=blue sw=1/></repeat>
          <repeat n=3><path d="M{64-i*12} {57+i*14.5}V110M{256+i*12} {57+i*14.5}V110" color=blue sw=1/></repeat>
          <rect x=8 y=109 w=304 h=5 fill=muted/>
          <path d="M73 38h6l2 112h-10ZM241 38h6l2 112h-10Z" fill=red-mid/>
          <path d="M18 112L76 42Q160 158 244 42L302 112" color=blue sw=3/>
          <path d="M6 106h16l10 26H6ZM314 106h-16l-10 26h26ZM64 144h24v12H64ZM232 144h24v12h-24Z" fill=grey-mid/>
          <label x=40 y=18 to=76,52>Tower</label><label x=136 y=30 to=108,78>Main cable</label><label x=214 y=16 to=220,88>Hanger</label>
          <label x=160 y=174 to=160,112>Deck</label><label x=276 y=174 to=302,124>Anchorage</label>
  path:
    sort: A bus stops in the middle of a suspension bridge. Order the parts that its weight passes through.
    answer: [Deck, Hangers, Main cables, Towers, Seabed]
    ends: [First, Last]
    hint: Start under the tyres and keep asking what holds that up.
    why: Each part hands the weight to whatever supports it, until it reaches the ground. This chain is the load path, and a structure is only as good as its weakest link.
  sag:
    text: A cable can pull only along its own length. If it is nearly flat, most of that pull is sideways and only a sliver holds anything up, so the pull must be enormous. Let it sag and the same deck becomes a much easier load.
    figure:
      alt: A cable carries a deck across 1,000 m. As its sag increases, the towers grow taller and the arrows for the sideways pull shrink.
      caption: The deck weighs 200 meganewtons (MN), or about 20,000 tonnes. Heights are doubled.
      drawing:
        height: 176
        sliders:
          sag: { label: Sag, min: 25, max: 200, step: 12.5, value: 125, unit: m }
        let: { pull: 25000/sag, top: 126 - sag*0.48 }
        readouts: { Sideways pull: '{round(pull)} MN' }
        svg: |
          <rect x=4 y=150 w=312 h=22 fill=blue-soft/><text x=160 y=161 size=12>1,000 m</text>
          <rect x=4 y=132 w=312 h=5 fill=muted/>
          <repeat n=15><path d="M{55+i*15} {126-sag*0.48*((i-7)/8)^2}V132" color=blue sw=1/></repeat>
          <path d="M40 {top}V160M280 {top}V160" fill=none stroke=red-mid sw=7/>
          <path d="M0 {top+sag*0.3}L40 {top}Q160 {252-top} 280 {top}L320 {top+sag*0.3}" color=blue sw=3/>
          <arrow from=40,{top-14} to={46+pull*0.105},{top-14} color=purple sw=3/><arrow from=280,{top-14} to={274-pull*0.105},{top-14} color=purple sw=3/>
  halve-sag:
    tap: To save on towers, a designer cuts the sag of a bridge's cables from 100 m to 50 m. What happens to their sideways pull?
    figure: sag
    answer: It doubles
    wrong:
      It halves: A flatter cable looks more relaxed, but less of its pull points upwards.
      It stays the same: The weight is unchanged, but the cable now holds it at a worse angle.
      It quadruples: Compare the two readings. The pull changes by the same factor as the sag.
    hint: Read the pull at both settings.
    why: It rises from 250 to 500 MN, so the cables need nearly twice the steel. Most designers settle on a sag of about a tenth of the span, and that is why the towers are so tall.
  rule:
    text: For a load spread evenly along the span, one formula gives the pull. As the sag shrinks towards zero, the pull grows without limit. That is why no amount of heaving will ever make a loaded washing line perfectly straight.
    formula: \text{sideways pull} = \frac{\text{weight} \times \text{span}}{8 \times \text{sag}}
    spoken: sideways pull equals weight times span, divided by eight times sag
  washing:
    estimate: Wet washing weighing 100 N is spread along an 8 m line that sags 0.2 m. Using weight × span ÷ (8 × sag), find the sideways pull on each post.
    answer: 500
    unit: N
    tolerance: 0.04
    hint: Work out the bottom of the fraction first.
    why: 100 × 8 ÷ 1.6 = 500 N, five times the weight of the washing. Old clothes posts lean inwards for a reason.
  anchors:
    text: A tower could never resist such a pull at its tip. So the cable carries on over the top and down to an **anchorage**, a huge block of concrete or a tunnel in rock. With the cable pulling equally to both sides, the tower is only pressed straight down.
    icon: anchor
  slip:
    gap: If one anchorage of a suspension bridge crept towards the water, the middle of the deck would ___.
    answer: sink
    wrong: [rise, stay level]
    hint: Think of someone letting out one end of a washing line.
    why: The tower top would lean inwards, feeding slack into the main span. The cable would sag further and take the deck down with it.
  building:
    timeline: A suspension bridge is built with no scaffolding in the water. Order the stages of this example project.
    answer:
      Sink the foundations: Year 1
      Raise the towers: Year 2
      String the main cables, wire by wire: Year 3
      Lift deck sections from barges: Year 4
    hint: Nothing can go up before the part that will hold it.
    why: Building follows the load path backwards, from the ground to the road. The deck comes last, because until the cables exist it has nothing to hang from.
