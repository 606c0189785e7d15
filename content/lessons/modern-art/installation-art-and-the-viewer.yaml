takeaway: An installation makes a whole space the artwork, so the visitor's movement and choices become part of its material.
keywords: [installation art, Yayoi Kusama, infinity room, immersive, site-specific, mirrors, participation, contemporary art]
steps:
  sun:
    title: Why is everyone lying on the floor?
    icon: sun
    text: In 2003 Olafur Eliasson put half a disc of lamps, mist and a mirrored ceiling in a vast London hall. Visitors saw a whole sun, lay down beneath it and waved at their reflections. Which part was the artwork?
    reveal: All of it, **including them**. You stand before a painting and walk around a statue, but you are inside an **installation**.
  mirrors:
    text: Yayoi Kusama has built mirrored rooms since 1965. Facing mirrors copy a few lamps without end, and the walls seem to vanish. You are copied too, ever smaller, until you are one more dot. She calls this loss of self in a pattern *self-obliteration*.
    figure:
      alt: A visitor in a small dark room with a few coloured lamps. With more reflections, lamps and copies of the visitor recede in all directions. The room seems 4 m deep with none, and 12 m with two.
      caption: An original sketch of the principle.
      drawing:
        height: 210
        sliders:
          reflectionCount: { label: Reflections, min: 0, max: 5, step: 1, value: 0 }
        let: { lamps: ['#ffd45a', '#ff7c9c', '#6cd8e8', '#a4e87c'] }
        readouts: { Room seems: '{4*(reflectionCount+1)} m deep' }
        svg: |
          <rect x=0 y=0 w=320 h=210 fill=#0e1020/>
          <path d="M0 0L60 36H260L320 0M0 210L60 174H260L320 210M60 36V174M260 36V174" fill=none stroke=#6a7090 sw=1 opacity={1/(1+reflectionCount^2)}/>
          <repeat n=6 as=depth><g if="depth <= reflectionCount" opacity={1-depth*0.12}><repeat n=48><circle if="i < 8+depth*9" cx={8+noise(i+depth*50)*304} cy={105+(noise(i+depth*50+400)-0.5)*(196-depth*22)} r={5.5/(1+depth*0.8)} fill={lamps[i%4]}/></repeat>
            <repeat n=2><g transform="translate({160+(2*i-1)*150*depth/(depth+1.5)} 105) scale({1/(1+depth*0.8)})" fill=#8a90b4><circle cx=0 cy=0 r=9/><path d="M-13 14Q0 8 13 14L15 52H9L8 92H2L0 56L-2 92H-8L-9 52H-15Z"/></g></repeat></g></repeat>
  apparent-depth:
    estimate: Try the slider to find the rule. If you could make out 14 reflections in this 4 m room, how deep would it seem?
    figure: mirrors
    answer: 60
    unit: m
    tolerance: 0.04
    hint: Each reflection adds one more room to the real one.
    why: Fifteen rooms of 4 m make 60 m. What Kusama is really shaping is your sense of where you are.
  site:
    text: Some works are **site-specific**, made for one place. In 2007 the Colombian artist Doris Salcedo opened a crack 167 m long in the floor of that same London hall, at Tate Modern. She spoke of borders, and of the immigrant's experience. Visitors found themselves on one side or the other.
    figure:
      alt: A jagged crack runs the length of a huge bare hall, with small visitors on both sides of it.
      caption: A free sketch.
      drawing:
        height: 170
        let: { positions: [110, 204, 238], baselines: [124, 112, 146] }
        svg: |
          <rect x=0 y=0 w=320 h=170 fill=#6f7278/><rect x=122 y=0 w=76 h=70 fill=#8f9298/><path d="M0 170V140L122 70H198L320 140V170Z" fill=#bdbab2/><repeat n=4><path d="M{122-110/(1+i*i*0.6)} 0V{70+63/(1+i*i*0.6)}M{198+110/(1+i*i*0.6)} 0V{70+63/(1+i*i*0.6)}" stroke=#33363c sw={6-i}/></repeat><path d="M152 6V54M168 6V54" stroke=#e9eef2 sw=6/>
          <path d="M160 70L154 82L167 92L150 108L170 124L138 146L150 170H166L150 148L179 124L155 108L170 92L156 82Z" fill=#1c1c1e/>
          <repeat n=3><g transform="translate({positions[i]} {baselines[i]}) scale({(baselines[i]-56)/100})"><circle cx=0 cy=-44 r=5 fill=#8a5636/><path d="M0 -33V-20" stroke="{i == 0 ? '#b5372a' : '#27508f'}" sw=11/><path d="M-3 -16V0M3 -16V0" stroke=#22262e sw=4/></g></repeat>
  move-it:
    tap: A crack about exclusion runs through the floor of a great European museum. What would an exact copy in a desert lose above all?
    answer: The institution that it splits
    wrong:
      Its carefully designed shape: An exact copy keeps the shape.
      The touch of the artist's own hand: A team built the original too.
    hint: What is being cracked, apart from concrete?
    why: In the museum, it suggests a fault in the foundations of a culture. In a desert, it would suggest dry weather.
  sweets:
    icon: candy
    text: Other works need you to act. In 1991 Felix Gonzalez-Torres, whose partner Ross died of AIDS that year, made a portrait of him as a heap of wrapped sweets. Its ideal weight, 79 kg, is often taken to be Ross's. Visitors may take one, and the museum may refill the heap.
  rope:
    gap: A museum ropes off Gonzalez-Torres's heap of sweets so that none can ever be taken. It has preserved the material but removed the ___.
    answer: slow wasting away
    wrong: [bright colour, ideal weight, market price]
    hint: What do visitors cause, one sweet at a time?
    why: Many see the dwindling heap as a body in illness, and each visitor shares in both its sweetness and its loss. Protecting the object would stop the work.
  viewer-role:
    sort: Order these works by how much the visitor physically does.
    answer: [A portrait seen from one spot, A statue to be circled, A mirrored room to be entered, A white room that visitors cover with stickers]
    ends: [Least, Most]
    hint: Go from looking, to moving, to changing the work.
    why: The last is Kusama's Obliteration Room, which would stay blank without its audience.
  questions:
    text: Sceptics say that installations have become funfairs for selfies. A fair test is whether the experience leaves you noticing or thinking anything new. The same approach works for all modern art. Ask which old rule the artist has dropped, and what dropping it makes possible.
  century:
    timeline: Order these rules by when the movements of modern art gave them up.
    answer:
      Colours must match the subject: "1905"
      A picture has one viewpoint: about 1909
      The artist must make the object: "1917"
      There must be a lasting object at all: 1960s
    hint: Think of Fauves, Cubists, Dada and conceptual art.
    why: Each step made the next thinkable. None abolished what came before, and people still paint portraits, but now as a choice.
