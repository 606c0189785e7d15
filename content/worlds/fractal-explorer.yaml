title: Fractal explorer
order: 24
kind: fractal
group: Patterns
blurb: One short rule, endless detail
about: >-
  Square a number, add a constant c, and repeat. Starting from zero, the values of c that never run
  away form the Mandelbrot set, drawn dark. The colours show how quickly the others escape. Fix c and
  vary the starting number instead, and you get a Julia set. Drag to move, and pinch or tap to zoom.
  The detail never ends, but the zoom stops where the graphics chip runs out of digits.
lessons: [recursion-and-base-cases, infinite-geometric-series, python-while-loops]
cover:
  background: ['#0B1026', '#2A1458']
  svg: |
    <julia x="160" y="120" r="170"/>
