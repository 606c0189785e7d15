- name: Maurer rose
  note: Walk round a rose curve in big strides and join your footprints with straight lines.
  formula: r = \sin n\theta, \quad \theta = 0,\ d,\ 2d,\ \dots
  spoken: r equals the sine of n theta, for theta equal to 0, d, 2 d and so on
  sliders:
    d: { label: Stride d, min: 1, max: 179, step: 1, value: 71, unit: ° }
    n: { label: Frequency n, min: 2, max: 9, step: 1, value: 6 }
  points: { count: 361, step: d, x: sind(n*t) * cosd(t), y: sind(n*t) * sind(t) }
  strokeWidth: 1.8
  hues: [270, 400]

- name: Rolling wheel
  note: A wheel with r teeth rolls inside a ring with 60. The pen sits d from its centre.
  formula: ['x = (60 - r)\cos t + d\cos\tfrac{60 - r}{r}t', 'y = (60 - r)\sin t - d\sin\tfrac{60 - r}{r}t']
  spoken: x and y add a circle of radius 60 minus r to a circle of radius d that turns the other way
  sliders:
    d: { label: Pen distance d, min: 4, max: 40, step: 0.5, value: 33 }
    r: { label: Wheel teeth r, min: 7, max: 41, step: 1, value: 37 }
  points:
    count: 2001
    step: pi * r / 1000
    x: (60 - r) * cos(t) + d * cos((60/r - 1) * t)
    y: (60 - r) * sin(t) - d * sin((60/r - 1) * t)
  strokeWidth: 2.4
  hues: [160, 300]

- name: Sunflower
  note: Each seed turns by the same angle. Near 137.5°, the golden angle, they pack most evenly.
  formula: r = k^{p}, \quad \theta = k\,a, \quad k = 0, 1, 2, \dots
  spoken: seed k lies at radius k to the power p and angle k times a
  sliders:
    a: { label: Turn a, min: 135, max: 140, step: 0.02, value: 137.5, unit: ° }
    p: { label: Spread p, min: 0.35, max: 1, step: 0.01, value: 0.5 }
  points: { count: 800, x: t^p * cosd(a*t), y: t^p * sind(a*t) }
  style: dots
  strokeWidth: 19
  hues: [415, 335]

- name: Times table
  note: Number N pins round a circle, and run a thread from each pin to m times its number.
  formula: k \;\to\; m\,k \bmod N
  spoken: pin k is joined to pin m times k, modulo N
  sliders:
    m: { label: Multiplier m, min: 2, max: 12, step: 0.05, value: 4 }
    N: { label: Pins N, min: 20, max: 360, step: 5, value: 240 }
  points:
    count: 2 * N
    x: 'sind(360 / N * floor(t/2) * (t % 2 == 0 ? 1 : m))'
    y: 'cosd(360 / N * floor(t/2) * (t % 2 == 0 ? 1 : m))'
  style: chords
  strokeWidth: 1.8
  hues: [0, 360]

- name: Harmonograph
  note: Slightly mistuned pendulums steer one pen while their swings slowly die away.
  formula: ['x = e^{-ct}(\sin t + \sin ft)', 'y = e^{-ct}(\cos t - \cos ft)']
  spoken: x and y add swings of frequency 1 and f, and shrink by e to the minus c t
  sliders:
    f: { label: Frequency f, min: 1.95, max: 2.05, step: 0.001, value: 2.012 }
    c: { label: Damping c, min: 0.002, max: 0.02, step: 0.001, value: 0.007 }
  points: { count: 2400, step: 0.09, x: exp(-c*t) * (sin(t) + sin(f*t)), y: exp(-c*t) * (cos(t) - cos(f*t)) }
  strokeWidth: 2.4
  hues: [170, 330]

- name: Lissajous
  note: One vibration goes across and another goes up. Count the peaks along two edges to find their ratio.
  formula: x = \sin(at + p), \quad y = \sin bt
  spoken: x equals the sine of a t plus p, and y equals the sine of b t
  sliders:
    p: { label: Phase p, min: 0, max: 90, step: 1, value: 0, unit: ° }
    a: { label: Swings across a, min: 1, max: 12, step: 1, value: 5 }
    b: { label: Swings up b, min: 1, max: 12, step: 1, value: 6 }
  points: { count: 901, step: 0.4, x: sind(a*t + p), y: sind(b*t) }
  strokeWidth: 7
  hues: [120, 480]

- name: Rose
  note: The distance from the centre swings in and out n times for every d turns of the pen.
  formula: r = c + \cos\tfrac{n}{d}\theta
  spoken: r equals c plus the cosine of n over d times theta
  sliders:
    n: { label: Swings n, min: 1, max: 12, step: 1, value: 8 }
    c: { label: Offset c, min: 0, max: 2, step: 0.02, value: 0.3 }
    d: { label: Turns d, min: 1, max: 9, step: 1, value: 5 }
  points: { count: 901, step: 0.4 * d, x: (c + cosd(n/d*t)) * cosd(t), y: (c + cosd(n/d*t)) * sind(t) }
  strokeWidth: 6
  hues: [310, 390]

- name: Wheels on wheels
  note: Three circles turn at once, each riding on the last. Their speeds give n-fold symmetry.
  formula: z = e^{it} + a\,e^{i(1 + n)t} + b\,e^{i(1 - 8n)t}
  spoken: z adds three rotations with radii 1, a and b, and speeds 1, 1 plus n, and 1 minus 8 n
  sliders:
    a: { label: Second radius a, min: 0, max: 1.2, step: 0.01, value: 0.42 }
    b: { label: Third radius b, min: 0, max: 1, step: 0.01, value: 0.4 }
    n: { label: Symmetry n, min: 3, max: 9, step: 1, value: 6 }
  points:
    count: 1801
    step: pi / 900
    x: cos(t) + a * cos((1 + n) * t) + b * cos((1 - 8*n) * t)
    y: sin(t) + a * sin((1 + n) * t) + b * sin((1 - 8*n) * t)
  strokeWidth: 5
  hues: [20, 380]

- name: Butterfly
  note: Temple Fay's butterfly curve. A slow ripple makes each lap a little different from the last.
  formula: r = e^{\cos\theta} - a\cos n\theta + \sin^5\tfrac{\theta}{12}
  spoken: r equals e to the cosine of theta, minus a times the cosine of n theta, plus the fifth power of the sine of theta over 12
  sliders:
    a: { label: Wing size a, min: 0.5, max: 4, step: 0.05, value: 2 }
    n: { label: Lobes n, min: 2, max: 9, step: 1, value: 4 }
  points:
    count: 2001
    step: 0.012 * pi
    x: sin(t) * (exp(cos(t)) - a * cos(n*t) + pow(sin(t/12), 5))
    y: cos(t) * (exp(cos(t)) - a * cos(n*t) + pow(sin(t/12), 5)) - 0.6
  hues: [190, 400]

- name: Strange attractor
  note: Clifford Pickover's rule makes each dot from the last. The hops look random, yet a shape appears.
  formula: ['x \to \sin ay + \cos ax', 'y \to \sin bx + 0.7\cos by']
  spoken: the next x is sine a y plus cosine a x, and the next y is sine b x plus 0.7 cosine b y
  sliders:
    a: { label: Fold a, min: -2, max: -1.3, step: 0.01, value: -1.4 }
    b: { label: Fold b, min: 1.5, max: 2.2, step: 0.01, value: 1.6 }
  points: { count: 4000, x: sin(a*y) + cos(a*x), y: sin(b*x) + 0.7 * cos(b*y) }
  style: dots
  strokeWidth: 5
  hues: [150, 260]
