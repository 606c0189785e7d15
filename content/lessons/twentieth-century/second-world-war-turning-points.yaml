takeaway: The Axis could win only a short war, and once the Allies had survived the first blows and secured the sea routes, their far greater production told.
keywords: [Second World War, WW2, Allies, Axis, Stalingrad, Midway, Atlantic, production, Lend-Lease, turning point]
steps:
  peak:
    title: Winning on the map
    text: In mid-1942 Germany held Europe from the Atlantic to southern Russia, and Japan held much of China and nearly all of South-East Asia. On a map, the **Axis** was winning. In the factories, that same year looked very different.
    figure:
      alt: In 1942 the United States built 48,000 aircraft, the Soviet Union 25,000 and Britain 24,000. Germany built 15,000 and Japan 9,000.
      bar:
        title: Aircraft built in 1942 (thousands)
        horizontal: true
        bars: [[United States, 48], [Soviet Union, 25], [Britain, 24], [Germany, 15], [Japan, 9]]
        colors: [blue, blue, blue, red, red]
  exchange-rate:
    estimate: In 1942 the three main Allies built 97,000 aircraft, and Germany and Japan 24,000. How many Allied aircraft had to be destroyed for each Axis one, just to keep pace?
    answer: 4
    unit: aircraft
    tolerance: 0.06
    hint: Compare the rates at which the two sides could replace losses.
    why: 97 ÷ 24 is about 4. A battle in which the Axis destroyed twice what it lost still left it relatively weaker.
  gamble:
    text: Axis leaders knew that they were outweighed, and gambled on speed. They had armed first, so they began with more ready forces. In this model one side starts with 100 units and adds 20 a year. The other starts with only 40, but builds faster.
    figure:
      alt: Two lines of strength over six years. The early starter rises from 100 by 20 a year. The bigger economy rises from 40 at a rate set by a slider, and overtakes it sooner the faster it builds.
      caption: An invented model, without battle losses.
      plot:
        sliders:
          buildRate: { label: Bigger economy builds, min: 20, max: 80, step: 10, value: 30, unit: a year }
        x: { min: 0, max: 6, step: 1, title: Years of war }
        y: [0, 300, Strength]
        series:
          - { y: 100+20*x, color: red, label: Early starter }
          - { y: 40+buildRate*x, color: blue, label: Bigger economy }
  window:
    gap: One side starts with 100 units and adds 20 a year. Its enemy starts with 40 and adds 50 a year. The first side loses its lead after ___ years.
    figure: gamble
    answer: 2
    accept: [two]
    hint: How large is the lead, and how fast does it shrink?
    why: A lead of 60 shrinks by 30 a year. The weaker economy must force a surrender within that window, and the stronger one needs only to refuse.
  survival:
    text: The knockout worked against France in 1940. But China and Britain would not give in. In 1941 the Soviet Union lost millions of soldiers, moved some 1,500 factories east by rail and stopped the Germans outside Moscow. That December, Japan attacked Pearl Harbor and Hitler declared war on the United States.
  france:
    tap: In May 1940 France, Britain and their empires had a larger combined economy than Germany. France fell in six weeks. What does this show about economic strength?
    answer: It counts only if you last long enough to use it
    wrong:
      It has no real bearing on who wins a modern war: It had an enormous bearing on the long war that followed.
      It must have been measured wrongly: The figures are sound. Next year's output cannot stop this month's attack.
      It matters most in the opening weeks: At the start, what counts is the forces that exist and how they are led.
    hint: Think about where on the time axis France was beaten.
    why: Resources made Allied victory likely in a long war. Strategy, distance and the will to endure decided whether the war would be long.
  atlantic:
    text: Output also had to arrive. German submarines tried to sink ships faster than they could be built, until radar, codebreaking and long-range aircraft defeated them in May 1943. American troops could then mass in Britain. Other convoys brought the Soviet Union food, fuel and some 400,000 vehicles.
    figure:
      alt: Allied merchant shipping lost and built, in millions of tons. In 1941, 4.3 lost and 2 built. In 1942, 7.8 lost and 7.2 built. In 1943, 3.2 lost and 14.6 built.
      caption: Approximate. Losses are from all causes.
      bar:
        title: Allied merchant ships (million gross tons)
        series: [Lost, Built]
        colors: [red, blue]
        bars: [["1941", 4.3, 2], ["1942", 7.8, 7.2], ["1943", 3.2, 14.6]]
  dependencies:
    timeline: Order these stages of the Allied victory in Europe.
    answer:
      Britain survives, preserving a base in the west: 1940
      The United States enters the war: 1941
      The Atlantic is made safe for mass shipping: 1943
      Western armies land in Normandy: 1944
      Soviet troops take Berlin: 1945
    hint: An invasion needs a base, an army and a way to bring one to the other.
    why: The Normandy landings depended on all three earlier stages. Meanwhile the Soviet army, which inflicted most of Germany's military deaths, was advancing from the east.
  turning:
    text: This is why Midway, where Japan lost four aircraft carriers, and Stalingrad, where Germany lost an army, count as turning points. The Allies had suffered worse defeats, but could replace the losses. Arithmetic did not make it cheap. About 27 million Soviet citizens died, and perhaps 14 to 20 million Chinese.
  contributions:
    match: Match each ally to a contribution that the others could not have made.
    answer:
      Soviet Union: Wore down most of the German army
      United States: Outbuilt the whole Axis by itself
      Britain and its empire: Held a base within sight of France
      China: Tied down Japanese armies from 1937
    hint: Think of each one's position and resources.
    why: The Allies pooled their strengths and planned together. Germany and Japan fought two almost separate wars.
