takeaway: Stress crowds around holes and sharp corners, where a load repeated many times can grow a crack until the part suddenly breaks.
keywords: [fatigue, crack, metal fatigue, stress concentration, notch, round windows, Silver Bridge, inspection, Comet]
steps:
  silver-bridge:
    title: Why that evening?
    icon: bridge-at-night
    text: The Silver Bridge carried traffic over the Ohio River for 39 years. One evening in 1967, in the rush hour, it fell and killed 46 people. Investigators traced this to a crack beside a hole in one steel link. How deep was it?
    reveal: About **3 mm**. It had grown slowly, through corrosion and stress, where no inspector could see.
  flow:
    text: Picture a pull flowing through a plate as lines. They cannot cross a hole, so they swerve and crowd at its edges. Beside a round hole the stress is **three times** the average. Squash the hole towards a slit and this **stress concentration** soars.
    figure:
      alt: Lines of force run along a stretched plate and crowd past the top and bottom of a hole. As the hole narrows into a slit across the pull, the stress at its tips rises from 3 to 21 times the average.
      caption: The hole always measures 20 mm across the pull. The lines are a sketch.
      drawing:
        height: 180
        sliders:
          opening: { label: Opening of the hole, min: 2, max: 20, step: 1, value: 20, unit: mm }
        let: { factor: 1 + 40/opening }
        readouts: { Stress at the tips: '{fixed(factor, 1)} × average' }
        svg: |
          <rect x=40 y=8 w=240 h=164 rx=4 fill=blue-soft/>
          <arrow from=36,90 to=6,90 sw=4/><arrow from=284,90 to=314,90 sw=4/>
          <repeat n=2 as=side>
            <circle cx=160 cy={62+56*side} r={4+factor*0.55} fill=red-mid/>
            <repeat n=6><path transform="translate(160 90) scale(1 {1-2*side})" d="M-120 {7+i*13.5}H{-40-opening*2}C{-20-opening} {7+i*13.5} {-10-opening*1.2} {32+i*3+i*i*1.15} 0 {32+i*3+i*i*1.15}S{20+opening} {7+i*13.5} {40+opening*2} {7+i*13.5}H120" color=blue sw=1.3/></repeat>
          </repeat>
          <ellipse cx=160 cy=90 rx={opening*1.4} ry=28 fill=card stroke=ink sw=1.5/>
  slot:
    estimate: The average stress in this plate is 40 N/mm². What is the stress at the tips of the hole when its opening is 5 mm?
    figure: flow
    answer: 360
    unit: N/mm²
    tolerance: 0.04
    hint: Set the slider, then multiply.
    why: The factor is 9, and 9 × 40 = 360 N/mm². That is enough to make many steels yield at the tips, while the rest of the plate is barely working.
  stop-hole:
    tap: A drummer finds a short crack in a cymbal and drills a small round hole right at its tip. Why can removing metal help?
    answer: It turns a sharp tip into a wide, blunt one
    wrong:
      It makes the cymbal lighter: The weight removed is tiny. It is the shape that matters.
      The heat welds the crack shut: Drilling is nowhere near hot enough, and the crack stays open.
      A round hole has no stress beside it: Stress still gathers there, only far less than at a sharp tip.
    hint: Compare how lines of force pass a slit and a circle.
    why: A crack is the sharpest slit of all. A round end spreads the crowded stress over more metal. Aircraft windows and ships' hatches have rounded corners for the same reason.
  fatigue:
    text: Each time the load comes and goes, the overworked metal at a crack's tip tears a microscopic step further. This is **fatigue**. A longer crack concentrates more stress, so the steps lengthen. At last too little metal remains, and an ordinary load snaps it. The broken face records the story.
    figure:
      alt: The broken face of a round bar. Smooth curved bands spread from a scratch at the top, growing further apart, and end at a rough patch where the last part snapped.
      drawing:
        height: 190
        svg: |
          <defs><clipPath id=face><circle cx=96 cy=96 r=84/></clipPath></defs>
          <circle cx=96 cy=96 r=84 fill=grey-mid/>
          <g clip-path="url(#face)">
            <rect x=10 y=80 w=172 h=104 fill=black opacity=0.25/>
            <repeat n=110><path d="M{14+164*noise(i)} {100+82*noise(i+200)}l3 -3l2 4" fill=none stroke="{i%2 == 0 ? 'black' : 'white'}" opacity=0.5 sw=1.2/></repeat>
            <circle cx=96 cy=12 r=120 fill=grey-mid/><circle cx=96 cy=12 r=120 fill=white opacity=0.45/>
            <repeat n=9><circle cx=96 cy=12 r={10*1.364^i} fill=none stroke=black opacity=0.4 sw=1.3/></repeat>
          </g>
          <path d="M90 11L96 20L102 11Z" fill=red/>
          <label x=250 y=22 to=100,14 w=120>It began at a scratch</label>
          <label x=254 y=84 to=150,70 w=110>Smooth bands of slow growth</label>
          <label x=250 y=156 to=122,154 w=120>Rough patch of the final snap</label>
  life:
    timeline: Order the stages in the life of an example railway axle that fails by fatigue.
    answer:
      A tool leaves a sharp groove: Year 1
      A crack too small to see forms: Year 8
      The crack creeps to 2 mm deep: Year 16
      The crack races through 30 mm: Year 19
      The axle snaps on a normal journey: Year 20
    hint: A crack needs somewhere to start, and its growth feeds on its own length.
    why: Most of the life passes while the crack is tiny. It is large enough to find for only the last part, so inspections must come often enough to fall in that window.
  clues:
    match: Match each clue on a broken steel bar to what it tells an investigator.
    answer:
      The point that the curved bands surround: Where the crack began
      Wide smooth area, tiny rough patch: Fatigue under a light load
      Small smooth area, large rough patch: Fatigue under a heavy load
      No bands, and the bar is stretched thin: One great overload
    hint: The rough patch is the metal that was left when it could no longer hold the load.
    why: A light load lets a crack travel almost the whole way before the rest snaps. A heavy one finishes the job early. A single overload makes ductile steel stretch, and leaves no bands.
  lorries:
    gap: A welded joint is expected to survive 2 million heavy lorries. If 100,000 cross each year, that is ___ years.
    answer: 20
    accept: [twenty]
    hint: Every lorry is one cycle of loading and unloading.
    why: 2,000,000 ÷ 100,000 = 20 years. Fatigue counts loads rather than birthdays, so a bridge ages faster when its traffic grows.
