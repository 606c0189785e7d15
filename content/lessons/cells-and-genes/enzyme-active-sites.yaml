takeaway: An enzyme speeds up one reaction because its active site fits particular molecules, and it stops working when that shape is lost.
keywords: [enzyme, active site, substrate, catalyst, denature, temperature, pH, pineapple, lock and key]
steps:
  jelly:
    title: The jelly that will not set
    icon: pineapple
    text: Make a jelly with fresh pineapple and it stays a puddle. Use tinned pineapple and it sets perfectly. What does the fresh fruit have that the tinned fruit has lost?
    reveal: A working **enzyme**, which chops up the gelatine. The heat of canning ruins its shape.
  site:
    text: A typical enzyme is a protein folded to form a pocket, the **active site**. Only a molecule of the right shape and charge, its **substrate**, settles in. The enzyme closes slightly around it and makes one bond far easier to break or form. Then it lets go, unchanged.
    figure:
      alt: An enzyme with a pocket that is half round and half pointed. A matching two-part substrate approaches, binds, splits and leaves as two products.
      drawing:
        height: 200
        sliders:
          s: { label: Step, stages: [Approach, Bind, React, Release], value: 0 }
        let: { heights: [34, 96, 96, 38], gaps: [0, 0, 2, 30] }
        svg: |
          <path d="M120 96V108A20 20 0 0 0 160 108L180 132L200 108V96Q204 78 224 86Q256 110 240 154Q222 194 160 192Q92 194 78 150Q66 106 98 86Q116 78 120 96Z" fill=purple-mid/>
          <text x=160 y=164 color=black bold>Enzyme</text>
          <label if="s == 0" x=44 y=64 to=138,120>Active site</label>
          <path d="M{121-gaps[s]} {heights[s]-10}v21a19.5 19.5 0 0 0 39 0v-21Z" fill=orange-mid/><path d="M{160+gaps[s]} {heights[s]-10}v21l20 23l19 -23v-21Z" fill=teal-mid/>
          <text if="s == 0" x=244 y=38 bold>Substrate</text><text if="s == 3" x=272 y=42 bold>Products</text>
          <path if="s == 2" d="M160 78V62M150 80l-8 -12M170 80l8 -12" color=yellow sw=3/>
  milk:
    tap: Lactase splits the sugar in milk. Table sugar has the same atoms, arranged differently. What happens when lactase is stirred into a solution of table sugar?
    answer: Practically nothing
    wrong:
      The sugar is split just as quickly: An active site responds to shape, not to a list of atoms.
      The sugar is turned into milk sugar: An enzyme speeds up only its own reaction.
      The lactase is used up: Enzymes are not consumed, even when they do work.
    hint: What decides whether a molecule can settle in the pocket?
    why: A different arrangement is a different shape. Your gut needs a separate enzyme, sucrase, for table sugar.
  reuse:
    estimate: Each molecule of an enzyme handles 500 substrate molecules a second. How long do 20 of them take to get through 600,000, at that rate?
    answer: 60
    unit: s
    tolerance: 0.02
    hint: Find what the whole team manages in a second.
    why: Together they handle 10,000 a second, so they need 60 s. Because each enzyme is used again and again, a trace is enough.
  heat:
    text: Warmth makes molecules collide more often and harder, so the reaction speeds up. But the enzyme's fold is held by weak bonds. Too much heat shakes it loose, and the active site is lost, usually for good. The enzyme is **denatured**.
    figure:
      alt: The rate of a human enzyme climbs to a peak near 40 degrees and then plunges. An enzyme from a hot-spring bacterium peaks near 75 degrees.
      caption: Typical shapes, sketched.
      plot:
        x: { min: 0, max: 100, step: 20, title: Temperature (°C) }
        y: { min: 0, max: 1.1, title: Rate, ticks: none }
        points: [{ x: 30, y: 0.85, label: Human, color: blue, dot: false }]
        series:
          - { y: 2^((x - 40)/10)/(1 + exp((x - 44)/2)), to: 62, color: blue, fill: true }
          - { y: 2^((x - 75)/10)/(1 + exp((x - 79)/2)), label: Hot-spring bacterium, color: orange, fill: true }
  histories:
    sort: Order these samples of a human enzyme by how fast they work at the end.
    figure: heat
    answer: ["Boiled, then brought to 37 °C", Kept at 15 °C throughout, "Chilled to 2 °C, then brought to 37 °C"]
    ends: [Slowest, Fastest]
    hint: One extreme only slows an enzyme. The other changes it.
    why: Boiling destroys the fold, and cooling does not restore it. Cold merely slows the collisions, so the chilled enzyme returns to full speed.
  acidity:
    text: Acidity matters too, because it changes the electric charges in and around the active site. Each enzyme has its own best pH. Pepsin, in your stomach, works best near pH 2. The amylase in your saliva, which digests starch, works best near pH 7.
  swallowed:
    gap: Amylase in saliva works best near pH 7. Once a mouthful of bread is mixed with stomach acid at pH 2, its starch is digested ___.
    answer: hardly at all
    wrong: [much faster, at the same rate, by pepsin instead]
    hint: Consider what acid does to this enzyme's pocket.
    why: The acid disables amylase, and pepsin fits only proteins. Starch digestion resumes in the intestine, where the acid is neutralised and fresh amylase arrives.
  apples:
    match: An enzyme browns cut apples by making them react with oxygen. Match each kitchen trick to why it works.
    answer:
      Put the slices in the fridge: Slower, gentler collisions
      Dip them in boiling water: The enzyme unfolds for good
      Add lemon juice: The pH is wrong
      Seal them in a vacuum bag: A substrate is missing
    hint: The reaction needs a working shape, its ingredients and some warmth.
    why: Cold slows the reaction, heat denatures the enzyme, acid disturbs its active site, and a vacuum removes the oxygen. The vitamin C in lemon juice helps too.
