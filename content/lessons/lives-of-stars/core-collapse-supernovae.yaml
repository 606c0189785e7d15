takeaway: A massive star builds an iron core that fusion cannot support, and the energy of its collapse blows the rest of the star into space.
keywords: [supernova, exploding star, iron core, neutron star, neutrinos, Crab Nebula, elements, stardust]
steps:
  guest:
    title: A star in the daytime
    icon: collision
    text: In 1054, Chinese astronomers recorded a new star so bright that it could be seen by day for three weeks. At that spot we now see the Crab Nebula, a cloud of wreckage still flying apart. What set off the blast?
    reveal: A **collapse**. The explosion began with the star's core falling inwards.
  onion:
    text: A star of more than about eight solar masses does not stop at carbon. Each time a fuel runs out, the core shrinks and heats until the ash ignites. Each new fuel gives less energy and is spent faster. Watch the durations for a star of 25 Suns.
    figure:
      alt: Nested shells build up inside a massive star. A slider steps through fusing hydrogen for 7 million years, helium for 700,000 years, carbon for 600 years, oxygen for 6 months and silicon for a day.
      caption: The centre shows the ash of each stage. Simplified, and not to scale.
      drawing:
        height: 220
        sliders:
          s: { label: Fuel in the core, stages: [Hydrogen, Helium, Carbon, Oxygen, Silicon], value: 4 }
        let:
          names: [Hydrogen, Helium, Carbon, Oxygen, Silicon, Iron]
          tints: ['#F08050', '#FFC53D', '#7CCB7A', '#5BB8E8', '#B08CE8', '#5B606B']
          times: [7 million years, '700,000 years', 600 years, 6 months, 1 day]
        readouts: { Lasts: '{times[s]}' }
        svg: |
          <repeat n=6><g if="i <= s + 1"><circle cx=110 cy=110 r={102-i*17} fill={tints[i]}/><circle cx=234 cy={40+i*28} r=7 fill={tints[i]}/><text x=247 y={40+i*28} anchor=start>{names[i]}</text></g></repeat>
  stage-ratio:
    estimate: In this star, about how many times longer does the core spend fusing carbon than fusing oxygen?
    figure: onion
    answer: 1200
    unit: times
    hint: Read both durations, and put them in the same unit.
    why: 600 years ÷ half a year = 1,200. The last stages are so quick that the star's surface has almost no time to show them.
  iron:
    text: Iron is the end of the road. Its nucleus, with those of its close neighbours, is the most tightly bound of all. Fusing lighter nuclei moves them down into this valley and releases energy. Going beyond iron would **cost** energy.
    figure:
      alt: Stored nuclear energy falls steeply from hydrogen to helium, then gently through carbon to a lowest point at iron, and rises slowly towards uranium.
      plot:
        x: { min: 1, max: 300, log: true, title: Protons and neutrons in the nucleus }
        y: { min: -2, max: 10, title: Energy stored per particle, ticks: none }
        series: [{ points: [[1, 8.8], [4, 1.72], [12, 1.11], [16, 0.81], [28, 0.34], [56, 0], [120, 0.29], [238, 1.22]], color: purple }]
        points: [[1, 8.8, Hydrogen], [4, 1.72, Helium], [12, 1.11, Carbon], [56, 0, Iron, orange], [238, 1.22, Uranium]]
  yields:
    sort: Order these changes by the energy that they give the star for each kilogram.
    figure: iron
    answer: [Iron into uranium, Helium into carbon, Hydrogen into helium]
    ends: [Costs energy, Gives most]
    hint: Compare how far the curve drops or climbs in each case.
    why: The first step, to helium, releases about four fifths of all that fusion can give. Past iron, the change is uphill.
  collapse:
    text: At about 1.4 solar masses, the iron core gives way. In under a second it falls from the size of a planet to the size of a city, crushing protons and electrons into neutrons. Then it stops dead. In the leading theory, the rebound, reheated by a flood of neutrinos, blasts the star apart in a **supernova**.
  early-warning:
    tap: In 1987, detectors caught neutrinos from a supernova a few hours before anyone saw it brighten. Why did they arrive first?
    answer: The blast took hours to reach the star's surface
    wrong:
      Neutrinos travel slightly faster than light does: Nothing outruns light in empty space. They had a head start.
      They came from a second, nearer star: The timing and the energy both matched this star's collapse.
    hint: Where is each signal made, and what is in its way?
    why: Neutrinos left the core within seconds, while the star looked normal until the shock broke out. They carry about 99% of the energy.
  last-day:
    timeline: Order the death of a red supergiant, counting from the moment that its core gives way.
    answer: { The iron core starts to fall: 0 s, The core stiffens and rebounds: 0.3 s, The shock bursts through the surface: 1 day, The debris spreads into a wide nebula: 1000 years }
    hint: The action starts at the centre and works outwards.
    why: The core is finished before the surface feels anything. It remains as a neutron star or, if it is heavy enough, a black hole.
  first-stars:
    text: The blast scatters the star's shells into the clouds from which new stars form. Most of the oxygen in your body was made in massive stars that died before the Sun was born. Every generation of stars starts with a little more of these elements than the last.
  ancient:
    gap: A small star's spectrum shows only a ten-thousandth of the Sun's share of iron. It probably formed ___.
    answer: before most supernovae
    wrong: [very recently, at the same time as the Sun]
    hint: Where would the iron in its birth cloud have come from?
    why: Its gas had hardly been enriched by earlier stars. Such stars are among the oldest known.
