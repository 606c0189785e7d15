takeaway: The parts of a structure carry load by being pulled or squashed, and you can tell which by asking whether a rope could do the same job.
keywords: [tension, compression, pull, push, rope, strut, tie, bridge, forces]
steps:
  grass-bridge:
    title: A bridge made of grass
    text: Every year, villagers in Peru hang a footbridge of grass rope across a gorge. Roman builders crossed rivers on stones stacked without mortar. Could they swap materials and keep their designs?
    reveal: "**No.** Rope can only be pulled, and a stack of stones can only be pushed. Each shape asks its material for the one thing that it can do."
    figure:
      alt: On the left, a rope footbridge sags between two cliffs. On the right, a stone arch rises between two banks.
      drawing:
        height: 140
        svg: |
          <rect x=4 y=102 w=148 h=12 fill=blue-mid/><rect x=168 y=102 w=148 h=12 fill=blue-mid/>
          <path d="M4 46H24L30 76L42 114H4ZM152 46H132L128 80L114 114H152Z" fill=grey-mid/>
          <path d="M20 46Q78 94 136 46" stroke=yellow-mid fill=none sw=5/>
          <path d="M6 46L20 28Q78 76 136 28L150 46M20 28V46M136 28V46" color=brown/>
          <repeat n=11><path d="M{20+116*(i+1)/12} {28+96*(i+1)/12*(1-(i+1)/12)}v17" color=brown sw=1/></repeat>
          <path d="M168 36H316V114H286V102A44 44 0 0 0 198 102V114H168Z" fill=brown-mid/>
          <path d="M183 102A59 59 0 0 1 301 102" fill=none stroke=black opacity=0.4 sw=1.2/>
          <repeat n=12><path d="M{242+44*cosd(i*180/11)} {102-44*sind(i*180/11)}L{242+59*cosd(i*180/11)} {102-59*sind(i*180/11)}" fill=none stroke=black opacity=0.4 sw=1.2/></repeat>
          <rect x=168 y=32 w=148 h=6 fill=brown/>
          <text x=78 y=128 bold>Grass rope</text><text x=242 y=128 bold>Loose stones</text>
  springs:
    text: A part that is pulled is in **tension**. A part that is squashed is in **compression**. The bonds between its atoms act like tiny springs, so it always changes length a little, and that is what makes it resist. Even a stone floor sinks slightly to hold you up.
    figure:
      alt: A bar is drawn as rows of atoms joined by springs. Pulling its ends stretches the springs, and pushing its ends shortens them.
      caption: The change in length is hugely exaggerated.
      drawing:
        height: 140
        sliders:
          force: { label: Push or pull, min: -5, max: 5, step: 1, value: 4 }
        let:
          spacing: 38 + 2*force
          left: 160 - 2*spacing
          right: 160 + 2*spacing
          hue: "force > 0 ? 'blue' : force < 0 ? 'red' : 'grey'"
        svg: |
          <rect x={left-13} y=14 w={4*spacing+26} h=88 rx=8 fill={hue}-soft/>
          <repeat n=3 as=row>
            <repeat n=4><path d="M{left+i*spacing+7} {30+row*28}l{(spacing-14)/8} -5l{(spacing-14)/4} 10l{(spacing-14)/4} -10l{(spacing-14)/4} 10l{(spacing-14)/8} -5" color={hue} sw=1.4/></repeat>
            <repeat n=5><circle cx={left+i*spacing} cy={30+row*28} r=7 fill={hue}-mid/></repeat>
          </repeat>
          <g if="force > 0" color=blue sw=3><arrow from={left-16},58 to={left-52},58/><arrow from={right+16},58 to={right+52},58/></g>
          <g if="force < 0" color=red sw=3><arrow to={left-16},58 from={left-52},58/><arrow to={right+16},58 from={right+52},58/></g>
          <text x=160 y=122 bold color={hue}>{force > 0 ? 'Tension: the springs pull back' : force < 0 ? 'Compression: the springs push back' : 'No load'}</text>
  lift-cable:
    tap: Six people step into a lift that hangs on thick steel cables. The motor's brake stays on. What happens to the cables?
    answer: They get slightly longer
    wrong:
      They stay exactly the same length: A cable can pull harder only by stretching its bonds further. Steel is stiff, but nothing is perfectly rigid.
      They tighten and get shorter: A muscle shortens as it pulls, but a cable is stretched by its load.
    hint: The cables now have to pull harder. How does a spring come to pull harder?
    why: More load stretches the bonds between the atoms until they pull back hard enough. In a tall building you can feel the lift dip as people step in.
  rope-test:
    text: To read a structure, use the **rope test**. Imagine swapping one part for a rope. If the rope would go tight and hold, that part is in tension and is called a **tie**. If its ends would move together and leave it slack, the part is in compression, a **strut**.
    icon: knot
  shop-signs:
    tap: Two heavy signs hang from brackets with hinged joints. Which bars could be swapped for ropes?
    figure:
      alt: Two wall brackets, each with a sign at its tip. In the first, bar A slopes down from the wall to the tip and bar B is level beneath it. In the second, bar C is level and bar D slopes up to the tip from below.
      drawing:
        height: 168
        svg: |
          <repeat n=2 as=wall><rect x={8+wall*162} y=8 w=18 h=152 fill=orange-mid/><repeat n=12><path d="M{8+wall*162} {20+i*12}h18" stroke=black opacity=0.25 sw=1 fill=none/></repeat></repeat>
          <path d="M26 22L122 80H26M188 58H284L188 130" fill=none stroke=grey-mid sw=6/>
          <path d="M122 80V96M104 106L122 96L140 106M284 58V96M266 106L284 96L302 106" sw=1.5/>
          <g fill=ink><circle cx=26 cy=22 r=4/><circle cx=26 cy=80 r=4/><circle cx=122 cy=80 r=4/><circle cx=188 cy=58 r=4/><circle cx=188 cy=130 r=4/><circle cx=284 cy=58 r=4/></g>
          <rect x=96 y=106 w=52 h=42 rx=5 color=teal/><rect x=258 y=106 w=52 h=42 rx=5 color=teal/>
          <icon name=bread x=122 y=127 size=32/><icon name=teapot x=284 y=127 size=32/>
          <g bold size=15><text x=82 y=38>A</text><text x=64 y=96>B</text><text x=234 y=43>C</text><text x=228 y=119>D</text></g>
    answer: A and C
    wrong:
      A and D: Sloping does not mean pulled. D props the tip from below, and a rope there would fold up.
      B and C: The sign tries to swing the first tip in towards the wall, so B is squashed.
      B and D: These two hold the tips away from the wall. They are the struts.
    hint: Remove one bar at a time. Does the tip swing away from that bar's wall fixing, or towards it?
    why: Without A or C, the tip would swing away from that bar's fixing, so a rope would go tight. Without B or D, it would swing towards the fixing. In both brackets the upper bar is the tie.
  cable-stayed:
    text: Big bridges use both. Here sloping cables, called stays, hold up the road. They pull down on the tower, which carries that load to the ground. Each stay also drags the road towards the tower, so the road deck is squeezed along its length.
    figure:
      alt: A cable-stayed bridge. Blue stays in tension fan out from a red tower to a red deck, both in compression.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=160 w=312 h=26 fill=blue-soft/>
          <repeat n=5><path d="M{20+i*26} 124L160 {22+i*11}L{300-i*26} 124" color=blue sw=1.6/></repeat>
          <path d="M156 10H164L168 168H152Z" fill=red-mid/><rect x=4 y=124 w=312 h=8 fill=red-mid/>
          <rect x=142 y=166 w=36 h=20 fill=grey-mid/>
          <arrow from=70,145 to=130,145 color=red/><arrow from=250,145 to=190,145 color=red/>
          <text x=56 y=42 color=blue bold>Stays in<br/>tension</text>
          <label x=258 y=24 to=162,15 color=red bold>Tower in compression</label>
  tower-load:
    estimate: Ten stays hang from a bridge tower. Each pulls down on it with 2 million newtons, and the tower itself weighs 15 million newtons. How hard is its foot squeezed?
    answer: 35
    unit: million N
    tolerance: 0.02
    hint: Everything that presses down has to pass through the foot.
    why: 10 × 2 = 20 million newtons come from the stays, and the tower adds 15 million. Loads add up on their way to the ground, which is one reason why towers widen towards the base.
  playground:
    match: Match each part to what is happening inside it.
    answer:
      The chain of a swing with a child on it: Tension all the time
      A leg of a loaded table: Compression all the time
      The blade of a handsaw going to and fro: Tension and compression in turn
    hint: Try the rope test on each, through the whole of its work.
    why: A rope could replace the chain, but never the table leg. It could drag a saw back towards you, but could not push it forwards again.
  tent:
    gap: A tent pole stands upright, held by ropes that run from its top to pegs in the ground. Tightening every rope leaves the pole ___.
    answer: more squashed
    wrong: [more stretched, less squashed, just as before]
    hint: Which way does each rope pull on the top of the pole?
    why: Each rope pulls outwards and downwards. The outward pulls cancel and the downward pulls add up. More tension in the ties means more compression in the strut.
