takeaway: Subtext is what a character means or wants beneath the spoken words, and an audience reads it from the situation and from what the actor does.
keywords: [subtext, Ibsen, A Doll's House, Nora, realism, between the lines, stage directions, acting, dialogue]
steps:
  macaroons:
    title: A very small lie
    icon: cookie
    text: Henrik Ibsen's *A Doll's House*, of 1879, opens with Nora eating macaroons. She hears her husband Torvald, pockets the bag and wipes her mouth. Later he wags a finger and asks whether she has been at the sweets. "I should not think of going against your wishes," she says.
  first-inference:
    gap: A wife hides her sweets, then tells her finger-wagging husband that she would never disobey him. Without anyone saying so, we learn that they live like ___.
    answer: parent and child
    wrong: [equal partners, open enemies, distant strangers]
    hint: Who usually makes rules about sweets, and who hides them?
    why: A bag of biscuits has shown who holds the power, and also that she is practised at getting round it.
  beneath:
    text: Hamlet would have told us. Ibsen's people mostly talk as real families do, around the point. What goes on beneath the words is **subtext**. Nora has a larger secret. She once forged a signature for a loan that saved Torvald's life, and a letter exposing her now lies in their locked letter box.
  dance:
    text: Torvald starts towards the box. Nora strikes up the dance that she is to perform at a party, begs him to coach her and gets it wildly wrong. Where actors stand and move is called **blocking**. Try changing how well she dances.
    figure:
      alt: A living room with a letter box on the door at the left and Nora dancing by a piano at the right. The more mistakes she makes, the farther Torvald moves from the letter box towards her.
      caption: A rehearsal experiment.
      drawing:
        height: 176
        sliders:
          mistakes: { label: Her mistakes, min: 0, max: 10, step: 1, value: 0 }
        readouts: { Torvald: "{mistakes < 3 ? 'goes for his post' : mistakes < 7 ? 'stops to correct her' : 'gives her the whole evening'}" }
        svg: |
          <rect w=320 h=176 fill=#DCE0CB/><rect y=146 w=320 h=30 fill=#9B7048/><rect x=10 y=34 w=56 h=112 fill=#6B4423/><rect x=20 y=72 w=36 h=30 rx=3 fill=#C99A2B/><rect x=25 y=80 w=26 h=16 fill=white/><path d="M25 80 l13 9 l13 -9" stroke=#B5271D sw=1.2 fill=none/><rect x=132 y=22 w=44 h=32 fill=#8FA9B5 stroke=#8A6238 sw=3/><path d="M286 70 H320 V148 H286 V118 H272 V108 H286Z" fill=#33261C/><rect x=272 y=105 w=16 h=4 fill=white/>
          <g transform="translate({84 + mistakes*9} 0)"><path d="M-4 120 L-7 156 M4 120 L8 156" stroke=#2D3142 sw=7/><path d="M-11 80 h22 l3 46 h-28Z" fill=#2D3142/><path d="M-3 80 h6 l-3 14Z" fill=white/><circle cy=67 r=10 fill=#E5B48F/><path d="M-10 64 q10 -16 20 0Z" fill=#4A3526/><path d="M0 88 L{mistakes < 3 ? -26 : 26} 92" stroke=#2D3142 sw=6/></g>
          <g transform="translate(234 158) rotate({mistakes*1.6*(mistakes % 2 == 0 ? 1 : -0.6)})"><path d="M-6 -14 V0 M6 -14 L{8 + mistakes} {-mistakes*0.6}" stroke=#33261C sw=4/><path d="M-8 -72 h16 l-1 20 l20 40 h-54 l20 -40Z" fill=#B8433A/><path d="M-7 -68 L-24 -60 M7 -68 L20 -82 L18 -98" stroke=#E5B48F sw=5 fill=none/><circle cx=2 cy=-86 r=11 fill=#7A4A1E/><circle cx=-1 cy=-83 r=9 fill=#E5B48F/><circle cx=19 cy=-106 r=9 fill=#F7EFDC stroke=#C99A2B sw=3/></g>
  why-badly:
    tap: A letter that will ruin Nora is in the box. Try the slider. When she tells Torvald that she cannot dance without his help, what is the subtext?
    figure: dance
    answer: Stay away from that door
    wrong:
      I am nervous about the party: That is what she wants him to think. It is the text, not the subtext.
      I wish that I were a better dancer: Dancing well would set him free to fetch the post.
    hint: Watch what her mistakes achieve.
    why: She plays the helpless wife because it is the one power that she has. He says that she is dancing as if her life depended on it. "So it does," she answers.
  verbs:
    icon: clapper-board
    text: Actors find subtext by asking what a line is **for**. What do I want from this person, and why can I not ask for it? The same words can be used to plead, to punish or to get rid of someone.
  late:
    match: The line is "It's getting late." Match each speaker to the subtext.
    answer:
      A yawning host, stacking the plates: Please go home
      A mother at the window, phone in hand: I am afraid that something has happened
      A kidnapper, tapping his watch: Pay now, or else
      A girl on a doorstep, not letting go of his hand: Give me a reason to stay
    hint: Trust what each is doing over what is said.
    why: The words are constant, so all the meaning comes from situation and action. When words and body disagree, audiences believe the body.
  costume:
    text: Torvald reads the letter and turns on her, thinking only of his reputation. When the danger passes, he forgives her. She thanks him and leaves the room. What is she doing, he calls. "Taking off my fancy dress." It is late at night, and she comes back dressed for the day.
    figure:
      alt: Nora in a bright dancing costume with a tambourine, and then in a plain dark day dress, beside a door.
      drawing:
        height: 168
        svg: |
          <rect w=156 h=168 rx=8 fill=#F3D9B1/><rect x=164 w=156 h=168 rx=8 fill=#C9D0D8/>
          <path d="M72 132 V152 M86 132 L98 148" stroke=#33261C sw=5/><path d="M68 56 h20 l-1 28 l30 50 h-78 l30 -50Z" fill=#C8423B/><path d="M46 124 H110 M53 113 H103" stroke=#F2CF63 sw=4/><path d="M69 61 L48 72 L64 84 M87 61 L106 48 L108 30" stroke=#E5B48F sw=6 fill=none/><circle cx=76 cy=38 r=14 fill=#7A4A1E/><circle cx=78 cy=42 r=11 fill=#E5B48F/><circle cx=112 cy=22 r=11 fill=#F7EFDC stroke=#C99A2B sw=3/>
          <rect x=264 y=20 w=46 h=134 fill=#6B4423/><circle cx=272 cy=92 r=3 fill=#E7B84B/><path d="M209 56 h22 l-2 28 l16 70 h-50 l16 -70Z" fill=#3B4658/><path d="M209 60 L202 100 M231 60 L238 100" stroke=#3B4658 sw=6/><circle cx=207 cy=34 r=6 fill=#7A4A1E/><circle cx=218 cy=39 r=13 fill=#7A4A1E/><circle cx=221 cy=42 r=11 fill=#E5B48F/>
  fancy-dress:
    gap: Nora has just seen what her husband is really like. When she says "Taking off my fancy dress", she is also giving up ___.
    answer: the part of his little doll
    wrong: [her love of parties, her plan to leave, her claim to the money]
    hint: What else has she been wearing for his benefit?
    why: He hears a remark about clothes. We hear that the performance is over, and her day dress tells us before she does that she is not going to bed.
  surface:
    icon: door
    text: Then she sits him down and says it all. In eight years, she points out, this is their first serious conversation. After nearly three acts of subtext, plain speech is the climax. She leaves, and the play ends with the sound of the street door shutting.
  depth:
    sort: A man wants his grown daughter not to move abroad. Order his lines from the most open to the most deeply buried.
    answer: ['"Please stay. I shall be lonely."', '"It is a long way to come if one of us is ill."', '"That pear tree should fruit next year."']
    ends: [All text, All subtext]
    hint: How much would a stranger need to be told in order to understand each?
    why: The last mentions neither her going nor his feelings. It works only if the audience knows the situation, and then it can hurt the most.
  needs-setup:
    tap: In a new play, a father who dreads his daughter's leaving talks only of a pear tree. The audience thinks that the scene is about gardening. Which repair keeps the subtext?
    answer: Show the daughter's packed suitcase by the door
    wrong:
      Have the father explain what the tree means: That makes it clear by turning the subtext into text.
      Add more detail about growing pears: The audience would have even more reason to think of gardening.
    hint: What did Ibsen's letter box do for the dance?
    why: Subtext needs a visible pressure. With the suitcase in view, every word about next year is about her.
