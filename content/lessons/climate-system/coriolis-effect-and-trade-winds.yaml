takeaway: Because the ground turns beneath it, moving air curves right in the northern hemisphere and left in the southern, which makes the trade winds blow from the east.
keywords: [Coriolis, trade winds, westerlies, rotation, spin, jet stream, plughole, sailing, hemisphere]
steps:
  columbus:
    title: Out by one road, home by another
    text: Columbus sailed west from the Canaries with the wind behind him. To get home, he went north to the latitude of the Azores, and had it behind him again. But the Sun's heating should drive air between the equator and the poles. Why do the great winds blow east and west?
    figure:
      alt: In the North Atlantic, trade winds blow from the north-east in the tropics, and westerlies blow towards Europe farther north.
      map:
        region: 5N 85W to 52N 0E
        routes: |
          29N 19W -> 21N 30W -> 17N 46W: Trade winds @orange
          27N 44W -> 22N 55W -> 21N 68W @orange
          33N 70W -> 38N 58W -> 40N 44W: Westerlies @blue
          37N 40W -> 42N 28W -> 44N 13W @blue
  turntable:
    text: Slide a puck outwards from the centre of a roundabout that turns anticlockwise, as Earth does seen from above the North Pole. The puck goes straight. But the target moves while it travels, so to a rider the puck seems to swerve. This is the **Coriolis effect**.
    figure:
      alt: Two views of one slide. From outside, the puck travels straight while the target turns away to the left. To a rider, the target stays still and the puck curves to the right.
      drawing:
        height: 186
        sliders:
          time: { label: Time, min: 0.1, max: 1, step: 0.1, value: 0.7, unit: s }
        svg: |
          <circle cx=82 cy=84 r=72 color=blue/><circle cx=238 cy=84 r=72 color=blue/><path d="M238 12V156M166 84H310" color=blue-mid sw=1/><circle cx=238 cy=18 r=8 fill=teal-mid/>
          <text x=82 y=174 bold>From outside</text><text x=238 y=174 bold>To a rider</text>
          <g transform="rotate({-55*time} 82 84)"><path d="M82 12V156M10 84H154" color=blue-mid sw=1/><circle cx=82 cy=18 r=8 fill=teal-mid/></g>
          <path d="M82 84v{-66*time}" color=orange sw=3/><circle cx=82 cy={84-66*time} r=6 fill=orange/>
          <curve x="238+66*t*sind(55*t)" y="84-66*t*cosd(55*t)" to=time color=orange sw=3/><circle cx={238+66*time*sind(55*time)} cy={84-66*time*cosd(55*time)} r=6 fill=orange/>
  southern:
    gap: This roundabout turns anticlockwise. Seen from above the South Pole, Earth turns clockwise. So winds in the southern hemisphere curve to their ___.
    figure: turntable
    answer: left
    accept: [left side, left hand, left-hand side]
    hint: Picture the whole figure in a mirror.
    why: Reversing the spin reverses the swerve. In each hemisphere the rule holds whichever way the air sets out.
  trades:
    text: Now apply it. In the northern tropics, surface air heads south towards the equator and is turned right, towards the west. That makes the north-east **trade winds**. Air heading north from 30° is also turned right, towards the east, and becomes the **westerlies**.
  four-winds:
    match: Air curves right in the north and left in the south. Match each airflow to the direction in which it ends up heading.
    answer:
      Setting out southwards at 20° N: Towards the south-west
      Setting out northwards at 20° S: Towards the north-west
      Setting out northwards at 40° N: Towards the north-east
      Setting out southwards at 40° S: Towards the south-east
    hint: Face the way that the air is going, then bear to the proper side.
    why: Air bound for the equator drifts west in both hemispheres, and air bound for a pole drifts east. The pattern is a mirror image about the equator.
  strength:
    text: At a pole the ground spins like a turntable. At the equator it is carried round without twisting at all. So the sideways acceleration grows with latitude. At 45°, the factor f is about 0.0001 per second.
    formula: a = f v, \qquad f = 2\Omega \sin\phi
    symbols: { a: sideways acceleration, v: speed, Ω: "Earth's spin, 7.29 × 10⁻⁵ rad/s", φ: latitude }
    spoken: a equals f v, where f equals two omega sine phi
  cities:
    sort: The same wind blows over four cities. Order them by the size of its Coriolis deflection.
    answer: ["Quito, 0°", "Mumbai, 19° N", "Wellington, 41° S", "Reykjavík, 64° N"]
    ends: [Smallest, Largest]
    hint: The hemisphere sets only the direction.
    why: The sines are 0, 0.33, 0.66 and 0.90. With no deflection at the equator, hurricanes cannot start spinning there.
  drift:
    estimate: Air moves at 10 m/s where f = 0.0001 per second. Using a = fv and a drift of ½at², how far is it pushed sideways in one hour?
    answer: 6.5
    unit: km
    hint: An hour is 3,600 seconds.
    why: a = 0.001 m/s², and ½ × 0.001 × 3,600² ≈ 6,500 m. In one second the drift is half a millimetre. The effect is feeble but relentless.
  plughole:
    tap: A showman on the equator drains a basin clockwise, walks ten paces north, and drains it anticlockwise. What is going on?
    answer: He starts the swirl himself as he pours
    wrong:
      The Coriolis effect flips sharply at the line: It passes smoothly through zero there, and is weaker than anywhere else.
      The ground moves fastest there, so the effect is strongest: What matters is how fast the ground twists, not how fast it travels.
      Earth's magnetic field turns the water: Water is not steered by so weak a field.
    hint: What is the sine of zero?
    why: Even far from the equator, a basin drains too quickly for Earth's spin to compete with the slightest slosh. Coriolis rules motions that last for many hours.
  jet:
    text: High above, the same turning acts on air leaving the equator. By 30° it is racing eastwards at well over 100 km/h, as a **jet stream**. That, with a second jet nearer the pole, is why flights from America to Europe are about an hour shorter than the return.
    icon: airplane
