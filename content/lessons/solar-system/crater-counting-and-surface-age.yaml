takeaway: Craters build up over time, so counting them shows how long it is since a surface was last wiped clean.
keywords: [craters, Moon, surface age, impacts, lava plains, highlands, crater counting, erosion, Io]
steps:
  pavement:
    title: Spots on a pavement
    icon: cloud-with-rain
    text: Light rain is falling, and a parked car drives away. For a while, its patch of road has fewer spots than the rest. You could work out when it left. How might that tell you the age of a landscape on another world?
    reveal: Space rocks fall like very slow rain. **More craters mean an older surface.**
  flood:
    text: The clock can be reset. Both halves of this ground are equally ancient, but lava once flooded the right half and drowned its craters. Let time pass after the flood. New impacts land on both sides alike.
    figure:
      alt: Pale, cratered ground lies beside a dark lava plain of equal area. A slider adds time, and each side gains five craters every billion years.
      caption: An example with a steady rate of impacts.
      drawing:
        height: 180
        sliders:
          age: { label: Billions of years since the flood, min: 0, max: 3, step: 0.2, value: 0.6 }
        readouts: { Left: '{20 + round(age*5)} craters', Right: '{round(age*5)} craters' }
        svg: |
          <defs><g id=crater><circle r=10 fill="#8B8B90" stroke="#DADADC" sw=1.4/><path d="M0 -9.3A9.3 9.3 0 0 0 0 9.3Q-7 0 0 -9.3Z" fill=black opacity=0.5/></g></defs>
          <rect width=320 height=180 rx=12 fill="#B4B4B6"/><path d="M160 0H308q12 0 12 12V168q0 12 -12 12H160Q148 140 162 96T160 0Z" fill="#62636A"/>
          <repeat n=35><use if="i < 20 + round(age*5)" href="#crater" transform="translate({16+126*noise(i)} {16+148*noise(i+60)}) scale({0.45+0.9*noise(i+20)^2})"/></repeat>
          <repeat n=15><use if="i < round(age*5)" href="#crater" transform="translate({180+124*((i*0.755+0.3)%1)} {16+148*((i*0.57+0.2)%1)}) scale({0.5+0.8*noise(i+3)^2})"/></repeat>
  date-plain:
    estimate: A lava plain of the same size as this one, on the same world, has 12 craters. How old is it?
    figure: flood
    answer: 2.4
    unit: billion years
    tolerance: 0.05
    hint: Run the clock until the plain has that many.
    why: The plain gains 5 craters every billion years, and 12 ÷ 5 = 2.4. The count dates the flood, not the world beneath it.
  fair-count:
    sort: Four regions of one moon were searched for craters of the same size. Order them by age.
    answer: ["40 craters in 20,000 km²", "10 craters in 2,000 km²", "90 craters in 10,000 km²", "30 craters in 1,000 km²"]
    ends: [Youngest, Oldest]
    hint: A bigger region catches more impacts. Compare equal areas.
    why: For each 1,000 km², the counts are 2, 5, 9 and 30. What matters is how crowded the craters are.
  real-dates:
    text: Counting alone says only which surface is older. To get years, scientists dated rocks brought back from known places on the Moon. Most of the dark plains are 3 to 4 billion years old. The highlands are older, and record a time when impacts were far more frequent.
  overlap:
    timeline: Newer features lie on top of older ones. Order the events that made this landscape.
    figure:
      alt: Crater B's rim is broken by crater C. Dark lava covers one side of C. Crater A is stamped into the lava.
      caption: An invented landscape.
      drawing:
        height: 180
        svg: |
          <defs><g id=crater><circle r=10 fill="#97979B" stroke="#E2E2E4" sw=1/><path d="M0 -9.5A9.5 9.5 0 0 0 0 9.5Q-12 0 0 -9.5Z" fill=black opacity=0.4/></g></defs>
          <rect width=320 height=180 rx=12 fill="#B4B4B6"/><use href="#crater" transform="translate(82 84) scale(6)"/><use href="#crater" transform="translate(158 104) scale(4.4)"/>
          <path d="M210 0H308q12 0 12 12V168q0 12 -12 12H190Q172 140 182 104T210 0Z" fill="#62636A"/><use href="#crater" transform="translate(256 62) scale(2.6)"/>
          <g bold size=16 color=black><text x=82 y=78>B</text><text x=160 y=104>C</text><text x=259 y=62>A</text></g><text x=254 y=140 color=white bold>Lava</text>
    answer: { Crater B forms: 4 billion years ago, Crater C forms: 3.8 billion years ago, Lava floods in: 3.3 billion years ago, Crater A forms: 1 billion years ago }
    hint: Wherever two features meet, see which one is interrupted.
    why: C cuts through B, the lava buries part of C, and A is dug into the lava. The dates are examples, but the order is certain.
  erasers:
    text: The Earth has been hit more often than the Moon, yet only about 200 craters are known here. Rain, ice, volcanoes and moving plates keep rubbing them out. So a smooth face is a sign of an **active world**.
  io:
    tap: Jupiter's moons Io and Callisto formed at about the same time. Callisto is covered in impact craters, and Io has none. What is the best conclusion?
    answer: Something keeps renewing Io's surface
    wrong:
      Io has been lucky for billions of years: No target that large could escape thousands of impacts by chance.
      Io's rock is too hard to dent: At many kilometres a second, an impact blasts a hole in any rock.
    hint: What does a count of zero say about the age of the ground?
    why: Io has hundreds of active volcanoes. They bury craters faster than new ones form.
  pluto:
    gap: In 2015 a probe found a plain of ice on Pluto, 1,000 km wide, without one visible crater. Its surface must be ___ the cratered land around it.
    answer: far younger than
    wrong: [far older than, the same age as]
    hint: Both areas lie under the same rain of rocks.
    why: The surface is probably less than ten million years old. One set of photographs showed that even little Pluto is still active.
