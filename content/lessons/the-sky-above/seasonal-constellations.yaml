takeaway: As Earth circles the Sun, its night side faces different stars, so each star rises four minutes earlier every day.
keywords: [Orion, constellations, stars, night sky, seasons, zodiac, Earth's orbit, Matariki, stargazing]
steps:
  orion:
    title: The hunter who leaves
    text: Orion is a **constellation**, a pattern of stars, with a belt of three in a row. On January evenings you can see it from nearly every country. In mid-June you can search the dark sky all night in vain. Where has it gone?
    reveal: Nowhere. It is up **in the daytime**, lost in the Sun's glare.
    figure:
      alt: Orion, with orange Betelgeuse at one shoulder, blue-white Rigel at one foot and three belt stars between them.
      drawing:
        height: 192
        svg: |
          <rect x=0 y=0 w=320 h=192 rx=12 fill=#111A33/>
          <repeat n=44><circle cx={8 + noise(i)*304} cy={8 + noise(i + 70)*176} r=0.8 fill=#7F90B8/></repeat>
          <path d="M122 37 L161 17 L182 45 L168 98 L203 162 L136 173 L150 112Z M150 112 L168 98" fill=none stroke=#5F77A8 sw=1.2/>
          <g fill=white><circle cx=161 cy=17 r=2.2/><circle cx=182 cy=45 r=3.6/><circle cx=168 cy=98 r=3/><circle cx=159.5 cy=105.5 r=3.4/><circle cx=150 cy=112 r=3.4/><circle cx=136 cy=173 r=3.2/><repeat n=3><circle cx=161.5 cy={134 + i*5} r=1.5/></repeat></g>
          <circle cx=122 cy=37 r=5.2 fill=#FFA463/><circle cx=203 cy=162 r=5.4 fill=#BFDDFF/>
          <text x=74 y=37 color=#FFA463>Betelgeuse</text><text x=234 y=162 color=#BFDDFF>Rigel</text><text x=198 y=96 color=white>Belt</text>
  night-side:
    text: Stars surround us on every side, but you see them only when you face **away from the Sun**. As Earth travels round its orbit, its night side looks out in a slowly changing direction, like a rider on a roundabout.
    figure:
      alt: Earth orbits the Sun inside a ring of constellations. Its night side faces Leo in March, Scorpius in June, Pegasus in September and Orion in December.
      caption: The stars are really vastly farther away.
      drawing:
        height: 240
        sliders:
          month: { label: Month, stages: [January, February, March, April, May, June, July, August, September, October, November, December], value: 11 }
        svg: |
          <rect x=0 y=0 w=320 h=240 rx=12 fill=#111A33/>
          <repeat n=40><circle cx={160 + (104 + noise(i)*22)*cosd(floor(i/10)*90 + 16 + i%10*5.6)} cy={120 + (98 + noise(i + 50)*18)*sind(floor(i/10)*90 + 16 + i%10*5.6)} r={0.8 + noise(i + 9)*1.2} fill=#C9D6F2/></repeat>
          <circle cx=160 cy=120 r=50 fill=none stroke=#5F77A8 dashed sw=1/><circle cx=160 cy=120 r=16 fill=#FFD45E/>
          <g color=white bold><text x=286 y=120>Orion</text><text x=160 y=13>Leo</text><text x=34 y=120>Scorpius</text><text x=160 y=228>Pegasus</text></g>
          <g transform="translate(160 120) rotate({-(month + 1)*30})"><path d="M50 0 L92 -32 A98 98 0 0 1 92 32Z" fill=#8CC8FA opacity=0.22/><arrow from=62,0 to=92,0 color=#8CC8FA/><circle cx=50 cy=0 r=10 fill=#4BA3EE/><path d="M50 -10 a10 10 0 0 1 0 20Z" fill=#1D3A60/></g>
  hidden-when:
    match: Match each constellation to a month in which it is lost behind the Sun.
    figure: night-side
    answer: { Leo: September, Scorpius: December, Pegasus: March, Orion: June }
    hint: Move Earth until the Sun lies between it and the constellation.
    why: Each is hidden six months after it rules the midnight sky, when Earth has moved to the other side of the Sun.
  four-minutes:
    text: The change creeps up on you. Over a year, the stars gain one whole 24-hour lap on the Sun. Shared among 365 days, that makes each star rise about **four minutes earlier** than it did the night before.
    formula: \frac{24 \times 60 \text{ minutes}}{365} \approx 4 \text{ minutes}
    spoken: Twenty-four times sixty minutes, divided by 365, is about four minutes
  month-later:
    estimate: Stars rise about four minutes earlier each night. How many hours earlier will Sirius rise 45 nights from now?
    answer: 3
    unit: hours
    hint: Add up the minutes, then change them into hours.
    why: 45 × 4 = 180 minutes. A shift too small to notice overnight comes to two hours every month.
  orions-year:
    timeline: In June, Orion rises with the Sun and cannot be seen. It then rises two hours earlier each month. Order what you see next.
    answer:
      It rises just before dawn: Late July
      It rises around midnight: Late September
      It rises at dusk and stays all night: December
      It is already setting at dusk: Early May
    hint: Keep winding its rising time backwards from sunrise.
    why: Rising ever earlier, Orion works back from dawn to dusk. By May it rises in the morning, and you catch it only as it sets.
  matariki:
    icon: sparkles
    text: Because the same stars return on the same dates, they make a dependable calendar. For many Māori, the new year begins when the star cluster **Matariki**, the Pleiades, reappears before dawn. In ancient Egypt, the return of Sirius announced the Nile's flood.
  sydney:
    gap: Canadians see Orion best in December and January, and call it a winter constellation. Australians see it best in their ___.
    answer: summer
    wrong: [winter, autumn, spring]
    hint: Both countries ride the same planet round the Sun. What season is January in the south?
    why: The month decides which way Earth's night side faces, for everybody. Only the name of the season differs.
  eclipse-stars:
    tap: A total eclipse darkens the midday sky in June, and stars appear. Which constellation lies near the hidden Sun?
    figure: night-side
    answer: Orion
    wrong:
      Scorpius: That is opposite the Sun in June, so at midday it is beneath your feet.
      Leo: In June, Leo is well off to one side. The Sun reaches it in late August.
    hint: Set the month, and look from Earth past the Sun.
    why: An eclipse reveals the daytime stars, which are the ones that you would see at midnight six months later.
