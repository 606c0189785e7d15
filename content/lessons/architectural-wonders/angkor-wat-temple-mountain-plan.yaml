takeaway: Angkor Wat is a model of the Hindu cosmos, with a moat for the ocean and five towers for Mount Meru, so walking inwards is also climbing towards the gods.
keywords: [Angkor Wat, Cambodia, Khmer, temple, Mount Meru, moat, towers, Hindu, plan]
steps:
  meru:
    title: A building that is a map
    text: In Hindu tradition, the gods live on **Mount Meru**, a five-peaked mountain at the centre of the world, ringed by mountain ranges and oceans. In the early 1100s, the Khmer king Suryavarman II built a temple to Vishnu in Cambodia. Here it is from above.
    figure:
      alt: A wide rectangular moat, 1.5 km by 1.3 km, surrounds a walled island. A causeway from the west leads to three nested galleries, with five towers at the centre arranged like the five on a dice.
      caption: Simplified, with the centre enlarged.
      drawing:
        height: 236
        svg: |
          <rect x=44 y=6 w=240 h=204 rx=5 fill=blue-mid/><rect x=74 y=36 w=180 h=144 fill=#8FBF7F/><rect x=80 y=42 w=168 h=132 fill=none stroke=#6E6250 sw=2/>
          <path d="M36 108H140" fill=none stroke=#E6D9BC sw=6/>
          <g fill=#E6D9BC stroke=#6E6250 sw=3><rect x=130 y=72 w=86 h=72/><rect x=149 y=83 w=56 h=50/><rect x=165 y=94 w=28 h=28/></g>
          <g fill=#B85A1C><repeat n=4><circle cx={165+28*(i%2)} cy={94+28*floor(i/2)} r=4.5/></repeat><circle cx=179 cy=108 r=6.5/></g>
          <text x=22 y=84 size=12>From<br/>west</text><arrow from=6,108 to=34,108/><arrow from=134,224 to=44,224 sw=1.2/><arrow from=194,224 to=284,224 sw=1.2/><text x=164 y=224>1.5 km</text>
  symbols:
    match: Angkor Wat models a world with a sacred mountain at its centre. Match each part to what it is usually taken to represent.
    figure: meru
    answer:
      The moat: The ocean at the world's edge
      The nested galleries: Rings of mountain ranges
      The four corner towers: The lesser peaks
      The central tower: The summit
    hint: Work inwards from the edge of the plan.
    why: The plan repeats the cosmos in order, from the outer ocean to the top of Meru. Khmer kings had been building such temple-mountains for three centuries.
  walk:
    estimate: The outer edge of Angkor Wat's moat is a rectangle 1.5 km by 1.3 km. At 4 km an hour, how long does it take to walk around?
    answer: 84
    unit: minutes
    tolerance: 0.08
    hint: Add all four sides first.
    why: The circuit is 5.6 km, which takes 1.4 hours. The shrine at the heart of all this is only a few metres wide.
  climb:
    text: A church or mosque gathers a crowd in one large room. This temple was a **house for a god**, and needed no such hall. Its drama is the approach. Each enclosure is smaller and higher than the last, and probably admitted fewer people. The final stairs are almost a ladder.
    figure:
      alt: From the side, three terraces rise one inside another to a cluster of bud-shaped towers. The tallest reaches 65 m above the ground.
      drawing:
        height: 170
        svg: |
          <defs><path id=tower d="M-11 0V-18Q-16 -38 0 -60Q16 -38 11 -18V0ZM-12 -20H12M-12 -29H12M-10 -38H10M-7 -47H7" fill=#B3A483 stroke=#6E6250 sw=1/></defs>
          <rect x=4 y=152 w=312 h=12 rx=4 fill=green-soft/><use href="#tower" transform="translate(160 92) scale(1.35)"/><use href="#tower" transform="translate(122 96)"/><use href="#tower" transform="translate(198 96)"/>
          <g fill=#B3A483 stroke=#6E6250 sw=1><path d="M98 120L110 96V86H210V96L222 120Z"/><path d="M68 138L74 126V116H246V126L252 138Z"/><path d="M14 153L18 146V135H302V146L306 153Z"/></g>
          <g fill=none stroke=#4A4033 sw=6 stroke-dasharray="3 4" stroke-linecap=butt><path d="M24 142H298M80 123H242M116 92H206"/></g>
          <arrow from=282,130 to=282,12 sw=1.2/><path d="M170 11H288" color=muted dashed sw=1/><text x=258 y=60 bold>65 m</text>
  visit:
    timeline: Order the moments of an unhurried walk to the heart of Angkor Wat.
    answer:
      Water lies on both sides of you: 0 min
      You pass through the outer wall: 5 min
      You enter the longest, lowest gallery: 15 min
      You climb steep stairs between the towers: 30 min
      You reach a small, dark shrine: 35 min
    hint: Travel from the edge of the world to its summit.
    why: The spaces shrink and rise at every stage. The visitor crosses the ocean and the ranges, and then has to climb the mountain. The times are illustrative.
  towers:
    text: The five towers stand like the dots on a dice, so they hide and reveal each other as you move. Cambodia's flag shows the temple with only three. Walk round it to find out why.
    figure:
      alt: Five towers, four at the corners of a square and a taller one at its centre, seen from a direction set by a slider. A small plan shows the line of sight. The causeway meets one side of the square at right angles.
      drawing:
        height: 160
        sliders:
          view: { label: Angle from the causeway, min: 0, max: 90, step: 5, value: 0, unit: ° }
        svg: |
          <defs><path id=bud d="M-11 0V-18Q-16 -38 0 -60Q16 -38 11 -18V0ZM-12 -20H12M-12 -29H12M-10 -38H10M-7 -47H7" fill=#B3A483 stroke=#6E6250 sw=1/></defs>
          <rect x=4 y=4 w=226 h=152 rx=8 fill=orange-soft/><use href="#bud" transform="translate(117 122) scale(1.25 1.8)"/>
          <g fill=orange-mid><repeat n=4><circle cx={262+26*(i%2)} cy={61+26*floor(i/2)} r=4/></repeat><circle cx=275 cy=74 r=6/></g><text x=275 y=28 size=12 color=muted>From above</text>
          <repeat n=4><use href="#bud" transform="translate({117+88*sind(45+90*i+view)} 124) scale(1 1.25)"/></repeat>
          <path d="M8 152L14 120H220L226 152Z" fill=#8C7C5E/><arrow from={275-42*cosd(view)},{74+42*sind(view)} to={275-23*cosd(view)},{74+23*sind(view)} color=blue sw=2.5/>
  photograph:
    tap: From which direction can a distant photographer see all five towers separately?
    figure: towers
    answer: 20° from the causeway
    wrong:
      Along the causeway: Each front tower hides the one behind it, leaving three.
      45° from the causeway: Along the diagonal, two corner towers line up with the central one.
      90° from the causeway: A square looks the same from its side as from its front.
    hint: Avoid every direction in which two towers line up.
    why: Only away from the square's lines of symmetry do all five separate. The flag shows the formal view, straight along the causeway.
  still-in-use:
    text: Within a few centuries Cambodia had turned Buddhist, and so had the temple. The plan needed no change, because Buddhists also place Meru at the centre of the world. Angkor Wat was never wholly abandoned to the forest, and monks worship there today.
    icon: lotus
