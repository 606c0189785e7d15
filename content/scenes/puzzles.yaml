- kind: queens
  title: Owl roosts
  rules: Put one owl in every row, column and coloured garden. Owls never touch, even at corners. Tap for an owl, and drag to cross squares out.
  sprite: <icon name="owl" x="50" y="50" r="46"/>
  background:
    background: ['#0A1030', '#1D4A52']
    svg: |
      <stars x="180" y="120" r="260" count="160"/><glow x="300" y="50" r="110" color="#9CC8FF" opacity=".5"/>
      <path id="pines" d="M0 360v-14l8-24 8 22 10-36 11 38 7-18 7 18 9-28 9 26 10-32 12 34v14z" fill="#07161F"/><use href="#pines" x="90"/><use href="#pines" x="180"/><use href="#pines" x="270"/>
  puzzles:
    - id: first-roost
      title: First roost
      grid: |
        cabb
        ccbb
        ccbb
        cddb
    - id: corner-plot
      title: Corner plot
      grid: |
        aaaaa
        bbccc
        bddcc
        dddcc
        edddc
    - id: orchard
      title: The orchard
      grid: |
        aaaaa
        bbacc
        dbaac
        dddcc
        dddee
    - id: hedgerows
      title: Hedgerows
      grid: |
        cccaaa
        cccaab
        ecccab
        ecffdd
        eefffd
        fffffd
    - id: water-meadow
      title: Water meadow
      grid: |
        bbbcaa
        bbcccc
        bbbccc
        dbbccc
        dbeeec
        dbffee
    - id: allotments
      title: Allotments
      grid: |
        aaaccc
        abbbcc
        dddeec
        fdffec
        fdfeee
        fffffe
    - id: village-green
      title: Village green
      grid: |
        aaaaabb
        cccabbe
        cddddde
        ccdddde
        ccdddee
        ccdfdee
        ggffffe
    - id: terraces
      title: Terraces
      grid: |
        ccaaabb
        ccaddbd
        ceedddd
        cceeedd
        ggeffdf
        ggggfff
        ggggggf
    - id: old-forest
      title: Old forest
      grid: |
        aaaaaaaa
        accaabba
        accccbbb
        ccccddbb
        efcddggg
        effdgggg
        hffdgggg
        hhffffgg
    - id: parliament
      title: The parliament
      grid: |
        aaabbbbb
        aaabbbbb
        aaaccbbb
        daccebbb
        ddcceeef
        ddgcceef
        hdgccggf
        hhggggff

- kind: nonogram
  title: Mosaics
  rules: The numbers give the runs of tiles in each row and column, in order, with gaps between them. Tap or drag to lay tiles and uncover a picture.
  sprite: |
    <linearGradient id="glaze" x2="1" y2="1"><stop stop-color="#FFD27A"/><stop offset="1" stop-color="#F9631B"/></linearGradient>
    <rect x="2" y="2" width="96" height="96" rx="16" fill="url(#glaze)"/><path d="M14 46V24q0-10 10-10h22" fill="none" stroke="#fff" stroke-width="5" opacity=".5"/>
  background:
    background: ['#120C2E', '#37194F']
    svg: <glow x="200" y="220" r="240" color="#6D3BD1" opacity=".55"/>
  puzzles:
    - id: heart
      title: It never rests
      grid: |
        .x.x.
        xxxxx
        xxxxx
        .xxx.
        ..x..
    - id: tower
      title: A lookout
      grid: |
        x.x.x
        xxxxx
        .xxx.
        .x.x.
        .xxx.
    - id: house
      title: Four walls
      grid: |
        ..xx..
        .xxxx.
        xxxxxx
        .x..x.
        .x..x.
        .xxxx.
    - id: quavers
      title: Two of a tune
      grid: |
        ..xxxx
        ..x..x
        ..x..x
        ..x.xx
        xxx.xx
        xxx...
    - id: umbrella
      title: For a wet day
      grid: |
        ..xxx..
        .xxxxx.
        xxxxxxx
        ...x...
        ...x...
        .x.x...
        .xxx...
    - id: cat
      title: Night hunter
      grid: |
        x.....x
        xx...xx
        xxxxxxx
        x.xxx.x
        xxxxxxx
        xxx.xxx
        .xxxxx.
    - id: boat
      title: Wind powered
      grid: |
        ...x...
        ...xx..
        ...xxx.
        ...x...
        xxxxxxx
        .xxxxx.
        ..xxx..
    - id: cactus
      title: Desert dweller
      grid: |
        ...x...
        x..x...
        x..x..x
        xxxx..x
        ...xxxx
        ...x...
        .xxxxx.
    - id: rocket
      title: Going up
      grid: |
        ...x...
        ..xxx..
        ..x.x..
        ..xxx..
        .xxxxx.
        xxxxxxx
        x..x..x
    - id: toadstool
      title: Not a plant
      grid: |
        ..xxx..
        .xx.xx.
        x.xxx.x
        xxxxxxx
        ...x...
        ...x...
        ..xxx..

