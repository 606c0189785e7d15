takeaway: You observe only other people's behaviour, so your belief in their minds needs support, and the best support weakens for beings unlike you.
keywords: [other minds, solipsism, zombie, consciousness, analogy, best explanation, Wittgenstein, inverted spectrum, do others feel]
steps:
  fish:
    title: The happy fish
    icon: fish
    text: In an ancient Chinese story, Zhuangzi remarks how happy the minnows are. "You are not a fish," says his friend Huizi. "How do you know?" What is the obvious retort?
    reveal: '"You are not me. **How do you know that I do not know?**" The doubt, once started, spreads to people.'
  inverted:
    text: You feel your own experiences, but only ever see other people's behaviour. That is the **problem of other minds**. Suppose that your friend's colours have been shifted since birth. She learned the word "red" from strawberries, just as you did. Change what she experiences.
    figure:
      alt: Two people look at a strawberry. In your thought it is red. In your friend's thought its colour changes with the slider. Both always say "Red".
      drawing:
        height: 186
        sliders:
          shift: { label: Her colour shift, min: 0, max: 240, step: 20, value: 0, unit: ° }
        let: { xs: [62, 160, 258], ys: [42, 126, 42] }
        svg: |
          <repeat n=2><ellipse cx={62 + i*196} cy=40 rx=46 ry=35 color=grey/><circle cx={62 + i*196} cy=84 r=4 color=grey/><circle cx={62 + i*196} cy=108 r=15 fill="{i == 0 ? '#E5B48F' : '#9A6540'}"/><path d="M{38 + i*196} 158 q0 -33 24 -33 t24 33Z" fill=grey-mid/><text x={62 + i*196} y=173 bold>{i == 0 ? 'You' : 'Friend'}: “Red”</text></repeat><arrow from=134,120 to=86,110 color=muted dashed sw=1.5/><arrow from=186,120 to=234,110 color=muted dashed sw=1.5/><repeat n=3><g transform="translate({xs[i]} {ys[i]})"><path d="M0 -16 C30 -24 20 14 0 24 C-20 14 -30 -24 0 -16Z" fill={hsl(i == 2 ? shift : 0, 78, 50)}/><path d="M0 -10 l-15 -8 l11 -1 l4 -9 l4 9 l11 1Z" fill={hsl(120 + (i == 2 ? shift : 0), 55, 36)}/><path d="M-9 -3 v2 M0 0 v2 M9 -3 v2 M-5 9 v2 M5 9 v2" stroke=white sw=1.5/></g></repeat>
  detect:
    tap: Shift your friend's colours. Would asking her to name the colours of fruit reveal the change?
    figure: inverted
    answer: No, she would use the same words as you
    wrong:
      Yes, she would call strawberries green or blue: She calls that experience "red", since it is the one that strawberries always gave her.
      Yes, she would hesitate: Nothing seems odd to her. It has always been this way.
    hint: Watch her answer as you move the slider.
    why: Her words are tied to the objects. And if behaviour leaves open which experience she has, a sceptic asks, why not whether she has any?
  analogy:
    text: John Stuart Mill answered with an **argument from analogy**. In my own case, injury leads to pain, which leads to a cry. In other bodies like mine I see the first and the last, so I infer the middle. The weakness is the size of the sample.
    figure:
      alt: Of eighteen boxes, only one is open, and it holds a beetle. The rest are shut and marked with question marks.
      drawing:
        height: 162
        svg: |
          <repeat n=18><g transform="translate({12 + (i % 6)*51} {22 + floor(i/6)*48})"><rect w=40 h=32 rx=3 fill=brown-mid/><g if="i > 0"><rect x=-2 y=-4 w=44 h=9 rx=2 fill=orange-mid/><text x=20 y=19 bold color=black>?</text></g><g if="i == 0"><rect x=3 y=3 w=34 h=26 fill=white/><rect x=-2 y=-8 w=44 h=8 rx=2 fill=orange-mid transform="rotate(-16)"/><icon name=lady-beetle x=20 y=16 size=24/></g></g></repeat>
  sample:
    estimate: You watch 500 people stub their toes and yelp, and then do it yourself. In how many of these 501 cases have you directly checked that a feeling came between the stub and the yelp?
    answer: 1
    unit: cases
    tolerance: 0
    hint: Whose pain did you feel?
    why: Only your own, and no further watching will add another. It is like opening one box and concluding that all the rest hold beetles.
  explanation:
    text: A stronger reply is **inference to the best explanation**. Nobody has seen an electron either, but electrons explain a great deal. That others have minds explains their jokes, plans and winces. And since they have brains and ancestors like yours, it would be bizarre if you alone had feelings.
  strength:
    sort: Going by similarity of body, behaviour and ancestry, order these by the strength of your evidence that they feel pain.
    answer: [A toy that says "Ouch" when squeezed, A crab that guards a damaged claw, A dog that yelps and limps, Your sister clutching her foot]
    ends: [Weakest, Strongest]
    hint: For each, ask how likely it is that the cause inside resembles yours.
    why: The toy uses the most human word, and gives the least evidence. We know of a simpler explanation for its cry.
  chatbot:
    gap: A program trained to imitate human writing says, "I feel lonely." This is weak evidence of feeling, because it would probably say so ___.
    answer: whether or not it felt anything
    wrong: [only if it were lonely, only if it were lying]
    hint: Is there a rival explanation of the words?
    why: The training explains the sentence either way. That does not show that it feels nothing, only that our usual test has stopped working.
  wittgenstein:
    text: Ludwig Wittgenstein questioned the starting point. If everyone had a private box and called its contents a "beetle", the contents could play no part in the word's shared use. But you learned "pain" in public, from people who saw you fall. So you never did begin with your own case and reason outwards.
  replies:
    match: Match each remark about a crying child to its approach.
    answer:
      I cry when I hurt, so she probably hurts: Analogy
      Pain accounts for all that she does better than any rival: Best explanation
      Scenes like this are how "hurt" got its meaning: Wittgenstein's reply
      She might be all behaviour, with nothing inside: Scepticism
    hint: Does it start from me, from a theory, from language or from doubt?
    why: None of the replies offers a proof. They aim to show that the doubt, though it can be stated, is not reasonable.
