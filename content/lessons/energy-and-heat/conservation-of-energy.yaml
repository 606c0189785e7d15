takeaway: Energy moves between height, speed and warmth, but the total never changes, so you can predict the end of a ride from its start.
keywords: [conservation of energy, roller coaster, potential, kinetic, friction, bounce, perpetual motion, slide]
steps:
  coaster:
    title: No engine on board
    text: A chain drags a roller coaster up its first hill and lets go. Nothing drives it after that. Move the car along the track and watch the two bars. What one loses, the other gains.
    figure:
      alt: A coaster car runs from a 20 metre hill, through a dip at ground level and over a 12 metre hill. Bars show its gravitational and kinetic energy, which always add up to 100 kilojoules.
      caption: A 500 kg car with no friction. 1 kJ is 1,000 J.
      drawing:
        height: 230
        sliders:
          along: { label: Along the track, min: 0, max: 100, step: 2.5, value: 20, unit: '%' }
        let:
          rise: 'along < 40 ? 10 + 10*cos(pi*along/40) : 6 - 6*cos(pi*(along-40)/30)'
          gradient: 'along < 40 ? -10*pi/40*sin(pi*along/40) : 6*pi/30*sin(pi*(along-40)/30)'
        readouts: { Height: '{fixed(rise, 1)} m', Speed: '{fixed(sqrt(20*abs(20-rise)), 1)} m/s', Total: 100 kJ }
        svg: |
          <rect x=4 y=152 w=312 h=10 rx=4 fill=green-soft/>
          <repeat n=21><path d="M{20+14*i} 152V{148-6*(i < 8 ? 10+10*cos(pi*i/8) : 6-6*cos(pi*(i-8)/6))}" color=line sw=2/></repeat>
          <curve x="20+2.8*t" y="148-6*(t < 40 ? 10+10*cos(pi*t/40) : 6-6*cos(pi*(t-40)/30))" to=100 color=grey sw=3/>
          <text x=96 y=184 anchor=end color=blue bold>Gravitational</text>
          <text x=96 y=212 anchor=end color=orange bold>Kinetic</text>
          <rect x=104 y=175 w=150 h=18 rx=3 fill=surface/><rect x=104 y=203 w=150 h=18 rx=3 fill=surface/>
          <rect x=104 y=175 w={7.5*rise} h=18 rx=3 fill=blue-mid/><rect x=104 y=203 w={7.5*abs(20-rise)} h=18 rx=3 fill=orange-mid/>
          <text x=262 y=184 anchor=start>{round(5*rise)} kJ</text><text x=262 y=212 anchor=start>{100-round(5*rise)} kJ</text>
          <g transform="translate({20+2.8*along} {148-6*rise}) rotate({-deg(atan(gradient*6/2.8))})">
            <circle cx=-2 cy=-19 r=4 fill=brown-mid/><path d="M-13 -15H8L14 -9V-4H-13Z" fill=red-mid/>
            <circle cx=-7 cy=-4 r=3 fill=ink/><circle cx=8 cy=-4 r=3 fill=ink/>
          </g>
  accounts:
    estimate: A coaster car starts from rest with 240 kJ of gravitational energy. On top of a later hill it has 90 kJ of gravitational energy. With no friction, what is its kinetic energy there?
    answer: 150
    unit: kJ
    tolerance: 0.02
    hint: The two kinds must still add up to what the car began with.
    why: 240 − 90 = 150 kJ. You need to know nothing about the twists and dips on the way.
  law:
    text: This is **conservation of energy**. Energy changes form, but is never made or destroyed. Set the energy released by a drop equal to the kinetic energy gained, and the mass cancels out. A full car and an empty one reach the same speed.
    formula:
      - \tfrac{1}{2}\, m\, v^2 &= m\, g\, h
      - v &= \sqrt{2\, g\, h}
    symbols: { v: speed reached from rest, h: height dropped, g: about 10 m/s², m: mass }
    spoken: half m v squared equals m g h, so v is the square root of two g h
  slides:
    tap: Three children start from rest on these slides, which all drop the same height. With no friction, who is moving fastest at the bottom?
    figure:
      alt: Three slides leave one tower and end at ground level. A plunges steeply and levels out, B is a straight slope, and C is long, with a gentle start and a steeper finish.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=142 w=312 h=24 rx=6 fill=blue-soft/>
          <path d="M18 142V28M40 142V28M14 28H44" color=brown sw=3/>
          <repeat n=7><path d="M18 {42+i*14}h22" color=brown/></repeat>
          <path d="M44 28C54 110 70 140 122 140" color=orange sw=4/>
          <path d="M44 28L200 140" color=purple sw=4/>
          <path d="M44 28C220 50 220 140 298 140" color=teal sw=4/>
          <g bold><text x=120 y=155 color=orange>A</text><text x=200 y=155 color=purple>B</text><text x=296 y=155 color=teal>C</text></g>
    answer: All three are equally fast
    wrong:
      The child on steep A: She picks up her speed soonest and arrives first, but ends with no more of it.
      The child on straight B: A direct route saves distance. It does not release any extra energy.
      The child on long C: He speeds up for longer, but more gently.
    hint: What decides how much gravitational energy each kilogram gives up?
    why: The same drop releases the same energy for each kilogram, and so gives the same final speed. The shape changes only how long the ride takes.
  diver:
    estimate: A cliff diver in Acapulco drops from a ledge 20 m above the sea. Ignoring the air, and with g = 10 m/s², how fast does he hit the water?
    answer: 20
    unit: m/s
    tolerance: 0.05
    hint: Work out 2 × g × h, then take the square root.
    why: 2 × 10 × 20 = 400, and √400 = 20 m/s. That is 72 km/h, whatever he weighs.
  bounce:
    text: Real things seem to break the law. Each bounce of a ball is lower than the last, until it lies still. Where has its energy gone?
    reveal: Into **warmth**. The ball, the floor and the air end up very slightly warmer. Count this **thermal energy** too, and the total is exactly what it was.
    figure:
      alt: A ball dropped from 100 centimetres bounces to 60, then 36, then about 22 centimetres.
      caption: An example ball that keeps 60% of its energy at each bounce.
      drawing:
        height: 176
        let: { peaks: [30, 118.7, 187.5, 240.7, 281.9] }
        svg: |
          <rect x=4 y=158 w=312 h=12 rx=4 fill=brown-soft/>
          <repeat n=5><curve x="peaks[i]+50*sqrt(0.6^i)*t" y="156-120*0.6^i*(1-t^2)" from="i == 0 ? 0 : -1" to=1 color=grey dashed sw=1.5/></repeat>
          <repeat n=4><circle cx={peaks[i]} cy={156-120*0.6^i} r=8 fill=orange-mid/><text x={peaks[i]} y={137-120*0.6^i} bold>{round(100*0.6^i)} cm</text></repeat>
  transfers:
    match: Match each event to its main change of energy.
    answer:
      A coconut falling: Gravitational to kinetic
      A skater coasting up a ramp: Kinetic to gravitational
      A bus braking on a flat road: Kinetic to thermal
      A parachutist sinking at a steady speed: Gravitational to thermal
    hint: For each one, ask whether the height changes and whether the speed changes.
    why: The parachutist is the subtle one. She loses height without gaining speed, so all the released energy goes into stirring and warming the air.
  inventor:
    tap: An inventor's waterwheel drives a pump that lifts all its water back to the top. He says that it will run for ever and light a lamp too. What is wrong?
    answer: Lifting the water costs all that its fall gives
    wrong:
      The wheel needs much smoother bearings: Even with no friction, it would only break even. Nothing is left for the lamp.
      The water has to fall from a far greater height: A longer fall gives more, but the longer lift costs just as much more.
      Nothing, provided it gets a good push to start it off: The push is a fixed amount of energy. Once the lamp has spent it, everything stops.
    hint: Follow one litre of water round a complete loop.
    why: A litre releases m × g × h on the way down and needs exactly that to go back up. Any light or friction must drain the machine until it stops.
