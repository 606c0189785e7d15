takeaway: Antony wins a hostile crowd by starting from what it believes and supplying evidence and feeling until it reaches his conclusion by itself.
keywords: [rhetoric, persuasion, Julius Caesar, Mark Antony, Brutus, ethos, pathos, logos, verbal irony, speech]
steps:
  rules:
    title: A speech with its hands tied
    icon: classical-building
    text: Brutus has helped to kill Caesar, and has just convinced the crowd that Caesar was dangerously ambitious. He lets Caesar's friend Antony speak next, provided that he does not blame the killers. Soon the same crowd is running to burn their houses. What does Antony call them?
    reveal: "**Honourable men.** Again and again."
  appeals:
    text: "**Rhetoric** is the craft of persuasion. Aristotle sorted its means into three. **Ethos** makes you trust the speaker, **logos** gives you reasons, and **pathos** stirs your feelings. Brutus leans on the first. \"Believe me for mine honour,\" he says, and gives no example of Caesar's ambition."
  three-appeals:
    match: A campaigner wants a new road crossing. Match each sentence to its main appeal.
    answer:
      I have driven an ambulance here for twenty years.: Ethos
      Streets with crossings have fewer accidents.: Logos
      Picture one small shoe lying in the road.: Pathos
    hint: Is the sentence about the speaker, the evidence or your heart?
    why: The first earns trust, the second offers a reason and the third makes you feel the stakes. Strong speeches use all three.
  erosion:
    text: Since Brutus's case rests on his honour, Antony attacks by agreeing. He gives a fact about Caesar, then adds, "Yet Brutus says he was ambitious, and Brutus is an honourable man", with small variations. Add his facts one by one.
    figure:
      alt: A balance weighs Brutus's word against Antony's facts. Caesar filled the treasury, wept for the poor and three times refused a crown. With each fact, Brutus's side rises.
      drawing:
        height: 226
        sliders:
          factCount: { label: Facts given, min: 0, max: 3, step: 1, value: 0 }
        let:
          tilt: -24 + factCount*16
          icons: [coin, droplet, crown]
          notes: [The crowd takes Brutus at his word., His captives’ ransoms filled the public treasury., '“When that the poor have cried, Caesar hath wept”', '“I thrice presented him a kingly crown, / Which he did thrice refuse”']
        svg: |
          <path d="M160 44 V162 M132 164 H188" stroke=brown-mid sw=7/><path d="M66 {44 - tilt} L254 {44 + tilt}" stroke=brown-mid sw=6/><circle cx=160 cy=44 r=7 fill=yellow-mid/>
          <repeat n=2><g transform="translate({66 + i*188} {44 + (i*2 - 1)*tilt})"><path d="M-50 70 L0 0 L50 70" color=muted sw=1.2/><path d="M-54 70 H54 Q0 94 -54 70Z" fill=grey-mid/><text x=0 y=96 bold>{i == 0 ? 'Brutus’s word' : 'The facts'}</text></g></repeat><icon name=speech-balloon x=66 y={96 - tilt} size=36/><repeat n=3><icon if="i < factCount" name={icons[i]} x={228 + i*26} y={101 + tilt} size=26/></repeat><box x=160 y=201 w=312 h=44 color=grey>{notes[factCount]}</box>
  soured:
    gap: Add all three facts. Antony then repeats that Brutus is "an honourable man". By now the crowd hears the phrase as ___.
    figure: erosion
    answer: an accusation
    wrong: [a compliment, an apology, a joke about Caesar]
    hint: If the facts are true, what follows about the man who said otherwise?
    why: The words stay the same while their meaning turns over. Saying one thing to convey its opposite is verbal irony, and it lets Antony keep to the letter of his promise.
  will:
    icon: scroll
    text: Next he shows them Caesar's will, and refuses to read it. “’Tis good you know not that you are his heirs,” he says. Mentioning something while claiming to pass over it is **paralipsis**. Now the crowd is ordering him to do what he came to do.
  spot-paralipsis:
    tap: Which candidate is using Antony's trick of telling while claiming not to?
    answer: '"I will not bring up my rival''s unpaid taxes."'
    wrong:
      '"My rival has not paid her taxes for years."': That is an open accusation.
      '"I will not discuss my rival at all this evening."': This really does withhold. Nothing damaging slips out.
    hint: After which refusal do you know something new?
    why: The charge is delivered, and the speaker collects credit for restraint.
  cloak:
    text: Then he turns fully to pathos. He comes down among them, holds up Caesar's cloak and gives each hole its owner, though he was not there to see the stabbing. When they are weeping over cloth, he pulls it away and shows them the body.
    figure:
      alt: A pale cloak with a purple border has bloodstained slashes, labelled Cassius, Casca and Brutus.
      drawing:
        height: 172
        svg: |
          <path d="M142 6 Q160 24 178 6 Q214 12 220 44 L244 152 Q200 168 160 158 T76 152 L100 44 Q106 12 142 6Z" fill=#E9E0CC stroke=#A79C84 sw=1/><path d="M79 145 Q120 141 160 151 T241 145" stroke=#6C2E7C sw=8 fill=none/><path d="M142 26 L112 136 M160 30 V140 M178 26 L208 140" stroke=black opacity=0.1 sw=4/><circle cx=160 cy=19 r=6 fill=#C99A2B/>
          <g fill=#B5271D><ellipse cx=128 cy=54 rx=10 ry=13/><ellipse cx=124 cy=110 rx=12 ry=10/><path d="M168 70 q16 -20 30 0 q4 16 -8 22 l-2 26 l-6 -24 q-18 -4 -14 -24Z"/></g><path d="M124 47 l8 14 M117 113 l14 -6 M176 68 l14 16" stroke=#2B0F0C sw=3/><label x=42 y=50 to=118,54 bold>Cassius</label><label x=36 y=110 to=112,110 bold>Casca</label><label x=274 y=64 to=198,76 w=84>“the well-beloved <b>Brutus</b>”</label>
  plan:
    sort: You must turn a meeting that wants to close the library. Order your moves on Antony's plan.
    answer: [Agree that the treasurer is a careful man, Mention figures that do not fit his claim, Hold up a child's worn library card, Let someone else shout that it must stay open]
    ends: [First, Last]
    hint: Get a hearing, then raise doubt, and only then raise feeling.
    why: An emotional appeal to people who still disagree may only annoy them. And a conclusion that they voice themselves is one that they will defend.
  no-orator:
    tap: Near the end of this masterly speech, Antony says, "I am no orator, as Brutus is", only "a plain blunt man". What is that for?
    answer: It makes their anger seem to come from the facts alone
    wrong:
      It admits that Brutus has won the argument: By now the crowd is already on Antony's side.
      It calms them down before they do harm: Within a few lines he is talking of mutiny.
    hint: How do people react when they notice that they are being worked on?
    why: Denying skill is a move of ethos. Once they have gone, he drops the act and says, "Mischief, thou art afoot." The mob then kills an innocent poet.
