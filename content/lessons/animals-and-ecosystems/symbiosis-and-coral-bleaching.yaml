takeaway: Reef corals are fed by algae inside their cells, and lasting heat breaks the partnership, leaving the coral white and starving.
keywords: [coral, reef, bleaching, algae, symbiosis, mutualism, parasite, ocean warming, Great Barrier Reef]
steps:
  desert:
    title: A city in a desert
    icon: coral
    text: Tropical seas are clear because so little food floats in them. Yet corals, which are animals, build reefs there that can be seen from space. What do they live on?
    reveal: Mostly **sunlight**, at second hand. A coral keeps a farm of algae inside its own body.
  polyp:
    text: A coral is a colony of tiny **polyps**, each sitting in a cup of white limestone. Golden-brown algae live in its see-through flesh. They make sugar from sunlight and hand much of it over. In return they get shelter, and the polyp's waste as fertiliser.
    figure:
      alt: A slice through a coral polyp. Tentacles surround a mouth above a stomach. Brown dots of algae fill its flesh, and it sits in a stony cup.
      drawing:
        height: 210
        svg: |
          <rect x=4 y=4 w=312 h=202 rx=12 fill=blue-soft/><icon name=sun x=34 y=32 size=38/>
          <repeat n=6>
            <g transform="translate({135+i*10} 104) rotate({-70+i*28})">
              <path d="M0 0Q-6 -36 0 -70" fill=none stroke="#F3CDB4" sw=14/>
              <repeat n=5 as=j><circle cx={-4+5*noise(i*5+j)} cy={-20-j*12} r=2.6 fill="#8A6A16"/></repeat>
            </g>
          </repeat>
          <path d="M122 96Q160 78 198 96L192 178H128Z" fill="#F3CDB4"/><path d="M156 87h8v22Q180 122 176 160H144Q140 122 156 109Z" fill="#C98F78"/>
          <repeat n=12><circle cx={133+(i%2)*50+4*noise(i)} cy={104+floor(i/2)*10} r=2.6 fill="#8A6A16"/></repeat>
          <path d="M60 204Q106 194 110 138H124L130 170H190L196 138H210Q214 194 260 204Z" fill="#F4F1EA" stroke=grey-mid sw=1.5/>
          <label x=274 y=36 to=218,58>Algae</label><label x=268 y=124 to=166,134>Stomach</label><label x=52 y=146 to=116,176 w=80>Limestone skeleton</label>
  shade:
    tap: Mud from a building site keeps the water over a reef cloudy for months. Even corals that no mud lands on stop growing. Why?
    answer: Their algae get too little light
    wrong:
      The polyps can no longer see their prey: Polyps have no eyes. They catch drifting prey by touch.
      Their roots cannot reach clean sand: Corals are animals, and have no roots.
    hint: Trace the coral's food back to its source.
    why: Less light means less sugar from the algae. This is why reef corals grow best in clear, shallow water.
  kinds:
    text: Two species living closely together are in **symbiosis**. If both gain, as here, it is **mutualism**. If one gains and the other is unaffected, it is **commensalism**. If one gains at the other's expense, it is **parasitism**.
  partners:
    match: Match each pair to its kind of partnership.
    answer:
      A shrimp digs a shared burrow while a goby keeps watch: Mutualism
      A tapeworm absorbs a dog's meals: Parasitism
      A tiny mite rides on a beetle, which never notices: Commensalism
    hint: The first animal gains each time. What happens to the second?
    why: The goby gets a home and the shrimp gets a lookout. The dog loses food. The beetle neither gains nor loses.
  heat:
    text: The partnership has a weak point. In water just 1 °C above the usual summer peak, the algae begin to malfunction, and the coral expels them. Its skeleton shows through. This is **bleaching**. Stress builds up, so scientists multiply the extra degrees by the weeks that they last.
    figure:
      alt: A branching coral fades from brown to white as extra heat and weeks increase. Bleaching is likely from 4 degree-weeks, and severe from 8.
      drawing:
        height: 170
        sliders:
          extra: { label: Extra heat, min: 1, max: 3, step: 0.5, value: 1, unit: °C }
          weeks: { label: Weeks, min: 0, max: 10, step: 1, value: 1 }
        let: { stress: extra*weeks, fade: 'clamp((stress - 2)/6, 0, 1)' }
        readouts: { Degree-weeks: '{stress}', Bleaching: "{stress < 4 ? 'unlikely' : stress < 8 ? 'likely' : 'severe'}" }
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=12 fill="#1F7FA6"/><icon name=tropical-fish x=276 y=40 size=34/>
          <path d="M160 152V96L146 60L150 26M160 100L182 64L178 34M182 64L206 42M156 136L116 104L104 60M116 104L76 88L64 64M110 80L126 56M164 138L208 112L226 76M208 112L250 102L262 82M146 60L128 34" fill=none stroke="{rgb(lerp(190, 255, fade), lerp(134, 255, fade), lerp(52, 250, fade))}" sw=13 stroke-linecap=round stroke-linejoin=round/>
          <path d="M50 166Q160 128 270 166Z" fill="#D9C79B"/>
  weeks-to-severe:
    estimate: The sea over a reef stays 2 °C above its usual summer peak. After how many weeks does bleaching become severe?
    figure: heat
    answer: 4
    unit: weeks
    tolerance: 0
    hint: Set the heat, then add weeks until the read-out changes for the second time.
    why: Severe bleaching is expected from about 8 degree-weeks, and 2 °C × 4 weeks = 8. A milder heatwave does the same harm if it lasts longer.
  not-dead:
    text: A bleached coral is still alive, but it is starving. If the water cools soon, algae multiply in it again. If not, it dies and seaweed smothers the skeleton. A badly damaged reef needs ten years or more to regrow, and on many reefs, warming seas now bring heatwaves more often than that.
  decline:
    timeline: Order the events on a reef during and after a long marine heatwave.
    answer: { The water becomes unusually warm: Week 1, Polyps expel their algae: Week 4, White corals use up their reserves and die: Week 10, Seaweed covers the bare skeletons: Week 20 }
    hint: Each event is the cause of the next.
    why: Heat breaks the partnership, the loss of the algae cuts off the food, and only dead skeleton is open to seaweed. The timings vary from reef to reef.
