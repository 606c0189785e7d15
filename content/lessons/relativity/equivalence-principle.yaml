takeaway: Inside a small closed room, gravity cannot be told from acceleration, so whatever happens in an accelerating rocket, such as light bending, must happen under gravity.
keywords: [equivalence principle, gravity, free fall, weightless, lift, general relativity, light bending, eclipse]
steps:
  rooms:
    title: Two rooms without windows
    text: One room stands on Earth. The other is in deep space, accelerating at 9.8 m/s². Let go of a hammer and a feather there, and the floor rushes up to meet both together. With no air, they land together on Earth too. Einstein proposed that **no** experiment in a small room can tell the two apart.
    figure:
      alt: Two identical cabins, one on the ground and one on a firing rocket in space. In each, a hammer and a feather are level with each other as they approach the floor.
      drawing:
        height: 210
        svg: |
          <rect x=4 y=4 w=152 h=202 rx=10 fill=blue-soft/><rect x=4 y=152 w=152 h=54 rx=6 fill=green-mid/><rect x=164 y=4 w=152 h=202 rx=10 fill=#161B36/>
          <repeat n=22><circle cx={170+140*noise(i)} cy={10+190*noise(i+30)} r=1.1 fill=white/></repeat>
          <path d="M190 52Q206 20 240 10Q274 20 290 52Z" fill=red-mid/><path d="M224 164Q220 186 240 204Q260 186 256 164Z" fill=orange-mid/><path d="M228 150h24l8 15h-40Z" fill=grey-mid/>
          <repeat n=2>
            <g transform="translate({80+160*i} 0)">
              <rect x=-50 y=52 w=100 h=100 rx=4 fill=card stroke=grey-mid sw=4/>
              <circle cx=-30 cy=82 r=7 fill=muted/><path d="M-30 97V118" color=muted sw=12/><path d="M-33 120V148M-27 120V148M-28 97L-14 92" color=muted sw=4.5/>
              <icon name=hammer x=2 y=106 size=24/><icon name=feather x=30 y=106 size=24/><arrow from=2,122 to=2,144 color=orange/><arrow from=30,122 to=30,144 color=orange/>
            </g>
          </repeat>
  falling:
    text: That is the **equivalence principle**, and it works in reverse too. Cut a lift's cable and everything inside falls together, floating as if gravity had been switched off. What you feel as weight is only the floor pushing you away from free fall.
    formula: W = m\,(g + a)
    symbols: { W: force on the scales, m: your mass, g: local gravity, a: upward acceleration of the room }
    spoken: the force on the scales equals mass times the sum of g and a
  scales:
    sort: You stand on scales in each of these rooms. Order them by the reading, taking Earth's g as 9.8 m/s².
    answer: [A freely falling lift on Earth, A deep-space rocket accelerating at 4 m/s², A lift on Earth rising at a steady 10 m/s, A lift on Earth accelerating upwards at 2 m/s²]
    ends: [Lowest, Highest]
    hint: Add gravity and upward acceleration. Speed does not count.
    why: For each kilogram, the scales push with 0, 4, 9.8 and 11.8 N. They cannot tell which part came from gravity.
  bottle:
    tap: Water is spurting from a hole near the bottom of an open bottle. You drop the bottle. What does the jet do during the fall?
    answer: It stops altogether
    wrong:
      It spurts out harder: Falling removes the pressure that the water's weight was causing.
      It curves upwards: Any water outside falls exactly as fast as the bottle does.
      It carries on unchanged: The jet was driven by water pressing on the water below, and in free fall it no longer presses.
    hint: What would the same bottle do if it were floating in deep space?
    why: Free fall is equivalent to having no gravity, so nothing pushes the water out. Astronauts float for the same reason, although gravity at their height is about 90% of ours.
  beam:
    text: Now use the principle to discover something. Shine a laser across the accelerating room. While the light crosses, the room gains speed, so the beam strikes the far wall low. Inside, its path looks curved. If the two rooms are equivalent, **gravity must bend light** as well.
    figure:
      alt: A laser beam crosses a cabin and curves downwards from a dashed straight line. The drop at the far wall grows in proportion to the acceleration. Dots at equal times show it falling like a thrown ball.
      caption: Enormously exaggerated. On Earth, light crossing a room drops by about the width of a proton.
      drawing:
        height: 180
        sliders:
          thrust: { label: Acceleration, min: 0, max: 10, step: 1, value: 6, unit: g }
        svg: |
          <rect x=14 y=8 w=256 h=164 rx=6 fill=surface stroke=grey-mid sw=4/>
          <path d="M48 40H268" color=muted dashed sw=1.2/><rect x=16 y=32 w=32 h=16 rx=3 fill=grey/>
          <curve x="48+220*t" y="40+11*thrust*t^2" color=red sw=3/>
          <repeat n=4><path d="M{103+55*i} 40v{11*thrust*((i+1)/4)^2}" color=muted sw=1/><circle cx={103+55*i} cy={40+11*thrust*((i+1)/4)^2} r=5 fill=red/></repeat>
          <arrow if="thrust > 0" from=296,150 to=296,{138-11*thrust} color=orange sw=4/>
  wider:
    gap: Light enters an accelerating cabin horizontally and drops slightly as it crosses. In a cabin three times as wide, it would drop ___ times as far.
    figure: beam
    answer: 9
    accept: [nine]
    hint: The drop is ½at², just as for a ball.
    why: The crossing takes three times as long, and the drop goes with the square of the time. Light falls like everything else, but hardly stays long enough to show it.
  eclipse:
    text: In 1919, teams in Brazil and on the African island of Príncipe photographed stars beside the eclipsed Sun, and found them displaced. Einstein's full theory, in which space is curved too, predicts twice the bend of the simple falling argument. Later measurements confirm his value very precisely.
    icon: new-moon
  clues:
    match: Equivalence is exact only in a small room, because a planet pulls everything towards its centre, and more strongly close up. Match each pair of floating balls to what they slowly do, ignoring their pull on each other.
    answer:
      Side by side, falling towards Earth: Drift together
      One above the other, falling towards Earth: Drift apart
      Coasting far from any planet: Keep their spacing
    hint: Draw each ball's own arrow towards the centre of the Earth.
    why: Side by side, their paths converge. One above the other, the lower ball pulls ahead. These tidal effects are the part of gravity that falling cannot remove, and Einstein identified them with the curvature of spacetime.
