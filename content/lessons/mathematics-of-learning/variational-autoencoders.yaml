takeaway: A variational autoencoder encodes each picture as a cloud and pulls the clouds towards one standard Gaussian, so that random codes decode into plausible new pictures.
keywords: [variational autoencoder, VAE, latent space, encoder, decoder, ELBO, reparameterisation, generating faces]
steps:
  bottleneck:
    title: A face in a few numbers
    text: An **autoencoder** has two halves. An encoder squeezes a picture into a short code, z, and a decoder rebuilds it. We would like the codes to form a smooth map like this, so that any random point gives a new face. But ordinary training says nothing about the points **between** the codes that it uses.
    figure:
      alt: A grid of cartoon faces. From left to right a frown turns smoothly into a smile, and from top to bottom the face grows wider.
      caption: A sketch of an ideal two-number code.
      drawing:
        height: 182
        svg: |
          <repeat n=3 as=row><repeat n=5><g transform="translate({58+i*56} {26+row*51})"><ellipse rx={16+row*4.5} ry=22 fill=yellow-mid/><path d="M{-6-row*1.5} -7v2M{6+row*1.5} -7v2" stroke=black sw=4/><path d="M-9 {11-i}q9 {(i-2)*6} 18 0" fill=none stroke=black/></g></repeat></repeat>
          <arrow from=36,168 to=276,168 color=muted sw=1.5/><text x=292 y=168 bold>z₁</text><arrow from=14,8 to=14,132 color=muted sw=1.5/><text x=14 y=146 bold>z₂</text>
  clouds:
    text: A **variational** autoencoder encodes each picture as a Gaussian **cloud**, with mean μ and spread σ. The decoder must rebuild it from a random point in that cloud, so nearby codes have to mean similar pictures. Tiny clouds leave holes in the map. Huge ones become impossible to tell apart.
    figure:
      alt: Three pictures have bell-shaped clouds centred at minus 1, 0 and 1 under a dashed standard Gaussian. A slider sets their spread.
      caption: Each cloud holds a third of the probability. New codes are drawn from the dashed curve.
      plot:
        height: 170
        sliders:
          spread: { label: Spread σ, min: 0.15, max: 1.5, step: 0.05, value: 0.2 }
        readouts: { KL penalty of the middle cloud: '{fixed(0.5*(spread^2 - 1) - ln(spread), 3)}' }
        x: { min: -3, max: 3, step: 1, title: Code z }
        y: { min: 0, max: 0.92, ticks: none }
        series:
          - { y: 0.399*exp(-(x^2)/2), color: grey, dashed: true }
          - { y: 0.133/spread*exp(-0.5*((x+1)/spread)^2), color: teal }
          - { y: 0.133/spread*exp(-0.5*(x/spread)^2), color: purple }
          - { y: 0.133/spread*exp(-0.5*((x-1)/spread)^2), color: orange }
  cheapest-spread:
    gap: A cloud centred at 0 is charged its KL divergence from the standard Gaussian. That penalty is smallest when its spread σ is ___.
    figure: clouds
    answer: 1
    accept: [one]
    hint: When is the divergence between two distributions zero?
    why: The cloud then equals the standard Gaussian. As σ shrinks towards zero, the penalty grows without limit, so precise codes are expensive.
  elbo:
    text: Why that penalty? We want to maximise ln p(x), but p(x) is an intractable integral over all codes. Rewrite it as an average over the cloud q, and move the logarithm inside, which can only lower it. This **evidence lower bound** is a reward for reconstruction minus a KL divergence.
    formula:
      - \ln p(x) &= \ln \mathbb{E}_q \frac{p(x|z)\,p(z)}{q(z|x)}
      - '&\ge \mathbb{E}_q \ln p(x|z) - D\bigl(q \,\|\, p(z)\bigr)'
    symbols: { "q(z|x)": the encoder's cloud, "p(x|z)": the decoder, p(z): the standard Gaussian }
    spoken: log p of x is at least the expected log of p of x given z, minus the divergence of q from the prior
  penalties:
    sort: A variational autoencoder encodes each input as a Gaussian cloud with mean μ and spread σ. Order these one-dimensional clouds by their KL penalty.
    formula: D = \tfrac12\bigl(\mu^2 + \sigma^2 - 1\bigr) - \ln\sigma
    spoken: D equals half of the whole sum mu squared plus sigma squared minus one, minus log sigma
    answer: ["μ = 0, σ = 1", "μ = 1, σ = 1", "μ = −2, σ = 1", "μ = 0, σ = 0.01"]
    ends: [Smallest, Largest]
    hint: The natural logarithm of 0.01 is about −4.6.
    why: They cost 0, 0.5, 2 and about 4.1. A cloud can stand out by moving away or by shrinking, and the penalty charges for both.
  collapse:
    tap: A variational autoencoder is trained with its KL penalty multiplied by a million. What does it produce?
    answer: Much the same blur for every input
    wrong:
      Sharp copies, but nonsense from random codes: That is the failure with no penalty, when the clouds shrink and drift apart.
      Sharper and more varied new pictures: Variety needs codes that carry information, and that is what the penalty charges for.
    hint: What must every cloud look like for the penalty to be zero?
    why: All the clouds become the same standard Gaussian, so z says nothing about the picture. The decoder can only offer an average.
  reparameterise:
    text: Backpropagation cannot pass through "draw a random sample". So draw standard noise **first**, then scale and shift it. The code has the same distribution as before, but is now an ordinary differentiable function of the encoder's outputs. This is the **reparameterisation trick**.
    formula: z = \mu + \sigma\,\varepsilon, \qquad \varepsilon \sim \mathcal{N}(0, 1)
    spoken: z equals mu plus sigma times epsilon, where epsilon is standard Gaussian
  gradient:
    estimate: A code is z = μ + σε, with μ = 1, σ = 0.2 and a drawn ε of 1.5. The reconstruction loss has slope 4 with respect to z. What is its slope with respect to σ?
    answer: 6
    unit: per unit of σ
    tolerance: 0.02
    hint: Treat the drawn noise as a constant, and use the chain rule.
    why: ∂z/∂σ = ε, so the slope is 4 × 1.5 = 6. On this draw, a narrower cloud would have done better.
  life-cycle:
    timeline: Order these events in training and then using a variational autoencoder.
    answer:
      The encoder turns a picture into μ and σ: Training, step 1
      Noise is scaled and shifted to make a code: Training, step 2
      The decoder's picture is compared with the original: Training, step 3
      Both halves are updated: Training, step 4
      The encoder is set aside, and random codes are decoded: Afterwards
    hint: Follow one picture through, and ask which half is needed to invent new ones.
    why: Together the clouds roughly fill the standard Gaussian, so a fresh draw lands where the decoder has practised.
