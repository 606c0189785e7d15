takeaway: In a polyphonic novel, rival views of life speak at full strength through different characters, and no narrator settles the argument for you.
keywords: [Dostoevsky, Crime and Punishment, polyphony, Bakhtin, Raskolnikov, voices, novel of ideas, doubles, Russian novel]
steps:
  theory:
    title: A murder with a theory
    icon: axe
    text: Raskolnikov, a penniless former student, has argued in print that extraordinary people may step over the law for a great end. He kills a pawnbroker, and her sister too. Fyodor Dostoevsky, writing in 1866, loathed such ideas. So does he make his hero a fool?
    reveal: He makes him **brilliant, generous and hard to answer**.
  voices:
    text: The critic Mikhail Bakhtin called this **polyphony**, after music with several independent melodies. In what he called a **monologic** novel, the author's truth is the tune and the characters accompany it. In a polyphonic one, each has a view of the world that can answer back.
    audio:
      - { label: One tune, alt: A melody over supporting chords, notes: ['E5 D5 C5 B4 C5:2', 'C4+G4:2 D4+G4:2 C4+E4:2'], tempo: 110 }
      - { label: Rival tunes, alt: Two melodies move independently, notes: ['A4 E5 D5:0.5 C5:0.5 B4 C5:0.5 D5:0.5 E5:2', 'r A3:0.5 C4:0.5 F4 E4:0.5 D4:0.5 A4 G#4:2'], tempo: 110 }
    figure:
      alt: On the left, one thick line runs above three faint lines that copy its shape. On the right, four equally strong lines cross each other.
      drawing:
        height: 136
        let: { hues: [red, blue, green, purple] }
        svg: |
          <curve x="10 + 136*t" y="30 + 12*sin(t*9)" sw=5/><repeat n=3><curve x="10 + 136*t" y="60 + i*17 + 7*sin(t*9)" color=muted sw=1.2/></repeat><repeat n=4><curve x="174 + 136*t" y="42 + i*10 + 28*sin(t*(4 + i*1.5) + i*1.9)" color={hues[i]} sw=3/></repeat><text x=78 y=122 bold>Monologic</text><text x=242 y=122 bold>Polyphonic</text>
  which-novel:
    tap: Which of these imagined novels is polyphonic in Bakhtin's sense?
    answer: A nun and an atheist each shake the other, and the reader
    wrong:
      Twelve narrators in twelve dialects all show that war is bad: Many speakers are serving one truth, so it is still monologic.
      A wise doctor corrects a series of foolish patients: The other voices exist only to be put right.
    hint: Count the points of view that have real authority, not the speakers.
    why: Polyphony is about independence. You could not be sure, from the argument alone, which side the author is on.
  inside:
    text: Several people whom Raskolnikov meets embody a position on his idea, and each gets inside his head. Even alone, he argues with them. Bring them in one at a time.
    figure:
      alt: Four voices press on Raskolnikov. Luzhin, a businessman, says that self-interest benefits all. Svidrigailov, a predator, says that they are alike. Porfiry, the investigator, asks how one can tell who is extraordinary. Sonya, a believer, asks who made her judge of who should live.
      caption: Their positions, paraphrased.
      drawing:
        height: 232
        sliders:
          voice: { label: Voice, stages: [Luzhin, Svidrigailov, Porfiry, Sonya] }
        let:
          roles: [Businessman, Predator, Investigator, Believer]
          hues: [green, purple, blue, red]
          claims: ['Put yourself first. Science shows that everyone gains.', 'I step over every rule, and I am bored. You and I are alike.', 'How do we tell who is extraordinary? What if someone is mistaken?', 'Who made me the judge of who is to live and who is not?']
        svg: |
          <path d="M130 172 V142 Q106 124 106 90 Q106 36 160 36 Q210 36 211 86 L221 108 L211 113 V130 Q211 142 188 141 V172Z" color=grey/>
          <repeat n=4><g opacity="{i <= voice ? 1 : 0.3}"><box x={54 + (i % 2)*212} y={20 + floor(i/2)*134} size=12 bold color={hues[i]}>{roles[i]}</box></g><g if="i <= voice"><path d="M{70 + (i % 2)*180} {38 + floor(i/2)*98} L{142 + (i % 2)*34} {72 + floor(i/2)*32}" color={hues[i]}/><circle cx={142 + (i % 2)*34} cy={72 + floor(i/2)*32} r=22 fill={hues[i]}-mid opacity=0.75/></g></repeat><box x=160 y=205 w=312 h=46 color={hues[voice]}>{claims[voice]}</box>
  challenges:
    match: Listen to all four voices. How does each test the theory that some people may step over the law?
    figure: inside
    answer:
      Luzhin: Shows a respectable, petty version of it
      Svidrigailov: Shows the emptiness of living it fully
      Porfiry: Probes whether it could ever be applied
      Sonya: Refuses to weigh lives at all
    hint: Two of them resemble Raskolnikov, and two question him.
    why: The first two are his doubles. Hearing his own idea from men whom he despises hurts more than any refutation.
  double-voiced:
    icon: speaking-head
    text: Rival voices can meet within a sentence. Bakhtin called speech **double-voiced** when it carries someone else's words and resists them. Suppose that a man alone mutters, "I am not ashamed. Why should I be? 'Poor fellow', indeed!" He is answering an accuser whom he has brought along himself.
  find-double:
    tap: Each of these is said by someone alone. Which is double-voiced?
    answer: So I am "wasting my life". Well, it is mine to waste.
    wrong:
      I have wasted the whole morning, and now the shop will be shut.: This is one person's regret, with nobody else in it.
      I shall go to Moscow on Tuesday.: A plain plan, which answers no one.
    hint: In which can you reconstruct what another person said?
    why: Someone else's judgement is quoted, resented and half believed. The sentence is a small dialogue.
  overlap:
    sort: Order these treatments of a character's opinion by how much independence it is allowed.
    answer: [The narrator calls it nonsense and moves on, She states it but the plot promptly proves her wrong, She states it so well that nobody in the book can answer]
    ends: [Least, Most]
    hint: Ask who gets the last word, and how easily.
    why: An author can silence a voice with a label or with a rigged plot. Polyphony gives up both advantages.
  epilogue:
    icon: sunrise
    text: Raskolnikov confesses, yet even in a Siberian prison he thinks that his theory was sound and that he was merely too weak. Only in the last pages does he fall at Sonya's feet, and the narrator announces the start of his renewal. Readers still dispute whether that ending is earned.
  test-the-theory:
    gap: In the epilogue, the narrator steps in to announce which way of life is the true one. In Bakhtin's terms, those pages become ___.
    answer: monologic
    wrong: [polyphonic, double-voiced]
    hint: How many views still have authority at that point?
    why: Bakhtin himself saw the ending that way. His critics reply that Dostoevsky was steering all along, since he chose every voice and every event.
