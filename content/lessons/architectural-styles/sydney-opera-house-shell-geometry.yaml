takeaway: The Sydney Opera House's roofs became buildable when all were cut from one sphere, whose constant curve let the same moulds make every rib.
keywords: [Sydney Opera House, Utzon, shells, sails, sphere, geometry, precast, Australia, roof]
steps:
  sketch:
    title: A winner that nobody could build
    text: In 1957 the Danish architect Jørn Utzon won a competition with sketches of freely curving roofs. Work on the base began in 1959. Two years later, he and the engineers at Ove Arup's firm had tried about a dozen versions, and still had no affordable way to make them.
    figure:
      alt: White pointed shells of different sizes overlap on a broad brown platform beside blue water.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=8 fill=#8DB9DD/><rect x=4 y=142 w=312 h=24 fill=#2F6DA8/>
          <path d="M41 75L58 122H96L84 90ZM291 79L278 122H244V100Z" fill=#5B4A3C/>
          <g fill=#FBF8EF stroke=#A8A392 sw=1><path d="M92 122L112 94L150 122Z" fill=#DDD8C8/><path d="M40 74Q84 70 114 96L92 122Q70 90 40 74Z"/><path d="M196 20Q138 34 112 94L152 122Q186 80 196 20Z"/><path d="M248 48Q202 50 168 92L204 122Q236 92 248 48Z"/><path d="M292 78Q252 72 222 100L246 122Q276 106 292 78Z"/><path d="M152 122L170 94L204 122ZM204 122L223 101L246 122Z" fill=#DDD8C8/></g>
          <path d="M152 122L132 62M152 122L154 42M152 122L176 28M204 122L192 69M204 122L220 54M246 122L246 84M246 122L268 78M92 122L88 80M92 122L66 74" fill=none stroke=#CFC9B8 sw=0.8/><path d="M12 144L44 122H300V144Z" fill=#B98F72/>
  trouble:
    text: Concrete needs a mould, and a curved mould can cost far more than the concrete poured into it. The early roofs were shaped like parabolas or ellipses, which bend by a different amount at every point. Slide one piece along each of these curves.
    figure:
      alt: A short curved piece slides along a parabola and along a circle. On the parabola it fits only at the top. On the circle it fits everywhere.
      drawing:
        height: 170
        sliders:
          position: { label: Slide the piece, min: 0, max: 10, step: 1, value: 7 }
        let: { along: position*3.8 }
        svg: |
          <curve x="76+t" y="24+t^2/24" from=-52 to=52 fill=none stroke=grey-mid sw=5/><path d="M170 122A68 68 0 1 1 294 122" fill=none stroke=grey-mid sw=5/><text x=76 y=156 bold>Parabola</text><text x=232 y=156 bold>Circle</text>
          <path transform="translate({76+along} {24+along^2/24}) rotate({deg(atan(along/12))})" d="M-22 20Q0 -20 22 20" fill=none stroke=orange-mid sw=7/>
          <path transform="translate(232 94) rotate({position*8.5})" d="M-29 -61.5A68 68 0 0 1 29 -61.5" fill=none stroke=teal-mid sw=7/>
  moulds:
    gap: A symmetrical parabolic arch is cast in 12 pieces of equal length, and a piece can be turned round to serve on either side. It needs ___ different moulds.
    figure: trouble
    answer: 6
    accept: [six]
    hint: Which pieces have exactly the same bend?
    why: Only mirror-image pairs match, so it takes six moulds. A circular arch would need just one, used twelve times.
  surface:
    tap: A roof curves in two directions. On which of these surfaces could a patch slide anywhere, turn any way, and still fit?
    answer: A ball
    wrong:
      An egg: It is more sharply curved at its pointed end.
      A cone: Its curve tightens towards the tip.
      A tube: A patch can slide along it, but give it a quarter turn and it no longer fits.
    hint: It must bend equally at every point and in every direction.
    why: Apart from a flat plane, only a sphere is the same everywhere and in all directions.
  sphere:
    text: The answer, usually credited to Utzon, came in 1961. Every half-shell could be a triangle cut from the skin of **one sphere**, with a radius of about 75 m. Large or small, the pieces share the same curve, like bits of peel from one orange. Each is a fan of identical ribs, stopped at different lengths.
    figure:
      alt: A curved triangle is marked on a sphere, made of ribs that fan out from one point. A slider lengthens the ribs to make a larger shell on the same sphere.
      drawing:
        height: 210
        sliders:
          segments: { label: Segments in each rib, min: 3, max: 8, step: 1, value: 6 }
        svg: |
          <circle cx=160 cy=104 r=98 fill=orange-mid/><path d="M160 6A98 98 0 0 1 160 202A74 98 0 0 0 160 6Z" fill=black opacity=0.12/>
          <repeat n=8 as=row><repeat n=5><path if="row < segments" transform="rotate(14 160 104)" d="M{160+98*sind(row*11)*sind(i*10-25)} {104+69*(cosd(row*11)-sind(row*11)*cosd(i*10-25))}L{160+98*sind(row*11)*sind(i*10-15)} {104+69*(cosd(row*11)-sind(row*11)*cosd(i*10-15))}L{160+98*sind(row*11+11)*sind(i*10-15)} {104+69*(cosd(row*11+11)-sind(row*11+11)*cosd(i*10-15))}L{160+98*sind(row*11+11)*sind(i*10-25)} {104+69*(cosd(row*11+11)-sind(row*11+11)*cosd(i*10-25))}Z" fill="{row%2 == 0 ? '#FBF8EF' : '#DDE6EE'}" stroke=#8B8778 sw=0.8/></repeat></repeat>
  reuse:
    estimate: In this fan of five ribs, segments at the same distance from the foot are identical. With 8 segments in each rib, how many different shapes are needed to build four such fans?
    figure: sphere
    answer: 8
    unit: shapes
    tolerance: 0
    hint: Does adding another rib, or another fan, call for any new shape?
    why: The 160 pieces come in only eight shapes, one for each row. The real roofs used over 2,000 segments, cast on site in a small set of moulds.
  cost:
    sort: Each roof has 120 concrete panels. Order them by the cost of their moulds.
    answer: [A half-tube of identical panels, A dome of six rings with one shape each, A free curve whose two halves use the same shapes, A free curve with no two panels alike]
    ends: [Cheapest, Dearest]
    hint: Count the different shapes in each.
    why: They need 1, 6, 60 and 120 moulds. What costs money is variety, more than curvature.
  after:
    text: Utzon resigned in 1966 after disputes with the government, and never saw the finished building. It opened in 1973, ten years late. Since the 1990s, computer-guided tools have made one-off parts far cheaper, and freely curving buildings, once rare, have become much more common.
    icon: laptop
