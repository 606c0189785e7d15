takeaway: The Moon pulls Earth's near side more than its far side, stretching the oceans both ways, so most coasts get two tides a day.
keywords: [tides, high tide, low tide, Moon, gravity, spring tide, neap tide, sea, beach]
steps:
  one-moon:
    title: One Moon, two tides
    text: The Moon's gravity pulls on the sea, and Earth turns past the Moon about once a day. So you might expect one high tide daily. Yet most coasts get two. The sea also rises on the side of Earth that faces **away** from the Moon.
    icon: water-wave
  stretch:
    text: Gravity weakens with distance. The Moon pulls the near ocean hardest, the solid Earth less, and the far ocean least. So the near water is drawn away from Earth, and Earth is drawn away from the far water. The result is a **stretch**, with two bulges.
    figure:
      alt: Earth with an ocean bulge on each side, in line with the Moon. Three arrows point to the Moon, a long one from the near side, a medium one from the centre and a short one from the far side.
      caption: Hugely exaggerated.
      drawing:
        height: 180
        svg: |
          <rect x=0 y=0 w=320 h=180 rx=12 fill=#111A33/>
          <ellipse cx=116 cy=82 rx=88 ry=61 fill=#2E7DD1/><circle cx=116 cy=82 r=55 fill=#3E8E5A/>
          <circle cx=292 cy=82 r=16 fill=#F4F0DC/><text x=292 y=114 color=white>Moon</text>
          <g color=#FFD45E sw=3.5><arrow from=38,82 to=60,82/><arrow from=116,82 to=156,82/><arrow from=194,82 to=258,82/></g>
          <repeat n=3><circle cx={38 + i*78} cy=82 r=4.5 fill=white/></repeat>
          <g color=#FFD45E><text x=40 y=162>Weakest</text><text x=116 y=162>Medium</text><text x=198 y=162>Strongest</text></g>
  equal-pull:
    tap: Imagine that the Moon pulled every part of Earth and its oceans exactly equally. How many tides would it raise each day?
    answer: None
    wrong:
      One: Water heaps up only if it is pulled differently from the ground beneath it.
      Two, but bigger: The two bulges come from the differences in pull, and those have gone.
    hint: If three runners speed up equally, do the gaps between them change?
    why: Sea and land would move together, with no stretch. Tides come from the difference in gravity across Earth.
  ride-through:
    text: The bulges stay lined up with the Moon while Earth turns, so a harbour is carried through both. Real continents get in the way, and set the water sloshing. That changes the height and hour of each coast's tides, but the Moon still sets the beat.
    figure:
      alt: Seen from above, a harbour turns through two ocean bulges in 25 hours. A boat beside its quay is highest at 0, 12.5 and 25 hours, and lowest halfway between.
      caption: A simplified Earth, covered in ocean.
      drawing:
        height: 226
        sliders:
          hour: { label: Hours, min: 0, max: 25, step: 0.5, value: 0 }
        let: { turn: hour*360/24.84, level: cosd(2*turn) }
        readouts: { Tide: "{level > 0.97 ? 'high' : level < -0.97 ? 'low' : sind(2*turn) > 0 ? 'falling' : 'rising'}" }
        svg: |
          <rect x=0 y=0 w=320 h=136 rx=12 fill=#111A33/>
          <ellipse cx=130 cy=68 rx=80 ry=54 fill=#2E7DD1/><circle cx=130 cy=68 r=48 fill=#3E8E5A/><circle cx=286 cy=68 r=14 fill=#F4F0DC/><text x=286 y=96 color=white>Moon</text><text x=130 y=80 color=white bold>Earth</text>
          <arrow d="M148 58 A21 21 0 0 0 110 62" color=white/>
          <rect x=0 y=142 w=320 h=84 rx=8 fill=surface/>
          <circle cx={130 + 48*cosd(turn)} cy={68 - 48*sind(turn)} r=7 fill=#FF9D57 stroke=black sw=1/>
          <icon name=sailboat x=150 y={186 - level*15} size=46/>
          <rect x=100 y={197 - level*15} w=220 h={29 + level*15} fill=blue-mid/>
          <rect x=0 y=172 w=104 h=54 fill=#FF9D57/><text x=52 y=198 bold color=black>Harbour</text>
  rock-pools:
    estimate: It is high tide now. About how long should you wait to explore the rock pools at low tide?
    figure: ride-through
    answer: 6.2
    unit: hours
    tolerance: 0.1
    hint: Turn Earth until the boat is at its lowest.
    why: Low water lies a quarter of a turn from each bulge, which is a little over six hours away.
  running-late:
    icon: alarm-clock
    text: While Earth turns once, the Moon moves a little farther along its orbit. Your harbour needs about 50 extra minutes to catch up with it. So high tides come roughly **12 hours 25 minutes** apart, and fall later each day.
  fishing-boat:
    gap: High tide in Dakar is at 8:00 on Monday morning, and high tides come 12 hours 25 minutes apart. Wednesday morning's is at about ___.
    answer: "9:40"
    wrong: ["8:00", "8:50", "6:20"]
    hint: Work out how far the tide slips in one day, and then in two.
    why: Two tides take 24 hours 50 minutes. That gives 8:50 on Tuesday and 9:40 on Wednesday.
  sun-joins-in:
    text: The Sun stretches the oceans too, a little under half as much. When its stretch lies along the Moon's, they add up to big **spring tides**, which have nothing to do with the season. At right angles they partly cancel, giving small **neap tides**.
    figure:
      alt: With the Sun and new Moon in line, the ocean is stretched a long way. With the half Moon at a right angle to the Sun, the ocean is nearly round.
      drawing:
        height: 150
        svg: |
          <rect x=0 y=0 w=168 h=150 rx=12 fill=#111A33/><rect x=174 y=0 w=146 h=150 rx=12 fill=#111A33/>
          <circle cx=22 cy=78 r=15 fill=#FFD45E/><circle cx=198 cy=78 r=15 fill=#FFD45E/>
          <ellipse cx=116 cy=78 rx=44 ry=25 fill=#2E7DD1/><circle cx=116 cy=78 r=22 fill=#3E8E5A/><ellipse cx=272 cy=78 rx=29 ry=35 fill=#2E7DD1/><circle cx=272 cy=78 r=22 fill=#3E8E5A/>
          <circle cx=57 cy=78 r=7 fill=#4A5472/><circle cx=272 cy=19 r=7 fill=#4A5472/><path d="M57 71 a7 7 0 0 0 0 14Z M272 12 a7 7 0 0 0 0 14Z" fill=#F4F0DC/>
          <g color=white bold><text x=84 y=133>Spring tide</text><text x=247 y=133>Neap tide</text></g>
  full-moon-tide:
    tap: At full Moon, the Sun and Moon pull from opposite sides of Earth. What are the tides like?
    answer: Large, as both stretch along one line
    wrong:
      Small, as the two pulls cancel each other: Each raises a bulge on both sides of Earth, so their bulges still coincide.
      There are four high tides a day: The two pairs of bulges lie on top of each other, making just two.
    hint: Sketch the Moon's two bulges, and then the Sun's two.
    why: A stretch works both ways, so it does not matter which side the Sun is on. Spring tides come at full Moon as well as new.
  tide-sizes:
    sort: Order these situations by the size of the tides that they would give.
    answer: ["The Sun alone, with no Moon", "The Moon alone, with no Sun", The Sun and Moon in line, "The Sun and Moon in line, with the Moon extra close"]
    ends: [Smallest, Largest]
    hint: Decide which body stretches Earth more, and what distance does to that.
    why: The nearby Moon stretches Earth more than the distant Sun. Lined up, the two add together, and a closer Moon adds still more.
