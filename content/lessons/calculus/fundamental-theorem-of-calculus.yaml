takeaway: Area under a curve grows at a rate equal to the curve's height, so you can find an integral exactly by reversing a derivative.
keywords: [fundamental theorem, antiderivative, integration, area, Newton, Leibniz, accumulation, integral]
steps:
  roller:
    title: Painting under a curve
    icon: paintbrush
    text: You paint a wall from left to right, advancing at a steady pace. The wall's top edge rises and falls. At which point are you using paint fastest?
    reveal: Where the wall is **tallest**. That plain fact links areas to gradients, and so joins the two halves of calculus.
  area-so-far:
    text: Let A(x) be the area painted so far. A small step h adds a strip of about f(x) × h, so the area grows at the rate f(x). The **height** of the upper graph is the **gradient** of the lower. For any unbroken curve, differentiating the area gives the curve back.
    formula: A'(x) = f(x)
    spoken: A prime of x equals f of x
    figure:
      alt: A wavy curve is shaded up to a movable line. Below it, a graph of the shaded area climbs, with a short tangent at the current point.
      drawing:
        height: 256
        sliders:
          position: { label: x, min: 0.25, max: 8, step: 0.25, value: 3.5 }
        let:
          wall: 2 + 1.5*sin(pi*position/4)
          area: 2*position + 6/pi*(1 - cos(pi*position/4))
          edge: 24 + 34*position
        readouts: { Height of f: '{fixed(wall, 1)}', Gradient of A: '{fixed(wall, 1)}', Area A: '{fixed(area, 1)}' }
        svg: |
          <path d="M24 96H300M24 232H300" color=muted sw=1.5/>
          <repeat n=5><text x={24+68*i} y=246 size=12 color=muted>{2*i}</text></repeat>
          <curve x="24+34*t" y="232-7*(2*t+6/pi*(1-cos(pi*t/4)))" to=8 color=purple sw=2.5/>
          <text x=232 y=24 color=blue bold>Curve f</text><text x=70 y=128 color=purple bold>Area so far, A</text>
          <curve x="24+34*t" y="48-36*sin(pi*t/4)" y2="96" to={position} fill=purple-mid opacity=0.5/>
          <curve x="24+34*t" y="48-36*sin(pi*t/4)" to=8 color=blue sw=2.5/>
          <path d="M{edge} 96V{232-7*area}" color=muted dashed sw=1/>
          <path d="M{edge} 96v{-24*wall}" color=orange sw=4/>
          <path d="M{edge-22} {232-7*area+4.53*wall}l44 {-9.06*wall}" color=orange sw=3/><circle cx={edge} cy={232-7*area} r=4.5 fill=orange/>
  dip:
    tap: Between x = 2 and x = 6, the curve f is falling but stays above the axis. What is the area so far, A, doing there?
    figure: { from: area-so-far, alt: 'A wavy curve f is shaded up to a movable line, above a graph of the shaded area A.' }
    answer: Rising more and more slowly
    wrong:
      Falling along with the curve: Short strips still add area. A would fall only if f went below the axis.
      Rising faster and faster: Each new strip is shorter than the one before.
      Staying level: That would need strips of no height at all.
    hint: Think about the size of each new strip that is added.
    why: A′ = f. Since f is positive, A rises. Since f is shrinking, A's gradient is shrinking too.
  theorem:
    text: So there is no need to add slices. Find any function F whose derivative is f, an **antiderivative**. It grows exactly as the area does, so its change from a to b is the integral. This is the **fundamental theorem of calculus**. For x², the function x³/3 will do.
    formula:
      - \int_a^b f(x)\, dx &= F(b) - F(a)
      - \int_0^3 x^2\, dx &= \frac{3^3}{3} - \frac{0^3}{3} = 9
    spoken: the integral of f from a to b is F of b minus F of a. The integral of x squared from zero to three is nine
  reverse:
    match: Match each function to an antiderivative.
    answer:
      6x: 3x²
      6x²: 2x³
      '6': 6x + 1
      3x²: x³ − 4
    hint: Differentiate the candidates and see what comes back.
    why: Raise the power by one and divide by the new power. Any constant can be added, because it has no gradient and cancels in F(b) − F(a).
  sluice:
    estimate: As a sluice gate opens, water flows through at 3t² litres a second. How much passes between t = 2 s and t = 5 s?
    answer: 117
    unit: litres
    tolerance: 0.01
    hint: Find a function with that derivative, and see how much it changes between the two times.
    why: An antiderivative is t³, and 5³ − 2³ = 125 − 8 = 117 litres.
  exponential-area:
    gap: The exact area under y = eˣ between x = 0 and x = 1 is ___.
    answer: e − 1
    wrong: [e, e + 1, e ÷ 2]
    hint: Which function has eˣ as its derivative? Take care over its value at the lower end.
    why: eˣ is its own antiderivative, so the area is e¹ − e⁰ = e − 1, about 1.72. The lower end matters even when it is at zero.
  history:
    icon: scroll
    text: Archimedes found the area inside a parabola with an ingenious argument made for that one curve. Some twelve centuries later, Ibn al-Haytham extended such work to a new solid by summing fourth powers. Newton and Leibniz, independently, turned the link with gradients into a general method. Rigorous limits came later still.
  order:
    timeline: Order these stages in the story of the integral.
    answer:
      Archimedes finds the area inside a parabola: about 250 BCE
      Ibn al-Haytham sums fourth powers to find a volume: about 1000 CE
      Leibniz publishes the ∫ sign and a general method: 1686 CE
      Riemann defines the integral by a precise limit: 1854 CE
    hint: Special cases came before the general method. Was the method used first, or justified first?
    why: Calculus was discovered in nearly the opposite order from the one in which it is taught. Areas came first, then their link with derivatives, and careful limits last.
