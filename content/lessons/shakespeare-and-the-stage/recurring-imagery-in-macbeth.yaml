takeaway: An image that keeps returning gathers meaning from each scene, so tracking its changes shows how the characters have changed.
keywords: [Macbeth, Lady Macbeth, Shakespeare, blood, imagery, motif, guilt, out damned spot, hand washing]
steps:
  two-reactions:
    title: How much water?
    icon: drop-of-blood
    text: |-
      Macbeth has just murdered King Duncan. He stares at his hands:

      *Will all great Neptune's ocean wash this blood*
      *Clean from my hand?*

      His wife is brisk. "A little water clears us of this deed." Which of them is right?
    reveal: She is right about **the blood**. He is talking about something else.
  track:
    text: An image that keeps coming back is a **motif**. Blood runs all through *Macbeth*, but it does not keep one meaning. Follow it through four scenes, and ask each time whether the audience can see it.
    figure:
      alt: In Act 1 a sword is bloody from battle and Macbeth is praised. In Act 2 his hand is bloody from murder. In Act 3 he imagines wading in a river of blood. In Act 5 Lady Macbeth sees a spot on a clean hand.
      drawing:
        height: 216
        sliders:
          scene: { label: Scene, stages: [Act 1, Act 2, Act 3, Act 5] }
        let:
          contexts: [A captain praises Macbeth’s sword, Macbeth after the murder, Macbeth plans more killing, Lady Macbeth sleepwalks]
          lines: ['“Which smoked with bloody execution”', '“This is a sorry sight.”', '“I am in blood / Stepp’d in so far …”', '“Out, damned spot! Out, I say!”']
        svg: |
          <rect w=320 h=174 rx=10 fill=#2A2833/><text x=160 y=16 bold color=white>{contexts[scene]}</text>
          <g if="scene == 0" transform="translate(160 104) rotate(-18)"><path d="M-64 -9 H92 L116 0 L92 9 H-64Z" fill=#C9D1DC/><path d="M24 -9 H92 L116 0 L92 9 H70 v14 h-5 v-14 H44 Q44 -2 24 -9Z" fill=#C9302A/><path d="M-66 -24 V24 M-66 0 H-102" stroke=#C99A2B sw=9/></g>
          <g if="scene % 2 == 1"><path d="M139 108 L134 58 M156 104 V46 M173 106 L177 52 M188 114 L197 72 M140 140 L112 106" stroke=#E5B48F sw=15/><path d="M131 102 H196 Q198 146 182 156 V174 H142 V156 Q128 140 131 102Z" fill=#E5B48F/><path if="scene == 1" d="M136 104 L132 62 h6 l8 40 h6 V50 h8 v52 h8 l6 -44 h6 l-2 46 q18 6 10 30 l-12 12 v20 h-5 v-16 q-36 0 -35 -46Z" fill=#C9302A/><circle if="scene == 3" cx=163 cy=126 r=12 fill=none stroke=#C9302A dashed/></g>
          <g if="scene == 2"><path d="M160 88 V130" stroke=#8D9AC0 sw=28/><path d="M148 86 L122 108 M172 86 L198 108" stroke=#8D9AC0 sw=8/><circle cx=160 cy=60 r=12 fill=#E5B48F/><path d="M149 52 l-2 -16 l8 7 l5 -9 l5 9 l8 -7 l-2 16Z" fill=#E7B84B/><path d="M0 122 q20 -10 40 0 t40 0 t40 0 t40 0 t40 0 t40 0 t40 0 t40 0 V174 H0Z" fill=#A82520/><text x=160 y=152 color=white>in his mind</text></g>
          <box x=160 y=196 w=312 color=red>{lines[scene]}</box>
  meanings:
    match: Step through the four scenes. What does blood stand for in each?
    figure: track
    answer:
      The smoking sword: Honour won in battle
      The freshly stained hand: The first shock of guilt
      The river: Having gone too far to turn back
      The spot that nobody else sees: A memory that will not stay buried
    hint: Ask who is speaking, and how they feel about what they describe.
    why: The blood starts as something real and admired. It ends as something imaginary and unbearable.
  crossing:
    text: In Act 5 the woman who needed "a little water" rubs her hands in her sleep. "All the perfumes of Arabia will not sweeten this little hand." Meanwhile her husband says, "I have almost forgot the taste of fears." Because the image is the same, you can see that they have changed places.
    figure:
      alt: From Act 2 to Act 5, the horror that Macbeth shows falls while Lady Macbeth's rises, so that the lines cross.
      caption: A sketch of one common reading.
      plot:
        height: 180
        x: { min: 1.8, max: 5.3, ticks: [[2, Act 2], [3, Act 3], [4, Act 4], [5, Act 5]] }
        y: { min: 0, max: 11, title: Horror shown, ticks: none }
        series:
          - { points: [[2, 9], [3, 8], [4, 4], [5, 1.5]], smooth: true, label: Macbeth, color: blue }
          - { points: [[2, 1.5], [3, 3], [5, 9.5]], smooth: true, label: Lady Macbeth, color: red }
  echo:
    tap: Lady Macbeth says, "All the perfumes of Arabia will not sweeten this little hand." Which earlier line makes the same point in the same way?
    answer: '"Will all great Neptune''s ocean wash this blood / Clean from my hand?"'
    wrong:
      '"A little water clears us of this deed."': It shares the word "little", but claims the opposite.
      '"Is this a dagger which I see before me, / The handle toward my hand?"': It has a hand and a vision, but nothing about getting clean.
    hint: Look for something vast that fails against something small.
    why: A whole ocean or a whole country's perfume is set against one hand. Three acts late, she is having her husband's thought.
  stage-it:
    tap: You are directing the sleepwalking scene. Which choice best shows that the stain is now in her mind?
    answer: Clean hands, washed with her gesture from Act 2
    wrong:
      Hands dripping with even more blood than in Act 2: Then we would see what she sees, and water could still remove it.
      Hands kept still and hidden in her sleeves: The audience would lose the link with the night of the murder.
    hint: You want one thing repeated and one thing changed.
    why: The repeated movement calls up the earlier scene, and the missing blood shows what is different. A motif can be seen as well as heard.
  clothes:
    icon: coat
    text: The method works on any motif. Collect the instances, put them in order and ask what changes. Try clothing. Given a new title, Macbeth asks, "Why do you dress me in borrow'd robes?" At the end, an enemy says that his kingship hangs on him "like a giant's robe upon a dwarfish thief".
  robes:
    gap: Macbeth's honours are first "borrow'd robes", and finally "a giant's robe upon a dwarfish thief". Both images suggest that his rank ___.
    answer: is not really his
    wrong: [keeps him safe, has made him rich, is well deserved]
    hint: What do borrowing and stealing have in common?
    why: The constant is that the clothes belong to someone else. The change, from borrower to thief, is the story of the play.
  own-motif:
    sort: A new play uses a key as its motif, moving from a real object to a haunting, as Macbeth does with blood. Order its scenes.
    answer: [A jailer is proudly handed his keys, He locks up a friend whom he knows is innocent, He says that his heart has rusted shut, 'Long retired, he hears jingling in every silence']
    hint: Go from honour to crime, then to metaphor, then to something that is not there.
    why: By the last scene a faint sound can carry the whole play, because each earlier use has loaded it.
