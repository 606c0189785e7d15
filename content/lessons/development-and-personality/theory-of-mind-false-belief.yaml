takeaway: At around four or five, children can say that someone will act on a belief which they themselves know to be false.
keywords: [theory of mind, false belief, Sally-Anne test, children, perspective, lying, mind reading, preschool]
steps:
  story:
    title: Sally and Anne
    text: A child watches this story acted out with two dolls. Step through it, then answer the question that the child is asked. Where will Sally look for her marble?
    reveal: In the **basket**, of course. But most three-year-olds confidently say the box.
    figure:
      alt: Sally puts a marble in a basket and leaves. Anne moves the marble to a box. Sally returns.
      caption: You can see into the containers, but the dolls cannot.
      drawing:
        height: 180
        sliders:
          scene: { label: Scene, stages: [Hiding, Leaving, Moving, Returning], value: 0 }
        let: { captions: [Sally puts her marble in the basket., Sally goes outside., Anne moves the marble to the box., Sally comes back for her marble.], names: [Sally, Anne], dresses: [teal-mid, purple-mid], hair: ['#7A4A21', '#B5541E'] }
        svg: |
          <rect x=4 y=4 w=312 h=142 rx=10 fill=surface/>
          <path d="M96 88Q122 36 148 88" fill=none stroke=brown-mid sw=4/><path d="M90 86H154L146 122H98Z" fill=brown-mid/><path d="M93 98H151M96 110H148M106 86L110 122M122 86V122M138 86L134 122" stroke=black opacity=0.25 sw=1.2/>
          <rect x=174 y=82 w=52 h=40 fill=blue-mid/><rect x=170 y=75 w=60 h=10 rx=2 fill=blue-mid/><rect x=174 y=85 w=52 h=3 fill=black opacity=0.25/>
          <repeat n=2><g transform="translate({44+i*232} 40)" if="i == 1 or scene == 0 or scene == 3"><circle cy=-2 r=17 fill={hair[i]}/><circle cx=-18 cy=6 r=6 fill={hair[i]}/><circle cx=18 cy=6 r=6 fill={hair[i]}/><circle cy=2 r=13 fill=#D9A273/><path d="M-5 0h0.1M5 0h0.1" stroke=black sw=3/><path d="M-4 8q4 3 8 0" fill=none stroke=black sw=1.2/><path d="M-7 62V80M7 62V80M-9 22L-22 44M9 22L22 44" stroke=#D9A273 sw=5/><path d="M-9 17H9L20 64H-20Z" fill={dresses[i]}/><text x=0 y=95 bold>{names[i]}</text></g></repeat>
          <circle cx="{scene < 2 ? 122 : 200}" cy=105 r=9 fill=red-mid stroke=white sw=2/>
          <arrow d="M134 54Q168 24 198 68" color=purple if="scene == 2"/><arrow from=66,80 to=16,80 color=teal if="scene == 1"/>
          <text x=160 y=164 bold>{captions[scene]}</text>
  two-worlds:
    text: To get it right you must keep two versions of the world, the real one and the out-of-date one in Sally's head, and predict her actions from hers. Understanding people through their beliefs and wishes is called **theory of mind**.
    figure:
      alt: In reality the marble is in the box. In a thought bubble belonging to Sally, it is still in the basket.
      drawing:
        height: 150
        svg: |
          <rect x=4 y=22 w=140 h=84 rx=10 fill=surface/><ellipse cx=238 cy=62 rx=78 ry=50 color=teal/><circle cx=190 cy=116 r=7 color=teal/><circle cx=176 cy=132 r=4 color=teal/>
          <repeat n=2><g transform="translate({18+i*164} 56)"><path d="M5 2Q24 -36 43 2" fill=none stroke=brown-mid sw=3/><path d="M0 0H48L42 30H6Z" fill=brown-mid/><rect x=68 y=0 w=42 h=30 fill=blue-mid/><rect x=65 y=-7 w=48 h=6 rx=2 fill=blue-mid/><circle cx={89-i*65} cy=15 r=7 fill=red-mid stroke=white sw=2/></g></repeat>
          <text x=74 y=132 bold>The world</text><text x=250 y=132 bold color=teal>Sally's belief</text>
  why-false:
    tap: Sally puts her marble in a basket, then stays and watches Anne move it to a box. A child says that Sally will look in the box. Why does this tell us little about the child's theory of mind?
    answer: Just naming the real place gives the same answer
    wrong:
      The child is wrong, as Sally would try the basket first: Sally saw the move, so the box is correct.
      Sally holds no belief about the marble in this version: She has a belief. It happens to be true.
    hint: What would a child who ignored Sally's mind altogether say?
    why: When belief and reality agree, you cannot tell which the child is using. Only a false belief pulls the two apart.
  sweet-tube:
    text: Young children have the same trouble with their own minds. Show a three-year-old a sweet tube, and she guesses that it holds sweets. Open it to reveal pencils, and ask what she thought before. She will often say "pencils", quite sincerely.
  egg-box:
    match: A child discovers that an egg box holds buttons. It is closed again. What will Grandad, who has not looked, think is inside? Match each speaker to the typical answer.
    answer:
      A three-year-old: Buttons, because that's what is there
      A five-year-old: Eggs, because he hasn't seen
      A five-year-old who heard someone tell him: Buttons, because he knows now
    hint: The older child keeps track of what information has reached Grandad.
    why: The younger child answers from reality. The older one answers from Grandad's evidence, and so changes her answer when his evidence changes.
  ages:
    text: Children grasp that people *want* different things by about two. False belief comes at around four or five, in places as different as Peru, India and Canada. Beliefs about beliefs come at about six or seven. Some studies find hints in babies' gaze much earlier, but those have been hard to replicate.
  remarks:
    timeline: Order these remarks by the age at which a child could typically first reason them out.
    answer: { Mum likes olives but I don't: About age 2, Mum thinks I'm asleep but I'm not: About age 4, Mum doesn't know that I know about the party: About age 7 }
    hint: Count how many minds are nested inside each other, and whether any is mistaken.
    why: The first needs only different tastes. The second needs a false belief. The third needs one person's belief about another's knowledge.
  window:
    gap: Anne moves Sally's marble from the basket to the box. Unknown to Anne, Sally is watching through the window. Anne expects Sally to look in ___.
    answer: the basket
    wrong: [the box, both at once, neither]
    hint: Use only what Anne knows about what Sally saw.
    why: Sally knows the truth, but Anne believes that Sally does not. You have just tracked a false belief about a belief.
  first-lie:
    tap: Which act is the best sign that a child understands false belief?
    answer: Laying a fake trail away from hidden treasure
    wrong:
      Bursting into tears when another child cries: Even newborns do that. Catching a feeling needs no idea of belief.
      Pointing at a biscuit that is out of reach: That gets an adult to act, without any mistaken belief involved.
    hint: Which one works only if somebody ends up mistaken?
    why: To deceive on purpose is to plant a false belief. A child's first convincing trick is a milestone, and the same skill lets her plan a surprise or clear up a misunderstanding.
