takeaway: Egyptian artists drew each part of a thing from its clearest side, so a picture shows what is there rather than one glimpse of it.
keywords: [Egypt, Egyptian art, sideways, profile, composite view, tomb painting, grid, pharaoh]
steps:
  try-it:
    title: Try standing like this
    text: Point your feet and your nose at one wall, and turn both shoulders square to the next. Now make one eye look out from the side of your head. Nobody in ancient Egypt stood like that. The figure is assembled from several viewpoints, in a **composite view**.
    figure:
      alt: An Egyptian man in a white kilt. His head, legs and feet are seen from the side, and his eye and shoulders from the front.
      drawing:
        height: 250
        sliders:
          part: { label: Part, stages: [Head, Eye, Shoulders, Legs], value: 0 }
        let:
          notes: ["From the side, for the nose and chin", "From the front, as a full almond", "From the front, so both arms show", "From the side, for the stride"]
          centres: [36, 31, 70, 196]
          widths: [28, 12, 48, 62]
          heights: [27, 8, 18, 50]
          offsets: [100, 107, 100, 112]
        svg: |
          <rect x=8 y=0 w=192 h=250 rx=6 fill=#ecdcb4/>
          <g stroke=#c9604a sw=0.6 opacity=0.5><repeat n=19><path d="M8 {240-i*12}H200"/></repeat><repeat n=15><path d="M{20+i*12} 24V240"/></repeat></g>
          <g fill=#a9552e stroke=#4a2513 sw=1>
            <path d="M102 146H122L130 170L138 228L164 236V240H126L127 226Q112 196 116 174ZM84 146H104L94 172L80 228L106 236V240H68L70 226Q68 194 79 172Z"/>
            <path d="M93 44H106V55L132 60Q139 62 139 72L141 100L140 130Q146 144 135 145Q128 142 132 130L129 102L124 78L112 108H88L77 78L71 102L69 130Q73 144 64 145Q56 142 61 130L59 100L61 72Q61 62 68 60L93 55Z"/>
            <path d="M92 22H113L114 30L119 38L114 40L115 43L112 49L98 48Z"/>
          </g>
          <path d="M114 24Q108 12 94 15Q80 20 83 38L85 52H97L98 30Q104 24 114 24Z" fill=#1d1a1c/>
          <path d="M102 31Q107 26 112 31Q107 35 102 31Z" fill=white stroke=#1d1a1c sw=1/><circle cx=107 cy=31 r=1.8 fill=#1d1a1c/>
          <path d="M84 60Q100 80 116 60" fill=none stroke=#2d8c93 sw=7/>
          <path d="M87 108H113L130 154H80Q78 126 87 108Z" fill=#fbf7ea stroke=#4a2513 sw=1/><path d="M86 114H115M110 114Q106 142 86 154" fill=none stroke=#4a2513 sw=1/>
          <ellipse cx={offsets[part]} cy={centres[part]} rx={widths[part]} ry={heights[part]} fill=none stroke=#1f5fd0 sw=2.5/>
          <text x=260 y=120 w=104 bold>{notes[part]}</text>
  purpose:
    text: This was not clumsiness. Egyptian statues show that artists knew exactly how bodies fit together. The usual explanation is that a tomb picture served the dead person for ever, so it had to be complete. An arm hidden behind the body, or a foot shrunk to a stub, would not do.
  clearest-side:
    match: Think like an Egyptian painter. Match each creature to the view that shows it most completely.
    answer:
      A beetle's six legs: From above
      A cow's body and legs: From the side
      An owl's flat face: From the front
    hint: Imagine each as a shadow. From where could you recognise it best?
    why: Egyptian artists chose just these views. Their owl even has a side-on body with a face turned to the front.
  pond:
    text: Places get the same treatment. This garden follows one painted for an official called Nebamun, around 1350 BCE. No camera could take this picture, but a gardener could rebuild the garden from it.
    figure:
      alt: A pond drawn as a perfect rectangle, containing fish and ducks in profile. Trees in profile stand along its edges, and those at one end lie sideways.
      caption: A simplified sketch.
      drawing:
        height: 200
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=6 fill=#ecdcb4/><rect x=72 y=58 w=216 h=84 fill=#6ea9c4 stroke=#3c3a34 sw=5/>
          <repeat n=12><g transform="translate({i < 10 ? 92+(i%5)*44 : 66} {i < 5 ? 54 : i < 10 ? 196 : 80+(i-10)*42}) rotate({i < 10 ? 0 : -90})"><path d="M0 0V-20" stroke=#7a4a26 sw=4/><path d="M0 -48Q24 -28 15 -14H-15Q-24 -28 0 -48Z" fill="{i%2 == 0 ? '#4f7d4a' : '#7f9a55'}"/><circle cx=-6 cy=-22 r=2 fill=#c9502e/><circle cx=6 cy=-25 r=2 fill=#c9502e/><circle cx=0 cy=-34 r=2 fill=#c9502e/></g></repeat>
          <repeat n=3><g transform="translate({112+i*66} 120)"><path d="M18 0Q2 -14 -12 -2L-21 -8V8L-12 2Q2 14 18 0Z" fill=#d9a58a stroke=#3c3a34 sw=1/><circle cx=11 cy=-1 r=1.3 fill=#3c3a34/></g><g transform="translate({114+i*66} 88)"><path d="M-20 -4Q-4 -8 6 -4L7 -16Q12 -22 16 -16L23 -13L13 -12Q20 8 0 8Q-12 8 -20 -4Z" fill=#fbf7ea stroke=#3c3a34 sw=1/></g></repeat>
  viewpoints:
    tap: Which part of this garden is drawn as if seen from above?
    figure: { from: pond, alt: "A rectangular pond with fish and ducks in it and trees around it." }
    answer: The pond
    wrong:
      The trees: From above, a tree is a round blob. These show their trunks.
      The ducks: You can see the curve of each neck and breast, which needs a side view.
      The fish: From above, a fish is a thin sliver.
    hint: Which shape would look squashed to someone standing in the garden?
    why: Only from above is the pond a true rectangle. Everything in and around it is turned to show its own clearest outline.
  grid:
    text: To keep figures consistent, workshops first marked the wall with a red grid. For many centuries a standing person measured **18 squares** from soles to hairline, with the knee at line 6 and the elbow at line 12. To enlarge a design, they simply drew bigger squares.
  temple-wall:
    estimate: A standing figure is 18 squares to the hairline, with the knee at line 6. On a temple wall, a king's hairline is 5.4 m above his soles. How high is his knee?
    answer: 1.8
    unit: m
    tolerance: 0.03
    hint: Find the size of one square.
    why: Each square is 0.3 m, so the knee is at 1.8 m. Many painters could work on one giant figure, and the parts would fit.
  rule-breakers:
    icon: musical-notes
    text: The style lasted about 3,000 years, but it bent with rank. Gods, kings and tomb owners keep the timeless pose. Workers and entertainers crouch, twist and tumble. In Nebamun's own tomb, two musicians look straight out at us.
  fragment:
    gap: A fragment of Egyptian tomb painting shows someone bent over backwards, with hair flying. The figure is most likely ___.
    answer: a hired dancer
    wrong: [the tomb's owner, a queen, a god]
    hint: Who could be shown caught in a passing moment?
    why: Lively poses belong to minor figures. The more important the person, the more strictly the rules were kept.
