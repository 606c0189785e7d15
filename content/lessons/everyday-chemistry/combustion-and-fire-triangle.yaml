takeaway: A fire is hot fuel reacting with oxygen, and it stops as soon as you remove the fuel, the oxygen or the heat.
keywords: [fire, flame, burning, combustion, fire triangle, oxygen, candle, extinguisher, fuel]
steps:
  wooden-table:
    title: Why is the table not on fire?
    text: Burning is a fast reaction between a fuel and oxygen. A wooden table is good fuel, and it stands in oxygen all day. What is missing?
    reveal: "**Heat.** Wood must reach roughly 300 °C to catch. After that, the reaction supplies its own heat and keeps itself going."
    icon: wood
  inside-a-flame:
    text: A candle shows all three needs, known as the **fire triangle**. Heat melts the wax, which climbs the wick and turns into a gas. That gas is the fuel. It burns where it meets oxygen, and the heat released melts more wax.
    figure:
      alt: A candle flame with wax gas in its dark centre. Oxygen flows in from the sides, and heat travels down to a pool of melted wax.
      drawing:
        height: 220
        svg: |
          <rect x=0 y=0 w=320 h=220 rx=12 fill=#1B1A2E/>
          <ellipse cx=160 cy=88 rx=54 ry=78 fill=#FFB52E opacity=0.1/>
          <path d="M160 12 C176 48 192 90 186 120 C182 150 138 150 134 120 C128 90 144 48 160 12Z" fill=#FFC53D/>
          <path d="M134 116 C134 152 186 152 186 116 C178 138 142 138 134 116Z" fill=#4D8DFF/>
          <path d="M160 78 C170 98 176 112 173 126 C169 141 151 141 147 126 C144 112 150 98 160 78Z" fill=#A8571F/>
          <rect x=124 y=164 w=72 h=56 fill=#F1E4C8/><ellipse cx=160 cy=164 rx=36 ry=9 fill=#FFF6E0/><ellipse cx=160 cy=164 rx=26 ry=5.5 fill=#E6C579/>
          <path d="M160 164 V130 q0 -10 5 -14" color=black sw=3.5/>
          <arrow d="M52 158 Q108 160 128 130" color=#7CC4FF sw=3/><text x=56 y=132 color=#7CC4FF><b>Oxygen</b><br/>from the air</text>
          <path d="M102 66 L155 106" color=white sw=1/><text x=68 y=56 color=white><b>Fuel</b><br/>wax gas</text>
          <arrow d="M196 96 Q222 130 192 156" color=#FF8A65 sw=3/><text x=262 y=122 color=#FF8A65><b>Heat</b><br/>melts the wax</text>
  put-it-out:
    match: Match each way of stopping a fire to what it mainly takes away.
    answer:
      Sliding a lid over a burning pan: Oxygen
      Clearing a strip of bush ahead of a wildfire: Fuel
      Hosing glowing embers: Heat
    hint: Ask what can no longer reach the fire, or what the fire loses.
    why: A lid shuts out air, a bare strip leaves nothing to burn, and water soaks up heat. Losing any one of the three is enough.
  jar:
    text: Air is about 21% oxygen. Trap a candle under a jar, and it starts to use up its supply. Slide the time forward, and notice how much oxygen is left at the moment when the flame dies.
    figure:
      alt: A candle under a one-litre jar. Its flame shrinks as the oxygen falls by one percentage point every 4 seconds from 21 per cent, and goes out at 20 seconds.
      caption: An example with a one-litre jar. Each dot is 1% of the air.
      drawing:
        height: 184
        sliders:
          time: { label: Time, min: 0, max: 28, step: 4, value: 0, unit: s }
        let: { oxygen: 'max(16, 21 - time/4)' }
        readouts: { Oxygen: '{oxygen}%', Flame: "{time < 20 ? 'burning' : 'out'}" }
        svg: |
          <path d="M90 170 V44 Q90 10 124 10 H196 Q230 10 230 44 V170" fill=surface stroke=muted sw=3/>
          <rect x=50 y=170 w=220 h=9 rx=4 fill=brown-mid/>
          <rect x=148 y=116 w=24 h=54 rx=3 fill=#F1E4C8 stroke=brown sw=1/>
          <circle cx=248 cy=60 r=4 fill=blue/><text x=258 y=60 anchor=start>Oxygen</text>
          <repeat n=21><circle if="(i*8)%21 < oxygen" cx="{i < 18 ? 101 + i%2*82 + noise(i + 2)*36 : 140 + (i - 18)*20}" cy="{i < 18 ? 38 + floor(i/2)*15 : 24 + noise(i)*20}" r=4 fill=blue/></repeat>
          <g if="time < 20" transform="translate(160 113) scale({1 - time/26})"><path d="M0 -52 C8 -34 17 -16 11 -6 Q0 6 -11 -6 C-17 -16 -8 -34 0 -52Z" fill=orange-mid/><path d="M0 -30 Q12 -4 0 -2 Q-12 -4 0 -30Z" fill=yellow-mid/></g>
          <path d="M160 116 v-9"/><path if="time >= 20" d="M160 102 q-9 -12 0 -22 t0 -24" color=grey-mid sw=3/>
  when-it-dies:
    tap: A candle goes out under a jar. What is the air inside like at that moment?
    figure: jar
    answer: It still has most of its oxygen
    wrong:
      It has no oxygen left: Slide to the moment when the flame dies, and count the dots.
      It has about half of its oxygen left: Half would be 10 or 11%. The flame gives up well before that.
    hint: Compare the reading at the start with the reading at the end.
    why: At around 16% oxygen, the reaction is too slow to keep itself hot. The flame dies with about three quarters of the oxygen unused.
  bigger-jar:
    estimate: One candle burns for 20 seconds under a one-litre jar. Roughly how long would two such candles last together under a three-litre jar?
    answer: 30
    unit: seconds
    tolerance: 0.15
    hint: Scale up for the extra air, then allow for how fast it is being used.
    why: Three times the air would last one candle 60 seconds. Two candles use it twice as fast, so expect about 30.
  blowing:
    title: One breath, two results
    text: Blow on a candle and it goes out. Blow on a campfire and it flares up. How can both be true?
    reveal: A breath **brings oxygen** but **carries off heat** and fuel gas. A tiny flame loses everything at once. Thick embers have heat to spare, so they welcome the oxygen.
  kindling:
    sort: Thin things heat through quickly, and water steals heat. Order these by how easily one match would light them.
    answer: [Dry wood shavings, A dry twig, A dry log, A soaking wet log]
    ends: [Easiest, Hardest]
    hint: All are the same fuel. Think about how much must be heated before any of it catches.
    why: A match can bring a thin shaving to 300 °C in a moment. A log draws the heat away, and a wet one must dry out first.
  pan-fire:
    icon: fire-extinguisher
    text: Water is not always the answer. Thrown on burning cooking oil, it sinks, flashes into steam and blasts the oil into a mist. Every droplet then has oxygen all round it, and the result is a fireball. **Never put water on burning oil.**
  lid-off:
    gap: A lid smothers a pan fire, but the flames leap back when it is lifted seconds later. The oil had kept its ___.
    answer: heat
    wrong: [oxygen, flames, smoke]
    hint: Lifting the lid restores one side of the triangle, and the oil is another. What is the third?
    why: The oil was still hot enough to catch, and lacked only air. Turn off the cooker and leave the lid on until the pan is cold.
