takeaway: A network trained on one large task has learnt features that suit many others, so a new task may need only a new last layer and a few examples.
keywords: [transfer learning, fine-tuning, pretrained model, frozen layers, small data, reuse, features]
steps:
  cassava:
    title: Only 600 photos
    icon: leafy-green
    text: A team in Tanzania wants an app that spots diseased cassava leaves. Imagine that it has 600 labelled photos, while good image networks learn from a million. Could a network trained on dogs, cars and teapots be any use?
    reveal: Very much so. Its early layers detect **edges, spots and textures**, and leaves have those too.
  new-head:
    text: Only the last layer, the **head**, is tied to the old list of answers. So cut it off and fit a new one. The rest can be **frozen**, meaning that training leaves its weights alone. This is **transfer learning**. Unfreezing more layers gives more freedom, and more weights to pin down.
    figure:
      alt: A leaf passes through four blocks of layers with 10, 90, 400 and 1,500 thousand weights, and a new head with 2 thousand. A slider unfreezes the blocks, starting nearest the head.
      caption: An example network. The numbers are thousands of weights.
      drawing:
        height: 160
        sliders:
          unfrozenCount: { label: Blocks unfrozen, min: 0, max: 4, step: 1, value: 0 }
        let: { names: [Edges, Spots, Parts, Objects, Head], sizes: [10, 90, 400, 1500, 2], totals: [2, 1502, 1902, 1992, 2002] }
        readouts: { Weights to train: '{totals[unfrozenCount]*1000}' }
        svg: |
          <icon name=herb x=20 y=62 size=34/><arrow from=38,62 to=316,62 color=muted/><repeat n=5><text x={68+i*54} y=130 size=12>{names[i]}</text><text x={68+i*54} y=148 size=12 color=muted>{sizes[i]}</text></repeat>
          <repeat n=5><g transform="translate({50+i*54} {18+i*8})"><path d="M0 0l9 -9h30v{96-i*16}l-9 9h-30Z" fill="{i >= 4-unfrozenCount ? 'orange-mid' : 'blue-mid'}"/><path d="M0 0l9 -9h30l-9 9Z" fill=white opacity=0.4/><path d="M30 0l9 -9v{96-i*16}l-9 9Z" fill=black opacity=0.2/></g><icon name=locked x={65+i*54} y=65 size=20 if="i < 4-unfrozenCount"/></repeat>
  last-block:
    estimate: In this network, training the last block as well as the head multiplies the number of weights to train by about how much?
    figure: new-head
    answer: 751
    unit: times
    hint: Compare the read-out at the first two settings.
    why: It jumps from 2,000 to 1,502,000. A few hundred photos can pin down the head, but leave that block plenty of room to overfit.
  head-size:
    gap: A frozen network turns each photo into 500 features. A new head has one neuron for each of 6 kinds of beetle, each wired to every feature. Ignoring biases, it has ___ weights.
    answer: 3000
    accept: ["3,000"]
    hint: Count the connections into one output neuron first.
    why: 500 × 6 = 3,000. The head only has to learn which ready-made features go with which beetle.
  fine-tuning:
    text: With more data, you can **fine-tune**, letting the borrowed layers adjust too. Do it gently. A fresh head is random, and its wild errors would flow back and scramble good features. So train the head first, and only then unfreeze, with a small learning rate.
  recipe:
    timeline: Order the stages of adapting an image network to a new task.
    answer:
      Train on a million everyday photos: Beforehand
      Replace the head with a random one: Step 1
      Train the head with everything else frozen: Step 2
      Unfreeze other layers and train gently: Step 3
    hint: Protect the borrowed features until the new part has stopped making wild mistakes.
    why: The costly first stage is done once and shared. The later ones can take minutes.
  payoff:
    text: The head start is worth most when examples are **scarce**. With enough of its own data, a network trained from nothing can catch up. Transfer also helps less when the new pictures are very unlike the old, since then only the earliest, most general layers still apply.
    figure:
      alt: Accuracy against the number of examples. A pretrained network starts high and rises slowly. One trained from nothing starts low, and nearly catches up at a million examples.
      caption: A sketch of the usual pattern.
      plot:
        height: 190
        x: { min: 2, max: 6, title: Labelled examples, ticks: [[2, '100'], [4, '10,000'], [6, 1 million]] }
        y: { min: 0, max: 100, title: Accuracy, ticks: none }
        series:
          - { y: 95 - 28*exp(-(x-2)), label: Pretrained, color: teal }
          - { y: 18 + 77/(1 + exp(-1.9*(x-4))), label: From nothing, color: orange }
  plans:
    match: You have a network trained on everyday photos. Match each project to the plan that suits it best.
    answer:
      200 photos of pet breeds: Freeze it all, and train only a new head
      200 sonar scans of the seabed: Reuse only the early layers
      200,000 photos of birds: Fine-tune every layer
    hint: Ask how many of the old features apply, and how many weights the data can support.
    why: Pets resemble the old task, so even its late features fit. Sonar shares little beyond edges and blobs. A large data set can safely adjust everything.
  forgetting:
    tap: After long fine-tuning of all its layers on leaves, a network gets its original head back. It now recognises dogs badly. Why?
    answer: The features that the old head relied on have changed
    wrong:
      The old head's weights faded while unused: Stored numbers do not fade. They are exactly as they were.
      The leaf photos have filled up its memory: A network does not file away photos. Training alters the weights that it already has.
    hint: Did anything in the new loss reward remembering dogs?
    why: The shared weights moved to suit leaves alone. Had they stayed frozen, both heads would still work.
