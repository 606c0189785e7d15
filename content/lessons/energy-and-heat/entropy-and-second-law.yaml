takeaway: Energy spreads from hot to cold because there are overwhelmingly more ways for it to be spread out than to be gathered in one place.
keywords: [entropy, second law, thermodynamics, arrow of time, tea, fridge, probability, heat flow]
steps:
  backwards:
    title: A film run backwards
    text: A cold cup of tea draws a little energy from the air around it and starts to steam. The room cools very slightly to pay for it. Does that break the conservation of energy?
    reveal: "**No.** Every joule is accounted for. Something else must explain why it never happens, and that something is counting."
    icon: teacup-without-handle
  counting:
    text: Picture two identical blocks that touch, and four packets of energy hopping between them at random. In this toy model, each packet is on the left or the right, like a tossed coin. All 16 arrangements are equally likely, but six split evenly and only one puts everything on the left.
    figure:
      alt: The 16 arrangements of four packets, stacked by how many are on the left. There is 1 way to have four on the left, 4 ways for three, 6 for two, 4 for one and 1 for none.
      drawing:
        height: 226
        let:
          patterns: [0, 1, 2, 4, 8, 3, 5, 6, 9, 10, 12, 7, 11, 13, 14, 15]
          columns: [0, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 4]
          rows: [0, 0, 1, 2, 3, 0, 1, 2, 3, 4, 5, 0, 1, 2, 3, 0]
          hues: [red, blue, green, yellow]
        svg: |
          <repeat n=16>
            <g transform="translate({9+62*columns[i]} {156-30*rows[i]})">
              <rect x=0 y=0 w=54 h=26 rx=4 fill=surface stroke=grey sw=1/><path d="M27 0v26" color=grey sw=1/>
              <repeat n=4 as=j><circle cx={8+11*(j%2)+27*(floor(patterns[i]/2^j)%2)} cy={7.5+11*floor(j/2)} r=4.2 fill={hues[j]}-mid/></repeat>
            </g>
          </repeat>
          <repeat n=5><text x={36+62*i} y=196 bold>{4-i} and {i}</text></repeat>
          <text x=160 y=215 color=muted>Packets on the left and on the right</text>
  six-packets:
    gap: Each packet of energy is equally likely to be in the left block or the right. With four packets, all are on the left 1 time in 16. With six packets, it is 1 time in ___.
    answer: 64
    hint: Each extra packet doubles the number of arrangements.
    why: 16 × 2 × 2 = 64 arrangements, and still only one has everything on the left. With 100 packets it is one in a number 31 digits long.
  spike:
    text: Now add more packets. Nothing steers any of them, yet lopsided shares become so rare that they vanish from the chart. A real cup of tea has more than a million billion billion molecules.
    figure:
      alt: A curve of how likely each share of the energy is. It peaks at half on the left. With 10 packets it is broad, and with 10,000 it is a thin spike.
      plot:
        sliders:
          size: { label: Packets, stages: ['10', '30', '100', '300', '1,000', '3,000', '10,000'] }
        let: { counts: [10, 30, 100, 300, 1000, 3000, 10000], spread: '50/sqrt(counts[size])' }
        x: { min: 0, max: 100, step: 20, unit: '%', title: Share of the energy on the left }
        y: { min: 0, max: 1.1, ticks: none, title: How likely }
        series:
          - { y: exp(-((x-50)^2)/(2*spread^2)), from: 'max(0, 50-5*spread)', to: 'min(100, 50+5*spread)', fill: true, color: purple }
  settled:
    tap: Two identical blocks share 10,000 randomly hopping packets of energy. At first 80% are on the left. What will you find much later?
    figure: spike
    answer: Close to half on each side, still hopping
    wrong:
      Exactly half on each side, at rest: The hopping never stops, so the share keeps wobbling by a tiny amount.
      Big swings from side to side: With so many packets, lopsided shares are almost impossibly rare.
      Still about 80% on the left: More packets can leave the fuller side than the emptier one, so the gap closes.
    hint: Set the slider to its end. Which shares have any real chance?
    why: Nearly every arrangement lies within one or two per cent of an even split. Blind hopping gets there and stays there, and we say that the temperatures have evened out.
  second-law:
    text: "**Entropy** measures how many hidden arrangements would look the same from outside. The **second law of thermodynamics** says that, in a system cut off from everything else, the total entropy rises or stays level. It does not fall. This is why you can tell when a film is running backwards."
    icon: hourglass-done
  ink:
    timeline: Four photographs of ink in still water have been shuffled. Use rising entropy to put them in order.
    answer: { One dark bead in clear water: At the start, A small cloud with sharp threads: After seconds, A wide haze that is darker in the middle: After minutes, The same pale blue everywhere: After many hours }
    hint: In which picture do the ink particles have the fewest places to be?
    why: Each stage can be arranged in vastly more ways than the one before. No force forbids the bead from re-forming. It is simply too unlikely.
  fridge:
    text: A fridge does move heat from cold to warm, but not by itself. It has to be driven, and the driving energy ends up as heat too. The kitchen's entropy rises by more than the food's falls.
    figure:
      alt: A fridge takes 200 joules from the food and 100 joules of electricity, and releases 300 joules into the kitchen from the pipes at its back.
      caption: Example figures.
      drawing:
        height: 196
        svg: |
          <rect x=30 y=8 w=130 h=176 rx=10 fill=grey-mid/>
          <rect x=39 y=17 w=112 h=134 rx=5 fill=blue-soft/>
          <path d="M39 56H151M39 112H151" color=grey sw=1.5/>
          <icon name=glass-of-milk x=66 y=40 size=30/><icon name=cheese-wedge x=116 y=42 size=30/><icon name=broccoli x=68 y=133 size=28/><icon name=carrot x=118 y=133 size=28/>
          <path d="M160 24h10v12h-7v12h7v12h-7v12h7v12h-7v12h7v12h-7v12h7v12h-10" color=red/>
          <arrow from=92,84 to=152,84 color=blue sw=6/><text x=66 y=84 color=blue bold>200 J</text>
          <arrow from=180,84 to=280,84 color=red sw=9/><text x=246 y=44 color=red bold>300 J into<br/>the kitchen</text>
          <arrow from=214,166 to=164,166 color=orange sw=3/><text x=256 y=166 color=orange bold>100 J of<br/>electricity</text>
  open-door:
    tap: On a hot day, you leave a running fridge open in a sealed, well-insulated kitchen. What has the room done by evening?
    answer: Warmed up
    wrong:
      Cooled down: The heat taken in at the front comes straight out at the back, with more added.
      Stayed the same: That forgets the electricity, which keeps bringing energy into the room.
    hint: Draw a line round the whole kitchen. What crosses it?
    why: The fridge only moves heat from one part of the room to another, while all its electricity becomes extra heat. An air conditioner works because its hot side is outdoors.
  used-up:
    text: If energy is conserved, what do we use up? Its **concentration**. The joules in hot tea or a tank of fuel can do something on their way to being spread out. Afterwards they all still exist, as a faint, even warmth that can drive nothing.
