takeaway: A model represents each token as a learnt list of numbers, and tokens that are used alike end up pointing in similar directions.
keywords: [embedding, word vector, cosine similarity, dot product, meaning, similar words, analogy, word2vec]
steps:
  company:
    title: What is a zorple?
    icon: thinking-face
    text: '"She peeled the zorple." "These zorples are not ripe." You already know a good deal about this invented word, from the company that it keeps. A token''s number in a list captures none of that. So a model gives each token a **vector**, a list of adjustable numbers called its **embedding**.'
  directions:
    text: Embeddings start at random. Tokens used in similar sentences get similar corrections during training, so their arrows swing together. We measure likeness by the **cosine** of the angle between them. It is 1 for the same direction, 0 at right angles and −1 for opposite directions.
    figure:
      alt: Arrows for mango at 20 degrees, peach at 35 degrees and tractor at 120 degrees. A slider turns an arrow for zorple, with read-outs of its similarities.
      caption: A sketch. Real embeddings have hundreds or thousands of dimensions.
      drawing:
        height: 180
        sliders:
          angle: { label: Direction of zorple, min: 0, max: 180, step: 10, value: 50, unit: ° }
        let: { angles: [20, 35, 120], icons: [mango, peach, tractor] }
        readouts: { Similarity to mango: '{fixed(cosd(angle-20), 2)}', To tractor: '{fixed(cosd(angle-120), 2)}' }
        svg: |
          <path d="M14 164H306" color=line/>
          <repeat n=3><arrow from=156,164 to={156+128*cosd(angles[i])},{164-128*sind(angles[i])} color=muted/><icon name={icons[i]} x={156+150*cosd(angles[i])} y={164-150*sind(angles[i])} size=32/></repeat>
          <arrow from=156,164 to={156+96*cosd(angle)},{164-96*sind(angle)} color=purple sw=4/><text x={156+120*cosd(angle)} y={162-110*sind(angle)} color=purple bold halo>zorple</text>
  unrelated:
    estimate: The embedding for mango points at 20°. In which direction, between 0° and 180°, does a vector have a cosine similarity of zero with it?
    figure: directions
    answer: 110
    unit: degrees
    tolerance: 0.02
    hint: At what angle does one arrow cast no shadow along another?
    why: 20° + 90° = 110°. In thousands of dimensions there is room for a great many unrelated words to be nearly at right angles.
  formula:
    text: No protractor is needed. Multiply matching entries and add, to get the **dot product**. Then divide by the two lengths, so that only direction counts. For (1, 0) and (1, 1), that is 1 ÷ √2, the cosine of 45°.
    formula: \cos\theta = \frac{a_1 b_1 + a_2 b_2 + \dots}{\|a\|\,\|b\|}
    symbols: { ‖a‖: "the length of a, by Pythagoras" }
    spoken: cosine theta equals the dot product of a and b, divided by the product of their lengths
  closest:
    sort: Order these vectors by their cosine similarity to (3, 4).
    formula: formula
    answer: ["(0.3, 0.4)", "(4, 3)", "(50, 0)", "(−4, 3)"]
    ends: [Most similar, Least similar]
    hint: Stretching or shrinking a vector does not turn it.
    why: The cosines are 1, 0.96, 0.6 and 0. The third has by far the biggest dot product, but only because it is long.
  offsets:
    text: The **differences** between embeddings can carry meaning too. In classic word embeddings, the step from a country to its capital is roughly the same arrow for many countries. The effect is approximate, and fails for plenty of relations, but nobody put it there by hand.
    figure:
      alt: Nearly parallel arrows of similar length run from Japan to Tokyo, Kenya to Nairobi and Peru to Lima.
      caption: A sketch.
      drawing:
        height: 156
        let: { countries: [Japan, Kenya, Peru], capitals: [Tokyo, Nairobi, Lima], xs: [66, 98, 78], ys: [54, 96, 136], endXs: [214, 242, 230], endYs: [20, 66, 108] }
        svg: |
          <rect x=4 y=2 w=312 h=152 rx=10 fill=surface/>
          <repeat n=3><arrow from={xs[i]},{ys[i]} to={endXs[i]-7},{endYs[i]+1.5} color=purple/><circle cx={xs[i]} cy={ys[i]} r=6 fill=teal-mid/><circle cx={endXs[i]} cy={endYs[i]} r=6 fill=orange-mid/><text x={xs[i]-11} y={ys[i]} anchor=end>{countries[i]}</text><text x={endXs[i]+11} y={endYs[i]} anchor=start>{capitals[i]}</text></repeat>
  analogy:
    gap: In a toy embedding, cat is (2, 5), kitten is (3, 2) and dog is (6, 7). If the same step leads from dog to puppy, puppy is at ___.
    answer: (7, 4)
    wrong: ["(5, 10)", "(9, 9)", "(3, 5)"]
    hint: Subtract to find the arrow from the adult to the young.
    why: The step is (+1, −3), and adding it to (6, 7) gives (7, 4). In this space, "young" is a direction.
  opposites:
    tap: In embeddings learnt from ordinary text, what cosine similarity would you expect between "hot" and "cold"?
    answer: Clearly positive
    wrong:
      Close to −1: That would need them to be used in contrary ways, yet both describe tea, weather and baths.
      Very close to zero: That suits unrelated words, such as "hot" and "parliament".
    hint: Think of the sentences in which each can appear.
    why: They fit almost all the same gaps. Embeddings record how words are used, and opposites differ in just one respect out of many.