- kind: lights
  title: Lanterns
  rules: Light every lantern. Tapping one switches it on or off, along with its neighbours above, below, left and right.
  sprite: |
    <radialGradient id="paper" cy=".58"><stop stop-color="#FFF7D1"/><stop offset=".5" stop-color="#FFC247"/><stop offset="1" stop-color="#F2571B"/></radialGradient>
    <glow x="50" y="50" r="50" color="#FF8A2A"/><glow x="50" y="50" r="50" color="#FFB03A"/>
    <path d="M0 5q50 10 100 0M50 10v14" fill="none" stroke="#C9A27A" stroke-width="1.2"/><ellipse cx="50" cy="50" rx="30" ry="26" fill="url(#paper)"/>
    <g fill="none" stroke="#D9480F" opacity=".4"><ellipse cx="50" cy="50" rx="20" ry="26"/><ellipse cx="50" cy="50" rx="8" ry="26"/></g>
    <path d="M40 24h20M40 76h20" stroke="#9A3412" stroke-width="5"/><path d="M50 80v12m-3-10v8m6-8v8" stroke="#FFB03A" stroke-width="1.6"/>
  background:
    background: ['#070B24', '#3A1536']
    svg: |
      <stars x="180" y="100" r="260" count="110" seed="4"/><glow x="180" y="380" r="220" color="#D9480F" opacity=".5"/>
      <path id="roofs" d="M0 360v-8h10v-8H2q16-4 22-16h26q6 12 22 16h-8v10h14q8-2 12-10h18q4 8 13 8v8z" fill="#0B0716"/><use href="#roofs" x="120"/><use href="#roofs" x="240"/>
  puzzles:
    - id: one-touch
      title: One touch
      grid: |
        x.x
        ...
        x.x
    - id: diagonal
      title: The diagonal
      grid: |
        ..x
        .x.
        x..
    - id: dark-centre
      title: Dark centre
      grid: |
        xxx
        x.x
        xxx
    - id: dusk
      title: Dusk
      grid: |
        ...
        ...
        ...
    - id: crossroads
      title: Crossroads
      grid: |
        x..x
        .xx.
        .xx.
        x..x
    - id: courtyard
      title: The courtyard
      grid: |
        xxxx
        x..x
        x..x
        xxxx
    - id: three-gaps
      title: Three gaps
      grid: |
        xxxxx
        xxxxx
        .x.x.
        xxxxx
        xxxxx
    - id: last-lantern
      title: The last lantern
      grid: |
        xxxxx
        xxxxx
        xx.xx
        xxxxx
        xxxxx
    - id: diamond
      title: The diamond
      grid: |
        xx.xx
        x.x.x
        .xxx.
        x.x.x
        xx.xx
    - id: festival
      title: Festival night
      grid: |
        .....
        .....
        .....
        .....
        .....
