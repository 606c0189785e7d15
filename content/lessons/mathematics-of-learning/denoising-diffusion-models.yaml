takeaway: A diffusion model learns to predict the noise that was added to real pictures, and generates new ones by removing noise in many small steps.
keywords: [diffusion model, image generator, denoising, noise, AI art, text to image, sampling, Gaussian]
steps:
  destroy:
    title: Learn to undo it
    text: Making a picture is hard, but ruining one is easy. Fade it, and mix in Gaussian noise, until nothing of it is left. A **diffusion model** learns to run this backwards. Because independent Gaussians add up to a Gaussian, any level of damage can be reached in one jump.
    formula: x_t = \sqrt{\bar\alpha}\;x_0 + \sqrt{1 - \bar\alpha}\;\varepsilon
    symbols: { x₀: the clean picture, xₜ: the noisy one, ᾱ: "the signal's share, from 1 down to 0", ε: standard Gaussian noise }
    spoken: x t equals root alpha bar times x nought, plus epsilon times the root of the difference one minus alpha bar
    figure:
      alt: A small pixel picture of a heart dissolves into random speckle as a slider lowers the signal's share. Read-outs give the multipliers of picture and noise.
      drawing:
        height: 168
        sliders:
          share: { label: Signal share ᾱ, min: 0, max: 1, step: 0.05, value: 0.9 }
        let: { rowMasks: [0, 198, 495, 511, 254, 124, 56, 16] }
        readouts: { Picture ×: '{fixed(sqrt(share), 3)}', Noise ×: '{fixed(sqrt(abs(1-share)), 3)}' }
        svg: |
          <repeat n=72><rect x={70+(i%9)*20} y={4+floor(i/9)*20} w=20.5 h=20.5 fill="{hsl(345, 55, clamp(55 - 24*(sqrt(share)*(2*(floor(rowMasks[floor(i/9)]/2^(i%9))%2) - 1) + sqrt(abs(1-share))*2*(noise(i) + noise(i+100) + noise(i+200) - 1.5)), 4, 97))}"/></repeat>
  twice-the-noise:
    gap: The picture is multiplied by √ᾱ and the noise by √(1 − ᾱ). The first multiplier is exactly twice the second when ᾱ is ___.
    figure: destroy
    answer: 0.8
    accept: ["4/5"]
    hint: Square both multipliers.
    why: ᾱ = 4(1 − ᾱ) gives 0.8. The squares always add to 1, so data of unit variance keeps that variance at every level.
  objective:
    text: Training is plain regression. Take a real picture, pick a random noise level, and add noise that you have recorded. The network sees the result and the level, and must guess the noise. Guessing the noise amounts to guessing the clean picture, since either gives the other.
    formula: L = \mathbb{E}\,\bigl\|\varepsilon - \hat\varepsilon(x_t, t)\bigr\|^2
    symbols: { ε̂: the network's guess, t: the noise level }
    spoken: the loss is the expected squared distance between epsilon and the network's estimate of it
  recover:
    estimate: At ᾱ = 0.36, a noisy pixel has the value 0.52. The network estimates its noise ε as 0.5. What clean value does that imply?
    formula: destroy
    answer: 0.2
    unit: units
    tolerance: 0.03
    hint: Take the two square roots, and rearrange for x₀.
    why: 0.52 = 0.6 x₀ + 0.8 × 0.5, so x₀ = 0.12 ÷ 0.6 = 0.2. Most of this pixel’s value was noise.
  average:
    text: Squared error is minimised by the **mean** of all the clean pictures that could have led here. Take a world with just two equally common one-pixel pictures, −1 and +1. Bayes' rule gives the best guess below. In heavy noise it hedges, and in light noise it commits.
    formula: \hat x_0 = \tanh\!\left(\frac{\sqrt{\bar\alpha}\;x_t}{1 - \bar\alpha}\right)
    spoken: the best guess is the hyperbolic tangent of a fraction, which is x t times root alpha bar, over the difference one minus alpha bar
    figure:
      alt: The best guess of the clean value against the noisy value is an S-shaped curve between minus 1 and 1. A slider sets the signal's share.
      plot:
        height: 180
        sliders:
          share: { label: Signal share ᾱ, min: 0, max: 0.95, step: 0.05, value: 0.3 }
        x: { min: -2, max: 2, step: 1, title: Noisy value }
        y: { min: -1.1, max: 1.1, ticks: [-1, 0, 1], title: Best guess }
        series: [{ y: tanh(sqrt(share)*x/(1 - share)), color: purple }]
  one-jump:
    tap: The only real pictures are −1 and +1, equally common. A perfect denoiser is given pure noise, with ᾱ = 0, and jumps straight to its best guess. What comes out?
    figure: average
    answer: The value 0, every time
    wrong:
      Either −1 or +1, at random: That is what we want, but a guess that minimises squared error does not gamble.
      Whichever of the two is nearer: With no signal left, the input says nothing about the original.
      The noise, unchanged: The best guess ignores an input that carries no information.
    hint: Slide the signal's share all the way down.
    why: It returns the average, which is not a real picture at all. With photographs, one big jump gives a featureless blur.
  small-steps:
    text: So the generator takes only a **small** step towards its guess, often adds a little fresh noise, and asks again at the new level. A slight chance lean becomes a preference, and then a commitment. With photographs, the broad layout is settled first, because fine detail is the first thing that noise drowns.
  generation:
    timeline: Order what happens as a diffusion model draws an owl on a branch.
    answer:
      Every pixel is drawn at random: Step 0
      The guess shows a dark mass on a pale ground: Step 5
      The mass gains a head, wings and eyes: Step 20
      The edges of single feathers sharpen: Step 50
    hint: Reverse the order in which growing noise would hide things.
    why: Large shapes average over many pixels, so they can be made out in heavy noise. A text prompt steers the process by being a further input to every guess. The step numbers are examples.
