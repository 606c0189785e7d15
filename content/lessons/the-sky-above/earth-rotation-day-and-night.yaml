takeaway: The Sun seems to cross the sky because Earth turns eastwards, carrying you into sunlight and out again at 15° an hour.
keywords: [sunrise, sunset, day, night, Earth's rotation, spin, east, west, horizon]
steps:
  platform:
    title: Which one is moving?
    text: When your train pulls out smoothly, the platform seems to slide backwards. Every day the Sun seems to slide across the sky from east to west. If you are the passenger, which way are you going?
    reveal: "**East.** The ground is turning so steadily that you feel nothing."
    icon: sunrise
  turning-earth:
    text: Here you are looking down on the North Pole. The Sun lights half of Earth all the time. Turn the planet and watch the person ride from the dark half into the light. The dashed line is their **horizon**, and they see only what is above it.
    figure:
      alt: Earth from above the North Pole, lit from the left and turning anticlockwise. A person on the equator meets the light at 6:00, faces the Sun at 12:00 and enters the dark at 18:00.
      caption: Not to scale.
      drawing:
        height: 220
        sliders:
          hour: { label: Hours after midnight, min: 0, max: 24, step: 1, value: 6 }
        readouts:
          The Sun is: "{hour == 6 ? 'rising' : hour == 18 ? 'setting' : hour == 12 ? 'highest' : hour < 6 or hour > 18 ? 'hidden' : hour < 12 ? 'climbing' : 'sinking'}"
        svg: |
          <rect x=0 y=0 w=320 h=220 rx=12 fill=#111A33/>
          <repeat n=5><arrow from=14,{50 + i*30} to=76,{50 + i*30} color=#FFD45E/></repeat>
          <text x=44 y=26 color=#FFD45E bold>Sunlight</text>
          <circle cx=200 cy=110 r=64 fill=#4BA3EE/>
          <g transform="translate(200 110) rotate({90 - hour*15})">
            <path d="M-16 -62 Q0 -66 18 -61 Q26 -46 14 -38 Q38 -40 46 -18 Q54 6 36 20 Q22 14 20 -6 Q6 -24 -10 -26 Q-28 -40 -16 -62Z M-22 6 Q-40 -6 -50 10 Q-52 32 -34 42 Q-14 44 -6 26Z" fill=#62C17A/>
            <circle cx=0 cy=0 r=12 fill=white/>
          </g>
          <path d="M200 46 A64 64 0 0 1 200 174Z" fill=#050914 opacity=0.66/>
          <circle cx=200 cy=110 r=64 color=#5F77A8 fill=none sw=1/>
          <arrow d="M219 91 A27 27 0 0 0 175 120" color=white/>
          <text x=172 y=144 color=black bold>Day</text><text x=226 y=144 color=white bold>Night</text>
          <g transform="translate(200 110) rotate({90 - hour*15})">
            <path d="M-62 -65 H62" color=white dashed sw=1.2/>
            <path d="M-4 -65 L0 -74 L4 -65 M0 -74 V-82 M-6 -77 L0 -82 L6 -77" color=#FF9D57 sw=3/><circle cx=0 cy=-88 r=4.5 fill=#FF9D57/>
          </g>
          <g color=white bold size=12>
            <text x={200 + 98*cosd(hour*15 + 48)} y={110 - 98*sind(hour*15 + 48)}>E</text>
            <text x={200 + 98*cosd(hour*15 - 48)} y={110 - 98*sind(hour*15 - 48)}>W</text>
          </g>
  far-side:
    tap: Quito and Singapore lie near the equator, on opposite sides of Earth. The Sun is rising in Quito. What is it doing in Singapore?
    figure: turning-earth
    answer: Setting
    wrong:
      Rising as well: Both cities are on the edge of the light, but only one is being carried into it.
      Standing at its highest: Noon is a quarter of a turn from sunrise, not half a turn.
      Staying hidden, at midnight: Midnight is opposite noon, in the middle of the dark half.
    hint: Start at sunrise, then move the person half a turn.
    why: Half a turn is 12 hours. As one side of Earth rolls into the light, the opposite side rolls out of it.
  fifteen-degrees:
    text: A full turn is 360 degrees, and the Sun takes 24 hours to come round again. So it seems to move **15° every hour**. You carry a ruler for this. At arm's length, your fist covers about 10° of sky. Never look straight at the Sun.
    formula: 360\degree \div 24 = 15\degree
    spoken: 360 degrees divided by 24 equals 15 degrees
    figure:
      alt: The Sun drawn once an hour, on an arch from the eastern horizon at 6:00 to the western horizon at 18:00. Neighbouring Suns are 15 degrees apart.
      caption: At the equator in March.
      drawing:
        height: 196
        svg: |
          <path d="M14 166 A146 146 0 0 1 306 166Z" fill=blue-soft/>
          <sector x=160 y=166 r=128 from=135 to=150 color=orange sw=1/>
          <repeat n=13><circle cx={160 - 128*cosd(i*15)} cy={166 - 128*sind(i*15)} r=9 fill=yellow-mid stroke=orange sw=1/></repeat>
          <rect x=4 y=166 w=312 h=26 rx=6 fill=green-soft/>
          <icon name=person-standing x=160 y=152 size=32/>
          <text x=108 y=88 bold color=orange>15°</text>
          <text x=160 y=10>12:00</text><text x=42 y=180><b>East</b> 6:00</text><text x=274 y=180><b>West</b> 18:00</text>
  time-to-sunset:
    estimate: On a walk in Kenya, the Sun is sinking straight down and stands two fists, or 20°, above the horizon. How many minutes remain until sunset?
    answer: 80
    unit: minutes
    tolerance: 0.13
    hint: Earth turns 360° in 24 hours. Work out how long one degree takes.
    why: 15° takes 60 minutes, so each degree takes 4. The horizon will rise to meet the Sun in 20 × 4 = 80 minutes.
  east-first:
    text: Because Earth turns eastwards, places farther east reach the light first. Dawn is a line that sweeps **west** round the planet and never stops. At this moment, someone is watching the sunrise.
    icon: globe-showing-asia-australia
  dawn-order:
    sort: It is night in all four of these cities near the equator. In which order will dawn reach them?
    figure:
      alt: A map with Libreville on Africa's Atlantic coast, Nairobi in East Africa, Malé south of India and Singapore in Southeast Asia.
      map:
        region: 25S 5W to 30N 120E
        places: |
          Libreville: 0.4N 9.5E
          Nairobi: 1.3S 36.8E
          Malé: 4.2N 73.5E
          Singapore: 1.3N 103.8E
    answer: [Singapore, Malé, Nairobi, Libreville]
    ends: [First, Last]
    hint: East is on the right of the map. Which way does the ground carry each city?
    why: Earth turns towards the east, so the easternmost city rolls into sunlight first. Dawn takes about six hours to travel from Singapore to Libreville.
  pendulum:
    title: How could you tell?
    text: A Sun that circled a still Earth would look just the same. In Paris in 1851, Léon Foucault set a 67-metre pendulum swinging. Nothing twisted it, yet its line of swing crept round, hour after hour. Why?
    reveal: "**The floor was turning beneath it.** Earth's spin can be seen indoors."
  stars-too:
    tap: At dusk you notice a bright star low in the east. Where will it be three hours later?
    answer: Higher up, and farther towards the west
    wrong:
      In exactly the same part of the sky: The star hardly moves, but the ground that you watch it from keeps turning.
      Gone below the eastern horizon: The eastern horizon is tipping down, uncovering more sky.
    hint: Earth's turning shifts everything in the sky in the same way.
    why: The same spin that carries the Sun across the day sky carries the Moon and stars across the night sky, from east to west.
  backwards-planet:
    gap: Venus spins the opposite way to Earth. Above its clouds, the Sun rises in the ___.
    answer: west
    wrong: [east, north, south]
    hint: The Sun first appears on the side that the ground is turning towards.
    why: Sunrise comes from the direction in which you are being carried. Reverse the spin, and sunrise and sunset swap sides.
