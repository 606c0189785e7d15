takeaway: Existentialists hold that you are always choosing what to make of your situation, and that denying either the choice or the situation is bad faith.
keywords: [existentialism, Sartre, Beauvoir, bad faith, freedom, authenticity, choice, excuses, meaning of life]
steps:
  paper-knife:
    title: What are you for?
    icon: scissors
    text: Before a pair of scissors exists, someone knows what it is for. So it is easy to say what makes a good pair. In Paris in 1945, Jean-Paul Sartre argued that humans are the other way round. What did he mean?
    reveal: We **turn up first**, with no design, and define ourselves by what we do. Existence comes before essence.
  paths:
    text: You did not choose your birthplace or your body, and you cannot alter your past. Sartre calls these givens your **facticity**. But they never settle what you do next. Move through one life.
    figure:
      alt: A single solid path runs from birth to a walker. Ahead, dashed paths fan out. As she ages, the solid path lengthens, but there is always a fan ahead.
      drawing:
        height: 190
        sliders:
          age: { label: Age, min: 15, max: 75, step: 15, value: 30 }
        let: { ys: [104, 92, 116, 84, 102, 90], index: age/15, walkerX: 16 + index*42, walkerY: 'ys[index]' }
        svg: |
          <text x=10 y=14 anchor=start bold color=brown>Fixed</text><text x=310 y=14 anchor=end bold color=teal>Open</text><repeat n=5><g if="i < index"><path if="i > 0" d="M{16 + i*42} {ys[i]} l20 -34 M{16 + i*42} {ys[i]} l20 36" color=line/><path d="M{16 + i*42} {ys[i]} L{58 + i*42} {ys[i+1]}" stroke=brown-mid sw=7/></g><arrow d="M{walkerX} {walkerY} Q{walkerX + 40} {36 + i*35} 308 {36 + i*35}" color=teal dashed/></repeat><circle cx={walkerX} cy={walkerY} r=7 fill=ink/><icon name=woman-walking-medium x={walkerX - 4} y={walkerY - 28} size=44 flip/>
  at-75:
    tap: Slide to age 75. Which statement fits the existentialist picture?
    figure: paths
    answer: More is fixed, and she must still choose
    wrong:
      Her long past now makes her choices for her: The fan is still there. Carrying on as before is one of its branches.
      She is free to have had a different past: The solid line cannot be redrawn.
    hint: What grows, and what never disappears?
    why: Even a lifelong habit has to be taken up again today. Sartre says that we are condemned to be free.
  bad-faith:
    text: That is dizzying, so we hide it from ourselves. Sartre watches a café waiter whose movements are a little too precise, like a machine's. He is playing at being a waiter in the way that a table is a table, as if he could not do otherwise. This self-deception is **bad faith**.
    figure:
      alt: A waiter with a tray hangs from puppet strings. The strings run up to a bar that he is holding himself.
      drawing:
        height: 200
        svg: |
          <rect w=320 h=200 rx=10 fill=#EBDDC3/><rect y=184 w=320 h=16 fill=#9B7048/><path d="M40 136 h56 M68 136 V184 M54 184 h28" stroke=#5A3D28 sw=5/><path d="M164 138 L156 184 M176 138 L200 150 L198 178" stroke=#22202B sw=9 fill=none/><path d="M156 84 h28 v40 h-28Z" fill=#22202B/><path d="M165 84 h10 l-5 20Z M154 120 h32 l3 36 h-38Z" fill=white/><circle cx=170 cy=69 r=12 fill=#E5B48F/><path d="M158 66 q12 -20 24 0Z" fill=#22202B/><path d="M158 88 L136 64 L138 28 M182 90 L206 108 L228 96" stroke=#22202B sw=8 fill=none/><path d="M214 88 h52" stroke=#7C8491 sw=4/><path d="M240 72 h14 l-2 14 h-10Z" fill=white/><path d="M126 22 L236 14" stroke=#A5672C sw=6/><circle cx=138 cy=23 r=6 fill=#E5B48F/><circle cx=229 cy=94 r=5 fill=#E5B48F/><path d="M170 19 V56 M200 17 V148 M229 15 V90" stroke=#B5271D sw=1.2/>
  own-it:
    match: Match each excuse to the admission that it avoids.
    answer:
      I have to stay in this job: I prefer the salary to the risk
      I was only following orders: I decided to obey
      I am just a rude person: I keep letting myself off
      I never have time to write: I put other things first
    hint: Find the choice hidden inside each statement of fact.
    why: The choice may be perfectly sensible. Bad faith lies in pretending that it was never made.
  other-way:
    icon: cloud
    text: You can cheat in the other direction too, by denying the facts. A man who has broken every promise says, "That is not the real me. Deep down I am loyal." For Sartre there is no deep-down self to appeal to. So far, he is what he has done.
  three-gamblers:
    match: Three people have gambled away their wages for years. Match each remark to its attitude.
    answer:
      '"I am a gambler. Nothing can be done."': Denies the freedom
      '"All that has nothing to do with who I am."': Denies the facts
      '"I did that, and tonight is up to me."': Owns both
    hint: Check each for the solid path behind and the open paths ahead.
    why: Holding both together is what existentialists call authenticity.
  beauvoir:
    icon: chains
    text: Is everyone equally free, then? Simone de Beauvoir thought not. Poverty or oppression can close most of a person's paths, and even hide that there are any. That is not bad faith, but a wrong done to them. To take freedom seriously, she argued, is to want it for others too.
  who-deceives:
    gap: One woman was never allowed to learn to read. Another has money and leisure, and says that she "cannot" study. Beauvoir would suspect bad faith in ___.
    answer: only the second
    wrong: [only the first, both of them, neither of them]
    hint: To hide a possibility from yourself, you must really have it.
    why: The first needs liberation, and the second needs honesty.
  no-guru:
    tap: A student, torn between joining the Resistance and caring for his mother, wants an adviser to decide for him. Why does Sartre think that this cannot lift the burden?
    answer: He chooses whom to ask, and whether to listen
    wrong:
      Advisers usually give bad advice: Even perfect advice would have to be accepted by him.
      It makes no difference what he does: It matters enormously. That is why he wants to escape it.
    hint: Is there any step at which he is not deciding?
    why: Picking a priest or a soldier is already half the answer. The same goes for picking a philosophy to live by.
