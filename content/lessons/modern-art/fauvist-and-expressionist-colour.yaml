takeaway: Because light and dark carry a form, the Fauves and Expressionists could set hue free to build a design or convey a feeling.
keywords: [Fauvism, Expressionism, Matisse, Kirchner, Munch, colour, green face, value, modern art]
steps:
  wild-beasts:
    title: A green stripe down her nose
    icon: artist-palette
    text: In Paris in 1905, Henri Matisse showed a portrait of his wife with green across her face. A critic called him and his friends *fauves*, wild beasts. Yet it is easy to see a solid head. Why?
    reveal: We read form mainly from **value**, meaning light and dark. That leaves **hue** free for other work.
  free-hue:
    text: Test it on this head. One slider changes the hues, while each patch stays about as light or dark as before. The other makes the values equal and leaves the hues different.
    figure:
      alt: A head made of flat patches, lit from the left. One slider turns its skin colours to pale yellow on the lit side, green in the middle and dark violet in the shadow. Another makes all the patches equally light.
      caption: An original study in a Fauve manner.
      drawing:
        height: 220
        sliders:
          wildness: { label: Wild hues, min: 0, max: 100, step: 20, value: 100, unit: '%' }
          flatness: { label: Equal values, min: 0, max: 100, step: 20, value: 0, unit: '%' }
        let:
          wild: wildness/100
          flat: flatness/100
          lightColor: "rgb(lerp(lerp(238,250,wild),lerp(172,172,wild),flat),lerp(lerp(200,206,wild),lerp(136,140,wild),flat),lerp(lerp(170,70,wild),lerp(110,30,wild),flat))"
          middleColor: "rgb(lerp(lerp(196,80,wild),lerp(172,60,wild),flat),lerp(lerp(148,180,wild),lerp(136,162,wild),flat),lerp(lerp(116,100,wild),lerp(110,84,wild),flat))"
          shadowColor: "rgb(lerp(lerp(140,150,wild),lerp(174,186,wild),flat),lerp(lerp(96,70,wild),lerp(135,116,wild),flat),lerp(lerp(72,170,wild),lerp(110,206,wild),flat))"
          darkColor: "rgb(lerp(lerp(54,20,wild),lerp(160,110,wild),flat),lerp(lerp(38,34,wild),lerp(140,138,wild),flat),lerp(lerp(30,110,wild),lerp(126,230,wild),flat))"
        svg: |
          <rect x=60 y=0 w=200 h=220 fill={rgb(lerp(140,244,wild),lerp(144,100,wild),lerp(140,64,wild))}/>
          <g fill={darkColor}><ellipse cx=160 cy=76 rx=60 ry=56/><circle cx=160 cy=22 r=20/><path d="M76 220Q90 184 138 180H182Q230 184 244 220Z"/></g>
          <path d="M138 150V184L160 208L182 184V150Z" fill={shadowColor}/>
          <path d="M160 48Q110 52 112 104Q116 160 160 172Z" fill={lightColor}/><path d="M160 48Q210 52 208 104Q204 160 160 172Z" fill={shadowColor}/>
          <g fill={middleColor}><path d="M152 48H172L166 92L172 128L170 170L154 171L158 130L150 126L156 92Z"/><path d="M122 90Q138 80 152 92L148 106H126Z"/><path d="M176 110L198 108L184 132Z"/></g>
          <g fill={darkColor}><ellipse cx=137 cy=97 rx=9 ry=4.5/><ellipse cx=184 cy=97 rx=9 ry=4.5/><path d="M144 146Q160 138 178 146Q160 156 144 146ZM150 127H172L162 133Z"/></g><path d="M122 86Q136 77 150 85M172 85Q186 77 199 86" fill=none stroke={darkColor} sw=3.5/>
  which-destroys:
    tap: Try each slider alone. Which does more damage to the sense of a solid head in light?
    figure: free-hue
    answer: Making the values equal
    wrong:
      Making the hues wild: The head looks strange, but it still has a lit side and a shaded side.
      Both do equal damage: Compare wild hues at full contrast with natural hues at none.
    hint: In which version can you still tell where the lamp is?
    why: Natural colours cannot save a head with no light and dark. With the values right, violet works perfectly well as a shadow.
  design:
    text: Matisse chose each colour for what it did to its neighbours. A green makes a nearby red burn, whatever object it sits on. By then cameras could record appearances, and many painters were asking what else a picture could be. His answer was an arrangement of colours, satisfying in itself.
  swap-colours:
    sort: You are repainting a white egg in Fauve colours, keeping its roundness. Order the paints from highlight to deepest shadow.
    answer: [Lemon yellow, Bright orange, Deep crimson, Navy blue]
    ends: [Highlight, Deepest shadow]
    hint: Imagine each paint in a black-and-white photograph.
    why: Every hue has a value. Put them in order and the egg stays round, with no grey or brown anywhere.
  expression:
    text: In Germany, the **Expressionists** used the same freedom to show inner states, following Van Gogh and Edvard Munch. Ernst Ludwig Kirchner painted Berlin's streets in acid pinks and greens, with splintered shapes. The two groups overlap, but the leaning differs. Matisse sought harmony, and Kirchner often wanted unease.
    figure:
      alt: One street in two manners. On the left it curves gently in warm pink, orange and blue. On the right it is a steep acid-green wedge between leaning dark buildings, with spiky figures.
      caption: Two original sketches of one street.
      drawing:
        height: 160
        svg: |
          <rect x=2 y=0 w=154 h=160 fill=#7cc8cc/><path d="M2 84Q80 62 156 84V160H2Z" fill=#f4b73c/><path d="M30 160Q96 110 74 74H88Q130 110 120 160Z" fill=#f08a94/><path d="M8 92V46L28 32L48 46V86Z" fill=#e8583a/><path d="M20 56h14v16h-14Z" fill=#2f62b8/><path d="M134 110Q126 80 134 54" fill=none stroke=#d63a3a sw=6/><circle cx=130 cy=42 r=23 fill=#35a070/><ellipse cx=84 cy=126 rx=8 ry=17 fill=#2f62b8/><circle cx=84 cy=104 r=6 fill=#e8583a/>
          <rect x=164 y=0 w=154 h=160 fill=#c43c78/><path d="M170 160L252 28L318 160Z" fill=#a8c424/><path d="M164 160V10L196 0L204 40L228 8L244 44ZM318 160V4L290 22L272 2L258 44Z" fill=#1c2240/><path d="M176 50l14 -10l-2 24ZM296 50l12 14l-14 8Z" fill=#e8e04c/>
          <repeat n=3><g transform="translate({220+i*26} {152-(i%2)*22}) rotate({i*9-8})"><path d="M0 0L-10 -48L0 -56L10 -48ZM-9 -68L4 -84L8 -66Z" fill=#14121c/><path d="M-5 -67H6L0 -54Z" fill=#f09ab0/></g></repeat>
  reasons:
    match: Four painters each make a face green. Match the reason to the painter.
    answer:
      The sitter was under sunlit leaves: Impressionist
      The red background needed its opposite: Fauve
      I felt sick with dread: Expressionist
      It is underpaint, and pink will cover it: Medieval panel painter
    hint: Is the colour serving the eye, the design, a feeling or a later layer?
    why: The same patch of paint can have quite different jobs. With modern art, asking what a choice is for gets further than asking whether it is correct.
  no-code:
    text: Do colours have fixed meanings? Franz Marc thought so, and painted horses blue because blue was spiritual. To him yellow was gentle, but his friend Wassily Kandinsky found it shrill and aggressive. White means weddings in some countries and funerals in others.
  dictionary:
    gap: One painter found yellow gentle, while a close colleague found it aggressive. That counts against the claim that the meanings of colours are ___.
    answer: universal
    wrong: [personal, learned, powerful]
    hint: Which claim requires everyone to agree?
    why: Colour does affect us, but its effect depends on neighbours, shapes and the viewer. A painting has to be read as a whole.
