takeaway: Northwest Coast artists build creatures from a few shapes joined by one swelling line, and identify each by a few key features.
keywords: [formline, Haida, Tlingit, Northwest Coast, raven, ovoid, totem pole, Indigenous art, crest]
steps:
  alphabet:
    title: An alphabet of shapes
    text: On the Pacific coast of Canada and Alaska, Haida, Tlingit and Tsimshian artists can fit a whale onto a spoon or a house front. They build it from a few shapes, above all the **ovoid** and the **U-form**. The band that draws them is the **formline**. Let it swell.
    figure:
      alt: An ovoid, like a rounded rectangle with an arched top and slightly hollow base, beside a U shape. A slider changes their outlines from even wires to bands of varying thickness.
      drawing:
        height: 160
        sliders:
          swelling: { label: Swell, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=160 rx=8 fill=#e8cfa4/><g color=black bold><text x=94 y=142>Ovoid</text><text x=244 y=142>U-form</text></g>
          <path d="M22 92C20 36 46 20 94 20S168 36 166 92Q166 122 138 120Q94 112 50 120Q22 122 22 92Z" fill=#1b1715/>
          <path d="M{25+swelling*0.6} 92C{23+swelling*0.6} {38+swelling*1.8} 48 {23+swelling*2.2} 94 {23+swelling*2.2}S{165-swelling*0.6} {38+swelling*1.8} {163-swelling*0.6} 92Q{163-swelling*0.6} {119-swelling*0.6} 138 {117-swelling*0.6}Q94 {109-swelling*0.7} 50 {117-swelling*0.6}Q{25+swelling*0.6} {119-swelling*0.6} {25+swelling*0.6} 92Z" fill=#e8cfa4/>
          <path d="M198 120C200 40 204 20 244 20S288 40 290 120H{287+swelling*0.25}C{285-swelling} {42+swelling*2.6} {282-swelling*0.6} {23+swelling*3} 244 {23+swelling*3}S{203+swelling} {42+swelling*2.6} {201-swelling*0.25} 120Z" fill=#b3301f/>
  describe-line:
    tap: Slide to full swell. How does a formline differ from a plain outline?
    figure: alphabet
    answer: It thickens and tapers as it turns
    wrong:
      It is equally heavy all the way round: Compare the top of the U with its tips.
      It thickens on the side away from the light: There is no light or shadow here. Both sides match.
    hint: Follow one band with your eye, and watch its width.
    why: The changing width gives the shapes a springy tension. Tapering also lets one shape flow into the next without a lump at the join.
  assemble:
    text: Black usually draws the main, connected framework. Red adds secondary parts, such as cheeks and tongues. Blue-green may fill some remaining hollows. Ovoids serve as eye sockets and joints, while U-forms make feathers, ears and fins. Build a raven's head.
    figure:
      alt: A bird's head with a long straight beak. Black bands form the eye socket, beak and ear. Red adds a tongue and feathers, and blue-green fills the socket around the eye.
      caption: A teaching sketch, not any family's crest.
      drawing:
        height: 180
        sliders:
          stage: { label: Layer, stages: [Black, Red, Blue-green], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=180 rx=8 fill=#e8cfa4/>
          <g fill=#1b1715><path d="M150 114C148 66 168 52 206 52S264 66 262 114Q262 140 240 138Q206 132 172 138Q150 140 150 114Z"/><path d="M176 56Q70 60 12 116Q90 108 152 112V104Q100 100 54 102Q100 80 158 80Z"/><path d="M28 130Q110 164 226 158Q256 156 260 126Q246 146 220 146Q120 148 28 130Z"/><path d="M200 54C202 20 206 10 226 10S252 24 252 70C246 36 242 28 226 28S206 36 200 54Z"/></g>
          <path d="M158 112C157 82 174 72 206 72S255 82 254 112Q254 132 238 131Q206 125 174 131Q158 132 158 112Z" fill="{stage == 2 ? '#4aa79b' : '#e8cfa4'}"/>
          <path d="M164 106Q182 100 188 88Q206 80 224 88Q230 100 248 106Q232 110 224 119H188Q180 110 164 106Z" fill=#f4e6ca stroke=#1b1715 sw=1.5/><path d="M190 106Q189 89 206 89T222 106Q222 116 214 115Q206 113 198 115Q190 116 190 106Z" fill=#1b1715/>
          <g if="stage > 0" fill=#b3301f><path d="M44 121Q110 114 148 118L156 138Q110 126 44 121Z"/><path d="M212 52Q224 46 226 32Q229 48 241 57Z"/><repeat n=2><path transform="translate(263 {72+i*36})" d="M0 0C36 0 48 2 48 16S36 32 0 32C26 27 33 25 33 16S26 5 0 0Z"/></repeat></g>
  parts:
    match: You are studying a formline killer whale. Match each part to the way it is most likely drawn.
    answer:
      The joint where a flipper meets the body: An ovoid
      The trailing edge of the flipper: A row of U-forms
      The main outline of the whole body: One connected black band
      The tongue: A secondary shape in red
    hint: Use the same rules that built the raven.
    why: The same few parts make every creature, much as the same letters make every word.
  key-features:
    text: Since all creatures share these parts, a few features tell them apart. Raven has a long, straight beak, and Eagle a short, hooked one. Beaver has two big front teeth and a cross-hatched tail. Killer Whale has a blowhole and a tall fin. The rest may be split, folded or rearranged to fill the surface.
  puzzle-box:
    gap: A carved chest is covered in ovoids, with limbs rearranged to fit. You find two large square teeth and a cross-hatched oval. It shows ___.
    answer: Beaver
    wrong: [Raven, Eagle, Killer Whale]
    hint: Ignore the overall outline and trust the small clues.
    why: The teeth and tail are enough. The artist can take the body apart, as long as the identifying features survive.
  crests:
    text: Many such animals are **crests**, which belong to particular families and record their histories. They are displayed at **potlatches**, great feasts at which guests witness a family's rights. Canada banned the potlatch from 1885 to 1951, and many works were taken away. Later artists studied the old pieces and carried the tradition on.
  revival:
    timeline: Order these events on the Northwest Coast.
    answer:
      Haida villages are lined with new crest poles: about 1860
      Holding a potlatch becomes a crime: "1885"
      The ban is dropped: "1951"
      Robert Davidson raises his village's first pole in generations: "1969"
    hint: Poles were raised at potlatches.
    why: Banning the ceremony removed much of the reason for making the art. Today both are flourishing again.
