takeaway: Duchamp's readymades removed skill and beauty from the artwork, to test whether choosing and presenting a thing could be enough.
keywords: [Duchamp, Fountain, urinal, readymade, Dada, is it art, found object, museum]
steps:
  no-jury:
    title: A test for an open door
    icon: toilet
    text: In 1917 a New York society of artists promised to show any work by anyone who paid six dollars. A urinal arrived, laid on its back, titled *Fountain* and signed "R. Mutt". What did the society do?
    reveal: It **kept it out**. Marcel Duchamp, a director who was secretly behind the entry, resigned.
  hidden-rule:
    tap: A society promises to show any artwork without judging it, and then excludes a urinal. What has the urinal exposed?
    answer: An unstated rule about what counts as art
    wrong:
      That plumbing can be beautiful: The test works whether or not anyone admires the object.
      That the society had no standards: It turned out to have one that it had not admitted to.
    hint: On what grounds could they refuse it and still claim to keep their promise?
    why: They could refuse only by declaring that it was not art. So they were judging after all, and now had to say how.
  context:
    text: Duchamp called such works **readymades**. He had already chosen a bottle rack and a snow shovel, and later said that he looked for objects that left him indifferent. Try the procedure on a bucket. Notice when you begin to look at it differently.
    figure:
      alt: A bucket stands by a mop. It is then shown alone and upside down, then on a plinth under a light, and finally with a label that reads Drought.
      caption: An invented readymade.
      drawing:
        height: 200
        sliders:
          stage: { label: Step, stages: [In use, Made useless, Displayed, Titled], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=200 fill="{stage < 2 ? '#b9c0b0' : '#dedcd8'}"/><rect x=0 y=176 w=320 h=24 fill=#8f806c/>
          <g if="stage == 0"><path d="M250 30L222 164" stroke=#9c6a38 sw=5/><repeat n=7><path d="M222 160q{i*3-10} 10 {i*7-24} 24" fill=none stroke=#efe9d8 sw=4/></repeat><ellipse cx=100 cy=188 rx=30 ry=5 fill=#a4c4d4/></g>
          <g if="stage > 1"><path d="M150 0H170L226 120H94Z" fill=#fffbe6 opacity=0.7/><rect x=118 y=112 w=84 h=76 fill=#fbfbf8/><rect x=188 y=112 w=14 h=76 fill=#c9c7c2/></g>
          <g transform="translate(160 {stage < 2 ? 156 : 84}) scale(1 {stage == 0 ? 1 : -1})"><path d="M-30 -28H30L22 28H-22Z" fill=#8a96a0/><path d="M12 -28H30L22 28H9Z" fill=black opacity=0.18/><path d="M-31 -27H31M-23 20H23" stroke=#5d6870 sw=3/><path d="M-29 -20Q0 30 29 -20" fill=none stroke=#363c42/></g>
          <g if="stage == 3"><rect x=228 y=96 w=76 h=42 fill=white/><text x=266 y=109 color=black bold>Drought</text><text x=266 y=126 color=black size=12>Zinc, air</text></g>
  what-changed:
    gap: From the first step to the last, the one thing about this bucket that stays the same is its ___.
    figure: context
    answer: physical form
    wrong: [use, setting, meaning]
    hint: What could a laboratory measure?
    why: If the last is art and the first is not, the difference cannot lie in anything that the object is made of. It lies in how it is presented and understood.
  dada:
    text: Readymades became part of **Dada**, a movement begun in Zurich during the First World War. If reason and good taste had led to the trenches, its members wanted neither. Hugo Ball recited nonsense syllables, Hans Arp said that chance arranged his collages, and Hannah Höch sliced up press photographs of politicians.
  targets:
    match: Match each Dada tactic to the assumption that it attacks most directly.
    answer:
      Exhibiting a shop-bought shovel: Artists make things by hand
      Gluing scraps wherever they fall: Composition needs planning
      Reciting invented syllables: Poems are made of meaningful words
      Drawing a moustache on the Mona Lisa: Masterpieces deserve reverence
    hint: Ask what each one pointedly leaves out.
    why: Each works like an experiment. Remove one supposed ingredient of art, and see whether anything is left.
  afterlife:
    text: The original *Fountain* soon vanished, and was little discussed for decades. When younger artists took Duchamp up, he authorised replicas, which craftsmen carefully modelled from a photograph. Some researchers argue that the idea came from the poet Elsa von Freytag-Loringhoven, though most Duchamp scholars are unconvinced.
  career:
    timeline: Order the strange career of Fountain.
    answer:
      It is one of many identical factory products: Before 1917
      It is refused, photographed and lost: "1917"
      It is copied by hand in a limited edition: "1964"
      One copy sells for over a million dollars: "1999"
    hint: Each step makes it more like a traditional treasure.
    why: An attack on precious, handmade art ended as a precious, handmade object. Museums proved able to absorb even their own mockery.
  again:
    tap: A student exhibits an ordinary urinal today. If a readymade's point lies in its context, why is hers likely to be weaker than Duchamp's?
    answer: It no longer challenges anything
    wrong:
      Modern plumbing is less well made: Workmanship was never the point.
      She did not manufacture it with her own hands: Neither did he.
    hint: Compare what each audience expected.
    why: The same object makes a different move at a different time. It may well count as art, but whether something is art and whether it is good are separate questions.
