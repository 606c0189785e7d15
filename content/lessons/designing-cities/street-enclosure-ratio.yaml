takeaway: The height of a street's walls divided by its width sets how enclosed it feels and how much sky and sun reach it, whatever its actual size.
keywords: [street design, enclosure, height to width, street canyon, boulevard, sunlight, street trees, sky view, proportion]
steps:
  room:
    title: An outdoor room
    text: Some streets feel like a place to be, and others like a gap between places. A street has a floor and two walls, with the sky for a ceiling. Its proportion is the **enclosure ratio**, the height of the walls divided by the distance between them, H/W.
    figure:
      alt: A slice across a street. Sliders set the height of the buildings and the width between them. A wedge shows the sky visible from the middle of the street.
      drawing:
        height: 180
        sliders:
          height: { label: Height H, min: 5, max: 40, step: 5, value: 15, unit: m }
          width: { label: Width W, min: 10, max: 70, step: 5, value: 20, unit: m }
        let: { half: 1.8*width, top: 166 - 3.6*height, reach: 162*half/(3.6*height) }
        readouts: { H/W: '{fixed(height/width, 2)}', Sky: '{round(2*deg(atan(width/2/height)))}°' }
        svg: |
          <rect x=0 y=166 w=320 h=10 fill=grey-mid/><path d="M160 166L{160-reach} 4H{160+reach}Z" fill=blue-soft/>
          <repeat n=2 as=side><g transform="translate(160 0) scale({1-2*side} 1)"><rect x={half} y={top} w=34 h={3.6*height} fill=orange-mid/><repeat n=12><path if="(i+1)*12 <= 3.6*height + 0.1" d="M{half+5} {160-i*12}h26" fill=none stroke=black opacity=0.4 sw=5 stroke-dasharray="6 3" stroke-linecap=butt/></repeat></g></repeat>
          <path d="M160 165v-3m0 -2.5v-0.1" sw=2.2/>
  same:
    gap: A lane is 10 m wide, with walls 10 m high. An avenue 35 m wide shows the same angle of sky if its walls are ___ m high.
    figure: room
    answer: 35
    hint: Angles depend on proportion, not on size.
    why: Both have H/W = 1, and show 53° of sky. Tall buildings need not make a canyon, provided that the street widens with them.
  feel:
    text: From the middle of the street, the wedge of sky follows from a right-angled triangle. Designers' rules of thumb say that enclosure fades below a ratio of about 0.25, feels comfortable from 0.5 to 1, and becomes a canyon above 2. Tastes and climates vary.
    formula: \text{sky angle} = 2\tan^{-1}\!\left(\frac{W}{2H}\right)
    spoken: the sky angle is twice the inverse tangent of W over two H
  streets:
    sort: Order these example streets by their enclosure ratio.
    answer: ["Retail strip, 6 m high and 60 m wide", "Tower estate, 45 m high and 150 m apart", "Paris boulevard, 20 m high and 30 m wide", "Fez lane, 9 m high and 3 m wide"]
    ends: [Most open, Most enclosed]
    hint: The tallest buildings need not enclose the most.
    why: The ratios are 0.1, 0.3, 0.67 and 3. Width is measured between the buildings, so a car park in front counts as part of the street.
  trees:
    tap: A road is 48 m wide between shops 6 m high, and feels bleak. Which change does most to enclose the people on its pavements?
    answer: Rows of 12 m trees dividing it in three
    wrong:
      An extra 3 m storey on all of the shops: That raises the ratio from 0.13 to just 0.19.
      Narrower traffic lanes, marked in paint: That may slow the cars, but the walls stay where they were.
    hint: Work out the new height and width for each option.
    why: Trees act as walls. They make three spaces about 16 m wide, each with a ratio of over 0.5. That is how a boulevard works.
  sun:
    text: The same ratio rations sunlight. When the sun shines across a street from an angle α above the horizon, one side casts a shadow H/tan α long. The whole floor is shaded once H/W exceeds tan α. So the right proportion depends on whether the sun is a friend.
    figure:
      alt: Two streets as high as they are wide. With the sun 63 degrees up, half of the floor is lit. With the sun 20 degrees up, only the top third of the far wall is lit.
      drawing:
        height: 160
        svg: |
          <path d="M48 62L82 130H48ZM208 62L276 87V130H208Z" fill=grey-mid opacity=0.5/>
          <g fill=orange-mid><repeat n=2><rect x={22+i*160} y=62 w=26 h=68/><rect x={116+i*160} y=62 w=26 h=68/></repeat></g><path d="M14 132H150M174 132H310" fill=none stroke=grey-mid sw=4/>
          <path d="M82 129H115V62M275 62V87" fill=none stroke=yellow-mid sw=5/><path d="M34 34L82 130M184 53L276 87" color=orange dashed sw=1.5/><icon name=sun x=28 y=22 size=28/><icon name=sun x=170 y=47 size=28/>
          <text x=82 y=149>Sun 63° up</text><text x=242 y=149>Sun 20° up</text>
  oslo:
    estimate: In a northern city, the February noon sun is 18° up, shining across a street 30 m wide. How tall can the buildings be before they shade its whole floor?
    text: tan 18° is about 0.32.
    answer: 9.7
    unit: m
    tolerance: 0.05
    hint: The shadow may be just as long as the street is wide.
    why: H = 30 × 0.32, just under 10 m, or three storeys. Northern cities have good reason to build low or wide.
  climates:
    match: Match each aim to the street that serves it.
    answer:
      Shade for most of a desert day: H/W of 3
      Low winter sun on the pavement: H/W of 0.3
      Some enclosure, with sun in spring and summer: H/W of 0.8
    hint: Find the sun height at which each floor first gets light.
    why: Sun shining across these streets reaches the floor only above 72°, 17° and 39°. A lane that would be gloomy in Oslo is a relief in Marrakesh.
