takeaway: Mangroves live in the sea by filtering out most of its salt, disposing of the rest and breathing through roots that reach the air.
keywords: [mangrove, salt water, sea, tide, mud, breathing roots, salt glands, coast, Sundarbans]
steps:
  flooded-forest:
    title: A forest with a tide
    icon: water-wave
    text: Water a garden tree with seawater and it dies, because salt makes water hard to absorb and poisons its cells. Yet in the Sundarbans of Bangladesh and India, the tide floods a forest of **mangroves** twice a day. How salty is their rising sap?
    reveal: Only slightly. The roots of many mangroves **keep out over 90%** of the salt.
  leak:
    estimate: Seawater holds 35 g of salt per litre. A mangrove draws in 20 litres a day and keeps out 90% of the salt. How much salt still gets in each day?
    answer: 70
    unit: g
    tolerance: 0.05
    hint: Work out the salt in all that seawater, then take a tenth.
    why: 20 × 35 = 700 g, and a tenth is 70 g. The water evaporates from the leaves but the salt cannot, so even a small leak piles up.
  salt-exits:
    text: So salt needs a way out. The grey mangrove pumps brine through tiny **glands** on its leaves, where it dries into crystals that you can taste. The red mangrove has no such glands. It filters more strictly, and what gets in stays in its leaves until they fall.
    figure:
      alt: A green leaf speckled with white salt crystals, beside an old yellow leaf falling with salt locked inside.
      drawing:
        height: 160
        svg: |
          <path d="M16 72Q44 18 100 28Q136 36 152 62Q126 104 76 104Q38 100 16 72Z" fill=green-mid/><path d="M6 74L146 62" stroke=black opacity=0.25/>
          <repeat n=26><rect x={44+noise(i)*76} y={40+noise(i+40)*50} w=4 h=4 fill=white/></repeat>
          <g transform="translate(232 62) rotate(50)"><path d="M-52 0Q-26 -36 14 -28Q42 -20 54 0Q36 28 0 30Q-34 26 -52 0Z" fill=yellow-mid/><path d="M-62 0H48" stroke=black opacity=0.25/></g>
          <arrow from=296,44 to=296,102 color=muted/>
          <text x=82 y=136><b>Grey mangrove</b><br/>pumps salt out</text><text x=240 y=136><b>Red mangrove</b><br/>drops it in old leaves</text>
  glands-or-spray:
    tap: You find salt on a mangrove's leaves. Which test would show that it came from inside, and is not dried sea spray?
    answer: Rinse a leaf, screen it from spray and see if salt returns
    wrong:
      Taste the crystals to check that they are sea salt: Salt from the glands began in the sea too, so it tastes much the same.
      Count the crystals before and after a very windy day: Wind brings spray, so both explanations would still be possible.
    hint: Remove one of the two possible sources.
    why: If crystals come back on a clean leaf that no spray can reach, the leaf must have made them.
  snorkels:
    text: The second danger is suffocation. Roots need oxygen, and waterlogged mud has almost none. The grey mangrove sends up thousands of pencil-like **breathing roots**, dotted with pores and spongy inside. Air seeps down them to the buried roots. Bring in the tide.
    figure:
      alt: A mangrove with buried horizontal roots and upright breathing roots 25 cm tall. When the tide rises above them, air stops entering.
      drawing:
        height: 214
        sliders:
          tide: { label: Water depth, min: 0, max: 50, step: 5, value: 5, unit: cm }
        readouts: { Buried roots: "{tide < 25 ? 'getting fresh air' : 'using stored air'}" }
        svg: |
          <rect x=4 y=160 w=312 h=50 fill=grey-soft/>
          <path d="M58 176V84L36 52M58 90L84 52" fill=none stroke=brown-mid sw=11/>
          <g fill=green-mid><ellipse cx=36 cy=44 rx=32 ry=22/><ellipse cx=88 cy=42 rx=36 ry=23/><ellipse cx=60 cy=26 rx=36 ry=22/></g>
          <path d="M10 178Q60 172 110 178H304" fill=none stroke=brown-mid sw=7/>
          <repeat n=7><path d="M{112+i*30} 178V121" stroke=brown-mid sw=7/><path d="M{112+i*30} 180l-6 10m6 -10l7 9" fill=none stroke=brown-mid sw=1.5/><path d="M{112+i*30} 124V176" stroke=white sw=1.5 dashed/></repeat>
          <text x=52 y=198 size=12>Airless mud</text>
          <rect x=4 y={160-tide*1.7} w=312 h={tide*1.7+0.1} fill=blue-mid opacity=0.45/>
          <g if="tide < 25" color=teal><repeat n=3><arrow from={142+i*60},86 to={142+i*60},112/></repeat><text x=202 y=72 bold>Oxygen</text></g>
  dredging:
    gap: Builders dump half a metre of fine mud around some grey mangroves. The trunks and leaves are untouched, yet the trees die for lack of ___.
    answer: oxygen
    wrong: [light, salt, fresh water]
    hint: Which low parts of the tree are now buried?
    why: The mud buries the breathing roots. Stored air lasts through a tide of a few hours, but this tide never goes out.
  live-young:
    icon: seedling
    text: A third danger is being swept away. Red mangroves prop themselves on arching stilt roots. Their seeds sprout while still on the tree, growing into spears as long as a hand or forearm. These drop, float, and take root quickly once they are stranded.
  solutions:
    match: Match each mangrove feature to the trouble that it prevents.
    answer:
      Glands on the leaves: Slow poisoning
      Spongy upright roots: Suffocation
      A wide cage of stilts: Toppling in soft mud
      Sprouting before leaving the parent: Washing away before it can root
    hint: Think of what salt, airless mud, soft ground and tides would each do to an ordinary tree.
    why: Each feature answers one hazard of the shore. The tangle of roots also slows waves and traps mud, which protects the coast behind it.
