takeaway: Iron rusts only when both water and oxygen reach it, and salt speeds the reaction up.
keywords: [rust, iron, steel, corrosion, bike, salt, galvanising, paint, fair test]
steps:
  two-bikes:
    title: Two forgotten bikes
    text: One bike is left outside in Chile's Atacama Desert, far inland. Another is left by the beach in Mombasa. A year later the first chain still turns, and the second is a stiff brown lump. Steel is mostly iron. What has been attacking it?
    icon: bicycle
  three-tubes:
    text: The suspects are water and air, so remove them **one at a time**. Tube A has both. In B, boiling has driven the air out of the water, and oil keeps it out. In C, granules soak up all the moisture. Move the days on.
    figure:
      alt: Iron nails in three tubes. A has water and air, B has boiled water under oil, and C has dry air. Over ten days only the nail in A turns brown.
      drawing:
        height: 216
        sliders:
          day: { label: Days, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <repeat n=3><path d="M{36 + i*102} 20 V138 a22 22 0 0 0 44 0 V20Z" fill=surface/></repeat>
          <path d="M36 106 V138 a22 22 0 0 0 44 0 V106Z M138 54 V138 a22 22 0 0 0 44 0 V54Z" fill=blue-soft/><rect x=138 y=42 w=44 h=12 fill=yellow-mid/>
          <repeat n=14><circle cx={247 + i%5*7.4 + floor(i/5)*1.5} cy={136 + floor(i/5)*7 + noise(i)*2} r=3.4 fill=purple-mid/></repeat>
          <repeat n=3><g transform="translate({58 + i*102} 0)"><path d="M-22 16 V138 a22 22 0 0 0 44 0 V16" color=muted/><path if="i > 0" d="M-24 6 H24 L20 28 H-20Z" fill=grey/><path d="M-10 68 h20 v5 h-6 V140 L0 154 L-4 140 V73 h-6Z" fill=grey-mid stroke=grey sw=1/></g></repeat>
          <text x=58 y=190><b>A</b><br/>Water<br/>and air</text><text x=160 y=190><b>B</b><br/>Water,<br/>no air</text><text x=262 y=190><b>C</b><br/>Air,<br/>no water</text>
          <path d="M48 68 h20 v5 h-6 V140 L58 154 L54 140 V73 h-6Z" fill=#B5501B opacity={day/11}/>
          <repeat n=30><circle if="i < day*3" cx={53 + noise(i)*10} cy={108 + (noise(i + 40) - 0.45)*(14 + i*2.2)} r={1.6 + noise(i + 7)*1.6} fill=#C8621F/></repeat>
  what-b-shows:
    tap: Run this test for ten days. Which comparison shows that water alone cannot rust iron?
    figure: three-tubes
    answer: A with B
    wrong:
      A with C: Those differ in water, so they show that air alone is not enough.
      B with C: Neither rusts. Without a nail that does, you could not tell whether ten days was long enough.
    hint: Find two tubes that both have water, and differ in just one thing.
    why: A and B both hold water, and only A has air. Since only A rusts, something in the air must be needed too.
  the-reaction:
    text: Rusting takes **both**. Iron joins with oxygen from the air, and water is where the reaction happens. Even an invisible film of damp will do. Salt cannot cause rust alone, but it makes the reaction much faster.
    formula: \text{iron} + \text{oxygen} + \text{water} \to \text{rust}
    spoken: Iron plus oxygen plus water gives rust
  four-spanners:
    timeline: Four bare steel spanners are left in different places on the same day. Order them by when rust first shows.
    answer:
      Splashed by sea spray: Within hours
      On an inland lawn, wet with dew: Within days
      In a shed that is sometimes a little damp: Within months
      Sealed in a jar with drying granules: Not for many years
    hint: All four have oxygen. Compare how wet each gets, and whether there is salt.
    why: Salt water is quickest, then fresh water, then occasional damp. With no moisture at all, the reaction cannot start. The times shown are only rough examples.
  flakes:
    title: Why rust never stops
    text: Aluminium reacts with oxygen too, but its coating is thin and tight, and seals the metal underneath. Rust takes up several times the room of the iron that made it. So it **swells, cracks and flakes off**, uncovering fresh iron.
    figure:
      alt: Raindrops sit on a thin unbroken coat on aluminium. On iron, thick rust has split into flakes, and a drop reaches a pit in the metal.
      drawing:
        height: 150
        svg: |
          <rect x=8 y=72 w=140 h=46 rx=3 fill=grey-mid/><rect x=8 y=68 w=140 h=5 rx=2 fill=teal/>
          <path d="M30 68 a13 12 0 0 1 26 0Z M96 68 a13 12 0 0 1 26 0Z" fill=blue-mid/>
          <path d="M172 76 H200 L216 86 L232 88 L242 102 L254 88 L276 84 L288 76 H312 V118 H172Z" fill=grey-mid/>
          <g fill=#C8621F stroke=#7E3510 sw=1><path d="M172 76 V64 L198 60 L222 66 L230 87 L216 86 L200 76Z"/><path d="M256 87 L262 64 L288 58 L312 64 V76 H288 L276 84Z"/><path d="M194 54 L218 42 L226 50 L204 58Z"/><path d="M270 44 L294 42 L300 51 L276 53Z"/></g>
          <path d="M243 72 q-13 22 0 25 q13 -3 0 -25Z" fill=blue-mid/><arrow from=243,36 to=243,66 color=blue/>
          <text x=78 y=20 color=teal bold>A tight seal</text><text x=242 y=20 color=orange bold>Cracks let water in</text>
          <text x=78 y=136>Aluminium</text><text x=242 y=136>Iron</text>
  rust-mass:
    estimate: Every 7 g of iron makes about 11 g of rust. A 140 g bolt rusts right through. What do all its flakes weigh?
    answer: 220
    unit: g
    tolerance: 0.05
    hint: How many lots of 7 g are in the bolt?
    why: Twenty lots of 7 g make twenty lots of 11 g. The extra 80 g is oxygen and water that have become part of the rust.
  defences:
    icon: shield
    text: So iron needs help. Most defences keep water or air away. Stainless steel contains chromium, which forms its own tight seal. And a coat of **zinc** does something cleverer. It reacts more readily than iron, so it is eaten away in the iron's place, even beside a scratch.
  choose-protection:
    match: Match each steel object to the protection that suits it.
    answer:
      A bike chain, whose links rub together: A film of oil
      A spoon, washed and licked daily: Chromium mixed into the steel
      A farm gate, often scratched: A coat of zinc
      Needles shipped in a sealed box: A sachet of drying granules
    hint: Think about what each must survive, and whether its air can be kept dry.
    why: Oil flows back over moving parts, and stainless steel has no coat to wash off. Zinc guards scratches. Drying the air works only in a closed space.
  scratched:
    gap: A painted steel bucket and a zinc-coated one are both scratched to the steel and left in the rain. Rust appears first on ___.
    answer: the painted one
    wrong: [the zinc-coated one, both at once]
    hint: One coating is only a barrier. What else does the other do?
    why: Once paint is broken, water and oxygen reach the iron. Zinc goes on protecting the scratch by reacting first.
