takeaway: A Cepheid star's pulsation period reveals its luminosity, and comparing that with its brightness gives its distance.
keywords: [Cepheid, Henrietta Leavitt, standard candle, variable star, distance ladder, Andromeda, period, galaxy distance]
steps:
  pulse:
    title: A star with a heartbeat
    text: A faint star may be feeble or far, and you cannot tell which by looking. But some giant stars, the **Cepheids**, swell and shrink with a steady beat, brightening quickly and fading slowly. Distance dims their light, yet leaves the beat unchanged.
    figure:
      alt: A Cepheid's brightness rises steeply and falls slowly, with peaks on days 4, 14 and 24.
      caption: An example light curve.
      plot:
        height: 170
        x: { min: 0, max: 30, step: 5, title: Days }
        y: { min: 0, max: 2, title: Brightness, ticks: none }
        series: [{ y: 1.2 + 0.4*sin(2*pi*(x - 2.3)/10) + 0.14*sin(4*pi*(x - 2.3)/10) + 0.04*sin(6*pi*(x - 2.3)/10), color: orange }]
  leavitt:
    text: In 1912 Henrietta Leavitt compared 25 Cepheids on photographs taken in Peru. All lay in the Small Magellanic Cloud, a small and distant companion of our galaxy. She found that the **slower** the beat, the **brighter** the star.
  same-cloud:
    tap: Leavitt found that Cepheids with longer periods look brighter. Why did it matter that they were all in one small, distant galaxy?
    answer: Differences in brightness had to be differences in power
    wrong:
      The distance to that galaxy was already known: It was not, and she did not need it to see the pattern.
      All stars in one galaxy have the same luminosity: They vary enormously, and that variation is what she measured.
    hint: Seen from Lima, everyone in Tokyo is about equally far away.
    why: With distance the same for all, a star that looked brighter really was more luminous. Among scattered stars, the pattern would have been hidden.
  law:
    text: Bigger stars pulse more slowly, as bigger bells ring lower. Once the distances to a few nearby Cepheids were measured, the pattern could be labelled with true luminosities. Now timing any Cepheid tells you its power. It is a **standard candle**.
    figure:
      alt: On logarithmic axes, a Cepheid's luminosity rises in a straight line with its period. A slider picks a period, and a read-out gives the luminosity.
      caption: An approximate form of Leavitt's law.
      plot:
        sliders:
          period: { label: Period, min: 5, max: 60, step: 5, value: 5, unit: days }
        let: { power: 3000*(period/10)^1.1 }
        readouts: { Luminosity: '{round(power/100)*100} Suns' }
        x: { min: 1, max: 100, log: true, title: Period (days) }
        y: { min: 100, max: 100000, log: true, title: Luminosity (Suns) }
        series: [{ y: 3000*(x/10)^1.1, from: 2, color: orange }]
        points: [{ x: period, y: power, color: blue, guides: true }]
  read-law:
    gap: A Cepheid reaches its peak on days 3, 33 and 63. Its luminosity is about ___ Suns.
    figure: law
    answer: "10,000"
    wrong: ["800", "3,000", "22,000"]
    hint: The period is the time from one peak to the next.
    why: A period of 30 days gives about 10,000 Suns. Such stars can be picked out tens of millions of light-years away.
  compare:
    text: The inverse-square law does the rest. Two Cepheids with the same period are equally powerful, so if one looks a hundred times fainter, it is ten times as far away.
    formula: d = \sqrt{\frac{L}{4\pi b}}
    symbols: { L: luminosity from the period, b: measured brightness }
    spoken: d is the square root of L over four pi b
  andromeda:
    estimate: A Cepheid in Andromeda looks a million times fainter than one with the same period that is 2,500 light-years away. How far away is Andromeda?
    answer: 2.5
    unit: million light-years
    tolerance: 0.04
    hint: Take the square root of the brightness ratio.
    why: It is 1,000 times as far. In the 1920s, Edwin Hubble used Cepheids to show that Andromeda is a separate galaxy, far outside our own.
  three-cepheids:
    sort: A 30-day Cepheid is about three times as luminous as a 10-day one. Order these Cepheids by distance.
    answer: ["10 days, brightness 8", "10 days, brightness 2", "30 days, brightness 3", "30 days, brightness 1"]
    ends: [Nearest, Farthest]
    hint: Divide each relative luminosity by the brightness.
    why: The ratios are 1/8, 1/2, 1 and 3, and distance grows as their square root. The third star looks brighter than the second, yet is farther away.
  ladder:
    timeline: Each rung of the cosmic distance ladder rests on the one before. Put these achievements in order.
    answer:
      The size of Earth's orbit is measured: 1672
      Parallax gives the distance to a star: 1838
      Cepheids give the distance to Andromeda: 1924
      Galaxies' distances are shown to track their speeds: 1929
    hint: Ask what each measurement needs to know already.
    why: An error on one rung spreads to all above it. When Cepheids proved to be of two kinds, in the 1950s, the distances to galaxies doubled.
