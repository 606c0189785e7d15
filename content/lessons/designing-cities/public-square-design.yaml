takeaway: Squares fill when they are small enough for their crowd, lie on routes that people already take, and offer comfortable places to sit at the edges.
keywords: [public square, plaza, piazza, benches, William Whyte, people watching, desire lines, public space, seating]
steps:
  whyte:
    title: Filming the lunch hour
    icon: movie-camera
    text: In the 1970s, William Whyte's team filmed New York's office plazas to learn why some were packed and others deserted. Shape did not explain it, and nor did the amount of open space. What did?
    reveal: Above all, **somewhere to sit**. Steps and low ledges counted as much as benches.
  ledges:
    estimate: Whyte's work led to a rule of roughly 1 m of seating for every 9 m² of plaza. How much does a plaza 30 m by 45 m need?
    answer: 150
    unit: m
    tolerance: 0.04
    hint: Find the area first.
    why: 1,350 ÷ 9 = 150 m, as long as its whole perimeter. A few benches come nowhere near, so good designers make every wall and step sittable.
  size:
    text: People attract people, so a square must look occupied. A common mistake is to make it too big. You can read a face at up to about 25 m, and at 100 m a person is just a moving figure. Here are the same 60 people in squares of different sizes.
    figure:
      alt: Sixty dots are scattered over a square between buildings. As the square widens from 20 to 120 m, they thin out. A circle of radius 25 m surrounds the centre.
      caption: Within the circle, someone at the centre can read faces.
      drawing:
        height: 226
        sliders:
          side: { label: Width of square, min: 20, max: 120, step: 10, value: 100, unit: m }
        readouts: { Space per person: '{round(side^2/60)} m²' }
        svg: |
          <rect x=4 y=4 w=312 h=218 rx=8 fill=brown-mid/><path d="M4 113H316M160 4V222" fill=none stroke=surface sw=12 stroke-linecap=butt/>
          <rect x={160-0.85*side} y={113-0.85*side} w={1.7*side} h={1.7*side} fill=surface/><circle cx=160 cy=113 r=42.5 fill=none stroke=ink dashed sw=1.2/>
          <repeat n=60><circle cx={160+1.6*side*(noise(i)-0.5)} cy={113+1.6*side*(noise(i+90)-0.5)} r=1.8 fill=purple/></repeat>
  fit:
    gap: A small town expects 60 people in its square at lunchtime. For a lively 15 m² each, the square should be ___ m wide.
    figure: size
    answer: 30
    accept: [thirty]
    hint: Find the total area, and then its side.
    why: 60 × 15 = 900 m², which is 30 m square. At three times the width, it would take 540 people to feel the same.
  routes:
    text: Few people set out to visit a square. Most are passing, and some of them stop. So it should lie across **desire lines**, the direct routes between places that people already use. Those who stay tend to settle along the edges, with their backs covered and a view of the flow.
    figure:
      alt: A plan of a square. A stream of walkers crosses diagonally from a station to a market. Spot A is in that stream. Spot B is against a building, under a tree, facing it. Spot C is in a corner behind a tall hedge.
      drawing:
        height: 210
        svg: |
          <rect x=30 y=8 w=260 h=194 fill=surface/><path d="M30 8H226V36H60V150H30ZM290 202H94V174H260V60H290Z" fill=brown-mid/>
          <path d="M62 172L258 38" fill=none stroke=purple-soft sw=26/><repeat n=26><circle cx={66+i*7.4+12*(noise(i)-0.5)} cy={169-i*5.05+16*(noise(i+30)-0.5)} r=2.2 fill=purple/></repeat>
          <path d="M206 172V134H246" fill=none stroke=green-mid sw=9/><circle cx=112 cy=52 r=15 fill=green-mid/><text x=58 y=190 bold size=12>Station</text><text x=262 y=22 bold size=12>Market</text>
          <g size=12><text x=112 y=77>Tree</text><text x=228 y=120>Tall hedge</text></g><box x=160 y=105 w=26 h=26 bold>A</box><box x=144 y=52 w=26 h=26 bold>B</box><box x=236 y=156 w=26 h=26 bold>C</box>
  benches:
    match: A bench is put at each marked spot. Match it to its likely fate.
    figure: routes
    answer:
      Bench A: In the way, and too exposed to relax on
      Bench B: The first to be taken
      Bench C: Ignored, with nothing to watch
    hint: People like to see the crowd without standing in it.
    why: B offers both shelter and a view. Designers often provide secluded corners like C, but most visitors come to be near other people.
  sunken:
    tap: A plaza is sunk 3 m below the pavement to escape the traffic noise. It has plenty of seats, yet stays empty. What is the likeliest reason?
    answer: Nobody crosses it on the way to anywhere
    wrong:
      It has too many places to sit: Spare seats do not drive people off. They give a choice of sun or shade.
      It is too close to a busy street: The busiest plazas in Whyte's films opened straight onto busy pavements.
      It needs a larger area: More space would only make the few visitors look lonelier.
    hint: How do most people come to be in a square?
    why: Going down takes a decision, so nobody drifts in. Whyte found sunken plazas nearly always dead, unless something like an ice rink drew a crowd.
  test:
    text: The method matters more than any rule. Count people, change something cheaply, and count again. In 2009 New York closed part of Times Square to cars with traffic cones and folding chairs. Only after the chairs had filled did it pay for stone.
    icon: chair
