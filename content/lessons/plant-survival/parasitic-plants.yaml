takeaway: Parasitic plants plug into another plant's pipes, and the more they steal, the less of their own body they keep.
keywords: [parasite, Rafflesia, mistletoe, dodder, witchweed, largest flower, host, haustorium]
steps:
  rafflesia:
    title: All flower and no plant
    text: The world's largest single flower, **Rafflesia**, opens on the forest floor in Sumatra. It is up to a metre wide and smells of rotting meat. It has no leaves, no stem and no roots. Where does its food come from?
    reveal: From a **vine**. The rest of Rafflesia is a web of threads living inside that other plant, its **host**.
    figure:
      alt: A huge red flower with five spotted lobes around a deep central bowl, sitting directly on a woody vine.
      drawing:
        height: 204
        svg: |
          <path d="M4 140Q70 110 160 130T316 104" fill=none stroke=brown-mid sw=11/>
          <repeat n=5 as=lobe><g transform="translate(160 92) rotate({lobe*72})"><ellipse cx=0 cy=-52 rx=39 ry=34 fill=#c4452d stroke=#8c2a1b sw=1.5/><repeat n=9><circle cx={-24+(i%5)*12+floor(i/5)*6} cy={-56-floor(i/5)*15+noise(i+lobe*9)*7} r=2.8 fill=#f2cdb0/></repeat></g></repeat>
          <circle cx=160 cy=92 r=40 fill=#d65f3f stroke=#8c2a1b sw=1.5/><circle cx=160 cy=92 r=24 fill=#4a140f/>
          <repeat n=9><circle cx={160+12*cosd(i*40)} cy={92+12*sind(i*40)} r=2.4 fill=#e58a4e/></repeat>
          <arrow from=76,182 to=244,182 both color=muted sw=1.2/><text x=160 y=195 color=muted>up to 1 m</text>
  two-pipes:
    text: A **parasitic** plant drives a living plug into its host's stem or root. Two sets of pipes lie there. The **xylem** carries water and minerals, and the **phloem** carries sugar. Mistletoe taps mainly the xylem and makes sugar in its own leaves. Dodder taps both.
    figure:
      alt: A host stem cut lengthwise, with sugar pipes near the outside and water pipes within. Leafy mistletoe plugs into the water pipes. Leafless dodder plugs into both kinds.
      drawing:
        height: 214
        svg: |
          <rect x=116 y=8 w=88 h=168 rx=4 fill=brown-mid/><rect x=125 y=8 w=70 h=168 fill=pink-mid/><rect x=138 y=8 w=44 h=168 fill=blue-mid/>
          <path d="M100 88L154 98L100 108Z" fill=green-mid/><path d="M104 98H76L54 72M76 98L48 114" fill=none stroke=green-mid sw=5/>
          <g fill=green-mid><path d="M54 72Q18 72 14 50Q40 46 54 72ZM54 72Q44 40 62 28Q74 48 54 72ZM48 114Q24 96 8 108Q22 126 48 114ZM48 114Q26 130 34 148Q54 140 48 114Z"/></g>
          <circle cx=76 cy=91 r=5 fill=white stroke=grey sw=1/><circle cx=74 cy=104 r=5 fill=white stroke=grey sw=1/>
          <path d="M270 14Q206 40 210 98Q212 130 280 142" fill=none stroke=yellow-mid sw=6/><path d="M210 90L168 98L210 106Z" fill=yellow-mid/><path d="M189 80V116" stroke=yellow-mid sw=4/>
          <text x=56 y=166 bold>Mistletoe</text><text x=264 y=166 bold>Dodder</text>
          <label x=96 y=200 to=156,166>Xylem (water)</label><label x=236 y=200 to=189,166 w=110>Phloem (sugar)</label>
  read-a-stranger:
    tap: A broomrape is a brown spike of flowers with no green anywhere, joined underground to a clover root. What must it take from the clover?
    answer: Sugar as well as water
    wrong:
      Only water and minerals: With no chlorophyll it cannot make sugar, so it has to take that too.
      Only a place to stand: A plant that merely perches needs green leaves to feed itself.
    hint: What can a plant not make without its green pigment?
    why: No green means no photosynthesis. Colour is a quick clue to how much a parasite steals.
  dependence:
    sort: Order these plants by how much they take from the plant that they live on.
    answer: [A green orchid perched on the bark, A green mistletoe plugged into the wood, A leafless yellow dodder]
    ends: [Least, Most]
    hint: Count what each takes, out of support, water and sugar.
    why: The orchid takes only support, the mistletoe takes water and minerals too, and the dodder takes everything. Parts that are no longer needed tend to be lost over the generations.
  dodder-race:
    icon: tomato
    text: The hard part is finding a host. A dodder seedling is a bare thread with enough food for about a week. It sweeps in circles and grows towards the scent of nearby plants. Once it has coiled round one and plugged in, its link with the soil withers.
  dodder-life:
    timeline: Put a dodder's life in order.
    answer:
      Sprouts, living on its seed's store: Day 1
      Coils round a tomato stem: About day 4
      Draws its first stolen sugar: About day 8
      Flowers, with no link to the ground: Weeks later
    hint: It must have hold of a stem before it can break in.
    why: The seed's store has to last until the plug reaches the host's pipes. A seedling that finds nothing in time starves. The days are illustrative.
  witchweed:
    icon: sheaf-of-rice
    text: "**Witchweed** ruins sorghum and maize across much of Africa. Its dust-like seeds can wait in the soil for over ten years. They sprout only on sensing a chemical that leaks from nearby roots, and must then attach within days or die."
  trick-the-seeds:
    gap: A farmer has a spray that copies the root chemical which wakes witchweed seeds. To clear the field, she should use it when the soil is damp and ___.
    answer: no crop is growing
    wrong: [the maize is young, the maize is in flower]
    hint: What happens to a seed that wakes and finds nothing to plug into?
    why: The seeds sprout, find no host and starve. Spraying beside a crop would hand them their victim. Some farmers get the same effect from plants that leak the signal but cannot be attacked.
