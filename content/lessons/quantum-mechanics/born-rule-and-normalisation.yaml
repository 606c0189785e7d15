takeaway: The squared modulus of the wavefunction is a probability density, so areas under it are probabilities and the whole area must equal one.
keywords: [Born rule, wavefunction, normalisation, probability density, expectation value, psi, measurement, position]
steps:
  wavefunction:
    title: An amplitude for every place
    text: Give a particle an amplitude for each position, and you have its **wavefunction**, ψ(x). This one is positive on the left and negative on the right. In 1926 Max Born saw how to read it. Square it, and the **area** over any range is the chance of finding the particle there.
    figure:
      alt: A wavefunction on a 1 nanometre line has a positive hump, crosses zero in the middle and has an equal negative hump. Below, its square has two positive humps. A movable window 0.1 nanometres wide shades part of the area.
      drawing:
        height: 226
        sliders:
          centre: { label: Centre of a 0.1 nm detector, min: 0.05, max: 0.95, step: 0.05, value: 0.2, unit: nm }
        readouts: { Chance of a click: '{fixed(100*(0.1 - (sin(4*pi*(centre+0.05)) - sin(4*pi*(centre-0.05)))/(4*pi)), 1)}%' }
        svg: |
          <path d="M50 52H300M50 196H300" color=muted sw=1.2/>
          <text x=24 y=52 color=blue bold size=16>ψ</text><text x=24 y=160 color=purple bold size=16>|ψ|²</text>
          <repeat n=3><text x={50+122*i} y=212 color=muted>{i/2} nm</text></repeat>
          <curve x="50+250*t" y="52-40*sin(2*pi*t)" color=blue sw=2.5/>
          <curve x="50+250*t" y="196-82*sin(2*pi*t)^2" y2="196" fill=purple-soft/><curve x="50+250*t" y="196-82*sin(2*pi*t)^2" color=purple sw=2.5/>
          <rect x={37.5+250*centre} y=6 w=25 h=190 fill=orange-mid opacity=0.18/>
          <curve x="50+250*t" y="196-82*sin(2*pi*t)^2" y2="196" from="centre-0.05" to="centre+0.05" fill=orange-mid/>
  places:
    sort: Order these detector positions by the chance of finding the particle.
    figure: wavefunction
    answer: [0.50 nm, 0.10 nm, 0.35 nm, 0.75 nm]
    ends: [Least likely, Most likely]
    hint: The size of ψ matters here, and its sign does not.
    why: The most negative value of ψ, at 0.75 nm, is as likely a place as the most positive. The least likely is the node, where ψ crosses zero.
  rule:
    text: That is the **Born rule**. For a complex ψ, the square means ψ times its complex conjugate. The particle must turn up somewhere, so the total area has to be 1. Scaling ψ to make that true is called **normalising** it.
    formula:
      - P(a < x < b) = \int_a^b |\psi(x)|^2\, dx
      - \int_{-\infty}^{\infty} |\psi(x)|^2\, dx = 1
    spoken: the probability between a and b is the integral of mod psi squared from a to b, and the integral over all x equals one
  two-steps:
    estimate: This idealised wavefunction equals A for the first nanometre and −2A for the second. What is the chance of finding the particle in the second?
    figure:
      alt: A wavefunction that is constant at A from 0 to 1 nanometre, constant at minus 2 A from 1 to 2 nanometres, and zero elsewhere.
      plot:
        height: 180
        x: { min: -0.4, max: 2.4, ticks: [0, 1, 2], title: Position (nm) }
        y: { min: -2.4, max: 1.4, step: 1, title: ψ in units of A }
        series: [{ points: [[-0.4, 0], [0, 0], [0, 1], [1, 1], [1, -2], [2, -2], [2, 0], [2.4, 0]], color: blue, fill: true }]
    answer: 80
    unit: '%'
    tolerance: 0.02
    hint: Square each height before you compare the areas.
    why: The areas under |ψ|² are A² and 4A², so the second holds four-fifths of the total. Normalising would give A² = 1/5 per nanometre.
  ramp:
    gap: A wavefunction is ψ = Ax between x = 0 and x = 1, and zero elsewhere. It is normalised when A = ___.
    answer: √3
    wrong: ['1', √2, '2', '3']
    hint: Integrate the square of ψ over the range, and set the result equal to one.
    why: The integral of A²x² from 0 to 1 is A²/3, so A² = 3. Setting the area under ψ itself to one would wrongly give 2.
  expectation:
    text: One measurement gives one position. Prepare the same state many times, and the results average to the **expectation value**, the balance point of |ψ|². Despite its name, it need not be a result that you should expect.
    formula: \langle x \rangle = \int x\, |\psi(x)|^2\, dx
    spoken: the expectation value of x is the integral of x times mod psi squared
  average:
    tap: Many particles are prepared in this state, and each one's position is measured. What do the results look like?
    figure: wavefunction
    answer: They average 0.5 nm, but few lie near it
    wrong:
      They average 0.5 nm, and most lie near it: The density is zero in the middle. An average can fall in a gap.
      They average 0.25 nm, where ψ is greatest: The negative hump counts just as much once it is squared.
      They average zero, as the humps cancel: The humps of ψ cancel, but those of |ψ|² are both positive.
    hint: Where would the lower graph balance, and how tall is it there?
    why: The results cluster equally around 0.25 nm and 0.75 nm, so their mean falls on the node.
  phase:
    text: If only |ψ|² is observed, why keep the sign, or the complex phase? Multiplying the *whole* of ψ by −1 or by i changes no prediction. But the phase of one part *relative* to another decides how they interfere when they meet.
  alterations:
    match: A normalised wavefunction has two separate humps. Match each alteration to its effect.
    answer:
      Multiply both humps by −1: Nothing changes, now or later
      Multiply one hump by −1: Same density now, different fringes later
      Multiply both humps by 2: The total area becomes 4
    hint: Check the squared modulus first, and then the phase between the humps.
    why: An overall phase cancels out of every probability. A relative sign swaps bright fringes for dark ones when the humps overlap. Doubling ψ quadruples the area, so it must be normalised again.
