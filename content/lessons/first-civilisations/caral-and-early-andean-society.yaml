takeaway: In Peru, cotton growers and fishers made each other richer, and built great monuments with no help or example from the rest of the world.
keywords: [Caral, Peru, Andes, cotton, fishing nets, anchovy, trade, pyramids, Norte Chico, South America]
steps:
  other-pyramids:
    title: The other pyramids
    text: While Egyptians were raising the Great Pyramid, people who had never heard of them were building this. It is the largest of six great mounds at **Caral**, in a desert valley of Peru. Building on this scale takes many workers, and workers must be fed. On what?
    figure:
      alt: A broad stone mound rises in terraces, with bare hills behind it. A central stairway leads down to a round sunken court. The mound is about 150 m wide.
      caption: A sketch of Caral's main mound around 2500 BCE, with its height exaggerated.
      drawing:
        height: 208
        svg: |
          <rect x=0 y=0 w=320 h=120 fill=blue-soft/>
          <path d="M0 74L34 38L58 56L88 26L130 62L188 44L222 58L262 22L296 52L320 40V120H0Z" fill=grey-mid opacity=0.45/>
          <rect x=0 y=108 w=320 h=100 fill=yellow-soft/>
          <repeat n=5>
            <path d="M{26+i*20} {121-i*15}l10 -5H{284-i*20}l10 5Z" color=brown sw=1/>
            <path d="M{23+i*20} {133-i*15}l3 -12H{294-i*20}l3 12Z" fill=brown-mid stroke=brown sw=1/>
            <path d="M{30+i*20} {125-i*15}H{290-i*20}M{34+i*20} {129-i*15}H{290-i*20}" fill=none stroke=black sw=1 stroke-dasharray="5 6" opacity=0.2/>
          </repeat>
          <path d="M130 58V46h22v12ZM168 58V46h22v12Z" fill=brown-mid stroke=brown sw=1/>
          <path d="M146 138L152 58H168L174 138Z" color=brown sw=1.2/>
          <repeat n=15><path d="M{151.6-i*0.375} {63+i*5}h{16.8+i*0.75}" color=brown sw=0.8/></repeat>
          <ellipse cx=160 cy=156 rx=46 ry=20 color=brown sw=1.2/>
          <ellipse cx=160 cy=156 rx=36 ry=14 fill=brown-mid stroke=brown sw=1/>
          <path d="M127 161Q160 142 193 161Q182 170 160 170Q138 170 127 161Z" fill=yellow-soft stroke=brown sw=1/>
          <path d="M154 140h12v12h-12Z" color=brown sw=1/><path d="M154 144h12M154 148h12" color=brown sw=0.8/>
          <label x=264 y=160 to=178,161>Sunken court</label>
          <path d="M23 188v10M23 193H112M208 193H297M297 188v10" sw=1.2/>
          <text x=160 y=193>about 150 m</text>
  rubbish:
    text: Rubbish heaps remember meals. Caral's hold squash, beans and fruit from fields watered by the river, and a great many cotton seeds. The town is over 20 km from the coast. Which animal's bones would you expect to be commonest?
    reveal: "**Anchovies**, with sardines next: little fish that live only in the sea."
    icon: bone
  fish-inland:
    tap: Inland Caral grew cotton, and its rubbish is full of sea fish. Fishing villages on the desert coast had little farmland, yet used plenty of cotton. What best explains both facts?
    answer: The two swapped their goods
    wrong:
      Caral caught the fish in its river: Anchovies and sardines live in salt water. This also leaves the cotton on the coast unexplained.
      The sea once reached up to Caral: Caral stands about 350 m above the sea, far higher than any shore that people have known.
      Caral's warriors stole the fish: Raids might bring fish inland, but raiders would hardly leave cotton in return.
    hint: Look for one explanation that moves things in both directions.
    why: Each place is full of something that the other produced. Goods travelling both ways are the mark of exchange.
  net:
    title: Why would a fisher want cotton?
    text: Peru's cold sea swarms with anchovies, but they are too small to be worth hooking one by one. You need a net. Shrink the holes until the fish stay in, and watch how much twine that takes.
    figure:
      alt: Anchovies slip through a net until its holes are only 1 cm wide. A square metre of net takes 50 m of twine with 4 cm holes, 100 m with 2 cm holes and 200 m with 1 cm holes.
      caption: A simplified net. Knots would take more twine still.
      drawing:
        height: 164
        sliders:
          hole: { label: Width of the holes, min: 1, max: 4, step: 1, value: 4, unit: cm }
        let:
          spacing: hole*12
          offsets: [150, 96, 136]
        readouts:
          Anchovies: "{hole > 1 ? 'slip through' : 'caught'}"
          Twine per square metre: "{round(200/hole)} m"
        svg: |
          <defs>
            <g id=anchovy>
              <path d="M16 0L0 -11L5 0L0 11ZM58 -8L62 -17L74 -9ZM38 5L40 13L52 7Z" fill=teal-mid/>
              <path d="M12 -2Q60 -13 100 -9Q116 -6 122 0Q112 8 92 9Q56 11 12 2Z" fill=white stroke=teal sw=1/>
              <path d="M12 -2Q60 -13 100 -9Q112 -7 118 -3Q60 -3 12 0Z" fill=teal-mid/>
              <path d="M98 -5Q93 2 98 8M119 2L104 4" fill=none stroke=teal-mid sw=1/>
              <circle cx=110 cy=-1.5 r=2.2 fill=black/>
            </g>
          </defs>
          <rect x=0 y=0 w=320 h=164 rx=10 fill=blue-soft/>
          <repeat n=3><use if="hole == 1" href=#anchovy x={28+i%2*10} y={40+i*42}/></repeat>
          <repeat n=13><path if="i*spacing <= 144" d="M{22+i*spacing} 10v144M22 {10+i*spacing}h144" color=brown sw=1.5/></repeat>
          <label if="hole == 1" x=248 y=82 to=166,82>Holes smaller than the fish</label>
          <repeat n=3><use if="hole > 1" href=#anchovy x={36+offsets[i]} y={40+i*42}/></repeat>
  twine:
    estimate: A fishing crew wants a net 10 m long and 3 m deep, with holes small enough to hold anchovies. How many metres of cotton twine will it take?
    figure: net
    answer: 6000
    unit: m
    hint: Find the hole size that works. Then multiply its twine by the number of square metres.
    why: Only the 1 cm holes work, at 200 m of twine per square metre. The net has 10 × 3 = 30 square metres, so it takes 6,000 m. That is six kilometres, all spun by hand.
  exchange:
    text: So Caral's farmers could get food by growing something that nobody can eat. Cotton seems to have gone down the valley, while dried fish came back up. Each side ended with more than it could have had alone. Scholars still debate how much of the diet was fish and how much was crops.
    figure:
      alt: A slice from the Pacific up to the Andes. Cotton travels from the fields beside Caral down to a fishing village, and fish travel back, a little over 20 km.
      drawing:
        height: 204
        svg: |
          <path d="M206 130L252 62L270 80L296 36L320 70V130Z" fill=grey-mid opacity=0.45/>
          <path d="M0 152q7 -5 14 0t14 0t14 0t14 0t14 0V204H0Z" fill=blue-mid/>
          <path d="M24 204Q46 160 68 148H112Q146 146 170 136H236L244 126H320V204Z" fill=brown-soft/>
          <path d="M24 204Q46 160 68 148H112Q146 146 170 136H236L244 126H320" color=brown sw=1.5/>
          <repeat n=3><path d="M{5+i%2*14} {166+i*9}q8 -6 15 0l4 -3v6l-4 -3q-7 6 -15 0Z" fill=white/></repeat>
          <repeat n=2>
            <path d="M{68+i*24} 148q0 -20 11 -20t11 20Z" fill=yellow-mid stroke=yellow sw=1/>
            <path d="M{76+i*24} 148v-7a3 3 0 0 1 6 0v7Z" fill=black opacity=0.6/>
          </repeat>
          <repeat n=4>
            <path d="M{178+i*17} 136v-18m0 13l-5 -7m5 5l5 -7" color=green sw=1.6/>
            <g fill=white stroke=grey-mid sw=1><circle cx={178+i*17} cy=114 r=3.6/><circle cx={173+i*17} cy=123 r=3/><circle cx={183+i*17} cy=120 r=3/></g>
          </repeat>
          <path d="M250 126v-8h8v-8h8v-8h30v8h8v8h8v8Z" fill=brown-mid stroke=brown sw=1/>
          <path d="M277 126l1 -24h6l1 24Z" color=brown sw=1/>
          <arrow d="M226 48Q140 14 70 84" color=green sw=3/>
          <text x=140 y=24 color=green bold>Cotton for nets</text>
          <arrow d="M88 114Q150 62 228 84" color=blue sw=3/>
          <text x=168 y=64 color=blue bold>Dried fish</text>
          <text x=92 y=172 bold>Fishing<br/>village</text>
          <text x=203 y=160 bold>Cotton<br/>fields</text>
          <text x=281 y=142 bold>Caral</text>
      caption: From the shore to Caral is about a day's walk.
  dry-year:
    sort: Caral's farmers swapped cotton for fish from the coast. Suppose that their river runs low for years. Order the chain of effects.
    answer:
      - Less water reaches the fields
      - The cotton harvest shrinks
      - Worn-out nets cannot be replaced
      - Crews land fewer anchovies
    ends: [First effect, Last effect]
    hint: For each event, ask what it had been depending on.
    why: Water grows cotton, cotton makes nets, and nets catch fish. A drought inland could leave people hungry beside a sea as full as ever. Partners share their troubles as well as their gains.
  another-recipe:
    text: Scholars once drew up checklists for a civilisation, based on places such as Uruk in Iraq. Caral fails much of the test. Its people did not even make pots, and used dried gourds instead. Yet they planned, built and rebuilt their monuments for centuries.
    figure:
      alt: Uruk and Caral both had spare food, organised workers and monuments. Uruk also had pottery, metal tools and writing, none of which is known at Caral.
      table: |
        _ | Uruk | Caral
        Pottery | Yes | No
        Metal tools | Yes | No
        Writing | Yes | None known
        Spare food | Yes @green | Yes @green
        Organised workers | Yes @green | Yes @green
        Monuments | Yes @green | Yes @green
  test-a-rule:
    gap: Caral's well-fed, well-organised builders left huge mounds, but no pots, metal tools or texts. That counts against the claim that great monuments always need ___.
    answer: written records
    wrong: [spare food, many workers, careful planning]
    hint: To break an "always", you need a case that managed without the thing.
    why: Caral had food, workers and plans, so it cannot tell us whether those can be skipped. It shows that people can run a huge project with no writing that we can find.
