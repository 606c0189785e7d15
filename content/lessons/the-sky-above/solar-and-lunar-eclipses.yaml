takeaway: An eclipse is the Moon's shadow on Earth or Earth's shadow on the Moon, and the Moon's tilted orbit makes most months miss.
keywords: [eclipse, solar eclipse, lunar eclipse, blood moon, shadow, totality, corona, ring of fire]
steps:
  coincidence:
    title: A perfect fit
    text: The Sun is about 400 times as wide as the Moon. Yet now and then the Moon covers it almost exactly, and stars come out at midday. How?
    reveal: The Sun is also about **400 times as far away**. By pure coincidence, the two look the same size.
    icon: new-moon
  two-shadows:
    text: An eclipse is a shadow. In a **solar** eclipse, the tip of the Moon's shadow touches Earth, darkening a patch typically 100 to 200 km wide. In a **lunar** eclipse, the whole Moon can pass into Earth's much bigger shadow.
    figure:
      alt: In a solar eclipse the Moon lies between the Sun and Earth, and its narrow shadow just reaches Earth. In a lunar eclipse Earth lies in the middle, and the Moon is inside its wide shadow.
      caption: Not to scale.
      drawing:
        height: 220
        svg: |
          <rect x=0 y=0 w=320 h=106 rx=12 fill=#2B3B66/><rect x=0 y=114 w=320 h=106 rx=12 fill=#2B3B66/>
          <circle cx=42 cy=56 r=34 fill=#FFD45E/><circle cx=42 cy=170 r=34 fill=#FFD45E/>
          <circle cx=206 cy=56 r=24 fill=#4BA3EE/><path d="M206 32 a24 24 0 0 1 0 48Z" fill=#16294A/>
          <path d="M146 47 L184 54.5 V57.5 L146 65Z" fill=#070B18/><circle cx=146 cy=56 r=9 fill=#4A5472/><path d="M146 47 a9 9 0 0 0 0 18Z" fill=#F4F0DC/>
          <path d="M206 146 L320 153 V187 L206 194Z" fill=#070B18/><circle cx=206 cy=170 r=24 fill=#4BA3EE/><path d="M206 146 a24 24 0 0 1 0 48Z" fill=#16294A/><circle cx=266 cy=170 r=9 fill=#C25A36/>
          <g color=white><text x=160 y=15 bold>Solar eclipse</text><text x=160 y=129 bold>Lunar eclipse</text><text x=146 y=93>Moon</text><text x=206 y=93>Earth</text><text x=206 y=207>Earth</text><text x=266 y=207>Moon</text></g>
          <text x=42 y=56 color=black>Sun</text><text x=42 y=170 color=black>Sun</text>
  eclipse-eve:
    tap: A film shows a glorious full Moon, and a solar eclipse the very next morning. What is wrong?
    answer: The next new Moon is two weeks away
    wrong:
      Solar eclipses happen only at noon: The shadow can reach you at any time when the Sun is up.
      Nothing, as solar eclipses need a full Moon: A full Moon is opposite the Sun, where it cannot block it.
    hint: Where is the Moon when it is full, and where must it be to hide the Sun?
    why: A solar eclipse needs a new Moon, between us and the Sun. That is half an orbit away from full.
  near-miss:
    title: Why not every month?
    text: The Moon's orbit is tilted by 5°, so a new Moon usually passes above or below the Sun. That is a wide miss for such small discs. The line-up works only in two short seasons each year. Never watch the Sun without proper eclipse glasses.
    figure:
      alt: The Sun and the new Moon, each half a degree wide, are drawn to scale. The Moon's path can pass up to five degrees above the Sun.
      caption: A real new Moon is invisible unless it crosses the Sun.
      drawing:
        height: 250
        sliders:
          offset: { label: The Moon passes above by, min: 0, max: 5, step: 0.25, value: 3, unit: ° }
        readouts: { You see: "{offset == 0 ? 'a total eclipse' : offset < 0.5 ? 'a partial eclipse' : 'no eclipse'}" }
        svg: |
          <rect x=0 y=0 w=320 h=250 rx=12 fill="{offset == 0 ? '#111A33' : offset < 0.5 ? '#2C5C9E' : '#2F72C4'}"/>
          <repeat n=6><text x=22 y={220 - i*40} color=white>{i}°</text></repeat>
          <repeat n=3><circle cx=170 cy=220 r={13 + i*5} fill=white opacity=0.2/></repeat>
          <circle cx=170 cy=220 r=10 fill=#FFE27A/><text x=216 y=235 color=#FFE27A bold>Sun</text>
          <arrow from=300,{220 - offset*40} to=46,{220 - offset*40} color=white dashed sw=1/>
          <circle cx=170 cy={220 - offset*40} r=10 fill=#10162A/><text x=274 y={209 - offset*40} color=white>Moon</text>
  smallest-miss:
    gap: Seen from where you stand, the Moon just misses the Sun once its centre passes ___ above the Sun's.
    figure: near-miss
    answer: 0.5°
    wrong: [0.25°, 1°, 5°]
    hint: Start from a total eclipse, and raise the Moon until the discs no longer overlap.
    why: Each disc is only half a degree wide. The Moon can stray ten times that far, so most months it sails past unseen.
  red-moon:
    title: Why the Moon turns red
    text: Deep in Earth's shadow, the Moon does not vanish. It glows like copper. Where does that light come from?
    reveal: Earth's air bends some sunlight into the shadow, and reddens it on the way. The Moon is lit by **all of Earth's sunrises and sunsets at once**.
  viewpoints:
    match: Match each observer to what they see.
    answer:
      On Earth, in the tip of the Moon's shadow: The Sun completely hidden by the Moon
      On Earth, 1,000 km from that spot: The Sun with a bite out of it
      On the Moon, during a solar eclipse on Earth: A small dark spot crossing Earth
      On the Moon, during a lunar eclipse: A black Earth with a red rim
    hint: Stand in each place, and ask what lies between you and the Sun.
    why: Only the tip of the shadow gets a total eclipse, and nearby places see a partial one. From the Moon, you see that shadow on Earth, or else Earth blocking the Sun.
  totality:
    estimate: The Moon's shadow is 150 km wide and sweeps over you at 50 km a minute. How many seconds of total eclipse do you get at most?
    answer: 180
    unit: seconds
    tolerance: 0.05
    hint: Find how many minutes the whole width takes to pass.
    why: 150 ÷ 50 = 3 minutes. A total lunar eclipse can last over an hour, because Earth's shadow is so much wider.
  who-sees:
    tap: Total solar and total lunar eclipses happen about equally often. Why have far more people seen a lunar one?
    answer: It shows from the whole night side of Earth
    wrong:
      The Moon is closer to us than the Sun: Both are easy to see. What matters is where you have to stand.
      Skies are clearer at night: Clouds spoil both kinds. The difference is in the shadows.
    hint: For each kind, ask where you need to be.
    why: A darkened Moon looks dark to everyone who can see it. To see the Sun fully covered, you must be on the narrow track of the Moon's shadow.
