takeaway: Our ancestors walked upright millions of years before they had large brains, and we are the last twig of a once bushy family.
keywords: [human evolution, Lucy, Neanderthal, hominin, chimpanzee, walking upright, brain size, Africa, Homo sapiens]
steps:
  still-chimps:
    title: Why are there still chimpanzees?
    icon: footprints
    text: If people evolved from chimpanzees, why are chimpanzees still here?
    reveal: We did not. They are our **cousins**. Both lines descend from an African ape that lived roughly 7 million years ago, and both have changed since. Species on our side of that fork are called **hominins**.
  knees:
    text: Lucy, a hominin from Ethiopia, lived 3.2 million years ago. Her brain was little larger than a chimpanzee's. But look at her legs. Thigh bones that slant inwards put the feet beneath the body, so a walker can balance on one leg at each step.
    figure:
      alt: Hips and legs from the front. A chimpanzee has a tall pelvis and thigh bones that run straight down. Lucy and a modern human have short, wide pelvises and thigh bones that slant in to the knees.
      caption: Simplified, and drawn to the same height.
      drawing:
        height: 210
        let: { kneeX: [27, 9, 11], crest: [8, 30, 26], flare: [24, 40, 35], names: [Chimpanzee, Lucy, Human] }
        svg: |
          <repeat n=3>
            <path d="M{56+i*104} 76V186" color=line dashed sw=1/>
            <repeat n=2 as=j>
              <g transform="translate({56+i*104} 0) scale({1 - 2*j} 1)">
                <path d="M-0.5 40H7Q10 {crest[i]-6} {flare[i]} {crest[i]}Q{flare[i]} {crest[i]+14} 21 54Q24 72 12 74L-0.5 68V63Q13 62 12 52L-0.5 54Z" fill=grey-mid/>
                <path d="M21 60L28 65L{kneeX[i]} 124" fill=none stroke=orange-mid sw=7/><path d="M{kneeX[i]} 133V182h8" fill=none stroke=grey-mid sw=6/>
              </g>
            </repeat>
            <text x={56+i*104} y=199 bold>{names[i]}</text>
          </repeat>
  which-first:
    tap: Footprints in Tanzania, 3.7 million years old, show an upright stride. Hominin skulls of about that age held ape-sized brains. Which idea does that rule out?
    answer: Big brains came first, and led to walking
    wrong:
      Walking came before big brains: That is just what the two finds show.
      Different parts of the body evolve at different times: Human-like legs under an ape-like head support that idea.
    hint: Which feature was already there, and which was not?
    why: A cause cannot come after its effect. Many early scientists expected the brain to lead, and the fossils proved them wrong.
  brains:
    text: Brains swelled much later, mostly in the last two million years, among makers of stone tools. *Homo erectus* had a body much like ours, and spread from Africa as far as Java. A brain is costly. Yours uses about a fifth of your energy at rest.
    figure:
      alt: Typical brain volumes in cubic centimetres are 390 for a chimpanzee, 450 for Lucy's species, 900 for Homo erectus, 1,400 for Neanderthals and 1,350 for living people.
      bar:
        title: Typical brain volume (cm³)
        bars: [[Chimpanzee, 390], [Lucy's species, 450], [Homo erectus, 900], [Neanderthal, 1400], [Living people, 1350]]
        highlight: Living people
  milestones:
    timeline: Put these milestones of the hominin story in order.
    answer:
      Our line parts from the chimpanzees': 7 million years ago
      Small-brained apes walk upright: 4 million years ago
      Toolmakers with mid-sized brains live in Asia: 1.8 million years ago
      Brains reach their modern size: 300,000 years ago
    hint: Legs changed before heads did.
    why: Upright walking came early. Tools and long journeys followed, and fully modern brain sizes arrived only near the end.
  bush:
    text: The famous picture of apes marching in single file is wrong. The family was a **bush**. Our species, *Homo sapiens*, arose in Africa about 300,000 years ago, and for most of its time it shared the planet with other kinds of human.
    figure:
      alt: Bars over the last 500,000 years. Homo erectus lasts until about 110,000 years ago. Neanderthals run from 400,000 to 40,000, the small people of Flores until about 50,000, and Homo sapiens from 300,000 to today.
      caption: Approximate ranges. Several other kinds are left out.
      drawing:
        height: 190
        svg: |
          <repeat n=6><path d="M{20+i*56} 8V148" color=line sw=1/><text x={20+i*56} y=160 size=12 color=muted>{500-i*100}</text></repeat>
          <rect x=20 y=12 w=218 h=26 fill=brown-mid/><rect x=20 y=46 w=252 h=26 fill=green-mid/><rect x=76 y=80 w=202 h=26 fill=blue-mid/><rect x=132 y=114 w=168 h=26 fill=orange-mid/>
          <g color=black bold anchor=start><text x=28 y=25>Homo erectus</text><text x=28 y=59>The small people of Flores</text><text x=84 y=93>Neanderthals</text><text x=140 y=127>Homo sapiens</text></g>
          <text x=160 y=180 color=muted>Thousands of years ago</text>
  alone:
    estimate: Our species is about 300,000 years old. Suppose that the last other humans died out 40,000 years ago. For what share of our history have we been the only kind?
    answer: 13.3
    unit: '%'
    hint: Divide the time alone by the whole span.
    why: 40,000 ÷ 300,000 is about 13%. Having no other kind of human to meet is the unusual state.
  mixing:
    text: Around 50,000 years ago, people spreading out of Africa met Neanderthals and had children with them. Up to about 2% of the DNA of many living people is Neanderthal. Those travellers were a small sample of Africa's people, and carried only part of its genetic variety.
  variety:
    gap: Each small group that moved on to a new land took only part of its homeland's genetic variety. So human variety today should be greatest in ___.
    answer: Africa
    wrong: [Europe, South America, Australia]
    hint: Where did the journeys begin?
    why: Genetic variety among long-established peoples is highest in Africa, and falls with distance along the routes out. DNA and fossils point to the same homeland.
