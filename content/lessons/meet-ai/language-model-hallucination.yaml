takeaway: A language model can write a false answer as fluently as a true one, so check rare, exact or important details against a real source.
keywords: [hallucination, chatbot, made up, wrong answers, fact check, fake references, trust, confidence, sources]
steps:
  phantom-cases:
    title: Six cases that never were
    icon: balance-scale
    text: In 2023, two New York lawyers were fined for citing six court cases that a chatbot had invented, complete with judges and quotations. One had even asked it whether they were real. What did it say?
    reveal: It said **yes**. The reassurance came from the same process as the cases.
  same-voice:
    text: A model picks likely words. For a fact repeated all over its training text, the likely word is usually the true one. For an obscure fact, many words look about equally good, and it still picks one. The sentence reads just as smoothly. Such a fluent falsehood is called a **hallucination**.
    figure:
      alt: For the year of the first Moon landing, one answer, 1969, takes nearly all the chance. For the year that a village bridge opened, five different years have similar small chances.
      caption: Example chances. Orange marks the word picked.
      drawing:
        height: 250
        let:
          famousChances: [1, 1, 96, 1, 1]
          obscureChances: [17, 22, 19, 21, 18]
          obscureYears: [1887, 1902, 1911, 1924, 1936]
        svg: |
          <rect x=2 y=2 w=316 h=140 rx=10 fill=surface/><rect x=2 y=150 w=316 h=98 rx=10 fill=surface/>
          <text x=160 y=20 bold>People first walked on the Moon in <tspan color=orange>1969</tspan>.</text>
          <text x=160 y=168 bold>The village bridge opened in <tspan color=orange>1924</tspan>.</text>
          <repeat n=5>
            <rect x={26 + i*56} y={118 - famousChances[i]*0.85} w=44 h={famousChances[i]*0.85 + 1} fill="{i == 2 ? 'orange-mid' : 'blue-mid'}"/><text x={48 + i*56} y=131 size=12>19{67 + i}</text>
            <rect x={26 + i*56} y={222 - obscureChances[i]*0.85} w=44 h={obscureChances[i]*0.85 + 1} fill="{i == 3 ? 'orange-mid' : 'blue-mid'}"/><text x={48 + i*56} y=236 size=12>{obscureYears[i]}</text>
          </repeat>
  rank-the-risk:
    sort: A chatbot answers from its training alone. Order these questions by the risk that any answer it gives is invented.
    answer:
      - What is the capital of Japan?
      - In which year did a little-known Chilean poet publish her second book?
      - What did my grandmother cook on her 30th birthday?
    ends: [Lowest risk, Highest risk]
    hint: How many times would each answer appear in public writing?
    why: Tokyo appears countless times, the poet's book perhaps once or twice, and the birthday meal never. The thinner the evidence, the more an answer is a guess.
  ask-again:
    tap: In three fresh chats you ask when a small museum was founded. The chatbot firmly answers 1931, then 1958, then 1946. What should you conclude?
    answer: It is guessing
    wrong:
      The first answer is the best: Each chat is a separate draw. The first has no special standing.
      The truth is near 1945: Averaging inventions does not produce a fact.
      One of the three is right: All three could be wrong.
    hint: What would the chances behind those answers look like?
    why: Scattered answers show that no year stands out for the model. The reverse is weaker evidence, since a model can also repeat the same mistake every time.
  why-bluff:
    title: Why not say "I don't know"?
    text: One reason is how models are marked. These two both know 60 answers out of 100. One admits that it does not know the rest. The other guesses, and gets 8 right by luck. If wrong answers cost nothing, the bluffer tops the table. Try adding a penalty.
    figure:
      alt: The honest model has 60 right answers and 40 blanks. The bluffer has 68 right and 32 wrong. Each right answer earns one point, and each wrong one loses the chosen penalty.
      caption: An example test. A right answer earns 1 point.
      drawing:
        height: 208
        sliders:
          penalty: { label: Penalty for a wrong answer, max: 1, step: 0.05, value: 0 }
        svg: |
          <text x=80 y=12 bold>Honest</text><text x=240 y=12 bold>Bluffer</text>
          <rect x=20 y=26 w=120 h=120 fill=grey-soft/><rect x=20 y=26 w=120 h=72 fill=green-mid/>
          <rect x=180 y=26 w=120 h=120 fill=red-mid/><path d="M180 26 h120 v72 h-24 v12 h-96Z" fill=green-mid/>
          <repeat n=9><path d="M20 {38 + i*12} H300 M{32 + i*12} 26 v120 M{192 + i*12} 26 v120" stroke=card sw=1.5/></repeat>
          <text x=80 y=162>60 right, 40 blank</text><text x=240 y=162>68 right, 32 wrong</text>
          <text x=80 y=190 size=20 bold>60.0 points</text><text x=240 y=190 size=20 bold>{fixed(68 - 32*penalty, 1)} points</text>
  break-even:
    estimate: At what penalty for each wrong answer does the bluffer lose its lead and tie with the honest model?
    figure: why-bluff
    answer: 0.25
    unit: points
    tolerance: 0.05
    hint: The wrong answers must cancel out the lucky ones.
    why: The 32 wrong answers must cost the 8 lucky points, and 8 ÷ 32 = 0.25. A test that counts only right answers rewards guessing.
  go-outside:
    icon: magnifying-glass-tilted-right
    text: The safeguard is to check **outside the chat**. Letting a model search, or giving it the document, helps a great deal, though it can still misreport what it reads. Match your effort to the stakes. A list of party ideas cannot be false, but a name, number or quotation can.
  right-check:
    match: Match each thing that a chatbot gives you to the best way of checking it.
    answer:
      The title of a book to cite: Search a library catalogue
      The total of a long bill: Use a calculator
      A dose of medicine: Ask a pharmacist
      Ten names for a kitten: No check is needed
    hint: Look for a source that does not depend on the chatbot.
    why: Each factual claim has an independent test. Suggestions make no claim about the world, so you can simply judge whether you like them.
  real-link:
    gap: A chatbot backs up a statistic with a link to a real report. To confirm the number, you should ___.
    answer: find it in the report
    wrong: [ask the chatbot if it is sure, see that the link opens, ask for a second link]
    hint: A source can exist without saying what is claimed.
    why: A real link shows only that the report exists. The statistic is confirmed when you see it there yourself.
