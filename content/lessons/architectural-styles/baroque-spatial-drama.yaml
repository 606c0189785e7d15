takeaway: Baroque architects bent walls, hid windows and faked perspective, designing for what a moving visitor would see and feel.
keywords: [Baroque, Borromini, Bernini, Rome, curves, illusion, forced perspective, oval, drama, church]
steps:
  ripple:
    title: The same parts, set in motion
    text: Rome in the 1600s still built with columns and cornices. But the Catholic Church, challenged by Protestants, wanted buildings that stirred the feelings. The result is called **Baroque**. At San Carlo, on a cramped street corner, Francesco Borromini made the whole front sway. Try it on this flat wall.
    figure:
      alt: A two-storey church front of three bays, with its plan below. As the wall is bent into a wave, its cornices curve, and bands of shadow and light appear across it.
      caption: A sketch after San Carlo alle Quattro Fontane, lit from the left.
      drawing:
        height: 250
        sliders:
          bend: { label: Bend, min: 0, max: 10, step: 1, value: 8 }
        svg: |
          <text x=34 y=228 size=12 color=muted>Plan</text>
          <curve x="70+180*t" y="30+bend*sin(3*pi*t)" y2="200" fill=#DCCDAE/>
          <path d="M146 200V160H174V200ZM90 190V162a10 10 0 0 1 20 0V190ZM210 190V162a10 10 0 0 1 20 0V190ZM90 100V72a10 10 0 0 1 20 0V100ZM210 100V72a10 10 0 0 1 20 0V100ZM149 94V68a11 11 0 0 1 22 0V94ZM152 150V134a8 8 0 0 1 16 0V150Z" fill=#6E6250/>
          <repeat n=30><path d="M{70+i*6} {30+bend*sin(pi*(i+0.5)/10)}h6V200h-6Z" fill="{cos(pi*(i+0.5)/10) > 0 ? 'black' : 'white'}" opacity={bend*0.04*abs(cos(pi*(i+0.5)/10))}/></repeat>
          <repeat n=4><path d="M{72+i*58.7} 32V200" fill=none stroke=#F3EAD5 sw=9 stroke-linecap=butt/><path d="M{65+i*58.7} 42h14m-14 82h14m-14 72h14" fill=none stroke=#A8987A sw=6 stroke-linecap=butt/></repeat>
          <repeat n=2><curve x="66+188*t" y="30+i*82+bend*sin(3*pi*t)" fill=none stroke=#A8987A sw=10/></repeat><ellipse cx=160 cy=24 rx=13 ry=18 fill=#6E6250 stroke=#DCCDAE sw=4/>
          <curve x="70+180*t" y="228-bend*1.3*sin(3*pi*t)" sw=5/>
  shadows:
    tap: Sunlight comes from one side. Why does the bent wall look so much livelier than the flat one?
    figure: { from: ripple, alt: A church front and its plan. A slider bends the flat wall into a wave. Bands of light and shadow appear across it as it bends., values: { bend: 0 } }
    answer: Each part meets the light at its own angle
    wrong:
      It catches much more sunlight in total: It blocks about the same patch of sunshine, and only shares it out unevenly.
      It is no longer symmetrical: The left still mirrors the right. Baroque fronts nearly always do.
      It has more columns: Count them. Only the line on which they stand has changed.
    hint: Bend the wall and watch its tone from left to right.
    why: A flat wall has one brightness, while a curved one runs from glare to shadow. The pattern shifts with the hour and as you walk past.
  spada:
    text: Baroque designers thought like stage managers. At the Palazzo Spada, Borromini had under 9 m for a grand colonnade. So he made the floor rise, the ceiling drop and the columns shrink. Your eye assumes that all the arches are equal, and reads the small ones as **far away**.
    figure:
      alt: From the front, nested arches seem to form a long corridor with a statue at its end. From the side, the corridor is short and tapers like a funnel.
      drawing:
        height: 180
        svg: |
          <repeat n=7><g transform="translate(72 104) scale({0.82^i})"><path d="M-60 44V-34a60 60 0 0 1 120 0V44Z" fill="{i == 6 ? '#8FBF7F' : i%2 == 0 ? '#DCCDAE' : '#A8987A'}"/><path d="M-55 -32V42M55 -32V42" fill=none stroke=#F3EAD5 sw=7/></g></repeat><path d="M72 104V114" fill=none stroke=white sw=4/><circle cx=72 cy=98 r=2.4 fill=white/>
          <path d="M180 148V50L300 92V134Z" fill=#A8987A/><repeat n=6><path d="M{184+116*(1-0.85^i)/0.57} {52+41*(1-0.85^i)/0.57}V{147-14*(1-0.85^i)/0.57}" fill=none stroke=#F3EAD5 sw={7-i*0.8} stroke-linecap=butt/></repeat><path d="M150 149H316" color=muted/><icon name=eye x=158 y=118 size=22/>
          <text x=72 y=166 bold>What you see</text><text x=240 y=166 bold>From the side</text>
  seems:
    estimate: You stand 12 m from an arch that is really 2 m tall. You assume that it is 6 m tall, like the one beside you. How far away does it seem?
    answer: 36
    unit: m
    tolerance: 0.04
    hint: Something three times as big looks the same at what distance?
    why: A 6 m arch would have to be three times as far off to look that small. The architect has borrowed 24 m from your assumptions.
  giant:
    gap: A friend walks away from you down a corridor whose arches secretly shrink. Compared with the building, she seems to ___.
    answer: grow
    wrong: [shrink, stay the same]
    hint: Her height is fixed, but the arch around her is not.
    why: At the far end she fills an arch that you believed was huge. The imposing statue at the Palazzo Spada turns out to be under a metre tall.
  bernini:
    text: Borromini's rival, Gian Lorenzo Bernini, lit a marble saint from a window that viewers cannot see, so that she seems to glow. In front of Saint Peter's he built an oval of colonnades, which he likened to embracing arms. The style spread to palaces, and as far as Mexico, Brazil and Goa.
    icon: performing-arts
  oval:
    tap: Renaissance architects loved round rooms, and Baroque ones preferred ovals. What does an oval have that a circle lacks?
    answer: A direction
    wrong:
      A centre point: Both shapes have one.
      Mirror symmetry: A circle has that along every line through its middle.
      A wall without corners: Neither shape has corners.
    hint: Stand in the middle of each, and turn around slowly.
    why: A circle is the same whichever way you face, and invites you to stand still. An oval has a long axis, which draws you towards an altar or spreads out on either side.
  styles:
    match: Match each traveller's note to the style of the church.
    answer:
      Thick walls, round arches, deep gloom: Romanesque
      Pointed arches and sheets of coloured glass: Gothic
      Columns, circles and squares in calm, even light: Renaissance
      Columns, ovals and a beam of light from nowhere: Baroque
    hint: Two of them use Roman columns. Which is still, and which is theatre?
    why: A Renaissance room wants to be understood at a glance. A Baroque one uses the same vocabulary to surprise you.
