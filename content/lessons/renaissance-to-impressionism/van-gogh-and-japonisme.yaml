takeaway: From Japanese prints Van Gogh took flat colour, bold outlines and daring crops, and joined them to his own thick brushwork.
keywords: [Van Gogh, Japan, japonisme, Hiroshige, woodblock prints, ukiyo-e, Post-Impressionism, flat colour, cropping]
steps:
  collector:
    title: From mud to sunflowers
    icon: sunflower
    text: In 1885 Vincent van Gogh was painting in dusty potato browns. Three years later his pictures blazed. In between he lived in Paris, met the Impressionists, and bought about 660 cheap pictures from one dealer. What were they?
    reveal: "**Japanese woodblock prints.** Japan had been forced open to wider trade in the 1850s, and the craze was called **japonisme**."
  plum:
    text: He traced this design by Hiroshige and copied it in oils. It breaks nearly every European rule. A branch blocks the view, and is sliced off by the frame. The sky is red. Nothing casts a shadow, and we leap from very near to far with little in between.
    figure:
      alt: A huge dark plum branch crosses the front of the picture and runs off its edges. Behind it are small trees on flat green ground, under a sky that turns red at the top.
      caption: A sketch after Hiroshige's Plum Garden at Kameido, 1857.
      drawing:
        height: 240
        svg: |
          <defs><linearGradient id=sky x1=0 y1=0 x2=0 y2=1><stop offset=0.25 stop-color=#cf4040/><stop offset=1 stop-color=#f6e8d4/></linearGradient></defs>
          <rect x=76 y=0 w=168 h=150 fill="url(#sky)"/><rect x=76 y=150 w=168 h=90 fill=#4f9468/><path d="M76 148H244" stroke=#b9a060 sw=4/>
          <repeat n=5><path transform="translate({96+i*32} {166+(i%2)*14})" d="M0 0V-16L-10 -32V-46M0 -16L10 -30L8 -50" fill=none stroke=#55504c sw=2.5/></repeat><repeat n=40><circle cx={82+noise(i)*156} cy={106+noise(i+50)*32} r=1.8 fill=white/></repeat>
          <path d="M108 240Q118 190 102 150L76 110V62L122 128L150 84L146 0H166L172 90L140 152Q150 180 196 196L244 190V210L190 220L170 240Z" fill=#4a4240 stroke=#1c1818/><path d="M168 76L204 54L214 2M204 54L242 46M110 108L112 8" fill=none stroke=#2c2626 sw=3/>
          <repeat n=9><g transform="translate({i < 4 ? 108+(i%2)*9 : 190+(i-4)*10} {i < 4 ? 18+i*20 : 58-((i*3)%5)*10})"><repeat n=5 as=petal><circle cx={3.4*cosd(petal*72)} cy={3.4*sind(petal*72)} r=2.6 fill=#fff8ec/></repeat><circle cx=0 cy=0 r=1.6 fill=#e0b030/></g></repeat>
  rules:
    match: Match each European habit to the alternative that Japanese prints offered.
    answer:
      Round each form with shading: Fill it with one flat colour
      Melt the edges away: Draw a firm outline
      Keep the main object whole: Let the frame slice through it
      Lead the eye gradually into depth: Jump from very near to far
    hint: Each pair gives opposite answers to one question.
    why: Flat areas and outlines come naturally to woodblock printing. To painters raised on shadow and perspective, they showed that a picture could work without either.
  convert:
    text: In 1888 he moved to Arles, hoping that the south of France would be his Japan. There he painted a sower, a subject from the Realist Millet, behind a tree much like Hiroshige's. Make the changes one at a time.
    figure:
      alt: A brownish field with a sower and a small tree. In steps, the colours turn flat yellow, green and violet with outlines, the tree grows to cut across the picture, and thick dashes cover the sky and field.
      caption: The last stage is a sketch after The Sower.
      drawing:
        height: 200
        sliders:
          stage: { label: Change, stages: [Traditional, Flat colour, Cropped tree, Thick strokes], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=112 fill="{stage == 0 ? '#b9b49c' : '#b4c44c'}"/><rect x=0 y=112 w=320 h=88 fill="{stage == 0 ? '#6b5a40' : '#7462a8'}"/>
          <g if="stage == 3"><repeat n=60><path d="M{noise(i)*310} {4+i*1.75}h16" stroke="{i%3 == 0 ? '#e6b498' : '#8fae3c'}" sw=3/><path d="M{noise(i+70)*320} {116+i*1.3}l-12 7" stroke="{i%2 == 0 ? '#463c84' : '#a892c8'}" sw=3.5/></repeat></g>
          <circle cx=84 cy=68 r="{stage == 0 ? 9 : 42}" fill="{stage == 0 ? '#e6dcb4' : '#f8d630'}"/><path if="stage > 0" d="M0 112H320" stroke=#22284a/>
          <g if="stage == 0" fill=black opacity=0.25><ellipse cx=110 cy=190 rx=40 ry=6/><ellipse cx=244 cy=138 rx=26 ry=4/></g>
          <g fill="{stage == 0 ? '#40342a' : '#24384a'}"><path d="M62 190L66 128Q82 112 100 128L108 190H92L86 160L78 190Z"/><circle cx=84 cy=108 r=11/><path d="M68 104Q84 86 100 106ZM68 128L40 156L46 162L74 144Z"/></g>
          <g transform="{stage < 2 ? 'translate(160 58) scale(0.3 0.4)' : 'translate(0 0)'}"><ellipse if="stage < 2" cx=170 cy=0 rx=120 ry=70 fill="{stage == 0 ? '#55583a' : '#2f8a58'}"/><path d="M236 200Q206 130 176 84Q150 44 138 0H162Q172 40 196 70L226 0H238L208 90Q240 140 268 200Z" fill=#4a3020 stroke=#1c1418/></g>
  his-own:
    tap: Step through the changes. Which one could Van Gogh not have learnt from a woodblock print?
    figure: convert
    answer: The thick, ridged strokes
    wrong:
      The tree cut off by the frame: That comes almost directly from Hiroshige's plum tree.
      The loss of shadows: Prints very rarely show cast shadows.
    hint: What is the surface of a print like?
    why: A print is thin ink on smooth paper. The separate strokes grew out of Impressionism, and he made them heavier and more rhythmic.
  beyond:
    text: Monet used colour to record light. Van Gogh exaggerated it to convey feeling, and is known as a **Post-Impressionist**. He never visited Japan, and imagined its artists as simple, monk-like lovers of nature. In fact, the prints were commercial products from one of the world's largest cities.
  spot-influence:
    gap: In an 1891 print by the American Mary Cassatt, the clearest sign of Japanese influence would be ___.
    answer: flat, outlined patterns
    wrong: ["deep candlelit shadows", "smoky blended edges", "a calm, shaded pyramid"]
    hint: The other choices belong to earlier European styles.
    why: Cassatt, Degas and Toulouse-Lautrec all borrowed from the prints. Through posters, the look passed into modern graphic design.
  whole-course:
    timeline: Use space, light and subject to order these five paintings.
    answer:
      An ideal family in a calm pyramid: about 1505
      A violent instant in a shaft of light: about 1620
      A tiny wanderer before endless mist: about 1815
      A riverbank in dabs, with blue shadows: about 1875
      Outlined cypresses under a swirling sky: "1889"
    hint: Think of balance, drama, awe, perception and expression.
    why: They are High Renaissance, Baroque, Romantic, Impressionist and Post-Impressionist. After centuries of deepening the picture, painters had begun to flatten it again.
