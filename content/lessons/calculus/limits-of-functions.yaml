takeaway: A limit is the value that a function closes in on near a point, whatever happens at the point itself.
keywords: [limit, approach, zero over zero, hole in a graph, continuity, infinity, asymptote, calculus]
steps:
  forbidden:
    title: One forbidden number
    text: This function works for every x except 1, where it asks for 0 ÷ 0. That has no answer, since any number times 0 gives 0. What do you get if you try numbers very close to 1 instead?
    reveal: At 0.99 it gives 1.99, and at 1.001 it gives 2.001. The outputs **close in on 2**.
    formula: f(x) = \frac{x^2 - 1}{x - 1}
    spoken: f of x equals x squared minus one, over x minus one
  hole:
    text: The graph is a line with one point missing. You can bring the output as near to 2 as you like by keeping x near enough to 1, on either side. We say that the **limit** is 2. A limit looks only at the approach, never at the point itself.
    figure:
      alt: A straight line with a hole at x equals 1, y equals 2. Two points slide towards the hole from either side.
      plot:
        sliders:
          closeness: { label: Closer, min: 0, max: 10, step: 1, value: 1 }
        let: { offset: 0.8/2^closeness }
        readouts: { From the left: 'f({fixed(1-offset, 4)}) = {fixed(2-offset, 4)}', From the right: 'f({fixed(1+offset, 4)}) = {fixed(2+offset, 4)}' }
        x: { min: 0, max: 2, step: 0.5, title: x }
        y: { min: 0, max: 3, step: 1, title: f(x) }
        series: [{ y: x + 1, color: blue }]
        points: [{ x: 1, y: 2, open: true, color: blue }, { x: 1 - offset, y: 2 - offset, color: orange, guides: true }, { x: 1 + offset, y: 2 + offset, color: orange, guides: true }]
  moved-point:
    tap: A function equals x + 1 everywhere except at x = 1, where someone has defined it to be 7. What is its limit as x approaches 1?
    answer: It is 2
    wrong:
      It is 7: That is the value at the point. The limit is decided by the neighbours.
      It is 4.5: The value at the point has no influence, so there is nothing to average.
      There is none: Both sides still close in on the same height.
    hint: Try x = 0.999 and x = 1.001.
    why: Nearby outputs are unchanged, so the limit is still 2. A function is called continuous at a point when its value equals its limit there, and this one is not.
  cancel:
    text: Algebra can show what the numbers only suggest. The top of our fraction is (x − 1)(x + 1). Since x is approaching 1 without ever equalling it, x − 1 is not zero, and we may **cancel** it. What remains is easy to follow all the way.
    formula:
      - \lim_{x \to 1} \frac{\cancel{(x - 1)}(x + 1)}{\cancel{x - 1}}
      - = \lim_{x \to 1}\,(x + 1) = 2
    spoken: after cancelling x minus one, the limit as x approaches one of x plus one is two
  new-hole:
    gap: As x approaches 5, the value of (x² − 25) ÷ (x − 5) approaches ___.
    answer: 10
    accept: [ten]
    hint: Factorise the top as a difference of squares.
    why: x² − 25 = (x − 5)(x + 5). Cancelling leaves x + 5, which approaches 10.
  races:
    match: At x = 0, each of these becomes 0 ÷ 0. Match it to what happens as x approaches 0.
    answer:
      x² ÷ x: Approaches 0
      3x ÷ x: Stays at 3
      (x² + x) ÷ x: Approaches 1
      x² ÷ x⁴: Grows without bound
    hint: Cancel as many factors of x as you can, then imagine x = 0.001.
    why: They simplify to x, 3, x + 1 and 1/x². So 0 ÷ 0 tells you nothing by itself. What matters is how fast the top shrinks compared with the bottom.
  jump:
    text: Not every approach has a limit. A courier charges $4 for parcels up to 1 kg, and $7 for anything a little heavier. From the left the price heads for 4, and from the right for 7. The two sides **disagree**, so there is no limit at 1 kg.
    figure:
      alt: Postage is a flat 4 dollars up to 1 kilogram, jumps to 7 dollars up to 2 kilograms, and then jumps to 9.
      plot:
        height: 180
        x: { min: 0, max: 3, step: 1, title: Mass (kg) }
        y: { min: 0, max: 10, ticks: [0, 4, 7, 9], title: Price ($) }
        series:
          - { y: 4, to: 1, color: teal }
          - { y: 7, from: 1, to: 2, color: teal }
          - { y: 9, from: 2, color: teal }
        points: [{ x: 1, y: 4, color: teal }, { x: 1, y: 7, open: true, color: teal }, { x: 2, y: 7, color: teal }, { x: 2, y: 9, open: true, color: teal }]
  far-away:
    text: A limit can also describe the long run. If a printing press costs $500 to set up and each book costs $3 more, the set-up is spread ever more thinly. The cost per book approaches $3 without reaching it.
    formula: \frac{500 + 3n}{n} = \frac{500}{n} + 3 \;\to\; 3
    spoken: 500 plus three n, over n, equals 500 over n plus three, which approaches three as n grows
  brine:
    estimate: Brine pours into a huge tank of fresh water. After t minutes the tank holds 120t grams of salt in 1,000 + 4t litres. What concentration does it approach as t grows?
    answer: 30
    unit: g per litre
    tolerance: 0.02
    hint: Divide the top and the bottom by t, and see which part fades away.
    why: The concentration is 120 ÷ (1,000/t + 4). As t grows, 1,000/t vanishes and leaves 120 ÷ 4 = 30, the strength of the incoming brine.
