takeaway: Where plates meet, dense ocean floor sinks but light continent does not, so colliding continents crumple into mountains and lift old sea beds with them.
keywords: [plates, tectonics, mountains, Everest, Himalayas, Andes, subduction, collision, fault, fossils]
steps:
  summit:
    title: At the top of the world
    icon: snow-capped-mountain
    text: Climbers have brought back pieces of grey rock from the summit of Everest, 8,849 m above the sea. Under a microscope, what is in them?
    reveal: Fragments of **sea creatures**, including trilobites and sea lilies. The highest place on Earth was once a sea bed.
  boundaries:
    text: The Earth's stiff outer shell is broken into **plates**, about 100 km thick, that move a few centimetres a year. Their middles are mostly quiet. At their edges they can do three things. They pull apart, slide past each other or push together.
    figure:
      alt: Three pairs of blocks. The first pair moves apart with melt rising between. In the second, the blocks slide past each other. In the third, one block dives beneath the other.
      drawing:
        height: 130
        svg: |
          <path d="M44 70L58 30H72L58 70V92H44Z" fill=red-mid/>
          <g fill=green-mid><path d="M4 66L18 26H58L44 66ZM56 66L70 26H108L94 66Z"/><path d="M110 74L124 34H164L150 74ZM156 60L170 20H210L196 60Z"/><path d="M264 62L278 22H316L302 62Z"/></g><path d="M216 66L230 26H277L263 66Z" fill=blue-mid/>
          <g fill=brown-mid><path d="M4 66h40v20h-40ZM56 66h38v20h-38ZM110 74h40v20h-40ZM156 60h40v20h-40ZM262 62h40v24h-18Z"/></g><path d="M216 66H262L294 98L286 106L257 78H216Z" fill=grey-mid/>
          <g stroke=black sw=2 fill=none><path d="M44 46H20l6 -5m-6 5l6 5M70 46H94l-6 -5m6 5l-6 5M141 42L133 66l-3 -8m3 8l7 -5M179 52L187 28l3 8m-3 -8l-7 5M234 46H258l-6 -5m6 5l-6 5M302 42H280l6 -5m-6 5l6 5"/></g>
          <text x=52 y=118 bold>Apart</text><text x=158 y=118 bold>Past</text><text x=262 y=118 bold>Together</text>
  clues:
    match: Match each landscape to what the plates are doing there.
    answer:
      In Iceland, long cracks get wider every year: Pulling apart
      In California, streams jog sideways along a line: Sliding past
      In the Alps, rock layers are folded like a rug: Pushing together
    hint: Try each movement with your hands on a tablecloth.
    why: Stretching opens cracks, sliding offsets whatever crosses the line, and squeezing makes folds.
  collision:
    text: When plates push together, it matters what they carry. Ocean floor is dense and sinks into the mantle, which is called **subduction**. It makes a deep trench, with volcanoes beyond. Continents are too light to sink far. Watch what happened as an ocean closed between India and Asia.
    figure:
      alt: India moves towards Asia as the ocean floor between them sinks. Mud from the sea bed is scraped up, then squeezed between the continents and folded into mountains with a deep root.
      caption: Not to scale. Yellow is mud and shells from the sea bed.
      drawing:
        height: 190
        sliders:
          stage: { label: Time, stages: [80 million years ago, 60 million years ago, 45 million years ago, Today], value: 0 }
        let:
          indiaFronts: [66, 130, 186, 204]
          peakHeights: [0, 6, 32, 64]
          front: indiaFronts[stage]
          peak: peakHeights[stage]
        svg: |
          <rect x=0 y=96 w=320 h=94 fill=orange-soft/><rect x=0 y=78 w=240 h=22 fill=blue-mid opacity=0.6/>
          <path d="M0 110H176Q214 110 262 190" fill=none stroke=grey-mid sw=20/>
          <path d="M208 96L222 {72-peak*0.55}H320V{122+peak*0.5}H250Z" fill=brown-mid/><text x=282 y=98 fill=black bold>Asia</text>
          <icon name=volcano x=262 y=56 size=34 if="stage < 2"/>
          <path d="M0 72H{front-16}L{front} 98L{front+peak*0.75} {122+peak*0.5}L{front-60} 124H0Z" fill=green-mid/>
          <path d="M{front-6} 90H196L216 {82-peak}L212 104L190 100H{front}Z" fill=yellow-mid if="stage < 2"/>
          <g if="stage > 1"><path d="M{front-44} 72L176 {74-peak*0.6}L186 {76-peak*0.45}L200 {74-peak}L212 {76-peak*0.65}L220 {74-peak*0.8}L232 {72-peak*0.55}L228 {108+peak*0.35}L186 99Z" fill=yellow-mid/><path d="M180 78Q198 {76-peak*1.2} 216 76M190 86Q200 {80-peak*0.7} 211 86" fill=none stroke=black sw=1.2 opacity=0.4/></g>
          <text x={front/2-4} y=98 fill=black bold>India</text><arrow from={front/2-24},58 to={front/2+18},58 sw=2.5/>
  shells:
    tap: How did fossils of sea creatures come to be at the top of Everest?
    figure: { from: collision, alt: "A slice through India and Asia at four times, as the ocean between them closes." }
    answer: The sea bed was squeezed upwards
    wrong:
      The sea was once nearly 9 km deeper: Melting all the ice on Earth would raise it by only about 70 m.
      A volcano threw them up there: Everest is no volcano, and melting would have destroyed the fossils.
      Storms blew them up from the coast: They are inside the rock, in layers that run through the mountain.
    hint: Follow the yellow layer through time.
    why: The rock formed in shallow sea along India's edge. When the continents met, it was stacked and folded, like snow in front of a plough.
  which-range:
    gap: Along the west of South America, an ocean plate pushes against a continent. You would expect a deep trench offshore and a line of ___ inland.
    answer: volcanoes
    wrong: [widening cracks, coral reefs, flat plains]
    hint: One of these two plates is dense enough to sink.
    why: The sinking plate releases water, which makes the hot rock above it melt. The Andes today look much as Asia's edge did before India arrived.
  still-going:
    text: India is still pushing north by about 4 cm a year, which is why Nepal has earthquakes. Parts of the Himalayas are lifted by around 5 mm a year. That sounds like nothing, until you allow it some time.
  uplift:
    estimate: A mountain range is lifted by 5 mm a year for 10 million years. If nothing wore it down, how tall would it grow?
    answer: 50
    unit: km
    tolerance: 0.05
    hint: A million millimetres make one kilometre.
    why: 5 mm × 10 million = 50 km, over five times the height of Everest. Real mountains fall far short because ice, rivers and landslides strip rock away almost as fast as it rises.
  old-ranges:
    text: A mountain's height is the score in a contest between lifting and wearing away. When the push stops, wear slowly wins. North America's Appalachians were raised by a collision some 300 million years ago, and may have rivalled the Andes. Their highest point is now about 2,000 m.
    icon: mountain
