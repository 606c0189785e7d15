takeaway: For Popper, a theory is scientific in so far as it forbids things, and it earns credit only by surviving tests that it could have failed.
keywords: [Karl Popper, falsifiability, pseudoscience, scientific method, testable, refutation, eclipse, prediction, ad hoc]
steps:
  explains-all:
    title: The theory that could not lose
    icon: crystal-ball
    text: One man pushes a child into a river. Another dies saving a child. Karl Popper noticed that Alfred Adler's psychology could explain both, as attempts to overcome a feeling of inferiority. Admirers saw confirmations everywhere. What did Popper see?
    reveal: A weakness. A theory that fits **whatever happens** tells you nothing about what will.
  eclipse:
    text: Compare Einstein. His theory said that starlight grazing the Sun must bend by 1.75 seconds of arc, twice what Newton's suggested. In 1919 astronomers photographed an eclipse to find out. Imagine the different results that they might have got.
    figure:
      alt: A scale of possible results from 0 to 3. Einstein's theory allows only a narrow band near 1.75, and Newton's one near 0.87. The claim that the Sun affects light in mysterious ways covers the whole scale.
      caption: The bands allow for an illustrative measuring error.
      drawing:
        height: 172
        sliders:
          result: { label: Measured bending, min: 0, max: 3, step: 0.25, value: 0.25, unit: ″ }
        let: { names: [Einstein, Newton, “The Sun works in mysterious ways”], lows: [1.45, 0.57, 0], highs: [2.05, 1.17, 3] }
        svg: |
          <repeat n=3><text x=16 y={14 + i*50} anchor=start bold>{names[i]}</text><rect x=16 y={26 + i*50} w=288 h=18 rx=4 fill=surface/><rect x={16 + lows[i]*96} y={26 + i*50} w={(highs[i] - lows[i])*96} h=18 rx=4 fill="{result >= lows[i] and result <= highs[i] ? 'teal-mid' : 'red-mid'}"/><text x=304 y={14 + i*50} anchor=end size=12 color="{result >= lows[i] and result <= highs[i] ? 'teal' : 'red'}">{result >= lows[i] and result <= highs[i] ? 'survives' : 'refuted'}</text><circle cx={16 + result*96} cy={35 + i*50} r=6 fill=ink stroke=card/></repeat><repeat n=4><text x={16 + i*96} y=160 size=12 color=muted>{i}″</text></repeat>
  never-loses:
    tap: Try every result. One claim always survives. How would Popper rate it?
    figure: eclipse
    answer: As not scientific
    wrong:
      As the best confirmed of the three: Surviving counts only where failing was possible.
      As shown to be false: No result can show that, which is just the trouble.
    hint: What does it forbid?
    why: The measurements came out near Einstein's value. That was impressive because most possible results would have sunk him.
  asymmetry:
    text: Popper made **falsifiability** the mark of science. It rests on a point of logic. No number of white swans proves that all swans are white, but one black swan disproves it. So science needs no induction, he claimed. It makes bold guesses and tries to kill them. Survivors are never proved.
    figure:
      alt: A line of white swans on a lake, followed by one black swan.
      drawing:
        height: 100
        svg: |
          <rect w=320 h=100 rx=10 fill=#7DB4D8/><repeat n=5><g transform="translate({36 + i*61} 68)"><path d="M-24 -12 Q-8 -4 0 -12 Q18 -12 18 0 Q16 10 0 10 Q-20 10 -24 -12Z" fill="{i == 4 ? 'black' : 'white'}"/><path d="M14 0 C24 -14 2 -26 8 -38 q6 -7 11 1" stroke="{i == 4 ? 'black' : 'white'}" sw=6 fill=none/><path d="M20 -39 l8 8 l-10 -3Z" fill=#E2552B/><path d="M-20 16 h36" stroke=white opacity=0.4/></g></repeat>
  boldness:
    sort: Order these forecasts by how falsifiable they are.
    answer: [It may or may not rain, It will rain somewhere this year, It will rain in Lima this year, It will rain in Lima at noon on 3 May this year]
    ends: [Forbids nothing, Forbids most]
    hint: Count the ways in which each could turn out wrong.
    why: The more a claim says, the less likely it is to be true. Popper concluded that science should seek informative theories, not safe ones.
  severe:
    estimate: A dowser claims to sense which of two covered buckets holds water. If he is only guessing, what is his chance of getting five trials out of five right?
    answer: 3.1
    unit: '%'
    tolerance: 0.05
    hint: Halve the chance for each trial.
    why: 1 in 32 is about 3.1%. That is a fairly severe test, since a false claim would probably fail it. A single trial would pass half of all guessers.
  rescue:
    icon: ring-buoy
    text: Suppose that the dowser fails, and says that doubters disturb the vibrations. How can we tell when doubt is present? By his failing. Such a rescue is **ad hoc**. It saves the theory by making it say less. Popper allows a repair only if it brings new ways of being tested.
  repair:
    tap: Your theory that water boils at 100 °C fails on a mountain. Which repair would Popper accept?
    answer: The boiling point falls as the air pressure falls
    wrong:
      It boils at 100 °C except on that mountain: This removes the failure and predicts nothing new.
      It boils at 100 °C when conditions are right: Unless the conditions are named, no result could count against it.
    hint: Which one sticks its neck out further than before?
    why: It makes fresh predictions about mines, pressure cookers and vacuum pumps, any of which could fail.
  status:
    match: Falsifiable does not mean false. Match each claim to its status.
    answer:
      Heavy things always fall faster than light ones: Falsifiable, and refuted
      No signal outruns light in a vacuum: Falsifiable, and surviving
      Everything happens for a hidden reason: Not falsifiable
    hint: Can you describe an observation that would contradict it? Has one been made?
    why: Popper did not call the third kind meaningless. Atomism began as untestable speculation, and later became science.
  trouble:
    icon: bridge-at-night
    text: Many scientists embrace this picture, but philosophers see gaps. Astrology makes some testable claims, which fail, so being falsifiable cannot be all that makes good science. And Popper insists that passing tests says nothing about a theory's future success.
  engineer:
    gap: An engineer trusts a well-tested theory over a new, untested one, because she expects it to keep working. Neither has been refuted. Her reasoning relies on ___.
    answer: induction
    wrong: [falsification, deduction alone]
    hint: She is going from a past record to a future result.
    why: Refutation cannot separate two unrefuted theories. Critics conclude that Popper needs the very step that he claimed to do without.
