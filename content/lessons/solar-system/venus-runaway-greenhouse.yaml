takeaway: Venus is the hottest planet because of its huge heat-trapping atmosphere, probably left when it lost the water that could have locked carbon dioxide in rock.
keywords: [Venus, greenhouse effect, runaway, hottest planet, carbon dioxide, atmosphere, Mercury, feedback]
steps:
  hottest:
    title: Second from the Sun, first for heat
    text: Venus is nearly twice as far from the Sun as Mercury. Its bright clouds reflect so much light that it absorbs less than the Earth does. Yet its ground would melt lead, by day and by night. The heat must be having trouble getting **out**.
    figure:
      alt: Typical surface temperatures are 167 degrees Celsius on Mercury, 464 on Venus, 15 on Earth and minus 65 on Mars.
      bar:
        title: Typical surface temperature
        unit: °C
        bars: [[Mercury, 167], [Venus, 464], [Earth, 15], [Mars, -65]]
        highlight: Venus
  layers:
    text: Warm ground sheds heat as invisible **infrared** light. Gases such as carbon dioxide and water vapour let sunlight in, but absorb infrared and send some back down. The ground heats up until as much energy escapes as arrives. This is the **greenhouse effect**. Add some gas.
    figure:
      alt: Sunlight reaches the ground and infrared leaves it. A slider adds absorbing layers of gas, which return infrared downwards, and a read-out gives the ground temperature.
      caption: A simple model, with Earth's sunlight.
      drawing:
        height: 190
        sliders:
          n: { label: Layers of gas, min: 0, max: 6, step: 1, value: 1 }
        readouts: { Ground: '{round(255*(n + 1)^0.25 - 273)} °C' }
        svg: |
          <icon name=sun x=44 y=24 size=40/><text x=182 y=14 color=red bold>Infrared</text>
          <rect x=4 y=166 w=312 h=20 rx=6 fill="{rgb(130 + 20*n, 120 - 6*n, 110 - 14*n)}"/>
          <repeat n=6><rect if="i < n" x=4 y={112-i*11} w=312 h=9 rx=4 fill=teal-mid opacity=0.45/></repeat>
          <arrow from=56,46 to=92,164 color=yellow sw=3/><arrow from=182,164 to=182,26 color=red sw=3/>
          <repeat n=6><g if="i < n"><arrow from={168-i*12},164 to={168-i*12},124 color=red sw=3/><arrow from={222+i*13},124 to={222+i*13},164 color=red sw=3/></g></repeat>
  boil:
    gap: In this model the sunlight never changes. The ground first passes 100 °C with ___ layers of gas.
    figure: layers
    answer: 4
    accept: [four]
    hint: Add one layer at a time, and watch the read-out.
    why: Four layers give 108 °C. Venus has about 90 times as much atmosphere as Earth, nearly all of it carbon dioxide.
  runaway:
    text: How did it get that way? Warmth evaporates water, and the vapour traps more warmth. On Earth this loop settles down. In the stronger sunlight at Venus, it is thought to have **run away** until all the water was steam. Whether Venus ever had seas first is still debated.
  carbon:
    tap: Earth has roughly as much carbon as Venus. Here, rain and seas dissolve carbon dioxide and turn it into limestone. What happens on a volcanic planet with no liquid water?
    answer: Carbon dioxide builds up in the air
    wrong:
      The volcanoes stop giving off any gas: Volcanoes are driven by heat from inside, whatever the weather.
      Limestone forms faster in the dry heat: Water is what carries the carbon into the rock.
    hint: The supply continues. What has happened to the removal?
    why: Most of the carbon near Earth's surface is locked in stone. On Venus, with no rain to remove it, it stays overhead.
  no-way-back:
    text: High in the air, the Sun's ultraviolet light split the steam into hydrogen and oxygen. Hydrogen is so light that it leaked into space, and the water was gone for good. It left a clue. A rare, heavy form of hydrogen escapes less easily, and on Venus it is unusually common.
  steps-to-venus:
    sort: Order the steps by which a wet planet could end up like Venus.
    answer: [Its star slowly brightens, Warming and evaporation feed each other, Steam fills even the highest air, Split water loses its hydrogen to space]
    hint: Water has to get high up before it can be destroyed.
    why: Extra sunlight starts the loop, the loop lifts the water, and ultraviolet light makes the loss permanent.
  extra-warmth:
    estimate: Going by the sunlight that it absorbs, Venus should be at about −45 °C. Its surface is really at about 465 °C. How much warming does its atmosphere add?
    answer: 510
    unit: °C
    tolerance: 0.02
    hint: Count up to zero, then carry on.
    why: 45 + 465 = 510 degrees. Earth's natural greenhouse adds about 33. Burning fuel is adding dangerously to that, though it is not expected to cause a runaway.
