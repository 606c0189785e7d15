takeaway: A river erodes the outside of each bend and drops sand on the inside, so small bends grow into loops until the river cuts through them.
keywords: [river, meander, bend, oxbow lake, erosion, deposition, floodplain, Mississippi, bank]
steps:
  stranded:
    title: On the wrong side
    icon: world-map
    text: The border between Arkansas and Mississippi was drawn down the middle of the Mississippi river. Today, dozens of scraps of each state lie on the other's bank. Did the surveyors blunder?
    reveal: No. The border stayed where it was, and **the river moved**.
  section:
    text: At a bend, the fastest water swings towards the outside, as you do in a turning bus. Fast water tears sand from the bank, which is **erosion**. On the inside the water is slow and drops what it carries, which is **deposition**.
    figure:
      alt: A slice across a river bend. The inside has a gently sloping beach and slow, shallow water. The outside is deep and fast, with a steep, undercut bank.
      drawing:
        height: 180
        svg: |
          <rect x=60 y=72 w=230 h=90 fill=blue-mid opacity=0.55/><ellipse cx=236 cy=104 rx=32 ry=24 fill=blue-mid/>
          <path d="M4 56H36Q150 96 206 140Q262 166 278 112Q286 76 268 66V50H316V176H4Z" fill=brown-mid/>
          <path d="M36 56Q110 64 190 128Q100 104 36 56Z" fill=yellow-mid/><path d="M4 55H36M268 49H316" stroke=green-mid sw=5/>
          <icon name=deciduous-tree x=280 y=28 size=40 rotate=-16/>
          <text x=236 y=104 fill=black bold>Fast</text><text x=160 y=84 bold>Slow</text>
          <label x=84 y=24 to=76,68 w=130><b>Inside</b><br/>sand builds up</label><label x=204 y=28 to=270,66 w=104><b>Outside</b><br/>bank is cut</label>
  house:
    tap: Two houses stand 20 m from a lowland river, facing each other across a bend. Which is in more danger of falling in?
    answer: The one above the steep bank on the outer side
    wrong:
      The one behind the sandy inner beach: It may flood, but the river is adding land on that side.
      Both, since the river widens on both sides: One bank grows as the other retreats, so the width stays about the same.
      Neither, since rivers cut only downwards: On flat land, rivers cut mostly sideways.
    hint: Which bank does the fastest water touch?
    why: A high bank looks safe, but it is steep because it keeps collapsing. The whole channel is creeping that way.
  years-left:
    estimate: Old photographs show that a river bank has retreated 60 m in 40 years. A barn stands 45 m from today's edge. At that rate, how long has it got?
    answer: 30
    unit: years
    tolerance: 0.05
    hint: Find how far the bank moves in one year.
    why: 60 ÷ 40 = 1.5 m a year, and 45 ÷ 1.5 = 30 years. Most of the loss will come in a few floods.
  growing:
    text: So a bend makes itself bendier. Any slight curve sends fast water against one bank, which deepens the curve. The loops that result are called **meanders**. Follow one through its life.
    figure:
      alt: Seen from above, a slight bend grows into a loop with a narrow neck. The river breaks through the neck and leaves the loop as a curved lake.
      drawing:
        height: 190
        sliders:
          stage: { label: Time, stages: [A slight bend, A meander, A narrow neck, A flood breaks through, An oxbow lake], value: 1 }
        svg: |
          <rect x=0 y=4 w=320 h=182 rx=10 fill=green-soft/><arrow from=16,174 to=60,174 color=blue/>
          <ellipse cx=160 cy={stage == 1 ? 92 : 58} rx={stage == 1 ? 22 : 38} ry=18 fill=yellow-mid if="stage == 1 or stage == 2"/>
          <g fill=none stroke=blue-mid sw=14>
            <path d="M8 150H50C110 150 120 124 160 124S210 150 270 150H312" if="stage == 0"/>
            <path d="M8 150H70C140 160 106 70 160 70S180 160 250 150H312" if="stage == 1"/>
            <path d="M8 150H100C160 160 158 126 128 104C84 72 112 34 160 34S236 72 192 104C162 126 160 160 220 150H312" if="stage == 2 or stage == 3"/>
            <path d="M8 150H100Q160 140 220 150H312" if="stage > 2"/>
            <path d="M128 104C84 72 112 34 160 34S236 72 192 104" sw=11 if="stage == 4"/>
          </g>
  life:
    sort: From an aeroplane you see four features beside one river. Order them by how far through a meander's life they are.
    answer: [A gentle curve, A loop with a thin neck, A horseshoe-shaped lake, A horseshoe of marsh and trees]
    ends: [Earliest stage, Latest stage]
    hint: Still water slowly fills with mud and plants.
    why: Once cut off, a loop gets no current to keep it clear. Old ones show as curved scars all over the flat valley floor, or floodplain.
  shortcut:
    gap: A river drops 2 m on its way round a 10 km loop. A flood cuts a 1 km channel through the neck. The new route is ___ times as steep.
    figure: growing
    answer: 10
    accept: [ten]
    hint: Both routes start and finish at the same heights.
    why: The same drop now takes a tenth of the distance. Water rushes down the steeper path, while the sluggish loop is plugged with sand.
  straightening:
    text: Engineers have copied this, cutting through bends to shorten rivers for ships. But faster water digs into its bed and delivers floods more suddenly to towns downstream. From Florida to Denmark, some straightened rivers have now been given their bends back.
  canoe:
    match: You are canoeing down a winding river. Match each need to the best place.
    answer:
      Deep water, to avoid scraping the bottom: The outside of a bend
      A gentle beach to land on: The inside of a bend
      Still water with lilies: A cut-off loop
    hint: Think where the current is fast, slow and absent.
    why: Fast water scours a deep channel, slow water builds a beach, and an oxbow lake has no current at all.
