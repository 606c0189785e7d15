takeaway: Remembering rebuilds an event from fragments, expectations and later information, so a vivid, honest memory can still be wrong.
keywords: [false memory, eyewitness, leading question, Loftus, misremember, reconstruction, confidence, childhood memory]
steps:
  word-list:
    title: A quick memory test
    text: Read these twelve words once, slowly, and try to remember them. Then go on.
    figure:
      alt: Thread, pin, sewing, sharp, point, thimble, haystack, prick, injection, knitting, eye, cloth.
      drawing:
        height: 164
        let: { words: [thread, pin, sewing, sharp, point, thimble, haystack, prick, injection, knitting, eye, cloth] }
        svg: |
          <rect x=10 y=4 w=300 h=156 rx=8 fill=#FFF8E1 stroke=grey-mid sw=1/><repeat n=4><path d="M22 {42+i*34}H298" color=#BBD3EA sw=1/></repeat>
          <repeat n=12><text x={64+i%3*96} y={30+floor(i/3)*34} size=17 color=black>{words[i]}</text></repeat>
  the-lure:
    icon: thinking-face
    text: Without looking back, which of these were on the list? **Thimble. Banana. Needle.**
    reveal: Only **thimble**. If you remembered "needle", you are in good company. With lists like this, people often claim the missing word as readily as the real ones, and many feel sure that they saw it.
  build-a-list:
    gap: People study "bed, tired, dream, pillow, yawn, blanket". The word that they are likeliest to remember falsely is ___.
    answer: sleep
    wrong: [bread, pillow, yellow]
    hint: It has to fit the theme, and not be on the list.
    why: You store the gist of a list better than its exact words. Later, anything that fits the gist feels like a memory.
  pot:
    text: Memory is not a recording. You keep some fragments, and **rebuild** the rest from what usually happens, as a museum restores a pot. That is efficient, and mostly right. But a museum leaves its plaster unpainted, and your mind does not.
    figure:
      alt: Three fragments of a painted pot are what was stored. Plain plaster then fills the gaps. Finally the whole pot is painted, so that the fragments cannot be told from the filling.
      drawing:
        height: 186
        sliders:
          s: { label: Memory, stages: [What you stored, Gaps filled by guesses, How it feels], value: 0 }
        svg: |
          <defs>
            <path id=pot d="M128 10h64l-10 14v16C240 56 232 128 184 166l8 12H128l8 -12C88 128 80 56 138 40V24Z"/>
            <g id=painted><use href="#pot" fill=#D9793B/><path d="M108 68H212M108 116H212M139 30h42M134 158h52" color=#3A2415 sw=4/><path d="M104 102l14 -20l14 20l14 -20l14 20l14 -20l14 20l14 -20l14 20" color=#3A2415 sw=3/></g>
            <clipPath id=fragments><path d="M90 56L140 52L152 84L128 108L90 100ZM176 92L230 76V130L190 140L168 120ZM120 4H170L162 34L124 38Z"/></clipPath>
          </defs>
          <use if="s == 0" href="#pot" fill=none stroke=muted dashed sw=1/>
          <use if="s == 1" href="#pot" fill=#DDD8CE/>
          <g if="s < 2" clip-path="url(#fragments)"><use href="#painted"/></g><use if="s == 2" href="#painted"/>
  office:
    tap: You wait briefly in a professor's office that has a desk, a skull and no books. Later you describe the room. Which mistake is likeliest?
    answer: Recalling some books
    wrong:
      Forgetting the desk: Expecting a desk helps you to report it, whether or not you noticed it.
      Recalling a second skull: Gaps get filled with what is usual, and skulls are not.
    hint: What would you put in, if you were rebuilding a typical office?
    why: In just such a study, nearly a third of people recalled books that were not there. Their knowledge of offices supplied the plaster.
  crash:
    text: Later information gets built in too. Elizabeth Loftus and John Palmer showed people a filmed car accident. Some were asked how fast the cars were going when they **hit** each other, and some when they **smashed** into each other. A week later, all were asked whether they had seen broken glass. There was none.
    figure:
      alt: Broken glass was reported by 12% of people not asked about speed, 14% of those who heard "hit" and 32% of those who heard "smashed".
      caption: A 1974 study, with 50 people in each group.
      bar:
        title: Said that they saw broken glass
        unit: "%"
        bars: [[Not asked, 12], [Hit, 14], [Smashed, 32]]
        highlight: Smashed
        height: 150
  interview:
    sort: A witness has so far said nothing about the robber's hands. Order these questions by how much they could plant in her memory.
    answer: ["What did you see?", "Was he holding anything?", "Was he holding a knife?", "Which hand was his long knife in?"]
    ends: [Safest, Most leading]
    hint: How much does each question supply, and how much does it take for granted?
    why: The last treats the knife as a known fact, and invites her to picture it. Trained interviewers begin with open questions.
  sources:
    match: Each of these honest memories has a false detail. Match it to the likeliest source.
    answer:
      I see my first birthday, as if from across the room: A family photograph
      I locked up on Tuesday, exactly as I always do: What usually happens
      After chatting, we both recall that the van was blue: Another witness
    hint: Where else could each person have got the detail?
    why: We often keep a detail but lose track of where it came from. An early account, given alone and without prompting, is usually the most trustworthy.
