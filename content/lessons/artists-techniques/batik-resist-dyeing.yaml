takeaway: In batik, wax keeps whatever colour the cloth already has, while every unwaxed part adds each new dye to the last.
keywords: [batik, wax, dye, resist, Java, Indonesia, textile, indigo, tie-dye, fabric]
steps:
  no-white-dye:
    title: There is no white dye
    icon: t-shirt
    text: Paint sits on top of a surface and can cover it. Dye soaks into the fibres and can only add colour. So how do you get fine white lines on blue cloth?
    reveal: You **keep the dye out**. Anything that does so is a **resist**, and in **batik** the resist is wax.
  baths:
    text: On Java, in Indonesia, artists draw with hot wax from a **canting**, a tiny copper cup with a spout. They dye the cloth, wax some more and dye again. Each coat of wax saves the colour beneath it. At the end, boiling water removes it all.
    figure:
      alt: A flower pattern in five stages. Wax dots and outlines go on white cloth, the cloth is dyed yellow, petals are waxed, and it is dyed blue. After boiling, the dots are white, the petals yellow and the ground dark green.
      drawing:
        height: 160
        sliders:
          stage: { label: Step, stages: [Wax, Yellow dye, More wax, Blue dye, Boil], value: 0 }
        let:
          grounds: ['#f8f4e8', '#eec83c', '#eec83c', '#1f5c4a', '#1f5c4a']
          petals: ['#f8f4e8', '#eec83c', '#b98236', '#b98236', '#eec83c']
          outlines: ['#94601f', '#94601f', '#94601f', '#94601f', '#f8f4e8']
        svg: |
          <rect x=0 y=0 w=320 h=160 fill={grounds[stage]}/>
          <repeat n=8 as=motif><g transform="translate({40+(motif%4)*80} {40+floor(motif/4)*80})"><repeat n=4><g transform="rotate({45+i*90})"><ellipse cx=28 cy=0 rx=23 ry=13 fill={petals[stage]} stroke={outlines[stage]} sw=2.5/><circle cx=33 cy=0 r=2.6 fill={outlines[stage]}/><circle cx=22 cy=0 r=2.6 fill={outlines[stage]}/></g></repeat></g></repeat>
  why-green:
    tap: Step through to the end. The last bath was blue, so why is the background green?
    figure: baths
    answer: It took up both of the dyes
    wrong:
      Wax stained it: The background was never waxed.
      Boiling changed the blue: It was already green before it was boiled.
    hint: What colour was the background just before the blue bath?
    why: Dyes are transparent, so blue over yellow makes green. Batik artists plan from light to dark, with every mixture in mind.
  plan:
    match: A white cloth is dyed pink, then blue, then black. Match the moment when a spot is waxed to its final colour.
    answer:
      Before any bath: White
      After the first bath: Pink
      After the second bath: Purple
      Never: Black
    hint: Add up the dyes that reached the spot before it was sealed.
    why: Wax stops the clock for that spot. No part ends up plain blue, because any cloth that the blue reached was already pink.
  rewaxing:
    text: To get a pure second colour, you must remove some wax between baths and cover other parts afresh. Classic cloths from central Java use indigo blue and a brown from bark in this way. Where the two overlap, they make a near black. A fine piece can take months.
  combinations:
    estimate: If you can rewax freely, two dyes give four colours, counting the undyed white. How many can three dyes give?
    answer: 8
    unit: colours
    tolerance: 0
    hint: Each existing colour can either take the new dye or be shielded from it.
    why: Every bath doubles the possibilities, from 2 to 4 to 8.
  cold-bath:
    gap: Batik dyes have to work in cool water, because a hot bath would ___.
    answer: melt the resist
    wrong: [bleach the cotton, harden the wax, turn the dye white]
    hint: How is the cloth cleaned at the very end?
    why: Heat would erase the drawing. Indigo suits batik well, since it dyes cold.
  other-resists:
    text: Wax leaves a signature. It cracks, and dye seeps in as fine veins. Other resists leave others. Yoruba dyers in Nigeria paint on cassava paste. In Japanese shibori and Indian bandhani, tight thread squeezes the dye out of reach, leaving soft-edged rings.
    figure:
      alt: Two indigo cloths. One has a crisp white disc crossed by fine blue cracks. The other has a blurry white ring with streaks.
      drawing:
        height: 156
        svg: |
          <rect x=12 y=4 w=142 h=124 rx=4 fill=#23386b/><rect x=166 y=4 w=142 h=124 rx=4 fill=#23386b/>
          <circle cx=83 cy=66 r=46 fill=#f3efe2/><path d="M44 44l22 12l14 -8l20 14l28 -4M66 56l-4 24l-18 8M62 80l26 8l8 22M100 62l-12 26l32 6M80 48l4 -28" fill=none stroke=#23386b sw=1/>
          <repeat n=60><path d="M{18+noise(i)*8} 0H{36+noise(i+70)*14}" transform="translate(237 66) rotate({i*6})" stroke=#f3efe2 sw=5 opacity=0.5/></repeat>
          <text x=83 y=143 bold>Waxed</text><text x=237 y=143 bold>Tied</text>
  read-cloth:
    sort: A cloth was dipped in indigo again and again, with more wax added between dips. Order its parts by when they were waxed.
    answer: [White stars, Pale blue birds, Mid-blue leaves, Deep blue waves]
    ends: [Waxed first, Waxed last]
    hint: Each dip darkens whatever is still bare.
    why: The paler the area, the sooner it was sealed. You can read the order of work straight from the finished cloth.
