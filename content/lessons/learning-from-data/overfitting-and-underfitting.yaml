takeaway: A model that is too simple misses the pattern and one that is too flexible copies the noise, so choose the one that does best on unseen data.
keywords: [overfitting, underfitting, noise, validation, early stopping, generalisation, memorising, model complexity]
steps:
  three-curves:
    title: Is zero error a good thing?
    text: A gardener gives six tomato plants different amounts of water, and weighs each crop. Three models are fitted to those blue dots. The most flexible one passes through **every dot**. Would you trust it? The orange rings are five more plants, which no model has seen.
    figure:
      alt: Crop rises with water and then falls. A slider shows a straight line, a gentle arch or a wiggly curve fitted to six training points, with five unseen points and read-outs of both errors.
      caption: Example data. Errors are mean squared errors.
      drawing:
        height: 196
        sliders:
          model: { label: Model, stages: [Straight line, Gentle arch, Wiggly curve], value: 2 }
        let: { trainingCrops: [1.98, 5.08, 5.08, 7.58, 5.58, 4.68], unseenCrops: [2.7, 6.1, 7.2, 5.8, 6.2], trainingErrors: [2.0, 0.4, 0], unseenErrors: [1.8, 0.5, 4.1] }
        readouts: { Training error: '{fixed(trainingErrors[model], 1)}', Error on new plants: '{fixed(unseenErrors[model], 1)}' }
        svg: |
          <arrow from=18,174 to=312,174 color=muted sw=1.5/><arrow from=18,174 to=18,6 color=muted sw=1.5/><text x=28 y=12 anchor=start color=muted bold>Crop</text><text x=165 y=187 color=muted bold>Water</text>
          <curve x="165+t*50" y="184-21*(5 + 0.5*t - min(model, 1)*0.5*(t^2-2.9167) + max(0, model-1)*0.21*(t^5-8.0556*t^3+11.475*t))" from=-2.5 to=2.5 color=purple sw=2.5/>
          <repeat n=6><circle cx={40+i*50} cy={184-21*trainingCrops[i]} r=5.5 fill=blue-mid/></repeat><repeat n=5><circle cx={65+i*50} cy={184-21*unseenCrops[i]} r=5 fill=none stroke=orange sw=2.5/></repeat>
  rank-models:
    sort: Order the three models by how well they predict the new plants.
    figure: three-curves
    answer: [Gentle arch, Straight line, Wiggly curve]
    ends: [Best, Worst]
    hint: Compare each curve with the orange rings.
    why: Their errors on new plants are 0.5, 1.8 and 4.1. The model with the perfect training score comes last.
  noise:
    text: Each measurement mixes a **pattern** with **noise**, such as a slug on one plant or better soil under another. The line is too stiff for the pattern, so it **underfits**. The wiggly curve treats every accident as a law, so it **overfits**. New plants share the pattern, but have different accidents.
    icon: tomato
  diagnose:
    match: Three models tackle the same task. Match each pair of scores to its diagnosis.
    answer:
      62% on training data, 61% on new data: Underfitting
      100% on training data, 70% on new data: Overfitting
      91% on training data, 89% on new data: A good balance
    hint: Look at how high the scores are, and at the gap between them.
    why: Doing badly even on familiar examples means that the pattern was missed. A wide gap means that much of what was learnt applied only to those examples.
  stopping:
    text: Overfitting can also creep in with time. A flexible model tends to learn the broad pattern first and the accidents later. So we hold back some examples, a **validation set**, and keep checking the error on them. When it turns upwards, we stop.
    figure:
      alt: Over 100 rounds of training, training error falls steadily. Validation error falls at first, is lowest a little before halfway, and then rises.
      caption: A sketch.
      plot:
        x: { min: 0, max: 100, step: 20, title: Rounds of training }
        y: { min: 0, max: 10, title: Error, ticks: none }
        series:
          - { y: 0.4 + 8*exp(-x/20), label: Training, color: blue }
          - { y: 0.8 + 8*exp(-x/20) + 0.000677*x^2, label: Validation, color: orange }
  when-to-stop:
    estimate: After about how many rounds should this training run be stopped?
    figure: stopping
    answer: 40
    unit: rounds
    tolerance: 0.25
    hint: Only one of the two curves tells you about unseen cases.
    why: Validation error is lowest near round 40. After that, the model improves on its training examples by getting worse at everything else.
  cure:
    tap: A model overfits its 50 examples. Which change is most likely to help?
    answer: Collect 500 new examples
    wrong:
      Copy each example ten times: The copies repeat the same accidents, so they add no information.
      Give the model more parameters: For so few examples, extra flexibility usually means more ways to chase noise.
      Train until the error is zero: That fits the accidents even more closely.
    hint: What would make the accidents cancel out while the pattern stays?
    why: Fresh examples have fresh noise, pulling in all directions. The only way left to fit most of them is to find the real pattern.
  lucky-socks:
    title: People do it too
    icon: socks
    text: '"We always win when I wear red socks, unless it rains on a Tuesday." With enough exceptions, a rule can explain every past match. The test for a superstition is the same as for a model. Write it down, and see how it does on matches that have yet to be played.'
