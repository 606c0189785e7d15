takeaway: Earth turns eastwards by 15 degrees an hour, so clocks are about one hour further ahead for every 15 degrees that you go east.
keywords: [time zones, clock, time difference, UTC, GMT, longitude, jet lag, day and night, flight]
steps:
  phone-call:
    title: A rude awakening
    icon: alarm-clock
    text: At six in the evening, Kofi in Accra phones his friend in Tokyo. She answers at once, but she is not pleased. Why?
    reveal: It is **three in the morning** there. They share the same moment, but her side of the planet is facing away from the Sun.
  turning:
    text: Here is Earth from above the North Pole. It is midday wherever the ground faces the Sun, and midnight on the far side. Earth turns towards the east, so places further **east** reach each hour **first**. Run through a day.
    figure:
      alt: Earth from above the North Pole, lit from the left and turning anticlockwise. Dhaka is a quarter of a turn ahead of Accra, and Guatemala is a quarter of a turn behind Accra.
      drawing:
        height: 216
        sliders:
          hour: { label: Hour in Accra, min: 0, max: 23, step: 1, value: 9 }
        let: { longitudes: [0, 90, 140, -90], names: [Accra, Dhaka, Tokyo, Guatemala] }
        readouts: { Guatemala: '{(hour + 18)%24}:00', Dhaka: '{(hour + 6)%24}:00', Tokyo: '{(hour + 9)%24}:00' }
        svg: |
          <circle cx=-14 cy=108 r=44 fill=yellow-mid/><text x=14 y=108 size=12 bold color=black>Sun</text>
          <circle cx=172 cy=108 r=70 fill=#8CCBF2/><path d="M172 38a70 70 0 0 1 0 140Z" fill=#27365E/><circle cx=172 cy=108 r=70 fill=none stroke=grey-mid sw=1/>
          <repeat n=12><path d="M-70 0H70" transform="translate(172 108) rotate({i*15+7.5})" color=white opacity=0.3 sw=0.8/></repeat>
          <arrow d="M194 92A27 27 0 0 0 146 116" color=white sw=2.5/><circle cx=172 cy=108 r=8 fill=white/>
          <repeat n=4><circle cx={172+68*cosd(hour*15+longitudes[i])} cy={108-68*sind(hour*15+longitudes[i])} r=5 fill=orange-mid stroke=white sw=1.2/><text x="{172+(i == 3 ? 108 : 98)*cosd(hour*15+longitudes[i])}" y={108-90*sind(hour*15+longitudes[i])} size=12 bold halo>{names[i]}</text></repeat>
  midnight:
    tap: When it is midday in Dhaka, where is it midnight?
    figure: turning
    answer: Guatemala
    wrong:
      Accra: Accra is only a quarter of a turn behind, so it is 6 in the morning there.
      Tokyo: Tokyo is a little ahead of Dhaka, at 3 in the afternoon.
    hint: Turn Earth until Dhaka faces the Sun.
    why: Dhaka is at 90° E and Guatemala at 90° W. They are half a turn apart, which is 12 hours.
  fifteen:
    text: A full turn of 360° takes 24 hours, so each hour is **15°** of longitude. Towns once set their clocks by their own Sun, until railway timetables made that a muddle. Now whole regions, called **time zones**, share one clock.
    formula: 360^\circ \div 24 \text{ hours} = 15^\circ \text{ an hour}
    spoken: 360 degrees divided by 24 hours is 15 degrees an hour
  navigator:
    estimate: On your ship, the Sun shows that it is midday. A clock that still keeps Greenwich time says 4 in the afternoon. How many degrees west of Greenwich are you?
    answer: 60
    unit: degrees
    tolerance: 0.02
    hint: How far has Earth turned since it was midday at Greenwich?
    why: Four hours at 15° each make 60°. Sailors found their longitude in just this way, once clocks could keep good time at sea.
  new-year:
    timeline: The New Year begins at midnight in each city. Put the fireworks in order.
    answer:
      Sydney, 151° E: 13:00 in London
      Dubai, 55° E: 20:00 in London
      Lagos, 3° E: 23:00 in London
      Rio, 43° W: 03:00 in London
      Vancouver, 123° W: 08:00 in London
    hint: Midnight sweeps round the globe in the same direction as the sunrise.
    why: The farthest east goes first. After Greenwich, bigger western longitudes come later and later.
  utc:
    text: Zones are named by how far they are from **UTC**, the standard time at 0°. Tokyo is UTC+9, or nine hours ahead, and Lima is UTC−5. Governments choose, so zones bend round borders. India uses UTC+5½, and China keeps one official time across some 60° of longitude.
    icon: globe-with-meridians
  landing:
    gap: A plane leaves Nairobi (UTC+3) at 08:00, and flies for 9 hours to Bangkok (UTC+7). It lands at ___ by Bangkok's clocks.
    answer: "21:00"
    wrong: ["13:00", "17:00", "midnight"]
    hint: Find the landing time in Nairobi first, and then reset your watch.
    why: It lands at 17:00 Nairobi time. Bangkok's clocks are 7 − 3 = 4 hours ahead of that.
