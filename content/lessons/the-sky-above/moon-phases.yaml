takeaway: The Sun always lights half of the Moon, and the phases are our changing view of that half as the Moon circles us.
keywords: [Moon, phases, full moon, new moon, crescent, waxing, waning, lunar month, moonrise]
steps:
  missing-part:
    title: What hides the rest?
    text: When the Moon is a thin crescent, most of it is dark. Is that Earth's shadow falling on it?
    reveal: No. You are looking at the Moon's own **night side**. It is a ball lit by the Sun, with a day half and a night half, just like Earth.
    icon: crescent-moon
  orbit:
    text: Move the Moon round its orbit. Seen from above, its lit half always faces the Sun. But from Earth you see only the half that faces **you**. How much those two halves overlap is the Moon's **phase**.
    figure:
      alt: The Moon circles Earth with sunlight from the left. Beside it is the view from Earth, which is dark when the Moon is towards the Sun, half lit a quarter of the way round, and full when it is opposite.
      caption: The view from northern countries. From far south, left and right are swapped.
      drawing:
        height: 200
        sliders:
          a: { label: Way round the orbit, min: 0, max: 360, step: 15, value: 45, unit: ° }
        let: { moonX: 122 - 66*cosd(a), moonY: 110 + 66*sind(a) }
        readouts:
          Day: '{fixed(a*29.5/360, 1)}'
          Phase: "{a%360 == 0 ? 'new' : a == 180 ? 'full' : a == 90 ? 'first quarter' : a == 270 ? 'last quarter' : a < 90 or a > 270 ? 'crescent' : 'gibbous'}"
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=12 fill=#111A33/><path d="M212 12 V188" color=#34446E sw=1/>
          <repeat n=4><arrow from=8,{62 + i*32} to=36,{62 + i*32} color=#FFD45E/></repeat><text x=23 y=42 color=#FFD45E>Sun</text>
          <text x=122 y=17 color=white bold>From above</text><text x=266 y=17 color=white bold>From Earth</text>
          <circle cx=122 cy=110 r=66 fill=none stroke=#5F77A8 sw=1 dashed/>
          <circle cx=266 cy=110 r=42 fill=#333C55/>
          <path d="M122 110 L{moonX} {moonY}" color=#9FB4DE sw=1/>
          <circle cx=122 cy=110 r=18 fill=#4BA3EE/><path d="M122 92 a18 18 0 0 1 0 36Z" fill=#1D3A60/>
          <circle cx={moonX} cy={moonY} r=11 fill=#4A5472/><path d="M{moonX} {moonY - 11} a11 11 0 0 0 0 22Z" fill=#F4F0DC/>
          <path transform="translate(266 110) rotate({a > 180 ? 180 : 0})" d="M0 -42 A42 42 0 0 1 0 42 A{max(0.1, abs(42*cosd(a)))} 42 0 0 {cosd(a) > 0 ? 0 : 1} 0 -42Z" fill=#F4F0DC/>
          <g fill=#333C55 opacity=0.22><circle cx=254 cy=89 r=11/><ellipse cx=240 cy=108 rx=9 ry=16/><circle cx=276 cy=92 r=7/><circle cx=284 cy=105 r=8/><circle cx=298 cy=97 r=4/><circle cx=256 cy=125 r=6/></g>
  where-is-full:
    tap: Where is the Moon when you see it full?
    figure: { from: orbit, alt: "The Moon circles Earth with sunlight from the left, so its left half is always lit. Beside it is the view from Earth." }
    answer: Opposite the Sun in our sky
    wrong:
      Directly between Earth and the Sun: Its lit half faces away from us there. That is new Moon.
      A quarter of the way round from the Sun: From there you see half of the day side and half of the night side.
    hint: Move it until you are looking straight at its sunlit half.
    why: With the Sun behind you, the half that faces you is the half that is lit.
  month:
    text: From one new Moon to the next takes about **29½ days**, which is where months came from. The lit part grows, or **waxes**, for two weeks, and then **wanes**. A Moon between half and full is called **gibbous**.
    icon: waxing-gibbous-moon
  ramadan:
    timeline: The month of Ramadan begins when a thin crescent is seen, just after new Moon. Order the Moons that follow.
    answer:
      Half lit and growing: About day 7
      Gibbous and growing: About day 10
      Full: About day 14
      Half lit and shrinking: About day 21
      A shrinking crescent: About day 26
    hint: The Moon makes one trip round Earth during the month.
    why: We see more and more of the day side until the middle of the month, and then less and less.
  lunar-year:
    estimate: A calendar has 12 months that each follow the Moon's 29.5-day cycle. By how many days does it fall short of a 365-day year?
    answer: 11
    unit: days
    tolerance: 0.05
    hint: Find the length of twelve cycles first.
    why: 12 × 29.5 = 354 days. That is why Ramadan comes about 11 days earlier each year.
  when-to-look:
    title: The phase tells you when to look
    text: A thin Moon is always near the Sun in the sky, and a full Moon is opposite it. So a young crescent follows the Sun down at dusk, while the full Moon **rises as the Sun sets**. The bright edge always faces the Sun.
    figure:
      alt: The sky at sunset on three evenings. On day 3 a crescent is low in the west, near the Sun. On day 7 a half Moon is high up. On day 15 a full Moon is rising in the east.
      caption: Three different sunsets, looking south.
      drawing:
        height: 180
        svg: |
          <defs><linearGradient id=dusk x1=0.3 y1=0 x2=1 y2=1><stop offset=0.3 stop-color=#1B2A55/><stop offset=1 stop-color=#C96A48/></linearGradient></defs>
          <rect x=0 y=0 w=320 h=180 rx=12 fill=url(#dusk)/>
          <path d="M36 152 A124 124 0 0 1 284 152" color=#9FB4DE dashed sw=1/>
          <circle cx=284 cy=154 r=15 fill=#FFD45E/>
          <circle cx=37 cy=136 r=14 fill=#F4F0DC/><circle cx=160 cy=28 r=14 fill=#333C55/><path d="M160 14 a14 14 0 0 1 0 28Z" fill=#F4F0DC/>
          <g transform="translate(259 77) rotate(53)"><circle cx=0 cy=0 r=14 fill=#333C55/><path d="M0 -14 A14 14 0 0 1 0 14 A9 14 0 0 0 0 -14Z" fill=#F4F0DC/></g>
          <path d="M0 152 H320 V168 q0 12 -12 12 H12 q-12 0 -12 -12Z" fill=#0F1A22/>
          <g color=white><text x=82 y=132>Day 15</text><text x=160 y=56>Day 7</text><text x=220 y=88>Day 3</text><text x=36 y=166 bold>East</text><text x=284 y=166 bold>West</text></g>
  novelist:
    tap: A novel set in Mexico describes four skies. Which one is impossible?
    answer: A thin crescent overhead at midnight
    wrong:
      A full Moon high up at midnight: At midnight the Sun is beneath your feet, so a Moon opposite it is high.
      A half Moon in a blue afternoon sky: A growing half Moon is a quarter turn behind the Sun, so it rises around noon.
      A full Moon going down as the Sun comes up: Opposite the Sun is exactly where a full Moon belongs.
    hint: For each, compare where the Sun is with where the Moon is.
    why: A thin crescent stays close to the Sun in the sky. At midnight, both are far below the horizon.
  earth-from-moon:
    gap: It is new Moon on Earth. An astronaut on the Moon looks back and sees Earth ___.
    figure: orbit
    answer: fully lit
    wrong: [completely dark, half lit]
    hint: Put the Moon between Earth and the Sun. Which side of Earth faces it?
    why: She has the Sun behind her, so she faces our day side. Earth's phase is always the opposite of the Moon's.
