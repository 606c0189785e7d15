takeaway: Only waves that vanish at both walls solve the Schrödinger equation in a box, which restricts the energy to levels proportional to n² over the width squared.
keywords: [Schrödinger equation, particle in a box, infinite well, energy levels, quantisation, boundary conditions, quantum dot, standing wave]
steps:
  dots:
    title: One substance, any colour
    text: Crystals of cadmium selenide a few nanometres wide glow blue if they are small and red if they are larger. To see why size sets colour, you need the **Schrödinger equation**. For a state of definite energy, it says that ψ curves more sharply where there is more kinetic energy.
    formula: -\frac{\hbar^2}{2m}\,\frac{d^2\psi}{dx^2} + V\psi = E\,\psi
    symbols: { ψ: wavefunction, m: mass, V: potential energy at x, E: total energy }
    spoken: minus h bar squared over two m times the second derivative of psi, plus V psi, equals E psi
  shooting:
    text: Take a box with V = 0 inside and impenetrable walls, where ψ must vanish. Starting from the left wall, the solution is sin kx, with E = ħ²k²/2m. Any energy satisfies the equation. But try to make the wave reach zero at the **right** wall too.
    figure:
      alt: A sine wave starts from zero at the left wall of a box. Raising the energy shortens it. At an energy of 1, half a wavelength fits exactly. At most other energies the wave misses zero at the right wall.
      drawing:
        height: 170
        sliders:
          energy: { label: Trial energy, min: 0.5, max: 12, step: 0.5, value: 2.5 }
        let: { miss: sin(pi*sqrt(energy)), shade: "abs(miss) < 0.001 ? 'green' : 'red'" }
        readouts: { This energy is: "{abs(miss) < 0.001 ? 'allowed' : 'not allowed'}" }
        svg: |
          <rect x=10 y=8 w=26 h=136 fill=grey-mid/><rect x=284 y=8 w=26 h=136 fill=grey-mid/><path d="M36 76H284" color=muted dashed sw=1.2/>
          <text x=36 y=158>x = 0</text><text x=284 y=158>x = L</text><circle cx=284 cy=76 r=8 fill=card stroke=ink/>
          <curve x="36+248*t" y="76-56*sin(pi*sqrt(energy)*t)" color={shade} sw=3/><circle cx=284 cy={76-56*miss} r=5 fill={shade}/>
  third-level:
    gap: In these units, the lowest allowed energy in the box is 1. The third allowed energy is ___.
    figure: shooting
    answer: 9
    accept: [nine]
    hint: Look for the wave with three humps. Energy goes as k².
    why: Three half-waves need three times the k, and so nine times the energy. Quantisation comes from the boundary conditions, as the notes of a guitar string do.
  levels:
    text: The condition sin kL = 0 gives k = nπ/L. The value n = 0 would make ψ vanish everywhere, so the lowest energy is **above zero**. For an electron, E₁ is 0.376 eV divided by the square of the width in nanometres.
    formula:
      - \psi_n = \sqrt{2/L}\,\sin(n\pi x/L)
      - E_n = \frac{n^2 \pi^2 \hbar^2}{2 m L^2}
    spoken: psi n is root two over L times the sine of n pi x over L, and E n is n squared pi squared h bar squared over two m L squared
    figure:
      alt: The first four wavefunctions, each drawn at the height of its energy. They have one to four humps, and lie at 1, 4, 9 and 16 times the lowest energy.
      drawing:
        height: 240
        let: { hues: [blue, teal, orange, purple] }
        svg: |
          <path d="M64 6V232H250V6" color=grey sw=4/>
          <repeat n=4>
            <curve x="66+182*t" y="230-12.6*(i+1)^2-15*sin((i+1)*pi*t)" y2="230-12.6*(i+1)^2" color={hues[i]}/>
            <text x=32 y={230-12.6*(i+1)^2}>n = {i+1}</text><text x=262 y={230-12.6*(i+1)^2} anchor=start color={hues[i]} bold>{(i+1)^2} E₁</text>
          </repeat>
  photon:
    estimate: An electron in a 1 nm box has a ground-state energy of 0.376 eV. It drops from n = 3 to n = 2. With hc = 1,240 eV nm, what wavelength does it emit?
    answer: 660
    unit: nm
    tolerance: 0.04
    hint: The photon carries the difference between the two levels.
    why: The gap is (9 − 4) × 0.376 = 1.88 eV, and 1,240 ÷ 1.88 = 660 nm, which is red light.
  boxes:
    sort: Order these electron states by energy.
    answer: [n = 1 in a 2 nm box, n = 3 in a 3 nm box, n = 3 in a 2 nm box, n = 1 in a 0.5 nm box]
    ends: [Lowest, Highest]
    hint: Only the ratio of n to the width matters.
    why: (n/L)² is 0.25, 1, 2.25 and 4. Smaller boxes have higher, more widely spaced levels, which is why smaller crystals glow bluer.
  middle:
    tap: A thin detector sits at the exact centre of a box with impenetrable walls. In which state is it least likely to find the particle?
    answer: n = 6
    wrong:
      n = 1: The single hump has its peak at the centre.
      n = 5: With an odd number of humps, the middle one peaks at the centre.
      n = 7: More energy does not empty the middle. An odd state has a peak there.
    hint: Evaluate sin(nπx/L) at x = L/2.
    why: For every even n, sin(nπ/2) = 0, so the centre is a node. A classical ball bouncing to and fro would be found there as often as anywhere.
  stationary:
    text: Nothing is bouncing in these states. As time passes, ψ only rotates in phase, so |ψ|² stands still. Motion needs a superposition of levels, whose phases turn at different rates. The density then sloshes at the frequency ΔE/h, just that of the photon that it can emit.
    formula: \Psi_n(x, t) = \psi_n(x)\, e^{-i E_n t/\hbar}
    spoken: the full wavefunction is psi n of x times e to the minus i E n t over h bar
