takeaway: A dissolved solid is still there as scattered particles, and water can hold only so much of it at each temperature.
keywords: [dissolve, sugar, solution, saturated, solubility, crystals, salt water, tea, syrup]
steps:
  vanishing-sugar:
    title: Gone, or hiding?
    text: Put a glass holding 200 g of water on the scales, and stir in 20 g of sugar until you cannot see a single grain. What does the liquid weigh now?
    reveal: "**220 g.** Every bit of the sugar is still there, as one sip will tell you."
    icon: teacup-without-handle
  crumbling:
    text: Water particles jostle the crystal and cling to the sugar particles on its **outside**, carrying them off one by one. Alone, each is far too small to see. The sugar has **dissolved**, and the clear mixture is a **solution**.
    figure:
      alt: A block of sixteen sugar particles sits in a glass of water particles. Over time the outer ones leave first, until all are spread through the water.
      drawing:
        height: 184
        sliders:
          time: { label: Time, min: 0, max: 10, step: 1, value: 3 }
        let:
          delays: [0, 1, 1.5, 0.5, 2, 4, 4, 2, 3, 5.5, 5.5, 3, 4.5, 6.5, 6.5, 4.5]
        svg: |
          <rect x=20 y=20 w=210 h=158 rx=8 fill=blue-soft/>
          <repeat n=130><circle cx={28 + i%13*15.6 + noise(i)*6} cy={27 + floor(i/13)*15.4 + noise(i + 200)*6} r=4.5 fill=blue-mid opacity=0.5/></repeat>
          <path d="M19 6 V170 q0 9 9 9 H222 q9 0 9 -9 V6" color=muted sw=3/>
          <circle cx=252 cy=76 r=8 fill=orange-mid stroke=orange sw=1/><text x=266 y=76 anchor=start>Sugar</text><circle cx=252 cy=104 r=4.5 fill=blue-mid/><text x=266 y=104 anchor=start>Water</text>
          <repeat n=16><circle cx="{lerp(101 + i%4*16, 34 + i%4*52 + noise(i + 5)*26, clamp((time - delays[i])/3.5, 0, 1))}" cy="{lerp(121 + floor(i/4)*16, 32 + floor(i/4)*38 + noise(i + 31)*20, clamp((time - delays[i])/3.5, 0, 1))}" r=8 fill=orange-mid stroke=orange sw=1/></repeat>
  race:
    sort: Equal amounts of sugar go into four glasses of water. Order them by how soon it all dissolves.
    answer: ["Powder, hot water, stirred", "Coarse grains, hot water, stirred", "Coarse grains, cold water, stirred", "One big crystal, cold water, left alone"]
    ends: [Soonest, Latest]
    hint: Water can only attack the surface, and hot particles move faster.
    why: Fine grains expose more surface. Heat makes the water jostle harder, and stirring keeps bringing fresh water to the sugar.
  limit:
    title: Water gets full
    text: Keep adding sugar, and eventually particles rejoin the crystals as fast as they leave. The solution is **saturated**, and the extra sits on the bottom however long you stir. Heat raises the limit a great deal for sugar, but hardly at all for salt.
    figure:
      alt: A graph of the most that dissolves in 100 grams of water. Sugar climbs from about 200 grams at 20 degrees to 290 at 60 and 360 at 80. Salt stays between 36 and 38 grams.
      caption: Rounded values.
      plot:
        sliders:
          temperature: { label: Temperature, min: 0, max: 80, step: 20, value: 40, unit: °C }
        let: { sugar: [180, 200, 240, 290, 360], salt: [36, 36, 36, 37, 38] }
        readouts: { Sugar: '{sugar[temperature/20]} g', Salt: '{salt[temperature/20]} g' }
        x: { min: 0, max: 80, step: 20, unit: °C }
        y: [0, 400, Grams that dissolve in 100 g of water]
        series:
          - { points: [[0, 180], [20, 200], [40, 240], [60, 290], [80, 360]], smooth: true, label: Sugar, color: orange }
          - { points: [[0, 36], [40, 36], [80, 38]], label: Salt, color: blue }
        points: [{ x: temperature, y: 'sugar[temperature/20]', color: orange, guides: true }]
  leftover:
    gap: You stir 250 g of sugar into 100 g of water at 20 °C for as long as you like. About ___ g stays undissolved.
    figure: limit
    answer: 50
    hint: Set the temperature and read off how much the water can hold.
    why: At 20 °C the water holds about 200 g, which leaves 50 g. Stirring gets you to the limit sooner, but cannot raise it.
  getting-it-back:
    icon: candy
    text: Dissolving can be undone. Lower the limit, by **cooling** the solution or letting water **dry away**, and the particles that no longer fit build crystals. In Iran, sugar crystals grown on sticks from hot syrup are served with tea.
  rock-candy:
    estimate: You saturate 100 g of water with sugar at 80 °C, then leave it covered at 20 °C for weeks. How much sugar can turn into crystals?
    figure: limit
    answer: 160
    unit: g
    hint: Compare what the water holds when hot with what it holds when cool.
    why: The hot water took about 360 g, but cool water keeps only 200 g. The other 160 g slowly comes out as crystals.
  salt-ponds:
    tap: At Maras in Peru, families harvest salt from a warm, very salty spring. Which method would recover the most salt?
    figure: limit
    answer: Drying it in shallow ponds
    wrong:
      Chilling it in covered tanks: That works for sugar. Salt's line is almost flat, so cold water holds nearly as much.
      Letting it settle in sealed jars: Dissolved particles never settle. The moving water particles keep them mixed.
    hint: Check how much salt's limit changes with temperature.
    why: Cooling barely lowers the limit for salt, so the water itself has to go. At Maras, the sun dries thousands of small terraced ponds.
  last-sip:
    tap: A little sugar is fully dissolved and stirred evenly through a bottle of water. After a week sealed on a shelf, where is it sweetest?
    answer: It is equally sweet throughout
    wrong:
      At the bottom: A sweet last sip of tea comes from sugar that never dissolved or mixed in the first place.
      Just under the surface: Dissolved sugar does not float up like oil. It is held among the water particles.
    hint: Do the water particles ever stop moving?
    why: Endless jostling keeps the sugar particles evenly spread. A solution does not unmix itself.
