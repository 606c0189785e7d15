takeaway: At a front, warm air is lifted over cold, gently at a warm front to give long, steady rain and steeply at a cold front to give a short, heavy burst.
keywords: [front, warm front, cold front, air mass, rain, forecast, depression, temperature drop, halo]
steps:
  sudden:
    title: Summer to winter in a day
    icon: thermometer
    text: On 11 November 1911, Springfield in Missouri basked in a record 27 °C in the afternoon. By midnight it was a record −11 °C. Air cannot cool that quickly. So what happened to it?
    reveal: It was **replaced**. Different air had arrived from Canada.
  air-masses:
    text: Air that sits over one region for days takes on its character. It becomes cold near the poles and warm in the tropics, damp over sea and dry over land. Such a body of air, often thousands of kilometres wide, is an **air mass**.
  sources:
    match: Match each birthplace to the air mass that it makes.
    answer: { Siberia in winter: Cold and dry, The sea near Iceland: Cold and damp, The Sahara: Hot and dry, The Caribbean Sea: Warm and damp }
    hint: Latitude sets the temperature, and the surface sets the moisture.
    why: Much of a day's weather depends simply on where its air has come from.
  warm-front:
    text: Air masses mix only slowly. They meet along a boundary called a **front**, where the lighter warm air goes over the cold. At a **warm front**, warm air is advancing, and slides up a very gentle slope. Its highest clouds arrive long before it does.
    figure:
      alt: A warm front slopes up ahead of itself over cold air. A town 900 km ahead sees high wisps, at 600 km a milky sheet, and within 300 km low cloud with steady rain.
      caption: The real slope is only about 1 in 150.
      drawing:
        height: 190
        sliders:
          distance: { label: Distance from the front, min: 0, max: 900, step: 100, value: 900, unit: km }
        readouts: { Your sky: "{distance > 700 ? 'high wisps' : distance > 300 ? 'a thickening sheet' : distance > 0 ? 'steady rain' : 'milder, rain easing'}" }
        svg: |
          <rect x=4 y=4 w=312 h=166 fill=orange-soft/><path d="M34 170L316 36V170Z" fill=blue-soft/><rect x=4 y=170 w=312 h=14 fill=green-mid/>
          <path d="M36 160Q20 130 44 116Q50 88 84 86Q120 66 160 66Q200 54 244 56Q250 62 238 68L128 122Z" fill=grey-mid/>
          <repeat n=4><path d="M{250+i*12} {48-i*5}q12 0 18 -12" color=muted sw=1.5/></repeat>
          <repeat n=7><path d="M{60+i*10} {154-i*4.4}V168" color=blue sw=1.5 dashed/></repeat>
          <path d="M34 170L316 36" color=red/><arrow from=16,44 to=76,44 color=red sw=3/><text x=46 y=24 bold color=red>Warm air</text><text x=256 y=112 bold color=blue>Cold air</text>
          <icon name=house x={34+distance*0.29} y=160 size=28/>
  notice:
    estimate: You see the first high wisps of a warm front that is 900 km away and approaching at 40 km/h. About how long is it until the rain starts?
    figure: warm-front
    answer: 15
    unit: hours
    tolerance: 0.17
    hint: The rain begins well ahead of the front. Find that distance first.
    why: Rain starts about 300 km ahead, so the front has 600 km to travel, which takes 15 hours. It will then rain for about seven more.
  cold-front:
    text: At a **cold front**, cold air is advancing. It shoves in under the warm air like a blunt shovel, throwing it steeply upwards. That builds tall clouds in a narrow band, with heavy rain, gusts and sometimes thunder. Behind it the air is cooler and very clear.
    figure:
      alt: A steep nose of cold air pushes right, under warm air. A single towering cloud with a narrow band of heavy rain stands at the boundary.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=4 w=312 h=156 fill=orange-soft/><path d="M4 44Q170 60 186 160H4Z" fill=blue-soft/><rect x=4 y=160 w=312 h=14 fill=green-mid/>
          <path d="M162 124Q148 108 162 96Q152 76 168 66Q170 40 134 24Q190 8 250 22Q214 40 216 64Q232 76 222 94Q238 110 224 124Z" fill=grey-mid/>
          <repeat n=8><path d="M{170+i*6} 127l-4 31" color=blue sw=1.8/></repeat>
          <path d="M4 44Q170 60 186 160" color=blue/><arrow from=40,130 to=116,130 color=blue sw=3/><text x=70 y=106 bold color=blue>Cold air</text>
          <arrow d="M290 146Q246 146 244 84" color=red sw=3/><text x=280 y=66 bold color=red>Warm air</text>
  burst:
    gap: A cold front's band of rain is 25 km wide and moves at 50 km/h. If you shelter in a café, you will have to wait about ___ minutes.
    answer: 30
    accept: [thirty]
    hint: What fraction of an hour does the band take to pass?
    why: 25 ÷ 50 is half an hour. An old rhyme sums up both fronts. "Long foretold, long last. Short notice, soon past."
  diary:
    tap: A diary reads "Muggy morning. Black clouds at two, then a violent downpour. Sunny by three, but needed a coat." What passed over?
    answer: A cold front
    wrong:
      A warm front: That gives hours of warning and steady rain, and leaves the air milder.
      A bank of fog: Fog forms in still air and brings no downpour.
      A dry air mass from the desert: That would leave it hotter, and would hardly need a coat.
    hint: Compare the air before and after.
    why: A short, heavy burst followed by cooler, clearer air is the mark of cold air cutting under warm.
  passing:
    timeline: A storm system often brings a warm front, then a spell of warm air, then a cold front. Order what you would see.
    answer:
      High wisps in a blue sky: Monday morning
      Hours of steady rain: Monday night
      Mild, grey and damp: Tuesday morning
      A short, gusty downpour: Tuesday afternoon
      Cool, bright and clear: Tuesday evening
    hint: Take the two fronts in turn, with the warm air between them.
    why: This sequence repeats every few days in places such as Ireland, southern Chile and Tasmania. Once you know where you are in it, you know what comes next.
