takeaway: A prediction follows only from a theory together with other assumptions, so a failure shows that something is wrong without saying what.
keywords: [Duhem, Quine, underdetermination, auxiliary assumptions, Neptune, Vulcan, web of belief, holism, failed experiment]
steps:
  uranus:
    title: A planet in the wrong place
    icon: telescope
    text: By the 1840s, Uranus had clearly strayed from the path calculated from Newton's law of gravity. A precise prediction had failed. Did astronomers declare the law refuted?
    reveal: No. Urbain Le Verrier blamed **an unseen planet**, and worked out where it must be. In 1846 Neptune was found within a degree of the spot.
  bundle:
    text: The physicist Pierre Duhem drew the moral in 1906. A theory predicts nothing alone. It needs **auxiliary assumptions** about the instruments, the conditions and what else is present. When the prediction fails, logic says only that the theory or an assumption is false, as when a string of lamps goes dark.
    formula:
      - (T \land A_1 \land A_2) \to P
      - \neg P \;\Rightarrow\; \neg T \lor \neg A_1 \lor \neg A_2
    spoken: The theory and the assumptions together imply the prediction. If the prediction is false, then the theory or one of the assumptions is false.
    figure:
      alt: Three unlit bulbs are wired in one loop with a battery. They are labelled Newton's law, no other planets and good observations.
      drawing:
        height: 150
        let: { names: [Newton’s law, No other planets, Good observations] }
        svg: |
          <rect x=14 y=96 w=292 h=38 rx=12 fill=none stroke=muted sw=2.5/><rect x=136 y=124 w=44 h=20 rx=3 fill=orange-mid/><rect x=180 y=130 w=5 h=8 fill=grey-mid/><repeat n=3><g transform="translate({62 + i*98} 0)"><text x=0 y=20 w=88 bold size=12>{names[i]}</text><path d="M-8 88 C-8 78 -20 74 -20 60 a20 20 0 0 1 40 0 C20 74 8 78 8 88Z" color=grey/><rect x=-9 y=88 w=18 h=14 rx=3 fill=grey-mid/><text x=0 y=62 bold size=17 color=muted>?</text></g></repeat>
  options:
    estimate: A failed prediction rested on one theory and three assumptions. Each of the four is either true or false. How many combinations are still logically possible?
    answer: 15
    unit: combinations
    tolerance: 0
    hint: Count all the combinations, and remove those that the failure excludes.
    why: Of 2⁴ = 16, only "all true" is ruled out. In seven of the remaining fifteen, the theory is correct.
  parallax:
    text: If the Earth circles the Sun, a star should seem to shift as we move. Tycho Brahe looked in the 1500s, saw no shift and concluded that the Earth stands still. He was assuming something about the stars. Move this one.
    figure:
      alt: Lines of sight run to a star from opposite sides of the Earth's orbit. As the star recedes, the angle between them shrinks until it is too small to detect.
      caption: Not to scale. Real shifts are under a thousandth of a degree.
      drawing:
        height: 150
        sliders:
          distance: { label: Distance of the star, min: 1, max: 10, step: 1, value: 1 }
        readouts: { The Earth: moves, Tycho sees: "{distance < 8 ? 'a shift' : 'no shift'}" }
        svg: |
          <rect w=320 h=150 rx=10 fill=#1B2240/><circle cx=48 cy=75 r=34 fill=none stroke=#8D9AC0 dashed sw=1/><circle cx=48 cy=75 r=11 fill=#F2C14E/><text x=48 y=22 size=12 color=white>January</text><text x=48 y=128 size=12 color=white>July</text><path d="M48 41 L{84 + distance*22} 75 L48 109" stroke=#FFE6A8 sw=1.2 fill=none/><circle cx=48 cy=41 r=6 fill=#5BA7E8/><circle cx=48 cy=109 r=6 fill=#5BA7E8/><path d="M{84 + distance*22} 64 l3 8 l8 3 l-8 3 l-3 8 l-3 -8 l-8 -3 l8 -3Z" fill=white/>
  hidden:
    gap: Find a setting at which the Earth moves and Tycho sees no shift. His argument needed the assumption that the stars are ___.
    figure: parallax
    answer: fairly near
    wrong: [immensely far, very bright, very old]
    hint: When would his instruments have been good enough?
    why: His observation was right and his logic valid, but he blamed the wrong premise. The shift was finally measured in 1838.
  vulcan:
    icon: ringed-planet
    text: So should you always protect a good theory? Mercury also strays from its Newtonian path. Le Verrier made the same move again, and predicted a planet near the Sun, called Vulcan. What was found?
    reveal: "**Nothing.** This time the fault lay in Newton's law, as Einstein showed in 1915."
  moral:
    tap: Positing a hidden planet was right for Uranus and wrong for Mercury. What does the pair of cases show?
    answer: Logic alone cannot say where the fault lies
    wrong:
      Defending a theory against the data is always bad science: That policy would have missed Neptune.
      A successful theory should never be blamed: That policy would have missed relativity.
    hint: Was there any difference in the form of the reasoning?
    why: The evidence underdetermined the choice at the time. Duhem said that scientists need good sense, which no rule can replace.
  auxiliaries:
    match: Match each surprising result to the auxiliary assumption that you would check first.
    answer:
      Particles seem to outrun light: The timing cables are sound
      A proven drug fails in one trial: The patients took their pills
      A fossil lies in rock far too old for it: The layers are undisturbed
    hint: What was taken for granted in getting each result?
    why: The first really happened in 2011, and a loose cable was to blame. Auxiliaries can often be tested separately, though those tests have assumptions too.
  web:
    text: W. V. Quine went further. All our beliefs form one **web**, which touches experience only at its edge. Any belief can be kept if you adjust enough others, and none, not even logic, is immune from revision. We simply prefer the repair that disturbs least.
    figure:
      alt: A spider's web has logic at its centre, laws of nature farther out, and particular facts at the edge, where experience strikes it.
      drawing:
        height: 204
        svg: |
          <repeat n=10><path d="M140 102 l{128*cosd(i*36)} {100*sind(i*36)}" color=grey-mid sw=1/><repeat n=4 as=j><path d="M{140 + (j+1)*31*cosd(i*36)} {102 + (j+1)*24*sind(i*36)} L{140 + (j+1)*31*cosd(i*36 + 36)} {102 + (j+1)*24*sind(i*36 + 36)}" color=grey-mid sw=1/></repeat></repeat><box x=140 y=102 color=purple bold>Logic</box><box x=140 y=60 color=blue>Laws of nature</box><box x=140 y=18 color=teal>Particular facts</box><arrow from=290,180 to=246,160 color=red sw=3/><text x=276 y=193 bold color=red>Experience</text>
  revise:
    sort: You put two apples and then two more in a bag, and later find three. Order these beliefs by how readily Quine expects you to give them up.
    answer: [Nobody has touched the bag, Apples do not vanish into nothing, Two and two make four]
    ends: [First to go, Last to go]
    hint: How much else would have to change with each?
    why: Arithmetic feels untouchable, on his view, only because revising it would tear up everything else.
  anything-goes:
    tap: A flat-earther explains away each new photograph with a further conspiracy, and stays perfectly consistent. What should someone who accepts Duhem's point say?
    answer: A view can be consistent and still be unreasonable
    wrong:
      His view is as well supported as any: That a rescue is possible does not make it plausible.
      One more photograph will refute him by pure logic: He can always add another assumption.
    hint: Compare his extra assumptions with Le Verrier's Neptune.
    why: Neptune was one assumption, checked independently. His multiply without end, and predict nothing.
