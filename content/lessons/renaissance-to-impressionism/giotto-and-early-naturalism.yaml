takeaway: Around 1300, Giotto used shading, overlap and human gesture to turn holy figures into solid people sharing a space.
keywords: [Giotto, medieval art, Byzantine icon, Padua, Lamentation, naturalism, early Renaissance, gold background]
steps:
  two-saints:
    title: From sign to body
    text: In the 1200s, Italian painters followed **Byzantine** icons. Saints hover on gold, their robes patterned with golden lines. That was a choice, suited to beings outside ordinary space and time. Around 1300, Giotto of Florence made a different one. Slide from one manner to the other.
    figure:
      alt: A slender saint with gold lines on a flat robe floats on gold. With the slider, the figure broadens, gains shaded folds and stands on the ground under a blue sky.
      caption: A sketch of the two manners.
      drawing:
        height: 230
        sliders:
          change: { label: Towards Giotto, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        let: { amount: change/100 }
        svg: |
          <defs><linearGradient id=modelling><stop offset=0 stop-color=#f3b9a0/><stop offset=0.45 stop-color=#b5503f/><stop offset=1 stop-color=#4f1c1a/></linearGradient></defs>
          <rect x=60 y=0 w=200 h=230 fill=#d9ae45/>
          <g opacity={amount}><rect x=60 y=0 w=200 h=230 fill=#35598f/><path d="M60 160L110 172L200 164L260 120V230H60Z" fill=#a89f86/></g>
          <g transform="translate(160 {amount*10})"><circle cx=0 cy=36 r=27 fill=#e8c55e stroke=#9a7420 sw=1.2/>
            <g transform="scale({0.72+amount*0.38} 1)"><path d="M-16 196l-4 {14-amount*8}M14 196l4 {14-amount*8}" stroke=#d3a27a sw=9/>
              <path d="M-12 52Q-38 58 -42 100L-46 198H46L42 100Q38 58 12 52Z" fill=#8e3430/>
              <g opacity={amount} fill="url(#modelling)"><path d="M-12 52Q-38 58 -42 100L-46 198H46L42 100Q38 58 12 52Z"/><path d="M-24 118L-38 198H-12ZM0 122L-10 198H16Z"/><path d="M-36 72Q-46 116 -4 118L0 104Q-24 100 -24 74ZM36 72Q46 116 4 118L0 104Q24 100 24 74Z"/></g>
              <g opacity={1-amount} fill=none stroke=#f0cf6a sw=1.3><path d="M0 58V196"/><repeat n=9><path d="M-34 {72+i*13}L0 {88+i*13}L34 {72+i*13}"/></repeat></g>
            </g>
            <path d="M-5 112L0 92L5 112Z" fill=#e0b48c stroke=#e0b48c sw=3/><ellipse cx=0 cy=38 rx=13 ry=17 fill=#e0b48c/><path d="M4 22Q22 38 3 55Q10 38 4 22Z" fill=#9c6a48 opacity={amount}/><path d="M-14 40Q-17 18 0 18T14 40Q9 27 0 27T-14 40Z" fill=#5a3a22/><path d="M-8 36h4M4 36h4M0 37v7M-3 48h6" transform="translate({-3*amount} 0)" stroke=#5a3a22 sw=1.3/>
          </g>
  what-gives-weight:
    tap: Compare the two ends of the slider. Which change does most to make the robe look round?
    figure: { from: two-saints, alt: "A standing saint in two manners. The first is slender, on gold, in an evenly red robe with gold lines. The second is broader, under a blue sky, in a robe that shades from pale pink on the left to deep red on the right." }
    answer: It is light on one side and dark on the other
    wrong:
      The background has turned from gold to blue: That changes the setting, but a flat shape on blue would still be flat.
      It has a wider outline: A wider cut-out is still a cut-out.
    hint: What tells you that a pillar is not a plank?
    why: Shading from one consistent direction, called modelling, implies a solid that turns away from the light. The gold lines only decorate a surface.
  lamentation:
    text: About 1305, Giotto frescoed a chapel in Padua. In its *Lamentation*, friends mourn the dead Christ. Nobody poses for us. A rocky ridge and nearly every gaze lead down to Mary's face beside her son's. Two mourners are nothing but heavy, cloaked backs.
    figure:
      alt: A ridge slopes down to the lower left, where Mary holds the dead Christ. John bends towards them with his arms flung back. Two cloaked figures sit with their backs to us.
      caption: A sketch of the main figures.
      drawing:
        height: 220
        svg: |
          <rect x=10 y=0 w=300 h=220 fill=#35598f/><path d="M10 164L80 146L310 56V220H10Z" fill=#b5ab92/><path d="M80 160L310 78V220H10V190Z" fill=#857e69/>
          <path d="M282 68V30M282 50L266 30M282 42L298 18M282 32L276 12" fill=none stroke=#3a2e24 sw=3/>
          <path d="M16 190Q10 108 34 104Q52 110 48 190Z" fill=#7c6488/><circle cx=38 cy=98 r=9 fill=#dcae88/>
          <path d="M266 208Q260 116 282 110Q304 116 302 208Z" fill=#6f8a78/><circle cx=280 cy=100 r=14 fill=#e0bb55/><circle cx=278 cy=102 r=9 fill=#dcae88/>
          <path d="M166 118Q206 104 214 180H176Q186 148 166 134Z" fill=#d69a90/><path d="M178 120L224 104M180 128L228 128" stroke=#d69a90 sw=8/><circle cx=160 cy=114 r=14 fill=#e0bb55/><circle cx=160 cy=117 r=9 fill=#dcae88/>
          <path d="M98 130Q138 122 140 190H88Z" fill=#2a3a66/><circle cx=96 cy=138 r=15 fill=#e0bb55/><circle cx=76 cy=158 r=15 fill=#e0bb55/><circle cx=94 cy=142 r=9 fill=#dcae88/>
          <path d="M94 168L146 178" stroke=#d9cba8 sw=17/><path d="M146 178L186 176L222 186" fill=none stroke=#d9cba8 sw=10/><circle cx=79 cy=159 r=9 fill=#d9cba8/>
          <path d="M216 212Q226 190 234 166Q262 160 262 212Z" fill=#b5503f/><circle cx=234 cy=158 r=13 fill=#e0bb55/><circle cx=232 cy=161 r=8 fill=#dcae88/>
          <path d="M24 216Q22 178 42 168Q44 152 56 156Q66 160 62 174Q76 190 72 216Z" fill=#c9bd8e/><path d="M104 218Q100 184 118 176Q118 160 130 161Q141 163 139 177Q158 186 156 218Z" fill=#6f9468/><path d="M139 177Q158 186 156 218H138Q146 196 139 177ZM62 174Q76 190 72 216H58Q66 196 62 174Z" fill=black opacity=0.22/>
  backs:
    gap: When Giotto seats mourners with their backs to us, in front of the body, we seem to be ___.
    figure: lamentation
    answer: standing behind them
    wrong: [looking down from heaven, the ones being mourned, greeted by them]
    hint: When do you see people's backs at a real event?
    why: They close a ring around Christ, which gives the scene depth and makes us the next row of the crowd. Hiding part of the holiest figure was a bold move.
  preaching:
    icon: church
    text: Why then? Travelling friars, such as the followers of Francis of Assisi, were urging townspeople to imagine Bible stories as if they were present. Many historians link the new painting to that preaching. Giotto shows grief as anyone might feel it, down to Saint John flinging back his arms.
  devices:
    match: Match each of Giotto's devices to what it tells the viewer.
    answer:
      Cloth stretched over a knee: There is a body underneath
      One figure partly hides another: The scene has depth
      People look at each other, not at us: A story is going on among them
      A tree and a rock replace gold: This happened on earth
    hint: Ask what would be lost if each were taken away.
    why: Together these make up naturalism, the aim of showing things as they appear in life.
  what-next:
    text: Giotto's world is still a shallow stage. His buildings are like open dolls' houses, and his people cast almost no shadows on the ground. Over a century later, in the 1420s, Masaccio combined Giotto's heavy figures with cast shadows and measured perspective. Renaissance painting builds on that.
  date-them:
    timeline: Order these Italian paintings by their likely dates.
    answer:
      A weightless Madonna in a robe of gold lines: about 1260
      Bulky, shaded figures beside a toy-sized house: about 1305
      Figures casting shadows in a street with one vanishing point: about 1427
    hint: Solid bodies came before measured space.
    why: Asking how a picture treats bodies, space and light lets you place it without knowing who painted it.
