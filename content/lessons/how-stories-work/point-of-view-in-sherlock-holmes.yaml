takeaway: The choice of narrator controls what the reader knows, so the same events can make a mystery, a thriller or no story at all.
keywords: [point of view, narrator, first person, third person, Sherlock Holmes, Watson, detective, mystery, omniscient]
steps:
  odd-behaviour:
    title: Why thump the pavement?
    icon: detective
    text: In Arthur Conan Doyle's "The Red-Headed League", Sherlock Holmes stops outside a shop and beats the pavement with his stick. He knocks, asks the assistant for directions and leaves. He came, he says, to see the knees of the man's trousers. Baffled?
    reveal: So is Dr Watson. And Watson is the **narrator**, the one telling you.
  whose-eyes:
    text: A narrator is a window, and you see only what it faces. That is **point of view**. Here is the same moment from inside three different heads.
    figure:
      alt: A shop and a bank, with the ground below hidden from Watson, who wonders why Holmes cares about knees. Holmes infers digging and pictures a tunnel. The assistant knows that his tunnel reaches the bank's gold and hopes that nobody suspects.
      caption: The thoughts are imagined, not quoted.
      drawing:
        height: 236
        sliders:
          narrator: { label: Told by, stages: [Watson, Holmes, The assistant] }
        let:
          thoughts: ['What can trouser knees have to do with anything?', 'Worn, stained knees. He has been digging a tunnel.', 'Tonight we reach the gold. Does that tall man suspect?']
        svg: |
          <rect w=320 h=112 fill=#D9E1E8/><rect y=112 w=320 h=66 fill=#8A6A48/><rect y=108 w=320 h=6 fill=#70757D/>
          <rect x=74 y=42 w=76 h=66 fill=#A9573C/><path d="M70 43 L112 20 L154 43Z" fill=#4C505A/><rect x=82 y=76 w=18 h=32 fill=#33261C/><rect x=108 y=76 w=34 h=22 fill=#F5DFA0/><text x=112 y=59 color=white bold>Shop</text>
          <rect x=192 y=38 w=112 h=70 fill=#B9B09C/><path d="M186 40 L248 8 L310 40Z" fill=#F1EADB/><repeat n=6><rect x={195 + i*19.4} y=42 w=9 h=66 fill=#F1EADB/></repeat><text x=248 y=30 color=black bold>Bank</text>
          <repeat n=2><g transform="translate({20 + i*28} {-i*4})"><circle cy=76 r=5 fill=#E5B48F/><path d="M-7 73 h14 l-3 -6 h-8Z M-5 82 h10 l3 18 h-16Z" fill=#3A3340/><path d="M-3 100 v{7 + i*4} M3 100 v{7 + i*4}" stroke=#3A3340 sw=3/></g></repeat><path d="M54 86 L66 107" stroke=#3A3340/>
          <g if="narrator == 0"><rect y=114 w=320 h=64 fill=#596070/><text x=160 y=146 size=26 bold color=white>? ? ?</text></g>
          <g if="narrator > 0"><rect x=80 y=118 w=60 h=44 fill=#2B211A/><path d="M138 152 H{narrator == 1 ? 186 : 222}" stroke=#2B211A sw=16/><icon name=pick x=110 y=142 size=28/></g>
          <g if="narrator == 2"><rect x=214 y=118 w=80 h=44 fill=#2B211A/><repeat n=3><icon name=coin x={232 + i*22} y=148 size=22/></repeat></g>
          <box x=160 y=209 w=308 h=46 color=purple>{thoughts[narrator]}</box>
  three-stories:
    match: Try each narrator for this scene. What would the reader get?
    figure: whose-eyes
    answer:
      Watson: A puzzle, with the answer saved for the end
      Holmes: Each clue solved as soon as it appears
      The assistant: A criminal's fear of being caught
    hint: The reader knows whatever the narrator knows, and shares his worries.
    why: The events are identical. Watson is close enough to witness everything and just slow enough to keep the secret, without ever lying to you.
  fair-play:
    text: |-
      "I had heard what he had heard, I had seen what he had seen," Watson complains. Holmes understands early, while Watson and the reader catch up only at the end. The gap between the two lines is the mystery.
    figure:
      alt: Holmes's understanding climbs early in the story. Watson's stays low until it leaps up at the end. The space between them is shaded.
      caption: A sketch of a typical case.
      plot:
        x: { min: 0, max: 10, ticks: [[1, Client], [5, Clues], [9, Capture]] }
        y: { min: 0, max: 11, title: How much he understands, ticks: none }
        series:
          - { y: 10/(1 + exp(4.5 - 1.4*x)), label: Holmes, color: purple, fill: 0.1*x + 9/(1 + exp(36 - 4*x)) }
          - { y: 0.1*x + 9/(1 + exp(36 - 4*x)), label: Watson, color: orange }
  how-often:
    estimate: Doyle wrote 60 Holmes tales. Holmes narrates two himself, and two have an outside narrator. What percentage did Doyle give to Watson?
    answer: 93
    unit: '%'
    tolerance: 0.03
    hint: Take away the exceptions, then compare what is left with the total.
    why: Watson tells 56 of the 60, or about 93%. A detective who narrates must either spoil the solution or hide his own thoughts from you.
  three-kinds:
    icon: eye
    text: Watson says "I", so he is a **first-person** narrator. A **third-person** narrator stands outside and says "he" or "she". That voice may be **limited** to one character's thoughts, or **all-knowing**, free to enter any head and report what nobody present can see.
  name-the-view:
    match: Match each sentence to its point of view.
    answer:
      I smiled at Bo, hoping that he had forgotten.: First person
      Ana smiled. Had Bo forgotten? She could not tell.: Third person, limited
      Ana hoped he had forgotten. Bo was plotting revenge.: Third person, all-knowing
    hint: Check the pronoun, then count the minds that you can see into.
    why: The first two lock you in one head, so Bo remains a puzzle. The third lets you know more than Ana, so you fear for her.
  spot-the-slip:
    tap: Watson is describing a scene as he experiences it. Which sentence breaks his point of view?
    answer: Our silent visitor was thinking of her sister.
    wrong:
      Our visitor twisted her gloves in her lap.: Anyone in the room could see that.
      Our visitor seemed to me to be hiding something.: The word "seemed" marks it as Watson's own guess.
      I felt a sudden pity for our visitor.: His own feelings are the only ones that he knows directly.
    hint: For each one, ask how he could know.
    why: A first-person narrator can see faces and hear words, but cannot read minds. That same limit is what hides Holmes's reasoning from us.
  surprise-party:
    gap: Maya's brother and her best friend plan a surprise party, helped by a baker. For the reader to be surprised too, the narrator should be ___.
    answer: Maya
    wrong: [her brother, her best friend, the baker]
    hint: Who sees the odd behaviour without knowing its cause?
    why: Through Maya we would notice whispers and hidden bags, and misread them as she does. She is the Watson of her own birthday.
