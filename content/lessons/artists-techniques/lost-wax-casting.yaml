takeaway: In lost-wax casting, metal takes the exact place of a wax model, so a thin skin of wax over a core gives a hollow bronze.
keywords: [bronze, lost wax, casting, sculpture, statue, mould, foundry, hollow]
steps:
  fingerprint:
    title: A fingerprint in metal
    icon: candle
    text: Some bronze statues carry their maker's fingerprints. Bronze is poured at over 1,000 °C, and is far too hard to dent when cold. How could a finger leave a mark?
    reveal: The finger touched **wax**. The bronze is an exact replacement for a wax model that no longer exists.
  process:
    text: The sculptor models in wax, adds wax rods and packs everything in clay. Heating hardens the clay and drains the wax, leaving a hollow of the same shape. Metal goes in through one channel while air escapes through others. This is **lost-wax casting**.
    figure:
      alt: A wax figure hangs upside down from a funnel, with thin rods from its hands. It is covered in clay, melted out, replaced by molten bronze and finally freed and stood upright.
      drawing:
        height: 220
        sliders:
          stage: { label: Step, stages: [Model, Cover, Melt out, Pour, Break open], value: 0 }
        let:
          colors: ['#c9483a', '#c9483a', '#2a2420', '#ffb030', '#b9853f']
          notes: [Wax figure with wax rods, Packed in clay, An empty space remains, Bronze in and air out, Rods sawn off]
        svg: |
          <text x=258 y=110 w=104 bold>{notes[stage]}</text>
          <path if="stage > 0 and stage < 4" d="M30 26H190V150Q190 214 110 214T30 150Z" fill=#b9a184/>
          <g if="stage < 4" fill={colors[stage]}><path d="M90 26H130L116 44H104Z"/><path d="M110 40L96 62M110 40L124 62M62 126Q46 120 46 90V28M158 126Q174 120 174 90V28" fill=none stroke={colors[stage]} sw=4/></g>
          <g transform="translate(110 {stage == 4 ? 112 : 128}) scale(1 {stage == 4 ? 1 : -1})" fill={colors[stage]}><ellipse cx=0 cy=-56 rx=12 ry=14/><path d="M-18 -38H18L11 -4L20 28H-20L-11 -4Z"/><path d="M-16 -34L-34 -12L-48 2M16 -34L34 -12L48 2M-9 26L-14 66M9 26L14 66M0 -44V-36" fill=none stroke={colors[stage]} sw=9/></g>
          <g if="stage == 3"><arrow from=110,2 to=110,24 color=orange sw=4/><arrow from=46,22 to=46,4 color=blue/><arrow from=174,22 to=174,4 color=blue/></g>
  two-copies:
    tap: Step through the process. A customer now asks for a second, identical statue. What can the sculptor reuse?
    figure: process
    answer: Neither the model nor the mould
    wrong:
      The wax model: It was melted away to make room for the metal.
      The clay mould: It had to be smashed to get the statue out.
    hint: Check what is left at the last step.
    why: Both are destroyed, so a direct casting is unique. To make a series, foundries first take a reusable mould of the model and use it to produce several waxes.
  faults:
    match: Match each flaw in a bronze to its cause.
    answer:
      A hand is missing its fingers: Trapped air kept the metal out
      A thin fin stands up along the back: The mould had cracked
      There is a small sawn stump on the heel: A feeding channel joined here
    hint: Metal goes wherever there is space that it can reach.
    why: Bronze fills every opening, wanted or not, unless air is in the way. Much of the work comes afterwards, in filing and polishing.
  hollow:
    text: A large solid bronze would be ruinously heavy, and would shrink and crack as it cooled. So the sculptor spreads a thin skin of wax over a clay **core**. Metal pins through the wax hold the core in position once the wax has gone. The bronze is as thick as the wax was.
    figure:
      alt: A slice through a mould for a head. A thin red layer of wax lies between an inner clay core and the outer clay. Pins cross the wax to join the two.
      drawing:
        height: 190
        svg: |
          <rect x=14 y=6 w=176 h=178 rx=50 fill=#b9a184/>
          <path d="M74 168V134Q46 112 50 74Q58 28 106 30Q146 32 148 74L162 102L148 106L150 118L144 138L122 140V168Z" fill=#8a7258 stroke=#c9483a sw=7/>
          <path d="M30 84H74M104 14V52M104 154H146" stroke=#30343c sw=3/>
          <label x=254 y=24 to=106,22>Pin</label><label x=254 y=62 to=147,66>Wax skin</label><label x=254 y=116 to=112,110>Core</label><label x=254 y=160 to=168,150>Outer mould</label>
  life-size:
    estimate: A life-size figure has a volume of 70 litres, but its wax skin uses only 10. A litre of bronze weighs about 9 kg. How much metal does hollow casting save?
    answer: 540
    unit: kg
    tolerance: 0.05
    hint: The core's volume is what you no longer have to fill.
    why: The core takes up 60 litres, saving 540 kg. The statue weighs 90 kg instead of 630.
  enough-metal:
    gap: Bronze is about nine times as dense as wax. A model weighs 2 kg, and its wax rods another 1 kg. The caster must melt at least ___ kg.
    answer: 27
    accept: [twenty-seven]
    hint: Everything that was wax will be filled.
    why: 3 × 9 = 27 kg. Casters weigh the wax because a pour that runs short cannot simply be topped up.
  workshop-week:
    timeline: Casters at Ife, in Nigeria, made thin, hollow metal heads some 700 years ago. Order the work.
    answer:
      Shape a clay core: First
      Model the face in wax: Second
      Add pins and outer clay: Third
      Heat until the wax runs out: Fourth
      Pour the metal: Last
    hint: Build from the inside outwards before anything is heated.
    why: The wax is sandwiched between two layers of clay, and the metal takes its place. Parts for jet engines are still cast by losing wax.
