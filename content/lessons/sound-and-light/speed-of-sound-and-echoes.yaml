takeaway: Sound takes about three seconds to cross a kilometre of air, so a delay measures a distance, and an echo's delay measures it twice.
keywords: [speed of sound, echo, thunder, lightning, storm, sonar, ultrasound, bat]
steps:
  flash:
    title: One event, two arrivals
    text: Lightning and thunder are made at the same instant. The light reaches you almost at once, but the sound crosses only **340 m each second**. Run the clock to see how long it needs for each kilometre.
    figure:
      alt: Lightning strikes 2 kilometres from a house. A ring of sound spreads outwards, passing 1 kilometre after about 3 seconds and reaching the house after about 6.
      drawing:
        height: 186
        sliders:
          time: { label: Time since the flash, min: 0.5, max: 6, step: 0.25, value: 2, unit: s }
        readouts: { Sound has gone: '{round(340*time)} m' }
        svg: |
          <rect x=4 y=154 w=312 h=28 rx=6 fill=green-soft/>
          <path d="M46 44L30 92H43L32 122H41L38 154L56 112H47L60 80H47L60 44Z" fill=yellow-mid/>
          <path d="M18 50a12 12 0 0 1 2 -24a20 18 0 0 1 36 -6a16 15 0 0 1 26 8a11 11 0 0 1 4 22Z" fill=grey-mid/>
          <icon name=house x=280 y=137 size=38/>
          <repeat n=3><text x={40+120*i} y=169 bold>{i} km</text></repeat>
          <repeat n=3><arc x=40 y=154 r={40.8*time-7*i} from=0 to={min(60, deg(asin(min(1, 140/(40.8*time)))))} color=purple sw={3.5-i} opacity={1-0.3*i}/></repeat>
  count:
    estimate: You see a flash over Lake Maracaibo, and count 12 s before the thunder. Sound travels at 340 m/s. How many kilometres away was the lightning?
    answer: 4.1
    unit: km
    tolerance: 0.06
    hint: Distance is speed × time. Then change metres to kilometres.
    why: 340 × 12 = 4,080 m. The quick rule is to divide the seconds by three. Any storm that you can hear is close enough to be dangerous.
  rumble:
    tap: A lightning bolt several kilometres long flashes in a fraction of a second. Why does its thunder go on for many seconds, even over a flat plain?
    answer: Its parts are at different distances
    wrong:
      Its low notes travel more slowly: All pitches travel through air at practically the same speed.
      The air keeps exploding after the flash: The air is heated and bursts outwards only during the flash itself.
      The sound slows down as it grows weaker: A faint sound travels as fast as an ordinary loud one.
    hint: Think about the sound from the foot of the bolt and from its far end.
    why: If the nearest part is 1 km away and the farthest is 4 km, the first sound arrives after 3 s and the last after 12 s.
  sonar:
    text: You can also make the sound yourself and wait for it to bounce back as an **echo**. That is how a ship measures the sea, where sound travels at 1,500 m/s. The sound goes there *and back*, so the depth is half its journey.
    formula: d = \frac{v \times t}{2}
    symbols: { d: distance to the object, v: speed of sound, t: delay of the echo }
    spoken: distance equals speed times delay, divided by two
    figure:
      alt: A ship sends a pulse down to an uneven sea bed and times the echo. The delay is 4 seconds over the deep floor and 1.6 seconds over the top of an underwater mountain.
      drawing:
        height: 210
        sliders:
          position: { label: Distance sailed, min: 0, max: 24, step: 1, value: 4, unit: km }
        let: { depth: 3000 - 1800*exp(-(((position-16)/4)^2)), shipX: 40 + 10*position }
        readouts: { Echo returns after: '{fixed(depth/750, 1)} s' }
        svg: |
          <rect x=4 y=42 w=312 h=164 fill=blue-soft/>
          <curve x="40+10*t" y="42+(3000-1800*exp(-(((t-16)/4)^2)))/20" y2="206" from=-3.6 to=27.6 fill=brown-mid/>
          <g transform="translate({shipX} 42)"><path d="M-28 -10H32L22 5H-24Z" fill=red-mid/><rect x=-18 y=-23 w=26 h=13 fill=grey-mid/><rect x=-12 y=-32 w=7 h=9 fill=grey/></g>
          <arrow from={shipX-5},52 to={shipX-5},{40+depth/20} color=purple/>
          <arrow from={shipX+5},{38+depth/20} to={shipX+5},52 color=orange dashed/>
  seamount:
    estimate: Sail over the underwater mountain. With sound moving at 1,500 m/s, how far below the surface is its summit?
    figure: sonar
    answer: 1200
    unit: m
    tolerance: 0.05
    hint: Find the shortest delay, and remember that it covers two trips.
    why: The shortest echo takes 1.6 s. The sound travels 1,500 × 1.6 = 2,400 m, half of it down and half of it up.
  materials:
    text: Sound is passed from particle to particle, so it cannot cross a vacuum at all. In water and steel, the particles are already in firm contact, and pass a push along much sooner than they do in air.
    figure:
      alt: Sound travels at about 340 metres per second in air, 1,500 in sea water and 5,000 along a steel bar.
      bar:
        title: Speed of sound (m/s)
        horizontal: true
        bars: [[Air, 340], [Sea water, 1500], [Steel bar, 5000]]
        colors: [teal, blue, grey]
  pier:
    timeline: A hammer strikes the far end of a steel pipe 1,500 m long, lying half in the sea. Order the signals as they reach the near end.
    text: Sound travels at 340 m/s in air, 1,500 m/s in water and 5,000 m/s along steel.
    answer: { The sight of the blow: Almost at once, The clang in the steel: After 0.3 s, The thud in the water: After 1 s, The bang in the air: After 4.4 s }
    hint: They all cover the same distance, and one of them is not sound.
    why: Light needs only five millionths of a second. Dividing 1,500 m by each speed gives the rest, so one blow is heard three times.
  bat:
    gap: A bat hears its echo from a moth after 0.020 s. A moment later, the echo takes only 0.005 s. The moth was 3.4 m away, and is now ___ m away.
    answer: '0.85'
    wrong: ['1.7', '6.8', '13.6']
    hint: The distance shrinks in the same proportion as the delay.
    why: A quarter of the delay means a quarter of the distance. An ultrasound scanner builds its picture of an unborn baby from echo times in the same way.
