takeaway: Roots need oxygen from the air spaces in soil, so soil that stays full of water suffocates them and the plant wilts.
keywords: [overwatering, houseplant, roots, respiration, oxygen, drainage, root rot, wilting, waterlogged, lotus]
steps:
  kindness:
    title: Killed by kindness
    text: Kenji's houseplant droops, so he waters it. It droops more, so he waters it every day. Soon it is standing in a puddle, with leaves as limp as if it were in a desert. What are those leaves short of?
    reveal: "**Water.** The roots are surrounded by it, but they have stopped working."
    icon: potted-plant
  respiration:
    text: Every living part of a plant gets energy as you do, by using oxygen to break down sugar. This is **respiration**, and it runs day and night. Sunlit leaves make more oxygen than they use. Roots make none, so they must find it in the soil.
    formula:
      - \text{sugar} + \text{oxygen}
      - \downarrow
      - \text{carbon dioxide} + \text{water} + \text{energy}
    spoken: Sugar plus oxygen gives carbon dioxide, water and energy
  sealed-jars:
    match: Three jars of air are sealed for a few hours. Match the contents of each to what happens to its oxygen.
    answer:
      A leafy shoot in sunshine: It rises
      A fresh carrot in sunshine: It falls
      A wet pebble in sunshine: It stays the same
    hint: Which of them is alive, and which is green?
    why: The shoot makes more oxygen than it uses. A carrot is a living root, so it respires, but it cannot photosynthesise. A pebble does neither.
  pores:
    text: Good soil is about **half gaps**. Water clings around the crumbs, and air fills the spaces between them. Keep pouring and the water pushes that air out. Oxygen spreads about 10,000 times more slowly through water than through air, so the roots soon use up what is left.
    figure:
      alt: A magnified root among soil crumbs. The gaps make up 500 mL of a litre of soil. As water is added, it coats the crumbs and then fills the gaps, leaving less and less air.
      caption: A sketch of one litre of soil.
      drawing:
        height: 176
        sliders:
          water: { label: Water, min: 0, max: 500, step: 50, value: 200, unit: mL }
        readouts: { Air: '{500 - water} mL', Root: "{water < 150 ? 'thirsty' : water > 400 ? 'suffocating' : 'healthy'}" }
        svg: |
          <defs><clipPath id=soil><rect x=4 y=4 w=236 h=168 rx=10/></clipPath></defs>
          <rect x=4 y=4 w=236 h=168 rx=10 fill=surface/>
          <circle cx=256 cy=56 r=7 fill=brown-mid/><text x=268 y=56 anchor=start>Crumb</text>
          <circle cx=256 cy=86 r=7 fill=blue-mid/><text x=268 y=86 anchor=start>Water</text>
          <circle cx=256 cy=116 r=7 fill=surface stroke=muted sw=1/><text x=268 y=116 anchor=start>Air</text>
          <g clip-path="url(#soil)">
            <rect if="water == 500" x=4 y=4 w=236 h=168 fill=blue-mid/>
            <repeat n=24><circle if="water > 0" cx={20+i%6*41+noise(i)*5-2} cy={25+floor(i/6)*42+noise(i+30)*6-3} r={16+water/62} fill=blue-mid/></repeat>
            <repeat n=24><path d="M-16 -4L-9 -14L5 -16L16 -6L15 8L4 16L-11 13Z" transform="translate({20+i%6*41+noise(i)*5-2} {25+floor(i/6)*42+noise(i+30)*6-3}) rotate({i*47})" fill=brown-mid/></repeat>
            <path d="M123 0Q119 40 123 80T122 150M122 46Q100 44 70 47M123 88Q150 86 186 89M123 128Q104 131 84 130" color=#6B5128 sw=8/>
            <path d="M123 0Q119 40 123 80T122 150M122 46Q100 44 70 47M123 88Q150 86 186 89M123 128Q104 131 84 130" color="{water > 400 ? '#54402C' : '#F6ECCB'}" sw=5.5/>
          </g>
  room-for-water:
    estimate: The slider shows how much water one litre of this soil can hold before the root suffocates. What is the most that a pot with 3 litres of the soil can safely hold?
    figure: pores
    answer: 1200
    unit: mL
    tolerance: 0.08
    hint: Slide to the wettest setting at which the root is still healthy, then scale up.
    why: One litre can hold 400 mL and still keep 100 mL of air. Three litres hold 3 × 400 = 1,200 mL. Anything more has to drain away.
  decline:
    timeline: A pot with no drainage hole is flooded and left. Put the results in order.
    answer:
      Water fills the gaps in the soil: Day 1
      The last trapped oxygen is used up: Day 2
      The fine roots die: Day 5
      The dead roots rot to brown mush: Day 12
    hint: Each event is the cause of the next.
    why: Flooding shuts out fresh air, and respiration uses up what remains. Roots without energy die, and then decay. The timing varies with the plant and the warmth.
  diagnose:
    tap: A houseplant is limp and yellowing. Its pot is heavy, and the soil is soggy and smells sour. What gives it the best chance?
    answer: Letting it drain
    wrong:
      Giving it a long drink: Limp leaves can mean dry soil, but this soil is soaked. More water keeps the air out.
      Adding some fertiliser: Damaged roots cannot use minerals. It is oxygen that they lack.
      Pressing the soil down: That squeezes shut the very gaps that need to fill with air.
    hint: Go by the soil, not by the leaves.
    why: As water drains out, air is drawn in behind it. Thirst and drowning look alike from above, so feel the soil before you water.
  lotus:
    title: Plants with snorkels
    text: So how does a lotus live in airless pond mud? Slice one of its buried stems, sold across Asia as "lotus root", and you can see. The holes are **air channels** that run all the way down from the leaves. Rice has finer channels that do the same job.
    figure:
      alt: Air passes from a lotus leaf above the water, down its stalk, to a thick stem buried in mud. A slice of that stem shows a ring of large holes.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=62 w=180 h=76 fill=blue-soft/><rect x=4 y=136 w=180 h=50 fill=#6B5138/>
          <path d="M76 156Q68 100 78 38" color=green-mid sw=8/><path d="M126 156Q140 100 146 44" color=green-mid sw=4/>
          <path d="M26 22Q50 12 78 18Q106 10 126 22Q104 44 78 42Q50 44 26 22Z" fill=green-mid stroke=green sw=1/><path d="M78 40L46 22M78 40V20M78 40L108 21" color=black opacity=0.2 sw=1/>
          <repeat n=5><path d="M0 0Q-10 -14 0 -28Q10 -14 0 0" transform="translate(148 48) rotate({i*26-52})" fill=pink-mid stroke=white sw=0.7/></repeat>
          <path d="M76 162l-8 18M76 162v20M76 162l8 18M126 162l-7 18M126 162l7 18" color=#F1E3BF sw=1.2/>
          <repeat n=3><ellipse cx={51+i*50} cy=158 rx=26 ry=11 fill=#F1E3BF/></repeat>
          <arrow d="M58 54Q52 96 58 132" color=blue/><text x=34 y=98 bold color=blue>Air</text>
          <path d="M156 150L212 122" color=muted dashed sw=1/>
          <circle cx=256 cy=92 r=52 fill=#F1E3BF stroke=#B99659/>
          <repeat n=9><path d="M0 -17C-9 -26 -12 -43 0 -43C12 -43 9 -26 0 -17Z" transform="translate(256 92) rotate({i*40})" fill=card stroke=#B99659 sw=1/></repeat><circle cx=256 cy=92 r=6 fill=card stroke=#B99659 sw=1/>
          <text x=256 y=162>A slice</text>
  cut-reeds:
    gap: Reeds have air channels, like a lotus. Cut above the waterline, they grow back. Cut below it, they often die, because their roots get no ___.
    answer: oxygen
    wrong: [water, minerals, light]
    hint: What happens to a snorkel when its top goes under?
    why: A stump above the surface still lets air down to the roots. A sunken one floods. People who manage wetlands use this to keep reeds in check.
