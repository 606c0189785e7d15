takeaway: Cutting a habitat into pieces does more harm than the lost area suggests, because edges spread and small, isolated populations die out.
keywords: [habitat loss, fragmentation, extinction, deforestation, edge effect, wildlife corridor, conservation, rainforest]
steps:
  road:
    title: Only a road
    icon: motorway
    text: A new road through a rainforest takes less than a hundredth of its trees. Years later, some birds have vanished from forest that was never touched. How can so thin a cut do so much?
    reveal: A road makes two new **edges**, and turns one large population into two small ones.
  edges:
    text: Sun and wind get in at a forest's edge. In the Amazon, the air is drier and more big trees die for 100 m or more inside. Creatures of the deep forest can use only the **core**. Cut this square kilometre with narrow roads and watch the dark core shrink.
    figure:
      alt: A square forest 1 km wide, with a pale edge 100 m deep around a dark core. A slider adds roads in both directions, and each piece gets its own edge.
      drawing:
        height: 216
        sliders:
          roads: { label: Roads each way, min: 0, max: 4, step: 1, value: 0 }
        let: { n: roads + 1, cell: 200/n }
        readouts: { Pieces: '{n^2}', Core: '{round((10 - 2*n)^2)} hectares' }
        svg: |
          <rect x=14 y=8 w=200 h=200 fill="#B9D67A"/>
          <rect x=230 y=70 w=16 h=16 fill="#1F6B3A"/><text x=252 y=78 anchor=start>Core</text>
          <rect x=230 y=100 w=16 h=16 fill="#B9D67A"/><text x=252 y=108 anchor=start>Edge</text>
          <path d="M230 138h16" stroke="#8A5A3A" sw=3/><text x=252 y=138 anchor=start>Road</text>
          <repeat n=16><rect if="i < n^2 and n < 5" x={34+(i%n)*cell} y={28+floor(i/n)*cell} w={cell-40} h={cell-40} fill="#1F6B3A"/></repeat>
          <repeat n=4><path if="i < roads" d="M{14+(i+1)*cell} 8v200M14 {8+(i+1)*cell}h200" stroke="#8A5A3A" sw=3/></repeat>
  no-core:
    gap: Edge conditions reach 100 m into this forest, which is 1 km wide. Almost every tree still stands, but no core is left once it is cut into ___ equal squares.
    figure: edges
    answer: 25
    hint: Add roads until the dark green has gone, and count the pieces.
    why: Four roads each way make 25 squares, each 200 m wide. No point is then more than 100 m from an edge.
  shapes:
    sort: Each of these reserves covers 1 km². Edge conditions reach 100 m inside. Order them by how much core they have.
    answer: [A strip 200 m by 5 km, A rectangle 500 m by 2 km, A square 1 km by 1 km]
    ends: [Least core, Most core]
    hint: Take 200 m off both the length and the width.
    why: The strip has none. The rectangle keeps 300 m × 1,800 m, or 0.54 km². The square keeps 800 m × 800 m, or 0.64 km². Compact shapes have the least edge.
  bad-luck:
    text: The second danger is chance. In a population of thousands, good and bad luck average out. In a population of six, one storm or one run of all-male young can be the end. Close relatives also have to mate, and their young are less healthy.
  same-sex:
    estimate: The last pair of birds in a wood raises three chicks. Each is equally likely to be male or female. What is the chance that all three are the same sex?
    answer: 25
    unit: '%'
    tolerance: 0.02
    hint: The first chick can be either. The other two must both match it.
    why: The second and third chicks each match the first half of the time, and ½ × ½ = ¼. With 20 chicks, the chance would be about one in half a million.
  corridor:
    text: The remedy is to reconnect. Along a **corridor**, animals can find unrelated mates and resettle a patch that has emptied. In Brazil, strips of planted trees and a forested bridge over a motorway now link some scattered woods of a small monkey, the golden lion tamarin.
    figure:
      alt: Two woods lie on either side of a road. A strip of trees crosses the road on a bridge, and a monkey travels along it.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=12 fill="#E6D9A8"/><rect x=144 y=4 w=32 h=162 fill="#6D7078"/><path d="M160 6V164" stroke=white dashed/>
          <rect x=132 y=74 w=56 h=38 fill=black opacity=0.3/>
          <g fill="#6FAF5A"><ellipse cx=58 cy=85 rx=50 ry=70/><ellipse cx=262 cy=85 rx=50 ry=62/><rect x=90 y=70 w=140 h=34/></g>
          <repeat n=6><icon name=deciduous-tree x={40+(i%2)*36} y={46+floor(i/2)*37} size=34/><icon name=deciduous-tree x={246+(i%2)*34} y={52+floor(i/2)*32} size=32/></repeat>
          <icon name=deciduous-tree x=116 y=84 size=26/><icon name=deciduous-tree x=206 y=84 size=26/><icon name=monkey x=160 y=85 size=32/>
  best-plan:
    tap: Three small woods each hold about ten dormice, which will not cross open fields. You can plant two hectares of trees. Which plan best guards against bad luck and inbreeding?
    answer: Thick hedges that join the three woods
    wrong:
      A fourth wood, well away from the others: The dormice could never reach it, and each group would stay as small as before.
      Single trees dotted across all the fields: Animals that avoid open ground still could not get from one to the next.
      A wider border for one wood: That adds a few dormice to one group, and leaves all three isolated.
    hint: Which plan changes the number of animals that can meet and breed?
    why: Joined up, three groups of ten act more like one of thirty. If one wood loses its dormice, others can move back in.
  debt:
    text: Small populations can linger for decades before their luck runs out, so a newly cut forest still holds species that it cannot keep. Ecologists call this an **extinction debt**. The delay is also an opportunity. Reconnect the pieces in time, and some of the debt need never be paid.
