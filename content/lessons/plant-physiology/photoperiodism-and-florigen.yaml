takeaway: Many plants time their flowering by the length of unbroken darkness, which leaves measure and report to the buds with a mobile protein, florigen.
keywords: [photoperiodism, flowering, day length, short-day plant, long-day plant, florigen, chrysanthemum, poinsettia, seasons]
steps:
  mammoth:
    title: The tobacco that would not flower
    icon: calendar
    text: A mutant tobacco in Maryland grew huge all summer without a single flower. In a winter greenhouse, even small plants bloomed. Around 1920, two researchers tried wheeling summer plants into a dark shed each afternoon. What happened?
    reveal: They **flowered**. The plants were reading the calendar from the hours of light and dark, which is **photoperiodism**.
  night-length:
    text: "**Short-day plants**, such as chrysanthemum, rice and soya, flower as days shorten. **Long-day plants**, such as spinach and wheat, flower as they lengthen. Each variety has its own threshold. Change the night, and then try interrupting it with a spell of light."
    figure:
      alt: A 24-hour bar of light and dark above a short-day plant and a long-day plant. Sliders set the length of the night and add a break of light in its middle. With no break, the short-day plant flowers in nights of 11 hours or more, and the long-day plant in nights of 12 hours or less.
      caption: Two example varieties.
      drawing:
        height: 190
        sliders:
          night: { label: Night, min: 6, max: 16, step: 1, value: 8, unit: h }
          lamp: { label: Light at midnight, stages: ['Off', 'On'], value: 0 }
        let: { darkness: "lamp == 1 ? night/2 : night" }
        svg: |
          <rect x=16 y=10 w=288 h=26 rx=4 fill=#f5d45a/><text x=90 y=178 bold>Short-day plant</text><text x=230 y=178 bold>Long-day plant</text>
          <repeat n=2><g transform="translate({90+i*140} 140)"><path d="M0 0V-56" stroke=green-mid sw=4/><path d="M0 -8Q-30 -4 -38 -26Q-10 -32 0 -8Q10 -32 38 -26Q30 -4 0 -8ZM0 -50Q-18 -50 -20 -66Q-4 -68 0 -50Q4 -68 20 -66Q18 -50 0 -50Z" fill=green-mid/><path d="M-20 0H20L15 24H-15Z" fill=brown-mid/></g></repeat>
          <rect x={160-night*6} y=10 w={night*12} h=26 fill=#39457a/><rect if="lamp == 1" x=156 y=10 w=8 h=26 fill=#f5d45a/>
          <repeat n=2 as=plant><g if="plant == 0 ? darkness >= 11 : darkness <= 12" transform="translate({90+plant*140} 76)"><repeat n=12><ellipse cx=15 cy=0 rx=11 ry=5 transform="rotate({i*30})" fill="{plant == 0 ? 'pink-mid' : 'purple-mid'}"/></repeat><circle cx=0 cy=0 r=7 fill=yellow-mid/></g></repeat>
  threshold:
    estimate: With no light at midnight, what is the longest day on which this short-day plant flowers?
    figure: night-length
    answer: 13
    unit: hours
    tolerance: 0.03
    hint: Find the shortest night that works, and subtract it from 24.
    why: It needs 11 hours of night, so it flowers in days of up to 13 hours. The long-day plant flowers then too. The names say which side of a threshold works, not how long the day is.
  night-break:
    text: The names mislead. Darkening a short-day plant at noon does nothing, but minutes of red light at midnight can stop it from flowering. It is really a **long-night plant**. An internal daily clock marks out a sensitive period, and phytochrome reports whether light falls within it.
  growers:
    match: Poinsettias are short-day plants. Match each treatment to its result.
    answer:
      Summer, under black cloth for 14 hours nightly: Flowers months early
      Autumn, beside a lamp lit all night: Misses its usual season
      Autumn, with an hour of darkness at noon: Flowers at its usual time
    hint: Look only at the longest stretch of unbroken darkness.
    why: Cloth creates a long night and a lamp destroys one, while a dark hour by day changes nothing. Growers use this to sell chrysanthemums all year round.
  florigen:
    text: The night is measured in **leaves**, but flowers form at the shoot tip. Give one leaf the right nights and the whole plant may bloom. Graft that leaf onto another plant, and that blooms too. The messenger, named **florigen** in the 1930s, proved 70 years later to be a small protein carried in the phloem.
    figure:
      alt: A short-day plant in long days stays leafy. A second has one leaf covered to give it long nights. A signal runs from that leaf up the stem, and the tip flowers.
      drawing:
        height: 180
        svg: |
          <repeat n=2><g transform="translate({70+i*150} 150)"><path d="M0 0V-112" stroke=green-mid sw=5/><path d="M0 -26Q26 -54 62 -34Q34 -10 0 -26ZM0 -60Q-26 -88 -56 -68Q-30 -44 0 -60ZM0 -106Q-12 -116 0 -132Q12 -116 0 -106Z" fill=green-mid/><path d="M-36 2H36" stroke=brown-mid sw=6/></g></repeat>
          <rect x=234 y=96 w=56 h=42 rx=6 fill=#39457a opacity=0.8/>
          <repeat n=10><ellipse cx=13 cy=0 rx=10 ry=5 transform="translate(220 30) rotate({i*36})" fill=pink-mid/></repeat><circle cx=220 cy=30 r=6 fill=yellow-mid/>
          <arrow d="M256 118Q230 122 230 100V58" color=orange sw=2.5/><text x=240 y=74 anchor=start color=orange bold>Florigen</text>
          <text x=70 y=170>Short nights</text><text x=226 y=170>Long nights for one leaf</text>
  block-signal:
    tap: One leaf of a short-day plant is given long nights. Which treatment would stop the plant from flowering?
    answer: Killing the phloem in that leaf's stalk
    wrong:
      Keeping the shoot tip lit all night: The tip does not measure the night. It only receives the message.
      Cutting off all the other leaves: One induced leaf can be enough, and the others were not sending the signal.
    hint: Find the sensor, the route and the target.
    why: Florigen has to travel from leaf to tip in living phloem. Break the route and the measurement is never delivered.
  latitude:
    gap: A short-day soya variety bred for the southern United States is sown in Canada, where summer nights are much shorter. It will flower ___.
    answer: too late to ripen
    wrong: [while still tiny, on its usual date]
    hint: When will northern nights first become long enough?
    why: It waits for long nights, which come only as autumn nears, and frost catches it. Soya varieties are therefore bred for narrow bands of latitude.
