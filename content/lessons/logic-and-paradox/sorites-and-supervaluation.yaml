takeaway: Supervaluation counts a vague sentence as true when it holds on every acceptable sharpening, which blocks the heap paradox without choosing a cut-off.
keywords: [sorites, paradox of the heap, vagueness, supervaluation, borderline cases, fuzzy logic, where to draw the line, excluded middle]
steps:
  heap:
    title: One grain at a time
    text: Ten thousand grains of sand make a heap. Taking one grain from a heap always leaves a heap. Apply that 9,999 times, and one grain is a heap. This is the **sorites** paradox, from ancient Greece. The reasoning is valid, so which premise is false?
    formula: H(10\,000), \quad \forall n\,\big(H(n) \to H(n-1)\big)
    spoken: Ten thousand grains are a heap, and for every n, if n grains are a heap then so are n minus one
    figure:
      alt: Five piles of sand shrink from a large heap to a single grain.
      drawing:
        height: 96
        let: { xs: [62, 160, 228, 272], sizes: [1, 0.62, 0.36, 0.16] }
        svg: |
          <rect x=4 y=82 w=312 h=5 rx=2 fill=line/><repeat n=4><g transform="translate({xs[i]} 82) scale({sizes[i]})"><path d="M-58 0 Q-34 -16 -10 -58 Q0 -72 10 -58 Q34 -16 58 0Z" fill=yellow-mid/><path d="M4 -64 Q34 -16 58 0 H14Z" fill=black opacity=0.14/><repeat n=16 as=j><circle cx={(noise(j) - 0.5)*(84 - j*4.6)} cy={-4 - j*3.2} r=1 fill=black opacity=0.35/></repeat></g></repeat><circle cx=304 cy=80 r=1.8 fill=yellow-mid/>
  denial:
    tap: In classical logic, what do you assert by denying "For every n, if n grains make a heap, so do n − 1"?
    answer: For some n, n grains make a heap and n − 1 do not
    wrong:
      For every n, removing a grain from n destroys the heap: Denying "all" needs only one exception.
      No number of grains makes a heap: That would make the premise vacuously true.
    hint: Flip the quantifier, and recall when a conditional is false.
    why: So rejecting the premise seems to commit you to one magic grain. That is what makes the paradox hard.
  sharpenings:
    text: "**Supervaluationism** says that a vague word is one whose boundary we never bothered to fix. Many **sharpenings** would be acceptable. Suppose that \"tall\" could fairly start at any whole number from 176 to 185 cm. A sentence is **supertrue** if true on all sharpenings, **superfalse** if false on all, and otherwise neither."
    figure:
      alt: Ann is 170 cm, Ben 178, Cai 182 and Dev 190. A line for the least height that counts as tall moves between 176 and 185.
      caption: Differences in height are exaggerated. Those in teal count as tall.
      drawing:
        height: 204
        sliders:
          cutoff: { label: “Tall” starts at, min: 176, max: 185, step: 1, value: 180, unit: cm }
        let: { names: [Ann, Ben, Cai, Dev], heights: [170, 178, 182, 190] }
        svg: |
          <rect x=4 y=30 w=312 h=36 fill=orange-soft/><repeat n=4><g transform="translate({52 + i*72} 0)"><g fill="{heights[i] >= cutoff ? 'teal-mid' : 'grey-mid'}"><circle cy={21 + (190 - heights[i])*4} r=11/><rect x=-15 y={34 + (190 - heights[i])*4} w=30 h={76 - (190 - heights[i])*2.3} rx=9/><rect x=-11 y={60 + (190 - heights[i])*3.4} w=9 h={106 - (190 - heights[i])*3.4} rx=4/><rect x=2 y={60 + (190 - heights[i])*3.4} w=9 h={106 - (190 - heights[i])*3.4} rx=4/></g><text x=0 y=186><b>{names[i]}</b><br/>{heights[i]}</text></g></repeat><path d="M4 {10 + (190 - cutoff)*4} H316" color=orange sw=2.5/>
  statuses:
    match: Try every sharpening. Match each sentence to its status.
    figure: sharpenings
    answer:
      If Ben is tall, then Cai is tall: Supertrue
      Ben is tall and Cai is not: Superfalse
      Cai is tall and Ben is not: Neither
    hint: Evaluate the whole sentence at each position of the line.
    why: Ben and Cai are both borderline, yet no line counts the shorter in and the taller out. The theory preserves such connections between unsettled cases.
  share:
    estimate: '"Tall" may start at any whole number from 176 to 185 cm. Ben is 178 cm. On how many of these ten sharpenings is "Ben is tall or Ben is not tall" true?'
    answer: 10
    unit: sharpenings
    tolerance: 0
    hint: Count those that make the first half true, and then the second.
    why: Three make him tall and seven do not. So the whole is supertrue, though neither half is. Every classical tautology survives in this way.
  solution:
    text: Now the heap. Each sharpening has a cut-off, so the one-grain premise is superfalse. But they put it in different places. So it is supertrue **that there is** a last heap, while there is no number **of which** that is supertrue. Writing D for "on every sharpening", it is a difference of scope.
    formula:
      - D\; \exists n\, \big(H(n) \land \neg H(n-1)\big) &\quad \text{holds}
      - \exists n\; D \big(H(n) \land \neg H(n-1)\big) &\quad \text{fails}
    spoken: Definitely there is a cut-off holds. There is a number that is definitely the cut-off fails.
  analogy:
    tap: Which everyday situation has the same structure as "definitely some number, but no number definitely"?
    answer: I owe you a coin, but no particular coin
    wrong:
      I have hidden a coin, and you cannot tell where: There is a particular place. You just do not know it.
      I owe you nothing, so there is no coin that I owe: Here even the general claim is false.
    hint: The general claim must be settled while every instance is left open.
    why: Every way of paying uses some coin, yet no coin is used in every way of paying. The premise tempts us because we can never point to its counterexample.
  rivals:
    text: There are rivals. **Epistemicists** say that there really is a magic grain, and that we cannot know which. **Degree theorists** let truth run from 0 to 1. In the simplest version, "not" subtracts from 1, "and" takes the lower value and "or" takes the higher.
    figure:
      alt: Truth of "heap" against number of grains. Epistemicism has a single step, supervaluation has a gap between false and true, and degree theory has a smooth slope.
      drawing:
        height: 122
        let: { names: [Hidden line, Gap, Degrees] }
        svg: |
          <repeat n=3><path d="M{44 + i*94} 14 V88 h82" color=muted sw=1/><text x={85 + i*94} y=106 bold>{names[i]}</text></repeat><text x=20 y=24 size=12>true</text><text x=20 y=80 size=12>false</text><path d="M48 80 H86 V24 H124" color=blue sw=3/><rect x=166 y=18 w=28 h=68 fill=orange-soft/><path d="M142 80 H166 M194 24 H218" color=orange sw=3/><path d="M236 80 H248 C276 80 272 24 300 24 H312" color=purple sw=3/>
  fuzzy:
    gap: Let "Ben is tall" have degree 0.4. If "not" subtracts from 1 and "and" takes the lower value, "Ben is tall and not tall" has degree ___.
    answer: 0.4
    wrong: [0, 0.6, 0.24]
    hint: Find the value of each half first.
    why: The lower of 0.4 and 0.6 is 0.4, so a flat contradiction comes out partly true. Supervaluation makes it false on every sharpening.
  higher-order:
    tap: A model says that acceptable cut-offs for "tall" run from exactly 176 to exactly 185 cm. What problem remains?
    answer: The borderline zone now has sharp edges of its own
    wrong:
      Some people count as both tall and not tall: No sharpening allows that.
      Nobody counts as definitely tall: Anyone of 185 cm or more does.
    hint: Compare people of 184.9 and 185 cm.
    why: One magic line has been replaced by two. "Acceptable sharpening" must itself be vague, and this higher-order vagueness troubles most theories.
