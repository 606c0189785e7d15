takeaway: A deconstructive reading finds the ranked opposition on which a text relies, then shows from the text's own words that it cannot hold.
keywords: [deconstruction, Derrida, Jekyll and Hyde, Stevenson, binary opposition, poststructuralism, good and evil, aporia, double]
steps:
  everyone-knows:
    title: Where is the good one?
    icon: test-tube
    text: Everyone knows Robert Louis Stevenson's tale of 1886. A potion splits a man into his good half, Dr Jekyll, and his evil half, Mr Hyde. "Man is not truly one, but truly two," says Jekyll. Hyde is called "pure evil". Who, then, is pure good?
    reveal: "**Nobody.** The other one is \"still the old Henry Jekyll, that incongruous compound\"."
  binaries:
    text: Jacques Derrida argued that Western thought runs on **binary oppositions** in which one term is ranked first. It is treated as whole and original, and the other as a later corruption that could be removed. **Deconstruction** looks for the places where a text needs the very thing that it shuts out.
  shapes:
    tap: Slide through three things that Jekyll says. What happens to the opposition between himself and Hyde?
    figure:
      alt: For "truly two", a light and a dark circle stand apart. For Jekyll as a compound and Hyde as pure evil, the dark circle lies within the light one. For "a mere polity", there are many small circles of many shades.
      drawing:
        height: 200
        sliders:
          claim: { label: Claim, stages: [Two halves, A compound, A polity] }
        let: { quotes: ['“not truly one, but truly two”', 'Jekyll is “composite”, Hyde “pure evil”', 'Man may prove “a mere polity”, a whole state full of inhabitants'] }
        svg: |
          <rect w=320 h=150 rx=10 fill=#8D9AB0/><g if="claim < 2"><circle cx={92 + claim*68} cy=75 r={52 + claim*16} fill=#F7EFDC/><circle cx={228 - claim*52} cy={75 + claim*18} r={52 - claim*16} fill=#22202B/><text x={92 + claim*54} y={75 - claim*36} bold color=black>Jekyll</text><text x={228 - claim*52} y={75 + claim*18} bold color=white>Hyde</text></g><g if="claim == 2"><repeat n=26><circle cx={160 + 12*sqrt(i + 0.5)*cosd(i*137.5)} cy={75 + 12*sqrt(i + 0.5)*sind(i*137.5)} r=10 fill={hsl(40, 20, 12 + noise(i)*84)}/></repeat></g><box x=160 y=176 w=312 h=44 color=grey>{quotes[claim]}</box>
    answer: The outsider turns out to be inside, and then the count fails
    wrong:
      The two sides become steadily more distinct: They are most distinct in the first picture.
      Hyde turns out to be the good one after all: That would only swap the labels and keep the opposition.
    hint: Watch the boundary between the two.
    why: Hyde is a part of Jekyll, not his opposite. And the only pure, undivided self in the book is the supposedly secondary one.
  house:
    text: The pattern recurs in things. Jekyll's handsome front door and Hyde's blistered one, round the corner, belong to one property. A clerk compares their handwriting and finds the two "in many points identical", and "only differently sloped".
    figure:
      alt: A grand house front with a fanlight and a windowless block with a shabby door are joined behind by a passage across a yard.
      caption: A schematic view.
      drawing:
        height: 172
        svg: |
          <rect w=320 h=148 rx=8 fill=#B9BFCB/><rect x=116 y=98 w=96 h=46 fill=#8F8A80/><rect x=16 y=26 w=104 h=118 fill=#EFE4CC/><path d="M10 28 L28 8 H108 L126 28Z" fill=#4C505A/><repeat n=3><rect x={27 + i*32} y=42 w=18 h=28 fill=#F5C860/></repeat><path d="M54 102 a14 14 0 0 1 28 0Z" fill=#F5C860/><rect x=54 y=104 w=28 h=40 fill=#8A2430/><path d="M208 144 V62 L256 36 L304 62 V144Z" fill=#55504C/><path d="M222 74 h18 M270 84 h20 M216 110 h14" stroke=black opacity=0.3 sw=4/><rect x=244 y=104 w=26 h=40 fill=#22202B/><arrow from=88,124 to=238,124 both dashed color=black/><text x=164 y=84 color=black>one property</text><text x=68 y=161 bold>Jekyll’s door</text><text x=256 y=161 bold>Hyde’s door</text>
  undone:
    match: Match each opposition to the detail in Jekyll and Hyde that undoes it.
    answer:
      Respectable address and sordid den: Both doors lead into the same home
      Genuine signature and forgery: One hand writes both, at a different slope
      Natural self and drug-made self: In the end he needs the potion to be Jekyll
    hint: Keep to the same subject, whether buildings, writing or chemistry.
    why: Each time, the privileged term loses what made it first. By the end Hyde is the resting state, and Jekyll the chemical effect.
  pronoun:
    icon: fountain-pen
    text: In his confession Jekyll writes of Hyde, "He, I say—I cannot say, I." Yet he has already said, of Hyde's face in the mirror, "This, too, was myself." He even describes Jekyll in the third person. A point at which a text makes a question both necessary and undecidable is an **aporia**.
  who-writes:
    gap: '"I had gone to bed Henry Jekyll, I had awakened Edward Hyde." The word here that cannot be assigned to just one side of the opposition is "___".'
    answer: I
    wrong: [bed, Henry, Edward]
    hint: What stays the same across the comma?
    why: The sentence needs a speaker who is both men, or neither. The grammar that reports the split also denies it.
  salt:
    text: At last the potion stops working. Jekyll has London searched for a purer batch of one salt, since the new supply must be contaminated. What does he finally conclude?
    reveal: He now believes that the **first** supply was impure. The drug for separating a self into pure parts **depended on an impurity**.
  method:
    sort: An advertisement says, "Be your natural self, with our make-up." Order the steps of a deconstructive reading.
    answer: [Notice the opposition of natural and artificial, See that the natural is ranked higher, Show that here the natural is produced by artifice, Conclude that the line between them will not stay put]
    hint: A ranking has to be found before it can be overturned, and overturning is not the last step.
    why: Derrida called this the logic of the supplement. Something offered as a mere extra turns out to fill a lack in what was supposed to be complete.
  which-reading:
    tap: A story contrasts an honest countryside with a deceitful city. Which response deconstructs it?
    answer: Its farmer has to rehearse his plain speaking
    wrong:
      Statistics show that real villagers also tell lies: That disputes the story from outside. Deconstruction works with the text's own details.
      Words are unstable, so it can mean whatever we like: That skips the reading. The claim is that this opposition fails at a particular place.
    hint: Look for the excluded term at work inside the favoured one.
    why: Sincerity turns out to be a performance, which was the charge against the city. Critics of the method object that it reaches this kind of result every time.
