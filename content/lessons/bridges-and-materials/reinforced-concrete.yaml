takeaway: Concrete resists squashing but cracks when stretched, so steel bars go wherever the bent shape shows that a face is being pulled longer.
keywords: [concrete, rebar, steel bars, reinforcement, cracks, balcony, prestressed, cantilever, rust]
steps:
  cage:
    title: Why bury good steel?
    icon: building-construction
    text: On any building site, workers spend days wiring steel bars into cages, then hide them in concrete. Concrete is cheap, and a block the size of your fist can bear a loaded lorry. What does it need help with?
    reveal: Being **pulled**. In tension it has only about a tenth of its strength in compression, and it cracks without warning.
  place-the-bar:
    text: A beam on two supports is stretched along its underside, so cracks start there and climb. A steel bar that crosses them holds them shut, while the concrete above takes the squeeze. Move the bar and see where it does most good.
    figure:
      alt: A concrete beam on two supports, with cracks rising from its underside. The lower a steel bar is placed, the finer the cracks and the greater the load that the beam can carry.
      caption: An example beam, 50 cm deep. Cracks are exaggerated.
      drawing:
        height: 160
        sliders:
          depth: { label: Bar below the top, min: 15, max: 45, step: 2.5, value: 20, unit: cm }
        let: { opening: 0.7 + (45 - depth)/6 }
        readouts: { Can carry: '{fixed(0.4*(depth - 5), 0)} tonnes' }
        svg: |
          <path d="M34 122l-16 28h32ZM286 122l-16 28h32Z" fill=brown-mid/>
          <rect x=14 y=42 w=292 h=80 fill=grey-mid/>
          <repeat n=50><circle cx={20+280*noise(i)} cy={47+70*noise(i+70)} r={1+1.6*noise(i+150)} fill=white opacity=0.35/></repeat>
          <path d="M50 42Q160 74 270 42Z" fill=red-mid opacity=0.8/>
          <arrow from=160,6 to=160,39 sw=4/><text x=84 y=28 color=red bold>Squashed</text><text x=160 y=138 color=blue bold>Stretched</text>
          <repeat n=5><path d="M{96+i*32-opening} 122l{3+opening*0.4} -16l{opening*0.3-5} -14l{3+opening*0.3} {abs(i-2)*9-28}l{opening*0.3-3} {28-abs(i-2)*9}l{5+opening*0.3} 14l{opening*0.4-3} 16Z" fill=black opacity=0.75/></repeat>
          <path d="M24 {42+depth*1.6}H296" fill=none stroke=black opacity=0.5 sw=7/><path d="M24 {42+depth*1.6}H296" fill=none stroke=blue-mid sw=4.5/>
  gain:
    estimate: Use the slider on this 50 cm beam. With the bar 45 cm below the top, it carries how many times as much as with the bar in the very middle?
    figure: place-the-bar
    answer: 2
    unit: times
    tolerance: 0.05
    hint: The middle is 25 cm down. Read off both loads.
    why: It carries 16 tonnes against 8. The same bar does twice as much when it is twice as far from the squashed concrete, because it has twice the leverage.
  balcony:
    tap: A concrete balcony is fixed to a wall at one end and free at the other. Where do its main steel bars belong?
    figure:
      alt: A balcony slab sticks out from a wall, with a person standing near its free end.
      drawing:
        height: 150
        svg: |
          <rect x=30 y=4 w=44 h=142 fill=grey-mid/><rect x=4 y=92 w=266 h=26 fill=grey-mid/>
          <rect x=30 y=4 w=44 h=142 fill=black opacity=0.15/>
          <path d="M264 92V48M256 48h14" color=muted sw=3/>
          <circle cx=228 cy=20 r=8 fill=purple-mid/><path d="M228 36V58" fill=none stroke=purple-mid sw=13/><path d="M224 60L222 89M232 60L234 89M232 35L246 47L258 45" fill=none stroke=purple-mid sw=5/>
          <icon name=potted-plant x=150 y=74 size=40/>
          <text x=176 y=134 color=muted>Nothing underneath</text>
    answer: Along the top, running into the wall
    wrong:
      Along the bottom, running into the wall: That suits a beam held at both ends. A balcony droops the other way, squashing its underside.
      Along the top, only near the free end: The bending is greatest at the wall, where the load has most leverage.
    hint: Imagine the slab made of rubber. Which face is on the outside of the curve?
    why: A drooping balcony is stretched along its top, most of all at the wall. Balconies have fallen because their top bars were trodden down before the concrete was poured.
  rubber:
    text: That is the whole method. Picture the structure made of rubber, and put steel on the **outside of every curve**. A bridge that runs unbroken over a pier sags in each span but humps over the pier, so its main steel changes sides.
    figure:
      alt: A beam over three supports, with its bending exaggerated. Steel lies near the bottom in the two sagging spans and near the top over the middle support.
      drawing:
        height: 140
        svg: |
          <path d="M18 62l-13 56h26ZM160 60l-14 58h28ZM302 62l-13 56h26Z" fill=brown-mid/>
          <curve x="160+146*t" y="30+80*t^2*(3-5*abs(t)+2*t^2)" y2="62+80*t^2*(3-5*abs(t)+2*t^2)" from=-1 to=1 fill=grey-mid/>
          <curve x="160+146*t" y="55+80*t^2*(3-5*abs(t)+2*t^2)" from=-0.95 to=-0.24 color=blue sw=4/>
          <curve x="160+146*t" y="55+80*t^2*(3-5*abs(t)+2*t^2)" from=0.24 to=0.95 color=blue sw=4/>
          <curve x="160+146*t" y="37+80*t^2*(3-5*abs(t)+2*t^2)" from=-0.32 to=0.32 color=blue sw=4/>
          <text x=160 y=15 bold color=blue>Steel on top</text><text x=82 y=102 bold color=blue>Steel below</text><text x=238 y=102 bold color=blue>Steel below</text>
  where:
    match: Match each piece of concrete to where it most needs steel. The posts are fixed only at the ground.
    answer:
      A bench resting on its two ends: Along the underside
      A long slab lifted by one hook at its middle: Along the top
      A post that the wind pushes from the left: Up the left side
      A post that a wire pulls towards the left: Up the right side
    hint: Bend each in your mind, and find the face that gets longer.
    why: The bench sags, while the slab's ends droop from the hook. A post fixed in the ground is stretched on the side that it bends away from.
  prestress:
    text: You can lift a whole row of books by pressing its ends together. **Prestressed** concrete works like that. Steel cables are stretched tight inside a beam and anchored, so that they squeeze it all the time. A load must undo that squeeze before any stretching can begin.
    icon: books
  squeeze:
    gap: Cables squeeze the underside of a beam by 12 N/mm². Its own weight undoes 5 N/mm² of that, and each lorry undoes 2 more. It can take ___ lorries with no tension at all.
    answer: 3
    accept: [three]
    hint: Find how much squeeze is left for traffic, and count whole lorries.
    why: 12 − 5 leaves 7 N/mm². Three lorries use 6, and a fourth would tip the underside into tension. Uncracked concrete also keeps out the water and salt that rust steel.
