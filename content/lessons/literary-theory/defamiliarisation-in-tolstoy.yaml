takeaway: For the Russian Formalists, art slows down recognition so that we perceive again what habit has made invisible.
keywords: [defamiliarisation, ostranenie, Shklovsky, Tolstoy, Russian Formalism, making strange, habit, Kholstomer, estrangement]
steps:
  riddle:
    title: What is going on here?
    text: Some painted cardboard stands on level boards. A hole has been cut in a canvas. A man in tight trousers sings and spreads his arms, then waits, fingering a woman's hand, until it is time to start again. Everyone shouts. Add habit until it looks normal.
    figure:
      alt: With no habit, a stage shows propped cardboard, a hole in a cloth and two people. With full habit, it becomes a moonlit forest with two lovers.
      drawing:
        height: 196
        sliders:
          habit: { label: Habit, min: 0, max: 10, step: 1, value: 0 }
        readouts: { You see: "{habit < 4 ? 'cardboard and a hole' : habit < 8 ? 'scenery' : 'a moonlit forest'}" }
        svg: |
          <rect w=320 h=196 fill=#CFC5AE/><path d="M110 0 V150 M214 0 V150" stroke=#9C917A dashed sw=1/><circle cx=170 cy=52 r=20 fill=#5A5245/><circle cx=170 cy=56 r=6 fill=#FFE6A8/><rect y=150 w=320 h=46 fill=#B08A58/><repeat n=9><path d="M{40 + i*30} 150 L{i*40} 196" stroke=#7A5A36 sw=1/></repeat><path d="M76 100 L112 160 M244 100 L216 160" stroke=#6B4423 sw=4/><repeat n=2><path d="M{72 + i*176} 50 l22 42 h-10 l20 44 h-26 v22 h-12 v-22 h-26 l20 -44 h-10Z" fill=#A9A070 stroke=#7A5A36/></repeat>
          <g opacity={habit/10}><rect w=320 h=196 fill=#22305C/><circle cx=170 cy=52 r=36 fill=#FFF3C4 opacity=0.2/><circle cx=170 cy=52 r=20 fill=#FFF3C4/><rect y=150 w=320 h=46 fill=#2B5048/><repeat n=2><path d="M{72 + i*176} 50 l22 42 h-10 l20 44 h-26 v22 h-12 v-22 h-26 l20 -44 h-10Z" fill=#3C7A62/></repeat></g>
          <path d="M138 148 L134 176 M146 148 L150 176" stroke=#F4EFE2 sw=6/><path d="M142 126 V142" stroke=#C8423B sw=18/><path d="M120 114 L136 124 M148 124 L166 134" stroke=#C8423B sw=5/><circle cx=142 cy=108 r=9 fill=#E5B48F/><path d="M178 120 h12 l16 56 h-44Z" fill=white/><path d="M180 124 L168 134" stroke=#E5B48F sw=4/><circle cx=184 cy=111 r=8 fill=#E5B48F/><path d="M0 0 H320 V196 H302 Q308 60 280 14 H40 Q12 60 18 196 H0Z" fill=#8A2430/>
  opera:
    tap: Try both ends of the slider. In War and Peace, Tolstoy describes an opera as it looks with no habit at all. What has he removed?
    figure: riddle
    answer: The conventions that say what things stand for
    wrong:
      The physical details of what is on the stage: Those are exactly what remains. There are more of them than usual.
      The accuracy of an ordinary description: Every word is accurate. The moon really is a hole.
    hint: Which picture contains more of what is literally there?
    why: A practised opera-goer looks straight through the cardboard to the forest. Without that code, the performance and its fashionable audience look false.
  shklovsky:
    text: In 1917 Viktor Shklovsky, a **Russian Formalist**, made this a theory of art. Habit lets us **recognise** things without **seeing** them, until much of life passes unfelt. Art lengthens the path, to make the stone stony again. He called the device *ostranenie*, or **defamiliarisation**.
    figure:
      alt: Two routes lead from a thing to its name. Habit is a short straight arrow. Art is a long winding one that passes weight, cold and grain.
      drawing:
        height: 156
        svg: |
          <icon name=rock x=36 y=40 size=52/><box x=278 y=40 color=grey bold>“stone”</box><arrow from=70,36 to=236,36 color=grey>habit</arrow><arrow d="M40 72 C30 140 100 140 108 96 S150 56 156 100 S206 150 214 106 S276 130 278 62" color=purple sw=3/><g color=purple><text x=68 y=140>its weight</text><text x=132 y=57>its cold</text><text x=190 y=147>its grain</text><text x=296 y=112 bold>art</text></g>
  decode:
    match: Each description withholds a name. Match it to the habit that it makes strange.
    answer:
      They set fire to food, and a child blows on it: A birthday
      They lie in the dark for hours, seeing what is not there: A night's sleep
      Strangers face one way in a cupboard, saying nothing: A ride in a lift
      She hands over a picture of a dead man and is given bread: Paying in cash
    hint: Take each as literally true.
    why: In the second before you recognised each one, you were picturing it. For Shklovsky that delay is the point of art.
  horse:
    icon: horse
    text: Tolstoy's story "Kholstomer" is largely told by a horse, who is puzzled by a human noise. "The words 'my horse', applied to me, a living horse, seemed as strange to me as the words 'my earth', 'my air', 'my water'." Those who call him theirs, he notices, are not those who feed or ride him.
  exposed:
    gap: Tolstoy's horse can see feeding, riding and whipping, but can find nothing that answers to the word "my". This makes ownership appear as ___.
    answer: a mere convention
    wrong: [a law of nature, a form of care, a physical bond]
    hint: What kind of thing exists only for those who have learned the rule?
    why: An outsider sees the behaviour without the agreement that gives it sense. What seemed a plain fact turns out to be something that people say.
  slower:
    sort: Order these descriptions of one act by how long they delay recognition.
    answer: [He checked his phone., He glanced at the little screen in his hand., He bowed to a lit tile and stroked it.]
    ends: [Automatic, Estranged]
    hint: Is the thing named, half named or seen as if for the first time?
    why: The first is a label and the second a familiar description. The third makes you see a posture, and perhaps a kind of worship.
  wear:
    text: Devices wear out too. Somebody once startled a listener by giving a mountain a foot. So strangeness is always relative to a background of habit, and the Formalists drew from this a theory of literary history. New forms arise because the old ones have stopped being felt.
  life-cycle:
    timeline: Order the life of an imagined literary device, as a Formalist would tell it.
    answer:
      One novel told backwards astonishes readers: Year 1
      Backward novels become the normal thing: Year 15
      A parody mocks the tired trick: Year 25
      A novel told forwards seems daring: Year 30
    hint: A device must become a habit before it can be mocked or replaced.
    why: Once the deviation is the norm, the old norm is a deviation. No technique is strange in itself.
  test:
    tap: Shklovsky treats fresh perception as an end in itself. Yet his examples from Tolstoy estrange property, flogging and church ritual. What does that suggest is missing from the theory?
    answer: The device's moral purpose
    wrong:
      The device's effect on attention: That is the centre of his account.
      The device's tendency to wear out: The Formalists built their history of literature on that.
    hint: Is Tolstoy's choice of targets random?
    why: Tolstoy makes things strange so that we will stop consenting to them. Bertolt Brecht later built a political theatre on a similar idea.
