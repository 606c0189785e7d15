takeaway: Species that need exactly the same things cannot share a place for long, so neighbours differ in where, when or what they eat.
keywords: [niche, competition, warblers, coexistence, resource partitioning, barnacles, birds, sharing habitat]
steps:
  tube:
    title: Room for only one
    icon: test-tube
    text: In the 1930s Georgy Gause grew two kinds of single-celled pond creature on the same food. Alone, each thrived. Together in one tube, one of them always dwindled away. When two species live in exactly the same way, even a slight advantage adds up until one is gone.
  puzzle:
    text: So a spruce forest in North America poses a puzzle. Five species of warbler nest there. They are about the same size, and all eat insects from the same trees. Why does one not push out the rest?
    reveal: Robert MacArthur timed where each bird fed. To a warbler, one tree is **several different places**.
    figure:
      alt: A spruce with a slider for five warblers. Cape May feeds at the outer top, Blackburnian in the upper branches, black-throated green on the outer middle, bay-breasted in the inner middle and yellow-rumped at the bottom.
      caption: Favourite zones, simplified. Real birds overlap more.
      drawing:
        height: 230
        sliders:
          s: { label: Warbler, stages: [Cape May, Blackburnian, Black-throated green, Bay-breasted, Yellow-rumped], value: 0 }
        let:
          zones: ['M160 0L200 62H178L160 30L142 62H120Z', 'M100 36H220V96H100Z', 'M70 90H134L116 152H70ZM250 90H186L204 152H250Z', 'M138 96H182L198 160H122Z', 'M50 162H270V210H50Z']
          birdX: [196, 214, 240, 160, 268]
          birdY: [26, 62, 116, 128, 186]
        svg: |
          <defs><clipPath id=tree><path d="M160 8L184 48H174L202 86H188L220 124H202L238 164H216L254 204H66L104 164H82L118 124H100L132 86H118L146 48H136Z"/></clipPath></defs>
          <rect x=30 y=220 w=260 h=6 rx=3 fill=line/><rect x=152 y=200 w=16 h=22 fill=brown-mid/>
          <g clip-path="url(#tree)"><rect x=60 y=0 w=200 h=210 fill=green-mid/><rect x=160 y=0 w=100 h=210 fill=black opacity=0.14/><path d="{zones[s]}" fill=yellow-mid/></g>
          <g transform="translate({birdX[s]} {birdY[s]})"><path d="M-20 -5L-14 -7Q-9 -15 -2 -7L22 1L10 4Q-8 16 -14 -3Z" fill="#6B7A55" stroke=card sw=1/><path d="M-13 -2Q-6 12 6 6Q-4 4 -7 -3Z" fill="#F5E08A"/><circle cx=-10 cy=-6 r=1.4 fill=black/></g>
  pruning:
    tap: Foresters cut the lowest branches from every spruce in a wood. Which warbler loses most of its favourite feeding zone?
    figure: puzzle
    answer: Yellow-rumped
    wrong:
      Cape May: It feeds at the very top, far from the saw.
      Bay-breasted: It feeds close to the trunk, but about halfway up.
      All five equally: They share the tree, but use different parts of it.
    hint: Move through the five birds and watch the yellow zone.
    why: The yellow-rumped warbler works the bottom of the tree. A change that barely touches one species can remove another's living.
  niche:
    text: A species' way of life, including what it eats, where and when, is its **niche**. Dividing a resource is **niche partitioning**. On a mudflat it is done by depth. Each of these birds has a bill suited to prey at a different level.
    figure:
      alt: Three wading birds on mud. A plover's short bill reaches snails at the surface, a redshank's medium bill reaches shrimps just below, and a curlew's long curved bill reaches a deep worm.
      drawing:
        height: 200
        let: { centres: [56, 148, 256], sizes: [0.65, 0.9, 1.2], names: [Plover, Redshank, Curlew] }
        svg: |
          <rect x=4 y=116 w=312 h=80 rx=8 fill=brown-soft/>
          <repeat n=3>
            <g transform="translate({centres[i]} 116) scale({sizes[i]})">
              <path d="M4 -34L7 -16L3 0M14 -34L19 -17L17 0" color=muted/>
              <path d="M-18 -40Q-4 -68 26 -60L44 -62Q32 -30 4 -29Q-10 -28 -18 -16L-30 -22Z" fill=brown-mid/><circle cx=-26 cy=-17 r=9 fill=brown-mid/>
              <path d="M-4 -46Q12 -62 40 -60Q22 -34 -4 -46Z" fill=black opacity=0.25/><circle cx=-29 cy=-18 r=1.8 fill=black/>
            </g>
            <text x={centres[i]} y=22 bold>{names[i]}</text>
          </repeat>
          <path d="M38 110L36 118M123 108L119 138M222 105Q210 140 220 172" sw=2.6/>
          <icon name=spiral-shell x=34 y=126 size=15/><icon name=shrimp x=118 y=148 size=20/>
          <path d="M206 180q8 -8 16 -2t16 0t16 2" fill=none stroke=pink-mid sw=6/>
  ways-to-share:
    match: Match each pair of neighbours to the way that they divide their food.
    answer:
      Swifts and bats, both catching flying insects: By time of day
      Giraffes and tiny dik-diks, both eating acacia leaves: By height
      Thick-billed and thin-billed finches, both eating seeds: By size of food
    hint: Find the most obvious difference within each pair.
    why: Bats take the night shift, giraffes reach leaves that a small antelope cannot, and a thick bill cracks bigger seeds. Each species competes more with its own kind than with its neighbour.
  barnacles:
    text: Is a species in its zone by choice, or has it been pushed there? On a Scottish shore, a small kind of barnacle lives only high on the rocks, and a large kind lower down. Joseph Connell scraped the large ones away, and the small ones thrived lower down too. Competition had been **squeezing their niche**.
  reverse-test:
    tap: Small barnacles live high on a shore, which dries out at low tide. Large barnacles live below. With the small ones removed, the large ones still fail to live higher. What does that suggest?
    answer: The large ones cannot stand the conditions up there
    wrong:
      The small ones had been crowding them out: Then removing the small ones would have let them move up.
      The two kinds have exactly the same niche: One survives where the other cannot, so their niches differ.
    hint: The rival has gone, and nothing has changed.
    why: If a limit stays when the competitor is gone, something else sets it. The large barnacles dry out, which leaves the top of the shore as a refuge for the small ones.
  overlap:
    estimate: One finch eats seeds from 1 to 6 mm wide, spread evenly over that range. A newcomer eats seeds from 4 to 10 mm wide. What share of the first finch's range is now contested?
    answer: 40
    unit: '%'
    tolerance: 0.03
    hint: Find the sizes that both birds eat.
    why: They overlap from 4 to 6 mm, which is 2 mm of a 5 mm range. The first finch still has the smaller seeds to itself, so both may persist.
  newcomer:
    sort: A squirrel that eats nuts in the treetops by day is brought to an island. Order these natives by how directly it competes with them for food.
    answer: [A bat that catches moths, A mouse that eats grass seed and some fallen nuts, A squirrel that eats nuts in the treetops]
    ends: [Least, Most]
    hint: Compare what each eats and where it finds it.
    why: The greater the overlap, the fiercer the competition. In Britain, American grey squirrels have replaced red ones in most woods, helped by a virus that they carry.
