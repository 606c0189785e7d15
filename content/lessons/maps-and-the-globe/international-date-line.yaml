takeaway: Time zones add up to a whole day round the globe, so the date jumps forward when you cross the Pacific date line westwards, and back eastwards.
keywords: [date line, International Date Line, Pacific, calendar, lose a day, Samoa, time travel, Magellan]
steps:
  lost-day:
    title: The missing day
    icon: sailboat
    text: In 1522, the survivors of the first voyage round the world reached Cape Verde, having sailed west for three years. Their careful diary said Wednesday. Everyone ashore said Thursday. Who had miscounted?
    reveal: "**Nobody.** Following the Sun had made each of their days slightly longer, so they had seen one sunrise fewer."
  the-line:
    text: Go west, and you put your watch back an hour for each zone. After a full circuit, you would be 24 hours behind the people at home. Somewhere you must skip a day to make up for it. By custom, that happens at the **International Date Line**, which zigzags near 180° to avoid splitting countries.
    figure:
      alt: The date line runs down the middle of the Pacific. Tokyo, Auckland and Samoa lie west of it, where it is Tuesday. Honolulu lies east of it, where it is Monday.
      caption: The line is simplified.
      map:
        region: pacific
        places: |
          Tokyo: 35.7N 139.7E
          Auckland: 36.8S 174.8E
          Honolulu: 21.3N 157.9W
          Samoa: 13.8S 172.3W
        greatCircles: |
          60N 179W -- 53N 170E -- 48N 180E -- 1S 180E -- 1S 162W -- 5N 162W -- 5N 155W -- 10S 150W -- 12S 150W -- 8S 157W -- 8S 170.5W -- 15S 171W -- 17S 172.5W -- 45S 172.5W -- 51S 180E: Date line @red
        labels: |
          Tuesday: 16N 155E @purple
          Monday: 38N 152W @teal
  flight:
    tap: You leave Auckland at 9 on Tuesday morning, and fly for nine hours to Honolulu, crossing the date line eastwards. When do you land?
    answer: On Monday evening
    wrong:
      On Tuesday evening: That is the time back in Auckland. You have crossed into a different date.
      On Wednesday evening: You skip a day going west. Going east, you repeat one.
    hint: Going east, you keep putting your watch forward. Which way must the date jump to cancel that?
    why: Crossing eastwards turns the calendar back one day. You land on the day before you left, though you are still nine hours older.
  two-dates:
    text: So there are two places where the date changes. One is the date line, which stays put. The other is **midnight**, which sweeps westwards round the world. Each new day is born at the date line, and spreads behind midnight until it has covered the globe.
    figure:
      alt: A strip of the world with the date line at both edges and Greenwich in the middle. Tuesday starts at the eastern edge and spreads west by 15 degrees an hour, passing Tokyo, Accra and Lima in turn.
      caption: Simplified, with straight and equal zones.
      drawing:
        height: 170
        sliders:
          hours: { label: Hours since Tuesday began, min: 0, max: 24, step: 1, value: 5 }
        let: { edge: 304 - hours*12, xs: [100, 160, 268], names: [Lima, Accra, Tokyo] }
        svg: |
          <rect x=16 y=30 w=288 h=96 fill=teal-soft/>
          <g size=12 color=red bold><text x=10 y=150 anchor=start>Date line<br/>180° W</text><text x=310 y=150 anchor=end>Date line<br/>180° E</text></g><text x=160 y=142 size=12 color=muted>0°</text>
          <rect if="hours > 0" x={edge} y=30 w={hours*12} h=96 fill=purple-soft/>
          <path d="M16 26V132M304 26V132" color=red sw=2.5/><path d="M{edge} 24V126" color=ink dashed/><text x="{clamp(edge, 36, 284)}" y=13 bold>Midnight</text>
          <text if="hours < 20" x={(16+edge)/2} y=50 bold color=teal size=12>Monday</text><text if="hours > 4" x={(304+edge)/2} y=50 bold color=purple size=12>Tuesday</text>
          <repeat n=3><circle cx={xs[i]} cy=86 r=4 fill=ink/><text x={xs[i]} y=104 halo>{names[i]}</text></repeat>
  half-and-half:
    gap: Tuesday begins at the date line. It reaches Accra, at longitude 0°, after ___ hours.
    figure: two-dates
    answer: 12
    accept: [twelve]
    hint: Slide until midnight arrives there.
    why: Accra is 180° from the line, and midnight travels 15° an hour. At that moment, half of the world is in Monday and half in Tuesday.
  birthday:
    timeline: Four friends share a birthday. In what order does it begin for them?
    answer:
      Fiji, 178° E: Hour 0
      Delhi, 77° E: Hour 6½
      Bogotá, 74° W: Hour 17
      Hawaii, 158° W: Hour 22
    hint: The day starts just west of the date line, and takes the long way round.
    why: Fiji and Hawaii are both Pacific islands, with clocks only two hours apart. But they lie on opposite sides of the line, so one is nearly first and the other nearly last.
  samoa:
    title: The Friday that never was
    text: No treaty fixes the line, so each country picks its side. Samoa used to be on the American side, a day behind its main trading partners, Australia and New Zealand. In 2011 it switched. Thursday 29 December was followed by Saturday 31 December.
    icon: calendar
  working-days:
    estimate: Two offices each work from Monday to Friday. Their clocks agree, but one is a whole day ahead of the other. On how many days a week are both open together?
    answer: 4
    unit: days
    tolerance: 0
    hint: Write one working week under the other, shifted along by a day.
    why: When one starts on Monday, the other is still in Sunday. When the second reaches Friday, the first is in Saturday. Each has a working day with nobody to call, which is why Samoa moved.
