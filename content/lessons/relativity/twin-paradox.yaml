takeaway: Twins who part and meet again have taken different paths through spacetime, and the one who changed frames to come back has aged less.
keywords: [twin paradox, ageing, space travel, proper time, turnaround, time travel, Doppler, astronaut]
steps:
  trip:
    title: Same birthday, different ages
    text: Ana flies at 0.8c to a star 4 light years away, turns round and comes straight back. Her twin, Bo, waits on Earth for 10 years. Each dot marks a birthday. Count them along each worldline, then try other speeds for a ten-year trip.
    figure:
      alt: A spacetime diagram. Bo's worldline goes straight up through ten birthdays. Ana's goes out and back, with fewer birthdays the faster she flies. At 0.8c she has six.
      drawing:
        height: 250
        sliders:
          speed: { label: Ana's speed, min: 0.3, max: 0.98, step: 0.02, value: 0.8, unit: c }
        let: { gamma: 1/sqrt(1-speed^2) }
        readouts: { Bo ages: 10 years, Ana ages: '{fixed(10/gamma, 1)} years' }
        svg: |
          <arrow from=26,234 to=26,170 color=muted/><text x=26 y=156 color=muted>Time</text><arrow from=180,236 to=240,236 color=muted/><text x=276 y=236 color=muted>Distance</text>
          <path d="M120 234V14" color=blue sw=3/><repeat n=10><circle cx=120 cy={212-22*i} r=4.5 fill=blue/></repeat><text x=94 y=124 color=blue bold>Bo</text>
          <path d="M120 234L{120+110*speed} 124L120 14" color=orange sw=3/><text x={146+110*speed} y=124 color=orange bold>Ana</text>
          <repeat n=10><circle if="(i+1)*gamma < 10.01" cx={120+22*speed*(5-abs(5-(i+1)*gamma))} cy={234-22*(i+1)*gamma} r=4.5 fill=orange/></repeat>
  slower:
    estimate: An astronaut flies at 0.6c, where γ = 1.25, to a star 6 light years away and straight back. How much does she age?
    answer: 16
    unit: years
    tolerance: 0.02
    hint: Find the length of the round trip in Earth's frame first.
    why: Earth waits 12 ÷ 0.6 = 20 years, and her clock records 20 ÷ 1.25 = 16.
  objection:
    text: Here is the supposed paradox. Motion is relative, so Ana could say that Bo flew away and came back, and that *he* should be younger. They cannot both be. What makes their stories different?
    reveal: "**Only Ana turns round.** She feels her engines fire, and switches from one inertial frame to another. Bo stays in one throughout."
    icon: rocket
  signals:
    text: To check, let each twin send a radio greeting on every birthday. At 0.8c, the Doppler effect spreads them 3 years apart while the twins separate, and packs them 3 to a year as they close. Ana meets the fast rate as soon as she turns. Bo must wait for light from the turn.
    figure:
      alt: Two spacetime diagrams of the trip. Most of Bo's greetings reach Ana on her way home. Ana's first three greetings take until Bo's ninth year to arrive, and her last three come in his final year.
      drawing:
        height: 240
        svg: |
          <text x=76 y=12 color=blue bold>Bo’s greetings</text><text x=240 y=12 color=orange bold>Ana’s greetings</text>
          <repeat n=9><path d="M40 {210-20*i}l{80*(9-i)/9} {-80*(9-i)/9}" color=blue sw=1.2/></repeat>
          <repeat n=5><path d="M{210+80*(3-abs(2-i))/3} {230-100*(i+1)/3}l{-80*(3-abs(2-i))/3} {-80*(3-abs(2-i))/3}" color=orange sw=1.2/></repeat>
          <repeat n=2><path d="M{40+170*i} 230V30" color=blue sw=3/><path d="M{40+170*i} 230l80 -100l-80 -100" color=orange sw=3/></repeat>
          <repeat n=10><circle cx=40 cy={210-20*i} r=4 fill=blue/></repeat>
          <repeat n=6><circle cx={210+80*(3-abs(2-i))/3} cy={230-100*(i+1)/3} r=4 fill=orange/></repeat>
          <repeat n=3><text x=202 y={170-60*i} anchor=end color=muted>Year {3+3*i}</text></repeat>
  count:
    gap: By her own clock, Ana flies out for 3 years, getting one birthday greeting from Earth every 3 years. She flies home for 3 years, getting 3 a year. In all she receives ___ greetings.
    answer: 10
    accept: [ten]
    hint: Count each leg separately.
    why: 1 + 9 = 10, so she watches Bo age ten years in her six. Bo gets 3 in nine years and 3 in the last, making 6. Both agree on who is younger.
  telescope:
    timeline: Ana flies at 0.8c to a star 4 light years away and straight back. Order these events in the frame of Bo, who watches from Earth.
    answer: { Ana reaches the star: Year 5, Ana is halfway home: Year 7.5, Bo sees her reach the star: Year 9, Ana lands: Year 10 }
    hint: The light that shows her arrival needs 4 years to get back.
    why: She turns in year 5, but the news arrives in year 9, with Ana close behind it. Bo sees her whole return squeezed into one year.
  paths:
    text: A clock is like a car's odometer. Its reading depends on the route, and not just on the two ends. On a map, the straight route is the shortest. In spacetime the interval's minus sign reverses that, so the **straight worldline takes the most time**.
  siblings:
    sort: Four friends of the same age part on Earth and meet there 20 Earth years later. Order them by age at the reunion.
    text: At 0.6c a clock runs at 0.8 of Earth's rate. At 0.8c it runs at 0.6.
    answer: [Flew at 0.8c throughout, Flew at 0.6c throughout, "Flew at 0.8c for 5 Earth years, then stayed at home", Never left home]
    ends: [Youngest, Oldest]
    hint: Add up each person's own time, stage by stage.
    why: They age 12, 16, 18 and 20 years. The third gains 3 years in flight and 15 at home.
  mirror-trips:
    tap: Twins leave Earth in opposite directions, each at 0.8c. They go equally far, turn round and land together. Which is younger?
    answer: Neither, as they have aged equally
    wrong:
      Each is younger than the other: Side by side, two clocks can be compared directly, and only one result is possible.
      It depends on who is observing: Every frame agrees on what two clocks read when they meet.
      The one who flew east: Space has no preferred direction, so mirror-image trips take the same time.
    hint: Sketch the two worldlines.
    why: Their worldlines are mirror images, with equal proper times. They moved rapidly relative to each other, but what counts is the shape of each path. Both are younger than a friend who stayed.
