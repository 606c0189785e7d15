takeaway: One disguise can drive a whole comedy, by misdirecting love, giving lines two meanings and letting a character tell the truth unrecognised.
keywords: [Twelfth Night, Shakespeare, disguise, comedy, Viola, love triangle, twins, mistaken identity, double meaning]
steps:
  job:
    title: The worst errand in the world
    icon: love-letter
    text: Shipwrecked, and believing her twin brother drowned, Viola dresses as a young man called Cesario. She takes a job with Duke Orsino and falls in love with him. He sends her to woo the Countess Olivia on his behalf. What could make this worse?
    reveal: "**Olivia falls for the messenger.**"
  knot:
    text: '"It is too hard a knot for me to untie," says Viola. Every arrow of love points at someone who is looking elsewhere. She cannot declare herself to Orsino, or explain herself to Olivia, without giving up the disguise. See what the plot needs.'
    figure:
      alt: Orsino loves Olivia, Olivia loves Cesario, and Cesario, who is Viola, loves Orsino. Then Viola's twin Sebastian arrives, looking just like Cesario. Finally Olivia pairs with Sebastian and Orsino with Viola.
      drawing:
        height: 214
        sliders:
          stage: { label: Plot, stages: [The knot, A twin arrives, Untied] }
        let: { violaX: "stage == 0 ? 160 : 70" }
        svg: |
          <icon name=prince-medium x=70 y=48 size=48/><text x=70 y=12 bold>Orsino</text><icon name=princess-light x=250 y=48 size=48/><text x=250 y=12 bold>Olivia</text>
          <repeat n=2><g if="i == 0 or stage > 0" transform="translate({i == 0 ? violaX : 250} 156)"><path d="M-20 34 q0 -22 20 -22 t20 22Z" fill=teal-mid/><circle r=14 fill=#E0AF88/><path d="M-18 -6 q2 -16 22 -14 q16 2 14 12Z" fill=purple-mid/><path d="M8 -18 q10 -10 20 -6" stroke=yellow-mid sw=4 fill=none/><circle cx=-5 cy=1 r=1.6 fill=black/><circle cx=5 cy=1 r=1.6 fill=black/><text x=0 y=47 bold>{i == 1 ? 'Sebastian' : stage == 2 ? 'Viola' : 'Viola as Cesario'}</text></g></repeat>
          <g color=pink sw=3><arrow if="stage < 2" from=104,48 to=216,48/><g if="stage == 0"><arrow from=236,80 to=190,134/><arrow from=134,136 to=86,80/></g><g if="stage == 1"><arrow from=70,128 to=70,80/><arrow from=226,74 to=104,146/><arrow from=250,80 to=250,126 dashed/></g><g if="stage == 2"><arrow from=70,128 to=70,80 both/><arrow from=250,80 to=250,128 both/></g></g>
  why-twin:
    tap: Step through the plot. Why would it not be enough for Viola just to take off her disguise?
    figure: knot
    answer: Olivia would be in love with a man who does not exist
    wrong:
      Orsino could never love someone who had been his servant: He proposes within minutes of learning the truth.
      Viola would have to stop loving Orsino: Her love is the one thing that the disguise never affected.
    hint: Count the people, and then the couples.
    why: Three people cannot make two couples. The disguise has invented an extra person, Cesario, and the twin supplies a body to fill the part.
  double-talk:
    text: |-
      Meanwhile Viola hardly ever needs to lie. She tells Orsino:

      *My father had a daughter loved a man,*
      *As it might be, perhaps, were I a woman,*
      *I should your lordship.*

      He hears a story about Cesario's sister. We hear a declaration of love.
  decode:
    match: Viola is disguised as a man, and secretly loves Orsino. Match each thing that she says to what we understand.
    answer:
      '"I am not that I play."': Cesario is only a role
      The one I love is "about your years, my lord".: I love you, Orsino
      No woman shall ever be mistress of my heart.: Olivia, you have no chance
    hint: Take each remark as the exact truth.
    why: Each is true in a way that its hearer cannot guess. This is dramatic irony with a difference, since the speaker shares the secret with us.
  layers:
    text: In about 1601 there was one more layer. Women did not act on London's public stages, so Viola was played by a boy. When Orsino tells Cesario that his voice and lips would suit "a woman's part", he is right twice over.
    figure:
      alt: Three nested dolls. The outermost is Cesario, whom Orsino sees. Inside is Viola, whom the story knows. Innermost is a boy actor.
      drawing:
        height: 190
        let: { hues: [teal, pink, yellow] }
        svg: |
          <repeat n=3><g transform="translate(90 {184 - i*6}) scale({1 - i*0.29})"><path d="M-50 0 Q-78 -60 -40 -112 C-54 -196 54 -196 40 -112 Q78 -60 50 0Z" fill={hues[i]}-mid stroke=white/><circle cy=-148 r=17 fill=#F0CDAE/><circle cx=-6 cy=-150 r=2 fill=black/><circle cx=6 cy=-150 r=2 fill=black/><path d="M-5 -141 q5 4 10 0" stroke=black sw=1.5 fill=none/></g></repeat>
          <label x=240 y=40 to=122,44 w=130><b>Cesario</b><br/>whom Orsino sees</label><label x=240 y=98 to=116,104 w=130><b>Viola</b><br/>in the story</label><label x=240 y=154 to=100,152 w=130><b>A boy actor</b><br/>on the stage</label>
  fuse:
    tap: Shakespeare shows us the twin, Sebastian, alive at the start of Act 2. Viola does not meet him until Act 5. What does our early knowledge do?
    answer: It lets us enjoy the muddle
    wrong:
      It makes his return a bigger surprise: We cannot be surprised by what we have already seen.
      It makes us dread the ending: That happens when the hidden fact is bad news. This one is good.
    hint: Compare knowing that a trap is waiting with knowing that a rescue is coming.
    why: We know that the knot can be untied, so the characters' distress is safe to laugh at. A gap in knowledge can serve comedy as well as tragedy.
  chain:
    timeline: In *Twelfth Night*, each of these events leads to the next. Put them in order.
    answer:
      Olivia falls for Cesario: Act 1
      She takes Sebastian for Cesario, and fetches a priest: Act 4
      She calls the baffled Cesario "husband": Act 5, early
      The twins stand on stage together: Act 5, late
    hint: The confusion can last only while the twins are kept apart.
    why: '"One face, one voice, one habit, and two persons," says Orsino. A single stage picture explains everything.'
  freedom:
    icon: performing-arts
    text: The mask also frees people. Orsino makes grand speeches about a woman whom he barely sees, but he talks frankly with his page, who dares to contradict him. By the time that he learns who Viola is, he has accidentally got to know her.
  new-disguise:
    gap: In a new comedy, a queen works in her own kitchens in disguise. Besides causing muddles, the disguise will let her hear ___.
    answer: what people really think
    wrong: [more polished compliments, only what she knew before]
    hint: What changes when nobody is being careful with her?
    why: A false identity can bring out the truth, because other people drop their own performances.
